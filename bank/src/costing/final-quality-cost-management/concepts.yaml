prevention-cost:
  unit: costs
  section: categories
  stem: 'A pump maker sends engineers to help a foundry improve its casting process before any order is placed. This is a cost of:'
  answer: Prevention
  explanation: It is spent to stop defects from arising at all.
  wrong:
    Appraisal: That would be inspecting the castings when they arrive.
    Internal failure: That would be scrapping bad castings in the factory.
    External failure: That would be replacing pumps that customers return.

more-inspection:
  unit: costs
  section: categories
  stem: A firm adds a strict final inspection, but leaves its production process unchanged. What is the likely effect on its failure costs?
  answer: Internal rises and external falls
  explanation: As many defects are made, but more are caught before they reach customers.
  wrong:
    External rises and internal falls: That follows from less inspection.
    Internal and external both fall: That needs prevention, so that fewer defects are made.
    Internal and external both rise: Fewer faulty units now reach customers.

quality-programme:
  unit: costs
  section: programmes
  stem: Training that costs ₹3 lakh would avoid 1,000 reworks. Each rework has a variable cost of ₹400, and is charged ₹250 of fixed overhead that would continue. What is the net effect?
  answer: A gain of ₹1 lakh
  explanation: Only the variable cost of ₹4 lakh is saved, against ₹3 lakh spent.
  wrong:
    A gain of ₹3.5 lakh: This counts fixed overhead that is not saved.
    A gain of ₹4 lakh: This leaves out the cost of the training.
    A loss of ₹1.5 lakh: This deducts the fixed overhead, which is the same either way.

design-quality:
  unit: tqm
  section: tqm
  stem: 'Every unit of a phone meets its specification exactly, yet buyers find that the specified battery is too small. The phone is weak in:'
  answer: Quality of design
  explanation: The specification itself fails to meet customers' needs.
  wrong:
    Quality of conformance: The units match the specification perfectly.
    Both design and conformance: Conformance is faultless.
    Process capability: The process holds the specification well.

crosby:
  unit: tqm
  section: tqm
  stem: Who argued that "quality is free" and set zero defects as the standard?
  answer: Philip Crosby
  explanation: He held that doing things right the first time costs less than the failures that it avoids.
  wrong:
    Joseph Juran: He is known for fitness for use and the quality trilogy.
    W. Edwards Deming: He is known for the 14 points and the improvement cycle.
    Kaoru Ishikawa: He is known for quality circles and the fishbone diagram.

taguchi-loss:
  unit: tqm
  section: taguchi
  stem: Under Taguchi's view of quality, a shaft that is 0.1 mm off its target causes a loss of ₹20. The tolerance is 0.4 mm. What loss does a shaft 0.3 mm off cause?
  answer: ₹180
  explanation: Loss grows with the square of the deviation, so three times the deviation costs nine times as much.
  wrong:
    ₹60: This makes the loss grow in a straight line.
    Nil: That is the traditional view, that anything within tolerance is good.
    ₹320: That is the loss at the limit of tolerance.

value-stream:
  unit: lean
  section: lean
  stem: 'In lean accounting, costs and profit are reported mainly by:'
  answer: Value stream
  explanation: Costs are charged directly to the whole flow of work for a product family, with little allocation.
  wrong:
    Functional department: That encourages each department to overproduce.
    Individual job: Tracking each job adds transactions that lean seeks to remove.
    Work shift: A shift is not a flow of value to a customer.

lean-profit-dip:
  unit: lean
  section: lean
  stem: In its first lean year a plant halves its finished stock, with sales and prices unchanged. What will absorption costing tend to report?
  answer: Lower profit, though cash flow improves
  explanation: Fixed overhead held in the opening stock is charged to this year, while less is spent on production.
  wrong:
    Higher profit, and better cash flow too: Running stock down releases past overhead into cost of sales.
    Lower profit, and worse cash flow too: Making less for the same sales saves cash.
    Higher profit, though cash flow worsens: That is the result of building stock.

dpmo:
  unit: six-sigma
  section: six-sigma
  stem: A bank checks 5,000 forms, each with 8 fields that could be wrong, and finds 60 errors on 50 forms. What is the rate of defects per million opportunities?
  answer: 1,500
  explanation: There are 40,000 opportunities, and 60 ÷ 40,000 is 1,500 in a million.
  wrong:
    12,000: That is defects for each million forms, not fields.
    1,250: This counts the faulty forms instead of the errors.
    10,000: That is faulty forms for each million forms.

dmaic-phase:
  unit: six-sigma
  section: six-sigma
  stem: A Six Sigma team has established how often deliveries are late, and is now testing which factors cause the delay. Which phase is it in?
  answer: Analyse
  explanation: Root causes are found after the baseline is measured and before remedies are tried.
  wrong:
    Measure: That established the present rate of lateness.
    Improve: That will try out the remedies.
    Control: That will hold the gains.

dmadv:
  unit: six-sigma
  section: six-sigma
  stem: Which Six Sigma method is meant for creating a new product or process?
  answer: DMADV
  explanation: Define, measure, analyse, design and verify builds quality into something that does not yet exist.
  wrong:
    DMAIC: That improves an existing process.
    SIPOC: That is a map of suppliers, inputs, process, outputs and customers.
    DPMO: That is a measure of defects.

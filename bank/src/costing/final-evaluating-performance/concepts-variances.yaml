price-at-purchase:
  unit: costs
  section: working-back
  stem: A firm keeps its stores at the standard price of ₹50 a kg. It buys 6,000 kg at ₹53 and uses 5,000 kg, on output that should take 4,800. What price variance does it record?
  answer: ₹18,000 (A)
  explanation: 'With stores at standard, the variance arises on purchase: 6,000 × ₹3.'
  wrong:
    ₹15,000 (A): That is on the quantity used, as when stores are kept at actual cost.
    ₹14,400 (A): The price variance is not based on the standard quantity.
    ₹10,000 (A): That is the usage variance.

yield-with-normal-loss:
  unit: costs
  section: mix-and-yield
  stem: A process normally loses 10% of its input, whose standard cost is ₹45 a kg. From 10,000 kg it produces 8,800 kg. What has the poor yield cost?
  answer: ₹10,000
  explanation: Output is 200 kg short of 9,000, and each kg of output has a standard cost of ₹45 ÷ 0.9 = ₹50.
  wrong:
    ₹9,000: This values lost output at the cost of a kg of input.
    ₹54,000: This treats the normal loss as a variance too.
    ₹45,000: That is the cost of the normal loss.

efficiency-net-of-idle:
  unit: costs
  section: labour
  stem: Workers were paid for 2,000 hours, of which 150 were lost in a power cut. Their output was worth 1,900 standard hours, at ₹80. Which variance reflects their pace while working?
  answer: ₹4,000 (F)
  explanation: They did 1,900 hours' work in 1,850 hours, a gain of 50 × ₹80.
  wrong:
    ₹8,000 (A): This blames them for the hours lost in the power cut.
    ₹12,000 (A): That is the idle time variance.
    ₹4,000 (A): They took fewer hours than the standard, which is favourable.

control-ratios:
  unit: costs
  section: labour
  stem: A plant's activity ratio is 100%, so its manager reports that all went to plan. Its capacity ratio is 80%. What really happened?
  answer: Fewer hours than budgeted, at 125% efficiency
  explanation: Activity is capacity times efficiency, so efficiency is 100 ÷ 80. Fast work hid the lost hours.
  wrong:
    Fewer hours than budgeted, at 80% efficiency: This multiplies the two ratios instead of dividing.
    More hours than budgeted, at 80% efficiency: This mistakes the capacity ratio for the efficiency ratio.
    More hours than budgeted, at 125% efficiency: A capacity ratio under 100% means fewer hours.

three-way-split:
  unit: costs
  section: overheads
  stem: The fixed overhead volume variance is ₹12,000 (A). Its efficiency part is ₹9,000 (F) and its calendar part is ₹5,000 (A). What is the remaining, capacity, part?
  answer: ₹16,000 (A)
  explanation: 'The three must add up to the volume variance: −12,000 − 9,000 + 5,000.'
  wrong:
    ₹21,000 (A): This leaves the calendar variance inside the capacity variance.
    ₹8,000 (A): This adds the two parts to the total instead of deducting them.
    ₹2,000 (F): This treats the efficiency variance as adverse.

batch-level-variance:
  unit: costs
  section: activity-variances
  stem: The standard is one set-up, at a variable cost of ₹4,000, for every 500 units. The budget was 25,000 units. Output of 20,000 units took 46 set-ups, costing ₹1,77,000. What did the small batches cost, at standard?
  answer: ₹24,000 (A)
  explanation: The output should have taken 40 set-ups, so six extra were made at ₹4,000.
  wrong:
    ₹16,000 (F): This compares with the 50 set-ups of the unflexed budget.
    ₹17,000 (A): That is the total variance, after a saving on each set-up.
    ₹7,000 (F): That is the expenditure variance.

planning-usage:
  unit: planning
  section: planning
  stem: The standard was 4 kg a unit at ₹30. A change in safety rules made 4.5 kg necessary. Making 1,000 units took 4,400 kg. Which usage variance should the production manager answer for?
  answer: ₹3,000 (F)
  explanation: Against the revised standard of 4,500 kg, the manager saved 100 kg.
  wrong:
    ₹12,000 (A): That is the total variance, against a standard that could not be met.
    ₹15,000 (A): That is the planning variance, caused by the new rules.
    ₹3,000 (A): Usage was under the revised standard, not over it.

valid-revision:
  unit: planning
  section: revising
  stem: Managers ask for standards to be revised after the year's end. Which cause best justifies treating a variance as one of planning?
  answer: An unforeseen import duty on the main material
  explanation: It is outside managers' control and makes the original standard unrealistic.
  wrong:
    Rush buying after an order was forgotten: That is an operating failure.
    Waste by recruits who were left untrained: Training is within managers' control.
    All of these: Forgotten orders and lack of training are operational.

revision-danger:
  unit: planning
  section: revising
  stem: What is the chief danger in splitting variances into planning and operational parts?
  answer: Poor performance may be passed off as poor planning
  explanation: The revised standard is set with hindsight, and managers have a motive to make it loose.
  wrong:
    The two parts may not add up to the total: They add up to it by construction.
    Managers are blamed for market-wide changes: The split is meant to prevent just that.
    Actual profit is altered by the split: It changes the analysis, not the result.

learning-standard:
  unit: planning
  section: revising
  stem: A standard of 100 hours a unit was set from a prototype, overlooking an 80% cumulative average learning curve. The first four units took 270 hours. What is the operational variance in hours?
  answer: 14 adverse
  explanation: The revised standard is 4 × 100 × 0.8² = 256 hours, and 270 were taken.
  wrong:
    130 favourable: That is the total variance against the original 400 hours.
    144 favourable: That is the planning variance.
    50 favourable: This applies the learning rate once, but output doubled twice.

selling-price-planning:
  unit: planning
  section: planning
  stem: A firm budgeted a price of ₹200. The market price then fell to ₹180, but its sales team averaged ₹186 on 5,000 units. What are the price variances?
  answer: Planning ₹1,00,000 (A); operational ₹30,000 (F)
  explanation: The market took ₹20 a unit away, and the team won ₹6 of it back.
  wrong:
    Planning ₹30,000 (F); operational ₹1,00,000 (A): The market's fall is the planning part.
    Planning ₹1,00,000 (A); operational ₹70,000 (A): ₹70,000 adverse is the total of the two parts.
    Planning ₹1,00,000 (F); operational ₹30,000 (A): Those signs would suit a cost. A lower selling price is adverse.

marginal-to-absorption:
  unit: sales
  section: reconciliation
  stem: Sales were 500 units under budget. Standard contribution is ₹60 a unit, and fixed overhead is absorbed at ₹25. What is the sales volume variance under marginal and under absorption costing?
  answer: ₹30,000 (A) and ₹17,500 (A)
  explanation: Marginal costing values the shortfall at contribution, and absorption costing at the profit of ₹35.
  wrong:
    ₹17,500 (A) and ₹30,000 (A): It is absorption costing that uses the smaller margin.
    ₹30,000 (A) and ₹42,500 (A): Fixed overhead is deducted from contribution, not added.
    ₹30,000 (A) and ₹12,500 (A): ₹12,500 is the difference between the two.

reconcile-without-overlap:
  unit: sales
  section: reconciliation
  stem: Budgeted profit is ₹5,00,000. The only variances are sales margin volume ₹40,000 (F), which includes mix ₹15,000 (F), and material cost ₹30,000 (A), which includes usage ₹10,000 (A). What is actual profit?
  answer: ₹5,10,000
  explanation: 'Add the main variances alone: 5,00,000 + 40,000 − 30,000.'
  wrong:
    ₹5,15,000: This counts mix and usage twice.
    ₹4,90,000: This reverses the signs. Favourable variances add to profit.
    ₹5,05,000: This takes the sub-variances instead of the totals.

price-recovery:
  unit: sales
  section: strategic-analysis
  stem: "A firm's profit rose mainly because it raised its selling prices by more than its input prices rose. In a strategic analysis of operating profit, this appears in:"
  answer: Price recovery, which points to differentiation
  explanation: A firm that can raise prices faster than its costs is being paid for something distinctive.
  wrong:
    Productivity, which points to cost leadership: That comes from using fewer inputs for each unit.
    Growth, which points to a larger market: That comes from selling more units.
    Price recovery, which points to cost leadership: A cost leader tends to pass savings on in lower prices.

price-cut-verdict:
  unit: sales
  section: sales-mix
  stem: A manager cut the price from the budgeted ₹100 to ₹95, and so sold 12,000 units instead of 10,000. Variable cost is ₹70. What was the net effect on profit?
  answer: No change
  explanation: The adverse price variance of 12,000 × ₹5 just cancels the volume gain of 2,000 × ₹30.
  wrong:
    ₹10,000 better: This takes the price cut on the budgeted units alone.
    ₹1,40,000 better: That is the rise in revenue, before the cost of the extra units.
    ₹60,000 worse: That is the price variance alone.

investigate-or-not:
  unit: interpreting
  section: investigating
  stem: Investigating a variance costs ₹6,000. If the process is out of control, correcting it costs ₹10,000 and saves ₹50,000. Above what probability of its being out of control is investigation worthwhile?
  answer: 0.15
  explanation: The net benefit of ₹40,000 must be likely enough to cover ₹6,000.
  wrong:
    0.12: This ignores the cost of correction.
    0.32: This treats correction as payable even when nothing is wrong.
    0.85: That is the probability of being in control at that point.

trend-within-limits:
  unit: interpreting
  section: investigating
  stem: A firm investigates variances over 5% of standard. In six months, a usage variance has been 0.5%, 1.2%, 2%, 2.9%, 3.6% and 4.4% adverse. What is the best response?
  answer: Investigate now, as the trend is unlikely to be chance
  explanation: Random variances fall on both sides. A steady drift suggests a cause, such as wear.
  wrong:
    Do nothing, as each figure is within the limit: A limit on size alone misses a trend.
    Loosen the standard to match the latest month: That would hide the cause.
    Do nothing, as the average is under 2.5%: The average conceals the drift.

cheap-material-verdict:
  unit: interpreting
  section: links
  stem: A buyer's switch to a cheaper grade gave a price variance of ₹50,000 (F). It also caused usage of ₹28,000 (A) and labour efficiency of ₹30,000 (A). A pay award gave a rate variance of ₹9,000 (A). What did the switch do to profit?
  answer: Lowered it by ₹8,000
  explanation: 'Combine the variances that it caused: 50,000 − 28,000 − 30,000.'
  wrong:
    Raised it by ₹22,000: This leaves out the labour time that it wasted.
    Lowered it by ₹17,000: The pay award had nothing to do with the switch.
    Raised it by ₹50,000: The price variance cannot be judged apart from its side effects.

volume-variance-stock:
  unit: interpreting
  section: links
  stem: With sales flat, a plant manager produces well above budget. Under standard absorption costing, which variance improves although no cash is saved?
  answer: Fixed overhead volume
  explanation: Extra output absorbs more fixed overhead into stock, while spending is unchanged.
  wrong:
    Fixed overhead expenditure: That depends on spending, not on output.
    Sales margin volume: That depends on the units sold.
    Material usage: That is flexed to actual output.

standards-and-tqm:
  unit: interpreting
  section: links
  stem: Why does traditional variance analysis sit badly with total quality management?
  answer: It treats meeting a fixed standard as good enough
  explanation: TQM seeks continual improvement, while a standard builds in an accepted level of waste.
  wrong:
    It reports too many non-financial measures: It reports too few of them.
    It allows nothing for normal waste: Attainable standards do allow for it.
    It cannot be applied to repetitive work: That is where it works best.

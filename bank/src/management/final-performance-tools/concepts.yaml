strategy-map:
  unit: scorecard
  section: scorecard
  stem: A bank draws one diagram to show how training speeds up loan approval, which keeps customers, which raises profit. What is the diagram called?
  answer: A strategy map
  explanation: It links objectives across the scorecard's four perspectives by cause and effect.
  wrong:
    A value stream map: That follows material and information through a process to find waste.
    A fishbone diagram: That sorts the possible causes of one problem.
    A risk map: That plots risks by likelihood and impact.

scorecard-market-share:
  unit: scorecard
  section: scorecard
  stem: An airline adds its share of business travellers, and the percentage of them who book again, to its scorecard. Under which perspective do they belong?
  answer: Customer
  explanation: Market share and retention in the target segment are core customer measures.
  wrong:
    Financial: That holds results such as profit and return on capital.
    Internal process: That holds measures such as turnaround time.
    Learning and growth: That holds measures of skills, systems and culture.

scorecard-broken-link:
  unit: scorecard
  section: scorecard
  stem: For four years a firm has met its reliably measured targets for training, quality and customer satisfaction, in a stable market. Profit has not improved. What should it review first?
  answer: The links of cause and effect that its strategy assumes
  explanation: A scorecard is a set of hypotheses. When the drivers improve and results do not follow, the hypotheses are in doubt.
  wrong:
    Whether to drop the financial perspective: Financial results are the test of whether the strategy works.
    Whether to report the same measures more often: More frequent reports would show the same pattern.
    The bonuses paid for meeting those same targets: The targets are already met, so motivation is not what is missing.

roe-from-leverage:
  unit: scorecard
  section: dupont-rona
  stem: A company's return on equity rose from 12% to 18%, while its net margin fell from 6% to 5% and its asset turnover rose from 1.0 to 1.2. What produced the rise?
  answer: Greater financial leverage
  explanation: Return on assets stayed at 6%, so the equity multiplier went from 2 to 3.
  wrong:
    A higher return on its assets: Margin × turnover is 6% in both years.
    Tighter control of its costs: The net margin fell.
    Greater reliance on equity funds: That would lower the equity multiplier, and the return with it.

interest-burden:
  unit: scorecard
  section: dupont-rona
  stem: In the five-step DuPont model, which ratio is the interest burden?
  answer: Profit before tax ÷ EBIT
  explanation: It shows the part of operating profit that is left after interest.
  wrong:
    Net profit ÷ profit before tax: This is the tax burden.
    Total assets ÷ equity: This is the equity multiplier.
    EBIT ÷ sales: This is the operating margin.

internal-benchmarking-limit:
  unit: benchmarking
  section: benchmarking
  stem: A hotel chain has brought all its 40 hotels up to the check-in speed of its own best one. Guests still find rivals quicker. Which weakness of its approach does this show?
  answer: Its own best practice may lag the best outside
  explanation: Internal benchmarking spreads what a firm already knows, and cannot show what others do better.
  wrong:
    Its hotels will not share their data: Data is easiest to get inside one organisation.
    Its hotels are too unlike to compare: They all reached the same standard.
    Check-in speed cannot be measured: The chain has measured and improved it.

bench-trending:
  unit: benchmarking
  section: benchmarking
  stem: A battery maker already matches the best rival's cost. It now tracks where technology and rivals' costs are heading, to see the gap that it will face in five years. What is this?
  answer: Bench trending
  explanation: It projects the direction of the best performance, where benchmarking measures the present gap.
  wrong:
    Reverse engineering: That takes an existing product apart.
    Internal benchmarking: That compares a firm's own units.
    Variance analysis: That compares past results with the firm's own standards.

benchmarking-pioneer:
  unit: benchmarking
  section: benchmarking
  stem: Which company is credited with pioneering benchmarking as a formal management tool?
  answer: Xerox
  explanation: It began comparing its costs and processes with Japanese rivals' in 1979.
  wrong:
    Motorola: It originated Six Sigma.
    Toyota: It originated lean production.
    DuPont: It originated the analysis of return into margin and turnover.

dea-technique:
  unit: benchmarking
  section: dea
  stem: On which technique does data envelopment analysis rest?
  answer: Linear programming
  explanation: A programme is solved for each unit, to find its efficiency relative to the best of its peers.
  wrong:
    Least squares regression: That fits an average line, where DEA finds a best-practice frontier.
    Monte Carlo simulation: DEA uses observed data, with no random draws.
    Queuing theory: That models waiting lines.

dea-score:
  unit: benchmarking
  section: dea
  stem: An input-oriented data envelopment analysis of a bank's branches gives one branch a score of 0.75. What does this mean?
  answer: It could give the same outputs with 25% less input
  explanation: A mix of its best peers achieves its outputs with three quarters of its inputs.
  wrong:
    It could give the same outputs with 75% less input: The score is the share of inputs needed, not the share saved.
    It does better than 75% of the other branches: The score is a distance from the frontier, not a percentile.
    It is 25% less efficient than the bank's average branch: The comparison is with the best branches.

dmaic-control:
  unit: lean
  section: six-sigma
  stem: A Six Sigma team found the causes of billing errors, and its remedy cut them from 6% to 1%. A year after it disbanded, staff have drifted back to their old ways. Which DMAIC phase was weak?
  answer: Control
  explanation: This phase holds the gain, through standard procedures, an owner and continued monitoring.
  wrong:
    Analyse: The causes were rightly found, since the remedy worked.
    Improve: The remedy did cut the errors.
    Measure: The error rate was known before and after.

rolled-throughput-yield:
  unit: lean
  section: six-sigma
  stem: A loan file passes through three stages, which get it right first time in 90%, 80% and 70% of cases. What is the rolled throughput yield?
  answer: 50.4%
  explanation: 'It is the chance of passing every stage without rework: 0.9 × 0.8 × 0.7.'
  wrong:
    80.0%: That averages the yields, which should be multiplied.
    70.0%: That is the weakest stage alone.
    40.0%: That adds the failure rates, and so counts some files twice.

black-belt:
  unit: lean
  section: six-sigma
  stem: In Six Sigma, who leads improvement projects as a full-time job?
  answer: A Black Belt
  explanation: Black Belts are trained specialists who run projects full time.
  wrong:
    A Green Belt: Green Belts work on projects beside their usual jobs.
    A Champion: Champions are senior managers who sponsor projects.
    A Yellow Belt: Yellow Belts have basic training and assist teams.

value-stream-map:
  unit: lean
  section: lean
  stem: An order takes 20 days to pass through a factory, but is worked on for just three hours. Which lean tool will best show where the rest of the time goes?
  answer: Value stream mapping
  explanation: It traces the whole flow, and sets value-adding time against waiting time.
  wrong:
    Poka-yoke: That prevents mistakes at one step.
    A 5S audit: That checks order and cleanliness.
    An andon board: That calls for help when a problem arises at a station.

lean-pull:
  unit: lean
  section: lean
  stem: A press shop runs flat out to keep its utilisation high, and unwanted panels pile up before assembly. Which lean principle does it most directly break?
  answer: Pull
  explanation: Under pull, a stage makes only what the next stage has called for.
  wrong:
    Mistake-proofing: The panels are unwanted, not defective.
    Standard work: That fixes how a task is done, and the fault here is how much is made.
    Respect for people: That concerns how staff are involved and developed.

c-chart:
  unit: sqc
  section: control-charts
  stem: An inspector counts the paint blemishes on each car door. The doors are alike, and one may have several blemishes. Which control chart suits?
  answer: The c-chart
  explanation: It tracks the count of defects on a unit of constant size.
  wrong:
    The p-chart: That tracks the fraction of items classed as defective.
    The R-chart: That tracks the spread of a measured quantity.
    The np-chart: That counts defective items, not the defects on one item.

range-chart:
  unit: sqc
  section: control-charts
  stem: A worn filler still averages 500 g a packet, but packets within each sample differ more and more. Which chart is designed to reveal this?
  answer: The range chart
  explanation: The range measures spread within a sample, which can grow while the mean holds steady.
  wrong:
    The mean chart: That watches the average, which has not moved.
    The Pareto chart: That ranks kinds of problem by frequency.
    The c-chart: That counts defects, and does not use measurements.

stable-not-capable:
  unit: sqc
  section: control-charts
  stem: A shaft must measure 50 ± 0.3 mm. The process is centred on 50 mm with a standard deviation of 0.2 mm, and its charts show just chance variation. How is it described?
  answer: In control, but not capable
  explanation: It is stable, but its spread of 6 × 0.2 = 1.2 mm is twice the tolerance of 0.6 mm.
  wrong:
    Capable, but out of control: The charts show control, and Cp is just 0.5.
    Both in control and capable: Capability compares the tolerance with six standard deviations, not one.
    Neither in control nor capable: Chance variation alone means that it is in control.

consumers-risk:
  unit: sqc
  section: acceptance-sampling
  stem: A buyer regards lots with 8% defectives as unacceptable. Its sampling plan would still pass one such lot in ten. What is this 10% chance called?
  answer: The consumer's risk
  explanation: It is the chance that sampling accepts a bad lot.
  wrong:
    The producer's risk: That is the chance of rejecting a good lot.
    The acceptable quality level: That is the defect rate of a lot regarded as good.
    The lot tolerance: That is the 8% defect rate itself.

juran-trilogy:
  unit: tqm
  section: tqm
  stem: Which three processes make up Juran's quality trilogy?
  answer: Planning, control and improvement
  explanation: Juran taught that quality is planned, then held by control, then raised project by project.
  wrong:
    Prevention, appraisal and failure: These are the classes of quality cost.
    Availability, speed and quality: These are the factors of overall equipment effectiveness.
    Inspection, rework and warranty: These deal with defects after they arise.

taguchi-loss:
  unit: tqm
  section: tqm
  stem: Two plants make gears wholly within tolerance. Pune's cluster at the target size, while Hosur's spread evenly up to the limits. How does Taguchi's loss function rank them?
  answer: Hosur causes the greater loss
  explanation: Loss grows with the square of the distance from target, even within tolerance.
  wrong:
    Pune causes the greater loss: Output at the target causes the least loss.
    Neither causes any loss: That is the pass-or-fail view which Taguchi rejected.
    They cause the same positive loss: The loss depends on spread, and their spreads differ.

pdca-act:
  unit: tqm
  section: pdca
  stem: A trial of a new packing method has been reviewed and found to cut damage as planned. The firm now writes it into the procedures of all its depots. Which PDCA stage is this?
  answer: Act
  explanation: A change that has proved itself is made the standard.
  wrong:
    Do: That was the small trial.
    Check: That was the review of the trial's results.
    Plan: That was the design of the change and its target.

tpm-speed-loss:
  unit: tqm
  section: tpm
  stem: A bottling line has no breakdowns, changeovers or rejects, but it jams for a few seconds many times an hour and runs below its rated speed. Which factor of OEE suffers?
  answer: Performance
  explanation: Minor stops and reduced speed are the two performance losses.
  wrong:
    Availability: That falls with breakdowns and set-ups.
    Quality: That falls with defects and start-up rejects.
    All of these: With no downtime or rejects, two of the factors are untouched.

tpm-goals:
  unit: tqm
  section: tpm
  stem: What does total productive maintenance aim to bring down to zero?
  answer: All of these
  explanation: TPM seeks zero breakdowns, zero defects and zero accidents.
  wrong:
    Breakdowns: True, but it also targets defects and accidents.
    Product defects: True, but it also targets breakdowns and accidents.
    Accidents at work: True, but it also targets breakdowns and defects.

decision-support:
  unit: mis
  section: mis
  stem: A pricing manager uses an interactive model to test how profit would respond to different prices and freight costs. Which kind of system is this?
  answer: A decision support system
  explanation: It applies models to what-if questions on a semi-structured problem.
  wrong:
    A transaction processing system: That records routine events such as invoices.
    An office automation system: That handles documents, mail and diaries.
    An industrial control system: That regulates physical plant.

exception-report:
  unit: mis
  section: mis
  stem: A director gets 80 pages of branch figures daily, and misses the few branches that are far off budget. Which report would serve her best?
  answer: An exception report
  explanation: It shows just the results that fall outside set limits.
  wrong:
    A detailed transaction list: That adds to the overload.
    A company-wide total: A total hides the branches that are off budget.
    An audit trail: That records who made each entry.

erp-one-database:
  unit: mis
  section: mis
  stem: A firm's sales, stores and accounts departments keep separate records and report three different stock figures. Which system removes the cause?
  answer: Enterprise resource planning
  explanation: All functions post to one shared database, so there is one stock figure.
  wrong:
    An executive dashboard: It would display the conflicting figures without mending them.
    Computer-aided design: That produces engineering drawings.
    An expert system: That gives advice in a narrow field.

olap-drill-down:
  unit: mis
  section: mis
  stem: On a dashboard, a finance head opens national sales into regions, and then one region into its stores. Which operation is this?
  answer: Drill-down
  explanation: It moves from a summary to finer levels of detail.
  wrong:
    Roll-up: That combines detail into totals.
    Pivoting: That swaps the rows and columns of a view.
    Data cleansing: That corrects errors in the records.

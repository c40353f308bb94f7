productivity-ratio:
  unit: productivity
  section: measures
  stem: Productivity is the ratio of what to what?
  answer: Output to input
  explanation: Productivity shows how much is produced from each unit of resource used.
  wrong:
    Input to output: That is the inverse, the resource used for each unit made.
    Profit to sales: That is the profit margin.
    Output to capacity: That is capacity utilisation.
partial-productivity:
  unit: productivity
  section: measures
  stem: Output for each kilogram of raw material is which kind of productivity measure?
  answer: Partial
  explanation: It relates output to a single input, here material.
  wrong:
    Total: That relates output to all the inputs together.
    Multifactor: That relates output to a group of inputs.
    None of these: A measure with one input is a partial measure.
partial-measure-misleads:
  unit: productivity
  section: measures
  stem: After costly robots are installed, output for each worker doubles. Which measure best shows whether resources as a whole are better used?
  answer: Total productivity
  explanation: It counts the added capital as well as the labour saved, so swapping one input for another cannot flatter it.
  wrong:
    Labour productivity: That rises whenever machines replace workers, whatever they cost.
    Material productivity: That ignores both the robots and the workers.
    Volume of production: That shows output with no regard to input.
production-and-productivity:
  unit: productivity
  section: improving
  stem: A plant's output rises by 10% while its inputs rise by 25%. What has happened?
  answer: Production is up and productivity is down
  explanation: More is produced, but each unit of input now yields less than before.
  wrong:
    Both production and productivity are up: Productivity rises when output grows faster than input, not slower.
    Production is down and productivity is up: Output has grown, so production is up.
    Production is up and productivity is steady: That needs output and input to grow at the same rate.
material-productivity:
  unit: productivity
  section: improving
  stem: Which step most directly raises the productivity of materials?
  answer: Planning cuts to reduce scrap
  explanation: Less scrap means more good output from each unit of material.
  wrong:
    Adding a night shift: That raises output and the use of material together.
    Holding larger safety stocks: More stock does not change the yield from material.
    Running the machines faster: That raises output an hour, not output for each kilogram.
tqm-responsibility:
  unit: tqm
  section: tqm
  stem: Under total quality management, who is responsible for quality?
  answer: Everyone in the organisation
  explanation: TQM builds quality into every process, so each employee answers for the quality of his or her own work.
  wrong:
    The final inspection staff: Inspection finds defects, while TQM asks all staff to prevent them.
    The production manager: Design, purchasing, sales and the rest share the duty.
    The external ISO auditor: An auditor assesses the system, and does not run it.
kaizen:
  unit: tqm
  section: tqm
  stem: What does kaizen mean in quality management?
  answer: Continuous improvement in small steps
  explanation: Kaizen draws many small, low-cost improvements from all employees.
  wrong:
    Radical redesign of a process from scratch: That is business process re-engineering.
    Comparison with the best in the industry: That is benchmarking.
    Inspection of every unit before dispatch: That detects defects, and does not improve the process.
pdca-check:
  unit: tqm
  section: tqm
  stem: A team has tried a change on a small scale, and now compares the results with its target. Which PDCA step is this?
  answer: Check
  explanation: In the check step, the results of the trial are studied against what was planned.
  wrong:
    Plan: That is where the problem is analysed and the change designed.
    Do: That is the trial itself.
    Act: That adopts or adjusts the change, after the results are studied.
six-sigma-rate:
  unit: tqm
  section: tqm
  stem: Six Sigma quality allows how many defects in a million opportunities?
  answer: '3.4'
  explanation: Six Sigma's target is 3.4 defects in a million opportunities, which allows for some drift in the process mean.
  wrong:
    '6': Six is the number of standard deviations, not of defects.
    '233': That is the five sigma level.
    '0': Zero defects is Philip Crosby's standard.
quality-circle:
  unit: tqm
  section: tqm
  stem: A few workers from one section meet voluntarily each week to solve problems in their work. What is the group called?
  answer: A quality circle
  explanation: Quality circles, promoted by Kaoru Ishikawa, let those who do the work improve it.
  wrong:
    A quality audit team: That independently examines whether procedures are followed.
    A special task force: That is appointed for one problem, usually from several departments.
    A works committee: That represents employer and workers, to keep good relations.
rework-cost-class:
  unit: tqm
  section: quality-costs
  stem: Reworking faulty units before they leave the factory is which cost of quality?
  answer: Internal failure cost
  explanation: The defect has occurred, but was caught before the product reached the customer.
  wrong:
    External failure cost: That arises after delivery, as with warranty claims.
    Appraisal cost: That is the cost of inspecting and testing.
    Prevention cost: That is spent to stop defects from arising.
pareto-chart:
  unit: tools
  section: basic-tools
  stem: Which quality tool separates the vital few causes of defects from the trivial many?
  answer: Pareto chart
  explanation: It ranks causes by frequency, and usually shows that a few account for most defects.
  wrong:
    Scatter diagram: That shows whether two variables are related.
    Control chart: That shows whether a process is stable over time.
    Process flow chart: That maps the steps of a process.
fishbone-diagram:
  unit: tools
  section: basic-tools
  stem: What is the Ishikawa, or fishbone, diagram used for?
  answer: Tracing the possible causes of a problem
  explanation: The problem is the head of the fish, and its likely causes are grouped along the bones.
  wrong:
    Tallying defects as they occur: That is done on a check sheet.
    Showing the spread of measurements: That is done by a histogram.
    Plotting one variable against another: That is done by a scatter diagram.
out-of-control-point:
  unit: tools
  section: control-charts
  stem: What does a point outside the limits of a control chart suggest?
  answer: An assignable cause is at work
  explanation: Chance alone very rarely gives such a point, so a specific cause should be sought.
  wrong:
    The variation is due to chance: Chance variation nearly always stays within the limits.
    The process is under control: A stable process keeps its points within the limits.
    The specification is too tight: Control limits come from the process, not from the specification.
p-chart:
  unit: tools
  section: control-charts
  stem: Which control chart tracks the fraction of defective items in each sample?
  answer: p-chart
  explanation: The p-chart is the attribute chart for the proportion defective.
  wrong:
    c-chart: That counts the defects in one unit.
    R-chart: That tracks the range of a measured variable.
    X-bar chart: That tracks the mean of a measured variable.
producers-risk:
  unit: tools
  section: control-charts
  stem: In acceptance sampling, what is the producer's risk?
  answer: A good lot is rejected
  explanation: An unlucky sample can fail a lot of acceptable quality, and the producer bears the loss.
  wrong:
    A bad lot is accepted: That is the consumer's risk.
    A bad lot is rejected: That is a correct decision, not a sampling error.
    A lot is damaged in transit: That is a transport risk, unrelated to sampling.
iso-certifiable:
  unit: iso
  section: iso
  stem: To which standard is a firm's quality management system certified?
  answer: ISO 9001
  explanation: ISO 9001 states the requirements against which a quality management system is audited.
  wrong:
    ISO 9000: That explains the fundamentals and vocabulary.
    ISO 9004: That gives guidance for sustained success, and is not for certification.
    ISO 19011: That gives guidance on how to audit.
iso-14001:
  unit: iso
  section: iso
  stem: What does ISO 14001 deal with?
  answer: Environmental management
  explanation: It sets the requirements of a system for managing a firm's effect on the environment.
  wrong:
    Information security: That is the subject of ISO/IEC 27001.
    Food safety management: That is the subject of ISO 22000.
    Occupational health and safety: That is the subject of ISO 45001.
iso-certificate-meaning:
  unit: iso
  section: iso
  stem: What does an ISO 9001 certificate attest?
  answer: The firm's quality system meets the standard
  explanation: The audit covers how the firm manages its processes, and does not certify any product.
  wrong:
    Each product of the firm is free from defects: The certificate is not a guarantee of products.
    The firm's accounts give a true and fair view: That is the opinion of a financial audit.
    The firm's goods are the best in their class: The standard does not compare one firm with another.
iso-who-certifies:
  unit: iso
  section: iso
  stem: Who issues an ISO 9001 certificate to a company?
  answer: An independent certification body
  explanation: Outside bodies, usually accredited, audit the company and issue the certificate.
  wrong:
    The ISO secretariat in Geneva: ISO writes the standards, but certifies no one.
    The Registrar of Companies: The Registrar deals with incorporation and filings.
    The company's internal auditor: Internal audits are required, but cannot lead to a certificate by themselves.
iso-indian-member:
  unit: iso
  section: iso
  stem: Which body represents India in the International Organization for Standardization?
  answer: Bureau of Indian Standards
  explanation: BIS is India's national standards body, and so is its member of ISO.
  wrong:
    National Productivity Council: That promotes productivity through training and consultancy.
    Quality Council of India: That runs accreditation boards, and is not the national standards body.
    Confederation of Indian Industry: That is an association of businesses.

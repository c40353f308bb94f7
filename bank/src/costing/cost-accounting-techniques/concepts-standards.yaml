standard-cost-meaning:
  unit: standards
  section: standard-costing
  stem: 'A standard cost states what a product:'
  answer: Should cost under specified conditions
  explanation: It is a predetermined cost, built on technical study, against which actual cost is measured.
  wrong:
    Did cost in the previous period: That is a historical cost.
    Will probably cost, on past averages: That is an estimated cost.
    Would cost to buy from a rival: That is a market price.

standard-costing-purpose:
  unit: standards
  section: standard-costing
  stem: 'The main purpose of standard costing is:'
  answer: Cost control
  explanation: Actual costs are compared with standards, and the variances show where to act.
  wrong:
    Tax planning: Tax is worked out on actual results.
    Cash forecasting: That is the job of a cash budget.
    External reporting: Standards are chiefly a tool for managers.

standard-costing-suits:
  unit: standards
  section: standard-costing
  stem: 'Standard costing is least useful where:'
  answer: Every order is different
  explanation: Standards take effort to set, and pay off when the same operations are repeated.
  wrong:
    Operations are repetitive: Repetition makes standards easy to set and use.
    Products are uniform: One standard then serves a large output.
    Inputs can be measured exactly: That makes variances more reliable.

variance-analysis-meaning:
  unit: standards
  section: standard-costing
  stem: 'Splitting the gap between standard and actual cost by its causes is:'
  answer: Variance analysis
  explanation: It shows why costs differed from standard and who can act on each part.
  wrong:
    Value analysis: That looks for cheaper ways to give the same function.
    Break-even analysis: That relates cost, volume and profit.
    Ratio analysis: That relates figures in the financial statements.

favourable-variance:
  unit: standards
  section: standard-costing
  stem: 'A cost variance is favourable when:'
  answer: Actual cost is below standard cost
  explanation: Spending less than the standard for the actual output raises profit.
  wrong:
    Actual cost is above standard cost: That is an adverse variance.
    Actual cost is below last year's cost: Variances are measured from the standard, not from the past.
    Actual cost is below the selling price: That shows a profit, not a variance.

ideal-standard:
  unit: standards
  section: kinds-of-standard
  stem: Which standard allows nothing for waste, breakdowns or idle time?
  answer: Ideal standard
  explanation: It assumes perfect conditions, so it is rarely met and can discourage workers.
  wrong:
    Basic standard: This is one left unchanged for years.
    Normal standard: This is an average over a trade cycle, with usual losses.
    Attainable standard: This allows for normal waste and stoppages.

basic-standard:
  unit: standards
  section: kinds-of-standard
  stem: 'A standard left unchanged for many years, so as to show trends, is the:'
  answer: Basic standard
  explanation: It works like the base of an index number, and is of little use for current control.
  wrong:
    Current standard: This is set for a short period and present conditions.
    Ideal standard: This is defined by perfect conditions, not by its age.
    Revised standard: This is one that has been changed.

attainable-standard:
  unit: standards
  section: kinds-of-standard
  stem: Which standard is generally best for motivating workers?
  answer: Attainable standard
  explanation: It is demanding but can be reached by efficient work, since it allows for normal losses.
  wrong:
    Ideal standard: A target that cannot be met tends to discourage.
    Basic standard: It soon becomes out of date.
    Past average standard: It builds in old inefficiency and gives no challenge.

standard-hour:
  unit: standards
  section: setting-standards
  stem: 'A standard hour is a measure of:'
  answer: Output
  explanation: It is the amount of work that should be done in one hour, so unlike products can be added together.
  wrong:
    Attendance: Time present is measured in clock hours.
    Wages: Wages are hours multiplied by a rate.
    Idleness: Idle time is time paid for but not worked.

standard-cost-card:
  unit: standards
  section: setting-standards
  stem: Which record shows the standard quantity and price of every input for one unit of product?
  answer: Standard cost card
  explanation: It lists the material, labour and overhead that make up the unit's standard cost.
  wrong:
    Job cost card: That gathers the actual costs of one order.
    Bin card: That shows the quantity of a material in store.
    Variance report: That compares actual results with standards afterwards.

labour-time-standard:
  unit: standards
  section: setting-standards
  stem: 'The standard time for an operation is best set by:'
  answer: Time and motion study
  explanation: Work study finds the best method and the time that a trained worker needs for it.
  wrong:
    The wage agreement: That gives the standard rate, not the time.
    The fastest worker's record: Most workers could not keep to that pace.
    A market survey: That helps with prices and demand.

material-cost-split:
  unit: material-variances
  section: material-cost
  stem: The material cost variance is the sum of which two variances?
  answer: Price and usage
  explanation: Material can cost more than standard because of its price or because of the quantity used.
  wrong:
    Mix and yield: These add up to the usage variance alone.
    Price and mix: This leaves out the yield variance.
    Rate and efficiency: These are labour variances.

price-variance-quantity:
  unit: material-variances
  section: material-cost
  stem: 'In the material price variance, the difference in price is multiplied by the:'
  answer: Actual quantity
  explanation: The higher or lower price was paid on the quantity really bought or used.
  wrong:
    Standard quantity: This leaves out the price difference on any excess used.
    Budgeted quantity: The budget's volume plays no part in this variance.
    Excess quantity: The price difference applies to every kg, not just the excess.

usage-from-cost-and-price:
  unit: material-variances
  section: material-cost
  stem: 'The material cost variance is ₹900 adverse and the price variance is ₹400 favourable. The usage variance is:'
  answer: ₹1,300 adverse
  explanation: Usage must be adverse enough to wipe out the ₹400 saved on price and leave ₹900.
  wrong:
    ₹500 adverse: This treats the price variance as adverse.
    ₹500 favourable: Two favourable parts cannot give an adverse total.
    ₹1,300 favourable: The size is right, but the total would then be favourable.

price-variance-responsibility:
  unit: material-variances
  section: material-causes
  stem: Who usually answers for the material price variance?
  answer: The purchase manager
  explanation: Buying decides the supplier, the size of the order and the price paid.
  wrong:
    The production manager: This manager answers for usage.
    The storekeeper: The storekeeper holds material and does not agree its price.
    The sales manager: This manager answers for selling prices.

usage-variance-cause:
  unit: material-variances
  section: material-causes
  stem: Which of these would cause an adverse material usage variance?
  answer: Badly adjusted machines
  explanation: Faulty machines spoil material, so more is used than the standard allows.
  wrong:
    A rise in freight charges: This affects the price variance.
    Loss of a bulk discount: This raises the price, not the quantity.
    All of these: Freight and discounts affect price alone.

usage-split:
  unit: material-variances
  section: mix-yield
  stem: 'Where several materials are blended, the usage variance divides into:'
  answer: Mix and yield variances
  explanation: Usage can differ because the proportions changed, or because the total input gave more or less output.
  wrong:
    Price and mix variances: Price is separate from usage.
    Cost and yield variances: The cost variance is the total, of which usage is a part.
    Volume and capacity variances: These belong to fixed overhead.

mix-variance-adverse:
  unit: material-variances
  section: mix-yield
  stem: 'The material mix variance is adverse when a blend has:'
  answer: More of the dearer material than the standard share
  explanation: The average cost of the input, at standard prices, is then above that of the standard mix.
  wrong:
    More of the cheaper material than the standard share: That makes the mix variance favourable.
    Materials bought at more than standard prices: That shows in the price variance.
    A greater loss in process than is normal: That shows in the yield variance.

revised-standard-quantity:
  unit: material-variances
  section: mix-yield
  stem: The standard mix is 60 kg of X to 40 kg of Y. A batch used 70 kg of X and 50 kg of Y. What is the revised standard quantity of X?
  answer: 72 kg
  explanation: 'It is the actual total input in the standard proportion: 120 kg × 60%.'
  wrong:
    60 kg: This is the standard quantity for an input of 100 kg.
    70 kg: This is the actual quantity.
    48 kg: This is the revised standard quantity of Y.

yield-variance-meaning:
  unit: material-variances
  section: mix-yield
  stem: Which variance arises when output differs from what the actual input should have given?
  answer: Yield variance
  explanation: It is (actual yield − standard yield of the actual input) × the standard cost of a unit of output.
  wrong:
    Mix variance: That arises from the proportions of the inputs.
    Price variance: That arises from the prices paid.
    Calendar variance: That arises from the number of working days.

labour-cost-variance:
  unit: labour-variances
  section: labour-cost
  stem: 'The labour cost variance compares actual wages with the standard wages for the:'
  answer: Actual output
  explanation: The standard is restated for what was really made, so that like is compared with like.
  wrong:
    Budgeted output: This would mix a change of volume into the variance.
    Actual hours paid: That comparison gives the rate variance alone.
    Normal capacity: Capacity is used in setting fixed overhead rates.

efficiency-variance-formula:
  unit: labour-variances
  section: labour-cost
  stem: 'With no idle time, the labour efficiency variance is:'
  answer: (Standard hours − actual hours) × standard rate
  explanation: Hours saved or lost are valued at the standard rate, so that pay changes do not affect it.
  wrong:
    (Standard hours − actual hours) × actual rate: Using the actual rate mixes in part of the rate variance.
    (Standard rate − actual rate) × actual hours: This is the rate variance.
    (Budgeted hours − actual hours) × standard rate: The hours allowed are those for actual output, not the budget.

rate-variance-cause:
  unit: labour-variances
  section: labour-cost
  stem: A pay rise is agreed after the standards were set. Which variance does it directly cause?
  answer: Labour rate variance
  explanation: Each hour now costs more than the standard rate.
  wrong:
    Labour efficiency variance: That depends on hours, valued at the standard rate.
    Idle time variance: That depends on hours lost.
    Labour mix variance: That depends on the grades of worker used.

skilled-for-unskilled:
  unit: labour-variances
  section: labour-cost
  stem: 'Skilled workers, on higher pay, do a job meant for trainees and finish it early. Against the trainees'' standard, the variances are:'
  answer: Rate adverse, efficiency favourable
  explanation: Each hour costs more than standard, but fewer hours are needed.
  wrong:
    Rate favourable, efficiency adverse: That is the result of using cheaper, slower workers.
    Rate adverse, efficiency adverse: Finishing early saves hours.
    Rate favourable, efficiency favourable: Higher pay cannot give a favourable rate variance.

efficiency-variance-cause:
  unit: labour-variances
  section: labour-cost
  stem: Which of these can cause an adverse labour efficiency variance?
  answer: Both poor training and poor material
  explanation: Each makes the work take longer than the standard allows.
  wrong:
    Both overtime premium and a pay award: These raise the cost of an hour, so they affect the rate variance.
    A standard time that is too generous: A loose standard gives a favourable variance.
    A rise in the price of material: This affects the material price variance.

idle-time-adverse:
  unit: labour-variances
  section: idle-gang
  stem: Where the standard allows for no stoppages, which variance cannot be favourable?
  answer: Idle time variance
  explanation: It is the cost of hours paid for but not worked, so it is adverse or nil.
  wrong:
    Labour rate variance: It is favourable when pay is below standard.
    Labour mix variance: It is favourable when a cheaper mix of grades is used.
    Yield variance: It is favourable when output beats the standard.

gang-variance:
  unit: labour-variances
  section: idle-gang
  stem: 'The gang composition variance is another name for the:'
  answer: Labour mix variance
  explanation: It arises when the grades of worker in a team differ from the standard proportions.
  wrong:
    Labour rate variance: That arises from the pay for each grade.
    Labour yield variance: That arises from the output of the team's total hours.
    Idle time variance: That arises from hours paid for but lost.

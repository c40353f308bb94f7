price-variance-at-purchase:
  unit: material
  section: price-usage
  stem: Why is the material price variance often worked out at purchase rather than at issue?
  answer: It is reported sooner
  explanation: Managers learn of it when the buying is done, and stock can then be kept at standard price.
  wrong:
    It becomes smaller in total: The timing does not change the total over the life of the stock.
    It then includes the usage variance: Usage is still found when material is used.
    It keeps the stock at actual cost: That is the result of working it out at issue.

material-cost-from-parts:
  unit: material
  section: price-usage
  stem: 'Material price variance is ₹3,000 adverse, mix variance ₹1,200 favourable and yield variance ₹700 adverse. The material cost variance is:'
  answer: ₹2,500 adverse
  explanation: Usage is ₹1,200 − ₹700 = ₹500 favourable, which offsets part of the adverse price variance and leaves ₹2,500 adverse.
  wrong:
    ₹4,900 adverse: This treats the mix variance as adverse.
    ₹500 favourable: This is the usage variance alone.
    ₹1,100 adverse: This treats the yield variance as favourable.

cheaper-mix-effect:
  unit: material
  section: mix-yield
  stem: 'A blender uses more of a cheap, weak ingredient than the standard mix allows, and gets less output. The likely variances are:'
  answer: Mix favourable, yield adverse
  explanation: The input costs less on average, but gives less product than it should.
  wrong:
    Mix adverse, yield favourable: That is the pattern for a richer mix.
    Both mix and yield favourable: Less output from the input makes the yield adverse.
    Both mix and yield adverse: A cheaper blend makes the mix variance favourable.

sub-usage-variance:
  unit: material
  section: mix-yield
  stem: 'The material sub-usage (revised usage) variance equals the:'
  answer: Yield variance
  explanation: Each is the part of the usage variance that is left after the mix variance, seen from input or from output.
  wrong:
    Mix variance: That is the other part of the usage variance.
    Total cost variance: That includes price and mix too.
    Purchase price variance: That has nothing to do with quantities.

labour-variance-sum:
  unit: labour
  section: labour
  stem: 'The labour cost variance is ₹5,000 adverse, the rate variance ₹2,000 favourable and the separate idle time variance ₹1,500 adverse. The efficiency variance is:'
  answer: ₹5,500 adverse
  explanation: Rate and idle time net to ₹500 favourable, so efficiency must be ₹5,500 adverse to give the total.
  wrong:
    ₹1,500 adverse: This treats the rate variance as adverse.
    ₹7,000 adverse: This leaves idle time inside the efficiency variance.
    ₹8,500 adverse: This treats the idle time variance as favourable.

gang-mix-case:
  unit: labour
  section: labour
  stem: 'A standard gang is 6 skilled workers at ₹100 an hour and 4 unskilled at ₹60. For 40 hours, 7 skilled and 3 unskilled worked. The labour mix variance is:'
  answer: ₹1,600 adverse
  explanation: For 40 hours, one skilled worker replaced an unskilled one, at ₹40 more an hour.
  wrong:
    ₹1,600 favourable: A dearer gang is adverse.
    ₹4,000 adverse: This counts the extra skilled hours but not the unskilled hours saved.
    ₹6,400 adverse: The saving on unskilled hours is deducted, not added.

learning-and-standards:
  unit: labour
  section: labour
  stem: A time standard was set on a new product's earliest batches, and workers have since become practised. What will reports tend to show?
  answer: Favourable efficiency variances
  explanation: The standard is now too loose, and should be revised.
  wrong:
    Adverse efficiency variances: Practice shortens the time taken.
    Favourable wage rate variances: Practice does not lower the hourly rate.
    Adverse idle time variances: Working faster is not idle time.

variable-overhead-split:
  unit: variable-overhead
  section: variable-overhead
  stem: The variable overhead cost variance divides into which variances?
  answer: Expenditure and efficiency
  explanation: Variable overhead can differ from standard in its cost for each hour, or in the hours taken.
  wrong:
    Expenditure and volume: That is the division for fixed overhead.
    Capacity and calendar: These are parts of the fixed overhead volume variance.
    Mix and yield: These are parts of the material usage variance.

variable-efficiency-link:
  unit: variable-overhead
  section: variable-overhead
  stem: 'Variable overhead is absorbed on labour hours. Its efficiency variance must run in the same direction as the:'
  answer: Labour efficiency variance
  explanation: Each values the same gap between standard hours and hours worked.
  wrong:
    Labour rate variance: That depends on pay, not on hours.
    Material usage variance: That depends on the quantity of material.
    Overhead spending variance: That depends on spending for each hour.

variable-overhead-total-case:
  unit: variable-overhead
  section: variable-overhead
  stem: 'Standard variable overhead is ₹12 a unit. The budget was 5,000 units, output was 4,500, and ₹57,000 was spent. The variable overhead cost variance is:'
  answer: ₹3,000 adverse
  explanation: Actual output should have cost 4,500 × ₹12 = ₹54,000.
  wrong:
    ₹3,000 favourable: This compares spending with the budget for 5,000 units.
    ₹6,000 adverse: This values the shortfall in output, but variable overhead has no volume variance.
    ₹9,000 adverse: This adds a volume variance, which does not arise for variable overhead.

fixed-cost-variance:
  unit: fixed-overhead
  section: fixed-overhead
  stem: 'The total fixed overhead variance is the same as the:'
  answer: Overhead under- or over-absorbed
  explanation: It is the overhead absorbed by actual output less the overhead incurred.
  wrong:
    Gap between budgeted and actual overhead: That is the expenditure variance alone.
    Gap between absorbed and budgeted overhead: That is the volume variance alone.
    Cost of the hours lost as idle time: That is just one cause of a volume variance.

fixed-expenditure-case:
  unit: fixed-overhead
  section: fixed-overhead
  stem: 'Fixed overhead was budgeted at ₹2,00,000 for 10,000 units. Output was 11,000 units and ₹2,08,000 was spent. The expenditure variance is:'
  answer: ₹8,000 adverse
  explanation: Fixed overhead should not change with output, so spending is compared with the original budget.
  wrong:
    ₹12,000 favourable: This is the total variance, absorbed less actual.
    ₹20,000 favourable: This is the volume variance.
    ₹8,000 favourable: Spending more than the budget is adverse.

volume-variance-favourable:
  unit: fixed-overhead
  section: fixed-overhead
  stem: 'The fixed overhead volume variance is favourable when:'
  answer: Actual output exceeds budgeted output
  explanation: More overhead is then absorbed than was budgeted.
  wrong:
    Actual spending is below the budget: That makes the expenditure variance favourable.
    Actual sales exceed budgeted sales: The variance depends on production, not on sales.
    Actual hours exceed standard hours: That makes the efficiency variance adverse.

marginal-costing-variance:
  unit: fixed-overhead
  section: fixed-overhead
  stem: Which variance does not arise in standard marginal costing?
  answer: Fixed overhead volume
  explanation: Fixed overhead is not absorbed into units, so output cannot under- or over-recover it.
  wrong:
    Fixed overhead expenditure: Spending can still differ from the budget.
    Variable overhead efficiency: Variable overhead is still charged to units.
    None of these: The volume variance belongs to absorption costing alone.

volume-sub-variances:
  unit: fixed-overhead
  section: volume-parts
  stem: Which of these is not a part of the fixed overhead volume variance?
  answer: Expenditure variance
  explanation: It stands beside the volume variance, and the two make up the total.
  wrong:
    Capacity variance: This is the part due to hours worked.
    Calendar variance: This is the part due to working days.
    Efficiency variance: This is the part due to output for each hour.

calendar-variance-case:
  unit: fixed-overhead
  section: volume-parts
  stem: 'Fixed overhead is budgeted at ₹2,50,000 for 25 working days. An unplanned holiday leaves 24. The calendar variance is:'
  answer: ₹10,000 adverse
  explanation: One day was lost, and each day should absorb ₹2,50,000 ÷ 25.
  wrong:
    ₹10,000 favourable: Fixed overhead is not saved by a holiday; less is absorbed.
    ₹10,417 adverse: The daily rate is based on budgeted days, not actual days.
    ₹2,40,000 adverse: This is the overhead for the days worked.

capacity-variance-cause:
  unit: fixed-overhead
  section: volume-parts
  stem: A shortage of orders makes a plant work fewer hours each day than budgeted. Which fixed overhead variance shows this?
  answer: Capacity variance
  explanation: It values the gap between hours worked and hours budgeted.
  wrong:
    Efficiency variance: That concerns the output from the hours worked.
    Expenditure variance: That concerns the amount spent.
    Calendar variance: That concerns the number of working days.

fixed-efficiency-formula:
  unit: fixed-overhead
  section: volume-parts
  stem: 'The fixed overhead efficiency variance values, at the standard hourly rate, the gap between:'
  answer: Standard hours for actual output and hours worked
  explanation: Working faster than standard absorbs more overhead from the same hours.
  wrong:
    Budgeted hours and the hours actually worked: That gives the capacity variance.
    Standard hours produced and budgeted hours: That gives the whole volume variance.
    Hours paid for and hours worked: That is idle time.

sales-value-split:
  unit: sales
  section: sales-value
  stem: Under the turnover method, the sales value variance divides into which variances?
  answer: Price and volume
  explanation: Revenue differs from budget because of the prices charged or the units sold.
  wrong:
    Mix and quantity: These make up the volume variance alone.
    Price and mix: This leaves out the quantity variance.
    Market size and market share: These make up the quantity variance alone.

sales-mix-variance:
  unit: sales
  section: sales-value
  stem: A firm sells exactly its budgeted total of units at budgeted prices, but more of the dear product and less of the cheap. With proportions measured in units, which variance arises?
  answer: Sales mix variance
  explanation: The proportions changed while the total did not.
  wrong:
    Sales quantity variance: That needs a change in the total of units.
    Sales price variance: Each product sold at its budgeted price.
    None of these: A change in proportions does give a variance.

price-cut-pattern:
  unit: sales
  section: sales-value
  stem: 'A firm cuts its price below budget and so sells more units than budgeted. Its sales variances are:'
  answer: Price adverse, volume favourable
  explanation: For sales, a figure above budget is favourable and one below it is adverse.
  wrong:
    Price favourable, volume adverse: That is the pattern after a price rise.
    Both price and volume favourable: A lower price is favourable for costs, not for sales.
    Both price and volume adverse: Selling more units is favourable.

margin-price-variance:
  unit: sales
  section: sales-margin
  stem: Margins are measured from standard cost. Which variance is then the same under the turnover and the margin methods?
  answer: Sales price variance
  explanation: A rupee of price gained or lost changes revenue and margin alike.
  wrong:
    Sales volume variance: One method values units at price and the other at margin.
    Sales mix variance: It too is valued at price in one method and at margin in the other.
    Sales quantity variance: It is a part of volume, and so differs in the same way.

market-share-variance:
  unit: sales
  section: sales-margin
  stem: 'Industry sales rose 20% above forecast, while a firm''s unit sales rose 5% above budget. Its variances are:'
  answer: Market size favourable, market share adverse
  explanation: The market grew, but the firm took a smaller part of it than planned.
  wrong:
    Market size adverse, market share favourable: That would be a firm gaining ground in a shrinking market.
    Both size and share favourable: Growing more slowly than the market means a loss of share.
    Both size and share adverse: A larger market is favourable.

management-by-exception:
  unit: interpretation
  section: investigation
  stem: 'Giving managers'' attention just to significant variances is known as management by:'
  answer: Exception
  explanation: Items that are running to standard are left alone, so time goes where it is needed.
  wrong:
    Objectives: That is the joint setting of goals by managers and their staff.
    Participation: That involves staff in decisions.
    Delegation: That passes authority downwards.

when-to-investigate:
  unit: interpretation
  section: investigation
  stem: What should be weighed in deciding whether to investigate a variance?
  answer: All of these
  explanation: A variance is worth a look if it is large or persistent, and the likely benefit exceeds the cost.
  wrong:
    Its size: True, but its trend and the cost of enquiry count too.
    Its trend over time: True, but its size and the cost of enquiry count too.
    The cost of investigating: True, but its size and trend count too.

favourable-not-always-good:
  unit: interpretation
  section: investigation
  stem: Why may a large favourable variance need investigation?
  answer: The standard may be loose, or quality cut
  explanation: A saving against standard can hide a bad standard or harm that will appear later.
  wrong:
    It reduces the profit for the period: A favourable variance raises reported profit.
    It shows that the standard was too tight: A tight standard gives adverse variances.
    It has to be repaid in the following period: Variances are not repaid.

cheap-material-pattern:
  unit: interpretation
  section: linked-variances
  stem: 'A favourable material price variance comes with adverse usage and labour efficiency variances. The likeliest single cause is:'
  answer: Buying material of a lower grade
  explanation: It costs less, but more is wasted and it takes longer to work.
  wrong:
    Buying material of a higher grade: That would make price adverse and usage favourable.
    A general rise in wage rates: That would affect the labour rate variance.
    A new discount for bulk orders: That would not affect usage or hours.

planning-variance:
  unit: interpretation
  section: linked-variances
  stem: 'A standard proves unrealistic because world prices moved. The gap between the original and the revised standard is:'
  answer: A planning variance
  explanation: It shows the error in the standard, and is not the operating manager's fault.
  wrong:
    An operational variance: That is the gap between the revised standard and actual results.
    An efficiency variance: That concerns hours taken.
    A controllable variance: World prices are beyond a manager's control.

rush-order-responsibility:
  unit: interpretation
  section: linked-variances
  stem: The sales manager accepts a rush order, which forces the buyer to pay extra for urgent material. Who should answer for the price variance?
  answer: The sales manager
  explanation: A variance belongs to the person whose decision caused it.
  wrong:
    The purchase manager: The buyer usually answers for price, but had no choice here.
    The production manager: This manager answers for usage.
    The stores manager: The store did not cause the urgency.

profit-reconciliation-case:
  unit: interpretation
  section: reconciliation
  stem: 'Budgeted profit is ₹80,000. Sales margin variances total ₹6,000 favourable, and cost variances total ₹14,000 adverse. Actual profit is:'
  answer: ₹72,000
  explanation: Add favourable variances to budgeted profit, and deduct adverse ones.
  wrong:
    ₹88,000: This reverses the signs of both variances.
    ₹60,000: This deducts the favourable variance too.
    ₹66,000: This leaves out the sales variances.

adverse-variance-entry:
  unit: interpretation
  section: reconciliation
  stem: 'In the ledger of a standard costing system, an adverse variance appears as a:'
  answer: Debit in a variance account
  explanation: It is an extra cost, and so a debit, like any expense or loss.
  wrong:
    Credit in a variance account: That records a favourable variance.
    Credit in the sales account: Cost variances do not pass through sales.
    Debit in the supplier's account: The supplier is credited with the actual price.

abnormal-variance-disposal:
  unit: interpretation
  section: reconciliation
  stem: How is an adverse variance caused by a fire in the factory disposed of?
  answer: Written off to profit and loss
  explanation: An abnormal loss is not part of the cost of products.
  wrong:
    Spread over stock and cost of sales: That suits variances caused by an out-of-date standard.
    Built into next year's standard: Standards should not include abnormal events.
    Carried forward as an asset: It brings no future benefit.

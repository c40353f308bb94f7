memorandum-trading-purpose:
  unit: stock
  section: stock-on-date
  stem: Why is a Memorandum Trading Account prepared after a fire?
  answer: To estimate the stock on that date
  explanation: With gross profit taken at the usual rate, the stock is the balancing figure.
  wrong:
    To find the net profit to that date: It has no indirect expenses, and so gives no net profit.
    To value the goods salvaged: Salvage is valued by inspecting it.
    To fix next year's premium: The insurer fixes that from the sum insured and the risk.
undervalued-stock-restated:
  unit: stock
  section: stock-on-date
  stem: Opening stock was shown at ₹72,000, which is 10% below cost. What figure is used in working out a fire claim?
  answer: ₹80,000
  explanation: 'Stock is restated at cost: ₹72,000 ÷ 90%.'
  wrong:
    ₹79,200: That adds 10% of the reduced figure, not of cost.
    ₹64,800: That takes off another 10%.
    ₹72,000: The book figure would understate the stock.
abnormal-items-excluded:
  unit: stock
  section: stock-on-date
  stem: Some damaged goods were sold below cost last year. How are they treated in finding the gross profit rate for a claim?
  answer: Their cost and sales are both left out
  explanation: The rate must reflect normal trading, so abnormal items are dealt with separately.
  wrong:
    Their cost and sales are both kept in: That would depress the normal rate.
    Their sales are left out, but not their cost: That would depress the rate even further.
    Their cost is left out, but not their sales: That would inflate the rate.
goods-withdrawn-before-fire:
  unit: stock
  section: stock-on-date
  stem: Which of these is deducted, at cost, in estimating the stock on the premises at the date of a fire?
  answer: All of these
  explanation: None of these goods was sold, and yet none was on the premises.
  wrong:
    Goods taken by the owner: They are deducted, and so are the others.
    Goods given as samples: They are deducted, along with the others.
    Goods lying with a consignee: They are deducted, but they are not alone.
salvage-treatment:
  unit: stock
  section: stock-on-date
  stem: How is salvaged stock that the insured keeps treated in a fire claim?
  answer: Deducted from the stock on the date of the fire
  explanation: What was saved has not been lost.
  wrong:
    Added to the stock on the date of the fire: It is already a part of that stock.
    Deducted from the sum insured: The sum insured is fixed by the policy.
    Added to the sales of the period: It had not been sold by the date of the fire.
average-clause-purpose:
  unit: average
  section: average-clause
  stem: What is an average clause meant to discourage?
  answer: Under-insurance
  explanation: An owner who insures for less than the full value bears a matching share of any loss.
  wrong:
    Over-insurance: That gains nothing anyway, since only the actual loss is paid.
    Double insurance: That is dealt with by contribution between the insurers.
    Late claims: Those are governed by the policy's time limits.
over-insured-claim:
  unit: average
  section: average-clause
  stem: Stock worth ₹4,00,000 is insured for ₹5,00,000, with an average clause. Goods worth ₹1,20,000 are burnt. What is the claim?
  answer: ₹1,20,000
  explanation: There is no under-insurance, so the actual loss is paid, and no more.
  wrong:
    ₹1,50,000: The average clause never raises a claim above the loss.
    ₹96,000: That scales down a loss that is fully insured.
    ₹5,00,000: The sum insured is only a ceiling.
total-loss-claim:
  unit: average
  section: average-clause
  stem: Stock worth ₹9,00,000, insured for ₹6,00,000 with an average clause, is wholly destroyed. What does the insurer pay?
  answer: ₹6,00,000
  explanation: Two-thirds of a total loss is exactly the sum insured.
  wrong:
    ₹9,00,000: A claim cannot exceed the sum insured.
    ₹4,00,000: That applies the average to the sum insured, instead of to the loss.
    ₹3,00,000: That is the part that the owner bears.
no-average-clause:
  unit: average
  section: average-clause
  stem: A policy for ₹2,00,000 has no average clause. Of stock worth ₹5,00,000, goods worth ₹1,50,000 are burnt. How much can be claimed?
  answer: ₹1,50,000
  explanation: Without an average clause, the loss is paid in full up to the sum insured.
  wrong:
    ₹60,000: That applies an average clause that the policy lacks.
    ₹2,00,000: The insured cannot recover more than the loss.
    ₹90,000: That is what the owner would bear under an average clause.
consequential-loss-policy:
  unit: profit
  section: profit-policy
  stem: What is another name for a loss of profit policy?
  answer: Consequential loss policy
  explanation: It covers the loss of earnings that follows from the physical damage.
  wrong:
    Fidelity guarantee policy: That covers dishonesty by employees.
    Floating stock policy: That covers goods kept at several places.
    Reinstatement value policy: That pays for replacing the damaged property.
indemnity-period-used:
  unit: profit
  section: profit-policy
  stem: A loss of profit policy has an indemnity period of six months. A fire disrupts business for eight. For how long is the loss covered?
  answer: Six months
  explanation: Cover runs from the damage for as long as results are affected, up to the policy's limit.
  wrong:
    Eight months: The last two months fall outside the policy's limit.
    Twelve months: That is the usual term of a policy, not this indemnity period.
    Two months: That is the part that is not covered.
standing-charges-meaning:
  unit: profit
  section: profit-policy
  stem: What are standing charges in a loss of profit policy?
  answer: Fixed costs that go on despite the stoppage
  explanation: Rent, salaries and interest must still be paid while sales are interrupted.
  wrong:
    Variable costs that stop along with production: Those are saved, and so need no cover.
    Costs of putting out the fire: Those are claimed with the loss of stock.
    Premiums payable to the insurer for the cover: They are the price of the policy.
standard-turnover-meaning:
  unit: profit
  section: profit-policy
  stem: What is the standard turnover in a loss of profit claim?
  answer: Sales of the matching period a year earlier
  explanation: It shows what would normally have been sold in the indemnity period, and is adjusted for any trend.
  wrong:
    Sales of the twelve months just before the fire: That is the annual turnover.
    Sales actually made in the indemnity period: That is the actual turnover.
    Sales of the last full accounting year: Those are used to find the rate of gross profit.
insured-gross-profit-rate:
  unit: profit
  section: profit-claim
  stem: Last year's sales were ₹20,00,000 and net profit ₹1,60,000. Standing charges were ₹3,00,000, of which ₹2,40,000 is insured. What is the gross profit rate for the claim?
  answer: 20%
  explanation: Net profit plus insured standing charges is ₹4,00,000, which is 20% of sales.
  wrong:
    23%: That includes the uninsured standing charges.
    8%: That takes net profit alone.
    12%: That takes the insured standing charges alone.
increased-working-cost-limit:
  unit: profit
  section: profit-claim
  stem: ₹30,000 is spent on a temporary shop, which saves sales of ₹1,00,000. Gross profit is 20%, and all standing charges are insured. How much of the cost is allowed?
  answer: ₹20,000
  explanation: Extra cost is allowed only up to the gross profit on the sales that it saved.
  wrong:
    ₹30,000: That exceeds the gross profit that was saved.
    ₹6,000: The rate applies to the sales saved, not to the cost.
    ₹10,000: That is the part that is disallowed.
saved-standing-charges:
  unit: profit
  section: profit-claim
  stem: Some insured standing charges are saved during the stoppage. How does this affect a loss of profit claim?
  answer: The saving is deducted from it
  explanation: The insured is not paid for costs that were never incurred.
  wrong:
    The saving is added to it: That would give the insured a profit from the fire.
    The saving is taken off short sales: Short sales measure turnover, not costs.
    The saving has no effect on it: The policy only makes good the actual loss.
profit-policy-average-base:
  unit: profit
  section: profit-claim
  stem: To test a loss of profit policy for under-insurance, with what is the sum insured compared?
  answer: Gross profit on the adjusted annual turnover
  explanation: That is the amount that should have been insured, where the indemnity period is up to a year.
  wrong:
    Gross profit on the short sales: That is the loss itself.
    The stock on the date of the fire: That is the test for a stock policy.
    The net profit of the last accounting year: That leaves out the standing charges.

grant-date-value:
  unit: share-payments
  section: share-measurement
  basis: Ind AS 102
  stem: Equity-settled share options given to employees are measured at their fair value on which date?
  answer: The grant date
  explanation: The value is fixed when the award is agreed, and is not updated for later changes in the share price.
  wrong:
    The vesting date: The number that vests is trued up then, but not the value of each.
    The exercise date: By then the whole expense has been recognised.
    Each reporting date: Remeasurement is for cash-settled awards.

appreciation-rights:
  unit: share-payments
  section: share-measurement
  basis: Ind AS 102
  stem: Managers will be paid cash equal to the rise in the company's share price over three years. What does the company build up as they serve?
  answer: A liability, remeasured at each reporting date
  explanation: Share appreciation rights paid in cash are cash-settled. Changes in their fair value go to profit or loss until settlement.
  wrong:
    A liability, fixed at the grant-date fair value: The liability must follow the amount that will be paid.
    An equity reserve, fixed at the grant-date value: That is for awards settled in shares.
    An equity reserve, remeasured every year: A duty to pay cash is not equity.

shares-for-goods:
  unit: share-payments
  section: share-measurement
  basis: Ind AS 102
  stem: A supplier delivers plant with a reliable fair value of ₹18 lakh, for unlisted shares with a face value of ₹5 lakh and an estimated worth of ₹19 lakh. At what is the plant recorded?
  answer: ₹18 lakh
  explanation: With parties other than employees, the fair value of the goods or services received is used where it is reliable.
  wrong:
    ₹19 lakh: The shares' value is the fallback, for when the goods cannot be valued reliably.
    ₹5 lakh: Face value decides the credit to share capital, not the cost.
    ₹13 lakh: That is the credit to securities premium.

market-condition:
  unit: share-payments
  section: vesting
  basis: Ind AS 102
  stem: A director's share options vest if she serves three years and the share price reaches ₹500. She serves, but the price falls short. What happens to the expense?
  answer: It stands in full
  explanation: A market condition is built into the grant-date fair value, so missing it changes nothing.
  wrong:
    It is reversed in profit or loss: That follows the failure of a service or non-market condition.
    It is removed by restatement: The earlier years held no error.
    It is cut in line with the shortfall: The chance of a shortfall was already priced at the grant date.

repricing:
  unit: share-payments
  section: vesting
  basis: Ind AS 102
  stem: Midway through vesting, a company lowers the exercise price of staff share options, which raises their fair value. How is the increase treated?
  answer: Expensed over the rest of the vesting period
  explanation: The incremental fair value is recognised on top of the original grant-date expense, which continues.
  wrong:
    Expensed in full on the date of the repricing: That applies when the awards have already vested.
    Ignored, as the grant-date value cannot change: Modifications that benefit the employee are recognised.
    Spread back over the years since the grant date: Past years are not reopened.

management-approach:
  unit: segments-value
  section: segments
  basis: Ind AS 108
  stem: On what basis does Ind AS 108 identify operating segments?
  answer: The reports that the chief operating decision maker reviews
  explanation: This management approach lets users see the business as those who run it do.
  wrong:
    The differing risks and returns of products and regions: That is the approach of AS 17.
    The separate legal entities that make up the group: Segments may cut across legal entities.
    The industry codes under which the products are sold: Outside classifications play no part.

reportable-segment:
  unit: segments-value
  section: segments
  basis: Ind AS 108
  stem: All of a company's segments are profitable. One has 8% of their combined revenue, 7% of their profit and 12% of their assets. Is it reportable?
  answer: Yes, as it meets the asset test
  explanation: Reaching 10% on any one of revenue, result or assets is enough.
  wrong:
    No, as it fails the revenue test: Revenue is just one of three separate tests.
    No, as it meets one test out of three: One test is enough.
    Yes, as each share exceeds 5%: The threshold is 10%.

segment-coverage:
  unit: segments-value
  section: segments
  basis: Ind AS 108
  stem: The segments that pass the 10% tests earn 68% of a company's external revenue. What must it do?
  answer: Report more segments, until 75% is covered
  explanation: Reportable segments must account for at least 75% of the entity's revenue, even if the added ones are small.
  wrong:
    Report more segments, until 90% is covered: The required coverage is 75%.
    Nothing more, since over half is covered: A majority is not enough.
    Report every one of its segments separately: Once 75% is reached, the rest may be shown together.

level-two-input:
  unit: segments-value
  section: value-hierarchy
  basis: Ind AS 113
  stem: An unquoted bond is valued from the quoted prices of similar bonds, with no significant unobservable adjustment. Where does it fall in the fair value hierarchy?
  answer: Level 2
  explanation: The inputs are observable, but are not quoted prices for the identical asset.
  wrong:
    Level 1: That needs a quoted price for the identical asset in an active market.
    Level 3: That is for significant unobservable inputs.
    None of these: Every fair value measurement falls in one of the three levels.

highest-best-use:
  unit: segments-value
  section: fair-value
  basis: Ind AS 113
  stem: Land that cost ₹2 crore is worth ₹5 crore as the owner's yard. Buyers would pay ₹8 crore for it as it stands, for permitted housing. The owner will keep the yard. What is its fair value?
  answer: ₹8 crore
  explanation: A non-financial asset is valued at its highest and best use by market participants, whatever the owner intends.
  wrong:
    ₹5 crore: The owner's intended use does not limit fair value.
    ₹2 crore: That is the historical entry price.
    ₹6.5 crore: Possible uses are not averaged.

cost-approach:
  unit: segments-value
  section: value-hierarchy
  basis: Ind AS 113
  stem: Which valuation approach asks what it would now take to replace an asset's service capacity?
  answer: The cost approach
  explanation: It gives current replacement cost, adjusted for obsolescence.
  wrong:
    The market approach: That uses prices from deals in comparable assets.
    The income approach: That discounts future cash flows or earnings.
    The value in use approach: Value in use is specific to the entity, and is not fair value.

step-after-obligations:
  unit: revenue
  section: five-steps
  basis: Ind AS 115
  stem: In the five-step revenue model, what comes straight after identifying the performance obligations?
  answer: Determining the transaction price
  explanation: The order is contract, obligations, price, allocation and recognition.
  wrong:
    Allocating the price to the obligations: The price must be determined before it can be allocated.
    Identifying the contract: That comes before the obligations are identified.
    Recognising the revenue: That is the fifth step.

agent-revenue:
  unit: revenue
  section: five-steps
  basis: Ind AS 115
  stem: A website collects ₹50 lakh for goods that sellers price, hold and ship themselves. It keeps 8% and passes on the rest. What is its revenue?
  answer: ₹4 lakh, as an agent
  explanation: It does not control the goods before they reach the customer, so its revenue is its commission.
  wrong:
    ₹50 lakh, as a principal: Collecting the money does not give it control of the goods.
    ₹46 lakh, as a principal: That is the sum owed to the sellers.
    ₹50 lakh, as an agent: An agent leaves out what it collects for others.

over-time:
  unit: revenue
  section: revenue-timing
  basis: Ind AS 115
  stem: A firm builds a custom machine that it cannot sell to anyone else, and has an enforceable right to be paid, with a margin, for work done so far. When does it recognise revenue?
  answer: Over time, as the work progresses
  explanation: No alternative use, together with a right to payment for performance to date, is one of the three tests for recognition over time.
  wrong:
    On delivery of the machine: A point in time is used when none of the three tests is met.
    As each instalment is received: Receipts do not measure performance.
    On signing the contract: Nothing has been performed by then.

variable-consideration:
  unit: revenue
  section: transaction-price
  basis: Ind AS 115
  stem: A builder will earn a bonus if it finishes early. How much of its estimate of the bonus goes into the transaction price?
  answer: As much as is highly probable not to reverse significantly
  explanation: Variable consideration is estimated, and then constrained so that a significant reversal of revenue is highly unlikely.
  wrong:
    All of it, if finishing early is more likely than not: The constraint sets a higher bar than that.
    Nothing, until the customer has actually paid the bonus: Variable amounts are estimated before they are settled.
    As much as covers the extra cost of finishing early: The estimate does not depend on the builder's cost.

contract-cost:
  unit: revenue
  section: contract-balances
  basis: Ind AS 115
  stem: A firm wins a profitable five-year service contract. Which cost of obtaining it is recognised as an asset?
  answer: Commission payable on winning it
  explanation: Costs that would not have arisen without the contract are incremental, and are capitalised if recoverable.
  wrong:
    Travel to present the bid: It would have been incurred even if the bid had failed.
    Legal checks made before bidding: They do not depend on winning.
    All of these: Costs that arise whether or not the bid succeeds are expensed.

contract-asset:
  unit: revenue
  section: contract-balances
  basis: Ind AS 115
  stem: A seller has transferred one of two distinct products, but can claim no payment until it delivers the other. What does it debit when it recognises the revenue?
  answer: A contract asset
  explanation: Its right to payment depends on something other than the passage of time.
  wrong:
    A trade receivable: A receivable is an unconditional right to payment.
    A contract liability: That arises when the customer pays before the seller performs.
    Inventory: The product has left the seller's control.

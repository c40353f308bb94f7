initial-exchange-rate:
  unit: as-11
  section: exchange-rates
  basis: AS 11
  stem: At which rate is a foreign currency purchase first recorded?
  answer: The rate on the transaction date
  explanation: An average for the week or month may stand in for it, if rates are steady.
  wrong:
    The rate on the payment date: That fixes the exchange difference on settlement.
    The rate at the year end: That is used later, for monetary items still open.
    The opening rate of the year: That has no link with the purchase.
monetary-item:
  unit: as-11
  section: exchange-rates
  basis: AS 11
  stem: Which of these is a monetary item under AS 11?
  answer: Trade receivables
  explanation: They will be received in a fixed or determinable amount of money.
  wrong:
    Inventories: They are goods, not a right to a fixed sum.
    Equity shares held: They carry no right to a fixed sum.
    Plant and machinery: That is held for use, not for a fixed sum.
closing-rate-items:
  unit: as-11
  section: exchange-rates
  basis: AS 11
  stem: Which foreign currency item is restated at the closing rate on the balance sheet date?
  answer: A loan repayable in dollars
  explanation: Monetary items are reported at the exchange rate on the balance sheet date.
  wrong:
    A machine carried at cost: A non-monetary item at cost stays at its historical rate.
    Imported stock carried at cost: That stays at the rate on the date of purchase.
    All of these: Non-monetary items carried at cost are not restated.
reporting-currency:
  unit: as-11
  section: exchange-rates
  basis: AS 11
  stem: What is the currency in which financial statements are presented called in AS 11?
  answer: Reporting currency
  explanation: Any other currency is a foreign currency for that enterprise.
  wrong:
    Foreign currency: That is any currency other than this one.
    Settlement currency: That is the currency in which a debt is paid.
    Hard currency: That is a market term for a stable currency.
settlement-difference:
  unit: as-11
  section: exchange-differences
  basis: AS 11
  stem: An exporter collects a dollar debt after the rupee has weakened. How is the difference treated?
  answer: As a gain in profit and loss
  explanation: Each dollar brings more rupees, and exchange differences are recognised in the period in which they arise.
  wrong:
    As a loss in profit and loss: A weaker rupee hurts those who owe dollars, not those who receive them.
    As a credit to capital reserve: It is an ordinary item of income.
    As a deduction from purchases: It has nothing to do with the cost of goods.
integral-operation:
  unit: as-11
  section: foreign-operations
  basis: AS 11
  stem: An overseas unit only sells goods sent from India and remits the proceeds. What is it under AS 11?
  answer: An integral operation
  explanation: It works as an extension of the reporting enterprise.
  wrong:
    A non-integral operation: That runs largely on its own, in its local currency.
    A jointly controlled entity: No other party shares control of it.
    A discontinuing operation: Nothing is being closed or sold off.
translation-reserve:
  unit: as-11
  section: foreign-operations
  basis: AS 11
  stem: Where do exchange differences on translating a non-integral foreign operation go?
  answer: To a foreign currency translation reserve
  explanation: They are held there until the net investment is disposed of.
  wrong:
    To the statement of profit and loss at once: That is the rule for an integral operation.
    To the cost of its fixed assets: They are not part of the cost of any asset.
    To the revaluation surplus: That is for revaluing property, plant and equipment.
forward-premium-amortised:
  unit: as-11
  section: forward-contracts
  basis: AS 11
  stem: A forward contract hedges an existing dollar payable. How is its premium treated?
  answer: Spread over the life of the contract
  explanation: The gap between the forward and spot rates at inception is amortised as an expense.
  wrong:
    Charged in full when the contract is made: It relates to the whole period of cover.
    Charged in full when the contract matures: Part of it belongs to each period covered.
    Added to the cost of the goods: It is a cost of the hedge, not of the goods.
grant-recognition-test:
  unit: as-12
  section: grant-recognition
  basis: AS 12
  stem: When is a government grant recognised?
  answer: When compliance and receipt are both reasonably assured
  explanation: There must be reasonable assurance that the conditions will be met and that the grant will come.
  wrong:
    When the application has been sent to the Government: An application gives no assurance.
    When the cash arrives, whatever the conditions: Receipt does not prove that the conditions will be met.
    When the scheme is announced in a Budget: The firm may never qualify.
free-asset-nominal-value:
  unit: as-12
  section: grant-recognition
  basis: AS 12
  stem: A State gives a firm a plot of land free of cost. At what value does AS 12 record it?
  answer: Nominal value
  explanation: A non-monetary asset given free is recorded at a nominal value, such as ₹1.
  wrong:
    Market value: AS 12 does not use market value for such a gift.
    Stamp duty value: That is a value for levying duty.
    Cost to the State: The giver's cost is not the firm's cost.
outside-grants-standard:
  unit: as-12
  section: grant-recognition
  basis: AS 12
  stem: Which of these does AS 12 deal with?
  answer: A cash subsidy for buying plant
  explanation: It is government assistance, given in return for meeting conditions.
  wrong:
    Government's purchase of the firm's shares: Participation in ownership is excluded.
    Free advice that cannot be valued: Help that cannot reasonably be valued is excluded.
    An ordinary sale to a ministry: Normal trading with Government is not a grant.
asset-grant-methods:
  unit: as-12
  section: grant-presentation
  basis: AS 12
  stem: How may a grant for a depreciable fixed asset be shown under AS 12?
  answer: Deducted from its cost, or held as deferred income
  explanation: Either way, the benefit reaches profit over the asset's life.
  wrong:
    Added to its cost, or held as a prepaid expense: A grant reduces the cost to the firm.
    Taken to income at once, or added to sales: It must be spread over the asset's life.
    Added to share capital, or to securities premium: No shares are issued for a grant.
promoters-contribution-grant:
  unit: as-12
  section: grant-presentation
  basis: AS 12
  stem: Where is a grant in the nature of promoters' contribution credited?
  answer: Capital reserve
  explanation: It supports the total investment, and is treated as part of shareholders' funds.
  wrong:
    General reserve: It cannot be distributed as dividend.
    Deferred income: That is for grants tied to specific assets.
    Other income: It is not earned, and meets no particular cost.
revenue-grant-matching:
  unit: as-12
  section: grant-presentation
  basis: AS 12
  stem: A grant received now is to meet training costs over the next three years. When is it taken to income?
  answer: Over those years, as the costs arise
  explanation: A revenue grant is matched with the costs that it is meant to cover.
  wrong:
    Wholly in the year of its receipt: That would not match it with the costs.
    Wholly at the end of the third year: The earlier years bear costs too.
    Never, as it is a capital receipt: A grant for running costs is a revenue grant.
grant-refund-extraordinary:
  unit: as-12
  section: grant-refund
  basis: AS 12
  stem: How does AS 12 classify a grant that becomes refundable?
  answer: An extraordinary item
  explanation: It is dealt with in the year in which it becomes refundable, and earlier years are not reopened.
  wrong:
    A prior period item: Recognising the grant was not an error.
    A change of policy: The firm's policy is the same as before.
    A contingent liability: The duty to repay is now definite.
revenue-grant-refund-order:
  unit: as-12
  section: grant-refund
  basis: AS 12
  stem: A revenue grant of ₹5,00,000 must be refunded. ₹2,00,000 of it is still held as a deferred credit. What is charged to profit and loss?
  answer: ₹3,00,000
  explanation: The refund first uses up the deferred credit, and the rest is charged at once.
  wrong:
    ₹5,00,000: ₹2,00,000 of it was never taken to income.
    ₹2,00,000: That is the part set against the deferred credit.
    ₹7,00,000: The deferred credit reduces the charge.

transfer-price-meaning:
  unit: concept
  section: concept
  stem: 'A transfer price is the price at which:'
  answer: One division supplies another in the same organisation
  explanation: It is revenue to the supplying division and a cost to the receiving one.
  wrong:
    A firm sells to its wholesalers and dealers: That is an ordinary trade price to outsiders.
    A business is sold to a new owner: That is the purchase consideration.
    A carrier moves goods between two factories: That is a freight charge.

objectives:
  unit: concept
  section: concept
  stem: 'A good transfer pricing system should promote:'
  answer: All of these
  explanation: It should lead to decisions that suit the whole firm, measure divisions fairly and leave managers free to decide.
  wrong:
    Goal congruence: True, but autonomy and fair appraisal matter too.
    Divisional autonomy: True, but congruence and fair appraisal matter too.
    Fair appraisal of divisions: True, but congruence and autonomy matter too.

effect-on-company-profit:
  unit: concept
  section: concept
  stem: 'A transfer price is raised, with no change in volumes or taxes. The company''s total profit:'
  answer: Stays the same
  explanation: The supplier's extra revenue is exactly the receiver's extra cost.
  wrong:
    Rises by the increase: That is true of the supplying division alone.
    Falls by the increase: That is true of the receiving division alone.
    Rises by half of the increase: The gain and the loss cancel in full.

when-needed:
  unit: concept
  section: concept
  stem: 'Transfer prices matter most where divisions that trade with each other are run as:'
  answer: Profit centres
  explanation: Each manager is judged on a profit that the transfer price directly affects.
  wrong:
    Cost centres: These can simply pass on their costs.
    Revenue centres: These are judged on outside sales alone.
    Expense centres: These are judged against a spending budget.

intermediate-product:
  unit: concept
  section: concept
  stem: 'A part that one division passes to another for further work is called:'
  answer: An intermediate product
  explanation: Whether it has an outside market largely decides how it should be priced.
  wrong:
    A final product: That is what the receiving division sells to customers.
    A joint product: That is one of several outputs of a single process.
    A by-product: That is a minor, incidental output.

market-price-best:
  unit: methods
  section: market-negotiated
  stem: 'The outside market for a part is perfectly competitive, and the supplying division can sell all that it makes. The best transfer price is:'
  answer: Market price
  explanation: It equals the supplier's opportunity cost, and is what the receiver would pay anyway.
  wrong:
    Marginal cost: The supplier would lose the contribution that it could earn outside.
    Standard full cost: This ignores what the part could be sold for.
    Cost plus a mark-up: An arbitrary mark-up may fall above or below the market.

negotiated-drawback:
  unit: methods
  section: market-negotiated
  stem: Which is a drawback of negotiated transfer prices?
  answer: The result depends on bargaining strength
  explanation: Divisional profits may then reflect skill in haggling rather than efficiency, and talks take time.
  wrong:
    Divisional managers lose their autonomy: Negotiation preserves it.
    A published market price is essential: Negotiation is often used where there is none.
    Head office must work out each price: The divisions settle it themselves.

variable-cost-drawback:
  unit: methods
  section: cost-based
  stem: 'A division transfers all its output at a constant variable cost per unit. It will report:'
  answer: A loss equal to its fixed costs
  explanation: The price gives no contribution, so nothing covers its fixed costs.
  wrong:
    Neither a profit nor a loss: That would follow from transfers at full cost.
    A profit equal to its contribution: Its contribution is nil, and fixed costs are still to be met.
    A loss equal to its variable costs: The price recovers these in full.

standard-not-actual:
  unit: methods
  section: cost-based
  stem: Why is standard cost preferred to actual cost as a base for transfer prices?
  answer: The supplier cannot pass on its inefficiency
  explanation: Any excess over standard stays with the division that caused it.
  wrong:
    It gives the supplier a larger profit: Standard cost holds no profit, and may be below actual cost.
    It equals the price in the outside market: A standard is built from the division's own costs.
    It removes the need to record actual costs: Actual costs are still needed, to find variances.

full-cost-danger:
  unit: methods
  section: cost-based
  stem: Why can transfers at full cost lead the receiving division to refuse sales that would benefit the firm?
  answer: It sees the supplier's fixed cost as variable
  explanation: Each unit appears to cost more than the extra cost that the firm really bears.
  wrong:
    It is charged nothing for the supplier's overhead: Full cost includes overhead.
    It has to pay the supplier's profit margin: Full cost alone carries no margin.
    It pays less than the supplier's marginal cost: Full cost is above marginal cost.

dual-pricing:
  unit: methods
  section: dual-two-part
  stem: 'The supplier is credited at market price, while the receiver is charged variable cost. This is:'
  answer: Dual pricing
  explanation: Each division sees the price that motivates it best, and head office removes the double-counted profit.
  wrong:
    Two-part pricing: There, each division records the same unit price and fixed fee.
    Negotiated pricing: That yields one agreed price.
    Cost-plus pricing: That yields one price, at cost plus a mark-up.

two-part-tariff:
  unit: methods
  section: dual-two-part
  stem: 'Under a two-part transfer price, the receiving division pays:'
  answer: Marginal cost for each unit, and a fixed fee
  explanation: The unit price guides decisions correctly, and the fee meets the supplier's fixed costs.
  wrong:
    Half on ordering and half on delivery: That is a term of payment, not a method of pricing.
    The average of cost and market price: That is one way of splitting the gain.
    Market price for each unit, less a rebate: That is an adjusted market price.

goal-congruence-meaning:
  unit: congruence
  section: congruence
  stem: 'Goal congruence exists when:'
  answer: What is best for a division is also best for the firm
  explanation: Managers who pursue their own targets then serve the whole organisation.
  wrong:
    Every division reports the same rate of profit: Equal results say nothing about the decisions taken.
    Head office takes all the important decisions: That is centralisation.
    Each division's actual profit equals its budget: A budget can be met in ways that harm the firm.

sub-optimisation:
  unit: congruence
  section: congruence
  stem: 'A manager raises the division''s profit by a decision that lowers the company''s. This is:'
  answer: Sub-optimisation
  explanation: One part is made better off at the expense of the whole.
  wrong:
    Decentralisation: That is the delegation of authority, which need not do harm.
    Cross-subsidisation: That is one product bearing another's costs.
    Budgetary slack: That is padding built into a budget.

buying-outside-case:
  unit: congruence
  section: congruence
  stem: 'A division with idle capacity makes a part at a variable cost of ₹60 and quotes ₹85. Its sister division buys 1,000 outside at ₹78 instead. The company:'
  answer: Loses ₹18,000
  explanation: It pays outsiders ₹78 for parts that it could have made for an extra ₹60 each.
  wrong:
    Gains ₹7,000: This is the buying division's saving against the quote.
    Loses ₹25,000: This is the supplying division's lost contribution, before the buyer's saving.
    Loses ₹78,000: The variable cost of making the parts is avoided.

full-capacity-case:
  unit: congruence
  section: congruence
  stem: 'A division sells all it can make at ₹100 a unit, with a variable cost of ₹70. A sister division can buy the same part outside for ₹92. Forcing a transfer would make the company:'
  answer: Worse off by ₹8 a unit
  explanation: It gives up a sale at ₹100 to save a purchase at ₹92.
  wrong:
    Better off by ₹22 a unit: That would be so if there were idle capacity.
    Better off by ₹8 a unit: The sale lost is worth more than the purchase saved.
    Worse off by ₹30 a unit: This counts the lost contribution but not the ₹22 saved by making.

imposed-price:
  unit: congruence
  section: congruence
  stem: What is the main cost of head office dictating transfer prices?
  answer: Divisions lose their autonomy
  explanation: Managers are then judged on profits that they do not fully control, which weakens motivation.
  wrong:
    More time is spent on bargaining: A dictated price removes bargaining.
    Company profit is counted twice: That is a problem of dual pricing.
    Internal trade becomes impossible: Trade goes on, at the dictated price.

minimum-price-rule:
  unit: setting
  section: range
  stem: 'The lowest transfer price that a supplying division should accept is its:'
  answer: Marginal cost plus opportunity cost
  explanation: At that price it is no worse off than in the best other use of its capacity.
  wrong:
    Marginal cost less opportunity cost: The contribution given up has to be recovered, not deducted.
    Full cost plus the usual mark-up: With idle capacity it gains at a much lower price.
    Fixed cost plus opportunity cost: Fixed cost does not change with the transfer.

idle-capacity-minimum:
  unit: setting
  section: range
  stem: 'A supplying division has ample idle capacity with no other use. Its opportunity cost of making a transfer is:'
  answer: Nil
  explanation: No outside sale is given up, so any price above variable cost leaves it better off.
  wrong:
    Its usual contribution: That is lost just when outside sales are displaced.
    Its fixed cost per unit: Fixed cost is incurred in any case.
    The market price: It could not have sold these units outside.

price-range-case:
  unit: setting
  section: range
  stem: A supplier with idle capacity has a variable cost of ₹45 and a full cost of ₹58. The receiver can buy outside at ₹66. What is the whole range in which a transfer harms neither?
  answer: ₹45 to ₹66
  explanation: The supplier needs its variable cost, and the receiver will pay no more than the outside price.
  wrong:
    ₹58 to ₹66: The supplier also gains between ₹45 and ₹58, since its fixed costs do not change.
    ₹45 to ₹58: The receiver also gains between ₹58 and ₹66.
    ₹13 to ₹66: Below ₹45 the supplier would not recover its variable cost.

profit-shifting:
  unit: international
  section: international
  stem: 'If no law prevented it, a group could lower its total income tax by having its unit in a low-tax country:'
  answer: Sell to high-tax units at high prices
  explanation: More of the group's profit is then reported where the rate is low.
  wrong:
    Sell to high-tax units at low prices: That moves profit to the high-tax countries.
    Buy from high-tax units at high prices: That too moves profit to the high-tax countries.
    Supply other units free of charge: That leaves it no profit to be taxed at the low rate.

import-duty:
  unit: international
  section: international
  stem: 'An importing country levies a heavy duty on the invoice value of goods. Taken alone, this tempts a group to:'
  answer: Set a low transfer price
  explanation: A lower invoice value means less duty, though it raises the importer's taxable profit.
  wrong:
    Set a high transfer price: That would increase the duty.
    Invoice in another currency: The value is converted, so the duty is much the same.
    Allow a longer credit period: The duty depends on value, not on the date of payment.

arms-length-meaning:
  unit: international
  section: arms-length
  source: income-tax 173(a)
  stem: 'For income tax, an arm''s length price is one that is applied between:'
  answer: Unrelated persons in uncontrolled conditions
  explanation: It is the benchmark against which prices between associated enterprises are tested.
  wrong:
    A parent company and its own subsidiary: These are associated, and it is their price that is tested.
    Two divisions of a single company: That is an internal transfer price.
    An exporter and the customs authority: Customs values goods but is no party to the sale.

arms-length-methods:
  unit: international
  section: arms-length
  source: income-tax 165(1)
  stem: Which of these is not a method named in India's income tax law for finding an arm's length price?
  answer: Dual pricing method
  explanation: The named methods are comparable uncontrolled price, resale price, cost plus, profit split and transactional net margin.
  wrong:
    Resale price method: It is named, and works back from the price charged to an outsider.
    Profit split method: It is named, and divides the combined profit.
    Transactional net margin method: It is named, and compares net profit margins.

advance-pricing-agreement:
  unit: international
  section: arms-length
  source: income-tax 168
  stem: 'A taxpayer and the tax authority settle beforehand how future cross-border dealings will be priced. This is:'
  answer: An advance pricing agreement
  explanation: It fixes the arm's length price, or the way of finding it, for a set number of years.
  wrong:
    A double taxation agreement: That is a treaty between two countries.
    A forward exchange contract: That fixes an exchange rate with a bank.
    A cost contribution arrangement: That shares costs among the members of a group.

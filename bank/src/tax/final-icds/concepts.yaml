who-must-follow:
  unit: scope
  section: scope
  basis: The notification of the ICDS
  stem: Who must follow the Income Computation and Disclosure Standards?
  answer: A small firm on the mercantile system, with no tax audit
  explanation: They bind every assessee on the mercantile system, except an individual or HUF that needs no tax audit.
  wrong:
    A sole trader on the mercantile system, with no tax audit: An individual who needs no tax audit is excused.
    A large law firm on the cash system, with a tax audit: They do not apply to the cash system.
    All of these: The cash system, and individuals without an audit, are outside them.

heads-covered:
  unit: scope
  section: scope
  basis: The notification of the ICDS
  stem: Besides business or profession, the ICDS govern the computation of income under which head?
  answer: Other sources
  explanation: The standards apply to the two heads that follow the assessee's method of accounting.
  wrong:
    Capital gains: These have their own rules of computation.
    House property: This is taxed on annual value.
    None of these: They apply to one other head.

act-prevails:
  unit: scope
  section: scope
  basis: Preamble to each ICDS
  stem: The income tax statute, an ICDS and Ind AS each treat one of a company's items differently. Which decides its taxable income?
  answer: The statute
  explanation: Each ICDS says that the Act prevails in a conflict. Accounting standards govern the books alone.
  wrong:
    The ICDS: It yields to the Act so far as they conflict.
    Ind AS: It governs the financial statements, not this computation.
    The most favourable: That choice is given between the Act and a treaty.

ignoring-standards:
  unit: scope
  section: scope
  source: income-tax 276(3)
  stem: A company computes its business income without following the notified ICDS. What does the Act allow the Assessing Officer to do?
  answer: Make a best judgment assessment
  explanation: Failing to follow the standards is a ground for assessing in that manner.
  wrong:
    Order its accounts to be recast: The standards do not govern the books.
    Move it to the cash system: He cannot choose its system of accounting.
    Tax 8% of its turnover: The presumptive scheme is an option, and not for companies.

expected-loss:
  unit: scope
  section: policies
  source: income-tax 32(h) and 36(9)
  stem: 'Out of prudence, a company provides for an expected loss that no ICDS recognises. For tax, the provision is:'
  answer: Disallowed in full
  explanation: A marked to market or other expected loss is deductible just so far as an ICDS provides for it.
  wrong:
    Allowed in full: Prudence is not a ground for a deduction.
    Allowed if audited: An auditor's approval does not change the tax rule.
    Spread over five years: There is no such spreading.

change-of-policy:
  unit: scope
  section: policies
  basis: ICDS I
  stem: 'Under ICDS I, an accounting policy may be changed if there is:'
  answer: Reasonable cause
  explanation: ICDS I forbids a change without reasonable cause, and requires a material change to be disclosed.
  wrong:
    A saving of tax from it: A wish to pay less tax is not by itself a ground.
    A gap of five years: No period entitles a person to change.
    A change of auditor: A new auditor is no reason in itself.

provision-test:
  unit: scope
  section: provisions
  basis: ICDS X
  stem: 'Under ICDS X, a provision is recognised when an outflow to settle a present obligation is:'
  answer: Reasonably certain
  explanation: ICDS X sets a stricter test than the accounting standards do.
  wrong:
    Probable: That is the test in AS 29 and Ind AS 37.
    Possible: A possible outflow is a contingent liability.
    Virtually certain: That is the accounting test for recognising a contingent asset.

early-stage-limit:
  unit: revenue
  section: construction
  basis: ICDS III
  stem: Under ICDS III, a contract's early stage, in which revenue may be limited to costs, cannot run beyond what stage of completion?
  answer: 25%
  explanation: While the outcome cannot be reliably estimated, revenue equals cost, but not beyond a quarter of the work.
  wrong:
    10%: The early stage may last longer than this.
    50%: Profit must be recognised well before halfway.
    75%: By then the contract is nearly complete.

foreseen-contract-loss:
  unit: revenue
  section: construction
  basis: ICDS III
  stem: A construction contract is 40% complete at the end of its first year, and a total loss of ₹50 lakh is foreseen. What loss is recognised for tax that year?
  answer: ₹20 lakh
  explanation: Under ICDS III a loss, like a profit, is recognised in proportion to the work done.
  wrong:
    ₹50 lakh: AS 7 provides for the whole loss at once, but ICDS III does not.
    ₹30 lakh: That part belongs to the work still to be done.
    Nil: The loss does not wait for completion.

short-service-contract:
  unit: revenue
  section: services
  source: income-tax 57(2)
  stem: A company on the mercantile system has a single 60-day service job that is half done on 31 March. Which method does the Act lay down for its profit?
  answer: Project completion
  explanation: A service contract of not more than 90 days is taxed on completion.
  wrong:
    Percentage of completion: That is for longer service contracts.
    Straight line: That is for an indeterminate number of acts over a set period.
    Cash received: The timing of payment does not decide it.

escalation-claim:
  unit: revenue
  section: services
  source: income-tax 278(2)
  stem: 'A contractor lodges a claim for price escalation, which the customer disputes. The claim becomes taxable in the year in which:'
  answer: Its realisation becomes reasonably certain
  explanation: Escalation claims and export incentives are income of the year in which reasonable certainty is reached.
  wrong:
    It is lodged with the customer: A disputed claim is not yet income.
    The extra costs were incurred: The timing of the costs does not decide it.
    The contract is finally closed: Taxation does not wait for closure.

grant-for-machine:
  unit: revenue
  section: grants
  source: income-tax 39(1)
  stem: A company buys a machine for ₹80 lakh and gets a State grant of ₹20 lakh towards it. How is the grant on this machine treated for tax?
  answer: Deducted from its cost
  explanation: Depreciation is then allowed on ₹60 lakh.
  wrong:
    Taxed in full in the year of receipt: A grant for a depreciable asset reduces its cost instead.
    Spread as deferred income: Accounting standards permit that, but tax law does not here.
    Kept in a tax-free capital reserve: It cannot be ignored in computing depreciation.

inventory-formula:
  unit: assets
  section: inventories
  basis: ICDS II
  stem: Which way of finding the cost of inventory does ICDS II not permit?
  answer: Last in, first out
  explanation: Interchangeable items are costed by first in, first out or by weighted average.
  wrong:
    First in, first out: This is one of the two permitted formulas.
    Weighted average: This formula is permitted.
    Specific identification: This is required for items that are not interchangeable.

inventory-on-dissolution:
  unit: assets
  section: inventories
  basis: ICDS II
  stem: A firm is dissolved, and one partner carries on its business. Its stock cost ₹12 lakh, would cost ₹13 lakh to replace, and would sell for ₹16 lakh less expenses of ₹1 lakh. What value does ICDS II give it?
  answer: ₹15 lakh
  explanation: On dissolution, inventory is taken at net realisable value, whether or not the business continues.
  wrong:
    ₹12 lakh: The usual lower-of-cost rule does not apply on dissolution.
    ₹13 lakh: Replacement cost is not a basis under ICDS II.
    ₹16 lakh: The selling expenses must come off.

test-run-costs:
  unit: assets
  section: fixed-assets
  basis: ICDS V
  stem: A company incurs these costs on a new plant. Which does ICDS V add to the plant's cost?
  answer: Test runs while commissioning it
  explanation: Start-up and commissioning costs, including test runs and experimental production, are capitalised.
  wrong:
    Routine servicing in its first year: Upkeep is a revenue expense.
    Power used in commercial production: Costs after commercial production begins are revenue.
    GST on it that is taken as credit: A recoverable tax is not part of cost.

closing-rate-items:
  unit: assets
  section: exchange
  basis: ICDS VI
  stem: An exporter's dollar debtor was booked at ₹84 and is unpaid at the year end, when the rate is ₹87. The year's average was ₹85, and it is later collected at ₹86. Which rate applies at the year end under ICDS VI?
  answer: ₹87
  explanation: Monetary items are converted at the closing rate, and the difference is income of that year.
  wrong:
    ₹84: The transaction rate stays for non-monetary items.
    ₹85: A year's average is not used for closing balances.
    ₹86: The rate on collection affects the next year.

qualifying-inventory:
  unit: assets
  section: borrowing
  basis: ICDS IX
  stem: Which of these is not a qualifying asset for capitalising borrowing costs under ICDS IX?
  answer: Stock that takes eight months to make saleable
  explanation: Inventory qualifies if it needs twelve months or more to become saleable.
  wrong:
    Stock that takes two years to make saleable: It passes the test of twelve months.
    A factory built with a specific loan: Buildings are qualifying assets.
    A patent bought with a specific loan: Intangible assets such as patents qualify.

fundamental-qualities:
  unit: framework
  section: qualities
  basis: Conceptual Framework for Financial Reporting under Ind AS
  stem: What are the two fundamental qualitative characteristics of useful financial information?
  answer: Relevance and faithful representation
  explanation: Information is useful only if it can affect decisions and faithfully shows what it claims to show.
  wrong:
    Comparability and understandability: These are enhancing characteristics.
    Timeliness and verifiability: These enhance information that is already useful.
    Going concern and accrual: These are bases of preparation, not qualities of information.

faithful-representation:
  unit: framework
  section: qualities
  basis: Conceptual Framework for Financial Reporting under Ind AS
  stem: A perfectly faithful representation has which quality?
  answer: All of these
  explanation: A faithful representation is complete, neutral and free from error.
  wrong:
    It is complete: This is one of three qualities needed.
    It is neutral: This is needed, but so are the rest.
    It is free from error: This is needed, along with completeness and neutrality.

primary-users:
  unit: framework
  section: qualities
  basis: Conceptual Framework for Financial Reporting under Ind AS
  stem: Who are the primary users of general purpose financial reports?
  answer: Investors, lenders and other creditors
  explanation: They provide resources to the entity, and most cannot demand information from it directly.
  wrong:
    Directors and senior managers: They can get what they need from inside the entity.
    Tax authorities and regulators: They may find the reports useful, but can demand their own returns.
    Employees, customers and the general public: The reports are not primarily directed at them.

asset-definition:
  unit: framework
  section: elements
  basis: Conceptual Framework for Financial Reporting under Ind AS
  stem: Under the Conceptual Framework, what is essential for an economic resource to be an entity's asset?
  answer: Control
  explanation: An asset is a present economic resource controlled by the entity as a result of past events.
  wrong:
    Legal ownership: A lessee has an asset without owning the property.
    Physical form: Patents and receivables are assets with no physical form.
    A purchase price: A resource received as a gift can be an asset.

fair-value-basis:
  unit: framework
  section: elements
  basis: Conceptual Framework for Financial Reporting under Ind AS
  stem: Which measurement basis is the price that an orderly sale of an asset between market participants would bring?
  answer: Fair value
  explanation: Fair value is a market-based exit price at the measurement date.
  wrong:
    Current cost: This is what an equivalent asset would cost to acquire today.
    Value in use: This is the present value of the entity's own cash flows from the asset.
    Historical cost: This is what was paid when the asset was acquired.

ind-as-net-worth:
  unit: framework
  section: applicability
  basis: Companies (Indian Accounting Standards) Rules, 2015, rule 4
  stem: Since April 2017, what is the least net worth at which a stand-alone unlisted manufacturing company must adopt Ind AS?
  answer: ₹250 crore
  explanation: Since April 2017, unlisted companies with a net worth of ₹250 crore or more have had to apply Ind AS.
  wrong:
    ₹500 crore: This was the mark for the opening phase, from April 2016.
    ₹100 crore: A company of this size may stay on the older standards.
    ₹50 crore: This is a fifth of the prescribed figure.

no-extraordinary-items:
  unit: presentation
  section: profit-and-oci
  basis: Ind AS 1
  stem: What does Ind AS 1 forbid an entity to present?
  answer: Extraordinary items
  explanation: No income or expense may be labelled extraordinary, either in the statement of profit and loss or in the notes.
  wrong:
    Exceptional items: Material items may be shown separately, and Schedule III has a line for them.
    Comparative figures: These are required for the preceding period.
    Additional subtotals: These are presented when they help users.

expenses-by-nature:
  unit: presentation
  section: profit-and-oci
  basis: Ind AS 1
  stem: How does Ind AS 1 require expenses to be classified in profit or loss?
  answer: By nature
  explanation: Expenses are grouped as materials, employee benefits, depreciation and so on.
  wrong:
    By function: Grouping into cost of sales, distribution and administration is not allowed.
    By nature or by function, at choice: This choice is given by IAS 1, but not by Ind AS 1.
    By behaviour: The split into fixed and variable belongs to cost accounting.

total-comprehensive-income:
  unit: presentation
  section: profit-and-oci
  basis: Ind AS 1
  stem: Total comprehensive income is profit or loss plus what?
  answer: Other comprehensive income
  explanation: It covers every change in equity in the period, apart from transactions with owners as owners.
  wrong:
    Other income: This is already included in profit or loss.
    Opening retained earnings: These are the profits of earlier periods.
    Proceeds of shares issued: A contribution by owners is not income.

third-balance-sheet:
  unit: presentation
  section: complete-set
  basis: Ind AS 1
  stem: Which event, if material, requires a third balance sheet as at the start of the preceding period?
  answer: A retrospective change of accounting policy
  explanation: Retrospective application, restatement or reclassification alters the opening position, so that position is presented.
  wrong:
    A revised estimate of useful life: A change of estimate affects the present and future alone.
    A bonus issue during the year: This is recorded when it is made.
    A change of statutory auditor: This alters no figure in the statements.

going-concern-horizon:
  unit: presentation
  section: general-features
  basis: Ind AS 1
  stem: In assessing going concern, management looks at least how far beyond the reporting period?
  answer: Twelve months
  explanation: Management considers all available information for at least twelve months from the end of the reporting period.
  wrong:
    Six months: This is half the least period required.
    Three years: It may look this far, but need not.
    Twenty-four months: The standard's minimum is half of this.

offsetting:
  unit: presentation
  section: general-features
  basis: Ind AS 1
  stem: When may an entity offset an asset against a liability?
  answer: When an Ind AS requires or permits it
  explanation: Assets and liabilities are reported separately, since netting hides information, unless a standard provides otherwise.
  wrong:
    When the two amounts are nearly equal: Their size gives no right to offset.
    When the two fall due within the same year: Timing decides whether they are current, not whether they are netted.
    When the audit committee approves of it: No officer or committee can override the standard.

inventory-measure:
  unit: inventories
  section: inventory-value
  basis: Ind AS 2
  stem: Under Ind AS 2, inventories are measured at the lower of cost and what?
  answer: Net realisable value
  explanation: Inventories must not be carried at more than their sale or use is expected to bring.
  wrong:
    Fair value: This is a market price, while the standard uses the entity's own net proceeds.
    Replacement cost: This is at most a guide to the value of raw materials.
    Value in use: This belongs to impairment testing under Ind AS 36.

lifo-barred:
  unit: inventories
  section: inventory-cost
  basis: Ind AS 2
  stem: Which cost formula does Ind AS 2 not permit?
  answer: Last in, first out
  explanation: LIFO leaves inventory at out-of-date costs, and is not allowed.
  wrong:
    First in, first out: FIFO is allowed for interchangeable items.
    Weighted average: This is allowed for interchangeable items.
    Specific identification: This is required for items that are not interchangeable.

excluded-from-cost:
  unit: inventories
  section: inventory-cost
  basis: Ind AS 2
  stem: Which cost is excluded from the cost of inventories?
  answer: Abnormal waste of materials
  explanation: Abnormal waste does nothing to bring goods to their location and condition, so it is an expense of the period.
  wrong:
    Non-refundable import duty: This is part of the cost of purchase.
    Carriage inwards: This brings the goods to their present location.
    Depreciation of factory plant: This is a production overhead, and so a cost of conversion.

materials-not-written-down:
  unit: inventories
  section: inventory-value
  basis: Ind AS 2
  stem: Raw material cost ₹80 a kg and can now be replaced at ₹70. The goods made from it will sell above their cost. At what is it carried?
  answer: ₹80 a kg
  explanation: Materials are not written down when the finished goods are expected to sell at or above cost.
  wrong:
    ₹70 a kg: Replacement cost is used when the finished goods will sell below cost.
    ₹75 a kg: The standard does not average cost and replacement price.
    ₹10 a kg: This is the fall in price, which is not recognised here.

events-window:
  unit: events
  section: event-kinds
  basis: Ind AS 10
  stem: Under Ind AS 10, a company's events after the reporting period run up to which date?
  answer: The Board's approval of the statements
  explanation: The period ends when the statements are approved for issue, which in a company is done by the Board.
  wrong:
    The members' adoption of the statements: The annual general meeting comes after the statements have been issued.
    The filing of the statements with the Registrar: Filing comes well after their approval.
    The end of the next quarter: The period has no fixed length.

adjusting-event:
  unit: events
  section: event-kinds
  basis: Ind AS 10
  stem: Which event, soon after the year end, is an adjusting event?
  answer: Insolvency of a long-overdue debtor
  explanation: The insolvency confirms that the debt was already impaired at the year end.
  wrong:
    Destruction of a warehouse by fire: The warehouse was intact at the year end.
    A fall in the market value of investments: This reflects conditions that arose later.
    All of these: The fire and the fall in prices reflect nothing that existed at the year end.

non-adjusting-treatment:
  unit: events
  section: event-kinds
  basis: Ind AS 10
  stem: A flood in April destroys one of a company's many plants, before its March accounts are approved. The loss is material. What is done in those accounts?
  answer: The event and its estimated effect are disclosed
  explanation: The flood is a non-adjusting event, since it reflects no condition at the year end. A material one is disclosed.
  wrong:
    The plant is written off against the year's profit: The plant was undamaged on the reporting date.
    A provision is made for rebuilding: There was no obligation at the year end.
    Nothing is recorded or disclosed: A material non-adjusting event must be disclosed.

dividend-after-period:
  unit: events
  section: dividends-going-concern
  basis: Ind AS 10
  stem: Why is an equity dividend declared after the reporting period not a liability at the year end?
  answer: No obligation existed at that date
  explanation: A liability needs a present obligation, and that arises only when the dividend is declared.
  wrong:
    Its amount cannot be measured reliably: The amount is known before the statements are approved.
    Its payment is not probable: Payment is all but certain once it is declared.
    It is not payable within a year: It is paid promptly, and timing does not decide recognition.

going-concern-lost:
  unit: events
  section: dividends-going-concern
  basis: Ind AS 10
  stem: After the year end, but before the accounts are approved, management decides to liquidate the company. What follows for those accounts?
  answer: The going concern basis is dropped
  explanation: The effect is so pervasive that the whole basis of accounting changes, even though the decision came later.
  wrong:
    A note is added, with no other change: Disclosure is not enough when the entity will not continue.
    A provision is made for future losses: A provision cannot stand in for a change of basis.
    The decision is left to next year's accounts: The standard applies it to the accounts not yet approved.

short-term-benefit:
  unit: benefits
  section: benefit-kinds
  basis: Ind AS 19
  stem: Which of these is a short-term employee benefit?
  answer: A bonus payable three months after the year end
  explanation: Short-term benefits are expected to be settled wholly within twelve months after the period of service.
  wrong:
    Gratuity payable on retirement: This is a post-employment benefit.
    An award payable after twenty years of service: This falls under other long-term benefits.
    Compensation under a voluntary retirement scheme: This is a termination benefit.

defined-contribution:
  unit: benefits
  section: benefit-plans
  basis: Ind AS 19
  stem: Under a defined contribution plan, who bears the actuarial and investment risk?
  answer: The employee
  explanation: The employer owes nothing beyond its fixed contributions, so any shortfall in benefits falls on the employee.
  wrong:
    The employer: The employer bears these risks under a defined benefit plan.
    The plan's actuary: An actuary measures risk and does not bear it.
    Both employer and employee: The employer has no duty to make up any part of a shortfall.

actuarial-method:
  unit: benefits
  section: benefit-plans
  basis: Ind AS 19
  stem: Which method does Ind AS 19 require for measuring a defined benefit obligation?
  answer: Projected unit credit method
  explanation: Each period of service earns one more unit of benefit, which is projected and then discounted.
  wrong:
    Pay-as-you-go method: This records benefits when paid, and ignores the accrued obligation.
    Effective interest method: This measures financial instruments at amortised cost.
    Intrinsic value method: This is a way of valuing stock options.

remeasurements:
  unit: benefits
  section: benefit-plans
  basis: Ind AS 19
  stem: Under Ind AS 19, where are actuarial gains and losses on a gratuity plan recognised?
  answer: In other comprehensive income
  explanation: Remeasurements of a defined benefit plan go to other comprehensive income, and are not later moved to profit or loss.
  wrong:
    In profit or loss at once: This is the treatment under AS 15.
    In profit or loss, over the remaining service: The standard allows no deferral.
    In the notes, with no entry in the books: They change the liability, and so must be recognised.

benefit-discount-rate:
  unit: benefits
  section: benefit-plans
  basis: Ind AS 19
  stem: An Indian company discounts its rupee gratuity obligation by reference to which rate?
  answer: The market yield on government bonds
  explanation: Ind AS 19 uses the yield at the end of the reporting period on government bonds of a matching term.
  wrong:
    Its weighted average cost of capital: The rate does not reflect the entity's own risk.
    The expected return on the plan's assets: The obligation is measured apart from how it is funded.
    The Reserve Bank's repo rate: This is a short-term policy rate.

eps-denominator:
  unit: eps
  section: basic-eps
  basis: Ind AS 33
  stem: Which number of equity shares is used for basic earnings per share?
  answer: The weighted average for the period
  explanation: Shares are weighted by the time for which they were outstanding, to match the capital that earned the profit.
  wrong:
    The number at the end of the period: This overstates the capital if shares were issued late in the year.
    The number at the start of the period: This ignores issues and buy-backs in the year.
    The simple average of opening and closing: This ignores the dates on which the number changed.

eps-bonus-issue:
  unit: eps
  section: basic-eps
  basis: Ind AS 33
  stem: From when are bonus shares counted in earnings per share?
  answer: The start of the earliest period presented
  explanation: A bonus issue brings in no resources, so it is treated as if it had always been there, and comparatives are restated.
  wrong:
    The date on which they are allotted: That suits shares issued for cash.
    The date on which the members approve them: The date of approval does not affect the weighting.
    The start of the next financial year: They count in the current year, and in earlier ones shown.

eps-cumulative-preference:
  unit: eps
  section: basic-eps
  basis: Ind AS 33
  stem: No dividend is declared this year on cumulative preference shares classed as equity. What is deducted from profit for basic EPS?
  answer: This year's dividend
  explanation: The dividend for the period on cumulative shares is deducted whether or not it is declared.
  wrong:
    Nothing: That would be right for non-cumulative shares.
    This year's dividend and all arrears: Arrears were deducted in the years to which they relate.
    The arrears of earlier years: These belong to earlier years' earnings.

anti-dilutive:
  unit: eps
  section: diluted-eps
  basis: Ind AS 33
  stem: Converting a company's debentures would raise its earnings per share. How are they treated in diluted EPS?
  answer: They are ignored
  explanation: Potential shares that would raise EPS are anti-dilutive, and are left out of the calculation.
  wrong:
    They are included in full: Potential shares are included just when they would lower EPS.
    Their interest alone is added back: Earnings and shares are adjusted together or not at all.
    Their shares alone are added: The shares cannot be counted without the interest saved.

provision-meaning:
  unit: provisions
  section: provisions
  basis: Ind AS 37
  stem: What does Ind AS 37 call a liability of uncertain timing or amount?
  answer: A provision
  explanation: A provision is a present obligation that is recognised although its timing or amount must be estimated.
  wrong:
    A reserve: A reserve is part of equity, not a liability.
    A commitment: This is an undertaking for the future, with no present liability.
    A trade payable: This has been invoiced or agreed, so there is little uncertainty.

possible-obligation:
  unit: provisions
  section: contingencies
  basis: Ind AS 37
  stem: Lawyers advise that a company may, but probably will not, lose a suit for damages. The chance is not remote. What does it do?
  answer: Discloses a contingent liability
  explanation: An outflow that is possible but not probable is disclosed, and is not recognised.
  wrong:
    Recognises a provision in full: A provision needs an outflow that is more likely than not.
    Provides for half of the claim: No part is recognised until an outflow is probable.
    Makes no mention of the suit: Silence is allowed when the chance is remote.

contingent-asset:
  unit: provisions
  section: contingencies
  basis: Ind AS 37
  stem: A disputed claim for compensation is recognised as an asset once the inflow becomes what?
  answer: Virtually certain
  explanation: A contingent asset is disclosed when an inflow is probable, and recognised only when it is virtually certain.
  wrong:
    More likely than not: At this level the claim is disclosed, but not recognised.
    Reasonably possible: At this level it is not even disclosed.
    Measurable: A reliable figure does not make the inflow certain.

onerous-contract:
  unit: provisions
  section: provisions
  basis: Ind AS 37
  stem: For which of these is a provision recognised?
  answer: An onerous contract
  explanation: The contract is a present obligation whose unavoidable costs exceed its benefits.
  wrong:
    Next year's operating losses: These arise from no past event, and can be avoided.
    Planned staff retraining: An intention to spend is not an obligation.
    All of these: Future losses and plans create no present obligation.

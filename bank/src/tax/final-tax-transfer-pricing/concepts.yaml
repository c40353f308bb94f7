associated-by-votes:
  unit: scope
  section: associated
  source: income-tax 162(1)(a)
  stem: A foreign company held 30% of an Indian company's votes until June, and 10% for the rest of the tax year. They have no other link. Are they associated enterprises in that year?
  answer: Yes, as it held 26% or more at some time in the year
  explanation: Holding at least 26% of the voting power at any time during the year is enough.
  wrong:
    Yes, as it held 10% or more throughout the year: 10% is the test for guarantees, and for an interest in a firm.
    No, as it held under 26% at the end of the year: The test is not confined to the year end.
    No, as it never held more than half of the votes: A majority is not needed.

associated-by-loan:
  unit: scope
  section: associated
  source: income-tax 162(1)(b)
  stem: An Indian company has total assets of ₹200 crore at book value, and total borrowings of ₹150 crore. What is the smallest loan that by itself makes the lender an associated enterprise?
  answer: ₹102 crore
  explanation: The loan must be at least 51% of the book value of the borrower's total assets.
  wrong:
    ₹76.5 crore: The 51% is taken on total assets, not on borrowings.
    ₹52 crore: 26% is the test for voting power.
    ₹15 crore: 10% of borrowings is the test for a guarantee.

associated-other-links:
  unit: scope
  section: associated
  source: income-tax 162(1)
  stem: Which of these links, by itself, makes a foreign company an associated enterprise of Narmada Ltd?
  answer: It guarantees 12% of Narmada's total borrowings
  explanation: A guarantee of at least 10% of the total borrowings is enough.
  wrong:
    It supplies 80% of Narmada's raw materials: It must supply 90% or more, and influence the prices.
    It appoints two of ten directors, both non-executive: It must appoint over half of the board, or an executive director.
    It holds 22% of Narmada's voting power: The test is 26%.

deemed-international:
  unit: scope
  section: international
  source: income-tax 163(2)
  stem: 'An Indian company buys from an unrelated Indian supplier, on terms that its own foreign parent fixed with that supplier. For transfer pricing, the purchase is:'
  answer: A deemed international transaction
  explanation: A deal with an outsider is caught if its terms are in substance settled between the outsider and a non-resident associate.
  wrong:
    A specified domestic transaction: That concerns dealings linked to tax holidays or concessional rates.
    Outside the rules, as both are resident: The supplier's residence does not matter here.
    Outside the rules, as they are unrelated: The parent's part in fixing the terms brings it in.

international-transaction-kinds:
  unit: scope
  section: international
  source: income-tax 163(1)
  stem: Which dealing between an Indian company and its foreign subsidiary is an international transaction?
  answer: All of these
  explanation: The term covers property, services, financing and guarantees, restructuring and the sharing of costs.
  wrong:
    Guaranteeing its bank loan: A guarantee is covered, and so are the others.
    Licensing a brand to it: The use of intangibles is one of several kinds.
    Sharing research costs with it: Cost sharing is covered along with the others.

domestic-threshold:
  unit: scope
  section: domestic
  source: income-tax 164
  stem: 'For tax year 2026-27, the listed domestic dealings become specified domestic transactions once their total exceeds:'
  answer: ₹20 crore
  explanation: The limit applies to the total of all such transactions of the assessee in the year.
  wrong:
    ₹5 crore: That was the limit when these rules began.
    ₹1 crore: That is the threshold for a secondary adjustment.
    ₹50 crore: The rules apply well below this.

domestic-transaction-case:
  unit: scope
  section: domestic
  source: income-tax 164
  stem: Each of these dealings of an Indian company is worth ₹30 crore. Which is a specified domestic transaction?
  answer: Goods moved from its tax-holiday unit to its taxable unit
  explanation: The domestic rules guard against shifting profit into a unit or entity that enjoys a deduction or a special low rate.
  wrong:
    Rent paid to a resident director, with no tax holiday involved: Such payments are tested just for being excessive.
    Goods sold to its wholly owned subsidiary in Dubai: That is an international transaction.
    Goods sold to an unconnected Indian wholesaler: A deal with an independent party is not covered.

no-downward-adjustment:
  unit: scope
  section: principle
  source: income-tax 161(4)
  stem: An Indian company sells goods to its foreign parent for ₹12 crore. Their arm's length price is ₹10 crore. How is its taxable income adjusted?
  answer: It is not adjusted
  explanation: The arm's length price is not applied where it would reduce income or increase a loss.
  wrong:
    It falls by ₹2 crore: The rules do not work in the assessee's favour.
    It rises by ₹2 crore: The company has already charged more than the arm's length price.
    It falls by ₹36 lakh: The tolerance of 3% is not a deduction.

notified-area:
  unit: scope
  section: international
  source: income-tax 176(2)
  stem: An Indian company buys from an unrelated seller located in a notified jurisdictional area. How do the transfer pricing rules apply?
  answer: In full, and without the tolerance band
  explanation: The parties are deemed to be associated, and the deal to be an international transaction, with no allowance for variation.
  wrong:
    In full, with the usual tolerance band: The tolerance is expressly denied.
    Once purchases pass ₹20 crore: That threshold is for domestic transactions.
    Not at all, as the seller is unrelated: The Act deems the parties to be associated.

most-appropriate-method:
  unit: price
  section: principle
  source: income-tax 165(1) and (2)
  stem: 'Where several methods could give an arm''s length price, Indian law requires the use of:'
  answer: The most appropriate method
  explanation: It is chosen by the nature of the transaction and the functions performed. No method ranks above another.
  wrong:
    The average of all the methods: One method is chosen, and methods are not averaged.
    The method that yields most tax: The result does not decide the choice.
    The method listed earliest: The list is not an order of priority.

profit-split-case:
  unit: price
  section: profit-methods
  basis: Income-tax Rules on transfer pricing methods
  stem: An Indian company and its foreign associate each bring unique patents to one closely integrated product. Neither's part can be priced separately. Which method suits best?
  answer: Profit split
  explanation: It divides the combined profit by each party's contribution, and suits unique intangibles and interrelated dealings.
  wrong:
    Resale price: That suits a distributor that adds little value.
    Cost plus: That suits a routine manufacturer or service provider.
    Comparable uncontrolled price: Unique patents have no comparable price.

tolerance-band:
  unit: price
  section: tolerance
  source: income-tax 165(3)(a)
  stem: A company pays its foreign parent ₹100 lakh for goods. The single arm's length price is ₹96 lakh, and the notified tolerance is 3%. What is added to its income?
  answer: ₹4 lakh
  explanation: The gap exceeds 3% of the actual price, so the whole of it is added.
  wrong:
    ₹1 lakh: The tolerance is not a deduction. Once it is crossed, the whole gap counts.
    ₹3 lakh: That is the tolerance itself.
    Nothing: That would be so if the gap were within ₹3 lakh.

range-median:
  unit: price
  section: tolerance
  basis: Income-tax Rules on the arm's length range
  stem: Under the net margin method, nine comparables give an arm's length range. The company's own margin falls below it. To which point is it adjusted?
  answer: The median
  explanation: With six or more comparables, a result outside the 35th to 65th percentiles is moved to the median.
  wrong:
    The 35th percentile: That is the edge of the range, not the point of adjustment.
    The arithmetic mean: The mean is used where there are fewer than six.
    The lower quartile: India does not use the interquartile range.

no-deduction-on-addition:
  unit: compliance
  section: effects
  source: income-tax 165(7)
  stem: A unit's profits qualify for a 100% profit-linked deduction. The Assessing Officer raises them from ₹5 crore to ₹7 crore by applying the arm's length price. How much is deductible?
  answer: ₹5 crore
  explanation: No such deduction is allowed on the income added by a transfer pricing adjustment.
  wrong:
    ₹7 crore: The addition of ₹2 crore earns no deduction.
    ₹2 crore: That is the part which is taxed.
    Nothing: The deduction on the declared profit is not lost.

payee-not-recomputed:
  unit: compliance
  section: effects
  source: income-tax 165(8)
  stem: An Indian company paid its foreign parent a royalty of ₹10 crore, after deducting tax. The Assessing Officer fixes the arm's length royalty at ₹6 crore. Under the Act, on how much is the parent taxed?
  answer: ₹10 crore
  explanation: The recipient's income is not recomputed because the payer's deduction has been cut.
  wrong:
    ₹6 crore: The Act gives the recipient no matching reduction.
    ₹4 crore: That is the sum disallowed to the payer.
    ₹14 crore: The disallowance is not added to the parent's income.

officer-order-binding:
  unit: compliance
  section: officer
  source: income-tax 166(11)
  stem: A Transfer Pricing Officer determines an arm's length price, which the Assessing Officer thinks too lenient. What must the Assessing Officer do?
  answer: Compute the income in conformity with it
  explanation: The Transfer Pricing Officer's determination binds the Assessing Officer.
  wrong:
    Substitute his own price, with reasons: He has no power to depart from it.
    Refer the price to a Valuation Officer: No second reference is provided.
    Appeal against it to the Appellate Tribunal: He has no appeal against that order.

accountant-report-date:
  unit: compliance
  section: documents
  source: income-tax 172 and 173(d)
  stem: A company's sole international transaction in tax year 2026-27 is worth ₹40 lakh. When is the accountant's report on it due?
  answer: By 31 October 2027
  explanation: A report is needed whatever the value, one month before the return is due on 30 November.
  wrong:
    By 30 November 2027: That is the date for the return.
    By 30 September 2027: That is the date for an ordinary tax audit report.
    No report is needed: International transactions have no threshold for the report.

documentation-penalty:
  unit: compliance
  section: documents
  source: income-tax 442(1)
  stem: Without reasonable cause, a company keeps no transfer pricing documents for an international transaction of ₹15 crore in tax year 2026-27. What penalty may that failure bring?
  answer: ₹30 lakh
  explanation: The penalty is 2% of the value of each such transaction.
  wrong:
    ₹5 lakh: That is for failing to furnish the group's master file.
    ₹1 lakh: That is the higher fee for a late accountant's report.
    ₹45 lakh: 3% is the ceiling on the tolerance band.

country-report:
  unit: compliance
  section: documents
  source: income-tax 511(2)
  stem: An Indian parent heads an international group that is above the revenue threshold. Its accounting year ends on 31 March 2027. When is its country-by-country report due?
  answer: 31 March 2028
  explanation: The report is due within twelve months from the end of the reporting accounting year.
  wrong:
    30 November 2027: That is the date for its return of income.
    31 October 2027: That is the date for the accountant's report.
    30 June 2027: It has twelve months, not three.

apa-parties:
  unit: agreements
  section: apa
  source: income-tax 168(1)
  stem: Who enters into an advance pricing agreement with a taxpayer?
  answer: The Board, with the Central Government's approval
  explanation: The Central Board of Direct Taxes makes the agreement, fixing the arm's length price or the way to find it.
  wrong:
    The Transfer Pricing Officer, with the Board's approval: He determines prices after the event, on a reference.
    The Board for Advance Rulings, on an application: It gives rulings, not agreements.
    The Dispute Resolution Panel, by a majority: It hears objections to draft orders.

apa-span:
  unit: agreements
  section: apa
  source: income-tax 168(4) and (9)
  stem: A company wants an advance pricing agreement to cover as many years as possible, with rollback. How many can it cover in all?
  answer: Nine
  explanation: An agreement runs for up to five consecutive years, and can be rolled back to the four before them.
  wrong:
    Five: That leaves out the rollback.
    Four: That is the rollback alone.
    Ten: The rollback is limited to four years.

apa-not-binding:
  unit: agreements
  section: apa-effect
  source: income-tax 168(5) and (6)
  stem: An advance pricing agreement is in force. Which event ends its binding effect?
  answer: A change in the law that bears on it
  explanation: It does not bind once there is a change in law or facts that has a bearing on it.
  wrong:
    The posting of a new Commissioner: It binds the office, whoever holds it.
    An officer's liking for another method: The agreed method overrides the officer's view.
    All of these: A new officer or a new opinion does not undo it.

apa-modified-return:
  unit: agreements
  section: apa-effect
  source: income-tax 169(1)
  stem: An advance pricing agreement, signed on 10 January 2028, changes the income of a year whose return is already filed. By when is the modified return due?
  answer: 30 April 2028
  explanation: It is due within three months from the end of the month in which the agreement was made.
  wrong:
    10 April 2028: The three months run from the end of January.
    31 March 2028: The end of the financial year is not the limit.
    31 July 2028: The period is three months, not six.

bilateral-apa:
  unit: agreements
  section: apa
  basis: Income-tax Rules on advance pricing agreements
  stem: An Indian subsidiary wants its future prices accepted in advance both in India and in its parent's country, so that no profit is taxed twice. What should it seek?
  answer: A bilateral pricing agreement
  explanation: It rests on an agreement between the two countries' competent authorities, so both accept the price.
  wrong:
    A unilateral pricing agreement: That does not bind the other country.
    An Indian safe harbour: The other country need not accept it.
    An accountant's certificate: That binds neither tax authority.

safe-harbour:
  unit: agreements
  section: safe-harbour
  source: income-tax 167(3)
  stem: 'In transfer pricing, a safe harbour means circumstances in which the tax authorities must:'
  answer: Accept the transfer price that is declared
  explanation: An eligible assessee who meets the Board's prescribed margin or rate is spared a dispute over its price.
  wrong:
    Exempt the transaction's profit from tax: The profit is still taxed.
    Waive the report from an accountant: The report is still required.
    Allow a variation of 3% in the price: That is the tolerance band.

guaranteed-debt:
  unit: adjustments
  section: thin-capitalisation
  source: income-tax 177(2) and (3)
  stem: Each of these Indian companies pays ₹5 crore of interest. Whose interest comes under the limit for debt from associated enterprises?
  answer: A trader's, to a bank abroad on its foreign parent's guarantee
  explanation: An outsider's loan is deemed to come from an associated enterprise that guarantees it or deposits matching funds.
  wrong:
    A bank's, to its foreign parent on a long-term loan: Banking and insurance businesses are excepted.
    A trader's, to an unrelated bank abroad with no group support: No associated enterprise stands behind this debt.
    A trader's, to its resident parent on an unsecured loan: The associated lender must be a non-resident.

excess-interest-carried:
  unit: adjustments
  section: thin-capitalisation
  source: income-tax 177(5) and (6)
  stem: 'Interest disallowed under the thin capitalisation rule can be carried forward for:'
  answer: Eight tax years
  explanation: It is deductible in those years so far as the yearly limit leaves room.
  wrong:
    Four tax years: That is the life of a speculation loss.
    Fifteen tax years: That is the life of credit for alternate minimum tax.
    Any length of time: That is true of unabsorbed depreciation.

secondary-adjustment-effect:
  unit: adjustments
  section: secondary
  source: income-tax 170(1), (2) and (4)
  stem: 'A company accepts a transfer pricing addition of ₹3 crore, but its foreign associate does not send the money to India in time. The sum is treated as:'
  answer: An advance to the associate, bearing interest
  explanation: On a primary adjustment of this size, money not repatriated is a deemed advance, and interest on it is taxed.
  wrong:
    A dividend paid to the associate: Some countries do that, but India deems it a loan.
    A contribution to the associate's capital: It is treated as debt, not equity.
    A bad debt that may be written off: No deduction arises from it.

secondary-threshold:
  unit: adjustments
  section: secondary
  source: income-tax 170(1)
  stem: In tax year 2026-27, which of these primary adjustments needs no secondary adjustment?
  answer: ₹80 lakh, made by an officer and accepted
  explanation: A secondary adjustment is not required where the primary adjustment is below ₹1 crore.
  wrong:
    ₹2 crore, made by the company in its return: A voluntary adjustment is covered.
    ₹3 crore, made under the safe harbour rules: A safe harbour adjustment is covered.
    None of these: Small primary adjustments are excused.

secondary-additional-tax:
  unit: adjustments
  section: secondary
  source: income-tax 170(5) and (8)
  stem: Excess money of ₹5 crore from a primary adjustment for tax year 2026-27 stays abroad. What one-time tax, before surcharge and cess, stops further interest from being imputed?
  answer: ₹90 lakh
  explanation: The assessee may pay additional tax of 18% of the money not repatriated. It earns no credit or deduction.
  wrong:
    ₹150 lakh: The rate is 18%, not 30%.
    ₹110 lakh: 22% is a company's concessional rate on its income.
    ₹10 lakh: 2% is the penalty for failures of documentation.

foreign-signing-authority:
  unit: returns
  section: who-files
  source: income-tax 263(1)(a)(ix) and (b)
  stem: Leela, ordinarily resident, has an income of ₹1 lakh. She can sign on a company's bank account in Dubai, but owns nothing abroad. Must she file a return?
  answer: Yes, whatever her income
  explanation: An ordinarily resident person with a foreign asset, or signing authority over a foreign account, must file regardless of income.
  wrong:
    No, as her income is below the limit: The exemption limit does not excuse such a person.
    No, as the account is not her own: Signing authority is enough.
    Yes, if she drew on the account: The duty does not depend on using the authority.

transfer-pricing-due-date:
  unit: returns
  section: who-files
  source: income-tax 263(1)(c)
  stem: An Indian company must furnish an accountant's report on its dealings with its foreign parent. When is its return for tax year 2026-27 due?
  answer: 30 November 2027
  explanation: An assessee who must furnish a transfer pricing report has until 30 November.
  wrong:
    31 October 2027: That is the date for other companies, and for the report itself.
    30 September 2027: That is when an ordinary tax audit report is due.
    31 December 2027: That is the last day for a belated return.

insolvent-company-verifier:
  unit: returns
  section: who-files
  source: income-tax 265
  stem: An application for Tapti Ltd's corporate insolvency resolution has been admitted. Who verifies its return of income?
  answer: The insolvency professional
  explanation: Once the application is admitted, the professional appointed by the Adjudicating Authority verifies the return.
  wrong:
    The managing director: He verifies in the ordinary case.
    The official liquidator: A liquidator verifies when a company is being wound up.
    The chief financial officer: Holding that post gives no right to verify here.

updated-return-barred:
  unit: returns
  section: updated-return
  source: income-tax 263(6)(c)
  stem: Each of these people finds some omitted income and has had no reassessment notice. Who may file an updated return for that year?
  answer: One who filed no return for the year
  explanation: An updated return may be filed whether or not an earlier return was, unless one of the bars applies.
  wrong:
    One whose scrutiny for it is pending: A pending or completed assessment is a bar.
    One who has already updated it once: There can be just one updated return for a year.
    All of these: A pending assessment and an earlier updated return are both bars.

scrutiny-notice-limit:
  unit: assessment
  section: scrutiny
  source: income-tax 270(9)
  stem: A company files its return for tax year 2026-27 on 20 October 2027. What is the last day for serving a notice of scrutiny?
  answer: 30 June 2028
  explanation: The notice must be served within three months from the end of the financial year in which the return was filed.
  wrong:
    31 March 2028: That is when the three months begin.
    30 September 2028: The period is three months, not six.
    31 December 2028: That is the limit for the intimation after processing.

best-judgment:
  unit: assessment
  section: scrutiny
  source: income-tax 271(1)
  stem: 'A trader files his return but ignores every notice to produce his books. After letting him show cause, the Assessing Officer makes:'
  answer: A best judgment assessment
  explanation: Failure to file, or to comply with a notice or a direction for special audit, leads to assessment on the material gathered.
  wrong:
    A summary assessment: That is the mere processing of a return.
    A protective assessment: That is used where it is doubtful whose income it is.
    An income escaping assessment: That reopens a year, on information that income has escaped.

inventory-valuation:
  unit: assessment
  section: special-audit
  source: income-tax 268(5), (6) and (11)
  stem: Doubting a company's accounts, the Assessing Officer duly directs that its inventory be valued. Who values it, and who pays?
  answer: A cost accountant, paid by the Government
  explanation: A cost accountant nominated by the Commissioner or a higher authority values it, and the Central Government bears the cost.
  wrong:
    A cost accountant, paid by the company: The company does not bear this cost.
    A registered valuer, paid by the Government: The Act gives inventory valuation to cost accountants.
    The statutory auditor, paid by the company: The department nominates the valuer and pays him.

reassessment-first-step:
  unit: assessment
  section: reassessment
  source: income-tax 281
  stem: An audit objection suggests that a firm's income escaped assessment. What must the Assessing Officer do before he issues a reassessment notice?
  answer: Serve a show-cause notice with the information
  explanation: He must give the information, consider any reply, and then decide with approval whether it is a fit case.
  wrong:
    Send a draft order to the Dispute Resolution Panel: A draft order comes at the end of an assessment, for certain assessees.
    Obtain the leave of the Appellate Tribunal: Approval comes from within the department.
    Carry out a survey of the firm's business premises: No survey is needed to reopen a case.

reassessment-longer-limit:
  unit: assessment
  section: reassessment
  source: income-tax 282(1)
  stem: 'For tax year 2026-27, the longer time limit for a reassessment notice applies where the escaped income is at least:'
  answer: ₹50 lakh
  explanation: Evidence that ₹50 lakh or more has escaped gives the Assessing Officer two more years.
  wrong:
    ₹10 lakh: That is the ceiling on variations before the Dispute Resolution Committee.
    ₹25 lakh: The ordinary time limit applies at this level.
    ₹1 crore: The longer limit begins at half of this.

drp-eligible:
  unit: assessment
  section: drp
  source: income-tax 275(1) and (17)
  stem: Who must be sent a draft order, which can be taken to the Dispute Resolution Panel, before an adverse assessment?
  answer: A foreign company, on any variation
  explanation: The route is open to non-residents and foreign companies, and to anyone whose variation arises from a Transfer Pricing Officer's order.
  wrong:
    A listed company, on any variation: An Indian company qualifies just for a transfer pricing variation.
    A resident facing a block assessment: Search cases are expressly kept out.
    A trust that is denied its exemption: It has the ordinary right of appeal.

drp-powers:
  unit: assessment
  section: drp
  source: income-tax 275(8)
  stem: What may the Dispute Resolution Panel not do with a variation proposed in a draft order?
  answer: Set it aside for further inquiry
  explanation: The Panel must decide the matter itself. It cannot send it back to the Assessing Officer.
  wrong:
    Enhance it after a hearing: The Panel has the power to enhance.
    Reduce it after making its own inquiry: It may inquire, and it may reduce.
    Confirm it by a majority of members: Where members differ, the majority decides.

survey-cash:
  unit: search
  section: survey
  source: income-tax 253(5) and (7)
  stem: During a survey at a jeweller's showroom, officers find unrecorded cash. What may they do with it?
  answer: List it in an inventory
  explanation: In a survey, officers may check and list cash and stock, but may on no account remove them.
  wrong:
    Seize it against a receipt: Seizure needs a search.
    Impound it for fifteen days: Books and documents can be impounded, but cash cannot.
    Take it towards advance tax: No asset may be taken away in a survey.

survey-hours:
  unit: search
  section: survey
  source: income-tax 253(3)
  stem: A restaurant is open from 7 pm until midnight. May a duly approved survey team enter it at 10 pm to inspect its sales records?
  answer: Yes, as it is then open for business
  explanation: A place of business may be entered during the hours in which it is open for business.
  wrong:
    No, as entry after sunset is barred: The sunset rule is for other places, and for checks on tax deducted at source.
    No, unless it had a day's notice: A survey needs no advance notice.
    Yes, if a magistrate permits it: Approval is given within the department.

search-stock:
  unit: search
  section: search
  source: income-tax 247(1)
  stem: A search at a cloth merchant's premises finds these undisclosed items. Which cannot be seized?
  answer: Cloth held for sale
  explanation: Stock-in-trade cannot be seized. The officer makes a note or an inventory of it.
  wrong:
    Gold bars in a safe: Undisclosed bullion can be seized, as it is not his stock.
    Cash in a drawer: Undisclosed money can be seized.
    A second set of books: Books and documents can be seized.

block-period:
  unit: search
  section: block
  source: income-tax 301(a)
  stem: After a search, the block period takes in the year of search, up to its conclusion, and how many earlier tax years?
  answer: Six
  explanation: The block is the six preceding tax years, and the period up to the execution of the last authorisation.
  wrong:
    Four: Four years is the limit for rectifying a mistake.
    Eight: Eight years is the period for carrying forward business losses.
    Ten: Ten years could be reached under an earlier scheme.

block-rate:
  unit: search
  section: block
  source: income-tax 192
  stem: A search in November 2026 leads to a block assessment of ₹80 lakh of undisclosed income. What is the tax, before any surcharge and cess?
  answer: ₹48 lakh
  explanation: The undisclosed income of the block period is taxed at a flat 60%.
  wrong:
    ₹24 lakh: 30% is the top slab rate, which does not apply to a block.
    ₹40 lakh: The block rate is higher than a half.
    ₹72 lakh: 90% is the penalty on undisclosed foreign assets.

demand-unpaid:
  unit: recovery
  section: demand
  source: income-tax 411(1) and (3)
  stem: A company ignores an ordinary notice of demand for assessed tax. When does interest for non-payment start, and at what monthly rate?
  answer: After 30 days, at 1%
  explanation: A demand is payable within 30 days of service. Simple interest then runs at 1% for each month or part.
  wrong:
    After 30 days, at 1.5%: 1.5% is for tax that was deducted and not deposited.
    After 60 days, at 1%: The time to pay is half as long.
    After 60 days, at 0.5%: 0.5% is the rate on refunds, and the time to pay is 30 days.

small-refund-no-interest:
  unit: recovery
  section: refunds
  source: income-tax 437(2)
  stem: A firm paid advance tax of ₹10,60,000 and filed on time. Its tax is determined at ₹10,00,000. What interest does the refund carry?
  answer: No interest at all
  explanation: The refund of ₹60,000 is less than 10% of the tax determined, so it earns nothing.
  wrong:
    0.5% a month from 1 April: That would apply to a refund of ₹1,00,000 or more.
    0.5% a month from filing: That applies to a large enough refund on a late return.
    1% a month from 1 April: 1% is what taxpayers pay on their own defaults.

transfer-during-proceedings:
  unit: recovery
  section: demand
  source: income-tax 499
  stem: 'While his assessment is pending, Mohan gifts valuable land to his son, without permission. A large demand follows. As against that demand, the gift is:'
  answer: Void
  explanation: A transfer during proceedings is void against the resulting claim, unless permitted or made for adequate consideration without notice.
  wrong:
    Valid, as it came before the demand: The rule applies from the time that proceedings are pending.
    Valid, as it was made to a relative: There is no exception for relatives.
    Valid, if the deed was registered: Registration does not defeat the tax claim.

late-audit-fee:
  unit: recovery
  section: fees
  source: income-tax 428(c)
  stem: A company furnishes its tax audit report for tax year 2026-27 three weeks late. What does the delay cost it?
  answer: A fee of ₹75,000
  explanation: 'From that year the delay attracts a fixed fee: ₹75,000 for up to a month, and ₹1,50,000 after that.'
  wrong:
    A fee of ₹1,50,000: That applies once the delay passes a month.
    A fee of ₹5,000: That is the fee for a late return.
    0.5% of turnover: That was the measure of the penalty under the 1961 Act.

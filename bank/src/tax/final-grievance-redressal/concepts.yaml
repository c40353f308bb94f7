first-appeal-time:
  unit: appeals
  section: first-appeal
  source: income-tax 358(3)
  stem: An assessment order is dated 2 June, and the notice of demand is served on 10 June. What is the last day for a timely appeal to the Commissioner (Appeals)?
  answer: 10 July
  explanation: An appeal against an assessment must be presented within 30 days of service of the notice of demand.
  wrong:
    2 July: Time runs from service of the demand, not from the order's date.
    9 August: That allows 60 days, which is twice the period.
    31 August: Two months from the month's end is the limit for the Tribunal.

appeal-precondition:
  unit: appeals
  section: first-appeal
  source: income-tax 358(6)
  stem: Farida filed a return and disputes an addition to it. What must she have paid for her first appeal to be admitted, besides the fee?
  answer: The tax on her returned income
  explanation: No first appeal is admitted unless the tax due on the income that she herself returned has been paid.
  wrong:
    The tax on her assessed income: The disputed tax is not a condition of admission.
    A fifth of the disputed tax: A deposit of 20% concerns a stay of recovery.
    A tenth of the disputed tax: A pre-deposit of 10% belongs to GST appeals.

appellate-set-aside:
  unit: appeals
  section: first-appeal-powers
  source: income-tax 360(1)
  stem: Which kind of assessment may the Commissioner (Appeals) set aside and send back to be made afresh?
  answer: A best judgment assessment
  explanation: He may confirm, reduce, enhance or annul any assessment, but may send back just one made to the best of judgment.
  wrong:
    A regular scrutiny assessment: He must decide that appeal himself.
    A summary assessment on processing: He must decide on the adjustments himself.
    None of these: He has had this power for best judgment cases since October 2024.

tribunal-time:
  unit: appeals
  section: tribunal
  source: income-tax 362(3)
  stem: An income tax order of the Commissioner (Appeals) is communicated to a company on 12 August 2026. By when must it appeal to the Appellate Tribunal?
  answer: 31 October 2026
  explanation: The appeal is due within two months from the end of the month in which the order is communicated.
  wrong:
    11 September 2026: Thirty days is the time for a first appeal or a cross-objection.
    11 October 2026: Sixty days from communication was the earlier rule.
    10 December 2026: 120 days is the time for an appeal to the High Court.

tribunal-fee:
  unit: appeals
  section: tribunal
  source: income-tax 362(6)
  stem: A firm's total income for tax year 2026-27 is assessed at ₹16 lakh. What is the fee for taking that assessment to the Appellate Tribunal?
  answer: ₹10,000
  explanation: Above ₹2 lakh the fee is 1% of the assessed income, but no more than ₹10,000.
  wrong:
    ₹16,000: That is 1% without the ceiling.
    ₹1,500: That is for an assessed income between ₹1 lakh and ₹2 lakh.
    ₹1,000: That is the fee for the first appeal.

cross-objection:
  unit: appeals
  section: tribunal
  source: income-tax 362(4) and (7)
  stem: Nalin won part of his first appeal and let the rest go. He now has notice that the department has appealed to the Tribunal. How may he contest the part that he lost?
  answer: By cross-objection within 30 days, with no fee
  explanation: The other party may file a memorandum of cross-objections within 30 days of the notice. It is treated as an appeal.
  wrong:
    By cross-objection within 60 days, with a fee: The time is 30 days, and there is no fee.
    By applying to the Commissioner for revision: An order that has gone to appeal cannot be revised in his favour.
    By appealing directly to the High Court: The High Court hears appeals from the Tribunal.

tribunal-stay:
  unit: appeals
  section: tribunal-powers
  source: income-tax 363(6)
  stem: A company appealing to the Appellate Tribunal seeks a stay of an income tax demand of ₹90 lakh. What is the least that it must deposit or secure?
  answer: ₹18 lakh
  explanation: The Tribunal may grant a stay, at first for up to 180 days, on a deposit of or security for at least 20%.
  wrong:
    ₹9 lakh: A tenth is too little.
    ₹22.5 lakh: The Act asks for a fifth, not a quarter.
    ₹45 lakh: Half is more than the Act requires.

high-court-question:
  unit: appeals
  section: courts
  source: income-tax 365(1) and (2)
  stem: 'An income tax appeal lies from the Appellate Tribunal to the High Court on:'
  answer: A substantial question of law, within 120 days
  explanation: The Tribunal is the last judge of facts. The High Court hears a substantial question of law, raised within 120 days of receiving the order.
  wrong:
    A substantial question of law, within 60 days: Sixty days is the time to appeal against an advance ruling.
    Any question of fact or law, within 120 days: The Tribunal's findings of fact are final.
    Any question of fact or law, within 90 days: Facts cannot be reopened, and the time is longer.

rectifiable-mistake:
  unit: revision
  section: rectification
  basis: Settled case law on mistakes apparent from the record
  stem: A company finds these faults in its assessment order. Which can be put right by rectification?
  answer: Tax was worked out at the wrong statutory rate
  explanation: Rectification is for a mistake that is obvious from the record and needs no long argument.
  wrong:
    A debatable receipt was treated as revenue: A point with two possible views is not an apparent mistake.
    The estimate of gross profit seems too high: A matter of judgment must go to appeal.
    All of these: Debatable points and estimates are outside rectification.

rectification-limit:
  unit: revision
  section: rectification
  source: income-tax 287(8)
  stem: An assessment order is passed on 18 December 2028. Until when can a mistake apparent in it be rectified?
  answer: 31 March 2033
  explanation: The limit is four years from the end of the financial year in which the order was passed, which is 31 March 2029.
  wrong:
    18 December 2032: The four years run from the year's end, not from the order's date.
    31 March 2031: Two years is the limit for revision in the revenue's favour.
    30 June 2029: Six months is the Tribunal's limit for rectifying its own orders.

revision-twin-conditions:
  unit: revision
  section: revision-revenue
  source: income-tax 377(1)
  stem: 'To revise an assessment against the assessee, the Commissioner must find that the order is:'
  answer: Both erroneous and prejudicial to the revenue
  explanation: The two conditions must be met together, and the assessee must be heard.
  wrong:
    Erroneous, whether or not any revenue has been lost: An error that does the revenue no harm is not enough.
    Prejudicial to the revenue, even if correct in law: A loss of tax from a lawful view is not enough.
    Obtained by fraud or by misrepresentation of facts: No fraud need be shown.

revision-partial-merger:
  unit: revision
  section: revision-revenue
  source: income-tax 377(2)(c) and (3)
  stem: An assessment allowed a large deduction without inquiry. The assessee's appeal, on depreciation alone, has been decided. What may the Commissioner now revise, within time?
  answer: The deduction, but not the depreciation
  explanation: His power extends to matters that were not considered and decided in the appeal. Relief given without inquiry is deemed erroneous.
  wrong:
    The depreciation, but not the deduction: The point decided in appeal is the one beyond his reach.
    Both the deduction and the depreciation: He cannot reopen what the appeal decided.
    Nothing, as the order went to appeal: That bar applies to revision in the assessee's favour.

revision-for-assessee:
  unit: revision
  section: revision-assessee
  source: income-tax 378(1) and (3)
  stem: 'Gopal missed the time to appeal against an order received eight months ago, and waives that right. If he applies to the Commissioner for revision, the order:'
  answer: Can be eased, but not made worse
  explanation: He has a year to apply, and the Commissioner cannot pass an order prejudicial to him on that application.
  wrong:
    Can be eased or made worse: It is in an appeal that an assessment can be enhanced.
    Cannot be revised, as he is too late: He has one year from communication of the order.
    Cannot be revised without an appeal: It is an appeal that would bar this revision.

settlement-commission-successor:
  unit: rulings
  section: settlement
  basis: Income-tax Act, 1961, sections 245AA and 245B
  stem: Which body took over the applications pending when the Income-tax Settlement Commission ceased to operate in 2021?
  answer: Interim Board for Settlement
  explanation: The Commission ceased from 1 February 2021. Interim Boards deal with its pending cases, and no new application lies.
  wrong:
    Board for Advance Rulings: It replaced the Authority for Advance Rulings.
    Dispute Resolution Panel: It hears objections to draft assessment orders.
    Dispute Resolution Committee: It resolves the fresh disputes of small taxpayers.

dispute-committee-eligibility:
  unit: rulings
  section: settlement
  source: income-tax 379(4)
  stem: Each of these assessees disputes an order for tax year 2026-27. Whose case is within the limits for the Dispute Resolution Committee?
  answer: Returned ₹40 lakh, with ₹8 lakh added on scrutiny
  explanation: Returned income must be within ₹50 lakh and the variation within ₹10 lakh, and the order must not rest on a search or survey.
  wrong:
    Returned ₹60 lakh, with ₹5 lakh added on scrutiny: The returned income is above ₹50 lakh.
    Returned ₹30 lakh, with ₹12 lakh added on scrutiny: The variation is above ₹10 lakh.
    Returned ₹20 lakh, with ₹4 lakh added on a survey: Orders based on a survey or a search are excluded.

ruling-barred-question:
  unit: rulings
  section: advance-ruling
  source: income-tax 384(3)
  stem: A non-resident seeks an advance ruling on a proposed sale of shares. Which question must the Board for Advance Rulings refuse?
  answer: What the shares' fair market value is
  explanation: A question that involves determining the fair market value of any property must be rejected.
  wrong:
    Whether a tax treaty exempts the gain: This is a usual subject for a ruling.
    Whether the gain will be a long-term one: This is a question of law on the proposed deal.
    Which rate of tax applies to the gain: The Board can rule on the rate.

ruling-withdrawal:
  unit: rulings
  section: advance-ruling
  source: income-tax 383(3)
  stem: Within how long of applying may an applicant withdraw an application for an advance ruling on income tax?
  answer: 30 days
  explanation: The application may be withdrawn within thirty days from its date.
  wrong:
    15 days: The Act allows twice as long.
    60 days: That is the time to appeal against the ruling.
    Six months: That is the time within which the ruling is to be given.

ruling-appeal:
  unit: rulings
  section: after-ruling
  source: income-tax 389(1)
  stem: A foreign company is aggrieved by a ruling of the Board for Advance Rulings. To whom may it appeal?
  answer: The High Court
  explanation: Either the applicant or the department may appeal to the High Court within 60 days.
  wrong:
    The Appellate Tribunal: The Tribunal has no power over advance rulings.
    The Supreme Court: No direct appeal lies to it.
    None of these: The Board's rulings are open to appeal.

ruling-by-fraud:
  unit: rulings
  section: after-ruling
  source: income-tax 386(1)
  stem: 'The Board for Advance Rulings finds that an applicant obtained its ruling by misrepresentation. It may declare the ruling:'
  answer: Void from the beginning
  explanation: The Act then applies to the applicant as if the ruling had never been made.
  wrong:
    Void for later years: The ruling falls for past years too.
    Suspended for a year: The Act provides for no suspension.
    Valid on paying a penalty: No payment can save such a ruling.

misreporting-case:
  unit: reporting
  section: misreporting
  source: income-tax 439(11)
  stem: Which of these is misreporting of income, and not mere under-reporting?
  answer: Failing to report an international transaction
  explanation: The Act lists this with suppression of facts, false entries, unrecorded receipts and claims without evidence.
  wrong:
    Applying a wrong rate of depreciation by oversight: An error on disclosed facts is not among the listed cases.
    Claiming a disclosed capital outlay as revenue: No fact is hidden or falsified.
    All of these: Wrong claims on disclosed facts are not misreporting.

loss-turned-to-income:
  unit: reporting
  section: under-reporting
  source: income-tax 439(5)(b)
  stem: A company's return, as processed, shows a loss of ₹12 lakh. It is assessed on an income of ₹5 lakh. What is its under-reported income?
  answer: ₹17 lakh
  explanation: Where a loss becomes income, the whole swing from the loss claimed to the income assessed is under-reported.
  wrong:
    ₹5 lakh: The loss that was wiped out counts too.
    ₹12 lakh: The income assessed must be added to the loss.
    ₹7 lakh: The two figures lie on opposite sides of zero, so they add.

no-return-firm:
  unit: reporting
  section: under-reporting
  source: income-tax 439(3)(a)(ii)
  stem: A firm files no return and is assessed on ₹15 lakh. An individual's basic exemption for the year is ₹4 lakh. What is the firm's under-reported income?
  answer: ₹15 lakh
  explanation: For a company, firm or local authority that files no return, the whole assessed income is under-reported.
  wrong:
    ₹11 lakh: The basic exemption comes off for individuals and the like, not for firms.
    ₹7.5 lakh: The 50% is the rate of penalty, and it applies to the tax.
    Nil: Filing nothing is itself a case of under-reporting.

documented-transfer-price:
  unit: reporting
  section: penalty-relief
  source: income-tax 439(8)(d)
  stem: A company kept its transfer pricing documents, declared the international transaction and disclosed all the facts. What penalty for under-reporting follows the Transfer Pricing Officer's addition?
  answer: No penalty
  explanation: An arm's length addition is not under-reported income where the documents were kept and the transaction and facts were disclosed.
  wrong:
    50% of the tax: This addition is expressly left out of under-reported income.
    200% of the tax: That would follow if the transaction had not been reported.
    2% of the value: That is a separate penalty, for failures of documentation.

immunity-conditions:
  unit: reporting
  section: penalty-relief
  source: income-tax 440(1)
  stem: 'Sunil is assessed on under-reported income, with no misreporting. To be spared penalty and prosecution on applying to the Assessing Officer, he must:'
  answer: Pay the tax and interest in time, and not appeal
  explanation: He must pay within the time in the notice of demand, file no appeal, and apply within a month from the end of the month of receiving the order.
  wrong:
    Pay a fifth of the tax, and appeal within 30 days: An appeal shuts out this relief.
    Pay the tax and half of the penalty, and not appeal: No part of the penalty has to be paid.
    File an updated return, and pay the additional tax: A completed assessment bars an updated return.

false-invoice:
  unit: defaults
  section: records
  source: income-tax 444
  stem: A trader books purchase invoices of ₹9 lakh for goods that were never supplied. His tax rate is 30%. What is the separate penalty for the false entries?
  answer: ₹9,00,000
  explanation: The penalty equals the total of the false entries. Whoever caused them to be made can be charged the same.
  wrong:
    ₹2,70,000: This penalty is measured by the entries, not by the tax.
    ₹5,40,000: That is the penalty for misreporting, which is a different one.
    ₹25,000: That is the penalty for not keeping books.

books-not-kept:
  unit: defaults
  section: records
  source: income-tax 441
  stem: For tax year 2026-27, what is the penalty for failing to keep the books of account that income tax law requires?
  answer: ₹25,000
  explanation: A fixed ₹25,000 may be imposed for not keeping the books, or for not retaining them.
  wrong:
    ₹10,000: That is the penalty on an accountant for a wrong report.
    ₹5,000: That is the fee for a late return.
    ₹1,50,000: That is the higher fee for a late tax audit report.

failure-to-deduct:
  unit: defaults
  section: tax-defaults
  source: income-tax 448
  stem: Without reasonable cause, a company fails to deduct ₹60,000 of tax from fees of ₹6,00,000. What penalty may be imposed?
  answer: ₹60,000
  explanation: The penalty equals the tax that was not deducted. Interest and disallowance are separate.
  wrong:
    ₹30,000: Half of the tax is the measure for under-reporting.
    ₹1,20,000: Twice the tax is the measure for misreporting.
    ₹1,80,000: That is the 30% of the expense which is disallowed.

arrears-penalty-ceiling:
  unit: defaults
  section: tax-defaults
  source: income-tax 412(2)
  stem: A firm stays in default on a tax demand of ₹8 lakh, and is penalised from time to time. What is the most that these penalties can total?
  answer: ₹8 lakh
  explanation: Penalties for default in payment cannot together exceed the tax in arrears.
  wrong:
    ₹4 lakh: The ceiling is the whole of the arrears, not half.
    ₹16 lakh: Twice the tax is the penalty for misreporting.
    ₹24 lakh: Three times the tax is the penalty on undisclosed foreign assets.

reasonable-cause:
  unit: defaults
  section: cash
  source: income-tax 188, 453 and 470
  stem: A trader repays a loan of ₹50,000 in cash, and proves a reasonable cause for doing so. What is the result?
  answer: No penalty is imposed
  explanation: Reasonable cause is a full defence to this penalty, as it is to most penalties for procedural failures.
  wrong:
    The penalty is halved: The defence removes the penalty altogether.
    The penalty is ₹50,000: That would follow without a reasonable cause.
    The penalty is ₹30,000: This penalty is never measured by the excess over ₹20,000.

culpable-mental-state:
  unit: prosecution
  section: trial
  source: income-tax 490
  stem: Dinesh is prosecuted for a wilful attempt to evade income tax, and says that he had no such intention. Who must prove what?
  answer: He must disprove intent beyond reasonable doubt
  explanation: The court presumes a culpable mental state. The accused may rebut it, but a balance of probability is not enough.
  wrong:
    He must disprove intent on a balance of probability: The Act demands the higher standard of him.
    The department must prove intent beyond reasonable doubt: The Act reverses the usual burden.
    Nobody need address intent, as it is irrelevant: Lack of intent is a defence, if he proves it.

director-defence:
  unit: prosecution
  section: company-offences
  source: income-tax 487(1) and (2)
  stem: 'A company commits an income tax offence. The director in charge of its business escapes punishment if he proves that:'
  answer: He used all due diligence to prevent it
  explanation: Those in charge are deemed guilty, unless the offence was without their knowledge or despite all due diligence.
  wrong:
    He made no personal gain from it: Gain is not an element of his liability.
    The company has paid its own fine: The company and the director are each liable.
    He has since resigned from the board: What matters is his position when the offence was committed.

compounding:
  unit: prosecution
  section: trial
  source: income-tax 491(4)
  stem: 'An income tax offence may be compounded by the Chief Commissioner:'
  answer: Before or after proceedings begin
  explanation: A Chief Commissioner or Director General, or one of principal rank, may compound at either stage.
  wrong:
    Until a complaint is filed in court: The power continues after the complaint.
    Once the court has framed charges: He need not wait for the court.
    With the leave of the Tribunal: The Tribunal has no part in prosecutions.

late-deposit-no-prosecution:
  unit: prosecution
  section: offences
  source: income-tax 476(2)
  stem: 'An employer deposits the tax deducted from salaries late. It is safe from prosecution if it paid by the time allowed for:'
  answer: Filing that quarter's TDS statement
  explanation: There is no offence if the tax reaches the Government by the time prescribed for the statement on that payment.
  wrong:
    Filing its own return of income: That date saves the deduction of an expense, not the prosecution.
    Filing the employees' returns: Their due dates are irrelevant.
    Replying to a show-cause notice: Paying on being caught gives no statutory protection.

non-filing-small-tax:
  unit: prosecution
  section: offences
  source: income-tax 479(2)
  stem: Each of these wilfully files no return for tax year 2026-27, and owes ₹8,000 after tax deducted at source. Which can be prosecuted?
  answer: A private company
  explanation: The shelter for unpaid tax of up to ₹10,000 is for persons other than companies.
  wrong:
    A partnership firm: A firm is sheltered where the tax due is within ₹10,000.
    A salaried individual: The tax due is too small for him to be prosecuted.
    None of these: The shelter does not extend to every kind of person.

evasion-punishment:
  unit: prosecution
  section: evasion
  source: income-tax 478(1)
  stem: Under the Income-tax Act, 2025, as amended in 2026, what is the longest imprisonment for a first wilful attempt to evade tax of over ₹50 lakh?
  answer: Two years, simple
  explanation: The punishment is simple imprisonment of up to two years, or a fine, or both.
  wrong:
    Seven years, rigorous: That was the maximum before the 2026 amendment.
    Six months, simple: That is for amounts above ₹10 lakh and up to ₹50 lakh.
    Ten years, rigorous: That is for evasion on undisclosed foreign assets.

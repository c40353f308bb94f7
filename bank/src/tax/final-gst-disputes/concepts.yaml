demand-notice-limit:
  unit: demands
  section: notices
  source: cgst 74A(2)
  stem: For 2024-25 onwards, a GST demand notice must issue within how long of the annual return's due date?
  answer: 42 months
  explanation: One limit of 42 months now applies, whether or not there is fraud.
  wrong:
    33 months: That was the limit for earlier years, without fraud.
    54 months: That was the limit for earlier years, with fraud.
    72 months: That is the period for keeping records.

order-beyond-notice:
  unit: demands
  section: notices
  source: cgst 75(7)
  stem: A notice demands ₹8 lakh for wrong classification. At the hearing the officer finds that this error cost ₹9 lakh, and a valuation error ₹2 lakh more. What is the most tax that his order can confirm?
  answer: ₹8 lakh
  explanation: An order cannot exceed the amount in the notice, or rest on grounds that the notice did not state.
  wrong:
    ₹9 lakh: Even on the same ground, the notice caps the amount.
    ₹10 lakh: Valuation was not a ground in the notice.
    ₹11 lakh: That goes beyond both the amount and the grounds.

tax-collected-on-exempt:
  unit: demands
  section: recovery
  source: cgst 76(1)
  stem: 'A dealer collects ₹40,000 as GST on goods that are in fact exempt, and holds on to it. He must:'
  answer: Pay it to the Government at once
  explanation: Any amount collected as tax must be paid over, whether or not the supply was taxable.
  wrong:
    Treat it as a part of his sale price: Money collected as tax cannot be kept as price.
    Set it against his blocked credit: No such set-off exists.
    Hold it until he receives a notice: The duty to pay arises without any notice.

wrong-head-of-tax:
  unit: demands
  section: recovery
  source: igst 19(2)
  stem: 'A firm paid CGST and SGST on a sale that is later held to be inter-State. It must now pay:'
  answer: IGST, without interest
  explanation: No interest runs on the IGST, and the taxes wrongly paid are refunded.
  wrong:
    IGST, with interest: The Act waives interest for this mistake.
    Interest, but no IGST: The right tax is due, and it is interest that is waived.
    Nothing further: The right tax must be paid and the wrong ones reclaimed.

missed-instalment:
  unit: demands
  section: recovery
  source: cgst 80
  stem: A firm is allowed to pay a GST demand in 24 monthly instalments, and misses the fifth. What can now be recovered?
  answer: The whole balance, without notice
  explanation: Default in any one instalment makes the entire outstanding sum payable at once.
  wrong:
    The whole balance, after a fresh notice: No further notice is needed.
    That instalment, with interest: The default brings forward all the rest too.
    Nothing, until three are missed: A single default is enough.

unsure-of-rate:
  unit: appeals
  section: assessment
  source: cgst 60(1)
  stem: A maker cannot determine the GST rate for a new product, and wants to supply it now under a bond. Which assessment should he ask for?
  answer: Provisional
  explanation: A person unable to determine the value or rate may ask to pay provisionally, on a bond with security.
  wrong:
    Summary: That is the officer's urgent step to protect revenue.
    Best judgement: That is for those who fail to file or register.
    Scrutiny: That is the officer's check of a filed return.

urgent-assessment:
  unit: appeals
  section: assessment
  source: cgst 64(1)
  stem: An officer has evidence of a tax liability, and believes that any delay will harm the revenue. Whose prior permission does the Act require for a summary assessment?
  answer: An Additional or Joint Commissioner's
  explanation: Summary assessment needs the previous permission of the Additional or Joint Commissioner.
  wrong:
    A Deputy or Assistant Commissioner's: These ranks are too low.
    A Judicial Magistrate's: No court is involved in assessment.
    The Appellate Tribunal's: The Tribunal hears appeals, and permits no assessments.

first-appeal-outer-limit:
  unit: appeals
  section: appeals
  source: cgst 107(1) and 107(4)
  stem: 'Illness keeps a trader from appealing in time against a GST order. Counting from its communication, the CGST Act lets the Appellate Authority admit his appeal up to:'
  answer: Four months
  explanation: The appeal is due in three months, and one more month may be allowed for sufficient cause.
  wrong:
    Three months: That is the period before any delay is excused.
    Six months: That is the department's period, and the Tribunal's outer limit.
    Seven months: That is the outer limit for the department.

no-remand:
  unit: appeals
  section: appeals
  source: cgst 107(11)
  stem: What can the first Appellate Authority under GST not do with an order?
  answer: Send it back for a fresh decision
  explanation: It may confirm, modify or annul the order, but may not refer the case back.
  wrong:
    Annul it after further inquiry: Annulment is within its powers.
    Raise the penalty after a hearing: It may enhance a penalty once the appellant has been heard.
    Modify it on a newly added ground: It may allow a ground that was not wilfully omitted.

place-of-supply-bench:
  unit: appeals
  section: appeals
  source: cgst 109(5)
  stem: 'A company loses its first GST appeal. One of the issues is the place of supply. Its next appeal is heard by:'
  answer: The Tribunal's Principal Bench
  explanation: A case in which any issue concerns the place of supply is reserved for the Principal Bench.
  wrong:
    The Tribunal's State Bench: State Benches cannot hear disputes on the place of supply.
    The High Court of its own State: The High Court hears appeals from State Benches.
    The Authority for Advance Ruling: That authority hears no appeals.

non-appealable-orders:
  unit: appeals
  section: appeals
  source: cgst 121
  stem: Against which GST order does no appeal lie?
  answer: One giving sanction to prosecute
  explanation: Orders that sanction prosecution, transfer proceedings, seize books or deal with instalments cannot be appealed.
  wrong:
    One cancelling a registration: Cancellation can be appealed.
    One rejecting a refund: Rejection of a refund can be appealed.
    All of these: Orders on registration and refund are appealable.

ruling-binds-whom:
  unit: ruling
  section: advance-ruling
  source: cgst 103(1)
  stem: 'A bakery gets an advance ruling on the rate for its rusks. A rival in the same State makes identical rusks. The ruling binds:'
  answer: The bakery and its tax officers
  explanation: A ruling binds just the applicant, and the officers concerned in respect of that applicant.
  wrong:
    Both the bakery and its local rival: The rival did not apply, and is not bound.
    All tax officers, for all rusk makers: Officers are bound in respect of the applicant alone.
    The officers, but not the bakery: The applicant is bound too.

question-already-pending:
  unit: ruling
  section: advance-ruling
  source: cgst 98(2)
  stem: 'A firm is contesting a notice on the classification of its product. It now seeks an advance ruling on the same point. The Authority must:'
  answer: Refuse to admit the application
  explanation: A question already pending or decided in the applicant's own case cannot be admitted.
  wrong:
    Stay the notice and give its ruling: It has no power to stay proceedings.
    Give its ruling within the usual 90 days: That period is for admitted applications.
    Refer it to the Appellate Authority: A reference is made when its members differ.

appellate-members-differ:
  unit: ruling
  section: advance-ruling
  source: cgst 101(3)
  stem: The two members of the Appellate Authority for Advance Ruling disagree on the question before them. What is the result?
  answer: No ruling can be issued on it
  explanation: Where they differ, it is deemed that no advance ruling can be issued on that question.
  wrong:
    The senior member's view prevails: Neither member has a casting vote.
    It is referred to the High Court: The Act provides no such reference.
    The applicant's view is accepted: A tie gives the applicant no ruling.

ruling-by-suppression:
  unit: ruling
  section: advance-ruling
  source: cgst 104(1)
  stem: 'An applicant won a favourable advance ruling by suppressing material facts. After hearing him, the Authority may declare it:'
  answer: Void from the beginning
  explanation: The Act then applies as if the ruling had never been made.
  wrong:
    Void from the date of discovery: The ruling gives no protection for the past either.
    Void from the next tax period: The declaration reaches back to the start.
    Suspended for the next year: The Act provides for no suspension.

ruling-appeal-time:
  unit: ruling
  section: advance-ruling
  source: cgst 100(2)
  stem: 'Before any extension, an appeal against a GST advance ruling must be filed within:'
  answer: 30 days
  explanation: The appeal is due within thirty days of communication, and thirty more may be allowed.
  wrong:
    60 days: That is the total with the full extension.
    90 days: That is the time for pronouncing the ruling.
    180 days: That is the time for an appeal to the High Court.

honest-error-penalty:
  unit: penalties
  section: demand-penalty
  source: cgst 74A(5)
  stem: Through an honest error of classification, central tax of ₹60,000 is short paid for 2024-25. The firm contests the notice and loses. What is the penalty under the CGST Act?
  answer: ₹10,000
  explanation: Without fraud, the penalty is the higher of 10% of the tax and ₹10,000.
  wrong:
    ₹6,000: 10% of the tax is below the minimum.
    ₹15,000: 25% is a reduced penalty for fraud.
    ₹60,000: A penalty equal to the tax needs fraud or suppression.

mastermind-penalty:
  unit: penalties
  section: other-penalties
  source: cgst 122(1A)
  stem: A financier has shell firms issue fake invoices that pass on central tax credit of ₹30 lakh, and keeps the benefit. What is his penalty under the CGST Act?
  answer: ₹30 lakh
  explanation: One who keeps the benefit, and at whose instance it is done, pays a penalty equal to the credit passed on.
  wrong:
    ₹3 lakh: 10% is the penalty where there is no fraud.
    ₹25,000: That is the ceiling for one who merely aids an offence.
    ₹60 lakh: Twice the tax is the penalty on goods detained in transit.

general-penalty:
  unit: penalties
  section: other-penalties
  source: cgst 125
  stem: What is the highest penalty under the CGST Act for a breach that has no penalty of its own?
  answer: ₹25,000
  explanation: The general penalty may extend to ₹25,000.
  wrong:
    ₹10,000: That is the minimum for the listed offences.
    ₹50,000: That adds the penalty under the State Act.
    ₹5,000: That is the ceiling on the late fee for a return.

minor-breach:
  unit: penalties
  section: other-penalties
  source: cgst 126(1)
  stem: 'A breach of GST law is "minor", and escapes a discretionary penalty, if the tax involved is less than:'
  answer: ₹5,000
  explanation: A breach is minor where the tax involved is under ₹5,000.
  wrong:
    ₹1,000: Below that sum no demand notice is issued at all.
    ₹10,000: That is the minimum penalty for the listed offences.
    ₹25,000: That is the ceiling of the general penalty.

threshold-services:
  unit: registration
  section: thresholds
  source: cgst 22(1)
  stem: 'In 2025-26, a consultant in Karnataka must register once her aggregate turnover exceeds:'
  answer: ₹20 lakh
  explanation: The general threshold, which applies to suppliers of services, is ₹20 lakh.
  wrong:
    ₹10 lakh: That applies in Manipur, Mizoram, Nagaland and Tripura.
    ₹40 lakh: That is for those who supply goods alone.
    ₹50 lakh: That is the composition limit for service providers.

threshold-goods:
  unit: registration
  section: thresholds
  basis: Notification 10/2019-Central Tax
  stem: 'In 2025-26, a Gujarat shop that sells only garments, all within the State, must register once turnover exceeds:'
  answer: ₹40 lakh
  explanation: Most States have adopted a threshold of ₹40 lakh for those who supply goods alone.
  wrong:
    ₹20 lakh: That would apply if it supplied services too.
    ₹10 lakh: That applies in four north-eastern States.
    ₹1.5 crore: That is the limit for composition.

threshold-special-state:
  unit: registration
  section: thresholds
  source: cgst 22
  stem: In 2025-26, in which State is the threshold for registration ₹10 lakh?
  answer: Tripura
  explanation: The ₹10 lakh threshold remains for Manipur, Mizoram, Nagaland and Tripura.
  wrong:
    Assam: It has been taken out of the special category for registration.
    Uttarakhand: Its threshold is ₹20 lakh.
    Himachal Pradesh: It too is no longer in the special category for registration.

not-liable-to-register:
  unit: registration
  section: who-registers
  source: cgst 23(1)
  stem: Who need not register under GST, whatever the turnover?
  answer: A farmer selling his own crop
  explanation: An agriculturist is not liable to register for produce from cultivating land.
  wrong:
    A casual trader in machinery: A casual taxable person must register.
    An input service distributor: It must register, with no threshold.
    An agent selling for taxable persons: Such an agent must register.

compulsory-registration:
  unit: registration
  section: who-registers
  source: cgst 24
  stem: Who must register even with a turnover of just ₹5 lakh?
  answer: A trader selling taxable machinery to other States
  explanation: Inter-State taxable supplies of goods require registration without any threshold.
  wrong:
    A trader selling taxable machinery in his State: He has the benefit of the threshold.
    A trader selling exempt goods to other States: One who makes just exempt supplies is not liable.
    A trader buying his stock from other States: Inter-State purchases do not compel registration.

time-to-apply:
  unit: registration
  section: registration-procedure
  source: cgst 25(1)
  stem: Within how long of becoming liable must a person apply for GST registration?
  answer: 30 days
  explanation: He applies within 30 days, in every State in which he is liable.
  wrong:
    15 days: That is the time to report a change in his particulars.
    60 days: The Act allows half as long.
    90 days: That is the life of a casual registration.

state-wise-registration:
  unit: registration
  section: registration-procedure
  source: cgst 22(1), 25(1) and 25(2)
  stem: A large company makes taxable supplies from two shops in Kerala and three in Goa. What is the fewest registrations it needs?
  answer: Two
  explanation: Registration is State-wise, and one covers all the places of business in a State.
  wrong:
    One: There is no single all-India registration.
    Five: A separate registration for each shop is optional.
    Three: No extra central registration is needed.

gstin-format:
  unit: registration
  section: registration-procedure
  basis: CGST Rules, 2017, rule 10
  stem: What do the opening two digits of the 15-character GSTIN show?
  answer: The State
  explanation: A GSTIN has a two-digit State code, the ten-character PAN, and three more characters.
  wrong:
    The year of issue: The number carries no date.
    The kind of trade: Goods and services are shown by HSN codes on invoices.
    The tax rate: Rates attach to supplies, not to persons.

unique-identity-number:
  unit: registration
  section: registration-procedure
  source: cgst 25(9)
  stem: What is a foreign embassy given so that it can claim refunds of GST on its purchases?
  answer: A Unique Identity Number
  explanation: Embassies and UN bodies get a UIN in place of an ordinary registration.
  wrong:
    A casual registration: That is for occasional traders.
    A non-resident registration: That is for foreign persons who make supplies in India.
    An Invoice Reference Number: That identifies an electronic invoice.

casual-taxable-person:
  unit: registration
  section: casual
  source: cgst 2(20)
  stem: 'A Jaipur jeweller sells at a ten-day fair in Mumbai, where he has no place of business. In Maharashtra he is:'
  answer: A casual taxable person
  explanation: He supplies occasionally in a State where he has no fixed place of business.
  wrong:
    A non-resident taxable person: That person has no fixed place or residence anywhere in India.
    A composition taxpayer: A casual taxable person cannot opt for composition.
    An input service distributor: That is an office which passes on credit.

casual-validity:
  unit: registration
  section: casual
  source: cgst 27(1)
  stem: 'Before any extension, a casual taxable person''s registration is valid for at most:'
  answer: 90 days
  explanation: It lasts for the period applied for, up to 90 days, and can be extended by up to 90 more.
  wrong:
    30 days: That is an ordinary person's time to apply.
    180 days: That is the most with an extension.
    5 days: He must apply at least five days before he starts.

casual-advance-deposit:
  unit: registration
  section: casual
  source: cgst 27(2)
  stem: Who must deposit the estimated tax in advance when applying for registration?
  answer: A non-resident taxable person
  explanation: Casual and non-resident taxable persons deposit their estimated liability with the application.
  wrong:
    A voluntary registrant: He pays with his returns, like others.
    A composition taxpayer: He pays each quarter.
    A Special Economic Zone unit: It needs a separate registration, but no deposit.

voluntary-not-started:
  unit: registration
  section: cancellation
  source: cgst 29(2)(d)
  stem: 'A voluntary registration may be cancelled if business is not begun within:'
  answer: Six months
  explanation: The officer may cancel it, after a hearing, if business has not started within six months of registration.
  wrong:
    Three months: That is the time for the final return.
    Thirty days: That is the time to apply for registration.
    One year: The Act allows half as long.

invoice-for-goods:
  unit: invoice
  section: invoice-time
  source: cgst 31(1)
  stem: 'Where a sale involves movement of goods, the tax invoice must be issued by the time of:'
  answer: Removal
  explanation: The invoice is issued before or at the time the goods are removed for supply.
  wrong:
    Delivery: Delivery is the test where the goods do not move.
    Payment: The invoice does not wait for payment.
    Month end: No such grace is given for goods.

invoice-for-services:
  unit: invoice
  section: invoice-time
  basis: CGST Rules, 2017, rule 47
  stem: A consultant must issue a tax invoice within how long of supplying a service?
  answer: 30 days
  explanation: The general period for services is 30 days.
  wrong:
    45 days: That is for banks, insurers and other financial institutions.
    15 days: The Rules allow twice as long.
    60 days: That figure belongs to the time of supply under reverse charge.

sale-on-approval:
  unit: invoice
  section: invoice-time
  source: cgst 31(7)
  stem: Goods sent on approval are neither accepted nor returned. The invoice is due how long after their removal?
  answer: Six months
  explanation: It is due at the time of supply or six months from removal, whichever is earlier.
  wrong:
    One month: That is the time for a revised invoice after registration.
    Three months: The Act allows twice as long.
    Twelve months: That is the time for inputs to return from a job worker.

continuous-service-invoice:
  unit: invoice
  section: invoice-time
  source: cgst 31(5)
  stem: 'A contract for a continuous supply of services fixes the dates of payment. Each invoice is due by:'
  answer: The due date of that payment
  explanation: Where the contract shows the due date, the invoice must be issued on or before it.
  wrong:
    The day that payment is received: That applies where no due date can be ascertained.
    The end of the whole contract: Each payment needs its own invoice.
    The end of the financial year: The year end plays no part.

bill-of-supply:
  unit: invoice
  section: documents
  source: cgst 31(3)(c)
  stem: Which document does a registered person issue for an exempt supply?
  answer: Bill of supply
  explanation: A bill of supply replaces the tax invoice for exempt supplies and for composition taxpayers.
  wrong:
    Tax invoice: That is for taxable supplies.
    Delivery challan: That covers movement without a supply, as for job work.
    Payment voucher: That is issued by a recipient under reverse charge.

receipt-voucher:
  unit: invoice
  section: documents
  source: cgst 31(3)(d)
  stem: Which document does a supplier issue on getting an advance?
  answer: Receipt voucher
  explanation: A receipt voucher is the evidence of an advance.
  wrong:
    Refund voucher: That is issued if the advance is returned with no supply made.
    Payment voucher: A recipient issues that on paying a supplier under reverse charge.
    Revised invoice: That covers supplies made while registration was pending.

credit-note:
  unit: invoice
  section: documents
  source: cgst 34(1)
  stem: A buyer returns defective goods. Which document reduces the supplier's GST liability?
  answer: The supplier's credit note
  explanation: The supplier issues a credit note for returns, deficiencies, or an excess of value or tax in the invoice.
  wrong:
    The supplier's debit note: That increases the value or the tax.
    The buyer's debit note: GST recognises notes issued by the supplier.
    The supplier's refund voucher: That is for an advance returned before any invoice.

small-value-invoice:
  unit: invoice
  section: documents
  source: cgst 31(3)(b)
  stem: 'In 2025-26, no separate tax invoice is needed for an unregistered buyer who wants none, if the value is below:'
  answer: ₹200
  explanation: Such sales can be covered by one consolidated invoice at the close of the day.
  wrong:
    ₹500: The limit is lower.
    ₹1,000: That is the limit for small excess receipts in the time of supply rules.
    ₹50,000: That is the threshold for an e-way bill.

invoice-copies:
  unit: invoice
  section: documents
  basis: CGST Rules, 2017, rule 48
  stem: A paper tax invoice for goods is made in triplicate. Who gets the duplicate?
  answer: The transporter
  explanation: The original is for the recipient, the duplicate for the transporter and the triplicate for the supplier.
  wrong:
    The recipient: He gets the original.
    The supplier: He keeps the triplicate.
    The proper officer: No copy is made for the department.

e-way-threshold:
  unit: invoice
  section: e-way-bill
  basis: CGST Rules, 2017, rule 138
  stem: 'In 2025-26, an inter-State consignment ordinarily needs an e-way bill once its value exceeds:'
  answer: ₹50,000
  explanation: The e-way bill is generated before goods worth more than ₹50,000 start to move.
  wrong:
    ₹20,000: The threshold is higher.
    ₹1,00,000: Some States use that for movement within the State.
    ₹2,50,000: That is the threshold for deducting GST at source.

e-way-cancellation:
  unit: invoice
  section: e-way-bill
  basis: CGST Rules, 2017, rule 138
  stem: Goods are not despatched after an e-way bill is generated. Within how long can the bill be cancelled?
  answer: 24 hours
  explanation: It can be cancelled within 24 hours of generation, unless it has been verified in transit.
  wrong:
    72 hours: That is the other party's time to accept or reject it.
    8 hours: That is the time after expiry for extending it.
    15 days: Cancellation must be far quicker.

e-way-not-needed:
  unit: invoice
  section: e-way-bill
  basis: CGST Rules, 2017, rule 138
  stem: 'Taxable machinery worth ₹3 lakh needs no e-way bill when it is carried by:'
  answer: A bullock cart
  explanation: No e-way bill is needed for a non-motorised conveyance.
  wrong:
    The seller's own lorry: Using one's own vehicle makes no difference.
    A goods train: Movement by rail needs one too.
    A cargo aircraft: Movement by air needs one too.

outward-supplies-form:
  unit: returns
  section: return-forms
  basis: CGST Rules, 2017, rule 59
  stem: In which form does a regular taxpayer report invoice-wise outward supplies?
  answer: GSTR-1
  explanation: GSTR-1 is the statement of outward supplies, from which buyers' credit is drawn.
  wrong:
    GSTR-2B: That is the buyer's auto-drafted statement of credit.
    GSTR-3B: That is the summary return with which tax is paid.
    GSTR-7: That is the return of tax deducted at source.

summary-return-date:
  unit: returns
  section: return-forms
  basis: CGST Rules, 2017, rule 61
  stem: A monthly filer's GSTR-3B is due by which day of the next month?
  answer: 20th
  explanation: The summary return, and the tax, are due by the 20th.
  wrong:
    11th: That is the date for a monthly GSTR-1.
    10th: That is the date for returns of tax deducted or collected at source.
    25th: That is when quarterly filers pay their monthly tax.

composition-return:
  unit: returns
  section: return-forms
  basis: CGST Rules, 2017, rule 62
  stem: Which yearly return is meant for a composition taxpayer?
  answer: GSTR-4
  explanation: He pays each quarter with statement CMP-08, and files GSTR-4 once a year.
  wrong:
    GSTR-5: That is for a non-resident taxable person.
    GSTR-6: That is for an input service distributor.
    GSTR-8: That is for an e-commerce operator who collects tax.

annual-return:
  unit: returns
  section: return-forms
  basis: CGST Rules, 2017, rule 80
  stem: By when is the annual return, GSTR-9, due after the financial year?
  answer: 31 December
  explanation: The annual return is due by 31 December of the next financial year.
  wrong:
    30 November: That is the cut-off for credit and corrections.
    30 September: The Rules allow three months more.
    31 July: That is an income tax date.

quarterly-scheme:
  unit: returns
  section: return-forms
  basis: CGST Rules, 2017, rule 61A
  stem: 'In 2025-26, the scheme of quarterly returns with monthly payment (QRMP) is open up to a turnover of:'
  answer: ₹5 crore
  explanation: Taxpayers with aggregate turnover of up to ₹5 crore may file quarterly while paying monthly.
  wrong:
    ₹1.5 crore: That is the limit for composition.
    ₹2 crore: Up to that, the annual return is waived.
    ₹10 crore: That is a limit for income tax audit.

nil-return:
  unit: returns
  section: return-rules
  source: cgst 39(8)
  stem: A regular taxpayer makes no supplies in a tax period. What must he do?
  answer: File a nil return
  explanation: A return is due for every tax period, whether or not there were supplies.
  wrong:
    Skip that return: A missed return attracts a late fee.
    Seek cancellation: One idle period does not end his registration.
    Pay a minimum tax: GST has no minimum tax.

correcting-a-return:
  unit: returns
  section: return-rules
  source: cgst 39(9)
  stem: How does a taxpayer correct an error that he finds in a filed GSTR-3B?
  answer: By rectifying it in a later return
  explanation: A filed return cannot be revised. He corrects it later, with any interest, by 30 November after the year or the annual return if earlier.
  wrong:
    By filing a revised return: Revised returns belong to income tax.
    By appealing against the return: An appeal lies against an officer's order.
    By withdrawing and refiling it: A filed return cannot be withdrawn.

final-return:
  unit: returns
  section: return-rules
  source: cgst 45
  stem: Who files a final return under GST?
  answer: A person whose registration is cancelled
  explanation: It is due within three months of the cancellation or of the order, whichever is later.
  wrong:
    Every taxpayer at the end of a financial year: That is the annual return.
    A person who has just been registered: He files a first return.
    A person whose audit has been completed: An audit calls for no such return.

cash-ledger:
  unit: returns
  section: payment
  source: cgst 49(1)
  stem: 'Money deposited by challan under GST is credited to the:'
  answer: Electronic cash ledger
  explanation: Deposits go to the cash ledger, and can pay tax, interest, penalty or fees.
  wrong:
    Electronic credit ledger: That holds input tax credit.
    Electronic liability register: That records what is owed.
    Consumer Welfare Fund: That receives refunds whose burden was passed on.

order-of-discharge:
  unit: returns
  section: payment
  source: cgst 49(8)
  stem: Which GST dues must be discharged first?
  answer: Self-assessed dues of earlier periods
  explanation: Earlier periods' return dues come first, then the current period's, and then other amounts such as demands.
  wrong:
    Self-assessed dues of the current period: These come after those of earlier periods.
    Demands determined by an officer: These come last.
    Whichever dues the taxpayer chooses: The Act fixes the order.

gst-tds-threshold:
  unit: returns
  section: deduction-at-source
  source: cgst 51(1)
  stem: 'In 2025-26, a government department deducts GST at source once the taxable value under a contract exceeds:'
  answer: ₹2,50,000
  explanation: It deducts 1% central tax and 1% State tax where the value, without GST, exceeds ₹2,50,000.
  wrong:
    ₹50,000: That is the threshold for an e-way bill.
    ₹1,00,000: That is a yearly threshold for contractors under income tax.
    ₹20,00,000: That is the threshold for registration.

gst-tcs-collector:
  unit: returns
  section: deduction-at-source
  source: cgst 52(1)
  stem: Who collects tax at source under GST?
  answer: An e-commerce operator
  explanation: An operator that collects the price for other suppliers holds back tax on their net taxable supplies.
  wrong:
    A government department: It deducts tax at source as a buyer.
    A dealer in scrap or timber: He collects tax at source under income tax law.
    A goods transport agency: It has no duty to collect tax at source.

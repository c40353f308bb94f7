resuming-application:
  unit: registration
  section: applying
  basis: CGST Rules, 2017, rule 8
  stem: An applicant has had her PAN, mobile number and email verified in Part A of the registration form. What does she use to sign in and fill in Part B?
  answer: A temporary reference number
  explanation: The portal issues a temporary reference number once Part A is verified.
  wrong:
    An application reference number: That comes after the whole application is submitted.
    An invoice reference number: That identifies an e-invoice.
    A GST identification number: That is given when registration is granted.

certificate-form:
  unit: registration
  section: applying
  basis: CGST Rules, 2017, rule 10
  stem: In which form is the certificate of GST registration made available on the portal?
  answer: REG-06
  explanation: The certificate is issued in REG-06, and shows the places of business.
  wrong:
    REG-01: That is the application for registration.
    REG-14: That is the application for amendment.
    REG-16: That is the application for cancellation.

core-field:
  unit: registration
  section: amending
  basis: CGST Rules, 2017, rule 19
  stem: Which change to a GST registration needs the officer's approval?
  answer: A new principal place of business
  explanation: The legal name, places of business and persons in charge are core fields.
  wrong:
    A new bank account for the business: Bank details are a non-core field.
    An addition to the goods dealt in: The list of goods is a non-core field.
    All of these: Non-core fields change without approval.

new-pan:
  unit: registration
  section: amending
  basis: CGST Rules, 2017, rule 19
  stem: A registered proprietor turns his business into a private company, which has its own PAN. What is filed on the portal for the company?
  answer: An application for fresh registration
  explanation: A GSTIN is built on the PAN, so a change of PAN needs a new registration.
  wrong:
    An amendment of a core field: No amendment can change the PAN.
    An amendment of a non-core field: The PAN is not a field that can be edited.
    An application for revocation: Revocation restores a registration that an officer cancelled.

search-taxpayer:
  unit: registration
  section: amending
  basis: Services of the GST common portal
  stem: A buyer enters a new supplier's GSTIN on the portal, without signing in. What can he see?
  answer: Whether its returns have been filed
  explanation: The public search shows a taxpayer's name, status and record of filing.
  wrong:
    The balance in its credit ledger: Ledgers are open to the taxpayer alone.
    The names of its customers: The contents of returns are not public.
    None of these: The record of filing is public.

challan-validity:
  unit: payment
  section: challans
  basis: CGST Rules, 2017, rule 87
  stem: For how long is a challan generated on the GST portal valid?
  answer: 15 days
  explanation: A challan in PMT-06 is valid for fifteen days.
  wrong:
    24 hours: That is the time for cancelling an e-way bill.
    7 days: The rule allows longer.
    30 days: The challan lapses sooner.

counter-payment-limit:
  unit: payment
  section: challans
  basis: CGST Rules, 2017, rule 87
  stem: An ordinary trader must deposit ₹45,000 of GST by one challan. Which way is not open to him?
  answer: Cash at a bank counter
  explanation: Payment over the counter is limited to ₹10,000 for a challan in a tax period.
  wrong:
    An NEFT transfer from any bank: NEFT has no such ceiling.
    Net banking with an authorised bank: Net banking has no such ceiling.
    A debit card on the portal: Cards are an allowed mode.

date-of-deposit:
  unit: payment
  section: challans
  source: cgst 49
  stem: A trader generates a challan on 16 May and hands in a cheque on 17 May. The Government's account is credited on 19 May, and he files his return on 20 May. What is the date of deposit?
  answer: 19 May
  explanation: The date of credit to the Government's account in the authorised bank is the date of deposit in the cash ledger.
  wrong:
    16 May: Generating a challan pays nothing.
    17 May: Handing in a cheque is not yet a credit.
    20 May: Filing uses the deposit, which was already made.

wrong-head-deposit:
  unit: payment
  section: ledgers
  basis: CGST Rules, 2017, rule 87
  stem: A firm deposits ₹30,000 in its cash ledger under penalty, when it meant tax. Which form moves the unused sum to the right head?
  answer: PMT-09
  explanation: PMT-09 transfers a balance between heads of the electronic cash ledger.
  wrong:
    PMT-06: That is the challan for a fresh deposit.
    DRC-03: That makes a voluntary payment of dues.
    ITC-02: That transfers credit on a sale of the business.

cash-to-sister-registration:
  unit: payment
  section: ledgers
  source: cgst 49(10)
  stem: 'A company wants to move spare central tax from its Kerala cash ledger to that of its Goa registration. It cannot do so if:'
  answer: Kerala has an unpaid liability
  explanation: A transfer to a distinct person is barred while the sender's liability register shows anything unpaid.
  wrong:
    Goa has an unpaid liability: The condition looks at the sender.
    Kerala has unused input tax credit: The credit ledger does not matter.
    The sum is more than ₹10,000: That limit is for payments over the counter.

suvidha-provider:
  unit: filing
  section: network
  basis: Services of the GST common portal
  stem: What does a GST Suvidha Provider do?
  answer: Links taxpayers' software to the GST system
  explanation: These authorised providers give business software access to the system.
  wrong:
    Approves applications for GST registration: Approval is the tax officer's task.
    Collects GST deposits for the Government: Authorised banks collect the money.
    Settles IGST between the Centre and States: Settlement is done by the Government.

practitioner-error:
  unit: filing
  section: network
  source: cgst 48(3)
  stem: 'A GST practitioner files a client''s return on the portal, with the sales understated. Under the CGST Act, responsibility for its correctness rests with:'
  answer: The client
  explanation: The registered person remains responsible for particulars filed on his behalf.
  wrong:
    The practitioner: He may be disqualified for misconduct, but the responsibility does not pass to him.
    GSTN: The network just carries the return.
    The proper officer: Returns are self-assessed.

nil-return-by-sms:
  unit: filing
  section: tools
  basis: CGST Rules, 2017, rule 67A
  stem: 'A trader is away from any computer. He can file his GSTR-3B by SMS for a month in which he has:'
  answer: No entry for any of its tables
  explanation: Filing by SMS is for a nil return, which has nothing in any table.
  wrong:
    No sales, but credit to claim: A claim of credit means that the return is not nil.
    Tax fully covered by credit: The supplies and the set-off must still be reported.
    Exempt sales and nothing else: Exempt sales must be reported in the return.

invoice-without-irn:
  unit: filing
  section: tools
  basis: CGST Rules, 2017, rule 48
  stem: 'A company that must issue e-invoices emails a PDF invoice to a registered buyer, without getting an invoice reference number. The document is:'
  answer: Not treated as an invoice
  explanation: An invoice issued in any other manner by a notified person is not an invoice.
  wrong:
    Valid, since it is electronic: An e-invoice is one that has been reported for a reference number.
    Valid, if digitally signed: A signature does not replace the reference number.
    Treated as a bill of supply: That document is for exempt or composition sales.

e-invoice-flows-to:
  unit: filing
  section: tools
  basis: Services of the GST common portal
  stem: Which of a supplier's forms is filled in directly from his e-invoices?
  answer: GSTR-1
  explanation: Reported e-invoices flow into the supplier's statement of outward supplies.
  wrong:
    GSTR-7: That reports tax deducted at source.
    CMP-08: That is a composition taxpayer's statement.
    ITC-04: That reports goods sent for job work.

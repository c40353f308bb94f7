accounts-required:
  unit: accounts
  section: what-where
  source: cgst 35(1)
  stem: Of which of these must a regular taxpayer keep an account under the CGST Act?
  answer: All of these
  explanation: The Act requires accounts of production, supplies, stock, credit taken, and output tax payable and paid.
  wrong:
    Stock of goods: True, but credit and output tax are required too.
    Input tax credit taken: True, but stock and output tax are required too.
    Output tax paid: True, but stock and credit are required too.

accounts-of-each-place:
  unit: accounts
  section: what-where
  source: cgst 35(1)
  stem: A firm's registration shows its head office in Pune and an additional place of business in Nashik. Where must Nashik's accounts be kept?
  answer: At the Nashik premises
  explanation: Where the certificate names several places, the accounts of each are kept at that place.
  wrong:
    At the Pune head office: The principal place does not replace the additional one.
    At its auditor's office: That is not a place of business in the certificate.
    Wherever the firm chooses: The Act fixes the place.

composition-records:
  unit: accounts
  section: what-where
  basis: CGST Rules, 2017, rule 56
  stem: A trader moves to the composition scheme. Which record do the GST rules no longer require of him?
  answer: The detailed stock account
  explanation: The rule on accounts of stock applies to registered persons other than composition taxpayers.
  wrong:
    The bills of supply that he issues: He must keep the documents for his sales.
    His suppliers' names and addresses: Every registered person keeps these.
    The invoices for his purchases: Records of inward supplies are still required.

correcting-a-register:
  unit: accounts
  section: entries
  basis: CGST Rules, 2017, rule 56
  stem: A storekeeper finds that a sale was entered in a manual GST register as a purchase. How should it be corrected?
  answer: Score it out under attestation and re-enter it
  explanation: Wrong entries are struck through and attested, and the right entry is then recorded.
  wrong:
    Erase it and write the right entry: Entries may not be erased.
    Overwrite it neatly and initial the page: Entries may not be overwritten.
    Replace the page with a fresh one: That would destroy the original record.

electronic-log:
  unit: accounts
  section: entries
  basis: CGST Rules, 2017, rule 56
  stem: What do the GST rules require of accounts that are kept electronically?
  answer: A log of every edit or deletion
  explanation: Electronic records must keep a trail of each entry that is edited or deleted.
  wrong:
    A parallel set of handwritten books: Electronic records are enough by themselves.
    The Commissioner's prior approval: No approval is needed.
    A daily upload to the common portal: Books are produced on demand, not uploaded.

unregistered-godown:
  unit: persons
  section: transporters
  source: cgst 35(2)
  stem: A godown owner is not liable to register under GST. Must he keep records of the goods that traders store with him?
  answer: Yes, whether he is registered or not
  explanation: Warehouse operators and transporters must record consignors, consignees and goods even if unregistered.
  wrong:
    Yes, if a lot exceeds ₹50,000: That limit belongs to e-way bills.
    No, as he is not registered: This duty does not depend on registration.
    No, as the goods belong to others: The duty is laid on him as their keeper.

transporter-enrolment:
  unit: persons
  section: transporters
  basis: CGST Rules, 2017, rule 58
  stem: What does an unregistered transporter obtain by filing Form ENR-01?
  answer: A unique enrolment number
  explanation: Unregistered transporters and warehouse keepers enrol on the portal and get an enrolment number.
  wrong:
    A casual registration: That is for occasional taxable supplies in another State.
    A Unique Identity Number: That is for embassies and UN bodies.
    A consolidated e-way bill: That is generated in Form EWB-02.

production-accounts:
  unit: persons
  section: trades
  basis: CGST Rules, 2017, rule 56
  stem: For what period must a manufacturer draw up quantitative production accounts under the GST rules?
  answer: Each month
  explanation: A manufacturer keeps monthly accounts of materials used and goods made, with waste and by-products.
  wrong:
    Each day: Daily stock accounts belonged to central excise.
    Each quarter: The period is shorter, even for quarterly filers.
    Each year: A yearly account is not enough.

works-contract-accounts:
  unit: persons
  section: trades
  basis: CGST Rules, 2017, rule 56
  stem: 'A registered builder is carrying out five works contracts in one State. His GST records of materials and payments must be kept:'
  answer: For each contract
  explanation: A works contractor keeps particulars of goods, services and payments for each works contract.
  wrong:
    For the State as a whole: One pooled account does not meet the rule.
    For the largest contract: Every contract needs its account, whatever its size.
    For finished contracts: Running contracts need them as well.

job-work-accounts:
  unit: persons
  section: trades
  source: cgst 143(2)
  stem: A principal sends castings by lorry to a registered job worker. Who is responsible under the CGST Act's job work procedure for accounting for them?
  answer: The principal
  explanation: The responsibility for proper accounts of goods sent for job work lies with the principal.
  wrong:
    The job worker: His registration does not shift this responsibility.
    The transporter: He records the carriage, not the job work.
    The final buyer: The buyer has no part in the job work.

retention-date:
  unit: retention
  section: retention
  source: cgst 36
  stem: 'The annual return for 2024-25, due on 31 December 2025, is filed on 30 September 2025. With no dispute pending, that year''s records must be kept until:'
  answer: 31 December 2031
  explanation: Records are kept for 72 months from the due date of the annual return.
  wrong:
    30 September 2031: Time runs from the due date, not from filing.
    31 March 2031: Time does not run from the year's end.
    31 December 2030: That is 60 months, not 72.

retention-during-appeal:
  unit: retention
  section: retention
  source: cgst 36
  stem: 'The normal period for keeping a year''s GST records ends on 31 December 2031. An appeal on that year is finally decided on 30 June 2031. The related records are kept until:'
  answer: 30 June 2032
  explanation: They are kept for one year after final disposal, or the normal period, whichever is later.
  wrong:
    31 December 2031: A year from the decision ends later than this.
    30 June 2031: The decision does not end the duty.
    31 December 2032: The extra year runs from the decision.

unaccounted-stock:
  unit: retention
  section: default
  source: cgst 35(6)
  stem: 'A dealer cannot account for 200 fans that he bought. He does not claim that they were lost, destroyed or given away. The officer will:'
  answer: Tax them as if he had supplied them
  explanation: Tax on goods that are not accounted for is determined as though they had been supplied.
  wrong:
    Recover the tax from their maker: The failure is the dealer's own.
    Treat them as an exempt supply: No exemption arises from a shortage.
    Wait until a buyer has been traced: No actual sale need be proved.

books-found-elsewhere:
  unit: retention
  section: default
  basis: CGST Rules, 2017, rule 56
  stem: 'Account books belonging to a registered trader are found in a flat that is not in his registration certificate. They are:'
  answer: Presumed to be kept by him
  explanation: Such books are presumed to be maintained by him, unless the contrary is proved.
  wrong:
    Inadmissible as evidence against him: The place of finding does not shut them out.
    Conclusive proof of evasion: The presumption is about who keeps them, and can be rebutted.
    Treated as the flat owner's: The presumption points to the registered person.

penalty-for-no-books:
  unit: retention
  section: default
  source: cgst 122(1)
  stem: A taxable person keeps no books, and so evades central tax of ₹42,000. What penalty does the CGST Act set for failing to keep them?
  answer: ₹42,000
  explanation: The penalty is ₹10,000 or the tax evaded, whichever is higher.
  wrong:
    ₹10,000: That is the floor, and the tax evaded is higher.
    ₹25,000: That is the ceiling of the general penalty.
    ₹4,200: 10% belongs to short payment without fraud.

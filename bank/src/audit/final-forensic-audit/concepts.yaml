forensic-purpose:
  unit: conduct
  section: meaning
  stem: Lenders suspect that a borrower has diverted their money, and want evidence that will stand up in court. Which engagement do they need?
  answer: A forensic audit
  explanation: It investigates a specific suspicion, and gathers evidence fit for legal proceedings.
  wrong:
    A statutory audit: That gives an opinion on the statements as a whole.
    A stock audit: That verifies the inventory charged to a lender.
    A management audit: That appraises how well the business is run.

fraud-triangle:
  unit: fraud
  section: triangle
  stem: A cashier who took money tells the investigator, "I was underpaid for years, so the company owed it to me." Which side of the fraud triangle is this?
  answer: Rationalisation
  explanation: It is the story by which a person justifies the act to himself.
  wrong:
    Opportunity: That is the weakness in control that made it possible.
    Pressure: That is the need, such as a debt, that drives the act.
    Capability: That is the element added by the fraud diamond.

skimming:
  unit: fraud
  section: schemes
  stem: A shop assistant pockets customers' cash before the sales are entered anywhere. What is this scheme called?
  answer: Skimming
  explanation: The cash is taken before it is recorded, so the books show no shortage.
  wrong:
    Cash larceny: That is the theft of cash that has already been recorded.
    Kiting: That inflates bank balances by using the time that cheques take to clear.
    Lapping: That hides a theft with later receipts from other customers.

round-tripping:
  unit: fraud
  section: schemes
  stem: A company sells goods to a friendly firm, which sells them through another back to the company at about the same price. The goods do not move. What is the likely aim?
  answer: To inflate its turnover
  explanation: Circular trades, or round-tripping, create sales with no economic substance.
  wrong:
    To hedge against a rise in prices: Buying back at the same price shifts no risk.
    To understate its purchases: The circle adds to purchases too.
    To reduce its costs of storage: The goods stay where they were.

vigil-mechanism-role:
  unit: fraud
  section: triangle
  stem: Which measure against fraud works mainly by bringing existing frauds to light?
  answer: A whistle-blower hotline
  explanation: Tips from staff and others are a leading way in which frauds are detected.
  wrong:
    Background checks on recruits: They aim to keep likely fraudsters out.
    Segregation of duties: That mainly removes the opportunity.
    Limits on approval powers: They restrict what one person can commit the company to.

benford:
  unit: techniques
  section: data-tests
  stem: An investigator applies Benford's law to thousands of genuine payments of widely varying size. About what share should begin with the digit 1?
  answer: 30%
  explanation: In such data small leading digits are the commonest, falling from about 30% for 1 to under 5% for 9.
  wrong:
    11%: That assumes that all nine digits are equally likely.
    5%: That is about the share for the digit 9.
    18%: That is about the share for the digit 2.

shell-vendor-test:
  unit: techniques
  section: data-tests
  stem: An investigator suspects that an employee has set up a fictitious supplier. Which data test is the most direct?
  answer: Matching suppliers' bank accounts with those of staff
  explanation: A shared account, address or phone number links a supplier to an employee.
  wrong:
    Looking for gaps in the numbers of the sales invoices: That tests whether sales are complete.
    Ageing the balances that are owed to suppliers: That shows late payment, not who is behind a supplier.
    Agreeing the payables ledger with its control account: False invoices are posted to both.

net-worth-method:
  unit: techniques
  section: net-worth
  stem: In a year, a suspect's net assets at cost rose by ₹50 lakh and he spent ₹12 lakh on living. His known income was ₹20 lakh. What income is unexplained?
  answer: ₹42 lakh
  explanation: He needed ₹62 lakh to fund both the rise and his spending, and known income covers ₹20 lakh.
  wrong:
    ₹30 lakh: His living costs had to be funded too.
    ₹18 lakh: Living costs are added, not deducted.
    ₹62 lakh: His known income explains part of that.

chain-of-custody:
  unit: techniques
  section: evidence
  stem: Seized ledgers lay for a week in an open office, with no record of who handled them. What has been compromised?
  answer: The chain of custody
  explanation: Without an unbroken record of possession, it is hard to prove that evidence was not altered.
  wrong:
    The audit trail in the ledgers: That links entries to their sources, and is a different thing.
    Legal privilege: That protects communications with a lawyer.
    The limitation period: That is the time allowed for starting proceedings.

no-verdict:
  unit: conduct
  section: ethics
  stem: A forensic auditor has traced company money to a manager's account. Which sentence is fit for the report?
  answer: Nine payments, totalling ₹80 lakh, reached his account
  explanation: The report states the facts that the evidence supports. Guilt is for the court to decide.
  wrong:
    He is guilty of defrauding the company of ₹80 lakh: That is a legal verdict.
    He is a dishonest man who has probably done this before: That is speculation about character.
    He deserves to be imprisoned for taking ₹80 lakh: Punishment is not the auditor's concern.

expert-witness-duty:
  unit: conduct
  section: ethics
  stem: A cost accountant, engaged and paid by a claimant, gives expert evidence on its loss. To whom is her overriding duty?
  answer: The court
  explanation: An expert must give an impartial opinion, including points that do not help the client.
  wrong:
    The claimant: Paying the fee does not buy the opinion.
    The claimant's lawyer: The lawyer argues the case, while the expert must not.
    Her own firm: The firm's interests cannot shape her evidence.

forensic-openings:
  unit: conduct
  section: meaning
  stem: In which of these may a forensic accountant be engaged?
  answer: All of these
  explanation: Forensic work covers both investigations and the measurement of loss in disputes.
  wrong:
    Measuring a disputed insurance claim: This is one such field, among others.
    Reviewing an insolvent firm's past deals: This is forensic work, but so are the others.
    Tracing hidden assets: This is one of several kinds of engagement.

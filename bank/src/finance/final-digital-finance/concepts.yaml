alternative-data:
  unit: meaning
  section: meaning
  stem: A street vendor has no collateral or credit history. Which feature of digital finance most directly helps her to get a loan?
  answer: Credit scoring from her record of digital receipts
  explanation: Her payment trail shows her cash flow, which can stand in for security and a credit history.
  wrong:
    Storage of her documents in the cloud: That saves paper, but says nothing of her ability to repay.
    Automated advice on her investments: That concerns savings, not credit.
    Two-factor checks when she signs in: They secure her account, but do not assess her.

cost-structure:
  unit: meaning
  section: meaning
  stem: 'Compared with branch banking, a digital finance platform typically has:'
  answer: A lower cost for each extra customer
  explanation: Once the platform is built, serving one more user costs very little, so small accounts become viable.
  wrong:
    Less exposure to attacks on its systems: Cyber risk is greater, not less.
    A reach that is limited by distance: It can serve anyone with a connection.
    All of these: Its reach is wider and its cyber risk is greater.

cbdc:
  unit: ecosystem
  section: currencies
  stem: Ravi holds ₹500 in digital rupees (e₹) and ₹500 in a bank account that he uses through UPI. Whose liabilities are they?
  answer: The e₹ is the RBI's, and the balance is his bank's
  explanation: A central bank digital currency is central bank money, like a note. UPI merely moves bank deposits.
  wrong:
    The e₹ is his bank's, and the balance is the RBI's: A deposit is a claim on the bank that holds it.
    The e₹ is the RBI's, and the balance is NPCI's: NPCI runs UPI but holds no deposits.
    The e₹ and the balance are both his bank's: The bank provides the wallet, but does not issue the e₹.

stablecoin:
  unit: ecosystem
  section: currencies
  stem: 'A private firm issues a token that it promises to keep at one US dollar, backed by Treasury bills. This token is a:'
  answer: Stablecoin
  explanation: It is a crypto asset pegged to a currency, and is as sound as its reserves.
  wrong:
    Central bank digital currency: That is issued by a central bank.
    Non-fungible token: Each of those is unique, whereas these are interchangeable.
    Utility token: That gives access to a service.

defi:
  unit: ecosystem
  section: services
  stem: 'A borrower pledges crypto assets to a program on a public blockchain. It lends to her, and sells the pledge by itself if its value falls. This is:'
  answer: Decentralised finance
  explanation: DeFi uses smart contracts in place of a bank or broker.
  wrong:
    Open banking: That is banks sharing data with a customer's consent.
    Equity crowdfunding: That sells shares to many small investors.
    Neobanking: That is banking through an app, run by a company.

robo-adviser:
  unit: ecosystem
  section: services
  stem: "An app asks about a saver's goals and tolerance of risk, then builds and rebalances a portfolio of funds by algorithm. It is:"
  answer: A robo-adviser
  explanation: It gives automated investment advice at low cost, and is a form of wealthtech.
  wrong:
    A payment gateway: That passes online payments from buyers to banks.
    An account aggregator: That shares data with consent, and gives no advice.
    A regtech tool: That helps firms to comply with rules.

upi-operator:
  unit: ecosystem
  section: infrastructure
  stem: Which body operates the Unified Payments Interface?
  answer: NPCI
  explanation: The National Payments Corporation of India runs UPI, IMPS and RuPay.
  wrong:
    RBI: It regulates UPI, and itself operates NEFT and RTGS.
    UIDAI: It runs Aadhaar.
    SEBI: It regulates the securities market.

account-aggregator:
  unit: regulation
  section: infrastructure
  basis: RBI's directions on account aggregators
  stem: "With a customer's consent, an RBI-regulated firm carries her statements from three banks to a lender, without storing or using them. The firm is:"
  answer: An account aggregator
  explanation: It manages consent, and passes encrypted data from its providers to its user.
  wrong:
    A credit information company: That stores credit histories and scores them.
    A payment aggregator: That collects payments for merchants.
    A payments bank: That takes small deposits and makes payments.

p2p-loss:
  unit: regulation
  section: regulation
  basis: RBI's directions on peer-to-peer lending platforms
  stem: Anil lends through a peer-to-peer platform registered with the RBI, and the borrower defaults. Who bears the loss?
  answer: Anil himself
  explanation: The platform is just an intermediary. It may neither lend its own funds nor guarantee the loans.
  wrong:
    The platform: It is barred from guaranteeing repayment.
    The deposit insurer: Deposit insurance covers bank deposits, not these loans.
    The escrow bank: It merely routes the money.

sandbox:
  unit: regulation
  section: regulation
  stem: "A start-up is allowed to try a new payment product on a few real customers, for a limited time, under the regulator's watch. This arrangement is a:"
  answer: Regulatory sandbox
  explanation: It lets innovation be tested live, within limits, before rules or licences are settled.
  wrong:
    Self-regulatory organisation: That is an industry body that sets standards for its members.
    Penetration test: That probes a system's security.
    Stress test: That models losses in extreme conditions.

data-fiduciary:
  unit: regulation
  section: data
  source: dpdp 2(i), 8(1)
  stem: A lender decides why and how borrowers' personal data is used, and hires a cloud firm to process it. Under the Digital Personal Data Protection Act, 2023, who answers for compliance?
  answer: The lender, as Data Fiduciary
  explanation: Whoever determines the purpose and means is responsible, even for processing done on its behalf.
  wrong:
    The cloud firm, as Data Fiduciary: It acts on the lender's behalf, so it is a Data Processor.
    The lender, as Data Principal: The Data Principal is the individual whom the data is about.
    Whichever their contract names: The responsibility holds despite any agreement to the contrary.

tokenisation:
  unit: regulation
  section: data
  stem: "An online shop keeps a substitute code for each saved card, which works for that shop alone, in place of the card's number. This safeguard is:"
  answer: Tokenisation
  explanation: A stolen token reveals no card details and is useless elsewhere.
  wrong:
    Two-factor authentication: That checks who is paying by two separate proofs.
    Electronic KYC: That verifies identity when an account is opened.
    Mining: That adds blocks to some blockchains.

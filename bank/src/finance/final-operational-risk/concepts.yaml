basel-definition-scope:
  unit: identifying
  section: definition
  basis: Basel II framework
  stem: Which risk falls within the Basel definition of operational risk?
  answer: Legal risk
  explanation: The definition includes legal risk, and leaves out strategic and reputational risk.
  wrong:
    Strategic risk: This is expressly left out.
    Reputational risk: This is expressly left out, though it often follows an operational failure.
    All of these: Two of the three are excluded.

mis-selling-event:
  unit: identifying
  section: definition
  basis: Basel II framework
  stem: A bank must compensate pensioners to whom it sold unsuitable investment products. Under which Basel loss event type does this fall?
  answer: Clients, products and business practices
  explanation: This type covers failures of duty to clients, including suitability.
  wrong:
    Execution, delivery and process management: That covers errors in processing transactions.
    Employment practices and workplace safety: That covers claims by the bank's own staff.
    Business disruption and system failures: That covers outages of systems and utilities.

collusion-event:
  unit: identifying
  section: definition
  basis: Basel II framework
  stem: A branch officer and an outside trader together forge guarantees in the bank's name, and share the proceeds. How is the bank's loss classed under Basel?
  answer: Internal fraud
  explanation: A fraud that involves at least one insider is internal.
  wrong:
    External fraud: That is fraud by outsiders with no insider involved.
    A process management error: That covers unintended mistakes.
    A loss from credit risk: The cause is forgery, not a genuine borrower's default.

standardised-business-lines:
  unit: identifying
  section: capital
  basis: Basel II framework
  stem: Each year a bank earns gross income of ₹300 crore from retail banking (beta 12%) and ₹100 crore from trading (beta 18%). How does its Basel II standardised charge compare with its basic indicator charge?
  answer: It is ₹6 crore lower
  explanation: The standardised charge is 36 + 18 = ₹54 crore, against 15% of ₹400 crore, or ₹60 crore.
  wrong:
    It is ₹6 crore higher: That swaps the two betas.
    It is just the same: The betas average 15% only if the two incomes are equal.
    It is ₹18 crore lower: That takes the basic indicator rate as 18%.

new-standardised-approach:
  unit: identifying
  section: capital
  basis: Basel III final reforms
  stem: Under the final Basel III reforms, what two things set a bank's capital for operational risk?
  answer: A business indicator and its own past losses
  explanation: A component based on the size of the business is scaled by an internal loss multiplier.
  wrong:
    Its gross income and a flat factor of 15%: That is Basel II's basic indicator approach.
    Its own model and a 99.9% confidence level: That is the advanced approach, which the reforms withdraw.
    Its total deposits and its credit rating: Neither enters the calculation.

third-pillar:
  unit: identifying
  section: capital
  basis: Basel II framework
  stem: Which pillar of the Basel framework works by making banks publish their risks and capital?
  answer: Market discipline
  explanation: Under Pillar 3, disclosure lets investors and depositors judge a bank.
  wrong:
    Supervisory review: Pillar 2 is the assessment by the bank and its supervisor.
    Minimum capital: Pillar 1 sets the capital for credit, market and operational risk.
    Deposit insurance: That is not one of the three pillars.

self-assessment:
  unit: mitigating
  section: monitoring
  stem: Each year, the staff of a bank's payments unit list what could go wrong in their work and rate how well their checks deal with it. Which tool is this?
  answer: Risk and control self-assessment
  explanation: The people who run a process assess its risks and controls themselves.
  wrong:
    Risk-based internal audit: That is done by people independent of the unit.
    Collection of internal loss data: That records events which have happened.
    Tracking of key risk indicators: That follows measured figures against thresholds.

rare-event-scenarios:
  unit: mitigating
  section: monitoring
  stem: A bank has never suffered a crippling cyber attack, but wants to estimate what one would cost. Which tool suits best?
  answer: Scenario analysis
  explanation: Expert judgement and others' experience can size an event that is missing from the bank's own records.
  wrong:
    Its internal loss data: That holds no such event.
    Back testing: That compares a model's past forecasts with results.
    Daily reconciliation: That detects errors in the books.

mandatory-leave:
  unit: mitigating
  section: mitigating
  stem: A dealer has hidden a loss for years by rolling over false entries every day. Which control works by breaking such daily concealment?
  answer: Mandatory leave with no system access
  explanation: Someone else must run his book, and the false entries are not renewed.
  wrong:
    A fidelity insurance policy on all dealers: That pays for a loss, but does not reveal it.
    A stronger password for his account: He is using his own authorised access.
    A daily backup of the records: That copies the false entries too.

near-miss:
  unit: mitigating
  section: monitoring
  stem: A clerk keys in ₹5 crore for a ₹5 lakh transfer. It passes the bank's checks, but by luck fails to go through, and nothing is lost. What should the bank do?
  answer: Record it as a near miss
  explanation: The controls failed, and studying why can prevent a real loss.
  wrong:
    Ignore it, as it cost nothing: Luck, not control, prevented the loss.
    Book an operational loss: No loss was suffered.
    Report it as an internal fraud: It was a mistake, with no intent to deceive.

outsourcing-responsibility:
  unit: mitigating
  section: mitigating
  basis: RBI guidelines on outsourcing
  stem: A bank outsources its card processing, and the vendor leaks customers' data. The contract has an indemnity. Who answers to the customers and the banking regulator?
  answer: The bank, despite the contract
  explanation: Outsourcing an activity does not reduce the bank's own obligations.
  wrong:
    The vendor, in place of the bank: The bank may recover from the vendor, but stays answerable.
    The vendor's liability insurer: An insurer may pay, but takes on no regulatory duty.
    The card network: It did not hold or outsource the data.

off-balance-sheet-item:
  unit: commitments
  section: exposures
  stem: Which of these is an off-balance sheet exposure of a bank?
  answer: The undrawn part of a sanctioned credit line
  explanation: It becomes a loan only if the customer draws it.
  wrong:
    A bill that it has discounted for a customer: The money has been paid out, so it is an advance.
    A loan that has become non-performing: It stays on the balance sheet until it is written off.
    A certificate of deposit that it has issued: That is an actual liability.

highest-conversion-factor:
  unit: commitments
  section: exposures
  basis: Basel credit conversion factors
  stem: Which off-balance sheet item has the highest credit conversion factor?
  answer: A guarantee of a customer's loan
  explanation: It is a direct substitute for credit, and converts at 100%.
  wrong:
    A performance bond for a contractor: That converts at 50%.
    A short documentary trade credit: That is secured on the goods, and converts at 20%.
    A bid bond for a tender: That converts at 50%.

aggregate-funding-risk:
  unit: commitments
  section: loan-commitments
  stem: The bond market freezes, and hundreds of sound companies draw their floating-rate credit lines in the same week, just when the bank's own funds are scarce. Which risk of commitments is this?
  answer: Aggregate funding risk
  explanation: In a credit squeeze, borrowers draw together when the bank can least easily raise money.
  wrong:
    Borrower credit risk: The companies are sound.
    Documentation risk: Nothing is wrong with the contracts.
    Prepayment risk: They are borrowing more, not repaying early.

adverse-change-clause:
  unit: commitments
  section: loan-commitments
  stem: A company's finances collapse after a bank has committed a credit line, but before it draws. It has not defaulted on any debt. Which clause may let the bank refuse to lend?
  answer: The material adverse change clause
  explanation: It releases the bank if the borrower's condition seriously worsens.
  wrong:
    The cross-default clause: That needs a default on some other debt.
    The interest rate reset clause: That changes the price, not the duty to lend.
    The prepayment clause: That governs early repayment.

documents-not-goods:
  unit: guarantees
  section: letters-of-credit
  basis: UCP 600
  stem: A seller presents documents that comply fully with a letter of credit. The buyer, alleging no fraud, tells the issuing bank that the goods are of poor quality. What must the bank do?
  answer: Pay against the documents
  explanation: A credit is separate from the sale, and banks deal in documents, not goods.
  wrong:
    Hold payment until an inspection: The bank has no concern with the state of the goods.
    Pay a sum reduced for the defects: The buyer must pursue that claim against the seller.
    Cancel the credit: It cannot be cancelled without the seller's consent.

confirmed-credit:
  unit: guarantees
  section: letters-of-credit
  basis: UCP 600
  stem: An Indian exporter doubts both the foreign bank that issued its letter of credit and that bank's country. What should it ask an Indian bank to do?
  answer: Confirm the credit
  explanation: A confirming bank adds its own undertaking to pay.
  wrong:
    Advise the credit: An advising bank vouches for authenticity, and promises no payment.
    Transfer the credit: That makes it available to another beneficiary.
    Collect the bill: A collecting bank passes on just what it receives.

standby-credit:
  unit: guarantees
  section: letters-of-credit
  stem: How does a standby letter of credit differ from a commercial one?
  answer: It is meant to be drawn only if the customer defaults
  explanation: A standby works as a guarantee, while a commercial credit is the normal means of payment.
  wrong:
    It can be revoked by the bank at any time: Both kinds are irrevocable.
    It is shown as a loan from the day of its issue: Both are contingent until they are drawn.
    It exposes the issuing bank to no credit risk: The bank pays just when its customer has failed.

unconditional-guarantee:
  unit: guarantees
  section: guarantees
  basis: Settled case law
  stem: A port properly invokes a bank's unconditional guarantee. The contractor, alleging no fraud, asks the bank to wait because the delay is under arbitration. What should the bank do?
  answer: Pay now, and recover from the contractor
  explanation: An unconditional guarantee is independent of disputes under the main contract.
  wrong:
    Wait until the arbitrator has made an award: That would defeat the purpose of a guarantee payable on demand.
    Pay when the port has proved its actual loss: An unconditional guarantee needs no proof of loss.
    Arrange to complete the contractor's work itself: The bank promises money, not performance.

letters-of-undertaking:
  unit: guarantees
  section: guarantees
  basis: RBI circular of March 2018 on trade credits
  stem: Which instrument for import trade credit did the Reserve Bank stop banks from issuing in March 2018?
  answer: Letters of undertaking
  explanation: They were discontinued, with letters of comfort, after a large fraud.
  wrong:
    Letters of credit: These continue to be issued.
    Bank guarantees: These continue, subject to the usual rules.
    Bills of lading: Carriers issue these, not banks.

swap-credit-equivalent:
  unit: derivatives
  section: derivatives
  stem: A bank's swap has a notional principal of ₹200 crore and a market value to the bank of −₹3 crore. The add-on for future exposure is 1%. What is its credit equivalent under the current exposure method?
  answer: ₹2 crore
  explanation: A negative value counts as nil, which leaves the add-on of 1% of ₹200 crore.
  wrong:
    ₹5 crore: The ₹3 crore is owed by the bank, so it is no credit exposure.
    Nil: The swap may yet move in the bank's favour, so the add-on applies.
    ₹200 crore: The exposure is the cost of replacing the swap, not its notional principal.

futures-counterparty-risk:
  unit: derivatives
  section: derivatives
  stem: Why does an exchange-traded future expose a bank to less counterparty risk than a like forward?
  answer: Losses are settled daily
  explanation: A clearing house collects margin each day, so unpaid losses cannot build up.
  wrong:
    Its price is less volatile: Both follow the same underlying price.
    The government guarantees it: The clearing house stands behind it, not the State.
    All of these: Its price is as volatile, and it has no State guarantee.

close-out-netting:
  unit: derivatives
  section: derivatives
  stem: A counterparty fails. The bank's three derivatives with it are worth +₹30 crore, +₹10 crore and −₹25 crore to the bank, under an enforceable netting agreement. What is the bank's claim?
  answer: ₹15 crore
  explanation: 'All the contracts are closed out and set off: 30 + 10 − 25.'
  wrong:
    ₹40 crore: That would be the exposure without netting.
    ₹65 crore: That counts what the bank owes as if it were owed to it.
    ₹5 crore: That leaves out the ₹10 crore contract.

deposit-cover-sum:
  unit: derivatives
  section: deposit-insurance
  basis: DICGC scheme
  stem: A bank fails when deposit cover is ₹5 lakh. In her sole name, Meera has ₹4 lakh at one branch and ₹3 lakh at another. As guardian of her son she holds ₹2 lakh more. How much is insured in all?
  answer: ₹7 lakh
  explanation: Her own accounts are added and capped at ₹5 lakh. The guardian's account is in another capacity, and is covered separately.
  wrong:
    ₹9 lakh: The limit does not apply branch by branch.
    ₹5 lakh: A deposit held in a different capacity has its own limit.
    ₹10 lakh: Cover cannot exceed the ₹2 lakh actually held as guardian.

deposit-insurance-hazard:
  unit: derivatives
  section: deposit-insurance
  stem: Under a flat-rate deposit insurance scheme, a weak bank attracts insured deposits easily and lends them recklessly. Which reform most directly counters this?
  answer: Charging riskier banks higher premiums
  explanation: Risk-based premiums make a bank pay for the risk that it passes to the insurer.
  wrong:
    Raising the limit of cover for depositors: That weakens depositors' watchfulness further.
    Paying claims more quickly after a failure: That helps depositors, but leaves the bank's incentive alone.
    Lowering the premium equally for every bank: Risk would still cost the bank nothing extra.

deposit-cover-scope:
  unit: derivatives
  section: deposit-insurance
  basis: DICGC scheme
  stem: Which of these is outside India's deposit insurance scheme?
  answer: A deposit with a finance company
  explanation: The scheme covers banks, and not non-banking finance companies.
  wrong:
    A savings account with a co-operative bank: Eligible co-operative banks are insured.
    A current account with a private bank: Current accounts are covered like other deposits.
    A deposit with a regional rural bank: Regional rural banks are insured.

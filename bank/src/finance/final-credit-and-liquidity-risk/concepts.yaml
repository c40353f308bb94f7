five-cs-character:
  unit: credit
  section: appraisal
  stem: An applicant has strong cash flows, a large stake of his own and good security, but has twice refused to repay lenders when he could. On which of the five Cs does he fail?
  answer: Character
  explanation: Character is the willingness to repay, shown by past conduct.
  wrong:
    Capacity: His cash flows show the ability to repay.
    Capital: His own stake is large.
    Collateral: His security is good.

early-warning-signals:
  unit: credit
  section: appraisal
  stem: Which of these is an early warning signal in a borrower's account?
  answer: All of these
  explanation: Each suggests stress or diversion of funds before any default.
  wrong:
    Cheques often returned unpaid: True, but late statements and diverted sales are signals too.
    Stock statements sent late: True, but returned cheques and diverted sales are signals too.
    Sales routed through other banks: True, but returned cheques and late statements are signals too.

transition-matrix:
  unit: credit
  section: appraisal
  stem: What does a rating transition matrix show?
  answer: The chances of moving between grades in a period
  explanation: Each row gives the probabilities that a borrower in one grade is upgraded, stays, is downgraded or defaults.
  wrong:
    The share of a loan recovered in each grade: That is the recovery rate.
    The officers who may sanction each grade: That is the delegation of powers.
    The interest rate charged for each grade: That is a pricing grid.

collateral-lowers-lgd:
  unit: credit
  section: measuring
  stem: A bank takes a mortgage over a borrower's land for an existing loan. The amount owed and the borrower's prospects are unchanged. Which measure falls most directly?
  answer: Loss given default
  explanation: Security raises what the bank recovers after a default.
  wrong:
    Probability of default: That depends on the borrower's ability to pay.
    Exposure at default: The amount owed is the same.
    Effective maturity: The repayment dates are the same.

unexpected-loss-capital:
  unit: credit
  section: measuring
  stem: A loan book loses ₹40 crore in an average year, which its pricing and provisions cover. At the bank's chosen confidence level, it could lose ₹150 crore. What economic capital does it need?
  answer: ₹110 crore
  explanation: Capital covers the unexpected loss, which is the excess of ₹150 crore over the expected ₹40 crore.
  wrong:
    ₹150 crore: The expected part is already covered.
    ₹40 crore: That is the expected loss, which is a cost.
    ₹190 crore: The ₹150 crore already includes the expected loss.

foundation-irb:
  unit: credit
  section: measuring
  basis: Basel II framework
  stem: Under the foundation internal ratings-based approach for corporate loans, which input does a bank estimate for itself?
  answer: Probability of default
  explanation: The bank supplies this, and the supervisor sets the other inputs.
  wrong:
    Loss given default: The bank estimates this under the advanced approach.
    Exposure at default: This follows supervisory rules under the foundation approach.
    All of these: That describes the advanced approach.

total-return-swap:
  unit: credit
  section: transfer
  stem: A bank keeps a bond, but pays another party all its coupons and price gains. In return it gets a floating rate, and is made good for any fall in price. Which of the bond's risks has it passed on?
  answer: Both credit and market risk
  explanation: This is a total return swap, which covers a fall in price from any cause.
  wrong:
    Credit risk, but not market risk: That describes a credit default swap.
    Market risk, but not credit risk: A fall caused by default or downgrade is made good too.
    Neither, as it still owns the bond: A derivative can move risk without moving ownership.

buying-protection:
  unit: credit
  section: transfer
  stem: A bank wants to keep a company's bonds on its books but shed the risk of their default. What should it do?
  answer: Buy protection under a credit default swap
  explanation: It pays a premium, and the seller bears the loss if the company defaults.
  wrong:
    Sell protection under a credit default swap: That would add to its exposure to the company.
    Pay fixed under an interest rate swap: That hedges interest rates, not default.
    Lend the bonds under a repo: It must take them back, so it keeps the risk.

special-mention-account:
  unit: npa
  section: classification
  basis: RBI prudential norms for banks
  stem: An instalment of a company's term loan has been overdue for 70 days. How does its bank classify the account?
  answer: SMA-2
  explanation: An account overdue for 61 to 90 days is in the last special mention category.
  wrong:
    SMA-1: That covers 31 to 60 days.
    SMA-0: That covers the first 30 days.
    Substandard: That needs more than 90 days.

crop-loan-npa:
  unit: npa
  section: classification
  basis: RBI prudential norms for banks
  stem: A bank's loan for a short-duration crop becomes non-performing when an instalment stays overdue for how long?
  answer: Two crop seasons
  explanation: Farm loans follow the harvest, and short-duration crops are allowed two seasons.
  wrong:
    One crop season: That is the rule for long-duration crops.
    Ninety days: That is the rule for ordinary term loans.
    Three crop seasons: The norms allow no more than two.

upgrading-npa:
  unit: npa
  section: classification
  basis: RBI prudential norms for banks
  stem: A borrower's sole loan is non-performing, with five monthly instalments unpaid. He pays three, so that nothing is now over 90 days old. What is the loan's status?
  answer: Non-performing, until all the arrears are paid
  explanation: An account is upgraded only when the entire arrears of interest and principal are cleared.
  wrong:
    Standard, as nothing is over 90 days old: The 90-day test makes an account non-performing, but does not upgrade it.
    Standard, as most of the arrears are paid: Part payment is not enough.
    Non-performing, for the rest of its term: It can be upgraded once the arrears are cleared.

eroded-security:
  unit: npa
  section: classification
  basis: RBI prudential norms for banks
  stem: A ₹100 lakh loan, fully secured when made, has been non-performing for four months. Its security would now realise just ₹6 lakh. How should the bank classify it?
  answer: As a loss asset
  explanation: When the security falls below 10% of the balance, the account goes straight to loss.
  wrong:
    As a substandard asset: That would follow from its age alone, but the erosion overrides it.
    As a doubtful asset: That applies to serious erosion which still leaves at least 10% of the balance.
    As a standard asset: It is already non-performing.

write-off-effect:
  unit: npa
  section: npa-ratios
  stem: A bank writes off ₹200 crore of bad loans for which it had provided in full. What happens to the amounts of its gross and net non-performing assets?
  answer: Gross falls, and net is unchanged
  explanation: The loans and their provisions leave together, and they were already nil in the net figure.
  wrong:
    Net falls, and gross is unchanged: That is the effect of making a provision.
    Both gross and net fall: Fully provided loans were not in the net figure.
    Neither gross nor net changes: The loans leave the books, so the gross figure falls.

enforcing-without-court:
  unit: npa
  section: recovery
  source: sarfaesi 13(1), (2) and (4)
  stem: A ₹5 crore loan secured on a factory is non-performing, and the borrower will not co-operate. Which route lets the bank take and sell the factory without first having its claim adjudicated?
  answer: Enforcement under the SARFAESI Act
  explanation: After 60 days' notice, a secured creditor may enforce its security without a court or tribunal.
  wrong:
    A claim in the Debts Recovery Tribunal: The Tribunal must first decide the claim.
    A reference to a Lok Adalat: That needs the borrower's agreement.
    A mortgage suit in a civil court: That leads to a sale through a decree.

evergreening:
  unit: npa
  section: recovery
  stem: A branch gives a failing borrower a new loan just so that he can pay the overdue instalments of an old one and keep it standard. What is this called?
  answer: Evergreening
  explanation: Fresh credit is used to hide a loan that has really gone bad.
  wrong:
    Securitisation: That sells a pool of loans to investors.
    Take-out financing: That is a planned transfer of a sound long-term loan to another lender.
    Netting: That sets off mutual claims.

wilful-defaulter:
  unit: npa
  section: recovery
  basis: RBI directions on wilful defaulters
  stem: Four companies have defaulted on large bank loans. Which is a wilful defaulter?
  answer: One that diverted its loan to the promoter's other firm
  explanation: Diverting borrowed funds from their purpose makes a default wilful.
  wrong:
    One whose largest customer became insolvent: That default comes from events beyond its control.
    One whose plant was closed by a long flood: It cannot pay, which is different from refusing to.
    One that misjudged the demand for its product: An honest business error is not wilful default.

call-risk:
  unit: liquidity
  section: liquidity-kinds
  stem: A bank runs short of cash because several large guarantees that it issued are invoked in one week. Which form of liquidity risk is this?
  answer: Call risk
  explanation: It arises when contingent liabilities turn into actual payments.
  wrong:
    Time risk: That arises when expected inflows fail to arrive.
    Rollover risk: That arises when maturing deposits or borrowings are not renewed.
    Market liquidity risk: That arises when assets cannot be sold at a fair price.

purchased-liquidity:
  unit: liquidity
  section: liquidity-kinds
  stem: A bank with assets of ₹5,000 crore loses ₹300 crore of deposits. It borrows ₹200 crore in the money market, and sells Treasury bills at book value for the rest. What are its total assets now?
  answer: ₹4,900 crore
  explanation: Borrowing replaces one liability with another. Just the ₹100 crore met from assets shrinks the bank.
  wrong:
    ₹4,700 crore: That would follow from meeting the whole drain out of assets.
    ₹5,000 crore: That would follow from borrowing the whole amount.
    ₹5,200 crore: The borrowed money was paid out to depositors.

cumulative-mismatch:
  unit: liquidity
  section: liquidity-gaps
  stem: A bank expects inflows of ₹160 crore and outflows of ₹200 crore tomorrow, and inflows of ₹290 crore and outflows of ₹300 crore in days 2 to 7. What is its cumulative shortfall at day 7, as a share of cumulative outflows?
  answer: 10%
  explanation: The shortfall is 40 + 10 = ₹50 crore, on outflows of ₹500 crore.
  wrong:
    2%: That leaves out tomorrow's shortfall.
    11.1%: That divides by the inflows.
    16.7%: That divides by the outflows of days 2 to 7 alone.

core-deposits:
  unit: liquidity
  section: liquidity-gaps
  stem: Savings deposits are repayable on demand, but a bank's records show that 90% of the total stays for years. How should its maturity ladder show them?
  answer: 10% in the earliest buckets, and 90% in later ones
  explanation: Deposits with no fixed maturity are placed by how they behave.
  wrong:
    The whole amount in the next-day bucket: That follows the contract, and greatly overstates the likely outflow.
    90% in the earliest buckets, and 10% in later ones: It is the volatile part that goes in the earliest buckets.
    The whole amount in the longest bucket: That ignores the part which does leave.

stable-funding-source:
  unit: liquidity
  section: liquidity-gaps
  stem: Which source of a bank's funds is the most stable in a crisis?
  answer: Small insured retail deposits
  explanation: Many small, protected depositors are the least likely to leave together.
  wrong:
    Overnight interbank borrowing: Other banks can refuse to renew it the next morning.
    Bulk deposits of companies: A few large, alert depositors can leave at once.
    Certificates of deposit: Market investors may refuse to roll them over.

lcr-horizon:
  unit: liquidity
  section: liquidity-ratios
  basis: Basel III liquidity standards
  stem: The liquidity coverage ratio tests whether a bank can survive a severe stress lasting how long?
  answer: 30 days
  explanation: Its liquid assets must cover the net outflows of 30 calendar days.
  wrong:
    14 days: The standard looks about twice as far ahead.
    90 days: That is the period after which a loan is non-performing.
    One year: That is the horizon of the net stable funding ratio.

stable-funding-ratio:
  unit: liquidity
  section: liquidity-ratios
  basis: Basel III liquidity standards
  stem: A bank has ample capital and enough liquid assets for a month of stress, but funds its 15-year loans with three-month wholesale borrowing. Which Basel III measure targets this weakness?
  answer: The net stable funding ratio
  explanation: It requires long-term assets to be backed by funding that is reliable over a year.
  wrong:
    The liquidity coverage ratio: That covers 30 days, which this bank can meet.
    The leverage ratio: That compares capital with total exposure.
    The countercyclical buffer: That adds capital in a credit boom.

marginal-standing-facility:
  unit: liquidity
  section: backstops
  basis: RBI liquidity framework
  stem: Late in the day a bank is short of cash, and holds no government securities beyond its statutory liquidity ratio. Which Reserve Bank window lets it borrow overnight against some of them?
  answer: The marginal standing facility
  explanation: It lends above the repo rate, and lets a bank dip into its statutory holdings up to a limit.
  wrong:
    The standing deposit facility: That takes in banks' surplus cash.
    A variable rate reverse repo auction: That also absorbs cash from banks.
    Ways and means advances: Those are made to governments.

contingency-funding-plan:
  unit: liquidity
  section: backstops
  stem: Which document sets out in advance how a bank will raise cash, and who will act, if there is a run on it?
  answer: The contingency funding plan
  explanation: It lists the triggers, emergency sources of funds and responsibilities for a liquidity crisis.
  wrong:
    The disaster recovery plan: That restores computer systems after a disruption.
    The structural liquidity statement: That shows expected flows, and assigns no actions.
    The loan policy: That governs how credit is granted.

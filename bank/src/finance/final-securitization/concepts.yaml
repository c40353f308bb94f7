originator-benefit:
  unit: concept
  section: meaning
  stem: A vehicle financier sells a pool of five-year loans, without recourse, to a trust that issues securities against them. What does the financier gain?
  answer: All of these
  explanation: A true sale turns illiquid loans into cash, passes on their risk and frees the capital held against them.
  wrong:
    Cash with which to lend again: True, but it also passes on risk and frees capital.
    Less exposure to defaults: True, but it also gains cash and frees capital.
    Release of regulatory capital: True, but it also gains cash and passes on risk.

suitable-pool:
  unit: concept
  section: meaning
  stem: Which assets are best suited to securitisation?
  answer: Many similar loans with regular instalments
  explanation: A large, uniform pool has cash flows that can be predicted and rated.
  wrong:
    A few large loans, each on special terms: One default would upset the whole pool.
    Equity stakes in young, unlisted companies: They promise no regular cash flow.
    Plots of vacant land held for resale: They bring in nothing until they are sold.

obligor:
  unit: participants
  section: participants
  stem: "Meera's home loan from a bank is sold to a trust, whose certificates a pension fund buys. The bank still collects her instalments. In this deal, Meera is the:"
  answer: Obligor
  explanation: She is the borrower whose payments fund the securities.
  wrong:
    Originator: That is the bank, which made the loan.
    Servicer: That is the bank in its role as collector.
    Investor: That is the pension fund.

bankruptcy-remote:
  unit: participants
  section: participants
  stem: A lender fails a year after making a true sale of loans to a special purpose vehicle. Who is entitled to the later collections on those loans?
  answer: The holders of the vehicle's securities
  explanation: After a true sale the loans are not the lender's assets. The vehicle is bankruptcy remote.
  wrong:
    The secured creditors of the failed lender: Their security does not reach assets that were validly sold.
    The liquidator, for all the creditors: The loans are outside the lender's estate.
    The shareholders of the failed lender: The lender was paid for the loans when it sold them.

tranche-loss:
  unit: mechanism
  section: enhancement
  stem: A ₹100 crore pool backs senior, mezzanine and equity tranches of ₹80, ₹15 and ₹5 crore, with no other support. Loans of ₹8 crore are wholly lost. What share of its principal does the mezzanine tranche lose?
  answer: 20%
  explanation: Equity absorbs the first ₹5 crore. The other ₹3 crore falls on the mezzanine's ₹15 crore.
  wrong:
    8%: Losses are taken in order of rank, not in proportion.
    53%: This passes over the equity tranche, which bears losses first.
    Nil: The equity tranche is too small to absorb the whole loss.

over-collateral:
  unit: mechanism
  section: enhancement
  stem: A trust issues securities of ₹90 crore against loans of ₹100 crore. Which credit enhancement is this?
  answer: Over-collateralisation
  explanation: The extra ₹10 crore of loans absorbs losses before investors suffer.
  wrong:
    Excess interest spread: That is the pool's interest beyond what investors and fees take.
    A third-party guarantee: No outsider has promised to pay.
    A cash collateral account: That is a deposit set aside, not extra loans.

retention:
  unit: mechanism
  section: problems
  stem: A lender that sells every loan at once grows careless in checking borrowers. Which rule addresses this most directly?
  answer: A minimum retention requirement
  explanation: An originator that must keep part of the risk has a reason to lend with care.
  wrong:
    A minimum size for each investment: That keeps out small investors, but leaves the lender's incentive alone.
    A lower stamp duty on transfers: That makes selling loans cheaper.
    Compulsory listing of the securities: That helps investors to trade them.

prepayment:
  unit: mechanism
  section: problems
  stem: 'Interest rates fall, and many borrowers in a pool of fixed-rate home loans refinance. Investors are repaid early and must reinvest at lower yields. This is:'
  answer: Prepayment risk
  explanation: Borrowers repay early just when the old, higher rate is most valuable to investors.
  wrong:
    Extension risk: That is slower repayment when rates rise.
    Commingling risk: That is the mixing of collections with the servicer's own money.
    Default risk: The borrowers have paid in full.

pass-through:
  unit: instruments
  section: instruments
  stem: Which instrument gives each holder a proportionate share of a pool's interest and principal, as they are collected?
  answer: A pass-through certificate
  explanation: Holders have an undivided interest in the pool, and receive its cash flows unaltered, less fees.
  wrong:
    A pay-through security: Its issuer rearranges the collections into tranches with their own schedules.
    An interest-only security: It receives none of the principal.
    A principal-only security: It receives none of the interest.

strips:
  unit: instruments
  section: instruments
  stem: Interest rates fall sharply and prepayments on a mortgage pool surge. What happens to the values of its principal-only (PO) and interest-only (IO) strips?
  answer: PO rises and IO falls
  explanation: The same principal arrives sooner, while interest stops on each loan that is repaid.
  wrong:
    IO rises and PO falls: That is the pattern when rates rise and prepayments slow.
    PO and IO both rise: Lower discounting cannot make up for the interest that vanishes.
    PO and IO both fall: Receiving the same principal sooner is a gain.

security-receipts:
  unit: instruments
  section: receipts
  source: sarfaesi 7(1)
  stem: Under the SARFAESI Act, 2002, what does an asset reconstruction company offer to investors against the financial assets that it acquires?
  answer: Security receipts
  explanation: They give qualified buyers an interest in the assets acquired, and are paid from what is recovered.
  wrong:
    Depository receipts: Those stand for shares held by a custodian in another country.
    Certificates of deposit: Those are short-term instruments of banks.
    Commercial paper: That is an unsecured short-term note.

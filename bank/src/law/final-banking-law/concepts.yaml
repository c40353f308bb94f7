non-banking-asset:
  unit: regulation
  section: restrictions
  source: banking 9
  stem: A bank takes over a warehouse in settlement of a loan, and has no use for it. Without an extension, how long may it hold the property?
  answer: Seven years
  explanation: Immovable property not needed for the bank's own use must be disposed of within seven years.
  wrong:
    Three years: The Act allows longer.
    Five years: That is the longest extension that the Reserve Bank may give.
    Twelve years: That includes the longest extension.

shareholding-ceiling:
  unit: regulation
  section: restrictions
  source: banking 19(2)
  stem: A bank has paid-up capital and reserves of ₹1,000 crore. How much of an unrelated company's paid-up capital of ₹200 crore does section 19 let it hold, as owner or pledgee?
  answer: ₹60 crore
  explanation: The ceiling is 30% of the company's paid-up capital or 30% of the bank's own capital and reserves, whichever is less.
  wrong:
    ₹20 crore: The Act's own ceiling is 30%, not 10%.
    ₹100 crore: That is half of the company's capital.
    ₹200 crore: That is within 30% of the bank's funds, but the lower limit applies.

bank-dividend:
  unit: regulation
  section: restrictions
  source: banking 15(1)
  stem: A young, profitable bank still carries preliminary expenses in its balance sheet. When may it pay a dividend?
  answer: After writing them off completely
  explanation: A banking company can pay no dividend until all its capitalised expenses have been written off.
  wrong:
    After writing off one-fifth of them: They must be written off in full.
    At once, by a special resolution: The members cannot lift the bar.
    At once, if its auditor agrees: The auditor cannot waive it.

dormant-deposit:
  unit: reserve-bank
  section: depositors
  source: banking 26A
  stem: A savings account has not been operated for ten years. What happens to its balance?
  answer: It goes to a Reserve Bank fund, and can still be claimed
  explanation: It is credited to the Depositor Education and Awareness Fund, but the bank must still repay the depositor on a claim.
  wrong:
    It goes to a Reserve Bank fund, and the claim lapses: The depositor's right survives the transfer.
    It goes to the Investor Education and Protection Fund: That fund takes companies' unclaimed dividends.
    It is taken to the bank's own reserves: The bank cannot keep it.

bank-amalgamation:
  unit: regulation
  section: bank-mergers
  source: banking 44A
  stem: Two private sector banks agree to amalgamate. What approvals does their scheme need?
  answer: A majority with two-thirds in value, then the Reserve Bank
  explanation: Each bank's shareholders approve by a majority in number representing two-thirds in value, and the Reserve Bank sanctions the scheme.
  wrong:
    A majority with three-fourths in value, then the Reserve Bank: Three-fourths is the test under the Companies Act.
    A majority with two-thirds in value, then the Tribunal: The Tribunal does not sanction a merger of two banks.
    A majority with three-fourths in value, then the Tribunal: That is the route for ordinary companies.

expert-directors:
  unit: regulation
  section: bank-mergers
  source: banking 10A(2)
  stem: What least share of a banking company's directors must have special knowledge of fields such as banking, accountancy or law?
  answer: 51%
  explanation: At least 51% of the Board must have special knowledge or practical experience in the listed fields.
  wrong:
    25%: The experts must form a majority.
    33%: One-third is the Companies Act's share of independent directors.
    75%: The Act does not ask for so many.

superseding-a-board:
  unit: reserve-bank
  section: reserve-bank-powers
  source: banking 36ACA(1)
  stem: The Reserve Bank supersedes a banking company's Board to protect its depositors. For how long in all, with extensions, may this last?
  answer: Twelve months
  explanation: The order is for up to six months, and may be extended to a total of twelve.
  wrong:
    Six months: That is the limit of the first order.
    Two years: That is twice the total allowed.
    Five years: That is the limit for a co-operative bank.

policy-committee-tie:
  unit: reserve-bank
  section: monetary-policy
  source: rbi 45ZB and 45Z-I
  stem: The Monetary Policy Committee splits three to three on the policy rate. How is the question decided?
  answer: By the Governor's casting vote
  explanation: Each of the six members has one vote, and the Governor has a second vote in a tie.
  wrong:
    By the Central Government: It may send its views, but has no vote.
    By the Bank's Central Board: The rate is the committee's to decide.
    By a fresh vote at the next meeting: The tie is broken at the same meeting.

missed-inflation-target:
  unit: reserve-bank
  section: monetary-policy
  source: rbi 45ZN
  stem: What must the Reserve Bank report to the Central Government when it fails to meet the inflation target?
  answer: All of these
  explanation: The report gives the reasons, the remedies proposed and an estimate of the time needed.
  wrong:
    The reasons for the failure: It must, along with the remedies and the time needed.
    The remedial action proposed: It must, along with the reasons and the time needed.
    The time needed to reach the target: It must, along with the reasons and the remedies.

finance-company-registration:
  unit: reserve-bank
  section: reserve-bank-powers
  source: rbi 45-IA
  stem: A new company's main business will be lending its own and borrowed funds, without being a bank. What does it need from the Reserve Bank?
  answer: A certificate of registration
  explanation: A non-banking financial company needs a certificate of registration and the prescribed net owned fund before it starts.
  wrong:
    A banking licence: That is for taking deposits withdrawable by cheque or otherwise.
    Entry in the Second Schedule: That makes a bank a scheduled bank.
    Nothing, unless it takes deposits: Registration is needed even without public deposits.

enforcement-notice:
  unit: enforcement
  section: enforcing-security
  source: sarfaesi 13(2)
  stem: A secured loan has been classed as non-performing. How long must the bank's notice give the borrower to pay before it takes possession?
  answer: 60 days
  explanation: If the borrower does not pay in full within 60 days of the notice, the creditor may enforce its security without a court.
  wrong:
    15 days: That is the bank's time for answering an objection.
    45 days: That is the borrower's time for applying to the Debts Recovery Tribunal.
    90 days: That is the overdue period that makes a loan non-performing.

excluded-security:
  unit: enforcement
  section: enforcing-security
  source: sarfaesi 31
  stem: A defaulter owing nearly all of a ₹2 crore loan has mortgaged four properties. Which is beyond the bank's reach under the SARFAESI Act, 2002?
  answer: His agricultural land
  explanation: The Act does not apply to a security interest in agricultural land.
  wrong:
    His residential house: A mortgaged home can be taken under the Act.
    His factory building: Industrial property is covered.
    His shop, let to a tenant: Letting does not take it outside the Act.

joint-lenders:
  unit: enforcement
  section: enforcing-security
  source: sarfaesi 13(9)
  stem: Where several banks financed one asset, lenders of what value must agree before the security is enforced?
  answer: 60%
  explanation: Secured creditors with at least 60% of the amount outstanding must agree, and their decision binds the rest.
  wrong:
    51%: A simple majority is not enough.
    66%: That is the vote for a resolution plan in insolvency.
    75%: That was the figure before 2013.

appeal-deposit:
  unit: enforcement
  section: borrower-remedies
  source: sarfaesi 18(1)
  stem: A bank claims ₹10 crore, and the Debts Recovery Tribunal finds ₹8 crore due. Unless it is reduced, what must the borrower deposit to appeal under the SARFAESI Act, 2002?
  answer: ₹4 crore
  explanation: The deposit is 50% of the debt claimed or the debt determined, whichever is less.
  wrong:
    ₹2 crore: That is 25%, the least to which it can be reduced.
    ₹5 crore: That is half of the claim, but the lower figure applies.
    ₹6 crore: That is 75% of the debt determined.

security-receipts:
  unit: enforcement
  section: reconstruction
  source: sarfaesi 7
  stem: What does an asset reconstruction company issue to qualified buyers, to give them an interest in the loans that it acquires?
  answer: Security receipts
  explanation: A security receipt gives its holder an undivided interest in the financial assets acquired.
  wrong:
    Depository receipts: Those represent shares for trading in another country.
    Certificates of deposit: Those are banks' short-term borrowings.
    Commercial paper: That is an unsecured short-term promissory note.

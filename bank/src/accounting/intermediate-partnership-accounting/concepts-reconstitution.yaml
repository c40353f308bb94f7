silent-deed-entitlement:
  unit: basics
  section: no-deed
  source: partnership 13
  stem: A partnership has no agreement on the matter. To which of these is a partner entitled?
  answer: Interest at 6% a year on a loan to the firm
  explanation: An advance beyond agreed capital earns 6%. Salary and interest on capital need an agreement.
  wrong:
    Interest at 6% a year on capital: Capital earns no interest unless the partners agree.
    A salary for managing the firm: No partner is paid for working unless the partners agree.
    Profit in the ratio of capitals: Profits are shared equally unless the partners agree otherwise.
fixed-capital-entries:
  unit: basics
  section: capital-accounts
  stem: Partners' capitals are fixed. Which item is entered in a partner's Capital Account?
  answer: Further capital brought in
  explanation: A fixed capital changes only when capital is added or permanently withdrawn.
  wrong:
    Interest allowed on capital: That is credited to the Current Account.
    A share of the year's profit: That is credited to the Current Account.
    All of these: Interest and profit go to the Current Account.
charge-not-appropriation:
  unit: basics
  section: capital-accounts
  stem: Which of these is a charge against a firm's profit, and not an appropriation of it?
  answer: Rent for a partner's building
  explanation: The partner receives it as a landlord, so it is payable even in a year of loss.
  wrong:
    Salary to a working partner: That is a way of dividing the profit.
    Interest on partners' capitals: That is normally paid only out of profit.
    A transfer to general reserve: That sets aside profit already earned.
monthly-drawings-period:
  unit: basics
  section: capital-accounts
  stem: A partner draws an equal sum on the first day of every month. For what average period is interest charged on the year's total?
  answer: 6.5 months
  explanation: The first drawing is out for 12 months and the last for 1, which average 6.5.
  wrong:
    5.5 months: That applies to drawings at the end of each month.
    6 months: That applies to drawings in the middle of each month.
    7.5 months: That applies to drawings at the start of each quarter.
guaranteed-profit:
  unit: basics
  section: capital-accounts
  stem: Z has a one-fifth share, with ₹30,000 guaranteed by the other partners. The firm earns ₹1,20,000. What deficiency do they bear?
  answer: ₹6,000
  explanation: Z's share is ₹24,000, which is ₹6,000 short of the guarantee.
  wrong:
    ₹30,000: That is all that Z receives.
    ₹24,000: That is Z's share before the guarantee.
    ₹18,000: That is a fifth of the profit left after the guarantee.
super-profit-meaning:
  unit: basics
  section: goodwill-value
  stem: What is super profit?
  answer: Average profit less normal profit
  explanation: It is what the firm earns above a normal return on its capital employed.
  wrong:
    Normal profit less average profit: That is the wrong way round.
    Gross profit less net profit: That gives the net indirect expenses.
    The highest profit of recent years: Super profit is measured against a normal return, not other years.
goodwill-by-capitalisation:
  unit: basics
  section: goodwill-value
  stem: A firm's average profit is ₹60,000, the normal return is 10%, and its net assets are ₹4,80,000. What is goodwill by capitalisation?
  answer: ₹1,20,000
  explanation: The business is worth ₹60,000 ÷ 10% = ₹6,00,000, which is ₹1,20,000 above its net assets.
  wrong:
    ₹6,00,000: That is the value of the whole business.
    ₹12,000: That is one year's super profit.
    ₹48,000: That is the normal profit.
self-generated-goodwill:
  unit: basics
  section: goodwill-value
  basis: AS 26
  stem: Under AS 26, when may goodwill be carried as an asset in a firm's books?
  answer: When a price has been paid for it
  explanation: Goodwill that a firm generates itself is not recognised, so it is adjusted through the capital accounts.
  wrong:
    Whenever a partner is admitted: It is valued then, but is not raised as an asset.
    Whenever the firm earns super profit: That goodwill is self-generated.
    When a valuer has certified it: A valuation does not give it a cost.
admission-consent:
  unit: admission
  section: admission-ratios
  source: partnership 31(1)
  stem: Unless the partners have agreed otherwise, whose consent is needed to admit a new partner?
  answer: That of all the existing partners
  explanation: No one can be brought into a firm against the wish of any partner.
  wrong:
    That of a majority in number: A majority decides only ordinary matters of business.
    That of a majority by capital: Capital gives no extra say in this.
    That of the firm's creditors: Creditors have no say in an admission.
sacrificing-ratio-formula:
  unit: admission
  section: admission-ratios
  stem: How is an old partner's sacrifice on an admission measured?
  answer: Old share less new share
  explanation: It is the part of the profit that the partner gives up to the newcomer.
  wrong:
    New share less old share: That measures a gain.
    Old share plus new share: The sum has no meaning.
    Old capital less new capital: A sacrifice is of profit, not of capital.
new-ratio-on-admission:
  unit: admission
  section: admission-ratios
  stem: 'X and Y share profits 3 : 2. Z is admitted for one-fifth, taken equally from them. What is the new ratio?'
  answer: '5 : 3 : 2'
  explanation: Each gives up one-tenth, which leaves X five-tenths and Y three-tenths.
  wrong:
    '12 : 8 : 5': That follows if Z's share is taken in the old ratio.
    '3 : 2 : 1': That gives Z one-sixth.
    '2 : 2 : 1': That takes the whole of Z's share from X.
premium-shared-by-sacrifice:
  unit: admission
  section: admission-goodwill
  stem: In which ratio is a new partner's premium for goodwill credited to the old partners?
  answer: Sacrificing ratio
  explanation: The premium pays them for the share of profit that they give up.
  wrong:
    New profit ratio: That is for sharing future profits.
    Capital ratio: Capitals do not measure what each gives up.
    Gaining ratio: That is used on a retirement or death.
premium-paid-privately:
  unit: admission
  section: admission-goodwill
  stem: A new partner pays the old partners for goodwill privately. What does the firm record?
  answer: Nothing
  explanation: The money does not pass through the firm.
  wrong:
    A debit to Goodwill: The firm has bought no goodwill.
    A debit to Bank: The firm has received no money.
    A credit to the old partners: They have already been paid outside the books.
revaluation-profit-old-partners:
  unit: admission
  section: revaluation
  stem: Who shares the profit on revaluation when a partner is admitted?
  answer: The old partners, in the old ratio
  explanation: The change in values arose before the admission.
  wrong:
    All the partners, in the new ratio: The newcomer has no claim on earlier gains.
    The old partners, in the sacrificing ratio: That ratio is for goodwill.
    The old partners, in their capital ratio: Gains follow the profit-sharing ratio.
revaluation-debit:
  unit: admission
  section: revaluation
  stem: Which of these is debited to a Revaluation Account?
  answer: An unrecorded liability brought in
  explanation: It reduces the firm's net assets, and so is a loss.
  wrong:
    A rise in the value of land: That is a gain, and is credited.
    A creditor who will not claim: A liability written back is a gain.
    A cut in the doubtful debts provision: That raises net debtors, and is credited.
memorandum-revaluation:
  unit: admission
  section: revaluation
  stem: When is a Memorandum Revaluation Account used?
  answer: When book values are to stay unaltered
  explanation: The gain or loss is shared in the old ratio, and then reversed in the new ratio.
  wrong:
    When the firm is being dissolved: A Realisation Account is used then.
    When new values are to be shown: An ordinary Revaluation Account does that.
    When capitals are kept fixed: The way capitals are kept has no bearing on it.
compensation-reserve-surplus:
  unit: admission
  section: revaluation
  stem: On an admission, the workmen's compensation reserve is ₹50,000 and a claim of ₹20,000 is admitted. How much is credited to the old partners?
  answer: ₹30,000
  explanation: The claim is kept as a liability, and the rest of the reserve is past profit.
  wrong:
    ₹50,000: ₹20,000 of the reserve is owed to the workers.
    ₹20,000: That is the liability.
    ₹70,000: The claim is met out of the reserve, not added to it.
gaining-ratio-case:
  unit: retirement
  section: retirement
  stem: 'X, Y and Z share profits 5 : 3 : 2. Z retires, and X and Y will share 3 : 2. What is their gaining ratio?'
  answer: '1 : 1'
  explanation: X moves from five-tenths to six-tenths, and Y from three-tenths to four-tenths.
  wrong:
    '3 : 2': That is the new ratio.
    '5 : 3': That would apply if no new ratio were agreed.
    '11 : 7': That adds the old and new shares.
retiring-goodwill-entry:
  unit: retirement
  section: retirement
  stem: How is a retiring partner's share of goodwill charged to the continuing partners?
  answer: In their gaining ratio
  explanation: Those who gain a share of future profit pay for it.
  wrong:
    In their capital ratio: Capitals do not measure what each gains.
    In their sacrificing ratio: That is used on an admission.
    In equal shares: That is right only if they happen to gain equally.
retiring-partner-credits:
  unit: retirement
  section: retirement
  stem: Which of these is credited to a retiring partner's Capital Account?
  answer: All of these
  explanation: The partner is entitled to a share of everything built up to the date of retirement.
  wrong:
    A share of the general reserve: It is credited, and so are the others.
    A share of the revaluation profit: It is credited, but it is not the sole credit.
    A share of the firm's goodwill: It is credited along with the others.
unpaid-balance-to-loan:
  unit: retirement
  section: retirement
  stem: The sum due to a retired partner is not paid at once. Where is it transferred?
  answer: To that partner's Loan Account
  explanation: The former partner is now a creditor of the firm.
  wrong:
    To the Revaluation Account: That holds only changes in values.
    To the general reserve: The sum is a debt, not retained profit.
    To the other partners' capitals: It still belongs to the retired partner.
existing-goodwill-written-off:
  unit: retirement
  section: retirement
  stem: Goodwill already in the books is written off when a partner retires. Who is debited?
  answer: All the partners, in the old ratio
  explanation: It belonged to all of them, including the one who retires.
  wrong:
    The continuing partners, in the new ratio: That would spare the retiring partner a share of the write-off.
    The continuing partners, in the gaining ratio: That is for paying the retiring partner for the present goodwill.
    The retiring partner alone: The others owned their shares of it too.
unsettled-estate-option:
  unit: death
  section: death
  source: partnership 37
  stem: Survivors carry on a firm without settling a dead partner's share. With no agreement, what may the estate claim?
  answer: 6% a year or the profit earned on that share, as it chooses
  explanation: The choice between interest and the attributable profit lies with the estate.
  wrong:
    6% a year as well as the profit earned on that share: It may have one or the other.
    6% a year or that profit, as the survivors choose: The option belongs to the estate.
    12% a year on the amount of that share: The Act's rate is 6%.
executors-account:
  unit: death
  section: death
  stem: To which account is the balance of a deceased partner's capital transferred?
  answer: Executor's Account
  explanation: The sum is now owed to the legal representative.
  wrong:
    Realisation Account: That is opened only on a dissolution.
    Revaluation Account: That records changes in the values of assets and liabilities.
    Deficiency Account: That is used when creditors cannot be paid in full.
profit-suspense-on-death:
  unit: death
  section: death
  stem: A partner dies in mid-year, and the survivors' ratio to each other is unchanged. Which account is debited with the estimated share of profit?
  answer: Profit and Loss Suspense Account
  explanation: It holds the interim share until the year's profit is known.
  wrong:
    Revaluation Account: Trading profit is not a change in values.
    The deceased's Capital Account: That is credited with the share.
    Joint Life Policy Account: The policy has nothing to do with trading profit.
joint-policy-purpose:
  unit: death
  section: joint-life-policy
  stem: Why does a firm take out a joint life policy?
  answer: To have cash to pay a deceased partner's estate
  explanation: The claim lets the firm settle without draining its working capital.
  wrong:
    To cover its stock against fire and theft: That needs general insurance.
    To provide pensions for its employees: The policy covers the lives of the partners.
    To make good a partner's insolvency: The policy pays on death or maturity.
policy-premium-expensed:
  unit: death
  section: joint-life-policy
  stem: Joint life policy premiums were written off as expenses. Who is credited with the claim on a partner's death?
  answer: All the partners, in the old ratio
  explanation: All of them bore the premiums, so all share the claim, including the deceased.
  wrong:
    The deceased partner alone: The policy belongs to the firm.
    The survivors, in the new ratio: The deceased also bore the premiums.
    The survivors, in the gaining ratio: That ratio is for goodwill.
policy-at-surrender-value:
  unit: death
  section: joint-life-policy
  stem: A joint life policy is treated as an asset. At what amount is it shown in the balance sheet?
  answer: Its surrender value
  explanation: That is what the insurer would pay if the policy were given up on that date.
  wrong:
    The sum assured: That becomes due only on death or maturity.
    The total premiums paid: Premiums in excess of the surrender value are written off.
    The latest year's premium: One premium does not measure the policy's worth.
policy-gain-on-death:
  unit: death
  section: joint-life-policy
  stem: A joint life policy for ₹5,00,000 stands in the books at ₹80,000, with no reserve. One of four equal partners dies. What gain is credited to each?
  answer: ₹1,05,000
  explanation: The gain is ₹5,00,000 − ₹80,000 = ₹4,20,000, shared among all four.
  wrong:
    ₹1,25,000: ₹80,000 of the claim only replaces an asset already in the books.
    ₹1,40,000: The deceased partner shares in the gain too.
    ₹20,000: That is a quarter of the book value.

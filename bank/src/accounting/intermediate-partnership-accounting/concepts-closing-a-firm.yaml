order-after-outside-debts:
  unit: dissolution
  section: settlement
  source: partnership 48(b)
  stem: On dissolution, what is paid next after the firm's debts to third parties?
  answer: Partners' loans
  explanation: The order is outside debts, partners' advances, capitals, and then any surplus.
  wrong:
    Partners' capitals: Capitals are repaid after partners' advances.
    Partners' shares of surplus: A surplus is divided last.
    Partners' private debts: Those are met from a partner's own property and final share.
not-moved-to-realisation:
  unit: dissolution
  section: realisation
  stem: Which balance is not transferred to the Realisation Account on an ordinary dissolution?
  answer: A debit balance of Profit and Loss
  explanation: It is a past loss and cannot be sold, so it goes straight to the partners' capitals.
  wrong:
    Goodwill shown in the books: It is an asset that may be sold.
    The provision for doubtful debts: It is credited to Realisation, while debtors are debited in full.
    A loan from a partner's spouse: That is an outside liability.
asset-taken-by-partner:
  unit: dissolution
  section: realisation
  stem: On dissolution, a partner takes over a van. What is the entry?
  answer: Debit the partner's capital, credit Realisation
  explanation: It is like a sale, with the price charged to the partner.
  wrong:
    Debit Realisation, credit the partner's capital: That records a liability taken over.
    Debit the partner's capital, credit Van: The Van Account has already been closed to Realisation.
    Debit Bank, credit Realisation: No cash is received.
creditor-takes-asset:
  unit: dissolution
  section: realisation
  stem: After the transfers to Realisation, a creditor accepts stock in full settlement. What entry is needed?
  answer: No entry
  explanation: Both the stock and the creditor are already in the Realisation Account, and no cash moves.
  wrong:
    Debit Realisation, credit Bank: Nothing has been paid.
    Debit Bank, credit Realisation: Nothing has been received.
    Debit Creditors, credit Stock: Both accounts have already been closed.
unrecorded-liability-paid:
  unit: dissolution
  section: realisation
  stem: An unrecorded liability is paid on dissolution. Which account is debited?
  answer: Realisation Account
  explanation: Every payment to settle outside claims is debited to Realisation, whether or not it was in the books.
  wrong:
    Revaluation Account: That is used while the firm continues.
    Sundry Creditors Account: The liability was never recorded there.
    Bank Account: Bank is credited.
garner-ratio:
  unit: insolvency
  section: garner
  basis: Garner v. Murray
  stem: Under Garner v. Murray, in which ratio do solvent partners bear an insolvent partner's deficiency?
  answer: Their last agreed capitals
  explanation: The deficiency is not a trading loss, so it is shared by the capitals that stood before the dissolution.
  wrong:
    Their profit-sharing ratio: That applies to the loss on realisation.
    Their private wealth: Private assets do not fix the ratio.
    Their loans to the firm: Loans are not capital.
garner-debit-balance:
  unit: insolvency
  section: garner
  basis: Garner v. Murray
  stem: A solvent partner's capital was overdrawn before dissolution. Two others are solvent and in credit. Under Garner v. Murray, what part of an insolvent's deficiency does the first bear?
  answer: No part
  explanation: The deficiency is shared by capitals, and this partner has none.
  wrong:
    An equal part: The rule goes by capitals, not by heads.
    A part in the profit ratio: That ratio is for ordinary losses.
    The whole of it: The partners with credit balances bear it.
all-partners-insolvent:
  unit: insolvency
  section: garner
  stem: All the partners are insolvent, and their estates are exhausted. Who bears the remaining shortfall?
  answer: The firm's unpaid creditors
  explanation: They share the available cash, and their unpaid balance goes to a Deficiency Account.
  wrong:
    The partner with most capital: That partner has nothing more to give.
    The firm's debtors: Debtors pay only what they owe.
    The Registrar of Firms: The Registrar only keeps records.
maximum-loss-assumption:
  unit: insolvency
  section: piecemeal
  stem: What does the maximum loss method assume at each distribution of cash?
  answer: The unsold assets will fetch nothing
  explanation: The resulting loss is charged to the partners, and cash is paid on the balances left.
  wrong:
    The unsold assets will fetch book value: That could lead to overpaying a partner.
    The creditors will waive their claims: Creditors are paid before any partner.
    The partners will share losses equally: The notional loss is shared in the profit ratio.
highest-relative-capital:
  unit: insolvency
  section: piecemeal
  stem: 'X, Y and Z share profits 3 : 2 : 1, with capitals of ₹90,000, ₹70,000 and ₹40,000. Who is repaid first in a piecemeal distribution?'
  answer: Z
  explanation: Capital for each share of profit is ₹30,000, ₹35,000 and ₹40,000, so Z's is relatively the highest.
  wrong:
    X: X has the largest capital, but the least for each share of profit.
    Y: Y's ₹35,000 for each share is below Z's ₹40,000.
    All together: They are paid together only once their capitals are in the profit ratio.
amalgamation-meaning:
  unit: amalgamation
  section: amalgamation
  stem: What happens in an amalgamation of firms?
  answer: Two or more firms combine into one
  explanation: The old firms' books are closed, and the combined firm takes over their businesses.
  wrong:
    A firm turns itself into a company: That is conversion.
    A firm takes in one more partner: That is admission.
    A firm sells its assets one by one: That is piecemeal realisation.
amalgamation-aim:
  unit: amalgamation
  section: amalgamation
  stem: Which of these is a usual aim of amalgamating firms?
  answer: Both less competition and economies of scale
  explanation: Combined firms stop competing with each other, and share their resources and overheads.
  wrong:
    Less competition, but not economies of scale: Saving on shared costs is a usual aim too.
    Economies of scale, but not less competition: Ending rivalry is a usual aim too.
    Limited liability for all the partners: Partners of the new firm still have unlimited liability.
new-firm-records-agreed-values:
  unit: amalgamation
  section: amalgamation
  stem: At what values does an amalgamated firm record the assets that it takes over?
  answer: The agreed values
  explanation: The partners' capitals in the new firm are based on the values that they have agreed.
  wrong:
    The original costs: Past cost is of no concern to the new firm.
    The old book values: These are used only if they happen to be agreed.
    The scrap values: The businesses are continuing.
asset-not-taken-over:
  unit: amalgamation
  section: amalgamation
  stem: On amalgamation, an old firm's partners keep an asset that the new firm does not want. Which account is debited?
  answer: The partners' Capital Accounts
  explanation: The asset is withdrawn by its owners, which reduces the capital that they carry over.
  wrong:
    The new firm's account: The new firm is charged only with what it takes.
    The Goodwill Account: No goodwill arises from keeping an asset.
    The Bank Account: The asset has not been sold for cash.
net-payment-method:
  unit: amalgamation
  section: conversion
  stem: Under the net payment method, what is the purchase consideration for a firm sold to a company?
  answer: The total of the cash, shares and debentures given
  explanation: Everything that the company gives the firm is added up, with securities at their issue price.
  wrong:
    The agreed assets less the liabilities taken over: That is the net assets method.
    The total of the partners' capital balances: That is the book value of the firm.
    The cash given, leaving out any securities: Shares and debentures are part of the price.
consideration-below-net-assets:
  unit: amalgamation
  section: conversion
  stem: A company pays less for a firm than the agreed value of its net assets. What does it record for the difference?
  answer: Capital reserve
  explanation: The bargain is a capital profit of the company.
  wrong:
    Goodwill: Goodwill arises when it pays more than the net assets.
    General reserve: That is built from trading profits.
    Securities premium: That arises from issuing shares above face value.
consideration-due-entry:
  unit: amalgamation
  section: conversion
  stem: A firm sells its business to a company. What is the firm's entry for the purchase consideration due?
  answer: Debit the company, credit Realisation
  explanation: The price is the proceeds of the business, and the company owes it.
  wrong:
    Debit Realisation, credit the company: That is the wrong way round.
    Debit Shares, credit the company: That records the later receipt of shares.
    Debit Business Purchase, credit the firm: That is the company's own entry.
llp-debts:
  unit: llp
  section: llp-nature
  source: llp 3 and 27
  stem: Out of what are the ordinary trade debts of a limited liability partnership met?
  answer: Its own property
  explanation: An LLP is a separate legal entity, and its obligations are solely its own.
  wrong:
    Its partners' private property: That is the position in an ordinary firm.
    Its designated partners' property: They answer for compliance, not for its trade debts.
    A fund kept by the Registrar: There is no such fund.
llp-contribution-forms:
  unit: llp
  section: llp-nature
  source: llp 32(1)
  stem: What may a partner's contribution to an LLP consist of?
  answer: All of these
  explanation: A contribution may be money, any kind of property, or another benefit such as a contract for services.
  wrong:
    Money: Money is allowed, but so are the others.
    Intangible property: That is allowed, along with the others.
    A contract for services: That is allowed, but it is not the sole form.
llp-basis-of-books:
  unit: llp
  section: llp-accounts
  source: llp 34(1)
  stem: What choice of accounting basis and system does the law give an LLP?
  answer: Cash or accrual, by double entry
  explanation: The LLP Act allows either basis, but requires double entry.
  wrong:
    Accrual alone, by double entry: That is the rule for companies.
    Cash alone, by single entry: Single entry is not allowed.
    Cash or accrual, by single entry: The choice of basis is right, but double entry is required.
llp-solvency-statement-time:
  unit: llp
  section: llp-accounts
  source: llp 34(2)
  stem: Within what time from its year end must an LLP prepare its Statement of Account and Solvency?
  answer: Six months
  explanation: It is prepared within six months, as at the last day of the financial year.
  wrong:
    Sixty days: That is the time for filing the annual return.
    Three months: The Act allows twice as long.
    Nine months: That is three months too late.
llp-statement-signatories:
  unit: llp
  section: llp-accounts
  source: llp 34(2)
  stem: Who signs an LLP's yearly statement of its accounts and solvency on its behalf?
  answer: Its designated partners
  explanation: They are responsible for the LLP's compliance with the Act.
  wrong:
    Every one of its partners: Ordinary partners need not sign.
    Its principal banker: A banker has no part in it.
    The Registrar: The statement is filed with the Registrar.

pure-single-entry:
  unit: net-worth
  section: single-entry
  stem: Which accounts are kept under pure single entry?
  answer: Personal accounts alone
  explanation: Only the accounts of debtors and creditors are kept, without even a cash book.
  wrong:
    Personal accounts and a cash book: That is simple single entry.
    Real and nominal accounts: These are the accounts that single entry leaves out.
    Nominal accounts alone: No record of incomes and expenses is kept.
quasi-single-entry:
  unit: net-worth
  section: single-entry
  stem: A trader keeps personal accounts, a cash book and some subsidiary books, but no other ledger accounts. What is this called?
  answer: Quasi single entry
  explanation: It is the fullest form of single entry, but still lacks real and nominal accounts.
  wrong:
    Pure single entry: That has personal accounts and nothing else.
    Simple single entry: That has personal accounts and a cash book, with no other books.
    Self-balancing double entry: That needs a complete set of ledgers.
single-entry-limitation:
  unit: net-worth
  section: single-entry
  stem: What cannot be drawn up directly from single entry records?
  answer: A trial balance
  explanation: Both aspects of every transaction are not recorded, so there are no complete debits and credits to agree.
  wrong:
    A list of debtors: Personal accounts are kept, so this is possible.
    A statement of affairs: It can be drawn up from counts and estimates.
    A list of creditors: Suppliers' accounts are kept, so this is possible.
single-entry-users:
  unit: net-worth
  section: single-entry
  stem: Who is most likely to keep incomplete records?
  answer: A small sole trader
  explanation: The method is cheap and informal, and suits a small business with mostly cash dealings.
  wrong:
    A listed company: A company must keep double entry books.
    A commercial bank: A bank must keep full, audited books.
    A limited liability partnership: It must keep double entry books.
opening-statement-of-affairs:
  unit: net-worth
  section: net-worth
  stem: Why is an opening statement of affairs prepared?
  answer: To find the capital
  explanation: Opening capital is the excess of the assets over the liabilities on that date.
  wrong:
    To find the credit sales: They come from the Total Debtors Account.
    To find the gross profit: That needs a Trading Account.
    To find the cash drawings: They come from the cash summary.
affairs-versus-balance-sheet:
  unit: net-worth
  section: net-worth
  stem: How does a statement of affairs differ from a balance sheet?
  answer: It rests partly on estimates
  explanation: Its figures come from counts, papers and memory, and not from a balanced ledger.
  wrong:
    It covers a period, not a date: Both show the position on one date.
    It leaves out the liabilities: Both list assets and liabilities.
    It lists incomes and expenses: Neither lists incomes and expenses.
net-worth-method-name:
  unit: net-worth
  section: net-worth
  stem: What is finding profit by comparing opening and closing capital called?
  answer: The net worth method
  explanation: It is also called the statement of affairs method.
  wrong:
    The conversion method: That rebuilds the books into full final accounts.
    The gross margin method: That estimates stock or sales from a known rate of profit.
    The memorandum method: That is a way of recording joint ventures.
private-asset-proceeds:
  unit: net-worth
  section: net-worth
  stem: A trader sells a private car and pays the money into the business. How does the net worth method treat this sum?
  answer: It is deducted in finding profit
  explanation: It is fresh capital, which raised net worth without being earned.
  wrong:
    It is added back in finding profit: That is how drawings are treated.
    It is counted as sales: The car was not a business asset or trading stock.
    It is shown as a creditor: Money from the owner is capital.
closing-capital-after-loss:
  unit: net-worth
  section: net-worth
  stem: Opening capital is ₹80,000, drawings are ₹12,000, fresh capital is ₹20,000 and the year's loss is ₹6,000. What is the closing capital?
  answer: ₹82,000
  explanation: ₹80,000 + ₹20,000 − ₹12,000 − ₹6,000 = ₹82,000.
  wrong:
    ₹94,000: That adds the loss as if it were a profit.
    ₹66,000: That adds the drawings and deducts the fresh capital.
    ₹1,06,000: That adds the drawings.
credit-sales-source:
  unit: conversion
  section: total-accounts
  stem: Under the conversion method, which account yields the credit sales?
  answer: Total Debtors Account
  explanation: With the balances, receipts and allowances known, credit sales are its balancing figure.
  wrong:
    Total Creditors Account: That yields the credit purchases.
    Bills Payable Account: That yields the bills accepted or paid.
    Cash Account: That can yield cash sales, but not credit sales.
not-in-total-debtors:
  unit: conversion
  section: total-accounts
  stem: Which item is left out of a Total Debtors Account?
  answer: Provision for doubtful debts
  explanation: The provision is an estimate in its own account, and alters no customer's balance.
  wrong:
    Bad debts written off: They are credited, as they reduce what customers owe.
    Discount allowed: It is credited, as it reduces what customers owe.
    Returns inward: They are credited, as they reduce what customers owe.
dishonoured-bill-in-debtors:
  unit: conversion
  section: total-accounts
  stem: Which item is debited to a Total Debtors Account?
  answer: Bills receivable dishonoured
  explanation: The customer owes the money again.
  wrong:
    Bills receivable accepted: An acceptance replaces the book debt, so it is credited.
    Cash sales of the year: They never pass through a customer's account.
    None of these: A dishonoured bill is debited there.
endorsed-bill-in-creditors:
  unit: conversion
  section: total-accounts
  stem: A bill receivable is endorsed to a supplier. Where does this appear in the total accounts?
  answer: Debit of Total Creditors
  explanation: The supplier is owed less. The credit goes to Bills Receivable.
  wrong:
    Credit of Total Creditors: That would increase what is owed.
    Credit of Total Debtors: Debtors were credited earlier, when the bill was received.
    Debit of Bills Payable: The firm has not met a bill of its own.
bills-accepted-missing:
  unit: conversion
  section: total-accounts
  stem: Bills payable were ₹15,000 at the start and ₹21,000 at the end. Bills of ₹48,000 were paid. What bills were accepted in the year?
  answer: ₹54,000
  explanation: Accepted = ₹48,000 paid + ₹21,000 closing − ₹15,000 opening.
  wrong:
    ₹42,000: That swaps the opening and closing balances.
    ₹69,000: The opening bills were accepted last year.
    ₹84,000: That adds the opening balance instead of deducting it.
cash-shortfall-drawings:
  unit: conversion
  section: missing-figures
  stem: All receipts and business payments are known, and theft is ruled out. Cash in hand is still short. What is the gap taken to be?
  answer: Drawings
  explanation: An unexplained outflow is presumed to have been taken by the owner.
  wrong:
    Cash sales: Unrecorded sales would leave more cash than expected.
    Fresh capital: That would also leave more cash than expected.
    Depreciation: Depreciation uses no cash.
margin-to-mark-up:
  unit: conversion
  section: missing-figures
  stem: Gross profit is one-fourth of sales. What fraction of cost is it?
  answer: One-third
  explanation: Sales of 4 hold a profit of 1 and a cost of 3.
  wrong:
    One-fifth: That converts one-fourth of cost into a fraction of sales.
    One-fourth: Cost is smaller than sales, so the fraction must be larger.
    Three-fourths: That is cost as a fraction of sales.
sales-from-credit-period:
  unit: conversion
  section: missing-figures
  stem: Customers take two months to pay, and sales are even through the year. Closing debtors are ₹50,000. What are the yearly credit sales?
  answer: ₹3,00,000
  explanation: Debtors equal two months' sales, so the year's sales are six times as much.
  wrong:
    ₹6,00,000: That treats debtors as one month's sales.
    ₹1,00,000: That multiplies by the credit period.
    ₹2,50,000: That covers only the ten months already collected.
depreciation-missing-figure:
  unit: conversion
  section: missing-figures
  stem: Furniture was ₹40,000 at the start and ₹47,000 at the end. ₹12,000 was bought, and none sold. What is the depreciation?
  answer: ₹5,000
  explanation: ₹40,000 + ₹12,000 − ₹47,000 = ₹5,000.
  wrong:
    ₹7,000: That is the net rise in the balance.
    ₹19,000: That adds the rise to the purchases.
    ₹12,000: That is the furniture bought.
conversion-method-benefit:
  unit: conversion
  section: missing-figures
  stem: What does the conversion method give that the net worth method does not?
  answer: A full Trading and Profit and Loss Account
  explanation: It rebuilds sales, purchases and expenses, and so shows how the profit arose.
  wrong:
    A figure of profit for the year: Both methods give this.
    The capital at the end of the year: Both methods give this.
    A list of the assets and liabilities: A statement of affairs gives this too.

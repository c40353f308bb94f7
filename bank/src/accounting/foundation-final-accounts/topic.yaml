title: Final accounts
level: foundation
aliases:
  - Preparation of Final Accounts
  - Financial Statements
  - Preparation of Financial Statements
units:
  trading: The Trading Account
  profit-and-loss: Profit and Loss Account
  balance-sheet: The balance sheet
  adjustments: Year-end adjustments
  receipts-payments: Receipts and payments
  income-expenditure: Income and expenditure
  funds: Funds and special receipts
families:
  costOfGoodsSold: { unit: trading, section: trading-account }
  tradingProfit: { unit: trading, section: trading-account }
  stockFromMarkUp: { unit: trading, section: margins }
  adjustedNetProfit: { unit: profit-and-loss, section: accruals }
  closingCapital: { unit: balance-sheet, section: owner-items }
  expenseForYear: { unit: adjustments, section: accruals }
  managerCommission: { unit: adjustments, section: provisions }
  closingCashOfClub: { unit: receipts-payments, section: receipts-payments }
  subscriptionIncome: { unit: income-expenditure, section: subscriptions }
  suppliesConsumed: { unit: income-expenditure, section: consumables }
  openingCapitalFund: { unit: funds, section: funds }

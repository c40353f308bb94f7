title: Company financial statements
level: intermediate
aliases:
  - Preparation of the Statement of Profit and Loss and Balance Sheet
  - Schedule III
  - Company Final Accounts
units:
  general: General requirements
  profit-loss: Statement of Profit and Loss
  liabilities: Equity and liabilities
  assets: Classifying assets
  division-two: Division II basics
families:
  dividendOnPaidUpCapital: { unit: general, section: remuneration-dividend, basis: 'Companies Act, 2013, Schedule I, Table F' }
  materialsConsumed: { unit: profit-loss, section: materials-inventories, basis: 'Schedule III, Division I' }
  reservesAndSurplus: { unit: liabilities, section: shareholders-funds, basis: 'Schedule III, Division I' }
  longTermPartOfLoan: { unit: liabilities, section: liabilities, basis: 'Schedule III, Division I' }

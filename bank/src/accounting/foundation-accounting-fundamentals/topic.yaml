title: Accounting fundamentals
level: foundation
aliases:
  - Fundamentals of Accounting
  - Accounting Basics
  - Basics of Accounting
units:
  frameworks: Frameworks and business forms
  principles: Concepts and conventions
  capital-revenue: Capital and revenue
  cycle: The accounting cycle
  journal-ledger: Journal and ledger
  cash-bank: Cash book and reconciliation
  trial-balance: Trial balance
  errors: Adjustments and errors
  depreciation: Depreciation of assets
  bad-debts: Bad and doubtful debts
families:
  capitalFromBalances: { unit: cycle, section: equation }
  profitFromCapital: { unit: cycle, section: equation }
  purchasesBookTotal: { unit: journal-ledger, section: day-books }
  cashDiscountAllowed: { unit: cash-bank, section: cash-book }
  cashInHand: { unit: cash-bank, section: cash-book }
  reconciledBalance: { unit: cash-bank, section: reconciliation }
  trialBalanceTotal: { unit: trial-balance, section: trial-balance }
  correctedProfit: { unit: errors, section: rectifying }
  doubtfulDebtsCharge: { unit: bad-debts, section: doubtful-debts }
  requiredProvision: { unit: bad-debts, section: doubtful-debts }
borrowed:
  depreciation/spreads-cost-over-useful: { unit: depreciation, section: depreciation }
  depreciation/freehold-land: { unit: depreciation, section: depreciation }
  depreciation/depletion: { unit: depreciation, section: depreciation }
  depreciation/obsolescence: { unit: depreciation, section: depreciation }
  depreciation/amortisation: { unit: depreciation, section: depreciation }
  depreciation/profit-assets-both-overstated: { unit: depreciation, section: depreciation }
  depreciation/charged-despite-loss: { unit: depreciation, section: depreciation }
  depreciation/depreciable-amount: { unit: depreciation, section: depreciation-methods }
  depreciation/fixed-instalment-name: { unit: depreciation, section: depreciation-methods }
  depreciation/straight-line-rate: { unit: depreciation, section: depreciation-methods }
  depreciation/falls-each-year-next: { unit: depreciation, section: depreciation-methods }
  depreciation/book-value-start-year: { unit: depreciation, section: depreciation-methods }
  depreciation/evens-out-with-repairs: { unit: depreciation, section: depreciation-methods }
  depreciation/never-reaches-zero: { unit: depreciation, section: depreciation-methods }
  depreciation/straightLineCharge: { unit: depreciation, section: depreciation-methods }
  depreciation/writtenDownValue: { unit: depreciation, section: depreciation-methods }
  depreciation/provision-depreciation-account: { unit: depreciation, section: asset-sales }
  depreciation/loss-on-sale-condition: { unit: depreciation, section: asset-sales }
  depreciation/resultOfSale: { unit: depreciation, section: asset-sales }

title: Financial accounting fundamentals
level: intermediate
aliases:
  - Accounting Fundamentals
units:
  frameworks: The four frameworks
  principles: Concepts and conventions
  capital-revenue: Capital and revenue
  journal-ledger: Cycle, journal and ledger
  cash-bank: Cash book and reconciliation
  trial-balance: Trial balance
  rectification: Rectification of errors
  adjustments: Depreciation and provisions
families:
  capitalisedCost: { unit: capital-revenue, section: capital-revenue }
  amendedCashBook: { unit: cash-bank, section: reconciliation }
  cashBookFromStatement: { unit: cash-bank, section: reconciliation }
  suspenseBalance: { unit: trial-balance, section: suspense }
  sumOfDigitsCharge: { unit: adjustments, section: depreciation }
  discountProvision: { unit: adjustments, section: debtors }

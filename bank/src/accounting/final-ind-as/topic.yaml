title: Specific Accounting Standards
level: final
aliases:
  - Ind AS for Corporate Financial Reporting
units:
  policies: Policies (Ind AS 8)
  taxes: Income taxes (Ind AS 12)
  plant: Plant and borrowing costs
  leases: Leases (Ind AS 116)
  currency: Foreign exchange (Ind AS 21)
  impairment: Impairment (Ind AS 36)
  intangibles: Intangibles (Ind AS 38)
  share-payments: Share-based payment (Ind AS 102)
  segments-value: Segments and fair value
  revenue: Revenue (Ind AS 115)
families:
  deferredTaxCharge: { unit: taxes, section: deferred-tax, basis: Ind AS 12 }
  plantWithRestoration: { unit: plant, section: plant-cost, basis: Ind AS 16 }
  generalBorrowingCost: { unit: plant, section: borrowing-amount, basis: Ind AS 23 }
  rightOfUseAsset: { unit: leases, section: lessee, basis: Ind AS 116 }
  impairmentLoss: { unit: impairment, section: recoverable-amount, basis: Ind AS 36 }
  unitImpairmentShare: { unit: impairment, section: units-and-reversals, basis: Ind AS 36 }
  secondYearOptionExpense: { unit: share-payments, section: share-measurement, basis: Ind AS 102 }
  fairValueBetweenMarkets: { unit: segments-value, section: fair-value, basis: Ind AS 113 }
  bundleRevenue: { unit: revenue, section: transaction-price, basis: Ind AS 115 }

title: Tax on business restructuring
level: final
aliases:
  - Business Restructuring
  - Tax on amalgamation and demerger
  - Slump sale
statute: true
units:
  amalgamation: Amalgamation
  demerger: Demerger and slump sale
  conversion: Conversion to company or LLP
families:
  successorDepreciation: { unit: amalgamation, section: shared-deductions, source: income-tax 33(5) }
  demergerShareCost: { unit: demerger, section: demerger-shares, source: income-tax 73(1) }
  slumpSaleGain: { unit: demerger, section: slump-gain, source: income-tax 77 }

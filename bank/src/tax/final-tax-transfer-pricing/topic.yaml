title: Transfer pricing in income tax
level: final
aliases:
  - Arm's length price
  - Advance pricing agreements
  - Thin capitalisation and secondary adjustment
statute: true
units:
  scope: Enterprises and transactions covered
  price: Arm's length price
  compliance: Documents and assessment
  agreements: Advance pricing and safe harbour
  adjustments: Thin capitalisation, secondary adjustment
families:
  comparablePriceAddition: { unit: price, section: cup, basis: Income-tax Rules on transfer pricing methods }
  resalePriceAddition: { unit: price, section: resale, basis: Income-tax Rules on transfer pricing methods }
  costPlusAddition: { unit: price, section: cost-plus, basis: Income-tax Rules on transfer pricing methods }
  netMarginAddition: { unit: price, section: profit-methods, basis: Income-tax Rules on transfer pricing methods }
  excessInterest: { unit: adjustments, section: thin-capitalisation, source: income-tax 177(1) and (4) }

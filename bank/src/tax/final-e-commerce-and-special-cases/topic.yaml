title: E-commerce and special cases
level: final
aliases:
  - E-commerce Transaction and Liability in Special Cases
  - Taxation of e-commerce
  - Representative assessees
statute: true
units:
  digital: E-commerce and digital assets
  representatives: Representatives and executors
  special: Succession, closure and departure
families:
  platformTaxDeducted: { unit: digital, section: platform-tds, source: income-tax 393(1) and (4) }
  digitalAssetTax: { unit: digital, section: digital-assets, source: income-tax 194(1) }

title: Double taxation agreements
level: final
aliases:
  - Double Taxation and Avoidance Agreements
  - DTAA
  - Double taxation relief
  - Tax treaties
statute: true
units:
  types: Types and methods of relief
  models: OECD and UN Models
  act: Treaties and the Act
  articles: Articles of a treaty
families:
  taxAfterForeignCredit: { unit: types, section: credit, basis: 'OECD and UN Models, Article 23B' }
  unilateralRelief: { unit: act, section: unilateral, source: income-tax 160 }
  taxBorneOnRoyalty: { unit: act, section: beneficial, source: income-tax 159(4) and 393(10) }

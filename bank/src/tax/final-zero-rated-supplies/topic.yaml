title: Zero-rated supplies and deemed exports
level: final
aliases:
  - Zero Rated Supplies and Deemed Exports
  - Exports under GST
statute: true
units:
  meaning: What is zero-rated
  undertaking: Bond and undertaking
  deemed: Deemed and merchant exports
families:
  zeroRatedTurnover: { unit: meaning, section: zero-rating, source: igst 16(1) and 16(2) }

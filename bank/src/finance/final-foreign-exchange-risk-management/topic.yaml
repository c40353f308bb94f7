title: Foreign exchange risk management
level: final
aliases:
  - Forex Risk Management
units:
  transaction: Transaction exposure
  translation: Translation exposure
  operating: Operating exposure
families:
  hedgeWithoutForward: { unit: transaction, section: money-market }

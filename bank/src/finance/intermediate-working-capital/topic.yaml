title: Working capital management
level: intermediate
aliases:
  - Working Capital
  - Management of Working Capital
units:
  general: General
families:
  netOperatingCycle: {unit: general, section: general}
  workingCapitalRequirement: {unit: general, section: general}
  baumolCashTransfer: {unit: general, section: general}
  costOfForgoingDiscount: {unit: general, section: general}
  longerCreditGain: {unit: general, section: general}

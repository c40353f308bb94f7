title: Special transactions
level: foundation
aliases:
  - Accounting for Special Transactions
  - Bills of Exchange, Consignment and Joint Venture
units:
  general: General
families:
  discountingCharge: {unit: general, section: general}
  renewedBill: {unit: general, section: general}
  consigneeCommission: {unit: general, section: general}
  consignmentStock: {unit: general, section: general}
  lossInTransit: {unit: general, section: general}
  ventureSettlement: {unit: general, section: general}

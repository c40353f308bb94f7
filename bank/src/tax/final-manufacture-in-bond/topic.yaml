title: Manufacture in bond
level: final
aliases:
  - MOOWR
  - Customs warehousing
statute: true
units:
  warehousing: Warehousing basics
  scheme: Manufacturing in a warehouse
  clearance: Clearance and waste
families:
  interestOnWarehousedGoods: { unit: warehousing, section: period, source: customs 15(1) and 61(2) }
  dutyOnBondedInputs: { unit: clearance, section: waste, source: customs 65(2) }

title: Place of supply
level: final
aliases:
  - Place of supply under GST
  - OIDAR services
statute: true
units:
  goods: Goods and territorial waters
  domestic: Services within India
  border: Cross-border and online services
families:
  integratedTaxOnOrders: { unit: goods, section: goods, source: igst 7(1) and 10(1) }

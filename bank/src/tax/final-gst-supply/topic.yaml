title: Supply under GST
level: final
aliases:
  - Supply under GST - A Refresh
  - GST exemptions and reverse charge
statute: true
units:
  scope: Taxable and deemed supplies
  reverse: Reverse charge
  exempt: Exempted supplies
  rulings: Circulars and rulings
families:
  reverseChargeTax: { unit: reverse, section: reverse-services, basis: Notification 13/2017-Central Tax (Rate) }

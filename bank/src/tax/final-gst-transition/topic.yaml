title: Transition to GST
level: final
aliases:
  - Transition to GST (Transitional Provisions)
  - Transitional credit
statute: true
units:
  carry: Migration and credit balances
  stock: Credit on stock
  pending: Pending transactions and claims
families:
  deemedCreditOnStock: { unit: stock, section: deemed-credit, basis: 'CGST Rules, 2017, rule 117(4)' }

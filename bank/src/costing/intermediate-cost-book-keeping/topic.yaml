title: Cost book-keeping
level: intermediate
aliases:
  - Cost Book Keeping
  - Integrated accounts
  - Reconciliation of cost and financial accounts
units:
  ledgers: Cost ledgers
  entries: Entries in cost books
  reconciliation: Reconciling the two profits
  integrated: Integrated accounts
families:
  transferToFinishedGoods: { unit: ledgers, section: control-accounts }
  directMaterialIssued: { unit: ledgers, section: control-accounts }
  financialProfitFromCosting: { unit: reconciliation, section: statement }
  profitAfterStockValues: { unit: reconciliation, section: statement }

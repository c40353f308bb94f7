title: GST annual return and audit
level: final
aliases:
  - GST Annual Return and GST Audit Return
  - GSTR-9 and GSTR-9C
statute: true
units:
  annual: Annual return
  reconciliation: Reconciliation statement
  audit: Departmental and special audit
families:
  reconciledTurnover: { unit: reconciliation, section: turnover, basis: Form GSTR-9C }

title: Preparation and Filing of the Cost Audit Report
level: final
aliases:
  - Cost Audit Report
units:
  contents: The report and annexure
  opinions: Modified opinions
  filing: Evidence and XBRL filing
families:
  profitInFinancialAccounts: { unit: contents, section: reconciliation, basis: Form CRA-3 }

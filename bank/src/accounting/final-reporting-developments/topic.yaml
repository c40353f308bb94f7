title: Recent Developments in Financial Reporting
level: final
aliases:
  - Sustainability and Integrated Reporting
units:
  sustainability: Sustainability, ESG and BRSR
  integrated: Integrated and human resource reports
  csr: CSR reporting
  value: Value added measures
  digital: XBRL and earnings calls
families:
  grossValueAdded: { unit: value, section: value-added }
  wealthAboveCapital: { unit: value, section: eva-mva }

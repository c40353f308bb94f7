title: Lease accounting
level: intermediate
aliases:
  - Accounting for Leases
units:
  classification: Terms and classification
  finance: Finance leases
  operating: Operating leases and leaseback
families:
  leaseLiabilityLeft: { unit: finance, section: lessee, basis: AS 19 }
  unearnedFinanceIncome: { unit: finance, section: lessor, basis: AS 19 }
  straightLineRent: { unit: operating, section: operating-leases, basis: AS 19 }

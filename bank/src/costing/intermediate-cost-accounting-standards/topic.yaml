title: Cost Accounting Standards
level: intermediate
aliases:
  - Cost Accounting Standards (CAS 1 to CAS 24)
  - CAS
statute: true
units:
  framework: Purpose, classification and capacity
  elements: Standards on cost elements
  overheads: Standards on overheads
  special: Standards on special costs
  statements: Production, transport and revenue

title: Cash flow statement
level: intermediate
aliases:
  - Statement of Cash Flows
  - AS 3
  - Ind AS 7
units:
  basics: Scope and cash equivalents
  operating: Operating activities
  investing: Investing activities
  financing: Financing activities
families:
  cashGeneratedFromOperations: { unit: operating, section: indirect-method, basis: AS 3 and Ind AS 7 }
  cashFromCustomers: { unit: operating, section: direct-method, basis: AS 3 and Ind AS 7 }
  incomeTaxPaid: { unit: operating, section: tax-extraordinary, basis: AS 3 and Ind AS 7 }
  plantPurchased: { unit: investing, section: investing, basis: AS 3 and Ind AS 7 }
  netFinancingFlow: { unit: financing, section: financing, basis: AS 3 and Ind AS 7 }

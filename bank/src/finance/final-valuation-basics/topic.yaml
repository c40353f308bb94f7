title: Fundamentals of business valuation
level: final
aliases:
  - Business Valuation Basics
units:
  premise: Purpose and premise
  approaches: Approaches, risk and return
  statements: Statements and enterprise value
families:
  enterpriseValue: { unit: statements, section: enterprise-value }

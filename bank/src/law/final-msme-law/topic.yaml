title: MSME Law
level: final
aliases:
  - MSMED Act, 2006
  - Micro, Small and Medium Enterprises Development Act, 2006
statute: true
units:
  classification: Classifying enterprises
  rights: Rights and promotion

title: Arithmetic
level: foundation
aliases:
  - Business Arithmetic
  - Commercial Arithmetic
mostlyCalculations: true
units:
  general: General
families:
  interestCompoundedWithinYear: {unit: general, section: general}
  linkedRatioShare: {unit: general, section: general}
  ordinaryAnnuityValue: {unit: general, section: general}
  trainsCrossing: {unit: general, section: general}
  arithmeticProgressionSum: {unit: general, section: general}
  geometricProgressionSum: {unit: general, section: general}

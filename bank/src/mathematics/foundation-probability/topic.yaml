title: Probability
level: foundation
aliases:
  - Theory of Probability
mostlyCalculations: true
units:
  general: General
families:
  bayesSource: {unit: general, section: general}
  expectedGain: {unit: general, section: general}
  independentSolvers: {unit: general, section: general}
  multipleOfEither: {unit: general, section: general}
  twoDrawsWithoutReplacement: {unit: general, section: general}

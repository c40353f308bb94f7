title: Learning curve
level: final
aliases:
  - Learning curves
  - Learning curve theory
units:
  general: General
families:
  efficiencyAfterLearning: {unit: general, section: general}
  learningRate: {unit: general, section: general}
  repeatOrderPrice: {unit: general, section: general}
  timeForFurtherUnits: {unit: general, section: general}
  timeForOneUnit: {unit: general, section: general}

title: Learning curve
level: final
aliases:
  - Learning curves
  - Learning curve theory
units:
  model: The learning model
  times: Estimating times
  uses: Pricing and control
families:
  efficiencyAfterLearning: { unit: uses, section: standards }
  learningRate: { unit: model, section: rate }
  repeatOrderPrice: { unit: uses, section: pricing }
  timeForFurtherUnits: { unit: times, section: doubling }
  timeForOneUnit: { unit: times, section: equation }

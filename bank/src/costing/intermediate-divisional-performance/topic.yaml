title: Divisional performance
level: intermediate
aliases:
  - Divisional Performance Measurement
units:
  decentralisation: Decentralisation and DuPont analysis
  roi-ri: ROI and residual income
  eva: Economic value added
  learning: Learning curve
  scorecard: Balanced scorecard
families:
  marginForTargetReturn: { unit: decentralisation, section: dupont }
  residualIncome: { unit: roi-ri, section: residual-income }
  economicValueAdded: { unit: eva, section: eva }
  totalTimeWithLearning: { unit: learning, section: learning-curve }

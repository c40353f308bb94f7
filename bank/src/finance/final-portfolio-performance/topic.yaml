title: Portfolio performance and revision
level: final
aliases:
  - Portfolio Performance Evaluation and Portfolio Revision
units:
  measures: Risk-adjusted measures
  timing: Market timing and style
  revision: Portfolio revision
families:
  rewardForRisk: { unit: measures, section: sharpe-treynor }
  returnBeyondRisk: { unit: measures, section: jensen }

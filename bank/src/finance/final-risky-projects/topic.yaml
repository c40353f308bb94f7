title: Evaluating risky projects
level: final
aliases:
  - Evaluation of Risky Proposals for Investment Decisions
  - Risk Analysis in Capital Budgeting
units:
  measuring: Measuring project risk
  adjusting: Adjusting for risk
  trees: Decision trees and options
  what-if: Sensitivity and scenario analysis
  simulation: Monte Carlo simulation
families:
  spreadOfProjectValue: { unit: measuring, section: hillier }
  valueOfCertainFlows: { unit: adjusting, section: certainty-equivalent }
  marginBeforeLoss: { unit: what-if, section: sensitivity }
  valueOverScenarios: { unit: what-if, section: scenarios }

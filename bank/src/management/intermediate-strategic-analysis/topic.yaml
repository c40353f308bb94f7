title: Strategic analysis and planning
level: intermediate
aliases:
  - Strategic Analysis and Strategic Planning
  - Strategic Planning
units:
  environment: Environment, PESTEL and SWOTC
  five-forces: Porter's five forces
  value-chain: Value chain and competences
  portfolio: Portfolio analysis, BCG matrix
  planning: Strategic planning and alternatives

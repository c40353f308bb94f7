title: Economic and business environment
level: foundation
aliases:
  - Business Environment
  - PESTEL and VUCAFU
units:
  environment: Nature of business environment
  pestel: PESTEL analysis
  economic: The economic environment
  vucafu: Dimensions of VUCAFU
  responses: Responding to VUCAFU

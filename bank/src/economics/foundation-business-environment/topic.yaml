title: Economic and business environment
level: foundation
aliases:
  - Business Environment
  - PESTEL and VUCAFU
units:
  general: General

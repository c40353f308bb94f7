title: Formulating and implementing strategy
level: intermediate
aliases:
  - Formulation and Implementation of Strategy
  - Strategy Implementation
units:
  functional: Functional strategies
  structure: Structure for strategy
  sbu: Strategic business units
  bpr: Business process re-engineering
  control: Control and goal congruence

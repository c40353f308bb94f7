title: Security analysis
level: final
aliases:
  - Introduction to Security Analysis
  - Fundamental and Technical Analysis
units:
  fundamental: Fundamental analysis
  charts: Technical theories and charts
  indicators: Technical indicators

title: Efficient market hypothesis
level: final
aliases:
  - Market Efficiency
units:
  meaning: Meaning of efficiency
  forms: Forms and their tests
  implications: Implications and anomalies

title: Business forecasting models
level: final
aliases:
  - Business Forecasting Models - Time Series and Regression Analysis
  - Time Series and Regression Analysis
units:
  series: Trend and seasons
  smoothing: Smoothing and forecast errors
  regression: Regression analysis
families:
  seasonalForecast: { unit: series, section: seasons }
  costFromFittedLine: { unit: regression, section: regression }

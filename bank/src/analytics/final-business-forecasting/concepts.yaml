underlying-change:
  unit: series
  section: seasons
  stem: Sales rose from 800 units in a quarter with a seasonal index of 80 to 1,140 in the next, whose index is 120. What happened to underlying sales?
  answer: They fell by 5%
  explanation: Adjusted for season, sales went from 800 ÷ 0.8 = 1,000 to 1,140 ÷ 1.2 = 950.
  wrong:
    They rose by 42.5%: That is the change before allowing for the seasons.
    They rose by 2.5%: This deducts the gap between the indices, instead of dividing by each.
    They rose by 114%: This multiplies by the indices instead of dividing.

missing-seasonal:
  unit: series
  section: seasons
  stem: In an additive model, the seasonal variations of three quarters are +30, −50 and +45 units. The trend for the remaining quarter is 600. What is its forecast?
  answer: 575 units
  explanation: Additive variations sum to zero, so the remaining one is −25.
  wrong:
    625 units: The remaining variation must cancel the others, not equal them.
    600 units: That is the trend with no seasonal variation.
    450 units: This treats the −25 as a percentage.

choose-model:
  unit: series
  section: seasons
  stem: Over ten years a firm's sales have trebled, and its festival peak has stayed about 30% above the trend. Which model fits?
  answer: Multiplicative, as the swing grows with the trend
  explanation: A steady percentage means a growing amount, which seasonal indices capture.
  wrong:
    Additive, as the swing is steady from year to year: It is steady as a percentage, not as an amount.
    Cyclical, as the peak comes round again: A pattern within each year is seasonal.
    Trend alone, as the peaks average out: Forecasts for each season would be badly wrong.

coded-years:
  unit: series
  section: trend
  stem: A trend fitted to the six years 2020 to 2025 is Y = 500 + 12X, where X counts half-years from midway between 2022 and 2023. What is the trend for 2027?
  answer: 608
  explanation: The years are coded −5, −3, −1, 1, 3 and 5, so 2027 is 9.
  wrong:
    554: This counts 4.5 years, but X is in half-years.
    596: This numbers the years from 1, making 2027 the eighth.
    620: This counts ten half-years, from 2022.

lagging-average:
  unit: smoothing
  section: smoothing
  stem: 'Demand rises by 10 units every month. A planner forecasts each month by the average of the previous three. The forecasts will be:'
  answer: 20 units too low
  explanation: The average is centred two months before the month being forecast.
  wrong:
    10 units too low: That would be the error from using last month's figure.
    30 units too low: That is the gap from the oldest of the three months.
    Right on average: A moving average lags behind a trend.

forecast-bias:
  unit: smoothing
  section: smoothing
  stem: Over four months, actual demand less the forecast was +8, +12, −2 and +6. What is the tracking signal, the total error divided by the mean absolute deviation, and what does it suggest?
  answer: About +3.4, so forecasts run low
  explanation: The errors total 24, and their mean absolute size is 7. Demand keeps beating the forecast.
  wrong:
    About +3.4, so forecasts run high: Positive errors mean that demand exceeded the forecast.
    About +0.9, so there is little bias: This divides by the total absolute error, not its mean.
    Just +4.0, so forecasts run low: This treats the negative error as positive in the total.

extrapolation:
  unit: regression
  section: regression-limits
  stem: A regression of cost on output, from months of 2,000 to 5,000 units, has an r² of 0.95. Why is its forecast for 12,000 units doubtful?
  answer: The relation may not hold outside the range observed
  explanation: Fixed costs may step up and rates may change, however well the line fits the past.
  wrong:
    The line explains too little of the past variation: It explains 95% of it.
    Output should have been regressed on cost: Cost depends on output, so the direction is right.
    A fitted line leaves out the fixed costs: Its intercept estimates them.

multicollinearity:
  unit: regression
  section: regression-limits
  stem: 'Overhead is regressed on labour hours and machine hours, which move almost exactly together. The fit is good, but neither coefficient is reliable. This is:'
  answer: Multicollinearity
  explanation: The data cannot separate the effects of explanatory variables that are highly correlated.
  wrong:
    Autocorrelation: That is a link between successive errors.
    Heteroscedasticity: That is a spread of errors that is not constant.
    Extrapolation: That is forecasting outside the range of the data.

multiple-regression:
  unit: regression
  section: regression
  stem: Monthly sales in units are estimated as 900 + 40A − 15P, where A is advertising in ₹ lakh and P is the price in rupees. Advertising rises by ₹3 lakh and the price by ₹4. What change is forecast?
  answer: A rise of 60 units
  explanation: 'Each coefficient applies to its own change: 40 × 3 − 15 × 4.'
  wrong:
    A rise of 960 units: The constant does not enter a change.
    A rise of 180 units: The higher price reduces sales.
    A fall of 60 units: That is the effect of the price alone.

title: The entrepreneurial eco-system
level: final
aliases:
  - Entrepreneurial Ecosystem
  - Start-up Ecosystem
units:
  ecosystem: Ecosystem, economy and trends
  entity: Forming a legal entity
  property: Intellectual property rights
  processes: Processes and working capital
  market: Market dynamics
  policy: Policies, incentives and tax
families:
  cashToFundGrowth: { unit: processes, section: working-capital }
  revenueWithinReach: { unit: market, section: market-size }
  largestTaxHoliday: { unit: policy, section: tax-holiday, source: income-tax 140(1) and 140(2) }

title: Valuation of Shares and Goodwill
level: final
aliases:
  - Valuation of Shares
  - Valuation of Goodwill
units:
  goodwill: Goodwill and intangibles
  assets: Asset-based values
  earnings: Earnings-based values
families:
  goodwillFromAdjustedProfit: { unit: goodwill, section: goodwill-methods }
  partlyPaidShareValue: { unit: assets, section: net-assets }
  valueOfHolding: { unit: earnings, section: yield }

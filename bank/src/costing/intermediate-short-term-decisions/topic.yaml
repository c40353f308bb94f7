title: Short-term decisions
level: intermediate
aliases:
  - Applications of Marginal Costing in Short Term Decision Making
  - Applications of marginal costing
  - Make or buy
units:
  pricing: Pricing and special orders
  make-or-buy: Make, buy or subcontract
  limiting: Limiting factors
  choices: Alternatives, replacement and expansion
  shutdown: Shut down or continue
families:
  gainFromSpecialOrder: { unit: pricing, section: special-orders }
  volumeAfterPriceCut: { unit: pricing, section: pricing }
  highestPriceToBuy: { unit: make-or-buy, section: make-or-buy }
  contributionFromScarceHours: { unit: limiting, section: limiting-factor }
  shutDownVolume: { unit: shutdown, section: shutdown }

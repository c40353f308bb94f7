title: Valuation in mergers and acquisitions
level: final
aliases:
  - Mergers and Acquisitions
units:
  deals: Deals and defences
  pricing: Acquisition pricing
  outcome: Acquisition outcome
  modelling: Financial modelling
families:
  highestPricePerShare: { unit: pricing, section: synergy }
  gainFromShareOffer: { unit: pricing, section: synergy }
  highestExchangeRatio: { unit: pricing, section: exchange-ratio }
  priceAfterMerger: { unit: outcome, section: earnings }
  earningsAfterCashDeal: { unit: outcome, section: earnings }

title: Decision making techniques
level: final
aliases:
  - Decision making
units:
  choices: Alternative choices
  pricing: Pricing decisions and strategies
  transfer: Transfer pricing
  relevant: Relevant cost analysis
  target: Target costing
  product-life: Product life cycle costing
  asset-life: Asset life cycle costing
  probability: Decisions using probability
families:
  bestProductMix: { unit: choices, section: scarce-resources }
  makeOrBuyPrice: { unit: choices, section: make-or-buy }
  shutDownPoint: { unit: choices, section: closing }
  gainFromProcessing: { unit: choices, section: further-processing }
  priceForReturnOnCapital: { unit: pricing, section: cost-based-prices }
  minimumTransferPrice: { unit: transfer, section: transfer-range }
  specialOrderPrice: { unit: relevant, section: relevant-materials }
  cutToMeetMarketPrice: { unit: target, section: target-cost }
  lifeCycleCostGap: { unit: product-life, section: life-cycle-cost }
  costOfOwningAsset: { unit: asset-life, section: asset-cost }
  worthOfForecast: { unit: probability, section: information }

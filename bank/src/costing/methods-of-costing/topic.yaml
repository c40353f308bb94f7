title: Methods of costing
level: intermediate
aliases:
  - Costing methods
units:
  job: Job costing
  batch: Batch costing
  contract: Contract costing
  process: Process costing and losses
  equivalent: Equivalent units, inter-process profit
  joint: Joint products and by-products
  operating: Operating costing
families:
  worksCostOfJob: { unit: job, section: job-records }
  batchPrice: { unit: batch, section: batch-costing }
  economicBatchQuantity: { unit: batch, section: ebq }
  contractProfit: { unit: contract, section: contract-profit }
  retentionFromCash: { unit: contract, section: certification }
  costOfGoodUnit: { unit: process, section: normal-loss }
  abnormalLossOrGain: { unit: process, section: abnormal }
  equivalentUnits: { unit: equivalent, section: equivalent-units }
  jointCostShare: { unit: joint, section: joint-cost }
  costPerPassengerKm: { unit: operating, section: transport-units }
  absoluteTonneKm: { unit: operating, section: transport-units }
  roomTariff: { unit: operating, section: hotels-hospitals }

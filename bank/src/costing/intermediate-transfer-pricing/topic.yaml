title: Transfer pricing between divisions
level: intermediate
aliases:
  - Transfer Pricing
units:
  concept: Meaning and aims
  methods: Methods of pricing
  congruence: Goal congruence
  setting: Setting the price
  international: International transfer pricing
families:
  priceForTargetReturn: { unit: methods, section: cost-based }
  priceAtFullCapacity: { unit: setting, section: range }
  priceWithSomeIdleCapacity: { unit: setting, section: range }
  receiversHighestPrice: { unit: setting, section: ceiling }

title: Customs valuation and related parties
level: final
aliases:
  - Valuation and Related Party Transactions
  - Valuation of imported and exported goods
statute: true
units:
  transaction: Transaction value and additions
  related: Related parties and doubts
  methods: Other methods and exports
families:
  valueWithAssists: { unit: transaction, section: additions, basis: 'Customs Valuation (Imported Goods) Rules, 2007' }
  valueFromExFactoryPrice: { unit: transaction, section: freight, basis: 'Customs Valuation (Imported Goods) Rules, 2007' }

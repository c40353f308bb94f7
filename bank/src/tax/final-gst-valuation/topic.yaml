title: Valuation under GST (advanced)
level: final
aliases:
  - Valuation (Advanced)
  - GST valuation rules
statute: true
units:
  transaction: Transaction value
  related: Related and distinct persons
  special: Specific valuation rules
families:
  brokerAsPureAgent: { unit: transaction, section: pure-agent, basis: 'CGST Rules, 2017, rule 33' }
  valueOfBranchTransfer: { unit: related, section: related-value, basis: 'CGST Rules, 2017, rules 28 and 30' }
  airTravelAgentValue: { unit: special, section: agents, basis: 'CGST Rules, 2017, rule 32' }
  repossessedGoodsValue: { unit: special, section: margin, basis: 'CGST Rules, 2017, rule 32' }

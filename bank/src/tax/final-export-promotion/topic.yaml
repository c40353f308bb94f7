title: Export promotion schemes
level: final
aliases:
  - Export Promotion Schemes under Foreign Trade Policy
  - Foreign Trade Policy
statute: true
units:
  rewards: Policy, rewards and RoDTEP
  inputs: Advance Authorisation and DFIA
  capital: EPCG scheme
  units: EOUs and deemed exports
families:
  leastExportValue: { unit: inputs, section: advance, basis: 'Foreign Trade Policy, 2023' }
  capitalGoodsObligation: { unit: capital, section: epcg, basis: 'Foreign Trade Policy, 2023' }

title: Input tax credit (advanced)
level: final
aliases:
  - ITC
  - Job work and input service distributor
statute: true
units:
  eligibility: Eligibility and blocked credit
  special: Apportionment and special cases
  job-work: Job work and distribution
families:
  monthlyCapitalGoodsReversal: { unit: special, section: apportionment, basis: 'CGST Rules, 2017, rule 43' }
  taxOnSaleOfMachine: { unit: special, section: changes, source: cgst 18(6) }
  distributorShare: { unit: job-work, section: distributor, basis: 'CGST Rules, 2017, rule 39' }

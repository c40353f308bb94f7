title: Entrepreneurial skill sets
level: final
aliases:
  - Entrepreneurial Skills
units:
  quotient: The entrepreneurial quotient
  psychology: Psychology and discipline
  resources: Resources and capital structure
  marketing: Marketing and after-sales service
  technology: Deep technology and disruption
  compliance: Legal and regulatory compliance
families:
  stakeAfterTwoRounds: { unit: resources, section: dilution }
  volumeToBringInHouse: { unit: resources, section: own-or-buy }
  costToWinCustomer: { unit: marketing, section: acquisition-cost }
  netPromoterScore: { unit: marketing, section: after-sales }

title: SEBI Laws and Regulations
level: final
aliases:
  - SEBI Act, 1992
  - Securities Laws
statute: true
units:
  sebi: SEBI and appeals
  ipo: Initial public offers
  insider: Insider trading
  takeover: Takeover code
families:
  openOfferCost: { unit: takeover, section: open-offer, basis: 'SEBI (SAST) Regulations, 2011' }

title: Scalability and scaling up
level: final
aliases:
  - Scalability, Scaling up and Stabilisation of Sustainable Business
  - Start-up Valuation
units:
  scaling: Scaling and stabilising
  pitching: Pitching and funding rounds
  valuation: Start-up valuation
  terms: Negotiating the terms
  exits: Exits and acquisitions
families:
  sharesForInvestor: { unit: valuation, section: pre-money }
  valueFromExit: { unit: valuation, section: venture-capital-method }
  valueAgainstPeers: { unit: valuation, section: scorecard }
  sharesOnConversion: { unit: terms, section: convertible-notes }
  proceedsOnSale: { unit: terms, section: liquidation-preference }

title: Bills, consignment and joint venture
level: intermediate
aliases:
  - Bills of Exchange, Consignment, Joint Venture
units:
  bills: Bills of exchange
  consignment: Consignment accounts
  joint-venture: Joint venture accounts
families:
  insolvencyBadDebt: { unit: bills, section: insolvency }
  accommodationProceeds: { unit: bills, section: accommodation }
  stockAfterNormalLoss: { unit: consignment, section: consignment-stock }
  consignmentProfit: { unit: consignment, section: consignment-books }
  ventureProfitShare: { unit: joint-venture, section: venture-books }

title: Customs refunds
level: final
aliases:
  - Customs Refund
  - Refund of customs duty
statute: true
units:
  claim: Claims and time limits
  enrichment: Unjust enrichment
  special: Special refunds and interest
families:
  refundPaidToImporter: { unit: enrichment, section: enrichment, source: customs 27(2) }
  interestOnCustomsRefund: { unit: special, section: interest, source: customs 27A and 129EE }

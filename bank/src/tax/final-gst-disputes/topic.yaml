title: Dispute resolution under GST
level: final
aliases:
  - Dispute Resolution Mechanism under GST
  - GST demands and appeals
statute: true
units:
  demands: Demands and recovery
  appeals: Assessment and appeals
  ruling: Advance ruling
  penalties: Offences and penalties
families:
  paymentBeforeAppeal: { unit: appeals, section: appeals, source: cgst 107(6) }
  penaltyForSuppression: { unit: penalties, section: demand-penalty, source: cgst 74A(5) and 74A(9) }

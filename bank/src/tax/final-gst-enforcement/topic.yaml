title: Inspection, search, seizure, arrest and prosecution
level: final
aliases:
  - GST search and seizure
statute: true
units:
  search: Inspection, search and seizure
  transit: Detention and confiscation
  prosecution: Arrest and prosecution
families:
  detentionPenalty: { unit: transit, section: detention, source: cgst 129(1) }

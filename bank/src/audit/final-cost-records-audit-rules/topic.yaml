title: Companies (Cost Records and Audit) Rules, 2014
level: final
aliases:
  - Cost Records and Audit Rules
statute: true
units:
  records: Who keeps cost records
  audit: Who needs cost audit
  contents: What the records hold
  procedure: Forms and time limits

title: Basics of Management Audit
level: final
aliases:
  - Management Audit
units:
  nature: Nature and need
  process: Auditing the management process
  information: Information and reporting

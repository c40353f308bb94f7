title: Business communication
level: foundation
aliases:
  - Communication
  - Business Communications
units:
  general: General

title: Fundamentals of management
level: foundation
aliases:
  - Management
  - Principles of Management
  - Business Management
units:
  general: General

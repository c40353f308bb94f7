title: Introduction to management accounting
level: intermediate
aliases:
  - Management accounting basics
units:
  concept: Nature and scope
  relationship: Links with other accounting
  role: The management accountant's role

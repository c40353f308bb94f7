title: Introduction to operations management
level: intermediate
aliases:
  - Operations Management
  - Production and Operations Management
  - Basics of Operations Management
units:
  scope: Nature and scope
  modern: Modern operations functions
  trends: Recent trends

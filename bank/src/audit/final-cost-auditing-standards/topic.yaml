title: Cost Auditing and Assurance Standards
level: final
aliases:
  - Standards on Cost Auditing
units:
  framework: Authority and objectives
  planning: Planning and business knowledge
  documentation: Documentation

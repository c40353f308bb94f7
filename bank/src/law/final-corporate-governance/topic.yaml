title: Corporate Governance, Social Responsibility and Sustainability
level: final
aliases:
  - Corporate Governance
  - Corporate Social Responsibility
units:
  concepts: Concepts and issues
  india: Governance codes in India
  family: Family business governance
  responsibility: Corporate social responsibility
  sustainability: Sustainability management

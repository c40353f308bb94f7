title: Basic concepts of auditing
level: intermediate
aliases:
  - Auditing Concepts
  - Introduction to Auditing
units:
  nature: Nature and objectives
  standards: Auditing standards
  planning: Engagement and documentation
  evidence: Evidence and techniques
  risk: Risk and internal control
  internal: Internal audit
  sampling: Sampling, analytics and technology

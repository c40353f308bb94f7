title: Cost Audit Documentation, Process and Execution
level: final
aliases:
  - Cost Audit Process
units:
  files: Working papers
  evidence: Gathering evidence
  completion: Completing the audit

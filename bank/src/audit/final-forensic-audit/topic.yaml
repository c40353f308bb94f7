title: Forensic Audit
level: final
aliases:
  - Forensic Accounting
units:
  fraud: Fraud and its risks
  techniques: Forensic techniques
  conduct: Role and ethics

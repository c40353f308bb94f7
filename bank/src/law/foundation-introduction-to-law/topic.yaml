title: Introduction to law
level: foundation
aliases:
  - Intro to Law
  - Basics of Law
  - Indian Legal System
statute: true
units:
  sources: Sources of law
  legislation: Legislative process
  courts: Courts and legal method
  disputes: Dispute resolution
  delegated: Primary and subordinate legislation

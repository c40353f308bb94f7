title: Anti-Money Laundering Standards
level: final
aliases:
  - FATF Recommendations
units:
  laundering: Laundering and terrorist financing
  standards: International standards
  accountants: Risk-based approach for accountants

title: Operational Audit and Internal Audit under the Companies Act
level: final
aliases:
  - Operational Audit
units:
  operational: Operational audit and engagement
  law: Internal audit in law
  manufacturing: Audit in manufacturing

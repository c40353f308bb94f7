title: Basics of Cost Audit
level: final
aliases:
  - Cost Audit
units:
  nature: Nature and objectives
  genesis: Genesis and legal basis
  uses: Uses of cost audit

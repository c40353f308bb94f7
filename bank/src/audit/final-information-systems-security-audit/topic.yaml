title: Information Systems Security Audit
level: final
aliases:
  - IS Audit
units:
  controls: Controls and frameworks
  cyber: Cyber security and forensics
  banking: IT audit in banks

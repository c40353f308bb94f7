title: Internal Control and Internal Audit
level: final
units:
  control: Internal control
  auditor: Control and the auditor
  profession: The internal audit profession

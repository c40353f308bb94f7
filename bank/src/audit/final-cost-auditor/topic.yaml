title: The Cost Auditor
level: final
aliases:
  - Cost Auditor
statute: true
units:
  eligibility: Eligibility and disqualification
  office: Appointment, rights and removal
  ethics: Ethics and liability
  fraud: Fraud and false statements

title: Introduction to insurance business
level: final
aliases:
  - Principles of Insurance
units:
  nature: Nature and role of insurance
  principles: Principles of insurance
  regulator: Regulation and the IRDAI
families:
  claimAfterAverage: { unit: principles, section: indemnity }
  rateableContribution: { unit: principles, section: subrogation }

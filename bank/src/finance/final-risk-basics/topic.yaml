title: Introduction to risk management
level: final
units:
  nature: Risk and uncertainty
  types: Types of risk
  managing: Managing risk

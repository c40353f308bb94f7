title: Managing risk in insurance business
level: final
units:
  profile: Insurers' risk profile
  kinds: Kinds of risk
  capital: Solvency and risk-based capital
  process: Risk management process
  actuary: The actuary's role
families:
  solvencyRatio: { unit: capital, section: solvency }
  diversifiedCapital: { unit: capital, section: risk-based-capital }
  combinedRatio: { unit: process, section: ratios }
  grossPremium: { unit: actuary, section: actuary }

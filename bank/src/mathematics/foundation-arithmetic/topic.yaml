title: Arithmetic
level: foundation
aliases:
  - Business Arithmetic
  - Commercial Arithmetic
mostlyCalculations: true
units:
  ratio: Ratio, proportion and variation
  interest: Interest and annuities
  progressions: Arithmetic and geometric progressions
  speed: Time and distance
families:
  shareInRatio: { unit: ratio, section: ratios }
  numberFromRatioAndGap: { unit: ratio, section: ratios }
  linkedRatioShare: { unit: ratio, section: ratios }
  fourthProportional: { unit: ratio, section: proportion }
  meanProportional: { unit: ratio, section: proportion }
  inverseVariation: { unit: ratio, section: variation }
  simpleInterest: { unit: interest, section: simple-interest }
  simpleInterestRate: { unit: interest, section: simple-interest }
  principalFromAmount: { unit: interest, section: simple-interest }
  interestCompoundedYearly: { unit: interest, section: compound-interest }
  compoundLessSimple: { unit: interest, section: compound-interest }
  interestCompoundedWithinYear: { unit: interest, section: effective-rate }
  effectiveRate: { unit: interest, section: effective-rate }
  presentValueOfSum: { unit: interest, section: annuities }
  ordinaryAnnuityValue: { unit: interest, section: annuities }
  arithmeticProgressionTerm: { unit: progressions, section: arithmetic-progression }
  arithmeticProgressionSum: { unit: progressions, section: arithmetic-progression }
  geometricProgressionTerm: { unit: progressions, section: geometric-progression }
  geometricProgressionSum: { unit: progressions, section: geometric-progression }
  distanceTravelled: { unit: speed, section: speed }
  roundTripSpeed: { unit: speed, section: speed }
  platformLength: { unit: speed, section: trains }
  trainsCrossing: { unit: speed, section: trains }

title: Probability
level: foundation
aliases:
  - Theory of Probability
mostlyCalculations: true
units:
  terms: Concepts and terms
  simple: Coins, dice and cards
  theorems: Theorems and expectation
families:
  probabilityFromOdds: { unit: terms, section: odds }
  ballNotOfColour: { unit: simple, section: balls }
  twoDrawsWithoutReplacement: { unit: simple, section: balls }
  totalOfTwoDice: { unit: simple, section: dice }
  exactCountInTosses: { unit: simple, section: coins }
  multipleOfEither: { unit: theorems, section: addition }
  neitherEvent: { unit: theorems, section: addition }
  independentSolvers: { unit: theorems, section: multiplication }
  conditionalProbability: { unit: theorems, section: conditional }
  bayesSource: { unit: theorems, section: conditional }
  expectedGain: { unit: theorems, section: expectation }

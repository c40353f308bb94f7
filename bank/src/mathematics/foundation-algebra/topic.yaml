title: Algebra
level: foundation
aliases:
  - Basic Algebra
mostlyCalculations: true
units:
  sets: Sets and Venn diagrams
  indices: Indices and logarithms
  counting: Permutations and combinations
  quadratics: Quadratic equations
families:
  properSubsets: { unit: sets, section: subsets }
  sizeOfIntersection: { unit: sets, section: venn }
  twoSetSurvey: { unit: sets, section: venn }
  fractionalIndex: { unit: indices, section: special-indices }
  indexEquation: { unit: indices, section: indices }
  lawsOfIndices: { unit: indices, section: indices }
  sumOfLogarithms: { unit: indices, section: logarithms }
  logarithmEquation: { unit: indices, section: logarithms }
  logarithmFromFactors: { unit: indices, section: laws-of-logs }
  prizesAwarded: { unit: counting, section: permutations }
  lettersWithRepeats: { unit: counting, section: special-arrangements }
  arrangementsKeptTogether: { unit: counting, section: special-arrangements }
  teamWithOneFixed: { unit: counting, section: selections }
  committeeSelections: { unit: counting, section: selections }
  largerRoot: { unit: quadratics, section: solving }
  constantForEqualRoots: { unit: quadratics, section: discriminant }
  squaresOfRoots: { unit: quadratics, section: sum-and-product }

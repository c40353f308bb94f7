title: Game theory
level: final
units:
  basics: Kinds of game
  pure: Saddle points and dominance
  mixed: Mixed strategies
families:
  valueOfGame: { unit: mixed, section: mixed }

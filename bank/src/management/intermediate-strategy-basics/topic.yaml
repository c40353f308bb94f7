title: Introduction to strategic management
level: intermediate
aliases:
  - Strategic Management
  - Basics of Strategy
units:
  strategy: Strategy and strategic management
  intent: Vision, mission and objectives
  culture: Culture and organisational genomics
  scorecard: Balanced scorecard
  eva: EVA and responsibility accounting
families:
  economicValueAdded: { unit: eva, section: eva }

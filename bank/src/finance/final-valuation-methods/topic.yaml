title: Business valuation methods
level: final
aliases:
  - Business Valuation Methods and Approaches
units:
  dcf: Discounted cash flow
  other: EVA, dividends and assets
  multiples: Relative valuation
families:
  freeCashFlowToEquity: { unit: dcf, section: free-cash-flow }
  presentTerminalValue: { unit: dcf, section: terminal-value }
  equityFromValueAdded: { unit: other, section: eva-approach }
  shareValueFromMultiple: { unit: multiples, section: earnings-multiples }
  valueFromBook: { unit: multiples, section: book-multiples }

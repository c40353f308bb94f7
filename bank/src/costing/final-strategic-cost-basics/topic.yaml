title: Strategic cost management basics
level: final
aliases:
  - Introduction to Strategic Cost Management
units:
  value-chain: Strategy and value chain
  reduction: Cost control and reduction
  redesign: Value engineering and BPR
  supply-chain: Supply chain management

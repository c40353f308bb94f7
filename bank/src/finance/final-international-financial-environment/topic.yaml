title: International financial environment
level: final
aliases:
  - The International Financial Environment
units:
  institutions: International institutions
  markets: International markets
  sources: Sources of foreign currency

title: Forms of market
level: foundation
aliases:
  - Forms of Markets
  - Market Forms
  - Market Structure
  - Market Structures
units:
  markets: Markets and their forms
  revenue: Revenue and profit
  perfect: Perfect competition
  monopolistic: Monopolistic competition
  monopoly: Monopoly
  oligopoly: Oligopoly and duopoly
  discrimination: Price discrimination and pricing
families:
  marginalRevenue: { unit: revenue, section: revenue }

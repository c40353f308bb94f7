title: Indian Accounting Standards
level: intermediate
aliases:
  - Ind AS
  - Conceptual Framework and Ind AS
units:
  framework: Conceptual Framework
  presentation: Presentation (Ind AS 1)
  inventories: Inventories (Ind AS 2)
  events: Later events (Ind AS 10)
  benefits: Employee benefits (Ind AS 19)
  eps: EPS (Ind AS 33)
  provisions: Provisions (Ind AS 37)
families:
  inventoryItemByItem: { unit: inventories, section: inventory-value, basis: Ind AS 2 }
  profitAfterLaterEvents: { unit: events, section: event-kinds, basis: Ind AS 10 }
  basicEarningsPerShare: { unit: eps, section: basic-eps, basis: Ind AS 33 }
  dilutedEarningsPerShare: { unit: eps, section: diluted-eps, basis: Ind AS 33 }
  warrantyProvision: { unit: provisions, section: measuring-provisions, basis: Ind AS 37 }

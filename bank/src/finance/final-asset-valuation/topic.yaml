title: Valuation of assets and liabilities
level: final
units:
  tangible: Plant and inventory
  investments: Investments and liabilities
  intangibles: Intangibles and goodwill
  people: Human resources
  property: Real estate
  added: Value added measures
families:
  depreciatedReplacementCost: { unit: tangible, section: plant }
  minorityHoldingValue: { unit: investments, section: shares }
  brandByRoyaltyRelief: { unit: intangibles, section: intangibles }
  propertyFromRent: { unit: property, section: property-income }
  valueAddedAfterCapital: { unit: added, section: eva-mva }

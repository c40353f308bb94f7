free-mould:
  unit: transaction
  section: additions
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: An importer gives its foreign supplier, free, a mould costing ₹6 lakh that will make 60,000 parts. It asks to spread the cost evenly. What is added to the value of a first lot of 10,000 parts?
  answer: ₹1 lakh
  explanation: A mould supplied free is an assist, and its cost is apportioned over the goods made with it.
  wrong:
    ₹6 lakh: That loads the whole mould on one lot, which the importer did not ask for.
    Nothing: Tools and moulds supplied free by the buyer are added.
    ₹5 lakh: That is the share of the parts still to be made.

resale-share:
  unit: transaction
  section: additions
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: Besides the price, an importer of perfume bears these sums. Which is added to the customs value?
  answer: A share of resale proceeds due to the seller
  explanation: Any part of the proceeds of resale that accrues to the seller is added.
  wrong:
    The cost of its own advertising in India: Marketing on the buyer's own account is not a payment to the seller.
    Rent for storing the goods after clearance: Costs after import are left out.
    All of these: The importer's own costs in India are not added.

royalty-condition:
  unit: transaction
  section: additions
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: 'A royalty related to imported goods, and not included in their price, is added to their value if it is:'
  answer: Payable as a condition of their sale
  explanation: Royalties are added when they relate to the goods and the buyer must pay them as a condition of the sale.
  wrong:
    Paid for the right to reproduce them in India: That charge is specifically left out.
    Remitted in a foreign currency: The currency does not decide it.
    More than 5% of their price: There is no such threshold.

transhipment-and-landing:
  unit: transaction
  section: freight
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: In 2025, goods worth ₹20,00,000 CIF Mumbai are transhipped by rail, for ₹60,000, to an inland depot for clearance. What is their assessable value?
  answer: ₹20,00,000
  explanation: Transhipment within India is excluded, and no notional landing charge is now added.
  wrong:
    ₹20,60,000: The cost of transhipment to another customs station is left out.
    ₹20,20,000: The 1% for landing charges was dropped in 2017.
    ₹19,40,000: The rail freight was never in the CIF price, so it is not deducted.

common-shareholder:
  unit: related
  section: related
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: 'An investor holds 8% of the voting shares of both an Indian importer and its foreign supplier. There is no other link. The two are related under:'
  answer: Customs law, but not GST law
  explanation: A common holding of 5% is enough for customs, while GST needs 25%.
  wrong:
    GST law, but not customs law: It is customs that has the lower threshold.
    Both customs law and GST law: The holding is below GST's 25%.
    Neither customs law nor GST law: The holding is above the 5% for customs.

price-not-influenced:
  unit: related
  section: related
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: 'A subsidiary imports from its parent. The circumstances show that the relationship did not influence the price. The goods are assessed on:'
  answer: Their transaction value
  explanation: A price between related persons is accepted where the relationship did not influence it.
  wrong:
    The value of identical goods: That is used once the transaction value is rejected.
    Their computed value: There is no need to go to a later method.
    110% of their cost: That is a rule of GST valuation.

test-value:
  unit: related
  section: related
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: 'A related importer may justify his price by showing that it is close to the price of identical goods sold to:'
  answer: Unrelated buyers in India
  explanation: Sales for export to unrelated buyers in India, at about the same time, give a test value.
  wrong:
    Other related buyers in India: Another related price proves nothing.
    Buyers in the seller's country: The exporter's home price is not a test value.
    Buyers in a third country: Prices for other countries are not test values.

special-valuation-branch:
  unit: related
  section: related
  basis: Circular 5/2016-Customs
  stem: What does the Special Valuation Branch of customs investigate?
  answer: Prices between related parties
  explanation: It examines whether a relationship, or payments such as royalty, affected the declared price.
  wrong:
    Dumping by foreign exporters: That is for the Directorate General of Trade Remedies.
    The worth of baggage: Baggage is valued by officers at the airport.
    Brand rates of duty drawback: Those are fixed by the customs Commissionerates.

doubting-the-price:
  unit: related
  section: doubt
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: An officer sees that a declared price is far below that of comparable imports. What should he do first?
  answer: Ask the importer for further information
  explanation: He must seek further information, and may reject the value if a reasonable doubt remains.
  wrong:
    Assess at the highest comparable price: The declared value must first be properly rejected.
    Fix a tariff value for the goods: Tariff values are notified by the Board.
    Apply the residual method at once: That is the last of the methods.

lowest-identical-value:
  unit: methods
  section: comparables
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: A declared price is rejected. Identical goods, in like quantities at the same time, were accepted at ₹520, ₹540 and ₹590 a unit. Which value is used?
  answer: ₹520
  explanation: Where several transaction values of identical goods are found, the lowest is used.
  wrong:
    ₹590: The rules do not take the highest value.
    ₹550: The values are not averaged.
    ₹540: The middle value has no special place.

greatest-aggregate-quantity:
  unit: methods
  section: later-methods
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: 'Imports are resold to unrelated buyers in four lots: 400 units at ₹100, 500 at ₹95, 300 at ₹100 and 200 at ₹90. From which price does deductive value start?'
  answer: ₹100
  explanation: The greatest aggregate quantity, 700 units, was sold at ₹100.
  wrong:
    ₹95: That is the largest single lot, but lots at one price are added together.
    ₹90: The lowest value is the rule for identical goods.
    ₹96.79: The prices are not averaged.

order-reversed:
  unit: methods
  section: later-methods
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: Which two methods of customs valuation may change places at the importer's request?
  answer: Deductive and computed
  explanation: With the officer's approval, computed value may be tried before deductive value.
  wrong:
    Identical and similar goods: Identical goods must be tried before similar goods.
    Computed and residual: The residual method comes last.
    Similar goods and deductive: Similar goods must be tried before deductive value.

residual-method-bars:
  unit: methods
  section: later-methods
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: On which of these may a customs value be based under the residual method?
  answer: None of these
  explanation: The rule forbids all three. It allows the earlier methods to be applied with reasonable flexibility.
  wrong:
    The price of Indian-made goods: The selling price of goods produced in India is forbidden.
    The exporter's home market price: The domestic price in the exporting country is forbidden.
    A minimum customs value: Minimum values are forbidden.

export-value-fob:
  unit: methods
  section: exports
  source: customs 14(1)
  stem: Ore is sold abroad for ₹50 lakh CIF. This covers carriage to the Indian port of ₹2 lakh, sea freight of ₹6 lakh and marine insurance of ₹1 lakh. What is its value for export duty?
  answer: ₹43 lakh
  explanation: Exports are valued for delivery at the place of exportation, so sea freight and insurance come out.
  wrong:
    ₹50 lakh: CIF is the basis for imports.
    ₹41 lakh: Carriage to the Indian port stays in the value.
    ₹44 lakh: The marine insurance must come out too.

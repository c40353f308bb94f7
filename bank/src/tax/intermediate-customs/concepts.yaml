charging-section:
  unit: basics
  section: levy
  source: customs 12
  stem: Which is the charging section of the Customs Act, 1962?
  answer: Section 12
  explanation: It levies duty on goods imported into or exported from India, at the rates in the Customs Tariff Act.
  wrong:
    Section 14: That deals with valuation.
    Section 15: That fixes the date for the rate of import duty.
    Section 25: That is the power to exempt.

government-goods:
  unit: basics
  section: levy
  source: customs 12(2)
  stem: 'With no exemption notified, goods imported by the Government are:'
  answer: Dutiable like anyone else's
  explanation: The charge applies to goods belonging to the Government just as it does to other goods.
  wrong:
    Outside the scope of the Customs Act: The Act expressly covers them.
    Dutiable at half the usual rate: The Act gives no such concession.
    Dutiable if they are later resold: Duty does not depend on resale.

tariff-schedules:
  unit: basics
  section: levy
  basis: Customs Tariff Act, 1975, Schedules
  stem: Where are the rates of export duty laid down?
  answer: Second Schedule to the Customs Tariff Act
  explanation: The Customs Tariff Act, 1975 has import rates in its First Schedule and export rates in its Second.
  wrong:
    First Schedule to the Customs Tariff Act: That holds the rates of import duty.
    Customs Valuation Rules for export goods: Those fix the value, not the rate.
    Foreign Trade Policy: That regulates trade but sets no duty.

territorial-waters:
  unit: basics
  section: waters
  basis: Maritime Zones Act, 1976
  stem: For customs, "India" includes its territorial waters. How far do they extend from the baseline?
  answer: 12 nautical miles
  explanation: The territorial waters run to 12 nautical miles from the baseline.
  wrong:
    24 nautical miles: That is the limit of the contiguous zone.
    200 nautical miles: That is the limit of the exclusive economic zone.
    12 kilometres: The distance is measured in nautical miles.

customs-waters:
  unit: basics
  section: waters
  source: customs 2(28)
  stem: 'Indian customs waters extend up to the limit of the:'
  answer: Exclusive economic zone
  explanation: They reach the limit of the exclusive economic zone, and include bays, gulfs, harbours, creeks and tidal rivers.
  wrong:
    Contiguous zone: That was the limit before 2018.
    Territorial waters: Those mark the limit of "India" itself.
    Notified customs port: A port is a customs station, a far smaller area.

goods-include:
  unit: basics
  section: definitions
  source: customs 2(22)
  stem: 'Under the Customs Act, "goods" includes:'
  answer: All of these
  explanation: The term covers vessels, aircraft, vehicles, stores, baggage, currency, negotiable instruments and any other movable property.
  wrong:
    Baggage: It is included, but so are currency and vessels.
    Currency: It is included, but so are baggage and vessels.
    Vessels: They are included, but so are baggage and currency.

coastal-goods:
  unit: basics
  section: definitions
  source: customs 2(7)
  stem: 'Indian-made cement is shipped from Kandla to Kochi. Under the Customs Act it is:'
  answer: Coastal goods
  explanation: Goods, other than imported goods, carried by vessel between two Indian ports are coastal goods.
  wrong:
    Export goods: Those are to be taken to a place outside India.
    Warehoused goods: Those are deposited in a licensed warehouse.
    Stores: Those are for use in the vessel itself.

imported-goods-cease:
  unit: basics
  section: definitions
  source: customs 2(25)
  stem: 'Goods brought from abroad stop being "imported goods" when they are:'
  answer: Cleared for home consumption
  explanation: Until that clearance they remain imported goods, under customs control.
  wrong:
    Unloaded at a customs port: They are still awaiting clearance.
    Deposited in a bonded warehouse: Warehoused goods have not yet been cleared for home consumption.
    Listed in the arrival manifest: The manifest merely reports the cargo.

bill-of-entry:
  unit: basics
  section: definitions
  source: customs 46
  stem: Which document does an importer present to clear goods through customs?
  answer: Bill of entry
  explanation: The importer files a bill of entry, for home consumption or for warehousing.
  wrong:
    Shipping bill: An exporter files that for goods leaving by sea or air.
    Bill of export: An exporter files that for goods leaving by land.
    Arrival manifest: The carrier files that for the whole cargo.

jetsam:
  unit: basics
  section: definitions
  basis: Settled maritime usage
  stem: 'Goods thrown overboard to save a ship from sinking are called:'
  answer: Jetsam
  explanation: Jetsam is jettisoned on purpose. If it comes into India, it is treated as imported.
  wrong:
    Stores: Those are goods for use on board, such as fuel.
    Derelict: That is a vessel or cargo abandoned at sea with no hope of recovery.
    Wreck: That is what is cast ashore after a shipwreck.

surcharge-base:
  unit: duties
  section: ordinary-duties
  basis: Finance Act, 2018
  stem: 'On an ordinary import, social welfare surcharge is calculated on the:'
  answer: Basic customs duty
  explanation: The surcharge is a percentage of the customs duty, not of the value of the goods.
  wrong:
    Assessable value of the goods: That is the base for basic customs duty.
    Integrated tax payable: Integrated tax is left out of the surcharge's base.
    Value plus basic duty: That, with the surcharge, is the base for integrated tax.

preferential-rate:
  unit: duties
  section: ordinary-duties
  source: customs-tariff 4
  stem: 'A preferential rate of customs duty depends on the goods'':'
  answer: Country of origin
  explanation: The importer must claim it on import, and show that the goods were produced in a notified preferential area.
  wrong:
    Port of entry: The rate is the same at every Indian port.
    Mode of transport: That affects the freight, not the rate.
    Currency of invoice: That affects the conversion, not the rate.

emergency-increase:
  unit: duties
  section: ordinary-duties
  source: customs-tariff 8A(1)
  stem: Who may raise the tariff rate of an import duty by notification, when immediate action is needed?
  answer: The Central Government
  explanation: Its emergency power lets it amend the First Schedule to the Customs Tariff Act. The notification then goes to Parliament for approval.
  wrong:
    The Commissioner of Customs: He collects duty at the rates in force, and cannot change them.
    The Finance Commission: It recommends how taxes are shared with the States.
    The GST Council: It makes recommendations on GST, not on customs duty.

safeguard-duty:
  unit: duties
  section: trade-remedies
  source: customs-tariff 8B(1)
  stem: A surge of fairly priced, unsubsidised imports seriously injures Indian producers. Which duty answers it?
  answer: Safeguard duty
  explanation: Safeguard measures deal with increased quantities of imports. No unfair pricing need be shown.
  wrong:
    Anti-dumping duty: That needs an export price below normal value.
    Countervailing duty: That needs a foreign subsidy.
    Integrated tax: That simply matches the GST on local supplies.

countervailing-duty:
  unit: duties
  section: trade-remedies
  source: customs-tariff 9(1)
  stem: Which duty offsets a subsidy that a foreign government gives on goods exported to India?
  answer: Countervailing duty
  explanation: It may be imposed up to the amount of the subsidy.
  wrong:
    Anti-dumping duty: That answers an exporter's own low pricing.
    Safeguard duty: That answers a surge in the quantity of imports.
    Basic customs duty: That is the ordinary duty, charged with or without a subsidy.

margin-of-dumping:
  unit: duties
  section: trade-remedies
  source: customs-tariff 9A(1)
  stem: 'Anti-dumping duty cannot exceed the margin of dumping, which is:'
  answer: Normal value less export price
  explanation: Normal value is usually the price in the exporter's home market. Dumping is exporting below it.
  wrong:
    Export price less cost of production: That is the exporter's profit.
    Indian price less landed cost: That measures the injury, not the dumping.
    Tariff value less invoice price: Tariff values play no part in dumping.

anti-dumping-period:
  unit: duties
  section: trade-remedies
  source: customs-tariff 9A(5)
  stem: 'Unless revoked or extended, an anti-dumping duty lapses after:'
  answer: 5 years
  explanation: It lasts five years, and a review can extend it by up to five years at a time.
  wrong:
    4 years: That is the initial life of a safeguard measure.
    10 years: That is the outer limit for a safeguard measure.
    1 year: The duty runs much longer without a review.

primary-basis:
  unit: valuation
  section: transaction-value
  source: customs 14(1)
  stem: 'Imported goods are ordinarily valued for customs at their:'
  answer: Transaction value
  explanation: This is the price paid or payable for delivery at the place of import, where the parties are unrelated and price is the sole consideration.
  wrong:
    Indian market price: The local selling price is not the starting point.
    Cost of production: That is used in the computed value, a later resort.
    Maximum retail price: Basic customs duty is not based on the retail price.

tariff-value:
  unit: valuation
  section: transaction-value
  source: customs 14(2)
  stem: Who may fix tariff values for a class of imported goods?
  answer: The CBIC
  explanation: The Board notifies tariff values, and duty is then charged on them in place of the transaction value.
  wrong:
    The RBI: The Reserve Bank has no power over customs values.
    The DGFT: The Director General of Foreign Trade handles trade policy and licences.
    The GST Council: It makes recommendations on GST, not customs.

valuation-sequence:
  unit: valuation
  section: transaction-value
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: The declared transaction value of an import is rejected. Which value is tried next?
  answer: Value of identical goods
  explanation: The order is identical goods, similar goods, deductive value, computed value and then the residual method.
  wrong:
    Value of similar goods: That is used when no identical goods are found.
    Deductive value: That comes after identical and similar goods.
    Computed value: That ordinarily comes after the deductive value.

deductive-value:
  unit: valuation
  section: transaction-value
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: Which customs value is worked back from the price at which the goods are resold in India?
  answer: Deductive value
  explanation: Profit, selling expenses, local transport and Indian duties are deducted from the resale price.
  wrong:
    Computed value: That is built up from the producer's costs and profit.
    Residual value: That is the last resort, using any reasonable means.
    Transaction value: That is the price paid to the foreign seller.

buying-commission:
  unit: valuation
  section: additions
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: Which cost borne by an importer is left out of the assessable value?
  answer: Buying commission
  explanation: A fee to the importer's own agent for representing him abroad is not added. Other commissions are.
  wrong:
    Selling agent's commission: Commission to the seller's agent is added.
    None of these: One kind of commission is expressly excluded.
    Royalty due as a condition of sale: Such a royalty on the goods is added.

post-import-costs:
  unit: valuation
  section: additions
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: Which separately shown charge is not part of an imported machine's assessable value?
  answer: Installation in India after import
  explanation: Costs that arise after import, such as erection and inland transport, are left out when they are shown apart from the price.
  wrong:
    Design work done for it abroad: Design done outside India and needed to make it is added.
    Freight to the Indian port: Transport to the place of import is added.
    Moulds given free by the buyer: The value of such assistance is added.

insurance-not-known:
  unit: valuation
  section: additions
  basis: Customs Valuation (Imported Goods) Rules, 2007
  stem: 'If the cost of insuring an import cannot be ascertained, it is taken as:'
  answer: 1.125% of FOB value
  explanation: The Rules fix a notional premium of 1.125% of the free on board value.
  wrong:
    1.125% of CIF value: CIF value already includes insurance.
    20% of FOB value: That is the figure for unknown freight.
    1% of CIF value: That was the old addition for landing charges.

exchange-rate-date:
  unit: computation
  section: relevant-dates
  source: customs 14(1)
  stem: 'An import''s price is converted into rupees at the customs exchange rate in force on the date of:'
  answer: Presenting the bill of entry
  explanation: The rate of exchange is fixed by the day on which the bill of entry is presented.
  wrong:
    The foreign supplier's invoice: The invoice fixes the price, not the rate of exchange.
    Entry inwards of the carrying vessel: That can affect the rate of duty, but not the exchange rate.
    Remitting the price to the supplier: The bank's rate on payment is irrelevant.

advance-bill-of-entry:
  unit: computation
  section: relevant-dates
  source: customs 15(1)
  stem: A bill of entry for home consumption is filed on 3 May. The ship arrives on 6 May and gets entry inwards on 7 May. Duty is paid on 9 May. Which day's rate of duty applies?
  answer: 7 May
  explanation: A bill of entry filed in advance is treated as presented on the date of entry inwards.
  wrong:
    3 May: That date fixes the exchange rate.
    6 May: Arrival is the test for an aircraft or a vehicle.
    9 May: Payment matters where no bill of entry rule applies.

warehoused-goods-rate:
  unit: computation
  section: relevant-dates
  source: customs 15(1)(b)
  stem: 'Warehoused goods cleared for use in India bear the rate of duty in force when:'
  answer: The bill of entry for home consumption is presented
  explanation: The rate is fixed by the ex-bond bill of entry, not by the original import.
  wrong:
    The bill of entry for warehousing is presented: That date fixes the exchange rate.
    The goods are first deposited in the warehouse: Deposit merely postpones the duty.
    The vessel carrying them is granted entry inwards: That matters for goods cleared directly under an advance bill.

export-rate-date:
  unit: computation
  section: relevant-dates
  source: customs 16(1)
  stem: 'For goods entered for export, the rate of duty is that in force on the date of the:'
  answer: Order permitting clearance and loading
  explanation: The officer's "let export" order fixes the rate of export duty.
  wrong:
    Presentation of the shipping bill: That date fixes the exchange rate.
    Vessel's departure from the Indian port: The rate is fixed before sailing.
    Contract with the foreign buyer: A private contract does not fix the rate.

pilfered-goods:
  unit: computation
  section: lost-goods
  source: customs 13
  stem: 'Imported goods are pilfered after unloading, before any order for clearance, and are never restored. The importer pays:'
  answer: No duty on them
  explanation: The importer is not liable for duty on goods pilfered in that interval, unless they are restored to him.
  wrong:
    Full duty on them: That would be so if they were pilfered after the order.
    Half the duty: The Act does not split the loss.
    Duty on their scrap value: Reduced value matters for damaged goods.

damaged-goods:
  unit: computation
  section: lost-goods
  source: customs 22
  stem: Goods worth ₹5,00,000, bearing duty of ₹50,000, are damaged before unloading and are now worth ₹2,00,000. What duty is due?
  answer: ₹20,000
  explanation: Duty abates in proportion to value. The goods keep two-fifths of their value, so two-fifths of the duty is due.
  wrong:
    ₹30,000: That is the abatement, not the duty left.
    ₹50,000: Damage before unloading earns an abatement.
    Nil: Full remission is for goods lost or destroyed.

bill-to-ship-to:
  unit: goods
  section: goods
  source: igst 10(1)(b)
  stem: A dealer registered in Jaipur tells a Surat mill to deliver his order straight to his customer in Indore. What is the place of the mill's supply?
  answer: Jaipur
  explanation: The person who directs delivery is deemed to receive the goods, at his principal place of business.
  wrong:
    Indore: That is the place of the dealer's own supply to his customer.
    Surat: That is the location of the supplier.
    Both Jaipur and Indore: The mill makes one supply, which has one place.

goods-sold-on-train:
  unit: goods
  section: goods
  source: igst 10(1)(e)
  stem: Books are loaded at Kota on a train from Delhi to Mumbai. One is sold to a passenger near Surat. What is the place of supply?
  answer: Kota
  explanation: Goods supplied on board are supplied where they were taken on board.
  wrong:
    Delhi: The first point of departure governs services on board, not goods.
    Surat: Where the train is at the time of sale does not matter.
    Mumbai: The train's destination does not matter.

counter-sale-address:
  unit: goods
  section: goods
  source: igst 10(1)(ca)
  stem: 'In 2025, an unregistered visitor buys a camera over the counter in Delhi. The invoice records his State as Bihar, with no street address. The place of supply is:'
  answer: Bihar, as the State is recorded
  explanation: For an unregistered buyer the address on the invoice governs, and the name of the State counts as an address.
  wrong:
    Delhi, as delivery is made there: The rule for unregistered buyers overrides the place of delivery.
    Delhi, as the address is incomplete: The State's name alone is deemed to be the address.
    Wherever he first uses the camera: Use is not a test for goods.

import-through-other-state:
  unit: goods
  section: goods
  source: igst 11
  stem: A company registered in Haryana imports resin from Oman. It lands in Gujarat and is cleared at a depot in Delhi. What is the place of supply?
  answer: Haryana
  explanation: Imported goods are supplied at the location of the importer.
  wrong:
    Gujarat: The port of landing does not matter.
    Delhi: The place of customs clearance does not matter.
    Oman: A place outside India is the rule for exports.

territorial-waters:
  unit: goods
  section: waters
  source: igst 8(1) and 9
  stem: A Kochi firm delivers spares to a registered buyer's dredger in territorial waters. The nearest point of the baseline is in Kerala. Which tax applies?
  answer: CGST and Kerala SGST
  explanation: The place of supply is deemed to be in the nearest coastal State, which is also the supplier's State.
  wrong:
    CGST and UTGST: Territorial waters are assigned to the nearest coastal State.
    IGST at the full rate: The supplier and the place of supply are in one State.
    None, as it is an export: Territorial waters are part of India.

no-address-on-record:
  unit: domestic
  section: general
  source: igst 12(2)
  stem: A Pune consultant advises an unregistered client by telephone, and has no address for him on record. The client lives in Goa and calls from Delhi. What is the place of supply?
  answer: Pune
  explanation: With an unregistered recipient and no address on record, the supplier's location is taken.
  wrong:
    Goa: His home would count if it were on the supplier's record.
    Delhi: Where he happens to call from does not matter.
    None of these: The Act falls back on the supplier's location, which is Pune.

organising-for-registered:
  unit: domestic
  section: general
  source: igst 12(7)
  stem: A Delhi agency organises a dealers' conference in Goa for a company registered in Assam. Most guests come from Bihar. What is the place of supply?
  answer: Assam
  explanation: Organising an event for a registered person is supplied at that person's location.
  wrong:
    Goa: The venue governs when the client is unregistered.
    Delhi: That is the supplier's location.
    Bihar: The guests are not the recipient.

return-flight:
  unit: domestic
  section: general
  source: igst 12(9)
  stem: An unregistered resident of Agra books a Delhi to Chennai return ticket with an airline based in Mumbai. What is the place of supply of the flight back?
  answer: Chennai
  explanation: The return journey is a separate journey, supplied where the unregistered passenger embarks.
  wrong:
    Delhi: That is the place of supply of the outward flight.
    Agra: His own location would count if he were registered.
    Mumbai: The airline's base does not matter.

household-move:
  unit: domestic
  section: general
  source: igst 12(8)
  stem: An unregistered man, whose address on record is in Patna, hands a parcel to a Mumbai courier company at Ranchi for delivery in Kolkata. What is the place of supply?
  answer: Ranchi
  explanation: Carriage of goods for an unregistered person is supplied where the goods are handed over.
  wrong:
    Patna: His location would govern if he were registered.
    Kolkata: The destination is the test for a supply of goods, not for their carriage.
    Mumbai: The courier's own location is not the test.

hotel-for-employee:
  unit: domestic
  section: fixed-place
  source: igst 12(3)
  stem: A company registered in Chennai books a room directly with a Jaipur hotel for its manager, who lives in Kochi. What is the place of supply?
  answer: Jaipur
  explanation: Lodging is supplied where the hotel stands, whether or not the recipient is registered.
  wrong:
    Chennai: The rule for immovable property overrides the recipient's location.
    Kochi: The guest's home does not matter.
    Both Jaipur and Chennai: A supply is split when the property itself lies in two States.

property-abroad:
  unit: domestic
  section: fixed-place
  source: igst 12(3)
  stem: A Mumbai architect designs a villa in Dubai for a client located in Delhi. They sign the contract in Goa. What is the place of supply?
  answer: Delhi
  explanation: When both parties are in India and the property is abroad, the recipient's location is taken.
  wrong:
    Dubai: The site would govern if it were in India, or if one party were abroad.
    Mumbai: That is the supplier's location.
    Goa: The place of signing does not matter.

post-paid-mobile:
  unit: domestic
  section: fixed-place
  source: igst 12(11)
  stem: What is the place of supply of a post-paid mobile connection?
  answer: The billing address on record
  explanation: A post-paid connection is supplied at the recipient's billing address in the supplier's records.
  wrong:
    The place where calls are made: Roaming does not move the place of supply.
    The place where the bill is paid: The place of payment matters for some pre-paid sales.
    The address of the selling agent: That applies to pre-paid vouchers sold through an agent.

temporary-import-for-repair:
  unit: border
  section: cross-border
  source: igst 13(2) and 13(3)
  stem: A Dhaka company sends a turbine to a Pune workshop through Mumbai port. It is repaired and sent back without other use in India. What is the place of supply of the repair?
  answer: Dhaka
  explanation: Goods imported just for repair and re-exported are outside the performance rule, so the recipient's location applies.
  wrong:
    Pune: The performance rule does not cover goods temporarily imported for repair.
    Mumbai: The port of entry is not a test.
    Both Pune and Dhaka: The repair has one place of supply, the recipient's location.

event-partly-in-india:
  unit: border
  section: cross-border
  source: igst 13(5) and 13(6)
  stem: 'Under one contract, an Indian firm organises a roadshow for a London client, with two days in Mumbai and six in Dubai. The place of supply is:'
  answer: Mumbai, for the whole service
  explanation: An event held at several locations, one of them in the taxable territory, is supplied wholly at that location.
  wrong:
    Dubai, for the whole service: The larger share does not decide it.
    London, for the whole service: Events are an exception to the recipient's location.
    Mumbai and Dubai, by days: Value is split between States, but not between India and abroad.

bank-account-abroad:
  unit: border
  section: cross-border
  source: igst 13(8)
  stem: Which service to a customer abroad has its place of supply at the Indian supplier's location?
  answer: Running his interest-bearing bank account
  explanation: A bank's services to its account holders are supplied where the bank is.
  wrong:
    Writing custom software for his business: That follows the ordinary rule, the recipient's location.
    Designing a house in his country: That follows the location of the property.
    Giving him a legal opinion by email: Advice is supplied at the recipient's location.

streaming-to-consumer:
  unit: border
  section: oidar
  source: igst 2(16) and 14
  stem: A foreign company with no presence or representative in India streams films directly to an unregistered viewer in Bhopal. Who is liable for the IGST?
  answer: The foreign company
  explanation: A foreign supplier of online services to a non-taxable online recipient must register and pay the tax.
  wrong:
    The viewer in Bhopal: Reverse charge applies to registered recipients.
    The viewer's bank in India: A bank that just carries the payment is not liable.
    Nobody, as it is exempt: Online services to consumers are taxable.

oidar-two-signs:
  unit: border
  section: oidar
  source: igst 13(12)
  stem: How many of the listed signs, such as card, billing address and IP address, must point to India to place an OIDAR recipient here?
  answer: Any two
  explanation: The recipient is deemed to be in India if any two non-contradictory conditions are met.
  wrong:
    Any one: A single sign is not enough.
    Any four: A majority of the seven is not needed.
    All seven: The Act does not need every sign.

oidar-meaning:
  unit: border
  section: oidar
  source: igst 2(17)
  stem: Which of these is not an online information and database access or retrieval (OIDAR) service?
  answer: Selling a printed book through a website
  explanation: The book is goods, delivered physically. The internet just carries the order.
  wrong:
    Providing storage in the cloud: Cloud services are named in the definition.
    Advertising on the internet: Internet advertising is named in the definition.
    Supplying music for download: Digital content is named in the definition.

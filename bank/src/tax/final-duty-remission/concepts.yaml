pilfered-after-order:
  unit: pilferage
  section: pilferage
  source: customs 13 and 23(1)
  stem: 'Some cartons are pilfered at the port after the order for home clearance, but before the importer collects them. The duty on them is:'
  answer: Borne by the importer
  explanation: Relief for pilferage ends with the clearance order, and remission for loss does not cover pilferage.
  wrong:
    Remitted as on lost goods: Remission excludes loss by pilferage.
    Abated in proportion: Abatement is for damage, not theft.
    Repaid as drawback: Drawback needs an export.

pilfered-and-restored:
  unit: pilferage
  section: pilferage
  source: customs 13
  stem: 'Watches are pilfered after unloading and before any clearance order. The police recover them and hand them to the importer. He pays:'
  answer: The full duty on them
  explanation: The importer's relief does not apply to goods that are restored to him.
  wrong:
    No duty on them: The relief is lost on restoration.
    Half of the duty on them: The Act has no half rate for this.
    A penalty in place of duty: He has committed no offence.

relinquishing-warehoused-goods:
  unit: loss
  section: relinquishing
  source: customs 68
  stem: Lawful imports lie in a bonded warehouse, within the permitted period. Until when may their owner escape the duty by relinquishing his title?
  answer: Until the order for home clearance
  explanation: Title to warehoused goods may be given up at any time before the order clearing them for home consumption, on paying any penalties.
  wrong:
    Until the order for warehousing them: Warehoused goods have a right of their own, which outlasts that order.
    Until 90 days after their deposit: Ninety days is the period free of interest.
    Until they are delivered to his factory: The right ends earlier, with the order for clearance.

custodian-liable:
  unit: pilferage
  section: custodian
  source: customs 45(3)
  stem: Unloaded imports are pilfered from an approved container freight station, before any clearance order. Who must pay the duty on them?
  answer: The station's operator
  explanation: The approved custodian is liable for duty on goods pilfered in its custody.
  wrong:
    The importer: He is excused unless the goods are restored.
    The shipping line's agent: The carrier had already unloaded the goods.
    Nobody at all: The duty shifts to the custodian.

custodian-rate-date:
  unit: pilferage
  section: custodian
  source: customs 45(3)
  stem: 'A custodian pays duty on pilfered goods at the rate in force on the date of:'
  answer: Delivery of the arrival manifest
  explanation: The Act takes the date on which the manifest or import report was delivered.
  wrong:
    Filing of the bill of entry: That date governs the importer's own duty.
    Discovery of the pilferage: The date of discovery is not used.
    Completion of the unloading: Unloading starts the custody, but fixes no rate.

negligent-agent:
  unit: damage
  section: abatement
  source: customs 22(1)
  stem: 'After unloading and before examination, a machine is damaged through the negligence of the importer''s own agent. Duty is charged on:'
  answer: Its value before the damage
  explanation: Abatement after unloading needs an accident that is not due to the importer, his employee or his agent.
  wrong:
    Its value after the damage: The agent's negligence rules out abatement.
    Its insured value: Insurance does not affect the duty.
    The cost of repairing it: Repair costs are not a base for duty.

deterioration-in-warehouse:
  unit: damage
  section: abatement
  source: customs 22(1)
  stem: One lot of imported dates spoils on the voyage. Another spoils slowly in a bonded warehouse, with no accident. Which gets abatement of duty?
  answer: The lot spoilt on the voyage
  explanation: Deterioration counts before or during unloading. In a warehouse, just accidental damage counts.
  wrong:
    The lot spoilt in the warehouse: Natural deterioration in a warehouse is not covered.
    Both of the lots: The warehoused lot suffered no accident.
    Neither of the lots: Deterioration before unloading is covered.

auction-value:
  unit: damage
  section: abatement
  source: customs 22(3)
  stem: At the owner's choice, damaged imports, once worth ₹5,00,000, are auctioned by customs for ₹2,00,000. The auction costs ₹10,000. What is their value for abatement?
  answer: ₹2,00,000
  explanation: The gross sale proceeds are deemed to be the value of the damaged goods.
  wrong:
    ₹1,90,000: The costs of sale are not deducted.
    ₹3,00,000: That is the loss of value, not the value left.
    ₹2,10,000: The costs of sale are not added.

mutilated-pipes:
  unit: damage
  section: denaturing
  source: customs 24
  stem: 'At the importer''s request, and as the rules permit, usable steel pipes are cut up so that they are fit just for melting. Duty is charged at:'
  answer: The rate for scrap
  explanation: Mutilated goods are charged as if they had been imported in the mutilated form.
  wrong:
    The rate for pipes: The purpose of mutilation is to escape that rate.
    The mean of the two rates: The rates are not averaged.
    A nil rate: The goods are not destroyed, and remain dutiable.

fire-before-and-after:
  unit: loss
  section: loss
  source: customs 23(1)
  stem: One consignment burns by accident in a bonded warehouse. Another burns on the road to the factory, after clearance. On which is the duty remitted?
  answer: The one in the warehouse
  explanation: Duty is remitted on goods destroyed at any time before clearance for home consumption.
  wrong:
    The one on the road: Those goods had already been cleared.
    Both consignments: Remission ends with clearance for home consumption.
    Neither consignment: Warehoused goods have not yet been cleared, and qualify.

evaporation:
  unit: loss
  section: loss
  source: customs 70
  stem: 'A notified volatile spirit is found short on delivery from a bonded warehouse, through evaporation. The duty on the shortage:'
  answer: May be remitted
  explanation: Duty on a natural loss of notified volatile goods in a warehouse may be remitted.
  wrong:
    Falls on the port's custodian: The custodian pays for pilferage in a customs area.
    Is repaid as drawback: Drawback needs an export.
    Is doubled: A natural loss is no offence.

wreck-is-dutiable:
  unit: loss
  section: loss
  source: customs 21
  stem: How does the Customs Act treat foreign cargo that is washed ashore in India from a wreck?
  answer: As if it had been imported
  explanation: Derelict, jetsam, flotsam and wreck are dealt with as imports, unless shown to be entitled to free entry.
  wrong:
    As lost, with the duty remitted: The goods have reached India, and are not lost to it.
    As coastal goods, free of duty: Coastal goods move between Indian ports.
    As goods that are in transit: They are not on their way anywhere.

abandoning-goods:
  unit: loss
  section: relinquishing
  source: customs 23(2)
  stem: Prices crash while lawful imports lie at the port, before any order for clearance or warehousing. How can the owner escape the duty on them?
  answer: By relinquishing his title
  explanation: An owner who gives up his title before either order is not liable for the duty.
  wrong:
    By claiming an abatement of duty: A fall in price is not damage or deterioration.
    By claiming remission for a loss: The goods are neither lost nor destroyed.
    By moving them to a warehouse: Warehousing just defers the duty.

no-abandoning-after-offence:
  unit: loss
  section: relinquishing
  source: customs 23(2)
  stem: 'Examination shows that an importer has misdeclared his goods. Before any clearance order, he offers to relinquish them. He:'
  answer: Cannot, as an offence appears
  explanation: Title cannot be relinquished in goods regarding which an offence appears to have been committed.
  wrong:
    Can, as no order has yet been made: Being in time does not help where there is an offence.
    Can, on paying the port's charges: Paying charges does not lift the bar.
    Cannot, as they were examined: Examination alone does not end the right.

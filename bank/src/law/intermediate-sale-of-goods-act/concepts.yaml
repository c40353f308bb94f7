not-goods:
  unit: essentials
  section: essentials
  source: sale-of-goods 2(7)
  stem: Which of these cannot be the subject of a contract of sale of goods?
  answer: An unsecured debt
  explanation: Goods are all movable property except actionable claims and money. An unsecured debt is an actionable claim.
  wrong:
    Growing grass, to be cut: Crops and grass to be severed are goods.
    A company's stock: Stock and shares are expressly included.
    None of these: An actionable claim, such as a debt, is outside the definition of goods.

part-owners:
  unit: essentials
  section: essentials
  source: sale-of-goods 4(1)
  stem: X and Y own a lorry together. X transfers his share to Y for ₹4 lakh. What is the transaction?
  answer: A contract of sale
  explanation: There may be a contract of sale between one part-owner and another, since property passes for a price.
  wrong:
    A bailment: A bailment passes possession, not ownership.
    An exchange: An exchange is of goods for goods, with no price.
    A void agreement: Y is buying X's share, not what he already owns.

buyer-insolvent-before-sale:
  unit: essentials
  section: essentials
  source: sale-of-goods 4(3) and 46(2)
  stem: Under an agreement to sell, the buyer becomes insolvent before paying or taking delivery. What is the seller's position?
  answer: He still owns the goods, and may withhold them
  explanation: In an agreement to sell, property has not yet passed, and an unpaid seller may withhold delivery.
  wrong:
    He must deliver, and claim a dividend: He need not part with his own goods unpaid.
    He holds the goods as the buyer's bailee: The buyer has not become their owner.
    He must share the goods with other creditors: The goods form no part of the buyer's estate.

valuation-fails:
  unit: essentials
  section: price
  source: sale-of-goods 10(1)
  stem: A valuer who was to fix the price refuses to act. The buyer has already received and used half of the goods. What must he pay?
  answer: A reasonable price for that half
  explanation: The agreement is avoided, but the buyer must pay a reasonable price for what he has received and appropriated.
  wrong:
    A reasonable price for the whole: The agreement is avoided for the goods not delivered.
    Whatever price the seller names: The seller cannot take the valuer's place.
    Nothing, as the agreement fails: He cannot keep the benefit of the goods for nothing.

change-in-tax:
  unit: essentials
  section: price
  source: sale-of-goods 64A
  stem: Goods are sold at a price that includes tax. The tax is raised before supply, and the contract is silent. Who bears the increase?
  answer: The buyer
  explanation: Unless a different intention appears, the seller may add a later increase in tax to the price, and the buyer may deduct a decrease.
  wrong:
    The seller: He pays it to the Government, but may add it to the price.
    Both equally: The Act passes on the whole increase.
    Neither, as the contract ends: A change in tax does not discharge the contract.

notice-of-readiness:
  unit: ownership
  section: passing
  source: sale-of-goods 21 and 26
  stem: X sells a specific car that he must first repaint. He finishes on Monday, it burns by accident on Tuesday, and the buyer hears of both on Wednesday. Who bears the loss?
  answer: X, as the buyer had no notice
  explanation: Property, and with it the risk, passes only when the work is done and the buyer has notice of it.
  wrong:
    X, as he had not been paid: Payment is not what passes the property.
    The buyer, as the car was ready: Readiness is not enough without notice.
    The buyer, as the car was specific: Specific goods pass at once only if they are in a deliverable state.

appropriation-by-carrier:
  unit: ownership
  section: passing
  source: sale-of-goods 23(2)
  stem: Y orders 50 bags of sugar, to be sent by road. X hands 50 bags to a carrier, reserving no right of disposal. When does property pass?
  answer: On delivery to the carrier
  explanation: Delivery to a carrier for the buyer, with no right of disposal reserved, is an unconditional appropriation.
  wrong:
    When the order is accepted: The goods were then unascertained.
    When the bags reach Y: Property has passed before the journey begins.
    When Y pays the price: X did not make payment a condition.

documents-against-bill:
  unit: ownership
  section: passing
  source: sale-of-goods 25(3)
  stem: A seller sends a bill of lading with a bill of exchange for the price. The buyer keeps the bill of lading but dishonours the other. Who owns the goods?
  answer: The seller
  explanation: A buyer who does not honour the bill of exchange must return the bill of lading. If he wrongfully keeps it, property does not pass.
  wrong:
    The buyer: Wrongfully holding the document gives him no property.
    The carrier: A carrier is only a bailee.
    The buyer's bank: Nothing has been transferred to the bank.

buyer-in-possession:
  unit: ownership
  section: non-owners
  source: sale-of-goods 30(2)
  stem: Y agrees to buy a machine, with ownership to pass on payment, and is given possession. Before paying, he sells and delivers it to Z, who is innocent. What does Z get?
  answer: A title free of the original seller's rights
  explanation: One who has agreed to buy, and has possession with the seller's consent, can pass a good title to a person who takes in good faith and without notice.
  wrong:
    No title, as Y was not yet the owner: This is an exception to the rule that a non-owner passes no title.
    A title once he pays the original seller: Z need not pay a second time.
    A title that the original seller may avoid: The original seller's rights are treated as not existing.

hirer-sells:
  unit: ownership
  section: non-owners
  basis: Settled case law
  stem: Which person in possession can NOT pass a good title to an innocent buyer?
  answer: A hirer with only an option to purchase
  explanation: A hire-purchaser has not agreed to buy, so the exception for a buyer in possession does not cover him.
  wrong:
    A seller who has already sold the goods: A seller left in possession can pass title by a second sale and delivery.
    A co-owner holding with the others' consent: A joint owner in sole possession by permission can pass title.
    A buyer under a voidable contract, not yet rescinded: He can pass title until the contract is rescinded.

label-not-decisive:
  unit: conditions
  section: conditions
  source: sale-of-goods 12
  stem: A contract calls a term a "warranty", but the term is essential to its main purpose. It is broken before acceptance. May the buyer reject the goods?
  answer: Yes, as it is really a condition
  explanation: The construction of the contract decides. A stipulation may be a condition although it is called a warranty.
  wrong:
    Yes, as any breach allows rejection: A true warranty gives only damages.
    No, as the label binds the parties: The name given to a term is not decisive.
    No, unless the seller was fraudulent: Rejection for breach of a condition needs no fraud.

warranty-remedies:
  unit: conditions
  section: conditions
  source: sale-of-goods 59
  stem: A seller breaks a warranty. Which course is NOT open to the buyer?
  answer: Returning the goods for a refund
  explanation: A breach of warranty gives no right to reject. The buyer may reduce the price or sue for damages, and may do both if his loss is greater.
  wrong:
    Setting the loss against the price: He may use the breach to reduce or extinguish the price.
    Suing the seller for damages: That is the ordinary remedy for a breach of warranty.
    Reducing the price and suing for further loss: Reducing the price does not bar a suit for further damage.

examined-goods:
  unit: conditions
  section: implied-terms
  source: sale-of-goods 16(2)
  stem: A buyer examines goods before buying them by description from a dealer. For which defects does the condition of merchantable quality still protect him?
  answer: Those that the examination could not reveal
  explanation: Examination removes the implied condition only for defects that it ought to have revealed.
  wrong:
    Those that he noticed but did not mention: He took the goods with knowledge of those.
    Both obvious and hidden defects: He loses protection for what he ought to have seen.
    Neither obvious nor hidden defects: Latent defects remain the seller's risk.

implied-purpose:
  unit: conditions
  section: implied-terms
  source: sale-of-goods 16(1)
  stem: Y asks a chemist for a hot-water bottle, relying on him but stating no purpose. It bursts in normal use. Is the condition of fitness broken?
  answer: Yes, as its purpose was implied
  explanation: A purpose may be made known by implication. Where goods have one normal use, asking for them is enough.
  wrong:
    No, as he stated no purpose: The purpose need not be stated in words.
    No, as the chemist did not make it: A dealer is bound whether or not he is the manufacturer.
    Yes, as every seller guarantees fitness: The condition arises only where the buyer relies on a dealer.

sale-by-sample:
  unit: conditions
  section: implied-terms
  source: sale-of-goods 17(2)
  stem: Which condition is implied in a sale by sample?
  answer: All of these
  explanation: The bulk must match the sample, the buyer must have a fair chance to compare them, and there must be no hidden defect that makes the goods unmerchantable.
  wrong:
    The bulk matches the sample: That is implied, but so are comparison and freedom from hidden defects.
    The buyer may compare the two: That is implied, but so are correspondence and freedom from hidden defects.
    No hidden defect makes them unsaleable: That is implied, but so are correspondence and a chance to compare.

express-and-implied:
  unit: conditions
  section: implied-terms
  source: sale-of-goods 16(4)
  stem: A seller gives an express warranty. What happens to the conditions that the Act implies?
  answer: They stand, unless inconsistent with it
  explanation: An express term does not displace an implied one, except so far as the two conflict.
  wrong:
    They are all displaced by it: Only an inconsistent term is displaced.
    They are all reduced to the rank of warranties: An express warranty does not change their nature.
    They override it in any conflict: In a conflict, the express term prevails.

future-goods-place:
  unit: performance
  section: delivery
  source: sale-of-goods 36(1)
  stem: A contract for goods yet to be made names no place of delivery. Where are they to be delivered?
  answer: Where they are manufactured
  explanation: Goods that do not exist when the agreement is made are delivered at the place where they are manufactured or produced.
  wrong:
    Where the buyer does business: The seller need not send them unless he has agreed to.
    Where the contract was signed: The place of contracting does not fix delivery.
    Where the price is payable: The place of payment does not fix delivery.

part-delivery:
  unit: performance
  section: delivery
  source: sale-of-goods 34
  stem: When does delivering part of the goods operate as a delivery of the whole, for passing the property?
  answer: When it is in progress of delivering the whole
  explanation: A part delivered in the course of delivering everything counts as the whole. A part that is meant to be severed does not.
  wrong:
    When it is meant to be severed from the rest: That is exactly when it does not.
    When it is more than half of the quantity: Intention decides, not proportion.
    When that part has been paid for: Paying for a part does not deliver the remainder.

mixed-goods:
  unit: performance
  section: acceptance
  source: sale-of-goods 37(3)
  stem: Y orders steel plates, and receives them mixed with copper plates that he did not order. What may he do?
  answer: Keep the steel alone, or reject everything
  explanation: He may accept the goods that match the contract and reject the rest, or he may reject the whole.
  wrong:
    Reject the copper, but not the steel: He is also entitled to reject the whole delivery.
    Keep everything, and pay just for the steel: He has no right to the copper for nothing.
    Claim damages, but reject nothing: The Act gives him a right to reject.

sea-transit:
  unit: performance
  section: delivery
  source: sale-of-goods 39(3)
  stem: A seller ships goods that are usually insured, but gives the buyer no notice to let him insure. Nothing else is agreed. At whose risk is the voyage?
  answer: The seller's
  explanation: The seller must give such notice as lets the buyer insure. If he does not, the goods are at his risk during the sea transit.
  wrong:
    The buyer's: Delivery to the carrier would pass the risk only if notice had been given.
    The shipowner's: The seller's omission does not make the carrier an insurer.
    Both parties': The risk is not shared.

deemed-acceptance:
  unit: performance
  section: acceptance
  source: sale-of-goods 41 and 42
  stem: Which act does NOT by itself amount to a buyer's acceptance of goods?
  answer: Signing for sealed boxes on their arrival
  explanation: Mere receipt is not acceptance, since the buyer must first have a reasonable chance to examine the goods.
  wrong:
    Telling the seller that he accepts them: An intimation of acceptance is acceptance.
    Inspecting them and then pledging them: That is inconsistent with the seller's ownership.
    Keeping them in silence for many months: Retention beyond a reasonable time is acceptance.

lien-on-insolvency:
  unit: unpaid-seller
  section: lien
  source: sale-of-goods 47
  stem: Goods are sold on 60 days' credit, and the seller stores them as the buyer's bailee. On the 20th day the buyer becomes insolvent. Has the seller a lien?
  answer: Yes, because of the insolvency
  explanation: The buyer's insolvency gives a lien even while credit is running, and it does not matter that the seller holds as a bailee.
  wrong:
    No, as the credit has not expired: Unexpired credit bars a lien only while the buyer is solvent.
    No, as he holds as a bailee: A seller in possession as bailee may still exercise his lien.
    Yes, but only from the 60th day: He need not wait for the credit to end.

wrongful-refusal:
  unit: unpaid-seller
  section: stoppage
  source: sale-of-goods 51(6)
  stem: A carrier wrongfully refuses to hand goods to the buyer, who is insolvent. The unpaid seller then sends a notice to stop them. Is it effective?
  answer: No, as the transit has ended
  explanation: Transit is deemed to end when the carrier wrongfully refuses delivery to the buyer.
  wrong:
    Yes, as the carrier has the goods: The carrier's wrong cannot prolong the transit.
    Yes, as the buyer is insolvent: Insolvency helps only while the goods are in transit.
    No, as a court order is needed: Notice to the carrier is enough, if it is given in time.

cost-of-redelivery:
  unit: unpaid-seller
  section: stoppage
  source: sale-of-goods 52(2)
  stem: After a stoppage in transit, who must meet the carrier's expenses of redelivery?
  answer: The seller
  explanation: The carrier must redeliver as the seller directs, and the seller bears the expense.
  wrong:
    The buyer: His insolvency led to the stoppage, but the Act puts this cost on the seller.
    The carrier: The carrier must obey the notice, but not at his own cost.
    The insurer: Redelivery is not a loss that the Act puts on an insurer.

pledge-of-documents:
  unit: unpaid-seller
  section: stoppage
  source: sale-of-goods 53(1)
  stem: A buyer pledges the railway receipt to a bank that lends in good faith, and then becomes insolvent. What becomes of the seller's right of stoppage?
  answer: It survives, subject to the bank's claim
  explanation: A pledge of the document of title does not defeat the right, but the seller can exercise it only subject to the pledgee's rights.
  wrong:
    It is defeated altogether: That follows a sale of the document, not a pledge.
    It ranks ahead of the bank's claim: The pledgee in good faith comes first.
    It passes to the buyer's general creditors: The right belongs to the unpaid seller alone.

resale-without-notice:
  unit: unpaid-seller
  section: resale
  source: sale-of-goods 54(2)
  stem: An unpaid seller resells durable goods without notice to the buyer, having reserved no right to do so. What follows?
  answer: He bears any loss and must hand over any profit
  explanation: Without notice he cannot recover damages from the original buyer, who is also entitled to any profit on the resale.
  wrong:
    He recovers any loss and keeps any profit: That is his position if he gives notice.
    He bears any loss but keeps any profit: The profit goes to the original buyer.
    He recovers any loss but gives up any profit: He loses his claim for damages too.

lien-not-rescission:
  unit: unpaid-seller
  section: resale
  source: sale-of-goods 54(1) and 54(4)
  stem: Which act of an unpaid seller rescinds the original contract of sale?
  answer: Reselling under a right expressly reserved
  explanation: A resale under an express right rescinds the contract, though he may still claim damages. Lien and stoppage leave the contract alive.
  wrong:
    Retaining possession of the goods under his lien: A lien only secures the price.
    Stopping the goods in transit: Stoppage only regains possession.
    Suing the buyer for the price: A suit for the price affirms the contract.

retracting-a-bid:
  unit: auction
  section: auction
  source: sale-of-goods 64(2)
  stem: The highest bidder withdraws his bid just before the hammer falls. What is his position?
  answer: He is not bound at all
  explanation: A bid is an offer, and may be retracted until the auctioneer announces that the sale is complete.
  wrong:
    He must buy at his bid: No contract arises until the hammer falls.
    He owes any loss on resale: With no contract, there is no breach.
    He is bound unless outbid: Being the highest bidder does not stop him withdrawing.

lots:
  unit: auction
  section: auction
  source: sale-of-goods 64(1)
  stem: One bidder buys four lots at the same auction. How many contracts is he presumed to have made?
  answer: Four, one for each lot
  explanation: Each lot is prima facie the subject of a separate contract of sale.
  wrong:
    One, covering all the lots: Having a single buyer does not merge the lots.
    One for each day of the sale: The unit is the lot, not the day.
    None until he has paid: Each sale is complete when the hammer falls.

seller-right-to-bid:
  unit: auction
  section: auction-bidding
  source: sale-of-goods 64(3)
  stem: A seller has expressly reserved a right to bid at an auction. How many persons may bid on his behalf?
  answer: One
  explanation: Where the right is reserved, the seller or any one person on his behalf may bid.
  wrong:
    Two: The Act allows only a single bidder for the seller.
    None: That is the position where no right is reserved.
    Any number: Several such bidders would be pretended bidding.

unnotified-bidding:
  unit: auction
  section: auction-bidding
  source: sale-of-goods 64(4)
  stem: No right to bid was notified, yet the seller's agent bids at the auction. What may the buyer do?
  answer: Treat the sale as fraudulent
  explanation: Without notice of a right to bid, neither the seller nor anyone for him may bid, and the buyer may treat the sale as fraudulent.
  wrong:
    Have the goods at his opening bid: He may escape the sale, but cannot rewrite its price.
    Nothing, once the hammer falls: The fall of the hammer does not cure the wrong.
    Nothing, if the price was fair: His right does not depend on the price.

damping:
  unit: auction
  section: auction-bidding
  basis: Settled case law
  stem: A bidder scares off rivals by falsely running down the goods at an auction. What is this called?
  answer: Damping
  explanation: Damping is an unlawful attempt to discourage others from bidding, and lets the auctioneer withdraw the goods.
  wrong:
    Puffing: That is pretended bidding for the seller, to raise the price.
    A knock-out: That is an agreement among bidders not to compete.
    Upset pricing: An upset price is the seller's notified minimum.

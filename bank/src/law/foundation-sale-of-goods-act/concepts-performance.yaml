delivery-meaning:
  unit: performance
  section: delivery
  source: sale-of-goods 2(2)
  stem: How does the Sale of Goods Act define "delivery"?
  answer: Voluntary transfer of possession
  explanation: Delivery is the voluntary transfer of possession from one person to another.
  wrong:
    Voluntary transfer of ownership: Ownership can pass with or without delivery.
    Any change of possession, even by force: A transfer that is not voluntary is no delivery.
    Transfer of the risk of loss: Risk ordinarily goes with ownership, not with delivery.
symbolic-delivery:
  unit: performance
  section: delivery
  basis: Settled case law
  stem: A seller delivers the cotton in his locked godown by handing the buyer its key. What kind of delivery is this?
  answer: Symbolic delivery
  explanation: Handing over the means of control, such as a key, is symbolic delivery. It suits goods too bulky to hand over.
  wrong:
    Actual delivery: Actual delivery is the physical handing over of the goods themselves.
    Delivery by attornment: In attornment, a person holding the goods acknowledges that he now holds them for the buyer.
    Part delivery: The key gives the buyer control of all the cotton, not just a part.
constructive-delivery:
  unit: performance
  section: delivery
  source: sale-of-goods 36(3)
  stem: A warehouse keeper holding the seller's goods acknowledges that he now holds them for the buyer. What kind of delivery is this?
  answer: Constructive delivery
  explanation: The goods do not move, but the holder's acknowledgement, called attornment, puts them in the buyer's possession.
  wrong:
    Actual delivery: That is a physical handing over of the goods.
    Symbolic delivery: That is handing over a means of control, such as a key.
    Instalment delivery: That is delivery in separate lots over time.
concurrent-conditions:
  unit: performance
  section: delivery-rules
  source: sale-of-goods 32
  stem: Unless otherwise agreed, in what order are delivery and payment due?
  answer: At the same time
  explanation: "They are concurrent conditions: each party must be ready and willing to perform in exchange for the other's performance."
  wrong:
    Payment before delivery: Advance payment needs an agreement.
    Delivery before payment: Credit needs an agreement.
    As the seller directs: Neither party can fix the order alone.
buyer-applies-for-delivery:
  unit: performance
  section: delivery-rules
  source: sale-of-goods 35
  stem: Apart from an express contract, what must happen before the seller is bound to deliver?
  answer: The buyer must apply for delivery
  explanation: Under Section 35, the seller need not deliver until the buyer asks for delivery.
  wrong:
    The buyer must insure the goods: Insurance is the buyer's own affair.
    The buyer must inspect the goods: Inspection is his right, not a step that he must take first.
    Thirty days must have passed: The Act fixes no such period.
where-they-time-sale:
  unit: performance
  section: delivery-rules
  source: sale-of-goods 36(1)
  stem: A contract for the sale of existing goods is silent, expressly and by implication, on the place of delivery. Where are the goods to be delivered?
  answer: Where they are at the time of the sale
  explanation: Under Section 36, goods sold are delivered at the place where they are at the time of the sale, unless the contract provides otherwise.
  wrong:
    At the buyer's place of business: The seller need not send the goods to the buyer unless he has agreed to.
    At the carrier's office nearest the buyer: A carrier comes in only if the seller is authorised or required to send the goods.
    Wherever the buyer later directs: The buyer cannot fix the place alone after the contract.
expenses-deliverable-state:
  unit: performance
  section: delivery-rules
  source: sale-of-goods 36(5)
  stem: Unless otherwise agreed, who bears the cost of putting goods into a deliverable state?
  answer: The seller
  explanation: Section 36 puts these expenses, and those incidental to them, on the seller.
  wrong:
    The buyer: He bears them only if he has agreed to.
    The carrier: The carrier is paid to carry the goods, not to make them ready.
    Both parties equally: The Act does not divide this cost.
delivery-to-carrier:
  unit: performance
  section: delivery-rules
  source: sale-of-goods 39(1)
  stem: A seller who is authorised to send the goods hands them to a carrier for the buyer. What is this presumed to be?
  answer: Delivery to the buyer
  explanation: Under Section 39, delivery to a carrier, whether or not the buyer named it, is prima facie delivery to the buyer.
  wrong:
    Acceptance by the buyer: The buyer may still examine the goods and reject them.
    A sale to the carrier: The carrier holds the goods as a bailee.
    A pledge of the goods: Nothing is given as security.
keeping-all-150-paying:
  unit: performance
  section: wrong-quantity
  source: sale-of-goods 37(2)
  stem: Y orders 100 chairs and X delivers 150. No trade usage or special agreement applies. Which course is NOT open to Y?
  answer: Keeping all 150 and paying for only 100
  explanation: Under Section 37, Y may take the quantity ordered, reject the whole, or accept the whole. If he accepts the whole, he must pay for it at the contract rate.
  wrong:
    Keeping 100 and rejecting the other 50: Y may accept the quantity ordered and reject the rest.
    Rejecting the entire delivery of 150: Y may reject the whole when a substantially larger quantity is sent.
    Keeping all 150 and paying at the contract rate: Y may accept the whole on these terms.
short-delivery:
  unit: performance
  section: wrong-quantity
  source: sale-of-goods 37(1)
  stem: Y orders 100 bags at ₹500 each. Just 80 arrive, and he accepts them when the market rate is ₹450. What price must he pay?
  answer: ₹40,000
  explanation: A buyer who accepts a short delivery pays for it at the contract rate, which is 80 bags at ₹500.
  wrong:
    ₹36,000: This uses the market rate instead of the contract rate.
    ₹50,000: This charges for 20 bags that were not delivered.
    ₹45,000: This is the market value of the whole order.
instalment-delivery:
  unit: performance
  section: wrong-quantity
  source: sale-of-goods 38(1)
  stem: Nothing is agreed about instalments, but the seller tenders the goods in several lots. What is the buyer's position?
  answer: He is not bound to accept them
  explanation: Under Section 38, a buyer need not take delivery by instalments unless he has agreed to.
  wrong:
    He must accept equal lots: Equal lots are still instalments.
    He must accept if given notice: The seller's notice is not an agreement.
    He may keep them without paying: He must pay for whatever he accepts.
right-to-examine:
  unit: performance
  section: acceptance
  source: sale-of-goods 41
  stem: Goods that the buyer has never seen are delivered. To what is he entitled before he is deemed to accept them?
  answer: A reasonable chance to examine them
  explanation: Under Section 41, he must have a reasonable opportunity to see whether they conform to the contract.
  wrong:
    A free trial for thirty days: The Act gives a chance to examine, not a period of use.
    A written guarantee of quality: The Act requires no such document.
    A discount for the risk he took: The price stays as agreed.
deemed-acceptance:
  unit: performance
  section: acceptance
  source: sale-of-goods 42
  stem: Which act of a buyer amounts to acceptance of the goods delivered to him?
  answer: Reselling them after inspection
  explanation: An act inconsistent with the seller's ownership is acceptance. So is saying that he accepts, or keeping them beyond a reasonable time.
  wrong:
    Opening the packing to inspect them: Examination is his right and comes before acceptance.
    Signing for the unopened parcel: Receiving goods is not the same as accepting them.
    Storing them after rejecting them: He need not return goods that he has rejected.
inform-seller-he-refuses:
  unit: performance
  section: acceptance
  source: sale-of-goods 43
  stem: A buyer rightfully refuses to accept goods delivered to him. Unless otherwise agreed, what must he do?
  answer: Inform the seller that he refuses them
  explanation: Under Section 43, the buyer is not bound to return rejected goods. It is enough that he tells the seller of his refusal.
  wrong:
    Send them back at his own expense: He has no duty to return them. The seller must collect them.
    Sell them on the seller's behalf: He has no duty to resell, and selling them may amount to acceptance.
    Pay the price and then claim a refund: A buyer who rightfully rejects goods does not owe the price.
neglect-to-take-delivery:
  unit: performance
  section: acceptance
  source: sale-of-goods 44
  stem: A buyer fails to take delivery within a reasonable time of the seller's request. For what is he liable?
  answer: Both the seller's loss and the cost of custody
  explanation: Section 44 makes him liable for the loss caused by his neglect, and for a reasonable charge for care and custody.
  wrong:
    The seller's loss, but not the cost of custody: A reasonable charge for custody is also due.
    The cost of custody, but not the seller's loss: The loss caused by his neglect is also due.
    A fixed penalty of a tenth of the price: The Act fixes no penalty.

property-passes-when-intended:
  unit: ownership
  section: specific-goods
  source: sale-of-goods 19
  stem: What chiefly decides when the property in specific goods passes to the buyer?
  answer: The intention of the parties
  explanation: Under Section 19, property passes when the parties intend it to, judged from the terms, their conduct and the circumstances.
  wrong:
    The payment of the price: Property can pass before or after payment.
    The delivery of the goods: Delivery transfers possession, which is a different thing.
    The date of the invoice: An invoice is at most evidence of what was intended.
when-contract-made:
  unit: ownership
  section: specific-goods
  source: sale-of-goods 20
  stem: X unconditionally sells Y a specific table that is ready for delivery. Payment is to be made on Wednesday and delivery on Friday. No other intention appears. When does ownership pass?
  answer: When the contract is made
  explanation: Under Section 20, property in specific goods in a deliverable state passes when an unconditional contract is made, even if payment or delivery is postponed.
  wrong:
    When Y pays on Wednesday: Postponing payment does not postpone the passing of property.
    When X delivers on Friday: Delivery transfers possession. Ownership had passed earlier.
    When Y first uses the table: Use of the goods has no bearing on when property passes here.
deliverable-state:
  unit: ownership
  section: specific-goods
  source: sale-of-goods 2(3)
  stem: When are goods in a "deliverable state"?
  answer: When the buyer would be bound to take delivery
  explanation: Goods are deliverable when they are in the state in which the contract obliges the buyer to take them.
  wrong:
    When the buyer has paid the whole of their price: Payment says nothing about the state of the goods.
    When the seller has hired a carrier to take them: Work may remain to be done on them.
    When the seller has made out an invoice for them: An invoice does not make the goods ready.
put-into-deliverable-state:
  unit: ownership
  section: specific-goods
  source: sale-of-goods 21
  stem: X sells a specific table that he must first polish. No other intention appears. When does ownership pass?
  answer: When it is polished and the buyer has notice
  explanation: Under Section 21, property passes when the seller has put the goods into a deliverable state and the buyer has notice of it.
  wrong:
    When the contract for it is made: That is the rule for goods that are already deliverable.
    When it is polished, even without notice: The buyer must also have notice that the work is done.
    When the buyer pays the whole price: Payment is not the test.
weighing-for-price:
  unit: ownership
  section: specific-goods
  source: sale-of-goods 22
  stem: X sells a specific heap of wheat, which he must weigh to fix the price. It burns accidentally before weighing. Nothing else is agreed. Who bears the loss?
  answer: The seller, as he still owns it
  explanation: Under Section 22, property does not pass until the seller has weighed the goods and the buyer has notice. Risk stays with the owner.
  wrong:
    The buyer, as the goods were specific: Property in specific goods waits for a weighing that the seller must do.
    The buyer, as the contract was made: Making the contract did not pass the property here.
    Both of them, in equal shares: The Act puts the risk on the owner and does not divide it.
bags-must-ascertained:
  unit: ownership
  section: unascertained
  source: sale-of-goods 18
  stem: Y agrees to buy 20 bags of rice out of 500 in X's godown. No bags have been set apart. What must happen before ownership can pass to Y?
  answer: The bags must be ascertained
  explanation: Under Section 18, no property passes in unascertained goods until they are ascertained. It ordinarily passes when they are then appropriated to the contract with assent.
  wrong:
    The price must be paid in full: Payment is not required, and would not make Y the owner of unidentified bags.
    The contract must be registered: A sale of goods needs no registration.
    The bags must reach Y's shop: Ownership can pass before delivery, once the bags are identified and appropriated.
appropriation:
  unit: ownership
  section: unascertained
  source: sale-of-goods 23(1)
  stem: What is setting goods apart for a contract, by one party with the other's assent, called?
  answer: Appropriation
  explanation: Property in unascertained goods passes when goods of the description, in a deliverable state, are unconditionally appropriated with assent.
  wrong:
    Attornment: That is a holder's acknowledging that he holds goods for the buyer.
    Repudiation: That is refusing to be bound by a contract.
    Ratification: That is adopting an act done without authority.
right-of-disposal:
  unit: ownership
  section: unascertained
  source: sale-of-goods 25(2)
  stem: A seller sends goods by rail and takes the railway receipt to his own order. What is he presumed to have done?
  answer: Reserved the right of disposal
  explanation: Under Section 25, the property then stays with him until his conditions, usually payment, are fulfilled.
  wrong:
    Passed ownership to the buyer: That would follow if he had sent them without any reservation.
    Waived his claim to the price: He is securing the price, not giving it up.
    Cancelled the contract: He is performing it, while keeping control of the goods.
delivers-necklace-sale-return:
  unit: ownership
  section: approval
  source: sale-of-goods 24
  stem: X delivers a necklace to Y on sale or return, with no other terms. The next day Y pledges it with Z. Who owns the necklace now?
  answer: Y, because pledging it adopted the sale
  explanation: Under Section 24, property passes when the buyer approves the goods or does any act adopting the transaction. Pledging them is such an act.
  wrong:
    X, because Y has not yet paid the price: Payment was not made a condition for ownership to pass. X can only claim the price.
    X, because Y never signified his approval: Approval need not be stated. An act adopting the transaction is enough.
    Z, because he now has possession: A pledgee holds the goods as security and does not own them.
approval-time-expires:
  unit: ownership
  section: approval
  source: sale-of-goods 24
  stem: Y takes a camera on approval for seven days. He keeps it for ten days and says nothing. When did ownership pass?
  answer: When the seven days ended
  explanation: A buyer who keeps goods without giving notice of rejection becomes the owner when the time fixed for their return expires.
  wrong:
    When he received the camera: On approval, delivery alone does not pass the property.
    At the end of the tenth day: The time fixed had already run out.
    It has not yet passed: Express approval is not needed once the time expires.
when-ownership-passes-him:
  unit: ownership
  section: risk
  source: sale-of-goods 26
  stem: Unless otherwise agreed, and where neither party has delayed delivery, when does the risk of accidental loss of goods pass to the buyer?
  answer: When ownership passes to him
  explanation: Under Section 26, risk passes with the property, whether or not the goods have been delivered.
  wrong:
    When possession passes to him: Risk follows ownership, even if the seller still holds the goods.
    When he pays the price: A buyer on credit bears the risk once he becomes the owner.
    When he inspects the goods: Inspection bears on acceptance. It is not the test for risk.
risk-delay:
  unit: ownership
  section: risk
  source: sale-of-goods 26
  stem: Delivery is delayed through one party's fault. Who bears a loss that might not have occurred but for the delay?
  answer: The party who was at fault
  explanation: By a proviso to Section 26, such a loss falls on the party at fault, whoever owns the goods.
  wrong:
    The owner, whoever was at fault: Risk follows ownership as a rule, but this case is an exception.
    The party who has possession: Possession does not decide the risk.
    Both parties equally: The Act does not divide the loss.
nemo-dat:
  unit: ownership
  section: non-owners
  source: sale-of-goods 27
  stem: What does the maxim nemo dat quod non habet mean?
  answer: Nobody can give what he does not have
  explanation: A buyer from a person who is not the owner generally gets no better title than the seller had.
  wrong:
    Let the buyer beware of defects: That is caveat emptor.
    The loss falls on the owner: That is res perit domino.
    Nobody may be a judge in his own cause: That is nemo judex in causa sua.
mercantile-agent-holding-goods:
  unit: ownership
  section: non-owners
  source: sale-of-goods 27
  stem: A non-owner generally cannot pass a good title. Which seller can pass one to a buyer who acts in good faith and without notice?
  answer: A mercantile agent holding goods with the owner's consent, selling in the ordinary course
  explanation: Section 27 protects a good-faith buyer from a mercantile agent who has possession with the owner's consent and acts in the ordinary course of business.
  wrong:
    A thief who has held the goods for some months, selling in an open market at a fair price: A thief has no title to pass. India has no exception for sales in an open market.
    A friend who has borrowed the goods with the owner's consent, selling them as his own: A borrower is only a bailee. Consent to possession is not authority to sell.
    A finder who knows who the owner is and has no claim against him, selling at a fair price: A finder must return the goods to a known owner, and has no power of sale on these facts.
title-by-estoppel:
  unit: ownership
  section: non-owners
  source: sale-of-goods 27
  stem: In the owner's presence, X tells Z that a bicycle is X's own and sells it to him. The owner stays silent. Why does Z get a good title?
  answer: The owner is estopped by his conduct
  explanation: Under Section 27, an owner whose conduct led the buyer to believe that the seller could sell cannot deny it afterwards.
  wrong:
    Possession gave X the right to sell it: Possession alone gives no right to sell.
    Paying a fair price cures any defect: A buyer who pays a non-owner ordinarily gets no title.
    X acted as an unpaid seller: An unpaid seller resells goods that he had sold earlier.
joint-owner-sale:
  unit: ownership
  section: non-owners
  source: sale-of-goods 28
  stem: One of several joint owners sells the goods to a buyer who acts in good faith and without notice. What else is needed for a good title?
  answer: The seller had sole possession by the others' permission
  explanation: Section 28 protects an innocent buyer from a joint owner whom the co-owners allowed to have sole possession.
  wrong:
    The seller held the largest share in the goods: The size of his share does not matter.
    The seller divided the price among all the other owners: That is a matter between the co-owners.
    The seller made the sale by a public auction: The manner of sale does not matter.
obtains-watch-contract-voidable:
  unit: ownership
  section: non-owners
  source: sale-of-goods 29
  stem: Y obtains a watch from X under a contract that is voidable for fraud. Before X rescinds it, Y sells the watch to Z, who buys in good faith and without notice. What is Z's position?
  answer: He has a good title to the watch
  explanation: Under Section 29, a person in possession under a voidable contract passes a good title to an innocent buyer if the contract has not yet been rescinded.
  wrong:
    He must return the watch to X: X rescinded too late to defeat an innocent buyer. His remedy is against Y.
    He has a title that X may still avoid: The defect in Y's title does not carry over to Z.
    He must pay the price again to X: Z owes X nothing. He bought from Y in good faith.
seller-in-possession:
  unit: ownership
  section: non-owners
  source: sale-of-goods 30(1)
  stem: X sells a piano to Y, who leaves it with X. X then sells and delivers it to Z, who acts in good faith and without notice. Who owns it?
  answer: Z, the later buyer
  explanation: Under Section 30, a seller left in possession can pass a good title by delivering to an innocent buyer. Y's remedy is against X.
  wrong:
    Y, the earlier buyer: Y lost his title by leaving X in possession.
    X, the original seller: X parted with ownership when he sold it.
    Y and Z jointly: The Act gives the whole title to the innocent later buyer.

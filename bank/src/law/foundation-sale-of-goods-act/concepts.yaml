shares-company:
  unit: general
  section: general
  stem: Which of these falls within "goods" as defined in the Sale of Goods Act, 1930?
  answer: Shares in a company
  explanation: Goods means every kind of movable property other than actionable claims and money. The definition expressly includes stock and shares.
  wrong:
    A plot of farm land: Land is immovable property, which the Act does not cover.
    Money in current use: Money is expressly excluded. It is the price for goods.
    An unsecured debt: This is an actionable claim, which is expressly excluded.
sale-ownership-has-already:
  unit: general
  section: general
  stem: What distinguishes a sale from an agreement to sell?
  answer: In a sale, ownership has already passed to the buyer
  explanation: In a sale the property in the goods is transferred. In an agreement to sell it is to pass at a future time or when a condition is fulfilled.
  wrong:
    In a sale, the goods have already reached the buyer: Delivery is not the test. Goods may be sold while the seller still holds them.
    In a sale, the buyer has already paid the price: Payment is not the test. A sale may be on credit.
    In a sale, the terms have been put in writing: Either may be oral or written.
future-goods:
  unit: general
  section: general
  stem: Kaveri Furniture contracts to supply 50 desks that it will manufacture next month. What kind of goods are the desks?
  answer: Future goods
  explanation: Goods that the seller is to manufacture, produce or acquire after the contract is made are future goods. They can be the subject only of an agreement to sell.
  wrong:
    Specific goods: Specific goods are identified and agreed upon when the contract is made. These desks are not yet made.
    Existing goods: Existing goods are owned or possessed by the seller at the time of the contract.
    Ascertained goods: Goods are ascertained when they are identified to the contract, which cannot happen before they are made.
goods-identified-agreed-upon:
  unit: general
  section: general
  stem: What are "specific goods" under the Sale of Goods Act, 1930?
  answer: Goods identified and agreed upon when the contract is made
  explanation: Goods are specific when the very items being sold are identified and agreed upon at the time of the contract, such as a car with a stated registration number.
  wrong:
    Goods that the seller will acquire after the contract is made: These are future goods.
    Goods described by kind and yet to be picked from a larger stock: These are unascertained goods.
    Goods whose acquisition depends on an uncertain event: These are contingent goods.
barter:
  unit: general
  section: general
  stem: X transfers 100 kg of wheat to Y in return for 60 kg of rice. No money is paid or promised. What is the transaction?
  answer: Barter
  explanation: A sale needs a price, which means money consideration. An exchange of goods for goods alone is barter.
  wrong:
    Sale: There is no price in money, so this is not a sale.
    Bailment: In bailment the same goods are to be returned, and ownership does not pass.
    Gift: A gift has no consideration, but X receives rice in return.
hirer-hire-purchase-agreement:
  unit: general
  section: general
  stem: How does a hirer under a hire-purchase agreement differ from a buyer in a sale on credit?
  answer: He holds the goods as a bailee until he completes the purchase
  explanation: A hirer has possession and a choice to buy. Ownership passes only when he pays all the instalments and exercises that choice.
  wrong:
    He becomes the owner as soon as he pays the first instalment: Ownership stays with the owner until the purchase is completed.
    He can pass a good title while instalments are still due: He is not yet the owner, so he generally cannot pass a good title.
    He has no right to return the goods and end the agreement: A hirer does have this right. It is the buyer in a sale who does not.
reasonable-price:
  unit: general
  section: general
  stem: A contract of sale does not fix the price, and neither an agreed method nor a course of dealing determines it. What must the buyer pay for the goods?
  answer: A reasonable price
  explanation: Under Section 9, the buyer must then pay a reasonable price. What is reasonable is a question of fact in each case.
  wrong:
    The seller's cost price: The seller's cost is not the legal measure.
    Any price the seller names: The seller cannot fix the price alone unless the contract allows it.
    The lowest price ever quoted: The test is what is reasonable in the circumstances of this sale.
void:
  unit: general
  section: general
  stem: X contracts to sell Y a specific cargo of sugar. Unknown to X, the whole cargo had been destroyed before the contract was made. What is the status of the contract?
  answer: It is void
  explanation: Under Section 7, a contract for specific goods is void if, without the seller's knowledge, they had already perished when it was made.
  wrong:
    It is voidable by Y: There are no goods for Y to choose to take. The contract fails automatically.
    It binds X to supply other sugar: The contract was for that specific cargo, not for sugar in general.
    It binds Y to pay the price: Neither property nor risk could pass in goods that no longer existed.
stipulation-collateral-main-purpose:
  unit: general
  section: general
  stem: In a contract of sale, what is a warranty?
  answer: A stipulation collateral to the main purpose
  explanation: A warranty is a secondary term. Its breach gives a claim for damages, but no right to reject the goods.
  wrong:
    A stipulation essential to the main purpose: That is a condition.
    A seller's general praise of his own goods: Mere praise or opinion is not a term of the contract.
    A third person's promise to pay on default: That is a guarantee.
rejecting-goods:
  unit: general
  section: general
  stem: Which remedy does a buyer have for breach of a condition but not for breach of a warranty?
  answer: Rejecting the goods
  explanation: Breach of a condition lets the buyer treat the contract as repudiated and reject the goods. Breach of a warranty sounds only in damages.
  wrong:
    Suing the seller for damages: Damages are available for both kinds of breach.
    Setting off his loss against the price: A buyer may do this for breach of a warranty too.
    Stopping the goods in transit: This is a right of an unpaid seller, not of a buyer.
condition-title:
  unit: general
  section: general
  stem: Y buys a car from X. Months later he has to give it up to its true owner, because it had been stolen before it reached X. Which implied condition has X broken?
  answer: The condition as to title
  explanation: A seller impliedly undertakes that he has the right to sell. As X had none, Y may recover the price even though he used the car.
  wrong:
    The condition as to description: The car was what it was described to be. The fault was in X's right to sell it.
    The condition as to fitness: Nothing shows that the car was unfit for Y's purpose.
    The condition as to sample: This was not a sale by sample.
both-sample-description:
  unit: general
  section: general
  stem: Goods are sold by sample as well as by description. With what must the bulk correspond?
  answer: Both the sample and the description
  explanation: Under Section 15, matching the sample is not enough if the goods do not also match the description. The buyer may reject them if either test fails.
  wrong:
    The sample, whatever the description: Goods that match the sample may still be rejected for not matching the description.
    The description, whatever the sample: The bulk must also match the sample in quality.
    Either of the two, as the seller chooses: The seller has no such choice. Both conditions apply.
buyer-will-enjoy-quiet:
  unit: general
  section: general
  stem: Which of these does the Sale of Goods Act, 1930 imply as a warranty, rather than as a condition?
  answer: That the buyer will enjoy quiet possession
  explanation: Section 14 implies warranties of quiet possession and of freedom from undisclosed encumbrances.
  wrong:
    That the seller has the right to sell: This is the implied condition as to title.
    That the goods will match their description: This is an implied condition in a sale by description.
    That the bulk will match the sample: This is an implied condition in a sale by sample.
buyer-must-satisfy-himself:
  unit: general
  section: general
  stem: What does the rule of caveat emptor mean?
  answer: The buyer must satisfy himself that the goods suit him
  explanation: Caveat emptor means "let the buyer beware". Subject to exceptions, the seller does not undertake that the goods are fit for the buyer's purpose.
  wrong:
    The seller must point out every defect in the goods: The rule places the duty of care on the buyer, not on the seller.
    The seller cannot give a better title than he has: That is the rule of nemo dat quod non habet.
    The owner must bear any accidental loss of the goods: That is the rule that risk follows ownership.
buyer-states-his-purpose:
  unit: general
  section: general
  stem: In which case does the rule of caveat emptor NOT protect the seller?
  answer: The buyer states his purpose and relies on the dealer's skill
  explanation: When the buyer makes his purpose known and relies on a seller who deals in such goods, there is an implied condition that they are reasonably fit for it.
  wrong:
    The buyer keeps an unusual purpose to himself and chooses badly: The seller is not answerable for an unusual purpose that he was never told of.
    The buyer examines the goods and overlooks an obvious defect: There is no implied condition as to defects that his examination ought to have revealed.
    The buyer trusts his own judgment and picks the wrong size: He did not rely on the seller, so the rule applies.
when-contract-made:
  unit: general
  section: general
  stem: X unconditionally sells Y a specific table that is ready for delivery. Payment is to be made on Wednesday and delivery on Friday. No other intention appears. When does ownership pass?
  answer: When the contract is made
  explanation: Under Section 20, property in specific goods in a deliverable state passes when an unconditional contract is made, even if payment or delivery is postponed.
  wrong:
    When Y pays on Wednesday: Postponing payment does not postpone the passing of property.
    When X delivers on Friday: Delivery transfers possession. Ownership had passed earlier.
    When Y first uses the table: Use of the goods has no bearing on when property passes here.
bags-must-ascertained:
  unit: general
  section: general
  stem: Y agrees to buy 20 bags of rice out of 500 in X's godown. No bags have been set apart. What must happen before ownership can pass to Y?
  answer: The bags must be ascertained
  explanation: Under Section 18, no property passes in unascertained goods until they are ascertained. It ordinarily passes when they are then appropriated to the contract with assent.
  wrong:
    The price must be paid in full: Payment is not required, and would not make Y the owner of unidentified bags.
    The contract must be registered: A sale of goods needs no registration.
    The bags must reach Y's shop: Ownership can pass before delivery, once the bags are identified and appropriated.
delivers-necklace-sale-return:
  unit: general
  section: general
  stem: X delivers a necklace to Y on sale or return, with no other terms. The next day Y pledges it with Z. Who owns the necklace now?
  answer: Y, because pledging it adopted the sale
  explanation: Under Section 24, property passes when the buyer approves the goods or does any act adopting the transaction. Pledging them is such an act.
  wrong:
    X, because Y has not yet paid the price: Payment was not made a condition for ownership to pass. X can only claim the price.
    X, because Y never signified his approval: Approval need not be stated. An act adopting the transaction is enough.
    Z, because he now has possession: A pledgee holds the goods as security and does not own them.
when-ownership-passes-him:
  unit: general
  section: general
  stem: Unless otherwise agreed, and where neither party has delayed delivery, when does the risk of accidental loss of goods pass to the buyer?
  answer: When ownership passes to him
  explanation: Under Section 26, risk passes with the property, whether or not the goods have been delivered.
  wrong:
    When possession passes to him: Risk follows ownership, even if the seller still holds the goods.
    When he pays the price: A buyer on credit bears the risk once he becomes the owner.
    When he inspects the goods: Inspection bears on acceptance. It is not the test for risk.
mercantile-agent-holding-goods:
  unit: general
  section: general
  stem: A non-owner generally cannot pass a good title. Which seller can pass one to a buyer who acts in good faith and without notice?
  answer: A mercantile agent holding goods with the owner's consent, selling in the ordinary course
  explanation: Section 27 protects a good-faith buyer from a mercantile agent who has possession with the owner's consent and acts in the ordinary course of business.
  wrong:
    A thief who has held the goods for some months, selling in an open market at a fair price: A thief has no title to pass. India has no exception for sales in an open market.
    A friend who has borrowed the goods with the owner's consent, selling them as his own: A borrower is only a bailee. Consent to possession is not authority to sell.
    A finder who knows who the owner is and has no claim against him, selling at a fair price: A finder must return the goods to a known owner, and has no power of sale on these facts.
obtains-watch-contract-voidable:
  unit: general
  section: general
  stem: Y obtains a watch from X under a contract that is voidable for fraud. Before X rescinds it, Y sells the watch to Z, who buys in good faith and without notice. What is Z's position?
  answer: He has a good title to the watch
  explanation: Under Section 29, a person in possession under a voidable contract passes a good title to an innocent buyer if the contract has not yet been rescinded.
  wrong:
    He must return the watch to X: X rescinded too late to defeat an innocent buyer. His remedy is against Y.
    He has a title that X may still avoid: The defect in Y's title does not carry over to Z.
    He must pay the price again to X: Z owes X nothing. He bought from Y in good faith.
symbolic-delivery:
  unit: general
  section: general
  stem: A seller delivers the cotton in his locked godown by handing the buyer its key. What kind of delivery is this?
  answer: Symbolic delivery
  explanation: Handing over the means of control, such as a key, is symbolic delivery. It suits goods too bulky to hand over.
  wrong:
    Actual delivery: Actual delivery is the physical handing over of the goods themselves.
    Delivery by attornment: In attornment, a person holding the goods acknowledges that he now holds them for the buyer.
    Part delivery: The key gives the buyer control of all the cotton, not just a part.
keeping-all-150-paying:
  unit: general
  section: general
  stem: Y orders 100 chairs and X delivers 150. No trade usage or special agreement applies. Which course is NOT open to Y?
  answer: Keeping all 150 and paying for only 100
  explanation: Under Section 37, Y may take the quantity ordered, reject the whole, or accept the whole. If he accepts the whole, he must pay for it at the contract rate.
  wrong:
    Keeping 100 and rejecting the other 50: Y may accept the quantity ordered and reject the rest.
    Rejecting the entire delivery of 150: Y may reject the whole when a substantially larger quantity is sent.
    Keeping all 150 and paying at the contract rate: Y may accept the whole on these terms.
where-they-time-sale:
  unit: general
  section: general
  stem: A contract for the sale of existing goods is silent, expressly and by implication, on the place of delivery. Where are the goods to be delivered?
  answer: Where they are at the time of the sale
  explanation: Under Section 36, goods sold are delivered at the place where they are at the time of the sale, unless the contract provides otherwise.
  wrong:
    At the buyer's place of business: The seller need not send the goods to the buyer unless he has agreed to.
    At the carrier's office nearest the buyer: A carrier comes in only if the seller is authorised or required to send the goods.
    Wherever the buyer later directs: The buyer cannot fix the place alone after the contract.
inform-seller-he-refuses:
  unit: general
  section: general
  stem: A buyer rightfully refuses to accept goods delivered to him. Unless otherwise agreed, what must he do?
  answer: Inform the seller that he refuses them
  explanation: Under Section 43, the buyer is not bound to return rejected goods. It is enough that he tells the seller of his refusal.
  wrong:
    Send them back at his own expense: He has no duty to return them. The seller must collect them.
    Sell them on the seller's behalf: He has no duty to resell, and selling them may amount to acceptance.
    Pay the price and then claim a refund: A buyer who rightfully rejects goods does not owe the price.
one-who-took-cheque:
  unit: general
  section: general
  stem: Which of these is an "unpaid seller" under the Sale of Goods Act, 1930?
  answer: One who took a cheque for the price, which was dishonoured
  explanation: A seller is unpaid when the whole price has not been paid or tendered, or when an instrument taken as conditional payment is dishonoured.
  wrong:
    One who was duly tendered the whole price, but refused to take it: A seller who has been tendered the whole price is not an unpaid seller.
    One who was paid the whole price, but not his storage charges: The definition concerns the price, not other charges.
    One who was paid the whole price, but a week late: Once the whole price is paid, he is no longer unpaid.
lien-retains-possession-while:
  unit: general
  section: general
  stem: How does an unpaid seller's lien differ from his right of stoppage in transit?
  answer: Lien retains possession, while stoppage regains it
  explanation: Lien is exercised while the seller still holds the goods. Stoppage lets him resume possession of goods with a carrier when the buyer is insolvent.
  wrong:
    Lien regains possession, while stoppage retains it: This is reversed. A lien depends on the seller still having possession.
    Lien needs an insolvent buyer, while stoppage does not: It is stoppage that always needs insolvency. Lien can arise against a solvent buyer.
    Lien cancels the sale, while stoppage does not: Neither right by itself rescinds the contract.
buyer-becomes-insolvent:
  unit: general
  section: general
  stem: An unpaid seller has sent sold goods by an independent carrier, and they are still on the way. Which event entitles him to stop them in transit?
  answer: The buyer becomes insolvent
  explanation: Under Section 50, an unpaid seller who has parted with possession may stop the goods in transit when the buyer becomes insolvent.
  wrong:
    The market price rises sharply: A change in price gives no right over goods already sold.
    The carrier is running a week late: Delay by the carrier is not a ground for stoppage.
    The buyer asks for a discount: The seller may refuse the request, but it is not a ground for stoppage.
case-unpaid-seller-possession:
  unit: general
  section: general
  stem: In which case does an unpaid seller in possession of the goods NOT lose his lien?
  answer: He obtains a court decree for the price
  explanation: Section 49 says that the lien is not lost merely because the seller has obtained a decree for the price.
  wrong:
    He lets the buyer lawfully take the goods: The lien ends when the buyer or his agent lawfully obtains possession.
    He waives the lien, expressly or by his conduct: Waiver, express or implied, ends the lien.
    He sends the goods by carrier, reserving no right of disposal: Delivery to a carrier for the buyer, without reserving the right of disposal, ends the lien.
goods-perishable-nature:
  unit: general
  section: general
  stem: An unpaid seller exercising his lien has reserved no right of resale. For which goods may he resell without notice and still recover his loss from the buyer?
  answer: Goods of a perishable nature
  explanation: Under Section 54, perishable goods may be resold without notice. For other goods, the seller must first give the buyer notice and a reasonable time to pay.
  wrong:
    Goods of a high value: Value does not remove the need for notice.
    Goods sold by sample: The manner of the original sale does not remove the need for notice.
    Goods imported from abroad: The origin of the goods does not remove the need for notice.
when-auctioneer-announces-fall:
  unit: general
  section: general
  stem: When is a sale by auction complete?
  answer: When the auctioneer announces it, as by the fall of the hammer
  explanation: Under Section 64, the sale is complete when the auctioneer so announces by the fall of the hammer or in another customary way. Until then a bid may be withdrawn.
  wrong:
    When the highest bid is called out by a bidder in the room: A bid is only an offer, and may be withdrawn until it is accepted.
    When the highest bidder pays the price to the auctioneer: Payment is performance of a sale that is already complete.
    When the goods are handed over to the highest bidder: Delivery follows the sale and is not needed to complete it.
agrees-sell-tonnes-steel:
  unit: general
  section: general
  stem: X agrees to sell Y 10 tonnes of steel at ₹50,000 a tonne but wrongfully fails to deliver. The market price on the delivery date is ₹54,000 a tonne. Y has paid nothing. What are Y's ordinary damages?
  answer: ₹40,000
  explanation: 'Damages for non-delivery are the excess of the market price over the contract price on the date of breach: ₹4,000 a tonne on 10 tonnes, or ₹40,000.'
  wrong:
    ₹4,000: This is the difference on one tonne. Y has lost it on all 10 tonnes.
    ₹5,00,000: This is the contract price, which Y never paid and so has not lost.
    ₹5,40,000: This is the full market value. Deduct the price that Y would have had to pay.

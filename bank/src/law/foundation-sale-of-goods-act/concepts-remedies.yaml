one-who-took-cheque:
  unit: unpaid-seller
  section: unpaid-seller
  source: sale-of-goods 45
  stem: Which of these is an "unpaid seller" under the Sale of Goods Act, 1930?
  answer: One who took a cheque for the price, which was dishonoured
  explanation: A seller is unpaid when the whole price has not been paid or tendered, or when an instrument taken as conditional payment is dishonoured.
  wrong:
    One who was duly tendered the whole price, but refused to take it: A seller who has been tendered the whole price is not an unpaid seller.
    One who was paid the whole price, but not his storage charges: The definition concerns the price, not other charges.
    One who was paid the whole price, but a week late: Once the whole price is paid, he is no longer unpaid.
rights-against-goods:
  unit: unpaid-seller
  section: unpaid-seller
  source: sale-of-goods 46 and 55
  stem: Which of an unpaid seller's rights lies against the buyer personally, and not against the goods?
  answer: A suit for the price
  explanation: Lien, stoppage in transit and resale are rights against the goods. Suits for the price, damages or interest lie against the buyer.
  wrong:
    A lien for the price: This is a right to retain the goods.
    Stoppage in transit: This is a right to regain the goods.
    Resale: This is a right to sell the goods again.
withholding-delivery:
  unit: unpaid-seller
  section: unpaid-seller
  source: sale-of-goods 46(2)
  stem: Ownership has not yet passed to the buyer. Which right does the unpaid seller have in place of a lien?
  answer: Withholding delivery
  explanation: A person cannot have a lien on his own goods, so Section 46 gives him a similar right to withhold delivery.
  wrong:
    Subrogation: That is a surety's right after paying a debt.
    Rejecting the goods: That is a buyer's remedy for breach of a condition.
    Seizing the buyer's assets: A seller has no right over the buyer's other property.
when-lien-arises:
  unit: unpaid-seller
  section: lien
  source: sale-of-goods 47(1)
  stem: In which case does an unpaid seller in possession have NO lien?
  answer: The buyer is solvent and the credit period is running
  explanation: A lien arises where no credit was given, the credit has expired, or the buyer has become insolvent.
  wrong:
    The goods were sold with no term as to credit: He may keep the goods until he is paid.
    The buyer is solvent but the credit has expired: The lien arises when the credit expires.
    The buyer turns insolvent during the credit period: Insolvency gives a lien even before the credit expires.
lien-for-price:
  unit: unpaid-seller
  section: lien
  source: sale-of-goods 46(1) and 47
  stem: For what may an unpaid seller exercise his statutory lien on the goods?
  answer: The price of those goods
  explanation: The lien lets him retain the goods until their price is paid or tendered, and covers nothing else.
  wrong:
    The cost of storing them under the lien: He cannot hold the goods for the expense of holding them.
    An old loan to the buyer: The lien does not secure other debts.
    All of these: The lien is for the price alone.
lien-after-part-delivery:
  unit: unpaid-seller
  section: lien
  source: sale-of-goods 48
  stem: An unpaid seller has delivered part of the goods, without waiving any right. What becomes of his lien?
  answer: It continues over the remainder
  explanation: Under Section 48, he may retain the rest unless the part delivery shows an agreement to waive the lien.
  wrong:
    It is lost over all the goods: Part delivery does not by itself end the lien.
    It covers the delivered part too: A lien needs possession, which he has given up for that part.
    It turns into a right of stoppage: Stoppage concerns goods in transit to an insolvent buyer.
case-unpaid-seller-possession:
  unit: unpaid-seller
  section: lien
  source: sale-of-goods 49
  stem: In which case does an unpaid seller in possession of the goods NOT lose his lien?
  answer: He obtains a court decree for the price
  explanation: Section 49 says that the lien is not lost merely because the seller has obtained a decree for the price.
  wrong:
    He lets the buyer lawfully take the goods: The lien ends when the buyer or his agent lawfully obtains possession.
    He waives the lien, expressly or by his conduct: Waiver, express or implied, ends the lien.
    He sends the goods by carrier, reserving no right of disposal: Delivery to a carrier for the buyer, without reserving the right of disposal, ends the lien.
lien-retains-possession-while:
  unit: unpaid-seller
  section: stoppage
  source: sale-of-goods 47 and 50
  stem: How does an unpaid seller's lien differ from his right of stoppage in transit?
  answer: Lien retains possession, while stoppage regains it
  explanation: Lien is exercised while the seller still holds the goods. Stoppage lets him resume possession of goods with a carrier when the buyer is insolvent.
  wrong:
    Lien regains possession, while stoppage retains it: This is reversed. A lien depends on the seller still having possession.
    Lien needs an insolvent buyer, while stoppage does not: It is stoppage that always needs insolvency. Lien can arise against a solvent buyer.
    Lien cancels the sale, while stoppage does not: Neither right by itself rescinds the contract.
buyer-becomes-insolvent:
  unit: unpaid-seller
  section: stoppage
  source: sale-of-goods 50
  stem: An unpaid seller has sent sold goods by an independent carrier, and they are still on the way. Which event entitles him to stop them in transit?
  answer: The buyer becomes insolvent
  explanation: Under Section 50, an unpaid seller who has parted with possession may stop the goods in transit when the buyer becomes insolvent.
  wrong:
    The market price rises sharply: A change in price gives no right over goods already sold.
    The carrier is running a week late: Delay by the carrier is not a ground for stoppage.
    The buyer asks for a discount: The seller may refuse the request, but it is not a ground for stoppage.
transit-continues:
  unit: unpaid-seller
  section: stoppage
  source: sale-of-goods 51
  stem: In which case are goods still in transit?
  answer: The buyer rejects them and the carrier keeps them
  explanation: Under Section 51, transit does not end if the buyer rejects the goods and the carrier remains in possession.
  wrong:
    The buyer collects them before the destination: Transit ends when he obtains delivery, even early.
    On arrival, the carrier agrees to hold them for the buyer: That acknowledgement ends the transit.
    The carrier wrongly refuses to hand them to the buyer: A wrongful refusal is deemed to end the transit.
how-stoppage-effected:
  unit: unpaid-seller
  section: stoppage
  source: sale-of-goods 52(1)
  stem: Apart from taking actual possession, how may an unpaid seller stop goods in transit?
  answer: By notice to the carrier
  explanation: On notice of the seller's claim, the carrier must redeliver the goods as he directs, at his expense.
  wrong:
    By notice to the buyer: The buyer does not hold the goods.
    By notice to the police: Stoppage is a civil right, exercised through whoever holds the goods.
    By cancelling the invoice: That does not tell the carrier to hold the goods.
sub-sale-defeats-stoppage:
  unit: unpaid-seller
  section: stoppage
  source: sale-of-goods 53(1)
  stem: Which sub-sale by the buyer defeats the unpaid seller's right of stoppage?
  answer: One made by transferring the document of title to an honest buyer for value
  explanation: A sub-sale does not affect the seller's rights unless he assented to it, or a document of title passed to a buyer in good faith and for consideration.
  wrong:
    One made orally, without the seller's assent or any document of title: An ordinary sub-sale leaves the seller's rights untouched.
    One made at a higher price, without the seller's assent or any document: The price of the sub-sale makes no difference.
    One made by transferring the document of title to a buyer in bad faith: The transferee must take in good faith.
goods-perishable-nature:
  unit: unpaid-seller
  section: resale
  source: sale-of-goods 54(2)
  stem: An unpaid seller exercising his lien has reserved no right of resale. For which goods may he resell without notice and still recover his loss from the buyer?
  answer: Goods of a perishable nature
  explanation: Under Section 54, perishable goods may be resold without notice. For other goods, the seller must first give the buyer notice and a reasonable time to pay.
  wrong:
    Goods of a high value: Value does not remove the need for notice.
    Goods sold by sample: The manner of the original sale does not remove the need for notice.
    Goods imported from abroad: The origin of the goods does not remove the need for notice.
profit-on-resale:
  unit: unpaid-seller
  section: resale
  source: sale-of-goods 54(2)
  stem: After due notice to the defaulting buyer, an unpaid seller resells the goods at a profit. Who is entitled to the profit?
  answer: The seller
  explanation: With notice, the seller keeps any profit and may recover any loss. Without the required notice, the profit goes to the buyer.
  wrong:
    The original buyer: He gets the profit where the required notice was not given.
    The new buyer: He gets the goods, and nothing more.
    Both seller and buyer: The Act does not divide it.
title-on-resale:
  unit: unpaid-seller
  section: resale
  source: sale-of-goods 54(3)
  stem: An unpaid seller who has exercised his lien resells without notice to the original buyer. What title does the new buyer get?
  answer: A good title against the original buyer
  explanation: Under Section 54, want of notice affects the seller's claim to damages and profit, but not the new buyer's title.
  wrong:
    A title that the original buyer may avoid: The original buyer's remedy is against the seller.
    No title until notice is given: The title does not depend on notice.
    The rights of a pledgee and no more: He becomes the owner.
suit-for-price:
  unit: remedies
  section: suits
  source: sale-of-goods 55(1)
  stem: Ownership has passed, and the buyer, who has the goods, wrongfully refuses to pay. What is the seller's remedy?
  answer: A suit for the price
  explanation: Under Section 55, the seller may sue for the price once the property has passed.
  wrong:
    A lien on the goods: A lien needs possession, which he has given up.
    Stoppage in transit: The transit ended when the buyer got the goods.
    A resale of the goods: He neither owns nor holds them.
damages-non-acceptance:
  unit: remedies
  section: suits
  source: sale-of-goods 56
  stem: Under an agreement to sell, with payment due on delivery, the buyer wrongfully refuses the goods. For what may the seller sue?
  answer: Damages for non-acceptance
  explanation: Ownership has not passed, so the seller keeps the goods and recovers his loss under Section 56.
  wrong:
    Damages for non-delivery: That is the buyer's remedy against a seller.
    The whole of the price: That needs ownership to have passed, or a price due on a fixed day regardless of delivery.
    Breach of warranty: That is a buyer's claim about the goods.
agrees-sell-tonnes-steel:
  unit: remedies
  section: suits
  source: sale-of-goods 57
  stem: X agrees to sell Y 10 tonnes of steel at ₹50,000 a tonne but wrongfully fails to deliver. The market price on the delivery date is ₹54,000 a tonne. Y has paid nothing. What are Y's ordinary damages?
  answer: ₹40,000
  explanation: 'Section 57 allows damages for non-delivery, and Section 73 of the Contract Act measures them. They are the excess of the market price over the contract price on the date of breach: ₹4,000 a tonne on 10 tonnes, or ₹40,000.'
  wrong:
    ₹4,000: This is the difference on one tonne. Y has lost it on all 10 tonnes.
    ₹5,00,000: This is the contract price, which Y never paid and so has not lost.
    ₹5,40,000: This is the full market value. Deduct the price that Y would have had to pay.
specific-performance:
  unit: remedies
  section: suits
  source: sale-of-goods 58
  stem: For which goods does the Sale of Goods Act let a court order specific performance?
  answer: Specific or ascertained goods
  explanation: Section 58 lets the court order delivery of specific or ascertained goods, instead of leaving the buyer to damages.
  wrong:
    Unascertained goods: There are no identified goods whose delivery could be ordered.
    Goods not yet manufactured: These are neither specific nor ascertained.
    All of these: The remedy is confined to goods that have been identified.
when-auctioneer-announces-fall:
  unit: remedies
  section: auctions
  source: sale-of-goods 64(2)
  stem: When is a sale by auction complete?
  answer: When the auctioneer announces it, as by the fall of the hammer
  explanation: Under Section 64, the sale is complete when the auctioneer so announces by the fall of the hammer or in another customary way. Until then a bid may be withdrawn.
  wrong:
    When the highest bid is called out by a bidder in the room: A bid is only an offer, and may be withdrawn until it is accepted.
    When the highest bidder pays the price to the auctioneer: Payment is performance of a sale that is already complete.
    When the goods are handed over to the highest bidder: Delivery follows the sale and is not needed to complete it.
pretended-bidding:
  unit: remedies
  section: auctions
  source: sale-of-goods 64(6)
  stem: A seller uses pretended bids to raise the price at an auction. What is the effect on the sale?
  answer: It is voidable by the buyer
  explanation: Under Section 64, pretended bidding by the seller lets the buyer avoid the sale.
  wrong:
    It is void from the start: The buyer may choose to keep the goods.
    It is voidable by the seller: The seller cannot gain by his own wrong.
    It binds both the parties: The buyer was deceived and may withdraw.
reserve-price:
  unit: remedies
  section: auctions
  source: sale-of-goods 64(5)
  stem: What is the notified price below which goods will not be sold at an auction called?
  answer: The reserve price
  explanation: An auction may be notified as subject to a reserve or upset price.
  wrong:
    The hammer price: That is the winning bid.
    The market price: That is what such goods generally fetch.
    The invoice price: That is the amount billed to a buyer.
knock-out:
  unit: remedies
  section: auctions
  basis: Settled commercial usage
  stem: What is an agreement among bidders not to bid against each other at an auction called?
  answer: A knock-out agreement
  explanation: The bidders keep the price down, and settle among themselves who takes the goods.
  wrong:
    A hire-purchase agreement: That is a hiring with a choice to buy.
    Puffing: That is false bidding on the seller's behalf to raise the price.
    Damping: That is discouraging others from bidding, as by running down the goods.

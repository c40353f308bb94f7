commencement:
  unit: definitions
  section: scope
  source: sale-of-goods 1
  stem: When did the Sale of Goods Act come into force?
  answer: 1 July 1930
  explanation: Section 1 brought the Act into force on 1 July 1930. Until then, sales of goods were governed by the Contract Act.
  wrong:
    15 March 1930: The Act received assent on this day, and took effect later.
    1 September 1872: The Indian Contract Act came into force on this day.
    1 March 1882: The Negotiable Instruments Act came into force on this day.
buyer-meaning:
  unit: definitions
  section: scope
  source: sale-of-goods 2(1)
  stem: Who is a "buyer" under the Sale of Goods Act?
  answer: One who buys or agrees to buy goods
  explanation: The definition covers both a completed sale and an agreement to sell.
  wrong:
    One who has paid the full price of goods: A person is a buyer even before he pays.
    One who holds goods for another: That is a bailee.
    One who finally uses the goods: That is a consumer, who need not have bought them.
property-meaning:
  unit: definitions
  section: scope
  source: sale-of-goods 2(11)
  stem: What does "property" in goods mean under the Sale of Goods Act?
  answer: General property, or ownership
  explanation: Property means the general property in goods, and not merely a special property such as a pledgee has.
  wrong:
    Special property, as in a pledge: The definition expressly goes beyond a special property.
    Physical possession: A person may possess goods without owning them.
    A right to use them: A hirer may use goods that belong to someone else.
insolvent-meaning:
  unit: definitions
  section: scope
  source: sale-of-goods 2(8)
  stem: When is a person "insolvent" for the purposes of the Sale of Goods Act?
  answer: When he cannot pay his debts as they fall due
  explanation: It is enough that he has ceased to pay his debts in the ordinary course of business, or cannot pay them when due.
  wrong:
    When he disputes the amount of one bill: A dispute does not show an inability to pay.
    When his business has made a loss for a whole year: A business with a loss may still pay its debts on time.
    When he buys goods on long credit: Taking credit is ordinary trade.
shares-company:
  unit: definitions
  section: goods
  source: sale-of-goods 2(7)
  stem: Which of these falls within "goods" as defined in the Sale of Goods Act, 1930?
  answer: Shares in a company
  explanation: Goods means every kind of movable property other than actionable claims and money. The definition expressly includes stock and shares.
  wrong:
    A plot of farm land: Land is immovable property, which the Act does not cover.
    Money in current use: Money is expressly excluded. It is the price for goods.
    An unsecured debt: This is an actionable claim, which is expressly excluded.
growing-crops:
  unit: definitions
  section: goods
  source: sale-of-goods 2(7)
  stem: Which of these are "goods" if they are agreed to be severed under the contract of sale?
  answer: All of these
  explanation: Goods include growing crops, grass and things attached to the land that are agreed to be severed before sale or under the contract.
  wrong:
    Growing crops: These are goods, but so are grass and trees that are to be cut.
    Standing trees: These are goods when they are to be felled, but so are crops and grass.
    Grass in a field: This is goods, but so are the crops and the trees.
goods-identified-agreed-upon:
  unit: definitions
  section: kinds-of-goods
  source: sale-of-goods 2(14)
  stem: What are "specific goods" under the Sale of Goods Act, 1930?
  answer: Goods identified and agreed upon when the contract is made
  explanation: Goods are specific when the very items being sold are identified and agreed upon at the time of the contract, such as a car with a stated registration number.
  wrong:
    Goods that the seller will acquire after the contract is made: These are future goods.
    Goods described by kind and yet to be picked from a larger stock: These are unascertained goods.
    Goods whose acquisition depends on an uncertain event: These are contingent goods.
future-goods:
  unit: definitions
  section: kinds-of-goods
  source: sale-of-goods 2(6) and 6
  stem: Kaveri Furniture contracts to supply 50 desks that it will manufacture next month. What kind of goods are the desks?
  answer: Future goods
  explanation: Goods that the seller is to manufacture, produce or acquire after the contract is made are future goods. They can be the subject only of an agreement to sell.
  wrong:
    Specific goods: Specific goods are identified and agreed upon when the contract is made. These desks are not yet made.
    Existing goods: Existing goods are owned or possessed by the seller at the time of the contract.
    Ascertained goods: Goods are ascertained when they are identified to the contract, which cannot happen before they are made.
contingent-goods:
  unit: definitions
  section: kinds-of-goods
  source: sale-of-goods 6(2)
  stem: X agrees to sell Y a painting if its present owner agrees to part with it. Which term best describes the painting?
  answer: Contingent goods
  explanation: Goods are contingent when the seller's acquiring them depends on an event that may or may not happen.
  wrong:
    Existing goods: These are already owned or possessed by the seller.
    Unascertained goods: These are described by kind and have yet to be picked out.
    Perished goods: These have been destroyed or spoilt.
document-of-title:
  unit: definitions
  section: documents
  source: sale-of-goods 2(4)
  stem: Which of these is NOT a document of title to goods?
  answer: A pro forma invoice
  explanation: A document of title lets its holder receive or transfer the goods. A pro forma invoice merely states proposed prices.
  wrong:
    A bill of lading: The definition names it. It is issued for goods carried by sea.
    A railway receipt: The definition names it. Its holder can claim the goods from the railway.
    A dock warrant: The definition names it. It covers goods held at a dock.
document-of-title-transfer:
  unit: definitions
  section: documents
  source: sale-of-goods 2(4)
  stem: What does a document of title, such as a warehouse keeper's certificate, enable its holder to do?
  answer: Receive or transfer the goods that it represents
  explanation: It is proof of possession or control of the goods, and passes by endorsement or delivery.
  wrong:
    Demand a fixed sum of money from a bank: That is what a cheque or draft does.
    Claim payment from an insurer if the goods are lost: That needs a policy of insurance.
    Prove that the goods are of sound quality: It shows control of the goods, not their quality.
sale-ownership-has-already:
  unit: contract
  section: sale
  source: sale-of-goods 4(3)
  stem: What distinguishes a sale from an agreement to sell?
  answer: In a sale, ownership has already passed to the buyer
  explanation: In a sale the property in the goods is transferred. In an agreement to sell it is to pass at a future time or when a condition is fulfilled.
  wrong:
    In a sale, the goods have already reached the buyer: Delivery is not the test. Goods may be sold while the seller still holds them.
    In a sale, the buyer has already paid the price: Payment is not the test. A sale may be on credit.
    In a sale, the terms have been put in writing: Either may be oral or written.
essentials-of-sale:
  unit: contract
  section: essentials
  source: sale-of-goods 4 and 5
  stem: Which of these is NOT essential to a contract of sale?
  answer: Immediate delivery
  explanation: A contract of sale needs two parties, goods, a price and a transfer of property. Delivery and payment may be postponed.
  wrong:
    A price in money: Without a price the transaction is a gift or barter.
    A seller and a buyer: A person cannot buy his own goods.
    Movable goods: The Act applies to goods, which are movable property.
form-of-contract:
  unit: contract
  section: essentials
  source: sale-of-goods 5(2)
  stem: How may a contract of sale of goods be made?
  answer: All of these
  explanation: Under Section 5, it may be written, oral, partly each, or implied from the conduct of the parties.
  wrong:
    In writing: It may, but the Act allows spoken words and conduct as well.
    By word of mouth: It may, but writing and conduct serve as well.
    By the parties' conduct: It may, but written and spoken words serve as well.
agreement-becomes-sale:
  unit: contract
  section: sale
  source: sale-of-goods 4(4)
  stem: When does an agreement to sell become a sale?
  answer: When the time or condition for passing ownership is met
  explanation: It ripens into a sale when the time elapses, or the conditions are fulfilled, on which the property was to pass.
  wrong:
    When its terms are put in writing and signed by both sides: Writing does not transfer ownership.
    When the buyer pays an advance towards the agreed price: An advance does not by itself pass the property.
    When it is stamped and registered with a public authority: A sale of goods needs no registration.
present-sale-of-future-goods:
  unit: contract
  section: sale
  source: sale-of-goods 6(3)
  stem: A farmer purports to make a present sale of next season's crop, which is not yet sown. How does the contract operate?
  answer: As an agreement to sell
  explanation: Ownership cannot pass in goods that do not yet exist, so Section 6 treats the contract as an agreement to sell.
  wrong:
    As a completed sale: There is as yet nothing whose ownership could pass.
    As a void wager: A genuine contract for future goods is valid.
    As a bailment: No goods have been delivered for any purpose.
barter:
  unit: contract
  section: other-dealings
  source: sale-of-goods 2(10) and 4
  stem: X transfers 100 kg of wheat to Y in return for 60 kg of rice. No money is paid or promised. What is the transaction?
  answer: Barter
  explanation: A sale needs a price, which means money consideration. An exchange of goods for goods alone is barter.
  wrong:
    Sale: There is no price in money, so this is not a sale.
    Bailment: In bailment the same goods are to be returned, and ownership does not pass.
    Gift: A gift has no consideration, but X receives rice in return.
part-exchange:
  unit: contract
  section: other-dealings
  basis: Settled case law
  stem: X buys a refrigerator priced at ₹30,000, paying ₹25,000 and handing over his old one for the balance. What is the transaction?
  answer: A sale
  explanation: Where a money price is fixed and is paid partly in money and partly in goods, the contract is one of sale.
  wrong:
    A barter: Barter is an exchange of goods with no money price.
    A pledge: Nothing is given as security for a debt.
    A gift: X gives value for the refrigerator.
sale-and-bailment:
  unit: contract
  section: other-dealings
  source: sale-of-goods 4(1)
  stem: What passes in a sale of goods but not in a bailment?
  answer: Ownership
  explanation: A sale transfers the property in the goods. A bailee gets possession for a purpose and must return them.
  wrong:
    Possession: A bailee does get possession.
    Custody: A bailee has custody of the goods.
    None of these: Ownership passes in a sale, and stays with the bailor in a bailment.
hirer-hire-purchase-agreement:
  unit: contract
  section: other-dealings
  basis: Settled case law
  stem: How does a hirer under a hire-purchase agreement differ from a buyer in a sale on credit?
  answer: He holds the goods as a bailee until he completes the purchase
  explanation: A hirer has possession and a choice to buy. Ownership passes only when he pays all the instalments and exercises that choice.
  wrong:
    He becomes the owner as soon as he pays the first instalment: Ownership stays with the owner until the purchase is completed.
    He can pass a good title while instalments are still due: He is not yet the owner, so he generally cannot pass a good title.
    He has no right to return the goods and end the agreement: A hirer does have this right. It is the buyer in a sale who does not.
fixing-price:
  unit: contract
  section: price
  source: sale-of-goods 9(1)
  stem: Which of these is NOT a way of settling the price that the Sale of Goods Act recognises?
  answer: A figure imposed by the carrier
  explanation: The price may be fixed by the contract, left to be fixed in an agreed manner, or determined by the course of dealing.
  wrong:
    A figure stated in the contract: This is the usual way.
    A method agreed in the contract: The parties may leave the price to be fixed in an agreed manner.
    The parties' course of dealing: Their past dealings may determine it.
reasonable-price:
  unit: contract
  section: price
  source: sale-of-goods 9(2)
  stem: A contract of sale does not fix the price, and neither an agreed method nor a course of dealing determines it. What must the buyer pay for the goods?
  answer: A reasonable price
  explanation: Under Section 9, the buyer must then pay a reasonable price. What is reasonable is a question of fact in each case.
  wrong:
    The seller's cost price: The seller's cost is not the legal measure.
    Any price the seller names: The seller cannot fix the price alone unless the contract allows it.
    The lowest price ever quoted: The test is what is reasonable in the circumstances of this sale.
valuer-fails:
  unit: contract
  section: price
  source: sale-of-goods 10(1)
  stem: The price is to be fixed by a named valuer, who declines to act. No goods have been delivered, and neither party is at fault. What follows?
  answer: The agreement is avoided
  explanation: Under Section 10, the agreement fails if the valuer cannot or does not value. Goods already delivered and appropriated must be paid for reasonably.
  wrong:
    The seller fixes the price: The parties chose a valuer, and the seller cannot replace him.
    The buyer must pay the market price: A reasonable price is due only for goods delivered and appropriated.
    The buyer may sue for damages: Damages lie against a party who prevented the valuation, and neither did.
void:
  unit: contract
  section: perishing
  source: sale-of-goods 7
  stem: X contracts to sell Y a specific cargo of sugar. Unknown to X, the whole cargo had been destroyed before the contract was made. What is the status of the contract?
  answer: It is void
  explanation: Under Section 7, a contract for specific goods is void if, without the seller's knowledge, they had already perished when it was made.
  wrong:
    It is voidable by Y: There are no goods for Y to choose to take. The contract fails automatically.
    It binds X to supply other sugar: The contract was for that specific cargo, not for sugar in general.
    It binds Y to pay the price: Neither property nor risk could pass in goods that no longer existed.
perishing-after-agreement:
  unit: contract
  section: perishing
  source: sale-of-goods 8
  stem: After an agreement to sell a specific horse, but before risk passes, it dies through nobody's fault. What is the result?
  answer: Both parties are released
  explanation: Under Section 8, an agreement to sell specific goods is avoided if they perish without fault before the risk passes.
  wrong:
    The buyer must pay the price: The risk had not yet passed to him.
    The seller must pay damages: The seller was not at fault, so there is no breach.
    The seller must find another horse: The agreement was for that specific horse.
time-of-payment:
  unit: contract
  section: price
  source: sale-of-goods 11
  stem: Unless the contract shows otherwise, how is a stipulation as to the time of payment treated?
  answer: As not of the essence of the contract
  explanation: Under Section 11, late payment does not by itself let the seller treat the contract as ended.
  wrong:
    As a condition of the contract: It is essential only if the terms show that intention.
    As void for uncertainty: It is a valid term, and late payment can bring interest.
    As fixing when ownership passes: Ownership can pass although payment is postponed.

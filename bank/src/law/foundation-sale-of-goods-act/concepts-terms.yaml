condition-meaning:
  unit: terms
  section: condition-warranty
  source: sale-of-goods 12(2)
  stem: What is a stipulation essential to the main purpose of a contract of sale called?
  answer: A condition
  explanation: A condition goes to the root of the contract, and its breach lets the buyer treat the contract as repudiated.
  wrong:
    A warranty: A warranty is collateral to the main purpose.
    A guarantee: That is a promise to answer for another's default.
    An indemnity: That is a promise to make good a loss.
stipulation-collateral-main-purpose:
  unit: terms
  section: condition-warranty
  source: sale-of-goods 12(3)
  stem: In a contract of sale, what is a warranty?
  answer: A stipulation collateral to the main purpose
  explanation: A warranty is a secondary term. Its breach gives a claim for damages, but no right to reject the goods.
  wrong:
    A stipulation essential to the main purpose: That is a condition.
    A seller's general praise of his own goods: Mere praise or opinion is not a term of the contract.
    A third person's promise to pay on default: That is a guarantee.
rejecting-goods:
  unit: terms
  section: condition-warranty
  source: sale-of-goods 12 and 59
  stem: Which remedy does a buyer have for breach of a condition but not for breach of a warranty?
  answer: Rejecting the goods
  explanation: Breach of a condition lets the buyer treat the contract as repudiated and reject the goods. Breach of a warranty sounds only in damages.
  wrong:
    Suing the seller for damages: Damages are available for both kinds of breach.
    Setting off his loss against the price: A buyer may do this for breach of a warranty too.
    Stopping the goods in transit: This is a right of an unpaid seller, not of a buyer.
label-not-decisive:
  unit: terms
  section: condition-warranty
  source: sale-of-goods 12(4)
  stem: What decides whether a stipulation is a condition or a warranty?
  answer: The construction of the whole contract
  explanation: The court looks at the term's importance in the contract. It may be a condition although it is called a warranty.
  wrong:
    The name that the parties gave it: The Act says that the label is not decisive.
    The value of the goods sold: Cheap and costly goods alike carry both kinds of term.
    The seller's choice after a breach: The party in breach cannot choose the term's effect.
condition-as-warranty:
  unit: terms
  section: condition-warranty
  source: sale-of-goods 13(2)
  stem: A buyer has accepted the goods under a contract that is not severable. He then finds that a condition was broken. What is his remedy?
  answer: To claim damages
  explanation: After acceptance, the breach of a condition can be treated only as a breach of warranty, unless the contract provides otherwise.
  wrong:
    To reject the goods: He lost the right to reject when he accepted them.
    To cancel the contract: Acceptance bars him from treating it as repudiated.
    None of these: He keeps his claim for damages.
waiver-of-condition:
  unit: terms
  section: condition-warranty
  source: sale-of-goods 13(1)
  stem: Who may waive a condition that the seller was to fulfil?
  answer: The buyer
  explanation: The condition is for the buyer's benefit, so he may waive it or treat its breach as a breach of warranty.
  wrong:
    The seller: A party cannot excuse himself from his own obligation.
    The carrier: The carrier is not a party to the sale.
    Nobody: The Act expressly allows the buyer to waive it.
condition-title:
  unit: terms
  section: implied-conditions
  source: sale-of-goods 14(a)
  stem: Y buys a car from X. Months later he has to give it up to its true owner, because it had been stolen before it reached X. Which implied condition has X broken?
  answer: The condition as to title
  explanation: A seller impliedly undertakes that he has the right to sell. As X had none, Y may recover the price even though he used the car.
  wrong:
    The condition as to description: The car was what it was described to be. The fault was in X's right to sell it.
    The condition as to fitness: Nothing shows that the car was unfit for Y's purpose.
    The condition as to sample: This was not a sale by sample.
sale-by-description:
  unit: terms
  section: implied-conditions
  source: sale-of-goods 15
  stem: Y orders "pure copper vessels" from a catalogue and receives well-made brass ones. Which implied term is broken?
  answer: The condition as to description
  explanation: Goods sold by description must correspond with it, however good they may otherwise be.
  wrong:
    The condition as to title: The seller's right to sell is not in doubt.
    The condition as to sample: No sample was shown.
    The warranty of quiet possession: Nobody has disturbed Y's possession.
both-sample-description:
  unit: terms
  section: implied-conditions
  source: sale-of-goods 15 and 17
  stem: Goods are sold by sample as well as by description. With what must the bulk correspond?
  answer: Both the sample and the description
  explanation: Under Section 15, matching the sample is not enough if the goods do not also match the description. The buyer may reject them if either test fails.
  wrong:
    The sample, whatever the description: Goods that match the sample may still be rejected for not matching the description.
    The description, whatever the sample: The bulk must also match the sample in quality.
    Either of the two, as the seller chooses: The seller has no such choice. Both conditions apply.
sample-latent-defect:
  unit: terms
  section: implied-conditions
  source: sale-of-goods 17(2)
  stem: Cloth matches its sample, but both have a hidden flaw that makes it unsaleable and that reasonable examination would not reveal. May the buyer reject it?
  answer: Yes, as it must be free from such hidden defects
  explanation: A sale by sample implies that the goods have no defect making them unmerchantable that a reasonable examination of the sample would not show.
  wrong:
    No, as the bulk corresponds exactly with the sample: Matching the sample is just one of three implied conditions.
    No, as he had a fair chance to examine the sample: That bars complaints about apparent defects, not hidden ones.
    Yes, as a sale by sample binds neither of the parties: It is a binding contract, subject to its implied conditions.
merchantable-quality:
  unit: terms
  section: quality
  source: sale-of-goods 16(2)
  stem: Cement bought by description from a dealer arrives so damp that it cannot be sold or used as cement. Which implied condition is broken?
  answer: Merchantable quality
  explanation: Goods bought by description from a dealer in them must be fit to be sold and used under that description.
  wrong:
    Right to sell: The dealer's title is not in question.
    Match with the sample: This was not a sale by sample.
    Quiet possession: This is a warranty, and concerns disturbance by others.
wholesomeness:
  unit: terms
  section: quality
  basis: Settled case law
  stem: In a sale of which goods is a condition of wholesomeness implied?
  answer: Food and drink
  explanation: Eatables must be fit to consume, besides being merchantable.
  wrong:
    Shares and stock: These are goods, but nobody consumes them.
    Plant and machinery: These must be merchantable, but wholesomeness concerns what is eaten.
    All of these: The condition is special to things that are eaten or drunk.
buyer-will-enjoy-quiet:
  unit: terms
  section: implied-warranties
  source: sale-of-goods 14(b)
  stem: Which of these does the Sale of Goods Act, 1930 imply as a warranty, rather than as a condition?
  answer: That the buyer will enjoy quiet possession
  explanation: Section 14 implies warranties of quiet possession and of freedom from undisclosed encumbrances.
  wrong:
    That the seller has the right to sell: This is the implied condition as to title.
    That the goods will match their description: This is an implied condition in a sale by description.
    That the bulk will match the sample: This is an implied condition in a sale by sample.
undisclosed-charge:
  unit: terms
  section: implied-warranties
  source: sale-of-goods 14(c)
  stem: A buyer has to pay off a third party's charge on the goods, of which he was never told. Which implied term is broken?
  answer: The warranty against encumbrances
  explanation: The seller impliedly warrants that the goods are free from any charge not declared or known to the buyer.
  wrong:
    The condition as to description: The goods are what they were said to be.
    The condition as to fitness: The goods still serve their purpose.
    The condition of wholesomeness: That applies to the soundness of food.
excluding-implied-terms:
  unit: terms
  section: implied-warranties
  source: sale-of-goods 62
  stem: How may a term implied by law in a contract of sale be excluded or varied?
  answer: By agreement, course of dealing or binding usage
  explanation: Section 62 lets the parties' express agreement, their course of dealing, or a usage binding both, displace an implied term.
  wrong:
    By the seller's notice after the sale: One party cannot change a contract that is already made.
    By the terms that the carrier prints on its receipt: The carrier's terms govern the carriage, not the sale.
    By the seller's own unstated practice: A usage must be one that binds both parties.
buyer-must-satisfy-himself:
  unit: terms
  section: caveat-emptor
  source: sale-of-goods 16
  stem: What does the rule of caveat emptor mean?
  answer: The buyer must satisfy himself that the goods suit him
  explanation: Caveat emptor means "let the buyer beware". Subject to exceptions, the seller does not undertake that the goods are fit for the buyer's purpose.
  wrong:
    The seller must point out every defect in the goods: The rule places the duty of care on the buyer, not on the seller.
    The seller cannot give a better title than he has: That is the rule of nemo dat quod non habet.
    The owner must bear any accidental loss of the goods: That is the rule that risk follows ownership.
buyer-states-his-purpose:
  unit: terms
  section: caveat-emptor
  source: sale-of-goods 16(1)
  stem: In which case does the rule of caveat emptor NOT protect the seller?
  answer: The buyer states his purpose and relies on the dealer's skill
  explanation: When the buyer makes his purpose known and relies on a seller who deals in such goods, there is an implied condition that they are reasonably fit for it.
  wrong:
    The buyer keeps an unusual purpose to himself and chooses badly: The seller is not answerable for an unusual purpose that he was never told of.
    The buyer examines the goods and overlooks an obvious defect: There is no implied condition as to defects that his examination ought to have revealed.
    The buyer trusts his own judgment and picks the wrong size: He did not rely on the seller, so the rule applies.
trade-name:
  unit: terms
  section: caveat-emptor
  source: sale-of-goods 16(1)
  stem: A buyer asks for a specified article by its trade name, without relying on the seller. Which implied condition does NOT apply?
  answer: Fitness for a particular purpose
  explanation: A buyer who picks an article by its patent or trade name takes the risk that it will not suit his particular purpose.
  wrong:
    Merchantable quality: The article must still be of merchantable quality.
    The seller's right to sell: The condition as to title still applies.
    Correspondence with description: He must still be given the article that he named.

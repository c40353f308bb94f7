indemnity-holder:
  unit: guarantee
  section: indemnity-guarantee
  source: contract 125
  stem: An indemnity holder is sued, and acts prudently and within his authority. What may he recover from the indemnifier?
  answer: All of these
  explanation: He may recover the damages, the costs of the suit, and any sum paid under a prudent compromise.
  wrong:
    Damages that he must pay: He may, but costs and a compromise are covered too.
    Costs of the suit: He may, but damages and a compromise are covered too.
    Sums paid in compromise: He may, but damages and costs are covered too.

guarantee-consideration:
  unit: guarantee
  section: indemnity-guarantee
  source: contract 126 and 127
  stem: X orally guarantees a loan that is then made to Y. X gets nothing for it. Is he bound?
  answer: Yes, as the loan to Y is consideration
  explanation: Anything done for the principal debtor's benefit is consideration for the surety, and a guarantee may be oral.
  wrong:
    No, as he received no benefit: The benefit need not go to the surety.
    No, as nothing was put in writing: In India a guarantee may be oral or written.
    Yes, as guarantees need no consideration: They do need it, and here the loan supplies it.

guarantee-by-concealment:
  unit: guarantee
  section: indemnity-guarantee
  source: contract 143
  stem: An employer takes a guarantee of his cashier's honesty, keeping quiet about the cashier's earlier thefts. What is the guarantee's status?
  answer: It is invalid
  explanation: A guarantee that the creditor obtains by keeping silent about a material circumstance is invalid.
  wrong:
    It is wholly valid: The earlier thefts were material, and should have been disclosed.
    It covers later thefts: The concealment defeats the whole guarantee.
    It covers half of any loss: The law does not split the loss.

revoking-guarantee:
  unit: guarantee
  section: surety-discharge
  source: contract 130
  stem: X gives a continuing guarantee up to ₹5 lakh. He revokes it by notice when ₹2 lakh is owed. Another ₹1 lakh is then lent. For how much is he liable?
  answer: ₹2 lakh
  explanation: Notice revokes a continuing guarantee for future transactions, but leaves him liable for those already made.
  wrong:
    ₹3 lakh: The loan made after the notice is not covered.
    ₹5 lakh: That was only the limit of the guarantee.
    Nothing: Revocation does not undo liability already incurred.

surety-not-discharged:
  unit: guarantee
  section: surety-discharge
  source: contract 133 to 137
  stem: Which conduct of the creditor, without the surety's consent, does NOT discharge the surety?
  answer: Merely forbearing to sue the debtor
  explanation: Delay in suing does not free the surety. A variance, a release or a binding agreement to give time does.
  wrong:
    Varying the terms of the contract: That discharges him for later transactions.
    Contracting to give the debtor time: A binding promise of time discharges him.
    Releasing the principal debtor: The debtor's release discharges the surety too.

lost-security:
  unit: guarantee
  section: surety-rights
  source: contract 141
  stem: A bank lends ₹10 lakh on X's guarantee and a pledge worth ₹4 lakh, of which X is unaware. It gives up the pledge without asking him. What is X's liability?
  answer: ₹6 lakh
  explanation: A surety has the benefit of the securities held when he gave the guarantee, known to him or not, and is discharged to the value of any that is given up.
  wrong:
    ₹10 lakh: His ignorance of the security makes no difference.
    ₹4 lakh: That is the amount by which he is discharged.
    Nothing: He is discharged only to the extent of the security.

bailment-example:
  unit: bailment
  section: bailment
  basis: Settled case law
  stem: Which of these is NOT a bailment?
  answer: Paying cash into a bank
  explanation: A bailee must return the same goods. A bank does not return the same notes, and is simply a debtor.
  wrong:
    Leaving a watch at a shop to be repaired: The same watch is to be returned.
    Lending a book to a friend: That is a gratuitous bailment.
    Handing a parcel to a carrier: The carrier holds it to deliver as directed.

faults-in-hired-goods:
  unit: bailment
  section: bailment
  source: contract 150
  stem: A hired car has faulty brakes, unknown to its owner, and the hirer is injured. Is the owner liable?
  answer: Yes, whether or not he knew
  explanation: A bailor for hire answers for faults even if he was unaware of them. A gratuitous bailor answers only for faults that he knew of.
  wrong:
    No, as he did not know: That would excuse only a gratuitous bailor.
    No, as the hirer had control: Possession does not shift the risk of existing faults.
    Yes, but only up to the hire charge: He must make good the whole damage.

unauthorised-use:
  unit: bailment
  section: bailee-duties
  source: contract 154
  stem: Y borrows a van for a trip to Agra, but drives carefully to Jaipur instead. On the way it is damaged by pure accident. Who bears the loss?
  answer: Y, as the use was unauthorised
  explanation: A bailee who uses goods outside the terms of the bailment is liable for any damage during that use, however careful he was.
  wrong:
    The owner, as Y took due care: Due care protects a bailee only within the terms of the bailment.
    The owner, as risk follows title: That is the rule between a seller and a buyer.
    Both of them, in equal shares: The Act puts the whole loss on one of them.

increase-from-goods:
  unit: bailment
  section: bailee-duties
  source: contract 163
  stem: A cow left in Y's care has a calf. Nothing was agreed about this. What must Y return?
  answer: Both the cow and the calf
  explanation: Unless otherwise agreed, the bailee must hand over any increase or profit from the goods bailed.
  wrong:
    The cow alone: The increase belongs to the bailor too.
    The cow and half the calf's value: The bailee has no share in the increase.
    Whichever the owner picks: The owner need not choose between them.

finder-may-sell:
  unit: bailment
  section: lien
  source: contract 169
  stem: An owner refuses to pay a finder's lawful charges. At what share of a durable article's value do the charges let the finder sell it?
  answer: Two-thirds
  explanation: A finder may sell an ordinary article of sale if it is perishing, or if his lawful charges reach two-thirds of its value.
  wrong:
    One-third: The charges must be twice as high.
    One-half: Half of the value is not enough.
    One-fourth: Charges so small let him only retain the article.

general-lien:
  unit: bailment
  section: lien
  source: contract 170 and 171
  stem: Without an express contract, who may retain goods for a general balance of account?
  answer: A banker
  explanation: Bankers, factors, wharfingers, attorneys of a High Court and policy brokers have a general lien. Other bailees have only a particular lien.
  wrong:
    A tailor: He may keep a garment only for the charges on it.
    A motor mechanic: His lien covers only the work done on that vehicle.
    All of these: A tailor and a mechanic have only a particular lien.

pawnee-sale:
  unit: bailment
  section: pledge
  source: contract 176
  stem: After default and due notice, a pawnee sells the goods. What happens to a surplus or a shortfall?
  answer: The pawnor gets a surplus and owes a shortfall
  explanation: The goods are only security. Any excess goes back to the pawnor, who remains liable for any balance.
  wrong:
    The pawnee keeps a surplus and bears a shortfall: The pawnee does not become the owner of the goods.
    The pawnor gets a surplus but owes no shortfall: The sale does not wipe out the rest of the debt.
    The pawnee keeps a surplus and claims a shortfall: He can never keep more than is due to him.

right-to-redeem:
  unit: bailment
  section: pledge
  source: contract 177
  stem: Until when may a pawnor who has defaulted redeem the goods?
  answer: Until they are actually sold
  explanation: He may redeem at any time before the sale, on paying the debt and any expenses caused by his default.
  wrong:
    Until the debt falls due: The right survives the due date.
    Until notice of sale is given: The notice does not end his right.
    Until a month after the sale: Once the goods are sold, it is too late.

agency-by-necessity:
  unit: agency
  section: creating-agency
  source: contract 189
  stem: A consignee cannot reach his principal, and the fruit that he was told to forward will not survive the journey. He sells it prudently. What is the effect?
  answer: The sale binds the principal
  explanation: In an emergency, an agent may do whatever a prudent person would do in his own case to protect the principal from loss.
  wrong:
    The sale needs ratification: The emergency itself gave him authority.
    The agent must replace the fruit: He acted within his authority, and is not liable.
    The buyer obtains no title: An authorised sale passes a good title.

apparent-authority:
  unit: agency
  section: creating-agency
  source: contract 237
  stem: X gives goods to an agent for sale, privately fixing a minimum price. The agent sells for less to Z, who knows nothing of it. What is the result?
  answer: X is bound by the sale
  explanation: A principal who leads others to believe that an act is within his agent's authority is bound by it, despite private limits.
  wrong:
    X may recover the goods: His private instruction does not affect Z.
    Z must pay the minimum price: Z is bound only to the price that he agreed.
    The sale is void: The agent had apparent authority to make it.

ratification-knowledge:
  unit: agency
  section: creating-agency
  source: contract 196 to 199
  stem: Which ratification of an unauthorised act is invalid?
  answer: One made in ignorance of material facts
  explanation: Nobody can validly ratify while his knowledge of the facts is materially defective.
  wrong:
    One implied from conduct: Ratification may be express or implied.
    One given by word of mouth: It need not be in writing.
    One covering the whole transaction: A ratification always extends to the whole transaction.

substituted-agent:
  unit: agency
  section: sub-agents
  source: contract 194
  stem: X tells his solicitor to sell an estate and to engage an auctioneer. The solicitor names Z. What is Z?
  answer: A substituted agent of X
  explanation: A person whom an agent names, with authority, to act for the principal is the principal's own agent.
  wrong:
    A sub-agent of the solicitor: A sub-agent works under the original agent's control.
    A del credere agent: That is an agent who guarantees the buyer's payment.
    An agent by necessity: No emergency has arisen.

sub-agent-responsibility:
  unit: agency
  section: sub-agents
  source: contract 192
  stem: When is a properly appointed sub-agent directly responsible to the principal?
  answer: For fraud or wilful wrong
  explanation: He ordinarily answers only to the agent, who in turn answers to the principal. Fraud and wilful wrong are the exceptions.
  wrong:
    For ordinary negligence: For that he answers to the agent alone.
    For every act that he does: It is the agent who answers to the principal for his acts.
    In no circumstances: The Act makes two exceptions.

agent-personally-liable:
  unit: agency
  section: ending-agency
  source: contract 230
  stem: When is an agent presumed to be personally bound by a contract that he makes?
  answer: When he buys for a merchant who lives abroad
  explanation: The presumption arises for a foreign principal, an unnamed principal, or a principal who cannot be sued.
  wrong:
    When he is paid by a commission on each of his sales: How he is paid does not make him a party.
    When he signs for a named local firm: An agent for a disclosed principal is ordinarily not bound.
    When he acts under a power of attorney: The form of his authority does not make him liable.

agency-with-interest:
  unit: agency
  section: ending-agency
  source: contract 202
  stem: X authorises Y to sell X's land and repay himself a debt from the proceeds. Which event ends Y's authority, to his prejudice?
  answer: None of these
  explanation: An agency coupled with an interest cannot be ended to the prejudice of that interest, unless the contract says so.
  wrong:
    X's notice of revocation: X cannot revoke an authority that secures Y's own claim.
    X's death: Death ends an ordinary agency, but not this one.
    X's insanity: Insanity ends an ordinary agency, but not this one.

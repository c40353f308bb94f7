agreement-defined:
  unit: formation
  section: formation
  source: contract 2(e)
  stem: What is "every promise and every set of promises forming the consideration for each other"?
  answer: An agreement
  explanation: An accepted proposal is a promise, promises supported by consideration are an agreement, and an enforceable agreement is a contract.
  wrong:
    A contract: A contract must also be enforceable by law.
    A proposal: A proposal comes before any promise.
    An acceptance: Acceptance is the assent that turns a proposal into a promise.

revocation-overtaken:
  unit: formation
  section: revocation
  source: contract 4 and 5
  stem: X posts a revocation of his offer on 4 May, and it reaches Y on 7 May. Y posted his acceptance on 5 May, and it reaches X on 8 May. What is the result?
  answer: X is bound, as his revocation came too late
  explanation: A revocation counts against the offeree only when he learns of it. By 7 May, Y's posting of the acceptance had already bound X.
  wrong:
    X is free, as he posted before Y did: Posting a revocation has no effect on the offeree.
    X is free, as his letter arrived before Y's: The acceptance bound X when it was posted, not when it arrived.
    X is free, unless he confirms the offer again: No confirmation is needed once an offer is accepted.

prescribed-manner:
  unit: formation
  section: formation
  source: contract 7
  stem: X asks for acceptance by e-mail. Y accepts by letter, and X receives it and raises no objection. What is the result?
  answer: X is taken to have accepted the letter
  explanation: The proposer may insist on his prescribed manner within a reasonable time. If he does not, he accepts the acceptance.
  wrong:
    The letter is void as an acceptance: It fails only if X insists on his chosen manner in time.
    The letter is a counter-offer: It changes the manner of replying, not the terms.
    X may object at any later time: He has only a reasonable time in which to object.

e-contract-section:
  unit: formation
  section: e-contracts
  source: infotech 10A
  stem: Which section of the Information Technology Act, 2000 upholds contracts formed by electronic means?
  answer: Section 10A
  explanation: Under section 10A, a contract is not unenforceable merely because the proposal and acceptance were in electronic form.
  wrong:
    Section 3A: That deals with electronic signatures.
    Section 13: That fixes the time and place of despatch and receipt.
    Section 11: That attributes an electronic record to its originator.

e-record-receipt:
  unit: formation
  section: e-contracts
  source: infotech 13(2)
  stem: An acceptance is e-mailed to the address that the offeror designated. Unless otherwise agreed, when is it received?
  answer: When it enters that computer resource
  explanation: Where the addressee has designated a computer resource, receipt occurs as soon as the record enters it.
  wrong:
    When the offeror retrieves it: Retrieval matters only if it is sent to a resource that he did not designate.
    When it leaves the sender's control: That is the time of despatch.
    When the offeror acknowledges it: Receipt does not wait for an acknowledgment.

e-record-place:
  unit: formation
  section: e-contracts
  source: infotech 13(3)
  stem: A trader whose business is in Kochi opens an e-mail from Delhi while in Goa. His server is in Mumbai. Where is it deemed received?
  answer: Kochi
  explanation: Unless otherwise agreed, an electronic record is deemed received at the addressee's place of business.
  wrong:
    Goa: Where he happens to read it does not matter.
    Mumbai: The location of the computer resource does not matter.
    Delhi: That is the sender's end, which fixes despatch.

desire-of-promisor:
  unit: validity
  section: consideration
  source: contract 2(d)
  stem: Y builds a market at the Collector's request. X, who later rents a shop there, promises Y a commission for having built it. Why does Y's claim fail?
  answer: The work was not done at X's desire
  explanation: An act is consideration only if it is done at the promisor's desire. Y built the market for the Collector.
  wrong:
    Past consideration never counts: In India it counts, if it was given at the promisor's desire.
    The consideration was inadequate: Consideration need not be adequate.
    Y was a stranger to the contract: Y was the promisee himself.

inadequate-consideration:
  unit: validity
  section: consideration
  source: contract 25
  stem: For what purpose may a court take account of grossly inadequate consideration?
  answer: To decide whether consent was free
  explanation: Inadequacy does not make an agreement void, but it is evidence on whether the promisor consented freely.
  wrong:
    To substitute a fair price: A court does not remake the parties' bargain.
    To hold the object unlawful: A low price does not make the object unlawful.
    To decide whether a party had capacity: Capacity depends on age, soundness of mind and legal disqualification.

mistake-of-law:
  unit: validity
  section: consent
  source: contract 21
  stem: X and Y contract in the shared but wrong belief that a debt is time-barred under Indian law. What is the contract's status?
  answer: Valid and binding
  explanation: A mistake about a law in force in India gives no relief, even when both parties share it.
  wrong:
    Void from the start: That follows a shared mistake about an essential fact, or about foreign law.
    Voidable by either: A mistake of Indian law does not make a contract voidable.
    Illegal: Nothing in it is forbidden by law.

void-or-voidable:
  unit: validity
  section: consent
  source: contract 19, 26, 27 and 30
  stem: Which of these is voidable rather than void?
  answer: A sale induced by fraud
  explanation: Coercion, undue influence, fraud and misrepresentation make a contract voidable at the option of the party wronged.
  wrong:
    A wager on a match: Agreements by way of wager are void.
    An adult's promise never to marry: An agreement in restraint of marriage is void.
    A promise never to trade anywhere: An agreement in restraint of trade is void.

service-restraint:
  unit: validity
  section: legality
  basis: Settled case law
  stem: An employee agrees not to work for a rival during his service, or for three years after it. How far is this enforceable?
  answer: During his service, but not afterwards
  explanation: A promise of exclusive service is no restraint of trade. A bar on working after the employment ends is void, however reasonable.
  wrong:
    Both during his service and afterwards: Indian law has no exception for a reasonable restraint after service.
    After his service, but not during it: That is the wrong way round.
    Neither during his service nor afterwards: An employer may insist on exclusive service while it lasts.

severable-promises:
  unit: validity
  section: legality
  source: contract 57
  stem: X agrees to sell Y a house for ₹50 lakh, and Y agrees to pay ₹20 lakh more if he uses it for illegal gambling. What is enforceable?
  answer: The sale for ₹50 lakh alone
  explanation: Where one set of promises is legal and a separate set is illegal, the legal set is a contract and the other is void.
  wrong:
    The whole of the agreement: The promise tied to gambling has an unlawful object.
    No part of the agreement: Everything fails only where the lawful and unlawful parts cannot be separated.
    The sale, at ₹70 lakh: The extra sum belongs to the void part.

novation-consent:
  unit: discharge
  section: novation
  source: contract 62
  stem: X owes Y ₹1,00,000. X and Z agree that Z will owe it instead, but Y does not assent. Whom can Y sue for the debt?
  answer: X alone
  explanation: A novation needs the consent of all the parties. Without the creditor's assent, the old contract stands and no new one arises.
  wrong:
    Z alone: A debtor cannot be changed without the creditor's consent.
    Both X and Z: Y has no contract with Z.
    Neither of them: An arrangement between X and Z cannot wipe out Y's claim.

novation-effect:
  unit: discharge
  section: novation
  source: contract 62
  stem: A creditor accepts a mortgage for ₹5 lakh in place of an unsecured debt of ₹8 lakh. The debtor later defaults. What can be enforced?
  answer: The mortgage for ₹5 lakh
  explanation: The new contract extinguished the old one, which a later breach does not revive.
  wrong:
    The old debt of ₹8 lakh: That debt ended when the new contract replaced it.
    Either, as the creditor prefers: A novation leaves only the new contract.
    The mortgage, and ₹3 lakh more: The mortgage replaced the whole debt, not a part of it.

force-majeure:
  unit: discharge
  section: impossibility
  basis: Settled case law
  stem: What does a force majeure clause do?
  answer: Excuses performance prevented by events beyond control
  explanation: It names events, such as war, flood or epidemic, that suspend or excuse performance. Its own terms then govern, in place of the doctrine of frustration.
  wrong:
    Fixes in advance the damages payable for a breach: That is a clause for liquidated damages.
    Lets a party withdraw if the bargain turns unprofitable: Mere commercial hardship is not force majeure.
    Refers every dispute between the parties to an arbitrator: That is an arbitration clause.

supervening-illegality:
  unit: discharge
  section: impossibility
  source: contract 56 and 65
  stem: X takes an advance of ₹2 lakh to export rice. Before shipment, a law bans such exports for good. What is the position?
  answer: The contract is void, and X must refund the advance
  explanation: A contract becomes void when its performance becomes unlawful, and any advantage received under it must be restored.
  wrong:
    The contract is void, and X may keep the advance: A benefit under a contract that becomes void must be returned.
    The contract is broken, and X must pay damages: There is no breach where the law prevents performance.
    The contract is voidable at the buyer's option: It ends automatically, with no choice for either side.

known-impossibility:
  unit: discharge
  section: impossibility
  source: contract 56
  stem: X promises something that he knows to be impossible. Y does not know this, and suffers loss. What can Y claim?
  answer: Compensation for his loss
  explanation: The agreement is void, but a promisor who knew or should have known of the impossibility must compensate an unaware promisee.
  wrong:
    Specific performance: No court orders the impossible.
    Nothing, as it is void: The promisor's knowledge makes him liable despite that.
    Exemplary damages: The remedy is to make good the loss, not to punish.

late-performance:
  unit: discharge
  section: time
  source: contract 55
  stem: Time is of the essence, but the buyer accepts late delivery. Under section 55, when can he still claim for the delay?
  answer: If he gives notice of the claim on accepting
  explanation: A promisee who accepts late performance loses his claim for the delay, unless he gives notice of it at the time of acceptance.
  wrong:
    If he sues within three years of accepting: Suing in time cannot revive a claim that he did not reserve.
    If the delay was longer than a month: The length of the delay is not the test.
    If he had paid the price in advance: Payment does not preserve the claim.

contingent-on-conduct:
  unit: enforcement
  section: contingent
  source: contract 34
  stem: X agrees to pay Y if Y marries Z. Z marries someone else. What happens to the contract?
  answer: It becomes void at once
  explanation: The event is treated as impossible once Z marries another, although she might one day be free to marry Y.
  wrong:
    It waits until Z or Y dies: The law does not keep it alive on the chance of further events.
    It can be enforced at once: The event on which payment depended has not happened.
    It becomes voidable by X: 'Nobody has a choice in the matter: it simply ends.'

non-gratuitous-act:
  unit: enforcement
  section: quasi-contracts
  source: contract 70
  stem: What need NOT be shown to claim compensation for a non-gratuitous act under section 70?
  answer: That the other party promised to pay
  explanation: The obligation is imposed by law, with no promise. The act must be lawful, not meant as a gift, and enjoyed by the other party.
  wrong:
    That the act was done lawfully: The section covers only what is done lawfully.
    That it was not meant as a gift: One who meant to act gratuitously cannot claim.
    That the other party enjoyed the benefit: Liability arises from enjoying the benefit.

payment-under-coercion:
  unit: enforcement
  section: quasi-contracts
  source: contract 72
  stem: A carrier owed ₹6,000 refuses to release goods until it gets ₹10,000. The consignee pays. What can he recover?
  answer: ₹4,000
  explanation: Money paid under coercion must be repaid, so he recovers the part that was unlawfully demanded.
  wrong:
    ₹10,000: The lawful charge of ₹6,000 was due in any case.
    ₹6,000: That is the part that the carrier may keep.
    Nothing: A payment made to free one's goods is not voluntary.

named-sum:
  unit: enforcement
  section: limits
  source: contract 74
  stem: A contract fixes ₹1,00,000 as payable on breach. The proved loss from a breach is ₹1,40,000. What is the most that can be awarded?
  answer: ₹1,00,000
  explanation: The court gives reasonable compensation, but never more than the sum named, whether it is called a penalty or liquidated damages.
  wrong:
    ₹1,40,000: The named sum is a ceiling, even where the loss is greater.
    ₹2,40,000: The named sum is not added to the loss.
    ₹40,000: That is the part of the loss that cannot be recovered.

limitation:
  unit: enforcement
  section: limits
  basis: Limitation Act, 1963
  stem: Within how long of a breach must a suit for compensation ordinarily be filed?
  answer: 3 years
  explanation: After three years the remedy is barred, although the right itself is not extinguished.
  wrong:
    1 year: The law allows longer for a claim in contract.
    6 years: Six years is the English period.
    12 years: Twelve years applies to suits for possession of immovable property.

assigning-burdens:
  unit: commercial
  section: assignment
  basis: Settled case law
  stem: The contract is silent on assignment. What can a party transfer without the other's consent?
  answer: His right to be paid a debt
  explanation: Benefits that are not personal can be assigned. Obligations pass only with the other party's consent, which makes a novation.
  wrong:
    His liability to pay a debt: A burden cannot be shifted without the creditor's consent.
    His duty to paint a portrait: A promise that rests on personal skill must be performed in person.
    All of these: Neither a liability nor a personal duty can be assigned at will.

assignee-takes-subject:
  unit: commercial
  section: assignment
  basis: Transfer of Property Act, 1882
  stem: Y owes X ₹50,000 for goods, but has a valid set-off of ₹10,000. X assigns the debt to Z, who knows nothing of it. What can Z recover from Y?
  answer: ₹40,000
  explanation: An assignee takes a debt subject to the defences that the debtor had against the assignor.
  wrong:
    ₹50,000: Only a holder in due course of a negotiable instrument takes free of such defences.
    ₹10,000: That is the amount of the set-off.
    Nothing: A debt can be assigned without the debtor's consent.

representation-or-warranty:
  unit: commercial
  section: representations
  basis: Settled case law
  stem: How does a representation differ from a warranty in a commercial contract?
  answer: It induces the contract, while a warranty is a term of it
  explanation: A representation is a statement of fact that leads a party to contract. A warranty is a contractual promise, whose breach gives damages.
  wrong:
    It is a term of the contract, while a warranty induces it: That is the wrong way round.
    It must be written, while a warranty may be oral: Either may be oral or written.
    It concerns the future, while a warranty concerns the past: A representation is about a past or present fact.

affirming-after-misrepresentation:
  unit: commercial
  section: representations
  source: contract 19
  stem: A seller falsely states that land is free from mortgage, and so deceives the buyer. Instead of avoiding the sale, what may the buyer do?
  answer: Keep the land and have the mortgage paid off
  explanation: He may insist on performance, and on being put where he would have been if the statement had been true.
  wrong:
    Keep the land and recover the whole price: He cannot have both the land and his money.
    Treat the mortgage as void against him: The seller's lie does not destroy the lender's rights.
    Nothing, as avoidance is his sole remedy: The Act also lets him affirm the contract.

government-contracts:
  unit: commercial
  section: tenders
  source: constitution 299
  stem: In whose name must a contract of the Union Government be expressed?
  answer: The President's
  explanation: It is expressed to be made by the President and signed by an authorised person. Neither is personally liable on it.
  wrong:
    The Prime Minister's: The Union's executive acts are not done in his name.
    The signing officer's: The officer only executes it on the President's behalf.
    Parliament's: Contracting is an executive act, not a legislative one.

tender-notice:
  unit: commercial
  section: tenders
  basis: Settled case law
  stem: A department advertises for tenders, receives bids and issues a letter of award. Which step is the offer?
  answer: The contractor's bid
  explanation: The notice only invites offers. The bid is the offer, and the letter of award accepts it.
  wrong:
    The tender notice: That is an invitation to offer.
    The letter of award: That is the acceptance.
    The opening of bids: Opening them commits nobody to anything.

earnest-money:
  unit: commercial
  section: tenders
  basis: General Financial Rules, 2017
  stem: What guards a government buyer against a bidder's withdrawing while his bid is valid?
  answer: Earnest money deposit
  explanation: Earnest money, or bid security, is lodged with the bid and may be forfeited if the bidder withdraws.
  wrong:
    Performance security: That is given by the winner, to secure the work itself.
    Retention money: That is held back from bills, against defects.
    Mobilisation advance: That is paid to the contractor, to help him start.

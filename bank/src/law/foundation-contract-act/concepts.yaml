agreement-enforceable-law:
  unit: general
  section: general
  stem: How does the Indian Contract Act, 1872 define a contract?
  answer: An agreement enforceable by law
  explanation: Under Section 2(h), a contract is an agreement enforceable by law. Every contract is an agreement, but an agreement that the law will not enforce is not a contract.
  wrong:
    A proposal that is accepted: An accepted proposal is a promise. It still needs consideration and enforceability.
    An agreement made in writing: Writing is not the test. Oral contracts are valid unless a law requires writing.
    A set of reciprocal promises: Promises that form the consideration for each other make an agreement, which may or may not be enforceable.
invitation-offer:
  unit: general
  section: general
  stem: A self-service shop displays a kettle with a price tag of ₹1,500. In law, what is the display?
  answer: An invitation to offer
  explanation: A display of priced goods only invites offers. The customer makes the offer at the counter, and the shop may accept or refuse it.
  wrong:
    A general offer: A general offer, such as a reward notice, binds its maker on acceptance. A price tag shows no such intention.
    A standing offer: A standing offer stays open for orders over a period, as with an accepted tender for supplies.
    An implied acceptance: There is nothing to accept until a customer offers to buy.
there-no-contract-offer:
  unit: general
  section: general
  stem: X offers to sell his scooter to Y for ₹50,000. Y replies, "No, I will pay ₹45,000." X refuses. Y then says that he accepts at ₹50,000, and X makes no reply. What is the position?
  answer: There is no contract, as the offer had ended
  explanation: A counter-offer rejects the original offer. Y's later statement is only a fresh offer, which X has not accepted.
  wrong:
    There is a contract at the price of ₹50,000: The offer at ₹50,000 ended with Y's counter-offer, so Y could no longer accept it.
    There is a contract at the price of ₹45,000: This was Y's counter-offer, and X refused it.
    There is a contract, by X's silence: Silence alone is not acceptance. X had no duty to reply.
posts-offer-june-reaches:
  unit: general
  section: general
  stem: X posts an offer to Y on 1 June, and it reaches Y on 3 June. Y posts a correctly addressed acceptance on 5 June, and it reaches X on 8 June. When is communication of the acceptance complete as against X?
  answer: 5 June
  explanation: Under Section 4, acceptance is complete as against the proposer when it is put in a course of transmission to him, out of the acceptor's power. That is the day Y posts it.
  wrong:
    1 June: Only the offer was posted on this day. Y did not yet know of it.
    3 June: Communication of the offer, not of the acceptance, was complete on this day.
    8 June: This is when the acceptance is complete as against Y, the acceptor.
advertises-reward-return-his:
  unit: general
  section: general
  stem: X advertises a reward for the return of his lost dog. Y returns the dog and hears of the reward only a week later. Can Y claim the reward under a contract?
  answer: No, because he acted without knowing of the offer
  explanation: An offer must be communicated before it can be accepted. An act done in ignorance of the offer is not an acceptance.
  wrong:
    No, because an offer cannot be made to the public: A general offer to the public is valid. Y's difficulty is that he did not know of it.
    Yes, because he did exactly what the offer asked for: Performance is acceptance only when the person knows of the offer.
    Yes, because the offer had not been withdrawn: Even an open offer cannot be accepted by someone who is unaware of it.
binds-until-aggrieved-party:
  unit: general
  section: general
  stem: How does a voidable contract differ from a void agreement?
  answer: It binds until the aggrieved party avoids it
  explanation: A voidable contract is enforceable at the choice of one party and stands unless that party rescinds it. A void agreement cannot be enforced at all.
  wrong:
    It has no legal effect from the start: That describes an agreement that is void from the start.
    It may be cancelled by either party at will: Only the aggrieved party may avoid it, not the party at fault.
    It always has an object forbidden by law: A forbidden object makes an agreement void and illegal, not voidable.
collateral-transactions-also-become:
  unit: general
  section: general
  stem: Which consequence follows from an illegal agreement but not from an agreement that is merely void?
  answer: Collateral transactions also become void
  explanation: Illegality taints connected transactions, such as a loan knowingly given for the illegal purpose. A merely void agreement does not affect them.
  wrong:
    Neither party can enforce the agreement in court: This is true of both illegal and void agreements.
    No damages can be claimed for not performing it: This is true of both, since neither creates a duty to perform.
    The innocent party may choose to affirm it: A choice to affirm belongs to a voidable contract. An illegal agreement cannot be affirmed.
there-was-no-intention:
  unit: general
  section: general
  stem: X invites his friend Y to dinner, and Y accepts. Y spends ₹400 on a taxi but finds that X has forgotten and gone out. Why can Y not sue for breach of contract?
  answer: There was no intention to create legal relations
  explanation: Social and domestic arrangements are presumed not to be meant as legally binding, so they are not contracts.
  wrong:
    The invitation was not made in writing: Contracts may be oral. Even a written dinner invitation would not bind X.
    The amount lost is too small to sue for: The size of the loss does not decide whether there is a contract.
    The acceptance was not communicated: Y did accept. The arrangement fails because it is purely social.
may-move-promisee-any:
  unit: general
  section: general
  stem: Which statement about consideration is correct under the Indian Contract Act, 1872?
  answer: It may move from the promisee or any other person
  explanation: Section 2(d) lets the promisee or any other person furnish consideration, so long as it is given at the promisor's desire.
  wrong:
    It must be equal in value to the promise made: Consideration must be real, but it need not be adequate.
    It may be given at the desire of any third person: It must be given at the desire of the promisor, though a third person may furnish it.
    It must be given in money at the time of the promise: It may be an act, an abstinence or a promise, and may be past, present or future.
debtor-signed-written-promise:
  unit: general
  section: general
  stem: Which promise is enforceable although it is made without consideration?
  answer: A debtor's signed, written promise to pay a time-barred debt
  explanation: Section 25 enforces a promise to pay a debt barred by limitation if it is in writing and signed by the debtor or his authorised agent.
  wrong:
    A debtor's oral promise, before witnesses, to pay a time-barred debt: Such a promise must be written and signed. Witnesses do not replace writing.
    A father's oral promise, out of love, to give his son a house: The exception for natural love and affection needs a written and registered agreement.
    A trader's signed, written promise to give a stranger a birthday gift: Writing alone does not replace consideration. A completed gift is valid, but a bare promise of one is not.
valid-contract:
  unit: general
  section: general
  stem: X, of his own free will, agrees to sell a painting worth ₹2,00,000 to Y for ₹20,000. Both are competent to contract. What is the status of the agreement?
  answer: It is a valid contract
  explanation: Consideration need not be adequate. Where consent is free, a low price does not affect the contract.
  wrong:
    It is void for inadequate consideration: The law requires some real consideration, not a fair price.
    It is voidable at the instance of X: X could avoid it only if his consent was not free, and here it was.
    It is an illegal agreement: No law forbids an owner to sell his own painting cheaply.
beneficiary-trust-created-contract:
  unit: general
  section: general
  stem: As a rule, only a party to a contract may sue on it. Who may sue although not a party?
  answer: The beneficiary of a trust created by the contract
  explanation: A beneficiary may enforce a trust or charge created in his favour. This is a settled exception to privity of contract.
  wrong:
    A creditor who hoped to be paid from the proceeds: A hope of payment gives no right under another person's contract.
    A witness who signed the contract with the parties: A witness only attests the signatures and gains no rights.
    A relative who advised the promisee to make the contract: Neither relationship nor advice gives a right to sue.
void-beginning:
  unit: general
  section: general
  stem: X, aged 16, signs an agreement to borrow ₹1,00,000 from a moneylender who knows his age. What is the status of the agreement?
  answer: Void from the beginning
  explanation: A minor is not competent to contract. As held in Mohori Bibee v. Dharmodas Ghose, such an agreement is void from the start.
  wrong:
    Voidable by the moneylender: Only an existing contract can be avoided, and none arose here.
    Valid once X ratifies it at 18: A minor's agreement cannot be ratified on attaining majority, since it was void when made.
    Valid and fully binding on X: X lacks capacity to contract, so his signature does not bind him.
minor-property:
  unit: general
  section: general
  stem: A trader supplies a minor with necessaries suited to his condition in life, and is not paid. From what source may the trader recover?
  answer: The minor's property
  explanation: Section 68 lets the supplier of necessaries be reimbursed from the minor's property. The minor is not personally liable.
  wrong:
    The minor personally: A minor has no personal liability, even for necessaries.
    The guardian's own property: A guardian is not liable merely because the minor received the goods.
    No source at all: Although a minor cannot contract, the law allows a quasi-contractual claim for necessaries.
during-interval-when-he:
  unit: general
  section: general
  stem: When may a person who is usually of unsound mind, but occasionally of sound mind, make a valid contract?
  answer: During an interval when he is of sound mind
  explanation: Under Section 12, what matters is whether he can understand the contract and judge its effect at the time he makes it.
  wrong:
    At any time, if two witnesses are present: Witnesses cannot supply a capacity that he lacks.
    At any time, if the terms are fair to him: Fair terms do not cure unsoundness of mind at the time of contracting.
    Only after a court declares him cured: No declaration is needed to contract in a lucid interval.
coercion:
  unit: general
  section: general
  stem: X, a stranger, threatens to burn Y's warehouse unless Y sells him a van. Y signs out of fear. By what was Y's consent caused?
  answer: Coercion
  explanation: Obtaining consent by committing or threatening an act forbidden by the penal law is coercion. Y may avoid the contract.
  wrong:
    Undue influence: Undue influence is misuse of a relationship of dominance. Here a stranger threatened a crime.
    Fraud: Fraud works by deception. Y was frightened, not deceived.
    Misrepresentation: That is an innocent false statement, and X stated no false fact.
undue-influence:
  unit: general
  section: general
  stem: A spiritual adviser uses his hold over an elderly devotee to buy her house at a tenth of its value. He makes no threat and tells no lie. On what ground may she avoid the sale?
  answer: Undue influence
  explanation: He was in a position to dominate her will and used it to gain an unfair advantage. That is undue influence under Section 16.
  wrong:
    Coercion: Coercion needs a criminal act or unlawful detention of property, or a threat of either.
    Want of consideration: There was consideration, although it was inadequate.
    Mistake of fact: Nothing shows that the parties were mistaken about an essential fact.
intention-deceive:
  unit: general
  section: general
  stem: What chiefly separates fraud from misrepresentation?
  answer: The intention to deceive
  explanation: In fraud the maker does not believe the statement and means to deceive. In misrepresentation he honestly believes it to be true.
  wrong:
    The falsity of the statement: An untrue statement can be found in both.
    The right to rescind the contract: Both generally make the contract voidable by the party misled.
    The size of the loss caused: The maker's state of mind decides the matter, whatever the loss.
void-both-were-mistaken:
  unit: general
  section: general
  stem: X agrees to buy a particular horse from Y. Unknown to both, the horse had died the day before. What is the status of the agreement?
  answer: Void, as both were mistaken about an essential fact
  explanation: Under Section 20, an agreement is void when both parties are mistaken about a fact essential to it, such as the existence of the subject matter.
  wrong:
    Voidable, as X's consent was caused by a mistake: A bilateral mistake of essential fact makes an agreement void, not voidable.
    Valid, as a buyer must inspect before he agrees: Caveat emptor concerns quality and fitness. It cannot save a sale of something that does not exist.
    Illegal, as Y sold something that he could not deliver: The object was lawful, and Y acted innocently.
seller-goodwill-agrees-not:
  unit: general
  section: general
  stem: An agreement in restraint of trade is generally void. Which restraint is valid?
  answer: A seller of goodwill agrees not to compete within reasonable local limits
  explanation: Section 27 allows the seller of goodwill to agree not to carry on a similar business within specified, reasonable local limits while the buyer carries it on.
  wrong:
    A seller of goodwill agrees never to carry on any business anywhere in India: The exception covers only a similar business within reasonable local limits.
    A trader, for a payment, agrees to close his shop so that a rival gains: No goodwill is sold here. Payment does not make a restraint valid.
    A trader, for a payment, agrees not to trade in one town for a year: Even a partial restraint is void unless it falls within an exception.
void-uncertainty:
  unit: general
  section: general
  stem: X, who deals in many kinds of oil, agrees to sell Y "100 tonnes of oil". Nothing shows which kind is meant. What is the status of the agreement?
  answer: Void for uncertainty
  explanation: Under Section 29, an agreement is void if its meaning is not certain and cannot be made certain.
  wrong:
    Voidable by Y: Y's consent was not obtained by any wrongful means. The fault lies in the vague terms.
    Valid for any oil: A court will not choose the subject matter for the parties.
    Void as a wager: Neither party has staked anything on an uncertain event.
parties-have-no-interest:
  unit: general
  section: general
  stem: Which feature marks a wager, as distinct from a contract of insurance?
  answer: The parties have no interest in the event beyond the stake
  explanation: In a wager, winning or losing the stake is each party's only interest. An insured person has an insurable interest that the contract protects.
  wrong:
    The payment depends on the outcome of an uncertain event: This is true of insurance as well.
    One party stands to suffer a real loss from the event: That is insurable interest, the mark of insurance.
    The parties agree on the terms before the event: Terms are agreed beforehand in both.
one-whose-performance-depends:
  unit: general
  section: general
  stem: What is a contingent contract?
  answer: One whose performance depends on an uncertain collateral event
  explanation: Under Section 31, it is a contract to do or not to do something if an event collateral to it does or does not happen. Fire insurance is an example.
  wrong:
    One whose performance falls due on a fixed date in the future: A fixed date is certain to arrive, so the duty is absolute.
    One that the law imposes without any agreement: That is a quasi-contract.
    One that is inferred from the conduct of the parties: That is an implied contract.
quasi-contract:
  unit: general
  section: general
  stem: A grocer leaves a bag of rice at Y's house by mistake. Y knows that it is not his, but uses it. On what basis must Y pay?
  answer: Quasi-contract
  explanation: A person who enjoys the benefit of something not meant as a gift must pay for it. The law imposes this duty to prevent unjust enrichment.
  wrong:
    Express contract: No offer or acceptance was made in words.
    Contingent contract: There was no promise that depended on an uncertain event.
    Guarantee: Y did not undertake to answer for anyone else's default.
whole-90-000:
  unit: general
  section: general
  stem: X, Y and Z jointly promise to pay Kaveri Traders ₹90,000. There is no agreement limiting any one's liability. How much may Kaveri Traders compel X alone to pay?
  answer: The whole ₹90,000
  explanation: Under Section 43, the promisee may compel any joint promisor to perform the whole promise. X may then claim contribution from Y and Z.
  wrong:
    Only ₹30,000: Equal shares apply among the promisors themselves, not against the promisee.
    At most ₹60,000: This is what X could recover from Y and Z after paying in full.
    Nothing, unless all are sued: The promisee need not proceed against all the joint promisors together.
promise-paint-portrait-himself:
  unit: general
  section: general
  stem: A promisor's legal representatives must generally perform his contracts after his death. Which promise ends with the promisor's death?
  answer: A promise to paint a portrait himself
  explanation: A contract that depends on personal skill must be performed by the promisor, and so it ends when he dies.
  wrong:
    A promise to repay a business loan: The debt is payable out of the estate that he leaves.
    A promise to deliver some wheat: Delivery needs no personal skill, so his representatives are bound.
    A promise to pay for goods received: The price remains payable out of his estate.
debts-order-time:
  unit: general
  section: general
  stem: A debtor owes one creditor several lawful debts and makes a part payment. Neither of them appropriates it, and the circumstances point to no particular debt. How is it applied?
  answer: To the debts in order of time
  explanation: Under Section 61, the payment discharges the debts in order of time, whether or not they are time-barred.
  wrong:
    To the most recent debt: The law starts with the oldest debt, not the newest.
    To the largest of the debts: The size of a debt gives it no priority.
    To all the debts in equal shares: A payment is shared only among debts of equal standing, and then proportionately.
novation:
  unit: general
  section: general
  stem: X owes Y ₹80,000. X, Y and Z all agree that Z will be Y's debtor in place of X. How is X's contract discharged?
  answer: By novation
  explanation: Novation substitutes a new contract for the old one with the consent of all concerned. Here the new contract has a new debtor.
  wrong:
    By remission: Remission is giving up all or part of a claim. Y is still owed the full sum.
    By rescission: Rescission cancels a contract without putting another in its place.
    By breach: Nobody has failed to perform. The change was agreed.
nothing-further:
  unit: general
  section: general
  stem: X owes Y ₹50,000. Y freely accepts ₹35,000 from X in full satisfaction of the debt. What may Y claim afterwards?
  answer: Nothing further
  explanation: Under Section 63, a promisee may remit part of the performance, and needs no consideration for doing so. The whole debt is discharged.
  wrong:
    The balance of ₹15,000: Y gave up the balance. In India, a remission binds even without consideration.
    Interest on ₹15,000: No debt remains on which interest could run.
    The full ₹50,000: The original debt was discharged when Y accepted the smaller sum.
becomes-void:
  unit: general
  section: general
  stem: X agrees to let a hall to Y for a concert. Before the date, the hall burns down through no fault of either. What happens to the contract?
  answer: It becomes void
  explanation: Under Section 56, a contract becomes void when its performance later becomes impossible through an event that the promisor could not prevent.
  wrong:
    It is void from the start: It was valid when made. The impossibility arose later.
    It is broken by X: Failure caused by supervening impossibility is not a breach.
    It becomes voidable by Y: Frustration ends the contract automatically. Neither party has a choice.
rise-costs-makes-performance:
  unit: general
  section: general
  stem: Some later events discharge a contract for impossibility. Which event does NOT?
  answer: A rise in costs that makes performance unprofitable
  explanation: Commercial hardship is not impossibility. A party must perform even though the bargain has turned into a loss.
  wrong:
    A change in the law that makes performance unlawful: Supervening illegality does discharge the contract.
    The accidental destruction of the subject matter: Destruction without either party's fault does discharge the contract.
    The death of a singer who was engaged to perform in person: Death does discharge a contract that depends on personal skill.
anticipatory-breach:
  unit: general
  section: general
  stem: X agrees to deliver goods to Y on 30 September. On 10 September he tells Y that he will not deliver them at all. What is this called?
  answer: Anticipatory breach
  explanation: Refusal before performance is due is anticipatory breach. Y may end the contract at once or wait until the due date.
  wrong:
    Actual breach: Actual breach occurs when performance is due or while it is under way.
    Attempted performance: That is a tender, where the promisor offers to perform and is refused.
    Waiver: Waiver is giving up one's own right, not refusing one's duty.
when-both-parties-knew:
  unit: general
  section: general
  stem: When may a party recover special damages for an unusual loss caused by a breach?
  answer: When both parties knew of the likely loss at the time of contracting
  explanation: Under Section 73, a loss outside the usual course of things is recoverable only if the parties knew, when they contracted, that it was likely to result.
  wrong:
    When the defaulting party is told of the likely loss after the breach: Later notice is too late. The knowledge must exist when the contract is made.
    When the injured party alone foresaw the loss at the time of contracting: The defaulting party must also have known of the special circumstances.
    When the loss is a very large one, however remote it may be from the breach: Remote and indirect losses are not compensated, whatever their size.
reasonable-payment-work-already:
  unit: general
  section: general
  stem: What does a claim on quantum meruit seek?
  answer: Reasonable payment for the work already done
  explanation: Quantum meruit means "as much as is earned". It lets a party recover the value of work done, for example when the other party stops him from finishing.
  wrong:
    An order to carry out the contract as agreed: That is specific performance.
    An order to stop a party from doing an act: That is an injunction.
    A sum fixed in advance as payable on a breach: That is liquidated damages.
has-three-parties-while:
  unit: general
  section: general
  stem: How does a contract of guarantee differ from a contract of indemnity?
  answer: It has three parties, while an indemnity has two
  explanation: A guarantee involves a creditor, a principal debtor and a surety. An indemnity involves only the indemnifier and the indemnity-holder.
  wrong:
    It has two parties, while an indemnity has three: This is reversed. The guarantee has the extra party, the principal debtor.
    It must be written, while an indemnity may be oral: Under the Act, a guarantee may be either oral or written.
    It needs no consideration, while an indemnity does: A guarantee needs consideration too. A benefit to the principal debtor is enough.
same-principal-debtor:
  unit: general
  section: general
  stem: Unless the contract of guarantee provides otherwise, what is the extent of a surety's liability?
  answer: The same as that of the principal debtor
  explanation: Under Section 128, the surety's liability is co-extensive with the principal debtor's, so it covers interest and charges that the debtor owes.
  wrong:
    One half of the liability of the principal debtor: The debt is not divided between debtor and surety.
    The principal sum, but never the interest: The surety is also liable for interest that the debtor owes.
    Only the benefit that he personally received: A surety is liable even if he received no benefit himself.
pledge:
  unit: general
  section: general
  stem: X hands his gold chain to a bank as security for a loan, to be returned when he repays. What is this transaction?
  answer: A pledge
  explanation: A pledge is a bailment of goods as security for a debt or promise. The bank gets possession while X remains the owner.
  wrong:
    A sale: A sale transfers ownership for a price. X still owns the chain.
    A hypothecation: In hypothecation the borrower keeps possession. Here the bank holds the chain.
    A guarantee: A guarantee is a promise to answer for another person's default.
ratification:
  unit: general
  section: general
  stem: Without authority, X buys goods in Y's name and on Y's behalf. On learning all the facts, Y adopts the purchase. How has the agency arisen?
  answer: By ratification
  explanation: A person may adopt an act done on his behalf without authority. It then has the same effect as if he had authorised it beforehand.
  wrong:
    By estoppel: Estoppel arises when the principal leads a third party to believe that authority exists.
    By necessity: Agency of necessity needs an emergency in which the principal cannot be consulted.
    By express appointment: Y gave X no authority before the purchase.
click-wrap-agreement:
  unit: general
  section: general
  stem: Before installing software, a user must press a button marked "I agree" below the terms shown on screen. What kind of e-contract is this?
  answer: A click-wrap agreement
  explanation: In a click-wrap agreement, the user accepts on-screen terms by a positive act such as pressing a button.
  wrong:
    A browse-wrap agreement: There, merely using a website is treated as assent, with no button to press.
    A shrink-wrap agreement: There, the terms come with a sealed package, and opening it is treated as assent.
    An e-mail agreement: There, offer and acceptance are exchanged in messages between the parties.
information-technology-act:
  unit: general
  section: general
  stem: Which Act gives legal recognition to electronic records and electronic signatures in India?
  answer: The Information Technology Act, 2000
  explanation: This Act recognises electronic records and signatures, and says that a contract is not unenforceable merely because it was formed electronically.
  wrong:
    The Indian Contract Act, 1872: It lays down the essentials of every contract but does not deal with electronic signatures.
    The Right to Information Act, 2005: It gives citizens access to information held by public authorities.
    The Negotiable Instruments Act, 1881: It governs promissory notes, bills and cheques, not electronic records in general.

discharge-by-performance:
  unit: discharge
  section: discharge
  source: contract 37
  stem: A seller delivers the goods as agreed, and the buyer pays in full. How is the contract discharged?
  answer: By performance
  explanation: A contract ends in the ordinary way when both parties do what they promised.
  wrong:
    By remission: That is accepting less than what is due.
    By frustration: That is discharge by a later impossibility.
    By lapse of time: That is losing the remedy by not suing in time.
operation-of-law:
  unit: discharge
  section: discharge
  basis: General principles of law
  stem: Which of these discharges a contract by operation of law?
  answer: An order of discharge in insolvency
  explanation: Insolvency, merger and an unauthorised material alteration end a contract by law, without the parties' agreement.
  wrong:
    A new contract in place of the old one: That is novation, a discharge by agreement.
    A refusal to perform on the due date: That is a breach.
    Acceptance of a smaller sum: That is remission by the promisee.
novation:
  unit: discharge
  section: by-agreement
  source: contract 62
  stem: X owes Y ₹80,000. X, Y and Z all agree that Z will be Y's debtor in place of X. How is X's contract discharged?
  answer: By novation
  explanation: Novation substitutes a new contract for the old one with the consent of all concerned. Here the new contract has a new debtor.
  wrong:
    By remission: Remission is giving up all or part of a claim. Y is still owed the full sum.
    By rescission: Rescission cancels a contract without putting another in its place.
    By breach: Nobody has failed to perform. The change was agreed.
rescission-by-agreement:
  unit: discharge
  section: by-agreement
  source: contract 62
  stem: Both parties agree to cancel their contract and put nothing in its place. What is this called?
  answer: Rescission
  explanation: Under Section 62, a contract that the parties agree to rescind need not be performed.
  wrong:
    Novation: That puts a new contract in place of the old.
    Alteration: That changes some terms and keeps the contract alive.
    Frustration: That is caused by an outside event, not by agreement.
alteration:
  unit: discharge
  section: by-agreement
  source: contract 62
  stem: The same parties agree to change the place of delivery, and keep the rest of their contract. What is this called?
  answer: Alteration
  explanation: Alteration changes one or more terms by mutual consent, with no change of parties.
  wrong:
    Assignment: That transfers rights under a contract to a third person.
    Rescission: That cancels the contract altogether.
    Merger: That is a lesser right being absorbed in a greater one.
nothing-further:
  unit: discharge
  section: by-agreement
  source: contract 63
  stem: X owes Y ₹50,000. Y freely accepts ₹35,000 from X in full satisfaction of the debt. What may Y claim afterwards?
  answer: Nothing further
  explanation: Under Section 63, a promisee may remit part of the performance, and needs no consideration for doing so. The whole debt is discharged.
  wrong:
    The balance of ₹15,000: Y gave up the balance. In India, a remission binds even without consideration.
    Interest on ₹15,000: No debt remains on which interest could run.
    The full ₹50,000: The original debt was discharged when Y accepted the smaller sum.
becomes-void:
  unit: discharge
  section: frustration
  source: contract 56
  stem: X agrees to let a hall to Y for a concert. Before the date, the hall burns down through no fault of either. What happens to the contract?
  answer: It becomes void
  explanation: Under Section 56, a contract becomes void when its performance later becomes impossible through an event that the promisor could not prevent.
  wrong:
    It is void from the start: It was valid when made. The impossibility arose later.
    It is broken by X: Failure caused by supervening impossibility is not a breach.
    It becomes voidable by Y: Frustration ends the contract automatically. Neither party has a choice.
rise-costs-makes-performance:
  unit: discharge
  section: frustration
  basis: Settled case law
  stem: Some later events discharge a contract for impossibility. Which event does NOT?
  answer: A rise in costs that makes performance unprofitable
  explanation: Commercial hardship is not impossibility. A party must perform even though the bargain has turned into a loss.
  wrong:
    A change in the law that makes performance unlawful: Supervening illegality does discharge the contract.
    The accidental destruction of the subject matter: Destruction without either party's fault does discharge the contract.
    The death of a singer who was engaged to perform in person: Death does discharge a contract that depends on personal skill.
restoring-advance:
  unit: discharge
  section: frustration
  source: contract 65
  stem: A singer takes an advance of ₹20,000, but falls too ill to sing and the contract becomes void. What does she owe?
  answer: The advance, but no damages
  explanation: Under Section 65, an advantage received under a contract that becomes void must be restored. There is no breach, so no damages are due.
  wrong:
    The advance and the lost profit: She is not in breach, so she does not owe lost profit.
    The lost profit, but not the advance: It is the advance that must go back.
    Nothing at all: She cannot keep a benefit received under a contract that has become void.
anticipatory-breach:
  unit: discharge
  section: breach
  source: contract 39
  stem: X agrees to deliver goods to Y on 30 September. On 10 September he tells Y that he will not deliver them at all. What is this called?
  answer: Anticipatory breach
  explanation: Refusal before performance is due is anticipatory breach. Y may end the contract at once or wait until the due date.
  wrong:
    Actual breach: Actual breach occurs when performance is due or while it is under way.
    Attempted performance: That is a tender, where the promisor offers to perform and is refused.
    Waiver: Waiver is giving up one's own right, not refusing one's duty.
remedies-for-breach:
  unit: discharge
  section: breach
  basis: General principles of law
  stem: Which of these is NOT a remedy for an ordinary breach of contract?
  answer: Imprisonment
  explanation: A breach is a civil wrong. Its remedies are rescission, damages, quantum meruit, specific performance and injunction.
  wrong:
    Damages: Compensation in money is the usual remedy.
    An injunction: A court may restrain a party from breaking a negative promise.
    Specific performance: A court may order the promise itself to be carried out.
ordinary-damages:
  unit: discharge
  section: damages
  source: contract 73
  stem: Which damages cover the loss that arises naturally, in the usual course of things, from a breach?
  answer: Ordinary damages
  explanation: Section 73 allows ordinary or general damages for the natural loss, and nothing for a remote or indirect one.
  wrong:
    Special damages: These cover an unusual loss that both parties knew was likely.
    Nominal damages: These are a token sum where there is no real loss.
    None of these: Loss that arises naturally is covered by ordinary damages.
when-both-parties-knew:
  unit: discharge
  section: damages
  source: contract 73
  stem: When may a party recover special damages for an unusual loss caused by a breach?
  answer: When both parties knew of the likely loss at the time of contracting
  explanation: Under Section 73, a loss outside the usual course of things is recoverable only if the parties knew, when they contracted, that it was likely to result.
  wrong:
    When the defaulting party is told of the likely loss after the breach: Later notice is too late. The knowledge must exist when the contract is made.
    When the injured party alone foresaw the loss at the time of contracting: The defaulting party must also have known of the special circumstances.
    When the loss is a very large one, however remote it may be from the breach: Remote and indirect losses are not compensated, whatever their size.
hadley-baxendale:
  unit: discharge
  section: damages
  basis: Settled case law
  stem: Which subject does the rule in Hadley v. Baxendale govern?
  answer: Remoteness of damage
  explanation: It limits damages to losses that arise naturally or that both parties contemplated. Section 73 follows it.
  wrong:
    Capacity of a minor: The leading case on that is Mohori Bibee v. Dharmodas Ghose.
    General offers: The leading case on that is Carlill v. Carbolic Smoke Ball Co.
    Domestic agreements: The leading case on those is Balfour v. Balfour.
mitigation:
  unit: discharge
  section: damages
  source: contract 73
  stem: After a seller's breach, the buyer could easily have bought elsewhere but lets his factory stand idle. Which rule reduces his damages?
  answer: The duty to mitigate loss
  explanation: Section 73 takes account of the means that existed of remedying the inconvenience. Avoidable loss is not recovered.
  wrong:
    The doctrine of frustration: That concerns impossibility, and here there was a breach.
    The doctrine of privity: That decides who may sue, not how much is recovered.
    The rule against penalties: That concerns a sum named in the contract.
nominal-damages:
  unit: discharge
  section: kinds-of-damages
  basis: Settled case law
  stem: A breach is proved, but it caused no actual loss. Which damages may the court award?
  answer: Nominal damages
  explanation: A token sum recognises that a right was infringed, though nothing was lost.
  wrong:
    Special damages: These need an actual, unusual loss.
    Ordinary damages: These are measured by the actual loss, and there is none.
    Vindictive damages: These are kept for a few cases of injury to feelings or credit.
exemplary-damages:
  unit: discharge
  section: kinds-of-damages
  basis: Settled case law
  stem: For which breach may exemplary damages be awarded?
  answer: A bank's wrongful dishonour of a trader's cheque
  explanation: Exemplary or vindictive damages are confined to wrongful dishonour of a cheque and breach of a promise to marry.
  wrong:
    A seller's late delivery of a trader's raw material: This gives ordinary damages for the actual loss.
    A borrower's failure to repay a loan on time: This gives the debt with interest.
    All of these: Late delivery and late repayment give ordinary compensation and no more.
liquidated-damages:
  unit: discharge
  section: named-sum
  basis: General principles of law
  stem: What is a sum fixed in a contract as a genuine estimate of the loss from a breach called?
  answer: Liquidated damages
  explanation: A fair estimate agreed beforehand is liquidated damages. A sum meant to frighten a party into performing is a penalty.
  wrong:
    A penalty: A penalty is out of proportion to the likely loss.
    Unliquidated damages: These are assessed by the court where no sum was fixed.
    Nominal damages: These are a token award where nothing was lost.
named-sum-ceiling:
  unit: discharge
  section: named-sum
  source: contract 74
  stem: A contract names a sum payable on breach. What does an Indian court award?
  answer: Reasonable compensation, up to that sum
  explanation: Under Section 74, the named sum is a ceiling, whether it is called a penalty or liquidated damages.
  wrong:
    That exact sum, whatever the loss may be: The court awards what is reasonable, which may be less.
    The actual loss, even if above that sum: The award cannot exceed the sum named.
    That sum together with the actual loss: The named sum is a limit, not an addition.
reasonable-payment-work-already:
  unit: discharge
  section: other-remedies
  basis: Settled case law
  stem: What does a claim on quantum meruit seek?
  answer: Reasonable payment for the work already done
  explanation: Quantum meruit means "as much as is earned". It lets a party recover the value of work done, for example when the other party stops him from finishing.
  wrong:
    An order to carry out the contract as agreed: That is specific performance.
    An order to stop a party from doing an act: That is an injunction.
    A sum fixed in advance as payable on a breach: That is liquidated damages.
no-specific-performance:
  unit: discharge
  section: other-remedies
  source: specific-relief 14
  stem: Which contract will a court NOT order to be specifically performed?
  answer: A contract to sing at a concert
  explanation: A contract that depends on personal skill or qualifications cannot be specifically enforced.
  wrong:
    A contract to sell a plot of land: Contracts for land are commonly enforced in this way.
    A contract to sell a rare painting: A unique article cannot be bought elsewhere, so delivery is ordered.
    A contract to sell a built flat: A court can order the flat to be conveyed.
injunction:
  unit: discharge
  section: other-remedies
  source: specific-relief 42
  stem: An actor agrees to work for one studio and no other for a year. Which remedy can stop him from working for a rival?
  answer: An injunction
  explanation: A court may restrain the breach of a negative promise, even where it cannot compel the positive one.
  wrong:
    Quantum meruit: That is payment for work already done.
    Rescission: That would end the contract and set him free.
    Restitution: That is the return of a benefit received.

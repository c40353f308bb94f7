one-whose-performance-depends:
  unit: contingent
  section: contingent
  source: contract 31
  stem: What is a contingent contract?
  answer: One whose performance depends on an uncertain collateral event
  explanation: Under Section 31, it is a contract to do or not to do something if an event collateral to it does or does not happen. Fire insurance is an example.
  wrong:
    One whose performance falls due on a fixed date in the future: A fixed date is certain to arrive, so the duty is absolute.
    One that the law imposes without any agreement: That is a quasi-contract.
    One that is inferred from the conduct of the parties: That is an implied contract.
contingent-event-impossible:
  unit: contingent
  section: contingent
  source: contract 32
  stem: X contracts to pay Y ₹1,00,000 if a certain ship returns. The ship later sinks. What happens to the contract?
  answer: It becomes void
  explanation: A contract contingent on an event happening becomes void when the event becomes impossible.
  wrong:
    It becomes enforceable: That would follow if X had promised to pay if the ship did not return.
    It becomes voidable: Neither party has a choice. The contract ends by law.
    It stays in suspense: There is nothing left to wait for, as the ship cannot return.
contingent-on-not-happening:
  unit: contingent
  section: contingent
  source: contract 33
  stem: When can a contract contingent on an event NOT happening be enforced, if no time is fixed?
  answer: When the event becomes impossible
  explanation: Under Section 33, it can be enforced once it is certain that the event cannot happen, and not before.
  wrong:
    When the event actually happens: The condition then fails, and nothing is due.
    When the event looks unlikely: An unlikely event may still happen.
    As soon as the contract is made: The promise is conditional, so it cannot yet be enforced.
contingent-on-impossible-event:
  unit: contingent
  section: contingent
  source: contract 36
  stem: X agrees to pay Y if Y marries Z. Unknown to both, Z is already dead. What is the agreement's status?
  answer: Void, despite their ignorance
  explanation: Under Section 36, an agreement contingent on an impossible event is void, whether or not the parties know of the impossibility.
  wrong:
    Valid until they learn the truth: Their knowledge makes no difference.
    Voidable at the choice of Y: There is no contract for Y to keep or avoid.
    Enforceable without the condition: The law does not strike out the condition and leave the promise.
quasi-contract:
  unit: contingent
  section: quasi
  source: contract 70
  stem: A grocer leaves a bag of rice at Y's house by mistake. Y knows that it is not his, but uses it. On what basis must Y pay?
  answer: Quasi-contract
  explanation: A person who enjoys the benefit of something not meant as a gift must pay for it. The law imposes this duty to prevent unjust enrichment.
  wrong:
    Express contract: No offer or acceptance was made in words.
    Contingent contract: There was no promise that depended on an uncertain event.
    Guarantee: Y did not undertake to answer for anyone else's default.
unjust-enrichment:
  unit: contingent
  section: quasi
  basis: General principles of law
  stem: On which principle do quasi-contracts rest?
  answer: Preventing unjust enrichment
  explanation: The law imposes a duty, without any agreement, so that nobody gains unfairly at another's expense.
  wrong:
    Honouring an accepted offer: A quasi-contract has no offer or acceptance.
    Letting the buyer beware: That is caveat emptor, a rule in the sale of goods.
    Punishing a wrongdoer: The aim is to restore a benefit, not to punish.
finder-as-bailee:
  unit: contingent
  section: quasi
  source: contract 71
  stem: A person who finds another's goods and takes them into custody has the responsibility of whom?
  answer: A bailee
  explanation: Under Section 71, a finder must care for the goods and return them as a bailee would.
  wrong:
    An owner: Finding does not make him the owner.
    A surety: A surety answers for another person's default.
    A pawnee: A pawnee holds goods delivered as security for a debt.
money-paid-by-mistake:
  unit: contingent
  section: quasi
  source: contract 72
  stem: X transfers ₹10,000 to Y's account by mistake. What is Y's position?
  answer: He must repay all of it
  explanation: Under Section 72, a person to whom money is paid by mistake or under coercion must repay it.
  wrong:
    He may keep it as a gift: X never meant to make a gift.
    He may keep it, as they had no contract: The duty to repay is imposed by law without a contract.
    He must repay half of it: The loss is not shared, even if X was careless.
interested-payment:
  unit: contingent
  section: quasi
  source: contract 69
  stem: To stop a sale that would end his lease, a tenant pays land revenue owed by his landlord. What can he claim from the landlord?
  answer: Repayment of the sum paid
  explanation: Under Section 69, a person who pays what another is legally bound to pay, to protect his own interest, must be reimbursed.
  wrong:
    Ownership of the land: Paying the revenue gives him no title.
    Nothing, as he paid unasked: He had an interest to protect, so no request was needed.
    A renewal of the lease: The law gives him his money back, not a longer lease.
tender-meaning:
  unit: performance
  section: tender
  source: contract 38
  stem: What is a promisor's offer to perform, which the promisee refuses to accept, called?
  answer: A tender
  explanation: A valid tender, or attempted performance, frees the promisor from liability for non-performance and preserves his rights.
  wrong:
    A waiver: That is giving up a right.
    A novation: That is replacing a contract with a new one.
    A breach: A promisor who duly offers to perform is not in breach.
valid-tender:
  unit: performance
  section: tender
  source: contract 38
  stem: Which of these makes a tender of performance invalid?
  answer: It is made subject to a new condition
  explanation: A tender must be unconditional, of the whole obligation, and made at a proper time and place.
  wrong:
    It is made to one of several joint promisees: An offer to one joint promisee counts as an offer to all.
    It is made during usual business hours: That is a proper time for a tender.
    All of these: A tender to one joint promisee, or in business hours, is valid.
promise-paint-portrait-himself:
  unit: performance
  section: who-performs
  source: contract 37 and 40
  stem: A promisor's legal representatives must generally perform his contracts after his death. Which promise ends with the promisor's death?
  answer: A promise to paint a portrait himself
  explanation: A contract that depends on personal skill must be performed by the promisor, and so it ends when he dies.
  wrong:
    A promise to repay a business loan: The debt is payable out of the estate that he leaves.
    A promise to deliver some wheat: Delivery needs no personal skill, so his representatives are bound.
    A promise to pay for goods received: The price remains payable out of his estate.
performance-by-third-person:
  unit: performance
  section: who-performs
  source: contract 41
  stem: Y accepts full payment of X's debt from X's uncle, who acted without X's knowledge. Can Y still sue X for it?
  answer: No, as he accepted the performance
  explanation: Under Section 41, a promisee who accepts performance from a third person cannot afterwards enforce the promise against the promisor.
  wrong:
    Yes, as the uncle was a stranger to it: Performance by a stranger counts once it is accepted.
    Yes, as X did not authorise the payment: The promisor's authority is not needed.
    Yes, until X ratifies the payment: The debt is discharged without any ratification.
whole-90-000:
  unit: performance
  section: joint-promises
  source: contract 43
  stem: X, Y and Z jointly promise to pay Kaveri Traders ₹90,000. There is no agreement limiting any one's liability. How much may Kaveri Traders compel X alone to pay?
  answer: The whole ₹90,000
  explanation: Under Section 43, the promisee may compel any joint promisor to perform the whole promise. X may then claim contribution from Y and Z.
  wrong:
    Only ₹30,000: Equal shares apply among the promisors themselves, not against the promisee.
    At most ₹60,000: This is what X could recover from Y and Z after paying in full.
    Nothing, unless all are sued: The promisee need not proceed against all the joint promisors together.
contribution-on-default:
  unit: performance
  section: joint-promises
  source: contract 43
  stem: X, Y and Z jointly owe ₹60,000. X pays it all, and Z can pay nothing. How much can X recover from Y?
  answer: ₹30,000
  explanation: Each owes ₹20,000. Z's share is borne equally by X and Y, so Y pays ₹20,000 and a further ₹10,000.
  wrong:
    ₹20,000: This leaves X to bear the whole of Z's default.
    ₹40,000: This puts the whole of Z's default on Y.
    ₹60,000: X must bear his own share too.
release-of-joint-promisor:
  unit: performance
  section: joint-promises
  source: contract 44
  stem: A promisee releases one of three joint promisors. What is the effect on the remaining two?
  answer: They remain liable to the promisee
  explanation: Under Section 44, releasing one joint promisor does not discharge the others, and he still owes them contribution.
  wrong:
    They are released along with him: That is the old English rule, which the Act rejects.
    They lose their right to contribution: The released promisor remains answerable to them.
    They may choose to avoid the contract: The release gives them no such choice.
no-time-fixed:
  unit: performance
  section: time
  source: contract 46
  stem: A promise is to be performed without a demand, and no time is fixed. When must it be performed?
  answer: Within a reasonable time
  explanation: Section 46 requires performance within a reasonable time, which is a question of fact in each case.
  wrong:
    Within thirty days: The Act fixes no number of days.
    Within three years: That is the usual time limit for suing, not for performing.
    At any time he likes: He cannot put off performance indefinitely.
time-of-essence:
  unit: performance
  section: time
  source: contract 55
  stem: Time is of the essence of a contract, and the promisor fails to perform on time. What is the effect?
  answer: The promisee may avoid the contract
  explanation: Under Section 55, the contract becomes voidable at the promisee's choice.
  wrong:
    The contract is automatically void: The promisee may still choose to accept late performance.
    The promisor may avoid the contract: The party in default has no such choice.
    The promisee is confined to damages: That is the rule where time is not of the essence.
preventing-performance:
  unit: performance
  section: time
  source: contract 53
  stem: X contracts to paint Y's house, but Y refuses to let him in. What may X do?
  answer: Both avoid the contract and claim his loss
  explanation: Under Section 53, a party who is prevented from performing may avoid the contract and recover compensation.
  wrong:
    Avoid the contract, but claim nothing: He is also entitled to compensation for his loss.
    Enter the house by force and paint it: A contract gives no right to use force.
    Do nothing until Y allows him to start work: He need not wait on the party who prevents him.
debtor-appropriates:
  unit: performance
  section: appropriation
  source: contract 59
  stem: A debtor who owes several debts sends a payment and names the debt that it is for. What must a creditor who accepts it do?
  answer: Apply it to the debt named
  explanation: Under Section 59, the debtor has the first right to appropriate a payment.
  wrong:
    Apply it to the oldest debt: Order of time applies when neither party appropriates.
    Apply it to any debt he likes: He has that choice when the debtor indicates nothing.
    Spread it over all the debts: That applies to debts of equal standing when nobody appropriates.
creditor-appropriates:
  unit: performance
  section: appropriation
  source: contract 60
  stem: A debtor pays without any indication of which debt is meant. To which debt may the creditor apply the money?
  answer: Any lawful debt due, even if time-barred
  explanation: Section 60 leaves the choice to the creditor, whether or not recovery of the debt is barred by limitation.
  wrong:
    Any lawful debt due, unless time-barred: A time-barred debt still exists, and may be chosen.
    Any debt, even one lost on a wager: The debt must be lawful and actually due.
    The most recent debt, and no other: The creditor is not tied to any order.
debts-order-time:
  unit: performance
  section: appropriation
  source: contract 61
  stem: A debtor owes one creditor several lawful debts and makes a part payment. Neither of them appropriates it, and the circumstances point to no particular debt. How is it applied?
  answer: To the debts in order of time
  explanation: Under Section 61, the payment discharges the debts in order of time, whether or not they are time-barred.
  wrong:
    To the most recent debt: The law starts with the oldest debt, not the newest.
    To the largest of the debts: The size of a debt gives it no priority.
    To all the debts in equal shares: A payment is shared only among debts of equal standing, and then proportionately.

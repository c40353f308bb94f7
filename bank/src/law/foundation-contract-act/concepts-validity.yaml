quid-pro-quo:
  unit: consideration
  section: consideration
  basis: General principles of law
  stem: Which Latin phrase expresses the idea of consideration?
  answer: Quid pro quo
  explanation: It means "something in return". Consideration is the price for which a promise is bought.
  wrong:
    Consensus ad idem: This means agreeing on the same thing in the same sense.
    Ab initio: This means "from the beginning".
    Uberrima fides: This means utmost good faith.
may-move-promisee-any:
  unit: consideration
  section: consideration
  source: contract 2(d)
  stem: Which statement about consideration is correct under the Indian Contract Act, 1872?
  answer: It may move from the promisee or any other person
  explanation: Section 2(d) lets the promisee or any other person furnish consideration, so long as it is given at the promisor's desire.
  wrong:
    It must be equal in value to the promise made: Consideration must be real, but it need not be adequate.
    It may be given at the desire of any third person: It must be given at the desire of the promisor, though a third person may furnish it.
    It must be given in money at the time of the promise: It may be an act, an abstinence or a promise, and may be past, present or future.
past-consideration:
  unit: consideration
  section: consideration
  source: contract 2(d)
  stem: In May, Y repairs X's roof at X's request. In June, X promises him ₹5,000 for it. What kind of consideration supports the promise?
  answer: Past consideration
  explanation: An act already done at the promisor's desire is good consideration in India.
  wrong:
    Present consideration: That is given at the same time as the promise.
    Future consideration: That is a promise to do something later.
    None of these: The repair, done earlier at X's request, is past consideration.
existing-duty:
  unit: consideration
  section: consideration
  basis: Settled case law
  stem: X promises a summoned witness ₹10,000 merely for attending court as the summons requires. Why does the promise fail?
  answer: Doing an existing legal duty is no consideration
  explanation: The witness gives nothing beyond what the law already requires of him, so the consideration is not real.
  wrong:
    The amount is more than the service is worth: The law does not weigh the adequacy of consideration.
    A service cannot be the consideration for money: Any act, abstinence or promise can be consideration.
    A witness is not competent to make contracts: Being a witness does not affect a person's capacity.
no-consideration-void:
  unit: consideration
  section: no-consideration
  source: contract 25
  stem: As a general rule, what is an agreement made without consideration?
  answer: Void
  explanation: Section 25 makes such an agreement void, apart from a few stated exceptions.
  wrong:
    Voidable: A contract is voidable where consent was not free.
    Illegal: A bare promise is not forbidden. It just cannot be enforced.
    Valid: It is valid in the excepted cases, not as a rule.
love-and-affection:
  unit: consideration
  section: no-consideration
  source: contract 25(1)
  stem: A promise is made without consideration, out of natural love and affection between near relations. What form makes it binding?
  answer: Writing and registration
  explanation: Section 25(1) requires the agreement to be both written and registered.
  wrong:
    Writing and a signature: That is enough for a promise to pay a time-barred debt, but not here.
    Spoken words before witnesses: An oral promise does not come within this exception.
    A notice published in a newspaper: Publicity does not replace a registered document.
past-voluntary-service:
  unit: consideration
  section: no-consideration
  source: contract 25(2)
  stem: Unasked, Y finds and returns X's lost phone. X then orally promises him ₹500. Is the promise binding?
  answer: Yes, as it rewards a past voluntary service
  explanation: Section 25(2) enforces a promise to compensate a person who has already voluntarily done something for the promisor.
  wrong:
    No, as Y did not act at the request of X: This exception exists for acts that were not requested.
    No, as it was not written and registered: That form is needed for promises made out of love and affection.
    Yes, as every moral duty is binding in law: A moral duty alone makes no contract.
debtor-signed-written-promise:
  unit: consideration
  section: no-consideration
  source: contract 25(3)
  stem: Which promise is enforceable although it is made without consideration?
  answer: A debtor's signed, written promise to pay a time-barred debt
  explanation: Section 25 enforces a promise to pay a debt barred by limitation if it is in writing and signed by the debtor or his authorised agent.
  wrong:
    A debtor's oral promise, before witnesses, to pay a time-barred debt: Such a promise must be written and signed. Witnesses do not replace writing.
    A father's oral promise, out of love, to give his son a house: The exception for natural love and affection needs a written and registered agreement.
    A trader's signed, written promise to give a stranger a birthday gift: Writing alone does not replace consideration. A completed gift is valid, but a bare promise of one is not.
completed-gift:
  unit: consideration
  section: no-consideration
  source: contract 25
  stem: X gives and delivers a watch to Y as a gift. Can X take it back for want of consideration?
  answer: No, a gift actually made is valid
  explanation: The rule of "no consideration, no contract" does not affect a completed gift between donor and donee.
  wrong:
    Yes, unless Y is a near relation: A completed gift is valid whoever receives it.
    Yes, unless the gift was registered: A gift of goods is complete on delivery.
    No, but Y must pay a fair price: A donee owes no price.
valid-contract:
  unit: consideration
  section: consideration
  source: contract 25
  stem: X, of his own free will, agrees to sell a painting worth ₹2,00,000 to Y for ₹20,000. Both are competent to contract. What is the status of the agreement?
  answer: It is a valid contract
  explanation: Consideration need not be adequate. Where consent is free, a low price does not affect the contract.
  wrong:
    It is void for inadequate consideration: The law requires some real consideration, not a fair price.
    It is voidable at the instance of X: X could avoid it only if his consent was not free, and here it was.
    It is an illegal agreement: No law forbids an owner to sell his own painting cheaply.
beneficiary-trust-created-contract:
  unit: consideration
  section: privity
  basis: Settled case law
  stem: As a rule, only a party to a contract may sue on it. Who may sue although not a party?
  answer: The beneficiary of a trust created by the contract
  explanation: A beneficiary may enforce a trust or charge created in his favour. This is a settled exception to privity of contract.
  wrong:
    A creditor who hoped to be paid from the proceeds: A hope of payment gives no right under another person's contract.
    A witness who signed the contract with the parties: A witness only attests the signatures and gains no rights.
    A relative who advised the promisee to make the contract: Neither relationship nor advice gives a right to sue.
privity:
  unit: consideration
  section: privity
  basis: Settled case law
  stem: What does the doctrine of privity of contract mean?
  answer: A stranger to a contract cannot sue on it
  explanation: Rights and duties under a contract belong to its parties, apart from a few exceptions such as a trust.
  wrong:
    A stranger cannot supply the consideration: In India, consideration may come from any person.
    The terms of a contract must be kept secret: Privity concerns who may sue, not privacy.
    A contract must be performed in person: Many contracts can be performed through an agent.
binds-until-aggrieved-party:
  unit: void
  section: void-voidable
  source: contract 2(g) and 2(i)
  stem: How does a voidable contract differ from a void agreement?
  answer: It binds until the aggrieved party avoids it
  explanation: A voidable contract is enforceable at the choice of one party and stands unless that party rescinds it. A void agreement cannot be enforced at all.
  wrong:
    It has no legal effect from the start: That describes an agreement that is void from the start.
    It may be cancelled by either party at will: Only the aggrieved party may avoid it, not the party at fault.
    It always has an object forbidden by law: A forbidden object makes an agreement void and illegal, not voidable.
void-contract:
  unit: void
  section: void-voidable
  source: contract 2(j)
  stem: What is a contract that was valid when made, but has ceased to be enforceable by law?
  answer: A void contract
  explanation: Under Section 2(j), a contract becomes void when it ceases to be enforceable.
  wrong:
    An agreement void ab initio: That was never enforceable, even when it was made.
    A voidable contract: That remains enforceable at one party's choice.
    A quasi-contract: That is a duty imposed by law without any agreement.
collateral-transactions-also-become:
  unit: void
  section: void-voidable
  basis: Settled case law
  stem: Which consequence follows from an illegal agreement but not from an agreement that is merely void?
  answer: Collateral transactions also become void
  explanation: Illegality taints connected transactions, such as a loan knowingly given for the illegal purpose. A merely void agreement does not affect them.
  wrong:
    Neither party can enforce the agreement in court: This is true of both illegal and void agreements.
    No damages can be claimed for not performing it: This is true of both, since neither creates a duty to perform.
    The innocent party may choose to affirm it: A choice to affirm belongs to a voidable contract. An illegal agreement cannot be affirmed.
unlawful-object-grounds:
  unit: void
  section: unlawful-object
  source: contract 23
  stem: Which of these makes the object or consideration of an agreement unlawful?
  answer: All of these
  explanation: Section 23 covers what is forbidden by law, would defeat a law, is fraudulent, injures another, or is immoral or against public policy.
  wrong:
    It would defeat a provision of law: This is one ground, but so are injury to another and immorality.
    It involves injury to another's property: This is one ground, but so are defeating a law and immorality.
    The court regards it as immoral: This is one ground, but so are defeating a law and injury to another.
partly-unlawful:
  unit: void
  section: unlawful-object
  source: contract 24
  stem: For one undivided salary, X agrees to manage both Y's lawful shop and Y's smuggling business. What is the agreement's status?
  answer: It is wholly void
  explanation: Under Section 24, where the unlawful part cannot be separated from the rest, the whole agreement is void.
  wrong:
    It is valid for the shop: The single salary cannot be split between the two tasks.
    It is voidable by X: An unlawful object leaves neither party a choice.
    It is wholly valid: A lawful part does not cure the unlawful part.
alternative-promise:
  unit: void
  section: unlawful-object
  source: contract 58
  stem: For ₹20,000, X promises to deliver either rice or smuggled gold. What can be enforced?
  answer: The promise to deliver rice
  explanation: Where one branch of an alternative promise is legal and the other illegal, Section 58 enforces the legal branch.
  wrong:
    Whichever the buyer chooses: The buyer cannot enforce the illegal branch.
    Whichever X himself chooses: X cannot perform by an illegal act.
    Neither of the two promises: The branches are separate, so the legal one survives.
sale-of-public-office:
  unit: void
  section: public-policy
  source: contract 23
  stem: X promises Y ₹2,00,000 for using his influence to get X a government job. Why is the agreement void?
  answer: It is opposed to public policy
  explanation: Trafficking in public offices corrupts public service, so the consideration is unlawful.
  wrong:
    It is in restraint of trade: Nobody is prevented from following a trade.
    It is an agreement by way of wager: The parties have not staked money on opposite outcomes.
    It is made without consideration: There is consideration, but it is unlawful.
stifling-prosecution:
  unit: void
  section: public-policy
  source: contract 23
  stem: X agrees to drop a prosecution for robbery if the accused pays him ₹50,000. What is the agreement's status?
  answer: Void, as it stifles a prosecution
  explanation: A serious crime cannot be made the subject of a private bargain. The object is unlawful under Section 23.
  wrong:
    Valid, as it settles a dispute: Civil claims can be compromised, but a charge of robbery cannot.
    Voidable by the accused person: An unlawful object makes it void, whatever either party wishes.
    Valid, if it is put in writing: Writing does not cure an unlawful object.
champerty:
  unit: void
  section: public-policy
  basis: Settled case law
  stem: What is an agreement to fund another's lawsuit in return for a share of the proceeds called?
  answer: Champerty
  explanation: Champerty is help with litigation for a share of what is won. In India it is void if it is extortionate or made for an improper purpose.
  wrong:
    Novation: That is replacing a contract with a new one.
    Subrogation: That is stepping into a creditor's rights after paying him.
    Bailment: That is a delivery of goods for a purpose.
marriage-brokerage:
  unit: void
  section: public-policy
  basis: Settled case law
  stem: Which of these agreements is void as opposed to public policy?
  answer: Paying a father to give his daughter in marriage
  explanation: An agreement to procure a marriage for a reward is a marriage brokerage agreement, which courts will not enforce.
  wrong:
    Paying a broker to find a buyer for a house: Ordinary commercial brokerage is lawful.
    Paying an arbitrator to decide a family dispute: The law encourages arbitration.
    Paying a caterer to serve food at a wedding: This is an ordinary contract for services.
restraint-of-marriage:
  unit: void
  section: declared-void
  source: contract 26
  stem: For ₹1,00,000, X, an adult, agrees not to marry for five years. What is the agreement's status?
  answer: Void, as it restrains marriage
  explanation: Section 26 makes void every agreement in restraint of the marriage of a person who is not a minor.
  wrong:
    Valid, as the restraint is partial: The section covers partial restraints as well as total ones.
    Valid, as X is paid for it: Consideration does not save an agreement that the Act declares void.
    Voidable at the choice of X: It has no effect at all, so there is nothing to avoid.
seller-goodwill-agrees-not:
  unit: void
  section: declared-void
  source: contract 27
  stem: An agreement in restraint of trade is generally void. Which restraint is valid?
  answer: A seller of goodwill agrees not to compete within reasonable local limits
  explanation: Section 27 allows the seller of goodwill to agree not to carry on a similar business within specified, reasonable local limits while the buyer carries it on.
  wrong:
    A seller of goodwill agrees never to carry on any business anywhere in India: The exception covers only a similar business within reasonable local limits.
    A trader, for a payment, agrees to close his shop so that a rival gains: No goodwill is sold here. Payment does not make a restraint valid.
    A trader, for a payment, agrees not to trade in one town for a year: Even a partial restraint is void unless it falls within an exception.
restraint-of-proceedings:
  unit: void
  section: declared-void
  source: contract 28
  stem: Which term of a contract is void as a restraint of legal proceedings?
  answer: One that shortens the legal time limit for suing
  explanation: Section 28 makes void a term that bars a party from the courts or cuts the time within which he may enforce his rights.
  wrong:
    One that refers future disputes to an arbitrator: This is an express exception to Section 28.
    One that refers an existing dispute to an arbitrator: A written agreement to do this is also excepted.
    One that charges interest on any late payment of the price: This does not restrict anyone's right to sue.
void-uncertainty:
  unit: void
  section: declared-void
  source: contract 29
  stem: X, who deals in many kinds of oil, agrees to sell Y "100 tonnes of oil". Nothing shows which kind is meant. What is the status of the agreement?
  answer: Void for uncertainty
  explanation: Under Section 29, an agreement is void if its meaning is not certain and cannot be made certain.
  wrong:
    Voidable by Y: Y's consent was not obtained by any wrongful means. The fault lies in the vague terms.
    Valid for any oil: A court will not choose the subject matter for the parties.
    Void as a wager: Neither party has staked anything on an uncertain event.
impossible-from-start:
  unit: void
  section: declared-void
  source: contract 56
  stem: X agrees with Y to bring a dead tree back to life by magic. What is the agreement's status?
  answer: Void from the start
  explanation: Under Section 56, an agreement to do an act that is impossible in itself is void.
  wrong:
    Void once X has tried and failed: The impossibility existed when it was made, so no contract ever arose.
    Voidable by Y: There is no valid contract for Y to affirm.
    Valid but contingent: A contingent contract needs an event that can happen.
wager-void:
  unit: void
  section: wagers
  source: contract 30
  stem: X wins a private bet of ₹5,000 with Y on whether it will rain. What can X recover by suing Y?
  answer: Nothing at all
  explanation: Under Section 30, a wager is void and no suit lies for anything won on it.
  wrong:
    The whole ₹5,000: A court will not enforce a bet.
    Reasonable damages: Damages need a valid contract that has been broken.
    Half the stake: No part of a wager can be enforced.
parties-have-no-interest:
  unit: void
  section: wagers
  basis: Settled case law
  stem: Which feature marks a wager, as distinct from a contract of insurance?
  answer: The parties have no interest in the event beyond the stake
  explanation: In a wager, winning or losing the stake is each party's only interest. An insured person has an insurable interest that the contract protects.
  wrong:
    The payment depends on the outcome of an uncertain event: This is true of insurance as well.
    One party stands to suffer a real loss from the event: That is insurable interest, the mark of insurance.
    The parties agree on the terms before the event: Terms are agreed beforehand in both.

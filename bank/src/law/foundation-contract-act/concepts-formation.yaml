commencement:
  unit: formation
  section: definitions
  source: contract 1
  stem: When did the Indian Contract Act come into force?
  answer: 1 September 1872
  explanation: Section 1 brought the Act into force on the first day of September, 1872.
  wrong:
    25 April 1872: The Act was passed on this day, and took effect some months later.
    1 July 1930: The Sale of Goods Act came into force on this day.
    1 October 1932: The Indian Partnership Act came into force on this day.
agreement-enforceable-law:
  unit: formation
  section: definitions
  source: contract 2(h)
  stem: How does the Indian Contract Act, 1872 define a contract?
  answer: An agreement enforceable by law
  explanation: Under Section 2(h), a contract is an agreement enforceable by law. Every contract is an agreement, but an agreement that the law will not enforce is not a contract.
  wrong:
    A proposal that is accepted: An accepted proposal is a promise. It still needs consideration and enforceability.
    An agreement made in writing: Writing is not the test. Oral contracts are valid unless a law requires writing.
    A set of reciprocal promises: Promises that form the consideration for each other make an agreement, which may or may not be enforceable.
accepted-proposal-promise:
  unit: formation
  section: definitions
  source: contract 2(b)
  stem: In the words of the Contract Act, what does a proposal become when it is accepted?
  answer: A promise
  explanation: Under Section 2(b), an accepted proposal is a promise. Its maker is the promisor, and the person who accepts is the promisee.
  wrong:
    A tender: A tender is an offer, either to supply goods or to perform a promise.
    A counter-offer: That is a reply which changes the terms instead of accepting them.
    A consideration: Consideration is what is given in return for a promise.
reciprocal-promises:
  unit: formation
  section: definitions
  source: contract 2(f)
  stem: What are promises that form the consideration for each other called?
  answer: Reciprocal promises
  explanation: A promise to deliver goods and a promise to pay for them are reciprocal, since each is the price of the other.
  wrong:
    Joint promises: These are made by two or more persons together to the same promisee.
    None of these: Section 2(f) names them reciprocal promises.
    Implied promises: These are made by conduct instead of words.
essentials:
  unit: formation
  section: essentials
  source: contract 10
  stem: Which of these is NOT needed for every valid contract?
  answer: A written document
  explanation: Section 10 asks for free consent, competent parties, and a lawful consideration and object. Writing is needed where some law requires it.
  wrong:
    Free consent: Section 10 requires the parties' free consent.
    Competent parties: Section 10 requires parties who are competent to contract.
    A lawful object: An agreement with an unlawful object is void.
there-was-no-intention:
  unit: formation
  section: essentials
  basis: Settled case law
  stem: X invites his friend Y to dinner, and Y accepts. Y spends ₹400 on a taxi but finds that X has forgotten and gone out. Why can Y not sue for breach of contract?
  answer: There was no intention to create legal relations
  explanation: Social and domestic arrangements are presumed not to be meant as legally binding, so they are not contracts.
  wrong:
    The invitation was not made in writing: Contracts may be oral. Even a written dinner invitation would not bind X.
    The amount lost is too small to sue for: The size of the loss does not decide whether there is a contract.
    The acceptance was not communicated: Y did accept. The arrangement fails because it is purely social.
implied-contract:
  unit: formation
  section: kinds
  source: contract 9
  stem: X boards a city bus without saying anything. What kind of contract binds him to pay the fare?
  answer: An implied contract
  explanation: An offer or acceptance made by conduct, and not in words, gives an implied promise.
  wrong:
    An express contract: That is made in spoken or written words.
    A contingent contract: That depends on an uncertain collateral event.
    A quasi-contract: That is imposed without agreement. X agreed by his conduct.
executory-contract:
  unit: formation
  section: kinds
  basis: General principles of law
  stem: What is a contract called while both parties have still to perform their promises?
  answer: Executory
  explanation: A contract is executory while its promises remain to be performed.
  wrong:
    Executed: An executed contract has already been performed.
    Unilateral: There, one party has performed and just the other's promise is outstanding.
    Unenforceable: That describes a contract with a technical defect.
unenforceable-contract:
  unit: formation
  section: kinds
  basis: General principles of law
  stem: A contract is good in substance, but cannot be sued on because of a technical defect such as want of a stamp. What is it called?
  answer: An unenforceable contract
  explanation: The defect bars the remedy without destroying the contract, and can often be cured.
  wrong:
    A voidable contract: That is one which a party may avoid, as where consent was not free.
    An illegal agreement: That has an object or consideration which the law forbids.
    A void agreement: That is a nullity from the start, and not good in substance.
invitation-offer:
  unit: formation
  section: offer
  basis: Settled case law
  stem: A self-service shop displays a kettle with a price tag of ₹1,500. In law, what is the display?
  answer: An invitation to offer
  explanation: A display of priced goods only invites offers. The customer makes the offer at the counter, and the shop may accept or refuse it.
  wrong:
    A general offer: A general offer, such as a reward notice, binds its maker on acceptance. A price tag shows no such intention.
    A standing offer: A standing offer stays open for orders over a period, as with an accepted tender for supplies.
    An implied acceptance: There is nothing to accept until a customer offers to buy.
general-offer:
  unit: formation
  section: offer
  source: contract 8
  stem: A company advertises a reward to anyone who catches flu after using its medicine as directed. How is this general offer accepted?
  answer: By performing its conditions
  explanation: Under Section 8, performing the conditions of a proposal is an acceptance of it. No notice is needed first.
  wrong:
    By writing to the company first: A general offer of this kind needs no prior notice of acceptance.
    By reading the advertisement: Knowing of an offer is necessary, but is not acceptance.
    By staying silent about it: Silence is not acceptance.
cross-offers:
  unit: formation
  section: offer
  basis: Settled case law
  stem: X and Y post identical offers to each other, each unaware of the other's letter. What is the result?
  answer: No contract, as these are cross offers
  explanation: Each letter is an offer, and neither was sent as an acceptance. One of them must still be accepted.
  wrong:
    No contract, as these are counter-offers: A counter-offer is a reply to a known offer, on changed terms.
    A contract, as the terms are the same: Matching terms are not enough without an acceptance.
    A contract, once either letter is delivered: Delivery communicates an offer and does not accept it.
standing-offer:
  unit: formation
  section: offer
  basis: Settled case law
  stem: A tender to supply coal as and when ordered during a year is approved. What kind of offer is it?
  answer: A standing offer
  explanation: A standing or continuing offer stays open over a period. Each order accepts it and makes a separate contract.
  wrong:
    A general offer: That is made to the public at large.
    A counter-offer: That is a reply which changes an offer's terms.
    An implied offer: That is made by conduct, while a tender is in words.
there-no-contract-offer:
  unit: formation
  section: acceptance
  basis: Settled case law
  stem: X offers to sell his scooter to Y for ₹50,000. Y replies, "No, I will pay ₹45,000." X refuses. Y then says that he accepts at ₹50,000, and X makes no reply. What is the position?
  answer: There is no contract, as the offer had ended
  explanation: A counter-offer rejects the original offer. Y's later statement is only a fresh offer, which X has not accepted.
  wrong:
    There is a contract at the price of ₹50,000: The offer at ₹50,000 ended with Y's counter-offer, so Y could no longer accept it.
    There is a contract at the price of ₹45,000: This was Y's counter-offer, and X refused it.
    There is a contract, by X's silence: Silence alone is not acceptance. X had no duty to reply.
advertises-reward-return-his:
  unit: formation
  section: offer
  basis: Settled case law
  stem: X advertises a reward for the return of his lost dog. Y returns the dog and hears of the reward only a week later. Can Y claim the reward under a contract?
  answer: No, because he acted without knowing of the offer
  explanation: An offer must be communicated before it can be accepted. An act done in ignorance of the offer is not an acceptance.
  wrong:
    No, because an offer cannot be made to the public: A general offer to the public is valid. Y's difficulty is that he did not know of it.
    Yes, because he did exactly what the offer asked for: Performance is acceptance only when the person knows of the offer.
    Yes, because the offer had not been withdrawn: Even an open offer cannot be accepted by someone who is unaware of it.
acceptance-absolute:
  unit: formation
  section: acceptance
  source: contract 7
  stem: To turn a proposal into a promise, what must an acceptance be?
  answer: Absolute and unqualified
  explanation: Under Section 7, the offeree must accept the terms as they stand, in the prescribed or a usual and reasonable manner.
  wrong:
    Written and signed: Acceptance may be oral or by conduct.
    Given before two witnesses: The Act asks for no witnesses.
    Given within twenty-four hours: It must come within the time fixed, or else a reasonable time.
silence-not-acceptance:
  unit: formation
  section: acceptance
  basis: Settled case law
  stem: X writes, "If I hear nothing by Friday, I shall treat your bicycle as sold to me." Y does nothing. Is there a contract?
  answer: No, as silence is not acceptance
  explanation: Acceptance must be communicated. An offeror cannot put the burden of refusing on the offeree.
  wrong:
    Yes, as Y did not refuse by Friday: Y had no duty to reply.
    Yes, if Y privately meant to sell: A mental acceptance that is not communicated has no effect.
    No, as a buyer cannot make an offer: Either a buyer or a seller may make the offer.
offer-communication-complete:
  unit: formation
  section: communication
  source: contract 4
  stem: When is the communication of a posted offer complete?
  answer: When it comes to the offeree's knowledge
  explanation: Under Section 4, a proposal is communicated when the person to whom it is made comes to know of it.
  wrong:
    When the offeror puts it in the post: Posting completes an acceptance as against the proposer, but not an offer.
    When the offeror writes and signs it: The offeree knows nothing of it at that point.
    When the offeree posts his acceptance: The offer had been communicated before he could accept it.
posts-offer-june-reaches:
  unit: formation
  section: communication
  source: contract 4
  stem: X posts an offer to Y on 1 June, and it reaches Y on 3 June. Y posts a correctly addressed acceptance on 5 June, and it reaches X on 8 June. When is communication of the acceptance complete as against X?
  answer: 5 June
  explanation: Under Section 4, acceptance is complete as against the proposer when it is put in a course of transmission to him, out of the acceptor's power. That is the day Y posts it.
  wrong:
    1 June: Only the offer was posted on this day. Y did not yet know of it.
    3 June: Communication of the offer, not of the acceptance, was complete on this day.
    8 June: This is when the acceptance is complete as against Y, the acceptor.
revoking-acceptance:
  unit: formation
  section: communication
  source: contract 4 and 5
  stem: Y posts a letter accepting X's offer. Until when may Y revoke his acceptance?
  answer: Until the letter comes to X's knowledge
  explanation: An acceptance may be revoked before its communication is complete as against the acceptor, which is when the proposer learns of it.
  wrong:
    Until he puts the letter in the post: That is the limit for X to revoke the offer.
    Until X begins to perform the contract: Y is bound earlier, as soon as X learns of the acceptance.
    Until X replies to confirm the deal: An acceptance needs no confirmation.
offer-lapses:
  unit: formation
  section: communication
  source: contract 6
  stem: Which of these ends an offer that has not yet been accepted?
  answer: All of these
  explanation: Section 6 lists notice of revocation, lapse of time, failure of a condition precedent, and the proposer's known death or insanity.
  wrong:
    Notice of its revocation: This ends it, but so do the other events listed.
    Expiry of the time fixed: This ends it, but it is not the sole way.
    Failure of a condition precedent: This ends it, as do revocation and lapse of time.

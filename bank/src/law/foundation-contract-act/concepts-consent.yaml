who-is-competent:
  unit: capacity
  section: capacity
  source: contract 11
  stem: Who among these is competent to contract?
  answer: An illiterate adult of sound mind
  explanation: Section 11 asks for majority, a sound mind and no legal disqualification. It does not ask for literacy.
  wrong:
    A 17-year-old who runs a business: He is a minor, however capable he is.
    An adult too drunk to follow the terms: He is not of sound mind while that state lasts.
    None of these: An illiterate adult of sound mind can contract.
age-of-majority:
  unit: capacity
  section: capacity
  basis: Majority Act, 1875
  stem: At what age does a person domiciled in India become old enough to contract?
  answer: 18 years
  explanation: A person attains majority on completing 18 years, and is a minor until then.
  wrong:
    16 years: A person of 16 is still a minor.
    21 years: This once applied where a court had appointed a guardian, but no longer does.
    25 years: This is the least age for a member of the Lok Sabha.
during-interval-when-he:
  unit: capacity
  section: capacity
  source: contract 12
  stem: When may a person who is usually of unsound mind, but occasionally of sound mind, make a valid contract?
  answer: During an interval when he is of sound mind
  explanation: Under Section 12, what matters is whether he can understand the contract and judge its effect at the time he makes it.
  wrong:
    At any time, if two witnesses are present: Witnesses cannot supply a capacity that he lacks.
    At any time, if the terms are fair to him: Fair terms do not cure unsoundness of mind at the time of contracting.
    Only after a court declares him cured: No declaration is needed to contract in a lucid interval.
void-beginning:
  unit: capacity
  section: minors
  source: contract 11
  stem: X, aged 16, signs an agreement to borrow ₹1,00,000 from a moneylender who knows his age. What is the status of the agreement?
  answer: Void from the beginning
  explanation: A minor is not competent to contract. As held in Mohori Bibee v. Dharmodas Ghose, such an agreement is void from the start.
  wrong:
    Voidable by the moneylender: Only an existing contract can be avoided, and none arose here.
    Valid once X ratifies it at 18: A minor's agreement cannot be ratified on attaining majority, since it was void when made.
    Valid and fully binding on X: X lacks capacity to contract, so his signature does not bind him.
mohori-bibee:
  unit: capacity
  section: minors
  basis: Settled case law
  stem: Which case settled that a minor's agreement is void from the beginning?
  answer: Mohori Bibee v. Dharmodas Ghose
  explanation: In 1903 the Privy Council held that a minor's mortgage was void, since he was not competent to contract.
  wrong:
    Lalman Shukla v. Gauri Dutt: It held that an offer cannot be accepted without knowing of it.
    Carlill v. Carbolic Smoke Ball Co.: It held that a general offer is accepted by performing its conditions.
    Balfour v. Balfour: It held that a domestic arrangement is not meant to bind in law.
minor-no-estoppel:
  unit: capacity
  section: minors
  basis: Settled case law
  stem: A minor borrows money by falsely saying that he is 20. When sued on the loan, may he plead his minority?
  answer: Yes, as there is no estoppel against a minor
  explanation: His false statement cannot make a void agreement valid, although a court may order him to restore a benefit.
  wrong:
    No, as he is estopped by his own statement: Estoppel cannot override the rule on capacity.
    No, as the lender acted in good faith: The lender's honesty does not give a minor capacity.
    Yes, but his parents must repay the loan: Parents are not liable on a minor's own agreements.
minor-as-beneficiary:
  unit: capacity
  section: minors
  basis: Settled case law
  stem: Which of these can a minor validly do?
  answer: Enforce a promissory note made in his favour
  explanation: The law protects a minor from liability, but lets him be a promisee or a beneficiary.
  wrong:
    Ratify at 18 a loan that he took as a minor: A void agreement cannot be ratified.
    Bind himself as surety for an adult's debt: A minor cannot take on contractual liability.
    Become a full partner in a partnership firm: He can merely be admitted to the benefits of a firm.
minor-property:
  unit: capacity
  section: minors
  source: contract 68
  stem: A trader supplies a minor with necessaries suited to his condition in life, and is not paid. From what source may the trader recover?
  answer: The minor's property
  explanation: Section 68 lets the supplier of necessaries be reimbursed from the minor's property. The minor is not personally liable.
  wrong:
    The minor personally: A minor has no personal liability, even for necessaries.
    The guardian's own property: A guardian is not liable merely because the minor received the goods.
    No source at all: Although a minor cannot contract, the law allows a quasi-contractual claim for necessaries.
consensus-ad-idem:
  unit: consent
  section: free-consent
  source: contract 13
  stem: What does consensus ad idem mean?
  answer: Agreeing on the same thing in the same sense
  explanation: This meeting of minds is how Section 13 defines consent.
  wrong:
    Giving something in return for a promise: That is consideration, or quid pro quo.
    Disclosing every material fact to the other side: That is utmost good faith, or uberrima fides.
    Paying as much as the other party has earned: That is quantum meruit.
effect-of-unfree-consent:
  unit: consent
  section: free-consent
  source: contract 19
  stem: What is the status of a contract to which consent was caused by coercion?
  answer: Voidable by the party coerced
  explanation: Under Section 19, the party whose consent was caused by coercion, fraud or misrepresentation may avoid the contract or keep it.
  wrong:
    Voidable by either of the parties: The wrongdoer has no right to avoid it.
    Void from the very beginning: It stands unless the party coerced rescinds it.
    Fully binding on both parties: The party coerced may set it aside.
coercion:
  unit: consent
  section: free-consent
  source: contract 15
  stem: X, a stranger, threatens to burn Y's warehouse unless Y sells him a van. Y signs out of fear. By what was Y's consent caused?
  answer: Coercion
  explanation: Obtaining consent by committing or threatening an act forbidden by the penal law is coercion. Y may avoid the contract.
  wrong:
    Undue influence: Undue influence is misuse of a relationship of dominance. Here a stranger threatened a crime.
    Fraud: Fraud works by deception. Y was frightened, not deceived.
    Misrepresentation: That is an innocent false statement, and X stated no false fact.
detaining-property:
  unit: consent
  section: free-consent
  source: contract 15
  stem: An outgoing agent unlawfully refuses to hand over the firm's books until the owner signs a release. By what is the release obtained?
  answer: Coercion
  explanation: Coercion includes unlawfully detaining property, or threatening to, so as to make a person enter into an agreement.
  wrong:
    Fraud: The owner was pressed, not deceived.
    Mistake: The owner knew all the facts.
    Misrepresentation: The agent made no untrue statement.
undue-influence:
  unit: consent
  section: undue-influence
  source: contract 16
  stem: A spiritual adviser uses his hold over an elderly devotee to buy her house at a tenth of its value. He makes no threat and tells no lie. On what ground may she avoid the sale?
  answer: Undue influence
  explanation: He was in a position to dominate her will and used it to gain an unfair advantage. That is undue influence under Section 16.
  wrong:
    Coercion: Coercion needs a criminal act or unlawful detention of property, or a threat of either.
    Want of consideration: There was consideration, although it was inadequate.
    Mistake of fact: Nothing shows that the parties were mistaken about an essential fact.
position-to-dominate:
  unit: consent
  section: undue-influence
  basis: Settled case law
  stem: In which relationship is one party presumed able to dominate the will of the other?
  answer: Doctor and patient
  explanation: A person who holds authority over another, or stands in a fiduciary relation to him, is deemed able to dominate his will.
  wrong:
    Landlord and tenant: This is an ordinary commercial relationship, so dominance must be proved.
    Seller and buyer: They deal at arm's length, with no relation of trust.
    All of these: The presumption does not extend to ordinary commercial relationships.
burden-undue-influence:
  unit: consent
  section: undue-influence
  source: contract 16(3)
  stem: A person able to dominate another's will makes an unconscionable bargain with him. Who bears the burden of proof on undue influence?
  answer: The dominant party, to disprove it
  explanation: Under Section 16(3), dominance and an unconscionable bargain together shift the burden to the dominant party.
  wrong:
    The weaker party, to prove it: The burden has shifted from him once those two facts appear.
    The witnesses to the contract: Witnesses give evidence but bear no burden of proof.
    The State, through its prosecutor: This is a civil dispute between the parties.
intention-deceive:
  unit: consent
  section: fraud
  source: contract 17 and 18
  stem: What chiefly separates fraud from misrepresentation?
  answer: The intention to deceive
  explanation: In fraud the maker does not believe the statement and means to deceive. In misrepresentation he honestly believes it to be true.
  wrong:
    The falsity of the statement: An untrue statement can be found in both.
    The right to rescind the contract: Both generally make the contract voidable by the party misled.
    The size of the loss caused: The maker's state of mind decides the matter, whatever the loss.
promise-without-intention:
  unit: consent
  section: fraud
  source: contract 17(3)
  stem: X buys goods on credit, intending from the start never to pay. What is this?
  answer: Fraud
  explanation: A promise made without any intention of performing it is fraud under Section 17.
  wrong:
    Misrepresentation: That is innocent, while X means to deceive.
    Undue influence: X holds no position of dominance over the seller.
    Coercion: X has used no threat and detained no property.
silence-as-fraud:
  unit: consent
  section: fraud
  source: contract 17
  stem: When does a party's silence about a material fact amount to fraud?
  answer: When he is under a duty to speak
  explanation: Mere silence is not fraud, unless there is a duty to speak, as in insurance, or the silence is equivalent to speech.
  wrong:
    When he knows more than the other party: Traders need not share their private information.
    When the contract is of high value: The amount creates no duty to disclose.
    When the contract is not in writing: The form of the contract makes no difference.
means-of-discovering-truth:
  unit: consent
  section: fraud
  source: contract 19
  stem: X's consent was caused by an innocent misrepresentation, but he could have found the truth with ordinary diligence. What is the position?
  answer: He cannot avoid the contract
  explanation: By the exception to Section 19, the contract is not voidable if he had the means of discovering the truth with ordinary diligence.
  wrong:
    He may rescind the contract: That is the usual rule, but this case is the exception.
    He may sue for fraud: An innocent statement is not fraud.
    The agreement is void: Misrepresentation does not make an agreement void.
void-both-were-mistaken:
  unit: consent
  section: mistake
  source: contract 20
  stem: X agrees to buy a particular horse from Y. Unknown to both, the horse had died the day before. What is the status of the agreement?
  answer: Void, as both were mistaken about an essential fact
  explanation: Under Section 20, an agreement is void when both parties are mistaken about a fact essential to it, such as the existence of the subject matter.
  wrong:
    Voidable, as X's consent was caused by a mistake: A bilateral mistake of essential fact makes an agreement void, not voidable.
    Valid, as a buyer must inspect before he agrees: Caveat emptor concerns quality and fitness. It cannot save a sale of something that does not exist.
    Illegal, as Y sold something that he could not deliver: The object was lawful, and Y acted innocently.
unilateral-mistake:
  unit: consent
  section: mistake
  source: contract 22
  stem: X buys a plot, wrongly believing that a road is planned beside it. The seller neither caused nor knew of the belief. What is the contract's status?
  answer: Valid
  explanation: Under Section 22, a contract is not voidable merely because one party was mistaken about a fact.
  wrong:
    Void: That needs a mistake by both parties about an essential fact.
    Voidable: A party's own mistake gives him no right to avoid the contract.
    Illegal: Nothing in the bargain is forbidden by law.
mistake-of-foreign-law:
  unit: consent
  section: mistake
  source: contract 21
  stem: How is a mistake about a foreign law treated?
  answer: As a mistake of fact
  explanation: Section 21 gives a mistake about a law not in force in India the same effect as a mistake of fact.
  wrong:
    As a mistake of Indian law: A mistake of Indian law is no excuse, but nobody is expected to know foreign law.
    As a misrepresentation: That needs one party to have misled the other.
    As a fraud: That needs an intention to deceive.

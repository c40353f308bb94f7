indemnity-meaning:
  unit: special
  section: indemnity-guarantee
  source: contract 124
  stem: What is a contract to save another from loss caused by the promisor's or anyone else's conduct?
  answer: A contract of indemnity
  explanation: This is the definition in Section 124. The promisor is the indemnifier, and the promisee is the indemnity-holder.
  wrong:
    A contract of guarantee: That is a promise to discharge a third person's liability if he defaults.
    A contract of bailment: That is a delivery of goods for a purpose.
    A contract of agency: That appoints one person to act for another.
surety-meaning:
  unit: special
  section: indemnity-guarantee
  source: contract 126
  stem: What is the person who gives a guarantee called?
  answer: The surety
  explanation: The surety promises the creditor to perform or pay if the principal debtor defaults.
  wrong:
    The creditor: The creditor is the person to whom the guarantee is given.
    The principal debtor: He is the person whose default is guaranteed against.
    The bailor: A bailor delivers goods to another for a purpose.
has-three-parties-while:
  unit: special
  section: indemnity-guarantee
  source: contract 124 and 126
  stem: How does a contract of guarantee differ from a contract of indemnity?
  answer: It has three parties, while an indemnity has two
  explanation: A guarantee involves a creditor, a principal debtor and a surety. An indemnity involves only the indemnifier and the indemnity-holder.
  wrong:
    It has two parties, while an indemnity has three: This is reversed. The guarantee has the extra party, the principal debtor.
    It must be written, while an indemnity may be oral: Under the Act, a guarantee may be either oral or written.
    It needs no consideration, while an indemnity does: A guarantee needs consideration too. A benefit to the principal debtor is enough.
same-principal-debtor:
  unit: special
  section: surety
  source: contract 128
  stem: Unless the contract of guarantee provides otherwise, what is the extent of a surety's liability?
  answer: The same as that of the principal debtor
  explanation: Under Section 128, the surety's liability is co-extensive with the principal debtor's, so it covers interest and charges that the debtor owes.
  wrong:
    One half of the liability of the principal debtor: The debt is not divided between debtor and surety.
    The principal sum, but never the interest: The surety is also liable for interest that the debtor owes.
    Only the benefit that he personally received: A surety is liable even if he received no benefit himself.
continuing-guarantee:
  unit: special
  section: surety
  source: contract 129
  stem: What is a guarantee that extends to a series of transactions called?
  answer: A continuing guarantee
  explanation: Section 129 gives it this name. The surety may revoke it for future transactions by notice to the creditor.
  wrong:
    A specific guarantee: That covers a single debt or transaction.
    None of these: The Act calls it a continuing guarantee.
    A counter-guarantee: That protects a guarantor who may have to pay.
subrogation:
  unit: special
  section: surety
  source: contract 140
  stem: A surety pays the whole debt and takes over the creditor's rights against the debtor. What is this right called?
  answer: Subrogation
  explanation: Under Section 140, a surety who has paid steps into the creditor's shoes.
  wrong:
    Contribution: That is his right against co-sureties.
    Ratification: That is adopting an act done without authority.
    Remission: That is a promisee's giving up part of his claim.
bailment-meaning:
  unit: special
  section: pledge
  source: contract 148
  stem: X leaves his coat with a dry cleaner, to be returned after cleaning. What is this transaction?
  answer: A bailment
  explanation: Bailment is delivery of goods for a purpose, to be returned when it is done. Possession passes, but ownership does not.
  wrong:
    A pledge: The coat is not given as security for a debt.
    A sale: Ownership stays with X.
    An indemnity: That is a promise to make good a loss.
pledge:
  unit: special
  section: pledge
  source: contract 172
  stem: X hands his gold chain to a bank as security for a loan, to be returned when he repays. What is this transaction?
  answer: A pledge
  explanation: A pledge is a bailment of goods as security for a debt or promise. The bank gets possession while X remains the owner.
  wrong:
    A sale: A sale transfers ownership for a price. X still owns the chain.
    A hypothecation: In hypothecation the borrower keeps possession. Here the bank holds the chain.
    A guarantee: A guarantee is a promise to answer for another person's default.
pawnee-meaning:
  unit: special
  section: pledge
  source: contract 172
  stem: In a pledge, what is the lender who receives the goods as security called?
  answer: The pawnee
  explanation: The person who delivers the goods is the pawnor, and the one who receives them is the pawnee or pledgee.
  wrong:
    The pawnor: The pawnor is the borrower who delivers the goods.
    The bailor: In a pledge, the bailor is the pawnor.
    The surety: A surety guarantees another person's debt.
pawnee-sale:
  unit: special
  section: pledge
  source: contract 176
  stem: A pawnor defaults. What must the pawnee do before selling the pledged goods?
  answer: Give the pawnor reasonable notice
  explanation: Under Section 176, he may sell after reasonable notice. He must hand over any surplus, and may claim any shortfall.
  wrong:
    Obtain a decree from a civil court: He may sue, but needs no decree in order to sell.
    Get the pawnor's written consent: The power of sale does not depend on consent.
    Wait for a year after the default: The Act fixes no waiting period.
agent-meaning:
  unit: special
  section: agency
  source: contract 182
  stem: What is a person employed to represent another in dealings with third persons called?
  answer: An agent
  explanation: Under Section 182, he is an agent, and the person represented is the principal.
  wrong:
    A principal: The principal is the person who is represented.
    A bailee: A bailee holds another's goods and does not represent him.
    A surety: A surety answers for another's default.
agency-no-consideration:
  unit: special
  section: agency
  source: contract 185
  stem: Which of these is needed to create every agency?
  answer: None of these
  explanation: No consideration is needed to create an agency, and it may arise from spoken words or conduct without any document.
  wrong:
    Consideration: Section 185 says that none is necessary.
    A written deed: An agent's authority may be oral or implied.
    Registration: An ordinary agency needs no registration.
minor-as-agent:
  unit: special
  section: agency
  source: contract 184
  stem: An adult appoints a minor as his agent. The minor sells goods to Z within his authority. What is the result?
  answer: The principal is bound to Z
  explanation: Under Section 184, anyone may be an agent as regards third persons, although a minor is not responsible to his principal.
  wrong:
    The sale to Z is void: The contract is the principal's, and he is competent.
    The minor alone is bound to Z: An agent who is a minor incurs no liability.
    The principal may avoid the sale: He chose the agent and is bound by authorised acts.
ratification:
  unit: special
  section: agency
  source: contract 196
  stem: Without authority, X buys goods in Y's name and on Y's behalf. On learning all the facts, Y adopts the purchase. How has the agency arisen?
  answer: By ratification
  explanation: A person may adopt an act done on his behalf without authority. It then has the same effect as if he had authorised it beforehand.
  wrong:
    By estoppel: Estoppel arises when the principal leads a third party to believe that authority exists.
    By necessity: Agency of necessity needs an emergency in which the principal cannot be consulted.
    By express appointment: Y gave X no authority before the purchase.
agency-ends:
  unit: special
  section: agency
  source: contract 201
  stem: Which event does NOT by itself end an ordinary agency?
  answer: The principal's going abroad
  explanation: An agency ends by revocation, renunciation, completion of the business, either party's death or unsound mind, or the principal's insolvency.
  wrong:
    The principal's death: The death of either party ends it.
    The agent's becoming of unsound mind: Unsoundness of mind in either party ends it.
    The completion of its business: An agency ends when its work is done.
information-technology-act:
  unit: electronic
  section: e-contracts
  source: infotech 4 and 5
  stem: Which Act gives legal recognition to electronic records and electronic signatures in India?
  answer: The Information Technology Act, 2000
  explanation: This Act recognises electronic records and signatures, and says that a contract is not unenforceable merely because it was formed electronically.
  wrong:
    The Indian Contract Act, 1872: It lays down the essentials of every contract but does not deal with electronic signatures.
    The Right to Information Act, 2005: It gives citizens access to information held by public authorities.
    The Negotiable Instruments Act, 1881: It governs promissory notes, bills and cheques, not electronic records in general.
e-contract-valid:
  unit: electronic
  section: e-contracts
  source: infotech 10A
  stem: An offer to sell goods and its acceptance are both sent by e-mail. All other essentials are met. What is the contract's status?
  answer: It is valid and enforceable
  explanation: A contract is not unenforceable merely because it was formed by electronic means.
  wrong:
    It is valid once it is printed: An electronic record needs no paper copy.
    It is voidable by either party: The electronic form gives nobody a right to withdraw.
    It is void for want of writing: A sale of goods needs no writing, and an electronic record counts as writing.
click-wrap-agreement:
  unit: electronic
  section: e-contracts
  basis: Settled commercial usage
  stem: Before installing software, a user must press a button marked "I agree" below the terms shown on screen. What kind of e-contract is this?
  answer: A click-wrap agreement
  explanation: In a click-wrap agreement, the user accepts on-screen terms by a positive act such as pressing a button.
  wrong:
    A browse-wrap agreement: There, merely using a website is treated as assent, with no button to press.
    A shrink-wrap agreement: There, the terms come with a sealed package, and opening it is treated as assent.
    An e-mail agreement: There, offer and acceptance are exchanged in messages between the parties.
shrink-wrap:
  unit: electronic
  section: e-contracts
  basis: Settled commercial usage
  stem: Licence terms come with boxed software, and opening the sealed pack counts as accepting them. What is this agreement called?
  answer: Shrink-wrap
  explanation: The name comes from the plastic wrapping that the buyer tears open.
  wrong:
    Click-wrap: There, the user presses a button to accept terms on a screen.
    Browse-wrap: There, using a website is treated as accepting its linked terms.
    Escrow: That is leaving money or a document with a third person until a condition is met.
private-key:
  unit: electronic
  section: e-signatures
  source: infotech 2(1)(zc) and 3
  stem: Which key is used to create a digital signature?
  answer: The signer's private key
  explanation: The signer creates the signature with his private key, and anyone can verify it with his public key.
  wrong:
    The signer's public key: This verifies the signature.
    The receiver's private key: That is known to the receiver alone, and plays no part in signing.
    The receiver's public key: That can encrypt a message for the receiver, but cannot sign it.
certifying-authority:
  unit: electronic
  section: e-signatures
  source: infotech 35
  stem: Who issues an electronic signature certificate to an applicant?
  answer: A Certifying Authority
  explanation: A licensed Certifying Authority grants the certificate after considering the application.
  wrong:
    The Registrar of Companies: The Registrar accepts signed filings but issues no such certificates.
    A notary public: A notary attests documents.
    The Reserve Bank of India: It regulates banks and currency.
reliable-e-signature:
  unit: electronic
  section: e-signatures
  source: infotech 3A
  stem: Which of these is required for an electronic signature to be considered reliable?
  answer: Any later alteration can be detected
  explanation: The signing data must be linked to the signer and under his sole control, and any later change to the signature or record must be detectable.
  wrong:
    It looks like the handwritten signature: Its appearance is irrelevant.
    Both parties control the signing data: The data must be under the signer's sole control.
    Two witnesses see it being affixed: The Act asks for no witnesses.

true-test:
  unit: nature
  section: nature
  source: partnership 4 and 6
  stem: Which feature is the true test of whether a partnership exists?
  answer: Mutual agency
  explanation: The business must be carried on by all, or by any of them acting for all. Each partner is both principal and agent.
  wrong:
    Sharing of profits: It is evidence, but lenders and employees may share profits too.
    A written deed: A partnership may be oral, or implied from conduct.
    Joint capital: A person can be a partner without bringing capital.

arises-from-contract:
  unit: nature
  section: nature
  source: partnership 5 and 6
  stem: Which of these are partners merely because of the facts stated?
  answer: None of these
  explanation: Partnership arises from contract, not from status, and sharing profits or returns does not by itself create it.
  wrong:
    Members of a Hindu undivided family in its business: Their relation comes from birth, not from contract.
    Co-owners of a house who share its rent: Sharing the returns from joint property is not enough.
    A trader and a lender paid from his profits: A lender does not become a partner by taking a share of profits.

most-partners:
  unit: nature
  section: nature
  basis: Companies (Miscellaneous) Rules, 2014
  stem: What limit do the rules prescribe on the number of partners in an ordinary trading firm?
  answer: 50
  explanation: The Companies Act allows a limit of up to one hundred to be prescribed, and the rules have set it at fifty.
  wrong:
    10: Ten was the old limit for a banking firm.
    20: Twenty was the old limit for other firms.
    200: Two hundred is the limit on a private company's members.

at-will:
  unit: nature
  section: kinds
  source: partnership 7
  stem: A deed says nothing on how long the partnership will last or how it will end. What is it?
  answer: A partnership at will
  explanation: A partnership is at will where the contract provides neither for its duration nor for its determination.
  wrong:
    A particular partnership: That is formed for a single adventure or undertaking.
    A fixed-term partnership: No term has been fixed here.
    A void partnership: A partnership need not state its duration.

holding-out:
  unit: nature
  section: kinds
  source: partnership 28(1)
  stem: X, who is not a partner, knowingly lets a firm describe him as one. Y gives it credit on that belief. Why is X liable to Y?
  answer: By holding out
  explanation: One who lets himself be represented as a partner is liable to anyone who gives credit on the faith of it.
  wrong:
    As a sleeping partner: A sleeping partner is a real partner who takes no active part.
    As a sub-partner: A sub-partner shares one partner's profits, and is not liable to the firm's creditors.
    As a surety: X has given no guarantee.

minor-position:
  unit: nature
  section: minors
  source: partnership 30(3)
  stem: A minor is admitted to the benefits of a partnership. What can the firm's creditors reach?
  answer: His share in the firm, but nothing else
  explanation: His share of the property and profits is liable for the firm's acts, but he is not personally liable.
  wrong:
    Both his share and his private property: He has no personal liability while a minor.
    His guardian's private property: The guardian does not answer for the firm's debts.
    Nothing of his at all: His share in the firm is at risk.

minor-election:
  unit: nature
  section: minors
  source: partnership 30(5) and 30(7)
  stem: A minor who knows of his admission to a firm's benefits comes of age, and gives no public notice for six months. What follows?
  answer: He becomes a partner, liable from his admission
  explanation: Silence makes him a partner, and he is then personally liable for all the firm's acts since he was admitted to its benefits.
  wrong:
    He becomes a partner, liable from his majority: His liability reaches back to his admission.
    He ceases to have any share in the firm: To stay out, he had to give public notice.
    He keeps a minor's position until he chooses: That position ends with the six months.

profit-sharing:
  unit: rights
  section: mutual-rights
  source: partnership 13(a) and 13(b)
  stem: X brings ₹6 lakh of capital, and Y brings ₹2 lakh and does all the work. With no agreement on the point, what is Y's share of a profit of ₹4 lakh?
  answer: ₹2 lakh, with no salary
  explanation: Unless they agree otherwise, partners share profits equally, whatever their capital, and get no pay for their work.
  wrong:
    ₹1 lakh, with no salary: Profits do not follow the ratio of capital.
    ₹2 lakh, plus a fair salary: A partner gets a salary only by agreement.
    ₹1 lakh, plus a fair salary: Neither the capital ratio nor a salary applies without agreement.

interest-on-advances:
  unit: rights
  section: mutual-rights
  source: partnership 13(d)
  stem: The deed is silent. What yearly interest is due on a partner's loan to the firm?
  answer: 6%
  explanation: An advance beyond a partner's agreed capital earns 6% a year, whether or not the firm makes a profit.
  wrong:
    Nil: It is capital that earns nothing when the deed is silent. A loan earns interest.
    9%: A higher rate needs the partners' agreement.
    12%: Deeds often choose 12%, but the Act's own rate is half of that.

change-of-business:
  unit: rights
  section: mutual-rights
  source: partnership 12(c)
  stem: Unless otherwise agreed, whose consent is needed to change the nature of a firm's business?
  answer: That of every one of the partners
  explanation: A majority may decide ordinary matters, but the nature of the business can be changed only with everyone's consent.
  wrong:
    That of a majority in number: A majority decides only ordinary matters.
    That of a majority by capital: Votes do not follow capital.
    That of the working partners: Sleeping partners must consent too.

competing-business:
  unit: rights
  section: mutual-rights
  source: partnership 16(b)
  stem: Without the others' consent, a partner runs a similar business in competition with his firm. What must he do?
  answer: Pay all its profits to the firm
  explanation: He must account to the firm for all the profits of the competing business, and he bears its losses himself.
  wrong:
    Pay half its profits to the firm: The firm is entitled to the whole.
    Share its profits and its losses: The firm takes the profits without the losses.
    Nothing, if he used his own money: The duty arises from competing, whoever funded it.

implied-authority:
  unit: rights
  section: authority
  source: partnership 19
  stem: Which act is within the implied authority of a partner in a trading firm?
  answer: Buying its usual goods on credit
  explanation: Implied authority covers acts done to carry on the firm's kind of business in the usual way.
  wrong:
    Referring its dispute to arbitration: That needs express authority or a usage of trade.
    Buying a building for it: Acquiring immovable property is excluded.
    Withdrawing a suit filed by it: Withdrawing a suit is excluded.

liability-to-outsiders:
  unit: rights
  section: authority
  source: partnership 25
  stem: How is a partner liable to outsiders for the firm's acts done while he is a partner?
  answer: Both jointly and severally
  explanation: A creditor may sue all the partners together, or recover the whole debt from any one of them.
  wrong:
    Jointly, but not severally: Each can also be sued alone for the whole.
    Up to his capital: A partner's liability is unlimited.
    In his profit-sharing ratio: That ratio matters only among the partners.

transferee-rights:
  unit: rights
  section: authority
  source: partnership 29(1)
  stem: A partner transfers his interest to an outsider. While the firm continues, what may the outsider do?
  answer: Receive that partner's share of profits
  explanation: The transferee is entitled only to the share of profits, and must accept the account that the partners agree.
  wrong:
    Inspect the firm's books: He has no right of inspection.
    Take part in running the firm's business: He cannot interfere in its conduct.
    All of these: He can neither inspect the books nor take part in the business.

registration-optional:
  unit: reconstitution
  section: registration
  source: partnership 58(1)
  stem: How late can a firm be registered under the central Indian Partnership Act, 1932?
  answer: At any time during its life
  explanation: The Act does not compel registration, and a statement may be sent to the Registrar of Firms at any time.
  wrong:
    Up to the day that it starts business: A firm may trade first and register later.
    Up to thirty days after its deed: The central Act sets no such time limit.
    Up to the end of its first year: A firm may register years after it was formed.

non-registration:
  unit: reconstitution
  section: registration
  source: partnership 69
  stem: Which suit is barred because a firm is unregistered?
  answer: The firm's suit against a customer for ₹50,000 due
  explanation: An unregistered firm cannot sue a third party on a contract. Others can still sue it, and suits for dissolution are saved.
  wrong:
    A supplier's suit against the firm for its price: Outsiders' rights are not affected.
    A partner's suit for dissolution of the firm: That is expressly saved.
    A partner's suit for accounts of the dissolved firm: That is saved along with a suit for dissolution.

incoming-partner:
  unit: reconstitution
  section: changes
  source: partnership 31(2)
  stem: With no special agreement, for which of a firm's debts is a newly admitted adult partner liable?
  answer: Those incurred after he joins
  explanation: A new partner does not, merely by joining, become liable for anything that the firm did before.
  wrong:
    Those incurred at any time: Earlier debts bind him only if he takes them over.
    Those of that financial year: The dividing line is the day on which he joins.
    Those that he personally approves: He is bound by his partners' later acts too.

retirement-notice:
  unit: reconstitution
  section: changes
  source: partnership 32(3)
  stem: An active partner retires. Until when is he liable for the firm's new dealings with those who knew him as a partner?
  answer: Until public notice is given
  explanation: He and the firm remain liable for each other's acts until public notice of the retirement is given.
  wrong:
    Until his partners are told: Telling them does not inform outsiders.
    Until his capital is repaid: Settling his account does not affect outsiders.
    Until the financial year ends: The year's end has no bearing on it.

expulsion:
  unit: reconstitution
  section: changes
  source: partnership 33(1)
  stem: When may a majority of the partners expel a partner?
  answer: Under a power in their contract, used in good faith
  explanation: No majority can expel a partner unless the contract gives the power, and it is exercised in good faith.
  wrong:
    Whenever at least three-fourths of the partners vote for it: No majority is enough without a power in the contract.
    Whenever he has caused the firm a loss: A loss gives no power to expel.
    After a month's notice to the Registrar: Notice to the Registrar creates no such power.

outgoing-share:
  unit: reconstitution
  section: changes
  source: partnership 37
  stem: A firm goes on using a retired partner's unsettled share. With no contract on the point, what may he claim?
  answer: The profits earned by it or 6% interest, as he chooses
  explanation: He may choose between the profits attributable to the use of his share and interest on it at 6% a year.
  wrong:
    The profits earned by it or 6% interest, as the firm chooses: The choice belongs to the outgoing partner.
    Both the profits earned by it and 6% interest: They are alternatives.
    His old share of all the firm's profits: He gets only what is attributable to his share of the property.

dissolution-of-firm:
  unit: dissolution
  section: dissolution
  source: partnership 39
  stem: What is the ending of the partnership between all the partners called?
  answer: Dissolution of the firm
  explanation: The firm is dissolved when the relation ends among all the partners. If some continue, it is only reconstituted.
  wrong:
    Reconstitution of the firm: In a reconstitution, the firm continues with changed partners.
    Retirement: One partner leaves, and the others carry on.
    Striking off: That removes a company or an LLP from the register.

compulsory-dissolution:
  unit: dissolution
  section: dissolution
  source: partnership 41 and 42
  stem: Which event dissolves a firm, whatever the partners have agreed?
  answer: Its only business becomes unlawful
  explanation: Illegality of the business brings compulsory dissolution. Death, one partner's insolvency and the end of a term are all subject to contract.
  wrong:
    One of its four partners dies: The partners may agree that the firm will continue.
    Its fixed term comes to an end: The partners may agree to carry on.
    One of its four partners is insolvent: That dissolves it only if the contract does not say otherwise.

dissolution-by-notice:
  unit: dissolution
  section: dissolution
  source: partnership 43
  stem: A partner's written notice to dissolve a partnership at will names no date. When is the firm dissolved?
  answer: When the notice is communicated
  explanation: The firm is dissolved from the date named in the notice or, if there is none, from its communication to the other partners.
  wrong:
    When the notice is signed: It must first reach the other partners.
    When the others accept it: Their consent is not needed.
    When thirty days have passed: The Act requires no period of notice.

dissolution-by-court:
  unit: dissolution
  section: dissolution
  source: partnership 44
  stem: A partner becomes of unsound mind. How does this affect the firm?
  answer: A court may dissolve it on a suit
  explanation: Unsoundness of mind is a ground on which the court may order dissolution. It does not end the firm by itself.
  wrong:
    It is dissolved automatically: An order of the court is needed.
    The Registrar must dissolve it: The Registrar of Firms has no such power.
    His guardian becomes a partner: Nobody becomes a partner without everyone's consent.

order-of-payment:
  unit: dissolution
  section: settlement
  source: partnership 48(b)
  stem: On dissolution, in what order are a firm's assets applied?
  answer: Outside debts, partners' loans, capital
  explanation: Third parties are paid first, then partners' advances, then their capital. Any residue is shared like profits.
  wrong:
    Outside debts, capital, partners' loans: Advances are repaid before capital.
    Partners' loans, outside debts, capital: Outside creditors come before any partner.
    Capital, partners' loans, outside debts: That is the reverse of the true order.

private-debts:
  unit: dissolution
  section: settlement
  source: partnership 49
  stem: Both a dissolved firm and one of its partners have debts. To which is his private property applied first?
  answer: His own separate debts
  explanation: Private property goes first to private debts, and the firm's property first to the firm's debts. Only a surplus crosses over.
  wrong:
    The debts of the firm: The firm's creditors get only the surplus of his private property.
    Both kinds, rateably: The two classes do not rank equally.
    Whichever are older: The age of a debt does not matter.

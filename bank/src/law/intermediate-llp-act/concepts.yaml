nature:
  unit: formation
  section: nature
  source: llp 3, 27(3) and 28(1)
  stem: Which feature does an LLP have that an ordinary partnership firm lacks?
  answer: All of these
  explanation: An LLP is a body corporate, separate from its partners, with perpetual succession. Its obligations are its own.
  wrong:
    Separate legal personality: It has that, but also perpetual succession and limited liability.
    Perpetual succession: It has that, but also separate personality and limited liability.
    Limited liability: It has that, but also separate personality and perpetual succession.

partnership-act-excluded:
  unit: formation
  section: nature
  source: llp 4
  stem: How far does the Indian Partnership Act, 1932 apply to an LLP?
  answer: Not at all, unless otherwise provided
  explanation: The LLP Act shuts out the Partnership Act, save as otherwise provided.
  wrong:
    Wherever the LLP agreement is silent: Gaps are filled by the LLP Act's own First Schedule.
    In full, alongside the LLP Act: An LLP is not a firm under that Act.
    In all dealings with outsiders: Those are governed by the LLP Act.

number-of-partners:
  unit: formation
  section: incorporation
  source: llp 6(1)
  stem: What are the minimum and maximum numbers of partners in an LLP?
  answer: Two, with no maximum
  explanation: Every LLP must have at least two partners, and the Act sets no upper limit.
  wrong:
    Two and fifty: Fifty is the limit for an ordinary firm.
    Two and two hundred: Those are the limits for a private company.
    Seven, with no maximum: That describes a public company.

purpose:
  unit: formation
  section: incorporation
  source: llp 11(1)
  stem: For what purpose may an LLP be incorporated?
  answer: Any lawful business with a view to profit
  explanation: Two or more persons must associate to carry on a lawful business, which includes a profession, with a view to profit.
  wrong:
    Any lawful object, including charity: A view to profit is essential.
    A profession, but not a trade: Trades and services qualify too.
    A trade, but not a profession: '"Business" includes every profession.'

name-reservation:
  unit: formation
  section: incorporation
  source: llp 16(2)
  stem: For how long does the Registrar reserve a name for an LLP?
  answer: Three months
  explanation: The name is reserved for three months from the date of the Registrar's intimation.
  wrong:
    Twenty days: That is the period for a new company's name.
    Sixty days: That is the period when an existing company changes its name.
    Six months: That is twice the period.

incorporation-form:
  unit: formation
  section: incorporation
  basis: Limited Liability Partnership Rules, 2009
  stem: Which form is filed to incorporate an LLP?
  answer: FiLLiP
  explanation: FiLLiP, the Form for incorporation of Limited Liability Partnership, is filed with the Registrar.
  wrong:
    SPICe+: That form incorporates a company.
    Form 8: That is the Statement of Account and Solvency.
    Form 11: That is the annual return.

who-may-be-partner:
  unit: partners
  section: partners
  source: llp 2(1)(d) and 5
  stem: Which of these cannot be a partner in an LLP?
  answer: A co-operative society
  explanation: A partner must be an individual or a body corporate, and the Act's definition of a body corporate leaves out co-operative societies.
  wrong:
    A foreign company: A company incorporated outside India is a body corporate.
    Another LLP: An LLP is a body corporate, and may be a partner.
    A private company: Any company may be a partner.

designated-partners:
  unit: partners
  section: designated
  source: llp 7(1)
  stem: What designated partners must every LLP have?
  answer: Two individuals, at least one resident in India
  explanation: There must be at least two, both individuals. A body corporate that is a partner acts through a nominee.
  wrong:
    Two individuals, both resident in India: Only one of them need be resident.
    One individual, resident in India: One is not enough.
    Two partners, either individuals or bodies corporate: Only individuals can be designated partners.

resident-partner:
  unit: partners
  section: designated
  source: llp 7(1)
  stem: What is the fewest days' stay in the financial year that makes a designated partner resident in India?
  answer: 120
  explanation: Since the amendment of 2021, a stay of at least 120 days during the financial year is enough.
  wrong:
    182: That was the earlier test, and is still the test for a company's resident director.
    90: That falls short of the Act's test.
    240: That is twice what the Act requires.

designated-vacancy:
  unit: partners
  section: designated
  source: llp 9
  stem: An LLP of five individuals is left with one designated partner, and appoints no other. What follows?
  answer: Every partner is deemed a designated partner
  explanation: A vacancy may be filled within thirty days. If there is no designated partner, or only one, each partner is deemed to be one.
  wrong:
    The LLP is dissolved automatically: Its existence is not affected.
    The Registrar nominates another designated partner: The Registrar has no such power.
    The senior partner takes the vacant post: Seniority plays no part.

sole-partner:
  unit: partners
  section: liability
  source: llp 6(2)
  stem: An LLP knowingly trades on with a single partner. After how long does he become personally liable for its new obligations?
  answer: Six months
  explanation: If business continues for more than six months with one partner, who knows it, he is personally liable for obligations incurred after that.
  wrong:
    Thirty days: That is the time for filling a designated partner's place.
    Three months: The Act allows twice as long.
    One year: Liability begins well before a year.

partner-as-agent:
  unit: partners
  section: liability
  source: llp 26
  stem: For the business of an LLP, whose agent is a partner?
  answer: The LLP's, but not the other partners'
  explanation: There is no mutual agency in an LLP. Each partner is an agent of the LLP alone.
  wrong:
    The other partners', but not the LLP's: That is the wrong way round.
    Both the LLP's and the other partners': Agency for one another belongs to an ordinary firm.
    The designated partners' alone: Designated partners are not his principals.

wrongful-act:
  unit: partners
  section: liability
  source: llp 27(2) and 28(2)
  stem: X, a partner, negligently causes a client loss in the course of the LLP's business. Who is liable?
  answer: X and the LLP
  explanation: The LLP answers for a partner's wrong in its business, and he answers for his own wrong. The other partners are not personally liable.
  wrong:
    The LLP alone: Limited liability does not shield a partner from his own wrong.
    X alone: The LLP is liable too, as he acted in its business.
    Every partner: Partners are not liable for one another's wrongs.

fraud:
  unit: partners
  section: liability
  source: llp 30(1)
  stem: Two of an LLP's five partners run its business so as to defraud creditors. Which partners have unlimited liability?
  answer: The two who did so
  explanation: Liability becomes unlimited for the partners who acted with intent to defraud. Innocent partners keep their protection.
  wrong:
    All five of the partners: Innocent partners are not exposed.
    Whichever are the designated partners: It is the fraud that counts, not the designation.
    None of the partners: Fraud removes the shield of limited liability.

resignation:
  unit: partners
  section: partners
  source: llp 24(1)
  stem: With no agreement on the point, how much written notice must a partner give to resign from an LLP?
  answer: 30 days
  explanation: He gives the other partners at least thirty days' notice in writing.
  wrong:
    15 days: Fifteen days is the time for telling the LLP of a change in his name or address.
    60 days: Sixty days is the time for the annual return.
    90 days: The Act asks for only a third of that.

no-agreement:
  unit: partners
  section: agreement
  source: llp 23(4)
  stem: Where there is no LLP agreement on a matter, what governs the partners' mutual rights?
  answer: The First Schedule
  explanation: The First Schedule to the LLP Act supplies the default terms.
  wrong:
    The Second Schedule: That governs the conversion of a firm.
    The Third Schedule: That governs the conversion of a private company.
    Table F: Those are the model articles of a company.

contribution:
  unit: functioning
  section: agreement
  source: llp 32(1)
  stem: What may a partner's contribution to an LLP consist of?
  answer: Money, property or a contract for services
  explanation: A contribution may be tangible or intangible property or any other benefit, including services performed or to be performed.
  wrong:
    Money or property, but not services: Contracts for services are expressly allowed.
    Money or services, but not property: Movable, immovable and intangible property are all allowed.
    Money paid through a bank, and nothing else: A contribution need not be in money.

books:
  unit: functioning
  section: accounts
  source: llp 34(1)
  stem: Two architects form an LLP. Which method of accounting does the Act let them adopt?
  answer: Either cash or accrual
  explanation: The Act lets an LLP choose the cash basis or the accrual basis, under the double entry system.
  wrong:
    Accrual alone: That is the rule for a company.
    Cash alone: The accrual basis is allowed too.
    As the Registrar directs: The choice is the LLP's own.

solvency-statement:
  unit: functioning
  section: accounts
  source: llp 34(2)
  stem: How soon after its financial year ends must an LLP prepare its Statement of Account and Solvency?
  answer: Six months
  explanation: It is prepared within six months of the year's end, and signed by the designated partners.
  wrong:
    Sixty days: That is the time for filing the annual return.
    Three months: The Act allows twice as long.
    Nine months: That is the time for a company's first annual general meeting.

annual-return:
  unit: functioning
  section: accounts
  source: llp 35(1)
  stem: An LLP's financial year closes on 31 March. By when is its annual return due?
  answer: 30 May
  explanation: The annual return is filed with the Registrar within sixty days of the close of the financial year.
  wrong:
    30 April: That allows only thirty days.
    30 September: That is the date for preparing the Statement of Account and Solvency.
    30 October: That is the date for filing the Statement of Account and Solvency.

audit:
  unit: functioning
  section: accounts
  basis: Limited Liability Partnership Rules, 2009
  stem: Which figures do the rules use to exempt an LLP from audit?
  answer: Turnover ₹40 lakh, contribution ₹25 lakh
  explanation: The exemption is for an LLP whose turnover does not exceed ₹40 lakh, or whose contribution does not exceed ₹25 lakh.
  wrong:
    Turnover ₹25 lakh, contribution ₹40 lakh: That swaps the two figures.
    Turnover ₹1 crore, contribution ₹50 lakh: Both figures are too high.
    Turnover ₹50 crore, contribution ₹5 crore: Those are the highest limits that may be prescribed for a small LLP.

change-of-partners:
  unit: functioning
  section: partners
  source: llp 25(2)
  stem: How soon must an LLP tell the Registrar that a person has become or ceased to be a partner?
  answer: Within 30 days
  explanation: The LLP files a notice within thirty days of the change.
  wrong:
    Within 15 days: That is a partner's time for telling the LLP of a new name or address.
    Within 60 days: That is the time for the annual return.
    In its next annual return: A separate notice is required.

who-may-convert:
  unit: dissolution
  section: conversion
  source: llp 55 to 57
  stem: Which of these cannot convert into an LLP?
  answer: A listed public company
  explanation: The Act provides for converting a firm, a private company and an unlisted public company.
  wrong:
    An unlisted public company: It converts under the Fourth Schedule.
    A private company: It converts under the Third Schedule.
    None of these: The Act gives no route for a listed company.

compromise:
  unit: dissolution
  section: conversion
  source: llp 60(2)
  stem: What majority of creditors at the meeting must approve an LLP's compromise with them?
  answer: Three-fourths in value
  explanation: A majority representing three-fourths in value must agree, and the Tribunal must then sanction the compromise.
  wrong:
    Two-thirds in value: That falls short of the Act's majority.
    One-half in value: A bare half cannot bind the rest.
    Nine-tenths in value: The Act does not ask for so much.

modes-of-winding-up:
  unit: dissolution
  section: winding-up
  source: llp 63
  stem: How may an LLP be wound up?
  answer: Voluntarily or by the Tribunal
  explanation: The Act provides these two modes, after either of which the LLP may be dissolved.
  wrong:
    By any one partner's notice: That dissolves an ordinary partnership at will.
    By the death of any partner: An LLP has perpetual succession.
    By order of a District Court: The power lies with the National Company Law Tribunal.

default-in-filing:
  unit: dissolution
  section: winding-up
  source: llp 64
  stem: For how many consecutive financial years must an LLP fail to file its annual return before the Tribunal may wind it up?
  answer: Five
  explanation: Default in filing the annual return or the Statement of Account and Solvency for five consecutive financial years is a ground.
  wrong:
    Two: Two years' default brings penalties, but is not this ground.
    Three: Three years' default disqualifies a company's directors.
    Seven: The ground arises two years sooner.

grounds:
  unit: dissolution
  section: winding-up
  source: llp 3(3) and 64
  stem: Which is NOT in itself a ground for the Tribunal to wind up an LLP?
  answer: One of its four partners has become insolvent
  explanation: A change in the partners does not affect an LLP's existence, so long as two remain.
  wrong:
    It has had one partner for eight months: Having fewer than two for over six months is a ground.
    It has acted against the security of the State: That is a listed ground.
    It has itself decided to be so wound up: The LLP's own decision is a listed ground.

striking-off:
  unit: dissolution
  section: winding-up
  source: llp 75
  stem: Who may strike a defunct LLP's name off the register?
  answer: The Registrar
  explanation: If he has reasonable cause to believe that it is not carrying on business, the Registrar may strike it off after giving it a hearing.
  wrong:
    Its creditors: They may seek payment, but cannot remove its name.
    Its auditor: An auditor has no power over the register.
    The State Government: LLPs are administered by the Centre, through the Registrar.

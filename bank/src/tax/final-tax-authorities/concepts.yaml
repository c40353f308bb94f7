board-constituting-act:
  unit: authorities
  section: ranks
  source: income-tax 236(a)
  stem: Under which law is the Central Board of Direct Taxes constituted?
  answer: Central Boards of Revenue Act, 1963
  explanation: The Board is a statutory body under that Act. Income tax law makes it the highest income-tax authority.
  wrong:
    Income-tax Act, 2025: This gives the Board powers, but does not create it.
    Government of India Act, 1935: That was a constitutional statute, older than the Board.
    Taxation Laws (Amendment) Act, 1975: The Board already existed by then.

highest-rank:
  unit: authorities
  section: ranks
  source: income-tax 236
  stem: Which of these income-tax authorities ranks highest?
  answer: Chief Commissioner
  explanation: The order is Principal Chief Commissioner, Chief Commissioner, Principal Commissioner, and then Commissioner.
  wrong:
    Principal Commissioner: This rank is next below a Chief Commissioner.
    Principal Director: This equals a Principal Commissioner.
    Additional Director: This rank is below a Commissioner.

not-an-authority:
  unit: authorities
  section: ranks
  source: income-tax 236
  stem: Which of these is not an income-tax authority?
  answer: The Appellate Tribunal
  explanation: The Tribunal is an independent appellate body, outside the department and the Board's control.
  wrong:
    A Tax Recovery Officer: He is in the Act's list of authorities.
    An Inspector of Income-tax: He is the lowest authority in the list.
    A Commissioner (Appeals): Though he hears appeals, he is an income-tax authority.

who-appoints:
  unit: authorities
  section: appointment
  source: income-tax 237
  stem: Who appoints a Commissioner of Income-tax?
  answer: The Central Government
  explanation: It appoints income-tax authorities, and can delegate that power just for ranks below Deputy or Assistant Commissioner.
  wrong:
    The Board: The Board can be authorised to appoint junior authorities, not Commissioners.
    The Chief Commissioner: He can be authorised to appoint junior ranks, such as Income-tax Officers.
    The State Government: States have no part in administering income tax.

civil-court-powers:
  unit: authorities
  section: court-powers
  source: income-tax 246(1)
  stem: While assessing a trader, an Assessing Officer wants evidence from the trader's bank. Which power of a civil court does he have?
  answer: All of these
  explanation: He has a civil court's powers of discovery, enforcing attendance, examining on oath, compelling production and issuing commissions.
  wrong:
    Examining the manager on oath: He has this power, and the others too.
    Compelling production of books: This is one of several such powers.
    Issuing a commission: He may do this, among other things.

impounded-books:
  unit: authorities
  section: court-powers
  source: income-tax 246(4)
  stem: An Assessing Officer records his reasons and impounds books produced before him. For how long, excluding holidays, may he keep them without higher approval?
  answer: 15 days
  explanation: To keep them for longer than fifteen days, he needs the prior sanction of the approving authority.
  wrong:
    7 days: He has about twice as long.
    30 days: He needs approval well before then.
    60 days: That is the life of a restraint order in a search.

board-limits:
  unit: board
  section: instructions
  source: income-tax 239(1) and (2)
  stem: The Board is considering four instructions. Which may it lawfully issue?
  answer: Officers are to follow a set procedure for a class of cases
  explanation: The Board may give general directions, but cannot dictate a particular assessment or fetter an appellate authority.
  wrong:
    An officer is to assess a named company at a set figure: It cannot require a particular assessment.
    A Commissioner (Appeals) is to dismiss a class of appeals: It cannot interfere with his appellate discretion.
    An officer is to reject a named firm's pending claim: It cannot direct how a particular case is disposed of.

circular-binds:
  unit: board
  section: instructions
  basis: Settled case law on the Board's circulars
  stem: A circular of the Board takes a view of the law that no court has yet considered. On whom is it binding?
  answer: The Assessing Officer
  explanation: Circulars bind the department's officers. An assessee may rely on a favourable one and contest an adverse one.
  wrong:
    The assessee: He is free to argue that it is wrong.
    The High Court: Courts interpret the law for themselves.
    All of these: A circular is an instruction to the department, not law.

late-refund-claim:
  unit: board
  section: relaxation
  source: income-tax 239(3)(b)
  stem: A long illness made Kamala miss every time limit for claiming a refund. Who can authorise an officer to admit her late claim, to avoid genuine hardship?
  answer: The Central Board of Direct Taxes
  explanation: The Board may, by general or special order, let a late claim for a refund or other relief be admitted and decided on its merits.
  wrong:
    The Commissioner (Appeals): He is expressly left out of this scheme.
    The Dispute Resolution Panel: It deals with draft assessment orders.
    The Board for Advance Rulings: It rules on transactions, not on delay.

who-makes-rules:
  unit: board
  section: rules
  source: income-tax 533(1)
  stem: Who makes the Income-tax Rules?
  answer: The Board, under the Central Government's control
  explanation: The Board makes rules by notification, subject to that control, and they are laid before Parliament.
  wrong:
    Parliament, through each year's Finance Act: Parliament amends the Act, and leaves rules to the Board.
    The Tribunal, with the Law Ministry's approval: The Tribunal regulates just its own procedure.
    Each Principal Chief Commissioner, for his own region: The rules are the same throughout India.

taxpayers-charter:
  unit: board
  section: rules
  source: income-tax 240
  stem: 'Income tax law requires the Board to adopt and declare:'
  answer: A Taxpayer's Charter
  explanation: The Board must declare the Charter, and may issue directions to other authorities for administering it.
  wrong:
    The yearly rates of tax: Parliament fixes the rates.
    The Indian Accounting Standards: These are notified under company law.
    The States' share of tax: The Finance Commission recommends that.

principal-place:
  unit: jurisdiction
  section: jurisdiction
  source: income-tax 242(1)
  stem: Harish lives in Thane and banks in Mumbai. His business is run mainly from Pune, with a branch at Nashik. By area, which place's Assessing Officer has jurisdiction?
  answer: Pune
  explanation: A person in business is assessed where his principal place of business lies.
  wrong:
    Thane: Residence decides for those who have no business or profession.
    Nashik: A branch is not the principal place.
    Mumbai: The place of a bank account is irrelevant.

objecting-to-jurisdiction:
  unit: jurisdiction
  section: jurisdiction
  source: income-tax 242(4)(a)
  stem: A company that filed its return on time is served with a scrutiny notice. If the assessment is still pending, how long has it to question the officer's jurisdiction?
  answer: One month from service of the notice
  explanation: The objection must come within a month of the notice, or before the assessment is completed if that is earlier.
  wrong:
    Three months from service of the notice: Three months is the officer's limit for serving it, counted from the year's end.
    Until the assessment order is passed: The earlier of the two limits applies.
    Until its first appeal is heard: The objection cannot be saved for an appeal.

transfer-within-city:
  unit: jurisdiction
  section: transfer
  source: income-tax 243(3) and (4)
  stem: A Commissioner moves Anita's case between two officers under him. When is she not entitled to a hearing first?
  answer: When both offices are in the same city
  explanation: No hearing is needed for a transfer within the same city, locality or place.
  wrong:
    When both offices are in the same State: A move to another city calls for a hearing.
    When her returned income is small: The size of her income is irrelevant.
    When her assessment has begun: The stage of the case does not remove the right.

transfer-disagreement:
  unit: jurisdiction
  section: transfer
  source: income-tax 243(2)
  stem: A case is to move from Chennai to Delhi, but the heads of the two regions disagree. Who may order the transfer?
  answer: The Board, or an authority that it specifies
  explanation: Where the two authorities do not agree, the order is passed by the Board or by an authority that it notifies.
  wrong:
    The head of the Chennai region by himself: He passes the order when the two agree.
    The head of the Delhi region by himself: The receiving side does not pass the order.
    The President of the Appellate Tribunal: The Tribunal has no part in transferring assessments.

change-of-officer:
  unit: jurisdiction
  section: transfer
  source: income-tax 244
  stem: An Assessing Officer is replaced midway through a scrutiny. What happens to the proceeding?
  answer: It continues, but the assessee may demand a rehearing
  explanation: The successor carries on from the same stage. The assessee may ask for it to be reopened, or to be reheard.
  wrong:
    It continues, and the assessee has no right to be reheard: The Act gives him that right.
    It lapses, unless a fresh notice is served in time: No fresh notice is needed.
    It is finished by the old officer from his new post: He has ceased to have jurisdiction.

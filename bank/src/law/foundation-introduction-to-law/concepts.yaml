legislation:
  unit: sources
  section: sources
  basis: General principles of law
  stem: Which source of law consists of rules formally enacted by a competent law-making body?
  answer: Legislation
  explanation: Legislation is law declared by a competent authority, such as an Act of Parliament or of a State Legislature.
  wrong:
    Precedent: Precedent is law drawn from earlier decisions of courts.
    Custom: Custom grows from long usage and is not enacted by anyone.
    Juristic writing: The writings of jurists may persuade a court, but they are not enacted rules.
precedent:
  unit: sources
  section: sources
  basis: General principles of law
  stem: A district court decides a point of law by following an earlier ruling of its High Court. On which source of law is it relying?
  answer: Precedent
  explanation: A precedent is an earlier judicial decision that serves as authority in later cases. A High Court's rulings bind the courts under it.
  wrong:
    Custom: Custom comes from the long practice of a community, not from a ruling.
    Statute: A statute is enacted by a legislature, not laid down by a court.
    Delegated legislation: That means rules made under a power given by an Act.
must-long-standing-certain:
  unit: sources
  section: sources
  basis: Settled case law
  stem: Which quality must a custom have before a court will recognise it as law?
  answer: It must be long-standing, certain and reasonable
  explanation: A valid custom is ancient, continuous, certain and reasonable, and is not opposed to statute or public policy.
  wrong:
    It must be followed in every part of the country: A custom may be local, or confined to a community or a family.
    It must be recorded in a registered document: Customs are usually unwritten and are proved by evidence of usage.
    It must be approved by a resolution of Parliament: A custom draws its force from usage and needs no such approval.
personal-law:
  unit: sources
  section: sources
  basis: General principles of law
  stem: Which matters are governed in India mainly by personal law?
  answer: Marriage, divorce and succession
  explanation: Personal law follows a person's religion or community, and covers family matters such as marriage, divorce and succession.
  wrong:
    Theft and cheating: Criminal law applies to everyone alike.
    Company meetings and audit: These are governed by company law, whatever the members' religion.
    Cheques and promissory notes: One Act governs these for all communities.
law-as-command:
  unit: sources
  section: kinds-of-law
  basis: Standard legal theory
  stem: Which jurist described law as the command of a sovereign, backed by a sanction?
  answer: John Austin
  explanation: For Austin, law is an order from a political superior, and disobeying it brings a penalty.
  wrong:
    Savigny: He held that law grows from the spirit and customs of a people.
    Roscoe Pound: He saw law as social engineering that balances competing interests.
    John Salmond: He defined law as the principles that the State applies in administering justice.
civil-law-mainly-gives:
  unit: sources
  section: kinds-of-law
  basis: General principles of law
  stem: Which statement correctly contrasts civil law with criminal law?
  answer: Civil law mainly gives remedies, while criminal law mainly punishes
  explanation: Civil law settles private rights through remedies such as damages. Criminal law punishes wrongs against society, usually on prosecution by the State.
  wrong:
    Civil law mainly punishes, while criminal law mainly gives remedies: This is reversed. Punishment is the aim of criminal law.
    Civil law is made by the courts, while criminal law is made by Parliament: Both are found in statutes and are interpreted by the courts.
    Civil law binds only citizens, while criminal law binds everyone: Citizenship is not the dividing line. Foreigners can sue and be sued.
rule-how-summons-served:
  unit: sources
  section: kinds-of-law
  basis: General principles of law
  stem: Which of these is a rule of procedural law rather than substantive law?
  answer: A rule on how a summons is served
  explanation: Procedural law governs how rights are enforced in court. Substantive law creates and defines the rights and duties themselves.
  wrong:
    A rule on who is competent to contract: This decides who can acquire contractual rights, so it is substantive.
    A rule on what amounts to the offence of theft: Defining an offence is substantive law.
    A rule on when ownership of goods passes: This fixes the rights of buyer and seller, so it is substantive.
public-law:
  unit: sources
  section: kinds-of-law
  basis: General principles of law
  stem: Which of these is a branch of public law?
  answer: Constitutional law
  explanation: Public law governs the State and its relations with individuals. It includes constitutional, administrative and criminal law.
  wrong:
    The law of contract: It governs dealings between persons, so it is private law.
    The law of partnership: It governs partners' mutual rights, so it is private law.
    All of these: Contract and partnership are branches of private law.
act-invalid-extent-conflict:
  unit: sources
  section: constitution
  source: constitution 13(2) and 245(1)
  stem: An ordinary Act of Parliament conflicts with a provision of the Constitution of India. What is the result?
  answer: The Act is invalid to the extent of the conflict
  explanation: The Constitution is the supreme law. The courts may strike down an Act so far as it is inconsistent with it.
  wrong:
    The Act prevails because it is later in time: Being later in time settles a conflict only between laws of equal rank. The Constitution ranks higher.
    The Act prevails once the President assents: Assent does not cure a conflict with the Constitution.
    The Constitution is treated as amended: An amendment needs the procedure that the Constitution lays down.
constitution-commencement:
  unit: sources
  section: constitution
  source: constitution 394
  stem: On which date did the Constitution of India come fully into force?
  answer: 26 January 1950
  explanation: A few Articles took effect on adoption, and the rest on 26 January 1950, which is kept as Republic Day.
  wrong:
    26 November 1949: The Constituent Assembly adopted it on this day.
    15 August 1947: This is the day of independence.
    9 December 1946: The Constituent Assembly first met on this day.
directive-principles:
  unit: sources
  section: constitution
  source: constitution 37
  stem: Which provisions of the Constitution guide law-making but cannot be enforced by a court?
  answer: The Directive Principles of State Policy
  explanation: Article 37 makes the Directive Principles of State Policy fundamental in governance, but not enforceable by any court.
  wrong:
    The Fundamental Rights of citizens: These can be enforced by writ in the Supreme Court and the High Courts.
    The lists of legislative subjects: A court can strike down a law made outside a legislature's subjects.
    The provisions on free trade: Courts do test laws against the freedom of trade within India.
president-lok-sabha-rajya:
  unit: legislation
  section: bills
  source: constitution 79
  stem: Under the Constitution, what does the Parliament of India consist of?
  answer: The President, the Lok Sabha and the Rajya Sabha
  explanation: Under Article 79, Parliament consists of the President and the two Houses. That is why a Bill needs the President's assent.
  wrong:
    The Lok Sabha and the Rajya Sabha alone: The President is also part of Parliament, though not a member of either House.
    The Prime Minister, the Lok Sabha and the Rajya Sabha: The Prime Minister heads the Council of Ministers and is not a separate part of Parliament.
    The President, the Cabinet and the Lok Sabha: The Cabinet belongs to the executive, and the Rajya Sabha has been left out.
bill-meaning:
  unit: legislation
  section: bills
  source: constitution 107 and 111
  stem: What is the draft of a proposed law placed before a legislature called?
  answer: A Bill
  explanation: A proposal for a law is a Bill until it has been passed and has received assent. It then becomes an Act.
  wrong:
    An Act: A draft becomes an Act after it is passed and assented to.
    An ordinance: That is a temporary law made by the President or a Governor.
    A notification: That is an official announcement, usually made under an existing Act.
second-reading:
  unit: legislation
  section: bills
  basis: Parliament's rules of procedure
  stem: At which stage does a House of Parliament consider a Bill clause by clause?
  answer: Second reading
  explanation: The second reading covers the Bill's principles, any reference to a committee, and then each clause with its amendments.
  wrong:
    First reading: This is the introduction of the Bill.
    Third reading: Here the House votes on the Bill as a whole.
    Presentation for assent: By then both Houses have finished with the Bill.
assent-president:
  unit: legislation
  section: bills
  source: constitution 111
  stem: An ordinary Bill has been passed by both Houses of Parliament. What more is needed for it to become an Act?
  answer: The assent of the President
  explanation: A Bill passed by both Houses becomes an Act when the President assents to it.
  wrong:
    The approval of the Supreme Court: Courts may review an Act later, but they do not approve Bills.
    The consent of half the States: Ratification by States is needed only for certain constitutional amendments.
    The signature of the Prime Minister: The Prime Minister's signature is not a step in enactment.
bill-passed-again:
  unit: legislation
  section: bills
  source: constitution 111
  stem: The President returns an ordinary Bill for reconsideration, and both Houses pass it again unchanged. What follows?
  answer: The President is bound to give assent
  explanation: Under Article 111, assent cannot be withheld from a returned Bill that is passed again, with or without amendment.
  wrong:
    The President may return it again: A Bill can be returned just once.
    A joint sitting must be called: That is for a disagreement between the Houses, and here they agree.
    The Supreme Court decides its fate: The Court has no part in passing a Bill.
state-bill-governor:
  unit: legislation
  section: bills
  source: constitution 200
  stem: To whom is a Bill passed by a State Legislature first presented for assent?
  answer: The Governor
  explanation: Under Article 200 it goes to the Governor, who may assent, withhold assent or reserve it for the President.
  wrong:
    The President: The President sees a State Bill if the Governor reserves it.
    The Chief Minister: The Chief Minister heads the government and does not assent to Bills.
    The Speaker: The Speaker presides over the Assembly that passed it.
money-bill:
  unit: legislation
  section: special-bills
  source: constitution 109(1)
  stem: Most Bills may be introduced in either House of Parliament. Which kind can be introduced only in the Lok Sabha?
  answer: A Money Bill
  explanation: Under Article 109, a Money Bill cannot be introduced in the Rajya Sabha, which may only recommend changes to it.
  wrong:
    A Constitution Amendment Bill: This may be introduced in either House.
    A private member's Bill: Members of either House may introduce such Bills.
    An ordinary government Bill: A minister may introduce this in either House.
speaker-lok-sabha:
  unit: legislation
  section: special-bills
  source: constitution 110(3)
  stem: If a question arises whether a Bill in Parliament is a Money Bill, to whom does Article 110 give the decision?
  answer: The Speaker of the Lok Sabha
  explanation: Article 110 leaves this question to the Speaker, who certifies the Bill as a Money Bill.
  wrong:
    The Chairman of the Rajya Sabha: The Rajya Sabha receives the Bill already certified.
    The Union Finance Minister: The minister may introduce the Bill but does not decide its character.
    The President of India: The President recommends its introduction and gives assent, but does not decide this question.
money-bill-fourteen-days:
  unit: legislation
  section: special-bills
  source: constitution 109(2)
  stem: Within how long must the Rajya Sabha return a Money Bill?
  answer: 14 days
  explanation: The Rajya Sabha has 14 days from receiving a Money Bill to return it with its recommendations.
  wrong:
    30 days: The Constitution allows less than half of this.
    Six weeks: This is how long an ordinance lasts after Parliament reassembles.
    Six months: This delay over an ordinary Bill can lead to a joint sitting.
joint-sitting-both-houses:
  unit: legislation
  section: special-bills
  source: constitution 108
  stem: The Lok Sabha passes an ordinary Bill and the Rajya Sabha rejects it. What does the Constitution provide to resolve the deadlock?
  answer: A joint sitting of both Houses
  explanation: Under Article 108, the President may summon a joint sitting, where a majority of members present and voting decides.
  wrong:
    A referendum of all the voters: The Constitution provides no referendum on Bills.
    A ruling by the Supreme Court: Courts do not settle disagreements between the Houses over a Bill.
    A casting vote by the President: The President does not vote in either House.
amendment-article:
  unit: legislation
  section: special-bills
  source: constitution 368
  stem: Which Article lays down the procedure for amending the Constitution?
  answer: Article 368
  explanation: It needs, in each House, a majority of the total membership and two thirds of the members present and voting.
  wrong:
    Article 123: This gives the President the power to make ordinances.
    Article 246: This divides law-making power between the Union and the States.
    Article 141: This makes the law declared by the Supreme Court binding.
ordinance:
  unit: legislation
  section: ordinances
  source: constitution 123(1)
  stem: Parliament is not in session, and circumstances call for a new central law at once. Which instrument may the President promulgate?
  answer: An ordinance
  explanation: Under Article 123, the President may promulgate an ordinance when the two Houses are not both in session. It has the force of an Act but is temporary.
  wrong:
    A bye-law: Bye-laws are made by bodies such as municipalities under an Act.
    A writ: Writs are issued by the Supreme Court and the High Courts.
    A decree: A decree is a civil court's formal decision in a suit.
six-weeks-after-parliament:
  unit: legislation
  section: ordinances
  source: constitution 123(2)
  stem: Unless it is withdrawn, disapproved or replaced earlier, when does an ordinance of the President cease to operate?
  answer: Six weeks after Parliament reassembles
  explanation: An ordinance must be laid before both Houses, and lapses six weeks from their reassembly.
  wrong:
    Six months after Parliament reassembles: Six months is the longest gap allowed between sessions. The period after reassembly is six weeks.
    Six weeks after the day on which it is promulgated: The period runs from the reassembly of Parliament, not from promulgation.
    On the day that Parliament reassembles: It continues for a time so that Parliament can consider it.
concurrent-list:
  unit: legislation
  section: lists
  source: constitution 246(2)
  stem: Which list in the Seventh Schedule contains subjects on which both Parliament and the State Legislatures may ordinarily make laws?
  answer: The Concurrent List
  explanation: Both may legislate on Concurrent List subjects, such as contracts and criminal law.
  wrong:
    The Union List: Only Parliament may legislate on these subjects.
    The State List: These subjects are ordinarily for the State Legislatures alone.
    The list of residuary subjects: There is no such list. Subjects not listed anywhere belong to Parliament.
when-was-reserved-assented:
  unit: legislation
  section: lists
  source: constitution 254(2)
  stem: A central law ordinarily prevails over a conflicting State law on a Concurrent List subject. When does the State law prevail in that State over an earlier central law?
  answer: When it was reserved for, and assented to by, the President
  explanation: Under Article 254(2), such a State law prevails in that State, although Parliament may later override it.
  wrong:
    When it was passed unanimously by the State Assembly: The size of the majority does not cure the conflict.
    When it was presented to, and assented to by, the Governor: The Governor's assent is not enough. It must be the President's.
    When it lays down a heavier penalty than the central law: Being stricter does not give a State law priority.
residuary-power:
  unit: legislation
  section: lists
  source: constitution 248
  stem: Who has the residuary power to make laws on subjects in none of the three lists?
  answer: Parliament
  explanation: Article 248 gives the residuary power of legislation to Parliament.
  wrong:
    Each State Legislature: States legislate on State List and Concurrent List subjects.
    Both Parliament and the States: Shared power belongs to the Concurrent List.
    The Supreme Court: It interprets laws and does not enact them.
follow-principles-settled-earlier:
  unit: courts
  section: precedent
  basis: General principles of law
  stem: What does the doctrine of stare decisis require of courts?
  answer: To follow principles settled in earlier cases
  explanation: Stare decisis means "to stand by what is decided". Like cases are decided alike, which makes the law certain.
  wrong:
    To hear both sides before deciding a case: That is audi alteram partem, a rule of natural justice.
    To refuse to retry a dispute between the same parties: That is res judicata, which binds the parties to a decided case.
    To step aside where the judge has an interest: That is the rule against bias.
ratio-decidendi:
  unit: courts
  section: precedent
  basis: General principles of law
  stem: Which part of a higher court's judgment is the binding rule for later cases, as distinct from remarks made in passing?
  answer: The ratio decidendi
  explanation: The ratio decidendi is the principle of law on which the decision rests. It is the part that operates as precedent.
  wrong:
    The obiter dicta: These are the remarks made in passing, which were not needed for the decision.
    The dissent: A dissent is the view of the minority and does not bind.
    The headnote: A headnote is the law reporter's summary, not part of the judgment.
persuasive-but-not-binding:
  unit: courts
  section: precedent
  basis: Settled case law
  stem: A district court in Kerala is shown a ruling of the Bombay High Court on a point of contract law. Neither the Supreme Court nor the Kerala High Court has ruled on it. In the ordinary course, what weight does the ruling carry?
  answer: It is persuasive but not binding
  explanation: A High Court binds the courts within its own territory. Elsewhere its rulings are treated with respect but only persuade.
  wrong:
    It binds every court in India: That is true of law declared by the Supreme Court.
    It cannot be cited in the case: Rulings of other High Courts may be cited and are often followed.
    It binds all courts in Kerala: A High Court's rulings do not bind courts outside its own territory.
all-courts-within-india:
  unit: courts
  section: precedent
  source: constitution 141
  stem: Under Article 141 of the Constitution, on whom is the law declared by the Supreme Court binding?
  answer: All courts within India
  explanation: Article 141 makes the law declared by the Supreme Court binding on all courts within the territory of India.
  wrong:
    Only the High Courts of the States: It binds the subordinate courts as well.
    Only the parties to the case: The order settles the parties' dispute, but the law declared applies generally.
    Only the court appealed from: Its force is not limited to the court from which the appeal came.
mischief-rule:
  unit: courts
  section: legal-method
  basis: Settled case law
  stem: Under which rule of interpretation does a court ask what defect in the earlier law an Act was passed to cure?
  answer: The mischief rule
  explanation: Under the mischief rule, from Heydon's case, the court reads the Act so as to suppress the defect and advance the remedy.
  wrong:
    The literal rule: This gives words their plain, ordinary meaning.
    The golden rule: This departs from the plain meaning only to avoid an absurd result.
    The rule of ejusdem generis: This limits general words to the same class as the specific words before them.
audi-alteram-partem:
  unit: courts
  section: legal-method
  basis: General principles of law
  stem: Which rule of natural justice says that nobody should be condemned unheard?
  answer: Audi alteram partem
  explanation: The words mean "hear the other side". A person must have notice and a fair chance to answer.
  wrong:
    Nemo judex in causa sua: This says that nobody should be a judge in his own cause.
    Res judicata: This bars a fresh suit on a matter finally decided between the parties.
    Ejusdem generis: This limits general words to the class of the specific words before them.
civil-judge-court-district:
  unit: courts
  section: court-system
  basis: The settled structure of the civil courts
  stem: Which sequence shows the civil courts in India from the lowest to the highest?
  answer: Civil Judge's Court, District Court, High Court, Supreme Court
  explanation: The District Court is the principal civil court of a district, above the civil judges. It is under the High Court, and the Supreme Court is at the top.
  wrong:
    District Court, Civil Judge's Court, High Court, Supreme Court: Civil judges are subordinate to the District Court, not above it.
    Civil Judge's Court, High Court, District Court, Supreme Court: District Courts work under the High Court.
    Civil Judge's Court, District Court, Supreme Court, High Court: The Supreme Court is above every High Court.
sessions-court:
  unit: courts
  section: court-system
  basis: The settled structure of the criminal courts
  stem: Which is the highest criminal court in a district?
  answer: The Court of Session
  explanation: The Court of Session tries the most serious offences and hears appeals from magistrates.
  wrong:
    The Chief Judicial Magistrate's Court: It heads the magistrates, but ranks below the Court of Session.
    The Munsif's Court: This is a junior civil court.
    The Court of Small Causes: This hears minor civil suits.
high-court-superintendence:
  unit: courts
  section: court-system
  source: constitution 227
  stem: Which body has superintendence over the courts and tribunals within a State?
  answer: The High Court
  explanation: Article 227 gives each High Court superintendence over the courts and tribunals in its territory.
  wrong:
    The State Legislature: It makes laws and does not supervise courts.
    The Law Commission: It advises the government on reforming the law.
    The Bar Council: It regulates advocates, not courts.
company-tribunal:
  unit: courts
  section: court-system
  source: companies 408 and 410
  stem: Which tribunal hears company law cases in the first instance?
  answer: NCLT
  explanation: The National Company Law Tribunal is set up under the Companies Act, 2013 to decide matters under that Act.
  wrong:
    NCLAT: The National Company Law Appellate Tribunal hears appeals from the NCLT.
    ITAT: The Income Tax Appellate Tribunal hears income-tax appeals.
    NGT: The National Green Tribunal hears environmental cases.
judges-appointed-by:
  unit: courts
  section: supreme-court
  source: constitution 124(2) and 217(1)
  stem: Who formally appoints the judges of the Supreme Court and the High Courts?
  answer: The President
  explanation: Both are appointed by the President by warrant, after the consultation that the Constitution requires.
  wrong:
    The Prime Minister: The warrant of appointment is not the Prime Minister's.
    The Chief Justice of India: The Chief Justice is consulted, but does not make the appointment.
    Parliament: Parliament has a part in removing a judge, not in appointing one.
supreme-court-retirement:
  unit: courts
  section: supreme-court
  source: constitution 124(2)
  stem: At what age does a judge of the Supreme Court retire?
  answer: 65 years
  explanation: Under Article 124, a Supreme Court judge holds office until the age of 65.
  wrong:
    62 years: This is the age for a High Court judge.
    60 years: This is a common age for government servants.
    70 years: The Constitution sets the limit five years lower.
original-jurisdiction:
  unit: courts
  section: supreme-court
  source: constitution 131
  stem: Two States of India have a dispute over a legal right, which concerns neither river waters nor a treaty. Under which jurisdiction does the Supreme Court hear their suit?
  answer: Original jurisdiction
  explanation: Under Article 131, such disputes between States, or between the Union and States, begin in the Supreme Court itself.
  wrong:
    Appellate jurisdiction: That applies to cases already decided by a lower court.
    Advisory jurisdiction: That applies when the President refers a question for the Court's opinion.
    Review jurisdiction: That is the Court's power to reconsider its own judgment.
advisory-jurisdiction:
  unit: courts
  section: supreme-court
  source: constitution 143
  stem: Who may seek the Supreme Court's advisory opinion on a question of public importance?
  answer: The President
  explanation: Under Article 143, the President may refer a question of law or fact to the Court for its opinion.
  wrong:
    Any High Court: A High Court's decisions reach the Court by appeal.
    Any citizen: A citizen may petition to enforce rights, but cannot ask for advice.
    All of these: The power of reference is given to the President alone.
special-leave:
  unit: courts
  section: supreme-court
  source: constitution 136
  stem: What may the Supreme Court grant, in its discretion, under Article 136?
  answer: Special leave to appeal to it
  explanation: It may allow an appeal from any court or tribunal in India, other than one under the law of the armed forces.
  wrong:
    A pardon to a convict: Pardons are granted by the President or a Governor.
    An opinion to the President: That is given under Article 143.
    A review of its judgment: That power is in Article 137.
habeas-corpus:
  unit: courts
  section: writs
  basis: Settled case law
  stem: X is being held in custody without any legal authority. Which writ is meant to have him produced before the court and released?
  answer: Habeas corpus
  explanation: Habeas corpus requires the detaining person to produce the detainee and justify the detention. If it is unlawful, he is set free.
  wrong:
    Mandamus: Mandamus commands a public authority to perform a public duty.
    Quo warranto: Quo warranto questions a person's right to hold a public office.
    Writ of certiorari: Certiorari quashes an order of a lower court or tribunal.
mandamus:
  unit: courts
  section: writs
  basis: Settled case law
  stem: Which writ commands a public authority to perform a legal duty that it has refused to perform?
  answer: Mandamus
  explanation: Mandamus means "we command". It compels the performance of a public duty.
  wrong:
    Certiorari: This quashes an order that a lower court or tribunal has made.
    Prohibition: This stops a lower court from going beyond its jurisdiction.
    Quo warranto: This asks by what authority a person holds a public office.
extends-other-legal-rights:
  unit: courts
  section: writs
  source: constitution 32 and 226
  stem: How does a High Court's writ power under Article 226 differ from the Supreme Court's under Article 32?
  answer: It extends to other legal rights besides fundamental rights
  explanation: Article 32 is for enforcing fundamental rights. Article 226 covers those rights and "any other purpose", so it is wider in subject.
  wrong:
    It is confined to the enforcement of fundamental rights: That limit applies to Article 32.
    It can be used only with the Supreme Court's leave: A High Court has this power in its own right.
    It is confined to cases that arise under State laws: A High Court may issue writs in matters under central laws too.
adr-methods:
  unit: disputes
  section: adr
  basis: General principles of law
  stem: Which of these is a method of alternative dispute resolution (ADR)?
  answer: All of these
  explanation: ADR means settling a dispute without a trial in court. Arbitration, conciliation and mediation are its chief forms.
  wrong:
    Arbitration: It is one, but so are conciliation and mediation.
    Conciliation: It is one, but so are arbitration and mediation.
    Mediation: It is one, but so are arbitration and conciliation.
negotiation:
  unit: disputes
  section: adr
  basis: General principles of law
  stem: In which method do the parties settle a dispute without any neutral third person?
  answer: Negotiation
  explanation: In negotiation the parties, or their own representatives, deal directly with each other.
  wrong:
    Mediation: A neutral mediator helps the parties to talk.
    Arbitration: A neutral arbitrator decides the dispute.
    Conciliation: A neutral conciliator assists them and may suggest terms.
mediator-role:
  unit: disputes
  section: adr
  source: mediation 16
  stem: What is the role of a mediator?
  answer: To help the parties reach their own settlement
  explanation: A mediator helps the parties to identify the issues and understand each other, and cannot impose a settlement.
  wrong:
    To hear evidence and give a binding award: That is the role of an arbitrator.
    To argue the case of one of the parties: That is an advocate's role. A mediator is neutral.
    To hear an appeal against a court's decree: Appeals are heard by higher courts.
arbitral-award:
  unit: disputes
  section: arbitration
  source: arbitration 31 and 35
  stem: What is an arbitrator's final decision on a dispute called?
  answer: An award
  explanation: An arbitral award is written and signed, and is final and binding on the parties.
  wrong:
    A decree: A decree is passed by a civil court, although an award is enforced like one.
    A writ: Writs are issued by the Supreme Court and the High Courts.
    A sentence: That is the punishment passed by a criminal court.
arbitration-agreement-writing:
  unit: disputes
  section: arbitration
  source: arbitration 7
  stem: What form must an arbitration agreement take?
  answer: It must be in writing
  explanation: It may be a clause in a contract or a separate agreement, but it must be in writing, which includes an exchange of e-mails.
  wrong:
    It must be registered: The Act asks for writing, not for registration.
    It may be purely oral: An oral agreement to arbitrate is not enough.
    It must be approved by a court: The parties make it without any court's approval.
lok-adalat-act:
  unit: disputes
  section: lok-adalat
  source: legal-services 19
  stem: Under which Act are Lok Adalats organised?
  answer: The Legal Services Authorities Act, 1987
  explanation: Legal services authorities and committees organise Lok Adalats under this Act, to settle cases by compromise.
  wrong:
    The Arbitration and Conciliation Act, 1996: It governs arbitration under an agreement between the parties.
    The Consumer Protection Act, 2019: It sets up the consumer commissions.
    The Specific Relief Act, 1963: It deals with remedies such as specific performance.
lok-adalat-award-final:
  unit: disputes
  section: lok-adalat
  source: legal-services 21
  stem: To which court does an appeal lie against the award of a Lok Adalat?
  answer: None of these
  explanation: The award rests on the parties' own compromise. It is deemed a civil court's decree, is final, and cannot be appealed.
  wrong:
    The District Court: It hears appeals from civil judges, not from Lok Adalats.
    The High Court: The Act bars an appeal to any court, including the High Court.
    The court that referred the case: A case goes back to that court if there is no settlement, not on appeal.
rules-made-ministry-act:
  unit: delegated
  section: delegated
  basis: General principles of law
  stem: Which of these is subordinate legislation rather than primary legislation?
  answer: Rules made by a ministry under an Act
  explanation: Subordinate or delegated legislation is made by an authority under a power given by an Act. Primary legislation is made by the legislature itself.
  wrong:
    An Act passed by a State Legislature: A State Legislature draws its power from the Constitution, so its Acts are primary legislation.
    An Act that amends an earlier Act: An amending Act is itself primary legislation.
    A Finance Act passed by Parliament: It is enacted by Parliament itself, so it is primary legislation.
bye-laws:
  unit: delegated
  section: delegated
  basis: General principles of law
  stem: A municipal corporation, acting under its governing Act, frames local rules for parking and street stalls. What are such rules usually called?
  answer: Bye-laws
  explanation: Bye-laws are subordinate legislation made by a local authority or similar body for its own area or affairs.
  wrong:
    Ordinances: Ordinances are promulgated by the President or a Governor.
    Statutes: Statutes are enacted by Parliament or a State Legislature.
    Bills: A Bill is a draft law placed before a legislature.
parent-act:
  unit: delegated
  section: delegated
  basis: General principles of law
  stem: What is the Act that gives an authority the power to make rules called?
  answer: The parent Act
  explanation: The parent or enabling Act lays down the policy and delegates the power to fill in details.
  wrong:
    The repealing Act: That is an Act which ends an earlier one.
    The amending Act: That is an Act which changes an earlier one.
    The consolidating Act: That gathers several Acts on a subject into one.
why-delegate:
  unit: delegated
  section: delegated
  basis: General principles of law
  stem: Which of these is a reason for delegating the power to make rules?
  answer: Technical detail needs experts and quick changes
  explanation: A legislature lacks the time and expertise for every detail, and rules can be changed faster than an Act.
  wrong:
    Rules can override the Constitution if needed: No rule may conflict with the Constitution.
    Rules cannot be questioned before a court: Courts review rules and may strike them down.
    The executive ranks above the legislature: The executive draws its rule-making power from the legislature.
ultra-vires:
  unit: delegated
  section: control
  basis: Settled case law
  stem: An Act empowers a board only to regulate the opening hours of markets. The board makes a rule under it imposing a tax on traders. On what ground is the rule invalid?
  answer: It is ultra vires
  explanation: A delegate must stay within the power that the parent Act gives. A rule that goes beyond it is ultra vires and void.
  wrong:
    It is intra vires: Intra vires means within the power given, which would make the rule valid.
    It is sub judice: Sub judice means that a matter is pending before a court.
    It is res judicata: Res judicata means that a dispute has already been finally decided.
laying-down-essential-policy:
  unit: delegated
  section: control
  basis: Settled case law
  stem: A legislature may delegate many tasks to the executive. Which can it NOT delegate?
  answer: Laying down the essential policy of the law
  explanation: The essential legislative function, which is to settle policy and enact it as a binding rule, must be performed by the legislature itself.
  wrong:
    Fixing the date on which the Act comes into force: Acts commonly leave this to a government notification.
    Prescribing the forms to be used under the Act: Forms are a matter of detail and are routinely delegated.
    Framing detailed rules of procedure under the Act: Procedure may be left to rules made within the Act's policy.
laying-rules:
  unit: delegated
  section: control
  basis: General principles of law
  stem: An Act requires rules made under it to be laid before both Houses. What kind of control is this?
  answer: Parliamentary control
  explanation: Laying lets the legislature examine the rules and, where the Act so provides, modify or annul them.
  wrong:
    Judicial control: That is exercised by courts when a rule is challenged.
    Executive control: That is supervision within the executive itself.
    Public control: That comes through publishing draft rules and inviting comments.

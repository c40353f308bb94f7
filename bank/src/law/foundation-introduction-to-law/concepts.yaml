legislation:
  unit: general
  section: general
  stem: Which source of law consists of rules formally enacted by a competent law-making body?
  answer: Legislation
  explanation: Legislation is law declared by a competent authority, such as an Act of Parliament or of a State Legislature.
  wrong:
    Precedent: Precedent is law drawn from earlier decisions of courts.
    Custom: Custom grows from long usage and is not enacted by anyone.
    Juristic writing: The writings of jurists may persuade a court, but they are not enacted rules.
precedent:
  unit: general
  section: general
  stem: A district court decides a point of law by following an earlier ruling of its High Court. On which source of law is it relying?
  answer: Precedent
  explanation: A precedent is an earlier judicial decision that serves as authority in later cases. A High Court's rulings bind the courts under it.
  wrong:
    Custom: Custom comes from the long practice of a community, not from a ruling.
    Statute: A statute is enacted by a legislature, not laid down by a court.
    Delegated legislation: That means rules made under a power given by an Act.
must-long-standing-certain:
  unit: general
  section: general
  stem: Which quality must a custom have before a court will recognise it as law?
  answer: It must be long-standing, certain and reasonable
  explanation: A valid custom is ancient, continuous, certain and reasonable, and is not opposed to statute or public policy.
  wrong:
    It must be followed in every part of the country: A custom may be local, or confined to a community or a family.
    It must be recorded in a registered document: Customs are usually unwritten and are proved by evidence of usage.
    It must be approved by a resolution of Parliament: A custom draws its force from usage and needs no such approval.
act-invalid-extent-conflict:
  unit: general
  section: general
  stem: An ordinary Act of Parliament conflicts with a provision of the Constitution of India. What is the result?
  answer: The Act is invalid to the extent of the conflict
  explanation: The Constitution is the supreme law. The courts may strike down an Act so far as it is inconsistent with it.
  wrong:
    The Act prevails because it is later in time: Being later in time settles a conflict only between laws of equal rank. The Constitution ranks higher.
    The Act prevails once the President assents: Assent does not cure a conflict with the Constitution.
    The Constitution is treated as amended: An amendment needs the procedure that the Constitution lays down.
follow-principles-settled-earlier:
  unit: general
  section: general
  stem: What does the doctrine of stare decisis require of courts?
  answer: To follow principles settled in earlier cases
  explanation: Stare decisis means "to stand by what is decided". Like cases are decided alike, which makes the law certain.
  wrong:
    To hear both sides before deciding a case: That is audi alteram partem, a rule of natural justice.
    To refuse to retry a dispute between the same parties: That is res judicata, which binds the parties to a decided case.
    To step aside where the judge has an interest: That is the rule against bias.
ratio-decidendi:
  unit: general
  section: general
  stem: Which part of a higher court's judgment is the binding rule for later cases, as distinct from remarks made in passing?
  answer: The ratio decidendi
  explanation: The ratio decidendi is the principle of law on which the decision rests. It is the part that operates as precedent.
  wrong:
    The obiter dicta: These are the remarks made in passing, which were not needed for the decision.
    The dissent: A dissent is the view of the minority and does not bind.
    The headnote: A headnote is the law reporter's summary, not part of the judgment.
persuasive-but-not-binding:
  unit: general
  section: general
  stem: A district court in Kerala is shown a ruling of the Bombay High Court on a point of contract law. Neither the Supreme Court nor the Kerala High Court has ruled on it. In the ordinary course, what weight does the ruling carry?
  answer: It is persuasive but not binding
  explanation: A High Court binds the courts within its own territory. Elsewhere its rulings are treated with respect but only persuade.
  wrong:
    It binds every court in India: That is true of law declared by the Supreme Court.
    It cannot be cited in the case: Rulings of other High Courts may be cited and are often followed.
    It binds all courts in Kerala: A High Court's rulings do not bind courts outside its own territory.
all-courts-within-india:
  unit: general
  section: general
  stem: Under Article 141 of the Constitution, on whom is the law declared by the Supreme Court binding?
  answer: All courts within India
  explanation: Article 141 makes the law declared by the Supreme Court binding on all courts within the territory of India.
  wrong:
    Only the High Courts of the States: It binds the subordinate courts as well.
    Only the parties to the case: The order settles the parties' dispute, but the law declared applies generally.
    Only the court appealed from: Its force is not limited to the court from which the appeal came.
civil-law-mainly-gives:
  unit: general
  section: general
  stem: Which statement correctly contrasts civil law with criminal law?
  answer: Civil law mainly gives remedies, while criminal law mainly punishes
  explanation: Civil law settles private rights through remedies such as damages. Criminal law punishes wrongs against society, usually on prosecution by the State.
  wrong:
    Civil law mainly punishes, while criminal law mainly gives remedies: This is reversed. Punishment is the aim of criminal law.
    Civil law is made by the courts, while criminal law is made by Parliament: Both are found in statutes and are interpreted by the courts.
    Civil law binds only citizens, while criminal law binds everyone: Citizenship is not the dividing line. Foreigners can sue and be sued.
rule-how-summons-served:
  unit: general
  section: general
  stem: Which of these is a rule of procedural law rather than substantive law?
  answer: A rule on how a summons is served
  explanation: Procedural law governs how rights are enforced in court. Substantive law creates and defines the rights and duties themselves.
  wrong:
    A rule on who is competent to contract: This decides who can acquire contractual rights, so it is substantive.
    A rule on what amounts to the offence of theft: Defining an offence is substantive law.
    A rule on when ownership of goods passes: This fixes the rights of buyer and seller, so it is substantive.
president-lok-sabha-rajya:
  unit: general
  section: general
  stem: Under the Constitution, what does the Parliament of India consist of?
  answer: The President, the Lok Sabha and the Rajya Sabha
  explanation: Under Article 79, Parliament consists of the President and the two Houses. That is why a Bill needs the President's assent.
  wrong:
    The Lok Sabha and the Rajya Sabha alone: The President is also part of Parliament, though not a member of either House.
    The Prime Minister, the Lok Sabha and the Rajya Sabha: The Prime Minister heads the Council of Ministers and is not a separate part of Parliament.
    The President, the Cabinet and the Lok Sabha: The Cabinet belongs to the executive, and the Rajya Sabha has been left out.
assent-president:
  unit: general
  section: general
  stem: An ordinary Bill has been passed by both Houses of Parliament. What more is needed for it to become an Act?
  answer: The assent of the President
  explanation: A Bill passed by both Houses becomes an Act when the President assents to it.
  wrong:
    The approval of the Supreme Court: Courts may review an Act later, but they do not approve Bills.
    The consent of half the States: Ratification by States is needed only for certain constitutional amendments.
    The signature of the Prime Minister: The Prime Minister's signature is not a step in enactment.
money-bill:
  unit: general
  section: general
  stem: Most Bills may be introduced in either House of Parliament. Which kind can be introduced only in the Lok Sabha?
  answer: A Money Bill
  explanation: Under Article 109, a Money Bill cannot be introduced in the Rajya Sabha, which may only recommend changes to it.
  wrong:
    A Constitution Amendment Bill: This may be introduced in either House.
    A private member's Bill: Members of either House may introduce such Bills.
    An ordinary government Bill: A minister may introduce this in either House.
speaker-lok-sabha:
  unit: general
  section: general
  stem: If a question arises whether a Bill in Parliament is a Money Bill, to whom does Article 110 give the decision?
  answer: The Speaker of the Lok Sabha
  explanation: Article 110 leaves this question to the Speaker, who certifies the Bill as a Money Bill.
  wrong:
    The Chairman of the Rajya Sabha: The Rajya Sabha receives the Bill already certified.
    The Union Finance Minister: The minister may introduce the Bill but does not decide its character.
    The President of India: The President recommends its introduction and gives assent, but does not decide this question.
joint-sitting-both-houses:
  unit: general
  section: general
  stem: The Lok Sabha passes an ordinary Bill and the Rajya Sabha rejects it. What does the Constitution provide to resolve the deadlock?
  answer: A joint sitting of both Houses
  explanation: Under Article 108, the President may summon a joint sitting, where a majority of members present and voting decides.
  wrong:
    A referendum of all the voters: The Constitution provides no referendum on Bills.
    A ruling by the Supreme Court: Courts do not settle disagreements between the Houses over a Bill.
    A casting vote by the President: The President does not vote in either House.
ordinance:
  unit: general
  section: general
  stem: Parliament is not in session, and circumstances call for a new central law at once. Which instrument may the President promulgate?
  answer: An ordinance
  explanation: Under Article 123, the President may promulgate an ordinance when the two Houses are not both in session. It has the force of an Act but is temporary.
  wrong:
    A bye-law: Bye-laws are made by bodies such as municipalities under an Act.
    A writ: Writs are issued by the Supreme Court and the High Courts.
    A decree: A decree is a civil court's formal decision in a suit.
six-weeks-after-parliament:
  unit: general
  section: general
  stem: Unless it is withdrawn, disapproved or replaced earlier, when does an ordinance of the President cease to operate?
  answer: Six weeks after Parliament reassembles
  explanation: An ordinance must be laid before both Houses, and lapses six weeks from their reassembly.
  wrong:
    Six months after Parliament reassembles: Six months is the longest gap allowed between sessions. The period after reassembly is six weeks.
    Six weeks after the day on which it is promulgated: The period runs from the reassembly of Parliament, not from promulgation.
    On the day that Parliament reassembles: It continues for a time so that Parliament can consider it.
concurrent-list:
  unit: general
  section: general
  stem: Which list in the Seventh Schedule contains subjects on which both Parliament and the State Legislatures may ordinarily make laws?
  answer: The Concurrent List
  explanation: Both may legislate on Concurrent List subjects, such as contracts and criminal law.
  wrong:
    The Union List: Only Parliament may legislate on these subjects.
    The State List: These subjects are ordinarily for the State Legislatures alone.
    The list of residuary subjects: There is no such list. Subjects not listed anywhere belong to Parliament.
when-was-reserved-assented:
  unit: general
  section: general
  stem: A central law ordinarily prevails over a conflicting State law on a Concurrent List subject. When does the State law prevail in that State over an earlier central law?
  answer: When it was reserved for, and assented to by, the President
  explanation: Under Article 254(2), such a State law prevails in that State, although Parliament may later override it.
  wrong:
    When it was passed unanimously by the State Assembly: The size of the majority does not cure the conflict.
    When it was presented to, and assented to by, the Governor: The Governor's assent is not enough. It must be the President's.
    When it lays down a heavier penalty than the central law: Being stricter does not give a State law priority.
rules-made-ministry-act:
  unit: general
  section: general
  stem: Which of these is subordinate legislation rather than primary legislation?
  answer: Rules made by a ministry under an Act
  explanation: Subordinate or delegated legislation is made by an authority under a power given by an Act. Primary legislation is made by the legislature itself.
  wrong:
    An Act passed by a State Legislature: A State Legislature draws its power from the Constitution, so its Acts are primary legislation.
    An Act that amends an earlier Act: An amending Act is itself primary legislation.
    A Finance Act passed by Parliament: It is enacted by Parliament itself, so it is primary legislation.
ultra-vires:
  unit: general
  section: general
  stem: An Act empowers a board only to regulate the opening hours of markets. The board makes a rule under it imposing a tax on traders. On what ground is the rule invalid?
  answer: It is ultra vires
  explanation: A delegate must stay within the power that the parent Act gives. A rule that goes beyond it is ultra vires and void.
  wrong:
    It is intra vires: Intra vires means within the power given, which would make the rule valid.
    It is sub judice: Sub judice means that a matter is pending before a court.
    It is res judicata: Res judicata means that a dispute has already been finally decided.
laying-down-essential-policy:
  unit: general
  section: general
  stem: A legislature may delegate many tasks to the executive. Which can it NOT delegate?
  answer: Laying down the essential policy of the law
  explanation: The essential legislative function, which is to settle policy and enact it as a binding rule, must be performed by the legislature itself.
  wrong:
    Fixing the date on which the Act comes into force: Acts commonly leave this to a government notification.
    Prescribing the forms to be used under the Act: Forms are a matter of detail and are routinely delegated.
    Framing detailed rules of procedure under the Act: Procedure may be left to rules made within the Act's policy.
bye-laws:
  unit: general
  section: general
  stem: A municipal corporation, acting under its governing Act, frames local rules for parking and street stalls. What are such rules usually called?
  answer: Bye-laws
  explanation: Bye-laws are subordinate legislation made by a local authority or similar body for its own area or affairs.
  wrong:
    Ordinances: Ordinances are promulgated by the President or a Governor.
    Statutes: Statutes are enacted by Parliament or a State Legislature.
    Bills: A Bill is a draft law placed before a legislature.
original-jurisdiction:
  unit: general
  section: general
  stem: Two States of India have a dispute over a legal right, which concerns neither river waters nor a treaty. Under which jurisdiction does the Supreme Court hear their suit?
  answer: Original jurisdiction
  explanation: Under Article 131, such disputes between States, or between the Union and States, begin in the Supreme Court itself.
  wrong:
    Appellate jurisdiction: That applies to cases already decided by a lower court.
    Advisory jurisdiction: That applies when the President refers a question for the Court's opinion.
    Review jurisdiction: That is the Court's power to reconsider its own judgment.
habeas-corpus:
  unit: general
  section: general
  stem: X is being held in custody without any legal authority. Which writ is meant to have him produced before the court and released?
  answer: Habeas corpus
  explanation: Habeas corpus requires the detaining person to produce the detainee and justify the detention. If it is unlawful, he is set free.
  wrong:
    Mandamus: Mandamus commands a public authority to perform a public duty.
    Quo warranto: Quo warranto questions a person's right to hold a public office.
    Writ of certiorari: Certiorari quashes an order of a lower court or tribunal.
extends-other-legal-rights:
  unit: general
  section: general
  stem: How does a High Court's writ power under Article 226 differ from the Supreme Court's under Article 32?
  answer: It extends to other legal rights besides fundamental rights
  explanation: Article 32 is for enforcing fundamental rights. Article 226 covers those rights and "any other purpose", so it is wider in subject.
  wrong:
    It is confined to the enforcement of fundamental rights: That limit applies to Article 32.
    It can be used only with the Supreme Court's leave: A High Court has this power in its own right.
    It is confined to cases that arise under State laws: A High Court may issue writs in matters under central laws too.
civil-judge-court-district:
  unit: general
  section: general
  stem: Which sequence shows the civil courts in India from the lowest to the highest?
  answer: Civil Judge's Court, District Court, High Court, Supreme Court
  explanation: The District Court is the principal civil court of a district, above the civil judges. It is under the High Court, and the Supreme Court is at the top.
  wrong:
    District Court, Civil Judge's Court, High Court, Supreme Court: Civil judges are subordinate to the District Court, not above it.
    Civil Judge's Court, High Court, District Court, Supreme Court: District Courts work under the High Court.
    Civil Judge's Court, District Court, Supreme Court, High Court: The Supreme Court is above every High Court.
mischief-rule:
  unit: general
  section: general
  stem: Under which rule of interpretation does a court ask what defect in the earlier law an Act was passed to cure?
  answer: The mischief rule
  explanation: Under the mischief rule, from Heydon's case, the court reads the Act so as to suppress the defect and advance the remedy.
  wrong:
    The literal rule: This gives words their plain, ordinary meaning.
    The golden rule: This departs from the plain meaning only to avoid an absurd result.
    The rule of ejusdem generis: This limits general words to the same class as the specific words before them.

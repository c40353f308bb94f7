adoption:
  unit: constitution
  section: preamble
  source: constitution Preamble
  stem: On which date did the Constituent Assembly adopt the Constitution?
  answer: 26 November 1949
  explanation: The Preamble records its adoption on 26 November 1949. Most of it came into force two months later.
  wrong:
    26 January 1950: That is when it came fully into force.
    15 August 1947: That is the date of independence.
    9 December 1946: That is when the Assembly first met.

preamble-words:
  unit: constitution
  section: preamble
  source: constitution Preamble
  stem: Which word does the Preamble NOT use to describe the Republic?
  answer: Federal
  explanation: The Preamble calls India a sovereign, socialist, secular, democratic republic. Article 1 calls it a Union of States.
  wrong:
    Secular: It was added in 1976.
    Socialist: It was added in 1976, along with "secular".
    Sovereign: It has been there from the start.

parts:
  unit: constitution
  section: structure
  basis: Arrangement of the Constitution of India
  stem: Which Parts of the Constitution hold the fundamental rights and the Directive Principles, in that order?
  answer: Part III and Part IV
  explanation: Part III, from Article 12 to 35, gives the fundamental rights. Part IV, from Article 36 to 51, gives the Directive Principles.
  wrong:
    Part II and Part III: Part II deals with citizenship.
    Part IV and Part IVA: Part IVA holds the fundamental duties.
    Part III and Part V: Part V deals with the government of the Union.

fundamental-duties:
  unit: constitution
  section: structure
  source: constitution 51A
  stem: Where does the Constitution call on every citizen to protect the natural environment?
  answer: In the fundamental duties
  explanation: Article 51A lists the duties of every citizen, among them protecting forests, lakes, rivers and wildlife.
  wrong:
    In the fundamental rights: Rights are claims against the State, not obligations of the citizen.
    In the Directive Principles: Those are addressed to the State, not to citizens.
    In the words of the Preamble: The Preamble does not mention the environment.

basic-structure:
  unit: constitution
  section: structure
  basis: Settled case law
  stem: Which case held that Parliament cannot amend the Constitution's basic structure?
  answer: Kesavananda Bharati
  explanation: In 1973 the Supreme Court held that the power of amendment reaches every provision, but cannot destroy the basic structure.
  wrong:
    Shankari Prasad: That early case upheld an unlimited power to amend.
    Gopalan: That case concerned preventive detention and personal liberty.
    Champakam Dorairajan: That case concerned reservations in colleges.

meaning-of-state:
  unit: rights
  section: reach-of-rights
  source: constitution 12
  stem: For fundamental rights, which body is part of "the State"?
  answer: All of these
  explanation: Article 12 covers the Union and State governments, Parliament and the State Legislatures, and all local or other authorities.
  wrong:
    Parliament: It is included, but so are State Governments and local authorities.
    A State Government: It is included, but so are Parliament and local authorities.
    A municipal corporation: A local authority is included, but so are Parliament and State Governments.

equality:
  unit: rights
  section: equality-freedom
  source: constitution 14
  stem: Which Article guarantees equality before the law?
  answer: Article 14
  explanation: The State may not deny any person equality before the law, or the equal protection of the laws.
  wrong:
    Article 16: That gives equal opportunity in public employment.
    Article 17: That abolishes untouchability.
    Article 21: That protects life and personal liberty.

citizens-only:
  unit: rights
  section: equality-freedom
  source: constitution 14, 19, 21 and 25
  stem: Which fundamental right can a foreign national NOT claim?
  answer: Freedom to carry on any trade
  explanation: The freedoms of Article 19, including that of profession, trade or business, belong only to citizens.
  wrong:
    Equal protection of the laws: Article 14 protects any person.
    Life and personal liberty: Article 21 protects any person.
    Freedom of conscience: Article 25 extends to all persons.

double-jeopardy:
  unit: rights
  section: life-liberty
  source: constitution 20
  stem: X has been prosecuted and punished for an offence, and is now prosecuted for it again. Which protection applies?
  answer: That against double jeopardy
  explanation: Under Article 20, nobody may be prosecuted and punished for the same offence more than once.
  wrong:
    That against self-incrimination: That stops an accused being forced to testify against himself.
    That against retrospective penalties: That concerns acts that were not offences when they were done.
    That against forced labour: That is a right against exploitation, under Article 23.

right-to-education:
  unit: rights
  section: life-liberty
  source: constitution 21A
  stem: For which ages is free and compulsory education a fundamental right?
  answer: 6 to 14 years
  explanation: Article 21A requires the State to provide free and compulsory education to all children from six to fourteen.
  wrong:
    3 to 14 years: Care and education below six is only a Directive Principle.
    6 to 18 years: The right does not run up to the age of majority.
    5 to 16 years: The right begins later and ends earlier.

right-to-property:
  unit: rights
  section: reach-of-rights
  source: constitution 300A
  stem: Which right is protected by the Constitution, but is no longer a fundamental right?
  answer: Right to property
  explanation: Since the amendment of 1978, property is protected only by Article 300A, which is outside the Part on fundamental rights.
  wrong:
    Right to equality: It remains fundamental, under Articles 14 to 18.
    Right against exploitation: It remains fundamental, under Articles 23 and 24.
    Right to freedom of religion: It remains fundamental, under Articles 25 to 28.

emergency:
  unit: rights
  section: life-liberty
  source: constitution 359
  stem: The enforcement of which Articles cannot be suspended, even in an Emergency?
  answer: Articles 20 and 21
  explanation: The President may suspend the enforcement of other rights, but not the safeguards for those accused of offences, or the protection of life and liberty.
  wrong:
    Articles 14 and 19: The enforcement of both can be suspended.
    Articles 19 and 21: The freedoms of Article 19 are not saved.
    Articles 25 and 26: Freedom of religion is not within the exception.

constitutional-remedies:
  unit: rights
  section: reach-of-rights
  source: constitution 32
  stem: Which Article makes it a fundamental right to move the Supreme Court for enforcing such rights?
  answer: Article 32
  explanation: Article 32 guarantees the right to constitutional remedies, and lets the Supreme Court issue writs.
  wrong:
    Article 13: That makes laws void if they infringe fundamental rights.
    Article 143: That lets the President seek the Court's opinion.
    Article 226: That gives the High Courts their writ power, and is not itself a fundamental right.

custom-and-statute:
  unit: sources
  section: sources
  basis: Settled case law
  stem: An ancient and reasonable trade custom conflicts with a valid Act that does not save it. Which prevails?
  answer: The Act, as legislation overrides custom
  explanation: A custom has the force of law only if it is not opposed to a statute.
  wrong:
    The custom, as it is the older source of law: Age cannot save a custom from a statute.
    The custom, within that trade: Even a trade's own usage yields, unless the Act saves it.
    Whichever the judge finds fairer: A judge has no such choice.

obiter-dicta:
  unit: sources
  section: sources
  basis: Settled case law
  stem: A judge remarks on what the result would have been on different facts. What is the remark?
  answer: An obiter dictum
  explanation: A remark that is not needed for the decision is made "by the way", and is ordinarily only persuasive.
  wrong:
    The ratio decidendi: That is the principle on which the actual facts were decided.
    A decree: That is the formal statement of the parties' rights in the suit.
    Res judicata: That bars a second suit on a matter already decided.

primary-legislation:
  unit: sources
  section: subordinate
  basis: General principles of law
  stem: Which of these is primary legislation?
  answer: A State's Shops and Establishments Act
  explanation: Primary legislation is enacted by Parliament or a State Legislature. Rules, regulations and bye-laws are made under its authority.
  wrong:
    The Central Government's company rules: Rules are made by the executive under an Act.
    A market regulator's listing regulations: A regulator uses power delegated by an Act.
    A municipality's building bye-laws: Bye-laws are made under the municipality's governing Act.

conditional-legislation:
  unit: sources
  section: subordinate
  basis: Settled case law
  stem: An Act is complete, but leaves the Government to notify the day on which it starts. What is this called?
  answer: Conditional legislation
  explanation: The legislature has made the whole law, and the executive decides only when or where it is to apply.
  wrong:
    Colourable legislation: That is a law that covertly exceeds the legislature's powers.
    Sub-delegation: That is a delegate's passing of its power to someone else.
    Excessive delegation: That is handing over the essential policy, which has not happened here.

law-in-article-13:
  unit: sources
  section: subordinate
  source: constitution 13
  stem: Which of these escapes being struck down under Article 13 if it abridges a fundamental right?
  answer: None of these
  explanation: For this purpose, "law" includes an ordinance, order, bye-law, rule, regulation, notification, custom or usage that has the force of law.
  wrong:
    An ordinance: Ordinances are named in the definition of law.
    A statutory notification: Subordinate legislation is tested just as an Act is.
    A custom with the force of law: Customs and usages are named in the definition too.

money-bill-recommendations:
  unit: process
  section: bills
  source: constitution 109
  stem: The Lok Sabha rejects all the Rajya Sabha's recommendations on a Money Bill. What follows?
  answer: It is deemed passed in the Lok Sabha's form
  explanation: The Rajya Sabha has fourteen days to recommend changes, and the Lok Sabha is free to reject them.
  wrong:
    It goes to a joint sitting of both Houses: There is no joint sitting on a Money Bill.
    It returns to the Rajya Sabha for a vote: The Rajya Sabha has no further say.
    It lapses, and must be introduced again: The disagreement does not defeat it.

joint-sitting-chair:
  unit: process
  section: bills
  source: constitution 108 and 118(4)
  stem: Who summons a joint sitting of Parliament, and who presides?
  answer: The President summons, and the Speaker presides
  explanation: The President calls a joint sitting to break a deadlock on an ordinary Bill, and the Speaker of the Lok Sabha takes the chair.
  wrong:
    The President summons, and also presides: The President does not chair any sitting.
    The Speaker summons, and also presides: The Speaker cannot summon it.
    The President summons, and the Vice-President presides: The Vice-President chairs only the Rajya Sabha.

lapse-of-bills:
  unit: process
  section: bills
  source: constitution 107
  stem: Which Bill survives the dissolution of the Lok Sabha?
  answer: One begun in the Rajya Sabha and still pending there
  explanation: A Bill pending in the Rajya Sabha that the Lok Sabha has not passed does not lapse.
  wrong:
    One begun in the Lok Sabha and still pending there: Every Bill pending in the dissolved House lapses.
    One passed by the Lok Sabha and pending in the Rajya Sabha: It lapses along with the House that passed it.
    One passed by the Rajya Sabha and pending in the Lok Sabha: It lapses, as it was pending in the dissolved House.

amendment-majority:
  unit: process
  section: amendment-ordinance
  source: constitution 368(2)
  stem: Besides a majority of its total membership, what must each House give a Bill to amend the Constitution?
  answer: Two-thirds of those present and voting
  explanation: Article 368 requires both majorities, in each House separately.
  wrong:
    Three-fourths of those present and voting: Three-fourths is the majority for a company's special resolution.
    Two-thirds of its total membership: The two-thirds is counted only among those present and voting.
    The votes of all who are present: Unanimity is not required.

state-ordinance:
  unit: process
  section: amendment-ordinance
  source: constitution 213
  stem: A State Legislature is not in session, and a State law is needed at once. Who may promulgate it?
  answer: The Governor
  explanation: Article 213 lets the Governor promulgate an ordinance, which has the force of a State Act for a limited time.
  wrong:
    The Chief Minister: The ministers advise, but the ordinance is the Governor's.
    The Speaker: The Speaker presides over the Assembly, and cannot legislate.
    The High Court: Courts interpret laws, and do not issue ordinances.

quo-warranto:
  unit: adr
  section: writs
  basis: Settled case law
  stem: X holds a public office for which he lacks the statutory qualifications. Which writ challenges his title to it?
  answer: Quo warranto
  explanation: The writ asks "by what authority" a person holds a public office, and ousts a usurper.
  wrong:
    Mandamus: That commands the performance of a public duty.
    Certiorari: That quashes the decision of a lower court or tribunal.
    Prohibition: That stops proceedings that exceed a court's jurisdiction.

certiorari:
  unit: adr
  section: writs
  basis: Settled case law
  stem: A tribunal has already passed a final order without jurisdiction. Which writ will quash it?
  answer: Certiorari
  explanation: Certiorari brings up and quashes a decision already made without jurisdiction or in breach of natural justice.
  wrong:
    Prohibition: That lies while the proceedings are still pending.
    Habeas corpus: That frees a person from unlawful detention.
    Quo warranto: That questions a person's right to a public office.

binding-decision:
  unit: adr
  section: adr
  source: arbitration 35
  stem: In which method does a neutral person impose a binding decision on the parties?
  answer: Arbitration
  explanation: An arbitral award is final and binding, and is enforced like a court's decree.
  wrong:
    Mediation: A mediator only helps the parties towards their own settlement.
    Conciliation: A conciliator may propose terms, but cannot impose them.
    Negotiation: There is no neutral person in a negotiation.

number-of-arbitrators:
  unit: adr
  section: adr
  source: arbitration 10
  stem: An arbitration clause does not say how many arbitrators there will be, and the parties cannot agree. How many are appointed?
  answer: One
  explanation: The parties may choose any number that is not even. If they do not choose, there is a sole arbitrator.
  wrong:
    Two: The Act does not provide for an even number.
    Three: Three is common, but only by agreement.
    Five: So large a tribunal would need the parties' agreement.

lok-adalat-award:
  unit: adr
  section: adr
  source: legal-services 21
  stem: A pending money suit is settled in a Lok Adalat. What is the award's effect?
  answer: It is deemed a decree, and the court fee is refunded
  explanation: The award is treated as a civil court's decree, is final, and earns a refund of the court fee paid.
  wrong:
    It is deemed a decree, but either party may appeal from it: No appeal lies against the award.
    It binds once the High Court has confirmed it: It needs no confirmation.
    It is a recommendation to the trial court: It binds the parties by itself.

res-judicata:
  unit: maxims
  section: terms
  basis: General principles of law
  stem: X finally loses a suit against Y on the merits, and then sues Y again on the same matter. Which principle bars him?
  answer: Res judicata
  explanation: A matter finally decided between the parties by a competent court cannot be tried again.
  wrong:
    Res sub judice: That applies while the earlier suit is still pending.
    Res ipsa loquitur: That infers negligence because "the thing speaks for itself".
    Stare decisis: That makes courts follow precedents in other parties' cases.

rule-against-bias:
  unit: maxims
  section: maxims
  basis: General principles of law
  stem: An officer decides a dispute in which he has a financial stake. Which maxim does he offend?
  answer: Nemo judex in causa sua
  explanation: Nobody should be a judge in his own cause. This is the rule of natural justice against bias.
  wrong:
    Audi alteram partem: That requires that the other side be heard.
    Ubi jus ibi remedium: That says that every right has a remedy.
    Volenti non fit injuria: That denies a remedy to one who consented to the harm.

ignorance-of-law:
  unit: maxims
  section: maxims
  basis: General principles of law
  stem: What does "ignorantia juris non excusat" mean?
  answer: Not knowing the law is no defence
  explanation: Everyone is presumed to know the law, and cannot escape it by pleading ignorance.
  wrong:
    A mistake of fact is no defence: '"Juris" refers to the law. A mistake of fact can sometimes excuse.'
    The law ignores trifles: That is "de minimis non curat lex".
    The law does not compel the impossible: That is "lex non cogit ad impossibilia".

mens-rea:
  unit: maxims
  section: terms
  basis: General principles of law
  stem: Which term means the guilty mind that most crimes require?
  answer: Mens rea
  explanation: A crime ordinarily needs both a guilty mind and a guilty act.
  wrong:
    Actus reus: That is the guilty act itself.
    Bona fide: That means in good faith.
    Prima facie: That means at first sight.

locus-standi:
  unit: maxims
  section: terms
  basis: General principles of law
  stem: Which term means a person's right to bring a case before a court?
  answer: Locus standi
  explanation: A person has standing if he has a sufficient interest in the matter.
  wrong:
    Amicus curiae: That is a friend of the court, who assists without being a party.
    Suo motu: That describes a court's acting on its own motion.
    Ex parte: That describes a hearing in one side's absence.

mutatis-mutandis:
  unit: maxims
  section: terms
  basis: General principles of law
  stem: A rule is said to apply "mutatis mutandis". How does it apply?
  answer: With the necessary changes
  explanation: The rule is carried over to a new setting, with the changes of detail that the setting requires.
  wrong:
    From the very beginning: That is "ab initio".
    By that very fact: That is "ipso facto".
    On an equal footing: That is "pari passu".

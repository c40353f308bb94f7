origin-of-word:
  unit: nature
  section: meaning
  stem: From which word does "ethics" come?
  answer: The Greek "ethos", meaning character
  explanation: '"Ethos" means character or custom, and ethics is the study of right and wrong in conduct.'
  wrong:
    The Latin "mores", meaning customs: That is the root of "morals".
    The Greek "pathos", meaning feeling: That is the root of "empathy".
    The Latin "lex", meaning a law: That is the root of "legal".

normative-science:
  unit: nature
  section: meaning
  stem: Why is ethics called a normative science?
  answer: It judges what conduct ought to be
  explanation: A normative study sets standards, while a positive science describes and explains facts.
  wrong:
    It records how people actually behave: That is the work of a positive science.
    It proves its rules by experiment: Moral standards are not found in a laboratory.
    It is enforced by the State: That is true of law, not of ethics.

voluntary-conduct:
  unit: nature
  section: meaning
  stem: With which actions is ethics concerned?
  answer: Voluntary human actions
  explanation: Only conduct that a person freely chooses can deserve moral praise or blame.
  wrong:
    Reflex human actions: A reflex involves no choice.
    Harmful events of nature: A flood may do harm, but cannot do wrong.
    All of these: Without choice, there is nothing to judge morally.

values:
  unit: nature
  section: meaning
  stem: What are a person's lasting beliefs about what is good and important called?
  answer: Values
  explanation: Values, such as honesty and fairness, are the deep beliefs that guide attitudes and choices.
  wrong:
    Attitudes: An attitude is a leaning for or against a particular thing, and changes more easily.
    Emotions: Emotions are passing states of feeling.
    Skills: Skills are learned abilities, not beliefs.

meta-ethics:
  unit: nature
  section: branches
  stem: Which branch of ethics asks what words such as "good" and "right" mean?
  answer: Meta-ethics
  explanation: Meta-ethics examines the meaning and basis of moral judgments themselves.
  wrong:
    Normative ethics: That lays down standards of right conduct.
    Applied ethics: That applies standards to a field such as business.
    Descriptive ethics: That reports what people in fact believe.

applied-ethics:
  unit: nature
  section: branches
  stem: Business ethics and medical ethics are examples of which branch?
  answer: Applied ethics
  explanation: Applied ethics brings moral principles to bear on the problems of a particular field.
  wrong:
    Meta-ethics: That studies the meaning of moral terms.
    Descriptive ethics: That surveys moral beliefs without judging them.
    None of these: Both are standard examples of applied ethics.

utilitarianism:
  unit: nature
  section: theories
  stem: A manager chooses the plan that gives the greatest good to the greatest number. Which theory is she following?
  answer: Utilitarianism
  explanation: Utilitarianism, taught by Bentham and Mill, judges an act by its consequences for everyone affected.
  wrong:
    Deontology: That judges an act by duty, whatever its results.
    Virtue ethics: That asks what a person of good character would do.
    Egoism: That looks only to the decision maker's own good.

deontology:
  unit: nature
  section: theories
  stem: Which thinker held that a duty must be done for its own sake, whatever the consequences?
  answer: Immanuel Kant
  explanation: Kant's ethics of duty, or deontology, tells us to act only on rules that we could wish everyone to follow.
  wrong:
    Jeremy Bentham: He judged acts by the happiness that they produce.
    Aristotle: He built ethics on virtues of character.
    John Stuart Mill: He was a utilitarian, and looked to consequences.

nolan-committee:
  unit: public-life
  section: nolan
  stem: Which committee set out the Seven Principles of Public Life?
  answer: The Nolan Committee
  explanation: Britain's Committee on Standards in Public Life, chaired by Lord Nolan, stated them in 1995.
  wrong:
    The Cadbury Committee: It reported on corporate governance in 1992.
    The Santhanam Committee: It reported on preventing corruption in India.
    The Greenbury Committee: It reported on directors' pay.

seven-principles:
  unit: public-life
  section: nolan
  stem: Which is NOT one of the Seven Principles of Public Life?
  answer: Confidentiality
  explanation: The seven are selflessness, integrity, objectivity, accountability, openness, honesty and leadership. Confidentiality belongs to the accountants' code.
  wrong:
    Selflessness: It heads the list.
    Leadership: It closes the list.
    Accountability: It is among the seven.

selflessness:
  unit: public-life
  section: nolan
  stem: Which principle of public life requires decisions to be taken solely in the public interest?
  answer: Selflessness
  explanation: Holders of public office should serve the public, and not seek gain for themselves, their families or their friends.
  wrong:
    Openness: That concerns giving information and reasons.
    Honesty: That concerns being truthful.
    Leadership: That concerns setting an example.

integrity-in-office:
  unit: public-life
  section: nolan
  stem: An official refuses a contractor's loan, so as to be under no obligation to him. Which principle of public life is this?
  answer: Integrity
  explanation: Integrity means not placing oneself under an obligation to people who might try to influence one's work.
  wrong:
    Openness: That concerns taking decisions transparently.
    Accountability: That concerns submitting to public scrutiny.
    Leadership: That concerns promoting the principles by example.

objectivity-in-office:
  unit: public-life
  section: nolan
  stem: Which principle of public life requires posts and contracts to be awarded on merit?
  answer: Objectivity
  explanation: Decisions should be impartial and fair, made on merit and on the best evidence.
  wrong:
    Openness: That is about disclosing decisions, not about their basis.
    Honesty: That is about truthfulness.
    Leadership: That is about setting an example.

accountability-in-office:
  unit: public-life
  section: nolan
  stem: Which principle of public life requires office holders to submit to scrutiny of their actions?
  answer: Accountability
  explanation: They are answerable to the public for their decisions, and must accept the scrutiny that this needs.
  wrong:
    Selflessness: That is about whose interest is served.
    Objectivity: That is about deciding on merit.
    Integrity: That is about staying free of outside obligations.

enforcement:
  unit: law
  section: ethics-and-law
  stem: What chiefly separates a legal rule from an ethical one?
  answer: It is enforced by the State
  explanation: Law is backed by courts and penalties. Ethics relies on conscience and on the opinion of others.
  wrong:
    It concerns human conduct: Both of them concern conduct.
    It aims at the good of society: Both of them have that aim.
    It changes as time passes: Ethical standards change too.

law-as-minimum:
  unit: law
  section: ethics-and-law
  stem: Which statement best describes how law relates to ethics?
  answer: Law sets a minimum, and ethics may ask for more
  explanation: The two overlap, but law enforces only the standards that society finds essential.
  wrong:
    Ethics sets a minimum, and the law may ask for more: That is the wrong way round.
    Whatever is lawful is also ethical: Many lawful acts are unfair or unkind.
    The two have no ground in common: Fraud and theft offend both.

legal-but-unethical:
  unit: law
  section: ethics-and-law
  stem: Which conduct is unethical, yet ordinarily breaks no law?
  answer: Taking credit for a peer's idea
  explanation: It is dishonest and unfair, but no statute punishes it. Ethics reaches conduct that the law leaves alone.
  wrong:
    Paying a bribe to a tax officer: Bribery is both unethical and illegal.
    Leaving the year's cash sales out of a tax return: That is tax evasion, which is illegal.
    Trading shares on inside information: Insider trading is prohibited by law.

letter-and-spirit:
  unit: law
  section: compliance
  stem: A firm uses a loophole to escape a safety rule that was plainly meant to cover it. What has it observed?
  answer: The letter of the law, but not its spirit
  explanation: It has kept to the words while defeating their purpose. Ethical conduct respects both.
  wrong:
    The spirit of the law, but not its letter: It is the purpose that the firm has defeated.
    Both the letter and the spirit of the law: The rule's aim of safety has been ignored.
    Neither the letter nor the spirit of the law: A true loophole leaves the words unbroken.

integrity-approach:
  unit: law
  section: compliance
  stem: What marks an integrity-based ethics programme, as against a compliance-based one?
  answer: It guides choices by shared values
  explanation: A compliance programme aims to prevent breaches of law by rules and penalties. An integrity programme seeks self-government by values.
  wrong:
    It relies on detecting and punishing breaches: That is the method of compliance.
    It aims just to avoid breaking the law: That is the goal of compliance.
    It lets good motives excuse illegality: It adds to the law, and does not replace it.

business-ethics-meaning:
  unit: business
  section: relevance
  stem: What is business ethics?
  answer: Applying moral principles to commerce
  explanation: It judges the decisions of firms and their people by ordinary standards such as honesty, fairness and responsibility.
  wrong:
    Obeying the statutes that regulate trade and commerce: That is legal compliance, which is only a part of it.
    Giving a share of the profits to charity: That is philanthropy, which cannot make up for unfair dealing.
    Following whatever is usual in the trade: A common practice may still be wrong.

benefits:
  unit: business
  section: relevance
  stem: What does a firm tend to gain from ethical conduct in the long run?
  answer: All of these
  explanation: Trust keeps customers, attracts and holds good employees, and reassures investors.
  wrong:
    Loyal customers: It gains those, but also committed staff and investors' confidence.
    Committed employees: It gains those, but also loyal customers and investors' confidence.
    Investors' confidence: It gains that, but also loyal customers and committed staff.

stakeholder-view:
  unit: business
  section: responsibility
  stem: Which view holds that managers owe duties to everyone whom the business affects?
  answer: Stakeholder theory
  explanation: Stakeholders include employees, customers, suppliers, lenders and the community, as well as the owners.
  wrong:
    Shareholder theory: That makes the owners' returns the manager's sole concern.
    Agency theory: That studies the conflict between owners and their managers.
    Ethical egoism: That tells each person to pursue his own interest.

trusteeship:
  unit: business
  section: responsibility
  stem: Who taught that the rich should hold their wealth as trustees for society?
  answer: Mahatma Gandhi
  explanation: Under his doctrine of trusteeship, owners keep what they reasonably need and manage the rest for the community.
  wrong:
    Adam Smith: He stressed self-interest, working through the market.
    Karl Marx: He sought to abolish private ownership of capital.
    Milton Friedman: He held that a firm's social duty is to make profits within the rules.

triple-bottom-line:
  unit: business
  section: responsibility
  stem: What does the "triple bottom line" measure?
  answer: People, planet and profit
  explanation: It judges a firm by its social, environmental and economic results together.
  wrong:
    Price, product and promotion: Those belong to the marketing mix.
    Gross, operating and net profit: All three of those are financial measures.
    Cost, quality and time: Those are measures of operations or projects.

transparency:
  unit: business
  section: norms
  stem: A company promptly tells investors of a setback, fully and clearly. Which norm of business ethics does this show?
  answer: Transparency
  explanation: Transparency is the timely and accurate disclosure of what others need in order to decide.
  wrong:
    Confidentiality: That protects information which should not be shared.
    Loyalty: That is faithfulness to those whom one serves.
    Impartiality: That is treating like cases alike.

code-of-ethics:
  unit: business
  section: codes
  stem: Which document sets out the values and standards of behaviour expected of a firm's people?
  answer: Its code of ethics
  explanation: An internal code states the firm's values and guides staff on gifts, conflicts of interest, confidentiality and similar matters.
  wrong:
    Its memorandum: That states the company's name, objects and capital.
    Its prospectus: That invites the public to buy securities.
    Its annual return: That reports particulars to the Registrar.

tone-at-the-top:
  unit: business
  section: codes
  stem: What does most to make an internal code of ethics effective?
  answer: Senior managers' own example
  explanation: Staff copy what leaders do and reward. A code that the top ignores is soon ignored by all.
  wrong:
    Its length and legal detail: A long code is no use if nobody follows it.
    Keeping its contents secret: People cannot follow what they have not been told.
    Excusing the best performers: Uneven enforcement destroys its authority.

ethical-dilemma:
  unit: business
  section: codes
  stem: What is an ethical dilemma?
  answer: A choice between moral duties
  explanation: In a dilemma, each course honours one duty at the cost of another, as when loyalty pulls against truthfulness.
  wrong:
    A choice between two equally profitable plans: That raises no moral conflict.
    A deliberate breach of a known rule: That is plain misconduct.
    A doubt about what a statute means: That is a question of legal interpretation.

fundamental-principles:
  unit: accountants
  section: fundamental-principles
  basis: International Code of Ethics for Professional Accountants
  stem: Which is NOT a fundamental principle in the international code of ethics for accountants?
  answer: Advocacy
  explanation: The five are integrity, objectivity, professional competence and due care, confidentiality, and professional behaviour. Advocacy is a threat to them.
  wrong:
    Integrity: It requires being straightforward and honest.
    Objectivity: It requires judgment free of bias.
    Professional behaviour: It requires obeying the law and avoiding discredit to the profession.

misleading-report:
  unit: accountants
  section: fundamental-principles
  basis: International Code of Ethics for Professional Accountants
  stem: An accountant signs a stock statement that she knows to be false. Which principle does she most directly break?
  answer: Integrity
  explanation: Integrity forbids knowingly being associated with false or misleading information.
  wrong:
    Confidentiality: She has disclosed no secret.
    Competence: She knew the truth, so it is not skill that she lacked.
    Openness: That is a principle of public life, and her fault is dishonesty.

competence:
  unit: accountants
  section: fundamental-principles
  basis: International Code of Ethics for Professional Accountants
  stem: An honest cost accountant advises from rules that were replaced two years ago. Which principle has he failed?
  answer: Competence and due care
  explanation: An accountant must keep his knowledge and skill up to date, and act diligently.
  wrong:
    Integrity: He was not dishonest.
    Objectivity: No bias or pressure affected his judgment.
    Confidentiality of information: He has revealed nothing.

disclosure-allowed:
  unit: accountants
  section: fundamental-principles
  basis: International Code of Ethics for Professional Accountants
  stem: When may an accountant reveal a client's confidential information without consent?
  answer: When the law requires it
  explanation: Disclosure is proper where the law demands it, as in evidence to a court. The duty otherwise continues even after the work ends.
  wrong:
    When the engagement has ended: The duty outlasts the relationship.
    When speaking to his family: The duty applies in private life too.
    None of these: A legal requirement overrides the duty.

self-interest-threat:
  unit: accountants
  section: threats
  basis: International Code of Ethics for Professional Accountants
  stem: A management accountant's bonus depends on the profit that she reports. Which threat arises?
  answer: Self-interest
  explanation: A financial or other personal interest may improperly influence her judgment.
  wrong:
    Familiarity: That comes from a long or close relationship.
    Advocacy: That comes from promoting another's position.
    Intimidation: That comes from pressure or threats.

self-review-threat:
  unit: accountants
  section: threats
  basis: International Code of Ethics for Professional Accountants
  stem: A cost accountant is asked to audit a costing system that he designed. Which threat arises?
  answer: Self-review
  explanation: He is unlikely to evaluate the results of his own earlier work critically.
  wrong:
    Intimidation: Nobody is putting pressure on him.
    Advocacy: He is not promoting the client's case to others.
    Familiarity: That arises from closeness to people, not to one's own work.

intimidation-threat:
  unit: accountants
  section: threats
  basis: International Code of Ethics for Professional Accountants
  stem: A domineering director bullies an accountant to make him change a valuation. Which threat is this?
  answer: Intimidation
  explanation: Actual or perceived pressure may deter an accountant from acting objectively.
  wrong:
    Self-review: He is not being asked to assess his own past work.
    Familiarity: That works through sympathy, not fear.
    Advocacy: That arises when he champions a position himself.

resolving-conflict:
  unit: accountants
  section: threats
  basis: International Code of Ethics for Professional Accountants
  stem: An accountant's immediate superior insists on hiding a loss, despite her objection. What should she ordinarily do next?
  answer: Go to a more senior manager
  explanation: She should follow the firm's own procedures, going above a superior who is involved, and keep a record. Resigning is a last resort.
  wrong:
    Obey, as the responsibility is her superior's: An order does not excuse a misleading report.
    Give the story to a newspaper: That breaks confidentiality before proper channels have been tried.
    Resign at once, giving no reason: That is premature, and leaves the wrong uncorrected.

conflict-of-interest:
  unit: dealings
  section: conflicts
  stem: A purchase manager must choose among suppliers, one of which his wife owns. What should he do?
  answer: Disclose the link and step aside
  explanation: He has a conflict of interest. Declaring it and leaving the decision to others protects both the firm and himself.
  wrong:
    Choose hers if it is the cheapest: Even a fair result is tainted by a hidden interest.
    Quietly reject her firm's bid: That is unfair to the bidder, and may cost his employer.
    Decide first and disclose later: Disclosure must come before the decision.

gift-or-bribe:
  unit: dealings
  section: conflicts
  stem: What chiefly turns a business gift into a bribe?
  answer: An aim of improper influence
  explanation: A bribe is anything of value given to make someone misuse his position, whatever its form.
  wrong:
    Its being in cash and not in kind: Goods, trips and favours can be bribes too.
    Its being given during a festival: A modest, open gift at a festival may be innocent.
    Its coming from a business in another country: The giver's nationality is irrelevant.

whistle-blowing:
  unit: dealings
  section: conflicts
  stem: An employee reports her company's secret dumping of toxic waste to the regulator. What is this called?
  answer: Whistle-blowing
  explanation: A whistle-blower exposes wrongdoing in an organisation to someone who can act on it.
  wrong:
    Insider trading: That is dealing in securities on unpublished information.
    Lobbying: That is trying to influence public policy.
    Espionage: That is stealing secrets for a rival.

insider-trading:
  unit: dealings
  section: malpractices
  stem: A finance officer buys his listed company's shares just before it announces a merger that he knows of. What is this?
  answer: Insider trading
  explanation: He uses unpublished price-sensitive information, which is unfair to other investors and is illegal.
  wrong:
    Window dressing: That makes accounts look better than they are.
    Arbitrage: That exploits a public difference in prices between markets.
    Hedging: That reduces an existing risk.

window-dressing:
  unit: dealings
  section: malpractices
  stem: A firm books April's sales in March to impress its bank. What is the practice called?
  answer: Window dressing
  explanation: The accounts are manipulated to show a better position than really exists.
  wrong:
    Tax planning: That arranges real transactions lawfully, and would not hasten income.
    Prudence: Prudence forbids anticipating income.
    Embezzlement: That is stealing money entrusted to one.

greenwashing:
  unit: dealings
  section: malpractices
  stem: A polluting product is advertised as "eco-friendly", with no basis. What is this called?
  answer: Greenwashing
  explanation: Greenwashing misleads customers about the environmental merits of a product or firm.
  wrong:
    Surrogate advertising: That promotes a banned product under the guise of another.
    Social marketing: That promotes behaviour which benefits society.
    Dumping: That is exporting at less than the home price.

bid-rigging:
  unit: dealings
  section: malpractices
  stem: Three rival contractors secretly agree to take turns at quoting the lowest price. What is this?
  answer: Bid rigging
  explanation: Collusion among bidders removes competition and cheats the buyer.
  wrong:
    Predatory pricing: That is selling below cost to drive rivals out.
    A joint venture: That is an open arrangement to work together.
    Benchmarking: That is comparing one's performance with the best.

meaning-of-ei:
  unit: emotional-intelligence
  section: emotional-intelligence
  stem: What is emotional intelligence?
  answer: The ability to read and manage feelings
  explanation: It is the ability to recognise, understand and manage one's own emotions, and to recognise and influence those of others.
  wrong:
    The ability to suppress and hide every feeling: Emotions are to be managed and used, not denied.
    The ability to reason quickly with abstract ideas: That is what the intelligence quotient measures.
    The habit of acting at once on one's feelings: Acting on impulse shows a lack of it.

goleman:
  unit: emotional-intelligence
  section: emotional-intelligence
  stem: Whose book of 1995 made emotional intelligence widely known?
  answer: Daniel Goleman's
  explanation: Salovey and Mayer set out the theory in 1990, and Goleman's book carried it to a wide public.
  wrong:
    Abraham Maslow's: He is known for the hierarchy of needs.
    Peter Drucker's: He is known for management by objectives.
    Alfred Binet's: He devised an early test of intelligence.

five-components:
  unit: emotional-intelligence
  section: components
  stem: Which is NOT one of Goleman's five components of emotional intelligence?
  answer: Logical reasoning
  explanation: The five are self-awareness, self-regulation, motivation, empathy and social skill.
  wrong:
    Motivation: An inner drive to achieve is one of the five.
    Social skill: Managing relationships is one of the five.
    Self-awareness: It is the foundation of the other four.

self-awareness:
  unit: emotional-intelligence
  section: components
  stem: A manager notices that deadlines make her irritable and cloud her judgment. Which component of emotional intelligence is this?
  answer: Self-awareness
  explanation: Self-awareness is recognising one's own emotions and their effects.
  wrong:
    Self-regulation: That is the next step, of controlling the reaction.
    Empathy: That is sensing other people's feelings.
    Social skill: That is managing relationships.

self-regulation:
  unit: emotional-intelligence
  section: components
  stem: Angered by an e-mail, an accountant holds back his reply until he is calm. Which component is he chiefly using?
  answer: Self-regulation
  explanation: Self-regulation is controlling disruptive impulses, and thinking before acting.
  wrong:
    Motivation: That is the drive to pursue goals.
    Empathy: That is understanding another's feelings, not curbing one's own.
    Social awareness: That is reading the mood of other people and groups.

empathy:
  unit: emotional-intelligence
  section: components
  stem: Which term means understanding another person's feelings from that person's point of view?
  answer: Empathy
  explanation: Empathy is seeing a situation as the other person does, whether or not one agrees.
  wrong:
    Sympathy: That is feeling sorry for someone, from one's own standpoint.
    Apathy: That is a lack of feeling or interest.
    Projection: That is attributing one's own feelings to another.

eq-and-iq:
  unit: emotional-intelligence
  section: importance
  stem: Which statement about emotional intelligence is correct?
  answer: It can be developed through practice
  explanation: Emotional skills can be learned at any age, through reflection, feedback and practice.
  wrong:
    It is fixed from early childhood: Adults can and do improve it.
    It is measured by an IQ test: Such a test measures reasoning, not emotional skill.
    It removes the need for technical skill: It adds to technical skill, and does not replace it.

four-branches:
  unit: emotional-intelligence
  section: emotional-intelligence
  stem: In Mayer and Salovey's four-branch model, which ability is the most basic?
  answer: Perceiving emotions
  explanation: The branches rise from perceiving emotions, through using and understanding them, to managing them.
  wrong:
    Managing emotions: That is the highest branch.
    Understanding emotions: That builds on perceiving and using them.
    Using emotions: Emotions must be perceived before they can aid thought.

separate-entity:
  unit: types
  section: nature
  basis: Settled case law
  stem: Which case established that a company is a person separate from its members?
  answer: Salomon v Salomon & Co
  explanation: The House of Lords held a company distinct from the man who held almost all its shares, so he could be its secured creditor.
  wrong:
    Royal British Bank v Turquand: That case laid down the doctrine of indoor management.
    Foss v Harbottle: That case laid down the rule of the majority.
    Ashbury Railway Carriage Co v Riche: That case laid down the doctrine of ultra vires.

lifting-the-veil:
  unit: types
  section: nature
  basis: Settled case law
  stem: X forms four companies solely to split his income and evade tax. The court treats their income as his. What is this called?
  answer: Lifting the corporate veil
  explanation: Where a company is a sham for fraud or tax evasion, a court may ignore its separate personality and look to the person behind it.
  wrong:
    Constructive notice: That presumes that outsiders know a company's public documents.
    Perpetual succession: That means that a company outlives changes in its members.
    Indoor management: That lets outsiders assume that internal procedures were followed.

least-members:
  unit: types
  section: public-private
  source: companies 3(1)
  stem: How many persons, at least, are needed to form a public company?
  answer: 7
  explanation: Seven or more persons must subscribe to the memorandum of a public company.
  wrong:
    2: Two are enough for a private company.
    3: Three is its minimum number of directors.
    5: Five is the smallest quorum at its general meetings.

private-company-limit:
  unit: types
  section: public-private
  source: companies 2(68)
  stem: To how many members must a private company's articles limit it?
  answer: 200
  explanation: Its articles must limit members to two hundred, restrict the transfer of shares and prohibit invitations to the public.
  wrong:
    50: Fifty was the limit under the Act of 1956.
    100: One hundred is the highest limit that may be prescribed for a partnership.
    500: Five hundred is the number of offerees above which a debenture trustee is needed.

counting-members:
  unit: types
  section: public-private
  source: companies 2(68)
  stem: A private company's shares are held by 180 outsiders singly, 10 couples jointly and 25 employees. How many members count towards its limit?
  answer: 190
  explanation: Joint holders count as one member and employees are left out, so the count is 180 + 10 = 190.
  wrong:
    200: That counts each joint holder separately.
    215: That includes the employees.
    225: That is a simple count of heads.

below-minimum-members:
  unit: types
  section: public-private
  source: companies 3A
  stem: A public company trades on with five members, who know of the shortfall. After how long do they become severally liable for its new debts?
  answer: Six months
  explanation: Members who knowingly carry on for more than six months below the minimum are severally liable for the whole of the debts contracted after that.
  wrong:
    Thirty days: The company has longer than that to restore its numbers.
    Three months: The period of grace is twice as long.
    Twelve months: Liability begins well before a year has passed.

opc-nominee:
  unit: types
  section: special-types
  source: companies 3(1) and 4(1)
  stem: Whom must the memorandum of a One Person Company name, besides its subscriber?
  answer: A nominee to succeed the member
  explanation: It names a person who has agreed in writing to become the member if the subscriber dies or becomes unable to contract.
  wrong:
    A second director: One director is enough for such a company.
    A guarantor of its debts: Nobody need guarantee its debts.
    Its first statutory auditor: Auditors are not named in a memorandum.

small-company:
  unit: types
  section: special-types
  source: companies 2(85)
  stem: Each has capital and turnover within the prescribed limits. Which can be a small company?
  answer: None of these
  explanation: A public company, a holding or subsidiary company, and a section 8 company can never be small companies, however low their figures.
  wrong:
    An unlisted public company: The definition excludes every public company.
    A private subsidiary company: Holding and subsidiary companies are excluded.
    A section 8 company: Companies with charitable objects are excluded.

section-8-company:
  unit: types
  section: special-types
  source: companies 8(1) and 8(3)
  stem: What may a company licensed under section 8 NOT do?
  answer: Pay a dividend
  explanation: It must apply its profits to objects such as education, sport or charity, and must prohibit dividends to its members.
  wrong:
    Earn a profit: It may earn profits, so long as they go to its objects.
    Have a firm as a member: The section expressly lets a firm be a member.
    Omit "Limited" from its name: The licence allows exactly that.

guarantee-company:
  unit: types
  section: special-types
  source: companies 2(21)
  stem: When can members of a company limited by guarantee be made to pay the sum guaranteed?
  answer: When it is wound up
  explanation: Each member undertakes in the memorandum to contribute a stated amount to the assets in the event of winding up.
  wrong:
    When the Board makes a call: Calls are made on unpaid shares, not on a guarantee.
    When it makes a loss in any year: A trading loss does not trigger the guarantee.
    When it is first incorporated: Nothing is payable on the guarantee at the outset.

dormant-company:
  unit: types
  section: special-types
  source: companies 455(1)
  stem: A company is formed to hold a patent for a future project, and has no significant accounting transaction. Which status may it seek?
  answer: Dormant company
  explanation: A company formed for a future project, or to hold an asset or intellectual property, may apply to the Registrar for dormant status.
  wrong:
    Nidhi company: A Nidhi takes deposits from its members and lends to them.
    Producer company: That is a company of farmers or other primary producers.
    Associate company: That depends on another company's influence, not on inactivity.

government-company:
  unit: types
  section: control-types
  source: companies 2(45)
  stem: What least share of paid-up capital, held by governments, makes a Government company?
  answer: 51%
  explanation: The Centre, one or more States, or both together must hold at least 51%. A subsidiary of such a company is also a Government company.
  wrong:
    26%: That is enough only to block a special resolution.
    50%: Exactly half falls short.
    75%: The definition does not need so large a holding.

associate-company:
  unit: types
  section: control-types
  source: companies 2(6)
  stem: What least share of voting power gives "significant influence" over an associate company?
  answer: 20%
  explanation: Significant influence is control of at least 20% of the total voting power, or control of or a part in business decisions under an agreement.
  wrong:
    10%: One-tenth lets members requisition a meeting, but is not significant influence.
    26%: That blocks a special resolution, but influence begins lower.
    51%: More than half makes the company a subsidiary.

subsidiary-company:
  unit: types
  section: control-types
  source: companies 2(87)
  stem: X Ltd holds 40% of the votes in Y Ltd, and can at its discretion appoint five of its seven directors. What is Y Ltd to X Ltd?
  answer: Its subsidiary
  explanation: Control of the Board's composition is enough by itself, as is control of more than half of the voting power.
  wrong:
    Its associate: A company that is a subsidiary cannot also be an associate.
    Its holding company: It is X Ltd that has control.
    Its joint venture: A joint venture needs joint control, and X Ltd controls alone.

foreign-company:
  unit: types
  section: control-types
  source: companies 2(42)
  stem: Which is a foreign company under the Companies Act, 2013?
  answer: One incorporated abroad, trading from a Mumbai office
  explanation: A foreign company is incorporated outside India, has a place of business in India, and conducts business activity here.
  wrong:
    One incorporated in India, owned wholly by foreigners: The place of incorporation decides, not the members' nationality.
    One incorporated abroad, with no business in India: It also needs a place of business and some activity in India.
    One incorporated in India, trading only abroad: A company incorporated here is Indian wherever it trades.

who-is-a-promoter:
  unit: formation
  section: incorporation
  source: companies 2(69)
  stem: Who is NOT a promoter merely for the reason given?
  answer: A solicitor whose professional advice the Board follows
  explanation: One on whose advice the Board is accustomed to act is a promoter, unless he acts merely in a professional capacity.
  wrong:
    A person named as a promoter in the prospectus: Being so named makes him a promoter.
    A shareholder who controls the company's affairs: Direct or indirect control makes him a promoter.
    A person shown as a promoter in the annual return: Being so identified makes him a promoter.

promoter-position:
  unit: formation
  section: incorporation
  basis: Settled case law
  stem: In what relation does a promoter stand to the company that he is forming?
  answer: As a fiduciary
  explanation: He must act in good faith, make no secret profit, and disclose his interest in any dealing with the company.
  wrong:
    As its agent: There can be no agent for a principal that does not yet exist.
    As its employee: A company that is not yet formed cannot employ anyone.
    As its guarantor: Promoting a company does not make him answer for its future debts.

name-reservation:
  unit: formation
  section: incorporation
  source: companies 4(5)
  stem: For how long is a proposed new company's name first reserved?
  answer: 20 days
  explanation: The Registrar reserves the name for twenty days from the date of approval.
  wrong:
    30 days: Thirty days is the time for setting up a registered office.
    60 days: Sixty days applies when an existing company changes its name.
    90 days: About three months is the period for an LLP's name.

incorporation-form:
  unit: formation
  section: incorporation
  basis: Companies (Incorporation) Rules, 2014
  stem: Which form is used to apply for a company's incorporation?
  answer: SPICe+ (INC-32)
  explanation: SPICe+ is the single web form for reserving a name, incorporating the company and obtaining its first directors' identification numbers.
  wrong:
    FiLLiP: That form incorporates a limited liability partnership.
    RUN: That service only reserves a new name for an existing company.
    INC-20A: That is the declaration for commencing business, filed after incorporation.

registered-office:
  unit: formation
  section: starting-business
  source: companies 12(1)
  stem: How soon after incorporation must a company have a registered office?
  answer: Within 30 days
  explanation: From the thirtieth day at the latest, it must have an office that can receive and acknowledge notices.
  wrong:
    Within 15 days: That was the period before it was lengthened in 2018.
    Within 60 days: That is twice the time allowed.
    Within 180 days: That is the time for the declaration on commencing business.

commencement:
  unit: formation
  section: starting-business
  source: companies 10A(1)
  stem: Within what time of incorporation must a director declare that the subscribers have paid for their shares?
  answer: 180 days
  explanation: A company with share capital cannot start business or borrow until this declaration is filed, and it is due within 180 days.
  wrong:
    30 days: Thirty days is the time for verifying the registered office.
    90 days: Ninety days is how long a filed prospectus may wait to be issued.
    120 days: That is the longest gap between Board meetings.

first-financial-year:
  unit: formation
  section: starting-business
  source: companies 2(41)
  stem: A company is incorporated on 10 February 2025. When does its first financial year end?
  answer: 31 March 2026
  explanation: For a company incorporated on or after 1 January, the first financial year runs to 31 March of the following year.
  wrong:
    31 March 2025: That would be right for a company incorporated during 2024.
    31 December 2025: A company's financial year is not the calendar year.
    9 February 2026: The year does not run for twelve months from incorporation.

memorandum-contents:
  unit: formation
  section: documents
  source: companies 4(1)
  stem: What must a memorandum say about the registered office?
  answer: The State in which it will be
  explanation: The memorandum names only the State. The address is notified separately to the Registrar.
  wrong:
    Its full postal address: The address is filed separately, so it can change without altering the memorandum.
    The city in which it will be: The clause need not name the city.
    Whether it is owned or rented: That is shown when the office is verified, not in the memorandum.

model-articles:
  unit: formation
  section: documents
  basis: Schedule I to the Companies Act, 2013
  stem: Which Table of Schedule I gives the model articles of a company limited by shares?
  answer: Table F
  explanation: Schedule I gives five forms of memorandum and then five of articles. Table F holds the articles of a company limited by shares.
  wrong:
    Table A: Under the present Act, that is the memorandum of such a company.
    Table G: That is for a guarantee company with share capital.
    Table J: That is for an unlimited company without share capital.

act-overrides:
  unit: formation
  section: documents
  source: companies 6
  stem: A clause in a company's articles conflicts with the Companies Act, 2013. What is the result?
  answer: The clause is void to the extent of the conflict
  explanation: Unless it says otherwise, the Act overrides the memorandum, articles, agreements and resolutions.
  wrong:
    The whole of the articles becomes void: Only the repugnant provision fails.
    The clause stands, as it was registered: Registration does not cure a conflict with the Act.
    The clause stands if every member agrees: Members cannot contract out of the Act.

entrenchment:
  unit: formation
  section: alteration
  source: companies 5(4)
  stem: What does an existing private company need in order to entrench a provision of its articles?
  answer: The agreement of all its members
  explanation: Entrenchment makes a provision harder to alter than by special resolution. After formation, a private company needs every member's agreement for it.
  wrong:
    A special resolution: That is enough only for a public company.
    A unanimous vote of its Board: The directors cannot alter the articles.
    An order of the Tribunal: No order is needed, only notice to the Registrar.

altering-articles:
  unit: formation
  section: alteration
  source: companies 14(1)
  stem: How does a company ordinarily alter its articles?
  answer: By special resolution
  explanation: Articles are altered by special resolution, subject to the Act and to the conditions in the memorandum.
  wrong:
    By ordinary resolution: A simple majority is not enough.
    By a resolution of the Board: The power belongs to the members.
    By an order of the Registrar: The Registrar only registers the alteration.

change-of-name:
  unit: formation
  section: alteration
  source: companies 13(3)
  stem: When does a change in a company's name become complete and effective?
  answer: When a fresh certificate of incorporation is issued
  explanation: After the special resolution and the Central Government's approval, the Registrar issues a fresh certificate, and only then does the change take effect.
  wrong:
    When the members pass the special resolution: The resolution only begins the process.
    When the Central Government gives its approval: Approval is needed, but is not the final step.
    When the new name is painted outside its offices: Displaying the name follows the change.

shifting-state:
  unit: formation
  section: alteration
  source: companies 13(4)
  stem: Besides a special resolution, whose approval is needed to move the registered office to another State?
  answer: The Central Government's
  explanation: The move alters the memorandum, and has no effect until the Central Government, acting through the Regional Director, approves it.
  wrong:
    The Tribunal's: The Tribunal confirms a reduction of capital, not this change.
    The two State Governments': The States may be heard, but the approval is not theirs.
    The High Court's: No court order is needed.

public-to-private:
  unit: formation
  section: alteration
  source: companies 14(1)
  stem: Which conversion needs an order of the Central Government as well as a special resolution?
  answer: Public to private
  explanation: An alteration of articles that turns a public company into a private one is not valid without the Central Government's approval.
  wrong:
    Private to public: A special resolution, duly filed, is enough for that.
    Both kinds of conversion: Going public needs no such order.
    Neither kind of conversion: Going private does need an order.

ultra-vires:
  unit: formation
  section: doctrines
  basis: Settled case law
  stem: A company makes a contract wholly outside the objects in its memorandum. What is the contract's status?
  answer: Void, and beyond ratification
  explanation: An act ultra vires the memorandum is void from the start. Not even all the members together can ratify it.
  wrong:
    Valid if all members ratify it: Members can ratify only what the company has power to do.
    Voidable at the company's choice: It is void, and neither side can enforce it.
    Valid if the Board approved it: The Board's powers cannot exceed the company's.

constructive-notice:
  unit: formation
  section: doctrines
  basis: Settled case law
  stem: Which doctrine presumes that outsiders have read a company's memorandum and articles?
  answer: Constructive notice
  explanation: These are public documents, so everyone who deals with the company is taken to know them. The doctrine protects the company.
  wrong:
    Indoor management: That protects outsiders from irregularities that they could not see.
    Ultra vires: That makes acts beyond the company's objects void.
    Corporate personality: That makes the company a person distinct from its members.

indoor-management:
  unit: formation
  section: doctrines
  basis: Settled case law
  stem: In which case does the doctrine of indoor management protect a lender to a company?
  answer: Unknown to him, an internal approval was missed
  explanation: An outsider acting in good faith may assume that internal procedures were followed. He loses that protection through knowledge, neglect of suspicious signs, or forgery.
  wrong:
    The directors' signatures on his bond were forged: A forgery is a nullity, and the doctrine does not cure it.
    He knew that no resolution had been passed: Knowledge of the irregularity defeats the protection.
    He ignored signs that called for an inquiry: One who is put on inquiry must inquire.

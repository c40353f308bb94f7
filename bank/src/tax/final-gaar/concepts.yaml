start-date:
  unit: scope
  section: purpose
  basis: Income-tax Act, 1961, section 95(2)
  stem: India's General Anti-Avoidance Rule first applied to the income of which financial year?
  answer: 2017-18
  explanation: After being deferred, it took effect from 1 April 2017, that is, from assessment year 2018-19.
  wrong:
    2012-13: It was first enacted in 2012, but was deferred.
    2015-16: A start in that year was put off by two more years.
    2026-27: The 2025 Act carried over a rule that was already in force.

expert-committee:
  unit: scope
  section: purpose
  basis: Report of the Expert Committee on GAAR, 2012
  stem: Which expert committee reviewed GAAR in 2012 and advised that it be deferred?
  answer: Shome Committee
  explanation: It advised a deferral, a monetary threshold and the protection of existing investments.
  wrong:
    Kelkar Task Force: It reported on tax reform in 2002.
    Chelliah Committee: It reported on tax reform in the early 1990s.
    Wanchoo Committee: It reported on black money in 1971.

general-against-specific:
  unit: scope
  section: specific-rules
  basis: Settled principles of anti-avoidance law
  stem: Which of these is a specific anti-avoidance rule, as opposed to the general one?
  answer: All of these
  explanation: Each targets one known device by fixed conditions. GAAR tests any arrangement by its purpose and substance.
  wrong:
    Clubbing a spouse's income: It is a specific rule, but so are the others.
    Deeming a shareholder's loan a dividend: This targets one device, as the others do.
    Capping interest paid to a foreign parent: This is one of several specific rules here.

threshold-all-parties:
  unit: scope
  section: threshold
  basis: Income-tax Rules on GAAR
  stem: In one year an arrangement gives three group companies tax benefits of ₹1.5 crore, ₹1.2 crore and ₹80 lakh. Does GAAR's monetary threshold shelter it?
  answer: No, as the benefits together exceed ₹3 crore
  explanation: The threshold of ₹3 crore applies to the year's total benefit to all the parties, which is ₹3.5 crore.
  wrong:
    No, as one of the benefits exceeds ₹1 crore: ₹1 crore is not GAAR's threshold.
    Yes, as each of the benefits is within ₹3 crore: The parties' benefits are added together.
    Yes, as the benefits together are within ₹5 crore: The threshold is lower than ₹5 crore.

threshold-is-tax:
  unit: scope
  section: threshold
  basis: Income-tax Rules on GAAR
  stem: An artificial arrangement involving ₹50 crore cuts a company's income for one year by ₹8 crore. Its tax rate is 25% in all, and no one else benefits. What figure is compared with GAAR's threshold?
  answer: ₹2 crore
  explanation: The threshold looks at the tax saved. At ₹2 crore, this arrangement is outside GAAR.
  wrong:
    ₹8 crore: That is the fall in income, not the tax on it.
    ₹50 crore: The size of the deal is not the measure.
    ₹12.5 crore: The rate applies to the income removed, not to the sum involved.

portfolio-investor:
  unit: scope
  section: exclusions
  basis: Income-tax Rules on GAAR
  stem: 'A registered foreign portfolio investor, assessed in India, invests in listed securities with due permission. The Rules keep it outside GAAR provided that it:'
  answer: Has not taken the benefit of a tax treaty
  explanation: The exclusion is for such investors who are taxed under the Act alone.
  wrong:
    Holds a tax residency certificate: That supports a treaty claim, which would lose the exclusion.
    Keeps each security for a year: The holding period is not a condition.
    Has no office or staff in India: Its presence in India is not the test.

overrides-treaty:
  unit: scope
  section: specific-rules
  source: income-tax 159(6) and 181(1)
  stem: An arrangement is declared impermissible under GAAR. The foreign company in it pleads that its tax treaty is more beneficial. What is the result?
  answer: GAAR applies, and the treaty benefit can be denied
  explanation: GAAR is an express exception to the rule that the more beneficial provision prevails.
  wrong:
    The treaty applies, as it is the more beneficial: That rule gives way to GAAR.
    The treaty applies, if it has a residency certificate: A certificate is needed for a treaty claim, but is no shield against GAAR.
    GAAR applies, if the other country consents: No consent is needed.

two-part-test:
  unit: arrangement
  section: impermissible
  source: income-tax 179(1)
  stem: An arrangement whose main purpose is a tax benefit is impermissible under GAAR if it has how many of the four tainted elements?
  answer: Any one of them
  explanation: 'The tests are alternatives: abnormal rights, misuse of the Act, lack of commercial substance, or means that are not bona fide.'
  wrong:
    At least two: A single element is enough.
    All four of them: The elements are alternatives, not cumulative.
    None is needed: A tax purpose alone does not make it impermissible.

commercial-main-purpose:
  unit: arrangement
  section: impermissible
  source: income-tax 179(1)
  stem: A company builds and runs a real factory in an area where the law offers a tax holiday, choosing the site for that holiday. It saves ₹10 crore a year. Is this an impermissible avoidance arrangement?
  answer: No, as it uses an incentive as the law intended
  explanation: It has commercial substance and misuses nothing, so no tainted element is present.
  wrong:
    No, as GAAR is confined to foreign companies: GAAR applies to residents too.
    Yes, as the site was chosen in order to save tax: A tax purpose needs a tainted element as well.
    Yes, as the saving is above the threshold: Crossing the threshold does not make it impermissible.

abnormal-rights:
  unit: arrangement
  section: impermissible
  source: income-tax 179(1)(a)
  stem: Mainly to save tax, a company grants a sister concern a 30-year lease at a token rent, on terms that no stranger would be given. Which tainted element does this show most directly?
  answer: Rights not ordinarily created at arm's length
  explanation: The arrangement creates rights and obligations that independent parties would not agree to.
  wrong:
    Funds sent on a round trip among the parties: No money circles back to its source.
    Elements that offset or cancel each other: There is one lease, with nothing to reverse it.
    A place of residence chosen for a tax benefit: No party's residence is in question.

step-presumption:
  unit: arrangement
  section: presumption
  source: income-tax 179(2)
  stem: A merger is mainly commercial, but one step in it was inserted mainly for a tax benefit. What does GAAR presume?
  answer: The arrangement's main purpose is tax, unless the assessee disproves it
  explanation: A step with a main purpose of tax raises a rebuttable presumption about the arrangement.
  wrong:
    The arrangement's main purpose is tax, and no proof can rebut this: The assessee may prove the contrary.
    The step's purpose is commercial, since that of the whole merger is: A commercial whole does not shield the step.
    Nothing, until the department has proved the purpose of every other step: One step is enough to shift the burden.

tax-benefit-meaning:
  unit: arrangement
  section: terms
  source: income-tax 184(11)
  stem: Which of these is a "tax benefit" for GAAR?
  answer: All of these
  explanation: The term covers reducing, avoiding or deferring tax, a larger refund, a lower total income and a larger loss.
  wrong:
    Deferring tax: Deferral counts, though the tax is paid later, and so do the others.
    Increasing a loss: This counts, along with the others.
    Increasing a refund: This is one of several listed benefits.

unenforceable-understanding:
  unit: arrangement
  section: terms
  source: income-tax 184(2)
  stem: Two promoters act on an oral understanding that no court would enforce. Can it be an "arrangement" for GAAR?
  answer: Yes, whether or not it is enforceable
  explanation: An arrangement is any transaction, scheme, agreement or understanding, or any step in one, enforceable or not.
  wrong:
    Yes, once it is put into writing: No writing is needed.
    No, as it is not a valid contract: The definition is wider than contracts.
    No, as no company is a party to it: Any person can be a party.

connected-person:
  unit: arrangement
  section: terms
  source: income-tax 184(5) and (9)
  stem: An individual has no link with a company but his equity shares. From what share of its voting power does he have a substantial interest, making him a connected person for GAAR?
  answer: 20%
  explanation: Beneficial ownership of at least 20% of the voting power, at any time in the year, is a substantial interest.
  wrong:
    10%: That is the holding for a deemed dividend.
    26%: That is the test for associated enterprises.
    51%: That is the continuity needed to carry forward losses.

round-trip:
  unit: substance
  section: round-trip
  source: income-tax 180(1) and (2)
  stem: 'An Indian company''s money passes through two offshore entities and returns to it as foreign investment, with no purpose but a tax benefit. GAAR calls this:'
  answer: Round trip financing
  explanation: Funds move among the parties through a series of transactions that have no substantial commercial purpose.
  wrong:
    Thin capitalisation: That is funding a company with excessive debt.
    Dividend stripping: That is buying before a dividend and selling after it at a loss.
    Tax sparing: That is a treaty credit for tax that was waived.

round-trip-defence:
  unit: substance
  section: round-trip
  source: income-tax 180(2)
  stem: A company is accused of round trip financing. Which fact, if proved, answers the charge?
  answer: The transfers had a substantial commercial purpose
  explanation: Purpose is the test. Tracing, timing and the means of transfer are all disregarded.
  wrong:
    The funds received cannot be traced to those sent: The Act disregards whether the funds can be traced.
    The funds came in before any of them were sent out: The time and sequence are disregarded.
    All of these: Neither tracing nor the order of the transfers is a defence.

accommodating-party:
  unit: substance
  section: accommodating
  source: income-tax 184(1)
  stem: 'A company routes a profitable sale through an unrelated loss-making firm, which takes part mainly to get the company a tax benefit. Under GAAR the firm is:'
  answer: An accommodating party
  explanation: That is a party whose main purpose in taking part is a tax benefit for the assessee, whether connected with it or not.
  wrong:
    A connected person: The firm is unrelated to the company.
    An associated enterprise: That needs a link of management, control or capital.
    A representative assessee: That is someone taxed on another's behalf, such as a trustee.

offsetting-elements:
  unit: substance
  section: substance
  source: income-tax 180(1)
  stem: 'A company buys and sells matching contracts, so that its risks and cash flows are unchanged but a tax loss arises this year. Under GAAR, the arrangement:'
  answer: Is deemed to lack commercial substance
  explanation: Its elements cancel each other, and it has no significant effect on business risks or net cash flows.
  wrong:
    Has substance, as each contract is valid: Legal validity does not give commercial substance.
    Has substance, as it is a form of hedge: It covers no real business risk.
    Is ignored, as a loss is no tax benefit: An increase in loss is a tax benefit.

residence-without-purpose:
  unit: substance
  section: substance
  source: income-tax 180(1)(c)
  stem: Four groups each set up a company in a low-tax treaty country. Which is deemed to lack commercial substance under GAAR?
  answer: One placed there just to hold shares for the treaty rate
  explanation: A place of residence chosen with no substantial commercial purpose but a tax benefit lacks substance.
  wrong:
    One placed there to run a factory close to its customers: Nearness to the market is a commercial purpose.
    One placed there to manage the region with its own staff: Real management functions give it substance.
    One placed there to work a mine under a local licence: The business has to be where the mine is.

insufficient-factors:
  unit: substance
  section: not-enough
  source: income-tax 180(3)
  stem: Which fact is sufficient, by itself, to show that an arrangement has commercial substance under GAAR?
  answer: None of these
  explanation: The Act says that duration, payment of taxes and an exit route may be relevant, but are not sufficient.
  wrong:
    It has lasted many years: Duration may be relevant, but is not enough.
    Taxes were paid under it: Paying some tax does not settle the question.
    It provides an exit route: An exit route is not sufficient.

debt-as-equity:
  unit: procedure
  section: consequences
  source: income-tax 181(3)
  stem: A parent's funding is dressed as a loan, but is in substance share capital. The arrangement is declared impermissible. What may be done under GAAR?
  answer: Treat the loan as equity and deny the interest
  explanation: Debt may be treated as equity, or the reverse, and deductions may be recharacterised.
  wrong:
    Cancel the loan contract for all legal purposes: GAAR decides the tax consequences alone.
    Order the company to allot shares to its parent: It gives no power to change the company's capital.
    Confiscate the sum that the parent has lent: GAAR provides for no confiscation.

part-impermissible:
  unit: procedure
  section: consequences
  basis: Income-tax Rules on GAAR
  stem: 'One part of a large restructuring is declared an impermissible avoidance arrangement. The tax consequences are determined with reference to:'
  answer: That part alone
  explanation: The Rules confine the consequences to the part that was declared impermissible.
  wrong:
    The whole restructuring: The untainted parts keep their treatment.
    That part and all later steps: Later steps are not affected merely by coming after it.
    All the group's deals that year: Other dealings are outside the declaration.

officer-refers:
  unit: procedure
  section: invoking
  source: income-tax 274(1)
  stem: During an assessment, the Assessing Officer concludes that GAAR should be invoked. What is his next step?
  answer: Refer it to the Principal Commissioner or Commissioner
  explanation: He cannot invoke GAAR by himself. That authority then gives the assessee notice and a hearing.
  wrong:
    Refer it directly to the Approving Panel for directions: It is the Commissioner who refers a case to the Panel.
    Declare the arrangement impermissible in his own order: He has no power to make the declaration.
    Refer it to the Transfer Pricing Officer for a report: That officer determines arm's length prices.

no-objection:
  unit: procedure
  section: invoking
  source: income-tax 274(2) and (3)
  stem: An assessee files no objection to the Commissioner's GAAR notice within the time given. What follows?
  answer: The Commissioner issues directions himself
  explanation: The Approving Panel is needed where the assessee objects and the Commissioner is not satisfied.
  wrong:
    The case must still go to the Approving Panel: A reference follows an objection.
    The notice lapses after sixty days: Sixty days is the most time that the assessee can be given.
    The Board decides the matter: The Board does not decide particular cases.

panel-chair:
  unit: procedure
  section: panel
  source: income-tax 274(18) and (19)
  stem: Who chairs the three-member Approving Panel under GAAR?
  answer: A serving or former High Court judge
  explanation: The other members are a senior officer of the Indian Revenue Service and an academic or scholar.
  wrong:
    A Principal Chief Commissioner: Such an officer is a member, not the chair.
    The Chairman of the Board: The Board just provides the Panel's staff.
    The President of the Appellate Tribunal: That office gives no seat on the Panel.

panel-time:
  unit: procedure
  section: panel
  source: income-tax 274(13)
  stem: The Approving Panel receives a GAAR reference on 14 March. With no stay or inquiry abroad, by when must it issue its directions?
  answer: 30 September
  explanation: It has six months from the end of the month in which it receives the reference.
  wrong:
    14 September: The six months run from the end of March.
    31 December: Nine months is the Dispute Resolution Panel's time.
    13 May: Sixty days is the most time for the assessee's objections.

panel-binds:
  unit: procedure
  section: panel
  source: income-tax 274(16)
  stem: On whom are the Approving Panel's directions under GAAR binding?
  answer: Both the assessee and the Commissioner
  explanation: They bind the assessee, the Commissioner and the officers under him.
  wrong:
    The assessee, but not the Commissioner: The department is bound as well.
    The Commissioner, but not the assessee: The Act binds the assessee as well.
    No one, as they are advisory: The assessment must follow them.

directions-for-other-years:
  unit: procedure
  section: panel
  source: income-tax 274(6) and (11)
  stem: On a GAAR reference for one year, the Approving Panel declares an arrangement impermissible for the next year too. What must the Assessing Officer do in assessing that next year?
  answer: Follow the directions already given
  explanation: The Panel specifies the years to which its declaration applies, and no fresh direction is needed for any of them.
  wrong:
    Seek fresh directions from the Panel: The Act says that he need not, for a year that the Panel has specified.
    Decide the question again by himself: The directions bind him for each year that they specify.
    Ask the Board to extend the directions: It is the Panel that fixes the years, and it has done so.

appeal-route:
  unit: procedure
  section: remedies
  source: income-tax 274(17) and 362(1)(e)
  stem: An assessment applying GAAR is made on the Approving Panel's directions, with the Commissioner's approval. What appeal does the Act give the assessee?
  answer: To the Tribunal, against the assessment order
  explanation: No appeal lies against the directions themselves, but the resulting order goes straight to the Appellate Tribunal.
  wrong:
    To the Tribunal, against the Panel's directions: The Act bars an appeal against the directions.
    To the Commissioner (Appeals), against the order: This order skips the first appellate stage.
    To the High Court, against the assessment order: The High Court hears appeals from the Tribunal.

ruling-on-arrangement:
  unit: procedure
  section: remedies
  source: income-tax 380(a)(v)
  stem: A resident company wants to know, before it acts, whether a proposed arrangement would be impermissible under GAAR. To whom may it apply?
  answer: The Board for Advance Rulings
  explanation: Any person, resident or not, may seek an advance ruling on that question.
  wrong:
    The Approving Panel: It acts on a Commissioner's reference during an assessment.
    The Dispute Resolution Panel: It hears objections to draft orders.
    The Appellate Tribunal: It hears appeals, and gives no advance opinions.

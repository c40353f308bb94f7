origin-of-word:
  unit: quotient
  section: entrepreneur
  stem: '"Entrepreneur" comes from the French verb "entreprendre". What does that verb mean?'
  answer: To undertake
  explanation: An entrepreneur is one who undertakes a venture, organising its resources and bearing its risk.
  wrong:
    To invent: An entrepreneur may use an invention, but need not make one.
    To supervise: Overseeing others' work describes a manager.
    To accumulate: Wealth may follow, but the word refers to taking on a task.
entrepreneurial-quotient:
  unit: quotient
  section: entrepreneur
  stem: What does a person's entrepreneurial quotient describe?
  answer: Aptitude for seizing opportunities
  explanation: It sums up the mindset and skills needed to start and run a venture, and grows with learning and practice.
  wrong:
    Ability to reason, as scored in standard tests: That is the intelligence quotient.
    Skill in reading and managing one's own and others' feelings: That is emotional intelligence, which is just one of a founder's assets.
    Share of a venture's capital put in from savings: That is the promoter's contribution, not a personal quality.
intrapreneur:
  unit: quotient
  section: kinds
  stem: A salaried engineer conceives a new product and builds it into a business line, using her employer's funds and brand. What is she?
  answer: An intrapreneur
  explanation: She acts as an entrepreneur inside an existing firm, which bears the financial risk and owns the result.
  wrong:
    A solopreneur: A solopreneur owns and runs a business alone.
    A franchisee: A franchisee risks her own capital under another's brand.
    A social entrepreneur: That is a founder whose main aim is to solve a social problem.
portfolio-entrepreneur:
  unit: quotient
  section: kinds
  stem: Farida founded a bakery, then a courier firm, then a play school. She still owns and runs all three. Which kind of entrepreneur is she?
  answer: Portfolio
  explanation: A portfolio entrepreneur keeps several ventures at the same time.
  wrong:
    Novice: A novice is running a venture for the first time.
    Nascent: A nascent entrepreneur is still taking the steps to start.
    Corporate: A corporate entrepreneur builds ventures within a large company.
fabian:
  unit: quotient
  section: danhof
  stem: A printer distrusts digital presses for years, and buys one when it is plain that his firm will otherwise close. In Danhof's classification, which type is he?
  answer: Fabian
  explanation: A Fabian entrepreneur is cautious and sceptical, and changes when failing to do so would clearly cause loss.
  wrong:
    Drone: A drone refuses to change even while making losses.
    Innovating: An innovator would have been the earliest to bring in the method.
    Imitative: An imitator readily adopts what has worked for others, without being forced.
imitative:
  unit: quotient
  section: danhof
  stem: Seeing parcel lockers succeed abroad, Tenzin promptly sets up the same service in his city, with small local changes. In Danhof's classification, which type is he?
  answer: Imitative
  explanation: An imitative, or adoptive, entrepreneur readily takes up an innovation that others have proved.
  wrong:
    Innovating: The idea was created and proved by others.
    Fabian: A Fabian would wait until change was forced on him.
    Drone: A drone keeps to old methods whatever happens.
knight-uncertainty:
  unit: quotient
  section: thinkers
  stem: A founder can insure her workshop against fire, but nobody can put odds on demand for her novel product. In Frank Knight's view, what does her profit reward?
  answer: Bearing the unmeasurable doubt about demand
  explanation: Knight held that measurable risk can be insured and becomes a cost. Profit rewards true uncertainty.
  wrong:
    Bearing the measurable chance of a fire: That can be insured, so it is an ordinary cost.
    Managing the daily work of the workshop's staff: Routine management earns a wage.
    All of these: Knight tied profit to uncertainty, and not to insurable risk or routine work.
kirzner-alertness:
  unit: quotient
  section: thinkers
  stem: A trader invents nothing, but notices that husk discarded in one district sells well in the next. Whose idea of the entrepreneur as "alert" does he fit?
  answer: Israel Kirzner's
  explanation: Kirzner's entrepreneur is alert to gaps in prices and information that others have overlooked.
  wrong:
    Joseph Schumpeter's: His entrepreneur upsets the market with an innovation.
    Max Weber's: Weber traced enterprise to religious and ethical values.
    Everett Hagen's: Hagen traced enterprise to a group's loss of social status.
cantillon:
  unit: quotient
  section: thinkers
  stem: Which early economist described the entrepreneur as one who buys at certain prices, to sell at uncertain ones?
  answer: Richard Cantillon
  explanation: Writing in the eighteenth century, he gave the word its economic meaning of a bearer of risk.
  wrong:
    Jean-Baptiste Say: Say stressed the co-ordinating of land, labour and capital.
    Joseph Schumpeter: Schumpeter stressed innovation, and left risk to the capitalist.
    Harvey Leibenstein: Leibenstein saw the entrepreneur as a filler of gaps in markets.
need-for-achievement:
  unit: psychology
  section: traits
  stem: Nikhil sets moderately hard goals, wants personal responsibility for results and seeks quick feedback. According to McClelland, which need drives him?
  answer: Achievement
  explanation: People with a high need for achievement prefer calculated risks, in which their own effort decides the result.
  wrong:
    Power: That is the wish to influence and control others.
    Affiliation: That is the wish for warm relations and acceptance.
    Self-actualisation: That belongs to Maslow's hierarchy, not McClelland's three needs.
locus-of-control:
  unit: psychology
  section: traits
  stem: After losing a tender, a founder says, "Results come from what I do, not from luck or officials." Which trait does she show?
  answer: Internal locus of control
  explanation: She believes that outcomes depend on her own actions, a belief common among entrepreneurs.
  wrong:
    External locus of control: That puts outcomes down to luck, fate or powerful others.
    High tolerance of ambiguity: That is being at ease when information is unclear.
    Strong need for affiliation: That is the wish to be liked and to belong.
push-factor:
  unit: psychology
  section: driving-forces
  stem: Four people each open a business. Who is driven by a push factor?
  answer: Asha, who was laid off and can find no job
  explanation: Push factors drive a person into business out of necessity. Pull factors attract by opportunity.
  wrong:
    Bala, who has spotted an unmet need: An opportunity pulls a person into business.
    Chitra, who has long dreamt of independence: The wish to be one's own boss is a pull factor.
    Dev, who expects to build up a large fortune: The prospect of wealth is a pull factor.
affordable-loss:
  unit: psychology
  section: effectuation
  stem: Unable to forecast returns, Meera commits just the ₹3 lakh and six months that she could bear to write off. Which principle of effectuation is this?
  answer: Affordable loss
  explanation: She sizes the step by its downside, and not by an expected return that she cannot estimate.
  wrong:
    Bird in hand: That is starting from who you are, what you know and whom you know.
    Crazy quilt: That is building partnerships with those who choose to commit.
    Pilot in the plane: That is shaping the future by action, in place of predicting it.
escalation-of-commitment:
  unit: psychology
  section: biases
  stem: Three trials show that nobody wants his device, yet a founder invests more "because ₹40 lakh has already gone in". Which bias is this?
  answer: Escalation of commitment
  explanation: He is letting a sunk cost justify further spending. That is not perseverance, which responds to evidence.
  wrong:
    Survivorship bias: That is learning from the winners while overlooking the failures.
    The planning fallacy: That is underestimating the time and cost of a task.
    Availability bias: That is judging likelihood by what comes easily to mind.
three-ps:
  unit: psychology
  section: discipline
  stem: Which are the three Ps of entrepreneurial discipline?
  answer: Practice, patience and perseverance
  explanation: Practice builds skill, patience allows results time to come, and perseverance carries a founder through setbacks.
  wrong:
    People, planet and profit: Those make up the triple bottom line.
    Product, price and promotion: Those are parts of the marketing mix.
    Planning, procurement and production: Those are business functions, not habits of a founder.
growth-mindset:
  unit: psychology
  section: discipline
  stem: Poor at selling, a founder says, "I am not good at this yet", takes coaching and reviews each failed call. What does Carol Dweck call this outlook?
  answer: A growth mindset
  explanation: It is the belief that ability can be developed by effort, method and feedback.
  wrong:
    A fixed mindset: That treats talent as inborn, so effort seems pointless.
    Learned helplessness: That is giving up in the belief that nothing will help.
    A self-serving bias: That is claiming successes while blaming failures on others.
bricolage:
  unit: resources
  section: resource-gaps
  stem: With no money for equipment, a founder builds a working dryer from a scrapped oven and spare fans lying in his shed. What is this way of filling a resource gap?
  answer: Bricolage
  explanation: Bricolage is making do by combining whatever is at hand for a new purpose.
  wrong:
    Outsourcing: That pays an outside firm to do the work.
    Leasing: That pays rent for the use of another's asset.
    Benchmarking: That compares one's methods with the best in the field.
keep-core-in-house:
  unit: resources
  section: resource-gaps
  stem: A cash-short start-up wins customers through its unique route-planning software. Which work has it most reason to keep in-house?
  answer: Developing the routing engine
  explanation: A venture should own the activity that sets it apart, and buy standard services as it needs them.
  wrong:
    Running the monthly payroll: Payroll is a standard service that specialists do cheaply.
    Hosting its servers: Rented cloud capacity avoids a heavy fixed outlay.
    Preparing its tax returns: Filing is necessary, but gives no edge over rivals.
social-capital:
  unit: resources
  section: resource-gaps
  stem: Through former colleagues who trust her, a founder gets introductions to two buyers and a supplier. Which resource is she drawing on?
  answer: Social capital
  explanation: Social capital is the value that lies in a person's relationships and reputation.
  wrong:
    Human capital: That is people's own skills, knowledge and experience.
    Working capital: That is the money tied up in daily operations.
    Venture capital: That is equity from a fund that backs young firms.
equity-before-revenue:
  unit: resources
  section: capital-structure
  stem: A biotech start-up has no assets to pledge and expects no revenue for four years. Which source best suits its research spending?
  answer: Equity capital
  explanation: Equity needs no fixed payments or security, so it suits long, uncertain projects.
  wrong:
    A term loan from a bank: Interest and instalments would fall due with no cash to meet them.
    A cash credit limit: That finances stock and receivables, which the firm lacks.
    Commercial paper: That is short-term borrowing by highly rated companies.
vesting-cliff:
  unit: resources
  section: ownership
  stem: A co-founder's 48,000 shares vest evenly each month over four years, subject to a one-year cliff. She leaves after ten months. How many have vested?
  answer: Nil
  explanation: Nothing vests before the cliff. Had she completed twelve months, 12,000 shares would have vested together.
  wrong:
    10,000: That counts ten months' vesting and ignores the cliff.
    12,000: That many vest on completing the first year.
    38,000: That is what would remain unvested if there were no cliff.
cap-table:
  unit: resources
  section: ownership
  stem: What does a start-up's cap table show?
  answer: Who holds its securities
  explanation: The capitalisation table lists each holder's securities and percentage, usually on a fully diluted basis.
  wrong:
    What it plans to spend on fixed assets: That is the capital expenditure budget.
    How much each of its managers may spend unaided: That is a schedule of delegated authority.
    When each of its loans falls due: That is a debt repayment schedule.
guerrilla-marketing:
  unit: marketing
  section: new-age-marketing
  stem: With almost no budget, a shoe start-up stages a surprise barefoot parade in a busy market, and gets the town talking. What is this?
  answer: Guerrilla marketing
  explanation: Guerrilla marketing uses cheap, unexpected acts in public to win attention.
  wrong:
    Affiliate marketing: That pays others a commission on the sales that they refer.
    Permission marketing: That sends messages to people who have agreed to get them.
    Search engine marketing: That buys advertisements beside search results.
inbound-marketing:
  unit: marketing
  section: new-age-marketing
  stem: A payroll start-up wants buyers to find it on their own, through inbound marketing. Which step fits?
  answer: Posting answers to common payroll queries
  explanation: Inbound marketing draws in people who are already looking for help, by offering useful material.
  wrong:
    Cold-calling finance managers: 'That is outbound: it interrupts people who did not ask.'
    E-mailing a purchased list of firms: Unrequested mail is outbound marketing.
    All of these: Cold calls and purchased lists push a message out, so they are outbound.
growth-hacking:
  unit: marketing
  section: new-age-marketing
  stem: What marks growth hacking?
  answer: Rapid, cheap experiments across product and marketing
  explanation: A growth team tests many small changes, measures each, and scales those that add or keep users.
  wrong:
    Heavy brand advertising to a fixed yearly plan: That is conventional marketing, which is costly and slow to measure.
    Buying up smaller rivals for their users: That is growth by acquisition.
    Copying customer lists from rivals' systems: That is data theft. The "hacking" here means ingenuity.
service-recovery-paradox:
  unit: marketing
  section: after-sales
  stem: A buyer's purifier fails, and is replaced within hours with an apology. She becomes more loyal than buyers who had no fault. What is this called?
  answer: The service recovery paradox
  explanation: An excellent response to a failure can leave a customer more satisfied than if nothing had gone wrong.
  wrong:
    Post-purchase dissonance: That is a buyer's doubt about having chosen well.
    The bandwagon effect: That is buying because many others have bought.
    The paradox of choice: That is finding it harder to decide as the range widens.
deep-tech:
  unit: technology
  section: deep-tech
  stem: What sets a deep-tech start-up apart from other technology start-ups?
  answer: It rests on a hard scientific or engineering advance
  explanation: Deep tech needs long research and patient capital, and yields know-how that is hard to copy.
  wrong:
    It puts a familiar service on a mobile app: That applies existing technology in a new business model.
    It reaches its market quickly and with little capital: Deep tech usually takes longer and costs more.
    It sells to technology firms and not to households: The kind of customer does not decide the label.
augmented-reality:
  unit: technology
  section: eight-technologies
  stem: A furniture app shows a sofa standing in the buyer's own room, as seen live through her phone's camera. Which technology is this?
  answer: Augmented reality
  explanation: Augmented reality lays digital images over a view of the real world.
  wrong:
    Virtual reality: That replaces the real surroundings with a simulated world.
    Internet of Things: That links physical devices so that they exchange data.
    Additive manufacturing: That makes a physical object layer by layer.
three-d-printing:
  unit: technology
  section: eight-technologies
  stem: A start-up must make dental crowns, each of a different shape, from scans and without moulds. Which technology suits this?
  answer: 3D printing
  explanation: 3D printing builds each piece in layers from a digital file, so one-off shapes need no tooling.
  wrong:
    Die casting: That needs a costly die, and suits long runs of one shape.
    Robotic process automation: That automates office tasks, and makes nothing physical.
    Edge computing: That processes data close to where it arises.
digital-twin:
  unit: technology
  section: eight-technologies
  stem: A start-up keeps a live virtual copy of each client's turbine, fed by sensors, and tests settings on the copy first. What is the copy called?
  answer: A digital twin
  explanation: A digital twin mirrors one real asset with current data, so that faults and changes can be simulated.
  wrong:
    A smart contract: That is code which carries out agreed terms on a blockchain.
    A data lake: That is a store of raw data, not a model of an asset.
    A chatbot: That is software which converses with users.
new-market-disruption:
  unit: technology
  section: disruption
  stem: A simple ₹5,000 scanner is bought by village clinics that never owned any scanner. Makers of hospital scanners lose no sales. What is this strategy?
  answer: New-market disruption
  explanation: It competes against non-consumption, by serving people who could not afford or use the existing product.
  wrong:
    Low-end disruption: That takes the incumbents' least demanding existing customers.
    Sustaining innovation: That improves a product for the present mainstream buyers.
    Market skimming: That launches at a high price to the keenest buyers.
innovators-dilemma:
  unit: technology
  section: disruption
  stem: A well-run market leader sees a start-up's cheap, basic product, and chooses not to respond. According to Christensen, what is the usual reason?
  answer: Its best customers and margins lie in better products
  explanation: Serving its most profitable customers is rational, and leaves the low end open until the entrant has improved.
  wrong:
    Its engineers are unable to build so basic a product: Leaders can usually build it, but see no profit in doing so.
    It has stopped listening to its own main customers: The dilemma arises because it listens to them closely.
    It has less cash to invest than the start-up has: Leaders usually have far more. They put it to other uses.
creative-destruction:
  unit: technology
  section: disruption
  stem: What did Schumpeter call the process by which new products and firms sweep away old ones?
  answer: Creative destruction
  explanation: Innovation renews the economy from within, building new industries as it ends established ones.
  wrong:
    Planned obsolescence: That is designing a product to need early replacement.
    Cannibalisation: That is a firm's new product eating into its own sales.
    Crowding out: That is public borrowing displacing private investment.
issue-to-angel:
  unit: compliance
  section: company-compliance
  source: companies 62(1)(c)
  stem: An unlisted start-up company will issue new shares to an outside angel, without offering them to its members. What does the Companies Act, 2013 require?
  answer: A special resolution and a registered valuer's report
  explanation: Shares may go to chosen persons if a special resolution authorises it, at a price determined by a registered valuer.
  wrong:
    An ordinary resolution and a registered valuer's report: Setting aside the members' prior right needs a special resolution.
    A special resolution and the Tribunal's approval: The Tribunal has no part in such an issue, but a valuation is needed.
    A Board resolution and the auditor's certificate: The Board alone cannot set aside the members' prior right.
lesser-penalty:
  unit: compliance
  section: company-compliance
  source: companies 446B
  stem: A recognised start-up company commits a default for which the Companies Act, 2013 sets a penalty of ₹5 lakh on a company. What is the most that it can be charged?
  answer: ₹2 lakh
  explanation: A start-up company pays at most half the stated penalty, subject to a ceiling of ₹2 lakh.
  wrong:
    ₹2.5 lakh: That is half the penalty, but it exceeds the ceiling.
    ₹1 lakh: That is the ceiling for an officer in default.
    ₹5 lakh: That ignores the relief given to start-up companies.
marketplace-registration:
  unit: compliance
  section: registrations
  source: cgst 24(x)
  stem: A new online marketplace collects buyers' payments for its sellers' taxable goods, and must collect GST at source. When must it register under GST?
  answer: From the start, whatever its turnover
  explanation: An e-commerce operator that must collect tax at source has to register, with no threshold.
  wrong:
    When its own turnover passes ₹20 lakh: The general threshold does not apply to such an operator.
    When its sellers' total sales pass ₹40 lakh: That threshold is for those who supply goods alone.
    When it first makes a supply to another State: It must register even if all its supplies are local.
non-compete-after-leaving:
  unit: compliance
  section: contracts-and-data
  source: contract 27
  stem: A start-up's contract bars a programmer from working for any rival in India for two years after she leaves. What is the status of this clause?
  answer: It is void, as a restraint of trade
  explanation: An agreement that restrains a lawful profession or trade is void to that extent. The exception is for a sale of goodwill.
  wrong:
    It is valid, as two years is reasonable: Indian law does not save a restraint after employment for being reasonable.
    It is valid, as she signed it freely: Free consent does not rescue an agreement that the law makes void.
    It is voidable, if the start-up so chooses: It binds nobody, so there is nothing to avoid.
consent-limited-to-need:
  unit: compliance
  section: contracts-and-data
  source: dpdp 6(1)
  stem: To deliver groceries, an app gets a user's consent to use her address and her photo gallery, which delivery does not need. Under the Digital Personal Data Protection Act, 2023, what does the consent cover?
  answer: The address, but not the gallery
  explanation: Consent is limited to the personal data that is necessary for the specified purpose.
  wrong:
    Both the address and the gallery: Agreeing does not extend consent to data that the purpose does not need.
    Nothing, as the whole consent fails: It stays good for the data that delivery needs.
    Any data, until she withdraws it: Consent is specific to a purpose, and is never a general licence.
food-licence:
  unit: compliance
  section: registrations
  basis: Food Safety and Standards Act, 2006
  stem: A cloud kitchen will sell meals through delivery apps, with no dining room. From which body does it need a food licence or registration?
  answer: FSSAI
  explanation: Every food business, online or not, needs a licence or registration under the Food Safety and Standards Authority of India.
  wrong:
    DPIIT: That department recognises start-ups, and does not license food businesses.
    APEDA: That authority promotes exports of farm and processed food products.
    None of these: Having no dining room does not exempt a food business.

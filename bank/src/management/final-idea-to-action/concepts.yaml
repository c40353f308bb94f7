idea-to-opportunity:
  unit: ideas
  section: opportunity
  stem: Kavya has an idea for a soil-testing kit. Which finding best shows that it is a business opportunity?
  answer: Many farmers will pay more for it than it costs to supply
  explanation: An idea becomes an opportunity when enough customers need it, and will pay a price that leaves a margin.
  wrong:
    Nobody has ever thought of such a kit: Novelty does not show that anyone wants it.
    Its design has won a college prize for innovation: Judges' praise is not customers' demand.
    Its chemistry is new enough to be patented: A patent can exclude rivals, but creates no buyers.
scamper:
  unit: ideas
  section: opportunity
  stem: To find new product ideas, a team asks what in its lunch box could be substituted, combined, adapted, eliminated or reversed. Which technique is this?
  answer: SCAMPER
  explanation: SCAMPER is a checklist of seven ways to alter an existing product.
  wrong:
    PESTEL: That scans the outside environment.
    Delphi: That gathers experts' forecasts over anonymous rounds.
    Focus group: That is a guided discussion among customers.
licensing-an-invention:
  unit: ideas
  section: monetising
  stem: An inventor has no factory or sales force. She wants a continuing income from her patent, while remaining its owner. What should she do?
  answer: License it for a royalty
  explanation: A licence lets another firm make and sell the invention, while she keeps title and earns on its sales.
  wrong:
    Assign it for a lump sum: An assignment transfers ownership.
    Pledge it for a bank loan: That raises debt, and brings in no income.
    Surrender it to the Patent Office: Anyone could then use the invention free.
bootstrapping-case:
  unit: ideas
  section: bootstrapping
  stem: Two founders build their firm from their own savings and its early sales, taking nothing from investors. What is this called?
  answer: Bootstrapping
  explanation: Bootstrapping is starting and growing on the founders' own resources and the venture's revenue.
  wrong:
    Crowdsourcing: That gets ideas or work from a large number of people.
    Bridge financing: That is short-term outside money until the next round.
    Syndication: That is several investors joining in one deal.
bootstrapping-trade-off:
  unit: ideas
  section: bootstrapping
  stem: Compared with raising venture capital, what does bootstrapping usually give founders?
  answer: More control, but slower growth
  explanation: They keep their equity and their freedom, but can grow no faster than their own cash allows.
  wrong:
    Faster growth, but less control: That describes taking venture capital.
    Less personal risk, but more dilution: Their own money is at stake, and they issue no shares to outsiders.
    More mentoring, but tighter reporting: Both of those come with outside investors.
bootstrapping-methods:
  unit: ideas
  section: bootstrapping
  stem: A bootstrapped furniture maker is short of cash. Which step would conserve cash without bringing in an investor?
  answer: All of these
  explanation: Bootstrappers bring receipts forward, put payments back and avoid buying assets.
  wrong:
    Taking advances with orders: This helps, and so do suppliers' credit and shared equipment.
    Agreeing longer credit with suppliers: This helps, and so do advances and shared equipment.
    Sharing another firm's machines: This helps, and so do advances and suppliers' credit.
executive-summary:
  unit: report
  section: project-report
  stem: Which part of a project report is read first, but is best written last?
  answer: The executive summary
  explanation: It condenses the whole report into a page or two, so it can be finished once the rest is settled.
  wrong:
    The market analysis: That is done early, since the sales forecast rests on it.
    The financial projections: Those come near the end of the report.
    The promoters' profile: That does not depend on the other parts.
technical-feasibility:
  unit: report
  section: feasibility
  stem: A proposed dyeing unit has firm orders, able promoters and committed funds, but its site lacks the water that the process needs. Which appraisal does it fail?
  answer: Technical feasibility
  explanation: Technical appraisal covers the process, plant, site, raw materials and utilities.
  wrong:
    Market feasibility: Firm orders show that there is demand.
    Financial feasibility: The funds are committed, and the defect is a physical one.
    Managerial feasibility: The promoters are able.
cost-of-project:
  unit: report
  section: project-report
  stem: A founder is drafting a project report for her bank. Which item belongs under "cost of the project", and not under "means of finance"?
  answer: Working capital margin
  explanation: The part of working capital that long-term funds must cover is a use of money, like land or plant.
  wrong:
    Promoters' equity contribution: That is a source of money.
    Capital subsidy from the State: A subsidy helps to pay for the project, so it is a source.
    Unsecured loans from her relatives: Loans are a source, whoever gives them.
sensitivity-in-report:
  unit: report
  section: feasibility
  stem: A lender asks a founder to rework her projections with the price 10% lower, and everything else unchanged. What is it asking for?
  answer: Sensitivity analysis
  explanation: Sensitivity analysis changes one assumption at a time, to see how much the result depends on it.
  wrong:
    Monte Carlo simulation: That draws many inputs at random, over thousands of trials.
    Variance analysis: That compares actual results with the plan.
    Trend analysis: That studies how past figures have moved.
reward-crowdfunding:
  unit: funding
  section: crowdfunding
  stem: Online, 900 people each pay a designer ₹2,000, and will get her new board game when it is made. Which kind of crowdfunding is this?
  answer: Reward-based
  explanation: Backers get the product or a perk, and have no claim on profits or to repayment.
  wrong:
    Equity-based: Backers would then get shares in the venture.
    Debt-based: Backers would then be repaid with interest.
    Donation-based: Backers would then get nothing in return.
all-or-nothing:
  unit: funding
  section: crowdfunding
  stem: An "all-or-nothing" crowdfunding campaign has a target of ₹10 lakh, and closes with pledges of ₹8 lakh. The platform's fee is 5%. What does the founder receive?
  answer: Nothing
  explanation: Under this model, backers' money is taken if the target is reached, and not otherwise.
  wrong:
    ₹7.6 lakh: That is what a keep-it-all campaign would pay after the fee.
    ₹8 lakh: That ignores both the missed target and the fee.
    ₹7.5 lakh: That deducts a fee on the target, but nothing is collected at all.
shares-offered-online:
  unit: funding
  section: crowdfunding
  source: companies 42(3)
  stem: An Indian private company offers its shares to 5,000 individuals through a website, calling it a private placement. How does company law treat the offer?
  answer: As a public offer
  explanation: An offer to more than the prescribed number of persons is deemed a public offer, which a private company may not make.
  wrong:
    As a valid private placement: The number of offerees is far above the prescribed limit.
    As an ordinary rights issue: That is an offer to existing shareholders.
    As exempt crowdfunding: The Act has no exemption for selling shares to an online crowd.
angel-and-fund:
  unit: funding
  section: funding-sources
  stem: What chiefly separates a venture capital firm from an angel investor?
  answer: It invests others' money
  explanation: A venture capital firm manages a fund for outside investors, while an angel invests personal wealth.
  wrong:
    It lends, and does not take shares: Both usually invest for equity.
    It comes in at an earlier stage: Angels usually come in before funds do.
    It stays out of the company's governance: Funds commonly take a Board seat and veto rights.
carried-interest:
  unit: funding
  section: funding-sources
  stem: In a venture capital fund, what is carried interest?
  answer: The managers' share of the fund's profits
  explanation: Managers commonly get about a fifth of the gains, once the investors' capital has been returned.
  wrong:
    The yearly fee on committed capital: That is the management fee, which is due even without gains.
    Unpaid interest on a bridge loan: Despite its name, it is not interest on a debt.
    The investors' minimum return: That is the hurdle rate.
venture-debt:
  unit: funding
  section: funding-sources
  stem: A start-up backed by a fund wants six more months of cash with little dilution. A specialist lends to it at interest, and takes a few warrants. What is this?
  answer: Venture debt
  explanation: Venture debt is a loan to a funded start-up, with warrants that give the lender a small share of the upside.
  wrong:
    Factoring: That raises money by selling receivables.
    Seed equity: That is an early sale of shares, with no interest.
    Revenue-based finance: That is repaid as a percentage of sales, and usually has no warrants.
revenue-based-finance:
  unit: funding
  section: funding-sources
  stem: An online brand takes ₹50 lakh, and will hand over 6% of each month's sales until it has paid ₹60 lakh. What happens if its sales slow down?
  answer: Payments shrink, and last longer
  explanation: In revenue-based finance the total is fixed, while each payment moves with sales.
  wrong:
    Payments stay level, and end on time: That describes a term loan with fixed instalments.
    The total due falls below ₹60 lakh: The total is agreed. It is the timing that varies.
    The financier gets shares for the shortfall: These terms give the financier no right to equity.
valley-of-death:
  unit: funding
  section: runway
  stem: In start-up finance, what is the "valley of death"?
  answer: The spell of spending before revenue covers costs
  explanation: Cash drains from the first outlay until the venture supports itself, and many firms run out on the way.
  wrong:
    The fall in share price that follows a listing: The valley comes at the start of a venture's life, long before a listing.
    The decline of a product at the end of its life: That is the last stage of the product life cycle.
    The wait between a term sheet and the money: That is the period of due diligence and closing.
split-test:
  unit: analytics
  section: experiments
  stem: To learn which of two checkout pages sells more, a start-up plans an A/B test. How should it divide its visitors?
  answer: At random, during the same period
  explanation: Random assignment at one time leaves the page as the one systematic difference between the groups.
  wrong:
    By week, with one page in each week: A festival or pay day could then explain the difference.
    By device, with one page on phones: Phone users may buy differently whatever the page.
    By letting each of them choose: People who choose a page may differ from those who do not.
cohort-analysis:
  unit: analytics
  section: metrics
  stem: An app groups its users by the month in which they joined, and tracks what share of each group is active later. What is this?
  answer: Cohort analysis
  explanation: Following groups with a common starting date shows whether retention is improving, which totals can hide.
  wrong:
    Funnel analysis: That tracks drop-off between the steps to a purchase.
    Basket analysis: That finds products which are bought together.
    Sentiment analysis: That reads the tone of reviews and posts.
vanity-metric:
  unit: analytics
  section: metrics
  stem: A founder shows investors four figures for her app. Which is a vanity metric?
  answer: Total downloads since the launch
  explanation: A cumulative total can never fall, and says nothing about whether people use the app or pay for it.
  wrong:
    Share of trial users who pay: That shows whether people value the product.
    Share of buyers who reorder: That shows whether customers are being kept.
    Contribution from each order: That shows whether sales make money.
funnel-weakest-step:
  unit: analytics
  section: metrics
  stem: Of 20,000 visitors to a site, 8,000 view a product, 800 add it to the cart, 400 start to check out and 300 pay. Which step has the lowest conversion rate?
  answer: From product view to cart
  explanation: That step converts 800 of 8,000, or 10%. The others convert 40%, 50% and 75%.
  wrong:
    From visit to product view: It loses the most people, but converts 40%.
    From cart to checkout: That converts 400 of 800, or 50%.
    From checkout to payment: It ends with the fewest people, but converts 75%.
correlation-in-usage:
  unit: analytics
  section: experiments
  stem: Data show that shoppers who choose to keep a wish list spend twice as much as others. What can the start-up safely conclude?
  answer: There is a link, of unproved cause
  explanation: Keen shoppers may both keep lists and spend more. A controlled experiment is needed to show cause.
  wrong:
    Making everyone keep a list will double its sales: That assumes that the list causes the spending.
    Heavy spending leads people to keep lists: That direction of cause is equally unproved.
    Lists have no effect at all on spending: The data do not rule an effect out.
razor-and-blades:
  unit: revenue
  section: revenue-models
  stem: A start-up sells its coffee machine below cost, and earns its profit on the capsules that fit it. Which revenue model is this?
  answer: Razor and blades
  explanation: A cheap durable product ties the buyer to refills that carry a high margin.
  wrong:
    Freemium: That gives a basic version free, and charges for an optional upgrade.
    Brokerage: That earns a fee for bringing buyers and sellers together.
    Licensing: That charges others for using intellectual property.
marketplace-revenue:
  unit: revenue
  section: revenue-models
  stem: Acting as an agent, a marketplace handles sellers' sales of ₹50 crore at a take rate of 12%. Its own costs are ₹4 crore. What is its revenue?
  answer: ₹6 crore
  explanation: "An agent's revenue is its commission: 12% of ₹50 crore."
  wrong:
    ₹50 crore: That is the gross merchandise value, most of which belongs to the sellers.
    ₹44 crore: That is what it passes on to the sellers.
    ₹2 crore: That is its profit after its own costs.
negative-unit-economics:
  unit: revenue
  section: unit-economics
  stem: On each order, a delivery start-up earns ₹60, pays the rider ₹55 and gives a ₹20 discount. If orders double on the same terms, what happens to its loss?
  answer: It grows, as each order loses ₹15
  explanation: Contribution is ₹60 − ₹55 − ₹20 = −₹15 an order, so more volume adds to the loss.
  wrong:
    It shrinks, as each order earns ₹5: That leaves out the discount, which is given on every order.
    It shrinks, as fixed costs are spread: Spreading does not cut total fixed costs, and each order adds a loss.
    It stays level, as the terms are the same: The loss on an order is the same, but there are twice as many.
rolling-forecast:
  unit: revenue
  section: business-plan
  stem: After each quarter, a start-up revises its plan and adds one more quarter, so that it is looking 12 months ahead. What is this?
  answer: A rolling forecast
  explanation: The horizon moves on as each period ends, which keeps the plan current in a fast-changing business.
  wrong:
    A zero-based budget: That justifies every cost afresh, and need not extend the horizon.
    A flexible budget: That restates costs for the actual level of activity.
    A master budget: That sums up the functional budgets for a set period.
impact-investor:
  unit: growth
  section: impact
  stem: A fund backs clean-water ventures. It intends a social benefit, measures it, and also expects its capital back with a gain. What is it practising?
  answer: Impact investing
  explanation: Impact investing seeks an intended, measured social or environmental benefit together with a financial return.
  wrong:
    Grant-making: A grant-maker expects no money back.
    Negative screening: That just avoids harmful industries.
    Cause marketing: That links a firm's sales to donations, to promote its brand.
outcome-not-output:
  unit: growth
  section: impact
  stem: A venture sells smokeless stoves to improve health. Which of its figures is an outcome, as against an input or an output?
  answer: The fall in chest illness
  explanation: An outcome is the change in people's lives that the activity brings about.
  wrong:
    The number of stoves delivered: 'That is an output: what the activity directly produces.'
    The sum spent on stove design: That is an input.
    The count of village demonstrations: That is an output, and does not show that health has changed.
development-goals:
  unit: growth
  section: impact
  stem: Impact ventures often map their work to the UN's Sustainable Development Goals. How many goals are there, and for which year?
  answer: 17 goals, for 2030
  explanation: The United Nations adopted the 17 goals in 2015, to be met by 2030.
  wrong:
    8 goals, for 2015: Those were the earlier Millennium Development Goals.
    10 goals, for 2030: Ten is the number of principles in the UN Global Compact.
    17 goals, for 2050: That year is a common target for net zero emissions.
born-global:
  unit: growth
  section: going-global
  stem: Two years after it was founded in Kochi, a software firm earns 70% of its revenue from 30 countries, as it had planned. What is such a firm called?
  answer: Born global
  explanation: A born-global firm aims at foreign markets from the outset, without first maturing at home.
  wrong:
    A conglomerate: That is a group of unrelated businesses.
    A captive unit: That is an offshore centre which serves its own parent.
    A late mover: That enters a market after others have built it.
uppsala-model:
  unit: growth
  section: going-global
  stem: A snack maker exports to familiar neighbouring countries, then opens sales offices there, and years later builds plants and enters distant markets. Which account of going abroad does it fit?
  answer: The Uppsala model
  explanation: In this model a firm commits more, and goes further afield, step by step as it gains experience.
  wrong:
    The born-global model: Such a firm sells worldwide almost from its founding.
    Porter's diamond: That explains why a nation leads in certain industries.
    The Greiner model: That describes the crises in an organisation's growth.
entry-with-full-control:
  unit: growth
  section: going-global
  stem: A well-funded start-up will manufacture abroad. It wants full control of its secret process, and accepts the highest outlay and risk. Which mode of entry fits?
  answer: A wholly owned subsidiary
  explanation: Owning the whole operation keeps know-how inside the firm, at the price of bearing all the cost.
  wrong:
    An equal joint venture: The partner would share control and learn the process.
    A licence to a local maker: The process must be disclosed to the licensee.
    Contract manufacturing: An outside factory would have to be taught the process.
reverse-flip:
  unit: growth
  section: going-global
  stem: A start-up that operates in India had put its holding company in Singapore. It now moves the parent back to India, to list there. What is this called?
  answer: A reverse flip
  explanation: Moving the parent abroad is a flip, and bringing it home is a reverse flip.
  wrong:
    A spin-off: That separates a division into a new company.
    A reverse auction: That is a purchase in which sellers bid prices down.
    A dual listing: That is listing on exchanges in two places.

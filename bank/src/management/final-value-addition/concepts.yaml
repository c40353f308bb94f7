invention-to-innovation:
  unit: innovation
  section: innovation-process
  stem: A laboratory has created a self-cleaning fabric. At what point does this invention become an innovation?
  answer: When it is put to real use
  explanation: Innovation is an invention, or any new idea, brought into practical or commercial use.
  wrong:
    When a patent is granted for it: Many patented inventions are never used.
    When its test results appear in a journal: Publication spreads knowledge, but puts nothing to use.
    When a working sample is made: A sample completes the invention, and no more.
process-innovation:
  unit: innovation
  section: innovation-types
  stem: A tile maker devises a way of firing that halves its fuel use. The tiles, and how they are sold, are unchanged. Which kind of innovation is this?
  answer: Process
  explanation: The method of production has changed, while the offer to customers has not.
  wrong:
    Product: The tiles themselves are the same.
    Marketing: Packaging, pricing and promotion are the same.
    Business model: It earns its money in the same way as before.
architectural-innovation:
  unit: innovation
  section: innovation-types
  stem: A start-up makes a portable ventilator by linking familiar components in a new way, with no new core technology. In Henderson and Clark's scheme, which innovation is this?
  answer: Architectural
  explanation: The components keep their core concepts, while the way in which they fit together changes.
  wrong:
    Modular: That changes a component's technology and keeps the links.
    Radical: That changes both the components and the links.
    Incremental: That refines the components and keeps the links.
reverse-innovation:
  unit: innovation
  section: innovation-sources
  stem: A cheap heart monitor, first designed for rural India, is later taken to Europe and sells well there. What is this flow called?
  answer: Reverse innovation
  explanation: The product was adopted in a developing economy first, and then moved to rich ones.
  wrong:
    Reverse engineering: That is taking a product apart to learn how it is made.
    Glocalisation: That adapts a global product to local markets.
    Import substitution: That replaces foreign goods with goods made at home.
frugal-innovation:
  unit: innovation
  section: innovation-sources
  stem: What does frugal innovation aim to do?
  answer: Meet a core need at far lower cost
  explanation: It redesigns a product around the essentials, so that people on low incomes can afford it.
  wrong:
    Add features for the most demanding buyers: That is sustaining innovation, which tends to raise the price.
    Sell an unchanged product at a discount: A price cut involves no redesign.
    Trim the research budget of a large firm: The thrift lies in the product, not in one department's spending.
open-innovation:
  unit: innovation
  section: innovation-sources
  stem: A drug firm takes in ideas from universities and start-ups, and licenses out its own unused patents. What did Henry Chesbrough call this?
  answer: Open innovation
  explanation: Knowledge is allowed to flow both into and out of the firm.
  wrong:
    Frugal innovation: That strips a product to its essentials, to cut its cost.
    Closed innovation: That keeps research and its results within the firm.
    User innovation: That is customers devising things for their own use.
stage-gate:
  unit: innovation
  section: innovation-process
  stem: After each phase of developing a product, a panel reviews the evidence and decides whether to fund the next phase or stop. Which process is this?
  answer: Stage-gate
  explanation: Work is split into stages, with a decision to go on or stop before each larger commitment.
  wrong:
    Kanban: That limits work in progress with visual signals.
    Skunkworks: That is a small team freed from the usual reviews.
    Hackathon: That is a short, intense contest to build something.
empathy-by-observation:
  unit: design
  section: design-stages
  stem: A team designing a pill box for the elderly is at the empathise stage. What should it be doing?
  answer: Watching old people take medicines at home
  explanation: Empathy comes from observing and talking to users in their own setting, before framing the problem.
  wrong:
    Sketching as many kinds of box as it can: That belongs to the ideate stage.
    Making a rough box out of cardboard: That belongs to the prototype stage.
    Asking old people to rate its trial model: That belongs to the test stage.
define-stage:
  unit: design
  section: design-stages
  stem: After its field visits, a team writes, "Night nurses need a quick way to eat well, because they cannot leave the ward." Which stage of design thinking is this?
  answer: Define
  explanation: The team has condensed its findings into a statement of the user, the need and the insight.
  wrong:
    Empathise: That was the field visits themselves.
    Ideate: No solutions have yet been proposed.
    Test: There is nothing yet for users to try.
return-after-test:
  unit: design
  section: design-stages
  stem: Trials of a working prototype show that a team has misunderstood what its users need. What does design thinking have it do next?
  answer: Go back and redefine the problem
  explanation: The stages are a loop, and a test can send the team back to any earlier one.
  wrong:
    Launch, since testing is the last stage: The stages are not a one-way sequence.
    Polish the prototype and show it again: A better finish will not mend a solution to the wrong problem.
    None of these: The method expects such findings, and has the team return to the problem.
divergent-thinking:
  unit: design
  section: design-lenses
  stem: In the opening minutes of an ideation session, a manager points out the flaw in each suggestion as it is made. Which kind of thinking is he stifling?
  answer: Divergent
  explanation: Divergent thinking produces many varied ideas, and needs judgement to be put off until later.
  wrong:
    Convergent: That is judging and narrowing, which he is doing too early.
    Critical: Finding flaws is itself critical thinking.
    Deductive: That reasons from general rules to one conclusion.
journey-map:
  unit: design
  section: design-tools
  stem: A team charts each step that a patient takes from booking to discharge, marking her feelings and frustrations at each. Which tool is this?
  answer: A journey map
  explanation: It lays out the user's experience over time, to show where the pain points lie.
  wrong:
    A perceptual map: That plots how buyers see rival brands.
    A user persona: That is a portrait of a typical user, with no sequence of steps.
    A low-fidelity wireframe: That is a rough layout of a screen.
lean-startup-author:
  unit: lean
  section: lean-loop
  stem: Who wrote "The Lean Startup", which popularised validated learning?
  answer: Eric Ries
  explanation: His book of 2011 applied lean thinking to new ventures.
  wrong:
    Steve Blank: He devised customer development, on which the book builds.
    Ash Maurya: He devised the Lean Canvas.
    Tim Brown: He is known for spreading design thinking.
lean-loop:
  unit: lean
  section: lean-loop
  stem: Which feedback loop is at the heart of the lean start-up method?
  answer: Build, measure, learn
  explanation: A team builds a small test, measures how customers respond, and learns whether to pivot or persevere.
  wrong:
    Plan, do, check, act: That is the Deming cycle of quality improvement.
    Unfreeze, change, refreeze: That is Lewin's model of change.
    Segment, target, position: That is the sequence of marketing strategy.
wizard-of-oz:
  unit: lean
  section: mvp
  stem: Users of a new app believe that software is planning their trips. In fact the founders prepare each plan by hand, unseen. Which kind of minimum viable product is this?
  answer: Wizard of Oz
  explanation: The front looks automated while people do the work behind it, which tests demand before the software is built.
  wrong:
    Concierge: There the customer knows that a person is serving her.
    Landing page: That measures sign-ups, and delivers no service.
    Explainer video: That shows how a product would work, and delivers no service.
riskiest-assumption:
  unit: lean
  section: lean-loop
  stem: Which of its assumptions should a lean start-up test before the others?
  answer: The most critical and least proved
  explanation: If that one is false the venture fails, so it is best found out before more is spent.
  wrong:
    The one that is surest to be confirmed: Confirming what is already known teaches little.
    The one that is the cheapest to examine: A cheap test of a minor point leaves the main risk standing.
    None of these: The method does set an order, which starts with the greatest risk.
customer-segment-pivot:
  unit: lean
  section: pivots
  stem: Students will not pay for a note-taking app, but lawyers gladly do. The firm keeps the product and turns to lawyers. Which pivot is this?
  answer: Customer segment
  explanation: The product solves a real problem, but for different buyers from those first intended.
  wrong:
    Zoom-in: That makes one feature into the whole product.
    Customer need: That keeps the same customers and solves another of their problems.
    Technology: That delivers the same solution by other technical means.
customer-validation:
  unit: lean
  section: customer-development
  stem: Interviews have confirmed the problem. A start-up now tests whether it can win paying orders by a repeatable sales process. Which step of customer development is this?
  answer: Customer validation
  explanation: Validation proves, through real sales, that the model can be repeated and scaled.
  wrong:
    Customer discovery: That was the earlier step of confirming the problem.
    Customer creation: That spends to build demand once sales are proved.
    Company building: That sets up formal departments, and comes last.
strongest-evidence:
  unit: lean
  section: customer-development
  stem: A founder is testing demand for a ₹4,000 air purifier. Which result is the strongest evidence?
  answer: Sixty strangers pay a deposit
  explanation: What people commit, especially money, predicts buying far better than what they say.
  wrong:
    Eighty friends say that they would buy it: Friends are polite, and a promise costs nothing.
    Its video is liked by 900 people: A like involves no commitment.
    In a survey, 70% call it a good idea: Approving of an idea is not buying it.
product-market-fit:
  unit: traction
  section: traction
  stem: Which pattern best shows that a start-up has reached product-market fit?
  answer: Users stay on, and bring in others
  explanation: Lasting retention and word of mouth show that the product meets a strong need.
  wrong:
    Sign-ups jump whenever discounts are offered: Bought growth may vanish when the offers end.
    A well-known fund has invested at a high price: Funding shows investors' hopes, not customers' need.
    Every planned feature has been released: A complete product may still be unwanted.
activation:
  unit: traction
  section: pirate-metrics
  stem: Thousands sign up for an invoicing app, but few get as far as making their first invoice. Which stage of the AARRR funnel is weak?
  answer: Activation
  explanation: Activation is a new user's first experience of the product's value.
  wrong:
    Acquisition: Plenty of people are arriving and signing up.
    Retention: That concerns users coming back after they have first got value.
    Referral: That concerns users recommending the product.
crossing-the-chasm:
  unit: traction
  section: adoption
  stem: Enthusiasts and visionaries have bought a start-up's product, but sales stall as practical buyers wait for references. In Geoffrey Moore's terms, which group must it win next?
  answer: The early majority
  explanation: The chasm lies between the visionary early adopters and the pragmatic early majority.
  wrong:
    The early adopters: They are the visionaries, who have already bought.
    The innovators: They are the enthusiasts, who buy earliest.
    The laggards: They come last, long after the pragmatists.
beachhead:
  unit: traction
  section: adoption
  stem: A billing start-up aims to dominate among Pune's dentists before it approaches any other profession or city. What is this first market called?
  answer: A beachhead
  explanation: A beachhead is a narrow segment that a firm can lead, and then use as a base for neighbouring ones.
  wrong:
    A red ocean: That is any crowded market with fierce rivalry.
    A long tail: That is a great many niches, served together.
    A cash cow: That is a mature business which funds others.
perceptual-map:
  unit: positioning
  section: positioning
  stem: A tea start-up plots how buyers rate rival brands on price and on healthiness, looking for an empty space. What has it drawn?
  answer: A perceptual map
  explanation: It shows where brands stand in customers' minds, and so where a new one might be positioned.
  wrong:
    An empathy map: That records what one kind of user says, thinks, does and feels.
    A growth-share matrix: That plots a firm's own units by market growth and share.
    A demand curve: That relates price to the quantity bought.
point-of-parity:
  unit: positioning
  section: positioning
  stem: Every payment app is expected to be secure. A new one must match this to be considered, but wins nobody by it. In positioning, what is security here?
  answer: A point of parity
  explanation: It is a feature that a brand must share with rivals to be a credible member of the category.
  wrong:
    A point of difference: That is a valued benefit which rivals do not offer.
    A unique selling proposition: A claim that every rival can make is not unique.
    A brand extension: That uses an existing name in a new category.
repositioning:
  unit: positioning
  section: positioning
  stem: A millet snack sold poorly as a food for diabetics. With the same recipe and name, it is now promoted as fuel for athletes. What is this?
  answer: Repositioning
  explanation: The firm is changing the place that an existing product holds in buyers' minds.
  wrong:
    Line extension: That adds a new flavour or size under the same name.
    Co-branding: That puts two firms' brands on one product.
    Diversification: That takes a new product to a new market.
value-proposition:
  unit: positioning
  section: value-proposition
  stem: What does a venture's value proposition state?
  answer: Why a customer should choose it over the alternatives
  explanation: It names the customer, the problem solved and the benefit that makes the offer better than others.
  wrong:
    What its shares are worth before a funding round: That is its pre-money valuation.
    Which moral principles guide its people: Those are its core values.
    How much its sales exceed its bought-in inputs: That is value added, an accounting measure.
secondary-packaging:
  unit: positioning
  section: packaging
  stem: A face cream is filled in a jar, which is sold in a printed carton. Fifty cartons travel in a corrugated case. What is the printed carton?
  answer: Secondary packaging
  explanation: It surrounds the primary pack, adding protection and space for branding.
  wrong:
    Primary packaging: That is the jar, which touches the product.
    Tertiary packaging: That is the corrugated case, used for transport.
    None of these: The carton is the middle one of the three levels.
packaging-functions:
  unit: positioning
  section: packaging
  stem: Besides protecting a product, what can its packaging do?
  answer: All of these
  explanation: Packaging protects, informs, eases use and promotes, which is why it is called the silent salesman.
  wrong:
    Signal the brand's position: It does this, and also informs and eases use.
    Inform the buyer: It does this, and also promotes and eases use.
    Make the product easier to use: It does this, and also informs and promotes.
canvas-blocks:
  unit: models
  section: canvas
  stem: Which of these is NOT one of the nine blocks of the Business Model Canvas?
  answer: Exit strategy
  explanation: The canvas shows how a business creates, delivers and captures value, and not how its investors leave.
  wrong:
    Key partners: This block lists the suppliers and allies that the model needs.
    Channels: This block shows how the offer reaches customers.
    Cost structure: This block lists the main costs of running the model.
canvas-author:
  unit: models
  section: canvas
  stem: Who devised the Business Model Canvas?
  answer: Alexander Osterwalder
  explanation: He developed it with Yves Pigneur, to describe a business model on one page.
  wrong:
    Clayton Christensen: He developed the theory of disruptive innovation.
    Geoffrey Moore: He described the chasm in the adoption of technology.
    Henry Chesbrough: He named open innovation.
unfair-advantage:
  unit: models
  section: canvas
  stem: A founder has exclusive rights to ten years of crop data, which rivals can neither copy nor buy. In which box of the Lean Canvas does this go?
  answer: Unfair advantage
  explanation: That box holds whatever cannot easily be copied or bought.
  wrong:
    Key metrics: That holds the few numbers by which progress is judged.
    Revenue streams: That holds the ways in which customers pay.
    Problem: That holds the customers' chief difficulties.
aggregator-model:
  unit: models
  section: start-up-models
  stem: A start-up owns no hotels. It sells independent hotels' rooms under its own brand, at prices and standards that it sets. Which model is this?
  answer: Aggregator
  explanation: An aggregator presents many providers' services as one branded, uniform offer.
  wrong:
    Open marketplace: There, sellers keep their own names and set their own prices.
    Inventory-led: There, the firm owns what it sells.
    Classifieds: That just lists others' advertisements for a fee.
drop-shipping:
  unit: models
  section: start-up-models
  stem: An online shop sets its own prices but holds no stock. It passes each order to a wholesaler, who sends the goods straight to the buyer. Which model is this?
  answer: Drop-shipping
  explanation: The shop earns the margin between its price and the supplier's, without handling the goods.
  wrong:
    Franchising: That licenses a brand and a business format to others.
    Quick commerce: That delivers in minutes from stock held in local stores.
    Subscription: That charges a regular fee for a continuing supply.
buyable-start-up:
  unit: models
  section: start-up-types
  stem: Two coders build an app on little capital, meaning from the outset to sell the firm to a larger company in three years. In Steve Blank's classification, which kind of start-up is it?
  answer: Buyable
  explanation: A buyable start-up is built to be acquired, and not to become a large independent company.
  wrong:
    Scalable: That aims to grow into a very large company, with heavy funding.
    Lifestyle: That lets its founder earn a living from a passion.
    Social: That exists to solve a social problem.

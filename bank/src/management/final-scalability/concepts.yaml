scaling-against-growing:
  unit: scaling
  section: scalability
  stem: Four ventures each doubled their revenue last year. Which gives the best evidence of a scalable model?
  answer: One whose costs rose by 20%
  explanation: A business scales when revenue grows much faster than the costs needed to earn it.
  wrong:
    One whose costs also doubled: That is growth without any gain from scale.
    One whose staff numbers trebled: Its resources grew faster than its revenue.
    One whose funding rose fivefold: Raising money says nothing about how costs behave.
premature-scaling:
  unit: scaling
  section: scalability
  stem: Most of a start-up's customers leave within two months. It still hires 200 salespeople and opens in ten cities. What is this error called?
  answer: Premature scaling
  explanation: It is spending on growth before it has shown that customers value the product enough to stay.
  wrong:
    Overcapitalisation: That is having more capital than earnings can justify.
    Strategic drift: That is changing too slowly for one's market.
    Feature creep: That is adding needless functions to a product.
blitzscaling:
  unit: scaling
  section: scalability
  stem: In a market where the winner will take nearly all, a funded start-up knowingly puts speed ahead of efficiency, despite great uncertainty. What is this strategy?
  answer: Blitzscaling
  explanation: Blitzscaling accepts waste and risk in order to reach a dominant size before rivals do.
  wrong:
    Bootstrapping: That grows at the pace which the firm's own cash allows.
    Harvesting: That cuts investment to draw out cash.
    Stabilising: That pauses growth to strengthen systems and margins.
greiner-first-crisis:
  unit: scaling
  section: stabilising
  stem: A start-up has grown to 90 people on its founders' creativity and informal ways. Nobody is managing, and errors multiply. In Greiner's model, which crisis is this?
  answer: Leadership
  explanation: Growth through creativity ends in a crisis of leadership, which calls for professional direction and systems.
  wrong:
    Autonomy: That comes next, when managers chafe under central direction.
    Control: That follows a phase of delegation to unit heads.
    Red tape: That follows a phase of formal co-ordination.
rule-of-forty:
  unit: scaling
  section: stabilising
  stem: An investor judges whether software firms are growing sustainably by the "Rule of 40". Which firm passes?
  answer: Growth of 55%, with a margin of −10%
  explanation: The rule asks that revenue growth and profit margin add up to at least 40%. Here they make 45%.
  wrong:
    Growth of 70%, with a margin of −45%: Growth is above 40%, but the two add up to 25%.
    Growth of 20%, with a margin of 15%: These add up to 35%.
    None of these: A firm can pass while making a loss, if it grows fast enough.
elevator-pitch:
  unit: pitching
  section: pitching
  stem: A founder has one minute with an investor whom she meets at a conference. What should her elevator pitch aim to do?
  answer: Rouse enough interest to win a meeting
  explanation: It gives the problem, the solution and why it matters, so that the listener wants to hear more.
  wrong:
    Settle the valuation for her next round: Terms are negotiated much later.
    Explain her five-year projections in full: Detail belongs in the financial model.
    Describe how her technology is built: The listener first needs to know what problem it solves.
traction-slide:
  unit: pitching
  section: pitching
  stem: '"We have 4,000 paying users, and revenue has grown by 15% a month for a year." On which slide of a pitch deck does this belong?'
  answer: Traction
  explanation: The traction slide gives evidence that customers already want the product.
  wrong:
    Market size: That estimates the whole demand, not results so far.
    The ask: That says how much money is sought, and for what.
    Problem: That describes the customer's difficulty.
series-a:
  unit: pitching
  section: funding-series
  stem: Angels' money has given a start-up a product and steady early sales. It now seeks its first large round from venture funds, to build a repeatable business. Which round is this?
  answer: Series A
  explanation: Series A follows the seed stage, and is usually the first major round from institutions.
  wrong:
    Pre-seed: That pays for exploring an idea, before there is a product.
    Series C: That expands a company which is already well established.
    Mezzanine: That is late finance, often just before a listing.
down-round:
  unit: pitching
  section: funding-series
  stem: A start-up raised ₹20 crore at ₹500 a share last year. It now raises ₹30 crore at ₹350 a share, with no split or bonus issue between. What is the new round?
  answer: A down round
  explanation: A round is down when its price for a share is below the last round's, whatever the sum raised.
  wrong:
    An up round: More money is raised, but the test is the share price.
    A flat round: That would be at ₹500 a share again.
    A secondary sale: There an existing holder sells, and the company raises nothing.
milestone-tranches:
  unit: pitching
  section: funding-series
  stem: A fund commits ₹12 crore, payable in three parts as agreed product and sales targets are met. What is its main reason for paying in this way?
  answer: To limit its loss if the venture falls short
  explanation: Staging lets an investor see progress before risking more, and stop if milestones are missed.
  wrong:
    To rank ahead of the venture's lenders: The timing of payment does not change its rank.
    To turn its investment into a secured loan: Each part still buys shares.
    To give the founders more certain funding: Their funding becomes less certain, since it depends on targets.
berkus-method:
  unit: valuation
  section: early-valuation
  stem: An angel values a start-up with no revenue by giving a sum, up to a cap, for each of its idea, prototype, team, relationships and roll-out. Which method is this?
  answer: Berkus
  explanation: The Berkus method adds up values for five elements, each of which reduces one kind of risk.
  wrong:
    Scorecard: That adjusts the average valuation of similar start-ups by weighted factors.
    First Chicago: That weights the values under three scenarios by their probabilities.
    Cost to duplicate: That totals what it would cost to build the same assets again.
cost-to-duplicate-limit:
  unit: valuation
  section: early-valuation
  stem: What is the chief weakness of valuing a start-up at the cost of duplicating it?
  answer: It leaves out future earning power
  explanation: It counts what has been built, and misses the growth, brand and relationships that investors pay for.
  wrong:
    It depends on distant cash forecasts: That is a weakness of discounted cash flow.
    It needs similar listed companies: That is a weakness of market multiples.
    It rests on a guess at the exit price: That is a weakness of the venture capital method.
term-sheet-binding:
  unit: terms
  section: term-sheet
  stem: Which clauses of a typical venture term sheet are meant to bind as soon as it is signed?
  answer: Confidentiality and exclusivity
  explanation: These govern the negotiation itself. The commercial terms bind once the final agreements are signed.
  wrong:
    Valuation and amount invested: These remain subject to due diligence and final agreements.
    Board seats and veto rights: These take effect through the shareholders' agreement.
    All of these: Most of a term sheet is expressly not binding.
drag-along:
  unit: terms
  section: transfer-rights
  stem: Holders of 80% of a start-up accept an offer from a buyer who wants every share. A small holder refuses. Which clause lets them make him sell on the same terms?
  answer: Drag-along
  explanation: A drag-along right lets the majority compel the minority to join a sale.
  wrong:
    Tag-along: That lets a minority choose to join a sale, and compels no holder to sell.
    First refusal: That lets holders match an outsider's offer for shares.
    Lock-in: That bars a holder from selling for a period.
full-ratchet:
  unit: terms
  section: term-sheet
  stem: A fund paid ₹100 each for 60,000 convertible preference shares, convertible one for one, with full-ratchet protection. New shares are then issued at ₹60. Into how many equity shares can it now convert?
  answer: 1,00,000
  explanation: The conversion price falls to the new price, so ₹60,00,000 converts at ₹60 a share.
  wrong:
    60,000: That is the number without any protection.
    84,000: That adds 40% to the shares, when the sum invested should be divided by ₹60.
    1,50,000: That divides the sum invested by the ₹40 fall, not by the new price.
batna:
  unit: terms
  section: negotiation
  stem: While bargaining with one fund, a founder holds a firm offer from another, which she will take if the talks fail. In negotiation, what is that offer?
  answer: Her BATNA
  explanation: It is her best alternative to a negotiated agreement, and sets the least that she should accept.
  wrong:
    Her ZOPA: That is the range of terms which both sides could accept.
    Her anchor: That is the opening figure put forward in the talks.
    Her concession: That is something given up to reach agreement.
zone-of-agreement:
  unit: terms
  section: negotiation
  stem: A founder asks for a valuation of ₹60 crore, but would accept ₹42 crore. A fund offers ₹30 crore, but would go to ₹48 crore. What is the zone of possible agreement?
  answer: ₹42 crore to ₹48 crore
  explanation: A deal is possible between the least that she will accept and the most that the fund will give.
  wrong:
    ₹30 crore to ₹60 crore: That is the gap between the opening positions.
    ₹30 crore to ₹42 crore: The founder would refuse anything under ₹42 crore.
    ₹48 crore to ₹60 crore: The fund would refuse anything over ₹48 crore.
secondary-sale:
  unit: exits
  section: exit-routes
  stem: Near the end of its life, a seed fund sells its stake in an unlisted start-up to a private equity fund. The start-up gets no money. Which exit is this?
  answer: A secondary sale
  explanation: Existing shares pass from one financial investor to another.
  wrong:
    A trade sale: That is a sale of the business to a company in its industry.
    A share buy-back: There the company itself pays for the shares.
    A management buy-out: There the firm's own managers are the buyers.
offer-for-sale:
  unit: exits
  section: exit-routes
  stem: A start-up's public issue has a fresh issue of ₹300 crore and an offer for sale of ₹500 crore by its venture funds. Ignoring costs, what does the company receive?
  answer: ₹300 crore
  explanation: The company gets the proceeds of new shares. The offer for sale is the funds' exit, and its proceeds go to them.
  wrong:
    ₹800 crore: That is the size of the whole issue.
    ₹500 crore: That goes to the selling funds.
    ₹200 crore: The company does not pay for the shares sold, so nothing is netted off.
acqui-hire:
  unit: exits
  section: acquisitions
  stem: A scale-up buys a small rival mainly to get its twelve engineers, and shuts down the rival's product. What is such a deal called?
  answer: An acqui-hire
  explanation: The purchase is a way of recruiting a ready-made team.
  wrong:
    A roll-up: That combines many small firms to gain scale.
    A reverse merger: That takes a private firm public through a listed one.
    A leveraged buy-out: That is a purchase made mostly with borrowed money.
earn-out:
  unit: exits
  section: acquisitions
  stem: Founders sell their start-up and stay on to run it. Under an earn-out, they get ₹20 crore more if revenue doubles in two years. What danger does this term create for the buyer?
  answer: They may chase unprofitable sales
  explanation: An earn-out ties part of the price to one later result, so the sellers may pursue it at the cost of everything else.
  wrong:
    It must pay the extra sum even if sales stall: The sum is due if the target is met, and not otherwise.
    They will have no reason to grow the firm: The earn-out gives them a strong reason.
    It owns no shares until the two years end: Ownership passes on the sale. It is part of the price that waits.
critical-mass:
  unit: exits
  section: acquisitions
  stem: Two car-pooling apps each have too few users for rides to be matched reliably. After they merge, matches are easy and growth sustains itself. What have they reached?
  answer: Critical mass
  explanation: Critical mass is the size at which a network is useful enough to keep growing without being pushed.
  wrong:
    Market saturation: That is when few new users are left to win.
    Vertical integration: They were at the same stage of the same business.
    Cash break-even: Nothing is said about their receipts and costs.

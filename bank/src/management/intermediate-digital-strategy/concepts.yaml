digitisation:
  unit: basics
  section: transformation
  stem: A firm scans its paper records into computer files, and changes nothing else. What is this?
  answer: Digitisation
  explanation: Information has been converted to digital form, while the process and business model are unchanged.
  wrong:
    Digital transformation: That changes how the whole business creates value.
    Digital disruption: That is the upsetting of an industry by a new model.
    Process automation: That has software perform the steps of a process.
digital-strategy-start:
  unit: basics
  section: transformation
  stem: From what should a digital strategy start?
  answer: The firm's goals and its customers' needs
  explanation: Technology is a means, and is chosen for the value that it can create.
  wrong:
    The newest technology on the market: Buying technology first risks solving no real problem.
    The software that rivals have bought: Copying rivals gives parity at best.
    The IT department's spare budget: Funds should follow the strategy, not define it.
transformation-example:
  unit: basics
  section: transformation
  stem: Which of these is a digital transformation, rather than a mere digital improvement?
  answer: A DVD rental chain becomes a streaming service
  explanation: The business model itself changes, along with how value is delivered and paid for.
  wrong:
    A shop sends its invoices by email instead of post: One process is improved, and the business is unchanged.
    An office replaces its desktops with laptops: That is an upgrade of equipment.
    A factory records attendance by fingerprint: That digitalises one routine.
legacy-system:
  unit: basics
  section: transformation
  stem: What is old software that a firm still depends on, but finds hard to change, called?
  answer: A legacy system
  explanation: Legacy systems are costly to maintain and connect, and often slow a digital transformation.
  wrong:
    An expert system: That applies stored rules to give advice like a specialist.
    An open-source system: That has code that anyone may study and alter.
    A digital twin: That is a virtual copy of a physical asset.
transformation-barriers:
  unit: basics
  section: transformation
  stem: Which of these can hold back a digital transformation?
  answer: All of these
  explanation: Transformation depends on people and data as much as on new technology.
  wrong:
    Resistance to change: This is one barrier, and so are scarce skills and data silos.
    A shortage of skills: This is one barrier, and so are resistance and data silos.
    Data kept in silos: This is one barrier, and so are resistance and scarce skills.
phishing:
  unit: basics
  section: cyber-security
  stem: Staff get an email, seemingly from their bank, that asks them to enter passwords on a fake site. What is this threat?
  answer: Phishing
  explanation: Phishing poses as a trusted sender to trick people into revealing secrets.
  wrong:
    Ransomware: That locks files and demands payment.
    Denial of service: That floods a system so that users cannot reach it.
    Brute-force attack: That guesses passwords by trying very many.
big-data-velocity:
  unit: technologies
  section: data-ai
  stem: Which "V" of big data refers to the speed at which data is created and processed?
  answer: Velocity
  explanation: Data such as payments and sensor readings arrives in a rapid stream.
  wrong:
    Veracity: That is how far the data can be trusted.
    Variety: That is the range of its forms, such as text and video.
    Volume: That is the sheer amount of data.
machine-learning:
  unit: technologies
  section: data-ai
  stem: A bank's system gets better at spotting fraud by studying past cases, without new rules being written. Which technology is this?
  answer: Machine learning
  explanation: The system finds patterns in data, and improves with experience.
  wrong:
    Robotic process automation: That follows fixed rules, and does not learn.
    Distributed ledger: That keeps a shared record of transactions.
    Augmented reality: That lays digital images over a view of the real world.
rpa-task:
  unit: technologies
  section: data-ai
  stem: Which task best suits robotic process automation?
  answer: Copying invoice data from one system to another
  explanation: RPA's software bots handle repetitive, rule-based work on a computer.
  wrong:
    Welding car bodies on an assembly line: That needs a physical robot, while RPA is software.
    Negotiating a contract with a supplier: That needs human judgement.
    Choosing a new market for the firm: That is an unstructured, strategic decision.
saas:
  unit: technologies
  section: cloud
  stem: A firm pays monthly to use a ready-made accounting application through a browser. Which cloud model is this?
  answer: Software as a service
  explanation: The provider runs the whole application, and the customer simply uses it.
  wrong:
    Platform as a service: That gives developers a base for building their own applications.
    Infrastructure as a service: That rents out bare servers and storage.
    On-premises licensing: That installs the software on the firm's own machines.
cloud-benefit:
  unit: technologies
  section: cloud
  stem: What does a firm usually gain by moving to a public cloud?
  answer: Capacity that scales with demand
  explanation: Resources are rented as needed, so the firm need not buy servers for its peak load.
  wrong:
    Ownership of the servers it uses: The provider owns the hardware.
    Freedom from any need for a network: Cloud services are reached over a network.
    All of these: The firm neither owns the servers nor escapes the need for a network.
hybrid-cloud:
  unit: technologies
  section: cloud
  stem: An insurer keeps customer records on its own private cloud, linked to a public cloud that runs its website. What is this arrangement?
  answer: Hybrid cloud
  explanation: It combines private and public clouds, each for the work that suits it.
  wrong:
    Community cloud: That is shared by several organisations with common needs.
    Edge computing: That processes data near the device that produces it.
    Peer-to-peer network: That links computers directly, with no central provider.
blockchain:
  unit: technologies
  section: connected
  stem: What is a blockchain?
  answer: A shared ledger that resists alteration
  explanation: Copies are held by many computers, and each block is linked to the one before by a hash.
  wrong:
    A firewall that blocks unwanted traffic: A blockchain records transactions, and does not filter traffic.
    A chain of suppliers linked by contracts: That is a supply chain.
    A central file that one clerk can rewrite: A blockchain is distributed, and its past entries are not rewritten.
internet-of-things:
  unit: technologies
  section: connected
  stem: Sensors in a firm's refrigerated lorries report their temperature online. Which technology is this?
  answer: Internet of Things
  explanation: Physical objects with sensors exchange data over a network.
  wrong:
    Virtual reality: That immerses a user in a simulated world.
    Additive manufacturing: That builds objects layer by layer.
    Natural language processing: That lets computers handle human speech and text.
industry-four:
  unit: technologies
  section: connected
  stem: What marks the fourth industrial revolution, or Industry 4.0?
  answer: Smart, interconnected factories
  explanation: Machines, sensors and software share data and adjust production largely by themselves.
  wrong:
    Steam-powered machinery: That marked the first industrial revolution.
    Electrified mass production: That marked the second industrial revolution.
    Stand-alone computer controls: Those marked the third industrial revolution.
smart-contract:
  unit: technologies
  section: connected
  stem: What is a smart contract?
  answer: A program that acts once set conditions are met
  explanation: It runs on a blockchain, and can release a payment, for instance, with no middleman.
  wrong:
    A paper agreement that is scanned and stored: That is a digitised document, which does nothing by itself.
    An agreement that is signed on a smartphone: An electronic signature does not make an agreement carry itself out.
    A deal to maintain a firm's computers: That is a service contract.
disruptive-author:
  unit: models
  section: innovation
  stem: Who developed the theory of disruptive innovation?
  answer: Clayton Christensen
  explanation: He explained why well-run market leaders lose to simpler, cheaper newcomers.
  wrong:
    Philip Kotler: Kotler is known for his work on marketing.
    W. Edwards Deming: Deming is known for quality management.
    Frederick Taylor: Taylor founded scientific management.
disruption-start:
  unit: models
  section: innovation
  stem: How does a disruptive innovation typically enter a market?
  answer: As a cheap, simple offer for overlooked buyers
  explanation: It gains a foothold where leaders do not care to compete, and then improves.
  wrong:
    As a premium upgrade for the leader's best buyers: That is a sustaining innovation.
    As an exact copy of the leading product: Imitation changes nothing in how the market is served.
    As the leader's old product under a new name: Rebranding is not innovation.
minimum-viable-product:
  unit: models
  section: innovation
  stem: Why does a start-up release a minimum viable product?
  answer: To learn early from real users
  explanation: A basic version tests the idea in the market before much is spent.
  wrong:
    To earn the highest possible margin: Its purpose is learning, not profit.
    To offer every planned feature: It has just enough features to be tried.
    To meet a legal minimum standard: '"Minimum" refers to features, not to any law.'
platform-model:
  unit: models
  section: platforms
  stem: A company owns no taxis, but earns a commission by matching drivers with riders. Which business model is this?
  answer: Platform
  explanation: It creates value by connecting two groups, and takes a share of each transaction.
  wrong:
    Pipeline: That makes or buys a product and sells it on.
    Franchise: That licenses a brand and format to outlet owners.
    Subscription: That charges a recurring fee for access.
network-effect:
  unit: models
  section: platforms
  stem: A payment app becomes more useful to each user as more people join. What is this called?
  answer: Network effect
  explanation: The value of the service to each user grows with the number of users.
  wrong:
    Economy of scale: That is a fall in the producer's unit cost, not a rise in value to users.
    Learning effect: That is the gain in efficiency from repeating a task.
    Substitution effect: That is a buyer's response to a change in relative prices.
disintermediation:
  unit: models
  section: platforms
  stem: A mattress maker drops its dealers and sells to households through its own website. What is this called?
  answer: Disintermediation
  explanation: The middlemen between the producer and the customer are removed.
  wrong:
    Reintermediation: That brings in a new kind of middleman.
    Franchising: That licenses others to sell under the firm's brand.
    Outsourcing: That hands an activity to an outside firm.
consumer-to-consumer:
  unit: models
  section: platforms
  stem: One student sells a used phone to another through a listings site. Which type of e-commerce is this?
  answer: C2C
  explanation: Seller and buyer are both consumers, and the site merely connects them.
  wrong:
    B2C: That needs a business as the seller.
    B2B: That is trade between two businesses.
    C2B: That is an individual selling to a business.
freemium:
  unit: models
  section: revenue-models
  stem: An app gives its basic features for nothing, and charges for advanced ones. What is this model called?
  answer: Freemium
  explanation: The free version draws many users, some of whom pay for the premium one.
  wrong:
    Pay-per-use: That charges for every unit used, from the start.
    Razor and blades: That sells a device cheaply and profits on its refills.
    Crowdfunding: That raises money for a venture from many small backers.
long-tail:
  unit: models
  section: revenue-models
  stem: An online bookshop earns much of its revenue from lakhs of titles that each sell a few copies. What is this model?
  answer: Long tail
  explanation: With almost no cost of shelf space, many niche items together give large sales.
  wrong:
    Loss leader: That sells one item below cost to draw buyers.
    Blockbuster: That relies on a few very large sellers.
    Flash sale: That offers deep discounts for a short time.
seo:
  unit: marketing
  section: search-content
  stem: What does search engine optimisation aim to improve?
  answer: A site's rank in unpaid search results
  explanation: SEO makes pages more relevant and easier to find, so that they appear higher without payment.
  wrong:
    A site's bids for sponsored links: Bidding belongs to pay-per-click advertising.
    A site's defence against hackers: That is the aim of cyber security.
    The open rate of a firm's emails: That is a concern of email marketing.
content-marketing:
  unit: marketing
  section: search-content
  stem: A paint company publishes free decorating guides on its own site, to attract future buyers. What is this?
  answer: Content marketing
  explanation: Useful material draws customers and builds trust, without a direct sales pitch.
  wrong:
    Affiliate marketing: That pays outside sites a commission on the sales that they refer.
    Display advertising: That buys banner space on other sites.
    Telemarketing: That sells by telephone calls.
earned-media:
  unit: marketing
  section: search-content
  stem: Which of these is earned media for a brand?
  answer: A review posted by a satisfied customer
  explanation: Earned media is publicity that others give freely.
  wrong:
    A banner on a news site: The brand buys that space, so it is paid media.
    A post on the brand's own blog: The brand controls that channel, so it is owned media.
    A sponsored link in search results: The brand pays for each click, so it is paid media.
affiliate-marketing:
  unit: marketing
  section: social
  stem: A retailer pays other websites a commission on each sale that comes through their links. What is this?
  answer: Affiliate marketing
  explanation: Affiliates promote the product, and are paid for results.
  wrong:
    Viral marketing: That relies on users sharing a message unpaid.
    Pay-per-click advertising: That pays for each click, whether or not a sale follows.
    Permission marketing: That sends messages to people who agreed to receive them.
retargeting:
  unit: marketing
  section: social
  stem: A shopper views shoes online without buying, and then sees advertisements for them on other sites. What is this technique?
  answer: Retargeting
  explanation: It aims advertisements at people who have already shown interest.
  wrong:
    Spamming: That sends unwanted messages in bulk, whatever the person has viewed.
    Geofencing: That targets people who enter a physical area.
    Podcasting: That publishes audio programmes for listeners to download.
omnichannel:
  unit: marketing
  section: social
  stem: A customer orders on an app, collects from a shop and gets help by chat, all on one shared record. Which approach is this?
  answer: Omnichannel
  explanation: All the channels are joined, so the customer moves between them without a break.
  wrong:
    Single-channel: The customer uses several channels here.
    Direct mail: That sends promotional material by post.
    Drop shipping: That has a supplier send goods straight to the buyer.
viral-marketing:
  unit: marketing
  section: social
  stem: On what does viral marketing chiefly rely?
  answer: Users passing a message on to others
  explanation: Each person who shares the message reaches several more, so it spreads at little cost.
  wrong:
    Software that infects computers: The name refers to how a message spreads, not to malware.
    Repeated television advertising: That is paid broadcasting, not sharing by users.
    Sales staff calling on homes: That is personal selling.
click-through-rate:
  unit: marketing
  section: metrics
  stem: An advertisement is shown 50,000 times, gets 1,000 clicks and leads to 50 orders. What is its click-through rate?
  answer: 2%
  explanation: 'Click-through rate is clicks divided by impressions: 1,000 ÷ 50,000.'
  wrong:
    5%: That is orders divided by clicks, the conversion rate.
    0.1%: That is orders divided by impressions.
    98%: That is the share of impressions that drew no click.
churn-rate:
  unit: marketing
  section: metrics
  stem: Which measure shows the share of subscribers who leave a service in a period?
  answer: Churn rate
  explanation: Churn is the customers lost in a period, as a share of those at its start.
  wrong:
    Bounce rate: That is the share of visitors who leave a site after one page.
    Conversion rate: That is the share of visitors who take the desired action.
    None of these: The loss of subscribers is measured by the churn rate.

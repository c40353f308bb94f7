isenberg-domains:
  unit: ecosystem
  section: ecosystem
  stem: A city has ample funds, talent and buyers, but its families see a failed venture as a disgrace. Which domain of Isenberg's ecosystem model is weak?
  answer: Culture
  explanation: Culture covers tolerance of risk and failure, and the standing that society gives to entrepreneurs.
  wrong:
    Policy: That covers government's rules, incentives and leadership.
    Supports: That covers infrastructure, advisers and support bodies.
    Human capital: That covers skills and education, which the city has.
accelerator:
  unit: ecosystem
  section: incubators
  stem: A start-up with a working product joins a batch of twelve for three months of mentoring, gives up 6% of its equity and pitches at a demo day. What has it joined?
  answer: An accelerator
  explanation: Accelerators run short, fixed-term programmes for batches of start-ups, usually for a small stake.
  wrong:
    An incubator: That nurtures ideas at an earlier stage, over a longer and more open period.
    A venture studio: That conceives ventures itself, and recruits founders to run them.
    A co-working space: That rents out desks, and takes no equity.
incubator-services:
  unit: ecosystem
  section: incubators
  stem: What does a business incubator typically offer a very young venture?
  answer: All of these
  explanation: An incubator lowers early costs and risks, with space, guidance and contacts.
  wrong:
    Shared workspace and equipment: It offers this, and also guidance and contacts.
    Mentoring on the business model: It offers this, and also space and contacts.
    Introductions to investors: It offers these, and also space and guidance.
rates-and-funding:
  unit: ecosystem
  section: macro
  stem: Central banks raise interest rates sharply. Other things being equal, what happens to a start-up whose profits lie many years ahead?
  answer: Its valuation falls, and funding gets harder
  explanation: Distant cash flows lose most from a higher discount rate, and safe assets now compete better for investors' money.
  wrong:
    Its valuation rises, as investors leave bonds: Higher yields draw money towards new bonds, away from risky ventures.
    Its valuation holds, provided that it has no debt: The return required on equity rises too.
    Its valuation falls less than a mature firm's: The further off the cash flows, the more their value falls.
unicorn:
  unit: ecosystem
  section: trends
  stem: What makes a privately held start-up a unicorn?
  answer: A valuation of US$1 billion or more
  explanation: The label depends on valuation, usually that of the latest funding round. At US$10 billion it is a decacorn.
  wrong:
    Yearly revenue of US$1 billion or more: A unicorn may have small revenue.
    Total funding of US$100 million or more: The amount raised is not the test.
    A profit in each of its first five years: Many unicorns make losses.
gig-economy:
  unit: ecosystem
  section: trends
  stem: A home-repair app has 5,000 plumbers who choose their own hours and are paid by the job. None is on its payroll. Which trend does it show?
  answer: The gig economy
  explanation: Gig work is short, task-based work outside the usual relation of employer and employee.
  wrong:
    The circular economy: That keeps materials in use through repair and recycling.
    The creator economy: That is people earning from their own online content.
    The subscription economy: That is customers paying regularly for continued access.
entity-for-venture-funding:
  unit: entity
  section: choosing-entity
  source: companies 3(1) and 62(1)
  stem: Two founders want limited liability, and plan to issue shares to a venture fund and stock options to staff. Which form suits them?
  answer: Private limited company
  explanation: Two persons can form one, and it can issue shares to investors and options to employees.
  wrong:
    Limited liability partnership: It limits liability, but has no shares to issue.
    One Person Company: It can have just one member.
    Registered partnership firm: Its partners have unlimited liability, and it has no shares.
entity-for-professionals:
  unit: entity
  section: choosing-entity
  source: llp 27 and 28
  stem: Three designers want to run their studio by mutual agreement, with no share capital. None is to be personally liable for another's negligence. Which form suits them?
  answer: Limited liability partnership
  explanation: An LLP's obligations are its own, and a partner is not personally liable for another partner's wrongful act.
  wrong:
    Registered partnership firm: Registration does not limit the partners' liability for one another.
    Company limited by shares: That needs share capital and a Board.
    Sole proprietorship: That has one owner, with unlimited liability.
entity-for-sole-founder:
  unit: entity
  section: choosing-entity
  source: companies 3(1)(c)
  stem: Ritu wants to be the sole owner of her venture, yet keep her house safe from its trade creditors. Which form gives her this?
  answer: One Person Company
  explanation: One person may form a private company, which is a separate legal person and can have limited liability.
  wrong:
    Sole proprietorship: The owner is personally liable for all its debts.
    Limited liability partnership: That needs at least two partners.
    None of these: A company can be formed with a single member.
spice-plus:
  unit: entity
  section: incorporation
  basis: Companies (Incorporation) Rules, 2014
  stem: Which integrated web form covers a new company's name, incorporation, directors' identification numbers, PAN and TAN?
  answer: SPICe+
  explanation: SPICe+ is the Ministry of Corporate Affairs' single application for incorporating a company.
  wrong:
    FiLLiP: That incorporates a limited liability partnership.
    AOC-4: That files a company's financial statements.
    MGT-7: That is a company's annual return.
founders-agreement:
  unit: entity
  section: incorporation
  stem: Before any investor comes in, three friends want to settle their equity split, roles, vesting and what happens if one quits. Which document does this?
  answer: A founders' agreement
  explanation: It records the co-founders' rights and duties towards one another, before disputes can arise.
  wrong:
    A non-disclosure agreement: That protects confidential information, and allots no equity.
    A term sheet: That outlines an investor's proposed deal.
    A memorandum of association: That states a company's name, objects and capital, but not roles or vesting.
patent-term:
  unit: property
  section: patents
  source: patents 53
  stem: A start-up applies for an Indian patent in 2022. It is published in 2023 and granted in 2026. If renewal fees are paid, in which year does it expire?
  answer: 2042
  explanation: A patent lasts 20 years from the date of filing the application.
  wrong:
    2046: The term runs from filing, not from the grant.
    2043: The term runs from filing, not from publication.
    2032: Ten years is the term of a trade mark's registration.
patent-tests:
  unit: property
  section: patents
  source: patents 2(1)(j)
  stem: What must a product or process show in order to be a patentable invention?
  answer: All of these
  explanation: An invention is a new product or process that involves an inventive step and is capable of industrial application.
  wrong:
    Novelty: It must also have an inventive step and be usable in industry.
    An inventive step: It must also be new and be usable in industry.
    Industrial application: It must also be new and have an inventive step.
business-method:
  unit: property
  section: patents
  source: patents 3(k)
  stem: A start-up has four developments, each new, useful and not obvious. Which cannot be patented in India?
  answer: A method of pricing
  explanation: Business methods, mathematical methods, algorithms and computer programs as such are not inventions.
  wrong:
    A process for making battery cells: A new industrial process can be patented.
    A valve for drip irrigation: A new device can be patented, even if it is used on farms.
    A heat-resistant alloy: A new material with its own properties can be patented.
provisional-specification:
  unit: property
  section: patents
  source: patents 9(1)
  stem: To secure an early date, a founder files a patent application with a provisional specification. Within what time must the complete specification follow?
  answer: 12 months
  explanation: If it is not filed within twelve months, the application is deemed to be abandoned.
  wrong:
    6 months: The Act allows twice as long.
    18 months: That is when an application is ordinarily published.
    24 months: By then the application would be deemed abandoned.
trade-mark-term:
  unit: property
  section: trade-marks
  source: trade-marks 25
  stem: For how long does the registration of a trade mark last?
  answer: Ten years, renewable again and again
  explanation: Each renewal adds ten years, so a mark can be kept for as long as it is renewed.
  wrong:
    Twenty years, with no renewal: That is the term of a patent.
    Ten years, with one extension of five: That is the term of a registered design.
    Sixty years after its owner's death: That resembles copyright, which runs from the author's death.
passing-off:
  unit: property
  section: trade-marks
  source: trade-marks 27
  stem: A café has built a reputation under a name that it never registered. A rival copies the name and misleads customers. What can the café sue for?
  answer: Passing off
  explanation: No action lies for infringing an unregistered mark, but the remedy for passing off is preserved.
  wrong:
    Trade mark infringement: That action needs a registered mark.
    Both infringement and passing off: Without registration, there is no action for infringement.
    Nothing, until it registers: Its goodwill is protected even without registration.
registered-design:
  unit: property
  section: trade-marks
  basis: Designs Act, 2000
  stem: Which right is meant to protect the new, purely ornamental shape of a mass-produced lamp?
  answer: Design registration
  explanation: A design covers the features of an article's shape or pattern that are judged by the eye.
  wrong:
    Product patent: That protects how a thing works, not how it looks.
    Trade secret: A shape that every buyer can see is no secret.
    None of these: An article's appearance can be registered as a design.
employee-code:
  unit: property
  section: copyright-and-secrets
  source: copyright 2(o) and 17(c)
  stem: A start-up's employee writes its app's code as part of her job. Her contract is silent on ownership. Who first owns the copyright?
  answer: The start-up
  explanation: A program is a literary work. One made in the course of employment belongs to the employer, unless agreed otherwise.
  wrong:
    The employee herself: The author's ownership gives way where the work is made under a contract of service.
    The two of them, jointly: Employment does not create joint ownership.
    Nobody, until it is registered: Copyright arises when the work is created.
trade-secret:
  unit: property
  section: copyright-and-secrets
  stem: A sauce maker's recipe cannot be worked out from the product. It wants protection with no time limit and no disclosure. What should it rely on?
  answer: A trade secret
  explanation: A trade secret lasts as long as it is kept confidential, through contracts and restricted access.
  wrong:
    A process patent: A patent discloses the invention, and ends after 20 years.
    A registered design: That protects an article's appearance.
    A geographical indication: That belongs to the producers of a region, not to one firm.
three-way-match:
  unit: processes
  section: procure-to-pay
  stem: Before paying a supplier's invoice, a start-up's accountant makes a three-way match. With which documents does she compare it?
  answer: Purchase order and goods received note
  explanation: The match proves that what is billed was both ordered at that price and received.
  wrong:
    Sales order and delivery challan: A sales order belongs to the order-to-cash cycle.
    Purchase requisition and bank statement: Neither shows that the goods arrived.
    Quotation and remittance advice: A quotation is not an order, and a remittance advice follows payment.
procure-to-pay-start:
  unit: processes
  section: procure-to-pay
  stem: Which of these comes earliest in the procure-to-pay cycle?
  answer: Purchase requisition
  explanation: The cycle begins when a user department states its need and asks for approval to buy.
  wrong:
    Purchase order: That is issued once the need is approved and a supplier chosen.
    Goods received note: That is raised when the supply arrives.
    Payment voucher: That comes at the end, after the invoice is matched.
credit-check-before-dispatch:
  unit: processes
  section: order-to-cash
  stem: A start-up delivers and bills accurately, but many new customers turn out to have been unable to pay from the outset. Which order-to-cash step is weak?
  answer: Credit approval
  explanation: A customer's ability to pay should be assessed, and a limit set, before an order is accepted.
  wrong:
    Order fulfilment: The goods are being delivered correctly.
    Invoicing: The bills are accurate, and better bills would not make these buyers solvent.
    Cash application: That matches money already received to invoices.
record-to-report:
  unit: processes
  section: record-to-report
  stem: Investors get a start-up's monthly figures six weeks late, because accruals, reconciliations and the ledger close drag on. Which process needs mending?
  answer: Transaction to reporting
  explanation: This process, also called record to report, turns recorded transactions into closed books and reports.
  wrong:
    Procurement to pay: That runs from a requisition to paying the supplier.
    Order to cash: That runs from a customer's order to collection.
    Recruitment to retirement: That covers an employee's time with the firm.
negative-working-capital:
  unit: processes
  section: working-capital
  stem: An online grocer holds stock for 10 days, is paid at the time of sale and pays suppliers after 40 days. What does growth in sales do to its working capital?
  answer: It releases cash, as the cycle is negative
  explanation: Its cash conversion cycle is 10 + 0 − 40 = −30 days, so it collects before it pays.
  wrong:
    It absorbs cash, as the cycle is 50 days long: Suppliers' credit is deducted from the cycle, not added.
    It absorbs cash, as the cycle is 10 days long: That is the operating cycle, before suppliers' credit.
    It has no effect, as the firm has no receivables: Stock and payables both grow with sales, and payables grow by more.
serviceable-market:
  unit: market
  section: market-size
  stem: Indians spend ₹9,000 crore a year on a kind of coaching. An app's language and courses suit ₹1,200 crore of this, and it expects to win ₹60 crore. What is the ₹1,200 crore?
  answer: Serviceable available market
  explanation: It is the part of total demand that the firm's present product and reach can serve.
  wrong:
    Total addressable market: That is the whole ₹9,000 crore.
    Serviceable obtainable market: That is the ₹60 crore which it can realistically win.
    Gross merchandise value: That is the value of sales actually made through a platform.
fast-follower:
  unit: market
  section: market-dynamics
  stem: A pioneer spends heavily teaching people to rent furniture. A rival enters a year later, avoids its mistakes and wins the now-informed buyers. What has the rival enjoyed?
  answer: A second-mover advantage
  explanation: A follower can ride free on the pioneer's spending, and enter when demand is clearer.
  wrong:
    A first-mover advantage: That comes from entering earliest, and locking in buyers or resources.
    An economy of scope: That is a saving from making several products together.
    A natural monopoly: That exists where one firm can supply a whole market most cheaply.
switching-costs:
  unit: market
  section: market-dynamics
  stem: Clinics admit that a start-up's software is better and cheaper, but will not move, as records must be transferred and staff retrained. Which barrier does it face?
  answer: Switching costs
  explanation: The one-off cost and trouble of changing supplier keep buyers with the incumbent.
  wrong:
    Economies of scale: Those would make the incumbent cheaper, which it is not.
    Predatory pricing: That is pricing below cost to drive rivals out.
    Licensing rules: No law is stopping the clinics from moving.
chicken-and-egg:
  unit: market
  section: market-dynamics
  stem: Tutors will not join a new platform that has no students, and students will not join without tutors. What is the usual way out?
  answer: Subsidise one side in one small market
  explanation: Building up one side in a narrow market gives the other side a reason to join.
  wrong:
    Charge both sides a joining fee from the start: A fee deters users while the platform offers them little.
    Launch thinly across many cities at once: Scattered users find no matches nearby.
    Raise the commission on each lesson booked: That puts off the tutors whom it needs.
recognising-department:
  unit: policy
  section: startup-india
  basis: Startup India notifications
  stem: Which body recognises an entity as a start-up under Startup India?
  answer: DPIIT
  explanation: The Department for Promotion of Industry and Internal Trade, in the Ministry of Commerce and Industry, grants recognition.
  wrong:
    SIDBI: That bank runs the Fund of Funds, and grants no recognition.
    NITI Aayog: That runs the Atal Innovation Mission.
    SEBI: That regulates securities markets and investment funds.
ineligible-form:
  unit: policy
  section: startup-india
  basis: Startup India notifications
  stem: Four innovative ventures are each two years old, with a turnover of ₹3 crore. Which cannot be recognised under Startup India in its present form?
  answer: A sole proprietorship
  explanation: Private companies, LLPs and registered partnership firms can be recognised. A proprietorship must convert first.
  wrong:
    A registered partnership firm: A firm qualifies if it is registered.
    A limited liability partnership: An LLP is an eligible form.
    A private limited company: That is the commonest eligible form.
age-limit:
  unit: policy
  section: startup-india
  basis: Startup India notification of February 2019
  stem: Under the Startup India definition of 2019, for how long after its incorporation can an entity count as a start-up?
  answer: Ten years
  explanation: It ceases to be a start-up after ten years, or earlier if its turnover passes the limit.
  wrong:
    Three years: That is the length of the income tax holiday.
    Five years: That was the limit when the scheme began in 2016.
    Seven years: That was the general limit from 2017 until 2019.
fund-of-funds:
  unit: policy
  section: schemes
  basis: Fund of Funds for Startups scheme
  stem: How does the Government's Fund of Funds for Startups, run by SIDBI, put money into start-ups?
  answer: Through alternative investment funds
  explanation: It commits capital to funds registered with SEBI, and they choose the start-ups and invest in them.
  wrong:
    By buying their shares directly from the founders: A fund of funds makes no direct investment.
    By guaranteeing their loans from banks: That is the work of a credit guarantee scheme.
    Through grants that are paid out by incubators: That is how the Seed Fund Scheme works.
seed-fund-scheme:
  unit: policy
  section: schemes
  basis: Startup India Seed Fund Scheme
  stem: In 2024, a recognised start-up, one year old, sought a government grant through an incubator to build its prototype. Which scheme was meant for this?
  answer: Startup India Seed Fund Scheme
  explanation: It was set up to fund proof of concept, prototypes, trials and market entry, through approved incubators.
  wrong:
    Credit Guarantee Scheme for Startups: That guarantees lenders' loans, and gives no grants.
    Production Linked Incentive Scheme: That rewards added sales of manufactured goods.
    Pradhan Mantri MUDRA Yojana: That gives small loans through banks and other lenders.
atal-innovation-mission:
  unit: policy
  section: schemes
  basis: Atal Innovation Mission
  stem: Which body set up the Atal Innovation Mission, with its tinkering labs in schools and its incubation centres?
  answer: NITI Aayog
  explanation: The mission is NITI Aayog's programme for spreading innovation and entrepreneurship.
  wrong:
    Reserve Bank of India: That is the central bank, and runs no school programme of this kind.
    NABARD: That is the development bank for agriculture and rural areas.
    University Grants Commission: That funds and sets standards for universities.
tax-holiday-eligibility:
  unit: policy
  section: tax-holiday
  source: income-tax 140(16)
  stem: A private company, an LLP and a registered partnership firm are each recognised start-ups. Which can qualify for the start-up income tax holiday?
  answer: Both the company and the LLP
  explanation: An eligible start-up must be a company or an LLP, and must hold the Inter-Ministerial Board's certificate.
  wrong:
    The company, but neither of the others: An LLP can qualify as well.
    Both the LLP and the firm: An ordinary firm cannot qualify, while a company can.
    Each of the three: A firm can be recognised as a start-up, but cannot get this deduction.
losses-after-funding:
  unit: policy
  section: other-tax-relief
  source: income-tax 119(3)
  stem: An eligible start-up company makes a business loss in its second year. A fresh issue then cuts its founders, until then its sole shareholders, to 40% of the votes. They keep all their shares. Can the loss be carried forward?
  answer: Yes, as all the earlier holders keep their shares
  explanation: An eligible start-up keeps a loss of its first ten years if all who held voting shares in the loss year still hold those shares.
  wrong:
    No, as the earlier holders have under 51% of the votes: That is the general test, to which eligible start-ups have an alternative.
    Yes, but just 40% of the loss survives the issue: The loss is not cut in proportion to the holding.
    No, as a start-up's losses lapse on any new share issue: The relief exists so that new funding does not end the losses.
stock-option-tax-deferral:
  unit: policy
  section: other-tax-relief
  source: income-tax 289(3) and 392(3)
  stem: An eligible start-up allots shares to an employee under its stock option plan in June 2026. She leaves in May 2028 and sells them in 2030. Tax on the perquisite is due within 14 days of which event?
  answer: Her leaving the job
  explanation: The tax is deferred to the earliest of leaving, selling the shares and the end of a fixed period. Here she leaves first.
  wrong:
    The allotment of the shares: Staff of other employers are taxed then, but an eligible start-up's may defer.
    Her sale of the shares: The deferral had already ended when she left.
    The end of 2026-27: The perquisite is income of that year, but payment is put off.

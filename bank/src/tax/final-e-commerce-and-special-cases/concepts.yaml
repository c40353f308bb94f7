significant-economic-presence:
  unit: digital
  section: economic-presence
  source: income-tax 9(9)
  stem: 'A foreign company from a non-treaty country has no office or agent in India. Its sales of downloads to Indian users exceed the prescribed amount. It has a business connection through:'
  answer: Significant economic presence
  explanation: Payments or users above the prescribed levels create a business connection, with no need for a place of business.
  wrong:
    A fixed place of business: It has no premises in India.
    Its place of effective management: That tests residence, by where its key decisions are made.
    A dependent agency: No one acts for it in India.

digital-income-attributed:
  unit: digital
  section: economic-presence
  source: income-tax 9(9)(g)
  stem: Which income of a non-resident with a business connection in India is attributed to its Indian operations?
  answer: All of these
  explanation: The Act attributes to India the income from targeting Indian customers, and from selling or using data collected from them.
  wrong:
    Advertising aimed at Indian residents: This is attributed to India, as are the others.
    Selling data collected from Indian residents: This counts, but it is not the whole list.
    Selling goods by using Indian residents' data: This is one of three such kinds of income.

small-seller-exempt:
  unit: digital
  section: platform-tds
  source: income-tax 393(4)
  stem: Each of these residents sells through an e-commerce platform in tax year 2026-27. From whose sales need the operator deduct no tax?
  answer: An individual with PAN, selling ₹4 lakh
  explanation: An individual or HUF who gives a PAN or Aadhaar number is spared if the year's gross sales are within ₹5 lakh.
  wrong:
    An individual with PAN, selling ₹7 lakh: Sales above ₹5 lakh bear the deduction in full.
    A firm with PAN, selling ₹3 lakh: A firm has no threshold.
    A company with PAN, selling ₹1 lakh: A company has no threshold.

seller-without-pan:
  unit: digital
  section: platform-tds
  source: income-tax 397(2)
  stem: In tax year 2026-27 a resident firm sells goods of ₹10 lakh through an e-commerce operator, and gives no PAN. What tax does the operator deduct?
  answer: ₹50,000
  explanation: Without a PAN, the rate on e-commerce sales is 5%, in place of the usual 20%.
  wrong:
    ₹2,00,000: The general 20% is cut to 5% for these sales.
    ₹1,000: 0.1% applies when a PAN is given.
    ₹10,000: 1% is the rate on virtual digital assets.

equalisation-levy-ended:
  unit: digital
  section: equalisation-levy
  basis: Finance Act, 2016, Chapter VIII, as amended to 2025
  stem: In 2026 an Indian company pays ₹20 lakh for online advertising to a non-resident with no Indian establishment. What equalisation levy is due?
  answer: None, as the levy has been withdrawn
  explanation: The levy on online advertising ended on 1 April 2025, and that on e-commerce supplies on 1 August 2024.
  wrong:
    6%, to be deducted by the company: That was the rule until 31 March 2025.
    2%, to be paid by the non-resident: That was the levy on e-commerce supplies, which ended in 2024.
    None, as the sum is under ₹2 crore: That threshold belonged to the old levy on e-commerce supplies.

legal-representative-limit:
  unit: representatives
  section: death
  source: income-tax 302(4)
  stem: A man dies owing income tax of ₹14 lakh. His sole heir holds the whole estate of ₹9 lakh intact, and has ₹50 lakh of her own. How much can be recovered from her?
  answer: ₹9 lakh
  explanation: A legal representative is liable so far as the estate can meet the tax.
  wrong:
    ₹14 lakh: Her own wealth does not answer for his tax.
    ₹5 lakh: That is the part which cannot be recovered.
    Nothing: Tax owed does not end with death.

several-executors:
  unit: representatives
  section: death
  source: income-tax 312(1) and (2)
  stem: 'A woman who was resident in the year of her death leaves two executors, both living abroad. The estate''s income is assessed as that of:'
  answer: A resident association of persons
  explanation: Two or more executors are assessed as an association, and take the residence that the deceased had in the year of death.
  wrong:
    A non-resident association of persons: The executors' own residence is irrelevant.
    A resident individual: That applies where there is one executor.
    Two non-resident individuals: The estate is assessed apart from their own incomes.

agent-of-non-resident:
  unit: representatives
  section: representatives
  source: income-tax 306(1) and (3)
  stem: An Indian company regularly pays royalty to a non-resident, but has no agency agreement with it. May the Assessing Officer assess the company as its agent?
  answer: Yes, after giving the company a hearing
  explanation: Anyone in India from or through whom a non-resident receives income may be treated as its agent, once heard.
  wrong:
    Yes, if the non-resident consents: No consent is needed.
    No, as there is no contract of agency: The Act's meaning of agent is wider than that of contract law.
    No, as it holds none of its shares: Shareholding is not a test.

discretionary-trust:
  unit: representatives
  section: private-trusts
  source: income-tax 307(1)
  stem: 'In 2026 a living settlor creates an irrevocable trust for his well-off adult children. The trustees decide each year who gets what. They are taxed on its interest income at:'
  answer: The maximum marginal rate
  explanation: Where the beneficiaries' shares are indeterminate, the trustees pay the maximum marginal rate, with a few exceptions.
  wrong:
    Each child's own slab rates: That needs known shares.
    The settlor's average rate: The settlor's rate plays no part.
    The rate for a company: A private trust is not taxed as a company.

representative-or-direct:
  unit: representatives
  section: representatives
  source: income-tax 304(1) and (3)
  stem: A trustee receives rent for a sole adult beneficiary under a written trust. Whom may the Assessing Officer assess on it?
  answer: Either the trustee or the beneficiary
  explanation: The trustee is liable as a representative assessee, but that does not bar a direct assessment of the beneficiary.
  wrong:
    The trustee, but not the beneficiary: The Act expressly allows direct assessment.
    The beneficiary, but not the trustee: A trustee is a representative assessee.
    Both, each paying the full tax: The same income is taxed once.

private-company-director:
  unit: special
  section: companies
  source: income-tax 323
  stem: 'Tax for a year cannot be recovered from a private company. A person who was its director in that year is liable for it, unless he proves that:'
  answer: Non-recovery was not due to his gross neglect or breach
  explanation: Directors are jointly and severally liable, unless the non-recovery cannot be attributed to their gross neglect, misfeasance or breach of duty.
  wrong:
    His shares in the company were fully paid up: This liability overrides the limited liability of company law.
    He had resigned before the demand was raised on the company: It is enough that he was a director in the year concerned.
    He held less than a tenth of the company's voting power: His shareholding is irrelevant.

liquidator-notice:
  unit: special
  section: companies
  source: income-tax 322(1)
  stem: Within how long of his appointment must a company's liquidator give notice of it to the Assessing Officer?
  answer: 30 days
  explanation: If he fails to give notice within thirty days, he becomes personally liable for the company's tax.
  wrong:
    15 days: That is the time to report a discontinued business.
    60 days: He has half as long.
    3 months: That is the officer's time to notify the amount to set aside.

missing-predecessor:
  unit: special
  section: succession
  source: income-tax 313(2)
  stem: Jaya buys a running business on 1 October 2027, and the seller then cannot be found. What is the longest period for which she can be assessed on the seller's profits from it?
  answer: From 1 April 2026 to the sale
  explanation: The successor answers for the year of succession, up to its date, and for the one year before.
  wrong:
    From 1 April 2027 to the sale: The preceding year is covered too.
    From 1 April 2021 to the sale: Six earlier years belong to a block assessment.
    No period at all: The Act shifts the assessment to her when he cannot be found.

partial-partition:
  unit: special
  section: partition
  source: income-tax 315(8)
  stem: An HUF, long assessed as such, divides one let house among its members in 2026 and keeps its other property joint. Who is taxed on the rent afterwards?
  answer: The HUF, as if it were undivided
  explanation: A partial partition made after 31 December 1978 is not recognised for income tax.
  wrong:
    Each member, on his own share: That follows a total partition which the officer has recorded.
    The karta, as an individual: The rent does not become his own income.
    The members, as an association: No new entity is recognised.

leaving-india:
  unit: special
  section: early-assessment
  source: income-tax 317(1)
  stem: It appears that a consultant will leave India for good in December. How soon may his income from 1 April up to his departure be assessed?
  answer: In that same tax year
  explanation: The officer need not wait for the year to end when a person is leaving with no present intention of returning.
  wrong:
    After that tax year ends: That is the ordinary rule, to which this is an exception.
    When he next visits India: The point of the rule is to assess him before he goes.
    Once his return is due: The officer may call for a return on seven days' notice.

receipt-after-closure:
  unit: special
  section: early-assessment
  source: income-tax 320(5)
  stem: 'An architect on the cash basis retires. Two years later she receives fees for work done before retiring. The fees are:'
  answer: Taxed in the year of receipt
  explanation: A sum received after a profession is discontinued is deemed to be the recipient's income of that year.
  wrong:
    Taxed in the year of retiring: The earlier year is not reopened.
    Exempt as a capital receipt: They keep their character as income.
    Exempt, as the source has ceased: The Act closes this gap.

occasional-shipping:
  unit: special
  section: early-assessment
  source: income-tax 316(3)
  stem: A non-resident's ship makes a single call at Kochi to load cargo. Who must ordinarily furnish the return of its freight, and when?
  answer: The master, before the ship leaves
  explanation: The master files before departure, unless he has made satisfactory arrangements for filing within 30 days.
  wrong:
    The exporter, before the ship leaves: The duty is the master's, not the shipper's.
    The owner, by the next 31 October: This scheme does not wait for the yearly return.
    The port, within 30 days: The port authority files no such return.

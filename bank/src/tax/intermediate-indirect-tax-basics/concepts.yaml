who-bears-the-burden:
  unit: features
  section: features
  stem: Who finally bears the burden of an indirect tax?
  answer: The consumer
  explanation: The supplier pays the tax to the Government but recovers it in the price, so it rests on the final consumer.
  wrong:
    The manufacturer: He pays it first, but passes it on.
    The retailer: He recovers it from his customers.
    The importer: He builds it into his selling price.

regressive:
  unit: features
  section: features
  stem: 'Indirect taxes take a larger share of a poor person''s income than of a rich person''s. They are therefore called:'
  answer: Regressive
  explanation: Rich and poor pay the same tax on the same goods, so the burden relative to income falls as income rises.
  wrong:
    Progressive: A progressive tax takes a larger share as income rises.
    Proportional: A proportional tax takes the same share of every income.
    Neutral: A neutral tax is one that does not distort business choices.

features-of-indirect-tax:
  unit: features
  section: features
  stem: Which of these is a feature of indirect taxes?
  answer: All of these
  explanation: They reach nearly every consumer, they raise prices, and high rates can discourage harmful goods.
  wrong:
    Wide tax base: True, but they also raise prices and can steer consumption.
    Higher prices: True, but they also have a wide base and can steer consumption.
    Power to curb harmful consumption: True, but they also have a wide base and raise prices.

convenience:
  unit: features
  section: features
  stem: Why are indirect taxes said to be convenient for those who bear them?
  answer: They are paid bit by bit, within prices
  explanation: The tax comes in small amounts with each purchase, so the consumer feels it less.
  wrong:
    They are refunded to buyers at the year end: A final consumer gets no refund or credit.
    They are matched to ability to pay: That is a merit of direct taxes.
    They are waived for low earners: The buyer's income makes no difference.

ad-valorem:
  unit: features
  section: rates
  stem: 'A duty charged as a percentage of the value of goods is:'
  answer: An ad valorem duty
  explanation: Ad valorem means "according to value", so the duty rises with the price.
  wrong:
    A specific duty: That is charged by weight, number or volume.
    A poll tax: That is a fixed sum for each person.
    A surcharge: That is an addition worked out on another tax.

which-is-indirect:
  unit: comparison
  section: direct-and-indirect
  stem: Which of these is an indirect tax?
  answer: Customs duty
  explanation: Customs duty is levied on goods and passed on in their price.
  wrong:
    Income tax: It is borne by the person who earns the income.
    Corporation tax: It is income tax on a company's profit.
    All of these: Taxes on income are direct taxes.

impact-and-incidence:
  unit: comparison
  section: direct-and-indirect
  stem: 'The impact and the incidence fall on the same person in the case of:'
  answer: A direct tax
  explanation: The person who pays a direct tax also bears it, since it cannot be shifted.
  wrong:
    An indirect tax: Its impact is on the supplier and its incidence on the consumer.
    Both kinds: Shifting is the very thing that separates the two.
    Neither kind: Income tax does rest on the person who pays it.

ability-to-pay:
  unit: comparison
  section: direct-and-indirect
  stem: Which is a merit of direct taxes over indirect taxes?
  answer: They follow ability to pay
  explanation: A direct tax can be graded by income, so that the rich pay a larger share.
  wrong:
    They reach a larger number of people: Indirect taxes have the wider base.
    They are hidden within prices: That describes indirect taxes.
    They are easily passed on to others: A direct tax cannot be shifted.

cbic:
  unit: comparison
  section: direct-and-indirect
  source: customs 2(6)
  stem: Which body administers the Centre's GST and customs duties?
  answer: CBIC
  explanation: The Central Board of Indirect Taxes and Customs administers the Union's indirect taxes.
  wrong:
    CBDT: The Central Board of Direct Taxes administers income tax.
    CAG: The Comptroller and Auditor-General audits government accounts.
    GSTN: The GST Network runs the online portal.

excise-taxable-event:
  unit: earlier
  section: earlier-taxes
  basis: Central Excise Act, 1944
  stem: What is the taxable event for central excise duty?
  answer: Manufacture
  explanation: Excise duty attaches to the manufacture or production of goods in India, though it is collected on removal.
  wrong:
    Sale in a State: That was the event for State VAT.
    Import: That is the event for customs duty.
    Supply: That is the event for GST.

central-sales-tax:
  unit: earlier
  section: earlier-taxes
  basis: Central Sales Tax Act, 1956
  stem: Before GST, who kept the central sales tax on an inter-State sale?
  answer: The State the goods were sent from
  explanation: CST was levied under a Union law but collected and kept by the State of origin.
  wrong:
    The State the goods were sent to: That is the destination principle, which GST follows.
    The Central Government: The Centre made the law but did not keep the tax.
    The two States, in equal shares: The buyer's State got nothing.

state-vat:
  unit: earlier
  section: earlier-taxes
  basis: State VAT laws
  stem: 'Before GST, a sale of goods within a State attracted:'
  answer: Value added tax
  explanation: Each State charged VAT on sales within it, with credit for VAT paid on local purchases.
  wrong:
    Central sales tax: That applied to sales between States.
    Service tax: That was the Centre's tax on services.
    Countervailing duty: That was charged on imports.

service-tax-law:
  unit: earlier
  section: earlier-taxes
  basis: Finance Act, 1994
  stem: Under which law was service tax levied?
  answer: Finance Act, 1994
  explanation: Service tax never had an Act of its own. It was levied by Chapter V of the Finance Act, 1994.
  wrong:
    Service Tax Act, 1994: No such Act was ever passed.
    Central Excise Act, 1944: That Act taxes the manufacture of goods.
    Customs Act, 1962: That Act taxes imports and exports.

cascading-effect:
  unit: earlier
  section: cascading
  stem: 'Charging tax on a price that already includes an earlier tax is called:'
  answer: Cascading
  explanation: Without credit for earlier tax, each stage pays tax on tax, which inflates the final price.
  wrong:
    Zero rating: That frees a supply of tax while keeping its credit.
    Shifting: That is passing a tax on to the buyer.
    Evasion: That is escaping a tax unlawfully.

old-system-flaw:
  unit: earlier
  section: cascading
  stem: Which was a flaw of India's indirect taxes before GST?
  answer: Excise duty could not be set off against VAT
  explanation: Central and State taxes ran in separate chains with no credit between them, so tax was charged on tax.
  wrong:
    Services were wholly outside the tax net: The Centre had taxed services since 1994.
    The States had no power to tax any sale: They taxed sales within the State through VAT.
    VAT rates were the same in every State: Rates differed between States, which was itself a flaw.

not-subsumed:
  unit: earlier
  section: subsumed
  stem: Which levy was not subsumed in GST?
  answer: Basic customs duty
  explanation: Basic customs duty is still charged on imports, alongside integrated GST.
  wrong:
    Service tax: It was replaced by GST.
    Entry tax and octroi: These local levies on goods were replaced by GST.
    Luxury tax: This State levy was replaced by GST.

tobacco-both-taxes:
  unit: earlier
  section: subsumed
  basis: Constitution of India, Seventh Schedule
  stem: Which product can bear both GST and central excise duty at present?
  answer: Tobacco
  explanation: Tobacco is within GST, and the Union also kept its power to levy excise duty on it.
  wrong:
    Petrol: It bears excise duty and VAT, but no GST as yet.
    Liquor: It bears State excise and VAT, and is outside GST.
    Cement: It bears GST alone.

authority-of-law:
  unit: constitution
  section: taxing-powers
  source: constitution 265
  stem: Which Article of the Constitution says that no tax shall be levied or collected except by authority of law?
  answer: Article 265
  explanation: Every tax needs a valid law behind it. An executive order is not enough.
  wrong:
    Article 246: It divides law-making subjects between the Union and the States.
    Article 269A: It deals with GST on inter-State supplies.
    Article 280: It sets up the Finance Commission.

seventh-schedule:
  unit: constitution
  section: taxing-powers
  basis: Constitution of India, Seventh Schedule
  stem: In which List of the Seventh Schedule are customs duties?
  answer: Union List
  explanation: Customs duties, including export duties, are for Parliament alone.
  wrong:
    State List: That holds levies such as excise on liquor.
    Concurrent List: The States have no share in the power to levy customs.
    None of these: It is GST that rests on its own Article, outside the Lists.

amendment-number:
  unit: constitution
  section: gst-amendment
  basis: Constitution (One Hundred and First Amendment) Act, 2016
  stem: Which Constitution Amendment Act made GST possible?
  answer: 101st
  explanation: The Constitution (One Hundred and First Amendment) Act, 2016 added the Articles on GST.
  wrong:
    122nd: That was the number of the Bill, not of the Act.
    115th: That was an earlier GST Bill, which lapsed.
    100th: That dealt with the land boundary with Bangladesh.

power-to-levy-gst:
  unit: constitution
  section: gst-amendment
  source: constitution 246A
  stem: Which Article lets both Parliament and the State Legislatures make laws on GST?
  answer: Article 246A
  explanation: It gives the Union and the States a simultaneous power to tax supplies.
  wrong:
    Article 279A: It sets up the GST Council.
    Article 269A: It provides for sharing the tax on inter-State supplies.
    Article 366: It holds the definitions.

inter-state-gst:
  unit: constitution
  section: gst-amendment
  source: constitution 269A
  stem: 'Under the Constitution, GST on inter-State supplies is levied and collected by:'
  answer: The Union, and shared with the States
  explanation: The Government of India levies and collects it, and it is apportioned as Parliament provides.
  wrong:
    The Union, and kept wholly by it: The tax must be apportioned.
    The State from which the supply is made: That was the pattern of central sales tax.
    The State where it is consumed: That State gets a share, but does not levy it.

liquor-outside-gst:
  unit: constitution
  section: gst-amendment
  basis: Constitution of India, Article 366(12A)
  stem: Which of these does the Constitution itself keep out of GST?
  answer: Alcoholic liquor for human consumption
  explanation: GST is defined as a tax on supplies other than alcoholic liquor for human consumption.
  wrong:
    Petrol and high speed diesel: They can be brought in from a date that the Council recommends.
    Tobacco and tobacco products: They are within GST.
    Natural gas and aviation turbine fuel: GST on them is deferred, not barred.

council-chair:
  unit: constitution
  section: council
  basis: Constitution of India, Article 279A
  stem: Who chairs the GST Council?
  answer: The Union Finance Minister
  explanation: The Council consists of the Union Finance Minister as chair, the Union Minister of State for revenue or finance, and a minister from each State.
  wrong:
    The Prime Minister: The Prime Minister is not a member.
    The Union Revenue Secretary: That officer is the Council's secretary.
    The President of India: The President constitutes the Council but does not sit on it.

council-majority:
  unit: constitution
  section: council
  basis: Constitution of India, Article 279A
  stem: What share of the weighted votes of members present and voting does a GST Council decision need?
  answer: Three-fourths
  explanation: At least three-fourths is needed, so neither the Centre nor the States can decide alone.
  wrong:
    Two-thirds: That is the weight of all the States' votes together.
    One-half: That is the quorum.
    One-third: That is the weight of the Centre's vote.

centre-vote-weight:
  unit: constitution
  section: council
  basis: Constitution of India, Article 279A
  stem: 'In the GST Council, the Central Government''s vote carries a weight of:'
  answer: One-third
  explanation: The Centre has one-third of the votes cast, and the States together have two-thirds.
  wrong:
    Two-thirds: That is the States' combined weight.
    One-half: Half the members form the quorum.
    One-fourth: The Centre's weight is larger, enough to block a decision.

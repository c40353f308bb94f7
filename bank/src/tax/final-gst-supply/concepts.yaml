free-service-from-parent:
  unit: scope
  section: deemed
  source: cgst-schedules Schedule I, paragraph 4
  stem: 'A German parent gives business advice, free of charge, to its registered Indian subsidiary. For GST, this is:'
  answer: A supply, as an import from a related person
  explanation: Services imported from a related person for business are a supply even without consideration.
  wrong:
    Not a supply, as nothing is paid: Schedule I does away with consideration here.
    Not a supply, as the adviser is abroad: An import of services is within the meaning of supply.
    A zero-rated supply by the parent: Zero rating is for exports and supplies to SEZs.

goods-to-selling-agent:
  unit: scope
  section: deemed
  source: cgst-schedules Schedule I, paragraph 3
  stem: 'A mill sends cloth to an agent, who will sell it for the mill under his own invoices. He pays nothing on receipt. The despatch is:'
  answer: A supply of goods
  explanation: Goods sent to an agent who undertakes to supply them for the principal are supplied to him, even without consideration.
  wrong:
    A supply of services: The agent's work for commission is a service. The despatch is of goods.
    A movement for job work: The agent sells the cloth and does not process it.
    Outside the scope of supply: Schedule I covers it although no price is paid.

non-compete-fee:
  unit: scope
  section: classes
  source: cgst-schedules Schedule II, paragraph 5
  stem: 'A company agrees, for ₹40 lakh, not to sell its paints in a rival''s territory for three years. For GST, this is:'
  answer: A supply of services
  explanation: Agreeing, for a consideration, to refrain from an act is treated as a supply of services.
  wrong:
    A supply of goods: No title in any goods passes.
    Damages, and so not a supply: Nothing was breached. The sum is the price of a promise.
    A mere transaction in money: The money is paid in return for an obligation.

stock-on-closure:
  unit: scope
  section: classes
  source: cgst-schedules Schedule II, paragraph 4
  stem: 'A trader who took credit on his stock ceases to be a taxable person. The stock is not deemed to be supplied if:'
  answer: The business passes as a going concern
  explanation: Goods on hand are deemed supplied on ceasing to be taxable, unless the business is transferred as a going concern or run by a personal representative.
  wrong:
    He keeps the goods for his family's use: Keeping the goods is the very case that the rule catches.
    He had bought the goods over a year earlier: The age of the stock does not matter.
    He closes the business because of losses: The reason for closing does not matter.

third-country-shipment:
  unit: scope
  section: outside
  basis: CGST Act, 2017, Schedule III, paragraph 7
  stem: 'A Mumbai trader buys steel in Korea and has it shipped straight to his buyer in Kenya. For GST, his sale is:'
  answer: Not a supply at all
  explanation: Goods supplied from one non-taxable territory to another, without entering India, fall in Schedule III.
  wrong:
    A zero-rated export: An export needs goods to be taken out of India.
    A taxable inter-State supply: Schedule III takes the sale out of supply altogether.
    An import under reverse charge: The goods are never brought into India.

schedule-three-list:
  unit: scope
  section: outside
  source: cgst-schedules Schedule III
  stem: Which of these does Schedule III of the CGST Act keep out of supply?
  answer: All of these
  explanation: Services of courts, funeral services and the functions of legislators are each neither goods nor services.
  wrong:
    Services of a tribunal: True, but the other two are listed as well.
    Services of a crematorium: True, but so are tribunals and legislators.
    Functions of a Member of Parliament: True, but so are tribunals and funeral services.

non-taxable-supply:
  unit: scope
  section: outside
  source: cgst 2(78) and 9(1)
  stem: Which sale is a "non-taxable supply" as the CGST Act defines it?
  answer: Whisky sold by a liquor shop
  explanation: A non-taxable supply is one on which GST is not leviable. The charging section leaves out liquor for human consumption.
  wrong:
    Fresh milk sold by a dairy: Tax is leviable on milk, but a notification exempts it.
    Shirts sold for export: An export is a taxable supply that is zero-rated.
    Soap sold under composition: Soap is taxable. Composition is just another way to pay.

security-guards:
  unit: reverse
  section: reverse-services
  basis: Notification 13/2017-Central Tax (Rate)
  stem: 'A registered manufacturer, not under composition, hires guards from two agencies: a partnership firm and a private company. On whose bill does it pay under reverse charge?'
  answer: The partnership firm's
  explanation: Security personnel come under reverse charge when the supplier is not a body corporate.
  wrong:
    The private company's: A body corporate charges the tax itself.
    Both the firm's and the company's: The company's service is under forward charge.
    Neither agency's: The firm's service is notified for reverse charge.

freight-payer:
  unit: reverse
  section: reverse-services
  basis: Notification 13/2017-Central Tax (Rate)
  stem: A goods transport agency has not opted for forward charge. It carries machinery between two registered companies, and the buyer is liable for the freight. Who pays the GST on it?
  answer: The buyer
  explanation: The person liable to pay the freight is treated as the recipient, and pays under reverse charge.
  wrong:
    The seller: The seller would pay if it were liable for the freight.
    The agency: The agency pays when it has opted for forward charge.
    Nobody: Carriage of machinery for a company is not exempt.

recovery-agent:
  unit: reverse
  section: reverse-services
  basis: Notification 13/2017-Central Tax (Rate)
  stem: A bank pays four registered suppliers. On whose fee must the bank itself pay the GST to the Government?
  answer: Its loan recovery agent
  explanation: A recovery agent's service to a bank or finance company is notified for reverse charge.
  wrong:
    Its statutory auditor: An auditor charges the tax on his own invoice.
    Its advertising agency: Advertising is under forward charge.
    Its software consultant: Software services within India are under forward charge.

farm-goods-reverse-charge:
  unit: reverse
  section: reverse-others
  basis: Notification 4/2017-Central Tax (Rate)
  stem: On which purchase from a farmer does a registered buyer pay GST under reverse charge?
  answer: Raw cotton
  explanation: Raw cotton supplied by an agriculturist to a registered person is notified for reverse charge.
  wrong:
    Loose wheat: Unpacked wheat is exempt, so no tax arises.
    Sugarcane: Fresh sugarcane is exempt.
    All of these: Loose wheat and sugarcane are exempt goods.

flat-let-to-company:
  unit: reverse
  section: reverse-others
  basis: Notification 13/2017-Central Tax (Rate)
  stem: 'In 2025-26, an unregistered owner lets a flat to a registered company, which houses its manager there. The rent is:'
  answer: Taxed in the company's hands
  explanation: Renting a residential dwelling to a registered person is taxed under reverse charge.
  wrong:
    Taxed in the owner's hands: The liability is shifted to the registered tenant.
    Exempt, as the flat is a home: That exemption does not extend to a registered company.
    Untaxed, as the owner is unregistered: Reverse charge applies whoever the landlord is.

absolute-exemption:
  unit: exempt
  section: power
  source: cgst 11
  stem: 'A product is wholly and unconditionally exempt. Its maker wants to charge GST on it, so as to use his input tax credit. He:'
  answer: May not collect the tax
  explanation: Where an exemption is absolute, the supplier cannot collect tax above the effective rate, which here is nil.
  wrong:
    May, if his buyers agree: A buyer's consent cannot override the Act.
    May, after telling the officer: No intimation makes an absolute exemption optional.
    May, if he does so for a full year: There is no yearly choice to give up the exemption.

hospital-room:
  unit: exempt
  section: exemptions
  basis: Notification 12/2017-Central Tax (Rate)
  stem: In 2025-26, a hospital bills a heart patient for these items. Which one bears GST?
  answer: A private room at ₹7,000 a day
  explanation: Rooms other than intensive care lose the health care exemption when the charge exceeds ₹5,000 a day.
  wrong:
    An intensive care bed at ₹12,000 a day: Intensive care is exempt whatever the charge.
    An ambulance trip at ₹6,000: Carrying a patient by ambulance is exempt.
    None of these: The private room is above the limit of ₹5,000 a day.

coaching-taxable:
  unit: exempt
  section: exemptions
  basis: Notification 12/2017-Central Tax (Rate)
  stem: Which of these receipts in the field of education is taxable under GST?
  answer: A coaching centre's fee for exam classes
  explanation: Coaching leads to no qualification recognised by law, so the centre is not an educational institution.
  wrong:
    A school's fee for bussing its own pupils: A school's services to its students are exempt.
    A university's fee for its entrance test: An educational institution's entrance fee is exempt.
    A college's fee for a recognised degree: Education for a recognised qualification is exempt.

paddy-milling:
  unit: exempt
  section: exemptions
  basis: Circular 19/19/2017-GST
  stem: A registered firm offers four services to rice growers. Which is taxable?
  answer: Milling paddy into rice
  explanation: Milling is not a cultivator's process, and it changes the essential character of the produce.
  wrong:
    Storing harvested paddy: Warehousing agricultural produce is exempt.
    Supplying farm labour: Supplying farm labour is exempt.
    Hiring out a harvester: Renting out farm machinery for cultivation is exempt.

bank-receipts:
  unit: exempt
  section: exemptions
  basis: Notification 12/2017-Central Tax (Rate)
  stem: Which of a bank's receipts is exempt from GST?
  answer: Interest on a term loan
  explanation: Lending is exempt so far as the consideration is interest or discount.
  wrong:
    Interest on card dues: Interest in credit card services is carved out of the exemption.
    A loan processing fee: A fee is not interest, and is taxable.
    All of these: Card interest and processing fees are taxable.

buy-one-get-one:
  unit: rulings
  section: circulars
  basis: Circular 92/11/2019-GST
  stem: A shop runs a "buy one, get one free" offer on shirts. How does GST treat the extra shirt?
  answer: As sold with the other for one price
  explanation: The offer is two goods for a single price. Tax is on that price, and credit is kept.
  wrong:
    As a gift on which credit is reversed: The shirt is not truly free, so it is not a gift.
    As a separate supply at its market value: The one price already covers both shirts.
    As an exempt supply made alongside the sale: No notification exempts it.

liquidated-damages:
  unit: rulings
  section: circulars
  basis: Circular 178/10/2022-GST
  stem: 'A buyer recovers ₹2 lakh from a contractor purely as compensation for late completion. For GST, the sum is:'
  answer: Not consideration for any supply
  explanation: Damages that merely make good a breach are not the price of tolerating it.
  wrong:
    The price of tolerating an act: The parties contracted for performance, not for delay.
    Taxable under reverse charge: There is no supply to tax under either charge.
    The price of an exempt supply: An exemption presumes a supply, and there is none.

warranty-parts:
  unit: rulings
  section: circulars
  basis: Circular 195/07/2023-GST
  stem: A manufacturer replaces a faulty compressor free of charge under its warranty. What must it do under GST?
  answer: None of these
  explanation: The original price covered warranty replacements, so no more tax is due and the credit stays.
  wrong:
    Pay tax on the part's cost: There is no fresh consideration to tax.
    Reverse its credit on the part: The replacement is neither a gift nor an exempt supply.
    Pay tax on the part's market value: The value was already taxed in the original sale.

housing-society-charge:
  unit: rulings
  section: circulars
  basis: Circular 109/28/2019-GST
  stem: A large housing society, registered under GST, charges each member ₹9,000 a month. The exemption limit is ₹7,500. On what does the Board's circular require GST?
  answer: ₹9,000
  explanation: The circular says that once the charge exceeds the limit, the entire amount is taxable.
  wrong:
    ₹1,500: The circular does not treat the limit as a deduction.
    ₹7,500: That is the limit of the exemption, not the taxable value.
    Nothing: The exemption is lost when the charge exceeds the limit.

ocean-freight-ruling:
  unit: rulings
  section: rulings
  basis: Union of India v Mohit Minerals (Supreme Court, 2022)
  stem: Which levy did the Supreme Court reject in the Mohit Minerals case of 2022?
  answer: Separate IGST on ocean freight in CIF imports
  explanation: The importer already pays IGST on the composite supply, freight included, so the freight cannot be taxed again as a service.
  wrong:
    GST on head office support to branches: That was the subject of the Columbia Asia advance ruling.
    GST on the sale of lottery tickets: The Court has upheld the tax on lotteries.
    IGST on the customs value of imported goods: That levy stands, and already covers the freight.

re-export-deadline:
  unit: re-export
  section: re-export
  source: customs 74(1)
  stem: 'Goods land on 5 March 2025. Duty is paid on 20 March, and they reach the importer on 2 April. Without an extension, drawback needs their entry for export within:'
  answer: Two years from 20 March 2025
  explanation: The goods must be entered for export within two years from the date of payment of duty.
  wrong:
    Two years from 5 March 2025: Time runs from payment of duty, not from landing.
    One year from 20 March 2025: One year is the limit for an ordinary refund.
    Three years from 2 April 2025: The period is two years, and delivery does not start it.

identity-lost:
  unit: re-export
  section: re-export
  source: customs 74(1)
  stem: A trader mixes duty-paid imported resin with Indian resin, so that the two cannot be told apart, and exports some unprocessed. Why does his claim for 98% drawback fail?
  answer: The goods cannot be identified
  explanation: Drawback on re-export needs the goods to be identified as those that were imported.
  wrong:
    The goods were not processed in India: Processing is needed for the other kind of drawback.
    He is not a manufacturer: A trader may claim on re-export.
    He did not export the whole lot: A part of a consignment can qualify.

used-too-long:
  unit: re-export
  section: used
  basis: Notification 19/65-Customs
  stem: A contractor uses an imported crane in his business for 20 months after clearance, and then re-exports it. What share of the duty comes back?
  answer: Nil
  explanation: Business goods used for more than 18 months earn no drawback.
  wrong:
    60%: That is the rate for 15 to 18 months.
    98%: That is the rate for unused goods.
    70%: That is the rate for 9 to 12 months.

no-drawback-once-used:
  unit: re-export
  section: used
  basis: Notification 19/65-Customs
  stem: Which imported goods earn no drawback on re-export once they have been used, however briefly?
  answer: Wearing apparel
  explanation: Used apparel, tea chests and certain films are denied drawback.
  wrong:
    Machine tools: Used machinery earns a reduced rate.
    Personal motor cars: These earn drawback on a quarterly scale.
    Testing instruments: Used instruments earn a reduced rate.

which-drawback:
  unit: manufacture
  section: rates
  source: customs 75(1)
  stem: A firm imports fabric on payment of duty, stitches it into shirts and exports them. Under which provision of the Customs Act does it get the duty back?
  answer: Section 75
  explanation: That section gives drawback on imported materials used in making exported goods.
  wrong:
    Section 74: That is for re-export of the same, identifiable goods.
    Section 26A: That refunds duty on defective imports.
    Section 23: That remits duty on lost or destroyed goods.

all-industry-rate-basis:
  unit: manufacture
  section: rates
  basis: Customs and Central Excise Duties Drawback Rules, 2017
  stem: 'An All Industry Rate of drawback is based on:'
  answer: The average duty borne by a class of goods
  explanation: It is fixed from average quantities of inputs and average duties, and is open to every exporter of the product.
  wrong:
    The duty that each exporter has paid: That is the basis of a brand rate.
    The duty charged by the buyer's country: Foreign duties are not repaid.
    The profit margin of the industry: Drawback repays duty, and ignores profit.

no-notified-rate:
  unit: manufacture
  section: rates
  basis: Customs and Central Excise Duties Drawback Rules, 2017
  stem: 'An exporter makes a new product from duty-paid imports. The drawback schedule has no rate for it. He should apply for:'
  answer: A brand rate
  explanation: Where no rate has been determined, the exporter may have one fixed on his own data.
  wrong:
    A special brand rate: That is for a product whose notified rate is too low.
    The nearest product's rate: Another product's rate cannot be borrowed.
    98% of the duty: That is for goods re-exported as they are.

special-brand-rate:
  unit: manufacture
  section: rates
  basis: Customs and Central Excise Duties Drawback Rules, 2017
  stem: Two exporters each bore duty of ₹1,00,000 on inputs. The All Industry Rate gives one ₹72,000 and the other ₹85,000. Who may seek a special brand rate?
  answer: The one who gets ₹72,000
  explanation: A special brand rate is open where the notified rate gives less than 80% of the duty paid.
  wrong:
    The one who gets ₹85,000: He already recovers more than 80%.
    Both of the exporters: A shortfall alone is not enough. It must exceed a fifth.
    Neither of the exporters: ₹72,000 is below 80% of the duty.

tax-outside-industry-rate:
  unit: manufacture
  section: rates
  basis: Customs and Central Excise Duties Drawback Rules, 2017
  stem: Which levy on inputs does the All Industry Rate of drawback repay?
  answer: Basic customs duty
  explanation: Since GST, the rate covers customs duty and any remaining central excise, but not GST.
  wrong:
    IGST paid on import: That comes back as credit or refund under GST.
    CGST and SGST: These too come back under GST law.
    All of these: GST is outside the rate.

market-price-below-drawback:
  unit: limits
  section: limits
  source: customs 76(1)
  stem: Drawback of ₹90,000 is worked out on some obsolete goods, whose market price is ₹75,000. How much is allowed?
  answer: Nothing
  explanation: No drawback is allowed on goods whose market price is less than the drawback due.
  wrong:
    ₹75,000: The claim is barred, not cut to the market price.
    ₹90,000: The Act bars a drawback above the market price.
    ₹15,000: The difference is not payable either.

negative-value-addition:
  unit: limits
  section: limits
  basis: Customs and Central Excise Duties Drawback Rules, 2017
  stem: 'Imported materials worth ₹10 lakh are made into goods that are exported for ₹9 lakh. Drawback on the materials is:'
  answer: Not allowed
  explanation: No drawback is given where the export value is less than the value of the imported materials.
  wrong:
    Allowed in full: The export must at least match the value of the imports.
    Allowed at 90%: The drawback is denied, not scaled down.
    Deferred: A later export does not revive it.

interest-on-late-drawback:
  unit: limits
  section: recovery
  source: customs 75A(1)
  stem: An exporter earns interest on drawback that is still unpaid how long after his claim?
  answer: One month
  explanation: Interest runs once a month has passed from the filing of the claim.
  wrong:
    Two months: That is the time for repaying drawback after a demand.
    Three months: That is the period for an ordinary refund of duty.
    Seven days: The Act gives the department longer.

buyer-never-pays:
  unit: limits
  section: recovery
  source: customs 75(1)
  stem: 'An exporter got drawback on goods that he made. The buyer does not pay within the time allowed, and no exception applies. The drawback is:'
  answer: Treated as never allowed
  explanation: Without the sale proceeds, the drawback is deemed never to have been allowed and is recovered.
  wrong:
    Kept, as the goods left India: Export alone is not enough to keep it.
    Cut to one-third: One-third of market price is a cap on the rate.
    Turned into a duty scrip: It is recovered, not converted.

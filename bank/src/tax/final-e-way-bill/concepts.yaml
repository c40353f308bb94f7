job-work-any-value:
  unit: need
  section: need
  basis: CGST Rules, 2017, rule 138
  stem: A registered maker sends four lots of taxable parts by lorry, each worth ₹20,000 and on a different day. Which needs an e-way bill?
  answer: One to a job worker in another State
  explanation: Goods sent between States for job work need an e-way bill whatever their value.
  wrong:
    One to a customer in another State: An ordinary sale of this value is within the limit.
    One to its own depot in another State: A stock transfer has the usual limit.
    None of these: Inter-State job work has no lower limit.

unregistered-seller:
  unit: need
  section: need
  basis: CGST Rules, 2017, rule 138
  stem: An unregistered maker sends taxable goods worth ₹3 lakh to a registered dealer who ordered them. Who is treated as causing the movement?
  answer: The registered dealer
  explanation: Where an unregistered supplier sends goods to a known registered recipient, the recipient is said to cause the movement.
  wrong:
    The unregistered maker: He may generate a bill if he wishes, but the duty is the buyer's.
    The driver of the lorry: The driver just carries the documents.
    Nobody, as no bill is needed: Inward supplies from unregistered persons are covered.

movement-for-repair:
  unit: need
  section: need
  basis: CGST Rules, 2017, rules 55 and 138
  stem: A company sends its own machine, worth ₹6 lakh, by lorry to another State for repair. What must cover the movement?
  answer: Both a delivery challan and an e-way bill
  explanation: An e-way bill is needed even when goods move for a reason other than supply. A challan takes the invoice's place.
  wrong:
    Both a tax invoice and an e-way bill: The machine is not being supplied, so there is no invoice.
    A delivery challan, without any e-way bill: Movement for any reason needs an e-way bill above the limit.
    A bill of supply, without any e-way bill: A bill of supply is for exempt or composition sales.

port-to-depot:
  unit: need
  section: exceptions
  basis: CGST Rules, 2017, rule 138
  stem: Which inter-State movement by lorry of taxable goods worth ₹10 lakh needs no e-way bill?
  answer: From a port to an inland depot for customs clearance
  explanation: Movement from a port to an inland container depot for clearance by customs is excused.
  wrong:
    From a port to the importer's factory after clearance: Cleared goods move under the usual rule.
    From a factory to a trade fair for display: Movement for reasons other than supply is covered.
    From a buyer back to the seller after being rejected: A sales return needs a bill too.

change-of-vehicle:
  unit: generation
  section: generation
  basis: CGST Rules, 2017, rule 138
  stem: 'A lorry breaks down, and its load is moved to another lorry while the e-way bill is still valid. The transporter must:'
  answer: Update the vehicle in Part B
  explanation: The same bill continues, once the new conveyance is entered before the goods move on.
  wrong:
    Cancel and reissue the bill: Cancellation is for goods not transported as declared.
    Amend the details in Part A: Part A describes the goods and cannot be edited.
    Get a fresh invoice: The supply has not changed.

deemed-acceptance:
  unit: generation
  section: generation
  basis: CGST Rules, 2017, rule 138
  stem: 'Goods are still in transit. The recipient is deemed to accept their e-way bill unless he rejects it within:'
  answer: 72 hours
  explanation: Silence for 72 hours, or until delivery if earlier, counts as acceptance.
  wrong:
    24 hours: That is the time for cancelling a bill.
    8 hours: That is the time for extending an expired bill.
    15 days: That is how long Part B may wait, once Part A is filled in.

generation-blocked:
  unit: generation
  section: generation
  basis: CGST Rules, 2017, rule 138E
  stem: A monthly filer is blocked from generating e-way bills on missing returns for how many consecutive months?
  answer: Two
  explanation: The facility is blocked after default for two consecutive tax periods.
  wrong:
    One: A single default does not block it.
    Three: The block comes sooner.
    Six: Six months of default is a ground for cancelling registration.

oversize-validity:
  unit: generation
  section: validity
  basis: CGST Rules, 2017, rule 138
  stem: In 2025-26, a turbine is to travel 250 km by road as over-dimensional cargo. For how long is its e-way bill valid?
  answer: 13 days
  explanation: 'Such cargo gets a day for each 20 km or part: twelve days for 240 km, and one more for the rest.'
  wrong:
    12 days: The last 10 km earns a day too.
    2 days: That uses 200 km a day, the rule for ordinary cargo.
    3 days: That uses 100 km a day, the old rule for ordinary cargo.

first-day-ends:
  unit: generation
  section: validity
  basis: CGST Rules, 2017, rule 138
  stem: An e-way bill valid for one day is generated, with vehicle details, at 3 pm on Monday. When does it expire?
  answer: At the midnight that ends Tuesday
  explanation: Each day of validity ends at midnight of the day following the date of generation.
  wrong:
    At the midnight that ends Monday: The day of generation is not counted as the full day.
    At 3 pm on Tuesday: A day here is not 24 hours.
    At the midnight that ends Wednesday: That would be two days of validity.

extension-after-expiry:
  unit: generation
  section: validity
  basis: CGST Rules, 2017, rule 138
  stem: A landslide holds up a lorry, and its e-way bill expires. Within how long of the expiry may the transporter extend it?
  answer: 8 hours
  explanation: Validity may be extended within eight hours from the time of expiry.
  wrong:
    24 hours: That is the time for cancelling a bill.
    72 hours: That is the time for rejecting a bill.
    7 days: That is the time for a notice after detention.

number-on-phone:
  unit: transit
  section: checks
  basis: CGST Rules, 2017, rule 138A
  stem: 'A lorry driver has the paper invoice for his load, and a valid e-way bill number on his phone, but no printout of the bill. He has:'
  answer: Complied with the rules
  explanation: The e-way bill may be carried as a physical copy or as its number in electronic form.
  wrong:
    Failed, for want of a printout: The number in electronic form is enough.
    Failed, for want of a delivery challan: A challan is needed when there is no invoice.
    Complied, for the first 50 km: That distance concerns leaving out the vehicle's details.

rail-delivery:
  unit: transit
  section: checks
  basis: CGST Rules, 2017, rule 138
  stem: 'Taxable goods worth ₹4 lakh go to another State by rail. At the latest, the e-way bill must be produced when:'
  answer: The railway delivers them
  explanation: The railway may not hand over the goods unless the e-way bill is produced.
  wrong:
    The wagon is being loaded: For rail, the transport details may be given after movement starts.
    The train leaves the State: There is no check at the border.
    The month's return is filed: That is too late. Delivery depends on it.

second-inspection:
  unit: transit
  section: checks
  basis: CGST Rules, 2017, rule 138C
  stem: 'A lorry''s load has been physically verified once in transit. It may be verified again in that State if:'
  answer: Specific information of evasion comes in
  explanation: A second physical check needs specific information about evasion, received after the first.
  wrong:
    A different officer stops the lorry: A change of officer is no ground.
    The load is worth more than ₹10 lakh: Value is no ground for a second check.
    A day has passed since the first check: The passing of time is no ground.

typing-slip:
  unit: transit
  section: checks
  basis: Circular 64/38/2018-GST
  stem: A lorry has a proper invoice and e-way bill, but one digit of its number is mistyped. What follows under the Board's circular?
  answer: A small fixed penalty
  explanation: Such slips attract ₹500 under each of the central and State Acts, and no detention.
  wrong:
    A penalty of twice the tax: Detention proceedings are not to be started for such a slip.
    Confiscation of the goods: Confiscation is for evasion, not for a typing error.
    Loss of the buyer's credit: The buyer's credit does not depend on it.

reporting-detention:
  unit: transit
  section: checks
  basis: CGST Rules, 2017, rule 138D
  stem: 'A transporter may report a stoppage on the portal once his vehicle has been detained for more than:'
  answer: 30 minutes
  explanation: Detention beyond 30 minutes may be uploaded in Form EWB-04.
  wrong:
    15 minutes: The rule allows officers longer than that.
    8 hours: That is the window for extending a bill.
    24 hours: That is the time for the officer's summary report.

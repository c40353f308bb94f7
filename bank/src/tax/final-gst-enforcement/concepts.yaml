who-authorises-search:
  unit: search
  section: search
  source: cgst 67(2)
  stem: What is the lowest rank of officer who can authorise a search under the CGST Act?
  answer: Joint Commissioner
  explanation: Inspection and search need an officer not below Joint Commissioner, who has reasons to believe.
  wrong:
    Assistant Commissioner: He may carry out a search, but cannot authorise it.
    Superintendent: That rank is well below the one required.
    Principal Commissioner: A lower rank is enough.

goods-too-bulky:
  unit: search
  section: search
  source: cgst 67(2)
  stem: 'A search finds 900 tonnes of unrecorded steel, which it is not practicable to seize. The officer may:'
  answer: Forbid the owner to deal with it
  explanation: He may order the owner or custodian not to remove or part with the goods without permission.
  wrong:
    Auction it on the spot to any bidder: Early disposal is for notified goods that have been seized.
    Confiscate it without any hearing: Confiscation needs a hearing.
    Do no more than make an inventory of it: The Act gives him a power of prohibition.

attachment-lapses:
  unit: search
  section: search
  source: cgst 83(2)
  stem: 'During an investigation, the Commissioner provisionally attaches a firm''s bank account. If not lifted earlier, the order ceases to have effect after:'
  answer: One year
  explanation: A provisional attachment lapses one year from the date of the order.
  wrong:
    Six months: That is the time for a notice on seized goods.
    Two years: The Act allows half as long.
    90 days: The attachment can last longer.

no-notice-after-seizure:
  unit: search
  section: seized
  source: cgst 67(7)
  stem: 'Goods were seized in a GST search seven months ago. No notice has been given, and time has not been extended. The goods must be:'
  answer: Returned to the person
  explanation: Seized goods are returned if no notice is given within six months, unless that period is extended.
  wrong:
    Held for five more months: A second six months needs an extension for sufficient cause.
    Sold by public auction: Delay by the department gives it no right to sell.
    Treated as confiscated: Confiscation needs a notice and a hearing.

documents-not-relied-on:
  unit: search
  section: seized
  source: cgst 67(3)
  stem: Seized books that a GST notice does not rely on must be returned within how long of the notice?
  answer: 30 days
  explanation: Documents not relied on are returned within thirty days of the issue of the notice.
  wrong:
    7 days: The Act allows longer.
    90 days: The Act's period is shorter.
    6 months: That is the time for giving a notice on seized goods.

provisional-release:
  unit: search
  section: seized
  source: cgst 67(6)
  stem: 'A trader disputes the seizure of his stock in a search, and wants it back now without paying the tax and penalty. He must give:'
  answer: Both a bond and a security
  explanation: Seized goods are released provisionally on executing a bond and furnishing security.
  wrong:
    A bond, without any security: Security is required with the bond.
    A deposit of 10% of the tax: That is the deposit for an appeal.
    An affidavit that he owns it: Proof of ownership does not secure the revenue.

freeing-the-lorry:
  unit: transit
  section: detention
  source: cgst 129(6)
  stem: A penalty of ₹3,60,000 under the CGST Act on detained goods stays unpaid. What must the transporter pay under that Act to free his lorry?
  answer: ₹1,00,000
  explanation: The conveyance is released on payment of the penalty or ₹1 lakh, whichever is less.
  wrong:
    ₹3,60,000: The transporter's payment is capped.
    ₹1,80,000: The cap is a fixed sum, not half of the penalty.
    ₹25,000: That is the cap on the penalty for exempt goods.

detention-notice-time:
  unit: transit
  section: detention
  source: cgst 129(3)
  stem: Within how long of detaining goods in transit must the officer issue a notice of the penalty?
  answer: 7 days
  explanation: The notice is due within seven days, and the order within seven days of its service.
  wrong:
    3 days: That is the time for the final report of an inspection.
    15 days: That is the time for paying the penalty.
    30 days: The Act requires quicker action.

redemption-fine-ceiling:
  unit: transit
  section: confiscation
  source: cgst 130(2)
  stem: Confiscated goods have a market value of ₹10,00,000, and the GST chargeable on them is ₹1,50,000. What is the highest fine in place of confiscation?
  answer: ₹8,50,000
  explanation: The fine cannot exceed the market value less the tax chargeable.
  wrong:
    ₹10,00,000: The tax must be deducted from the market value.
    ₹11,50,000: The tax is deducted, not added.
    ₹3,00,000: Twice the tax is the penalty on detention.

title-passes:
  unit: transit
  section: confiscation
  source: cgst 130(5)
  stem: Which step under the CGST Act passes the title in goods to the Government?
  answer: Confiscation
  explanation: On confiscation the title vests in the Government. The other steps affect just possession or dealing.
  wrong:
    Seizure: Seizure takes possession, but the owner keeps his title.
    Provisional attachment: Attachment just stops the owner from dealing with them.
    All of these: Seizure and attachment leave the title with the owner.

term-for-evasion:
  unit: prosecution
  section: punishment
  source: cgst 132(1)
  stem: A first offender is convicted of evading GST of ₹3.5 crore by selling without invoices. What is the longest term of imprisonment?
  answer: Three years
  explanation: Evasion above ₹2 crore and up to ₹5 crore carries up to three years, with a fine.
  wrong:
    Five years: That needs more than ₹5 crore, or a repeat conviction.
    One year: That is for fake invoices between ₹1 crore and ₹2 crore.
    Six months: That is the usual minimum, not the maximum.

not-compoundable:
  unit: prosecution
  section: punishment
  source: cgst 138(1)
  stem: In 2025-26, which GST offence cannot be compounded even by a first offender?
  answer: Issuing invoices without any supply
  explanation: A person accused of issuing fake invoices is shut out of compounding.
  wrong:
    Supplying goods without any invoice: That may be compounded once.
    Keeping collected tax for over three months: That too may be compounded once.
    Falsifying financial records: A first such offence may be compounded.

guilty-mind-presumed:
  unit: prosecution
  section: punishment
  source: cgst 135
  stem: 'In a GST prosecution that needs a culpable mental state, that state is:'
  answer: Presumed, unless the accused disproves it
  explanation: The court presumes it, and the accused may prove that he had no such state of mind.
  wrong:
    Presumed, with no right to disprove it: The presumption can be rebutted.
    For the prosecution to prove beyond doubt: The Act reverses the usual burden.
    Settled by the Commissioner's sanction order: Sanction just allows the prosecution to begin.

cognisable-offence:
  unit: prosecution
  section: arrest
  source: cgst 132(4) and 132(5)
  stem: One man issues fake invoices that pass credit of ₹6 crore. Another evades ₹4 crore by selling without invoices. Whose offence is cognisable and non-bailable?
  answer: That of the issuer of fake invoices
  explanation: The four gravest offences are cognisable and non-bailable when the amount exceeds ₹5 crore.
  wrong:
    That of the seller without invoices: His amount does not exceed ₹5 crore.
    Both the issuer's and the seller's: The seller's offence is bailable at ₹4 crore.
    Neither the issuer's nor the seller's: Fake invoices above ₹5 crore are non-bailable.

before-a-magistrate:
  unit: prosecution
  section: arrest
  source: cgst 69(2)
  stem: 'A director is arrested for a cognisable GST offence and told the grounds. He must next be brought before:'
  answer: A Magistrate, within 24 hours
  explanation: A person arrested for a cognisable offence is produced before a Magistrate within twenty-four hours.
  wrong:
    A Magistrate, within 72 hours: The limit is a single day.
    The Commissioner, within 24 hours: The Commissioner authorises the arrest, but a court decides on custody.
    The Tribunal, within 7 days: The Tribunal has no criminal powers.

who-authorises-arrest:
  unit: prosecution
  section: arrest
  source: cgst 69(1)
  stem: Whose reasons to believe, and order, does the CGST Act require for an arrest?
  answer: The Commissioner's
  explanation: The Commissioner may by order authorise an officer to make the arrest.
  wrong:
    A Joint Commissioner's: That rank is enough for a search, but not for an arrest.
    A Magistrate's: The Magistrate comes in after the arrest.
    A police inspector's: The power lies with the tax authorities.

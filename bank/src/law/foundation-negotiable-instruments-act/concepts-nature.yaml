commencement:
  unit: nature
  section: meaning
  source: ni 1
  stem: When did the Negotiable Instruments Act come into force?
  answer: 1 March 1882
  explanation: The Act was passed in 1881, and Section 1 brought it into force on the first day of March, 1882.
  wrong:
    9 December 1881: The Act was passed on this day, and took effect later.
    1 July 1930: The Sale of Goods Act came into force on this day.
    1 April 1989: The offence of dishonour of a cheque took effect on this day.
promissory-note-bill-exchange:
  unit: nature
  section: meaning
  source: ni 13(1)
  stem: Which three instruments does Section 13 of the Negotiable Instruments Act, 1881 name as negotiable?
  answer: Promissory note, bill of exchange and cheque
  explanation: Section 13 defines a negotiable instrument as a promissory note, bill of exchange or cheque payable either to order or to bearer.
  wrong:
    Promissory note, money order and cheque: A money order is a means of remittance and is not negotiable.
    Share certificate, bill of exchange and cheque: A share certificate is evidence of title to shares, not a negotiable instrument.
    Promissory note, bill of exchange and invoice: An invoice only states what is owed for goods or services.
hundi:
  unit: nature
  section: meaning
  basis: Settled commercial usage
  stem: Which of these is treated as negotiable by custom, although the Act does not define it?
  answer: A hundi
  explanation: A hundi is a traditional instrument in an Indian language, and is governed by local usage.
  wrong:
    A money order: It is a means of remittance and cannot be negotiated.
    A fixed deposit receipt: It records a deposit and is not negotiable.
    All of these: Money orders and deposit receipts are not negotiable.
not-a-feature:
  unit: nature
  section: features
  source: ni 8 and 14
  stem: Which of these is NOT a feature of a negotiable instrument?
  answer: The debtor must be told of each transfer
  explanation: It passes by delivery, or by endorsement and delivery, with no notice to the person liable.
  wrong:
    It must be in writing and signed: Notes, bills and cheques must all be written and signed.
    Its holder can sue in his own name: The holder is entitled in his own name to recover the amount.
    It can be transferred many times: It may pass from hand to hand until it is paid.
was-made-drawn-consideration:
  unit: nature
  section: presumptions
  source: ni 118(a)
  stem: Until the contrary is proved, what does the law presume about every negotiable instrument?
  answer: That it was made or drawn for consideration
  explanation: Section 118 presumes consideration. The party who denies it must prove its absence.
  wrong:
    That it was transferred after its maturity: The presumption is that every transfer was made before maturity.
    That it was signed before witnesses: Witnesses are not required, and there is no such presumption.
    That its holder obtained it as a gift: The holder is presumed to be a holder in due course, who gave value.
other-presumptions:
  unit: nature
  section: presumptions
  source: ni 118
  stem: Until the contrary is proved, which of these is presumed about a negotiable instrument?
  answer: All of these
  explanation: Section 118 presumes its date, that transfers came before maturity, the order of endorsements, and that a lost instrument was stamped.
  wrong:
    It was made on the date that it bears: This is presumed, but so are the other matters listed.
    It was transferred before its maturity: This is presumed, along with its date and stamping.
    If lost, it had been duly stamped: This is presumed, along with its date and the time of transfer.
holder-meaning:
  unit: nature
  section: holders
  source: ni 8
  stem: Who is the "holder" of a negotiable instrument?
  answer: A person entitled in his own name to possess it and recover on it
  explanation: A holder must have the right, in his own name, both to possession and to the amount due.
  wrong:
    Any person who has it in his hands, even a finder or a thief: Mere possession without a right does not make a holder.
    The person who is directed to pay the amount of it: That is the drawee.
    A servant who keeps it safe on behalf of his employer: He has no right to it in his own name.
essential-person-holder-due:
  unit: nature
  section: holders
  source: ni 9
  stem: Which of these is essential for a person to be a holder in due course?
  answer: He took the instrument before it fell due
  explanation: A holder in due course takes for consideration, before the amount becomes payable, and without sufficient cause to believe that the transferor's title is defective.
  wrong:
    He took the instrument in front of a witness: Negotiation needs no witness.
    He took the instrument directly from its maker: He may take it from any earlier holder.
    He gave the debtor notice of the transfer: Negotiation needs no notice to the debtor.
holder-but-not-holder:
  unit: nature
  section: holders
  source: ni 8 and 9
  stem: X endorses and delivers a bill, before its maturity, to his niece as a birthday gift. What is her position?
  answer: A holder, but not a holder in due course
  explanation: She is entitled to the bill and its amount in her own name, so she is a holder. She gave no consideration, so she is not a holder in due course.
  wrong:
    A holder in due course, as she took it in time: Taking before maturity is not enough. She must also give consideration.
    Not a holder, as she gave no value: Consideration is not needed to be a holder.
    An acceptor, as she took the bill: The acceptor is the drawee who signs his assent to pay.
holder-due-course:
  unit: nature
  section: holders
  source: ni 9 and 58
  stem: A transferee ordinarily gets no better title than his transferor had. Who can get a better title to a negotiable instrument?
  answer: A holder in due course
  explanation: A holder in due course takes the instrument free of defects in the title of prior parties. This is the chief mark of negotiability.
  wrong:
    An ordinary assignee: An assignee takes subject to the defects in the assignor's title.
    A donee of the instrument: A donee gives no value and gets only the donor's title.
    A finder of the instrument: A finder gets no title against the true owner.
payment-in-due-course:
  unit: nature
  section: holders
  source: ni 10
  stem: What is payment by an instrument's apparent tenor, in good faith and without negligence, to its possessor called?
  answer: Payment in due course
  explanation: Under Section 10, the payer must also have no reasonable ground to doubt the possessor's right to be paid.
  wrong:
    Payment for honour: That is a payment made after protest to save a party's credit.
    Payment on account: That is a part payment towards a debt.
    Payment in advance: That is payment before it is due.
all-parties-except-minor:
  unit: nature
  section: features
  source: ni 26
  stem: A minor endorses and delivers a bill of exchange to Z. Whom can Z hold liable on the bill?
  answer: All the parties except the minor
  explanation: Under Section 26, a minor may draw, endorse, deliver and negotiate an instrument so as to bind all parties except himself.
  wrong:
    All the parties including the minor: A minor incurs no liability on the instrument.
    The minor alone: The minor is the one party who is not bound.
    Nobody, as the bill becomes void: A minor's endorsement does not destroy the bill or release the other parties.
inland-instrument:
  unit: nature
  section: kinds
  source: ni 11
  stem: Which of these is an inland bill?
  answer: One drawn in Pune on a London trader, payable in Delhi
  explanation: An inland instrument is drawn in India, and is either payable in India or drawn on a person resident in India.
  wrong:
    One drawn in London on a Pune trader, payable in Delhi: It was drawn outside India, so it is foreign.
    One drawn in Pune on a London trader, payable in Paris: It is neither payable in India nor drawn on a resident.
    One drawn in Paris on a Delhi trader, payable in Paris: Being drawn on a resident does not help a bill drawn abroad.
ambiguous-instrument:
  unit: nature
  section: kinds
  source: ni 17
  stem: An instrument can be read as either a promissory note or a bill of exchange. Who chooses how it is treated?
  answer: The holder
  explanation: Under Section 17, the holder of an ambiguous instrument elects, and it is treated that way from then on.
  wrong:
    The drawer: The person who wrote it unclearly does not get the choice.
    The drawee: The Act gives the drawee no such choice.
    A notary: A notary records dishonour and does not classify instruments.
inchoate-instrument:
  unit: nature
  section: kinds
  source: ni 20
  stem: X signs a stamped paper, leaves the amount blank and gives it to Y to complete as a promissory note. What is such an instrument called?
  answer: An inchoate instrument
  explanation: An inchoate instrument is signed and stamped but incomplete. The holder has prima facie authority to complete it for an amount that the stamp covers.
  wrong:
    An ambiguous instrument: That is one which can be read as either a note or a bill.
    An accommodation bill: That is a bill drawn or accepted without consideration to help someone raise money.
    An overdue instrument: That is one whose date of maturity has passed.
accommodation-bill:
  unit: nature
  section: kinds
  source: ni 43
  stem: X, who owes Y nothing, accepts a bill drawn by Y only so that Y can raise money by discounting it. What is the bill called?
  answer: An accommodation bill
  explanation: A bill drawn or accepted without consideration, to give financial help to a party, is an accommodation bill.
  wrong:
    A trade bill: A trade bill arises from a real sale on credit.
    A documentary bill: That is a bill with documents of title to goods attached.
    A fictitious bill: In a fictitious bill the drawer or payee is not a real person. Both parties here are real.
bearer-instrument:
  unit: nature
  section: kinds
  source: ni 13(1)
  stem: A cheque reads "Pay Meera", with no words that prohibit transfer. How is it payable?
  answer: To Meera or her order
  explanation: An instrument payable to a particular person is payable to order, unless it prohibits transfer.
  wrong:
    To whoever bears it: That needs the word "bearer" or a last endorsement in blank.
    To Meera and nobody else: That needs words such as "only" that prohibit transfer.
    To nobody, as it is incomplete: The words "or order" need not be written.
amount-words-prevails:
  unit: nature
  section: features
  source: ni 18
  stem: An instrument states the amount as "₹52,000" in figures and as "Rupees twenty-five thousand" in words. What does the Negotiable Instruments Act, 1881 provide?
  answer: The amount in words prevails
  explanation: Under Section 18, when figures and words differ, the amount in words is the amount undertaken or ordered to be paid.
  wrong:
    The amount in figures prevails: The Act prefers words, which are harder to miswrite or alter.
    The holder chooses the amount: The holder has no choice. The Act settles which amount applies.
    The instrument is void: The Act resolves the difference and leaves the instrument valid.

promissory-note-bill-exchange:
  unit: general
  section: general
  stem: Which three instruments does Section 13 of the Negotiable Instruments Act, 1881 name as negotiable?
  answer: Promissory note, bill of exchange and cheque
  explanation: Section 13 defines a negotiable instrument as a promissory note, bill of exchange or cheque payable either to order or to bearer.
  wrong:
    Promissory note, money order and cheque: A money order is a means of remittance and is not negotiable.
    Share certificate, bill of exchange and cheque: A share certificate is evidence of title to shares, not a negotiable instrument.
    Promissory note, bill of exchange and invoice: An invoice only states what is owed for goods or services.
signs-each-writings-one:
  unit: general
  section: general
  stem: X signs each of these writings. Which one is a promissory note?
  answer: '"I promise to pay Y or order ₹5,000."'
  explanation: A promissory note is a signed, unconditional undertaking to pay a certain sum of money only, to a certain person or his order.
  wrong:
    '"Y, I owe you ₹5,000."': This only acknowledges a debt. There is no undertaking to pay.
    '"I promise to pay Y ₹5,000 when I marry."': The marriage may never take place, so the promise is conditional.
    '"I promise to pay Y ₹5,000 and give him a cow."': A note must be for money only.
sum-payable-not-certain:
  unit: general
  section: general
  stem: 'X signs a writing: "I promise to pay Y ₹10,000 and all other sums that may be due to him." Why is it not a promissory note?'
  answer: The sum payable is not certain
  explanation: A note must be for a certain sum. "All other sums" leaves the amount unknown on the face of the instrument.
  wrong:
    The payee is not certain: The payee, Y, is clearly named.
    It has not been accepted by Y: A promissory note needs no acceptance.
    It has not been witnessed: A promissory note needs no witness.
bill-contains-order-while:
  unit: general
  section: general
  stem: How does a bill of exchange differ from a promissory note?
  answer: A bill contains an order, while a note contains a promise
  explanation: The drawer of a bill orders another person to pay. The maker of a note himself undertakes to pay.
  wrong:
    A bill contains a promise, while a note contains an order: This is reversed. It is the note that carries the promise.
    A bill may be conditional, while a note may not be: Both must be unconditional.
    A bill may be made orally, while a note must be in writing: Both must be in writing and signed.
bill-exchange-drawn-banker:
  unit: general
  section: general
  stem: What is a cheque under the Negotiable Instruments Act, 1881?
  answer: A bill of exchange drawn on a banker and payable on demand
  explanation: Under Section 6, a cheque is a bill of exchange drawn on a specified banker and not expressed to be payable otherwise than on demand.
  wrong:
    A promissory note made by a banker and payable on demand: A cheque is the customer's order to the bank, not the bank's promise.
    A bill of exchange drawn on any person and payable on demand: That is a demand bill. A cheque must be drawn on a banker.
    A bill of exchange drawn on a banker and payable after sight: A cheque cannot be expressed to be payable otherwise than on demand.
kaveri-bank:
  unit: general
  section: general
  stem: X writes a cheque on his account with Kaveri Bank in favour of Y. Y deposits it with Narmada Bank. Who is the drawee?
  answer: Kaveri Bank
  explanation: The drawee is the person directed to pay. For a cheque, it is always the bank that holds the drawer's account.
  wrong:
    Narmada Bank: This is the collecting bank, which receives payment for Y.
    X, who signs it: X gives the order to pay, so he is the drawer.
    Y, who is named in it: Y is to receive the money, so he is the payee.
carries-no-days-grace:
  unit: general
  section: general
  stem: Which statement is true of a cheque but not of a bill of exchange payable three months after date?
  answer: It carries no days of grace
  explanation: A cheque is payable on demand, so it has no days of grace. A time bill is allowed three.
  wrong:
    It must be signed by the drawer: Both must be signed by the drawer.
    It contains an unconditional order: Both contain an unconditional order to pay.
    It may be drawn on any person: This is true of the bill. A cheque can be drawn only on a banker.
acceptor:
  unit: general
  section: general
  stem: Who is primarily liable on a bill of exchange once it has been accepted in the ordinary course?
  answer: The acceptor
  explanation: By accepting, the drawee becomes the principal debtor. The drawer and endorsers are liable as sureties if he fails to pay.
  wrong:
    The drawer: The drawer is the principal debtor only until acceptance. After that his liability is secondary.
    The payee: The payee is the person entitled to receive the money.
    The last endorser: An endorser is liable only if the bill is dishonoured.
was-made-drawn-consideration:
  unit: general
  section: general
  stem: Until the contrary is proved, what does the law presume about every negotiable instrument?
  answer: That it was made or drawn for consideration
  explanation: Section 118 presumes consideration. The party who denies it must prove its absence.
  wrong:
    That it was transferred after its maturity: The presumption is that every transfer was made before maturity.
    That it was signed before witnesses: Witnesses are not required, and there is no such presumption.
    That its holder obtained it as a gift: The holder is presumed to be a holder in due course, who gave value.
essential-person-holder-due:
  unit: general
  section: general
  stem: Which of these is essential for a person to be a holder in due course?
  answer: He took the instrument for consideration
  explanation: A holder in due course takes for consideration, before the amount becomes payable, and without sufficient cause to believe that the transferor's title is defective.
  wrong:
    He took the instrument after its maturity: He must take it before the amount becomes payable.
    He took the instrument directly from its maker: He may take it from any earlier holder.
    He gave the debtor notice of the transfer: Negotiation needs no notice to the debtor.
holder-but-not-holder:
  unit: general
  section: general
  stem: X endorses and delivers a bill, before its maturity, to his niece as a birthday gift. What is her position?
  answer: A holder, but not a holder in due course
  explanation: She is entitled to the bill and its amount in her own name, so she is a holder. She gave no consideration, so she is not a holder in due course.
  wrong:
    A holder in due course, as she took it in time: Taking before maturity is not enough. She must also give consideration.
    Not a holder, as she gave no value: Consideration is not needed to be a holder.
    An acceptor, as she took the bill: The acceptor is the drawee who signs his assent to pay.
holder-due-course:
  unit: general
  section: general
  stem: A transferee ordinarily gets no better title than his transferor had. Who can get a better title to a negotiable instrument?
  answer: A holder in due course
  explanation: A holder in due course takes the instrument free of defects in the title of prior parties. This is the chief mark of negotiability.
  wrong:
    An ordinary assignee: An assignee takes subject to the defects in the assignor's title.
    A donee of the instrument: A donee gives no value and gets only the donor's title.
    A finder of the instrument: A finder gets no title against the true owner.
endorsement-delivery:
  unit: general
  section: general
  stem: How is an instrument payable to order negotiated?
  answer: By endorsement and delivery
  explanation: An order instrument is negotiated when the holder endorses it and delivers it. A bearer instrument needs only delivery.
  wrong:
    By delivery alone: That is enough only for an instrument payable to bearer.
    By endorsement alone: An endorsement is incomplete until the instrument is delivered.
    By notice to the drawee: Notice to the drawee is neither needed nor enough.
bill-becomes-payable-bearer:
  unit: general
  section: general
  stem: Y, the payee of an uncrossed bill payable to his order, signs only his name on the back and delivers it to Z. What is the effect?
  answer: The bill becomes payable to bearer
  explanation: A signature alone is an endorsement in blank. The bill can then be negotiated by mere delivery.
  wrong:
    The bill becomes payable only to Z: That would need words naming Z and restricting further transfer.
    The bill becomes void as incomplete: An endorsement in blank is valid, although it names no endorsee.
    The bill is discharged: Endorsement transfers the bill. It does not end the liability on it.
restrictive:
  unit: general
  section: general
  stem: The holder of a bill endorses it with the words "Pay Z only" and signs. What kind of endorsement is this?
  answer: Restrictive
  explanation: The word "only" takes away Z's right to negotiate the bill further, which makes the endorsement restrictive.
  wrong:
    Blank: A blank endorsement is a signature that names no endorsee.
    Facultative: In a facultative endorsement, the endorser gives up a right, such as notice of dishonour.
    Partial: A partial endorsement tries to transfer only part of the amount.
sans-recourse:
  unit: general
  section: general
  stem: An endorser is ordinarily liable to later holders if the instrument is dishonoured. Which words in his endorsement exclude that liability?
  answer: '"Sans recourse"'
  explanation: '"Sans recourse" means "without recourse". It tells later holders that they cannot look to this endorser on dishonour.'
  wrong:
    '"Notice of dishonour waived"': These words leave him liable even without notice.
    '"Pay Z or order"': This is an ordinary endorsement in full, on which he remains liable.
    '"Value received"': These words only record that consideration was given.
general-crossing:
  unit: general
  section: general
  stem: A cheque bears two parallel transverse lines across its face, with nothing written between them. What is this?
  answer: A general crossing
  explanation: Two parallel transverse lines, with or without words such as "and company", make a general crossing.
  wrong:
    A special crossing: A special crossing needs the name of a banker across the face.
    A restrictive crossing: That needs words such as "account payee".
    A blank endorsement: That is the holder's signature, usually on the back.
name-banker:
  unit: general
  section: general
  stem: What must appear across the face of a cheque for the crossing to be special rather than general?
  answer: The name of a banker
  explanation: A cheque is crossed specially when a banker's name is written across its face. It is then paid only to that banker or its agent for collection.
  wrong:
    The name of the payee: The payee is named in the body of the cheque. His name does not make a crossing special.
    The words "not negotiable": These words may be added to either kind of crossing.
    The words "and company": Between parallel lines, these words form a general crossing.
only-banker:
  unit: general
  section: general
  stem: To whom may the drawee bank pay a cheque that is crossed generally?
  answer: Only to a banker
  explanation: Under Section 126, a cheque crossed generally must not be paid otherwise than to a banker. This makes the recipient traceable.
  wrong:
    To the payee in cash, on proof of identity: A crossed cheque cannot be paid in cash over the counter, even to the payee.
    To any bearer in cash: That is possible only with an uncrossed bearer cheque.
    Only to the drawer: A crossing controls how the cheque is paid. It does not make the drawer the payee.
bearer-cheque-crossed-not:
  unit: general
  section: general
  stem: A bearer cheque crossed "not negotiable" is stolen. The thief gives it to Z, who takes it in good faith and for value. What title does Z get?
  answer: No better title than the thief had
  explanation: A cheque crossed "not negotiable" can still be transferred, but under Section 130 the taker cannot get or give a better title than his transferor had.
  wrong:
    A good title, as he took it in good faith: The crossing removes the protection that good faith would otherwise give.
    A good title, as it is payable to bearer: The crossing applies to bearer cheques too.
    A good title once he banks it: Paying it into a bank does not cure the defect in title.
credit-proceeds-only-named:
  unit: general
  section: general
  stem: What does an "account payee" crossing direct the collecting bank to do?
  answer: Credit the proceeds only to the named payee
  explanation: The words tell the collecting bank to collect the cheque only for the account of the payee named in it.
  wrong:
    Pay cash only to the named payee: A crossed cheque is not paid in cash. It goes through an account.
    Credit the proceeds to the latest endorsee: The crossing is meant to prevent collection for anyone but the payee.
    Hold the proceeds until the drawer agrees: The crossing calls for no confirmation from the drawer.
crossing-uncrossed-cheque:
  unit: general
  section: general
  stem: A material alteration made without consent generally makes an instrument void. Which change may the holder of a cheque lawfully make on his own?
  answer: Crossing an uncrossed cheque
  explanation: Section 125 allows the holder to cross an uncrossed cheque, to make a general crossing special, or to add "not negotiable".
  wrong:
    Changing the date on it: Changing the date is a material alteration.
    Raising the amount payable: Changing the sum is a material alteration.
    Striking out a crossing: A crossing is a material part of the cheque. The holder cannot cancel it.
bill-dated-march-payable:
  unit: general
  section: general
  stem: A bill dated 10 March is payable three months after date. No public holiday intervenes. On which day is it at maturity?
  answer: 13 June
  explanation: Three months after 10 March is 10 June. Adding three days of grace gives 13 June.
  wrong:
    10 June: This leaves out the three days of grace.
    12 June: This counts 10 June itself as a day of grace. Grace begins on the next day.
    8 June: This takes three months as 90 days and omits grace. Use calendar months, then add three days.
business-day-before:
  unit: general
  section: general
  stem: The day on which a bill is at maturity, after days of grace, is a Sunday. When is the bill deemed to be due?
  answer: On the business day before it
  explanation: Under Section 25, an instrument that matures on a public holiday is due on the next preceding business day. Sundays are public holidays for this purpose.
  wrong:
    On the business day after it: The Act moves the due date back, not forward.
    On that Sunday itself: A Sunday is a public holiday under the Act, so the date moves.
    After three more days of grace: Days of grace are allowed only once.
inchoate-instrument:
  unit: general
  section: general
  stem: X signs a stamped paper, leaves the amount blank and gives it to Y to complete as a promissory note. What is such an instrument called?
  answer: An inchoate instrument
  explanation: An inchoate instrument is signed and stamped but incomplete. The holder has prima facie authority to complete it for an amount that the stamp covers.
  wrong:
    An ambiguous instrument: That is one which can be read as either a note or a bill.
    An accommodation bill: That is a bill drawn or accepted without consideration to help someone raise money.
    An overdue instrument: That is one whose date of maturity has passed.
accommodation-bill:
  unit: general
  section: general
  stem: X, who owes Y nothing, accepts a bill drawn by Y only so that Y can raise money by discounting it. What is the bill called?
  answer: An accommodation bill
  explanation: A bill drawn or accepted without consideration, to give financial help to a party, is an accommodation bill.
  wrong:
    A trade bill: A trade bill arises from a real sale on credit.
    A documentary bill: That is a bill with documents of title to goods attached.
    A fictitious bill: In a fictitious bill the drawer or payee is not a real person. Both parties here are real.
amount-words-prevails:
  unit: general
  section: general
  stem: An instrument states the amount as "₹52,000" in figures and as "Rupees twenty-five thousand" in words. What does the Negotiable Instruments Act, 1881 provide?
  answer: The amount in words prevails
  explanation: Under Section 18, when figures and words differ, the amount in words is the amount undertaken or ordered to be paid.
  wrong:
    The amount in figures prevails: The Act prefers words, which are harder to miswrite or alter.
    The holder chooses the amount: The holder has no choice. The Act settles which amount applies.
    The instrument is void: The Act resolves the difference and leaves the instrument valid.
all-parties-except-minor:
  unit: general
  section: general
  stem: A minor endorses and delivers a bill of exchange to Z. Whom can Z hold liable on the bill?
  answer: All the parties except the minor
  explanation: Under Section 26, a minor may draw, endorse, deliver and negotiate an instrument so as to bind all parties except himself.
  wrong:
    All the parties including the minor: A minor incurs no liability on the instrument.
    The minor alone: The minor is the one party who is not bound.
    Nobody, as the bill becomes void: A minor's endorsement does not destroy the bill or release the other parties.
one-given-pay-goods:
  unit: general
  section: general
  stem: Which dishonoured cheque can lead to an offence under Section 138 of the Negotiable Instruments Act, 1881, if the other conditions are met?
  answer: One given to pay for goods bought on credit
  explanation: Section 138 applies only to a cheque issued to discharge a legally enforceable debt or other liability, such as the price of goods.
  wrong:
    One given to a friend as a wedding gift: A gift discharges no debt or liability.
    One given to settle a lost bet on a cricket match: A wagering debt is not legally enforceable.
    One given to an official as a bribe: An unlawful payment is not a legally enforceable liability.
drawer-fails-pay-time:
  unit: general
  section: general
  stem: A cheque given for a debt is presented in time and returned unpaid for want of funds. What else must happen before the offence under Section 138 of the Negotiable Instruments Act, 1881 is complete?
  answer: The drawer fails to pay in time after a written demand
  explanation: Dishonour alone is not the offence. The payee must demand the amount by a written notice, and the drawer must then fail to pay within the time that the section allows.
  wrong:
    The cheque is presented again and dishonoured a second time: The payee may present it again while it is valid, but one dishonour is enough.
    A notary public notes and protests the dishonour: Section 138 calls for no noting or protest. The bank's memo is evidence of the dishonour.
    A civil court passes a decree for the amount of the cheque: A civil suit is a separate remedy. The offence does not depend on a decree.
not-defence-charge:
  unit: general
  section: general
  stem: X is prosecuted under Section 138 of the Negotiable Instruments Act, 1881. He pleads that, when he issued the cheque, he had no reason to believe that it might be dishonoured. What is the effect of this plea?
  answer: It is not a defence to the charge
  explanation: Section 140 rules out this very defence. The offence does not depend on what the drawer expected when he issued the cheque.
  wrong:
    It is a complete defence, if he proves it: Even an honest belief that the cheque would be paid does not excuse the drawer.
    It is a defence for a first dishonour only: The Act makes no exception for a first dishonour.
    It obliges the payee to prove dishonesty: Dishonest intention is needed for cheating, but it is not an ingredient of this offence.
protest:
  unit: general
  section: general
  stem: What is a notary public's formal certificate of the dishonour of a bill called?
  answer: A protest
  explanation: After the dishonour is noted, the notary may certify it formally. That certificate is a protest.
  wrong:
    An allonge: An allonge is a slip attached to an instrument for further endorsements.
    A notice of dishonour: That is given by the holder to the parties whom he wishes to hold liable.
    A presentment: Presentment is showing the instrument for acceptance or payment.

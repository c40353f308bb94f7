note-definition:
  unit: instruments
  section: note
  source: ni 4
  stem: Which instrument contains an unconditional undertaking, signed by its maker, to pay a certain sum?
  answer: A promissory note
  explanation: This is the definition in Section 4. The maker himself promises to pay.
  wrong:
    A bill of exchange: A bill contains an order to another person to pay.
    A cheque: A cheque is an order to a banker.
    A bill of lading: That is a document of title to goods.
note-parties:
  unit: instruments
  section: note
  source: ni 4 and 7
  stem: Who are the original parties to a promissory note?
  answer: The maker and the payee
  explanation: The maker promises to pay, and the payee is to receive the money.
  wrong:
    The drawer and the drawee: These are parties to a bill or a cheque.
    The maker and the acceptor: A note has no acceptor.
    The endorser and the endorsee: These come in later, if the note is negotiated.
signs-each-writings-one:
  unit: instruments
  section: note
  source: ni 4
  stem: X signs each of these writings. Which one is a promissory note?
  answer: '"I promise to pay Y or order ₹5,000."'
  explanation: A promissory note is a signed, unconditional undertaking to pay a certain sum of money only, to a certain person or his order.
  wrong:
    '"Y, I owe you ₹5,000."': This only acknowledges a debt. There is no undertaking to pay.
    '"I promise to pay Y ₹5,000 when I marry."': The marriage may never take place, so the promise is conditional.
    '"I promise to pay Y ₹5,000 and give him a cow."': A note must be for money only.
sum-payable-not-certain:
  unit: instruments
  section: note
  source: ni 4
  stem: 'X signs a writing: "I promise to pay Y ₹10,000 and all other sums that may be due to him." Why is it not a promissory note?'
  answer: The sum payable is not certain
  explanation: A note must be for a certain sum. "All other sums" leaves the amount unknown on the face of the instrument.
  wrong:
    The payee is not certain: The payee, Y, is clearly named.
    It has not been accepted by Y: A promissory note needs no acceptance.
    It has not been witnessed: A promissory note needs no witness.
event-certain-to-happen:
  unit: instruments
  section: note
  source: ni 4 and 5
  stem: 'X signs: "I promise to pay Y ₹20,000 thirty days after Z''s death." Is this a promissory note?'
  answer: Yes, as the event is certain to happen
  explanation: A promise is not conditional if payment follows an event that is bound to happen, although its time is unknown.
  wrong:
    No, as the promise is conditional: Death is certain, so it is not a condition.
    No, as it states no calendar date: The time may be fixed by an event that must happen.
    Yes, provided that Z also signs it: Z is not a party, and need not sign.
currency-note:
  unit: instruments
  section: note
  source: ni 4
  stem: Which of these does the definition of a promissory note expressly exclude?
  answer: A currency note
  explanation: Section 4 leaves out bank notes and currency notes, which are money themselves.
  wrong:
    A note payable on demand: A note may be payable on demand or after a time.
    A note that carries interest: The sum is still certain although it includes future interest.
    None of these: The definition does exclude currency notes.
bearer-note:
  unit: instruments
  section: note
  source: rbi 31(2)
  stem: Which Act forbids a private person to issue a promissory note payable to bearer?
  answer: The Reserve Bank of India Act, 1934
  explanation: Section 31 of that Act keeps bearer notes for the Reserve Bank and the Central Government, since they would circulate like currency.
  wrong:
    The Indian Contract Act, 1872: It does not deal with the form of notes.
    The Sale of Goods Act, 1930: It deals with goods, which exclude money.
    The Companies Act, 2013: It governs companies, not the issue of bearer notes.
bill-section:
  unit: instruments
  section: bill
  source: ni 5
  stem: Which section of the Negotiable Instruments Act defines a bill of exchange?
  answer: Section 5
  explanation: Sections 4, 5 and 6 define the promissory note, the bill of exchange and the cheque, in that order.
  wrong:
    Section 4: This defines a promissory note.
    Section 6: This defines a cheque.
    Section 13: This defines a negotiable instrument.
bill-parties:
  unit: instruments
  section: bill
  source: ni 5 and 7
  stem: Who are the three parties to a bill of exchange when it is drawn?
  answer: Drawer, drawee and payee
  explanation: The drawer orders the drawee to pay the payee. The drawer may name himself as the payee.
  wrong:
    Maker, banker and surety: A bill need not involve a banker or a surety.
    Drawer, endorser and notary: An endorser and a notary come in later, if at all.
    Bailor, bailee and payee: Bailor and bailee are parties to a bailment.
acceptor-meaning:
  unit: instruments
  section: bill
  source: ni 7
  stem: What is the drawee of a bill called after he signs his assent on it and delivers it?
  answer: The acceptor
  explanation: By signing his assent the drawee accepts the bill and becomes liable on it.
  wrong:
    The endorser: An endorser signs in order to transfer the bill.
    The holder: The holder is entitled to receive the money.
    The drawer: The drawer is the person who made the bill.
drawee-in-case-of-need:
  unit: instruments
  section: bill
  source: ni 7
  stem: A bill names a further person to be approached if the drawee fails to honour it. What is he called?
  answer: A drawee in case of need
  explanation: He is named in the bill or in an endorsement, in addition to the drawee.
  wrong:
    An acceptor for honour: He steps in of his own accord after the bill is noted or protested.
    A holder in due course: He takes the bill for value and is entitled to be paid.
    A collecting banker: That is a bank which receives payment for its customer.
time-to-accept:
  unit: instruments
  section: bill
  source: ni 63
  stem: How long must the holder allow a drawee, on request, to consider accepting a bill?
  answer: 48 hours
  explanation: Section 63 allows the drawee forty-eight hours, not counting public holidays.
  wrong:
    24 hours: The Act allows twice as long.
    Three days: Three days is the period of grace for payment.
    15 days: This is the time to pay after a notice about a dishonoured cheque.
acceptor:
  unit: instruments
  section: bill
  source: ni 32 and 37
  stem: Who is primarily liable on a bill of exchange once it has been accepted in the ordinary course?
  answer: The acceptor
  explanation: By accepting, the drawee becomes the principal debtor. The drawer and endorsers are liable as sureties if he fails to pay.
  wrong:
    The drawer: The drawer is the principal debtor only until acceptance. After that his liability is secondary.
    The payee: The payee is the person entitled to receive the money.
    The last endorser: An endorser is liable only if the bill is dishonoured.
bill-exchange-drawn-banker:
  unit: instruments
  section: cheque
  source: ni 6
  stem: What is a cheque under the Negotiable Instruments Act, 1881?
  answer: A bill of exchange drawn on a banker and payable on demand
  explanation: Under Section 6, a cheque is a bill of exchange drawn on a specified banker and not expressed to be payable otherwise than on demand.
  wrong:
    A promissory note made by a banker and payable on demand: A cheque is the customer's order to the bank, not the bank's promise.
    A bill of exchange drawn on any person and payable on demand: That is a demand bill. A cheque must be drawn on a banker.
    A bill of exchange drawn on a banker and payable after sight: A cheque cannot be expressed to be payable otherwise than on demand.
kaveri-bank:
  unit: instruments
  section: cheque
  source: ni 6 and 7
  stem: X writes a cheque on his account with Kaveri Bank in favour of Y. Y deposits it with Narmada Bank. Who is the drawee?
  answer: Kaveri Bank
  explanation: The drawee is the person directed to pay. For a cheque, it is always the bank that holds the drawer's account.
  wrong:
    Narmada Bank: This is the collecting bank, which receives payment for Y.
    X, who signs it: X gives the order to pay, so he is the drawer.
    Y, who is named in it: Y is to receive the money, so he is the payee.
truncated-cheque:
  unit: instruments
  section: cheque
  source: ni 6
  stem: During clearing, a paper cheque is replaced by its electronic image and moves no further. What is it called?
  answer: A truncated cheque
  explanation: Truncation stops the physical movement of the cheque, and its image is sent for payment instead.
  wrong:
    A cheque in electronic form: That is drawn and signed electronically from the start.
    A mutilated cheque: That is a cheque which is torn or damaged.
    A crossed cheque: That is one which must be paid through a bank.
stale-cheque:
  unit: instruments
  section: cheque
  basis: Reserve Bank of India's directions, in force since 2012
  stem: Under the Reserve Bank's directions in force since 2012, for how long from its date is a cheque valid?
  answer: Three months
  explanation: A bank will not pay a cheque presented more than three months after its date. It is then called stale.
  wrong:
    Six months: This was the practice before April 2012.
    One month: This is the time for filing a complaint about a dishonoured cheque.
    Three years: This is the usual time limit for suing on a debt.
post-dated-cheque:
  unit: instruments
  section: cheque
  basis: Settled banking practice
  stem: On 5 May, X issues a cheque that bears the date 20 May of the same year. What is it called?
  answer: A post-dated cheque
  explanation: A cheque that bears a date later than the day of issue cannot be paid before that date.
  wrong:
    An ante-dated cheque: That bears a date earlier than the day of issue.
    A stale cheque: That is one whose period of validity has run out.
    A blank cheque: That is signed with the amount left unfilled.
bank-draft:
  unit: instruments
  section: cheque
  source: ni 85A
  stem: What is an order to pay money on demand, drawn by one office of a bank on another of its offices?
  answer: A demand draft
  explanation: A draft is drawn by the bank on itself, and is payable to order on demand.
  wrong:
    A bearer cheque: A cheque is drawn by a customer on his bank.
    A promissory note: A note is a promise, not an order.
    A trade bill: That is drawn by a seller on a buyer.
bill-contains-order-while:
  unit: differences
  section: differences
  source: ni 4 and 5
  stem: How does a bill of exchange differ from a promissory note?
  answer: A bill contains an order, while a note contains a promise
  explanation: The drawer of a bill orders another person to pay. The maker of a note himself undertakes to pay.
  wrong:
    A bill contains a promise, while a note contains an order: This is reversed. It is the note that carries the promise.
    A bill may be conditional, while a note may not be: Both must be unconditional.
    A bill may be made orally, while a note must be in writing: Both must be in writing and signed.
carries-no-days-grace:
  unit: differences
  section: differences
  source: ni 19 and 22
  stem: Which statement is true of a cheque but not of a bill of exchange payable three months after date?
  answer: It carries no days of grace
  explanation: A cheque is payable on demand, so it has no days of grace. A time bill is allowed three.
  wrong:
    It must be signed by the drawer: Both must be signed by the drawer.
    It contains an unconditional order: Both contain an unconditional order to pay.
    It may be drawn on any person: This is true of the bill. A cheque can be drawn only on a banker.
needs-acceptance:
  unit: differences
  section: differences
  source: ni 61
  stem: Which instrument must be presented for acceptance?
  answer: A bill payable after sight
  explanation: Its period runs from acceptance, so it must be presented to the drawee. Notes and cheques are not accepted at all.
  wrong:
    A note payable after date: The maker has already promised to pay, so no acceptance is needed.
    A crossed cheque: A cheque is presented for payment, not for acceptance.
    All of these: Notes and cheques need no acceptance.
drawer-as-payee:
  unit: differences
  section: differences
  source: ni 5 and 6
  stem: In which instrument may the person who draws it also be the payee?
  answer: Both a bill and a cheque
  explanation: A drawer may order the drawee to pay the drawer himself, as with a trade bill or a "self" cheque.
  wrong:
    A bill, but not a cheque: A customer may draw a cheque payable to himself.
    A cheque, but not a bill: A seller commonly draws a bill payable to himself.
    Neither a bill nor a cheque: Nothing requires the drawer and the payee to be different persons.
who-draws:
  unit: differences
  section: differences
  basis: Settled commercial usage
  stem: In a sale on credit, who ordinarily makes a promissory note, and who draws a bill?
  answer: The debtor makes the note, and the creditor draws the bill
  explanation: A note is the debtor's own promise. A bill is the creditor's order, which the debtor accepts.
  wrong:
    The creditor makes the note, and the debtor draws the bill: This is reversed. The promise must come from the person who owes.
    The debtor makes the note and also draws the bill: The debtor accepts the bill and does not draw it.
    The creditor makes the note and also draws the bill: The creditor is the payee of the note, not its maker.
cheque-needs-no-stamp:
  unit: differences
  section: differences
  basis: Indian Stamp Act, 1899
  stem: Which of these needs no stamp duty?
  answer: A cheque
  explanation: A cheque bears no stamp duty, while promissory notes and time bills must in general be stamped.
  wrong:
    A promissory note payable on demand: A note must be stamped even when it is payable on demand.
    A promissory note payable after a year: A time note is stamped according to its amount.
    None of these: A cheque is free of stamp duty.
cheque-and-bill-relation:
  unit: differences
  section: differences
  source: ni 5 and 6
  stem: Which statement about cheques and bills of exchange is correct?
  answer: Every cheque is a bill, but not every bill is a cheque
  explanation: 'A cheque is a special kind of bill: one drawn on a banker and payable on demand.'
  wrong:
    Every bill is a cheque, but not every cheque is a bill: This is reversed. The bill is the wider class.
    Every bill payable on demand is a cheque: It must also be drawn on a banker.
    No cheque is a bill, and no bill is a cheque: The Act defines a cheque as a bill of exchange.
no-time-stated:
  unit: differences
  section: maturity
  source: ni 19
  stem: A promissory note states no time for payment. When is it payable?
  answer: On demand
  explanation: Under Section 19, a note or bill that specifies no time for payment is payable on demand.
  wrong:
    After three days: Days of grace apply to time instruments.
    After three months: The Act implies no such period.
    Never, as it is void: Leaving out the time does not affect its validity.
at-sight:
  unit: differences
  section: maturity
  source: ni 21
  stem: In a bill of exchange, what do the words "at sight" mean?
  answer: On demand
  explanation: Section 21 says that "at sight" and "on presentment" mean on demand.
  wrong:
    After acceptance: That is the meaning of "after sight".
    After days of grace: A bill payable at sight has no days of grace.
    On seeing the goods: The words refer to seeing the bill.
bill-dated-march-payable:
  unit: differences
  section: maturity
  source: ni 22 and 23
  stem: A bill dated 10 March is payable three months after date. No public holiday intervenes. On which day is it at maturity?
  answer: 13 June
  explanation: Three months after 10 March is 10 June. Adding three days of grace gives 13 June.
  wrong:
    10 June: This leaves out the three days of grace.
    12 June: This counts 10 June itself as a day of grace. Grace begins on the next day.
    8 June: This takes three months as 90 days and omits grace. Use calendar months, then add three days.
no-corresponding-day:
  unit: differences
  section: maturity
  source: ni 22 and 23
  stem: A bill dated 31 August is payable one month after date. Ignoring holidays, when is it at maturity?
  answer: 3 October
  explanation: September has no 31st, so the month ends on 30 September. Three days of grace bring it to 3 October.
  wrong:
    30 September: This leaves out the days of grace.
    4 October: This runs the month on to 1 October, but it ends on the last day of September.
    1 October: This counts 31 days and leaves out grace.
business-day-before:
  unit: differences
  section: maturity
  source: ni 25
  stem: The day on which a bill is at maturity, after days of grace, is a Sunday. When is the bill deemed to be due?
  answer: On the business day before it
  explanation: Under Section 25, an instrument that matures on a public holiday is due on the next preceding business day. Sundays are public holidays for this purpose.
  wrong:
    On the business day after it: The Act moves the due date back, not forward.
    On that Sunday itself: A Sunday is a public holiday under the Act, so the date moves.
    After three more days of grace: Days of grace are allowed only once.

defining-sections:
  unit: features
  section: instruments
  source: ni 4, 5 and 6
  stem: Which instruments do sections 4, 5 and 6 of the Negotiable Instruments Act define, in that order?
  answer: Note, bill and cheque
  explanation: Section 4 defines a promissory note, section 5 a bill of exchange, and section 6 a cheque.
  wrong:
    Bill, note and cheque: The promissory note comes before the bill.
    Cheque, bill and note: A cheque is defined as a kind of bill, so it follows the bill.
    Note, cheque and hundi: The Act does not define a hundi.

conditional-promise:
  unit: features
  section: instruments
  source: ni 4
  stem: 'X signs: "I promise to pay Y ₹50,000 a week after I marry Z." He then marries Z. Is it a promissory note?'
  answer: No, as it was conditional when made
  explanation: The undertaking must be unconditional from the start. A marriage might never happen, and its happening later does not cure the writing.
  wrong:
    Yes, as the marriage has taken place: The writing is judged as it stood when it was made.
    Yes, as the sum and the payee are certain: The promise must be unconditional as well.
    No, as it lacks the words "or order": A note does not need those words.

cheque-includes:
  unit: features
  section: instruments
  source: ni 6
  stem: Besides a paper cheque, what does the Act's definition of a cheque include?
  answer: Both a truncated cheque's image and an electronic cheque
  explanation: The definition takes in the electronic image of a truncated cheque, and a cheque drawn and signed in electronic form.
  wrong:
    A truncated cheque's image, but not an electronic cheque: A cheque drawn and signed electronically is included too.
    An electronic cheque, but not a truncated cheque's image: The image that replaces a cheque in clearing is included too.
    Any instruction to transfer money through a bank's app: An ordinary electronic transfer is not a cheque.

foreign-bill:
  unit: features
  section: kinds
  source: ni 11 and 12
  stem: Which of these is a foreign bill?
  answer: Drawn in Dubai on a Delhi resident, payable in Delhi
  explanation: An inland bill must be drawn in India, and be either payable here or drawn on a resident. A bill drawn abroad is foreign.
  wrong:
    Drawn in Delhi on a Dubai resident, payable in Delhi: It is drawn and payable in India, so it is inland.
    Drawn in Delhi on a Pune resident, payable in Dubai: It is drawn in India on a resident, so it is inland.
    Drawn in Delhi on a Pune resident, payable in Pune: It meets both limbs of the test for an inland bill.

after-sight:
  unit: features
  section: kinds
  source: ni 21 to 24
  stem: A bill dated 1 March, payable 30 days after sight, is accepted on 6 March. Ignoring holidays, when does it mature?
  answer: 8 April
  explanation: Time runs from acceptance, leaving out that day. Thirty days end on 5 April, and three days of grace bring it to 8 April.
  wrong:
    5 April: That leaves out the three days of grace.
    3 April: That counts from the date of the bill, not from acceptance.
    9 April: That treats thirty days as one calendar month.

adding-to-crossing:
  unit: crossing
  section: crossing
  source: ni 87 and 125
  stem: What may the holder of a generally crossed cheque NOT do by himself?
  answer: Cancel the crossing
  explanation: A holder may make a crossing stricter, but striking it out is a material alteration that needs the drawer's authority.
  wrong:
    Make it a special crossing: He may add a banker's name.
    Add "not negotiable": He may add those words to any crossing.
    All of these: He may make the crossing special, and may add "not negotiable".

material-alteration:
  unit: crossing
  section: alteration
  source: ni 20, 49, 87 and 125
  stem: A holder makes a change without the other parties' consent. Which one makes the instrument void against them?
  answer: Bringing forward the date of payment
  explanation: A change in the date, sum, time or place of payment alters the parties' liabilities, and so is material.
  wrong:
    Completing a blank that was left for him: The Act lets a holder complete an inchoate instrument.
    Turning a blank endorsement into a full one: The Act expressly allows that.
    All of these: Completing a blank and converting an endorsement are both allowed.

invisible-alteration:
  unit: crossing
  section: alteration
  source: ni 89
  stem: A cheque's amount is raised so skilfully that no change can be seen. The bank pays it in due course. What is the bank's position?
  answer: It is discharged by the payment
  explanation: Payment in due course, by the apparent tenor, discharges a banker where the alteration is not apparent.
  wrong:
    It must refund the whole sum: The Act protects it, as the change could not be seen.
    It must refund the added sum: That would follow if the alteration had been apparent.
    It shares the loss with the drawer: The Act gives full protection, not a split.

blank-to-full:
  unit: crossing
  section: endorsement
  source: ni 49
  stem: Y holds a bill endorsed in blank by X. He writes "Pay Z" above X's signature and delivers it, without signing. Is Y liable as an endorser?
  answer: No, as it is now X's endorsement in full
  explanation: A holder may convert a blank endorsement into a full one in this way, and does not take on an endorser's liability.
  wrong:
    Yes, as he wrote on the bill: Liability as an endorser needs his signature.
    Yes, as it was he who transferred the bill to Z: A transfer without endorsement does not make him an endorser.
    No, as the change made the bill void: The Act permits this change.

facultative-endorsement:
  unit: crossing
  section: endorsement
  basis: Settled mercantile usage
  stem: An endorser writes "Pay Z or order, notice of dishonour waived". What kind of endorsement is this?
  answer: Facultative
  explanation: In a facultative endorsement, the endorser gives up a right of his own, and so enlarges his liability.
  wrong:
    Restrictive: That stops further negotiation, as in "Pay Z only".
    Sans recourse: That excludes the endorser's liability.
    Conditional: That makes his liability depend on an event.

negotiation-and-assignment:
  unit: negotiation
  section: negotiation
  basis: Settled case law
  stem: What is true of an assignment of a debt, but not of negotiation to a holder in due course?
  answer: The transferee takes subject to defects in title
  explanation: An assignee gets no better right than his assignor had, while a holder in due course takes free of earlier defects.
  wrong:
    Consideration for the transfer is presumed: That presumption belongs to negotiation.
    Mere delivery can complete the transfer: That is true of a bearer instrument. An assignment needs writing.
    The transferee can get a better title than the transferor: That is the privilege of a holder in due course.

endorsement-without-delivery:
  unit: negotiation
  section: negotiation
  source: ni 46 and 57
  stem: X endorses an order bill to Y, but dies before delivering it. X's executor simply hands it to Y. Has it been negotiated?
  answer: No, the executor must endorse it afresh
  explanation: An endorsement is complete only on delivery, and a legal representative cannot complete it by delivery alone.
  wrong:
    Yes, when X signed the endorsement: A signature without delivery transfers nothing.
    Yes, as soon as the executor delivered it: His delivery cannot complete the dead man's endorsement.
    No, as the bill lapsed when X died: The bill remains part of X's estate.

too-long-to-accept:
  unit: negotiation
  section: acceptance
  source: ni 63 and 83
  stem: Without asking anyone, a holder gives the drawee five working days to decide on accepting a bill. What is the effect?
  answer: The earlier parties are discharged towards him
  explanation: A drawee may have forty-eight hours, excluding public holidays. Allowing more discharges all previous parties who did not consent.
  wrong:
    The drawee is deemed to have accepted the bill in full: Acceptance needs the drawee's signature.
    The bill becomes payable on demand: Its tenor does not change.
    None, as up to a week is allowed: The limit is forty-eight hours.

qualified-acceptance:
  unit: negotiation
  section: acceptance
  source: ni 86 and 91
  stem: A bill for ₹80,000 is "accepted for ₹50,000 only". What may the holder do?
  answer: Treat the bill as dishonoured
  explanation: Acceptance for part of the sum is qualified. The holder may refuse it, and if he takes it he discharges earlier parties who do not consent.
  wrong:
    Hold the drawee to ₹80,000: A drawee is bound on the bill only by what he accepts.
    Nothing, as he must take it: A holder may insist on an unqualified acceptance.
    Strike out the added words: That would be a material alteration.

acceptor-for-honour:
  unit: negotiation
  section: acceptance
  source: ni 7 and 108
  stem: A bill is protested for non-acceptance. A stranger, with the holder's consent, accepts it to save the drawer's credit. What is he?
  answer: An acceptor for honour
  explanation: A person not already liable may accept a noted or protested bill for the honour of any party to it.
  wrong:
    A drawee in case of need: Such a person is named in the bill beforehand.
    An accommodation drawer: He lends his name when the bill is made, not after protest.
    A holder in due course: He takes on a liability, and does not acquire the bill.

title-through-holder:
  unit: parties
  section: holders
  source: ni 53
  stem: A holder in due course gives a bill to his son, who knows that it was once obtained by fraud but had no part in it. What rights has the son?
  answer: Those of a holder in due course
  explanation: A holder who derives title from a holder in due course has that holder's rights, since the defect has been cleansed.
  wrong:
    None, as he knew of the fraud: Knowledge does not matter once the bill has passed through such a holder.
    None, as he gave no value: He relies on his father's title, not on value of his own.
    Rights against his father alone: He can sue the earlier parties, as his father could.

overdue-instrument:
  unit: parties
  section: holders
  source: ni 9 and 59
  stem: Z buys an ordinary trade bill, in good faith and for value, a week after its maturity. What rights does he get?
  answer: Those of his transferor
  explanation: A holder in due course must take before maturity. One who takes an overdue instrument stands in his transferor's shoes.
  wrong:
    All the rights of a holder in due course: He took the bill too late for that.
    None, as the bill has expired: An overdue bill can still be transferred and sued on.
    Rights against the drawer alone: He may sue whomever his transferor could.

principal-before-acceptance:
  unit: parties
  section: liability
  source: ni 37
  stem: Who is the principal debtor on a bill of exchange that has not yet been accepted?
  answer: The drawer
  explanation: The drawer is the principal debtor until acceptance. After it, the acceptor is, and the drawer becomes a surety.
  wrong:
    The drawee: He is not liable on the bill until he accepts it.
    The payee: He is the one to be paid.
    The last endorser: Endorsers are liable as sureties.

legal-representative:
  unit: parties
  section: liability
  source: ni 29
  stem: An executor signs a promissory note for the dead person's debt, adding no words of limitation. What is his liability?
  answer: Personal, for the full amount
  explanation: A legal representative who signs is personally liable, unless he expressly limits his liability to the assets that he received.
  wrong:
    Limited to the estate's assets: That limit applies only if he states it.
    That of a surety for the heirs: As the maker, he is the principal debtor.
    None, as he is a representative: His signature binds him.

forged-endorsement:
  unit: parties
  section: bankers
  source: ni 85(1)
  stem: A bank pays an order cheque in due course. The payee's endorsement looked regular, but was forged. May it debit the drawer?
  answer: Yes, as the payment discharges it
  explanation: A paying banker is protected where an order cheque purports to be endorsed by the payee and is paid in due course.
  wrong:
    No, as a forgery is a nullity: That would be so if the drawer's own signature were forged.
    No, unless the forger is traced: Its protection does not depend on finding the forger.
    Yes, but for half of the amount: The protection covers the whole payment.

notice-excused:
  unit: dishonour
  section: notice
  source: ni 93 and 98
  stem: To hold a drawer liable on the instrument, when is notice of dishonour unnecessary?
  answer: When he stopped payment
  explanation: A drawer who has stopped payment already knows that the instrument will be dishonoured.
  wrong:
    When he lives in a different State: Distance affects the time for notice, not the need for it.
    When the amount is small: The Act has no threshold of amount.
    When the bill has been noted: Noting records the dishonour, but does not tell him of it.

three-periods:
  unit: dishonour
  section: section-138
  source: ni 138 and 142(1)
  stem: Under section 138, what are the periods for the payee's notice, the drawer's payment and the complaint, in that order?
  answer: 30 days, 15 days and one month
  explanation: The payee gives notice within thirty days of hearing from the bank. The drawer has fifteen days to pay, and the complaint follows within a month.
  wrong:
    15 days, 30 days and one month: That swaps the payee's time with the drawer's.
    30 days, 30 days and one month: The drawer has only fifteen days to pay.
    30 days, 15 days and one year: The complaint is due within a month, unless the court excuses the delay.

stale-cheque:
  unit: dishonour
  section: section-138
  source: ni 138
  stem: A cheque valid for three months is first presented in its fifth month, and is returned unpaid. Why does section 138 not apply?
  answer: It was presented after its validity ended
  explanation: The cheque must be presented within six months or within its period of validity, whichever is earlier.
  wrong:
    It was not presented within thirty days: Thirty days is the time for the demand notice.
    It was presented only once: A single presentment in time is enough.
    It was not protested by a notary: The section requires no protest.

punishment:
  unit: dishonour
  section: prosecution
  source: ni 138
  stem: What is the heaviest sentence that section 138 allows?
  answer: Two years, and a fine of twice the cheque
  explanation: The court may impose up to two years' imprisonment, a fine of up to twice the cheque's amount, or both.
  wrong:
    One year, and a fine of twice the cheque: One year is the limit only in a summary trial.
    Two years, and a fine equal to the cheque: The fine may be double the amount.
    Three years, and a fine of thrice the cheque: Both figures are beyond the section.

nominee-director:
  unit: dishonour
  section: prosecution
  source: ni 141(1)
  stem: A company's cheque is dishonoured. Who is expressly exempt from prosecution?
  answer: An official whom the Government nominated as a director
  explanation: A director nominated by virtue of his office in the Government, or in its financial corporation, cannot be prosecuted for this offence.
  wrong:
    The managing director, if he did not sign the cheque: He is in charge of the business, whoever signed.
    The finance director, if he holds no shares: Liability turns on being in charge, not on shareholding.
    The company itself, as it cannot be imprisoned: The company is liable, and can be fined.

appeal-deposit:
  unit: dishonour
  section: prosecution
  source: ni 148(1)
  stem: A drawer appeals against his conviction under section 138. What deposit may the appellate court order?
  answer: At least 20% of the fine or compensation
  explanation: The deposit is a minimum of twenty per cent of what the trial court awarded, on top of any interim compensation.
  wrong:
    At most 20% of the amount of the cheque: That is the cap on interim compensation at the trial.
    At least 50% of the fine or compensation: The minimum is one-fifth, not one-half.
    At most 10% of the amount of the cheque: The section sets a minimum, and bases it on the award.

interim-compensation:
  unit: dishonour
  section: prosecution
  source: ni 143A
  stem: A drawer pays interim compensation, and is later acquitted. What happens to the money?
  answer: The complainant repays it with interest
  explanation: On acquittal, the court directs repayment with interest at the bank rate, ordinarily within sixty days.
  wrong:
    The complainant repays it without interest: Interest at the bank rate is added.
    The complainant keeps it towards his costs: An acquittal ends his right to it.
    It is forfeited to the State as a fine: An acquitted person pays no fine.

negotiation-meaning:
  unit: negotiation
  section: negotiation
  source: ni 14
  stem: What is the transfer of an instrument so as to make the transferee its holder called?
  answer: Negotiation
  explanation: Under Section 14, an instrument is negotiated when it is transferred so that the transferee becomes its holder.
  wrong:
    Presentment: That is showing it for acceptance or payment.
    Acceptance: That is the drawee's assent to a bill.
    Noting: That is a notary's record of dishonour.
bearer-by-delivery:
  unit: negotiation
  section: negotiation
  source: ni 47
  stem: What is the least that is needed to negotiate an instrument payable to bearer?
  answer: Delivery
  explanation: Under Section 47, a bearer instrument passes by delivery, with no endorsement.
  wrong:
    Endorsement and delivery: This is needed for an instrument payable to order.
    A written deed of transfer: That is how an ordinary debt is assigned.
    The drawer's consent: The drawer has no say in later transfers.
endorsement-delivery:
  unit: negotiation
  section: negotiation
  source: ni 48
  stem: How is an instrument payable to order negotiated?
  answer: By endorsement and delivery
  explanation: An order instrument is negotiated when the holder endorses it and delivers it. A bearer instrument needs only delivery.
  wrong:
    By delivery alone: That is enough only for an instrument payable to bearer.
    By endorsement alone: An endorsement is incomplete until the instrument is delivered.
    By notice to the drawee: Notice to the drawee is neither needed nor enough.
allonge:
  unit: negotiation
  section: negotiation
  basis: Settled commercial usage
  stem: What is a slip of paper attached to an instrument to carry further endorsements called?
  answer: An allonge
  explanation: When the instrument has no room left, endorsements are made on an attached slip, which becomes part of it.
  wrong:
    A counterfoil: That is the stub kept as a record in a cheque book.
    A protest: That is a notary's certificate of dishonour.
    An escrow: That is an instrument delivered subject to a condition.
bill-becomes-payable-bearer:
  unit: negotiation
  section: endorsements
  source: ni 16 and 54
  stem: Y, the payee of an uncrossed bill payable to his order, signs only his name on the back and delivers it to Z. What is the effect?
  answer: The bill becomes payable to bearer
  explanation: A signature alone is an endorsement in blank. The bill can then be negotiated by mere delivery.
  wrong:
    The bill becomes payable only to Z: That would need words naming Z and restricting further transfer.
    The bill becomes void as incomplete: An endorsement in blank is valid, although it names no endorsee.
    The bill is discharged: Endorsement transfers the bill. It does not end the liability on it.
endorsement-in-full:
  unit: negotiation
  section: endorsements
  source: ni 16(1)
  stem: The holder writes "Pay Z or order" on a bill and signs. What kind of endorsement is this?
  answer: An endorsement in full
  explanation: An endorsement in full, or special endorsement, names the person to whom or to whose order payment is to be made.
  wrong:
    An endorsement in blank: That is a signature with no name added.
    A restrictive endorsement: The words "or order" leave Z free to negotiate it.
    A conditional endorsement: No condition is attached.
restrictive:
  unit: negotiation
  section: endorsements
  source: ni 50
  stem: The holder of a bill endorses it with the words "Pay Z only" and signs. What kind of endorsement is this?
  answer: Restrictive
  explanation: The word "only" takes away Z's right to negotiate the bill further, which makes the endorsement restrictive.
  wrong:
    Blank: A blank endorsement is a signature that names no endorsee.
    Facultative: In a facultative endorsement, the endorser gives up a right, such as notice of dishonour.
    Partial: A partial endorsement tries to transfer only part of the amount.
sans-recourse:
  unit: negotiation
  section: endorsements
  source: ni 52
  stem: An endorser is ordinarily liable to later holders if the instrument is dishonoured. Which words in his endorsement exclude that liability?
  answer: '"Sans recourse"'
  explanation: '"Sans recourse" means "without recourse". It tells later holders that they cannot look to this endorser on dishonour.'
  wrong:
    '"Notice of dishonour waived"': These words leave him liable even without notice.
    '"Pay Z or order"': This is an ordinary endorsement in full, on which he remains liable.
    '"Value received"': These words only record that consideration was given.
partial-endorsement:
  unit: negotiation
  section: endorsements
  source: ni 56
  stem: Nothing has been paid on a bill for ₹10,000. Its holder endorses it, "Pay Z ₹4,000". What is the effect?
  answer: It is not a valid negotiation
  explanation: Under Section 56, an endorsement cannot transfer just a part of the amount due.
  wrong:
    Z becomes the holder for ₹4,000: The claim on an instrument cannot be split.
    Z becomes the holder for ₹10,000: The writing does not purport to transfer the whole.
    The bill is discharged: The parties remain liable on the bill.

open-cheque:
  unit: crossing
  section: crossing-meaning
  basis: Settled banking practice
  stem: What is a cheque that can be paid in cash at the bank's counter called?
  answer: An open cheque
  explanation: A cheque with no crossing is open, and may be paid over the counter.
  wrong:
    A crossed cheque: That must be paid through a bank.
    A stale cheque: That is out of date and will not be paid.
    An account payee cheque: That is collected for the payee's account.
what-can-be-crossed:
  unit: crossing
  section: crossing-meaning
  source: ni 123 and 131A
  stem: To which instruments do the Act's rules on crossing apply?
  answer: Cheques and bank drafts
  explanation: The rules are made for cheques, and Section 131A extends them to drafts.
  wrong:
    Promissory notes: A note is not drawn on a banker and cannot be crossed.
    Time bills of exchange: An ordinary bill cannot be crossed.
    All of these: Notes and ordinary bills are outside these rules.
general-crossing:
  unit: crossing
  section: kinds-of-crossing
  source: ni 123
  stem: A cheque bears two parallel transverse lines across its face, with nothing written between them. What is this?
  answer: A general crossing
  explanation: Two parallel transverse lines, with or without words such as "and company", make a general crossing.
  wrong:
    A special crossing: A special crossing needs the name of a banker across the face.
    A restrictive crossing: That needs words such as "account payee".
    A blank endorsement: That is the holder's signature, usually on the back.
name-banker:
  unit: crossing
  section: kinds-of-crossing
  source: ni 124
  stem: What must appear across the face of a cheque for the crossing to be special rather than general?
  answer: The name of a banker
  explanation: A cheque is crossed specially when a banker's name is written across its face. It is then paid only to that banker or its agent for collection.
  wrong:
    The name of the payee: The payee is named in the body of the cheque. His name does not make a crossing special.
    The words "not negotiable": These words may be added to either kind of crossing.
    The words "and company": Between parallel lines, these words form a general crossing.
only-banker:
  unit: crossing
  section: kinds-of-crossing
  source: ni 126
  stem: To whom may the drawee bank pay a cheque that is crossed generally?
  answer: Only to a banker
  explanation: Under Section 126, a cheque crossed generally must not be paid otherwise than to a banker. This makes the recipient traceable.
  wrong:
    To the payee in cash, on proof of identity: A crossed cheque cannot be paid in cash over the counter, even to the payee.
    To any bearer in cash: That is possible only with an uncrossed bearer cheque.
    Only to the drawer: A crossing controls how the cheque is paid. It does not make the drawer the payee.
special-crossing-payment:
  unit: crossing
  section: kinds-of-crossing
  source: ni 126
  stem: A cheque is crossed specially to Kaveri Bank. To whom may the drawee bank pay it?
  answer: Kaveri Bank or its agent for collection
  explanation: Under Section 126, a specially crossed cheque is paid to the banker named, or to that banker's agent for collection.
  wrong:
    Any bank that presents it: That is the rule for a general crossing.
    The payee in cash, on proof of identity: No crossed cheque is paid in cash at the counter.
    Any customer of Kaveri Bank: Payment goes to the bank itself.
bearer-cheque-crossed-not:
  unit: crossing
  section: not-negotiable
  source: ni 130
  stem: A bearer cheque crossed "not negotiable" is stolen. The thief gives it to Z, who takes it in good faith and for value. What title does Z get?
  answer: No better title than the thief had
  explanation: A cheque crossed "not negotiable" can still be transferred, but under Section 130 the taker cannot get or give a better title than his transferor had.
  wrong:
    A good title, as he took it in good faith: The crossing removes the protection that good faith would otherwise give.
    A good title, as it is payable to bearer: The crossing applies to bearer cheques too.
    A good title once he banks it: Paying it into a bank does not cure the defect in title.
crossed-cheque-duly-paid:
  unit: crossing
  section: banks
  source: ni 128
  stem: A crossed cheque reaches the payee and is stolen from him. The drawee bank pays it in due course. What is the drawer's position?
  answer: He is treated as having paid the payee
  explanation: Once a crossed cheque has reached the payee, Section 128 treats its payment in due course as payment to the true owner.
  wrong:
    He must pay the payee a second time: The cheque had reached the payee, so payment in due course protects the drawer.
    He must share the loss with the payee: The Act does not divide the loss between them.
    He may make his bank reverse the debit: A bank that pays in due course is protected, and may debit his account.
credit-proceeds-only-named:
  unit: crossing
  section: not-negotiable
  basis: Settled banking practice
  stem: What does an "account payee" crossing direct the collecting bank to do?
  answer: Credit the proceeds only to the named payee
  explanation: The words tell the collecting bank to collect the cheque only for the account of the payee named in it.
  wrong:
    Pay cash only to the named payee: A crossed cheque is not paid in cash. It goes through an account.
    Credit the proceeds to the latest endorsee: The crossing is meant to prevent collection for anyone but the payee.
    Hold the proceeds until the drawer agrees: The crossing calls for no confirmation from the drawer.
crossing-not-in-act:
  unit: crossing
  section: not-negotiable
  source: ni 123 to 131
  stem: Which crossing rests on banking practice, and is not defined in the Negotiable Instruments Act?
  answer: Account payee crossing
  explanation: The Act provides for general, special and "not negotiable" crossings. The account payee, or restrictive, crossing grew up in practice.
  wrong:
    General crossing: Section 123 defines it.
    Special crossing: Section 124 defines it.
    Not negotiable crossing: Section 130 gives its effect.
crossing-uncrossed-cheque:
  unit: crossing
  section: later-crossing
  source: ni 87 and 125
  stem: A material alteration made without consent generally makes an instrument void. Which change may the holder of a cheque lawfully make on his own?
  answer: Crossing an uncrossed cheque
  explanation: Section 125 allows the holder to cross an uncrossed cheque, to make a general crossing special, or to add "not negotiable".
  wrong:
    Changing the date on it: Changing the date is a material alteration.
    Raising the amount payable: Changing the sum is a material alteration.
    Striking out a crossing: A crossing is a material part of the cheque. The holder cannot cancel it.
two-special-crossings:
  unit: crossing
  section: later-crossing
  source: ni 127
  stem: A cheque is crossed specially to two banks, neither being the other's agent for collection. What must the drawee bank do?
  answer: Refuse payment
  explanation: Section 127 requires refusal, unless the further crossing is to an agent for collection.
  wrong:
    Pay the bank named first: The order of the crossings gives no priority.
    Pay whichever presents it: It may pay neither of them.
    Pay half to each: A cheque is not paid in parts.
paying-against-crossing:
  unit: crossing
  section: banks
  source: ni 129
  stem: A bank pays a crossed cheque in cash to a thief. To whom does Section 129 make it liable for the loss?
  answer: The true owner of the cheque
  explanation: A banker who pays contrary to a crossing must make good the true owner's loss.
  wrong:
    The Reserve Bank of India: The regulator has suffered no loss.
    The clearing house: The cheque did not pass through clearing.
    Nobody, if it acted honestly: Good faith does not excuse ignoring a crossing.
collecting-banker:
  unit: crossing
  section: banks
  source: ni 131
  stem: A bank collects a crossed cheque for a customer whose title proves defective. When is it protected?
  answer: If it acted in good faith and without negligence
  explanation: Section 131 protects a collecting banker who receives payment for a customer honestly and with due care.
  wrong:
    If it acted in good faith, however carelessly: Negligence takes away the protection.
    If it charged no fee for collecting the cheque: A fee has no bearing on the protection.
    If the customer has withdrawn the money: Paying the money out is no defence in itself.

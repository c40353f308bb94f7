non-acceptance:
  unit: dishonour
  section: dishonour
  source: ni 91
  stem: Which instrument can be dishonoured by non-acceptance?
  answer: A bill of exchange
  explanation: A bill is dishonoured by non-acceptance when its drawee fails to accept it. Notes and cheques are dishonoured by non-payment.
  wrong:
    A promissory note: A note has no drawee and needs no acceptance.
    A currency note: It is money, and is outside the Act.
    All of these: Acceptance is a step that belongs to bills alone.
notice-of-dishonour:
  unit: dishonour
  section: dishonour
  source: ni 93
  stem: A bill is dishonoured by non-payment. To which party does the holder never need to give notice of dishonour?
  answer: The acceptor
  explanation: Section 93 requires notice to the other parties whom the holder seeks to make liable, but not to the acceptor, who knows of his own default.
  wrong:
    The drawer: He is ordinarily entitled to notice before he is made liable.
    The first endorser: An endorser is ordinarily entitled to notice, however early he signed.
    The last endorser: He too is ordinarily entitled to notice, although he dealt directly with the holder.
noting:
  unit: dishonour
  section: dishonour
  source: ni 99
  stem: Who notes the dishonour of a bill or promissory note?
  answer: A notary public
  explanation: The holder may have a notary record the date of dishonour and the reason for it on the instrument.
  wrong:
    A magistrate: A magistrate tries the offence of dishonour of a cheque.
    The drawee's bank: A bank gives a return memo, which is not noting.
    The last endorser: He is a party who is entitled to notice of the dishonour.
protest:
  unit: dishonour
  section: dishonour
  source: ni 100
  stem: What is a notary public's formal certificate of the dishonour of a bill called?
  answer: A protest
  explanation: After the dishonour is noted, the notary may certify it formally. That certificate is a protest.
  wrong:
    An allonge: An allonge is a slip attached to an instrument for further endorsements.
    A notice of dishonour: That is given by the holder to the parties whom he wishes to hold liable.
    A presentment: Presentment is showing the instrument for acceptance or payment.
wrongful-dishonour:
  unit: dishonour
  section: dishonour
  source: ni 31
  stem: A bank wrongly refuses a cheque although the account has enough funds. Whom must it compensate?
  answer: The drawer
  explanation: Under Section 31, the bank's duty to pay is owed to its customer, the drawer.
  wrong:
    The payee: The payee's remedy is against the drawer.
    The last endorser: The bank has no contract with an endorser.
    The collecting bank: It acts merely as the holder's agent.
offence-ground:
  unit: dishonour
  section: offence
  source: ni 138
  stem: For which reason for a cheque's return does Section 138 expressly create an offence?
  answer: Insufficient funds in the account
  explanation: The section applies where the balance is too small, or the cheque exceeds the amount arranged with the bank.
  wrong:
    Presentment after it has gone stale: The cheque must be presented within its validity.
    Presentment before its date: A post-dated cheque is not yet payable.
    A strike at the drawee bank: That is no default by the drawer.
one-given-pay-goods:
  unit: dishonour
  section: offence
  source: ni 138
  stem: Which dishonoured cheque can lead to an offence under Section 138 of the Negotiable Instruments Act, 1881, if the other conditions are met?
  answer: One given to pay for goods bought on credit
  explanation: Section 138 applies only to a cheque issued to discharge a legally enforceable debt or other liability, such as the price of goods.
  wrong:
    One given to a friend as a wedding gift: A gift discharges no debt or liability.
    One given to settle a lost bet on a cricket match: A wagering debt is not legally enforceable.
    One given to an official as a bribe: An unlawful payment is not a legally enforceable liability.
drawer-fails-pay-time:
  unit: dishonour
  section: time-limits
  source: ni 138
  stem: A cheque given for a debt is presented in time and returned unpaid for want of funds. What else must happen before the offence under Section 138 of the Negotiable Instruments Act, 1881 is complete?
  answer: The drawer fails to pay in time after a written demand
  explanation: Dishonour alone is not the offence. The payee must demand the amount by a written notice, and the drawer must then fail to pay within the time that the section allows.
  wrong:
    The cheque is presented again and dishonoured a second time: The payee may present it again while it is valid, but one dishonour is enough.
    A notary public notes and protests the dishonour: Section 138 calls for no noting or protest. The bank's memo is evidence of the dishonour.
    A civil court passes a decree for the amount of the cheque: A civil suit is a separate remedy. The offence does not depend on a decree.
notice-thirty-days:
  unit: dishonour
  section: time-limits
  source: ni 138
  stem: After learning from the bank that a cheque was returned unpaid, within how long must the payee give notice under Section 138?
  answer: 30 days
  explanation: The payee must demand payment by a written notice within thirty days of receiving the bank's information.
  wrong:
    15 days: This is the drawer's time to pay after receiving the notice.
    60 days: This is the time for paying interim compensation.
    Three months: This is the period of a cheque's validity.
pay-fifteen-days:
  unit: dishonour
  section: time-limits
  source: ni 138
  stem: How long has the drawer of a dishonoured cheque to pay, after receiving the demand notice, to avoid the offence?
  answer: 15 days
  explanation: The offence is complete if he fails to pay within fifteen days of receiving the notice.
  wrong:
    30 days: This is the payee's time for giving the notice.
    7 days: The Act allows more than a week.
    48 hours: This is a drawee's time to consider accepting a bill.
complaint-one-month:
  unit: dishonour
  section: time-limits
  source: ni 142(1)
  stem: Within what time of the cause of action must a complaint about a dishonoured cheque ordinarily be made?
  answer: One month
  explanation: Section 142 allows one month, although the court may excuse a delay for sufficient cause.
  wrong:
    15 days: This is the drawer's time to pay, after which the cause of action arises.
    Six months: This is the outer limit that the Act sets for presenting the cheque.
    Three years: This is the usual limit for a civil suit on the debt.
maximum-imprisonment:
  unit: dishonour
  section: punishment
  source: ni 138
  stem: What is the longest term of imprisonment for dishonour of a cheque under Section 138?
  answer: Two years
  explanation: The drawer may be imprisoned for up to two years, or fined, or both.
  wrong:
    One year: This is the limit in a summary trial, not for the offence.
    Six months: The section allows a much longer term.
    Three years: This exceeds what the section allows.
maximum-fine:
  unit: dishonour
  section: punishment
  source: ni 138
  stem: A drawer is convicted under Section 138 over a cheque for ₹1,50,000. What is the largest fine that the section allows?
  answer: ₹3,00,000
  explanation: The fine may extend to twice the amount of the cheque.
  wrong:
    ₹1,50,000: The limit is twice the cheque's amount, not the amount itself.
    ₹30,000: Twenty per cent is the limit on interim compensation.
    ₹4,50,000: The limit is twice the amount, not three times.
interim-compensation:
  unit: dishonour
  section: punishment
  source: ni 143A
  stem: What is the most that a trial court may order as interim compensation, as a share of a dishonoured cheque's amount?
  answer: 20%
  explanation: Section 143A caps interim compensation at twenty per cent. It is repaid with interest if the drawer is acquitted.
  wrong:
    10%: The court may order up to twice this share.
    50%: This is well above the cap.
    100%: The full amount can be awarded after conviction, not in the interim.
compoundable:
  unit: dishonour
  section: punishment
  source: ni 147
  stem: What does it mean that the offence of dishonour of a cheque is compoundable?
  answer: The parties may settle and end the case
  explanation: Section 147 makes every offence under the Act compoundable, so a compromise can end the prosecution.
  wrong:
    Compound interest runs on the cheque: The word refers to compromise, not to interest.
    The penalty doubles on a repeat offence: The Act has no such rule.
    The police may arrest without a warrant: That describes a cognizable offence.
not-defence-charge:
  unit: dishonour
  section: offence
  source: ni 140
  stem: X is prosecuted under Section 138 of the Negotiable Instruments Act, 1881. He pleads that, when he issued the cheque, he had no reason to believe that it might be dishonoured. What is the effect of this plea?
  answer: It is not a defence to the charge
  explanation: Section 140 rules out this very defence. The offence does not depend on what the drawer expected when he issued the cheque.
  wrong:
    It is a complete defence, if he proves it: Even an honest belief that the cheque would be paid does not excuse the drawer.
    It is a defence for a first dishonour only: The Act makes no exception for a first dishonour.
    It obliges the payee to prove dishonesty: Dishonest intention is needed for cheating, but it is not an ingredient of this offence.
presumption-of-debt:
  unit: dishonour
  section: offence
  source: ni 139
  stem: In a prosecution over a dishonoured cheque, what does Section 139 presume?
  answer: That the holder received it for a debt or liability
  explanation: The drawer must prove the contrary if he says that nothing was owed.
  wrong:
    That the holder received it as a gift: The presumption is the opposite.
    That the drawer intended to cheat the holder with it: Dishonest intention is not part of this offence.
    That the bank returned it by mistake: The bank's memo is taken as evidence of dishonour.
company-cheque:
  unit: dishonour
  section: offence
  source: ni 141
  stem: A company commits the offence of dishonour of a cheque. Who is liable to be prosecuted?
  answer: Both the company and those in charge of its business
  explanation: Section 141 covers the company and everyone who was in charge of, and responsible for, its business at the time.
  wrong:
    The company, but none of the people who run it: Those in charge are deemed guilty too.
    The company and each one of its shareholders: Holding shares does not put a person in charge of the business.
    Those in charge, but not the company itself: The company is liable as well.
who-complains:
  unit: dishonour
  section: trial
  source: ni 142(1)
  stem: On what may a court take cognizance of the offence of dishonour of a cheque?
  answer: A written complaint by the payee or holder in due course
  explanation: Section 142 allows no other way of starting the prosecution.
  wrong:
    A report filed by the police after an investigation: The case cannot begin on a police report.
    A written complaint by the bank that returned it: The drawee bank is not the aggrieved party.
    An oral complaint by the payee in open court: The complaint must be in writing.
trial-court:
  unit: dishonour
  section: trial
  source: ni 142(1)
  stem: Which is the lowest court that may try an offence under Section 138?
  answer: A Judicial Magistrate of the first class
  explanation: No court below a Judicial Magistrate of the first class, or a Metropolitan Magistrate, may try it.
  wrong:
    A Judicial Magistrate of the second class: This court ranks below the level that the Act requires.
    The Court of Session of the district: It hears the appeal, and the trial begins lower down.
    The National Company Law Tribunal: It decides company cases and does not try this offence.
place-of-trial:
  unit: dishonour
  section: trial
  source: ni 142(2)
  stem: A payee deposits a cheque in his account, and it is dishonoured. Which place decides the court that tries the offence?
  answer: The branch where the payee keeps his account
  explanation: Under Section 142, a cheque delivered for collection through an account is tried where the payee's branch is situated.
  wrong:
    The branch where the drawer keeps his account: That applies where the cheque is presented otherwise than through an account.
    The place where the cheque was signed: The place of signing does not matter.
    The place from which the notice was sent: Sending a notice does not give a court jurisdiction.

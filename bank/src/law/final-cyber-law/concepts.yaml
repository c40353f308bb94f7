controller:
  unit: act
  section: authorities
  source: infotech 18
  stem: Who supervises the bodies that issue electronic signature certificates?
  answer: The Controller of Certifying Authorities
  explanation: The Controller licenses and supervises Certifying Authorities, and certifies their public keys.
  wrong:
    The Computer Emergency Response Team: That responds to cyber security incidents.
    The Data Protection Board of India: That inquires into breaches of personal data.
    The Telecom Regulatory Authority: That regulates telecom services.

incident-agency:
  unit: act
  section: authorities
  source: infotech 70B
  stem: Ransomware locks a company's servers. Which national agency for incident response must be told?
  answer: CERT-In
  explanation: The Indian Computer Emergency Response Team collects reports of cyber incidents and co-ordinates the response.
  wrong:
    FIU-IND: That receives reports of suspicious financial transactions.
    UIDAI: That runs the Aadhaar system.
    TRAI: That regulates telecom services.

cyber-appeal:
  unit: act
  section: remedies
  source: infotech 48
  stem: Which body is the Appellate Tribunal under the Information Technology Act, 2000?
  answer: The Telecom Disputes Settlement and Appellate Tribunal
  explanation: It took over this work from the Cyber Appellate Tribunal in 2017.
  wrong:
    The National Company Law Appellate Tribunal: That hears company, insolvency and competition appeals.
    The Securities Appellate Tribunal: That hears appeals from the financial regulators.
    The Central Administrative Tribunal: That hears government servants' service disputes.

large-claim-forum:
  unit: act
  section: remedies
  source: infotech 46(1A)
  stem: A company claims ₹8 crore from a hacker for damage to its computer systems. Who decides the claim?
  answer: The competent court
  explanation: The adjudicating officer decides claims of up to ₹5 crore, and larger ones go to the competent court.
  wrong:
    The adjudicating officer: That officer's jurisdiction ends at ₹5 crore.
    The Appellate Tribunal: That hears appeals, not original claims.
    The Controller: The Controller supervises Certifying Authorities.

safe-harbour-lost:
  unit: act
  section: intermediaries
  source: infotech 79(3)
  stem: A platform hosts a user's unlawful post, and leaves it up after receiving a court's order to remove it. Is it exempt as an intermediary?
  answer: No, it failed to act on actual knowledge
  explanation: The exemption is lost if the intermediary does not quickly remove unlawful material once it has actual knowledge.
  wrong:
    No, a host answers for every post by its users: A diligent, neutral host is exempt.
    Yes, since it did not write the post: That is not enough once it has been told to remove it.
    Yes, since it earned nothing from the post: The exemption does not turn on profit.

sensitive-data:
  unit: privacy
  section: sensitive-data
  basis: Information Technology (Reasonable Security Practices and Procedures and Sensitive Personal Data or Information) Rules, 2011
  stem: Which of these is NOT sensitive personal data under the rules of 2011?
  answer: A postal address
  explanation: The list covers passwords, financial details, health, sexual orientation, medical records and biometrics.
  wrong:
    An account password: Passwords head the list.
    A fingerprint record: Biometric information is listed.
    A credit card number: Details of payment instruments are listed.

negligent-data-security:
  unit: privacy
  section: sensitive-data
  source: infotech 43A
  stem: In 2025, a hospital company's careless security lets patients' records leak, causing them loss. What is its liability under section 43A?
  answer: Compensation, with no fixed upper limit
  explanation: A body corporate that is negligent in securing sensitive personal data must compensate those who suffer wrongful loss.
  wrong:
    Compensation of up to ₹5 crore: That figure limits the adjudicating officer's jurisdiction, not the liability.
    A fine of up to ₹5 lakh: The section gives compensation, not a fine.
    Nothing, unless it intended the leak: Negligence is enough.

data-fiduciary:
  unit: privacy
  section: data-protection
  source: dpdp 2(i) and 2(k)
  stem: A retailer sets the purpose and means of handling its customers' details, which an outside vendor stores. What is the retailer under the Digital Personal Data Protection Act, 2023?
  answer: A Data Fiduciary
  explanation: The person who determines the purpose and means of processing is the Data Fiduciary.
  wrong:
    A Data Processor: That is the vendor, which acts on its behalf.
    A Data Principal: That is each customer.
    A Consent Manager: That is a registered platform through which people manage consent.

purpose-limitation:
  unit: privacy
  section: privacy-principles
  stem: A pharmacy collects addresses just to deliver orders. Its analysts later use them, without consent, to build marketing profiles. Which principle is most directly breached?
  answer: Purpose limitation
  explanation: Data collected for one stated purpose may not be used for an unrelated one without fresh consent.
  wrong:
    Accuracy: Nothing suggests that the data is wrong.
    Data portability: That is a person's right to take data to another provider.
    Security safeguards: The data was not lost or exposed.

child-data:
  unit: privacy
  section: data-protection
  source: dpdp 2(f) and 9(1)
  stem: A shopping app wants to process a 16-year-old's personal data. Whose consent does the Digital Personal Data Protection Act, 2023 require?
  answer: A parent's or lawful guardian's
  explanation: Anyone under 18 is a child, whose data needs the verifiable consent of a parent or lawful guardian.
  wrong:
    Her own, as she is over 13: The Act's age is 18.
    The Data Protection Board's: The Board inquires into breaches, and gives no consents.
    Her school's: A school cannot consent in a parent's place.

identity-theft:
  unit: crime
  section: offences
  source: infotech 66C
  stem: A clerk dishonestly uses her manager's password and electronic signature. Which offence does the Information Technology Act, 2000 specifically make this?
  answer: Identity theft
  explanation: Dishonest use of another's password, electronic signature or unique identification feature is identity theft under section 66C.
  wrong:
    Violation of privacy: That concerns images of a person's private area.
    Tampering with source code: That concerns code that the law requires to be kept.
    Cyber terrorism: That needs a threat to the nation or an intent to strike terror.

civil-or-criminal:
  unit: crime
  section: unauthorised-access
  source: infotech 43 and 66
  stem: An employee copies a database without permission, and so owes compensation. What more makes it an offence under section 66?
  answer: A dishonest or fraudulent intent
  explanation: An act listed in section 43 becomes an offence when it is done dishonestly or fraudulently.
  wrong:
    A loss to the employer of over ₹1 crore: The offence has no threshold of loss.
    An earlier act of the very same kind: One act is enough.
    Government ownership of the computer: Any computer is protected.

life-imprisonment:
  unit: crime
  section: offences
  source: infotech 66F
  stem: Which offence under the Information Technology Act, 2000 can be punished with imprisonment for life?
  answer: Cyber terrorism
  explanation: Committing or conspiring to commit cyber terrorism carries imprisonment that may extend to life.
  wrong:
    Theft of another's identity: That carries up to three years and a fine of ₹1 lakh.
    Cheating by personation: That also stops at three years.
    None of these: Cyber terrorism does carry it.

salami-attack:
  unit: crime
  section: frauds
  stem: A programmer diverts a few paise from each of lakhs of bank accounts to his own. What is this fraud called?
  answer: A salami attack
  explanation: It takes slices so thin that no one victim notices, though the total is large.
  wrong:
    A denial-of-service attack: That floods a system so that users cannot reach it.
    Card skimming: That copies card details at a machine.
    Vishing: That tricks victims by telephone.

source-code-tampering:
  unit: crime
  section: unauthorised-access
  source: infotech 65
  stem: A developer knowingly destroys source code that the law requires his employer to keep. What is the longest prison term under section 65?
  answer: Three years
  explanation: Tampering with such source code carries up to three years, a fine of up to ₹2 lakh, or both.
  wrong:
    Six months: The section allows a much longer term.
    Five years: That is more than the section allows.
    Ten years: That is for breaking into a protected system.

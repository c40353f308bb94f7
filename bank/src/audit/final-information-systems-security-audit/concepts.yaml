integrity-breach:
  unit: controls
  section: security-goals
  stem: A clerk who is allowed to view the vendor file alters a supplier's bank details without authority. Which goal of information security is breached?
  answer: Integrity
  explanation: Integrity means that data stays accurate, and is changed with authority alone.
  wrong:
    Confidentiality: The clerk was entitled to see the data.
    Availability: The file can still be used.
    Scalability: That is the capacity to grow, and is not a security goal.

general-control:
  unit: controls
  section: kinds-of-control
  stem: An IS auditor finds that programmers can move their own code into the live system without approval. Which kind of control is weak?
  answer: A general control over program changes
  explanation: Change management applies across all systems, and should separate development from live operation.
  wrong:
    An application control over data input: That validates the data entered in one application.
    An application control over printed output: That governs the checking and distribution of reports.
    A physical control over the premises: That restricts entry to buildings and equipment.

security-standard:
  unit: controls
  section: frameworks
  basis: ISO/IEC 27001
  stem: Against which standard is an information security management system certified?
  answer: ISO/IEC 27001
  explanation: It sets the requirements for managing information security on the basis of risk.
  wrong:
    ISO 9001: That is for quality management.
    ISO 14001: That is for environmental management.
    ISO/IEC 17025: That is for testing and calibration laboratories.

cobit:
  unit: controls
  section: frameworks
  stem: Which framework, issued by ISACA, deals with the governance and management of enterprise IT?
  answer: COBIT
  explanation: It links IT processes and controls to the goals of the business.
  wrong:
    COSO: That is a general framework for internal control.
    ITIL: That is a set of practices for IT service management.
    PCI DSS: That is the card industry's standard for protecting card data.

ransomware-control:
  unit: cyber
  section: attacks
  stem: Malware encrypts a company's servers, and a payment is demanded for the key. Which control does most to let it recover without paying?
  answer: Tested backups kept offline
  explanation: Ransomware cannot reach an offline copy, from which the data can be restored.
  wrong:
    A live mirror on the same network: A mirror copies the encrypted files too.
    Encryption of the data on its own disks: That protects secrecy, but the data can be encrypted again.
    A rule requiring longer passwords: That may prevent an attack, but restores nothing.

forensic-image:
  unit: cyber
  section: forensics
  stem: An investigator has seized a suspect's hard disk. How should its contents be examined?
  answer: On an exact copy whose hash matches the original's
  explanation: Working on a verified bit-for-bit image leaves the original unchanged as evidence.
  wrong:
    On the original, by starting the suspect's computer: Starting it alters files and time stamps.
    On copies of the visible files, made in the usual way: That misses deleted data and changes the metadata.
    On printouts that the suspect has signed: Printouts lose most of the digital evidence.

identity-theft:
  unit: cyber
  section: law
  source: infotech 66C
  stem: An employee dishonestly uses a colleague's password to approve payments. Which offence under the Information Technology Act, 2000 describes this?
  answer: Identity theft
  explanation: It covers the fraudulent or dishonest use of another person's password, electronic signature or other unique identifier.
  wrong:
    Cyber terrorism: That needs a threat to the nation's security or an intent to strike terror.
    Tampering with source code: No program code was concealed or altered.
    Violation of privacy: That offence concerns images of a person's private areas.

incident-agency:
  unit: cyber
  section: law
  source: infotech 70B
  stem: Which body is India's national agency for responding to cyber security incidents?
  answer: CERT-In
  explanation: The Indian Computer Emergency Response Team collects reports, issues alerts and co-ordinates the response.
  wrong:
    NPCI: That runs retail payment systems.
    UIDAI: That issues Aadhaar numbers.
    NASSCOM: That is an association of the software industry.

maker-checker:
  unit: banking
  section: bank-controls
  stem: In a bank's core system, one officer can both enter and authorise the same transfer. Which control is missing?
  answer: Maker-checker
  explanation: Each transaction should be entered by one person and authorised by another.
  wrong:
    Two-factor login: That proves who the user is, but would still let one person do both.
    Encryption: That protects data from being read.
    Check digits: They catch mistyped account numbers.

parameter-review:
  unit: banking
  section: bank-controls
  stem: Every savings account in a bank was credited with interest at the same wrong rate. Where should the IT auditor look first?
  answer: The log of changes to parameters
  explanation: A core banking system applies centrally set rates, so one wrong parameter affects every account.
  wrong:
    The vouchers entered by tellers at each branch: Tellers' slips would not be uniform across the bank.
    The forms that customers filled in on opening: They do not set the rate that the system applies.
    The daily reconciliation of the cash machines: That concerns cash dispensed, not interest.

recovery-point:
  unit: banking
  section: continuity
  stem: A bank decides that after a disaster it can lose at most five minutes of data, and must be running within two hours. What is the five-minute limit?
  answer: The recovery point objective
  explanation: It fixes how much data may be lost, and so how often data must be copied.
  wrong:
    The recovery time objective: That is the two hours allowed for restoring service.
    The mean time between failures: That measures how reliable equipment is.
    The data retention period: That is how long records are kept.

libel:
  unit: legal
  section: defamation
  basis: General principles of law
  stem: What is a false statement that harms a person's reputation called when it is published in writing?
  answer: Libel
  explanation: Defamation in a lasting form, such as print or an online post, is libel.
  wrong:
    Slander: Slander is defamation in spoken words.
    Perjury: That is giving false evidence on oath.
    Forgery: That is making a false document.
non-disclosure:
  unit: legal
  section: confidentiality
  basis: General principles of law
  stem: Which agreement binds a party to keep business information secret?
  answer: A non-disclosure agreement
  explanation: A non-disclosure agreement (NDA) says what is confidential and limits how it may be used or shared.
  wrong:
    A hire-purchase agreement: That is a hiring of goods with a choice to buy.
    An arbitration agreement: That refers disputes to an arbitrator.
    An agreement to sell: That provides for a future transfer of goods.
disclaimer:
  unit: legal
  section: confidentiality
  basis: General principles of law
  stem: What is a statement that limits the sender's responsibility for a message called?
  answer: A disclaimer
  explanation: A disclaimer, often at the foot of an e-mail or report, says what the sender does not accept liability for.
  wrong:
    A warranty: That takes on responsibility instead of limiting it.
    An affidavit: That is a sworn statement of facts.
    A testimonial: That is a statement praising a person or product.
copyright-in-content:
  unit: legal
  section: others-work
  source: copyright 13 and 51
  stem: A firm prints a photographer's picture in its brochure without permission. Which right of his does it infringe?
  answer: Copyright
  explanation: Original literary and artistic works, including photographs, may not be reproduced without the owner's licence.
  wrong:
    Patent: A patent protects an invention.
    Trade mark: A trade mark protects a sign that distinguishes goods or services.
    Lien: A lien is a right to retain goods until payment.
email-as-writing:
  unit: legal
  section: legal-documents
  source: infotech 4
  stem: A law requires information to be in writing. When does an electronic record satisfy it?
  answer: When it stays accessible for later reference
  explanation: The Information Technology Act treats information as written if it is in electronic form and can be used for later reference.
  wrong:
    When a notary has attested a printed copy of it: The Act asks for no attestation.
    When it is read aloud to the receiver: Reading aloud leaves nothing to refer to.
    When it is sent during business hours: The hour of sending is irrelevant.
power-attorney:
  unit: legal
  section: legal-documents
  basis: General principles of law
  stem: X is going abroad and wants to authorise Y to manage his property and sign papers on his behalf. Which document should he execute?
  answer: A power of attorney
  explanation: A power of attorney authorises a person to act for, and in the name of, the person who executes it.
  wrong:
    An affidavit: An affidavit is a sworn statement of facts. It gives no authority to act.
    A deed of conveyance: That would transfer the property to Y instead of letting him manage it for X.
    An indemnity bond: That is a promise to make good another person's loss.
background-led-deed:
  unit: legal
  section: legal-documents
  basis: Settled drafting practice
  stem: In a legal deed, what do the recitals set out?
  answer: The background that led to the deed
  explanation: Recitals, often beginning with "Whereas", narrate the facts and the purpose behind the transaction.
  wrong:
    The signatures of the attesting witnesses: These appear in the attestation at the end.
    The area and boundaries of the property: These are normally given in the description of the property or a schedule.
    The words that actually transfer the right: These form the operative part.
line-graph:
  unit: graphics
  section: charts
  stem: Which graphic best shows the trend of monthly sales over three years?
  answer: A line graph
  explanation: A line joins values in order of time, so rises and falls are easy to see.
  wrong:
    A pie chart: That shows the parts of one whole.
    A flow chart: That shows the steps of a process.
    A map: That shows how something varies by place.
pie-chart-shares:
  unit: graphics
  section: charts
  stem: Which graphic best shows each product's share of a firm's total revenue?
  answer: A pie chart
  explanation: Each slice shows one part in proportion to the whole.
  wrong:
    A line graph: That shows change over time.
    A Gantt chart: That shows a project's tasks against time.
    A scatter plot: That shows how two variables are related.
flow-chart:
  unit: graphics
  section: charts
  stem: Which graphic shows the steps and decisions in approving a purchase?
  answer: A flow chart
  explanation: Boxes and arrows show a process from its start to its end.
  wrong:
    A bar chart: That compares quantities.
    An organisation chart: That shows who reports to whom.
    A pictogram: That shows quantities by repeated symbols.
good-graphic:
  unit: graphics
  section: charts
  stem: Which of these should a chart in a business report carry?
  answer: All of these
  explanation: A chart should be understood by itself, so it needs a title, labels and the source of its data.
  wrong:
    A title that states its subject: It needs this, but also labels and its source.
    Labels for its axes or parts: It needs these, but also a title and its source.
    The source of its data: It needs this, but also a title and labels.
bibliography:
  unit: graphics
  section: references
  stem: What is the list of sources consulted, given at the end of a report, called?
  answer: The bibliography
  explanation: It credits the sources and lets the reader find them.
  wrong:
    The glossary: That explains technical terms.
    The appendix: That holds supporting material, such as detailed tables.
    The index: That lists topics with their page numbers.
plagiarism:
  unit: graphics
  section: references
  stem: What is presenting another person's words or ideas as one's own called?
  answer: Plagiarism
  explanation: It is avoided by marking quotations and citing the source of every borrowed idea.
  wrong:
    Citation: That is naming the source, which prevents the fault.
    Proofreading: That is checking a text for errors.
    Defamation: That is harming a reputation by a false statement.

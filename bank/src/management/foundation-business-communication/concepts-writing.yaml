first-step-in-writing:
  unit: writing
  section: drafting
  stem: What should a writer settle first when preparing a business message?
  answer: Its purpose and audience
  explanation: Planning comes before drafting and revising. The purpose and the reader decide the content, tone and medium.
  wrong:
    Its font and layout: Appearance is settled once the content is known.
    Its closing sentence: Wording belongs to drafting, which follows planning.
    Its spelling and commas: These are checked last, in proofreading.
active-voice:
  unit: writing
  section: drafting
  stem: Business writing generally prefers the active voice. Which sentence uses it?
  answer: The auditor has signed the report.
  explanation: In the active voice, the subject does the action, which is shorter and shows who is responsible.
  wrong:
    The report was signed by the auditor.: The subject receives the action, so this is passive.
    The report has been signed.: This is passive, and hides who signed.
    The report will be signed today.: This is a passive in the future tense.
bad-news-order:
  unit: writing
  section: drafting
  stem: In the indirect approach to a letter of refusal, what comes first?
  answer: A neutral opening, or buffer
  explanation: The letter opens with a buffer, gives the reasons, states the refusal and closes with goodwill.
  wrong:
    The refusal itself: Leading with the main point is the direct approach.
    The reasons for refusing: These follow the buffer and lead up to the refusal.
    An offer of an alternative: This comes with or after the refusal.
aida:
  unit: writing
  section: drafting
  stem: In the AIDA plan for a sales letter, what do the letters stand for?
  answer: Attention, interest, desire, action
  explanation: The letter catches attention, builds interest, creates desire and asks for action.
  wrong:
    Attention, inquiry, decision, approval: The plan ends by asking the reader to act.
    Audience, idea, draft, approval: These sound like steps in writing, not stages of persuasion.
    Aim, information, detail, answer: The plan follows the reader's response, not the letter's contents.
name-address-recipient:
  unit: writing
  section: letter-parts
  stem: In a business letter, what is the "inside address"?
  answer: The name and address of the recipient
  explanation: The inside address appears above the salutation and shows to whom the letter is written.
  wrong:
    The name and address of the sender: These appear in the heading or letterhead.
    The greeting that opens the letter: That is the salutation.
    The list of papers enclosed: That is the enclosure notation.
salutation:
  unit: writing
  section: letter-parts
  stem: What is the greeting "Dear Sir" in a business letter called?
  answer: The salutation
  explanation: The salutation greets the reader and comes after the inside address.
  wrong:
    The subject line: That states what the letter is about.
    The letterhead: That shows the sender's name and address.
    The postscript: That is an afterthought added below the signature.
complimentary-close:
  unit: writing
  section: letter-parts
  stem: By convention, which close goes with the greeting "Dear Sir or Madam"?
  answer: Yours faithfully
  explanation: '"Yours faithfully" is used when the reader is not addressed by name.'
  wrong:
    Yours sincerely: This goes with a greeting by name, such as "Dear Ms Rao".
    Yours lovingly: This belongs in a personal letter.
    Warm wishes: This is too informal for such a greeting.
enclosure:
  unit: writing
  section: letter-parts
  stem: What does "Encl." at the foot of a letter show?
  answer: Other papers are sent with it
  explanation: The enclosure line lists documents that go with the letter, such as a cheque or a price list.
  wrong:
    A copy has gone to someone else: That is shown by "Cc".
    A point was added after signing: That is shown by "P.S.".
    The letter is confidential: That is marked at the top.
full-block:
  unit: writing
  section: letter-parts
  stem: In which layout does every line of a letter begin at the left margin?
  answer: Full block
  explanation: In the full block style nothing is indented, including the date and the close.
  wrong:
    Modified block: The date and the close are moved towards the right.
    Semi-block: The first line of each paragraph is indented.
    Hanging: Each paragraph is indented after its opening line.
circular-letter:
  unit: writing
  section: letters
  stem: Kaveri Traders is moving to new premises and wants to send the same announcement to all its customers. Which kind of letter suits this?
  answer: A circular letter
  explanation: A circular letter carries the same information to many readers, such as a change of address or the opening of a branch.
  wrong:
    An adjustment letter: That answers a customer's complaint or claim.
    A collection letter: That asks for payment of an overdue account.
    An enquiry letter: That asks for information such as prices and terms.
enquiry-letter:
  unit: writing
  section: letters
  stem: Which letter does a buyer send to ask a supplier about prices and terms?
  answer: A letter of enquiry
  explanation: An enquiry seeks information. The supplier answers it with a quotation.
  wrong:
    A quotation letter: That is the supplier's reply.
    An order letter: That is sent once the buyer has decided to buy.
    A sales letter: That is sent by a seller to win custom.
adjustment-letter:
  unit: writing
  section: letters
  stem: What is a seller's reply to a customer's complaint or claim called?
  answer: An adjustment letter
  explanation: It says how the claim will be settled, as by a refund or a replacement, or why it cannot be.
  wrong:
    A collection letter: That asks for payment of an overdue account.
    A circular letter: That carries one message to many readers.
    A covering letter: That accompanies and introduces another document.
resume:
  unit: writing
  section: letters
  stem: What is a job applicant's summary of his education, skills and experience called?
  answer: A résumé
  explanation: A résumé, or curriculum vitae, is sent with a covering letter that applies for the post.
  wrong:
    A testimonial: That is another person's statement about his character or work.
    A prospectus: That invites the public to buy a company's securities.
    A job description: That is the employer's statement of a post's duties.
memorandum:
  unit: writing
  section: documents
  stem: Which document is ordinarily used for a short written message within an organisation, rather than to outsiders?
  answer: A memorandum
  explanation: A memorandum, or memo, is a brief internal message. It usually has no salutation or complimentary close.
  wrong:
    A quotation: A quotation gives prices and terms to a prospective buyer.
    A sales letter: A sales letter is addressed to prospective customers.
    A press release: A press release is issued to the news media.
minutes-record-what-was:
  unit: writing
  section: documents
  stem: How do the minutes of a meeting differ from its agenda?
  answer: Minutes record what was decided, while the agenda lists what is to be discussed
  explanation: The agenda is circulated beforehand as the list of business. Minutes are the official record of the proceedings and decisions.
  wrong:
    Minutes list what is to be discussed, while the agenda records what was decided: This is reversed. The agenda comes before the meeting.
    Minutes invite members to attend, while the agenda records who was present: Members are invited by the notice, and attendance is recorded in the minutes.
    Minutes are the chairman's private notes, while the agenda is the official record: Minutes are the official record, not private notes.
main-findings-recommendations-brief:
  unit: writing
  section: documents
  stem: What should the executive summary of a business report contain?
  answer: The main findings and recommendations in brief
  explanation: It lets a busy reader grasp the purpose, findings and recommendations without reading the whole report.
  wrong:
    The detailed tables that support the analysis: These belong in the body or the appendices.
    The books and other sources consulted: These belong in the bibliography.
    The section headings with their page numbers: That is the table of contents.
press-release:
  unit: writing
  section: documents
  stem: What is an official statement that a company issues to the news media called?
  answer: A press release
  explanation: It announces news, such as a launch or results, in a form that journalists can use.
  wrong:
    A memorandum: That is a short internal message.
    A tender notice: That invites bids for work or supplies.
    An office order: That conveys a decision to employees.
analytical-report:
  unit: writing
  section: documents
  stem: What does an analytical report contain that an informational report does not?
  answer: Conclusions and recommendations
  explanation: An informational report presents facts. An analytical one also interprets them and advises what to do.
  wrong:
    Facts and figures on the subject: Both kinds present facts.
    A title, a date and the author's name: Both kinds carry these.
    Section headings and numbered pages: Both kinds may be laid out in this way.

putting-idea-into-words:
  unit: general
  section: general
  stem: In the communication process, what is encoding?
  answer: Putting an idea into words or symbols
  explanation: The sender encodes an idea by turning it into words, pictures or gestures that can be sent.
  wrong:
    Drawing meaning from words or symbols: That is decoding, which the receiver does.
    Carrying a message to its receiver: That is transmission through a channel.
    Responding to a message once it arrives: That is feedback.
feedback:
  unit: general
  section: general
  stem: A manager e-mails new billing instructions. A clerk replies, "Understood. I will use the new format from Monday." Which element of the communication process is the reply?
  answer: Feedback
  explanation: Feedback is the receiver's response. It shows the sender whether the message was understood and completes the cycle.
  wrong:
    Noise: Noise interferes with a message. This reply confirms it.
    Channel: The channel is e-mail, the route by which the messages travel.
    Context: Context is the setting in which the exchange takes place.
encoding-transmission-decoding-feedback:
  unit: general
  section: general
  stem: In which order do these steps of the communication process occur?
  answer: Encoding, transmission, decoding, feedback
  explanation: The sender encodes the idea and sends it. The receiver decodes it and then responds.
  wrong:
    Decoding, transmission, encoding, feedback: The sender encodes and the receiver decodes, so these two have been swapped.
    Transmission, encoding, decoding, feedback: An idea must be encoded before it can be sent.
    Encoding, transmission, feedback, decoding: The receiver must interpret the message before responding to it.
anything-interferes-message:
  unit: general
  section: general
  stem: In communication theory, what does "noise" mean?
  answer: Anything that interferes with the message
  explanation: Noise is any interference that distorts a message, whether it is a sound, a weak signal, poor handwriting or a distracted mind.
  wrong:
    Only the loud sounds around the listener: Sound is just one kind of noise. Written messages suffer from noise too.
    Any reply that disagrees with the sender: A reply is feedback, even when it disagrees.
    Any message sent by unofficial means: That is informal communication.
concreteness:
  unit: general
  section: general
  stem: A draft report says, "Sales rose a lot recently." It is revised to say, "Sales rose 12% in the June quarter." Which quality of effective communication has improved most?
  answer: Concreteness
  explanation: A concrete message uses specific facts and figures in place of vague words.
  wrong:
    Courtesy: Courtesy is about a polite tone, which has not changed.
    Conciseness: Conciseness is about fewer words. The revision is longer.
    Consideration: Consideration is about seeing the matter from the reader's side, not about exact figures.
conciseness:
  unit: general
  section: general
  stem: An editor changes "due to the fact that we are at this point in time out of stock" to "as we are now out of stock". Which principle is being applied?
  answer: Conciseness
  explanation: Conciseness means saying the same thing in as few words as are needed.
  wrong:
    Completeness: Completeness means giving all the facts needed. No fact was added.
    Correctness: No error of fact or grammar was put right.
    Courtesy: The tone is no more or less polite than before.
completeness:
  unit: general
  section: general
  stem: A notice calls staff to a meeting in polite, plain words, but gives neither the time nor the venue. Which quality does it chiefly lack?
  answer: Completeness
  explanation: A complete message gives the reader every fact needed to act on it, including when and where.
  wrong:
    Conciseness: The notice says too little, not too much.
    Courtesy: The notice is politely worded.
    Confidentiality: A notice to staff is meant to be seen. Secrecy is not the problem.
upward:
  unit: general
  section: general
  stem: A machine operator sends the works manager, to whom he reports, a suggestion for cutting waste. What is the direction of this communication?
  answer: Upward
  explanation: Communication from a subordinate to a superior is upward. Suggestions, reports and grievances are examples.
  wrong:
    Downward: Downward communication goes from a superior to a subordinate.
    Horizontal: Horizontal communication is between people at the same level.
    Diagonal: Diagonal communication crosses both departments and levels, outside the reporting line.
links-people-different-levels:
  unit: general
  section: general
  stem: How does diagonal communication differ from horizontal communication?
  answer: It links people at different levels in different departments
  explanation: Diagonal communication cuts across both rank and department, as when a sales executive consults the finance head. Horizontal communication is between equals.
  wrong:
    It links people at the same level in different departments: That is horizontal communication.
    It links a superior with his own direct subordinates: That is vertical communication.
    It links the organisation with its customers and suppliers: That is external communication.
informal-network-communication:
  unit: general
  section: general
  stem: What is the "grapevine" in an organisation?
  answer: Its informal network of communication
  explanation: The grapevine arises from social contact among employees. It is quick and follows no official line, but may spread rumour.
  wrong:
    Its official chain of command: That is the formal channel, which the grapevine bypasses.
    Its staff grievance procedure: That is a formal means of upward communication.
    Its in-house staff newsletter: A newsletter is an official publication.
wheel-network:
  unit: general
  section: general
  stem: In which communication network does every message pass through one central person, with the other members not communicating with one another?
  answer: The wheel network
  explanation: In the wheel, one person is the hub and each member deals only with that person. It is the most centralised network.
  wrong:
    The chain network: In a chain, messages pass step by step along a line of authority.
    The circle network: In a circle, each member talks to the neighbour on either side.
    The all-channel network: Here every member may talk freely to every other.
leaves-lasting-record:
  unit: general
  section: general
  stem: What is a chief advantage of written communication over a face-to-face talk?
  answer: It leaves a lasting record
  explanation: Writing can be kept, checked later and used as evidence.
  wrong:
    It brings much quicker feedback: Immediate feedback is a strength of face-to-face talk.
    It conveys the sender's tone of voice: Tone of voice is lost in writing.
    It is easier to adjust midway: A speaker can adjust to the listener's reaction. A letter, once sent, is fixed.
kinesics:
  unit: general
  section: general
  stem: What is the study of gestures, posture and facial expressions in communication called?
  answer: Kinesics
  explanation: Kinesics is the study of body movement, commonly called body language.
  wrong:
    Proxemics: Proxemics is about the use of space and distance.
    Haptics: Haptics is about communication by touch.
    Chronemics: Chronemics is about the use of time.
paralanguage:
  unit: general
  section: general
  stem: A supervisor says "Well done" twice. Only her pitch and stress change, yet it sounds sincere once and sarcastic once. What carries the difference?
  answer: Paralanguage
  explanation: 'Paralanguage is how something is said: pitch, stress, volume and pace. It can change the meaning of the same words.'
  wrong:
    Proxemics: Proxemics is about the distance between people, which has not changed.
    Sign language: Sign language uses visible signs, not the voice.
    Jargon: Jargon is specialist vocabulary. The words here are ordinary and unchanged.
semantic-barrier:
  unit: general
  section: general
  stem: An accountant tells a new customer that his account shows "an unreconciled contra accrual". The customer hears every word but does not know the terms. What kind of barrier is this?
  answer: A semantic barrier
  explanation: Semantic barriers arise from words and their meanings. Jargon that the receiver does not share is a common example.
  wrong:
    A physical barrier: Physical barriers are things such as noise and distance. The customer heard clearly.
    An emotional barrier: Nothing suggests that anger or fear blocked the message.
    An organisational barrier: Those arise from structure and rules, such as a long chain of command.
psychological-barrier:
  unit: general
  section: general
  stem: A manager distrusts a colleague and so dismisses her sound proposal without reading it through. What kind of barrier is at work?
  answer: A psychological barrier
  explanation: Distrust, prejudice and premature judgment lie in the receiver's mind, so they are psychological barriers.
  wrong:
    A semantic barrier: The meaning of the words caused no difficulty.
    A physical barrier: The proposal reached him and nothing around him stopped him reading it.
    A mechanical barrier: No equipment or network failed.
filtering:
  unit: general
  section: general
  stem: As a report moves up a company, each manager drops the bad news so as to please his superior. What is this barrier called?
  answer: Filtering
  explanation: Filtering is the sender's deliberate shaping of information so that the receiver views it more favourably.
  wrong:
    Information overload: Overload is receiving more than one can process. Here information is held back.
    Stereotyping: Stereotyping is judging people by the group to which they belong.
    Jargon: Jargon is technical language that outsiders do not understand.
relaying-messages-through-many:
  unit: general
  section: general
  stem: Most of these practices reduce barriers to communication. Which one tends to increase them?
  answer: Relaying messages through many levels
  explanation: Each extra level adds delay and a chance of distortion. Short lines of communication work better.
  wrong:
    Asking the receiver to restate the message: This brings feedback, which exposes misunderstanding early.
    Choosing words that the receiver knows: Familiar words reduce semantic barriers.
    Hearing the speaker out before forming a view: Patient listening prevents premature judgment.
restating-speaker-point-check:
  unit: general
  section: general
  stem: Which behaviour shows active listening?
  answer: Restating the speaker's point to check it
  explanation: An active listener attends fully, asks questions and paraphrases to confirm understanding.
  wrong:
    Planning a reply while the speaker is still talking: This takes attention away from what is being said.
    Finishing the speaker's sentences to save time: This is interrupting, and assumes what the speaker means.
    Noting only the points that one agrees with: This is selective listening.
bcc:
  unit: general
  section: general
  stem: A firm must e-mail 200 customers without letting any of them see the others' addresses. In which field should the addresses go?
  answer: Bcc
  explanation: Addresses in the blind carbon copy field are hidden from the other recipients.
  wrong:
    Cc: Addresses in the carbon copy field are visible to every recipient.
    To: Every recipient can see the addresses in this field.
    Reply-To: This sets where replies go. It does not send the message to anyone.
typing-whole-message-capital:
  unit: general
  section: general
  stem: Which of these is NOT good practice in a business e-mail?
  answer: Typing the whole message in capital letters
  explanation: Text in capitals is hard to read and is taken as shouting.
  wrong:
    Stating the purpose in the subject line: A specific subject line helps the reader to act on the message and find it later.
    Checking the attachments before sending it: This avoids sending a wrong file or none.
    Closing with one's contact details: A signature tells the reader who wrote and how to respond.
private-network-organisation-own:
  unit: general
  section: general
  stem: How does an intranet differ from the internet?
  answer: It is a private network for an organisation's own people
  explanation: An intranet uses internet technology, but only authorised members of the organisation can reach it.
  wrong:
    It is a public network open to anyone who has a connection: That describes the internet itself.
    It is a network built mainly for suppliers and customers: A private network extended to outside partners is an extranet.
    It is a network that can carry only voice calls: An intranet carries pages, files, messages and more.
acknowledge-promptly-take-order:
  unit: general
  section: general
  stem: A customer posts a genuine complaint about a late delivery on a company's social media page. What is the best response?
  answer: Acknowledge it promptly and take order details in private
  explanation: A quick, polite reply shows that the company listens, and a private channel protects the customer's details.
  wrong:
    Delete it promptly so that other customers do not see it: Removing a genuine complaint solves nothing and damages trust.
    Reply in public with the customer's address and order details: Personal details should never be posted publicly.
    Leave it unanswered until newer posts push it down: Silence tells every reader that the company does not care.
memorandum:
  unit: general
  section: general
  stem: Which document is ordinarily used for a short written message within an organisation, rather than to outsiders?
  answer: A memorandum
  explanation: A memorandum, or memo, is a brief internal message. It usually has no salutation or complimentary close.
  wrong:
    A quotation: A quotation gives prices and terms to a prospective buyer.
    A sales letter: A sales letter is addressed to prospective customers.
    A press release: A press release is issued to the news media.
minutes-record-what-was:
  unit: general
  section: general
  stem: How do the minutes of a meeting differ from its agenda?
  answer: Minutes record what was decided, while the agenda lists what is to be discussed
  explanation: The agenda is circulated beforehand as the list of business. Minutes are the official record of the proceedings and decisions.
  wrong:
    Minutes list what is to be discussed, while the agenda records what was decided: This is reversed. The agenda comes before the meeting.
    Minutes invite members to attend, while the agenda records who was present: Members are invited by the notice, and attendance is recorded in the minutes.
    Minutes are the chairman's private notes, while the agenda is the official record: Minutes are the official record, not private notes.
name-address-recipient:
  unit: general
  section: general
  stem: In a business letter, what is the "inside address"?
  answer: The name and address of the recipient
  explanation: The inside address appears above the salutation and shows to whom the letter is written.
  wrong:
    The name and address of the sender: These appear in the heading or letterhead.
    The greeting that opens the letter: That is the salutation.
    The list of papers enclosed: That is the enclosure notation.
circular-letter:
  unit: general
  section: general
  stem: Kaveri Traders is moving to new premises and wants to send the same announcement to all its customers. Which kind of letter suits this?
  answer: A circular letter
  explanation: A circular letter carries the same information to many readers, such as a change of address or the opening of a branch.
  wrong:
    An adjustment letter: That answers a customer's complaint or claim.
    A collection letter: That asks for payment of an overdue account.
    An enquiry letter: That asks for information such as prices and terms.
main-findings-recommendations-brief:
  unit: general
  section: general
  stem: What should the executive summary of a business report contain?
  answer: The main findings and recommendations in brief
  explanation: It lets a busy reader grasp the purpose, findings and recommendations without reading the whole report.
  wrong:
    The detailed tables that support the analysis: These belong in the body or the appendices.
    The books and other sources consulted: These belong in the bibliography.
    The section headings with their page numbers: That is the table of contents.
more-meaning-left-relationships:
  unit: general
  section: general
  stem: How does communication in a high-context culture differ from that in a low-context culture?
  answer: More of the meaning is left to relationships and unspoken cues
  explanation: High-context cultures rely on shared background, tone and setting. Low-context cultures put the meaning into explicit words.
  wrong:
    More of the meaning is spelt out in direct and explicit words: That marks a low-context culture.
    More reliance is placed on detailed contracts than on personal trust: That is typical of low-context cultures.
    Less attention is paid to the speaker's tone and status: Tone and status matter more, not less, in a high-context culture.
ethnocentrism:
  unit: general
  section: general
  stem: A manager posted abroad assumes that his own country's way of doing business is superior, and judges local colleagues by it. What is this attitude called?
  answer: Ethnocentrism
  explanation: Ethnocentrism is treating one's own culture as the standard for judging others. It is a major barrier in intercultural communication.
  wrong:
    Cultural relativism: 'That is the opposite: understanding a culture on its own terms.'
    Empathy: Empathy is seeing a matter from the other person's position.
    Acculturation: That is the process of adapting to another culture.
power-attorney:
  unit: general
  section: general
  stem: X is going abroad and wants to authorise Y to manage his property and sign papers on his behalf. Which document should he execute?
  answer: A power of attorney
  explanation: A power of attorney authorises a person to act for, and in the name of, the person who executes it.
  wrong:
    An affidavit: An affidavit is a sworn statement of facts. It gives no authority to act.
    A deed of conveyance: That would transfer the property to Y instead of letting him manage it for X.
    An indemnity bond: That is a promise to make good another person's loss.
background-led-deed:
  unit: general
  section: general
  stem: In a legal deed, what do the recitals set out?
  answer: The background that led to the deed
  explanation: Recitals, often beginning with "Whereas", narrate the facts and the purpose behind the transaction.
  wrong:
    The signatures of the attesting witnesses: These appear in the attestation at the end.
    The area and boundaries of the property: These are normally given in the description of the property or a schedule.
    The words that actually transfer the right: These form the operative part.

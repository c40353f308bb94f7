email-advantage:
  unit: online
  section: internet
  stem: Which of these is asynchronous, so that the parties need not be present at the same time?
  answer: E-mail
  explanation: An e-mail waits until the receiver opens it, which suits work across time zones.
  wrong:
    A video conference: Everyone must join at the same time.
    A telephone call: Both people must be on the line together.
    None of these: An e-mail can be read and answered later.
bcc:
  unit: online
  section: email
  stem: A firm must e-mail 200 customers without letting any of them see the others' addresses. In which field should the addresses go?
  answer: Bcc
  explanation: Addresses in the blind carbon copy field are hidden from the other recipients.
  wrong:
    Cc: Addresses in the carbon copy field are visible to every recipient.
    To: Every recipient can see the addresses in this field.
    Reply-To: This sets where replies go. It does not send the message to anyone.
typing-whole-message-capital:
  unit: online
  section: email
  stem: Which of these is NOT good practice in a business e-mail?
  answer: Typing the whole message in capital letters
  explanation: Text in capitals is hard to read and is taken as shouting.
  wrong:
    Stating the purpose in the subject line: A specific subject line helps the reader to act on the message and find it later.
    Checking the attachments before sending it: This avoids sending a wrong file or none.
    Closing with one's contact details: A signature tells the reader who wrote and how to respond.
cc-meaning:
  unit: online
  section: email
  stem: Whose address belongs in the Cc field of an e-mail?
  answer: Someone who should be openly kept informed
  explanation: Cc, or carbon copy, sends a copy for information, and every recipient can see that it was sent.
  wrong:
    Someone who is chiefly expected to act on it: That person belongs in the To field.
    Someone whose copy must stay hidden: That person belongs in the Bcc field.
    Someone who must not get the message: Every address in the field receives it.
subject-line:
  unit: online
  section: email
  stem: Which is the best subject line for a business e-mail?
  answer: 'Invoice 482: payment due on 10 June'
  explanation: A good subject line is short and specific, and tells the reader what the message is about.
  wrong:
    URGENT!!! PLEASE READ THIS AT ONCE: It shouts, and does not state the subject.
    Regarding a certain pending matter: It is too vague to act on or to find later.
    Good morning, hope you are well: A greeting does not tell the reader the purpose.
private-network-organisation-own:
  unit: online
  section: internet
  stem: How does an intranet differ from the internet?
  answer: It is a private network for an organisation's own people
  explanation: An intranet uses internet technology, but only authorised members of the organisation can reach it.
  wrong:
    It is a public network open to anyone who has a connection: That describes the internet itself.
    It is a network built mainly for suppliers and customers: A private network extended to outside partners is an extranet.
    It is a network that can carry only voice calls: An intranet carries pages, files, messages and more.
webinar:
  unit: online
  section: internet
  stem: What is a live seminar or presentation given over the internet called?
  answer: A webinar
  explanation: A webinar lets a scattered audience watch a presentation and ask questions as it happens.
  wrong:
    A blog: That is a website of regular written posts.
    A podcast: That is a series of recorded audio programmes.
    A wiki: That is a set of pages which users edit together.
video-conferencing:
  unit: online
  section: internet
  stem: Directors in three cities need to see and hear one another without travelling. Which tool suits them?
  answer: Video conferencing
  explanation: It carries live sound and pictures both ways, saving the time and cost of travel.
  wrong:
    Voice mail: It records a one-way spoken message.
    A company blog: It publishes posts and holds no live meeting.
    A mailing list: It sends the same written message to many people.
phishing:
  unit: online
  section: internet
  stem: An e-mail pretends to come from a bank in order to obtain the reader's password. What is this called?
  answer: Phishing
  explanation: Phishing uses a false identity to trick people into giving up confidential details.
  wrong:
    Flaming: That is sending angry, insulting messages.
    Trolling: That is posting to provoke other users.
    Blogging: That is publishing regular posts on a website.
netiquette:
  unit: online
  section: social-media
  stem: What are the accepted rules of polite behaviour online called?
  answer: Netiquette
  explanation: The word joins "net" and "etiquette". It covers e-mail, chat and social media.
  wrong:
    Encryption: That is coding data so that outsiders cannot read it.
    Jargon: That is the specialist vocabulary of a trade.
    Networking: That is building useful contacts.
acknowledge-promptly-take-order:
  unit: online
  section: social-media
  stem: A customer posts a genuine complaint about a late delivery on a company's social media page. What is the best response?
  answer: Acknowledge it promptly and take order details in private
  explanation: A quick, polite reply shows that the company listens, and a private channel protects the customer's details.
  wrong:
    Delete it promptly so that other customers do not see it: Removing a genuine complaint solves nothing and damages trust.
    Reply in public with the customer's address and order details: Personal details should never be posted publicly.
    Leave it unanswered until newer posts push it down: Silence tells every reader that the company does not care.
social-media-dont:
  unit: online
  section: social-media
  stem: Which of these should an employee avoid on the company's social media page?
  answer: Sharing results that are not yet announced
  explanation: Confidential information must stay off social media, where a post spreads fast and cannot be recalled.
  wrong:
    Checking the facts before posting them: This protects the company's credibility.
    Crediting the source of a picture: Giving credit is good practice.
    Openly correcting an error in an earlier post: An open correction builds trust.
social-media-do:
  unit: online
  section: social-media
  stem: Which of these is good practice for a business on social media?
  answer: Keeping a consistent, professional voice
  explanation: Regular, relevant posts in one recognisable tone build trust with the audience.
  wrong:
    Arguing in public with every critic: Public quarrels harm the firm's image.
    Repeating the same advertisement all day long: Followers treat this as spam.
    All of these: Public quarrels and repeated advertisements drive followers away.

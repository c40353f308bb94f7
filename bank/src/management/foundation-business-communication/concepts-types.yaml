upward:
  unit: flow
  section: direction
  stem: A machine operator sends the works manager, to whom he reports, a suggestion for cutting waste. What is the direction of this communication?
  answer: Upward
  explanation: Communication from a subordinate to a superior is upward. Suggestions, reports and grievances are examples.
  wrong:
    Downward: Downward communication goes from a superior to a subordinate.
    Horizontal: Horizontal communication is between people at the same level.
    Diagonal: Diagonal communication crosses both departments and levels, outside the reporting line.
downward:
  unit: flow
  section: direction
  stem: Which of these is an example of downward communication?
  answer: A manager's instructions to her staff
  explanation: Downward communication flows from a superior to subordinates, as orders, policies and appraisals do.
  wrong:
    A worker's grievance to his supervisor: This flows upward.
    A talk between two department heads: This is horizontal.
    A quotation sent to a customer: This is external.
horizontal:
  unit: flow
  section: direction
  stem: The sales head and the production head, who are of equal rank, discuss delivery dates. What kind of communication is this?
  answer: Lateral
  explanation: Lateral, or horizontal, communication passes between people at the same level and helps them to coordinate.
  wrong:
    Vertical: That passes between superior and subordinate.
    Diagonal: That crosses levels as well as departments.
    External: That is with people outside the organisation.
links-people-different-levels:
  unit: flow
  section: direction
  stem: How does diagonal communication differ from horizontal communication?
  answer: It links people at different levels in different departments
  explanation: Diagonal communication cuts across both rank and department, as when a sales executive consults the finance head. Horizontal communication is between equals.
  wrong:
    It links people at the same level in different departments: That is horizontal communication.
    It links a superior with his own direct subordinates: That is vertical communication.
    It links the organisation with its customers and suppliers: That is external communication.
external:
  unit: flow
  section: direction
  stem: Which of these is external communication for a company?
  answer: A letter to its supplier
  explanation: External communication is with outsiders, such as customers, suppliers, banks and government.
  wrong:
    A memo to its branch staff: Branches are part of the company.
    A report to its directors: The board is within the company.
    All of these: Staff and directors are inside the company.
formal-communication:
  unit: flow
  section: grapevine
  stem: What is communication that follows an organisation's official lines of authority called?
  answer: Formal communication
  explanation: It moves through channels that management has laid down, and is usually recorded.
  wrong:
    Grapevine communication: The grapevine ignores official lines.
    Mass communication: That addresses a large public through the media.
    Non-verbal communication: That is communication without words.
informal-network-communication:
  unit: flow
  section: grapevine
  stem: What is the "grapevine" in an organisation?
  answer: Its informal network of communication
  explanation: The grapevine arises from social contact among employees. It is quick and follows no official line, but may spread rumour.
  wrong:
    Its official chain of command: That is the formal channel, which the grapevine bypasses.
    Its staff grievance procedure: That is a formal means of upward communication.
    Its in-house staff newsletter: A newsletter is an official publication.
grapevine-drawback:
  unit: flow
  section: grapevine
  stem: What is the chief drawback of the grapevine?
  answer: It can spread distorted news and rumour
  explanation: Nobody is answerable for what passes along it, so facts are easily twisted.
  wrong:
    It is much slower than the official channel: Speed is its main strength.
    It is costly for the firm to set up: It arises by itself and costs nothing.
    It creates too many written records: It is mostly oral and leaves no record.
cluster-chain:
  unit: flow
  section: grapevine
  stem: In which grapevine pattern does a person tell a chosen few, some of whom then tell a chosen few others?
  answer: The cluster chain
  explanation: News spreads selectively through trusted contacts. This is the commonest pattern in organisations.
  wrong:
    The single strand: Each person tells just one other.
    The gossip chain: One person tells everyone else.
    The probability chain: People pass the news on at random.
wheel-network:
  unit: flow
  section: networks
  stem: In which communication network does every message pass through one central person, with the other members not communicating with one another?
  answer: The wheel network
  explanation: In the wheel, one person is the hub and each member deals only with that person. It is the most centralised network.
  wrong:
    The chain network: In a chain, messages pass step by step along a line of authority.
    The circle network: In a circle, each member talks to the neighbour on either side.
    The all-channel network: Here every member may talk freely to every other.
all-channel-network:
  unit: flow
  section: networks
  stem: In which network may every member communicate freely with every other member?
  answer: The all-channel network
  explanation: It is the least centralised network, and suits complex work done in teams.
  wrong:
    The chain network: Messages move step by step along a line of authority.
    The wheel network: Every message passes through one central person.
    The circle network: Each member deals with just the two neighbours.
verbal-meaning:
  unit: media
  section: verbal
  stem: Which messages count as verbal communication?
  answer: Both spoken and written ones
  explanation: Verbal means "in words", whether the words are said or written.
  wrong:
    Gestures and facial expressions: These are non-verbal.
    Pictures and colours: These are visual, and use no words.
    Pauses and tone of voice: These are paralanguage, which is non-verbal.
leaves-lasting-record:
  unit: media
  section: verbal
  stem: What is a chief advantage of written communication over a face-to-face talk?
  answer: It leaves a lasting record
  explanation: Writing can be kept, checked later and used as evidence.
  wrong:
    It brings much quicker feedback: Immediate feedback is a strength of face-to-face talk.
    It conveys the sender's tone of voice: Tone of voice is lost in writing.
    It is easier to adjust midway: A speaker can adjust to the listener's reaction. A letter, once sent, is fixed.
oral-advantage:
  unit: media
  section: verbal
  stem: What is a chief advantage of oral communication over written communication?
  answer: Immediate feedback
  explanation: A speaker sees or hears the response at once, and can clear up doubts on the spot.
  wrong:
    Better legal proof: Writing is the better evidence.
    A permanent record: Speech leaves no record unless it is recorded.
    None of these: Speech does bring quicker feedback than writing.
richest-medium:
  unit: media
  section: verbal
  stem: Which medium best suits giving an employee sensitive personal news?
  answer: A face-to-face talk
  explanation: 'It is the richest medium: it carries words, tone and expression, and allows an immediate response.'
  wrong:
    A text message: It carries no tone and can seem uncaring.
    The notice board: It makes a private matter public.
    A group e-mail: It is impersonal and exposes the news to others.
intrapersonal:
  unit: media
  section: levels
  stem: What is a person's communication with himself, as in thinking over a decision, called?
  answer: Intrapersonal
  explanation: '"Intra" means within. The same person is both sender and receiver.'
  wrong:
    Interpersonal: That takes place between two or more people.
    Intercultural: That takes place between people of different cultures.
    Impersonal: That describes a formal, detached tone.
mass-communication:
  unit: media
  section: levels
  stem: A firm advertises on national television. What kind of communication is this?
  answer: Mass communication
  explanation: One message goes through the media to a large, scattered audience, with little direct feedback.
  wrong:
    Group communication: That takes place among a few people who interact.
    Upward communication: That goes from subordinates to superiors.
    Internal communication: That stays within the organisation.
kinesics:
  unit: media
  section: non-verbal
  stem: What is the study of gestures, posture and facial expressions in communication called?
  answer: Kinesics
  explanation: Kinesics is the study of body movement, commonly called body language.
  wrong:
    Proxemics: Proxemics is about the use of space and distance.
    Haptics: Haptics is about communication by touch.
    Chronemics: Chronemics is about the use of time.
paralanguage:
  unit: media
  section: non-verbal
  stem: A supervisor says "Well done" twice. Only her pitch and stress change, yet it sounds sincere once and sarcastic once. What carries the difference?
  answer: Paralanguage
  explanation: 'Paralanguage is how something is said: pitch, stress, volume and pace. It can change the meaning of the same words.'
  wrong:
    Proxemics: Proxemics is about the distance between people, which has not changed.
    Sign language: Sign language uses visible signs, not the voice.
    Jargon: Jargon is specialist vocabulary. The words here are ordinary and unchanged.
proxemics:
  unit: media
  section: non-verbal
  stem: What does proxemics study?
  answer: The use of space and distance
  explanation: How near people stand or sit signals their relationship and status.
  wrong:
    The use of touch: That is haptics.
    The use of eye contact: That is oculesics.
    The use of pitch and volume: That is paralanguage.
chronemics:
  unit: media
  section: non-verbal
  stem: A visitor reads a message into being kept waiting for an hour. Which branch of non-verbal communication covers this?
  answer: Chronemics
  explanation: Chronemics is about what the use of time conveys, such as punctuality and waiting.
  wrong:
    Haptics: This is about touch, such as a handshake.
    Kinesics: This is about body movement.
    Paralanguage: This is about the qualities of the voice.

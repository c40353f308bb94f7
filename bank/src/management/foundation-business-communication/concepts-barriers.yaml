semantic-barrier:
  unit: barriers
  section: barriers
  stem: An accountant tells a new customer that his account shows "an unreconciled contra accrual". The customer hears every word but does not know the terms. What kind of barrier is this?
  answer: A semantic barrier
  explanation: Semantic barriers arise from words and their meanings. Jargon that the receiver does not share is a common example.
  wrong:
    A physical barrier: Physical barriers are things such as noise and distance. The customer heard clearly.
    An emotional barrier: Nothing suggests that anger or fear blocked the message.
    An organisational barrier: Those arise from structure and rules, such as a long chain of command.
psychological-barrier:
  unit: barriers
  section: barriers
  stem: A manager distrusts a colleague and so dismisses her sound proposal without reading it through. What kind of barrier is at work?
  answer: A psychological barrier
  explanation: Distrust, prejudice and premature judgment lie in the receiver's mind, so they are psychological barriers.
  wrong:
    A semantic barrier: The meaning of the words caused no difficulty.
    A physical barrier: The proposal reached him and nothing around him stopped him reading it.
    A mechanical barrier: No equipment or network failed.
physical-barrier:
  unit: barriers
  section: barriers
  stem: The din of machines drowns a supervisor's instructions. What kind of barrier is this?
  answer: Physical
  explanation: Physical barriers lie in the surroundings, such as noise, distance and poor lighting.
  wrong:
    Semantic: That concerns the meaning of words.
    Cultural: That arises from differing customs and values.
    Emotional: That arises from feelings such as anger or fear.
organisational-barrier:
  unit: barriers
  section: barriers
  stem: Which of these is an organisational barrier to communication?
  answer: Rigid rules on who may speak to whom
  explanation: Organisational barriers come from structure, status and rules.
  wrong:
    A word that has two different meanings: This is a semantic barrier.
    A listener's worries about his family life: This is a psychological barrier.
    A weak signal during a mobile phone call: This is a technical barrier.
filtering:
  unit: barriers
  section: distortion
  stem: As a report moves up a company, each manager drops the bad news so as to please his superior. What is this barrier called?
  answer: Filtering
  explanation: Filtering is the sender's deliberate shaping of information so that the receiver views it more favourably.
  wrong:
    Information overload: Overload is receiving more than one can process. Here information is held back.
    Stereotyping: Stereotyping is judging people by the group to which they belong.
    Jargon: Jargon is technical language that outsiders do not understand.
information-overload:
  unit: barriers
  section: distortion
  stem: A manager gets 300 messages a day and so misses an important one. What is this barrier called?
  answer: Information overload
  explanation: When more arrives than a person can process, some of it is skimmed, put off or lost.
  wrong:
    Premature evaluation: That is judging a message before it is complete.
    Semantic noise: That is confusion over the meaning of words.
    Status difference: That is a gap in rank which inhibits frank talk.
selective-perception:
  unit: barriers
  section: distortion
  stem: What is a receiver's tendency to notice just what fits his own beliefs called?
  answer: Selective perception
  explanation: The receiver screens the message through his own interests and expectations.
  wrong:
    Active listening: That is attending fully to what the speaker means.
    Information overload: That is receiving more than one can process.
    Faulty encoding: That is the sender's poor choice of words.
relaying-messages-through-many:
  unit: barriers
  section: distortion
  stem: Most of these practices reduce barriers to communication. Which one tends to increase them?
  answer: Relaying messages through many levels
  explanation: Each extra level adds delay and a chance of distortion. Short lines of communication work better.
  wrong:
    Asking the receiver to restate the message: This brings feedback, which exposes misunderstanding early.
    Choosing words that the receiver knows: Familiar words reduce semantic barriers.
    Hearing the speaker out before forming a view: Patient listening prevents premature judgment.
more-meaning-left-relationships:
  unit: culture
  section: context
  stem: How does communication in a high-context culture differ from that in a low-context culture?
  answer: More of the meaning is left to relationships and unspoken cues
  explanation: High-context cultures rely on shared background, tone and setting. Low-context cultures put the meaning into explicit words.
  wrong:
    More of the meaning is spelt out in direct and explicit words: That marks a low-context culture.
    More reliance is placed on detailed contracts than on personal trust: That is typical of low-context cultures.
    Less attention is paid to the speaker's tone and status: Tone and status matter more, not less, in a high-context culture.
high-context-country:
  unit: culture
  section: context
  stem: Which country is usually given as an example of a high-context culture?
  answer: Japan
  explanation: In Japan, much is conveyed by relationship, setting and what is left unsaid.
  wrong:
    Germany: German business is known for explicit, low-context messages.
    The United States: It is a standard example of a low-context culture.
    Switzerland: It is usually placed at the low-context end.
power-distance:
  unit: culture
  section: context
  stem: Which of Hofstede's dimensions measures how far a society accepts unequal rank and authority?
  answer: Power distance
  explanation: Where power distance is high, juniors defer to seniors and seldom contradict them openly.
  wrong:
    Individualism: This is about putting oneself or the group first.
    Uncertainty avoidance: This is about discomfort with the unknown.
    Long-term orientation: This is about valuing future rewards over present ones.
ethnocentrism:
  unit: culture
  section: across-cultures
  stem: A manager posted abroad assumes that his own country's way of doing business is superior, and judges local colleagues by it. What is this attitude called?
  answer: Ethnocentrism
  explanation: Ethnocentrism is treating one's own culture as the standard for judging others. It is a major barrier in intercultural communication.
  wrong:
    Cultural relativism: 'That is the opposite: understanding a culture on its own terms.'
    Empathy: Empathy is seeing a matter from the other person's position.
    Acculturation: That is the process of adapting to another culture.
stereotyping:
  unit: culture
  section: across-cultures
  stem: What is assuming that everyone from a country has the same traits called?
  answer: Stereotyping
  explanation: A stereotype is a fixed picture of a group that is applied to each of its members.
  wrong:
    Empathy: That is seeing a matter from another's position.
    Culture shock: That is the unease felt in an unfamiliar culture.
    Localisation: That is adapting a message to a local audience.
writing-for-abroad:
  unit: culture
  section: across-cultures
  stem: Which practice helps most when writing to a business partner in another country?
  answer: Using plain words without idioms
  explanation: Idioms, slang and jokes often do not survive translation. Plain, literal wording does.
  wrong:
    Using local slang to seem friendly: Slang is likely to puzzle a foreign reader.
    Writing dates in figures, as 03/04: Countries read such dates in different orders.
    All of these: Slang and dates in bare figures both invite misunderstanding.

word-origin:
  unit: process
  section: meaning
  stem: The word "communication" comes from the Latin communis. What does communis mean?
  answer: Common
  explanation: To communicate is to make an idea common to two or more people, so that they share its meaning.
  wrong:
    Spoken: Communication need not use speech at all.
    Distant: That is the sense of "tele" in telephone.
    Orderly: Order helps a message, but is not the root of the word.
shared-understanding:
  unit: process
  section: meaning
  stem: When is communication said to be effective?
  answer: When the receiver understands it as intended
  explanation: Communication is an exchange of meaning. It succeeds when the receiver takes the meaning that the sender had in mind.
  wrong:
    When the sender has sent the message in good time: A message that is sent may still be missed or misread.
    When the receiver agrees with the sender's view: A person can understand perfectly and still disagree.
    When the message is put in writing and signed: Writing is a medium, and does not ensure understanding.
purposes:
  unit: process
  section: meaning
  stem: Which of these is a purpose of business communication?
  answer: All of these
  explanation: A business communicates to inform, persuade, coordinate, motivate and build goodwill.
  wrong:
    Informing staff: This is one purpose, but so are persuading and coordinating.
    Persuading customers: This is one purpose, but so are informing and coordinating.
    Coordinating work: This is one purpose, but so are informing and persuading.
business-versus-social:
  unit: process
  section: meaning
  stem: What chiefly sets business communication apart from social conversation?
  answer: It serves a goal of the organisation
  explanation: Business communication is planned and practical, and aims at a result such as an order, a decision or an action.
  wrong:
    It is carried on wholly in written form: Meetings, calls and interviews are business communication too.
    It needs no response from anyone: It depends on feedback like any other communication.
    It stays within the organisation: Much of it is with customers, suppliers and government.
process-begins:
  unit: process
  section: process
  stem: With what does the communication process begin?
  answer: The sender's idea
  explanation: The sender first has something to convey, and then encodes it and chooses a channel.
  wrong:
    The choice of channel: A channel is chosen once there is something to send.
    The receiver's decoding: Decoding comes after the message arrives.
    Feedback: Feedback completes the cycle.
putting-idea-into-words:
  unit: process
  section: process
  stem: In the communication process, what is encoding?
  answer: Putting an idea into words or symbols
  explanation: The sender encodes an idea by turning it into words, pictures or gestures that can be sent.
  wrong:
    Drawing meaning from words or symbols: That is decoding, which the receiver does.
    Carrying a message to its receiver: That is transmission through a channel.
    Responding to a message once it arrives: That is feedback.
decoding:
  unit: process
  section: process
  stem: Who decodes a message in the communication process?
  answer: The receiver
  explanation: Decoding is the receiver's work of drawing meaning from the words or symbols.
  wrong:
    The sender: The sender encodes the message.
    The messenger: A messenger is part of the channel and merely carries it.
    The typist: A typist helps to prepare the message for sending.
channel:
  unit: process
  section: process
  stem: What is the route by which a message travels, such as a telephone line or e-mail, called?
  answer: The channel
  explanation: The channel, or medium, links the sender with the receiver.
  wrong:
    The code: The code is the language or symbols used.
    The context: The context is the setting in which the exchange takes place.
    The source: The source is the sender.
feedback:
  unit: process
  section: process
  stem: A manager e-mails new billing instructions. A clerk replies, "Understood. I will use the new format from Monday." Which element of the communication process is the reply?
  answer: Feedback
  explanation: Feedback is the receiver's response. It shows the sender whether the message was understood and completes the cycle.
  wrong:
    Noise: Noise interferes with a message. This reply confirms it.
    Channel: The channel is e-mail, the route by which the messages travel.
    Context: Context is the setting in which the exchange takes place.
encoding-transmission-decoding-feedback:
  unit: process
  section: process
  stem: In which order do these steps of the communication process occur?
  answer: Encoding, transmission, decoding, feedback
  explanation: The sender encodes the idea and sends it. The receiver decodes it and then responds.
  wrong:
    Decoding, transmission, encoding, feedback: The sender encodes and the receiver decodes, so these two have been swapped.
    Transmission, encoding, decoding, feedback: An idea must be encoded before it can be sent.
    Encoding, transmission, feedback, decoding: The receiver must interpret the message before responding to it.
anything-interferes-message:
  unit: process
  section: process
  stem: In communication theory, what does "noise" mean?
  answer: Anything that interferes with the message
  explanation: Noise is any interference that distorts a message, whether it is a sound, a weak signal, poor handwriting or a distracted mind.
  wrong:
    Only the loud sounds around the listener: Sound is just one kind of noise. Written messages suffer from noise too.
    Any reply that disagrees with the sender: A reply is feedback, even when it disagrees.
    Any message sent by unofficial means: That is informal communication.
linear-model:
  unit: process
  section: models
  stem: Which element is missing from a linear, or one-way, model of communication?
  answer: Feedback
  explanation: A linear model runs from sender to receiver and stops. Two-way models add the receiver's response.
  wrong:
    Message: Even a one-way model has a message.
    Channel: The message still needs a route.
    Receiver: A one-way message is still sent to someone.
transactional-model:
  unit: process
  section: models
  stem: In which model are both people sending and receiving messages at the same time?
  answer: The transactional model
  explanation: It treats communication as simultaneous, as when a listener's face responds while the speaker is talking.
  wrong:
    The linear model: Here the message goes one way.
    The interactive model: Here the two take turns as sender and receiver.
    Aristotle's model: This describes a speaker addressing an audience.
seven-cs:
  unit: effective
  section: seven-cs
  stem: Which of these is NOT one of the seven Cs of effective communication?
  answer: Complexity
  explanation: The usual seven are clarity, conciseness, completeness, concreteness, correctness, consideration and courtesy.
  wrong:
    Clarity: Clarity is one of the seven.
    Courtesy: Courtesy is one of the seven.
    None of these: Complexity is not among the seven.
concreteness:
  unit: effective
  section: seven-cs
  stem: A draft report says, "Sales rose a lot recently." It is revised to say, "Sales rose 12% in the June quarter." Which quality of effective communication has improved most?
  answer: Concreteness
  explanation: A concrete message uses specific facts and figures in place of vague words.
  wrong:
    Courtesy: Courtesy is about a polite tone, which has not changed.
    Conciseness: Conciseness is about fewer words. The revision is longer.
    Consideration: Consideration is about seeing the matter from the reader's side, not about exact figures.
conciseness:
  unit: effective
  section: seven-cs
  stem: An editor changes "due to the fact that we are at this point in time out of stock" to "as we are now out of stock". Which principle is being applied?
  answer: Conciseness
  explanation: Conciseness means saying the same thing in as few words as are needed.
  wrong:
    Completeness: Completeness means giving all the facts needed. No fact was added.
    Correctness: No error of fact or grammar was put right.
    Courtesy: The tone is no more or less polite than before.
completeness:
  unit: effective
  section: seven-cs
  stem: A notice calls staff to a meeting in polite, plain words, but gives neither the time nor the venue. Which quality does it chiefly lack?
  answer: Completeness
  explanation: A complete message gives the reader every fact needed to act on it, including when and where.
  wrong:
    Conciseness: The notice says too little, not too much.
    Courtesy: The notice is politely worded.
    Confidentiality: A notice to staff is meant to be seen. Secrecy is not the problem.
clarity:
  unit: effective
  section: seven-cs
  stem: A writer rewords a sentence because it could be read in two ways. Which quality is she improving?
  answer: Clarity
  explanation: A clear message has one meaning, which the reader grasps at first reading.
  wrong:
    Courtesy: Courtesy concerns a polite tone.
    Conciseness: Conciseness concerns length, not double meanings.
    Timeliness: Timeliness concerns when a message is sent.
correctness:
  unit: effective
  section: seven-cs
  stem: Checking a letter's figures, grammar and spelling serves which principle of communication?
  answer: Correctness
  explanation: A correct message is accurate in its facts and its language.
  wrong:
    Concreteness: That is about using specific facts in place of vague words.
    Courtesy: That is about politeness and respect.
    Coherence: That is about ideas following in a logical order.
you-attitude:
  unit: effective
  section: tone
  stem: What does the "you attitude" in business writing mean?
  answer: Seeing the matter from the reader's side
  explanation: 'It is the principle of consideration: stress what the reader needs and gains.'
  wrong:
    Pointing out the reader's mistakes: Blame works against the reader's goodwill.
    Stressing what the writer's firm has achieved: That is the "we attitude".
    Writing in a casual, chatty way: The idea concerns viewpoint, not informality.
courtesy:
  unit: effective
  section: tone
  stem: '"You failed to enclose the cheque" is changed to "Could you please send the cheque?" Which quality has improved?'
  answer: Courtesy
  explanation: A courteous message is tactful and respectful, and avoids blaming the reader.
  wrong:
    Concreteness: No fact or figure was added.
    Conciseness: The message is no shorter.
    Correctness: The original had no error of fact or grammar.
coherence:
  unit: effective
  section: tone
  stem: What makes a message coherent?
  answer: Its ideas are linked in a logical order
  explanation: In a coherent message each point follows from the last and bears on the main subject.
  wrong:
    Its words are as few as the subject allows: That is conciseness.
    Its tone is warm and respectful throughout: That is courtesy.
    Its facts and figures have all been checked: That is correctness.
restating-speaker-point-check:
  unit: effective
  section: listening
  stem: Which behaviour shows active listening?
  answer: Restating the speaker's point to check it
  explanation: An active listener attends fully, asks questions and paraphrases to confirm understanding.
  wrong:
    Planning a reply while the speaker is still talking: This takes attention away from what is being said.
    Finishing the speaker's sentences to save time: This is interrupting, and assumes what the speaker means.
    Noting only the points that one agrees with: This is selective listening.
hearing-and-listening:
  unit: effective
  section: listening
  stem: How does listening differ from hearing?
  answer: Listening takes attention and interpretation
  explanation: Hearing is the physical sensing of sound. Listening is the mental effort of making sense of it.
  wrong:
    Listening happens without any effort: That describes hearing.
    Listening is a purely physical process: Hearing is physical, while listening is mental too.
    Listening means agreeing with what is being said: One can listen closely and still disagree.

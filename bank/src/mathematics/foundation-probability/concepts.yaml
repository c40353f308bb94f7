sample-space:
  unit: terms
  section: terms
  stem: What is the set of all possible outcomes of a random experiment called?
  answer: The sample space
  explanation: Every event is a subset of the sample space.
  wrong:
    A simple event: That is a single outcome.
    A trial: That is one performance of the experiment.
    A random variable: That gives a number to each outcome.
mutually-exclusive:
  unit: terms
  section: terms
  stem: What are two events that cannot happen together called?
  answer: Mutually exclusive
  explanation: If one happens the other cannot, so the probability of both is zero.
  wrong:
    Independent: Independent events can happen together, and do not affect each other's chances.
    Exhaustive: Exhaustive events cover every outcome, and may overlap.
    Equally likely: These have the same probability, and may overlap.
exhaustive:
  unit: terms
  section: terms
  stem: What are events called if at least one of them must happen?
  answer: Exhaustive
  explanation: Together, exhaustive events cover the whole sample space.
  wrong:
    Independent: This means that they do not affect each other's chances.
    Mutually exclusive: This means that at most one of them can happen.
    Compound: A compound event is one with several outcomes.
simple-event:
  unit: terms
  section: terms
  stem: Which of these is a simple, or elementary, event when one die is thrown?
  answer: Getting a five
  explanation: A simple event has exactly one outcome. An event with several outcomes is compound.
  wrong:
    Getting an even number: This has three outcomes, so it is compound.
    Getting more than four: This has two outcomes, so it is compound.
    Getting a multiple of three: Both 3 and 6 qualify, so it is compound.
relative-frequency:
  unit: terms
  section: definition
  stem: Of 500 parcels sent, 40 arrived late. What is the relative frequency estimate of the probability that a parcel is late?
  answer: 0.080
  explanation: Divide the times that the event happened by the number of trials, giving 40 ÷ 500.
  wrong:
    0.087: You divided by the 460 parcels that were on time.
    0.920: That is the estimate for arriving on time.
    0.500: Late and on time are not equally likely.
odds-from-probability:
  unit: terms
  section: odds
  stem: An event has a probability of 2/7. What are the odds against it?
  answer: '5 : 2'
  explanation: Of every 7 cases, 5 are unfavourable and 2 are favourable.
  wrong:
    '2 : 5': These are the odds in its favour.
    '7 : 2': The 7 counts all the cases, not the unfavourable ones.
    '5 : 7': That compares the unfavourable cases with all the cases.
range-of-probability:
  unit: terms
  section: definition
  stem: Which of these CANNOT be the probability of an event?
  answer: 7/5
  explanation: A probability lies between 0 and 1, both included.
  wrong:
    0: This is the probability of an impossible event.
    1: This is the probability of a sure event.
    None of these: A value above 1, such as 7/5, cannot be a probability.
classical-definition:
  unit: terms
  section: definition
  stem: What does the classical definition of probability assume about the outcomes?
  answer: They are finite in number and equally likely
  explanation: It divides the favourable outcomes by all the outcomes, which is valid when each has the same chance.
  wrong:
    They have been observed over very many trials: That is the basis of the relative frequency definition.
    They are weighed by a person's own judgment: That is subjective probability.
    They are exactly two in number: It applies to any finite number of outcomes.
complement:
  unit: terms
  section: definition
  stem: What do the probabilities of an event and its complement add up to?
  answer: 1
  explanation: Exactly one of the two must happen.
  wrong:
    0: That is the probability that both happen.
    0.5: That is their average.
    It varies: The total is the same for every event.
prime-on-die:
  unit: simple
  section: dice
  stem: A fair die is thrown once. What is the probability of a prime number?
  answer: 1/2
  explanation: The primes are 2, 3 and 5, which are three of the six faces.
  wrong:
    2/3: You counted 1 as a prime.
    1/3: You left out 2, which is a prime.
    1/6: That is the chance of one particular face.
doublet:
  unit: simple
  section: dice
  stem: What is the probability that two fair dice show the same number?
  answer: 1/6
  explanation: There are 6 doublets among the 36 equally likely pairs.
  wrong:
    1/36: That is the chance of one particular doublet.
    1/2: You divided the 6 doublets by 12. There are 36 pairs.
    5/6: That is the chance that they differ.
exact-total:
  unit: simple
  section: dice
  stem: With two fair dice, what is the probability of a total of exactly 8?
  answer: 5/36
  explanation: The pairs are 2 and 6, 3 and 5, each in either order, and 4 and 4.
  wrong:
    1/6: You counted the double 4 twice.
    1/12: You did not count both orders of the unequal pairs.
    1/11: The 11 totals are not equally likely.
outcomes-of-three-dice:
  unit: simple
  section: dice
  stem: How many equally likely outcomes are there when three fair dice are thrown?
  answer: 216
  explanation: Each die has 6 faces, and the counts multiply, giving 6 × 6 × 6.
  wrong:
    18: You added the faces instead of multiplying.
    36: That is the count for two dice.
    729: You raised 3 to the power 6.
at-least-one-head:
  unit: simple
  section: coins
  stem: Three fair coins are tossed. What is the probability of at least one head?
  answer: 7/8
  explanation: Just one of the 8 outcomes, three tails, has no head.
  wrong:
    3/8: That is the chance of exactly one head.
    1/8: That is the chance of no head.
    1/2: That is the chance of a head on one coin.
face-card:
  unit: simple
  section: cards
  stem: One card is drawn at random from a pack of 52. What is the probability of a jack, queen or king?
  answer: 3/13
  explanation: Each of the four suits has three face cards, making 12 of the 52.
  wrong:
    1/13: That is the chance of one of these ranks.
    3/52: You counted one suit.
    4/13: You counted the aces too.
king-or-heart:
  unit: simple
  section: cards
  stem: What is the probability that a card picked at random from a full pack of 52 is a king or a heart?
  answer: 4/13
  explanation: There are 4 kings and 13 hearts, with the king of hearts in both, making 16 of the 52.
  wrong:
    17/52: You counted the king of hearts twice.
    1/52: That is the chance of the king of hearts.
    15/52: You left out the king of hearts altogether.
aces-with-replacement:
  unit: simple
  section: cards
  stem: A card is drawn at random from 52 and put back, and another is drawn after shuffling. What is the probability of two aces?
  answer: 1/169
  explanation: With replacement the draws are independent, so multiply 1/13 by 1/13.
  wrong:
    1/221: That is the probability without replacement.
    2/13: You added the two probabilities.
    1/26: You divided the 2 cards drawn by 52.
leap-year:
  unit: simple
  section: calendar
  stem: A leap year is equally likely to begin on any day of the week. What is the probability that it has 53 Sundays?
  answer: 2/7
  explanation: It has 52 weeks and two days in a row. Two of the seven possible pairs include a Sunday.
  wrong:
    1/7: That is the chance for a year of 365 days.
    53/366: That divides Sundays by days, and is not the chance of an extra Sunday.
    5/7: That is the chance of just 52 Sundays.
addition-exclusive:
  unit: theorems
  section: addition
  stem: Two mutually exclusive events have probabilities 0.3 and 0.4. What is the probability that one or the other happens?
  answer: 0.70
  explanation: They cannot overlap, so their probabilities are simply added.
  wrong:
    0.12: You multiplied, as for both of two independent events.
    0.58: You took off an overlap, but these events have none.
    0.30: That is the probability that neither happens.
exclusive-and-exhaustive:
  unit: theorems
  section: addition
  stem: Three events are mutually exclusive and exhaustive. Two have probabilities 1/2 and 1/3. What is that of the remaining event?
  answer: 1/6
  explanation: The probabilities of mutually exclusive and exhaustive events add up to 1.
  wrong:
    5/6: That is the total of the two given. Take it from 1.
    1/3: The three events need not be equally likely.
    3/5: You added 1/2 and 1/3 to get 2/5. Their sum is 5/6.
overlap-from-union:
  unit: theorems
  section: addition
  stem: If P(E) = 0.5, P(F) = 0.4 and P(E ∪ F) = 0.75, what is P(E ∩ F)?
  answer: 0.15
  explanation: By the addition theorem, the overlap is 0.5 + 0.4 − 0.75.
  wrong:
    0.20: You multiplied, but the events are not said to be independent.
    0.25: That is the probability of neither event.
    None of these: The addition theorem gives 0.15.
one-but-not-other:
  unit: theorems
  section: addition
  stem: Event E has probability 0.6, and the chance that both E and F happen is 0.2. What is the chance of E without F?
  answer: 0.4
  explanation: Take the overlap away from the probability of E.
  wrong:
    0.8: You added the overlap instead of subtracting it.
    0.12: You multiplied the two figures.
    0.48: You treated 0.2 as the chance of an independent event F.
test-of-independence:
  unit: theorems
  section: multiplication
  stem: Which equation shows that the events E and F are independent?
  answer: P(E ∩ F) = P(E) × P(F)
  explanation: Events are independent when the chance of both is the product of their separate chances.
  wrong:
    P(E ∪ F) = P(E) + P(F): That holds for mutually exclusive events.
    P(E) + P(F) = 1: That holds for complementary events.
    P(E) = P(F): That makes them equally likely.
coin-and-die:
  unit: theorems
  section: multiplication
  stem: A fair coin is tossed and a fair die is thrown. What is the probability of a head and a six?
  answer: 1/12
  explanation: The events are independent, so multiply 1/2 by 1/6.
  wrong:
    2/3: You added the probabilities.
    7/12: That is the chance of a head or a six.
    1/8: You added 2 and 6 to count the outcomes. They multiply.
exclusive-not-independent:
  unit: theorems
  section: multiplication
  stem: Two mutually exclusive events each have a positive probability. Can they be independent?
  answer: No, since one happening rules out the other
  explanation: The chance of both is zero, which cannot equal the product of two positive probabilities.
  wrong:
    Yes, since the two terms mean the same thing: Exclusive events cannot occur together, while independent ones can.
    Yes, if their probabilities are equal: The product would still be above zero.
    Yes, if their probabilities add up to 1: They would be complementary, and each would settle the other.
general-multiplication:
  unit: theorems
  section: conditional
  stem: The chance of rain is 0.4. If it rains, the chance of a delay is 0.5. What is the chance of both rain and a delay?
  answer: 0.2
  explanation: By the multiplication theorem, multiply the chance of rain by the chance of a delay given rain.
  wrong:
    0.9: You added the two figures.
    0.8: You divided 0.4 by 0.5 instead of multiplying.
    0.5: That is the chance of a delay once rain is known.
total-probability:
  unit: theorems
  section: conditional
  stem: One of two bags is picked at random, and a ball is drawn from it. One bag has 1 red ball in 2, and the other 1 in 4. What is the chance of red?
  answer: 3/8
  explanation: Weight each bag's chance of red by the chance of picking that bag, and add, giving 1/4 + 1/8.
  wrong:
    1/3: You pooled the six balls, but they are not equally likely to be drawn.
    3/4: You added the two chances without halving each.
    1/8: You multiplied the two bags' chances.
bayes-purpose:
  unit: theorems
  section: conditional
  stem: What is Bayes' theorem used for?
  answer: Revising a probability in the light of new evidence
  explanation: It turns the prior probability of a cause into its posterior probability, once a result is known.
  wrong:
    Finding the chance that either of two events happens: That is the addition theorem.
    Finding the long-run average of a random variable: That is the expected value.
    Counting the ways of arranging a set of objects: That is done by permutations.
expected-die:
  unit: theorems
  section: expectation
  stem: What is the expected value of the number shown by a fair die?
  answer: 3.5
  explanation: Each face has probability 1/6, and the faces add up to 21.
  wrong:
    3: You halved the highest face. The faces run from 1, not from 0.
    21: That is the total of the faces. Divide it by 6.
    1/6: That is the probability of each face.

second-unit:
  unit: times
  section: doubling
  stem: A first unit takes 200 hours, on a 90% cumulative average time curve. How long does the second unit itself take?
  answer: 160 hours
  explanation: Two units average 180 hours, or 360 in all, of which the first took 200.
  wrong:
    180 hours: That is the average of the two units.
    360 hours: That is the total for both.
    162 hours: That is the average for four units.

faster-learner:
  unit: model
  section: rate
  stem: Two plants take the same time for a first unit. P then follows a 70% learning curve and Q a 90% curve. Which is true?
  answer: P learns faster, as its average falls 30% at each doubling
  explanation: The rate is the share of the average time that remains, so lower means faster.
  wrong:
    Q learns faster, as its average falls 90% at each doubling: Its average falls to 90%, which is by 10%.
    P learns faster, as its average falls 30% with each extra unit: The fall comes with each doubling, not each unit.
    Q learns faster, as it keeps more of what it has learnt: The rate measures the time that remains, not knowledge kept.

learning-index:
  unit: model
  section: equation
  stem: In the learning curve Y = aXᵇ, what is b for an 80% curve?
  answer: log 0.8 ÷ log 2
  explanation: Doubling X must multiply Y by 0.8, so b is about −0.322.
  wrong:
    log 2 ÷ log 0.8: That is the ratio upside down.
    log 0.2 ÷ log 2: That uses the fall in time, and describes a 20% curve.
    log 0.8 × log 2: The logarithms are divided, not multiplied.

steady-state:
  unit: times
  section: steady-state
  stem: Learning stops at the 16th unit, and each later unit takes as long as that one. The first 15 units take 627 hours and the first 16 take 655. How long do the first 20 take?
  answer: 767 hours
  explanation: The 16th unit takes 28 hours, so the total is 655 + 4 × 28.
  wrong:
    819 hours: This uses the average of the first 16 units for the later ones.
    560 hours: This allows 28 hours for every unit, including the slow early ones.
    739 hours: This adds the four later units to the total for 15.

lost-learning:
  unit: uses
  section: limits
  stem: A firm quotes for a repeat order by continuing its old learning curve. Which fact would make the quoted hours too low?
  answer: All of these
  explanation: The curve assumes the same people doing the same work without a long break.
  wrong:
    Many of its workers have left: True, but a long gap and a new design also undo learning.
    A year has passed with no output: True, but new workers and a new design also undo learning.
    The design has been much altered: True, but new workers and a long gap also undo learning.

experience-curve:
  unit: uses
  section: limits
  stem: How does the experience curve differ from the learning curve?
  answer: It covers total unit cost, not just labour time
  explanation: It extends the effect of cumulative output to costs such as marketing and distribution.
  wrong:
    It depends on the years in business, not on output: Both depend on cumulative output.
    It depends on the size of the plant in one period: That describes economies of scale.
    It shows unit cost rising as workers age: Both curves slope downward.

null-set:
  unit: sets
  section: sets
  stem: Which of these is an empty set?
  answer: The odd numbers divisible by 2
  explanation: An empty, or null, set has no element, and no odd number is divisible by 2.
  wrong:
    The even numbers that are prime: This set has one element, 2.
    The set whose one element is zero: Zero is an element, so the set is not empty.
    All of these: The even primes and the set holding zero each have one element.
equivalent-sets:
  unit: sets
  section: sets
  stem: What are two finite sets with the same number of elements, whatever those elements are, called?
  answer: Equivalent sets
  explanation: Equivalent sets have the same cardinal number. Equal sets must have the very same elements.
  wrong:
    Equal sets: Equal sets have the same elements, not merely as many.
    Disjoint sets: Disjoint sets have no element in common, whatever their sizes.
    Universal sets: A universal set holds everything under discussion.
disjoint-sets:
  unit: sets
  section: operations
  stem: What is the intersection of two disjoint sets?
  answer: The empty set
  explanation: Disjoint sets have no element in common, so their intersection holds nothing.
  wrong:
    The universal set: That holds every element under discussion.
    Their union: The union holds the elements of both sets.
    The smaller set: That is the intersection when one set lies inside the other.
power-set:
  unit: sets
  section: subsets
  stem: What is the set of all the subsets of a set called?
  answer: Its power set
  explanation: A set of n elements has a power set of 2ⁿ elements, including the empty set and the set itself.
  wrong:
    Its complement: That holds the elements outside the set.
    Its universal set: That holds all the elements under discussion.
    Its cardinal number: That is the count of its elements.
set-difference:
  unit: sets
  section: operations
  stem: If P = {5, 6, 7, 8} and Q = {7, 8, 9}, what is P − Q?
  answer: '{5, 6}'
  explanation: The difference holds the elements of P that are not in Q.
  wrong:
    '{9}': That is Q − P.
    '{7, 8}': That is the intersection.
    '{5, 6, 9}': That is the symmetric difference, which holds the elements in exactly one set.
de-morgan:
  unit: sets
  section: operations
  stem: By De Morgan's law, what does the complement (P ∪ Q)′ equal?
  answer: P′ ∩ Q′
  explanation: An element outside the union is outside P and also outside Q.
  wrong:
    P′ ∪ Q′: That is the complement of the intersection.
    P ∩ Q: These elements are inside the union.
    P′ ∩ Q: These elements are in Q, and so in the union.
three-sets:
  unit: sets
  section: venn
  stem: Three clubs have 20 members each. Each pair of clubs shares 5 members, including 2 who belong to all three. How many people are there in all?
  answer: 47
  explanation: Add the three sets, take off the three overlaps of pairs, and add back the overlap of all three, giving 60 − 15 + 2.
  wrong:
    45: You did not add back the 2 who belong to all three.
    43: You subtracted the 2 who belong to all three. They must be added back.
    60: You counted the shared members more than once.
cartesian-product:
  unit: sets
  section: operations
  stem: Set P has 3 elements and set Q has 4. How many ordered pairs are in P × Q?
  answer: 12
  explanation: Each of the 3 elements of P is paired with each of the 4 elements of Q.
  wrong:
    7: You added the sizes. They are multiplied.
    24: You counted each pair in both orders, but the element of P always leads.
    81: You raised 3 to the power 4.
zero-index:
  unit: indices
  section: special-indices
  stem: If x is not zero, what is the value of 5x⁰?
  answer: 5
  explanation: Any non-zero number to the power 0 is 1. The index applies to x alone, so the value is 5 × 1.
  wrong:
    0: A zero index gives 1, not 0.
    1: That is the value of (5x)⁰.
    5x: That is 5x¹.
negative-index:
  unit: indices
  section: special-indices
  stem: What is the value of 2⁻³?
  answer: 1/8
  explanation: A negative index means a reciprocal, so this is 1 ÷ 2³.
  wrong:
    −8: A negative index does not make the value negative.
    −6: You multiplied the base by the index.
    1/6: You took 2³ as 2 × 3.
power-of-power:
  unit: indices
  section: indices
  stem: What does (x²)³ × x⁴ simplify to?
  answer: x¹⁰
  explanation: Multiply indices for a power of a power, giving x⁶. Then add 4 for the product.
  wrong:
    x⁹: You added 2 and 3. For a power of a power, multiply them.
    x²⁴: You multiplied by 4 as well. For a product, add the indices.
    x¹²: You took the inner index as 2³. It is 2 × 3.
log-of-one:
  unit: indices
  section: logarithms
  stem: What is the logarithm of 1 to any valid base?
  answer: 0
  explanation: Any base raised to the power 0 gives 1.
  wrong:
    1: That is the logarithm of the base itself.
    The base: A base raised to its own power does not give 1.
    Undefined: It is the logarithm of 0 that is undefined.
log-of-product:
  unit: indices
  section: laws-of-logs
  stem: For positive m and n, what does log m + log n equal?
  answer: log (mn)
  explanation: The logarithm of a product is the sum of the logarithms.
  wrong:
    log (m + n): There is no rule for the logarithm of a sum.
    log (m ÷ n): That is log m − log n.
    n log m: That is the logarithm of mⁿ.
log-of-decimal:
  unit: indices
  section: logarithms
  stem: What is the logarithm of 0.001 to base 10?
  answer: −3
  explanation: The number 0.001 is 1 ÷ 10³, which is 10⁻³.
  wrong:
    3: That is the logarithm of 1,000.
    −2: You counted the zeros after the point. There are three decimal places.
    1/3: A fractional logarithm means a root, not a reciprocal.
log-of-power:
  unit: indices
  section: laws-of-logs
  stem: If log x is 0.4, what is log x³?
  answer: 1.2
  explanation: The logarithm of a power is the index times the logarithm, which is 3 × 0.4.
  wrong:
    0.064: You cubed the logarithm instead of multiplying it by 3.
    3.4: You added 3, which gives the common logarithm of 1,000x.
    0.133: You divided by 3, which gives the logarithm of the cube root.
change-of-base:
  unit: indices
  section: laws-of-logs
  stem: What is the value of log₂ 3 × log₃ 8?
  answer: 3
  explanation: By the change of base rule, the product is log₂ 8, and 2³ is 8.
  wrong:
    4: You divided 8 by 2 instead of finding the power.
    8: That is the number whose logarithm to base 2 is needed.
    24: You multiplied the numbers 3 and 8.
characteristic:
  unit: indices
  section: common-logs
  stem: What is the characteristic of the common logarithm of 4,567.8?
  answer: 3
  explanation: For a number above 1, the characteristic is one less than the count of digits before the decimal point.
  wrong:
    4: That is the count of digits before the point. Take off 1.
    5: That counts every digit, including the decimal.
    −3: A negative characteristic belongs to a number below 1.
mantissa:
  unit: indices
  section: common-logs
  stem: What is the non-negative decimal part of a common logarithm called?
  answer: The mantissa
  explanation: A common logarithm is a whole number, the characteristic, plus a decimal part, the mantissa.
  wrong:
    The characteristic: That is the whole-number part.
    The antilogarithm: That is the number whose logarithm was taken.
    The base: The base of a common logarithm is 10.
zero-factorial:
  unit: counting
  section: permutations
  stem: What is the value of 0! + 3!?
  answer: 7
  explanation: By definition 0! is 1, and 3! is 3 × 2 × 1, or 6.
  wrong:
    6: You took 0! as 0. It is 1.
    4: You took 3! as 3.
    3: You added the numbers without taking factorials.
n-from-permutations:
  unit: counting
  section: permutations
  stem: If ⁿP₂ is 56, what is n?
  answer: 8
  explanation: ⁿP₂ is n × (n − 1), and 8 × 7 is 56.
  wrong:
    7: That is n − 1, the smaller of the two factors.
    28: You halved 56. Look for two neighbouring numbers whose product it is.
    9: That gives 9 × 8, or 72.
numbers-with-repetition:
  unit: counting
  section: permutations
  stem: How many three-digit numbers can be formed from 1, 2, 3, 4 and 5 if digits may be repeated?
  answer: 125
  explanation: Each of the three places can be filled in 5 ways, giving 5 × 5 × 5.
  wrong:
    60: That is the count when no digit is repeated.
    10: That counts selections of three different digits, ignoring order.
    243: You raised 3 to the power 5 instead of 5 to the power 3.
round-table:
  unit: counting
  section: special-arrangements
  stem: In how many ways can 6 people sit at a round table, if rotations count as the same seating but mirror images do not?
  answer: 120
  explanation: Fix one person and arrange the other five, giving 5! ways.
  wrong:
    720: That is 6!, the count for a row.
    60: Halving is for a necklace, which can be turned over.
    36: You squared the number of people.
permutations-and-combinations:
  unit: counting
  section: combinations
  stem: By what must ⁿCᵣ be multiplied to give ⁿPᵣ?
  answer: r!
  explanation: Each selection of r things can be arranged in r! orders.
  wrong:
    n!: That arranges all n things, not just those chosen.
    (n − r)!: That arranges the things left out.
    r: The r things have r! orders, not r.
equal-combinations:
  unit: counting
  section: combinations
  stem: If ⁿC₄ = ⁿC₆, what is n?
  answer: 10
  explanation: Choosing r things is the same as leaving n − r, so the two lower numbers add up to n.
  wrong:
    2: You subtracted the numbers. They add up to n.
    24: You multiplied the numbers.
    5: That is their average, and 6 things cannot be chosen from 5.
handshakes:
  unit: counting
  section: combinations
  stem: Each of 12 people shakes hands once with each of the others. How many handshakes are there?
  answer: 66
  explanation: A handshake is a pair chosen without order, so there are 12 × 11 ÷ 2.
  wrong:
    132: You counted each handshake twice.
    144: You squared the number of people.
    24: You doubled the number of people.
diagonals:
  unit: counting
  section: combinations
  stem: How many diagonals has a polygon of 8 sides?
  answer: 20
  explanation: The corners make 8 × 7 ÷ 2 = 28 pairs, of which 8 are sides. The other 20 are diagonals.
  wrong:
    28: That includes the 8 sides.
    40: You counted each diagonal from both its ends.
    56: That counts ordered pairs of corners.
sum-of-roots:
  unit: quadratics
  section: sum-and-product
  stem: What is the sum of the roots of 2x² − 10x + 7 = 0?
  answer: 5
  explanation: The sum of the roots is −b ÷ a, which is 10 ÷ 2.
  wrong:
    −5: You dropped the minus sign in −b ÷ a.
    3.5: That is the product of the roots.
    10: You did not divide by the coefficient of x².
product-of-roots:
  unit: quadratics
  section: sum-and-product
  stem: What do the two roots of 3x² + 6x − 12 = 0 multiply to?
  answer: −4
  explanation: The product of the roots is c ÷ a, which is −12 ÷ 3.
  wrong:
    4: The product is c ÷ a, with no change of sign.
    −2: That is the sum of the roots.
    −12: You did not divide by the coefficient of x².
equation-from-roots:
  unit: quadratics
  section: sum-and-product
  stem: Which equation has the roots 3 and −5?
  answer: x² + 2x − 15 = 0
  explanation: The equation is x² − (sum)x + product = 0. The sum is −2 and the product is −15.
  wrong:
    x² − 2x − 15 = 0: Its roots are −3 and 5.
    x² − 8x + 15 = 0: Its roots are 3 and 5.
    x² + 8x + 15 = 0: Its roots are −3 and −5.
reciprocal-roots:
  unit: quadratics
  section: sum-and-product
  stem: The roots of 4x² − 17x + k = 0 are reciprocals of each other. What is k?
  answer: 4
  explanation: Reciprocals multiply to 1, so k ÷ 4 must be 1.
  wrong:
    1: That is the product of the roots, which equals k ÷ 4.
    17: The coefficient of x fixes the sum of the roots, not their product.
    −4: That makes the product −1.
negative-discriminant:
  unit: quadratics
  section: discriminant
  stem: What is the nature of the roots of x² + 2x + 5 = 0?
  answer: Not real
  explanation: The discriminant is 4 − 20, or −16. A negative discriminant gives imaginary, or complex, roots.
  wrong:
    Real and equal: That needs a discriminant of zero.
    Rational and unequal: That needs a discriminant that is a positive perfect square.
    Irrational and unequal: That needs a positive discriminant that is not a perfect square.
conjugate-root:
  unit: quadratics
  section: discriminant
  stem: A quadratic equation with rational coefficients has the root 2 + √3. What is its other root?
  answer: 2 − √3
  explanation: With rational coefficients, irrational roots come in conjugate pairs that differ in the sign of the surd.
  wrong:
    −2 + √3: The sum of the roots would be irrational.
    −2 − √3: The product of the roots would be irrational.
    3 + √2: The numbers do not change places. Just the sign of the surd changes.

duplicate-ratio:
  unit: ratio
  section: kinds-of-ratio
  stem: 'What is the duplicate ratio of 4 : 9?'
  answer: '16 : 81'
  explanation: The duplicate ratio is the ratio of the squares of the terms.
  wrong:
    '2 : 3': That is the sub-duplicate ratio, which takes square roots.
    '8 : 18': Doubling both terms leaves the ratio unchanged.
    '64 : 729': That is the triplicate ratio, which takes cubes.
sub-triplicate-ratio:
  unit: ratio
  section: kinds-of-ratio
  stem: 'What is the sub-triplicate ratio of 64 : 729?'
  answer: '4 : 9'
  explanation: The sub-triplicate ratio is the ratio of the cube roots of the terms.
  wrong:
    '8 : 27': That is the sub-duplicate ratio, which takes square roots.
    '729 : 64': That is the inverse ratio.
    '9 : 4': The cube roots must stay in the same order.
compound-ratio:
  unit: ratio
  section: kinds-of-ratio
  stem: 'What is the compound ratio of 2 : 3 and 5 : 7?'
  answer: '10 : 21'
  explanation: Multiply the antecedents together and the consequents together, giving 2 × 5 to 3 × 7.
  wrong:
    '7 : 10': You added the terms. They are multiplied.
    '14 : 15': You cross-multiplied, which divides one ratio by the other.
    '6 : 35': You multiplied the terms within each ratio.
ratio-same-units:
  unit: ratio
  section: ratios
  stem: What is the ratio of 45 minutes to 2 hours, in its lowest terms?
  answer: '3 : 8'
  explanation: 'Both terms must be in one unit. Two hours is 120 minutes, and 45 : 120 reduces to 3 : 8.'
  wrong:
    '45 : 2': You compared minutes with hours.
    '9 : 40': You took an hour as 100 minutes.
    '8 : 3': That is the ratio of 2 hours to 45 minutes.
number-added-to-terms:
  unit: ratio
  section: ratios
  stem: 'Which number, added to each term of 7 : 13, makes the ratio 2 : 3?'
  answer: 5
  explanation: Solving 3(7 + x) = 2(13 + x) gives x = 5. The terms become 12 and 18.
  wrong:
    1: 'This gives 8 : 14, which is 4 : 7.'
    2: 'This gives 9 : 15, which is 3 : 5.'
    11: 'This gives 18 : 24, which is 3 : 4.'
third-proportional:
  unit: ratio
  section: proportion
  stem: What is the third proportional to 4 and 12?
  answer: 36
  explanation: 'In 4 : 12 :: 12 : x, x is 12 × 12 ÷ 4.'
  wrong:
    20: You kept the differences equal instead of the ratios.
    48: You multiplied the two numbers.
    8: That is their arithmetic mean.
variation-as-square:
  unit: ratio
  section: variation
  stem: y varies directly as the square of x. What happens to y when x is doubled?
  answer: It is multiplied by 4
  explanation: As y is kx², doubling x multiplies y by 2², which is 4.
  wrong:
    It is multiplied by 2: That would follow if y varied as x itself.
    It is divided by 4: That would follow if y varied inversely as x².
    It is divided by 2: That would follow if y varied inversely as x.
doubling-at-simple-interest:
  unit: interest
  section: simple-interest
  stem: A sum doubles in 8 years at simple interest. In how many years does it become three times itself?
  answer: 16 years
  explanation: It earns interest equal to itself every 8 years. To triple, it must earn twice itself.
  wrong:
    12 years: You scaled the amounts, 2 to 3. It is the interest that grows in step with time.
    24 years: That earns three times the sum, making the amount four times.
    32 years: By then the amount is five times the sum.
doubling-at-compound-interest:
  unit: interest
  section: compound-interest
  stem: At compound interest, money doubles every 5 years. How long does it take to grow eightfold?
  answer: 15 years
  explanation: Eight is 2 × 2 × 2, so it needs three doublings of 5 years each.
  wrong:
    20 years: Four doublings make it sixteen times as large.
    35 years: That is the time at simple interest.
    40 years: You multiplied 5 years by 8.
reducing-value:
  unit: interest
  section: compound-interest
  stem: A machine costing ₹1,00,000 loses 10% of its opening value each year. What is it worth after 2 years?
  answer: ₹81,000
  explanation: Each year leaves 90% of the value, so it falls to ₹90,000 and then to ₹81,000.
  wrong:
    ₹80,000: You took 10% of the original cost in both years.
    ₹90,000: That is its value after one year.
    ₹19,000: That is the value lost.
annuity-due:
  unit: interest
  section: annuities
  stem: What is an annuity whose payments are made at the start of each period called?
  answer: An annuity due
  explanation: Each payment comes one period sooner than in an ordinary annuity, so its value is greater by the factor 1 + i.
  wrong:
    An ordinary annuity: Its payments are made at the end of each period.
    A deferred annuity: Its payments begin after a waiting time.
    A perpetuity: That is named for going on for ever, not for the timing of payments.
perpetuity-value:
  unit: interest
  section: annuities
  stem: At 8% a year, what is the present value of ₹4,000 received at the end of every year for ever?
  answer: ₹50,000
  explanation: A perpetuity is worth its payment divided by the rate, which is ₹4,000 ÷ 0.08.
  wrong:
    ₹32,000: You multiplied the payment by 8.
    ₹54,000: That includes a payment received today.
    ₹3,704: That is the present value of one payment.
sinking-fund:
  unit: interest
  section: annuities
  stem: What is a fund built up by equal periodic deposits to repay a debt on a future date called?
  answer: A sinking fund
  explanation: The deposits form an annuity whose accumulated value equals the sum needed.
  wrong:
    A perpetuity: That is a stream of payments with no end.
    A mutual fund: That pools many investors' money to buy securities.
    None of these: Such a fund is called a sinking fund.
terms-in-ap:
  unit: progressions
  section: arithmetic-progression
  stem: How many terms are there in the progression 7, 11, 15, …, 83?
  answer: 20
  explanation: There are (83 − 7) ÷ 4 = 19 steps, and the terms are one more than the steps, so 20.
  wrong:
    19: That counts the steps between terms. Add 1.
    21: The 21st term would be 87.
    76: That is the gap between the end terms. Divide it by 4 and add 1.
sum-of-natural-numbers:
  unit: progressions
  section: arithmetic-progression
  stem: What is the sum of the natural numbers from 1 to n?
  answer: n(n + 1) ÷ 2
  explanation: They form an arithmetic progression of n terms whose average is (n + 1) ÷ 2.
  wrong:
    n(n − 1) ÷ 2: That is the sum from 1 to n − 1.
    n²: That is the sum of n odd numbers, starting from 1.
    n(n + 1): That is the sum of n even numbers, starting from 2.
condition-for-gp:
  unit: progressions
  section: geometric-progression
  stem: Which relation holds whenever x, y and z are in geometric progression?
  answer: y² = xz
  explanation: The ratios y ÷ x and z ÷ y are equal, so y is a geometric mean of its neighbours.
  wrong:
    2y = x + z: That holds for an arithmetic progression.
    y = xz: The product xz equals the square of y.
    z² = xy: It is the middle term that is squared.
infinite-gp:
  unit: progressions
  section: geometric-progression
  stem: What is the sum to infinity of 9 + 3 + 1 + …?
  answer: 13.5
  explanation: The common ratio is 1/3, so the sum is 9 ÷ (1 − 1/3).
  wrong:
    13: That adds just the three terms shown.
    27: You divided by the ratio instead of by 1 less the ratio.
    6.75: You divided by 1 + 1/3.
speed-conversion:
  unit: speed
  section: speed
  stem: What is 90 km/h in metres a second?
  answer: 25
  explanation: Multiply km/h by 5/18, since 1 km is 1,000 metres and an hour is 3,600 seconds.
  wrong:
    324: You multiplied by 18/5, which converts the other way.
    1,500: That is metres a minute.
    1.5: That is kilometres a minute.
speed-time-ratio:
  unit: speed
  section: speed
  stem: 'Two cars cover the same distance at speeds in the ratio 3 : 4. What is the ratio of their times?'
  answer: '4 : 3'
  explanation: For a fixed distance, time varies inversely as speed.
  wrong:
    '3 : 4': The slower car takes more time, not less.
    '9 : 16': Nothing is squared in the relation of speed and time.
    '1 : 1': The distances are equal, but the times are not.

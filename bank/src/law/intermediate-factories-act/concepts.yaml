factory-with-power:
  unit: definitions
  section: factory
  source: factories 2(m)
  stem: Under the Factories Act, 1948, what is the fewest workers that make premises manufacturing with power a factory?
  answer: 10
  explanation: With the aid of power, ten or more workers on any day of the preceding twelve months are enough.
  wrong:
    20: Twenty is this Act's threshold where no power is used.
    40: Forty is the later labour code's threshold for premises without power.
    7: Seven is the fewest members of a public company, and has no place in this definition.

which-is-a-factory:
  unit: definitions
  section: factory
  source: factories 2(m)
  stem: Which premises fall within the definition of a factory in the Factories Act, 1948?
  answer: A weaving shed with 22 workers and no power
  explanation: Without power, twenty or more workers in a manufacturing process make a factory. Mines, railway running sheds and eating places are left out, whatever their size.
  wrong:
    A pottery with 15 workers and no power: Without power, the definition needs at least twenty workers.
    A restaurant with 40 workers and power: Hotels, restaurants and eating places are excluded.
    A railway running shed with 60 workers: Railway running sheds are excluded by name.

manufacturing-process:
  unit: definitions
  section: factory
  source: factories 2(k)
  stem: Which activity is a manufacturing process under the Factories Act, 1948?
  answer: All of these
  explanation: The term goes well beyond making new goods. It takes in pumping, generating power, printing, book binding, ship repair and cold storage.
  wrong:
    Pumping water: Pumping is covered, but so are cold storage and book binding.
    Keeping goods in cold storage: Cold storage is covered, but so are pumping and book binding.
    Binding books: Book binding is covered, but so are pumping and cold storage.

occupier-of-company:
  unit: definitions
  section: occupier-worker
  source: factories 2(n)
  stem: A private company owns a factory. Whom does the Factories Act, 1948 deem its occupier?
  answer: One of its directors
  explanation: The occupier is the person with ultimate control over the factory's affairs. For a company, that must be one of the directors.
  wrong:
    The factory's manager: The manager runs the factory, but ultimate control lies with the directors.
    Its largest shareholder: Holding shares does not make a person the occupier.
    Its company secretary: An officer who is not a director cannot be named as a company's occupier.

who-is-a-worker:
  unit: definitions
  section: occupier-worker
  source: factories 2(l)
  stem: Each of these works in or around a manufacturing process. Who is NOT a worker under the Factories Act, 1948?
  answer: A member of the armed forces
  explanation: The definition covers anyone employed in the process or in work connected with it, but leaves out members of the armed forces of the Union.
  wrong:
    A person hired through a contractor: Employment through any agency counts, even without the principal employer's knowledge.
    A person employed without any pay: A person is a worker whether or not he is paid.
    A person who cleans the machinery: Cleaning the machinery or premises is named in the definition.

week:
  unit: definitions
  section: occupier-worker
  source: factories 2(f)
  stem: When does a week ordinarily begin under the Factories Act, 1948?
  answer: At midnight on Saturday night
  explanation: A week is seven days from midnight on Saturday night, so Sunday is its first day. The Chief Inspector may approve another night for an area.
  wrong:
    At midnight on Sunday night: That would make Monday the first day, but the Act's week opens with Sunday.
    At 6 a.m. on Monday morning: The Act counts both days and weeks from midnight.
    With the first day shift: The week does not depend on a factory's shifts.

notice-by-occupier:
  unit: definitions
  section: approval
  source: factories 7(1)
  stem: How much notice must an occupier give the Chief Inspector before first using premises, under the Factories Act, 1948?
  answer: 15 days
  explanation: The occupier sends written notice at least fifteen days before he begins to occupy or use the premises as a factory.
  wrong:
    7 days: 'A week is too short: the Act asks for fifteen days.'
    30 days: Thirty days is twice the notice that is required.
    3 months: Three months is the silence after which permission for the site is deemed granted.

deemed-permission:
  unit: definitions
  section: approval
  source: factories 6(2)
  stem: An application for a factory site, sent with plans by registered post, gets no reply for four months. What follows under the Factories Act, 1948?
  answer: Permission is deemed granted
  explanation: If no order is communicated within three months of sending the application, the permission is treated as given.
  wrong:
    Permission is deemed refused: The authority's silence works in the applicant's favour.
    The application must be sent again: The application does not lapse through the authority's delay.
    The applicant must wait two months more: The waiting period is three months, not six.

whitewashing:
  unit: health-safety
  section: health
  source: factories 11(1)
  stem: Under the Factories Act, 1948, what is the longest gap allowed between whitewashings of inside walls?
  answer: 14 months
  explanation: Walls that are whitewashed or colourwashed must be done again at least once in every fourteen months.
  wrong:
    6 months: Six months is the gap for washing walls that have washable water-paint.
    36 months: Three years is the gap for repainting with washable water-paint.
    60 months: Five years is the gap for other paint or varnish.

space-per-worker:
  unit: health-safety
  section: health
  source: factories 16(2)
  stem: How much workroom space must each worker have in a factory built after the Factories Act, 1948 came into force?
  answer: 14.2 cubic metres
  explanation: Newer factories must give at least 14.2 cubic metres a worker, ignoring any space more than 4.2 metres above the floor.
  wrong:
    9.9 cubic metres: That applies to factories that already existed when the Act began.
    4.2 cubic metres: 4.2 metres is the height above which space is not counted.
    16.5 cubic metres: That is more than the Act requires of any factory.

cool-drinking-water:
  unit: health-safety
  section: health
  source: factories 18(3)
  stem: The Factories Act, 1948 requires cooled drinking water in hot weather once the workforce exceeds what number?
  answer: 250
  explanation: Every factory must supply wholesome drinking water. One that ordinarily employs more than 250 workers must also cool it in hot weather.
  wrong:
    150: More than 150 workers calls for rest rooms and a lunch room.
    500: More than 500 workers calls for an ambulance room.
    1,000: A thousand workers is the threshold for Safety Officers.

hoists-and-lifts:
  unit: health-safety
  section: safety
  source: factories 28(1)
  stem: At least how often must hoists and lifts be thoroughly examined under the Factories Act, 1948?
  answer: Every 6 months
  explanation: A competent person must examine every hoist and lift at least once in six months, and a register of the examinations is kept.
  wrong:
    Every 3 months: The Act does not ask for quarterly examination.
    Every 12 months: Twelve months applies to cranes, chains, ropes and other lifting tackle.
    Every 14 months: Fourteen months is the interval for whitewashing.

safety-officers:
  unit: health-safety
  section: safety
  source: factories 40B(1)
  stem: Under the Factories Act, 1948, from what size may a factory with no special hazard be required to employ Safety Officers?
  answer: 1,000 workers
  explanation: The State Government may require Safety Officers where 1,000 or more workers are ordinarily employed, or in any factory whose process is risky.
  wrong:
    500 workers: In this Act, 500 is the threshold for welfare officers.
    250 workers: More than 250 workers is the threshold for a canteen.
    2,000 workers: The power arises at half that number.

machinery-in-motion:
  unit: health-safety
  section: safety
  source: factories 22(1)
  stem: Who may lubricate fenced machinery while it is in motion, under the Factories Act, 1948?
  answer: A specially trained adult male worker
  explanation: The work is reserved for a specially trained adult male worker, who is named in a register and wears tight-fitting clothes supplied by the occupier.
  wrong:
    Any adult worker, under a supervisor's eye: Supervision is no substitute for special training.
    An adolescent certified as fit for work: A certificate of fitness does not qualify anyone for this task.
    Any worker in tight-fitting clothes: The clothing is needed, but it is not enough by itself.

safety-committee:
  unit: health-safety
  section: safety
  source: factories 41G(1)
  stem: Who makes up the Safety Committee of a factory with a hazardous process, under the Factories Act, 1948?
  answer: Workers and management in equal numbers
  explanation: The occupier sets up a committee with as many representatives of the workers as of the management, to keep safety and health under review.
  wrong:
    Managers chosen by the occupier: The workers must be represented too.
    Workers elected by their trade unions: The management must be represented too.
    Inspectors named by the State: Inspectors enforce the Act from outside, and do not form this committee.

first-aid-boxes:
  unit: welfare
  section: medical
  source: factories 45(1)
  stem: A factory has 450 workers on duty at a time. What is the fewest first-aid boxes that the Factories Act, 1948 allows?
  answer: 3
  explanation: There must be at least one box for every 150 workers ordinarily employed at any one time, and 450 ÷ 150 = 3.
  wrong:
    1: One box serves no more than 150 workers.
    2: That allows one box for 250 workers, which is the canteen's figure.
    9: That allows one box for 50 workers, which is more than the Act asks.

ambulance-room:
  unit: welfare
  section: medical
  source: factories 45(4)
  stem: Which facility does the Factories Act, 1948 require only where more than 500 workers are ordinarily employed?
  answer: An ambulance room
  explanation: Above 500 workers, a factory must keep an equipped ambulance room with medical and nursing staff.
  wrong:
    A canteen: A canteen can be required above 250 workers.
    A lunch room: A lunch room is required above 150 workers.
    A first-aid box: Every factory needs first-aid boxes or cupboards, whatever its size.

canteen:
  unit: welfare
  section: amenities
  source: factories 46(1)
  stem: Above how many workers may a factory be required to run a canteen, under the Factories Act, 1948?
  answer: 250
  explanation: State rules may require a canteen in any specified factory that ordinarily employs more than 250 workers.
  wrong:
    100: One hundred is the later labour code's figure, not this Act's.
    150: Above 150, the Act requires rest rooms and a lunch room for meals that workers bring.
    500: Above 500, the Act requires an ambulance room.

rest-rooms:
  unit: welfare
  section: amenities
  source: factories 47(1)
  stem: A factory ordinarily employs 180 workers, all men. What must it provide under the Factories Act, 1948?
  answer: Rest rooms and a lunch room
  explanation: Shelters or rest rooms, and a lunch room with drinking water, are required where more than 150 workers are ordinarily employed.
  wrong:
    A canteen serving cooked meals: A canteen can be required only above 250 workers.
    A staffed ambulance room: An ambulance room is required only above 500 workers.
    All of these: With 180 workers, neither a canteen nor an ambulance room is required.

creche:
  unit: welfare
  section: amenities
  source: factories 48(1)
  stem: When does the Factories Act, 1948 require a crèche?
  answer: With more than 30 women workers
  explanation: A factory that ordinarily employs more than thirty women must provide rooms for their children under six.
  wrong:
    With more than 20 women workers: The duty begins only above thirty women.
    With more than 10 women workers: Ten workers makes premises with power a factory, but does not call for a crèche.
    With more than 150 workers in all: That is the threshold for rest rooms. For a crèche, this Act counts women.

welfare-officers:
  unit: welfare
  section: amenities
  source: factories 49(1)
  stem: At what workforce do welfare officers become compulsory under the Factories Act, 1948?
  answer: 500 or more
  explanation: The occupier must employ welfare officers in every factory that ordinarily has 500 or more workers.
  wrong:
    250 or more: That is the later labour code's threshold, not this Act's.
    150 or more: The figure of 150 belongs to first-aid boxes and rest rooms.
    1,000 or more: That is the threshold for Safety Officers.

daily-and-weekly-hours:
  unit: hours
  section: hours
  source: factories 51 and 54
  stem: What limits does the Factories Act, 1948 set on an adult's ordinary working hours?
  answer: 9 a day and 48 a week
  explanation: An adult may not be required or allowed to work more than nine hours in a day or forty-eight in a week.
  wrong:
    8 a day and 48 a week: Eight hours is the later labour code's daily limit. This Act allows nine.
    9 a day and 54 a week: Six days of nine hours would break the weekly limit of 48.
    10 a day and 60 a week: Hours as long as these include overtime.

rest-interval:
  unit: hours
  section: hours
  source: factories 55(1)
  stem: Under the Factories Act, 1948, how long may an adult ordinarily work before a half-hour's rest?
  answer: 5 hours
  explanation: No period of work may exceed five hours without a rest of at least half an hour.
  wrong:
    4 hours: The Act allows an hour longer.
    4½ hours: That is a child's limit for the whole day.
    6 hours: Six hours needs a written exemption.

spreadover:
  unit: hours
  section: hours
  source: factories 56
  stem: What is the ordinary limit on an adult's daily spreadover, rest included, under the Factories Act, 1948?
  answer: 10½ hours
  explanation: Work and rest intervals together may not spread over more than ten and a half hours in a day.
  wrong:
    9 hours: Nine hours limits the work itself, without the intervals.
    9½ hours: That adds one half-hour's rest to nine hours, but the Act allows more.
    12 hours: Twelve hours needs the Chief Inspector's reasoned order.

substituted-holiday:
  unit: hours
  section: holidays-women
  source: factories 52(1)
  stem: A weekly holiday is moved to another day. Under the Factories Act, 1948, for how many days running may a worker then work, at most?
  answer: 10
  explanation: The holiday may be moved to one of the three days before or after, but never so that a worker goes more than ten days without a whole day off.
  wrong:
    6: Six days is the normal run when the holiday is not moved.
    7: A substitution may lengthen the run beyond seven days.
    14: Fourteen days without a holiday is over the limit.

ordinary-rate:
  unit: hours
  section: overtime
  source: factories 59(2)
  stem: What is left out of the "ordinary rate of wages" on which the Factories Act, 1948 bases overtime pay?
  answer: Bonus
  explanation: The ordinary rate is basic wages plus allowances, including the value of food sold at concessional rates. It excludes bonus and overtime wages.
  wrong:
    Dearness allowance: Allowances to which the worker is entitled are included.
    The value of concessional foodgrains: The cash value of that concession is expressly included.
    None of these: Bonus is expressly excluded.

hours-of-women:
  unit: hours
  section: holidays-women
  source: factories 66(1)
  stem: Between which hours does the text of the Factories Act, 1948 let women work, where a State has not varied them?
  answer: 6 a.m. and 7 p.m.
  explanation: The Act confines women's work to the hours from 6 a.m. to 7 p.m. The later labour code allows other hours with a woman's consent.
  wrong:
    8 a.m. and 7 p.m.: Those are the hours for a female child.
    5 a.m. and 10 p.m.: That is the furthest that a State's variation may go.
    9 a.m. and 6 p.m.: The Act's window is wider at both ends.

adolescent:
  unit: young-leave
  section: young-persons
  source: factories 2(b) and 2(d)
  stem: X is 16 years old. How does the Factories Act, 1948 class him?
  answer: Both an adolescent and a young person
  explanation: An adolescent has completed fifteen years but not eighteen. "Young person" covers children and adolescents alike.
  wrong:
    Both a child and a young person: A person stops being a child on completing fifteen years.
    An adolescent, but not a young person: Every adolescent is also a young person.
    A young person, but no adolescent: Adolescence begins on completing fifteen years.

minimum-age:
  unit: young-leave
  section: young-persons
  source: factories 67
  stem: Below what age does the Factories Act, 1948 bar a child from all factory work?
  answer: 14 years
  explanation: No child who has not completed his fourteenth year may be required or allowed to work in a factory.
  wrong:
    12 years: The bar lasts two years longer.
    15 years: Fifteen is the age at which a child becomes an adolescent.
    18 years: Eighteen is the age of an adult. Younger persons may work on conditions.

certificate-of-fitness:
  unit: young-leave
  section: young-persons
  source: factories 69
  stem: Who grants a young person's certificate of fitness under the Factories Act, 1948?
  answer: A certifying surgeon
  explanation: A certifying surgeon, appointed by the State Government, examines the young person. The certificate lasts twelve months.
  wrong:
    The Chief Inspector: He enforces the Act, but fitness is a medical question.
    The factory manager: The manager only keeps the certificate in his custody.
    The welfare officer: A welfare officer has no power to certify fitness.

leave-rate:
  unit: young-leave
  section: leave
  source: factories 79(1)
  stem: Under the Factories Act, 1948, an adult earns one day's paid leave for how many days of work?
  answer: 20
  explanation: A worker who qualifies earns a day's leave for every twenty days worked in the previous calendar year.
  wrong:
    15: One day for every fifteen is a child's rate.
    26: Twenty-six is the divisor for a day's wages in gratuity.
    30: Thirty days is the most leave that an adult may carry forward.

leave-qualifying-days:
  unit: young-leave
  section: leave
  source: factories 79(1)
  stem: In a full calendar year an adult works 220 days and is laid off under standing orders for 40. What leave does the Factories Act, 1948 give him?
  answer: 11 days
  explanation: Days of lay-off count towards the 240 needed to qualify, but earn no leave. He qualifies with 260 days, and earns 220 ÷ 20 = 11 days.
  wrong:
    13 days: That lets the days of lay-off earn leave as well.
    12 days: That uses the qualifying figure of 240 in place of the days worked.
    No leave: The lay-off carries him past the 240 days that are needed.

leave-carried-forward:
  unit: young-leave
  section: leave
  source: factories 79(5)
  stem: How much unused leave, none of it refused, may an adult carry forward under the Factories Act, 1948?
  answer: 30 days
  explanation: An adult may carry forward up to thirty days. Leave that was applied for and refused may be carried forward without limit.
  wrong:
    15 days: Fifteen days is the notice for applying for leave.
    40 days: Forty days is the limit for a child.
    60 days: That is twice the limit.

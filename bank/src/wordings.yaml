# How the notes put a thing, and the words that a student may type for it.
# Initials of the notes' own titles and bold terms are understood without being listed.
account: ac acc acct accts
accounts: books
adjustment: adj
admission: admit joins joining
agreement: deal
amalgamation: merger merge merged
amount: amt
annual: yearly
anticipate: expected
appoint: hire
assessing officer: ao
asset: machine machinery building
average: avg
balance sheet: bs
balance: bal
bank reconciliation: brs
borrow: loan
break even: bep breakeven
business: biz
buyer: customer purchaser
calculation: calc
cancel: revoke
capital expenditure: capex
capital: cap
carry forward: cf
centre: center
certificate: cert
cheque: chq check
closing: cl
coercion: threat threaten forced gunpoint
company: co ltd cos
compensate: reimburse
compulsory: mandatory
conceal: hid hide hides hidden hiding
consumer: customer
contribution: contri
cooperative: coop
cost of goods sold: cogs
credit: cr
creditor: lender supplier
crore: cr
current asset: ca
damages: compensation
day: din
death: died dies dead
debenture: deb
debit: dr
debt: loan borrowing
debtor: customer borrower
deceased: died dies dead
decrease: fall falls drop
deduct: minus subtract cut
delay: late
delegation: delegate passes
department: dept
deposit: fd
depreciation: dep depn
detention: locked jail arrest
disclose: hid hide hides
discount: disc
dishonour: bounce bounced bounces
distribution: dist
dividend: div
division: div
employee: staff worker
engineer: engg
equipment: equip
error: mistake wrong wrongly
exceed: above cross crosses
exempt: skip
expenditure: spent spend spending
expense: exp spent spend
expire: lapse
export: abroad
fall: decrease drop drops down
fire: burnt
first: 1st
fixed cost: fc
fixed deposit: fd
float: slack
foreign exchange: forex fx
foreign: abroad dollar overseas
fraud: cheat cheated lie lied
friend: frnd frnds
goods: item items stuff
goodwill: gw
government: govt gov
grant: subsidy
gross profit: gp
high court: hc
highest: max maximum biggest
hour: hr hrs
imprisonment: jail prison punishment
incorporation: formed
increase: rise rises up
individual: guy
information: info
input tax credit: itc
insolvent: bankrupt
instalment: installment installments emi
interest: int
inventory: stock
journal entry: je
judgment: judgement
lakh: lac lacs
land: plot
liability: liab
licence: license
limit: max maximum cap upto deadline
limiting: shortage limited
lowest: min minimum smallest
management: mgmt mgt
manager: boss
manufacture: mfg
market: mkt mkts
maturity: expiry
maximum: max most
mean: average avg
member: shareholder
minimum: min least
minor: child kid boy girl underage
misstatement: misstated
mistake: error
money: paisa paise
month: mahina mahine mth mths
mutual fund: mf
net profit: np
opening: op
ordinary resolution: majority
outstanding: unpaid
overhead: oh ohs
payment: pymt pmt
penalty: fine punishment
per cent: percent percentage
perish: destroyed burnt
permit: allowed allow
persons: ppl people
preference: pref
prepaid: advance
private: pvt
probability: chance prob
production: prodn
profit and loss: pl pnl
programme: program
prohibit: banned
property: flat house
provision: prov
purchase: buy bought buying
quantity: qty
quorum: present
ratify: approve
receive: recd
reconciliation: reco recon
rectification: correct correction
reduce: cut
registration: regn reg
remove: throw sack fire
remuneration: salary pay
resign: quit
retire: leave leaves leaving quit
revoke: cancel withdraw
rise: increase up
sale: sell sold selling
scarce: shortage limited
schedule: sch
second: 2nd
section: sec
seller: shopkeeper vendor
selling price: sp
shareholder: member
silence: quiet silent
standard deviation: sd
standard: std
statement: stmt
stock: inventory
subordinate: junior
subsidy: grant
sunk: spent
supplier: vendor seller
supreme court: sc
surety: guarantor
tax deducted at source: tds
tenure: continue
theft: stolen stole steal
third: 3rd
trader: shopkeeper
transaction: txn txns
transport: truck lorry bus
trial balance: tb
undisclosed: hidden black
unlawful: illegal
value: val worth
variable cost: vc
variance: var
vehicle: car bike
venture capital: vc
void: valid invalid
wages: pay salary
worker: labour labourer workman
working capital: wc
write off: wrote
written down value: wdv
year: yr yrs saal

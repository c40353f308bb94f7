# How the notes put a thing, and the words that a student may type for it.
# Initials of the notes' own titles and bold terms are understood without being listed.
account: ac acc acct
accounts: books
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
buyer: customer purchaser
cancel: revoke
capital expenditure: capex
capital: cap
carry forward: cf
centre: center
cheque: chq check
closing: cl
coercion: threat threaten forced gunpoint
company: co ltd
compensate: reimburse
compulsory: mandatory
conceal: hid hide hides hidden hiding
consumer: customer
cooperative: coop
cost of goods sold: cogs
credit: cr
creditor: lender supplier
crore: cr
current asset: ca
damages: compensation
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
depreciation: dep depn
detention: locked jail arrest
disclose: hid hide hides
discount: disc
dishonour: bounce bounced bounces
distribution: dist
employee: staff worker
engineer: engg
error: mistake wrong wrongly
exceed: above cross crosses
exempt: skip
expenditure: spent spend spending
expense: exp spent spend
expire: lapse
export: abroad
fall: decrease drop drops down
fire: burnt
float: slack
foreign exchange: forex fx
foreign: abroad dollar overseas
fraud: cheat cheated lie lied
goods: item items stuff
goodwill: gw
government: govt gov
grant: subsidy
gross profit: gp
highest: max maximum biggest
hour: hr hrs
imprisonment: jail prison punishment
increase: rise rises up
individual: guy
input tax credit: itc
insolvent: bankrupt
instalment: installment installments emi
interest: int
inventory: stock
journal entry: je
judgment: judgement
lakh: lac lacs
land: plot
licence: license
limit: max maximum cap upto deadline
limiting: shortage limited
lowest: min minimum smallest
management: mgmt mgt
manager: boss
manufacture: mfg
maximum: max most
mean: average avg
member: shareholder
minimum: min least
minor: child kid boy girl underage
misstatement: misstated
mistake: error
net profit: np
opening: op
ordinary resolution: majority
outstanding: unpaid
overhead: oh ohs
penalty: fine punishment
per cent: percent percentage
perish: destroyed burnt
permit: allowed allow
preference: pref
prepaid: advance
private: pvt
probability: chance prob
profit and loss: pl pnl
programme: program
prohibit: banned
property: flat house
purchase: buy bought buying
quantity: qty
quorum: present
ratify: approve
receive: recd
rectification: correct correction
reduce: cut
remove: throw sack fire
remuneration: salary pay
resign: quit
retire: leave leaves leaving quit
revoke: cancel withdraw
rise: increase up
sale: sell sold selling
scarce: shortage limited
section: sec
seller: shopkeeper vendor
shareholder: member
silence: quiet silent
standard deviation: sd
standard: std
stock: inventory
subordinate: junior
subsidy: grant
sunk: spent
supplier: vendor seller
surety: guarantor
tax deducted at source: tds
tenure: continue
theft: stolen stole steal
trader: shopkeeper
transport: truck lorry bus
trial balance: tb
undisclosed: hidden black
unlawful: illegal
value: val worth
vehicle: car bike
void: valid invalid
wages: pay salary
worker: labour labourer workman
working capital: wc
write off: wrote
written down value: wdv
year: yr yrs

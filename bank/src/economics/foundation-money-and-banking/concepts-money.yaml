weaver-wants-rice-but:
  unit: money
  section: functions
  stem: A weaver wants rice, but the farmer who has rice does not want cloth. Which difficulty of barter is this?
  answer: No double coincidence of wants
  explanation: Barter works only when each party wants what the other offers. Money removes this need.
  wrong:
    No common measure of value: That is the trouble of fixing how much cloth equals how much rice.
    No convenient way of storing wealth: That is the trouble of keeping perishable goods for later.
    No way of dividing some goods: That arises when a good such as a cow cannot be split for a small purchase.
standard-deferred-payment:
  unit: money
  section: functions
  stem: A loan is agreed today in rupees and is to be repaid in rupees after three years. Which function of money does fixing the future repayment show?
  answer: Standard of deferred payment
  explanation: Money is the unit in which debts and other future payments are stated.
  wrong:
    Medium of exchange: That is the use of money to buy and sell goods now.
    Store of value: That is holding money to keep purchasing power for later.
    Basis for distributing national income: That is the use of money to reward the factors of production.
measure-value:
  unit: money
  section: functions
  stem: Money's functions are often grouped as primary, secondary and contingent. Which of these is a primary function?
  answer: Measure of value
  explanation: In this grouping, the two primary functions are medium of exchange and measure of value. The others follow from them.
  wrong:
    Distribution of national income: This is classed as a contingent function.
    Transfer of value: This is classed as a secondary function.
    Basis of the credit system: This is classed as a contingent function.
walker-definition:
  unit: money
  section: functions
  stem: Who defined money with the words "money is what money does"?
  answer: Francis Walker
  explanation: Walker defined money by its functions, not by what it is made of.
  wrong:
    Thomas Gresham: Gresham is linked with the law on bad and good money.
    Irving Fisher: Fisher gave the equation of exchange.
    J. M. Keynes: Keynes explained the motives for holding money.
general-acceptability:
  unit: money
  section: functions
  stem: Which quality is the most essential for anything to serve as money?
  answer: General acceptability
  explanation: A thing is money because people will take it in payment.
  wrong:
    High intrinsic value: Paper notes serve well with almost no value as paper.
    Backing by gold: Modern money cannot be converted into gold.
    Issue by a central bank: Grain and metals served as money long before there were central banks.
store-of-value:
  unit: money
  section: functions
  stem: A farmer sells her tomatoes, and keeps the cash to spend next year. Which function of money is she using by keeping it?
  answer: Store of value
  explanation: Money carries purchasing power into the future, as perishable goods cannot.
  wrong:
    Unit of account: That is the use of money to state prices.
    Standard of deferred payment: That is the use of money to state debts, and she owes nothing.
    Basis of credit: That is the use of money as reserves for bank lending.
most-liquid:
  unit: money
  section: functions
  stem: Which of these assets is the most liquid?
  answer: Currency notes
  explanation: Cash can be spent at once, with no delay or loss of value.
  wrong:
    Fixed deposits: They must first be withdrawn, often with a penalty.
    Equity shares: They must be sold, at an uncertain price.
    Gold ornaments: They must be sold, usually at some loss.
fiat-money:
  unit: money
  section: kinds
  stem: What is money called that is not convertible into metal and circulates on the authority of the government?
  answer: Fiat money
  explanation: Fiat money has little value as a material. It is accepted because the state declares it to be money.
  wrong:
    Commodity money: That is a good, such as grain or gold, with a value of its own.
    Representative money: That is backed by metal and can be exchanged for it.
    Full-bodied money: That is coin whose metal is worth its face value.
near-money:
  unit: money
  section: kinds
  stem: What are assets such as time deposits and treasury bills called, which are not used for payments but can quickly be turned into cash?
  answer: Near money
  explanation: Near money is highly liquid, but must first be converted before it can be spent.
  wrong:
    Token money: That is money whose face value exceeds the value of its material.
    Legal tender: That is money which a creditor must accept in payment.
    High-powered money: That is currency and bank reserves, created by the monetary authority.
bad-money-drives-good:
  unit: money
  section: kinds
  stem: What does Gresham's law say will happen when good and bad money are both legal tender at the same face value?
  answer: Bad money drives good money out of circulation
  explanation: People hoard or melt the better coins and pass on the worse ones.
  wrong:
    Good money drives bad money out of circulation: This is the reverse. People keep the good money and spend the bad.
    Both kinds of money go out of circulation: Payments must still be made, and the bad money is used for them.
    Both kinds of money go on circulating equally well: People have a reason to hold back the money that is worth more as metal.
cheque-drawn-scheduled-bank:
  unit: money
  section: kinds
  basis: Settled law on legal tender
  stem: Which of these is not legal tender in India?
  answer: A cheque drawn on a scheduled bank
  explanation: A cheque is optional money. A creditor may lawfully refuse it.
  wrong:
    A one-rupee note of the Government of India: It is legal tender, though the Government issues it and not the RBI.
    A current hundred-rupee note of the RBI: Current RBI notes are legal tender.
    A current five-rupee coin: Coins are legal tender up to a limit.
token-money:
  unit: money
  section: kinds
  stem: What marks a coin as token money?
  answer: Its face value exceeds its metal value
  explanation: It passes for more than the material in it is worth.
  wrong:
    Its face value equals its metal value: That is full-bodied money.
    Its metal value exceeds its face value: Such a coin would be melted down, not circulated.
    None of these: A coin whose face value exceeds its metal value is token money.
time-deposits-banks:
  unit: value
  section: money-supply
  stem: In India's traditional measures of money supply, what is added to M1 to get M3?
  answer: Time deposits with banks
  explanation: M3, or broad money, is M1 plus the public's time deposits with the banking system.
  wrong:
    Demand deposits with banks: These are already part of M1.
    Post office savings deposits: Adding these to M1 gives M2.
    Currency with the public: This is already part of M1.
most-liquid-measure:
  unit: value
  section: money-supply
  stem: Which of India's four traditional measures of money supply is the most liquid?
  answer: M1
  explanation: It is made up of currency and deposits that can be spent on demand.
  wrong:
    M2: That adds post office savings deposits, which are less liquid.
    M3: That adds time deposits with banks.
    M4: That is the widest and least liquid measure.
high-powered-money:
  unit: value
  section: money-supply
  stem: What does high-powered money chiefly consist of?
  answer: Currency and banks' reserves
  explanation: It is the money created by the monetary authority, on which banks build their deposits.
  wrong:
    Demand and time deposits: Those are created by commercial banks.
    Gold and foreign securities: Those are assets that back the currency.
    Treasury bills and government bonds: Those are government debt, not money.
value-money-falls-half:
  unit: value
  section: value-of-money
  stem: In Fisher's equation MV = PT, the quantity of money doubles while V and T stay the same. What is the result?
  answer: The value of money falls by half
  explanation: The price level doubles in step with the quantity of money, so each rupee buys half as much.
  wrong:
    The value of money doubles: It is the price level that doubles. The value of money moves the opposite way.
    The price level halves: The price level moves in the same direction as the quantity of money.
    The price level is unchanged: With V and T fixed, P must change for the two sides to stay equal.
precautionary-motive:
  unit: value
  section: value-of-money
  stem: A family keeps some cash aside in case of sudden illness. In Keynes's theory, which motive for holding money is this?
  answer: Precautionary motive
  explanation: Money held against unforeseen needs is held for the precautionary motive.
  wrong:
    Transactions motive: That covers regular, expected spending.
    Speculative motive: That is holding money to gain from changes in interest rates and bond prices.
    Business motive: That is the part of transactions demand held by firms for running costs.
velocity:
  unit: value
  section: value-of-money
  stem: What is the average number of times that a rupee changes hands in a year called?
  answer: Velocity of circulation
  explanation: It shows how much spending each unit of money supports.
  wrong:
    Money multiplier: That is the ratio of the money supply to reserve money.
    Liquidity preference: That is the wish to hold wealth as money.
    Purchasing power: That is what a unit of money can buy.
speculative-demand:
  unit: value
  section: value-of-money
  stem: In Keynes's theory, on what does the speculative demand for money chiefly depend?
  answer: The rate of interest
  explanation: When interest is low, people hold cash and wait for bond prices to fall.
  wrong:
    The level of income: Income governs the transactions and precautionary demands.
    The gap between pay days: That affects the transactions demand.
    The risk of illness: That affects the precautionary demand.
borrower-repaying-fixed-rate:
  unit: value
  section: inflation
  stem: Prices rise sharply and unexpectedly. Who gains from this fall in the value of money?
  answer: A borrower repaying a fixed-rate loan
  explanation: The borrower repays the same number of rupees, and those rupees now buy less.
  wrong:
    A lender with a fixed-rate loan: The lender is repaid in rupees that buy less.
    A retired person on a fixed pension: The same pension now buys fewer goods.
    A saver who holds cash at home: Cash loses purchasing power as prices rise.
cost-push:
  unit: value
  section: inflation
  stem: Prices rise across the economy after a jump in the price of imported oil. What is this?
  answer: Cost-push inflation
  explanation: Dearer inputs raise the cost of production, and firms pass it on.
  wrong:
    Demand-pull inflation: That starts from spending that outruns supply.
    Disinflation: That is a slowing in the rate of inflation.
    Deflation: That is a sustained fall in prices.

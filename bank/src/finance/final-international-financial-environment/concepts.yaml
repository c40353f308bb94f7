reserves-crisis:
  unit: institutions
  section: institutions
  stem: A country's reserves cover just three weeks of imports, and it needs short-term help with its balance of payments. Which body exists to give this?
  answer: The International Monetary Fund
  explanation: The IMF lends to members in payments difficulty, usually on conditions of reform.
  wrong:
    The International Finance Corporation: It invests in private businesses.
    The World Trade Organization: It administers the rules of trade and does not lend.
    The Asian Development Bank: Its main work is long-term development finance.

private-investment:
  unit: institutions
  section: institutions
  stem: A private Indian solar company seeks equity and a loan from the World Bank Group, with no government guarantee. Which arm should it approach?
  answer: IFC
  explanation: The International Finance Corporation lends to and invests in private enterprises.
  wrong:
    IDA: It gives concessional credit to the governments of the poorest countries.
    IBRD: It lends to governments, or against their guarantee.
    MIGA: It insures investors against political risk.

sdr-basket:
  unit: institutions
  section: institutions
  stem: Which currency is not in the basket that values the IMF's special drawing right?
  answer: Swiss franc
  explanation: The basket holds the US dollar, the euro, the renminbi, the yen and the pound.
  wrong:
    Chinese renminbi: It joined the basket in 2016.
    Japanese yen: It is one of the five.
    Pound sterling: It has been in the basket from the start.

eurocurrency:
  unit: markets
  section: euromarkets
  stem: Which of these is a Eurocurrency deposit?
  answer: US dollars held at a bank in Singapore
  explanation: A Eurocurrency is any currency deposited outside the country that issues it.
  wrong:
    Euros held at a bank in Frankfurt: That is a domestic deposit, whatever the currency's name.
    US dollars held by an Indian in New York: The bank's place matters, not the depositor's nationality.
    Pounds held at a bank in London: The currency is in its home country.

foreign-bond:
  unit: markets
  section: bonds
  stem: "An Indian company sells bonds in yen to investors in Japan's domestic market, under Japanese rules. These are:"
  answer: Samurai bonds
  explanation: "They are foreign bonds: issued by a non-resident, in the market's own currency."
  wrong:
    Euroyen bonds: Those are yen bonds sold outside Japan.
    Masala bonds: Those are rupee bonds sold abroad.
    Bulldog bonds: Those are sterling bonds sold in Britain by foreigners.

current-account:
  unit: markets
  section: payments
  stem: Which of these is recorded in the current account of India's balance of payments?
  answer: Interest paid on a company's foreign loan
  explanation: Income on investments is a current item, like trade and remittances.
  wrong:
    A foreign loan raised by an Indian company: Borrowing creates a liability, so it is a capital flow.
    A foreign fund's purchase of Indian shares: Portfolio investment is a capital flow.
    None of these: Interest is income, although the loan itself is capital.

masala-risk:
  unit: sources
  section: bonds
  stem: An Indian company with rupee revenue wants to borrow from investors abroad, and leave the exchange risk with them. What should it issue?
  answer: Masala bonds
  explanation: They are denominated in rupees, so a fall in the rupee is the investors' loss.
  wrong:
    Yankee bonds: They are in dollars, so the issuer bears the risk.
    Eurodollar bonds: They too must be repaid in dollars.
    Foreign currency convertibles: Unless converted, they are repaid in foreign currency.

depository-receipt-price:
  unit: sources
  section: receipts
  stem: One American depositary receipt stands for three shares of an Indian company. A share is at ₹840 in Mumbai, and a dollar costs ₹84. With free conversion, what should the receipt trade at?
  answer: $30
  explanation: Three shares are worth ₹2,520, which is $30.
  wrong:
    $10: That is the value of one share.
    $3.33: This divides by the three shares instead of multiplying.
    $2,520: That is the value in rupees.

fccb-unconverted:
  unit: sources
  section: borrowing
  stem: A company's dollar convertible bonds mature with its share far below the conversion price. The rupee has fallen since the issue. What does it face?
  answer: Repayment in dollars, at a higher rupee cost
  explanation: Holders will not convert at a loss, so the bonds remain debt in a currency that is now dearer.
  wrong:
    Repayment in rupees, at the original rate: The debt is fixed in dollars.
    Conversion into shares, with heavy dilution: Holders choose cash when the shares are worth less.
    Lapse of the bonds, with nothing to pay: The right to convert lapses, but the debt does not.

ecb:
  unit: sources
  section: borrowing
  stem: 'An Indian manufacturer takes a five-year dollar loan from a group of banks abroad, to build a plant. This is:'
  answer: An external commercial borrowing
  explanation: An ECB is a commercial loan raised by a resident from lenders outside India.
  wrong:
    Foreign direct investment: That is a lasting stake in equity.
    Foreign portfolio investment: That is the purchase of traded securities.
    Official development assistance: That is concessional aid from governments and agencies.

forfaiting:
  unit: sources
  section: borrowing
  stem: 'An exporter of machinery sells bank-guaranteed notes, due over five years, to a financier at a discount and without recourse. This is:'
  answer: Forfaiting
  explanation: It turns medium-term export receivables into cash and passes their risk to the financier.
  wrong:
    Packing credit: That finances an exporter before shipment.
    Buyer's credit: That is a loan made to the importer.
    Countertrade: That is payment in goods.

# The Acts that an item's `source` can name. `checkedTo` is the last year whose amendments were in the text read.
constitution: { name: Constitution of India, checkedTo: 2021, part: Article }
contract: { name: 'Indian Contract Act, 1872', checkedTo: 2019 }
sale-of-goods: { name: 'Sale of Goods Act, 1930', checkedTo: 2019 }
ni: { name: 'Negotiable Instruments Act, 1881', checkedTo: 2018 }
partnership: { name: 'Indian Partnership Act, 1932', checkedTo: 2019 }
llp: { name: 'Limited Liability Partnership Act, 2008', checkedTo: 2021 }
specific-relief: { name: 'Specific Relief Act, 1963', checkedTo: 2019 }
arbitration: { name: 'Arbitration and Conciliation Act, 1996', checkedTo: 2021 }
legal-services: { name: 'Legal Services Authorities Act, 1987', checkedTo: 2019 }
factories: { name: 'Factories Act, 1948', checkedTo: 2018 }
gratuity: { name: 'Payment of Gratuity Act, 1972', checkedTo: 2017 }
esi: { name: "Employees' State Insurance Act, 1948", checkedTo: 2018 }
epf: { name: "Employees' Provident Funds and Miscellaneous Provisions Act, 1952", checkedTo: 2019 }
wages: { name: 'Code on Wages, 2019', checkedTo: 2023 }
social-security: { name: 'Code on Social Security, 2020', checkedTo: 2023 }
osh: { name: 'Occupational Safety, Health and Working Conditions Code, 2020', checkedTo: 2023 }
companies: { name: 'Companies Act, 2013', checkedTo: 2021 }
ibc: { name: 'Insolvency and Bankruptcy Code, 2016', checkedTo: 2021 }
sebi: { name: 'Securities and Exchange Board of India Act, 1992', checkedTo: 2021 }
scra: { name: 'Securities Contracts (Regulation) Act, 1956', checkedTo: 2021 }
competition: { name: 'Competition Act, 2002', checkedTo: 2023 }
fema: { name: 'Foreign Exchange Management Act, 1999', checkedTo: 2019 }
pmla: { name: 'Prevention of Money-laundering Act, 2002', checkedTo: 2023 }
banking: { name: 'Banking Regulation Act, 1949', checkedTo: 2021 }
rbi: { name: 'Reserve Bank of India Act, 1934', checkedTo: 2022 }
sarfaesi: { name: 'SARFAESI Act, 2002', checkedTo: 2021 }
insurance: { name: 'Insurance Act, 1938', checkedTo: 2021 }
irda: { name: 'Insurance Regulatory and Development Authority Act, 1999', checkedTo: 2025 }
msme: { name: 'Micro, Small and Medium Enterprises Development Act, 2006', checkedTo: 2006 }
infotech: { name: 'Information Technology Act, 2000', checkedTo: 2023 }
dpdp: { name: 'Digital Personal Data Protection Act, 2023', checkedTo: 2023 }
cost-accountants: { name: 'Cost Accountants Act, 1959', checkedTo: 2022 }
income-tax: { name: 'Income-tax Act, 2025', checkedTo: 2026 }
black-money: { name: 'Black Money Act, 2015', checkedTo: 2024 }
cgst: { name: 'Central Goods and Services Tax Act, 2017', checkedTo: 2025 }
cgst-schedules: { name: 'Central Goods and Services Tax Act, 2017', checkedTo: 2017 }
igst: { name: 'Integrated Goods and Services Tax Act, 2017', checkedTo: 2024 }
customs: { name: 'Customs Act, 1962', checkedTo: 2022 }
customs-tariff: { name: 'Customs Tariff Act, 1975', checkedTo: 2021 }
sez: { name: 'Special Economic Zones Act, 2005', checkedTo: 2019 }
foreign-trade: { name: 'Foreign Trade (Development and Regulation) Act, 1992', checkedTo: 2010 }
cag: { name: "Comptroller and Auditor-General's (Duties, Powers and Conditions of Service) Act, 1971", checkedTo: 1994 }
co-operative: { name: 'Co-operative Societies Act, 1912', checkedTo: 1986 }
depositories: { name: 'Depositories Act, 1996', checkedTo: 2019 }
marine-insurance: { name: 'Marine Insurance Act, 1963', checkedTo: 1978 }
mediation: { name: 'Mediation Act, 2023', checkedTo: 2023 }
patents: { name: 'Patents Act, 1970', checkedTo: 2021 }
trade-marks: { name: 'Trade Marks Act, 1999', checkedTo: 2023 }
copyright: { name: 'Copyright Act, 1957', checkedTo: 2023 }

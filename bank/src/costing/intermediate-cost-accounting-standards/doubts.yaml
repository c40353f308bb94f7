purpose: who issues cas in india, casb of icmai | why do we need common rules for measuring cost | are fines, notional costs and subsidies counted under cas | cost accounting standards vs standard costing
cas-1-2: which standard deals with grouping of costs | installed vs normal capacity under cas 2 | how to calculate normal and abnormal idle capacity | factory made less than it usually can, what is the gap called
materials: how are purchases valued under cas 6 | dollar rate changed after importing raw material, is it cost | primary vs secondary packing under cas 9 | is the outer carton production cost or distribution
employees-expenses: which standard covers wages, salaries and staff benefits | golden handshake paid to workers, how is it treated in costs | is pay for abnormal idle hours included under cas 7 | which standard covers job charges and special equipment hire
utilities: which standard covers electricity, steam and water | how to cost power generated in our own plant | what is a utility under cas 8
overheads: which standard is for factory, office and selling expenses | fixed overhead absorbed on normal capacity or actual production | cas 3 vs cas 11 vs cas 15 | plant runs below usual level, does product cost go up
support-costs: which cas number is for depreciation | which standard covers treating factory waste water and pollution | which standard covers fixing and servicing machines | what do cas 12 and cas 13 deal with
finance-research: which cost standard covers interest on loans | which cas number is for r&d | paying to use someone else's technology, which standard | what do cas 20 and cas 21 deal with
joint-mining: which standard covers several products from one process | cost of digging away soil above coal | what do cas 19 and cas 23 deal with
production-cost: goods made and used in our own factory, which standard | what is included in cost of production under cas 4 | is advertising counted in valuing captive consumption | which cas is for manufacturing cost of excisable goods
transport-revenue: which standard covers equalised freight | freight in vs freight out under cas 5 | which standard says how sales income is shown in cost statements

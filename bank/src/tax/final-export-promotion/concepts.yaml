who-carries-out-policy:
  unit: rewards
  section: policy
  source: foreign-trade 6(2)
  stem: Who is responsible by statute for carrying out the Foreign Trade Policy?
  answer: The DGFT
  explanation: The Director General of Foreign Trade advises the Government on the policy and carries it out.
  wrong:
    The CBIC: That Board administers customs duties and GST.
    The Reserve Bank: It regulates foreign exchange.
    The Board of Approval: That body approves Special Economic Zones.

code-for-services:
  unit: rewards
  section: policy
  source: foreign-trade 7
  stem: 'A firm exports ordinary accounting services, and no goods. It needs an Importer-exporter Code if it:'
  answer: Takes benefits under the trade policy
  explanation: A service provider needs the code when it takes benefits under the policy, or deals in specified services or technologies.
  wrong:
    Is paid in a foreign currency: The currency of payment does not call for the code.
    Is registered under GST: GST registration is a separate matter.
    Has clients in several countries: The number of markets does not matter.

seis-base:
  unit: rewards
  section: old-schemes
  basis: Foreign Trade Policy, 2015-20
  stem: In 2018-19, a consultancy earned USD 500,000 from notified services, and spent USD 100,000 abroad on them. At 5%, what was its SEIS reward worth?
  answer: USD 20,000
  explanation: The reward was a percentage of net foreign exchange earned, here USD 400,000.
  wrong:
    USD 25,000: That uses the gross earnings.
    USD 30,000: The spending is deducted, not added.
    USD 5,000: That applies the rate to the spending.

meis-successor:
  unit: rewards
  section: rodtep
  basis: Foreign Trade Policy, 2023
  stem: Which scheme took the place of MEIS from January 2021?
  answer: RoDTEP
  explanation: The remission scheme replaced the reward scheme for exports of goods.
  wrong:
    SEIS: That was the companion scheme for services.
    DFIA: That older scheme allows duty-free inputs.
    EPCG: That older scheme is for capital goods.

rodtep-levies:
  unit: rewards
  section: rodtep
  basis: Foreign Trade Policy, 2023
  stem: An exporter takes GST refunds and drawback. Which of its costs is RoDTEP meant to repay?
  answer: State duty on the electricity used
  explanation: The scheme remits embedded levies that no other mechanism refunds.
  wrong:
    IGST on its imported raw materials: That is already recovered under GST.
    Basic customs duty on its inputs: That is already recovered as drawback.
    Income tax on its export profits: Direct taxes are outside the scheme.

using-the-scrip:
  unit: rewards
  section: rodtep
  basis: Foreign Trade Policy, 2023
  stem: An exporter holds a RoDTEP e-scrip and is importing a machine. What can the scrip pay?
  answer: Basic customs duty
  explanation: The scrip may be used for basic customs duty, or be transferred to another importer.
  wrong:
    IGST on the import: IGST cannot be paid with the scrip.
    GST on its home sales: The scrip has no use under GST.
    All of these: The scrip cannot pay any GST.

rodtep-base:
  unit: rewards
  section: rodtep
  basis: Foreign Trade Policy, 2023
  stem: 'The RoDTEP benefit is ordinarily a notified percentage of:'
  answer: The FOB value of the exports
  explanation: The rebate is a share of FOB value, with a cap for each unit on some products.
  wrong:
    The CIF value of the imported inputs: The scheme does not depend on imports.
    The net foreign exchange earned: That was the base under SEIS.
    The customs duty saved on the inputs: That is the base of the EPCG obligation.

actual-user:
  unit: inputs
  section: advance
  basis: Foreign Trade Policy, 2023
  stem: 'A maker has met its export obligation under an Advance Authorisation, and has some duty-free inputs left. It may:'
  answer: Use them in its own production
  explanation: The inputs stay under the actual user condition, though goods made from them may then be sold.
  wrong:
    Sell them to any other manufacturer: The inputs are not transferable even after the obligation is met.
    Sell them with the authorisation: The authorisation is not transferable either.
    Claim duty drawback on all of them: No duty was paid on them.

advance-export-period:
  unit: inputs
  section: advance
  basis: Foreign Trade Policy, 2023
  stem: What is the normal period for meeting the export obligation under an Advance Authorisation?
  answer: 18 months
  explanation: Exports are ordinarily due within 18 months of the authorisation's issue.
  wrong:
    12 months: That is its normal validity for imports.
    5 years: That is the block for an export oriented unit's earnings.
    6 years: That is the period under the EPCG scheme.

transferable-authorisation:
  unit: inputs
  section: dfia
  basis: Foreign Trade Policy, 2023
  stem: An exporter of a product with standard norms wants to export first, and then sell its right to import the inputs duty-free. Which scheme suits it?
  answer: Duty Free Import Authorisation
  explanation: It is issued after export, and can be transferred.
  wrong:
    Advance Authorisation: That is subject to the actual user condition.
    Export Promotion Capital Goods: That is for machinery, and is not transferable.
    Export Oriented Unit scheme: A unit's duty-free imports are for its own use.

dfia-exempts:
  unit: inputs
  section: dfia
  basis: Foreign Trade Policy, 2023
  stem: From which levy does a Duty Free Import Authorisation exempt inputs?
  answer: Basic customs duty
  explanation: This authorisation exempts basic customs duty and nothing else.
  wrong:
    Integrated tax: IGST is paid, and may be taken as credit.
    Anti-dumping duty: An Advance Authorisation covers that, but this one does not.
    All of these: The wider exemption belongs to an Advance Authorisation.

epcg-period:
  unit: capital
  section: epcg
  basis: Foreign Trade Policy, 2023
  stem: Within how long of an EPCG authorisation must its specific export obligation ordinarily be met?
  answer: Six years
  explanation: The obligation is to be met in six years from the issue of the authorisation.
  wrong:
    Five years: That is the block for an export oriented unit's earnings.
    Three years: Three past years give the average to be kept up.
    18 months: That is the period under an Advance Authorisation.

epcg-eligible-import:
  unit: capital
  section: epcg
  basis: Foreign Trade Policy, 2023
  stem: An exporter of garments plans four imports. Which can come in under the EPCG scheme?
  answer: A new knitting machine
  explanation: The scheme covers new capital goods for use before, in or after production.
  wrong:
    A used dyeing machine: Second-hand capital goods are not allowed.
    Fabric for exports: Inputs come under an Advance Authorisation.
    New looms for resale: The importer must be the actual user.

above-the-average:
  unit: capital
  section: epcg
  basis: Foreign Trade Policy, 2023
  stem: An EPCG holder must keep up average exports of ₹10 crore a year. This year it exports ₹14 crore of the product. How much counts towards its specific obligation?
  answer: ₹4 crore
  explanation: The specific obligation is met by exports over and above the past average.
  wrong:
    ₹14 crore: The first ₹10 crore just maintains the average.
    ₹10 crore: That is the average obligation, which is separate.
    ₹24 crore: The average is deducted, not added.

epcg-who:
  unit: capital
  section: epcg
  basis: Foreign Trade Policy, 2023
  stem: Who may hold an EPCG authorisation?
  answer: All of these
  explanation: The scheme covers manufacturer exporters, merchant exporters tied to a manufacturer, and service providers.
  wrong:
    A manufacturer exporter: True, but the scheme is wider.
    A hotel earning foreign exchange: True, but exporters of goods qualify too.
    A merchant exporter tied to a maker: True, but so do manufacturers and service providers.

trading-unit:
  unit: units
  section: eou
  basis: Foreign Trade Policy, 2023
  stem: Four businesses each plan to export everything that they handle. Which cannot be an export oriented unit?
  answer: One that buys and resells rice
  explanation: Trading units are outside the scheme.
  wrong:
    One that develops software: Services and software are covered.
    One that repairs machinery: Repair and reconditioning are covered.
    One that grows cut flowers: Floriculture is covered.

eou-investment:
  unit: units
  section: eou
  basis: Foreign Trade Policy, 2023
  stem: A new engineering unit wants to be an export oriented unit. What is the least that it must ordinarily invest in plant and machinery?
  answer: ₹1 crore
  explanation: Projects need at least ₹1 crore in plant and machinery, unless their sector is excused.
  wrong:
    ₹50 lakh: The ordinary minimum is twice that.
    ₹5 crore: The minimum is much lower.
    ₹10 crore: The minimum is a tenth of that.

eou-obligation:
  unit: units
  section: eou
  basis: Foreign Trade Policy, 2023
  stem: What must an export oriented unit ordinarily achieve over each block of five years?
  answer: Positive net foreign exchange earnings
  explanation: Its foreign exchange earnings must exceed its outgo, taken cumulatively.
  wrong:
    Exports of six times the duty saved: That is the EPCG obligation.
    A value addition of 20%: That is the minimum under a DFIA.
    A doubling of its exports: No rate of growth is required.

funded-project-supply:
  unit: units
  section: deemed
  basis: Foreign Trade Policy, 2023
  stem: 'An Indian maker wins an international competitive bid to supply turbines to a project in Bihar, funded by a notified multilateral agency. Under the Foreign Trade Policy, this is:'
  answer: A deemed export
  explanation: Supplies to such projects count as deemed exports although the goods stay in India.
  wrong:
    A physical export: The turbines do not leave India.
    A merchanting trade: That is a shipment between two foreign countries.
    A high-sea sale: That is a sale of imports before they arrive.

deemed-export-benefit-denied:
  unit: units
  section: deemed
  basis: Foreign Trade Policy, 2023
  stem: Which benefit is not available on a deemed export?
  answer: A RoDTEP scrip
  explanation: Deemed exports are among the supplies that are ineligible for RoDTEP.
  wrong:
    An Advance Authorisation: The supplier may get one for its inputs.
    Drawback: Deemed export drawback is a listed benefit.
    Refund of terminal excise duty: This is given for goods that still bear excise.

triple-duty-bond:
  unit: warehousing
  section: warehouses
  source: customs 59(1)
  stem: Goods worth ₹50 lakh, assessed to duty of ₹12 lakh, are entered for warehousing. For what sum is the bond executed?
  answer: ₹36 lakh
  explanation: The warehousing bond is for three times the duty assessed.
  wrong:
    ₹24 lakh: Twice the duty was the rule before 2016.
    ₹12 lakh: The bond is a multiple of the duty.
    ₹62 lakh: The value of the goods is not part of the bond.

locked-warehouse:
  unit: warehousing
  section: warehouses
  source: customs 58A
  stem: Which kind of warehouse does the Customs Act require to be locked by the proper officer?
  answer: A special warehouse
  explanation: Nobody may enter a special warehouse, or remove goods, without the officer's permission.
  wrong:
    A public warehouse: It is controlled through its licensee's records.
    A private warehouse: It too is controlled through records.
    All of these: The lock is prescribed for special warehouses alone.

owner-rights:
  unit: warehousing
  section: warehouses
  source: customs 64 and 65
  stem: Which dealing with warehoused goods needs the Commissioner's special permission?
  answer: Assembling them into a product
  explanation: Manufacture and other operations need permission. Inspecting, sorting and showing are the owner's rights.
  wrong:
    Showing them to a likely buyer: The owner may show the goods for sale.
    Repairing their leaking containers: The owner may deal with containers to prevent loss.
    Sorting them: The owner may sort the goods.

overstayed-goods:
  unit: warehousing
  section: period
  source: customs 61(1) and 72(1)
  stem: 'A trader''s goods have lain in a public bonded warehouse for 14 months, with no extension. The officer may:'
  answer: Demand full duty, with interest and penalties
  explanation: Goods left beyond the permitted year are dealt with as improperly removed.
  wrong:
    Demand interest, but no duty as yet: The duty itself becomes payable at once.
    Do nothing until three years have passed: The ordinary period is one year.
    Remit the duty, as they are abandoned: Overstaying is not a relinquishment of title.

who-permits-manufacture:
  unit: scheme
  section: scheme
  source: customs 65(1)
  stem: Who permits manufacture in a customs bonded warehouse?
  answer: The Commissioner of Customs
  explanation: Permission comes from the Principal Commissioner or Commissioner of Customs.
  wrong:
    The Development Commissioner: He deals with SEZ units and export oriented units.
    The Director General of Foreign Trade: He issues authorisations under the trade policy.
    The Board of Approval: That body approves Special Economic Zones.

no-export-obligation:
  unit: scheme
  section: scheme
  basis: Manufacture and Other Operations in Warehouse Regulations, 2019
  stem: A factory manufacturing in bond under the 2019 regulations loses its foreign orders. How much of its output may it sell in India, on paying the duties?
  answer: The whole output
  explanation: The scheme has no export obligation, and no ceiling on home sales.
  wrong:
    Up to a half: The scheme sets no such ceiling.
    Up to last year's exports: Home sales are not tied to exports.
    None of the output: Clearance for home consumption is allowed.

machine-stays-in-bond:
  unit: scheme
  section: scheme
  source: customs 61(1)
  stem: A unit permitted to manufacture in bond imports a machine for its own use there. How long may the machine stay without payment of basic duty?
  answer: Until it is cleared
  explanation: Capital goods for such a warehouse may remain until their clearance from it.
  wrong:
    For one year: That is the period for ordinary warehoused goods.
    For 90 days: That is the interest-free period for ordinary goods.
    Until it is fully depreciated: Depreciation does not end the deferment.

no-interest-in-bond:
  unit: scheme
  section: scheme
  source: customs 61(2)
  stem: Inputs lie for 200 days in a warehouse licensed for manufacture, and are then made into goods sold in India. For how many days is interest due on the deferred duty?
  answer: None
  explanation: Interest after 90 days applies to ordinary warehoused goods, and not to those for manufacture in bond.
  wrong:
    110: That is the count for an ordinary warehouse.
    200: No interest runs from the date of deposit.
    20: There is no rule of 180 days here.

licence-for-manufacture:
  unit: scheme
  section: scheme
  basis: Manufacture and Other Operations in Warehouse Regulations, 2019
  stem: 'Under the 2019 regulations, permission to manufacture in bond goes with a licence for:'
  answer: A private warehouse
  explanation: The applicant holds, or applies together for, a private warehouse licence.
  wrong:
    A public warehouse: A public warehouse stores other people's goods.
    A customs broker: That licence is for clearing goods for others.
    A container freight station: That is a customs area for handling cargo.

bonded-goods-exported:
  unit: clearance
  section: clearance
  source: customs 69(1)
  stem: 'Imported parts are assembled into pumps in a bonded warehouse, and all the pumps are exported. The import duty on the parts is:'
  answer: Not payable at all
  explanation: Warehoused goods may be exported without payment of import duty.
  wrong:
    Paid, and 98% drawn back: Drawback is for goods on which duty was paid.
    Payable without interest: That is so when the pumps are sold in India.
    Payable at half the rate: No part of the duty is due.

bonded-goods-sold-at-home:
  unit: clearance
  section: clearance
  basis: Circular 34/2019-Customs
  stem: A unit makes fans in bond from imported motors, and sells the fans in India. What does it pay?
  answer: Both duty on the motors and GST on the fans
  explanation: The deferred duty on the inputs falls due, and the sale is a taxable supply.
  wrong:
    Duty on the motors, but no GST on the fans: The sale of the fans is a supply like any other.
    GST on the fans, but no duty on the motors: The duty was deferred, not waived.
    Import duty on the full value of the fans: That is how goods from an SEZ are charged.

inverted-rate-in-bond:
  unit: clearance
  section: clearance
  source: customs 66
  stem: 'Materials used in bond bear a higher rate of duty than the goods made from them. The Central Government may:'
  answer: Exempt the materials from the excess rate
  explanation: It may do so by notification, in the interests of a domestic industry.
  wrong:
    Require all of the goods to be exported: The section imposes no export condition.
    Refund the excess as input tax credit: Basic customs duty never becomes GST credit.
    Levy a safeguard duty on the goods: That duty answers a surge in imports.

export-waste-sold:
  unit: clearance
  section: waste
  source: customs 65(2)(a)
  stem: Imported steel is made into tools in bond, and all are exported. The scrap is sold in India. What import duty is due?
  answer: Duty as if the scrap were imported as scrap
  explanation: Duty on the steel in the waste is remitted, provided that the waste is destroyed or bears duty in that form.
  wrong:
    Duty on the steel that the scrap contains: That applies when the tools are cleared for home consumption.
    Duty on all of the steel that was imported: The steel in the exported tools bears none.
    No duty, since all the tools were exported: That would need the scrap to be destroyed.

title: Special transactions
level: foundation
aliases:
  - Accounting for Special Transactions
  - Bills of Exchange, Consignment and Joint Venture
units:
  consignment: Consignment terms and entries
  consignment-stock: Consignment stock and losses
  joint-venture: Joint venture
  bills: Bills and due dates
  bill-entries: Entries for bills
families:
  consigneeRemittance: { unit: consignment, section: consignment-basics }
  consigneeCommission: { unit: consignment, section: commission }
  consignmentStock: { unit: consignment-stock, section: unsold-stock }
  lossInTransit: { unit: consignment-stock, section: losses }
  ventureSettlement: { unit: joint-venture, section: venture-entries }
  discountingCharge: { unit: bill-entries, section: using-a-bill }
  renewedBill: { unit: bill-entries, section: renewal }
  rebateOnRetirement: { unit: bill-entries, section: renewal }

title: Financial institutions and markets
level: intermediate
aliases:
  - Institutions and Instruments in Financial Markets
  - Financial Markets
units:
  institutions: Financial institutions
  primary-market: Primary market
  secondary-market: Secondary market
  instruments: Capital market instruments
  money-market: Money market
families:
  valueOfRight: { unit: primary-market, section: value-of-a-right }
  netAssetValue: { unit: instruments, section: mutual-funds }
  treasuryBillYield: { unit: money-market, section: treasury-bills }

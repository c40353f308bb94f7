title: Types of new age business
level: final
aliases:
  - New Age Business
units:
  sectors: Technology-led sectors
  agriculture: AgriTech and agropreneurship
  inclusion: Women and social entrepreneurship
  family: Family business and succession
  msme: MSMEs and emerging markets

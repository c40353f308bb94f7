baggage-meaning:
  unit: procedure
  section: declaring
  source: customs 2(3)
  stem: 'Under the Customs Act, "baggage":'
  answer: Includes unaccompanied baggage, but not motor vehicles
  explanation: The definition takes in unaccompanied baggage and leaves out motor vehicles.
  wrong:
    Includes motor vehicles, but not unaccompanied baggage: It is the other way round.
    Includes both unaccompanied baggage and motor vehicles: Motor vehicles are expressly left out.
    Excludes both unaccompanied baggage and motor vehicles: Unaccompanied baggage is expressly included.

baggage-rate-date:
  unit: procedure
  section: declaring
  source: customs 78
  stem: A passenger lands on 2 March. His unaccompanied trunk arrives on 12 March, is declared on 15 March and is cleared on 18 March. Which day's rate of duty applies?
  answer: 15 March
  explanation: Baggage bears the rate in force on the date of its declaration.
  wrong:
    2 March: The passenger's own arrival does not fix the rate.
    12 March: The arrival of the baggage does not fix the rate.
    18 March: The date of clearance does not fix the rate.

green-channel:
  unit: procedure
  section: declaring
  basis: Settled customs practice
  stem: 'A passenger walks through the green channel with dutiable watches far above her allowance. In law she has:'
  answer: Declared that she has nothing dutiable
  explanation: Choosing the green channel is a declaration, so the watches may be confiscated and she may be penalised.
  wrong:
    Put off her declaration until asked: The choice of channel is itself the declaration.
    Asked for a provisional assessment: No such request arises from the channel.
    Chosen to pay the duty later online: The green channel gives no credit for duty.

detained-for-return:
  unit: procedure
  section: detention
  source: customs 80
  stem: Two tourists each bring a dutiable article. One declares it. The other hides it and is caught. Who may have it kept by customs for return on leaving India?
  answer: The one who declared it
  explanation: Temporary detention is available for an article of which a true declaration was made.
  wrong:
    The one who was caught: A concealed article is liable to confiscation.
    Both of the tourists: The facility depends on a true declaration.
    Neither of the tourists: A declared article may be detained for return.

unaccompanied-no-allowance:
  unit: procedure
  section: detention
  basis: Baggage Rules of 2016 and 2026
  stem: After a week abroad, a resident flies home with nothing new. A new music system follows as unaccompanied baggage. How much of his general free allowance can it use?
  answer: None of the allowance
  explanation: The allowance covers articles carried on the person or in accompanied baggage.
  wrong:
    The whole allowance: An unused allowance does not pass to unaccompanied baggage.
    Half of the allowance: No part of it extends to unaccompanied baggage.
    As much as the officer permits: The officer has no such discretion.

no-pooling:
  unit: allowances
  section: allowance
  basis: Baggage Rules of 2016 and 2026
  stem: A couple fly home with one new camera worth ₹1,20,000, and nothing else dutiable. Take each one's free allowance as ₹75,000. On what value is duty charged?
  answer: ₹45,000
  explanation: Allowances cannot be pooled, so just one is set against the camera.
  wrong:
    Nothing: That pools the two allowances.
    ₹1,20,000: Duty is on the excess over the allowance, not on the whole.
    ₹60,000: One article cannot be split between two passengers.

infant-allowance:
  unit: allowances
  section: allowance
  basis: Baggage Rules of 2016 and 2026
  stem: A resident family flies home with a one-year-old child. What may be cleared free of duty in the child's name?
  answer: Used personal effects
  explanation: An infant gets used personal effects, and no general free allowance.
  wrong:
    An adult's full allowance: The general allowance is not given to infants.
    Half of an adult's allowance: There is no half allowance.
    One new laptop computer: The laptop concession starts at 18.

outside-free-allowance:
  unit: allowances
  section: excluded
  basis: Baggage Rules of 2016 and 2026
  stem: A resident flies home with these purchases, together worth less than her free allowance. Which is still dutiable?
  answer: A small gold coin
  explanation: Gold or silver in any form other than ornaments is outside the free allowance.
  wrong:
    Two litres of wine: Up to two litres is within the allowance.
    100 cigarettes: Up to 100 cigarettes is within the allowance.
    None of these: The gold coin cannot use the allowance.

jewellery-allowance:
  unit: allowances
  section: excluded
  basis: Baggage Rules of 2016 and 2026
  stem: An Indian woman returns after living abroad for two years. Up to what weight does her separate duty-free allowance for jewellery run?
  answer: 40 grams
  explanation: After more than a year abroad, a woman's allowance is up to 40 grams.
  wrong:
    20 grams: That is the limit for other passengers.
    100 grams: The limit is much lower.
    1 kilogram: That is the most gold that an eligible passenger may bring on paying duty.

postal-import-date:
  unit: post
  section: post
  source: customs 83(1)
  stem: A parcel is posted abroad on 1 June and lands by air on 6 June. The post office lists it to customs on 8 June, and delivers it on 14 June. Which day's rate of duty applies?
  answer: 8 June
  explanation: Postal imports bear the rate in force when the list of the goods is presented to the proper officer.
  wrong:
    1 June: The date of posting matters for exports from India.
    6 June: The list was presented after arrival, and it governs.
    14 June: Delivery to the addressee does not fix the rate.

sea-mail-list-early:
  unit: post
  section: post
  source: customs 83(1)
  stem: The list of some sea mail is given to customs on 3 July. The ship arrives on 7 July, is unloaded on 9 July, and the mail is assessed on 11 July. Which date fixes the rate?
  answer: 7 July
  explanation: A list presented before the vessel arrives is deemed to be presented on its arrival.
  wrong:
    3 July: An early list is treated as presented when the ship arrives.
    9 July: Unloading does not fix the rate.
    11 July: Assessment does not fix the rate.

courier-export-date:
  unit: post
  section: post
  source: customs 83(2)
  stem: 'Goods exported by courier bear the rate of duty in force when:'
  answer: The exporter hands them to the courier
  explanation: The date of delivery to the postal authority or authorised courier governs exports.
  wrong:
    The courier presents its list to customs: That is the rule for imports.
    The aircraft carrying them leaves India: Departure does not fix the rate.
    The foreign buyer takes delivery of them: Events abroad do not fix the rate.

who-files-courier-entry:
  unit: post
  section: post
  basis: Courier Imports and Exports Regulations, 2010
  stem: Who ordinarily files the customs declaration for a small parcel imported through a courier terminal?
  answer: The authorised courier
  explanation: The courier, registered with customs, files the entry on the consignee's authority.
  wrong:
    The foreign sender: The sender just supplies the particulars.
    The airport's operator: It may hold the goods as custodian, but makes no entry.
    The postal department: It handles post, not courier parcels.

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

baggage-declaration:
  unit: procedure
  section: declaring
  source: customs 77
  stem: What does the Customs Act require the owner of baggage to give the officer, in order to clear it?
  answer: A declaration of contents
  explanation: Baggage has its own simple procedure, in which the owner declares its contents to the proper officer.
  wrong:
    A bill of entry for home use: That is the entry for goods imported as cargo.
    An arrival manifest: That is the carrier's list of what the ship or aircraft brings.
    A bond for thrice the duty: That bond is for goods entered for warehousing.

no-pooling:
  unit: allowances
  section: allowance
  basis: Baggage Rules, 2016
  stem: A couple fly home with one new camera worth ₹90,000, and nothing else dutiable. Take each one's free allowance as ₹50,000. On what value is duty charged?
  answer: ₹40,000
  explanation: Allowances cannot be pooled, so just one is set against the camera.
  wrong:
    Nothing: That pools the two allowances.
    ₹90,000: Duty is on the excess over the allowance, not on the whole.
    ₹45,000: One article cannot be split between two passengers.

bona-fide-baggage:
  unit: allowances
  section: bona-fide
  source: customs 79(1)
  stem: A resident flies home with four new articles, together within the limits of value. Which cannot be passed free as bona fide baggage?
  answer: A phone to sell in his shop
  explanation: A new article is passed free if it is for the use of the passenger or his family, or is a bona fide gift or souvenir. Stock for sale is not.
  wrong:
    A watch as a gift for a friend: A bona fide gift qualifies, even for someone outside the family.
    A camera for his daughter's use: Articles for the use of his family qualify.
    A carving as a souvenir: A bona fide souvenir qualifies.

used-articles-of-crew:
  unit: allowances
  section: bona-fide
  source: customs 79(1)(a)
  stem: An article in baggage has been in its owner's use for the period set by the rules. For whom does the Customs Act let it be passed free?
  answer: Both passengers and crew
  explanation: The relief for used articles covers the baggage of a passenger or of a member of the crew.
  wrong:
    Passengers, but not crew: It is the Act's clause on new articles, gifts and souvenirs that names passengers alone.
    Crew, but not passengers: A passenger's used articles qualify too.
    Neither passengers nor crew: The Act expressly gives this relief to both.

who-sets-allowances:
  unit: allowances
  section: bona-fide
  source: customs 79(2) and 81
  stem: Under the Customs Act, who makes the rules that fix how much baggage, by value, may be passed free of duty?
  answer: The Central Government
  explanation: The Central Government's rules set the limits of value and the conditions, and may differ for different classes of persons.
  wrong:
    The customs Board (CBIC): The Board makes the regulations on declaring, examining and clearing baggage.
    The Commissioner of Customs: His officers apply the limits, but he does not set them.
    The GST Council: The Council makes recommendations on GST, not on customs duty.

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

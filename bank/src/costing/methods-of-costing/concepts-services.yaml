operating-costing-use:
  unit: operating
  section: service-costing
  stem: 'Operating costing is used by undertakings that:'
  answer: Provide services
  explanation: Transport firms, hotels, hospitals and power suppliers use it to find the cost of a unit of service.
  wrong:
    Build to order: These use job or contract costing.
    Make goods in lots: These use batch costing.
    Refine raw materials: These use process costing.

composite-unit:
  unit: operating
  section: service-costing
  stem: Which of these is a composite cost unit?
  answer: Tonne-kilometre
  explanation: It joins two measures, the load and the distance.
  wrong:
    Kilometre run: This measures distance alone.
    Meal served: This is a single measure, used by canteens.
    Kilolitre of water: This measures volume alone.

boiler-house-unit:
  unit: operating
  section: service-costing
  stem: What is the usual cost unit of a boiler house?
  answer: A kilogram of steam
  explanation: A boiler house supplies steam, which is measured by weight.
  wrong:
    A kilowatt-hour: That is the unit of a power house.
    A tonne of coal burnt: Coal is its input, not its output.
    A machine hour: That is a base for absorbing factory overhead.

standing-charge:
  unit: operating
  section: transport-costs
  stem: In transport costing, which of these is a standing charge?
  answer: Vehicle insurance
  explanation: It is paid for the period, however far the vehicle runs.
  wrong:
    Diesel: Fuel varies with distance, so it is a running charge.
    Tyres and tubes: Tyres wear with distance, so this varies with running.
    All of these: Diesel and tyres vary with the distance run.

driver-pay-by-distance:
  unit: operating
  section: transport-costs
  stem: 'A driver is paid ₹4 for each km driven. In the operating cost sheet this pay is a:'
  answer: Running charge
  explanation: It varies with distance. A fixed monthly salary would be a standing charge.
  wrong:
    Standing charge: That would be so if it were a fixed sum for the month.
    Maintenance charge: That covers repairs, servicing and spares.
    Capital cost: It buys no lasting asset.

bus-cost-unit:
  unit: operating
  section: transport-units
  stem: Which cost unit best suits a bus service?
  answer: Passenger-km
  explanation: The service given depends on both the number carried and how far they go.
  wrong:
    Tonne-km: That is for carrying goods.
    Litre of diesel: Fuel is an input, not the service.
    Ticket sold: That treats short and long journeys alike.

commercial-tonne-km:
  unit: operating
  section: transport-units
  stem: 'Commercial tonne-km are found as:'
  answer: Average load × total distance
  explanation: The loads are averaged first. Absolute tonne-km take each leg's load and distance separately.
  wrong:
    Each leg's load × its distance, summed: That gives absolute tonne-km.
    Total load × total distance: That counts every load as travelling the whole way.
    Full capacity × total distance: That gives the tonne-km available.

empty-return:
  unit: operating
  section: transport-units
  stem: A lorry carries 8 tonnes for 50 km and returns empty. It costs ₹40 for each km run. What is the cost per tonne-km?
  answer: ₹10
  explanation: The 100 km cost ₹4,000, and the work done is 8 × 50 = 400 tonne-km.
  wrong:
    ₹5: This leaves out the cost of the empty return.
    ₹80: This divides by the loaded km but not by the tonnes.
    ₹500: This is the cost per tonne.

hotel-cost-unit:
  unit: operating
  section: hotels-hospitals
  stem: What is the usual cost unit for a hotel's lodging?
  answer: Room-day
  explanation: It is one room occupied for one day.
  wrong:
    Meal: That is the unit for its restaurant.
    Booking: That treats short and long stays alike.
    Staff-hour: That measures an input, not the service.

hospital-cost-unit:
  unit: operating
  section: hotels-hospitals
  stem: What is the usual cost unit for a hospital's in-patient wards?
  answer: Patient-day
  explanation: A ward's cost depends on both the number of patients and how long they stay.
  wrong:
    Patient visit: That suits the out-patient department.
    Operation: That suits the operating theatre.
    Test done: That suits the laboratory.

equivalent-rooms:
  unit: operating
  section: hotels-hospitals
  stem: 'A hotel''s double room is to be charged at 1.5 times a single. It lets 6,000 single and 2,000 double room-days. In single room-days, this is:'
  answer: 9,000
  explanation: 'Weight each class by its tariff: 6,000 + 2,000 × 1.5.'
  wrong:
    8,000: This gives a double room no extra weight.
    11,000: This puts the weight on the single rooms.
    12,000: This puts the weight on all the rooms.

hospital-variable-cost:
  unit: operating
  section: hotels-hospitals
  stem: Which cost of a hospital ward varies with patient-days?
  answer: Food served to patients
  explanation: Each extra day of stay needs more meals.
  wrong:
    Rent of the ward building: Rent is the same whether beds are full or empty.
    Salaries of permanent nurses: These are fixed for the period.
    None of these: Food does rise and fall with patient-days.

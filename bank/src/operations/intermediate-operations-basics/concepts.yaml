core-task:
  unit: scope
  section: transformation
  stem: Operations management is chiefly concerned with which task?
  answer: Converting inputs into goods and services
  explanation: Operations management designs, runs and improves the process that turns inputs into outputs of greater value.
  wrong:
    Raising funds and deciding how to invest them: That is the work of financial management.
    Finding customers and promoting the brand: That is the work of marketing.
    Recruiting and rewarding employees: That is the work of human resource management.
value-added:
  unit: scope
  section: transformation
  stem: In operations, what is the value of output less the cost of bought-in inputs called?
  answer: Value added
  explanation: It measures the worth that the conversion process itself has created.
  wrong:
    Net profit: That is what remains after wages and all other costs are also deducted.
    None of these: The difference is known as value added.
    Turnover: That is the value of sales, with nothing deducted.
transformed-resource:
  unit: scope
  section: transformation
  stem: In a hospital's operations, which of these is a transformed resource?
  answer: The patients
  explanation: Transformed resources are those that the process works upon. A hospital changes the condition of its patients.
  wrong:
    The nursing staff: Staff do the work, so they are a transforming resource.
    The X-ray machines: Equipment acts on the patient, so it is a transforming resource.
    The ward buildings: Buildings are facilities, which are transforming resources.
feedback:
  unit: scope
  section: transformation
  stem: In a production system, what is information on actual output, used to correct the process, called?
  answer: Feedback
  explanation: Output is measured and compared with the standard, and the result is fed back to adjust the inputs or the process.
  wrong:
    Throughput: That is the amount that passes through the process in a period.
    Forecast: That estimates future demand, and does not report actual results.
    Routing: That fixes the path of work before production begins.
twin-objectives:
  unit: scope
  section: objectives
  stem: What are the two broad objectives of operations management?
  answer: Customer service and resource utilisation
  explanation: Operations must give customers what they want, while making good use of machines, materials and people.
  wrong:
    Market share and brand awareness: These are marketing objectives.
    Liquidity and a steady rate of dividend: These are objectives of financial management.
    Staff recruitment and industrial relations: These belong to human resource management.
objectives-conflict:
  unit: scope
  section: objectives
  stem: A bank staffs extra counters so that no one waits, though they are often idle. What is it giving up?
  answer: Resource utilisation
  explanation: Spare capacity improves service to customers, at the price of staff and counters that are underused.
  wrong:
    Customer service: Service improves, since no one has to wait.
    Speed of delivery: Extra counters make the service faster.
    Volume flexibility: Spare counters make it easier to cope with a rush.
scope-areas:
  unit: scope
  section: scope
  stem: Which of these falls within the scope of operations management?
  answer: All of these
  explanation: Its scope runs from designing the system, as in layout, to running it, as in quality control and maintenance.
  wrong:
    Plant layout: Layout is covered, but so are quality control and maintenance.
    Quality control: Quality control is covered, but so are layout and maintenance.
    Maintenance: Maintenance is covered, but so are layout and quality control.
strategic-decision:
  unit: scope
  section: scope
  stem: Which of these is a strategic decision in operations?
  answer: Choosing the site of a new factory
  explanation: Location commits large sums for many years and is hard to reverse, which makes it strategic.
  wrong:
    Fixing next week's shift roster: That is a short-term operational decision.
    Sequencing today's jobs: That is a daily operational decision.
    Reordering a stock item: That is a routine decision that is easily changed.
materials-handling:
  unit: scope
  section: scope
  stem: Which function moves materials from stores to machines and between machines?
  answer: Materials handling
  explanation: Materials handling covers movement inside the plant. It adds cost without changing the product, so it is kept short.
  wrong:
    Distribution: That carries finished goods from the firm to its customers.
    Inventory control: That decides how much stock to hold and when to reorder.
    Procurement: That obtains materials from outside suppliers.
interchangeable-parts:
  unit: modern
  section: evolution
  stem: Who is credited with popularising interchangeable parts in manufacturing?
  answer: Eli Whitney
  explanation: Whitney promoted making muskets from standard parts, so that any part would fit any gun.
  wrong:
    Henry Gantt: Gantt devised charts for scheduling work.
    Elton Mayo: Mayo is known for the Hawthorne studies of workers' behaviour.
    Walter Shewhart: Shewhart introduced statistical control charts.
moving-assembly-line:
  unit: modern
  section: evolution
  stem: Who brought the moving assembly line to car-making in 1913?
  answer: Henry Ford
  explanation: Ford's line carried the work to the worker, and cut the time to assemble a car sharply.
  wrong:
    Adam Smith: Smith described the division of labour in 1776.
    F. W. Taylor: Taylor founded scientific management and time study.
    Taiichi Ohno: Ohno built Toyota's production system after the Second World War.
production-to-operations:
  unit: modern
  section: evolution
  stem: Why did the name "production management" give way to "operations management"?
  answer: The field widened to take in services
  explanation: The same ideas were found to serve banks, hospitals and airlines, so a term wider than production was needed.
  wrong:
    The field narrowed to factory machinery: The field grew wider, not narrower.
    The field absorbed financial accounting: Accounting remains a separate function.
    The field handed over quality control to others: Quality is still a central part of operations.
service-perishability:
  unit: modern
  section: services
  stem: A hotel room left empty tonight cannot be stocked for sale tomorrow. Which feature of services is this?
  answer: Perishability
  explanation: Service capacity cannot be stored, so whatever is unused in a period is lost.
  wrong:
    Intangibility: That means that a service cannot be touched or inspected beforehand.
    Variability: That means that quality differs from one occasion to another.
    Labour intensity: That concerns the share of labour in cost, not storage.
service-customer-contact:
  unit: modern
  section: services
  stem: Compared with manufacturing, what do service operations usually have?
  answer: More direct contact with the customer
  explanation: A service is usually produced as it is consumed, so the customer is often present in the process.
  wrong:
    Larger stocks of finished output: Services cannot be stored as finished stock.
    More uniform output: Services vary more, with the provider and the customer.
    More easily measured productivity: Intangible and varied output makes productivity harder to measure.
four-vs-variation:
  unit: modern
  section: four-vs
  stem: In the four Vs of operations, which dimension describes swings in demand over time?
  answer: Variation
  explanation: Variation is the change in demand from period to period, such as a resort's peak and off seasons.
  wrong:
    Variety: That is the range of products or services offered.
    Volume: That is the scale of output, not its change over time.
    Visibility: That is how much of the process the customer experiences.
order-qualifier:
  unit: modern
  section: competing
  stem: Buyers consider no supplier without a safety certificate, and then choose on price. What is the certificate?
  answer: An order qualifier
  explanation: A qualifier is a minimum standard that gets a supplier considered, but does not itself win the order.
  wrong:
    An order winner: Price decides the choice here, so price is the order winner.
    A core competence: That is a distinctive strength, while every supplier considered has this certificate.
    A trade-off: That is giving up some of one priority to gain another.
dependability:
  unit: modern
  section: competing
  stem: Which competitive priority means delivering on the date that was promised?
  answer: Dependability
  explanation: Dependability is keeping delivery promises, whether the promised wait is short or long.
  wrong:
    Speed: That is how short the wait is, not whether the promise is kept.
    Flexibility: That is the ability to change the product, mix or volume.
    Conformance: That is making the product to its specification.
agile-manufacturing:
  unit: trends
  section: flexibility
  stem: What is the chief mark of agile manufacturing?
  answer: Quick response to changes in demand
  explanation: An agile producer can change its volume, product mix and designs rapidly as the market moves.
  wrong:
    Long runs of a single standard product: That is the mark of traditional mass production.
    Large buffer stocks at every work stage: Buffers hide problems and slow a change of product.
    Ownership of all its sources of supply: That is backward integration.
mass-customisation:
  unit: trends
  section: flexibility
  stem: A firm builds each laptop to the buyer's own choice of parts, at nearly the cost of a standard model. What is this?
  answer: Mass customisation
  explanation: Mass customisation joins individual choice with the low cost of volume production, usually through standard modules.
  wrong:
    Mass production: That makes identical units, with no individual choice.
    Craft production: That tailors each unit by hand, at a high cost.
    Simplification: That cuts the number of varieties offered.
not-a-trend:
  unit: trends
  section: flexibility
  stem: Which of these is NOT a recent trend in operations management?
  answer: Larger buffer stocks
  explanation: Modern practice cuts stock, since it ties up money and hides faults in the process.
  wrong:
    Greater worker involvement: Giving shop-floor teams more say is a modern trend.
    Total quality management: Firm-wide responsibility for quality is a modern trend.
    Shorter production lead times: Competing on time is a modern trend.
flexible-manufacturing-system:
  unit: trends
  section: technology
  stem: Computer-controlled machines, linked by automated handling, make a range of parts with little changeover. What is this set-up?
  answer: A flexible manufacturing system
  explanation: An FMS combines programmable machines and automated handling under central computer control, so it can switch between parts quickly.
  wrong:
    A dedicated transfer line: That is fixed automation, built to make one product in great volume.
    A computer-aided design system: That prepares drawings and models, and makes no parts.
    A material requirements planning system: That calculates which materials to order and when.
computer-integrated-manufacturing:
  unit: trends
  section: technology
  stem: Which of these links design, planning, production and control in one computer system?
  answer: CIM
  explanation: Computer-integrated manufacturing joins all the manufacturing functions through shared data.
  wrong:
    CAD: Computer-aided design covers the design stage alone.
    CAM: Computer-aided manufacturing controls machines, and is one part of the whole.
    None of these: Computer-integrated manufacturing does exactly this.
supply-chain-span:
  unit: trends
  section: supply-chain
  stem: Supply chain management co-ordinates flows between which two points?
  answer: Raw material suppliers and final customers
  explanation: A supply chain covers every stage, from the first supplier through the producer and distributors to the end user.
  wrong:
    The stores and the shop floor: That stretch is internal materials handling.
    The factory gate and the wholesaler: That is one part of outbound distribution.
    The purchase office and its direct vendors: That is procurement, a single link of the chain.
outsourcing:
  unit: trends
  section: supply-chain
  stem: A Pune manufacturer closes its paint shop and pays a local firm to do the painting. What is this?
  answer: Outsourcing
  explanation: Work that was done in-house is now bought from an outside supplier.
  wrong:
    Offshoring: That needs the work to move to another country.
    Vertical integration: That brings a supplier's work inside the firm.
    Job enlargement: That adds more tasks to an employee's job.
green-manufacturing:
  unit: trends
  section: supply-chain
  stem: What is the main aim of green manufacturing?
  answer: Less waste and pollution
  explanation: Green manufacturing designs products and processes to do the least harm to the environment over their whole life.
  wrong:
    Building plants on unused land: That is a greenfield project.
    Faster launch of new products: That is the aim of time-based competition.
    Replacing workers with robots: That is automation, which may or may not help the environment.

title: Designing operational systems
level: intermediate
aliases:
  - Designing of Operational Systems and Control
  - Product and Process Design
units:
  product-design: Product design
  process: Process design and planning
  life-cycle: Product life cycle
  design-thinking: Design thinking

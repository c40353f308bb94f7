title: Activity-based management and JIT
level: final
aliases:
  - Activity Based Management and Just in Time (JIT)
  - Throughput Accounting
units:
  abm: Activity-based cost management
  jit: JIT and backflush accounting
  throughput: Throughput accounting
  benchmarking: Benchmarking against the best
families:
  costOfIdleActivity: { unit: abm, section: unused-capacity }
  gainFromJustInTime: { unit: jit, section: jit }
  bottleneckReturn: { unit: throughput, section: ta-ratio }

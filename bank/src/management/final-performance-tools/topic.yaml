title: Performance measurement and improvement tools
level: final
aliases:
  - Performance Measurement, Evaluation and Improvement Tools
units:
  scorecard: Scorecard, DuPont and RONA
  benchmarking: Benchmarking and DEA
  lean: Six Sigma and lean
  sqc: Statistical quality control
  tqm: TQM, PDCA and TPM
  mis: Management information systems
families:
  returnOnNetAssets: { unit: scorecard, section: dupont-rona }
  defectsPerMillion: { unit: lean, section: six-sigma }
  upperControlLimit: { unit: sqc, section: control-charts }
  equipmentEffectiveness: { unit: tqm, section: tpm }

title: Entrepreneurial leadership
level: final
aliases:
  - Start-up Leadership
units:
  mission: Mission, vision and ethics
  planning: Planning and competitive strategy
  change: Leading change and setbacks
  team: Building a motivated team

title: Business communication
level: foundation
aliases:
  - Communication
  - Business Communications
units:
  process: Meaning and process
  effective: Effective communication
  flow: Formal and informal channels
  media: Verbal and non-verbal communication
  online: Internet and social media
  writing: Business writing
  barriers: Barriers to communication
  culture: Intercultural communication
  legal: Legal aspects
  graphics: Graphics and references

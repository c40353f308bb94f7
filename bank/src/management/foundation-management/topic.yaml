title: Fundamentals of management
level: foundation
aliases:
  - Management
  - Principles of Management
  - Business Management
units:
  introduction: Introduction to management
  thinkers: Schools of management thought
  agency: Stewardship and agency theories
  planning: Planning
  organising: Organising and delegation
  staffing: Staffing and training
  control: Communication, co-ordination and control
  leadership: Directing and leadership
  motivation: Motivation
  decisions: Decision-making

title: Introduction to law
level: foundation
aliases:
  - Intro to Law
  - Basics of Law
  - Indian Legal System
units:
  general: General

title: Digital strategy
level: intermediate
aliases:
  - Digital Transformation
units:
  basics: Digital strategy basics
  technologies: Technologies for advantage
  models: Innovation and business models
  marketing: Digital and social marketing

title: Audit of Service Organisations
level: final
aliases:
  - Audit of Different Service Organisations
units:
  services: Hospitals, hotels and colleges
  voluntary: Co-operatives, SHGs and NGOs
  public: Government and local bodies

title: Cost Audit Programme
level: final
units:
  planning: Planning the assignment
  programme: Using a programme
  areas: Checks for each cost

title: Appeals, revision and rulings
level: final
aliases:
  - Grievance Redressal
  - Income tax appeals
  - Rectification and revision
statute: true
units:
  appeals: Appeals
  revision: Rectification and revision
  rulings: Settlement and advance rulings

ranks: hierarchy of income tax officers from top to bottom | under which act was cbdt set up | is itat an income tax authority under section 116
appointment: who appoints income tax officers under section 117 | can cbdt or a commissioner appoint junior officers | who decides which tax officer reports to whom
court-powers: can the tax officer summon me or my banker, section 131 | in which matters does the ao act like a civil court | how long can the ao keep my books without approval
instructions: are cbdt circulars binding on taxpayers and courts | can cbdt tell an officer how to decide my case, section 119 | can the board give directions to cit(a) | can the officer ignore a circular that helps me
relaxation: missed the deadline to claim my refund, can it still be allowed | condonation of delay under 119(2)(b) for genuine hardship | can cit(a) be authorised to admit a late claim
rules: who frames the income tax rules under section 295 | can cbdt change tax rates or only parliament | who declares the charter of taxpayers rights, 119a
jurisdiction: i live in one city and trade in another, which officer assesses me | which ao handles a salaried person under section 124 | notice came from the wrong officer, how long do i have to object
transfer: who can shift my file to another assessing officer, section 127 | must i be heard if my case moves within the same city | two commissioners disagree about moving a case, who decides | officer changed midway through assessment, can i ask for a fresh hearing

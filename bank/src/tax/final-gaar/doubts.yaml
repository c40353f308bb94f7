purpose: can the department ignore a legal deal made only to dodge tax | from which year did gaar come into force | which committee recommended postponing gaar | does gaar apply to residents as well as foreigners
specific-rules: gaar vs saar with examples | can gaar be used when a specific provision already covers the deal | does a dtaa or trc protect against gaar
threshold: minimum tax saving for gaar to apply, rule 10u | is the 3 crore limit per person or for everyone together | is the gaar limit measured on income, deal size or tax
exclusions: are old investments made before april 2017 safe from gaar | when is an fii or fpi outside gaar | does gaar apply to foreign holders of participatory notes
impermissible: when is a tax saving scheme an iaa under section 96 | main purpose test and the four tainted elements | setting up a real unit in a tax holiday area, does gaar apply
presumption: genuine deal has one step added only to save tax | who must disprove the tax motive when one step gives a benefit | can the presumption under 96(2) be rebutted
terms: is an informal unwritten understanding an arrangement under gaar | is merely postponing tax or increasing a loss a tax benefit | who counts as a connected person under section 102 | what percentage is substantial interest for gaar
substance: deal exists only on paper with no real business effect | substance over form test under section 97 | shell company placed in a tax haven with no business reason | transactions that offset each other and change no risk or cash flow
round-trip: indian money sent abroad comes back as foreign investment | what is round tripping under gaar | must the department trace the funds that moved in a circle
accommodating: middleman brought into a deal only to save someone else's tax | profit routed through an unrelated loss making company | must an accommodating party be related to the taxpayer
not-enough: our structure is ten years old, does that prove it is genuine | does paying some tax under the scheme save it from gaar | factors relevant but not sufficient for commercial substance, 97(4)
consequences: what can the department do once gaar applies, section 98 | can a loan be treated as share capital under gaar | can gaar lift the corporate veil or deny treaty benefit | does gaar cancel the contract itself | only one part is tainted, is the whole deal affected
invoking: can the ao apply gaar on his own | procedure for invoking gaar under 144ba | days to reply to the commissioner's gaar notice | what happens if the taxpayer objects or stays silent on a gaar notice
panel: who sits on the gaar panel and who heads it | time limit for the approving panel to give directions | are the panel's directions binding on taxpayer and department | can one gaar direction apply to other years too
remedies: can i challenge the approving panel's decision | appeal against a gaar assessment goes to cit(a) or itat | can i check beforehand whether my plan will attract gaar

breakdown-preventive: breakdown vs preventive maintenance difference | fix the machine only after it stops, run to failure | servicing at regular intervals before anything goes wrong | how much should we spend on upkeep of machines
other-types: daily oiling and cleaning is which kind of upkeep | sensors watch vibration and heat to warn of failure | operators look after their own machines, tpm | running maintenance vs shutdown maintenance
reliability: mtbf vs mttr and availability formula | how to calculate oee of a machine | why do machines fail more when new and when old | average hours a machine runs before it stops again
breakdown-cost: average failures per month from a frequency table | is an annual service contract cheaper than paying for repairs | expected breakdown cost formula with example
replacement: in which year should we change an ageing truck | average annual cost method and economic life | does the book value of old equipment matter | machine still works but newer technology has come
group-replacement: change all bulbs together or each when it blows | individual vs group replacement policy | policy for cheap items that stop working without warning
spares-kinds: types of spare parts with examples | costly part kept in case though rarely needed | failed motor is repaired and put back in store | insurance spares vs rotable spares vs regular spares
spares-classes: ved vs abc analysis for spare parts | grouping parts by whether production stops without them | sde, fsn and hml full form and basis | how to find dead items lying in the store

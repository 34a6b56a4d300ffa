- id: cinema-tuesdays
  difficulty: -1.1
  stem: |-
    The Pinecrest cinema reduced the price of a ticket on Tuesday evenings from twelve dollars to five. Attendance on Tuesdays doubled, which was not enough to keep Tuesday's revenue from ticket sales from falling, and the cost of operating the cinema did not go down. Nevertheless, the cinema now makes a larger profit on Tuesday evenings than it did before.

    Which of the following, if true, best explains the increase in profit?
  key:
    text: Most of the cinema's patrons buy snacks and drinks, on which the cinema makes a large profit.
    reason: identifies other income that grows with attendance.
  distractors:
    - text: The cinema shows the same films on Tuesdays as on other evenings of the week.
      reason: identifies no source of additional money.
    - text: Tuesday had long been the evening on which attendance was lowest.
      reason: explains why the discount was offered, not why it paid.
    - text: A competing cinema has also lowered its prices on Tuesday evenings.
      reason: would, if anything, draw customers away.
    - text: The cinema has had to assign an additional usher to Tuesday evenings.
      reason: adds a cost and deepens the puzzle.
  solution: Ticket revenue fell and costs did not, so profit can have risen only through some other revenue. Twice as many patrons buy about twice as many snacks. The passage speaks of revenue from tickets in one sentence and of total profit in the next. That change of terms shows where the explanation lies.
- id: plover-cages
  difficulty: -0.2
  stem: |-
    To protect the eggs of a rare plover from foxes, wardens placed wire cages over the birds' nests on Harne Beach. The mesh lets the plovers walk in and out but excludes foxes, and the proportion of eggs that hatch has risen sharply. Yet the plover population on Harne Beach has declined faster since the cages were introduced than have populations on similar beaches without cages.

    Which of the following, if true, most helps to explain the faster decline?
  key:
    text: Falcons on Harne Beach have learned to wait near the cages and seize the adult plovers as they walk out.
    reason: gives the cages a cost that can outweigh the additional chicks.
  distractors:
    - text: Foxes on Harne Beach now feed mainly on rabbits and on the eggs of other birds.
      reason: confirms that the cages work against foxes.
    - text: Plovers throughout the region have suffered from the loss of their winter feeding grounds.
      reason: affects all the beaches and so cannot explain the difference.
    - text: Even inside the cages, some eggs are washed away by unusually high tides.
      reason: describes a loss that uncaged nests suffer too.
    - text: The wardens remove each cage soon after the chicks have left the nest.
      reason: leaves the chicks no worse off than those on other beaches.
  solution: The answer must make Harne Beach worse than beaches without cages, despite better hatching. A cage that advertises the parents' location to another predator does that. A population depends on the survival of adults as well as on hatching, and the evidence of success covers hatching alone.
- id: renovation-advice
  difficulty: 0.4
  stem: |-
    Houses in the town of Wexcombe that are advertised as having been recently renovated sell for more than similar houses that have not been renovated, and the difference is considerably greater than the cost of the renovation. Local real estate agents know this. Yet the same agents, who are paid a small percentage of the sale price, rarely advise their clients to renovate before selling.

    Which of the following, if true, best explains the agents' behavior?
  key:
    text: An agent's contract with a seller usually expires in less time than a renovation takes.
    reason: shows that the agent would risk the whole commission for a slight increase in it.
  distractors:
    - text: Buyers in Wexcombe are generally unwilling to undertake renovations themselves.
      reason: explains the price premium, not the agents' silence.
    - text: Agents in Wexcombe receive a higher percentage on sales that exceed a certain price.
      reason: gives agents more reason to recommend renovation.
    - text: The cost of renovating a house in Wexcombe has risen somewhat over the past several years.
      reason: is already allowed for, since the premium exceeds the cost.
    - text: Most sellers in Wexcombe follow whatever advice their agents give them about a sale.
      reason: makes the advice more effective and its absence more puzzling.
  solution: 'Renovation benefits the seller, and seemingly the agent too. Look for a way in which their interests differ: the agent gains only if the sale occurs while the contract lasts. A small percentage of the premium is little reward for risking the percentage on the whole price.'
- id: older-drivers-per-mile
  difficulty: 1.1
  stem: |-
    Per mile driven, Kelland's drivers over the age of seventy-five have nearly twice as many collisions as its middle-aged drivers do. Yet when researchers compared the two groups on city streets, the older drivers had no more collisions per mile than the middle-aged ones, and the same was true when they compared them on highways, the only other kind of road in Kelland.

    Which of the following, if true, most helps to reconcile the findings?
  key:
    text: Older drivers do more of their driving on city streets, where collisions per mile are far more frequent.
    reason: explains the overall gap by the mix of roads.
  distractors:
    - text: Older drivers cover far fewer miles in a year, on both kinds of road, than middle-aged drivers do.
      reason: concerns total distance, for which a rate per mile already adjusts.
    - text: Older drivers are more likely than middle-aged drivers to be injured when they are in a collision.
      reason: concerns the consequences of collisions rather than their number.
    - text: Middle-aged drivers travel at higher speeds on highways, where collisions are most likely to be serious.
      reason: concerns severity and leaves the rates unexplained.
    - text: Many older drivers whose eyesight has deteriorated give up driving before they have been in any collision.
      reason: may explain the equal rates on each road but not the unequal overall rate.
  solution: Two groups with equal rates on each kind of road can differ overall only if they divide their miles differently. The older group must drive more on the riskier kind.
- id: rising-satisfaction
  difficulty: 1.6
  stem: |-
    A manufacturer of industrial adhesives surveys all of its current customers every year. Over the past three years, during which its deliveries have become steadily less punctual and nothing else about its products, prices, or service has changed, the average satisfaction reported in the survey has steadily risen. Nearly all of the customers surveyed respond, and there is no reason to doubt their honesty.

    Which of the following, if true, most helps to explain the survey results?
  key:
    text: The customers who were least pleased to begin with have been the quickest to change suppliers.
    reason: shows that worsening service removes low ratings from the survey.
  distractors:
    - text: Most of the customers consider the strength of an adhesive more important than punctual delivery.
      reason: could explain why ratings fell little, but not why they rose.
    - text: The manufacturer's chief competitors have made their own deliveries more punctual during the period.
      reason: should make customers less satisfied by comparison.
    - text: The survey asks about overall satisfaction and includes no question specifically about deliveries.
      reason: might hide the decline but provides no cause of an increase.
    - text: Many of the customers keep enough adhesive in stock that a late delivery does them no harm.
      reason: makes lateness harmless to some, which would leave their ratings flat.
  solution: Several choices explain why satisfaction might not fall; only one explains a rise. The survey covers current customers, so the average goes up when the unhappy ones leave, even if no individual is happier.

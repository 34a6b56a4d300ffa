- id: farm-stand-small-eggs
  difficulty: -1.1
  stem: |
    The Pinecrest farm sells all of its eggs at its own roadside stand. This year the farm has the same number of hens as it had last year, and the hens have laid somewhat fewer eggs. The farm has not bought eggs from anyone else, and it never keeps eggs for more than a few days. Nevertheless, the stand, which sold every egg that it offered in both years, has sold more eggs this year than last.

    Which of the following, if true, best explains the increase in the number of eggs sold?
  key:
    text: 'New padded nests have greatly reduced the number of eggs that are broken.'
    reason: 'lets more eggs reach the stand although fewer are laid.'
  distractors:
    - text: 'A new sign has greatly increased the number of drivers who stop at the stand.'
      reason: 'raises demand, but the stand was already selling every egg that it offered.'
    - text: 'Hens that lay fewer eggs tend to lay larger ones, which bring a higher price.'
      reason: "could raise the farm's income, but not the number of eggs sold."
    - text: 'The farm has begun using some of its eggs to make cakes for sale.'
      reason: 'leaves even fewer eggs for the stand.'
    - text: 'The only other farm stand in the district closed early this year.'
      reason: 'sends more customers to a stand that had no eggs to spare.'
  solution: 'The stand sold out in both years, so its sales depend on supply and not on demand. Fewer eggs were laid and none were bought, which leaves one possibility: a larger share of the eggs laid must be reaching the stand. Less breakage does that. Choices that bring more customers cannot help when there is nothing more to sell them.'
- id: plover-cages
  difficulty: -0.2
  stem: |-
    To protect the eggs of a rare plover from foxes, wardens placed wire cages over the birds' nests on Harne Beach. The mesh lets the plovers walk in and out but excludes foxes, and the proportion of eggs that hatch has risen sharply. Yet the plover population on Harne Beach has declined faster since the cages were introduced than have populations on similar beaches without cages.

    Which of the following, if true, most helps to explain the faster decline?
  key:
    text: 'Falcons on Harne Beach have learned to wait near the cages and seize adult plovers as they leave.'
    reason: gives the cages a cost that can outweigh the additional chicks.
  distractors:
    - text: "Plovers from all of the region's beaches winter in one marsh, which is steadily being drained."
      reason: "affects the other beaches' plovers just as much."
    - text: 'Chicks leave the cages within a day of hatching, and foxes catch them as easily as on other beaches.'
      reason: 'limits the benefit of the cages but does not make Harne Beach worse than the rest.'
    - text: 'Foxes that can no longer reach eggs on Harne Beach have moved to the beaches without cages.'
      reason: 'predicts a faster decline on the other beaches.'
    - text: 'The cages give no protection against the high tides that wash away nests on every beach.'
      reason: 'names a danger that all the beaches share.'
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
    - text: 'An agent attracts new clients mainly by advertising the high prices of past sales.'
      reason: 'gives agents one more reason to want the higher price.'
    - text: 'Local builders pay a fee to any agent whose client hires them to do a renovation.'
      reason: 'gives agents a further reason to recommend renovating.'
    - text: 'In most towns, the houses that get renovated are those that were more desirable anyway.'
      reason: 'does not apply, since the comparison in Wexcombe is between similar houses.'
    - text: 'A renovated house usually takes fewer showings to sell than one that is not renovated.'
      reason: 'saves the agent work and so deepens the puzzle.'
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
    - text: 'Older drivers cover far fewer miles in a year, and drivers who get little practice have more collisions per mile.'
      reason: 'would raise their rate on each kind of road, where no difference was found.'
    - text: 'Older drivers are more easily injured, and collisions that cause injuries are more likely to be reported.'
      reason: 'would inflate their rate on each kind of road as well as overall.'
    - text: 'Older drivers do more of their driving in daylight, when collisions per mile are far less frequent.'
      reason: 'should give them a lower overall rate, not a higher one.'
    - text: 'Older drivers whose eyesight has begun to fail usually give up driving before they have a collision.'
      reason: 'leaves the safer older drivers on the road and does not explain their higher overall rate.'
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
    - text: 'The customers who are most annoyed by late deliveries are the slowest to return the survey.'
      reason: 'cannot matter, since nearly all of those surveyed do respond.'
    - text: 'The customers who once gave the highest ratings were those who most valued punctual delivery.'
      reason: 'predicts a sharp fall in the average.'
    - text: 'Most customers keep enough adhesive in stock that a late delivery does them no harm.'
      reason: 'would explain why satisfaction has not fallen, but not why it has risen.'
    - text: 'Customers in many industries flatter an unreliable supplier in the hope of being served first.'
      reason: "does not apply, as there is no reason to doubt these customers' honesty."
  solution: 'It is not enough to show why satisfaction might hold steady; the answer must explain a rise. The survey covers current customers, so the average goes up when the unhappy ones leave, even if no individual is happier.'

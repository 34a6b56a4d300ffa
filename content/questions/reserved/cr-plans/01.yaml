- id: reserve-second-gate
  difficulty: -1.6
  stem: |-
    Visitors to the Alder Falls nature reserve often wait half an hour at the entrance, where a single attendant sells tickets. To shorten the wait, the reserve plans to sell tickets through its website and to open a second gate, at which visitors who have bought tickets online can scan them and enter immediately. Online tickets will cost the same as those sold by the attendant.

    Which of the following, if true, provides the best reason to expect that the plan will succeed?
  key:
    text: Most visitors plan their trips by using the reserve's website and say that they would gladly buy tickets there.
    reason: indicates that enough people will use the new gate to shorten the line.
  distractors:
    - text: The attendant has worked at the entrance for many years and is well liked by regular visitors.
      reason: gives no reason for anyone to switch to the new gate.
    - text: The reserve charges less for admission than most other reserves in the region do.
      reason: compares prices, which the plan leaves unchanged.
    - text: Many visitors decide to stop at the reserve only when they see its sign from the highway.
      reason: suggests that many will not buy in advance, which hurts the plan.
    - text: The reserve's trails are most crowded on weekends in spring and autumn.
      reason: says when people come, not whether they will buy online.
  solution: A second gate shortens the line only if visitors use it. The best support is evidence that many of them will buy their tickets online. Every visitor who does so also leaves the attendant's line, so even those who still buy at the entrance will wait less.
- id: marked-railway-cable
  difficulty: -0.5
  stem: |-
    Thieves have repeatedly stolen copper cable from beside the tracks of the Varden Railway and sold it to scrap dealers. To stop the thefts, the railway plans to replace its cable with cable whose plastic covering is printed with the railway's name. Scrap dealers in the region, who face heavy fines for buying stolen goods, have all agreed to refuse any cable so marked.

    Which of the following, if true, points to the most serious weakness in the plan?
  key:
    text: Thieves routinely burn the covering off cable before selling it.
    reason: means that the mark will be gone before any dealer sees the copper.
  distractors:
    - text: Marked cable costs slightly more than the cable that the railway now uses.
      reason: names a small cost without suggesting that thefts will continue.
    - text: The railway's losses from delayed trains exceed the value of the stolen cable.
      reason: makes the goal more important but reveals no fault in the method.
    - text: Cable is also frequently stolen from the region's telephone company.
      reason: concerns another victim, whose losses the plan is not meant to stop.
    - text: Scrap dealers obtain most of their copper from demolished buildings.
      reason: describes the dealers' other supplies, not whether they can recognize stolen cable.
  solution: The plan works only if stolen cable still carries the name when it reaches a dealer. Look for the fact that breaks that link. The dealers may keep their promise perfectly and still buy the railway's copper, since bare wire carries no name. The thieves' incentive is then unchanged.
- id: orchard-bloom-delay
  difficulty: 0.5
  stem: |-
    Apricot growers in the Senna Valley lose much of their crop in years when a frost occurs after the trees have blossomed. Such frosts almost never occur after April 10, and the trees usually blossom about April 1. In order to increase their average harvest, the growers plan to spray the trees each winter with a harmless compound that delays blossoming by two weeks.

    Which of the following would it be most important to determine in judging whether the plan will achieve its aim?
  key:
    text: Whether the insects that pollinate the trees are still available in the valley in mid-April
    reason: tests whether later blossoms would set fruit at all.
  distractors:
    - text: Whether apricots that reach the market two weeks later than usual sell for lower prices per ton
      reason: concerns revenue, while the stated aim is a larger harvest.
    - text: Whether the compound costs less to apply than heaters cost to run on frosty nights
      reason: compares the costs of two methods, not the effect of this one.
    - text: Whether the compound also delays the blossoming of peach and cherry trees
      reason: concerns crops outside the plan.
    - text: Whether frosts in the valley are more common in February than in March
      reason: concerns months in which the trees are not in blossom either way.
  solution: 'Hold on to the exact aim: more fruit. The delay avoids frost, but blossoms must also be pollinated. If the pollinators have gone by then, the plan exchanges an occasional loss for a yearly one. Questions about price and cost would matter if the aim were profit.'
- id: budget-carryover
  difficulty: 1.3
  stem: |-
    The managers of Tavistock Engineering's divisions routinely spend whatever remains of their annual budgets on unneeded equipment in the final month, because unspent funds revert to headquarters at the end of the year. To eliminate this waste, the company's president plans to let each division carry its unspent funds into the following year and use them whenever it chooses.

    Which of the following, if true, most strongly suggests that the plan will fail to achieve its purpose?
  key:
    text: Headquarters will go on treating any underspending as grounds for a lasting cut in a division's annual budget.
    reason: leaves managers a strong reason to spend everything, since a one-time saving would cost them funds every year.
  distractors:
    - text: Some of the equipment that divisions have bought in the final month of a year has later turned out to be useful to them.
      reason: suggests that the waste is a little smaller than it seems, not that it will continue.
    - text: Divisions that carry funds forward are likely to spend them on large projects that take several years to complete.
      reason: describes the sort of use that the plan is meant to allow.
    - text: Suppliers of equipment generally offer their lowest prices in the first months of Tavistock's budget year.
      reason: gives managers a further reason to wait, which helps the plan.
    - text: A few divisions exhaust their budgets on necessary expenses well before the final month of the year.
      reason: concerns divisions that have no year-end waste to eliminate.
  solution: The plan removes one penalty for underspending, the loss of this year's remainder. It will fail if another penalty survives. Keeping a surplus once is poor compensation for a smaller budget in every later year.
- id: water-rights-purchase
  difficulty: 2.2
  stem: |-
    So much water is diverted from the Ansa River for irrigation that its lowest reach runs dry each summer. Farms hold permits to divert fixed amounts, and when water is short, permits are honored in order of age until no water remains. To keep the lowest reach flowing in summer, a conservation trust plans to buy several of the oldest permits, which together cover a tenth of the river's summer flow, and simply leave them unused.

    Which of the following, if true, most seriously calls into question the plan's prospects of success?
  key:
    text: Newer permits that now go unfilled each summer cover a fifth of the river's summer flow.
    reason: means that the freed water will pass to the farms next in line and be diverted anyway.
  distractors:
    - text: The oldest permits sell for several times the price of newer permits covering the same amount of water.
      reason: makes the plan costly but does not suggest that the trust cannot carry it out.
    - text: The farms that hold the oldest permits have always diverted the full amounts to which they are entitled.
      reason: helps the plan by showing that the purchase would free real water.
    - text: Farmers who sell their permits generally turn to crops that can be grown without any irrigation.
      reason: confirms that the sellers will stop drawing water.
    - text: A tenth of the summer flow is less than the lowest reach carried before irrigation began in the valley.
      reason: shows that the river would not be fully restored, but the goal is only to keep it flowing.
  solution: Permits are honored in order "until no water remains." Retiring an old permit therefore moves everyone else up the line. If the unfilled claims exceed the amount retired, none of the water reaches the lowest stretch.

- id: reserve-second-gate
  difficulty: -1.6
  stem: |-
    Visitors to the Alder Falls nature reserve often wait half an hour at the entrance, where a single attendant sells tickets. To shorten the wait, the reserve plans to sell tickets through its website and to open a second gate, at which visitors who have bought tickets online can scan them and enter immediately. Online tickets will cost the same as those sold by the attendant.

    Which of the following, if true, provides the best reason to expect that the plan will succeed?
  key:
    text: "Most visitors plan their trips by using the reserve's website and say that they would gladly buy their tickets there."
    reason: indicates that enough people will use the new gate to shorten the line.
  distractors:
    - text: 'Most visitors decide to stop at the reserve only on seeing its sign, in a valley that has no mobile phone service.'
      reason: 'suggests that few will arrive with online tickets, which weakens the plan.'
    - text: 'Selling a ticket through the website will cost the reserve much less than having the attendant sell one.'
      reason: 'names a saving but does not show that visitors will buy online.'
    - text: 'Many people who now stay away because of the wait would come and buy from the attendant if the line shrank.'
      reason: 'suggests that the line would fill up again, which counts against the plan.'
    - text: 'The visitors most likely to buy online are those who come at hours when there is no line.'
      reason: 'means that the new gate would do little at the times when people wait.'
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
    - text: 'Thieves who cannot sell railway cable will steal telephone cable instead.'
      reason: "shifts the thefts to another victim, which still meets the railway's goal."
    - text: 'Hauling cable to dealers outside the region costs more than it sells for.'
      reason: "closes a way around the dealers' agreement, which supports the plan."
    - text: 'Delays caused by a theft cost the railway far more than the cable does.'
      reason: 'shows why the thefts matter but not whether marking will stop them.'
    - text: 'Thieves sell the cable within hours, long before its loss is reported.'
      reason: "is no weakness, since a dealer can see the railway's name without waiting for a report."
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
    - text: 'Whether apricots that reach the market two weeks later than usual sell for lower prices per ton'
      reason: 'concerns price, while the aim is a larger harvest.'
    - text: 'Whether the compound weakens the trees when it is applied for several winters in a row'
      reason: 'is already answered, since the compound is said to be harmless.'
    - text: 'Whether the growers can tell in winter which years are going to have a late frost'
      reason: 'is unnecessary, since the trees will be sprayed every winter.'
    - text: 'Whether heaters would protect the blossoms at a lower cost than the compound would'
      reason: 'asks whether another plan is cheaper, not whether this one will work.'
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
    - text: "Headquarters sets each division's budget by a formula that takes no account of what the division spent the year before."
      reason: 'removes another motive for spending everything, which supports the plan.'
    - text: "Divisions that carry funds forward will eventually spend all of them, so that the company's total outlay will not fall."
      reason: 'is no failure, since the purpose is to end wasteful purchases and not to spend less.'
    - text: "Headquarters has been relying on the small sums that divisions return to pay for the company's annual conference."
      reason: 'names a minor cost of the plan and no reason for the waste to continue.'
    - text: 'Several divisions exhaust their budgets on necessary expenses well before the final month of the year.'
      reason: 'concerns divisions that have no surplus to waste in the first place.'
  solution: The plan removes one penalty for underspending, the loss of this year's remainder. It will fail if another penalty survives. Keeping a surplus once is poor compensation for a smaller budget in every later year.
- id: water-rights-purchase
  difficulty: 2.2
  stem: |-
    So much water is diverted from the Ansa River for irrigation that its lowest reach runs dry each summer. Farms hold permits to divert fixed amounts, and when water is short, permits are honored in order of age until no water remains. To keep the lowest reach flowing in summer, a conservation trust plans to buy several of the oldest permits, which together cover a tenth of the river's summer flow, and simply leave them unused.

    Which of the following, if true, most seriously calls into question the plan's prospects of success?
  key:
    text: 'Newer permits that now go unfilled each summer cover a fifth of the summer flow.'
    reason: means that the freed water will pass to the farms next in line and be diverted anyway.
  distractors:
    - text: 'The farms that hold the oldest permits have always diverted the full amounts allowed them.'
      reason: 'shows that the trust would be buying real water, which favors the plan.'
    - text: 'Farmers who sell their permits will go on growing crops that need no water but rain.'
      reason: 'shows that the sellers will not take the water in some other way.'
    - text: 'Permits that go unused for five years in a row remain the property of whoever holds them.'
      reason: 'means that the trust could not lose its permits by leaving them idle, which favors the plan.'
    - text: 'The farms that hold the oldest permits all lie upstream of the reach that runs dry each summer.'
      reason: 'puts the freed water above the place where it is needed, just as the plan requires.'
  solution: Permits are honored in order "until no water remains." Retiring an old permit therefore moves everyone else up the line. If the unfilled claims exceed the amount retired, none of the water reaches the lowest stretch.

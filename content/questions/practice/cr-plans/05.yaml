- id: trash-bag-fee
  difficulty: 0.2
  stem: |
    The town of Wickford pays by the ton to dispose of household trash and also bears the much higher cost per ton of clearing trash that is dumped illegally. To lower its total spending on waste, the town plans to charge residents $3 for each bag that it collects, expecting that they will recycle more and throw away less. All of the money from the charge will be returned to residents in equal shares.

    Which of the following would be most useful to know in judging whether the plan will lower the town's spending on waste?
  key:
    text: Whether roadside dumping rose in similar towns that began charging by the bag
    reason: tests whether trash will shift to a channel that costs the town even more per ton.
  distractors:
    - text: 'Whether large households would pay more in charges than they would get back'
      reason: "concerns fairness among residents, not the town's spending on collecting and disposing of waste."
    - text: 'Whether the charge would bring in more money than the town now spends on waste'
      reason: 'cannot matter, since all of the money will be returned to residents.'
    - text: 'Whether residents of similar towns objected at first to being charged by the bag'
      reason: "concerns the plan's popularity and not its effect on spending."
    - text: 'Whether the town pays more per ton for disposal than neighboring towns do'
      reason: 'compares prices, but fewer tons would save money at any price.'
  solution: A charge on collected bags rewards any way of putting out fewer bags. Recycling is one such way, and dumping is another. Since dumped trash costs the town much more per ton, even a modest increase in dumping could wipe out the saving.

- id: late-project-new-hires
  difficulty: 0.7
  stem: |
    A team of eight programmers at Corbel Software is building a billing system that is due in six weeks, but at its present pace the team will need nine. In order to meet the deadline, the project's manager plans to add four programmers from another division immediately, reasoning that a team half again as large will finish the remaining work in two-thirds of the time.

    Which of the following, if true, most strongly suggests that the manager's plan will not achieve its goal?
  key:
    text: Programmers new to the system need a month of guidance from the team before they can contribute.
    reason: means that the newcomers add little within six weeks and slow the others in the meantime.
  distractors:
    - text: 'The remaining work consists of many small tasks that need no knowledge of the rest of the system.'
      reason: 'means that newcomers can be useful at once, which supports the plan.'
    - text: 'Moving the four programmers will cause their own division to miss an equally important deadline.'
      reason: 'names a cost elsewhere, while the goal is to meet this deadline.'
    - text: 'The team fell behind because of changes that the customer has now agreed to stop making.'
      reason: 'suggests that the pace may improve, which favors the plan.'
    - text: 'The penalty for finishing three weeks late is less than the cost of the four programmers.'
      reason: 'questions whether the deadline is worth meeting, not whether it will be met.'
  solution: "The arithmetic leaves no slack: twelve people finish in exactly six weeks only if all twelve are fully productive from the first day. Anything that delays the newcomers' contribution, or takes the original team away from its work, means that the deadline will be missed."

- id: flexible-start-elevators
  difficulty: -1.1
  stem: |
    Employees at the headquarters of Pruitt Insurance wait a long time for elevators at 9 a.m., when all nine hundred of them are required to start work. At other times of the morning the elevators are almost empty. To shorten the waits, the company plans to let each employee choose to start at any time between 8 and 10 a.m.

    The company's plan assumes which of the following?
  key:
    text: Employees will differ in the starting times that they choose.
    reason: is required; if they all chose alike, the crowd would be as large as ever.
  distractors:
    - text: 'Most employees would rather start work before 9 a.m.'
      reason: 'is not needed, since later starts would thin the crowd just as well.'
    - text: 'No employees will go on choosing to start work at 9 a.m.'
      reason: 'is too strong, since the waits would shrink even if many kept that hour.'
    - text: 'Employees will not all choose to leave for lunch at the same time.'
      reason: 'concerns another time of day, while the plan addresses the morning waits.'
    - text: 'Employees who start at different times can still work together well.'
      reason: 'concerns a side effect and not whether the waits will be shorter.'
  solution: The waits are caused by everyone's arriving at once. Permitting different starting times helps only if people actually use the freedom to arrive at different times. Negate the assumption, so that all still choose the same hour, and the plan accomplishes nothing.

- id: old-pine-logging-ban
  difficulty: 1.5
  stem: |
    The rare gray-crowned woodpecker nests only in pines that are more than sixty years old, most of which stand on private timberland. To preserve as much nesting habitat as possible over the coming decades, legislators plan to prohibit, with immediate effect and without compensation, the cutting of any stand of pines that has reached sixty years of age. The prohibition can be enforced effectively by means of aerial photographs.

    Which of the following, if true, most seriously calls into question the plan's long-term effectiveness?
  key:
    text: Owners now let most pines grow for eighty years but could earn nearly as much by cutting them at fifty-five.
    reason: means that owners will cut early, so no new stands will replace the old ones as they die.
  distractors:
    - text: 'Owners of stands that are already over sixty years old would cut them at once if given any advance warning.'
      reason: 'is no threat, since the prohibition takes effect immediately and without warning.'
    - text: 'Pines younger than sixty are too slender to be sold, and the land on which they grow has no other profitable use.'
      reason: 'removes any gain from cutting early, which supports the plan.'
    - text: 'Sawmills that need large logs will import them from countries where the woodpecker does not live.'
      reason: "shifts logging to places that contain none of this bird's habitat."
    - text: 'The fine for cutting a protected stand is only slightly more than twice what its timber would sell for.'
      reason: 'still makes illegal cutting a losing proposition, given effective enforcement.'
  solution: The law protects today's old stands, but habitat over decades depends on younger stands growing old. The law makes a tree worthless to its owner on its sixtieth birthday. If cutting just before then costs owners little, stands that would have provided twenty years of nesting will provide none.

- id: coffee-capsule-machine
  difficulty: 0.9
  stem: |
    Brewell plans to increase its profits by selling its new coffee machine for $40, which is $30 less than the machine costs to make. The machine works only with capsules of a particular shape, which Brewell will sell at a profit of 25 cents each. Market research indicates that the low price will attract a great many buyers and that a typical buyer will use about five hundred capsules a year.

    Which of the following, if true, poses the greatest threat to the success of Brewell's plan?
  key:
    text: Other firms are free to make capsules of that shape and sell them for less.
    reason: means that Brewell may bear the loss on each machine while rivals collect the capsule sales.
  distractors:
    - text: "Other firms' machines will also be able to use the capsules that Brewell sells."
      reason: "widens the market for Brewell's profitable capsules, which helps the plan."
    - text: 'Some buyers will use the machine too rarely for Brewell to recover its $30.'
      reason: 'concerns a few buyers, while the typical one repays the loss in three months.'
    - text: 'Buyers seldom consider the price of capsules when they choose a machine.'
      reason: 'is just what makes a cheap machine with costly capsules attractive.'
    - text: "Other firms will raise the prices of their own capsules to match Brewell's."
      reason: "would leave Brewell's capsules no dearer than any others, which makes the plan safer."
  solution: The plan accepts a loss on the machine in order to profit on what it consumes. The research says that buyers will use five hundred capsules a year, but not that they will buy them from Brewell. The plan is sound only if Brewell can keep that business to itself.

- id: coral-nursery-heat
  difficulty: 0.4
  stem: |
    Much of the coral on Tavira Reef has died during marine heat waves, which are expected to recur every few years. To establish coral that will last, biologists plan to take fragments from the scattered colonies that survived the most recent heat wave, grow them in a nursery, and then attach the resulting young colonies throughout the damaged parts of the reef.

    Which of the following, if true, most strongly supports the prediction that the plan will succeed?
  key:
    text: The surviving colonies were exposed to water just as hot as that which killed their neighbors.
    reason: indicates that they survived through their own tolerance, which their fragments should share.
  distractors:
    - text: 'The surviving colonies are clustered in the few spots where cool water wells up from the ocean floor.'
      reason: 'suggests that they survived by location, which their fragments will not share.'
    - text: 'Colonies transplanted to another reef thrived for ten years in which no heat wave occurred.'
      reason: 'shows success only in the absence of the very threat that Tavira faces.'
    - text: 'The damaged parts of the reef receive too few drifting larvae to recover without help.'
      reason: 'shows that something must be done, not that this plan will produce lasting coral.'
    - text: 'Fragments from the surviving colonies lose their tolerance of heat after a season in a nursery.'
      reason: 'means that the young colonies would lack the very trait that they need, which weakens the prediction.'
  solution: The goal is coral that will last through future heat waves. Breeding from survivors makes sense only if they survived because of something in themselves rather than because of where they happened to be. Evidence that they endured the full heat rules out the second possibility.

- id: cannery-return-bonus
  difficulty: -0.6
  stem: |
    Which of the following most logically completes the passage?

    The Orchard Valley cannery operates only from July through October, when local peaches and tomatoes are harvested, and it must recruit and train an almost entirely new workforce every summer. To reduce its training costs, the cannery plans to offer a bonus to workers who come back for a second season. The bonus is unlikely to have much effect, however, since ______.
  key:
    text: most of the workers take permanent jobs in distant cities once the season has ended
    reason: shows that they will not be available to return, bonus or no bonus.
  distractors:
    - text: 'most of the workers are local students who look for a job every summer for several years'
      reason: 'describes people who are available to return, so a bonus might well sway them.'
    - text: 'workers who return after eight months away remember nearly all of their training'
      reason: 'means that each returning worker would save training costs, which favors the plan.'
    - text: 'the few workers who already come back are the fastest that the cannery has'
      reason: 'shows that returning workers are valuable, not that a bonus will fail to attract more.'
    - text: 'the only other summer employer in the valley pays just what the cannery does'
      reason: 'suggests that a bonus would tip workers toward the cannery.'
  solution: The blank must give a reason that the bonus will fail to bring workers back. A seasonal employer leaves its people without work for eight months. If they fill that gap by settling into year-round jobs far away, a one-time bonus is unlikely to make them quit and return.

- id: loan-officer-commission
  difficulty: 1
  stem: |
    Loan officers at Meridian Credit are paid a commission on each loan that they approve, and too many of those loans are never repaid. The officers, who interview applicants in person, can usually tell which ones are poor risks, even when nothing in the written application reveals it. Meridian wants to reduce the number of bad loans substantially without reducing the number of sound loans that it makes.

    Which of the following plans would be most likely to achieve Meridian's objective?
  key:
    text: 'Paying commissions only on loans that are repaid'
    reason: makes officers use their private knowledge to reject bad risks while still rewarding every sound loan.
  distractors:
    - text: 'Paying officers a fixed salary and dismissing any whose loan fails'
      reason: 'would make officers so cautious that they would refuse many sound loans too.'
    - text: 'Having a committee review each written application'
      reason: 'adds reviewers who lack the knowledge that only the interview provides.'
    - text: 'Paying a larger commission on loans at higher interest rates'
      reason: 'still rewards approving bad loans and may reward the riskiest most, since those carry the highest rates.'
    - text: 'Paying a bonus for each application that is rejected'
      reason: 'rewards officers for turning down sound applicants just as much as poor ones.'
  solution: Diagnose the problem first. The officers know which loans are bad but are paid to approve them anyway, so the fault lies in incentives and not in information. The best plan makes a bad loan worthless to the officer while leaving a sound loan as rewarding as before.

- id: vaccine-bait-raccoons
  difficulty: -0.3
  stem: |
    Rabies is spreading eastward among raccoons toward Colby County. To keep the disease from becoming established there, officials plan to drop bait containing an oral vaccine across a wide strip of land along the county's western border. The disease cannot spread through an area in which at least 70 percent of raccoons are immune, and a single bait is enough to immunize a raccoon. The officials will drop one bait for each raccoon living in the strip.

    Which of the following, if true, most seriously weakens the prospects for the plan's success?
  key:
    text: 'Opossums, which are numerous in the strip, usually find and eat about half of any bait that has been left out for raccoons.'
    reason: leaves enough bait for at most half of the raccoons, well short of 70 percent.
  distractors:
    - text: 'About a tenth of the baits will land in ponds or on rooftops, where no raccoon will be able to reach them.'
      reason: 'still leaves enough bait for 90 percent of the raccoons, well above what is needed.'
    - text: 'A raccoon that has eaten one bait dislikes the aftertaste so much that it will never touch another of the same kind.'
      reason: 'spreads the baits among more animals, and one is enough, so this helps the plan.'
    - text: 'The vaccine does nothing for raccoons that are already infected, as many of those far to the west now are.'
      reason: 'concerns animals outside the strip, which the plan does not try to cure.'
    - text: 'Raccoons that live in the interior of the county, east of the strip, will not receive any of the vaccine.'
      reason: 'is no weakness, since the strip is meant to keep the disease from reaching them.'
  solution: 'The plan has a numerical requirement: 70 percent of the raccoons must eat a bait. With just one bait per animal, no more than 30 percent of the baits can go astray. Check each loss against that margin; a tenth is tolerable, but a half is fatal.'

- id: first-home-grant
  difficulty: 1.3
  stem: |
    Few young families in the city of Alvermere can afford to buy a home. To help them, the city plans to give every first-time buyer a grant of $20,000 toward the purchase of one of the small row houses that such buyers almost always choose. Officials reason that, with the grant, many families who now fall just short of the price will be able to buy, so that more young families will become owners each year.

    Which of the following, if true, most seriously undermines the officials' reasoning?
  key:
    text: A fixed number of row houses come up for sale each year, and first-time buyers already buy them all.
    reason: means that the grant will only bid up prices; the same number of families will end up buying.
  distractors:
    - text: 'Many of the families who will receive the grant would have been able to buy a row house without it.'
      reason: 'shows that some grants are wasted, but others could still create new owners.'
    - text: 'Builders put up more row houses whenever the price rises even slightly above its present level.'
      reason: 'means that added demand will bring added houses, which supports the plan.'
    - text: 'Many row houses are now bought by landlords, who would drop out of the bidding if prices rose at all.'
      reason: 'means that families could win houses from other buyers, which helps the plan.'
    - text: 'Families who buy with the help of a grant tend to sell their houses sooner than other owners do.'
      reason: 'concerns how long families stay and would, if anything, put more row houses on the market.'
  solution: A grant helps one family to outbid others, but here every competing family gets it. More families can become owners only if more houses are sold to them, whether newly built or won from other kinds of buyer. If neither is possible, the money goes to sellers as higher prices.

- id: archive-digitizing-format
  difficulty: -0.9
  stem: |
    The Dunlevy Historical Society owns thousands of old letters that are being damaged by frequent handling. To reduce the handling, the society plans to photograph every letter and make the images available on computers in its reading room. Visitors will still be permitted to ask for the originals, but the society expects that few will do so.

    Which of the following, if true, provides the most support for the society's expectation?
  key:
    text: Most visitors want only to read the text, which is clearer in the images.
    reason: shows that the images will serve most visitors better than the originals would.
  distractors:
    - text: 'Most visitors come to study watermarks, which do not show in photographs.'
      reason: 'gives visitors a reason to go on asking for the originals.'
    - text: 'Photographing a letter harms it less than a single reading by a visitor does.'
      reason: 'shows that making the images is safe, not that visitors will be content with them.'
    - text: 'Seeing an image of a letter often makes a visitor eager to hold the letter itself.'
      reason: 'suggests that the images could increase requests for the originals.'
    - text: 'Most of the damage has been done to a few letters by famous people.'
      reason: 'tells which letters are handled but not whether images would satisfy their readers.'
  solution: Since the originals will remain available, handling will fall only if visitors are content with the substitute. That depends on what they come for. If they want the words, and the images show the words more clearly, they will have no reason to request the letters themselves.

- id: two-supplier-resilience
  difficulty: 1.8
  stem: |
    Last year a flood shut down the only factory that supplies Arden Motors with brake sensors, halting Arden's production for two months. To ensure that no disaster at a single site can again cut off its supply of sensors, Arden plans to divide its orders between that supplier and a second one on another continent. Each has agreed to keep enough spare capacity to fill all of Arden's orders on a few days' notice.

    Which of the following would it be most important for Arden to determine in assessing whether the plan will achieve its aim?
  key:
    text: Whether the two suppliers obtain any essential component of the sensors from the same plant
    reason: tests whether a single site could still stop both suppliers at once.
  distractors:
    - text: "Whether the second supplier's factory stands in a region where floods are as common as in the first's"
      reason: 'matters little, since one flood could not strike factories on two continents.'
    - text: 'Whether either supplier could raise its output quickly if the other were forced to shut down'
      reason: "is already answered by the agreement to keep spare capacity for all of Arden's orders."
    - text: 'Whether any of the other parts that Arden needs are made at just a single factory'
      reason: 'concerns other parts, while the aim is limited to the supply of sensors.'
    - text: 'Whether dividing its orders will cost Arden more each year than the flood cost it last year'
      reason: 'concerns whether the plan is worth its price, not whether it will work.'
  solution: A backup protects against failure only if it would not fail for the same reason. Two distant factories with spare capacity can cover for each other, so a disaster at either is harmless. The danger that remains is a site farther up the chain on which both depend.

- id: trash-bag-fee
  difficulty: 0.2
  stem: |
    The town of Wickford pays by the ton to dispose of household trash and also bears the much higher cost per ton of clearing trash that is dumped illegally. To lower its total spending on waste, the town plans to charge residents $3 for each bag that it collects, expecting that they will recycle more and throw away less. All of the money from the charge will be returned to residents in equal shares.

    Which of the following would be most useful to know in judging whether the plan will lower the town's spending on waste?
  key:
    text: Whether roadside dumping rose in similar towns that began charging by the bag
    reason: tests whether trash will shift to a channel that costs the town even more per ton.
  distractors:
    - text: Whether large households would pay more in charges than they would get back in their shares
      reason: concerns how the burden is distributed, not the town's total spending.
    - text: Whether residents would rather pay by the bag or by the weight of their trash each week
      reason: asks about preferences between designs rather than the effect of this one.
    - text: Whether the landfill that the town uses also accepts trash from other towns
      reason: has no bearing on how much trash Wickford's residents will produce.
    - text: Whether the shares will be paid out monthly or once a year
      reason: is an administrative detail that leaves the incentive unchanged.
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
    - text: The division from which the four programmers will be taken has an important deadline of its own next year.
      reason: points to a possible cost elsewhere, not to this deadline's being missed.
    - text: The remaining work consists of many small tasks that can be done independently of one another.
      reason: makes it easier to use extra people and so favors the plan.
    - text: The team fell behind because the customer changed its requirements early in the project.
      reason: explains the past delay without suggesting that it will recur.
    - text: The four programmers are paid more than the members of the present team.
      reason: concerns cost, whereas the goal is finishing on time.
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
    - text: Employees will accomplish more if they can choose their own hours.
      reason: concerns productivity, which is not the goal of the plan.
    - text: Most employees would rather start work before 9 a.m. than after it.
      reason: is unnecessary, since arrivals can spread out in either direction.
    - text: Installing an additional elevator would be too expensive for the company.
      reason: concerns an alternative and not whether this plan will work.
    - text: Employees who work on the lower floors will begin to use the stairs.
      reason: describes a different remedy on which the plan does not rely.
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
    - text: Owners of stands that are already more than sixty years old will lose much of the value of their land.
      reason: describes a burden on owners, but those stands will still be preserved.
    - text: The woodpeckers feed in pines of all ages, although they build their nests only in the older ones.
      reason: adds a fact about feeding, while the goal concerns nesting habitat.
    - text: Pines on public land, where cutting is already prohibited, are mostly less than sixty years old.
      reason: suggests that more habitat will appear in time, which does not hurt the plan.
    - text: Sawmills that depend on large logs will have to import them from other countries.
      reason: is an economic side effect that leaves the habitat intact.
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
    - text: Other firms sell coffee machines that have more features than Brewell's machine has.
      reason: describes competition that the forecast of many buyers already takes in.
    - text: Some buyers will use the machine so rarely that Brewell will never recover its $30 from them.
      reason: concerns exceptions; the typical buyer would repay the loss in about three months.
    - text: Coffee made from capsules costs more per cup than coffee made by traditional methods.
      reason: does not undercut research showing that buyers will use the capsules anyway.
    - text: The machine typically wears out after about three years of use.
      reason: leaves time for some $375 of capsule profit on a $30 loss.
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
    - text: The surviving colonies are found mainly in spots where cool water wells up from the ocean floor.
      reason: suggests that they were merely lucky in their location, so that transplants would die.
    - text: Fragments grow into young colonies about twice as quickly in a nursery as they do on the open reef.
      reason: speeds the planting but does not show that the coral will outlast a heat wave.
    - text: The damaged parts of the reef once supported a greater variety of fish than they do now.
      reason: gives a reason to want the reef restored, not a reason to expect success.
    - text: Volunteer divers have offered to attach the young colonies without pay.
      reason: lowers the cost without affecting whether the colonies survive.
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
    - text: workers in their second season can process considerably more fruit per hour than beginners
      reason: gives a further reason to want them back, not a reason that they will stay away.
    - text: the bonus would cost the cannery less than training a new worker does
      reason: suggests that the plan would save money if workers accepted.
    - text: most of the workers live nearby and have no other summer employment
      reason: makes them more likely to return and so points the wrong way.
    - text: peaches and tomatoes are canned with different equipment
      reason: concerns the content of the training, not whether workers will come back.
  solution: The blank must give a reason that the bonus will fail to bring workers back. A seasonal employer leaves its people without work for eight months. If they fill that gap by settling into year-round jobs far away, a one-time bonus is unlikely to make them quit and return.

- id: loan-officer-commission
  difficulty: 1
  stem: |
    Loan officers at Meridian Credit are paid a commission on each loan that they approve, and too many of those loans are never repaid. The officers, who interview applicants in person, can usually tell which ones are poor risks, even when nothing in the written application reveals it. Meridian wants to reduce the number of bad loans substantially without reducing the number of sound loans that it makes.

    Which of the following plans would be most likely to achieve Meridian's objective?
  key:
    text: Paying the commission only on loans that are repaid
    reason: makes officers use their private knowledge to reject bad risks while still rewarding every sound loan.
  distractors:
    - text: Limiting the number of loans that each officer may approve in a month
      reason: cuts volume without giving officers any reason to drop the bad loans rather than the good.
    - text: Having a committee review the written application for each approved loan
      reason: relies on documents that often fail to reveal the risk.
    - text: Raising the minimum income that applicants must have in order to qualify
      reason: would turn away sound borrowers with modest incomes along with unsound ones.
    - text: Training the officers to recognize the signs that an applicant is a poor risk
      reason: supplies a skill that they already have; what they lack is a motive to use it.
  solution: Diagnose the problem first. The officers know which loans are bad but are paid to approve them anyway, so the fault lies in incentives and not in information. The best plan makes a bad loan worthless to the officer while leaving a sound loan as rewarding as before.

- id: vaccine-bait-raccoons
  difficulty: -0.3
  stem: |
    Rabies is spreading eastward among raccoons toward Colby County. To keep the disease from becoming established there, officials plan to drop bait containing an oral vaccine across a wide strip of land along the county's western border. The disease cannot spread through an area in which at least 70 percent of raccoons are immune, and a single bait is enough to immunize a raccoon. The officials will drop one bait for each raccoon living in the strip.

    Which of the following, if true, most seriously weakens the prospects for the plan's success?
  key:
    text: Opossums, which are numerous in the strip, usually find and eat about half of any bait that is left for raccoons.
    reason: leaves enough bait for at most half of the raccoons, well short of 70 percent.
  distractors:
    - text: The vaccine has no effect on a raccoon that has already been infected with rabies by the time it eats the bait.
      reason: matters little in a strip that the disease has not yet reached.
    - text: Trapping raccoons and vaccinating them by injection gives longer protection than the oral vaccine does.
      reason: shows that another method has an advantage, not that this one will fail.
    - text: Raccoons seldom travel more than a small fraction of the width of the strip in their lifetimes.
      reason: makes it unlikely that an infected animal will cross the strip, which helps the plan.
    - text: About a tenth of the baits are likely to land in places that raccoons cannot reach.
      reason: still leaves enough bait for 90 percent of the raccoons.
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
    - text: Many of the families who would receive the grant would have been able to buy a row house even without it.
      reason: shows that some of the money is wasted, but others could still be helped to buy.
    - text: Most young families in the city fall short of the price of a row house by much more than $20,000.
      reason: is compatible with there being many who fall just short.
    - text: The grants will be paid for by a small increase in the tax on commercial property throughout the city.
      reason: identifies who pays without affecting the number of buyers.
    - text: Builders can quickly put up more row houses whenever demand for them rises.
      reason: means that new demand will produce new homes, which supports the plan.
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
    - text: Most visitors come to study the paper and the wax seals rather than the writing.
      reason: suggests that they will go on asking for the originals.
    - text: The letters can be photographed for less than it would cost to repair the damaged ones.
      reason: concerns the plan's cost, not what visitors will request.
    - text: The society receives more visitors now than it did ten years ago.
      reason: shows that the problem is growing without showing that images will solve it.
    - text: Some of the letters were written by well-known people.
      reason: might, if anything, make visitors keener to see the originals.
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
    - text: Whether the second supplier's factory is located in a region where floods are as common as in the first's
      reason: matters little, since a flood there would leave the first supplier able to fill the orders.
    - text: Whether dividing the orders will cause Arden to lose the discount that it gets for volume
      reason: concerns the price of the protection, not whether it works.
    - text: Whether the first supplier has built barriers to protect its factory from future floods
      reason: is unnecessary, because the plan is designed to work even if that factory closes.
    - text: Whether Arden buys any of its other parts from a single supplier
      reason: goes beyond the aim, which is limited to the supply of sensors.
  solution: A backup protects against failure only if it would not fail for the same reason. Two distant factories with spare capacity can cover for each other, so a disaster at either is harmless. The danger that remains is a site farther up the chain on which both depend.

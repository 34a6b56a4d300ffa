- id: posted-donation-average
  difficulty: 0.8
  stem: |
    To increase the total amount that visitors put in its donation box, the Pinecrest Museum, where admission is free and nearly every visitor gives something, plans to post a sign stating that the average gift is $6. The museum's managers cite research showing that people tend to adjust their behavior toward what they learn is typical of others. They expect that visitors who would have given only a dollar or two will give more.

    The research cited by the managers gives most reason for concern that the plan will be undermined in which of the following ways?
  key:
    text: 'Visitors who would have given $10 or $20 will give less.'
    reason: 'follows from the same tendency and could cancel the gain from the small givers.'
  distractors:
    - text: "Visitors who give more will spend less in the museum's shop."
      reason: 'is not suggested by the research and would not reduce the amount in the box.'
    - text: 'Visitors who cannot afford $6 will be too embarrassed to give at all.'
      reason: 'has people moving away from what is typical, the reverse of what the research found.'
    - text: 'Visitors will conclude that a museum so well supported needs no help.'
      reason: 'is a conceivable reaction, but the research predicts imitation of others and not reliance on them.'
    - text: 'Visitors will resent the sign as a disguised charge for admission.'
      reason: 'raises a worry that has no basis in the research cited.'
  solution: The research says that people move toward the average, and the managers apply it only to those below the average. Other visitors are above it, and they too will learn what is typical. If both groups drift toward $6, the total may not rise at all.

- id: station-parcel-lockers
  difficulty: -1.2
  stem: |
    About a fifth of the packages that Corrigan Parcel brings to homes in the city cannot be delivered on the first attempt because no one is there to receive them, and repeat visits are costly. To reduce the number of repeat visits, the company plans to install lockers at commuter train stations and let customers choose to have their packages left there for collection at any hour.

    Which of the following, if true, most strongly suggests that the plan will achieve its goal?
  key:
    text: Most customers who miss deliveries pass through one of the stations daily.
    reason: shows that the lockers are convenient for exactly the people who cause repeat visits.
  distractors:
    - text: 'The customers most eager to use the lockers are those who are home all day.'
      reason: 'concerns people who cause no repeat visits in the first place.'
    - text: 'A locker costs less to maintain for a month than a single repeat visit costs.'
      reason: 'shows that lockers would pay if used, not that the right customers will use them.'
    - text: 'Most packages that need a repeat visit are too bulky to carry onto a train.'
      reason: 'suggests that the lockers will not suit the very packages that cause the problem.'
    - text: 'Most repeat visits succeed because customers stay home to wait for them.'
      reason: 'describes how repeat visits end and not whether lockers would prevent them.'
  solution: Using a locker is voluntary, so the plan works only if the customers who are out during the day choose it. The best support shows that this particular group would find the lockers handy. Facts about other customers, or about the size of the problem, do not help.

- id: sterile-moth-release
  difficulty: 1.2
  stem: |
    To reduce the population of a moth whose larvae ruin apples, growers in the Senna Valley plan to release millions of male moths that have been reared in a laboratory and made sterile. A female of the species mates only once, and if her mate is sterile, her eggs do not hatch. The released males will outnumber wild males by twenty to one and will be set free throughout the valley during the whole mating season.

    Which of the following is an assumption on which the growers' plan depends?
  key:
    text: Wild females will not consistently reject laboratory-reared males in favor of wild ones.
    reason: is required; if they did, the sterile males would prevent no eggs from hatching, however numerous.
  distractors:
    - text: 'Laboratory-reared males are at least as attractive to wild females as wild males of the species are.'
      reason: 'is stronger than needed, since at twenty to one even less attractive males would win most matings.'
    - text: 'Wild males will not go on mating with females after the sterile males have been released.'
      reason: 'is too strong, since the population will fall even if some wild males still mate.'
    - text: 'The released males will not die sooner after mating than wild males of the species usually do.'
      reason: 'is not needed, since releases continue all season and a female mates only once in any case.'
    - text: 'Other insects that damage apples will not multiply once the moths have become scarce.'
      reason: "concerns the apple crop, while the stated goal is to reduce the moth's population."
  solution: The plan needs a good share of females to mate with sterile males. Several choices address that, and the negation test separates them. If the released males are somewhat less attractive, their numbers make up for it; if females always refuse them, the plan fails. Only the weaker claim is necessary.

- id: inn-november-rate
  difficulty: 0.1
  stem: |
    Which of the following most logically completes the passage?

    The Tern Island Inn is full all summer but nearly empty in November. To increase its annual profit, the owner plans to offer November stays at $70 a night. Her bookkeeper objects that the inn's total yearly costs come to $95 for each night that a room is occupied, so that every such stay would lose money. The plan may nevertheless succeed, since ______.
  key:
    text: "most of the inn's costs are the same whether or not rooms are used"
    reason: means that an extra guest adds far less than $95 in costs, so $70 can be mostly profit.
  distractors:
    - text: 'the offer would attract enough guests to fill every room in November'
      reason: 'does not answer the bookkeeper, since more stays at a loss would mean a greater loss.'
    - text: 'many guests who now come in summer would gladly come in November instead'
      reason: 'moves guests to a cheaper month without showing that a $70 stay covers its cost.'
    - text: "the inn's summer profits are large enough to cover any losses in November"
      reason: 'shows that the inn could survive the plan, not that the plan would add to profit.'
    - text: 'heating an occupied room costs more in November than at any other time of year'
      reason: 'raises the cost of a November stay, which supports the bookkeeper.'
  solution: The bookkeeper's $95 is an average that includes the mortgage, insurance and other costs that must be paid anyway. What matters for the decision is the additional cost of one more occupied room. If that is only laundry and breakfast, a $70 stay increases profit.

- id: customs-search-profile
  difficulty: 1.6
  stem: |
    Customs officers at the port of Drace can search only 5 percent of arriving containers, which they now select at random. Records of these searches show that contraband is most often found in containers declared as furniture and shipped from three particular countries. To increase the amount of contraband seized over the coming years, the agency plans to end random selection and devote all of its searches to containers that fit this description.

    Which of the following, if true, most seriously calls the plan's prospects into question?
  key:
    text: Smugglers soon learn which shipments are being searched and can easily change their routes and declarations.
    reason: means that contraband will move to containers that now face no risk of a search.
  distractors:
    - text: 'Most of the containers that are declared as furniture and shipped from the three countries hold no contraband.'
      reason: 'is compatible with their holding it far more often than other containers do.'
    - text: 'Smugglers use furniture because no other kind of cargo has hollow spaces large enough to conceal their goods.'
      reason: 'suggests that smugglers cannot easily switch, which supports the plan.'
    - text: 'Containers that fit the description are so numerous that officers could search only about half of them.'
      reason: 'still lets every search be spent on the likeliest containers, so it gives no reason to expect fewer seizures.'
    - text: 'Honest importers of furniture will face delays from which importers of other goods will be entirely free.'
      reason: 'raises a question of fairness, not of how much will be seized.'
  solution: The records describe how smugglers behaved when searches were random. The plan assumes that they will go on behaving that way once searches become predictable. Against an opponent who adapts, a fixed profile tells smugglers exactly how to be safe, and without random searches the agency would not discover the new pattern.

- id: recess-before-lunch
  difficulty: -0.7
  stem: |
    Children at Fenner Elementary School throw away most of the vegetables served with their lunches. At present, lunch is followed immediately by outdoor recess, and children may leave for the playground as soon as they say that they have finished eating. To get the children to eat more of their vegetables, the principal plans to hold recess before lunch instead.

    Which of the following, if true, provides the strongest support for the principal's plan?
  key:
    text: 'Many children leave food uneaten so as to get to the playground sooner.'
    reason: identifies a cause of the waste that the new schedule would remove.
  distractors:
    - text: 'Most children who leave their vegetables stay at the table until lunch ends.'
      reason: 'suggests that hurrying to recess is not why vegetables are left.'
    - text: 'Children who eat their vegetables are more attentive in afternoon classes.'
      reason: 'shows why the goal matters, not that the new schedule will achieve it.'
    - text: 'Children who play just after eating often complain of stomachaches.'
      reason: 'gives a different reason for the change, unrelated to eating vegetables.'
    - text: 'The children leave just as many vegetables on days when recess is canceled.'
      reason: 'indicates that recess is not the cause of the waste, which weakens the plan.'
  solution: The plan changes only the order of lunch and recess, so it will help only if that order is part of the problem. If children abandon their meals because play is waiting, then putting play first takes away the reason to hurry.

- id: voluntary-buyout-talent
  difficulty: 1
  stem: |
    Brandywell Engineering must reduce its staff by a tenth, and its directors want to do so without lowering the average ability of its workforce. To avoid the ill will caused by dismissals, they plan to offer a year's salary to any employee who agrees to resign, accepting volunteers in the order in which they apply until the target is reached. Employees in the same job at Brandywell are paid the same salary.

    Which of the following, if true, most strongly suggests that the plan will not meet the directors' objectives?
  key:
    text: 'Other local firms are hiring, but only engineers of exceptional ability.'
    reason: means that the offer appeals most to the best employees, who can take the money and a new job.
  distractors:
    - text: 'Far more than a tenth of the employees would like to accept the offer.'
      reason: 'shows that the target will be met and says nothing about who will go.'
    - text: 'The employees with the poorest reviews expect to be dismissed if they stay.'
      reason: 'gives the weakest employees the most reason to volunteer, which helps the plan.'
    - text: 'The ablest engineers hold valuable stock options that they would lose by resigning.'
      reason: "gives the best employees a reason to stay, which supports the plan's aim."
    - text: 'The payments will cost more in the first year than the smaller staff will save.'
      reason: "concerns cost, which is not among the directors' stated objectives."
  solution: "With a voluntary offer, the employees decide who goes. The directors' aim is met only if the volunteers are no abler than those who stay. Ask who gains most from resigning: people who can step straight into another job. If those are the best engineers, average ability will fall."

- id: prescribed-grazing-firebreak
  difficulty: -0.2
  stem: |
    The hills above the town of Corvell are covered with dry brush that fuels wildfires, and they are too steep for mowing machines. The town plans to reduce the danger of fire by hiring a herd of goats each spring to eat the brush. Goats climb steep slopes easily, and a herd of the size proposed can consume a weight of vegetation equal to all of the brush on the hills.

    The answer to which of the following questions is most important in judging whether the plan will reduce the danger of fire?
  key:
    text: Will the goats eat the flammable brush when other plants on the hills are available to them?
    reason: tests whether their appetite will be spent on the plants that actually fuel fires.
  distractors:
    - text: 'Will the goats be able to reach the brush on slopes where mowing machines cannot be used?'
      reason: 'is already answered, since goats climb steep slopes easily.'
    - text: 'Will removing the brush make the hills more likely to give way in mudslides during the winter?'
      reason: 'concerns a different danger, while the question is about fire.'
    - text: 'Will the brush that the goats eat in one spring have grown back by the following spring?'
      reason: 'matters little, since the herd is to return every spring.'
    - text: 'Are most of the wildfires near Corvell started by people rather than by lightning?'
      reason: 'concerns how fires start, but less fuel helps whatever the spark.'
  solution: The passage shows that the goats can reach the brush and can eat enough vegetation. It does not show that they will choose the right vegetation. If they prefer green, moist plants and leave the dry brush standing, the hills will be as flammable as ever.

- id: marketplace-two-sides
  difficulty: 0.5
  stem: |
    A new company, Toolshare, runs a website on which people can rent power tools from their neighbors. It has enough money to recruit about 20,000 members through advertising. Its founders want as many rentals as possible to take place in the first year, and they plan to spread the advertising evenly over the country's two hundred largest cities so as to recruit about a hundred members in each.

    Which of the following, if true, most strongly suggests that the founders should revise their plan?
  key:
    text: Rentals seldom occur until a city has a thousand members.
    reason: means that the plan would yield almost no rentals, whereas concentrating on twenty cities could.
  distractors:
    - text: 'Each new member in a city costs more to recruit than the last.'
      reason: 'makes a few members in many cities the cheapest approach, which favors the plan.'
    - text: "A city's first hundred members are its most active renters."
      reason: 'suggests that spreading the advertising widely will yield the most rentals.'
    - text: 'Most members will rent a tool only once or twice in a year.'
      reason: 'limits rentals however the members are distributed among cities, so it favors no other plan.'
    - text: "The fee on a typical rental will not cover Toolshare's costs."
      reason: "concerns profit, while the founders' goal is the number of rentals."
  solution: The founders treat members as equally valuable wherever they are. But a rental needs a lender and a borrower close to each other, so the value of a member depends on how many others are nearby. If there is a minimum workable size, spreading thin leaves every city below it.

- id: antibiotic-exclusive-rights
  difficulty: 2
  stem: |
    New antibiotics are urgently needed, but few companies try to develop them, because they earn so little. To encourage development, a legislator proposes extending from twenty years to twenty-five the period during which the inventor of a new antibiotic has the exclusive right to sell it. She notes that hospitals hold new antibiotics in reserve for many years, so that sales are typically highest at the very end of the period of exclusive rights.

    Which of the following, if true, most seriously calls into question whether the proposal will have its intended effect?
  key:
    text: In choosing which drugs to develop, companies give almost no weight to revenue expected more than fifteen years ahead.
    reason: means that the added years, however lucrative, will not influence the decision that the plan targets.
  distractors:
    - text: 'Hospitals would go on holding new antibiotics in reserve for just as many years if the period of exclusive rights were extended.'
      reason: 'leaves the added years as ones of high sales, which is what the legislator expects.'
    - text: "Once exclusive rights to an antibiotic expire, competitors' copies take nearly all of its sales within a few months."
      reason: 'shows that exclusive rights are valuable, which supports extending them.'
    - text: 'Bacteria seldom develop resistance to an antibiotic held in reserve until it has been on sale for thirty years.'
      reason: 'means that the drug would still sell during the added years, which helps the proposal.'
    - text: 'Small companies that invent antibiotics usually sell their rights at once, for a price that reflects every year of expected sales.'
      reason: 'means that the added years would reward inventors immediately, which supports the proposal instead of undermining it.'
  solution: The legislator shows that the five extra years would bring substantial revenue. But an incentive works only if it matters to the decision maker at the moment of deciding. A reward that arrives twenty years later does nothing if companies' planning does not look that far ahead.

- id: trail-erosion-options
  difficulty: -0.5
  stem: |
    Hikers on Mount Averil often leave the winding official trail to take a steep shortcut, and their boots are destroying rare alpine plants. Interviews show that nearly all of them take the shortcut by mistake: it is so well worn that at the fork it looks like the main trail, and fog often hides the route ahead. Park managers want to protect the plants without reducing the number of people who climb the mountain.

    Which of the following plans is most likely to achieve the managers' goal?
  key:
    text: "Blocking the shortcut with rocks and marking the trail's fork"
    reason: removes the confusion at the place where it arises and turns no one away.
  distractors:
    - text: 'Fining hikers heavily if they are found to have taken the shortcut'
      reason: 'works on motives, but the hikers do not know that they have left the trail.'
    - text: 'Making the official trail quicker to climb than the shortcut is'
      reason: 'would help if hikers were trying to save time, but they go wrong by mistake.'
    - text: 'Putting up a tall marker at the summit that can be seen from the fork'
      reason: 'fails in the frequent fog and would not show which path is the trail.'
    - text: 'Posting photographs of the damaged plants at the start of the trail'
      reason: "appeals to hikers' concern without helping them to recognize the right path."
  solution: Fit the remedy to the cause. The hikers are not lazy or indifferent; they cannot tell which path is the trail. Penalties and appeals work on people's motives, and so miss the point. The effective plan makes the correct route obvious at the fork.

- id: grain-reserve-price-floor
  difficulty: 1.4
  stem: |
    To protect consumers from shortages after poor harvests, the government of Belisar wants to increase the total amount of wheat held in storage in the country. Private merchants now store about two million tons, which they buy when wheat is cheap. The government plans to build up a public reserve of one million tons and has pledged to sell from it whenever the price of wheat begins to rise appreciably above its normal level.

    Which of the following, if true, most strongly suggests that the plan could leave Belisar with less wheat in storage than it has now?
  key:
    text: Merchants bear the cost of storing wheat only because they can occasionally sell it at very high prices.
    reason: means that the pledge removes their motive, so two million private tons may give way to one million public.
  distractors:
    - text: 'Merchants store wheat chiefly to fill long-term contracts with mills at prices that are fixed in advance.'
      reason: 'gives merchants a reason for storing that the pledge would not affect.'
    - text: 'The government will stock its reserve by buying wheat that merchants would otherwise have stored themselves.'
      reason: 'would at worst move wheat from private to public hands, leaving the total unchanged.'
    - text: 'A single poor harvest can leave the country short by considerably more than three million tons of wheat.'
      reason: 'suggests that the reserve is too small, not that storage will decline.'
    - text: 'Storing a ton of wheat for a year will cost the government twice as much as it costs the merchants.'
      reason: 'shows that the plan is inefficient but not that less wheat will be stored.'
  solution: The government assumes that its reserve will be added to what merchants hold. But merchants store wheat for a reason, and the plan may destroy that reason. If the pledge prevents the price spikes from which they profit, they will stop storing, and the loss could exceed the public reserve.

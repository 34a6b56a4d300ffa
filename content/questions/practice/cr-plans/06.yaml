- id: water-bill-comparison
  difficulty: 0.8
  stem: |
    To reduce total residential water use, the Pinecrest water utility plans to print on each household's bill the average amount used by similar households nearby. The utility's managers cite research showing that people tend to adjust their behavior toward what they learn is typical of their neighbors. They expect that households that discover that they use more than the average will cut back.

    The research cited by the managers gives most reason for concern that the plan will be undermined in which of the following ways?
  key:
    text: Households that use less than the average will begin to use more.
    reason: follows from the same tendency and could cancel the savings made by heavy users.
  distractors:
    - text: Households that use more than the average will doubt that the figures are accurate.
      reason: is conceivable, but the research suggests that people respond to such figures.
    - text: Households will object to having information about their use shared with neighbors.
      reason: misreads the plan, which reveals only an average.
    - text: Households that cut back will pay less, reducing the revenue of the utility.
      reason: describes a result of success rather than a threat to the goal.
    - text: Households will conserve water but use more electricity.
      reason: has no basis in the research and would not affect water use.
  solution: The research says that people move toward the average, and the managers apply it only to those above the average. Many households are below it, and they too will learn what is typical. If both groups drift toward the middle, total use may not fall at all.

- id: station-parcel-lockers
  difficulty: -1.2
  stem: |
    About a fifth of the packages that Corrigan Parcel brings to homes in the city cannot be delivered on the first attempt because no one is there to receive them, and repeat visits are costly. To reduce the number of repeat visits, the company plans to install lockers at commuter train stations and let customers choose to have their packages left there for collection at any hour.

    Which of the following, if true, most strongly suggests that the plan will achieve its goal?
  key:
    text: Most customers who miss deliveries pass through one of the stations daily.
    reason: shows that the lockers are convenient for exactly the people who cause repeat visits.
  distractors:
    - text: Most customers who are at home during the day prefer delivery to their door.
      reason: concerns people whose packages are already delivered on the first attempt.
    - text: The number of packages that Corrigan handles has grown in each of the past five years.
      reason: shows that the problem may grow, not that lockers will solve it.
    - text: Many of the packages that Corrigan delivers are too large for a locker.
      reason: limits the use of the lockers and so counts against the plan.
    - text: Corrigan's drivers are paid by the hour rather than by the package.
      reason: helps explain why repeat visits are costly but not whether they will decline.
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
    - text: Laboratory-reared males are at least as attractive to wild females as wild males of the species are.
      reason: is stronger than needed, since at twenty to one even less attractive males would win most matings.
    - text: The moth's larvae do not feed on any of the valley's crops other than apples.
      reason: is unnecessary, because sterile matings reduce the population whatever the larvae eat.
    - text: Releasing sterile males costs less than spraying the orchards with insecticide.
      reason: compares methods, while the question is whether this one will reduce the population.
    - text: Each of the released males will mate with more than one wild female.
      reason: is not needed when the released males so greatly outnumber the wild ones.
  solution: The plan needs a good share of females to mate with sterile males. Two choices address that, and the negation test separates them. If the released males are somewhat less attractive, their numbers make up for it; if females always refuse them, the plan fails. Only the weaker claim is necessary.

- id: inn-november-rate
  difficulty: 0.1
  stem: |
    Which of the following most logically completes the passage?

    The Tern Island Inn is full all summer but nearly empty in November. To increase its annual profit, the owner plans to offer November stays at $70 a night. Her bookkeeper objects that the inn's total yearly costs come to $95 for each night that a room is occupied, so that every such stay would lose money. The plan may nevertheless succeed, since ______.
  key:
    text: most of the inn's costs are the same whether or not rooms are occupied
    reason: means that an extra guest adds far less than $95 in costs, so $70 can be mostly profit.
  distractors:
    - text: other inns on the island charge considerably more than $70 a night in November
      reason: suggests that guests will come but does not answer the claim that each stay loses money.
    - text: the inn's summer guests pay more than twice as much as November guests would
      reason: shows that the inn could absorb a loss, not that the plan would add to profit.
    - text: some guests who now come in summer would come in November instead at the lower rate
      reason: does not show that a November stay brings in more than it costs.
    - text: the number of guests attracted by the offer is likely to be very large indeed
      reason: would only multiply the loss if the bookkeeper were right.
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
    - text: Most of the containers that are declared as furniture and shipped from the three countries hold no contraband.
      reason: is compatible with their being much better targets than containers chosen at random.
    - text: Importers of furniture from the three countries will suffer delays that their competitors do not.
      reason: raises a question of fairness but does not affect the amount seized.
    - text: Some contraband has been found in containers that were declared as clothing or as machinery.
      reason: shows that the plan will miss some contraband, as any 5 percent search must.
    - text: Containers that fit the description make up about 5 percent of those that arrive.
      reason: shows that the agency could search nearly all of them, which favors the plan.
  solution: The records describe how smugglers behaved when searches were random. The plan assumes that they will go on behaving that way once searches become predictable. Against an opponent who adapts, a fixed profile tells smugglers exactly how to be safe, and without random searches the agency would not discover the new pattern.

- id: recess-before-lunch
  difficulty: -0.7
  stem: |
    Children at Fenner Elementary School throw away most of the vegetables served with their lunches. At present, lunch is followed immediately by outdoor recess, and children may leave for the playground as soon as they say that they have finished eating. To get the children to eat more of their vegetables, the principal plans to hold recess before lunch instead.

    Which of the following, if true, provides the strongest support for the principal's plan?
  key:
    text: Many children leave food uneaten in order to get to the playground sooner.
    reason: identifies a cause of the waste that the new schedule would remove.
  distractors:
    - text: Many children say that they dislike the taste of the vegetables that the school serves.
      reason: points to a cause that changing the schedule would leave in place.
    - text: Children who eat vegetables regularly are absent from school less often than others.
      reason: shows that the goal is worthwhile, not that the plan will achieve it.
    - text: The change would not require the school's kitchen staff to work any additional hours.
      reason: shows that the plan is easy to adopt without showing that it will work.
    - text: The school spends more on vegetables than it does on fruit.
      reason: concerns the budget and has no bearing on what children eat.
  solution: The plan changes only the order of lunch and recess, so it will help only if that order is part of the problem. If children abandon their meals because play is waiting, then putting play first takes away the reason to hurry.

- id: voluntary-buyout-talent
  difficulty: 1
  stem: |
    Brandywell Engineering must reduce its staff by a tenth, and its directors want to do so without lowering the average ability of its workforce. To avoid the ill will caused by dismissals, they plan to offer a year's salary to any employee who agrees to resign, accepting volunteers in the order in which they apply until the target is reached. Employees in the same job at Brandywell are paid the same salary.

    Which of the following, if true, most strongly suggests that the plan will not meet the directors' objectives?
  key:
    text: Other firms in the area are hiring, but only engineers of exceptional ability.
    reason: means that the offer appeals most to the best employees, who can take the money and a new job.
  distractors:
    - text: The payments will cost Brandywell more in the first year than dismissals would have.
      reason: concerns expense, which is not among the stated objectives.
    - text: More than a tenth of the employees have said that they would consider accepting the offer.
      reason: suggests that the target can be reached and says nothing about who will leave.
    - text: Employees with poor performance reviews are the least satisfied with their jobs.
      reason: suggests that weaker employees will volunteer, which would suit the directors.
    - text: Brandywell's competitors have also reduced their staffs in recent years.
      reason: describes the industry without indicating which employees would resign.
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
    - text: Have other towns in the region used goats for purposes besides reducing the danger of wildfires?
      reason: concerns other uses, which do not bear on this one.
    - text: Would goats cost less than mowing machines on ground that is level enough for both?
      reason: makes a comparison that does not apply to these steep hills.
    - text: Are most of the wildfires near Corvell started by people rather than by lightning?
      reason: concerns how fires begin, while the plan addresses what they burn.
    - text: Can the milk from the goats be sold to offset the cost of the herd?
      reason: concerns financing rather than the effect on fire.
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
    - text: Advertising costs about the same per member recruited in every city.
      reason: gives no reason to prefer one distribution of the advertising to another.
    - text: Most people who own power tools use them only a few times in a year.
      reason: suggests that there are idle tools to rent, which favors the business in general.
    - text: Residents of large cities are less likely to own tools than to need them.
      reason: indicates demand in the cities chosen and does not tell against spreading the effort.
    - text: Members who have rented a tool once usually go on to rent others.
      reason: is encouraging under any plan for recruiting them.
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
    - text: Extending the period of exclusive rights would keep the prices of new antibiotics high for five additional years.
      reason: describes a cost to buyers, and is in fact how the plan is meant to reward inventors.
    - text: Hospitals would go on holding new antibiotics in reserve even if the period of exclusive rights were extended.
      reason: is what the legislator expects, and is her reason for adding years at the end.
    - text: Most of the antibiotics that are now in common use were developed more than twenty-five years ago.
      reason: illustrates the lack of new drugs without showing that the incentive will fail.
    - text: Companies that already hold rights to antibiotics would not be eligible for the extension on those drugs.
      reason: is no obstacle, since the aim is to encourage new drugs rather than to reward old ones.
  solution: The legislator shows that the five extra years would bring substantial revenue. But an incentive works only if it matters to the decision maker at the moment of deciding. A reward that arrives twenty years later does nothing if companies' planning does not look that far ahead.

- id: trail-erosion-options
  difficulty: -0.5
  stem: |
    Hikers on Mount Averil often leave the winding official trail to take a steep shortcut, and their boots are destroying rare alpine plants. Interviews show that nearly all of them take the shortcut by mistake: it is so well worn that at the fork it looks like the main trail, and fog often hides the route ahead. Park managers want to protect the plants without reducing the number of people who climb the mountain.

    Which of the following plans is most likely to achieve the managers' goal?
  key:
    text: Blocking the shortcut with rocks and marking the trail at the fork
    reason: removes the confusion at the place where it arises and turns no one away.
  distractors:
    - text: Issuing a limited number of permits to climb the mountain on each day
      reason: reduces the number of climbers, which the managers wish to avoid.
    - text: Imposing a heavy fine on any hiker who is found to have taken the shortcut
      reason: deters deliberate acts, but these hikers do not know that they have left the trail.
    - text: Displaying posters at the visitor center about the rarity of the alpine plants
      reason: may make hikers care more without helping them recognize the right path.
    - text: Making the official trail shorter and less winding
      reason: would help if hikers were trying to save time, but they are simply lost.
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
    - text: The government's purchases for the reserve will raise the price of wheat slightly while the reserve is being built.
      reason: describes a small, temporary effect that would not empty private warehouses.
    - text: Storing a ton of wheat for a year will cost the government considerably more than it costs the private merchants.
      reason: shows that the plan is inefficient, not that total stocks will fall.
    - text: Poor harvests occur in Belisar about once in six years and seldom come two years in a row.
      reason: tells how often the reserve will be needed but not how merchants will react.
    - text: A small part of any wheat that is kept in storage is lost each year to insects and mold.
      reason: applies to all stocks, with or without the plan.
  solution: The government assumes that its reserve will be added to what merchants hold. But merchants store wheat for a reason, and the plan may destroy that reason. If the pledge prevents the price spikes from which they profit, they will stop storing, and the loss could exceed the public reserve.

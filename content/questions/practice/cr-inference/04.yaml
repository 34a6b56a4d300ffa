- id: bottling-line-bottleneck
  difficulty: 0.4
  stem: |
    At the Clearbrook plant, every bottle of juice passes through three machines in turn: one fills it, one caps it, and one labels it. The filling machine can handle up to 900 bottles an hour, the capping machine up to 600, and the labeling machine up to 750. The plant runs all three machines for the same hours and finishes as many bottles as they allow. Its owner has enough money to replace exactly one of them with a model that is twice as fast.

    If the statements above are true, which of the following must be true?
  key:
    text: No replacement that the owner can afford would raise the plant's hourly output by more than one-quarter.
    reason: "follows: a faster capper lifts output from 600 only to the labeler's limit of 750."
  distractors:
    - text: Replacing the capping machine would double the number of bottles that the plant finishes in an hour.
      reason: forgets that the other two machines cannot handle 1,200 bottles.
    - text: Replacing the filling machine would raise hourly output more than replacing the labeling machine would.
      reason: is false, since neither change raises output at all while the capper is limited to 600.
    - text: The plant now finishes an average of 750 bottles in each hour that it operates.
      reason: averages the three speeds, but a line moves at the pace of its slowest machine.
    - text: The capping machine is the oldest of the three machines at the plant.
      reason: infers age from speed without any support.
  solution: A line can go no faster than its slowest step, so output is now 600 an hour. Replacing the filler or the labeler changes nothing. Replacing the capper makes the labeler the slowest step, at 750, which is an increase of 150, or one-quarter.

- id: clam-shell-record
  difficulty: -0.7
  stem: |
    Which of the following most logically completes the passage?

    The shell of the ocean clam grows by one thin band each year, and the chemistry of each band records the temperature of the water in which it formed. The clams never move from the spot where they settle, and some that are alive today off the coast of Norhavn are more than four hundred years old. Since thermometers have been used to measure the sea's temperature there for only about ninety years, the clams' shells ______.
  key:
    text: can supply information that those measurements cannot
    reason: follows, because the shells cover three centuries before the measurements began.
  distractors:
    - text: are more accurate than thermometers as a record of recent years
      reason: compares accuracy, whereas the passage compares only the periods covered.
    - text: will show that the sea there has grown warmer over four centuries
      reason: predicts what the record says, and we are told only that it exists.
    - text: can reveal past temperatures in distant parts of the ocean
      reason: conflicts with the fact that each clam stays in one place.
    - text: grow more quickly in warm years than in cold
      reason: confuses the chemistry of a band with its rate of growth.
  solution: 'The word “since” tells you that the blank follows from the contrast just drawn: four hundred years of shell bands against ninety years of instrument readings. The modest conclusion is that the shells extend the record. Nothing indicates what that longer record will show.'

- id: magazine-subscriber-ages
  difficulty: 1.5
  stem: |
    Ten years ago, 20 percent of the subscribers to *Field and Garden* magazine were under forty years old. Today just 10 percent are. The magazine's editors had feared that it was losing its appeal to younger readers, but its records show that the number of subscribers under forty is exactly the same today as it was ten years ago. Every subscriber pays the same annual price, which is 25 percent lower than it was then.

    If the statements above are true, which of the following must also be true?
  key:
    text: The magazine's annual revenue from subscriptions is higher than it was ten years ago.
    reason: 'follows: twice as many subscribers at three-quarters of the price yield one and a half times the revenue.'
  distractors:
    - text: The number of subscribers aged forty or older is exactly twice what it was ten years ago.
      reason: applies the doubling to the wrong group; older subscribers went from 80 to 180 for every 20 younger ones.
    - text: Most of those who were subscribers under forty ten years ago still subscribe to the magazine today.
      reason: cannot be known, since the figures do not track individuals.
    - text: The reduction in price attracted more older readers than younger readers.
      reason: asserts a cause for the growth, and none is given.
    - text: The magazine is more profitable now than it was ten years ago.
      reason: depends on costs and advertising, about which nothing is said.
  solution: If the same number of people has gone from 20 percent of the total to 10 percent, the total has doubled. Say that there were 100 subscribers paying $4 and there are now 200 paying $3. Revenue has risen from $400 to $600.

- id: arbitration-repeat-clients
  difficulty: 0.9
  stem: |
    Disputes between Corland's brokerage firms and their customers are decided by private arbitrators, who are paid by the case and have no other source of income. For each case, both sides must agree on the arbitrator. The firms, each of which is involved in hundreds of cases a year, keep detailed records of how every arbitrator has ruled. Customers are rarely involved in more than one case in their lives and have no way of learning about past rulings.

    The statements above most strongly support which of the following?
  key:
    text: Arbitrators have more to lose financially by ruling against firms than by ruling against customers.
    reason: follows, since only the firms will know of a ruling and can withhold future cases.
  distractors:
    - text: Most of the disputes that arbitrators decide in favor of the firms ought to have been decided for the customers.
      reason: goes from an incentive to a claim about how often rulings are wrong.
    - text: Customers would win a larger share of disputes if the disputes were decided in public courts.
      reason: requires information about courts, which are not described.
    - text: Arbitrators are paid more for a case when they rule in favor of a firm.
      reason: confuses getting more cases with getting more for each case.
    - text: Firms that keep records of rulings are involved in fewer disputes than they once were.
      reason: asserts a trend for which there is no evidence.
  solution: Arbitrators need to be chosen again. Both sides have a veto, but just one side knows the arbitrators' histories and comes back repeatedly. Displeasing a firm can therefore cost future work, while displeasing a customer cannot. That supports a claim about incentives, though not about actual verdicts.

- id: vitamin-fat-absorption
  difficulty: -1.1
  stem: |
    Carrots and spinach are rich in carotene, a nutrient that the body can absorb only when some fat is eaten at the same meal. The vegetables themselves contain virtually no fat. Traditional salad dressings are made with oil, which is a fat, but many people who are trying to eat healthfully have switched to dressings that contain no fat at all.

    Which of the following is most strongly supported by the statements above?
  key:
    text: A meal of just spinach and fat-free dressing gives the body little carotene.
    reason: follows, since such a meal lacks the fat needed to absorb the nutrient.
  distractors:
    - text: People who use fat-free dressings are less healthy than people who use traditional ones.
      reason: leaps from one nutrient at one meal to overall health.
    - text: The more oil a salad dressing contains, the more nutritious a salad made with it will be.
      reason: turns “some fat is needed” into “more is always better.”
    - text: Cooked carrots provide the body with more carotene than the same quantity of raw carrots.
      reason: brings in cooking, which the passage does not mention.
    - text: Most people who use fat-free dressings get too little carotene in their diets.
      reason: ignores the fat that they may get from other foods at the same meal.
  solution: Carotene is absorbed only with fat. Neither the vegetables nor a fat-free dressing supplies any, so a meal consisting of nothing else delivers little of it. Prefer the choice that stays within these facts to those that generalize about people's whole diets or health.

- id: charter-budget-pool
  difficulty: 1.2
  stem: |
    A city's charter provides that the budget may be increased only if the council approves the increase by a two-thirds vote or the voters approve it in a referendum. A referendum can be held only in an even-numbered year. The mayor has said, correctly, that unless the budget is increased next year, either the Southside pool or the branch library will have to close. Next year is an odd-numbered year, and the library, whose funding is guaranteed by a bequest, will not close.

    If the statements above are true, which of the following must be true of next year?
  key:
    text: If the pool stays open, the council will have approved a budget increase by a two-thirds vote.
    reason: 'follows: with both facilities open the budget must have risen, and no referendum is possible.'
  distractors:
    - text: If the council approves a budget increase by a two-thirds vote, the pool will stay open.
      reason: treats an increase as a guarantee, though it is stated only to be necessary.
    - text: If the pool closes, the council will have failed to approve a budget increase.
      reason: makes the same reversal; the pool might close even with a larger budget.
    - text: The pool will close, since no referendum on the budget can be held.
      reason: forgets that the council can approve an increase by itself.
    - text: The budget will be increased, since the library will not close.
      reason: overlooks the possibility that the pool closes instead.
  solution: Eliminate the options that are closed off. No referendum can be held, so an increase requires the council. The library will not close, so without an increase the pool must. Hence an open pool implies an increase, which implies a two-thirds vote. The reverse does not follow.

- id: salmon-hatchery-scent
  difficulty: 0.2
  stem: |
    Young salmon memorize the odor of the water along their route as they swim downriver to the sea, and as adults they find their way back to breed by following those odors in reverse. To spare young salmon from the Elk River hatchery a dangerous passage through several dams, officials began carrying some of them to the sea in tanker trucks. The trucked fish survive to adulthood at twice the rate of those that swim.

    The information above most strongly supports which of the following predictions?
  key:
    text: Trucked fish that reach adulthood will be less likely than other adults to find the hatchery.
    reason: follows, since they never learned the sequence of odors along the river.
  distractors:
    - text: Twice as many of the trucked fish as of the other fish will eventually return to the hatchery to breed.
      reason: assumes that survivors of both kinds find their way home equally well.
    - text: Trucked fish will be less able than the other fish to detect odors in the water once they are adults.
      reason: confuses lacking a memory of the route with lacking a sense of smell.
    - text: Trucked fish will have more difficulty than the other fish in getting past the dams as adults.
      reason: has no support, because nothing suggests that passing dams is learned.
    - text: The number of salmon that breed in the Elk River will decline.
      reason: is uncertain, since higher survival may offset poorer navigation.
  solution: Apply the first sentence to the new situation. Salmon get home by retracing odors learned on the way down, and fish that made the trip in a truck had no chance to learn them. More of them survive, but each survivor should be worse at finding its way back.

- id: wage-gap-two-plants
  difficulty: 2.3
  stem: |
    Every employee of Garrow Textiles works at either its northern mill or its southern mill. The highest-paid employee at the southern mill earns less than the median wage at the northern mill. The northern mill has 201 employees and the southern mill has 100, and no two of these people earn the same wage. Next month the company will close the southern mill and transfer all of its employees to the northern mill, with no change in anyone's wage.

    If the statements above are true, which of the following must be true after the transfer?
  key:
    text: Some employees who earned less than the northern mill's old median will earn more than its new one.
    reason: 'follows: the median drops from the 101st-highest wage to the 151st, and the wages ranked between them were below the old median.'
  distractors:
    - text: Each of the transferred employees will earn less than the new median wage at the northern mill.
      reason: need not hold, since the transferred workers could all rank just below the old median.
    - text: The average wage at the northern mill will be lower than the new median wage at that mill.
      reason: cannot be known, because a few very high wages could keep the average above the median.
    - text: The lowest-paid employee at the northern mill will be one of those transferred from the southern mill.
      reason: is not required; the northern mill may already have the lowest earner.
    - text: The median wage for the company as a whole will be lower than it was before.
      reason: is false, since the company has the same employees at the same wages.
  solution: Rank the employees from the top. The old median is the 101st wage of 201. All 100 newcomers rank below it, and the new median is the 151st of 301. The median therefore falls past a number of people whose own pay has not changed.

- id: open-plan-messages
  difficulty: -0.3
  stem: |
    Hoping to encourage face-to-face conversation, a company removed the walls between its employees' desks. With the employees' consent, researchers recorded their interactions for several weeks before and after the change. Afterward, the time that employees spent talking face to face was 60 percent lower, and the number of electronic messages that they sent one another was 50 percent higher. The employees and their assignments were the same in both periods.

    Which of the following conclusions is best supported by the information above?
  key:
    text: In the period studied, removing the walls did not have the effect that was intended.
    reason: follows, since the aim was more face-to-face talk and there was less.
  distractors:
    - text: The employees accomplished less work after the walls were removed than they had before.
      reason: concerns productivity, which was not measured.
    - text: The employees spent less time in total communicating with one another after the walls were removed.
      reason: combines two percentages that have different bases and different units.
    - text: Most of the employees would like the company to put the walls back.
      reason: reports preferences about which nobody was asked.
    - text: Electronic messages are more efficient than conversation.
      reason: offers a judgment that the study did not test.
  solution: Compare the stated purpose with the result. The company wanted more conversation and got much less. That is all that can safely be concluded; why it happened, how employees felt, and whether work suffered are all beyond the data.

- id: museum-sales-attribution
  difficulty: 0.7
  stem: |
    Which of the following most logically completes the argument?

    Art museums in Valdria may sell works from their collections, and they naturally know more about those works than any buyer can. A museum that discovers evidence that one of its paintings is wrongly attributed to a famous artist is not required to disclose the evidence, and is much more likely to sell that painting than one in which it has confidence. Many collectors will pay extra for a painting that comes from a museum, believing that works in museum collections are rarely misattributed. Even if that belief is correct, however, ______.
  key:
    text: it may not hold for the works that museums choose to sell
    reason: follows, since doubtful paintings are the ones most likely to be put on the market.
  distractors:
    - text: most paintings sold by private collectors are also correctly attributed
      reason: introduces private sellers, about whom the passage says nothing.
    - text: museums would earn more by keeping their doubtful paintings than by selling them
      reason: runs against the premise that collectors pay extra for museum pictures.
    - text: collectors are better able to detect a misattribution than museums are
      reason: contradicts the statement that museums know more than any buyer.
    - text: a misattributed painting may have as much artistic merit as any other
      reason: changes the subject from attribution to merit.
  solution: Collectors do not buy a random painting from a museum's walls; they buy one that the museum has decided to part with. Misattributions can be rare in the collection as a whole and still be common in that selected group. “Even if” signals that the belief is true but misapplied.

- id: night-train-fares
  difficulty: -1
  stem: |
    A ticket on the overnight train from Arlen to Vesper costs $120, which includes a bed. A ticket on the evening flight costs $80, but travelers who take it and do not live in Vesper must also pay for a night in a hotel there, and no hotel in Vesper charges less than $70. Ms. Idris, who lives in Arlen, must be in Vesper early on Tuesday, and will take either Monday's overnight train or Monday's evening flight.

    If the statements above are true, which of the following must be true?
  key:
    text: Her ticket and Monday night's lodging will together cost less if she takes the train than if she flies.
    reason: follows, since $120 is less than the minimum of $150 for a flight and a hotel.
  distractors:
    - text: She will be better rested on Tuesday morning if she takes the flight than if she takes the train.
      reason: concerns comfort, about which nothing is stated.
    - text: She will pay exactly $30 more for her ticket and lodging if she flies than if she takes the train.
      reason: treats $70 as the price of her hotel, though it is only the minimum.
    - text: Most people who travel from Arlen to Vesper on business take the train.
      reason: generalizes about other travelers' choices without any data.
    - text: She will take the train unless her employer is paying for the trip.
      reason: assumes that cost is what decides her choice.
  solution: Add up each option. The train costs $120 with the bed included. Flying costs $80 plus at least $70, or at least $150. The train is cheaper by $30 or more, but that does not tell us which she will choose.

- id: fire-interval-pines
  difficulty: 1.3
  stem: |
    The cones of the ridge pine open and release their seeds only in the heat of a forest fire, which also kills the parent trees. Seeds that are released either sprout within a year or die. Ridge pines produce their first cones at about fifteen years of age, and they die of old age at about two hundred, after which their unopened cones soon rot. The seeds are heavy and are never carried from one stand of the trees to another.

    The statements above, if true, most strongly support which of the following?
  key:
    text: A stand can be eliminated either by too short or by too long an interval between fires.
    reason: 'follows: a second fire within fifteen years finds no cones, and none for centuries leaves no living seed.'
  distractors:
    - text: The more frequently a stand is burned, the greater the number of young pines it will contain.
      reason: fails for fires less than fifteen years apart, which kill the trees before they bear cones.
    - text: A stand that has gone unburned for a century will contain pines of many different ages.
      reason: is the opposite of what follows, since seeds sprout only just after a fire.
    - text: Fires in regions where the ridge pine grows have become less frequent than they once were.
      reason: asserts a historical trend that the passage does not mention.
    - text: Ridge pines are more easily killed by fire than other trees are.
      reason: compares species, though only one is described.
  solution: The tree needs a fire during the window in which it carries cones, from about age fifteen to about two hundred. A fire before then kills a stand that has no seeds. No fire at all lets the trees die with their cones unopened. In neither case can seed arrive from elsewhere.

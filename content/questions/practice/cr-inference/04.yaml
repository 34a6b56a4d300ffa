- id: bottling-line-bottleneck
  difficulty: 0.4
  stem: |
    At the Clearbrook plant, every bottle of juice passes through three machines in turn: one fills it, one caps it, and one labels it. The filling machine can handle up to 900 bottles an hour, the capping machine up to 600, and the labeling machine up to 750. The plant runs all three machines for the same hours and finishes as many bottles as they allow. Its owner has enough money to replace exactly one of them with a model that is twice as fast.

    If the statements above are true, which of the following must be true?
  key:
    text: No replacement that the owner can afford would raise the plant's hourly output by more than one-quarter.
    reason: "follows: a faster capper lifts output from 600 only to the labeler's limit of 750."
  distractors:
    - text: "At least one replacement that the owner can afford would raise the plant's hourly output by one-half."
      reason: "supposes that output could reach the filler's 900, but the labeler stops it at 750."
    - text: 'Replacing the labeling machine would raise hourly output more than replacing the filling machine would.'
      reason: 'is false, since neither change has any effect while the capper is limited to 600.'
    - text: "Whichever machine the owner replaces, the capping machine will continue to limit the plant's output."
      reason: 'fails if the capper itself is replaced, when the labeler becomes the limit.'
    - text: 'No replacement that the owner can afford would let the labeling machine run at its full capacity.'
      reason: 'is false, because a faster capper would bring the labeler up to its full 750.'
  solution: A line can go no faster than its slowest step, so output is now 600 an hour. Replacing the filler or the labeler changes nothing. Replacing the capper makes the labeler the slowest step, at 750, which is an increase of 150, or one-quarter.

- id: clam-shell-record
  difficulty: -0.7
  stem: |
    Which of the following most logically completes the passage?

    The shell of the ocean clam grows by one thin band each year, and the chemistry of each band records the temperature of the water in which it formed. The clams never move from the spot where they settle, and some that are alive today off the coast of Norhavn are more than four hundred years old. Since thermometers have been used to measure the sea's temperature there for only about ninety years, the clams' shells ______.
  key:
    text: 'can supply some information that those measurements cannot'
    reason: follows, because the shells cover three centuries before the measurements began.
  distractors:
    - text: 'can be checked against only a few of those measurements'
      reason: 'is backward, since living clams have bands for all ninety years.'
    - text: 'are likely to show that the sea there has grown warmer'
      reason: 'predicts what the record will show, of which nothing is said.'
    - text: 'are the more accurate record of those ninety years'
      reason: 'confuses a longer record with a more accurate one.'
    - text: 'can reveal how temperatures varied in distant waters'
      reason: 'overlooks that the clams never move from one spot.'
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
    - text: 'The magazine has exactly twice as many subscribers aged forty or older as it had ten years ago.'
      reason: 'confuses this group with the total; it has gone from 80 to 180 for every 20 younger subscribers.'
    - text: "The magazine's annual revenue from subscribers under forty is the same as it was ten years ago."
      reason: 'forgets that the same number of people now pay 25 percent less.'
    - text: 'The magazine has gained subscribers, but too few to make up for the reduction in its price.'
      reason: 'is false, since the total has doubled while the price has fallen by only a quarter.'
    - text: 'Some who were subscribers under forty ten years ago are now among the older subscribers.'
      reason: 'is likely enough, but the figures do not show that any individual has stayed.'
  solution: If the same number of people has gone from 20 percent of the total to 10 percent, the total has doubled. Say that there were 100 subscribers paying $4 and there are now 200 paying $3. Revenue has risen from $400 to $600.

- id: arbitration-repeat-clients
  difficulty: 0.9
  stem: |
    Disputes between Corland's brokerage firms and their customers are decided by private arbitrators, who are paid by the case and have no other source of income. For each case, both sides must agree on the arbitrator. The firms, each of which is involved in hundreds of cases a year, keep detailed records of how every arbitrator has ruled. Customers are rarely involved in more than one case in their lives and have no way of learning about past rulings.

    The statements above most strongly support which of the following?
  key:
    text: 'Arbitrators have more to lose financially by ruling against the firms than by ruling against their customers.'
    reason: follows, since only the firms will know of a ruling and can withhold future cases.
  distractors:
    - text: 'Arbitrators who split their rulings evenly are more likely to be chosen than those who favor one side.'
      reason: 'would follow if both sides knew the records, but customers do not.'
    - text: 'Customers would win a larger share of their disputes if those disputes were decided in public courts.'
      reason: 'requires facts about the courts and about actual verdicts, and none is given.'
    - text: 'Firms have a greater say under the rules than customers do in whether an arbitrator is appointed.'
      reason: 'confuses knowledge with rights; both sides must agree to the choice.'
    - text: 'Arbitrators have more to gain financially by prolonging a case than by deciding it quickly.'
      reason: 'overlooks that they are paid by the case and not by the hour.'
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
    - text: 'A person who uses only fat-free dressings absorbs little carotene.'
      reason: 'overlooks that other foods at the same meal can supply the fat.'
    - text: 'A spinach salad contains less carotene if its dressing is fat-free.'
      reason: 'confuses what the salad contains with what the body absorbs.'
    - text: 'Fat eaten at breakfast helps the body absorb carotene eaten at dinner.'
      reason: 'conflicts with the statement that the fat must be eaten at the same meal.'
    - text: 'Oil does more than other fats do to help the body absorb carotene.'
      reason: 'compares kinds of fat, which the passage does not do.'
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
    - text: 'If the pool closes, the council will have failed to approve a budget increase by a two-thirds vote.'
      reason: 'assumes that an increase would save the pool, though it is only said to be necessary.'
    - text: 'If the budget is increased, at least part of the increase will go to the pool rather than the library.'
      reason: 'says how an increase would be spent, which the statements leave open.'
    - text: "If the council rejects a budget increase, the pool's future will depend on the outcome of a referendum."
      reason: 'overlooks that no referendum can be held in an odd-numbered year.'
    - text: 'If the council approves a budget increase by a two-thirds vote, the pool will stay open.'
      reason: 'treats an increase as a guarantee, though it is stated only to be necessary.'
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
    - text: 'Trucked fish will return to the hatchery as adults at about twice the rate of the fish that swim.'
      reason: 'carries the survival rate over to returns, ignoring that trucked fish have not learned the route.'
    - text: 'Trucked fish that reach adulthood will be less able than other adults to detect odors in water.'
      reason: 'confuses having no memory of the route with having a poor sense of smell.'
    - text: 'The offspring of trucked fish will be less likely than other salmon to find their way home.'
      reason: 'treats the route as inherited, although each generation learns it afresh.'
    - text: 'Trucked fish that reach adulthood will be weaker, on average, than those that passed the dams.'
      reason: 'supposes that the dams weed out the weak, which the passage never says.'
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
    - text: "Some of the employees transferred from the southern mill will earn more than the northern mill's new median."
      reason: 'need not hold, since all 100 could rank below every northern employee.'
    - text: "Some employees who earned more than the northern mill's old median will earn less than its new one."
      reason: 'would require the median to rise, but it falls.'
    - text: 'The lowest-paid employee at the northern mill will be one of those transferred from the southern mill.'
      reason: 'need not hold, because a northern employee could earn less than all of them.'
    - text: 'The median wage at the northern mill will be lower than the median for the whole company was before.'
      reason: 'is false; the mill will then be the whole company, so the two are equal.'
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
    - text: 'In the period studied, the employees spent less time communicating with one another.'
      reason: 'cannot be known, since the time spent on the additional messages is not given.'
    - text: 'After the change, the employees communicated more by message than face to face.'
      reason: 'compares two amounts when only the change in each is known.'
    - text: 'At least some of the employees turned to messages for fear of being overheard.'
      reason: 'offers a likely motive, but the study recorded only behavior.'
    - text: 'Removing the walls changed how the employees worked but not how much they accomplished.'
      reason: 'makes a claim about output, which was not measured.'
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
    - text: 'it may not hold for the works that museums choose to keep'
      reason: 'is backward, since the works kept are those in which museums have most confidence.'
    - text: 'it may be equally true of works in private collections'
      reason: 'brings in private collections, about which the argument says nothing.'
    - text: 'museums may be no better than buyers at spotting errors'
      reason: 'conflicts with the statement that museums know more than any buyer can.'
    - text: 'museums may be reluctant to part with doubtful works'
      reason: 'contradicts the statement that those are the works they are likeliest to sell.'
  solution: Collectors do not buy a random painting from a museum's walls; they buy one that the museum has decided to part with. Misattributions can be rare in the collection as a whole and still be common in that selected group. “Even if” signals that the belief is true but misapplied.

- id: piano-through-door
  difficulty: -1
  stem: |
    Ms. Idris has bought a piano for her third-floor apartment. The only ways to bring anything so large into the apartment are by the elevator, by the stairs, or by a crane through the balcony door. The piano weighs 300 kilograms, and the elevator cannot carry more than 250. The stairs are too narrow for the piano unless its legs are removed. The movers delivered the piano to the apartment yesterday without removing any part of it.

    If the statements above are true, which of the following must be true?
  key:
    text: 'The piano was brought into the apartment through the balcony door.'
    reason: 'follows, since the elevator and the stairs are both ruled out.'
  distractors:
    - text: "The piano's legs could not have been removed without damaging it."
      reason: "supplies a reason for the movers' choice, but none is stated."
    - text: 'The piano could have gone up in the elevator without its legs.'
      reason: 'assumes that the legs weigh at least 50 kilograms.'
    - text: 'The piano was too wide to fit through the door of the elevator.'
      reason: "confuses the two obstacles; the elevator's limit is one of weight."
    - text: 'The movers first tried to carry the piano up the stairs.'
      reason: 'is possible, but they may simply have measured beforehand.'
  solution: 'There are three routes, and the facts close two of them. The piano is too heavy for the elevator, and with its legs on it cannot go up the stairs. Since it did reach the apartment in one piece, it must have come by the third route. Why the movers preferred that to removing the legs is not stated.'

- id: fire-interval-pines
  difficulty: 1.3
  stem: |
    The cones of the ridge pine open and release their seeds only in the heat of a forest fire, which also kills the parent trees. Seeds that are released either sprout within a year or die. Ridge pines produce their first cones at about fifteen years of age, and they die of old age at about two hundred, after which their unopened cones soon rot. The seeds are heavy and are never carried from one stand of the trees to another.

    The statements above, if true, most strongly support which of the following?
  key:
    text: 'A stand can be eliminated by too short or too long an interval between fires.'
    reason: 'follows: a second fire within fifteen years finds no cones, and none for centuries leaves no living seed.'
  distractors:
    - text: 'A stand is more likely to persist if it burns every ten years than if it burns once in a century.'
      reason: 'is backward, since a second fire after ten years finds trees with no cones.'
    - text: 'A stand that has gone unburned for a century will contain both young and old ridge pines.'
      reason: 'overlooks that seeds are released only by fire, so the trees in a stand are all of one age.'
    - text: 'A stand that has been eliminated can be restored by a fire in a neighboring stand.'
      reason: 'supposes that seeds travel between stands, which they never do.'
    - text: 'A stand becomes more likely to catch fire as its trees approach the end of their lives.'
      reason: 'makes a claim about when fires occur, on which the statements are silent.'
  solution: The tree needs a fire during the window in which it carries cones, from about age fifteen to about two hundred. A fire before then kills a stand that has no seeds. No fire at all lets the trees die with their cones unopened. In neither case can seed arrive from elsewhere.

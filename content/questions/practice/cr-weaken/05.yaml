- id: branch-line-closure
  difficulty: 0.8
  stem: |
    The Calloway Railroad's branch line from Ferris to the main line at Stanton costs $3 million a year to operate, all of which would be saved if the branch were closed. Fares for travel on the branch bring in only $2 million a year, and the branch carries no freight. The railroad's treasurer concludes that closing the branch would improve the company's annual results by about $1 million.

    Which of the following, if true, most seriously weakens the treasurer's argument?
  key:
    text: Most branch passengers go on to make long main-line trips that they would otherwise make by car.
    reason: shows that closing the branch would also cost the railroad main-line fares that the treasurer has not counted.
  distractors:
    - text: 'Most branch passengers would drive to Stanton and take the same main-line trains if the branch were closed.'
      reason: 'means that the railroad would keep its main-line fares, which supports the treasurer.'
    - text: "The railroad still owes $8 million for rebuilding the branch's bridges and must repay it in any case."
      reason: 'names a cost that is the same whether or not the branch closes.'
    - text: "The branch's passengers spend more than $1 million a year in shops near the station in Stanton."
      reason: 'describes a loss to local shops and not to the railroad, whose results are the subject of the conclusion.'
    - text: "Two of the railroad's other branches lose considerably more each year than the Ferris branch."
      reason: 'suggests other savings but does not make this one any smaller.'
  solution: 'The treasurer treats the branch as a separate business: lose $2 million in fares, save $3 million in costs. But a branch feeds passengers to the rest of a network. If their main-line fares would disappear too, the revenue lost could easily exceed the costs saved.'

- id: crows-counting-cups
  difficulty: 0.3
  stem: |
    In an experiment, a crow watched a researcher drop pieces of cheese, one at a time, into two opaque cups with loose lids. The crow was then allowed to open one cup. In nearly every trial it chose the cup containing more pieces, even when the numbers were as close as five and six. The position of the fuller cup was varied at random. The researcher concluded that the crow had counted the pieces as they were dropped.

    Which of the following, if true, most seriously weakens the researcher's conclusion?
  key:
    text: The crow chose the fuller cup just as often when the cups had been filled out of its sight.
    reason: shows that it can succeed without seeing anything to count, presumably by smell or some other cue.
  distractors:
    - text: 'The crow chose the fuller cup just as often when the researcher left the room before it made its choice.'
      reason: 'rules out unintended signals from the researcher, which strengthens the conclusion.'
    - text: 'The crow chose at random when each of the cups held more than a dozen pieces.'
      reason: "shows a limit to the crow's ability, not that it fails to count smaller numbers."
    - text: 'The crow chose the cup with more pieces even when that cup held less cheese by weight.'
      reason: 'shows the crow attending to number and not amount, which supports the researcher.'
    - text: 'The crow chose the fuller cup as often in its first trials as it did in its last ones.'
      reason: 'shows that no training was needed but does not suggest any method other than counting.'
  solution: The crow's success shows that it had some way of telling the cups apart; counting is only one candidate. Counting requires watching the pieces go in. If performance is just as good when the crow cannot watch, it must be relying on something else.

- id: temple-roof-beams
  difficulty: 0.6
  stem: |
    The roof beams of a stone shrine in the Ardesh desert have been reliably dated: all came from trees that were cut down in about 400 B.C. The beams are set into the walls in such a way that they must have been put in place when the walls were raised. Archaeologists conclude that the shrine, previously assigned to the first century A.D., was actually built some five hundred years earlier.

    Which of the following, if true, casts the most doubt on the archaeologists' conclusion?
  key:
    text: 'Local builders often took timber from older ruins.'
    reason: means that the beams could have been centuries old when the shrine was built.
  distractors:
    - text: "Coins of the first century A.D. lie on the shrine's floor."
      reason: 'shows that the shrine was in use then, as it could be if built centuries earlier.'
    - text: 'The trees were five hundred years old when they were felled.'
      reason: "is irrelevant, since the date given is that of the felling and not of the trees' first growth."
    - text: 'Builders in the region often replaced the roofs of old shrines.'
      reason: 'does not apply to these beams, which went in when the walls were raised.'
    - text: 'Timber took up to two years to reach the desert from the coast.'
      reason: 'allows a delay of two years, which is nothing beside a gap of five hundred.'
  solution: The test dates the felling of the trees, and the conclusion dates the building. The passage rules out the beams' having been added later, but not their having been used earlier somewhere else. In a desert, where wood is scarce and does not rot, reuse is a real possibility.

- id: shelter-one-night-census
  difficulty: 2.2
  stem: |
    A researcher visited the Hollis County animal shelter on a randomly chosen day and reviewed the record of every dog housed there. She found that 60 percent of the dogs had already been at the shelter for more than six months. Visits on several other days produced nearly the same figure. She concludes that most of the dogs that are brought to the shelter wait more than six months to find a home.

    Which of the following, if true, most seriously weakens the researcher's argument?
  key:
    text: The kennels that are not occupied by long-term residents are typically vacated by adoption and refilled every week.
    reason: means that short-stay dogs, though a minority on any day, are the great majority of those admitted in a year.
  distractors:
    - text: 'Many of the dogs that had been at the shelter for less than six months went on to stay there for more than a year.'
      reason: 'suggests that long waits are even more common than the count showed.'
    - text: "The shelter restarts a dog's record from zero whenever the dog is moved from one of its buildings to another."
      reason: 'means that the records understate the waits, which helps the researcher.'
    - text: 'Most of the dogs adopted in the county come from breeders or neighbors and have never been in the shelter.'
      reason: 'concerns dogs outside the shelter, while the conclusion is limited to those brought to it.'
    - text: "The dogs that have waited longest are often sent to board with volunteers and so were not counted on the researcher's visits."
      reason: 'means that her count left out some long waits, so it does not suggest that she overstated them.'
  solution: A one-day count overrepresents long stays, because those dogs are present on every day that one might visit. Suppose that there are 100 kennels. Sixty hold the same dogs for most of a year, while the other 40, turning over weekly, house about 2,000. Nearly all arrivals then leave quickly.

- id: currant-compound-mice
  difficulty: -0.7
  stem: |
    In a laboratory study, mice that were given a daily dose of a compound found in black currants performed much better on tests of memory in old age than did mice that were not given the compound. The compound acts on human brain cells in the same way that it acts on those of mice. A magazine article concludes that people can protect their memory by adding a handful of black currants to their breakfast.

    Which of the following, if true, most seriously weakens the article's argument?
  key:
    text: The smallest effective dose equals forty pounds of currants a day for a person.
    reason: shows that a handful would supply far too little of the compound to matter.
  distractors:
    - text: 'The compound is destroyed by the heat used in making black currant jam.'
      reason: 'concerns jam, whereas the article recommends the fruit itself, uncooked.'
    - text: 'The mice given the compound lived no longer than the mice that were not given it.'
      reason: 'concerns length of life, while the conclusion concerns memory.'
    - text: 'A handful of blueberries holds twice as much of the compound as one of currants.'
      reason: 'suggests a better source without showing that currants would not work.'
    - text: 'People absorb the compound from fruit more fully than the mice did from their doses.'
      reason: 'makes it likelier that eating currants would help, which strengthens the argument.'
  solution: 'The passage closes the obvious gap, between mice and people. Another remains: the mice received a dose of the compound itself, while the article recommends a handful of fruit. The advice fails if a handful contains only a tiny fraction of the amount that has any effect.'

- id: owned-building-florist
  difficulty: 1.1
  stem: |
    Florist: My accountant says that I would be better off financially if I moved my shop from Grand Avenue to a rented space on Mill Street. I agree that my sales would be just as high there, since nearly all of my orders come by telephone, and that the move itself would cost little. But I own my building outright and pay no rent, whereas on Mill Street I would pay $2,000 a month. So the accountant is wrong.

    Which of the following, if true, most seriously weakens the florist's argument?
  key:
    text: Buildings like the florist's on Grand Avenue readily rent for $6,000 a month.
    reason: shows that staying means forgoing rental income three times the Mill Street rent.
  distractors:
    - text: 'Ten times as many people walk along Mill Street as along Grand Avenue.'
      reason: 'matters little to a shop whose orders come by telephone, and equal sales are already agreed.'
    - text: "The florist paid far more for the building than twenty years' rent on Mill Street."
      reason: 'concerns money already spent, which is the same whether the florist moves or stays.'
    - text: 'Heating the Mill Street space would cost $500 a month less than heating the shop.'
      reason: 'offsets only a quarter of the rent, so the florist would still be worse off.'
    - text: 'Spaces like the one on Mill Street usually rent for $3,000 a month.'
      reason: 'makes the space a bargain among rentals, but it still costs $2,000 more than paying no rent.'
  solution: 'The florist counts only money paid out and so regards the building as free. But using a property has a cost: the income that it could earn from someone else. If moving frees the building to be leased for more than $2,000 a month, the accountant is right.'

- id: cobalt-glaze-prices
  difficulty: -1.2
  stem: |
    The Wexley Pottery colors its popular blue dishes with a mineral that is mined in only one country. That country has just announced restrictions on exports that are expected to triple the mineral's price for about a year, until new mines open elsewhere. An industry newsletter concludes that the cost to Wexley of making its blue dishes is bound to rise in the coming year.

    Which of the following, if true, most weakens the newsletter's argument?
  key:
    text: Wexley has a contract that fixes the price it pays for the mineral for three more years.
    reason: shields Wexley from the increase for longer than the increase is expected to last.
  distractors:
    - text: 'Wexley has contracts that fix the prices at which it sells its blue dishes for three more years.'
      reason: 'fixes what Wexley receives, while the conclusion concerns what it pays.'
    - text: 'The mineral accounts for only a twentieth of what it costs Wexley to make a blue dish.'
      reason: 'means that the rise in cost would be modest, but it would still be a rise.'
    - text: 'Wexley buys the mineral each month from a local dealer and does not import it directly.'
      reason: "offers no protection, since the dealer's supply comes from the same country."
    - text: "Wexley's customers would buy just as many blue dishes at a much higher price."
      reason: 'shows that Wexley could pass on a higher cost, not that it would avoid one.'
  solution: The newsletter moves from a rise in the market price of an ingredient to a rise in one company's costs. That follows only if the company will be buying at the market price during that period. A fixed-price contract or a large stockpile would break the link.

- id: wind-farm-tourism-reply
  difficulty: 0.1
  stem: |
    Mara: The proposed wind farm off Gull Point will provide cheap power and should be approved.

    Devlin: But it would damage our tourist trade. In a survey, 15 percent of the visitors to our beaches said that they would not come back if turbines were visible from the shore. Our hotels would therefore have many more empty rooms each summer if the wind farm were built.

    Which of the following, if true, would give Mara the strongest grounds for rejecting Devlin's prediction about empty rooms?
  key:
    text: The hotels turn away one summer guest for every two they accept.
    reason: shows that any visitors who stayed away would be replaced, leaving no more rooms empty.
  distractors:
    - text: "The wind farm's builders would fill the hotels for two winters."
      reason: "concerns two winters, while Devlin's prediction concerns every summer."
    - text: 'Those who said that they would stay away are mostly overnight guests.'
      reason: 'means that the loss would fall squarely on the hotels, which helps Devlin.'
    - text: 'Cheaper power would save the hotels more than they would lose.'
      reason: 'suggests that hotels could afford empty rooms but concedes that the rooms would be empty.'
    - text: "The survey's pictures made the turbines look smaller than they would be."
      reason: 'suggests that even more visitors might stay away, which helps Devlin.'
  solution: Devlin assumes that each visitor lost means a room left empty. That is true only if there is nobody waiting to take the room. If demand already exceeds the hotels' capacity by half, a 15 percent drop would still leave them full.

- id: allergy-diagnosis-rise
  difficulty: -0.3
  stem: |
    The number of children in Westria who are officially recorded as having a food allergy has tripled in the past fifteen years, although the number of children in the country has hardly changed. Over the same period, Westrian families have come to eat far more processed food. Whatever the role of diet may be, a columnist writes, it is at least clear that food allergies have become much more common among Westria's children.

    Which of the following, if true, most seriously weakens the columnist's conclusion?
  key:
    text: Westria's schools began testing every pupil for food allergies ten years ago; before that, only severe cases were recorded.
    reason: means that the records could triple simply because mild cases that always existed are now found.
  distractors:
    - text: 'Children in Westria who eat a great deal of processed food are no more likely to have allergies than those who eat little.'
      reason: 'attacks a claim about diet, which the columnist expressly sets aside.'
    - text: "Westria now records an allergy only after a laboratory test; fifteen years ago, a parent's report was enough."
      reason: 'makes recording stricter, so that the real increase may be greater still.'
    - text: 'Recorded food allergies have also tripled in neighboring countries where diets have not changed at all.'
      reason: 'bears on the cause of the increase but does not suggest that there has been none.'
    - text: 'The share of Westrian children who see a doctor each year has fallen steadily over the past fifteen years.'
      reason: 'should mean that fewer allergies are detected, which makes the rise more convincing.'
  solution: 'Identify the conclusion precisely: it is that allergies have increased, not that processed food is to blame. The evidence is a rise in recorded cases. Records can grow because more cases exist or because a greater share of cases is detected, and universal testing points to the latter.'

- id: flight-school-pass-rate
  difficulty: 1.5
  stem: |
    Graduates of Thorne Academy, a flight school, pass the national pilots' examination at a rate of 95 percent, compared with 70 percent for graduates of other flight schools. Thorne admits any applicant who can pay its fees, which are no higher than those elsewhere, and its entering students score no better on aptitude tests than other schools' entering students do. Thorne's instruction must therefore be superior to that of the other schools.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: Only Thorne makes passing a practice examination a condition of graduating.
    reason: shows that Thorne filters out likely failures at the exit, so its rate may owe nothing to teaching.
  distractors:
    - text: 'Only Thorne requires even its weakest graduates to take the national examination.'
      reason: "should lower Thorne's rate relative to the others, which makes its record more impressive."
    - text: 'Several larger schools each produce more licensed pilots than Thorne does.'
      reason: 'compares numbers of pilots, while the argument rests on rates of passing.'
    - text: 'Fewer students drop out of Thorne before graduating than drop out of other schools.'
      reason: 'suggests that Thorne is not shedding its weak students, which strengthens the argument.'
    - text: "Thorne's instructors have fewer years of flying experience than instructors elsewhere."
      reason: "concerns the instructors' background, which need not reflect how well they teach."
  solution: "The argument carefully rules out selection at entry: Thorne's students start out no abler. But the statistic is about graduates, and selection can also happen on the way out. A school that graduates only those who have already passed a similar test will have a high pass rate however it teaches."

- id: anonymous-expense-survey
  difficulty: -1
  stem: |
    To find out how often its sales representatives exaggerate their travel expenses, the Bexford Company had each representative meet with his or her supervisor, who asked whether the representative had ever submitted an inflated claim. Of the company's two hundred representatives, just three said that they had. The company's controller concludes that exaggeration of expenses is rare among Bexford's representatives.

    Which of the following, if true, most seriously undermines the controller's conclusion?
  key:
    text: The representatives knew that inflating a claim is grounds for dismissal.
    reason: gives anyone who had cheated a strong reason to deny it.
  distractors:
    - text: 'The three who admitted it had inflated their claims by thousands of dollars.'
      reason: 'concerns the size of the exaggerations, while the conclusion concerns how common they are.'
    - text: 'An audit of receipts turned up false claims from the same three people only.'
      reason: 'confirms the survey by an independent method, which supports the controller.'
    - text: "Exaggerated claims are common among Bexford's senior executives."
      reason: 'concerns a different group from the one in the conclusion.'
    - text: 'One of the three had misunderstood the question and was innocent.'
      reason: 'makes exaggeration look rarer still, which helps the conclusion.'
  solution: The controller takes what the representatives said as a measure of what they did. People questioned face to face about their own misconduct may not answer truthfully, especially when a confession would be punished. In that case few admissions would be expected even if cheating were widespread.

- id: hedgerow-pollination-yield
  difficulty: 1.3
  stem: |
    Agricultural adviser: Apple orchards in this valley that are bordered by wild hedges are visited by twice as many bees as are orchards without hedges, and experiments confirm that the hedges are what attract the bees. An apple blossom cannot develop into a fruit unless it is pollinated, and bees are by far the most important pollinators. Growers whose orchards lack hedges would therefore harvest more apples if they planted some.

    Which of the following, if true, most seriously weakens the adviser's argument?
  key:
    text: Growers without hedges already remove many young apples because the trees set more than they can ripen.
    reason: shows that pollination is not what limits the harvest, so more bees would add no fruit.
  distractors:
    - text: 'Growers without hedges who rent hives at blossom time harvest many more apples than those who do not.'
      reason: 'shows that more bees do mean more apples, which supports the adviser.'
    - text: 'Apple prices in the valley fall so far after a large harvest that growers earn less than after a small one.'
      reason: 'concerns income, while the conclusion concerns the number of apples.'
    - text: 'The orchards that have hedges lie on sunnier slopes, where bees might be expected to be more active.'
      reason: 'suggests another reason for the bees, but experiments have confirmed that the hedges attract them.'
    - text: 'Hedges shelter birds that feed heavily in the orchards, mostly on caterpillars that attack young fruit.'
      reason: 'describes a further way in which hedges would increase the harvest.'
  solution: Pollination is necessary for fruit, but more of a necessary thing helps only when it is in short supply. The adviser never shows that orchards without hedges get too few bees. If their trees already set surplus fruit, the limit lies elsewhere and doubling the bees changes nothing.

- id: branch-line-closure
  difficulty: 0.8
  stem: |
    The Calloway Railroad's branch line from Ferris to the main line at Stanton costs $3 million a year to operate, all of which would be saved if the branch were closed. Fares for travel on the branch bring in only $2 million a year, and the branch carries no freight. The railroad's treasurer concludes that closing the branch would improve the company's annual results by about $1 million.

    Which of the following, if true, most seriously weakens the treasurer's argument?
  key:
    text: Most branch passengers go on to make long main-line trips that they would otherwise make by car.
    reason: shows that closing the branch would also cost the railroad main-line fares that the treasurer has not counted.
  distractors:
    - text: Many residents of Ferris have no means of traveling to Stanton other than the branch line.
      reason: describes a hardship for residents, while the conclusion concerns the company's finances.
    - text: The railroad spent $8 million on rebuilding the bridges along the branch line only two years ago, using its own cash.
      reason: cites money that is gone whether or not the branch closes.
    - text: Two of the railroad's other branch lines lose considerably more money each year than the Ferris branch does.
      reason: suggests further savings elsewhere but does not reduce this one.
    - text: The number of passengers on the branch has been about the same for the past ten years.
      reason: suggests that the $2 million figure is stable, which supports the calculation.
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
    - text: The crow chose the fuller cup less reliably when each of the cups contained more than ten pieces.
      reason: suggests a limit to its counting, not that it failed to count small numbers.
    - text: The crow sometimes left some of the cheese in the chosen cup uneaten.
      reason: concerns its appetite and does not explain how it made the choice.
    - text: Pigeons given the same test chose the fuller cup in only half of the trials.
      reason: shows that another species fails, which leaves the crow's success unexplained.
    - text: The crow did equally well when odorless pellets were used in place of the cheese.
      reason: rules out smell as the explanation and so strengthens the conclusion.
  solution: The crow's success shows that it had some way of telling the cups apart; counting is only one candidate. Counting requires watching the pieces go in. If performance is just as good when the crow cannot watch, it must be relying on something else.

- id: temple-roof-beams
  difficulty: 0.6
  stem: |
    The roof beams of a stone shrine in the Ardesh desert have been reliably dated: all came from trees that were cut down in about 400 B.C. The beams are set into the walls in such a way that they must have been put in place when the walls were raised. Archaeologists conclude that the shrine, previously assigned to the first century A.D., was actually built some five hundred years earlier.

    Which of the following, if true, casts the most doubt on the archaeologists' conclusion?
  key:
    text: Builders in the region often took timber from older ruins.
    reason: means that the beams could have been centuries old when the shrine was built.
  distractors:
    - text: The stone used in the shrine's walls cannot be dated by any known method.
      reason: leaves the beams as the best evidence without giving a reason to distrust them.
    - text: Pottery made in the first century A.D. has been found on the shrine's floor.
      reason: shows that the shrine was in use then, as an older building could have been.
    - text: The trees from which the beams were cut grew in mountains far from the shrine.
      reason: implies a journey of weeks or months, not a delay of five centuries.
    - text: The trees were already about two hundred years old when they were cut down.
      reason: is irrelevant, since the date given is that of the cutting.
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
    - text: The dogs that have been at the shelter for more than six months are mostly older and larger than the other dogs.
      reason: describes which dogs wait but does not show what share of arrivals they are.
    - text: Some of the dogs that had been at the shelter for less than six months went on to stay for more than a year.
      reason: suggests that long stays are even more common, which would help the researcher.
    - text: Shelters in neighboring counties find homes for most of their dogs within a month of the dogs' arrival.
      reason: concerns other shelters, and Hollis County's may simply do worse.
    - text: Dogs that are adopted after long stays are less likely to be returned than other dogs are.
      reason: concerns what happens after adoption, not how long dogs wait for it.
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
    - text: The compound is also found in several other fruits that are cheaper than black currants.
      reason: suggests other sources but does not show that currants would fail.
    - text: The mice that were given the compound lived no longer than the mice that were not given it.
      reason: concerns length of life, whereas the claim is about memory.
    - text: Researchers do not yet fully understand the process by which the compound affects brain cells.
      reason: notes a gap in knowledge, but a substance can work before anyone knows how.
    - text: Many people find black currants too sour to eat without sugar.
      reason: doubts that people will follow the advice, not that it would help those who do.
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
    - text: Rents on Mill Street are lower than those in any other commercial part of town.
      reason: does not help, since even a low rent is more than the nothing that the florist now pays.
    - text: Far fewer pedestrians pass along Mill Street than along Grand Avenue.
      reason: is no argument for moving, and the florist has agreed that sales would be unaffected.
    - text: The florist paid much less for the building than it cost the previous owner to construct.
      reason: concerns a past transaction that is the same whichever choice is made now.
    - text: The space on Mill Street is somewhat larger than the florist's shop.
      reason: offers no financial gain, given that sales would be the same.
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
    - text: Wexley's customers would be willing to pay somewhat more for the blue dishes than they do now.
      reason: concerns the price that Wexley can charge, not what the dishes cost to make.
    - text: Wexley's competitors use the same mineral to color their own blue dishes.
      reason: shows that others face the same problem, not that Wexley will escape it.
    - text: Wexley sells more white dishes each year than it sells blue ones.
      reason: limits the importance of the blue dishes without changing their cost.
    - text: The new mines may take somewhat longer than a year to open.
      reason: would prolong the high price and so supports the prediction.
  solution: The newsletter moves from a rise in the market price of an ingredient to a rise in one company's costs. That follows only if the company will be buying at the market price during that period. A fixed-price contract or a large stockpile would break the link.

- id: wind-farm-tourism-reply
  difficulty: 0.1
  stem: |
    Mara: The proposed wind farm off Gull Point will provide cheap power and should be approved.

    Devlin: But it would damage our tourist trade. In a survey, 15 percent of the visitors to our beaches said that they would not come back if turbines were visible from the shore. Our hotels would therefore have many more empty rooms each summer if the wind farm were built.

    Which of the following, if true, would give Mara the strongest response to Devlin's objection?
  key:
    text: The hotels turn away one summer guest for every two they accept.
    reason: shows that any visitors who stayed away would be replaced, leaving no more rooms empty.
  distractors:
    - text: The wind farm would supply enough power for every home in the county.
      reason: repeats Mara's own point without addressing the effect on hotels.
    - text: The visitors surveyed were shown accurate pictures of how the turbines would look.
      reason: makes the survey more credible and so helps Devlin.
    - text: Workers building the wind farm would stay in the hotels during one winter.
      reason: offers a brief gain in another season, not an answer about summer vacancies.
    - text: A large majority of the visitors surveyed said that they would still come back.
      reason: merely restates the survey; losing the other 15 percent is Devlin's concern.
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
    - text: Children in Westria who eat a great deal of processed food are no more likely to have allergies than those who eat little.
      reason: attacks the link with diet, which the columnist expressly sets aside.
    - text: Many of the children who are recorded as having a food allergy will outgrow it before they reach adulthood.
      reason: concerns how long allergies last and applies to both periods.
    - text: Food allergies are recorded less often in Westria than in most of the neighboring countries.
      reason: compares countries, while the claim concerns change within one.
    - text: The foods that most often cause allergies in Westria are the same as they were fifteen years ago.
      reason: shows that the kinds of allergy are unchanged, not that their frequency is.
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
    - text: Thorne's instructors have fewer years of flying experience than instructors elsewhere.
      reason: describes the instructors but offers no other explanation for the pass rate.
    - text: Thorne produces fewer graduates who pass the examination than several larger schools do.
      reason: compares numbers, while the evidence is a rate.
    - text: Most of those who fail the national examination pass it when they take it a second time.
      reason: applies to all schools and leaves the gap between them unexplained.
    - text: Thorne's students spend more hours with their instructors.
      reason: suggests a way in which the instruction is better, supporting the conclusion.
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
    - text: The three who admitted to inflating claims had done so by small amounts.
      reason: concerns the size of the known exaggerations, not the number of hidden ones.
    - text: Bexford's representatives travel more often than those of most other companies.
      reason: shows that there are many claims, but not that any of them are inflated.
    - text: Some representatives forget to claim small expenses that they are entitled to claim.
      reason: describes errors in the opposite direction from exaggeration.
    - text: The supervisors all asked the question in the same words.
      reason: shows that the survey was uniform, which is no reason to doubt it.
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
    - text: Newly planted hedges take three or four years to grow large enough to attract significant numbers of bees.
      reason: delays the benefit without denying that there would be one.
    - text: Some apple blossoms in the valley are pollinated by flies and beetles rather than by bees.
      reason: is consistent with bees' being the most important pollinators.
    - text: The hedges also shelter birds that feed on the caterpillars that damage apples.
      reason: gives another way in which hedges could increase the harvest.
    - text: Apples from the valley sell for lower prices in years when the harvest is unusually large.
      reason: concerns growers' income, while the conclusion is about the number of apples.
  solution: Pollination is necessary for fruit, but more of a necessary thing helps only when it is in short supply. The adviser never shows that orchards without hedges get too few bees. If their trees already set surplus fruit, the limit lies elsewhere and doubling the bees changes nothing.

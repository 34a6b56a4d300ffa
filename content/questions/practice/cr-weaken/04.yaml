- id: hotel-review-scores
  difficulty: -0.9
  stem: |
    The Seabright Hotel invites departing guests to rate their stay on a travel website. Over the past year, the hotel's ratings on the site have averaged 4.8 out of 5, while those of the Harbor Inn, across the street, have averaged 4.1. Each hotel received several hundred ratings. The Seabright's manager concludes that her guests are, on the whole, more satisfied than the Harbor Inn's guests are.

    Which of the following, if true, most seriously weakens the manager's argument?
  key:
    text: The Seabright's clerks mention the website only to those guests who say at checkout that they enjoyed their stay.
    reason: means that the Seabright's ratings come from a group picked for being pleased.
  distractors:
    - text: The Seabright charges considerably more for a room with a view of the sea than the Harbor Inn does.
      reason: compares prices, but guests can be more satisfied at a more expensive hotel.
    - text: The Harbor Inn has more rooms than the Seabright and is fully booked on more nights of the year.
      reason: shows that the inn is busier, which may reflect price or size rather than satisfaction.
    - text: The website accepts ratings only from people who can prove that they stayed at the hotel.
      reason: rules out fake ratings and so makes the comparison more trustworthy.
    - text: A few of the Seabright's guests gave the hotel the lowest possible rating.
      reason: is already reflected in the average of 4.8.
  solution: The ratings come from guests who chose to post them, while the conclusion covers all guests. The comparison is fair only if the raters are about equally representative at both hotels. A hotel that steers just its happy customers to the site will score well however the rest feel.

- id: dinosaur-trackway-herd
  difficulty: 0.5
  stem: |
    A slab of ancient mudstone in the Corrego Basin preserves the footprints of twenty-three plant-eating dinosaurs of a single species. The trails are closely spaced and nearly parallel, and all lead in the same direction. Since animals traveling together leave just such trails, paleontologists have concluded that dinosaurs of this species moved about in herds.

    Which of the following, if true, most seriously weakens the paleontologists' argument?
  key:
    text: The mud lay on a narrow strip between a cliff and a lake and stayed soft for weeks.
    reason: suggests that solitary animals, passing at different times, would have been channeled along the same line.
  distractors:
    - text: The footprints vary in size, indicating that both young and adult animals made them.
      reason: is just what a herd containing families would leave.
    - text: Meat-eating dinosaurs that lived in the same region are thought to have hunted alone rather than in packs.
      reason: concerns other species and does not explain the parallel trails.
    - text: Few skeletons of dinosaurs of this species have been discovered anywhere in the Corrego Basin.
      reason: concerns the survival of bones, which says nothing about how the animals traveled.
    - text: Some large plant-eating animals alive today do not live in herds.
      reason: shows that herding is not universal, but the argument rests on the tracks.
  solution: 'A herd would leave parallel trails, but the argument needs the reverse: that parallel trails imply a herd. That requires the prints to have been made at one time by animals free to go in any direction. A natural corridor that recorded passersby for weeks undercuts both points.'

- id: overtime-errors-hiring
  difficulty: 1.2
  stem: |
    At the Renwick furniture plant, the proportion of chairs that fail inspection is three times as high in weeks when employees work overtime as in other weeks. Overtime is scheduled whenever orders exceed the plant's normal capacity, and inspection standards are the same in all weeks. The plant manager concludes that fatigue from the longer hours causes employees to make more mistakes.

    Which of the following, if true, most seriously weakens the plant manager's conclusion?
  key:
    text: In overtime weeks, the failure rate is as high on Monday morning as it is on Friday evening.
    reason: shows the problem at full strength before the long hours have been worked, which fatigue cannot explain.
  distractors:
    - text: Employees are paid at a higher rate for overtime, and most of them welcome the chance to work it.
      reason: shows that they are willing, but willing workers still get tired.
    - text: The plant produces a considerably greater number of chairs in overtime weeks than it does in other weeks.
      reason: would explain a greater number of failures but not a greater proportion.
    - text: Even in weeks without overtime, some chairs fail inspection because of mistakes.
      reason: shows that fatigue is not the only cause of errors, which the manager never claims.
    - text: Overtime weeks seldom occur more than once in any two-month period.
      reason: tells how often the problem arises, not what causes it.
  solution: Test a proposed cause by what it predicts. If long hours produce the mistakes, failures should be near normal when a busy week begins and climb as it wears on. A rate that is high from the first morning points to something else about busy weeks, such as a faster line.

- id: private-label-cereal
  difficulty: 0.1
  stem: |
    The Dalby supermarket chain earns a profit of 60 cents on each box of its own brand of breakfast cereal but just 35 cents on each box of the nationally advertised brands. In taste tests, most shoppers cannot tell the two apart. A consultant argues that Dalby would therefore increase its overall profits if it stopped carrying the national brands and filled the cereal aisle with its own.

    Which of the following, if true, most seriously weakens the consultant's argument?
  key:
    text: Many shoppers decide where to buy all of their groceries according to whether a store has their usual cereal.
    reason: suggests that Dalby would lose whole baskets of purchases for the sake of 25 cents a box.
  distractors:
    - text: Dalby's own cereal is made in the same factories, and from the same ingredients, as several of the national brands.
      reason: explains the taste tests and does not suggest that profits would fall.
    - text: The national brands sell for a higher price per box than Dalby's own brand of cereal does.
      reason: concerns price, but the profit on each box is already given.
    - text: Breakfast cereal accounts for a smaller share of Dalby's sales than it did ten years ago.
      reason: makes the gain smaller, perhaps, without turning it into a loss.
    - text: Other supermarket chains earn even more per box on their own brands than Dalby does.
      reason: compares chains and has no bearing on Dalby's choice.
  solution: The consultant assumes that people who now buy national brands will switch cereals rather than switch stores. The conclusion is about overall profits, so anything that those customers would stop buying counts. Being unable to taste a difference does not prevent shoppers from being loyal to a brand.

- id: poet-letters-silence
  difficulty: 1.4
  stem: |
    According to a memoir written by her nephew, the poet Adela Marsh spent the winter of 1848 in Lisbon. But more than two hundred of Marsh's letters survive, spanning her entire adult life, and although they describe her other travels at length, not one mentions Lisbon. Since so enthusiastic a correspondent would surely have written about such a journey, the nephew's account must be mistaken.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: Marsh's heirs burned the letters in which she referred to the events of 1848.
    reason: explains how she could have written about the journey without any such letter surviving.
  distractors:
    - text: The nephew wrote his memoir some forty years after the events that it describes.
      reason: gives a reason to distrust the memoir and so supports the argument.
    - text: Lisbon was a popular winter destination among writers of Marsh's nationality in the 1840s.
      reason: makes the trip plausible in general but leaves her silence as puzzling as before.
    - text: Several of Marsh's poems describe cities that she is known never to have visited.
      reason: concerns her poems, on which neither side relies.
    - text: The nephew's memoir is the sole source of several other stories that are often told about Marsh.
      reason: shows that the memoir has been influential, not that it is accurate, and leaves her silence unexplained.
  solution: 'The argument is from silence: had she gone, she would have written, and we have no such letter. That step requires the surviving letters to be a fair sample of those written. If letters from that very episode were deliberately removed, the silence is to be expected either way.'

- id: helmet-injury-counts
  difficulty: 2
  stem: |
    Three years ago, the Ridgeway quarry began requiring its workers to wear a new type of reinforced helmet. The size of the workforce and the frequency with which workers are struck by falling rock have not changed. Yet the number of workers admitted to the hospital with head injuries has been higher in each year since than in any year before. Evidently the new helmets protect workers less well than the old ones did.

    Which of the following, if true, most seriously undermines the argument?
  key:
    text: Deaths at the scene from blows to the head, once frequent at the quarry, have almost ceased in the past three years.
    reason: suggests that the additional patients are people who would formerly have been killed outright.
  distractors:
    - text: Workers find the new helmets hotter than the old ones and more often remove them while they are working.
      reason: offers a reason why the new helmets might in practice protect less, which supports the conclusion.
    - text: Hospital admissions for injuries to workers' hands and feet have been steady over the past three years.
      reason: suggests that admission practices have not changed, so the rise in head cases looks real.
    - text: The new helmets are made of a material that is also used in helmets for racing drivers.
      reason: sounds reassuring but does nothing to explain the increase in admissions.
    - text: Workers who believe themselves well protected tend to spend more time beneath unstable rock.
      reason: would matter if workers were being struck more often, but the passage says that they are not.
  solution: 'Hospital admissions are the middle of a scale: below them are blows that do little harm, and above them are blows that kill. The count can rise because minor cases have become worse or because fatal cases have become survivable. The argument considers only the first possibility.'

- id: garden-slug-copper
  difficulty: -1.4
  stem: |
    A gardener whose lettuce had been badly damaged by slugs in previous summers surrounded her lettuce bed this year with a strip of copper, which is said to repel them. She planted the same variety of lettuce as before, in the same place, and used no other form of pest control. This summer her lettuce suffered almost no damage. She concludes that the copper kept the slugs away.

    Which of the following, if true, most weakens the gardener's conclusion?
  key:
    text: A drought made slugs scarce throughout the area this summer.
    reason: accounts for the undamaged lettuce whether or not copper has any effect.
  distractors:
    - text: Copper strips cost more than most other methods of controlling slugs.
      reason: concerns whether copper is a good buy, not whether it worked.
    - text: Slugs badly damaged the unprotected cabbages in the next bed this summer.
      reason: shows that slugs were present and avoided the copper, which supports her.
    - text: Copper strips do nothing to protect lettuce from rabbits or from birds.
      reason: concerns other pests, while her claim is about slugs.
    - text: The copper had turned green by the end of the summer.
      reason: describes a change in appearance that did not lead to any damage.
  solution: The gardener compares this summer with earlier ones and credits the one thing that she changed. But things that she did not control may also have changed. If there were hardly any slugs about this year, her lettuce would have thrived without the copper.

- id: electric-bus-range
  difficulty: 0.7
  stem: |
    Transit official: The battery-powered buses that we are considering can travel 180 miles on an overnight charge, according to trials that the manufacturer conducted with a full load of passengers in stop-and-go traffic. None of our buses here in Northfield travels more than 150 miles in a day. So the new buses could take over all of our routes, year-round, with no need for recharging during the day.

    Which of the following, if true, most seriously weakens the official's argument?
  key:
    text: The trials were held in mild weather, and heating a bus can consume a third of its charge.
    reason: implies a winter range of about 120 miles, too little for the longer routes.
  distractors:
    - text: Northfield's buses are seldom full, and a lightly loaded bus uses less energy than a full one.
      reason: suggests that the range in Northfield would exceed 180 miles.
    - text: Recharging a bus during the day costs nearly twice as much as recharging the same bus overnight.
      reason: would matter only if daytime charging were needed, which is the point in question.
    - text: The diesel buses now used in Northfield can travel 400 miles on a tank of fuel.
      reason: shows that diesels have range to spare, not that 180 miles is too little.
    - text: A rival manufacturer's buses traveled 220 miles in similar trials.
      reason: shows that a better bus may exist without showing that this one is inadequate.
  solution: The official carries a test result over to daily service. The trials matched real conditions in load and traffic, but the conclusion says “year-round.” Look for a condition that the trials left out and that would use up more than the 30-mile margin.

- id: language-school-refunds
  difficulty: -0.2
  stem: |
    The Summit Language School promises a full refund to any student who completes its six-month course and is still unable to hold a simple conversation in the language studied. Of the 3,000 students who completed the course last year, just 15 received refunds. The school's advertisements cite this figure as proof that nearly all of those who complete the course learn to hold a simple conversation.

    Which of the following, if true, most seriously weakens the reasoning in the advertisements?
  key:
    text: To obtain a refund, a student must first repeat the whole course and then travel to the school's head office.
    reason: suggests that many who failed to learn would not find a refund worth pursuing.
  distractors:
    - text: Students who complete the course are generally unable to read newspapers or novels in the language that they studied.
      reason: concerns reading, while the promise is about simple conversation.
    - text: About a fifth of the students who enroll in the course drop out before they have completed it.
      reason: concerns people outside the claim, which is limited to those who finish.
    - text: Most of the students who received refunds had been studying the same language.
      reason: shows where the few known failures occurred, not that there were more.
    - text: Other language schools charge less than Summit does but do not offer refunds.
      reason: compares terms of sale and has no bearing on what Summit's students learn.
  solution: The school treats the number of refunds as the number of failures. The two match only if nearly everyone who fails asks for a refund and gets it. A burdensome procedure would keep refunds rare even if failure were common.

- id: cats-and-songbirds
  difficulty: 1
  stem: |
    Domestic cats in the county of Harbeck kill an estimated 200,000 songbirds each year, a figure based on careful counts of the prey that cats bring home. A naturalist argues that, since this is nearly a fifth of the number of songbirds living in the county at the end of each summer, the number that survive to breed each spring would be substantially larger if residents kept their cats indoors.

    Which of the following, if true, most seriously weakens the naturalist's argument?
  key:
    text: The county's winter food supply can sustain only half of its songbirds.
    reason: means that birds spared by cats would starve instead, leaving the spring total unchanged.
  distractors:
    - text: Cats bring home fewer than half of the birds and other animals that they kill.
      reason: suggests that the toll is even higher than estimated, which would help the naturalist.
    - text: Most cat owners in the county say that they would be unwilling to keep their cats indoors.
      reason: doubts that the condition will be met, not what would happen if it were.
    - text: Collisions with windows kill nearly as many of the county's songbirds as cats do.
      reason: adds another cause of death without showing that birds saved from cats would die of it.
    - text: Cats in the county kill a far greater number of mice and voles than of songbirds.
      reason: does not make the number of birds killed any smaller.
  solution: The naturalist assumes that each bird not killed by a cat is one more bird alive in spring. That fails if something else sets a ceiling on the population. When winter food can carry only a fixed number, removing one cause of death merely increases another.

- id: turf-meeting-speakers
  difficulty: -0.6
  stem: |
    Letter to the editor: The town's plan to replace the grass on its soccer field with artificial turf is said to have wide support. But at last Tuesday's public meeting on the plan, thirty-four residents spoke against it and only five spoke in favor. The council should recognize that most of the town's twelve thousand residents oppose artificial turf and should abandon the plan.

    Which of the following, if true, most weakens the letter's claim about the town's residents?
  key:
    text: People who object to a proposal are much more likely to attend a meeting about it than are people who approve of it.
    reason: shows that the speakers were not a fair sample of the town.
  distractors:
    - text: Artificial turf costs more to install than grass does, although it is less expensive to maintain afterward.
      reason: bears on the merits of the plan, not on what residents think of it.
    - text: The meeting was announced several weeks in advance in the newspaper and on the town's website.
      reason: shows that anyone could have come, which does nothing to discredit the count.
    - text: The residents who spoke against the plan gave several different reasons for opposing it.
      reason: shows variety among opponents without suggesting that they are a minority.
    - text: Two of the five residents who spoke in favor of the plan are soccer coaches.
      reason: suggests that the supporters were unrepresentative, which if anything helps the writer.
  solution: The writer generalizes from thirty-nine speakers to twelve thousand residents. Those speakers selected themselves. If opposition is what brings people to such meetings, a lopsided count is to be expected even when most of the town is content with the plan.

- id: sweetened-drink-tax
  difficulty: 1.6
  stem: |
    In January, the city of Marlow imposed a tax on sweetened drinks. Over the following year, sales of such drinks in Marlow's stores fell by 20 percent. In the adjoining city of Denby, which has a population of the same size and no such tax, sales did not fall at all, so the decline cannot be put down to a general change in tastes. Clearly, the tax has led Marlow's residents to consume fewer sweetened drinks.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: Sales in Denby's stores, long equal to Marlow's, rose by a fifth that year.
    reason: suggests that Marlow's residents bought the same drinks across the city line.
  distractors:
    - text: Marlow's stores passed just three-quarters of the tax on to their customers.
      reason: still leaves a price increase, and sales did fall.
    - text: Sales of bottled water in Marlow's stores rose considerably during the same year.
      reason: suggests that residents switched drinks, which supports the conclusion.
    - text: The rate of obesity among Marlow's residents was no lower at the end of the year than before.
      reason: concerns a slow-moving outcome with many causes; the claim is only about drinks consumed.
    - text: The tax raised less revenue than Marlow's officials had predicted.
      reason: is what would happen if people cut back more than expected.
  solution: The evidence concerns sales in Marlow's stores, and the conclusion concerns consumption by Marlow's residents. Denby is offered as a control, but “did not fall” leaves room for a rise. If Denby gained just what Marlow lost, the tax changed where people shop and not what they drink.

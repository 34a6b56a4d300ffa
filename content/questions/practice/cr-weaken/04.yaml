- id: hotel-review-scores
  difficulty: -0.9
  stem: |
    The Seabright Hotel invites departing guests to rate their stay on a travel website. Over the past year, the hotel's ratings on the site have averaged 4.8 out of 5, while those of the Harbor Inn, across the street, have averaged 4.1. Each hotel received several hundred ratings. The Seabright's manager concludes that her guests are, on the whole, more satisfied than the Harbor Inn's guests are.

    Which of the following, if true, most seriously weakens the manager's argument?
  key:
    text: The Seabright's clerks mention the website only to those guests who say at checkout that they enjoyed their stay.
    reason: means that the Seabright's ratings come from a group picked for being pleased.
  distractors:
    - text: 'The Harbor Inn offers a free night to any guest who gives it the highest rating, a practice that the Seabright forbids.'
      reason: "inflates the rival's score, so that the true gap is probably even wider."
    - text: "The Seabright's guests pay nearly twice as much for a room as the guests of the Harbor Inn do."
      reason: 'may explain why they are better served but does not suggest that they are less satisfied.'
    - text: 'The Harbor Inn has three times as many rooms as the Seabright and so has more satisfied guests in total.'
      reason: 'concerns the number of satisfied guests, while the claim concerns how satisfied guests typically are.'
    - text: 'At both hotels, about one guest in ten posts a rating, and the website verifies that each has stayed there.'
      reason: 'treats the two hotels alike and gives no reason to think that the comparison is unfair.'
  solution: The ratings come from guests who chose to post them, while the conclusion covers all guests. The comparison is fair only if the raters are about equally representative at both hotels. A hotel that steers just its happy customers to the site will score well however the rest feel.

- id: customs-house-spectacles
  difficulty: 0.5
  stem: |
    Beneath the floorboards of the old customs house at Verrin, restorers have found more than sixty pairs of spectacles made in the 1500s, nearly all with lenses of the kind needed by people over fifty. The clerks who worked there spent their days reading and writing, and small objects could easily slip between the boards. A historian concludes that most of the clerks of that period were over fifty.

    Which of the following, if true, most seriously weakens the historian's argument?
  key:
    text: 'Lenses that correct the eyesight of younger people were not made in the region until the 1600s.'
    reason: 'means that young clerks, however numerous, would have left no spectacles behind.'
  distractors:
    - text: 'The floorboards were laid in 1500 and were not lifted again until the restorers began their work.'
      reason: 'confirms that the spectacles were lost in the building, which helps the argument.'
    - text: 'The merchants who visited the customs house were not admitted to the room where the spectacles lay.'
      reason: 'rules out visitors as the owners, which ties the spectacles more firmly to the clerks.'
    - text: 'Spectacles were so costly in the 1500s that few people ever owned more than a single pair.'
      reason: 'suggests that the sixty pairs had many different owners, which helps the historian.'
    - text: 'Clerks at the customs house were appointed for life and seldom left for other work.'
      reason: "makes an elderly staff more likely, which supports the historian's conclusion."
  solution: 'The spectacles are a sample of the clerks who wore spectacles, not of all the clerks. If only older people had any use for the lenses then available, the find would look the same whether the old were most of the staff or a small part of it.'

- id: overtime-errors-hiring
  difficulty: 1.2
  stem: |
    At the Renwick furniture plant, the proportion of chairs that fail inspection is three times as high in weeks when employees work overtime as in other weeks. Overtime is scheduled whenever orders exceed the plant's normal capacity, and inspection standards are the same in all weeks. The plant manager concludes that fatigue from the longer hours causes employees to make more mistakes.

    Which of the following, if true, most seriously weakens the plant manager's conclusion?
  key:
    text: In overtime weeks, the failure rate is as high on Monday morning as it is on Friday evening.
    reason: shows the problem at full strength before the long hours have been worked, which fatigue cannot explain.
  distractors:
    - text: 'In overtime weeks, the failure rate is highest for chairs made in the last two hours of a shift.'
      reason: 'is what fatigue would produce, and so strengthens the conclusion.'
    - text: 'Inspectors examine a considerably greater number of chairs in overtime weeks than in other weeks.'
      reason: 'would raise the number of failures but not the proportion that fail.'
    - text: 'In overtime weeks, the plant hires no temporary workers and runs its line at the usual speed.'
      reason: "removes two rival explanations, which helps the manager's case for fatigue."
    - text: "Even after the failed chairs are deducted, overtime weeks are the plant's most profitable."
      reason: 'suggests that overtime is worthwhile but does not dispute what causes the mistakes.'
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
    - text: 'Shoppers who find their usual cereal missing nearly always take another from the same shelf and shop as before.'
      reason: "suggests that buyers would move to Dalby's brand and stay with the store, which supports the consultant."
    - text: "The national brands now outsell Dalby's own by three to one and so earn the chain more in total."
      reason: "describes present sales, which would earn more still if they moved to Dalby's brand."
    - text: "Dalby's own cereal sells for a dollar less a box, so the chain's revenue from cereal would fall."
      reason: "concerns revenue, whereas the conclusion concerns profit, which is higher on each of Dalby's boxes."
    - text: 'The makers of the national brands have recently stopped paying Dalby for space on its shelves.'
      reason: 'removes a benefit of carrying the national brands, which favors dropping them.'
  solution: The consultant assumes that people who now buy national brands will switch cereals rather than switch stores. The conclusion is about overall profits, so anything that those customers would stop buying counts. Being unable to taste a difference does not prevent shoppers from being loyal to a brand.

- id: poet-letters-silence
  difficulty: 1.4
  stem: |
    According to a memoir written by her nephew, the poet Adela Marsh spent the winter of 1848 in Lisbon. But more than two hundred of Marsh's letters survive, spanning her entire adult life, and although they describe her other travels at length, not one mentions Lisbon. Since so enthusiastic a correspondent would surely have written about such a journey, the nephew's account must be mistaken.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: "Marsh's heirs burned the letters that referred to the events of 1848."
    reason: explains how she could have written about the journey without any such letter surviving.
  distractors:
    - text: "Marsh's letters from the winter of 1848 were all postmarked in her hometown."
      reason: 'places her at home that winter, which strengthens the argument.'
    - text: 'The nephew was a small child in 1848 and wrote his memoir sixty years later.'
      reason: 'gives a further reason to distrust the memoir, which helps the argument.'
    - text: 'Marsh wrote poems about Lisbon, as she did about many cities that she never saw.'
      reason: 'is no evidence of a visit, since she wrote in the same way of places that she had not seen.'
    - text: 'Marsh kept a copy of every letter that she sent, and none of the copies is missing.'
      reason: 'makes the silence complete, and so more telling as evidence that she never went.'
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
    - text: "The quarry's clinic now treats on the spot many head injuries for which workers were formerly sent to the hospital."
      reason: 'should have reduced admissions, so that the rise looks even worse for the helmets.'
    - text: 'Workers who believe that they are well protected tend to spend more of their time beneath unstable rock.'
      reason: 'would mean more blows, but the passage says that workers are struck no more often than before.'
    - text: 'Hospital admissions for injuries to the hands and feet, once frequent at the quarry, have fallen in the past three years.'
      reason: 'shows that the rise is peculiar to head injuries, which does nothing to clear the helmets.'
    - text: 'Workers wear the new helmets for the whole of each shift, whereas they often took the old ones off.'
      reason: 'means that injuries rose despite more constant use, which counts against the new helmets.'
  solution: 'Hospital admissions are the middle of a scale: below them are blows that do little harm, and above them are blows that kill. The count can rise because minor cases have become worse or because fatal cases have become survivable. The argument considers only the first possibility.'

- id: garden-slug-copper
  difficulty: -1.4
  stem: |
    A gardener whose lettuce had been badly damaged by slugs in previous summers surrounded her lettuce bed this year with a strip of copper, which is said to repel them. She planted the same variety of lettuce as before, in the same place, and used no other form of pest control. This summer her lettuce suffered almost no damage. She concludes that the copper kept the slugs away.

    Which of the following, if true, most weakens the gardener's conclusion?
  key:
    text: 'A drought made slugs scarce in the area this summer.'
    reason: accounts for the undamaged lettuce whether or not copper has any effect.
  distractors:
    - text: 'Slugs ruined the cabbages in the very next bed this summer.'
      reason: 'shows that slugs were about, which makes the copper look effective.'
    - text: 'An unusually wet summer favored slugs throughout the area.'
      reason: 'makes the undamaged lettuce more remarkable and so strengthens the conclusion.'
    - text: "The toads that used to eat the garden's slugs vanished this spring."
      reason: 'should have increased the damage, so it cannot explain the improvement.'
    - text: 'Slugs that touch copper turn back but are not harmed by it in any way.'
      reason: 'agrees with the conclusion, which is that copper keeps slugs away and not that it kills them.'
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
    - text: "The trials were held on steep hills, which drain a battery faster than Northfield's flat streets would."
      reason: 'suggests that the range in Northfield would be greater than 180 miles.'
    - text: 'The batteries lose a tenth of their capacity before they are due to be replaced.'
      reason: 'leaves a range of 162 miles, which is still enough for the longest route.'
    - text: "Northfield's buses stop at nearly every corner, and frequent stops greatly shorten a bus's range."
      reason: 'names a condition that the trials, run in stop-and-go traffic, already included.'
    - text: 'Charging the whole fleet overnight would cost more than the city now pays for diesel.'
      reason: 'concerns cost, while the conclusion concerns only whether the buses can cover the routes.'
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
    - text: 'Every student is tested by an outside examiner on the last day, and those who fail are sent a refund automatically.'
      reason: 'makes refunds an accurate count of failures, which supports the advertisements.'
    - text: 'Nearly half of those who enroll, including most of the weakest students, leave before the course has ended.'
      reason: 'would undercut a claim about all who enroll, but the claim is limited to those who complete the course.'
    - text: 'Most of the students who received refunds could in fact converse and had only pretended otherwise.'
      reason: 'means that real failures may be even fewer than fifteen.'
    - text: 'Most students who complete the course forget much of what they learned within two years.'
      reason: 'concerns how long the skill lasts, not whether it was learned.'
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
    - text: 'Cats bring home fewer than half of the songbirds that they actually kill.'
      reason: 'means that the toll is greater than estimated, which helps the naturalist.'
    - text: 'Many good nesting sites in the county go unoccupied each spring.'
      reason: 'suggests that there is room for more breeding birds, which supports the argument.'
    - text: 'The birds that cats kill are, on average, as healthy as those that they do not.'
      reason: 'suggests that the victims were not doomed anyway, which strengthens the argument.'
    - text: "Few of the county's cat owners would ever agree to keep their cats indoors."
      reason: 'doubts that the step will be taken, while the claim concerns what would happen if it were.'
  solution: The naturalist assumes that each bird not killed by a cat is one more bird alive in spring. That fails if something else sets a ceiling on the population. When winter food can carry only a fixed number, removing one cause of death merely increases another.

- id: turf-meeting-speakers
  difficulty: -0.6
  stem: |
    Letter to the editor: The town's plan to replace the grass on its soccer field with artificial turf is said to have wide support. But at last Tuesday's public meeting on the plan, thirty-four residents spoke against it and only five spoke in favor. The council should recognize that most of the town's twelve thousand residents oppose artificial turf and should abandon the plan.

    Which of the following, if true, most weakens the letter's claim about the town's residents?
  key:
    text: 'People who object to a proposal are much more likely to attend a public meeting about it than are people who approve of it.'
    reason: shows that the speakers were not a fair sample of the town.
  distractors:
    - text: "The town's soccer clubs, which favor the plan, urged their members to attend the meeting and offered them rides to it."
      reason: 'suggests that supporters were overrepresented, so that the opposition is all the more striking.'
    - text: 'Most of those who spoke against the plan relied on an estimate of its cost that has since proved to be accurate.'
      reason: 'suggests that the opponents were well informed, which does nothing to show that they are few.'
    - text: 'The five residents who spoke in favor of the plan use the field far more often than any of those who spoke against it.'
      reason: 'may give their views more weight but does not change how many residents hold each view.'
    - text: 'The council is required to hold a public meeting on such a plan but is not bound by the opinions expressed there.'
      reason: 'concerns what the council must do, not what most residents think.'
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
    - text: "Sales of bottled water in Marlow's stores rose by a fifth that year."
      reason: 'suggests that residents switched to water, which supports the conclusion.'
    - text: "Marlow's residents made up for the lost sugar by eating more candy that year."
      reason: 'would undercut a claim about sugar or health, but the conclusion concerns only drinks.'
    - text: "Sales to tourists, a tenth of Marlow's total, held steady throughout the year."
      reason: 'means that the whole decline came from local buyers, which helps the argument.'
    - text: "Marlow's stores passed only half of the tax on to their customers in higher prices."
      reason: 'shows that even a small price increase was followed by lower sales.'
  solution: The evidence concerns sales in Marlow's stores, and the conclusion concerns consumption by Marlow's residents. Denby is offered as a control, but “did not fall” leaves room for a rise. If Denby gained just what Marlow lost, the tax changed where people shop and not what they drink.

- id: birth-month-athletes
  difficulty: 1.2
  stem: |
    Among professional handball players in Norvia, nearly twice as many were born in January, February or March as in the last three months of the year. Some physiologists attribute this to seasonal differences in infant nutrition. A sociologist argues instead that it arises because youth teams group children by calendar year of birth, so that those born early in the year are the biggest in their group and receive the most coaching.

    Which of the following, if true, most strongly supports the sociologist's explanation?
  key:
    text: 'In Norvian volleyball, whose youth age groups begin in October, professional players were most often born in the last three months of the year.'
    reason: 'shows the advantage moving with the cutoff date.'
  distractors:
    - text: 'In a neighboring country with the same climate, whose youth age groups begin in July, professional players were most often born early in the year.'
      reason: 'shows the advantage staying with the season when the cutoff moves, which favors the physiologists.'
    - text: 'In Norvian rowing, which people take up as adults and which has no youth teams, most champions were born early in the year.'
      reason: 'finds the same pattern with no age groups at all, which counts against the sociologist.'
    - text: 'In the Norvian population as a whole, no more people are born in the first three months of the year than in the last three.'
      reason: 'confirms that there is something to explain but favors neither of the two explanations.'
    - text: 'Among Norvian handball players, the excess of early birthdays is already as large at the age of sixteen as it is among professionals.'
      reason: 'shows that the gap opens in childhood, as both infant nutrition and youth coaching would predict.'
  solution: >-
    In handball, being born in winter and being the oldest in one's group coincide. To tell them apart, find a case with the same seasons and a different cutoff. If the favored months shift to follow the cutoff, then relative age, and not the season of birth, is what matters.

- id: corn-storage-sacks
  difficulty: -0.7
  stem: |
    Farmers in the Dessa region sell nearly all of their corn immediately after the harvest, when prices are at their lowest, although the price usually doubles within six months. A development agency plans to give the farmers airtight sacks that protect stored corn from insects. The agency predicts that the farmers will then hold their corn for sale later in the year.

    Which of the following, if true, most strengthens the agency's prediction?
  key:
    text: "The farmers' main reason for selling early is that insects destroy most stored corn within months."
    reason: 'shows that the sacks remove the actual obstacle.'
  distractors:
    - text: "The farmers' loans for seed and fertilizer fall due at harvest and can be repaid only by selling the crop."
      reason: 'names a reason for selling early that the sacks would not remove.'
    - text: 'The farmers who already own insect-proof bins sell their corn just as early as their neighbors do.'
      reason: 'suggests that insects are not what makes farmers sell early, which weakens the prediction.'
    - text: "The sacks cost the agency less than the food aid that it now sends to the region's towns each spring."
      reason: "concerns the agency's budget and not what farmers will do with the sacks."
    - text: 'Traders pay more at harvest for corn that is delivered to them already in airtight sacks.'
      reason: 'gives the farmers a new reason to sell at once instead of waiting.'
  solution: >-
    The farmers already have a strong incentive to wait, so something must be stopping them. The plan will work if that something is insects and will fail if it is, say, an urgent need for cash. Learning that insects are the main reason tells us that the agency has aimed at the right problem.

- id: court-mediation
  difficulty: 0.4
  stem: |
    Since the Harlan County court began sending cases involving small debts to a mediator before trial, 60 percent of those cases have been settled without a trial. Mediation costs the court about a tenth as much per case as a trial does. The court's administrator concludes that the mediation program has reduced the amount that the court spends on a typical small-debt case.

    Which of the following, if true, most strengthens the administrator's conclusion?
  key:
    text: 'Before the program began, very few small-debt cases were settled without a trial.'
    reason: 'shows that the settlements are trials avoided.'
  distractors:
    - text: 'Debts settled through mediation are repaid in full more often than debts that are decided at a trial.'
      reason: "names a benefit to creditors, while the conclusion concerns the court's spending."
    - text: 'In similar courts without mediators, about 60 percent of such cases settle before trial.'
      reason: 'suggests that these cases would have settled anyway, so that mediation only adds a cost.'
    - text: 'Fewer small-debt cases have been filed each year since the program was introduced.'
      reason: "could lower the court's total spending but not what it spends on a typical case."
    - text: 'The cases that mediation settles are those that would have been quickest to try.'
      reason: 'shrinks the saving from each settlement, and so if anything weakens the conclusion.'
  solution: >-
    The figure of 60 percent sounds impressive, but it means nothing without a baseline. If just as many cases used to settle by themselves, the court is now paying mediators and holding the same number of trials. Knowing that almost all cases formerly went to trial shows that the program really has replaced costly trials with cheap sessions.

- id: mammoth-bones-huts
  difficulty: 0.6
  stem: |
    At Velikar, a site occupied 15,000 years ago, archaeologists have uncovered huts built from the bones of more than a hundred mammoths. The find has been cited as proof that the inhabitants were formidable hunters of these animals. One researcher contends, however, that the builders did not kill the mammoths but merely gathered the bones of animals that had died naturally.

    Which of the following, if true, provides the most support for the researcher's contention?
  key:
    text: 'The mammoths in any one hut died at dates spread over thousands of years.'
    reason: 'shows that most were dead long before the builders lived.'
  distractors:
    - text: 'Most of the bones come from healthy adults, not from the very old or young.'
      reason: 'is the reverse of what natural deaths would leave, and so suggests hunting.'
    - text: "No trees large enough to build with grew within a week's walk of the site."
      reason: 'explains why the builders used bone but not how they obtained it.'
    - text: 'The bones bear none of the tooth marks that scavengers leave on carcasses.'
      reason: 'suggests that people reached the animals first, as hunters would.'
    - text: 'Many of the bones were still joined by sinew when they were set in place.'
      reason: 'shows that the animals were freshly dead, which fits hunting better than gathering.'
  solution: >-
    If the builders had killed the animals, the bones in a hut would all date from within a lifetime or so. Bones collected from the landscape could be of any age. Dates that span thousands of years cannot be the work of one band of hunters, so they strongly favor gathering.

- id: garden-center-december
  difficulty: -1.4
  stem: |
    The Greenfield Garden Center has always closed from December through February, when few people buy plants. Its owner now plans to open during December in order to sell holiday wreaths and decorations. Because the building's rent must be paid all year in any case, she expects that even moderate sales in December will add to the business's annual profit.

    Which of the following, if true, most supports the owner's expectation?
  key:
    text: "Moderate sales would more than cover December's goods, wages and heating."
    reason: 'shows that the added revenue exceeds the added costs.'
  distractors:
    - text: "December's sales would come to more than one month's share of the annual rent."
      reason: 'compares sales with the one cost that does not matter and ignores the costs that opening adds.'
    - text: 'Most December customers would be spending money that they now spend there in spring.'
      reason: 'means that sales would be moved and not added, while costs would rise.'
    - text: 'No other garden center in the area has found it worthwhile to open in December.'
      reason: 'may mean little competition, but suggests just as strongly that opening does not pay.'
    - text: 'The center loses less money in winter than it earns in April and May alone.'
      reason: 'shows that the business is profitable now, not that opening in December would add to the profit.'
  solution: >-
    The owner is right to ignore the rent, which she pays whether or not she opens. But opening brings other costs that she has not mentioned. Her expectation is well founded if moderate sales would be enough to pay for all of those and leave something over, which is what the key says.

- id: bird-compass-magnet
  difficulty: 1.0
  stem: |
    Young marsh warblers migrate alone, at night, along a route that they have never traveled. When researchers attached tiny magnets to the heads of a group of young warblers, the birds set off in random directions, while untouched warblers released at the same time flew south as usual. The researchers concluded that the warblers find their direction by sensing Earth's magnetic field, which the magnets had masked.

    Which of the following, if true, most strengthens the researchers' conclusion?
  key:
    text: 'Young warblers fitted in the same way with nonmagnetic pieces of brass of the same weight flew south as usual.'
    reason: 'shows that magnetism, and not the burden or handling, confused the birds.'
  distractors:
    - text: 'Young warblers carrying tiny glass beads of the same weight on their heads also set off in random directions.'
      reason: 'shows that any object on the head confuses the birds, so magnetism need not be involved.'
    - text: 'Young warblers raised indoors, with no contact with adults, flew south as usual when they were released.'
      reason: 'shows that the direction is not taught, but not which sense the birds use to find it.'
    - text: 'The warblers that had been given magnets flew south as usual once the magnets had been taken off.'
      reason: 'is to be expected whether it was the magnetism or the burden that had upset them.'
    - text: 'Untouched young warblers in a planetarium reversed their direction when the star pattern was reversed.'
      reason: 'suggests that the birds steer by the stars, and so weakens the conclusion.'
  solution: >-
    The two groups differed in more than magnetism: one had been handled and had objects stuck to their heads. That alone might upset a bird. A third group that undergoes everything except the magnetism isolates the factor that matters, and its normal flight supports the researchers.

- id: speaking-course-cutoff
  difficulty: 1.9
  stem: |
    Graduates of Tellmann College who took its optional course in public speaking earn, ten years after graduating, 12 percent more on average than graduates who did not. The course is always oversubscribed, and places are given to the students who apply for it earliest. The dean claims that the course itself raises earnings, but a critic replies that students who apply for it are simply more ambitious than others.

    Which of the following, if true, most strongly supports the dean's claim against the critic's reply?
  key:
    text: 'The last applicants to get places earn much more than those who applied minutes later and were refused.'
    reason: 'compares equally ambitious students with and without the course.'
  distractors:
    - text: 'Students who applied too late to get a place earn about 12 percent more than those who never applied at all.'
      reason: 'finds the whole advantage in applicants who never took the course, just as the critic would predict.'
    - text: 'Among those who took the course, the ones who attended the most sessions now have the highest earnings.'
      reason: 'looks like a dose effect, but ambition could explain both the attendance and the earnings.'
    - text: 'Students who took the course had the same grades and majors, on average, as students who did not.'
      reason: "rules out differences in grades and field but leaves the critic's point about ambition untouched."
    - text: 'The earnings gap is widest in professions such as law and sales, where promotion is most competitive.'
      reason: 'fits the critic as well as the dean, since ambition would count for most in such fields.'
  solution: >-
    To answer the critic, we need two groups that are equally ambitious and differ only in having taken the course. Students on either side of the cutoff fit that description, since a few minutes' difference in applying says almost nothing about character. A large gap in their earnings is best explained by the course.

- id: sleeper-train-complete
  difficulty: -0.5
  stem: |
    Which of the following most logically completes the argument?

    The overnight train from Marden to Sele takes nine hours, and a bed on it costs $140. The flight takes one hour and costs $90. It might seem that a company seeking to limit its travel expenses should always send its employees by air. For employees who must attend early morning meetings in Sele, however, the train is likely to be the cheaper choice, since ______.
  key:
    text: 'those who fly must arrive the night before, and rooms in Sele cost at least $120'
    reason: 'adds an expense that makes flying dearer in total.'
  distractors:
    - text: 'the first flight of the day lands well before the earliest meetings in Sele begin'
      reason: 'means that fliers need no hotel room, so that flying remains the cheaper choice.'
    - text: "the taxi from Sele's airport costs $20, whereas the station is a short walk from most offices"
      reason: 'adds too little to the cost of flying to close a gap of $50.'
    - text: 'those who take the train travel while asleep, and most of them arrive well rested'
      reason: 'shows that the train is comfortable, not that it costs the company less.'
    - text: 'the company pays for an extra dinner and breakfast whenever an employee is away overnight'
      reason: 'adds a cost to the overnight train, which widens the gap instead of closing it.'
  solution: >-
    The train's fare is $50 higher, so the blank must supply some other cost of flying that exceeds $50 and applies particularly to early meetings. A night in a hotel does so: $90 plus $120 is well above $140, and the train's fare already includes the bed.

- id: plant-warning-signals
  difficulty: 0.8
  stem: |
    When caterpillars begin feeding on a wild bean plant, neighboring bean plants that have not been touched soon start producing chemicals that repel caterpillars. Botanists agree that the neighbors are receiving some kind of signal. Most suppose that it is a scent carried through the air, but one team argues that it travels underground, along threads of fungus that connect the plants' roots.

    Which of the following, if true, most strengthens the team's argument?
  key:
    text: 'Neighbors sealed in airtight bags respond unless the threads are cut.'
    reason: 'shows that air is unnecessary and the threads are necessary.'
  distractors:
    - text: 'Neighbors respond sooner when they stand downwind of the attacked plant.'
      reason: 'ties the signal to moving air, which favors the scent.'
    - text: 'Neighbors respond even when their roots are in separate glazed pots.'
      reason: 'shows the signal arriving with no underground connection.'
    - text: "Neighbors do not respond when a plant's leaves are merely cut with scissors."
      reason: 'shows what sets off the signal but not how the signal travels.'
    - text: 'Plants joined by the threads grow faster than plants that are not joined.'
      reason: 'shows that the fungus is useful to the plants, not that it carries warnings.'
  solution: >-
    With two possible channels, the decisive test is to block each in turn. Bagging the plants blocks the air, and the signal still arrives. Cutting the threads then stops it. Together these results point to the fungus and away from the scent.

- id: principle-medical-history
  difficulty: 0.2
  stem: |
    A journalist obtained documents showing that the mayor of Dunholt had been treated for a serious illness fifteen years before taking office. The documents were genuine and had been obtained lawfully, and many readers would have been eager to see them. The mayor, however, had made a complete recovery long before being elected. The newspaper's editor refused to publish the story, and she was right to do so.

    Which of the following principles, if valid, most helps to justify the conclusion that the editor acted rightly?
  key:
    text: "An official's medical history should be published only if it affects his or her present ability to serve."
    reason: 'forbids publication when, as here, the illness is over.'
  distractors:
    - text: 'A newspaper should publish information about an official if it bears on the performance of public duties.'
      reason: 'says when to publish and is silent about information that has no such bearing.'
    - text: "Information about a person's health should be withheld, however eager readers are, if it was obtained unlawfully."
      reason: 'does not apply, because these documents were obtained lawfully.'
    - text: 'An editor may withhold an accurate story about an official only if its subject is an entirely private matter.'
      reason: 'states a necessary condition for withholding, and meeting such a condition does not show an act to be right.'
    - text: 'An illness from which an official recovered while in office should not be reported without his or her consent.'
      reason: "covers illnesses during a term of office, whereas the mayor's came long before it."
  solution: >-
    We need a principle that yields "do not publish" from these facts. "Publish only if it affects present ability" does so, because an illness cured long ago fails the condition. The similar-sounding "publish if it bears on public duties" does not: failing a sufficient condition proves nothing.

- id: recruit-heights
  difficulty: 1.4
  stem: |
    In the 1840s, the average height of army recruits in the kingdom of Lauden fell by three centimeters. Adult height is strongly influenced by nutrition in childhood, and the recruits were all measured at the age of twenty. An economic historian concludes that the diet of Lauden's children must have deteriorated during the 1820s and 1830s, when the kingdom was beginning to industrialize.

    Which of the following, if true, most strengthens the historian's argument?
  key:
    text: "Throughout the period, recruits were drawn by lot from all the kingdom's young men, without exemptions."
    reason: 'makes the recruits a consistent sample of the population.'
  distractors:
    - text: "During the 1840s, factories began to outbid the army for the tallest and strongest of the kingdom's young men."
      reason: "explains shorter recruits by a change in who enlisted, with no change in children's diet."
    - text: "Throughout the period, the army's daily ration for new recruits stayed the same in both quantity and quality."
      reason: 'concerns food eaten after enlistment, while the argument concerns nutrition in childhood.'
    - text: 'The decline was just as great among recruits from wealthy families, whose children never lacked for food.'
      reason: 'finds the decline where diet cannot have worsened, which suggests another cause.'
    - text: 'In the 1840s, for the first time, the army rejected no one for failing to reach a minimum height.'
      reason: "would lower the recruits' average even if the population had not changed at all."
  solution: >-
    The historian reasons from recruits to children in general. The danger is that the army may have begun taking a different kind of man, so that recruits grew shorter while the population did not. Selection by lot from everyone, throughout the period, removes that danger.

- id: cafeteria-trays
  difficulty: 0.0
  stem: |
    The Lorimer Company's cafeteria used to throw away about a quarter of the food that diners took from its self-service buffet. In May it removed the trays, so that diners can now carry only one plate at a time, although they may return as often as they like. The total weight of food discarded each day has since fallen by 30 percent. The manager concludes that the typical diner is now wasting less food.

    Which of the following, if true, most strengthens the manager's conclusion?
  key:
    text: 'The cafeteria serves as many diners each day as it did before May.'
    reason: 'turns a fall in the total into a fall per person.'
  distractors:
    - text: 'Few diners go back for a second plate, and many now eat elsewhere.'
      reason: 'suggests that the total fell at least partly because there are fewer diners.'
    - text: 'The kitchen has served its meat without bones since the start of May.'
      reason: 'offers another reason for lighter garbage, with no less food wasted by anyone.'
    - text: 'Diners say that they leave the cafeteria as full as they did before May.'
      reason: 'suggests that people eat as much as before, which does not show how much each throws away.'
    - text: 'The cafeteria pays as much per pound for its food as it did before May.'
      reason: 'holds prices constant, but the waste was measured by weight and not by cost.'
  solution: >-
    The evidence is a total, and the conclusion is about the typical individual. A total can fall merely because fewer people contribute to it, which is a real possibility after an inconvenient change. If the number of diners is the same, each must on average be discarding less.

- id: birth-month-athletes
  difficulty: 1.2
  stem: |
    Among professional handball players in Norvia, nearly twice as many were born in January, February or March as in the last three months of the year. Some physiologists attribute this to seasonal differences in infant nutrition. A sociologist argues instead that it arises because youth teams group children by calendar year of birth, so that those born early in the year are the biggest in their group and receive the most coaching.

    Which of the following, if true, most strongly supports the sociologist's explanation?
  key:
    text: 'In Norvian volleyball, whose youth age groups begin in October, professional players were most often born in the last three months of the year.'
    reason: 'shows the advantage moving with the cutoff date.'
  distractors:
    - text: 'Professional players born early in the year also predominate in a neighboring country with the same climate and the same youth system.'
      reason: 'repeats both possible causes and so cannot separate them.'
    - text: "The best players on Norvia's youth handball teams usually go on to receive offers from professional clubs."
      reason: 'would be true whichever factor had made them the best.'
    - text: 'Norvian adults who were born early in the year are slightly taller, on average, than other adults.'
      reason: 'suggests a lasting physical difference, which favors the physiologists.'
    - text: 'Births in Norvia are spread about evenly across the months of the year.'
      reason: 'confirms that there is something to explain but favors neither account.'
  solution: >-
    In handball, being born in winter and being the oldest in one's group coincide. To tell
    them apart, find a case with the same seasons and a different cutoff. If the favored
    months shift to follow the cutoff, then relative age, and not the season of birth, is
    what matters.

- id: corn-storage-sacks
  difficulty: -0.7
  stem: |
    Farmers in the Dessa region sell nearly all of their corn immediately after the harvest, when prices are at their lowest, although the price usually doubles within six months. A development agency plans to give the farmers airtight sacks that protect stored corn from insects. The agency predicts that the farmers will then hold their corn for sale later in the year.

    Which of the following, if true, most strengthens the agency's prediction?
  key:
    text: "The farmers' main reason for selling early is that insects destroy most stored corn within months."
    reason: 'shows that the sacks remove the actual obstacle.'
  distractors:
    - text: 'Most of the farmers must repay loans for seed and fertilizer within a few days of bringing in the harvest.'
      reason: 'gives a reason for early selling that sacks would not affect.'
    - text: 'The sacks can be manufactured in the region from materials that are readily available there.'
      reason: 'concerns supply, not whether the farmers would change their habits.'
    - text: 'Traders who buy the corn at harvest time store it in large, insect-proof warehouses.'
      reason: 'describes what traders do without showing why farmers sell to them.'
    - text: 'Corn is the most widely grown crop in the region.'
      reason: "shows the plan's scope but not its chance of success."
  solution: >-
    The farmers already have a strong incentive to wait, so something must be stopping them.
    The plan will work if that something is insects and will fail if it is, say, an urgent
    need for cash. Learning that insects are the main reason tells us that the agency has
    aimed at the right problem.

- id: court-mediation
  difficulty: 0.4
  stem: |
    Since the Harlan County court began sending cases involving small debts to a mediator before trial, 60 percent of those cases have been settled without a trial. Mediation costs the court about a tenth as much per case as a trial does. The court's administrator concludes that the mediation program has reduced the amount that the court spends on a typical small-debt case.

    Which of the following, if true, most strengthens the administrator's conclusion?
  key:
    text: 'Before the program began, very few small-debt cases were settled without a trial.'
    reason: 'shows that the settlements are trials avoided.'
  distractors:
    - text: 'People who settle through mediation are more satisfied with the outcome than people who go to trial.'
      reason: 'names a benefit to the parties, not a saving for the court.'
    - text: 'In neighboring counties that have no mediators, about 60 percent of such cases are settled before trial.'
      reason: 'suggests that the cases would have settled anyway, making mediation an added cost.'
    - text: 'Cases that mediation fails to settle take longer to try than such cases used to.'
      reason: 'adds an expense and so works against the conclusion.'
    - text: "Most of the court's mediators are retired judges."
      reason: 'describes their background without bearing on the amount spent.'
  solution: >-
    The figure of 60 percent sounds impressive, but it means nothing without a baseline. If
    just as many cases used to settle by themselves, the court is now paying mediators and
    holding the same number of trials. Knowing that almost all cases formerly went to trial
    shows that the program really has replaced costly trials with cheap sessions.

- id: mammoth-bones-huts
  difficulty: 0.6
  stem: |
    At Velikar, a site occupied 15,000 years ago, archaeologists have uncovered huts built from the bones of more than a hundred mammoths. The find has been cited as proof that the inhabitants were formidable hunters of these animals. One researcher contends, however, that the builders did not kill the mammoths but merely gathered the bones of animals that had died naturally.

    Which of the following, if true, provides the most support for the researcher's contention?
  key:
    text: 'The mammoths in any one hut died at dates spread over thousands of years.'
    reason: 'shows that most were dead long before the builders lived.'
  distractors:
    - text: 'Broken stone spear points are lodged in several of the bones used in the huts.'
      reason: 'is direct evidence of hunting and weakens the contention.'
    - text: 'Few trees suitable for building grew in the region at the time the site was occupied.'
      reason: 'explains why bones were used but not how they were obtained.'
    - text: "The huts were built chiefly from skulls and leg bones, the largest in a mammoth's body."
      reason: 'reflects what builders would choose from either kills or old skeletons.'
    - text: 'The inhabitants also ate reindeer and hares.'
      reason: 'shows that they took other game, which neither excludes nor implies mammoth hunting.'
  solution: >-
    If the builders had killed the animals, the bones in a hut would all date from within a
    lifetime or so. Bones collected from the landscape could be of any age. Dates that span
    thousands of years cannot be the work of one band of hunters, so they strongly favor
    gathering.

- id: garden-center-december
  difficulty: -1.4
  stem: |
    The Greenfield Garden Center has always closed from December through February, when few people buy plants. Its owner now plans to open during December in order to sell holiday wreaths and decorations. Because the building's rent must be paid all year in any case, she expects that even moderate sales in December will add to the business's annual profit.

    Which of the following, if true, most supports the owner's expectation?
  key:
    text: "Moderate sales would more than cover December's goods, wages and heating."
    reason: 'shows that the added revenue exceeds the added costs.'
  distractors:
    - text: 'Two supermarkets near the garden center sell holiday wreaths at very low prices.'
      reason: 'points to competition that would make a profit harder to earn.'
    - text: 'The garden center makes more than half of its annual sales in April and in May.'
      reason: 'concerns the spring and says nothing about December.'
    - text: 'Heating the building in December would cost more than the rent for the whole winter.'
      reason: 'reveals a large new expense and so weakens the expectation.'
    - text: 'The owner has operated the garden center at the same location for almost twenty years.'
      reason: 'shows experience with plants, not that decorations will pay.'
  solution: >-
    The owner is right to ignore the rent, which she pays whether or not she opens. But
    opening brings other costs that she has not mentioned. Her expectation is well founded
    if moderate sales would be enough to pay for all of those and leave something over,
    which is what the key says.

- id: bird-compass-magnet
  difficulty: 1.0
  stem: |
    Young marsh warblers migrate alone, at night, along a route that they have never traveled. When researchers attached tiny magnets to the heads of a group of young warblers, the birds set off in random directions, while untouched warblers released at the same time flew south as usual. The researchers concluded that the warblers find their direction by sensing Earth's magnetic field, which the magnets had masked.

    Which of the following, if true, most strengthens the researchers' conclusion?
  key:
    text: 'Young warblers fitted in the same way with nonmagnetic pieces of brass of the same weight flew south as usual.'
    reason: 'shows that magnetism, and not the burden or handling, confused the birds.'
  distractors:
    - text: 'The warblers fitted with magnets spent much of their time trying to scratch the magnets off their heads.'
      reason: 'suggests that simple irritation could have disturbed their flight.'
    - text: 'Untouched young warblers set off in random directions on nights when clouds hide the stars.'
      reason: 'points to the stars rather than magnetism as their guide.'
    - text: 'The experiment gave the same result when it was repeated with a larger number of birds.'
      reason: 'confirms the effect without showing which feature of the treatment caused it.'
    - text: 'Adult warblers follow the same route each year.'
      reason: 'concerns experienced birds, which might rely on memory.'
  solution: >-
    The two groups differed in more than magnetism: one had been handled and had objects
    stuck to their heads. That alone might upset a bird. A third group that undergoes
    everything except the magnetism isolates the factor that matters, and its normal flight
    supports the researchers.

- id: speaking-course-cutoff
  difficulty: 1.9
  stem: |
    Graduates of Tellmann College who took its optional course in public speaking earn, ten years after graduating, 12 percent more on average than graduates who did not. The course is always oversubscribed, and places are given to the students who apply for it earliest. The dean claims that the course itself raises earnings, but a critic replies that students who apply for it are simply more ambitious than others.

    Which of the following, if true, most strongly supports the dean's claim against the critic's reply?
  key:
    text: 'The last applicants to get places earn much more than those who applied minutes later and were refused.'
    reason: 'compares equally ambitious students with and without the course.'
  distractors:
    - text: 'Students who applied but were refused a place earn about as much as the students who applied early enough to take the course.'
      reason: 'indicates that applying, and not attending, predicts earnings, as the critic says.'
    - text: 'Among those who took the course, the very earliest applicants now have the highest earnings.'
      reason: 'links earnings to eagerness and so helps the critic.'
    - text: 'Students who were refused a place earn considerably more than students who never applied.'
      reason: 'shows an advantage without the course, which again suggests ambition.'
    - text: 'Most graduates who took the course believe that it advanced their careers.'
      reason: 'reports a belief that ambitious people might hold mistakenly.'
  solution: >-
    To answer the critic, we need two groups that are equally ambitious and differ only in
    having taken the course. Students on either side of the cutoff fit that description,
    since a few minutes' difference in applying says almost nothing about character. A large
    gap in their earnings is best explained by the course.

- id: sleeper-train-complete
  difficulty: -0.5
  stem: |
    Which of the following most logically completes the argument?

    The overnight train from Marden to Sele takes nine hours, and a bed on it costs $140. The flight takes one hour and costs $90. It might seem that a company seeking to limit its travel expenses should always send its employees by air. For employees who must attend early morning meetings in Sele, however, the train is likely to be the cheaper choice, since ______.
  key:
    text: 'those who fly must arrive the night before, and rooms in Sele cost at least $120'
    reason: 'adds an expense that makes flying dearer in total.'
  distractors:
    - text: 'most employees say that they sleep nearly as well on the train as they do in their own beds'
      reason: 'concerns comfort, while the conclusion is about cost.'
    - text: 'the train produces far less pollution for each passenger carried than the airplane does'
      reason: 'gives an environmental reason and not a financial one.'
    - text: 'the railway has not increased the price of a bed for several years'
      reason: 'leaves the bed $50 more expensive than the flight.'
    - text: 'the airline offers discounts to frequent travelers'
      reason: 'makes flying cheaper still.'
  solution: >-
    The train's fare is $50 higher, so the blank must supply some other cost of flying that
    exceeds $50 and applies particularly to early meetings. A night in a hotel does so: $90
    plus $120 is well above $140, and the train's fare already includes the bed.

- id: plant-warning-signals
  difficulty: 0.8
  stem: |
    When caterpillars begin feeding on a wild bean plant, neighboring bean plants that have not been touched soon start producing chemicals that repel caterpillars. Botanists agree that the neighbors are receiving some kind of signal. Most suppose that it is a scent carried through the air, but one team argues that it travels underground, along threads of fungus that connect the plants' roots.

    Which of the following, if true, most strengthens the team's argument?
  key:
    text: 'Neighbors sealed in airtight bags respond unless the threads are cut.'
    reason: 'shows that air is unnecessary and the threads are necessary.'
  distractors:
    - text: 'Neighbors downwind of an attacked plant respond sooner than those upwind.'
      reason: 'is what an airborne scent would produce.'
    - text: 'The closer a plant is to the one being attacked, the more strongly it responds.'
      reason: 'is expected of a signal traveling by either route.'
    - text: 'The fungus obtains most of its nourishment from the roots of the bean plants that it connects.'
      reason: 'shows that the fungus benefits from the plants, not that it carries messages.'
    - text: 'Plants in separate pots respond as strongly as others.'
      reason: 'shows the signal arriving with no underground link, weakening the argument.'
  solution: >-
    With two possible channels, the decisive test is to block each in turn. Bagging the
    plants blocks the air, and the signal still arrives. Cutting the threads then stops it.
    Together these results point to the fungus and away from the scent.

- id: principle-medical-history
  difficulty: 0.2
  stem: |
    A journalist obtained documents showing that the mayor of Dunholt had been treated for a serious illness fifteen years before taking office. The documents were genuine and had been obtained lawfully, and many readers would have been eager to see them. The mayor, however, had long since made a complete recovery. The newspaper's editor refused to publish the story, and she was right to do so.

    Which of the following principles, if valid, most helps to justify the conclusion that the editor acted rightly?
  key:
    text: "An official's medical history should be published only if it affects his or her present ability to serve."
    reason: 'forbids publication when, as here, the illness is over.'
  distractors:
    - text: 'A newspaper should publish information about an official if it bears on the performance of public duties.'
      reason: 'says when to publish and is silent about information that has no such bearing.'
    - text: 'A newspaper should not publish documents unless it has taken reasonable steps to confirm that they are genuine.'
      reason: 'raises no bar here, since nothing suggests that the documents were in doubt.'
    - text: "An editor should give the interests of the newspaper's readers more weight than the wishes of public officials."
      reason: 'would, if anything, favor publishing the story.'
    - text: "Information about a person's health should be withheld from the public whenever it has been obtained illegally."
      reason: 'does not apply, because the documents were obtained lawfully.'
  solution: >-
    We need a principle that yields "do not publish" from these facts. "Publish only if it
    affects present ability" does so, because an illness cured long ago fails the condition.
    The similar-sounding "publish if it bears on public duties" does not: failing a
    sufficient condition proves nothing.

- id: recruit-heights
  difficulty: 1.4
  stem: |
    In the 1840s, the average height of army recruits in the kingdom of Lauden fell by three centimeters. Adult height is strongly influenced by nutrition in childhood, and the recruits were all measured at the age of twenty. An economic historian concludes that the diet of Lauden's children must have deteriorated during the 1820s and 1830s, when the kingdom was beginning to industrialize.

    Which of the following, if true, most strengthens the historian's argument?
  key:
    text: "Throughout the period, recruits were drawn by lot from all of the kingdom's young men, without exemptions."
    reason: 'makes the recruits a consistent sample of the population.'
  distractors:
    - text: 'During the 1840s, rising factory wages drew many of the healthiest young men away from volunteering for the army.'
      reason: 'explains shorter recruits without any change in the population.'
    - text: 'In 1841 the army lowered its minimum height in order to increase the number of its recruits.'
      reason: 'provides a rival cause for the fall in the average.'
    - text: 'Recruits in the 1840s were better fed while in the army than earlier recruits had been.'
      reason: 'concerns diet after they were measured, not in childhood.'
    - text: "Lauden's recruits were shorter than those of neighboring kingdoms."
      reason: 'compares countries and does not explain a change within one.'
  solution: >-
    The historian reasons from recruits to children in general. The danger is that the army
    may have begun taking a different kind of man, so that recruits grew shorter while the
    population did not. Selection by lot from everyone, throughout the period, removes that
    danger.

- id: cafeteria-trays
  difficulty: 0.0
  stem: |
    The Lorimer Company's cafeteria used to throw away about a quarter of the food that diners took from its self-service buffet. In May it removed the trays, so that diners can now carry only one plate at a time, although they may return as often as they like. The total weight of food discarded each day has since fallen by 30 percent. The manager concludes that the typical diner is now wasting less food.

    Which of the following, if true, most strengthens the manager's conclusion?
  key:
    text: 'The cafeteria serves as many diners each day as it did before May.'
    reason: 'turns a fall in the total into a fall per person.'
  distractors:
    - text: 'Many employees, annoyed by the change, now eat lunch at nearby restaurants.'
      reason: 'suggests that waste fell because there are fewer diners.'
    - text: 'The cafeteria now uses less water and detergent because it has no trays to wash.'
      reason: 'names a separate saving that does not involve food.'
    - text: 'In May the cafeteria began serving its meat without bones and its fruit without peel.'
      reason: 'could lighten the garbage without any change in how much food is wasted.'
    - text: 'Salad is the food that diners most often discard.'
      reason: 'identifies what is wasted but not whether the amount per diner has changed.'
  solution: >-
    The evidence is a total, and the conclusion is about the typical individual. A total can
    fall merely because fewer people contribute to it, which is a real possibility after an
    inconvenient change. If the number of diners is the same, each must on average be
    discarding less.

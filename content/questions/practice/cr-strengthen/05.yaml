- id: robot-welds
  difficulty: -0.9
  stem: |
    Over the past two months, Corvo Bicycles has received dozens of reports of frames cracking at the joint beneath the seat. Two months is about the time that it takes a bicycle to reach a customer from the factory, and four months ago the company began using a robot to weld some of its frames. The production chief suspects that faulty welding by the robot is causing the cracks.

    Which of the following, if true, most strongly supports the production chief's suspicion?
  key:
    text: 'The robot welded a fifth of the frames but nearly all that cracked.'
    reason: "shows the cracks concentrated in the robot's work."
  distractors:
    - text: 'The robot welded four-fifths of the frames and most of those that cracked.'
      reason: 'sounds damning, but a robot that welds most frames would weld most cracked ones by chance.'
    - text: 'The robot is given only the racing frames, which have the thinnest tubing.'
      reason: "offers another reason for which the robot's frames might crack: their tubing."
    - text: 'The first cracks were reported two months after the robot had been put to work.'
      reason: 'repeats the timing that the passage has already given and adds nothing to it.'
    - text: 'Frames welded by hand began cracking at the same joint at about the same time.'
      reason: 'finds the fault in frames that the robot never touched, which points to another cause.'
  solution: >-
    The timing fits, but other things may have changed at the same time. Because only some frames were welded by the robot, the rest provide a comparison. If the robot made a small share of the frames and almost all of the failures, its welding is very probably at fault. Always compare the share of failures with the share of output.

- id: palm-groves
  difficulty: 0.8
  stem: |
    Groves of nut-bearing palms are scattered through the Oruma rain forest, and nearly all of them stand on the sites of villages abandoned centuries ago. An archaeologist argues that the villagers created the groves by planting the palms. A botanist objects that the groves may be natural and that people may simply have chosen to settle where the palms were already abundant.

    Which of the following, if true, most strengthens the archaeologist's position?
  key:
    text: "In soil at the sites, the palm's pollen occurs only above the earliest hearths."
    reason: 'shows that the people came before the palms.'
  distractors:
    - text: 'The largest groves stand on the sites of the villages that had the most inhabitants.'
      reason: 'fits both views, since a large natural grove could have attracted a large village.'
    - text: 'Charred shells of the nuts are plentiful in the very first hearths at each of the sites.'
      reason: 'suggests that nuts were abundant from the day people arrived, which if anything favors the botanist.'
    - text: 'The palm grows best on dry rises, which are also the only places safe from floods.'
      reason: 'explains why palms and villages would coincide even if nobody planted anything.'
    - text: "No palm now standing in the groves is old enough to have been alive in the villagers' day."
      reason: 'shows only that the groves renew themselves, whichever way they began.'
  solution: >-
    Either the villages produced the groves or the groves attracted the villages. Any fact that merely ties the two more closely together suits both stories. What separates them is order in time. Soil builds up in layers, so pollen found only above the first hearths means that the palms arrived after the settlers.

- id: wage-posting-applicants
  difficulty: 0.2
  stem: |
    Hartwell Logistics has had difficulty attracting applicants for its warehouse jobs. Like most local employers, it does not state wages in its job advertisements, revealing them only when it makes an offer. A recruiter recommends that Hartwell begin including the wage in every advertisement. She predicts that doing so will increase the number of applications, even though the wage itself will not change.

    Which of the following, if true, provides the strongest support for the recruiter's prediction?
  key:
    text: "Local job seekers generally believe that Hartwell's warehouse jobs pay a considerably lower wage than they actually do."
    reason: 'makes the published wage welcome news.'
  distractors:
    - text: 'Most of the applicants who are offered a job at Hartwell turn it down as soon as they are told what the wage is.'
      reason: 'suggests that the wage is a disappointment, so that publishing it would deter applicants.'
    - text: "People who know a job's wage before applying stay in the job considerably longer than those who learn it later."
      reason: 'supports a prediction about keeping workers, not about the number who apply.'
    - text: 'The few local employers that state wages, all of which pay far more than Hartwell, attract many applicants.'
      reason: 'describes success that may be due to high pay and not to stating it.'
    - text: "Hartwell's present employees would not demand raises on seeing the wage that is offered to newcomers."
      reason: 'removes a possible drawback of the plan but gives no reason to expect more applications.'
  solution: >-
    Information changes behavior when it differs from what people already assume. Stating the wage will draw more applicants if the figure is better than they expected, and fewer if it is worse. The key tells us that the surprise would be a pleasant one.

- id: placebo-side-effects
  difficulty: 1.7
  stem: |
    In a trial of a drug for chronic fatigue, patients were randomly given either the drug or an inactive pill of identical appearance and were not told which. Those given the drug reported much greater improvement. The drug, however, causes a noticeably dry mouth in about half of those who take it, and all the patients had been warned of this side effect. The researchers nevertheless maintain that the improvement was due to the drug's action and not to patients' expectations.

    Which of the following, if true, most strengthens the researchers' position?
  key:
    text: 'Among patients given the drug, those who had no side effects reported as much improvement as those with a dry mouth.'
    reason: 'shows the benefit in patients who had no clue to their treatment.'
  distractors:
    - text: 'Among patients given the drug, those whose mouths became driest were the ones who reported the greatest improvement of all.'
      reason: 'looks like a dose effect but is just what expectation would produce, since these patients had the clearest clue.'
    - text: 'Among patients given the inactive pill, those who happened to get a dry mouth improved as much as those given the drug.'
      reason: "shows that believing oneself treated is enough, which undermines the researchers' position."
    - text: 'Patients who got a dry mouth were no more likely than the others to stop taking their pills.'
      reason: 'shows that the side effect was tolerable, not that it left expectations unchanged.'
    - text: 'Patients given the drug said that they felt more energetic, but meters showed them to be no more active than before.'
      reason: 'suggests a change in belief without a change in fact, as expectation would produce.'
  solution: >-
    First see why the side effect matters: a dry mouth tells a patient that the pill is real, and that knowledge alone can make people feel better. The patients who took the drug but had no side effects received no such signal. If they improved just as much, expectation cannot be what produced the result.

- id: parking-sensors-cruising
  difficulty: 0.0
  stem: |
    Traffic in the center of Belcourt moves very slowly on weekday afternoons. The city plans to install electronic signs that will direct drivers to the nearest garage with vacant parking spaces. The signs will not reduce the number of people who drive into the center, nor will they add any spaces. Nevertheless, the city's traffic engineer predicts that they will noticeably ease the congestion.

    Which of the following, if true, most supports the engineer's prediction?
  key:
    text: 'A third of the cars moving in the center are hunting for parking while some garages sit half empty.'
    reason: 'identifies traffic that the signs could remove.'
  distractors:
    - text: 'Most cars in the center on weekday afternoons are circling because every garage there is already full.'
      reason: 'leaves the signs with no vacant spaces to point to, so the circling would continue.'
    - text: 'Drivers who park in the center mostly hold reserved spaces and go to them by the shortest route.'
      reason: 'describes drivers who have nothing to learn from the signs.'
    - text: 'Easier parking would not tempt any of the people who now take the bus to start driving in on weekends.'
      reason: 'removes a worry about weekends, while the congestion occurs on weekday afternoons.'
    - text: 'The time that drivers lose to congestion in one month is worth more than the signs would cost.'
      reason: 'shows that a cure would be valuable, not that the signs would be one.'
  solution: >-
    With the same number of trips, congestion can fall only if each car spends less time on the street. The signs would achieve that if many drivers are circling in search of spaces that exist but that they cannot find. The key establishes both parts: the searching and the vacancies.

- id: ship-log-forgery
  difficulty: 1.1
  stem: |
    A journal said to have been kept by a sailor on the Meridian's voyage of 1741 describes an eruption on a remote, uninhabited island. Some scholars suspect that the journal was forged shortly before it was first exhibited in 1890, noting that old paper was then easy to buy and that its account of the voyage could have been assembled from the captain's published memoirs. The library that owns it maintains that it is genuine.

    Which of the following, if true, most strongly supports the library's position?
  key:
    text: 'The eruption, recorded nowhere else, was recently dated to 1741 by geologists.'
    reason: 'credits the writer with knowledge that no forger could have had.'
  distractors:
    - text: "The journal repeats a wrong date that first arose as a misprint in the captain's memoirs."
      reason: 'shows that the writer copied from the published memoirs, which indicates forgery.'
    - text: "The journal's paper bears a watermark that was not used after the 1730s."
      reason: 'dates only the paper, and the passage notes that a forger could have obtained old paper.'
    - text: "A geologist's report of 1885 showed that the island had erupted in about 1741."
      reason: 'confirms the eruption but makes it available to a forger working just before 1890.'
    - text: "The journal agrees with the captain's memoirs on the date of every landfall of the voyage."
      reason: 'is what a forger working from the memoirs would also have achieved.'
  solution: >-
    Accuracy supports authenticity only when a forger could not have achieved it. Every detail available in 1890 is as likely to appear in a careful fake as in the real thing. A true fact that nobody ashore knew until recently is different: it points to someone who was there.

- id: hedgerows-yield-complete
  difficulty: -0.5
  stem: |
    Which of the following most logically completes the argument?

    Many growers of sunflowers in the Tessin plain have plowed up the strips of wild plants along the edges of their fields in order to sow a larger area. The strips occupied about 4 percent of the land. An agronomist argues that these growers would harvest more sunflower seed in total if they restored the strips, even though less land would then be sown, because ______.
  key:
    text: "bees that nest in such strips raise a field's yield by about a fifth"
    reason: 'supplies a gain that outweighs the lost land.'
  distractors:
    - text: 'a subsidy for such strips is worth more than the seed that the land yields'
      reason: 'shows that the growers would earn more, not that they would harvest more seed.'
    - text: 'the edges of a field yield only half as much seed per acre as its center'
      reason: 'makes the loss from restoring the strips smaller, but it is still a loss.'
    - text: 'finches that nest in such strips feed mostly in the fields beside them'
      reason: 'suggests that the strips would bring seed-eating birds and reduce the harvest.'
    - text: 'the price of sunflower seed rises sharply whenever less of it is sown'
      reason: 'concerns the value of the crop, while the claim concerns its size.'
  solution: >-
    For less land to produce more seed, the remaining land must become more productive, and by more than the 4 percent given up. A 20 percent rise in yield from better pollination does that comfortably. Notice that the conclusion concerns the size of the harvest, so financial benefits are beside the point.

- id: ad-search-brand
  difficulty: 1.5
  stem: |
    The furniture retailer Nordhem pays a search engine to show its advertisement whenever someone searches for the word "Nordhem." People who click on this advertisement go on to spend, in total, twenty times what the advertisement costs. An ordinary, unpaid link to Nordhem's website appears just below it. The marketing director concludes that the advertisement generates sales that Nordhem would not otherwise make.

    Which of the following, if true, most strengthens the marketing director's conclusion?
  key:
    text: "When a billing error suspended the advertisement in some regions for a month, Nordhem's total sales fell in those regions alone."
    reason: 'shows what happens to sales without the advertisement.'
  distractors:
    - text: 'In regions where the advertisement was dropped for a month, purchases through the unpaid link rose by the whole amount lost.'
      reason: 'shows that buyers simply use the free link instead, so the advertisement adds nothing.'
    - text: 'People who click on the advertisement spend more, and return less of what they buy, than those who use the unpaid link.'
      reason: 'compares two self-selected groups; the big spenders might have bought just as much without the advertisement.'
    - text: "Month by month and region by region, Nordhem's total sales rise and fall with the number of clicks on the advertisement."
      reason: 'would be true anyway, since people who intend to buy are the ones who search and click.'
    - text: 'The figure for spending counts only purchases made within an hour of a click and excludes canceled orders.'
      reason: 'makes the figure more exact without showing that the purchases depended on the advertisement.'
  solution: >-
    People who search for a store by name may be on their way to it already and would use the free link if the paid one vanished. Statistics about those who click cannot settle this. Only removing the advertisement can, and the billing error did so: sales dropped where it was missing and nowhere else.

- id: blind-cave-fish
  difficulty: 0.5
  stem: |
    The spotted cave fish of the Arlo caverns is blind, although its ancestors, which lived in surface streams, could see. One hypothesis is that eyes were lost merely because harmful mutations accumulated once sight no longer mattered. A biologist argues instead that blindness was positively advantageous, since eyes take a great deal of energy to maintain and food in caves is usually scarce.

    Which of the following, if true, most strongly supports the biologist's argument?
  key:
    text: 'Fish isolated for equally long in dark caves have kept their eyes where food is plentiful and lost them where it is scarce.'
    reason: 'links the loss to hunger rather than to darkness alone.'
  distractors:
    - text: "The genes for building eyes are damaged in a different, apparently random way in each of the caverns' separate populations of fish."
      reason: 'is what the mere accumulation of mutations would produce, and so does not favor the biologist.'
    - text: 'Fish have lost their eyes just as quickly in caves that bat droppings keep rich in food as in caves that are nearly barren.'
      reason: 'shows that the food supply makes no difference, which counts against the saving of energy.'
    - text: 'Sighted fish from surface streams find no more food in total darkness than they do when their eyes are covered.'
      reason: 'confirms that eyes are useless in the dark, which both hypotheses assume.'
    - text: 'Cave fish hatched and raised in full daylight, with plenty to eat, grow up just as blind as their parents.'
      reason: 'shows that the blindness is inherited, which is true on either hypothesis.'
  solution: >-
    Both hypotheses predict blindness in the dark, so we need a prediction on which they differ. If mere disuse were the cause, the food supply should not matter. If saving energy is the cause, eyes should go fastest where food is shortest. The key reports the second pattern, with darkness and time held equal.

- id: roundabout-except
  difficulty: -0.2
  stem: |
    The town of Ellery is considering replacing the traffic signals at its busiest intersection with a roundabout. The project would be expensive, and some residents doubt that it is worthwhile. The town's engineer argues that, over the thirty years that the roundabout would last, it would save the town and its residents more money than it would cost to build.

    Each of the following, if true, strengthens the engineer's argument EXCEPT:
  key:
    text: 'A bypass that opens next year will relieve the intersection of most of the traffic that now passes through it.'
    reason: 'shrinks the number of drivers who would benefit and so weakens the case.'
  distractors:
    - text: 'Collisions are no less frequent at roundabouts than at signals, but they do far less damage to the cars involved.'
      reason: 'strengthens the argument despite its opening words, since residents would pay less for repairs.'
    - text: "The maker of the town's aging signals no longer supplies parts, so that repairs must be custom-made."
      reason: 'strengthens the argument by adding to the cost of keeping the signals.'
    - text: 'Cars cross a roundabout at lower speeds than they cross at a green light, but burn less fuel overall.'
      reason: 'strengthens the argument: the saving in fuel is money kept by residents.'
    - text: 'The roundabout would not need a strip of land that the town now leases for a turning lane.'
      reason: 'strengthens the argument by identifying a yearly payment that could end.'
  solution: >-
    The claim is that savings will exceed the cost of construction, so any new saving helps, even one that is worded like a drawback: cheaper collisions, no signal repairs, less fuel and no lease. Most such savings grow with the amount of traffic. A bypass sounds like good news, but it reduces them while leaving the cost of building unchanged.

- id: hygiene-threshold
  difficulty: 1.0
  stem: |
    Restaurants in Marbury receive a score from 0 to 100 at their annual hygiene inspection, and those scoring 90 or more may display a coveted "Excellent" sign. Scores depend partly on the inspector's judgment. Far more restaurants receive a score of exactly 90 than receive 88 or 89. A journalist concludes that inspectors are nudging borderline restaurants over the threshold.

    Which of the following, if true, most strengthens the journalist's conclusion?
  key:
    text: 'Owners cannot predict or control their scores to within less than ten points.'
    reason: "rules out restaurants' aiming precisely at the threshold."
  distractors:
    - text: 'Scores computed from instrument readings alone show the same cluster at 90.'
      reason: 'finds the cluster where no judgment is involved, which clears the inspectors.'
    - text: 'Owners are given the checklist in advance and told what each item is worth.'
      reason: 'would help owners to do just enough to reach 90, a rival explanation of the cluster.'
    - text: 'Restaurants scoring 90 attract far more customers than those scoring 89 do.'
      reason: 'shows that the sign is valuable, which gives owners as much reason to aim at 90 as anyone.'
    - text: 'An owner who scores 88 or 89 may fix one fault and have the score replaced.'
      reason: 'explains how near misses could turn into 90s with no nudging by inspectors.'
  solution: >-
    A pile-up just above a threshold means that someone is steering toward it, but it might be the owners, doing exactly enough to qualify. If owners cannot aim nearly that accurately, their efforts would produce 88s and 89s about as often as 90s. The inspectors are then the only people placed to create the cluster.

- id: turtle-hatchlings
  difficulty: -1.3
  stem: |
    Newly hatched sea turtles normally crawl straight from their nests to the ocean at night. On Pelican Beach, however, many hatchlings have recently been found crawling inland, where they die. A biologist believes that they are being drawn away from the water by the bright lights of a hotel that was built behind the beach two years ago.

    Which of the following, if true, most strengthens the biologist's explanation?
  key:
    text: 'During a power failure at the hotel, the hatchlings all crawled to the ocean.'
    reason: 'shows the problem vanishing when the lights go out.'
  distractors:
    - text: 'Hatchlings crawl inland just as often from nests that a tall dune keeps in darkness.'
      reason: 'finds the problem where the lights cannot be seen, which weakens the explanation.'
    - text: "Hatchlings tend to crawl downhill, and the hotel's builders made the beach slope inland."
      reason: 'supplies a different way in which building the hotel could have misled the hatchlings.'
    - text: 'Adult turtles now avoid laying their eggs on the most brightly lit part of the beach.'
      reason: 'concerns where adults nest, not which way hatchlings crawl.'
    - text: 'Hatchlings that are found inland and carried to the water survive as well as any others.'
      reason: 'shows that a rescue would work but not what draws the hatchlings inland.'
  solution: >-
    A good test of a suspected cause is to remove it and see whether the effect stops. The power failure did that while leaving the hotel, the sand and everything else in place. The hatchlings' return to normal behavior in the dark points directly at the lights.

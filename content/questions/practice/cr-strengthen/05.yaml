- id: robot-welds
  difficulty: -0.9
  stem: |
    Over the past two months, Corvo Bicycles has received dozens of reports of frames cracking at the joint beneath the seat. Two months is about the time that it takes a bicycle to reach a customer from the factory, and four months ago the company began using a robot to weld some of its frames. The production chief suspects that faulty welding by the robot is causing the cracks.

    Which of the following, if true, most strongly supports the production chief's suspicion?
  key:
    text: 'The robot welded a fifth of the frames but nearly all of those that cracked.'
    reason: "shows the cracks concentrated in the robot's work."
  distractors:
    - text: 'Four months ago Corvo also began making all of its frames from a thinner kind of tubing.'
      reason: 'introduces another change that could explain the cracks.'
    - text: 'The robot welded about half of the frames and about half of the frames that later cracked.'
      reason: "shows the robot's frames failing no more often than the others."
    - text: 'The robot can weld a frame in less than a third of the time that a skilled worker needs.'
      reason: 'concerns speed, which does not show that the welds are bad.'
    - text: 'Corvo has replaced the cracked frames free of charge.'
      reason: "describes the company's response rather than the cause."
  solution: >-
    The timing fits, but other things may have changed at the same time. Because only some
    frames were welded by the robot, the rest provide a comparison. If the robot made a
    small share of the frames and almost all of the failures, its welding is very probably
    at fault. Always compare the share of failures with the share of output.

- id: palm-groves
  difficulty: 0.8
  stem: |
    Groves of nut-bearing palms are scattered through the Oruma rain forest, and nearly all of them stand on the sites of villages abandoned centuries ago. An archaeologist argues that the villagers created the groves by planting the palms. A botanist objects that the groves may be natural and that people may simply have chosen to settle where the palms were already abundant.

    Which of the following, if true, most strengthens the archaeologist's position?
  key:
    text: "In soil at the sites, the palm's pollen occurs only above the earliest hearths."
    reason: 'shows that the people came before the palms.'
  distractors:
    - text: "Charred shells of the palm's nuts are plentiful in the refuse heaps of the villages."
      reason: 'shows that the villagers ate the nuts, as both accounts suppose.'
    - text: 'The palm grows best on well-drained rises of the kind that also make good sites for houses.'
      reason: 'explains the coincidence without any planting.'
    - text: 'The largest groves are found on the sites of the villages that had the most inhabitants.'
      reason: 'fits both views, since a large natural grove could feed a large village.'
    - text: "Rodents in the forest bury the palm's nuts in clusters and often fail to retrieve them."
      reason: 'provides a natural origin for groves and so helps the botanist.'
  solution: >-
    Either the villages produced the groves or the groves attracted the villages. Any fact
    that merely ties the two more closely together suits both stories. What separates them
    is order in time. Soil builds up in layers, so pollen found only above the first hearths
    means that the palms arrived after the settlers.

- id: wage-posting-applicants
  difficulty: 0.2
  stem: |
    Hartwell Logistics has had difficulty attracting applicants for its warehouse jobs. Like most local employers, it does not state wages in its job advertisements, revealing them only when it makes an offer. A recruiter recommends that Hartwell begin including the wage in every advertisement. She predicts that doing so will increase the number of applications, even though the wage itself will not change.

    Which of the following, if true, provides the strongest support for the recruiter's prediction?
  key:
    text: "Local job seekers generally believe that Hartwell's warehouse jobs pay a considerably lower wage than they actually do."
    reason: 'makes the published wage welcome news.'
  distractors:
    - text: 'Many of those who apply to Hartwell turn down its offer as soon as they are told what the wage is.'
      reason: 'suggests that publishing the wage would deter such people from applying.'
    - text: "Hartwell's present employees already know what their colleagues in the warehouse are paid."
      reason: 'concerns people who are not the audience for the advertisements.'
    - text: 'Adding the wage to an advertisement would not increase the cost of publishing it.'
      reason: 'shows that the change is cheap but not that it would attract anyone.'
    - text: 'Most job seekers say that pay is their chief concern.'
      reason: "cuts either way until we know whether Hartwell's pay would impress them."
  solution: >-
    Information changes behavior when it differs from what people already assume. Stating
    the wage will draw more applicants if the figure is better than they expected, and fewer
    if it is worse. The key tells us that the surprise would be a pleasant one.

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
      reason: 'is just what would happen if the side effect raised expectations.'
    - text: 'At the end of the trial, most of the patients were able to guess correctly which pill they had been given.'
      reason: 'suggests that the concealment failed, which is the very worry.'
    - text: 'The doctors who recorded the reports did not know which pill each patient had received.'
      reason: 'removes bias in the doctors, while the concern is with the patients.'
    - text: 'The two groups were equally fatigued when the trial began.'
      reason: 'confirms a fair start but not what patients came to believe afterward.'
  solution: >-
    First see why the side effect matters: a dry mouth tells a patient that the pill is
    real, and that knowledge alone can make people feel better. The patients who took the
    drug but had no side effects received no such signal. If they improved just as much,
    expectation cannot be what produced the result.

- id: parking-sensors-cruising
  difficulty: 0.0
  stem: |
    Traffic in the center of Belcourt moves very slowly on weekday afternoons. The city plans to install electronic signs that will direct drivers to the nearest garage with vacant parking spaces. The signs will not reduce the number of people who drive into the center, nor will they add any spaces. Nevertheless, the city's traffic engineer predicts that they will noticeably ease the congestion.

    Which of the following, if true, most supports the engineer's prediction?
  key:
    text: 'A third of the cars moving in the center are hunting for parking while some garages sit half empty.'
    reason: 'identifies traffic that the signs could remove.'
  distractors:
    - text: "On weekday afternoons, every garage in the center is full by one o'clock and remains full until the evening."
      reason: 'leaves the signs with no vacant spaces to point to.'
    - text: 'Most of the cars in the center on weekday afternoons are passing through on their way to other parts of the city.'
      reason: 'suggests that few drivers would have any use for the signs.'
    - text: 'The owners of the garages have agreed to pay for part of the cost of the signs.'
      reason: 'concerns financing and not the flow of traffic.'
    - text: 'Congestion in the center is worse than it was five years ago.'
      reason: 'shows that a remedy is wanted, not that this one will work.'
  solution: >-
    With the same number of trips, congestion can fall only if each car spends less time on
    the street. The signs would achieve that if many drivers are circling in search of
    spaces that exist but that they cannot find. The key establishes both parts: the
    searching and the vacancies.

- id: ship-log-forgery
  difficulty: 1.1
  stem: |
    A journal said to have been kept by a sailor on the Meridian's voyage of 1741 describes an eruption on a remote, uninhabited island. Some scholars suspect that the journal was forged shortly before it was first exhibited in 1890, noting that its account of the voyage could have been assembled from the captain's published memoirs. The library that owns it maintains that it is genuine.

    Which of the following, if true, most strongly supports the library's position?
  key:
    text: 'The eruption, recorded nowhere else, was recently dated to 1741 by geologists.'
    reason: 'credits the writer with knowledge that no forger could have had.'
  distractors:
    - text: "The journal agrees with the captain's published memoirs on the date of every landfall of the voyage."
      reason: 'is exactly what copying from the memoirs would produce.'
    - text: 'The journal is written on paper of the 1730s, blank volumes of which were still on sale in 1890.'
      reason: 'describes material that a forger could easily have bought.'
    - text: 'The journal uses many nautical terms that appear in well-known novels of the eighteenth century.'
      reason: 'cites period language that was available to any later reader.'
    - text: "The ship's published crew list includes the sailor's name."
      reason: 'gives a detail that a forger could have looked up.'
  solution: >-
    Accuracy supports authenticity only when a forger could not have achieved it. Every
    detail available in 1890 is as likely to appear in a careful fake as in the real thing.
    A true fact that nobody ashore knew until recently is different: it points to someone
    who was there.

- id: hedgerows-yield-complete
  difficulty: -0.5
  stem: |
    Which of the following most logically completes the argument?

    Many growers of sunflowers in the Tessin plain have plowed up the strips of wild plants along the edges of their fields in order to sow a larger area. The strips occupied about 4 percent of the land. An agronomist argues that these growers would harvest more sunflower seed in total if they restored the strips, even though less land would then be sown, because ______.
  key:
    text: "bees that nest in such strips raise a field's yield by about a fifth"
    reason: 'supplies a gain that outweighs the lost land.'
  distractors:
    - text: 'the government pays farmers a small subsidy for land that is left uncultivated'
      reason: "adds to the growers' income but not to their harvest."
    - text: 'the soil at the edges of a field is somewhat less fertile than the soil at its center'
      reason: 'makes the loss smaller without turning it into a gain.'
    - text: 'the strips shelter several kinds of birds that feed on ripening sunflower seeds'
      reason: 'gives a reason to expect a smaller harvest.'
    - text: 'the wild plants would grow back within two years without having to be sown'
      reason: 'shows that restoration is easy, not that it increases the crop.'
  solution: >-
    For less land to produce more seed, the remaining land must become more productive, and
    by more than the 4 percent given up. A 20 percent rise in yield from better pollination
    does that comfortably. Notice that the conclusion concerns the size of the harvest, so
    financial benefits are beside the point.

- id: ad-search-brand
  difficulty: 1.5
  stem: |
    The furniture retailer Nordhem pays a search engine to show its advertisement whenever someone searches for the word "Nordhem." People who click on this advertisement go on to spend, in total, twenty times what the advertisement costs. An ordinary, unpaid link to Nordhem's website appears just below it. The marketing director concludes that the advertisement generates sales that Nordhem would not otherwise make.

    Which of the following, if true, most strengthens the marketing director's conclusion?
  key:
    text: "When a billing error suspended the advertisement in some regions for a month, Nordhem's total sales fell in those regions alone."
    reason: 'shows what happens to sales without the advertisement.'
  distractors:
    - text: 'When the advertisement is shown, far more of the people who search for Nordhem click on it than click on the unpaid link.'
      reason: 'may mean only that people click on whatever comes first.'
    - text: 'People who click on the advertisement spend more per visit than people who reach the website in other ways.'
      reason: 'is expected of people who were already looking for Nordhem by name.'
    - text: "Nordhem's sales are highest in the months in which the advertisement receives the most clicks."
      reason: 'could reflect seasonal demand that raises both clicks and sales.'
    - text: "The advertisement costs less per click than Nordhem's other advertisements do."
      reason: 'concerns price and not whether the clicks add any sales.'
  solution: >-
    People who search for a store by name may be on their way to it already and would use
    the free link if the paid one vanished. Statistics about those who click cannot settle
    this. Only removing the advertisement can, and the billing error did so: sales dropped
    where it was missing and nowhere else.

- id: blind-cave-fish
  difficulty: 0.5
  stem: |
    The spotted cave fish of the Arlo caverns is blind, although its ancestors, which lived in surface streams, could see. One hypothesis is that eyes were lost merely because harmful mutations accumulated once sight no longer mattered. A biologist argues instead that blindness was positively advantageous, since eyes take a great deal of energy to maintain and food in caves is usually scarce.

    Which of the following, if true, most strongly supports the biologist's argument?
  key:
    text: 'Fish isolated for equally long in dark caves have kept their eyes where food is plentiful and lost them where it is scarce.'
    reason: 'links the loss to hunger rather than to darkness alone.'
  distractors:
    - text: 'In every completely dark cave that has been studied, the fish have lost their eyes at about the same rate, whatever the supply of food.'
      reason: 'suggests that saving energy is irrelevant and favors the other hypothesis.'
    - text: 'The cave fish locates its prey by sensing vibrations in the water around it.'
      reason: 'shows that it can manage without eyes, which both hypotheses accept.'
    - text: 'Relatives of the cave fish that still live in surface streams have excellent eyesight.'
      reason: 'is expected on either account, since sight is useful in the light.'
    - text: 'The ancestors of the cave fish entered the caverns about a million years ago.'
      reason: 'gives a date without indicating why the eyes disappeared.'
  solution: >-
    Both hypotheses predict blindness in the dark, so we need a prediction on which they
    differ. If mere disuse were the cause, the food supply should not matter. If saving
    energy is the cause, eyes should go fastest where food is shortest. The key reports the
    second pattern, with darkness and time held equal.

- id: roundabout-except
  difficulty: -0.2
  stem: |
    The town of Ellery is considering replacing the traffic signals at its busiest intersection with a roundabout. The project would be expensive, and some residents doubt that it is worthwhile. The town's engineer argues that, over the thirty years that the roundabout would last, it would save the town and its residents more money than it would cost to build.

    Each of the following, if true, strengthens the engineer's argument EXCEPT:
  key:
    text: 'A bypass that opens next year is expected to take most of the traffic away from the intersection.'
    reason: 'shrinks the number of drivers who would benefit and so weakens the case.'
  distractors:
    - text: 'Roundabouts in comparable towns have greatly reduced the number of collisions that require costly repairs.'
      reason: 'strengthens it by adding a saving on accidents.'
    - text: 'The existing signals will need expensive replacement soon if they are kept.'
      reason: 'strengthens it, because building the roundabout avoids that expense.'
    - text: 'Drivers burn less fuel at roundabouts, since they seldom have to stop and idle.'
      reason: 'strengthens it with a saving that goes to residents.'
    - text: 'Unlike signals, a roundabout needs no electricity to operate.'
      reason: 'strengthens it by removing a running cost for thirty years.'
  solution: >-
    The claim is that savings will exceed the cost of construction, so any new saving helps:
    fewer collisions, no new signals, less fuel and no electricity. Most such savings grow
    with the amount of traffic. A bypass that removes the traffic reduces them while leaving
    the cost of building unchanged.

- id: hygiene-threshold
  difficulty: 1.0
  stem: |
    Restaurants in Marbury receive a score from 0 to 100 at their annual hygiene inspection, and those scoring 90 or more may display a coveted "Excellent" sign. Scores depend partly on the inspector's judgment. Far more restaurants receive a score of exactly 90 than receive 88 or 89. A journalist concludes that inspectors are nudging borderline restaurants over the threshold.

    Which of the following, if true, most strengthens the journalist's conclusion?
  key:
    text: 'Owners cannot predict or control their scores to within less than ten points.'
    reason: "rules out restaurants' aiming precisely at the threshold."
  distractors:
    - text: 'Many owners study the scoring rules and make just enough improvements to reach a score of 90.'
      reason: 'explains the cluster without any favoritism by inspectors.'
    - text: 'Restaurants that display the sign attract considerably more customers than those that do not.'
      reason: 'shows that the sign is valuable, which gives owners as much of a motive as inspectors.'
    - text: 'Scores calculated automatically from instrument readings alone show the same cluster at 90.'
      reason: 'finds the pattern where judgment plays no part, weakening the conclusion.'
    - text: 'Fewer than half of the restaurants earn the sign.'
      reason: 'gives an overall proportion that says nothing about borderline cases.'
  solution: >-
    A pile-up just above a threshold means that someone is steering toward it, but it might
    be the owners, doing exactly enough to qualify. If owners cannot aim nearly that
    accurately, their efforts would produce 88s and 89s about as often as 90s. The
    inspectors are then the only people placed to create the cluster.

- id: turtle-hatchlings
  difficulty: -1.3
  stem: |
    Newly hatched sea turtles normally crawl straight from their nests to the ocean at night. On Pelican Beach, however, many hatchlings have recently been found crawling inland, where they die. A biologist believes that they are being drawn away from the water by the bright lights of a hotel that was built behind the beach two years ago.

    Which of the following, if true, most strengthens the biologist's explanation?
  key:
    text: 'During a power failure at the hotel, the hatchlings all crawled to the ocean.'
    reason: 'shows the problem vanishing when the lights go out.'
  distractors:
    - text: 'Hatchlings also crawl inland on a nearby beach that has no artificial lights of any kind.'
      reason: 'suggests that something other than light is responsible.'
    - text: 'When the hotel was built, the beach was reshaped so that it now slopes away from the water.'
      reason: 'offers a rival explanation dating from the same time.'
    - text: "Many of the hotel's guests choose to stay there in the hope of seeing the turtles hatch."
      reason: "concerns the guests' interest and not the turtles' direction."
    - text: 'Adult turtles have laid about the same number of eggs on the beach in each of the past five years.'
      reason: 'concerns how many hatchlings there are, not which way they go.'
  solution: >-
    A good test of a suspected cause is to remove it and see whether the effect stops. The
    power failure did that while leaving the hotel, the sand and everything else in place.
    The hatchlings' return to normal behavior in the dark points directly at the lights.

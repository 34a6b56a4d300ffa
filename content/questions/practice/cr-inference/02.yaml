- id: night-market-permits
  difficulty: -0.9
  stem: |
    Which of the following most logically completes the passage?

    The vendors at Lorimer's night market sell cooked food from carts, and nearly all of their customers are workers leaving the late shift at the adjacent textile mill. The market is far from any residential district, and city rules forbid the vendors to operate anywhere else or before 9 p.m. Next month the mill will permanently eliminate its late shift, and its last workers will leave at 5 p.m. Unless the rules are changed, therefore, it is likely that ______.
  key:
    text: the vendors will lose most of their sales
    reason: follows, since their customers will be gone and they cannot change place or time.
  distractors:
    - text: the vendors will begin serving the mill's day shift
      reason: would break the rule against operating before 9 p.m.
    - text: the mill will have difficulty retaining its day workers
      reason: has no support; nothing ties day workers to the market.
    - text: restaurants elsewhere in the city will raise their prices
      reason: speculates about businesses that the passage does not mention.
    - text: the mill will open a cafeteria
      reason: invents a plan for which the passage gives no reason.
  solution: The vendors depend on one group of customers, who are about to disappear. The rules stop them from moving or opening earlier, and nobody lives nearby. The completion should simply state the result.

- id: battery-recycling-supply
  difficulty: 1.3
  stem: |
    Virtually all of the metal tessium that is used in Arland goes into vehicle batteries, which stay in service for at least twelve years before being scrapped. The amount of tessium going into new batteries in Arland has doubled every four years for the past two decades and is expected to go on doing so for at least another decade. A new process can recover nearly all of the tessium in a scrapped battery.

    If the statements above are true and the expectation is correct, which of the following is most strongly supported?
  key:
    text: Batteries scrapped in Arland will meet little of its need for tessium in the next decade.
    reason: 'follows: batteries scrapped in any year were made when use was at most an eighth as great.'
  distractors:
    - text: Recovered tessium will cost Arland's battery makers more than newly mined tessium does.
      reason: compares costs, about which the passage is silent.
    - text: Arland's demand for newly mined tessium will begin to fall once the new process is widely adopted.
      reason: overlooks the growth in demand, which far outruns the supply of scrap.
    - text: The amount of tessium in each new battery will double within the next four years.
      reason: confuses the total used with the amount per battery.
    - text: The world's reserves of tessium will be inadequate to meet Arland's needs.
      reason: requires information on reserves that is not given.
  solution: Recycling can return only what was put in twelve or more years earlier. Twelve years is three doublings, so even perfect recovery supplies about an eighth of current demand.

- id: sleep-memory-experiment
  difficulty: 0.4
  stem: |
    Volunteers memorized the locations of fifty objects on a screen, each object appearing with a characteristic sound, such as a bell or a bark. They then took a nap, during which researchers softly played the sounds of twenty-five of the objects, chosen at random. On waking, none of the volunteers could say whether any sounds had been played. Nevertheless, they recalled the locations of those twenty-five objects considerably more accurately than the locations of the rest.

    The results described most strongly support which of the following?
  key:
    text: A person's memory can be influenced by sounds that the person does not recall hearing.
    reason: 'restates what happened: the sounds improved recall although nobody remembered them.'
  distractors:
    - text: People remember information better if they take a nap after learning it than if they stay awake.
      reason: needs a group that stayed awake, and there was none.
    - text: People can learn entirely new information from recordings played while they sleep.
      reason: goes too far, since the locations were learned before the nap.
    - text: Sounds are more effective than images as aids to remembering locations.
      reason: makes a comparison that the experiment did not test.
    - text: Sounds strengthen memories more during sleep than during waking hours.
      reason: requires playing the sounds to people who were awake.
  solution: The experiment varied one thing, whether an object's sound was replayed during sleep. A supported conclusion must concern that difference; be wary of choices that need a comparison group that did not exist.

- id: export-currency-margin
  difficulty: 0.7
  stem: |
    Halvik Furniture makes all of its products in Sundria and pays all of its costs in Sundria's currency, the krone. It sells half of its output at home and half in Estmark, where its prices are fixed by long-term contracts in Estmark's currency, the mark. This year Halvik's costs, its prices in each country, and the quantities it sold were the same as last year. A mark, however, bought 15 percent fewer kroner than it did last year.

    The statements above best support which of the following conclusions about Halvik this year?
  key:
    text: Its revenue, measured in kroner, was lower than last year's.
    reason: follows, since the same number of marks converted into fewer kroner and home sales were unchanged.
  distractors:
    - text: It lost money on the furniture that it sold to customers in Estmark.
      reason: depends on its profit margin, which may have exceeded the currency loss.
    - text: Its furniture became more expensive for its customers in Estmark.
      reason: conflicts with the fact that prices in marks stayed fixed.
    - text: Its total profit, measured in kroner, was 15 percent lower than last year's.
      reason: applies the 15 percent to profit, though it applies only to export revenue.
    - text: It earned more on each item sold at home than on each item sold in Estmark.
      reason: cannot be known without the prices in the two countries.
  solution: 'Only one thing changed: each mark earned was worth fewer kroner. So export revenue in kroner fell, and total revenue with it. How large the effect on profit was depends on figures that we lack.'

- id: manuscript-copy-errors
  difficulty: 1.7
  stem: |
    A scribe copying a manuscript reproduces any omissions in the copy from which he works, since he has no way of knowing what is missing, and he usually adds omissions of his own. Three medieval copies of a certain chronicle survive, each made by a scribe who worked from a single source. The Arden copy lacks the original chronicle's account of a flood but includes its account of a coronation. The Brill copy includes the flood but lacks the coronation. The Corve copy lacks both.

    If the statements above are true, which of the following must be true?
  key:
    text: Neither the Arden copy nor the Brill copy was made from any of the other surviving copies.
    reason: follows, because each contains a passage that both of the other copies lack.
  distractors:
    - text: The Corve copy was made from either the Arden copy or the Brill copy.
      reason: is possible, but Corve could equally descend from a manuscript now lost.
    - text: The Corve copy was made later than either of the other two surviving copies was.
      reason: assumes that more omissions mean a later date; one careless early scribe could omit both.
    - text: The Arden copy and the Brill copy were made from one and the same source.
      reason: need not hold, since they could come from different lost manuscripts.
    - text: At least one of the three surviving copies was made directly from the original.
      reason: need not hold; lost copies may stand between the original and all three.
  solution: A copy cannot contain what its source lacked. Arden has the coronation, so its source was not Brill or Corve. Brill has the flood, so its source was not Arden or Corve. Omissions can rule a source out, but they cannot prove one.

- id: desert-frog-burrow
  difficulty: -1.4
  stem: |
    The sandplain frog spends most of its life buried in the desert soil and comes to the surface to breed only after a heavy rain. It lays its eggs in the pools that such rains leave behind. The tadpoles that hatch cannot survive out of water until they have turned into frogs, which happens no sooner than sixteen days after the eggs are laid. This year, every pool in the Karsa Basin dried up within ten days of forming.

    Which of the following is best supported by the information above?
  key:
    text: No tadpoles of this species became frogs in the basin this year.
    reason: follows, since they need sixteen days of water and had at most ten.
  distractors:
    - text: No adult frogs of this species came to the surface in the basin this year.
      reason: is unsupported; pools formed, so the adults may well have emerged.
    - text: The species will soon disappear from the basin entirely.
      reason: leaps from one failed season to extinction.
    - text: Less rain fell in the basin this year than in any other recent year.
      reason: compares years, though just one is described.
    - text: Tadpoles of this species develop faster in small pools than in large ones.
      reason: introduces pool size, which the passage never mentions.
  solution: Compare the two numbers. The young need at least sixteen days in water, and no pool lasted more than ten. Conclude that much and no more.

- id: surgeon-survival-figures
  difficulty: 1
  stem: |
    Which of the following most logically completes the argument?

    The health ministry plans to publish, for each heart surgeon, the percentage of his or her patients who survive surgery, with no adjustment for how ill the patients were. Surgeons are free to decline cases, and a low published figure would seriously damage a surgeon's career. Gravely ill patients are the least likely to survive an operation, even when it is performed flawlessly, but they are also those whose prospects surgery improves the most. There is thus reason to fear that publication will ______.
  key:
    text: make surgery harder to obtain for the patients who stand to gain most from it
    reason: follows, since surgeons can protect their figures by declining the gravely ill.
  distractors:
    - text: lower the percentage of heart surgery patients who survive their operations
      reason: 'has it backward: avoiding risky cases would raise that percentage.'
    - text: lead surgeons to take less care when operating on patients who are only mildly ill
      reason: has no support, because every death would count against a surgeon.
    - text: cause gravely ill patients to seek out the surgeons whose published figures are lowest
      reason: predicts patients' behavior, while the premises concern surgeons' incentives.
    - text: reveal that the most experienced surgeons make the most errors
      reason: confuses patient deaths with errors and says more than is known about experience.
  solution: Each premise has a job. Surgeons want high figures, may refuse cases, and know that the sickest patients lower the figures. Those same patients benefit most from surgery. The completion should join these points.

- id: commuter-rail-percent
  difficulty: 0.2
  stem: |
    In a survey of everyone who works in downtown Merrow, 60 percent said that they usually commute by train, and the rest said that they usually drive. Of those who drive, three-quarters said that they would switch to the train if it ran more frequently. Of those who take the train, one-tenth said that they would switch to driving if downtown parking were cheaper.

    If the survey results are as described, which of the following must be true?
  key:
    text: More workers said that they might give up driving than said that they might take it up.
    reason: 'follows: 30 percent of all workers said the first, and 6 percent said the second.'
  distractors:
    - text: Most downtown workers said that they were dissatisfied with how frequently the train runs.
      reason: is not established, since just 30 percent are known to have mentioned frequency.
    - text: Running trains more frequently would cost less than reducing the price of parking.
      reason: compares costs, which the survey did not cover.
    - text: Most of those who take the train do so because downtown parking is expensive.
      reason: conflicts with the small share who would drive if parking were cheaper.
    - text: A quarter of those who drive do not live within reach of a train station.
      reason: invents a reason why some drivers would not switch.
  solution: 'Imagine 100 workers: 60 ride and 40 drive. Three-quarters of 40 is 30 possible new riders, and one-tenth of 60 is 6 possible new drivers.'

- id: patent-secrecy-choice
  difficulty: 0.8
  stem: |
    A firm that patents a manufacturing process must publish a full description of it and in return may sue anyone who is found to be using it. A firm that instead keeps a process secret has no remedy if a rival discovers the process independently. For some processes, use can readily be detected by examining the finished product. For others, the product bears no trace of how it was made, and firms have no other means of learning what goes on in rivals' factories.

    The statements above most strongly support which of the following?
  key:
    text: A patent offers less protection for a process that leaves no trace.
    reason: 'follows: the patent teaches rivals the process, and the owner cannot find out whom to sue.'
  distractors:
    - text: Most processes that leave a trace in the finished product are patented.
      reason: makes a claim about what firms actually do, which is not reported.
    - text: A process that leaves no trace is unlikely to be discovered independently.
      reason: confuses detecting a rival's use with inventing the process oneself.
    - text: Firms earn more from their secret processes than from their patented ones.
      reason: compares earnings, about which nothing is said.
    - text: Processes that leave no trace cost more to develop than other processes do.
      reason: introduces development costs, which the passage does not discuss.
  solution: A patent's benefit is the right to sue those found using the process. Where use cannot be detected, that right is nearly empty, although the description must still be published.

- id: movers-raise-both-averages
  difficulty: 2.1
  stem: |
    Last year a number of people moved from the province of Ostrel to the province of Varn. No one else entered or left either province's workforce, and no individual's income changed, including the incomes of those who moved, all of whom were workers. Yet as a result of the moves, the average income of workers rose in Ostrel, and the average income of workers rose in Varn as well.

    If the statements above are true, which of the following must also be true?
  key:
    text: Before the moves, the average income of workers was higher in Ostrel than it was in Varn.
    reason: follows, since the movers' average was below Ostrel's and above Varn's.
  distractors:
    - text: The average income of the workers of the two provinces taken together rose last year.
      reason: 'is impossible: the same people earn the same incomes.'
    - text: Each of the people who moved earned less than the average worker in Ostrel.
      reason: is too strong; the movers' average had to be lower, but not every mover's income.
    - text: The gap between the two provinces' average incomes narrowed last year.
      reason: need not hold, since either average could have risen more.
    - text: Before the moves, Varn had a larger number of workers than Ostrel had.
      reason: cannot be inferred, because the result holds for provinces of any size.
  solution: A group's average rises when those who leave are below it on average, or when those who join are above it. So the movers' average lay below Ostrel's and above Varn's, which places Ostrel's above Varn's.

- id: theater-subscription-seats
  difficulty: -0.5
  stem: |
    The Alcott Theater sells seats in two ways: by season subscription and by single ticket. Subscribers pay 30 percent less per performance than single-ticket buyers pay, and within each group everyone pays the same price. This season, as last season, every seat for every performance was sold, and neither the prices, the number of seats, nor the number of performances changed. Subscribers, however, occupied a larger share of the seats this season.

    The information above supports which of the following conclusions?
  key:
    text: The theater's revenue from seats was lower this season than last.
    reason: follows, since the same number of seats was sold and more went at the lower price.
  distractors:
    - text: Fewer people wanted to buy single tickets this season than last season.
      reason: confuses sales with demand; fewer single seats were available.
    - text: Subscribers occupied more than half of the theater's seats this season.
      reason: turns a larger share into a majority.
    - text: The theater's plays were more popular this season than they were last season.
      reason: cannot be judged, since both seasons sold out.
    - text: The theater failed to cover its costs this season.
      reason: requires information about costs.
  solution: The number of seats sold and both prices stayed the same. The one change is that some full-price seats became discounted seats, so revenue had to fall.

- id: parking-requirement-dialogue
  difficulty: 1.2
  stem: |
    Rania: The city should stop requiring builders to provide a parking space with each new apartment. The requirement adds greatly to the cost of construction, and without it many more apartments would be built.

    Joel: More would be built, certainly, but their tenants would own cars all the same and would park them on streets that are already full. The requirement should stay until the city has a transit system good enough to make cars unnecessary.

    The dialogue most strongly supports the claim that Rania and Joel agree that
  key:
    text: the requirement holds down the number of apartments built in the city
    reason: is asserted by Rania and conceded by Joel in his first words.
  distractors:
    - text: the requirement should be dropped before the city's transit system is improved
      reason: is what Joel denies.
    - text: tenants of apartments without parking spaces would be less likely to own cars
      reason: is rejected by Joel and not addressed by Rania.
    - text: the city's streets have too little room for additional parked cars
      reason: is Joel's claim; Rania says nothing about the streets.
    - text: the city ought to spend more on its transit system
      reason: 'is stated by neither: Joel mentions better transit without urging spending on it.'
  solution: A point of agreement needs support in both speeches. Joel's “More would be built, certainly” accepts Rania's prediction, even though he rejects her recommendation.

- id: night-market-permits
  difficulty: -0.9
  stem: |
    Which of the following most logically completes the passage?

    The vendors at Lorimer's night market sell cooked food from carts, and nearly all of their customers are workers leaving the late shift at the adjacent textile mill. The market is far from any residential district, and city rules forbid the vendors to operate anywhere else or before 9 p.m. Next month the mill will permanently eliminate its late shift, and its last workers will leave at 5 p.m. Unless the rules are changed, therefore, it is likely that ______.
  key:
    text: the vendors will lose most of their sales
    reason: follows, since their customers will be gone and they cannot change place or time.
  distractors:
    - text: "the vendors will turn to the mill's day workers"
      reason: 'overlooks that those workers leave four hours before the vendors may open.'
    - text: 'the vendors will follow their customers elsewhere'
      reason: 'is barred by the rule against operating in any other place.'
    - text: 'the market will come to rely on nearby residents'
      reason: 'conflicts with the statement that the market is far from any residential district.'
    - text: 'the mill will find it harder to retain workers'
      reason: 'supposes that day workers depend on a market that opens after they have left.'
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
    - text: "Arland's need for newly mined tessium will begin to fall once the new process is in general use."
      reason: 'ignores the growth in demand, which will far outrun what can be recovered.'
    - text: 'The amount of tessium in the batteries scrapped in Arland will change little in the next decade.'
      reason: 'is wrong, since the amount scrapped will grow as the amount used twelve years earlier did.'
    - text: "Improving the new process would do more for Arland's tessium supply than new mines would."
      reason: 'overlooks that the process already recovers nearly all of the metal.'
    - text: "Little of the tessium now in Arland's batteries will ever be available for use in new ones."
      reason: 'confuses a small share of future demand with a small share of the metal, nearly all of which can be recovered.'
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
    - text: 'A person can acquire at least some new information from sounds that are played during sleep.'
      reason: 'goes beyond the study, in which everything was learned before the nap.'
    - text: 'Strengthening some memories during sleep comes at a cost to others formed at the same time.'
      reason: 'would require showing that the other objects were recalled worse than if no sounds had been played.'
    - text: "A sound can do more for a person's memory during sleep than it does during waking hours."
      reason: 'needs a group that heard the sounds while awake, and there was none.'
    - text: "A person's memory of newly learned material can be improved by taking a short nap."
      reason: 'needs a group that did not nap; all of the volunteers did.'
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
    - text: "Its revenue from Estmark, measured in marks, was lower than last year's."
      reason: 'is false, since both the prices in marks and the quantities were unchanged.'
    - text: "Its profit, measured in kroner, was 7.5 percent lower than last year's."
      reason: "applies half of the currency's fall to profit, though the effect on profit depends on costs."
    - text: 'Its furniture cost its customers in Estmark more than it did last year.'
      reason: 'overlooks that its prices there are fixed in marks.'
    - text: 'Its sales at home brought in more kroner than its sales in Estmark.'
      reason: 'assumes that prices in the two countries were equal to begin with.'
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
    - text: 'The Corve copy was not made from the Arden copy, although it may have been made from the Brill copy.'
      reason: "excludes too much; Corve's scribe could have copied Arden and dropped the coronation himself."
    - text: 'The Arden copy and the Brill copy were not both made directly from one and the same source.'
      reason: 'need not hold, since two scribes could each have dropped a different passage from one complete source.'
    - text: 'The Corve copy was made from a source that lacked at least one of the two accounts.'
      reason: "need not hold, because Corve's scribe could have omitted both accounts himself."
    - text: 'At least one copy of the chronicle other than the original has failed to survive.'
      reason: 'need not hold, since all three scribes could have worked directly from the original.'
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
    - text: 'No frogs of this species laid eggs in the basin this year.'
      reason: 'goes too far; pools did form, so eggs may well have been laid.'
    - text: 'The basin received less rain this year than it usually does.'
      reason: 'assumes that its pools usually last longer, which is not stated.'
    - text: "Some adults of this species died when the basin's pools dried up."
      reason: 'confuses the tadpoles with the adults, which live buried in the soil.'
    - text: 'Some tadpoles of this species develop faster when their pool shrinks.'
      reason: 'supposes a way of escape for which the passage gives no evidence.'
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
    - text: 'lower the overall percentage of heart surgery patients who survive their operations'
      reason: 'is backward: if the gravely ill are turned away, that percentage will rise.'
    - text: 'make the surgeons who take the hardest cases appear more skillful than they are'
      reason: "reverses the distortion, since hard cases lower a surgeon's figure."
    - text: 'discourage surgeons from operating on the patients who are only mildly ill'
      reason: "picks the wrong patients; the mildly ill improve a surgeon's figure."
    - text: 'lead surgeons to describe their patients as more gravely ill than they really are'
      reason: 'would pay only if the figures were adjusted for illness, and they are not.'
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
    - text: 'Most of the workers named a change that would lead them to commute in a different way.'
      reason: 'is false: 30 percent plus 6 percent is only 36 percent.'
    - text: 'If parking alone changed and workers did as they said, drivers would outnumber train riders.'
      reason: 'is false, since drivers would rise only from 40 percent to 46 percent.'
    - text: 'Fewer workers said that they might give up driving than said that they might take it up.'
      reason: 'reverses the comparison of 30 percent with 6 percent.'
    - text: 'More workers said that they might give up driving than said that they usually take the train.'
      reason: 'compares three-quarters with 60 percent, forgetting that it is three-quarters of the drivers only.'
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
    - text: 'Secrecy offers less protection for a process that leaves no trace.'
      reason: 'is unsupported; a product that reveals nothing should make a secret easier to keep.'
    - text: 'A process that leaves no trace is unlikely to be discovered independently.'
      reason: "confuses detecting a rival's process with inventing the same process for oneself."
    - text: 'A process that leaves a trace is more costly to defend in court.'
      reason: 'brings in legal costs, about which nothing is said.'
    - text: 'A patent reveals less to rivals about a process that leaves no trace.'
      reason: 'overlooks that every patent requires a full description.'
  solution: A patent's benefit is the right to sue those found using the process. Where use cannot be detected, that right is nearly empty, although the description must still be published.

- id: coauthored-reports
  difficulty: 2
  stem: |
    Every report that the Ostrel Institute published last year had exactly two authors, one an economist on its staff and the other a lawyer on its staff. Each of the institute's economists and each of its lawyers was an author of at least one of those reports. The economists were authors of an average of six reports each, whereas the lawyers were authors of an average of four. No one on the staff is both an economist and a lawyer.

    If the statements above are true, which of the following must also be true of the institute last year?
  key:
    text: 'It had more lawyers on its staff than it had economists.'
    reason: 'follows, since the same total of reports is spread more thinly over the lawyers.'
  distractors:
    - text: 'It had more economists on its staff than it had lawyers.'
      reason: 'confuses writing more reports each with being more numerous.'
    - text: 'At least one of its lawyers wrote reports with two different economists.'
      reason: 'need not hold; each lawyer could have worked with a single economist throughout.'
    - text: 'At least one of its economists wrote exactly six of the reports.'
      reason: 'treats an average as if someone had to match it.'
    - text: 'None of its lawyers wrote more reports than every one of its economists did.'
      reason: 'need not hold, since one very productive lawyer is consistent with a low average.'
  solution: 'Count the reports twice. Each has one economist, so their number is six times the number of economists. Each also has one lawyer, so their number is four times the number of lawyers. Twelve reports, for example, would mean two economists and three lawyers. There must be three lawyers for every two economists.'

- id: theater-subscription-seats
  difficulty: -0.5
  stem: |
    The Alcott Theater sells seats in two ways: by season subscription and by single ticket. Subscribers pay 30 percent less per performance than single-ticket buyers pay, and within each group everyone pays the same price. This season, as last season, every seat for every performance was sold, and neither the prices, the number of seats, nor the number of performances changed. Subscribers, however, occupied a larger share of the seats this season.

    The information above supports which of the following conclusions?
  key:
    text: The theater's revenue from seats was lower this season than last.
    reason: follows, since the same number of seats was sold and more went at the lower price.
  distractors:
    - text: 'Demand for single tickets was weaker this season than last.'
      reason: 'confuses sales with demand; fewer single tickets were available, and all were sold.'
    - text: "Subscribers supplied most of this season's revenue from seats."
      reason: 'turns a larger share than before into a majority.'
    - text: 'The average price paid for a seat was the same in both seasons.'
      reason: 'overlooks that more of the seats went at the lower of the two prices.'
    - text: 'Revenue from subscriptions rose by more than single-ticket revenue fell.'
      reason: 'is backward, since each seat that changed hands brought in 30 percent less.'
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
    - text: 'the requirement leads some tenants to own cars that they would not otherwise own'
      reason: 'is not claimed by Rania, and Joel says that tenants would own cars all the same.'
    - text: "the requirement helps to keep parked cars off the city's streets"
      reason: "is Joel's view, but Rania says nothing about the streets."
    - text: 'better transit would reduce the number of cars that tenants own'
      reason: 'is suggested only by Joel; Rania never mentions transit.'
    - text: 'the cost of the required parking is passed on to tenants in their rent'
      reason: 'goes beyond both speakers, neither of whom mentions rents.'
  solution: A point of agreement needs support in both speeches. Joel's “More would be built, certainly” accepts Rania's prediction, even though he rejects her recommendation.

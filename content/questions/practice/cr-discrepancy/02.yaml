- id: best-mechanic-returns
  difficulty: 0.1
  stem: |
    Everyone at Dunleavy Motors agrees that Ines Carvalho is the most skillful of the garage's eight mechanics, and she regularly earns the top score on the manufacturer's practical examinations. She works as carefully on customers' cars as she does in the examinations. Yet the garage's records show that cars she has repaired are brought back with the same fault more often than cars repaired by any of her colleagues.

    Which of the following, if true, most helps to resolve the apparent paradox?
  key:
    text: 'The garage gives Carvalho the cars whose faults come and go and are hardest to trace.'
    reason: "shows that her cases are not comparable with her colleagues'."
  distractors:
    - text: "Carvalho's colleagues pass their simplest jobs to her when they fall behind with their work."
      reason: 'gives her easier cases, which should improve her record.'
    - text: 'Carvalho often notices unrelated faults, which customers later bring their cars back to have fixed.'
      reason: 'produces return visits for different faults, but the records concern the same fault.'
    - text: 'Many mechanics who do well in examinations cut corners when nobody is watching them.'
      reason: 'does not apply to Carvalho, who is said to be equally careful in both settings.'
    - text: "Carvalho's customers are the likeliest to go to another garage if a repair does not hold."
      reason: 'would hide some of her failures, making her record look better than it is.'
  solution: >-
    A result depends on the difficulty of the task as well as on the skill of the worker. If
    the best mechanic is handed the faults most likely to defeat anyone, she can have the
    worst record while still doing better with those cars than her colleagues would.

- id: paper-mill-forest
  difficulty: -0.6
  stem: |
    Thirty years ago a large paper mill opened in the province of Quillmark, and it has consumed enormous quantities of locally cut timber ever since. Conservationists predicted at the time that the province's wooded area would shrink rapidly. The mill has used even more local timber than they expected, yet the province has considerably more land under trees today than it had when the mill opened.

    Which of the following, if true, best explains the increase in wooded land?
  key:
    text: 'Steady demand from the mill led many farmers to plant their pastures with trees.'
    reason: 'turns the mill into a reason for growing trees.'
  distractors:
    - text: 'The mill now makes much of its paper from recycled fiber in addition to newly cut timber.'
      reason: 'cannot help, since the mill has still used more local timber than was predicted.'
    - text: 'Loggers supplying the mill must plant one seedling on the spot for each tree that they cut.'
      reason: 'would keep the wooded area from shrinking but would not enlarge it.'
    - text: 'Roads built to supply the mill opened remote woodland to settlers seeking land to farm.'
      reason: 'gives a further reason for the wooded area to have shrunk.'
    - text: 'Young trees that come up after logging stand closer together than the old ones did.'
      reason: 'puts more trees on the same land, not more land under trees.'
  solution: >-
    The prediction counted the trees that would be cut and ignored those that would be
    planted. A dependable buyer makes timber a profitable crop, so landowners grow more of
    it. Notice that the facts call for an actual increase: a choice that merely reduces the
    cutting cannot explain that.

- id: hospital-stay-length
  difficulty: 1.4
  stem: |
    Last year Saint Brede Hospital adopted new surgical techniques that allow patients to recover more quickly. For every kind of operation that the hospital performs, patients now go home sooner than they did before, and the numbers of operations of each kind have not changed. Nevertheless, among surgical patients who stay at least one night, the average length of stay has increased.

    Which of the following, if true, best explains the increase?
  key:
    text: "Minor operations that once required a single night's stay now require none."
    reason: 'removes the shortest stays from the average.'
  distractors:
    - text: 'The new techniques shorten the longest stays by the greatest number of days.'
      reason: 'should have pulled the average down sharply.'
    - text: 'Patients who go home sooner free beds for patients who do not need surgery.'
      reason: 'concerns nonsurgical patients, who are not part of the average.'
    - text: "Quicker recoveries have lengthened the hospital's waiting list for major operations."
      reason: 'suggests a change in the mix of operations, but the numbers performed have not changed.'
    - text: 'A few major operations account for most of the nights that patients spend there.'
      reason: 'was true before as well, and those stays too have become shorter.'
  solution: >-
    Notice who is being averaged: only patients who stay overnight. Suppose that half once
    stayed one night and half nine, for an average of five. If the first group now goes home
    the same day and the second stays seven nights, everyone leaves sooner, yet the average
    among overnight patients rises to seven.

- id: belled-cats
  difficulty: -1.0
  stem: |
    Residents of Thorn Hill, concerned about the number of songbirds killed by pet cats, agreed to fit all their cats with collars bearing small bells. Careful observation confirmed that adult birds hear the bells and nearly always fly off in time. The number of cats has not changed. Yet in the spring after the collars were fitted, the cats killed almost as many songbirds as they had the spring before.

    Which of the following, if true, most helps to explain why the bells made so little difference?
  key:
    text: 'In spring, the great majority of the songbirds that cats kill are nestlings that have not yet learned to fly.'
    reason: 'identifies victims for which a warning is useless.'
  distractors:
    - text: 'Cats that wear bells catch far fewer mice, which are able to hear a bell from a great distance.'
      reason: 'shows that the bells work on other prey but not why they fail to protect songbirds.'
    - text: "In spring, far more of the town's songbirds are killed by hawks and by windows than by cats."
      reason: "would explain why the bird population changed little, not why the cats' own toll did."
    - text: 'Songbirds that escape from a cat give an alarm call that warns other birds in the neighborhood.'
      reason: 'should have made the bells more effective still.'
    - text: 'Songbirds were much scarcer in the town in the spring after the collars were fitted than before.'
      reason: 'is a further reason to expect fewer kills, so it deepens the puzzle.'
  solution: >-
    The bells work by giving a bird time to fly away, and the observation was limited to
    adult birds. If most of the spring victims are too young to fly, hearing the cat does
    them no good. The bells can then work just as described and barely alter the total.

- id: record-profit-share-price
  difficulty: 1.1
  stem: |
    On Tuesday morning, Verity Foods announced that its profit for the year had risen by 30 percent, the largest increase in the company's history. The announcement contained no unfavorable news about the company's prospects, and share prices in general, including those of other food companies, rose that day. Yet within an hour of the announcement, the price of Verity's shares had fallen sharply.

    Which of the following, if true, most helps to explain the fall in Verity's share price?
  key:
    text: 'Investors had bid the shares up for weeks in the belief that profit would rise by half.'
    reason: 'makes a record profit a disappointment.'
  distractors:
    - text: 'Investors had sold the shares for weeks in the belief that profit would hardly rise.'
      reason: 'makes the announcement a pleasant surprise, which should have lifted the price.'
    - text: "A poor grain harvest, reported the same morning, threatens to raise all food companies' costs."
      reason: 'applies equally to the other food companies, whose shares rose.'
    - text: 'A rise in interest rates announced that day made bonds more attractive than shares.'
      reason: 'would affect shares in general, yet those rose.'
    - text: 'The profit would have been larger still but for a legal expense that will not recur.'
      reason: "makes the company's prospects look even better than the figure suggests."
  solution: >-
    News moves a price according to how it compares with what was expected, not with last
    year. If the price already reflected a 50 percent increase, then 30 percent was bad
    news, however good it was by historical standards. The explanation has to be specific to
    Verity, since similar companies rose that day.

- id: mountain-village-iodine
  difficulty: 0.5
  stem: |
    The soils around the mountain villages of Upper and Lower Sefid are equally poor in iodine, and both villages grow nearly all of their own food. A century ago, diseases caused by a lack of iodine were common in prosperous Lower Sefid but almost unknown in impoverished Upper Sefid, even though the people of Lower Sefid ate larger amounts of the same crops and livestock.

    Which of the following, if true, best accounts for the difference between the villages?
  key:
    text: 'Unable to afford refined salt, Upper Sefid used a crude rock salt containing iodine.'
    reason: 'gives the poorer village a source of iodine that the richer one lacked.'
  distractors:
    - text: 'Being nearer the coast road, Lower Sefid could buy dried sea fish, which is rich in iodine.'
      reason: 'gives the extra iodine to the village that suffered from the lack of it.'
    - text: "Cabbage, which hinders the body's use of iodine, formed more of the diet in Upper Sefid."
      reason: 'predicts more of the disease in the village that had almost none.'
    - text: 'Melting snow washes iodine out of high ground, so that mountain crops contain very little.'
      reason: 'applies to both villages, whose soils are equally poor.'
    - text: 'Unable to grow enough grain, Upper Sefid was the first to get iodized flour, fifty years ago.'
      reason: 'comes decades too late to explain a difference seen a century ago.'
  solution: >-
    To explain a difference, find a difference, and check that it points the right way. We
    need something that gave the poorer village more iodine. Poverty itself does so if it
    forced people to use an unrefined salt that happened to contain the missing nutrient.

- id: best-seller-waits
  difficulty: -0.2
  stem: |
    The Aldergate library used to own ten copies of each best-selling novel, and borrowers waited an average of eight weeks for one. To shorten the wait, the library began buying twenty copies of each. The loan period is the same as before, books are returned just as promptly, and the town's population has not grown. Yet the average wait for a best seller is still nearly eight weeks.

    Which of the following, if true, most helps to explain why the wait has hardly changed?
  key:
    text: 'Many residents buy a novel if the wait exceeds eight weeks but otherwise join the list.'
    reason: 'makes demand expand whenever the wait begins to fall.'
  distractors:
    - text: 'Borrowers feel less pressure to finish a novel quickly when they know that there are many copies.'
      reason: 'cannot matter, since books are returned just as promptly as before.'
    - text: 'Many residents who once joined the list now buy best sellers in cheap electronic editions.'
      reason: 'reduces demand and so should have shortened the wait further.'
    - text: 'To pay for the copies, the library bought fewer biographies, for which waits have grown.'
      reason: 'explains longer waits for other books, not for best sellers.'
    - text: 'Many people on the list give up their place once a friend has lent them the novel.'
      reason: 'shortens the line and gives no reason why doubling the copies failed to.'
  solution: >-
    Twice the supply with the same wait implies about twice the demand. The population is
    fixed, so the new borrowers must be people who formerly stayed off the list. If
    residents join whenever the wait dips below eight weeks, each improvement attracts
    enough of them to cancel itself.

- id: ancient-lifespan
  difficulty: 0.8
  stem: |
    From the skeletons in a large cemetery, which holds everyone who died in the ancient town of Perrhe over two centuries, researchers have reliably calculated that the townspeople's average age at death was just twenty-eight. Yet the town's records, which are also reliable, show that people in their sixties and seventies were a common sight there and that few men or women died in their twenties or thirties.

    Which of the following, if true, best reconciles the two sets of findings?
  key:
    text: 'Over half of those born in Perrhe died in early childhood.'
    reason: 'pulls the average far below the usual age of adult death.'
  distractors:
    - text: 'The bones of infants decay faster than those of adults do.'
      reason: 'would make the calculated average too high, not surprisingly low.'
    - text: 'Many young men of Perrhe died in wars and were buried abroad.'
      reason: 'keeps early deaths out of the cemetery and so would raise its average.'
    - text: 'People in ancient towns often overstated their ages to gain respect.'
      reason: 'casts doubt on records that are stated to be reliable.'
    - text: 'Elderly people from the countryside often moved into Perrhe.'
      reason: 'explains why old people were seen, but their burials would raise the average too.'
  solution: >-
    An average need not be a typical value. If many people die at one or two and most of the
    rest at about sixty-five, the average age at death falls in the twenties although almost
    nobody dies at that age. Heavy child mortality thus lets both sources be right.

- id: wind-and-gas-burned
  difficulty: 1.8
  stem: |
    In Belmora, electricity is generated from either wind or natural gas. Last year the amount generated from wind rose by a fifth, while the total amount generated stayed the same, so that less electricity came from gas. No gas-fired plant was opened, closed or modified, and the quality of the gas did not change. Nevertheless, the country's power plants burned more gas last year than the year before.

    Which of the following, if true, most helps to resolve the apparent discrepancy?
  key:
    text: 'Gas plants that must stop and restart as the wind varies use much more fuel per unit of output.'
    reason: 'lets fuel use rise while output falls.'
  distractors:
    - text: 'Demand for electricity peaks on cold, still days, when gas plants must supply nearly all of it.'
      reason: 'explains why gas is still needed, but the plants generated less over the year.'
    - text: 'When the wind is strong, the first gas plants to be turned down are the least efficient ones.'
      reason: 'would improve average efficiency and so cut the gas burned even more.'
    - text: 'Reduced demand from power plants lowered the price of gas, so households burned more of it for heat.'
      reason: 'concerns gas burned in homes, whereas the increase was at power plants.'
    - text: 'Cheap wind power led many factories to move their work to the windy hours of the night.'
      reason: 'shifts when power is used; the total was the same and less of it came from gas.'
  solution: >-
    Less electricity from more gas can mean only one thing: the plants became less
    efficient. Discard every choice that tries to raise their output, since the passage says
    that it fell. The equipment was unchanged, so the cause must lie in how it was run, and
    constant stopping and restarting supplies it.

- id: restaurant-menu-cut
  difficulty: -1.2
  stem: |
    Six months ago the Juniper Grill cut its menu from sixty dishes to twenty. Since then it has served slightly fewer customers than before, and the average amount that each customer spends has stayed the same. The restaurant has no source of income other than the meals it serves, and its rent and wages have not changed. Even so, its monthly profit has risen considerably.

    Which of the following, if true, best explains the rise in the restaurant's profit?
  key:
    text: 'With fewer dishes to offer, the restaurant throws away far less spoiled food than it did.'
    reason: 'identifies a cost that has fallen.'
  distractors:
    - text: 'With fewer dishes to consider, customers order sooner, so that tables are free again more quickly.'
      reason: 'would help only if more customers were served, and fewer are.'
    - text: 'The dishes that were dropped were mostly the ones that had the lowest prices on the menu.'
      reason: 'suggests larger bills, but spending per customer has stayed the same.'
    - text: 'Diners tend to take a short menu as a sign of quality and to recommend the place to friends.'
      reason: 'predicts more customers, whereas the number has fallen.'
    - text: 'The dishes that were kept are the ones whose ingredients cost the most in relation to their price.'
      reason: 'raises costs and so makes the higher profit harder to explain.'
  solution: >-
    Fewer customers spending the same amount means lower revenue. Profit can then rise only
    if costs have fallen by more. Rent and wages are ruled out, which leaves ingredients: a
    short menu needs fewer of them in stock, so less is bought only to be discarded.

- id: antler-size-hunting
  difficulty: 1.0
  stem: |
    To increase the number of large-antlered stags in the Drummond Forest, its managers introduced a rule forty years ago that hunters may shoot a stag only after its antlers have reached a certain size. The rule was meant to let young stags live long enough to mature, and it has been strictly obeyed. Stags in the forest now do live longer on average, and each is as well fed as ever, yet mature stags have smaller antlers than before.

    Which of the following, if true, most helps to explain the decline in antler size?
  key:
    text: 'Stags that inherit slow antler growth stay under the limit longest and so sire the most young.'
    reason: 'shows the rule breeding for small antlers.'
  distractors:
    - text: 'Stags that live longer compete for the same food, and underfed stags grow small antlers.'
      reason: 'depends on a shortage, but each stag is as well fed as ever.'
    - text: 'Females prefer to mate with the stags whose antlers grow fastest in their first years of life.'
      reason: 'would breed for larger antlers, not smaller ones.'
    - text: "Hunters who misjudge a stag's antlers at a distance tend to err by holding their fire."
      reason: 'spares some large-antlered stags and so works against the decline.'
    - text: "Young stags, whose antlers are small, now make up a much larger share of the forest's herd."
      reason: 'would lower the average for all stags, but the decline is among mature ones.'
  solution: >-
    The rule does more than protect the young: it removes the stags whose antlers grow
    fastest and spares those whose antlers stay small. If that trait is inherited and the
    spared stags do most of the breeding, each generation will have smaller antlers, even
    though individuals live longer.

- id: commuter-survey-crowding
  difficulty: 2.3
  stem: |
    The Varden transit authority reports, accurately, that its buses are on average only one-third full and that fewer than one trip in ten is crowded. An independent survey asked a large, representative sample of the system's passengers about their most recent ride, using the authority's own definition of crowding. Nearly a third of them said, also accurately, that their bus had been crowded.

    Which of the following, if true, best reconciles the two findings?
  key:
    text: 'A crowded bus carries about four times as many people as the average uncrowded one.'
    reason: 'explains why few trips account for many passengers.'
  distractors:
    - text: 'The authority puts its smallest buses on the routes where crowding is most common.'
      reason: "puts fewer people on the crowded trips, which makes the survey's figure harder to explain."
    - text: 'The authority counts a bus as full only when all of its standing room is also taken.'
      reason: "hints at different standards, but the survey used the authority's own definition."
    - text: 'Passengers tend to remember a crowded ride for longer than they remember a comfortable one.'
      reason: 'implies faulty reports, but the answers were accurate and concerned the latest ride.'
    - text: 'People who dislike crowding were more willing than other passengers to take part in the survey.'
      reason: 'conflicts with the statement that the sample was representative.'
  solution: >-
    The authority counts buses; the survey counts people, and people are concentrated on the
    crowded buses. Take ten trips: one carries 80 passengers and nine carry 20 each. Only a
    tenth of the trips are crowded, but 80 of the 260 passengers, nearly a third, were on
    that one. Neither figure has to be wrong.

- id: best-mechanic-returns
  difficulty: 0.1
  stem: |
    Everyone at Dunleavy Motors agrees that Ines Carvalho is the most skillful of the garage's eight mechanics, and she regularly earns the top score on the manufacturer's practical examinations. She works as carefully on customers' cars as she does in the examinations. Yet the garage's records show that cars she has repaired are brought back with the same fault more often than cars repaired by any of her colleagues.

    Which of the following, if true, most helps to resolve the apparent paradox?
  key:
    text: 'The garage gives Carvalho the cars whose faults come and go and are hardest to trace.'
    reason: "shows that her cases are not comparable with her colleagues'."
  distractors:
    - text: 'Carvalho has worked at the garage for longer than any other mechanic and has trained several of them.'
      reason: 'adds to the evidence of her skill and so sharpens the puzzle.'
    - text: 'Customers whose cars are brought back with the same fault are not charged for the second repair.'
      reason: 'encourages returns equally for all eight mechanics.'
    - text: 'The examinations cover the kinds of repair that the garage performs.'
      reason: 'closes off the possibility that her scores are irrelevant to her job.'
    - text: 'Few of the cars repaired at the garage are ever brought back.'
      reason: 'concerns the overall level, not why her rate is the highest.'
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
    - text: 'The mill now gets more paper from each ton of timber than it did when it first opened.'
      reason: 'cannot help, since we know that the mill used more timber than expected.'
    - text: 'Wooded land in the neighboring provinces has shrunk considerably over the past thirty years.'
      reason: 'concerns other places and adds no trees to this one.'
    - text: 'The conservationists based their prediction on the effects of similar mills in other countries.'
      reason: 'explains why they made the prediction, not why it failed.'
    - text: 'The mill exports most of the paper that it produces.'
      reason: 'tells where the paper goes, which does not affect the timber cut.'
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
    - text: 'Patients who have had major operations stay much longer than those who have had minor ones.'
      reason: 'was true before as well and does not by itself move the average.'
    - text: 'The new techniques have shortened recovery less for major operations than for minor ones.'
      reason: 'shortens some stays less than others but, without a change in who is counted, lengthens nothing.'
    - text: "The hospital's reputation for quick recoveries has attracted patients from other regions."
      reason: 'cannot have altered the mix, since the numbers of each operation are unchanged.'
    - text: 'Operations performed with the new techniques take somewhat longer to complete.'
      reason: 'is already allowed for in the fact that every kind of patient goes home sooner.'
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
    - text: 'Cats wearing bells catch considerably fewer mice and voles than cats without bells do.'
      reason: 'shows the bells working on other prey and leaves the birds unexplained.'
    - text: 'More songbirds in Thorn Hill are killed by flying into windows than are killed by cats.'
      reason: 'names another cause of death, but the puzzle concerns kills by cats.'
    - text: 'Some residents also began keeping their cats indoors at dawn, when birds feed.'
      reason: 'should have reduced the kills further.'
    - text: 'The bells are too quiet to be heard by people indoors.'
      reason: 'is beside the point, since the birds do hear them.'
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
    - text: "Verity's profit had increased by less than 10 percent in each of the five preceding years, on average."
      reason: "makes this year's result look better still."
    - text: 'Most of the increase in profit came from products that Verity introduced recently.'
      reason: 'gives the source of the profit and no reason to sell the shares.'
    - text: 'The cost of ingredients is expected to rise for all food companies.'
      reason: 'should have hurt other food shares too, but those rose.'
    - text: "Verity's shares are held mainly by pension funds."
      reason: 'identifies the owners without explaining a change in their valuation.'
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
    - text: 'Diseases caused by a lack of protein were considerably more common in Upper Sefid than in Lower Sefid.'
      reason: "fits the villages' wealth but concerns a different deficiency."
    - text: 'Traders occasionally brought dried sea fish, which is rich in iodine, to those able to pay for it.'
      reason: 'favors the prosperous village and deepens the puzzle.'
    - text: 'The link between iodine and disease was unknown in both villages at the time.'
      reason: 'applies to both and so cannot explain a difference.'
    - text: 'Crops grown in soil that is poor in iodine contain little of it.'
      reason: 'explains the disease in one village but not its absence in the other.'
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
    - text: 'The library paid for the additional copies by purchasing fewer works of history and biography.'
      reason: 'might lengthen waits for other books but not for best sellers.'
    - text: 'Most borrowers finish reading a best-selling novel well before the end of the period of the loan.'
      reason: 'describes a habit that has not changed, since returns are as prompt as before.'
    - text: 'Publishers charge the library less per copy when it orders twenty copies than when it orders ten.'
      reason: 'concerns cost and has no effect on the queue.'
    - text: 'Fewer novels became best sellers this year than last.'
      reason: 'does not explain why twenty copies of each serve no faster than ten.'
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
    - text: 'The elderly were held in high regard and often occupied public office.'
      reason: 'might explain their place in the records but not the low average.'
    - text: 'The average age at death in neighboring towns was even lower than in Perrhe.'
      reason: 'offers a comparison that leaves both findings as they were.'
    - text: 'Wealthy residents of Perrhe lived several years longer than poor residents did.'
      reason: 'describes a modest gap that could not bring the average down to twenty-eight.'
    - text: 'The skeletons of the very young decay more quickly than the skeletons of adults.'
      reason: 'would make the calculated average too high rather than surprisingly low.'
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
    text: 'Gas plants that must repeatedly stop and restart as the wind varies use much more fuel per unit of electricity.'
    reason: 'lets fuel use rise while output falls.'
  distractors:
    - text: 'Demand for electricity in Belmora is highest on cold, still days, when the wind turbines generate very little.'
      reason: 'shows why gas plants are still needed, but their total output is known to have fallen.'
    - text: 'The price of natural gas fell last year, making gas plants cheaper to operate than they had been.'
      reason: 'would encourage more generation from gas, which did not occur.'
    - text: 'More households in Belmora began heating their homes with natural gas.'
      reason: 'concerns gas burned in homes, not in power plants.'
    - text: 'Belmora exported more of its electricity last year.'
      reason: 'changes where the power went, though the total generated was the same.'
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
    - text: "Some longtime customers stopped coming when their favorite dishes were removed from the restaurant's menu."
      reason: 'explains the drop in customers, not the rise in profit.'
    - text: 'Customers now take less time to decide what to order than they did before.'
      reason: 'could matter only by allowing more customers, and there are fewer.'
    - text: 'A competing restaurant on the same street closed four months ago.'
      reason: 'might have brought in business, but revenue is known to be down.'
    - text: 'The new menu was praised by a local newspaper.'
      reason: 'does not alter either the lower revenue or the costs.'
  solution: >-
    Fewer customers spending the same amount means lower revenue. Profit can then rise only
    if costs have fallen by more. Rent and wages are ruled out, which leaves ingredients: a
    short menu needs fewer of them in stock, so less is bought only to be discarded.

- id: antler-size-hunting
  difficulty: 1.0
  stem: |
    To increase the number of large-antlered stags in the Drummond Forest, its managers introduced a rule forty years ago that hunters may shoot a stag only after its antlers have reached a certain size. The rule was meant to let young stags live long enough to mature, and it has been strictly obeyed. Stags in the forest now do live longer on average, and food is as plentiful as ever, yet mature stags have smaller antlers than before.

    Which of the following, if true, most helps to explain the decline in antler size?
  key:
    text: 'Stags that inherit slow antler growth stay under the limit longest and so sire the most young.'
    reason: 'shows the rule breeding for small antlers.'
  distractors:
    - text: 'A stag sheds its antlers every year and, until it is very old, grows a larger set each time that it does so.'
      reason: 'suggests that longer lives should have produced larger antlers.'
    - text: 'The number of hunters who apply for permits to shoot stags in the forest has fallen since the rule was made.'
      reason: 'would leave more large stags alive, if anything.'
    - text: 'Stags in forests without such a rule have antlers as large as ever.'
      reason: 'suggests that the rule is responsible but not how it could be.'
    - text: 'Poorly nourished stags grow smaller antlers than others.'
      reason: 'names a cause that the steady food supply gives no reason to suspect.'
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
    - text: 'Passengers tend to remember a crowded ride for longer than they remember a comfortable one.'
      reason: 'implies faulty reports, but the answers were accurate and concerned the latest ride.'
    - text: 'The authority runs more buses during the morning and evening rush than at other times of day.'
      reason: 'is already reflected in its count of trips and says nothing about the loads.'
    - text: 'People who dislike crowding were more willing than other passengers to take part in the survey.'
      reason: 'conflicts with the statement that the sample was representative.'
    - text: 'Crowding is more common on some routes than on others.'
      reason: 'locates the crowding without connecting the share of trips to the share of riders.'
  solution: >-
    The authority counts buses; the survey counts people, and people are concentrated on the
    crowded buses. Take ten trips: one carries 80 passengers and nine carry 20 each. Only a
    tenth of the trips are crowded, but 80 of the 260 passengers, nearly a third, were on
    that one. Neither figure has to be wrong.

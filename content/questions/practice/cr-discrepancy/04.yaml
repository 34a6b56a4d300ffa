- id: unemployment-and-jobs
  difficulty: 0.7
  stem: |
    In the province of Merrow, a person is counted as unemployed only if he or she has no job and has looked for one in the past month. Last year several large employers opened plants in Merrow, and the number of residents with jobs rose substantially. The province's adult population did not change, and almost no one moved in or out. Yet the number of residents counted as unemployed also rose.

    Which of the following, if true, most helps to explain the rise in the number counted as unemployed?
  key:
    text: 'News of the plants led many residents who had long ago stopped seeking a job to begin looking again.'
    reason: 'moves people from uncounted to unemployed.'
  distractors:
    - text: "Many of the jobs at the new plants require skills that few of the province's unemployed residents possess."
      reason: 'explains why some stayed unemployed but not why their number grew.'
    - text: 'Most of those hired by the new plants left jobs with other employers in the province to go there.'
      reason: 'shifts workers between employers without adding anyone to the count.'
    - text: "The new plants pay lower wages than most of the province's other employers."
      reason: 'concerns pay, and a low-paid worker still counts as employed.'
    - text: 'Unemployment rose even more in neighboring provinces.'
      reason: "offers a comparison but no source for Merrow's additional unemployed."
  solution: >-
    The definition creates three groups: people with jobs, people looking and people not
    looking. With a fixed population, the first two can both grow only if the third shrinks.
    Better prospects that draw discouraged people back into the search have exactly that
    effect.

- id: pear-rows
  difficulty: -1.2
  stem: |
    Two rows of the same variety of pear tree were planted on the same day on opposite sides of a farm lane. The soil on the two sides is the same, and both rows receive equal amounts of sunlight, water and fertilizer. Both rows are healthy and blossom heavily every spring. Yet year after year, the eastern row bears about three times as much fruit as the western row.

    Which of the following, if true, best explains the difference between the rows?
  key:
    text: 'The blossoms need pollen from another variety, which grows only beside the eastern row.'
    reason: 'gives one row an advantage in turning blossom into fruit.'
  distractors:
    - text: 'The variety planted along the lane generally bears more fruit than other varieties grown in the region.'
      reason: 'applies to both rows equally.'
    - text: 'Birds that feed on young fruit nest in a hedge that runs directly behind the eastern row of trees.'
      reason: 'would reduce the eastern crop, the opposite of what is observed.'
    - text: 'Late frosts destroy some of the blossoms on the farm in certain years.'
      reason: 'affects both rows and only in some years.'
    - text: 'The farmer picks the eastern row first.'
      reason: 'concerns the order of harvest, not the amount that the trees bear.'
  solution: >-
    The rows are alike up to the time of blossoming, so the explanation should act between
    flower and fruit, and it must favor the eastern side. A nearby source of the necessary
    pollen does both. Facts that are true of both rows cannot explain a difference between
    them.

- id: late-fee-tool-library
  difficulty: 0.4
  stem: |
    A neighborhood workshop lends power tools to its members free of charge. For years it simply asked borrowers to return tools within a week out of consideration for others, and most did. To deal with the few who did not, it introduced a charge of $2 for each additional day. The charge is always collected, and membership has not changed, yet late returns have tripled.

    Which of the following, if true, most helps to explain the increase in late returns?
  key:
    text: 'Members now view extra days as something they may fairly buy, and cheaply.'
    reason: 'shows the charge replacing a stronger restraint.'
  distractors:
    - text: 'The members who used to return tools late are wealthy enough not to be troubled by the charge.'
      reason: 'explains why old offenders persist but not why there are new ones.'
    - text: 'The workshop uses the money that it collects to repair tools and to purchase additional ones.'
      reason: 'tells where the money goes, not why behavior changed.'
    - text: 'Many home repair projects take somewhat longer than the people who undertake them expect.'
      reason: 'was equally true before the charge was introduced.'
    - text: 'Some members were not told about the charge.'
      reason: 'would leave those members behaving just as they had before.'
  solution: >-
    The task is to explain why things got *worse*, not merely why the charge failed. Before,
    keeping a tool meant letting the neighbors down, which most members would not do. Once
    lateness had a price, it came to seem like a rental, and at $2 a day a very attractive
    one.

- id: copper-mine-reserves
  difficulty: 1.1
  stem: |
    A mining company's "reserves" are the ore in its mines that can be extracted at a profit. Ten years ago, Cordell Mining accurately reported copper reserves of 50 million tons. Since then it has extracted 30 million tons. It has acquired no new land, and its geologists have found no ore that they did not already know about. Yet it now reports, also accurately, reserves of 60 million tons.

    Which of the following, if true, best explains the figure that Cordell now reports?
  key:
    text: 'The price of copper has risen greatly in ten years.'
    reason: 'turns known but unprofitable ore into reserves.'
  distractors:
    - text: 'Cordell has extracted ore more slowly than it had originally planned to.'
      reason: 'cannot alter the fact that 30 million tons are gone.'
    - text: 'The ore that remains lies deeper than the ore that has been extracted.'
      reason: 'makes the remainder costlier to mine, which would shrink reserves.'
    - text: "Other companies have discovered large deposits of copper ore near Cordell's mines."
      reason: "adds to their reserves, not to Cordell's."
    - text: 'Companies that report large reserves find it easier to borrow money.'
      reason: 'suggests a motive to exaggerate, but the report is accurate.'
  solution: >-
    The definition in the first sentence is the clue. Reserves are not all the ore, only the
    ore worth mining. Cordell may always have known of a great deal of low-grade rock that
    did not pay. At a higher price that rock becomes profitable, so reserves can grow with
    no discovery at all.

- id: night-shift-health
  difficulty: -0.4
  stem: |
    Controlled experiments leave little doubt that working at night is bad for people's health, disturbing sleep and raising blood pressure. When doctors examined all the employees of the Brandvold steelworks, however, they found that those who had worked the night shift for ten years or more were healthier, on average, than day-shift employees of the same age who did the same kinds of work.

    Which of the following, if true, most helps to reconcile the doctors' finding with the experiments?
  key:
    text: 'Employees on the night shift whose health begins to suffer are routinely transferred to the day shift.'
    reason: 'moves the harm done at night into the daytime figures.'
  distractors:
    - text: 'Employees on the night shift are paid the same hourly wage as employees who work during the day.'
      reason: 'removes a possible advantage of night work instead of providing one.'
    - text: 'Work in a steel plant is more physically demanding than work in most other industries.'
      reason: 'applies to both shifts and cannot explain a difference.'
    - text: 'Night-shift employees sleep about an hour less than day-shift employees.'
      reason: 'confirms the harm and makes the finding more surprising.'
    - text: 'The night shift employs fewer people than the day shift.'
      reason: 'concerns the size of the groups, not their average health.'
  solution: >-
    Ask how people come to be in each group. If anyone who falls ill is taken off nights,
    the ten-year veterans are the unusually robust few who could stand it, and the
    casualties are counted as day workers. Night work can thus damage health while night
    workers look healthier.

- id: cheap-flights-connecting
  difficulty: 0.9
  stem: |
    Altair Airways charges $420 for a seat on its flight from Dunmore to its hub at Kessling. It charges only $310 for a ticket from Dunmore to Port Avery, although passengers holding that ticket take the very same flight to Kessling and then a second Altair flight onward. Carrying a passenger on both flights costs Altair more than carrying one on the first alone, and Altair sets all of its fares so as to maximize profit.

    Which of the following, if true, best explains Altair's fares?
  key:
    text: 'Several airlines fly from Dunmore to Port Avery, but only Altair serves Kessling.'
    reason: 'explains the fares by competition rather than by cost.'
  distractors:
    - text: 'The airport at Port Avery charges airlines a higher fee for each passenger than the airport at Kessling does.'
      reason: 'adds to the cost of the cheaper ticket and deepens the puzzle.'
    - text: 'Altair uses a smaller aircraft between Kessling and Port Avery than on the first flight.'
      reason: 'cannot make two flights cheaper to provide than one.'
    - text: "Altair's flights from Kessling to Port Avery are nearly always full."
      reason: 'gives a reason to charge more for the onward journey, not less.'
    - text: 'Port Avery is nearer to Dunmore than Kessling is.'
      reason: 'does not shorten the route that these passengers actually fly.'
  solution: >-
    The puzzle assumes that price follows cost. A profit-seeking firm, however, charges what
    customers will pay, and that depends on their alternatives. Travelers to Kessling have
    no other airline, whereas travelers to Port Avery would go elsewhere if Altair asked
    more than its rivals do.

- id: salmon-hatchery-returns
  difficulty: 1.3
  stem: |
    To increase the number of salmon in the Skeld River, a hatchery has for twenty years released millions of young fish to join those that hatch in the wild. The released fish are healthy, and most survive the journey down to the estuary, where young salmon must feed for months before going to sea. Conditions at sea have not worsened. Yet the total number of adult salmon returning to the river is lower than before the releases began.

    Which of the following, if true, most helps to explain the decline?
  key:
    text: "With the estuary's food divided among so many, few fish grow large enough to survive at sea."
    reason: 'shows the additional fish harming the prospects of all.'
  distractors:
    - text: 'Fish raised in the hatchery are less skillful than wild fish at avoiding predators once they have reached the sea.'
      reason: 'explains why releases add few adults but not why the total has fallen.'
    - text: 'Only a very small proportion of the young salmon that leave any river survive to return to it as adults.'
      reason: 'was true before the releases too.'
    - text: 'The hatchery obtains its eggs from salmon caught in a different river.'
      reason: "means that it takes nothing from the Skeld's own wild stock."
    - text: 'The hatchery released fewer fish in some years than in others.'
      reason: 'concerns the size of the addition, which should still be an addition.'
  solution: >-
    Even if every hatchery fish died, the total should be no lower than before, unless the
    releases hurt the wild fish. So choices that merely make the hatchery ineffective are
    not enough. Crowding in the estuary leaves wild and released fish alike too small to
    survive, so more young can mean fewer adults.

- id: museum-free-entry-revenue
  difficulty: -0.8
  stem: |
    Until last year the Haverly Museum charged $12 for admission. It then made admission free, and its trustees prepared for a large drop in income. The museum has received no new grants or gifts, has sold nothing from its collection and has earned no more than usual from its investments. At the end of the year, however, its total income was slightly higher than it had been the year before.

    Which of the following, if true, best explains why the museum's income did not fall?
  key:
    text: "Attendance tripled, and visitors spent freely in the museum's shop and café."
    reason: 'provides a source of income to replace the tickets.'
  distractors:
    - text: 'The museum no longer needs to employ people to sell tickets and check them at the door.'
      reason: 'lowers expenses, but the puzzle concerns income.'
    - text: 'Most other museums in the region raised their admission charges during the same year.'
      reason: 'might send more visitors, who would pay nothing to enter.'
    - text: 'The trustees had overestimated how many people would visit once admission became free.'
      reason: 'concerns a forecast of attendance and brings in no money.'
    - text: 'Children had always been admitted free.'
      reason: 'makes the loss a little smaller without replacing any of it.'
  solution: >-
    One stream of income disappeared, so another must have grown. The passage rules out
    grants, gifts, sales of art and investments, but not what visitors buy once inside. Take
    care with the choice about ticket staff: saving money improves the museum's balance but
    does not increase its income.

- id: fastest-growing-share-falls
  difficulty: 1.6
  stem: |
    Orbis sells only two products, printers and scanners, as do all of its competitors. Last year Orbis increased its share of the country's printer sales, and it also increased its share of the country's scanner sales. Its executives were therefore surprised to learn that its share of the two markets taken together, measured in the same way, had declined.

    Which of the following, if true, best explains the decline?
  key:
    text: 'The market in which Orbis is weaker grew much faster than the other.'
    reason: "shifts the weight toward Orbis's smaller share."
  distractors:
    - text: 'Total sales in both of the markets fell by about the same percentage last year.'
      reason: "leaves the markets' weights unchanged, so the combined share would have risen."
    - text: "Orbis's largest competitor increased its share of both markets by more than Orbis did."
      reason: "must have gained from other firms and does not affect Orbis's share."
    - text: 'Orbis increased its share of printer sales by much more than its share of scanner sales.'
      reason: 'compares two gains, which by themselves cannot add up to a loss.'
    - text: 'Orbis gained its additional sales by cutting prices, and its profit fell as a result.'
      reason: 'concerns profit, while all three shares are measured in the same way.'
  solution: >-
    A combined share is a weighted average, and the weights can move. Say that Orbis has 50
    of 100 printer sales and 10 of 100 scanner sales, or 30 percent overall. Next year it
    has 52 of 100 and 36 of 300. Both shares are up, yet 88 of 400 is only 22 percent.

- id: poisonous-root
  difficulty: 0.0
  stem: |
    The Tamsin people have for centuries lived mainly on the root of the bitter arrow plant. Chemists who analyzed freshly dug roots found that a single day's ration contains enough of a natural poison to make an adult seriously ill. The Tamsin have no unusual resistance to this poison, and the roots analyzed came from their own gardens. Yet cases of poisoning are almost unknown among them.

    Which of the following, if true, most helps to resolve the apparent paradox?
  key:
    text: 'The Tamsin grate the roots and leave them in a stream for days before eating them, and the poison dissolves in water.'
    reason: 'makes the root as eaten different from the root as tested.'
  distractors:
    - text: 'The poison protects the growing roots from insects that destroy most other crops in the region.'
      reason: 'explains why the plant is grown but not how it is safely eaten.'
    - text: 'Neighboring peoples grow a related plant whose roots contain very little of the poison.'
      reason: 'concerns a plant that the Tamsin are not said to eat.'
    - text: 'The early symptoms of poisoning are well known to the Tamsin and are easily recognized.'
      reason: 'makes it unlikely that cases are being missed, so the puzzle remains.'
    - text: 'The Tamsin eat more of the root in the dry season than at other times.'
      reason: 'raises the dose in one season without lowering it in any.'
  solution: >-
    The chemists tested *freshly dug* roots, and nobody said that the Tamsin eat them in
    that state. When a measurement and an outcome conflict, check whether the thing measured
    is really the thing that matters. A method of preparation that washes out the poison
    lets both facts stand.

- id: inspection-accuracy
  difficulty: 1.9
  stem: |
    A manufacturer tested two systems that inspect circuit boards and label each one as sound or defective. On the same large batch of ordinary production, the Argus system labeled 98 percent of the boards correctly, and the Lynceus system labeled only 95 percent correctly. The systems cost the same and work equally fast. Yet the engineers found that Lynceus caught many more of the defective boards than Argus did.

    Which of the following, if true, best explains the engineers' finding?
  key:
    text: "Few boards were defective, and most of Lynceus's errors consisted in rejecting sound ones."
    reason: 'separates overall accuracy from success with the rare defects.'
  distractors:
    - text: 'Nearly all of the errors that each of the two systems made consisted in labeling a defective board as sound.'
      reason: 'would mean that Lynceus, with more errors, missed more defects.'
    - text: 'Shipping a defective board costs the manufacturer far more than discarding a sound one does.'
      reason: 'gives a reason to prefer Lynceus but does not explain how it caught more.'
    - text: 'The defects that Argus missed were of several different kinds.'
      reason: 'describes the misses without relating them to the accuracy figures.'
    - text: 'Both systems were more accurate than human inspectors.'
      reason: 'introduces a comparison that does not distinguish the two.'
  solution: >-
    There are two ways to be wrong: passing a bad board and rejecting a good one. If 2
    boards in 100 are defective, a system that passes everything is 98 percent accurate and
    catches nothing. A system that catches both bad boards and wrongly rejects five good
    ones is only 95 percent accurate.

- id: heating-insulation-complete
  difficulty: -0.6
  stem: |
    Which of the following most logically completes the passage?

    A housing charity insulated the walls and roofs of five hundred homes occupied by families with low incomes. Tests confirmed that the homes now need about a third less fuel to maintain any given temperature. The following winter was no colder than usual, yet the families burned almost as much fuel as before. This result is less puzzling than it seems, because ______.
  key:
    text: 'the families had formerly kept their homes cold to save money and now keep them warm'
    reason: 'shows the gain being taken as comfort.'
  distractors:
    - text: 'homes lose more of their heat through their walls and roofs than through their windows and doors'
      reason: 'gives more reason to expect a saving from the insulation.'
    - text: 'the charity paid the entire cost of the insulation, so that the families did not have to borrow'
      reason: 'concerns who paid for the work, not how much fuel was burned.'
    - text: 'families with low incomes generally live in smaller homes than others do'
      reason: 'describes something that was the same in both winters.'
    - text: 'the insulation was installed during the summer'
      reason: 'means only that it was in place for the whole winter.'
  solution: >-
    The tests show a saving "at any given temperature," so the natural question is whether
    the temperature stayed the same. Families who could not afford to be warm may respond to
    cheaper warmth by having more of it. The insulation works, but its benefit appears as
    heat rather than as unburned fuel.

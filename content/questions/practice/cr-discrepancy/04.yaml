- id: unemployment-and-jobs
  difficulty: 0.7
  stem: |
    In the province of Merrow, a person is counted as unemployed only if he or she has no job and has looked for one in the past month. Last year several large employers opened plants in Merrow, and the number of residents with jobs rose substantially. The province's adult population did not change, and almost no one moved in or out. Yet the number of residents counted as unemployed also rose.

    Which of the following, if true, most helps to explain the rise in the number counted as unemployed?
  key:
    text: 'News of the plants led many residents who had long ago stopped seeking a job to begin looking again.'
    reason: 'moves people from uncounted to unemployed.'
  distractors:
    - text: 'Many of the jobs at the new plants went to skilled workers who commute from neighboring provinces.'
      reason: "limits the gain to residents but does not add to the unemployed, and residents' employment rose."
    - text: 'Many residents who were turned down by the new plants became discouraged and stopped looking.'
      reason: 'removes people from the count, so it should have fallen further.'
    - text: "Competition from the new plants forced several of the province's older employers to cut jobs."
      reason: 'describes losses that were more than made up, since the number with jobs rose.'
    - text: 'Many residents hired by the plants work only part time and are still looking for other jobs.'
      reason: 'concerns people who have jobs and so are not counted as unemployed.'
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
    - text: 'Birds that feed on young pears nest in a hedge that runs only beside the eastern row.'
      reason: 'harms the row that bears more fruit.'
    - text: 'Cold air drains away from the western row, sparing its blossoms from late frosts.'
      reason: 'favors the row that bears less fruit.'
    - text: 'Pear trees that are shaded for part of the day put their energy into leaves instead of fruit.'
      reason: 'cannot separate two rows that receive equal sunlight.'
    - text: 'A pear tree that bears heavily in one year tends to rest and bear lightly in the next.'
      reason: 'predicts that the rows would take turns, but the same row leads every year.'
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
    - text: 'The members who used to be late are too wealthy to be troubled by the charge.'
      reason: 'explains why the old offenders continue, not why many more returns are late.'
    - text: 'Members who are already a day late now put off returning, to delay paying.'
      reason: 'lengthens delays that have already begun without adding to the number of late returns.'
    - text: 'Members regard being charged, however little, as a public mark of disgrace.'
      reason: 'should have made late returns rarer than before.'
    - text: 'Most home repairs take longer than the people who undertake them expect.'
      reason: 'was just as true before the charge, so it cannot explain a change.'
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
    - text: 'Cordell has extracted its most accessible ore first.'
      reason: 'leaves ore that is costlier to mine, which would shrink the reserves.'
    - text: 'Companies that report larger reserves can borrow more cheaply.'
      reason: 'gives a motive to exaggerate, but both reports are accurate.'
    - text: "The richest part of the deposit lies under a rival's land."
      reason: "adds ore outside Cordell's mines, and it has acquired no land."
    - text: 'Recycled copper has taken over much of the market.'
      reason: 'would depress demand for ore and make less of it worth mining.'
  solution: >-
    The definition in the first sentence is the clue. Reserves are not all the ore, only the
    ore worth mining. Cordell may always have known of a great deal of low-grade rock that
    did not pay. At a higher price that rock becomes profitable, so reserves can grow with
    no discovery at all.

- id: library-basement-mold
  difficulty: -0.2
  stem: |
    Mold grows on books only where the air is damp. To dry out its cool basement storeroom, the Thale Library began opening the room's windows on summer afternoons, when the weather is warm and sunny and no rain can get in. The room has no leaks, and no books have been added to it. Yet by the end of the summer the books in the storeroom had more mold on them than in any earlier year.

    Which of the following, if true, most helps to explain the increase in mold?
  key:
    text: 'Warm outdoor air sheds its moisture when it meets cool surfaces.'
    reason: 'shows how the open windows made the room damper.'
  distractors:
    - text: 'Sunlight that falls on a book kills most of the mold on its cover.'
      reason: 'gives a further reason to expect less mold with the windows open.'
    - text: 'Air from a window seldom reaches books on tightly packed shelves.'
      reason: 'would explain why airing did no good, but not why the mold increased.'
    - text: 'A single moldy book brought into a room can infect all of the others.'
      reason: 'does not apply, since no books have been added.'
    - text: 'Outdoor air in Thale is at its dampest in the hours before dawn.'
      reason: 'concerns a time of day when the windows were not open.'
  solution: >-
    The remedy made matters worse, so look for a way in which opening the windows added
    moisture. Air that feels dry in the afternoon sun still carries water, and in a cool
    basement it gives that water up, as it does on a glass of iced tea. A choice that merely
    makes the airing useless cannot explain an increase.

- id: cheap-flights-connecting
  difficulty: 0.9
  stem: |
    Altair Airways charges $420 for a seat on its flight from Dunmore to its hub at Kessling. It charges only $310 for a ticket from Dunmore to Port Avery, although passengers holding that ticket take the very same flight to Kessling and then a second Altair flight onward. Carrying a passenger on both flights costs Altair more than carrying one on the first alone, and Altair sets all of its fares so as to maximize profit.

    Which of the following, if true, best explains Altair's fares?
  key:
    text: 'Several airlines fly from Dunmore to Port Avery, but only Altair serves Kessling.'
    reason: 'explains the fares by competition rather than by cost.'
  distractors:
    - text: 'Several airlines fly from Dunmore to Kessling, but only Altair serves Port Avery.'
      reason: 'would push the Kessling fare down and allow a high one to Port Avery.'
    - text: 'A fast, cheap train links Dunmore with Kessling but does not go on to Port Avery.'
      reason: 'gives travelers to Kessling an alternative, so that fare should be the lower one.'
    - text: 'Altair can sell every seat from Kessling to Port Avery to local travelers at high fares.'
      reason: 'makes it even stranger to give those seats away at a discount.'
    - text: 'Planes burn the most fuel in taking off, so longer trips cost less per kilometer.'
      reason: 'concerns cost per kilometer; the two-flight trip still costs Altair more in total.'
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
    - text: 'Having been raised in tanks, few of the released fish learn to avoid the predators they meet at sea.'
      reason: 'would make the releases useless but would not push the total below its old level.'
    - text: "Lacking a memory of the river's scent, many of the released fish return as adults to other rivers."
      reason: 'explains why released fish add little, not why there are fewer salmon than before.'
    - text: 'Predators in the estuary fill up on the released fish and so take fewer of the wild ones.'
      reason: 'makes the releases a help to wild salmon, so returns should have risen.'
    - text: 'Salmon runs fall sharply whenever warming at sea reduces the food that is available there.'
      reason: 'does not apply, since conditions at sea have not worsened.'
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
    - text: 'Selling and checking tickets had cost the museum nearly as much as it brought in.'
      reason: 'describes a saving in expenses, which is not an increase in income.'
    - text: 'Free museums are favored by the foundations that make grants to the arts.'
      reason: 'does not apply, since the museum received no new grants.'
    - text: 'Many people had paid for annual memberships mainly to avoid the admission charge.'
      reason: 'points to a second source of income that should have fallen.'
    - text: "Half of the museum's visitors had been children, who were always admitted free."
      reason: 'makes the loss smaller but supplies nothing to replace it.'
  solution: >-
    One stream of income disappeared, so another must have grown. The passage rules out
    grants, gifts, sales of art and investments, but not what visitors buy once inside. Take
    care with the choice about the cost of selling tickets: saving money improves the
    museum's balance but does not increase its income.

- id: fastest-growing-share-falls
  difficulty: 1.6
  stem: |
    Orbis sells only two products, printers and scanners, as do all of its competitors. Last year Orbis increased its share of the country's printer sales, and it also increased its share of the country's scanner sales. Its executives were therefore surprised to learn that its share of the two markets taken together, measured in the same way, had declined.

    Which of the following, if true, best explains the decline?
  key:
    text: 'The market in which Orbis is weaker grew much faster than the other.'
    reason: "shifts the weight toward Orbis's smaller share."
  distractors:
    - text: 'The market in which Orbis is stronger grew much faster than the other.'
      reason: "shifts the weight toward Orbis's larger share and so would raise the combined figure."
    - text: 'Both markets shrank, by the same percentage, as offices used less paper.'
      reason: 'leaves the weights unchanged, so two higher shares would give a higher total.'
    - text: "Orbis's gain was much smaller in the larger of the two markets."
      reason: 'makes the combined gain small but cannot turn it into a loss.'
    - text: "Orbis's chief rival gained more share in both markets than Orbis did."
      reason: "affects Orbis's standing against one firm, not its share of the whole."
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
    text: 'The Tamsin grate the roots and soak them in a stream for days before eating them, and the poison is soluble.'
    reason: 'makes the root as eaten different from the root as tested.'
  distractors:
    - text: 'The plant makes far more poison when it grows wild and must fend off insects than when it is grown in gardens.'
      reason: "cannot help, since the roots analyzed came from the Tamsin's own gardens."
    - text: 'Some peoples who have eaten a poisonous plant for many generations inherit an ability to break the poison down.'
      reason: 'does not apply to the Tamsin, who have no unusual resistance.'
    - text: 'The Tamsin store the roots for weeks before eating them, and a root goes on producing poison after it is dug.'
      reason: 'makes the root as eaten more dangerous than the root as tested.'
    - text: 'The Tamsin never give the root to young children, who are harmed by much smaller doses than adults are.'
      reason: "protects children, but a day's ration should make the adults ill as well."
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
    - text: "Few boards were defective, and most of Argus's errors consisted in rejecting sound ones."
      reason: 'means that Argus missed few defects, leaving little room for Lynceus to catch many more.'
    - text: 'Nearly all of the errors made by either system consisted in passing defective boards.'
      reason: 'would mean that Lynceus, with more errors, caught fewer defects.'
    - text: 'Passing a defective board costs the manufacturer far more than rejecting a sound one does.'
      reason: 'gives a reason to value the finding but does not explain how it can be true.'
    - text: 'The defects that Lynceus missed were mostly too slight to affect how a board performs.'
      reason: 'concerns the seriousness of the defects missed, not the number caught.'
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
    - text: "the price of fuel rose by about a third that winter, canceling the families' savings"
      reason: 'would explain unchanged bills, not an unchanged amount of fuel.'
    - text: 'insulation that is installed in a hurry often has gaps that let most of the heat escape'
      reason: 'does not apply, since tests confirmed that this insulation works.'
    - text: 'people in a home without drafts feel comfortable at a lower setting of the thermostat'
      reason: 'predicts an even larger saving of fuel.'
    - text: 'the winter before the homes were insulated had been one of the coldest on record'
      reason: 'makes the earlier figure high, so fuel use should have fallen all the more.'
  solution: >-
    The tests show a saving "at any given temperature," so the natural question is whether
    the temperature stayed the same. Families who could not afford to be warm may respond to
    cheaper warmth by having more of it. The insulation works, but its benefit appears as
    heat rather than as unburned fuel.

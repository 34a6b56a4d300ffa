- id: umbrella-kiosk
  difficulty: -1.4
  stem: |
    A kiosk outside Fenwick railway station sells umbrellas, mostly to commuters on their way home from work. The owner's records show that the kiosk sells very few umbrellas on days when it rains steadily from dawn until night. Yet on days when the morning is clear and rain falls for only an hour or two in the late afternoon, the kiosk often sells its entire stock.

    Which of the following, if true, best explains the pattern in the kiosk's sales?
  key:
    text: 'Commuters generally bring an umbrella from home only if it is raining when they set out.'
    reason: 'explains why late rain leaves more people unprepared.'
  distractors:
    - text: 'Commuters will often wait under cover for a brief shower to pass, but not for steady rain.'
      reason: 'predicts fewer sales on days with brief showers, the opposite of the pattern.'
    - text: 'On days of steady rain, many people who would otherwise walk or cycle take the train.'
      reason: 'brings more people past the kiosk on the days when it sells the least.'
    - text: 'The owner puts out a larger stock on mornings when rain is forecast for the whole day.'
      reason: 'could explain why the stock lasts on wet days, but not why very few umbrellas are sold.'
    - text: 'Umbrellas are broken by wind more often during long storms than during brief showers.'
      reason: 'creates a need for new umbrellas on just the days when few are bought.'
  solution: >-
    People buy an umbrella when it is raining and they do not have one. All-day rain warns
    them before they leave home; an afternoon shower catches them without one. Less rain can
    thus produce more buyers. The puzzle comes from assuming that sales follow the amount of
    rain, when they really follow the number of people caught unprepared.

- id: two-plants-wages
  difficulty: 1.3
  stem: |
    Last year Dorrance Tools raised the hourly wage of every one of its employees by at least 4 percent. No employee left the company during the year, and no one's wage was subsequently reduced. Nevertheless, the company's annual report correctly states that the average hourly wage of Dorrance employees was lower at the end of the year than it had been at the beginning.

    Which of the following, if true, most helps to resolve the apparent discrepancy?
  key:
    text: 'Late in the year, Dorrance began staffing its own packing line, low-wage work formerly contracted out.'
    reason: 'adds low earners to the group being averaged.'
  distractors:
    - text: 'Late in the year, Dorrance cut the weekly hours of all its employees by considerably more than 4 percent.'
      reason: 'lowers weekly earnings but leaves the hourly wage untouched.'
    - text: 'Dorrance gave its smallest percentage raises to the few executives whose pay does most to lift the average.'
      reason: 'would make the average rise less, but raises of any size cannot make it fall.'
    - text: "During the year, Dorrance hired many engineers, at wages below the industry's average but above its own."
      reason: "adds people who earn more than the company's average and so pull it up."
    - text: "Consumer prices in Dorrance's region rose so quickly during the year that most employees' wages bought less."
      reason: 'concerns purchasing power, whereas the report says that the average wage itself fell.'
  solution: >-
    If every member of a group gains and nobody leaves, the average can fall only because
    new members joined below it. Bringing low-paid packing work inside the company adds such
    members, although each existing employee is better off.

- id: heron-nests-and-adults
  difficulty: 0.2
  stem: |
    A careful census shows that the number of adult herons living along the Tave River has fallen by about a third in the past ten years. Over the same period, however, the number of heron chicks raised there each year has increased. A breeding pair still nests just once a year and raises the same number of chicks, on average, as before, and no herons from elsewhere come to the river to breed.

    Which of the following, if true, does most to reconcile the two findings?
  key:
    text: 'Until platforms were put up, most adults could find no place to nest.'
    reason: 'lets more pairs breed even though there are fewer adults.'
  distractors:
    - text: 'With fewer adults fishing, parents can now find more food for each chick.'
      reason: 'suggests larger broods, but a pair raises no more chicks than before.'
    - text: 'Most chicks now leave the river for good as soon as they are able to fly.'
      reason: 'explains why the adults are fewer, not how fewer adults raise more chicks.'
    - text: 'Storms have felled many of the tall trees in which the herons used to nest.'
      reason: 'should have reduced the number of chicks as well.'
    - text: 'The crows that once took eggs from heron nests have become scarce.'
      reason: 'would raise the chicks per nest, a figure that has not changed.'
  solution: >-
    The number of chicks is the number of breeding pairs multiplied by the chicks per pair.
    The second factor is unchanged, so there must be more breeding pairs, and with fewer
    adults that means that a much larger share of them now breed. Removing a shortage of
    nest sites has just that effect.

- id: faster-elevators
  difficulty: 0.7
  stem: |
    The owners of an office tower replaced its elevators with models that travel between floors considerably faster and hold the same number of people. The number of people working in the building has not changed, nor have their working hours. Yet the average time that a person spends waiting in the lobby for an elevator in the morning is now longer than it was before.

    Which of the following, if true, most helps to explain the longer waits?
  key:
    text: 'Many workers on lower floors who once took the stairs now ride, adding stops to each trip.'
    reason: 'shows how the improvement drew enough use to slow the service.'
  distractors:
    - text: 'The new elevators must be taken out of service for adjustment for part of every afternoon.'
      reason: 'reduces service at the wrong time of day to affect morning waits.'
    - text: 'Most workers have always arrived within the same half hour, so that cars leave the lobby full.'
      reason: 'was equally true before, and faster cars should clear the same crowd sooner.'
    - text: 'Mirrors in the lobby, which had made the wait seem shorter, were removed during the work.'
      reason: 'affects how long the wait feels, not how long it is.'
    - text: "Workers who disliked the new elevators' sudden starts have taken to climbing the stairs instead."
      reason: 'removes passengers and so should have shortened the wait.'
  solution: >-
    The building's population is fixed, but the number of elevator users is not. If better
    elevators attracted former stair climbers, each car fills sooner and stops more often,
    which can outweigh its greater speed. To explain a change over time, look for something
    that has itself changed; a fact that was equally true of the old elevators cannot do the
    job.

- id: tutoring-both-groups
  difficulty: 2.0
  stem: |
    Two driving schools in Marlow prepare students for the same licensing test. Among students who have never driven before enrolling, those at Apex pass at a higher rate than those at Beacon. Among students who enroll with some driving experience, those at Apex again pass at a higher rate than those at Beacon. Yet Beacon truthfully advertises that its overall pass rate is higher than Apex's.

    Which of the following, if true, best explains how Beacon's claim can be correct?
  key:
    text: "Novices, who pass less often, make up a larger share of Apex's students."
    reason: "gives Apex's weaker group more weight in its average."
  distractors:
    - text: "Novices, who pass less often, make up a larger share of Beacon's students."
      reason: "would drag Beacon's overall rate further below Apex's."
    - text: "Apex's lead is smallest among experienced students, who are half of each school."
      reason: 'gives the schools the same mix, so a lead in both groups would be a lead overall.'
    - text: 'Beacon enrolls several times as many students of each kind as Apex does.'
      reason: "concerns the schools' sizes, which do not determine their rates."
    - text: 'Beacon discourages its weakest students of both kinds from taking the test at all.'
      reason: 'would already be reflected in the rate for each group, where Beacon still trails.'
  solution: >-
    An overall rate is a weighted average. Suppose Apex passes 50 percent of novices and 90
    percent of others, and Beacon 40 and 80. If Apex teaches mostly novices and Beacon
    mostly experienced drivers, Apex averages near 50 and Beacon near 80.

- id: olive-harvest-income
  difficulty: -0.7
  stem: |
    Last year a late frost struck all the olive-growing districts of Calvera, and the country's growers harvested 25 percent fewer olives than in a normal year. Their costs were about the same as usual, and they received no insurance payments or government aid. Even so, most of Calvera's olive growers earned a larger profit last year than they do in a normal year.

    Which of the following, if true, most helps to explain the growers' larger profits?
  key:
    text: 'Because buyers had few other suppliers, the shortage drove the price of olives to nearly double the usual.'
    reason: 'raises the price by more than enough to offset the smaller crop.'
  distractors:
    - text: 'Because the frost spared other countries, buyers easily made up the shortage with imports at the usual price.'
      reason: 'keeps the price steady, so a smaller crop should have meant smaller profits.'
    - text: 'Olive trees that bear lightly in one year store up nutrients and bear an unusually large crop in the next.'
      reason: 'promises a gain in the following year, not in the year of the frost.'
    - text: 'A few growers whose groves lie on sheltered slopes had the largest harvest that they had ever gathered.'
      reason: 'accounts for a few growers, whereas most growers earned more.'
    - text: 'Shops doubled the price of olive oil, although growers were paid at rates fixed before the frost.'
      reason: 'gives the gain from the shortage to the shops and none of it to the growers.'
  solution: >-
    With costs unchanged and no outside payments, higher profit requires higher revenue.
    Fewer olives bring in more money only if the price rises sharply: three-quarters of a
    crop at nearly double the price does it. A grower who normally sells 100 tons at $500
    takes in $50,000; selling 75 tons at $950 brings in more than $71,000.

- id: manuscript-survival
  difficulty: 1.1
  stem: |
    Booksellers' inventories from sixteenth-century Lindmark show that a cheap arithmetic primer was printed and sold in far greater numbers than any other book, whereas a costly atlas of the same period sold only about three hundred copies. Both were printed on paper of the same quality. Today, however, libraries and collectors hold more than a hundred copies of the atlas and just two of the primer.

    Which of the following, if true, best accounts for the numbers of copies held today?
  key:
    text: 'Primers passed from pupil to pupil for daily use, whereas atlases were bought just for display.'
    reason: 'gives the popular book a far lower chance of survival.'
  distractors:
    - text: 'Atlases were often cut apart so that their maps could be framed, whereas primers were left whole.'
      reason: 'would reduce the number of surviving atlases and so deepens the puzzle.'
    - text: 'Cheap paper of the period contained acids that caused it to crumble within a few generations.'
      reason: 'cannot separate the books, which were printed on paper of the same quality.'
    - text: "Peddlers, whose sales appear in no bookseller's inventory, carried primers but not atlases."
      reason: 'means that there were even more primers whose disappearance needs explaining.'
    - text: 'Atlases went out of date within a few years, whereas arithmetic stayed the same for centuries.'
      reason: 'gives owners a reason to discard the atlas, the book that has survived.'
  solution: >-
    The number surviving is the number made multiplied by the survival rate. We need a
    difference that makes the rate far lower for primers. Books used daily by successive
    children fall apart; showpieces stay on the shelf.

- id: safety-reports-rise
  difficulty: -0.1
  stem: |
    A year ago the Kestrel chemical plant introduced a program intended to make its operations safer. Since then, the number of hazardous incidents recorded in the plant's log has risen by 60 percent. The plant's output and workforce are unchanged. Yet independent inspectors, who have seen the log, have concluded that hazardous incidents at the plant are now less frequent than before.

    Which of the following, if true, most helps to justify the inspectors' conclusion in light of the log?
  key:
    text: 'The program ended penalties that had led workers to conceal most incidents.'
    reason: 'lets recorded incidents rise while actual ones fall.'
  distractors:
    - text: 'The program pays a bonus to every crew that completes a month without logging an incident.'
      reason: 'encourages concealment, so the true increase would be even greater than the log shows.'
    - text: 'The program added barriers that keep most hazardous incidents from injuring anyone.'
      reason: 'makes incidents less harmful, but the inspectors say that they are less frequent.'
    - text: 'The program narrowed the definition of the incidents that must be logged.'
      reason: 'should have shortened the log, making the rise more alarming.'
    - text: 'Similar plants with no such program recorded even larger increases during the year.'
      reason: 'suggests that the program limited a rise, not that incidents became fewer.'
  solution: >-
    Separate what happens from what is written down. If most incidents used to be hidden and
    are now reported, the log can grow even as the true number shrinks. Suppose that there
    were once 100 incidents a year, of which 25 were logged, and that there are now 50, of
    which 40 are logged. The log is up 60 percent, and incidents have halved.

- id: fertilized-meadow
  difficulty: 0.5
  stem: |
    In greenhouse trials, each of the twenty wildflower species native to Harrow Meadow grew larger and produced more seed when it was given nitrogen fertilizer in its own pot. Hoping to help the wildflowers, the meadow's managers spread the same fertilizer, at the same concentration, over the meadow. Within five years, most of the twenty species had become much scarcer there.

    Which of the following, if true, most helps to explain the outcome in the meadow?
  key:
    text: "The meadow's grasses respond to nitrogen by growing tall enough to shade other plants."
    reason: 'adds competitors that the pots lacked.'
  distractors:
    - text: 'Rain washes most fertilizer out of open ground before the roots of plants can absorb it.'
      reason: 'would explain why the flowers gained nothing, but not why they became scarcer.'
    - text: 'Nitrogen that helps a plant at one concentration can burn its roots at a much higher one.'
      reason: 'does not apply, since the meadow received the same concentration as the pots.'
    - text: 'The rabbits that graze the meadow prefer fertilized grass to wildflowers of any kind.'
      reason: 'would turn grazing away from the flowers and so should have helped them.'
    - text: "The meadow's soil already held as much nitrogen as its plants were able to use."
      reason: 'would make the fertilizer useless, which falls short of making it harmful.'
  solution: >-
    Ask how the meadow differs from the trial. In a pot each plant grew alone; in the meadow
    it has neighbors. Fertilizer that helps the flowers a little and the grasses a great
    deal can leave the flowers without light. The trials measured the direct effect
    correctly, but in the meadow an indirect effect outweighed it.

- id: premium-blender
  difficulty: 0.9
  stem: |
    For years Quillon sold two blenders, a basic model at $60 and a deluxe model at $110. Last spring it added a professional model at $240. Hardly anyone has bought the professional model, and its sales have not covered the cost of producing it. Quillon's executives, whose sole aim is to increase profit, nevertheless regard the new model as a success and intend to keep it in stores.

    Which of the following, if true, best explains the executives' view?
  key:
    text: 'Beside the new model, the high-margin deluxe model strikes many more shoppers as a bargain.'
    reason: 'shows the new model earning its keep through another product.'
  distractors:
    - text: 'Quillon spent so much on developing the new model that dropping it would be an embarrassment.'
      reason: "offers a motive other than profit, which is said to be the executives' sole aim."
    - text: "To make room for the new model, stores have cut the space that they give to Quillon's other blenders."
      reason: 'describes an indirect effect that would lower profit further.'
    - text: 'The cost of making each professional blender would fall sharply if the model sold in large numbers.'
      reason: "describes a saving at a volume that there is no sign of the model's reaching."
    - text: 'Most of those who bought the professional model would otherwise have bought the profitable deluxe model.'
      reason: "adds lost deluxe sales to the new model's losses."
  solution: >-
    A product that loses money on its own can still raise total profit. If its price makes
    the $110 blender look reasonable and moves shoppers up to it, the executives have reason
    to keep it on display. The puzzle comes from judging the model by its own sales when the
    executives judge it by the whole product line.

- id: desert-frogs-rain
  difficulty: 1.6
  stem: |
    The Karsi toad breeds only in pools left by rain, and its tadpoles die if a pool dries up in less than three weeks. In most years, many tadpoles are lost in this way. In unusually wet years, the pools last for months and adult toads lay just as many eggs as usual. Yet fewer young toads emerge from the pools in unusually wet years than in years of ordinary rainfall.

    Each of the following, if true, helps to explain the result in wet years EXCEPT:
  key:
    text: 'In wet years, the algae on which tadpoles feed spread across the pools.'
    reason: "increases the tadpoles' food and gives no reason for fewer toads to emerge."
  distractors:
    - text: 'In wet years, streams overflow into the pools and carry hungry fish into them.'
      reason: 'brings in predators that ordinary pools lack.'
    - text: "In wet years, silt washed into the pools settles thickly on the toads' eggs."
      reason: 'gives a reason for fewer of the eggs to hatch.'
    - text: 'Dragonfly larvae grow large enough to eat tadpoles only in long-lasting pools.'
      reason: 'ties a predator to the very pools that seemed safest.'
    - text: "The cool water of rainy seasons favors a fungus that grows in tadpoles' gills."
      reason: 'adds a disease that is worst in wet years.'
  solution: >-
    Wet years remove one danger, drying out, so an explanation must add another that is
    peculiar to wet years. Fish, silt, dragonflies and fungus all do. More algae means more
    food for the tadpoles, which should raise their number rather than reduce it.

- id: bus-lane-complete
  difficulty: -0.6
  stem: |
    Which of the following most logically completes the passage?

    When the city of Orlen replaced its old diesel buses with new ones, officials expected the bus system's fuel use to drop, since each new bus burns 15 percent less fuel per kilometer than an old one. The new buses have performed exactly as promised, and the routes are unchanged. It is not surprising, however, that the system now uses more fuel than before, because ______.
  key:
    text: 'the new buses have far fewer seats, so many more trips must be run on each route'
    reason: 'increases the distance driven.'
  distractors:
    - text: 'the new buses require a cleaner grade of fuel, which costs far more per liter than the old grade'
      reason: 'raises the fuel bill, not the amount of fuel used.'
    - text: 'the new buses hold more passengers, so extra buses are no longer sent out at the busiest hours'
      reason: 'reduces the distance driven and so should have saved still more fuel.'
    - text: 'the old buses were not scrapped but sold to another city, where they remain in daily use'
      reason: "concerns fuel burned elsewhere, not by Orlen's system."
    - text: "manufacturers' figures for fuel economy are often based on tests that do not resemble city driving"
      reason: 'does not apply, since these buses have performed exactly as promised.'
  solution: >-
    Total fuel is fuel per kilometer multiplied by kilometers driven. The first fell, so the
    second must have risen. Smaller buses making many more trips cover more distance on the
    same routes. If the number of trips rose by half, for example, fuel use would be 1.5 ×
    0.85, or about 1.28, times what it was.

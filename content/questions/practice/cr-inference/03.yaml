- id: concert-hall-reverberation
  difficulty: 0
  stem: |
    The longer sound lingers in a hall, the richer orchestral music sounds there, but the harder speech is to understand. Audiences judge a hall excellent for orchestral music only if sound lingers for at least 1.8 seconds, and excellent for spoken drama only if it lingers for no more than 1.2 seconds. In some halls, the length of time that sound lingers can be altered by moving panels and curtains; in all others it is fixed.

    The statements above, if true, most strongly support which of the following?
  key:
    text: A hall judged excellent for both music and drama is one in which the lingering of sound can be altered.
    reason: follows, since no fixed time can be both at least 1.8 seconds and at most 1.2.
  distractors:
    - text: 'A hall in which sound always lingers for two seconds is judged excellent for music but not for drama.'
      reason: 'treats a necessary condition for excellence in music as if it were sufficient.'
    - text: 'A hall judged excellent for neither music nor drama is one in which sound lingers between 1.2 and 1.8 seconds.'
      reason: 'overlooks that a hall could fall short for reasons unrelated to how long sound lingers.'
    - text: 'A hall judged excellent for drama but not for music is one in which the lingering of sound is fixed.'
      reason: 'need not hold, since an adjustable hall might still fail to be excellent for music.'
    - text: 'At least some halls in which the lingering of sound can be altered are judged excellent for drama.'
      reason: 'asserts that such halls exist, which the statements leave open.'
  solution: 'The two requirements do not overlap: at least 1.8 seconds for music, at most 1.2 for drama. A hall with one fixed time can meet at most one of them. So if any hall is excellent for both, it must be one of the adjustable ones. Remember that “only if” states a necessary condition.'

- id: bakery-flour-suppliers
  difficulty: -1.5
  stem: |
    The Hartwell Bakery makes its rye bread with flour from a single mill, and it will not use flour from any other source for that bread. The bakery never has more than a five-day supply of the flour on hand at its usual rate of baking. Yesterday a fire destroyed the mill's machinery and its entire stock, and no flour from the mill will be available from anyone for at least a month.

    If the statements above are true, which of the following is most strongly supported?
  key:
    text: The bakery will make less rye bread than usual in the coming month.
    reason: follows, because five days of flour cannot support a month of normal baking.
  distractors:
    - text: 'The bakery will pay more than usual for rye flour in the coming month.'
      reason: 'supposes that it will buy elsewhere, which it refuses to do for this bread.'
    - text: 'The bakery will earn less than usual in the coming month.'
      reason: 'goes a step too far, since customers may buy its other breads instead.'
    - text: "The bakery's rye bread will taste different in the coming month."
      reason: 'assumes a change of flour, but the bakery will use no other.'
    - text: 'The bakery will be unable to make rye bread in the coming week.'
      reason: 'overlooks the supply of up to five days that it may have on hand.'
  solution: "Combine the three facts: the bakery uses just one mill's flour, it has at most five days' worth, and no more will come for a month. The flour will run out, so output of rye bread must fall. The other choices are guesses about what might happen next."

- id: energy-intensity-output
  difficulty: 1.4
  stem: |
    Between 2005 and 2025, the amount of energy that Belmark's factories used per ton of goods produced fell by 30 percent. Over the same period, the total amount of energy used by those factories rose by 5 percent. The share of that energy that was obtained from coal fell from one-half to two-fifths, and the number of people employed in the factories was the same at the end of the period as at the beginning.

    If the statements above are true, each of the following must be true of Belmark's factories in 2025, as compared with 2005, EXCEPT:
  key:
    text: 'They used more energy from sources other than coal per ton of goods.'
    reason: 'is false: 60 percent of 0.7 is 0.42 unit per ton, down from 0.5.'
  distractors:
    - text: 'They used more energy from sources other than coal per person employed.'
      reason: 'must be true: such energy rose from 50 units to 63 with the same workforce.'
    - text: 'They used a smaller total amount of energy obtained from coal.'
      reason: 'must be true, since two-fifths of 105 is 42, down from 50.'
    - text: 'They produced at least 40 percent more goods, by weight, per person employed.'
      reason: 'must be true, since output rose from 100 tons to 150 with the same workforce.'
    - text: 'They used less than three-fifths as much energy from coal per ton of goods.'
      reason: 'must be true: 0.28 unit per ton is 56 percent of the earlier 0.5.'
  solution: Assign numbers. In 2005, let 100 units of energy make 100 tons, with 50 units from coal and 50 from other sources. In 2025, 105 units at 0.7 per ton make 150 tons, with 42 units from coal and 63 from other sources. Test each choice against these figures.

- id: cuckoo-egg-rejection
  difficulty: 1
  stem: |
    Which of the following most logically completes the argument?

    Cuckoos lay their eggs in the nests of reed finches, and a finch that hatches a cuckoo loses its own brood. Some finches have an inherited tendency to throw out any egg that looks slightly unusual. This protects them from cuckoos, but they also quite often throw out eggs of their own by mistake, as other finches never do. A population of reed finches that includes birds of both kinds has recently settled on an island that has no cuckoos. It can be expected that, over many generations there, ______.
  key:
    text: the tendency to throw out eggs will become less common
    reason: follows, since the habit now costs its bearers offspring and brings no benefit.
  distractors:
    - text: "the finches' eggs will come to vary less from one nest to another"
      reason: 'predicts a change in the eggs, though differences between nests cost a finch nothing.'
    - text: 'the two kinds of finch will remain about as common as they are now'
      reason: 'overlooks that one kind keeps destroying its own eggs for no benefit.'
    - text: 'the tendency to throw out eggs will spread through the population'
      reason: 'would be expected where cuckoos are common, not where there are none.'
    - text: 'the finches will come to raise fewer young in each brood'
      reason: 'has no support, since nothing suggests that a smaller brood would be an advantage.'
  solution: The habit has a benefit, protection from cuckoos, and a cost, lost eggs. On the island the benefit vanishes while the cost remains. Finches without the habit will therefore leave more young, and because the habit is inherited, it should grow rarer with each generation.

- id: airport-slots-use
  difficulty: 0.5
  stem: |
    At Carrow Airport, every available takeoff time is assigned to an airline. An airline keeps a takeoff time from year to year provided that it uses that time on at least 80 percent of days; otherwise the time is given to a competitor and is almost impossible to regain. During last year's recession, several airlines regularly operated nearly empty flights from Carrow, at a heavy loss, while canceling similarly empty flights at airports where takeoff times are freely available.

    The information above most strongly supports which of the following hypotheses?
  key:
    text: Those airlines expected their takeoff times at Carrow to be valuable after the recession.
    reason: explains why they accepted losses only where canceling would have forfeited the times.
  distractors:
    - text: 'Those airlines expected takeoff times at the other airports to become scarce after the recession.'
      reason: 'would have given them a reason to keep flying there too, but they canceled those flights.'
    - text: "Demand for those airlines' flights fell less at Carrow than at other airports during the recession."
      reason: 'conflicts with the statement that the flights were similarly empty.'
    - text: 'The rule on takeoff times reduced the number of flights from Carrow during the recession.'
      reason: 'is backward, since the rule kept flights operating that would have been canceled.'
    - text: 'Some of the takeoff times at Carrow passed to new airlines during the recession.'
      reason: 'is possible, but the passage describes only airlines that acted to keep their times.'
  solution: The airlines treated equally empty flights differently, and the one stated difference between the airports is the use-it-or-lose-it rule. A business that takes a heavy loss to hold on to something presumably expects that thing to be worth having later.

- id: museum-loan-conditions
  difficulty: 1.8
  stem: |
    The Verrin Museum lends a painting only if the borrower's galleries are climate controlled, and it never lends a painting that is on a wooden panel unless one of its own conservators travels with the painting. This year its conservators have not traveled at all. Every painting in its collection that dates from before 1500 is on a wooden panel. This year the museum lent several paintings to the Dace Gallery and refused a request from the Orlo Institute.

    If the statements above are true, which of the following must also be true?
  key:
    text: 'None of the paintings lent to the Dace Gallery this year dates from before 1500.'
    reason: 'follows: with no conservator traveling, no panel was lent, and every pre-1500 painting is a panel.'
  distractors:
    - text: 'Either the Orlo Institute lacks climate control or it asked for a painting on a wooden panel.'
      reason: 'assumes that the two rules are the only grounds on which the museum ever refuses.'
    - text: 'None of the paintings that the Orlo Institute asked to borrow dates from after the year 1500.'
      reason: 'draws a conclusion from a refusal, which could have had any reason.'
    - text: 'At least one of the paintings lent to the Dace Gallery this year is painted on canvas.'
      reason: 'assumes that a painting not on wood must be on canvas rather than, say, copper or paper.'
    - text: "None of the museum's paintings that date from after the year 1500 is on a wooden panel."
      reason: 'reverses the statement that all of the earlier paintings are on panels.'
  solution: The rules state what a loan requires, so a loan that happened tells us a good deal and a refusal tells us nothing. No conservator traveled; hence no wooden panel was lent; hence nothing painted before 1500 was lent, to the Dace Gallery or to anyone else.

- id: tea-auction-quality
  difficulty: -0.6
  stem: |
    Which of the following most logically completes the passage?

    Tea growers in the Nilam hills can pick either the youngest leaves alone, which make the finest tea, or the coarser leaves along with them, which triples the weight that a worker gathers in a day. The region's only processing factory used to pay much more per pound for fine leaves than for mixed ones. This season, to simplify its bookkeeping, it has begun paying a single price per pound for all leaves. It is therefore likely that ______.
  key:
    text: the average quality of the leaves it receives will fall
    reason: follows, since growers now earn most by picking for weight.
  distractors:
    - text: 'the total weight of the leaves it receives will fall'
      reason: 'is backward, since coarse picking triples the weight gathered.'
    - text: 'the finest leaves will go to a rival factory in the region'
      reason: "overlooks that this is the region's only factory."
    - text: 'growers who pick only fine leaves will earn more than others'
      reason: 'reverses the effect; at one price per pound they will earn a third as much.'
    - text: 'growers will need more workers for each pound they deliver'
      reason: 'is backward, because a worker gathers more when picking coarse leaves too.'
  solution: People tend to supply what they are paid for. The higher price was the only reason to pick slowly and selectively. With one price for everything, a day of coarse picking earns three times as much as a day of fine picking, so growers will switch.

- id: lake-sediment-pollen
  difficulty: 0.7
  stem: |
    Pollen preserved in the mud of Lake Orrin records the plants that grew nearby. In layers formed before about 3,000 years ago, nearly all of the pollen comes from forest trees. In layers from the next four centuries, tree pollen is scarce, and there is abundant pollen from a kind of barley that cannot persist for more than a few years unless people sow it. In all later layers, barley pollen is absent and tree pollen again predominates.

    Which of the following is most strongly supported by the information above?
  key:
    text: Land near the lake was farmed for a period and afterward became wooded again.
    reason: follows from four centuries of a crop that needs sowing, followed by the return of tree pollen.
  distractors:
    - text: 'People first came to live in the vicinity of the lake about 3,000 years ago.'
      reason: 'confuses the start of farming with the arrival of people, who may have hunted there earlier.'
    - text: 'The people who farmed near the lake left the area after about four centuries.'
      reason: 'goes beyond the pollen, which shows only that they stopped sowing barley there.'
    - text: 'The forest near the lake had begun to thin before any barley was sown there.'
      reason: 'supposes an order of events that the layers, as described, do not show.'
    - text: 'The soil near the lake became less suitable for barley the longer it was farmed.'
      reason: 'offers a reason why the farming stopped, but the pollen gives none.'
  solution: 'The pollen shows which plants grew, and one of them grows only when sown. That supports a modest story: forest, then fields, then forest. It does not show who was present when nothing was being sown, or why the farming stopped.'

- id: job-offer-acceptances
  difficulty: 2
  stem: |
    Last year, Pendry Consulting made job offers to graduates of just two schools, Ashcombe and Birchall. Each offer was either accepted or declined. Of the offers made to Ashcombe graduates, 80 percent were accepted, and of those made to Birchall graduates, 40 percent were accepted. Of all the offers that the firm made last year, exactly half were accepted. No graduate received more than one offer from the firm.

    If the statements above are true, which of the following must be true of last year's offers?
  key:
    text: More were accepted by Birchall graduates than by Ashcombe graduates.
    reason: 'follows: Birchall received three times as many offers, and 40 percent of 3 exceeds 80 percent of 1.'
  distractors:
    - text: 'More were accepted by Ashcombe graduates than by Birchall graduates.'
      reason: 'compares the rates and forgets that Birchall graduates received three times as many offers.'
    - text: 'More were accepted by Ashcombe graduates than were declined by Birchall graduates.'
      reason: 'is false: for every 8 that Ashcombe graduates accepted, Birchall graduates declined 18.'
    - text: 'Exactly twice as many were made to Birchall graduates as to Ashcombe graduates.'
      reason: 'would give an overall rate of about 53 percent; the ratio must be three to one.'
    - text: 'Exactly as many were accepted by Birchall graduates as were made to Ashcombe graduates.'
      reason: 'is close but wrong: the figures are in the ratio of 12 to 10.'
  solution: The overall rate, 50 percent, is three times as far from 80 as from 40, so Birchall graduates received three times as many offers. With 10 offers to Ashcombe and 30 to Birchall, the acceptances are 8 and 12. The school with the lower rate supplied more of the hires.

- id: antivenom-regional
  difficulty: 0.3
  stem: |
    An antivenom is made by collecting venom from snakes and producing antibodies to the toxins in it; it neutralizes those toxins and no others. All of the antivenom used in Kandara against the bite of the reed viper is made from the venom of reed vipers caught in the country's south. Researchers have now found that the venom of reed vipers in the north contains, in addition to the toxins found in southern venom, a dangerous toxin that southern venom lacks.

    The statements above, if true, best support which of the following?
  key:
    text: Kandara's antivenom counteracts some but not all of the toxins in the venom of northern reed vipers.
    reason: follows, since northern venom has the southern toxins plus one that the antivenom was not made against.
  distractors:
    - text: 'An antivenom made from northern venom would counteract some but not all of the toxins in southern venom.'
      reason: 'is wrong, since northern venom contains every southern toxin.'
    - text: "Kandara's antivenom must be given in larger doses to counteract all of the toxins in northern venom."
      reason: 'supposes that quantity can help, but no dose neutralizes a toxin that the antivenom was not made against.'
    - text: 'No antivenom made from the vipers of a single region could counteract the venom of both regions.'
      reason: 'overlooks that an antivenom made in the north would cover both.'
    - text: 'Reed vipers cause more deaths each year in the north of Kandara than they cause in the south.'
      reason: 'depends on how many people are bitten in each region, which is not stated.'
  solution: Think of the toxins as two sets, with the southern set wholly inside the northern one. An antivenom covers exactly the set from which it was made. Southern antivenom therefore covers part of the northern set, whereas a northern antivenom would cover both.

- id: tractor-warranties
  difficulty: 1.1
  stem: |
    Which of the following most logically completes the argument?

    Buyers of used tractors cannot tell a reliable machine from an unreliable one, but the dealers who sell them can. Any dealer may offer a warranty that covers all repairs for two years, and buyers will pay about $2,000 more for a tractor that has one. Honoring such a warranty costs a dealer about $500 on a reliable tractor and about $5,000 on an unreliable one. If dealers act so as to maximize their profit on each sale, then a buyer can reasonably conclude that ______.
  key:
    text: a tractor that is offered without a warranty is probably an unreliable one
    reason: follows, since a dealer would gain $1,500 by putting a warranty on any reliable tractor.
  distractors:
    - text: 'a tractor that is offered with a warranty is one that its dealer expects to need costly repairs'
      reason: 'is backward, since a dealer would lose $3,000 by guaranteeing an unreliable tractor.'
    - text: 'a warranty will usually save its buyer more in repairs than it adds to the price'
      reason: 'is unsupported: warranties will come with reliable tractors, whose repairs cost dealers about $500.'
    - text: 'a dealer who offers warranties on some tractors probably sells no unreliable ones'
      reason: 'moves from the tractor to the dealer, who can sell unreliable ones without a warranty.'
    - text: 'reliable tractors will gradually disappear from the market for used ones'
      reason: 'might follow if dealers had no way to signal quality, but the warranty gives them one.'
  solution: Take the dealer's point of view. A warranty brings in $2,000, so it yields a $1,500 gain on a reliable tractor and a $3,000 loss on an unreliable one. Dealers will attach one to every reliable machine and to no unreliable one, and so its absence is informative.

- id: city-tree-cooling
  difficulty: -0.8
  stem: |
    Researchers measured summer afternoon temperatures on two hundred residential streets in the city of Maravel. Streets where trees shaded at least 40 percent of the pavement were, on average, five degrees cooler than streets with no trees. Streets where trees shaded less than 20 percent of the pavement were no cooler than streets with no trees. Nearly all of the streets in the city's Eastbank district have trees, but on none of them do the trees shade more than 15 percent of the pavement.

    The findings most strongly support which of the following conclusions?
  key:
    text: Eastbank's trees do little to cool its streets on summer afternoons.
    reason: follows, since all of its streets fall in the range where no cooling was found.
  distractors:
    - text: "Doubling the shade on Eastbank's streets would cool them by about five degrees."
      reason: 'falls short of the findings, since 30 percent shade is below the 40 percent studied.'
    - text: "Eastbank's streets are slightly cooler than streets that have no trees."
      reason: 'assumes that a little shade gives a little cooling, but none was found below 20 percent.'
    - text: "Eastbank has fewer trees per street than most of the city's districts."
      reason: 'makes a comparison with other districts, about which nothing is said.'
    - text: "Planting more trees would do little to cool Eastbank's streets."
      reason: 'ignores that enough added shade was associated with a drop of five degrees.'
  solution: Place Eastbank on the scale that the study provides. Its streets have at most 15 percent shade, and streets under 20 percent were no cooler than treeless ones. The supported conclusion is limited to what was measured, which is summer afternoon temperature.

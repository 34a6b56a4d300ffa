- id: concert-hall-reverberation
  difficulty: 0
  stem: |
    The longer sound lingers in a hall, the richer orchestral music sounds there, but the harder speech is to understand. Audiences judge a hall excellent for orchestral music only if sound lingers for at least 1.8 seconds, and excellent for spoken drama only if it lingers for no more than 1.2 seconds. In some halls, the length of time that sound lingers can be altered by moving panels and curtains; in all others it is fixed.

    The statements above, if true, most strongly support which of the following?
  key:
    text: A hall judged excellent for both music and drama is one in which the lingering of sound can be altered.
    reason: follows, since no fixed time can be both at least 1.8 seconds and at most 1.2.
  distractors:
    - text: A hall in which sound lingers for two full seconds will be judged excellent for orchestral music by audiences.
      reason: treats a requirement as a guarantee; the hall might have other faults.
    - text: Halls with movable panels are generally judged better for drama than halls without them.
      reason: need not be so, since a fixed hall built for speech could be ideal for drama.
    - text: A hall in which sound lingers for 1.5 seconds will be judged poor for both purposes.
      reason: confuses falling short of excellent with being poor.
    - text: Halls designed for orchestral music are usually larger than halls designed for drama.
      reason: brings in size, which the passage does not connect with anything.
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
    - text: The bakery will raise the prices of its other breads in the coming month.
      reason: is one possible reaction, but nothing in the passage predicts it.
    - text: The bakery will lose most of its regular customers to its competitors.
      reason: assumes that most customers come for rye bread and will not return.
    - text: The bakery will keep a larger supply of flour on hand in the future.
      reason: might be sensible, but we are told nothing about the owner's plans.
    - text: Other bakeries in the area will also run short of rye flour.
      reason: assumes that other bakeries depend on the same mill.
  solution: "Combine the three facts: the bakery uses just one mill's flour, it has at most five days' worth, and no more will come for a month. The flour will run out, so output of rye bread must fall. The other choices are guesses about what might happen next."

- id: energy-intensity-output
  difficulty: 1.4
  stem: |
    Between 2005 and 2025, the amount of energy that Belmark's factories used per ton of goods produced fell by 30 percent. Over the same period, the total amount of energy used by those factories rose by 5 percent. The share of that energy that was obtained from coal fell from one-half to two-fifths, and the number of people employed in the factories was the same at the end of the period as at the beginning.

    If the statements above are true, each of the following must be true of Belmark's factories in 2025, as compared with 2005, EXCEPT:
  key:
    text: They obtained a greater amount of energy from sources other than coal for each ton of goods that they produced.
    reason: 'is false: 60 percent of 0.7 is 0.42 unit per ton, down from 0.5.'
  distractors:
    - text: They produced a greater total weight of goods.
      reason: must be true, since more energy was used in total while less was used per ton.
    - text: They obtained a smaller total amount of energy from coal.
      reason: 'must be true: two-fifths of 105 is 42, down from 50.'
    - text: They produced a greater weight of goods for each person whom they employed.
      reason: must be true, because output rose while employment was unchanged.
    - text: They obtained a greater total amount of energy from sources other than coal.
      reason: 'must be true: three-fifths of 105 is 63, up from 50.'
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
    - text: the finches' eggs will come to look more like those of cuckoos
      reason: has no basis; with no cuckoos present, nothing favors such a resemblance.
    - text: finches that throw out eggs will raise more young than the other finches
      reason: is the reverse of the truth on an island where the only eggs discarded are their own.
    - text: the finches will become better at recognizing the eggs of cuckoos
      reason: requires encounters with cuckoo eggs, and there will be none.
    - text: the total number of finches will steadily decline
      reason: does not follow, since the birds have escaped a serious enemy.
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
    - text: Those airlines lost more money at Carrow last year than at all other airports combined.
      reason: compares totals that the passage gives no means of estimating.
    - text: Demand for flights fell less at Carrow during the recession than it did at other airports.
      reason: is not suggested, since the flights kept at Carrow were as empty as those canceled elsewhere.
    - text: Operating a flight from Carrow costs less than operating one from most other airports.
      reason: has no support; the Carrow flights ran at a heavy loss.
    - text: Carrow's managers adopted the rule on takeoff times in order to increase their revenue from fees.
      reason: guesses at the purpose of the rule, which is never discussed.
  solution: The airlines treated equally empty flights differently, and the one stated difference between the airports is the use-it-or-lose-it rule. A business that takes a heavy loss to hold on to something presumably expects that thing to be worth having later.

- id: museum-loan-conditions
  difficulty: 1.8
  stem: |
    The Verrin Museum lends a painting only if the borrower's galleries are climate controlled, and it never lends a painting that is on a wooden panel unless one of its own conservators travels with the painting. This year its conservators have not traveled at all. Every painting in its collection that dates from before 1500 is on a wooden panel. This year the museum lent several paintings to the Dace Gallery and refused a request from the Orlo Institute.

    If the statements above are true, which of the following must also be true?
  key:
    text: None of the paintings lent to the Dace Gallery this year dates from before the year 1500.
    reason: 'follows: with no conservator traveling, no panel was lent, and every pre-1500 painting is a panel.'
  distractors:
    - text: The galleries of the Orlo Institute are not climate controlled.
      reason: assumes that a refusal must be due to this condition; the museum may refuse for any reason.
    - text: The Orlo Institute asked to borrow at least one painting on a wooden panel.
      reason: is one possible explanation of the refusal, but not the only one.
    - text: Each of the museum's paintings on wooden panels dates from before 1500.
      reason: reverses the statement that all pre-1500 paintings are on panels.
    - text: The Dace Gallery has better climate control than the Orlo Institute has.
      reason: cannot be inferred, since nothing is known about the Orlo Institute's galleries.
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
    - text: the total weight of the leaves that it receives will decline
      reason: is the opposite of what a payment based purely on weight encourages.
    - text: growers will take their finest leaves to another local factory
      reason: is ruled out, because this is the region's only factory.
    - text: growers will spend more time sorting leaves before delivering them
      reason: makes no sense when sorted and unsorted leaves fetch the same price.
    - text: it will be able to charge more for its tea
      reason: is unlikely if the leaves that it receives get coarser.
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
    - text: No people lived in the vicinity of the lake until about 3,000 years ago.
      reason: confuses farming with presence; hunters would have left no barley pollen.
    - text: The people who lived near the lake moved away about 2,600 years ago.
      reason: goes too far, since they may have stayed and given up growing barley.
    - text: Growing barley for four centuries exhausted the soil of the fields around the lake.
      reason: offers a cause for the end of farming, and the pollen does not reveal one.
    - text: The climate near the lake was drier during those four centuries than it was before or after.
      reason: introduces climate, though clearing by farmers would explain the loss of trees.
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
    - text: Twice as many were accepted by Ashcombe graduates as by Birchall graduates.
      reason: compares the two rates as though the schools had received equal numbers of offers.
    - text: The same number were accepted by graduates of each of the two schools.
      reason: would require Birchall to have received twice as many offers, giving an overall rate of about 53 percent.
    - text: A higher percentage of Birchall's applicants than of Ashcombe's received one.
      reason: depends on the numbers of applicants, which are not given.
    - text: More were made to Ashcombe than to Birchall graduates.
      reason: would pull the overall rate above 60 percent.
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
    - text: An antivenom made from the venom of northern reed vipers would be ineffective against the bites of southern ones.
      reason: 'is contradicted: northern venom contains the southern toxins, so its antivenom would cover them.'
    - text: More people die from the bites of reed vipers in the north of Kandara than in the south.
      reason: depends on how many people are bitten in each region, which is unknown.
    - text: The reed vipers of northern Kandara belong to a different species from those of the south.
      reason: draws a conclusion about classification that one toxin cannot establish.
    - text: Kandara's antivenom is of no benefit to people who are bitten by northern reed vipers.
      reason: overstates the case, since it still neutralizes the toxins that the two venoms share.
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
    - text: a tractor that is offered with a warranty is likely to need about $2,000 in repairs
      reason: confuses the price of the warranty with its cost; warranted tractors will need about $500.
    - text: dealers will offer warranties mainly on their least reliable tractors
      reason: is backward, because each such warranty would lose the dealer $3,000.
    - text: dealers will stop offering unreliable tractors for sale
      reason: does not follow, since those tractors can still be sold without a warranty.
    - text: a warranty reveals nothing about a tractor's condition
      reason: ignores the fact that a warranty is profitable on just one kind of tractor.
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
    - text: Eastbank has fewer trees than any other residential district in the city of Maravel.
      reason: compares districts, though just one is described.
    - text: Eastbank's trees are younger than the trees on the city's coolest streets.
      reason: offers one possible reason for the scanty shade, but age is never mentioned.
    - text: Doubling the shade on Eastbank's streets would make them five degrees cooler.
      reason: fails because doubling would give at most 30 percent, short of the 40 percent level.
    - text: Eastbank's residents receive no benefit of any kind from the trees on their streets.
      reason: goes beyond temperature to benefits that the study did not measure.
  solution: Place Eastbank on the scale that the study provides. Its streets have at most 15 percent shade, and streets under 20 percent were no cooler than treeless ones. The supported conclusion is limited to what was measured, which is summer afternoon temperature.

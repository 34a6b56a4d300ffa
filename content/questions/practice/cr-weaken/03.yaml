- id: streetlight-burglaries
  difficulty: -0.5
  stem: |
    A year ago, the city of Penhallow installed bright streetlights throughout its Northgate district in an effort to deter break-ins at night. Since then, burglaries in Northgate have fallen from 300 a year to 180, although the number of police patrols there has not changed. The mayor claims that the lights have thus reduced the number of burglaries committed in the city by more than a hundred a year.

    Which of the following, if true, most seriously undermines the mayor's claim?
  key:
    text: Burglaries in the dimly lit districts that border Northgate have risen sharply in the past year.
    reason: suggests that the burglars moved a few streets away, leaving the city's total much as it was.
  distractors:
    - text: 'Burglaries in the districts that border Northgate have neither risen nor fallen in the past year.'
      reason: 'suggests that the burglars did not simply move, which supports the mayor.'
    - text: 'Residents of Northgate have become more willing to report burglaries since the lights went in.'
      reason: 'means that the real decline is even greater than the recorded one.'
    - text: "A larger share of Northgate's burglaries now take place in daylight than did a year ago."
      reason: 'is just what would happen if the lights had prevented burglaries at night.'
    - text: 'The lights cost the city more each year than the value of everything stolen in a hundred burglaries.'
      reason: 'questions whether the lights are worth their cost, not whether they reduced burglaries.'
  solution: Compare the scope of the evidence with that of the claim. The figures come from one district, but the mayor speaks of the whole city. The lights may have worked perfectly in Northgate and still have prevented nothing, if the crimes were simply committed somewhere else.

- id: cheese-cave-shelves
  difficulty: 0.6
  stem: |
    At the Tarn Hollow dairy, wheels of cheese are aged either in a natural cave or in a refrigerated warehouse. All of the wheels are made from the same herd's milk and are aged for the same length of time. In blind tastings, judges consistently rate the wheels from the cave higher. The dairy's owner concludes that something about the cave improves the flavor of the cheese.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: 'The cave has enough room only for those wheels that the cheesemaker considers most promising.'
    reason: 'suggests that these wheels would have tasted better wherever they had been aged.'
  distractors:
    - text: 'The judges believe that cheese aged in caves is superior to cheese aged in warehouses.'
      reason: 'could bias the ratings only if the judges knew which was which, and the tastings are blind.'
    - text: 'The warehouse is kept at exactly the same temperature and humidity as the cave.'
      reason: 'rules out two ways in which the cave might help but leaves others, such as its molds.'
    - text: 'Wheels aged in the cave lose more weight and so earn the dairy less than the others do.'
      reason: 'concerns profit, while the conclusion concerns flavor.'
    - text: 'Cheese of this kind tastes better the longer it is aged, wherever it is kept.'
      reason: 'cannot explain the difference, since all of the wheels are aged equally long.'
  solution: The argument moves from a correlation, cave aging and high ratings, to a cause. It closes off differences in milk, in aging time and in the judges' expectations. It does not say how a wheel comes to be in the cave. If the best wheels are sent there, the cave may add nothing.

- id: bronze-tools-graves
  difficulty: 1.1
  stem: |
    Archaeologists have excavated dozens of settlements of the ancient Veshti culture, all of them abandoned gradually and peacefully. The excavations have yielded thousands of worn or broken stone tools but just a handful of bronze ones. Although the Veshti clearly knew how to make bronze, and bronze survives well in the region's soil, the archaeologists conclude that bronze tools played little part in their daily work.

    Which of the following, if true, most seriously weakens the archaeologists' argument?
  key:
    text: Many of the settlements contain hearths and molds of a type used for melting down and recasting worn metal objects.
    reason: suggests that old bronze tools were recycled, so that few would be found however many were used.
  distractors:
    - text: 'The tin needed for making bronze had to be carried to the settlements from mines several hundred miles away.'
      reason: "suggests that bronze was scarce, which supports the archaeologists' conclusion."
    - text: 'Graves near the settlements contain large numbers of bronze bracelets, pins, and other personal ornaments.'
      reason: 'shows bronze being used for display, while the conclusion concerns tools for daily work.'
    - text: 'People who flee a settlement suddenly leave behind far more of their stone tools than people who leave gradually.'
      reason: 'does not apply, since the passage says that none of these settlements was abandoned suddenly.'
    - text: 'Cut marks on the timbers and animal bones in the settlements are of the ragged kind that is left by stone blades.'
      reason: 'is direct evidence that daily work was done with stone, which strengthens the argument.'
  solution: What archaeologists find is what people threw away or left behind, which need not mirror what they used. A broken stone tool is trash, but a broken bronze tool is raw material. If bronze was routinely melted down, its rarity in the ruins says little about its use.

- id: airline-seat-survey
  difficulty: 0.2
  stem: |
    In a survey conducted by Meridale Airways, 70 percent of the airline's passengers said that they would gladly pay $25 more per flight for three additional inches of legroom. Removing enough seats to provide that space throughout the cabin would require raising fares by only $20 to maintain revenue per flight. The airline's president concludes that Meridale could make the change and raise its fares without losing customers to its competitors.

    Which of the following, if true, casts the most doubt on the president's conclusion?
  key:
    text: Meridale's few roomier seats, offered for $15 extra, usually go unsold.
    reason: shows that passengers refuse in practice a better deal than the one that they say they would accept.
  distractors:
    - text: "Meridale's few roomier seats, offered for $40 extra, are always the first to sell out."
      reason: 'shows passengers really paying for legroom, which supports the president.'
    - text: 'The survey was taken only on short flights, where legroom matters least.'
      reason: "suggests that the survey understates passengers' willingness to pay, so that the president's case is stronger than it looks."
    - text: 'Those who refused to pay more mostly fly routes that no competitor serves.'
      reason: 'means that the unwilling minority has nowhere else to go, which helps the conclusion.'
    - text: "Refitting the cabins would cost Meridale more than a year's profit."
      reason: 'questions whether the change would pay, not whether customers would leave.'
  solution: The president's evidence is what passengers say they would do; the conclusion is about what they will do with their own money. Agreeing to a higher price in a survey costs nothing. Evidence of how the same people behave when really offered the choice outweighs the survey.

- id: river-otters-factory
  difficulty: -1.1
  stem: |
    Otters were once common along the lower Wyre River but have become scarce there over the past five years. Five years ago, a paper mill opened on that stretch of the river and began releasing treated wastewater into it. Although the wastewater meets government standards, a local conservation society has concluded that it is responsible for the decline of the otters.

    Which of the following, if true, most weakens the conservation society's argument?
  key:
    text: Otters have declined just as much in nearby rivers that receive no wastewater.
    reason: shows the same decline where the supposed cause is absent, pointing to something regional such as disease.
  distractors:
    - text: 'Otters are as common as ever on the stretch of the Wyre that lies above the mill.'
      reason: 'shows otters thriving where the wastewater does not reach, which supports the society.'
    - text: 'The wastewater is harmless to otters, though it kills the crayfish that they live on.'
      reason: 'describes an indirect way in which the wastewater could be responsible after all.'
    - text: 'A busy road that runs along the lower Wyre has had the same traffic for thirty years.'
      reason: 'names a hazard that has not changed and so cannot explain a recent decline.'
    - text: 'Otters from the lower Wyre have not died but have moved to cleaner rivers.'
      reason: "is consistent with the wastewater's having driven them away."
  solution: "The society's only evidence is timing: the mill opened, and then the otters declined. A good test of such a claim is to look at similar places that lack the suspected cause. If otters fared just as badly there, the mill is probably not the explanation."

- id: fund-family-record
  difficulty: 1.7
  stem: |
    Advertisement: Each of the twelve stock funds that Larkspur Investments offers has been in operation for at least ten years, and each has outperformed the market average over that period, after all fees. One fund might achieve such a record by luck, but it is hardly credible that twelve out of twelve would. The explanation can only be that Larkspur's managers have unusual skill at selecting stocks.

    Which of the following, if true, most seriously weakens the advertisement's argument?
  key:
    text: Ten years ago Larkspur offered forty stock funds, and it has started no new ones since then.
    reason: implies that twenty-eight funds were closed, so the twelve may simply be the lucky ones that were kept.
  distractors:
    - text: 'Stock prices in general rose more over the past ten years than in any earlier decade.'
      reason: 'cannot explain the record, since the funds are being compared with the market average.'
    - text: 'Each of the twelve funds trailed the market average in at least three of the past ten years, taken singly.'
      reason: 'is compatible with skill, since the claim concerns performance over the whole period.'
    - text: 'The only fund that Larkspur has ever closed was beating the market at the time.'
      reason: 'shows that no failures have been hidden, which strengthens the argument.'
    - text: "Larkspur's funds hold less risky stocks than average, and such stocks ordinarily earn less."
      reason: 'means that the funds won despite a handicap, which makes skill more likely and not less.'
  solution: Twelve out of twelve is remarkable only if twelve is the number of attempts. The advertisement describes the funds that Larkspur offers now. A company that starts with many funds and quietly closes the losers will end up with a perfect record through chance alone.

- id: vineyard-label-tasting
  difficulty: 0.3
  stem: |
    At a trade fair, two hundred wine merchants each tasted two wines made from the same harvest of the same vineyard. One had been aged in traditional oak barrels, and the other in steel tanks containing oak chips, a far cheaper method. More than three-quarters of the merchants rated the barrel-aged wine higher. Clearly, aging in barrels gives wine a flavor that the cheaper method does not match.

    Which of the following, if true, most weakens the argument?
  key:
    text: 'Each glass was labeled with the aging method.'
    reason: means that the ratings could reflect the merchants' expectations rather than anything that they tasted.
  distractors:
    - text: 'The merchants were not told which wine was which.'
      reason: 'shows that they were not swayed by knowing the method, which strengthens the argument.'
    - text: 'Half of the merchants tasted the barrel-aged wine first.'
      reason: 'shows that the order was balanced, which makes the test fairer.'
    - text: 'Few consumers would pay more for the barrel-aged wine.'
      reason: 'concerns what the difference is worth, not whether it exists in the wine.'
    - text: 'Most of the merchants sell only wine aged in steel tanks.'
      reason: 'would incline them, if anything, toward the wine that they rated lower.'
  solution: The tasting is supposed to isolate one factor, the effect of the method on flavor. It does so only if the tasters had nothing but flavor to go on. Professionals who know which wine was made the prestigious way may rate it higher for that reason alone.

- id: mine-safety-inspections
  difficulty: 1.3
  stem: |
    Legislator: Our mine inspection agency costs $40 million a year. Its inspectors visit every mine, without warning, several times a year, and can impose ruinous fines. Yet in the past five years they have found almost no serious safety violations, and independent experts agree that there were almost none to find. Since mine operators are evidently maintaining safe conditions, the agency could be abolished without endangering miners.

    Which of the following, if true, most seriously weakens the legislator's argument?
  key:
    text: Maintaining safe conditions costs operators much more than they would expect to pay in compensation for accidents.
    reason: indicates that it is the threat of fines, not self-interest, that keeps the mines safe.
  distractors:
    - text: "Insurers refuse to cover any mine that fails their own inspections, which are stricter than the agency's."
      reason: 'supplies another force that would keep mines safe, which supports the legislator.'
    - text: 'The fines that the agency has collected in the past five years amount to far less than the cost of running it.'
      reason: 'follows from there being few violations and says nothing about what abolition would do.'
    - text: 'Most of the injuries that miners now suffer result from mishaps that no safety regulation could have prevented.'
      reason: 'describes injuries that would occur with or without the agency, so it gives no reason to think that abolition would add any danger.'
    - text: 'Unsafe conditions cause stoppages that cost operators much more than it would cost to correct those conditions.'
      reason: 'gives operators their own reason to stay safe, so that the agency is less needed.'
  solution: The legislator observes good behavior under surveillance and predicts the same behavior without it. But an absence of violations is just what a successful deterrent would produce. To weaken the argument, show that operators would have reason to cut corners once the inspections and fines were gone.

- id: reading-app-test-change
  difficulty: -0.7
  stem: |
    Last year the Millbrook school district began using a computer program to teach reading in the third grade. At the end of the year, 78 percent of its third graders passed the state reading test, up from 64 percent the year before. The district's teachers and class sizes were the same in both years. The superintendent concludes that the program has improved the children's ability to read.

    Which of the following, if true, most seriously weakens the superintendent's argument?
  key:
    text: "The state lowered the test's passing score last year."
    reason: means that more children could pass without reading any better.
  distractors:
    - text: 'The state made its reading test somewhat more difficult last year.'
      reason: 'makes the higher pass rate more impressive, which strengthens the argument.'
    - text: 'Pass rates in districts without the program did not change last year.'
      reason: "suggests that the test was no easier, which supports the superintendent's explanation."
    - text: "The district's weakest readers, once excused from the test, had to take it last year."
      reason: 'should have lowered the pass rate, so that the rise is harder to explain away.'
    - text: "The district's pass rate is still below the average for the state as a whole."
      reason: "concerns the district's level, while the conclusion concerns its improvement."
  solution: Comparing two pass rates shows a change in ability only if passing meant the same thing in both years. The superintendent checks that teachers and class sizes were unchanged but not that the test was. If the bar was lowered, the rise needs no other explanation.

- id: night-flow-water-main
  difficulty: 0.9
  stem: |
    The Dunlow water utility measures the flow into each of its districts between 2 and 4 a.m., when nearly all residents are asleep. A leaking main loses water around the clock and so produces an unusually high flow at those hours. Since April, the nighttime flow into the Heathside district has usually been triple its former level. The utility's engineers conclude that a main in Heathside is leaking.

    Which of the following, if true, most seriously undermines the engineers' conclusion?
  key:
    text: "Heathside's nighttime flow falls to the usual level whenever it has rained during the day."
    reason: 'points to automatic watering of lawns or fields, since a leak would not stop after rain.'
  distractors:
    - text: "Heathside's nighttime flow rises further whenever the utility raises the pressure in its mains."
      reason: 'is what a leak would do, since higher pressure forces more water through a crack.'
    - text: "Heathside's hospital has run its laundry at night, at a steady rate, for the past twenty years."
      reason: 'names a use of water that has not changed and so cannot explain a flow that rose in April.'
    - text: 'The meter that measures the flow into Heathside was tested in May and found to be accurate.'
      reason: 'rules out a faulty instrument, which strengthens the conclusion.'
    - text: 'No water has appeared on the streets of Heathside, which is built on deep, loose gravel.'
      reason: 'is to be expected even with a leak, since water would drain away through the gravel.'
  solution: 'A leak produces a high flow at night, but it does not follow that only a leak does. Test the explanation by what it predicts: a broken main loses water in any weather. A flow that began in spring and stops after rain looks like sprinklers on timers.'

- id: rent-average-new-units
  difficulty: 1.9
  stem: |
    Tenants' advocate: Five years ago, the average monthly rent for an apartment in Bellmoor was $1,000. Today, after adjustment for inflation, it is $1,300. The incomes of the people who were renting here five years ago, most of whom still live in the same apartments, have merely kept pace with inflation. Clearly, rent is taking a much larger share of these longtime tenants' incomes than it used to.

    Which of the following, if true, most seriously weakens the advocate's argument?
  key:
    text: A quarter of Bellmoor's apartments are in luxury buildings completed in the past five years.
    reason: shows that the average could have risen by $300 with no increase in any older apartment's rent.
  distractors:
    - text: "Bellmoor's most expensive apartments have been converted to offices in the past five years."
      reason: 'would pull the average down, so that rents on the remaining apartments must have risen even more.'
    - text: 'People who have moved to Bellmoor in the past five years earn far more than longtime tenants do.'
      reason: "concerns newcomers' incomes, while the conclusion concerns longtime tenants."
    - text: 'The prices of food and fuel in Bellmoor have fallen enough to offset a $300 increase in the rent.'
      reason: 'suggests that tenants may be no worse off, but rent would still take a larger share of income.'
    - text: "Landlords' taxes and repair bills have risen by more than $300 a month per apartment."
      reason: 'may justify higher rents but does not suggest that tenants are not paying them.'
  solution: An average can rise because its members change rather than because any member's value does. The citywide figure covers all apartments, while the conclusion concerns people in the old ones. If three-quarters still rent for $1,000 and a new quarter rent for $2,200, the average is $1,300.

- id: port-cargo-forecast
  difficulty: 0
  stem: |
    The amount of cargo passing through the port of Selwick has grown by about 12 percent in each of the past four years, and the port is now operating at nearly its full capacity. The port authority's chairman argues that, at this rate, cargo will exceed capacity by almost half within four more years and that the port will therefore have to turn ships away unless it builds a new terminal.

    Which of the following, if true, most weakens the chairman's argument?
  key:
    text: 'The growth has consisted of materials for a nearly finished dam.'
    reason: traces the trend to a temporary cause, so there is no reason to expect it to continue.
  distractors:
    - text: 'A new terminal could not be completed in less than five years from now.'
      reason: 'suggests that even building will come too late, not that the port can manage without it.'
    - text: 'The growth occurred during a recession that is now coming to an end.'
      reason: 'suggests that cargo may grow even faster, which strengthens the argument.'
    - text: 'The fees from the added cargo would not cover the cost of a new terminal.'
      reason: 'questions whether to build, not whether ships will otherwise be turned away.'
    - text: 'The nearest rival port is about to close for several years of reconstruction.'
      reason: 'would send still more ships to Selwick, which supports the forecast.'
  solution: The chairman extends a past trend into the future without asking what produced it. Such a projection is only as good as the assumption that the cause will persist. Look for evidence that the source of the growth is about to disappear.

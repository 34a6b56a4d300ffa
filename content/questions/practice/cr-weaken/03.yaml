- id: streetlight-burglaries
  difficulty: -0.5
  stem: |
    A year ago, the city of Penhallow installed bright streetlights throughout its Northgate district in an effort to deter break-ins at night. Since then, burglaries in Northgate have fallen from 300 a year to 180, although the number of police patrols there has not changed. The mayor claims that the lights have thus reduced the number of burglaries committed in the city by more than a hundred a year.

    Which of the following, if true, most seriously undermines the mayor's claim?
  key:
    text: Burglaries in the dimly lit districts that border Northgate have risen sharply in the past year.
    reason: suggests that the burglars moved a few streets away, leaving the city's total much as it was.
  distractors:
    - text: The new streetlights use considerably more electricity than did the lights that they replaced.
      reason: raises a cost, but the mayor's claim is about the number of burglaries.
    - text: Most of the burglaries that are still committed in Northgate take place during the hours of daylight.
      reason: is what one would expect if the lights were deterring burglars at night.
    - text: Northgate had more burglaries than any other district before the lights were installed.
      reason: explains why Northgate was chosen without showing that the decline is illusory.
    - text: Some residents of Northgate say that they feel no safer than they did a year ago.
      reason: reports feelings, which need not track the actual number of crimes.
  solution: Compare the scope of the evidence with that of the claim. The figures come from one district, but the mayor speaks of the whole city. The lights may have worked perfectly in Northgate and still have prevented nothing, if the crimes were simply committed somewhere else.

- id: executive-mentor-promotion
  difficulty: 0.6
  stem: |
    At Castellan Bank, senior executives may choose to act as mentors to junior managers. A review of personnel files shows that junior managers who had a mentor were promoted, on average, two years sooner than those who did not, even though mentors take no part in promotion decisions. The head of personnel concludes that the advice mentors give accelerates a junior manager's professional development.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: Executives prefer to mentor managers whose work is already outstanding.
    reason: suggests that these managers were headed for early promotion with or without advice.
  distractors:
    - text: Junior managers who have no mentor often seek advice from colleagues of their own rank.
      reason: shows that they get other advice, but they are still promoted later, so mentors may yet make the difference.
    - text: Most mentors meet with the managers they advise no more than once or twice a month.
      reason: limits the quantity of advice without offering any other reason for the two-year gap.
    - text: Several of the bank's most senior executives never had mentors when they were junior managers.
      reason: shows that a mentor is not essential, whereas the claim is only that a mentor helps.
    - text: Managers who have had mentors are more likely than others to become mentors themselves.
      reason: describes what happens afterward and has no bearing on why they were promoted.
  solution: The argument moves from a correlation, mentors and early promotion, to a cause. It closes off one rival explanation, favoritism in promotion decisions. But the executives choose whom to mentor, and if they pick rising stars, talent explains both the mentoring and the promotion.

- id: bronze-tools-graves
  difficulty: 1.1
  stem: |
    Archaeologists have excavated dozens of settlements of the ancient Veshti culture, all of them abandoned gradually and peacefully. The excavations have yielded thousands of worn or broken stone tools but just a handful of bronze ones. Although the Veshti clearly knew how to make bronze, and bronze survives well in the region's soil, the archaeologists conclude that bronze tools played little part in their daily work.

    Which of the following, if true, most seriously weakens the archaeologists' argument?
  key:
    text: Many of the settlements contain hearths and molds of a type used for melting down and recasting worn metal objects.
    reason: suggests that old bronze tools were recycled, so that few would be found however many were used.
  distractors:
    - text: The tin that the Veshti needed for making bronze had to be brought from mines several hundred miles away.
      reason: gives a reason for bronze to have been scarce, which is in keeping with the conclusion.
    - text: A neighboring people of the same period is known to have used bronze tools for most everyday tasks.
      reason: describes another culture and does not explain why so little bronze turns up in this one.
    - text: The few bronze tools that have been found would have cut more efficiently than the stone tools.
      reason: shows that bronze was better, not that it was common.
    - text: The stone tools found in the settlements were made from several different kinds of rock.
      reason: adds detail about the stone tools and leaves the comparison untouched.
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
    - text: Passengers on long flights value legroom more than passengers on short flights do.
      reason: divides the passengers into groups without showing that either would balk at $20.
    - text: Meridale's seats now have the same amount of legroom as those of its competitors.
      reason: means that the change would give Meridale a real advantage, which helps the president.
    - text: Removing the seats would take each airplane out of service for about a week.
      reason: identifies a one-time cost and says nothing about how customers will respond to the fares.
    - text: Most of those surveyed would also like a wider choice of meals.
      reason: shows that passengers want other things too, not that they would refuse to pay for legroom.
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
    - text: The mill employs more people than any other business along the lower Wyre River.
      reason: shows that the mill matters to the economy, not that it is harmless.
    - text: The government's standards were drawn up without any research on their effects on otters.
      reason: makes it easier to believe that lawful wastewater could harm otters.
    - text: Fish that otters eat have become less plentiful just downstream of the mill.
      reason: suggests a way in which the mill might be hurting otters and so supports the society.
    - text: The society opposed the mill before it was built.
      reason: hints at bias but does nothing to account for the otters' decline.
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
    - text: Each of the twelve funds performed worse than the market average in at least two of the ten years.
      reason: is compatible with skill, since even able managers have occasional bad years.
    - text: The twelve funds are run by different managers and hold very few of the same stocks.
      reason: makes the twelve results independent, so that luck becomes a less likely explanation.
    - text: Stock prices in general rose more over the past ten years than in any earlier decade.
      reason: cannot explain beating the market average, which reflects that same rise.
    - text: Larkspur charges higher fees than most other investment companies do.
      reason: makes the record more impressive, since the funds came out ahead after fees.
  solution: Twelve out of twelve is remarkable only if twelve is the number of attempts. The advertisement describes the funds that Larkspur offers now. A company that starts with many funds and quietly closes the losers will end up with a perfect record through chance alone.

- id: vineyard-label-tasting
  difficulty: 0.3
  stem: |
    At a trade fair, two hundred wine merchants each tasted two wines made from the same harvest of the same vineyard. One had been aged in traditional oak barrels, and the other in steel tanks containing oak chips, a far cheaper method. More than three-quarters of the merchants rated the barrel-aged wine higher. Clearly, aging in barrels gives wine a flavor that the cheaper method does not match.

    Which of the following, if true, most weakens the argument?
  key:
    text: Each glass was labeled with the aging method used.
    reason: means that the ratings could reflect the merchants' expectations rather than anything that they tasted.
  distractors:
    - text: Most consumers have less sensitive palates than wine merchants have.
      reason: suggests that some people would miss a difference, not that there is none.
    - text: The two wines were served at the same temperature and in random order.
      reason: removes two possible sources of bias and so strengthens the result.
    - text: Wine aged with oak chips is ready for sale several months sooner.
      reason: gives the cheaper method a commercial advantage that has nothing to do with flavor.
    - text: Some of the merchants who preferred the barrel-aged wine also sell the other kind.
      reason: is unsurprising, since merchants sell wines at many levels of quality.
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
    - text: The agency's budget amounts to a very small fraction of what the government spends on regulation each year.
      reason: shows that the saving would be small but not that abolition would endanger anyone.
    - text: Most of the injuries that miners suffer result from mishaps that no safety regulation could have prevented.
      reason: suggests that inspections have limited value, which leans toward the legislator's view.
    - text: The agency's inspectors have less technical training than the safety engineers whom the mines employ.
      reason: hints that violations were overlooked, but independent experts agree that there were almost none.
    - text: Companies that insure mines conduct frequent safety inspections of their own.
      reason: suggests that operators would stay careful without the agency and so supports the argument.
  solution: The legislator observes good behavior under surveillance and predicts the same behavior without it. But an absence of violations is just what a successful deterrent would produce. To weaken the argument, show that operators would have reason to cut corners once the inspections and fines were gone.

- id: reading-app-test-change
  difficulty: -0.7
  stem: |
    Last year the Millbrook school district began using a computer program to teach reading in the third grade. At the end of the year, 78 percent of its third graders passed the state reading test, up from 64 percent the year before. The district's teachers and class sizes were the same in both years. The superintendent concludes that the program has improved the children's ability to read.

    Which of the following, if true, most seriously weakens the superintendent's argument?
  key:
    text: The state lowered the score needed to pass its reading test last year.
    reason: means that more children could pass without reading any better.
  distractors:
    - text: Several of the district's teachers found the program difficult to use at first.
      reason: describes an early inconvenience and leaves the higher pass rate unexplained.
    - text: The district's third graders did no better in mathematics last year than the year before.
      reason: suggests that this class was no abler in general, which helps the case for the program.
    - text: A neighboring district has had a pass rate above 80 percent for many years.
      reason: shows that another district does better, not that Millbrook failed to improve.
    - text: The program is not designed for use beyond the third grade.
      reason: limits where the program can be used, not how well it worked.
  solution: Comparing two pass rates shows a change in ability only if passing meant the same thing in both years. The superintendent checks that teachers and class sizes were unchanged but not that the test was. If the bar was lowered, the rise needs no other explanation.

- id: crater-ice-signal
  difficulty: 0.9
  stem: |
    A spacecraft orbiting the moon Thessa bounced radar signals off the floors of several deep craters near its north pole. The echoes were unusually bright, as echoes from thick deposits of ice are known to be. Because sunlight never reaches the floors of these craters, any ice there could last for billions of years. Mission scientists have concluded that the craters contain ice.

    Which of the following, if true, most seriously undermines the scientists' conclusion?
  key:
    text: Equally bright echoes came from rocky craters at Thessa's equator that are too warm to hold ice.
    reason: proves that something other than ice produces such echoes on this very moon.
  distractors:
    - text: Some of the shallower craters near the pole, which do receive sunlight, returned only faint echoes.
      reason: is the pattern to be expected if the bright echoes come from ice.
    - text: The radar cannot detect deposits of ice that are less than several inches thick.
      reason: suggests that ice might be missed, not that it would be reported where there is none.
    - text: Thessa has no atmosphere, but it has often been struck by comets that consist largely of frozen water.
      reason: supplies a source for the ice and so makes the conclusion more plausible.
    - text: The spacecraft's cameras were unable to photograph the floors of the craters.
      reason: is to be expected in permanent darkness and counts neither for nor against ice.
  solution: Ice produces bright echoes, but it does not follow that only ice does. The darkness of the craters shows merely that ice could survive there. The conclusion is badly shaken if the same signal appears where ice is impossible, since ordinary crater rock might then account for it.

- id: rent-average-new-units
  difficulty: 1.9
  stem: |
    Tenants' advocate: Five years ago, the average monthly rent for an apartment in Bellmoor was $1,000. Today, after adjustment for inflation, it is $1,300. The incomes of the people who were renting here five years ago, most of whom still live in the same apartments, have merely kept pace with inflation. Clearly, rent is taking a much larger share of these longtime tenants' incomes than it used to.

    Which of the following, if true, most seriously weakens the advocate's argument?
  key:
    text: A quarter of Bellmoor's apartments are in luxury buildings completed in the past five years.
    reason: shows that the average could have risen by $300 with no increase in any older apartment's rent.
  distractors:
    - text: People who have moved to Bellmoor in the past five years spend a smaller share of their incomes on food.
      reason: concerns newcomers and a different expense, so it says nothing about longtime tenants' rent.
    - text: Average rents have risen even faster in several nearby cities than they have in Bellmoor.
      reason: shows that others may be worse off, not that Bellmoor's tenants are unharmed.
    - text: Landlords' costs for taxes and repairs have risen faster than inflation in the past five years.
      reason: gives landlords a reason to raise rents and so fits the conclusion.
    - text: A few of those who were renting five years ago have since bought homes.
      reason: removes a few people from the group and leaves the claim about the rest intact.
  solution: An average can rise because its members change rather than because any member's value does. The citywide figure covers all apartments, while the conclusion concerns people in the old ones. If three-quarters still rent for $1,000 and a new quarter rent for $2,200, the average is $1,300.

- id: port-cargo-forecast
  difficulty: 0
  stem: |
    The amount of cargo passing through the port of Selwick has grown by about 12 percent in each of the past four years, and the port is now operating at nearly its full capacity. The port authority's chairman argues that, at this rate, cargo will exceed capacity by almost half within four more years and that the port will therefore have to turn ships away unless it builds a new terminal.

    Which of the following, if true, most weakens the chairman's argument?
  key:
    text: The growth has consisted of materials for a dam that is nearly finished.
    reason: traces the trend to a temporary cause, so there is no reason to expect it to continue.
  distractors:
    - text: A new terminal could not be completed in less than five years from the start of work.
      reason: suggests that the remedy would come late, not that it is unnecessary.
    - text: The fees that Selwick charges are lower than those of other ports on the same coast.
      reason: gives shippers a reason to keep coming and so supports the forecast.
    - text: Residents of Selwick have objected to the noise made by trucks traveling to and from the port.
      reason: shows opposition to growth without showing that the cargo will not arrive.
    - text: The ships that call at Selwick are larger, on average, than they were four years ago.
      reason: changes how the cargo is carried, but the limit described is on the amount of cargo.
  solution: The chairman extends a past trend into the future without asking what produced it. Such a projection is only as good as the assumption that the cause will persist. Look for evidence that the source of the growth is about to disappear.

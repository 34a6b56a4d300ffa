- id: composer-borrowed-theme
  difficulty: 0.4
  stem: |
    The slow movement of Anton Rell's third symphony, first performed in 1874, is built on a long melody that is almost identical to one in a sonata that Clara Voigt published in 1871. The melody is too unusual for the two composers to have arrived at it independently, and it appears in no earlier published work or folk tradition. Since Rell is known to have owned a copy of the sonata, he must have taken the melody from Voigt.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: As Rell's pupil in the 1860s, Voigt made copies of his unpublished sketches.
    reason: opens a route by which the melody could have passed from Rell to Voigt before either work appeared.
  distractors:
    - text: Rell publicly criticized other composers for borrowing melodies without acknowledgment.
      reason: shows what he professed, which is weak evidence of what he did.
    - text: The melody is played at a slower tempo in the symphony than it is in the sonata.
      reason: notes a small difference, though the two are agreed to be too alike for coincidence.
    - text: Voigt's sonata sold few copies and was seldom performed in public during Rell's lifetime.
      reason: would matter if Rell's access were in doubt, but he owned a copy.
    - text: Rell's symphony is far better known today than Voigt's sonata is.
      reason: concerns later fame, not who had the melody first.
  solution: Coincidence and a common public source are ruled out, so one composer borrowed from the other. The argument settles the direction by the dates on which the works became public. But a melody can be written long before it is performed, and someone with private access could have published it first.

- id: paint-price-stockpiling
  difficulty: -0.5
  stem: |
    On March 1, the Halcyon Paint Company announced that it would raise its prices by 15 percent on May 1. In March and April, building contractors bought a third more Halcyon paint than they had in the same months of any previous year. The company's sales director concludes that contractors' use of Halcyon paint is growing rapidly and that the factory should increase its output for the rest of the year.

    Which of the following, if true, most seriously weakens the sales director's argument?
  key:
    text: Much of the paint that contractors bought in March and April is being stored for later jobs.
    reason: shows that they bought early to beat the increase, so later sales are likely to fall.
  distractors:
    - text: Halcyon's main competitors are expected to raise their own prices before the end of the year.
      reason: would help Halcyon keep its customers and so does not weaken the forecast.
    - text: Homeowners buy a smaller share of Halcyon's paint than building contractors do.
      reason: confirms that contractors are the customers who matter most.
    - text: The factory could increase its output by a third without buying any new equipment.
      reason: shows that expansion is feasible, not that it is unwise.
    - text: Halcyon raised its prices because the cost of its raw materials had gone up.
      reason: explains the price increase but not the surge in purchases.
  solution: The surge came in exactly the window between the announcement of a price increase and its taking effect. Purchases are not the same as use. If contractors were stocking up at the old price, the extra sales were borrowed from later months rather than being a sign of growth.

- id: background-music-average
  difficulty: 1.7
  stem: |
    A publisher tested whether background music affects the accuracy of its proofreaders. Each of sixty proofreaders worked for a month with music and for a month in silence, in random order, on texts of equal difficulty. The total number of errors that the group missed was almost exactly the same under the two conditions. The publisher concludes that it makes no difference to any proofreader's accuracy whether music is played.

    Which of the following, if true, most seriously weakens the publisher's conclusion?
  key:
    text: The proofreaders who did better with music did so again in each of several repetitions of the test.
    reason: indicates real individual effects, which were offset in the total by others who did worse.
  distractors:
    - text: Most of the proofreaders said afterward that they had found the month with music more enjoyable than the other.
      reason: concerns enjoyment, which need not affect accuracy.
    - text: Few of the proofreaders missed exactly the same number of errors in the two months.
      reason: is what chance variation alone would produce, even if music had no effect.
    - text: Some of the proofreaders missed far more errors than others did under both conditions.
      reason: shows that people differ in skill, not that music affects any of them.
    - text: The proofreaders completed slightly fewer pages in the month with music.
      reason: concerns speed, while the conclusion is limited to accuracy.
  solution: No change in the total could mean that nobody is affected, or that some are helped and others hindered. The conclusion is about every individual, so it needs the first reading. Differences in a single test might be chance; differences that recur in the same people are real effects.

- id: daycare-waiting-lists
  difficulty: 0.6
  stem: |
    Each of the twenty child care centers in Brandon Falls is full and keeps a waiting list, and the lists, which are kept up to date, contain an average of fifty names each. A city council member concludes that about a thousand children in Brandon Falls are waiting for child care and that the city needs to create roughly that many new places in order to meet the demand.

    Which of the following, if true, most seriously weakens the council member's argument?
  key:
    text: Most parents seeking care apply to five or more centers.
    reason: means that each child is counted several times, so the true number may be two hundred or fewer.
  distractors:
    - text: Some centers have far more than fifty names on their lists.
      reason: is already reflected in the average and does not change the total.
    - text: The centers have had difficulty in hiring enough qualified staff.
      reason: suggests that new places will be hard to create, not that they are unneeded.
    - text: Most of the children on the lists are less than two years old.
      reason: describes the children without reducing their number.
    - text: The waiting lists are about as long now as they were three years ago.
      reason: shows that the situation is stable, not that it has been mismeasured.
  solution: Twenty lists of fifty names make a thousand entries. The council member takes that to mean a thousand children, which is true only if no child appears on more than one list. Parents facing long waits have every reason to sign up in several places.

- id: bus-fare-predatory
  difficulty: 0.9
  stem: |
    Soon after a small company, Swift Coach, began running buses between Alden and Brey, the long-established Crown Lines cut its fare on that route from $30 to $18. Swift's owner points out that Crown had for years reported a cost of $24 per passenger on the route. He argues that Crown must now be deliberately carrying passengers at a loss, which it could only be doing in order to drive Swift out of business.

    Which of the following, if true, most seriously weakens the owner's argument?
  key:
    text: Crown's buses, which cost about the same to run whether full or empty, have carried twice as many riders since the fare was cut.
    reason: halves the cost per passenger to about $12, so that the $18 fare is profitable.
  distractors:
    - text: Crown earns enough on its other routes to be able to withstand losses on the route between Alden and Brey for several years.
      reason: shows that Crown could afford the alleged tactic and so supports the owner.
    - text: Swift's own fare on the route is $20, and its cost per passenger is somewhat lower than that amount.
      reason: describes Swift's position and does not show that Crown is covering its costs.
    - text: Travelers between Alden and Brey have saved a great deal of money since Crown reduced its fare.
      reason: notes a benefit to riders that would exist whatever Crown's motive.
    - text: Crown has not reduced its fares on any of the routes on which it faces no competition.
      reason: suggests that the cut is aimed at Swift, as the owner claims.
  solution: The charge rests on the claim that $18 is below cost, and that rests on a cost per passenger measured before the cut. When most costs are fixed, cost per passenger depends on how many passengers there are. If the lower fare filled the buses, Crown may not be losing money at all.

- id: tooth-enamel-migrants
  difficulty: 1.2
  stem: |
    The minerals in a person's tooth enamel, which forms in childhood and does not change afterward, reflect the soil in which that person's food was grown. In the ancient port of Myrrhos, the enamel of nearly half of the people buried in the main cemetery matches the soil of the Sefar delta, across the sea, rather than the soil around the port. Researchers conclude that a large part of the port's population had immigrated from the delta.

    Which of the following, if true, most seriously undermines the researchers' conclusion?
  key:
    text: Many households in Myrrhos lived chiefly on grain shipped from the delta.
    reason: explains how people raised in the port could have the delta's minerals in their teeth.
  distractors:
    - text: Many natives of Myrrhos spent years of their adult lives trading in the delta.
      reason: cannot explain the enamel, which is fixed in childhood.
    - text: The soil of the delta is unlike that of any other region known to the people of Myrrhos.
      reason: makes the match with the delta more secure and so helps the researchers.
    - text: Few of the people buried in the delta have enamel matching the soil around Myrrhos.
      reason: shows little movement in the other direction, which the conclusion does not require.
    - text: The cemetery was in use for more than three hundred years.
      reason: spreads the burials over time without explaining the foreign minerals.
  solution: "Read the first sentence closely: enamel records where a child's food was grown, not where the child lived. The researchers assume that the two are the same. In a port, that is doubtful, since the food may have crossed the sea while the people stayed home."

- id: herbal-remedy-trial
  difficulty: 1.4
  stem: |
    In a trial of an herbal remedy for chronic fatigue, volunteers were randomly assigned to take either the remedy or an inactive pill of identical appearance, and neither they nor the researchers were told who had received which. After two months, those taking the remedy rated their energy considerably higher than the others did. Since both groups had the same reason to expect improvement, the difference must be due to a direct effect of the herb on fatigue.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: The herb causes a harmless tingling of the tongue, as all of the volunteers had been warned.
    reason: let the volunteers work out which pill they had, so the groups' expectations were not the same.
  distractors:
    - text: The volunteers who took the inactive pill also rated their energy higher than they had before the trial.
      reason: shows that expectation has some effect but does not explain the gap between the groups.
    - text: A few of the volunteers who took the remedy reported no improvement in their energy.
      reason: is compatible with a real effect on the group as a whole.
    - text: The volunteers had suffered from fatigue for widely differing lengths of time.
      reason: describes variation that random assignment should have spread evenly.
    - text: Several of the volunteers in each group occasionally forgot to take their pills.
      reason: affects both groups and would tend to shrink a real difference.
  solution: The argument depends on the claim that both groups had equal expectations, which holds only if nobody could tell the pills apart. Not being told is different from not knowing. A recognizable side effect reveals who has the real remedy, and self-rated energy is easily swayed by that knowledge.

- id: popcorn-counter-staff
  difficulty: -1.3
  stem: |
    Which of the following most logically completes the passage?

    The manager of the Riverside Cinema noticed that the theater sells far more popcorn on evenings when it has four employees at the snack counter than on evenings when it has two. He has concluded that having more employees at the counter causes customers to buy more popcorn, and he intends to schedule four every evening. His conclusion is doubtful, however, because ______.
  key:
    text: four are scheduled only when large crowds are expected
    reason: shows that the size of the audience explains both the staffing and the sales.
  distractors:
    - text: popcorn earns the theater more profit than any other snack does
      reason: explains why he wants to sell more, not why his reasoning is doubtful.
    - text: some customers decide not to buy snacks when the line is long
      reason: suggests that extra staff really would raise sales.
    - text: the employees at the counter also sell candy and soft drinks
      reason: adds other products without explaining the pattern in popcorn.
    - text: several of the employees would prefer not to work additional evenings
      reason: is an obstacle to his schedule rather than a reason to doubt the cause.
  solution: More staff and more popcorn go together, and the manager assumes that the staff produce the sales. The blank needs another explanation of the link. If extra people are assigned on the nights that will be busy anyway, sales would be high on those nights regardless.

- id: fishing-fleet-added-boat
  difficulty: 1.9
  stem: |
    A cooperative owns all ten of the boats that fish for crab in Lorne Inlet. Each boat lands about $200,000 worth of crab a year and costs $150,000 a year to own and operate. The price of crab is set in a world market and would be unaffected by anything that the cooperative does. The cooperative's manager concludes that adding an eleventh boat, identical to the others, would raise the cooperative's annual profit by about $50,000.

    Which of the following, if true, most seriously weakens the manager's argument?
  key:
    text: The ten boats already take nearly all of the crabs in the inlet that reach legal size each year.
    reason: means that the new boat's catch would come out of the others', adding cost but hardly any revenue.
  distractors:
    - text: The world price of crab has risen in some recent years and fallen in others by as much as a tenth.
      reason: adds uncertainty in both directions without showing that the estimate is too high.
    - text: Boats that fish for crab in a neighboring inlet land considerably more than $200,000 worth a year.
      reason: describes another fishery and has no effect on this calculation.
    - text: The eleventh boat would be able to catch just as much crab as each of the other boats.
      reason: sounds supportive, and in itself gives no reason to think that any boat's catch would fall.
    - text: The profit would have to be divided among a large number of members.
      reason: concerns how profit is shared, not how much there is.
  solution: The manager assumes that one more boat will add as much as the average boat now lands. That is so only if there are more crabs to be caught. If the total catch is already at its limit, eleven boats will share the same $2 million, and profit will fall by $150,000.

- id: convention-center-except
  difficulty: 0
  stem: |
    Mayor: Our city should pay to build a convention center. The city of Harwick built one six years ago, and spending by visitors to Harwick has since risen by a third. Our city is about the same size as Harwick, so we can expect that a convention center would bring a similar increase in spending by visitors here.

    Each of the following, if true, weakens the mayor's argument EXCEPT:
  key:
    text: Most of Harwick's additional visitors came to attend conventions.
    reason: does not weaken; it confirms that the center was what increased Harwick's visitor spending.
  distractors:
    - text: A popular amusement park opened just outside Harwick five years ago.
      reason: weakens by offering another cause for Harwick's increase.
    - text: Harwick has a major airport, whereas the mayor's city is hours from one.
      reason: weakens by showing a difference that matters to convention planners.
    - text: Visitor spending has also risen by a third in similar cities that built no center.
      reason: weakens by suggesting that Harwick's increase would have happened anyway.
    - text: The region now has more centers than conventions to fill them.
      reason: weakens by showing that conditions have changed since Harwick built.
  solution: "The mayor makes two moves: the center caused Harwick's gain, and what worked there will work here. Two choices attack the first move and two attack the second. The remaining choice supports the causal claim, and a statement that strengthens an argument is a correct answer to an EXCEPT question of this kind."

- id: antique-chairs
  difficulty: -0.8
  stem: |
    Homeowner: The wooden chairs made in this region two hundred years ago that I have seen in museums and antique shops are all beautifully joined and still perfectly sturdy. By contrast, many of the chairs sold today come apart within ten years. It is obvious that the typical chair of two hundred years ago was much better made than the typical chair is today.

    Which of the following, if true, most weakens the homeowner's argument?
  key:
    text: Most chairs of that period broke within a few years and were used as firewood.
    reason: shows that the surviving chairs are the exceptional few and not typical ones.
  distractors:
    - text: Chairs of that period took much longer to make than chairs made in factories today.
      reason: suggests greater care in the past, which fits the conclusion.
    - text: Antique chairs sell for considerably higher prices than most newly made chairs do.
      reason: may reflect rarity or quality and does nothing to undercut the comparison.
    - text: Many people find modern chairs more comfortable than antique ones.
      reason: concerns comfort, while the argument is about sturdy construction.
    - text: Some furniture makers today still use traditional methods.
      reason: says nothing about the typical chair of either period.
  solution: The homeowner compares all of today's chairs with only those old chairs that have lasted two centuries. Badly made old chairs are not in museums, because they fell apart long ago. If most were of that kind, the survivors give a false picture of the typical chair.

- id: alarm-cancellations
  difficulty: 0.7
  stem: |
    Board member: A year ago we began an expensive program of free maintenance visits, intended to keep customers from canceling their contracts for our home alarm service. In the year before the program, 10 percent of our customers canceled. In the year since, 10 percent have canceled again. Since the rate has not budged, the program has obviously done nothing to retain customers and should be dropped.

    Which of the following, if true, most seriously weakens the board member's argument?
  key:
    text: Cancellations at other alarm services doubled last year as cheap do-it-yourself systems appeared.
    reason: suggests that the rate would have risen without the program, so holding it steady was a real effect.
  distractors:
    - text: Customers who received the maintenance visits generally rated the technicians as courteous and skillful.
      reason: shows that the visits were pleasant, not that they kept anyone from canceling.
    - text: The program cost somewhat less in its first year than the company had expected it to cost.
      reason: concerns expense and does not show any effect on cancellations.
    - text: The company signed up more new customers last year than it had the year before.
      reason: concerns winning customers, while the program was meant to keep them.
    - text: Most of the customers who canceled last year did so because they were moving away.
      reason: suggests that cancellations are beyond the program's reach, which supports dropping it.
  solution: The board member assumes that without the program the rate would have stayed at 10 percent. The right comparison is not with the previous year but with what would otherwise have happened this year. If some new force was pushing cancellations up, an unchanged rate is evidence of success.

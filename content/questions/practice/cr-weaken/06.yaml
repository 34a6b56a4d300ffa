- id: composer-borrowed-theme
  difficulty: 0.4
  stem: |
    The slow movement of Anton Rell's third symphony, first performed in 1874, is built on a long melody that is almost identical to one in a sonata that Clara Voigt published in 1871. The melody is too unusual for the two composers to have arrived at it independently, and it appears in no earlier published work or folk tradition. Since Rell is known to have owned a copy of the sonata, he must have taken the melody from Voigt.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: "As Rell's pupil in the 1860s, Voigt copied out his unpublished sketches."
    reason: opens a route by which the melody could have passed from Rell to Voigt before either work appeared.
  distractors:
    - text: "Rell's sketches for the symphony, begun in 1872, at first had a different melody."
      reason: 'suggests that Rell adopted the melody after the sonata appeared, which supports the argument.'
    - text: "Voigt attended the symphony's first performance and never complained of it."
      reason: 'shows that she did not object, which is compatible with his having borrowed the melody.'
    - text: 'Voigt wrote the sonata in 1860 but showed it to no one until it was published.'
      reason: "makes Voigt's priority more secure and so strengthens the argument."
    - text: "As Rell's pupil in the 1880s, Voigt often borrowed themes from his earlier works."
      reason: 'describes borrowing that took place long after both works had appeared.'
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
    - text: 'Contractors always buy more paint in March and April than they do in the winter months.'
      reason: 'cannot explain the rise, since the comparison is with the same months of earlier years.'
    - text: 'Contractors had less Halcyon paint on hand at the end of April than they had at the start of March.'
      reason: 'shows that the paint was used and not stored, which supports the director.'
    - text: "Contractors' total use of paint is flat, but many have switched to Halcyon from other brands."
      reason: 'explains why their use of Halcyon paint is growing instead of denying that it is.'
    - text: 'Homeowners bought no more Halcyon paint in March and April than they usually do.'
      reason: 'concerns homeowners, while the argument concerns contractors.'
  solution: The surge came in exactly the window between the announcement of a price increase and its taking effect. Purchases are not the same as use. If contractors were stocking up at the old price, the extra sales were borrowed from later months rather than being a sign of growth.

- id: background-music-average
  difficulty: 1.7
  stem: |
    A publisher tested whether background music affects the accuracy of its proofreaders. Each of sixty proofreaders worked for a month with music and for a month in silence, in random order, on texts of equal difficulty. The proportion of errors that the group missed was almost exactly the same under the two conditions. The publisher concludes that it makes no difference to any proofreader's accuracy whether music is played.

    Which of the following, if true, most seriously weakens the publisher's conclusion?
  key:
    text: The proofreaders who did better with music did so again in each of several repetitions of the test.
    reason: indicates real individual effects, which were offset in the total by others who did worse.
  distractors:
    - text: 'Few of the proofreaders missed exactly the same number of errors in one month as in the other.'
      reason: 'is what chance alone would produce, even if music affected no one.'
    - text: 'The proofreaders who missed the most errors with music also missed the most errors in silence.'
      reason: 'shows that proofreaders differ in skill, not that music affects any of them.'
    - text: 'Nearly all of the proofreaders were more accurate in their second month, whichever condition came second.'
      reason: 'describes an effect of practice, which the random order spreads evenly over both conditions.'
    - text: 'The proofreaders completed fewer pages with music in each of several repetitions of the test.'
      reason: 'shows an effect on speed, while the conclusion concerns accuracy.'
  solution: No change for the group could mean that nobody is affected, or that some are helped and others hindered. The conclusion is about every individual, so it needs the first reading. Differences in a single test might be chance; differences that recur in the same people are real effects.

- id: daycare-waiting-lists
  difficulty: 0.6
  stem: |
    Each of the twenty child care centers in Brandon Falls is full and keeps a waiting list, and the lists, which are kept up to date, contain an average of fifty names each. A city council member concludes that at least a thousand children in Brandon Falls are waiting for child care and that the city needs to create at least that many new places in order to meet the demand.

    Which of the following, if true, most seriously weakens the council member's argument?
  key:
    text: 'Most parents apply to five or more centers.'
    reason: means that each child is counted several times, so the true number may be two hundred or fewer.
  distractors:
    - text: 'Many parents see the long lists and do not bother to apply.'
      reason: 'suggests that the need is even greater than the lists show.'
    - text: 'The centers remove a name once the child finds a place.'
      reason: 'shows that the lists are current, as the passage has already said.'
    - text: 'A few centers account for most of the names on the lists.'
      reason: 'changes how the names are distributed but not their total, which is all that the estimate uses.'
    - text: 'Parents of twins usually enter only one name on a list.'
      reason: 'means that the lists undercount the children who are waiting.'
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
    - text: "Crown's buses, which were already running full before the fare was cut, have since had to turn many would-be riders away."
      reason: 'means that Crown cannot spread its costs over more riders, so $18 is still below cost.'
    - text: "Swift, whose drivers are paid less than Crown's, makes a profit on the route while charging a fare of only $17."
      reason: 'shows that Swift may survive, not that Crown is covering its costs or means no harm.'
    - text: 'The $24 figure leaves out the wages of the additional staff whom Crown has hired on the route since Swift arrived.'
      reason: "makes Crown's loss on each passenger larger, which strengthens the argument."
    - text: 'Crown has cut its fares as deeply on two other routes in the past, and raised them again once a rival had withdrawn.'
      reason: 'suggests a habit of driving out competitors, which supports the owner.'
  solution: The charge rests on the claim that $18 is below cost, and that rests on a cost per passenger measured before the cut. When most costs are fixed, cost per passenger depends on how many passengers there are. If the lower fare filled the buses, Crown may not be losing money at all.

- id: tooth-enamel-migrants
  difficulty: 1.2
  stem: |
    The minerals in a person's tooth enamel, which forms in childhood and does not change afterward, reflect the soil in which that person's food was grown. In the ancient port of Myrrhos, the enamel of nearly half of the people buried in the main cemetery matches the soil of the Sefar delta, across the sea, rather than the soil around the port. Researchers conclude that a large part of the port's population had immigrated from the delta.

    Which of the following, if true, most seriously undermines the researchers' conclusion?
  key:
    text: 'Many families in Myrrhos lived chiefly on grain shipped from the delta.'
    reason: explains how people raised in the port could have the delta's minerals in their teeth.
  distractors:
    - text: 'Many natives of Myrrhos spent years of their adult lives trading in the delta.'
      reason: 'cannot affect enamel, which is fixed in childhood.'
    - text: 'Myrrhos shipped much of the grain grown around it to towns in the delta.'
      reason: 'has the food going the wrong way; it would affect teeth in the delta, not in Myrrhos.'
    - text: 'Foreigners who died in Myrrhos were often shipped home to be buried there.'
      reason: 'means that the cemetery undercounts immigrants, which helps the conclusion.'
    - text: 'People in Myrrhos ate from glazed dishes that imitated the style of the delta.'
      reason: 'concerns the look of the dishes, while enamel reflects where the food was grown.'
  solution: "Read the first sentence closely: enamel records where a child's food was grown, not where the child lived. The researchers assume that the two are the same. In a port, that is doubtful, since the food may have crossed the sea while the people stayed home."

- id: mystery-shopper-visits
  difficulty: 1.4
  stem: |
    To learn how its tellers treat ordinary customers, Corvane Bank hired inspectors to pose as customers at each of its branches. The visits took place on randomly chosen days, the inspectors were strangers to the tellers, and no branch was told when to expect one. The inspectors, who all followed the same script, rated the tellers as courteous in 98 percent of visits. The bank concludes that its tellers are almost always courteous to ordinary customers.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: 'The script, unchanged for years, asks about a kind of account that real customers hardly ever mention.'
    reason: 'lets tellers recognize an inspector, so the visits need not show how ordinary customers are treated.'
  distractors:
    - text: 'The script requires the inspector to be more impatient and demanding than real customers usually are.'
      reason: 'makes the test harder than everyday work, so that the result is more impressive.'
    - text: 'The inspectors receive an additional payment for each instance of discourtesy that they are able to report.'
      reason: 'would incline them to find fault, which makes the high rating more convincing.'
    - text: 'Tellers know that any customer might be an inspector and say that this is why they are polite to everyone.'
      reason: 'explains why tellers are courteous to ordinary customers and so agrees with the conclusion.'
    - text: 'Tellers who were rated as courteous gave the inspectors wrong information in a third of the visits.'
      reason: 'concerns accuracy, while the conclusion concerns only courtesy.'
  solution: The argument depends on tellers' treating inspectors just as they treat everyone else, which holds only if they cannot tell the two apart. Not being told of a visit is different from not knowing of it. A question that only inspectors ask announces the inspection as surely as a warning would.

- id: popcorn-counter-staff
  difficulty: -1.3
  stem: |
    Which of the following most logically completes the passage?

    The manager of the Riverside Cinema noticed that the theater sells far more popcorn on evenings when it has four employees at the snack counter than on evenings when it has two. He has concluded that having more employees at the counter causes customers to buy more popcorn, and he intends to schedule four every evening. His conclusion is doubtful, however, because ______.
  key:
    text: four are scheduled only when large crowds are expected
    reason: shows that the size of the audience explains both the staffing and the sales.
  distractors:
    - text: 'customers often give up when the line for popcorn is long'
      reason: 'suggests that more staff really would sell more, which supports the manager.'
    - text: 'the evenings with four employees are now chosen by lot'
      reason: 'rules out other differences between the evenings, which strengthens his conclusion.'
    - text: 'two more employees cost more than the extra popcorn earns'
      reason: 'questions whether the plan would pay, not whether more staff cause more sales.'
    - text: 'audiences are no larger when four employees are working'
      reason: 'removes the obvious rival explanation, and so supports the manager.'
  solution: More staff and more popcorn go together, and the manager assumes that the staff produce the sales. The blank needs another explanation of the link. If extra people are assigned on the nights that will be busy anyway, sales would be high on those nights regardless.

- id: fishing-fleet-added-boat
  difficulty: 1.9
  stem: |
    A cooperative owns all ten of the boats that fish for crab in Lorne Inlet. Each boat lands about $200,000 worth of crab a year and costs $150,000 a year to own and operate. The price of crab is set in a world market and would be unaffected by anything that the cooperative does. The cooperative's manager concludes that adding an eleventh boat, identical to the others, would raise the cooperative's annual profit by $50,000 or more.

    Which of the following, if true, most seriously weakens the manager's argument?
  key:
    text: The ten boats already take nearly all of the crabs in the inlet that reach legal size each year.
    reason: means that the new boat's catch would come out of the others', adding cost but hardly any revenue.
  distractors:
    - text: 'The ten boats leave untouched several parts of the inlet that are as rich in crab as those they fish.'
      reason: 'suggests that there is plenty for another boat to catch, which supports the manager.'
    - text: "The $150,000 includes each boat's share of the rent on a dock that has room for an eleventh at no charge."
      reason: 'means that the new boat would add less than $150,000 in costs and so more profit.'
    - text: 'An eleventh boat would increase by a tenth the amount of crab that the cooperative has to sell.'
      reason: 'might suggest a lower price, but the passage says that the price would be unaffected.'
    - text: "The eleventh boat's crew would join the cooperative, so each member's share would not rise."
      reason: 'concerns profit per member, while the conclusion concerns total profit.'
  solution: The manager assumes that one more boat will add as much as the average boat now lands. That is so only if there are more crabs to be caught. If the total catch is already at its limit, eleven boats will share the same $2 million, and profit will fall by $150,000.

- id: convention-center-except
  difficulty: 0
  stem: |
    Mayor: Our city should pay to build a convention center. The nearby city of Harwick built one six years ago, and spending by visitors to Harwick has since risen by a third. Our city is about the same size as Harwick, so we can expect that a convention center would bring a similar increase in spending by visitors here.

    Each of the following, if true, weakens the mayor's argument EXCEPT:
  key:
    text: "Harwick's hotels are full only in the weeks when conventions are held."
    reason: 'does not weaken; it suggests that conventions really are what bring visitors to Harwick.'
  distractors:
    - text: 'A large amusement park opened just outside Harwick five years ago.'
      reason: "weakens the argument by offering another cause of Harwick's gain."
    - text: 'Harwick is the only city of its size in the region that has its own airport.'
      reason: "weakens the comparison, since the mayor's city, in the same region, must be harder to reach."
    - text: "Prices in Harwick's hotels and shops have risen by a third with inflation."
      reason: 'weakens the argument, since the rise in spending may reflect no additional business at all.'
    - text: "The region's conventions have all signed long contracts with existing centers."
      reason: 'weakens the argument by suggesting that a new center would have little business to win.'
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
    - text: 'A chair of that period cost a worker as much as twenty chairs cost today.'
      reason: 'may explain why old chairs were better made but does not deny that they were.'
    - text: 'The old chairs in museums were in daily use for a century before being collected.'
      reason: 'shows that they lasted despite hard use, which supports the homeowner.'
    - text: 'The best chairs made today are sturdier than any that were made in that period.'
      reason: 'compares the best chairs, while the conclusion compares typical ones.'
    - text: 'The finest chairs of that period were exported, and only ordinary ones stayed here.'
      reason: 'suggests that the chairs seen locally are not the pick of their time, which helps the argument.'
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
    - text: 'Cancellations at alarm services that offer no maintenance visits fell by half over the same year.'
      reason: 'suggests that the company did worse than its rivals, which supports the board member.'
    - text: 'Customers who accepted the visits canceled at the same rate as similar customers who were never offered them.'
      reason: 'is direct evidence that the visits made no difference, which strengthens the argument.'
    - text: 'The company cut its monthly fee at the time that it introduced the maintenance visits.'
      reason: 'should have lowered cancellations, so that an unchanged rate looks worse for the program.'
    - text: 'The company had more customers last year, so the number who stayed was larger than before.'
      reason: 'reflects the size of the company and not any success in keeping customers.'
  solution: The board member assumes that without the program the rate would have stayed at 10 percent. The right comparison is not with the previous year but with what would otherwise have happened this year. If some new force was pushing cancellations up, an unchanged rate is evidence of success.

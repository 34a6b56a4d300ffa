- id: prize-winning-ratings
  difficulty: 0.8
  stem: |
    When a novel wins the Aldine Prize, its sales typically increase tenfold, and surveys show that the public regards the prize as a reliable mark of quality. The text of the novel, of course, stays the same. Yet on websites where readers rate the books they have read, a winning novel's average rating almost always falls in the months after the award, while the ratings of the losing finalists hold steady.

    Which of the following, if true, most helps to explain the fall in the winners' ratings?
  key:
    text: "The prize attracts many readers who do not usually enjoy novels of the winner's kind."
    reason: 'changes who is doing the rating.'
  distractors:
    - text: 'The average rating of nearly every novel declines gradually as the time since its publication increases.'
      reason: 'would apply to the losing finalists too, whose ratings do not fall.'
    - text: 'Readers who know that a book has been praised by experts tend to rate it more generously than they otherwise would.'
      reason: 'predicts a rise and so makes the fall more puzzling.'
    - text: "The judges who award the prize do not consult readers' ratings before they make their decision."
      reason: 'concerns how winners are chosen, not why their ratings change afterward.'
    - text: 'Winning novels are usually reprinted with a new cover.'
      reason: 'names a change that gives readers no evident reason to be displeased.'
  solution: >-
    If the book is the same and the average changes, look at the people being averaged.
    Before the award, a novel is read mostly by those whose taste led them to it. Afterward
    it is read by many who came only for the prize and like it less. That affects winners
    alone, as the facts require.

- id: snow-warm-winters
  difficulty: -0.7
  stem: |
    Over the past fifty years, average winter temperatures on the high plateau of Skarn have risen from −25°C to −20°C. Residents of the lowlands, where similar warming has made snow a rarity, often assume that the plateau must be getting less snow as well. In fact, measurements show that the amount of snow falling on the plateau each winter has increased considerably.

    Which of the following, if true, best explains the increase in snowfall on the plateau?
  key:
    text: 'Air that is warmer, though still below freezing, carries more moisture.'
    reason: 'turns the warming into a source of snow.'
  distractors:
    - text: 'Snow that falls on the plateau now melts somewhat earlier in the spring than it used to.'
      reason: 'concerns what happens to snow after it falls.'
    - text: 'Winter temperatures in the lowlands are now above freezing on most days of the season.'
      reason: "explains the lowlands' loss of snow but not the plateau's gain."
    - text: 'The plateau has always received more snow in a typical winter than the lowlands have.'
      reason: 'compares two places, whereas the puzzle is a change over time.'
    - text: 'Summer temperatures on the plateau have risen less than winter temperatures have risen.'
      reason: 'concerns a different season from the one being measured.'
  solution: >-
    Warming reduces snow where it pushes the temperature above freezing, but at −20°C the
    plateau is nowhere near that point. There, the limit on snow is the amount of moisture
    in the air. If milder air brings more moisture, the same warming can mean less snow
    below and more snow above.

- id: rival-store-opens
  difficulty: 0.1
  stem: |
    For twenty years, Ferrant's was the only antique shop in the village of Coombe. When three other antique shops opened on the same street last year, selling similar goods at similar prices, its owner expected to lose much of his business. He has not changed his stock, his prices or his advertising, and the village's population has not grown. Yet his sales have risen by nearly half.

    Which of the following, if true, most helps to explain the rise in sales at Ferrant's?
  key:
    text: 'Collectors who would not travel to a village for a single antique shop will readily make the trip in order to visit several.'
    reason: 'shows the newcomers enlarging the pool of customers.'
  distractors:
    - text: "Most of the people who had been regular customers of Ferrant's have remained loyal to it."
      reason: 'explains why sales did not collapse but not why they rose.'
    - text: 'One of the three new shops has had disappointing sales and is expected to close soon.'
      reason: 'reduces the competition a little without adding any customers.'
    - text: 'Rents for shops on the street have risen since the three new businesses opened there.'
      reason: "concerns the owner's costs rather than his sales."
    - text: 'Nationwide, spending on antiques declined slightly last year.'
      reason: 'makes the increase harder to understand.'
  solution: >-
    The owner assumed that a fixed number of customers would be divided four ways. But a
    cluster of shops can become a destination. If the street now draws many times as many
    collectors, a quarter of the new crowd is more than the whole of the old one. Loyalty
    alone could only have limited his losses.

- id: punctual-slower-trains
  difficulty: 0.5
  stem: |
    Ten years ago, only 70 percent of the trains on the Westmark line reached their destinations on time. Today 93 percent do, and the railway's definition of "on time," arrival within five minutes of the published schedule, has not changed. The trains run between the same stations as before. Yet the average journey on the line actually takes longer today than it did ten years ago.

    Which of the following, if true, best reconciles the facts above?
  key:
    text: 'The railway has revised its published schedule to allow considerably more time for each journey.'
    reason: 'lets slower trains count as punctual.'
  distractors:
    - text: 'The trains that arrive late today are, on average, less late than the late trains of ten years ago were.'
      reason: 'would tend to shorten the average journey, not lengthen it.'
    - text: "The railway's new trains are capable of higher speeds than the ones they replaced."
      reason: 'makes longer journeys more surprising.'
    - text: 'Passengers say that punctuality matters more to them than speed does.'
      reason: 'reports a preference without showing how the two measures diverged.'
    - text: 'More trains run on the line each day than ran ten years ago.'
      reason: 'might slow journeys but would not account for the better punctuality.'
  solution: >-
    Being on time means matching the schedule, not being fast. The definition has stayed the
    same, but the schedule to which it refers need not have. If a trip once listed at 60
    minutes and run in 66 is now listed at 75 and run in 73, it has become both slower and
    punctual.

- id: screening-survival-time
  difficulty: 1.8
  stem: |
    Since the province of Aldmoor began screening all adults for a certain kidney disease, the average time from diagnosis to death among people with the disease has increased from four years to nine. The diagnoses are accurate, and the disease is no more or less common than before. Yet people with the disease are dying of it at the same ages, on average, as they did before screening began.

    Which of the following, if true, most helps to resolve the apparent discrepancy?
  key:
    text: 'Screening reveals the disease about five years before symptoms would have led to a diagnosis.'
    reason: 'lengthens the measured interval by moving its start.'
  distractors:
    - text: 'Treatment for the disease is considerably more effective when it is begun before any symptoms have appeared.'
      reason: 'implies that patients should be dying later, which they are not.'
    - text: 'People who are screened regularly tend to take better care of their health in other ways than other people do.'
      reason: 'would again predict longer lives, and all adults are screened.'
    - text: 'The disease progresses more quickly in older patients than in younger ones.'
      reason: 'was true in both periods and explains no change.'
    - text: 'Some people find the screening test unpleasant.'
      reason: 'has no bearing on either of the two measurements.'
  solution: >-
    An interval can grow because it ends later or because it starts earlier. Age at death is
    unchanged, so the start must have moved. Someone who once was diagnosed at 66 and died
    at 70 is now diagnosed at 61 and still dies at 70. That patient knows about the disease
    for longer but lives no longer.

- id: nutcracker-pines
  difficulty: -0.5
  stem: |
    The gray nutcracker, a mountain bird, feeds almost entirely on the seeds of the stone pine and removes most of the seeds that the trees produce each autumn. Foresters therefore expected the pines to benefit when disease wiped out the nutcrackers in the Orsa valley. Since the birds disappeared, however, far fewer young stone pines have sprouted in the valley than before.

    Which of the following, if true, best explains the decline in young stone pines?
  key:
    text: 'The seeds seldom sprout unless buried, and nutcrackers bury more than they eat.'
    reason: "reveals the bird as the tree's planter."
  distractors:
    - text: 'The disease that killed the nutcrackers does not affect stone pines or any other plants.'
      reason: 'eliminates one possible explanation and offers none in its place.'
    - text: 'Stone pines do not begin to produce seeds until they are about fifty years of age.'
      reason: 'was true before the birds vanished and so explains no change.'
    - text: 'Nutcrackers remain common in neighboring valleys, where young stone pines are plentiful.'
      reason: 'confirms that birds and seedlings go together without saying why.'
    - text: "The valley's mature pines produce as many seeds as ever."
      reason: 'makes the shortage of seedlings more puzzling.'
  solution: >-
    The foresters saw the bird only as a consumer of seeds. The passage says that it
    *removes* them, however, not that it eats them all. If it stores seeds in the ground and
    leaves many there, and unburied seeds rarely grow, then losing the bird means losing the
    tree's means of planting itself.

- id: contract-software
  difficulty: 1.2
  stem: |
    Twenty years ago, law firms in Castria began using software that reviews business contracts, reducing by three-quarters the hours that a lawyer must spend on each one. Nearly every firm now uses the software, and lawyers work the same number of hours a year as before. Yet the number of lawyers in Castria who do nothing but review business contracts has grown substantially.

    Which of the following, if true, most helps to explain the growth in the number of such lawyers?
  key:
    text: 'Lower fees have led businesses to seek review of six times as many contracts.'
    reason: 'raises the volume by more than the time per contract fell.'
  distractors:
    - text: 'The number of contracts submitted for review each year has doubled over the past twenty years.'
      reason: 'points the right way but falls short: twice the contracts at a quarter of the time is half the work.'
    - text: 'The software occasionally makes mistakes, so a lawyer must still check each of its reviews.'
      reason: 'is already included in the quarter of the time that remains.'
    - text: 'Law schools in Castria now graduate many more students each year than they did twenty years ago.'
      reason: 'increases the supply of lawyers without creating contracts for them to review.'
    - text: 'Firms that adopted the software early took many clients away from firms that adopted it late.'
      reason: 'moves work between firms but does not increase the total.'
  solution: >-
    Total work equals the number of contracts multiplied by the hours for each. The hours
    fell to a quarter, so more lawyers are needed only if the number of contracts more than
    quadrupled. Two choices increase the volume, and a quick check of size decides between
    them: six times a quarter is one and a half.

- id: sold-out-empty-seats
  difficulty: -1.3
  stem: |
    The Bellamy Theater has 600 seats, and every ticket for every performance of its current play was sold weeks in advance. People who telephone the box office are told that nothing is available, and the theater holds back no seats for its own use. Nevertheless, the actors have noticed that at a typical performance more than a hundred of the seats are empty.

    Which of the following, if true, best explains the empty seats?
  key:
    text: 'Many tickets are sold as part of a package for the whole season, to people who attend only the plays that interest them.'
    reason: 'produces seats that are paid for but unused.'
  distractors:
    - text: 'The current play has received better reviews than any other that the theater has staged this year.'
      reason: 'gives ticket holders more reason to come.'
    - text: 'Tickets for the current play cost more than many local residents can afford to pay.'
      reason: 'might explain unsold seats, but every seat has been sold.'
    - text: 'The theater has more seats than any other theater in the surrounding region.'
      reason: 'is irrelevant, since there was a buyer for each of them.'
    - text: 'Most tickets are now bought online instead of by telephone.'
      reason: 'concerns how tickets are bought, not whether they are used.'
  solution: >-
    Selling a ticket and filling a seat are different things. Since all the tickets were
    sold, the explanation must be that many buyers stay home. People who received this play
    as part of a season package, and never particularly wanted to see it, are just such
    buyers.

- id: stronger-currency-exports
  difficulty: 1.4
  stem: |
    When a country's currency rises in value, its goods become more expensive for foreign buyers, and its exporters' profits usually suffer. Last year the Veldan crown rose by 15 percent against all other currencies. Lumen Watches, which assembles its watches in Velda and sells most of them abroad, sold no more watches than usual and received fewer crowns for each. Yet its profit, measured in crowns, increased.

    Which of the following, if true, most helps to explain the increase in Lumen's profit?
  key:
    text: "The world price of gold, Lumen's chief expense, fell sharply last year even in foreign currencies."
    reason: 'supplies a fall in costs that could exceed the fall in revenue.'
  distractors:
    - text: "Lumen's foreign customers are so wealthy that they pay little attention to the prices of the watches that they buy."
      reason: 'cannot help, since we know that Lumen received less per watch and sold no more.'
    - text: 'Lumen pays its workers in crowns under a contract that fixes their wages for five years.'
      reason: 'holds one cost steady while revenue falls.'
    - text: 'Other watchmakers in Velda suffered larger declines in revenue than Lumen did.'
      reason: "makes Lumen's loss of revenue smaller than theirs, but still a loss."
    - text: "Lumen's foreign sales were worth more in dollars than before."
      reason: 'changes the unit, although the profit is measured in crowns.'
  solution: >-
    Pin down what the passage has already settled: no more watches and fewer crowns for each
    means that revenue fell. Every choice about customers or sales is therefore a dead end.
    Profit can have risen only through lower costs, and a steep fall in the price of the
    main material, made steeper by the strong crown, provides them.

- id: quiet-office
  difficulty: 0.3
  stem: |
    Employees at Danforth Insurance complained that noise made it hard to concentrate in their large shared office. The company responded by replacing the office's loud ventilation system with one that is almost silent. Measurements confirm that the overall level of sound in the office is now much lower, and employees talk no more than they did. Yet complaints about distracting noise have increased.

    Which of the following, if true, most helps to explain the increase in complaints?
  key:
    text: "Speech is most distracting when its words can be made out, and the old system's hum had blurred them."
    reason: 'shows that the removed noise was masking a worse one.'
  distractors:
    - text: 'The new ventilation system keeps the office at a less comfortable temperature than the old one did on most days.'
      reason: 'might cause complaints, but not complaints about noise.'
    - text: 'The employees who sat nearest to the old system had been the most likely to complain.'
      reason: 'suggests that the replacement should have reduced complaints.'
    - text: 'People differ considerably in how easily they are distracted by sounds.'
      reason: 'was equally true before the change.'
    - text: 'The new system was installed over a single weekend.'
      reason: 'rules out lengthy building work as a source of disturbance.'
  solution: >-
    The company assumed that distraction depends on the amount of sound, but it may depend
    on the kind. A steady hum is easy to ignore, and it hides other people's conversations.
    With the hum gone, every nearby remark can be understood, so a quieter office can be a
    more distracting one.

- id: vine-virus-test
  difficulty: 2.1
  stem: |
    A test for a certain crop virus gives the correct result for 95 percent of infected plants and for 95 percent of healthy plants. These figures have been confirmed both in the laboratory and in the field. Yet when inspectors used the test correctly on every vine in the Corrin Ridge vineyards and then examined in detail the vines that it had identified as infected, most of those vines proved to be healthy.

    Which of the following, if true, best explains the inspectors' finding?
  key:
    text: 'Only about one vine in a hundred in the vineyards was infected.'
    reason: 'makes false alarms outnumber true ones.'
  distractors:
    - text: 'The test sometimes fails to detect the virus in vines that were infected recently.'
      reason: 'concerns infected vines that are missed, not healthy ones that are flagged.'
    - text: "The vineyards contain many more vines than were used in confirming the test's accuracy."
      reason: 'increases correct and incorrect results alike, leaving their proportions the same.'
    - text: 'The virus had spread to about half of the vines in the vineyards before testing began.'
      reason: 'would mean that 95 percent of the flagged vines were really infected.'
    - text: 'The virus spreads slowly from vine to vine.'
      reason: 'gives a rate of spread without telling us how many vines had been reached.'
  solution: >-
    A small error rate applied to a large group can exceed a high success rate applied to a
    tiny one. Among 10,000 vines with 100 infected, the test flags 95 of the infected vines
    and 5 percent of the 9,900 healthy ones, or 495. Most flagged vines are healthy,
    although the test performs exactly as claimed.

- id: penny-loaf
  difficulty: 1.0
  stem: |
    In the medieval town of Wexley Cross, the price of a loaf of bread was fixed by law at one penny, and court records show that the law was strictly obeyed. The price of grain, the bakers' main expense, was not controlled, and it sometimes tripled after a poor harvest. Bakers received no subsidy and kept no stores of grain. Yet their account books show that they earned about as much on each loaf in bad years as in good ones.

    Which of the following, if true, best explains the bakers' steady earnings per loaf?
  key:
    text: 'The law did not fix how much a loaf had to weigh.'
    reason: 'lets the cost of a loaf be held constant.'
  distractors:
    - text: 'Townspeople bought more loaves in years when other foods were scarce.'
      reason: 'affects the number sold, not the earnings on each.'
    - text: 'Bakers who overcharged for a loaf could be barred from the trade for life.'
      reason: 'explains the obedience but not how bakers could afford it.'
    - text: 'Many bakers also earned money by renting out space in their ovens to neighbors.'
      reason: 'adds other income, whereas the puzzle concerns earnings on bread.'
    - text: 'Poor harvests occurred, on average, in only one year out of every seven.'
      reason: 'makes bad years rare without explaining what happened in them.'
  solution: >-
    If the price of a loaf is fixed and the earnings on it are steady, then its cost must be
    steady too, even when grain is three times as dear. That is possible if the loaf
    contains less grain. A penny loaf that shrinks in bad years obeys the law and protects
    the baker.

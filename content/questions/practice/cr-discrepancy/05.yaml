- id: prize-winning-ratings
  difficulty: 0.8
  stem: |
    When a novel wins the Aldine Prize, its sales typically increase tenfold, and surveys show that the public regards the prize as a reliable mark of quality. The text of the novel, of course, stays the same. Yet on websites where readers rate the books they have read, a winning novel's average rating almost always falls in the months after the award, while the ratings of the losing finalists hold steady.

    Which of the following, if true, most helps to explain the fall in the winners' ratings?
  key:
    text: "The prize attracts many readers who do not usually enjoy novels of the winner's kind."
    reason: 'changes who is doing the rating.'
  distractors:
    - text: 'Readers who have paid a high price for a prize-winning novel are reluctant to admit disappointment.'
      reason: "would push a winner's average up rather than down."
    - text: 'Publishers often rush out a shortened edition of a novel that has won some other major prize.'
      reason: 'does not apply to these winners, whose text stays the same.'
    - text: "A novel's earliest ratings come from its author's admirers, so averages drift down over time."
      reason: 'would apply equally to the losing finalists, whose ratings hold steady.'
    - text: 'Readers who dislike an acclaimed novel tend to blame themselves and to leave no rating.'
      reason: "would keep low ratings out and so raise a winner's average."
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
    - text: 'Snow that falls in milder air packs down into a thinner layer.'
      reason: 'would make the snow seem less, not more.'
    - text: "Milder winters have shifted the region's storms away from high ground."
      reason: 'predicts less snow on the plateau.'
    - text: 'Calmer winds now leave more of the fallen snow lying on the plateau.'
      reason: 'concerns how much snow stays, whereas the increase is in how much falls.'
    - text: 'Even the mildest winter days on the plateau are too cold for rain.'
      reason: 'explains why snowfall has not dropped, but not why it has grown.'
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
    text: 'Collectors who would not travel to a village for a single antique shop will readily make the trip to visit several.'
    reason: 'shows the newcomers enlarging the pool of customers.'
  distractors:
    - text: 'People who have bought antiques from one dealer for many years are reluctant to trust a newcomer with their business.'
      reason: "would limit the shop's losses but cannot produce a gain."
    - text: 'Shoppers who can compare similar antiques in neighboring shops bargain much harder than those who cannot.'
      reason: "would lower the prices that Ferrant's obtains and so reduce its sales."
    - text: "The four shops now share the cost of a delivery van, which the owner of Ferrant's once had to bear alone."
      reason: "cuts the shop's costs, but it is sales that have risen."
    - text: 'Established shops that are faced with new competitors often respond by cutting prices and improving their stock.'
      reason: 'does not apply, since this owner has changed neither.'
  solution: >-
    The owner assumed that a fixed number of customers would be divided four ways. But a
    cluster of shops can become a destination. If the street now draws many times as many
    collectors, a quarter of the new crowd is more than the whole of the old one. Loyalty
    alone could only have limited his losses.

- id: punctual-slower-trains
  difficulty: 0.5
  stem: |
    Ten years ago, only 70 percent of the trains on the Westmark line reached their destinations on time. Today 93 percent do, and the railway's definition of "on time," arrival within five minutes of the published schedule, has not changed. The trains run between the same stations as before. Yet the average train's journey on the line actually takes longer today than it did ten years ago.

    Which of the following, if true, best reconciles the facts above?
  key:
    text: 'The railway has revised its published schedule to allow considerably more time for each journey.'
    reason: 'lets slower trains count as punctual.'
  distractors:
    - text: 'The railway has removed the spare minutes that its timetable once allowed for delays on the way.'
      reason: 'makes punctuality harder to achieve, especially for slower trains.'
    - text: 'Trains that fall behind schedule are now allowed to exceed the usual speed to make up time.'
      reason: 'improves punctuality by making journeys shorter, not longer.'
    - text: 'Punctual service has drawn so many passengers that the lines for tickets are much longer.'
      reason: "adds time before boarding, not to the trains' journeys."
    - text: 'The trains that were late ten years ago mostly missed the five-minute limit only narrowly.'
      reason: 'shows that a small gain in speed would have sufficed, but the trains have slowed.'
  solution: >-
    Being on time means matching the schedule, not being fast. The definition has stayed the
    same, but the schedule to which it refers need not have. If a trip once listed at 60
    minutes and run in 66 is now listed at 75 and run in 73, it has become both slower and
    punctual.

- id: pooled-spare-parts
  difficulty: 1.5
  stem: |
    The Corvell company used to keep spare parts for its tractors in twelve regional warehouses, each serving only its own region. Last year it replaced them with one central warehouse, which holds a third fewer units of each part than the twelve together did. Orders for parts are as numerous as ever, and the factory resupplies the warehouse no more often or quickly than before. Yet customers are now told much less often that the part they need is out of stock.

    Which of the following, if true, most helps to resolve the apparent discrepancy?
  key:
    text: 'A surge in orders for a part in one region usually coincides with a lull in others.'
    reason: 'lets one shared stock cover peaks that separate stocks could not.'
  distractors:
    - text: 'Dealers who once kept a few parts of their own now rely entirely on the warehouse.'
      reason: 'removes a cushion against shortages and so deepens the puzzle.'
    - text: 'Orders for a part tend to peak in every region in the same few weeks of the harvest.'
      reason: 'means that a smaller total stock should run out more often.'
    - text: 'Overnight air freight gets a part to a customer sooner than the regional trucks did.'
      reason: 'speeds the delivery of parts that are in stock but does not keep them in stock.'
    - text: 'A single large warehouse costs far less to run than twelve small ones of equal capacity.'
      reason: 'explains why the company made the change, not why shortages became rarer.'
  solution: >-
    With the same demand and the same resupply, fewer parts can mean fewer shortages only if
    parts used to be in the wrong place. Under the old system one region could run out while
    the same part sat unused in eleven others. When regional peaks come at different times,
    a single stock serves each of them in turn and can be smaller than the sum of the
    twelve.

- id: nutcracker-pines
  difficulty: -0.5
  stem: |
    The gray nutcracker, a mountain bird, feeds almost entirely on the seeds of the stone pine and removes most of the seeds that the trees produce each autumn. Foresters therefore expected the pines to benefit when disease wiped out the nutcrackers in the Orsa valley. Since the birds disappeared, however, far fewer young stone pines have sprouted in the valley than before.

    Which of the following, if true, best explains the decline in young stone pines?
  key:
    text: 'The seeds seldom sprout unless buried, and nutcrackers bury more than they eat.'
    reason: "reveals the bird as the tree's planter."
  distractors:
    - text: 'Seedlings that sprout close together compete, and few of them reach maturity.'
      reason: 'concerns survival after sprouting, but fewer pines are sprouting at all.'
    - text: 'The nutcrackers had also pulled up and eaten many newly sprouted seedlings.'
      reason: 'is a further reason to expect more young pines without the birds.'
    - text: 'Squirrels now take about half of the seeds that the nutcrackers used to take.'
      reason: 'still leaves more seeds than before, so it cannot explain a decline.'
    - text: 'A stone pine does not begin to bear seeds until it is about fifty years old.'
      reason: 'would delay a gain in seed-bearing trees but would not reduce sprouting.'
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
    - text: 'Lower fees have led businesses to seek review of twice as many contracts.'
      reason: 'falls short: twice the contracts at a quarter of the hours is half the work.'
    - text: 'Because the software makes mistakes, a lawyer must still check each of its reviews.'
      reason: 'is already reflected in the hours that each contract now takes.'
    - text: 'The software has made reviewing less tedious, so more graduates apply to do it.'
      reason: 'increases the applicants, not the work available for them.'
    - text: "Firms that adopted the software early have tripled their business at their rivals' expense."
      reason: 'moves work between firms without adding to the total.'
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
    text: 'Many tickets are sold in a package for the whole season, to people who attend only the plays they like.'
    reason: 'produces seats that are paid for but unused.'
  distractors:
    - text: 'Many people who would like to see the play assume that it is sold out and so never try to obtain a ticket.'
      reason: 'could explain unsold seats, but every seat has been sold.'
    - text: 'Ticket holders who find that they cannot attend can easily pass their tickets to people on a waiting list.'
      reason: 'should keep the seats full and so deepens the puzzle.'
    - text: 'Many theaters keep a block of seats off the market for critics and donors, who often fail to claim them.'
      reason: 'does not apply to this theater, which holds back no seats.'
    - text: 'About a hundred of the seats have so poor a view of the stage that they are sold at half the usual price.'
      reason: 'says that some seats are cheap, not why people who bought them would stay away.'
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
    - text: "Lumen's foreign customers regard a higher price as a mark of prestige and are not put off by it."
      reason: 'explains why sales held up, but revenue in crowns still fell.'
    - text: 'Lumen buys its parts and pays its workers in crowns, at rates that were fixed several years ago.'
      reason: 'holds costs steady, so lower revenue should have meant lower profit.'
    - text: "Each crown of Lumen's profit was worth 15 percent more to its foreign owners than it had been."
      reason: "concerns the profit's value abroad, but the increase was measured in crowns."
    - text: "The strong crown drove several rival Veldan watchmakers out of Lumen's main foreign markets."
      reason: 'might have raised sales or prices, yet neither rose.'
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
    text: "Speech is most distracting when its words can be made out, and the old system's hum blurred them."
    reason: 'shows that the removed noise was masking a worse one.'
  distractors:
    - text: 'People raise their voices to be heard over machinery and lower them again when a room is quiet.'
      reason: 'predicts softer talk as well, so complaints should have fallen.'
    - text: 'The new system moves less air than the old one, and people in a stuffy room soon become drowsy.'
      reason: 'could cause complaints about the air, but the complaints are about noise.'
    - text: 'People stop noticing a steady hum within minutes, so removing one brings them little relief.'
      reason: 'would explain why complaints did not fall, but not why they increased.'
    - text: 'In most offices, people start more conversations when they no longer have to compete with a noise.'
      reason: 'does not apply, since these employees talk no more than they did.'
  solution: >-
    The company assumed that distraction depends on the amount of sound, but it may depend
    on the kind. A steady hum is easy to ignore, and it hides other people's conversations.
    With the hum gone, every nearby remark can be understood, so a quieter office can be a
    more distracting one.

- id: vine-virus-test
  difficulty: 2.1
  stem: |
    A test for a certain crop virus gives the correct result for 95 percent of infected plants and for 95 percent of healthy plants. These figures have been confirmed both in the laboratory and in the field. Yet when inspectors used the test correctly on every vine in the Corrin Ridge vineyards and then examined in detail the vines that it had identified as infected, most of those vines proved to be free of the virus.

    Which of the following, if true, best explains the inspectors' finding?
  key:
    text: 'Only about one vine in a hundred in the vineyards was infected.'
    reason: 'makes false alarms outnumber true ones.'
  distractors:
    - text: 'The test often misses the virus in vines that were infected recently.'
      reason: 'concerns infected vines that pass, not healthy ones that are flagged.'
    - text: 'About half of the vines in the vineyards were infected.'
      reason: 'would make about 95 percent of the flagged vines truly infected.'
    - text: 'A tool that is not cleaned can carry the virus from sample to sample.'
      reason: 'suggests a mistake in testing, but the test was used correctly.'
    - text: 'Many infected vines go on bearing normal crops for years.'
      reason: 'concerns how infected vines look, whereas these vines proved not to be infected.'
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
    - text: 'Townspeople bought more loaves when other foods were scarce.'
      reason: 'raises the number of loaves sold, not the earnings on each.'
    - text: 'The law did not fix the prices of cakes and pies.'
      reason: 'offers other income, but the steady earnings were on loaves.'
    - text: 'Grain bought in a good year would keep for several years.'
      reason: 'would help only bakers who stored grain, and these did not.'
    - text: "The fine for overcharging was less than a day's takings."
      reason: 'gives a reason to break the law, which was strictly obeyed.'
  solution: >-
    If the price of a loaf is fixed and the earnings on it are steady, then its cost must be
    steady too, even when grain is three times as dear. That is possible if the loaf
    contains less grain. A penny loaf that shrinks in bad years obeys the law and protects
    the baker.

- id: beehive-fences
  difficulty: -0.5
  stem: |
    Elephants from the Kasenga reserve often enter neighboring farms at night and destroy the crops. Elephants are known to avoid the sound of disturbed honeybees. To protect the crops, a farmers' cooperative plans to surround the fields with beehives hung from posts and linked by wire, so that an elephant pushing against the wire will shake the hives and rouse the bees.

    Which of the following would be most important to know in assessing whether the plan will protect the crops?
  key:
    text: Whether the local honeybees become active when their hives are shaken during the hours of darkness
    reason: matters because the raids occur at night; bees that stay quiet then would deter nothing.
  distractors:
    - text: Whether the farmers would be able to sell the honey from the hives at a profit in nearby towns
      reason: concerns a side benefit, not the protection of the crops.
    - text: Whether the elephants prefer the farmers' crops to the plants that grow within the reserve
      reason: would explain the raids but not whether bees will stop them.
    - text: Whether the number of elephants in the reserve has increased in recent years
      reason: concerns the history of the problem rather than the remedy.
    - text: Whether elephants also avoid the sounds made by other stinging insects
      reason: is irrelevant to a plan that uses honeybees.
  solution: Match the remedy to the details of the problem. The elephants come at night, and the fence works only if shaken bees respond. If they do so after dark, the plan looks sound; if they are sluggish then, the elephants will walk straight through.

- id: ambulance-response-target
  difficulty: 1.4
  stem: |
    The health ministry wants to reduce deaths among people who call for an ambulance, whose chance of survival falls steadily with each minute of waiting. At present, 70 percent of calls are reached within eight minutes. The ministry plans to give ambulance services, which decide for themselves where to station their vehicles, a large bonus if they raise this figure to 80 percent. The services will receive no additional vehicles or crews.

    Which of the following, if true, most strongly suggests that the plan could fail in its purpose even if the services earn the bonus?
  key:
    text: Moving rural ambulances into towns would turn many nine-minute waits into eight, while tripling rural waits.
    reason: shows that the target can be met by tiny gains for some at the price of great losses for others.
  distractors:
    - text: Several of the services have already tried and failed to reach 80 percent of their calls within eight minutes.
      reason: doubts that the bonus will be earned, but the question supposes that it is.
    - text: Some of the people who call for an ambulance have conditions so severe that they would die however soon it arrived.
      reason: limits the number who can be saved without suggesting that faster service saves no one.
    - text: The services could shorten nearly all waits by about a minute by adopting a faster method of dispatching their crews.
      reason: describes a way of earning the bonus that would really save lives.
    - text: The bonus would cost the ministry more than buying several additional ambulances would.
      reason: suggests that another plan might be better value, not that this one will save no lives.
  solution: 'The purpose is fewer deaths, which depends on every minute of every wait. The bonus depends only on how many waits fall under a threshold. Look for a way to improve the second while worsening the first: shaving seconds from near misses and abandoning calls that would miss anyway.'

- id: bookstore-author-events
  difficulty: 0
  stem: |
    Thornbury Books, an independent store, holds free evening talks by authors, which draw large audiences but cost about $400 each to stage. Few of those who attend buy the author's book at the store. To make the talks pay for themselves, the owner plans to charge $10 for admission and to give each person who pays a $10 voucher that can be spent on any book in the store that evening.

    Which of the following, if true, most strongly supports the prediction that the plan will achieve its goal?
  key:
    text: At least a hundred people who now buy nothing would pay to attend, and the store would clear $5 on each after the voucher.
    reason: yields at least $500 of new profit per talk, which covers the $400 cost.
  distractors:
    - text: Most of the people who now attend the talks say that they later buy the author's book from an online retailer at a lower price.
      reason: explains the present problem but does not show that these people would pay for admission.
    - text: Authors generally prefer speaking to a small audience of committed readers to speaking to a large audience of casual listeners.
      reason: concerns the authors' satisfaction rather than the store's costs.
    - text: The people most willing to pay for admission are the few who already buy a book at each talk that they attend.
      reason: suggests that vouchers will go toward purchases that would have been made anyway.
    - text: The public library, which is two blocks from the store, also holds free talks by authors.
      reason: gives the audience a free alternative and so counts against the plan.
  solution: 'The goal is specific: each talk must bring in $400 that the store would not otherwise have. That depends on how many people will still come, whether their purchases are new, and what the store keeps after honoring the vouchers. The best support addresses all three.'

- id: aquifer-drip-subsidy
  difficulty: 1.9
  stem: |
    Farmers in the Sarn Basin irrigate by flooding their fields with water pumped from an underground reserve, whose level is falling. Their crops take up only half of the water applied. To slow the decline of the reserve, the government plans to pay for drip systems, which deliver nearly all of the water pumped to the crops' roots. Farmers will be barred from expanding their fields or changing crops, so the amount that they pump will fall by almost half.

    Which of the following, if true, most seriously calls into question whether the plan will achieve its aim?
  key:
    text: Nearly all of the floodwater that the crops do not take up seeps back down into the underground reserve.
    reason: means that the “wasted” half was never lost, so the net withdrawal will be unchanged.
  distractors:
    - text: Farmers in other regions who installed drip systems used the water that they saved to irrigate additional land.
      reason: describes a response that this plan expressly forbids.
    - text: Drip systems have to be replaced about every ten years, at a cost that few farmers could afford.
      reason: raises a future expense, which the government might meet as it does the first.
    - text: Towns in the basin also draw water from the reserve, though much less than the farms do.
      reason: names a smaller user and leaves the farms' reduction intact.
    - text: Much of the water that is applied to flooded fields evaporates before the crops can use it.
      reason: shows that flooding really loses water, which supports the plan.
  solution: "The reserve's level depends on what is taken out minus what goes back. The plan halves pumping, but the crops consume as much as ever. Whether anything is saved depends on where the unused half used to go: if into the air, the plan helps; if back underground, it does not."

- id: symphony-discount
  difficulty: -1.4
  stem: |
    The average age of the audience at the Belmont Symphony's concerts has been rising for years. In order to attract more listeners under thirty, the orchestra's managers plan to offer them tickets at half the regular price. The programs, the starting times, and the concert hall will remain the same, and the discount will be advertised widely at local colleges and workplaces.

    Which of the following, if true, gives the most reason to doubt that the plan will succeed?
  key:
    text: Few young people came to the orchestra's well-publicized free concerts.
    reason: indicates that price is not what keeps them away, so a discount will not bring them.
  distractors:
    - text: Some older members of the audience think that they too deserve a discount.
      reason: reports a complaint that does not affect whether young people will come.
    - text: Ticket sales cover less than half of the orchestra's annual operating expenses.
      reason: concerns the orchestra's finances rather than the age of its audience.
    - text: The concert hall is within walking distance of two of the city's largest colleges.
      reason: makes attendance easier for students and so favors the plan.
    - text: The audiences of orchestras in many other cities have also been growing older.
      reason: shows that the problem is common, not that this remedy will fail.
  solution: A discount helps only if cost is the obstacle. The managers are changing nothing else, so evidence that young people stay away even when the concerts cost nothing shows that the plan is aimed at the wrong cause.

- id: satellite-debris-bond
  difficulty: 1.1
  stem: |
    Satellites that are left in orbit after they stop working endanger other spacecraft. To reduce the number of satellites abandoned in the future, the government of Aurelia plans to require any company that launches a satellite from Aurelian territory to post a large deposit, refundable when the satellite is safely removed from orbit. The deposit will be set well above the cost of removal, so that forfeiting it would never be the cheaper course.

    The plan's success depends on which of the following assumptions?
  key:
    text: Companies that would otherwise abandon satellites will not all simply arrange to launch them from other countries.
    reason: 'is required: if they all went elsewhere, just as many satellites would be abandoned.'
  distractors:
    - text: Satellites launched from Aurelia account for most of those that have been abandoned in orbit up to now.
      reason: is unnecessary; the plan can reduce the number even if Aurelia's share is modest.
    - text: The government will use any deposits that are forfeited to pay for removing abandoned satellites.
      reason: would be a useful addition, but the deposit deters abandonment however it is spent.
    - text: Abandoned satellites pose a greater danger to spacecraft than natural objects such as meteoroids do.
      reason: concerns the importance of the goal, not whether it will be reached.
    - text: The cost of removing a satellite from orbit will not fall in the coming years.
      reason: has it backward, since cheaper removal would make compliance more attractive.
  solution: The passage shows that a company that has paid the deposit will remove its satellite. What it does not show is that companies will pay the deposit rather than avoid it. The rule applies only to launches from Aurelia, while the orbit is shared by everyone.

- id: hospital-quiet-hours
  difficulty: 0.5
  stem: |
    Patients at Larch Hill Hospital sleep poorly, which slows their recovery. The main cause is the sounding of bedside alarms, more than 90 percent of which signal brief, harmless changes that need no response. Administrators want to reduce the noise that patients hear at night, but they will not accept any measure that makes it less likely that a nurse will learn promptly of a real emergency.

    Which of the following plans would best meet the administrators' requirements?
  key:
    text: Sending each alarm to a vibrating pager that nurses notice as reliably as a sound
    reason: removes the noise from the bedside while every alarm still reaches a nurse.
  distractors:
    - text: Adjusting the alarms so that they sound only after a change has lasted for five minutes
      reason: would cut false alarms but delay the response to real emergencies.
    - text: Closing the doors of patients' rooms at night so that alarms do not carry into the corridor
      reason: leaves each patient's own alarm audible and makes it harder for nurses to hear.
    - text: Assigning additional nurses to the night shift and making the alarms easier to hear from a distance
      reason: protects safety but makes the noise worse.
    - text: Switching off the alarms of the patients who seem least likely to have an emergency
      reason: accepts a greater risk that an unexpected emergency will be missed.
  solution: There is one goal, less noise for patients, and one constraint, no loss of prompt warning. Most of the plans trade one for the other. The best plan notices that the alarm is meant for the nurse, so the patient need not hear it at all.

- id: coffee-shop-subscription
  difficulty: 0.8
  stem: |
    The Daybreak chain sells coffee for $3 a cup, of which $2.50 is profit. To increase its profits, it plans to offer a $20 monthly pass entitling the holder to one cup a day. Executives concede that the chain will earn less on coffee from those who buy the pass, most of whom now come in about twelve times a month. They nevertheless expect the plan to succeed.

    Which of the following, if true, provides the strongest support for the executives' expectation?
  key:
    text: Pass holders would come in about twice as often, and on most visits customers buy a highly profitable pastry.
    reason: supplies another source of profit that grows with visits and can outweigh the loss on coffee.
  distractors:
    - text: Customers who now come in every day would be considerably more likely to buy the pass than other customers would.
      reason: identifies the people on whom the chain would lose the most.
    - text: The chain's cost for each cup of coffee is lower than the cost that most of its competitors incur.
      reason: is already reflected in the figures and does not offset the conceded loss.
    - text: Most of the customers who bought the pass would renew it month after month.
      reason: prolongs the arrangement without showing that it is profitable.
    - text: In surveys, customers say that they would regard the pass as an excellent value.
      reason: shows that the pass would sell, but each sale reduces the profit on coffee.
  solution: The executives admit that the pass loses money on coffee, so its popularity alone cannot help them. For total profit to rise, the pass must bring in money some other way. Look for additional purchases that come with the additional visits.

- id: graffiti-rapid-removal
  difficulty: -0.9
  stem: |
    Which of the following most logically completes the passage?

    The Metro Transit Authority has been unable to stop vandals from painting graffiti on its trains, since the yards where the trains are parked are too large to guard. It now plans to discourage the vandals by keeping any painted train out of service until it has been cleaned. Although the plan will make it no harder to paint a train and no likelier that a vandal will be caught, it may well succeed, because ______.
  key:
    text: the vandals' main aim is to have their work seen by the public
    reason: shows that the plan removes the reward, leaving no reason to paint.
  distractors:
    - text: the authority has few spare trains to use while others are being cleaned
      reason: is an obstacle to carrying out the plan rather than a reason for it to work.
    - text: passengers say that they feel less safe on trains that are covered with graffiti
      reason: explains why the authority cares, not why vandals would stop.
    - text: the penalties for vandalism were increased several years ago
      reason: cannot explain the success of a plan that catches no one.
    - text: most of the graffiti is painted between midnight and dawn
      reason: tells when the vandals work but not what would discourage them.
  solution: People can be deterred by making an act harder, making it riskier, or making it pointless. The passage rules out the first two, so the completion must supply the third. If painted trains never leave the yard, vandals who want an audience gain nothing.

- id: fiftieth-employee-credit
  difficulty: 1.2
  stem: |
    The government of Tervane Province wants to encourage its businesses to hire more workers. At present, firms with fifty or more employees must provide costly benefits from which smaller firms are exempt, and a great many firms keep their staffs at exactly forty-nine. A legislator proposes a tax credit of $1,000 a year for each additional worker hired, predicting that these firms in particular will respond by expanding.

    Which of the following, if true, most seriously undermines the legislator's prediction?
  key:
    text: A firm that hires a fiftieth worker must provide the benefits, at $2,000 a year each, to its entire staff.
    reason: makes the fiftieth hire cost about $100,000 a year, against a credit of $1,000.
  distractors:
    - text: Firms with fewer than ten employees account for most of the province's small businesses.
      reason: concerns other firms, whereas the prediction is about those with forty-nine workers.
    - text: Many of the firms with forty-nine employees have more orders than they are able to fill.
      reason: shows that these firms would like to grow, which favors the prediction.
    - text: The credit would cost the province more than it would collect in taxes from the new workers.
      reason: concerns the public budget, not how the firms will respond.
    - text: Firms that already have more than fifty employees would be eligible for the credit too.
      reason: widens the program without making it less attractive to the firms in question.
  solution: 'The firms have stopped at forty-nine for a reason: the next hire triggers a large cost. An incentive will move them only if it outweighs that cost. Compare a credit paid on the new worker alone with an obligation that extends to every worker.'

- id: banana-fungus-stations
  difficulty: 0.3
  stem: |
    A fungus is spreading through the banana plantations of San Telmaro, carried from one plantation to another in soil that clings to boots and tires. To keep it out of the still uninfected Almira district, officials plan to set up stations on both of the roads into the district, at which all footwear and vehicles will be washed with a disinfectant that is known to kill the fungus.

    Which of the following, if true, indicates the most serious weakness in the plan?
  key:
    text: A river that floods Almira's fields each year carries silt from infected areas.
    reason: gives infected soil a route into the district that bypasses both stations.
  distractors:
    - text: The disinfectant cannot cure banana plants that have already been infected by the fungus.
      reason: does not matter in a district where no plants are infected yet.
    - text: Washing each vehicle will delay trucks entering the district by about twenty minutes.
      reason: is an inconvenience that does not let the fungus through.
    - text: The variety of banana grown in Almira is the same as that grown in the infected areas.
      reason: shows why protection is needed, not that the barrier will fail.
    - text: The fungus can survive in the soil of a plantation for decades.
      reason: makes an outbreak more serious but no more likely to get past the stations.
  solution: A barrier works only if it covers every way in. The fungus travels in soil, and the plan deals with the soil that arrives by road. Look for another means by which soil from infected plantations could reach the district.

- id: staggered-school-start
  difficulty: 1.7
  stem: |
    Dunmere's school district owns sixty buses, each of which makes one trip every morning, since all of its schools start at 8:00. To cut the number of buses that it needs by half, the district plans to start its high schools at 7:30 and its elementary schools at 8:30, so that each bus can make one trip for each. An hour is ample time for any trip, and equal numbers of high school and elementary students ride the buses.

    Which of the following, if true, most strongly suggests that the plan will fall short of its goal?
  key:
    text: Buses now carry students of all ages together, and their number is set by the distances to be covered, not by seating.
    reason: means that each of the two runs must still cover nearly all sixty routes, with emptier buses.
  distractors:
    - text: Buses that make two trips every morning will wear out in considerably fewer years than buses that make only a single trip.
      reason: affects how often buses are replaced, not how many are needed at one time.
    - text: High school students who have to start school earlier are more likely to be driven there by their parents.
      reason: would reduce the number of riders and so make the goal easier to reach.
    - text: Drivers would have to be paid for more hours each day than they are paid for at present.
      reason: reduces the money saved, but the goal is stated in buses.
    - text: Most of the district's buses are now filled to capacity by the time that they reach a school.
      reason: suggests that seats are the constraint, in which case halving the riders per run would work.
  solution: The plan assumes that half the students need half the buses. That is true if the fleet's size is determined by seats. If it is determined by geography, with sixty routes needed to reach scattered homes in time, then splitting riders by age just means driving every route twice.

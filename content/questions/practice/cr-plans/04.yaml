- id: beehive-fences
  difficulty: -0.5
  stem: |
    Elephants from the Kasenga reserve often enter neighboring farms at night and destroy the crops. Elephants are known to avoid the sound of disturbed honeybees. To protect the crops, a farmers' cooperative plans to surround the fields with beehives hung from posts and linked by wire, so that an elephant pushing against the wire will shake the hives and rouse the bees.

    Which of the following would be most important to know in assessing whether the plan will protect the crops?
  key:
    text: Whether the local honeybees become active when their hives are shaken during the hours of darkness
    reason: matters because the raids occur at night; bees that stay quiet then would deter nothing.
  distractors:
    - text: 'Whether the honey from the hives could be sold for enough to repay the cost of the posts and wire'
      reason: 'concerns cost, while the question is whether the crops will be protected.'
    - text: 'Whether the stings of the local honeybees are able to pierce the skin of a fully grown elephant'
      reason: 'is unnecessary, since elephants are known to avoid the mere sound of the bees.'
    - text: "Whether the farmers' crops are of kinds that yield more when they are visited by honeybees"
      reason: 'concerns a side benefit and not protection from elephants.'
    - text: 'Whether the elephants do more of their damage by trampling the crops than they do by eating them'
      reason: 'does not matter, since a fence that kept elephants out would prevent both kinds of damage.'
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
    - text: 'A faster method of dispatching would earn the bonus by cutting just one minute from the wait for every call.'
      reason: 'describes a real gain for every caller, which would reduce deaths.'
    - text: 'Many of the calls that are now reached in nine or ten minutes could not be reached sooner without more vehicles.'
      reason: 'suggests that the bonus will be hard to earn, but the question supposes that it is earned.'
    - text: 'Some of the people who call an ambulance are so ill that they would die however soon it arrived.'
      reason: 'shows that not every death can be prevented, not that none can be by faster service.'
    - text: 'The services would spend the bonus on higher pay for their managers instead of on medical equipment.'
      reason: 'concerns the use of the reward, which does not undo the faster responses that earned it.'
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
    - text: 'At least fifty people would pay to attend each talk, and all would use their vouchers on books that cost the store $7 apiece.'
      reason: 'leaves $3 a person, or about $150 a talk, which is well short of $400.'
    - text: 'The people most willing to pay for admission are the ones who already spend at least $10 on books at each talk that they attend.'
      reason: 'means that the vouchers would replace present purchases and add nothing.'
    - text: 'Authors would rather speak to a small audience that has paid than to a large one that has come for nothing.'
      reason: "concerns the authors' preferences and not whether the talks will cover their cost."
    - text: 'About thirty people would pay to attend each talk, and none of them would remember to use the voucher before leaving.'
      reason: 'lets the store keep every dollar, but $300 a talk still falls short of the $400 cost.'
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
    - text: 'Nearly all of the floodwater that the crops do not take up evaporates from the fields within a few days.'
      reason: 'means that the unused water really is lost now, so the plan would save it.'
    - text: 'Farmers elsewhere who were given drip systems used the water that they saved to grow thirstier crops.'
      reason: 'describes a response that this plan forbids.'
    - text: 'Rain adds less water to the reserve each year than the farmers would pump even with drip systems.'
      reason: 'means that the decline will continue, but the aim is only to slow it.'
    - text: 'Farmers pay nothing for the water that they pump and so have no reason to buy drip systems themselves.'
      reason: 'explains why the government must pay, which the plan already provides for.'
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
    - text: 'Young people who now attend would also get the discount.'
      reason: 'means some lost revenue but does not suggest that no others will come.'
    - text: "Young people who like the orchestra's music mostly find its tickets too costly."
      reason: 'suggests that price is the obstacle, which supports the plan to lower it.'
    - text: 'Half-price tickets would not cover the cost of putting on a concert.'
      reason: 'concerns finances, while the goal is to attract younger listeners.'
    - text: 'Young listeners seldom make donations, as older ones often do.'
      reason: 'questions the value of the goal and not whether it will be reached.'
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
    - text: 'Satellites that have already been abandoned will not remain in orbit long enough to endanger spacecraft launched in the future.'
      reason: 'concerns existing debris, while the goal concerns satellites abandoned in the future.'
    - text: 'Companies will not pass the cost of removing their satellites on to the customers who use those satellites.'
      reason: 'is not needed, since satellites would be removed whoever finally pays.'
    - text: 'The government will not spend forfeited deposits on purposes other than removing satellites from orbit.'
      reason: 'is not needed, since the deposit works by giving companies a reason to act.'
    - text: 'The cost of removing a satellite from orbit will not fall far below the amount of the deposit.'
      reason: 'denies something that would only make removal more attractive, so the plan does not need it.'
  solution: The passage shows that a company that has paid the deposit will remove its satellite. What it does not show is that companies will pay the deposit rather than avoid it. The rule applies only to launches from Aurelia, while the orbit is shared by everyone.

- id: hospital-quiet-hours
  difficulty: 0.5
  stem: |
    Patients at Larch Hill Hospital sleep poorly, which slows their recovery. The main cause is the sounding of bedside alarms, more than 90 percent of which signal brief, harmless changes that need no response. Administrators want to reduce the noise that patients hear at night, but they will not accept any measure that makes it less likely that a nurse will learn promptly of a real emergency.

    Which of the following plans would best meet the administrators' requirements?
  key:
    text: 'Sending each alarm to a silent pager that nurses notice as reliably as a sound'
    reason: removes the noise from the bedside while every alarm still reaches a nurse.
  distractors:
    - text: 'Setting each alarm to sound only after a change has lasted for five minutes'
      reason: 'would silence most false alarms but delay the warning of a real emergency.'
    - text: "Closing patients' doors at night so that no alarm can be heard from the corridor"
      reason: 'leaves the noise beside the patient and makes it harder for nurses to hear.'
    - text: "Adding a light at the nurses' station that flashes whenever a bedside alarm sounds"
      reason: 'keeps nurses informed but does nothing to reduce the noise.'
    - text: 'Switching off the alarms of those patients whose past alarms have all been harmless'
      reason: 'reduces noise but would leave a first real emergency undetected.'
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
    - text: 'Pass holders would come in about twice as often, and the chain could serve them without hiring any more staff.'
      reason: 'means more cups given for the same $20, with no new source of profit.'
    - text: 'Most pass holders would renew month after month, even in months when they came in only twelve times.'
      reason: 'leaves the chain with $20 for cups that now bring in $36.'
    - text: 'Pass holders would stop buying the pastries that they now buy, on which the chain earns very little.'
      reason: 'removes a small profit and adds none, leaving nothing to make up for what the pass loses on coffee.'
    - text: 'The pass would appeal most strongly to the few customers who now buy a cup every day of the month.'
      reason: 'identifies the customers on whom the pass would lose the most.'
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
    - text: 'fresh paint is much cheaper to remove than paint that has aged'
      reason: 'names a saving in cleaning, not a reason for vandals to stop.'
    - text: 'the vandals prize a clean surface more than any other kind'
      reason: 'suggests that cleaning would attract the vandals instead of discouraging them.'
    - text: "the vandals' main pleasure lies in getting past the fences"
      reason: 'identifies a reward that the plan leaves untouched.'
    - text: 'passengers feel safer on trains that carry no graffiti at all'
      reason: 'names a benefit of clean trains but no reason that vandals would be discouraged.'
  solution: People can be deterred by making an act harder, making it riskier, or making it pointless. The passage rules out the first two, so the completion must supply the third. If painted trains never leave the yard, vandals who want an audience gain nothing.

- id: fiftieth-employee-credit
  difficulty: 1.2
  stem: |
    The government of Tervane Province wants to encourage its businesses to hire more workers. At present, firms with fifty or more employees must provide costly benefits from which smaller firms are exempt, and a great many firms keep their staffs at exactly forty-nine. A legislator proposes a tax credit of $1,000 a year for each additional worker hired, predicting that these firms in particular will respond by expanding.

    Which of the following, if true, most seriously undermines the legislator's prediction?
  key:
    text: 'A firm that hires a fiftieth worker must provide the benefits, at $2,000 a year per person, to its entire staff.'
    reason: makes the fiftieth hire cost about $100,000 a year, against a credit of $1,000.
  distractors:
    - text: 'Many firms with forty-nine employees now pay heavy overtime because they have more orders than they can fill.'
      reason: 'suggests that these firms are eager to hire, which favors the prediction.'
    - text: 'Most of the credit would be paid to large firms for workers whom they would have hired in any case.'
      reason: 'shows that the credit is wasteful but not how firms of forty-nine will respond.'
    - text: 'A firm that falls back below fifty employees is at once released from providing the benefits.'
      reason: 'makes expanding less risky, which if anything helps the prediction.'
    - text: 'Firms with only a handful of employees seldom have enough work to keep an additional person busy.'
      reason: 'concerns very small firms, while the prediction concerns those that have stopped at forty-nine.'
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
    - text: 'A river that rises in Almira flows through infected plantations downstream.'
      reason: 'carries soil away from Almira and not into it, so it opens no route for the fungus.'
    - text: "The disinfectant cannot kill the fungus once it has entered a plant's roots."
      reason: 'concerns curing plants, while the plan is to keep infected soil out.'
    - text: "Many of Almira's workers travel by road each day from infected districts."
      reason: 'describes just the traffic that the stations will disinfect.'
    - text: 'Trucks leaving Almira pick up infected soil at the port where they unload.'
      reason: 'is no threat, since the trucks will be washed on their way back in.'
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
    - text: 'Buses now fill every seat within a few blocks, and each carries students to just one school, not to several.'
      reason: 'means that half of the buses now serve each level, so that thirty could do both jobs in turn.'
    - text: 'Buses that make two trips every morning will use as much fuel in total as twice as many buses making one trip each.'
      reason: 'concerns running costs, while the goal is to need fewer buses in the fleet.'
    - text: 'High school students who have to start earlier are more likely to be driven to school by their parents than to ride a bus.'
      reason: 'would reduce the number of riders, which makes the goal easier to reach.'
    - text: 'Many parents rely on their older children to look after the younger ones until the two leave for school together.'
      reason: 'names an inconvenience for families, not a need for more buses.'
  solution: The plan assumes that half the students need half the buses. That is true if the fleet's size is determined by seats. If it is determined by geography, with sixty routes needed to reach scattered homes in time, then splitting riders by age just means driving every route twice.

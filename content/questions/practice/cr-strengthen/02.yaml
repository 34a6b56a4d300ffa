- id: hearing-and-isolation
  difficulty: 1.2
  stem: |
    A survey of adults over sixty found that those who belong to clubs and see friends often have markedly better hearing than those who are socially isolated. One researcher suggests that frequent conversation preserves hearing by keeping the brain's sound-processing regions active. Her colleague argues that the influence runs the other way: people whose hearing fails find company tiring and gradually withdraw from it.

    Which of the following, if true, most strongly supports the colleague's position over the researcher's?
  key:
    text: 'People whose hearing is damaged in accidents typically see friends less often in the following years.'
    reason: 'shows withdrawal following a hearing loss that isolation cannot have caused.'
  distractors:
    - text: 'The association between poor hearing and isolation is just as strong among people over eighty as among those in their sixties.'
      reason: 'confirms the correlation, which both parties accept, without showing its direction.'
    - text: 'People who move to remote areas for their work tend afterward to lose their hearing faster than those who stay behind.'
      reason: 'has isolation coming first and so favors the researcher.'
    - text: 'The most isolated people in the survey were also those whose hearing was poorest.'
      reason: 'is what either direction of cause would produce.'
    - text: 'Diabetes can both damage hearing and make it hard to leave home.'
      reason: 'suggests a third factor behind both conditions, supporting neither party.'
  solution: >-
    Both sides accept the correlation and disagree about which way the cause runs. Look for
    a case in which one condition arrives for an outside reason and the other follows. An
    accident damages hearing regardless of social life, so the later withdrawal shows that
    poor hearing can produce isolation.

- id: mural-pigment
  difficulty: -0.9
  stem: |
    A mural in the chapel at Sorrel Abbey has long been thought to date from the chapel's construction in the 1300s. Recently, however, a conservator found that the robe of one of the figures contains a synthetic green pigment that was first manufactured in 1814. The conservator concludes that the mural is not medieval at all but was painted in the nineteenth century or later.

    Which of the following, if true, most strengthens the conservator's argument?
  key:
    text: 'The green pigment lies in the lowest layer of paint, directly on the plaster.'
    reason: 'shows that the pigment belongs to the original work.'
  distractors:
    - text: 'Many medieval murals were retouched with modern paints during the nineteenth century.'
      reason: 'suggests that the green could be a later repair, weakening the argument.'
    - text: 'The synthetic green pigment was cheaper than the natural pigments that it replaced.'
      reason: 'explains why a painter might choose it but not when the mural was begun.'
    - text: 'The other pigments in the mural were in use both in the 1300s and in the nineteenth century.'
      reason: 'fits either date and so favors neither.'
    - text: 'The abbey has attracted many visitors since the early 1800s.'
      reason: 'says nothing about when the painting was made.'
  solution: >-
    A modern pigment proves that some paint was applied after 1814, but that paint might be
    a restorer's touch on a medieval picture. If the green lies at the very bottom, with
    everything else painted over it, it cannot be a later addition, and the mural itself
    must be modern.

- id: grocery-self-checkout
  difficulty: 0.3
  stem: |
    In the year after the Fairlane grocery chain installed self-service checkouts in its stores, the value of goods that left its shelves without being paid for rose by 40 percent. The chain's security director believes that the increase is due to customers' failing to scan items at the new checkouts, rather than to theft by employees or by shoplifters who bypass the checkouts altogether.

    Which of the following, if true, provides the best support for the director's belief?
  key:
    text: 'In each store, losses rose in the month its checkouts arrived, though the months varied.'
    reason: 'ties the timing of the losses to the machines.'
  distractors:
    - text: 'Other retailers in the region, including those without self-service checkouts, reported similar increases.'
      reason: 'points to a general rise in theft and away from the machines.'
    - text: 'When it installed the checkouts, the chain also removed the guards who had been posted at store exits.'
      reason: 'gives shoplifters a new opportunity at the same moment, which is a rival explanation.'
    - text: 'Customers who use the self-service checkouts buy fewer items per visit than those who go to cashiers.'
      reason: 'may mean only that people with small baskets prefer the machines.'
    - text: "The chain has saved more in cashiers' wages than it has lost through the increase in unpaid goods."
      reason: 'concerns whether the machines pay, not whether they cause the losses.'
  solution: >-
    One coincidence in timing may be chance, because many things change in a year. But when
    the machines arrive in different stores at different times and the losses jump in each
    store just as they arrive, a general crime wave or a dishonest employee becomes a very
    unlikely explanation.

- id: whale-song-shipping
  difficulty: 0.6
  stem: |
    Over the past forty years, the calls of fin whales in the Norrow Strait have become steadily louder. Over the same period, shipping in the strait has grown, and engine noise now fills the range of pitches that the whales use. Some biologists attribute the louder calls to an increase in the whales' average body size since hunting ended. Others contend that the whales are raising their voices in order to be heard over the ships.

    Which of the following, if true, most strongly supports the second explanation?
  key:
    text: "During a two-week port strike that halted shipping in the strait, the whales' calls became as quiet as they were forty years ago."
    reason: 'changes the noise while leaving body size the same.'
  distractors:
    - text: 'Fin whales in remote waters that ships seldom enter have also been calling more loudly since hunting ended.'
      reason: 'shows louder calls without ships and so favors body size.'
    - text: 'The ships that now use the strait are larger, on average, than the ships that used it forty years ago.'
      reason: 'adds detail about the noise without showing that whales respond to it.'
    - text: 'Fin whales call chiefly to attract mates, which may be many kilometers away.'
      reason: 'gives a use for loud calls under either explanation.'
    - text: 'Among the whales in the strait, the largest produce the loudest calls.'
      reason: 'supports the link to size on which the first explanation rests.'
  solution: >-
    Noise and body size rose together, so the long-term trend cannot separate them. A sudden
    silence can: whales do not shrink in two weeks. If their calls dropped to the old level
    as soon as the ships stopped, the extra loudness must be a response to the ships.

- id: apprentice-retention
  difficulty: -0.4
  stem: |
    Norcott Engineering spends three years training each of its apprentices, who produce little during that time. The finance director wants to end the program and hire trained machinists from other firms instead, noting that the wages are the same and that the training costs $60,000 per apprentice. The plant manager maintains that, over the long run, training apprentices is the cheaper way to staff the plant.

    Which of the following, if true, most strengthens the plant manager's position?
  key:
    text: 'Former apprentices stay for decades, whereas machinists hired from other firms, at $30,000 in fees each, stay about two years.'
    reason: 'shows that the cost of hiring recurs until it exceeds that of training.'
  distractors:
    - text: "Several of Norcott's competitors have begun to offer large bonuses to machinists who have recently completed Norcott's apprenticeship program."
      reason: 'suggests that Norcott may lose the people it pays to train.'
    - text: 'Norcott receives many more applications for its apprenticeships each year than it has places to offer.'
      reason: 'shows that the program is popular, not that it is economical.'
    - text: 'The plant manager and several other senior employees began their careers as apprentices.'
      reason: "may explain the manager's loyalty but compares no costs."
    - text: 'The cost of training an apprentice has not risen in the past five years.'
      reason: 'leaves the $60,000 disadvantage exactly where it was.'
  solution: >-
    The director counts the cost of training but no cost of hiring. To support the manager
    we need an expense on the other side that adds up over time. Paying $30,000 every two
    years to refill one job soon exceeds a single payment of $60,000 for someone who stays
    for decades.

- id: water-use-leaflet
  difficulty: 1.6
  stem: |
    Households in Eastmere that were sent a leaflet comparing their water use with their neighbors' used 6 percent less water over the next year than did a randomly chosen group of households that were sent nothing. The leaflet also listed several ways to save water. The researchers who ran the trial concluded that what moved people to conserve was learning how they compared with their neighbors.

    Which of the following, if true, most strengthens the researchers' conclusion?
  key:
    text: 'A third random group, sent the leaflet without the comparison, used as much water as those sent nothing.'
    reason: 'isolates the comparison as the active part of the leaflet.'
  distractors:
    - text: 'In the year before the trial, the households that were sent the leaflet had used as much water as those sent nothing.'
      reason: 'confirms that the leaflet worked but not which part of it did.'
    - text: 'Households that were sent the leaflet were still using less water than the other households three years after the trial.'
      reason: 'shows that the effect lasted, whether it came from the tips or the comparison.'
    - text: 'A trial of the same leaflet in another town produced an even larger reduction.'
      reason: 'repeats the result with the same two ingredients still mixed together.'
    - text: 'The price of water in Eastmere did not change during the trial.'
      reason: 'excludes a factor that would have affected both groups alike anyway.'
  solution: >-
    The trial already shows that the leaflet had an effect. The conclusion goes further and
    credits one part of it. The tips, or the mere reminder to think about water, might be
    responsible instead. Only a group that received everything except the comparison can
    settle that, and this group saved nothing.

- id: island-pigs-canoes
  difficulty: 0.0
  stem: |
    Pigs first appear in the archaeological record of Tavu Island about 2,800 years ago. The island lies 40 kilometers from the mainland, where wild pigs have lived for far longer, and pigs have occasionally been known to swim nearly that far. Nevertheless, an archaeologist maintains that the first pigs on Tavu did not swim there but were brought in boats by human settlers.

    Which of the following, if true, lends the most support to the archaeologist's view?
  key:
    text: 'The oldest pig skulls on Tavu have the short snouts that result from domestication.'
    reason: 'shows that the first pigs were not wild ones.'
  distractors:
    - text: 'The currents between the mainland and Tavu run toward the island for most of the year.'
      reason: 'would help swimming pigs at least as much as people in boats.'
    - text: 'Pork is served at nearly all the traditional ceremonies of the people who now live on Tavu.'
      reason: 'describes present customs, which could have arisen however the pigs arrived.'
    - text: 'Deer, which are also strong swimmers, reached Tavu long before the first human settlers did.'
      reason: 'shows that large animals can cross unaided, weakening the view.'
    - text: 'The pigs now on Tavu are related to mainland pigs.'
      reason: 'indicates where the pigs came from, on which both accounts agree.'
  solution: >-
    The two accounts predict different founders. Swimmers would most likely have been the
    mainland's wild pigs, while settlers would have carried their farm animals. Finding that
    the very earliest pigs on the island were already domesticated fits the second account
    much better than the first.

- id: dental-reminder-deposit
  difficulty: -1.5
  stem: |
    At the Linwood dental clinic, about one patient in six fails to appear for a scheduled appointment, leaving a dentist idle. The clinic plans to require a $25 deposit when an appointment is booked; the money will be returned if the patient attends or cancels at least a day ahead. The office manager predicts that the policy will considerably reduce the number of missed appointments.

    Which of the following, if true, most supports the office manager's prediction?
  key:
    text: 'Missed appointments fell by half at similar clinics that required a deposit.'
    reason: 'shows the same measure working in like conditions.'
  distractors:
    - text: 'Most patients who miss appointments do so because of emergencies they could not have foreseen.'
      reason: 'suggests that a deposit would make little difference.'
    - text: 'An hour in which a dentist is idle costs the clinic considerably more than the amount of the deposit.'
      reason: 'shows the size of the problem rather than the effect of the remedy.'
    - text: 'Appointments on Monday mornings are missed more often than appointments at any other time.'
      reason: 'says when patients fail to come, not whether money would change that.'
    - text: "The clinic's booking software can be adapted at little expense to keep a record of deposits."
      reason: 'makes the policy easy to run but says nothing about how patients will respond.'
  solution: >-
    The prediction is that patients will change their behavior to avoid losing $25. Direct
    evidence that patients elsewhere did just that, at clinics like this one, is strong
    support. Facts about the cost or convenience of the policy do not tell us whether it
    will work.

- id: fund-manager-luck
  difficulty: 2.1
  stem: |
    Of the four hundred stock funds in the country, twelve earned higher returns than the market as a whole in each of the five years from 2015 through 2019. In any one year, about half of all funds beat the market. A financial columnist, writing in early 2020, argued that so long a run of success showed the managers of those twelve funds to possess real skill in choosing stocks.

    Which of the following, if true, would most strengthen the columnist's conclusion?
  key:
    text: 'Eleven of the twelve funds, taking no more risk than the others, went on to beat the market in each of the next four years.'
    reason: 'supplies a fresh test that luck would almost certainly fail.'
  distractors:
    - text: 'The twelve funds had a much higher average return from 2015 through 2019 than the remaining funds had.'
      reason: 'follows almost automatically from the way the twelve were picked.'
    - text: 'About twelve of the four hundred funds did worse than the market in each of the same five years.'
      reason: 'is just what chance would produce at the other extreme.'
    - text: 'In an earlier five-year period, a different dozen funds beat the market every year.'
      reason: 'suggests that such streaks arise regularly and then end, as lucky ones do.'
    - text: 'Investors moved large sums into the twelve funds during 2020.'
      reason: 'shows that investors believed in the managers, not that they were right.'
  solution: >-
    If results were coin tosses, 1 fund in 32, or about twelve of four hundred, would win
    five years running. The record is therefore exactly what luck predicts, and more facts
    about those same years add nothing. What separates skill from luck is performance after
    the winners have been named: chance would let only about one of them win four more
    times.

- id: bridge-corrosion-except
  difficulty: 0.8
  stem: |
    The steel cables of the Anselm Bridge have corroded much faster than its designers expected. The bridge stands near both a coal-burning power station and the open sea, but the city's chief engineer believes that the chief cause of the corrosion is neither smoke nor sea spray. She blames the salt that the city spreads on the roadway each winter to melt ice.

    Each of the following, if true, supports the engineer's belief EXCEPT:
  key:
    text: 'Corrosion is worst on the side of each cable that faces the sea, from the roadway to the tops of the towers.'
    reason: 'points to spray carried by the wind rather than to salt from the road.'
  distractors:
    - text: 'An adjacent railway bridge of the same age and steel, on which no salt is spread, shows very little corrosion of its cables.'
      reason: 'supports her, since that bridge shares the smoke and spray but not the road salt.'
    - text: 'The cables are badly corroded at heights that slush thrown up by passing vehicles can reach, and little elsewhere.'
      reason: 'supports her by placing the damage where road salt lands.'
    - text: 'The corroded spots contain an additive found in road salt but not in seawater.'
      reason: 'supports her by tracing the salt at the damage to its source.'
    - text: 'Corrosion advanced little in years when mild winters made salting unnecessary.'
      reason: 'supports her, because the effect paused when the suspected cause did.'
  solution: >-
    In an EXCEPT question, check off each choice that helps and keep the one left over. A
    causal claim gains from a comparison case, from the location of the damage, from a
    chemical trace and from timing. Damage that faces the sea and extends far above the
    traffic favors one of the causes that the engineer rejects.

- id: novel-serial-ending
  difficulty: 1.0
  stem: |
    The final three chapters of Agathe Lorrimer's last novel, published a year after her death, are widely thought inferior to the rest. Her publisher always insisted that she had completed the book herself. A critic argues, however, that the chapters were written by someone else, pointing out that their sentences are, on average, only half as long as those in the earlier chapters.

    Which of the following, if true, most strengthens the critic's argument?
  key:
    text: "In Lorrimer's other novels and in her last letters, sentence length stays uniform to the end."
    reason: 'rules out her own habits and her decline as sources of the change.'
  distractors:
    - text: 'In the last months of her life, Lorrimer was too ill to hold a pen and had to dictate her work to a secretary.'
      reason: 'offers a reason that her own sentences might have become shorter.'
    - text: 'The final three chapters consist largely of rapid dialogue, of which the earlier chapters contain very little.'
      reason: 'explains the short sentences without a second author.'
    - text: "Several novelists of Lorrimer's day habitually wrote very long sentences."
      reason: 'concerns writers who plainly did not produce the short sentences.'
    - text: "The novel sold more copies than any of Lorrimer's earlier books."
      reason: 'reports its success, which has no bearing on who finished it.'
  solution: >-
    The critic infers a new author from a new style. That is persuasive only if Lorrimer's
    own style did not vary in this way, whether because she quickened the pace at a climax
    or because her writing changed near the end of her life. The key removes both
    possibilities; two tempting choices supply them instead.

- id: solar-farm-sheep
  difficulty: -0.6
  stem: |
    Which of the following most logically completes the argument?

    Grass growing beneath the panels of the Redfern solar farm must be kept short so that it does not shade them. The operator now pays a contractor to mow it. A neighboring farmer has offered to graze sheep on the site for the same annual fee, and sheep would keep the grass equally short. Although the fee is no lower, accepting the offer would probably save the operator money, because ______.
  key:
    text: 'stones flung by the mowers crack dozens of costly panels every year'
    reason: 'names an expense of mowing that grazing would end.'
  distractors:
    - text: 'the farmer would no longer have to rent pasture for the sheep elsewhere'
      reason: 'is a saving for the farmer, not for the operator.'
    - text: 'the site would need stronger fencing before any sheep could be kept on it'
      reason: 'adds a cost to grazing and so works against the conclusion.'
    - text: 'grass grows more slowly in the shade of the panels than it does in open fields'
      reason: 'holds whichever method is used to keep the grass short.'
    - text: 'local residents would rather see sheep than machines'
      reason: 'gives a reason to prefer sheep but not a financial one.'
  solution: >-
    The fees are equal and so are the results, so any saving must come from some other cost
    that differs between the two methods. It must also be a cost that the operator bears.
    Broken panels meet both tests: mowing causes them and sheep would not.

- id: hearing-and-isolation
  difficulty: 1.2
  stem: |
    A survey of adults over sixty found that those who belong to clubs and see friends often have markedly better hearing than those who are socially isolated. One researcher suggests that frequent conversation preserves hearing by keeping the brain's sound-processing regions active. Her colleague argues that the influence runs the other way: people whose hearing fails find company tiring and gradually withdraw from it.

    Which of the following, if true, most strongly supports the colleague's position over the researcher's?
  key:
    text: 'People whose hearing is damaged in accidents typically see friends less often in the following years.'
    reason: 'shows withdrawal following a hearing loss that isolation cannot have caused.'
  distractors:
    - text: 'People posted to remote stations for their work afterward lose their hearing faster than their former coworkers.'
      reason: "shows hearing loss following isolation, which is the researcher's order of events."
    - text: 'The link between poor hearing and isolation remains when people of the same age and general health are compared.'
      reason: 'rules out a common cause, which helps both sides equally and leaves the direction open.'
    - text: 'Isolated people whose hearing is restored by surgery see friends no more often than they did before.'
      reason: "removes the colleague's supposed cause and finds no change, which counts against that view."
    - text: "The survey measured hearing with instruments and did not rely on people's own reports."
      reason: 'makes the correlation more secure, but both sides already accept the correlation.'
  solution: >-
    Both sides accept the correlation and disagree about which way the cause runs. Look for a case in which one condition arrives for an outside reason and the other follows. An accident damages hearing regardless of social life, so the later withdrawal shows that poor hearing can produce isolation.

- id: mural-pigment
  difficulty: -0.9
  stem: |
    A mural in the chapel at Sorrel Abbey has long been thought to date from the chapel's construction in the 1300s. Recently, however, a conservator found that the robe of one of the figures contains a synthetic green pigment that was first manufactured in 1814. The conservator concludes that the mural is not medieval at all but was painted in the nineteenth century or later.

    Which of the following, if true, most strengthens the conservator's argument?
  key:
    text: 'The green pigment lies in the lowest layer of paint, directly on the plaster.'
    reason: 'shows that the pigment belongs to the original work.'
  distractors:
    - text: 'The green pigment fills old cracks that run through all the surrounding paint.'
      reason: "shows that the green was added after the rest had aged, as a restorer's paint would be."
    - text: "The chapel's roof beams were cut from trees that were felled in the 1300s."
      reason: 'confirms the age of the building, which leaves the age of the mural open.'
    - text: 'The green pigment went out of use in about 1900, once it was found to be poisonous.'
      reason: 'limits when the green was applied but not whether the rest of the mural is older.'
    - text: "A traveler's sketch made in 1650 shows the same figures in the same places on the wall."
      reason: 'suggests that the mural existed long before the pigment did, and so weakens the argument.'
  solution: >-
    A modern pigment proves that some paint was applied after 1814, but that paint might be a restorer's touch on a medieval picture. If the green lies at the very bottom, with everything else painted over it, it cannot be a later addition, and the mural itself must be modern.

- id: grocery-self-checkout
  difficulty: 0.3
  stem: |
    In the year after the Fairlane grocery chain installed self-service checkouts in its stores, the value of goods that left its shelves without being paid for rose by 40 percent. The chain's security director believes that the increase is due to customers' failing to scan items at the new checkouts, rather than to theft by employees or by shoplifters who bypass the checkouts altogether.

    Which of the following, if true, provides the best support for the director's belief?
  key:
    text: 'In each store, losses rose in the month its checkouts arrived, though the months varied.'
    reason: 'ties the timing of the losses to the machines.'
  distractors:
    - text: 'Losses rose most for goods that are kept behind counters and can be bought only from a cashier.'
      reason: 'puts the increase among goods that never reach the new checkouts.'
    - text: "To make room for the checkouts, each store removed the guard's desk that had stood at its exit."
      reason: 'supplies a reason for more ordinary shoplifting, a cause that the director rejects.'
    - text: 'Customers who are found to have left an item unscanned have usually done so by honest mistake.'
      reason: 'concerns why items go unscanned, not whether such items account for the increase.'
    - text: 'In each store, the checkouts have saved less in wages than the rise in losses has cost the chain.'
      reason: 'would make the checkouts a bad bargain if they caused the losses, which is the point at issue.'
  solution: >-
    One coincidence in timing may be chance, because many things change in a year. But when the machines arrive in different stores at different times and the losses jump in each store just as they arrive, a general crime wave or a dishonest employee becomes a very unlikely explanation.

- id: whale-song-shipping
  difficulty: 0.6
  stem: |
    Over the past forty years, the calls of fin whales in the Norrow Strait have become steadily louder. Over the same period, shipping in the strait has grown, and engine noise now fills the range of pitches that the whales use. Some biologists attribute the louder calls to an increase in the whales' average body size since hunting ended. Others contend that the whales are raising their voices in order to be heard over the ships.

    Which of the following, if true, most strongly supports the second explanation?
  key:
    text: "During a two-week port strike that halted shipping in the strait, the whales' calls became as quiet as they were forty years ago."
    reason: 'changes the noise while leaving body size the same.'
  distractors:
    - text: 'Individual whales tracked from the strait into the quiet open ocean call just as loudly there as they do among the ships.'
      reason: 'removes the noise and finds no change, which counts against the second explanation.'
    - text: 'Fin whales in the strait now take much longer to find mates than do fin whales in waters that ships seldom enter.'
      reason: 'suggests that ships do the whales harm, but not that the whales respond by calling more loudly.'
    - text: 'The old and new recordings were made with equally sensitive instruments, placed equally far from the whales.'
      reason: 'confirms that the calls really are louder, which both explanations already accept.'
    - text: 'In a busy shipping lane where hunting continues and the whales remain small, their calls have grown no louder.'
      reason: 'finds noise without louder calls where body size has not grown, which favors the first explanation.'
  solution: >-
    Noise and body size rose together, so the long-term trend cannot separate them. A sudden silence can: whales do not shrink in two weeks. If their calls dropped to the old level as soon as the ships stopped, the extra loudness must be a response to the ships.

- id: apprentice-retention
  difficulty: -0.4
  stem: |
    Norcott Engineering spends three years training each of its apprentices, who produce little during that time. The finance director wants to end the program and hire trained machinists from other firms instead, noting that the wages are the same and that the training costs $60,000 per apprentice. The plant manager maintains that, over the long run, training apprentices is the cheaper way to staff the plant.

    Which of the following, if true, most strengthens the plant manager's position?
  key:
    text: 'Former apprentices stay for decades, whereas machinists hired from other firms, at $30,000 in fees each, stay about two years.'
    reason: 'shows that the cost of hiring recurs until it exceeds that of training.'
  distractors:
    - text: "Machinists trained at other firms reach full output within a week, whereas apprentices take up a fifth of their instructors' working time."
      reason: 'adds a hidden cost to training and removes one from hiring, which favors the finance director.'
    - text: "Norcott's apprentices are so well regarded that rival firms offer most of them jobs, at higher pay, on the day that they qualify."
      reason: 'suggests that Norcott pays for training whose benefit goes to its competitors.'
    - text: 'Machinists who began as apprentices earn some $90,000 more over a career than workers who never learned a trade.'
      reason: 'shows that an apprenticeship pays for the apprentice, not that it is cheaper for Norcott.'
    - text: 'The $60,000 figure leaves out the rent on a workshop that Norcott could give up if the program were ended.'
      reason: 'means that training costs even more than the finance director says.'
  solution: >-
    The director counts the cost of training but no cost of hiring. To support the manager we need an expense on the other side that adds up over time. Paying $30,000 every two years to refill one job soon exceeds a single payment of $60,000 for someone who stays for decades.

- id: water-use-leaflet
  difficulty: 1.6
  stem: |
    Households in Eastmere that were sent a leaflet comparing their water use with their neighbors' used 6 percent less water over the next year than did a randomly chosen group of households that were sent nothing. The leaflet also listed several ways to save water. The researchers who ran the trial concluded that what moved people to conserve was learning how they compared with their neighbors.

    Which of the following, if true, most strengthens the researchers' conclusion?
  key:
    text: 'A third random group, sent the leaflet without the comparison, used as much water as those sent nothing.'
    reason: 'isolates the comparison as the active part of the leaflet.'
  distractors:
    - text: 'Households told that they used less than their neighbors cut their use as much as those told that they used more.'
      reason: 'suggests that what the comparison said made no difference, which points to the tips instead.'
    - text: 'In the year before the trial, the households later sent the leaflet used as much water as those sent nothing.'
      reason: 'confirms that the leaflet had an effect but not which part of the leaflet had it.'
    - text: 'A random group that was sent only the list of ways to save water also cut its use by about 6 percent.'
      reason: 'gets the whole effect without the comparison, and so undermines the conclusion.'
    - text: 'None of the households in the trial knew that researchers were reading their meters.'
      reason: 'rules out an effect of being watched but leaves the tips as likely a cause as the comparison.'
  solution: >-
    The trial already shows that the leaflet had an effect. The conclusion goes further and credits one part of it. The tips, or the mere reminder to think about water, might be responsible instead. Only a group that received everything except the comparison can settle that, and this group saved nothing.

- id: island-pigs-canoes
  difficulty: 0.0
  stem: |
    Pigs first appear in the archaeological record of Tavu Island about 2,800 years ago. The island lies 40 kilometers from the mainland, where wild pigs have lived for far longer, and pigs have occasionally been known to swim nearly that far. Nevertheless, an archaeologist maintains that the first pigs on Tavu did not swim there but were brought in boats by human settlers.

    Which of the following, if true, lends the most support to the archaeologist's view?
  key:
    text: 'The oldest pig skulls on Tavu have the short snouts produced by domestication.'
    reason: 'shows that the first pigs were not wild ones.'
  distractors:
    - text: 'The oldest pig bones on Tavu lie well beneath the oldest hearths and pottery.'
      reason: 'suggests that pigs arrived before people did, and so that they swam.'
    - text: "Tavu's ground-nesting birds died out within a century of the first appearance of pigs."
      reason: 'is evidence of what the pigs did after arriving, however they arrived.'
    - text: 'The DNA of the oldest pig bones on Tavu matches that of pigs on the nearest coast.'
      reason: 'shows where the pigs came from, which is the same whether they swam or were carried.'
    - text: 'Deer, which no people in the region ever kept or carried, also reached Tavu in ancient times.'
      reason: 'shows that a large animal could make the crossing unaided, which weakens the view.'
  solution: >-
    The two accounts predict different founders. Swimmers would most likely have been the mainland's wild pigs, while settlers would have carried their farm animals. Finding that the very earliest pigs on the island were already domesticated fits the second account much better than the first.

- id: dental-reminder-deposit
  difficulty: -1.5
  stem: |
    At the Linwood dental clinic, about one patient in six fails to appear for a scheduled appointment, leaving a dentist idle. The clinic plans to require a $25 deposit when an appointment is booked; the money will be returned if the patient attends or cancels at least a day ahead. The office manager predicts that the policy will considerably reduce the number of missed appointments.

    Which of the following, if true, most supports the office manager's prediction?
  key:
    text: 'Missed appointments fell by half at similar clinics that required a deposit.'
    reason: 'shows the same measure working in like conditions.'
  distractors:
    - text: 'Patients who have paid for a missed visit feel freer to miss it than those who have not.'
      reason: 'suggests that the deposit could increase the number of missed appointments.'
    - text: "The forfeited deposits would fully cover the cost of the dentists' idle time."
      reason: 'shows that missed appointments would cost less, not that there would be fewer.'
    - text: 'An appointment canceled a day ahead can nearly always be given to someone else.'
      reason: 'shows the value of early cancellation, not that a deposit would prompt it.'
    - text: 'Most of the patients who fail to appear have all their charges paid by an insurer.'
      reason: 'suggests that the patients who matter would not lose any money of their own.'
  solution: >-
    The prediction is that patients will change their behavior to avoid losing $25. Direct evidence that patients elsewhere did just that, at clinics like this one, is strong support. Facts about the cost or convenience of the policy do not tell us whether it will work.

- id: fund-manager-luck
  difficulty: 2.1
  stem: |
    Of the four hundred stock funds in the country, twelve earned higher returns than the market as a whole in each of the five years from 2015 through 2019. In any one year, about half of all funds beat the market. A financial columnist, writing in early 2020, argued that so long a run of success showed the managers of those twelve funds to possess real skill in choosing stocks.

    Which of the following, if true, would most strengthen the columnist's conclusion?
  key:
    text: 'Eleven of the twelve funds, while taking no more risk than the others, went on to beat the market in each of the next four years.'
    reason: 'supplies a fresh test that luck would almost certainly fail.'
  distractors:
    - text: 'The twelve funds beat the market from 2015 through 2019 even after all of their fees and trading costs are deducted.'
      reason: 'redescribes the same five years, in which about twelve funds would win every time by luck alone.'
    - text: 'About twelve of the four hundred funds, run no differently from the rest, trailed the market in each of the same five years.'
      reason: 'is just what coin tossing predicts at the other extreme, and so suggests luck.'
    - text: 'None of the twelve funds changed its manager or its method of choosing stocks from 2015 through 2019.'
      reason: 'assigns each record to one manager but does not show that the record was more than luck.'
    - text: 'The managers of the twelve funds were paid far more in 2020, and were given far more money to invest, than other managers.'
      reason: 'shows that others believed in their skill, but a lucky streak would have earned the same rewards.'
  solution: >-
    If results were coin tosses, 1 fund in 32, or about twelve of four hundred, would win five years running. The record is therefore exactly what luck predicts, and more facts about those same years add nothing. What separates skill from luck is performance after the winners have been named: chance would let only about one of them win four more times.

- id: bridge-corrosion-except
  difficulty: 0.8
  stem: |
    The steel cables of the Anselm Bridge have corroded much faster than its designers expected. The bridge stands near both a coal-burning power station and the open sea, but the city's chief engineer believes that the chief cause of the corrosion is neither smoke nor sea spray. She blames the salt that the city spreads on the roadway each winter to melt ice.

    Each of the following, if true, supports the engineer's belief EXCEPT:
  key:
    text: 'Corrosion is worst on the seaward side of each cable, at every height from the roadway to the tops of the towers.'
    reason: 'points to spray carried by the wind rather than to salt from the road.'
  distractors:
    - text: 'The cables of an adjacent railway bridge, built of the same steel in the same year, are still almost free of corrosion.'
      reason: 'supports the belief: that bridge shares the smoke and the sea air but has no roadway to salt.'
    - text: "The upper parts of the cables, which stand directly in the path of the power station's smoke, are the least corroded."
      reason: 'supports the belief by clearing the smoke and placing the damage down near the road.'
    - text: 'The rust contains an anticaking chemical that occurs in neither seawater nor coal smoke.'
      reason: 'supports the belief, since such a chemical points to manufactured salt and away from both rivals.'
    - text: 'Corrosion nearly halted during three years of frequent gales off the sea but no frost.'
      reason: 'supports the belief: there was plenty of spray, no need for road salt, and little damage.'
  solution: >-
    In an EXCEPT question, check off each choice that helps and keep the one left over. A causal claim gains from a comparison case, from the location of the damage, from a chemical trace and from timing. Damage that faces the sea and extends far above the traffic favors one of the causes that the engineer rejects.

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
    - text: "The publisher's letters show that he had not yet read the novel when he announced it for sale."
      reason: 'shows haste in advertising the book but gives no sign of who wrote its last chapters.'
    - text: 'Sentences are just as short in the closing chapters of the novels that Lorrimer published in her lifetime.'
      reason: 'makes short sentences her own habit at the end of a book, which weakens the argument.'
    - text: "Readers who know nothing of the novel's history also judge its final three chapters to be the weakest."
      reason: 'confirms that the chapters are inferior, but an author can write a weak ending herself.'
  solution: >-
    The critic infers a new author from a new style. That is persuasive only if Lorrimer's own style did not vary in this way, whether because she quickened the pace at a climax or because her writing changed near the end of her life. The key removes both possibilities; two tempting choices supply them instead.

- id: solar-farm-sheep
  difficulty: -0.6
  stem: |
    Which of the following most logically completes the argument?

    Grass growing beneath the panels of the Redfern solar farm must be kept short so that it does not shade them. The operator now pays a contractor to mow it. A neighboring farmer has offered to graze sheep on the site for the same annual fee, and sheep would keep the grass equally short. Although the fee is no lower, accepting the offer would probably save the operator money, because ______.
  key:
    text: 'stones flung up by the mowers crack dozens of costly panels every year'
    reason: 'names an expense of mowing that grazing would end.'
  distractors:
    - text: 'the farmer now pays more than that to rent pasture for the same sheep'
      reason: 'names a saving for the farmer, while the conclusion concerns the operator.'
    - text: 'sheep that can rest in the shade of panels gain weight unusually fast'
      reason: 'describes a gain for the owner of the sheep, not for the operator.'
    - text: "even a little shade from tall grass sharply cuts a panel's output"
      reason: 'explains why the grass must be short, but both methods keep it equally short.'
    - text: 'the contractor pays for any cables that its mowers happen to cut'
      reason: 'means that this cost of mowing does not fall on the operator, so ending it saves nothing.'
  solution: >-
    The fees are equal and so are the results, so any saving must come from some other cost that differs between the two methods. It must also be a cost that the operator bears. Broken panels meet both tests: mowing causes them and sheep would not.

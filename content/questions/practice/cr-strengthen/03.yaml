- id: squirrel-false-caches
  difficulty: 0.2
  stem: |
    Tawny ground squirrels bury seeds to eat during the winter. Sometimes a squirrel digs a hole, goes through the motions of pushing a seed into it and covers it over, all while keeping the seed in its mouth. One zoologist regards these empty burials as simple mistakes. Another argues that they are a tactic for misleading other squirrels, which often dig up seeds they have seen being buried.

    Which of the following, if true, most strengthens the second zoologist's argument?
  key:
    text: 'Empty burials rarely occur unless another squirrel is watching.'
    reason: 'ties the behavior to the presence of a possible thief.'
  distractors:
    - text: 'Empty burials become steadily rarer as a squirrel gains experience.'
      reason: 'is what one would expect of mistakes, and so favors the first zoologist.'
    - text: 'Squirrels find their own buried seeds by memory, not by smell.'
      reason: 'explains how owners recover seeds but not why they sometimes bury nothing.'
    - text: 'Most empty holes end at a stone or a root just below the surface.'
      reason: 'suggests that the squirrel tried to bury the seed and failed, with no trick intended.'
    - text: 'Squirrels that steal seeds bury as many of their own as others do.'
      reason: "describes the thieves' habits without linking empty burials to the risk of theft."
  solution: >-
    Mistakes should happen whether or not anyone is looking, but a trick is worth performing only for an audience. Finding that the behavior is largely confined to occasions when a rival is watching is just what the deception hypothesis predicts and is hard for the mistake hypothesis to explain.

- id: port-dredging
  difficulty: -0.8
  stem: |
    Large container ships cannot enter the port of Salvane because its channel is too shallow, so they unload at Port Ennis, 300 kilometers to the north. Salvane's harbor authority proposes to deepen the channel enough to admit them. The authority predicts that, once the work is complete, many of the large ships that now unload at Port Ennis will unload at Salvane instead.

    Which of the following, if true, most strongly supports the authority's prediction?
  key:
    text: 'Most of the cargo that large ships unload at Port Ennis is then carried by truck, at great expense, to customers near Salvane.'
    reason: 'gives shippers a strong motive to switch.'
  distractors:
    - text: 'Large ships call at Port Ennis chiefly to collect ore from nearby mines, and they unload there to avoid making a second stop.'
      reason: "gives the ships a reason to stay with Port Ennis however deep Salvane's channel is."
    - text: 'The fees from just one large ship a week would be enough to repay the cost of deepening the channel within ten years.'
      reason: 'shows that the project would pay if ships came, but gives no reason to think that they will.'
    - text: 'The small ships that now use Salvane would be able to come and go as usual while the channel was being deepened.'
      reason: 'removes a worry about existing traffic, while the prediction concerns large ships.'
    - text: 'Each large ship that unloads at a port supports several times as many local jobs as a small ship does.'
      reason: 'explains why Salvane wants the ships, not why the ships would want Salvane.'
  solution: >-
    Deepening the channel makes it *possible* for large ships to come; the prediction needs them to *want* to. If their cargo is bound for Salvane anyway, unloading there would save a costly 300-kilometer haul. That supplies the missing incentive.

- id: piano-competition-order
  difficulty: 1.5
  stem: |
    At a national piano competition, contestants who perform late in the day receive higher scores, on average, than those who perform early. The pattern has appeared in each of the past twenty years. A psychologist argues that it reflects a bias in judging: the judges hold back high marks at first, in case better performers should follow, and award them more freely as the day goes on.

    Which of the following, if true, most strengthens the psychologist's argument?
  key:
    text: 'Experts who heard recordings of the performances in reverse order gave higher scores to those played early in the day.'
    reason: 'shows the advantage following the order of judging and not the playing.'
  distractors:
    - text: 'Experts who heard recordings of the performances in random order gave higher scores to those played late in the day.'
      reason: 'indicates that the late performances really were better, so that no bias is needed.'
    - text: 'The pattern is just as strong in years when the judges give no marks at all until they have heard every one of the contestants.'
      reason: 'finds the pattern where there is no reason to hold marks back, which counts against the proposed bias.'
    - text: 'Contestants who perform late in the day go on to win more prizes at other competitions than those who perform early.'
      reason: 'suggests that the late performers are the better pianists, and so weakens the argument.'
    - text: "The judges mark independently, and no judge learns another's scores until the day is over."
      reason: "rules out the judges' copying one another, but they might all be hearing better playing late in the day."
  solution: >-
    Either late performances are better or whatever is heard late is scored more generously. Reversing the order separates the two. The key may look like contrary evidence, since the early players won, but those were the recordings that the experts heard last. The same playing scores higher when it comes later, which is the bias alleged.

- id: copper-door-handles
  difficulty: -0.5
  stem: |
    Last year Mercy Hospital replaced the steel bed rails and door handles in half of its wards with copper ones, since bacteria die quickly on copper. In the following twelve months, patients in the wards with copper fittings acquired 35 percent fewer infections than patients in the other wards. The hospital's administrators conclude that the copper itself prevented infections by killing bacteria.

    Which of the following, if true, most strengthens the administrators' conclusion?
  key:
    text: 'Before the fittings were replaced, patients in the two sets of wards acquired infections equally often.'
    reason: 'shows that the gap appeared only with the copper.'
  distractors:
    - text: 'Infections that are spread through the air were reduced in the copper wards just as much as those spread by touch.'
      reason: 'finds a benefit that rails and handles could hardly produce, which suggests another cause.'
    - text: 'To limit disruption, the fittings were installed in the wards where patients stay for the shortest time.'
      reason: 'suggests that these wards would have had fewer infections with or without copper.'
    - text: 'Treating a single serious infection costs the hospital more than fitting an entire ward with copper.'
      reason: 'would make copper a good investment if it works, but is no evidence that it does.'
    - text: 'Because copper tarnishes, the wards that have it are now cleaned twice as often as the others.'
      reason: 'offers extra cleaning as a rival to the idea that the metal itself prevented infections.'
  solution: >-
    A difference between two groups points to the treatment only if the groups would otherwise have been the same. Some wards always have more infections than others because of the patients they hold. Equal rates beforehand remove that worry and make the copper the likely cause.

- id: household-tax-registers
  difficulty: 0.9
  stem: |
    Tax registers from the duchy of Aumont list 12,000 households in 1430 but only 8,000 in 1440. Chronicles mention an epidemic in 1436, and historians have generally inferred that it killed about a third of the population. One historian contends, however, that the population fell very little and that the drop in the registers mainly reflects efforts to avoid tax.

    Which of the following, if true, provides the strongest support for this historian's contention?
  key:
    text: 'In 1433 the duchy began taxing each household equally, regardless of its size.'
    reason: 'gives families a reason to register as fewer, larger households.'
  distractors:
    - text: 'After 1436, farm wages in the duchy doubled and rents for land fell by half.'
      reason: 'indicates a real shortage of people, which supports the usual view of the epidemic.'
    - text: 'In 1433 the duchy replaced its tax on households with a tax on the sale of salt.'
      reason: 'removes the motive for keeping a household off the registers, and so weakens the contention.'
    - text: 'The officials of 1440, unlike those of 1430, were paid for each household listed.'
      reason: 'makes the later register the more thorough one, so that the drop is more likely to be real.'
    - text: 'The registers shrank as much among households exempt from tax as among the rest.'
      reason: 'finds the same drop among people with no tax to avoid, which weakens the contention.'
  solution: >-
    The registers count households, not people. The historian needs a reason for the number of households to shrink between 1430 and 1440 while the people remained. A new flat tax on each household provides one: relatives who declared themselves a single household would pay once instead of twice.

- id: streaming-weekly-release
  difficulty: 0.5
  stem: |
    The streaming service Vantage releases all episodes of each of its drama series on a single day. Subscribers pay by the month and may cancel at any time. An executive proposes releasing one episode a week instead, so that a typical series would take three months to appear in full. She argues that the change would increase the company's revenue from subscriptions.

    Which of the following, if true, most strengthens the executive's argument?
  key:
    text: 'Many people subscribe just to see a series as it comes out and cancel on finishing it.'
    reason: 'identifies customers who would pay for three months instead of one.'
  distractors:
    - text: 'Most subscribers keep paying all year, whether or not a series that they follow is running.'
      reason: 'describes people who would pay the same under either schedule, so revenue would not rise.'
    - text: 'Weekly release would let Vantage fill its schedule while paying for fewer series each year.'
      reason: 'names a saving in costs, while the conclusion concerns revenue from subscriptions.'
    - text: 'Viewers of weekly series on other services commonly wait to join until the last episode is out.'
      reason: 'shows how viewers could go on paying for a single month, which weakens the argument.'
    - text: 'People remember a series better when they have watched it over months rather than in days.'
      reason: 'names an effect on viewers that has no stated connection with how long they subscribe.'
  solution: >-
    Stretching out a series raises revenue only if it keeps some people paying for longer. Viewers who join for one show, want it as soon as it appears and leave when it ends now pay for a single month. Under weekly release, the same habit would cost them three.

- id: dinosaur-herd-tracks
  difficulty: 1.1
  stem: |
    A slab of ancient mudstone preserves the trackways of twenty-three plant-eating dinosaurs of one species, all heading in the same direction. Paleontologists cite the slab as evidence that the species traveled in herds. Skeptics reply that the animals may have passed one at a time, over many days, along a route such as a lakeshore that led them all the same way.

    Which of the following, if true, most strengthens the paleontologists' position against the skeptics' reply?
  key:
    text: 'Where one trackway swerves, those on either side of it swerve too, keeping their spacing, although the ground held no obstacle.'
    reason: 'shows the animals reacting to one another.'
  distractors:
    - text: 'Where two trackways cross, the lower prints are deep and smeared, while the upper ones are shallow and cut through drying cracks.'
      reason: 'shows that the mud dried between one animal and the next, which favors the skeptics.'
    - text: 'The spacing of the prints shows that each of the animals was moving at its usual walking pace and that none was fleeing.'
      reason: 'rules out a stampede, but animals passing on different days would also walk at their usual pace.'
    - text: 'The trackways curve together along a line of ripple marks of the kind that forms at the edge of standing water.'
      reason: 'explains the common direction by a shoreline, exactly as the skeptics suggest.'
    - text: "The trackways were left by half-grown animals and by adults, in about the proportions found among the species' fossils."
      reason: 'would be expected of any sample of the species, whether the animals came together or singly.'
  solution: >-
    The dispute is about timing: were the animals there at the same moment? A shared direction cannot show that, but coordinated movement can. An animal would have no reason to veer in step with a neighbor that had passed days earlier, so matching swerves on open ground indicate that they walked side by side.

- id: soup-sign
  difficulty: -1.6
  stem: |
    Sales of hot soup at the Birch Street Café were twice as high this October as they were last October. The café's owner believes that the increase was caused by the large sign advertising the soup that she placed on the sidewalk at the end of September. Her business partner suspects that people simply buy more soup when the weather is cold.

    Which of the following, if true, most strengthens the owner's position?
  key:
    text: 'The weather this October was somewhat warmer than the weather last October.'
    reason: "eliminates the partner's explanation."
  distractors:
    - text: 'Sales of hot tea, which the sign does not mention, also doubled this October.'
      reason: 'suggests that people wanted hot things in general, as the partner suspects.'
    - text: 'Soup orders telephoned in from distant offices also doubled this October.'
      reason: 'finds the same increase among customers who would not have seen the sign.'
    - text: 'Customers who bought soup this October bought no less of anything else.'
      reason: 'shows that the extra soup added to total sales, but not what caused it to sell.'
    - text: 'The sign cost less than the café earns from soup in a single week.'
      reason: 'shows that the sign was cheap, not that it had any effect.'
  solution: >-
    One good way to strengthen a causal claim is to rule out its main competitor. The partner's explanation requires this October to have been colder than last. If it was actually warmer, the weather cannot account for the increase, and the sign becomes more likely.

- id: minimum-bid-collusion
  difficulty: 1.9
  stem: |
    Five paving firms compete for road contracts in Dessick County by submitting sealed bids, with each contract going to the lowest bidder. Over the past decade, each firm has won almost exactly a fifth of the work. The firms say that this merely reflects their similar costs. An auditor suspects, however, that they have been secretly agreeing in advance which of them will win each contract.

    Which of the following, if true, provides the most support for the auditor's suspicion?
  key:
    text: "Typically only the eventual winner pays for the site survey needed to estimate a job's cost."
    reason: 'suggests that the others know beforehand that they will lose.'
  distractors:
    - text: 'A firm that has just won a large contract, tying up its crews, nearly always bids high on the next one.'
      reason: 'explains how the firms could come to take turns without any agreement.'
    - text: 'Winning bids are no lower on the occasions when firms from outside the county also compete.'
      reason: 'suggests that the usual prices are already competitive, which counts against the suspicion.'
    - text: 'The four losing bids on a contract are usually within a few percent of the winning bid.'
      reason: "is just what the firms' own explanation, similar costs, would lead one to expect."
    - text: 'The county, to keep several suppliers in business, limits how much work any one firm may bid on.'
      reason: "explains the equal shares by the county's own rule, with no need for a secret agreement."
  solution: >-
    Several choices look suspicious but would be equally likely under honest competition. Look for something that makes sense only if the outcome is known ahead of time. A firm that hoped to win would need to estimate the job's cost. If the four losers regularly do not bother, their bids are probably for show.

- id: reading-glasses-pickers
  difficulty: 0.0
  stem: |
    Tea pickers on the Nilgara estates are paid by the weight of usable leaf that they gather, and selecting the right leaves requires close inspection. Pickers over the age of fifty gather considerably less than younger pickers. The estates' doctor believes that the main reason is not declining stamina but the blurring of near vision that commonly comes with age.

    Which of the following, if true, most strongly supports the doctor's belief?
  key:
    text: 'Older pickers who were given eyeglasses soon gathered as much as younger ones.'
    reason: 'shows the gap closing when only vision is corrected.'
  distractors:
    - text: 'Older pickers keep pace with younger ones at dawn but fall behind by noon.'
      reason: 'shows them doing well in dim light and fading with effort, which points to stamina.'
    - text: 'Older pickers have no more of their leaf rejected as unusable than younger ones do.'
      reason: 'suggests, if anything, that older pickers can see well enough to choose the right leaves.'
    - text: 'A pair of eyeglasses costs less than an older picker earns in a single day.'
      reason: 'shows that poor vision would be cheap to correct, not that it is the cause of the gap.'
    - text: 'The fastest pickers are usually made supervisors before they reach the age of fifty.'
      reason: 'explains the gap by who remains a picker, with no need for failing vision.'
  solution: >-
    Age brings both weaker eyes and less stamina, so the age gap alone cannot tell us which matters. Eyeglasses fix one and leave the other untouched. If they remove the whole gap, vision must have been the main cause, as the doctor says.

- id: principle-recall-notice
  difficulty: 0.7
  stem: |
    Orvis Appliances learned that a batch of its kettles had a fault that could, in rare cases, cause scalding. It promptly posted a warning on its website, as the law requires. It did not write to the kettles' purchasers, although it held their addresses and could have done so cheaply. No one has been injured. Nevertheless, a consumer group maintains that Orvis acted wrongly.

    Which of the following principles, if valid, most helps to justify the consumer group's judgment?
  key:
    text: 'A maker should use every inexpensive means it has to warn buyers of a hazard.'
    reason: 'condemns exactly the omission described.'
  distractors:
    - text: 'A maker is obliged to write to purchasers only if it already holds a record of their addresses.'
      reason: 'states a necessary condition, so meeting it does not establish an obligation.'
    - text: 'A maker that knowingly sells a faulty product acts wrongly even if no one is hurt.'
      reason: 'does not apply, since nothing suggests that Orvis knew of the fault when it sold the kettles.'
    - text: 'Obeying the law does not excuse a maker for injuries that a letter could have prevented.'
      reason: 'assigns blame for injuries, and no one has been injured.'
    - text: 'A maker that cannot reach its buyers directly must do more than post a warning online.'
      reason: "covers makers that lack their buyers' addresses, whereas Orvis had them."
  solution: >-
    A justifying principle must be triggered by the stated facts and must lead to the stated verdict. Orvis knew of a hazard, had a cheap way to warn buyers and did not use it. Be careful with "only if": it tells us when a duty is absent, never when one is present.

- id: lynx-and-oaks
  difficulty: 1.3
  stem: |
    Since lynx returned to the Varda Forest, young oaks, which deer had been eating almost as fast as they sprouted, have begun to survive in large numbers. The lynx do kill some deer. An ecologist argues, however, that the oaks are recovering mainly because deer now avoid places where they could be ambushed, and not because there are fewer deer to feed on them.

    Which of the following, if true, most strengthens the ecologist's argument?
  key:
    text: 'Young oaks are surviving near rocks and thickets that could conceal a lynx but are eaten as heavily as ever on open ground.'
    reason: 'matches the recovery to the risk of ambush.'
  distractors:
    - text: 'In a similar forest nearby, to which lynx have not returned, deer still eat nearly all of the young oaks that sprout.'
      reason: 'confirms that lynx matter, but not whether they act by frightening deer or by killing them.'
    - text: 'Young oaks recovered just as well in a forest without predators after disease killed as many deer as the lynx have.'
      reason: 'shows that the drop in numbers could be enough by itself, which weakens the argument.'
    - text: 'Young oaks inside deer-proof fences are surviving no better now than they did before the lynx returned.'
      reason: 'rules out better growing conditions, but both explanations already credit a change in the deer.'
    - text: 'Deer fitted with tracking collars feed in the same places, and for as long, as they did before the lynx returned.'
      reason: "shows that the deer have not changed their habits, contrary to the ecologist's claim."
  solution: >-
    Both explanations credit the lynx, so evidence that lynx help oaks does not favor either. They differ over *where* oaks should recover. Fewer deer would mean less feeding everywhere; fearful deer would mean less feeding only in dangerous spots. A patchy recovery that follows the hiding places supports the ecologist.

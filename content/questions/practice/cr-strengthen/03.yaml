- id: squirrel-false-caches
  difficulty: 0.2
  stem: |
    Tawny ground squirrels bury seeds to eat during the winter. Sometimes a squirrel digs a hole, goes through the motions of pushing a seed into it and covers it over, all while keeping the seed in its mouth. One zoologist regards these empty burials as simple mistakes. Another argues that they are a tactic for misleading other squirrels, which often dig up seeds they have seen being buried.

    Which of the following, if true, most strengthens the second zoologist's argument?
  key:
    text: 'Empty burials rarely occur unless another squirrel is watching.'
    reason: 'ties the behavior to the presence of a possible thief.'
  distractors:
    - text: 'Young squirrels perform empty burials much more often than experienced adults do.'
      reason: 'suggests clumsiness that is outgrown, favoring the first zoologist.'
    - text: 'Squirrels fail to recover about a quarter of the seeds that they bury each autumn.'
      reason: 'could reflect forgetting or theft and does not bear on the empty holes.'
    - text: 'Empty burials are most common where the soil is too stony for a seed to be pushed in.'
      reason: 'offers an explanation that involves no deception.'
    - text: 'Squirrels can locate buried seeds by smell as well as by memory.'
      reason: 'would, if anything, make a false burial less likely to fool a thief.'
  solution: >-
    Mistakes should happen whether or not anyone is looking, but a trick is worth performing
    only for an audience. Finding that the behavior is largely confined to occasions when a
    rival is watching is just what the deception hypothesis predicts and is hard for the
    mistake hypothesis to explain.

- id: port-dredging
  difficulty: -0.8
  stem: |
    Large container ships cannot enter the port of Salvane because its channel is too shallow, so they unload at Port Ennis, 300 kilometers to the north. Salvane's harbor authority proposes to deepen the channel enough to admit them. The authority predicts that, once the work is complete, many of the large ships that now unload at Port Ennis will unload at Salvane instead.

    Which of the following, if true, most strongly supports the authority's prediction?
  key:
    text: 'Most of the cargo that large ships unload at Port Ennis is then carried by truck, at great expense, to customers near Salvane.'
    reason: 'gives shippers a strong motive to switch.'
  distractors:
    - text: 'Port Ennis has recently installed cranes that unload large ships faster than those at any other port.'
      reason: 'gives the ships a reason to stay where they are.'
    - text: 'The material dredged from the channel could be used to restore eroded beaches near Salvane.'
      reason: 'names a side benefit that would not influence a shipping line.'
    - text: 'Deepening the channel would cost less than building a new port elsewhere on the coast.'
      reason: 'compares construction costs without showing that ships would come.'
    - text: 'The number of small ships using Salvane has held steady for a decade.'
      reason: 'concerns vessels that can already enter the port.'
  solution: >-
    Deepening the channel makes it *possible* for large ships to come; the prediction needs
    them to *want* to. If their cargo is bound for Salvane anyway, unloading there would
    save a costly 300-kilometer haul. That supplies the missing incentive.

- id: piano-competition-order
  difficulty: 1.5
  stem: |
    At a national piano competition, contestants who perform late in the day receive higher scores, on average, than those who perform early. The pattern has appeared in each of the past twenty years. A psychologist argues that it reflects a bias in judging: the judges hold back high marks at first, in case better performers should follow, and award them more freely as the day goes on.

    Which of the following, if true, most strengthens the psychologist's argument?
  key:
    text: 'Experts who heard recordings of the performances in reverse order gave higher scores to those played early in the day.'
    reason: 'shows the advantage following the order of judging and not the playing.'
  distractors:
    - text: 'The organizers customarily schedule the contestants who did best in the qualifying round to perform at the end of the day.'
      reason: 'suggests that the late performers really are better.'
    - text: 'Many contestants say that they play better in the afternoon, when they have had more time to warm up.'
      reason: 'explains the scores by the quality of playing rather than by bias.'
    - text: "Experts who heard recordings of the performances in random order largely agreed with the judges' scores."
      reason: 'indicates that the late performances deserved their marks.'
    - text: 'The competition has had different judges in each of the twenty years.'
      reason: 'fits a common bias and a real difference in quality equally well.'
  solution: >-
    Either late performances are better or whatever is heard late is scored more generously.
    Reversing the order separates the two. The key may look like contrary evidence, since
    the early players won, but those were the recordings that the experts heard last. The
    same playing scores higher when it comes later, which is the bias alleged.

- id: copper-door-handles
  difficulty: -0.5
  stem: |
    Last year Mercy Hospital replaced the steel bed rails and door handles in half of its wards with copper ones, since bacteria die quickly on copper. In the following twelve months, patients in the wards with copper fittings acquired 35 percent fewer infections than patients in the other wards. The hospital's administrators conclude that the copper fittings prevented infections.

    Which of the following, if true, most strengthens the administrators' conclusion?
  key:
    text: 'Before the fittings were replaced, patients in the two sets of wards acquired infections equally often.'
    reason: 'shows that the gap appeared only with the copper.'
  distractors:
    - text: 'Staff in the wards with copper fittings were given additional training in hand washing when the fittings were installed.'
      reason: 'introduces a second change that could account for the result.'
    - text: 'The wards chosen for copper fittings were those whose patients are generally the least vulnerable to serious infection.'
      reason: 'suggests that those wards would have done better anyway.'
    - text: 'Copper fittings cost about twice as much as steel ones but last for just as many years.'
      reason: 'concerns expense, not whether infections were prevented.'
    - text: 'Several other hospitals are considering installing copper fittings.'
      reason: 'reports interest elsewhere, which is not evidence of an effect.'
  solution: >-
    A difference between two groups points to the treatment only if the groups would
    otherwise have been the same. Some wards always have more infections than others because
    of the patients they hold. Equal rates beforehand remove that worry and make the copper
    the likely cause.

- id: household-tax-registers
  difficulty: 0.9
  stem: |
    Tax registers from the duchy of Aumont list 12,000 households in 1430 but only 8,000 in 1440. Chronicles mention an epidemic in 1436, and historians have generally inferred that it killed about a third of the population. One historian contends, however, that the population fell very little and that the drop in the registers mainly reflects efforts to avoid tax.

    Which of the following, if true, provides the strongest support for this historian's contention?
  key:
    text: 'In 1433 the duchy began taxing each household equally, regardless of its size.'
    reason: 'gives families a reason to register as fewer, larger households.'
  distractors:
    - text: 'In 1438 the duke raised the tax rate in order to make up for a decline in revenue.'
      reason: 'describes a response to the drop that would be expected whatever its cause.'
    - text: 'Farm wages in the duchy rose sharply after 1436, and much farmland went uncultivated.'
      reason: 'points to a real shortage of people and supports the usual view.'
    - text: 'Neighboring territories that kept no tax registers also suffered an epidemic in 1436.'
      reason: 'confirms the epidemic without showing that it was mild.'
    - text: 'The registers for both years were compiled by the same officials.'
      reason: 'suggests consistent counting, which does nothing to favor evasion.'
  solution: >-
    The registers count households, not people. The historian needs a reason for the number
    of households to shrink between 1430 and 1440 while the people remained. A new flat tax
    on each household provides one: relatives who declared themselves a single household
    would pay once instead of twice.

- id: streaming-weekly-release
  difficulty: 0.5
  stem: |
    The streaming service Vantage releases all episodes of each of its drama series on a single day. Subscribers pay by the month and may cancel at any time. An executive proposes releasing one episode a week instead, so that a typical series would take three months to appear in full. She argues that the change would increase the company's revenue from subscriptions.

    Which of the following, if true, most strengthens the executive's argument?
  key:
    text: 'Many people subscribe just to see a series as it comes out and cancel on finishing it.'
    reason: 'identifies customers who would pay for three months instead of one.'
  distractors:
    - text: 'Most subscribers say that they prefer to watch several episodes of a series in a single evening.'
      reason: 'suggests that the change would annoy customers.'
    - text: 'Series released weekly cost no more to produce than series whose episodes are released together.'
      reason: 'concerns cost, whereas the claim is about revenue.'
    - text: "Most of Vantage's subscribers keep their subscriptions all year, whatever series are being shown."
      reason: 'describes people whose payments the change would not increase.'
    - text: 'Many viewers of weekly series on other services wait to subscribe until the last episode is out.'
      reason: 'shows how customers could defeat the plan.'
  solution: >-
    Stretching out a series raises revenue only if it keeps some people paying for longer.
    Viewers who join for one show, want it as soon as it appears and leave when it ends now
    pay for a single month. Under weekly release, the same habit would cost them three.

- id: dinosaur-herd-tracks
  difficulty: 1.1
  stem: |
    A slab of ancient mudstone preserves the trackways of twenty-three plant-eating dinosaurs of one species, all heading in the same direction. Paleontologists cite the slab as evidence that the species traveled in herds. Skeptics reply that the animals may have passed one at a time, over many days, along a route such as a lakeshore that led them all the same way.

    Which of the following, if true, most strengthens the paleontologists' position against the skeptics' reply?
  key:
    text: 'Where one trackway swerves, those on either side of it swerve too, keeping their spacing, although the ground held no obstacle.'
    reason: 'shows the animals reacting to one another.'
  distractors:
    - text: 'Ripple marks in the mudstone show that the trackways run parallel to what was then the edge of a lake.'
      reason: "supports the skeptics' account of the common direction."
    - text: 'The trackways were made by animals of many different sizes, from half-grown young to large adults.'
      reason: 'fits a herd, but solitary animals of all ages could also use one route.'
    - text: 'Some of the footprints were pressed into soft mud and others into mud that had nearly dried.'
      reason: 'suggests that the animals passed at different times.'
    - text: 'The trackways of a meat-eating dinosaur cross the slab at a right angle.'
      reason: 'says nothing about whether the plant eaters were there together.'
  solution: >-
    The dispute is about timing: were the animals there at the same moment? A shared
    direction cannot show that, but coordinated movement can. An animal would have no reason
    to veer in step with a neighbor that had passed days earlier, so matching swerves on
    open ground indicate that they walked side by side.

- id: soup-sign
  difficulty: -1.6
  stem: |
    Sales of hot soup at the Birch Street Café were twice as high this October as they were last October. The café's owner believes that the increase was caused by the large sign advertising the soup that she placed on the sidewalk at the end of September. Her business partner suspects that people simply buy more soup when the weather is cold.

    Which of the following, if true, most strengthens the owner's position?
  key:
    text: 'The weather this October was somewhat warmer than the weather last October.'
    reason: "eliminates the partner's explanation."
  distractors:
    - text: 'Other cafés in the neighborhood, which put up no signs, also sold twice as much soup this October.'
      reason: 'suggests a general cause and so weakens her position.'
    - text: 'The café lowered the price of its soup at the beginning of this October.'
      reason: 'supplies yet another rival explanation.'
    - text: 'The sign was painted by a well-known local artist for a small fee.'
      reason: 'tells how the sign was made, not whether it sold any soup.'
    - text: 'Soup is more profitable for the café than sandwiches are.'
      reason: 'shows why she would welcome the increase, not what caused it.'
  solution: >-
    One good way to strengthen a causal claim is to rule out its main competitor. The
    partner's explanation requires this October to have been colder than last. If it was
    actually warmer, the weather cannot account for the increase, and the sign becomes more
    likely.

- id: minimum-bid-collusion
  difficulty: 1.9
  stem: |
    Five paving firms compete for road contracts in Dessick County by submitting sealed bids, with each contract going to the lowest bidder. Over the past decade, each firm has won almost exactly a fifth of the work. The firms say that this merely reflects their similar costs. An auditor suspects, however, that they have been secretly agreeing in advance which of them will win each contract.

    Which of the following, if true, provides the most support for the auditor's suspicion?
  key:
    text: "Typically only the eventual winner pays for the site survey needed to estimate a job's cost."
    reason: 'suggests that the others know beforehand that they will lose.'
  distractors:
    - text: "The five firms' bids on any given contract usually fall within a few percent of one another."
      reason: 'is just what honest firms with similar costs would produce.'
    - text: 'All five firms raised their bids by about the same amount after a rise in the price of asphalt.'
      reason: 'shows a common response to a common cost, which needs no agreement.'
    - text: 'A firm that has just won a large contract and has no idle crews tends to bid high on the next.'
      reason: 'explains how the work could rotate innocently.'
    - text: 'The five firms buy their materials from the same supplier.'
      reason: "supports the firms' claim that their costs are similar."
  solution: >-
    Several choices look suspicious but would be equally likely under honest competition.
    Look for something that makes sense only if the outcome is known ahead of time. A firm
    that hoped to win would need to estimate the job's cost. If the four losers regularly do
    not bother, their bids are probably for show.

- id: reading-glasses-pickers
  difficulty: 0.0
  stem: |
    Tea pickers on the Nilgara estates are paid by the weight of usable leaf that they gather, and selecting the right leaves requires close inspection. Pickers over the age of fifty gather considerably less than younger pickers. The estates' doctor believes that the main reason is not declining stamina but the blurring of near vision that commonly comes with age.

    Which of the following, if true, most strongly supports the doctor's belief?
  key:
    text: 'Older pickers who were given eyeglasses soon gathered as much as younger ones.'
    reason: 'shows the gap closing when only vision is corrected.'
  distractors:
    - text: 'Older pickers gather as much as younger ones early in the day but fall behind by afternoon.'
      reason: 'points to tiredness, the explanation that the doctor rejects.'
    - text: 'Few of the pickers on the estates, whatever their age, have ever had their eyesight tested.'
      reason: 'leaves open whether poor sight is what slows the older ones.'
    - text: "Older pickers fall furthest behind younger ones on the estates' steepest hillsides."
      reason: 'suggests that physical effort is the limiting factor.'
    - text: 'Most older pickers have worked on the estates since their youth.'
      reason: 'shows that they are experienced but not why they gather less.'
  solution: >-
    Age brings both weaker eyes and less stamina, so the age gap alone cannot tell us which
    matters. Eyeglasses fix one and leave the other untouched. If they remove the whole gap,
    vision must have been the main cause, as the doctor says.

- id: principle-recall-notice
  difficulty: 0.7
  stem: |
    Orvis Appliances learned that a batch of its kettles had a fault that could, in rare cases, cause scalding. It promptly posted a warning on its website, as the law requires. It did not write to the kettles' purchasers, although it held their addresses and could have done so cheaply. No one has been injured. Nevertheless, a consumer group maintains that Orvis acted wrongly.

    Which of the following principles, if valid, most helps to justify the consumer group's judgment?
  key:
    text: 'A maker should use every inexpensive means it has to warn buyers of a hazard.'
    reason: 'condemns exactly the omission described.'
  distractors:
    - text: 'A maker that complies with the law should not be blamed for injuries that its products cause.'
      reason: 'would tend to excuse Orvis, which did comply.'
    - text: 'A maker acts wrongly if its failure to contact purchasers results in an injury to any of them.'
      reason: 'does not apply, because no one has been injured.'
    - text: 'A maker should not offer a product for sale if it knows that the product has a dangerous fault.'
      reason: 'requires knowledge at the time of sale, which we are not told that Orvis had.'
    - text: 'A maker is obliged to write to purchasers only if it already holds a record of their addresses.'
      reason: 'states a necessary condition, so meeting it does not establish an obligation.'
  solution: >-
    A justifying principle must be triggered by the stated facts and must lead to the stated
    verdict. Orvis knew of a hazard, had a cheap way to warn buyers and did not use it. Be
    careful with "only if": it tells us when a duty is absent, never when one is present.

- id: lynx-and-oaks
  difficulty: 1.3
  stem: |
    Since lynx returned to the Varda Forest, young oaks, which deer had been eating almost as fast as they sprouted, have begun to survive in large numbers. The lynx do kill some deer. An ecologist argues, however, that the oaks are recovering mainly because deer now avoid places where they could be ambushed, and not because there are fewer deer to feed on them.

    Which of the following, if true, most strengthens the ecologist's argument?
  key:
    text: 'Young oaks are surviving near rocks and thickets that could conceal a lynx but are eaten as heavily as ever on open ground.'
    reason: 'matches the recovery to the risk of ambush.'
  distractors:
    - text: 'Young oaks are surviving about equally well in all parts of the forest, whatever the nature of the terrain.'
      reason: 'is what a general fall in deer numbers would produce.'
    - text: 'In a similar forest nearby, to which lynx have not returned, deer still eat nearly all of the young oaks.'
      reason: 'shows that the lynx matter but not whether by killing or by frightening.'
    - text: 'Young oaks protected by fences survived well even before the lynx returned.'
      reason: 'confirms that deer were the problem, which both accounts accept.'
    - text: "Deer make up a larger part of the lynx's diet than any other animal."
      reason: 'if anything lends weight to the explanation based on killing.'
  solution: >-
    Both explanations credit the lynx, so evidence that lynx help oaks does not favor
    either. They differ over *where* oaks should recover. Fewer deer would mean less feeding
    everywhere; fearful deer would mean less feeding only in dangerous spots. A patchy
    recovery that follows the hiding places supports the ecologist.

- id: camel-and-wheel
  text: |-
    Wheeled vehicles were common in the Middle East and North Africa in Roman times, yet by about A.D. 700 they had nearly vanished from much of the region, and they remained rare for more than a thousand years. European travelers who later noticed their absence often took it as a sign that a useful technology had been forgotten. Historians now believe that the wheel was set aside for sound economic reasons: it had been outperformed by the camel.

    A pack camel could carry about a quarter of a ton, travel farther in a day than an ox pulling a cart, and feed on desert plants that other animals refused. One driver could manage a string of six camels, whereas each cart needed a driver of its own. Carts also required wood, which was scarce and costly in the region, and roads, which had to be kept in repair. Camels had long possessed most of these advantages, but they came into general use for freight only after the invention of a rigid saddle that spread a heavy load evenly over the animal's back.

    Knowledge of the wheel was never lost. Potters continued to shape clay on wheels, and farmers used wheels to raise water for their fields. The disappearance of carts did, however, leave its mark on the region's cities. Towns laid out in Roman times had wide, straight streets in which wagons could pass and turn. Those that grew up later had narrow, winding lanes, which provided shade, broke the force of the wind, and presented no obstacle to a loaded animal.
  questions:
    - id: main-idea
      topicId: rc-main-idea
      difficulty: -1.2
      stem: Which of the following best expresses the main idea of the passage?
      key:
        text: Carts fell out of use in a region because camels moved goods more cheaply.
        reason: states the explanation that the whole passage develops.
      distractors:
        - text: The cities of a region changed in form because their builders wanted protection from sun and wind.
          reason: takes a side effect in the last paragraph for the main point.
        - text: A useful technology was forgotten in a region after the end of Roman rule.
          reason: repeats the travelers' view, which the passage rejects.
        - text: A shortage of wood prevented a region from developing long-distance trade.
          reason: turns one cost of carts into a failure of trade that is never claimed.
        - text: European travelers were the first to recognize the advantages of the camel.
          reason: misreports the travelers, who misunderstood what they saw.
      solution: 'The thesis ends the first paragraph: the wheel was set aside for sound economic reasons. The second paragraph gives the reasons, and the third a consequence. Passages often state an old view only to replace it. Here the travelers'' belief that the wheel was forgotten comes first, and the words "Historians now believe" mark the view that the author goes on to support.'
    - id: saddle
      topicId: rc-detail
      difficulty: -1.6
      stem: According to the passage, camels came into general use for carrying freight only after
      key:
        text: a rigid saddle was invented
        reason: matches the last sentence of the second paragraph.
      distractors:
        - text: the Roman roads fell into disrepair
          reason: turns a cost of carts into an event that the passage does not report.
        - text: towns began to be built with narrow lanes
          reason: names a result of the change as its cause.
        - text: the region's supply of oxen declined
          reason: mentions a decline that appears nowhere.
        - text: farmers learned to raise water with wheels
          reason: borrows an unrelated detail from the last paragraph.
      solution: The question repeats the passage's words "only after." Find them in the second paragraph, where they introduce the rigid saddle. The author stresses that camels had long had their other advantages, so none of those can explain the timing. The saddle, which spread a heavy load evenly, was the one thing that changed.
    - id: labor-cost
      topicId: rc-inference
      difficulty: -0.7
      stem: It can be inferred from the passage that a merchant who used six pack camels rather than six oxcarts would
      key:
        text: need to employ fewer drivers
        reason: follows, since one driver could lead six camels but six carts needed six.
      distractors:
        - text: take longer to complete a journey
          reason: contradicts the statement that camels traveled farther in a day.
        - text: have to carry more food for the animals
          reason: runs against the camels' ability to eat desert plants.
        - text: depend more heavily on good roads
          reason: reverses the passage, in which carts need roads.
        - text: be unable to enter older towns
          reason: has no support, since wide streets would not hinder a camel.
      solution: The second paragraph says that one driver could manage six camels, whereas each cart needed its own. Apply those figures to the merchant. A valid inference can be this small a step from the text. Three of the other choices reverse advantages listed in the same paragraph, concerning speed, food, and roads, so rereading it eliminates them together.
    - id: potters
      topicId: rc-function
      difficulty: -0.8
      stem: The author mentions potters and farmers in the last paragraph most likely in order to
      key:
        text: show that the wheel had not been forgotten
        reason: supports the sentence just before and answers the travelers.
      distractors:
        - text: identify the groups that suffered most from the disappearance of carts
          reason: invents a hardship that the passage does not describe.
        - text: illustrate the kinds of goods that were carried by camel
          reason: mistakes users of wheels for shippers of freight.
        - text: suggest that rural people were slow to accept new methods
          reason: reads a criticism into a neutral example.
        - text: explain why wood had become scarce
          reason: connects two details that the author keeps apart.
      solution: An example serves the claim that it follows. Here the claim is "Knowledge of the wheel was never lost," and potters and farmers are people who kept using wheels. That claim in turn answers the European travelers of the first paragraph, who thought that the technology had been forgotten. People who use wheels daily have plainly given up carts by choice.
- id: rehired-managers
  text: |-
    Many employers prefer to fill vacancies with people who once worked for them and left. Such "returners," managers reason, are known quantities: they need little training, and having seen the alternatives, they should be less likely to leave again. A study by Tomas Ekwueme of some thirty thousand store managers at a retail chain offers only partial support for this reasoning.

    In their first year, Ekwueme found, returners received higher performance ratings than managers hired from outside for the first time. By the third year, however, the newcomers had overtaken them. The returners had not declined; they simply performed about as they had before leaving, while the newcomers continued to improve. Moreover, returners were more likely than newcomers to quit, and those who did tended to give the same reasons that they had given on the first occasion.

    Ekwueme concludes that rehiring offers predictability rather than excellence, and that it is best suited to positions that must be filled quickly and for a limited time. That advice may be sound for retail chains, where procedures are written down and one store is run much like another, so that an outsider can soon learn whatever an insider knows. It is less clearly applicable to organizations such as consulting firms or research laboratories, in which getting things done depends on knowing whom to ask and whose objections matter. Knowledge of that kind takes years to acquire and appears in no manual. Where it counts for much, a returner's initial advantage could prove far more durable, provided that the colleagues the returner once knew have not themselves moved on.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: 0
      stem: The author of the passage is primarily concerned with doing which of the following?
      key:
        text: Reporting a study of a hiring practice and suggesting a limit to its conclusion
        reason: covers the findings and the final paragraph's reservation.
      distractors:
        - text: Describing a hiring practice and arguing that the study most often cited in its favor was badly designed
          reason: misstates both the study's result and the author's reservation, which is not about design.
        - text: Explaining why employees who leave an organization often decide to return to it
          reason: addresses the employees' motives, which are not examined.
        - text: Comparing the results of studies conducted in two different kinds of organization
          reason: treats the author's speculation about laboratories as a second study.
        - text: Recommending a method by which retail chains could retain more of their managers
          reason: offers advice on retention that the passage does not contain.
      solution: Two paragraphs report Ekwueme's study. The third accepts it for retail and doubts that it applies everywhere. Choose the answer with both parts. The words "may be sound" and "less clearly applicable" set the tone. The author finds no fault with the research itself, only with extending its advice to other kinds of workplace.
    - id: third-year
      topicId: rc-detail
      difficulty: -0.2
      stem: According to the passage, newcomers were outperforming returners by the third year because
      key:
        text: the newcomers kept improving while the returners stayed at their earlier level
        reason: restates the explanation in the second paragraph.
      distractors:
        - text: the returners' performance fell once their first year was over
          reason: is denied by "The returners had not declined."
        - text: the most capable of the returners had by then left the chain for a second time
          reason: joins two findings in a way that the passage does not.
        - text: the newcomers had been given more thorough training in the chain's procedures
          reason: supplies a cause that the passage never states.
        - text: the returners' former colleagues had moved to other stores
          reason: borrows a condition from the discussion of other organizations.
      solution: 'The sentence after "overtaken them" gives the reason directly: returners performed as before, and newcomers continued to improve. One group can overtake another because it rises or because the other falls. The passage expressly excludes the second possibility, and it offers no reason for the newcomers'' improvement, so do not supply one.'
    - id: turnover-lab
      topicId: rc-inference
      difficulty: 0.9
      stem: The author would be most likely to agree that a returner's advantage over a newcomer at a research laboratory would be
      key:
        text: smaller if much of the staff had changed during the returner's absence
        reason: follows from the closing proviso about colleagues who have moved on.
      distractors:
        - text: larger if the laboratory had recently recorded its procedures in a manual
          reason: reverses the reasoning, since written procedures help outsiders to catch up.
        - text: smaller in the first year after hiring than it would be in the third year
          reason: has the advantage grow, whereas the author says only that it may last.
        - text: larger if the returner had spent the intervening years at a consulting firm
          reason: links two examples that are merely listed together.
        - text: about as short-lived as the advantage that was observed at the retail chain
          reason: is the generalization that the author questions.
      solution: In a laboratory the advantage consists of knowing the people. The last clause adds that it holds only while those people are still there. "Provided that" introduces a condition, and an inference question often asks what happens when a condition fails. Knowing whom to ask is worth little once those people have gone.
    - id: same-reasons
      topicId: rc-function
      difficulty: 0.5
      stem: The finding that returners "were more likely than newcomers to quit" functions in the passage as
      key:
        text: evidence against one of managers' reasons for rehiring
        reason: answers the belief that returners should be less likely to leave again.
      distractors:
        - text: an explanation of the high ratings that returners received in their first year
          reason: connects two findings that are independent.
        - text: the author's main reason for doubting that the study applies outside retailing
          reason: confuses a result of the study with the author's reservation about it.
        - text: support for the view that they need little training
          reason: concerns the other half of the managers' reasoning.
        - text: a concession that Ekwueme makes to critics of his conclusion
          reason: invents critics; the finding supports his conclusion.
      solution: The first paragraph lists what managers expect and promises "only partial support." The first-year ratings are the part supported; the quitting is a part contradicted. Managers suppose that people who have seen the alternatives will stay. The study found the opposite, and it adds that returners left for the same reasons as before.
- id: silverling-growth
  text: |-
    Because the chemical reactions that sustain life run faster when warm, one might expect a fish species' northern populations to grow more slowly than its southern ones. In the coastal silverling, however, fish at the two ends of a thousand-mile range reach nearly the same size by their first autumn, although the northern growing season is less than half as long. Such uniformity was long read as showing that the populations were genetically alike and that growth was somehow insensitive to climate. Rearing experiments have overturned both inferences. Raised side by side with unlimited food, northern fish outgrow southern fish at every temperature tested, and fish of either origin grow faster in warmer water. In the wild, inherited and environmental differences run in opposite directions and very nearly cancel.

    The advantage of rapid growth in the north is plain: small fish exhaust their reserves during the long winter and die. The puzzle lies in the south. Larger fish lay more eggs there too, and biologists had generally assumed that juveniles grow as fast as food and temperature permit. Why should southern fish have evolved to do less? Since the populations interbreed where they meet, it can hardly be that the necessary genes have never reached them.

    Anneke Roos has found that a fish's capacity to supply its tissues with oxygen must be divided between digestion and movement. Northern fish, which eat much larger meals, swim more feebly after feeding, and when fish of equal size from both populations are confined with predators, the northern ones are taken first. Growth, it appears, is set not at the maximum possible but at a level that balances one source of mortality against another. The case also carries a caution for those who search for local adaptation only where populations visibly differ.
  questions:
    - id: main-point
      topicId: rc-main-idea
      difficulty: 1.3
      stem: Which of the following most accurately states the main point of the passage?
      key:
        text: The similar size of silverlings across their range conceals inherited differences in growth, which reflect differing balances of risk.
        reason: unites the hidden difference of the first paragraph with the trade-off of the last.
      distractors:
        - text: The similar size of silverlings across their range shows that climate has less influence on growth than biologists had generally assumed.
          reason: repeats an inference that the experiments overturned.
        - text: Northern silverlings are better adapted than southern ones, whose growth is held back by genes that have ceased to be useful.
          reason: misses the point that slower growth is itself an adaptation.
        - text: Experiments on captive silverlings have produced results that cannot be reconciled with observations of the fish in the wild.
          reason: 'overlooks the reconciliation: two effects cancel.'
        - text: Predators have been more important than winter starvation in determining how rapidly silverlings grow throughout their range.
          reason: ranks the two dangers everywhere, although winter prevails in the north.
      solution: 'The passage makes two moves: apparent sameness hides genetic difference, and the difference exists because fast growth has a cost as well as a benefit. The main point includes both.'
    - id: rearing-result
      topicId: rc-detail
      difficulty: 1
      stem: According to the passage, the rearing experiments established which of the following about southern silverlings?
      key:
        text: They grow faster in warm water than they do in cold water.
        reason: is stated of "fish of either origin."
      distractors:
        - text: They grow faster than northern fish when the water is warm.
          reason: contradicts the finding that northern fish lead at every temperature.
        - text: They lay more eggs than northern fish of the same size do.
          reason: distorts a remark that compares larger fish with smaller ones.
        - text: They exhaust their reserves in winter sooner than northern fish do.
          reason: makes a comparison that the experiments did not test.
        - text: They supply oxygen to their tissues more efficiently than northern fish do.
          reason: misreads Roos's later work, which concerns how oxygen is divided.
      solution: 'One sentence reports two results: northern fish outgrow southern ones at each temperature, and both kinds grow faster when warm. The second applies to southern fish. The phrase "of either origin" is easy to pass over, but it makes the statement true of both populations. Do not assume that southern fish must have the advantage in warm water.'
    - id: transplant
      topicId: rc-inference
      difficulty: 1.9
      stem: The passage most strongly supports which of the following predictions about newly hatched southern silverlings released in the northern part of the range?
      key:
        text: They would be smaller by autumn than either the native fish there or the fish that remained in the south.
        reason: follows, since they would have both the slower genes and the shorter, colder season.
      distractors:
        - text: They would be about as large by autumn as the native fish there, though smaller than fish that remained in the south.
          reason: ignores the inherited difference, and the two wild populations are equal in size.
        - text: They would be smaller by autumn than the native fish there but about as large as fish that remained in the south.
          reason: ignores the effect of climate on growth.
        - text: They would be more likely than native fish of the same size to be caught by predators after feeding.
          reason: reverses Roos's result.
        - text: They would be more likely than the native fish to survive the winter, since they eat smaller meals.
          reason: overlooks that small fish are the ones that die in winter.
      solution: In the wild, fast genes with a poor climate equal slow genes with a good one. A southern fish moved north has slow genes and a poor climate, so it falls behind both groups.
    - id: interbreed
      topicId: rc-function
      difficulty: 1.6
      stem: The author points out that the populations "interbreed where they meet" primarily in order to
      key:
        text: dismiss one possible explanation of the slower growth of southern fish
        reason: removes the possibility that southern fish simply lack the genes, so that a cost must be sought.
      distractors:
        - text: account for the long-standing belief that the northern and southern populations are genetically alike
          reason: gives the wrong source for that belief, which rested on similar size.
        - text: suggest that their differences are likely to disappear over time
          reason: makes a forecast that the author does not make.
        - text: question whether the fish used in the rearing experiments were of purely northern origin
          reason: raises a doubt about experiments that the author trusts.
        - text: explain how fish at the two ends of the range come to be of nearly the same size
          reason: assigns to interbreeding what the passage explains by canceling effects.
      solution: The remark follows the question of why southern fish grow slowly. One easy answer is that genes for fast growth never arrived. Interbreeding excludes it and prepares for Roos's answer, that fast growth is dangerous.

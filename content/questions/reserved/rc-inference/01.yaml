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
        - text: Camels replaced carts in a region because its roads had fallen into decay.
          reason: makes decayed roads the cause, though road upkeep is only one of several costs.
        - text: A useful technology was forgotten in a region after the end of Roman rule.
          reason: repeats the travelers' view, which the passage rejects.
        - text: The narrow streets of a region's cities made wheeled transport impractical.
          reason: reverses cause and effect, since the narrow lanes followed the disappearance of carts.
        - text: A new saddle opened a region's deserts to long-distance trade.
          reason: inflates one detail into a claim about new trade that is never made.
      solution: 'The thesis ends the first paragraph: the wheel was set aside for sound economic reasons. The second paragraph gives the reasons, and the third a consequence. Passages often state an old view only to replace it. Here the travelers'' belief that the wheel was forgotten comes first, and the words "Historians now believe" mark the view that the author goes on to support.'
    - id: saddle
      topicId: rc-detail
      difficulty: -1.6
      stem: According to the passage, camels came into general use for carrying freight only after
      key:
        text: a new kind of saddle was invented
        reason: matches the last sentence of the second paragraph.
      distractors:
        - text: the Roman roads fell into disrepair
          reason: turns a cost of carts into an event that the passage does not report.
        - text: wood for carts had become scarce
          reason: names a long-standing drawback of carts, not the event that brought camels into use.
        - text: a hardier breed was developed
          reason: credits breeding, whereas the passage credits a device that spread the load.
        - text: drivers learned to lead them in strings
          reason: names one of the camel's advantages, not the change said to have come first.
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
        - text: carry a heavier total load
          reason: needs the capacity of an oxcart, which the passage never gives for comparison.
        - text: spend more on fodder
          reason: reverses an advantage, since camels fed on desert plants that other animals refused.
        - text: have to unload outside the newer towns
          reason: conflicts with the statement that their lanes presented no obstacle to a loaded animal.
      solution: The second paragraph says that one driver could manage six camels, whereas each cart needed its own. Apply those figures to the merchant. A valid inference can be this small a step from the text. Other choices reverse advantages listed in the same paragraph, concerning speed and food, so rereading it eliminates them together.
    - id: potters
      topicId: rc-function
      difficulty: -0.8
      stem: The author mentions potters and farmers in the last paragraph most likely in order to
      key:
        text: show that people in the region still knew about the wheel
        reason: supports the sentence just before and answers the travelers.
      distractors:
        - text: suggest how carts were eventually reintroduced
          reason: looks ahead to a return of carts, which the passage never describes.
        - text: concede that carts survived in the countryside
          reason: mistakes wheels for carts; these wheels shaped clay and raised water.
        - text: identify the source of the travelers' error
          reason: reverses their role, since they are the evidence that the travelers overlooked.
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
        text: Reporting a study of a hiring practice and questioning how widely it applies
        reason: covers the findings and the final paragraph's reservation.
      distractors:
        - text: Reporting a study of a hiring practice and offering another explanation of its results
          reason: mistakes the reservation, which concerns other workplaces and leaves the retail findings standing.
        - text: Defending a hiring practice against a study whose methods are open to doubt
          reason: has the author faulting the study's methods, which are never questioned.
        - text: Comparing the results of studies conducted in two different kinds of organization
          reason: treats the author's speculation about laboratories as a second study.
        - text: Explaining why a hiring practice persists despite evidence against it
          reason: poses a puzzle about persistence that the passage never takes up.
      solution: Two paragraphs report Ekwueme's study. The third accepts it for retail and doubts that it applies everywhere. Choose the answer with both parts. The words "may be sound" and "less clearly applicable" set the tone. The author finds no fault with the research itself, only with extending its advice to other kinds of workplace.
    - id: third-year
      topicId: rc-detail
      difficulty: -0.2
      stem: According to the passage, newcomers were outperforming returners by the third year because
      key:
        text: the newcomers kept improving and the returners did not
        reason: restates the explanation in the second paragraph.
      distractors:
        - text: the weakest of the newcomers had by then quit
          reason: offers a sorting effect, whereas the passage says that the newcomers improved.
        - text: the most capable of the returners had by then left the chain for a second time
          reason: joins two findings in a way that the passage does not.
        - text: the returners had slipped back into their old habits
          reason: implies a decline, although the passage says that the returners had not declined.
        - text: the returners' knowledge of procedures had gone out of date
          reason: supposes changed procedures, which the account of the study never mentions.
      solution: 'The sentence after "overtaken them" gives the reason directly: returners performed as before, and newcomers continued to improve. One group can overtake another because it rises or because the other falls. The passage expressly excludes the second possibility, and it offers no reason for the newcomers'' improvement, so do not supply one.'
    - id: turnover-lab
      topicId: rc-inference
      difficulty: 0.9
      stem: The author would be most likely to agree that a returner's advantage over a newcomer at a research laboratory would be
      key:
        text: smaller if the staff had changed greatly in the meantime
        reason: follows from the closing proviso about colleagues who have moved on.
      distractors:
        - text: larger if the laboratory had recently recorded its procedures in a manual
          reason: reverses the reasoning, since written procedures help outsiders to catch up.
        - text: smaller if the returner's technical training had been general
          reason: stresses technical training, while the advantage is said to lie in knowing people.
        - text: larger the longer the returner had worked elsewhere
          reason: points the wrong way, since a long absence gives colleagues time to move on.
        - text: larger at first than in retailing but quicker to fade
          reason: reverses the suggestion that the advantage could prove far more durable there.
      solution: In a laboratory the advantage consists of knowing the people. The last clause adds that it holds only while those people are still there. "Provided that" introduces a condition, and an inference question often asks what happens when a condition fails. Knowing whom to ask is worth little once those people have gone.
    - id: same-reasons
      topicId: rc-function
      difficulty: 0.5
      stem: The finding that returners "were more likely than newcomers to quit" functions in the passage as
      key:
        text: evidence against one of the managers' expectations
        reason: answers the belief that returners should be less likely to leave again.
      distractors:
        - text: an explanation of why newcomers overtook returners
          reason: links two separate findings; the overtaking is explained by the newcomers' improvement.
        - text: the author's main reason for doubting that the study applies outside retailing
          reason: confuses a result of the study with the author's reservation about it.
        - text: an exception to Ekwueme's claim that returners are predictable
          reason: misreads it, since leaving again for the same reasons is itself predictable.
        - text: a reason to distrust the third-year ratings
          reason: treats the departures as biasing the data, a doubt that nobody raises.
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
        text: Northern and southern silverlings have evolved different rates of growth because they face different balances of risk.
        reason: unites the hidden difference of the first paragraph with the trade-off of the last.
      distractors:
        - text: Silverlings reach a similar size across their range because natural selection favors the same rate of growth in very different climates.
          reason: mistakes similar size for a similar rate, though northern fish must grow much faster.
        - text: Differences in growth that were thought to be inherited in silverlings have proved to be responses to temperature and food.
          reason: reverses the history, in which supposed likeness gave way to evidence of inherited differences.
        - text: Interbreeding has kept silverling populations from adapting fully to their local climates.
          reason: misuses the remark on interbreeding; both populations are presented as locally adapted.
        - text: Predators have been more important than winter starvation in determining how rapidly silverlings grow throughout their range.
          reason: ranks the two dangers everywhere, although winter prevails in the north.
      solution: 'The passage makes two moves: apparent sameness hides genetic difference, and the difference exists because fast growth has a cost as well as a benefit. The main point includes both.'
    - id: rearing-result
      topicId: rc-detail
      difficulty: 1
      stem: According to the passage, the rearing experiments established which of the following about southern silverlings?
      key:
        text: They grow faster when reared in warm water than when reared in cold.
        reason: is stated of "fish of either origin."
      distractors:
        - text: They grow faster than northern fish when the water is warm.
          reason: contradicts the finding that northern fish lead at every temperature.
        - text: They respond less to temperature than northern fish do.
          reason: compares the two groups' sensitivity, while the passage says only that both respond.
        - text: They match northern fish when food is unlimited.
          reason: conflicts with the result that northern fish outgrew them even with unlimited food.
        - text: They turn food into growth more efficiently.
          reason: concerns efficiency of feeding, which the rearing experiments are not said to have measured.
      solution: 'One sentence reports two results: northern fish outgrow southern ones at each temperature, and both kinds grow faster when warm. The second applies to southern fish. The phrase "of either origin" is easy to pass over, but it makes the statement true of both populations. Do not assume that southern fish must have the advantage in warm water.'
    - id: transplant
      topicId: rc-inference
      difficulty: 1.9
      stem: The passage most strongly supports which of the following predictions about newly hatched southern silverlings released in the northern part of the range?
      key:
        text: They would be smaller by autumn than the fish that remained in the south.
        reason: follows, since they would have both the slower genes and the shorter, colder season.
      distractors:
        - text: They would grow faster than the native fish during the warmest weeks of summer.
          reason: conflicts with the finding that northern fish grow faster at every temperature tested.
        - text: They would be smaller by autumn than the native fish there but about as large as fish that remained in the south.
          reason: ignores the effect of climate on growth.
        - text: They would be in more danger from predators than native fish of their size.
          reason: reverses Roos's result, in which northern fish were the first to be taken.
        - text: They would make their reserves last longer in winter than native fish.
          reason: forgets that they would be small, and small fish exhaust their reserves.
      solution: In the wild, fast genes with a poor climate equal slow genes with a good one. A southern fish moved north has slow genes and a poor climate, so it falls behind both groups.
    - id: interbreed
      topicId: rc-function
      difficulty: 1.6
      stem: The author points out that the populations "interbreed where they meet" primarily in order to
      key:
        text: rule out one explanation of the southern fish's slower growth
        reason: removes the possibility that southern fish simply lack the genes, so that a cost must be sought.
      distractors:
        - text: account for the long-standing belief that the northern and southern populations are genetically alike
          reason: gives the wrong source for that belief, which rested on similar size.
        - text: explain why neither population is fully adapted to its climate
          reason: treats interbreeding as a brake on adaptation, which the author never claims.
        - text: establish that the two populations belong to a single species
          reason: answers a question that is never raised; one species is assumed throughout.
        - text: suggest how genes for rapid growth first reached the north
          reason: reverses the direction, since the issue is whether those genes reached the south.
      solution: The remark follows the question of why southern fish grow slowly. One easy answer is that genes for fast growth never arrived. Interbreeding excludes it and prepares for Roos's answer, that fast growth is dangerous.

- id: city-heat-roofs
  text: |-
    On a summer afternoon, a large city can be several degrees warmer than the surrounding countryside. One cause is the dark material that covers most roofs, which absorbs sunlight and releases the energy as heat. A black roof may reach 80 degrees Celsius on a day when a white one beside it stays below 45. For this reason, several cities now require that new roofs be light in color.

    The benefits in hot climates are well established. A study of warehouses in one southern city found that painting their roofs white cut the electricity used for air conditioning by about a fifth. And because the savings are greatest on the hottest afternoons, when demand for power is at its peak, white roofs also reduce the risk of blackouts.

    Critics have objected that in colder regions a white roof must raise heating bills, since it reflects the sun's warmth in winter as well as in summer. The objection is correct in principle, but the penalty turns out to be small. In northern winters the days are short, the sun is low, and the sky is often overcast, so there is little sunlight for any roof to absorb. Moreover, a roof that is covered with snow is white regardless of the material underneath.

    A more serious difficulty is dirt. Within three years, soot and dust can rob a white roof of a quarter of its ability to reflect light. Washing restores nearly all of it, but the labor often costs more than the electricity it saves. Estimates based on the performance of new roofs should therefore be treated with caution.
  questions:
    - id: attitude
      topicId: rc-main-idea
      difficulty: -0.8
      stem: The author's attitude toward white roofs is best described as
      key:
        text: favorable, though concerned about the effects of dirt
        reason: fits the established benefits and the warning about dirt.
      distractors:
        - text: favorable in hot climates but opposed in cold ones
          reason: accepts the critics' objection, although the winter penalty is called small.
        - text: hopeful, though doubtful that any savings have been measured
          reason: overlooks that the benefits in hot climates are called well established.
        - text: persuaded of their value but opposed to requiring them
          reason: adds an objection to the cities' rules, on which the author takes no position.
        - text: skeptical, since their upkeep cancels their benefits
          reason: confuses the cost of washing with the worth of the roof, which mostly survives dirt.
      solution: The author calls the benefits well established, plays down one objection, and takes another seriously. That is approval with a reservation. Attitude is shown by the author's own evaluative words. Here they are "well established," "the penalty turns out to be small," and "should therefore be treated with caution." The answer must agree with all three.
    - id: blackouts
      topicId: rc-detail
      difficulty: -1.3
      stem: According to the passage, white roofs reduce the risk of blackouts because they
      key:
        text: save the most electricity at times of peak demand
        reason: restates the last sentence of the second paragraph.
      distractors:
        - text: keep electrical equipment on rooftops from overheating
          reason: offers a mechanism that the passage does not mention.
        - text: cool the air around neighboring buildings
          reason: draws on the opening about city heat, not on the stated reason.
        - text: delay the need for air conditioning until evening
          reason: has demand shifting in time, whereas the passage says that it is reduced.
        - text: cut the use of power evenly throughout the day
          reason: conflicts with the statement that savings are greatest on the hottest afternoons.
      solution: 'Find "blackouts" and read the "because" clause in the same sentence: the savings come on the hottest afternoons, at the peak of demand. Blackouts threaten when demand is greatest, and that is just when white roofs cut the use of air conditioning most. A choice may sound sensible, but "according to the passage" requires a reason that is actually stated.'
    - id: owners-washing
      topicId: rc-inference
      difficulty: -0.4
      stem: The passage suggests that a building owner concerned only with saving money would often
      key:
        text: leave a dirty white roof unwashed
        reason: follows, since washing often costs more than it saves.
      distractors:
        - text: wash a white roof rather than repaint it
          reason: assumes that washing pays, though its labor often costs more than it saves.
        - text: prefer a dark roof wherever snow is common
          reason: overlooks that snow makes any roof white, removing a dark roof's winter advantage.
        - text: clear the snow from a white roof as soon as it fell
          reason: would exchange one white surface for another.
        - text: save more as a white roof aged
          reason: reverses the effect of dirt, which reduces the roof's ability to reflect light.
      solution: 'The last paragraph compares the cost of washing with the electricity saved and finds that the cost is often greater. An owner who counts only money would skip it. This is why the author warns against estimates based on new roofs: although the lost reflectivity could be restored, in practice many owners will have no financial reason to restore it.'
    - id: snow
      topicId: rc-function
      difficulty: -1
      stem: The author mentions snow most likely in order to
      key:
        text: help explain why white roofs add little to heating bills
        reason: adds a reason that the winter penalty is small.
      distractors:
        - text: identify a natural means by which roofs are cleaned
          reason: links snow with the next paragraph's subject.
        - text: concede that white roofs bring no benefit in the north
          reason: confuses a small winter penalty with the absence of a summer benefit.
        - text: suggest that insulation matters more than color
          reason: treats snow as a blanket, although the author mentions only its whiteness.
        - text: show why estimates based on new roofs can mislead
          reason: attaches snow to the later caution, which concerns soot and dust.
      solution: '"Moreover" shows that the sentence continues the previous point. Under snow, a dark roof absorbs no more sunlight than a white one, so little is lost by choosing white. The paragraph''s claim is that "the penalty turns out to be small." Short days, a low sun, clouds, and snow are four reasons for that one claim, and each has the same function.'
- id: modular-products
  text: |-
    When a product is modular, its components connect through standard interfaces, so that each can be redesigned without altering the others. Management scholars have generally celebrated this arrangement. It allows a manufacturer to buy components from whichever specialists make them best and to dismiss the engineers who once designed them in-house. The firm's organization comes to mirror its product: independent parts, independent suppliers.

    A study of makers of aircraft engine controls by Henrik Osei suggests that the most successful firms decline to take this last step. Although they had contracted out the production and even the detailed design of many components, they continued to employ specialists in the underlying technologies and to obtain patents in them. They knew, in Osei's phrase, more than they made. For years at a time this knowledge looked like waste, and rivals that had shed it reported lower costs. But components improve at uneven rates, and occasionally one advances so far that its potential can be realized only by redrawing the interfaces themselves. When digital electronics displaced hydraulic mechanisms, no supplier understood enough of the whole system to redesign it, and neither did the manufacturers that had kept only the ability to assemble. Those that had retained broad expertise brought out new systems years sooner.

    Osei does not recommend that every firm bear this expense. Where all of a product's technologies are mature, or where they advance at a similar and predictable pace, interfaces may last indefinitely. His point is that modularity is a temporary achievement in any field where they do not, and that a firm that organizes itself as though its product's present design were permanent may be unable to take part in creating the next.
  questions:
    - id: main-idea
      topicId: rc-main-idea
      difficulty: 0.4
      stem: Which of the following best expresses the central idea of the passage?
      key:
        text: Some firms benefit from keeping expertise in components that they no longer make.
        reason: states Osei's finding with the limit that he places on it.
      distractors:
        - text: Firms that stop making a component gradually lose the ability to understand it.
          reason: is contradicted by the firms that knew more than they made.
        - text: Firms that contract out design risk turning their suppliers into competitors.
          reason: names a different danger, and no supplier understood enough of the whole system.
        - text: Standard interfaces encourage small improvements at the expense of large ones.
          reason: blames the interfaces, whereas the passage faults firms that shed their expertise.
        - text: A firm's organization should mirror the design of its product as closely as possible.
          reason: gives the view that the study qualifies.
      solution: The key phrase is that the best firms "knew more than they made." The last paragraph confines the advice to certain fields, so the answer should not be universal. The first paragraph gives the accepted view, that firms may shed their engineers. The study opposes only that last step and leaves contracting out unchallenged.
    - id: rivals
      topicId: rc-detail
      difficulty: -0.1
      stem: According to the passage, before digital electronics were introduced, manufacturers that had given up their specialists
      key:
        text: reported lower costs than their rivals did
        reason: restates "rivals that had shed it reported lower costs."
      distractors:
        - text: were less able to judge their suppliers' prices
          reason: names a plausible cost of losing specialists that the passage never states.
        - text: adopted improved components more quickly
          reason: credits them with speed, while the only advantage mentioned is lower cost.
        - text: brought out new systems sooner than their rivals
          reason: describes the other firms, at a later time.
        - text: relied on patents licensed from their rivals
          reason: invents licensing; the passage says only that the other firms obtained patents.
      solution: The second paragraph says that for years the retained knowledge looked like waste, and gives the rivals' lower costs as the reason. The question specifies the time before digital electronics. In that period the firms without specialists appeared to be doing better; their weakness emerged only when the system had to be redesigned.
    - id: uneven-rates
      topicId: rc-inference
      difficulty: 0.8
      stem: It can be inferred that Osei would consider rapid improvement in a product's components to be
      key:
        text: harmless to its interfaces as long as the pace is even and can be predicted in advance
        reason: follows from the exception for technologies that advance at a similar, predictable pace.
      distractors:
        - text: a sufficient reason for its manufacturer to resume making those components
          reason: goes beyond his advice, which concerns knowledge and not production.
        - text: more disruptive when it occurs in all of them than when it occurs in only one
          reason: reverses his view that uneven advance is what forces interfaces to be redrawn.
        - text: a reason to rely more on suppliers, since in-house knowledge soon goes out of date
          reason: draws the opposite lesson from the firms that profited by retaining expertise.
        - text: possible only after its interfaces have been redrawn
          reason: reverses the order, since components advance first and can do so within fixed interfaces.
      solution: The danger comes from uneven progress, not from speed. The last paragraph says that interfaces may last when technologies advance at a similar and predictable pace. Interfaces must be redrawn when one component gets far ahead of the rest. If all advance together, none gets ahead, however fast they move.
    - id: application
      topicId: rc-function
      difficulty: 0.7
      stem: Osei's reasoning most strongly supports retaining in-house specialists at a company that assembles purchased components into
      key:
        text: delivery vans, whose batteries are changing faster than their other parts
        reason: presents the uneven progress that forces a redesign of the whole.
      distractors:
        - text: pianos, whose long-established mechanisms take specialists years to master
          reason: involves deep expertise, but in mature technologies whose interfaces may last indefinitely.
        - text: elevators, whose standard motors are now available from only one supplier
          reason: poses a risk of dependence, which is not the risk that Osei describes.
        - text: computers, whose parts all improve on a schedule known years in advance
          reason: is a case of similar and predictable progress.
        - text: gas ovens, whose mature parts are dangerous if they fail
          reason: raises safety, while his argument turns on uneven technical advance.
      solution: 'Extract the condition: one component advances so far ahead of the others that the interfaces must be redrawn. Only one product meets it. The batteries play the part that digital electronics played in engine controls. Computers are the trap: they change quickly, but Osei expressly exempts technologies that advance at a similar and predictable pace.'
- id: famine-prices
  text: |-
    It is natural to suppose that a famine signifies a shortage of food, and that where grain prices have not risen sharply, no famine can be under way. Administrators in the colonial province of Marhat relied on just this reasoning in 1896, when, noting that grain in the upland districts cost scarcely more than usual, they declined to open relief works there. Mortality in the uplands proved to be the highest in the province. Later critics have assumed that the price reports must have been falsified, or else that officials ignored what the reports plainly showed.

    Neither charge is necessary. The upland population consisted largely of cultivators who ate what they grew and of laborers whom they paid in grain. When the rains failed, these people lost their food and their means of buying food at a single stroke. Need that is not backed by money does not raise prices; indeed, merchants were shipping grain out of the uplands throughout the crisis, toward coastal towns where the harvest had been only slightly deficient but where wage earners, their incomes intact, were bidding vigorously for it. The new railway, which the government had promoted as a guarantee against famine, performed exactly as designed, moving grain from where it was cheap to where it was dear.

    The officials' rule was not foolish in origin. It had been distilled from the experience of an earlier famine, in which a flood had destroyed stocks in a region of weavers and other artisans, and prices had given timely warning. Their error lay in treating a symptom of one kind of famine as the definition of all. Other signs were available: the prices of cattle and of jewelry, which upland families were selling for whatever they would bring, collapsed months before the deaths began. These figures were faithfully recorded, in the same reports, by clerks who had been given no reason to think them important.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: 1.2
      stem: The author's primary purpose is to
      key:
        text: explain how officials came to overlook a famine
        reason: matches the rejection of both charges and the diagnosis of the officials' error.
      distractors:
        - text: show that officials drew a reasonable conclusion from reports that were inaccurate
          reason: reverses the account, in which the reports were accurate and the inference mistaken.
        - text: argue that the construction of a railway was the principal cause of a famine in a colonial province
          reason: promotes a contributing detail to the thesis.
        - text: argue that officials failed because they disregarded the lesson of an earlier famine
          reason: reverses their error, which was to apply that lesson too widely.
        - text: decide between two charges that critics have made
          reason: has the author choosing one, although neither charge is said to be necessary.
      solution: The first paragraph gives two accusations, and the second begins "Neither charge is necessary." The author then explains how accurate figures and a faulty rule produced the failure.
    - id: coastal-towns
      topicId: rc-detail
      difficulty: 0.8
      stem: According to the passage, which of the following was true of the coastal towns in 1896?
      key:
        text: Their wage earners had kept their incomes.
        reason: restates "their incomes intact."
      distractors:
        - text: Their harvest had been somewhat larger than usual.
          reason: contradicts "slightly deficient."
        - text: Their grain prices had scarcely risen.
          reason: describes the uplands; on the coast buyers were bidding vigorously for grain.
        - text: Their artisans were selling their jewelry.
          reason: transfers to the coast the distress sales made by upland families.
        - text: Their relief works drew grain from the uplands.
          reason: credits relief works, though it was wage earners' bidding that attracted the grain.
      solution: 'One sentence in the second paragraph describes the coast: a slightly poor harvest, intact incomes, and vigorous bidding. The contrast with the uplands is the point. People on the coast had lost little food and none of their money, so they could outbid people who had lost both, and the grain moved toward them.'
    - id: earlier-famine
      topicId: rc-inference
      difficulty: 2
      stem: The passage suggests that grain prices gave timely warning of the earlier famine because, in that famine,
      key:
        text: the people affected still had money with which to bid for food
        reason: fits artisans, whose incomes did not depend on the lost grain.
      distractors:
        - text: the loss of food was considerably greater than the loss that occurred in the uplands
          reason: explains prices by the size of the shortage, the very reasoning that the passage corrects.
        - text: there was not yet a railway to even out prices between regions
          reason: supposes that the railway masked upland prices, though exports would if anything raise them.
        - text: the food was lost all at once rather than over a season
          reason: stresses suddenness, but the upland people also lost their food at a single stroke.
        - text: merchants foresaw the shortage and held back their stocks
          reason: introduces hoarding, whereas the flood is said to have destroyed the stocks.
      solution: Prices rise only when hungry people have money. Upland cultivators lost crop and income together. The author specifies that the earlier victims were artisans to show that they could still bid. With less grain and undiminished demand, prices had to rise.
    - id: railway
      topicId: rc-function
      difficulty: 1.7
      stem: In saying that the railway "performed exactly as designed," the author most likely means to emphasize that
      key:
        text: the railway carried grain to those who could pay and not to those in need
        reason: draws the point of grain leaving a starving region because it was cheap there.
      distractors:
        - text: the government had secretly intended the railway to serve the coast at the uplands' expense
          reason: takes "designed" as an accusation of bad faith, which the author avoids.
        - text: the fault lay with the merchants who used the railway and not with its planners
          reason: assigns blame to merchants, who did just what the railway was built for.
        - text: a safeguard can fail by making those who rely on it less watchful
          reason: alleges complacency, though officials were misled by prices and not by the railway.
        - text: the famine would have been worse without the railway
          reason: reads the phrase as praise, although the railway drained grain from the uplands.
      solution: The phrase is ironic. The railway was supposed to prevent famine by following prices, and it did follow them, away from the starving. It rested on the same mistake as the officials' rule.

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
        text: favorable, though mindful of a practical limitation
        reason: fits the established benefits and the warning about dirt.
      distractors:
        - text: doubtful, because of their effect on heating bills
          reason: adopts the objection that the author calls small.
        - text: enthusiastic, and dismissive of every criticism
          reason: ignores the "more serious difficulty."
        - text: neutral, since their effects have not been measured
          reason: conflicts with the measurements cited.
        - text: disapproving, because cities have made them compulsory
          reason: invents an objection to the requirement.
      solution: The author calls the benefits well established, plays down one objection, and takes another seriously. That is approval with a reservation. Attitude is shown by the author's own evaluative words. Here they are "well established," "the penalty turns out to be small," and "should therefore be treated with caution." The answer must agree with all three.
    - id: blackouts
      topicId: rc-detail
      difficulty: -1.3
      stem: According to the passage, white roofs reduce the risk of blackouts because they
      key:
        text: save the most electricity when demand for it is highest
        reason: restates the last sentence of the second paragraph.
      distractors:
        - text: keep electrical equipment on rooftops from overheating
          reason: offers a mechanism that the passage does not mention.
        - text: allow warehouses to do without air conditioning
          reason: overstates a saving of one-fifth.
        - text: lower the demand for heating on winter days
          reason: reverses their effect in winter.
        - text: reflect daylight into buildings and so reduce lighting
          reason: introduces lighting, which is never discussed.
      solution: 'Find "blackouts" and read the "because" clause in the same sentence: the savings come on the hottest afternoons, at the peak of demand. Blackouts threaten when demand is greatest, and that is just when white roofs cut the use of air conditioning most. A choice may sound sensible, but "according to the passage" requires a reason that is actually stated.'
    - id: owners-washing
      topicId: rc-inference
      difficulty: -0.4
      stem: The passage suggests that a building owner concerned only with saving money would often
      key:
        text: leave a white roof unwashed even after it had become dirty
        reason: follows, since washing often costs more than it saves.
      distractors:
        - text: replace a white roof with a new one every three years
          reason: proposes something presumably costlier than washing.
        - text: paint a roof black at the beginning of each winter
          reason: would spend money to avoid a penalty described as small.
        - text: clear the snow from a white roof as soon as it fell
          reason: would exchange one white surface for another.
        - text: choose a dark roof for a warehouse in a hot climate
          reason: runs against the savings reported.
      solution: 'The last paragraph compares the cost of washing with the electricity saved and finds that the cost is often greater. An owner who counts only money would skip it. This is why the author warns against estimates based on new roofs: although the lost reflectivity could be restored, in practice many owners will have no financial reason to restore it.'
    - id: snow
      topicId: rc-function
      difficulty: -1
      stem: The author mentions snow most likely in order to
      key:
        text: help explain why a drawback of white roofs is minor
        reason: adds a reason that the winter penalty is small.
      distractors:
        - text: identify a natural means by which roofs are cleaned
          reason: links snow with the next paragraph's subject.
        - text: suggest that northern roofs must be built more strongly
          reason: raises a matter that the passage ignores.
        - text: support the critics' claim about the cost of heating
          reason: puts the detail on the wrong side.
        - text: show why cities are warmer than the countryside
          reason: returns to the first paragraph, where snow plays no part.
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
        text: Some firms benefit from keeping expertise in components that they no longer produce.
        reason: states Osei's finding with the limit that he places on it.
      distractors:
        - text: Firms that produce their own components outperform those that rely on suppliers.
          reason: confuses knowing with making; the successful firms did contract out.
        - text: Modular design has slowed the pace of innovation in most of the industries that use it.
          reason: generalizes well beyond the study.
        - text: Suppliers are better placed than manufacturers to redesign a complex product.
          reason: conflicts with the statement that no supplier understood the whole.
        - text: A firm's organization should mirror the design of its product as closely as possible.
          reason: gives the view that the study qualifies.
      solution: The key phrase is that the best firms "knew more than they made." The last paragraph confines the advice to certain fields, so the answer should not be universal. The first paragraph gives the accepted view, that firms may shed their engineers. The study opposes only that last step and leaves contracting out unchallenged.
    - id: rivals
      topicId: rc-detail
      difficulty: -0.1
      stem: According to the passage, before digital electronics were introduced, manufacturers that had given up their specialists
      key:
        text: had lower reported costs than those that had not
        reason: restates "rivals that had shed it reported lower costs."
      distractors:
        - text: obtained more patents than their suppliers did
          reason: assigns the patents to the wrong firms.
        - text: had difficulty finding reliable suppliers
          reason: mentions a problem that the passage does not.
        - text: brought out new systems sooner than their rivals
          reason: describes the other firms, at a later time.
        - text: tried to redraw the interfaces in their products
          reason: names what they later proved unable to do.
      solution: The second paragraph says that for years the retained knowledge looked like waste, and gives the rivals' lower costs as the reason. The question specifies the time before digital electronics. In that period the firms without specialists appeared to be doing better; their weakness emerged only when the system had to be redesigned.
    - id: uneven-rates
      topicId: rc-inference
      difficulty: 0.8
      stem: It can be inferred that Osei would consider rapid improvement in a product's components to be
      key:
        text: no great threat to its interfaces if all of them improve together and foreseeably
        reason: follows from the exception for technologies that advance at a similar, predictable pace.
      distractors:
        - text: a sufficient reason for its manufacturer to resume making those components
          reason: goes beyond his advice, which concerns knowledge and not production.
        - text: unlikely to occur unless the manufacturer employs specialists of its own
          reason: overlooks improvement by suppliers.
        - text: a sign that the technologies on which it is based have become mature
          reason: reverses the meaning of maturity.
        - text: more beneficial to firms that only assemble than to firms with broad expertise
          reason: makes a comparison that he does not draw.
      solution: The danger comes from uneven progress, not from speed. The last paragraph says that interfaces may last when technologies advance at a similar and predictable pace. Interfaces must be redrawn when one component gets far ahead of the rest. If all advance together, none gets ahead, however fast they move.
    - id: application
      topicId: rc-function
      difficulty: 0.7
      stem: Osei's reasoning most strongly supports retaining in-house specialists at a company that assembles purchased components into
      key:
        text: delivery vans, whose batteries are changing much faster than their other parts
        reason: presents the uneven progress that forces a redesign of the whole.
      distractors:
        - text: pianos, whose mechanisms have changed very little in the past hundred years
          reason: is a case of mature technologies.
        - text: desk lamps, whose parts are available from a large number of competing suppliers
          reason: concerns the supply of parts and not their rate of change.
        - text: computers, whose parts all improve on a schedule known years in advance
          reason: is a case of similar and predictable progress.
        - text: wristwatches, whose sales rise and fall sharply with changes in fashion
          reason: involves unstable demand rather than unstable technology.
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
        text: attribute an official failure to a mistaken inference rather than to dishonesty or neglect of clear evidence
        reason: matches the rejection of both charges and the diagnosis of the officials' error.
      distractors:
        - text: defend a group of officials by showing that no information available to them could have revealed a famine
          reason: conflicts with "Other signs were available."
        - text: argue that the construction of a railway was the principal cause of a famine in a colonial province
          reason: promotes a contributing detail to the thesis.
        - text: demonstrate that the records on which historians have based their accounts of a famine are unreliable
          reason: takes the critics' side, although the author trusts the reports.
        - text: contrast the measures that a government took to relieve two famines
          reason: promises a comparison of relief efforts that is not made.
      solution: The first paragraph gives two accusations, and the second begins "Neither charge is necessary." The author then explains how accurate figures and a faulty rule produced the failure.
    - id: coastal-towns
      topicId: rc-detail
      difficulty: 0.8
      stem: According to the passage, which of the following was true of the coastal towns in 1896?
      key:
        text: Their wage earners had not suffered a loss of income.
        reason: restates "their incomes intact."
      distractors:
        - text: Their harvest had been somewhat larger than usual.
          reason: contradicts "slightly deficient."
        - text: Their stocks of grain had been destroyed by a flood.
          reason: belongs to the earlier famine.
        - text: Their merchants were shipping grain to the uplands.
          reason: reverses the direction of the trade.
        - text: Their grain prices were lower than those in the uplands.
          reason: reverses the comparison; grain moved to where it was dear.
      solution: 'One sentence in the second paragraph describes the coast: a slightly poor harvest, intact incomes, and vigorous bidding. The contrast with the uplands is the point. People on the coast had lost little food and none of their money, so they could outbid people who had lost both, and the grain moved toward them.'
    - id: earlier-famine
      topicId: rc-inference
      difficulty: 2
      stem: The passage suggests that grain prices gave timely warning of the earlier famine because, in that famine,
      key:
        text: the loss of food did not also deprive people of their earnings
        reason: fits artisans, whose incomes did not depend on the lost grain.
      distractors:
        - text: the loss of food was considerably greater than the loss that occurred in the uplands
          reason: explains prices by the size of the shortage, the very reasoning that the passage corrects.
        - text: officials collected reports on prices more frequently than they did in later years
          reason: invents a difference in reporting.
        - text: those affected had no cattle or jewelry that they could sell in order to buy grain
          reason: would reduce their bidding and so hold prices down.
        - text: merchants were able to bring in grain quickly from regions that had been spared
          reason: would have kept prices from rising.
      solution: Prices rise only when hungry people have money. Upland cultivators lost crop and income together. The author specifies that the earlier victims were artisans to show that they could still bid. With less grain and undiminished demand, prices had to rise.
    - id: railway
      topicId: rc-function
      difficulty: 1.7
      stem: In saying that the railway "performed exactly as designed," the author most likely means to emphasize that
      key:
        text: a mechanism that responds to prices could not be relied on to respond to need
        reason: draws the point of grain leaving a starving region because it was cheap there.
      distractors:
        - text: the government had secretly intended the railway to serve the coast at the uplands' expense
          reason: takes "designed" as an accusation of bad faith, which the author avoids.
        - text: the famine would have been considerably more severe if the railway had not been built
          reason: reads the phrase as praise, though the railway carried food away.
        - text: the officials were justified in believing that relief works would not be required
          reason: turns an explanation of their error into a vindication.
        - text: critics have been wrong to blame the famine on delays in the transport of grain
          reason: answers a charge that the critics are not said to have made.
      solution: The phrase is ironic. The railway was supposed to prevent famine by following prices, and it did follow them, away from the starving. It rested on the same mistake as the officials' rule.

- id: mixed-practice
  text: >-
    Students learning to identify birds can study one species at a time, viewing many photographs of
    it before moving to the next, or they can view the same photographs with the species shuffled
    together. The first schedule, known as blocking, produces rapid improvement during the lesson.
    The second, interleaving, produces halting progress and frequent errors. Yet when students are
    tested a week later on photographs they have never seen, those who interleaved generally do much
    better. Strikingly, most students who have tried both schedules say that blocking taught them
    more, and many persist in this opinion after being shown their own scores.


    Two explanations for the benefit have been offered. Interleaving spreads the examples of each
    species over a longer period, and spaced repetitions are known to strengthen memory. It also
    places different species side by side, drawing attention to the features that distinguish them.
    Psychologist Wen Adeyemi separated these factors by inserting unrelated cartoons between the
    photographs. When she used cartoons to space out a blocked lesson, so that examples of a species
    were as far apart in time as they would have been under interleaving, test scores did not
    improve. When she inserted cartoons into an interleaved lesson, its advantage disappeared.


    Adeyemi cautions against treating interleaving as a universal prescription. Her birds were all
    small brown sparrows, for which the difficulty lies in noticing how one kind differs from
    another. Some categories pose the opposite problem: they are unlikely to be confused with each
    other, but the members of each are so diverse that it is hard to see what they have in common. A
    schedule, she argues, teaches learners mainly about the relation between one example and the
    next, and it should be chosen according to which relation they most need to see.
  questions:
    - id: opinion
      difficulty: -0.7
      stem:
        The passage suggests that students who believe that blocking taught them more may be basing
        this belief on
      key:
        text: how well they seemed to be doing while the lesson was in progress
        reason: points to the one respect in which blocking looks better, rapid early improvement.
      distractors:
        - text: how well they scored on the test that was given a week afterward
          reason: cannot be right, since the scores generally favored interleaving.
        - text: the greater number of photographs that a blocked lesson contains
          reason: overlooks that the two schedules use the same photographs.
        - text: the advice that they had received from their instructors beforehand
          reason: introduces instructors' opinions, which the passage never mentions.
        - text: the ease with which they later identified unfamiliar photographs
          reason: describes the delayed test, on which blocking produced worse results.
      solution: Look for the evidence available to students that favors blocking. It yields "rapid
        improvement during the lesson," while interleaving feels halting and full of errors. The
        later test points the other way, so the students' opinion most plausibly comes from their
        experience while studying.
    - id: cartoons
      difficulty: 1.2
      stem:
        The results of Adeyemi's experiment most strongly support which of the following conclusions
        about the students in it?
      key:
        text:
          They benefited from interleaving only when one species could be compared immediately with
          another.
        reason: explains why interrupting the sequence erased the advantage.
      distractors:
        - text:
            They benefited from interleaving mainly because it increased the time between examples of a
            species.
          reason: is the spacing account, which fails because spacing alone did not help.
        - text: They learned less from a lesson of either kind when that lesson was interrupted by cartoons.
          reason: goes beyond the results; blocked scores are said only not to have improved.
        - text:
            They learned more from a blocked lesson with cartoons than from an interleaved lesson with
            cartoons.
          reason: turns the disappearance of an advantage into a reversal.
        - text: They gained about equally from the spacing of examples and from the contrast between them.
          reason: gives credit to spacing, which produced no gain when tested separately.
      solution: Take the two results in turn. Spacing without contrast, in the blocked lesson with
        cartoons, did nothing. Keeping the mixed order but putting a cartoon between neighboring
        birds destroyed the benefit. Both results indicate that what matters is seeing different
        species back to back.
    - id: diverse
      difficulty: 0.8
      stem:
        Adeyemi would most likely expect blocking to be more effective than interleaving for students
        who are learning to
      key:
        text: see what unites the varied works of a painter whose style resembles no one else's
        reason: describes a category that is distinct from others but diverse within itself.
      distractors:
        - text: tell apart several kinds of mushroom that are almost identical in appearance
          reason: poses the same problem as the sparrows, for which interleaving is better.
        - text: distinguish genuine signatures from the work of highly skilled forgers
          reason: requires noticing small differences between categories, which favors interleaving.
        - text: recognize species of birds that they will not be tested on until several months later
          reason: changes the delay, whereas her advice depends on the nature of the categories.
        - text: sort minerals whose specimens vary little within each of several similar types
          reason: has uniform members and confusable types, the reverse of the case for blocking.
      solution: Adeyemi says that a schedule highlights the relation between neighboring examples.
        Blocking puts members of the same category next to each other, so it shows what they share.
        It should help most when categories are not easily confused but the members of each look
        very different.
    - id: novel
      difficulty: 0.3
      stem:
        It can be inferred that the higher test scores of the students who interleaved could NOT be
        explained simply by their having
      key:
        text: memorized which name went with each of the particular images in the lesson
        reason: is ruled out because the test used photographs that they had never seen.
      distractors:
        - text: paid closer attention to the features that distinguish one species from another
          reason: is one of the explanations that the passage takes seriously.
        - text: learned something from the errors that they made in the course of the lesson
          reason: remains possible, since nothing in the design of the test excludes it.
        - text: forgotten less of what they had learned during the week before the test
          reason: is compatible with a test given after a week's delay.
        - text: formed a more accurate general idea of what each species looks like
          reason: is just the kind of learning that a test on new photographs would reward.
      solution: The question asks which explanation the facts exclude. Students were tested on
        "photographs they have never seen," so remembering the label for each studied picture would
        not be enough. To score well they must have learned something about the species that carries
        over to new examples.
- id: sailing-upwind
  text: >-
    The islands of the tropical Pacific were settled from west to east, although for most of the
    year the trade winds blow from east to west. Because the double canoes of the settlers could
    make only slow progress against the wind, some early scholars concluded that the islands must
    have been reached by accident, by crews blown off course. Computer simulations have since shown
    that drifting vessels would almost never have made the longer crossings, and the settlers in any
    case arrived with breeding stocks of pigs and chickens and with dozens of cultivated plants.


    The contrary winds may in fact have been an asset. For a few weeks in most summers the trades
    falter and are replaced by spells of westerly wind. A crew that waited for such a spell could
    run eastward into unknown water, confident that if it found nothing, the trades would resume and
    carry it home. A crew exploring in the direction of the prevailing wind would have had no such
    assurance. On this reasoning, navigators should have searched first in the directions from which
    return was easiest, not those in which land was nearest or the outward passage swiftest. It is
    consistent with this expectation that New Zealand, by far the largest landmass in Polynesia but
    one that must be approached across a belt of variable winds, was among the last to be settled.


    One feature of the record remains troublesome. Having reached Samoa about 2,800 years ago,
    voyagers went no farther east for well over a thousand years, and then occupied nearly all the
    remaining archipelagoes within about three centuries. The gap east of Samoa is considerably
    wider than any they had previously crossed, too wide for an ordinary spell of westerlies. Some
    researchers attribute the end of the pause to an improved sail. Others note that it coincided
    with a period of unusually frequent El Niño events, during which westerlies last longer and
    extend farther east. Sails, unfortunately, are seldom preserved.
  questions:
    - id: pigs
      difficulty: -1
      stem: The passage suggests that the animals and plants that the settlers brought with them are
        evidence that the settlers
      key:
        text: had set out with the intention of establishing a new home
        reason: explains why a crew would be carrying breeding stock and dozens of crops.
      distractors:
        - text: had been at sea for much longer than they had expected
          reason: does not follow; a crew kept at sea too long would probably have eaten its stock.
        - text: carried on a regular trade with the islands that they had left
          reason: concerns later contact, which cannot be read from what they first brought.
        - text: had originally come from lands lying to the east of the islands
          reason: contradicts the statement that settlement moved from west to east.
        - text: possessed canoes that could sail rapidly against the wind
          reason: conflicts with the description of their canoes as slow to windward.
      solution:
        The cargo is mentioned as a second reason to reject the theory of accidental discovery.
        People who are blown off course during a local trip are unlikely to have breeding animals
        and dozens of crops aboard. Such a load indicates a planned voyage of settlement.
    - id: downwind
      difficulty: 0.6
      stem:
        The author would most likely agree that a crew that explored westward from its home island
        while the trade winds were blowing would have
      key:
        text: traveled quickly but faced a difficult return if it failed to find land
        reason: combines an easy downwind passage with a slow struggle back against the trades.
      distractors:
        - text: traveled slowly but been able to count on an easy passage back home
          reason: reverses both legs, since the trades blow toward the west.
        - text: been less likely to come upon land than a crew that explored eastward
          reason: concerns the chance of discovery, whereas the argument concerns the chance of getting home.
        - text: needed to carry fewer provisions than a crew that sailed during a westerly spell
          reason: ignores the uncertain return, which would call for more provisions if anything.
        - text: been obliged to cross a belt of variable winds on the outward passage
          reason: borrows a detail that applies to the approach to New Zealand.
      solution:
        'The trades blow from east to west, so a westbound crew would have the wind behind it. The
        trouble would come afterward: the canoes made slow progress to windward, and the passage
        says that a crew going with the prevailing wind had "no such assurance" of being carried
        home.'
    - id: order
      difficulty: 1
      stem:
        The reasoning in the second paragraph implies which of the following about the order in which
        Pacific islands were settled?
      key:
        text:
          An island could have been settled later than another that lay farther from the settlers'
          starting point.
        reason: follows if ease of return counted for more than nearness.
      distractors:
        - text:
            Small islands were generally settled before large ones because they were easier to bring under
            cultivation.
          reason: draws a rule about size from New Zealand, whose lateness is attributed to winds.
        - text: The islands that could be reached in the fewest days of sailing were generally settled first.
          reason: names swiftness of the outward passage, which the author says did not govern the search.
        - text:
            Islands that were discovered in summer were settled sooner than those discovered in other
            seasons.
          reason: invents a link between the season of discovery and the speed of settlement.
        - text: Islands outside the zone of the trade winds were settled only as a result of accidents.
          reason: confuses being settled late with being settled unintentionally.
      solution:
        Navigators are said to have searched first where return was easiest, "not those in which
        land was nearest." If safety and not distance set the order of exploration, a near island in
        a risky direction might stay unknown while a more distant one in a safe direction was found
        and occupied.
    - id: pause
      difficulty: 1.6
      stem:
        It can be inferred that the two groups of researchers mentioned in the last paragraph would
        most likely agree that
      key:
        text:
          the long pause reflected a limit on how far voyagers could travel and not merely a lack of
          motive
        reason: is presupposed by both a better sail and longer westerlies as explanations.
      distractors:
        - text:
            the canoes that were used after the long pause performed better against the wind than earlier
            ones
          reason: is the first group's view at most; the second needs no change in the canoes.
        - text: the winds east of Samoa were more favorable at the end of the long pause than at its beginning
          reason: is the second group's point, on which the first need take no position.
        - text: the remaining archipelagoes were occupied quickly because Samoa had by then become overcrowded
          reason: introduces population pressure, which neither group invokes.
        - text:
            the question of why the long pause ended cannot be answered until an ancient sail has been
            found
          reason: turns the author's closing regret into a strong claim by both groups.
      solution:
        Find what the rival explanations share. One says that equipment improved; the other, that
        the winds did. Each identifies something that made a very wide gap crossable, so each
        assumes that voyagers had earlier been held back by the difficulty of crossing it.
- id: second-source
  text: >-
    A company that has invented a superior electronic component might be expected to guard its
    monopoly. Yet such companies have often licensed their designs to competitors, for nominal fees,
    before selling a single unit. Some have even sent their own engineers to help the competitor
    begin production.


    The explanation lies in the position of the buyer. An equipment maker that adopts a novel
    component must design its product around it, a process that can take years and that must be
    largely repeated if the component is later replaced. Before making this investment the buyer has
    many alternatives; afterward it has effectively none, and a sole supplier could raise its price
    accordingly. Foreseeing this, the buyer may choose an inferior component that is available from
    several firms. The inventor could, of course, promise a low price in a long-term contract. But
    in an industry where production costs fall rapidly and unpredictably, a price that looks
    generous today may be exorbitant in three years, and no contract can readily specify how
    diligently a supplier will improve quality or whose orders it will fill first in a shortage. By
    creating a rival, the inventor makes a promise that enforces itself.


    The strategy is not always worth its cost. Strategy researcher Anneke Sorel found that licensing
    was rare for components that could be exchanged for others without altering the surrounding
    product. She also traced several product families through successive generations. Inventors that
    had licensed the first generation freely often declined to license the third or fourth, by which
    time customers had accumulated large libraries of software that would run on nothing else. Those
    customers protested, but few defected. When the same inventors later introduced unrelated
    product families, however, they found buyers unusually insistent that licenses cover all future
    generations from the start.
  questions:
    - id: inferior
      difficulty: -0.5
      stem:
        The passage suggests that an equipment maker might reject a technically superior component
        because the equipment maker
      key:
        text: fears becoming dependent on a supplier that could later raise its price
        reason: restates the danger that the buyer is said to foresee.
      distractors:
        - text: doubts that the component will perform as well as its inventor has claimed
          reason: raises doubts about performance, which the passage does not attribute to buyers.
        - text: is unwilling to pay the fee that the inventor charges for a license
          reason: confuses buyers with competitors, who are the ones that take licenses.
        - text: expects that the inventor will begin to manufacture equipment of its own
          reason: imagines the supplier becoming a rival, a possibility never mentioned.
        - text: does not want to use a component that is available to its competitors
          reason: invents a wish for exclusivity; buyers are described as wanting several sources.
      solution: The second paragraph explains that once a buyer has designed its product around a
        component, it has effectively no alternatives, and a sole supplier can charge accordingly.
        "Foreseeing this," the buyer may settle for a worse component that several firms sell.
    - id: contract
      difficulty: 1.1
      stem:
        It can be inferred that a long-term contract would be a more adequate substitute for licensing
        in an industry in which
      key:
        text: manufacturing costs are stable and the product's quality is easily defined
        reason: removes two of the stated reasons that contracts fail.
      distractors:
        - text: shortages are frequent and suppliers must decide which orders to fill first
          reason: describes one of the matters that a contract cannot readily specify.
        - text: technical progress is rapid and its direction is difficult to foresee
          reason: intensifies the uncertainty that makes a fixed price unreliable.
        - text: buyers need many years to design their products around a component
          reason: increases the buyer's exposure without making a contract any more effective.
        - text: inventors customarily charge only nominal fees for the use of their designs
          reason: concerns the terms of licenses and has no bearing on how well contracts work.
      solution:
        'The author gives reasons that contracts fall short here: costs drop unpredictably, and
        matters such as quality are hard to put in writing. To find where a contract would do
        better, reverse those conditions. With steady costs and definable quality, a written promise
        can protect the buyer.'
    - id: exchange
      difficulty: 0.7
      stem:
        The passage suggests that licensing was rare for components that could be exchanged without
        altering the surrounding product because
      key:
        text: buyers of such components needed little assurance about how a supplier would later behave
        reason: follows because these buyers could switch at any time.
      distractors:
        - text: inventors of such components were unable to find competitors capable of producing them
          reason: assumes a manufacturing obstacle that the passage never suggests.
        - text: such components were generally inferior to the ones that required a product to be redesigned
          reason: confuses being easy to replace with being poor in quality.
        - text: competitors could legally copy such components without obtaining the inventor's permission
          reason: brings in the legal protection of designs, which is not discussed.
        - text: such components seldom remained in production for more than one generation
          reason: borrows the idea of generations from a separate finding.
      solution:
        Licensing is worth its cost only as a way of reassuring buyers who will be locked in. If a
        component can be swapped without redesign, the buyer keeps its alternatives and has nothing
        to fear from a sole supplier. The inventor then has no reason to give up part of the market.
    - id: memory
      difficulty: 1.5
      stem: Sorel's findings most strongly suggest that an inventor's refusal to license the later
        generations of a product
      key:
        text:
          did more to change the terms on which it could win new business than to reduce its existing
          business
        reason: matches few defections together with tougher demands for unrelated products.
      distractors:
        - text:
            was usually prompted by the discovery that its licensees had been making components of poor
            quality
          reason: supplies a motive for which there is no evidence; the timing points to captive customers.
        - text: cost the inventor more in sales of unrelated products than it gained from having no
            competitors
          reason: weighs gains against losses, though the passage gives the size of neither.
        - text:
            violated the agreements that it had signed when it introduced the first generation of the
            product
          reason: is unsupported; buyers' later demands suggest that the first agreements had left this open.
        - text: led most of its customers to rewrite their software so that it would run on other components
          reason: conflicts with the report that few customers defected.
      solution: Sorel reports two consequences. Existing customers, tied down by their software,
        complained but mostly stayed. Buyers of later, unrelated products, who were still free to
        choose, insisted on broader licenses. The refusal thus had its main effect on new
        negotiations and little on current sales.

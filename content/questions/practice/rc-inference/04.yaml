- id: mixed-practice
  text: >-
    Students learning to identify birds can study one species at a time, viewing many photographs of it
    before moving to the next, or they can view the same photographs with the species shuffled together.
    The first schedule, known as blocking, produces rapid improvement during the lesson. The second,
    interleaving, produces halting progress and frequent errors. Yet when students are tested a week
    later on photographs they have never seen, those who interleaved generally do much better.
    Strikingly, most students who have tried both schedules say that blocking taught them more, and many
    persist in this opinion after being shown their own scores.


    Two explanations for the benefit have been offered. Interleaving spreads the examples of each
    species over a longer period, and spaced repetitions are known to strengthen memory. It also places
    different species side by side, drawing attention to the features that distinguish them.
    Psychologist Wen Adeyemi separated these factors by inserting unrelated cartoons between the
    photographs. When she used cartoons to space out a blocked lesson, so that examples of a species
    were as far apart in time as they would have been under interleaving, test scores did not improve.
    When she inserted cartoons into an interleaved lesson, its advantage disappeared.


    Adeyemi cautions against treating interleaving as a universal prescription. Her birds were all small
    brown sparrows, for which the difficulty lies in noticing how one kind differs from another. Some
    categories pose the opposite problem: they are unlikely to be confused with each other, but the
    members of each are so diverse that it is hard to see what they have in common. A schedule, she
    argues, teaches learners mainly about the relation between one example and the next, and it should
    be chosen according to which relation they most need to see.
  questions:
    - id: opinion
      difficulty: -0.7
      stem:
        The passage suggests that students who believe that blocking taught them more may be basing this
        belief on
      key:
        text: how well they did during the lesson
        reason: points to the one respect in which blocking looks better, rapid early improvement.
      distractors:
        - text: how well they scored on the test that was given a week afterward
          reason: cannot be right, since the scores generally favored interleaving.
        - text: the longer time that they were given to study each photograph
          reason: invents a difference in viewing time; the two schedules differ only in order.
        - text: an assumption that the more effortful method teaches more
          reason:
            would favor interleaving, which is the schedule that produces halting progress and frequent
            errors.
        - text: their lack of experience with the alternative
          reason: overlooks that the students who hold this belief had tried both of the schedules.
      solution:
        Look for the evidence available to students that favors blocking. It yields "rapid improvement
        during the lesson," while interleaving feels halting and full of errors. The later test points
        the other way, so the students' opinion most plausibly comes from their experience while
        studying.
    - id: cartoons
      difficulty: 1.2
      stem:
        The results of Adeyemi's experiment most strongly support which of the following conclusions about
        the students in it?
      key:
        text:
          They gained from interleaving only when a photograph of one species came directly after one of
          another.
        reason: explains why interrupting the sequence erased the advantage.
      distractors:
        - text: They gained from spacing only when the intervals were filled with unrelated material.
          reason: reports a gain that did not occur, since spacing by cartoons left scores unchanged.
        - text: They learned more from a lesson the more difficult it was made to seem at the time.
          reason: would predict a benefit from the interrupting cartoons, which helped under neither schedule.
        - text: They were hurt more by interruption under blocking than under interleaving.
          reason: reverses the results, as it was the interleaved lesson that lost its advantage.
        - text: They gained about equally from the spacing of examples and from the contrast between them.
          reason: gives credit to spacing, which produced no gain when tested separately.
      solution:
        Take the two results in turn. Spacing without contrast, in the blocked lesson with cartoons,
        did nothing. Keeping the mixed order but putting a cartoon between neighboring birds destroyed
        the benefit. Both results indicate that what matters is seeing different species back to back.
    - id: diverse
      difficulty: 0.8
      stem:
        Adeyemi would most likely expect blocking to be more effective than interleaving for students who
        are learning to
      key:
        text: recognize the highly varied works of a painter whose style is not like that of anyone else
        reason: describes a category that is distinct from others but diverse within itself.
      distractors:
        - text: tell apart two kinds of mushroom so alike that beginners rarely see any difference
          reason:
            poses the sparrows' problem of noticing differences, for which interleaving is the better
            schedule.
        - text: detect the slight features that separate a forged signature from a genuine one
          reason: depends on contrast between categories, which placing them side by side teaches best.
        - text: name the calls of several easily confused frogs for a test the same day
          reason: relies on the timing of the test, while Adeyemi chooses by the relation to be seen.
        - text: sort minerals whose specimens vary little within each of several similar types
          reason: has uniform members and confusable types, the reverse of the case for blocking.
      solution:
        Adeyemi says that a schedule highlights the relation between neighboring examples. Blocking
        puts members of the same category next to each other, so it shows what they share. It should
        help most when categories are not easily confused but the members of each look very different.
    - id: novel
      difficulty: 0.3
      stem:
        It can be inferred that the higher test scores of the students who interleaved could NOT be
        explained simply by their having
      key:
        text: memorized the particular images used in the lesson
        reason: is ruled out because the test used photographs that they had never seen.
      distractors:
        - text: stayed more alert because the species kept changing
          reason: remains possible, since nothing reported about the lesson or the test measures alertness.
        - text: learned something from the errors that they made in the course of the lesson
          reason: remains possible, since nothing in the design of the test excludes it.
        - text: noticed the features that set species apart
          reason: is the explanation that Adeyemi's experiment supports, so it is far from being excluded.
        - text: practiced switching among species, as the test required
          reason: remains possible, because using new photographs would not remove the benefit of such practice.
      solution:
        The question asks which explanation the facts exclude. Students were tested on "photographs
        they have never seen," so remembering the label for each studied picture would not be enough. To
        score well they must have learned something about the species that carries over to new examples.
- id: sailing-upwind
  text: >-
    The islands of the tropical Pacific were settled from west to east, although for most of the year
    the trade winds blow from east to west. Because the double canoes of the settlers could make only
    slow progress against the wind, some early scholars concluded that the islands must have been
    reached by accident, by crews blown off course. Computer simulations have since shown that drifting
    vessels would almost never have made the longer crossings, and the settlers in any case arrived with
    breeding stocks of pigs and chickens and with dozens of cultivated plants.


    The contrary winds may in fact have been an asset. For a few weeks in most summers the trades falter
    and are replaced by spells of westerly wind. A crew that waited for such a spell could run eastward
    into unknown water, confident that if it found nothing, the trades would resume and carry it home. A
    crew exploring in the direction of the prevailing wind would have had no such assurance. On this
    reasoning, navigators should have searched first in the directions from which return was easiest,
    not those in which land was nearest or the outward passage swiftest. It is consistent with this
    expectation that New Zealand, by far the largest landmass in Polynesia but one that must be
    approached across a belt of variable winds, was among the last to be settled.


    One feature of the record remains troublesome. Having reached Samoa about 2,800 years ago, voyagers
    went no farther east for well over a thousand years, and then occupied nearly all the remaining
    archipelagoes within about three centuries. The gap east of Samoa is considerably wider than any
    they had previously crossed, too wide for an ordinary spell of westerlies. Some researchers
    attribute the end of the pause to an improved sail. Others note that it coincided with a period of
    unusually frequent El Niño events, during which westerlies last longer and extend farther east.
    Sails, unfortunately, are seldom preserved.
  questions:
    - id: pigs
      difficulty: -1
      stem:
        The passage suggests that the animals and plants that the settlers brought with them are evidence
        that the settlers
      key:
        text: meant to establish a new home
        reason: explains why a crew would be carrying breeding stock and dozens of crops.
      distractors:
        - text: knew in advance where land lay
          reason: goes too far; carrying breeding stock shows a plan to settle, not knowledge of a destination.
        - text: carried on a regular trade with the islands that they had left
          reason: concerns later contact, which cannot be read from what they first brought.
        - text: were provisioned to survive long periods of drifting
          reason: treats breeding stock as food for castaways, supporting the view that it is cited against.
        - text: made the crossings quickly
          reason: concerns speed, whereas the cargo is cited against the idea that the voyages were accidental.
      solution:
        The cargo is mentioned as a second reason to reject the theory of accidental discovery. People
        who are blown off course during a local trip are unlikely to have breeding animals and dozens of
        crops aboard. Such a load indicates a planned voyage of settlement.
    - id: downwind
      difficulty: 0.6
      stem:
        The author would most likely agree that a crew that explored westward from its home island while
        the trade winds were blowing would have
      key:
        text: had a hard time getting home if it failed to find land
        reason: combines an easy downwind passage with a slow struggle back against the trades.
      distractors:
        - text: needed to wait for summer before setting out
          reason: applies to eastward voyages, which needed a westerly spell; the trades already blow westward.
        - text: been less likely to come upon land than a crew that explored eastward
          reason: concerns the chance of discovery, whereas the argument concerns the chance of getting home.
        - text: given up speed for the sake of safety
          reason: reverses the trade, since sailing with the trades was fast but offered no assured return.
        - text: made slow outward progress
          reason: mistakes the wind's direction, as the trades would have been directly behind this crew.
      solution:
        'The trades blow from east to west, so a westbound crew would have the wind behind it. The
        trouble would come afterward: the canoes made slow progress to windward, and the passage says
        that a crew going with the prevailing wind had "no such assurance" of being carried home.'
    - id: order
      difficulty: 1
      stem:
        The reasoning in the second paragraph implies which of the following about the order in which
        Pacific islands were settled?
      key:
        text: Nearer islands were not always settled before more distant ones.
        reason: follows if ease of return counted for more than nearness.
      distractors:
        - text: It depended more on how easily islands could be sighted than on how far away they lay.
          reason: substitutes visibility for ease of return, and the largest landmass was among the last settled.
        - text: The islands that could be reached in the fewest days of sailing were generally settled first.
          reason: names swiftness of the outward passage, which the author says did not govern the search.
        - text: It differed considerably from the order in which they were discovered.
          reason: separates discovery from settlement, though the paragraph treats the one as following the other.
        - text: Islands downwind of a settled island were usually the next to be reached.
          reason: reverses the reasoning, since downwind is the direction from which return was hardest.
      solution:
        Navigators are said to have searched first where return was easiest, "not those in which land
        was nearest." If safety and not distance set the order of exploration, a near island in a risky
        direction might stay unknown while a more distant one in a safe direction was found and
        occupied.
    - id: pause
      difficulty: 1.6
      stem:
        It can be inferred that the two groups of researchers mentioned in the last paragraph would most
        likely agree that
      key:
        text: voyagers had for a long time been unable to cross the gap east of Samoa
        reason: is presupposed by both a better sail and longer westerlies as explanations.
      distractors:
        - text: neither better sails nor better winds would alone have ended the long pause
          reason: merges two rival accounts, each of which offers its own factor as the explanation.
        - text: the winds east of Samoa were more favorable at the end of the long pause than at its beginning
          reason: is the second group's point, on which the first need take no position.
        - text: the long pause may be partly an illusion created by the poor preservation of evidence
          reason: misapplies the remark about sails; both groups accept the pause and try to explain it.
        - text: the speed of the later expansion points to a change in the voyagers' methods
          reason: suits those who credit a new sail, but the others credit only the weather.
      solution:
        Find what the rival explanations share. One says that equipment improved; the other, that the
        winds did. Each identifies something that made a very wide gap crossable, so each assumes that
        voyagers had earlier been held back by the difficulty of crossing it.
- id: second-source
  text: >-
    A company that has invented a superior electronic component might be expected to guard its monopoly.
    Yet such companies have often licensed their designs to competitors, for nominal fees, before
    selling a single unit. Some have even sent their own engineers to help the competitor begin
    production.


    The explanation lies in the position of the buyer. An equipment maker that adopts a novel component
    must design its product around it, a process that can take years and that must be largely repeated
    if the component is later replaced. Before making this investment the buyer has many alternatives;
    afterward it has effectively none, and a sole supplier could raise its price accordingly. Foreseeing
    this, the buyer may choose an inferior component that is available from several firms. The inventor
    could, of course, promise a low price in a long-term contract. But in an industry where production
    costs fall rapidly and unpredictably, a price that looks generous today may be exorbitant in three
    years, and no contract can readily specify how diligently a supplier will improve quality or whose
    orders it will fill first in a shortage. By creating a rival, the inventor makes a promise that
    enforces itself.


    The strategy is not always worth its cost. Strategy researcher Anneke Sorel found that licensing was
    rare for components that could be exchanged for others without altering the surrounding product. She
    also traced several product families through successive generations. Inventors that had licensed the
    first generation freely often declined to license the third or fourth, by which time customers had
    accumulated large libraries of software that would run on nothing else. Those customers protested,
    but few defected. When the same inventors later introduced unrelated product families, however, they
    found buyers unusually insistent that licenses cover all future generations from the start.
  questions:
    - id: inferior
      difficulty: -0.5
      stem:
        The passage suggests that an equipment maker might reject a technically superior component because
        the equipment maker
      key:
        text: fears that it will be overcharged once it has designed its product around the component
        reason: restates the danger that the buyer is said to foresee.
      distractors:
        - text: doubts that the component will perform as well as its inventor has claimed
          reason: raises doubts about performance, which the passage does not attribute to buyers.
        - text: expects the component's price to fall if it waits a few years
          reason: borrows the remark on falling costs, which explains why contracts fail, not why buyers refuse.
        - text: would have to reveal its product designs to the supplier
          reason: introduces a worry about secrecy, while the stated worry is a sole supplier's price.
        - text: suspects that licensees will not match the inventor's quality
          reason: makes licensing the worry, although the presence of licensees is what reassures the buyer.
      solution:
        The second paragraph explains that once a buyer has designed its product around a component,
        it has effectively no alternatives, and a sole supplier can charge accordingly. "Foreseeing
        this," the buyer may settle for a worse component that several firms sell.
    - id: contract
      difficulty: 1.1
      stem:
        It can be inferred that a long-term contract would be a more adequate substitute for licensing in
        an industry in which
      key:
        text: production costs and standards of quality change very little from one year to the next
        reason: removes two of the stated reasons that contracts fail.
      distractors:
        - text: production costs fall quickly enough to make a fixed price safe for the supplier
          reason: looks at the wrong party, since falling costs make a fixed price exorbitant for the buyer.
        - text: frequent shortages make buyers value an assured supply
          reason: raises the matter of whose orders are filled first, which no contract can readily specify.
        - text: buyers need many years to design their products around a component
          reason: increases the buyer's exposure without making a contract any more effective.
        - text: suppliers compete more on improvements in quality than on price
          reason:
            stresses diligence in improving quality, one of the things that contracts cannot readily
            specify.
      solution:
        'The author gives reasons that contracts fall short here: costs drop unpredictably, and
        matters such as quality are hard to put in writing. To find where a contract would do better,
        reverse those conditions. With steady costs and definable quality, a written promise can protect
        the buyer.'
    - id: exchange
      difficulty: 0.7
      stem:
        The passage suggests that licensing was rare for components that could be exchanged without
        altering the surrounding product because
      key:
        text: their buyers had little to fear from a sole supplier
        reason: follows because these buyers could switch at any time.
      distractors:
        - text: their inventors earned too little on them to share the market
          reason:
            supplies thin profits as the reason, though the passage explains licensing by the buyer's
            position.
        - text: their buyers were already protected by long-term contracts
          reason: credits contracts, which the passage regards as a poor safeguard in this industry.
        - text: competitors could legally copy such components without obtaining the inventor's permission
          reason: brings in the legal protection of designs, which is not discussed.
        - text: their buyers had software that ran on nothing else
          reason:
            belongs to the finding on later generations, whose components were anything but easy to
            exchange.
      solution:
        Licensing is worth its cost only as a way of reassuring buyers who will be locked in. If a
        component can be swapped without redesign, the buyer keeps its alternatives and has nothing to
        fear from a sole supplier. The inventor then has no reason to give up part of the market.
    - id: memory
      difficulty: 1.5
      stem:
        Sorel's findings most strongly suggest that an inventor's refusal to license the later generations
        of a product
      key:
        text: made the buyers of its later, unrelated products more demanding
        reason: matches few defections together with tougher demands for unrelated products.
      distractors:
        - text: cost it more of its established customers than of its prospective ones
          reason: reverses the findings, in which few existing customers defected and new buyers grew wary.
        - text: cost the inventor more in sales of unrelated products than it gained from having no competitors
          reason: weighs gains against losses, though the passage gives the size of neither.
        - text: was most likely when customers had invested little in the product
          reason: reverses the timing, since refusals came after customers had built up libraries of software.
        - text: turned former licensees into rival inventors
          reason: describes a reaction by licensees, whereas Sorel reports only the reactions of buyers.
      solution:
        Sorel reports two consequences. Existing customers, tied down by their software, complained
        but mostly stayed. Buyers of later, unrelated products, who were still free to choose, insisted
        on broader licenses. The refusal thus had its main effect on new negotiations and little on
        current sales.

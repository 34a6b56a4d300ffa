- id: anchor-rents
  text: |-
    The department stores that anchor an enclosed shopping mall typically occupy more than half its space but supply only about a tenth of its rental income; many pay no rent at all. The smaller tenants, who make up the difference, are in effect paying for the customers that the anchors' advertising and reputation attract. On a traditional shopping street, where each building has a different owner, no comparable payment can be arranged, and a large store that benefits its neighbors goes unrewarded.

    Mall leases differ in form as well as in amount. A small tenant usually pays a fixed base rent plus a percentage of any sales above a specified threshold. Such clauses have commonly been explained as a way of sharing risk, but economist Farid Oyelle notes that they appear just as often in the leases of national chains, which can easily absorb a bad year at one location, as in those of independent shops. He argues that their real function is to give the landlord a continuing stake in the tenants' success, and hence a reason to maintain the property and to fill vacancies with stores that complement the existing ones.

    Anchors protect themselves differently. They commonly obtain the right to veto alterations to the mall, and in return promise to keep operating under the same name for a period of years. These vetoes have lately proved troublesome. When one anchor closes, small tenants are often entitled by their leases to reduce their rent until it is replaced; yet the landlord's plan to convert the empty building to a clinic or apartments can be blocked by a surviving anchor, most often, Oyelle finds, on the ground that the new use would take up parking spaces.
  questions:
    - id: street
      difficulty: 0.5
      stem: According to the passage, a traditional shopping street differs from a mall in that on such a street
      key:
        text: a large store receives no payment for the shoppers that it brings
        reason: restates that a large store that benefits its neighbors goes unrewarded.
      distractors:
        - text: small stores gain few customers from being located near a large one
          reason: denies the benefit, whereas the passage denies only the payment for it.
        - text: no one can keep a store's direct competitors from opening nearby
          reason: names a real result of divided ownership, but not the one that the passage states.
        - text: no one has a reason to maintain the spaces that stores share
          reason: borrows upkeep from the discussion of leases, where streets are not mentioned.
        - text: small stores pay higher rents than they would pay in a mall
          reason: is not stated, and it is in malls that small tenants pay extra.
      solution: The last sentence of the first paragraph gives the contrast. In a mall, low rent repays the anchors for the shoppers they attract. On a street with many owners, "no comparable payment can be arranged." The large store still helps its neighbors there; what is missing is the reward.
    - id: oyelle-evidence
      difficulty: 1.4
      stem: Oyelle challenges the usual explanation of percentage clauses by pointing out that such clauses are
      key:
        text: as common in the leases of national chains as in those of independent shops
        reason: restates his observation about chains, which have little need of protection from risk.
      distractors:
        - text: no more common in trades with volatile sales than in trades with steady sales
          reason: would count against risk sharing, but Oyelle compares chains with independents and not one trade with another.
        - text: triggered at a level of sales so high that few tenants ever reach it
          reason: adds to the threshold a claim about its height that the passage does not make.
        - text: usually absent from the leases of the department stores that serve as anchors
          reason: cites a comparison with anchors that he is not said to make.
        - text: seldom accompanied by any reduction of the base rent in a bad year
          reason: offers an objection to the usual explanation that Oyelle does not raise.
      solution: 'The usual explanation is risk sharing. Oyelle''s objection follows "but": the clauses appear just as often for national chains, "which can easily absorb a bad year," as for independents. If risk were the reason, chains would not need them. Other choices might be good objections, but he does not make them.'
    - id: anchor-promise
      difficulty: -0.5
      stem: The passage states that, in exchange for the right to veto alterations, anchors commonly agree to
      key:
        text: continue trading under the same name for some years
        reason: matches the promise that anchors give "in return."
      distractors:
        - text: refrain from opening another store nearby
          reason: describes a restriction that a landlord might want but that the passage never mentions.
        - text: spend a stated amount on advertising the mall
          reason: turns the anchors' own advertising into a contractual duty.
        - text: help find a replacement if another anchor closes
          reason: assigns them a task that the passage does not mention.
        - text: give up some of their parking spaces to new tenants
          reason: inverts the anchors' concern, which is to keep parking available.
      solution: '"In exchange for" in the question corresponds to "in return" in the third paragraph. Anchors obtain a veto and "in return promise to keep operating under the same name for a period of years." The other choices are promises that a landlord might welcome but that the passage never reports.'
    - id: anchor-closes
      difficulty: 0.1
      stem: According to the passage, the closing of one of a mall's anchors often has which of the following consequences?
      key:
        text: The rent owed by smaller stores falls for a time.
        reason: restates their entitlement to reduce rent until the anchor is replaced.
      distractors:
        - text: Smaller stores are permitted to cancel their leases.
          reason: goes beyond the passage, which mentions only a reduction in rent.
        - text: The remaining anchors lose their power to block alterations.
          reason: is contradicted by the surviving anchor's ability to block a conversion.
        - text: The landlord raises other rents to make up the lost income.
          reason: reverses the direction in which the small tenants' rent moves.
        - text: The remaining anchors are released from their promise to stay.
          reason: extends to anchors a kind of relief that the passage gives only to small tenants.
      solution: Find "When one anchor closes" in the last paragraph. Small tenants "are often entitled by their leases to reduce their rent until it is replaced." The key keeps both the right and its temporary nature. Be careful with a choice that points the same way but goes further, such as canceling the lease.
- id: polluted-dwarfs
  text: |-
    A white dwarf, the remnant of a star like the Sun, packs roughly half the Sun's mass into a body the size of Earth. Its gravity is so strong that elements heavier than helium sink out of its atmosphere, within days in the hotter hydrogen-rich dwarfs and within a few million years at most in the helium-rich ones. Since most white dwarfs are hundreds of millions of years old, their atmospheres should be pure. Yet at least a quarter show traces of calcium, iron, or magnesium, which must therefore have arrived recently.

    Astronomers at first supposed that the stars swept up this material while passing through interstellar clouds. But such clouds consist overwhelmingly of hydrogen, and many of the contaminated helium-rich dwarfs contain almost none. The accepted explanation now is that asteroids, nudged from their orbits by surviving planets, stray close to the star, are torn apart, and settle onto it from a disk of dust. Such disks have been detected, by their infrared glow, around a few percent of white dwarfs, all of them contaminated.

    The phenomenon offers a rare opportunity. For a planet orbiting an ordinary star, astronomers can generally determine only size and mass, and hence density, which is compatible with many different compositions. A contaminated white dwarf displays the proportions of individual elements. Most of the debris analyzed so far resembles the rock of the inner solar system, being notably poor in carbon. In one star, however, astronomer Kaveh Lindgren found more oxygen than could have been bound in minerals with the metals present, and he attributes the excess to water. He cautions that such inferences require knowing whether debris is still falling, since once the supply stops, the elements sink at different rates and the proportions become misleading.
  questions:
    - id: against-clouds
      difficulty: 1.1
      stem: The passage cites which of the following as evidence against the idea that white dwarfs acquire heavy elements from interstellar clouds?
      key:
        text: Many of the contaminated dwarfs have been found to contain almost no hydrogen.
        reason: restates that clouds are mostly hydrogen and that many such dwarfs have almost none.
      distractors:
        - text: Contaminated dwarfs are no more common near clouds than elsewhere.
          reason: would count against the idea, but no such survey is cited.
        - text: Heavy elements sink out of the atmospheres of some dwarfs within days.
          reason: is used to show that the material arrived recently, not where it came from.
        - text: The material on most contaminated dwarfs is poor in carbon.
          reason: is reported later, to describe the debris and not to refute the cloud theory.
        - text: Most dwarfs move too fast to capture material from clouds.
          reason: raises a physical objection that appears nowhere in the passage.
      solution: The objection follows "But" in the second paragraph. A star that fed on a cloud would take in mostly hydrogen, yet many contaminated helium-rich dwarfs contain almost none. Two wrong choices are true statements from the passage that serve other purposes, so check what each fact is cited for.
    - id: disks
      difficulty: 1.5
      stem: Which of the following statements about white dwarfs and dust disks is explicitly supported by the passage?
      key:
        text: No disk has been detected around a white dwarf whose atmosphere is pure.
        reason: restates that the dwarfs with detected disks are "all of them contaminated."
      distractors:
        - text: Disks have been detected around most of the white dwarfs that are contaminated.
          reason: cannot be right, since a quarter are contaminated and only a few percent have known disks.
        - text: Most disks are too faint for present instruments to detect.
          reason: might explain why so few have been found, but the passage does not say so.
        - text: Disks are found more often around helium-rich dwarfs than around other dwarfs.
          reason: makes a comparison between types that the passage does not offer.
        - text: No disk has been detected around a white dwarf that lacks surviving planets.
          reason: turns the theory about planets into an observation that is never reported.
      solution: The passage says that disks have been detected around a few percent of white dwarfs, "all of them contaminated." So a detected disk implies contamination. The converse fails, because at least a quarter of white dwarfs are contaminated, far more than have known disks. Check the direction of any "all" statement.
    - id: lindgren-found
      difficulty: 0.2
      stem: According to the passage, Lindgren inferred the presence of water in the debris around one star from
      key:
        text: a surplus of oxygen relative to the metals that were present
        reason: matches the excess that he attributes to water.
      distractors:
        - text: an amount of hydrogen unusually large for a star of the helium-rich type
          reason: is a plausible sign of water but not the one that he used.
        - text: a shortage of carbon like that in the rock of the inner solar system
          reason: describes most debris and is not linked to water.
        - text: a density too low to be that of a body made entirely of rock
          reason: relies on density, which is what is measured for planets of ordinary stars.
        - text: a feature of the infrared glow given off by its disk
          reason: borrows the means by which disks are detected, which played no part in his inference.
      solution: Lindgren is named near the end. He "found more oxygen than could have been bound in minerals with the metals present, and he attributes the excess to water." Water contains hydrogen too, so outside knowledge makes that choice attractive, but a detail question asks for the evidence that the passage actually reports.
    - id: planets-role
      difficulty: -0.6
      stem: According to the currently accepted explanation described in the passage, surviving planets contribute to the contamination of a white dwarf by
      key:
        text: disturbing the orbits of asteroids
        reason: restates that asteroids are "nudged from their orbits" by planets.
      distractors:
        - text: tearing passing asteroids into dust
          reason: gives the planets a role in the breakup, which occurs close to the star.
        - text: colliding and scattering fragments
          reason: makes the planets the source of the debris, which comes from asteroids.
        - text: pushing a dust disk inward
          reason: gives the planets a part in the last step, though they act only in the first.
        - text: falling onto the star's surface themselves
          reason: confuses the planets with the asteroids that they deflect.
      solution: 'The second paragraph gives the sequence: planets nudge asteroids from their orbits; the asteroids stray close to the star and are torn apart; the dust settles onto the star. The planets act only in the first step. Wrong choices hand them a later step or make them the source of the debris.'
- id: textbook-trial
  text: |-
    In the rural primary schools of the Ondera district, where a class of fifty commonly shared two or three textbooks, providing more books seemed an obvious way to raise achievement. Earlier surveys had found that pupils in well-supplied schools scored considerably higher than others. Those schools, however, also tended to have wealthier parents, and so when a charity could afford to supply only twenty-five of a hundred eligible schools, education researcher Josephine Adair persuaded it to select them by lottery.

    After two years, average test scores in the chosen schools were no higher than in the rest. The books had not been sold or locked away, as has happened in other programs; unannounced visitors found them in use in most lessons. Nor had teachers' attendance changed. The average did conceal one effect: pupils who had ranked in the top fifth before the program began gained substantially, and they became more likely to enter secondary school. Adair traced the pattern to the books themselves. They were written in English, which was the official language of instruction but the third language of most pupils, and they followed a national curriculum designed with the children of the capital in mind. Asked to read a page aloud, the typical third grader could not.

    The charity subsequently tried a different approach in the remaining schools. For one hour a day, pupils were grouped by current reading level rather than by age and were taught by local secondary school graduates who had received two weeks of training. Scores rose at all levels, most of all among the weakest pupils. The program cost less per pupil than the textbooks had, but the education ministry declined to adopt it, citing teachers' legal obligation to complete the syllabus for each grade.
  questions:
    - id: lottery
      difficulty: 1
      stem: The passage indicates that Adair urged the use of a lottery because of which of the following?
      key:
        text: In earlier surveys, the schools with more books had also tended to have wealthier parents.
        reason: restates that the well-supplied schools tended to have wealthier parents.
      distractors:
        - text: In earlier programs, wealthy parents had used their influence to obtain books for their own schools.
          reason: invents a story of favoritism from the mention of wealthier parents.
        - text: The charity wished to avoid seeming unfair to the schools that it could not afford to supply.
          reason: offers a common reason for lotteries that the passage does not give.
        - text: In earlier programs, the schools that volunteered had been those with the most motivated teachers.
          reason: describes a bias that a lottery would remove, but not the one that the passage names.
        - text: The charity lacked the records needed to determine which of the schools had the fewest books.
          reason: supposes a lack of information that is never mentioned.
      solution: 'The words "and so" link the lottery to what comes just before: schools with many books also had wealthier parents. Their higher scores might therefore have been due to wealth, and a lottery would separate the two. The charity''s limited budget provided the occasion, but fairness is not given as a motive.'
    - id: visitors
      difficulty: -1
      stem: According to the passage, people who visited the chosen schools without warning found that the textbooks
      key:
        text: were in use during most of the lessons
        reason: repeats what the unannounced visitors found.
      distractors:
        - text: had been locked away for safekeeping
          reason: describes what has happened in other programs.
        - text: had been given only to the best pupils
          reason: confuses who benefited from the books with who received them.
        - text: had been sent home with pupils
          reason: describes a fate for the books that the passage never mentions.
        - text: were being translated aloud by teachers
          reason: adds a practice that the passage does not describe.
      solution: '"Without warning" paraphrases "unannounced." The second paragraph says that the books had not been sold or locked away and that unannounced visitors "found them in use in most lessons." The passage mentions the other possibilities only to rule them out, so do not choose a phrase just because you remember seeing it.'
    - id: programs-differ
      difficulty: 1.2
      stem: According to the passage, the charity's second program differed from its textbook program in that the second program
      key:
        text: raised the scores of the weakest pupils
        reason: contrasts gains among the weakest with gains confined to the top fifth.
      distractors:
        - text: reduced the size of classes
          reason: assumes that regrouping made classes smaller, which the passage does not say.
        - text: improved teachers' attendance
          reason: borrows a matter that is mentioned only as unchanged by the textbooks.
        - text: was conducted in the pupils' first language
          reason: is a natural guess, but the language of the second program is not stated.
        - text: gave the regular teachers two weeks of training
          reason: misidentifies those trained, who were local secondary school graduates.
      solution: Compare the results. Textbooks helped only the top fifth. Under the second program, scores "rose at all levels, most of all among the weakest." Strong pupils therefore gained under both, and the difference is that weak pupils gained too. The passage blames English for the first failure but never says that the second program dropped it.
    - id: ministry
      difficulty: -0.2
      stem: The passage states that the education ministry gave which of the following as its reason for not adopting the second program?
      key:
        text: Teachers must cover all of the material prescribed for each grade.
        reason: restates the legal obligation that the ministry cited.
      distractors:
        - text: The program's instructors lacked proper teaching qualifications.
          reason: is an objection that one might expect but that the ministry did not make.
        - text: Grouping by ability would stigmatize the weakest pupils.
          reason: raises a common objection to grouping, but not one that the ministry gave.
        - text: The program had been tested in too few schools to be trusted.
          reason: raises a doubt about evidence that appears nowhere in the passage.
        - text: English is the only permitted language of instruction.
          reason: borrows from the discussion of textbooks; the second program's language is never stated.
      solution: 'The ministry appears only in the last sentence, where "citing" introduces its reason: "teachers'' legal obligation to complete the syllabus for each grade." Several other choices are reasons that a ministry could plausibly have. The question asks for the one that this ministry is stated to have given.'

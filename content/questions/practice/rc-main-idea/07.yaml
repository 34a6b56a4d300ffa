- id: sail-and-steam
  text: |-
    Histories of technology are usually organized by dates of invention, a habit that makes the past look more modern than it was. A steamship crossed the Atlantic under continuous power in 1838, and in textbooks the age of sail ends accordingly. Yet the tonnage of Britain's sailing fleet went on growing for nearly thirty years, and sailing ships were still carrying grain and nitrates around Cape Horn in the twentieth century.

    It is tempting to put this down to the conservatism of shipowners. But early steamers burned so much coal that on a long voyage they had little room for anything else. They took over river and coastal traffic first, then mail and passengers on the Atlantic, and reached the longest routes only as engines became more economical. At each date, owners divided the trades between sail and steam very much as a modern analyst with the same figures would. Many owned both.

    Nor were the two simply rivals. Steam tugs, by towing sailing ships in and out of harbor, relieved them of the need to maneuver in narrow waters and so allowed them to be built much larger. Steam winches let smaller crews handle the bigger sails. Sailing ships, for their part, carried to distant stations the cheap coal without which steamers could not have operated there. For two generations each technology enlarged the field of the other.

    The case is not unusual. Railways increased the number of horses at work in cities, since everything that arrived by train had to be carted from the station. If we wish to know how people in some period lived and worked, we should ask what they were using, and the answer will seldom be what had just been invented.
  questions:
    - id: main-purpose
      difficulty: 1.5
      stem: The author's primary purpose in the passage as a whole is to do which of the following?
      key:
        text: Argue that dates of invention are a poor guide to the technology of a period
        reason: fits the general claim that opens and closes the passage, with ships as the case.
      distractors:
        - text: Show how competition can provoke the improvement of an aging technology
          reason: credits rivalry with gains that the passage attributes to help from steam.
        - text: Explain why businesses tend to adopt inventions later than they should
          reason: assumes undue delay, though the owners chose much as a modern analyst would.
        - text: Identify an exception to the usual pattern of technological change
          reason: conflicts with the last paragraph, which begins "The case is not unusual."
        - text: Contend that an earlier era was more modern than is supposed
          reason: reverses the complaint, which is that histories make the past look too modern.
      solution: Most of the words concern ships, but look at the frame. The first sentence faults histories organized by dates of invention, and the last paragraph says "The case is not unusual" and tells us to ask what people were using. When a passage begins and ends with a general claim, the material between is an illustration of it.
    - id: owners-attitude
      difficulty: -0.2
      stem: The author's view of the nineteenth-century shipowners who continued to use sailing ships is that they were
      key:
        text: making sound commercial decisions
        reason: matches the remark that a modern analyst would have done much the same.
      distractors:
        - text: right, though for sentimental reasons
          reason: supplies a motive of attachment, when the owners acted on the figures.
        - text: prudent at first but later stubborn
          reason: conflicts with the statement that they chose well "at each date."
        - text: understandably wary of unproven engines
          reason: offers a milder form of the conservatism that the author rejects as an explanation.
        - text: constrained by a lack of capital
          reason: is at odds with the statement that many owned both kinds of ship.
      solution: '"It is tempting to" introduces a view that the author will reject, here that the owners were conservative. The author answers that steamers were uneconomical on long routes and that owners divided the trades just as "a modern analyst with the same figures would." That is unqualified approval of their business judgment, with no appeal to sentiment.'
    - id: third-paragraph
      difficulty: 0.3
      stem: Which of the following best states the main point of the third paragraph of the passage?
      key:
        text: The use of steam helped sailing ships, and the use of sail helped steamers.
        reason: restates the closing sentence and covers the examples in both directions.
      distractors:
        - text: By supplying steamers with coal, sailing ships hastened their own decline.
          reason: draws an irony that the paragraph does not; each technology "enlarged the field of the other."
        - text: Competition from steamers spurred the improvement of sailing ships.
          reason: credits competition, whereas the larger ships were made possible by steam tugs and winches.
        - text: Steam owed more to sail than sail owed to steam.
          reason: ranks two debts that the paragraph presents as mutual and does not compare.
        - text: Sail and steam coexisted because each kept to its own trades.
          reason: recalls the second paragraph, and misses the active help that the third describes.
      solution: 'The paragraph''s first and last sentences state its point: the two were not simply rivals, and "each technology enlarged the field of the other." Between them come examples running both ways, tugs and winches helping sail, and coal carriers helping steam. The paragraph does not say which side gained more, only that both did.'
    - id: paragraph-relation
      difficulty: 1.2
      stem: Which of the following best describes the relationship between the second paragraph and the third paragraph?
      key:
        text: Each corrects a different assumption that a reader might make about the same situation.
        reason: fits the rejection first of conservatism and then of simple rivalry.
      distractors:
        - text: The second offers an explanation of a situation, and the third raises an objection to it.
          reason: reads "Nor" as a reversal, when it adds a point on the same side.
        - text: The second states a general principle, and the third supplies particular instances of it.
          reason: makes tugs and winches examples of the owners' dividing the trades, which they are not.
        - text: The second describes the earlier phase of a development, and the third describes the later phase.
          reason: imposes a sequence on two paragraphs that cover the same decades.
        - text: The second concedes a point to the textbooks, and the third limits that concession.
          reason: finds a concession in a paragraph that explains why sail outlasted the textbooks' date.
      solution: Compare the openings. "It is tempting to put this down to" introduces one natural assumption, which is then denied. "Nor were the two simply rivals" denies a second. "Nor" joins parallel negative points, so the paragraphs stand side by side; the third neither opposes the second nor illustrates it.
- id: search-advertising
  text: |-
    Advertising on search engines was supposed to end the old uncertainty about whether advertising works. The advertiser pays only when someone clicks, and can see whether that person goes on to buy. Dividing the resulting sales by the cost yields a return on investment, often a spectacular one, calculated to two decimal places.

    The calculation assumes that those who clicked would not otherwise have bought. But the advertisements are shown to people who have just announced, by their search, that they are looking for the product, and frequently for the very seller. When the online retailer Quillon suspended its search advertising in a randomly chosen third of its regional markets, sales there fell by less than one percent relative to the rest; most customers simply clicked on the unpaid link a little farther down the page. Spending that the company's reports had credited with returning twelve dollars for each dollar was actually returning about sixty cents. Only among people who had never bought from Quillon did the advertisements pay for themselves.

    Such experiments are neither difficult nor new, and one might expect them to have become routine. That they have not is less mysterious when one considers who would have to run them. The search engine has no reason to. The advertising agency is commonly paid a percentage of what its client spends. And the client's own marketing director, whose budget and standing rest on the twelve-dollar figure, is being invited to prove that she has been wasting money for years. No one in this chain need be dishonest; it is enough that each finds the existing number plausible and has other things to do. Better instruments, it appears, dispel ignorance only when somebody stands to gain by looking at them.
  questions:
    - id: main-idea
      difficulty: 1.1
      stem: Which of the following most accurately states the main idea of the passage about search advertising?
      key:
        text: The usual measure of search advertising can overstate its return, and those who could check the measure have little reason to do so.
        reason: joins the flaw shown in the second paragraph to the incentives described in the third.
      distractors:
        - text: Search advertising is often overvalued because the experiments needed to measure its effect are too difficult for most advertisers.
          reason: gives the wrong obstacle, since such experiments are "neither difficult nor new."
        - text: Although search advertising yields few immediate sales, the usual measure overlooks its value in retaining customers.
          reason: finds a hidden benefit among existing customers, for whom the advertisements did not pay.
        - text: Advertisers who know that search advertising adds little to sales go on buying it for fear of losing ground to their rivals.
          reason: has advertisers know the truth, when they find the inflated number plausible.
        - text: Experiments have begun to displace click counts as a measure of search advertising, despite resistance from agencies.
          reason: reports a change in practice that, according to the author, has not occurred.
      solution: The passage has two findings. The usual calculation credits advertisements with sales that would have happened anyway, and the experiments that would reveal this are rarely run because nobody involved gains from them. The main idea needs both. Choices that say advertising never works, or cannot be measured, go beyond or against the evidence given.
    - id: decimal-places
      difficulty: 1.4
      stem: In light of the passage as a whole, the phrase "calculated to two decimal places" conveys an attitude of
      key:
        text: irony about a figure that deserves little trust
        reason: fits an exact-looking figure that proves to be wrong twentyfold.
      distractors:
        - text: respect for a rigor that firms later abandoned
          reason: takes the phrase as praise, though the calculation was flawed from the start.
        - text: impatience with detail that obscures a sound result
          reason: supposes that the result is sound, when it is wrong twentyfold.
        - text: suspicion that a figure is designed to deceive
          reason: alleges deceit, although "No one in this chain need be dishonest."
        - text: amusement at care lavished on trivial sums
          reason: locates the joke in the size of the sums and not in the false assumption.
      solution: 'Read the phrase again after finishing the passage. The return so exactly calculated turns out to be twelve dollars on paper and sixty cents in fact. The author mentions the decimal places to set up that fall: the figure looks scientific while resting on a false assumption. "Was supposed to" in the first sentence gives early notice of the irony.'
    - id: second-paragraph
      difficulty: 0
      stem: Which of the following best describes the way in which the second paragraph is organized?
      key:
        text: An assumption is identified, a reason to doubt it is given, and a test confirming the doubt is reported.
        reason: follows the paragraph from "assumes" through "But" to the Quillon experiment.
      distractors:
        - text: An experiment is described, a flaw in its design is identified, and its results are reinterpreted.
          reason: places the flaw in the experiment, which is the thing that exposes the flaw.
        - text: A surprising result is reported, two explanations of it are considered, and one is eliminated.
          reason: starts with the result, which comes last, and adds a rival explanation.
        - text: An assumption is identified, an exception to it is noted, and the assumption is otherwise upheld.
          reason: reverses rule and exception; the advertisements paid only among new customers.
        - text: Two groups of customers are defined, their habits are compared, and a strategy for each is proposed.
          reason: expands the last sentence into the whole and adds a proposal.
      solution: Take the sentences in order. The first names what the calculation assumes. The second, beginning "But," explains why that is unlikely. The rest report Quillon's experiment, in which sales barely fell without the advertisements. The closing exception for new customers limits the result slightly but does not rescue the assumption.
    - id: director-attitude
      difficulty: 0.5
      stem: The author portrays the marketing director mentioned in the final paragraph as someone who is
      key:
        text: understandably incurious
        reason: captures a person with good reason not to question a plausible figure.
      distractors:
        - text: knowingly evasive
          reason: conflicts with the statement that no one in the chain need be dishonest.
        - text: overawed by technical experts
          reason: explains her inaction by deference, when the author explains it by her interests.
        - text: privately skeptical
          reason: conflicts with the statement that each party finds the number plausible.
        - text: well-meaning but powerless
          reason: denies her the ability to run a test that she simply has no wish to run.
      solution: 'The author explains that testing would invite the director "to prove that she has been wasting money for years," and adds that no dishonesty is needed: she finds the number plausible and has other things to do. She neither lies nor doubts. She just does not look, and the author thinks it easy to see why.'
- id: red-leaves
  text: |-
    The yellow of autumn leaves needs little explanation: yellow pigments are present all summer and are merely unmasked when the green chlorophyll is dismantled. Red is another matter. The pigments responsible, anthocyanins, are newly manufactured in autumn, at some expense, in leaves that are about to be discarded. A tree that does this is presumably getting something in return.

    One school of thought, favored by plant physiologists, holds that the pigment is a sunscreen. Before dropping a leaf, a tree withdraws its nitrogen for use the next spring, and the half-dismantled leaf is easily damaged by bright light on cold mornings. Shading it may keep it working long enough to finish the job. Consistent with this, mutant shrubs unable to make anthocyanins recover less nitrogen than normal ones when exposed to cold and strong light, and trees on nitrogen-poor soils tend to turn a deeper red.

    Another school, favored by evolutionary biologists, holds that the color is addressed to insects. Aphids choose in autumn the trees on which they will lay their eggs, and a tree that can afford a vivid display may be advertising that it can also afford strong chemical defenses. Aphids do land less often on red leaves than on green or yellow ones, and tree species with a long history of aphid attack are more likely to turn red.

    What is striking is how seldom either school takes the measurements that interest the other. The physiologists work in growth chambers from which insects are carefully excluded; the evolutionary biologists count aphids without recording nitrogen. Each has thus accumulated a shelf of results consistent with its own hypothesis, and hardly one that is inconsistent with its rival's. Another twenty years of such diligence will leave the question exactly where it stands.
  questions:
    - id: organization
      difficulty: 0.7
      stem: Which of the following best describes the overall organization of the passage about autumn leaves?
      key:
        text: A puzzle is posed, two answers are presented, and the way in which both have been investigated is faulted.
        reason: covers all four paragraphs, including the closing complaint about method.
      distractors:
        - text: A trait is described, two functions are proposed for it, and one is argued to have evolved from the other.
          reason: links the two functions in a history that the author never suggests.
        - text: A hypothesis is stated, laboratory and field tests of it are compared, and their disagreement is explained.
          reason: treats the two schools as testing one hypothesis, when each tests its own.
        - text: Two puzzles are posed, an answer to each is presented, and the second answer is judged the less convincing.
          reason: counts yellow as a puzzle and has the author rank the answers.
        - text: A traditional answer to a puzzle is presented, and the research that led to its replacement is summarized.
          reason: puts in sequence two schools that exist side by side.
      solution: 'The first three paragraphs are easy to label: why red, the sunscreen answer, the insect answer. The last paragraph decides the question. It does not pick a winner, merge the views or refute them. It complains that each school gathers only evidence that cannot tell the hypotheses apart.'
    - id: diligence
      difficulty: 1
      stem: The author's reference to "such diligence" in the last sentence of the passage expresses
      key:
        text: frustration with work that cannot decide the issue
        reason: fits hard work that will leave the question "exactly where it stands."
      distractors:
        - text: respect for care that has been poorly rewarded
          reason: takes the compliment at face value, though the author blames the researchers' methods.
        - text: amusement at the zeal with which rivals attack each other
          reason: imagines a quarrel, whereas the two schools largely ignore each other.
        - text: sympathy for those who study an insoluble problem
          reason: calls the problem insoluble, when the right measurements have just not been taken.
        - text: doubt that the question merits so much labor
          reason: faults the choice of subject, though the author's complaint is about method.
      solution: '"Diligence" is normally a compliment, but see what is predicted of it: twenty more years "will leave the question exactly where it stands." The author grants that the researchers work hard and objects that the work cannot distinguish between the hypotheses. The complaint concerns their method and not their honesty or their choice of subject.'
    - id: parallel
      difficulty: -0.5
      stem: The second and third paragraphs of the passage are similar in that each of them
      key:
        text: states a hypothesis, explains its logic, and cites findings that agree with it
        reason: describes the shared plan of the sunscreen and insect paragraphs.
      distractors:
        - text: states a hypothesis, notes a weakness in it, and suggests a modification
          reason: adds criticism, which neither paragraph contains.
        - text: begins with an observation, rules out one cause of it, and proposes another
          reason: looks for an eliminated cause, and neither paragraph rules anything out.
        - text: presents one school's view by way of its objections to the other's
          reason: has the schools criticize each other, which neither paragraph reports.
        - text: derives a prediction from a hypothesis and notes that it remains untested
          reason: overlooks the two supporting findings with which each paragraph ends.
      solution: Each paragraph opens with what a school "holds," spends a sentence or two on why the idea makes sense, and closes with two supporting observations. Neither contains a "but" or any other signal of objection. The author deliberately presents the two in the same form and saves all comment for the final paragraph.
    - id: first-paragraph
      difficulty: -0.1
      stem: The first paragraph of the passage is chiefly concerned with establishing which of the following?
      key:
        text: That red coloring probably serves some purpose
        reason: is the point of contrasting unmasked pigments with newly made ones.
      distractors:
        - text: That red coloring, like yellow, is present long before it can be seen
          reason: extends to red what is true only of yellow; anthocyanins are newly made.
        - text: That yellow coloring is less well understood than it seems
          reason: contradicts the opening claim that yellow "needs little explanation."
        - text: That red coloring costs less than was thought
          reason: plays down the expense, which is the author's reason for expecting a benefit.
        - text: That autumn coloring may be a mere by-product of a leaf's decay
          reason: fits yellow alone, whereas the paragraph insists that "Red is another matter."
      solution: 'The paragraph is built on a contrast: yellow "needs little explanation," but "Red is another matter." Because red pigment is made at a cost just before the leaf falls, it presumably serves some purpose. The paragraph thus shows that there is a question to be answered, without yet suggesting what the answer is.'

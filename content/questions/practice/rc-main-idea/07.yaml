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
        text: Use an extended example to criticize a common way of writing history
        reason: fits the general claim that opens and closes the passage, with ships as the case.
      distractors:
        - text: Explain why one maritime technology eventually prevailed over another
          reason: stays within the example and stresses the victory, whereas the author stresses the long overlap.
        - text: Defend a group of business owners against a charge of conservatism
          reason: gives the work of the second paragraph alone.
        - text: Compare the effects of steam power on sea transport and on land transport
          reason: treats a one-sentence parallel about railways as half of the passage.
        - text: Correct the date that textbooks assign to an important invention
          reason: misses that the author accepts the date and questions its significance.
      solution: Most of the words concern ships, but look at the frame. The first sentence faults histories organized by dates of invention, and the last paragraph says "The case is not unusual" and tells us to ask what people were using. When a passage begins and ends with a general claim, the material between is an illustration of it.
    - id: owners-attitude
      difficulty: -0.2
      stem: The author's view of the nineteenth-century shipowners who continued to use sailing ships is that they were
      key:
        text: making sound commercial decisions
        reason: matches the remark that a modern analyst would have done much the same.
      distractors:
        - text: admirably loyal to an old tradition
          reason: keeps the idea of conservatism and merely makes it a virtue.
        - text: prudent at first but later stubborn
          reason: conflicts with the statement that they chose well "at each date."
        - text: poorly informed about engine costs
          reason: is at odds with their acting as an analyst with the figures would.
        - text: too short of capital to buy steamers
          reason: overlooks the fact that many owned both kinds of ship.
      solution: '"It is tempting to" introduces a view that the author will reject, here that the owners were conservative. The author answers that steamers were uneconomical on long routes and that owners divided the trades just as "a modern analyst with the same figures would." That is unqualified approval of their business judgment, with no appeal to sentiment.'
    - id: third-paragraph
      difficulty: 0.3
      stem: Which of the following best states the main point of the third paragraph of the passage?
      key:
        text: Sail and steam each made the other more useful than it would have been alone.
        reason: restates the closing sentence and covers the examples in both directions.
      distractors:
        - text: Sailing ships survived only by adopting the equipment of their steam-powered rivals.
          reason: covers the winches but omits what sail did for steam, and adds "only."
        - text: Competition from steamers forced the builders of sailing ships to improve their designs.
          reason: credits rivalry for improvements that the paragraph credits to assistance.
        - text: Steamers depended on sailing ships for the fuel that they needed in distant waters.
          reason: is one of the paragraph's examples and not its point.
        - text: Steam power was of greater value inside harbors than it was on the open sea.
          reason: makes a ranking that the paragraph does not attempt.
      solution: 'The paragraph''s first and last sentences state its point: the two were not simply rivals, and "each technology enlarged the field of the other." Between them come examples running both ways, tugs and winches helping sail, and coal carriers helping steam. A choice that reports help in only one direction is too narrow.'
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
        - text: Each presents the view of a different group of historians about the same situation.
          reason: attributes to others two arguments that are the author's own.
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
        text: A standard measure can greatly overstate the return on search advertising, and those placed to expose this have little reason to do so.
        reason: joins the flaw shown in the second paragraph to the incentives described in the third.
      distractors:
        - text: Search advertising seldom pays for itself, and retailers would do better to return to the older forms of advertising that it displaced.
          reason: generalizes from one firm and adds advice about older media that is never given.
        - text: The true return on search advertising cannot be determined, because no one can know what customers would otherwise have done.
          reason: ignores the experiment, which determined just that.
        - text: Search engines and agencies have cooperated to conceal from their clients the true return on search advertising.
          reason: alleges a conspiracy that the author expressly says is unnecessary.
        - text: Search advertising is most profitable when it is directed at people who have not bought from the advertiser before.
          reason: promotes one detail of the Quillon results to the main idea.
      solution: The passage has two findings. The usual calculation credits advertisements with sales that would have happened anyway, and the experiments that would reveal this are rarely run because nobody involved gains from them. The main idea needs both. Choices that say advertising never works, or cannot be measured, go beyond or against the evidence given.
    - id: decimal-places
      difficulty: 1.4
      stem: In light of the passage as a whole, the phrase "calculated to two decimal places" conveys an attitude of
      key:
        text: irony toward a precision that is mistaken for accuracy
        reason: fits an exact-looking figure that proves to be wrong twentyfold.
      distractors:
        - text: respect for the rigor that new data have made possible
          reason: takes the phrase at face value, though the next paragraph demolishes the figure.
        - text: impatience with details too technical to interest managers
          reason: locates the fault in tedium, when the fault is that the number misleads.
        - text: concern that small errors of rounding may accumulate
          reason: worries about arithmetic, whereas the error lies in an assumption.
        - text: nostalgia for a time when advertisers relied on intuition
          reason: supposes a fondness for the old uncertainty that the author never shows.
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
        - text: A company's difficulties are described, their cause is identified, and the company's recovery is recounted.
          reason: turns a deliberate test into a story of decline and recovery.
        - text: An assumption is identified, evidence for and against it is weighed, and the assumption is cautiously upheld.
          reason: ends wrongly, since the assumption fails for most customers.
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
        - text: deliberately deceptive
          reason: is excluded by "No one in this chain need be dishonest."
        - text: technically incompetent
          reason: implies that she could not run a test, though such tests are called easy and her motive is the issue.
        - text: privately skeptical
          reason: conflicts with the statement that each party finds the number plausible.
        - text: unfairly blamed by her agency
          reason: invents an accusation that no one in the passage makes.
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
        - text: A puzzle is posed, two answers are presented, and the two are combined into a single, fuller explanation.
          reason: expects a synthesis, but the author never says that both answers are right.
        - text: A puzzle is posed, two answers are presented, and evidence that contradicts each of them is then introduced.
          reason: misreads the ending, which says that contradicting evidence is almost absent.
        - text: Two puzzles are posed, an answer to each is presented, and the second answer is judged the less convincing.
          reason: counts yellow as a puzzle and has the author rank the answers.
        - text: A traditional answer to a puzzle is presented, and the research that led to its replacement is summarized.
          reason: puts in sequence two schools that exist side by side.
      solution: 'The first three paragraphs are easy to label: why red, the sunscreen answer, the insect answer. Several choices get that far, so the last paragraph decides. It does not pick a winner, merge the views or refute them. It complains that each school gathers only evidence that cannot tell the hypotheses apart.'
    - id: diligence
      difficulty: 1
      stem: The author's reference to "such diligence" in the last sentence of the passage expresses
      key:
        text: frustration with effort that is not directed at the deciding issue
        reason: fits hard work that will leave the question "exactly where it stands."
      distractors:
        - text: confidence that patient work will in time produce an answer
          reason: reverses the sentence's prediction that nothing will change.
        - text: suspicion that researchers have suppressed unwelcome results
          reason: turns a failure to take certain measurements into concealment.
        - text: admiration for researchers who persist with an insoluble problem
          reason: hears praise in a barbed word and assumes that the problem cannot be solved.
        - text: regret that so much labor has been spent on a trivial question
          reason: faults the question, which the author treats as worth answering.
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
        - text: describes an experiment, reports its outcome, and calls for its repetition
          reason: begins in the wrong place and ends with a call that is never made.
        - text: summarizes one school's objections to the hypothesis favored by the other school
          reason: imagines an exchange, although neither school is shown addressing the other.
        - text: traces a hypothesis from its first proposal to its general acceptance
          reason: offers a history, and neither hypothesis is generally accepted.
      solution: Each paragraph opens with what a school "holds," spends a sentence or two on why the idea makes sense, and closes with two supporting observations. Neither contains a "but" or any other signal of objection. The author deliberately presents the two in the same form and saves all comment for the final paragraph.
    - id: first-paragraph
      difficulty: -0.1
      stem: The first paragraph of the passage is chiefly concerned with establishing which of the following?
      key:
        text: That red coloring, unlike yellow, calls for a special explanation
        reason: is the point of contrasting unmasked pigments with newly made ones.
      distractors:
        - text: That red leaves are of greater benefit to a tree than yellow leaves
          reason: compares benefits, when the paragraph only presumes that red has some.
        - text: That botanists have misunderstood the process by which leaves turn yellow
          reason: finds an error in a matter that is said to need little explanation.
        - text: That trees waste resources on leaves that they are about to discard
          reason: draws the opposite of the author's inference that the tree gains something.
        - text: That the loss of chlorophyll is the cause of both red and yellow coloring
          reason: erases the very distinction that the paragraph draws.
      solution: 'The paragraph is built on a contrast: yellow "needs little explanation," but "Red is another matter." Because red pigment is made at a cost just before the leaf falls, it presumably serves some purpose. The paragraph thus shows that there is a question to be answered, without yet suggesting what the answer is.'

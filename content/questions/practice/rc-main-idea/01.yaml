- id: loyalty-demotion
  text: |-
    Hotel chains and airlines commonly award elite status to customers whose spending in one year passes a threshold, and withdraw it when spending falls short in the next. Managers tend to regard the withdrawal as harmless: the customer has enjoyed a year of privileges and is merely being returned to the position she held before. On this reasoning, a generous threshold costs the firm nothing beyond the privileges themselves.

    The records of one hotel chain suggest otherwise. Marketing researcher Dalia Orsenne compared guests who had barely qualified for status, and later lost it, with guests who had barely missed qualifying. The two groups had initially spent almost identical amounts. Two years later, however, the demoted guests were booking a fifth fewer nights than were those who had never been promoted. Interviews indicated why. Within months of receiving their privileges, guests had ceased to think of them as a gift and begun to think of them as recognition of who they were; the form letter announcing their removal was read as an insult.

    Some chains have responded by quietly renewing the status of nearly everyone who has once earned it. This spares feelings, but only by filling the lounges and upgrade lists until the best customers, for whom the program exists, find that their status obtains them little. The more promising course is to be sparing at the outset, conferring status only after two or three years of high spending have shown that a customer is likely to keep it. Those who have had a single exceptional year can be thanked with a free night, a reward that is used up and so need never be taken away.
  questions:
    - id: main-point
      difficulty: 0.2
      stem: Which of the following most accurately states the main point of the passage as a whole?
      key:
        text: Because losing elite status can leave customers less loyal than if they had never held it, firms should confer it cautiously.
        reason: joins the finding of the second paragraph to the advice of the third.
      distractors:
        - text: Because elite privileges cost more to provide than the bookings they generate, firms should replace them with free nights.
          reason: misplaces the cost, which lies in demotion, and extends to everyone a reward meant for one-year spenders.
        - text: Customers who barely qualify for elite status differ little from customers who barely fail to qualify for it.
          reason: describes only the starting point of the study, whose result is that the groups came to differ.
        - text: Firms could keep most of their demoted customers by announcing the loss of status more tactfully.
          reason: builds a remedy on the mention of a form letter; the author proposes no change of wording.
        - text: Elite status does more to attract new customers than to retain a firm's best ones.
          reason: makes a comparison that the passage never draws, since attracting new customers is not discussed.
      solution: 'Follow the three steps: managers think demotion harmless, a study shows that it drives customers away, and the author advises granting status sparingly. The main point must hold both the harm and the advice.'
    - id: second-paragraph
      difficulty: -0.6
      stem: Which of the following best describes the way in which the second paragraph is organized?
      key:
        text: A comparison is described, its result is reported, and a reason for the result is given.
        reason: matches the two groups of guests, the gap in bookings and the interviews.
      distractors:
        - text: Two studies are summarized, their results are contrasted, and the more recent one is endorsed.
          reason: mistakes two groups of guests for two studies with differing results.
        - text: A finding is reported, an objection to it is raised, and the objection is answered.
          reason: treats the interviews as an objection, though they explain the finding.
        - text: A policy is described, its history is traced, and its repeal is predicted.
          reason: promises a history and a forecast, and the paragraph offers neither.
        - text: A term is defined, and two examples of its misuse are examined.
          reason: finds a definition where there is only a report of research.
      solution: Label each part of the paragraph. Orsenne compares two similar groups; the demoted group later books less; "Interviews indicated why" then introduces the cause. That is comparison, result and explanation, in that order.
    - id: renewal-attitude
      difficulty: 0.4
      stem: The author's attitude toward the practice of "quietly renewing" customers' status is best described as
      key:
        text: critical, because the practice avoids one problem by creating another
        reason: captures both "spares feelings" and the damage done to the best customers.
      distractors:
        - text: disapproving, because the practice conceals a firm's rules from its customers
          reason: has the right direction but a ground, secrecy, about which the author never complains.
        - text: doubtful, because the practice is unlikely to prevent customers from feeling slighted
          reason: denies the one merit that the author grants, that it spares feelings.
        - text: favorable, because the practice rewards a firm's best customers
          reason: 'reverses the effect: the best customers are the ones who lose.'
        - text: undecided, because the practice has not been studied
          reason: overlooks the author's plain verdict that another course is more promising.
      solution: 'The verdict is in one sentence: renewal "spares feelings, but only by" crowding the program until status is worth little to the best customers. When several choices are negative, choose by the reason attached to the attitude.'
    - id: first-paragraph
      difficulty: -0.9
      stem: In relation to the rest of the passage, the first paragraph serves primarily to
      key:
        text: set out a belief that later evidence calls into question
        reason: fits the managers' view, which the hotel records then contradict.
      distractors:
        - text: state a principle on which the author's later reasoning relies
          reason: gives the author a view that belongs to the managers.
        - text: recount the origins of a practice that has since been abandoned
          reason: invents a history; the practice is described as common today.
        - text: distinguish two industries that are afterward examined separately
          reason: misreads the mention of hotels and airlines, which are treated as alike.
        - text: summarize the results of the research that follows
          reason: cannot be right, since the research points the opposite way.
      solution: '"Managers tend to regard" marks a view as someone else''s, and the next paragraph opens with "suggest otherwise." The first paragraph therefore supplies the assumption that the passage goes on to test and reject.'
- id: mast-seeding
  text: |-
    Many oaks and beeches produce almost no seed for several years and then, in unison across hundreds of kilometers, produce an enormous crop. Botanists who ask why trees "mast" in this way have offered two answers, and have spent a surprising amount of energy setting one against the other.

    The first answer concerns seed eaters. Lean years keep populations of weevils and rodents low, so that in a year of plenty the animals cannot consume more than a fraction of the crop. In support of this idea, its advocates note that the proportion of seeds destroyed falls sharply in mast years, and that an individual tree that fruits out of step with its neighbors loses nearly everything it produces.

    The second answer concerns the tree's reserves. A large crop exhausts stored nutrients, which take years to rebuild; and because a wind-pollinated tree sets little seed unless its neighbors are also flowering, a tree that flowers alone keeps its reserves and flowers again the next year, until it falls into step with the rest. Computer models containing only these rules generate realistic cycles, and some modelers have announced that seed eaters are therefore superfluous to the explanation.

    But the two answers are not addressed to the same question. The models show how synchrony arises among trees that spend their reserves to the point of exhaustion. They do not show why a tree should spend so recklessly, when many species bear a moderate crop every year. That is just what the first answer supplies: where seed eaters are abundant, the reckless leave more descendants. One account describes the machinery, the other the advantage that has preserved it, and a full understanding of masting will need both.
  questions:
    - id: purpose
      difficulty: 0.3
      stem: Considered as a whole, the passage is primarily concerned with doing which of the following?
      key:
        text: Arguing that two supposedly rival explanations are complementary
        reason: states the point of the last paragraph, toward which the others build.
      distractors:
        - text: Defending an established explanation by discrediting a newer one
          reason: goes too far, since the author keeps the second account as the machinery of masting.
        - text: Showing that two explanations rest on the same mistaken assumption
          reason: finds a shared error, whereas the author accepts both accounts.
        - text: Proposing an experiment that could decide between two explanations
          reason: assumes that a choice must be made, which the author denies.
        - text: Describing a phenomenon for which no plausible explanation yet exists
          reason: ignores the two explanations that the author finds sound.
      solution: 'The opening hints that the rivalry is needless ("a surprising amount of energy"), and the last paragraph says why: one account tells how masting happens, the other why it pays. The purpose is to reconcile them.'
    - id: modelers-attitude
      difficulty: 1.2
      stem: The author would most likely characterize the announcement made by "some modelers" as
      key:
        text: a conclusion that claims more than their results, though sound, can establish
        reason: separates the models, which the author accepts, from the inference drawn from them.
      distractors:
        - text: a reasonable inference from models whose rules are unfortunately not realistic
          reason: 'reverses the judgment: the author faults the inference and not the rules.'
        - text: a bold conjecture that later observations of forests have tended to confirm
          reason: supplies a confirmation that the passage never reports.
        - text: an overdue correction of an idea that had little evidence behind it
          reason: conflicts with the evidence that the author cites for the role of seed eaters.
        - text: a restatement in new terms of what botanists already believed
          reason: misses that the announcement rejects what many botanists believed.
      solution: Keep the models apart from the announcement. The author grants that the models "show how synchrony arises" but adds that they "do not show why" trees exhaust themselves. Calling seed eaters superfluous thus outruns a valid result.
    - id: middle-paragraphs
      difficulty: 1.5
      stem: The second and third paragraphs differ in the way they are developed in that the second paragraph
      key:
        text: supports an idea with observed outcomes, whereas the third supports an idea with simulated ones
        reason: contrasts the recorded seed losses with the cycles generated by computer.
      distractors:
        - text: deals with trees that are in step with their neighbors, whereas the third introduces trees that are not
          reason: overlooks that both paragraphs discuss a tree that is out of step.
        - text: presents the author's own research, whereas the third presents research that was conducted by others
          reason: credits the author with evidence attributed to the idea's "advocates."
        - text: begins with evidence and ends with an idea, whereas the third proceeds in the reverse order
          reason: misreads the order; each paragraph states its idea before its support.
        - text: raises an objection to an idea, whereas the third replies to that objection
          reason: turns two parallel summaries into an objection and a reply.
      solution: The paragraphs share a plan, an idea followed by its support, so look at the kind of support. The second cites what happens to real seeds; the third cites what computer models produce.
    - id: title
      difficulty: -0.7
      stem: Which of the following would be the most appropriate title for the passage as a whole?
      key:
        text: 'Feast and Famine: How and Why Trees Produce Seed in Unison'
        reason: names the phenomenon and covers all the discussion of it.
      distractors:
        - text: 'Weevils and Rodents: A Growing Threat to Oak Forests'
          reason: turns one paragraph's seed eaters into a danger that is never said to be growing.
        - text: 'Carried on the Wind: How Beeches Are Pollinated'
          reason: promotes a supporting detail of the third paragraph to the subject.
        - text: 'Forecasting the Harvest: Computers in Forestry'
          reason: gives the models a practical use that the passage does not mention.
        - text: 'Running on Empty: Why Old Trees Stop Fruiting'
          reason: concerns aging, though the lean years described are temporary and unrelated to age.
      solution: A title must fit every paragraph. Each one deals with explaining masting, the alternation of lean years with huge synchronized crops. Titles drawn from seed eaters, pollination or computers each fit a few sentences at most.
- id: cocoa-migrants
  text: |-
    In 1890 the Gold Coast, now Ghana, exported almost no cocoa; some twenty years later it exported more than any other country. Colonial officials, who had distributed some seedlings, were inclined to congratulate themselves. Their reports pictured the typical grower as a subsistence farmer who had been coaxed into planting a few trees behind his house, and they lamented his want of commercial instinct even as they tabulated his exports.

    The land itself tells another story. Historian Efua Lindgate noticed that in the oldest cocoa districts, farms lie in long parallel strips of unequal width, a pattern found nowhere in the region's traditional agriculture. Inquiring among the owners' descendants, she learned that the first growers had not been local people at all. They were migrants, many of them former traders in palm oil and rubber, who had formed companies to buy tracts of forest from distant chiefs, each member receiving a strip proportional to his contribution. They waited years for a first harvest and put the proceeds into more land. When the government declined to build bridges to the new districts, they hired contractors and charged tolls.

    Officials also deplored the growers' methods, which left trees crowded together beneath the remains of the forest and abandoned diseased plots instead of treating them. European companies established plantations to show how the thing should be done, with straight rows and constant weeding, and nearly all of them failed. Their methods did produce more cocoa per acre. But acres were cheap in the Gold Coast and labor was dear, and the untidy African farm produced more cocoa per day of work.
  questions:
    - id: purpose
      difficulty: -0.2
      stem: The author's primary purpose in the passage about the Gold Coast is to
      key:
        text: show that the people who built an industry were misjudged by officials
        reason: covers the official picture and both of the corrections that follow.
      distractors:
        - text: explain how a government program succeeded in establishing a new industry
          reason: accepts the credit that the officials gave themselves.
        - text: account for the replacement of two older export crops by a newer one
          reason: builds on the mention of palm oil and rubber, whose fate is not discussed.
        - text: assess the damage done to a region's forests by the growth of an industry
          reason: introduces an environmental concern that the author does not raise.
        - text: identify the reasons for which several foreign companies failed
          reason: takes one part of the last paragraph for the whole passage.
      solution: The first paragraph gives the officials' picture of growers who lacked commercial sense. The second answers it with evidence of their enterprise, and the third, beginning "Officials also," answers a further criticism. What unites the paragraphs is the contrast between what officials said about the growers and what the growers really were.
    - id: officials-tone
      difficulty: 0.7
      stem: In noting that officials lamented the grower's want of commercial instinct "even as they tabulated his exports," the author is being
      key:
        text: quietly ironic
        reason: fits the placing of a complaint beside the very fact that refutes it.
      distractors:
        - text: frankly puzzled
          reason: takes the remark as real perplexity, though the author is scoring a point.
        - text: mildly apologetic
          reason: would require the author to be excusing someone, and no excuse is offered.
        - text: openly indignant
          reason: overstates a sentence that works through restraint and shows no anger.
        - text: duly appreciative
          reason: hears praise for careful record keeping in a remark about inconsistency.
      solution: '"Even as" joins two things that do not belong together. The officials complained that growers had no head for business while recording the world''s largest cocoa exports. The author makes no comment and lets the contradiction speak for itself. Exposing an absurdity by simply setting out the facts is a form of irony.'
    - id: second-paragraph
      difficulty: 0.1
      stem: Which of the following best describes how the author develops the second paragraph of the passage?
      key:
        text: An unusual observation is reported, and then the history uncovered by following it up.
        reason: moves from the strip-shaped farms to what the descendants revealed.
      distractors:
        - text: A historical theory is stated, and then the observation that forced its abandonment.
          reason: reverses the order, and nothing that Lindgate proposes is abandoned.
        - text: The recollections of witnesses are summarized, and then their reliability is questioned.
          reason: adds a doubt about the descendants that the author never expresses.
        - text: Two systems of farming are described, and then the advantages of each are weighed.
          reason: inflates a passing reference to traditional agriculture into a comparison.
        - text: A dispute over land is recounted, and then the terms on which it was settled.
          reason: turns the purchase and division of land into a quarrel.
      solution: 'The paragraph starts with something that Lindgate noticed, farms laid out in strips found nowhere else. She then asked about it, and the remaining sentences tell what she learned: who the growers were, how they bought land and how they invested. The movement is from a clue to the story behind it.'
    - id: last-paragraph
      difficulty: 1.3
      stem: Which of the following best expresses the central point of the final paragraph of the passage?
      key:
        text: Methods that looked careless made good use of the resource that was most costly.
        reason: captures the contrast between cheap land and expensive labor.
      distractors:
        - text: Methods that looked careless obtained larger harvests from a given area of land.
          reason: uses the wrong measure, since the plantations produced more per acre.
        - text: Methods brought from abroad left trees more vulnerable to the region's diseases.
          reason: supplies a biological cause for a failure that the author explains by costs.
        - text: Growers would have adopted better methods if they had been shown how to do so.
          reason: assumes that the European methods were better, which the paragraph denies.
        - text: Plantations failed because local laborers refused to work for foreign owners.
          reason: changes the high price of labor into a refusal to work.
      solution: 'The paragraph concedes that European methods yielded more per acre, then turns on "But": land was cheap and labor was dear, so output per day of work was what counted. By that measure the untidy farms were the more efficient. The point depends on seeing that there are two kinds of productivity and that only one mattered here.'

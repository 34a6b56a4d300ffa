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
        text: Because taking elite status away drives customers off, firms should be slow to grant it.
        reason: joins the finding of the second paragraph to the advice of the third.
      distractors:
        - text: Because elite status mostly rewards spending that would have occurred anyway, firms overrate its effect.
          reason: faults the program for wasted rewards, whereas the study concerns the harm of withdrawing them.
        - text: Because customers who barely miss elite status feel slighted, firms should apply thresholds flexibly.
          reason: gives the sense of insult to those who missed status; it was the demoted who felt it.
        - text: Customers resent the loss of elite status less than the impersonal way in which firms announce it.
          reason: builds a thesis on the form letter, though the author's remedy has nothing to do with tact.
        - text: Because customers come to see elite status as their due, renewing it is wiser than withdrawing it.
          reason: starts from the interviews but ends with the remedy that the third paragraph rejects.
      solution: 'Follow the three steps: managers think demotion harmless, a study shows that it drives customers away, and the author advises granting status sparingly. The main point must hold both the harm and the advice.'
    - id: second-paragraph
      difficulty: -0.6
      stem: Which of the following best describes the way in which the second paragraph is organized?
      key:
        text: A comparison is described, its result is reported, and a reason for the result is given.
        reason: matches the two groups of guests, the gap in bookings and the interviews.
      distractors:
        - text: Two studies are summarized, their results are contrasted, and the difference is explained.
          reason: mistakes two groups of guests within one study for two separate studies.
        - text: A finding is reported, an objection to it is raised, and the objection is answered.
          reason: treats the interviews as an objection, though they explain the finding.
        - text: A result is reported, an explanation is proposed, and interviews that cast doubt on it are cited.
          reason: turns the interviews against an explanation, when they are what supplies it.
        - text: A comparison is described, a flaw in it is noted, and a better one is proposed.
          reason: begins correctly, but the author finds no flaw in Orsenne's comparison.
      solution: Label each part of the paragraph. Orsenne compares two similar groups; the demoted group later books less; "Interviews indicated why" then introduces the cause. That is comparison, result and explanation, in that order.
    - id: renewal-attitude
      difficulty: 0.4
      stem: The author's attitude toward the practice of "quietly renewing" customers' status is best described as
      key:
        text: critical, because the practice makes status worth less
        reason: captures both "spares feelings" and the damage done to the best customers.
      distractors:
        - text: uneasy, because the practice merely postpones a disappointment
          reason: supplies an objection that the author never makes; the complaint is about crowding.
        - text: doubtful, because the practice is unlikely to spare anyone's feelings
          reason: denies the one merit that the author grants to the practice.
        - text: tolerant, because the practice costs less than the harm that it averts
          reason: strikes the wrong balance, since the author turns to a "more promising course."
        - text: skeptical, because an unannounced favor earns no gratitude
          reason: seizes on "quietly," though the author's objection has nothing to do with secrecy.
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
        - text: pose a puzzle that later evidence helps to resolve
          reason: finds a puzzle where the managers see nothing that needs explaining.
        - text: describe a dilemma that managers have long recognized
          reason: conflicts with the statement that managers regard the withdrawal as harmless.
        - text: make a prediction that is afterward borne out
          reason: reverses the outcome, since the hotel's records "suggest otherwise."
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
        text: Arguing that a phenomenon requires both of two explanations
        reason: states the point of the last paragraph, toward which the others build.
      distractors:
        - text: Arguing that a simple mechanism makes an older explanation unnecessary
          reason: states the view of "some modelers," which the last paragraph rejects.
        - text: Showing that two explanations rest on the same mistaken assumption
          reason: finds a shared error, whereas the author accepts both accounts.
        - text: Explaining why the evidence cannot yet decide between two explanations
          reason: assumes that one must win, whereas the author says that they answer different questions.
        - text: Suggesting that an apparent adaptation is only a side effect
          reason: denies the advantage that, according to the author, has preserved masting.
      solution: 'The opening hints that the rivalry is needless ("a surprising amount of energy"), and the last paragraph says why: one account tells how masting happens, the other why it pays. The purpose is to reconcile them.'
    - id: modelers-attitude
      difficulty: 1.2
      stem: The author would most likely characterize the announcement made by "some modelers" as
      key:
        text: an unwarranted inference from results that are themselves sound
        reason: separates the models, which the author accepts, from the inference drawn from them.
      distractors:
        - text: a reasonable inference from models whose rules are unfortunately not realistic
          reason: 'reverses the judgment: the author faults the inference and not the rules.'
        - text: a correct conclusion, though one reached for the wrong reasons
          reason: has the author agree that seed eaters are superfluous, which the last paragraph denies.
        - text: a useful corrective to an idea that had been accepted on little evidence
          reason: overlooks the evidence for the first answer, which the author retains.
        - text: a plausible conjecture that awaits testing in the field
          reason: treats the trouble as a lack of data, when the author finds an error of logic.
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
        - text: describes the mechanism behind a pattern, whereas the third describes the advantage that it confers
          reason: swaps the paragraphs; the second gives the advantage and the third the machinery.
        - text: begins with evidence and ends with an idea, whereas the third proceeds in the reverse order
          reason: misreads the order; each paragraph states its idea before its support.
        - text: presents an idea without comment, whereas the third presents an idea and then disputes it
          reason: moves the author's criticism into the third paragraph, though it begins only in the fourth.
      solution: The paragraphs share a plan, an idea followed by its support, so look at the kind of support. The second cites what happens to real seeds; the third cites what computer models produce.
    - id: title
      difficulty: -0.7
      stem: Which of the following would be the most appropriate title for the passage as a whole?
      key:
        text: Why Do Trees Bear Seed in Unison?
        reason: names the phenomenon and covers all the discussion of it.
      distractors:
        - text: 'Starving the Enemy: A Theory of Seed Crops Overturned'
          reason: announces the defeat of an explanation that the author keeps.
        - text: How Weather Keeps a Forest in Step
          reason: names a cause of synchrony that neither answer in the passage invokes.
        - text: 'Feast and Famine: How Seed Eaters Survive the Lean Years'
          reason: makes the animals the subject, when they matter only as a pressure on trees.
        - text: What Models Cannot Tell Us About the Next Seed Crop
          reason: suggests a passage on forecasting, though the models are used only to explain.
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
        - text: explain how a government program succeeded in a way that its designers had not intended
          reason: credits the officials' seedlings with a success that the passage assigns to migrant investors.
        - text: argue that an industry thought to be new grew out of traditional farming
          reason: conflicts with a pattern of farms "found nowhere in the region's traditional agriculture."
        - text: suggest that official figures understated the growth of an industry
          reason: faults the officials' export figures, when only their picture of the growers is faulted.
        - text: explain why an industry's pioneers gained little from its success
          reason: describes a misfortune never reported; the growers put their proceeds into more land.
      solution: The first paragraph gives the officials' picture of growers who lacked commercial sense. The second answers it with evidence of their enterprise, and the third, beginning "Officials also," answers a further criticism. What unites the paragraphs is the contrast between what officials said about the growers and what the growers really were.
    - id: officials-tone
      difficulty: 0.7
      stem: In noting that officials lamented the grower's want of commercial instinct "even as they tabulated his exports," the author is being
      key:
        text: quietly ironic
        reason: fits the placing of a complaint beside the very fact that refutes it.
      distractors:
        - text: genuinely puzzled
          reason: supposes that the author cannot explain the contradiction, which is pointed out on purpose.
        - text: scrupulously fair
          reason: reads the clause as credit for the officials' diligence, when it exposes their blindness.
        - text: gently regretful
          reason: hears sorrow in the author's voice, though it is the officials who "lamented."
        - text: mildly defensive
          reason: has the author excuse officials whom the rest of the passage corrects.
      solution: '"Even as" joins two things that do not belong together. The officials complained that growers had no head for business while recording the world''s largest cocoa exports. The author makes no comment and lets the contradiction speak for itself. Exposing an absurdity by simply setting out the facts is a form of irony.'
    - id: second-paragraph
      difficulty: 0.1
      stem: Which of the following best describes how the author develops the second paragraph of the passage?
      key:
        text: An unusual observation is reported, and then the history uncovered by following it up.
        reason: moves from the strip-shaped farms to what the descendants revealed.
      distractors:
        - text: A traditional practice is described, and then the way that newcomers adapted it.
          reason: calls the strips traditional, though they appear nowhere in traditional agriculture.
        - text: An oral tradition is summarized, and then the physical evidence later found to confirm it.
          reason: reverses the order; Lindgate saw the strips first and asked about them afterward.
        - text: A puzzling pattern is noted, and then two explanations of it are weighed.
          reason: begins correctly, but only one explanation of the strips is offered.
        - text: A historian's account is outlined, and then a fact that it leaves unexplained.
          reason: looks for a gap in Lindgate's account, which the author accepts entirely.
      solution: 'The paragraph starts with something that Lindgate noticed, farms laid out in strips found nowhere else. She then asked about it, and the remaining sentences tell what she learned: who the growers were, how they bought land and how they invested. The movement is from a clue to the story behind it.'
    - id: last-paragraph
      difficulty: 1.3
      stem: Which of the following best expresses the central point of the final paragraph of the passage?
      key:
        text: The growers' methods made good use of labor.
        reason: captures the contrast between cheap land and expensive labor.
      distractors:
        - text: The growers gave up some yield in return for lower risk.
          reason: names a trade-off other than the one described, which is between land and labor.
        - text: The growers' untidy plots resisted disease.
          reason: invents a hidden benefit; the growers simply abandoned plots that became diseased.
        - text: The plantations' methods were ill suited to the local soil.
          reason: blames the soil, although the plantations produced more cocoa per acre.
        - text: The growers' methods made the most of scarce land.
          reason: picks the wrong resource, since acres were cheap and plantations used them better.
      solution: 'The paragraph concedes that European methods yielded more per acre, then turns on "But": land was cheap and labor was dear, so output per day of work was what counted. By that measure the untidy farms were the more efficient. The point depends on seeing that there are two kinds of productivity and that only one mattered here.'

- id: idle-capacity
  text: |-
    To a cost-conscious executive, an idle machine or an unoccupied employee is waste made visible, and the obvious goal is to keep every resource busy all the time. In a process where work arrives at regular intervals and each job takes equally long, that goal is attainable and harmless. Few processes are like that.

    Where arrivals and job lengths vary, a lull cannot be saved for later, but a backlog can. A department with time to spare soon clears the backlog left by a busy morning; a department with almost none carries it into the next rush. Waiting time therefore does not rise in step with workload. In the simplest case, raising utilization from 80 to 90 percent more than doubles the average wait, and raising it to 95 percent doubles the wait again.

    Factory managers learned this long ago, because their backlogs take the form of half-finished goods that clutter the floor and appear on the balance sheet. In product development, where tasks are far more variable, the backlog consists of designs awaiting review or testing. It occupies no space, and no accountant assigns it a value. The head of a testing laboratory can thus report with pride that her technicians are 98 percent occupied, while products that would earn thousands of dollars a day wait six weeks for a two-hour test. She is doing exactly what she has been asked to do, and doing it well.

    It does not follow that spare capacity should be added everywhere. Where equipment is very costly and delay is cheap, long queues may be the right choice. But it should be a choice, made by setting the cost of waiting against the cost of idleness. A firm that measures only the second will reliably buy too much of the first.
  questions:
    - id: main-point
      difficulty: 1
      stem: Which of the following most accurately expresses the main point that the author makes in the passage?
      key:
        text: Firms should count the cost of delay when deciding how busy to keep their resources.
        reason: states the conclusion for which the account of queues prepares.
      distractors:
        - text: Spare capacity, though it looks like waste, repays its cost wherever the flow of work is irregular.
          reason: ignores the warning that long queues may be right where equipment is costly.
        - text: Firms can shorten delays more cheaply by making their work regular than by adding to their capacity.
          reason: compares two remedies, and the passage never proposes reducing variability.
        - text: Methods devised for managing factories are poorly suited to product development.
          reason: reverses the point, which is that developers should learn what factories know.
        - text: Delays that firms attribute to heavy workloads are more often due to poor scheduling.
          reason: denies the link between workload and waiting that the passage establishes.
      solution: 'The passage explains why high utilization causes long waits and why this is easy to overlook, and then says what to do: set "the cost of waiting against the cost of idleness." The author prescribes no particular level of utilization. A choice that goes beyond the author''s own advice is wrong even if it sounds practical.'
    - id: laboratory-head
      difficulty: 1.5
      stem: The author's remark that the head of the testing laboratory is "doing it well" is best understood as conveying
      key:
        text: criticism of the goal that she has been given
        reason: fits a manager who succeeds at exactly what the firm has mistakenly asked for.
      distractors:
        - text: irony about her skill at making a poor record look good
          reason: suggests a misleading report, though her technicians really are as busy as she says.
        - text: a concession that long queues are sometimes the right choice
          reason: borrows a later point that applies where delay is cheap, as it is not here.
        - text: reproach for putting her own unit ahead of her instructions
          reason: has her defy the firm, when she does "exactly what she has been asked."
        - text: sympathy for her efforts to shorten delays
          reason: credits her with fighting delays, which no one has asked her to measure.
      solution: 'The sentence follows a picture of costly delay, so it cannot be simple praise. Yet it stresses that she does "exactly what she has been asked to do." The author is shifting the blame from the person to the target: a competent manager produces a bad result because the firm measures the wrong thing.'
    - id: second-paragraph
      difficulty: -0.5
      stem: The second paragraph of the passage is primarily concerned with doing which of the following?
      key:
        text: Explaining why an effect occurs and indicating how large it can be
        reason: covers the reasoning about backlogs and the figures that follow.
      distractors:
        - text: Showing why two similar departments were managed differently
          reason: takes two hypothetical departments, which illustrate a mechanism, for a study of management.
        - text: Stating a general rule and identifying an exception to it
          reason: looks for an exception, but the figures simply illustrate the rule.
        - text: Describing a problem and explaining why it so often goes unnoticed
          reason: runs ahead to the third paragraph, which deals with invisible backlogs.
        - text: Weighing two costs and locating the point at which they balance
          reason: reads the percentages as an optimum, though they only show waits growing.
      solution: 'The paragraph first gives a mechanism: lulls cannot be stored but backlogs can, so a busy department never catches up. It then attaches numbers, showing that waits double and double again as utilization rises. Its job is to explain and quantify the link between workload and waiting; advice comes only at the end.'
    - id: last-paragraph
      difficulty: 0.5
      stem: Which of the following best describes the relation of the final paragraph to the paragraphs that precede it?
      key:
        text: It guards against too broad a reading of them and then draws their lesson.
        reason: matches "It does not follow that" and the advice introduced by "But."
      distractors:
        - text: It raises an objection to their argument and leaves that objection unanswered.
          reason: mistakes a limit that the author sets for an unresolved objection.
        - text: It turns from their single example to a second that points the other way.
          reason: treats a one-sentence qualification as a new example that opposes the argument.
        - text: It accepts their diagnosis but doubts that firms can act on it.
          reason: adds a pessimism at odds with the advice to set one cost against the other.
        - text: It offers a different explanation for the pattern that they describe.
          reason: supposes a rival explanation, though the earlier one is never questioned.
      solution: After three paragraphs on the harm done by high utilization, a reader might conclude that slack is always good. "It does not follow" heads off that conclusion. The paragraph then states what does follow. A qualification of this kind sharpens the author's argument and should not be mistaken for a retreat from it.
- id: reef-sponges
  text: |-
    Coral reefs flourish in tropical waters so poor in nutrients that they have been called marine deserts. How so much life is sustained on so little has been a standing question since the nineteenth century, and part of the answer has come from an unexpected quarter.

    The first clue was a discrepancy in bookkeeping. Corals and algae leak as much as half of the sugar they produce into the water, in a dissolved form that most animals cannot eat. It ought to drift away, yet water leaving a reef carries little of it. Bacteria, the obvious suspects, proved to consume only a small share. The loss was eventually traced to the crevices beneath the reef, and to the thin sponges that line them.

    This finding produced a second discrepancy. The sponges were absorbing enough carbon to double their mass every few days, but they scarcely grew, and their respiration accounted for less than half of the intake. Marine biologist Noor Vasseur, suspecting a fault in her instruments, spent a season repeating the measurements before she thought to stain the animals' tissues for dividing cells. The cells that filter water turned out to be replacing themselves every few hours, and the old ones were being shed in clumps. When she supplied sponges with chemically labeled sugar, the label appeared within two days in the snails and crabs that eat such debris, animals that are in turn eaten by fish.

    Sponges, in other words, convert food that the reef would lose into food that it can use. Whether they do so on the same scale everywhere is not yet known; the massive sponges of open reef surfaces seem to shed much less. But animals that surveys once omitted as too inconvenient to count can no longer be left out of any serious account of how a reef is fed.
  questions:
    - id: purpose
      difficulty: -0.3
      stem: The author's primary purpose in the passage about coral reefs is to do which of the following?
      key:
        text: Recount how researchers arrived at a partial solution to an old puzzle
        reason: fits the trail of clues and the phrase "part of the answer."
      distractors:
        - text: Evaluate two competing solutions to a puzzle and endorse the newer one
          reason: raises the bacteria, dismissed in a sentence, to the rank of a rival theory.
        - text: Argue that a supposed puzzle arose from errors in early measurements
          reason: borrows Vasseur's suspicion of her instruments, which proved unfounded.
        - text: Explain why a promising solution to an old puzzle has had to be reconsidered
          reason: inflates the closing caution about scale into a retreat from the finding.
        - text: Show how an ecosystem's apparent benefactors in fact drain it
          reason: reverses the role of the sponges, which return food to the reef.
      solution: The opening poses a long-standing question and promises "part of the answer." Words such as "first clue," "suspects" and "eventually traced" then mark the passage as the story of an investigation. The author is explaining how something was found out, and is neither judging a contest of theories nor sounding an alarm.
    - id: middle-structure
      difficulty: 1.1
      stem: Which of the following best describes the structure of the second and third paragraphs, taken together?
      key:
        text: The solution of one problem gives rise to another, which is then solved as well.
        reason: matches the missing sugar, traced to sponges, and the missing growth, traced to shed cells.
      distractors:
        - text: The solution of one problem is undermined by new data and is then replaced by another.
          reason: supposes that the sponges were cleared, when the later work confirms their role.
        - text: Two problems are described separately and are then shown to result from one mistake.
          reason: overlooks that the second problem grows out of the first, and that no mistake was made.
        - text: A problem is solved first in the laboratory and then, with more difficulty, in the field.
          reason: imposes a contrast of settings that the paragraphs do not draw.
        - text: A problem is divided into two parts, only one of which has so far been solved.
          reason: leaves a discrepancy open, though both the sugar and the growth are accounted for.
      solution: The hinge is the sentence "This finding produced a second discrepancy." The first discrepancy, vanishing sugar, is resolved by the sponges. That answer creates a new one, since the sponges eat without growing, and the shedding of cells resolves it. The second answer builds on the first and does not overturn it.
    - id: conclusion-attitude
      difficulty: 0.6
      stem: The author's attitude toward the conclusion that sponges recycle food for the reef is best described as
      key:
        text: convinced that it happens, though unsure how widely
        reason: combines the flat statement of the conclusion with the one stated uncertainty.
      distractors:
        - text: persuaded that sponges take up the food, though unsure where it goes
          reason: stops before the labeled sugar, which showed where the food goes.
        - text: satisfied with the evidence, though doubtful that it matters much
          reason: conflicts with the claim that no serious account can omit sponges.
        - text: hopeful, though awaiting a check of the instruments
          reason: revives a suspicion that Vasseur spent a season putting to rest.
        - text: confident about large sponges, though not about small ones
          reason: reverses the cases; the doubt concerns the massive sponges of open surfaces.
      solution: 'The last paragraph has three steps: an unhedged statement of what sponges do, an admission that the scale elsewhere "is not yet known," and a "But" that reasserts their importance. The reservation concerns how widely the finding applies, not whether it is true. Choose the answer that puts the doubt in the right place.'
    - id: title
      difficulty: -1
      stem: Which of the following titles best reflects the content of the passage as a whole?
      key:
        text: Hidden Recyclers of the Coral Reef
        reason: points to the sponges in the crevices and to their role in returning food.
      distractors:
        - text: 'Sponges and Corals: Rivals in a Marine Desert'
          reason: makes competitors of animals that the passage shows passing food along.
        - text: How Sponges Grow on So Little
          reason: reverses the puzzle, which is that sponges absorb much and scarcely grow.
        - text: The Unseen Bacteria That Feed the Reef
          reason: features "the obvious suspects," which proved to consume only a small share.
        - text: "The Reef's Missing Sugar: A Case Still Unsolved"
          reason: leaves open a loss that was traced to the sponges.
      solution: A good title names the passage's subject and what is said about it. The subject is sponges that live out of sight beneath the reef, and the point is that they turn dissolved sugar back into food for other animals. Test each title by asking whether all four paragraphs would belong under it.
- id: king-lists
  text: |-
    Historians of African kingdoms that kept no written records have often relied on lists of rulers memorized by court officials. The method once seemed straightforward: count the names, multiply by an average length of reign, and obtain the date at which the dynasty began. By this means the kingdom of Buhara, with thirty-one remembered kings, was assigned a foundation in the thirteenth century.

    A later generation of scholars demolished such calculations. Reciters, they showed, drop usurpers and rulers who died without heirs; they turn brothers who reigned in succession into fathers and sons; and they absorb the kings of conquered neighbors into their own line. The Buharan list itself was found to have grown by nine names between its first transcription and its second, at a time when the court was competing with a rival kingdom for the favor of colonial officials impressed by antiquity. Some concluded that the lists reveal nothing but the politics of the moment at which they are recited.

    That conclusion was as hasty as the confidence it replaced, and recent work has moved beyond both. Alterations follow rules, and what follows rules can often be detected. Inserted kings tend to have no tombs, no named mothers, and no clans claiming descent from them, for a name is easily invented but a network of hereditary obligations is not. Moreover, neighboring courts, with no motive to flatter each other, sometimes remember the same battle between the same two rulers. By such tests, historian Esther Kabanda has identified a core of fourteen Buharan kings whose existence and order are secure. And she treats the remainder not as refuse but as evidence of another kind: each borrowed name marks a community whose loyalty the dynasty at some time needed to win.
  questions:
    - id: organization
      difficulty: 0.1
      stem: Which of the following best describes the way in which the passage as a whole is organized?
      key:
        text: Three successive approaches to a type of source are described, and the latest is favored.
        reason: follows the passage from trust through skepticism to critical use.
      distractors:
        - text: Three kinds of source are compared, and each is found to correct the others' errors.
          reason: counts three sources, when there are three ways of treating one source.
        - text: A method is described, objections to it are raised, and its original result is confirmed by other means.
          reason: has the early date vindicated, though only fourteen of the kings prove secure.
        - text: A general theory is stated, and one kingdom is shown to be an exception to it.
          reason: makes an exception of Buhara, which illustrates every stage of the discussion.
        - text: Two opposing views of a source are presented, and their common origin is traced.
          reason: omits the recent work that moves beyond both views, and traces an origin never given.
      solution: 'Time markers carry the structure: "once seemed," "A later generation," "recent work." Each introduces a way of using king lists, first literal trust, then wholesale doubt, then testing. The author calls the first two hasty and presents the third approvingly. Buhara recurs only to illustrate each stage.'
    - id: skeptics-attitude
      difficulty: 1.3
      stem: Which of the following best describes the author's view of the "later generation of scholars"?
      key:
        text: Their criticisms were sound, but some of them drew too sweeping a lesson.
        reason: fits "they showed" together with the verdict that the conclusion was hasty.
      distractors:
        - text: Their criticisms were unfair, although their general conclusion has proved correct.
          reason: reverses the author's judgments of the two parts of their work.
        - text: Their findings hold for one kingdom but not for most others.
          reason: limits the findings to Buhara, which is offered as an instance of general habits.
        - text: They were right about omissions from the lists but wrong about additions.
          reason: splits findings that the author accepts whole; inserted kings are taken for granted.
        - text: They exposed one bias in the lists but remained too trusting in other ways.
          reason: faults them for too much trust, when some of them had too little.
      solution: Reporting verbs reveal attitude. These scholars "demolished" the calculations and "showed" how lists are altered, words that an author uses only of claims he or she accepts. What the author rejects is the further step taken by "some," that the lists reveal nothing about the past. The view is agreement on the facts and dissent from the inference.
    - id: third-paragraph
      difficulty: 1.6
      stem: Which of the following most completely and accurately states the point of the third paragraph?
      key:
        text: Genuine and spurious parts of a list can often be told apart, and both are informative.
        reason: covers the tests for inserted kings and Kabanda's use of the remainder.
      distractors:
        - text: A list becomes useful to historians once its spurious names have been found and discarded.
          reason: stops short of the last sentence, which treats those names as evidence and "not as refuse."
        - text: A list can establish the order in which kings ruled, though not the dates of their reigns.
          reason: draws a contrast between order and dates that the paragraph does not discuss.
        - text: A list reveals more about the politics of its reciters than about the kings that it names.
          reason: stays close to the skeptics' conclusion, which the paragraph calls hasty.
        - text: Agreement between lists is more likely to reflect borrowing than accurate memory.
          reason: reverses the use made of neighboring courts, whose agreement counts as confirmation.
      solution: The paragraph makes two claims. Alterations can be detected, leaving a secure core; and the altered parts are "evidence of another kind." The most tempting wrong choice captures the first claim and contradicts the second. When asked for a paragraph's point, read through to its last sentence before settling.
    - id: second-paragraph
      difficulty: -0.6
      stem: In the second paragraph, the author develops the discussion primarily by doing which of the following?
      key:
        text: Listing several kinds of distortion and then citing a particular case
        reason: matches the reciters' three habits and the nine names added in Buhara.
      distractors:
        - text: Comparing two versions of a text and then judging which is the older
          reason: notices the two transcriptions, but their order is never in question.
        - text: Examining one case in detail and then deriving several rules from it
          reason: reverses the order, since the general habits come before the Buharan case.
        - text: Reporting a series of criticisms and then answering each
          reason: expects replies, of which there are none in this paragraph.
        - text: Describing a discrepancy and then weighing several possible motives for it
          reason: multiplies motives; only the wish to impress colonial officials is suggested.
      solution: 'After its opening claim, the paragraph gives a series of things that reciters do: dropping rulers, turning brothers into sons and absorbing foreign kings. It then moves from the general to the particular with "The Buharan list itself," which grew by nine names. The pattern is a list followed by an example.'

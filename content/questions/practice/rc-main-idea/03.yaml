- id: paint-tubes
  text: |-
    It is often said that the collapsible metal paint tube, patented in 1841, made Impressionism possible. Before the tube, the story runs, oil paint was kept in pigs' bladders that leaked and could not be resealed; afterward, painters were free to leave the studio and record the fleeting effects of daylight. The story has the appeal of all explanations that derive a great change from a small device, and it has the endorsement of at least one of the painters, reminiscing in old age.

    It also has the dates against it. Landscape painters were working outdoors in oils by the 1780s, bladders notwithstanding, and hundreds of their sketches survive, many as fresh and rapid as anything done a century later. And some thirty years separate the patent from the first Impressionist exhibition, years in which most purchasers of tubes used them to produce thoroughly conventional pictures indoors.

    What distinguishes the earlier outdoor painters from the Impressionists is not what they made but what they did with it. They regarded their sketches as private exercises, kept them in portfolios, and would no more have exhibited them than a pianist would perform scales. The Impressionists framed such pictures, signed them, and asked to be paid. That step required buyers who valued spontaneity above finish, and dealers willing to reach those buyers without the approval of the official exhibition juries; neither existed in any numbers before the 1860s. The tube doubtless made a day in the fields less troublesome. But a historian who wants to know why the sketch became the finished work will learn more from dealers' ledgers than from the records of the patent office.
  questions:
    - id: purpose
      difficulty: 0
      stem: The passage as a whole is chiefly concerned with doing which of the following?
      key:
        text: Challenging a technological explanation of an artistic development and offering a commercial one
        reason: covers both the case against the tube and the turn to buyers and dealers.
      distractors:
        - text: Showing that an artistic movement began several decades earlier than is usually supposed
          reason: misuses the early sketches; the author distinguishes their makers from the Impressionists.
        - text: Explaining why painters were slow to adopt an invention that later proved valuable
          reason: invents a delay, since painters did buy tubes and merely used them indoors.
        - text: Describing how an invention changed the relations between painters and their dealers
          reason: links two things that the author treats as rival explanations.
        - text: Arguing that a group of celebrated painters was less skilled than its predecessors
          reason: converts a question of causes into a ranking of talent.
      solution: "The first paragraph reports that the paint tube is credited with Impressionism, the second objects, and the third proposes that the real change lay in the market. The final sentence sums up the contrast: dealers' ledgers against the records of the patent office."
    - id: second-paragraph
      difficulty: 1.8
      stem: Which of the following best describes the way in which the argument of the second paragraph proceeds?
      key:
        text: It shows that a supposed effect appeared without its supposed cause, and then that the cause long failed to produce the effect.
        reason: matches outdoor painting before the tube and thirty years of tubes without Impressionism.
      distractors:
        - text: It shows that a supposed cause has been assigned too early a date, and then that the effect has been assigned too late a one.
          reason: takes "has the dates against it" to mean that the dates are wrong, though the author relies on them.
        - text: It shows that a supposed effect preceded its supposed cause, and then concludes that the effect in fact gave rise to the cause.
          reason: starts well, but the author never says that outdoor painting led to the tube.
        - text: It offers one piece of evidence against a causal claim, and then balances it with another that favors the claim.
          reason: misreads the second point, which also tells against the claim.
        - text: It questions the memory of a witness to an event, and then cites documents that contradict that witness.
          reason: imports the elderly painter, whose memory this paragraph does not discuss.
      solution: The paragraph makes two points. Painters worked rapidly outdoors before there were tubes, so the tube was not necessary. Tubes then existed for thirty years while most painting stayed conventional, so the tube was not sufficient. Translate each abstract choice back into these facts.
    - id: tube-attitude
      difficulty: 0.5
      stem: Which of the following best describes the author's own estimate of the collapsible paint tube?
      key:
        text: It was a real but minor convenience.
        reason: fits the concession that it made a day in the fields "less troublesome."
      distractors:
        - text: It was no better than what it replaced.
          reason: ignores the author's admission that it doubtless saved trouble.
        - text: It was an unfortunate spur to conventional work.
          reason: blames the tube for pictures that it merely failed to change.
        - text: It was essential, though not enough by itself.
          reason: sounds moderate, but painters had worked outdoors without it.
        - text: It was ingenious and has been unjustly forgotten.
          reason: reverses the complaint, which is that the tube gets too much credit.
      solution: 'The author''s only direct assessment comes near the end: the tube "doubtless made a day in the fields less troublesome." That concedes some usefulness and no more. It is neither a denial of all value nor an admission that the tube was needed.'
    - id: story-tone
      difficulty: 1.3
      stem: In the last sentence of the first paragraph ("The story has . . . old age"), the author's manner is best described as
      key:
        text: outwardly complimentary, while hinting that the story is believed for weak reasons
        reason: notices that charm and an old man's recollection are poor credentials.
      distractors:
        - text: sincerely respectful, acknowledging that the story rests on firsthand evidence
          reason: overlooks the undercutting effect of "reminiscing in old age."
        - text: openly scornful, charging that the story was invented to deceive the public
          reason: is too strong, since no one is accused of dishonesty.
        - text: strictly neutral, listing the evidence on each side of a scholarly controversy
          reason: finds two sides in a sentence that lists only what the story has in its favor.
        - text: wistful, regretting that the story's last witnesses can no longer be questioned about it
          reason: attributes to the author a nostalgia that belongs, if to anyone, to the painter.
      solution: 'Ask what the sentence actually credits the story with: the "appeal" of a neat explanation, and the word of one painter long after the event. Neither is good evidence, as the author knows. It is faint praise, which sets up the next line, "It also has the dates against it."'
- id: talent-hoarding
  text: |-
    Large firms like to say that their employees belong to the company and not to any one department. Their incentive systems say otherwise. A manager is rewarded for her unit's results, and when her ablest subordinate is promoted into another unit she bears the whole cost of the loss while the benefit goes to someone else. It would be remarkable if managers did not sometimes respond by keeping their best people out of sight.

    Such hoarding is hard to observe, since a subordinate who is never recommended looks much like one who does not deserve to be. Economist Renata Szabo found a way around the difficulty at a large manufacturer. Managers there rotate to new posts every few years and learn of a move some months ahead; during those months they have no further stake in keeping their teams intact. Szabo found that in just these intervals, applications for promotion from their subordinates nearly doubled, subsiding once a successor arrived.

    One might suspect that the additional applicants were merely anxious about getting a new boss, or were marginal candidates whom the manager had been right to discourage. But applications did not rise when a manager's departure was caused by sudden illness, though the uncertainty for subordinates was at least as great. And the additional applicants who won promotion went on to perform somewhat better in their new jobs than did other promoted employees.

    The cost of hoarding, then, is not only that some individuals wait longer than they should. Because managers have most reason to conceal precisely those whom the firm has most reason to advance, the pool from which senior posts are filled is systematically deprived of its best members.
  questions:
    - id: purpose
      difficulty: 0.3
      stem: Which of the following best states the primary purpose of the passage as a whole?
      key:
        text: To present evidence that a suspected practice occurs and to indicate why it matters
        reason: covers the prediction of hoarding, Szabo's test and the closing account of its cost.
      distractors:
        - text: To recommend a change in the way that large firms reward their departmental managers
          reason: names a natural next step that the author never takes.
        - text: To weigh the advantages and disadvantages of rotating managers among posts
          reason: mistakes Szabo's research device for the subject of the passage.
        - text: To question whether a study has really detected the practice that it claims to detect
          reason: takes the doubts of the third paragraph as the author's, though they are answered.
        - text: To advise ambitious employees on when to apply for promotion
          reason: draws a personal tip from a passage addressed to no such audience.
      solution: The passage explains why managers might hoard talent, reports a study showing that they do, defends the study and states the harm. It diagnoses without prescribing. When a passage describes a problem, be wary of a choice that says it recommends a solution.
    - id: third-paragraph
      difficulty: 0.6
      stem: Which of the following best describes the relation of the third paragraph to the second paragraph?
      key:
        text: It considers two other readings of the result reported there and gives a reason to reject each.
        reason: matches anxiety and weak candidates, each met by a further finding.
      distractors:
        - text: It identifies two weaknesses in the study reported there and narrows the study's conclusion accordingly.
          reason: treats the suspicions as upheld, when both are dismissed.
        - text: It describes two further studies that reproduced the result reported there at other firms.
          reason: invents other firms; nothing indicates a new setting.
        - text: It offers two explanations of the result reported there and argues that both are partly correct.
          reason: has the author accept explanations that the evidence rules out.
        - text: It draws two practical lessons from the study reported there.
          reason: finds advice in a paragraph that contains only objections and replies.
      solution: '"One might suspect" introduces objections that the author means to answer, and "But" begins the answers. The illness cases dispose of the anxiety reading, and the applicants'' later performance disposes of the idea that they were marginal. The result of the second paragraph is left stronger.'
    - id: managers-attitude
      difficulty: 1.2
      stem: The author's attitude toward managers who keep their best subordinates from being promoted is most accurately described as
      key:
        text: unsurprised, since their conduct follows from the way they are rewarded
        reason: fits "It would be remarkable if managers did not" respond in this way.
      distractors:
        - text: indignant, since their conduct betrays subordinates who have trusted them
          reason: supplies a moral condemnation that the author avoids, despite noting the harm.
        - text: astonished, since their conduct runs counter to their firms' stated policy
          reason: misreads "remarkable," which describes the absence of hoarding.
        - text: approving, since their conduct holds back candidates who are not yet ready
          reason: adopts a suspicion that the third paragraph refutes.
        - text: puzzled, since their conduct damages the results of their own units
          reason: gets the incentive backward, because hoarding helps the manager's unit.
      solution: The first paragraph lays out the manager's incentives and concludes that it "would be remarkable if managers did not" hoard. The double negative means that hoarding is only to be expected. The author thinks the practice costly but traces it to the system and not to bad character.
    - id: last-paragraph
      difficulty: 1
      stem: Which of the following most accurately states the point made in the final paragraph of the passage?
      key:
        text: Hoarding lowers the quality of the candidates for high positions, besides delaying individual careers.
        reason: keeps both halves of the "not only" construction and stresses the harm to the firm.
      distractors:
        - text: Hoarding harms the firm as a whole but does not appreciably harm the individuals who are concealed.
          reason: reads "not only" as "not," dropping a cost that the author acknowledges.
        - text: Hoarding is most common among the managers who occupy a firm's most senior posts.
          reason: moves "senior posts" from the jobs being filled to the people who hoard.
        - text: Hoarding drives a firm's most capable employees to seek advancement at other firms.
          reason: is plausible, but the pool loses its best members through concealment and not resignation.
        - text: Hoarding leaves senior posts vacant for longer than they should be.
          reason: transfers the waiting from the employees to the posts.
      solution: 'The paragraph says that the cost is "not only" that individuals wait. The further cost is selective: managers hide their best people, so those who remain visible for senior jobs are a weaker group. The right choice must keep the first cost while adding the second.'
- id: fertility-timing
  text: |-
    The figure most often quoted in discussions of population, the total fertility rate, is commonly glossed as the number of children the average woman has. It is in fact something more artificial: the number a woman would have if, at each age, she bore children at the rate that women of that age did in one particular year. No actual woman lives her whole life in one year, and the difference matters whenever the timing of births is changing.

    Imagine a country in which every woman has exactly two children, but in which each generation begins a little later than the last. Births that would have fallen in one year are pushed into the next, and so long as the postponement continues, every year's total is depressed. The rate might stand at 1.6 for decades, though no woman ends with fewer than two children. When the postponement stops, as it eventually must, the rate will climb back to two, though no woman has decided on a larger family.

    Something of the kind occurred in the republic of Valdria, where the rate fell to 1.3 in the 1990s and recovered to 1.7 fifteen years later. Commentators who had prophesied national extinction gave way to ministers who credited the recovery to their new childbirth bonus. Meanwhile, the completed family size of successive generations of Valdrian women drifted placidly from 1.9 to 1.8.

    Why not rely on completed family size, then? Because it can be known only when a generation has reached its late forties, some twenty years after most of its children were born. A government deciding how many classrooms to build cannot wait, and for that purpose the births of a given year, postponed or not, are exactly what matters. The annual rate answers a legitimate question. It is merely not the question most of those who quote it suppose.
  questions:
    - id: main-idea
      difficulty: 0.7
      stem: Which of the following best summarizes the main idea of the passage as a whole?
      key:
        text: A widely cited statistic, though it has its uses, can mislead those who take it as a measure of family size.
        reason: holds both the warning and the closing concession.
      distractors:
        - text: A widely cited statistic is so distorted by the timing of births that governments should stop relying on it.
          reason: ignores the last paragraph, which defends the rate for planning.
        - text: The tendency of women to postpone childbearing has been the main cause of a long decline in the size of families.
          reason: confuses the annual rate with family size, which postponement need not alter.
        - text: Government payments to parents have less influence on the number of births than officials like to claim.
          reason: raises a side remark about Valdria to the level of a thesis.
        - text: Demographers have yet to devise a way of determining how many children women actually have.
          reason: overlooks completed family size, which does just that, though late.
      solution: The first paragraph says that the fertility rate is not what people think, the middle two show how it can diverge from family size, and the last grants that it "answers a legitimate question." The main idea is a caution about interpreting the figure and not a call to discard it.
    - id: middle-paragraphs
      difficulty: -0.5
      stem: Which of the following best describes the relationship between the second and third paragraphs of the passage?
      key:
        text: The second explains an effect through an imaginary case, and the third reports an actual instance of it.
        reason: follows the signals "Imagine" and "Something of the kind occurred."
      distractors:
        - text: The second makes a prediction about a country, and the third shows that the prediction failed.
          reason: sets the paragraphs in conflict, though Valdria bears out the reasoning.
        - text: The second describes a problem, and the third describes a policy by which it was solved.
          reason: accepts the ministers' claim for their bonus, which the author does not.
        - text: The second reports data from one country, and the third reports contrasting data from another.
          reason: treats an invented country as a source of data, and finds a contrast where there is a likeness.
        - text: The second states the author's view, and the third states the view of the author's critics.
          reason: mistakes commentators and ministers for people replying to the author.
      solution: The opening words of each paragraph give the structure away. "Imagine a country" begins a thought experiment showing how postponement moves the rate. "Something of the kind occurred" then introduces a country in which the same pattern was observed.
    - id: valdria-tone
      difficulty: 1.1
      stem: The author's treatment of the Valdrian commentators and ministers is best described as which of the following?
      key:
        text: Gently mocking of both, for reacting to a change that was largely illusory
        reason: fits the contrast between their drama and a family size that "drifted placidly."
      distractors:
        - text: Sympathetic to the commentators, but skeptical of the ministers' motives
          reason: spares the commentators, whose prophecy of extinction is equally ridiculed.
        - text: Critical of the commentators, but appreciative of the ministers' policy
          reason: takes the ministers' self-congratulation as the author's opinion.
        - text: Sharply hostile to both, for publishing figures that they knew to be false
          reason: alleges deceit, whereas the figures were accurate and only misread.
        - text: Carefully impartial, since the evidence does not show which group was right
          reason: assumes that one group was right, when the evidence undercuts both.
      solution: Listen to the word choice. Commentators "prophesied national extinction," ministers took credit, and "meanwhile" real family size "drifted placidly." The calm last sentence deflates both groups at once. The author is amused at a shared mistake and accuses no one of lying.
    - id: last-paragraph
      difficulty: 0.4
      stem: The final paragraph of the passage is developed chiefly in which of the following ways?
      key:
        text: A question that a reader might naturally ask is posed and then answered.
        reason: describes "Why not rely on completed family size, then?" and the reply.
      distractors:
        - text: A conclusion reached earlier is withdrawn in the light of new evidence.
          reason: mistakes a concession for a retraction; the last sentence repeats the earlier point.
        - text: A question is raised and then left open as a subject for future research.
          reason: misses that the answer begins in the very next word, "Because."
        - text: Two measures are shown to give the same result over a long enough period.
          reason: makes a claim of equivalence that the paragraph does not contain.
        - text: A new measure is proposed to replace two that have been found wanting.
          reason: looks for a third measure, and none is offered.
      solution: "Having shown the annual rate's defect, the author anticipates the obvious response, to use completed family size. The paragraph voices that response as a question and answers it: the better measure comes too late for planning. Nothing said earlier is taken back."

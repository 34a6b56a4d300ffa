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
        text: Attributing an artistic development to a change in the market and not to an invention
        reason: covers both the case against the tube and the turn to buyers and dealers.
      distractors:
        - text: Showing that an artistic movement began several decades earlier than is usually supposed
          reason: counts the early sketchers as Impressionists, though the author distinguishes the two groups.
        - text: Explaining why painters were slow to adopt an invention that later proved valuable
          reason: invents a delay, since painters did buy tubes and merely used them indoors.
        - text: Arguing that an invention influenced art indirectly, by altering the tastes of buyers rather than the habits of painters
          reason: links the tube to the new buyers, a connection that the passage never makes.
        - text: Questioning the reliability of artists' recollections as evidence of their working methods
          reason: enlarges a passing remark about one elderly painter into the subject.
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
        - text: It concedes that a supposed cause was necessary for an effect, and then denies that the cause was sufficient to produce that effect.
          reason: gets the second step right, but the early sketches show that tubes were not necessary.
        - text: It shows that a supposed cause and its effect arose together, and then traces both to a third development.
          reason: has the two coincide, when the paragraph stresses the decades between them.
      solution: The paragraph makes two points. Painters worked rapidly outdoors before there were tubes, so the tube was not necessary. Tubes then existed for thirty years while most painting stayed conventional, so the tube was not sufficient. Translate each abstract choice back into these facts.
    - id: tube-attitude
      difficulty: 0.5
      stem: Which of the following best describes the author's own estimate of the collapsible paint tube?
      key:
        text: It made outdoor work easier.
        reason: fits the concession that it made a day in the fields "less troublesome."
      distractors:
        - text: It mattered more to dealers than to painters.
          reason: joins the tube to the dealers, who belong to a separate explanation.
        - text: It encouraged conventional work.
          reason: turns the fact that buyers painted conventionally into an effect of the tube.
        - text: It was essential, though not enough by itself.
          reason: sounds moderate, but painters had worked outdoors without it.
        - text: Its influence was profound but delayed.
          reason: reads the thirty-year gap as a delay, when it is offered as evidence against influence.
      solution: 'The author''s only direct assessment comes near the end: the tube "doubtless made a day in the fields less troublesome." That concedes some usefulness and no more. It is neither a denial of all value nor an admission that the tube was needed.'
    - id: story-tone
      difficulty: 1.3
      stem: In the last sentence of the first paragraph ("The story has . . . old age"), the author's manner is best described as
      key:
        text: faintly mocking, implying that the story is believed for weak reasons
        reason: notices that charm and an old man's recollection are poor credentials.
      distractors:
        - text: conciliatory, conceding that part of the story rests on solid evidence
          reason: takes an old man's reminiscence for evidence that the author respects.
        - text: politely suspicious, hinting that a painter promoted the story out of self-interest
          reason: finds a motive where the author suggests only the unreliability of late memories.
        - text: cautious, indicating that the story can be neither proved nor disproved
          reason: suspends judgment, though the next line says that the dates are against it.
        - text: rueful, admitting a reluctance to give up so attractive a story
          reason: assumes that the author feels the appeal, which is noted only to explain the story's popularity.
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
        text: To show that a practice occurs and that it does harm
        reason: covers the prediction of hoarding, Szabo's test and the closing account of its cost.
      distractors:
        - text: To trace a problem to its source and propose a remedy
          reason: adds a remedy, though the passage ends without recommending anything.
        - text: To identify an unintended cost of rotating managers
          reason: blames rotation, which only makes the hoarding visible by interrupting it.
        - text: To offer another reading of a study's results
          reason: mistakes objections that the author answers for the author's own view.
        - text: To argue that a seemingly selfish practice benefits firms
          reason: adopts the idea that managers screen out weak candidates, which the evidence refutes.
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
        - text: It accepts the result reported there but questions the researcher's explanation of it.
          reason: sets the author against Szabo, whose explanation the paragraph defends.
        - text: It offers two explanations of the result reported there and argues that both are partly correct.
          reason: has the author accept explanations that the evidence rules out.
        - text: It rules out one objection to the study reported there and leaves a second unresolved.
          reason: misses the last sentence, in which the applicants' performance answers the second objection.
      solution: '"One might suspect" introduces objections that the author means to answer, and "But" begins the answers. The illness cases dispose of the anxiety reading, and the applicants'' later performance disposes of the idea that they were marginal. The result of the second paragraph is left stronger.'
    - id: managers-attitude
      difficulty: 1.2
      stem: The author's attitude toward managers who keep their best subordinates from being promoted is most accurately described as
      key:
        text: unsurprised, since their conduct follows from the way they are rewarded
        reason: fits "It would be remarkable if managers did not" respond in this way.
      distractors:
        - text: forgiving, since they are largely unaware of what they are doing
          reason: supplies an excuse never offered; the managers are responding to their rewards.
        - text: critical, since they exploit a system designed to reward cooperation
          reason: misdescribes the system, which rewards each manager for her own unit's results.
        - text: sympathetic, since they can best judge whether a subordinate is ready to advance
          reason: accepts a defense that the applicants' later performance refutes.
        - text: guarded, since their conduct cannot be distinguished from honest appraisal
          reason: stops at the difficulty of observing hoarding, which Szabo overcame.
      solution: The first paragraph lays out the manager's incentives and concludes that it "would be remarkable if managers did not" hoard. The double negative means that hoarding is only to be expected. The author thinks the practice costly but traces it to the system and not to bad character.
    - id: last-paragraph
      difficulty: 1
      stem: Which of the following most accurately states the point made in the final paragraph of the passage?
      key:
        text: Hoarding weakens the field of candidates for senior posts, besides delaying careers.
        reason: keeps both halves of the "not only" construction and stresses the harm to the firm.
      distractors:
        - text: Hoarding is costly to the firm, even though the individuals concealed lose little by it.
          reason: reads "not only" as "not," and so denies the cost to individuals.
        - text: Hoarding perpetuates itself, since the managers who practice it are the likeliest to advance.
          reason: concerns the promotion of the hoarders, which the paragraph never discusses.
        - text: Hoarding not only delays promotions but also drives the ablest employees to other firms.
          reason: has the best people leave the firm, when they are only kept out of the pool.
        - text: Hoarding does its greatest harm by weakening employees' reasons to excel.
          reason: names a plausible cost, but the paragraph's concern is selection and not effort.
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
        text: The total fertility rate does not measure what it is commonly taken to measure.
        reason: states the opening correction, to which the last sentence returns.
      distractors:
        - text: Completed family size, though slow to emerge, is a better guide for planners than the total fertility rate.
          reason: contradicts the last paragraph, where planners need the births of a given year.
        - text: Women who postpone childbearing tend to end with smaller families than they had intended.
          reason: has postponement shrink families, whereas the passage shows it lowering only the annual rate.
        - text: Childbirth bonuses alter the timing of births rather than their eventual number.
          reason: makes a thesis of one example, and gives the bonus an effect never claimed for it.
        - text: The total fertility rate reflects family size well when it is rising but not when it is falling.
          reason: exempts the recovery, which was just as misleading as the fall.
      solution: The first paragraph says that the fertility rate is not what people think, the middle two show how it can diverge from family size, and the last grants that it "answers a legitimate question." The main idea is a caution about interpreting the figure and not a call to discard it.
    - id: middle-paragraphs
      difficulty: -0.5
      stem: Which of the following best describes the relationship between the second and third paragraphs of the passage?
      key:
        text: The second explains an effect through an imaginary case, and the third reports an actual instance of it.
        reason: follows the signals "Imagine" and "Something of the kind occurred."
      distractors:
        - text: The second presents a simplified model, and the third shows what the model leaves out.
          reason: expects a complication, but Valdria behaves much as the model says.
        - text: The second describes a problem, and the third describes a policy by which it was solved.
          reason: accepts the ministers' claim for their bonus, which the author does not.
        - text: The second reports a puzzling trend, and the third weighs two explanations that have been offered for it.
          reason: takes an imagined country for data, and a trend already explained for a puzzle.
        - text: The second explains why a rate may fall, and the third introduces a different cause to explain its recovery.
          reason: accepts the ministers' story; the second paragraph already explains both fall and recovery.
      solution: The opening words of each paragraph give the structure away. "Imagine a country" begins a thought experiment showing how postponement moves the rate. "Something of the kind occurred" then introduces a country in which the same pattern was observed.
    - id: valdria-tone
      difficulty: 1.1
      stem: The author's treatment of the Valdrian commentators and ministers is best described as which of the following?
      key:
        text: Mocking of both, for making much of a change that was largely illusory
        reason: fits the contrast between their drama and a family size that "drifted placidly."
      distractors:
        - text: Indulgent toward both, since better figures were not available to them at the time
          reason: supplies an excuse that the author, who deflates both groups, never offers.
        - text: Amused by the commentators' alarm, but respectful of the ministers' policy
          reason: spares the ministers, whose bonus is given no credit for the recovery.
        - text: Reproachful of both, for overlooking a slower but more serious decline
          reason: treats as grave a change that the author says "drifted placidly."
        - text: Wry about the ministers' boast, but inclined to share the commentators' concern
          reason: sides with prophets of extinction whom the steady family size refutes.
      solution: Listen to the word choice. Commentators "prophesied national extinction," ministers took credit, and "meanwhile" real family size "drifted placidly." The calm last sentence deflates both groups at once. The author is amused at a shared mistake and accuses no one of lying.
    - id: last-paragraph
      difficulty: 0.4
      stem: The final paragraph of the passage is developed chiefly in which of the following ways?
      key:
        text: An alternative is suggested, and its drawback is explained.
        reason: describes "Why not rely on completed family size, then?" and the reply.
      distractors:
        - text: An objection is raised, and an earlier claim is withdrawn.
          reason: mistakes a concession about the rate's uses for a retraction.
        - text: A question is posed, and two possible answers are left in balance.
          reason: notices the question but misses the single firm answer beginning "Because."
        - text: Two measures are compared, and their disagreement is shown to be temporary.
          reason: concerns whether the measures converge, whereas the paragraph concerns when each can be known.
        - text: A difficulty is admitted, and a way of correcting for it is outlined.
          reason: expects an adjusted rate, but no correction is ever proposed.
      solution: "Having shown the annual rate's defect, the author anticipates the obvious response, to use completed family size. The paragraph voices that response as a question and answers it: the better measure comes too late for planning. Nothing said earlier is taken back."

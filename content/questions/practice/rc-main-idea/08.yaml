- id: overhead-spiral
  text: |-
    Consider a manufacturer of pumps that makes five models in a single plant. Its accountants, wishing to know what each model costs, add to its materials and labor a share of the plant's overhead: rent, insurance, the salaries of supervisors. By this reckoning one model loses money, and it is discontinued. The rent, however, does not fall. It is now divided among four models, whose reported costs rise accordingly, and at the next review a second model is found to be unprofitable. The firm may proceed in this way, each step impeccably supported by the figures, until it has nothing left to sell.

    Economists have been telling this story for a century, and its moral is always the same: in deciding what to make, managers should ignore any cost that the decision will not change. Managers, for just as long, have declined to listen. In survey after survey, a large majority report basing such decisions on fully allocated costs.

    When a practice survives a hundred years of refutation in competitive industries, it is worth asking whether the refuters have missed something. Few costs are as fixed as they look. No single added model requires another supervisor or a larger warehouse, but twenty added models do; a firm that accepts every product covering its own materials and labor will find its overhead mysteriously growing. Moreover, a product that occupies the plant excludes whatever better product might come along next year. That lost opportunity is real but nearly impossible to calculate, and an overhead charge is a rough substitute for it.

    The pump maker's error, then, lay not in allocating overhead but in charging its products for capacity that they were not using. Had it reported the cost of the vacated space separately, as a problem for management to solve, the remaining models would have looked no worse than before.
  questions:
    - id: purpose
      difficulty: 1.3
      stem: The author's primary purpose in the passage as a whole is to do which of the following?
      key:
        text: Argue that a much-criticized accounting practice is defensible when it is properly applied
        reason: covers the reasons for allocating overhead and the closing correction.
      distractors:
        - text: Warn that a common accounting practice leads firms to abandon profitable products
          reason: gives the moral of the opening story, which the author goes on to dispute.
        - text: Explain why managers have been slow to learn of an important economic principle
          reason: assumes that managers are ignorant, whereas the author thinks that they may be right.
        - text: Propose a method for calculating precisely the value of a lost opportunity
          reason: concerns a calculation that the author calls nearly impossible.
        - text: Recount how one manufacturer recovered from a series of poor decisions
          reason: treats an imaginary firm as real and supplies a recovery.
      solution: The opening story seems to condemn overhead allocation, but it turns out to be the economists' story. The author's own voice begins with "it is worth asking whether the refuters have missed something," and the conclusion is that the error "lay not in allocating overhead" but in how it was done. Do not take a passage's purpose from its first paragraph.
    - id: first-paragraph
      difficulty: -0.9
      stem: Which of the following best describes the method that the author uses in the first paragraph?
      key:
        text: Tracing the consequences of a procedure through a hypothetical case
        reason: fits the imagined pump maker and its successive decisions.
      distractors:
        - text: Summarizing the findings of a survey of manufacturers
          reason: refers to surveys, which are not mentioned until the second paragraph.
        - text: Contrasting the policies of a successful firm and a failed one
          reason: requires two firms, and only one is described.
        - text: Quoting the opinions of experts on both sides of an issue
          reason: looks for quotations and opinions in a plain narrative.
        - text: Stating a general rule and then listing the exceptions to it
          reason: reverses the approach, since no rule is stated in this paragraph.
      solution: The word "Consider" invites the reader to imagine a case, and the firm is given no name or date. The paragraph then follows what happens step by step as overhead is divided among fewer and fewer models. It is a made-up illustration, and the general lesson is held back until the next paragraph.
    - id: economists-attitude
      difficulty: 1
      stem: The author would most likely describe the "moral" that economists draw from the story as
      key:
        text: harder to apply than it seems, since decisions change more costs than they appear to
        reason: reflects the points about creeping overhead and lost opportunities.
      distractors:
        - text: valid in competitive industries, though not in those where firms face little competition
          reason: misuses the mention of competition, which is a reason to respect managers' practice.
        - text: correct when first stated, but made obsolete by a century of change in manufacturing
          reason: supplies a historical change on which the author does not rely.
        - text: harmful in practice, since it has led most managers to expand their product lines recklessly
          reason: forgets that most managers have declined to follow it.
        - text: so obviously true that it is surprising anyone should need to repeat it
          reason: gives the economists' view of their moral and not the author's.
      solution: The moral is to ignore costs that a decision will not change. The author does not call this illogical but replies that "Few costs are as fixed as they look" and that using capacity has a hidden cost. The advice misleads because it is so hard to tell which costs a decision really affects.
    - id: last-paragraph
      difficulty: 0.2
      stem: Which of the following best describes the relation of the final paragraph to the rest of the passage?
      key:
        text: It returns to the opening example and diagnoses it anew.
        reason: matches "The pump maker's error, then" and the fresh account of that error.
      distractors:
        - text: It introduces a second example that contradicts the first.
          reason: overlooks that the pump maker is the same firm as before.
        - text: It raises an objection that the author is unable to answer.
          reason: finds an open problem in a paragraph that offers a solution.
        - text: It restates the lesson that was given in the second paragraph.
          reason: confuses the author's conclusion with the economists' moral, from which it departs.
        - text: It predicts how the practice under discussion will develop.
          reason: mistakes a statement of what would have happened for a forecast.
      solution: The word "then" shows that a conclusion is being drawn, and "The pump maker" takes the reader back to the first paragraph. The author now places that firm's mistake somewhere other than where the economists placed it. The passage thus ends where it began, with the same case seen in a different way.
- id: small-schools
  text: |-
    Some years ago, an educational foundation noticed that small schools were heavily overrepresented among those with the highest average test scores. The explanation seemed evident: in a small school every child is known, and no one slips through the cracks. The foundation spent a fortune dividing large schools into small ones, with results so disappointing that the program was quietly dropped.

    Had its officers glanced at the other end of the list, they might have saved their money, for small schools were overrepresented there too. An average based on thirty pupils can be moved a long way by a few prodigies or a bout of influenza; an average based on six hundred cannot. Small schools will therefore crowd both extremes of any ranking even if size has no effect on learning whatever.

    The same arithmetic undermines the systems by which many governments now reward or penalize schools for annual changes in their scores. A change is the difference between two noisy figures and is noisier than either; education researcher Leopold Nkemelu estimates that, for a typical primary school, about three-quarters of it is due to chance. Schools honored one year accordingly tend to slip the next, and are said to have grown complacent. Schools placed under special supervision tend to improve, and the supervisors are congratulated. A system of this kind will never lack evidence that it is working.

    Nothing here implies that schools do not differ or that tests cannot detect the differences. It implies that results should be pooled over several years, that the smaller the school, the more years are needed, and that every published score should be accompanied by its margin of error. Rankings so constructed would change little from year to year and would make dull reading. That is how one would know that they were measuring something.
  questions:
    - id: main-point
      difficulty: 0.5
      stem: Which of the following most accurately states the main point of the passage as a whole?
      key:
        text: Judgments about schools that are based on test scores go wrong unless the effect of chance on those scores is taken into account.
        reason: covers the foundation's mistake, the reward systems and the advice.
      distractors:
        - text: Small schools, despite their reputation for attending to every child, educate pupils less well than large schools do.
          reason: replaces one unwarranted claim about size with its opposite.
        - text: Test scores are so heavily affected by chance that they cannot reveal real differences in the quality of schools.
          reason: states the very implication that the last paragraph disowns.
        - text: Governments improve schools more effectively by supervising the weak ones than by honoring the strong ones.
          reason: takes at face value a pattern that the author attributes to chance.
        - text: Private foundations should test their reforms on a small scale before they commit large sums to them.
          reason: draws from the opening story a lesson that the author does not draw.
      solution: The passage gives two cases, the small-schools program and the annual reward systems, and links them with "The same arithmetic." What they share is that random variation in scores was mistaken for real differences. The last paragraph says how to allow for it. The main point is the common lesson and not either case.
    - id: never-lack
      difficulty: 1.8
      stem: In stating that a certain kind of system "will never lack evidence that it is working," the author is being
      key:
        text: ironic, since the evidence would appear even if the system accomplished nothing
        reason: sees that chance alone makes low scorers improve.
      distractors:
        - text: conciliatory, since the evidence shows that the system has at least one real merit
          reason: reads the sentence as a concession, though the improvement has just been put down to chance.
        - text: accusatory, since the evidence has been fabricated by the system's supervisors
          reason: alleges fraud, when the author's point is that honest figures mislead.
        - text: cautious, since the evidence is plentiful but comes only from primary schools
          reason: finds a reservation about the sample that the author does not express.
        - text: optimistic, since the evidence will grow stronger as more years are pooled
          reason: borrows the later proposal, which would remove this spurious evidence.
      solution: On its face the sentence is praise. In context, schools are put under supervision after an unlucky year, so they tend to improve whatever the supervisors do. The system is thus guaranteed to look effective, and evidence that is guaranteed in advance proves nothing. The author says one thing in order to convey nearly the opposite.
    - id: second-paragraph
      difficulty: -0.5
      stem: Which of the following best describes the relationship of the second paragraph to the first paragraph?
      key:
        text: It gives a different explanation of an observation reported in the first.
        reason: replaces personal attention with the instability of small averages.
      distractors:
        - text: It denies the accuracy of an observation that is reported in the first.
          reason: goes too far, since small schools really were overrepresented at the top.
        - text: It provides further support for an explanation that is offered in the first.
          reason: reverses the relation; the paragraph undercuts that explanation.
        - text: It describes the successor to a program that is discussed in the first.
          reason: looks for a new program, and none is mentioned.
        - text: It blames poor management for a failure that is recounted in the first.
          reason: faults the running of the program, when the fault lay in the reasoning behind it.
      solution: The first paragraph reports a fact, that many top schools are small, and the foundation's explanation of it. The second keeps the fact, adds that many bottom schools are small too, and explains both by the way small averages fluctuate. Distinguish between disputing an observation and disputing what it is taken to show.
    - id: last-paragraph
      difficulty: -0.7
      stem: In the final paragraph of the passage, the author is chiefly concerned with
      key:
        text: recommending changes in practice
        reason: fits the three things that the author says should be done with scores.
      distractors:
        - text: retracting an earlier criticism
          reason: mistakes a clarification of the argument's limits for a withdrawal.
        - text: presenting newly gathered data
          reason: looks for findings in a paragraph that contains none.
        - text: complaining of the dullness of reports
          reason: misses that the author regards dull rankings as a good sign.
        - text: proposing the abolition of rankings
          reason: conflicts with the description of how rankings should be constructed.
      solution: 'After one sentence saying what the argument does not imply, the paragraph says what it does imply, using "should" twice: pool results over several years and publish margins of error. "Should" is the mark of a recommendation. The closing remarks describe what rankings would look like if the advice were taken.'
- id: dark-earth
  text: |-
    Most Amazonian soils are so poor that a cleared field is exhausted in a few years, and for much of the twentieth century archaeologists reasoned that the forest could never have supported more than small, shifting villages. The Spaniards who first descended the river and reported towns stretching for miles along its banks were assumed to have lied.

    The study of *terra preta* has made that position untenable. These patches of deep, black, lastingly fertile soil, full of charcoal and broken pottery, are unmistakably of human origin, and they line the bluffs just where the Spaniards said the towns were. Some took centuries of continuous occupation to form. No specialist now doubts that parts of the basin were densely and permanently settled.

    In popular accounts, however, the correction has become a new myth. The whole forest, we are told, is an abandoned garden, and its inhabitants were master engineers who manufactured soil by a secret recipe. But the known patches cluster along the major rivers and make up a very small fraction of the basin; soil cores taken in the vast uplands between rivers often show no trace of human presence. And most terra preta lies where houses stood, not where fields were, and contains what one would expect of household refuse. People certainly came to prize it and plant in it. That they set out to make it has been shown in only a few places.

    The two pictures have more in common than their partisans suppose. Each treats a region the size of a continent as though it were a single place, and each owes its popularity to a lesson that outsiders wish to draw, formerly that nature sets limits to civilization, now that development and conservation can be painlessly combined. The people who lived there were under no obligation to illustrate either.
  questions:
    - id: main-idea
      difficulty: 1.2
      stem: Which of the following best expresses the main idea of the passage about the Amazon?
      key:
        text: Neither of two sweeping images of the region's past does justice to its variety.
        reason: covers the rejection of both the old view and the new myth.
      distractors:
        - text: The discovery of a fertile soil has shown that the region was densely settled throughout.
          reason: extends to the whole basin what is established only for parts, as the new myth does.
        - text: Recent evidence from the uplands has restored an older view of the region's past.
          reason: overlooks that the author still calls the older view untenable.
        - text: The region's early inhabitants created a fertile soil by accident rather than by design.
          reason: overstates a supporting point, since design has been shown in a few places.
        - text: The reports of early explorers deserve more trust than archaeologists have given them.
          reason: draws a general rule from a detail of the first two paragraphs.
      solution: The passage turns twice. It overturns the picture of an empty forest, then objects to the opposite picture of a vast garden, and finally says that both treat a huge region "as though it were a single place." A choice that stops after the first turn, or takes the second as a return to the start, misses the whole.
    - id: settlement-attitude
      difficulty: 0.4
      stem: The author's attitude toward the claim that some areas along the Amazon's rivers once had large, permanent settlements is one of
      key:
        text: full acceptance
        reason: matches "unmistakably" and "No specialist now doubts."
      distractors:
        - text: tentative interest
          reason: understates a claim that the author treats as settled.
        - text: polite skepticism
          reason: transfers to this limited claim the doubts aimed at popular accounts.
        - text: grudging concession
          reason: implies reluctance, though the author argues for the claim readily.
        - text: studied neutrality
          reason: ignores the author's statement that the opposing position is untenable.
      solution: The author's attitude depends on which claim is at issue. That the whole forest was a garden is called a myth. That "parts of the basin were densely and permanently settled" is stated without any hedge and is said to be doubted by no specialist. The question asks about the second, limited claim, so the strong answer is right.
    - id: third-paragraph
      difficulty: 0.9
      stem: Which of the following best describes the organization of the third paragraph of the passage?
      key:
        text: Two claims are attributed to others, and evidence is then offered against each of them in turn.
        reason: matches the claims about extent and design and the two replies.
      distractors:
        - text: A claim is attributed to others, and its origin is traced to a misreading of an early document.
          reason: supplies a source for the myth that the paragraph does not give.
        - text: Two claims are attributed to others, and they are shown to be inconsistent with each other.
          reason: has the claims conflict with each other, when each conflicts with the evidence.
        - text: A claim is advanced by the author, and two objections to it are then acknowledged.
          reason: misses the phrase "we are told," which marks the claims as other people's.
        - text: Two kinds of site are described, and a method of telling them apart is proposed.
          reason: notices rivers and uplands but invents a method.
      solution: 'The myth has two parts: the whole forest was a garden, and the soil was made on purpose. The sentence beginning "But" answers the first with the limited extent of the patches. The sentence beginning "And" answers the second with their location under houses. The replies come in the same order as the claims.'
    - id: last-sentence
      difficulty: 1.4
      stem: The final sentence of the passage ("The people . . . illustrate either") is best described as
      key:
        text: a pointed reproach to those who enlist the past in support of their own causes
        reason: fits the preceding remark about lessons that outsiders wish to draw.
      distractors:
        - text: a regretful admission that the region's inhabitants left too few records to be understood
          reason: turns a comment on modern motives into one on missing evidence.
        - text: a mild criticism of the region's inhabitants for their indifference to conservation
          reason: aims the criticism at the very people whom the sentence defends.
        - text: a hopeful suggestion that two opposing lessons may both prove to be true
          reason: reverses "either," which sets both lessons aside.
        - text: a neutral observation about the duties recognized in an ancient society
          reason: takes "obligation" literally, as though it referred to the inhabitants' own customs.
      solution: Of course people long ago had no duty to prove modern theories; by saying something so obvious, the author implies that others have been acting as if they did. The target is the "outsiders" of the previous sentence, who favor whichever picture teaches the lesson that they like. It is a rebuke delivered through understatement.

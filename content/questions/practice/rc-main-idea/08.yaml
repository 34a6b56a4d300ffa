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
        text: Defend an accounting practice, while identifying one way in which it can be misapplied
        reason: covers the reasons for allocating overhead and the closing correction.
      distractors:
        - text: Show how a series of individually reasonable decisions can ruin a firm
          reason: takes the purpose from the opening story, which turns out to be the economists' tale.
        - text: Explain why a discredited practice persists despite the harm that it does
          reason: assumes that the practice is discredited, when the author thinks its critics missed something.
        - text: Argue that two rival methods of costing rest on the same mistaken assumption
          reason: rejects both methods, whereas the author keeps the allocation of overhead.
        - text: Suggest that managers' actual decisions differ from those they report
          reason: doubts the surveys, whose results the author accepts and tries to justify.
      solution: The opening story seems to condemn overhead allocation, but it turns out to be the economists' story. The author's own voice begins with "it is worth asking whether the refuters have missed something," and the conclusion is that the error "lay not in allocating overhead" but in how it was done. Do not take a passage's purpose from its first paragraph.
    - id: first-paragraph
      difficulty: -0.9
      stem: Which of the following best describes the method that the author uses in the first paragraph?
      key:
        text: Tracing the consequences of a procedure through a hypothetical case
        reason: fits the imagined pump maker and its successive decisions.
      distractors:
        - text: Working backward from an actual failure to its cause
          reason: treats an imagined firm as real, and reverses the order of the telling.
        - text: Applying two accounting methods to the same set of figures
          reason: needs a second method, which does not appear until later paragraphs.
        - text: Explaining a technical idea through an everyday analogy
          reason: mistakes a direct example of overhead accounting for a comparison with something else.
        - text: Stating a principle and then illustrating it
          reason: puts the principle first, though the moral is held back until the next paragraph.
      solution: The word "Consider" invites the reader to imagine a case, and the firm is given no name or date. The paragraph then follows what happens step by step as overhead is divided among fewer and fewer models. It is a made-up illustration, and the general lesson is held back until the next paragraph.
    - id: economists-attitude
      difficulty: 1
      stem: The author would most likely describe the "moral" that economists draw from the story as
      key:
        text: apt to mislead, since decisions change more costs than they appear to
        reason: reflects the points about creeping overhead and lost opportunities.
      distractors:
        - text: sound for a long series of decisions, though not for any single one
          reason: reverses the point; it is over twenty added models that the advice fails.
        - text: once correct, but outdated by changes in manufacturing
          reason: blames the passage of time, though the author's objections have always applied.
        - text: more widely followed by managers than they care to admit
          reason: contradicts the statement that managers have "declined to listen."
        - text: too cautious, since it discourages firms from adding products
          reason: points the wrong way, since a firm that follows it accepts too many products.
      solution: The moral is to ignore costs that a decision will not change. The author does not call this illogical but replies that "Few costs are as fixed as they look" and that using capacity has a hidden cost. The advice misleads because it is so hard to tell which costs a decision really affects.
    - id: last-paragraph
      difficulty: 0.2
      stem: Which of the following best describes the relation of the final paragraph to the rest of the passage?
      key:
        text: It returns to the opening example and diagnoses it anew.
        reason: matches "The pump maker's error, then" and the fresh account of that error.
      distractors:
        - text: It concedes a case in which the economists' moral is the right one.
          reason: has the author yield, but the error "lay not in allocating overhead."
        - text: It shows that the opening example could not really occur.
          reason: dismisses the example, which the author treats as a real kind of mistake.
        - text: It extends the third paragraph's reasoning to a new case.
          reason: overlooks that the pump maker is the firm with which the passage began.
        - text: It notes a cost of the remedy proposed earlier.
          reason: assumes an earlier remedy, whereas the author's remedy first appears here.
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
        text: Schools will be misjudged by their test scores unless allowance is made for the part that chance plays in those scores.
        reason: covers the foundation's mistake, the reward systems and the advice.
      distractors:
        - text: Small schools magnify the effects of both good and bad teaching, and so are found at both ends of most rankings.
          reason: explains the extremes by teaching, when the author explains them by small samples.
        - text: Annual changes in a school's test scores, though imperfect, are a fairer measure of its quality than the scores themselves.
          reason: prefers a figure that the author says is noisier than the scores.
        - text: Rewards for high test scores tend to defeat their own purpose by making successful schools complacent.
          reason: accepts an explanation that the author mocks; honored schools slip by chance.
        - text: Rankings based on test scores reveal more about the pupils whom schools admit than about how well schools teach.
          reason: states a familiar criticism of rankings, but admissions are never discussed.
      solution: The passage gives two cases, the small-schools program and the annual reward systems, and links them with "The same arithmetic." What they share is that random variation in scores was mistaken for real differences. The last paragraph says how to allow for it. The main point is the common lesson and not either case.
    - id: never-lack
      difficulty: 1.8
      stem: In stating that a certain kind of system "will never lack evidence that it is working," the author is being
      key:
        text: ironic, since the evidence proves nothing about the system
        reason: sees that chance alone makes low scorers improve.
      distractors:
        - text: fair-minded, since supervision helps even if honors do not
          reason: credits supervision with improvements that chance alone would produce.
        - text: cynical, since officials choose which results to publish
          reason: alleges selective reporting, though honestly reported scores would create the same illusion.
        - text: critical, since schools raise scores by teaching to the test
          reason: supplies a different source of false gains from the one described, which is chance.
        - text: rueful, since the system's real successes go unnoticed
          reason: assumes real successes, whereas the supervisors are congratulated for illusory ones.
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
        - text: It identifies a drawback that offsets an advantage described in the first.
          reason: treats low scores as a real drawback of smallness, when both extremes are due to chance.
        - text: It limits to the very smallest schools a conclusion drawn in the first.
          reason: keeps part of the foundation's conclusion, though size may have no effect at all.
        - text: It explains why a sound idea described in the first was badly executed.
          reason: calls the idea sound, whereas the paragraph removes the evidence for it.
      solution: The first paragraph reports a fact, that many top schools are small, and the foundation's explanation of it. The second keeps the fact, adds that many bottom schools are small too, and explains both by the way small averages fluctuate. Distinguish between disputing an observation and disputing what it is taken to show.
    - id: last-paragraph
      difficulty: -0.7
      stem: In the final paragraph of the passage, the author is chiefly concerned with
      key:
        text: recommending changes in practice
        reason: fits the three things that the author says should be done with scores.
      distractors:
        - text: conceding a flaw in the argument
          reason: mistakes a statement of what the argument does not imply for an admission of error.
        - text: explaining why a reform has stalled
          reason: treats a proposal that the author is just making as one already tried.
        - text: weighing accuracy against cost
          reason: looks for a trade-off, but the cost of pooling results is never raised.
        - text: questioning the value of tests
          reason: ignores the opening assurance that tests can detect differences among schools.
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
        text: Parts of the region were densely settled, but no single picture of its past holds for the whole of it.
        reason: covers the rejection of both the old view and the new myth.
      distractors:
        - text: The region's seemingly untouched forest is in large part the creation of its early inhabitants.
          reason: states the "new myth" that the third paragraph takes apart.
        - text: An older view of the region's past, though based on faulty reasoning, has proved largely correct.
          reason: revives a position that the author calls untenable.
        - text: The region's fertile soils were more likely a cause of dense settlement than a result of it.
          reason: reverses the relation, since the soils are "unmistakably of human origin."
        - text: The region's past suggests that intensive farming need not be at odds with conservation.
          reason: draws one of the outsiders' lessons that the last paragraph warns against.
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
        - text: qualified support
          reason: looks for a hedge, but the author's reservations concern only the larger claim about the whole forest.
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
        - text: A popular account is summarized, and one half of it is endorsed while the other is rejected.
          reason: spares half of the myth, though both its extent and its engineers are disputed.
      solution: 'The myth has two parts: the whole forest was a garden, and the soil was made on purpose. The sentence beginning "But" answers the first with the limited extent of the patches. The sentence beginning "And" answers the second with their location under houses. The replies come in the same order as the claims.'
    - id: last-sentence
      difficulty: 1.4
      stem: The final sentence of the passage ("The people . . . illustrate either") is best described as
      key:
        text: a reproach to those who use the past to support their own causes
        reason: fits the preceding remark about lessons that outsiders wish to draw.
      distractors:
        - text: an admission that the inhabitants' intentions cannot be known
          reason: turns a remark about modern motives into one about gaps in the evidence.
        - text: a defense of the inhabitants against a charge of wastefulness
          reason: answers an accusation that no one in the passage has made.
        - text: a suggestion that each of two lessons holds part of the truth
          reason: keeps both lessons, when the sentence declines to draw either.
        - text: a plea that local people be consulted by researchers
          reason: concerns the living, whereas the sentence speaks of people long dead.
      solution: Of course people long ago had no duty to prove modern theories; by saying something so obvious, the author implies that others have been acting as if they did. The target is the "outsiders" of the previous sentence, who favor whichever picture teaches the lesson that they like. It is a rebuke delivered through understatement.

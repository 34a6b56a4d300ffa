- id: grammar-and-strangers
  text: |-
    Linguists have long taught that all languages are equally complex, simplicity in one department being offset by intricacy in another. The doctrine was a generous one, framed to combat the notion that peoples with simple tools must speak simple languages. It was never the result of measurement, however, and now that measurements have been made, they reveal a pattern that would have astonished the doctrine's opponents as much as its authors. The most elaborate systems of word endings are found, by and large, in small and isolated communities. The languages of empires tend to be comparatively plain.

    The likeliest reason lies in who does the learning. Young children absorb irregular verbs and arbitrary genders without apparent effort; adults do not. A language that spreads by conquest or trade is acquired by multitudes of adults, who drop what they can do without, and whose children inherit the streamlined result. A language learned only in the cradle undergoes no such pruning, and its irregularities accumulate, century upon century.

    If this is right, the number of speakers should matter less than the way in which they were acquired, and so it appears. Linguist Ansel Moravec compared some sixty languages for which the proportion of non-native speakers could be estimated. Among languages of similar size, those with more adult learners had fewer noun cases; among those with similar proportions of adult learners, size made almost no difference. Closely related languages tell the same story, the one spoken in a busy port having typically shed endings that its cousin on a remote island retains.

    Intricate grammar, it seems, is no more a mark of sophistication than of backwardness. It is simply what happens to a language when it is left alone.
  questions:
    - id: purpose
      difficulty: -0.5
      stem: The passage as a whole is primarily concerned with doing which of the following?
      key:
        text: Describing a pattern among languages and supporting an explanation of that pattern
        reason: covers the finding, the account of adult learning and the evidence for it.
      distractors:
        - text: Showing how simplicity in one part of a language is offset in another
          reason: states the old doctrine, which measurement has failed to support.
        - text: Questioning whether the complexity of languages can be meaningfully compared
          reason: doubts the measurements on which the author's whole argument relies.
        - text: Arguing that an apparent pattern among languages is due to biased sampling
          reason: explains away a pattern that the author accepts as real.
        - text: Reconciling two accounts of why languages change at different rates
          reason: needs two accounts, and only the one about adult learners is developed.
      solution: 'The first paragraph reports a pattern: small, isolated communities have the most elaborate word endings. The second proposes a reason, the third tests it, and the fourth sums up. The passage is thus an explanation of a finding. The old doctrine serves only as a way into the subject and is not mentioned again.'
    - id: doctrine-attitude
      difficulty: 0.7
      stem: The author's attitude toward the doctrine that all languages are equally complex is best described as
      key:
        text: sympathetic to its motive but unpersuaded of its truth
        reason: joins "a generous one" to "never the result of measurement."
      distractors:
        - text: convinced of its truth but troubled by the uses made of it
          reason: reverses both halves of the author's judgment.
        - text: willing to apply it to grammar but not to vocabulary
          reason: draws a line never drawn; it is in grammar that the doctrine fails.
        - text: respectful of the data behind it but doubtful of their relevance today
          reason: credits it with data, though it never rested on measurement.
        - text: undecided about it until complexity can be reliably measured
          reason: overlooks that measurements have now been made and that the author accepts them.
      solution: Two adjoining sentences give the attitude. The doctrine "was a generous one," intended to oppose a prejudice, which is approval of its purpose. But it "was never the result of measurement," and measurement now shows differences. The author can honor the reason for which a belief was held while declining to hold it.
    - id: third-paragraph
      difficulty: 1
      stem: Which of the following best describes the relation of the third paragraph to the second paragraph?
      key:
        text: It derives a prediction from the account given there and reports that the prediction holds.
        reason: matches "If this is right" and "so it appears."
      distractors:
        - text: It identifies a factor that the account given there overlooks and revises the account to include it.
          reason: treats size as a neglected cause, when size is shown to make almost no difference.
        - text: It recounts the observations that first led linguists to propose the account given there.
          reason: presents a test of the account as the history of its origin.
        - text: It describes exceptions to the account given there and argues that they are unimportant.
          reason: finds exceptions in examples that all agree with the account.
        - text: It presents two bodies of evidence that point to different verdicts on the account given there.
          reason: sets the related languages against Moravec's data, though they "tell the same story."
      solution: '"If this is right" refers back to the adult-learner explanation and introduces something that should follow from it: the proportion of adult learners should matter more than the number of speakers. "And so it appears" announces that the data agree. This is the standard form of testing a hypothesis, and nothing in it is revised.'
    - id: second-paragraph
      difficulty: -0.8
      stem: Which of the following best states the main point of the second paragraph of the passage?
      key:
        text: A language tends to be simplified when many of its speakers learn it as adults.
        reason: states the mechanism that the whole paragraph develops.
      distractors:
        - text: A language grows irregular as it absorbs words from conquered peoples.
          reason: has conquest add irregularity, when the paragraph says that it prunes it.
        - text: A language is made more regular chiefly by the errors of young children.
          reason: gives children the adults' role; children absorb irregularities without effort.
        - text: Children restore to a language the features that their parents have dropped.
          reason: contradicts the statement that children inherit the streamlined result.
        - text: A language must already be simple if it is to spread by means of trade.
          reason: reverses cause and effect, since spreading is what makes the language simpler.
      solution: 'The first sentence says that the reason "lies in who does the learning." The rest spells this out: children master irregularities, adults drop them, and so a language with many adult learners is pruned while an isolated one is not. Keep the direction of cause straight. Spread leads to simplicity, and not the other way around.'
- id: painting-restoration
  text: |-
    Whenever a famous painting is cleaned, the same quarrel breaks out. The restorers announce that they have removed centuries of yellowed varnish and revealed the picture as its maker intended. Their critics protest that a harmonious masterpiece has been made garish, and that the solvents have taken with them the thin, tinted glazes that the painter applied last. The restorers produce chemical analyses showing that nothing original was lost; the critics produce old treatises showing that painters toned their work in ways no analysis would distinguish from dirt.

    Both parties assume that the picture the artist intended is still there, to be either uncovered or spoiled. But paints do not age at the same rate. Certain greens have turned brown and certain reds have faded almost to nothing, while the blue beside them remains as brilliant as on the day it was applied. Oil grows more transparent with time, so that dark underlayers show through and shadows deepen. A flawless cleaning, one that removed every trace of varnish and not an atom of paint, would expose a set of color relationships that the artist never saw. The old varnish, by muting everything, disguises these imbalances; but the artist never saw that amber twilight either.

    A restorer, then, resembles an archaeologist less than a musician performing an old score on modern instruments. She must decide which of several qualities, brightness or balance or depth, most deserves to be preserved, knowing that she cannot have them all. There is nothing disreputable in this. What is objectionable is the museum label that presents her decision as a discovery. Visitors told frankly that they were looking at an interpretation might be less impressed, but they would be better informed, and the next generation would feel freer to offer its own.
  questions:
    - id: main-idea
      difficulty: 1.1
      stem: Which of the following most accurately expresses the main idea of the passage as a whole?
      key:
        text: Because a painting's original appearance is beyond recovery, a restoration should be presented as an interpretation.
        reason: joins the argument about aging paint to the call for frankness.
      distractors:
        - text: Because old varnish disguises the uneven aging of paints, it often preserves an artist's intent better than cleaning does.
          reason: sides with the critics, but the artist "never saw that amber twilight either."
        - text: Because neither chemistry nor old treatises alone can reveal an artist's intent, restorers need to draw on both.
          reason: assumes that the intended picture can be recovered, which the author denies.
        - text: Because any cleaning may later be judged a mistake, restorers should make only changes that can be undone.
          reason: offers a rule of reversibility that the author never proposes.
        - text: Objections to cleaning reveal more about viewers' attachment to the familiar than about any harm done.
          reason: sides with the restorers, whereas the author faults an assumption of both parties.
      solution: The author describes a quarrel, denies an assumption made by both sides, and concludes with "then" that a restorer is an interpreter who should be presented as one. Most of the choices have a reason and a conclusion, so check both halves. Several begin with something from the passage and end with advice that the author does not give.
    - id: second-paragraph
      difficulty: 0.6
      stem: Which of the following best describes the role of the second paragraph in the structure of the passage?
      key:
        text: It challenges a premise shared by the two sides of a dispute.
        reason: matches "Both parties assume" and the "But" that follows.
      distractors:
        - text: It shows that one side's evidence better supports the other side.
          reason: hands the victory to one party, though the facts about aging undermine both.
        - text: It traces a dispute to the two sides' reliance on different sources.
          reason: recalls the analyses and treatises, which belong to the first paragraph.
        - text: It separates a factual question in a dispute from a moral one.
          reason: looks for a distinction that is not drawn; the paragraph is wholly about what survives.
        - text: It explains why a dispute arises over some paintings only.
          reason: limits a quarrel that is said to break out whenever a famous painting is cleaned.
      solution: 'The paragraph''s first words, "Both parties assume," show that the author is stepping outside the quarrel. The facts about aging paint then show that the assumption is false. The ending is evenhanded: the artist saw neither the cleaned picture nor the varnished one. So the paragraph undermines both positions at once.'
    - id: disapproval
      difficulty: 0.3
      stem: In the passage, the author expresses the clearest disapproval of which of the following?
      key:
        text: The way in which museums describe the results of restoration
        reason: matches the label that the author calls "objectionable."
      distractors:
        - text: The willingness of restorers to sacrifice one quality for another
          reason: is the thing of which the author says "There is nothing disreputable."
        - text: The confidence that restorers place in chemical analysis
          reason: takes up the critics' complaint, which the author reports without endorsing.
        - text: The preference of critics for the muted tones of old varnish
          reason: names a taste that the author explains but does not condemn.
        - text: The readiness of each generation to redo the work of the last
          reason: is something that the author would like to encourage.
      solution: Look for evaluative words in the author's own voice. In the last paragraph the author says that there is "nothing disreputable" in the restorer's choosing, and then, "What is objectionable is the museum label that presents her decision as a discovery." Complaints in the first paragraph belong to the critics and should not be credited to the author.
    - id: first-paragraph-tone
      difficulty: 1.6
      stem: The author's manner of recounting the quarrel in the first paragraph is best described as
      key:
        text: detached, presenting the exchange as a familiar ritual
        reason: fits "Whenever," "the same quarrel" and the matched moves of each side.
      distractors:
        - text: subtly partial, giving the restorers the better evidence
          reason: finds a tilt in sentences that match each side's move with the other's.
        - text: concerned, stressing that the damage is irreversible
          reason: adopts the critics' alarm, which the author merely reports.
        - text: respectful, treating each round as an advance in knowledge
          reason: sees progress in what the author calls "the same quarrel."
        - text: tentative, admitting a lack of technical expertise
          reason: supplies a modest disclaimer that the author never makes.
      solution: 'The paragraph begins "Whenever a famous painting is cleaned, the same quarrel breaks out," and continues in the habitual present tense with mirrored clauses: the restorers produce this, the critics produce that. The effect is of a script that the author has watched many times from outside. Neither side is favored, and neither is accused of dishonesty.'
- id: hot-jupiters
  text: |-
    Before any planet had been found around another Sun-like star, astronomers had a satisfying theory of why planetary systems must look as they do. Near a young star it is too warm for ice to condense, so only small, rocky planets can form; farther out, where ice is plentiful, planets grow massive enough to capture gas and become giants. The theory accounted beautifully for every system then known, of which there was one.

    The first discoveries were therefore a shock: giant planets circling their stars in a few days, far closer than Mercury is to the Sun. For several years such "hot Jupiters" made up a large part of the catalog, and it became fashionable to say that our own system was a freak. Theorists quickly showed how a giant might form in the cold and then spiral inward, and began to wonder why Jupiter had not.

    But the early searches detected planets by the wobble they induce in their stars, and a massive planet in a tight orbit produces the largest and quickest wobble. A twin of Jupiter would have required twelve years of observation; a twin of Earth could not have been detected at all. When later surveys corrected for such effects, hot Jupiters proved to accompany fewer than one star in a hundred.

    Those surveys have found that the commonest planets are of yet another kind, intermediate in size between Earth and Neptune and absent from our system, and once again one hears that the typical planetary system has been identified. Perhaps it has. It may be noted, however, that these planets are just about the smallest that present instruments can readily find. Twice astronomers have mistaken what they were able to see for what there is, and it would be pleasant to think that the experience had left some mark.
  questions:
    - id: main-point
      difficulty: 1
      stem: Which of the following best states the main point of the passage as a whole?
      key:
        text: Astronomers have tended to assume that the planets they could detect were typical of planets in general.
        reason: states the lesson that the author draws from each stage of the story.
      distractors:
        - text: Each advance in detection has strengthened the case that the solar system is unusual.
          reason: accepts the fashionable opinion, though twins of our planets were simply hard to detect.
        - text: A theory of planet formation has survived surprising discoveries by allowing for migration.
          reason: enlarges one sentence of the second paragraph into the point of the whole.
        - text: By correcting for the biases of early searches, astronomers have identified the typical planet.
          reason: endorses the latest claim, to which the author says only "Perhaps."
        - text: Astronomers' theories have repeatedly led them to overlook planets that they could have seen.
          reason: blames preconceptions for what the passage blames on the limits of instruments.
      solution: 'The passage tells of three pictures of the typical system, each based on what could be seen at the time. The last sentence gives the moral: "Twice astronomers have mistaken what they were able to see for what there is." When a passage narrates several episodes, the main point is what they have in common.'
    - id: one-system
      difficulty: 0.5
      stem: The closing words of the first paragraph, "of which there was one," give the sentence in which they appear a tone that is
      key:
        text: wry
        reason: fits a compliment that is deflated at the last moment.
      distractors:
        - text: apologetic
          reason: has the author excuse the theorists, when the words gently expose them.
        - text: wistful
          reason: hears regret for a simpler time in what is really a joke.
        - text: awed
          reason: takes "beautifully" at face value and misses the deflation that follows.
        - text: stern
          reason: finds open rebuke in a point that is made lightly and indirectly.
      solution: 'The sentence begins as high praise: the theory "accounted beautifully for every system then known." The last five words reveal that this meant a single system, the one that the theory was built to fit. Setting up a grand claim and quietly puncturing it is dry humor. Nothing suggests anger or sorrow.'
    - id: latest-claim
      difficulty: -0.2
      stem: The author's attitude toward the most recent claim that the typical planetary system has been identified is best described as
      key:
        text: reserved, since smaller planets may have gone undetected
        reason: combines "Perhaps it has" with the warning that follows.
      distractors:
        - text: largely persuaded, since the surveys were corrected for bias
          reason: overlooks the warning, introduced by "however," that a limit of detection remains.
        - text: doubtful, since the surveys covered too few stars
          reason: gives the wrong ground; the concern is the size of the planets and not of the sample.
        - text: cautious, since no theory predicts such planets
          reason: rests the doubt on theory, which the last paragraph never mentions.
        - text: wary, since the planets may be mere instrument noise
          reason: doubts that the planets exist, when the author doubts only that they are typical.
      solution: 'The author responds to the claim in two steps: "Perhaps it has," and then, "however," these planets are about the smallest that instruments can readily find. Smaller planets might be commoner and simply unseen. The author thus neither accepts nor rejects the claim but gives a reason to wait.'
    - id: third-paragraph
      difficulty: 0.1
      stem: Which of the following best describes the relation of the third paragraph to the second paragraph?
      key:
        text: It explains why the discoveries described there gave a misleading impression.
        reason: matches the account of a method that favored massive, close planets.
      distractors:
        - text: It suggests that the signals described there had another source.
          reason: questions the discoveries, which were genuine though unrepresentative.
        - text: It answers the question about Jupiter's history that is raised there.
          reason: mentions Jupiter only as something hard to detect, not to explain why it stayed put.
        - text: It offers a sounder basis for the opinion reported there.
          reason: supports the view that our system is a freak, when the paragraph undercuts it.
        - text: It reports a test of the theory that is outlined there.
          reason: treats the surveys as a test of migration, which the paragraph does not discuss.
      solution: The second paragraph says that hot Jupiters filled the early catalog and made our system seem a freak. The third, opening with "But," shows that the search method was most sensitive to just such planets and that they are really rare. The discoveries were genuine; what was wrong was the impression of how common they are.

- id: for-past-decade
  difficulty: -1.0
  stem: >-
    For the past eleven years, the same two volunteers <u>count the swallows that nest under the town bridge and send</u> their figures to the national bird survey.
  key:
    text: have counted the swallows that nest under the town bridge and have sent
    reason: >-
      uses the present perfect for work repeated over a period that reaches the present.
  distractors:
    - original: true
      reason: >-
        uses the simple present, which cannot express how long something has gone on.
    - text: are counting the swallows that nest under the town bridge and sending
      reason: >-
        describes only the present moment, not the eleven years.
    - text: have counted the swallows that nest under the town bridge and had sent
      reason: >-
        shifts to the past perfect, as though the figures were sent before the counting.
    - text: will count the swallows that nested under the town bridge and send
      reason: >-
        uses the future for years that have already passed.
  solution: >-
    "For the past eleven years" describes a stretch of time ending now, so both of the volunteers' actions take the present perfect. The swallows' verb, "nest," can stay in the simple present, because it states a habit and is not governed by the time phrase.

- id: was-crossing-when
  difficulty: -0.6
  stem: >-
    The freighter <u>has been crossing the bay in dense fog when it strikes</u> a barge that had broken loose from its moorings during the night.
  key:
    text: was crossing the bay in dense fog when it struck
    reason: >-
      uses the past progressive for the action under way and the simple past for the interruption.
  distractors:
    - original: true
      reason: >-
        uses two present-time forms, although "had broken" shows that the story is set in the past.
    - text: has been crossing the bay in dense fog when it struck
      reason: >-
        pairs a crossing that continues to the present with a past collision.
    - text: crossed the bay in dense fog when it was striking
      reason: >-
        reverses the forms, making the collision the long action and the crossing the sudden one.
    - text: had been crossing the bay in dense fog when it has struck
      reason: >-
        uses the present perfect for a single moment in the past.
  solution: >-
    When one past event interrupts another, the longer action takes "was" plus "-ing" and the interruption takes the simple past. The fixed verb "had broken" confirms the time frame, since a past perfect needs a later past event to precede.

- id: demanded-that-resign
  difficulty: 0.2
  stem: >-
    At the annual meeting, a group of shareholders demanded that the chairman <u>not serve on the committee that sets his pay and that the committee publish</u> its minutes.
  key:
    original: true
    reason: >-
      uses the subjunctive in both demands, with "not" placed directly before the bare verb.
  distractors:
    - text: does not serve on the committee that sets his pay and that the committee publishes
      reason: >-
        uses ordinary present verbs, which state facts instead of demands.
    - text: did not serve on the committee that set his pay and that the committee published
      reason: >-
        matches the tense of "demanded," but a demand takes the bare verb whenever it was made.
    - text: would not serve on the committee that sets his pay and that the committee would publish
      reason: >-
        uses "would," which reports a forecast or a promise and cannot follow "demanded that."
    - text: not serve on the committee that sets his pay and that the committee publishes
      reason: >-
        states the first demand correctly but lets "sets" draw the second into the ordinary present.
  solution: >-
    The negative subjunctive has no helping verb: "demanded that he not serve." It may sound bare, but it is the standard form. "Sets" keeps its "-s" because it only identifies the committee and is not part of what is demanded.

- id: should-the-bid
  difficulty: 1.1
  stem: >-
    <u>Should the bid for the stadium contract be rejected, the firm would have had to lay off</u> about a third of its engineers when its current projects end next spring.
  key:
    text: Should the bid for the stadium contract be rejected, the firm will have to lay off
    reason: >-
      pairs an open future condition with a future result.
  distractors:
    - original: true
      reason: >-
        follows a future condition with "would have had to," a result in the unreal past.
    - text: If the bid for the stadium contract would be rejected, the firm would have to lay off
      reason: >-
        puts "would" in the "if" clause.
    - text: Had the bid for the stadium contract been rejected, the firm had to lay off
      reason: >-
        follows an unreal past condition with a plain past result, although the layoffs concern next spring.
    - text: If the bid for the stadium contract was rejected, the firm has had to lay off
      reason: >-
        reports the layoffs as having happened, although they could come only next spring.
  solution: >-
    "Should X happen" is a formal way to say "if X happens," and it leaves the outcome open. The layoffs would come "next spring," so the result must look forward. Identify the type of condition first, and then check that the result belongs to the same type.

- id: no-sooner-had
  difficulty: 1.3
  stem: >-
    No sooner <u>had the city finished repaving Mill Street than the gas company dug it up to replace a main that had been</u> leaking for months.
  key:
    original: true
    reason: >-
      puts the earlier event in the past perfect, the later one in the simple past, and completes "no sooner" with "than."
  distractors:
    - text: had the city finished repaving Mill Street when the gas company dug it up to replace a main that was
      reason: >-
        completes the comparative "sooner" with "when."
    - text: had the city finished repaving Mill Street than the gas company dug it up to replace a main that has been
      reason: >-
        carries the leak up to today, although it preceded the digging and ended with the repair.
    - text: did the city finish repaving Mill Street than the gas company had dug it up to replace a main that was
      reason: >-
        gives the past perfect to the digging, which was the later of the two events.
    - text: the city had finished repaving Mill Street than the gas company dug it up to replace a main that had been
      reason: >-
        has the right tenses but omits the inversion that an opening "No sooner" requires.
  solution: >-
    The pattern is "No sooner had X happened than Y happened." The repaving came first and takes "had"; the digging came second and takes the simple past. The leak also preceded the digging and lasted for months, so "had been leaking" is right.

- id: sank-sunk-shrank
  difficulty: -0.8
  stem: >-
    By the end of the second dry summer, the lake had <u>shrank to a third of its former size, and the marina's docks had sank</u> into the mud.
  key:
    text: shrunk to a third of its former size, and the marina's docks had sunk
    reason: >-
      uses the participles "shrunk" and "sunk" after "had."
  distractors:
    - original: true
      reason: >-
        uses the past-tense forms "shrank" and "sank" where participles are needed.
    - text: shrank to a third of its former size, and the marina's docks sunk
      reason: >-
        puts a past tense after "had" and a participle where there is no helper.
    - text: shrunk to a third of its former size, and the docks of the marina had sank
      reason: >-
        repairs the first verb only.
    - text: shrank to a third of its former size, with the marina's docks sinking
      reason: >-
        avoids the second verb but keeps "had shrank."
  solution: >-
    These verbs have three forms: shrink, shrank, shrunk and sink, sank, sunk. The form with "a" stands alone as the past tense, and the form with "u" follows "has," "have," or "had." The first "had" is just outside the underline, so it is easy to overlook.

- id: said-had-been
  difficulty: 0.4
  stem: >-
    The curator admitted at the trial that she <u>has known for years that the vase is a forgery but has said</u> nothing until a visiting scholar raised doubts in 2016.
  key:
    text: had known for years that the vase was a forgery but had said
    reason: >-
      puts both the knowing and the silence before the scholar's visit.
  distractors:
    - original: true
      reason: >-
        is consistent in the present perfect, but her silence ended in 2016 and so cannot reach today.
    - text: had known for years that the vase was a forgery but has said
      reason: >-
        begins correctly but carries the silence up to the present, although it ended in 2016.
    - text: knew for years that the vase has been a forgery but said
      reason: >-
        uses "has been" for something known in the past, as though the vase had become a forgery.
    - text: has known for years that the vase was a forgery, saying
      reason: >-
        uses the present perfect for years that ended before the admission and the scholar's visit.
  solution: >-
    The admission is in the past, and the things admitted lie further back, in the years before 2016. Two actions that cover the same period and share a subject should share a tense, and for a period ending at a past moment that tense is the past perfect.

- id: would-have-liked
  difficulty: 1.8
  stem: >-
    In her memoir the former ambassador writes that she <u>would prefer to stay at her post in 1979 if the ministry were willing to allow</u> her to do so.
  key:
    text: would have preferred to stay at her post in 1979 had the ministry been willing to allow
    reason: >-
      marks the unreal past once in the result and once, by inversion, in the condition.
  distractors:
    - original: true
      reason: >-
        is a sound present hypothesis, but 1979 is past, so both halves need perfect forms.
    - text: would have preferred to stay at her post in 1979 if the ministry would have allowed
      reason: >-
        has the right result but puts "would have" in the condition as well.
    - text: would prefer to stay at her post in 1979 if the ministry allowed
      reason: >-
        uses present hypothetical forms for a choice that arose in 1979.
    - text: had preferred to stay at her post in 1979 if the ministry would have been willing to allow
      reason: >-
        reverses the pattern, putting "had" in the result and "would have" in the condition.
  solution: >-
    "Had the ministry been willing" means "if the ministry had been willing," the proper form for an unreal past condition. In the result, "would have preferred" already places the wish in the past, so the infinitive that follows should be the simple "to stay."

- id: passive-needed
  difficulty: 0.0
  stem: >-
    The fossils, which <u>were discovered by a road crew in 2004 and were stored</u> in a university basement ever since, are only now being studied in detail.
  key:
    text: were discovered by a road crew in 2004 and have been stored
    reason: >-
      makes both verbs passive and gives each the tense that its time phrase requires.
  distractors:
    - original: true
      reason: >-
        has two passive verbs, but the simple past "were stored" cannot go with "ever since."
    - text: have been discovered by a road crew in 2004 and stored
      reason: >-
        uses the present perfect with the finished date 2004.
    - text: a road crew discovered in 2004 and which are being stored
      reason: >-
        uses the present progressive for a period that runs from 2004 until now.
    - text: had been discovered by a road crew in 2004 and stored
      reason: >-
        uses the past perfect, although the storage continues to the present, as "ever since" and "now" show.
  solution: >-
    Ask of each verb whether its subject acts or is acted on. Fossils are discovered and are stored, so both verbs need a form of "be." The tenses differ: "in 2004" takes the simple past, and "ever since" takes the present perfect.

- id: first-time-that
  difficulty: 0.9
  stem: >-
    When the river froze from bank to bank in January 1963, it was the first time that the ferry <u>has missed a day of service since it had begun</u> running, some seventy years before.
  key:
    text: had missed a day of service since it began
    reason: >-
      uses the past perfect for the record up to 1963 and the simple past for its starting point.
  distractors:
    - original: true
      reason: >-
        uses the present perfect after "it was the first time," which fixes the viewpoint in 1963.
    - text: has missed a day of service since it began
      reason: >-
        has a sound "since" clause but keeps the present perfect after "it was."
    - text: misses a day of service since beginning
      reason: >-
        uses the present tense for a day of service that was missed in 1963.
    - text: had missed a day of service since it has been
      reason: >-
        begins correctly, but "has been" reaches the present and clashes with "seventy years before."
  solution: >-
    "It is the first time" is followed by the present perfect; "it was the first time" moves everything back a step and is followed by the past perfect. The verb after "since" names a starting point and can remain in the simple past.

- id: may-have-versus
  difficulty: 1.5
  stem: >-
    The scarcity of weapons in the graves at Tell Maran has led some archaeologists to suggest that the town, which was abandoned three thousand years ago, <u>may never need an army, relying</u> instead on the marshes that surrounded it.
  key:
    text: may never have needed an army, relying
    reason: >-
      uses "may have" for a present guess about the past and a participle for the accompanying fact.
  distractors:
    - original: true
      reason: >-
        uses "may never need," which speculates about the future of a town that no longer exists.
    - text: may never have needed an army and relies
      reason: >-
        makes the guess correctly but has the abandoned town relying on marshes today.
    - text: might never need an army, having relied
      reason: >-
        changes the modal, but "might need" still looks to the future of a town long abandoned.
    - text: has perhaps never needed an army, relying
      reason: >-
        uses the present perfect, which implies that the town still exists.
  solution: >-
    A modal verb followed by a bare verb refers to the present or future. To guess about the past, add "have" and a participle. Do not swap one modal for another, since "may have" expresses possibility while "should have" expresses an expectation that was not met.

- id: unless-will
  difficulty: 0.6
  stem: >-
    Analysts expect that unless the price of copper <u>will recover before the company's bonds come due next year, it will be forced</u> to sell at least one of its mines.
  key:
    text: recovers before the company's bonds come due next year, the company will be forced
    reason: >-
      uses the present tense after "unless" and "before" and saves "will" for the result.
  distractors:
    - original: true
      reason: >-
        puts "will" in the "unless" clause, and "it" seems to mean the price.
    - text: had recovered before the company's bonds came due next year, it would have been forced
      reason: >-
        is the pattern for an unreal past, although the bonds come due next year.
    - text: recovers before the company's bonds come due next year, the company has been forced
      reason: >-
        has the right condition but reports as complete a sale that could come only next year.
    - text: has recovered before the company's bonds will come due next year, the company will have
      reason: >-
        uses an acceptable present perfect after "unless" but puts "will" in the "before" clause.
  solution: >-
    Clauses of condition ("if," "unless") and of time ("before," "when") refer to the future with the present tense. This sentence has one of each, so two verbs stay in the present and only the verb of the result takes "will."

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
    - text: not to serve on the committee that sets his pay and that the committee publishes
      reason: >-
        puts an infinitive after "demanded that" and adds "-s" to the second verb.
    - text: not serve on the committee that set his pay and that the committee published
      reason: >-
        begins correctly but reports the second demand as a past event.
    - text: would not serve on the committee that sets his pay and the committee to publish
      reason: >-
        uses "would" in one demand and an infinitive in the other.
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
    - text: Should the bid for the stadium contract is rejected, the firm will have to lay off
      reason: >-
        uses "is" after "should," which requires the bare form "be."
    - text: If the bid for the stadium contract would be rejected, the firm would have to lay off
      reason: >-
        puts "would" in the "if" clause.
    - text: Were the bid for the stadium contract rejected, the firm has to lay off
      reason: >-
        follows a hypothetical "were" with a plain statement of fact.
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
    - text: did the city finish repaving Mill Street than the gas company had dug it up to replace a main that has been
      reason: >-
        puts the later event in the past perfect and has the replaced main leaking to this day.
    - text: had the city finished repaving Mill Street when the gas company dug it up to replace a main that was
      reason: >-
        completes the comparative "sooner" with "when."
    - text: has the city finished repaving Mill Street than the gas company dug it up to replace a main that has been
      reason: >-
        uses the present perfect for events that came before a past action.
    - text: the city had finished repaving Mill Street than the gas company had dug it up to replace a main that was
      reason: >-
        fails to invert subject and verb after "no sooner."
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
    The curator admitted at the trial that she <u>has known for years that the vase is a forgery but had said</u> nothing until a visiting scholar raised doubts in 2016.
  key:
    text: had known for years that the vase was a forgery but had said
    reason: >-
      puts both the knowing and the silence before the scholar's visit.
  distractors:
    - original: true
      reason: >-
        uses "has known," which runs to the present, alongside "had said" for the same period.
    - text: has known for years that the vase was a forgery but has said
      reason: >-
        uses the present perfect for a silence that ended in 2016.
    - text: knows for years that the vase was a forgery but said
      reason: >-
        uses the simple present with "for years."
    - text: had been knowing for years that the vase was a forgery but saying
      reason: >-
        puts "know," a verb of state, into the progressive.
  solution: >-
    The admission is in the past, and the things admitted lie further back, in the years before 2016. Two actions that cover the same period and share a subject should share a tense, and for a period ending at a past moment that tense is the past perfect.

- id: would-have-liked
  difficulty: 1.8
  stem: >-
    In her memoir the former ambassador writes that she <u>would have preferred to have stayed at her post in 1979 if the ministry would have allowed</u> her to do so.
  key:
    text: would have preferred to stay at her post in 1979 had the ministry been willing to allow
    reason: >-
      marks the unreal past once in the result and once, by inversion, in the condition.
  distractors:
    - original: true
      reason: >-
        puts "would have" in the "if" clause and needlessly doubles the perfect in "to have stayed."
    - text: would have preferred to stay at her post in 1979 if the ministry would have allowed
      reason: >-
        simplifies the infinitive but keeps "would have" in the condition.
    - text: would prefer to stay at her post in 1979 if the ministry allowed
      reason: >-
        uses present hypothetical forms for a choice that arose in 1979.
    - text: had preferred staying at her post in 1979 if the ministry had allowed
      reason: >-
        has a correct condition but no "would" in the result.
  solution: >-
    "Had the ministry been willing" means "if the ministry had been willing," the proper form for an unreal past condition. In the result, "would have preferred" already places the wish in the past, so the infinitive that follows should be the simple "to stay."

- id: passive-needed
  difficulty: 0.0
  stem: >-
    The fossils, which <u>discovered by a road crew in 2004 and have stored</u> in a university basement ever since, are only now being studied in detail.
  key:
    text: were discovered by a road crew in 2004 and have been stored
    reason: >-
      makes both verbs passive and gives each the tense that its time phrase requires.
  distractors:
    - original: true
      reason: >-
        uses two active verbs, as though the fossils did the discovering and the storing.
    - text: were discovered by a road crew in 2004 and have stored
      reason: >-
        corrects the first verb but leaves the fossils storing something.
    - text: have been discovered by a road crew in 2004 and stored
      reason: >-
        uses the present perfect with the finished date 2004.
    - text: a road crew discovered in 2004 and that they are being stored
      reason: >-
        adds a stray "that they" and uses a present progressive with "ever since."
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
        uses "has missed," which counts up to today instead of up to 1963.
    - text: has missed a day of service since it began
      reason: >-
        has a sound "since" clause but keeps the present perfect after "it was."
    - text: misses a day of service since having begun
      reason: >-
        uses the simple present for an event of 1963.
    - text: had missed a day of service since it has been
      reason: >-
        starts correctly but ties the start of service, seventy years before 1963, to the present.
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
    - text: may never need an army and relied
      reason: >-
        puts the second verb in the past but still aims the guess at the future.
    - text: should never have needed an army, having relied
      reason: >-
        uses "should have," which implies that the town did need an army when it ought not to have.
    - text: may never have needed an army and relies
      reason: >-
        makes the guess correctly but has the abandoned town relying on marshes today.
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
    - text: recovers before the company's bonds will come due next year, the company is forced
      reason: >-
        moves "will" into the "before" clause and takes it out of the result.
    - text: would recover before the company's bonds come due next year, it would be forced
      reason: >-
        puts "would" in the condition and again has the price selling mines.
    - text: had recovered before the company's bonds came due next year, the company will be forced
      reason: >-
        uses past forms for events of next year.
  solution: >-
    Clauses of condition ("if," "unless") and of time ("before," "when") refer to the future with the present tense. This sentence has one of each, so two verbs stay in the present and only the verb of the result takes "will."

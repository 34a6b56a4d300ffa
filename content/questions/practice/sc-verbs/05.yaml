- id: next-year-opens
  difficulty: -1.3
  stem: >-
    When the new wing opens next September, the hospital <u>had forty more beds than it has now and was</u> able to treat burn patients for the first time.
  key:
    text: will gain forty beds and be
    reason: >-
      uses one "will" for both results of a future event.
  distractors:
    - original: true
      reason: >-
        uses two past verbs for something that happens next September.
    - text: will have forty more beds than it has now and was
      reason: >-
        starts in the future and then drops into the past.
    - text: has had forty more beds than it has now and will be
      reason: >-
        uses the present perfect for beds that do not yet exist.
    - text: would have had forty more beds than it has now and been
      reason: >-
        treats a scheduled event as something that failed to happen.
  solution: >-
    "Opens" looks like a present tense, but with "when" and "next September" it refers to the future. The main clause must then use "will." A single "will" can serve two verbs, as in "will gain ... and be."

- id: already-when
  difficulty: -0.5
  stem: >-
    The night watchman told the police that the safe <u>is already opened when he has arrived</u> for his shift and that he touched nothing before calling them.
  key:
    text: had been opened before he came in
    reason: >-
      puts the opening of the safe before his arrival, and both in the past.
  distractors:
    - original: true
      reason: >-
        uses present-time forms in a report of past events.
    - text: was already opened when he has arrived
      reason: >-
        uses the present perfect for a particular moment in the past.
    - text: has already been opened when he arrived
      reason: >-
        uses the present perfect for an event that preceded a past one.
    - text: had already opened when he arrives
      reason: >-
        has the safe opening itself and puts his arrival in the present.
  solution: >-
    The watchman is describing a sequence that was over before he spoke. First someone opened the safe, and then he arrived. The earlier event takes the past perfect, in the passive, and the later one takes the simple past.

- id: proposal-that-noun
  difficulty: 0.7
  stem: >-
    The faculty has rejected a proposal that the university <u>close its overseas campus and spend</u> the savings on scholarships for students from low-income families.
  key:
    original: true
    reason: >-
      uses the bare verbs "close" and "spend" for the two things proposed.
  distractors:
    - text: closes its overseas campus and spends
      reason: >-
        uses ordinary present verbs where the subjunctive is needed.
    - text: will close its overseas campus and spend
      reason: >-
        uses "will," which predicts, although the clause states only what was proposed and rejected.
    - text: closed its overseas campus and spent
      reason: >-
        uses the past tense, as though the closing had taken place and were being reported.
    - text: is closing its overseas campus to spend
      reason: >-
        reports an action in progress, which cannot be the content of a rejected proposal.
  solution: >-
    Nouns such as "proposal," "demand," and "requirement" take the subjunctive just as their verbs do. In "a proposal that the university close," the clause gives the content of the proposal. Do not confuse it with "a proposal that closes a campus," in which the proposal is the subject.

- id: but-for
  difficulty: 1.5
  stem: >-
    But for a clerk who noticed that two pages of the contract had been transposed, the company <u>had given up its patents and so would lose</u> its main source of income long before it went public in 2004.
  key:
    text: would have given up its patents and thereby lost
    reason: >-
      uses "would have" for both results of an unreal past condition.
  distractors:
    - original: true
      reason: >-
        states as fact that the patents were given up, although the clerk prevented that.
    - text: would sign away its patents and would lose
      reason: >-
        uses forms for an unreal present or future, though the time is before 2004.
    - text: had signed away its patents and had lost
      reason: >-
        reports as fact the very events that the clerk prevented.
    - text: will have signed away its patents and lost
      reason: >-
        uses the future perfect for results that would have come before 2004.
  solution: >-
    "But for" means "if it had not been for," so the sentence is a past counterfactual even though it contains no "if." The clerk did notice, and the company kept its patents. Both things that did not happen need "would have."

- id: has-been-declining
  difficulty: 0.2
  stem: >-
    Attendance at the county fair <u>fell every year since 2015, and the organizers have been thinking of</u> moving it from August to the cooler weeks of early October.
  key:
    text: has fallen every year since 2015, and the organizers are thinking of
    reason: >-
      uses the present perfect for the trend and the present progressive for current deliberation.
  distractors:
    - original: true
      reason: >-
        uses the simple past for a trend that "since 2015" carries up to the present.
    - text: declined every year since 2015, and the organizers are now considering
      reason: >-
        has a sound second verb but uses the simple past with "since 2015."
    - text: had declined every year since 2015, and the organizers are now considering
      reason: >-
        uses the past perfect although the sentence is anchored in the present.
    - text: is falling every year since 2015, and the organizers are thinking of
      reason: >-
        uses the present progressive, which cannot cover a period that began in 2015.
  solution: >-
    Each clause has its own time signal. "Since 2015" covers the years up to today and needs the present perfect. The organizers' discussion is going on at this moment and is temporary, which is the meaning of the present progressive.

- id: dead-author-perfect
  difficulty: 1.1
  stem: >-
    Before her death in 1968, the photographer Ilka Brandt <u>has taken some forty thousand pictures of the city, most of which are unprinted</u> to this day.
  key:
    text: made some forty thousand pictures of the city, most of which remain unprinted
    reason: >-
      uses the simple past for her finished career and the present for what is still true.
  distractors:
    - original: true
      reason: >-
        uses the present perfect for a career that ended with her death in 1968.
    - text: had taken some forty thousand pictures of the city, most of which had never been printed
      reason: >-
        opens acceptably, but "had never been printed" stops in the past and cannot reach "this day."
    - text: has taken some forty thousand pictures of the city, most of which have never been printed
      reason: >-
        has the second verb right but implies that she is still at work.
    - text: took some forty thousand pictures of the city, most of which were then unprinted
      reason: >-
        begins correctly, but "were then" describes a past moment and clashes with "to this day."
  solution: >-
    The time signals sit at the two ends of the sentence, both outside the underline. "Before her death in 1968" closes the first period, so either the simple past or the past perfect will do. "To this day" keeps the second period open.

- id: lest
  difficulty: 1.9
  stem: >-
    The negotiators met in a farmhouse far from the capital, lest word of the talks <u>reach the newspapers and give</u> opponents of a settlement time to organize.
  key:
    original: true
    reason: >-
      uses the bare subjunctive verbs that "lest" takes, with no added negative.
  distractors:
    - text: should not reach the newspapers, thus giving
      reason: >-
        has an acceptable "should," but the "not" makes the negotiators afraid of too little publicity.
    - text: would not reach the newspapers and give
      reason: >-
        adds a "not," which reverses the meaning, and uses "would" in place of the bare verb.
    - text: reached the newspapers and so gave
      reason: >-
        matches the tense of "met," but "lest" takes the bare verb even in a past narrative.
    - text: had reached the newspapers and given
      reason: >-
        uses the past perfect, although the feared leak would have followed the meeting.
  solution: >-
    "Lest" means "for fear that" and is followed by the subjunctive, the bare form of the verb, whatever the tense of the main clause. The singular subject "word" therefore takes "reach" and "give." Because the idea of prevention is built in, no "not" is needed.

- id: swimmers-finish
  difficulty: -0.8
  stem: >-
    By the time the judges arrived at the finish line, the first of the swimmers had already <u>swam the full ten kilometers and went</u> to the medical tent to be examined.
  key:
    text: completed the ten kilometers and gone
    reason: >-
      follows "had" with two participles.
  distractors:
    - original: true
      reason: >-
        follows "had" with the past-tense forms "swam" and "went."
    - text: swam the full ten kilometers and gone
      reason: >-
        corrects the second verb but keeps "had swam" for "had swum."
    - text: swum the full ten kilometers and goes
      reason: >-
        has the right participle but then shifts to the present.
    - text: swam the full ten kilometers and had went
      reason: >-
        repeats "had" before another form that is not a participle.
  solution: >-
    The helper "had" stands just before the underline and governs both verbs joined by "and." Each must be a past participle: swum or completed, and gone. "Swam" and "went" are used only on their own, with no helping verb.

- id: was-to-have
  difficulty: 1.3
  stem: >-
    The canal <u>was to have linked the two rivers by 1840, but the company ran</u> out of money when only eleven of the sixty miles had been dug.
  key:
    original: true
    reason: >-
      uses "was to have linked" for a plan that was not fulfilled and the simple past for what happened.
  distractors:
    - text: had linked the two rivers by 1840, but the company had run
      reason: >-
        states that the canal was finished, though only eleven miles were dug.
    - text: is to link the two rivers by 1840, but the company has run
      reason: >-
        describes a plan as still current, although its deadline was 1840.
    - text: linked the two rivers by 1840, but the company had already run
      reason: >-
        says that the canal was completed, although only eleven of its sixty miles were dug.
    - text: would have linked the two rivers by 1840, but the company would have run
      reason: >-
        begins acceptably but marks the company's real failure as something that did not happen.
  solution: >-
    "Was to have done" is the standard way to say that something was planned but did not happen. The clause after "but" reports the real event that spoiled the plan, so it takes the simple past; the digging, earlier still, takes the past perfect.

- id: discovered-that-is
  difficulty: 0.5
  stem: >-
    In the 1920s Edwin Hubble showed that the Andromeda nebula <u>had lain far outside the Milky Way and had been</u> a galaxy in its own right, as every astronomy student now learns.
  key:
    text: lies well beyond the Milky Way and is
    reason: >-
      uses the present tense for facts that are still true.
  distractors:
    - original: true
      reason: >-
        uses the past perfect, implying that Andromeda had stopped being a distant galaxy by the 1920s.
    - text: would lie far outside the Milky Way and would be
      reason: >-
        turns a discovery into a prediction.
    - text: has lain well beyond the Milky Way and has been
      reason: >-
        uses the present perfect, as though a permanent fact had held only for some period.
    - text: was lying well beyond the Milky Way as
      reason: >-
        uses the progressive, which presents a permanent location as a temporary one.
  solution: >-
    A discovery happens at one time, but the truth discovered may hold at all times. Such truths can stay in the simple present even after a past verb like "showed." The past perfect is the worst fit, since it suggests a state that had already ended.

- id: can-could-sequence
  difficulty: 0.0
  stem: >-
    The manufacturer promises that if a battery <u>failed within eight years, its owner could have exchanged it and paid</u> nothing for the labor.
  key:
    text: fails within eight years, its owner can exchange it and will pay
    reason: >-
      follows a real present condition with present and future results.
  distractors:
    - original: true
      reason: >-
        describes a missed chance in the past, although "promises" introduces a real future possibility.
    - text: will fail within eight years, the owner will be able to exchange it and pay
      reason: >-
        puts "will" in the "if" clause.
    - text: had failed within eight years, its owner will exchange it and pay
      reason: >-
        pairs an unreal past condition with a result in the real future.
    - text: would fail within eight years, its owner could exchange it and would pay
      reason: >-
        puts "would" in the "if" clause and treats a real warranty as imaginary.
  solution: >-
    A warranty describes something that may really happen, and "promises" sets it in the present. The pattern for a real condition is "if" plus the present tense, followed by "will," "can," or "may." Neither "will" nor "would" belongs in the "if" clause itself.

- id: must-have-deduction
  difficulty: 1.0
  stem: >-
    Since the coins found beneath the temple's floor were minted no earlier than 210 B.C., the floor <u>must be laid after that date and cannot belong</u> to the original building.
  key:
    text: must have been put down after that date and cannot belong
    reason: >-
      uses "must have been" for a deduction about a past event and the present for a continuing fact.
  distractors:
    - original: true
      reason: >-
        uses "must be laid," which states a requirement for the future.
    - text: should have been laid after that date and cannot belong
      reason: >-
        says what ought to have happened instead of drawing a conclusion.
    - text: has to be put down after that date and cannot belong
      reason: >-
        states a present requirement, as though the ancient floor had yet to be laid.
    - text: must have been lain after that date and cannot belong
      reason: >-
        has the right form for a deduction but uses "lain," from "lie," which has no passive.
  solution: >-
    "Must" plus a bare verb usually expresses obligation or a conclusion about the present. A conclusion about the past needs "must have" and a participle. Workers lay a floor, so the verb must also be passive: the floor must have been laid, or put down.

- id: observatory-opened
  difficulty: -1.9
  stem: When the mountain observatory first opened in 1926, its astronomers <u>have traveled to the summit by mule and carry</u> their photographic plates with them in padded wooden cases.
  key:
    text: traveled to the summit by mule and carried
    reason: puts both actions in the simple past to match "opened in 1926."
  distractors:
    - original: true
      reason: uses the present perfect and the present for events of 1926.
    - text: traveled to the summit by mule and carry
      reason: shifts to the present in the second verb.
    - text: travel to the summit by mule and carried
      reason: puts the first verb in the present.
    - text: will travel to the summit by mule, carrying
      reason: uses the future for something that happened long ago.
  solution: The date and the verb "opened" place the sentence in a finished past. Both things that the astronomers did then need the simple past. The present perfect, "have traveled," connects an action with the present and cannot be used with a finished date. Two verbs joined by "and" that describe the same occasion should share one tense.
- id: if-the-harvest-fails
  difficulty: -0.9
  stem: Agricultural economists warn that if the monsoon arrives late again next year, the price of rice <u>will rise sharply and the government will have</u> to release grain from its reserves.
  key:
    original: true
    reason: follows a present-tense condition with two results in the future.
  distractors:
    - text: would rise sharply and the government will have
      reason: mixes "would" and "will" for results of the same condition.
    - text: rose sharply and the government had
      reason: puts next year's results in the past.
    - text: has risen sharply and the government has
      reason: reports as complete a rise that depends on a future event.
    - text: would have risen sharply and the government would have had
      reason: uses the form for a past event that never happened.
  solution: 'A real possibility in the future takes the present tense after "if" and "will" in the result: if it arrives late, prices will rise. "Would" belongs with a condition in the past tense, as in "if it arrived late, prices would rise." Since "arrives" is not underlined, the results have to be fitted to it.'
- id: ever-since-the-canal
  difficulty: -0.4
  stem: Ever since a shipping canal joined the two seas in 1911, fish from the warmer one <u>are migrating northward, displacing</u> native species along hundreds of miles of coastline.
  key:
    text: have been migrating northward, displacing
    reason: uses the present perfect for a movement that began in 1911 and continues.
  distractors:
    - original: true
      reason: uses the present progressive, which cannot reach back to a starting point.
    - text: had migrated northward, displacing
      reason: uses the past perfect with no later past event to precede.
    - text: migrated northward and displaced
      reason: matches the tense of "joined," but "ever since" carries the migration up to the present.
    - text: migrate northward and displace
      reason: states a present habit, which cannot cover the period that began in 1911.
  solution: '"Ever since" names a starting point and carries the action up to now. The main verb must be in the present perfect. The simple past "joined" is right for the starting event, which happened once. The migration is still going on, and the participle "displacing" properly adds its result without needing a tense of its own.'
- id: judge-ordered-that
  difficulty: 0.2
  stem: Finding that the landlord had ignored repeated warnings from inspectors, the judge ordered that the building's wiring <u>is replaced and that the tenants are</u> housed elsewhere at the landlord's expense in the meantime.
  key:
    text: be replaced and that the tenants be
    reason: uses the subjunctive in both clauses after "ordered that."
  distractors:
    - original: true
      reason: uses the indicative for actions that are being commanded.
    - text: to be replaced and the tenants to be
      reason: uses infinitives, which cannot follow "ordered that."
    - text: was replaced and that the tenants were
      reason: matches the tense of "ordered" and so reports the work instead of requiring it.
    - text: would be replaced and the tenants
      reason: uses "would," which suits a prediction or a promise but not an order.
  solution: A verb of command followed by "that" takes the bare form of the verb, here "be." The rule covers every clause that the command governs. The judge is not reporting that the wiring is replaced; she is requiring it. "Ordered the wiring to be replaced" would also be correct, but the word "that" outside the underline excludes this pattern.
- id: translator-had-finished
  difficulty: 0.6
  stem: By the time the publisher discovered that two chapters were missing from the manuscript, the translator <u>has worked on it for a year and has sent</u> most of her version to the printer.
  key:
    text: had been working on it for a year and had sent
    reason: places both actions before the past discovery.
  distractors:
    - original: true
      reason: uses the present perfect for actions that led up to a moment in the past.
    - text: was working on it for a year and sent
      reason: fails to show that the year of work preceded the discovery.
    - text: will have worked on it for a year and sent
      reason: uses the future perfect, although "discovered" is past.
    - text: has been working on it for a year and already sent
      reason: measures the year up to today instead of up to the publisher's past discovery.
  solution: '"By the time" with a past verb sets a deadline in the past. Whatever had gone on or been completed before that deadline takes the past perfect. The phrase "for a year" measures time up to the discovery, so it needs a perfect form. Because the discovery is itself past, that form must use "had" rather than "has."'
- id: had-the-surveyors
  difficulty: 1.1
  stem: <u>If the surveyors would have allowed for the pull of the nearby mountains on their plumb lines, the border would lie</u> nearly a mile south of where it does today.
  key:
    text: Had the surveyors allowed for the pull of the nearby mountains on their plumb lines, the border would lie
    reason: joins an unreal past condition to its present result.
  distractors:
    - original: true
      reason: puts "would have" in the condition, where the past perfect belongs.
    - text: If the surveyors had allowed for the pull of the nearby mountains on their plumb lines, the border will lie
      reason: follows an unreal condition with "will."
    - text: If the surveyors allow for the pull of the nearby mountains on their plumb lines, the border would have lain
      reason: pairs a real present condition with an unreal past result, so that the effect precedes its cause.
    - text: Had the surveyors allowed for the pull of the nearby mountains on their plumb lines, the border had lain
      reason: has the right condition but repeats "had" in the result, which needs "would."
  solution: The condition is contrary to past fact, so it needs "had allowed," with or without "if." The result holds today, so it needs "would" and the base form of "lie." "Had the surveyors allowed" is simply a formal equivalent of "If the surveyors had allowed." A condition and its result may refer to different times, and here "today" shows that they do.
- id: comet-would-return
  difficulty: 1.6
  stem: In a pamphlet of 1771, a provincial schoolmaster argued that the comet then visible <u>had appeared twice before and would return</u> in 1843, a prediction that he did not live to see confirmed.
  key:
    original: true
    reason: looks back from 1771 with "had appeared" and forward from it with "would return."
  distractors:
    - text: had appeared twice before and will return
      reason: uses "will" for a date that is future only from the viewpoint of 1771.
    - text: has appeared twice before and will return
      reason: keeps the schoolmaster's own tenses, although both 1771 and 1843 are now past.
    - text: appeared twice before and had returned
      reason: places the return of 1843 before a pamphlet that was written in 1771.
    - text: would have appeared twice before and returned
      reason: marks the earlier appearances as unreal and puts the return in the past instead of in his future.
  solution: 'Everything is reported from 1771. What was already past for the schoolmaster takes the past perfect, and what was still future for him takes "would." Recover his own words: "The comet has appeared twice and will return." Reporting them after the past verb "argued" moves each tense one step back, from "has" to "had" and from "will" to "would."'
- id: appears-to-have-been
  difficulty: 2.1
  stem: Now a ruin standing two miles from the sea, the tower <u>appears to be built as a lighthouse before silt from the river had filled the bay that it overlooked</u> in Roman times.
  key:
    text: appears to have been built as a lighthouse before silt from the river filled the bay that it overlooked
    reason: uses a perfect infinitive for the earlier building and the simple past for Roman times.
  distractors:
    - original: true
      reason: uses the plain infinitive "to be built," which makes the construction simultaneous with "appears."
    - text: appears to have been built as a lighthouse before silt from the river filled the bay that it has overlooked
      reason: has the perfect infinitive but uses a present perfect with a finished period.
    - text: appears to have been built as a lighthouse before silt from the river had filled the bay that it overlooks
      reason: has the perfect infinitive, but the present "overlooks" cannot go with "in Roman times."
    - text: appeared to have been built as a lighthouse before silt from the river has filled the bay that it overlooked
      reason: clashes with the opening "Now" and uses the present perfect for silting that ended long ago.
  solution: 'The tower appears now to have been built then: an action earlier than the main verb needs the perfect infinitive. Read past the underline as well, since "in Roman times" demands a simple past. No past perfect is needed for the silting, since "before" already gives the order of events. The tower no longer overlooks any bay, which is why neither "overlooks" nor "has overlooked" can stand.'

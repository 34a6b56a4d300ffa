- id: ranger-duties
  difficulty: -2
  stem: During the dry season, the rangers of the national park spend most of their time repairing trails, watching for fires, and <u>they answer questions from visitors</u>.
  key:
    text: answering visitors' questions
    reason: completes the list with a third "-ing" form.
  distractors:
    - original: true
      reason: ends a list of "-ing" phrases with a full clause.
    - text: to answer visitors' questions
      reason: switches to an infinitive, which cannot follow "spend their time."
    - text: answer visitors' questions
      reason: uses a plain verb that matches neither "repairing" nor "watching."
    - text: visitors' questions are answered
      reason: ends the list with a passive clause.
  solution: 'Items in a list take the same form. The first two are "repairing" and "watching," so the third must be "answering." Read the lead-in with each item separately: they spend their time repairing, spend their time watching, spend their time answering. Any choice that cannot follow "spend their time" directly breaks the list.'
- id: both-lighter-and
  difficulty: -0.9
  stem: Engineers chose the new alloy for the bicycle's frame both because it resists corrosion <u>and because it can be welded</u> with the equipment that the factory already owns.
  key:
    original: true
    reason: completes "both because" with "and because."
  distractors:
    - text: as well as because it can be welded
      reason: pairs "both" with "as well as" instead of with "and."
    - text: and it can be welded
      reason: omits the second "because," so the two halves do not match.
    - text: but also because it can be welded
      reason: pairs "both" with "but also."
    - text: and for being able to weld
      reason: matches a clause with a phrase and has the alloy do the welding.
  solution: '"Both" must be answered by "and," and what follows each word must have the same form: both because X and because Y. The first half is outside the underline and cannot change, so it dictates the second. "As well as" and "but also" are good English elsewhere, but neither can serve as the partner of "both."'
- id: not-to-punish
  difficulty: -0.3
  stem: The purpose of the surprise inspections, according to the health commissioner, is not to punish restaurant owners <u>but helping them identify</u> hazards before any customer becomes ill.
  key:
    text: but to help them identify
    reason: answers "not to punish" with "but to help."
  distractors:
    - original: true
      reason: answers the infinitive "not to punish" with the "-ing" form "helping."
    - text: but it is helping them identify
      reason: pairs an infinitive with a whole clause.
    - text: and to help them identify
      reason: loses the contrast that "not" sets up.
    - text: but that they should identify
      reason: answers the infinitive "not to punish" with a "that" clause.
  solution: 'In "not X but Y," X and Y take the same form. X is "to punish," so Y must be another infinitive. Each half should be able to follow "The purpose is" by itself: the purpose is not to punish; the purpose is to help. The sentence rejects one aim in favor of another, so the connector must express contrast.'
- id: charity-audit-findings
  difficulty: 0.3
  stem: The auditors reported that the charity had overstated its donations, that its directors had met only once in three years, <u>and its spending records were incomplete</u>.
  key:
    text: and that its spending records were incomplete
    reason: supplies a third "that" clause with its own verb.
  distractors:
    - original: true
      reason: is a complete clause but drops the "that" that introduces each of the first two findings.
    - text: and the incompleteness of its spending records
      reason: ends a series of clauses with a noun phrase.
    - text: its spending records were incomplete
      reason: drops both the "and" that closes the series and the "that" that marks its items.
    - text: and had kept incomplete records of spending
      reason: ends the list of "that" clauses with a bare verb, whose subject could even be the auditors.
  solution: The auditors reported three things, and the first two begin with "that." The last needs "and," "that," and a complete clause. Repeating "that" shows that each statement is something the auditors reported and not the writer's own remark. Once it has appeared before the second item, it cannot be left off the third.
- id: glacier-advanced
  difficulty: 1.2
  stem: In a single decade the glacier advanced nearly two miles, <u>burying pastures, damming a river, and then it retreated</u> just as rapidly, leaving behind a lake that still supplies the valley with water.
  key:
    text: burying pastures and damming a river, and then retreated
    reason: pairs the two effects of the advance and then pairs "retreated" with "advanced."
  distractors:
    - original: true
      reason: lists a clause as though it were a third item after "burying" and "damming."
    - text: burying pastures, damming a river, and then retreated
      reason: leaves the two participles unjoined and puts "retreated" in their list.
    - text: burying pastures, damming a river, and then retreating
      reason: makes one tidy list, but so presents the retreat as part of the advance.
    - text: buried pastures, dammed a river, then retreating
      reason: begins a list of main verbs but gives it no "and" and ends it with a participle.
  solution: There are two levels. The glacier "advanced ... and then retreated"; while advancing it was "burying ... and damming." Each pair needs its own "and." Do not force every verb into a single list. Burying and damming were consequences of the advance, whereas the retreat was a separate event, as "just as rapidly" confirms by looking back to "advanced."
- id: as-much-to-as-to
  difficulty: 1.2
  stem: The success of the first mail-order seed companies was due not so much to the quality of their seeds <u>as to the railroads, which delivered orders quickly, and to</u> the postal service, which carried catalogs cheaply.
  key:
    original: true
    reason: completes "not so much to" with "as to" and adds a matching "and to."
  distractors:
    - text: but to the railroads, which delivered orders quickly, and to
      reason: has matching "to" phrases but completes "not so much" with "but."
    - text: than to the railroads, which delivered orders quickly, and to
      reason: uses "than," which would complete "less to" but not "not so much to."
    - text: as the railroads, which delivered orders quickly, and
      reason: omits both prepositions, so that two bare nouns answer the phrase "to the quality."
    - text: as from the railroads, which delivered quickly, and from
      reason: uses "from," which neither matches "to the quality" nor follows "due."
  solution: 'The frame is "not so much X as Y." X begins with "to," so both parts of Y should as well: to the railroads and to the postal service. The "which" clauses are asides and can be skipped. What remains is "due not so much to the quality as to the railroads and to the postal service," in which every part fits after "due."'
- id: language-spoken-by
  difficulty: 1.7
  stem: Linguists are hurrying to record Teshic, a language <u>that once spoken throughout the highlands but now survives in only three villages</u> and whose grammar resembles that of no other in the region.
  key:
    text: that was once spoken throughout the highlands but now survives in only three villages
    reason: joins two verbs within one relative clause and then adds a second relative clause.
  distractors:
    - original: true
      reason: omits "was," so that "but" joins a bare participle to the full verb "survives."
    - text: once spoken throughout the highlands but it now survives in only three villages
      reason: breaks into an independent clause, which "and whose" cannot continue.
    - text: that was once spoken throughout the highlands but now surviving in three villages
      reason: opens a relative clause but pairs "was spoken" with the participle "surviving."
    - text: that was once common throughout the highlands but now confines to only three villages
      reason: pairs two full verbs, but the active "confines" has no object; the language "is confined."
  solution: 'Work backward from "and whose," which adds a second description of the language, so no new sentence can begin before it. Within the first description, "but" must join complete verbs: "was once spoken" and "now survives." One may be passive and the other active. The finished structure is "a language that ... and whose ...," with both clauses describing the language.'
- id: dam-neither-designed
  difficulty: 2.1
  stem: The commission concluded that the dam <u>neither had been designed to withstand so large a flood</u> nor maintained well enough to do so and that its owners had known of both failings.
  key:
    text: had been neither designed to withstand so large a flood
    reason: places "had been" before the pair, so that it serves both participles.
  distractors:
    - original: true
      reason: puts "had been" after "neither," where it cannot be shared with "maintained."
    - text: had neither been designed to withstand such a flood
      reason: shares only "had," so that the second half becomes the active "had maintained."
    - text: had been designed neither to withstand a flood so large as this
      reason: follows "neither" with an infinitive, which calls for another infinitive after "nor."
    - text: had neither a design that could withstand so large a flood
      reason: follows "neither" with a noun, although "nor" is followed by a participle.
  solution: 'Whatever stands before "neither" is shared by both halves, and what follows "neither" must match what follows "nor." Only "had been neither designed ... nor maintained" passes both tests. Expand the original to see the fault: the dam "had been designed" and the dam "maintained." The second half turns active, as though the dam had maintained something.'

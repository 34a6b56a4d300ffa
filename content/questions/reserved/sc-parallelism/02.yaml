- id: station-design
  difficulty: -1.5
  stem: The architect's design for the new railway station has been praised for being inexpensive, attractive, and <u>it is easy to maintain</u>, even by those who had wanted to preserve the old building.
  key:
    text: easy to maintain
    reason: adds a third adjective to the list.
  distractors:
    - original: true
      reason: ends a list of adjectives with a clause.
    - text: maintaining it is easy
      reason: substitutes a different clause.
    - text: ease of maintenance
      reason: uses a noun, which cannot follow "being" as the adjectives do.
    - text: to be easily maintained
      reason: uses an infinitive in a list of adjectives.
  solution: 'Each item must fit after "being": being inexpensive, being attractive, being easy to maintain. Test each choice in that frame. The items need not be the same length. "Easy to maintain" is three words, but it is built on an adjective and describes the design, just as "inexpensive" and "attractive" do.'
- id: either-repay-or
  difficulty: -1
  stem: Under the terms of the scholarship, graduates must either teach in a rural school for three years <u>or they must be repaying</u> the full cost of their training.
  key:
    text: or repay
    reason: matches "teach" with another bare verb.
  distractors:
    - original: true
      reason: follows "either teach" with a whole clause.
    - text: or repaying
      reason: pairs a bare verb with an "-ing" form.
    - text: and repay
      reason: pairs "either" with "and."
    - text: or else to repay
      reason: adds "to," which cannot follow "must."
  solution: '"Must" stands before "either," so it serves both halves. What follows "or" should have the same form as "teach." Expand the sentence to check it: graduates must teach, or graduates must repay. Repeating the subject and "must" after "or" would be correct only if "either" came before "graduates" as well.'
- id: mangroves-not-only
  difficulty: -0.5
  stem: Mangrove forests not only shelter the young of many commercially valuable fish <u>and also they protect coastal villages from</u> the full force of tropical storms.
  key:
    text: but also protect the villages along the coast from
    reason: completes "not only shelter" with "but also protect."
  distractors:
    - original: true
      reason: answers "not only" with "and" and adds a new subject.
    - text: but also protecting coastal villages from
      reason: pairs "shelter" with an "-ing" form.
    - text: but also coastal villages are protected from
      reason: pairs a verb with a passive clause.
    - text: as well as protect coastal villages from
      reason: answers "not only" with "as well as."
  solution: '"Not only" is followed by the verb "shelter," so "but also" should be followed by a verb of the same form. The subject, "Mangrove forests," stands before the pair and is shared by both verbs, so it should not be repeated as "they" or replaced by a new subject in the second half.'
- id: who-paid-and-how
  difficulty: 0
  stem: The new disclosure law requires every political advertisement to state who paid for it, how much it cost, and <u>whether any candidate approved it</u>.
  key:
    original: true
    reason: supplies a third indirect question in the same form as the first two.
  distractors:
    - text: did any candidate approve it
      reason: uses the word order of a direct question.
    - text: it must say whether any candidate approved it
      reason: puts an independent clause into a list of things to be stated.
    - text: any candidate's approval of its content
      reason: ends a list of indirect questions with a noun phrase, which also assumes that approval was given.
    - text: to name any candidate who approved it
      reason: matches "to state," which leaves the two indirect questions with no "and" between them.
  solution: 'The advertisement must state three things, each expressed as a question word followed by a clause: who paid, how much it cost, whether anyone approved. An indirect question keeps the word order of a statement, and one that expects yes or no begins with "whether." Each item should read smoothly after "to state," as all three do in the original.'
- id: from-and-from
  difficulty: 0.4
  stem: The novelist drew her plots less from her own experience, which was uneventful, <u>than she had heard the stories of</u> the patients in her father's waiting room.
  key:
    text: than from the stories that she heard told by
    reason: answers "less from" with "than from."
  distractors:
    - original: true
      reason: answers the phrase "from her own experience" with a bare clause, which cannot follow "drew her plots."
    - text: but from the stories that were told by
      reason: answers "less" with "but."
    - text: than listening to the stories of
      reason: omits the preposition that would match "from."
    - text: as from the stories that she heard from
      reason: answers "less" with "as."
  solution: 'Skip the aside about her experience and the frame is plain: less from X than from Y. Both the word "than" and the second "from" are needed. The sentence weighs two sources of plots against each other. Each should be able to follow "drew her plots": she drew them from experience, and she drew them from stories. She cannot have drawn them "listening to stories" in the same sense, since that names no source.'
- id: hired-to-and-to
  difficulty: 0.8
  stem: The consultants advised the hospital to centralize its purchasing, which was then divided among nine departments, <u>that it renegotiate its largest contracts, and that it sell</u> two underused buildings.
  key:
    text: to renegotiate its largest contracts, and to sell
    reason: continues the series with two more infinitives.
  distractors:
    - original: true
      reason: matches two "that" clauses with each other but not with the first item, "to centralize."
    - text: renegotiate its largest contracts, and to sell
      reason: drops "to" from the second item and restores it in the third.
    - text: renegotiating its largest contracts, and selling
      reason: uses two "-ing" forms, although the first piece of advice is an infinitive.
    - text: the renegotiation of its largest contracts, and the sale of
      reason: gives two noun phrases, which cannot follow "advised the hospital" as "to centralize" does.
  solution: The advice has three parts, and the first is "to centralize." In a series of infinitives, "to" appears either once at the start or before every item. The clause about nine departments interrupts the list and makes its pattern easy to forget. Skip it, and read each item after "advised the hospital." After so long an interruption, repeating "to" is the clearer course.
- id: valued-as-and-for
  difficulty: 1.4
  stem: Amber was prized in the ancient world not only as an ornament <u>but was also supposed to cure fevers, and it was traded</u> over distances of more than a thousand miles.
  key:
    text: but also as a supposed cure for fevers, and it was traded
    reason: pairs two "as" phrases and then begins a new clause.
  distractors:
    - original: true
      reason: answers the phrase "as an ornament" with a verb instead of a second "as" phrase.
    - text: but also a supposed cure for fevers, and it was traded
      reason: omits the second "as," although the first one comes after "not only" and cannot be shared.
    - text: and as a supposed cure for fevers, but it was traded
      reason: pairs the "as" phrases with "and," so that "not only" is answered by a whole clause.
    - text: but it was also thought to cure fevers and was traded
      reason: answers a prepositional phrase with an independent clause that has its own subject.
  solution: Cover everything before "not only" and compare what follows each marker. Both halves must complete "was prized," so both begin with "as." The remark about trade is a separate statement. A preposition may stand once before the pair, as in "as not only X but also Y," or twice inside it. It may not stand once outside and once inside.
- id: argued-not-that
  difficulty: 2
  stem: The defense argued not that the engineer had been unaware of the crack <u>but that, having reported it twice and been ignored, she</u> had done all that her position allowed.
  key:
    original: true
    reason: pairs two "that" clauses and lets "having" govern both "reported" and "been ignored."
  distractors:
    - text: but, having reported it twice and been ignored, she
      reason: omits the second "that," so that the two halves of "not ... but" do not match.
    - text: but that, having reported it twice and ignored, she
      reason: makes the participles look alike, but "having ignored" says that she did the ignoring.
    - text: but had reported it twice, had been ignored, and
      reason: lists three matching verbs, but none of them answers the clause "not that ..."
    - text: and that, after reporting it twice in vain, she
      reason: supplies the second "that" but answers "not" with "and" instead of "but."
  solution: 'There is one parallel pair inside another: "not that ... but that," and "having reported ... and [having] been ignored." The second sounds odd, but an active and a passive participle can share "having." Remove the phrase between the commas to see the outer pair: the defense argued not that she had been unaware but that she had done all she could. Both halves are objects of "argued."'

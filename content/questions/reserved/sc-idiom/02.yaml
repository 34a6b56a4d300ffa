- id: festival-depends-on
  difficulty: -1.8
  stem: The success of the outdoor festival, which draws visitors from across the region, <u>depends largely of the weather and to</u> the willingness of local residents to serve as volunteers.
  key:
    text: depends largely on the weather and on
    reason: uses "on" for both things on which success depends.
  distractors:
    - original: true
      reason: uses two prepositions that "depends" does not take.
    - text: depends largely on the weather and to
      reason: corrects only the first preposition.
    - text: is largely dependent of the weather and
      reason: follows "dependent" with "of."
    - text: depending largely on the weather and on
      reason: leaves the sentence without a main verb.
  solution: 'The idiom is "depend on," and it governs both objects. The sentence also needs a finite verb for its subject, "success." Read the verb with each object separately: success depends on the weather, and success depends on the willingness of residents. The adjective takes the same preposition, "dependent on," so changing to it does not help.'
- id: discouraged-from
  difficulty: -1.1
  stem: High fences and frequent patrols have done little to <u>discourage tourists to climb</u> the ancient walls, parts of which are now in danger of collapse.
  key:
    text: discourage tourists from climbing
    reason: uses the idiom "discourage someone from doing."
  distractors:
    - original: true
      reason: borrows the infinitive that follows "encourage."
    - text: discourage tourists against climbing
      reason: uses the wrong preposition.
    - text: discourage that tourists climb
      reason: gives "discourage" a "that" clause, which it does not take.
    - text: discouraging tourists from climbing
      reason: puts an "-ing" form after "done little to."
  solution: 'One encourages a person to do something but discourages a person from doing it. After "done little to," the verb keeps its base form. Several verbs of hindering follow the same pattern, including "prevent," "deter," and "keep": each takes an object, then "from," then an "-ing" form. Verbs of urging, such as "persuade," take the infinitive.'
- id: frozen-vaccine
  difficulty: -0.6
  stem: <u>Despite the vaccine must be kept frozen, but</u> health workers have managed to deliver it to villages that lie several days' walk from the nearest road.
  key:
    text: Even though the vaccine must be kept frozen,
    reason: introduces a clause of contrast with a single conjunction.
  distractors:
    - original: true
      reason: puts a clause after "Despite" and adds a second word of contrast.
    - text: Despite the vaccine must be kept frozen,
      reason: still uses the preposition "Despite" before a clause.
    - text: Although the vaccine must be kept frozen, yet
      reason: marks the contrast twice.
    - text: Because the vaccine must be kept frozen,
      reason: presents an obstacle as the cause of the success.
  solution: '"Despite" takes a noun, whereas "although" and "even though" take a clause. One word of contrast is enough. The need to keep the vaccine frozen makes delivery harder, so the logic calls for contrast and not for cause. "Despite the need to keep the vaccine frozen" would also be correct, but it is not offered.'
- id: originally-first
  difficulty: -0.1
  stem: The custom of ringing the town's bells at dusk <u>first originated as a means of guiding</u> travelers across the surrounding marshes, which have long since been drained.
  key:
    text: originated as a means of guiding
    reason: states the origin once and uses "a means of."
  distractors:
    - original: true
      reason: has the right idiom, but "first" repeats what "originated" already says.
    - text: originally began as a means of guiding
      reason: repeats the idea of beginning.
    - text: originated by means of guiding
      reason: uses "by means of," which makes guiding the method of starting the custom instead of its purpose.
    - text: that originated as a way to guide
      reason: is free of repetition, but "that" leaves "the custom" without a main verb.
  solution: '"Originate" already means "first arise," so "first" adds nothing. A thing''s role is introduced by "as," and the idiom is "a means of doing." Each wrong choice that fixes the grammar introduces another fault, so read them all the way through. Pairs such as "first originated" and "originally began" say one thing twice and are errors on this exam.'
- id: question-whether
  difficulty: 0.4
  stem: The trustees have not yet decided <u>if they should rebuild the theater or to sell</u> the site, which has tripled in value since the fire.
  key:
    text: whether to rebuild the theater or to sell
    reason: uses "whether" for alternatives and gives them the same form.
  distractors:
    - original: true
      reason: uses "if" for alternatives and pairs "should rebuild" with an infinitive.
    - text: between rebuilding the theater or selling
      reason: pairs "between" with "or."
    - text: whether the theater should be rebuilt or sold
      reason: is sound in itself, but the passive "sold" cannot take "the site" as its object.
    - text: whether to rebuild the theater or the sale of
      reason: uses "whether" correctly but sets a noun phrase against the infinitive "to rebuild."
  solution: A decision between alternatives is introduced by "whether," and the alternatives should match. "Between" would need "and." Formal English keeps "if" for conditions, as in "if they sell, they will profit." Here there is no condition, only two courses of action, to rebuild and to sell, between which the trustees must choose.
- id: object-to-taking
  difficulty: 0.8
  stem: The mayor's critics concede that crime has fallen but <u>object to her taking credit for a decline that began</u> three years before she was elected.
  key:
    original: true
    reason: uses "object to" with a gerund and "credit for" with a noun.
  distractors:
    - text: objecting to her taking credit for a decline that began
      reason: pairs "objecting" with "concede."
    - text: object to her taking credit for a decline that has begun
      reason: has both idioms right but uses the present perfect with "three years before she was elected."
    - text: objects to her taking credit for a decline that began
      reason: has both idioms right but matches "objects" to "crime" instead of to "critics."
    - text: object to her taking credit of a decline beginning
      reason: uses "object to" correctly, but one takes credit "for" a result.
  solution: In "object to," the word "to" is a preposition, so an "-ing" form follows. The verb must also match "concede," to which "but" joins it. "Her taking" is a possessive with a gerund, like "her decision," and names the act to which the critics object. The simple past "began" suits the definite time given at the end of the sentence.
- id: too-few-to
  difficulty: 1.3
  stem: The surviving fragments of the poem are <u>too few, and their order is too uncertain, that scholars cannot reconstruct</u> its plot with any confidence.
  key:
    text: too few, and their order is too uncertain, for scholars to reconstruct
    reason: completes "too" with "for ... to."
  distractors:
    - original: true
      reason: begins the pattern "too ... for" and finishes with the ending of "so ... that."
    - text: so few, and their order so uncertain, for scholars to reconstruct
      reason: completes "so" with an infinitive instead of with "that."
    - text: so few, and their order so uncertain, that scholars can reconstruct
      reason: completes "so ... that" but omits the negative, so that scarcity makes the task possible.
    - text: so few, and their order so uncertain, as not to reconstruct
      reason: uses "so ... as to," which makes the fragments the ones who would do the reconstructing.
  solution: 'There are two patterns for a result: "too X for someone to do" and "so X that someone cannot do." The interruption makes it easy to begin one and finish the other. Remove the words between the commas and read what is left. "Too few that scholars cannot" is plainly wrong, while "too few for scholars to reconstruct" already carries the negative meaning without any "not."'
- id: risk-that-failure
  difficulty: 1.8
  stem: The regulation is aimed at <u>reducing the risk that a bank's failure will spread to other banks rather than at preventing failures altogether, a goal that regulators regard</u> impossible.
  key:
    text: reducing the risk that a bank's failure will spread to other banks rather than at preventing failures altogether, a goal that regulators consider
    reason: keeps "aimed at" parallel and names what is considered impossible.
  distractors:
    - original: true
      reason: keeps the parallel and names the goal, but "regard" needs "as" before "impossible."
    - text: reducing the risk of a bank's failure to spread to other banks rather than at preventing failures altogether, a goal that regulators consider
      reason: uses "failure to spread," which means that something does not spread.
    - text: reducing the risk that a bank's failure will spread to other banks rather than to prevent failures altogether, a goal that regulators consider
      reason: switches from "aimed at reducing" to an infinitive.
    - text: reducing the risk that a bank's failure will spread to other banks rather than at preventing failures altogether, regulators consider that
      reason: has sound idioms but adds a second complete sentence with only a comma.
  solution: 'Several idioms are tested at once: "aimed at doing," "the risk that," and "consider something impossible." Watch for a rewording that is grammatical but reverses the sense, as "failure to spread" does. "Regard," unlike "consider," would need "as" before the last word. Adding "a goal" makes clear that preventing failures, not the failures themselves, is considered impossible.'

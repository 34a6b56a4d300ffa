- id: vacant-lot-ordinance
  difficulty: -1.6
  stem: A new ordinance <u>requires that owners of vacant lots to clear</u> them of weeds and rubbish at least twice a year or pay the city to do the work.
  key:
    text: requires owners of vacant lots to clear
    reason: uses the pattern "require someone to do something."
  distractors:
    - original: true
      reason: mixes "requires that" with an infinitive.
    - text: requires owners of vacant lots clearing
      reason: follows the object with an "-ing" form instead of an infinitive.
    - text: requires of owners of vacant lots for clearing
      reason: strings together prepositions that "require" does not take.
    - text: makes a requirement for owners of vacant lots of clearing
      reason: is wordy and does not match the later verb "pay."
  solution: '"Require" has two patterns: "requires owners to clear" and "requires that owners clear." The original starts one and finishes the other. Either pattern would be correct if carried through, so look for the one choice that does so. The later verb confirms it: owners are required to clear the lots or [to] pay the city.'
- id: so-shallow-that
  difficulty: -0.8
  stem: In late summer the river becomes <u>so shallow that barges must</u> unload half of their cargo onto trucks before they can pass the sandbars below the town.
  key:
    original: true
    reason: uses "so ... that" to link a condition with its result.
  distractors:
    - text: too shallow that barges must
      reason: pairs "too" with "that."
    - text: so shallow, barges having to
      reason: drops "that" and leaves the result without a verb.
    - text: as shallow that barges must
      reason: uses "as" where a result calls for "so."
    - text: shallow to such a degree as barges must
      reason: is wordy and follows "such a degree" with "as" instead of "that."
  solution: A degree and its result are joined by "so ... that." "Too" takes an infinitive, and "as" begins a comparison. The same idea could be expressed as "too shallow for barges to pass," but the two patterns cannot be mixed. Since the verb "unload" follows the underline, a clause ending in "must" fits it exactly.
- id: comma-splice-vanilla
  difficulty: -0.3
  stem: Vanilla orchids grown outside their native range have no natural <u>pollinators, therefore each flower must be pollinated</u> by hand on the one morning when it is open.
  key:
    text: pollinators, and so each flower must be pollinated
    reason: joins the two clauses with a conjunction that shows the result.
  distractors:
    - original: true
      reason: joins two sentences with a comma; "therefore" is not a conjunction.
    - text: pollinators, yet each flower must be pollinated
      reason: signals a contrast where the second fact results from the first.
    - text: pollinators, because each flower must be pollinated
      reason: reverses the cause and the effect.
    - text: pollinators; so that each flower must be pollinated
      reason: has the right logic but follows a semicolon with a clause that cannot stand alone.
  solution: 'Two complete clauses need a conjunction or a semicolon between them. Among the grammatical choices, pick the one with the right logic: the lack of pollinators is the cause. Words such as "therefore" and "however" are adverbs. They can follow a semicolon, but they cannot hold two clauses together after a comma, and what follows a semicolon must be a complete sentence.'
- id: decline-fell
  difficulty: 0.2
  stem: After the new tunnel opened, <u>the amount of time needed to drive between the two valleys decreased by a drop of more than half</u>, and weekend tourism began to flourish.
  key:
    text: the time needed to drive between the two valleys fell by more than half
    reason: states the change once and plainly.
  distractors:
    - original: true
      reason: says the same thing twice in "decreased" and "a drop."
    - text: the time needed to drive among the two valleys fell by more than half
      reason: uses "among" for a route that links two places.
    - text: the time needed to drive between the two valleys, which fell by more than half
      reason: states the change once but puts it in a "which" clause, leaving "time" without a verb.
    - text: the time needed to drive between the two valleys fell by more than half as much
      reason: adds "as much," which opens a comparison with some other fall that is never mentioned.
  solution: A verb such as "fell" or "decreased" already expresses the direction of a change. Follow it with the amount alone, and keep "between" for two places. A quick test for redundancy is to delete the suspect words and see whether anything is lost. "Decreased by more than half" says everything that "decreased by a drop of more than half" does.
- id: consider-hailed
  difficulty: 0.7
  stem: Although the composer's contemporaries <u>dismissed her last quartet as the work of a failing mind, it is now widely regarded</u> her finest achievement.
  key:
    text: dismissed her last quartet as the work of a failing mind, it is now widely thought to be
    reason: uses "dismiss as" and "thought to be."
  distractors:
    - original: true
      reason: has the first idiom right, but "regarded" needs "as" before "her finest achievement."
    - text: dismissed her last quartet to be the work of a failing mind, it is now widely considered
      reason: uses "considered" correctly but follows "dismissed" with "to be" instead of "as."
    - text: dismissed her last quartet as the work of a failing mind, but it is now widely considered
      reason: has both idioms right but adds "but" after "Although."
    - text: considered her last quartet the work of a failing mind, critics now widely think of it
      reason: uses "consider" correctly, but "think of it" needs "as" before the description that follows.
  solution: 'Check each verb''s partner: one dismisses something "as," and a thing is "thought to be," "thought of as," or simply "considered." Then make sure that a main clause remains. The opening "Although" is outside the underline and already supplies the contrast. Adding "but" would make both halves of the sentence dependent, so even a choice with perfect idioms can fail.'
- id: threat-of-extinction
  difficulty: 1.2
  stem: The island's parrots, <u>whose numbers had dwindled to fewer than fifty by 1990, owe their survival to</u> a schoolteacher who persuaded farmers to leave dead trees standing as nesting sites.
  key:
    original: true
    reason: uses "dwindled to," "fewer" for countable birds, and "owe ... to."
  distractors:
    - text: whose numbers had dwindled to fewer than fifty by 1990, owing their survival to
      reason: leaves the sentence without a main verb.
    - text: their numbers had dwindled to fewer than fifty by 1990, owe their survival to
      reason: drops a full clause between the subject and its verb.
    - text: whose numbers had dwindled to fewer than fifty by 1990, are owed their survival by
      reason: reverses the debt, so that the teacher owes the parrots.
    - text: whose numbers had dwindled to fewer than fifty by 1990, owes its survival to
      reason: has the right idioms but treats the plural "parrots" as singular in both verb and pronoun.
  solution: 'Check the skeleton first: "The parrots ... owe their survival to a schoolteacher." The material between the commas must be a modifier, and the idiom must keep the debt running the right way. The main verb must also agree with "parrots."The past perfect is right with "by 1990," and the present "owe" is right because the parrots survive today.'
- id: not-because-but
  difficulty: 1.7
  stem: <u>Just because of a drug lowers cholesterol does not mean that it prevents</u> heart attacks, as regulators learned when several promising compounds failed in large clinical trials.
  key:
    text: That a drug lowers cholesterol does not mean that it prevents
    reason: uses a noun clause as the subject of "does not mean."
  distractors:
    - original: true
      reason: puts a clause after the preposition "because of" and gives "does not mean" no subject.
    - text: Because a drug lowers cholesterol, it does not prevent
      reason: claims that lowering cholesterol is the reason a drug fails.
    - text: A drug that lowers cholesterol does not mean that it prevents
      reason: says that the drug, rather than the fact, "does not mean" something.
    - text: Although a drug lowers cholesterol does not mean that it prevents
      reason: opens with an "although" clause, which cannot be the subject of "does not mean."
  solution: '"Does not mean" needs a subject that names a fact. A clause beginning with "That" does this, stiff though it sounds. Read the opening as short for "The fact that a drug lowers cholesterol." The sentence denies that one fact proves another; it does not claim that one fact causes the other to be false.'
- id: such-was-demand
  difficulty: 2.3
  stem: <u>So great was the demand for the first pocket calculators, and so few the factories able to make their chips, that</u> some retailers had waiting lists six months long.
  key:
    original: true
    reason: joins two inverted "so" clauses, the second with its verb understood, to one result.
  distractors:
    - text: So great was the demand for the first pocket calculators, and the factories able to make their chips were so few,
      reason: never supplies "that," so the result is spliced on with a comma.
    - text: The demand for the first pocket calculators being so great, and so few factories able to make their chips, that
      reason: has no main clause before the result.
    - text: Such was the demand for the first pocket calculators, and so few the factories able to make its chips, that
      reason: uses "its" for the plural "calculators."
    - text: So great was the demand for the first pocket calculators, and so few the factories able to make their chips, as
      reason: has two sound inverted clauses but introduces the result with "as" instead of "that."
  solution: 'An unusual order is not an error. "So great was X, and so few [were] Y, that Z" is a standard pattern. Eliminate the others on firm grounds: a missing "that," a missing verb, or a pronoun of the wrong number. In ordinary order the sentence would read, "The demand was so great, and the factories were so few, that some retailers had waiting lists." Both causes lead to the single result introduced by "that."'

- id: prohibits-from
  difficulty: -1.2
  stem: >-
    A new city ordinance prohibits the owners of short-term rental apartments <u>to accept guests for more than ninety nights a year without obtaining</u> a hotel license.
  key:
    text: from accepting guests for more than ninety nights a year without obtaining
    reason: >-
      uses "prohibits ... from" with an "-ing" form.
  distractors:
    - original: true
      reason: >-
        follows "prohibits" with an infinitive, the pattern that belongs to "forbids."
    - text: to accept guests for more than ninety nights a year unless they obtain
      reason: >-
        rewrites the ending but keeps "prohibits ... to accept."
    - text: from accepting guests for more than ninety nights a year without they obtain
      reason: >-
        has the right idiom but follows the preposition "without" with a clause.
    - text: against the acceptance of guests for more than ninety nights a year without obtaining
      reason: >-
        uses "against," which can follow the noun "prohibition" but not the verb and its object.
  solution: >-
    Two verbs of the same meaning take different patterns: one forbids someone to do a thing but prohibits someone from doing it. Find the governing verb before the underline and skip its long object.

- id: fragment-lighthouse
  difficulty: -0.6
  stem: >-
    The lighthouse at Cape Orlen, <u>which was automated in 1974 and which now houses a small museum that attracts</u> some twenty thousand visitors every summer.
  key:
    text: which was automated in 1974, now houses a small museum that attracts
    reason: >-
      closes the "which" clause and makes "houses" the main verb.
  distractors:
    - original: true
      reason: >-
        puts every verb inside a "which" or "that" clause, so "lighthouse" has no verb of its own.
    - text: automated in 1974 and now housing a small museum that attracts
      reason: >-
        replaces the clauses with participles and still has no main verb.
    - text: which was automated in 1974 and now houses a small museum, attracting
      reason: >-
        ends with "attracting," which cannot serve as a main verb.
    - text: which was automated in 1974, and it now houses a small museum that attracts
      reason: >-
        starts a second clause with "and it" before the first subject has received a verb.
  solution: >-
    Strip away each clause that begins with "which" or "that" and see whether a sentence is left. The subject "lighthouse" needs one verb that stands outside all the modifiers.

- id: cork-first-harvest
  difficulty: 0.2
  stem: >-
    Cork oaks are first stripped of their bark at about twenty-five years of <u>age, however, the cork from that harvest is too irregular to be made</u> into bottle stoppers.
  key:
    text: age, but the cork from that harvest is too irregular to be made
    reason: >-
      joins two independent clauses with a comma and a true conjunction.
  distractors:
    - original: true
      reason: >-
        uses the adverb "however" with commas alone to join two complete sentences.
    - text: age; although the cork from that harvest is too irregular to be made
      reason: >-
        follows a semicolon with an "although" clause, which cannot stand as a sentence.
    - text: age, but the cork from that harvest, which is too irregular to be made
      reason: >-
        has a true conjunction, but "the cork" never receives a verb of its own.
    - text: age, but the cork from that harvest is too irregular to be used
      reason: >-
        joins the clauses correctly, but "used" cannot go with the following "into."
  solution: >-
    Two complete clauses can be joined by a comma plus "but" or by a semicolon plus "however." A comma plus "however" is too weak, and a semicolon needs a complete sentence on each side.

- id: credited-with
  difficulty: 0.5
  stem: >-
    A pharmacist with no formal training in botany, Edda Voll <u>is generally credited</u> with having identified more than sixty of the mosses now known to grow on the northern islands.
  key:
    original: true
    reason: >-
      is the only verb offered that takes "with" before a person's achievement.
  distractors:
    - text: is generally believed
      reason: >-
        would need "to have identified" and cannot be followed by "with having identified."
    - text: has been widely attributed
      reason: >-
        runs the wrong way: a discovery is attributed to a person, never a person with a discovery.
    - text: is widely regarded
      reason: >-
        takes "as" before a description, so it cannot be followed by "with."
    - text: is chiefly remembered now
      reason: >-
        takes "for" before an achievement, so it cannot be followed by "with."
  solution: >-
    A person is credited with an achievement, is remembered for it, is regarded as having made it, or is believed to have made it. The preposition "with" is not underlined, so it decides which verb can stand before it.

- id: redundant-rise
  difficulty: 0.0
  stem: >-
    After a poor harvest in the highlands, the wholesale price of green coffee <u>rose by more than 30 percent, this increase</u> forced several small roasters to suspend their subscriptions.
  key:
    text: rose by more than 30 percent, an increase that
    reason: >-
      states the rise once and then names it as the cause of the suspensions.
  distractors:
    - original: true
      reason: >-
        states the rise once but begins a second sentence after a mere comma.
    - text: rose by an increase of over 30 percent, which
      reason: >-
        states the same change twice, first in "rose" and then in "an increase."
    - text: rose by more than 30 percent higher, an increase that
      reason: >-
        has a sound modifier, but "higher" repeats what "rose" has already said.
    - text: that rose by more than 30 percent, an increase that
      reason: >-
        avoids repetition but puts "rose" in a "that" clause, leaving "price" with no main verb.
  solution: >-
    Watch for two words that do one job. "Rose," "increase," and "higher" each carry the whole idea, so one clause needs only one of them. Using "an increase" after the comma is different: it supplies a noun for the next clause to describe.

- id: whether-not-if
  difficulty: 0.3
  stem: >-
    The trustees have not yet settled the question of <u>whether to sell the college's farmland or leasing it</u> to a company that builds solar arrays.
  key:
    text: whether the college should sell its farmland or lease it
    reason: >-
      uses "whether" for a choice and lets "should" govern both "sell" and "lease."
  distractors:
    - original: true
      reason: >-
        uses "whether" correctly but pairs an infinitive with an "-ing" form.
    - text: if the college should sell its farmland or lease it
      reason: >-
        balances the verbs, but an "if" clause cannot be the object of "of."
    - text: whether the college should sell its farmland or to lease it
      reason: >-
        chooses "whether" but produces "should to lease."
    - text: whether the college's farmland should be sold or lease it
      reason: >-
        makes "farmland" the subject, so that the land would have to lease itself.
  solution: >-
    Use "whether" to introduce alternatives, and always after a preposition; keep "if" for conditions. Then make sure that the two alternatives joined by "or" have the same form.

- id: so-that-result
  difficulty: 1.0
  stem: >-
    The ink used in the ship's log has faded <u>so badly, and the pages have been so stained by seawater, that scholars can read</u> only about a third of the entries.
  key:
    original: true
    reason: >-
      completes both "so" phrases with one "that" clause of result.
  distractors:
    - text: so badly, and the pages have been so stained by seawater, scholars can read
      reason: >-
        omits "that," leaving the result spliced on with a comma.
    - text: so badly, and the pages have been so stained by seawater, as to read
      reason: >-
        uses "so ... as to," which makes the ink and the pages do the reading.
    - text: badly, and the pages have also been stained by seawater, therefore scholars can read
      reason: >-
        drops "so" and then joins the result with "therefore," which is not a conjunction.
    - text: too badly, and the pages have been too stained by seawater, for scholars to read
      reason: >-
        uses "too ... for" correctly in itself, but with "only" it says that reading so little is impossible.
  solution: >-
    "So" plus an adjective or adverb promises a "that" clause stating the result. Two "so" phrases may share one such clause. "So ... as to" works only when the subject of the sentence also performs the second action.

- id: reason-is-because
  difficulty: -0.7
  stem: >-
    The reason the town's water tastes faintly of iron <u>is because it is drawn from wells that pass</u> through a thick layer of red sandstone.
  key:
    text: is that it is drawn from wells that pass
    reason: >-
      completes "the reason is" with a "that" clause and matches "pass" to "wells."
  distractors:
    - original: true
      reason: >-
        pairs "the reason" with "because," stating the idea of cause twice.
    - text: is because of being drawn from wells passing
      reason: >-
        keeps the doubling of "reason" and "because" and leaves "being drawn" without a subject.
    - text: is due to it is drawn from wells that pass
      reason: >-
        repeats the idea of cause and follows the preposition "to" with a full clause.
    - text: is that it is drawn from wells that passes
      reason: >-
        has the right frame but gives the plural "wells" a singular verb.
  solution: >-
    "Because" means "for the reason that," so "the reason is because" says "the reason is for the reason that." Write either "The reason is that ..." or "The water tastes of iron because ...."

- id: estimated-to-be
  difficulty: 0.8
  stem: >-
    From the thickness of the mineral crust that covers them, the handprints in the Arvel cave <u>have been estimated at being at least twenty thousand years old, making them</u> the earliest known art in the region.
  key:
    text: have been estimated to be at least twenty thousand years old, an age that makes them
    reason: >-
      uses "estimated to be" before an adjective phrase and names the age as what sets the record.
  distractors:
    - original: true
      reason: >-
        uses "estimated at," which takes a figure, before "being" and an adjective phrase.
    - text: have been estimated to be at least twenty thousand years ago, making them
      reason: >-
        says that the handprints are "years ago," a phrase that dates events and cannot describe objects.
    - text: has been estimated to be at least twenty thousand years old, making them
      reason: >-
        has the right idiom but matches "has" to "cave" instead of to "handprints."
    - text: are estimated to be at least twenty thousand years old, this makes them
      reason: >-
        has the right idiom but adds a second sentence with only a comma.
  solution: >-
    A quantity is "estimated at" a figure, but a thing is "estimated to be" so many years old. After settling the idiom, check the remaining choices for agreement and sense.

- id: delayed-atlas
  difficulty: 1.4
  stem: >-
    <u>The decision of the publisher to delay the atlas was not because of the maps had any error but because</u> two of the countries shown in it had changed their names.
  key:
    text: The publisher decided to delay the atlas not because the maps contained any error but because
    reason: >-
      attaches two matching "because" clauses to a verb that they can explain.
  distractors:
    - original: true
      reason: >-
        follows the preposition "because of" with a full clause, "the maps had any error."
    - text: The publisher decided to delay the atlas not because of any error in the maps but because of
      reason: >-
        puts the preposition "because of" before the full clause that follows the underline.
    - text: The publisher decided to delay the atlas not on account of any error in the maps but owing to
      reason: >-
        balances two prepositions, but "owing to" cannot introduce the clause that follows the underline.
    - text: The publisher's decision to delay the atlas, not because the maps had errors but because
      reason: >-
        balances two "because" clauses but gives the subject, "decision," no verb.
  solution: >-
    "Because" explains an action, so it works best with a verb such as "decided." The words after the underline form a clause, which means the second half must be "because," and the first half should match it.

- id: distinguish-between
  difficulty: 1.1
  stem: >-
    Without the aid of laboratory instruments, even experienced buyers find it difficult to <u>distinguish between freshwater pearls</u> from those grown in the sea.
  key:
    text: distinguish the pearls grown in lakes and rivers
    reason: >-
      sets up the later "from" with "distinguish" and supplies a plural noun for "those."
  distractors:
    - original: true
      reason: >-
        adds "between," which must be completed by "and" and not by the "from" that follows.
    - text: distinguish a pearl grown in fresh water
      reason: >-
        has the right pattern but leaves the plural "those" with only the singular "pearl" to replace.
    - text: tell the difference between freshwater pearls
      reason: >-
        is natural in itself, but "the difference between" needs "and" before the second kind.
    - text: recognize the pearls grown in fresh water
      reason: >-
        uses "recognize," which does not take "from" to separate one kind from another.
  solution: >-
    Two patterns are correct: "distinguish X from Y" and "distinguish between X and Y." The "from" after the underline has already chosen the first, and "those" requires a plural noun before it.

- id: quarry-mineral
  difficulty: 1.9
  stem: >-
    <u>The discovery of the mineral, long assumed to form only in meteorites, was found in a limestone quarry, prompting</u> geologists to reconsider how much pressure is needed to produce it.
  key:
    text: Long assumed to form only in meteorites, the mineral was found in a limestone quarry, a discovery that prompted
    reason: >-
      says that the mineral was found and that the discovery prompted the rethinking.
  distractors:
    - original: true
      reason: >-
        says that the discovery was found; it was the mineral that was found.
    - text: Long assumed to form only in meteorites, the discovery of the mineral in a limestone quarry prompted
      reason: >-
        has a sensible main clause but says that the discovery was assumed to form in meteorites.
    - text: The discovery of the mineral, long assumed to form only in meteorites in a limestone quarry, prompted
      reason: >-
        moves the quarry inside the old assumption, as though the meteorites had been thought to lie there.
    - text: The mineral, long assumed to form only in meteorites, was found in a limestone quarry that prompted
      reason: >-
        says correctly that the mineral was found but makes the quarry the thing that prompted the geologists.
  solution: >-
    A sentence can be grammatical and still be nonsense. Reduce each choice to its subject and verb and ask whether that subject can do that thing. Minerals form and are found; discoveries prompt.

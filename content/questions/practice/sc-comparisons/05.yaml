- id: engine-noise
  difficulty: -1.2
  stem: >-
    The noise produced by the new electric ferries is so much lower <u>than the diesel boats that they replaced</u> that people living near the harbor say they no longer hear the first departure.
  key:
    text: than that of the old diesel boats
    reason: >-
      compares noise with noise by means of the singular "that."
  distractors:
    - original: true
      reason: >-
        compares noise with boats.
    - text: than those of the diesel boats that they replaced
      reason: >-
        uses the plural "those" for the singular "noise."
    - text: as the diesel boats that they replaced
      reason: >-
        follows "lower" with "as" and still compares noise with boats.
    - text: than the diesel boats that they replaced were
      reason: >-
        adds a verb, which only says more plainly that the boats were high or low.
  solution: >-
    Find the subject before judging the comparison. It is "the noise," and "ferries" merely tells whose noise is meant. The second term must therefore be the noise of the other boats, and the pronoun that replaces a singular noun is "that."

- id: unlike-bonds
  difficulty: 0.0
  stem: >-
    Unlike the interest on a bond, which is fixed when the bond is issued, <u>a company can raise or cut the dividend on its shares</u> whenever its directors see fit.
  key:
    text: a company's dividend can be changed
    reason: >-
      contrasts one kind of payment with another.
  distractors:
    - original: true
      reason: >-
        contrasts interest with a company.
    - text: a company's shares can have their dividend raised or cut
      reason: >-
        contrasts interest with shares, which correspond to the bond and not to the payment.
    - text: it is possible for a company to raise or cut the dividend on its shares
      reason: >-
        contrasts interest with an empty "it."
    - text: a share in a company may pay more or less
      reason: >-
        matches "share" with "bond," although the noun after "unlike" is "interest."
  solution: >-
    The noun after "unlike" is "interest," a payment to investors. Its counterpart is the dividend, so "dividend" must be the subject of the main clause. Do not be distracted by "bond," which is only the object of a preposition.

- id: as-many-as-estimate
  difficulty: 0.5
  stem: >-
    The storm left <u>as many as forty thousand homes without power, more than were</u> affected by any other storm in the utility's history.
  key:
    original: true
    reason: >-
      uses "as many as" for countable homes and "more than were" to compare two numbers of homes.
  distractors:
    - text: as much as forty thousand homes without power, more than were
      reason: >-
        has a sound second comparison but uses "much" for homes, which are counted.
    - text: as many as forty thousand homes without power, more than was
      reason: >-
        uses the singular "was," although the understood subject is the plural "homes."
    - text: as many as forty thousand homes without power, greater than those
      reason: >-
        says that these homes were greater than other homes, instead of more numerous.
    - text: as many as forty thousand homes without power, more than it had
      reason: >-
        makes the storm the subject of "had affected," which cannot go with "by any other storm."
  solution: >-
    Homes are counted, so they take "many" and "more." "Greater" would be right only with the word "number." In "more than were affected," the subject "homes" is understood, and the verb is plural to agree with it.

- id: drying-timber
  difficulty: -0.6
  stem: >-
    Of the two methods of drying timber, air drying is <u>the cheapest, but it takes much more longer than</u> drying in a kiln and leaves more moisture in the wood.
  key:
    text: the cheaper, but it is much slower than
    reason: >-
      uses a comparative for two methods and forms the second comparative once.
  distractors:
    - original: true
      reason: >-
        uses a superlative for two methods and doubles the comparative in "more longer."
    - text: the cheaper, but it takes twice as long than
      reason: >-
        has the right first adjective but completes "as long" with "than."
    - text: the cheaper, but it takes much more longer than
      reason: >-
        corrects the first adjective but keeps "more longer."
    - text: the more cheaper, but it takes much longer as
      reason: >-
        doubles the first comparative and follows the second with "as."
  solution: >-
    With exactly two things, use the comparative form. A comparative is made with "-er" or with "more," never with both. To strengthen it, add "much" or "far," as in "much slower."

- id: than-when
  difficulty: 0.9
  stem: >-
    The marsh supports far more species of birds today <u>than the time when it was drained for pasture, and nearly as many as</u> it did before settlers arrived.
  key:
    text: than when it was pasture, and almost as many as
    reason: >-
      compares "today" with a "when" clause and completes "as many" with "as."
  distractors:
    - original: true
      reason: >-
        compares species of birds with a time.
    - text: than it was when it was drained for pasture, and nearly as many as
      reason: >-
        uses "was" to stand for the action verb "supports."
    - text: than it did when it was pasture, and almost as much as
      reason: >-
        has a sound first comparison but uses "as much" for species, which are counted.
    - text: as it did when it was drained for pasture, and nearly as many as
      reason: >-
        has the right helper but completes "far more species" with "as."
  solution: >-
    "Today" is an expression of time, and it can be matched directly by a "when" clause; the words "it did" are optional. If a helping verb is included, it must be the right one. Check the second comparison separately.

- id: basalt-columns
  difficulty: 0.3
  stem: >-
    The basalt columns along the shore are so regular that they look <u>like masons had cut them, and they fit together as closely as</u> the cells of a honeycomb.
  key:
    text: as if masons had cut them, and they fit as closely as
    reason: >-
      uses "as if" before a clause and an adverb to modify "fit."
  distractors:
    - original: true
      reason: >-
        has a sound second comparison but uses "like" before a subject and verb.
    - text: like they were cut by masons, and they fit together as tightly as
      reason: >-
        uses the adverb "tightly" correctly but puts "like" before a clause.
    - text: as they were cut by masons, and they fit together as tightly as
      reason: >-
        drops "if," so that the sentence says masons really did cut them.
    - text: as though masons had cut them, and their fit is as close as
      reason: >-
        introduces the clause correctly but compares a fit with the cells themselves.
  solution: >-
    "Look like" may be followed by a noun, as in "look like pillars." When a subject and verb follow, use "as if" or "as though." Plain "as" will not do, because it presents the imagined event as a fact.

- id: per-capita-than-any
  difficulty: 1.4
  stem: >-
    The island's residents consume more fish per person <u>than do the people of any other country in the region, and twice as much as</u> their own grandparents did.
  key:
    original: true
    reason: >-
      compares residents with people and uses "much" for fish as a food.
  distractors:
    - text: than that of any other country in the region, and twice as much as
      reason: >-
        uses "that of," which has no noun to stand for except "fish."
    - text: than any other country in the region is, and twice as much as
      reason: >-
        compares residents with a country and echoes "consume" with "is."
    - text: as those of any other country in the region do, and twice as much as
      reason: >-
        completes "more" with "as."
    - text: than the consumption of any other country in the region, and twice what
      reason: >-
        compares the residents with a quantity, "the consumption," instead of with other people.
  solution: >-
    The subject is "residents," so the cleanest comparison is with other people, joined by "do" for "consume." The helper may stand before its long subject. A second comparison follows with a different frame, and each must have its own closing word.

- id: proportion-of-machines
  difficulty: 1.1
  stem: >-
    Only about a fifth of the machines at the Dorrance plant are more than ten years old, <u>a share far lower than the company's other plants</u>, where most equipment dates from the 1990s.
  key:
    text: a far lower share than at the company's other plants
    reason: >-
      describes a share as "lower" and matches "at the Dorrance plant" with another "at" phrase.
  distractors:
    - original: true
      reason: >-
        uses the right adjective but compares a share with the plants themselves.
    - text: a proportion much smaller than the company's other plants
      reason: >-
        has the right adjective but says that the proportion is smaller than a factory.
    - text: a proportion much fewer than that at the company's other plants
      reason: >-
        compares the right things but uses "fewer," which needs a plural noun.
    - text: a far lower share than do the company's other plants
      reason: >-
        adds "do," although the sentence has no action verb for it to replace.
  solution: >-
    A proportion is a single figure, so it can be smaller or lower but never fewer. It must be compared with another proportion, either through "that at" or through a parallel phrase of place that lets the reader supply the noun.

- id: similar-to-opening
  difficulty: -0.5
  stem: >-
    <u>Similar to a camel, the fat stored in the sheep's tail sustains it</u> through months in which there is almost nothing to graze on.
  key:
    text: Like a camel, the sheep lives on stored fat, kept in its tail,
    reason: >-
      compares one animal with another.
  distractors:
    - original: true
      reason: >-
        compares a camel with fat.
    - text: Like a camel, the fat stored in the sheep's tail sustains it
      reason: >-
        changes the opening word but still likens fat to a camel.
    - text: Like a camel's hump, the sheep is sustained by the fat stored in its tail
      reason: >-
        compares a hump with a whole sheep.
    - text: As a camel, the sheep is sustained by the fat stored in its tail
      reason: >-
        uses "as" before a noun, which says that the sheep is a camel.
  solution: >-
    Two comparisons would be logical: the camel with the sheep, or the hump with the tail. A correct choice must keep to one level. "Like" is the word for resemblance between nouns, whereas "as" before a noun states an actual role.

- id: more-so
  difficulty: 1.7
  stem: >-
    Both of the bank's founders were cautious lenders, but Harmon was <u>the more cautious, refusing more applications in a year than that of his partner</u> in a decade.
  key:
    text: the more cautious, refusing more applications in a year than his partner did
    reason: >-
      uses the comparative for two men and compares refusals with refusals.
  distractors:
    - original: true
      reason: >-
        has the comparative, but "that of" has no singular noun to replace and supplies no second action.
    - text: more so, refusing more applications in a year than his partner was
      reason: >-
        has an acceptable comparative but uses "was," which cannot stand for the action verb "refused."
    - text: the more so, refusing as many applications in one year than his partner refused
      reason: >-
        compares refusals with refusals but completes "as many" with "than."
    - text: the more cautious, refusing more applications in a year as his partner did
      reason: >-
        compares the same act for both men but completes "more applications" with "as."
  solution: >-
    "Both" tells you that there are two founders, so the comparative is required. The closing phrase is offered as evidence of greater caution, so it must compare the same act for both men: Harmon refused more than his partner refused.

- id: no-more-than-analogy
  difficulty: 2.2
  stem: >-
    A high share price no more proves that a company is well managed <u>than a high fever proves that a patient is</u> well fed, the fund's founder likes to tell new analysts.
  key:
    original: true
    reason: >-
      completes "no more" with "than" and matches one full clause with another.
  distractors:
    - text: than a high fever, which is proof that a patient is
      reason: >-
        turns the second half into an assertion that fever does prove good feeding.
    - text: than a high fever does not prove that a patient is
      reason: >-
        adds "not," although "no more ... than" already denies both claims.
    - text: as a high fever can be said to prove that a patient is
      reason: >-
        supplies a full clause but completes "no more" with "as" instead of "than."
    - text: just as a high fever does not prove a patient
      reason: >-
        states the analogy in everyday form but leaves "no more" without its "than."
  solution: >-
    "X no more proves A than Y proves B" rejects the first inference by likening it to one that is plainly absurd. The second clause is worded positively, because the frame supplies the negative, and it should mirror the first clause in form.

- id: wage-gap
  difficulty: 0.7
  stem: >-
    The gap between the wages of skilled and unskilled workers is <u>wider in Tarnia than any country</u> in the world, according to a new study of tax records.
  key:
    text: wider in Tarnia than anywhere else
    reason: >-
      compares one place with all other places.
  distractors:
    - original: true
      reason: >-
        omits both "in" and "other," so that a gap is compared with a country.
    - text: wider in Tarnia than any other country is
      reason: >-
        adds "other" but says that the gap is wider than a country is.
    - text: wider in Tarnia than in any country
      reason: >-
        supplies "in" but fails to exclude Tarnia from the countries of the world.
    - text: wider in Tarnia than those of other countries
      reason: >-
        uses the plural "those" for the singular "gap" and does not match the phrase "in Tarnia."
  solution: >-
    The comparison needs two things: a second expression of place to match "in Tarnia," and a word that excludes Tarnia from the rest. "In any other country" would provide both, and so does "anywhere else."

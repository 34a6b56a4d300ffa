- id: climate-of-coast
  difficulty: -1.3
  stem: >-
    The climate of the peninsula's western shore, which is warmed by an ocean current, is much milder <u>than the eastern shore</u>, where the harbors freeze for three months of the year.
  key:
    text: than that of the eastern shore
    reason: >-
      compares one climate with another, using "that" for the singular noun.
  distractors:
    - original: true
      reason: >-
        compares a climate with a shore.
    - text: than those of the eastern shore
      reason: >-
        uses the plural "those" for the singular "climate."
    - text: than the eastern shore is
      reason: >-
        adds a verb but still sets a shore against a climate.
    - text: compared to the eastern shore
      reason: >-
        replaces "than," which "milder" requires, and keeps the mismatch of climate and shore.
  solution: >-
    The subject of the sentence is "climate," not "shore," so the other side of the comparison must also be a climate. "That of" supplies it without repeating the word. The underline must still end with "shore" so that the "where" clause has a place to describe.

- id: whereas-clause
  difficulty: 0.2
  stem: >-
    Whereas most spiders wait for their prey to blunder into a web, <u>jumping spiders stalk theirs, relying on eyesight that is far sharper than that of their web-building relatives</u>.
  key:
    original: true
    reason: >-
      contrasts one clause with another and then compares eyesight with eyesight.
  distractors:
    - text: jumping spiders stalk theirs, relying on eyesight that is far sharper than their web-building relatives
      reason: >-
        compares eyesight with other spiders.
    - text: jumping spiders stalk theirs, relying on eyesight far sharper than those of their web-building relatives
      reason: >-
        uses the plural "those" to replace the singular noun "eyesight."
    - text: the prey of jumping spiders is stalked, relying on eyesight far sharper than that of their relatives
      reason: >-
        compares eyesight correctly but makes the prey the one that relies on it.
    - text: but jumping spiders stalk theirs, relying on eyesight far sharper than that of their relatives
      reason: >-
        has a sound comparison, but "but" after "Whereas" leaves the sentence with no main clause.
  solution: >-
    "Whereas" contrasts two complete clauses, so the underline needs a subject and a main verb. It also contains a second comparison. Once the wording is "eyesight that is sharper than," what follows must be eyesight, expressed by the singular "that of."

- id: as-with-role
  difficulty: 0.7
  stem: >-
    <u>Like a member of the board, Dr. Anand is paid no salary, nor are</u> the other trustees, but she is reimbursed for the cost of traveling to meetings.
  key:
    text: As a member of the board, Dr. Anand receives no salary, nor do
    reason: >-
      uses "as" for her actual role and "nor do" to extend a negative statement.
  distractors:
    - original: true
      reason: >-
        has a matching helper, but "like" implies that Dr. Anand is not really on the board.
    - text: Like a member of the board, Dr. Anand receives no salary, nor do
      reason: >-
        implies that she is not a member, although "the other trustees" shows that she is.
    - text: As a member of the board, Dr. Anand's salary is nothing, like
      reason: >-
        makes her salary a member of the board and compares it with trustees.
    - text: As a member of the board, Dr. Anand is paid no salary, and neither do
      reason: >-
        uses "as" correctly, but "do" cannot stand in for the passive "is paid."
  solution: >-
    Before a noun, "as" means "in the role of," and "like" means "similar to, but not actually." The words "the other trustees" prove that Dr. Anand really is on the board. To say that a negative statement is also true of others, use "nor" with the matching helper.

- id: less-than-amounts
  difficulty: 1.2
  stem: >-
    The new ferry makes the crossing in <u>fewer than forty minutes and burns less than half the fuel than</u> the vessel that it replaced last spring.
  key:
    text: less than forty minutes and burns less than half as much fuel as did
    reason: >-
      treats the time as one measured amount and closes "as much" with "as."
  distractors:
    - original: true
      reason: >-
        counts a stretch of time with "fewer" and adds a second "than" that no comparative prepares for.
    - text: less than forty minutes and burns less than half as much fuel than
      reason: >-
        lets the nearby "less than" lure the ending into "than," though the open frame is "as much."
    - text: under forty minutes, and its fuel use is less than half as much as
      reason: >-
        compares fuel use with a vessel.
    - text: less than forty minutes and burns under half as much fuel as was
      reason: >-
        completes "as much" correctly, but "was" cannot stand in for "burns."
  solution: >-
    Time, distance, and money are usually treated as amounts, so they take "less" even with a plural unit. The harder point is the ending: "less than" is already complete in "less than half," and the comparison still open is "as much fuel as."

- id: most-of-three
  difficulty: -0.6
  stem: >-
    Of the five routes that the engineers surveyed for the new pipeline, the one along the river is <u>the shorter, but it would be the more expensive</u> to build and maintain.
  key:
    text: the shortest, but it would also be the most expensive
    reason: >-
      uses superlatives to single out one route among five.
  distractors:
    - original: true
      reason: >-
        uses comparatives, which are for groups of two.
    - text: the shortest, but it would be the more expensive
      reason: >-
        corrects the first adjective but not the second.
    - text: shorter than any, but it would be the more expensive
      reason: >-
        fails to exclude the river route from "any" and keeps a comparative for five routes.
    - text: the most short, but it would be the expensivest
      reason: >-
        forms each superlative in the way that belongs to the other adjective.
  solution: >-
    The opening phrase gives the size of the group. With three or more, the one at the extreme takes the superlative. Short adjectives add "-est," long ones take "most," and both adjectives in this sentence rank the same five routes.

- id: than-do-inversion
  difficulty: 1.5
  stem: >-
    Households in the mountain provinces spend a larger share of their income on heating <u>than do households on the coast, where winters are milder and houses are, on average, newer</u>.
  key:
    original: true
    reason: >-
      compares households with households and moves "do" forward so that "where" can follow "coast."
  distractors:
    - text: than that of households on the coast, where winters are milder and houses are, on average, newer
      reason: >-
        uses "that of," which points to "income" or "heating" instead of comparing what two groups spend.
    - text: than are households on the coast, where winters are milder and houses are mostly newer
      reason: >-
        inverts the helper acceptably, but "are" cannot replace the action verb "spend."
    - text: as do households on the coast, where winters are milder and houses are, on average, newer
      reason: >-
        has the right helper but uses "as," leaving "a larger share" with no "than."
    - text: than it does on the coast, where winters are milder and houses are, on average, newer
      reason: >-
        uses "it does," although those who spend are the plural "households."
  solution: >-
    After "than," a helping verb may come before its subject, and it often should when the subject carries a long modifier. "Than do households on the coast" means "than households on the coast spend." The helper must be the one that can replace the main verb.

- id: same-as
  difficulty: -0.5
  stem: >-
    The generic tablets contain the same active ingredient <u>than the branded ones, but they cost only a fifth as much</u> and are covered by nearly every insurance plan.
  key:
    text: as the branded ones do, but they cost only a fifth as much
    reason: >-
      completes "the same" with "as" and states the price as a fraction of an amount.
  distractors:
    - original: true
      reason: >-
        follows "the same" with "than," which belongs after comparatives.
    - text: like the branded ones, but they cost only a fifth as much
      reason: >-
        follows "the same" with "like."
    - text: as the branded ones, but they cost only a fifth as many
      reason: >-
        uses "many" for a price, which is an amount.
    - text: than the branded ones do, but costing only a fifth as much
      reason: >-
        keeps "than" and joins "costing" to finite verbs.
  solution: >-
    Statements of equality use "as": the same as, as much as. Statements of inequality use "than." The second comparison needs no ending, because "as the branded ones" is understood from the first.

- id: rate-compared
  difficulty: 1.0
  stem: >-
    At 3 percent, the unemployment rate among graduates of the technical institute is <u>less than half of the graduates</u> of the region's universities, even though the institute's program is a year shorter.
  key:
    text: less than half the rate among graduates
    reason: >-
      compares one rate with another by repeating the noun.
  distractors:
    - original: true
      reason: >-
        compares a rate with half of a group of people.
    - text: less than half of those who are graduates
      reason: >-
        uses "those" to mean people, so that a rate is still measured against graduates.
    - text: less than half as high as the graduates
      reason: >-
        has a complete "as ... as" frame but again compares a rate with graduates.
    - text: less than half of those among graduates
      reason: >-
        uses the plural "those" to replace the singular noun "rate."
  solution: >-
    A fraction in a comparison does not change what is compared. A rate can be half of another rate, but it cannot be half of some graduates. Repeating the noun, as in "half the rate among," is always a safe alternative to "that of."

- id: as-did-predecessor
  difficulty: 0.5
  stem: >-
    The new director has promised to keep admission to the museum free, <u>as her predecessor did, but her deficit is much larger than he did</u>.
  key:
    text: as her predecessor did, but she faces a much larger deficit than any that he faced
    reason: >-
      uses "as" before a clause and compares her deficit with his deficits.
  distractors:
    - original: true
      reason: >-
        introduces the clause correctly, but the second "did" has no action verb to replace.
    - text: like her predecessor did, but she faces a much larger deficit than he did
      reason: >-
        has a sound second comparison but puts a clause after the preposition "like."
    - text: as her predecessor did, but her deficit is much larger than him
      reason: >-
        compares a deficit with a man.
    - text: as was her predecessor, but she faces a deficit much larger than his
      reason: >-
        uses "was," which echoes neither "has promised" nor "keep."
  solution: >-
    There are two comparisons. The first is between actions, so it takes "as" and a helping verb that can stand for the action. The second is between deficits or between the people who face them, but never between a deficit and a person.

- id: increase-from-compared
  difficulty: 0.8
  stem: >-
    Last year the port handled 4.1 million containers, <u>an increase of 12 percent more than the year before and nearly twice as many as</u> it handled a decade ago.
  key:
    text: 12 percent more than it handled the year before and nearly twice as many as
    reason: >-
      describes the number of containers with two complete, matching comparisons.
  distractors:
    - original: true
      reason: >-
        states the rise twice, in "an increase of" and "more than."
    - text: 12 percent more than it handled the year before and nearly twice as much as
      reason: >-
        uses "much" for containers, which are counted.
    - text: 12 percent more than it was the year before and nearly twice as many as
      reason: >-
        uses "it was," which compares the number of containers with the port itself.
    - text: an increase of 12 percent over the year before and nearly twice as much as
      reason: >-
        states the increase correctly but uses "much" for containers, which are counted.
  solution: >-
    Write either "12 percent more than" or "an increase of 12 percent over," never a blend of the two. The phrase describes "4.1 million containers," a countable plural, so the second comparison is "twice as many as."

- id: no-less-than
  difficulty: 2.1
  stem: >-
    The letters that Corin Vale wrote from prison are no less carefully composed <u>than the essays for which he is famous, and they reveal far more about him than the essays do</u>.
  key:
    original: true
    reason: >-
      completes "no less" with "than" and compares what the letters reveal with what the essays reveal.
  distractors:
    - text: as the essays for which he is famous, and they reveal far more about him than the essays do
      reason: >-
        completes "less" with "as," misled by the sense of equality.
    - text: than those of the essays for which he is famous, and they reveal far more about him than the essays do
      reason: >-
        adds "those of," which compares the letters with the letters of the essays.
    - text: than the essays for which he is famous do, and they reveal far more about him than the essays
      reason: >-
        uses "do" to echo "are composed" and omits it where it is needed, at the end.
    - text: as are the essays for which he is famous, and they reveal far more about him than do the essays
      reason: >-
        has the right helpers in both places but completes "no less" with "as."
  solution: >-
    "No less carefully" means "just as carefully," but the grammar follows the word "less," which takes "than." At the end, "do" is needed: without it, "more about him than the essays" could mean more about him than about the essays.

- id: superior-to
  difficulty: 0.3
  stem: >-
    In blind tastings, most customers judged the store's own brand of olive oil <u>superior than the imported brands, even though it costs less than they do</u>.
  key:
    text: superior to the imported brands, even though it costs less than they do
    reason: >-
      uses "superior to" and compares what one oil costs with what the others cost.
  distractors:
    - original: true
      reason: >-
        has a sound second comparison but follows "superior" with "than" instead of "to."
    - text: superior to the imported brands, even though its price is less than they are
      reason: >-
        compares a price with brands of oil.
    - text: superior to the imported brands, even though it is cheaper than they do
      reason: >-
        has the right preposition, but "do" cannot stand in for "is cheaper."
    - text: better than the imported brands, even though its price is lower than them
      reason: >-
        begins acceptably but compares a price with the imported brands themselves.
  solution: >-
    "Superior," "inferior," and "preferable" express comparison but take "to," not "than," and they never take "more." In the second comparison, set oil against oils ("than they do") or price against prices ("than theirs").

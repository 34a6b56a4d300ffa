- id: unlike-with-clause
  difficulty: 1.7
  stem: >-
    Unlike <u>a conventional mortgage, in which the debt shrinks with each payment,</u> the debt on a reverse mortgage grows every month, because the interest is added to the balance.
  key:
    text: that on a conventional mortgage, which shrinks with each payment,
    reason: >-
      contrasts one debt with another, with "that" pointing ahead to "the debt."
  distractors:
    - original: true
      reason: >-
        contrasts a mortgage with a debt; the matching noun is buried in the middle clause.
    - text: a conventional mortgage, whose debt shrinks with each payment,
      reason: >-
        rewords the modifier, but the noun after "unlike" is still "mortgage" and the subject is "debt."
    - text: conventional borrowers, who reduce their debt with each monthly payment,
      reason: >-
        contrasts people, the borrowers, with the debt on a reverse mortgage.
    - text: those on a conventional mortgage, which shrinks with each payment,
      reason: >-
        uses the plural "those" to point ahead to the singular "debt."
  solution: >-
    The word "debt" appears on both sides of the original, which makes it look balanced. But only the noun directly after "unlike" counts. Delete the middle clause and read "Unlike a conventional mortgage, the debt," and the mismatch is plain.

- id: as-tall-as
  difficulty: -1.4
  stem: >-
    Although it was built nearly six centuries earlier, the cathedral's north tower is almost <u>as tall than the office building that stands</u> across the square from it.
  key:
    text: as tall as the office building
    reason: >-
      completes "as tall" with "as" and compares one structure with another.
  distractors:
    - original: true
      reason: >-
        opens the comparison with "as" and closes it with "than."
    - text: so tall than the office building that stands
      reason: >-
        changes the first word but keeps "than," which needs a comparative.
    - text: as tall as that of the office building that stands
      reason: >-
        inserts "that of," which would mean a north tower belonging to the office building.
    - text: as taller as the office building standing
      reason: >-
        puts a comparative adjective inside a frame that takes the plain form.
  solution: >-
    There are two frames, "as tall as" and "taller than," and their parts cannot be exchanged. The tower is being compared directly with a building, which is a thing of the same kind, so no "that of" is needed.

- id: exports-exceed
  difficulty: 0.1
  stem: >-
    Last year, for the first time, the value of the country's software exports <u>exceeded its coffee, which has been</u> the mainstay of the economy for more than a century.
  key:
    text: surpassed that of its exports of coffee,
    reason: >-
      compares one value with another and lets "the mainstay" rename coffee.
  distractors:
    - original: true
      reason: >-
        compares a value with coffee.
    - text: exceeded those of its coffee, which has been
      reason: >-
        uses the plural "those" for the singular "value."
    - text: was greater than its coffee, which has been
      reason: >-
        changes the verb but still measures a value against a crop.
    - text: surpassed its exports of coffee, long
      reason: >-
        matches "exports" with "exports," but the subject being compared is "the value."
  solution: >-
    Verbs such as "exceed," "surpass," and "rival" make comparisons without "than," and the usual rule applies to them. The subject is "value," so the object must be a value too. The plural "exports" beside the verb makes "those" tempting, but it is not the thing compared.

- id: more-than-ever
  difficulty: 0.6
  stem: >-
    Because container ships are <u>larger than they have ever been, fewer ports can accommodate them than could</u> a generation ago.
  key:
    original: true
    reason: >-
      compares the ships with their former selves and today's ports with those of a generation ago.
  distractors:
    - text: larger than ever before, fewer ports can accommodate them than were
      reason: >-
        uses "were," which cannot stand for "can accommodate."
    - text: larger than they have ever been, fewer ports can accommodate them than can
      reason: >-
        uses the present "can," although the words after the underline are "a generation ago."
    - text: larger than they ever did, fewer ports can accommodate them than could
      reason: >-
        has a sound second comparison, but "did" cannot stand in for "are."
    - text: larger than ever, the number of ports that can take them is fewer than
      reason: >-
        calls a number "fewer," although a single figure can only be smaller or lower.
  solution: >-
    "Larger than they have ever been" and "larger than ever before" are both correct, so the opening split is a decoy. In the second comparison, the helper must echo "can" in the past: fewer ports can accommodate the ships than could accommodate them then.

- id: like-in-prepositional
  difficulty: 0.4
  stem: >-
    <u>Like in many other mining towns,</u> the population of Coldwater Gap rose and fell with the price of silver, peaking at nine thousand in 1891.
  key:
    text: Like that of almost any other mining town,
    reason: >-
      uses "that of" to compare one population with another.
  distractors:
    - original: true
      reason: >-
        follows "like" with a prepositional phrase, although it can take only a noun.
    - text: Like many other mining towns,
      reason: >-
        is natural in itself but compares towns with the subject, "the population."
    - text: As did a great many of the other mining towns,
      reason: >-
        uses "as" with a verb, but so says that the towns, and not their populations, rose and fell.
    - text: Similar to other mining towns,
      reason: >-
        changes the connector and still compares towns with a population.
  solution: >-
    "Like in" is never correct in formal writing. Use "as in" to compare what happens in one place with what happens in another, or use "like" with two nouns of the same kind. Simply deleting "in" trades one error for another.

- id: overnight-train
  difficulty: -0.7
  stem: >-
    A ticket on the overnight train costs about the same as <u>flying, but the train's passengers arrive more rested than the plane</u>.
  key:
    text: a seat on the plane, but rail passengers arrive more rested than air travelers do
    reason: >-
      compares a ticket with a seat and passengers with travelers.
  distractors:
    - original: true
      reason: >-
        says that passengers arrive more rested than an airplane does.
    - text: a flight, but the train's passengers arrive more rested than the plane
      reason: >-
        improves the first comparison but still sets people against a plane.
    - text: a flight, but the train's passengers arrive more rested than that of the plane
      reason: >-
        uses the singular "that" for "passengers."
    - text: the plane, but the train's passengers arrive more rested as those of the plane
      reason: >-
        equates the price of a ticket with the price of a plane and follows "more" with "as."
  solution: >-
    Each half of the sentence makes a comparison, and each must pair things of the same kind. Say the omitted words aloud: passengers arrive more rested than the plane arrives. If the result is absurd, the comparison is faulty.

- id: double-vs-twice
  difficulty: 1.0
  stem: >-
    The region's beekeepers lost <u>twice as many colonies last winter as they did</u> in the winter before, even though the weather was considerably milder.
  key:
    original: true
    reason: >-
      completes "twice as many" with "as" and uses "did" for "lost."
  distractors:
    - text: twice the number of colonies last winter than they lost
      reason: >-
        follows "twice the number" with "than," although no comparative comes before it.
    - text: twice as many colonies last winter than they did
      reason: >-
        has the right helper but closes "as many" with "than" instead of "as."
    - text: twice as many colonies last winter as they were
      reason: >-
        completes the frame, but "were" cannot stand in for the action verb "lost."
    - text: twice as many of their colonies last winter as it did
      reason: >-
        completes the frame but uses "it" for the plural "beekeepers."
  solution: >-
    "Twice" and "double" express a larger quantity, but they are not comparative forms and cannot be followed by "than." The standard frame is "twice as many ... as." The verb at the end must be able to replace the main verb, so it is "did."

- id: compared-with-redundant
  difficulty: 0.8
  stem: >-
    Children who attended the district's preschools were <u>less likely to repeat a grade when compared with children who did not</u>, according to a study that followed both groups for ten years.
  key:
    text: less likely than other children to repeat a grade
    reason: >-
      completes "less likely" with "than" and uses "other" for the second group.
  distractors:
    - original: true
      reason: >-
        completes a comparative with "when compared with" instead of "than."
    - text: less likely to repeat a grade as opposed to children who did not
      reason: >-
        replaces "than" with another phrase that cannot complete "less."
    - text: less likely to repeat a grade than children who were not
      reason: >-
        ends with "were not," which cannot stand for "did not attend."
    - text: less likely to repeat a grade than did other children
      reason: >-
        completes "less" with "than," but "did" cannot echo "were less likely."
  solution: >-
    A comparative word such as "less," "more," or "higher" is completed by "than" and by nothing else. "Compared with" belongs in sentences that simply set two figures side by side. The "than" phrase may come directly after the adjective, before the infinitive.

- id: one-of-the-if-not
  difficulty: 1.9
  stem: >-
    The Orlo viaduct is <u>among the longest stone bridges ever built, if not the longest, and its repairs have been fewer than</u> many steel bridges half its age.
  key:
    text: among the longest stone bridges ever built, if not the longest, and it has needed less repair than have
    reason: >-
      completes the first phrase with the plural "bridges" before adding the aside, and uses "less" with a mass noun.
  distractors:
    - original: true
      reason: >-
        finishes the first comparison correctly but compares repairs with steel bridges.
    - text: one of the longest, if not the longest, stone bridge ever built, and it has needed fewer repairs than
      reason: >-
        has a sound second comparison but leaves "one of the longest" with a singular noun.
    - text: one of the longest, if not the longest, stone bridges ever built, and its repairs have been fewer than
      reason: >-
        compares repairs with steel bridges.
    - text: as long as any stone bridge ever built, and its need for repair has been less than
      reason: >-
        omits "other" and compares a need for repair with the steel bridges themselves.
  solution: >-
    A sentence must still work when an "if not" aside is lifted out. "One of the longest" needs "bridges," while "the longest" needs "bridge," so one noun cannot follow both. Finish the first comparison and put the aside after it.

- id: possessive-ellipsis
  difficulty: 1.3
  stem: >-
    Although the two sisters trained under the same teacher, <u>Mira's technique is generally thought to be more polished than Dalia's, whose playing is the most</u> expressive.
  key:
    text: Mira is generally thought to have a more polished technique than Dalia, whose playing is the more
    reason: >-
      compares Mira with Dalia and uses the comparative for two people.
  distractors:
    - original: true
      reason: >-
        matches the possessives but leaves "whose" without a person and uses "most" for two sisters.
    - text: Mira's technique is generally thought to be more polished than Dalia, whose playing is more
      reason: >-
        uses the comparative "more" correctly but compares a technique with Dalia herself.
    - text: Mira's technique is generally thought to be more polished than that of Dalia's, whose playing is more
      reason: >-
        marks possession twice, with both "that of" and an apostrophe.
    - text: Mira is generally thought to have a more polished technique as Dalia, whose playing is by far the more
      reason: >-
        compares one sister with the other but completes "more polished" with "as."
  solution: >-
    With "Mira's technique" as the subject, the comparison needs "Dalia's" or "that of Dalia," but not both. Another way out is to make Mira herself the subject, so that one person is compared with another and "whose" has a name to follow.

- id: different-from
  difficulty: -0.5
  stem: >-
    The diet of the bears that live along the coast is quite different <u>than the bears of the interior, which eat</u> mostly roots, berries, and ground squirrels.
  key:
    text: from that of inland bears, whose food is
    reason: >-
      uses "different from" and compares a diet with a diet.
  distractors:
    - original: true
      reason: >-
        uses "than" after "different" and compares a diet with bears.
    - text: from the bears of the interior, which eat
      reason: >-
        has the right preposition but still compares a diet with animals.
    - text: than those of the bears of the interior, which eat
      reason: >-
        keeps "than" and uses a plural pronoun for "diet."
    - text: from the bears of the interior, eating
      reason: >-
        compares a diet with bears and has the diet doing the eating.
  solution: >-
    Two things need attention. In formal usage, one thing is different from another. And since the subject is "the diet," the other term must be a diet as well, which the singular "that of" supplies.

- id: shipyard-wages
  difficulty: 1.5
  stem: >-
    Wages in the province's shipyards have risen <u>as fast as, and in some years faster than, those</u> in its automobile plants, where unions are much stronger.
  key:
    original: true
    reason: >-
      completes each comparison with its own word and uses "those" for "wages."
  distractors:
    - text: as fast, and in some years even faster, than those
      reason: >-
        leaves "as fast" to be completed by "than."
    - text: as fast as, and in some years even faster than, that
      reason: >-
        has both frames complete but uses the singular "that" for "wages."
    - text: as fast as, and in some years even faster than, they are
      reason: >-
        completes both frames, but "are" cannot stand in for "have risen."
    - text: at least as fast as the workers
      reason: >-
        uses one tidy frame but compares wages with the workers who earn them.
  solution: >-
    When two comparisons share an ending, test each alone: as fast as those in its plants, and faster than those in its plants. The doubled wording may sound fussy, but dropping either "as" or "than" leaves one comparison unfinished.

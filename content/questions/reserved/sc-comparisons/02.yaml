- id: fewer-passengers
  difficulty: -1.4
  stem: Although the new tram carries <u>less passengers than the old one did, it makes the trip more quicker</u> and so can run more often during the morning rush.
  key:
    text: fewer passengers than the old one did, it makes the trip more quickly
    reason: uses "fewer" for a countable noun and a correct comparative adverb.
  distractors:
    - original: true
      reason: uses "less" for people and doubles the comparative.
    - text: less passengers than the old one did, it makes the trip more quickly
      reason: corrects the adverb but keeps "less."
    - text: fewer passengers as the old one did, it makes the trip faster
      reason: follows "fewer" with "as."
    - text: fewer passengers than the old one, it makes the trip more faster
      reason: adds "more" to a word that is already comparative.
  solution: Passengers can be counted, so the word is "fewer." A comparative is formed with "more" or with "-er," never with both. "Less" is for quantities that are not counted, such as less traffic or less time. The last word describes how the tram makes the trip, so either "more quickly" or "faster" alone would do.
- id: five-routes
  difficulty: -1
  stem: The airline flies five routes to the islands, and because of a contract to carry mail, <u>the more profitable of them is the one with the fewer</u> passengers.
  key:
    text: the most profitable of them is the one with the fewest
    reason: uses superlatives for a comparison among five.
  distractors:
    - original: true
      reason: uses the forms for comparing two things.
    - text: the most profitable of them is the one with the fewer
      reason: corrects only the first adjective.
    - text: the more profitable one is the one with the fewest
      reason: corrects only the second adjective.
    - text: the most profitable one is the one with the less
      reason: uses "less," which is not a superlative and does not suit things that are counted.
  solution: Count the things compared. Two take "-er" or "more"; three or more take "-est" or "most." The sentence begins with five routes. Both comparisons single out one of the five, so both must be superlative. A short adjective adds "-est," as in "fewest," while a long one takes "most," as in "most profitable."
- id: sand-rat-kidneys
  difficulty: -0.5
  stem: <u>Like many other desert animals, the kidneys of the sand rat are</u> so efficient that the animal can live for months without drinking any water.
  key:
    text: Like those of many other desert animals, the kidneys of the sand rat are
    reason: compares kidneys with kidneys.
  distractors:
    - original: true
      reason: compares kidneys with animals.
    - text: Like that of many other desert animals, the kidneys of the sand rat are
      reason: uses the singular "that" for "kidneys."
    - text: As many other desert animals, the sand rat's kidneys are
      reason: uses "As" with a noun and still compares kidneys with animals.
    - text: Like many other desert animals, the sand rat's kidneys are
      reason: looks different, but the subject is still "kidneys."
  solution: The subject is "kidneys," so the opening phrase must refer to kidneys too. "Those of" does this without repeating the noun. Changing "the kidneys of the sand rat" to "the sand rat's kidneys" puts the animal's name first but does not make it the subject. A possessive only describes the noun that follows it.
- id: as-old-as
  difficulty: 0
  stem: The wooden spears found in the lignite mine are <u>at least as old, and probably older than, any</u> other hunting weapons yet discovered on the continent.
  key:
    text: at least as old as, and probably older than, any
    reason: completes each comparison with its own connecting word.
  distractors:
    - original: true
      reason: omits the second "as," leaving "as old ... any."
    - text: at least as old as, and probably older, than any
      reason: puts "than" outside the commas, so that the main sentence reads "as old as than."
    - text: at least as old as, and probably the oldest of, any
      reason: makes the spears one of the "other" weapons.
    - text: at least as old as, and probably older than, that of any
      reason: completes both frames but adds "that of," although the spears themselves are being compared.
  solution: 'Remove the words between the commas and read what remains. It must be complete: "at least as old as any other hunting weapons." Two comparisons share the one ending "any other hunting weapons," and each needs its own link to it: "as old as" and "older than." The word "than" cannot do the work of both.'
- id: spend-more-on
  difficulty: 0.4
  stem: The average household in the province now spends more on telephone and internet service <u>than electricity and heating combined</u>, according to the latest survey of consumers.
  key:
    text: than it does on electricity and heating combined
    reason: compares spending on one thing with spending on others.
  distractors:
    - original: true
      reason: omits "on," so that electricity and heating seem to do the spending.
    - text: as it does on electricity and heating combined
      reason: follows "more" with "as."
    - text: than they do on electricity and heating combined
      reason: uses "they" for the singular "household."
    - text: than it is on electricity and heating combined
      reason: repeats "on," but "is" cannot stand in for the action verb "spends."
  solution: The contrast is between two objects of spending. Repeating "on" makes that clear, and any pronoun must agree with "household." Expand the original and it says that the household spends more than electricity and heating spend. In the correct version, "it does" stands for "the household spends," and only the object of "on" changes.
- id: elected-judges
  difficulty: 0.8
  stem: <u>Unlike Norvia, where judges are appointed for life,</u> Estmark's judges must stand for election every six years, a requirement that critics say makes them reluctant to issue unpopular rulings.
  key:
    text: Whereas judges in Norvia are appointed for life,
    reason: contrasts two clauses, each about judges.
  distractors:
    - original: true
      reason: contrasts a country, Norvia, with the subject of the sentence, "Estmark's judges."
    - text: Unlike Norvia, which appoints judges for life,
      reason: rewords the modifier, but the noun after "unlike" is still a country.
    - text: In contrast to Norvia's system of lifetime appointment,
      reason: contrasts a system with judges instead of with another system.
    - text: Unlike the appointment of judges for life in Norvia,
      reason: mentions judges, but the noun being contrasted with them is "appointment."
  solution: '"Unlike" needs two nouns of the same kind. When no choice with "unlike" provides them, look for one that recasts the contrast as two complete clauses. The clause "where judges are appointed" mentions judges, but the noun that follows "Unlike" is still Norvia. In the correct choice, judges are the subject of both clauses.'
- id: three-times-what
  difficulty: 1.3
  stem: By the end of the boom, an acre of land near the harbor was selling for <u>six times as much as it has cost</u> only a decade earlier.
  key:
    text: six times what it had cost
    reason: compares the price with the earlier price and puts the earlier one in the past perfect.
  distractors:
    - original: true
      reason: completes the frame but uses the present perfect for a time "a decade earlier."
    - text: six times that of its cost
      reason: adds a "that of" that has no antecedent.
    - text: a price six times as high as it has been
      reason: uses the present perfect with "a decade earlier."
    - text: six times what they did
      reason: uses the plural "they" for the single acre whose price is being compared.
  solution: 'A multiple can be followed directly by a "what" clause: six times what it had cost. The earlier of two past times takes the past perfect. "What it had cost" means "the amount that it had cost," so the sentence sets one sum against another. "Six times as much as it had cost" would also be correct, but no choice offers it.'
- id: as-with-so-with
  difficulty: 1.9
  stem: Much as a river deposits its heaviest stones first and carries fine silt the farthest, <u>so a volcanic plume drops its coarsest fragments near the vent and its finest ash</u> hundreds of miles away.
  key:
    original: true
    reason: answers the "as" clause with a "so" clause of matching structure.
  distractors:
    - text: so a volcanic plume, dropping its coarsest fragments near the vent and its finest ash
      reason: leaves the main clause without a verb.
    - text: and a volcanic plume likewise drops its coarsest fragments near the vent and its finest ash
      reason: joins a subordinate clause to the main clause with "and."
    - text: so too with a volcanic plume's coarsest fragments near the vent and its finest ash
      reason: answers a clause with a verbless phrase.
    - text: so too is a volcanic plume, which drops its coarsest fragments near the vent and its finest ash
      reason: supplies "so," but "is" cannot echo the action verbs "deposits" and "carries."
  solution: An analogy between two processes takes the form "as X does this, so Y does that." Both halves must be complete clauses, with no other conjunction between them. "Much as" works here like "just as." The verb "drops" has two objects, the coarse fragments and the fine ash, each with its own destination, and need not be repeated for the second.

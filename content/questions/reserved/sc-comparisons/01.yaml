- id: camel-milk
  difficulty: -1.7
  stem: According to a recent analysis by nutritionists, the milk of camels contains about three times as much vitamin C <u>than cows</u> and stays fresh longer in hot weather.
  key:
    text: as the milk of cows does
    reason: completes "as much" with "as" and compares milk with milk.
  distractors:
    - original: true
      reason: follows "as much" with "than" and compares milk with animals.
    - text: as cows
      reason: compares the vitamin content of milk with that of cows.
    - text: than the milk of cows does
      reason: compares the right things but pairs "as much" with "than."
    - text: compared with what is in the milk of cows
      reason: never supplies the "as" that "as much" requires.
  solution: Check the frame and then the things compared. "As much" is completed by "as," and camels' milk must be set against cows' milk, not against cows. "Than" goes only with a comparative such as "more" or "less." The closing "does" stands for "contains," so the full thought is that one milk contains three times as much as the other milk contains.
- id: unlike-paper-maps
  difficulty: -0.9
  stem: <u>Unlike a printed atlas, which is out of date almost as soon as it appears, a digital map</u> can be corrected within hours of the opening of a new road.
  key:
    original: true
    reason: contrasts one kind of map with another.
  distractors:
    - text: Unlike a printed atlas, which is out of date almost as soon as it appears, the publisher of a digital map
      reason: contrasts an atlas with a publisher and has the publisher corrected.
    - text: Unlike printing an atlas, which is out of date almost as soon as it appears, a digital map
      reason: contrasts an activity with a map.
    - text: Unlike the owner of a printed atlas, out of date almost as soon as it appears, a digital map
      reason: contrasts a person, the owner, with a map.
    - text: While a printed atlas, which is out of date almost as soon as it appears, a digital map
      reason: opens a "While" clause and gives it no verb.
  solution: '"Unlike" takes a noun, and that noun is compared with the subject of the main clause. The two must be things of the same kind. Skip the "which" clause and the frame is "Unlike a printed atlas, a digital map can be corrected." The subject must also suit the verb that follows the underline, and only a map can be corrected.'
- id: population-of-port
  difficulty: -0.3
  stem: By 1880 the population of the mining town, swollen by three successive discoveries of silver, was <u>larger than the provincial capital</u>, a city founded two centuries earlier.
  key:
    text: larger than that of the provincial capital
    reason: compares one population with another.
  distractors:
    - original: true
      reason: compares a population with a city.
    - text: larger than those of the provincial capital
      reason: uses the plural "those" for "population."
    - text: larger than the provincial capital itself was
      reason: adds a verb but still compares a population with a city.
    - text: larger than that of the provincial capital did
      reason: compares the right things but adds "did," which cannot stand in for "was."
  solution: The subject is "population," not "town." The other side of the comparison needs "that of" to stand for the capital's population. The long phrase about silver encourages the reader to think that the town is the subject. "That" replaces a singular noun and "those" a plural one, so the singular "population" calls for "that."
- id: as-do-bats
  difficulty: 0.3
  stem: <u>Like many kinds of bats do,</u> the oilbirds of South America find their way through dark caves by making rapid clicks and listening for the echoes from the walls.
  key:
    text: Like many kinds of bats,
    reason: uses "Like" with a noun and compares animals with animals.
  distractors:
    - original: true
      reason: uses the preposition "like" to introduce a clause with its own verb.
    - text: As are many bats,
      reason: uses "as" with a verb, but "are" cannot stand in for the action verb "find."
    - text: Like the sonar of many bats,
      reason: compares a method of navigation with the subject of the sentence, the oilbirds.
    - text: Like that of many bats,
      reason: uses "that of," which has no noun to replace and does not match "the oilbirds."
  solution: '"Like" takes a noun; "as" takes a clause. "Like bats" and "As bats do" would both serve, provided that the oilbirds are the subject that follows. Since that subject is an animal, the noun after "like" must be an animal too, and any helper after "as" must be able to replace "find."'
- id: costs-less-to
  difficulty: 0.7
  stem: In many coastal cities it now costs less to produce a gallon of drinking water by purifying wastewater <u>than the removal of salt from seawater</u>, chiefly because less energy is required.
  key:
    text: than by removing the salt from seawater
    reason: sets one "by" phrase against another.
  distractors:
    - original: true
      reason: sets a noun phrase against "by purifying."
    - text: as by removing the salt from seawater
      reason: follows "less" with "as."
    - text: rather than by removing salt from seawater
      reason: uses "rather than," leaving "less" without its "than."
    - text: than it is by removing salt from seawater
      reason: matches the "by" phrases but adds "it is," which cannot stand in for "it costs."
  solution: 'Two ways of producing water are compared. The first is expressed as "by purifying," so the second should be "than by removing." Supply the omitted words to test the comparison: it costs less to produce water by purifying than [it costs to produce water] by removing salt. Only a "by" phrase fits that gap.'
- id: more-species-than
  difficulty: 1.2
  stem: A single reserve in the cloud forest, though smaller than many city parks, shelters more species of orchid <u>than are found in all of Europe</u>, and botanists add to the list every year.
  key:
    original: true
    reason: compares the number sheltered in the reserve with the number found in Europe.
  distractors:
    - text: than is found in all of Europe
      reason: uses a singular verb for the plural "more species."
    - text: than that of all of Europe
      reason: supplies a singular "that" with no sensible antecedent.
    - text: as are found in all of Europe
      reason: follows "more" with "as."
    - text: than all of Europe is known to be
      reason: supplies a full clause, but "to be" cannot stand in for the action verb "shelters."
  solution: In "more species than are found," the subject of "are found" is understood to be "species." The clause sounds incomplete but is standard, and its verb must be plural. Compare the familiar "more guests came than were invited," in which no one would insert "they." Because the original compares like with like and uses "than" after "more," nothing needs to change.
- id: rate-faster-than
  difficulty: 1.6
  stem: Wages in the country's shipyards rose faster during the three years of the war <u>than during the entire preceding half century, and nearly as fast as the munitions plants</u>.
  key:
    text: than during the entire preceding half century, and nearly as fast as those in munitions plants
    reason: compares period with period and wages with wages.
  distractors:
    - original: true
      reason: matches the two periods but compares wages with the munitions plants themselves.
    - text: than during the entire preceding half century, and nearly as fast as munitions plants did
      reason: gets the first comparison right but says that the plants themselves rose.
    - text: than did the entire preceding half century, and nearly as fast as those in munitions plants
      reason: gets the second comparison right but says that the half century rose.
    - text: than they had during the entire preceding half century, and nearly as fast as that of munitions plants
      reason: uses the singular "that" for "wages."
  solution: There are two comparisons, each with its own point of contrast. The first contrasts times and needs "during"; the second contrasts two sets of wages and needs "those in." Fill in the omitted verb after each comparison. "Faster than the half century rose" and "as fast as munitions plants rose" are both nonsense, so a choice must repair the two together.
- id: no-less-a-product
  difficulty: 2.2
  stem: The grasslands of the high plateau, long taken for untouched wilderness, are <u>no less a product of human activity than are the terraced fields below them</u>, having been burned by herders every spring for millennia.
  key:
    original: true
    reason: completes "no less" with "than" and compares the grasslands with the fields.
  distractors:
    - text: no less a product of human activity as the terraced fields below them are
      reason: completes "no less" with "as."
    - text: as much a product of human activity than are the terraced fields below them
      reason: completes "as much" with "than."
    - text: a product no less of human activity than of the terraced fields below them
      reason: is parallel in form but says that the fields helped to produce the grasslands.
    - text: no less a product of human activity than do the terraced fields below them
      reason: completes "no less" with "than," but "do" cannot stand in for the verb "are."
  solution: The meaning is that grasslands and fields are equally made by people. "No less ... than are the fields" compares the two subjects. A choice can be perfectly parallel and still compare the wrong things. Placing "are" before its subject is optional but correct, and it is common when the subject is long. "No less" still contains the comparative "less," so it takes "than" even though it expresses equality.

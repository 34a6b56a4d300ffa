- id: woven-from-reeds
  difficulty: -1.3
  stem: >-
    Woven from marsh reeds and sealed with a thin coat of tar, <u>the fishermen of the delta can carry their boats</u> from one channel to the next without help.
  key:
    text: the boats of the delta are light enough for a fisherman to carry
    reason: >-
      puts "boats," the things woven and sealed, directly after the opening phrase.
  distractors:
    - original: true
      reason: >-
        says that the fishermen are woven from reeds and sealed with tar.
    - text: the fishermen of the delta have boats light enough to carry
      reason: >-
        mentions the boats but keeps "fishermen" as the noun described.
    - text: the lightness of the delta's boats lets the fishermen carry them
      reason: >-
        makes "lightness" the thing that is woven, and a quality cannot be woven.
    - text: it is possible for the fishermen of the delta to carry their boats
      reason: >-
        follows the phrase with an empty "it," leaving nothing for the phrase to describe.
  solution: >-
    An opening participial phrase describes the subject that follows the comma. Ask what is woven from reeds. The answer is the boats, so "boats" must be the subject of the main clause.

- id: possessive-composer
  difficulty: 0.7
  stem: >-
    Trained as a surveyor and largely self-taught in music, <u>Anton Relling's symphonies were dismissed by critics who found his</u> harmonies crude and his melodies too close to folk song.
  key:
    text: Anton Relling wrote symphonies that were dismissed by critics, who found his
    reason: >-
      makes the man himself the subject that the opening phrase describes.
  distractors:
    - original: true
      reason: >-
        makes "symphonies" the subject, so that they were trained as a surveyor.
    - text: critics dismissed Anton Relling's symphonies, finding his
      reason: >-
        gives Relling's training to the critics, who are plural and cannot be "a surveyor."
    - text: the symphonies of Anton Relling were dismissed by critics who found his
      reason: >-
        removes the possessive but still describes the symphonies as self-taught.
    - text: Anton Relling's work as a symphonist was dismissed by critics, who found his
      reason: >-
        makes "work" the subject, so that the work, and not the man, was trained as a surveyor.
  solution: >-
    Seeing the right name after the comma is not enough. In "Relling's symphonies," the name is only a possessive, and the opening phrase attaches to "symphonies." The person who was trained must be the grammatical subject.

- id: which-whole-clause
  difficulty: 0.2
  stem: >-
    The airline moved its overnight maintenance work to a hangar beside the main terminal, <u>by which cut the time spent towing aircraft</u> and allowed the first flights of the day to leave earlier.
  key:
    text: a change that cut the time spent towing aircraft
    reason: >-
      sums up the move as "a change" and gives it two matching verbs.
  distractors:
    - original: true
      reason: >-
        makes "which" the object of "by," leaving "cut" and "allowed" with no subject.
    - text: cutting the time spent towing aircraft
      reason: >-
        would express a result well, but without a closing comma it is paired with the finite verb "allowed."
    - text: a change cutting the time spent on towing
      reason: >-
        supplies a summarizing noun but gives it the mismatched pair "cutting" and "allowed."
    - text: this cut the time that was spent towing aircraft
      reason: >-
        begins a second complete sentence after a comma, with a "this" that has no noun to refer to.
  solution: >-
    "Cut" and "allowed" need a subject. On the exam, "which" refers to a noun, not to the action of a whole clause. To comment on the action, use a comma plus "-ing," or name the action with a summarizing noun such as "a change."

- id: nearly-doubled
  difficulty: 0.5
  stem: >-
    Because the frost struck <u>when nearly all of the orchard's trees were in bloom, the growers harvested only</u> forty tons of apricots, a fifth of their usual crop.
  key:
    original: true
    reason: >-
      puts "nearly" beside "all" and "only" beside the amount that it limits.
  distractors:
    - text: when nearly all of the orchard's trees were in bloom, only the growers harvested
      reason: >-
        limits who did the harvesting instead of how much was harvested.
    - text: while blooming, nearly all of the orchard's trees yielded only
      reason: >-
        attaches "while blooming" to "the frost," the subject of its clause.
    - text: when nearly all of the orchard's trees were in bloom, leaving the growers only
      reason: >-
        places the adverbs well but leaves the opening "Because" clause with no main clause.
    - text: when nearly all of the orchard's trees were in bloom, which produced only
      reason: >-
        attaches "which" to "bloom" and supplies no main clause to follow "Because."
  solution: >-
    Limiting words such as "only" and "nearly" modify what comes immediately after them. The frost explains why the crop was small, so "only" belongs directly before "forty tons."

- id: letters-in-trunk
  difficulty: -0.6
  stem: >-
    <u>While renovating the farmhouse, a bundle of letters was found by the new owners that had been</u> hidden beneath the attic floor for more than a century.
  key:
    text: While renovating the farmhouse, the new owners found a bundle of letters that had been
    reason: >-
      has the owners doing the renovating and puts the "that" clause beside the letters.
  distractors:
    - original: true
      reason: >-
        has the bundle renovating the farmhouse and the owners hidden under the floor.
    - text: While renovating the farmhouse, a bundle of letters was found by the new owners, having been
      reason: >-
        still makes the bundle the renovator and leaves "having been hidden" next to the owners.
    - text: A bundle of letters was found while renovating the farmhouse by the new owners, who had been
      reason: >-
        says outright that the owners had been hidden for a century.
    - text: Renovating the farmhouse, the new owners' discovery was a bundle of letters
      reason: >-
        makes "discovery" the subject, and a discovery cannot renovate.
  solution: >-
    Two modifiers need homes. "While renovating" must attach to the owners, and "hidden beneath the attic floor" must attach to the letters. The active order, owners found letters, puts each noun next to its modifier.

- id: using-sonar
  difficulty: 1.2
  stem: >-
    Using a sonar device towed behind a small boat, <u>a drowned village has been mapped by archaeologists; it lies</u> twelve meters below the surface of the reservoir.
  key:
    text: archaeologists have mapped a drowned village that lies
    reason: >-
      has the archaeologists using the device and the village lying underwater.
  distractors:
    - original: true
      reason: >-
        makes the village the subject, and so the user of the sonar device.
    - text: archaeologists have mapped a drowned village while lying
      reason: >-
        has the right subject but puts the archaeologists themselves twelve meters underwater.
    - text: an archaeological survey's maps show a drowned village
      reason: >-
        makes "maps" the subject, although maps cannot use a sonar device.
    - text: the outline has been traced of a village that lies
      reason: >-
        omits the people altogether, so that an outline appears to be using the sonar.
  solution: >-
    Match each of the three descriptions to its noun: archaeologists use, the device is towed, and the village lies below the surface. A choice that opens with the right subject can still fail if the last description attaches to that subject.

- id: once-thought-extinct
  difficulty: -0.7
  stem: >-
    Once thought to be extinct, <u>the coelacanth was discovered in 1938 among the fish caught by a trawler</u> working off the east coast of South Africa.
  key:
    original: true
    reason: >-
      places the coelacanth right after the phrase that describes it and the trawler right before "working."
  distractors:
    - text: a trawler caught a coelacanth among other fish in 1938 while
      reason: >-
        says that the trawler was once thought to be extinct.
    - text: the discovery of the coelacanth came in 1938 in the catch of a trawler
      reason: >-
        makes "discovery" the thing thought to be extinct.
    - text: in 1938 a trawler caught, among other fish, a coelacanth that was
      reason: >-
        describes the trawler as extinct and has the fish working off the coast.
    - text: a trawler's catch in 1938 was found to include a coelacanth
      reason: >-
        attaches the opening phrase to "catch" and puts "working" beside the fish.
  solution: >-
    Check both ends of the underline. The first noun must be the creature thought to be extinct, and the last must be something that can be "working off the east coast." Only one version satisfies both.

- id: many-of-them
  difficulty: 1.1
  stem: >-
    The night school enrolls about six hundred adults each year, <u>many of them have not been in a classroom since childhood</u> and most of whom work full-time during the day.
  key:
    text: many of whom have not been in a classroom since childhood
    reason: >-
      uses "whom" in both clauses, so that both are subordinate and describe the adults.
  distractors:
    - original: true
      reason: >-
        is a complete sentence, which a comma cannot attach and "and most of whom" cannot continue.
    - text: although many have not been in a classroom since they were children
      reason: >-
        adds a sound clause but leaves "and most of whom" with no earlier relative clause to join.
    - text: many of which have not been in a classroom since childhood
      reason: >-
        supplies a relative clause but refers to the adults with "which," a pronoun for things.
    - text: not having been in a classroom since childhood
      reason: >-
        attaches to the subject, so that the night school has not been in a classroom.
  solution: >-
    After a comma, two patterns work: "many of whom" with a full verb, or "many of them" without one. "Many of them" plus a full verb is a new sentence, and "many of whom" without one is a fragment.

- id: steadily-rising
  difficulty: 0.0
  stem: >-
    Faced with <u>steady rising rents and an increasing crowded market</u>, the owners of the bicycle shop have decided to give up their storefront and offer repairs from a van.
  key:
    text: steadily rising rents and an increasingly crowded market
    reason: >-
      uses adverbs to modify the adjectives "rising" and "crowded."
  distractors:
    - original: true
      reason: >-
        uses adjectives in both places, calling the rents steady and rising at once.
    - text: steadily rising rents and an increasing crowded market
      reason: >-
        repairs the first phrase, but it is the crowding that is increasing, so the adverb is needed.
    - text: steady rising rents and an increasingly crowded market
      reason: >-
        repairs the second phrase but leaves "steady" describing the rents rather than their rise.
    - text: steady rents that are rising and increasingly crowded
      reason: >-
        calls the rents both steady and rising, and then makes them, instead of a market, crowded.
  solution: >-
    Ask what each word describes. The rents are not steady; their rising is. The market is not increasing; its crowdedness is. A word that modifies an adjective or a participle must be an adverb.

- id: to-qualify-for-grant
  difficulty: 0.6
  stem: >-
    To qualify for the restoration grant, <u>it must be shown that a building is at least a century old and that it retains</u> most of its original exterior.
  key:
    text: a building must be at least a century old and must retain
    reason: >-
      makes the thing that qualifies, a building, the subject.
  distractors:
    - original: true
      reason: >-
        follows the opening phrase with an empty "it," which cannot qualify for a grant.
    - text: a century must have passed since a building went up, and it must retain
      reason: >-
        makes "a century" the subject, and so the thing that is to qualify for the grant.
    - text: a building's age must be at least a century, and it must retain
      reason: >-
        makes "age" the subject; "building's" is only a possessive and cannot be what qualifies.
    - text: the rules require a century-old building to retain
      reason: >-
        is smooth in itself but says that the rules are seeking to qualify for the grant.
  solution: >-
    An opening "to" phrase of purpose needs a doer, just as an "-ing" phrase does. Ask who or what is to qualify, and make sure that the same noun also works with "retain."

- id: vital-modifier-between
  difficulty: 1.7
  stem: >-
    In 1911 the company patented <u>a method of drying timber with steam, which remained in use for sixty years, this made</u> its inventor, a former sawmill hand, a wealthy man.
  key:
    text: a method of drying timber with steam, a process that remained in use for sixty years and that made
    reason: >-
      restates the method as "a process," so that both verbs plainly describe it.
  distractors:
    - original: true
      reason: >-
        lets "which" attach to "steam" and adds a second sentence with only a comma.
    - text: a method of drying timber with steam that remained in use for sixty years, which made
      reason: >-
        suggests that the same steam was used for sixty years and leaves "which" with no noun to refer to.
    - text: a method of drying timber with steam, remaining in use for sixty years and making
      reason: >-
        attaches the participles to the subject, so that the company remained in use.
    - text: a method of drying timber with steam, the process remained in use for sixty years and made
      reason: >-
        restates the noun but omits "that," so that a second sentence follows a mere comma.
  solution: >-
    The noun to be described, "method," is buried under two later nouns, "timber" and "steam," either of which could remain in use. When a relative clause could be captured by a nearer noun, restate the intended one after a comma.

- id: result-participle-agent
  difficulty: 1.5
  stem: >-
    The landslide blocked the only road into the valley, <u>stranding some two hundred hikers, who were eventually flown out by helicopters borrowed</u> from a mining company.
  key:
    original: true
    reason: >-
      uses "stranding" for the result of the blockage, "who" for the hikers, and "borrowed" for the helicopters.
  distractors:
    - text: stranding some two hundred hikers and eventually flying them out by helicopters borrowed
      reason: >-
        makes "flying" a second action of the landslide, which thus rescues the hikers.
    - text: this stranded some two hundred hikers, who were eventually flown out by helicopters borrowed
      reason: >-
        states the result as a second complete sentence, attached by only a comma.
    - text: stranding some two hundred hikers, eventually flown out by helicopters, who were borrowed
      reason: >-
        places "who were borrowed" so that the hikers, and not the helicopters, came from the company.
    - text: having stranded some two hundred hikers, who were eventually flown out by helicopters borrowed
      reason: >-
        uses "having stranded," which puts the result before the blockage that caused it.
  solution: >-
    A comma plus "-ing" takes the subject of the preceding clause as its doer. That suits "stranding," which the landslide did, but not the rescue, which needs a modifier attached to the hikers.

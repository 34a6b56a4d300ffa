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
    - text: Anton Relling's critics dismissed his symphonies and found his
      reason: >-
        begins with the right name, but the subject is "critics."
    - text: the symphonies of Anton Relling were dismissed by critics who found his
      reason: >-
        removes the possessive but still describes the symphonies as self-taught.
  solution: >-
    Seeing the right name after the comma is not enough. In "Relling's symphonies," the name is only a possessive, and the opening phrase attaches to "symphonies." The person who was trained must be the grammatical subject.

- id: which-whole-clause
  difficulty: 0.2
  stem: >-
    The airline moved its overnight maintenance work to a hangar beside the main terminal, <u>which cut the time spent towing aircraft and allowing</u> the first flights of the day to leave earlier.
  key:
    text: a change that cut the time spent towing aircraft and allowed
    reason: >-
      sums up the move as "a change" and gives it two matching verbs.
  distractors:
    - original: true
      reason: >-
        attaches "which" to "terminal" and pairs "cut" with "allowing."
    - text: which cut the time spent towing aircraft and allowed
      reason: >-
        has matching verbs, but "which" points to the terminal, when it was the move that saved time.
    - text: cutting the time spent towing aircraft and it allowed
      reason: >-
        joins a participle to a clause whose "it" has no noun to stand for.
    - text: which, by cutting the time spent towing aircraft, allowing
      reason: >-
        leaves "which" attached to the terminal and without any verb of its own.
  solution: >-
    In formal writing, "which" refers to a noun, not to the action of a whole clause. To comment on the action, use a comma plus "-ing," or name the action with a summarizing noun such as "a change."

- id: nearly-doubled
  difficulty: 0.5
  stem: >-
    Because the frost struck <u>when nearly all of the orchard's trees were in bloom, the growers harvested only</u> forty tons of apricots, a fifth of their usual crop.
  key:
    original: true
    reason: >-
      puts "nearly" beside "all" and "only" beside the amount that it limits.
  distractors:
    - text: when all of the orchard's trees nearly were in bloom, only the growers harvested
      reason: >-
        strands "nearly" before the verb and says that no one but the growers harvested.
    - text: when nearly all of the orchard's trees were in bloom, only the growers harvested
      reason: >-
        limits who did the harvesting instead of how much was harvested.
    - text: nearly when all of the orchard's trees were in bloom, the only growers harvested
      reason: >-
        attaches "nearly" to "when" and says that there were no other growers.
    - text: while blooming, nearly all of the orchard's trees yielded only
      reason: >-
        attaches "while blooming" to "the frost," the subject of its clause.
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
    <u>Using a sonar device towed behind a small boat, the outline of a drowned village has been mapped by archaeologists, lying</u> twelve meters below the surface of the reservoir.
  key:
    text: Using a sonar device towed behind a small boat, archaeologists have mapped the outline of a drowned village that lies
    reason: >-
      has the archaeologists using the device and the village lying underwater.
  distractors:
    - original: true
      reason: >-
        has the outline using sonar and leaves "lying" beside the archaeologists.
    - text: Using a sonar device towed behind a small boat, the outline of a drowned village has been mapped by archaeologists; it lies
      reason: >-
        clears up what lies underwater but still has the outline using sonar.
    - text: Towed behind a small boat, archaeologists have used a sonar device to map the outline of a drowned village lying
      reason: >-
        has the archaeologists, rather than the device, towed behind the boat.
    - text: The outline of a drowned village, using a sonar device towed behind a small boat, has been mapped by archaeologists lying
      reason: >-
        has the village's outline using the device and the archaeologists lying underwater.
  solution: >-
    Match each of the three descriptions to its noun: archaeologists use, the device is towed, and the village lies below the surface. A choice that opens with the right subject can still fail if the opening phrase has been changed.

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
    The night school enrolls about six hundred adults each year, <u>many of them have not been in a classroom since childhood and most of whom work</u> full-time during the day.
  key:
    text: many of whom have not been in a classroom since childhood and most of whom work
    reason: >-
      uses "whom" in both clauses, so that both are subordinate and describe the adults.
  distractors:
    - original: true
      reason: >-
        follows the comma with "many of them have," a full sentence, creating a comma splice.
    - text: many of them have not been in a classroom since childhood and most of them work
      reason: >-
        is consistent, but it splices two independent clauses to the first with only a comma.
    - text: many of whom not having been in a classroom since childhood and most of them working
      reason: >-
        opens a relative clause with "whom" and never gives it a finite verb.
    - text: many of which have not been in a classroom since childhood and most work
      reason: >-
        uses "which" for people, who require "whom."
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
    - text: rents rising steady and a market that is increasing crowded
      reason: >-
        reorders the words but still uses adjectives to modify "rising" and "crowded."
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
    - text: it is necessary that a building be at least a century old and retains
      reason: >-
        keeps the empty "it" and pairs the subjunctive "be" with "retains."
    - text: a building's age must be at least a century and retain
      reason: >-
        makes "age" the subject, so that the age qualifies and retains an exterior.
    - text: at least a century must have passed since a building was built, retaining
      reason: >-
        has a century qualifying for the grant and leaves "retaining" with nothing sensible to modify.
  solution: >-
    An opening "to" phrase of purpose needs a doer, just as an "-ing" phrase does. Ask who or what is to qualify, and make sure that the same noun also works with "retain."

- id: vital-modifier-between
  difficulty: 1.7
  stem: >-
    In 1911 the company patented <u>a method of drying timber with steam, which remained in use for sixty years and making</u> its inventor, a former sawmill hand, a wealthy man.
  key:
    text: a method of drying timber with steam, a process that remained in use for sixty years and that made
    reason: >-
      restates the method as "a process," so that both verbs plainly describe it.
  distractors:
    - original: true
      reason: >-
        joins the participle "making" to the finite verb "remained" and leaves "which" next to "steam."
    - text: a method of drying timber with steam that remained in use for sixty years, which made
      reason: >-
        suggests that the same steam was used for sixty years and leaves "which" with no noun to refer to.
    - text: a method of drying timber with steam, remaining in use for sixty years and making
      reason: >-
        attaches the participles to the subject, so that the company remained in use.
    - text: a method of drying timber that remained in use for sixty years with steam, and which made
      reason: >-
        has the timber remaining in use, cuts "with steam" off from "drying," and pairs "that" with "and which."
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
    - text: which stranded some two hundred hikers, who were eventually flown out by helicopters borrowing
      reason: >-
        attaches "which" to the road or valley and has the helicopters doing the borrowing.
    - text: stranding some two hundred hikers and eventually flying them out by helicopters borrowed
      reason: >-
        makes "flying" a second action of the landslide, which thus rescues the hikers.
    - text: stranded some two hundred hikers, eventually flown out by helicopters that were borrowed
      reason: >-
        sets "blocked" and "stranded" side by side with no "and" to join them.
    - text: and, eventually flown out by helicopters, it stranded some two hundred hikers who were borrowed
      reason: >-
        has the landslide flown out and the hikers borrowed from a mining company.
  solution: >-
    A comma plus "-ing" takes the subject of the preceding clause as its doer. That suits "stranding," which the landslide did, but not the rescue, which needs a modifier attached to the hikers.

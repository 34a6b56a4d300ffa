- id: instructions-on-label
  difficulty: -1.5
  stem: The instructions printed on the side of each container of the fertilizer <u>warns gardeners that it can damage young plants if they are</u> applied in hot, dry weather.
  key:
    text: warn gardeners that the product can damage young plants if it is
    reason: matches "warn" to "instructions" and "it is" to "product."
  distractors:
    - original: true
      reason: uses a singular verb for "instructions" and says that the plants are applied.
    - text: warn gardeners that it can damage young plants if they are
      reason: corrects the verb but still has the plants being applied.
    - text: warns gardeners that the product can damage young plants if it is
      reason: corrects the pronoun but keeps the singular verb.
    - text: has warned gardeners of damage to young plants if it is
      reason: uses the singular "has" with "instructions."
  solution: The subject is the plural "instructions," however many singular nouns follow it. The thing applied is the fertilizer, so the last pronoun must be singular. Substitute a noun for each pronoun to test it. In the original, the nearest plural for "they" is "plants," which gives the absurd "if the plants are applied in hot, dry weather."
- id: heat-and-drought
  difficulty: -1.1
  stem: Prolonged heat and a shortage of water for irrigation <u>has reduced this year's almond crop, which are</u> now expected to be the smallest in more than a decade.
  key:
    text: have reduced this year's almond crop, which is
    reason: gives the compound subject a plural verb and "crop" a singular one.
  distractors:
    - original: true
      reason: gets both verbs wrong, treating two causes as singular and one crop as plural.
    - text: has reduced this year's almond crop, which is
      reason: uses a singular verb for two subjects joined by "and."
    - text: have reduced this year's almond crop, and are
      reason: says that the heat and the shortage are expected to be the smallest.
    - text: is reducing this year's almond crop, which is
      reason: changes the tense but keeps a singular verb.
  solution: 'Two different things joined by "and" make a plural subject: heat and a shortage "have reduced." The clause after the comma describes the singular "crop." The singular nouns "water" and "irrigation" just before the verb are objects of prepositions and do not count. A verb after "which" takes its number from the noun that "which" stands for.'
- id: captain-nor-pilots
  difficulty: -0.6
  stem: Neither the ship's captain nor the two harbor pilots who were on the bridge that night <u>was able to explain why the vessel had left their</u> assigned channel.
  key:
    text: were able to explain why the vessel had strayed from its
    reason: matches the verb to the nearer subject, "pilots," and "its" to "vessel."
  distractors:
    - original: true
      reason: uses a singular verb after "pilots" and a plural pronoun for the vessel.
    - text: was able to explain why the vessel had left its
      reason: corrects the pronoun but not the verb.
    - text: has been able to explain why the vessel left its
      reason: changes the tense and keeps a singular verb.
    - text: being able to explain why the vessel had left its
      reason: leaves the sentence with no main verb.
  solution: With "neither ... nor," the verb agrees with the nearer subject. That is "the two harbor pilots," so the verb is plural. Had the order been reversed, as in "neither the pilots nor the captain," the verb would be "was." The channel was assigned to the vessel, so the possessive that follows should be singular.
- id: mapping-the-caves
  difficulty: -0.1
  stem: Mapping the flooded passages that connect the peninsula's hundreds of sinkholes <u>require divers to carry all of their air with them and have</u> taken more than thirty years so far.
  key:
    text: requires divers to carry all of their air with them and has
    reason: gives both verbs the singular form that "Mapping" needs.
  distractors:
    - original: true
      reason: matches both verbs to "passages" or "sinkholes."
    - text: requires divers to carry all of their air with them and have
      reason: corrects the first verb but not the second.
    - text: require a diver to carry all of his or her air and has
      reason: corrects the second verb but not the first.
    - text: require divers to carry all of their air, having
      reason: matches "require" to "passages" or "sinkholes," although the subject is the singular "Mapping."
  solution: 'An "-ing" phrase used as a subject is singular, whatever plurals it contains. Here it governs two verbs: mapping "requires" and "has taken." The second verb is the easier one to miss. Ask what has taken more than thirty years: it is the mapping, not the divers, so the verb after "and" must be singular too.'
- id: merged-museums
  difficulty: 0.4
  stem: When the two museums merged with the university's research institutes, <u>they lost their right to sell works from their collections, which was resented by their curators</u>.
  key:
    text: the museums lost the right to sell works from their collections, a loss that their curators resented
    reason: names who lost the right and what was resented.
  distractors:
    - original: true
      reason: leaves "they" open to two plural antecedents and makes "which" stand for a whole clause.
    - text: they lost the right to sell works from their collections, and this was resented by them
      reason: adds a vague "this" and a "them" that could mean anyone.
    - text: the museums lost the right to sell works from their collections, which were resented by their curators
      reason: makes the verb agree with "collections" and so says that the collections were resented.
    - text: it lost the right to sell works from its collections, a loss that was deeply resented by all of its curators
      reason: uses "it" and "its," although the museums and the institutes are plural and "university's" is only a possessive.
  solution: When two plural nouns compete for a pronoun, repeat the noun. To refer to an event, supply a noun for it, such as "a loss," instead of "which" or "this." Only the museums have works to sell, but a reader should not have to work that out. Once "the museums" is the subject of the main clause, each later "their" points clearly to it.
- id: two-thirds-of-electricity
  difficulty: 1
  stem: Nearly two-thirds of the electricity that the island's hotels and restaurants consume <u>comes from diesel generators, most of which are</u> more than thirty years old.
  key:
    original: true
    reason: treats a fraction of "electricity" as singular and "most" of the generators as plural.
  distractors:
    - text: come from diesel generators, most of which are
      reason: treats "two-thirds" as plural, although it measures an uncountable noun.
    - text: come from diesel generators, most of them
      reason: has an acceptable ending but a plural main verb.
    - text: comes from diesel generators, most of them are
      reason: joins two complete clauses with a comma.
    - text: come from a diesel generator, which is
      reason: keeps the closing clause consistent but treats a fraction of the singular "electricity" as plural.
  solution: Fractions and words such as "most" take their number from the noun after "of." Two-thirds of the electricity "comes"; most of the generators "are." The plural "hotels and restaurants" belongs to the inner clause and already has its verb, "consume." Two verbs side by side, "consume comes," may sound odd, but each has its own subject.
- id: accompanying-the-rise
  difficulty: 1.3
  stem: Accompanying the rise in the number of households <u>that own two or more cars have been</u> a decline in bus ridership, which has forced several of the region's transit agencies to cut service.
  key:
    text: that own at least two cars has been
    reason: matches "own" to "households" and "has been" to the delayed subject, "a decline."
  distractors:
    - original: true
      reason: matches "have been" to "households" or "cars," although the subject is "a decline."
    - text: that owns two or more cars has been
      reason: has the right main verb but matches "owns" to "number"; it is the households that own cars.
    - text: owning two or more cars are
      reason: shortens the modifier acceptably but gives the singular "decline" a plural verb.
    - text: with at least two cars there have been
      reason: adds "there," which is never the subject; "a decline" still needs a singular verb.
  solution: 'The opening phrase is not the subject. Reverse the sentence: "A decline has been accompanying the rise." Inside that phrase, "that own" describes "households." A plural verb is therefore followed closely by a singular one. The later words "which has forced" confirm that only one thing accompanied the rise.'
- id: tortoise-like-others
  difficulty: 1.8
  stem: The giant tortoise, like the other large reptiles that once roamed the archipelago, <u>were prized by sailors for their ability to survive for months unfed, a trait that was</u> nearly to prove the species' undoing.
  key:
    text: was prized by sailors for its ability to survive for months without food, a trait that was
    reason: keeps verb and pronoun singular and makes clear who could survive.
  distractors:
    - original: true
      reason: lets the phrase beginning with "like" make the singular "tortoise" plural in both verb and pronoun.
    - text: was prized by sailors because they could survive for months without food, a trait that was
      reason: corrects the verbs, but "they" cannot refer to "tortoise."
    - text: were prized by sailors for their ability to survive for months without food, which was
      reason: treats the "like" phrase as part of the subject.
    - text: was prized by sailors, who could survive for months without food, a trait that was
      reason: is grammatical but gives the trait to the sailors.
  solution: A phrase beginning with "like" does not make a subject plural. Once the verb is "was," the pronoun must be singular too, and the meaning requires the tortoise to be the one that survives. Correcting the verbs alone is the trap. With a singular subject, "they" is left to refer to the sailors, and the sentence then explains their taste for tortoise by their own endurance.

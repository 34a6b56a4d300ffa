- id: like-her-novels
  difficulty: -0.9
  stem: >-
    Like the novels that made her famous, <u>Petra Malone sets her short stories in fishing towns where</u> everyone knows, or claims to know, everyone else's business.
  key:
    text: Petra Malone's short stories are set in fishing towns where
    reason: >-
      compares novels with short stories.
  distractors:
    - original: true
      reason: >-
        compares the novels with the author herself.
    - text: Petra Malone sets her short stories in fishing towns in which
      reason: >-
        changes "where" to "in which," both acceptable, but still likens a person to novels.
    - text: the setting of Petra Malone's short stories is fishing towns where
      reason: >-
        compares novels with a setting.
    - text: fishing towns are the setting of Petra Malone's short stories, where
      reason: >-
        compares novels with fishing towns and attaches "where" to stories.
  solution: >-
    "Like X" compares X with the subject of the sentence. X is "the novels," so the subject must be another kind of writing. Here a possessive is exactly what is needed, since in "Malone's short stories" the noun is "stories."

- id: as-much-as-by
  difficulty: 0.6
  stem: >-
    The decline of the coastal railway was caused as much by the neglect of its owners <u>than by competition from trucks, which could deliver</u> goods directly to a customer's door.
  key:
    text: as by competition from trucks, which were able to deliver
    reason: >-
      completes "as much by" with "as by."
  distractors:
    - original: true
      reason: >-
        closes "as much" with "than."
    - text: than competition from trucks, which could deliver
      reason: >-
        uses "than" and also drops the second "by."
    - text: as competition from trucks was, delivering
      reason: >-
        says that competition was also caused by the owners' neglect.
    - text: as it was competition from trucks that delivered
      reason: >-
        drops "by," so that the decline is equated with competition.
  solution: >-
    The frame is "as much by X as by Y." It needs the second "as," and it needs the preposition again so that the two causes are set against each other. Without "by," the reader pairs "competition" with the subject of the sentence instead.

- id: salaries-those-of
  difficulty: 0.0
  stem: >-
    Although they have had fewer years of formal training, the technicians who maintain the region's elevators earn <u>higher wages than most of its architects do</u>.
  key:
    original: true
    reason: >-
      compares what technicians earn with what architects earn, with "do" standing for "earn."
  distractors:
    - text: higher wages than that of most of its architects
      reason: >-
        uses the singular "that" for the plural "wages."
    - text: wages that are higher than most of its architects
      reason: >-
        compares wages with architects.
    - text: higher wages as compared to most of its architects'
      reason: >-
        completes "higher" with "as compared to" instead of "than."
    - text: higher wages than most of its architects are
      reason: >-
        uses "are," which cannot stand for the action verb "earn."
  solution: >-
    There are two sound ways to finish this comparison: people with people ("than architects do") or wages with wages ("than those of architects"). Any choice that mixes the two, or that uses the wrong stand-in for the verb or the noun, fails.

- id: in-contrast-to
  difficulty: 0.4
  stem: >-
    <u>In contrast to Norland, where most electricity comes from dams, Estria's power plants burn</u> imported gas, and its prices therefore swing with the world market.
  key:
    text: Unlike Norland, which gets most of its electricity from dams, Estria generates its power from
    reason: >-
      contrasts one country with another and gives the later "its" a clear noun.
  distractors:
    - original: true
      reason: >-
        contrasts a country with power plants.
    - text: In contrast to Norland's electricity, most of which comes from dams, Estria burns
      reason: >-
        contrasts electricity with a country.
    - text: Unlike in Norland, where most electricity comes from dams, Estria's power plants burn
      reason: >-
        follows "unlike" with a prepositional phrase and sets that phrase against power plants.
    - text: Whereas Norland, which gets most of its electricity from dams, Estria burns
      reason: >-
        opens a clause with "whereas" but gives "Norland" no verb.
  solution: >-
    "Unlike" and "in contrast to" both set one noun against the subject of the sentence, so the choice between them decides nothing. Check the nouns: Norland must be matched with Estria. "Whereas" would also work, but only with a complete clause.

- id: times-as-much
  difficulty: 0.8
  stem: >-
    A hectare of the new rice variety yields nearly <u>three times as much grain as a hectare of the traditional one does but requires no more water</u>; as a result, farmers have adopted it rapidly.
  key:
    original: true
    reason: >-
      completes "as much" with "as," compares hectare with hectare, and matches "requires" to "yields."
  distractors:
    - text: three times as much grain than a hectare of the traditional one but requires no more water
      reason: >-
        closes "as much" with "than."
    - text: three times more grain as a hectare of the traditional one does but requires no more water
      reason: >-
        closes "more" with "as."
    - text: three times as many grain as that of the traditional one while requiring no more water
      reason: >-
        uses "many" with the uncountable "grain" and adds a "that" with no clear noun.
    - text: triple the grain than a hectare of the traditional one yields but requiring no more water
      reason: >-
        uses "than" without a comparative and pairs "requiring" with "yields."
  solution: >-
    A multiple is expressed as "three times as much ... as." Check that the frame opens and closes with the same word, that "much" or "many" suits the noun, and that the thing at the far end is comparable to the subject.

- id: more-than-any-decade
  difficulty: 1.4
  stem: >-
    More new houses were built in the county in the 1950s <u>than any decade before or since, largely because land cost so much less there than</u> in the city.
  key:
    text: than in any decade before or since, largely because land cost so much less there than it did
    reason: >-
      sets "in the 1950s" against "in any decade" and "there" against "in the city."
  distractors:
    - original: true
      reason: >-
        omits "in," so that houses are compared with a decade.
    - text: than any decade before or since, largely because the cost of land there was so much less than
      reason: >-
        rewords the second comparison but still compares houses with a decade.
    - text: than in any decade before or since, largely because land cost so much less there than it was
      reason: >-
        repairs the first comparison but uses "was" to echo the verb "cost."
    - text: than were in any decade before or since, largely because land there cost so much lower than
      reason: >-
        uses the adjective "lower" to modify the verb "cost," which needs "less."
  solution: >-
    When two times or places are compared, repeat the preposition: more were built in the 1950s than in any decade. "Before or since" already excludes the 1950s, so "other" is unnecessary. In the second comparison, an action verb such as "cost" is echoed by "did."

- id: such-as-not-like
  difficulty: -0.6
  stem: >-
    The nursery specializes in plants that tolerate salt spray, <u>such as sea holly and tamarisk, and it sells less of them</u> to homeowners than to the highway department.
  key:
    text: such as sea holly and tamarisk, but it sells fewer of them
    reason: >-
      introduces examples with "such as" and uses "fewer" for plants.
  distractors:
    - original: true
      reason: >-
        uses "less" for plants, which can be counted.
    - text: as sea holly and tamarisk, but it sells less of them
      reason: >-
        uses "as" alone to introduce examples and keeps "less."
    - text: such like sea holly and tamarisk, and it sells fewer
      reason: >-
        blends "such as" and "like" into a phrase that is not standard.
    - text: such as sea holly and tamarisk, and it sells not as many
      reason: >-
        opens with "as many," which the later "than" cannot complete.
  solution: >-
    Read past the underline to "than," which demands a comparative. Plants are counted, so that comparative is "fewer." Examples are introduced by the full phrase "such as." Either "and" or "but" could join the clauses, so that difference is a distraction.

- id: more-quickly
  difficulty: -0.5
  stem: >-
    Concrete that is mixed with warm water sets <u>more quicker than concrete mixed with cold, but it is also more likely</u> to crack as it cures.
  key:
    text: more quickly than concrete that is mixed with cold, but it is also more likely
    reason: >-
      modifies "sets" with a properly formed comparative adverb.
  distractors:
    - original: true
      reason: >-
        doubles the comparative by using both "more" and "-er."
    - text: more quick than concrete mixed with cold, but it is also likelier
      reason: >-
        uses the adjective "quick" to modify the verb "sets."
    - text: more quickly than cold water, but it is also more likely
      reason: >-
        compares concrete with water, as though cold water also set.
    - text: more quickly as concrete mixed with cold, but it is also most likely
      reason: >-
        closes "more" with "as" and uses a superlative for two things.
  solution: >-
    The word being compared tells how concrete sets, so it must be an adverb: "more quickly." Then check the other side of "than." One kind of concrete has to be compared with another kind, not with the water that goes into it.

- id: similar-to-that
  difficulty: 1.0
  stem: >-
    The song of the island's wrens, which have been isolated for thousands of years, differs from <u>mainland wrens in much the same way that a regional dialect differs from</u> a standard language.
  key:
    text: that of mainland wrens in much the same way that a regional dialect differs from
    reason: >-
      compares song with song, using "that" for the singular noun.
  distractors:
    - original: true
      reason: >-
        compares a song with birds.
    - text: those of mainland wrens in much the same way that a regional dialect is from
      reason: >-
        uses the plural "those" for the singular "song" and "is" to stand for "differs."
    - text: mainland wrens' in much the same way like a regional dialect differs from
      reason: >-
        has an acceptable possessive but completes "the same way" with "like."
    - text: mainland wrens much as a regional dialect differs from
      reason: >-
        is concise in its second half but still sets a song against birds.
  solution: >-
    "Differs from" makes a comparison just as "than" does. The subject is "song," not the nearer "wrens," so the other term must be a song too, and its pronoun must be singular. A possessive can also do the job, so check the rest of that choice before rejecting it.

- id: than-expected
  difficulty: 1.7
  stem: >-
    The cost of removing the old paint from the bridge has proved to be far higher <u>than engineers had expected it to, in part because there is more lead in it than</u> the original specifications indicate.
  key:
    text: than engineers had expected, in part because the paint contains more lead than
    reason: >-
      ends the first comparison cleanly at "expected" and names the paint.
  distractors:
    - original: true
      reason: >-
        leaves "expected it to" without the needed "be" and uses "it" first for the cost and then for the paint.
    - text: than engineers had expected them to be, in part because the paint has more lead than
      reason: >-
        uses "them" for the singular "cost."
    - text: than engineers' expectations had been, in part because of more lead in it than
      reason: >-
        leaves the second comparison with no verb and "it" pointing to the cost.
    - text: as engineers had expected, in part because there is more lead in the paint than
      reason: >-
        uses "as" after "higher," which either breaks the comparison or says that the overrun was expected.
  solution: >-
    "Higher than engineers had expected" is complete as it stands; nothing more has to be filled in. Choices that try to spell out the omitted words must get them right. Also follow "it" through the sentence: the lead is in the paint, not in the cost.

- id: as-a-percentage
  difficulty: 2.0
  stem: >-
    Although Verland spends more on research than any of its neighbors, its spending as a share of national income is <u>lower than all but one of them, and only half as great as it was</u> in 1990.
  key:
    text: lower than that of all but one of them and only half what it was
    reason: >-
      compares Verland's spending with its neighbors' spending and then with its own earlier level.
  distractors:
    - original: true
      reason: >-
        compares spending with the neighboring countries themselves.
    - text: lower than all but one of them do and only half of what it was
      reason: >-
        adds "do," which has no action verb to echo in a clause built on "is."
    - text: lower than that of all but one of them and only half as great than it was
      reason: >-
        makes the first comparison logical but closes "as great" with "than."
    - text: as low or lower than that of all but one of them, and only half what they were
      reason: >-
        leaves "as low" unfinished and uses "they were" for "spending."
  solution: >-
    The opening clause compares country with country, which lulls the ear. The main clause changes the subject to "spending," so its comparison needs "that of." "Half what it was" may sound clipped but is standard, and it is no better or worse than "half as great as it was."

- id: prefer-to
  difficulty: 1.1
  stem: >-
    Most of the commuters surveyed said that they would rather <u>stand on a train that arrives on time than have a seat on one that is</u> even ten minutes late.
  key:
    original: true
    reason: >-
      completes "would rather" with "than" and balances the bare verbs "stand" and "have."
  distractors:
    - text: stand on a train that arrives on time instead of having a seat on one that is
      reason: >-
        completes "would rather" with "instead of."
    - text: stand on a train that arrives on time than having a seat on one
      reason: >-
        sets "having" against the bare verb "stand."
    - text: stand on a train that arrives on time than to have a seat on it when it is
      reason: >-
        adds "to" on one side only and uses "it," so that the same train is both on time and late.
    - text: be standing on a train arriving on time than a seat on one that is
      reason: >-
        compares an action with a seat, or has the commuters being a seat.
  solution: >-
    The frame is "would rather X than Y," with both X and Y as bare verbs. Notice also the difference between "one," which means another train, and "it," which would mean the very train already mentioned.

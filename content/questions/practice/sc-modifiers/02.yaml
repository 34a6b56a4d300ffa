- id: hoping-to-attract
  difficulty: -1.1
  stem: >-
    Hoping to attract listeners who work late or live far from the city center, <u>ticket prices have been cut by the orchestra, and it has added</u> a series of Sunday afternoon concerts.
  key:
    text: the orchestra has cut its ticket prices and has added
    reason: >-
      makes the orchestra, which does the hoping, the subject of both verbs.
  distractors:
    - original: true
      reason: >-
        says that ticket prices are hoping to attract listeners.
    - text: ticket prices have been cut by the orchestra, which has added
      reason: >-
        ties the second action neatly to the orchestra but still has the prices doing the hoping.
    - text: the orchestra's ticket prices have been cut, along with adding
      reason: >-
        uses "orchestra's" only as a possessive, so the subject is still "prices."
    - text: there has been a cut in the orchestra's ticket prices and
      reason: >-
        offers no one at all to do the hoping.
  solution: >-
    An opening "-ing" phrase must be something that the subject of the sentence does. Only the orchestra can hope, so it has to come directly after the comma. A passive verb often causes this error by pushing the real doer into a "by" phrase.

- id: where-for-situation
  difficulty: 0.3
  stem: >-
    The two airlines have signed an agreement <u>which each may sell seats on the other's flights, giving</u> travelers from smaller cities a much wider choice of connections.
  key:
    text: under which each may sell seats on the other's flights, giving
    reason: >-
      uses "under which" for the terms of an agreement and "giving" for its result.
  distractors:
    - original: true
      reason: >-
        omits the preposition, so that "which" has no role in a clause that already has a subject and an object.
    - text: by which each may sell seats on the other's flights and thus giving
      reason: >-
        joins the participle "giving" to the full verb "may sell."
    - text: when each may sell seats on the other's flights, giving
      reason: >-
        uses "when," which makes the clause tell the time of the signing instead of the agreement's terms.
    - text: under which each may sell seats on the other's flights, it gives
      reason: >-
        uses the right connector but adds the result as a second sentence after a comma.
  solution: >-
    To attach a complete clause to an agreement, a rule, or a situation, use a preposition with "which": the airlines may sell seats under the agreement, so it is an agreement under which they may do so.

- id: appositive-first
  difficulty: 0.0
  stem: >-
    A stiff, waterproof fabric originally developed for the sails of racing yachts, <u>Tervex is now used chiefly by makers of backpacks, who value</u> its resistance to tearing.
  key:
    original: true
    reason: >-
      follows the description of a fabric with the fabric's name and attaches "who" to the makers.
  distractors:
    - text: makers of backpacks are now the chief users of Tervex, valuing
      reason: >-
        identifies the makers of backpacks as a stiff, waterproof fabric.
    - text: the chief use of Tervex is now by makers of backpacks, who value
      reason: >-
        identifies a "use" as a fabric.
    - text: backpacks are now the chief use for Tervex, whose makers value
      reason: >-
        calls backpacks a fabric and shifts the valuing to the makers of Tervex.
    - text: Tervex's chief users are now the makers of backpacks, who value
      reason: >-
        begins with the right name, but only as a possessive; the subject, "users," is not a fabric.
  solution: >-
    A noun phrase at the start of a sentence renames the subject, just as an opening participle describes it. "A stiff, waterproof fabric" can only be Tervex. Of the two choices that begin with that name, one uses it only as a possessive, which cannot be the subject.

- id: with-absolute
  difficulty: 1.3
  stem: >-
    The desert tortoise of the Karsh basin passes the hottest months underground, <u>its heartbeat slowing to a few beats a minute and drawing</u> on water stored during the spring.
  key:
    text: its heartbeat slowed to a few beats a minute and its body drawing
    reason: >-
      adds two noun-plus-participle phrases that describe the circumstances of the main clause.
  distractors:
    - original: true
      reason: >-
        gives both participles to "heartbeat," so that the heartbeat draws on the stored water.
    - text: its heartbeat slows to a few beats a minute while its body draws
      reason: >-
        has two sound clauses but splices them to the main clause with only a comma.
    - text: slowing to a few beats a minute, with its body drawing
      reason: >-
        drops "heartbeat," so that the tortoise itself slows to a few beats a minute.
    - text: whose heartbeat slows to a few beats a minute and whose body draws
      reason: >-
        has matching clauses, but "whose" follows "underground," far from the tortoise it should describe.
  solution: >-
    A noun followed by a participle can modify a whole clause: "she waited, her hands folded." Such phrases must not contain a finite verb. A past participle ("slowed") and a present one ("drawing") may be paired, since both work as modifiers.

- id: squinting-often
  difficulty: 1.0
  stem: >-
    The clinic's director has announced that <u>patients who miss appointments repeatedly will be charged a fee, hoping</u> to shorten a waiting list that now stretches to eleven weeks.
  key:
    text: patients who repeatedly miss appointments will be charged a fee, a measure intended
    reason: >-
      puts "repeatedly" where it can modify only "miss" and names the policy before giving its purpose.
  distractors:
    - original: true
      reason: >-
        leaves "repeatedly" where it could modify either verb and lets "hoping" attach to the patients.
    - text: patients who repeatedly miss appointments will be charged a fee, intending
      reason: >-
        places "repeatedly" well but attaches "intending" to the patients, who have no such aim.
    - text: patients who miss appointments will repeatedly be charged a fee, which hopes
      reason: >-
        moves "repeatedly" to the charging and credits the fee itself with a hope.
    - text: after repeatedly missing appointments, a fee will be charged in an effort
      reason: >-
        makes "a fee" the subject, and so the thing that misses appointments.
  solution: >-
    An adverb placed between two verbs can look both ways. Do patients miss appointments repeatedly, or will they be charged repeatedly? Moving the adverb inside the "who" clause settles the matter. The closing purpose belongs to the policy, not to the patients.

- id: engineering-prize
  difficulty: -0.6
  stem: >-
    The prize is awarded every other year to an engineer <u>which has made an invention whose benefits reach people that they live</u> in regions without reliable electricity.
  key:
    text: whose invention has brought benefits to people who live
    reason: >-
      uses "whose" and "who" for people and gives each clause one subject.
  distractors:
    - original: true
      reason: >-
        uses "which" for a person and gives the last clause two subjects, "that" and "they."
    - text: which has made an invention that benefits people living
      reason: >-
        repairs the ending but still refers to an engineer as "which."
    - text: whom has made an invention that benefits people who live
      reason: >-
        uses the object form "whom" as the subject of "has made."
    - text: whose invention has brought benefits to people which live
      reason: >-
        starts well but refers to people as "which."
  solution: >-
    People take "who," "whom," or "whose"; things take "which" or "that." Use "who" when the pronoun is the subject of its clause and "whose" when it shows possession. There are two groups of people here, the engineer and those who benefit, so check both pronouns.

- id: based-on-judging
  difficulty: 1.6
  stem: >-
    <u>Having counted the growth rings in the roof beams, the researchers' conclusion is that the barn was built</u> in 1487, some eighty years earlier than the farmhouse beside it.
  key:
    text: Based on the growth rings in the roof beams, the researchers' conclusion is that the barn was built
    reason: >-
      says that the conclusion rests on the growth rings and gives "conclusion" a main verb.
  distractors:
    - original: true
      reason: >-
        has the conclusion counting the rings; the researchers appear only as a possessive.
    - text: After counting the growth rings in its roof beams, the barn was built, researchers conclude,
      reason: >-
        attaches "after counting" to the barn, as though it counted the rings and was then built.
    - text: On the basis of the growth rings in the roof beams, researchers have concluded the barn to be built
      reason: >-
        opens correctly, but "concluded the barn to be built" is unidiomatic and loses the past time.
    - text: Based on the growth rings in the roof beams, the researchers' conclusion that the barn was built
      reason: >-
        attaches the opening phrase sensibly but leaves "conclusion" without a main verb.
  solution: >-
    Test each opening phrase against the subject that follows it. A conclusion can be based on growth rings, but neither a conclusion nor a barn can count them. Then check that the subject has a main verb and that the building stays in the past.

- id: that-versus-which
  difficulty: 0.6
  stem: >-
    Of the company's two warehouses, the <u>one, which stands on the flood plain, costs three times as much to insure as the one</u> on the ridge, although the buildings are otherwise identical.
  key:
    text: one that stands on the flood plain costs three times as much to insure as does the one
    reason: >-
      uses a "that" clause without commas to identify which warehouse is meant.
  distractors:
    - original: true
      reason: >-
        sets off the clause with commas as though it could be dropped, leaving "the one" unidentified.
    - text: one, standing on the flood plain, costs three times as much to insure as the one
      reason: >-
        changes the form of the modifier but still treats essential information as an aside.
    - text: one that stands on the flood plain, costing three times as much to insure as the one
      reason: >-
        identifies the warehouse properly but gives it no main verb.
    - text: one that stands on the flood plain and that costs three times as much to insure as the one
      reason: >-
        identifies the warehouse properly but puts both verbs in "that" clauses, leaving no main verb.
  solution: >-
    Remove whatever lies between a pair of commas and see whether the sentence survives. "Of the two warehouses, the one costs three times as much" does not say which. A modifier that identifies its noun is essential and takes no commas.

- id: after-soaking
  difficulty: -0.8
  stem: >-
    <u>After soaking overnight in cold water, the cook simmers the beans with onions and smoked pork</u> until they are soft enough to be mashed with a fork.
  key:
    text: After the beans have soaked overnight in cold water, the cook simmers them with onions and smoked pork
    reason: >-
      gives the opening clause its own subject, so that the beans do the soaking.
  distractors:
    - original: true
      reason: >-
        has the cook soaking overnight in cold water.
    - text: After being soaked overnight in cold water, the cook simmers the beans with onions and smoked pork
      reason: >-
        makes the phrase passive, but it is still the cook who is soaked.
    - text: The cook, after soaking overnight in cold water, simmers the beans with onions and smoked pork
      reason: >-
        moves the phrase even closer to the cook.
    - text: Having soaked them overnight in cold water, the beans are simmered with onions and smoked pork
      reason: >-
        has the beans soaking something else, since "having soaked them" needs the cook as subject.
  solution: >-
    A phrase such as "after soaking" borrows the subject of the main clause. There are two repairs: change that subject, or turn the phrase into a clause with a subject of its own. The right choice uses the second.

- id: two-modifiers-one-noun
  difficulty: 1.8
  stem: >-
    The archive has acquired <u>a diary kept by a ship's surgeon during the voyage of 1838 that describes</u> in detail an outbreak of fever that the captain's official log never mentions.
  key:
    original: true
    reason: >-
      lets "that describes" reach back past the essential phrase "kept by ..." to "diary," the only noun that can describe anything in the present.
  distractors:
    - text: a diary kept by a ship's surgeon during the voyage of 1838, who describes
      reason: >-
        puts "who" after "the voyage of 1838," with a separate phrase cutting it off from the surgeon.
    - text: a diary, kept by a ship's surgeon during the voyage of 1838, and describes
      reason: >-
        makes "describes" a second verb for "archive," so that the archive gives the account.
    - text: a diary that a ship's surgeon kept during the voyage of 1838, thereby describing
      reason: >-
        uses "thereby describing," which makes the description a result of the archive's purchase.
    - text: a ship's surgeon's diary from the voyage of 1838, who describes
      reason: >-
        gives "who" no person to refer to, since the surgeon appears only as a possessive.
  solution: >-
    When one noun has two modifiers, only one of them can touch it. That is acceptable if the first is essential and the second can sensibly belong to nothing else. Do not reject the original by reflex; each attempt to rearrange it here creates a real error.

- id: due-to-adverbial
  difficulty: 0.4
  stem: >-
    The opening of the new terminal was postponed until October <u>due to the baggage system's failure in its final test, sending</u> nearly a third of the trial suitcases to the wrong gates.
  key:
    text: because the baggage system failed its final test, sending
    reason: >-
      introduces a clause of cause with "because" and uses "sending" to say how the system failed.
  distractors:
    - original: true
      reason: >-
        buries the system in a possessive, so that the opening of the terminal seems to send the suitcases.
    - text: because of the baggage system's failure of its final test, which sent
      reason: >-
        says that the test, rather than the system, sent the suitcases astray.
    - text: because of the baggage system failing its final test and it sent
      reason: >-
        joins a full clause to a prepositional phrase and leaves "it" pointing to the opening.
    - text: after failing the final baggage test by sending
      reason: >-
        never mentions the system, so that the opening itself fails the test and sends the suitcases.
  solution: >-
    "Because" introduces a clause, while "because of" and "due to" introduce nouns. Once the cause is a clause with "the baggage system" as its subject, a comma plus "sending" correctly attaches to that subject and explains the failure.

- id: although-small
  difficulty: 0.8
  stem: >-
    Although smaller than a grain of rice, <u>veterinarians are able to read the implanted chip</u> from a distance of several centimeters, even through a thick coat of fur.
  key:
    text: the implanted chip can be read by veterinarians
    reason: >-
      makes "chip" the subject that the shortened "although" clause describes.
  distractors:
    - original: true
      reason: >-
        makes the veterinarians the subject, and so smaller than a grain of rice.
    - text: it is possible to read the implanted chip
      reason: >-
        begins with an empty "it," which gives the opening phrase nothing to describe.
    - text: the implanted chip's number can be read
      reason: >-
        mentions the chip only as a possessive, so that the number is what is small.
    - text: reading the implanted chip is easy enough
      reason: >-
        makes "reading" the subject, although an activity has no size.
  solution: >-
    When a clause beginning with "although," "while," or "when" omits its subject, the reader supplies the subject of the main clause. The chip is what is small, so it must be that subject. The passive voice is correct here because it puts the right noun first.

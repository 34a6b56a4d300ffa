- id: one-of-the-bridges
  difficulty: -1.4
  stem: >-
    One of the four bridges that carry commuters into the city from the northern suburbs <u>are closed for repairs, and its lanes is</u> not expected to reopen before the end of August.
  key:
    text: has been closed for repairs, and its lanes are
    reason: >-
      matches "has" to "one" and "are" to "lanes."
  distractors:
    - original: true
      reason: >-
        uses a plural verb for "one" and a singular verb for "lanes."
    - text: are closed for repairs, and their lanes are
      reason: >-
        treats all four bridges as the subject, though only one is closed.
    - text: have been closed for repairs, and its lanes are
      reason: >-
        has the right pronoun but a plural verb for "one."
    - text: is closed for repairs, and their lanes is
      reason: >-
        starts correctly and then gets both the pronoun and the second verb wrong.
  solution: >-
    The subject is the first word of the sentence, "one." Everything from "of the four bridges" to "suburbs" only tells which group it belongs to. The second clause has a new subject, "lanes," and needs a plural verb.

- id: with-promotion-come
  difficulty: 0.6
  stem: >-
    With each promotion in the diplomatic service <u>comes a better residence, usually one with its own staff,</u> and a set of duties that no official handbook describes.
  key:
    text: come a better residence, usually one with its own staff,
    reason: >-
      uses a plural verb for the two-part subject, "a better residence ... and a set of duties."
  distractors:
    - original: true
      reason: >-
        agrees with "promotion" or "residence," although the subject continues with "and a set of duties."
    - text: comes a better residence, which usually has its own staff,
      reason: >-
        rewords the modifier but keeps a singular verb for two things joined by "and."
    - text: there comes a better residence, usually with its own staff,
      reason: >-
        adds "there," which is never the subject; the residence and the duties still need a plural verb.
    - text: come better residences, usually each has its own staff,
      reason: >-
        has the plural verb but drops a complete sentence into the middle of the subject with only commas.
  solution: >-
    "Each promotion" looks like a singular subject, but it is the object of "with." The true subject follows the verb and runs past the underline: a residence and a set of duties come with each promotion.

- id: pair-of-falcons
  difficulty: -0.6
  stem: >-
    The equipment that the two climbers abandoned on the north face, including ropes, stoves, and several oxygen bottles, <u>were recovered last summer and have been returned to its</u> owners.
  key:
    text: was recovered last summer and has now gone back to its
    reason: >-
      keeps both verbs and the pronoun singular for "equipment."
  distractors:
    - original: true
      reason: >-
        uses plural verbs for a subject that it then correctly calls "its."
    - text: were recovered last summer and have been returned to their
      reason: >-
        is consistent, but it treats "equipment" as a plural noun.
    - text: was recovered last summer and have been returned to their
      reason: >-
        switches from singular to plural halfway through.
    - text: were recovered last summer and returned to its
      reason: >-
        has only one helping verb, and it is the wrong one.
  solution: >-
    "Equipment" is a mass noun and is always singular. A list introduced by "including" gives examples and does not become part of the subject, so the ropes, stoves, and bottles have no effect on the verbs.

- id: whether-clause-subject
  difficulty: 0.9
  stem: >-
    Whether the two drugs, which are often prescribed together, interact in ways that harm the kidneys <u>have never been established, since the only trial of them was</u> too small to detect rare effects.
  key:
    text: has never been established, since the trials conducted on them were
    reason: >-
      uses a singular verb for the "whether" clause and a plural verb for "trials."
  distractors:
    - original: true
      reason: >-
        matches "have" to "drugs" or "kidneys," although the subject is the whole "whether" clause.
    - text: have never been established, since the trials that tested them were
      reason: >-
        pairs "trials" with "were" correctly but uses a plural verb for a single question.
    - text: are questions still open, since each of the trials was
      reason: >-
        treats the single question introduced by "whether" as if it were several.
    - text: has never been established, each of the trials conducted on them was
      reason: >-
        has the right verbs but drops "since," joining two complete sentences with only a comma.
  solution: >-
    The thing that has never been established is a question, expressed by the whole clause from "whether" to "kidneys." A clause used as a subject is singular. "The two drugs" already has its verb, "interact," inside that clause.

- id: you-one-shift
  difficulty: -0.5
  stem: >-
    Before one signs a lease on commercial property, <u>you should have a lawyer read it, since they often contain</u> clauses that make the tenant responsible for structural repairs.
  key:
    text: one should have a lawyer read it, since such leases often contain
    reason: >-
      stays with "one" and supplies a plural noun for the general statement.
  distractors:
    - original: true
      reason: >-
        shifts from "one" to "you" and uses "they" when only one lease has been mentioned.
    - text: you should have a lawyer read it, since it may contain
      reason: >-
        corrects the second pronoun but still shifts to "you."
    - text: one should have a lawyer read them, since they often contain
      reason: >-
        keeps "one" but uses plural pronouns for "a lease."
    - text: they should have a lawyer read it, since leases of this kind often contains
      reason: >-
        uses "they" for "one" and a singular verb for "leases."
  solution: >-
    A sentence must keep to the same person: once it begins with "one," it cannot change to "you" or "they." Number must be consistent too. To move from one lease to leases in general, use a new noun and not a plural pronoun.

- id: many-an-invention
  difficulty: 1.6
  stem: >-
    Many an invention that later transformed entire industries <u>were at first dismissed by investors, who could see no market for them, as</u> a curiosity.
  key:
    text: was at first dismissed by investors, who could see no market for it, as
    reason: >-
      treats "many an invention" as singular in both the verb and the pronoun.
  distractors:
    - original: true
      reason: >-
        uses a plural verb and pronoun, following the sense of "many" instead of its grammar.
    - text: was at first dismissed by investors, who could see no market for them, as
      reason: >-
        uses "them," which can refer only to the industries or the investors.
    - text: were at first dismissed by investors, who could see no likely market, as
      reason: >-
        avoids the pronoun but gives a plural verb to "many an invention," which is singular.
    - text: have at first been dismissed by investors, who saw no market, as
      reason: >-
        matches "have" to "many" or "industries," although "many an invention" takes the singular.
  solution: >-
    "Many a" means the same as "many" but is followed by a singular noun and takes singular verbs and pronouns. The fixed ending, "a curiosity," confirms the number. The plural "industries" just before the verb belongs to the "that" clause.

- id: board-members-divided
  difficulty: 0.2
  stem: >-
    The board of directors has approved the merger, but several of <u>its members have said that they expect</u> the combined company to lose customers during its first year.
  key:
    original: true
    reason: >-
      uses "its" for the board and plural forms for the members.
  distractors:
    - text: their members have said that they expect
      reason: >-
        calls the board "their," although "has approved" has already treated it as singular.
    - text: its members have said that it is expected
      reason: >-
        leaves "it is expected the combined company to lose," in which the infinitive attaches to nothing.
    - text: its membership has said that it expects
      reason: >-
        is singular throughout, but "several" is plural and needs a plural noun and verb.
    - text: its members, who have said that they expect
      reason: >-
        puts the verb inside a "who" clause, so that "several" has no verb of its own.
  solution: >-
    A group is singular, but the individuals in it are plural, and one sentence may refer to both. The board "has approved," so the members are "its" members. "Several" of those members then take a plural verb and the pronoun "they."

- id: singular-compound-title
  difficulty: 1.3
  stem: >-
    The founder and chief executive of the shipping line, who started with one leased barge and now controls ninety vessels, <u>have announced that they are</u> to retire on her seventieth birthday.
  key:
    text: has let it be known that she is
    reason: >-
      uses singular forms because both titles belong to one woman.
  distractors:
    - original: true
      reason: >-
        treats two titles as two people, although "controls" and "her" show that there is one.
    - text: has announced that they are
      reason: >-
        uses "they," which can refer only to the vessels.
    - text: have let it be known that both are
      reason: >-
        reads the two titles as two people, although "controls" and "her" show that there is one.
    - text: have each announced a firm decision
      reason: >-
        uses "have each," which needs two people, for the one woman who holds both titles.
  solution: >-
    Nouns joined by "and" are plural only if they name different things. Here a single "the" covers both titles, and the rest of the sentence supplies two more clues, the singular verb "controls" and the pronoun "her." The subject is one person.

- id: that-clause-of-plural
  difficulty: 0.4
  stem: >-
    The new tax applies only to that portion of a household's savings that <u>exceed two million dollars, and the revenue that it raises</u> is to be spent on nursing homes.
  key:
    text: exceeds two million dollars, and the revenue that it raises
    reason: >-
      matches "exceeds" to "portion," "it" to "tax," and "is" to "revenue."
  distractors:
    - original: true
      reason: >-
        matches "exceed" to "savings," although the clause tells which portion is taxed.
    - text: exceed two million dollars, and the proceeds from them
      reason: >-
        matches "exceed" to "savings" and leaves the plural "proceeds" with the verb "is."
    - text: exceeds two million dollars, and the revenues that it raises
      reason: >-
        has the right first verb, but the plural "revenues" cannot be the subject of "is."
    - text: are above two million dollars, and the money collected
      reason: >-
        uses the plural "are" in a clause that must describe the singular "portion."
  solution: >-
    After "X of Y that," the verb may belong to either noun, and only the meaning can decide. Here the clause tells which portion is taxed, so it agrees with "portion." In the second clause the subject is "revenue," whatever noun comes between it and the verb.

- id: letters-between-siblings
  difficulty: 0.5
  stem: >-
    Because Clara Weiss lived abroad, the letters that passed between <u>she and her brother, most of which concern the opera that the two</u> were writing together, record every stage of its composition.
  key:
    text: her and her brother, most of which concern the opera that the two
    reason: >-
      uses the object form after "between" and a plural verb for most of the letters.
  distractors:
    - original: true
      reason: >-
        uses the subject form "she" as an object of the preposition "between."
    - text: she and her brother, most of them about the opera that they
      reason: >-
        has an acceptable modifier, but "between" requires the object form "her."
    - text: her and her brother, most of them concern the opera that the two
      reason: >-
        has the right case but inserts a complete sentence between "the letters" and its verb, "record."
    - text: her and her brother, each of which concerns the opera that the latter
      reason: >-
        has the right case, but "the latter," her brother alone, cannot be the subject of "were writing."
  solution: >-
    A pronoun after a preposition takes the object form even when it is paired with a noun: between her and her brother. "Most of which" takes its number from the noun that "which" stands for, and that noun is "letters."

- id: ratio-of-workers
  difficulty: 1.1
  stem: >-
    The ratio of workers who pay into the pension fund to retirees who draw on it <u>has fallen so far that the fund's trustees, none of whom wants to cut benefits, are</u> considering a higher retirement age.
  key:
    original: true
    reason: >-
      matches "has fallen" to "ratio" and "are" to "trustees."
  distractors:
    - text: have fallen so far that the fund's trustees, none of them wanting to cut benefits, are
      reason: >-
        treats "workers" and "retirees" as a compound subject.
    - text: have fallen so far that the fund's board, which does not want to cut benefits, is
      reason: >-
        pairs "board" with "is" correctly but matches "have" to "workers" and "retirees" instead of to "ratio."
    - text: has fallen so far that the fund's trustees, not one of whom wants to cut benefits, is
      reason: >-
        gets the first verb right but matches "is" to the aside instead of to "trustees."
    - text: having fallen so far that the fund's trustees, unwilling to cut benefits, are
      reason: >-
        replaces the main verb with a participle, so that "the ratio" has no verb at all.
  solution: >-
    A ratio of one thing to another is a single number, however many people it involves. The second subject, "trustees," is separated from its verb by an aside with a singular verb of its own. Remove the aside and read "the trustees are considering."

- id: pronoun-modified-noun
  difficulty: 1.9
  stem: >-
    Wild ginseng has become so scarce in the province's forests that <u>most of it that is now sold to exporters is grown on farms, where the</u> roots mature in half the time.
  key:
    text: most of the ginseng now sold to exporters is grown on farms, where the
    reason: >-
      repeats the noun without "wild," so that the sentence can turn to ginseng in general.
  distractors:
    - original: true
      reason: >-
        uses "it" for "wild ginseng," and so says that a wild plant is grown on farms.
    - text: most of it now sold to exporters is grown on farms, where its
      reason: >-
        uses two singular pronouns but still says that wild ginseng is grown on farms.
    - text: it is now mostly grown on farms for sale to exporters, where its
      reason: >-
        again farms the wild plant and places "where" after "exporters."
    - text: most of those now sold to exporters are grown on commercial farms, where their
      reason: >-
        uses the plurals "those" and "their," which match "forests" but not the singular "ginseng."
  solution: >-
    A personal pronoun stands for its noun together with the noun's modifiers. "It" here can only mean "wild ginseng," and a plant grown on a farm is not wild. When you want the noun without its adjective, you must repeat the noun.

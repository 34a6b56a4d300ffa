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
    With each promotion in the diplomatic service <u>comes a larger salary, a better residence, and new duties, few of which is</u> described in any official handbook.
  key:
    text: come a larger salary, a better residence, and new duties, few of them
    reason: >-
      uses a plural verb for the three-part subject and ends with a verbless modifier.
  distractors:
    - original: true
      reason: >-
        matches "comes" to "promotion" and gives the plural "few" a singular verb.
    - text: comes a larger salary, a better residence, and new duties, few of which are
      reason: >-
        corrects the last verb but still uses a singular verb for three things.
    - text: come a larger salary, a better residence, and new duties, few of which is
      reason: >-
        corrects the first verb but leaves "few ... is."
    - text: comes a larger salary, a better residence, and new duties rarely
      reason: >-
        drops the last clause but keeps the singular "comes."
  solution: >-
    "Each promotion" looks like a singular subject, but it is the object of "with." The true subject follows the verb: a salary, a residence, and duties come with each promotion. "Few" is always plural.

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
    Whether the two drugs, which are often prescribed together, interact in ways that harm the kidneys <u>have never been established, since the trials that tested them was</u> too small to detect rare effects.
  key:
    text: has never been established, since the trials conducted on them were
    reason: >-
      uses a singular verb for the "whether" clause and a plural verb for "trials."
  distractors:
    - original: true
      reason: >-
        matches the main verb to "drugs" or "kidneys" and gives "trials" a singular verb.
    - text: have never been established, since the trials that tested them were
      reason: >-
        corrects the second verb but leaves a plural verb for a single question.
    - text: has never been established, since each of the trials that tested them were
      reason: >-
        has the main verb right but follows "each" with "were."
    - text: have never been established, the trials that tested it being
      reason: >-
        keeps the plural verb for the subject clause.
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
    - text: were at first dismissed by investors, who could see no market for it, as
      reason: >-
        corrects the pronoun but leaves the verb plural.
    - text: was at first dismissed by investors, who could see no market for them, as
      reason: >-
        uses "them," which can refer only to the industries or the investors.
    - text: have at first been dismissed by investors, seeing no market, as
      reason: >-
        removes the pronoun but still uses a plural verb.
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
    - text: their members have been saying that they expect
      reason: >-
        calls the board "their" just after the singular "has approved."
    - text: their members has been saying that it expects
      reason: >-
        uses the wrong pronoun for the board and singular forms for "several."
    - text: its members has been saying that they expect
      reason: >-
        gives the plural "several" a singular verb.
    - text: them has been saying that it expects
      reason: >-
        uses "them" with no plural group of speakers and follows "several" with "has."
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
    - text: have announced that she is
      reason: >-
        has the right pronoun but keeps the plural verb.
    - text: has announced that they are
      reason: >-
        uses "they," which can refer only to the vessels.
    - text: have each announced that she is going
      reason: >-
        adds "each," which again implies two people.
  solution: >-
    Nouns joined by "and" are plural only if they name different things. Here a single "the" covers both titles, and the rest of the sentence supplies two more clues, the singular verb "controls" and the pronoun "her." The subject is one person.

- id: that-clause-of-plural
  difficulty: 0.4
  stem: >-
    The new tax applies to the portion of a household's savings that <u>exceed two million dollars, and the revenue from them are</u> to be spent on nursing homes.
  key:
    text: exceeds two million dollars, and the revenue that it raises is
    reason: >-
      matches "exceeds" to "portion," "it" to "tax," and "is" to "revenue."
  distractors:
    - original: true
      reason: >-
        makes the verb agree with "savings," so that the portion is never identified, and gives "revenue" a plural verb.
    - text: exceed two million dollars, and the revenues from it is
      reason: >-
        keeps the first error and pairs the plural "revenues" with "is."
    - text: exceeds two million dollars, and the revenue from these savings are
      reason: >-
        has the first verb right but lets "savings" control the second.
    - text: are above two million dollars, and its revenue are
      reason: >-
        uses plural verbs for two singular subjects.
  solution: >-
    After "X of Y that," the verb may belong to either noun, and only the meaning can decide. Here the clause tells which portion is taxed, so it agrees with "portion." In the second clause the subject is "revenue," whatever noun comes between it and the verb.

- id: letters-between-siblings
  difficulty: 0.5
  stem: >-
    Because Clara Weiss lived abroad, the letters that passed between <u>she and her brother, most of which concerns the opera that him and her</u> were writing together, record every stage of its composition.
  key:
    text: her and her brother, most of which concern the opera that the two
    reason: >-
      uses the object form after "between" and a plural verb for most of the letters.
  distractors:
    - original: true
      reason: >-
        uses a subject form after a preposition, object forms as a subject, and a singular verb for the letters.
    - text: she and her brother, most of which concern the opera that they
      reason: >-
        corrects two errors but keeps "between she."
    - text: her and her brother, most of which concerns the opera that he and she
      reason: >-
        has the right pronoun forms but treats most of the letters as singular.
    - text: her and her brother, most of whom concern the opera that they
      reason: >-
        uses "whom," a pronoun for people, to refer to letters.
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
    - text: has fallen so far that the fund's trustees, none of them wanting to cut benefits, is
      reason: >-
        lets "none" control a verb whose subject is "trustees."
    - text: have fallen so far that its trustees, none of them wanting to cut benefits, is
      reason: >-
        gets both main verbs wrong.
    - text: has fallen so far that their trustees, none of them wanting to cut benefits, is
      reason: >-
        uses "their" for the fund and a singular verb for the trustees.
  solution: >-
    A ratio of one thing to another is a single number, however many people it involves. The second subject, "trustees," is separated from its verb by an aside with a singular verb of its own. Remove the aside and read "the trustees are considering."

- id: pronoun-modified-noun
  difficulty: 1.9
  stem: >-
    Wild ginseng has become so scarce in the province's forests that <u>most of it now sold to exporters is grown on farms, where their</u> roots mature in half the time.
  key:
    text: most of the ginseng now sold to exporters is grown on farms, where the
    reason: >-
      repeats the noun without "wild," so that the sentence can turn to ginseng in general.
  distractors:
    - original: true
      reason: >-
        uses "it," which means wild ginseng, for a farmed crop, and then "their" for a singular noun.
    - text: most of it now sold to exporters is grown on farms, where its
      reason: >-
        corrects "their" but still says that wild ginseng is grown on farms.
    - text: it is now mostly grown on farms for sale to exporters, where its
      reason: >-
        again farms the wild plant and places "where" after "exporters."
    - text: most of the ginseng that is now sold to exporters are grown on farms, where their
      reason: >-
        has the right noun but treats it as plural.
  solution: >-
    A personal pronoun stands for its noun together with the noun's modifiers. "It" here can only mean "wild ginseng," and a plant grown on a farm is not wild. When you want the noun without its adjective, you must repeat the noun.

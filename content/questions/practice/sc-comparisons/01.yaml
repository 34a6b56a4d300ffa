- id: rents-in-two-towns
  difficulty: -1.1
  stem: >-
    Even after three years of steady increases, the rents charged for warehouse space in Dunmarrow are considerably lower <u>than the neighboring port of Selby Roads</u>.
  key:
    text: than those charged in the neighboring port of Selby Roads
    reason: >-
      compares rents with rents, using "those" for the plural noun.
  distractors:
    - original: true
      reason: >-
        compares rents with a port rather than with the rents charged there.
    - text: than that of the neighboring port of Selby Roads
      reason: >-
        uses the singular "that" to stand for the plural "rents."
    - text: as those of the neighboring port of Selby Roads
      reason: >-
        compares the right things but follows "lower" with "as" instead of "than."
    - text: than the neighboring port of Selby Roads is known to be
      reason: >-
        adds a verb, which only makes plainer that the port itself is being called high or low.
  solution: >-
    Name the first thing compared: the rents. The second must also be rents, either by repeating the noun or by using a pronoun of the same number. For a plural noun that pronoun is "those."

- id: unlike-most-cats
  difficulty: -0.5
  stem: >-
    Unlike most other wild cats, which hunt and live alone, <u>the social life of lions centers on prides that consist</u> of related females, their cubs, and a few adult males.
  key:
    text: lions live in prides that consist
    reason: >-
      sets lions against other cats and matches "consist" to "prides."
  distractors:
    - original: true
      reason: >-
        contrasts cats with a social life rather than with other animals.
    - text: the prides that lions live in consist
      reason: >-
        contrasts individual kinds of cat with prides, so that a pride becomes a kind of cat.
    - text: it is typical of lions to live in prides consisting
      reason: >-
        follows the "unlike" phrase with an empty "it."
    - text: lions' social life centers on prides consisting
      reason: >-
        starts with the right word, but "lions'" is possessive, and the subject is still "life."
  solution: >-
    "Unlike X" must be followed by a subject of the same kind as X. Skip the "which" clause and read the frame: unlike most other wild cats, lions. Anything that merely belongs to lions fails the test.

- id: as-many-or-more
  difficulty: 1.1
  stem: >-
    The night shift at the bottling plant, though it has a third fewer workers, fills <u>at least as many cases as the day shift does</u>.
  key:
    original: true
    reason: >-
      completes "as many" with "as" and compares what the two shifts fill.
  distractors:
    - text: as many or more cases than the day shift does
      reason: >-
        leaves "as many" without its closing "as," producing "as many than."
    - text: at least as many cases as that of the day shift
      reason: >-
        completes the frame, but "that of" has no singular noun to replace except "shift" itself.
    - text: at least as many cases as the day shift is
      reason: >-
        completes the frame, but "is" cannot stand in for the action verb "fills."
    - text: a number of cases at least as large as the day shift
      reason: >-
        compares a number of cases with the day shift itself instead of with its output.
  solution: >-
    "As many" needs "as," and "more" needs "than"; a sentence that uses both cannot get by with only one ending. "At least as many as" says the same thing with a single frame. The closing "does" stands for "fills."

- id: like-versus-as-bakers
  difficulty: 0.0
  stem: >-
    <u>Like their grandparents used to do,</u> the bakers of Orsa Street still leave their dough to rise overnight in cellars cut into the hillside behind their shops.
  key:
    text: As their grandparents once did,
    reason: >-
      uses "as" to introduce a clause that compares two actions.
  distractors:
    - original: true
      reason: >-
        uses the preposition "like" to introduce a clause with its own subject and verb.
    - text: Like that of their grandparents,
      reason: >-
        compares something of the grandparents', presumably their dough, with the bakers themselves.
    - text: As were their grandparents,
      reason: >-
        uses "as" correctly, but "were" cannot stand in for the action verb "leave."
    - text: Like their grandparents' method,
      reason: >-
        compares a method with the subject of the sentence, which is "the bakers."
  solution: >-
    "Like" takes a noun; "as" takes a clause. Either "Like their grandparents, the bakers" or "As their grandparents did, the bakers" would be right, and only one of those is offered.

- id: any-other-planet
  difficulty: 0.4
  stem: >-
    Jupiter is <u>more massive than any planet in the solar system, and it rotates faster than any of them do</u>, completing a turn in about ten hours.
  key:
    text: more massive than any other planet in the solar system, and it also rotates the fastest
    reason: >-
      uses "other" to exclude Jupiter from the planets with which it is compared.
  distractors:
    - original: true
      reason: >-
        omits "other," and so says that Jupiter is more massive and faster than itself.
    - text: more massive than any planet in the solar system, and it also rotates the fastest
      reason: >-
        improves the second clause but still includes Jupiter among the planets that it exceeds.
    - text: more massive than that of any other planet in the solar system, and it rotates faster than they do
      reason: >-
        inserts "that of," which has no noun to stand for.
    - text: more massive than any other planet in the solar system, and its rotation is faster than any of them
      reason: >-
        excludes Jupiter correctly but goes on to compare a rotation with planets.
  solution: >-
    With a comparative, separate the thing from the rest of its group: more massive than any other planet. With a superlative, keep it inside the group: the most massive of all the planets.

- id: fewer-trucks-less-fuel
  difficulty: -0.8
  stem: >-
    Since the dairy redesigned its delivery routes, it has needed <u>less trucks and has burned less fuel than it did</u> when each driver chose his or her own way.
  key:
    text: fewer trucks and has burned less fuel than it did
    reason: >-
      uses "fewer" for trucks, which are counted, and "less" for fuel, which is measured.
  distractors:
    - original: true
      reason: >-
        uses "less" for trucks, a plural noun that can be counted.
    - text: less trucks and has burned fewer fuel than
      reason: >-
        has both words backward, since trucks are counted and fuel is not.
    - text: fewer trucks and has burned less fuel as it did
      reason: >-
        chooses the right quantity words but follows them with "as" instead of "than."
    - text: a smaller amount of trucks and less fuel than
      reason: >-
        uses "amount," a word for uncountable things, with "trucks."
  solution: >-
    Try putting a number before each noun. "Three trucks" works, so trucks take "fewer" and "number." "Three fuel" does not, so fuel takes "less" and "amount." Both comparatives are completed by "than."

- id: twice-as-likely
  difficulty: 0.7
  stem: >-
    In a study of four thousand office workers, those who slept fewer than six hours a night were twice as likely to report errors in their work <u>than were those who slept</u> seven or more.
  key:
    text: as were those who slept
    reason: >-
      closes "as likely" with "as" and uses "were" to echo the main verb.
  distractors:
    - original: true
      reason: >-
        has the right verb, but "than" cannot complete the earlier "twice as likely."
    - text: than workers sleeping
      reason: >-
        would follow "more likely," but this comparison opened with "as" and must close with it.
    - text: as did workers who slept
      reason: >-
        completes the frame but uses "did," which cannot echo the main verb "were."
    - text: compared with those sleeping
      reason: >-
        substitutes "compared with" for the second "as," leaving "as likely" unfinished.
  solution: >-
    A long phrase between the halves of a comparison makes a wrong ending easy to miss. Remove it: "twice as likely as." If a verb follows, it must repeat the first one, and the first one here is "were."

- id: higher-than-a-decade-ago
  difficulty: 1.6
  stem: >-
    Because of improvements in blade design, the output of a typical turbine on the Skarn wind farm is nearly 40 percent greater today <u>than it was a decade ago, when the farm had twice as many turbines as it has</u> now.
  key:
    original: true
    reason: >-
      compares output today with output then, and completes "twice as many" with "as."
  distractors:
    - text: than they were a decade ago, when the farm had twice as many turbines as it has
      reason: >-
        uses "they were" for the singular "output."
    - text: than it did a decade ago, when the farm had twice as many turbines as it does
      reason: >-
        has a sound second comparison, but "did" cannot stand in for the verb "is."
    - text: than they were a decade ago, when the farm's turbines were twice as numerous as they are
      reason: >-
        has a sound second comparison but uses the plural "they" for the singular "output."
    - text: than a turbine of a decade ago, when the farm had twice as many as it has
      reason: >-
        compares the output of today's turbine with an older turbine itself.
  solution: >-
    There are two comparisons, and several choices get one right while spoiling the other. For each, fill in the omitted words: the output is greater than it was; the farm had twice as many as it has.

- id: ambiguous-suppliers
  difficulty: 1.9
  stem: >-
    The survey found that small retailers trust their suppliers more than <u>large chains, whose purchasing departments routinely audit the firms that supply them, trusting</u> theirs.
  key:
    text: large chains, whose purchasing departments routinely audit the firms that supply them, trust
    reason: >-
      gives "large chains" a verb, so that one group's trust is compared with the other's.
  distractors:
    - original: true
      reason: >-
        uses the participle "trusting," so that "large chains" has no verb to set against the retailers' "trust."
    - text: those of large chains, whose purchasing departments routinely audit the firms supplying them, trust
      reason: >-
        makes "those" mean suppliers, so that the chains' suppliers are doing the trusting.
    - text: they do large chains, whose purchasing departments routinely audit the firms that supply them, trust
      reason: >-
        makes the chains the object of "do," leaving "trust theirs" with no subject.
    - text: large chains, whose purchasing departments routinely audit the firms supplying them, are
      reason: >-
        uses "are" to echo "trust," producing the senseless "large chains are theirs."
  solution: >-
    The word after the underline, "theirs," settles the structure. It means "their suppliers" and must be the object of a verb. Skip the "whose" clause: retailers trust their suppliers more than large chains trust theirs.

- id: older-of-two-bridges
  difficulty: 0.2
  stem: >-
    Of the two bridges that cross the gorge at Pellam, the iron one is <u>the more older, but it carries a heavier load of traffic than</u> the concrete one does.
  key:
    text: the older, but it carries more traffic than
    reason: >-
      uses the comparative for a group of two and completes "more" with "than."
  distractors:
    - original: true
      reason: >-
        doubles the comparative by using both "more" and "-er."
    - text: the older, but it carries as much traffic than
      reason: >-
        has the right adjective but completes "as much" with "than."
    - text: the older, but its traffic is heavier than
      reason: >-
        compares traffic with a bridge and leaves the closing "does" with no verb to stand for.
    - text: older, but it is more heavily used than
      reason: >-
        has the comparative, but "is used" gives the closing "does" no action verb to replace.
  solution: >-
    Count the things compared. Two bridges call for "older," which is already a comparative and takes no "more." Then read on past the underline: "the concrete one does" needs an earlier action verb, "carries," whose subject is the other bridge.

- id: number-greater
  difficulty: 0.9
  stem: >-
    The number of otters on the lower Brenn is now <u>more numerous than at any time since the tanneries opened, and their range is wider than</u> it has been in a century.
  key:
    text: greater than at any other time since the tanneries opened, and the animals' range is wider than
    reason: >-
      describes the number as "greater" and completes both comparisons with "than."
  distractors:
    - original: true
      reason: >-
        calls a number "numerous"; otters can be numerous, but a number is large or small.
    - text: greater than they have been at any time since the tanneries opened, and their range is wider than
      reason: >-
        uses "they have been" for the singular subject "number."
    - text: greater than any time since the tanneries opened, and their range is wider than
      reason: >-
        drops "at," so that a number is compared with a time.
    - text: more numerous than at any other time since the tanneries opened, and their range is wider than
      reason: >-
        excludes the present with "other" but calls a number "numerous," which only the otters can be.
  solution: >-
    The subject is "number," which can be greater but not more numerous. The comparison is between two times, "now" and "at any other time," so the preposition cannot be dropped.

- id: just-as-so
  difficulty: 1.3
  stem: >-
    Just as a bank keeps only a fraction of its deposits on hand, trusting that not all depositors will appear at once, <u>a gym's sale of more memberships than it has room for likewise assumes</u> that most members will stay home.
  key:
    text: so a gym sells more memberships than it has room for, assuming
    reason: >-
      completes "just as" with "so" and matches "a bank keeps" with "a gym sells."
  distractors:
    - original: true
      reason: >-
        matches "a bank" with "a sale," which cannot assume anything, and omits the answering "so."
    - text: and a gym sells more memberships than it has room for, assuming
      reason: >-
        has a matching clause, but "and" leaves the opening "Just as" without a main clause.
    - text: so too with a gym that sells more memberships than it has room for, assuming
      reason: >-
        supplies "so" but follows it with a phrase, so that the sentence has no main verb.
    - text: so is a gym that sells more memberships than it has room for and assumes
      reason: >-
        uses "is," which cannot echo the action verb "keeps" in the first half.
  solution: >-
    The frame is "Just as X does one thing, so Y does another." Both halves should be full clauses with comparable subjects. Here the match extends to the closing modifiers, "trusting" and "assuming."

title: Hidden subjects, slippery pronouns
level: 0.9
steps:
  - kind: text
    title: When there are two nouns
    text: |
      Only *and* adds subjects together. Other connectors follow their own rules.

      | Pattern | The verb follows | Example |
      | --- | --- | --- |
      | X and Y | both | The chef and the owner **are** here. |
      | X, along with Y | X | The chef, along with her cooks, **is** here. |
      | X or Y; neither X nor Y | the nearer | Neither the chef nor the cooks **are** here. |

      *As well as* and *including* behave like *along with*: they introduce an aside.

      Words for a portion, such as *half*, *most* and *percent*, take their number from the noun after *of*: half of the cake **is** gone, but half of the guests **are** gone.

      *A number of* means "several" and is plural. *The number of* is one figure.

  - kind: check
    questionId: sc-agreement.neither-architect-nor

  - kind: example
    title: 'The quick way: turn it around'
    problem: Beside the hotel's main entrance <u>stands a bronze lion and a fountain that dates</u> from 1890.
    choices:
      - stands a bronze lion and a fountain that dates
      - stand a bronze lion and a fountain that dates
      - stand a bronze lion, along with a fountain that dates
    working:
      - '**Distrust the opening.** "Entrance" follows *beside*, so it cannot be the subject. When a sentence opens with a place or with *there*, the subject comes after the verb.'
      - '**Restore the usual order.** A lion *and* a fountain **stand** beside the entrance.'
      - '**Judge the verb and connector together.** (C) has the plural verb, but *along with* leaves only the lion as its subject.'
    answer: B
    takeaway: Read past the first noun. An *and* may be waiting.

  - kind: check
    questionId: sc-agreement.attached-to-report

  - kind: text
    title: Every clause has its own subject
    text: |
      A **clause** is a group of words with a subject and a verb. In a clause that starts with *who* or *that*, the verb agrees with the noun being described. Meaning tells you which noun that is.

      - She is one of the pilots who **fly** this route. (Several pilots fly it.)
      - She is the only one of the pilots who **flies** this route. (One does.)

      A whole clause can also *be* a subject, and then it is singular: "Whether the prices will hold **is** unclear."

      Finally, watch where *each* stands. "Each of the rooms **has** a desk," but "The rooms each **have** a desk." And by custom, *more than one room* and *many a room* are singular.

  - kind: check
    questionId: sc-agreement.only-one-of-mills

  - kind: text
    title: What a pronoun can stand for
    text: |
      A pronoun needs an **antecedent**, a noun in the sentence that could take its place.

      | Faulty | Why | Repaired |
      | --- | --- | --- |
      | She likes Greek food but has never been there. | *Greece* never appears. | …been to Greece. |
      | He promised to resign but has not done it. | *It* cannot replace a verb. | …has not done so. |
      | Fresh herbs cost more than they do dried. | *They* means *fresh* herbs. | …than dried ones. |

      Use *they* for the very same things, and *those* or *ones* for others of that kind.

      Form matters too. *He*, *she* and *who* are subjects. After a preposition such as *between* or *to*, use *him*, *her* and *whom*.

  - kind: example
    title: 'The trap: the shortest choice'
    problem: The banks lent freely to the builders until <u>they learned that they could not sell their</u> houses.
    choices:
      - they learned that they could not sell their
      - it was learned by them that they could not sell their
      - learning that the builders could not sell its
      - learning that the builders could not sell their
    working:
      - '**Replace each pronoun.** The *banks* learned that the *builders* could not sell. In (A), *they* changes its meaning within four words. (B) does the same with *them* and *they*.'
      - '**Prefer the repeated noun.** It may sound heavier, but it says who could not sell.'
      - '**Check number last.** Builders are plural, so *their* houses.'
    answer: D
    takeaway: Agreeing in number is not enough. A pronoun should keep one meaning.

  - kind: check
    questionId: sc-agreement.it-two-meanings

  - kind: text
    title: Recap
    text: |
      - *And* makes a plural. *Along with* does not. With *or* and *nor*, follow the nearer noun.
      - For a portion, look at the noun after *of*.
      - If the verb comes first, turn the sentence around.
      - Pair each verb with its own subject, one clause at a time.
      - Put a noun in place of every pronoun. If none fits, or the meaning shifts, choose the version that names the thing.

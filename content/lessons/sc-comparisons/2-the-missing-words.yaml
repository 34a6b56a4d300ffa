title: Put back the missing words
level: 1
steps:
  - kind: text
    title: Comparisons leave things out
    text: |
      "Maya earns more than Tom" is short for "Maya earns more than Tom *earns*." We drop the words that would be repeated.

      That is fine so long as the reader can put them back in just one way. So the quick way to test a hard comparison is to **say it in full**.

      A helping verb can stand for the missing words, but it must echo the first verb:

      | First half | Second half |
      | --- | --- |
      | Trains **are** faster | than buses **are** |
      | Trains **run** faster | than buses **do** |
      | Trains **run** faster now | than they **did** in 1990 |

      The helper may also come before a long subject: "faster than **do** the buses that serve the coast." It sounds stiff, but it is correct.

  - kind: image
    title: One sentence, two meanings
    image:
      alt: The sentence, I call Ana more than Ben, branches into two readings. More than Ben does compares two callers. More than I call Ben compares two people who are called.
      size: [300, 168]
      shapes:
        - {
            shape: box,
            at: [35, 4],
            size: [230, 40],
            text: I call Ana more than Ben.,
            color: amber,
            bold: true,
          }
        - { shape: line, points: [[125, 46], [80, 82]], arrow: end }
        - { shape: line, points: [[175, 46], [220, 82]], arrow: end }
        - { shape: box, at: [4, 86], size: [140, 48], text: "…more than\nBen does", color: blue }
        - {
            shape: box,
            at: [156, 86],
            size: [140, 48],
            text: "…more than\nI call Ben",
            color: blue,
          }
        - { shape: label, at: [74, 152], text: Ben calls }
        - { shape: label, at: [226, 152], text: Ben is called }
    text: |
      Here the missing words can be restored in two sensible ways. The sentence is **ambiguous**.

      One small word settles it. A helping verb such as *does* shows that two doers are being compared. Repeating a **preposition**, a linking word such as *to* or *from*, does the opposite: "I talk to Ana more than **to** Ben."

      The trap is to choose the shortest version. Those small words are not padding.

  - kind: example
    title: Keep the preposition
    problem: The chain now earns more from its online store than <u>its forty shops</u>, all of which it plans to keep open.
    choices:
      - its forty shops
      - that of its forty shops
      - from its forty shops
      - it is from its forty shops
    working:
      - '**Name the two sides.** They are two sources of income: *from* the online store and *from* the shops.'
      - '**Say each choice in full.** (A) could mean that the chain earns more than its shops earn. In (B), *that* has no noun to stand for. In (D), *is* cannot echo *earns*.'
      - '**Confirm (C).** More from its online store than [it earns] from its forty shops.'
    answer: C
    takeaway: 'Times and places work the same way: more in May than *in* June.'

  - kind: check
    questionId: sc-comparisons.text-reminders

  - kind: text
    title: Comparing quantities
    text: |
      | Write | Not | Because |
      | --- | --- | --- |
      | twice as many **as** | twice as many than | *as* pairs with *as* |
      | higher **than** | higher compared with | *-er* needs *than* |
      | the number is **greater** | the number is more | a number has a size |
      | the rate is **lower** | the rate is fewer | a rate is one figure |
      | **less** than ten miles | fewer than ten miles | distance is an amount |

      Time and money are amounts too: less than two hours, less than $50.

      To set two complete facts side by side, use *whereas*: "Ten percent walked in 1990, whereas half do now."

  - kind: check
    questionId: sc-comparisons.twice-as-likely

  - kind: example
    title: Two comparisons, one ending
    problem: The Orla Tower is <u>as tall or taller than any building</u> in the city where it stands.
    choices:
      - as tall or taller than any building
      - at least as tall as any other building
      - as tall or taller than any other building
      - at least as tall than any other building
    working:
      - '**Give each half the ending.** "Taller than" works, but "as tall than" does not. Two frames cannot share one *than*. That removes (A), (C) and (D).'
      - '**Check the group.** The tower is itself a building in the city, and it cannot be taller than itself. *Other* sets it apart from the rest.'
    answer: B
    takeaway: '"At least as tall as" says "as tall as or taller than" with a single frame.'

  - kind: check
    questionId: sc-comparisons.as-many-or-more

  - kind: text
    title: More jobs for "as"
    text: |
      Before a noun, *as* means "in the role of," while *like* means "resembling." "**As** a doctor, she knows the risks" says that she is one. "**Like** a doctor" says that she is not.

      Before a phrase of place or time, use *as*: "In Spain, **as in** Italy, dinner is late." *Like in* is always wrong on the exam.

      Before an imagined situation, use *as if*: "He spends **as if** he were rich."

      And a sentence that opens with *Just as* needs two full clauses: "Just as bees need flowers, so flowers need bees."

  - kind: check
    questionId: sc-comparisons.as-with-role

  - kind: text
    title: Recap
    text: |
      - Say the comparison in full. The restored words must fit, and in only one way.
      - Keep a helping verb or a preposition when it settles the meaning.
      - Echo *be* with *be*, and an action verb with *do*.
      - When two comparisons share an ending, test each alone.
      - Use *other* to compare something with the rest of its own group.

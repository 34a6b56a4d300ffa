title: Make lists and pairs match
level: -0.5
steps:
  - kind: text
    title: Same job, same form
    text: |
      "The role involves hiring staff, setting budgets, and to write reports."

      You probably felt a bump at the end. To see why, read the last item straight after the opening: "The role involves to write reports."

      Items in a list all hang from the same opening words, which we will call the **stem**. Each must fit that stem, so they end up in the same grammatical form. That matching is **parallelism**.

      The items can be things (*time, money, and skill*), actions (*came, saw, and conquered*) or descriptions (*cheap, light, and easy to clean*). They need not be equally long. Only the leading word of each has to be of the same kind.

  - kind: image
    title: 'The quick way: stack the items'
    image:
      alt: The stem, the role involves, branches to three items. Hiring staff and setting budgets fit it. To write reports does not.
      size: [300, 150]
      shapes:
        - {
            shape: box,
            at: [4, 50],
            size: [96, 50],
            text: The role involves,
            color: blue,
            bold: true,
          }
        - { shape: line, points: [[102, 66], [142, 26]], arrow: end }
        - { shape: line, points: [[102, 75], [142, 75]], arrow: end }
        - { shape: line, points: [[102, 84], [142, 124]], arrow: end, color: red, dashed: true }
        - { shape: box, at: [146, 6], size: [150, 38], text: hiring staff, color: green }
        - { shape: box, at: [146, 56], size: [150, 38], text: setting budgets, color: green }
        - { shape: box, at: [146, 106], size: [150, 38], text: to write reports, color: red }
    text: |
      Find the *and* or *or*. The last item follows it. Work backward to the other items and the stem, then read the stem before each item in turn.

      Items outside the underline cannot change, so they set the pattern. Here you know that you need *writing* before you look at a single choice.

  - kind: check
    questionId: sc-parallelism.job-requires

  - kind: example
    title: 'Small words: once or every time'
    problem: The new software allows managers to approve expenses, track orders, and <u>to schedule shifts</u> from a phone.
    choices:
      - to schedule shifts
      - scheduling shifts
      - they can schedule shifts
      - schedule shifts
    working:
      - '**Stack the fixed items.** They are "to approve" and "track." The second has no *to*, so *to* is part of the stem.'
      - '**Read the stem before each choice.** "Allows managers to… to schedule" fails. So do "to scheduling" and "to they can."'
      - '**Confirm.** To approve, track, and *schedule*.'
    answer: D
    takeaway: A word such as *to*, *by* or *in* goes before the first item only, or before every item.

  - kind: check
    questionId: sc-parallelism.interns-learn

  - kind: text
    title: Words that come in pairs
    text: |
      Some connectors have two halves. Each half has one proper partner.

      | First half | Second half |
      | --- | --- |
      | both X | and Y |
      | either X | or Y |
      | neither X | nor Y |
      | not X | but Y |
      | not only X | but (also) Y |
      | between X | and Y |
      | from X | to Y |

      The first half marks exactly where the stem ends. Whatever comes *before* it is shared. Whatever comes *after* it must be matched in Y.

      So "**in** both Paris and Rome" is right, and so is "both **in** Paris and **in** Rome." But "both in Paris and Rome" is lopsided.

      The two sides of *than* and *rather than* should match as well.

  - kind: video
    title: Balance the two halves
    problem: |
      Tickets can be bought either at the station <u>or the driver can sell you one</u>.

      Which version is correct?
    choices:
      - or the driver can sell you one
      - or from the driver
      - or the driver
    scenes:
      - caption: '*Either* announces a pair. Everything before it is the stem.'
        highlight: [either]
        line: '**Stem:** Tickets can be bought'
      - caption: The first half is fixed, so it sets the pattern.
        highlight: [at the station]
        line: '**X:** at the station'
      - caption: The second half needs its own small word, like *at*.
        line: '**Y:** from the driver'
      - choice: A
        caption: A whole sentence cannot match a short phrase.
      - choice: C
        caption: 'Read it with the stem: "can be bought the driver." A word is missing.'
      - choice: B
        caption: '*At* and *from* are different words, but they do the same job.'
    answer: B
    takeaway: Read the stem before each half of the pair.

  - kind: check
    questionId: sc-parallelism.either-by-raising

  - kind: example
    title: 'The trap: right words, wrong places'
    problem: With its larger fleet, the airline <u>not only flies to Lima but also to Quito</u>.
    choices:
      - not only flies to Lima but also to Quito
      - flies not only to Lima but also to Quito
      - flies not only to Lima and also to Quito
    working:
      - '**Check the partners.** *Not only* needs *but*, which removes (C). Many people stop here and keep the original.'
      - '**Compare what follows each half.** In (A), X is "flies to Lima" and Y is "to Quito." One has a verb, and the other has none.'
      - '**Move the shared word into the stem.** The airline flies: not only *to Lima* but also *to Quito*.'
    answer: B

  - kind: check
    questionId: sc-parallelism.not-only-cheaper

  - kind: text
    title: Recap
    text: |
      - *And*, *or* and *but* are your cue to look for matching items.
      - Find the stem, and read it before each item.
      - Let the items outside the underline set the form.
      - Use a small word once for the whole list, or repeat it every time.
      - With a pair, check the partner word, then compare what follows each half.

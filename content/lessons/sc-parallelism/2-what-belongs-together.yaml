title: Decide what belongs in the list
level: 1.1
steps:
  - kind: text
    title: Meaning first, matching second
    text: |
      In an easy question, the choice in which everything matches is right. In a hard one, it may be bait.

      - The driver braked, swerved, and **spilled** his load.
      - The driver braked and swerved, **spilling** his load.

      Both are grammatical. The first lists three equal events. The second has two actions and their result. A list claims that its items have the same rank and the same stem, so before you match forms, ask which ideas really are partners.

      The quick way is to count the *ands*. Every list needs its own *and* before its last item. Where that word stands outside the underline, it tells you where a list must end.

  - kind: image
    title: A list inside a list
    image:
      alt: 'A tree. The firm has two main actions joined by and: cut prices, and opened stores. Under opened stores hangs a smaller pair joined by its own and: in Ohio and in Iowa.'
      size: [300, 176]
      shapes:
        - { shape: box, at: [80, 4], size: [100, 34], text: The firm }
        - { shape: line, points: [[112, 40], [66, 68]], arrow: end }
        - { shape: line, points: [[150, 40], [196, 68]], arrow: end }
        - { shape: box, at: [4, 72], size: [100, 36], text: cut prices, color: blue }
        - { shape: label, at: [125, 90], text: and, color: blue, bold: true }
        - { shape: box, at: [146, 72], size: [124, 36], text: opened stores, color: blue }
        - { shape: line, points: [[190, 110], [156, 134]], arrow: end }
        - { shape: line, points: [[226, 110], [256, 134]], arrow: end }
        - { shape: box, at: [110, 137], size: [76, 34], text: in Ohio, color: amber }
        - { shape: label, at: [204, 154], text: and, color: amber, bold: true }
        - { shape: box, at: [222, 137], size: [74, 34], text: in Iowa, color: amber }
    text: |
      "The firm cut prices and opened stores in Ohio and in Iowa." There are two lists here, so there are two *ands*. Items must match their own partners, not those on another level.

      In a long sentence, skip the descriptions attached to each item and sketch this skeleton. An *and* that seemed repetitive often turns out to be holding up a list of its own.

  - kind: example
    title: 'The trap: everything matches'
    problem: The orchestra toured Asia in May, <u>performed in nine cities, and returning</u> home in June.
    choices:
      - performed in nine cities, and returning
      - performing in nine cities, and returned
      - performing in nine cities, returning
      - performed in nine cities, returned
    working:
      - '**Sort the ideas.** The orchestra did two things in turn: it toured in May and returned in June. Performing describes the tour.'
      - '**Distrust the tidy choices.** (C) matches two *-ing* words, but makes the June return part of the May tour. (D) matches three verbs, but has no *and* to close the list.'
      - '**Read the skeleton of (B).** The orchestra *toured*… and *returned*. "Performing in nine cities" sits between commas as a description. In (A), *returning* has no partner.'
    answer: B

  - kind: check
    questionId: sc-parallelism.false-list-beavers

  - kind: text
    title: Repeat the word that shows the way
    text: |
      When the items are long, a repeated word tells the reader where each one starts.

      "The report says **that** demand is falling and **that** prices must follow."

      Drop the second *that*, and "prices must follow" could be the writer's own opinion. Keep it, and both claims belong to the report. Similarly, *and which* or *and who* needs an earlier clause of the same kind to join.

      Partners need the same job, not the same ending. All of these are sound:

      - a writer **who** travels and **whose** books sell
      - a house **built** of stone and **facing** the sea
      - The firm **was founded** in May and **grew** quickly.

  - kind: check
    questionId: sc-parallelism.that-clauses-three

  - kind: example
    title: Share a word only if it fits twice
    problem: The new director is both <u>familiar and enthusiastic about</u> the museum's collection.
    choices:
      - familiar and enthusiastic about
      - familiar with and an enthusiast for
      - familiar with and enthusiastic about
      - familiar with and is enthusiastic about
    working:
      - '**Read each half with the shared ending.** "Enthusiastic about the collection" works. "Familiar about the collection" does not. *Familiar* needs its own *with*.'
      - '**Then match the halves.** After *both* comes an adjective, *familiar*. (B) pairs it with a noun, and (D) with a verb.'
    answer: C
    takeaway: Test shared verbs in the same way. "She has and will support us" hides "has support." Write "has supported and will support."

  - kind: check
    questionId: sc-parallelism.contributed-and-benefited

  - kind: text
    title: Frames that work like a balance
    text: |
      A few patterns need matching halves although they contain no *and*.

      | Frame | Example |
      | --- | --- |
      | To X is to Y | **To delay** is **to refuse**. |
      | The more X, the more Y | **The longer** we wait, **the less** we earn. |
      | less X than Y | less **by luck** than **by skill** |
      | as much X as Y | as much **for fun** as **for profit** |
      | not so much X as Y | not so much **a plan** as **a hope** |

      The exam likes to put a long aside between the halves, then finish with the ending of a different frame. Skip the aside and say the halves together.

      *As well as* cannot close a list. Write "A, B, and C" or "A and B, as well as C."

  - kind: check
    questionId: sc-parallelism.more-by-than-by

  - kind: text
    title: Recap
    text: |
      - Decide which ideas are equal partners and which only describe or result from another.
      - Give every list, inner or outer, its own *and*.
      - Repeat a word such as *that* or *by* to show where a long item begins.
      - A shared word must fit each item separately.
      - Items can look different and be parallel, or look alike and be wrong.

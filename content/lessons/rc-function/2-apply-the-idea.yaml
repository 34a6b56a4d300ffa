title: Carry an idea to a new case
level: 1
steps:
  - kind: text
    title: Same pattern, different subject
    text: |
      You have just read about shipping, and the choices are about dentists, orchards and violins. Nothing has gone wrong. An **application** question tests whether you understood an idea well enough to recognize it elsewhere.

      It comes in two forms:

      - **Find the parallel:** "Which situation is most similar to…?"
      - **Use the rule:** "The author would most likely recommend this method for…"

      In other reading questions, a choice that leaves the passage's subject is suspect. Here the subject counts for nothing. What must carry over is the relationship between the parts.

  - kind: image
    title: 'The quick way: remove the nouns'
    image:
      alt: 'A case from a passage, one port dredges a river that all the ports use, is reduced to a pattern: one pays and rivals share the benefit. The pattern then leads to a new case: one shop lights the street and all the shops gain.'
      size: [300, 200]
      shapes:
        - {
            shape: box,
            at: [50, 4],
            size: [200, 50],
            text: 'One pays, and its rivals share the benefit',
            color: blue,
            bold: true,
          }
        - { shape: line, points: [[72, 104], [112, 58]], arrow: end, color: blue }
        - { shape: line, points: [[188, 58], [228, 104]], arrow: end, color: blue }
        - {
            shape: box,
            at: [4, 108],
            size: [140, 66],
            text: One port dredges a river that all the ports use,
          }
        - {
            shape: box,
            at: [156, 108],
            size: [140, 66],
            text: One shop lights a street that all the shops use,
          }
        - { shape: label, at: [74, 188], text: The passage }
        - { shape: label, at: [226, 188], text: The answer }
    text: |
      Do not jump straight from the passage to the choices. First retell the case without its nouns. Keep two or three features, including *why* it turns out as it does, and use them as a checklist.

      Do the same when the author offers a comparison and you are asked what one part *corresponds to*. Pair the parts by what they do.

  - kind: example
    title: 'The trap: the same scenery'
    problem: |
      A roofing firm offers a thirty-year guarantee. The promise persuades customers because it would ruin a firm whose roofs leaked, while costing a careful firm almost nothing.

      Which is most similar to the guarantee, as the passage explains it?
    choices:
      - A roofing firm advertises that it has been in business for thirty years.
      - A bakery gives unsold bread to a shelter in order to win goodwill.
      - A job applicant offers to go unpaid unless she meets a demanding sales target.
    working:
      - '**Remove the nouns.** Someone proves quality by making a promise that is expensive only if the quality is poor.'
      - '**Test (A).** It has roofs and thirty years, but no promise and nothing at risk. Only the scenery matches.'
      - '**Test (B).** A bad baker could do this as cheaply as a good one.'
      - '**Test (C).** The offer costs a strong seller nothing and a weak one dearly. Every feature matches.'
    answer: C
    takeaway: Be most careful with the choice that shares the passage's subject.

  - kind: check
    questionId: rc-function.small-entrant.dock

  - kind: example
    title: Turn the conditions into a checklist
    problem: |
      Selling by auction pays when a seller cannot tell what an item is worth, provided that several buyers want it. With a lone bidder, the price never rises. And where the going price is well known, an auction merely adds delay.

      The author would most likely recommend an auction for
    choices:
      - a load of wheat, at a price quoted daily, that many mills want
      - a newly found manuscript, hard to value, that four libraries want
      - a custom-built machine, hard to value, that only one factory can use
    working:
      - '**List the conditions.** The value must be uncertain, *and* there must be several buyers.'
      - '**Drop a choice at its first failure.** Wheat has a known price. The machine has a lone bidder. The manuscript meets both conditions.'
    answer: B
    takeaway: Conditions hide after *provided that*, *only* and *so long as*. Asked when a method would fail, pick the case that breaks one.

  - kind: check
    questionId: rc-function.small-entrant.coupon

  - kind: text
    title: When a detail changes sides
    text: |
      The hardest function questions concern a case that the author turns around:

      "Critics of the vaccine point to Harlow, where the disease did return. But Harlow had stopped vaccinating two years earlier."

      Stop after the first sentence, and Harlow is evidence for the critics. Read the second, and it supports the author: the disease came back just where the protection was dropped. An **apparent exception** has turned out to obey the rule.

      This is application in reverse. The author checks a case against the theory's conditions and shows that one was broken.

      So read to the end of the author's treatment before you name its job. One wrong choice will describe only the first half.

  - kind: check
    questionId: rc-function.small-entrant.corvane

  - kind: text
    title: Recap
    text: |
      - Retell the case without its nouns, keeping the reason that it works.
      - A parallel must match every feature. A shared subject is not a feature.
      - To apply a rule, list its conditions and test each choice against all of them.
      - Use the author's standard, even where yours would differ.
      - Follow an apparent exception to the end. It may finish as support.

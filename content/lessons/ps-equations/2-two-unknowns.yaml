title: Two or more unknowns
level: 0
steps:
  - kind: text
    title: Get down to one letter
    text: |
      The equation x + y = 11 has endless solutions. A second fact can pin it down, and the pair is called a **system**. Your aim is always to get rid of one letter.

      If one equation has a letter on its own, use **substitution**. Say the second fact is y = 3x − 1. Then 3x − 1 can stand wherever y does:

      x + (3x − 1) = 11

      So 4x = 12 and x = 3. Put that back in either equation to get y = 8.

  - kind: example
    title: Make one letter cancel
    problem: Two coffees and three muffins cost $17. Five coffees and two muffins cost $26. What does one coffee cost?
    working:
      - 'Translate: 2c + 3m = 17 and 5c + 2m = 26. No letter stands alone, so use **elimination**.'
      - 'Scale the equations until the muffins match. Double the first: 4c + 6m = 34. Triple the second: 15c + 6m = 78.'
      - 'Subtract one from the other, and the muffins vanish: 11c = 44.'
    answer: $4
    takeaway: Eliminate the letter that you were not asked for.

  - kind: text
    title: 'The quick way: go for the combination'
    text: |
      When a question asks for x + y or x − y, you may never need x or y. Try adding and subtracting the equations as they stand.

      Take 7x + 4y = 50 and 4x + 7y = 38.

      - **Add:** 11x + 11y = 88, so x + y = 8.
      - **Subtract:** 3x − 3y = 12, so x − y = 4.

      It works with three letters too. If a + b = 9, b + c = 12 and a + c = 13, adding counts each letter twice. So a + b + c is half of 34.

  - kind: check
    questionId: ps-equations.add-mirror-image-equations.1

  - kind: example
    title: Ages at two moments
    problem: Leon is 4 times as old as his daughter. In 6 years, he will be 3 times as old as she will be then. How old is Leon now?
    working:
      - 'Let the letters be their ages **now**: L = 4d.'
      - 'In 6 years they are *both* older: L + 6 = 3(d + 6).'
      - 'Substitute: 4d + 6 = 3d + 18, so d = 12.'
      - That is the daughter. Leon is 48. In 6 years they will be 54 and 18, which checks.
    answer: '48'

  - kind: check
    questionId: ps-equations.ages-in-past-and-future.1

  - kind: image
    title: 'The trap: changing only one side'
    image:
      alt: Ivy's bar is longer than Sam's by two blocks of 5. Moving one block of 5 from Ivy to Sam makes the bars equal.
      size: [300, 135]
      shapes:
        - { shape: label, at: [8, 46], text: Ivy, anchor: start, bold: true }
        - { shape: box, at: [48, 30], size: [140, 32], color: teal }
        - { shape: box, at: [188, 30], size: [48, 32], text: '5', color: teal }
        - { shape: box, at: [236, 30], size: [48, 32], text: '5', color: amber }
        - { shape: label, at: [236, 14], text: 10 ahead }
        - { shape: label, at: [8, 106], text: Sam, anchor: start, bold: true }
        - { shape: box, at: [48, 90], size: [140, 32], color: blue }
        - {
            shape: polygon,
            points: [[188, 90], [236, 90], [236, 122], [188, 122]],
            dashed: true,
            color: amber,
          }
        - { shape: line, points: [[262, 66], [262, 106], [241, 106]], arrow: end, color: amber }
    text: |
      "If Ivy gave Sam $5, they would have equal amounts." It is tempting to say that Ivy has $5 more.

      But a gift changes both people. She loses 5 *and* he gains 5:

      i − 5 = s + 5

      So she is **$10** ahead. For every event in a story, ask who else it touches.

  - kind: check
    questionId: ps-equations.tokens-from-two-possible-gifts.1

  - kind: text
    title: When two equations are not enough
    text: |
      Start with x + 3y = 4 and double it: 2x + 6y = 8.

      - If the second equation is 2x + 6y = 8, it tells you nothing new. The system has **infinitely many solutions**.
      - If it is 2x + 6y = 9, it contradicts the first. The system has **no solution**.

      Either way, one left side is a multiple of the other. So to make 5x + ky = 1 contradict x + 3y = 4, notice that x was multiplied by 5, and do the same to the 3: k = 15.

  - kind: example
    title: When one equation is enough
    problem: Nadia spent exactly $61 on pens at $5 each and notebooks at $8 each. How many pens did she buy, if she bought more pens than notebooks?
    working:
      - 5p + 8n = 61. The hidden second fact is that p and n are **whole numbers**.
      - 'Take off $8 at a time, and look for a multiple of 5: 53, **45**, 37, 29, 21, 13, **5**.'
      - So she bought 2 notebooks and 9 pens, or 7 notebooks and 1 pen. Only the first has more pens.
    answer: '9'

  - kind: text
    title: Recap
    text: |
      - Substitute when a letter stands alone. Otherwise scale and eliminate.
      - If you are asked for a combination, try adding or subtracting first.
      - Time ages everyone, and a gift changes both people.
      - Left sides in proportion mean no solution, or infinitely many.
      - Whole-number counts can make one equation enough.

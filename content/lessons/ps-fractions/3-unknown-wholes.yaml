title: Fractions of an unknown whole
level: 0.8
steps:
  - kind: image
    title: 'The trap: a fraction of the rest'
    image:
      alt: A bar of five equal parts. Two parts are rent. Of the three that remain, one is food and two are left over, worth 900 dollars together.
      size: [300, 130]
      shapes:
        - { shape: box, at: [10, 45], size: [56, 40], text: Rent, color: blue }
        - { shape: box, at: [66, 45], size: [56, 40], text: Rent, color: blue }
        - { shape: box, at: [122, 45], size: [56, 40], text: Food, color: amber }
        - { shape: box, at: [178, 45], size: [56, 40], text: $450, color: teal }
        - { shape: box, at: [234, 45], size: [56, 40], text: $450, color: teal }
        - { shape: line, points: [[122, 32], [290, 32]], arrow: both }
        - { shape: label, at: [206, 15], text: 'The rest: 3/5' }
        - { shape: line, points: [[178, 98], [290, 98]], arrow: both, color: teal }
        - { shape: label, at: [234, 116], text: 'Left: $900', color: teal, bold: true }
    text: |
      Mei spends 2/5 of her pay on rent and 1/3 *of the rest* on food, which leaves $900. Adding 2/5 and 1/3 is wrong, because they are fractions of different wholes.

      **Multiply what remains each time.** She keeps 3/5, then 2/3 of that: 3/5 × 2/3 = 2/5.

      If two fifths are $900, one fifth is $450, and her pay is **$2,250**.

  - kind: check
    questionId: ps-fractions.grant-left-after-two-expenses.1

  - kind: video
    title: 'The quick way: choose the whole'
    problem: In a choir, 3/4 of the singers are adults and the rest are children. If 1/3 of the adults and 2/5 of the children read music, what fraction of those who read music are children?
    scenes:
      - caption: No head count is given or asked for, so any size of choir gives the same answer.
      - caption: Multiply the denominators, and every group will be a whole number.
        highlight: [3/4, 1/3, 2/5]
        line: '**Choir:** 4 × 3 × 5 = 60'
      - caption: Three quarters of 60 are adults. The others are children.
        highlight: [3/4]
        line: 45 adults and 15 children
      - caption: Take each fraction of its own group.
        highlight: [1/3 of the adults]
        line: '**Adult readers:** 1/3 of 45 = 15'
      - caption: Now do the same for the children.
        highlight: [2/5 of the children]
        line: '**Child readers:** 2/5 of 15 = 6'
      - caption: 'The words after "fraction of" give the denominator: all 21 readers, not all 60 singers.'
        highlight: [of those who read music]
        line: \(\dfrac{6}{15 + 6} = \dfrac{2}{7}\)
    answer: 2/7
    takeaway: When a problem has only fractions, choose a whole and count.

  - kind: check
    questionId: ps-fractions.share-of-borrowed-books-that-are-novels.1

  - kind: example
    title: Run the story backward
    problem: Omar spent 1/4 of his cash on a ticket and then $5 on a snack. He spent 2/5 of what remained on a taxi and had $24 left. How much did he start with?
    working:
      - Real amounts are mixed in, so you cannot choose the whole. **Undo the steps, last one first.**
      - The taxi left him 3/5 of what he had. If 3/5 is $24, then 1/5 is $8 and the whole is $40.
      - 'Give back the snack: $45.'
      - The ticket left him 3/4. If 3/4 is $45, the whole is $60.
    answer: $60

  - kind: text
    title: Long chains collapse
    text: |
      The exam never expects you to work through twenty fractions. Write the first few and the last, and watch for canceling.

      **In a product**, each bottom may cancel the next top:

      \(\dfrac{4}{5} \times \dfrac{5}{6} \times \dfrac{6}{7} \times \cdots \times \dfrac{23}{24} = \dfrac{4}{24}\)

      **In a sum**, split each term into a difference. Since 1/(2 × 3) = 1/2 − 1/3 and 1/(3 × 4) = 1/3 − 1/4, neighbors wipe each other out. Carry on to 1/(9 × 10), and only 1/2 − 1/10 survives.

      If the two factors differ by 2, halve the difference: 1/(3 × 5) is half of 1/3 − 1/5.

  - kind: check
    questionId: ps-fractions.barrel-after-shrinking-withdrawals.1

  - kind: example
    title: Squeeze an unknown denominator
    problem: For which whole numbers n is 10/n greater than 2/3 but less than 5/6?
    working:
      - You cannot match the bottoms, since one is unknown. **Match the tops instead:** 2/3 = 10/15 and 5/6 = 10/12.
      - Now 10/n lies between 10/15 and 10/12. With equal tops, a bigger bottom means smaller pieces, so n is below 15 and above 12.
    answer: 13 and 14

  - kind: example
    title: Pull out the whole part
    problem: For how many positive whole numbers n is \(\dfrac{2n + 22}{n + 1}\) a whole number?
    working:
      - Just as 17/5 is 3 + 2/5, ask how many times the bottom fits into the top. Two copies of n + 1 make 2n + 2, and 20 is left over.
      - So the fraction equals \(2 + \dfrac{20}{n + 1}\), and n + 1 must divide evenly into 20.
      - Since n is at least 1, n + 1 can be 2, 4, 5, 10 or 20.
    answer: '5'
    takeaway: With the unknown in only one place, you can see what it must be.

  - kind: text
    title: Recap
    text: |
      - For fractions "of the rest", multiply the fractions that remain.
      - If only fractions are given, choose a whole that the denominators divide into. People come in whole numbers.
      - The words after "what fraction of" name the denominator.
      - If real amounts are mixed in, work backward from the end.
      - In a long product or sum, look for neighbors that cancel.
      - If the unknown is on both top and bottom, pull out the whole part.

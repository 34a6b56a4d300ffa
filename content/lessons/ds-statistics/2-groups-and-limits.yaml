title: Overlapping groups and limits
level: 0.6
steps:
  - kind: image
    title: The overlap gets counted twice
    image:
      alt: Two overlapping circles inside a box of 40 people. 15 drink only tea, 10 drink both tea and coffee, 8 drink only coffee, and 7 drink neither.
      size: [300, 184]
      shapes:
        - { shape: polygon, points: [[4, 4], [296, 4], [296, 180], [4, 180]] }
        - { shape: circle, at: [116, 90], radius: 60, shaded: true, color: teal }
        - { shape: circle, at: [184, 90], radius: 60, shaded: true, color: blue }
        - { shape: label, at: [50, 24], text: 'Tea: 25', color: teal, bold: true }
        - { shape: label, at: [246, 24], text: 'Coffee: 18', color: blue, bold: true }
        - { shape: label, at: [92, 90], text: '15' }
        - { shape: label, at: [150, 90], text: '10', bold: true }
        - { shape: label, at: [208, 90], text: '8' }
        - { shape: label, at: [250, 164], text: 'Neither: 7' }
    text: |
      Of 40 people, 25 drink tea and 18 drink coffee. That makes 43, because the 10 who drink both are in each count. Take them off once, and add those who drink neither:

      **total = first + second − both + neither**

      Here, 40 = 25 + 18 − 10 + 7. Any four of the five numbers fix the last.

      "25 drink tea" includes the overlap. "15 drink *only* tea" does not. "At least one" means everyone but the 7.

  - kind: check
    questionId: ds-statistics.guests-who-booked-both-tours.186cz9x

  - kind: text
    title: 'The quick way: draw a grid'
    text: |
      When everyone is sorted in two ways, a grid gives each fact a home. Here are the same 40 people:

      | Drinks | Coffee | No coffee | Total |
      | --- | --- | --- | --- |
      | Tea | 10 | 15 | 25 |
      | No tea | 8 | 7 | 15 |
      | Total | 18 | 22 | 40 |

      Every row and column adds up, so **two entries in a line give the third**. Mark the cell you want, enter a statement, and see whether you can reach it.

      Read fractions with care. The 10 who drink both are 2/5 *of the tea drinkers*, but 1/4 *of everyone*.

  - kind: example
    title: An unknown that cancels
    problem: |
      Of 90 applicants, 50 have a degree. How many of the applicants have sales experience?

      (1) Exactly 20 have both a degree and sales experience.

      (2) The number who have both equals the number who have neither.
    working:
      - '**Set it up.** With s for sales experience, 90 = 50 + s − both + neither.'
      - '**(1)** Now s = 60 − neither. That is 60 if nobody has neither, and 40 if 20 people do. Not sufficient.'
      - '**(2)** This gives no number. But you subtract *both* and add *neither*, so if they are equal, they cancel. Then 90 = 50 + s, and s = 40. Sufficient.'
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: Put a statement into the equation before you decide that it says too little.

  - kind: check
    questionId: ds-statistics.laptops-in-two-way-table.5j7ivq

  - kind: text
    title: With three groups, count the extras
    text: |
      Thirty people each take at least one of three courses. The class lists hold 20, 15 and 10 names, or 45 in all. Where do the 15 extra names come from?

      Someone in exactly two courses adds one extra name. Someone in all three adds two.

      **extras = exactly two + 2 × all three**

      So if 9 people take exactly two courses, the other 6 extras come from 3 people who take all three.

      Watch for the word "exactly". Those who take "both law and finance" include anyone who takes the third course as well.

  - kind: text
    title: 'The trap: no number, so no answer'
    text: |
      A yes-or-no question can be settled by a limit, even when the exact number is out of reach.

      **Overlaps have limits.** If 80 percent of homes have a dishwasher and 45 percent a dryer, that is 125 percent. At least 25 percent must have both, and at most 45 percent can.

      **So does sharing out.** Five days can hold 15 meetings with only 3 on each. A sixteenth forces some day to have at least 4.

      **So does a list with a known total.** To make one value as large as possible, make the rest as small as the rules allow. To make it small, make the rest large.

  - kind: video
    title: Build the extreme case
    problem: |
      Five different positive integers have a mean of 10. Is the greatest more than 30?

      (1) The least is 2.

      (2) The median is 9.
    scenes:
      - caption: Turn the mean into a total. The five numbers share 50.
        highlight: [mean of 10]
        line: '**Total:** 5 × 10 = 50'
      - caption: For (1), keep four numbers as small as you can. The last gets the rest.
        highlight: [least is 2]
        line: '**(1)** 2, 3, 4, 5, **36** gives yes'
      - caption: A more even list fits too, so (1) is **not sufficient**.
        line: '**(1)** 2, 8, 9, 15, **16** gives no'
      - caption: For (2), put 9 in the middle and push the others down again.
        highlight: [median is 9]
        line: '**(2)** 1, 2, 9, 10, **28**'
      - caption: Even the extreme case falls short of 30. Statement (2) is **sufficient**.
        line: At most 28, so **always no**
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: If the most extreme case cannot cross the line, no case can.

  - kind: check
    questionId: ds-statistics.overlap-of-two-languages.kewawe

  - kind: text
    title: Recap
    text: |
      - Total = first + second − both + neither. Do not assume that "neither" is zero.
      - When people are sorted in two ways, draw the grid and mark the cell you need.
      - With three groups, explain the extra names: one for each person in two groups, two for each in three.
      - For a yes-or-no question, find the least and greatest possible values before you give up.

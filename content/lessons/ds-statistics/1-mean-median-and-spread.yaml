title: Mean, median and spread
level: -0.5
steps:
  - kind: text
    title: 'The quick way: an average is a total'
    text: |
      The *average*, or **arithmetic mean**, is what each would get if the total were shared equally. For 2, 3 and 10, it is 15 ÷ 3 = 5.

      **mean × count = total**

      Any two of these fix the third. So whenever you see a mean, turn it into a total. "What is the mean of these 6 bills?" asks only for their sum. You do not need any single bill.

      Totals also let you join groups. Three people who average 20 and one who scores 40 total 100, so the mean is 25, not 30. Six and two would also give 25. Besides the group means, you need only the **ratio** of the group sizes.

  - kind: example
    title: Compare two totals
    problem: |
      Four offices have a mean floor area of 30 square meters. What is the area of the largest?

      (1) The other three have a mean area of 24 square meters.

      (2) The smallest has an area of 20 square meters.
    working:
      - '**Turn the mean into a total.** The four cover 4 × 30 = 120 square meters.'
      - '**(1)** The other three cover 3 × 24 = 72, which leaves 48. Sufficient.'
      - '**(2)** The areas could be 20, 25, 27 and 48, or 20, 30, 32 and 38. Not sufficient.'
    answer: Statement (1) alone is sufficient, but (2) alone is not.

  - kind: check
    questionId: ds-statistics.fifth-quiz-score.18x238a

  - kind: image
    title: The median is a position
    image:
      alt: Dots at 1, 2, 3, 4 and 10 on a number line. The median is 3, the mean is 4, and the range from 1 to 10 is 9.
      size: [300, 140]
      shapes:
        - {
            shape: numberLine,
            at: [24, 60],
            length: 252,
            labels: ['1', '2', '3', '4', '5', '6', '7', '8', '9', '10'],
          }
        - { shape: dot, at: [24, 60] }
        - { shape: dot, at: [52, 60] }
        - { shape: dot, at: [80, 60] }
        - { shape: dot, at: [108, 60] }
        - { shape: dot, at: [276, 60] }
        - { shape: line, points: [[80, 26], [80, 50]], arrow: end, color: teal }
        - { shape: label, at: [86, 14], text: median, anchor: end, color: teal, bold: true }
        - { shape: line, points: [[108, 26], [108, 50]], arrow: end, color: blue }
        - { shape: label, at: [102, 14], text: mean, anchor: start, color: blue, bold: true }
        - { shape: line, points: [[24, 106], [276, 106]], arrow: both }
        - { shape: label, at: [150, 124], text: range = 9 }
    text: |
      Put the values in order. The **median** is the middle one, or halfway between the middle two. The **range** is the greatest minus the least. The **mode** is the value that occurs most often.

      Move the 10 out to 100. The mean and the range jump, but the median stays at 3. It depends only on how many values lie on each side.

      In an evenly spaced list, such as 4, 7, 10, 13, the mean and median are both halfway between the ends.

  - kind: video
    title: Slide the unknown
    problem: |
      What is the median of the five numbers 4, 7, 12, 15 and x?

      (1) x > 13

      (2) The range of the five numbers is 14.
    scenes:
      - caption: With five numbers in order, the median is the third.
        highlight: [median]
        line: '**Need:** the third in order'
      - caption: In (1), x comes fourth or fifth. The first three never move. **Sufficient**.
        highlight: [x > 13]
        line: '**(1)** 4, 7, **12**, then 15 and x'
      - caption: The known numbers span only 11, so x must stretch the range. It could be 18.
        highlight: [is 14]
        line: '**(2)** 4, 7, **12**, 15, 18'
      - caption: But it could stretch the other end instead. Statement (2) is **not sufficient**.
        line: '**(2)** 1, 4, **7**, 12, 15'
    answer: Statement (1) alone is sufficient, but (2) alone is not.
    takeaway: Try the unknown at the bottom, in the middle and at the top.

  - kind: text
    title: 'The trap: picturing a typical list'
    text: |
      "Five employees earn a mean of $60,000" suggests five people who each earn about that much. Nothing says so. In thousands:

      | Salaries | Mean | Median |
      | --- | --- | --- |
      | 60, 60, 60, 60, 60 | 60 | 60 |
      | 20, 20, 20, 20, 220 | 60 | 20 |
      | 15, 15, 90, 90, 90 | 60 | 90 |

      To test a statement, build one flat list and one lopsided list. Values may repeat unless the question says that they are different.

  - kind: check
    questionId: ds-statistics.median-of-seven-commutes.1swm3p9

  - kind: text
    title: Standard deviation measures spread
    text: |
      The **standard deviation** is, roughly, how far values typically lie from their mean. You need to know what changes it, not how to compute it.

      | List | Standard deviation |
      | --- | --- |
      | 1, 3, 5 | Call it d |
      | 11, 13, 15 | Still d: the same gaps |
      | 2, 6, 10 | 2d: gaps doubled |
      | 7, 7, 7 | 0: no gaps at all |

      So if you know all the gaps, you know the standard deviation. A new value at the mean shrinks any spread, and one far from the mean increases it.

      It also serves as a ruler. With mean 50 and standard deviation 4, "two standard deviations above the mean" is 58.

  - kind: check
    questionId: ds-statistics.range-of-five-temperatures.10u7qrn

  - kind: text
    title: Recap
    text: |
      | To know the | You need |
      | --- | --- |
      | Mean | The total and the count |
      | Median | The middle of the ordered list |
      | Range | The gap between the ends |
      | Standard deviation | How the values are spaced |

      None of these requires every value, and one seldom tells you another. Break a statement with a flat list and a lopsided one.

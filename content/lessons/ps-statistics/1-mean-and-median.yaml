title: Mean, median and range
level: -0.8
steps:
  - kind: text
    title: Three ways to sum up a list
    text: |
      Five friends have read 9, 2, 20, 5 and 4 books this year. Put the list in order first: 2, 4, 5, 9, 20.

      | Measure | Meaning | Here |
      | --- | --- | --- |
      | **Mean** | Sum ÷ count | 40 ÷ 5 = 8 |
      | **Median** | The middle value | 5 |
      | **Range** | Greatest − least | 20 − 2 = 18 |

      The exam calls the mean the "average (arithmetic mean)". It is what each would have if the total were shared equally. The **mode** is the most frequent value, if there is one.

      With an even count, the median is halfway between the two middle values.

  - kind: image
    title: The mean is a balance point
    image:
      alt: The values 2, 4, 5, 9 and 20 sit on a beam that balances at their mean, 8. The median is the third value, 5.
      size: [300, 125]
      shapes:
        - { shape: line, points: [[14, 66], [286, 66]], thick: true }
        - { shape: dot, at: [24, 58], color: teal }
        - { shape: dot, at: [52, 58], color: teal }
        - { shape: dot, at: [66, 58], color: blue }
        - { shape: dot, at: [122, 58], color: teal }
        - { shape: dot, at: [276, 58], color: teal }
        - { shape: label, at: [24, 41], text: '2' }
        - { shape: label, at: [51, 41], text: '4' }
        - { shape: label, at: [67, 41], text: '5', color: blue, bold: true }
        - { shape: label, at: [122, 41], text: '9' }
        - { shape: label, at: [276, 41], text: '20' }
        - { shape: label, at: [67, 18], text: Median, color: blue, bold: true }
        - { shape: polygon, points: [[108, 68], [95, 92], [121, 92]], shaded: true, color: amber }
        - { shape: label, at: [108, 108], text: 'Mean: 8', bold: true }
    text: |
      The values below 8 fall short by 6, 4 and 3. Those above exceed it by 1 and 12. Both sides come to 13: **shortfalls and surpluses always cancel at the mean**.

      That is why one extreme value drags the mean toward it. Change the 20 to 200 and the mean leaps to 44, while the median stays at 5.

      In an evenly spaced list, the mean and median are equal.

  - kind: check
    questionId: ps-statistics.mean-minus-median-of-list.1

  - kind: example
    title: Turn averages into totals
    problem: The 7 players on a team have an average age of 24. When the coach is included, the average age is 27. How old is the coach?
    working:
      - 'You cannot add or subtract averages, but you can totals: **total = average × count**.'
      - The players total 7 × 24 = 168 years. With the coach there are 8 people, who total 8 × 27 = 216.
      - 'The coach is the difference: 216 − 168 = 48.'
    answer: '48'
    takeaway: Whenever a value is added, removed or corrected, compare the totals before and after.

  - kind: text
    title: 'The quick way: count the surplus'
    text: |
      The balance idea keeps the numbers small. The coach must be 27 herself, and bring 3 extra years for each of 7 players: 27 + 21 = **48**.

      It also averages big numbers. For 497, 503, 506 and 510, measure from 500: −3, +3, +6 and +10. That is 16 extra among 4 values, so the mean is **504**.

      And it finds a score you need. If three tests average 2 points below your goal, the fourth must be 6 points above it.

  - kind: check
    questionId: ps-statistics.value-removed-from-average.1

  - kind: text
    title: 'The trap: rows are not values'
    text: |
      This table describes 15 households, not four:

      | Cars | Households |
      | --- | --- |
      | 0 | 2 |
      | 1 | 7 |
      | 2 | 4 |
      | 3 | 2 |

      It is short for the list 0, 0, 1, 1, 1, and so on. The median is not 1.5, the middle of the first column.

      Of 15 values, the middle is the 8th. The first row covers two, and the next covers the 3rd to the 9th. So the median is **1**.

      For the mean, multiply across each row: (0 + 7 + 8 + 6) ÷ 15 = **1.4**.

  - kind: check
    questionId: ps-statistics.median-from-frequency-table.1

  - kind: example
    title: A missing value
    problem: The median of the four numbers 31, 12, 20 and x is 23. What is x?
    working:
      - 'Sort what you know: 12, 20, 31. The middle two of the four must average 23, so they add to 46.'
      - If x were 20 or less, the median would be at most 20. If it were 31 or more, the middle two would be 20 and 31, which add to 51.
      - So x lies between them, and 20 + x = 46.
    answer: '26'

  - kind: text
    title: Recap
    text: |
      - Total = average × count. Work with totals.
      - Shortfalls and surpluses cancel at the mean.
      - Sort before you look for the median or the range.
      - An extreme value pulls the mean much more than the median.
      - In a table of counts, each row stands for many values.

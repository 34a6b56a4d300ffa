title: Spread and extreme cases
level: 1
steps:
  - kind: image
    title: What standard deviation measures
    image:
      alt: Two lists with a mean of 5. The values 4, 5 and 6 are bunched together. The values 1, 5 and 9 are spread out.
      size: [300, 165]
      shapes:
        - { shape: label, at: [150, 14], text: Small standard deviation, color: teal, bold: true }
        - { shape: dot, at: [120, 36], color: teal }
        - { shape: dot, at: [150, 36], color: teal }
        - { shape: dot, at: [180, 36], color: teal }
        - {
            shape: numberLine,
            at: [30, 50],
            length: 240,
            labels: ['1', '2', '3', '4', '5', '6', '7', '8', '9'],
          }
        - { shape: label, at: [150, 98], text: Large standard deviation, color: blue, bold: true }
        - { shape: dot, at: [30, 120], color: blue }
        - { shape: dot, at: [150, 120], color: blue }
        - { shape: dot, at: [270, 120], color: blue }
        - {
            shape: numberLine,
            at: [30, 134],
            length: 240,
            labels: ['1', '2', '3', '4', '5', '6', '7', '8', '9'],
          }
    text: |
      Both lists have a mean of 5. What differs is their **standard deviation**: roughly, how far a typical value lies from the mean.

      To compute it, you square each distance from the mean, average the squares and take the square root. The exam almost never asks for that. It asks you to compare, so look at the distances. Big ones count heavily.

      It is zero only when all the values are equal.

  - kind: text
    title: What changes the spread
    text: |
      | Do this | Standard deviation |
      | --- | --- |
      | Add 7 to every value | Stays the same |
      | Multiply every value by 3 | Triples |
      | Include a new value at the mean | Falls, unless already 0 |
      | Include a very distant value | Rises |

      Adding 7 slides the whole list along without changing any gap. So 101, 102, 103 is no more spread out than 1, 2, 3.

      The standard deviation also serves as a ruler. If the mean is 70 and the standard deviation is 4, then "2 standard deviations below the mean" is 70 − 8 = 62.

  - kind: check
    questionId: ps-statistics.deviation-after-rescaling.1

  - kind: text
    title: 'The quick way: draw the slots'
    text: |
      Many hard questions give a mean and ask how large or small one value could be. A fixed mean is a fixed total, like a budget to be shared.

      - Work out the total.
      - Draw a slot for each value, from least to greatest.
      - Fill in what you know, such as the median.
      - **To make one value large, make the others as small as the rules allow.** To make it small, make them large.

      Then reread the rules. Must the values be integers? Positive? Different from one another?

  - kind: example
    title: Push one value up
    problem: Five different positive integers have a mean of 14 and a median of 11. What is the greatest possible range of the five?
    working:
      - The total is 5 × 14 = 70, and the middle slot holds 11.
      - The two lowest slots can drop to 1 and 2. The fourth must stay above the median, so its least value is 12.
      - Those use 1 + 2 + 11 + 12 = 26, leaving 44 for the top. The range is 44 − 1.
    answer: '43'

  - kind: check
    questionId: ps-statistics.greatest-member-given-mean-and-median.1

  - kind: example
    title: Hold the top value down
    problem: Four shelves hold 53 books in all, and no two hold the same number. What is the least number of books that the fullest shelf could hold?
    working:
      - To keep the top low, the others must be as high as possible, so bunch them just beneath it. The mean is about 13.
      - Try 14 at the top. The most you can hold is 14 + 13 + 12 + 11 = 50, which is too few.
      - Try 15. Now 15 + 14 + 13 + 11 = 53 works.
    answer: '15'

  - kind: check
    questionId: ps-statistics.least-possible-largest-share.1

  - kind: text
    title: 'The trap: rules nobody gave you'
    text: |
      **Values may tie unless the question says otherwise.** Drop the word "different" from the five integers with mean 14 and median 11, and the list can be 1, 1, 11, 11, 46. The range becomes 45.

      **An unknown can land anywhere in the order.** In the list 3, 9, x, the letter is written last, but the median may be 3, x or 9. To make the mean equal the median, try each case:

      - Median 3: the total is 9, so x = −3.
      - Median x: 12 + x = 3x, so x = 6.
      - Median 9: the total is 27, so x = 15.

  - kind: text
    title: Recap
    text: |
      - Standard deviation measures distance from the mean.
      - Adding to every value leaves it alone. Multiplying scales it.
      - For an extreme case, fix the total, draw ordered slots and push the other values the opposite way.
      - Check whether ties are allowed.
      - Try an unknown in each position of the order.

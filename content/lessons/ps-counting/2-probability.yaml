title: Probability
level: 0.1
steps:
  - kind: image
    title: A probability is a share
    image:
      alt: A six by six grid of the totals of two dice. The four cells with a total of 9 are marked.
      size: [300, 205]
      shapes:
        - { shape: polygon, points: [[66, 30], [234, 30], [234, 198], [66, 198]] }
        - {
            shape: line,
            points:
              [
                [94, 30],
                [94, 198],
                [122, 198],
                [122, 30],
                [150, 30],
                [150, 198],
                [178, 198],
                [178, 30],
                [206, 30],
                [206, 198],
              ],
          }
        - {
            shape: line,
            points:
              [
                [66, 58],
                [234, 58],
                [234, 86],
                [66, 86],
                [66, 114],
                [234, 114],
                [234, 142],
                [66, 142],
                [66, 170],
                [234, 170],
              ],
          }
        - { shape: label, at: [80, 16], text: '1' }
        - { shape: label, at: [108, 16], text: '2' }
        - { shape: label, at: [136, 16], text: '3' }
        - { shape: label, at: [164, 16], text: '4' }
        - { shape: label, at: [192, 16], text: '5' }
        - { shape: label, at: [220, 16], text: '6' }
        - { shape: label, at: [52, 44], text: '1' }
        - { shape: label, at: [52, 72], text: '2' }
        - { shape: label, at: [52, 100], text: '3' }
        - { shape: label, at: [52, 128], text: '4' }
        - { shape: label, at: [52, 156], text: '5' }
        - { shape: label, at: [52, 184], text: '6' }
        - { shape: box, at: [206, 86], size: [28, 28], text: '9', color: teal, bold: true }
        - { shape: box, at: [178, 114], size: [28, 28], text: '9', color: teal, bold: true }
        - { shape: box, at: [150, 142], size: [28, 28], text: '9', color: teal, bold: true }
        - { shape: box, at: [122, 170], size: [28, 28], text: '9', color: teal, bold: true }
    text: |
      When all outcomes are equally likely,

      **probability = outcomes you want ÷ all outcomes**

      It runs from 0 (impossible) to 1 (certain).

      Two dice can land in 6 × 6 = 36 ways. Four of those total 9, so the probability is 4/36 = 1/9. Notice that 4 then 5 and 5 then 4 are different cells.

      The probability of *not* rolling 9 is all the rest: 1 − 1/9 = 8/9.

  - kind: text
    title: '"And" multiplies, "or" adds'
    text: |
      Your bus is late on 1/5 of days, and your boss is away on 1/4. The events are **independent** if one tells you nothing about the other. Then both happen on a quarter of a fifth of days: 1/5 × 1/4 = 1/20.

      For one event **or** another, add, but take off any overlap, which was counted twice:

      1/5 + 1/4 − 1/20 = 2/5

      If the events cannot both happen, there is nothing to take off.

  - kind: example
    title: When the first draw changes the second
    problem: A bowl holds 4 mints and 5 toffees. Two are taken at random, without replacement. What is the probability of getting one of each?
    working:
      - '"Without replacement" means that the first is not put back, so the second comes from only 8.'
      - '**Mint, then toffee:** 4/9 × 5/8 = 20/72.'
      - '**Toffee, then mint:** 5/9 × 4/8 = 20/72.'
      - 'Either order will do, so add: 40/72 = 5/9.'
    answer: 5/9
    takeaway: Taking two at once is the same as taking one and then another.

  - kind: check
    questionId: ps-counting.same-color-pair.1

  - kind: video
    title: The quick way to "at least one"
    problem: Of 8 sealed envelopes, 2 hold a prize. You open 3 at random. What is the probability that you find at least one prize?
    scenes:
      - caption: 'There are many ways to succeed, but only one way to fail: every envelope is empty.'
        highlight: [at least one]
      - caption: Six of the eight envelopes are empty to begin with.
        highlight: [2 hold a prize]
        line: '**First is empty:** 6/8'
      - caption: With one empty envelope gone, five remain among seven.
        line: '**Second is empty:** 5/7'
      - caption: Then four remain among six.
        line: '**Third is empty:** 4/6'
      - caption: All three must happen, so multiply. The sixes cancel.
        line: '**No prize:** 20/56 = 5/14'
      - caption: In every other case you find a prize, so subtract from 1.
        line: 1 − 5/14 = 9/14
    answer: 9/14
    takeaway: The chance of at least one is 1 minus the chance of none.

  - kind: check
    questionId: ps-counting.at-least-one-faulty.1

  - kind: text
    title: 'The trap: counting only one order'
    text: |
      A player makes 3/4 of her free throws, independently. What is the chance that she makes exactly two of three?

      It is not 3/4 × 3/4, since "exactly" means that she must also miss one. Hit, hit, miss has probability 3/4 × 3/4 × 1/4 = 9/64.

      And that is still not the answer. The miss could come first, second or third, and each order is equally likely. So the probability is 3 × 9/64 = **27/64**.

      **Find the probability of one order, then multiply by the number of orders.**

  - kind: check
    questionId: ps-counting.exact-number-of-rainy-days.1

  - kind: example
    title: When you are told part of the result
    problem: At a gym, 30 percent of members are students. Half of the students swim, and so do 10 percent of the other members. If a swimmer is chosen at random, what is the probability that the swimmer is a student?
    working:
      - Picture 100 members. Of the 30 students, 15 swim. Of the 70 others, 7 swim.
      - You know that the person swims, so "all outcomes" shrinks to those 22 swimmers. Fifteen are students.
    answer: 15/22

  - kind: text
    title: Recap
    text: |
      - Probability is the share of equally likely outcomes that you want.
      - Multiply for "and", updating the numbers after each draw.
      - Add for "or", less any overlap.
      - At least one = 1 − none.
      - For "exactly", include the failures and count the orders.
      - Extra information shrinks the group that you divide by.

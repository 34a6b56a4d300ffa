title: Remainders and digits
level: 0.5
steps:
  - kind: image
    title: A remainder gives you a list
    image:
      alt: A number line from 0 to 15 with dots at 2, 7 and 12, each two steps past a multiple of 5. Arrows of length 5 join the dots.
      size: [300, 96]
      shapes:
        - {
            shape: numberLine,
            at: [22, 60],
            length: 255,
            labels: ['0', '', '2', '', '', '5', '', '7', '', '', '10', '', '12', '', '', '15'],
          }
        - { shape: dot, at: [56, 60], color: teal }
        - { shape: dot, at: [141, 60], color: teal }
        - { shape: dot, at: [226, 60], color: teal }
        - { shape: line, points: [[58, 38], [139, 38]], arrow: end, color: teal }
        - { shape: line, points: [[143, 38], [224, 38]], arrow: end, color: teal }
        - { shape: label, at: [98, 20], text: '+5', color: teal }
        - { shape: label, at: [183, 20], text: '+5', color: teal }
    text: |
      Pack 17 things in fives and 2 are left. The *divisor* is 5, and the **remainder** is 2. A remainder is always less than the divisor, or you could fill another pack.

      "n leaves 2 when divided by 5" means that n is 2 past a multiple of 5. To list the cases, **start at the remainder and keep adding the divisor**: 2, 7, 12, 17…

      Do not skip the first. Two things fill no packs and leave 2.

  - kind: video
    title: Changing the divisor
    problem: |
      What is the remainder when the positive integer n is divided by 4?

      (1) n divided by 10 leaves 3.

      (2) n divided by 8 leaves 5.
    scenes:
      - caption: List the cases for (1). Start at the remainder and keep adding 10.
        highlight: [by 10 leaves 3]
        line: '**(1)** n = 3, 13, 23, 33…'
      - caption: Divide each by 4. The remainders disagree, so (1) is **not sufficient**.
        line: 'Remainders: 3, 1, 3, 1'
      - caption: Do the same for (2). Start at 5 and keep adding 8.
        highlight: [by 8 leaves 5]
        line: '**(2)** n = 5, 13, 21, 29…'
      - caption: Each extra 8 is two full fours, so the remainder never changes. **Sufficient**.
        line: 'Remainders: **1, 1, 1, 1**'
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: A remainder for one divisor fixes the remainder for each of its factors.

  - kind: check
    questionId: ds-number-properties.eggs-left-after-packing.vb5p9j

  - kind: text
    title: 'The quick way: keep only leftovers'
    text: |
      Full packs never affect a remainder, so throw them away. If a leaves 4 and b leaves 3 when divided by 5:

      - a + b behaves like 7, and leaves 2.
      - ab behaves like 12, and leaves 2.
      - a − b behaves like 1. It would be a multiple of 5 only if the two remainders matched.

      **Two divisors at once.** Leaving 1 when divided by 4 and 2 when divided by 5 first happens at 17. It repeats every 20, the smallest multiple of both: 17, 37, 57…

      **An unknown divisor.** If 40 divided by d leaves 5, then d is a factor of 35 *and is greater than 5*. So d is 7 or 35.

  - kind: check
    questionId: ds-number-properties.children-sharing-walnuts.yymi3b

  - kind: text
    title: Last digits go in cycles
    text: |
      The units digit is the remainder after dividing by 10, so the same shortcut applies. 47 × 83 ends in 1, because 7 × 3 = 21 does.

      For powers, keep multiplying and keep only the last digit. It soon repeats.

      | Powers of | End in |
      | --- | --- |
      | 2 | 2, 4, 8, 6, 2… |
      | 3 | 3, 9, 7, 1, 3… |
      | 9 | 9, 1, 9… |

      Powers of 3 repeat every four steps. So "what is the units digit of 3ⁿ?" really asks for the remainder when n is divided by 4. Days of the week work the same way, in a cycle of 7.

  - kind: example
    title: Turn digits into algebra
    problem: |
      A two-digit positive integer has tens digit t and units digit u, neither of them zero. What is the integer?

      (1) Reversing its digits increases it by 45.

      (2) u = t + 5
    working:
      - '**Write its value.** Just as 38 is 10 × 3 + 8, this integer is 10t + u. Reversed, it is 10u + t. (With three digits, use 100h + 10t + u.)'
      - '**(1)** The increase is 9u − 9t = 45, so u − t = 5. The integer could be 16, 27, 38 or 49.'
      - '**(2)** This is the same fact, so all four survive, alone or together.'
    answer: The two together are still not sufficient.
    takeaway: The change on reversing a two- or three-digit number depends only on the gap between its end digits.

  - kind: check
    questionId: ds-number-properties.difference-from-reversed-number.kf4c03

  - kind: text
    title: 'The trap: digits that roll over'
    text: |
      **A rounded number is a range.** To round, look at the next digit, and go up if it is 5 or more. An integer that rounds to 240, to the nearest ten, is anywhere from 235 to 244. Its own tens digit could be 3 or 4.

      Decimals behave alike. If x rounds to 2.7, to the nearest tenth, it is at least 2.65 and less than 2.75.

      **Addition can carry.** If N + 7 has a tens digit of 4, N could be 140, but it could also be 135.

      In each case, test both ends of the range.

  - kind: text
    title: Recap
    text: |
      - Turn a remainder into a list: start there, and keep adding the divisor.
      - A remainder for 8 settles those for 4 and 2, but not those for 3 or 16.
      - Add and multiply the leftovers instead of the numbers.
      - A divisor must be greater than its remainder.
      - Write a two-digit number as 10t + u, and a rounded number as a range.

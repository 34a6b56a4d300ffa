title: Primes, factors and multiples
level: -0.8
steps:
  - kind: text
    title: Four words to know
    text: |
      An **integer** is a number with no fractional part: …, −2, −1, 0, 1, 2, …

      Because 3 × 4 = 12, we call 3 a **factor** (or divisor) of 12, and 12 a **multiple** of 3. "12 is divisible by 3" says the same thing.

      A **prime** has exactly two positive factors, 1 and itself:

      2, 3, 5, 7, 11, 13, 17, 19, 23, 29, …

      Note that **1 is not prime**, and 2 is the only even prime. To test a number below 121, try dividing by 2, 3, 5 and 7. That is enough, since two larger primes multiply to at least 11 × 11.

  - kind: text
    title: The quick way to spot a factor
    text: |
      | Divisible by | When |
      | --- | --- |
      | 2 | The last digit is even |
      | 3 | The digits add to a multiple of 3 |
      | 4 | The last two digits form a multiple of 4 |
      | 5 | The last digit is 0 or 5 |
      | 6 | It passes for both 2 and 3 |
      | 9 | The digits add to a multiple of 9 |

      Why add digits? Each of 10, 100 and 1,000 is one more than a multiple of 9. Take the nines out of 5,814 and 5 + 8 + 1 + 4 = 18 is left, so 9 divides it.

  - kind: image
    title: Break a number into primes
    image:
      alt: A factor tree. 150 splits into 10 and 15. Then 10 splits into 2 and 5, and 15 splits into 3 and 5.
      size: [300, 190]
      shapes:
        - { shape: box, at: [122, 8], size: [56, 30], text: '150', bold: true }
        - { shape: line, points: [[140, 38], [85, 65]] }
        - { shape: line, points: [[160, 38], [215, 65]] }
        - { shape: box, at: [60, 65], size: [50, 30], text: '10' }
        - { shape: box, at: [190, 65], size: [50, 30], text: '15' }
        - { shape: line, points: [[78, 95], [50, 122]] }
        - { shape: line, points: [[92, 95], [120, 122]] }
        - { shape: line, points: [[208, 95], [180, 122]] }
        - { shape: line, points: [[222, 95], [250, 122]] }
        - { shape: box, at: [30, 122], size: [40, 30], text: '2', color: teal, bold: true }
        - { shape: box, at: [100, 122], size: [40, 30], text: '5', color: teal, bold: true }
        - { shape: box, at: [160, 122], size: [40, 30], text: '3', color: teal, bold: true }
        - { shape: box, at: [230, 122], size: [40, 30], text: '5', color: teal, bold: true }
        - { shape: label, at: [150, 174], text: 150 = 2 × 3 × 5², bold: true }
    text: |
      Split the number into any two factors, and keep splitting until only primes remain. This is its **prime factorization**. The small 2 in 5² means that two 5s are multiplied.

      Start with 6 × 25 instead and you reach the same primes. Every integer above 1 has just one such recipe, and each of its factors above 1 is built from part of that recipe.

      So 150 has three *different* prime factors: 2, 3 and 5.

  - kind: check
    questionId: ps-number-properties.sum-of-distinct-prime-factors.1

  - kind: text
    title: What two numbers have in common
    text: |
      Line up the primes of 24 and 90:

      | Number | 2s | 3s | 5s |
      | --- | --- | --- | --- |
      | 24 | three | one | none |
      | 90 | one | two | one |

      The **greatest common divisor** (GCD) is the largest number that divides both. It must fit inside each, so take the *lower* count of each prime: 2 × 3 = 6.

      The **least common multiple** (LCM) is the smallest positive number that both divide. It must contain each, so take the *higher* count: 2³ × 3² × 5 = 360. Every other common multiple is a multiple of 360.

  - kind: example
    title: Cutting up calls for the GCD
    problem: A wall 84 inches by 60 inches is to be covered exactly by identical square panels, with no cutting. What is the least number of panels that can be used?
    working:
      - The fewest panels means the largest panels, and the side must divide both 84 and 60.
      - 84 = 2² × 3 × 7 and 60 = 2² × 3 × 5. They share 2² × 3 = 12.
      - 'With 12-inch panels, 7 fit one way and 5 the other: 7 × 5 = 35.'
    answer: '35'
    takeaway: The GCD is often only a step. Reread what is asked.

  - kind: check
    questionId: ps-number-properties.items-in-identical-kits.1

  - kind: video
    title: Meeting again calls for the LCM
    problem: One ferry leaves every 20 minutes and another every 45 minutes. They leave together at 6:00 a.m. When do they next leave together?
    scenes:
      - caption: The first ferry leaves at multiples of 20 minutes, and the second at multiples of 45.
        highlight: [every 20 minutes, every 45 minutes]
      - caption: 'We need the first time on both lists: the least common multiple. Start with primes.'
        line: 20 = 2 × 2 × 5
      - caption: Break up the other number too.
        line: 45 = 3 × 3 × 5
      - caption: We need two 2s and two 3s. A single 5 serves both numbers.
        line: '**LCM:** 2 × 2 × 3 × 3 × 5 = 180'
      - caption: 'Check it: that is 9 gaps for the first ferry and 4 for the second.'
        line: 9 × 20 = 4 × 45 = 180
      - caption: Turn the minutes into hours, and count on from the start.
        highlight: [6:00 a.m.]
        line: 180 minutes = 3 hours
    answer: 9:00 a.m.
    takeaway: Repeating events coincide at every multiple of their LCM.

  - kind: text
    title: 'The trap: counting a prime twice'
    text: |
      A number is divisible by 6 and by 10. Must it be divisible by 60?

      No: try 30. The 2 inside 6 and the 2 inside 10 can be the *same* 2. You know only that the number contains a 2, a 3 and a 5.

      **A multiple of two numbers must be a multiple of their LCM, which may be less than their product.** When asked what must divide it, find the LCM and look for a choice that divides that.

  - kind: check
    questionId: ps-number-properties.certain-divisor-of-common-multiple.1

  - kind: text
    title: Recap
    text: |
      - When a question is about divisibility, break the numbers into primes.
      - 1 is not prime, and 2 is the only even prime.
      - Add the digits to test for 3 or 9.
      - **GCD:** the lower count of each prime. Use it to split things into equal groups.
      - **LCM:** the higher count of each prime. Use it when cycles meet.

title: What the primes can tell you
level: 1.1
steps:
  - kind: text
    title: Count divisors without listing
    text: |
      Take 200 = 2³ × 5². The raised numbers, or **exponents**, count each prime. To build a divisor, choose how many 2s to use (none to three) and how many 5s (none to two):

      | Times | 1 | 5 | 25 |
      | --- | --- | --- | --- |
      | **1** | 1 | 5 | 25 |
      | **2** | 2 | 10 | 50 |
      | **4** | 4 | 20 | 100 |
      | **8** | 8 | 40 | 200 |

      That is 4 × 3 = 12 divisors. **Add 1 to each exponent and multiply.** The extra 1 is the choice of leaving that prime out.

  - kind: example
    title: Divisors with a condition
    problem: How many of the positive divisors of 540 are multiples of 3?
    working:
      - 540 = 2² × 3³ × 5.
      - 'A multiple of 3 needs at least one 3, so it has one, two or three of them: 3 options.'
      - 'The 2s are free (3 options), and so is the 5 (2 options). Multiply: 3 × 3 × 2 = 18.'
    answer: '18'
    takeaway: A condition just removes some options for one prime.

  - kind: check
    questionId: ps-number-properties.count-even-divisors.1

  - kind: text
    title: Squares and cubes
    text: |
      Squaring a number doubles each of its primes: 12 = 2² × 3, and 12² = 2⁴ × 3². So in a **perfect square** every prime's exponent is even. In a **perfect cube**, every one is a multiple of 3.

      What is the least multiplier that turns 56 = 2³ × 7 into a square? Top up each exponent to the next even number: one more 2 and one more 7, so 14. For a cube, the 2s are ready and you need two more 7s, so 49.

      Only squares have an odd number of divisors. The square of a prime has exactly three, such as 1, 7 and 49.

  - kind: check
    questionId: ps-number-properties.least-multiplier-for-cube.1

  - kind: text
    title: The quick way into a factorial
    text: |
      The **factorial** 20! means 1 × 2 × 3 × … × 20. Never multiply it out. To count the 2s inside, keep dividing by 2 and drop the remainders:

      20 → 10 → 5 → 2 → 1

      Ten numbers supply a 2, five of them supply a second, two a third and one a fourth: 10 + 5 + 2 + 1 = **18**.

      The same method finds four 5s. Each zero at the end of a number needs a 2 and a 5, so 20! ends in four zeros.

      For a *sum* of factorials, pull out the smaller: 8! + 6! = 6! × (8 × 7 + 1).

  - kind: example
    title: 'The trap: which prime runs out?'
    problem: If 20! is divisible by 24ᵏ, what is the greatest possible value of the integer k?
    working:
      - Each 24 uses three 2s and one 3.
      - The 3s in 20! come from 20 → 6 → 2, making 8. It is tempting to stop here, since the larger prime is usually the scarce one.
      - But the eighteen 2s are used three at a time, and 18 ÷ 3 = 6. They run out first.
    answer: '6'
    takeaway: Divide each prime's supply by how many you need, and take the smallest result.

  - kind: check
    questionId: ps-number-properties.greatest-power-dividing-factorial.1

  - kind: example
    title: Work back from an LCM
    problem: The least common multiple of 18 and the positive integer n is 36. How many values can n have?
    working:
      - Go one prime at a time. 18 = 2 × 3² and 36 = 2² × 3². The LCM takes the higher exponent of each.
      - '**The 2s:** 18 has only one, so n must supply exactly two.'
      - '**The 3s:** 18 already supplies both, so n may have none, one or two. That gives 4, 12 and 36.'
    answer: '3'

  - kind: text
    title: Three facts for hard questions
    text: |
      **GCD × LCM = the product of the two numbers.** For each prime, one takes the lower count and the other the higher, so nothing is missed.

      **A common divisor also divides the difference.** Anything that divides both n + 4 and 2n + 1 divides 2(n + 4) − (2n + 1) = 7. Their GCD can only be 1 or 7.

      **Consecutive integers bring their own factors.** Any three in a row include a multiple of 3 and at least one even number, so 6 divides their product.

  - kind: text
    title: Recap
    text: |
      - To count divisors, add 1 to each prime's exponent and multiply.
      - Squares have even exponents. Cubes have exponents divisible by 3.
      - Count a prime in a factorial by dividing repeatedly and adding.
      - Check which prime runs out first.
      - Solve GCD and LCM puzzles one prime at a time.

title: Think in primes
level: 1.3
steps:
  - kind: image
    title: Every integer has one recipe
    image:
      alt: A factor tree. 60 splits into 6 and 10. Then 6 splits into the primes 2 and 3, and 10 into the primes 2 and 5.
      size: [300, 150]
      shapes:
        - { shape: box, at: [128, 4], size: [44, 30], text: '60', bold: true }
        - { shape: line, points: [[140, 34], [90, 58]] }
        - { shape: line, points: [[160, 34], [210, 58]] }
        - { shape: box, at: [68, 58], size: [44, 30], text: '6' }
        - { shape: box, at: [188, 58], size: [44, 30], text: '10' }
        - { shape: line, points: [[82, 88], [58, 114]] }
        - { shape: line, points: [[98, 88], [122, 114]] }
        - { shape: line, points: [[202, 88], [178, 114]] }
        - { shape: line, points: [[218, 88], [242, 114]] }
        - { shape: box, at: [40, 114], size: [36, 30], text: '2', color: teal, bold: true }
        - { shape: box, at: [104, 114], size: [36, 30], text: '3', color: teal, bold: true }
        - { shape: box, at: [160, 114], size: [36, 30], text: '2', color: teal, bold: true }
        - { shape: box, at: [224, 114], size: [36, 30], text: '5', color: teal, bold: true }
    text: |
      Keep splitting an integer above 1 until only primes remain. However you start, you reach the same **prime factorization**: 60 = 2 × 2 × 3 × 5, or 2² × 3 × 5.

      One number divides another exactly when all its primes appear in the other, **at least as many times**. So "is n divisible by 60?" means "does n contain two 2s, a 3 and a 5?"

  - kind: video
    title: 'The trap: counting a prime twice'
    problem: |
      Is the positive integer n divisible by 40?

      (1) n is divisible by 20.

      (2) n is divisible by 28.
    scenes:
      - caption: Break the target into primes. You need three 2s and a 5.
        highlight: [by 40]
        line: '**Need:** 2 × 2 × 2 × 5'
      - caption: Statement (1) is one 2 short. n could be 20 or 40.
        highlight: [by 20]
        line: '**(1)** 2 × 2 × 5'
      - caption: Statement (2) falls short as well. n could be 28 or 280.
        highlight: [by 28]
        line: '**(2)** 2 × 2 × 7'
      - caption: That looks like four 2s in all. But both statements may describe the same two.
        line: '**Both:** 2 × 2 × 5 × 7 = 140'
      - caption: Any multiple of 140 fits both statements, and the first two disagree.
        line: 140? No. 280? Yes.
    answer: The two together are still not sufficient.
    takeaway: For each prime, keep the higher count. Never add the counts.

  - kind: text
    title: What two numbers share
    text: |
      Take 24 = 2³ × 3 and 90 = 2 × 3² × 5.

      - Their **least common multiple** must contain each of them, so it takes the *higher* count of each prime: 2³ × 3² × 5 = 360. Events that repeat every 24 and 90 minutes coincide every 360.
      - Their **greatest common divisor** must fit inside each, so it takes the *lower* count: 2 × 3 = 6.

      Between them these use every prime once, so 6 × 360 = 24 × 90.

      A common divisor also divides sums and differences of multiples. If 2x − 5y = 3, anything that divides both x and y must divide 3.

  - kind: check
    questionId: ds-number-properties.interval-of-second-beacon.1q5jtqq

  - kind: text
    title: 'The quick way: read the exponents'
    text: |
      **Counting factors.** A factor of 200 = 2³ × 5² takes zero to three 2s (4 options) and zero to two 5s (3 options). That makes 4 × 3 = 12 factors. Add 1 to each exponent, and multiply.

      **Perfect squares.** Squaring an integer doubles its exponents, so in a square all are even.

      **Final zeros.** Each needs a 2 and a 5. The product 1 × 2 × … × 16 has plenty of 2s but only three 5s, so it ends in three zeros.

      **Decimals that end.** Tenths and hundredths are built from 2s and 5s. A fully reduced fraction ends exactly when its bottom has no other prime: 7/40 does, and 7/30 does not.

  - kind: check
    questionId: ds-number-properties.count-of-divisors-from-multiples.61hjrh

  - kind: example
    title: A product leaves few options
    problem: |
      If x and y are positive integers, what is the value of x?

      (1) xy + x = 25

      (2) x² − xy = 5
    working:
      - '**Make each side a product,** then list the factor pairs.'
      - '**(1)** x(y + 1) = 25. The pairs 1 × 25 and 5 × 5 both work, so x is 1 or 5. Not sufficient.'
      - '**(2)** x(x − y) = 5. Since 5 is prime, the factors are 5 and 1. As y is positive, x is the larger one. So x = 5. Sufficient.'
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: Treat x² − y² the same way, as (x + y)(x − y). Those two factors are both odd or both even.

  - kind: text
    title: Neighbors bring their own factors
    text: |
      Every third integer is a multiple of 3, so any three in a row include exactly one. If the middle one is not it, a neighbor must be.

      Likewise, every second even number is a multiple of 4. So two consecutive even numbers, such as 10 and 12, always hold at least three 2s between them. Their product is divisible by 8.

      The exam hides such neighbors inside algebra:

      | You see | Read it as |
      | --- | --- |
      | n² + n | n(n + 1) |
      | n² − 1 | (n − 1)(n + 1) |
      | n³ − n | (n − 1)n(n + 1) |

  - kind: check
    questionId: ds-number-properties.one-less-than-a-square.1ngg6f7

  - kind: text
    title: Recap
    text: |
      - Restate a divisibility question as "which primes, and how many of each?"
      - Two divisors of n guarantee only their least common multiple.
      - Exponents tell you how many factors a number has, and whether it is a square.
      - When a product of integers is known, list its factor pairs.
      - Factor an expression to uncover consecutive integers.

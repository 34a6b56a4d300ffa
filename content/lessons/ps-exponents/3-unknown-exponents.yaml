title: Unknown exponents and sums
level: 0.9
steps:
  - kind: text
    title: Match the bases
    text: |
      Each power of 2 is larger than the one before, so 2ˣ = 2⁷ can only mean x = 7. **When the bases match, the exponents must match.**

      To solve \(9^{x} = 27^{x-1}\), write both sides as powers of 3:

      \(3^{2x} = 3^{3(x-1)}\)

      So 2x = 3x − 3, and x = 3. With two primes in play and integer exponents, match each prime separately.

      The exceptions are the bases 0, 1 and −1, whose powers repeat. A power equals 1 in three ways: a base of 1, a base of −1 with an even exponent, or an exponent of 0 on a nonzero base.

  - kind: example
    title: Growth is an exponent equation
    problem: One video has 81 times as many views as another. Views of the first triple every 6 days, and views of the second triple every 2 days. In how many days will the two have equal views?
    working:
      - In d days, the first triples d/6 times and the second d/2 times.
      - The first has a head start of 81 = 3⁴, which is four triplings.
      - 'Match the triplings: 4 + d/6 = d/2. Multiply by 6 to get 24 + d = 3d, so d = 12.'
    answer: 12 days

  - kind: check
    questionId: ps-exponents.equation-with-common-base.1

  - kind: text
    title: 'The trap: adding the exponents'
    text: |
      3⁹ + 3⁹ + 3⁹ is not 3²⁷, and it is not 9⁹. Exponents add only when powers are *multiplied*.

      Three copies of anything make 3 times that thing, so the sum is 3 × 3⁹ = **3¹⁰**.

      That is the way through every sum or difference of powers with one base: **pull out the smallest power**, which turns the sum into a product.

      5¹² − 5¹⁰ = 5¹⁰ × (5² − 1) = 24 × 5¹⁰

      If you need only an estimate and the powers are far apart, drop the smaller. Next to 10¹⁵, subtracting 10⁶ changes almost nothing.

  - kind: example
    title: Factor, then match
    problem: If \(2^{n+3} - 2^{n} = 56 \times 2^{9}\), what is n?
    working:
      - The smaller power is 2ⁿ, and the larger is 2³ = 8 times that. So the left side is (8 − 1) × 2ⁿ = 7 × 2ⁿ.
      - 'Make the right side look the same: 56 = 7 × 2³, so it is 7 × 2¹².'
      - Cancel the 7s and match the exponents.
    answer: '12'

  - kind: check
    questionId: ps-exponents.factor-difference-of-powers.1

  - kind: text
    title: The quick way with huge powers
    text: |
      **To compare them, match the exponents.** Which is greater, 2⁵⁰ or 3³⁰? Both exponents are multiples of 10, so these are (2⁵)¹⁰ = 32¹⁰ and (3³)¹⁰ = 27¹⁰. The first wins.

      **To count digits, pair 2s with 5s.** Each pair makes a 10. So 2¹³ × 5⁹ = 2⁴ × 10⁹, which is 16 followed by nine zeros: 11 digits.

      **To find factors, look for two squares.** Since a² − b² = (a − b)(a + b), the number 5⁴ − 2⁶ is 25² − 8² = 17 × 33.

  - kind: check
    questionId: ps-exponents.digit-count-of-power-product.1

  - kind: example
    title: Give the power a name
    problem: What is the sum of the two values of x for which 9ˣ − 12 × 3ˣ + 27 = 0?
    working:
      - Treat 3ˣ as one thing, and call it u. Then 9ˣ = (3ˣ)² = u².
      - The equation becomes u² − 12u + 27 = 0. Two numbers that add to 12 and multiply to 27 are 3 and 9, so (u − 3)(u − 9) = 0.
      - So 3ˣ = 3 or 3ˣ = 9, and x is 1 or 2.
    answer: '3'
    takeaway: You often need not find x at all. If 2ˣ = 7, then 4ˣ⁺¹ = 4 × (2ˣ)² = 196.

  - kind: example
    title: Feed one power into the next
    problem: If 9ˣ = 10 and 10ʸ = 27, what is xy?
    working:
      - You cannot find x or y by hand, and you need not. The first fact says that 9ˣ can stand in for 10.
      - 'Put it into the second: (9ˣ)ʸ = 27. A power of a power multiplies the exponents, so 9ˣʸ = 27.'
      - In base 3, the exponents are 2xy and 3. So 2xy = 3.
    answer: 3/2

  - kind: text
    title: Recap
    text: |
      - Rewrite both sides with one base, then set the exponents equal.
      - In a growth problem, count the doublings or triplings.
      - In a sum of powers, pull out the smallest.
      - Compare huge powers by giving them the same exponent.
      - Pair 2s with 5s to make 10s.
      - If one power keeps appearing, call it u.

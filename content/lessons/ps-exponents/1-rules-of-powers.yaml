title: The rules of powers
level: -0.8
steps:
  - kind: text
    title: An exponent counts factors
    text: |
      2⁵ means five 2s multiplied: 2 × 2 × 2 × 2 × 2 = 32. The 2 is the **base**, the 5 is the **exponent**, and the result is a **power** of 2.

      Every rule comes from counting the factors:

      | Rule | Why |
      | --- | --- |
      | x³ × x² = x⁵ | Three factors, then two more |
      | x⁵ ÷ x² = x³ | Two of the five cancel |
      | (x³)² = x⁶ | Two groups of three |
      | (2x)³ = 8x³ | Three 2s and three x's |

      The first two need the **same base**. If you forget a rule, write out a small case.

  - kind: example
    title: One piece at a time
    problem: If y ≠ 0, what is \(\dfrac{(6y^3)^2}{4y^2}\) in its simplest form?
    working:
      - '**Open the parentheses.** The outer exponent reaches everything inside: 6² = 36 and (y³)² = y⁶.'
      - '**Divide the plain numbers** as usual: 36 ÷ 4 = 9.'
      - '**Subtract the exponents:** y⁶ ÷ y² = y⁴.'
    answer: 9y⁴

  - kind: check
    questionId: ps-exponents.simplify-power-of-monomial.1

  - kind: image
    title: Zero and negative exponents
    image:
      alt: The powers of 2 with exponents 2, 1, 0, −1 and −2 equal 4, 2, 1, one half and one quarter. Each step to the right divides by 2.
      size: [300, 115]
      shapes:
        - { shape: label, at: [34, 16], text: 2², bold: true }
        - { shape: label, at: [92, 16], text: 2¹, bold: true }
        - { shape: label, at: [150, 16], text: 2⁰, bold: true }
        - { shape: label, at: [208, 16], text: 2⁻¹, bold: true }
        - { shape: label, at: [266, 16], text: 2⁻², bold: true }
        - { shape: box, at: [10, 32], size: [48, 34], text: '4', color: teal }
        - { shape: box, at: [68, 32], size: [48, 34], text: '2', color: teal }
        - { shape: box, at: [126, 32], size: [48, 34], text: '1', color: amber }
        - { shape: box, at: [184, 32], size: [48, 34], text: 1/2, color: blue }
        - { shape: box, at: [242, 32], size: [48, 34], text: 1/4, color: blue }
        - { shape: line, points: [[34, 82], [266, 82]], arrow: end }
        - { shape: label, at: [150, 100], text: Each step divides by 2 }
    text: |
      Lowering the exponent by 1 divides by the base. Keep going and two rules appear:

      - **Any nonzero number to the power 0 is 1.**
      - **A negative exponent means "1 over".** So 5⁻² = 1/25, which is small but still positive.

      On a fraction, a negative exponent turns it upside down: (2/3)⁻² = (3/2)² = 9/4.

  - kind: text
    title: 'The trap: minus signs and sums'
    text: |
      An exponent applies only to what it touches.

      - (−3)² = (−3) × (−3) = 9, but −3² = −(3 × 3) = −9.
      - Negatives cancel in pairs, so an odd power keeps the sign: (−3)³ = −27.

      When you put a negative number in place of a letter, wrap it in parentheses.

      And **no exponent rule works across a plus sign**. (2 + 3)² is 25, while 2² + 3² is 13. Likewise 2³ + 2⁴ is 24, nowhere near 2⁷. Do the sum inside parentheses first.

  - kind: video
    title: 'The quick way: use prime bases'
    problem: What is the value of 12⁵ ÷ (8³ × 9²)?
    scenes:
      - caption: The bases differ. Break each into primes, factors that split no further.
      - caption: Twelve is 2 × 2 × 3. Its fifth power has five times as many of each factor.
        highlight: [12⁵]
        line: 12⁵ = (2² × 3)⁵ = 2¹⁰ × 3⁵
      - caption: Eight is 2 × 2 × 2. For a power of a power, multiply the exponents.
        highlight: [8³]
        line: 8³ = (2³)³ = 2⁹
      - caption: Nine is 3 × 3, so its square has four 3s.
        highlight: [9²]
        line: 9² = (3²)² = 3⁴
      - caption: Now the bases match. Nine of the ten 2s cancel.
        line: 2¹⁰ ÷ 2⁹ = 2
      - caption: Four of the five 3s cancel.
        line: 3⁵ ÷ 3⁴ = 3
      - caption: Multiply what survives.
        line: 2 × 3 = 6
    answer: '6'
    takeaway: When the bases differ, break them into primes and count.

  - kind: check
    questionId: ps-exponents.quotient-of-composite-powers.1

  - kind: example
    title: Very large and very small numbers
    problem: A sheet of gold leaf is 5 × 10⁻⁴ millimeter thick. How many sheets make a stack 2 × 10¹ millimeters high?
    working:
      - 'This is **scientific notation**: the power of 10 says how far the decimal point moves. 5 × 10⁻⁴ is 0.0005. Both lengths are in the same unit, so divide.'
      - '**Front numbers:** 2 ÷ 5 = 0.4.'
      - '**Powers:** subtract the exponents. 1 − (−4) = 5, giving 10⁵.'
      - 0.4 × 10⁵ = 4 × 10⁴. As the front number grows tenfold, the exponent drops by 1.
    answer: 4 × 10⁴, or 40,000

  - kind: check
    questionId: ps-exponents.count-grains-in-scientific-notation.1

  - kind: text
    title: Recap
    text: |
      - Same base: add exponents to multiply, and subtract them to divide.
      - A power of a power multiplies the exponents.
      - For nonzero x, x⁰ = 1 and x⁻ⁿ = 1/xⁿ.
      - Put negative bases in parentheses.
      - Exponents spread over products, never over sums.
      - Rewrite different bases in primes.

title: Squares, roots and powers
level: 0.5
steps:
  - kind: text
    title: A square can hide two answers
    text: |
      If (x − 1)² = 16, then x − 1 is 4 **or** −4, so x is 5 or −3. An equation whose highest power is x² is a *quadratic*, and its solutions are its *roots*.

      To solve one, move everything to one side and *factor*, that is, write it as a product. For x² − 7x + 10 = 0, find two numbers that multiply to 10 and add to −7. They are −2 and −5:

      **(x − 2)(x − 5) = 0**

      A product is zero only if one of its parts is, so x is 2 or 5.

      The pattern always holds: the roots of x² + bx + c = 0 multiply to c and add to −b.

  - kind: example
    title: Keep what both lists share
    problem: |
      What is the value of t?

      (1) t² + 2t = 15

      (2) t² + 7t + 10 = 0
    working:
      - '**(1)** Rewrite it as t² + 2t − 15 = 0. The numbers 5 and −3 multiply to −15 and add to 2, so (t + 5)(t − 3) = 0. Then t is −5 or 3. Not sufficient.'
      - '**(2)** This is (t + 5)(t + 2) = 0, so t is −5 or −2. Not sufficient.'
      - '**Together,** t must be on both lists. Only −5 is.'
    answer: The two together are sufficient, but neither alone is.
    takeaway: Do find the roots. Two lists may share both values, and (t − 4)² = 0 has just one root.

  - kind: check
    questionId: ds-equations.shared-root-of-quadratics.g7istu

  - kind: text
    title: 'The quick way: three patterns'
    text: |
      To multiply two parentheses, multiply each term in one by each term in the other. So (x + y)(x + y) = x² + xy + xy + y². Three results are worth knowing by sight:

      | Factored | Multiplied out |
      | --- | --- |
      | (x + y)² | x² + 2xy + y² |
      | (x − y)² | x² − 2xy + y² |
      | (x + y)(x − y) | x² − y² |

      Treat x + y, xy and x² + y² as sealed blocks. The first row links all three, so you can often get the block you want without ever finding x or y.

  - kind: video
    title: Find the block, not the letters
    problem: |
      What is the value of xy?

      (1) x + y = 9

      (2) x² + y² = 53
    scenes:
      - caption: Two pairs that add to 9 give different products. (1) is **not sufficient**.
        highlight: [x + y = 9]
        line: '**(1)** 1 × 8 = 8, but 4 × 5 = 20'
      - caption: In (2), 4 + 49 is 53, but squares hide signs. **Not sufficient**.
        highlight: [x² + y² = 53]
        line: '**(2)** 2 × 7 = 14, but −2 × 7 = −14'
      - caption: Now combine them. Square both sides of (1), and the target appears in the middle.
        line: x² + 2xy + y² = 81
      - caption: Statement (2) replaces the two squares with one number.
        line: 53 + 2xy = 81
      - caption: Only the product is left, and it has one value.
        line: '**xy = 14**'
    answer: The two together are sufficient, but neither alone is.
    takeaway: When you see a sum, a product and squares, square the sum.

  - kind: check
    questionId: ds-equations.difference-of-two-squares-value.15db1ef

  - kind: text
    title: Powers count repeated factors
    text: |
      In 2⁵, the *base* is 2 and the *exponent* 5 says how many 2s are multiplied. The rules come from counting them: 2³ × 2² is three 2s and then two more.

      | To | Do this | Example |
      | --- | --- | --- |
      | Multiply | Add exponents | 2³ × 2² = 2⁵ |
      | Divide | Subtract them | 2⁵ ÷ 2² = 2³ |
      | Raise again | Multiply them | (2³)² = 2⁶ |

      Each step down divides by the base, so 2¹ = 2, 2⁰ = 1 and 2⁻¹ = 1/2.

      If two powers of one positive base other than 1 are equal, so are their exponents. So **rewrite everything in one base**.

  - kind: example
    title: Get down to one base
    problem: |
      What is the value of n?

      (1) 4ⁿ⁺¹ = 8ⁿ⁻¹

      (2) 5ⁿ⁺¹ − 5ⁿ = 12,500
    working:
      - '**(1)** Since 4 = 2² and 8 = 2³, this says 2²ⁿ⁺² = 2³ⁿ⁻³. So 2n + 2 = 3n − 3, and n = 5. Sufficient.'
      - '**(2)** No rule adds or subtracts powers, so look for what they share. 5ⁿ⁺¹ is five copies of 5ⁿ. Take one copy away and four remain.'
      - 'So 4 × 5ⁿ = 12,500, and 5ⁿ = 3,125. Powers of 5 keep growing, so only one n fits. Sufficient.'
    answer: Each statement alone is sufficient.

  - kind: text
    title: 'The trap: lost and false solutions'
    text: |
      **Dividing by a letter can lose a solution.** From xy = 3x you want to conclude y = 3. But if x = 0, y can be anything. Divide only when you know that x is not zero.

      **Squaring can add a false one.** The sign √ means the square root that is not negative. Squaring √(x + 2) = x gives x + 2 = x², with roots 2 and −1. Put them back in: only 2 works.

      **Some powers have several sources.** 16 is 2⁴, 4², (−2)⁴, (−4)² and 16¹. And a power equals 1 in three ways: a base of 1, a base of −1 with an even exponent, or a nonzero base with exponent 0.

  - kind: check
    questionId: ds-equations.exponent-from-sum-of-powers.191sj5t

  - kind: text
    title: Recap
    text: |
      - A quadratic often leaves two values. List them, and drop any that the question forbids.
      - To combine statements, keep the values on both lists.
      - Recognize (x + y)², (x − y)² and x² − y² in either form.
      - Put powers in one base. When they are added or subtracted, count copies of the smallest.
      - Ask "could it be zero?" before you divide, and test your roots after you square.

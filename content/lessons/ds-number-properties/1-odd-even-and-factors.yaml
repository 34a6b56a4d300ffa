title: Odd, even and divisible
level: -0.7
steps:
  - kind: text
    title: The words carry the facts
    text: |
      In these questions, one word often decides the answer.

      - An **integer** has no fractional part: −3, 0, 8. A plain "number" may have one.
      - 12 is **divisible** by 4, because 12 ÷ 4 is an integer. So 4 is a **factor**, or divisor, of 12, and 12 is a **multiple** of 4.
      - **Even** integers are multiples of 2, including 0. The rest are **odd**.
      - A **prime** has exactly two positive factors, 1 and itself: 2, 3, 5, 7, 11, 13… So 1 is not prime, and 2 is the only even prime.
      - **Consecutive** integers follow one another: 7, 8, 9.
      - In 472, the **units digit** is 2 and the **tens digit** is 7.

  - kind: image
    title: Odd means one left over
    image:
      alt: Five dots form two pairs and one spare. Three dots form one pair and one spare. Together, the two spares pair up, and the eight dots form four pairs.
      size: [300, 90]
      shapes:
        - { shape: dot, at: [20, 20], color: teal }
        - { shape: dot, at: [20, 42], color: teal }
        - { shape: dot, at: [42, 20], color: teal }
        - { shape: dot, at: [42, 42], color: teal }
        - { shape: dot, at: [64, 20], color: red, open: true }
        - { shape: label, at: [94, 31], text: +, bold: true }
        - { shape: dot, at: [124, 42], color: red, open: true }
        - { shape: dot, at: [146, 20], color: teal }
        - { shape: dot, at: [146, 42], color: teal }
        - { shape: label, at: [179, 31], text: '=', bold: true }
        - { shape: dot, at: [212, 20], color: teal }
        - { shape: dot, at: [212, 42], color: teal }
        - { shape: dot, at: [234, 20], color: teal }
        - { shape: dot, at: [234, 42], color: teal }
        - { shape: dot, at: [256, 20], color: red, open: true }
        - { shape: dot, at: [256, 42], color: red, open: true }
        - { shape: dot, at: [278, 20], color: teal }
        - { shape: dot, at: [278, 42], color: teal }
        - { shape: label, at: [42, 72], text: odd }
        - { shape: label, at: [135, 72], text: odd }
        - { shape: label, at: [245, 72], text: even }
    text: |
      An even number splits into pairs. An odd number has a spare, and two spares make a new pair.

      - A **sum or difference** of two integers is odd only when exactly one of them is odd.
      - A **product** of integers is odd only when all of them are odd. One even factor makes it even.

      Minus signs pair off too. A product of nonzero numbers is negative only when an odd number of them are negative.

  - kind: example
    title: A statement that says nothing
    problem: |
      Is the integer k odd?

      (1) 4k + 3 is odd.

      (2) 5k + 3 is even.
    working:
      - '**There are only two kinds of integer,** so try one of each: k = 1 and k = 2.'
      - '**(1)** They give 7 and 11. Both are odd, so both kinds fit. The 4 makes 4k even whatever k is. Not sufficient.'
      - '**(2)** They give 8 and 13. Only the odd k fits. Sufficient.'
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: An even multiplier hides whether a number is odd. An odd multiplier preserves it.

  - kind: check
    questionId: ds-number-properties.whether-page-count-is-even.kz7ywu

  - kind: text
    title: 'The quick way: read the digits'
    text: |
      | Divisible by | When |
      | --- | --- |
      | 2 | The last digit is even |
      | 3 | The digits add to a multiple of 3 |
      | 4 | The last two digits form a multiple of 4 |
      | 5 | It ends in 0 or 5 |
      | 6 | It passes for both 2 and 3 |
      | 9 | The digits add to a multiple of 9 |

      Digit sums work because 10, 100 and 1,000 are each one more than a multiple of 9.

      To test whether a two-digit number is prime, try dividing by 2, 3, 5 and 7. Factors come in pairs, and one of each pair must be under 10. Watch for 51, 57, 87 and 91, which only look prime.

  - kind: video
    title: List the candidates
    problem: |
      The integer n is between 70 and 80. What is the value of n?

      (1) n is odd and is not prime.

      (2) n is divisible by 3.
    scenes:
      - caption: The range is short, so write out the candidates. Start with the odd ones.
        highlight: [between 70 and 80]
        line: 71, 73, 75, 77, 79
      - caption: Try 3, 5 and 7 on each. Two are not prime, so (1) is **not sufficient**.
        highlight: [odd and is not prime]
        line: '**(1)** 75 = 3 × 25, or 77 = 7 × 11'
      - caption: Forget (1), so even numbers are back. Three pass the digit test. **Not sufficient**.
        highlight: [divisible by 3]
        line: '**(2)** 72, 75 or 78'
      - caption: Together, n must be on both lists. Only one number is.
        line: '**Both:** 75'
    answer: The two together are sufficient, but neither alone is.
    takeaway: When the range is small, a list is faster and safer than algebra.

  - kind: check
    questionId: ds-number-properties.whether-jersey-is-prime.rusy5y

  - kind: text
    title: 'The trap: running it backward'
    text: |
      If some chairs can be set out in full rows of 15, they can be set out in full rows of 5. Just cut each row in three. **A multiple of 15 is a multiple of every factor of 15.**

      The reverse fails. Full rows of 5 could mean 30 chairs, which make rows of 15, or 20, which do not.

      So when you test "is n divisible by 15?", do not stop at a case that says yes. Go looking for one that says no. The smallest number that fits the statement is often the one.

  - kind: check
    questionId: ds-number-properties.rolls-into-equal-bags.1ddtpb6

  - kind: text
    title: Numbers in a row
    text: |
      **Consecutive numbers need only one letter.** Three consecutive odd integers are n, n + 2 and n + 4. If they add to 57, then 3n + 6 = 57 and n = 17.

      **Count both ends.** Pages 11 through 20 are 20 − 11 + 1 = 10 pages. Subtraction counts the gaps, and a row has one more item than it has gaps. Around a circle, items and gaps are equal in number.

  - kind: text
    title: Recap
    text: |
      - Note which of "integer", "positive" and "prime" the question actually says.
      - Remember the special cases: 0 is even, 1 is not prime, and 2 is.
      - For odd-or-even questions about sums and products, test one number of each kind.
      - In a short range, list the candidates for each statement separately.
      - Divisibility passes down to factors, not up to multiples.

title: When less is enough
level: 1.4
steps:
  - kind: text
    title: Whole numbers narrow the field
    text: |
      The equation 3x + 5y = 19 has endless solutions if fractions and negatives are allowed. But suppose x and y count things, with at least one of each.

      | y | Left for 3x | Whole x? |
      | --- | --- | --- |
      | 1 | 14 | No |
      | 2 | 9 | Yes, 3 |
      | 3 | 4 | No |

      One equation has fixed two unknowns.

      The question will seldom announce this. You have to notice that people, coins and tickets come in whole numbers, while prices, weights and times need not. Step through the unknown with the **larger** multiplier, because it runs out sooner.

  - kind: video
    title: One receipt, two unknowns
    problem: |
      Ana bought only $7 mugs and $11 bowls, at least one of each. How many bowls?

      (1) She spent $83.

      (2) She bought 9 items.
    scenes:
      - caption: Start with the easy one. Nine items can split many ways. **Not sufficient**.
        highlight: [9 items]
        line: '**(2)** 1 bowl, 2 bowls, 3 bowls…'
      - caption: Together they give two equations. Before you settle for that, test (1) alone.
        highlight: [spent $83]
        line: '**(1)** 7m + 11b = 83'
      - caption: Take off $11 for one bowl at a time, and list what is left for mugs.
        line: 72, 61, 50, 39, **28**, 17, 6
      - caption: Only 28 is a multiple of 7. One purchase fits, so (1) is **sufficient**.
        line: 4 mugs and **5 bowls**
    answer: Statement (1) alone is sufficient, but (2) alone is not.
    takeaway: When "together" looks too easy, look harder at each statement alone.

  - kind: text
    title: 'The quick way: try a swap'
    text: |
      It is just as much a trap to assume that whole numbers *always* leave one solution. Once you have one, see whether an even swap gives another.

      For 4x + 6y = 38, first divide through to get 2x + 3y = 19. One solution is x = 8, y = 1. Three 2s are worth two 3s, so lower x by 3 and raise y by 2: x = 5, y = 3. That is a second solution, and you can stop.

      With the mugs and bowls, the smallest even swap is 11 mugs for 7 bowls. Ana has too few of either to make it, so her purchase is the only one.

  - kind: check
    questionId: ds-equations.coins-in-parking-meter.ovtite

  - kind: example
    title: Build the target
    problem: |
      What is the value of x + y + z?

      (1) 3x + 2y + z = 22

      (2) x + 2y + 3z = 26
    working:
      - '**Alone,** set two letters to zero. (1) allows a total of 22 (all z) or 11 (all y). (2) allows 26 (all x) or 13 (all y). Neither is sufficient.'
      - '**Together,** two equations cannot fix three unknowns. But add them: 4x + 4y + 4z = 48. So x + y + z = 12.'
    answer: The two together are sufficient, but neither alone is.
    takeaway: Before giving up, add the equations, and then try subtracting them.

  - kind: text
    title: The ends give you the middle
    text: |
      **Equal steps added.** Suppose a job costs a fee f plus r an hour. A 2-hour job and an 8-hour job total 2f + 10r, exactly two 5-hour jobs. You know the middle price without knowing f or r. The same goes for any *sequence*, or ordered list, that rises in equal steps.

      **Equal steps multiplied.** If each term is k times the last, the neighbors of m are m/k and mk. Their product is m². In 4, 12, 36, you have 4 × 36 = 12².

      **Equal values of a square.** (t − k)² is the same at equal distances on either side of k. If t = 3 and t = 11 give the same value, k is 7.

  - kind: check
    questionId: ds-equations.fare-for-ten-miles.i3lfvz

  - kind: text
    title: A ratio needs no sizes
    text: |
      If x = 4y and y is not zero, then (x + y)/(x − y) = 5y/3y = 5/3. The y cancels. When every term of a fraction has the same power, **the ratio of the letters is all you need**.

      A quadratic can supply that ratio. Factor it as usual, with y riding along:

      x² − 3xy − 4y² = (x − 4y)(x + y)

      If this equals zero, x = 4y or x = −y. For positive numbers only the first survives. But (x − 4y)(x − y) = 0 would leave two ratios.

      Letters cancel in squares too: (x + 1/x)² = x² + 2 + 1/x², because x times 1/x is 1.

  - kind: check
    questionId: ds-equations.ratio-from-homogeneous-equation.36spev

  - kind: text
    title: One solution, many or none
    text: |
      Some questions ask whether a pair of equations can be solved at all. Scale one to match the other. Doubling x + 4y = 5 gives 2x + 8y = 10, so:

      | Paired with | They are | Solutions |
      | --- | --- | --- |
      | 2x + 7y = 10 | Different facts | One |
      | 2x + 8y = 10 | The same fact | Endless |
      | 2x + 8y = 11 | In conflict | None |

  - kind: text
    title: Recap
    text: |
      - If the unknowns are counts, one equation may be enough. Find a solution, then try a swap.
      - Add or subtract equations to build the combination that is asked for.
      - With equal steps, two values fix the one halfway between them.
      - If the letters cancel, a ratio is enough. Check that only one ratio survives.
      - Two equations whose left sides match are either one fact or a conflict.

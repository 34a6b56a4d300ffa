title: Counting with restrictions
level: 1
steps:
  - kind: example
    title: Start with the fussiest slot
    problem: How many odd three-digit integers have three different digits?
    working:
      - 'Working from the left gets stuck, since the options for the last digit depend on what you have used. So start there. It must be odd: **5** options.'
      - 'The first digit is the next fussiest. It cannot be 0 or the digit just used: **8** options.'
      - 'The middle can be any of the **8** unused digits, including 0. Multiply: 5 × 8 × 8.'
    answer: '320'
    takeaway: If a count still depends on an earlier pick, split into cases. For even numbers, treat a final 0 separately.

  - kind: image
    title: Glue neighbors together
    image:
      alt: Six books in a row, with A, B and C joined in one block. The block and the three other books make four things to arrange.
      size: [300, 125]
      shapes:
        - { shape: label, at: [80, 14], text: In any order, color: teal, bold: true }
        - { shape: box, at: [12, 30], size: [135, 42], text: 'A, B and C', color: teal, bold: true }
        - { shape: box, at: [155, 30], size: [39, 42], text: D, color: blue }
        - { shape: box, at: [202, 30], size: [39, 42], text: 'E', color: blue }
        - { shape: box, at: [249, 30], size: [39, 42], text: F, color: blue }
        - { shape: line, points: [[12, 88], [288, 88]], arrow: both }
        - { shape: label, at: [150, 108], text: 4 things to arrange }
    text: |
      Six books go on a shelf, and A, B and C must stand together. Glue them into one block.

      Now there are four things to arrange, in 4! = 24 ways. Inside the block, the books have 3! = 6 orders. That makes 24 × 6 = **144**.

      At a round table, turning everyone one seat along changes nothing. So fix one person and arrange the rest. Six people can sit in 5! ways.

  - kind: text
    title: 'The quick way: count what is banned'
    text: |
      When a rule says "not", the forbidden cases are usually easier to count.

      **allowed = all − forbidden**

      If those three books must *not* all stand together, start with all 6! = 720 orders and remove the 144 in which they do. That leaves **576**.

      It works for groups too. You invite 3 of 7 friends, but two of them will not come together. There are 35 groups in all. A forbidden group has both of them and one of the other 5. That leaves 35 − 5 = **30**.

  - kind: check
    questionId: ps-counting.two-speakers-not-consecutive.1

  - kind: text
    title: 'The trap: swaps that change nothing'
    text: |
      The letters of LEVEL do not make 5! = 120 different strings. Swapping the two L's changes nothing, and nor does swapping the E's. **Divide by the orders of each identical set:** 120 ÷ (2! × 2!) = 30.

      The same division fixes other overcounts:

      - **A required order.** If X must come somewhere before Y, just half of all lineups qualify.
      - **Unnamed teams.** There are 20 ways to choose 3 of 6 people, but only 10 ways to split them into two trios. Choosing either trio gives the same split.

  - kind: check
    questionId: ps-counting.orders-with-a-fixed-sequence.1

  - kind: example
    title: A route is a string of letters
    problem: On a street grid, a café is 6 blocks east and 3 blocks north of your home. A bank is at the corner 2 blocks east and 2 blocks north of your home. Walking only east or north, how many routes from home to the café pass the bank?
    working:
      - 'A route to the bank is some order of E, E, N, N. Choose which 2 of the 4 moves go north: 6 ways.'
      - 'From the bank you need 4 moves east and 1 north: 5 ways.'
      - 'Any first part goes with any second part: 6 × 5 = 30.'
    answer: '30'
    takeaway: To *avoid* the bank, subtract these from all the routes.

  - kind: check
    questionId: ps-counting.grid-routes-avoiding-a-corner.1

  - kind: example
    title: Sharing identical things
    problem: In how many ways can 8 identical coins be shared among 3 children if each must get at least one?
    working:
      - Hand out the minimum first. That leaves 5 coins to share freely.
      - Lay them in a row with 2 dividers. The first child gets the coins before the first divider, the second those between, and the third the rest.
      - 'The row has 7 positions, and you choose 2 for the dividers: (7 × 6) ÷ 2 = 21.'
    answer: '21'

  - kind: text
    title: Recap
    text: |
      - Fill the most restricted slot first.
      - Glue neighbors into a block, then order the inside.
      - For "not", subtract the forbidden cases from all cases.
      - Divide out any swaps that change nothing.
      - Turn routes and shares into a row of positions to choose from.
      - For a hard probability, count the top and the bottom in the same way.

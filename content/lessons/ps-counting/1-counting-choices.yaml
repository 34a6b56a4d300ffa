title: Counting without listing
level: -0.7
steps:
  - kind: image
    title: Choices multiply
    image:
      alt: A tree. Soup and salad each branch to fish, pasta and curry, making six different lunches.
      size: [300, 190]
      shapes:
        - { shape: box, at: [20, 32], size: [74, 30], text: Soup, color: teal }
        - { shape: box, at: [20, 126], size: [74, 30], text: Salad, color: teal }
        - { shape: line, points: [[94, 47], [190, 18]] }
        - { shape: line, points: [[94, 47], [190, 47]] }
        - { shape: line, points: [[94, 47], [190, 76]] }
        - { shape: line, points: [[94, 141], [190, 112]] }
        - { shape: line, points: [[94, 141], [190, 141]] }
        - { shape: line, points: [[94, 141], [190, 170]] }
        - { shape: box, at: [190, 5], size: [84, 26], text: Fish, color: blue }
        - { shape: box, at: [190, 34], size: [84, 26], text: Pasta, color: blue }
        - { shape: box, at: [190, 63], size: [84, 26], text: Curry, color: blue }
        - { shape: box, at: [190, 99], size: [84, 26], text: Fish, color: blue }
        - { shape: box, at: [190, 128], size: [84, 26], text: Pasta, color: blue }
        - { shape: box, at: [190, 157], size: [84, 26], text: Curry, color: blue }
    text: |
      A lunch is one of 2 starters and one of 3 main dishes. Each starter leads to 3 lunches, so there are 2 × 3 = 6.

      **When you make one choice and then another, multiply the numbers of options.**

      If you may also have one of 4 desserts or skip dessert, "none" is a fifth option. That makes 6 × 5 = 30 lunches.

  - kind: check
    questionId: ps-counting.bicycle-orders-with-optional-extra.1

  - kind: text
    title: Draw a slot for each choice
    text: |
      Write in each slot the number of options left when you reach it.

      **If repeats are allowed**, the number stays the same. A three-letter code from A, B, C, D and E has 5 × 5 × 5 = 125 possibilities.

      **If they are not**, each choice uses one up: 5 × 4 × 3 = 60.

      To line up all five letters, carry on down: 5 × 4 × 3 × 2 × 1 = 120. This product is written **5!** and read "5 factorial". It is worth knowing that 3! = 6 and 4! = 24.

  - kind: check
    questionId: ps-counting.three-distinct-offices.1

  - kind: text
    title: 'The trap: when order does not matter'
    text: |
      Six runners can take gold, silver and bronze in 6 × 5 × 4 = 120 ways. But if three of them simply qualify for a final, 120 is far too many.

      The slots treat Ann-Bo-Cy and Cy-Ann-Bo as different, and they are the same group. Every group was counted once for each of its 3! = 6 orders. So there are 120 ÷ 6 = **20** groups.

      A group without an order is a **combination**, and this count is called "6 choose 3".

      Always ask: **if two of my picks traded places, would the result be different?** If not, divide.

  - kind: example
    title: Choose from two lists
    problem: A festival will show 3 of 7 dramas and 2 of 5 comedies. How many different selections of films are possible?
    working:
      - 'A selection has no order. For the dramas, fill three slots and divide by 3!: (7 × 6 × 5) ÷ 6 = 35.'
      - 'For the comedies, fill two slots and divide by 2!: (5 × 4) ÷ 2 = 10.'
      - 'Any set of dramas can go with any set of comedies: 35 × 10 = 350.'
    answer: '350'
    takeaway: Multiply for "this and that". Add for separate cases, "this or that".

  - kind: text
    title: 'The quick way: shrink the choice'
    text: |
      **Choose who is left out.** Picking 8 of 10 people is the same as picking the 2 who stay home: (10 × 9) ÷ 2 = 45.

      **Place anything compulsory first.** If a team of 3 from 9 must include the captain, there is nothing to decide about her. Choose 2 from the other 8: (8 × 7) ÷ 2 = 28.

      **Know the count for pairs.** Among n things there are n(n − 1)/2 pairs. That covers handshakes, games between teams and routes between cities.

  - kind: example
    title: A group of any size
    problem: A salad bar offers 6 toppings. How many different selections include at least one topping?
    working:
      - 'You could add up the groups of one, two, three and so on. It is faster to give each topping a slot with two options: in or out.'
      - That makes 2 × 2 × 2 × 2 × 2 × 2 = 64 selections.
      - One of them has no toppings at all, so remove it.
    answer: '63'

  - kind: check
    questionId: ps-counting.sampler-with-a-required-item.1

  - kind: text
    title: Recap
    text: |
      - Draw a slot for each choice, and multiply.
      - Without repeats, each slot has one option fewer.
      - If order does not matter, divide by the number of ways to order your picks.
      - Place compulsory items first, or choose those left out.
      - For groups of any size, each item is either in or out.

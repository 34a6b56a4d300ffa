title: Thinking in parts
level: -0.8
steps:
  - kind: image
    title: A ratio counts equal parts
    image:
      alt: Cats are shown as 3 equal boxes and dogs as 5 boxes of the same size. Each box holds 4 animals, making 12 cats and 20 dogs.
      size: [300, 125]
      shapes:
        - { shape: label, at: [8, 26], text: Cats, anchor: start, color: teal, bold: true }
        - { shape: box, at: [55, 10], size: [40, 32], text: '4', color: teal }
        - { shape: box, at: [95, 10], size: [40, 32], text: '4', color: teal }
        - { shape: box, at: [135, 10], size: [40, 32], text: '4', color: teal }
        - { shape: label, at: [185, 26], text: '12', anchor: start }
        - { shape: label, at: [8, 68], text: Dogs, anchor: start, color: blue, bold: true }
        - { shape: box, at: [55, 52], size: [40, 32], text: '4', color: blue }
        - { shape: box, at: [95, 52], size: [40, 32], text: '4', color: blue }
        - { shape: box, at: [135, 52], size: [40, 32], text: '4', color: blue }
        - { shape: box, at: [175, 52], size: [40, 32], text: '4', color: blue }
        - { shape: box, at: [215, 52], size: [40, 32], text: '4', color: blue }
        - { shape: label, at: [265, 68], text: '20', anchor: start }
        - { shape: label, at: [150, 108], text: 8 parts = 32 animals }
    text: |
      A shelter has cats and dogs in the **ratio** 3 : 5, read "3 to 5". For every 3 cats there are 5 dogs. Picture 8 equal boxes, or **parts**.

      The ratio does not say how big a part is. One real number does. With 32 animals, each part is 32 ÷ 8 = 4.

      Animals come whole, so the total has to be a multiple of 8.

  - kind: example
    title: Find one part first
    problem: 'A fund holds cash, bonds and stocks in the ratio 1 : 4 : 6 by value. The stocks are worth $14,000 more than the bonds. What is the whole fund worth?'
    working:
      - '**Match the real number to its parts.** The $14,000 is a difference: 6 − 4 = 2 parts.'
      - '**Find one part.** 14,000 ÷ 2 = $7,000.'
      - '**Count the parts you need.** The fund is 1 + 4 + 6 = 11 parts, or $77,000.'
    answer: $77,000

  - kind: check
    questionId: ps-ratios.total-from-difference-of-shares.1

  - kind: text
    title: 'The trap: part or whole?'
    text: |
      A drink is juice and water in the ratio 1 : 4. What fraction is juice?

      It is not 1/4. That compares juice with *water*. The drink has 1 + 4 = 5 parts, so it is **1/5** juice.

      "Times as many" hides the same trap. An office with 3 times as many clerks as managers has the ratio 3 : 1, so managers are 1/4 of that group, not 1/3.

      Write the names above your numbers, in the order that the question gives them, and add one more for the total.

  - kind: example
    title: Join two ratios
    problem: "A school's ratio of violinists to cellists is 5 : 4, and its ratio of cellists to harpists is 6 : 1. What is its ratio of violinists to harpists?"
    working:
      - Cellists are 4 parts in one ratio and 6 in the other, so the parts are different sizes. Scale both ratios until cellists match, at 12.
      - 'Multiplying every number in a ratio by the same amount does not change it. Triple 5 : 4 to get 15 : 12. Double 6 : 1 to get 12 : 2.'
      - 'Now they join up as 15 : 12 : 2.'
    answer: '15 : 2'

  - kind: check
    questionId: ps-ratios.link-two-ratios.1

  - kind: text
    title: The quick way with proportions
    text: |
      A **proportion** says that two ratios are equal. If 6 liters of paint cover 45 square meters, how much covers 105?

      The school method sets x/105 = 6/45 and **cross-multiplies**, each top by the other bottom: 45x = 630. That always works, but it makes the numbers bigger.

      Go down before you go up:

      | Step | Liters | Square meters |
      | --- | --- | --- |
      | Given | 6 | 45 |
      | Divide by 3 | 2 | 15 |
      | Multiply by 7 | **14** | 105 |

      Recipes, exchange rates and samples all scale this way.

  - kind: example
    title: Count in batches
    problem: Each bouquet needs 5 roses, 3 lilies and 2 ferns. A florist has 60 roses, 27 lilies and 22 ferns. After she makes as many bouquets as she can, how many roses are left?
    working:
      - 'See how many bouquets each supply allows. Roses: 60 ÷ 5 = 12. Lilies: 27 ÷ 3 = 9. Ferns: 22 ÷ 2 = 11.'
      - The lilies run out first, although ferns are the fewest. She makes 9 bouquets.
      - Those use 45 roses, leaving 15.
    answer: '15'
    takeaway: Batches help with money too. Price one batch, then see how many batches the total buys.

  - kind: check
    questionId: ps-ratios.mortar-from-limited-supplies.1

  - kind: text
    title: Recap
    text: |
      - A ratio counts equal parts. Use the one real number to size a part.
      - That number may be a share, a total or a difference.
      - For a fraction of the whole, add the parts first.
      - Join two ratios by making the shared quantity match.
      - Scale down, then up.
      - With limited supplies, the one that makes the fewest batches decides.

title: A share or an amount?
level: -0.6
steps:
  - kind: text
    title: Two kinds of fact
    text: |
      *Percent* means "out of 100", and *of* means "times". So 30 percent of 80 is 0.3 × 80 = 24.

      Every fact in these questions is one of two kinds:

      - A **share** compares things: 30 percent, two thirds, twice as many.
      - An **amount** has a unit: $24, 80 people, 5 liters.

      Shares alone can never give you an amount. If a firm spends 30 percent of its budget on rent, it could be a corner shop or a bank. Double every dollar figure and all the shares stay the same.

      So start by asking which kind the question wants.

  - kind: image
    title: A ratio counts equal parts
    image:
      alt: Two bars made of equal boxes. Managers have two boxes and clerks have five. Each box holds k people.
      size: [300, 100]
      shapes:
        - { shape: label, at: [80, 26], text: Managers, anchor: end }
        - { shape: box, at: [90, 10], size: [38, 32], text: k, color: teal }
        - { shape: box, at: [130, 10], size: [38, 32], text: k, color: teal }
        - { shape: label, at: [80, 72], text: Clerks, anchor: end }
        - { shape: box, at: [90, 56], size: [38, 32], text: k, color: blue }
        - { shape: box, at: [130, 56], size: [38, 32], text: k, color: blue }
        - { shape: box, at: [170, 56], size: [38, 32], text: k, color: blue }
        - { shape: box, at: [210, 56], size: [38, 32], text: k, color: blue }
        - { shape: box, at: [250, 56], size: [38, 32], text: k, color: blue }
    text: |
      A **ratio** of 2 to 5, written 2 : 5, means 2 managers for every 5 clerks. Picture 7 boxes, each holding k people. You already know every share: managers are 2/7 of the group.

      **Any one amount fills the boxes.** "There are 28 people" says 7k = 28. "There are 12 more clerks than managers" says 3k = 12. Either gives k = 4, and with it every head count.

  - kind: example
    title: Link two ratios
    problem: |
      A fund holds only stocks, bonds and cash. What fraction of its value is cash?

      (1) The ratio of stocks to bonds, by value, is 3 to 2.

      (2) The ratio of bonds to cash, by value, is 4 to 1.
    working:
      - '**The question wants a share,** so you may not need a dollar figure.'
      - '**Alone,** (1) allows any amount of cash, and (2) any amount of stocks. Neither is sufficient.'
      - '**Together,** make the shared item match. Doubling 3 : 2 gives 6 : 4, so stocks, bonds and cash are in the ratio 6 : 4 : 1. Cash is 1 part in 11.'
    answer: The two together are sufficient, but neither alone is.
    takeaway: Had the question asked how many dollars are in cash, even both would not be enough.

  - kind: check
    questionId: ds-percents.flour-for-bread-recipe.1p44vjt

  - kind: text
    title: 'The quick way: use a multiplier'
    text: |
      A **percent change** is the change divided by the *starting* value. Going from $40 to $50 is a rise of 10/40, or 25 percent.

      The new price is all of the old one plus another 25 percent, so it is 1.25 times the old one.

      | Change | Multiply by |
      | --- | --- |
      | Up 25 percent | 1.25 |
      | Add 8 percent tax | 1.08 |
      | Down 30 percent | 0.7 |

      **old × multiplier = new**

      Any two of these fix the third, with no need to calculate. And the multiplier is just the ratio of new to old, so a ratio is enough for a percent change.

  - kind: video
    title: A percent without a price
    problem: |
      A fare went up. By what percent did it rise?

      (1) It rose by $3.

      (2) The rise was 1/5 of the new fare.
    scenes:
      - caption: The question wants a share. You need to compare the rise with the old fare.
        highlight: [what percent]
        line: '**Need:** rise ÷ old fare'
      - caption: Three dollars is a lot on one fare and less on another. **Not sufficient**.
        highlight: [rose by $3]
        line: '**(1)** 50% of $6, but 10% of $30'
      - caption: Statement (2) has no dollars. Picture the new fare as five equal parts.
        highlight: [1/5 of the new fare]
        line: '**(2)** new = 5 parts, rise = 1 part'
      - caption: Take the rise away, and the old fare is what remains.
        line: old = 4 parts
      - caption: The size of a part does not matter. Statement (2) is **sufficient**.
        line: 1 ÷ 4 = **25%**
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: When the question asks for a share, a ratio can beat a dollar figure.

  - kind: check
    questionId: ds-percents.percent-discount-on-coat.mtw6cy

  - kind: text
    title: 'The trap: percent of what?'
    text: |
      Lena saves 20 percent of her pay, and Omar saves 10 percent of his. Who saves more dollars?

      You cannot tell. On equal pay, Lena does. If Omar earns three times as much, he does. Every percent has a **base**, the amount it is taken from, and these two have different bases.

      Find the base before you use a percent:

      - A **discount** is a percent of the price before the cut.
      - A **commission** is a percent of sales, not of total pay.
      - **Simple interest** is a percent of the original deposit, so it pays the same number of dollars every year.

  - kind: check
    questionId: ds-percents.sales-from-commission.482gaa

  - kind: text
    title: Recap
    text: |
      - Decide whether the question wants a share or an amount.
      - Shares can give you other shares. To get an amount, you must be given an amount.
      - Treat a ratio as equal parts, and link two ratios through the item they share.
      - Write a percent change as a multiplier.
      - Ask "percent of what?" every time.

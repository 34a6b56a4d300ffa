title: Interest and hidden bases
level: 0.9
steps:
  - kind: text
    title: Two kinds of interest
    text: |
      The money deposited or borrowed is the **principal**. **Simple interest** is paid on the principal alone: principal × annual rate × years. Four months count as 1/3 of a year.

      **Compound interest** joins the balance and then earns interest itself. Here is $2,000 at 10%:

      | After | Simple | Compound |
      | --- | --- | --- |
      | 1 year | $2,200 | $2,200 |
      | 2 years | $2,400 | $2,420 |
      | 3 years | $2,600 | $2,662 |

      Simple interest *adds* $200 each year. Compound interest *multiplies* by 1.1. So a compounding balance that doubles in 9 years will double again in the next 9.

  - kind: example
    title: Compounding within the year
    problem: A deposit of $3,000 earns 12 percent annual interest, compounded quarterly. How much interest does it earn in the first 6 months?
    working:
      - '**Share the rate among the periods.** Quarterly means four times a year, so each quarter pays 3%. (Semiannually means twice a year.)'
      - '**First quarter:** 3% of $3,000 is $90.'
      - '**Second quarter:** another $90, plus 3% of the first $90, which is $2.70.'
    answer: $182.70

  - kind: check
    questionId: ps-percents.semiannual-interest-for-one-year.1

  - kind: text
    title: 'The quick way: interest on interest'
    text: |
      Over a few periods, compound interest is **simple interest and a little more**. In the last example, simple interest would be $180. Often only one choice sits just above that.

      Over two periods, you can name the little more exactly: it is the interest on the first period's interest.

      That lets you work backward. Suppose that at 4% a year, compounding beats simple interest by $8 after two years.

      - $8 is 4% of the first year's interest, so that interest was $200.
      - $200 is 4% of the principal, so the principal was **$5,000**.

  - kind: check
    questionId: ps-percents.principal-from-interest-gap.1

  - kind: example
    title: One amount, two rates
    problem: An agent charges 8 percent of the first $10,000 of a sale and 3 percent of the rest. On one sale, her fee was 5 percent of the whole price. What was the price?
    working:
      - Compare each part with a flat 5%. The extra on one part must balance the shortfall on the other.
      - The first $10,000 pays 3 points more than 5%, which is $300 extra.
      - The rest pays 2 points less. If 2% of the rest is $300, the rest is $15,000.
      - 'Add the first part back: $25,000.'
    answer: $25,000

  - kind: image
    title: 'The trap: a total that moves'
    image:
      alt: Before boiling, a 60 pound batch holds 6 pounds of sugar and 54 of water. Afterward it holds the same 6 pounds of sugar and 18 of water, 24 pounds in all.
      size: [300, 140]
      shapes:
        - {
            shape: label,
            at: [10, 14],
            text: 'Before: 60 lb, 10% sugar',
            anchor: start,
            bold: true,
          }
        - { shape: box, at: [10, 28], size: [28, 34], text: '6', color: amber }
        - { shape: box, at: [38, 28], size: [252, 34], text: 54 water, color: blue }
        - { shape: label, at: [10, 84], text: 'After: 24 lb, 25% sugar', anchor: start, bold: true }
        - { shape: box, at: [10, 98], size: [28, 34], text: '6', color: amber }
        - { shape: box, at: [38, 98], size: [84, 34], text: 18 water, color: blue }
        - { shape: polygon, points: [[122, 98], [290, 98], [290, 132], [122, 132]], dashed: true }
        - { shape: label, at: [206, 115], text: 36 boiled off }
    text: |
      Sixty pounds of syrup is 10% sugar. You boil off water until it is 25% sugar. Water falls from 90% to 75%, but you have not lost 15% of 60 pounds: the base shrank too.

      **Hold on to the part that does not change.** There are 6 pounds of sugar throughout. If 6 is 25% of the new weight, that weight is 24 pounds, and **36 pounds** have gone.

  - kind: check
    questionId: ps-percents.water-lost-in-drying.1

  - kind: text
    title: When the percent is a letter
    text: |
      "p percent" is p/100, so a rise of p percent multiplies by 1 + p/100, and a fall by 1 − p/100.

      If the choices are full of letters, use numbers. A rent rises p percent to r dollars, and you need the old rent. Let it be $200, with p = 30, so r = 260. Put 30 and 260 into every choice, and keep the one that gives 200:

      \(\dfrac{100r}{100 + p} = \dfrac{26{,}000}{130} = 200\)

      If two choices work, try new numbers on those two.

  - kind: text
    title: Recap
    text: |
      - Simple interest adds the same amount each period. Compound interest multiplies by the same factor.
      - Divide the annual rate by the number of periods in a year.
      - Over two periods, the gap between them is the interest on the first interest.
      - With two rates, balance the extra against the shortfall.
      - When the total changes, track the part that does not.
      - Replace letters with easy numbers.

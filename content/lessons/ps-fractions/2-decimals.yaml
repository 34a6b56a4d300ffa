title: Decimals without a calculator
level: -0.1
steps:
  - kind: text
    title: What each digit is worth
    text: |
      Each step to the right makes a digit worth one tenth as much. In 47.386:

      | Digit | Place | Worth |
      | --- | --- | --- |
      | 4 | tens | 40 |
      | 7 | units | 7 |
      | 3 | tenths | 3/10 |
      | 8 | hundredths | 8/100 |
      | 6 | thousandths | 6/1,000 |

      So multiplying by 10 moves the point one place right, and dividing by 10 moves it one place left.

      To **round**, look only at the next digit, and go up if it is 5 or more. To the nearest hundredth, 47.386 is 47.39. To the nearest tenth, it is 47.4.

  - kind: example
    title: Get rid of the point
    problem: What is the value of \(\dfrac{0.15 \times 0.8}{0.004}\)?
    working:
      - '**To multiply, ignore the points, then count places.** 15 × 8 = 120. Hundredths times tenths are thousandths, so the result has 2 + 1 = 3 decimal places: 0.120.'
      - '**To divide, move both points equally** until the bottom is a whole number. That only scales top and bottom by the same amount. Three places turn 0.120/0.004 into 120/4.'
      - 120 ÷ 4 = 30.
    answer: '30'
    takeaway: Dividing a positive number by something between 0 and 1 makes it bigger.

  - kind: check
    questionId: ps-fractions.decimal-product-over-decimal.1

  - kind: text
    title: 'The quick way: swap in a fraction'
    text: |
      Fractions cancel and decimals do not, so learn these pairs:

      | Decimal | Fraction | Decimal | Fraction |
      | --- | --- | --- | --- |
      | 0.125 | 1/8 | 0.375 | 3/8 |
      | 0.2 | 1/5 | 0.625 | 5/8 |
      | 0.25 | 1/4 | 0.666… | 2/3 |
      | 0.333… | 1/3 | 0.75 | 3/4 |

      "Approximately" and "closest to" are invitations to use them. For 0.374 × 2,390 ÷ 0.201, think 3/8 of 2,400, which is 900. Dividing by 1/5 multiplies by 5, giving about **4,500**. The true value is near 4,447.

  - kind: check
    questionId: ps-fractions.estimate-decimal-expression.1

  - kind: text
    title: Which decimals stop?
    text: |
      A decimal that stops, or **terminates**, is a whole number over 10, 100, 1,000 and so on. Those denominators are built from 2s and 5s alone.

      So **a fraction in lowest terms terminates only when its denominator is a product of nothing but 2s and 5s**.

      - 7/40 stops: 40 = 2 × 2 × 2 × 5. Give each 2 a partner by multiplying top and bottom by 5 × 5, and you have 175/1,000 = 0.175.
      - 7/30 never stops: 30 contains a 3.
      - 9/30 stops, because the 3 cancels, leaving 3/10.

      Always cancel before you judge.

  - kind: example
    title: Decimals that repeat
    problem: In the decimal 0.13636…, the block 36 repeats forever. What fraction in lowest terms equals this decimal?
    working:
      - Call it x. **Make two copies with the same endless tail:** 10x = 1.3636… and 1,000x = 136.3636…
      - '**Subtract**, and the tails vanish: 990x = 135.'
      - So x = 135/990. Cancel 45 to get 3/22.
    answer: 3/22
    takeaway: When the block starts right after the point, put it over as many 9s as it has digits. So 0.4545… = 45/99, and 2/37 = 54/999 = 0.054054…

  - kind: check
    questionId: ps-fractions.which-fraction-terminates.1

  - kind: text
    title: 'The trap: trusting a rounded number'
    text: |
      A rounded number stands for a range. "8 seconds, to the nearest second" means at least 7.5 and less than 8.5: half a step either way.

      Suppose a runner covers 60 meters, to the nearest 10 meters, in that time. Her speed need not be 60 ÷ 8 = 7.5 meters per second.

      - For the **greatest** speed, take the largest top and the *smallest* bottom: nearly 65 ÷ 7.5, or about 8.7.
      - For the **least**, do the reverse: 55 ÷ 8.5, or about 6.5.

      The tempting mistake is to push both numbers up.

  - kind: text
    title: Recap
    text: |
      - Round by the next digit only.
      - Multiply as whole numbers, then count decimal places. To divide, move both points equally.
      - Estimate with friendly fractions.
      - In lowest terms, a denominator of only 2s and 5s gives a decimal that stops.
      - Remove a repeating tail by subtracting two shifted copies.
      - A rounded figure may be off by half a step either way.

title: Percent of what?
level: -0.9
steps:
  - kind: text
    title: Out of a hundred
    text: |
      **Percent** means "out of 100". So 30% is 30/100, or 0.3. It is never an amount by itself. It is always 30% *of* something, and that something is the **base**.

      **part = percent × base**

      | Question | Working |
      | --- | --- |
      | What is 30% of 80? | 0.3 × 80 = 24 |
      | 24 is what percent of 80? | 24 ÷ 80 = 30% |
      | 24 is 30% of what? | 24 ÷ 0.3 = 80 |

      In each question the base follows the word "of". Find it before you calculate anything.

  - kind: text
    title: 'The quick way: build from 10%'
    text: |
      To find 10%, move the decimal point one place left. For 1%, move it two. Build the rest from those blocks.

      Take 640, where 10% is 64 and 1% is 6.4:

      - **15%** is 10% and half again: 64 + 32 = 96.
      - **49%** is half, less 1%: 320 − 6.4 = 313.6.
      - **0.5%** is half of 1%: 3.2. It is not half of 640.

      Fractions help too: 20% is 1/5, 25% is 1/4 and 75% is 3/4. You may even swap the numbers. 36% of 25 equals 25% of 36, which is 9.

  - kind: example
    title: The base can change midway
    problem: A charity emailed 2,400 people. Of these, 45 percent opened the email, and 5 percent of those who opened it donated. How many people opened the email but did not donate?
    working:
      - '**The first base is 2,400.** 10% is 240, so 45% is 4 × 240 + 120 = 1,080.'
      - '**The second base is those 1,080.** 10% is 108, so 5% is 54.'
      - 'The others did not donate: 1,080 − 54 = 1,026.'
    answer: 1,026

  - kind: check
    questionId: ps-percents.applicants-interviewed-but-not-hired.1

  - kind: text
    title: Measuring a change
    text: |
      **percent change = change ÷ starting value**

      A fare that rises from $40 to $50 goes up by 10/40 = 25%. If it falls back to $40, it goes down by 10/50 = 20%. The same $10 is a different percent, because the start is different.

      In a comparison, the base follows "than". $50 is 25% more *than $40*.

      This holds even when the things changing are percents. A tax that moves from 8% to 10% rises by 2 **percentage points**, but by 2/8 = 25 *percent*.

  - kind: check
    questionId: ps-percents.greatest-percent-increase-in-table.1

  - kind: image
    title: 'The trap: undoing an increase'
    image:
      alt: A bar of six equal parts worth 12 dollars each. Five parts are the meal, which is 100 percent. The sixth is the tip. Together they make 72 dollars, which is 120 percent.
      size: [300, 130]
      shapes:
        - { shape: label, at: [127, 14], text: 'Meal: 100%', color: teal, bold: true }
        - { shape: label, at: [265, 14], text: Tip, color: amber, bold: true }
        - { shape: line, points: [[12, 31], [242, 31]], arrow: both, color: teal }
        - { shape: box, at: [12, 44], size: [46, 36], text: $12, color: teal }
        - { shape: box, at: [58, 44], size: [46, 36], text: $12, color: teal }
        - { shape: box, at: [104, 44], size: [46, 36], text: $12, color: teal }
        - { shape: box, at: [150, 44], size: [46, 36], text: $12, color: teal }
        - { shape: box, at: [196, 44], size: [46, 36], text: $12, color: teal }
        - { shape: box, at: [242, 44], size: [46, 36], text: $12, color: amber }
        - { shape: line, points: [[12, 95], [288, 95]], arrow: both }
        - { shape: label, at: [150, 114], text: $72 is 120% }
    text: |
      A meal costs $72 with a 20% tip. What was it before the tip?

      Taking 20% off $72 gives $57.60, which will be among the choices. But the tip was 20% of the *meal*, not of the total.

      The total is 120% of the meal, so **divide**: 72 ÷ 1.2 = **$60**. Check it forward: 20% of $60 is $12, and that makes $72.

  - kind: check
    questionId: ps-percents.tax-included-in-total.1

  - kind: example
    title: From a piece to the whole
    problem: A farm plants 40 percent of its land with wheat and 25 percent with barley. The remaining 140 acres are pasture. How many acres are wheat?
    working:
      - '**Match the known amount to its percent.** Pasture is 100 − 40 − 25 = 35 percent.'
      - '**Scale down.** If 35% is 140 acres, then 1% is 4 acres.'
      - '**Scale up.** 40% is 160 acres. You never needed the total.'
    answer: 160 acres

  - kind: example
    title: Combine counts, not percents
    problem: At one site, 90 percent of 50 trainees passed a test. At another, 60 percent of 200 trainees passed. What percent of all these trainees passed?
    working:
      - The two percents have different bases, so their average, 75, means nothing. **Turn each into a count:** 45 and 120.
      - Together, 165 of 250 passed. Multiply both by 4 to get 660 of 1,000.
    answer: 66 percent

  - kind: text
    title: Recap
    text: |
      - Find the base first. It follows "of" or "than".
      - Build percents from 10% and 1%.
      - Percent change is the change divided by the starting value.
      - To undo a 20% increase, divide by 1.2. Do not subtract 20%.
      - Match a known amount to its percent, then scale.
      - To combine groups, turn their percents into counts.

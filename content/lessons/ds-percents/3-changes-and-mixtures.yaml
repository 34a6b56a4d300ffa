title: Stacked changes and mixtures
level: 1.3
steps:
  - kind: text
    title: Changes multiply
    text: |
      A $100 share rises 30 percent, to $130, then falls 30 percent, to $91. The fall was taken from a larger base. In multipliers, 1.3 × 0.7 = 0.91.

      **An equal percent up and down always loses,** in either order. To undo a change, flip its multiplier: a fall to 3/4 needs a rise to 4/3.

      The same arithmetic covers:

      - **Products.** Revenue is price × quantity, so multiply their multipliers.
      - **Quotients.** If sales rise 50 percent and staff 20 percent, sales per person are multiplied by 1.5/1.2 = 1.25.
      - **Compound interest,** which is paid on earlier interest too. At 5 percent, the balance is multiplied by 1.05 each year, and so is the yearly interest.

  - kind: example
    title: 'The trap: adding the percents'
    problem: |
      A worker's hourly wage rose by w percent, and her weekly hours fell by h percent, where w and h are between 0 and 100. Did her weekly pay rise?

      (1) w = h + 10

      (2) h < 20
    working:
      - '**(1)** The rise is the larger percent, so this looks sufficient. Try small and large values. Up 20 and down 10 gives 1.2 × 0.9 = 1.08: yes. Up 60 and down 50 gives 1.6 × 0.5 = 0.8: no.'
      - '**(2)** With h = 10, the wage could rise 20 percent (yes) or 1 percent (no). Not sufficient.'
      - '**Together,** adding would predict a gain of 10 percent. What it misses is the cut in hours acting on the raise: h percent of w percent. That is under 20 percent of 30 percent, or 6 percent. Pay always rises.'
    answer: The two together are sufficient, but neither alone is.
    takeaway: Small percents nearly add. Large ones do not, so test both.

  - kind: check
    questionId: ds-percents.stock-return-to-start.9lb3bc

  - kind: image
    title: 'The quick way: balance the mixture'
    image:
      alt: A seesaw running from 10 percent to 50 percent balances at 20 percent. Three parts sit at 10 percent, 10 points from the pivot, and one part sits at 50 percent, 30 points from it.
      size: [300, 130]
      shapes:
        - { shape: box, at: [6, 10], size: [72, 60], text: 3 parts, color: teal }
        - { shape: box, at: [228, 42], size: [60, 28], text: 1 part, color: blue }
        - { shape: line, points: [[42, 72], [258, 72]], thick: true }
        - { shape: polygon, points: [[96, 74], [84, 98], [108, 98]], shaded: true }
        - { shape: label, at: [42, 90], text: 10%, color: teal }
        - { shape: label, at: [258, 90], text: 50%, color: blue }
        - { shape: label, at: [96, 114], text: 20% mix, bold: true }
    text: |
      A mixture lands closer to its larger ingredient. Here, drinks that are 10 and 50 percent juice make a 20 percent mix. Each weak liter is 10 points short and each strong liter is 30 over, so it takes **3 weak to balance 1 strong**.

      Given both ends, the mix fixes the ratio, and the ratio fixes the mix. Neither gives liters.

      Two offices' staff or two divisions' growth rates blend the same way. The overall percent always lies between the two.

  - kind: video
    title: Two regions, one growth rate
    problem: |
      A firm has two regions. Sales rose 5% in East and 20% in West. What share of the earlier sales came from East?

      (1) Total sales rose by $6 million.

      (2) Total sales rose by 10%.
    scenes:
      - caption: Test (1), in millions. Earlier sales of 80 and 10 give a rise of 6.
        highlight: [$6 million]
        line: '**(1)** 5% of 80 + 20% of 10 = 6'
      - caption: So do 40 and 20, with a different share. **Not sufficient**.
        line: '**(1)** 5% of 40 + 20% of 20 = 6'
      - caption: Statement (2) is a balance point. Measure how far each region is from it.
        highlight: [by 10%]
        line: '**(2)** East 5 below, West 10 above'
      - caption: East is half as far away, so it is twice the size. **Sufficient**.
        line: 'East : West = 2 : 1, so **2/3**'
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: An overall percent is a mixture, even when nothing is poured.

  - kind: check
    questionId: ds-percents.percent-of-staff-who-cycle.1omnqse

  - kind: example
    title: Hold on to what stays the same
    problem: |
      A club admitted some new junior members, and nobody else joined or left. By what percent did its membership grow?

      (1) Juniors went from 10 percent of the members to 40 percent.

      (2) The club admitted 30 juniors.
    working:
      - '**Find what did not change:** the number of members who are not juniors.'
      - '**(1)** The same people were 90 percent of the old total and are 60 percent of the new one. So 0.9 × old = 0.6 × new, and new = 1.5 × old. The club grew 50 percent. Sufficient.'
      - '**(2)** Thirty newcomers are 50 percent of 60 members, but 10 percent of 300. Not sufficient.'
    answer: Statement (1) alone is sufficient, but (2) alone is not.
    takeaway: When water is added or dried off, follow the part that is not water.

  - kind: check
    questionId: ds-percents.members-who-renewed.d6i3hw

  - kind: text
    title: Recap
    text: |
      - Multiply the multipliers. Do not add the percents.
      - When only a gap between two percents is given, test a small pair and a large pair.
      - A mixture lies between its ingredients, nearer the larger one. Its distances from them give their ratio, reversed.
      - When one part stays the same, write it once as a share of the old total and once as a share of the new.

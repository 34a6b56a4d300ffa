title: Groups and overlaps
level: 0.2
steps:
  - kind: image
    title: 'The trap: counting people twice'
    image:
      alt: Of 50 guests, 18 take only tea, 12 take both tea and cake, 13 take only cake and 7 take neither.
      size: [300, 185]
      shapes:
        - { shape: polygon, points: [[8, 8], [292, 8], [292, 177], [8, 177]] }
        - { shape: circle, at: [115, 102], radius: 60, shaded: true, color: teal }
        - { shape: circle, at: [185, 102], radius: 60, shaded: true, color: blue }
        - { shape: label, at: [95, 27], text: 'Tea: 30', color: teal, bold: true }
        - { shape: label, at: [205, 27], text: 'Cake: 25', color: blue, bold: true }
        - { shape: label, at: [92, 102], text: '18', bold: true }
        - { shape: label, at: [150, 102], text: '12', bold: true }
        - { shape: label, at: [208, 102], text: '13', bold: true }
        - { shape: label, at: [262, 146], text: Neither }
        - { shape: label, at: [262, 164], text: '7', bold: true }
    text: |
      Of 50 guests, 30 take tea and 25 take cake. That seems to make 55, because the 12 who take both were counted twice. Take them off once:

      **total = first + second − both + neither**

      50 = 30 + 25 − 12 + 7

      "30 take tea" includes those who also take cake. *Only* tea is 30 − 12 = 18. In a picture like this, a **Venn diagram**, fill in the overlap first.

  - kind: check
    questionId: ps-statistics.both-from-neither.1

  - kind: text
    title: 'The quick way: draw a grid'
    text: |
      When each item is sorted in two ways, a grid beats circles. Every row and column must add up.

      Of 200 staff, 40% are remote and 50 are managers. A tenth *of the remote staff* are managers. Enter those facts (in bold), then subtract:

      | Staff | Remote | On site | Total |
      | --- | --- | --- | --- |
      | Managers | **8** | 42 | **50** |
      | Others | 72 | 78 | 150 |
      | Total | **80** | 120 | **200** |

      Check what each fraction is taken from. That tenth was of 80, not of 200. If you have only percents, let the total be 100.

  - kind: check
    questionId: ps-statistics.two-way-table-of-loans.1

  - kind: text
    title: When the overlap is not given
    text: |
      In a class of 40, suppose 28 ski and 22 skate. How many do both? You cannot tell, but you can set limits.

      **At most 22.** Every skater might also ski.

      **At least 10.** Only 12 people do not ski. Even if all of them skate, 10 skaters are left over.

      For the least overlap of three groups, count who is missing from each. If 35 also swim, the groups are missing 12, 18 and 5 people. That rules out at most 35, so at least **5** do all three.

  - kind: video
    title: Three groups at once
    problem: 'Each of 60 students plays at least one of three sports: 32 play soccer, 27 tennis and 20 golf. If 4 play all three, how many play exactly two?'
    scenes:
      - caption: Imagine three sign-up sheets, and count all the signatures.
        highlight: [32 play soccer, 27 tennis, 20 golf]
        line: '**Signatures:** 32 + 27 + 20 = 79'
      - caption: Every student signed at least once. Any signatures beyond 60 are repeats.
        highlight: [60 students]
        line: '**Repeats:** 79 − 60 = 19'
      - caption: Someone on all three sheets signed two extra times, not three.
        highlight: [4 play all three]
        line: '**From all three:** 4 × 2 = 8'
      - caption: The other repeats come from people on exactly two sheets.
        line: '**Repeats left:** 19 − 8 = 11'
      - caption: Each of those people signed one extra time, so there are 11 of them.
        highlight: [exactly two]
    answer: '11'
    takeaway: A person in two groups is one extra count. A person in three is two.

  - kind: text
    title: '"Both" is not "exactly two"'
    text: |
      A survey may instead report how many play soccer *and* tennis, and so on for each pair. Those figures include the people who play all three.

      Draw three circles and work outward from the center. If 9 play soccer and tennis, and 4 play all three, then 9 − 4 = 5 play just those two.

      Or use the formula for the number in at least one group:

      **the three groups − the three pairs + all three**

      The center is added three times and removed three times, so it has to be put back once.

  - kind: example
    title: Averaging two groups
    problem: A firm's day staff average 20 minutes of travel to work, and its night staff average 32 minutes. All 48 staff together average 23 minutes. How many are night staff?
    working:
      - The combined mean is a **weighted average**. It lies nearer to the larger group.
      - On average, day workers are 3 below it and night workers are 9 above. It takes three of the first to balance one of the second.
      - So night staff are 1 in every 4, and 48 ÷ 4 = 12.
    answer: '12'

  - kind: check
    questionId: ps-statistics.group-size-from-combined-mean.1

  - kind: text
    title: Recap
    text: |
      - Total = first + second − both + neither.
      - Use a grid when everything is sorted in two ways.
      - An overlap is at most the smaller group. For the least, count who is missing.
      - With three groups, count the repeats.
      - A combined average lies nearer to the larger group.

title: Crews, shifts and leaks
level: 1
steps:
  - kind: image
    title: 'The quick way: count worker-days'
    image:
      alt: Two rectangles of equal area. One is 6 workers high and 10 days wide. The other is 4 workers high and 15 days wide. Each holds 60 worker-days.
      size: [300, 170]
      shapes:
        - { shape: label, at: [60, 16], text: 6 workers, color: teal, bold: true }
        - { shape: box, at: [10, 30], size: [100, 108], text: '60', color: teal, bold: true }
        - { shape: label, at: [60, 154], text: 10 days }
        - { shape: label, at: [215, 52], text: 4 workers, color: blue, bold: true }
        - { shape: box, at: [140, 66], size: [150, 72], text: '60', color: blue, bold: true }
        - { shape: label, at: [215, 154], text: 15 days }
    text: |
      When everyone works at the same rate, measure the job in **worker-days**: what one worker does in one day.

      Six workers for 10 days do 60 worker-days. The job stays that size whoever does it, so 4 workers need 15 days.

      Machine-hours work the same way. So do supplies, measured in what one person eats in a day.

  - kind: example
    title: The crew changes partway
    problem: Eight pickers harvest 2/5 of a vineyard in 6 days. The rest must be harvested in the next 4 days. If all pickers work at the same rate, how many more are needed?
    working:
      - '**Done so far:** 8 × 6 = 48 picker-days. That is two fifths, so one fifth is 24.'
      - '**Still to do:** three fifths, or 72 picker-days.'
      - '**Crew needed:** 72 ÷ 4 = 18. Eight are already there.'
    answer: '10'
    takeaway: At every change, stop and ask how much work is left.

  - kind: check
    questionId: ps-rates.extra-workers-to-meet-deadline.1

  - kind: example
    title: Unequal workers, in stages
    problem: Alone, Uma can translate a report in 10 hours and Vic in 15 hours. Uma works alone for 5 hours, and then Vic joins her. If they split a $600 fee by the work each does, what does Vic earn?
    working:
      - '**Size the job** at 30 pages. Uma does 3 an hour and Vic does 2.'
      - '**First stage:** Uma does 15 pages, leaving 15.'
      - '**Second stage:** at 5 pages an hour, the rest takes 3 hours. Vic does 6 pages.'
      - His share is 6/30 of $600.
    answer: $120

  - kind: check
    questionId: ps-rates.finishing-alone-after-partner-leaves.1

  - kind: text
    title: Finding a hidden rate
    text: |
      Rates add, so you can subtract to find one that you were not given.

      A tap fills a tub in 12 minutes, but takes 20 with the plug loose. Let the tub hold 60 liters. The tap gives 5 a minute, yet the level gains only 3. So the leak takes 2, and would drain a full tub in **30 minutes**.

      If three workers are timed in pairs, add the three pair rates. That counts everyone twice, so halve it for the whole team. Take away any pair, and you have the third worker's rate.

  - kind: check
    questionId: ps-rates.solo-time-from-pair-times.1

  - kind: text
    title: 'The trap: averaging over turns'
    text: |
      Two people take one-hour turns on a 23-page job. The first does 6 pages an hour, and the second does 2. They average 4, which suggests 5 hours 45 minutes.

      But the average holds only over *complete* rounds. Count those, then finish by hand:

      - Two rounds take 4 hours and cover 16 pages.
      - The first person's next hour brings it to 22.
      - The last page falls to the slower person, who needs half an hour.

      The job takes **5 hours 30 minutes**.

  - kind: example
    title: A job that keeps growing
    problem: Water is seeping into a flooded basement at a steady rate. Three identical pumps would empty it in 12 hours, and five would in 6 hours. How long would seven take?
    working:
      - Count in pump-hours. Three pumps remove 36, and five remove 30.
      - The extra 6 seeped in during the extra 6 hours. So the seepage keeps exactly one pump busy.
      - With five pumps, the other four clear the original flood in 6 hours. It is 24 pump-hours.
      - 'With seven, six are free: 24 ÷ 6 = 4.'
    answer: 4 hours

  - kind: text
    title: Recap
    text: |
      - For identical workers, measure the job in worker-days.
      - For unequal workers, give the job a handy size and find each rate.
      - When something changes, work out what is left.
      - Subtract rates to uncover a leak or a third worker.
      - With turns, count whole rounds and finish by hand.
      - If the job grows, compare two cases to find how fast.

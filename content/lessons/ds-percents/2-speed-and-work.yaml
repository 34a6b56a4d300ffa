title: Speed and work
level: 0.5
steps:
  - kind: text
    title: Two facts out of three
    text: |
      A **rate** is how much happens in one unit of time. Drive at 50 miles per hour for 3 hours, and you cover 150 miles.

      **rate × time = amount**

      Any two of these fix the third.

      The amount can simply be "one job". A clerk who finishes a report in 4 hours works at 1/4 of the report per hour. That is enough for questions about *time*. If the question asks how many *pages*, some fact must mention pages.

      With identical workers, count worker-hours. If 6 packers need 10 hours, the job is 60 packer-hours, so 4 packers need 15 hours.

  - kind: example
    title: Add rates, never times
    problem: |
      Two scanners, each running at a constant rate, together scan an archive in 4 hours. How many hours would the older one take alone?

      (1) The newer one would take 6 hours alone.

      (2) The newer one is twice as fast as the older one.
    working:
      - '**Start from the question.** In one hour they scan 1/4 of the archive, so old rate + new rate = 1/4.'
      - '**(1)** The new rate is 1/6. The old rate is 1/4 − 1/6 = 1/12, which means 12 hours. Sufficient.'
      - '**(2)** The pair works like three old scanners. One alone takes three times as long, 12 hours. Sufficient.'
    answer: Each statement alone is sufficient.
    takeaway: When something undoes the work, such as a leak in a tank, subtract its rate.

  - kind: check
    questionId: ds-percents.bottles-from-identical-machines.hc75zf

  - kind: image
    title: Two movers, one gap
    image:
      alt: Two people moving toward each other at 5 and 3 miles per hour close the gap at 8. When the faster one chases the slower, the gap closes at 2.
      size: [300, 156]
      shapes:
        - { shape: label, at: [150, 12], text: 'Meeting: 5 + 3 = 8 mph', bold: true }
        - { shape: dot, at: [24, 56], color: teal }
        - { shape: line, points: [[24, 56], [114, 56]], arrow: end, color: teal }
        - { shape: label, at: [66, 40], text: 5 mph, color: teal }
        - { shape: dot, at: [230, 56], color: blue }
        - { shape: line, points: [[230, 56], [176, 56]], arrow: end, color: blue }
        - { shape: label, at: [204, 40], text: 3 mph, color: blue }
        - { shape: label, at: [150, 96], text: 'Chasing: 5 − 3 = 2 mph', bold: true }
        - { shape: dot, at: [24, 140], color: teal }
        - { shape: line, points: [[24, 140], [114, 140]], arrow: end, color: teal }
        - { shape: label, at: [66, 124], text: 5 mph, color: teal }
        - { shape: dot, at: [230, 140], color: blue }
        - { shape: line, points: [[230, 140], [284, 140]], arrow: end, color: blue }
        - { shape: label, at: [256, 124], text: 3 mph, color: blue }
    text: |
      Watch the gap, not the people: **time = gap ÷ closing speed**. For a chase you need only the *difference* of the speeds. To lap someone on a track, you must gain one full lap.

      A current likewise adds to a boat's speed downstream and subtracts from it upstream.

      A train has a length of its own. To clear a tunnel completely, it travels the tunnel's length plus its own.

  - kind: text
    title: 'The quick way: flip the ratio'
    text: |
      When one of the three quantities is the same for both travelers, a ratio does the work.

      **Same time.** Distance follows speed. If two hikers set out together from opposite ends of a trail, with speeds in the ratio 4 : 3, the faster covers 4/7 of it before they meet.

      **Same distance.** Time is speed flipped over. Twice the speed takes half the time.

      | Speed | As a fraction | Time taken |
      | --- | --- | --- |
      | 50% faster | 3/2 | 2/3 |
      | 20% faster | 6/5 | 5/6 |
      | 20% slower | 4/5 | 5/4 |

  - kind: video
    title: No distance, no speed
    problem: |
      Mei rode to work at a constant speed. How many minutes did the ride take?

      (1) Riding 4 mph faster would save 10 minutes.

      (2) Riding 50% faster would save 10 minutes.
    scenes:
      - caption: The statements look alike. Test (1) with a 4-mile ride, which fits.
        highlight: [4 mph faster]
        line: '**(1)** 8 to 12 mph: 30 to 20 min'
      - caption: An 8-mile ride fits too, and takes longer. So (1) is **not sufficient**.
        line: '**(1)** 12 to 16 mph: 40 to 30 min'
      - caption: Statement (2) gives a ratio of speeds. The distance is the same, so flip it.
        highlight: [50% faster]
        line: '**(2)** 3/2 the speed, 2/3 the time'
      - caption: The 10 minutes saved are one third of the ride. Statement (2) is **sufficient**.
        line: 3 × 10 = **30 minutes**
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: A ratio of speeds and a difference of speeds are different facts.

  - kind: check
    questionId: ds-percents.runner-catching-up.17rjp7q

  - kind: text
    title: 'The trap: averaging two speeds'
    text: |
      Drive 60 miles at 30 miles per hour, and return at 60. The trip covers 120 miles in 2 + 1 = 3 hours, so you average 40, not 45.

      **average speed = total distance ÷ total time**

      Try 120 miles each way and you get 40 again. With both speeds known, you need only the *share* of the distance, or of the time, spent at each.

      A round trip at two different speeds has two ceilings:

      - The average is **below the midpoint** of the speeds, because the slow leg lasts longer.
      - It is **below twice the slower speed**. Even an instant return would only double the distance in the same time.

  - kind: check
    questionId: ds-percents.average-speed-from-time-shares.1p1zhir

  - kind: text
    title: Recap
    text: |
      - Rate × time = amount, so look for two of the three.
      - Add the rates of people who work together or move toward each other. Subtract in a chase.
      - Over equal times, distances are in the ratio of the speeds. Over equal distances, flip that ratio to get the times.
      - Average speed is total distance over total time, and the actual distance often cancels.

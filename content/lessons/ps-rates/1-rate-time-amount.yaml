title: Rate, time and amount
level: -0.8
steps:
  - kind: text
    title: What a rate tells you
    text: |
      A printer turns out 120 pages in 4 minutes. That is awkward to use until you ask what happens in *one* minute: 120 ÷ 4 = 30 pages. This is its **rate**, and "per" simply means "divided by".

      Speeds, wages and leaking tanks all obey the same rule:

      **rate × time = amount**

      | To find | Do this | The printer |
      | --- | --- | --- |
      | Amount | rate × time | 30 × 7 = 210 pages |
      | Time | amount ÷ rate | 450 ÷ 30 = 15 minutes |
      | Rate | amount ÷ time | 120 ÷ 4 = 30 a minute |

      When you are stuck, find the rate first.

  - kind: example
    title: Make the units agree
    problem: A conveyor belt carries a parcel 12 meters in 8 seconds. At that speed, how many kilometers does the belt move in 50 minutes? (1 kilometer = 1,000 meters)
    working:
      - '**Find the rate.** 12 ÷ 8 = 1.5 meters per second.'
      - '**Match the units.** The time is in minutes. A minute holds 60 seconds, so the belt moves 1.5 × 60 = 90 meters per minute.'
      - '**Multiply.** 90 × 50 = 4,500 meters.'
      - '**Give what was asked.** 4,500 ÷ 1,000 = 4.5 kilometers.'
    answer: 4.5 kilometers
    takeaway: To turn minutes into hours, write them over 60. So 50 minutes is 50/60 = 5/6 of an hour, never 0.5.

  - kind: text
    title: 'The quick way: scale it'
    text: |
      At a steady rate, time and amount grow together. Three times as long means three times as much.

      Suppose a machine seals 14 boxes every 20 seconds, and you need its output in 5 minutes. You could work with 0.7 of a box per second. It is easier to count blocks of 20 seconds:

      - One minute holds 3 blocks.
      - Five minutes hold 15 blocks.
      - 15 × 14 = **210 boxes**.

      Scale whenever the rate for one unit would be an ugly number. The exam gives you no calculator here, so its numbers are usually chosen to scale neatly.

  - kind: check
    questionId: ps-rates.labels-at-constant-rate.1

  - kind: image
    title: Two rates at once
    image:
      alt: Two walkers start 18 miles apart and head toward each other at 4 and 2 miles per hour. They meet after the faster has walked 12 miles and the slower 6.
      size: [300, 130]
      shapes:
        - { shape: label, at: [15, 14], text: 4 mph, anchor: start, color: teal, bold: true }
        - { shape: label, at: [285, 14], text: 2 mph, anchor: end, color: blue, bold: true }
        - { shape: line, points: [[15, 32], [75, 32]], arrow: end, color: teal }
        - { shape: line, points: [[285, 32], [255, 32]], arrow: end, color: blue }
        - { shape: box, at: [15, 48], size: [180, 32], text: 12 miles, color: teal }
        - { shape: box, at: [195, 48], size: [90, 32], text: 6 miles, color: blue }
        - { shape: dot, at: [195, 48] }
        - { shape: label, at: [195, 30], text: They meet }
        - { shape: line, points: [[15, 96], [285, 96]], arrow: both }
        - { shape: label, at: [150, 114], text: '18 miles, closing at 6 mph' }
    text: |
      Each hour, one walker removes 4 miles of the gap and the other removes 2. It closes at 6 miles per hour, so they meet after 18 ÷ 6 = 3 hours.

      **Rates that help each other add.** Rates that fight each other subtract: a tap pouring in 9 liters a minute, against a drain taking 4, fills the tank at 5 liters a minute.

  - kind: check
    questionId: ps-rates.time-to-fill-from-partial-level.1

  - kind: video
    title: Two workers, one job
    problem: Ana can paint a fence in 6 hours. Ben can paint it in 12 hours. Working together at these rates, how many hours will they take?
    scenes:
      - caption: These are times, and times do not add. We need rates, so give the job a size.
        highlight: [6 hours, 12 hours]
      - caption: Any size works. Pick one that both 6 and 12 divide into.
        line: '**The job:** 24 fence panels'
      - caption: A rate is the amount divided by the time.
        highlight: [6 hours]
        line: '**Ana:** 24 ÷ 6 = 4 panels an hour'
      - caption: Ben takes twice as long, so his rate is half of hers.
        highlight: [12 hours]
        line: '**Ben:** 24 ÷ 12 = 2 panels an hour'
      - caption: They help each other, so their **rates add**.
        highlight: [Working together]
        line: '**Both:** 4 + 2 = 6 panels an hour'
      - caption: Now divide the whole job by the combined rate.
        line: '**Time:** \(\dfrac{24}{6} = 4\) hours'
    answer: 4 hours
    takeaway: Size the job, find each rate, add the rates, then divide.

  - kind: text
    title: 'The trap: averaging the times'
    text: |
      Ana needs 6 hours and Ben needs 12. The choices will offer you 9, the average, and 18, the sum. Both claim that Ana gets *slower* when Ben helps.

      Fence the answer in before you calculate:

      - Two people as fast as Ana would take 6 ÷ 2 = 3 hours.
      - Two as slow as Ben would take 12 ÷ 2 = 6 hours.

      One of each must take **between 3 and 6 hours**. For any two workers, the time together lies between half the shorter time and half the longer. That alone often leaves just one or two choices.

  - kind: check
    questionId: ps-rates.two-pumps-together.1

  - kind: text
    title: Recap
    text: |
      - **Rate × time = amount.** Any two give you the third.
      - Make the units agree before you multiply, and again before you answer.
      - If the rate is an ugly number, scale whole blocks instead.
      - Add rates that help each other. Subtract rates that fight.
      - For a shared job, pick a size that the times divide into.
      - Never add or average the times of people working together.

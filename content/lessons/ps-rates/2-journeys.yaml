title: Journeys and average speed
level: 0.1
steps:
  - kind: text
    title: One row for each leg
    text: |
      Speed is a rate, so **distance = speed × time**. When a trip has several legs, give each a row and fill in whatever is missing.

      You drive 60 miles to the coast at 30 miles per hour, and return at 60:

      | Leg | Miles | Speed | Hours |
      | --- | --- | --- | --- |
      | Out | 60 | 30 | 2 |
      | Back | 60 | 60 | 1 |
      | Total | 120 | ? | 3 |

      Distances add, and times add. Speeds do not.

      **average speed = total distance ÷ total time**

      Here that is 120 ÷ 3 = 40. A stop on the way is a leg too, with time but no distance.

  - kind: image
    title: 'The trap: averaging the speeds'
    image:
      alt: A three-hour trip shown hour by hour. Two hours are spent at 30 miles per hour and one hour at 60, for an average of 40.
      size: [300, 120]
      shapes:
        - { shape: label, at: [58, 14], text: Hour 1 }
        - { shape: label, at: [150, 14], text: Hour 2 }
        - { shape: label, at: [242, 14], text: Hour 3 }
        - { shape: box, at: [12, 28], size: [92, 38], text: 30 mph, color: amber }
        - { shape: box, at: [104, 28], size: [92, 38], text: 30 mph, color: amber }
        - { shape: box, at: [196, 28], size: [92, 38], text: 60 mph, color: teal }
        - { shape: line, points: [[12, 82], [288, 82]], arrow: both }
        - { shape: label, at: [150, 102], text: 'Average: 40 mph', bold: true }
    text: |
      Why is the average of that trip 40 and not 45? Because the slow leg *takes longer*. You spend two hours at 30 and only one at 60.

      Over two equal distances, the average speed is always **nearer the slower speed**.

      If no distance is given, choose one that both speeds divide into. Any distance gives the same average.

  - kind: check
    questionId: ps-rates.return-trip-speed.1

  - kind: video
    title: 'The quick way: watch the gap'
    problem: Jo cycles along a trail at 9 miles per hour. Kai follows from the same spot 40 minutes later at 12 miles per hour. How far does Kai ride to catch her?
    scenes:
      - caption: 'Do not follow two riders. Follow one thing: the gap between them.'
      - caption: Jo rides alone for two thirds of an hour. That opens the gap.
        highlight: [40 minutes later]
        line: '**Gap:** 9 × 2/3 = 6 miles'
      - caption: They ride the same way, so only Kai's extra speed closes it.
        highlight: [9 miles per hour, 12 miles per hour]
        line: '**Closing:** 12 − 9 = 3 mph'
      - caption: Divide the gap by the speed at which it closes.
        line: '**Time:** 6 ÷ 3 = 2 hours'
      - caption: The question asks for a distance, so go back to Kai's own speed.
        highlight: [How far]
        line: '**Kai rides:** 12 × 2 = 24 miles'
      - caption: 'Check with Jo: 6 miles, then 18 more, is also 24.'
    answer: 24 miles
    takeaway: Time to catch up is the head start divided by the difference in speeds.

  - kind: check
    questionId: ps-rates.distance-to-overtake.1

  - kind: text
    title: Gaps in disguise
    text: |
      Moving toward each other, **add** the speeds. Moving the same way, **subtract** them. Then ask what distance has to be covered.

      **On a circular track**, a runner overtakes another who started beside her when she has gained exactly one lap.

      **A train** passes a post by moving its own length. To clear a bridge, it must move the bridge's length *plus* its own.

      **A current or a wind** adds to your speed one way and takes the same amount off the other way. Your own speed sits exactly halfway between the two.

  - kind: example
    title: With and against the wind
    problem: A small plane flies 600 miles with a steady wind in 3 hours, and returns against the same wind in 4 hours. What is the speed of the wind?
    working:
      - With the wind, it makes 600 ÷ 3 = 200 miles per hour. Against it, 600 ÷ 4 = 150.
      - "The plane's own speed is halfway between: 175."
      - 'The wind makes up the difference: 200 − 175 = 25.'
    answer: 25 miles per hour

  - kind: check
    questionId: ps-rates.train-length-from-tunnel.1

  - kind: example
    title: Faster means less time, in ratio
    problem: Walking to the station at 4 kilometers per hour takes Ravi 9 minutes longer than walking there at 5 kilometers per hour. How far away is the station?
    working:
      - 'Over a fixed distance, the times are in the reverse ratio of the speeds. Speeds of 4 : 5 give times of 5 : 4.'
      - The times differ by one part, which is 9 minutes. So they are 45 and 36 minutes.
      - 45 minutes is 3/4 of an hour, and 4 × 3/4 = 3.
    answer: 3 kilometers
    takeaway: Going 25% faster saves 20% of the time, not 25%.

  - kind: text
    title: Recap
    text: |
      - Average speed is total distance ÷ total time, including stops.
      - For two movers, divide the gap by the speed at which it closes.
      - A train must also cover its own length.
      - A current is half the difference between the two speeds.
      - Over a fixed distance, reverse the ratio of speeds to get the ratio of times.

title: Points and lines
level: 0.1
steps:
  - kind: image
    title: Two numbers fix a point
    image:
      alt: The x and y axes divide the plane into quadrants I to IV, counterclockwise from the upper right. The point (3, 2) is 3 units right of the origin and 2 units up.
      size: [300, 210]
      shapes:
        - { shape: line, points: [[20, 110], [280, 110]], arrow: end }
        - { shape: line, points: [[150, 202], [150, 10]], arrow: end }
        - { shape: label, at: [288, 110], text: x }
        - { shape: label, at: [164, 14], text: y }
        - { shape: line, points: [[150, 110], [222, 110]], thick: true, color: teal }
        - { shape: line, points: [[222, 110], [222, 62]], thick: true, color: blue }
        - { shape: dot, at: [222, 62] }
        - { shape: label, at: [230, 52], text: '(3, 2)', anchor: start, bold: true }
        - { shape: label, at: [186, 124], text: '3', color: teal, bold: true }
        - { shape: label, at: [234, 88], text: '2', color: blue, bold: true }
        - { shape: label, at: [200, 32], text: I }
        - { shape: label, at: [80, 32], text: II }
        - { shape: label, at: [80, 180], text: III }
        - { shape: label, at: [200, 180], text: IV }
    text: |
      The **xy-plane** is two number lines, the **axes**, crossing at the **origin**. The point (3, 2) is 3 to the right and 2 up. Negative **coordinates** go left and down. The four regions are called **quadrants**.

      The **midpoint** of two points averages their x's and their y's. Halfway from (3, 2) to (7, −8) is (5, −3).

      A **reflection** lands equally far on the other side of a line. Reflecting across y = x swaps the coordinates.

  - kind: image
    title: One triangle, two measures
    image:
      alt: A segment joins (1, 2) and (5, 5). It is the long side of a right triangle with a run of 4 and a rise of 3.
      size: [300, 175]
      shapes:
        - { shape: line, points: [[50, 145], [210, 145], [210, 25]], dashed: true }
        - { shape: rightAngle, points: [[50, 145], [210, 145], [210, 25]] }
        - { shape: line, points: [[50, 145], [210, 25]], thick: true, color: teal }
        - { shape: dot, at: [50, 145] }
        - { shape: dot, at: [210, 25] }
        - { shape: label, at: [34, 162], text: '(1, 2)' }
        - { shape: label, at: [220, 16], text: '(5, 5)', anchor: start }
        - { shape: label, at: [135, 161], text: Run 4, color: blue, bold: true }
        - { shape: label, at: [220, 88], text: Rise 3, anchor: start, color: blue, bold: true }
        - { shape: label, at: [120, 72], text: Distance 5, anchor: end, color: teal, bold: true }
    text: |
      From (1, 2) to (5, 5) you go 4 across, the **run**, and 3 up, the **rise**.

      The **distance** follows from the rule for right triangles: distance² = run² + rise². Here that is 16 + 9 = 25, so the distance is 5.

      The **slope** is rise ÷ run, here 3/4. It is how much y changes when x grows by 1. A line that falls to the right has a negative slope.

  - kind: check
    questionId: ps-functions.distance-between-two-points.1

  - kind: text
    title: The equation of a line
    text: |
      A point lies on a graph exactly when its coordinates make the equation true. Any line that is not vertical can be written as

      **y = mx + b**

      Here m is the slope. And b is the **y-intercept**, the height at which the line crosses the y-axis, where x = 0. For the **x-intercept**, set y = 0 instead.

      The slope of 5x + 2y = 20 is not 5. Get y alone first: y = −(5/2)x + 10. The slope is −5/2.

      Two lines meet where both equations hold, so set their y's equal and solve.

  - kind: example
    title: 'The quick way: walk along the line'
    problem: A line passes through (2, 9) and (6, 3). At what value of x does it cross the x-axis?
    working:
      - Going 4 to the right takes the line 6 down. So every 2 to the right takes it 3 down.
      - At (6, 3), it has just 3 left to fall. Go 2 more to the right, to (8, 0).
    answer: '8'
    takeaway: A "linear" cost works the same way. Find the change per unit, and walk from a value you know.

  - kind: check
    questionId: ps-functions.intercept-of-line-through-points.1

  - kind: text
    title: 'The trap: half a flip'
    text: |
      **Parallel** lines never meet, because they have the same slope.

      **Perpendicular** lines cross at a right angle. Give a line a quarter turn, and "5 right, 2 up" becomes "2 left, 5 up". The run and rise trade places, *and* one changes direction. A slope of 2/5 becomes **−5/2**.

      The wrong choices will come from 5/2 and −2/5, each with only half the job done. Check that your two slopes **multiply to −1**.

  - kind: example
    title: Build a perpendicular line
    problem: Line k passes through (4, 1) and is perpendicular to the line x + 2y = 6. What is the y-intercept of k?
    working:
      - 'Get y alone: y = −(1/2)x + 3. The given slope is −1/2.'
      - Turn it over and change its sign. Line k has slope 2, so it is y = 2x + b.
      - 'The point (4, 1) must fit: 1 = 8 + b, so b = −7.'
    answer: −7

  - kind: check
    questionId: ps-functions.perpendicular-line-intercept.1

  - kind: text
    title: Recap
    text: |
      - Sketch the points first.
      - Distance² = run² + rise², and slope = rise ÷ run.
      - Get y alone to read a line's slope and y-intercept.
      - A point on a graph fits its equation.
      - Parallel slopes are equal. Perpendicular slopes multiply to −1.

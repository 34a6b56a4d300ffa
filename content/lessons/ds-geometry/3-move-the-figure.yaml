title: Slide, swing and tilt
level: 1.4
steps:
  - kind: image
    title: Slide the top, keep the area
    image:
      alt: Two triangles share one base. Their top corners lie at different places on a dashed line parallel to the base, so they have the same height and the same area.
      size: [300, 140]
      shapes:
        - { shape: line, points: [[10, 16], [290, 16]], dashed: true }
        - { shape: polygon, points: [[80, 112], [190, 112], [110, 16]], shaded: true, color: teal }
        - { shape: polygon, points: [[80, 112], [190, 112], [264, 16]], shaded: true, color: blue }
        - { shape: line, points: [[62, 20], [62, 112]], arrow: both }
        - { shape: label, at: [54, 66], text: height, anchor: end }
        - { shape: label, at: [135, 127], text: base }
    text: |
      In hard questions, the figure can often still move. What matters is whether **the answer** moves with it.

      Slide a triangle's top corner parallel to its base. The perimeter changes, but base and height do not, so the area stays put. And triangles with the same height have areas in the ratio of their bases.

      So a triangle that stands on one whole side of a rectangle and touches the opposite side covers exactly half of it.

  - kind: text
    title: 'The quick way: write the formula'
    text: |
      Cut an area into triangles, or subtract a hole from a whole. The formula shows the one combination that you need.

      | Area of | Formula |
      | --- | --- |
      | Trapezoid, with parallel sides a and b | (a + b) × height ÷ 2 |
      | Rhombus, with diagonals p and q | pq ÷ 2 |
      | Ring, with radii R and r | π(R² − r²) |
      | Triangle whose sides all touch a circle inside it | perimeter × radius ÷ 2 |

      For the ring, you need R² − r², not each radius. A right triangle with hypotenuse R and one side r hands it to you as the square of its third side.

  - kind: check
    questionId: ds-geometry.area-of-circular-walkway.18gf4x1

  - kind: image
    title: Swing two sides like a hinge
    image:
      alt: A side of length 5 swings around one end of a base of length 8, shown in three positions. The triangle is tallest when the two sides meet at a right angle.
      size: [300, 140]
      shapes:
        - { shape: polygon, points: [[110, 112], [270, 112], [110, 12]], shaded: true, color: teal }
        - { shape: rightAngle, points: [[110, 12], [110, 112], [270, 112]], color: teal }
        - { shape: line, points: [[110, 112], [23, 62], [270, 112]], dashed: true, color: blue }
        - { shape: line, points: [[110, 112], [204, 78], [270, 112]], dashed: true, color: red }
        - { shape: label, at: [98, 48], text: '5', color: teal }
        - { shape: label, at: [56, 98], text: '5', color: blue }
        - { shape: label, at: [190, 127], text: '8' }
    text: |
      Join sides of 5 and 8, and open the hinge.

      - The third side grows from just over 8 − 5 to just under 8 + 5. It always lies **between the difference and the sum**.
      - At 90°, its square is 5² + 8². If its square is greater, the angle is *obtuse*, or over 90°.
      - The area is **greatest at 90°**, where the height is the full 5. It can be anything above zero up to 20.

  - kind: example
    title: A limit can be enough
    problem: |
      A triangle has one side of length 7. Is its area less than 15?

      (1) Another side has length 4.

      (2) The triangle has two equal sides.
    working:
      - '**(1)** The area is not fixed. But with 7 as the base, the height is at most 4. The area is at most 7 × 4 ÷ 2 = 14. Always yes, so sufficient.'
      - '**(2)** Put the top corner above the middle of that base. A height of 1 gives an area of 3.5 (yes), and a height of 10 gives 35 (no). Not sufficient.'
    answer: Statement (1) alone is sufficient, but (2) alone is not.
    takeaway: Extremes tend to be symmetric. Among rectangles with one perimeter, the square has the most area. Among boxes with one volume, the cube has the shortest diagonal.

  - kind: check
    questionId: ds-geometry.perimeter-of-isosceles-triangle.zfugxj

  - kind: image
    title: Points and lines on a grid
    image:
      alt: The xy-plane, with quadrants I to IV numbered counterclockwise from the upper right. A rising line crosses the y-axis at (0, 1) and passes through (4, 3), which is 4 across and 2 up.
      size: [300, 190]
      shapes:
        - { shape: line, points: [[10, 130], [280, 130]], arrow: end }
        - { shape: line, points: [[120, 184], [120, 8]], arrow: end }
        - { shape: label, at: [290, 130], text: x }
        - { shape: label, at: [106, 12], text: 'y' }
        - { shape: line, points: [[20, 155], [260, 35]], color: teal, thick: true }
        - { shape: line, points: [[120, 105], [220, 105], [220, 55]], dashed: true, color: blue }
        - { shape: dot, at: [120, 105], color: teal }
        - { shape: dot, at: [220, 55], color: teal }
        - { shape: label, at: [94, 94], text: '(0, 1)' }
        - { shape: label, at: [200, 40], text: '(4, 3)' }
        - { shape: label, at: [174, 117], text: 4 across, color: blue }
        - { shape: label, at: [242, 82], text: 2 up, color: blue }
        - { shape: label, at: [282, 16], text: I, bold: true }
        - { shape: label, at: [22, 16], text: II, bold: true }
        - { shape: label, at: [22, 176], text: III, bold: true }
        - { shape: label, at: [282, 176], text: IV, bold: true }
    text: |
      The point (4, 3) is 4 right and 3 up from the *origin*, where the axes cross. Negative numbers go left and down. The axes make four *quadrants*.

      A line's **slope** is its rise divided by its run, here 2/4. A line that falls to the right has a negative slope.

      In **y = mx + b**, m is the slope and b is the *y-intercept*, where the line crosses the y-axis. It crosses the x-axis at its *x-intercept*, here −2.

  - kind: text
    title: What fixes a line
    text: |
      Two points fix a line. So do one point and a slope. With only a point, the line can **tilt**. With only a slope, it can **slide**.

      - Parallel lines have equal slopes. Lines with different slopes cross once, at the x that makes their y values equal.
      - Perpendicular lines have slopes that multiply to −1, such as 2 and −1/2, unless one is vertical.
      - The midpoint of two points averages their x values and their y values.
      - Distance is a hypotenuse. The point (a, b) is √(a² + b²) from the origin, so it is inside a circle of radius r around the origin when a² + b² < r².

  - kind: video
    title: 'The trap: drawing only one line'
    figure:
      alt: The xy-plane with point P marked at (2, 3).
      size: [260, 112]
      shapes:
        - { shape: line, points: [[20, 84], [240, 84]], arrow: end }
        - { shape: line, points: [[110, 110], [110, 4]], arrow: end }
        - { shape: label, at: [250, 84], text: x }
        - { shape: label, at: [98, 10], text: 'y' }
        - { shape: dot, at: [138, 42] }
        - { shape: label, at: [186, 44], text: 'P (2, 3)' }
    problem: |
      A line y = mx + b passes through P. Is b > 0?

      (1) m > 0

      (2) m < 1
    scenes:
      - caption: Statement (1) says that the line rises. A gentle slope crosses the y-axis above zero.
        highlight: [m > 0]
        draw:
          - { shape: line, points: [[40, 91], [208, 7]], color: teal }
        line: '**(1)** m = 1/2 gives b = 2. Yes.'
      - caption: Do not stop there. Tilt it steeply, and it crosses below. **Not sufficient**.
        draw:
          - { shape: line, points: [[105, 108], [156, 6]], color: red }
        line: '**(1)** m = 2 gives b = −1. No.'
      - caption: The answer changes at the line through the origin, which rises 3 over a run of 2.
        clear: true
        line: b > 0 whenever m < 3/2
      - caption: Every slope below 1, flat and falling ones too, stays on the yes side. **Sufficient**.
        highlight: [m < 1]
        line: '**(2)** Always yes'
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: Pin the line at its known point, and tilt it as far as the statement allows.

  - kind: check
    questionId: ds-geometry.slope-sign-of-line.5nhwi7

  - kind: text
    title: Recap
    text: |
      - Ask what can still move, and whether the answer moves with it.
      - An area may need only a sum, a product or a difference of squares.
      - A triangle's third side lies between the difference and the sum of the other two.
      - Two given sides enclose the most area at a right angle.
      - Tilt a line around its known point, and find where the answer changes.

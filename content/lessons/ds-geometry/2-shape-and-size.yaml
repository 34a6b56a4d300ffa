title: Fix the shape, then the size
level: 0.6
steps:
  - kind: image
    title: Right triangles link their sides
    image:
      alt: A right triangle with two 45-degree angles has sides 1, 1 and root 2. A right triangle with angles of 30 and 60 degrees has sides 1, root 3 and 2.
      size: [300, 124]
      shapes:
        - { shape: polygon, points: [[24, 16], [24, 96], [104, 96]], color: teal }
        - { shape: rightAngle, points: [[24, 16], [24, 96], [104, 96]] }
        - { shape: label, at: [12, 56], text: '1' }
        - { shape: label, at: [64, 110], text: '1' }
        - { shape: label, at: [80, 46], text: √2 }
        - { shape: label, at: [70, 86], text: 45°, color: teal }
        - { shape: polygon, points: [[152, 16], [152, 96], [291, 96]], color: blue }
        - { shape: rightAngle, points: [[152, 16], [152, 96], [291, 96]] }
        - { shape: label, at: [140, 56], text: '1' }
        - { shape: label, at: [216, 110], text: √3 }
        - { shape: label, at: [230, 44], text: '2' }
        - { shape: label, at: [238, 86], text: 30°, color: blue }
    text: |
      In a right triangle, the longest side faces the right angle and is called the *hypotenuse*. If it is c, then **a² + b² = c²**. So sides of 3 and 4 give a hypotenuse of 5, since 9 + 16 = 25. A rectangle's diagonal works the same way.

      Two shapes come up constantly: half a square, and half an equilateral triangle. Their sides are always in the ratios shown, so **one named side gives the other two**.

  - kind: check
    questionId: ds-geometry.height-reached-by-ladder.634g6

  - kind: image
    title: Same angles, same shape
    image:
      alt: A triangle divided into four identical small triangles by joining the midpoints of its sides. The shaded top one has half the side lengths and a quarter of the area of the whole.
      size: [300, 140]
      shapes:
        - { shape: polygon, points: [[130, 10], [50, 130], [250, 130]] }
        - { shape: polygon, points: [[130, 10], [90, 70], [190, 70]], shaded: true, color: teal }
        - { shape: line, points: [[90, 70], [150, 130], [190, 70]], dashed: true }
        - { shape: label, at: [98, 34], text: '5' }
        - { shape: label, at: [58, 94], text: '5' }
    text: |
      Triangles with the same angles are **similar**: one is an enlargement of the other. A line parallel to one side always cuts off a similar triangle.

      Here the whole triangle has twice the sides of the shaded one, but holds four copies of it. Both base and height have doubled.

      **When every length is multiplied by k, areas are multiplied by k², and volumes by k³.** So for similar shapes, a ratio of sides, of perimeters or of areas gives the others.

  - kind: video
    title: 'The quick way: shape plus one length'
    problem: |
      Triangle PQR has a right angle at Q. What is its area?

      (1) The angle at P is twice the angle at R.

      (2) PR = 10
    scenes:
      - caption: The two smaller angles share 90 degrees, so (1) gives you all three.
        highlight: [twice the angle at R]
        line: '**(1)** 30°, 60°, 90°'
      - caption: That triangle could fit on a stamp or cover a field. **Not sufficient**.
        line: Shape, but no size
      - caption: Statement (2) gives the hypotenuse. The triangle could be wide or a sliver. **Not sufficient**.
        highlight: [PR = 10]
        line: '**(2)** Size, but no shape'
      - caption: Together, only one triangle can be drawn. Stop here, without computing its area.
        line: '**Both:** sides 5, 5√3 and 10'
    answer: The two together are sufficient, but neither alone is.
    takeaway: Angles and ratios fix a shape. One length then fixes everything else.

  - kind: check
    questionId: ds-geometry.area-ratio-of-nested-triangles.gn3wm6

  - kind: image
    title: Circles hide right triangles
    image:
      alt: On the left, a triangle drawn on the diameter of a circle has a right angle where it touches the circle. On the right, a tangent meets a radius at a right angle.
      size: [300, 156]
      shapes:
        - { shape: circle, at: [70, 68], radius: 55 }
        - { shape: polygon, points: [[15, 68], [103, 24], [125, 68]], color: teal }
        - { shape: rightAngle, points: [[15, 68], [103, 24], [125, 68]], color: teal }
        - { shape: dot, at: [70, 68] }
        - { shape: label, at: [70, 86], text: diameter, color: teal }
        - { shape: circle, at: [222, 68], radius: 55 }
        - { shape: line, points: [[152, 123], [294, 123]], color: blue }
        - { shape: line, points: [[222, 68], [222, 123]], color: blue }
        - { shape: rightAngle, points: [[222, 68], [222, 123], [294, 123]], color: blue }
        - { shape: dot, at: [222, 68] }
        - { shape: label, at: [222, 140], text: tangent, color: blue }
    text: |
      When stuck in a circle, draw a radius to each marked point.

      - All radii are equal, so two of them make an isosceles triangle.
      - Join both ends of a diameter to any other point on the circle, and you get a right angle.
      - A *tangent* touches the circle once, at a right angle to the radius.

      A *sector* is a slice from the center. A 60° slice has 60/360 of the area, and its *arc*, or curved edge, has 60/360 of the circumference.

  - kind: example
    title: Find the length that they share
    problem: |
      All four corners of a rectangle lie on a circle. What is the area of the circle?

      (1) The rectangle is twice as long as it is wide.

      (2) The squares of the rectangle's length and width add to 80.
    working:
      - '**Link the shapes.** The rectangle is *inscribed* in the circle. Its corners are right angles, so its diagonal is a diameter. You need only that diagonal.'
      - '**(1)** The rectangle could be 1 by 2 or 4 by 8. Not sufficient.'
      - '**(2)** You cannot find the length or the width. But a² + b² is the square of the diagonal, so the diagonal is √80. Sufficient.'
    answer: Statement (2) alone is sufficient, but (1) alone is not.

  - kind: text
    title: The same ideas in solids
    text: |
      **The longest line in a box** joins opposite corners. It is the hypotenuse of a right triangle made of the floor's diagonal and the height, so its square is a² + b² + c². A box of 2 by 3 by 6 has a diagonal of √49 = 7.

      **Surface area** adds up the faces. A cube has six equal squares. The curved side of a cylinder unrolls into a rectangle, circumference by height.

      **Pouring keeps the volume,** which is base area × depth. A cylinder with twice the radius has four times the base, so the same water stands a quarter as deep. The ratio of the radii is all you need.

  - kind: text
    title: 'The trap: many facts, no ruler'
    text: |
      Angles, midpoints, parallel lines and ratios can pile up until you feel that you know everything about a figure. Now imagine enlarging it on a photocopier. All of those facts stay true, while every length and area changes.

      So if the question asks for a **length, area or volume**, look for an actual measurement of size. If there is none in the question, the figure or either statement, even both statements together are not sufficient. (An equation between an area and a length does count, since enlarging would break it.)

      If it asks for an **angle or a ratio**, the shape alone is enough.

  - kind: check
    questionId: ds-geometry.tangent-length-from-point.u6mk5j

  - kind: text
    title: Recap
    text: |
      - In a right triangle, a² + b² = c². Know the ratios 1 : 1 : √2 and 1 : √3 : 2.
      - Similar shapes have lengths in one ratio and areas in its square.
      - Look for a right angle opposite a diameter and where a tangent meets a radius.
      - When one shape sits inside another, find the length that they share.
      - Ask two things of the facts: is the shape fixed, and is the size?

title: What a figure really tells you
level: -0.6
steps:
  - kind: image
    title: One angle can give you eight
    image:
      alt: A slanted line crosses two parallel lines. At each crossing the four angles are 120, 60, 120 and 60 degrees, with equal angles opposite each other.
      size: [300, 170]
      shapes:
        - { shape: line, points: [[20, 50], [280, 50]] }
        - { shape: line, points: [[20, 120], [280, 120]] }
        - { shape: line, points: [[193, 10], [107, 160]] }
        - { shape: label, at: [150, 36], text: 120°, color: blue }
        - { shape: label, at: [202, 38], text: 60°, color: teal }
        - { shape: label, at: [140, 64], text: 60°, color: teal }
        - { shape: label, at: [190, 66], text: 120°, color: blue }
        - { shape: label, at: [110, 106], text: 120°, color: blue }
        - { shape: label, at: [162, 108], text: 60°, color: teal }
        - { shape: label, at: [100, 134], text: 60°, color: teal }
        - { shape: label, at: [150, 136], text: 120°, color: blue }
    text: |
      A full turn is 360°, so angles along a straight line add to **180°**. A square corner, or *right angle*, is 90°, and its lines are *perpendicular*.

      Where two lines cross, opposite angles are equal, because each makes 180° with the same neighbor.

      *Parallel* lines run in the same direction, so a third line crosses both in the same way. Know any one of these eight angles, and you know them all.

  - kind: text
    title: The angles inside a shape
    text: |
      Tear the corners off a paper triangle, and they fit together along a straight line. **A triangle's angles add to 180°.** So to find one angle, you need only the *sum* of the other two.

      Equal sides face equal angles. An *isosceles* triangle has two of each. An *equilateral* triangle has three, so its angles are all 60°.

      A four-sided figure, or *quadrilateral*, splits into two triangles, so its angles add to 360°. Each further side adds another 180°.

      In a *regular* figure, all sides and all angles are equal. Walking around it, you turn 360° in equal steps, so one angle tells you how many sides it has.

  - kind: video
    title: You need only the sum
    figure:
      alt: A triangle with its base extended to the right. The left angle is a degrees, the top angle is b degrees, and the outside angle at the right corner is c degrees.
      size: [260, 100]
      shapes:
        - { shape: line, points: [[250, 92], [20, 92], [120, 8], [170, 92]] }
        - { shape: label, at: [54, 81], text: a° }
        - { shape: label, at: [117, 33], text: b° }
        - { shape: label, at: [182, 78], text: c° }
    problem: |
      What is the value of a + b?

      (1) a = 40

      (2) c = 120
    scenes:
      - caption: Statement (1) fixes one angle, but b is free to change. **Not sufficient**.
        highlight: [a = 40]
        line: '**(1)** 40 + 80, or 40 + 90'
      - caption: For (2), name the third angle d. With c, it makes a straight line.
        highlight: [c = 120]
        clear: true
        draw:
          - { shape: label, at: [148, 81], text: d°, color: teal, bold: true }
        line: '**(2)** d = 180 − 120 = 60'
      - caption: The other two angles take the rest of the triangle's 180 degrees. **Sufficient**.
        line: a + b = 180 − 60 = **120**
      - caption: It is no accident that this equals c. Both are what d leaves of 180.
        clear: true
        line: '**a + b = c**, in every triangle'
    answer: Statement (2) alone is sufficient, but (1) alone is not.
    takeaway: An outside angle of a triangle equals the two far inside angles added together.

  - kind: check
    questionId: ds-geometry.angles-around-crossing-lines.3t7ses

  - kind: image
    title: 'The trap: believing your eyes'
    image:
      alt: A square and a leaning rhombus. Each has four sides of length 5, but the rhombus is lower and encloses less area.
      size: [300, 130]
      shapes:
        - {
            shape: polygon,
            points: [[28, 20], [108, 20], [108, 100], [28, 100]],
            shaded: true,
            color: teal,
          }
        - { shape: rightAngle, points: [[28, 20], [28, 100], [108, 100]] }
        - { shape: label, at: [16, 60], text: '5' }
        - { shape: label, at: [68, 114], text: '5' }
        - {
            shape: polygon,
            points: [[140, 100], [204, 52], [284, 52], [220, 100]],
            shaded: true,
            color: blue,
          }
        - { shape: label, at: [162, 66], text: '5' }
        - { shape: label, at: [180, 114], text: '5' }
    text: |
      Trust a figure for which lines are straight and the order of points. Never trust it for lengths or angles. Instead, **try to redraw it** without breaking the facts.

      Four equal sides make a *rhombus*, which can lean. So can a *parallelogram*, whose opposite sides are parallel. Its *diagonals* join opposite corners. Equal diagonals make it a rectangle, perpendicular ones make it a rhombus, and a square needs both.

  - kind: check
    questionId: ds-geometry.whether-triangle-is-right.z1cx9

  - kind: text
    title: Around, across and inside
    text: |
      **Perimeter** is the distance around a shape. **Area** counts the unit squares that cover it, and **volume** counts the unit cubes that fill a solid.

      | Measure | Formula |
      | --- | --- |
      | Rectangle's area | length × width |
      | Triangle's area | base × height ÷ 2 |
      | Circle's perimeter | 2πr |
      | Circle's area | πr² |
      | Box's volume | length × width × height |
      | Cylinder's volume | πr² × height |

      A height is measured at a right angle to the base. The *radius* r runs from a circle's center to its edge, and the *diameter* is twice that. The perimeter of a circle is called its *circumference*, and π is about 3.14.

  - kind: example
    title: 'The quick way: count what can vary'
    problem: |
      A garden has a circular pond and a rectangular lawn. Is the area of the pond greater than the area of the lawn?

      (1) The circumference of the pond is 6π meters.

      (2) The perimeter of the lawn is 24 meters.
    working:
      - '**Alone,** each statement ignores one of the two shapes. Try them together.'
      - '**A circle has one thing to vary,** its radius. Here r = 3, so the area is 9π, about 28.'
      - '**A rectangle has two,** and the perimeter says only that they add to 12. The lawn could be 1 by 11, with area 11 (yes), or 5 by 7, with area 35 (no).'
    answer: The two together are still not sufficient.
    takeaway: One length, area or volume fixes everything about a circle, a square, a cube or an equilateral triangle. A rectangle has more freedom.

  - kind: check
    questionId: ds-geometry.curved-edge-of-window.1mie99h

  - kind: text
    title: Recap
    text: |
      - Angles along a line add to 180°, and so do those in a triangle.
      - Copy the figure, and fill in what follows from the question before you read the statements.
      - You often need only a sum of angles or a product of lengths.
      - One measurement of size fixes a circle, a square or a cube.
      - If you can redraw the figure and change the answer, the statement is not sufficient.

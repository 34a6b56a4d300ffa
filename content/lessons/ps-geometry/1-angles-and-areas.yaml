title: Angles, areas and circles
level: -0.8
steps:
  - kind: image
    title: Angles measure turning
    image:
      alt: A slanted line crosses two parallel lines. At each crossing, the small angles are 60 degrees and the large angles are 120 degrees.
      size: [300, 165]
      shapes:
        - { shape: line, points: [[20, 50], [280, 50]] }
        - { shape: line, points: [[20, 118], [280, 118]] }
        - { shape: line, points: [[108, 157], [193, 10]], color: teal, thick: true }
        - { shape: label, at: [200, 38], text: 60°, color: blue, bold: true }
        - { shape: label, at: [150, 36], text: 120° }
        - { shape: label, at: [140, 64], text: 60°, color: blue, bold: true }
        - { shape: label, at: [190, 65], text: 120° }
        - { shape: label, at: [161, 106], text: 60°, color: blue, bold: true }
        - { shape: label, at: [110, 104], text: 120° }
        - { shape: label, at: [100, 132], text: 60°, color: blue, bold: true }
        - { shape: label, at: [151, 133], text: 120° }
    text: |
      A full turn is 360 degrees, written 360°. A square corner, or **right angle**, is 90°.

      **Angles that form a straight line add to 180°.** So where two lines cross, the opposite angles are equal.

      **Parallel** lines run in the same direction, so a third line cuts both in the same way. All the small angles match, all the large ones match, and one of each makes 180°.

  - kind: text
    title: Triangles and beyond
    text: |
      Tear the corners off any paper triangle, and they fit together along a straight line. **A triangle's angles add to 180°.**

      Equal sides face equal angles. An **isosceles** triangle has two of each. An **equilateral** triangle has three, so each angle is 60°.

      A **polygon** is any closed shape with straight sides. One with n sides can be cut into n − 2 triangles, so its angles add to (n − 2) × 180°.

      Walk around it, and your turns, the **exterior angles**, add to 360°. In a **regular** polygon all sides and angles match, so with 8 sides each turn is 45°.

  - kind: example
    title: Chase the angles
    figure:
      alt: Triangle ABC has an angle of 70 degrees at A. Its base BC is extended to D, and angle ACD is x degrees.
      size: [300, 150]
      shapes:
        - { shape: polygon, points: [[120, 24], [50, 124], [190, 124]] }
        - { shape: line, points: [[190, 124], [270, 124]] }
        - { shape: label, at: [120, 12], text: A }
        - { shape: label, at: [42, 137], text: B }
        - { shape: label, at: [190, 138], text: C }
        - { shape: label, at: [270, 138], text: D }
        - { shape: label, at: [121, 57], text: 70° }
        - { shape: label, at: [201, 110], text: x° }
    problem: In triangle ABC, AB = AC and the angle at A is 70°. Side BC is extended to D. If angle ACD is x°, what is x?
    working:
      - 'Three letters name the angle at the middle one. Start with what you know: the angles at B and C share 180 − 70 = 110°.'
      - They face equal sides, so each is 55°.
      - 'At C, the two angles form a straight line: x = 180 − 55.'
    answer: '125'

  - kind: check
    questionId: ps-geometry.exterior-angle-of-isosceles.1

  - kind: text
    title: Around the edge, or inside?
    text: |
      **Perimeter** is the distance around a shape. **Area** is the number of unit squares that cover it.

      | Shape | Area |
      | --- | --- |
      | Rectangle | length × width |
      | Triangle | base × height ÷ 2 |
      | Trapezoid (two parallel sides) | average of those sides × height |
      | Circle | πr² |

      Height is always measured at a right angle to the base. A triangle covers half the rectangle with the same base and height.

      A circle's **radius**, r, runs from center to edge. Its **diameter** is 2r. Its perimeter, the **circumference**, is 2πr, where π ("pi") is about 3.14. Whatever you are given, find r first.

  - kind: check
    questionId: ps-geometry.circle-area-from-circumference.1

  - kind: example
    title: 'The quick way: whole minus hole'
    figure:
      alt: A round pond of diameter 10 is surrounded by a path 2 wide.
      size: [300, 150]
      shapes:
        - { shape: circle, at: [150, 75], radius: 70 }
        - { shape: circle, at: [150, 75], radius: 50, shaded: true }
        - { shape: line, points: [[100, 75], [200, 75]], arrow: both }
        - { shape: label, at: [150, 62], text: '10' }
        - { shape: line, points: [[200, 75], [220, 75]] }
        - { shape: label, at: [209, 63], text: '2' }
    problem: A circular pond 10 feet in diameter is surrounded by a path 2 feet wide. What is the area of the path?
    working:
      - An awkward region is usually one simple shape with another removed.
      - The pond's radius is 5. With the path, the radius is 5 + 2 = 7.
      - 'Subtract the areas: 49π − 25π = 24π. Leave π as it is, since the choices will.'
    answer: 24π square feet

  - kind: check
    questionId: ps-geometry.square-outside-circle.1

  - kind: text
    title: 'The trap: square units'
    text: |
      A yard is 3 feet, but a square yard is not 3 square feet. It is 3 feet long *and* 3 feet wide, so it covers **9** square feet. In the same way, a square foot is 12 × 12 = 144 square inches.

      Be safe by **converting the lengths before you multiply**. A carpet 15 feet by 12 feet is 5 yards by 4 yards, or 20 square yards. Dividing its 180 square feet by 3 would give 60, which will be waiting among the choices.

  - kind: text
    title: Recap
    text: |
      - A straight line and a triangle each hold 180°.
      - Equal sides face equal angles.
      - Mark every angle you can, one step at a time.
      - For a circle, find r. The circumference is 2πr and the area is πr².
      - Find an awkward area by subtracting.
      - Convert lengths before you multiply them.

title: Right and similar triangles
level: 0.2
steps:
  - kind: image
    title: The rule of Pythagoras
    image:
      alt: A right triangle with sides 3, 4 and 5 has a square drawn on each side. Their areas are 9, 16 and 25.
      size: [300, 225]
      shapes:
        - {
            shape: polygon,
            points: [[112, 141], [188, 141], [188, 217], [112, 217]],
            shaded: true,
            color: blue,
          }
        - {
            shape: polygon,
            points: [[55, 84], [112, 84], [112, 141], [55, 141]],
            shaded: true,
            color: teal,
          }
        - {
            shape: polygon,
            points: [[112, 84], [188, 141], [245, 65], [169, 8]],
            shaded: true,
            color: amber,
          }
        - { shape: rightAngle, points: [[112, 84], [112, 141], [188, 141]] }
        - { shape: label, at: [83, 113], text: 3² = 9, bold: true }
        - { shape: label, at: [150, 180], text: 4² = 16, bold: true }
        - { shape: label, at: [179, 75], text: 5² = 25, bold: true }
    text: |
      In a **right triangle**, two sides, the **legs**, meet at 90°. The third and longest is the **hypotenuse**. The squares on the legs add up to the square on the hypotenuse:

      **a² + b² = c²**

      Any two sides give you the third. Look for hidden right triangles in a rectangle's diagonal, a leaning ladder or the height of a shape.

  - kind: text
    title: 'The quick way: know the triples'
    text: |
      A few right triangles have whole-number sides, and the exam uses them constantly:

      | Triple | Doubled | Tripled |
      | --- | --- | --- |
      | 3, 4, 5 | 6, 8, 10 | 9, 12, 15 |
      | 5, 12, 13 | 10, 24, 26 | 15, 36, 39 |
      | 8, 15, 17 | 16, 30, 34 | 24, 45, 51 |
      | 7, 24, 25 | 14, 48, 50 | 21, 72, 75 |

      Given a hypotenuse of 35 and a leg of 21, divide by 7 to see 5 and 3. The other leg is 4 × 7 = 28, with no squaring at all.

  - kind: video
    title: Find the hidden right triangle
    figure:
      alt: An isosceles triangle with two sides of 17 and a base of 30.
      size: [300, 106]
      shapes:
        - { shape: polygon, points: [[150, 8], [15, 80], [285, 80]] }
        - { shape: label, at: [72, 32], text: '17' }
        - { shape: label, at: [228, 32], text: '17' }
        - { shape: label, at: [150, 94], text: '30' }
    problem: A triangle has sides of 17, 17 and 30. What is its area?
    scenes:
      - caption: Area needs a height. The sides of 17 are slanted, so neither of them will do.
        highlight: [area]
      - caption: Drop a line straight down from the top. It makes two right triangles.
        draw:
          - { shape: line, points: [[150, 8], [150, 80]], dashed: true, color: teal }
          - { shape: rightAngle, points: [[150, 8], [150, 80], [285, 80]], color: teal }
      - caption: The slanted sides are equal, so the line cuts the base exactly in half.
        line: '**Half the base:** 30 ÷ 2 = 15'
        draw:
          - { shape: label, at: [200, 68], text: '15', color: teal, bold: true }
      - caption: A leg of 15 and a hypotenuse of 17 belong to the triple 8, 15, 17.
        line: '**Height:** 8'
        draw:
          - { shape: label, at: [139, 48], text: '8', color: teal, bold: true }
      - caption: Now use the whole base. Multiply by the height, and halve it.
        line: '**Area:** 30 × 8 ÷ 2 = 120'
    answer: '120'
    takeaway: When there is no right triangle, draw a height and make one.

  - kind: check
    questionId: ps-geometry.isosceles-trapezoid-area.1

  - kind: text
    title: 'The trap: assuming a right angle'
    text: |
      Two sides of a triangle are 6 and 8. Is the third 10? Only if those two meet at a right angle. Never assume that from the look of a figure.

      Picture the two sides joined by a hinge. Nearly closed, their ends are just over 8 − 6 = 2 apart. Nearly flat, they are just under 8 + 6 = 14 apart.

      **A third side lies strictly between the difference and the sum of the other two.** If it is an integer, this one could be anything from 3 to 13.

  - kind: image
    title: Two special triangles
    image:
      alt: Half of a square has angles of 45, 45 and 90 degrees and sides 1, 1 and root 2. Half of an equilateral triangle has angles of 30, 60 and 90 degrees and sides 1, root 3 and 2.
      size: [300, 175]
      shapes:
        - { shape: polygon, points: [[24, 30], [24, 125], [119, 125]], shaded: true, color: teal }
        - { shape: line, points: [[24, 30], [119, 30], [119, 125]], dashed: true }
        - { shape: label, at: [13, 78], text: '1' }
        - { shape: label, at: [70, 138], text: '1' }
        - { shape: label, at: [85, 66], text: √2 }
        - { shape: label, at: [84, 114], text: 45° }
        - { shape: label, at: [72, 162], text: 45-45-90, color: teal, bold: true }
        - { shape: polygon, points: [[220, 12], [220, 125], [285, 125]], shaded: true, color: blue }
        - { shape: line, points: [[220, 12], [155, 125], [220, 125]], dashed: true }
        - { shape: label, at: [205, 88], text: √3 }
        - { shape: label, at: [252, 138], text: '1' }
        - { shape: label, at: [265, 62], text: '2' }
        - { shape: label, at: [258, 114], text: 60° }
        - { shape: label, at: [220, 162], text: 30-60-90, color: blue, bold: true }
    text: |
      In these two, one side is enough to give the others.

      **Half a square:** the hypotenuse is √2 times a leg. A square of side 5 has a diagonal of 5√2.

      **Half an equilateral triangle:** the shortest side faces 30°. The hypotenuse is twice as long, and the other leg is √3 times as long. An equilateral triangle of side 10 has a height of 5√3, so its area is 25√3.

  - kind: check
    questionId: ps-geometry.equilateral-area-from-height.1

  - kind: text
    title: Triangles inside other shapes
    text: |
      A **rhombus** has four equal sides. Its diagonals cut each other in half at right angles, making four identical right triangles.

      A **regular hexagon** has six equal sides and angles. Lines from its center cut it into six equilateral triangles.

      Any side of a triangle can serve as its base, so you can **find the area twice** to get a missing height. With legs of 6 and 8, a right triangle has area 24. Now rest it on its hypotenuse, 10. The area is still 24, so that height is 4.8.

  - kind: example
    title: Same shape, different size
    figure:
      alt: A ramp 20 long at its base. A vertical post of height 3 stands 8 from the low end. The high end has height h.
      size: [300, 130]
      shapes:
        - { shape: polygon, points: [[20, 100], [260, 100], [260, 10]] }
        - { shape: line, points: [[116, 100], [116, 64]] }
        - { shape: rightAngle, points: [[20, 100], [260, 100], [260, 10]] }
        - { shape: label, at: [68, 114], text: '8' }
        - { shape: label, at: [188, 114], text: '12' }
        - { shape: label, at: [127, 83], text: '3' }
        - { shape: label, at: [273, 56], text: h }
    problem: A straight ramp rises from level ground. A vertical post under it, 8 feet along the ground from its low end, is 3 feet tall. How high is the ramp 12 feet farther along the ground?
    working:
      - 'The small triangle and the whole ramp have the same angles. Such triangles are **similar**: one is an enlargement of the other.'
      - Compare whole sides. The big base is 8 + 12 = 20, so the scale is 20 ÷ 8 = 2.5.
      - The height is 3 × 2.5.
    answer: 7.5 feet
    takeaway: Areas grow by the square of the scale. Twice the sides means four times the area.

  - kind: check
    questionId: ps-geometry.lamp-height-from-shadow.1

  - kind: text
    title: Recap
    text: |
      - In a right triangle, a² + b² = c². Look for a triple first.
      - Draw a height or a diagonal to make a right triangle.
      - A third side lies between the difference and the sum of the others.
      - Half a square is 1, 1, √2. Half an equilateral triangle is 1, √3, 2.
      - Similar triangles scale every side by the same factor.

title: Inside circles and solids
level: 1
steps:
  - kind: image
    title: A slice is a fraction of the circle
    image:
      alt: A circle of radius 6 with a shaded sector whose angle at the center is 120 degrees.
      size: [300, 170]
      shapes:
        - { shape: circle, at: [150, 92], radius: 70 }
        - { shape: arc, at: [150, 92], radius: 70, from: 30, to: 150, shaded: true, color: teal }
        - { shape: dot, at: [150, 92] }
        - { shape: label, at: [150, 66], text: 120°, bold: true }
        - { shape: label, at: [188, 88], text: '6' }
        - { shape: label, at: [202, 22], text: Arc, anchor: start, color: teal, bold: true }
    text: |
      A **sector** is a slice cut from the center, and its curved edge is an **arc**. An angle of 120° takes 120/360 = 1/3 of everything.

      With a radius of 6, the sector's area is 1/3 of 36π, or 12π. Its arc is 1/3 of the circumference 12π, or 4π.

      The usual trap is its *perimeter*. Walking around the slice takes in two straight edges as well, so that is **4π + 12**.

  - kind: check
    questionId: ps-geometry.perimeter-of-a-sector.1

  - kind: image
    title: Angles on the rim
    image:
      alt: Two points on a circle are joined to the center, where they make an angle of 100 degrees, and to a point at the top of the circle, where they make an angle of 50 degrees.
      size: [300, 180]
      shapes:
        - { shape: circle, at: [150, 90], radius: 80 }
        - { shape: line, points: [[88.7, 141.4], [150, 10], [211.3, 141.4]], color: blue }
        - { shape: line, points: [[88.7, 141.4], [150, 90], [211.3, 141.4]], color: teal }
        - { shape: dot, at: [150, 90] }
        - { shape: label, at: [151, 54], text: 50°, color: blue, bold: true }
        - { shape: label, at: [151, 120], text: 100°, color: teal, bold: true }
    text: |
      An angle with its corner on the circle is **half** the angle at the center that opens onto the same arc.

      A diameter makes 180° at the center. So a triangle with a diameter as one side, and its third corner on the circle, has a right angle at that corner.

      A shape with all its corners on the circle is **inscribed**. The diagonal of an inscribed rectangle is always a diameter.

  - kind: text
    title: 'The quick way: draw the radii'
    text: |
      When a circle problem stalls, join the center to every marked point on the rim. Those lines are all equal, and they make triangles that you know.

      - **Two radii** make an isosceles triangle, so its other two angles match.
      - A **tangent** is a line that just touches the circle. It meets the radius there at a right angle.
      - A **chord** joins two points on the circle. A line from the center to its midpoint meets it at a right angle.
      - When two circles touch from outside, the distance between their centers is the sum of their radii.

  - kind: check
    questionId: ps-geometry.inscribed-angle-from-radius-angle.1

  - kind: example
    title: A chord and a radius
    figure:
      alt: A circle with a horizontal chord of length 48 below its center. The lowest point of the circle is 12 below the chord. A radius r runs to one end of the chord.
      size: [300, 160]
      shapes:
        - { shape: circle, at: [150, 80], radius: 75 }
        - { shape: line, points: [[90, 125], [210, 125]] }
        - { shape: line, points: [[150, 80], [210, 125]], dashed: true }
        - { shape: line, points: [[150, 125], [150, 155]] }
        - { shape: dot, at: [150, 80] }
        - { shape: label, at: [187, 93], text: r }
        - { shape: label, at: [146, 114], text: '48' }
        - { shape: label, at: [164, 138], text: '12' }
    problem: Water lies in a level round pipe. Its surface is 48 inches wide, and it is 12 inches deep at the middle. What is the inside radius of the pipe?
    working:
      - Join the center to the middle and to one edge of the surface. This right triangle has hypotenuse r, and one leg is half of 48.
      - The center is r above the bottom, so the other leg is r − 12.
      - So r² = 24² + (r − 12)² = 576 + r² − 24r + 144. The r² cancels, leaving 24r = 720.
    answer: 30 inches

  - kind: text
    title: Boxes and cylinders
    text: |
      **Volume** is the space inside. For a box or a cylinder, it is the area of the base times the height. **Surface area** adds up the outside faces.

      | Solid | Volume | Surface area |
      | --- | --- | --- |
      | Cube, edge s | s³ | 6s² |
      | Box, a by b by c | abc | 2(ab + bc + ac) |
      | Cylinder | πr²h | 2πr² + 2πrh |

      The longest straight line inside a box is √(a² + b² + c²).

      For the shortest path over the *outside*, unfold two faces flat and draw a straight line. Try each way of unfolding, since they give different lengths.

  - kind: example
    title: The volume stays the same
    problem: A cylindrical vase of radius 6 centimeters is partly full of water. A solid metal cylinder of radius 3 centimeters and height 8 centimeters sinks completely under the surface. If nothing spills, how far does the water rise?
    working:
      - 'The metal pushes aside its own volume: π × 3² × 8 = 72π.'
      - That volume spreads over the vase's base, whose area is 36π.
      - Rise = volume ÷ base = 72π ÷ 36π = 2.
    answer: 2 centimeters
    takeaway: If an object stands on the bottom and sticks out, divide the water's volume by the base area left around it to get the depth.

  - kind: check
    questionId: ps-geometry.water-poured-between-cylinders.1

  - kind: text
    title: Recap
    text: |
      - A sector takes angle/360 of the area and of the circumference. Its perimeter includes two radii.
      - An angle on the rim is half the angle at the center.
      - Draw radii to find isosceles and right triangles.
      - Volume is base area × height, and pouring does not change it.
      - Doubling a radius makes the base four times as large.

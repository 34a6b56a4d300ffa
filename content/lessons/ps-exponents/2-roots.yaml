title: Roots and fractional exponents
level: 0
steps:
  - kind: text
    title: A root undoes a power
    text: |
      The **square root** √49 asks which number, multiplied by itself, gives 49. It is 7. The sign √ never gives a negative, although the *equation* x² = 49 has two solutions, 7 and −7.

      A **cube root** undoes a third power: the cube root of 125 is 5.

      Know the squares up to 15² = 225 and the cubes 8, 27, 64 and 125. They let you estimate: 70 lies between 64 and 81, so √70 lies between 8 and 9.

      Squaring doubles the number of decimal places, so a square root halves it: √0.0016 = 0.04. A cube root divides it by three.

  - kind: text
    title: 'The quick way: pull out squares'
    text: |
      Roots multiply and divide freely. Test it: √4 × √9 = 2 × 3, and √36 is 6 too.

      **√a × √b = √(ab)** and **√a ÷ √b = √(a/b)**

      To simplify a root, find a square inside it: √75 = √25 × √3 = 5√3, which means 5 times √3.

      In a product, do not multiply up to a big number. Break down and look for pairs, since each pair comes out as one number:

      √10 × √15 = √(2 × 5 × 5 × 3) = **5√6**

  - kind: check
    questionId: ps-exponents.product-and-quotient-of-roots.1

  - kind: image
    title: 'The trap: adding under the root'
    image:
      alt: A bar of length root 9, or 3, joined to a bar of length root 16, or 4, reaches 7. A bar of length root 25 reaches only 5.
      size: [300, 125]
      shapes:
        - { shape: box, at: [24, 8], size: [108, 32], text: √9, color: teal }
        - { shape: box, at: [132, 8], size: [144, 32], text: √16, color: teal }
        - { shape: box, at: [24, 48], size: [180, 32], text: √25, color: red }
        - {
            shape: numberLine,
            at: [24, 94],
            length: 252,
            labels: ['0', '1', '2', '3', '4', '5', '6', '7'],
          }
    text: |
      √9 + √16 is 3 + 4 = 7. But √(9 + 16) is only 5. **Roots do not split or join across a plus or minus sign.**

      You can add only *matching* roots, the way you add apples: 2√3 + 5√3 = 7√3. Roots that look different often match once you simplify them.

  - kind: example
    title: Make the roots match
    problem: If √n = √48 + √27 − √12, what is n?
    working:
      - '**Pull out the squares.** 48 = 16 × 3, 27 = 9 × 3 and 12 = 4 × 3.'
      - '**Count the matching roots.** 4√3 + 3√3 − 2√3 = 5√3.'
      - '**Square to find n.** (5√3)² = 25 × 3 = 75.'
    answer: '75'
    takeaway: Combining under the root would have given 63.

  - kind: check
    questionId: ps-exponents.combine-three-square-roots.1

  - kind: text
    title: Roots are exponents too
    text: |
      What could \(9^{1/2}\) mean? Multiply it by itself and the exponents add to 1, giving 9. So it must be √9.

      In a fractional exponent, **the bottom is the root and the top is the power**. Take the root first, to keep the numbers small:

      \(32^{3/5} = \left(\sqrt[5]{32}\right)^3 = 2^3 = 8\)

      This also untangles a root inside a root:

      \(\sqrt{x\sqrt{x}} = \left(x^{3/2}\right)^{1/2} = x^{3/4}\)

      To compare √3 with the cube root of 5, raise both to the sixth power. You get 3³ = 27 and 5² = 25, so √3 is greater.

  - kind: check
    questionId: ps-exponents.output-with-fractional-exponents.1

  - kind: example
    title: Clear a root from the bottom
    problem: Write \(\dfrac{8}{\sqrt{5} + 1}\) with no root in the denominator.
    working:
      - 'A sum times the matching difference leaves only squares, because the middle terms cancel: (a + b)(a − b) = a² − b².'
      - So multiply top and bottom by √5 − 1, called the **conjugate**. The bottom becomes 5 − 1 = 4.
      - The top becomes 8(√5 − 1). Divide by 4 to get 2(√5 − 1).
    answer: 2√5 − 2
    takeaway: A lone root is easier. Multiply top and bottom by that root, so 6/√3 = 6√3/3 = 2√3.

  - kind: text
    title: Recap
    text: |
      - Estimate a root from the squares or cubes on either side.
      - Roots split over products and quotients, never over sums.
      - Pull out square factors, then add matching roots.
      - In a fractional exponent, the bottom is the root and the top is the power.
      - Clear a root from a denominator with the conjugate.

title: Find another explanation
level: -0.5
steps:
  - kind: text
    title: Attack the step, not the facts
    text: |
      "Dana's car is in the parking lot, so she must be in the office."

      You could reply, "That isn't her car." But the exam almost never disputes the **evidence**, the facts that an argument starts from. It prefers this reply: "She leaves her car here whenever she takes the airport shuttle."

      The car is still there. It just no longer gives much reason to believe the **conclusion**, that she is in the office. And notice that she still *might* be. To **weaken** an argument is to make it less convincing, not to disprove it.

      The quick way into any such question is to ask: **how could these facts be true and the conclusion still be false?**

  - kind: image
    title: Three rivals to "X caused Y"
    image:
      alt: Three alternatives to the claim that X caused Y. In the first, something else, Z, causes Y. In the second, Y causes X. In the third, Z causes both X and Y.
      size: [300, 196]
      shapes:
        - { shape: label, at: [4, 22], text: Another cause, bold: true, anchor: start }
        - { shape: box, at: [150, 6], size: [40, 32], text: Z, color: amber, bold: true }
        - { shape: line, points: [[193, 22], [247, 22]], arrow: end, color: amber }
        - { shape: box, at: [250, 6], size: [40, 32], text: Y, color: blue }
        - { shape: label, at: [4, 76], text: The reverse, bold: true, anchor: start }
        - { shape: box, at: [150, 60], size: [40, 32], text: X, color: blue }
        - { shape: line, points: [[247, 76], [193, 76]], arrow: end, color: amber }
        - { shape: box, at: [250, 60], size: [40, 32], text: Y, color: blue }
        - { shape: label, at: [4, 152], text: A shared cause, bold: true, anchor: start }
        - { shape: box, at: [200, 112], size: [40, 32], text: Z, color: amber, bold: true }
        - { shape: line, points: [[198, 138], [176, 157]], arrow: end, color: amber }
        - { shape: line, points: [[242, 138], [264, 157]], arrow: end, color: amber }
        - { shape: box, at: [150, 160], size: [40, 32], text: X, color: blue }
        - { shape: box, at: [250, 160], size: [40, 32], text: Y, color: blue }
    text: |
      "We advertised more (X), and sales rose (Y). So the advertising worked." Two things happened together, but there are three other ways to tell the story.

      - **Another cause:** a competitor raised its prices that month.
      - **The reverse:** rising sales gave us more money to spend on advertising.
      - **A shared cause:** it was December, when both advertising and shopping always climb.

  - kind: video
    title: Tell a different story
    problem: |
      Students who sit in the front row of Professor Hale's lectures earn the best grades. So moving to the front would improve a student's grade.

      Which most weakens the argument?
    choices:
      - One student in the back row earned a top grade.
      - The students who study hardest arrive early and take the front seats.
      - The front row has too few seats for all of the students in the class.
    scenes:
      - caption: Accept this. Front seats and good grades go together.
        highlight: [earn the best grades]
        line: '**Fact:** front row, better grades'
      - caption: The conclusion says that the seat is the cause.
        highlight: [would improve]
        line: '**Claim:** the seat raises the grade'
      - caption: Could something else produce both?
        line: '**Ask:** who chooses to sit there?'
      - choice: A
        caption: One exception hardly dents a general pattern.
      - choice: C
        caption: Not everyone can move, but moving might still help.
      - choice: B
        caption: Hard work explains the seat and the grade. The seat may do nothing.
    answer: B
    takeaway: Keep the facts, and explain them another way.

  - kind: check
    questionId: cr-weaken.bakery-awning

  - kind: check
    questionId: cr-weaken.popcorn-counter-staff

  - kind: text
    title: Other steps that can give way
    text: |
      Not every argument is about a cause. Match your attack to the step that the author takes.

      | The author says | Look for |
      | --- | --- |
      | Those we asked agree, so everyone does. | a way in which those people are unusual |
      | It worked there, so it will work here. | a difference that affects the result |
      | Reports rose, so the problem grew. | a change in the reporting |
      | It costs less to buy, so we will save. | a cost that comes later |
      | It has grown, so it will keep growing. | a reason that the growth was temporary |

  - kind: example
    title: 'The trap: just any difference'
    problem: |
      A food truck sells out every weekday at the Northside office park. The Southside park has just as many workers, so a second truck would sell equally well there.

      Which, if true, most weakens the argument?
    choices:
      - The buildings at Southside are older than those at Northside.
      - Southside has fewer restaurants nearby than Northside has.
      - Southside employers, unlike those at Northside, provide free lunches.
    working:
      - '**Name the step.** It worked there, so it will work here. You want a difference.'
      - '**All three are differences.** Follow each one through to lunch sales.'
      - '**Check the direction.** Older buildings lead nowhere. Fewer restaurants would *help* the truck. Free lunches take away its customers.'
    answer: C
    takeaway: Expect one choice that is beside the point and one that pushes the wrong way.

  - kind: check
    questionId: cr-weaken.bike-share-transfer

  - kind: text
    title: Recap
    text: |
      - Accept the evidence, and attack the step to the conclusion.
      - Against a cause, try another cause, the reverse or a shared cause.
      - Against a survey or a comparison, find a difference that affects the result.
      - A single exception does little harm to a claim about what usually happens.
      - Before you confirm, check that your choice hurts the argument rather than helps it.

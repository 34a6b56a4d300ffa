title: Find the gap in an argument
level: -0.5
steps:
  - kind: text
    title: What the author left unsaid
    text: |
      "Priya is our best salesperson, so she will make a good sales manager."

      Every argument has two visible parts. The **conclusion** is what the author wants you to believe: she will manage well. The **evidence** is the reason given: she sells well.

      Words such as *so*, *therefore* and *predicts* introduce a conclusion. *Because* and *since* introduce evidence. On the exam, always accept the evidence as true.

      Even then, you may feel a doubt. Is selling anything like managing? You have found an **assumption**: something that the author never says, but needs in order to get from the evidence to the conclusion.

  - kind: image
    title: The assumption holds up the link
    image:
      alt: An arrow leads from the evidence, she sells well, to the conclusion, she will manage well. The assumption, that skill at selling says something about skill at managing, supports the arrow from below.
      size: [300, 180]
      shapes:
        - { shape: label, at: [60, 12], text: Evidence, bold: true, color: blue }
        - { shape: box, at: [6, 26], size: [108, 48], text: "She sells\nwell", color: blue }
        - { shape: label, at: [240, 12], text: Conclusion, bold: true, color: blue }
        - { shape: box, at: [186, 26], size: [108, 48], text: "She will\nmanage well", color: blue }
        - { shape: line, points: [[116, 50], [183, 50]], arrow: end }
        - { shape: line, points: [[150, 104], [150, 56]], arrow: end, dashed: true, color: amber }
        - {
            shape: box,
            at: [30, 104],
            size: [240, 48],
            text: Skill at selling says something about skill at managing,
            color: amber,
          }
        - { shape: label, at: [150, 167], text: Assumption, bold: true, color: amber }
    text: |
      The quickest way to the gap is to look for **what is new in the conclusion**. Here the evidence is all about selling, and managing appears from nowhere.

      Watch for the same jump from *one cost* to *total costs*, from *can* to *will*, and from *there* to *here*.

  - kind: example
    title: Spot what is new
    problem: |
      Electric vans cost less to fuel than diesel vans. So by switching to electric vans, Corley Couriers will cut the total cost of running its fleet.

      Which is an assumption of the argument?
    choices:
      - Other costs will not rise enough to cancel the saving.
      - Fuel is the largest of the costs of running Corley's fleet.
      - Corley's customers prefer deliveries by electric van.
    working:
      - '**Find the jump.** The evidence is about *fuel*. The conclusion is about *total* cost.'
      - '**Predict.** Nothing else, such as repairs or insurance, eats up the saving.'
      - '**Match.** What customers prefer does not affect running costs. Fuel need not be the largest expense, since a small saving is still a saving. Only the first choice closes the gap.'
    answer: A

  - kind: check
    questionId: cr-assumption.bakery-night-tariff

  - kind: video
    title: Suppose it is false
    problem: |
      Many patients miss appointments at Elm Clinic. The clinic will start texting reminders, which help only people who forget. So fewer appointments will be missed.

      Which assumption is required?
    choices:
      - Every patient reads every text.
      - Texting a patient costs the clinic less than making a phone call does.
      - Some patients miss appointments because they forget.
    scenes:
      - caption: Start with the conclusion.
        highlight: [fewer appointments will be missed]
        line: '**Claim:** reminders will cut no-shows'
      - caption: The cure fits one cause. Were we told that it is the cause?
        highlight: [only people who forget]
        line: '**Gap:** why do patients stay away?'
      - choice: A
        caption: Suppose this is false, and a few texts go unread. The plan can still work.
      - choice: B
        caption: Suppose texts cost more. Attendance can still improve.
      - choice: C
        caption: Suppose **nobody** forgets. Then reminders help no one, and the argument collapses.
    answer: C
    takeaway: This is the **negation test**. Deny a real assumption and the argument fails.

  - kind: check
    questionId: cr-assumption.goat-removal-seedlings

  - kind: text
    title: 'The trap: helpful but not needed'
    text: |
      "Every patient reads every text" would be good news for the clinic. That is why it tempts. But you were asked what the argument **needs**, and it needs much less: that *some* forgetful patients read them.

      Be wary of *all*, *only* and *best*, unless the conclusion is just as strong. To test a choice, deny it as gently as you can:

      | The choice says | Suppose instead |
      | --- | --- |
      | all | not all |
      | some | none |
      | the largest | not the largest |
      | will not | will |

      If the argument survives, the choice was not an assumption. The test takes time, so save it for your last two choices.

  - kind: check
    questionId: cr-assumption.salt-tolerant-rice

  - kind: text
    title: Recap
    text: |
      1. Find the conclusion, then the evidence offered for it.
      2. Ask what is new in the conclusion. That is the gap.
      3. Predict the missing link before you read the choices.
      4. Deny the choice that you like. If the argument fails, it is the assumption.

      The right answer often sounds modest, even dull. It does not have to prove the conclusion. It only has to be something that the argument cannot do without.

title: Put your finger on the weak point
level: -0.4
steps:
  - kind: text
    title: One weakness, two questions
    text: |
      "Our new packaging is a success. Sales have risen since we introduced it."

      The **evidence** is that sales rose. The **conclusion** is that the packaging did it. The weak point is that something else might have.

      The exam can ask about that weak point in two ways.

      - **Evaluate:** "Which would be most useful to know?" The answer is a question: *Did the price change at the same time?*
      - **Flaw:** "The argument is most vulnerable to which criticism?" The answer is a description: *It takes an earlier event to be the cause of a later one.*

      Either way, your first job is the same. Find the place where the conclusion goes beyond the evidence.

  - kind: image
    title: 'The quick way: answer it twice'
    image:
      alt: The question, did the price change, has two answers. If it was cut by half, the argument is weaker. If it stayed the same, the argument is stronger.
      size: [300, 170]
      shapes:
        - {
            shape: box,
            at: [55, 4],
            size: [190, 40],
            text: Did the price change?,
            color: blue,
            bold: true,
          }
        - { shape: line, points: [[125, 46], [80, 82]], arrow: end }
        - { shape: line, points: [[175, 46], [220, 82]], arrow: end }
        - { shape: box, at: [4, 86], size: [140, 50], text: "Yes, it was\ncut by half", color: red }
        - {
            shape: box,
            at: [156, 86],
            size: [140, 50],
            text: "No, it stayed\nthe same",
            color: green,
          }
        - { shape: label, at: [74, 154], text: Argument weaker, color: red }
        - { shape: label, at: [226, 154], text: Argument stronger, color: green }
    text: |
      A question is worth asking only if its answer could change your mind. So give each choice two opposite answers, and make them extreme: *all* and *none*, *huge* and *tiny*.

      With the right choice, one answer hurts the argument and the other helps it. Try "Who designed the packaging?" Whatever the reply, you are no wiser about why sales rose.

  - kind: video
    title: Try both answers
    problem: |
      Trees sprayed with a new treatment bore more apples than the unsprayed trees in another field. The grower concludes that the spray increases yield.

      Which would be most useful to know?
    choices:
      - Did the two fields yield alike before the spraying?
      - Does the spray cost more than other treatments do?
      - Does the spray also work on pears?
    scenes:
      - caption: The claim is that the spray made the difference.
        highlight: [the spray increases yield]
        line: '**Claim:** spray means more apples'
      - caption: But the trees differ in a second way.
        highlight: [in another field]
        line: '**Weak point:** a different field'
      - choice: B
        caption: Cheap or costly, it may raise yield. The claim is not about profit.
      - choice: C
        caption: Yes or no, we still cannot tell what happened in these two fields.
      - choice: A
        caption: If yes, the spray looks good. If that field always won, the result shows little.
    answer: A
    takeaway: The useful question has one answer that helps and one that hurts.

  - kind: check
    questionId: cr-evaluate.ski-resort-advertising

  - kind: text
    title: Flaws that you will meet again
    text: |
      | It sounds like | The exam says |
      | --- | --- |
      | My friends like it, so everyone will. | relies on an unrepresentative sample |
      | He would say that. He sells them. | attacks the source, not the reasoning |
      | A famous actor recommends this diet. | cites an irrelevant authority |
      | Nobody has proved it harmful, so it is safe. | treats lack of evidence as proof |
      | Each part is light, so the machine is. | assumes that the whole is like its parts |
      | We expand or we die. | overlooks other options |
      | You want fewer meetings? We can't stop talking! | distorts the opposing view |
      | Allow this, and chaos will follow. | assumes a chain of consequences |

  - kind: check
    questionId: cr-evaluate.critic-funding

  - kind: example
    title: 'The trap: a true but harmless remark'
    problem: |
      Director: Our staff need training in the new system, and a one-hour seminar would be far too short. We must therefore hold a week-long retreat.

      The reasoning is most vulnerable to the criticism that it
    choices:
      - fails to say where the retreat would be held
      - ignores options between the ones that it considers
      - rejects a proposal because of who put it forward
    working:
      - '**Object in your own words.** What about a two-day course?'
      - '**Ask of each choice: did the author do this?** Nobody is attacked, so (C) describes a real flaw that is not in this argument.'
      - '**Then ask: does it matter?** The location is indeed missing, as (A) says. But supplying it would not repair the reasoning.'
    answer: B
    takeaway: Every argument "fails to mention" countless things. The flaw is the one that its conclusion depends on.

  - kind: check
    questionId: cr-evaluate.either-raise-or-close

  - kind: text
    title: Recap
    text: |
      - Find the weak point before you read the choices.
      - To evaluate, answer each question in two opposite ways. The right one swings the argument.
      - To name a flaw, object in plain words first, and then find the formal version.
      - A flaw answer must pass two tests: the author really does it, and it is why the conclusion does not follow.

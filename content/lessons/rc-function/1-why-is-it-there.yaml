title: Ask why the detail is there
level: -0.3
steps:
  - kind: text
    title: What it says and what it does
    text: |
      A friend tells you, "That restaurant is slipping. Last week my soup was cold."

      Why did she mention the soup? Not to inform you about soup. She mentioned it to back up her claim about the restaurant.

      That is the detail's **function**: the job that it does for a larger point. Questions ask for it with "in order to," "serves primarily to" or "the function of."

      The question hands you the detail, so rereading only those words gets you nowhere. The answer lies in the claim that they serve.

  - kind: image
    title: 'The quick way: look one level up'
    image:
      alt: Three levels. The detail, the soup was cold, supports the nearby claim, the restaurant is slipping. That claim supports the main point, we should eat elsewhere. The nearby claim is emphasized.
      size: [300, 196]
      shapes:
        - { shape: box, at: [30, 4], size: [240, 46], text: "Main point\nWe should eat elsewhere" }
        - { shape: line, points: [[150, 74], [150, 53]], arrow: end }
        - {
            shape: box,
            at: [30, 75],
            size: [240, 46],
            text: "Nearby claim\nThe restaurant is slipping",
            color: blue,
            bold: true,
          }
        - { shape: line, points: [[150, 145], [150, 124]], arrow: end, color: blue }
        - { shape: box, at: [30, 146], size: [240, 46], text: "Detail\nThe soup was cold" }
    text: |
      Details support claims, and claims support the main point. Go up just one level. The claim is usually in the **sentence before** the detail or the **first sentence of its paragraph**.

      A detail that opens the passage has nothing before it, so read on. It is often background: the usual way of things, against which the real subject will stand out.

  - kind: check
    questionId: rc-function.opera-boxes.courts

  - kind: video
    title: Find the claim it serves
    problem: |
      A product's name can outlive its accuracy. Golf "woods" are now mostly metal, and "tin" foil has been aluminum for decades. Shoppers, it seems, value a familiar word above a precise one.

      Why does the author mention foil?
    choices:
      - To show that a name can last after it stops being true
      - To explain why aluminum replaced tin
      - To criticize manufacturers for misleading their customers
    scenes:
      - caption: Here is the detail. Now look away from it.
        highlight: [has been aluminum for decades]
        line: '**Detail:** tin foil is not tin'
      - caption: The sentence before makes a general claim.
        highlight: [can outlive its accuracy]
        line: '**Claim:** names outlive their accuracy'
      - caption: '"For example" would fit between the two.'
        line: '**Job:** an example of that claim'
      - choice: B
        caption: This stays on the subject of foil, but no reason for the change is given.
      - choice: C
        caption: The author blames nobody.
      - choice: A
        caption: This names the claim, and never mentions foil at all.
    answer: A
    takeaway: The answer describes the point, not the detail.

  - kind: check
    questionId: rc-function.opera-boxes.accounts

  - kind: text
    title: Not every detail is an example
    text: |
      The words that introduce a detail often announce its job.

      | Signal | The detail |
      | --- | --- |
      | for instance, a colon | illustrates a claim |
      | just as, much like | explains by comparison |
      | once, traditionally | sets up a contrast |
      | admittedly, to be sure | concedes a point |
      | yet, however | counts against a view |
      | nor can, even when | rules out another explanation |

      To **concede** is to admit a fact that helps the other side.

      With no signal, try deleting the detail. What could a doubter now say that he could not say before? Silencing that doubt was its job.

  - kind: example
    title: 'The trap: what it says, not why'
    problem: |
      Visitors took the islanders' unfenced fields as proof that they had no notion of private land. Yet these visitors also recorded that a family would demand payment if a neighbor's goat strayed onto its plot. Boundaries, evidently, were remembered rather than built.

      The author mentions the demand for payment primarily to
    choices:
      - show that goats sometimes strayed onto neighboring plots
      - cast doubt on the visitors' conclusion
      - argue that the fields should have been fenced
    working:
      - '**Read the signal.** "Yet" sets the detail against the sentence before.'
      - '**Name the job.** The visitors said that nobody owned land. Charging for trespass suggests that somebody did.'
      - '**Resist the true choice.** Goats did stray, as (A) says, but the author is not writing to tell you about goats. (C) is advice that nobody gives.'
    answer: B
    takeaway: A choice can be accurate and still not be the purpose.

  - kind: check
    questionId: rc-function.opera-boxes.silent

  - kind: text
    title: Recap
    text: |
      - "In order to" asks why the author included something.
      - Look one level up, usually to the sentence before or the start of the paragraph.
      - Let signal words tell you whether the detail supports, contrasts, concedes or rules out.
      - Finish the sentence "It is there to show that…" before you read the choices.
      - Reject a choice that only repeats the detail.

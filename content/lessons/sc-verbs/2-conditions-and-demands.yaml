title: Conditions, demands and reports
level: 0.9
steps:
  - kind: text
    title: A step back from reality
    text: |
      "If I **had** a million dollars" is not about the past. English moves a verb one step back in time to show that something is imaginary.

      | Situation | Condition | Result |
      | --- | --- | --- |
      | Really possible | If it **rains** | we **will** cancel |
      | Imagined now | If it **rained** | we **would** cancel |
      | Imagined past | If it **had rained** | we **would have** canceled |

      The quick way: in these patterns, *will* and *would* belong to the result. Cross out "if it would have rained" on sight. Likewise, *when*, *unless* and *until* take the present for future events.

      Imagined *be* is *were*: "if she were here." *Wish* and *as though* take the same step back. "Had it rained" is a formal "if it had rained."

  - kind: check
    questionId: sc-verbs.levee-counterfactual

  - kind: example
    title: Date each half separately
    problem: If the city <u>would have built the subway in the 1990s, its streets would be</u> less crowded today.
    choices:
      - would have built the subway in the 1990s, its streets would be
      - had built the subway in the 1990s, its streets will be
      - had built the subway in the 1990s, its streets would be
      - has built the subway in the 1990s, its streets would have been
    working:
      - '**Date the condition.** It imagines a different 1990s. An imagined past takes *had built*, which removes (A) and (D).'
      - '**Date the result.** "Today" makes it an imagined present: *would be*. *Will be* treats the subway as real.'
    answer: C
    takeaway: A past condition can have a present result. Let the time words decide.

  - kind: text
    title: Demands take the bare verb
    text: |
      After *demand*, *require*, *recommend*, *propose* or *it is essential*, a clause starting with *that* describes something that is wanted but is not yet so. Its verb takes the **bare form**, the one in the dictionary, with no *-s* and no tense. This is called the **subjunctive**.

      - The judge ordered that he **pay**.
      - We recommend that the fee **be** waived.
      - They asked that she **not attend**.

      The exam rejects *pays*, *will pay* and *must pay* here, and it avoids *should pay*. The demand is already in the first verb.

      Nouns work the same way: "a requirement that every visitor **sign** in."

  - kind: check
    questionId: sc-verbs.bylaws-require

  - kind: example
    title: 'The trap: a demand that is not one'
    problem: The skid marks suggest that the truck <u>be traveling too fast when it left</u> the road.
    choices:
      - be traveling too fast when it left
      - was traveling too fast when it left
      - should travel too fast when it left
    working:
      - '**Do not react to the verb alone.** *Suggest that* takes the bare form when someone is giving advice: "I suggest that he slow down."'
      - '**Ask what it means here.** Skid marks give no advice. They indicate a fact, and facts take ordinary tenses.'
      - '**Date the fact.** The truck *was traveling* when it *left*.'
    answer: B
    takeaway: '*Insist* has two meanings too. Compare "She insists that he be honest" with "She insists that he is honest."'

  - kind: check
    questionId: sc-verbs.insist-as-claim

  - kind: image
    title: Looking both ways from the past
    image:
      alt: A timeline centered on a past moment, she said. An arrow points back to had sold, for an earlier event. Another points forward to would sell, for a later event.
      size: [300, 120]
      shapes:
        - { shape: box, at: [105, 6], size: [90, 38], text: She said, color: blue, bold: true }
        - { shape: line, points: [[103, 25], [50, 25], [50, 60]], arrow: end, color: blue }
        - { shape: line, points: [[197, 25], [250, 25], [250, 60]], arrow: end, color: blue }
        - { shape: line, points: [[6, 70], [294, 70]], arrow: end }
        - { shape: dot, at: [50, 70] }
        - { shape: dot, at: [150, 70], color: blue }
        - { shape: dot, at: [250, 70] }
        - { shape: label, at: [50, 90], text: had sold, bold: true }
        - { shape: label, at: [250, 90], text: would sell, bold: true }
        - { shape: label, at: [50, 108], text: Earlier }
        - { shape: label, at: [150, 108], text: Then }
        - { shape: label, at: [250, 108], text: Later }
    text: |
      A past report moves the viewpoint. "We will sell" becomes "She said that they **would** sell."

      From any viewpoint, a form of *have* means "earlier":

      - By June, she **will have sold** it. (before June)
      - She is thought **to have sold** it. (before the thinking)
      - **Having sold** it, she retired. (before retiring)
      - She **must have sold** it. (a deduction about the past)

  - kind: check
    questionId: sc-verbs.believed-to-have-been

  - kind: text
    title: Recap
    text: |
      - Real conditions pair the present with *will*. Imagined ones step back and pair with *would*.
      - Date the condition and the result separately.
      - A demand with *that* takes the bare verb. A statement of fact does not.
      - From the past, look ahead with *would*.
      - Use *to have done* and *having done* only for something earlier than the main verb.

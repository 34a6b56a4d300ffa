title: Answer the biggest doubt
level: -0.4
steps:
  - kind: text
    title: More likely is enough
    text: |
      "Our trial customers loved the new app, so it will sell well."

      You would want to know more before investing. Were the trial customers typical? Would they pay? Good news on either point would **strengthen** the argument: it would make the conclusion, the claim being argued for, more likely than it was.

      Two things follow from the wording "Which, *if true*, most strengthens?"

      - Every choice is a fact. Do not ask whether it is believable or whether the passage mentions it. The right answer is supposed to be new.
      - You do not need proof. You need only to move the conclusion in the right direction.

      So begin as a critic. Find the biggest doubt, then look for the choice that eases it.

  - kind: text
    title: 'The quick way: predict the doubt'
    text: |
      The kind of conclusion tells you what to worry about.

      | Conclusion | Doubt | Good news |
      | --- | --- | --- |
      | X caused Y | Did something else? | The other suspect was absent. |
      | It will work here too | Are the places alike? | They match where it matters. |
      | We will save money | Is there a hidden cost? | Other costs will not rise. |
      | This will fix it | Is that the real problem? | The remedy fits the cause. |

      Some questions end in "since ______." They are the same task. Fill the blank with a reason to believe the claim just before it.

  - kind: check
    questionId: cr-strengthen.soup-sign

  - kind: video
    title: Find a fair comparison
    problem: |
      In March, a call center gave its day staff new headsets. In April, their calls were shorter. The manager concludes that the headsets shortened the calls.

      Which most strengthens the argument?
    choices:
      - The day staff say that they like the look of the headsets.
      - Shorter calls save the center money.
      - Night staff, with the old headsets, had no drop in call length.
    scenes:
      - caption: The conclusion names a cause.
        highlight: [the headsets shortened the calls]
        line: '**Claim:** headsets made calls shorter'
      - caption: The only evidence is that one followed the other.
        highlight: [In March, In April]
        line: '**Doubt:** were April calls just easier?'
      - choice: A
        caption: Pleasant, but looks have no clear link to the length of a call.
      - choice: B
        caption: This says why the result matters, not what caused it.
      - choice: C
        caption: Same month, no new headsets, no change. So April itself is a less likely cause.
    answer: C
    takeaway: 'No cause, no effect: that comparison supports a claim about cause.'

  - kind: image
    title: Why the comparison works
    image:
      alt: Two rows. Day staff had April and new headsets, and their calls became shorter. Night staff had April and old headsets, and their calls did not change.
      size: [300, 164]
      shapes:
        - { shape: label, at: [4, 12], text: Day staff, color: blue, bold: true, anchor: start }
        - {
            shape: box,
            at: [4, 26],
            size: [150, 48],
            text: "April, with\nnew headsets",
            color: blue,
          }
        - { shape: line, points: [[157, 50], [189, 50]], arrow: end }
        - { shape: box, at: [192, 26], size: [104, 48], text: "Shorter\ncalls", color: blue }
        - { shape: label, at: [4, 98], text: Night staff, bold: true, anchor: start }
        - { shape: box, at: [4, 112], size: [150, 48], text: "April, with\nold headsets" }
        - { shape: line, points: [[157, 136], [189, 136]], arrow: end }
        - { shape: box, at: [192, 112], size: [104, 48], text: No change }
    text: |
      A before-and-after story is weak because many things change with time. A **control group**, a similar group that did not get the treatment, shows what would have happened anyway.

      Whatever the two groups share cannot easily explain why they ended up different. The more alike they are, the more the one difference stands out.

      Taking the cause away and seeing the effect stop works for the same reason.

  - kind: check
    questionId: cr-strengthen.warehouse-lighting

  - kind: example
    title: 'The trap: good news, wrong claim'
    problem: |
      A hotel pays an outside laundry $60,000 a year. Leasing its own machines would cost $25,000 a year. The manager concludes that doing the laundry in the hotel would lower costs.

      Which, if true, most strengthens the argument?
    choices:
      - Labor, utilities and all other running costs would total about $20,000 a year.
      - Sheets washed in the hotel would be ready for guests several hours sooner.
      - The outside laundry has charged the same amount for three years running.
    working:
      - '**Pin down the conclusion.** It is "lower costs," not "a good idea."'
      - '**Find the doubt.** Machines do not run themselves. Will the other costs eat up the $35,000 difference?'
      - '**Match.** With (A), the total is $25,000 + $20,000 = $45,000, well below $60,000.'
      - '**See the traps.** (B) is a real benefit, but of a different kind. (C) only confirms a figure that you had already accepted.'
    answer: A
    takeaway: Support the exact conclusion, not the general mood.

  - kind: check
    questionId: cr-strengthen.solar-farm-sheep

  - kind: text
    title: Recap
    text: |
      1. State the conclusion in the author's exact terms.
      2. Ask what a skeptic would say.
      3. Accept each choice as true, and pick the one that best answers the skeptic.

      A claim about cause gains when a rival cause is ruled out, or when a similar group without the cause lacks the effect.

      If the question says EXCEPT, four choices help. The answer either hurts or does nothing.

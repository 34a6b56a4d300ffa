title: Run the author's reasoning
level: 1.1
steps:
  - kind: text
    title: A theory is a small machine
    text: |
      Harder inference questions ask what *would* happen: if a condition changed, if a theory were right, if an experiment had come out differently. No sentence holds the answer, so scanning for one wastes time.

      What the passage gives you is a **mechanism**, an account of how one thing brings about another. Once you know how the parts connect, you can move one and see what the others do.

      First check whose account the question wants. "Ortiz's hypothesis implies" asks you to reason as Ortiz would, even if the author goes on to reject her view.

  - kind: image
    title: 'The quick way: jot the chain'
    image:
      alt: 'A chain of three boxes: more wind leads to more bending of the stem, which leads to a thicker trunk. A fourth box, a stake, points at the middle link and blocks it.'
      size: [300, 150]
      shapes:
        - { shape: box, at: [4, 8], size: [80, 56], text: More wind, color: blue }
        - { shape: line, points: [[86, 36], [107, 36]], arrow: end }
        - { shape: box, at: [110, 8], size: [80, 56], text: More bending, color: blue }
        - { shape: line, points: [[192, 36], [213, 36]], arrow: end }
        - { shape: box, at: [216, 8], size: [80, 56], text: Thicker trunk, color: blue }
        - { shape: line, points: [[150, 98], [150, 68]], arrow: end, color: amber, dashed: true }
        - { shape: box, at: [66, 100], size: [168, 44], text: A stake acts here, color: amber }
    text: |
      "Saplings in windy places grow thick trunks, because bending stimulates the growth of wood."

      Reduce that to arrows. Wind matters only *through* bending. So a sapling staked rigidly in a gale should stay thin, and one bent by hand in still air should thicken.

      Hard questions like to change the middle link. Start from the change and follow the arrows forward.

  - kind: check
    questionId: rc-inference.hibernation-arousals.drug

  - kind: example
    title: Ask what the experiment separates
    problem: |
      Young salmon raised in a bare tank did not flee when shown a model heron. Moved a week later to a tank containing rocks, they hid as soon as they saw the model. Salmon raised in the same way but not shown the model earlier hid just as quickly among the rocks.

      The results most strongly suggest that
    choices:
      - the salmon needed no earlier sight of the model to react to it
      - the salmon learned to fear the model during the first showing
      - salmon fear herons more than they fear other birds
    working:
      - '**Compare the groups.** They differ in one thing, an earlier sight of the model.'
      - '**Compare the results.** They are the same. So that one thing was not needed, which rules out (B).'
      - '**Stay inside the test.** No other bird was tried, so (C) has no support.'
    answer: A
    takeaway: Use every result. The first alone suggests that the fish noticed nothing, but showing no reaction is not the same as noticing nothing.

  - kind: check
    questionId: rc-inference.hibernation-arousals.immune

  - kind: text
    title: Reason backward from an objection
    text: |
      "Some say that the village was abandoned in haste. But no tools were left in the houses."

      Why does the second sentence count against the first? Only because of a step that the author left out: *people who leave in haste leave tools behind.*

      Whenever a finding is used against a theory, you can infer that **the theory predicted something else**. Had the theory been right, the diggers should have found tools.

      A dispute also reveals common ground. If one scholar says that the villagers fled a raid and another that they drifted away as the soil failed, both accept that the village was abandoned. Rival explanations share the fact that they explain.

  - kind: example
    title: 'The trap: the right link, reversed'
    problem: |
      Historians estimate a medieval town's population by multiplying the number of households on its tax list by five, the size of an average household. In hard years, however, collectors left off the list any household too poor to pay.

      If a town's population and household size stayed constant as hard years gave way to prosperous ones, the method would probably indicate
    choices:
      - a decline that did not occur
      - no change in population
      - growth that did not occur
    working:
      - '**Invent easy numbers.** The town always has 100 households, or 500 people.'
      - '**Run the hard year.** Say that 20 are left off. The estimate is 80 × 5 = 400.'
      - '**Run the good year.** All are listed, so it is 100 × 5 = 500. The town seems to grow.'
      - '**See the trap.** "The method undercounts" pulls you toward *decline*. But the undercount comes first.'
    answer: C
    takeaway: When two choices are mirror images, settle the direction with numbers.

  - kind: check
    questionId: rc-inference.hibernation-arousals.waves

  - kind: text
    title: Recap
    text: |
      - Check whose theory you have been asked to use.
      - Jot the mechanism as arrows, change one link, and follow it forward.
      - In an experiment, find what differed between the groups, and account for every result.
      - Evidence against a theory tells you what that theory predicted.
      - Confirm the direction of your answer. Its opposite is probably among the choices.

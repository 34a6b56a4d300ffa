title: Take one small step
level: -0.3
steps:
  - kind: text
    title: Unstated, but not a guess
    text: |
      "This year, for the first time, the company made a profit."

      What else do you now know? You might guess that sales rose or that the owners are pleased. But you *know* only something duller: the company did not make a profit last year.

      That is an **inference** as the exam uses the word: a statement that is not printed in the passage but follows from what is. Questions ask for one with *suggests*, *implies*, *can be inferred* or *would most likely agree*.

      At work, you are rewarded for seeing far beyond the facts. Here you are rewarded for the shortest step. If a choice seems too obvious to be worth saying, look at it kindly.

  - kind: text
    title: 'The quick way: read the other side'
    text: |
      Many inferences are a stated fact seen from its other side. Certain words always have one, so look for them first in the lines that the question points to.

      | Stated | So you also know |
      | --- | --- |
      | Unlike oak, pine dries quickly. | Oak does not dry quickly. |
      | Rail was cheaper than road. | Road cost more than rail. |
      | The dye is no longer imported. | It used to be imported. |
      | The seeds sprout only after rain. | Without rain, they do not sprout. |

      This is why a question can ask about something that the passage barely mentions. If it asks about the old method, read what is said to be special about the new one.

  - kind: video
    title: Turn a contrast around
    problem: |
      The Arlen loom, introduced in 1840, was no faster than earlier looms. Unlike them, however, it stopped by itself when a thread broke, so one weaver could tend several machines.

      What can be inferred about earlier looms?
    choices:
      - They broke threads more often.
      - They were abandoned soon after 1840.
      - They could run on after a thread broke.
    scenes:
      - caption: Earlier looms appear only in comparisons. Start there.
        highlight: [Unlike them]
        line: '**Link:** "Unlike them"'
      - caption: Here is what set the new loom apart.
        highlight: [it stopped by itself]
        line: '**New loom:** stops by itself'
      - caption: Now read the same fact from the other side.
        line: '**Earlier looms:** did not'
      - choice: A
        caption: We know what followed a break, but not how often breaks came.
      - choice: B
        caption: A believable story, but no line says what became of them.
      - choice: C
        caption: A loom that does not stop by itself can keep running.
    answer: C
    takeaway: A contrast tells you about both of the things compared.

  - kind: check
    questionId: rc-inference.catastrophe-triggers.trust

  - kind: image
    title: Put two facts together
    image:
      alt: Two stated facts lead to one inference. Paragraph 1 says that the tax fell on every imported cloth. Paragraph 3 says that all of the silk was imported. Together they show that the silk was taxed.
      size: [300, 176]
      shapes:
        - { shape: label, at: [74, 12], text: Paragraph 1 }
        - { shape: label, at: [226, 12], text: Paragraph 3 }
        - { shape: box, at: [4, 26], size: [140, 62], text: All imported cloth was taxed }
        - { shape: box, at: [156, 26], size: [140, 62], text: All silk cloth was imported }
        - { shape: line, points: [[74, 90], [124, 124]], arrow: end, color: blue }
        - { shape: line, points: [[226, 90], [176, 124]], arrow: end, color: blue }
        - {
            shape: box,
            at: [60, 128],
            size: [180, 42],
            text: Silk cloth was taxed,
            color: blue,
            bold: true,
          }
    text: |
      The other common step joins two statements, often a general rule and a particular case. They may be paragraphs apart, linked by a shared term: here, *imported*.

      If the sentence that you found does not settle the question, look for the other place where its key term appears, especially where that term is defined.

  - kind: example
    title: Follow a rule to its result
    problem: |
      Members of the Dunmore dairy cooperative are paid solely by the volume of milk that they deliver, at a single rate. Milk varies in richness, and richer milk yields more cheese per gallon.

      The passage suggests that two members who deliver equal volumes
    choices:
      - own herds of about the same size
      - are paid alike even if their milk yields unequal amounts of cheese
      - would both prefer to be paid according to the richness of their milk
    working:
      - '**Find the rule.** Pay depends *solely* on volume. Equal volumes mean equal pay.'
      - '**Add the second fact.** Equal volumes may differ in richness, and so in cheese.'
      - "**Refuse the extra steps.** (A) needs all cows to give equal amounts. (C) needs the members' opinions, and one with thin milk may like things as they are."
    answer: B

  - kind: check
    questionId: rc-inference.catastrophe-triggers.mismatch

  - kind: text
    title: 'The trap: a likely story'
    text: |
      A wrong inference is seldom absurd. It is usually something that a sensible person might well believe, but that needs one fact more than you were given.

      Listen to yourself defending a choice. "It says here that…" is a good sign. "Well, presumably…" means that you are supplying the evidence yourself.

      Three additions slip in most easily:

      - **A motive.** The passage says what people did, and the choice says why.
      - **A ranking.** The passage says *useful*, and the choice says *the most useful*.
      - **A wider group.** The passage describes one town, and the choice describes the country.

  - kind: check
    questionId: rc-inference.catastrophe-triggers.inland

  - kind: text
    title: Recap
    text: |
      - An inference follows from the passage with nothing added.
      - Go back to the lines, just as you would for a stated detail.
      - Read *unlike*, *than*, *only* and *no longer* from the other side.
      - Join two statements through the term that they share.
      - Prefer a dull choice that you can prove to an interesting one that you can only believe.

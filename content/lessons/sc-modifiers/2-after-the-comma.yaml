title: Which, -ing and the comma
level: 0.9
steps:
  - kind: text
    title: A comma changes the meaning
    text: |
      Compare two notices:

      - The laptops **that are damaged** will be replaced.
      - The laptops, **which are damaged**, will be replaced.

      The first replaces only some laptops. Its modifier is **essential**: it tells you which ones, and it takes no commas. The second replaces them all, and mentions in passing that they are damaged.

      To test a modifier between commas, cover it. If you can no longer tell which thing is meant, or the claim has become too broad, the commas are wrong.

      On the exam, *that* introduces essential information, and a comma with *which* introduces extra information.

  - kind: check
    questionId: sc-modifiers.that-versus-which

  - kind: image
    title: A noun, or the whole action?
    image:
      alt: In the first sentence, the modifier which was old points back to the noun the mill. In the second, the modifier ending 90 jobs points back to the whole clause, they shut the mill.
      size: [300, 190]
      shapes:
        - { shape: label, at: [196, 10], text: The noun, color: blue, bold: true }
        - {
            shape: line,
            points: [[240, 44], [240, 24], [134, 24], [134, 42]],
            arrow: end,
            color: blue,
          }
        - { shape: box, at: [4, 45], size: [88, 38], text: They shut }
        - { shape: box, at: [95, 45], size: [80, 38], text: 'the mill,', color: blue }
        - { shape: box, at: [178, 45], size: [118, 38], text: which was old., color: blue }
        - { shape: label, at: [165, 112], text: The whole action, color: green, bold: true }
        - {
            shape: line,
            points: [[232, 146], [232, 126], [84, 126], [84, 144]],
            arrow: end,
            color: green,
          }
        - { shape: box, at: [4, 147], size: [160, 38], text: 'They shut the mill,', color: green }
        - { shape: box, at: [167, 147], size: [129, 38], text: ending 90 jobs., color: green }
    text: |
      In conversation we say, "They shut the mill, which ended 90 jobs." On the exam, *which* must point to a **noun**, and the mill did not end the jobs. The shutting did.

      To comment on a whole action, use a **comma and an -ing word**. Or supply a noun that sums the action up: "They shut the mill, *a decision that* ended 90 jobs."

  - kind: example
    title: 'The quick way: question the "which"'
    problem: The airline canceled forty <u>flights, which left</u> its crews in the wrong cities.
    choices:
      - flights, which left
      - flights, leaving
      - flights, this left
      - flights, and leaving
    working:
      - '**Put the noun in place of the pronoun.** "The flights left its crews in the wrong cities." But those flights never flew. The *canceling* did it, and that is not a noun in the sentence.'
      - '**Look for a form that describes an action.** A comma with *leaving* gives the result of what the airline did.'
      - '**Check the others.** (C) joins two sentences with only a comma. In (D), *and* has no earlier *-ing* word to join.'
    answer: B

  - kind: check
    questionId: sc-modifiers.which-whole-clause

  - kind: text
    title: 'The trap: -ing as a cure for everything'
    text: |
      Once you have learned that repair, every comma with *-ing* starts to look right. It must pass two tests.

      **The subject must be responsible.** "The thief was chased by a guard, blowing a whistle" gives the whistle to the thief. Write "a guard *who was* blowing a whistle."

      **The actions must be connected.** The *-ing* part should tell how the main action happened or what came of it. "She was born in Lima, becoming a surgeon" makes a career the result of a birth. Use *and later became*.

      Phrases such as *by testing*, *when ripe* and *to qualify* also borrow the subject, even at the end of a sentence.

  - kind: example
    title: Who did the repairing?
    problem: The storm damaged the town's only <u>pier, repairing it the next spring with the help of volunteers</u>.
    choices:
      - pier, repairing it the next spring with the help of volunteers
      - pier, thereby being repaired by volunteers the next spring
      - pier, which volunteers repaired the next spring
    working:
      - '**Give the -ing word to the subject.** In (A), the storm repairs the pier. In (B), the storm is repaired.'
      - '**Ask what the ending describes.** It tells you more about the pier, a noun, so *which* is just the tool.'
    answer: C
    takeaway: Neither form is better in itself. Decide what is being described.

  - kind: check
    questionId: sc-modifiers.result-participle-agent

  - kind: text
    title: Odd-sounding but correct
    text: |
      Hard questions hide the right answer in a pattern that you seldom say aloud.

      | Pattern | Example |
      | --- | --- |
      | *of whom* or *of which*, with a full verb | We hired ten, two of whom **are** nurses. |
      | *of them*, with no full verb | We hired ten, two of them nurses. |
      | A noun with its own description | The ship limped home, its mast broken. |
      | A repeated noun | She has a theory about sleep, a theory that few accept. |

      Do not blend the first two. "We hired ten, two of them are nurses" is two sentences joined by a comma.

      A modifier may also reach over a short phrase when the meaning is plain: "the box of nails, which was open."

  - kind: check
    questionId: sc-modifiers.many-of-them

  - kind: text
    title: Recap
    text: |
      - Information that says *which one* takes no commas.
      - *Which* needs a noun to point to.
      - A comma with *-ing* describes the action before it. Check that the subject is responsible and that the actions are connected.
      - *Of whom* takes a full verb. *Of them* does not.
      - Eliminate a choice for a fault that you can name, never just for sounding unusual.

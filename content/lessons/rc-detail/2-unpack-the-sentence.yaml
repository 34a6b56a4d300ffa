title: Unpack a difficult sentence
level: 0.9
steps:
  - kind: text
    title: Finding the line is half the job
    text: |
      In a hard detail question, you find the right sentence in seconds and still face two tempting choices. The sentence holds several facts, and its small words say how they fit together.

      | The passage says | It means |
      | --- | --- |
      | less to X than to Y | Y matters more |
      | not so much X as Y | mainly Y |
      | X, if not Y | X at least, with Y in doubt |
      | all but vanished | almost vanished |
      | only so long as X | it stops when X stops |
      | not until 1950 | first in 1950 |

      Break such a sentence into short statements, one fact each. Do that before you read the choices, which are written to suit each possible misreading.

  - kind: example
    title: Which cause comes first?
    problem: |
      The spread of canned food owed less to falling prices, which historians have tended to stress, than to the invention of a safe opener, without which even cheap cans had found few buyers.

      According to the passage, canned food spread chiefly because
    choices:
      - cans became safer to open
      - cans became cheaper to buy
      - openers fell sharply in price
    working:
      - '**Lift out the asides.** Skip the two parts built on "which." That leaves: the spread owed *less* to prices *than* to the opener.'
      - '**Say it plainly.** The opener mattered more.'
      - '**Put the asides back.** Historians stress prices, so (B) is their view, not the author''s. (C) glues "falling prices" to the wrong noun.'
    answer: A
    takeaway: When a question says *chiefly* or *primarily*, expect the lesser cause among the choices.

  - kind: check
    questionId: rc-detail.cigar-lectors.owners-tolerance

  - kind: text
    title: The quick way with comparisons
    text: |
      "Both ferries run all year. The older one, which carries cars, sails only by day. The newer one takes foot passengers alone and sails around the clock."

      Asked how the two *differ*, jot a grid:

      | Feature | Older | Newer |
      | --- | --- | --- |
      | All year | yes | yes |
      | Cars | yes | no |
      | At night | no | yes |

      A difference needs a row with two different entries. "The newer ferry runs in winter" is true, but it is no difference, because the older one does too.

      Check the direction as well. "The newer differs from the older in that it…" must end with a fact about the *newer* ferry.

  - kind: check
    questionId: rc-detail.cigar-lectors.material-choice

  - kind: text
    title: 'The trap: true, but not the answer'
    text: |
      The hardest wrong choices are stated in the passage, word for word. They just answer a different question. Read the question again for its limits:

      - **Who?** The author, a researcher and her critics may each give a reason.
      - **When?** *Originally*, *at first* and *now* select different sentences.
      - **How sure?** What a scientist *has shown* is not what she *suspects*.
      - **Which way?** The cause of a decline is not its result.

      Then follow every stand-in word to its owner. *The former* is the first of two things just named, and *the latter* is the second. *This advantage* may have been defined a paragraph earlier.

  - kind: example
    title: Keep the claims apart
    problem: |
      Growers blame the orchard's poor crop on a late frost. Okoro has confirmed that the frost killed some blossoms, but she has also documented a sharp fall in visits by bees. The latter, she suspects, resulted from a new pesticide.

      According to the passage, Okoro has established that
    choices:
      - a pesticide drove bees from the orchard
      - frost was the main cause of the poor crop
      - the frost killed many of the local bees
      - bees came to the orchard less often
    working:
      - "**Note the limits.** The claim must be Okoro's, and it must be *established*."
      - '**Sort by verb.** She "confirmed" dead blossoms and "documented" fewer visits. She only "suspects" the pesticide, so (A) fails.'
      - '**Check the rest.** (B) belongs to the growers. (C) joins two facts that the passage keeps apart.'
    answer: D

  - kind: check
    questionId: rc-detail.cigar-lectors.decline-cause

  - kind: text
    title: Recap
    text: |
      - Lift out the asides, and restate a long sentence as short facts.
      - In "less X than Y" and "not so much X as Y," the weight falls on Y.
      - A difference must be true of one thing and false of the other.
      - Keep track of who said it, when it held and how sure they were.
      - Ask two things of your choice: is it stated, and does it answer *this* question?

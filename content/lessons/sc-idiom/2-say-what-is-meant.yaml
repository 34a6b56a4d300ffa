title: Make it say what is meant
level: 1.1
steps:
  - kind: text
    title: Grammatical, and still wrong
    text: |
      In the hardest questions, two or three choices break no rule of grammar. They differ in what they *say*, often by one small word.

      | This | Is not this |
      | --- | --- |
      | results **in** (causes) | results **from** (is caused by) |
      | **as a** means of (goal follows) | **by** means of (method follows) |
      | substitute X **for** Y (X is new) | replace X **with** Y (Y is new) |
      | **if** (it is enough) | **only if** (it is required) |
      | **economic** (of the economy) | **economical** (thrifty) |

      Your ear accepts both columns, so it cannot help. Work out the facts from the part that is not underlined, then ask which choice reports them.

  - kind: example
    title: Settle the facts first
    problem: To make its frames lighter, the bicycle maker has <u>substituted heavy steel for aluminum</u>.
    choices:
      - substituted heavy steel for aluminum
      - replaced heavy steel with aluminum
      - replaced aluminum for heavy steel
    working:
      - '**Get the story from the fixed words.** The frames are to be lighter. So heavy steel goes out, and aluminum comes in.'
      - '**Read each choice literally.** (A) is perfect English, but it brings the steel *in*. (C) pairs *replace* with the wrong partner.'
      - '**Confirm (B).** You replace the old with the new.'
    answer: B
    takeaway: The original wording has no special claim to be the intended meaning.

  - kind: check
    questionId: sc-idiom.result-in-from

  - kind: text
    title: Degree, result and purpose
    text: |
      These frames are close enough to be spliced together by mistake. Find the first half and insist on its own ending.

      | Frame | Example |
      | --- | --- |
      | so… that | **so** loud **that** we left |
      | such… that | **such** a noise **that** we left |
      | enough to | loud **enough to** wake us |
      | too… to | **too** loud **to** ignore |
      | so… as to | **so** loud **as to** be painful |

      "Loud enough as to" and "so loud to" are blends, and wrong.

      For a purpose, *in order to* borrows the sentence's subject: "We whispered in order to avoid notice." If someone else is to act, use *so that*: "We whispered so that the baby could sleep."

  - kind: check
    questionId: sc-idiom.so-that-result

  - kind: image
    title: 'The quick way: subject meets verb'
    image:
      alt: The sentence, the price of the old hotel rose and was rebuilt, in three boxes. An arrow joins the price to its verbs, with the question, can a price be rebuilt?
      size: [300, 112]
      shapes:
        - { shape: label, at: [150, 12], text: Can a price be rebuilt?, color: red, bold: true }
        - {
            shape: line,
            points: [[46, 54], [46, 28], [250, 28], [250, 52]],
            arrow: end,
            color: red,
          }
        - { shape: box, at: [4, 55], size: [84, 50], text: The price, color: red, bold: true }
        - { shape: box, at: [94, 55], size: [92, 50], text: of the old hotel }
        - {
            shape: box,
            at: [192, 55],
            size: [104, 50],
            text: "rose and\nwas rebuilt.",
            color: red,
            bold: true,
          }
    text: |
      Strip a choice to its subject and verb, and ask whether that thing can do that action. A price can rise, but only the hotel can be rebuilt. The error hides because the sensible noun is standing nearby.

      The same test catches doubled meanings. In "the growth in sales has increased," it is probably the *sales* that increased, not their growth.

  - kind: example
    title: 'The trap: short, smooth and illogical'
    problem: <u>The discovery of the comet, which orbits the sun every ninety years, was first seen</u> by an amateur in 1911.
    choices:
      - The discovery of the comet, which orbits the sun every ninety years, was first seen
      - The comet's discovery, orbiting the sun every ninety years, was made
      - The comet, which orbits the sun once every ninety years, was discovered
    working:
      - '**Strip (A).** "The discovery was first seen." The amateur saw a comet, not a discovery.'
      - '**Strip (B).** "The discovery was made" is fine, and this is the shortest choice. But now the *discovery* is orbiting the sun.'
      - '**Strip (C).** The comet orbits, and the comet was discovered. Both make sense.'
    answer: C
    takeaway: Prefer the version in which the real actor is the subject and the action is a verb.

  - kind: check
    questionId: sc-idiom.subject-cannot-act

  - kind: text
    title: Connectors carry the logic
    text: |
      "The bridge is safe, and it is closed, and the road is flooded." Nothing is ungrammatical, but the reader must guess how the facts relate. Compare: "**Although** the bridge is safe, it is closed **because** the road is flooded."

      Decide which fact is the surprise and which is the cause, then check that each connector is attached to the right one.

      Some formal connectors are correct, though rare in speech:

      - *In that* means "in the respect that."
      - *Provided that* means "on condition that."
      - A colon follows a complete statement and delivers what it promised.

      Use *whether*, not *if*, for alternatives. And *as such* does not mean "therefore." It needs a noun: "She is the owner and, as such, is liable."

  - kind: check
    questionId: sc-idiom.and-hides-logic

  - kind: text
    title: Recap
    text: |
      1. Work out what happened from the fixed part of the sentence.
      2. Remove choices with broken grammar or blended frames.
      3. Read the survivors literally. Can that subject do that? Does the cause point the right way?
      4. Check that *although*, *because* and *only if* tell the true story.
      5. Only then prefer the more direct wording.

title: Whole sentences and fixed phrases
level: -0.5
steps:
  - kind: text
    title: What makes a sentence complete
    text: |
      A sentence needs a subject and a **main verb**, one that can carry a statement by itself: "The plant **closed**." Such a unit is an **independent clause**.

      Without one, you have a **fragment**, however long it runs:

      | Fragment | What went wrong |
      | --- | --- |
      | The plant closing in May. | An *-ing* word alone is not a main verb. |
      | The plant, which closed in May. | *Which* has taken the verb for itself. |
      | Because the plant closed. | *Because* leaves us waiting for the result. |

      The quick way to check is to cover every part that begins with *which*, *who*, *because* or *although*. A complete statement must remain.

  - kind: check
    questionId: sc-idiom.fragment-lighthouse

  - kind: image
    title: Three ways to join two sentences
    image:
      alt: The clauses it works and it is old can be joined by a comma and but, by a semicolon, or by although. A comma alone is wrong.
      size: [300, 222]
      shapes:
        - { shape: label, at: [4, 12], text: Right, color: green, bold: true, anchor: start }
        - {
            shape: label,
            at: [4, 168],
            text: 'Wrong: a comma alone',
            color: red,
            bold: true,
            anchor: start,
          }
        - { shape: box, at: [4, 26], size: [80, 34], text: 'It works,' }
        - { shape: box, at: [90, 26], size: [112, 34], text: but, color: green, bold: true }
        - { shape: box, at: [208, 26], size: [88, 34], text: it is old. }
        - { shape: box, at: [4, 68], size: [80, 34], text: It works }
        - {
            shape: box,
            at: [90, 68],
            size: [112, 34],
            text: ; (semicolon),
            color: green,
            bold: true,
          }
        - { shape: box, at: [208, 68], size: [88, 34], text: it is old. }
        - { shape: box, at: [4, 110], size: [80, 34], text: 'It works,' }
        - { shape: box, at: [90, 110], size: [112, 34], text: although, color: green, bold: true }
        - { shape: box, at: [208, 110], size: [88, 34], text: it is old. }
        - { shape: box, at: [4, 182], size: [80, 34], text: 'It works,', color: red }
        - { shape: box, at: [90, 182], size: [88, 34], text: it is old., color: red }
    text: |
      A comma alone is too weak to join two independent clauses. That error is a **comma splice**. Use one of these:

      - a comma with *and*, *but*, *or*, *so* or *yet*;
      - a semicolon, with a complete sentence on each side;
      - a word such as *although* or *because*.

      One joint is enough. "Although it is old, but it works" has two.

  - kind: video
    title: 'The trap: "however" is not "but"'
    problem: |
      The design won several <u>awards, however, it</u> never went into production.

      Which version is correct?
    choices:
      - awards, however, it
      - awards, but it
      - awards; although it
    scenes:
      - caption: Test the left side. It could stand alone.
        highlight: [The design won]
        line: '**Left:** The design won awards.'
      - caption: So could the right side.
        highlight: [never went into production]
        line: '**Right:** It never went into production.'
      - caption: Two complete sentences need a real joint.
        line: '**Need:** comma + *but*, or a semicolon'
      - choice: A
        caption: '*However*, like *therefore* and *then*, comments on a sentence. It cannot join two.'
      - choice: C
        caption: A semicolon needs a full sentence after it. *Although* makes a fragment.
      - choice: B
        caption: A comma with *but* joins them and shows the contrast.
    answer: B
    takeaway: Check whether each side could stand alone, then check the joint.

  - kind: check
    questionId: sc-idiom.run-on-then

  - kind: text
    title: Words with fixed partners
    text: |
      Why do we depend *on* things, and not *of* them? There is no reason. An **idiom** is a pairing fixed by custom. The exam likes words that are close in meaning but take different partners, so learn them side by side.

      | With *to* | With *-ing* |
      | --- | --- |
      | able **to** do | capable **of** doing |
      | forbid them **to** do | prohibit them **from** doing |
      | encourage them **to** do | discourage them **from** doing |
      | manage **to** do | succeed **in** doing |
      | intended **to** do | aimed **at** doing |
      | likely **to** do | in danger **of** doing |

      Also: regard it **as**, mistake it **for**, attribute it **to**, comply **with**, accused **of**, charged **with**, credited **with**.

  - kind: example
    title: Shrink it until you can hear it
    problem: The new rules prevent drivers who have held a license for less than a year <u>to carry passengers and require them to display</u> a special plate.
    choices:
      - to carry passengers and require them to display
      - from carrying passengers and require them displaying
      - from carrying passengers and require them to display
    working:
      - '**Find the word in charge.** It is *prevent*, far back from the underline. The distance is there to dull your ear.'
      - '**Make a tiny sentence.** "Prevent him to go" or "prevent him from going"? The second.'
      - '**Look for a second idiom.** "Require him going" or "require him to go"? The second again.'
    answer: C
    takeaway: Wrong choices often fix one idiom and break another.

  - kind: check
    questionId: sc-idiom.salvaged-bell

  - kind: text
    title: Say it once
    text: |
      A sentence is **redundant** when two of its words do the same job. The pair is often split, with one half outside the underline.

      | Redundant | Enough |
      | --- | --- |
      | rose by a 5% increase | rose by 5% |
      | may possibly | may |
      | return back | return |
      | the reason is because | the reason is that |
      | can't hardly | can hardly |

      *Hardly* and *scarcely* are already negative, so they need no *not*.

      This does not mean that the shortest choice wins. Check grammar and meaning first, and use brevity only to decide between the choices that survive.

  - kind: check
    questionId: sc-idiom.annual-per-year

  - kind: text
    title: Recap
    text: |
      - Every sentence needs a subject with a main verb of its own.
      - Join two sentences with a semicolon or a word such as *but* or *although*, never with a comma alone.
      - *However*, *therefore* and *then* are not joints.
      - Test an idiom in a tiny sentence, and keep a list of those that you miss.
      - Look outside the underline for a word that already says the same thing.

title: Find the line that proves it
level: -0.5
steps:
  - kind: text
    title: An open-book question
    text: |
      If someone asked when your lease ends, you would not trust your memory. You would open the lease and find the line.

      Treat a **detail question** the same way. You can recognize one by its wording:

      - "According to the passage…"
      - "The passage states that…"
      - "The author mentions which of the following…"

      Each promises that the answer is printed in the passage. You have nothing to work out and no opinion to form.

      Why not answer from memory? Because memory keeps the words and loses the connections between them. The wrong choices are built from those very words, connected differently.

  - kind: image
    title: Read around the keyword
    image:
      alt: Three stacked sentences. The middle one contains the keyword, the canal closed. The sentence before it gives the cause, that silt had blocked the locks. The sentence after it gives the result, that the mills turned to rail.
      size: [300, 176]
      shapes:
        - { shape: label, at: [4, 28], text: Before, anchor: start }
        - {
            shape: box,
            at: [78, 4],
            size: [218, 48],
            text: 'By 1880, silt had blocked the locks.',
            color: amber,
          }
        - { shape: label, at: [4, 88], text: Keyword, color: blue, bold: true, anchor: start }
        - {
            shape: box,
            at: [78, 64],
            size: [218, 48],
            text: 'For this reason, the canal closed.',
            color: blue,
            bold: true,
          }
        - { shape: label, at: [4, 148], text: After, anchor: start }
        - {
            shape: box,
            at: [78, 124],
            size: [218, 48],
            text: The mills then turned to the railroad.,
          }
    text: |
      Choose a **keyword** from the question: a name, date or term that is easy to spot and does not appear everywhere. Scan for it, then read the sentences on either side.

      Asked why the canal closed, you land on the middle sentence. The answer is one line up. Words such as *this*, *such* and *these* are signposts pointing backward.

  - kind: video
    title: Locate, read, match
    problem: |
      Early lighthouses burned whale oil. Keepers liked its clear flame, but as whales grew scarce its price tripled. This led the service to adopt lard oil, which had to be heated before use.

      Why did the service change fuels?
    choices:
      - Lard oil burned with a clear flame.
      - The old fuel had become costly.
      - Whale oil had to be heated before use.
    scenes:
      - caption: Find the change of fuel. The passage words it differently.
        highlight: [adopt lard oil]
        line: '**Locate:** "adopt lard oil"'
      - caption: '*This* points backward, so read the sentence before.'
        highlight: [This led, its price tripled]
        line: '**Read:** "its price tripled"'
      - caption: Answer in your own words before you see the choices.
        line: '**Say it:** whale oil cost too much'
      - choice: A
        caption: Familiar words, but the clear flame belonged to whale oil.
      - choice: C
        caption: Familiar again, but it was lard oil that needed heating.
      - choice: B
        caption: No words are copied, yet the meaning is the same.
    answer: B
    takeaway: Match the meaning, not the wording.

  - kind: check
    questionId: rc-detail.inca-storehouses.spacing

  - kind: text
    title: 'The trap: familiar words'
    text: |
      The right answer is usually a **paraphrase**, the same fact in new words. Wrong answers can afford to quote. Suppose that a passage says, "Some northern mills cut wages after prices fell, while southern mills cut hours."

      | Wrong choice | What changed |
      | --- | --- |
      | Southern mills cut wages. | The fact has moved to another owner. |
      | Prices fell after wages were cut. | The order is reversed. |
      | Most northern mills cut wages. | *Some* has grown into *most*. |
      | Workers resented the cuts. | Likely, but never stated. |

      When a passage describes two of anything, expect a choice that swaps them. Check *whose* fact it is.

  - kind: check
    questionId: rc-detail.inca-storehouses.rectangular

  - kind: example
    title: The quick way with EXCEPT
    problem: |
      Builders in the region favor bamboo for scaffolding. It weighs little, can be cut to length on site, and costs a fraction as much as steel. Steel, though, lasts far longer.

      The passage mentions each of the following as an advantage of bamboo EXCEPT its
    choices:
      - low price
      - durability
      - lightness
      - adjustable size
    working:
      - '**Turn the task around.** In an EXCEPT question, the wrong choices are in the passage. You want the one left over.'
      - '**Find the list.** The items usually sit together, here in the second sentence.'
      - '**Work from the list to the choices.** "Weighs little" removes lightness. "Cut to length" removes adjustable size. "Costs a fraction" removes low price.'
      - '**Check the leftover.** Durability is mentioned, but as an advantage of steel.'
    answer: B
    takeaway: One pass through the list is faster than a separate search for each choice.

  - kind: check
    questionId: rc-detail.inca-storehouses.site-except

  - kind: text
    title: Recap
    text: |
      1. Pick a keyword, and scan for it or for a synonym.
      2. Read a sentence before and a sentence after.
      3. Say the answer in your own words.
      4. Choose the same meaning, however different it sounds.

      Before you confirm, you should be able to put a finger on the line that proves your choice. For EXCEPT, put a finger on each of the others.

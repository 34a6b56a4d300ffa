title: Hear the tone, see the structure
level: 0.9
steps:
  - kind: text
    title: Opinions in a quiet voice
    text: |
      Exam authors seldom write "I disagree." Their **attitude**, what they think of an idea, shows in a word or two. Start with the verb that reports the idea.

      | The author writes | And so |
      | --- | --- |
      | Lee *showed* or *established* | accepts it |
      | Lee *argues* or *proposes* | has not yet judged it |
      | Lee *assumes* | notes that it is unproved |
      | Lee *overlooks* | finds fault |

      You cannot "show" something that is false, so an author who picks that verb has taken a side.

      Then look for words that could be deleted without losing a fact: *ingenious*, *hasty*, *supposedly*, *merely*. They are there only to carry an opinion.

  - kind: image
    title: Most verdicts are mixed
    image:
      alt: A scale of five attitudes from scorn to wholehearted praise. The middle three, doubt, open-mindedness and qualified approval, are marked as usual. The two ends are marked as rare.
      size: [300, 206]
      shapes:
        - { shape: box, at: [6, 4], size: [200, 34], text: Wholehearted praise }
        - { shape: label, at: [222, 21], text: Rare, anchor: start }
        - {
            shape: box,
            at: [6, 45],
            size: [200, 34],
            text: Qualified approval,
            color: blue,
            bold: true,
          }
        - { shape: box, at: [6, 86], size: [200, 34], text: An open mind, color: blue, bold: true }
        - { shape: box, at: [6, 127], size: [200, 34], text: Doubt, color: blue, bold: true }
        - { shape: line, points: [[212, 47], [220, 47], [220, 159], [212, 159]], color: blue }
        - { shape: label, at: [230, 103], text: Usual, color: blue, bold: true, anchor: start }
        - { shape: box, at: [6, 168], size: [200, 34], text: Scorn }
        - { shape: label, at: [222, 185], text: Rare, anchor: start }
    text: |
      Decide the **direction** first, for or against, and then the **strength**. Choose an end of the scale only when the passage has words just as strong.

      In answer choices, *qualified* means "with reservations," *skeptical* means "not convinced," and *ambivalent* means "pulled both ways." *Indifferent*, not caring, almost never fits someone who troubled to write on the subject.

  - kind: example
    title: 'The trap: right tone, wrong target'
    problem: |
      Varga's painstaking search of port records has established that wool exports doubled in the 1720s. Her suggestion that a new tariff was responsible, however, rests on a single merchant's letter.

      The author's attitude toward Varga's explanation of the rise is one of
    choices:
      - admiration for its thoroughness
      - certainty that it is mistaken
      - doubt that it is well supported
    working:
      - '**Name the target.** Varga did two things: she found a rise, and she explained it. You are asked only about the explanation.'
      - '**Collect the words aimed at it.** "Painstaking" and "established" belong to the finding, so (A) borrows praise from the wrong sentence. The explanation gets "suggestion" and "a single letter."'
      - '**Set the strength.** Thin evidence leaves a claim unproved, not disproved. (B) goes too far.'
    answer: C
    takeaway: One author can hold two attitudes toward one person.

  - kind: check
    questionId: rc-main-idea.goodwill-writedowns.eberline-attitude

  - kind: text
    title: When the author raises an eyebrow
    text: |
      "After three years and eleven reports, the commission boldly concluded that the matter deserved study."

      Is *boldly* praise? Set it beside the facts. Nothing could be less bold than asking for more study. A word that clashes with the facts around it signals **irony**: the author means you to notice the mismatch and smile.

      Quotation marks can do the same job. An author who writes of a company's "voluntary" overtime doubts that it is voluntary.

      Answer choices call this tone *wry*, *mocking* or *sardonic*. It is criticism, but it is not anger. Reject both the choice that takes the word at face value and the one that hears outrage.

  - kind: check
    questionId: rc-main-idea.goodwill-writedowns.solemnly

  - kind: text
    title: Five shapes a passage can take
    text: |
      An **organization** question asks for your paragraph labels, in order. Knowing the usual shapes also tells you where the main point will be.

      | Shape | The point is |
      | --- | --- |
      | Old view, then new evidence | the correction |
      | Puzzle, then explanations | the one left standing, or that none is |
      | Two rival views | the author's ruling, which may blend them |
      | Problem, remedy, drawback | how far the remedy works |
      | Review of a study | the praise together with the objection |

      The opening words of a paragraph reveal its link to the one before. *Moreover* continues. *Consider* illustrates. *To be sure* admits a point for the other side, and *One might object* raises a doubt in order to answer it.

  - kind: example
    title: 'The quick way: check the last move'
    problem: |
      Cities once cleared snow with plows alone, which left a film of ice. Salt solved that problem. But salt corrodes bridges, at great expense. Cities would do well to keep it for hills and intersections.

      Which best describes the organization of the passage?
    choices:
      - A remedy is described, a drawback is noted, and a limit on its use is urged.
      - A remedy is described, a drawback is noted, and a substitute is recommended.
      - A drawback is noted, two remedies are compared, and more research is requested.
    working:
      - '**Label the ending.** The last sentence advises using salt in fewer places.'
      - '**Read only the end of each choice.** No substitute is named, and no research is requested. Only "a limit on its use" fits.'
      - '**Put names to the rest.** The remedy is salt. The drawback is corrosion. Both are there, in that order.'
    answer: A
    takeaway: Long choices often start alike. One false piece sinks the whole choice.

  - kind: check
    questionId: rc-main-idea.goodwill-writedowns.organization

  - kind: text
    title: Recap
    text: |
      - Find attitude in reporting verbs and in words that add opinion but no fact.
      - Ask "attitude toward *what*?" A finding and its interpretation may get different verdicts.
      - Match the direction, then the strength.
      - When a word clashes with the facts, suspect irony.
      - For organization, test the last move first. Then put a name from the passage to every abstract word.

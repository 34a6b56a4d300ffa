title: Name the role of each statement
level: -0.4
steps:
  - kind: text
    title: What is this sentence doing?
    text: |
      A **boldface** question prints one or two parts of an argument in heavy type and asks what role they play. You are not asked whether the argument is good, only how it is built.

      There are few roles to learn.

      | Role | The choices may call it |
      | --- | --- |
      | The author's conclusion | the position that the argument defends |
      | A reason for it | evidence, a premise, a consideration |
      | Someone else's view | a claim that the argument disputes |
      | A point admitted for the other side | a concession |
      | Background | context, a circumstance |

      A *finding* or *evidence* is offered as fact. A *judgment*, *prediction* or *position* is somebody's opinion.

  - kind: image
    title: 'The quick way: two questions'
    image:
      alt: A grid with two columns, the author's side and the other side, and two rows, conclusion and reason. The author's conclusion is signaled by so or should, and the author's reason by since or after all. The other side's conclusion is signaled by critics claim, and its reason by they note or admittedly.
      size: [300, 152]
      shapes:
        - { shape: label, at: [139, 12], text: Author, color: blue, bold: true }
        - { shape: label, at: [245, 12], text: Other side, color: amber, bold: true }
        - { shape: label, at: [2, 55], text: Conclusion, anchor: start }
        - { shape: label, at: [2, 119], text: Reason, anchor: start }
        - { shape: box, at: [88, 26], size: [102, 58], text: "so,\ntherefore", color: blue }
        - { shape: box, at: [194, 26], size: [102, 58], text: "critics\nclaim", color: amber }
        - { shape: box, at: [88, 90], size: [102, 58], text: "since,\nafter all", color: blue }
        - {
            shape: box,
            at: [194, 90],
            size: [102, 58],
            text: "they note,\nadmittedly",
            color: amber,
          }
    text: |
      First find the author's **conclusion**, the claim that everything else is there to support. It may come first, last or in the middle, and it may not be in bold.

      Then ask two things about each bold part. **Is it a conclusion or a reason? Whose side is it on?** The signal words in the grid help, and *but* or *however* usually marks the change of sides.

  - kind: check
    questionId: cr-boldface.library-hours-conclusion-middle

  - kind: video
    title: Label before you look
    problem: |
      Some directors say that **we should close the Leeds store**. But **its sales have risen for three years**. So it should stay open.

      What are the roles of the two bold parts?
    choices:
      - The author's conclusion; evidence for that conclusion
      - A view that the author rejects; the author's conclusion
      - A view that the author rejects; evidence against that view
    scenes:
      - caption: Ignore the bold type at first. Find the author's conclusion.
        highlight: [So it should stay open]
        line: '**Conclusion:** keep the store open'
      - caption: The first part is an opinion, and it belongs to other people.
        highlight: [Some directors say]
        line: "**First:** the other side's conclusion"
      - caption: '*But* changes sides, and a fact follows.'
        highlight: [But]
        line: "**Second:** the author's reason"
      - choice: A
        caption: The first half is wrong, so there is no need to read on.
      - choice: B
        caption: Half right. But the conclusion is not in bold at all.
      - choice: C
        caption: Both halves match our labels.
    answer: C
    takeaway: Find the conclusion first, whether or not it is in bold.

  - kind: check
    questionId: cr-boldface.remote-work-main-last

  - kind: example
    title: 'The trap: admitted is not denied'
    problem: |
      **Leasing the trucks would cost more over ten years than buying them.** Even so, **we ought to lease**, since buying would leave us with no cash for emergencies.

      What roles do the two boldface portions play?
    choices:
      - The first is a claim that the author tries to disprove; the second is the conclusion.
      - The first is a drawback that the author accepts; the second is the conclusion.
      - The first is a drawback that the author accepts; the second is evidence for the conclusion.
    working:
      - '**Find the conclusion.** "Since" introduces a reason, so the claim before it is what the reason supports: we ought to lease. That removes (C).'
      - '**Place the first part.** It favors buying, the other side.'
      - '**Ask whether the author denies it.** No. "Even so" means "that is true, but something else matters more." It is a concession.'
    answer: B
    takeaway: 'Wrong choices are often right but for one word. Check the verb: *accepts*, *disputes*, *explains*.'

  - kind: check
    questionId: cr-boldface.concession-and-conclusion-tram

  - kind: text
    title: How one speaker answers another
    text: |
      A **method** question asks you to describe a whole argument or reply. Suppose that Ivy says, "Our sales fell after the redesign, so redesigns always hurt sales."

      | Raj replies | He proceeds by |
      | --- | --- |
      | "They didn't fall. Your figures omit June." | disputing her evidence |
      | "They fell because of the strike." | offering another explanation |
      | "Our last redesign raised sales." | giving a counterexample |

      A **counterexample** is a case that breaks a general rule.

      Before you read the choices, settle what the second speaker *accepts*. Most replies grant the facts and dispute what they show.

  - kind: check
    questionId: cr-boldface.school-start-reply

  - kind: text
    title: Recap
    text: |
      1. Read the whole argument, and find the author's conclusion.
      2. Label each bold part: conclusion or reason, and for whom?
      3. Test one half of every choice, then the other half of those that remain.

      An author can accept a fact and still reject what others conclude from it.

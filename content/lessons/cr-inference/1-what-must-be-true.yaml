title: Say only what the facts allow
level: -0.5
steps:
  - kind: text
    title: This time, you draw the conclusion
    text: |
      Most Critical Reasoning questions hand you an argument and ask you to judge it. These hand you a few facts and ask what follows.

      Look at where the word *true* falls in the question.

      - "Which of the following, if true, supports…" The **choices** are facts, and new information is welcome.
      - "If the statements above are true…" The **passage** is fact, and each choice is on trial. New information convicts it.

      This lesson is about the second kind. There is no gap to find and nothing to criticize. The right answer need not be interesting, or use every sentence. It has only to be guaranteed, or very nearly, by what you were told.

  - kind: video
    title: Join the facts
    problem: |
      All of the firm's Lisbon staff work on the Atlas project. Nobody on the Atlas project may take leave in June. Marta, an employee, may take leave in June.

      Which must be true?
    choices:
      - Everyone on Atlas works in Lisbon.
      - Atlas has a deadline in June.
      - Marta is not on the Lisbon staff.
    scenes:
      - caption: Look for a term that appears twice. It is the hinge.
        highlight: [work on the Atlas project, Nobody on the Atlas project]
        line: Lisbon → Atlas → no June leave
      - caption: Now place the one specific fact.
        highlight: [Marta]
        line: Marta may take leave, so **not Atlas**
      - caption: If she were in Lisbon, she would be on Atlas.
        line: Not Atlas, so **not Lisbon**
      - choice: A
        caption: This turns the first fact around. Atlas may have staff elsewhere too.
      - choice: B
        caption: It would explain the rule, but it is only a guess.
      - choice: C
        caption: This cannot be false unless one of the facts is.
    answer: C
    takeaway: Link statements through the term that they share.

  - kind: check
    questionId: cr-inference.pharmacist-on-duty

  - kind: image
    title: 'The quick way: weigh the wording'
    image:
      alt: Three bars of increasing length show how much evidence a claim needs. Some, may and can need little. Most and usually need more. All, never and only need the most.
      size: [300, 170]
      shapes:
        - { shape: box, at: [6, 6], size: [130, 34], text: 'some, may, can', color: green }
        - { shape: box, at: [6, 48], size: [205, 34], text: 'most, usually', color: amber }
        - { shape: box, at: [6, 90], size: [288, 34], text: 'all, never, only', color: red }
        - { shape: line, points: [[6, 138], [292, 138]], arrow: end }
        - { shape: label, at: [150, 156], text: Evidence needed }
    text: |
      One late train proves that *some* trains run late. To prove that *most* do, you need more than half of them. To prove that *all* do, you need every one.

      So the modest choices are the easiest to support, and worth testing first. Strong wording is not always wrong, but the passage must be just as strong. On the exam, *some* means "at least one."

  - kind: example
    title: 'The trap: probable but not proved'
    problem: |
      Last year Pinecrest Gym raised its monthly fee, which is the same for every member and is its only source of revenue. Its monthly revenue is now exactly what it was before the increase.

      If the statements above are true, which must also be true?
    choices:
      - The higher fee drove some members away.
      - The gym has fewer paying members than before.
      - The gym's monthly profit is the same as it was before.
    working:
      - '**Combine the facts.** Revenue is the fee times the number of members. A higher fee gives the same total only with fewer members.'
      - '**Try to make each choice false.** Could members have left for another reason, such as a new gym next door? Yes, so (A) is not proved.'
      - '**Try (C).** Profit is revenue minus costs, and you know nothing about costs.'
    answer: B
    takeaway: The facts may tell you what happened without telling you why.

  - kind: check
    questionId: cr-inference.theater-subscription-seats

  - kind: text
    title: When the passage ends in a blank
    text: |
      "Tourists come to Lake Orrin only to skate. The lake no longer freezes. It can therefore be expected that ______."

      A blank after *therefore*, *so* or *thus* wants a conclusion. The sentences have been laid like stepping stones, and you take the one step that remains: tourists will stop coming.

      Finish the sentence yourself before you look. A good completion usually draws on all of the facts. A bad one takes a second step ("the hotels will go bankrupt") or offers advice ("the town should build a rink").

      The same standard serves for "most strongly supported." The answer may fall just short of certain, but it needs no story of your own.

  - kind: check
    questionId: cr-inference.tea-auction-quality

  - kind: text
    title: Recap
    text: |
      - Treat the passage as true and each choice as a suspect.
      - Join facts through a shared term, and start from the most specific one.
      - Test a choice by trying to make it false while keeping the facts true.
      - Match the strength of the wording to the strength of the evidence.
      - Beware of added causes, motives and advice.

      If you are asked what two speakers agree on, hold each to the same standard. The answer needs support in the words of both.

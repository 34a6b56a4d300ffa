title: Arguments with several layers
level: 1.1
steps:
  - kind: image
    title: A conclusion can also be a reason
    image:
      alt: Three boxes in a chain. The evidence, the bridge is closed, leads to the intermediate conclusion, deliveries will be late. That leads to the main conclusion, we should warn customers.
      size: [300, 204]
      shapes:
        - { shape: box, at: [25, 4], size: [250, 46], text: "Evidence\nThe bridge is closed" }
        - { shape: line, points: [[150, 52], [150, 76]], arrow: end }
        - { shape: label, at: [162, 64], text: so, anchor: start }
        - {
            shape: box,
            at: [25, 79],
            size: [250, 46],
            text: "Intermediate conclusion\nDeliveries will be late",
            color: amber,
          }
        - { shape: line, points: [[150, 127], [150, 151]], arrow: end }
        - { shape: label, at: [162, 139], text: so, anchor: start }
        - {
            shape: box,
            at: [25, 154],
            size: [250, 46],
            text: "Main conclusion\nWe should warn customers",
            color: blue,
            bold: true,
          }
    text: |
      Longer arguments move in stages. The author draws one conclusion, then uses it as a reason for another.

      The middle statement is an **intermediate conclusion**. It both receives support and gives it, so a choice may fairly call it a *conclusion* or *support for the main conclusion*.

      The **main conclusion** is where the chain stops. It supports nothing further.

  - kind: example
    title: 'The quick way: try "therefore"'
    problem: |
      **The museum should not move to the suburbs.** Most of its visitors are tourists without cars. Clearly, then, **a move would reduce attendance**.

      What roles do the two boldface portions play?
    choices:
      - The first is the main conclusion; the second is a conclusion that supports it.
      - The first is a conclusion that supports the second; the second is the main conclusion.
      - The first is the main conclusion; the second is a premise for which no support is given.
    working:
      - '**Try one order.** "The museum should not move, *therefore* a move would reduce attendance." That makes no sense.'
      - '**Try the other.** "A move would reduce attendance, *therefore* the museum should not move." That works, so the first portion is the main conclusion.'
      - '**Is the second portion supported?** Yes, by the fact about tourists. It is an intermediate conclusion.'
    answer: A
    takeaway: The exam likes to put *clearly* or *thus* on the intermediate conclusion and leave the main one unmarked.

  - kind: check
    questionId: cr-boldface.main-first-intermediate-second

  - kind: text
    title: 'The trap: overstating the quarrel'
    text: |
      In hard questions, two choices put the bold parts on the correct sides. They differ over exactly what the author objects to. Suppose that analysts say, "The founder sold her shares, so the firm is in trouble."

      | The author replies | What is challenged |
      | --- | --- |
      | "She sold none." | the evidence |
      | "She may just need cash." | the step from evidence to conclusion |
      | "Orders are at a record high." | the conclusion |

      The middle reply is the most common. It accepts the sale, and it does not claim that the firm is healthy. It says only that the case is unproved.

      Here the sale is also a **fact to be explained**. Nobody argues *that* it happened, only *why*.

  - kind: example
    title: Follow the evidence as it changes sides
    problem: |
      **Complaints have doubled since we introduced the feedback button.** Some managers infer that our service has worsened. But the button was meant to get silent, unhappy customers to speak up, so **the increase shows that it is doing its job**.

      What roles do the two boldface portions play?
    choices:
      - The first is a claim whose accuracy the author questions; the second is the author's conclusion.
      - The first is a fact whose meaning is in dispute; the second is the author's reading of it.
      - The first is the position that the author opposes; the second is evidence against that position.
    working:
      - '**Find what is shared.** Both sides agree that complaints doubled. That removes (A).'
      - '**Find what is opposed.** It is "our service has worsened," which is not in bold. That removes (C).'
      - "**Confirm (B).** One fact has two interpretations, and the second portion is the author's."
    answer: B

  - kind: check
    questionId: cr-boldface.investor-signal-both-opposed

  - kind: text
    title: Methods worth recognizing
    text: |
      When you are asked how an argument *proceeds*, name its move before you read the choices.

      | It sounds like | The method |
      | --- | --- |
      | A firm is like a garden, so prune it. | analogy |
      | It isn't the fuel or the battery, so it's the starter. | eliminating alternatives |
      | If that rule held, nobody could ever be hired. | deriving an absurd result |
      | By that logic, umbrellas cause rain. | a parallel argument that is plainly bad |
      | Whether we win or lose, the lawsuit ruins us. | covering every case |
      | A gift is one thing, and a bribe is another. | drawing a distinction |

      Then match each abstract word in your choice to actual words in the passage.

  - kind: check
    questionId: cr-boldface.reductio-expense-rule

  - kind: text
    title: Recap
    text: |
      - An intermediate conclusion is supported by one statement and supports another. Opponents can have one too.
      - Put *therefore* between two claims, in both orders, to find the main one.
      - Do not trust position or signal words alone.
      - Decide whether the author disputes a fact, an inference or a conclusion.
      - "That does not follow" is a weaker claim than "that is false."

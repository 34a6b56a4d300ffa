title: Make both facts fit
level: -0.5
steps:
  - kind: text
    title: A surprise is a missing fact
    text: |
      "Omar moved closer to his office, yet his commute now takes longer."

      For a moment this seems impossible. Then someone says, "He used to drive, and now he walks," and the puzzle vanishes. Both facts are still true. You had simply assumed, without noticing, that he traveled in the same way.

      A **discrepancy** or **paradox** is a pair of facts that seem to conflict. The question asks which choice *explains*, *resolves* or *reconciles* them.

      There is no conclusion to attack, and neither fact is mistaken. The turning word, usually *yet*, *however* or *nevertheless*, shows you where one fact ends and the other begins.

  - kind: image
    title: The answer touches both sides
    image:
      alt: Two facts, a shorter distance and a longer commute, seem to conflict. A third fact below them, that he now walks, has an arrow to each.
      size: [300, 150]
      shapes:
        - { shape: box, at: [4, 6], size: [120, 52], text: "Shorter\ndistance", color: blue }
        - { shape: label, at: [150, 32], text: yet, bold: true }
        - { shape: box, at: [176, 6], size: [120, 52], text: "Longer\ncommute", color: blue }
        - { shape: line, points: [[120, 98], [76, 62]], arrow: end, color: green }
        - { shape: line, points: [[180, 98], [224, 62]], arrow: end, color: green }
        - {
            shape: box,
            at: [50, 100],
            size: [200, 44],
            text: Close enough to walk,
            color: green,
            bold: true,
          }
    text: |
      The quick way is to turn the passage into one question: **"Why this, even though that?"** Why a longer commute, even though the distance is shorter?

      Then read each choice with *because* in front of it. "Because he now walks" is an answer. "Because his new rent is higher" is not, and you can hear that at once.

  - kind: video
    title: Ask why, even though
    problem: |
      A publisher cut the price of its cookbook and sold twice as many copies as in the year before. Yet its revenue from the book fell.

      Which best explains the result?
    choices:
      - The cost of printing the book rose sharply during the year.
      - The new price was less than half of the old one.
      - The lower price attracted many first-time buyers.
    scenes:
      - caption: Put the two facts into one question.
        highlight: [twice as many copies, revenue from the book fell]
        line: '**Why** less revenue, with more copies?'
      - caption: Revenue, the money coming in, has two ingredients.
        line: Revenue = copies × price
      - choice: A
        caption: Costs reduce profit. They do not change the money coming in.
      - choice: C
        caption: This explains the extra copies, but not the fall in revenue.
      - choice: B
        caption: One copy at $30 brought in $30. Two at $12 bring in only $24.
    answer: B
    takeaway: When one ingredient of a total rises, check the other.

  - kind: check
    questionId: cr-discrepancy.bus-lane-complete

  - kind: text
    title: Where the missing fact hides
    text: |
      | Puzzle | Look for | Such as |
      | --- | --- | --- |
      | Flying got safer, but accidents rose. | a rate and a count | many more flights |
      | Ticket sales fell, but profit rose. | another part of the total | lower costs |
      | We hired police, and recorded crime rose. | a change in counting | more crimes reported |
      | Skiers got helmets, and injuries rose. | a change in behavior | faster skiing |
      | The best tutor has the lowest pass rate. | unlike groups | she takes the weakest students |

      You need not guess the exact answer. Knowing its likely shape is enough to recognize it.

  - kind: check
    questionId: cr-discrepancy.best-mechanic-returns

  - kind: example
    title: 'The trap: true of both sides'
    problem: |
      Two branches of a coffee chain have the same menu and prices, and equal numbers of people walk past them. Yet the branch on the east side of Mill Road sells far more coffee than the one on the west side.

      Which, if true, best explains the difference?
    choices:
      - Both branches are within a short walk of a busy train station.
      - The west branch has more seats and serves its customers faster.
      - Only the east branch gets its passersby at peak coffee hours.
    working:
      - '**Ask the question.** Why does the east branch sell more, even though as many people pass each?'
      - '**Try (A).** It sounds relevant, but something that the branches share cannot explain how they differ.'
      - '**Try (B).** A difference, but it favors the west. The puzzle gets deeper.'
      - '**Try (C).** The crowds are equal in size, but one crowd wants coffee.'
    answer: C
    takeaway: To explain a difference, find a difference that points the right way.

  - kind: check
    questionId: cr-discrepancy.pear-rows

  - kind: text
    title: Recap
    text: |
      1. Find the two facts, and accept both.
      2. Ask, "Why this, even though that?"
      3. Put *because* before each choice.

      Reject a choice that explains only the unsurprising half, applies equally to both sides, or makes the puzzle deeper. In an EXCEPT question, that reject is the answer that you want.

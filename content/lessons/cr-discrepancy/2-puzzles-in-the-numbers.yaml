title: Puzzles hidden in the numbers
level: 1.2
steps:
  - kind: text
    title: Read what has been ruled out
    text: |
      A hard paradox comes with its easy explanations already removed: "Prices were unchanged, and no staff left." The wrong choices then offer you those very explanations in disguise.

      So use the exclusions. They are the quick way to the answer, because they leave so few places to look. If profit rose and revenue did not, costs fell, and you can skip every choice about customers.

      Read definitions just as closely. When a passage troubles to say that a flight counts as *delayed* only if it takes off late, ask what the definition leaves out. An airline could cut its delays by canceling flights.

  - kind: example
    title: Who is in the average?
    problem: |
      A help desk launched a web page that lets customers solve simple problems without calling. Its agents now handle every type of call faster than before. Yet the average length of a call has risen.

      Which, if true, best explains the rise?
    choices:
      - The calls that the page eliminated were the shortest ones.
      - The help desk now receives fewer calls in total than it did.
      - Several of the most experienced agents have left the help desk.
    working:
      - '**Use the exclusion.** Every type of call is faster, so slower agents, as in (C), cannot be the reason. The *mix* of calls must have changed.'
      - '**Try two calls.** Before, a 2-minute call and a 10-minute call averaged 6 minutes.'
      - '**Remove the short one.** The hard call now takes only 9 minutes, but the average is 9.'
      - '**Check (B).** Fewer calls would not move the average unless you knew *which* calls went.'
    answer: A

  - kind: check
    questionId: cr-discrepancy.two-plants-wages

  - kind: text
    title: Better at each, worse overall
    text: |
      Two lawyers each take 100 cases. Here is what they win.

      | Cases | Ames | Boyd |
      | --- | --- | --- |
      | Easy | 18 of 20 (**90%**) | 64 of 80 (80%) |
      | Hard | 32 of 80 (**40%**) | 6 of 20 (30%) |
      | All | 50 of 100 | **70** of 100 |

      Ames does better with easy cases and better with hard ones, yet wins fewer overall. Most of her cases are hard.

      An overall rate is a **weighted average**: it sits closer to the rate of whichever group is larger. When every part points one way and the whole points the other, look for the choice that says the parts differ in size.

  - kind: check
    questionId: cr-discrepancy.tutoring-both-groups

  - kind: image
    title: A small share of a large group
    image:
      alt: Of 1,000 payments, 10 are fraudulent and 990 are honest. An alarm flags 9 of the 10 fraudulent payments and 99 of the 990 honest ones.
      size: [300, 196]
      shapes:
        - { shape: box, at: [80, 4], size: [140, 34], text: '1,000 payments' }
        - { shape: line, points: [[125, 40], [80, 68]], arrow: end }
        - { shape: line, points: [[175, 40], [220, 68]], arrow: end }
        - { shape: box, at: [9, 72], size: [130, 34], text: 10 fraudulent, color: red }
        - { shape: box, at: [161, 72], size: [130, 34], text: 990 honest, color: blue }
        - { shape: line, points: [[74, 108], [74, 152]], arrow: end }
        - { shape: line, points: [[226, 108], [226, 152]], arrow: end }
        - { shape: label, at: [84, 130], text: 90%, anchor: start }
        - { shape: label, at: [236, 130], text: 10%, anchor: start }
        - { shape: box, at: [9, 156], size: [130, 34], text: 9 flagged, color: red, bold: true }
        - { shape: box, at: [161, 156], size: [130, 34], text: 99 flagged, color: blue, bold: true }
    text: |
      A fraud alarm judges 90 percent of payments correctly, yet most of its alerts are false. How?

      Group size again. Honest payments are so common that a small share of them, 99, swamps a large share of the frauds, 9.

      When a reliable test gives mostly false alarms, the missing fact is usually that the thing it looks for is rare.

  - kind: example
    title: 'The trap: explaining too little'
    problem: |
      To reduce the paper that it used, an office set its printers to print on both sides of each sheet. Staff numbers and workload did not change. Yet paper use rose.

      Which, if true, best explains the rise?
    choices:
      - Most of the documents printed in the office are only one page long.
      - Staff often discard two-sided copies and print them again on one side.
      - Many employees switch the two-sided setting off before they print.
    working:
      - '**State the surprise exactly.** Paper use did not merely fail to fall. It *rose*.'
      - '**Push each choice to its limit.** If every document is one page long, or everyone switches the setting off, use stays the same. It does not rise.'
      - '**Find the extra.** In (B), a ten-page report takes 5 sheets and then 10 more. It used to take 10.'
    answer: B
    takeaway: '"It did not help" cannot explain "it made things worse."'

  - kind: check
    questionId: cr-discrepancy.salmon-hatchery-returns

  - kind: text
    title: Recap
    text: |
      - List what the passage rules out, and look in the space that is left.
      - Ask what a definition counts and what it omits.
      - If an average moves against its members, the mix has changed.
      - Compare the sizes of groups as well as their rates.
      - Explain the whole surprise. A result that got worse needs something that does harm.

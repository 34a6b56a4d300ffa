title: When true numbers mislead
level: 1.2
steps:
  - kind: text
    title: Two questions for any statistic
    text: |
      A hard argument looks well defended. It has figures, and it has already ruled out the first objection that you thought of. The weakness usually lies in how the figures came to exist.

      Two questions will find it faster than reading the choices will:

      1. **Who was left out of the count?** If cases had to survive, finish or be noticed in order to be counted, the count may describe the filter rather than the world.
      2. **What would have happened anyway?** An action deserves credit only for the difference between what happened and what would have happened without it.

      The right answer often looks unrelated until you connect it to one of these.

  - kind: image
    title: The filter makes the result
    image:
      alt: One hundred people join a diet program. Eighty see no result and quit, and are not counted. Twenty lose weight and stay for a year. Only those twenty are surveyed.
      size: [300, 180]
      shapes:
        - { shape: box, at: [80, 4], size: [140, 38], text: 100 people join }
        - { shape: line, points: [[125, 44], [80, 82]], arrow: end }
        - { shape: line, points: [[175, 44], [220, 82]], arrow: end, color: blue }
        - { shape: box, at: [4, 86], size: [140, 62], text: 80 lose nothing and quit }
        - {
            shape: box,
            at: [156, 86],
            size: [140, 62],
            text: 20 lose weight and stay a year,
            color: blue,
            bold: true,
          }
        - { shape: label, at: [74, 166], text: Never counted, color: red }
        - { shape: label, at: [226, 166], text: “100% success”, color: blue, bold: true }
    text: |
      "Everyone who followed our diet for a year lost weight." True, and nearly meaningless, if those for whom it failed gave up.

      This is **survivorship bias**: judging a whole group by the members that remain. It affects graduates of a course, firms still in business and objects that last long enough to be dug up.

      Groups that started out alike can be very different by the time they are measured.

  - kind: check
    questionId: cr-weaken.flight-school-pass-rate

  - kind: example
    title: Compared with what?
    problem: |
      A software firm emailed a discount code to customers whose subscriptions were about to expire. Eighty percent of them renewed, nearly all using the code. The firm concludes that the discount kept many customers who would otherwise have left.

      Which, if true, most weakens the argument?
    choices:
      - Similar customers whose emails were never sent renewed at the same rate.
      - Some customers who used the code said that the discount was rather small.
      - The discount reduced the revenue that the firm earned on each renewal.
    working:
      - '**Find the hidden comparison.** "Would otherwise have left" is a claim about a world without the discount. The evidence says nothing about that world.'
      - '**Supply it.** In (A), 80 percent renew with no discount. People used the code because it was there.'
      - '**Avoid the trap.** (C) is bad news for the firm, but the conclusion is about keeping customers, not about revenue.'
    answer: A
    takeaway: A drawback weakens an argument only if it touches the stated conclusion.

  - kind: check
    questionId: cr-weaken.loyalty-card-spending

  - kind: text
    title: Extremes drift back by themselves
    text: |
      Have sixty people each roll a die. Take those who rolled a 1, give them a stern talk, and let them roll again. About five in six will improve.

      The talk did nothing. You chose those people at their unluckiest, and luck does not repeat on demand. This is **regression to the mean**: when chance plays a part, an extreme result tends to be followed by a more ordinary one.

      Suspect it whenever a remedy is given to the *worst* cases of a single period. The weakening choice will not use the term. It will say something mild, such as "results vary widely from one year to the next."

  - kind: check
    questionId: cr-weaken.worst-branches-coaching

  - kind: example
    title: An average is not its members
    problem: |
      The average salary at Tolland Design rose by 20 percent last year. Evidently, at least some of its employees received raises.

      Which, if true, most weakens the argument?
    choices:
      - Salaries at rival firms rose by more than 20 percent.
      - Tolland's profits were lower than in the year before.
      - Tolland's lowest-paid employees left and were not replaced.
    working:
      - '**Ask who is counted.** The argument assumes the same people in both years.'
      - '**Try a tiny firm.** Three people earn $30,000, $60,000 and $60,000. Their average is $150,000 ÷ 3 = $50,000.'
      - '**Remove the lowest.** The average is now $60,000, up 20 percent, and nobody has had a raise.'
    answer: C
    takeaway: An average can move while no member does. It can also stand still while members move in opposite directions.

  - kind: text
    title: Recap
    text: |
      - Ask how a case got into the count, and which cases could not.
      - Compare a result with what would have happened anyway, not just with the past.
      - Cases picked for an extreme result tend to drift back without help.
      - When an average changes, check whether the group did.
      - Give an odd-looking choice ten seconds: could it explain how the figures arose?

title: Trace a plan to its goal
level: -0.4
steps:
  - kind: text
    title: Judge a plan by its own goal
    text: |
      "To cut the time that staff spend in meetings, we will remove the chairs from the meeting rooms."

      Every plan has an **action**, what will be done, and a **goal**, what it is meant to achieve. The goal usually follows *to*, *in order to* or *hopes that*.

      In a real meeting you might object that this plan is unkind, or that there are better ones. On the exam, just one thing counts: **will this action achieve this goal?**

      "Staff will dislike standing" is no objection. It may be the very reason that the plan works. "Staff will hold their meetings in the cafeteria instead" is fatal.

  - kind: image
    title: 'The quick way: spell out the links'
    image:
      alt: A chain from the action, a free shuttle from the station, through two links, that staff ride it and that the riders used to drive, to the goal, fewer cars in the parking lot.
      size: [300, 232]
      shapes:
        - {
            shape: box,
            at: [25, 4],
            size: [250, 40],
            text: 'Action: a free station shuttle',
            color: blue,
            bold: true,
          }
        - { shape: line, points: [[150, 46], [150, 63]], arrow: end }
        - { shape: box, at: [25, 66], size: [250, 38], text: Staff ride it, color: amber }
        - { shape: line, points: [[150, 106], [150, 123]], arrow: end }
        - {
            shape: box,
            at: [25, 126],
            size: [250, 38],
            text: Those riders used to drive,
            color: amber,
          }
        - { shape: line, points: [[150, 166], [150, 183]], arrow: end }
        - {
            shape: box,
            at: [25, 186],
            size: [250, 40],
            text: 'Goal: fewer cars in the lot',
            color: blue,
            bold: true,
          }
    text: |
      The passage gives you the two ends. Supply the middle: what has to happen in between? If the shuttle fills with people who used to walk, it is popular and useless.

      The same links answer every form of the question. A **weakener** breaks one. A **strengthener** confirms one. An **assumption** says that one holds, and an **evaluate** answer asks whether it does.

  - kind: video
    title: Find the broken link
    problem: |
      To shorten the lines at its checkouts, a supermarket plans to install four more registers.

      Which casts the most doubt on the plan?
    choices:
      - Half of the present registers stand idle for lack of cashiers.
      - The new registers will take up space now used to display flowers.
      - A few shoppers do not mind waiting.
    scenes:
      - caption: Start with the goal, in its exact words.
        highlight: [shorten the lines]
        line: '**Goal:** shorter lines'
      - caption: Then the action.
        highlight: [four more registers]
        line: '**Action:** more registers'
      - caption: A remedy assumes a diagnosis. What is this one?
        line: '**Link:** registers are what is lacking'
      - choice: B
        caption: A drawback, but the lines could still get shorter.
      - choice: C
        caption: How shoppers feel does not change the length of the lines.
      - choice: A
        caption: The shortage is of cashiers. Four more idle registers will serve nobody.
    answer: A
    takeaway: A plan fails if it removes the wrong obstacle.

  - kind: check
    questionId: cr-plans.late-bus-library

  - kind: text
    title: 'The trap: a different goal'
    text: |
      Wrong choices invite you to judge the plan by some other standard. Suppose that a town plans to light its park in order to reduce thefts there.

      | Choice | Why it misses |
      | --- | --- |
      | The lights are expensive. | The goal is not to save money. |
      | Patrols would work better. | This plan can work too. |
      | Some thefts will still occur. | The goal is to reduce them, not to end them. |
      | Joggers will welcome the lights. | A side benefit is no sign of success. |

      Compare "Nearly all of the thefts occur at midday." That one breaks a link.

      Cost does matter when the goal is profit or savings. Let the goal decide what is relevant.

  - kind: check
    questionId: cr-plans.station-parcel-lockers

  - kind: example
    title: When you must choose the plan
    problem: |
      A clinic's phone lines are jammed each morning, mostly by patients asking whether their test results are ready. The clinic wants to ease the jam without adding staff hours or making anyone wait longer for results.

      Which plan best meets its aims?
    choices:
      - Hiring a receptionist to work mornings only
      - Releasing all test results on Friday afternoons
      - Texting patients automatically when results are ready
      - Letting patients book their appointments on a website
    working:
      - '**List the cause and the limits.** Calls about results cause the jam. No extra hours, and no extra waiting.'
      - '**Drop whatever breaks a limit.** (A) adds hours. (B) delays results.'
      - '**Check the rest against the cause.** (D) is sensible, but it removes a different kind of call. (C) removes the reason for most of them.'
    answer: C

  - kind: check
    questionId: cr-plans.monday-password-calls

  - kind: text
    title: Recap
    text: |
      1. State the goal in the passage's own words, with any limits.
      2. List what must happen between the action and the goal.
      3. Ask whether the plan treats the real cause, and whether the right people can and will respond.
      4. Ignore costs, benefits and rival plans that leave the stated goal untouched.

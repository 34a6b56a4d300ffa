title: Pacing and guessing
level: -0.5
steps:
  - kind: text
    title: You are meant to miss some
    text: |
      Quant and Verbal are **adaptive**. Answer correctly, and the questions tend to get harder. Miss, and they ease off. The test is searching for the level at which you struggle, so it feels hard even when it is going well.

      Your score reflects how difficult your questions were, as well as how many you got right. One miss will not sink it. Running out of time can, because you then lose a string of questions that you could have solved.

      On the classic exam, which your practice tests follow, you cannot skip a question or go back. **A blank never scores better than a wrong answer**, so always finish the section.

  - kind: text
    title: 'The quick way: use checkpoints'
    text: |
      Quant gives you 62 minutes for 31 questions, or 2 each. Verbal gives you 65 for 36, a little less. Do not time every question. Compare the clock with a few checkpoints:

      | Section | Questions done | Minutes left |
      | --- | --- | --- |
      | Quant | 10 | 42 |
      | Quant | 20 | 22 |
      | Verbal | 12 | 43 |
      | Verbal | 24 | 22 |

      Within two minutes of these, change nothing. Verbal runs unevenly: a new passage puts you behind, and its questions let you catch up.

      Today's exam has 45-minute sections of 20 to 23 questions. There, aim to finish a third of them every 15 minutes.

  - kind: video
    title: Get back on pace
    problem: |
      You have done 20 of 31 questions, and 16 minutes remain. A real attempt takes 2 minutes and a guess takes 30 seconds. To finish, how many guesses must you make, at least?
    scenes:
      - caption: First find what the rest of the section would take at your normal pace.
        highlight: [20 of 31]
        line: 11 questions × 2 = 22 minutes
      - caption: Compare that with the clock to see how far behind you are.
        highlight: [16 minutes]
        line: 22 − 16 = 6 minutes behind
      - caption: Every time you guess instead of solving, you win back a minute and a half.
        highlight: [30 seconds]
        line: 6 ÷ 1.5 = **4 guesses**
      - caption: Spend those guesses on questions that look worst for you. The others get full attention.
        line: 7 real attempts remain
    answer: 4 guesses
    takeaway: Give up a few questions on purpose instead of rushing them all.

  - kind: question
    problem: In a 62-minute Quant section of 31 questions, you have finished 10, and the clock shows 39 minutes left. What is the best plan?
    choices:
      - Slow down and check more, since you are ahead.
      - Guess quickly on two questions from your weakest topics.
      - Guess on the next six questions without reading them.
      - Work as usual, and leave the last questions blank if necessary.
    answer: B
    explanation: |
      The remaining 21 questions need 42 minutes, so you are 3 behind. Two quick guesses save about 1.5 minutes each.

      **(A)** misreads the checkpoint. **(C)** throws away far more than you need to. **(D)** risks blanks, which have no chance of being right.

  - kind: image
    title: Decide at one minute
    image:
      alt: A timeline of three minutes for one question. The first minute is for reading and planning, the second for solving, and the third only for finishing off. With no plan at one minute, guess.
      size: [300, 132]
      shapes:
        - { shape: numberLine, at: [24, 96], length: 252, labels: ['0', 1 min, 2 min, 3 min] }
        - { shape: box, at: [25, 50], size: [82, 32], text: Plan, color: blue }
        - { shape: box, at: [109, 50], size: [82, 32], text: Solve, color: teal }
        - { shape: box, at: [193, 50], size: [82, 32], text: Last step, color: amber }
        - { shape: label, at: [108, 12], text: 'No plan? Guess.', color: red, bold: true }
        - { shape: line, points: [[108, 24], [108, 46]], arrow: end, color: red }
    text: |
      After about a minute, ask yourself: **can I name the steps from here to the answer?**

      If you can, take them. If you cannot, remove the choices that must be wrong, guess and move on.

      Go past two minutes only when you are on the last step. Reading the same sentence for the third time, or starting again with a new method, is your signal to leave.

  - kind: text
    title: 'The trap: "I have come this far"'
    text: |
      The question that wrecks a section is seldom one that baffles you. It is one from your best topic, which you feel you *ought* to get.

      Three minutes in, leaving feels like wasting them. But they are gone either way. The only choice is where to spend the **next** two minutes: on a problem that is not working, or on a fresh one.

      The same goes for lavishing time on the opening questions. A strong start raises the test's estimate of you, and a rushed finish brings it down again.

  - kind: question
    problem: You were on pace until this question, which has taken three minutes. Your result is not among the choices, and you cannot see why. You are sure that two of the five choices are too large. What should you do?
    choices:
      - Start again with a different method.
      - Recheck each line until you find the error.
      - Pick at random from all five choices.
      - Pick one of the other three choices and move on.
    answer: D
    explanation: |
      Your work has bought you a one-in-three chance. Take it, and protect the questions still to come.

      **(A)** and **(B)** each spend another question's time, with no promise of success. **(C)** ignores what you know and cuts your chance to one in five.

  - kind: example
    title: Guess with your common sense
    problem: One printer can do a job in 6 hours, and another can do it in 10 hours. How many hours do they take working together, each at its own constant rate?
    choices: ['2', '3', '3.75', '8', '16']
    working:
      - 'Suppose you have forgotten the method. **Help makes a job shorter,** so the answer is under 6. That removes 8 and 16, the bait for anyone who averages or adds.'
      - '**Find a limit on the other side.** Two of the fast printers would take 3 hours. This pair is slower, so the answer is over 3. One choice is left.'
    answer: C
    takeaway: Ask what is certainly too big and what is certainly too small.

  - kind: text
    title: What to cross out first
    text: |
      - **Data Sufficiency.** Judge the easier statement. If (1) works, only A and D remain. If (2) works, only B and D do. If a statement fails, its pair is out.
      - **Sentence Correction.** Find one error that you are sure of, and drop every choice that repeats it.
      - **Critical Reasoning.** Drop choices that have no bearing on what you were asked.
      - **Reading.** Drop choices that claim more than the passage does.

      Down to two and going in circles? Pick one. A choice's length, or the letter that you chose last time, tells you nothing.

  - kind: question
    problem: |
      You have 20 seconds for this Data Sufficiency problem. Judging only statement (2), which two answers can you cross out?

      Is x positive?

      (1) x⁵ − 3x² > 7

      (2) x² = 36
    choices:
      - '"(1) alone" and "each alone"'
      - '"(1) alone" and "only together"'
      - '"(2) alone" and "each alone"'
      - '"Only together" and "not even together"'
    answer: C
    explanation: |
      Statement (2) allows 6 and −6, so it is not sufficient. That removes both answers that need it to work alone, and your guess improves to one in three.

      **(A)** is what you would cross out if statement (1) had failed. **(B)** and **(D)** would be right only if (2) were sufficient.

  - kind: text
    title: Recap
    text: |
      - Expect the test to feel hard. That does not mean it is going badly.
      - Check the clock a third and two thirds of the way through.
      - No plan after a minute? Cross out what you can, and guess.
      - When you are behind, sacrifice a few questions and give the rest their full time.
      - Answer everything, even if the last few are pure guesses.

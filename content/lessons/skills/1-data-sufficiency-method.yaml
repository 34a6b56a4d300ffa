title: The Data Sufficiency method
level: -1
steps:
  - kind: text
    title: Is it enough to know?
    text: |
      A Data Sufficiency problem gives you a question and two statements, labeled (1) and (2). The statements are always true. You decide whether they are *enough* to answer the question.

      A statement is **sufficient** when it leaves exactly one answer. Suppose the question is "What is x?"

      | Statement | x could be | Sufficient? |
      | --- | --- | --- |
      | x + 2 = 7 | 5 | Yes |
      | x > 4 | 5, 6, 9.5… | No |
      | x² = 25 | 5 or −5 | No |

      Nobody asks for the number itself. Given 17x = 391, you know that one value fits. Stop there, and save the division.

  - kind: image
    title: Five choices that never change
    image:
      alt: A decision tree. If statement 1 alone is sufficient, test statement 2 alone, where yes gives D and no gives A. If statement 1 is not sufficient, test statement 2 alone, where yes gives B. If neither is, test them together, where yes gives C and no gives E.
      size: [300, 232]
      shapes:
        - { shape: box, at: [84, 4], size: [96, 30], text: (1) alone? }
        - { shape: line, points: [[112, 34], [64, 66]], arrow: end, color: green }
        - { shape: label, at: [64, 46], text: 'Yes', color: green }
        - { shape: line, points: [[152, 34], [200, 66]], arrow: end, color: red }
        - { shape: label, at: [198, 46], text: 'No', color: red }
        - { shape: box, at: [14, 68], size: [96, 30], text: (2) alone? }
        - { shape: line, points: [[52, 98], [32, 130]], arrow: end, color: green }
        - { shape: label, at: [22, 112], text: 'Yes', color: green }
        - { shape: line, points: [[72, 98], [92, 130]], arrow: end, color: red }
        - { shape: label, at: [100, 112], text: 'No', color: red }
        - { shape: box, at: [14, 132], size: [34, 30], text: D, color: teal, bold: true }
        - { shape: box, at: [76, 132], size: [34, 30], text: A, color: teal, bold: true }
        - { shape: box, at: [154, 68], size: [96, 30], text: (2) alone? }
        - { shape: line, points: [[182, 98], [160, 130]], arrow: end, color: green }
        - { shape: label, at: [150, 112], text: 'Yes', color: green }
        - { shape: line, points: [[222, 98], [242, 130]], arrow: end, color: red }
        - { shape: label, at: [250, 112], text: 'No', color: red }
        - { shape: box, at: [142, 132], size: [34, 30], text: B, color: teal, bold: true }
        - { shape: box, at: [196, 132], size: [96, 30], text: Together? }
        - { shape: line, points: [[234, 162], [214, 194]], arrow: end, color: green }
        - { shape: label, at: [204, 176], text: 'Yes', color: green }
        - { shape: line, points: [[254, 162], [274, 194]], arrow: end, color: red }
        - { shape: label, at: [282, 176], text: 'No', color: red }
        - { shape: box, at: [196, 196], size: [34, 30], text: C, color: teal, bold: true }
        - { shape: box, at: [258, 196], size: [34, 30], text: E, color: teal, bold: true }
    text: |
      Ask "is it sufficient?" at each box.

      - **A:** only (1) works alone.
      - **B:** only (2) works alone.
      - **C:** it takes both together.
      - **D:** each works alone.
      - **E:** even both are not enough.

      Your first decision leaves either **A and D** or **B, C and E**, which helps even if you then have to guess.

  - kind: example
    title: Walk down the tree
    problem: |
      What is the value of the integer n?

      (1) n is greater than 20 and less than 30.

      (2) n is a multiple of 8.
    working:
      - '**The question.** An integer has no fractional part. You need exactly one.'
      - '**(1) alone.** n could be 21 or 22. Not sufficient, which leaves B, C and E.'
      - '**(2) alone.** Forget the twenties. n could be 8 or 16. Not sufficient, which leaves C and E.'
      - '**Together.** The multiples of 8 run 16, 24, 32. Only 24 lies in the range.'
    answer: The two together are sufficient, but neither alone is.

  - kind: question
    problem: |
      What is the value of y?

      (1) y² = 49

      (2) 3y + 4 = 25
    choices: &sufficiency-choices
      - Statement (1) alone is sufficient, but (2) alone is not.
      - Statement (2) alone is sufficient, but (1) alone is not.
      - The two together are sufficient, but neither alone is.
      - Each statement alone is sufficient.
      - The two together are still not sufficient.
    answer: B
    explanation: |
      **(1)** Both 7 and −7 have a square of 49. Not sufficient, which rules out **(A)** and **(D)**.

      **(2)** 3y = 21, so y = 7. Sufficient.

      Since one statement works alone, you never combine them. That rules out **(C)** and **(E)**.

  - kind: video
    title: A definite no is sufficient
    problem: |
      Is the integer k odd?

      (1) k is a multiple of 6.

      (2) k is a multiple of 5.
    scenes:
      - caption: This is a yes-or-no question. You do not need the value of k.
        highlight: [Is the integer k odd?]
        line: '**Need:** always yes, or always no'
      - caption: Try numbers that fit (1). Since 6 is even, all its multiples are even.
        highlight: [multiple of 6]
        line: '**(1)** 6? No. 12? No. 18? No.'
      - caption: It feels like failure, but "never odd" settles the question.
        line: Always no, so (1) is **sufficient**.
      - caption: Now forget (1). Go looking for one yes and one no.
        highlight: [multiple of 5]
        line: '**(2)** 5? Yes. 10? No.'
      - caption: Both numbers fit the statement, and they disagree.
        line: It depends, so (2) is **not sufficient**.
    answer: Statement (1) alone is sufficient, but (2) alone is not.
    takeaway: Always yes and always no are both sufficient. Only "it depends" is not.

  - kind: question
    problem: |
      Did more than 50 people attend a workshop?

      (1) Everyone who attended sat at one of 7 tables, and no table seated more than 6 people.

      (2) If 10 more people had attended, there would still have been fewer than 55.
    choices: *sufficiency-choices
    answer: D
    explanation: |
      **(1)** At most 7 × 6 = 42 people attended. The answer is always no. Sufficient.

      **(2)** Fewer than 55 − 10 = 45 attended. Again always no. Sufficient.

      **(A)**, **(B)** and **(C)** each overlook a statement that works alone. **(E)** tempts if you treat "no" as "not sufficient", or look for the exact number.

  - kind: text
    title: 'The quick way: simplify the question'
    text: |
      Before you read the statements, spend a few seconds on what the question really needs.

      | It asks | You need |
      | --- | --- |
      | Is 4x − 3 > 17? | Is x > 5? |
      | What is the average of a and b? | What is a + b? |
      | What fraction of the staff work part time? | A ratio, not a head count |

      Then try to *break* each statement, by finding two cases that fit it and give different answers. Unless the question rules them out, try zero, a negative number and a fraction. A "number" need not be a whole one.

  - kind: question
    problem: |
      Is 2w + 1 > 8?

      (1) w > 3

      (2) w < 5
    choices: *sufficiency-choices
    answer: E
    explanation: |
      Simplify first: is 2w > 7, that is, is w > 3.5? Nothing says that w is an integer.

      w = 4 fits both statements and gives yes. w = 3.2 fits both and gives no. So they are not sufficient, alone or together.

      **(A)** and **(C)** assume that w is a whole number. **(B)** and **(D)** miss that (2) allows both 0 and 4.

  - kind: text
    title: 'The trap: carrying (1) into (2)'
    text: |
      Once you have read statement (1), it is hard to forget. You use it without noticing, decide that (2) works alone, and choose B when the answer is C.

      So go back to the question between the statements. Facts in the **question** apply all the time. Facts in a **statement** apply only while you test it, or when both have failed alone and you combine them.

      The opposite slip is to choose C because the two together make the problem easy. If either one is enough alone, C is wrong.

  - kind: question
    problem: |
      A theater sold only $20 tickets and $30 tickets for a show. What was its total revenue from these tickets?

      (1) It sold 90 tickets in all.

      (2) It sold twice as many $20 tickets as $30 tickets.
    choices: *sufficiency-choices
    answer: C
    explanation: |
      **(1)** The 90 tickets could be mostly cheap or mostly expensive. Not sufficient, which rules out **(A)** and **(D)**.

      **(2)** It could have sold 2 and 1, or 200 and 100. Not sufficient. **(B)** comes from carrying the 90 over from (1).

      **Together:** 90 splits into 60 and 30 only, which fixes the revenue and rules out **(E)**. There is no need to work it out.

  - kind: text
    title: Recap
    text: |
      1. Simplify the question. Does it want a value, or a yes or no?
      2. Test (1) alone. Keep A and D, or B, C and E.
      3. Forget (1), and test (2) alone.
      4. Combine them only if both have failed.

      Sufficient means one answer, and a definite no is an answer. Two cases that disagree prove that a statement is not sufficient. Stop calculating as soon as you know which it is.

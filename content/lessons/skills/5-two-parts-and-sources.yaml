title: 'Integrated Reasoning: parts and sources'
level: 0.6
steps:
  - kind: text
    title: One list, two answers
    text: |
      A **Two-Part Analysis** question gives you one list of options and asks for two selections. Both must be right, and the same option can be right for both.

      The subject may be arithmetic, a schedule or an argument. Whichever it is, first decide how the parts relate:

      - **Separate parts** can be solved one at a time, such as a fact that strengthens a claim and one that weakens it. Do the easier first.
      - **Linked parts** must fit each other, such as two quantities that make a given total. Words like "jointly" and "could be" tell you that the story alone may allow many pairs. Only one of them is in the list.

  - kind: video
    title: 'The quick way: let the list decide'
    problem: |
      A team spent exactly $1,000 on $50 chairs and $120 desks. From this list, select a number of chairs and a number of desks that fit together: 2, 4, 5, 8, 10.
    scenes:
      - caption: The parts are linked, so write down the one rule that links them.
        highlight: ['exactly $1,000']
        line: 50c + 120d = 1,000
      - caption: Do not try all 25 pairs. Take the costlier item, and see what each option leaves.
        highlight: [$120 desks]
        line: 2 desks leave $760
      - caption: Chairs need a multiple of $50. These fail too, and ten desks cost too much.
        line: 4 leave $520, and 8 leave $40
      - caption: Five desks leave the price of eight chairs, and 8 is on the list.
        highlight: [$50 chairs]
        line: '**5** leave $400 = **8** × $50'
    answer: 8 chairs and 5 desks
    takeaway: Before you confirm, check that each answer is under the right heading.

  - kind: question
    problem: |
      Firm X has 200 clients, and Firm Y has 320. Each will gain a constant number of clients a month, and they will be level after exactly 8 months.

      From the list 5, 10, 18, 25 and 30, which monthly gains for X and Y are jointly consistent with this?
    choices: ['X: 10, Y: 25', 'X: 18, Y: 10', 'X: 25, Y: 5', 'X: 25, Y: 10', 'X: 30, Y: 18']
    answer: D
    explanation: |
      X must close a gap of 120 in 8 months, so it gains 15 more a month than Y. You cannot find either rate from the story, but only 25 and 10 differ by 15.

      **(A)** has the right numbers under the wrong headings. **(B)** takes 15 months, **(C)** takes 6, and **(E)** takes 10.

  - kind: example
    title: Two parts without arithmetic
    problem: |
      Four talks, on Audit, Brand, Costs and Data, are given one after another in some order. Costs comes immediately after Audit. Brand comes sometime before Audit. Data is neither first nor last.

      Select the talk that is second and the talk that is last.
    working:
      - '**Start with the tightest rule.** Audit and Costs move as one block, and Brand is ahead of it: Brand, then Audit and Costs.'
      - '**Place what is left.** Data cannot go at either end or split the block. It must follow Brand.'
      - '**Check the order against every rule:** Brand, Data, Audit, Costs.'
    answer: Data is second, and Costs is last.

  - kind: image
    title: Map the sources
    image:
      alt: Three sources feed one answer. The policy gives the rule, the table gives the numbers, and the email gives the exception.
      size: [300, 140]
      shapes:
        - { shape: label, at: [50, 12], text: Policy, bold: true }
        - { shape: label, at: [150, 12], text: Table, bold: true }
        - { shape: label, at: [250, 12], text: Email, bold: true }
        - { shape: box, at: [4, 26], size: [92, 34], text: Rule, color: blue }
        - { shape: box, at: [104, 26], size: [92, 34], text: Numbers, color: blue }
        - { shape: box, at: [204, 26], size: [92, 34], text: Exception, color: amber }
        - { shape: line, points: [[50, 60], [122, 100]], arrow: end }
        - { shape: line, points: [[150, 60], [150, 100]], arrow: end }
        - { shape: line, points: [[250, 60], [178, 100]], arrow: end }
        - { shape: box, at: [104, 102], size: [92, 34], text: Answer, color: teal, bold: true }
    text: |
      **Multi-Source Reasoning** puts two or three documents on separate tabs. Several questions usually share them, so two minutes of reading pays for itself.

      Do not memorize. Note in a few words **what each tab is for**, and watch for dates, footnotes and words such as "unless" and "except".

      Most answers need more than one tab. If you got yours from just one, check whether another changes it.

  - kind: example
    title: Follow one case across the tabs
    problem: |
      **Policy, January 5:** We repay hotel costs up to $150 a night. Employees pay any excess.

      **Email, March 1:** From today, the limit is $200 for client visits only.

      **Claims for April:**

      | Name | Purpose | Nights | Rate |
      | --- | --- | --- | --- |
      | Dara | Client visit | 2 | $180 |
      | Emil | Training | 3 | $170 |

      How much does the company repay in all?
    working:
      - '**Check the dates.** Both trips came after the email, so it is in force.'
      - '**Dara** visited a client, so her limit is $200. She gets what she spent: 2 × 180 = $360.'
      - '**Emil** was training, so the old limit still applies: 3 × 150 = $450.'
      - 'The total is 360 + 450 = $810.'
    answer: $810
    takeaway: A later source changes only what it says it changes.

  - kind: question
    problem: |
      **Price list:** Binders cost $5 each. Orders of 200 or more get 10 percent off. Delivery is $40.

      **Supplier's email:** We now waive delivery when the goods cost at least $1,000 after any discount.

      **Office memo:** Order 3 binders for each of our 70 trainees.

      What will the order cost, delivered?
    choices: [$945, $985, '$1,050', '$1,090']
    answer: B
    explanation: |
      The memo calls for 210 binders, or $1,050. The discount brings that to $945, which is under $1,000. So delivery is charged, for a total of $985.

      **(A)** tests for free delivery before the discount. **(C)** misses the discount, and **(D)** misses both the discount and the email.

  - kind: text
    title: 'The trap: likely is not supported'
    text: |
      Many questions ask whether the sources **support** each of three statements. Answer yes only if you can point to the lines that establish it. "No" does not mean false. It also covers "the sources do not say".

      Suppose a manager writes, "If the permit arrives by May, we will open in June."

      - It supports: *the manager expects a June opening, given a permit in April.*
      - It does not support: *the permit will arrive by May.*
      - Nor does it support: *a late permit rules out June.* She has not said what happens then.

      At work, you are paid to fill such gaps with judgment. Here, leave them open.

  - kind: question
    problem: |
      **Handbook:** Every purchase over $10,000 needs the director's approval.

      **Buyer's email:** These two servers are our only options. I want one here within 3 weeks.

      | Quote | Price | Arrives in |
      | --- | --- | --- |
      | Norvik | $9,200 | 5 weeks |
      | Ostrel | $11,500 | 2 weeks |

      Which statement do the sources support?
    choices:
      - The director will approve the Ostrel server.
      - The Ostrel server is more reliable than the Norvik server.
      - Meeting the buyer's deadline requires the director's approval.
      - The buyer has a budget of at least $11,500.
    answer: C
    explanation: |
      The email and the table leave only Ostrel. Its price is over $10,000, so the handbook requires approval.

      **(A)** confuses needing approval with getting it. **(B)** reads quality into a price. **(D)** is plausible, but no source mentions a budget.

  - kind: question
    problem: |
      A manager says, "Our new checklist caused last quarter's fall in packing errors." Consider three facts about that quarter:

      1. Errors fell only on the shifts that used the checklist.
      2. The checklist was cheap to print.
      3. The products that are hardest to pack were dropped just as the checklist arrived.

      Select the fact that most strengthens the claim and the one that most weakens it.
    choices:
      - 1 strengthens, and 3 weakens.
      - 1 strengthens, and 2 weakens.
      - 2 strengthens, and 3 weakens.
      - 3 strengthens, and 1 weakens.
    answer: A
    explanation: |
      These parts are separate, so take one at a time. Fact 1 ties the fall to the checklist. Fact 3 offers a different cause.

      **(B)** and **(C)** each get one part right, which earns nothing. The cost of the checklist has no bearing on whether it worked. **(D)** swaps the headings.

  - kind: text
    title: Recap
    text: |
      - Decide whether two parts are separate or linked. If linked, write the rule and run the list through it.
      - Check the headings before you confirm.
      - Map the sources first, and look up details when a question needs them.
      - Look for the exception or the update on another tab.
      - "Supported" means that you can point to it.

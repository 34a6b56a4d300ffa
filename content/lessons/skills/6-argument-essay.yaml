title: 'The essay: take an argument apart'
level: 0.8
steps:
  - kind: text
    title: Judge the reasoning
    text: |
      The classic exam's Analytical Writing section shows you a short argument and gives you 30 minutes to discuss how well it is reasoned. Today's exam has no essay, but the same skill earns points in Critical Reasoning.

      You get one score from 0 to 6, separate from your total. It reflects your analysis, organization, support, control of language, and grammar and spelling.

      You need no knowledge of the subject. Imagine that a colleague's proposal has reached your desk, and your boss asks, "Does this evidence really show that?" Your essay is the reply. It says what the author has taken for granted, why that matters, and what you would need to know.

  - kind: video
    title: Find the gaps
    problem: |
      "Our Marlow garden center opened a café in March, and its spring sales were 20% above winter's. So cafés will raise profits at all twelve of our centers."

      What does this argument assume?
    scenes:
      - caption: Find the conclusion first. It is the claim that the author wants you to accept.
        highlight: [cafés will raise profits]
        line: '**Claim:** cafés raise profits everywhere'
      - caption: Accept the evidence, but ask what else could explain it. People buy plants in spring.
        highlight: [spring sales]
        line: '**Gap 1:** the café, or the season?'
      - caption: Now look for a word that changes. The evidence is about sales, with no mention of costs.
        highlight: [profits]
        line: '**Gap 2:** sales are not profits'
      - caption: Finally, compare the reach of the evidence with the reach of the claim.
        highlight: [all twelve]
        line: '**Gap 3:** one center is not twelve'
    answer: That the café caused the rise, that it covers its costs, and that Marlow is typical.
    takeaway: An assumption is something that the argument needs but never shows.

  - kind: text
    title: 'The quick way: six questions'
    text: |
      The subjects change, but the same gaps keep returning. Run down this list, and keep the two or three that do the most damage.

      | The author | Ask |
      | --- | --- |
      | Claims a cause | What else changed? Could it run the other way? |
      | Cites a survey | Who was asked, and who replied? |
      | Compares two places | Are they alike where it matters? |
      | Extends a trend | Will conditions hold? |
      | Quotes a percent | Of what, and of how many? |
      | Proposes a plan | What are its costs and alternatives? |

  - kind: question
    problem: |
      "Of the passengers surveyed on our 6 a.m. ferry, 85 percent said that they like early departures. Clearly, most of our customers want us to move the whole timetable earlier."

      Which criticism most deserves a paragraph?
    choices:
      - The remaining 15 percent did not say that they like early departures.
      - The company may have invented the results of the survey.
      - People on a 6 a.m. ferry may not be typical of all customers.
      - The author does not say how long the crossing takes.
    answer: C
    explanation: |
      The survey reached the very people most likely to enjoy an early start, and the conclusion is about everyone.

      **(A)** does not hurt a claim about "most". **(B)** denies the evidence instead of examining what follows from it. **(D)** is missing, but the conclusion does not depend on it.

  - kind: image
    title: Spend the 30 minutes
    image:
      alt: A bar divided into 5 minutes to plan, 22 minutes to write and 3 minutes to check.
      size: [300, 70]
      shapes:
        - { shape: box, at: [6, 8], size: [47, 32], text: '5', color: blue }
        - { shape: box, at: [53, 8], size: [205, 32], text: 22 minutes, color: teal }
        - { shape: box, at: [258, 8], size: [30, 32], text: '3', color: amber }
        - { shape: label, at: [30, 54], text: Plan }
        - { shape: label, at: [155, 54], text: Write }
        - { shape: label, at: [272, 54], text: Check }
    text: |
      List your gaps before you write a sentence. Then aim for 400 to 500 words in five paragraphs:

      - **An opening** that gives the author's conclusion, the evidence and your verdict.
      - **Three body paragraphs,** one for each gap, with the most serious first.
      - **A closing** that says what would make the case convincing.

      If time runs short, drop the third gap. Two that are fully explained beat five that are only named.

  - kind: text
    title: Open with your verdict
    text: |
      Here is an opening for the garden center argument:

      *The author concludes that cafés will raise profits at all twelve garden centers, because sales at the Marlow center rose 20 percent after one opened there. The plan may have merit, but this evidence does not establish it. The argument assumes that the café caused the increase, that higher sales mean higher profits, and that the other centers resemble Marlow.*

      Three sentences show that you understood the argument, give your judgment, and announce the paragraphs to come. There is no need for a warm-up about today's competitive business world.

  - kind: example
    title: Build a body paragraph
    problem: A garden center opened a café in March, and its spring sales were 20 percent above its winter sales. The owner credits the café. Write a paragraph that criticizes this reasoning.
    working:
      - '**Name the assumption.** *Most seriously, the author assumes that the café caused the rise in sales.*'
      - '**Show how it could be false.** *Yet the comparison is between winter, when few people garden, and spring, when they buy seeds, plants and tools. Sales would probably have risen with no café at all.*'
      - '**Say what that does to the conclusion.** *Indeed, if sales usually climb 30 percent each spring, this year was a disappointment, and the café may have taken up space better used for plants.*'
      - '**Ask for the evidence that would settle it.** *A comparison with earlier springs, and with centers that have no café, would help to separate its effect from that of the season.*'
    answer: The owner assumes that the café caused a rise that the season alone could explain.
    takeaway: A concrete alternative persuades. A label such as "false cause" does not.

  - kind: question
    problem: |
      Your next paragraph begins, "The author also assumes that higher sales from a café will mean higher profits."

      Which sentence best develops it?
    choices:
      - This is a serious logical flaw, and it makes the whole argument unconvincing.
      - A café needs a kitchen and staff, which could cost more than it brings in.
      - In my experience, most people would rather drink their coffee in town.
      - In other words, the author believes that profits will follow from sales.
    answer: B
    explanation: |
      It describes a specific way in which sales could rise while profits fall.

      **(A)** could be pasted into any essay, so it shows no analysis. **(C)** is a personal opinion about a different point. **(D)** only repeats the first sentence.

  - kind: text
    title: 'The trap: giving your own opinion'
    text: |
      You may know a great deal about retail. But an essay on whether garden centers *should* have cafés answers the wrong question, however well it is written.

      Overstating is the same mistake. Weak evidence leaves a conclusion **unproven**, not false. Write "may" and "could" for your alternatives, and close on what is missing:

      *As it stands, the argument rests on one season's sales at one center. Before building eleven more cafés, the company should compare Marlow's results with earlier springs, count the café's full costs, and test the idea at a different kind of site. Without that evidence, its forecast is only a hope.*

  - kind: question
    problem: |
      "Since the town of Harwick put in parking meters, its downtown stores have had more customers. Our town should put in meters to help its stores."

      Which sentence would best close your essay?
    choices:
      - Parking meters are unfair to drivers, and our town should reject them.
      - Because the reasoning is flawed, meters will certainly harm our stores.
      - Our town would do better to spend its money on more frequent buses.
      - Until the gain is traced to the meters, the case remains unproven.
    answer: D
    explanation: |
      It judges the reasoning and names the evidence that would repair it.

      **(A)** and **(C)** give your own view of the policy. **(B)** treats a weak argument as proof of the opposite conclusion.

  - kind: text
    title: Recap
    text: |
      - Separate the conclusion from the evidence, and list what lies between them.
      - Plan for five minutes, and choose the two or three most serious gaps.
      - For each, name the assumption, show how it could fail, say why that matters, and ask for evidence.
      - Judge the argument, not the proposal.
      - Leave three minutes to reread for missing words and unfinished sentences.

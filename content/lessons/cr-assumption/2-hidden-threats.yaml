title: Assumptions that rule things out
level: 1
steps:
  - kind: text
    title: When no gap is showing
    text: |
      "The office plants died during the week that the heating was off. So the cold killed them."

      No new idea leaps out of this conclusion. Yet the author assumes a great deal: that the plants did not die of thirst, or of darkness, or of disease.

      Some assumptions build a link. Others **rule out a threat**, a possibility that would wreck the argument if it were true. There are too many of these to predict, so the right answer may mention something that the passage never did. Do not discard it as irrelevant.

      What you can predict is the *kind* of threat, because each kind of argument has its own weak spot.

  - kind: text
    title: Four weak spots
    text: |
      | The argument moves from | It assumes that |
      | --- | --- |
      | two things going together to one causing the other | the cause does not run backward, and no third thing explains both |
      | a sample to a whole group | the sample is not unusual in a way that matters |
      | a record to the reality | the way of recording has not distorted the picture |
      | a share to an amount | the total has not changed enough to undo it |

      Hard arguments often close one weak spot in plain view: "the two groups were the same age." That is a hint to look elsewhere. A choice that closes it again adds nothing.

  - kind: example
    title: 'The quick way: delete the "not"'
    problem: |
      At Brandt Insurance, employees who take the optional speed-reading course process more claims per day than those who do not. Clearly, the course makes employees faster.

      Which is an assumption of the argument?
    choices:
      - The course does not take more than a week to complete.
      - The difference is not wholly due to faster workers being the ones who enroll.
      - No other kind of training would improve the speed of employees as much.
    working:
      - '**Name the kind.** Two things go together, and one is called the cause. The employees chose their own groups.'
      - '**Negate by deleting.** A negative choice is easy to test: remove the *not* and read what is left.'
      - '**(B) becomes** "The difference *is* wholly due to faster workers enrolling." The evidence is now worthless.'
      - '**Try the others.** The course takes two weeks? Other training is just as good? This course could still work.'
    answer: B

  - kind: check
    questionId: cr-assumption.fever-duration-medicine

  - kind: image
    title: A smaller share can be more
    image:
      alt: Two bars drawn to scale. Last year, returns were 30 of 100 orders, or 30 percent. This year they are 40 of 200 orders, or 20 percent. The share is smaller but the number is larger.
      size: [300, 140]
      shapes:
        - { shape: label, at: [10, 12], text: 'Last year: 30% of 100 orders', anchor: start }
        - { shape: box, at: [10, 26], size: [42, 34], text: '30', color: blue, bold: true }
        - { shape: box, at: [52, 26], size: [98, 34], text: '70' }
        - { shape: label, at: [10, 86], text: 'This year: 20% of 200 orders', anchor: start }
        - { shape: box, at: [10, 100], size: [56, 34], text: '40', color: blue, bold: true }
        - { shape: box, at: [66, 100], size: [224, 34], text: '160' }
    text: |
      "Returns fell from 30 percent of our orders to 20 percent. So we are handling fewer returns."

      Not if orders doubled: 30 returns have become 40. The argument assumes that the total did not grow enough to cancel the fall in the share.

      Whenever the evidence is a percentage, an average or a rate, ask "of what?" Then see whether the conclusion is measured in the same way.

  - kind: check
    questionId: cr-assumption.bridge-toll-share

  - kind: example
    title: 'The trap: two phrases that sound alike'
    problem: |
      Since Fenwick banned the sale of fireworks, the town's stores have sold none. So the ban has reduced the quantity of fireworks set off in Fenwick.

      The argument depends on assuming that
    choices:
      - no resident of Fenwick has bought any fireworks in another town since the ban
      - most residents of Fenwick were in favor of the ban when it was introduced
      - fireworks from other sources have not fully replaced those from local stores
    working:
      - '**Lay the phrases side by side.** The evidence says *sold* in Fenwick. The conclusion says *set off* in Fenwick. The threat is another supply.'
      - '**Two choices address it.** Negate each as gently as you can.'
      - '**(A) becomes** "One resident bought some elsewhere." The total could still be far lower.'
      - '**(C) becomes** "Other sources have fully replaced the stores." Then nothing was reduced.'
    answer: C
    takeaway: Between two choices that block the same threat, the argument needs the one that claims just enough.

  - kind: check
    questionId: cr-assumption.shipyard-injuries

  - kind: text
    title: 'A different question: what proves it?'
    text: |
      Now and then, a question reads, "The conclusion *follows logically* if which of the following is assumed?" This asks for an assumption that is **sufficient**, enough to prove the conclusion, rather than one that is merely needed.

      "This contract was never witnessed. So it cannot be enforced."

      Add "No unwitnessed contract can be enforced," and the conclusion is airtight. That statement is broader than the author needs, but here strong wording is no fault.

      Skip the negation test for these. Add the choice to the evidence, and ask whether any escape from the conclusion remains.

  - kind: text
    title: Recap
    text: |
      - Many assumptions say that some threat is *not* so. They may bring in a new subject.
      - Identify the kind of argument: cause, sample, record or share.
      - Compare the wording of evidence and conclusion, phrase by phrase.
      - Test a negative choice by deleting its *not*.
      - "Depends on" wants what is needed. "Follows logically if" wants what is enough.

title: Evidence that picks a winner
level: 1.1
steps:
  - kind: text
    title: Consistent is not the same as helpful
    text: |
      Your lamp will not light. You suspect the bulb, and your neighbor suspects the outlet. "Look," you say, "it fails every time I try it!"

      That fits your theory perfectly. It also fits hers, so it gets you nowhere. Now plug a radio into the same outlet. If it plays, you have learned something, because her theory said that it would not.

      A fact supports an explanation to the extent that it is **expected if that explanation is right and surprising if the rival is**.

      In hard questions, several choices agree with the conclusion. Name the rival explanation, even if the passage does not, and look for the fact that the rival cannot live with.

  - kind: example
    title: Pull the two causes apart
    problem: |
      Products on a supermarket's eye-level shelves sell best. An analyst claims that the position increases sales. The manager replies that she simply gives those shelves to products that are already popular.

      Which, if true, most supports the analyst?
    choices:
      - Eye-level products also sell best in the other stores of the same chain.
      - Products moved to eye level by a stocking error sold much better while there.
      - The products on the bottom shelves have sold poorly for several years.
    working:
      - '**State the rivals.** Position causes sales, or sales cause position.'
      - '**Ask what would separate them.** You need a product that reached eye level for some reason other than popularity.'
      - "**Match.** An error is such a reason. The manager's account predicts no change in sales, and yet they rose."
    answer: B
    takeaway: An accident, a lottery or an arbitrary cutoff can act as an experiment. A choice that mentions one deserves a second look.

  - kind: text
    title: 'The trap: more of the same pattern'
    text: |
      Put each choice from the supermarket question to both sides, and ask, "Would you have expected this?"

      | Fact | Analyst | Manager |
      | --- | --- | --- |
      | Same pattern in other stores | yes | yes |
      | Bottom shelves sell poorly | yes | yes |
      | Misplaced goods sell better | yes | **no** |

      The first two feel like support because they add data. But both sides already accept the pattern. They disagree about the reason for it.

      This is also the quick way through the choices. Play the opponent, and cross out whatever lets you say, "Of course, my theory predicts that too."

  - kind: check
    questionId: cr-strengthen.whale-song-shipping

  - kind: check
    questionId: cr-strengthen.mentors-promotion

  - kind: example
    title: When a flaw helps the argument
    problem: |
      In a trial, a new tire lasted 50,000 miles on average. Its maker concludes that the tire will average at least that much in ordinary use.

      Which, if true, most strengthens the argument?
    choices:
      - The trial used roads that wear tires much faster than ordinary roads do.
      - The trial used drivers trained to brake more gently than most people do.
      - The tire lasted longer in the trial than a cheaper tire from a rival maker.
    working:
      - '**Read the claim exactly.** It says *at least* 50,000.'
      - '**Ask which way each bias runs.** Both (A) and (B) make the trial untypical. Gentle drivers flatter the tire, so (B) weakens. Harsh roads understate its life, so ordinary use should be better still.'
      - '**Dismiss the ranking.** Beating a rival in the trial does not show that the trial reflects ordinary use.'
    answer: A
    takeaway: A result is more convincing when the test was tilted against it.

  - kind: check
    questionId: cr-strengthen.restaurant-audit-sample

  - kind: text
    title: When the support is a principle
    text: |
      Some conclusions are judgments: "The garage found a second fault and repaired it without asking. So it should not charge for that repair."

      Facts alone cannot get you to *should*. You need a **principle**, a general rule, and it must pass two tests: the stated facts trigger it, and it delivers this verdict.

      - "A business may charge **only** for work that was approved." This works. No approval, so no charge.
      - "A business may charge for **any** work that was approved." This sounds similar, but says nothing about work that was not approved.

      Check the direction of the rule as carefully as its subject.

  - kind: text
    title: Recap
    text: |
      - Name the rival explanation before you read the choices.
      - Discard facts that both sides would expect.
      - Look for a case in which the two possible causes come apart.
      - A biased test strengthens a claim if the bias worked against it.
      - A principle must start from the given facts and end at the given verdict.

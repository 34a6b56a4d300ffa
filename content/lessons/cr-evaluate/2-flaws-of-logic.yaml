title: Flaws of logic and of number
level: 1
steps:
  - kind: text
    title: Arguments that feel like proofs
    text: |
      Some bad arguments sound airtight: "Every successful product was tested with customers. Ours was tested with customers. So it will succeed."

      The quick way to expose one is to keep its form and change its subject to something familiar: "Every cat has four legs. My dog has four legs. So my dog is a cat."

      The author has confused two kinds of condition. A **necessary** condition is one that you cannot do without. A **sufficient** condition is one that guarantees the result. Testing may be necessary for success, but that does not make it sufficient.

  - kind: image
    title: Required is not the same as enough
    image:
      alt: A large box of tested products contains a smaller box of successful products. A dot labeled ours lies inside the large box but outside the small one.
      size: [300, 150]
      shapes:
        - { shape: polygon, points: [[6, 6], [294, 6], [294, 144], [6, 144]] }
        - { shape: label, at: [18, 26], text: Tested products, bold: true, anchor: start }
        - {
            shape: box,
            at: [22, 52],
            size: [150, 74],
            text: Successful products,
            color: blue,
            bold: true,
          }
        - { shape: dot, at: [232, 78], color: red }
        - { shape: label, at: [232, 100], text: Ours?, color: red, bold: true }
    text: |
      Every success lies inside the larger box. But a product can be inside that box and still miss the smaller one.

      The picture also shows why studying only winners misleads. Look inside the small box alone, and testing seems to be the secret of success. To learn whether it helps, you must know how the failures were treated too.

  - kind: check
    questionId: cr-evaluate.betting-on-one-product

  - kind: text
    title: Slips with numbers
    text: |
      Correct figures can be put to the wrong use.

      | The argument | What it forgets |
      | --- | --- |
      | Most falls happen at home, so home is the riskiest place. | We spend most of our time there. Risk is a rate. |
      | 40% speak French and 30% German, so 70% speak one or the other. | Some may speak both. |
      | Rent takes a smaller share of my pay, so it fell. | Pay may have risen. |
      | The river averages three feet deep, so I can wade it. | An average hides extremes. |
      | It fell 50%, then rose 50%, so it recovered. | 100 becomes 50, then 75. |

      To evaluate such an argument, ask for the missing number.

  - kind: example
    title: Ask for the missing number
    problem: |
      A courier firm replaced its vans with smaller ones that burn 30 percent less fuel per mile. It delivers the same parcels to the same addresses as before. So it must be burning less fuel.

      Which would be most useful to determine in evaluating the argument?
    choices:
      - Whether the price of fuel has risen since the change
      - Whether rival firms have also bought smaller vans
      - Whether the new vans return more often to reload
    working:
      - '**Write the total as a product.** Fuel = fuel per mile × miles. You were given only the first.'
      - '**Notice the false comfort.** The same addresses need not mean the same miles.'
      - '**Answer (C) twice.** With no extra trips, fuel falls to 70 percent of what it was. If reloading doubles the miles, it is 70 × 2 = 140 percent.'
    answer: C
    takeaway: The price of fuel affects what is spent, but the conclusion is about what is burned.

  - kind: check
    questionId: cr-evaluate.surgical-gloves

  - kind: text
    title: Decode the abstract choices
    text: |
      | The choice says | For example |
      | --- | --- |
      | presupposes what it sets out to prove | He is honest. He told me so, and an honest man would not lie. |
      | uses a term in two senses | We want a *free* press, so newspapers should cost nothing. |
      | infers intent from a result | The detour delayed me, so it was meant to. |
      | relies on costs already incurred | We have spent too much to stop now. |
      | takes a failed argument to disprove its conclusion | Your proof has an error, so the opposite is true. |

      The trap is to pick whichever sounds most learned. Make the choice pay its way: *which* term, and *which* two senses? If you cannot say, it is wrong.

  - kind: example
    title: Unproved or untrue?
    problem: |
      The consultant says that our warehouse is too small, but she relied on an outdated floor plan. So the warehouse is large enough after all.

      The reasoning is flawed because it
    choices:
      - treats a weakness in the case for a claim as showing that the claim is false
      - questions the motives of a person instead of the evidence that she offers
      - draws a conclusion that merely restates the evidence given in its support
    working:
      - '**Grant what is fair.** An outdated plan is a good reason to distrust her report.'
      - '**See where that leaves you.** You do not know whether the warehouse is big enough. The author claims to know.'
      - '**Put names to (A).** The weakness is the old plan. The claim is "too small." Every piece fits. No motive is mentioned, and nothing is restated.'
    answer: A

  - kind: check
    questionId: cr-evaluate.refuted-study-conclusion

  - kind: text
    title: Recap
    text: |
      - Test a suspicious argument by giving it a familiar subject.
      - A requirement is not a guarantee, and winners alone cannot show what causes winning.
      - With figures, look for the missing total, rate or overlap.
      - Knocking down an argument leaves its conclusion open.
      - Match every abstract word in a choice to something in the passage.

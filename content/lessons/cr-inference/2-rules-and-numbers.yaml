title: Reason with rules and numbers
level: 1.1
steps:
  - kind: text
    title: A rule runs one way
    text: |
      "If a parcel is fragile, it goes by van." Write it as an arrow: **fragile → van**.

      One other statement follows. A parcel that did not go by van cannot have been fragile: **not van → not fragile**. Reverse the arrow and deny both ends. This is called the **contrapositive**.

      Nothing follows about a parcel that *did* go by van. Sturdy parcels may ride there too.

      | Wording | Arrow |
      | --- | --- |
      | All A are B | A → B |
      | A only if B | A → B |
      | A requires B | A → B |
      | No A is B | A → not B |
      | Not A unless B | A → B |

  - kind: example
    title: 'The trap: running an arrow backward'
    problem: |
      At Kell Labs, only employees with safety training may enter the clean room. No one receives safety training without first passing a medical exam. Ana has passed the medical exam. Ben has not.

      Which must be true?
    choices:
      - Ana may enter the clean room.
      - Ana has received safety training.
      - Ben is not allowed in the clean room.
    working:
      - '**Write the chain.** May enter → trained → passed the exam.'
      - '**Place Ana.** She is at the far end, and no arrow leads on from there. She meets one requirement, which proves nothing more.'
      - '**Place Ben.** A denial travels backward: not passed → not trained → may not enter.'
    answer: C
    takeaway: A "yes" travels forward along the arrows. A "no" travels backward.

  - kind: check
    questionId: cr-inference.grant-review-rules

  - kind: image
    title: Two majorities must overlap
    image:
      alt: A row of ten people. A bar over the first six marks those who drive. A bar under the last six marks those who cycle. The two people in the middle belong to both groups.
      size: [300, 132]
      shapes:
        - { shape: box, at: [10, 6], size: [168, 32], text: 6 of 10 drive, color: blue }
        - { shape: circle, at: [24, 56], radius: 9 }
        - { shape: circle, at: [52, 56], radius: 9 }
        - { shape: circle, at: [80, 56], radius: 9 }
        - { shape: circle, at: [108, 56], radius: 9 }
        - { shape: circle, at: [136, 56], radius: 9, shaded: true, color: green }
        - { shape: circle, at: [164, 56], radius: 9, shaded: true, color: green }
        - { shape: circle, at: [192, 56], radius: 9 }
        - { shape: circle, at: [220, 56], radius: 9 }
        - { shape: circle, at: [248, 56], radius: 9 }
        - { shape: circle, at: [276, 56], radius: 9 }
        - { shape: box, at: [122, 74], size: [168, 32], text: 6 of 10 cycle, color: amber }
        - { shape: label, at: [150, 121], text: At least 2 do both, color: green, bold: true }
    text: |
      *Most* means more than half. If most of a team drive and most of **the same team** cycle, push the groups as far apart as you can. They still overlap, so *some* do both.

      You cannot say that *most* do both. And two statements with *some* guarantee no overlap at all.

      Once you know that such a person exists, follow that person through any other rules in the passage.

  - kind: check
    questionId: cr-inference.old-quarter-restaurants

  - kind: example
    title: 'The quick way: invent a total'
    problem: |
      Five years ago, exports made up 40 percent of the bicycles that Rowan sold. Today they make up 25 percent, although Rowan exports just as many bicycles as it did then.

      Which must be true?
    choices:
      - Rowan's sales of bicycles at home have doubled in number.
      - Rowan's total sales of bicycles have doubled in number.
      - Rowan earns less from exports than it did five years ago.
    working:
      - '**Start with 100.** Then, Rowan exported 40 bicycles and sold 60 at home.'
      - '**Hold on to what is fixed.** Exports are still 40. That is now a quarter of the total, so the total is 160.'
      - '**Fill in the rest.** Home sales are 160 − 40 = 120, twice the old 60. The total rose by only 60 percent, and prices were never mentioned.'
    answer: A
    takeaway: Given any two of part, share and total, you can find the third.

  - kind: text
    title: What else numbers guarantee
    text: |
      A few relationships supply most numerical conclusions.

      | You are told | It follows that |
      | --- | --- |
      | A total rose while the count fell. | The average rose. |
      | A group's average rose just because some members left. | Those who left averaged less than the group. |
      | Two groups average 10 and 20, and together they average 12. | The first group is larger. |
      | A stock of goods grew. | More came in than went out. |

      If a question asks what **cannot** be true, work out what must be true and look for its denial. A choice that is merely unsupported could still be true, so it is not the answer.

  - kind: check
    questionId: cr-inference.bookshop-share

  - kind: text
    title: Recap
    text: |
      - Turn rules into arrows. *Only if* and *requires* introduce the end that the arrow points to.
      - Go forward from a "yes" and backward from a "no." Nothing else is valid.
      - Two majorities of one group share at least one member.
      - With percentages, start from 100 and work out every part.
      - Keep shares, amounts and money apart. A fact about one may say nothing about another.

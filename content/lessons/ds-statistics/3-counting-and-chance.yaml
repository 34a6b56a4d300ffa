title: Counting and chance
level: 1.3
steps:
  - kind: text
    title: A probability is a share
    text: |
      When all outcomes are equally likely, a **probability** is the number you want divided by the number possible. With 3 blue folders among 12, a random pick is blue with probability 3/12 = 1/4. For one pick, a ratio is enough.

      - **Not:** subtract from 1. The chance of "not blue" is 3/4.
      - **And:** multiply, if the events are *independent*, meaning that neither changes the chance of the other. Put the folder back and pick again. Blue twice happens a quarter of a quarter of the time, or 1/16.
      - **At least one:** take "none" from 1. In those two picks, it is 1 − 3/4 × 3/4 = 7/16.

  - kind: example
    title: 'The trap: assuming independence'
    problem: |
      A firm has bid for two contracts, X and Y. What is the probability that it wins both?

      (1) The probability that it wins X is 0.6.

      (2) The probability that it wins Y is 0.5.
    working:
      - '**Alone,** each statement ignores one contract. **Together,** 0.6 × 0.5 is tempting. But nothing says that the bids are independent.'
      - 'Picture 10 equally likely futures. The firm wins X in futures 1 to 6. It might win Y in futures 1 to 5, so that it wins both with probability 0.5.'
      - 'Or it might win Y in futures 6 to 10. Then only future 6 has both, and the probability is 0.1.'
    answer: The two together are still not sufficient.
    takeaway: Without independence, treat two events as overlapping groups with a total of 1.

  - kind: check
    questionId: ds-statistics.days-of-rain-probability.1sdzabe

  - kind: text
    title: Count one choice at a time
    text: |
      Each of 4 shirts goes with each of 3 ties, so there are 4 × 3 outfits. **Multiply the options at each step.**

      | From 6 things | Ways |
      | --- | --- |
      | 3 in order, repeats allowed | 6 × 6 × 6 = 216 |
      | 3 in order, no repeats | 6 × 5 × 4 = 120 |
      | A group of 3 | 120 ÷ 6 = 20 |

      The last row divides because each group was counted in all of its 3 × 2 × 1 orders. In the same way, n people form n(n − 1)/2 pairs.

      Lining up 3 identical black beads and 3 white ones also has 20 ways. You are choosing a group of 3 places for black.

  - kind: example
    title: 'The quick way: does it only grow?'
    problem: |
      A team has at least 4 members. How many members does it have?

      (1) There are exactly 210 different groups of 4 that could be chosen from the team.

      (2) There are exactly 90 ways to choose a captain and a different member as deputy.
    working:
      - '**(1)** The equation would be ugly, and you can skip it. Each extra member makes more groups possible, so only one team size gives 210. Sufficient.'
      - '**(2)** This count also grows with the team. Sufficient. (It is n(n − 1) = 90, so n = 10.)'
    answer: Each statement alone is sufficient.
    takeaway: This finds the size of the team, not of the group. From 10 people, groups of 4 and groups of 6 both number 210, since choosing 4 leaves 6.

  - kind: check
    questionId: ds-statistics.red-pens-added-to-jar.ymhp1t

  - kind: text
    title: When the first pick stays out
    text: |
      "Without replacement" means that a picked item is not put back. You still multiply, but the second pick comes from what is left.

      With 3 blue folders among 12, one blue pick leaves 2 among 11:

      **3/12 × 2/11 = 1/22**

      That is less than the 1/16 you get by putting the folder back. With 300 among 1,200, one missing folder would hardly matter, and the answer would be just under 1/16.

      So for two such picks, a ratio no longer gives a value. It does give a **ceiling**, which may settle a yes-or-no question.

  - kind: video
    title: Two picks need a head count
    problem: |
      Two people are chosen at random from a team. What is the chance that both are interns?

      (1) Interns are 2/3 of the team.

      (2) Exactly 2 members are not interns.
    scenes:
      - caption: Test (1) with the smallest team that fits, 2 interns among 3 people.
        highlight: [2/3 of the team]
        line: '**2 of 3:** 2/3 × 1/2 = 1/3'
      - caption: Double the team, and the chance changes. So (1) is **not sufficient**.
        line: '**4 of 6:** 4/6 × 3/5 = 2/5'
      - caption: That second team fits (2), but so does this one. **Not sufficient**.
        highlight: [2 members are not interns]
        line: '**2 of 4:** 2/4 × 1/3 = 1/6'
      - caption: Together, those 2 members are a third of the team, which fixes both counts.
        line: '**Both:** 4 of 6, so **2/5**'
    answer: The two together are sufficient, but neither alone is.
    takeaway: Without replacement, the size of the pool matters as well as its mix.

  - kind: check
    questionId: ds-statistics.chance-of-two-green-tokens.1o5ea5x

  - kind: text
    title: Recap
    text: |
      - One random pick needs only a ratio. Two picks without replacement need counts.
      - Multiply two separate probabilities only if you know that the events are independent.
      - For "at least one", find the chance of none.
      - Multiply the options, and divide out the orders if order does not matter.
      - A count that only grows with n fixes n. You need not solve for it.

- id: kiln-firing-schedule
  difficulty: -1.4
  stem: |-
    At the Moreno pottery studio, every piece made of porcelain is fired in the gas kiln, because the studio's only other kiln, an electric one, cannot reach the necessary temperature. Pieces made of earthenware may be fired in either kiln. The gas kiln is operated only on Fridays, whereas the electric kiln is operated on every weekday. This week, one of the studio's vases was fired on Tuesday and at no other time.

    If the statements above are true, which of the following must also be true?
  key:
    text: The vase is not made of porcelain.
    reason: follows, since porcelain is fired only in the kiln that runs on Fridays.
  distractors:
    - text: 'The vase is made of earthenware.'
      reason: 'assumes that the studio uses only two kinds of clay.'
    - text: 'The vase could not withstand the gas kiln.'
      reason: 'confuses where the vase was fired with where it could have been fired.'
    - text: 'The vase is not made of earthenware.'
      reason: 'has no support, since earthenware may be fired in the electric kiln on any weekday.'
    - text: 'The vase was not fired in the electric kiln.'
      reason: 'is the reverse of what follows, as only that kiln runs on Tuesdays.'
  solution: Chain the rules. Porcelain means the gas kiln, and the gas kiln means Friday. A piece fired only on Tuesday therefore cannot be porcelain. Stop there. Knowing what the vase is not does not tell you what it is, since the studio might also work in stoneware or some other clay.
- id: cut-flowers-ethylene
  difficulty: -0.7
  stem: |-
    Ripening apples give off ethylene, a gas that causes many cut flowers to wilt early. Carnations are highly sensitive to ethylene, even at low temperatures, whereas chrysanthemums are almost unaffected by it. To save space, the Greenway grocery has just begun keeping its stock of both flowers overnight in the small, unventilated cooler in which it stores ripening apples.

    The statements above most strongly support which of the following?
  key:
    text: The new arrangement is likely to shorten the life of Greenway's carnations more than that of its chrysanthemums.
    reason: applies the stated difference in sensitivity to flowers that now share air with apples.
  distractors:
    - text: "The new arrangement is likely to speed the ripening of Greenway's apples more than the wilting of its flowers."
      reason: 'supposes that the flowers affect the apples, which were in the cooler already.'
    - text: "The low temperature in the cooler is likely to protect Greenway's carnations from the effects of the apples."
      reason: 'ignores that carnations are sensitive even at low temperatures.'
    - text: "Greenway's carnations are likely to last longer if they are kept apart from its chrysanthemums."
      reason: 'blames the wrong neighbor; the gas comes from the apples.'
    - text: 'Greenway is likely to lose more money on wilted flowers than it gains by saving space in the store.'
      reason: 'weighs two sums of money, neither of which is given.'
  solution: Both flowers will be exposed to ethylene, and only one is sensitive to it. Choose the statement that says this much and adds nothing about money or other conditions. The words "even at low temperatures" and "unventilated" are there to close off the two obvious escapes.
- id: postal-parcels-letters
  difficulty: 0.5
  stem: |-
    Over the past five years, the total number of items carried annually by Norland's postal service, which carries only letters and parcels, has fallen by 10 percent. Over the same period, the number of parcels that it carries annually has doubled. The service has always charged more for a parcel than for a letter, and its prices have not changed during the period.

    Which of the following can be properly inferred from the statements above?
  key:
    text: The number of letters carried annually has fallen by more than 10 percent.
    reason: must hold, since letters account for the whole net fall and also offset the rise in parcels.
  distractors:
    - text: "The service's annual revenue from postage has fallen, but by less than 10 percent."
      reason: 'need not hold, since the added parcels could have raised revenue.'
    - text: "Parcels' share of the items carried annually has exactly doubled."
      reason: 'forgets that the total has shrunk, so that the share has more than doubled.'
    - text: 'The service still carries more letters annually than it carries parcels.'
      reason: 'depends on the starting numbers, which are not given.'
    - text: 'The rise in the number of parcels has exceeded the fall in the number of letters.'
      reason: 'would have made the total rise rather than fall.'
  solution: 'Try 100 items: 90 letters and 10 parcels. Now there are 90 items, 20 of them parcels, so letters have dropped from 90 to 70. When one part grows while the whole shrinks, the other part must shrink faster than the whole. Here the fall is about 22 percent.'
- id: cave-painting-crust
  difficulty: 1.2
  stem: |-
    A mineral crust that forms on top of a cave painting must be younger than the painting, and charcoal used as pigment must come from wood that grew before the painting was made. Painters could, however, use charcoal that had lain in a cave for any length of time. In Orsay Cave, the crust covering a painted horse has been reliably dated to 19,000 years ago, and the charcoal in a painted bison to 24,000 years ago.

    If the statements above are true, which of the following must be true?
  key:
    text: If the two animals were painted at the same time, neither is more than 24,000 or less than 19,000 years old.
    reason: combines the bison's upper limit with the horse's lower limit.
  distractors:
    - text: 'If the bison was painted with freshly made charcoal, it was painted before the horse was.'
      reason: "treats 19,000 years as the horse's age, when the horse could be far older than its crust."
    - text: 'If the horse was painted just before its crust formed, it is the more recent of the two paintings.'
      reason: "treats 24,000 years as the bison's age, though old charcoal could have been used much later."
    - text: 'If the horse was painted before the bison was, at least one of them is between 19,000 and 24,000 years old.'
      reason: 'need not hold: the horse could be 30,000 years old and the bison 10,000.'
    - text: 'If the two animals were painted at the same time, the charcoal had already lain in the cave for centuries.'
      reason: 'need not hold, since both could have been painted 24,000 years ago with fresh charcoal.'
  solution: Each date is a limit. The horse is at least 19,000 years old, with no maximum; the bison is at most 24,000 years old, with no minimum. Only a shared date is confined by both limits.
- id: cooperative-voting-shares
  difficulty: 2.1
  stem: |-
    In the Marlow growers' cooperative, a proposal is adopted if, and only if, it is supported both by more than half of the members and by members who together farm more than half of the cooperative's land. The cooperative has 60 members. Its 10 largest growers together farm 55 percent of the land. At the last meeting every member voted for or against a proposal to build a packing shed, and although 45 members supported it, the proposal was not adopted.

    If the statements above are true, which of the following must be true of the vote on the packing shed?
  key:
    text: Its opponents farm, on average, at least three times as much land as its supporters do.
    reason: follows, since 15 opponents hold at least as much land as 45 supporters.
  distractors:
    - text: "Its opponents include at least half of the cooperative's 10 largest growers."
      reason: 'need not hold, since one very large grower and 14 others could hold half of the land.'
    - text: "Its supporters together farm no more than 45 percent of the cooperative's land."
      reason: 'assumes that none of the largest growers supported it; supporters could hold up to half.'
    - text: "Its supporters include at least one of the cooperative's 10 largest growers."
      reason: 'need not hold, because all 45 could have come from the 50 smaller growers.'
    - text: 'It would have been adopted if the largest grower among its opponents had supported it.'
      reason: 'need not hold, as the supporters may have been far short of half of the land.'
  solution: 'The proposal had enough members, so it failed on land: the 45 supporters farm at most half, and the 15 opponents at least half. One-third as many people holding at least as much land must average at least three times as much.'

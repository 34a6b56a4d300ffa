- id: museum-audio-guides
  difficulty: -0.9
  stem: |-
    At the Castell Museum, visitors who rent an audio guide stay an average of two hours, whereas other visitors stay an average of one hour. Yet sensors in the galleries show that visitors with audio guides stop in front of fewer works of art, on average, than other visitors do. Both groups spend nearly all of their time in the museum standing in front of works of art.

    The statements above best support which of the following conclusions?
  key:
    text: Visitors with audio guides tend to spend longer at each work they stop at.
    reason: follows from more total time divided among fewer works.
  distractors:
    - text: Visitors with audio guides enjoy the museum more than other visitors do.
      reason: introduces enjoyment, which was not measured.
    - text: The audio guide discusses fewer than half of the works that are on display.
      reason: guesses at the contents of the guide.
    - text: Most of the museum's visitors decide against renting an audio guide.
      reason: concerns the sizes of the groups, which are not given.
    - text: Lending audio guides without charge would make the galleries more crowded.
      reason: assumes that the guides cause longer visits and predicts the result of an untried policy.
  solution: Put the two comparisons together. One group spends twice as long looking and looks at fewer things, so its time per work must be greater. For example, 120 minutes spread over 20 works is six minutes each, while 60 minutes spread over 30 works is two minutes each.
- id: reservoir-two-sources
  difficulty: 0
  stem: |-
    The city of Orlan draws its water from a river and from wells. River water is cheaper, so the city uses wells only on days when the river cannot meet its needs. Water from the wells always contains enough iron to give the city's whole supply a metallic taste on the day it is used, though the taste can also be produced by repairs to the mains. Last Monday the city's water had no metallic taste.

    If the statements above are true, which of the following must be true of last Monday?
  key:
    text: The city drew no water from its wells.
    reason: follows, because well water always produces the taste.
  distractors:
    - text: The city used less water than it does on an average day.
      reason: need not be true; the river may have been high enough for heavy use.
    - text: No repairs were being made to any of the city's mains.
      reason: treats "can produce" the taste as though it meant "always produces."
    - text: The river water used by the city contained no iron.
      reason: overlooks that there might be iron in amounts too small to taste.
    - text: The river was higher than it had been on the previous day.
      reason: compares Monday with a day about which nothing is known.
  solution: Well water always causes the taste, so no taste means no well water. Repairs only sometimes cause it, so its absence proves nothing about them. Only a rule stated without exception can be run backward from a missing effect to a missing cause. Compare "always contains" with "can also be produced."
- id: commemorative-stamps
  difficulty: 0.4
  stem: |-
    Which of the following most logically completes the passage?

    Collectors pay high prices for the postage stamps of 1920s Valdoria because few survive: at the time, no one thought them worth keeping. Impressed by those prices, millions of people are now buying Valdoria's new commemorative stamps and storing them carefully, in the expectation that these too will be valuable in a century. The postal service prints as many as it can sell. It is likely, then, that ______.
  key:
    text: the buyers' own behavior will keep their expectation from being fulfilled
    reason: 'applies the stated cause of value: stamps that millions preserve will not be scarce.'
  distractors:
    - text: the prices paid for the stamps of the 1920s will soon begin to decline
      reason: has no basis, since those stamps remain as rare as before.
    - text: the postal service will lose money on the new commemorative stamps
      reason: runs against the fact that it is selling millions.
    - text: the new stamps will deteriorate more quickly than the older ones did
      reason: conflicts with their careful storage.
    - text: collectors a century from now will have little interest in Valdorian stamps of any period
      reason: extends a point about one issue to all of them.
  solution: The old stamps are valuable because nobody saved them. The new ones are being saved by everybody, which removes the very condition that created the value. The remark that the postal service prints as many as it can sell removes the other possible source of scarcity, a limited issue.
- id: tree-line-seedlings
  difficulty: 1.1
  stem: |-
    On Mount Ferrin, mature spruces can survive at any elevation up to 2,400 meters, and they live for as long as five centuries. Spruce seedlings, however, can become established above 2,100 meters only during a run of at least ten consecutive unusually warm summers. Spruces on the mountain grow only from seed. Between 2,100 and 2,300 meters there are many spruces, and all are either about 80 or about 300 years old.

    The statements above most strongly support which of the following?
  key:
    text: The mountain has had at least two long runs of unusually warm summers in the past four centuries.
    reason: follows, since each of the two age groups required such a run.
  distractors:
    - text: No run of ten unusually warm summers occurred on the mountain between 280 and 100 years ago.
      reason: treats warm summers as sufficient for surviving trees, though they are only necessary.
    - text: Summers on the mountain were warmer about 300 years ago than they were about 80 years ago.
      reason: ranks two periods that the evidence does not distinguish.
    - text: The spruces above 2,100 meters will die out within a century unless the summers become warmer.
      reason: ignores a life span of up to five centuries.
    - text: Spruces growing below 2,100 meters are younger, on average, than those growing above that elevation.
      reason: concerns trees whose ages are not given.
  solution: Trees above 2,100 meters prove that a warm run occurred when they were seedlings. Two age groups prove two runs. The absence of other ages proves less, because seedlings can fail for other reasons.
- id: import-share-cheese
  difficulty: 1.6
  stem: |-
    Last year, imported cheese accounted for a larger share of the cheese sold in Brenmark, measured by weight, than it had the year before. Yet it accounted for a smaller share of the total amount of money spent on cheese there. In both years, imported cheese sold at a higher average price per kilogram than domestic cheese did.

    If the statements above are true, which of the following must also be true of last year as compared with the year before?
  key:
    text: The ratio of the average price of imported cheese to that of domestic cheese fell.
    reason: is the only way for imports to gain by weight while losing by value.
  distractors:
    - text: The average price per kilogram of the imported cheese sold in Brenmark fell.
      reason: need not hold; domestic prices may have risen instead.
    - text: The total amount of money that was spent on domestic cheese in Brenmark rose.
      reason: confuses a share with an amount, although total spending may have fallen.
    - text: The total weight of the imported cheese that was sold in Brenmark rose.
      reason: makes the same confusion for weight, since the market may have shrunk.
    - text: The average price per kilogram of all the cheese sold in Brenmark, taken together, rose.
      reason: would follow from the shift toward imports only if prices had not fallen.
  solution: Spending is weight times price. Imports rose relative to domestic cheese in weight but fell relative to it in spending, so their relative price must have fallen. Shares say nothing about absolute levels.

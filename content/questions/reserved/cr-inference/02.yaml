- id: museum-audio-guides
  difficulty: -0.9
  stem: |-
    At the Castell Museum, visitors who rent an audio guide stay an average of two hours, whereas other visitors stay an average of one hour. Yet sensors in the galleries show that visitors with audio guides stop in front of fewer works of art, on average, than other visitors do. Both groups spend nearly all of their time in the museum standing in front of works of art.

    The statements above best support which of the following conclusions?
  key:
    text: Visitors with audio guides tend to spend longer at each work they stop at.
    reason: follows from more total time divided among fewer works.
  distractors:
    - text: 'Renting an audio guide leads visitors to stay longer than they otherwise would.'
      reason: 'infers a cause, though people who plan a long visit may be the ones who rent guides.'
    - text: 'Visitors with audio guides tend to stop only at the works that the guide discusses.'
      reason: "offers an explanation for their fewer stops, but the guide's contents are not described."
    - text: 'Visitors with audio guides tend to walk more slowly between works.'
      reason: "concerns walking, which takes up almost none of either group's time."
    - text: 'Visitors without audio guides stop at about twice as many works.'
      reason: 'borrows the ratio of the times; the passage says only that they stop at more.'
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
    - text: "No repairs were made to the city's mains."
      reason: 'does not follow, since repairs can produce the taste but need not always do so.'
    - text: "The city's water contained no iron."
      reason: 'confuses too little iron to taste with none at all.'
    - text: 'The city used no more water than usual.'
      reason: 'need not hold, since a high river could meet even an unusually large demand.'
    - text: 'The river was not below its usual level.'
      reason: 'need not hold, because even a low river may be enough on some days.'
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
    - text: "the new stamps' popularity will bring down the prices of the stamps of the 1920s"
      reason: 'overlooks that the old stamps will be just as scarce as before.'
    - text: "the buyers' own demand will make the new stamps hard for latecomers to obtain"
      reason: 'conflicts with the statement that the service prints as many as it can sell.'
    - text: 'the earliest buyers of the new stamps will profit at the expense of later ones'
      reason: 'supposes a rising price, though anyone can still buy the stamps from the postal service.'
    - text: 'the care that buyers take of the new stamps will add to their eventual value'
      reason: 'reverses the lesson; careful storage by millions is what will keep the stamps common.'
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
    - text: 'The mountain had no long run of unusually warm summers between about 280 and 100 years ago.'
      reason: 'treats a warm run as sufficient for new trees, when it is only said to be necessary.'
    - text: 'The highest elevation at which mature spruces can survive has fallen in the past three centuries.'
      reason: 'confuses the limit for seedlings with the limit for mature trees, which is not said to have changed.'
    - text: 'Some spruces on the mountain began to grow above 2,100 meters during a period of ordinary summers.'
      reason: 'contradicts the statement that seedlings there need a run of warm summers.'
    - text: 'The spruces now growing above 2,100 meters will die early unless the warm summers return.'
      reason: "applies the seedlings' need for warmth to mature trees, which can survive there anyway."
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
    - text: 'The average price per kilogram of the imported cheese sold in Brenmark fell.'
      reason: 'need not hold, since both prices could have risen, the domestic one faster.'
    - text: 'The total weight of the domestic cheese that was sold in Brenmark fell.'
      reason: 'confuses a share with an amount; the whole market may have grown.'
    - text: 'The gap, in money per kilogram, between imported and domestic prices narrowed.'
      reason: 'need not hold: prices of 20 and 10 could become 45 and 30, a lower ratio but a wider gap.'
    - text: 'The ratio of spending on domestic cheese to spending on imported cheese fell.'
      reason: 'is backward, since domestic cheese gained in its share of spending.'
  solution: Spending is weight times price. Imports rose relative to domestic cheese in weight but fell relative to it in spending, so their relative price must have fallen. Shares say nothing about absolute levels.

- id: bakery-night-tariff
  difficulty: -1.3
  stem: |
    The electric utility in Harwick charges businesses half as much for power used between midnight and 5 a.m. as for power used at other times. Pellam Bakery, whose ovens are electric, now does all of its baking between 5 a.m. and 9 a.m. Since the same amount of bread could be baked between 1 a.m. and 5 a.m., the owner concludes that moving to those hours would lower the bakery's total operating costs.

    Which of the following is an assumption on which the owner's argument depends?
  key:
    text: 'Any extra wages paid for the earlier shift would amount to less than the saving on power.'
    reason: 'rules out a new cost that would cancel the saving.'
  distractors:
    - text: 'Bread baked four hours earlier would not be so much less fresh that the bakery would lose customers to its competitors.'
      reason: 'protects sales, whereas the conclusion is limited to costs.'
    - text: 'The utility does not make up for its night discount by charging businesses more than it charges households by day.'
      reason: "compares two kinds of customer, but Pellam's own rate is halved whatever households pay."
    - text: 'The bakery could not cut its power bill still further by keeping its present hours and insulating its ovens.'
      reason: 'compares the plan with an option that the owner never claims to beat.'
    - text: "The ovens, rather than the refrigerators that run all day, account for most of the bakery's use of power."
      reason: 'ranks two uses of power, but halving the cost of even the smaller one can lower the total.'
  solution: >-
    The evidence covers one cost, electricity; the conclusion covers total costs. That step
    works only if the change does not raise some other cost by as much. If night wages
    swallowed the whole saving, total costs would not fall.

- id: watermark-letter
  difficulty: 0.3
  stem: |
    An undated letter from the composer Ilona Verrecht mentions that she has "just this week finished the quartet." The letter is written on paper bearing the watermark of the Aldous mill, which used that mark only from 1821 until the mill closed in 1824. Verrecht wrote just one quartet, which was first performed in 1833. Clearly, then, the quartet went unperformed for at least eight years after she finished it.

    The argument relies on which of the following assumptions?
  key:
    text: 'The sheet of paper was less than ten years old at the time Verrecht wrote the letter on it.'
    reason: 'ties the date of the letter to the date of the paper.'
  distractors:
    - text: 'Verrecht did not withhold the quartet from performance because she was dissatisfied with it.'
      reason: 'concerns the reason for a delay; the conclusion says only that there was one.'
    - text: 'No other mill had used a similar watermark in the years before the Aldous mill adopted it.'
      reason: 'guards the wrong direction: older paper would, if anything, suggest a still longer wait.'
    - text: 'Verrecht did not keep the letter for several years after writing it before she finally sent it.'
      reason: 'concerns the date of mailing, while "just this week" refers to the date of writing.'
    - text: 'Verrecht had not been at work on the quartet since well before 1821.'
      reason: 'concerns when she began, but the eight years are counted from when she finished.'
  solution: >-
    The watermark dates the paper, but the argument uses it to date the writing. If Verrecht
    took an old sheet from a drawer in 1832, the quartet could have been performed within a
    year of its completion. The argument therefore needs the paper to have been used fairly
    soon after it was made.

- id: helpline-repeat-calls
  difficulty: 1.2
  stem: |
    A software company counts a customer's problem as solved if the customer does not call its help line again within thirty days. Last year the company shortened the training of its help-line agents and reduced their number. The proportion of callers who called again within thirty days then fell from 22 percent to 15 percent. Evidently, despite the cuts, the agents are now actually solving a greater proportion of callers' problems on the first call.

    Which of the following is an assumption required by the argument?
  key:
    text: 'Callers whose problems persist have not become much likelier to give up on the help line.'
    reason: 'keeps silence a reliable sign of success.'
  distractors:
    - text: 'The problems that customers call about have not become easier to solve than they used to be.'
      reason: "would matter to a claim about the agents' skill; easier problems would only explain why more are solved."
    - text: 'Agents are not achieving their results by keeping each caller on the line longer.'
      reason: 'concerns efficiency, but a problem solved on a long first call is still solved on the first call.'
    - text: 'The agents who were dismissed were not, on average, less skilled than the agents whom the company retained.'
      reason: 'need not hold; dismissing the weaker agents would help explain a real improvement.'
    - text: 'The total number of customers who called the help line did not decline substantially after the cuts.'
      reason: 'concerns a total, while both evidence and conclusion are proportions.'
  solution: >-
    Not calling back is only a stand-in for having a problem solved. With fewer agents,
    waits may be so long that dissatisfied customers stop trying. If so, repeat calls would
    fall with no gain in solutions, so the argument must assume otherwise.

- id: orchid-moth
  difficulty: -0.6
  stem: |
    The ghostcup orchid grows only on the island of Temmer, where it is pollinated by the banded hawkmoth. The orchid cannot produce seed unless it is pollinated, and it has no way of reproducing except by seed. A wasp recently introduced to the island preys on the hawkmoth's caterpillars and is expected to eliminate the moth within a decade. Once the moth is gone, therefore, wild ghostcup orchids will cease to reproduce.

    The argument assumes which of the following?
  key:
    text: 'Nothing else on Temmer will pollinate the orchid once the moth is gone.'
    reason: 'closes the gap between one pollinator and the sole pollinator.'
  distractors:
    - text: 'The hawkmoth cannot survive on the nectar of any other plant on Temmer.'
      reason: 'reverses the dependence; the argument needs the orchid to rely on the moth.'
    - text: 'The orchid could not be kept going in greenhouses by pollinating it by hand.'
      reason: 'concerns cultivated plants, while the conclusion is limited to wild ones.'
    - text: 'The orchid was not already in decline before the wasp arrived.'
      reason: 'would matter to a claim about what caused a decline, but the argument only predicts an end to reproduction.'
    - text: 'Orchids now growing on Temmer will not outlive the last moths by many years.'
      reason: 'confuses dying out with ceasing to reproduce; old plants could live on without setting seed.'
  solution: >-
    We are told that the moth pollinates the orchid, but never that it alone does. If a bee
    or beetle could do the same job, the orchid would go on setting seed without the moth.
    The conclusion that reproduction will stop altogether requires that no such substitute
    exist.

- id: grant-audit-chain
  difficulty: 1.7
  stem: |
    Any charity that receives a grant from the Ostrander Fund must have its accounts audited every year. In the province of Kell, a charity can afford an annual audit only if it has an endowment or charges for some of its services. None of Kell's food banks charges for any service. Since the Ostrander Fund makes no grant to a charity that cannot afford to meet its conditions, no food bank founded in Kell in the past five years will qualify for a grant.

    The conclusion follows logically if which of the following is assumed?
  key:
    text: 'Every endowed charity in Kell is more than five years old.'
    reason: 'shuts the one remaining route to affording an audit.'
  distractors:
    - text: 'Every charity in Kell more than five years old has an endowment.'
      reason: 'reverses the needed statement and leaves open that some new food banks have endowments too.'
    - text: 'No endowed charity in Kell charges for any of its services.'
      reason: 'fits a new food bank that has an endowment and charges nothing, and such a food bank might qualify.'
    - text: 'No charity in Kell charges fees in its first five years.'
      reason: 'shuts a route that is already closed to food banks and leaves the endowment route open.'
    - text: 'Every food bank in Kell that can afford an audit has an endowment.'
      reason: 'follows from the premises already and does not say whether new food banks have endowments.'
  solution: >-
    Follow the chain: a grant requires an affordable audit, which requires fees or an
    endowment. Food banks have no fees, so only an endowment could qualify them. If all
    endowed charities are over five years old, the new food banks have neither, and the
    conclusion is guaranteed.

- id: translator-royalties
  difficulty: 0.1
  stem: |
    Publisher: Our translators are currently paid a flat fee for each novel. Beginning next year, we will pay a smaller fee plus a royalty on each copy sold. Translators will then earn more when a book sells well, and people generally work more carefully when they think that care will raise their income. The new arrangement will therefore give our translators a financial reason to take greater care over their translations.

    The publisher's argument depends on assuming that
  key:
    text: 'the translators believe that the care taken over a translation can affect its sales'
    reason: "links care to income in the translators' own minds."
  distractors:
    - text: "the royalties on a typical novel will be large enough to make up for the reduction in the translator's fee"
      reason: 'concerns the level of pay; a royalty can reward care even if total pay falls.'
    - text: 'the flaws in past translations were due to a lack of care rather than to a lack of skill or of time'
      reason: 'would matter to a promise of better translations, but the publisher claims only to be creating a motive.'
    - text: 'the ablest translators will not respond to the smaller fee by taking more of their work to other publishers'
      reason: 'concerns who will translate, not whether those who do will have a reason to take care.'
    - text: 'the translators are not already led by professional pride to take considerable care over their work'
      reason: 'is unnecessary, since a financial reason can be added to reasons that translators already have.'
  solution: >-
    A royalty connects income to sales. To connect income to care, translators must think
    that care influences sales. If they believe that sales depend wholly on the author's
    fame, the royalty gives them no reason to work differently. Notice that the premise is
    about what people *think* will raise their income, so the missing link must be a belief
    too.

- id: bridge-toll-share
  difficulty: 1.0
  stem: |
    Five years ago, trucks made up 20 percent of the vehicles crossing the Selden Bridge; today they make up only 12 percent. Wear on the bridge's deck is caused almost entirely by trucks, since cars are too light to do measurable damage, and the trucks that cross today are of the same types and weights as those of five years ago. The deck must therefore be wearing more slowly now than it was then.

    Which of the following is an assumption on which the argument depends?
  key:
    text: 'The total number of vehicles crossing the bridge each year has not doubled in the past five years.'
    reason: 'excludes growth that would turn a smaller share into more trucks.'
  distractors:
    - text: "The decline in trucks' share of the traffic is not due even in part to growth in the number of cars."
      reason: 'goes too far: cars could have grown somewhat more numerous while trucks still became fewer.'
    - text: 'Trucks that have stopped using the bridge are not causing just as much wear on other bridges in the region.'
      reason: "would matter to a claim about the region's roads, but the conclusion concerns this deck alone."
    - text: 'Damage done to the deck in earlier years will not make major repairs necessary in any case.'
      reason: 'concerns accumulated damage, whereas the conclusion is about the present rate of wear.'
    - text: 'The cars that cross the bridge are not somewhat heavier, on average, than those of five years ago.'
      reason: 'guards against no threat, since cars are said to be too light to do measurable damage.'
  solution: >-
    Wear depends on the number of trucks, but the evidence gives their share. Negate the
    key: if traffic went from 100 vehicles to 200, trucks went from 20 to 24, and wear
    increased. The argument can tolerate modest growth, but not a doubling.

- id: museum-floor-wear
  difficulty: -0.9
  stem: |
    The director of the Corvin Museum wants to know which of its galleries visitors find most interesting. Sensors installed in the doorways show that more people enter the ceramics gallery each day than enter any of the museum's eleven other galleries, and that this is so on both weekdays and weekends. The director concludes that the ceramics collection holds more interest for visitors than any other collection does.

    The director's reasoning assumes which of the following?
  key:
    text: "The gallery's lead is not due to people passing through on their way elsewhere."
    reason: 'excludes a reason for entering that has nothing to do with interest.'
  distractors:
    - text: "The gallery's lead is not due to its having been recently filled with finer pieces."
      reason: "excludes something that would explain the visitors' interest rather than cast doubt on it."
    - text: 'The sensors in the ceramics gallery do not miss more entries than the other sensors do.'
      reason: "guards the wrong direction: an undercount there would make the gallery's true lead larger."
    - text: "The museum's visitors do not differ in their tastes from the public at large."
      reason: 'would be needed for a claim about the public, but the director speaks only of visitors.'
    - text: 'People who come for the ceramics would not have visited the museum even without them.'
      reason: 'concerns what brings people to the museum, not what interests them most once they are in it.'
  solution: >-
    The sensors count entries, and the director reads entries as interest. If the gallery
    leads only because it lies on the way to the café or the exit, the count reveals nothing
    about the appeal of ceramics. Whenever an argument measures one thing and draws a
    conclusion about another, it assumes that the two go together.

- id: lake-core-charcoal
  difficulty: 2.0
  stem: |
    Layers of sediment in Lake Orrin contain charcoal blown in from fires in the surrounding hills. Layers deposited after farmers settled the area contain only half as much charcoal per gram of sediment as do layers deposited in the preceding centuries. Since the amount of charcoal that reaches the lake in a year reliably reflects the amount of vegetation burned that year, less vegetation must have burned annually after the farmers arrived than before.

    The argument requires the assumption that
  key:
    text: 'settlement did not cause sediment to build up at twice its former rate or more'
    reason: 'excludes dilution of an undiminished amount of charcoal.'
  distractors:
    - text: 'the climate did not become markedly wetter at about the time the farmers arrived'
      reason: 'would matter if the farmers were credited with the change; the conclusion says only that less burned.'
    - text: 'charcoal does not gradually break down over centuries of burial in lake sediment'
      reason: 'guards the wrong direction: decay would deplete the older layers most, so the true decline would be greater.'
    - text: 'the fires of the earlier period were not simply fewer but larger than later ones'
      reason: 'concerns the number of fires, while the conclusion is about the total amount of vegetation burned.'
    - text: 'clearing by the farmers did not leave the hills with half as much to burn'
      reason: 'excludes something that would explain the conclusion rather than undermine it.'
  solution: >-
    Watch the units. What reflects burning is charcoal per year; what was measured is
    charcoal per gram of sediment. If plowing washed twice as much soil into the lake each
    year, the same annual charcoal would appear at half the concentration. The argument must
    rule that out.

- id: nurse-licensing
  difficulty: 0.5
  stem: |
    Health minister: Rural clinics in our country have hundreds of unfilled nursing posts. Meanwhile, some two thousand nurses who trained abroad live here but cannot practice, because obtaining a license takes them three years on average. A bill now before the legislature would license these nurses within three months. Passing the bill will therefore reduce the number of unfilled posts at rural clinics.

    Which of the following is an assumption made by the minister?
  key:
    text: 'Licensing these nurses would lead some nurses to take rural posts.'
    reason: 'connects a larger supply of nurses with the rural vacancies.'
  distractors:
    - text: 'City hospitals do not have unfilled nursing posts of their own.'
      reason: 'is stronger than needed; cities could hire many of the nurses while some still went to rural clinics.'
    - text: "Three months is long enough to verify a nurse's competence."
      reason: 'bears on whether the bill is wise, not on whether it would fill posts.'
    - text: 'Some of the nurses who trained abroad already live near rural clinics.'
      reason: 'is unnecessary, because nurses could move to take the posts.'
    - text: 'Filling the posts would let rural clinics treat more patients.'
      reason: 'goes a step past the conclusion, which is only that fewer posts will be unfilled.'
  solution: >-
    More licensed nurses in the country does not automatically mean more nurses in the
    countryside. Unless the bill leads someone, newly licensed or not, to accept a rural
    job, the vacancies remain. The required claim is the modest one.

- id: cave-handprints
  difficulty: 0.7
  stem: |
    The handprints on the walls of Marrow Cave were made by pressing a paint-covered palm against the rock. Most are of adult size, and some of these are more than four meters above the cave floor, far beyond the reach of a standing adult. The walls are too smooth to climb. Archaeologists have concluded that the people who made the highest prints must have stood on something they had built or on one another's shoulders.

    Which of the following is an assumption on which the archaeologists' conclusion depends?
  key:
    text: 'The floor of the cave was not considerably higher when the prints were made than it is now.'
    reason: 'ensures that the prints were out of reach when they were made.'
  distractors:
    - text: 'The floor of the cave has not been raised considerably by sediment washed in since the prints were made.'
      reason: 'guards the wrong direction: a lower floor would have put the prints even farther out of reach.'
    - text: 'A wooden platform standing in the cave would not have left traces that archaeologists could detect today.'
      reason: 'would explain a lack of remains, but none is mentioned, and shoulders would leave no trace anyway.'
    - text: 'The smaller prints were not made by adults whose hands were smaller than those of most adults living today.'
      reason: 'concerns who made the smaller prints, while the conclusion is about how the highest were reached.'
    - text: 'The highest prints were not added by a different people long after the lower prints had been made.'
      reason: 'is unnecessary, since whoever made the highest prints had to reach them somehow.'
  solution: >-
    The height is measured from today's floor, while the conclusion concerns the distant
    past. If water has since carried off two or three meters of sediment, the painters could
    simply have stood on the ground. Neither a structure nor a companion would then have
    been needed, and the conclusion would fail.

- id: airline-legroom-dialogue
  difficulty: -0.2
  stem: |
    Dana: Our airline should remove one row of seats from each plane to give passengers more legroom. Cramped seating is the complaint we hear most often.

    Emeka: That would be a mistake. On our routes nearly every flight is full, so removing a row would mean selling six fewer tickets on nearly every flight. Our revenue from tickets would be bound to fall.

    Emeka's argument depends on which of the following assumptions?
  key:
    text: 'Roomier seating would not allow the airline to raise its fares by enough to make up for the lost seats.'
    reason: 'blocks the other way in which revenue could change.'
  distractors:
    - text: 'Carrying fewer passengers would not save enough in fuel and service to offset the lost fares.'
      reason: "would matter to profit, but Emeka's conclusion is about revenue from tickets."
    - text: "Passengers who complain about cramped seating are not typical of the airline's passengers."
      reason: "attacks Dana's evidence; Emeka can grant that nearly everyone would like more room."
    - text: 'Passengers in roomier seats would not spend appreciably more on food and drink on board.'
      reason: 'concerns other income, while the conclusion is limited to revenue from tickets.'
    - text: 'The seats to be removed are not the ones for which the airline now charges its lowest fares.'
      reason: 'affects only the size of the loss, since giving up even cheap tickets reduces revenue.'
  solution: >-
    Revenue is tickets sold multiplied by price. Emeka shows that the first would fall and
    silently holds the second steady. If passengers would pay sufficiently more for legroom,
    revenue need not fall. On a plane with 150 seats, for example, a fare increase of about
    4 percent would replace the six lost tickets.

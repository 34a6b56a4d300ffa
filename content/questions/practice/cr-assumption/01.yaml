- id: bakery-night-tariff
  difficulty: -1.3
  stem: |
    The electric utility in Harwick charges businesses half as much for power used between midnight and 5 a.m. as for power used at other times. Pellam Bakery, whose ovens are electric, now does all of its baking between 5 a.m. and 9 a.m. Since the same amount of bread could be baked between 1 a.m. and 5 a.m., the owner concludes that moving to those hours would lower the bakery's total operating costs.

    Which of the following is an assumption on which the owner's argument depends?
  key:
    text: 'Any extra wages that the bakers would be paid for the earlier shift would amount to less than the saving on power.'
    reason: 'rules out a new cost that would cancel the saving.'
  distractors:
    - text: "Electricity accounts for a larger share of the bakery's operating costs than flour does."
      reason: 'ranks two expenses, but halving even a minor expense can lower the total.'
    - text: 'Customers would not notice that their bread had been baked a few hours earlier.'
      reason: 'bears on sales, whereas the conclusion is limited to costs.'
    - text: 'Other bakeries in Harwick have not already moved their baking to the night.'
      reason: 'concerns competitors, whose hours do not affect the rate Pellam is charged.'
    - text: 'Electric ovens are cheaper to run at night than gas ovens of the same size.'
      reason: 'compares the plan with an option that the owner never claims to beat.'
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
    - text: 'Verrecht did not attempt to arrange a performance of the quartet as soon as it was finished.'
      reason: 'concerns the reason for a delay; failed attempts would fit the conclusion just as well.'
    - text: "Verrecht bought most of the paper that she used in the early 1820s directly from the Aldous mill's owners."
      reason: 'is unnecessary, since only one sheet matters and she could have obtained it anywhere.'
    - text: 'The score of the quartet is written on paper with the same watermark as the letter.'
      reason: 'would add support, but she could have used different paper for music.'
    - text: "None of Verrecht's other works went unperformed for as long as eight years."
      reason: "brings in other works, whose history has no bearing on this one's date."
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
    text: 'Callers whose problems persist have not become much more likely to give up on the help line.'
    reason: 'keeps silence a reliable sign of success.'
  distractors:
    - text: 'The agents who were dismissed were not, on average, less skilled than the agents whom the company retained.'
      reason: 'need not hold; dismissing the weaker agents would help explain a real improvement.'
    - text: 'The total number of customers who called the help line did not decline substantially after the cuts.'
      reason: 'concerns a total, while both evidence and conclusion are proportions.'
    - text: 'The material dropped from the training was of little use in solving problems.'
      reason: 'is not required, because agents might have improved for other reasons despite losing useful material.'
    - text: 'Agents now spend at least as much time on each call as they did before.'
      reason: 'assumes that success takes longer calls, which the argument need not accept.'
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
    - text: 'The hawkmoth does not feed on the nectar of any plant on Temmer other than the orchid.'
      reason: 'reverses the dependence; what matters is whether the orchid needs the moth.'
    - text: 'The wasp was brought to Temmer by accident.'
      reason: 'concerns how the wasp arrived, which does not alter its effect.'
    - text: "The wasp does not prey on the caterpillars of the island's other species of moth."
      reason: 'is unnecessary, since a wasp with many kinds of prey could still eliminate this one.'
    - text: 'Ghostcup orchids growing in the wild typically live for less than a decade.'
      reason: 'affects how soon the orchids would die out, not whether they would reproduce.'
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
    - text: 'Every food bank in Kell that is more than five years old has an endowment.'
      reason: 'describes the older food banks and leaves open that newer ones are endowed too.'
    - text: 'No food bank founded in Kell in the past five years has yet had its accounts audited.'
      reason: 'reports what has happened, not what the food banks can afford.'
    - text: 'Any charity in Kell that has an endowment can afford an annual audit.'
      reason: 'makes an endowment sufficient without showing that new food banks lack one.'
    - text: 'Most charities in Kell that have endowments also charge for their services.'
      reason: 'allows some endowed charities not to charge, and a new food bank might be among them.'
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
    text: 'the translators believe that the care taken over a translation can affect how many copies of it are sold'
    reason: "links care to income in the translators' own minds."
  distractors:
    - text: 'most of the translators will earn more under the new arrangement than they earn now'
      reason: 'is unnecessary; an incentive can exist even when average pay falls.'
    - text: 'the translations produced under the flat fee have not been of acceptable quality'
      reason: 'overstates the starting point, since good work can still be done more carefully.'
    - text: 'novels that sold well in their original language do not usually sell poorly in translation'
      reason: 'concerns predicting sales, not whether translators think they can influence them.'
    - text: 'income matters more to the translators than professional reputation does'
      reason: 'ranks two motives, though money need only be one of them.'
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
    - text: 'The number of cars crossing the bridge each year is no greater today than it was five years ago, on average.'
      reason: 'is too strong; car traffic could have risen somewhat while truck traffic fell.'
    - text: 'Some trucks that formerly used the bridge now cross the river by another route.'
      reason: 'offers one way for truck traffic to fall, but no particular way is required.'
    - text: 'The deck has not been resurfaced with a more durable material in the past five years.'
      reason: 'need not hold, since a tougher deck would make slower wear more likely.'
    - text: 'Spending on repairs to the deck has not risen in the past five years.'
      reason: 'concerns spending, which could rise because of prices or earlier damage.'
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
    - text: 'The ceramics collection is not less valuable than the collections in the other galleries.'
      reason: "confuses the worth of the objects with visitors' interest in them."
    - text: 'The museum receives about as many visitors on a typical weekday as on a day of the weekend.'
      reason: 'is irrelevant, because ceramics leads on both kinds of day.'
    - text: 'Most visitors know a good deal about ceramics before they arrive.'
      reason: 'is unnecessary, since people can be interested without being informed.'
    - text: "Visitors are not aware of the purpose of the museum's sensors."
      reason: 'need not hold; knowing of the sensors would not favor one gallery.'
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
    - text: 'the farmers did not use fire to clear any of the land on which they planted their crops'
      reason: 'is too strong, since farmers could set some fires while total burning fell.'
    - text: 'the farmers took deliberate measures to put out fires that started naturally in the hills'
      reason: 'supplies a cause for the decline, but the conclusion names no cause.'
    - text: 'the climate of the region did not become wetter at about the time the farmers arrived'
      reason: 'guards a claim that the farmers caused the decline, which the argument never makes.'
    - text: 'fires were common in the hills before settlement'
      reason: 'is unnecessary, because even infrequent burning can decline.'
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
    - text: 'Most of the nurses who trained abroad currently live in rural parts of the country.'
      reason: 'demands too much; a minority could fill the posts, and nurses can move.'
    - text: "Hospitals in the country's cities do not have unfilled nursing posts of their own."
      reason: 'would help, but two thousand nurses could supply both cities and countryside.'
    - text: 'Nurses who trained abroad would not expect to be paid as much as other nurses.'
      reason: 'introduces lower pay, which nothing in the plan relies on.'
    - text: 'Slow licensing is the main reason that rural clinics have been short of nurses.'
      reason: 'mistakes a remedy for a diagnosis; a measure can ease a shortage that has other causes.'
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
    text: 'The floor of the cave was not considerably higher at the time the prints were made than it is at present.'
    reason: 'ensures that the prints were out of reach when they were made.'
  distractors:
    - text: 'Trees suitable for building ladders grew near the cave when the prints were made.'
      reason: 'is unnecessary; wood could be carried in, and shoulders need no wood at all.'
    - text: 'The highest prints were not made by the same people who made the lower ones.'
      reason: 'concerns who made which prints, not how the high ones were reached.'
    - text: 'The highest prints had a special significance for the people who made them.'
      reason: 'supplies a motive, whereas the conclusion concerns the method.'
    - text: 'Remains of a wooden platform would not have survived in the cave until today.'
      reason: 'explains away missing remains, but the argument never says that remains are missing.'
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
    text: 'Roomier seating would not allow the airline to raise fares enough to offset the lost seats.'
    reason: 'blocks the other way in which revenue could change.'
  distractors:
    - text: "Passengers who complain about cramped seating are not representative of the airline's passengers as a whole."
      reason: 'is unnecessary, since passengers might all want room and still refuse to pay for it.'
    - text: "Carrying six fewer passengers would not noticeably reduce a plane's use of fuel."
      reason: "concerns cost, while Emeka's prediction is about revenue."
    - text: 'Competing airlines offer about the same legroom as the airline now does.'
      reason: 'need not be true for fewer tickets to bring in less money.'
    - text: "The airline's flights are profitable only when they are nearly full."
      reason: 'brings in profit, which plays no part in his reasoning.'
  solution: >-
    Revenue is tickets sold multiplied by price. Emeka shows that the first would fall and
    silently holds the second steady. If passengers would pay sufficiently more for legroom,
    revenue need not fall. On a plane with 150 seats, for example, a fare increase of about
    4 percent would replace the six lost tickets.

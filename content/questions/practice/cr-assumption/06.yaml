- id: glass-bottles-trips
  difficulty: 0.3
  stem: |
    Manufacturing a glass milk bottle takes five times as much energy as manufacturing a disposable plastic one, but a glass bottle is sturdy enough to be refilled forty times. The energy used in collecting and washing a glass bottle is negligible for a dairy such as Meadowbank, whose vans already call at its customers' homes and whose washing water is heated by waste heat. Meadowbank will therefore reduce the energy used to package its milk by switching from plastic to glass.

    Which of the following is an assumption on which the argument depends?
  key:
    text: "Meadowbank's customers will not keep or discard the typical glass bottle before it has been refilled several times."
    reason: 'connects possible reuse with actual reuse.'
  distractors:
    - text: "Meadowbank's customers will return the typical glass bottle often enough for it to be refilled a full forty times."
      reason: 'is stronger than needed, since glass comes out ahead after about five uses.'
    - text: 'The energy saved on packaging will not be outweighed by growth in the energy that Meadowbank uses to chill its milk.'
      reason: "concerns the dairy's total energy use, while the conclusion is limited to packaging."
    - text: 'Meadowbank will not have to raise the price of its milk in order to pay for its initial stock of glass bottles.'
      reason: 'concerns money, whereas the argument is entirely about energy.'
    - text: 'Glass bottles that are finally thrown away do not take up more room in landfills than the plastic ones they replace.'
      reason: 'would matter to a broad environmental claim, but the conclusion is only about energy.'
  solution: >-
    The premises say how often a bottle *can* be refilled, but the saving depends on how
    often it *will* be. Glass breaks even at five uses. If customers typically turn the
    bottles into vases or throw them away after one or two deliveries, the switch would use
    more energy rather than less.

- id: lighthouse-logbook
  difficulty: -0.6
  stem: |
    A local legend holds that the schooner Petrel was wrecked on Gannet Rock in a violent storm on the night of March 9, 1871. The keeper of the lighthouse at Cape Doyle, however, recorded the weather every four hours, and his log, which historians consider thoroughly reliable, shows light winds and a calm sea throughout that night. So if the Petrel was wrecked on Gannet Rock that night, a storm was not the cause.

    The argument assumes which of the following?
  key:
    text: 'The weather at Cape Doyle that night was not very different from that at Gannet Rock.'
    reason: 'makes the log relevant to the site of the wreck.'
  distractors:
    - text: 'The legend is not mistaken about the date on which the Petrel was wrecked on Gannet Rock.'
      reason: 'is unnecessary, since the conclusion says only what follows if the wreck occurred that night.'
    - text: 'Gannet Rock was not hidden that night by the kind of fog that forms when the sea is calm.'
      reason: 'excludes another cause of the wreck, though such a cause would fit the conclusion well.'
    - text: 'The keeper would have recorded the wreck in his log if it had occurred on the night in question.'
      reason: 'would be needed to deny that there was a wreck, which the argument does not do.'
    - text: 'The Petrel was not so poorly built that it could have broken up even in ordinary weather.'
      reason: 'rules out something that would support the claim that no storm was to blame.'
  solution: >-
    The evidence comes from one place and the conclusion is about another, and we are never
    told how far apart they are. If Cape Doyle is hundreds of miles from Gannet Rock, a
    perfectly accurate log could show calm while a storm raged at the rock. The argument
    must assume that the two had similar weather.

- id: sales-contest-timing
  difficulty: 0.7
  stem: |
    In December, the office-equipment supplier Ferrand Supply held a contest that offered a vacation to each salesperson who exceeded a target for the month. Orders signed in December were 25 percent higher than in any previous December, and the profit on those additional orders was several times the cost of the vacations. The sales director concludes that the contest will prove to have increased the company's overall profit.

    Which of the following is an assumption required by the sales director's argument?
  key:
    text: 'Not all of the additional orders would otherwise have been placed in later months.'
    reason: 'ensures that some of the business was really new.'
  distractors:
    - text: "The additional orders were not all won by a few of the company's best salespeople."
      reason: 'concerns who made the sales, which does not alter the profit on them.'
    - text: 'Cash prizes of the same value would not have produced even more orders.'
      reason: 'would be needed to call the contest the best incentive, not to call it profitable.'
    - text: 'The contest would not lose its effect if it were repeated every December.'
      reason: 'concerns future contests, while the conclusion is about the one already held.'
    - text: 'None of the salespeople who won would have met the target without the contest.'
      reason: 'is too strong; a few unneeded prizes would not use up a profit several times their total cost.'
  solution: >-
    A good month is not the same as a gain overall. Salespeople who want a prize can ask
    customers to sign in December for goods that they were going to order in January. If all
    the additional orders were merely brought forward, the company has paid for vacations
    and gained no business.

- id: twins-and-risk
  difficulty: 1.6
  stem: |
    Identical twins share all of their genes, whereas fraternal twins share, on average, only half of the genes that vary among people. In a study of several thousand pairs of twins, each pair raised together, identical twins proved much more alike in their willingness to take financial risks than fraternal twins were. The researchers concluded that differences in this willingness are due in part to genes.

    The researchers' conclusion depends on which of the following assumptions?
  key:
    text: "Identical twins' extra likeness is not all due to their being raised more alike."
    reason: 'excludes the other way in which the two kinds of twins might differ.'
  distractors:
    - text: "Upbringing has little influence on a person's willingness to take financial risks."
      reason: 'is too strong; the conclusion gives genes only a part in the differences.'
    - text: 'Identical twins do not try harder than fraternal twins to differ from each other.'
      reason: 'guards the wrong direction: such efforts would hide some of the effect of genes.'
    - text: 'Genes do not affect risk taking only by way of some other trait, such as anxiety.'
      reason: 'is unnecessary, since an indirect effect of genes is still an effect of genes.'
    - text: 'Identical twins are not, on average, bolder with money than fraternal twins are.'
      reason: 'concerns the level of risk taking, while the evidence is about likeness within pairs.'
  solution: >-
    The study treats shared genes as the only relevant difference between the two kinds of
    pairs. But identical twins may also be dressed, schooled and treated more alike, simply
    because custom expects it. If that treatment accounts for all of their additional
    similarity, the study shows nothing about genes.

- id: bridge-paint-interval
  difficulty: -1.1
  stem: |
    The county repaints the steel footbridge at Miller's Crossing whenever its paint begins to peel, which with the paint now used happens every five years. Most of the expense lies in labor and scaffolding rather than in the paint itself. A new paint costs twice as much per can but lasts fifteen years before peeling. By switching to the new paint, the county will lower its long-term cost of keeping the bridge painted.

    Which of the following is an assumption made in the argument?
  key:
    text: 'The new paint does not take several times as much labor to apply.'
    reason: 'protects the saving on the largest expense.'
  distractors:
    - text: 'The new paint does not fade noticeably long before it peels.'
      reason: 'does not affect the cost, since the county repaints only when the paint peels.'
    - text: 'No cheaper paint would last just as long as the new paint does.'
      reason: 'would be needed to call this the best paint, but the claim is only that it beats the present one.'
    - text: 'The new paint does not require any more cans to cover the bridge.'
      reason: 'is too strong; paint is the lesser expense, so a few more cans would leave a saving.'
    - text: "The bridge's wooden deck will not need repair within fifteen years."
      reason: 'concerns other upkeep, while the conclusion is limited to the cost of painting.'
  solution: >-
    The plan replaces three paint jobs with one, which saves money if each job costs about
    the same. Since labor is a large part of the bill, the argument assumes that the new
    paint is not far harder to put on. If it needed five times the work, the longer interval
    would not make up for it.

- id: shipyard-injuries
  difficulty: 1.1
  stem: |
    Any worker at the Ardent shipyard who is injured on the job and misses more than three days of work must be reported to the national safety agency, and the shipyard has always complied with this rule. Last year the shipyard reported only half as many workers as it had the year before, although its workforce was the same size. Injuries severe enough to keep a worker from his or her usual job for more than three days must have become less common there.

    Which of the following is an assumption on which the argument relies?
  key:
    text: "The decline did not result entirely from the shipyard's giving injured workers light duties in place of their usual job."
    reason: "equates missing work with being unable to do one's job."
  distractors:
    - text: "The decline did not result entirely from the shipyard's having handed its most dangerous tasks over to automated machinery."
      reason: 'excludes something that would explain a real fall in severe injuries rather than cast doubt on it.'
    - text: 'The decline was not accompanied by an equally large rise in injuries that kept workers from their jobs for just a day.'
      reason: 'concerns minor injuries, which the conclusion leaves out.'
    - text: 'The workers who were reported last year did not, on average, stay away much longer than those reported the year before.'
      reason: 'concerns how long the absences were, while the conclusion concerns how common they were.'
    - text: 'Other shipyards, which made no changes in their safety practices, did not report a similar decline over the same period.'
      reason: "would matter if the shipyard's own efforts were given the credit, but no cause is claimed."
  solution: >-
    Two phrases look alike but differ. Reports are triggered by *missing work*; the
    conclusion is about being kept from one's *usual job*. A welder with a broken arm who is
    set to answering telephones misses no work and is not reported. If that practice
    explains the whole decline, severe injuries are as common as ever.

- id: dialect-dictionary
  difficulty: -0.3
  stem: |
    Publisher: Our new dictionary of the Orrish dialect should omit the word "skelm." Our policy is to include every word that is in current use among speakers of the dialect, and no others. We have searched a complete collection of the Orrish newspapers, books and official documents of the past fifty years, amounting to many millions of words, and "skelm" does not appear even once.

    The publisher's argument depends on assuming that
  key:
    text: '"skelm" is not a word that speakers of Orrish use in conversation but avoid in print'
    reason: 'lets written sources stand for all current use.'
  distractors:
    - text: '"skelm" is not a word that readers will meet in Orrish books of a century ago'
      reason: 'concerns past use, whereas the policy admits only words in current use.'
    - text: 'leaving "skelm" out of the dictionary will not make a revival of the word less likely'
      reason: "concerns the word's future, which the policy does not consider."
    - text: 'speakers of Orrish have some other word that expresses what "skelm" once expressed'
      reason: 'is unnecessary; a word can drop out of use without being replaced.'
    - text: 'every word that appears in the collection is still in use among speakers of Orrish'
      reason: 'reverses the needed link, which is that words in use appear in the collection.'
  solution: >-
    The policy refers to words in current *use*, but the search covered only *published
    writing*. Many words, such as slang, nursery terms and insults, are spoken every day and
    never printed. If "skelm" is one of them, the policy would require its inclusion in
    spite of the search.

- id: lavender-for-all
  difficulty: 2.0
  stem: |
    Last year every one of the thirty farms in the Linnet valley that switched from wheat to lavender earned more per hectare than it ever had before. All of them sold their crop to the region's perfume makers. The valley's remaining six hundred farms have the same soil and climate, and their owners are just as capable. If all of them switched to lavender, therefore, each would likewise earn more than it now does from wheat.

    Which of the following is an assumption on which the argument depends?
  key:
    text: "Lavender's advantage does not rest on there being few farms in the valley that grow it."
    reason: 'allows what worked for some to work for all.'
  distractors:
    - text: 'The thirty farms that switched had not been unusually successful as growers of wheat.'
      reason: 'guards the wrong direction: beating unusually good earnings from wheat would speak well of lavender.'
    - text: "The price of lavender would not fall at all if the valley's output were to increase."
      reason: 'is too strong, since the price could fall somewhat and leave lavender ahead of wheat.'
    - text: "The valley's flour mills would not be driven out of business by the loss of local wheat."
      reason: "concerns the valley's wider economy, while the conclusion is only about the farms' earnings."
    - text: "The region's perfume makers would be able to buy all the lavender that the valley's farms could produce."
      reason: 'is close but too specific, because buyers elsewhere might take the surplus.'
  solution: >-
    The argument moves from what any one farm can do to what all farms can do at once. A
    twentyfold increase in supply might flood the market and destroy the very profit that
    the pioneers enjoyed. The key rules that out in general terms; two of its rivals name
    particular conditions that are stronger than the argument needs.

- id: stadium-vote
  difficulty: 0.5
  stem: |
    Every member of the Aldane city council who voted for the new stadium also voted for the hotel tax that will pay for it. No member who represents a waterfront district voted for the hotel tax. All of the council's members were present and voted on both measures. It follows that Councilor Ibarra, the longest-serving member of the council, did not vote for the stadium.

    The conclusion above is properly drawn if which of the following is assumed?
  key:
    text: 'The district that Ibarra represents is on the waterfront.'
    reason: 'starts the chain that excludes a vote for the stadium.'
  distractors:
    - text: 'The district that Ibarra represents is not on the waterfront.'
      reason: 'triggers neither premise, since an inland member could have voted either way.'
    - text: 'Ibarra voted the same way on both of the measures.'
      reason: 'leaves open that she voted for both of them.'
    - text: 'Every member who opposed the stadium also opposed the tax.'
      reason: 'adds a general rule but says nothing about how Ibarra voted on either measure.'
    - text: 'Only waterfront members voted against the hotel tax.'
      reason: 'does not say whether Ibarra is one of the waterfront members.'
  solution: >-
    Turn the first premise around: anyone who did not vote for the tax did not vote for the
    stadium. The second premise says that waterfront members did not vote for the tax. So if
    Ibarra is a waterfront member, she opposed the tax and cannot have voted for the
    stadium.

- id: owl-boxes-rodents
  difficulty: -0.8
  stem: |
    Voles damage the roots of young trees in the Castellan orchards, and the owners now spend heavily on traps. A single family of barn owls eats more than a thousand small rodents a year. Barn owls are common in the surrounding district and readily move into nest boxes. By putting up nest boxes in the orchards, therefore, the owners can reduce the number of voles there.

    The argument relies on which of the following assumptions?
  key:
    text: 'The owls would do at least some of their hunting within the orchards.'
    reason: 'connects where the owls nest with where the voles die.'
  distractors:
    - text: 'The owls would eat more voles than rodents of any other kind.'
      reason: 'is stronger than needed; voles could be a small part of the diet and still decline.'
    - text: 'Nest boxes would cost the owners less than traps now do.'
      reason: 'concerns cost, while the conclusion is only that voles would be fewer.'
    - text: 'The owls would not also prey on animals that eat insect pests.'
      reason: 'names a possible side effect that has no bearing on the number of voles.'
    - text: 'Trees already damaged by voles would be able to recover.'
      reason: 'concerns the health of the trees, which goes beyond the conclusion about voles.'
  solution: >-
    The premises show that owls would live in the orchards and eat many rodents, but not
    that they would catch them there. If the owls find it hard to fly among the trees and do
    all their hunting over distant meadows, the orchard's voles would be untouched.

- id: ambassador-letters
  difficulty: 1.3
  stem: |
    Historian: Ambassador Corvin's private letters to his sister describe the king as indecisive and easily led, whereas his official dispatches praise the king's firmness. Corvin knew that his dispatches might be read at court, so he had every reason to flatter the king in them. We can therefore be confident that the letters, and not the dispatches, give an accurate picture of the king's character.

    Which of the following is an assumption required by the historian's argument?
  key:
    text: "Corvin's private opinion of the king was not the product of serious misjudgment."
    reason: 'bridges the gap between being sincere and being right.'
  distractors:
    - text: "Corvin's dispatches were in fact opened and read by someone at the king's court."
      reason: 'is unnecessary; believing that they might be read gave him reason enough to flatter.'
    - text: "Corvin's praise of the king was not also intended to reassure Corvin's own government."
      reason: 'concerns a further motive for the dispatches, which the historian already distrusts.'
    - text: "Corvin's superiors were not aware that his praise of the king was insincere."
      reason: 'concerns whether anyone was misled, not which account of the king is accurate.'
    - text: "Corvin's sister did not, without his knowledge, show his letters to others."
      reason: 'guards against no threat, since readers he never knew of could not have affected what he wrote.'
  solution: >-
    The historian gives a good reason to think that the letters show what Corvin *really
    believed*. The conclusion, however, is that they show what the king *really was*. An
    honest observer can be prejudiced or poorly informed. If Corvin badly misjudged the
    king, his candor is no guarantee of accuracy.

- id: tunnel-time-saving
  difficulty: 0.1
  stem: |
    Trucks traveling between Averne and Colle now cross the mountains by a winding road, a trip that takes three hours. A tunnel that is nearing completion will cut the trip to forty minutes, and the toll will be far less than the cost of the fuel and wages saved. Residents of the villages along the mountain road can therefore expect a substantial reduction in the number of trucks that pass their homes.

    The argument depends on which of the following assumptions?
  key:
    text: "A sizable share of the road's trucks have no stops to make along it."
    reason: 'ensures that a good share of them could use the tunnel.'
  distractors:
    - text: 'Trucks cause a sizable share of the noise along the mountain road.'
      reason: 'would matter to a promise of quiet, but the prediction is only about the number of trucks.'
    - text: 'Cars will not fill the mountain road once the trucks have left it.'
      reason: 'concerns total traffic, while the conclusion is limited to trucks.'
    - text: 'The tunnel will not increase truck traffic between Averne and Colle.'
      reason: 'is unnecessary, since additional trucks drawn by the tunnel would use the tunnel.'
    - text: 'The villages do not depend on passing truck drivers for their income.'
      reason: 'bears on whether the change is welcome, not on whether it will occur.'
  solution: >-
    The tunnel attracts trucks going all the way from Averne to Colle, but the conclusion
    concerns all trucks on the mountain road. If almost all of those are bound for quarries
    and farms along the way, the tunnel is of no use to them, and the villages will notice
    little change.

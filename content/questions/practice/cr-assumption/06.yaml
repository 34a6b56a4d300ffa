- id: glass-bottles-trips
  difficulty: 0.3
  stem: |
    Manufacturing a glass milk bottle takes five times as much energy as manufacturing a disposable plastic one, but a glass bottle is sturdy enough to be refilled forty times. The energy used in collecting and washing a glass bottle is negligible for a dairy such as Meadowbank, whose vans already call at its customers' homes and whose washing water is heated by waste heat. Meadowbank will therefore reduce the energy used to package its milk by switching from plastic to glass.

    Which of the following is an assumption on which the argument depends?
  key:
    text: "Meadowbank's customers will not keep or discard the typical glass bottle before it has been refilled several times."
    reason: 'connects possible reuse with actual reuse.'
  distractors:
    - text: "Meadowbank's glass bottles will, on average, be refilled as many as forty times each."
      reason: 'asks too much, since a bottle used just six times would already save energy.'
    - text: 'Glass bottles will not cost Meadowbank more to buy than plastic bottles now do.'
      reason: 'concerns money, while the conclusion concerns energy.'
    - text: 'Packaging accounts for most of the energy that Meadowbank uses in supplying its milk.'
      reason: 'is unnecessary, because the conclusion is limited to the energy used for packaging.'
    - text: "Meadowbank's customers think that milk tastes better from glass."
      reason: 'offers a further attraction of glass that the calculation does not need.'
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
    text: 'The weather at Cape Doyle that night was not very different from the weather at Gannet Rock.'
    reason: 'makes the log relevant to the site of the wreck.'
  distractors:
    - text: 'The wreck of the Petrel was caused by an error in navigation on the part of its captain or a member of its crew.'
      reason: 'names another cause, though the argument needs only to exclude a storm.'
    - text: 'The keeper of the lighthouse at Cape Doyle did not know that the Petrel was at sea.'
      reason: 'concerns his knowledge of the ship, which would not alter his record of the weather.'
    - text: 'Violent storms are not common in the waters around Gannet Rock during March.'
      reason: 'is unnecessary, since a night can be calm in a stormy month.'
    - text: 'No other ship has been wrecked on Gannet Rock in calm weather.'
      reason: 'need not be true; other calm-weather wrecks would make the conclusion more plausible.'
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
    - text: "Most of the company's salespeople exceeded the target and were awarded one of the vacations."
      reason: 'is unnecessary, as a few winners could have produced the entire increase.'
    - text: 'A contest offering cash prizes would not have produced an even larger increase in orders.'
      reason: 'compares the contest with an alternative that the director does not claim to beat.'
    - text: "December is not ordinarily one of the company's busiest months."
      reason: 'need not hold, because the comparison is with other Decembers.'
    - text: 'Orders in January will be at least as high as in December.'
      reason: 'demands too much; January need not match a record month for the contest to have paid.'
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
    - text: 'The way in which children are raised has little influence on their later willingness to take financial risks.'
      reason: 'is too strong, since the conclusion gives genes only part of the credit.'
    - text: 'Identical twins are not, on average, more willing to take financial risks than fraternal twins are.'
      reason: 'concerns the level of willingness, whereas the evidence concerns similarity within pairs.'
    - text: 'There is a single gene that determines how willing a person will be to take financial risks.'
      reason: 'is unnecessary, because many genes might each contribute a little.'
    - text: 'Fraternal twins are no more alike than unrelated people.'
      reason: 'runs against the conclusion, which would lead us to expect some resemblance.'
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
    - text: 'The new paint is available in the same color as the paint now used.'
      reason: 'concerns appearance, which has no bearing on cost.'
    - text: 'The county does not have any other steel bridges that need regular painting.'
      reason: 'is unnecessary, since the conclusion is about this bridge alone.'
    - text: 'No paint on the market lasts longer than fifteen years before beginning to peel.'
      reason: 'would matter only if the argument claimed that the new paint is the best available.'
    - text: 'The price of the new paint will fall once it has come into wider use in the county.'
      reason: 'is not needed, because the paint is economical even at its present price.'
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
    - text: "The shipyard did not fail to meet any of the safety agency's other requirements last year."
      reason: 'concerns other rules, while the count depends only on this one.'
    - text: 'The number of minor injuries, causing absences of three days or fewer, did not increase last year.'
      reason: 'is unnecessary, since the conclusion is confined to more severe injuries.'
    - text: 'The shipyard introduced new safety equipment or training at some time during the past two years.'
      reason: 'supplies a cause for the improvement, but the argument asserts none.'
    - text: 'Other shipyards did not report a similar decline.'
      reason: 'need not be true, as injuries could have become rarer throughout the industry.'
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
    - text: '"skelm" does not appear in any of the Orrish books that were published more than fifty years ago'
      reason: 'concerns older usage, which the policy disregards.'
    - text: 'every word that appears in the collection will be familiar to most speakers of Orrish'
      reason: 'concerns the words that were found, while the argument is about one that was not.'
    - text: 'other dictionaries of the Orrish dialect do not include the word "skelm"'
      reason: 'is unnecessary, since other dictionaries may follow other policies.'
    - text: 'including rare words would make the dictionary too expensive'
      reason: 'supplies a reason that the stated policy does not rely on.'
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
    - text: 'The thirty farms that switched were not, before they switched, among the least profitable in the valley.'
      reason: 'need not hold, since poor wheat farms might still have out-earned every wheat farm by growing lavender.'
    - text: "The region's perfume makers would be able to buy all the lavender that the valley's farms could produce."
      reason: 'is close but too specific, because buyers elsewhere might take the surplus.'
    - text: "The price of lavender would not fall at all if the valley's output increased."
      reason: 'is too strong, as a modest fall could leave lavender ahead of wheat.'
    - text: 'No third crop would be more profitable than lavender.'
      reason: 'is irrelevant to a comparison between lavender and wheat.'
  solution: >-
    The argument moves from what any one farm can do to what all farms can do at once. A
    twentyfold increase in supply might flood the market and destroy the very profit that
    the pioneers enjoyed. The key rules that out in general terms; its rivals name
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
    - text: 'Ibarra was among the members who voted for the hotel tax.'
      reason: 'leaves her free to have voted either way on the stadium.'
    - text: 'Every member who voted against the stadium represents a waterfront district.'
      reason: "tells us about the stadium's opponents without placing Ibarra among them."
    - text: "Most of the council's long-serving members voted against the hotel tax."
      reason: 'allows Ibarra to be one of the exceptions.'
    - text: 'Ibarra represents an inland district.'
      reason: 'puts her in a group about which the premises say nothing.'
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
    text: 'The owls would do some of their hunting within the orchards.'
    reason: 'connects where the owls nest with where the voles die.'
  distractors:
    - text: 'Barn owls do not eat any kinds of small rodents other than voles.'
      reason: 'is too strong, since owls with a mixed diet could still take many voles.'
    - text: 'Nest boxes would cost the owners less than they now spend on traps.'
      reason: 'concerns expense, but the conclusion is only that voles would be fewer.'
    - text: 'Voles do more damage to the young trees than any other animal does.'
      reason: 'ranks the pests, which does not affect whether owls would catch this one.'
    - text: 'The owls would eliminate voles from the orchards within a few years.'
      reason: 'goes well beyond the conclusion, which promises only a reduction.'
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
    - text: "Corvin's official dispatches were in fact read by the king or by someone else at the royal court."
      reason: 'is unnecessary, since the mere possibility gave him his reason to flatter.'
    - text: "Corvin's sister did not have an opinion of her own about the king's character."
      reason: 'concerns the reader, whose views need not have affected what he wrote.'
    - text: 'Nothing that Corvin wrote in his official dispatches was accurate.'
      reason: 'is too sweeping; only the praise of the king is in question.'
    - text: 'Other ambassadors also criticized the king in private.'
      reason: 'would offer confirmation, but Corvin could have been right alone.'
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
    - text: 'The villagers do not depend on truck drivers for much of their income.'
      reason: 'bears on whether they will welcome the change, not on whether it will occur.'
    - text: 'Drivers of cars will be as willing to pay the toll as drivers of trucks are.'
      reason: 'concerns cars, about which the argument predicts nothing.'
    - text: 'The tolls collected will be sufficient to repay the cost of building the tunnel.'
      reason: "concerns the tunnel's finances rather than the drivers' choice of route."
    - text: 'Trade between Averne and Colle will not grow.'
      reason: 'is unnecessary, since any new traffic could go through the tunnel.'
  solution: >-
    The tunnel attracts trucks going all the way from Averne to Colle, but the conclusion
    concerns all trucks on the mountain road. If almost all of those are bound for quarries
    and farms along the way, the tunnel is of no use to them, and the villages will notice
    little change.

- id: levee-flood-losses
  difficulty: 0.2
  stem: |
    Forty years ago a levee was built to protect the low-lying land beside the Tolley River, which until then had flooded every two or three years. The levee has worked as designed, and the land has since been flooded only twice, by floods no deeper than earlier ones. Yet even after adjustment for inflation, flood damage in the forty years since the levee was built has far exceeded that in the forty years before.

    Which of the following, if true, best explains the increase in flood damage?
  key:
    text: 'Once the levee was built, houses and factories went up on low-lying land that had been used only as pasture.'
    reason: 'puts far more property in the path of each flood.'
  distractors:
    - text: 'The levee has cost considerably more to maintain than its designers originally estimated.'
      reason: 'concerns upkeep, which is not flood damage.'
    - text: 'The prices of building materials and labor have risen along with other prices over the period.'
      reason: 'is already removed by the adjustment for inflation.'
    - text: 'Both of the floods since the levee was built occurred in spring, as most earlier ones did.'
      reason: 'notes a similarity and so cannot explain a difference.'
    - text: 'Forecasts now give residents more warning of floods.'
      reason: 'should have reduced the damage.'
  solution: >-
    Total damage depends on how often floods come and on how much there is to ruin. Floods
    became far rarer and no deeper, so the value exposed must have grown enormously. The
    levee itself encouraged that, by making the land seem safe enough to build on.

- id: preferred-jam
  difficulty: -1.1
  stem: |
    The Orchard Lane company makes a strawberry jam that, in taste tests in which the brands are concealed, most shoppers prefer to the best-selling brand. The two jams are sold in jars of the same size, and Orchard Lane's costs slightly less. Shoppers are equally familiar with the two names and think equally well of them. Nevertheless, the best-selling brand outsells Orchard Lane's by ten to one.

    Which of the following, if true, most helps to explain the difference in sales?
  key:
    text: "Orchard Lane's jam is stocked by only a small fraction of the stores that carry the other brand."
    reason: 'shows that most shoppers have no chance to buy it.'
  distractors:
    - text: "Orchard Lane's jam contains a higher proportion of fruit than the jam of the best-selling brand does."
      reason: 'may explain the taste tests but not the poor sales.'
    - text: 'Most shoppers say that taste and price are what matter most to them in choosing a jam.'
      reason: 'makes the result more puzzling, since Orchard Lane wins on both.'
    - text: 'Strawberry is the most popular flavor of jam made by either of the two companies.'
      reason: 'applies to both brands and explains no gap between them.'
    - text: 'Total sales of jam have declined in recent years.'
      reason: "concerns the whole market rather than the brands' shares."
  solution: >-
    Orchard Lane is ahead on taste and price and level on reputation, so the explanation is
    unlikely to lie in what shoppers want. It can lie in what they are able to get. A jam
    that is missing from most shelves will sell poorly however much people would like it.

- id: otters-and-fish
  difficulty: 0.6
  stem: |
    Marine biologists have found that the more sea otters a stretch of the Calder coast has, the more fish it supports. This is surprising, because the otters there eat fish as well as sea urchins, and fish do not feed on anything that otters produce. Nor are the otters simply drawn to places rich in fish: when otters were moved to stretches chosen at random, fish became more numerous there within a few years.

    Which of the following, if true, most helps to explain the biologists' findings?
  key:
    text: 'Sea urchins, if left unchecked, destroy the seaweed beds in which young fish shelter.'
    reason: 'gives otters an indirect way to benefit fish.'
  distractors:
    - text: 'Otters and fish both thrive in stretches of the coast where the water is least polluted by towns.'
      reason: 'offers a common cause, which cannot explain the result of the random moves.'
    - text: 'Otters that are moved to a new stretch of coast generally remain there for the rest of their lives.'
      reason: 'shows that the otters stay but not how they help the fish.'
    - text: 'An otter eats fewer fish in a year than a seal of the same weight does.'
      reason: 'makes otters less harmful than seals, not beneficial.'
    - text: 'Fish are harder for otters to catch than urchins are.'
      reason: 'limits the damage that otters do without producing any increase.'
  solution: >-
    The experiment shows that otters really cause the increase, so we need a benefit large
    enough to outweigh the fish that they eat. Their other food provides it. By eating
    urchins, otters preserve the seaweed on which young fish depend. Choices that merely
    reduce the harm cannot explain a gain.

- id: top-students-average-falls
  difficulty: 1.1
  stem: |
    Over the past twenty years, the average score on Pelland's university entrance examination has fallen steadily, although the examination's difficulty and scoring have been held constant. Politicians cite the decline as proof that the schools are getting worse. Yet tests given to all of the country's eighteen-year-olds show that students at every level of ability know more than their counterparts did twenty years ago.

    Which of the following, if true, most helps to reconcile the two sets of results?
  key:
    text: 'The entrance examination, once taken by only the ablest students, is now taken by most.'
    reason: 'changes the group whose scores are averaged.'
  distractors:
    - text: 'The number of eighteen-year-olds in Pelland has fallen considerably over the past twenty years.'
      reason: 'alters the size of the group but not its average.'
    - text: 'Students now spend more time preparing for the entrance examination than they did twenty years ago.'
      reason: 'would lead one to expect higher scores.'
    - text: 'The entrance examination covers the same subjects as the tests that are given to all eighteen-year-olds.'
      reason: 'removes a possible explanation for the disagreement.'
    - text: "Spending on Pelland's schools has not kept pace with inflation."
      reason: 'might suggest worse schools but cannot explain the improved test results.'
  solution: >-
    One test covers everybody and the other only those who choose to take it. If the
    examination was once confined to the top tenth and now reaches well down the range, its
    average will fall even while every kind of student improves. The decline reflects wider
    participation and not worse teaching.

- id: desert-town-water-price
  difficulty: -0.4
  stem: |
    In the hope of reducing water use, the town of Sayre doubled the price that it charges for each liter of water. Over the following year, people living in houses cut their use by a fifth. People living in apartments, however, used just as much as before, even though they have lower incomes on average and could have saved water just as easily.

    Which of the following, if true, best explains the difference in the two groups' responses?
  key:
    text: 'Apartment rents in Sayre are fixed and include water.'
    reason: 'shields apartment dwellers from the higher price.'
  distractors:
    - text: "More of Sayre's residents live in apartments than live in houses."
      reason: 'concerns the size of the groups, not the behavior of their members.'
    - text: 'People with low incomes are generally quick to respond to higher prices.'
      reason: "makes the apartment dwellers' behavior more puzzling."
    - text: 'The price increase was announced to all residents several months in advance.'
      reason: 'applies equally to both groups.'
    - text: 'Water is still cheaper in Sayre than it is in most of the neighboring towns.'
      reason: "might weaken everyone's response but cannot explain a difference."
  solution: >-
    A price changes behavior only for those who pay it. If tenants' water is covered by a
    rent that stays the same however much they use, the increase never reaches them, and
    they have no more reason to conserve than before. People in houses, who see the bill,
    respond as expected.

- id: patent-expiry-brand-price
  difficulty: 1.5
  stem: |
    When the patent on a medicine expires, competitors usually introduce chemically identical versions at a fraction of the price, and the original brand loses most of its customers. One would expect its maker to respond by cutting the price. Yet when the patent on the allergy drug Clarivane expired and cheap copies appeared, its maker raised the price, and it earned more than it would have by lowering it.

    Which of the following, if true, best explains why raising the price was the more profitable course?
  key:
    text: 'Buyers who care about price would have left for the copies even after a cut, and the rest will pay a great deal for a familiar name.'
    reason: 'leaves the maker with only customers who tolerate high prices.'
  distractors:
    - text: 'The maker had not yet recovered all that it had spent on developing Clarivane when the patent on the drug expired.'
      reason: 'gives a wish for more revenue but no reason that a higher price would bring it.'
    - text: 'The cost of manufacturing Clarivane is about the same as the cost of manufacturing each of the copies.'
      reason: 'suggests that the maker could have matched its rivals, not why it did better by refusing.'
    - text: 'The number of people who suffer from allergies was growing at the time that the patent expired.'
      reason: 'enlarges the market at any price and so favors neither course.'
    - text: 'Most buyers know that the copies are identical to Clarivane.'
      reason: 'makes a higher price harder to sustain.'
  solution: >-
    The best price depends on who the customers are. Before the copies, the maker had to
    keep the price moderate to hold a broad market. Afterward, the bargain hunters were lost
    whatever it did. A cut would only have given money away to loyal buyers who were willing
    to pay more.

- id: poplars-downwind
  difficulty: 0.9
  stem: |
    Air pollution is known to slow the growth of poplar trees, and the exhaust that causes it is produced mainly in cities. Yet when researchers planted identical poplars, in identical soil and with equal water, in the center of Karsholm and in the countryside fifty kilometers downwind, the rural trees grew more slowly. Further tests showed that the difference was due entirely to air pollution originating in Karsholm.

    Which of the following, if true, most helps to explain the researchers' results?
  key:
    text: 'Exhaust becomes harmful to poplars only after it has reacted in sunlight for several hours.'
    reason: "lets the city's pollution do its damage far downwind."
  distractors:
    - text: 'Temperatures in the center of Karsholm are usually a few degrees higher than those in the countryside.'
      reason: 'offers a cause that the further tests have excluded.'
    - text: 'Pollutants become steadily less concentrated as the wind carries them from their source.'
      reason: 'predicts less harm in the countryside and deepens the puzzle.'
    - text: 'Farm machinery used near the rural site produces some exhaust of its own.'
      reason: 'names a local source, although the pollution responsible came from Karsholm.'
    - text: 'Poplars are more sensitive to pollution than most trees.'
      reason: 'applies equally to the trees at both sites.'
  solution: >-
    The last sentence is strict: the cause must be Karsholm's own pollution, so warmth and
    tractors are out. We need a reason that the city's exhaust does more harm at a distance
    than at its source. If it takes hours to turn into a damaging form, the wind has carried
    it to the countryside by then.

- id: fewer-fires-more-calls
  difficulty: -0.8
  stem: |
    Thanks to stricter building codes and the spread of smoke detectors, the number of fires in the city of Ostrander has fallen by half over the past thirty years. False alarms have also become less frequent, and the area that the city's fire department serves has not changed. Yet the department's crews are now sent out on more than twice as many calls each year as they were thirty years ago.

    Which of the following, if true, best explains the increase in calls?
  key:
    text: 'Fire crews are now sent to medical emergencies as well as to fires.'
    reason: 'adds a new kind of call.'
  distractors:
    - text: 'Fires in modern buildings take longer to put out than fires in older buildings.'
      reason: 'affects the length of a call rather than the number of calls.'
    - text: 'The department employs more firefighters today than it employed thirty years ago.'
      reason: 'increases the staff available but not the occasions for sending them.'
    - text: 'Smoke detectors are sometimes set off by ordinary cooking.'
      reason: 'suggests false alarms, which are said to have declined.'
    - text: "Most of the city's fires occur in the winter."
      reason: 'concerns timing and leaves the yearly total unexplained.'
  solution: >-
    The puzzle arises only if we suppose that fire crews respond to nothing but fires and
    false alarms. Both of those have declined, so the growth must come from some third kind
    of call. Taking on medical emergencies supplies it.

- id: profitable-firm-out-of-cash
  difficulty: 1.3
  stem: |
    Brannock Furniture makes a healthy profit on every order that it fills, and all of its customers pay their bills in full on the agreed date. The company has no long-term debt and has bought no new buildings or equipment. Last year its orders tripled, and it reported the largest profit in its history. In the same year, for the first time, it ran so short of cash that it could barely pay its workers.

    Which of the following, if true, most helps to explain Brannock's shortage of cash?
  key:
    text: 'Brannock pays for materials and labor months before customers pay for an order.'
    reason: 'makes rapid growth consume cash ahead of the profit.'
  distractors:
    - text: 'Brannock gave discounts to several of the customers who placed the largest orders last year.'
      reason: 'trims the margin, but every order was still profitable.'
    - text: "Several of Brannock's competitors went out of business last year after their customers failed to pay."
      reason: "may explain the new orders, though Brannock's own customers all paid."
    - text: 'Brannock requires its customers to pay half of the price of an order at the time that they place it.'
      reason: 'brings cash in early and so makes the shortage harder to explain.'
    - text: "Brannock's profit per order was no higher than in earlier years."
      reason: 'still leaves three times as many profitable orders.'
  solution: >-
    Profit compares what an order brings in with what it costs, whenever the money moves;
    cash depends on timing. If costs are paid first, a company whose orders have tripled is
    paying for today's large volume out of receipts from yesterday's small one. The faster
    it grows, the wider that gap becomes.

- id: oldest-sites-inland
  difficulty: 0.5
  stem: |
    Genetic and linguistic evidence shows convincingly that the first people to settle the continent of Meridia arrived by boat about 18,000 years ago and lived along its shores for several thousand years before any moved inland. Archaeologists have searched the present coast and the interior with equal care. Yet all of the oldest settlements that they have found lie far inland.

    Which of the following, if true, most helps to resolve the apparent discrepancy?
  key:
    text: 'The sea has risen a hundred meters since the first settlers came.'
    reason: "puts the earliest shoreline out of the searchers' reach."
  distractors:
    - text: 'The interior offered the settlers more large game than the coast did.'
      reason: 'explains the later move inland but not the absence of earlier coastal sites.'
    - text: "Most of Meridia's archaeologists work at universities in coastal cities."
      reason: 'would, if anything, favor discoveries on the coast.'
    - text: 'The inland settlements have been dated by several independent methods.'
      reason: 'confirms one side of the puzzle without resolving it.'
    - text: "The tools found inland resemble those used in the settlers' original homeland."
      reason: 'shows where the people came from and not where their first camps went.'
  solution: >-
    What archaeologists find depends on what survives where they can look. They have
    searched the *present* coast, but the settlers lived on the coast of their own time. If
    that shore now lies deep under water, the oldest sites still on dry land would be the
    inland ones.

- id: shelter-snapshot
  difficulty: 2.0
  stem: |
    Records at the Eastgate shelter show that, of all the people who stayed there at any time in the past five years, 90 percent left within two weeks and never returned. The shelter's director therefore describes its residents' need as mostly brief. Yet a researcher who interviewed everyone staying there on one ordinary night found that more than half had been living at the shelter for over six months.

    Which of the following, if true, best reconciles the records with the researcher's finding?
  key:
    text: 'In the time that one long-term resident occupies a bed, dozens of short-term residents pass through another.'
    reason: 'explains how a small share of people can fill most of the beds.'
  distractors:
    - text: 'People who had lived at the shelter for a long time were more willing than the others to talk at length with the researcher.'
      reason: 'cannot have skewed the count, since everyone was interviewed.'
    - text: 'The shelter admits considerably more people during the winter than it does at other times of year.'
      reason: 'suggests an unusual night, but the night is described as ordinary.'
    - text: 'Many of those who leave within two weeks go on to stay at other shelters in the city.'
      reason: "questions the director's description but does not explain who was at Eastgate."
    - text: 'The shelter has had the same number of beds for five years.'
      reason: 'holds capacity steady without connecting the two figures.'
  solution: >-
    The records count each person once, while a single night's census favors those who stay
    longest. Imagine ten beds. Six hold the same six people all year, and the other four
    turn over every two weeks, serving about a hundred. Over 90 percent of the year's
    residents are brief, yet on any night most are not.

- id: magazine-revenue-except
  difficulty: 0.0
  stem: |
    Last year the publisher of Field and Hearth magazine gained 20 percent more subscribers than it lost, ending the year with the largest circulation in the magazine's history. The magazine's only sources of revenue are subscriptions and advertising, and it published the same number of issues as usual. Nevertheless, its total revenue was lower than in the year before.

    Each of the following, if true, helps to explain the decline in revenue EXCEPT:
  key:
    text: "Printing and mailing the extra copies raised the publisher's costs."
    reason: 'concerns expenses, which reduce profit but not revenue.'
  distractors:
    - text: 'The price of a subscription was cut sharply for new and existing subscribers.'
      reason: 'helps, since more subscribers can bring in less money at a lower price.'
    - text: "The magazine's largest advertiser went out of business at the start of the year."
      reason: 'helps by removing a source of advertising revenue.'
    - text: 'Competition from websites forced the magazine to reduce its rates for advertisements.'
      reason: 'helps by lowering what each advertisement earns.'
    - text: 'Many readers switched to a much cheaper digital subscription.'
      reason: 'helps by reducing the average amount that a subscriber pays.'
  solution: >-
    Revenue can fall while circulation rises if each subscriber pays less or if advertisers
    pay less, and four choices describe one or the other. The remaining choice sounds like
    bad news too, but it is about money going out. Revenue is money coming in, and costs do
    not affect it.

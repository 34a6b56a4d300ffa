- id: levee-flood-losses
  difficulty: 0.2
  stem: |
    Forty years ago a levee was built to protect the low-lying land beside the Tolley River, which until then had flooded every two or three years. The levee has worked as designed, and the land has since been flooded only twice, by floods no deeper than earlier ones. Yet even after adjustment for inflation, flood damage in the forty years since the levee was built has far exceeded that in the forty years before.

    Which of the following, if true, best explains the increase in flood damage?
  key:
    text: 'Once the levee was built, houses and factories went up on low-lying land that had been used only as pasture.'
    reason: 'puts far more property in the path of each flood.'
  distractors:
    - text: 'By confining a river, a levee can raise its level, so that the water is deeper when it does break through.'
      reason: 'does not apply, since the two floods were no deeper than earlier ones.'
    - text: 'The prices of building materials and labor have risen fivefold in forty years, in step with other prices.'
      reason: 'is already allowed for by the adjustment for inflation.'
    - text: 'To make room for the levee, the town cleared away many of the buildings that had flooded most often.'
      reason: 'leaves less property at risk, so damage should have fallen.'
    - text: 'Floods have become so rare that each one now receives far more attention in the press than it once would.'
      reason: 'affects how the damage is perceived, not how much there is.'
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
    - text: 'Shoppers who can see a label tend to prefer the taste of whichever brand they think more highly of.'
      reason: 'cannot separate two brands that shoppers think equally well of.'
    - text: 'Most shoppers choose a jam in a few seconds, by reaching for a name that they recognize.'
      reason: 'favors neither jam, since the two names are equally familiar.'
    - text: "Stores earn more on each jar of Orchard Lane's jam and so tend to display it at eye level."
      reason: 'gives Orchard Lane yet another advantage.'
    - text: "Orchard Lane's jam is softer than the other, so that a household finishes a jar of it sooner."
      reason: 'should lead its buyers to buy more jars.'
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
    - text: 'Otters and fish both thrive in the stretches of coast where the water is least polluted.'
      reason: 'offers a common cause, which the random moves rule out.'
    - text: 'Sea urchins, if left unchecked, graze away the algae that would otherwise smother fish eggs.'
      reason: 'makes urchins helpful to fish, so otters that eat them should do harm.'
    - text: 'Otters catch mainly old or injured fish that would soon have died in any case.'
      reason: 'reduces the harm that otters do but cannot explain a gain.'
    - text: 'Otters will swim many kilometers to settle wherever fish have become plentiful.'
      reason: 'has fish attracting otters, but fish increased after otters were placed at random.'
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
    - text: 'A falling birth rate has left Pelland with fewer high-scoring students than it once had.'
      reason: 'reduces the number of students at every level, which does not lower an average.'
    - text: 'A rising fee has led many of the weakest students to stop taking the entrance examination.'
      reason: 'removes low scorers, which should have raised the average.'
    - text: 'Many countries have made their entrance examinations harder as their students have improved.'
      reason: 'does not apply to Pelland, where the difficulty has been held constant.'
    - text: "Pelland's weakest students have improved much more than its ablest students have."
      reason: 'still has every group improving, which cannot by itself lower an average.'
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
    - text: 'Apartments in Sayre have no lawns or gardens to water.'
      reason: 'suggests that saving was harder, but apartment dwellers could have saved just as easily.'
    - text: 'Each apartment in Sayre has its own meter and monthly bill.'
      reason: 'makes the price plain to tenants, so they should have responded.'
    - text: 'Water takes a larger share of a low income than of a high one.'
      reason: 'predicts a stronger response from the apartment dwellers.'
    - text: 'Houses in Sayre are billed for water only once a year.'
      reason: 'makes the price less noticeable to the group that did respond.'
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
    text: 'Buyers who care about price would have left even after a cut, and the rest will pay a great deal for a familiar name.'
    reason: 'leaves the maker with only customers who tolerate high prices.'
  distractors:
    - text: 'The maker had not yet recovered the cost of developing Clarivane and had only a few years of sales left in which to do so.'
      reason: 'explains a wish for more income, but past costs do not make a higher price more profitable.'
    - text: 'Most of the buyers who stayed with Clarivane at first would switch to a copy if the gap in price grew any wider.'
      reason: 'means that raising the price should have driven off the remaining customers.'
    - text: 'The low price of the copies led many people who had never before treated their allergies to begin buying the copies.'
      reason: "enlarges the competitors' market, not the number who will pay more for the brand."
    - text: 'Clarivane costs so little to manufacture that it could have been sold at a profit even at the price of the copies.'
      reason: 'shows that a cut was feasible, which makes the increase no easier to understand.'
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
    - text: 'Heat stored by pavement and buildings lengthens the growing season in the center of a city.'
      reason: 'credits warmth, but the difference was due entirely to pollution.'
    - text: 'Tractors near the rural site burn a dirtier fuel than is permitted within the city.'
      reason: 'blames local exhaust, but the pollution responsible comes from Karsholm.'
    - text: 'The particles in exhaust that harm poplars settle out of the air within a few kilometers.'
      reason: 'would concentrate the damage in the city.'
    - text: 'Poplars that have grown in cities for generations have evolved a tolerance of exhaust.'
      reason: 'cannot apply, since identical poplars were planted in both places.'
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
    - text: 'Smoke detectors often summon crews when there is only burned toast.'
      reason: 'describes false alarms, which have become less frequent.'
    - text: 'Modern furnishings burn so fast that each fire needs more firefighters.'
      reason: 'affects the size of each response, not the number of calls.'
    - text: 'Suburbs with fire departments of their own have grown up around the city.'
      reason: "adds people outside the area that the city's crews serve."
    - text: 'Police officers now handle the road accidents once left to fire crews.'
      reason: 'takes a kind of call away from the department.'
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
    - text: "Brannock's customers pay for an order weeks before Brannock must pay its suppliers."
      reason: 'would make rapid growth bring cash in ahead of the costs.'
    - text: "Brannock won many of last year's orders by giving discounts to large customers."
      reason: 'trims the margin, but every order still earned a healthy profit.'
    - text: 'Furniture makers that grow quickly often accept customers who later fail to pay.'
      reason: "does not apply, since all of Brannock's customers pay in full."
    - text: "Brannock's accounts deduct a sum for wear on machinery, though no money is paid out."
      reason: 'would leave the company with more cash than its profit suggests.'
  solution: >-
    Profit compares what an order brings in with what it costs, whenever the money moves;
    cash depends on timing. If costs are paid first, a company whose orders have tripled is
    paying for today's large volume out of receipts from yesterday's small one. The faster
    it grows, the wider that gap becomes.

- id: burned-archive-tablets
  difficulty: 0.5
  stem: |
    The ancient cities of Harsu and Melek kept their records on tablets of the same sun-dried clay, and Melek, much the larger city, is known to have kept far more of them. Harsu's archive was burned to the ground by invaders, whereas Melek's was simply left behind when the city was peacefully abandoned. The two sites have the same climate and have been excavated equally thoroughly. Yet thousands of legible tablets have been recovered at Harsu and almost none at Melek.

    Which of the following, if true, most helps to explain the difference?
  key:
    text: 'Clay that has never been strongly heated slowly crumbles in damp ground.'
    reason: "makes the fire the very thing that preserved Harsu's tablets."
  distractors:
    - text: 'Invaders of the period usually smashed the tax records of a city that they took.'
      reason: 'predicts fewer legible tablets at Harsu, not more.'
    - text: 'Tablets last far longer in regions where little or no rain falls.'
      reason: 'cannot separate two sites that have the same climate.'
    - text: "Harsu's scribes often soaked old tablets in order to use the clay again."
      reason: 'would reduce the number left to be found at Harsu.'
    - text: 'A layer of ash makes a buried city easier for archaeologists to locate.'
      reason: 'bears on finding a site, but both have been found and excavated equally well.'
  solution: >-
    The one stated difference that could favor Harsu is the fire, which we naturally take to
    be destructive. But fire does to clay what a kiln does. If unbaked tablets crumble over
    the centuries, the archive that burned was turned into durable pottery, while the one
    left in peace went back to mud.

- id: fixed-sum-fuel-buying
  difficulty: 2.0
  stem: |
    Two delivery firms bought diesel fuel from the same supplier every Monday last year and on no other day. The supplier's price varied considerably from week to week, but on any given Monday both firms paid exactly the same price per liter, and neither received any discount or refund. Neither firm tried to forecast prices. Yet over the year as a whole, Arrow Couriers paid less per liter of fuel than Bolt Express did.

    Which of the following, if true, best explains Arrow's lower cost per liter?
  key:
    text: 'Each week Arrow spent a fixed sum, whereas Bolt bought a fixed number of liters.'
    reason: 'has Arrow automatically buy more when fuel is cheap and less when it is dear.'
  distractors:
    - text: 'Each week Arrow bought a fixed number of liters, whereas Bolt spent a fixed sum.'
      reason: 'would give the lower average cost to Bolt.'
    - text: 'Each week Arrow bought exactly twice as many liters of fuel as Bolt bought.'
      reason: 'gives every week the same weight for both firms, so their averages would be equal.'
    - text: "Arrow's business, unlike Bolt's, was busiest in the weeks when fuel cost the most."
      reason: 'suggests that Arrow bought more at high prices, which would raise its average.'
    - text: "Arrow's vans, unlike Bolt's, were replaced early in the year with more efficient ones."
      reason: 'reduces the liters used per kilometer, not the price paid for a liter.'
  solution: >-
    If the weekly prices were the same, the averages can differ only because the firms
    bought different shares of their fuel in the cheap weeks. Suppose that the price is $1
    one week and $2 the next. Spending $120 each week buys 180 liters for $240, or $1.33 a
    liter. Buying 90 liters each week costs $270, or $1.50 a liter. No forecasting is
    needed.

- id: magazine-revenue-except
  difficulty: 0.0
  stem: |
    Last year the publisher of Field and Hearth magazine gained 20 percent more subscribers than it lost, ending the year with the largest circulation in the magazine's history. The magazine's only sources of revenue are subscriptions and advertising, and it published the same number of issues as usual. Nevertheless, its total revenue was lower than in the year before.

    Each of the following, if true, helps to explain the decline in revenue EXCEPT:
  key:
    text: 'Postal rates for magazines rose sharply at the start of the year.'
    reason: 'concerns expenses, which reduce profit but not revenue.'
  distractors:
    - text: 'A discount offered to new subscribers was extended to existing ones.'
      reason: 'lowers what each subscriber pays.'
    - text: 'Tobacco companies, long its best clients, were barred from advertising.'
      reason: 'removes a major source of advertising revenue.'
    - text: 'Websites began selling space for less, and the magazine matched them.'
      reason: 'lowers what each advertisement brings in.'
    - text: 'Many readers switched from print to a much cheaper digital edition.'
      reason: 'keeps circulation up while reducing income from subscriptions.'
  solution: >-
    Revenue can fall while circulation rises if each subscriber pays less or if advertisers
    pay less, and four choices describe one or the other. The remaining choice sounds like
    bad news too, but it is about money going out. Revenue is money coming in, and costs do
    not affect it.

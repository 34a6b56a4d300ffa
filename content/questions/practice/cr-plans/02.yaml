- id: cafe-laptop-tables
  difficulty: -0.7
  stem: |
    At lunchtime, would-be customers often leave the Juniper Café because every table is taken, many by people who buy one coffee and then work on laptop computers for hours. To free tables for lunch customers, the owner plans to cover the café's electrical outlets, reasoning that the laptop users, most of whom arrive at about ten in the morning, will leave when their batteries run down.

    Which of the following, if true, most strongly suggests that the owner's plan will not succeed?
  key:
    text: Most of the laptops can run for six hours or more on a charge.
    reason: means that people who arrive at ten can stay right through lunch without an outlet.
  distractors:
    - text: 'Most of the laptop users arrive with their batteries nearly drained.'
      reason: 'means that they would have to leave before lunch, which supports the plan.'
    - text: 'The laptop users would take their business to a rival café nearby.'
      reason: 'describes the plan working, since their tables would be freed.'
    - text: "The laptop users are the café's only customers in midmorning."
      reason: 'suggests some lost sales, but the goal is to free tables at lunch.'
    - text: 'Most lunch customers stay at a table for under half an hour.'
      reason: 'suggests that each freed table would serve several customers, which favors the plan.'
  solution: 'The plan works only if batteries give out before lunch. Check the timing: the users arrive at ten, so the batteries would have to fail within two or three hours.'

- id: buyback-old-boats
  difficulty: 1.5
  stem: |
    Too many fish are being taken from the Gulf of Merin for the stock to sustain itself. To reduce the total catch by about a fifth, the government plans to buy and scrap a fifth of the gulf's licensed fishing boats. It will offer a single fixed price for any boat, accept offers from willing owners until the target is met, and issue no new licenses. Enough owners have expressed interest to meet the target.

    Which of the following, if true, most seriously calls into question whether the plan will achieve its aim?
  key:
    text: About a quarter of the licensed boats are old vessels that seldom leave port.
    reason: identifies the boats whose owners will take a fixed price, and scrapping them removes almost no catch.
  distractors:
    - text: 'The boats that remain are already catching as much as they are able to.'
      reason: 'means that the others cannot take up the slack, which supports the plan.'
    - text: 'Many of the owners hope to use the payment to buy newer and larger boats.'
      reason: 'is no threat, since no new licenses will be issued for such boats.'
    - text: 'The owners most eager to sell are those whose boats are worn from constant use.'
      reason: 'suggests that the busiest boats will go, so the catch should fall by at least a fifth.'
    - text: 'Scrapping the boats would put considerably more than a fifth of the crews out of work.'
      reason: 'names a cost of the plan, while the aim concerns the size of the catch.'
  solution: A fifth of the boats equals a fifth of the catch only if the boats scrapped are typical. With a voluntary sale at one price, the sellers will be those whose boats earn least.

- id: school-breakfast-stigma
  difficulty: 0.1
  stem: |
    Schools in the Redfern district offer a free breakfast in the cafeteria before classes to children from low-income families, but just a third of eligible children take it, and many of the rest begin the day hungry. To increase the number of these children who eat breakfast, the district plans to serve it instead in classrooms, during the first ten minutes of the school day, to every child regardless of income.

    Which of the following, if true, provides the most support for the district's plan?
  key:
    text: Most eligible children ride school buses that arrive just as classes are about to begin.
    reason: reveals an obstacle to the present program that the new timing removes.
  distractors:
    - text: 'Most eligible children who skip the breakfast say that they dislike the foods that it includes.'
      reason: 'names an obstacle that a new time and place would not remove.'
    - text: 'Most children from higher-income families would eat a breakfast served in class.'
      reason: 'concerns children other than those whom the plan is meant to reach.'
    - text: 'Eligible children who eat the present breakfast do better in class than those who do not.'
      reason: 'shows why the goal matters, not that the plan will reach it.'
    - text: 'Serving every child would spare the district the cost of checking family incomes.'
      reason: 'names a saving, which does not show that more poor children will eat.'
  solution: A plan is supported by evidence that it removes the actual cause of the problem. The plan changes when and where breakfast is served, so look for a sign that time or place is what now keeps children from eating.

- id: airline-overhead-fee
  difficulty: 0.6
  stem: |
    Departures on Tessair Airlines are often delayed while passengers search for space for their carry-on bags. Many passengers carry bags aboard to avoid the airline's $30 fee for checked luggage. To reduce late departures, Tessair plans to abolish that fee. It expects the number of carry-on bags to fall by half and has determined that boarding would then take eight minutes less.

    Which of the following would be most important to determine in assessing whether the plan will achieve its goal?
  key:
    text: 'Whether loading more checked bags would hold up flights'
    reason: tests whether the delay would simply move from the cabin to the cargo hold.
  distractors:
    - text: 'Whether higher fares could make up for the loss of the fee'
      reason: 'concerns revenue, while the goal is fewer late departures.'
    - text: 'Whether passengers would wait longer for bags after landing'
      reason: 'concerns a delay after arrival, which does not make a departure late.'
    - text: 'Whether some travelers would carry bags aboard even with no fee'
      reason: 'is already allowed for, since carry-on bags are expected to fall only by half.'
    - text: 'Whether flights that leave late can make up the time in the air'
      reason: 'concerns arrivals, while the goal concerns departures.'
  solution: The passage grants that boarding will be faster. A plane leaves only when both passengers and luggage are aboard, so the open question is whether the plan slows the other process.

- id: refuge-rows-resistance
  difficulty: 2
  stem: |
    A new variety of cotton produces a toxin that kills bollworms, apart from a very few that inherit a resistance gene from both parents. If those survivors mate with one another, resistant bollworms will soon be common. To delay this outcome, regulators plan to require each farmer who grows the new cotton to plant a field of ordinary cotton beside it. The ordinary cotton will sustain a large population of nonresistant bollworms, with which the rare survivors are expected to mate.

    Which of the following, if true, poses the most serious threat to the success of the regulators' plan?
  key:
    text: Bollworms that survive on the new cotton reach mating age only after those on ordinary cotton have mated and died.
    reason: leaves the resistant survivors with no partners but one another.
  distractors:
    - text: 'Bollworms that inherit the resistance gene from just one parent are killed by the toxin as readily as those that lack it.'
      reason: 'is what makes the plan work, since the offspring of mixed matings will die.'
    - text: 'Bollworms that mature on the new cotton usually fly to a neighboring field before they begin to search for a mate.'
      reason: 'carries the survivors to the nonresistant population, which helps the plan.'
    - text: 'Bollworms will destroy so much of the ordinary cotton that those fields will earn farmers almost nothing.'
      reason: 'names a cost of a required measure, not a reason that resistance would spread.'
    - text: 'Resistant bollworms that feed on ordinary cotton lay fewer eggs than the nonresistant bollworms around them.'
      reason: 'puts the resistance gene at a disadvantage, which would slow its spread.'
  solution: The plan depends on the two populations interbreeding. Planting the fields side by side brings them together in space, but they must also be ready to mate at the same time.

- id: recycling-bin-labels
  difficulty: -1.2
  stem: |
    At the Oakhurst office park, so much ordinary trash is dropped into the recycling bins that the recycling company often refuses to take their contents. In order to reduce the amount of trash in these bins, the park's manager plans to attach to each one a large label with pictures of the items that belong in it. A trash can already stands beside every recycling bin.

    The manager's plan assumes which of the following?
  key:
    text: 'Some of the misplaced trash comes from people unsure of what belongs.'
    reason: 'is required, since a label cannot change the behavior of people who know and do not care.'
  distractors:
    - text: 'The recycling company will not accept a bin that holds any trash at all.'
      reason: 'is not needed, since the goal is only to reduce the amount of trash.'
    - text: 'Labels with pictures are not more expensive than labels with words alone.'
      reason: 'concerns cost, which does not affect whether the labels will work.'
    - text: 'People will not respond to the labels by recycling more paper than before.'
      reason: 'denies a result that would do the plan no harm at all.'
    - text: 'Most of what is now put in the trash cans could not be recycled.'
      reason: 'concerns what goes into the trash cans, while the goal concerns what goes into the bins.'
  solution: A remedy assumes a diagnosis. Labels supply information, so the plan takes for granted that a lack of information is at least part of the problem. If everyone already knows what belongs in the bins, pictures will change nothing.

- id: premium-brand-discount-line
  difficulty: 0.9
  stem: |
    Aurelle sells handbags priced at about $2,000, and its sales have stopped growing. To increase its total profits, the company plans to introduce a line of $300 bags bearing the same prominent Aurelle emblem. Market research shows that the new bags would sell in large numbers, at a healthy profit on each, and that virtually none of Aurelle's present customers would buy one in place of a $2,000 bag.

    Which of the following, if true, most seriously weakens the case for the plan?
  key:
    text: Aurelle's present customers value its emblem chiefly because so few people are seen with it.
    reason: suggests that they will desert the brand once it is common, costing Aurelle its existing profits.
  distractors:
    - text: "Aurelle's present customers would be unable to tell the new bags from the $2,000 bags by touch."
      reason: 'might suggest trading down, but the research shows that they would not buy the cheaper bags.'
    - text: "Few buyers of the new bags would ever move up to one of Aurelle's $2,000 handbags."
      reason: 'denies an extra benefit on which the plan does not rely.'
    - text: 'The new line would lower the average profit that Aurelle earns on each bag that it sells.'
      reason: 'concerns profit per bag, which can fall while total profit rises.'
    - text: "Most buyers of the new bags would be people who now buy illegal copies of Aurelle's handbags."
      reason: 'means that the sales would come at the expense of counterfeiters and not of Aurelle.'
  solution: 'The research closes one route to harm: present customers will not trade down. It leaves another open, since they may stop buying Aurelle altogether. Total profit includes what happens to the old line.'

- id: road-salt-brine
  difficulty: 0.3
  stem: |
    Which of the following most logically completes the passage?

    Road salt keeps Winslow's streets free of ice, but it washes into the lake that supplies the town's water. The town plans to reduce the amount of salt reaching the lake by spraying streets with salt brine before storms instead of scattering dry salt. A mile of street needs just as much salt on its surface to stay clear whichever method is used. Nevertheless, the plan is likely to succeed, since ______.
  key:
    text: much of the dry salt that is scattered bounces off the pavement, so that extra must be spread
    reason: explains how brine can put the same amount on the street while less is released in total.
  distractors:
    - text: 'brine is mostly water, so that a ton of it contains far less salt than a ton of dry salt does'
      reason: 'ignores the premise that a street needs the same amount of salt either way.'
    - text: 'brine can be made from a cheaper grade of salt than the grade that must be used for scattering dry'
      reason: 'names a saving in money and not in the amount of salt.'
    - text: 'brine must be sprayed whenever a storm is forecast, including storms that never arrive'
      reason: 'suggests that more salt would be used, not less.'
    - text: 'salt that is already dissolved reaches the lake sooner than dry salt does'
      reason: 'concerns when the salt arrives and gives no reason to expect less of it.'
  solution: The amount needed on the street is equal for both methods, so any saving must lie in the difference between what is spread and what stays on the street.

- id: engineer-referral-bonus
  difficulty: 1.1
  stem: |
    Nearly all of the engineers at Dovetail Systems attended one of three universities, and its directors believe that the firm's designs would benefit from engineers trained in a wider variety of places. Job advertisements have drawn few applicants of any kind. To broaden the range of its engineers' training, the firm plans to replace the advertisements with a generous bonus for any engineer who recommends an acquaintance who is then hired.

    Which of the following, if true, points to the most serious weakness in the plan?
  key:
    text: The engineers know few other engineers besides former classmates.
    reason: means that referrals will reproduce the narrow background that the firm wants to widen.
  distractors:
    - text: 'The engineers would recommend only people whose work they respect.'
      reason: 'suggests that the referrals would be good ones, wherever the people were trained.'
    - text: 'The engineers met most of their acquaintances at international conferences.'
      reason: 'suggests a varied pool of acquaintances, which favors the plan.'
    - text: 'Some engineers would have recommended acquaintances without any bonus.'
      reason: 'shows that some bonuses are unnecessary, not that the hires will lack variety.'
    - text: 'The few who answered the advertisements came from the same three universities.'
      reason: 'shows that dropping the advertisements sacrifices no variety.'
  solution: "Keep the exact goal in view: more varied engineers, not simply more of them. A referral plan draws on the present staff's circle, and that circle may be as narrow as the staff."

- id: monday-password-calls
  difficulty: -0.4
  stem: |
    A software firm's help desk is overwhelmed each Monday morning, when callers wait an average of forty minutes; during the rest of the week its staff is often idle. Records show that most Monday calls come from users whose passwords have expired, since the system cancels all passwords that are ninety days old in a single operation each Sunday night. The firm wants to shorten Monday waits without adding staff hours or letting passwords remain valid longer.

    Which of the following plans would best meet the firm's objectives?
  key:
    text: Canceling each password on the weekday on or just before its ninetieth day rather than on Sunday night
    reason: spreads the same calls across the week, when staff are idle, and extends no password.
  distractors:
    - text: 'Giving users whose passwords expire on Sunday night until the following Friday to choose new ones'
      reason: 'would spread the calls but lets passwords remain valid longer.'
    - text: 'Bringing in part-time workers on Monday mornings to handle nothing but calls about expired passwords'
      reason: 'would shorten the waits but adds staff hours.'
    - text: 'Canceling passwords each Sunday night once they are sixty days old instead of ninety days old'
      reason: 'makes passwords expire more often and so adds to the Monday calls.'
    - text: "Answering Monday's calls about passwords first and other calls in the order received"
      reason: 'changes who waits without reducing the number of calls or the average wait.'
  solution: The help desk has enough capacity over the week; the trouble is that one batch operation bunches the calls. The best plan removes the bunching while respecting both restrictions.

- id: high-yield-cacao
  difficulty: 1.2
  stem: |
    To protect the remaining forest in the Ambara region, where farmers clear new land every year, a conservation group plans to distribute a variety of cacao that yields twice as much per acre as the kind now grown. The group reasons that once farmers can produce the same crop on half as much land, they will have no need to cut down more trees.

    Which of the following, if true, most strongly suggests that the plan will have the opposite of its intended effect?
  key:
    text: Farmers can sell any amount of cacao at the world price and clear land whenever it will repay the labor.
    reason: means that doubling the yield makes more of the forest worth clearing.
  distractors:
    - text: 'Farmers clear land only until their income reaches a customary level and then prefer leisure to more work.'
      reason: 'means that higher yields would end clearing sooner, as the group hopes.'
    - text: 'Most of the forest lost each year is cut by logging companies that have no interest in growing cacao.'
      reason: 'limits what the plan can achieve but does not suggest that it will increase clearing.'
    - text: 'The new variety yields well only in the shade of mature forest trees and fails on cleared land.'
      reason: 'gives farmers a reason to keep trees standing, the reverse of a backfire.'
    - text: 'Farmers distrust unfamiliar varieties and will go on planting the kind that they have always grown.'
      reason: 'suggests that the plan will have no effect, not the opposite effect.'
  solution: The group assumes that farmers want a fixed amount of cacao. If instead they want as much profit as they can get, a more productive acre is a stronger reason to clear another. Note that the question asks for a backfire, not mere failure.

- id: blood-donor-except
  difficulty: -0.1
  stem: |
    The Harlan blood bank runs short every August, when many of its regular donors are away on vacation. To prevent a shortage this August, its director plans to hold a large drive in the first week of June on the campus of the local university, offering a movie ticket to each student who donates, and to store the blood that is collected until it is needed.

    Each of the following, if true, casts doubt on the plan's prospects EXCEPT:
  key:
    text: 'Local hospitals schedule fewer operations in August than in June.'
    reason: 'casts no doubt: lower demand in August would make the shortage easier to prevent.'
  distractors:
    - text: 'Donated blood keeps for no more than six weeks in storage.'
      reason: 'casts doubt, since blood given in early June would be unusable by August.'
    - text: "The university's spring term ends in the middle of May."
      reason: 'casts doubt, since few students would be on campus in June.'
    - text: "The bank's refrigerators are normally full throughout June and July."
      reason: 'casts doubt, since there would be nowhere to keep the extra blood.'
    - text: "Students at the university are admitted to the town's cinemas free of charge."
      reason: 'casts doubt, since a movie ticket would then be no incentive.'
  solution: The plan needs students to be present, to be willing, and to give blood that can be stored until August. Four choices each break one of those links; the answer breaks none.

- id: cafe-laptop-tables
  difficulty: -0.7
  stem: |
    At lunchtime, would-be customers often leave the Juniper Café because every table is taken, many by people who buy one coffee and then work on laptop computers for hours. To free tables for lunch customers, the owner plans to cover the café's electrical outlets, reasoning that the laptop users, most of whom arrive at about ten in the morning, will leave when their batteries run down.

    Which of the following, if true, most strongly suggests that the owner's plan will not succeed?
  key:
    text: Most of the laptops can run for six hours or more on a charge.
    reason: means that people who arrive at ten can stay right through lunch without an outlet.
  distractors:
    - text: Lunch customers spend three times as much as laptop users do.
      reason: shows why the goal is worthwhile, not that the plan will miss it.
    - text: The electricity used by laptops costs the café very little each month.
      reason: concerns a saving that is not the plan's purpose.
    - text: A nearby public library offers free outlets and tables to people with laptops.
      reason: gives laptop users somewhere else to go, which helps the plan.
    - text: The café is seldom full in the late afternoon.
      reason: concerns a time of day that the plan does not address.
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
    - text: The price offered is well below what it would cost to build a new fishing boat.
      reason: does not matter, since enough owners are willing and no new licenses will be issued.
    - text: Some owners who sell their boats intend to use the money to open businesses on shore.
      reason: shows people leaving the fishery, as the plan intends.
    - text: The boats that remain are already catching as much as they are able to.
      reason: helps the plan, because those boats cannot make up the difference.
    - text: Fish processors near the gulf would lay off workers if the catch fell.
      reason: describes a cost of success, not a reason to expect failure.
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
    - text: Children who eat breakfast tend to score higher on tests of attention than children who do not.
      reason: supports the goal but does not show that this plan will reach it.
    - text: Most children from higher-income families already eat breakfast before leaving home.
      reason: concerns children who are not the plan's target.
    - text: The classroom breakfast will consist of the same foods that the cafeteria serves.
      reason: identifies something unchanged, which gives no reason to expect improvement.
    - text: The number of eligible children in the district has risen in recent years.
      reason: shows a growing need, not that the method will work.
  solution: A plan is supported by evidence that it removes the actual cause of the problem. The plan changes when and where breakfast is served, so look for a sign that time or place is what now keeps children from eating.

- id: airline-overhead-fee
  difficulty: 0.6
  stem: |
    Departures on Tessair Airlines are often delayed while passengers search for space for their carry-on bags. Many passengers carry bags aboard to avoid the airline's $30 fee for checked luggage. To reduce late departures, Tessair plans to abolish that fee. It expects the number of carry-on bags to fall by half and has determined that boarding would then take eight minutes less.

    Which of the following would be most important to determine in assessing whether the plan will achieve its goal?
  key:
    text: Whether loading the added checked bags would hold up flights
    reason: tests whether the delay would simply move from the cabin to the cargo hold.
  distractors:
    - text: Whether higher fares could make up for the loss of revenue from the fee
      reason: concerns paying for the plan, while the goal is punctuality.
    - text: Whether competing airlines charge more than $30 for a checked bag
      reason: has no bearing on how quickly Tessair's planes depart.
    - text: Whether some passengers would carry bags aboard even if checking were free
      reason: is already answered, since half of the carry-on bags are expected to remain.
    - text: Whether passengers are more annoyed by late departures than by luggage fees
      reason: concerns preferences rather than whether delays will fall.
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
    - text: Bollworms will destroy a considerable part of the crop in the fields that are planted with ordinary cotton.
      reason: is a cost of the plan, but planting is required and the goal is to delay resistance.
    - text: The offspring of one resistant and one nonresistant parent are killed by the toxin in the new cotton.
      reason: is the very fact that makes the plan work.
    - text: Adult bollworms commonly fly across several fields before they settle down to choose a mate.
      reason: promotes the mixing that the plan needs.
    - text: Resistant bollworms lay fewer eggs than nonresistant bollworms do when both feed on ordinary cotton.
      reason: puts resistance at a disadvantage and so helps delay it.
  solution: The plan depends on the two populations interbreeding. Planting the fields side by side brings them together in space, but they must also be ready to mate at the same time.

- id: pharmacy-text-reminders
  difficulty: -1.2
  stem: |
    Many patients of the Oakhurst Clinic who have been prescribed daily medicine for high blood pressure stop taking it within a year, and their health suffers as a result. In order to increase the number who continue their treatment, the clinic plans to send each patient a text message every morning with a reminder to take the medicine. Nearly all of the patients own mobile phones.

    The clinic's plan assumes which of the following?
  key:
    text: Forgetfulness is part of the reason that patients stop.
    reason: is required, since a reminder cannot help someone who stops because of cost or side effects.
  distractors:
    - text: Patients would rather get text messages than telephone calls.
      reason: is unnecessary; texts can work even if calls would be preferred.
    - text: High blood pressure is the most common condition among the patients.
      reason: is irrelevant to whether reminders help those who have it.
    - text: The medicine is more effective in the morning than in the evening.
      reason: is not needed, as long as it can be taken in the morning.
    - text: Other clinics have tried sending similar reminders.
      reason: need not be true for the plan to work here.
  solution: A remedy assumes a diagnosis. Reminders cure forgetting, so the plan takes for granted that at least some patients lapse because they forget.

- id: premium-brand-discount-line
  difficulty: 0.9
  stem: |
    Aurelle sells handbags priced at about $2,000, and its sales have stopped growing. To increase its total profits, the company plans to introduce a line of $300 bags bearing the same prominent Aurelle emblem. Market research shows that the new bags would sell in large numbers, at a healthy profit on each, and that virtually none of Aurelle's present customers would buy one in place of a $2,000 bag.

    Which of the following, if true, most seriously weakens the case for the plan?
  key:
    text: Aurelle's present customers value its emblem chiefly because so few people are seen with it.
    reason: suggests that they will desert the brand once it is common, costing Aurelle its existing profits.
  distractors:
    - text: The profit on each $300 bag would be less than a tenth of the profit on each of the $2,000 bags.
      reason: does not matter if the new sales are additional and numerous.
    - text: Few buyers of the $300 bags would ever be able to afford one of Aurelle's more expensive handbags.
      reason: removes a bonus on which the plan does not rely.
    - text: The $300 bags would be made of less durable materials than the $2,000 bags are.
      reason: is to be expected, and research already shows that the bags would sell.
    - text: Several other companies already sell handbags at prices close to $300.
      reason: describes competition that the sales forecast has already faced.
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
    - text: the trucks that now scatter dry salt can be converted at little expense to carry and spray the brine
      reason: shows that the plan is affordable, not that less salt will reach the lake.
    - text: salt that is already dissolved in brine flows into storm drains as readily as dry salt does
      reason: gives brine no advantage.
    - text: the concentration of salt in the lake is still below the level considered unsafe
      reason: concerns the urgency of the problem, not the effect of the plan.
    - text: brine begins to melt ice somewhat sooner than dry salt does
      reason: is a benefit to drivers, but the amount of salt needed is said to be the same.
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
    - text: The bonuses would cost the firm more per hire than the advertisements did.
      reason: concerns expense rather than the stated goal.
    - text: Engineers hired through referrals tend to stay longer than other engineers.
      reason: is a general advantage of referrals and no obstacle to variety.
    - text: The three universities are regarded as having the country's best engineering programs.
      reason: questions the goal, perhaps, but not whether the plan will reach it.
    - text: Some of the engineers would recommend acquaintances even without a bonus.
      reason: suggests that some of the money is unnecessary, not that the hires will be alike.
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
    - text: Canceling old passwords in a single operation on the last Sunday night of each month
      reason: lets passwords last longer and makes one Monday far worse.
    - text: Hiring temporary workers to answer calls about passwords on Monday mornings
      reason: adds staff hours, which the firm has ruled out.
    - text: Playing a recording that tells Monday callers how many people are ahead of them in line
      reason: informs callers, who still need their passwords restored.
    - text: Requiring users to choose longer passwords that are more difficult for others to guess
      reason: may improve security but does nothing about the Monday peak.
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
    - text: Farmers in the region typically stop expanding their fields once their income reaches a customary level.
      reason: suggests that higher yields would end the clearing sooner, as intended.
    - text: The new variety takes a year longer than the present variety does to produce its first crop after being planted.
      reason: delays the effect rather than reversing it.
    - text: Much of the forest lost in the region each year is cut by logging companies rather than by cacao farmers.
      reason: limits what the plan can achieve but does not make it increase clearing.
    - text: Many farmers are reluctant to plant a variety that they have not seen their neighbors grow.
      reason: suggests that the plan may have little effect, not an opposite one.
  solution: The group assumes that farmers want a fixed amount of cacao. If instead they want as much profit as they can get, a more productive acre is a stronger reason to clear another. Note that the question asks for a backfire, not mere failure.

- id: blood-donor-except
  difficulty: -0.1
  stem: |
    The Harlan blood bank runs short every August, when many of its regular donors are away on vacation. To prevent a shortage this August, its director plans to hold a large drive in the first week of June on the campus of the local university, offering a movie ticket to each student who donates, and to store the blood that is collected until it is needed.

    Each of the following, if true, casts doubt on the plan's prospects EXCEPT:
  key:
    text: Hospitals served by the bank use no more blood in August than in other months.
    reason: 'casts no doubt: the shortage comes from low supply, and steady demand makes it no harder to fix.'
  distractors:
    - text: Donated blood cannot be used after it has been stored for more than six weeks.
      reason: casts doubt, since blood from early June would expire before August.
    - text: Most of the university's students leave town when the spring term ends in the middle of May.
      reason: casts doubt, because the intended donors will be gone.
    - text: The bank's refrigerators are normally filled to capacity throughout June and July.
      reason: casts doubt by leaving nowhere to keep the extra blood.
    - text: Offers of movie tickets have failed to attract student donors in the past.
      reason: casts doubt on the incentive.
  solution: The plan needs students to be present, to be willing, and to give blood that can be stored until August. Four choices each break one of those links; the answer breaks none.

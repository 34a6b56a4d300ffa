- id: warehouse-lighting
  difficulty: -1.2
  stem: |
    In March, Tolliver Distribution installed brighter lighting in one of its two warehouses. Over the next six months, workers in that warehouse picked the wrong item from the shelves about one-third less often than they had in the previous six months. The operations manager concludes that the brighter lighting, which makes the small print on labels easier to read, was responsible for the improvement.

    Which of the following, if true, most strengthens the manager's argument?
  key:
    text: 'In the other warehouse, which has the same procedures and handles the same goods, the rate of errors did not change.'
    reason: 'supplies a comparison in which the cause and the effect are both absent.'
  distractors:
    - text: 'Errors fell just as sharply for bulky goods, which workers recognize by shape without reading a label.'
      reason: 'weakens the argument, since errors fell even where easier reading could not have helped.'
    - text: 'The brighter lights add less to the electricity bill than the company used to spend on correcting orders.'
      reason: 'would show that the lights were worth their cost if they worked, but not that they did.'
    - text: 'The error rate had already dropped to its new level in February and has stayed there ever since.'
      reason: 'puts the improvement before the lighting, which was not installed until March.'
    - text: 'In both warehouses, workers who make few errors fill as many orders an hour as those who make many.'
      reason: 'shows that accuracy need not cost speed, which says nothing about the lighting.'
  solution: >-
    A before-and-after change might be due to the season or to something company-wide. A similar warehouse that kept its old lights and did not improve makes those explanations unlikely and leaves the lighting as the difference.

- id: lizard-tail-color
  difficulty: 0.4
  stem: |
    Young Sarn skinks have bright blue tails, which they can shed and regrow, while the rest of the body is a dull brown. The blue makes the young skinks easier for hunting birds to spot. Biologists hypothesize that the color nevertheless helps the skinks survive, because it draws a bird's strike toward the one part of the body that a skink can afford to lose.

    Which of the following, if true, provides the most support for the hypothesis?
  key:
    text: 'Birds peck clay skinks with blue tails mostly on the tail, but all-brown ones mostly on the head.'
    reason: 'shows that the color itself redirects attacks.'
  distractors:
    - text: 'Adult skinks attack young ones whose tails are painted brown but leave blue-tailed ones alone.'
      reason: 'supports a different benefit of the color, one that has nothing to do with where birds strike.'
    - text: 'Skinks have the bluest tails on islands where their only predators are snakes that hunt by smell.'
      reason: 'finds the color strongest where there are no birds to divert, which counts against the hypothesis.'
    - text: 'Hand-reared birds that have once tasted a blue-tailed skink refuse to strike at any blue object afterward.'
      reason: 'suggests that the color warns birds off, whereas the hypothesis is that it attracts their strikes.'
    - text: 'A skink that has shed its tail regrows it just as quickly whether food is scarce or plentiful.'
      reason: 'concerns regrowth, which would be equally useful whatever the color of the tail.'
  solution: >-
    The hypothesis names a mechanism: blue diverts the strike. The best support is a comparison in which only tail color varies and the point of attack moves with it. The clay models provide exactly that. Because models cannot wave their tails or run, nothing but the color can account for where the birds peck.

- id: mentors-promotion
  difficulty: 1.3
  stem: |
    At the consulting firm Brandt & Oyelaran, junior employees who have a senior partner as a mentor are promoted, on average, a full year sooner than those who do not. Mentors take no part in decisions about the promotion of those they advise. The firm's personnel director concludes that having a partner as a mentor speeds a junior employee's advancement.

    Which of the following, if true, most strengthens the director's argument?
  key:
    text: 'Mentors are assigned according to the day of the month on which an employee was born.'
    reason: 'makes the two groups alike in everything but mentoring.'
  distractors:
    - text: 'The employees who ask for the most meetings with mentors are promoted soonest.'
      reason: 'looks like a dose effect, but ambition could explain both the requests and the promotions.'
    - text: "Partners read each junior employee's first performance review before agreeing to be a mentor."
      reason: 'suggests that partners pick promising employees, who would have advanced quickly anyway.'
    - text: 'No partner may vote on the promotion of an employee whom he or she has advised.'
      reason: 'rules out favoritism, but the passage has already said that mentors take no part in these decisions.'
    - text: 'Employees whose mentors retire before ever meeting them are promoted just as early as the others who have mentors.'
      reason: 'finds the advantage without any mentoring, so it points to who is chosen and not to what mentors do.'
  solution: >-
    The main threat is selection: promising employees may attract mentors. Assignment by birth date sounds irrelevant, but it is effectively random, so the mentored group began with no advantage in talent or drive. The gap is then hard to attribute to anything but mentoring.

- id: coin-hoard-invasion
  difficulty: 0.6
  stem: |
    Eleven hoards of silver coins have been unearthed in the Vessen valley, and in each the newest coin was minted in 612 or 613. People of that era commonly buried their savings for safekeeping and dug them up as needed. A historian argues that, since so many owners never returned for their money, the valley's population must have been killed or driven away in about 613.

    Which of the following, if true, most strengthens the historian's argument?
  key:
    text: 'Minting went on for decades after 613, and new coins normally reached the valley quickly.'
    reason: 'shows that hoards still in use after 613 would hold later coins.'
  distractors:
    - text: 'A ruler who took power in 614 declared all earlier coins void and made it an offense to possess them.'
      reason: 'gives living owners a reason to leave their coins in the ground, and so weakens the argument.'
    - text: "The oldest coins in the hoards were minted abroad, at towns that lay along the valley's main trade route."
      reason: "is evidence about the valley's earlier trade, while the date of abandonment depends on the newest coins."
    - text: 'The only mint that supplied the valley closed in 613 and did not reopen for more than a century.'
      reason: 'means that hoards left at any time in that century would end with the same coins, which weakens the dating.'
    - text: "Pollen in the valley's lake mud shows grain being grown without a break in the 600s."
      reason: 'indicates that farming continued, which is hard to square with a population killed or driven away.'
  solution: >-
    A hoard's newest coin gives only the earliest date at which it could have been abandoned. If minting had stopped in 613, the hoards might have been left one by one over generations. A continuing supply of new coins means that all eleven were abandoned at nearly the same time.

- id: refill-pouches
  difficulty: -0.5
  stem: |
    Lumo sells its liquid soap in rigid pump bottles. It plans to offer the same soap in refill pouches as well, at a price 20 percent below that of a bottle holding the same amount. The company expects no new customers as a result, and some executives worry that customers will simply switch from bottles to the cheaper pouches. The marketing director replies that, even if many customers do switch, Lumo's profits from the soap will not suffer.

    Which of the following, if true, best supports the marketing director's reply?
  key:
    text: 'A pouch saves Lumo more in packaging than it gives up in price.'
    reason: 'makes each switch profitable.'
  distractors:
    - text: 'Few customers who try a pouch ever go back to buying bottles.'
      reason: 'shows that the switch would last, but not whether a pouch earns as much as a bottle.'
    - text: 'A bottle costs Lumo no more to make and ship than a pouch does.'
      reason: 'leaves no saving to offset the lower price, so that each switch would reduce profit.'
    - text: 'The pouches can also be used to refill the bottles of rival brands.'
      reason: "might attract rivals' customers, but none are expected, and the reply concerns those who switch."
    - text: 'Customers use no more soap when it is cheap than when it is costly.'
      reason: 'removes one way in which extra sales might have made up for the lower price.'
  solution: >-
    The reply concedes that customers may switch, so it needs a pouch to earn at least as much as a bottle. If the cost falls by more than the price does, each customer who switches adds to profit. For instance, if a pouch sells for $1 less than a bottle but costs $1.30 less to make, Lumo gains 30 cents on every switch.

- id: night-trains-noise
  difficulty: 0.0
  stem: |
    Residents of Alder Row, which runs beside a freight railway, take sleeping medication at nearly twice the rate of residents elsewhere in the city. Freight trains pass along the line about once an hour throughout the night. A public health researcher concludes that noise from the trains is disturbing the sleep of the people who live on the street.

    Which of the following, if true, would most strengthen the researcher's conclusion?
  key:
    text: 'On Alder Row, use of the medication is far more common among people whose bedrooms face the tracks than among their neighbors.'
    reason: 'links the effect to exposure within a single street.'
  distractors:
    - text: "People who move to Alder Row were, on average, already taking the medication at the street's usual rate before they arrived."
      reason: 'shows that the heavy use precedes any exposure to the trains, and so weakens the conclusion.'
    - text: 'Residents of a street beside a line that carries trains only by day take the medication as often as those of Alder Row.'
      reason: 'finds the same effect with no trains at night, which points to some other feature of such streets.'
    - text: 'Walls built along freight lines in other cities have cut the noise reaching nearby bedrooms by more than half.'
      reason: 'supports a remedy for noise without showing that noise is what keeps these residents awake.'
    - text: 'Most residents of Alder Row share one doctor, whose patients elsewhere take the medication just as often.'
      reason: "traces the pattern to one doctor's prescribing habits rather than to the railway."
  solution: >-
    The street may differ from the city in age, income or doctors. Comparing neighbors holds those things roughly constant, and finding more medication exactly where the night noise is loudest points to the trains. If something else about the street were responsible, the direction that a bedroom faces should make no difference.

- id: restaurant-audit-sample
  difficulty: 1.8
  stem: |
    To estimate how many of the country's restaurants underreport their cash sales, the tax authority audited 500 restaurants and found underreporting at 30 percent of them. A restaurant association objects that the audited restaurants were not chosen at random. Nevertheless, the authority maintains that at least 30 percent of all the country's restaurants underreport their cash sales.

    Which of the following, if true, most strongly supports the authority's position?
  key:
    text: 'The audited restaurants had volunteered, knowing that any underreporting found would be fined.'
    reason: 'shows that the sample was tilted toward honest restaurants.'
  distractors:
    - text: 'The audited restaurants were picked by a program that has proved very good at spotting tax evasion.'
      reason: 'tilts the sample toward cheats, so that the national rate is probably below 30 percent.'
    - text: 'The audited restaurants take a larger share of their payments in cash than most restaurants do.'
      reason: 'gives the sample more opportunity to cheat than is typical, so 30 percent may be too high.'
    - text: 'Those found to be underreporting had each concealed at least 30 percent of their cash sales.'
      reason: 'concerns how much each cheat conceals, while the claim concerns how many restaurants cheat.'
    - text: 'Restaurants that have been audited once almost never underreport their sales again.'
      reason: 'shows that audits deter, which does not tell us how the sample compares with all restaurants.'
  solution: >-
    The claim is "at least 30 percent," so the sample need not be representative; it need only err on the low side. Restaurants that invite an audit despite the risk of a fine should be cleaner than most. If 30 percent of even these underreport, the national rate is probably higher.

- id: seagrass-anchors
  difficulty: -0.8
  stem: |
    The seagrass meadow in Pollard Bay has shrunk by half in fifteen years. Over the same period the number of pleasure boats that anchor in the bay has tripled. Although some residents blame fertilizer washing off nearby farms, the harbor council contends that the meadow is being destroyed mainly by anchors and their chains dragging across the seabed.

    Which of the following, if true, most strengthens the council's contention?
  key:
    text: 'The grass is thriving in a part of the bay that has the same water but is closed to boats.'
    reason: 'separates the effect of anchors from that of fertilizer.'
  distractors:
    - text: 'The grass has shrunk just as much in a nearby bay that is ringed by farms and too shallow for boats.'
      reason: "finds the damage where there is fertilizer but no anchoring, which favors the residents' view."
    - text: 'The meadow shrinks most in rainy summers, when few boats visit and runoff from the land is heaviest.'
      reason: 'ties the losses to water coming off the farms and not to the number of anchors.'
    - text: 'Young fish are as plentiful in replanted patches of the grass as in the original meadow.'
      reason: 'suggests that replanting would be worthwhile but says nothing about what is killing the grass.'
    - text: 'Most boat owners would tie up to fixed buoys instead of anchoring if they could.'
      reason: 'shows that anchoring could be reduced, not that anchoring is the cause of the damage.'
  solution: >-
    Two causes are on offer, so look for a case with one and not the other. Grass that shares the bay's water, fertilizer included, but is spared the anchors is healthy. That favors the anchors. If fertilizer were the main cause, the grass should be dying wherever that water reaches, boats or no boats.

- id: anonymous-pamphlet
  difficulty: 1.1
  stem: |
    An anonymous political pamphlet printed in Dunmarch in 1768 uses the expressions "by no small measure" and "the common purse" several times each. Both expressions also occur frequently in the private diaries of Josiah Threlkeld, a Dunmarch lawyer, which were written in the 1750s and remained unread until long after his death. A scholar concludes that Threlkeld wrote the pamphlet.

    Which of the following, if true, most strengthens the scholar's argument?
  key:
    text: 'Neither expression appears in the many other surviving Dunmarch writings of the period.'
    reason: 'shows that the shared expressions are distinctive.'
  distractors:
    - text: 'Both expressions occur often in the sermons of a preacher whom most of Dunmarch heard every week.'
      reason: 'gives the whole town a source for the expressions, so that they no longer single out Threlkeld.'
    - text: 'Neither expression appears in any of the many letters that Threlkeld wrote after 1760.'
      reason: 'suggests that he had dropped the expressions years before the pamphlet was written.'
    - text: 'The diaries contain no entry that could have been added after the pamphlet had been printed.'
      reason: 'rules out his copying the pamphlet, but we already know that the diaries date from the 1750s.'
    - text: 'The pamphlet was set in a worn type that only one Dunmarch printer is known to have owned.'
      reason: 'identifies the printer, who could have been working for any author in the town.'
  solution: >-
    A match identifies someone only if few others would match too. If everybody in Dunmarch used these phrases, they would prove nothing. Their absence from other local writing turns them into something like a signature. And since the diaries were unread at the time, no other author could have picked up the phrases from them.

- id: pharmacy-texts
  difficulty: 0.2
  stem: |
    Many patients who take daily medication for high blood pressure collect their refills late and so go without the drug for days at a time. The Wexcombe pharmacy chain plans to send each such patient a text message three days before the patient's supply is due to run out. The chain predicts that the messages will substantially reduce the number of late refills.

    Which of the following, if true, provides the strongest grounds for the prediction?
  key:
    text: 'Most patients who refill late have simply lost track of the date.'
    reason: 'shows that the problem is one a reminder can fix.'
  distractors:
    - text: 'Most patients who refill late are waiting for their next paycheck.'
      reason: 'names an obstacle, lack of money, that a reminder would do nothing to remove.'
    - text: 'Most of the harm from a late refill is done in the first three days.'
      reason: 'shows why prompt refills matter, not that a message would bring them about.'
    - text: 'One extra refill earns the chain more than a thousand messages cost it.'
      reason: 'suggests that the plan could pay even if it barely worked, but the prediction is of a large effect.'
    - text: 'Patients who feel well often decide to take a break from the drug.'
      reason: 'makes the gaps deliberate, so that reminding these patients is unlikely to help.'
  solution: >-
    A remedy works when it fits the cause. Reminders help people who forget, but not people who cannot pay or who dislike the drug. Learning that forgetting is the usual cause supports the prediction. Keep the claim in view: it is that the plan will work, not that it is cheap or that its goal is important.

- id: crater-ice
  difficulty: 1.5
  stem: |
    Radar signals bounced off the floors of several craters near the north pole of the moon Ixara return unusually strong echoes. Thick deposits of ice produce such echoes, but so do fields of jagged rock thrown out by impacts. On Ixara, ice can persist only on ground that sunlight never reaches. Planetary scientists believe that the strong echoes from these craters are produced by ice.

    Which of the following, if true, most strongly supports the scientists' belief?
  key:
    text: 'In craters whose floors are partly in permanent shadow, the strong echoes stop at the line beyond which sunlight sometimes falls.'
    reason: 'reports a pattern that ice would produce and rock would not.'
  distractors:
    - text: 'Among craters that lie in permanent shadow, the strong echoes come only from the youngest, whose debris has been least worn down.'
      reason: 'ties the echoes to fresh, jagged debris, which is what the rival explanation predicts.'
    - text: "The strong echoes continue beyond the craters' rims, fading gradually with distance across the sunlit plains around them."
      reason: 'finds the echoes in sunlight, where ice cannot last, and spread as rock thrown out by an impact would be.'
    - text: 'Echoes from the crater floors match in strength those that the same radar obtained from thick glaciers in tests on Earth.'
      reason: 'confirms that ice can produce such echoes, which is given, without counting against jagged rock.'
    - text: 'The echoes were no weaker when the craters were surveyed again, years later, from a different spacecraft.'
      reason: 'rules out a faulty instrument, but both ice and rock would return the same echoes each time.'
  solution: >-
    Evidence favors one of two explanations when only that one predicts it. Rock has no reason to end at the edge of a shadow; ice must. Echoes that follow the shadow line therefore point to ice. The same crater floor gives strong echoes where ice could survive and weak ones where it could not, which would be a remarkable coincidence if rock were the source.

- id: library-fines-complete
  difficulty: -0.3
  stem: |
    Which of the following most logically completes the argument?

    The Brayton public library collects about $40,000 a year in fines for overdue books. Some council members oppose a proposal to abolish the fines, saying that the library's budget cannot bear the loss. Experience in similar towns shows that books come back just as promptly without fines. Moreover, abolishing the fines is unlikely to leave the library with less money to spend, since ______.
  key:
    text: 'the library now pays an outside agency about $45,000 a year solely to bill and collect them'
    reason: 'shows that the fines cost more than they bring in.'
  distractors:
    - text: 'the fines are owed mostly by families who stop using the library altogether rather than pay'
      reason: 'gives a social reason to end the fines but does not replace the $40,000 that is collected.'
    - text: 'borrowers who face no fine keep a book no longer, on average, than those who do face one'
      reason: 'repeats the point about prompt returns, while the blank needs a point about money.'
    - text: 'the clerks who now handle the fines would be kept on at the same pay for other duties'
      reason: 'means that ending the fines would save nothing in wages to offset the lost income.'
    - text: "the town's grant to the library is fixed, whatever the library takes in from fines"
      reason: 'means that nobody would make up the loss, so the library would have less to spend.'
  solution: >-
    The blank must explain how giving up $40,000 can leave the library no poorer. If ending the fines also ends a $45,000 expense, the library comes out ahead. The word "since" calls for a reason for the claim just before it, so other merits of the proposal do not fit.

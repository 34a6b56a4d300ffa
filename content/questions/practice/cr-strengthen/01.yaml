- id: warehouse-lighting
  difficulty: -1.2
  stem: |
    In March, Tolliver Distribution installed brighter lighting in one of its two warehouses. Over the next six months, workers in that warehouse picked the wrong item from the shelves about one-third less often than they had in the previous six months. The operations manager concludes that the brighter lighting, which makes the small print on labels easier to read, was responsible for the improvement.

    Which of the following, if true, most strengthens the manager's argument?
  key:
    text: 'In the other warehouse, which has the same procedures and handles the same goods, the rate of errors did not change.'
    reason: 'supplies a comparison in which the cause and the effect are both absent.'
  distractors:
    - text: 'The new lighting uses considerably less electricity than the lighting that it replaced.'
      reason: 'names a different benefit and says nothing about errors.'
    - text: 'In April, workers in the relit warehouse began receiving a bonus for picking items accurately.'
      reason: 'offers a rival cause and so weakens the argument.'
    - text: 'Sending a customer the wrong item costs the company more than sending an order late.'
      reason: 'shows why errors matter, not why they declined.'
    - text: 'The company intends to install the same lighting in its offices next year.'
      reason: 'reports a plan, which is no evidence of what the lighting did.'
  solution: >-
    A before-and-after change might be due to the season or to something company-wide. A
    similar warehouse that kept its old lights and did not improve makes those explanations
    unlikely and leaves the lighting as the difference.

- id: lizard-tail-color
  difficulty: 0.4
  stem: |
    Young Sarn skinks have bright blue tails, which they can shed and regrow, while the rest of the body is a dull brown. The blue makes the young skinks easier for hunting birds to spot. Biologists hypothesize that the color nevertheless helps the skinks survive, because it draws a bird's strike toward the one part of the body that a skink can afford to lose.

    Which of the following, if true, provides the most support for the hypothesis?
  key:
    text: 'Birds peck clay skinks with blue tails mostly on the tail, but all-brown ones mostly on the head.'
    reason: 'shows that the color itself redirects attacks.'
  distractors:
    - text: 'Adult skinks, which often attack rival adults, seldom behave aggressively toward skinks whose tails are blue.'
      reason: 'suggests a different benefit of the color from the one proposed.'
    - text: 'A young skink that has shed its tail runs more slowly until the tail grows back.'
      reason: 'names a cost of losing the tail and gives no evidence about where birds strike.'
    - text: 'The birds that hunt skinks locate their prey by sight rather than by sound.'
      reason: 'adds little, since we already know that birds see the tails.'
    - text: 'Many lizards with brown tails are also able to shed them when seized.'
      reason: 'concerns shedding, whereas the hypothesis concerns color.'
  solution: >-
    The hypothesis names a mechanism: blue diverts the strike. The best support is a
    comparison in which only tail color varies and the point of attack moves with it. The
    clay models provide exactly that. Because models cannot wave their tails or run, nothing
    but the color can account for where the birds peck.

- id: mentors-promotion
  difficulty: 1.3
  stem: |
    At the consulting firm Brandt & Oyelaran, junior employees who have a senior partner as a mentor are promoted, on average, a full year sooner than those who do not. Mentors take no part in decisions about the promotion of those they advise. The firm's personnel director concludes that having a partner as a mentor speeds a junior employee's advancement.

    Which of the following, if true, most strengthens the director's argument?
  key:
    text: 'Mentors are assigned according to the day of the month on which an employee was born.'
    reason: 'makes the two groups alike in everything but mentoring.'
  distractors:
    - text: 'Partners generally agree to mentor those junior employees whose early work has most impressed them.'
      reason: 'suggests that mentored employees would have advanced quickly anyway.'
    - text: "Most of the firm's current partners say that they had mentors when they were junior employees."
      reason: 'repeats the correlation without showing what produces it.'
    - text: 'The employees who ask for the most meetings with mentors are promoted soonest.'
      reason: 'looks like a dose effect, but ambition could explain both the requests and the promotions.'
    - text: 'A similar gap in time to promotion exists at several rival firms.'
      reason: 'extends the correlation to firms where the same selection could be at work.'
  solution: >-
    The main threat is selection: promising employees may attract mentors. Assignment by
    birth date sounds irrelevant, but it is effectively random, so the mentored group began
    with no advantage in talent or drive. The gap is then hard to attribute to anything but
    mentoring.

- id: coin-hoard-invasion
  difficulty: 0.6
  stem: |
    Eleven hoards of silver coins have been unearthed in the Vessen valley, and in each the newest coin was minted in 612 or 613. People of that era commonly buried their savings for safekeeping and dug them up as needed. A historian argues that, since so many owners never returned for their money, the valley's population must have been killed or driven away in about 613.

    Which of the following, if true, most strengthens the historian's argument?
  key:
    text: 'Minting went on for decades after 613, and new coins normally reached the valley quickly.'
    reason: 'shows that hoards still in use after 613 would hold later coins.'
  distractors:
    - text: 'Several of the hoards include coins that were minted more than a century before the newest ones.'
      reason: 'shows that old coins stayed in use, which does not help fix the final date.'
    - text: 'In 614 a new ruler declared the existing coins void and made possessing them a serious offense.'
      reason: 'gives owners another reason to leave the coins buried.'
    - text: 'The hoards were buried in clay jars of a kind that was made in the valley throughout the seventh century.'
      reason: 'is consistent with almost any date in the century.'
    - text: 'The hoards differ greatly in the number of coins that they contain.'
      reason: 'indicates that the owners differed in wealth, not what became of them.'
  solution: >-
    A hoard's newest coin gives only the earliest date at which it could have been
    abandoned. If minting had stopped in 613, the hoards might have been left one by one
    over generations. A continuing supply of new coins means that all eleven were abandoned
    at nearly the same time.

- id: refill-pouches
  difficulty: -0.5
  stem: |
    Lumo sells its liquid soap in rigid pump bottles. It plans to offer the same soap in refill pouches as well, at a price 20 percent below that of a bottle holding the same amount. Some executives worry that customers will simply switch from bottles to the cheaper pouches. The marketing director replies that, even if many customers do switch, Lumo's profits from the soap will not suffer.

    Which of the following, if true, best supports the marketing director's reply?
  key:
    text: 'A pouch saves Lumo more in packaging than it gives up in price.'
    reason: 'makes each switch profitable.'
  distractors:
    - text: 'Customers surveyed said that they would welcome packaging that uses less plastic.'
      reason: 'suggests that many will switch but not what switching does to profit.'
    - text: "The pouches can be used to refill pump bottles made by Lumo's competitors."
      reason: 'hints at new buyers without showing that a pouch earns any profit.'
    - text: "Lumo's soap is currently more profitable than any of its other products."
      reason: 'describes the present position, not the effect of the pouches.'
    - text: 'Stores plan to display the pouches on the same shelves as the bottles.'
      reason: 'makes switching easier, which is the very thing the executives fear.'
  solution: >-
    The reply concedes that customers may switch, so it needs a pouch to earn at least as
    much as a bottle. If the cost falls by more than the price does, each customer who
    switches adds to profit. For instance, if a pouch sells for $1 less than a bottle but
    costs $1.30 less to make, Lumo gains 30 cents on every switch.

- id: night-trains-noise
  difficulty: 0.0
  stem: |
    Residents of Alder Row, which runs beside a freight railway, take sleeping medication at nearly twice the rate of residents elsewhere in the city. Freight trains pass along the line about once an hour throughout the night. A public health researcher concludes that noise from the trains is disturbing the sleep of the people who live on the street.

    Which of the following, if true, would most strengthen the researcher's conclusion?
  key:
    text: 'On Alder Row, use of the medication is far more common among people whose bedrooms face the tracks than among their neighbors.'
    reason: 'links the effect to exposure within a single street.'
  distractors:
    - text: 'Alder Row has a higher proportion of elderly residents, who often sleep poorly, than the city as a whole.'
      reason: 'provides another explanation for the medication.'
    - text: 'The freight trains that run at night are no longer than those that run during the day.'
      reason: "compares trains without connecting them to anyone's sleep."
    - text: 'Houses on Alder Row sell for somewhat less than similar houses elsewhere in the city.'
      reason: 'could reflect the view, the dirt or daytime noise.'
    - text: 'The medication most often taken on Alder Row is also the one most often taken in the rest of the city.'
      reason: 'identifies the drug but not the reason that more people take it.'
  solution: >-
    The street may differ from the city in age, income or doctors. Comparing neighbors holds
    those things roughly constant, and finding more medication exactly where the night noise
    is loudest points to the trains. If something else about the street were responsible,
    the direction that a bedroom faces should make no difference.

- id: restaurant-audit-sample
  difficulty: 1.8
  stem: |
    To estimate how many of the country's restaurants underreport their cash sales, the tax authority audited 500 restaurants and found underreporting at 30 percent of them. A restaurant association objects that the audited restaurants were not chosen at random. Nevertheless, the authority maintains that at least 30 percent of all the country's restaurants underreport their cash sales.

    Which of the following, if true, most strongly supports the authority's position?
  key:
    text: 'The audited restaurants had volunteered, knowing that any underreporting found would be fined.'
    reason: 'shows that the sample was tilted toward honest restaurants.'
  distractors:
    - text: 'The audited restaurants were selected by a computer program that has proved very good at identifying tax evaders.'
      reason: 'tilts the sample toward cheats, so the national rate would probably be lower.'
    - text: 'The restaurants found to be underreporting had concealed, on average, a third of their cash sales.'
      reason: 'measures how much the offenders hid, not how many offenders there are.'
    - text: 'Each finding of underreporting was confirmed by a second auditor.'
      reason: "confirms the sample's figure but leaves the objection about selection untouched."
    - text: "The association has objected to each of the authority's earlier studies."
      reason: "questions the critic's motives without answering the criticism."
  solution: >-
    The claim is "at least 30 percent," so the sample need not be representative; it need
    only err on the low side. Restaurants that invite an audit despite the risk of a fine
    should be cleaner than most. If 30 percent of even these underreport, the national rate
    is probably higher.

- id: seagrass-anchors
  difficulty: -0.8
  stem: |
    The seagrass meadow in Pollard Bay has shrunk by half in fifteen years. Over the same period the number of pleasure boats that anchor in the bay has tripled. Although some residents blame fertilizer washing off nearby farms, the harbor council contends that the meadow is being destroyed mainly by anchors and their chains dragging across the seabed.

    Which of the following, if true, most strengthens the council's contention?
  key:
    text: 'The grass is thriving in a part of the bay that has the same water but is closed to boats.'
    reason: 'separates the effect of anchors from that of fertilizer.'
  distractors:
    - text: 'Seagrass has also declined in a neighboring bay that is bordered by farms and too shallow for boats.'
      reason: 'points toward fertilizer, the rival explanation.'
    - text: 'The meadow shelters the young of several species of fish that are caught commercially along the coast.'
      reason: "shows the meadow's value, not the cause of its decline."
    - text: 'Most of the boats that anchor in the bay belong to people from other towns.'
      reason: 'identifies the owners, which has no bearing on the damage.'
    - text: 'The council collects a fee from each boat that anchors overnight.'
      reason: 'concerns revenue and offers no evidence about the seabed.'
  solution: >-
    Two causes are on offer, so look for a case with one and not the other. Grass that
    shares the bay's water, fertilizer included, but is spared the anchors is healthy. That
    favors the anchors. If fertilizer were the main cause, the grass should be dying
    wherever that water reaches, boats or no boats.

- id: anonymous-pamphlet
  difficulty: 1.1
  stem: |
    An anonymous political pamphlet printed in Dunmarch in 1768 uses the expressions "by no small measure" and "the common purse" several times each. Both expressions also occur frequently in the private diaries of Josiah Threlkeld, a Dunmarch lawyer, which were written in the 1750s and remained unread until long after his death. A scholar concludes that Threlkeld wrote the pamphlet.

    Which of the following, if true, most strengthens the scholar's argument?
  key:
    text: 'Neither expression appears in the many other surviving Dunmarch writings of the period.'
    reason: 'shows that the shared expressions are distinctive.'
  distractors:
    - text: 'Both expressions appear frequently in the legal textbooks from which lawyers of the period were trained.'
      reason: 'widens the field to any lawyer and so weakens the attribution.'
    - text: 'Threlkeld continued to use both expressions in letters that he wrote in the last years of his life.'
      reason: 'confirms a habit already established without showing that it was his alone.'
    - text: 'Authors of political pamphlets in the 1760s often withheld their names in order to avoid prosecution.'
      reason: 'explains the anonymity equally well for any author.'
    - text: 'The pamphlet was widely read by lawyers in Dunmarch.'
      reason: 'concerns the readers rather than the writer.'
  solution: >-
    A match identifies someone only if few others would match too. If everybody in Dunmarch
    used these phrases, they would prove nothing. Their absence from other local writing
    turns them into something like a signature. And since the diaries were unread at the
    time, no other author could have picked up the phrases from them.

- id: pharmacy-texts
  difficulty: 0.2
  stem: |
    Many patients who take daily medication for high blood pressure collect their refills late and so go without the drug for days at a time. The Wexcombe pharmacy chain plans to send each such patient a text message three days before the patient's supply is due to run out. The chain predicts that the messages will substantially reduce the number of late refills.

    Which of the following, if true, provides the strongest grounds for the prediction?
  key:
    text: 'Most patients who refill late have simply lost track of the date.'
    reason: 'shows that the problem is one a reminder can fix.'
  distractors:
    - text: 'Going without the medication for even a few days can raise the risk of a stroke.'
      reason: 'shows that the goal matters, not that messages will achieve it.'
    - text: 'Sending a text message costs the chain much less than making a telephone call.'
      reason: 'compares costs, while the prediction concerns results.'
    - text: 'Many patients put off collecting refills until they have received their next paycheck.'
      reason: 'points to an obstacle that a reminder would not remove.'
    - text: 'Patients who refill on time are more likely than others to own a mobile phone.'
      reason: 'suggests, if anything, that the late patients are harder to reach.'
  solution: >-
    A remedy works when it fits the cause. Reminders help people who forget, but not people
    who cannot pay or who dislike the drug. Learning that forgetting is the usual cause
    supports the prediction. Keep the claim in view: it is that the plan will work, not that
    it is cheap or that its goal is important.

- id: crater-ice
  difficulty: 1.5
  stem: |
    Radar signals bounced off the floors of several craters near the north pole of the moon Ixara return unusually strong echoes. Thick deposits of ice produce such echoes, but so do fields of jagged rock thrown out by impacts. On Ixara, ice can persist only on ground that sunlight never reaches. Planetary scientists believe that the strong echoes from these craters are produced by ice.

    Which of the following, if true, most strongly supports the scientists' belief?
  key:
    text: 'In craters whose floors are partly in permanent shadow, the strong echoes stop at the line beyond which sunlight sometimes falls.'
    reason: 'reports a pattern that ice would produce and rock would not.'
  distractors:
    - text: "Equally strong echoes are returned by the floors of several sunlit craters near Ixara's equator."
      reason: 'shows that such echoes occur on Ixara without ice.'
    - text: 'The craters that return the strong echoes are among the youngest on Ixara and have been little worn down.'
      reason: 'makes jagged rock a likelier source.'
    - text: 'A second radar survey, using a more sensitive instrument, found the echoes to be just as strong.'
      reason: 'confirms the observation, which both explanations already fit.'
    - text: "Some of the permanently shadowed craters near Ixara's south pole return only weak echoes."
      reason: 'shows that shadow can occur without strong echoes, which does nothing to favor ice.'
  solution: >-
    Evidence favors one of two explanations when only that one predicts it. Rock has no
    reason to end at the edge of a shadow; ice must. Echoes that follow the shadow line
    therefore point to ice. The same crater floor gives strong echoes where ice could
    survive and weak ones where it could not, which would be a remarkable coincidence if
    rock were the source.

- id: library-fines-complete
  difficulty: -0.3
  stem: |
    Which of the following most logically completes the argument?

    The Brayton public library collects about $40,000 a year in fines for overdue books. Some council members oppose a proposal to abolish the fines, saying that the library's budget cannot bear the loss. Experience in similar towns shows that books come back just as promptly without fines. Moreover, abolishing the fines is unlikely to leave the library with less money to spend, since ______.
  key:
    text: 'the library pays an outside agency about $45,000 a year solely to bill and collect them'
    reason: 'shows that the fines cost more than they bring in.'
  distractors:
    - text: 'the fines fall most heavily on the residents who are least able to buy books of their own instead'
      reason: 'is an argument from fairness, not about the budget.'
    - text: 'the amount charged for each overdue day has not been raised in twelve years'
      reason: 'does not alter the $40,000 that would be lost.'
    - text: 'most borrowers return their books on time and have never paid a fine'
      reason: 'says who pays without replacing any of the money.'
    - text: "more residents would use the library's free services if fines ended"
      reason: 'points to greater use, which would if anything add to costs.'
  solution: >-
    The blank must explain how giving up $40,000 can leave the library no poorer. If ending
    the fines also ends a $45,000 expense, the library comes out ahead. The word "since"
    calls for a reason for the claim just before it, so other merits of the proposal do not
    fit.

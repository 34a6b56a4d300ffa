- id: hiking-club-membership
  difficulty: 1.1
  stem: |
    In each of the past five years, the number of people who joined the Carden Hiking Club was smaller than the number who had joined the year before. The club's officers have responded with several recruiting campaigns, none of which reversed the trend. Nevertheless, the club's total membership was larger at the end of each of those five years than it had been at the beginning of that year.

    If the statements above are true, which of the following must also be true?
  key:
    text: In each of the five years, fewer people left the club than had joined it in the preceding year.
    reason: "follows: departures were below that year's arrivals, which were below the previous year's."
  distractors:
    - text: "In each of the five years, the club's membership grew by less than it had in the preceding year."
      reason: 'need not hold, since departures may have fallen faster than arrivals.'
    - text: 'In at least one of the five years, fewer people left the club than had left it the year before.'
      reason: 'need not hold; departures could have been small and constant throughout.'
    - text: 'In the last of the five years, more people joined the club than had left it in the first year.'
      reason: 'compares the wrong years; early departures could have exceeded the shrunken later arrivals.'
    - text: 'In each of the five years, fewer people left the club than had left it in the preceding year.'
      reason: 'need not hold; departures could have been steady or rising while remaining below arrivals.'
  solution: Membership grows whenever more people join than leave, even if the number joining is falling. So in each year, leavers were fewer than that year's joiners. Those joiners in turn were fewer than the previous year's joiners. Linking the two comparisons gives the answer.

- id: desert-beetle-homing
  difficulty: 0.5
  stem: |
    Foraging beetles of a certain desert species return to their burrows in a straight line, even across featureless sand. Researchers let beetles walk from their burrow to a feeder ten yards due north. They then picked up each beetle and set it down twenty yards to the east of the feeder, from where the burrow's surroundings were still in plain view. Each beetle walked about ten yards due south, stopped, and began searching in circles.

    The results described most strongly support which of the following hypotheses?
  key:
    text: The beetles find their way home by keeping track of the distance and direction that they have walked.
    reason: fits their walking exactly the route that would have led home from the feeder.
  distractors:
    - text: 'The beetles find their way home by following a scent that they lay down on the outward journey.'
      reason: 'cannot explain a straight walk over ground that the beetles had never crossed.'
    - text: 'The beetles rely on landmarks when these are visible and on a sense of direction when they are not.'
      reason: "conflicts with their ignoring the burrow's surroundings, which were in plain view."
    - text: 'The beetles can keep track of the direction in which their burrow lies but not of its distance.'
      reason: 'overlooks that they stopped after just the right distance, ten yards.'
    - text: 'The beetles take account of movements that they have not made themselves when setting a course.'
      reason: 'is the opposite of what happened, since they made no allowance for being carried east.'
  solution: "Ask what each beetle's behavior would have achieved had it not been moved: ten yards south of the feeder is the burrow. The beetles reversed their own outward trip and took no account of being carried. That points to an internal record of their walking rather than to landmarks or scent."

- id: furniture-delivery-promise
  difficulty: -0.8
  stem: |
    Every sofa that Linwood Furniture sells is either a standard model or a custom order. Standard models are kept in the company's warehouse and are always delivered within one week of purchase. Custom orders are built after they are purchased and are never delivered in less than six weeks. Only custom orders are available in leather. Last month, Mr. Abara bought a sofa from Linwood, and it was delivered four days later.

    If the statements above are true, which of the following must be true of Mr. Abara's sofa?
  key:
    text: It is not covered in leather.
    reason: 'follows: a four-day delivery rules out a custom order, and only those come in leather.'
  distractors:
    - text: 'It is not a standard model.'
      reason: 'is the reverse of what follows, since only a standard model could arrive in four days.'
    - text: 'It cost less than a leather sofa.'
      reason: 'is plausible, but the statements say nothing about prices.'
    - text: 'It was not built by Linwood.'
      reason: 'confuses being built before the purchase with being built by someone else.'
    - text: 'It was not in stock when he bought it.'
      reason: 'conflicts with the statement that standard models are kept in the warehouse.'
  solution: Work from the one specific fact. Delivery took four days, and custom orders take at least six weeks, so the sofa was a standard model. Leather is available only on custom orders, so this sofa cannot be leather. Everything else is speculation.

- id: crop-insurance-marginal-land
  difficulty: 0.6
  stem: |
    Which of the following most logically completes the argument?

    Farmers in the Tarn floodplain can plant either hay, which survives flooding, or vegetables, which are far more profitable in dry years but are destroyed by a flood. Most now plant hay, solely because of the risk of losing a vegetable crop. The government is about to begin reimbursing these farmers in full, at no charge, for any crops lost to floods. It has estimated the program's cost from the value of the crops lost in past years. This estimate will probably prove too low, because the program itself will ______.
  key:
    text: 'lead farmers to plant more land with crops that a flood would destroy'
    reason: follows, since it removes their only reason for choosing hay.
  distractors:
    - text: 'lead farmers to take less care to protect their hay from being lost in a flood'
      reason: 'overlooks that hay survives flooding without any protection.'
    - text: 'lead farmers to report flood losses that they formerly had no reason to report'
      reason: 'supposes that past losses were undercounted, for which the passage gives no ground.'
    - text: 'attract only those farmers whose risk is high enough to justify the premium'
      reason: 'does not apply, since the coverage is provided at no charge.'
    - text: 'lower the price of vegetables by increasing the supply of them in dry years'
      reason: 'would make lost crops cheaper to reimburse, not more expensive.'
  solution: Past losses were small because farmers protected themselves by planting hay. Once losses are reimbursed, vegetables become the better choice in every kind of year. The program changes the very behavior on which the estimate was based, so there will be more to lose when a flood comes.

- id: hotel-guest-extras
  difficulty: 1.6
  stem: |
    The Bellhaven Hotel offers its guests three optional services. Last month, 80 percent of its guests ate breakfast at the hotel, 70 percent used its parking garage, and 60 percent used its swimming pool. The hotel gave a voucher for a free night to every guest who used all three services and to no one else. Every guest who received a voucher was also asked to complete a survey.

    If the statements above are true, which of the following must be true of last month's guests?
  key:
    text: 'At least a tenth of them were asked to complete a survey.'
    reason: 'follows, since at most 90 percent can have missed one or more of the services.'
  distractors:
    - text: 'At least a third of them received a voucher for a free night.'
      reason: 'multiplies the three percentages, which assumes that the services are used independently.'
    - text: 'No more than three-fifths of them were asked to complete a survey.'
      reason: 'assumes that only guests with vouchers were asked.'
    - text: 'At least some of them used none of the three services.'
      reason: 'need not hold, since those who skipped breakfast may all have parked or swum.'
    - text: 'Most of those who used the pool also used the garage.'
      reason: 'need not hold; the overlap can be as small as 30 of the 60, exactly half.'
  solution: 'Count the guests who miss out. Of every 100, there are 20 who skipped breakfast, 30 who did not park and 40 who did not swim. Even if these are all different people, they number only 90, so at least 10 used all three services. Those guests received vouchers and were therefore asked to complete the survey.'

- id: island-vowels
  difficulty: 0.1
  stem: |
    On the island of Skarra, a distinctive pronunciation of certain vowels had nearly died out by 1970, when it was used only by a few elderly fishermen. A recent study found that it is now common among islanders under thirty. Among these young people, it is used heavily by those who say that they intend to spend their lives on the island and hardly at all by those who plan to leave, regardless of their occupations or of how their parents speak.

    Which of the following is most strongly supported by the information above?
  key:
    text: 'A declining feature of speech can regain ground in a later generation.'
    reason: is just what happened between 1970 and the recent study.
  distractors:
    - text: 'A feature of speech is unlikely to survive unless parents pass it on to their children.'
      reason: 'conflicts with the finding that use does not depend on how parents speak.'
    - text: 'Adopting a local way of speaking can make young people less inclined to move away.'
      reason: 'turns an association into a cause; the intention to stay may well come first.'
    - text: 'A feature of speech can spread from one occupation to others as workers change jobs.'
      reason: 'supplies a route by which the pronunciation spread, and the study identifies none.'
    - text: 'People who move away from a community tend to lose its distinctive features of speech.'
      reason: 'concerns people who have left, whereas the study covers only those still on the island.'
  solution: 'The passage reports two things: the pronunciation nearly vanished and then became common among the young, and its use goes with an intention to stay. A safe conclusion restates one of these in general terms. Choices that explain the pattern or extend it to people who were not studied go too far.'

- id: silver-tarnish
  difficulty: -1.3
  stem: |
    A museum's silver collection tarnishes when it is exposed to sulfur compounds in the air. Tarnish can be removed only by polishing, and every polishing wears away a little of the silver, gradually erasing fine engraved details. Objects kept in sealed cases with air filters tarnish much more slowly than objects displayed in the open. The museum polishes each object whenever it becomes visibly tarnished, and at no other time.

    The statements above best support which of the following conclusions?
  key:
    text: 'Keeping engraved silver in filtered cases helps preserve the engraving.'
    reason: 'follows: slower tarnishing means less polishing and therefore less wear.'
  distractors:
    - text: "Polishing the museum's engraved silver more often would help preserve the engraving."
      reason: 'is backward, since every polishing wears some of the engraving away.'
    - text: "The museum's engraved silver tarnishes more quickly than its silver with smooth surfaces."
      reason: 'confuses having more to lose from polishing with tarnishing faster.'
    - text: 'Moving tarnished silver into filtered cases gradually reduces the tarnish on it.'
      reason: 'conflicts with the statement that only polishing removes tarnish.'
    - text: 'Silver that has been polished many times tarnishes more readily than it did when new.'
      reason: 'adds an effect of polishing that the statements never mention.'
  solution: 'Follow the chain of causes. Sulfur produces tarnish, tarnish leads to polishing, and polishing wears away engraving. Filtered cases slow the first step, so they slow the last one as well. Notice that the cases only slow new tarnish; they do not remove any.'

- id: prize-jury-rankings
  difficulty: 1.6
  stem: |
    Three novels were finalists for the Aldous Prize, and each of the nine jurors ranked all three, with no ties. Under the rules, the prize goes to the novel ranked first by the most jurors. *Driftwood* won, having been ranked first by four jurors; *Ember* was ranked first by three, and *Fallow* by two. It later emerged that every juror who had not ranked *Driftwood* first had ranked it last.

    If the statements above are true, which of the following must be true?
  key:
    text: Most of the jurors preferred *Fallow* to the winner.
    reason: follows, since the five jurors who ranked the winner last placed both other novels above it.
  distractors:
    - text: 'Most of the jurors preferred *Ember* to *Fallow*.'
      reason: "depends on the second choices of the winner's four supporters, which are unknown."
    - text: 'At least one of the jurors ranked *Ember* last.'
      reason: "need not hold, since all four of the winner's supporters could have put *Fallow* last."
    - text: 'Most of the jurors preferred the winner to *Ember*.'
      reason: 'is false, because five of the nine ranked the winner last.'
    - text: 'More jurors ranked *Ember* second than ranked it first.'
      reason: 'need not hold; as few as two jurors may have ranked it second.'
  solution: Five of the nine jurors ranked *Driftwood* last, so a majority preferred each of the other novels to it, even the one with the fewest first-place votes. Nothing is known about how the remaining four jurors ordered *Ember* and *Fallow*, so no comparison of those two is safe.

- id: pistachio-price-lag
  difficulty: 0.8
  stem: |
    Which of the following most logically completes the passage?

    A newly planted pistachio orchard yields no nuts for about seven years, but it then bears for decades at so little additional cost that growers go on harvesting even when prices are very low. Three years ago, a lasting rise in demand doubled the price of pistachios, and growers around the world responded by planting enough new orchards to triple eventual production, far more than the added demand can absorb. Provided that demand and growing conditions do not change further, it is likely that pistachio prices will ______.
  key:
    text: stay high for about four more years and then fall and remain low for a long time
    reason: follows from the delay before the orchards bear and growers' willingness to keep harvesting.
  distractors:
    - text: 'stay high for about seven more years and then fall and remain low for a long time'
      reason: 'counts the seven years from today, although the orchards were planted three years ago.'
    - text: 'stay high for about four more years and then fall briefly, recovering as growers cut back'
      reason: 'expects growers to cut back, but they go on harvesting even at very low prices.'
    - text: 'stay high for about seven more years and then fall briefly before they recover'
      reason: 'mistakes both the timing and the length of the fall.'
    - text: 'decline gradually over the next four years and then recover as growers cut back'
      reason: 'has prices fall before any new nuts exist and recover when the glut arrives.'
  solution: Two facts control the timing. New supply cannot arrive until seven years after planting, which is about four years from now, so nothing will lower prices before then. Once it arrives it will exceed demand, and low prices will not drive it away, because harvesting remains worthwhile.

- id: editor-principle-corrections
  difficulty: -0.2
  stem: |
    The *Marlin Courier* has the following policy. If an article contains a factual error that could affect a reader's understanding of the story, the paper must print a correction, whoever was responsible for the error. If an error could not affect a reader's understanding, the paper prints a correction only when the error is the misspelling of a person's name. Statements of opinion are never subject to correction.

    Which of the following decisions would violate the *Courier*'s policy?
  key:
    text: 'Declining to correct a misleading budget figure that was reported just as an official gave it'
    reason: violates the policy, which requires correcting such an error whoever was responsible.
  distractors:
    - text: "Declining to correct a reviewer's unfair remark that a new restaurant is the dullest in the city"
      reason: 'complies, since statements of opinion are never corrected.'
    - text: "Printing a correction of the spelling of a witness's name, although no reader could have been misled"
      reason: "complies, because a person's name is the one harmless error that may be corrected."
    - text: "Declining to correct a harmless misspelling of a company's name after the company complained"
      reason: 'complies, since the exception for harmless errors covers only the names of people.'
    - text: 'Printing a correction of a misleading vote count that had appeared in an opinion column'
      reason: 'complies, because a vote count is a matter of fact wherever it appears.'
  solution: 'Sort each case with two questions: is it a matter of fact, and could it affect understanding? If both answers are yes, a correction is mandatory, and the source of the error is no excuse. Harmless errors are corrected only for personal names, and opinions never are.'

- id: household-size-dwellings
  difficulty: 1
  stem: |
    Between 2000 and 2020, the population of the town of Ellery fell by 5 percent. Over the same period, the number of occupied homes in the town rose by 10 percent, and the average amount of water used per occupied home fell by 5 percent. Throughout the period, every resident of Ellery lived in one of the town's homes, and no one occupied more than one.

    The statements above, if true, best support which of the following conclusions about Ellery?
  key:
    text: Water use in homes was higher per resident in 2020 than it was in 2000.
    reason: follows, since total home use rose by about 4.5 percent while the population fell.
  distractors:
    - text: 'Total water use in homes was lower in 2020 than it was in 2000.'
      reason: 'overlooks that the 10 percent rise in homes outweighs the 5 percent fall in use per home.'
    - text: 'Water use in homes was about the same per resident in 2020 as in 2000.'
      reason: 'cancels the two 5 percent declines, forgetting the growth in the number of homes.'
    - text: 'The number of residents who lived alone was higher in 2020 than in 2000.'
      reason: 'need not hold, since households could have shrunk from four people to three.'
    - text: 'The total number of homes in the town was higher in 2020 than in 2000.'
      reason: 'confuses occupied homes with all homes; vacant ones may have been filled.'
  solution: 'Total use is the number of homes times use per home: 1.10 × 0.95 is about 1.045, a rise. That larger total is shared among fewer people, so use per resident rose, by 10 percent. Each home used less only because each held fewer people.'

- id: weaver-guild-marks
  difficulty: 0.3
  stem: |
    Historian: The weavers' guild of Tessel required that every bolt of cloth made in the town be inspected, and the guild's officers claimed that the purpose was to protect buyers from poor workmanship. Yet the guild's own records show that inspectors almost never penalized members for defective cloth, although buyers' complaints about such cloth were frequent. Nearly all of the penalties that they imposed were for selling below the guild's price or for producing more than a member's quota.

    The historian's statements, if true, most strongly support which of the following?
  key:
    text: 'In practice, the inspections did more to restrain competition than to punish poor workmanship.'
    reason: 'matches the records: penalties fell on price cutting and extra output, not on defects.'
  distractors:
    - text: "In practice, the inspections were stricter for outsiders than for the guild's own members."
      reason: 'makes a comparison with outsiders, who do not appear in the records described.'
    - text: 'The threat of inspection was enough to keep most weavers from selling defective cloth.'
      reason: "would explain the lack of penalties, but buyers' complaints about defects were frequent."
    - text: "The guild's limits on price and output led weavers to take less care over their work."
      reason: 'supposes a cause of the defects, which the records do not reveal.'
    - text: 'The inspections began as a protection for buyers and only later came to serve the guild.'
      reason: 'describes a change over time for which the historian gives no evidence.'
  solution: The word “yet” sets the guild's stated purpose against its actual conduct. Defects were complained of but went unpunished, while undercutting and overproducing were punished. The statements lead to a conclusion about what the inspections really did, and not to claims about other towns or most weavers.

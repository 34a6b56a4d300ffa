- id: hiking-club-membership
  difficulty: 1.1
  stem: |
    In each of the past five years, the number of people who joined the Carden Hiking Club was smaller than the number who had joined the year before. The club's officers have responded with several recruiting campaigns, none of which reversed the trend. Nevertheless, the club's total membership was larger at the end of each of those five years than it had been at the beginning of that year.

    If the statements above are true, which of the following must also be true?
  key:
    text: In each of the five years, fewer people left the club than had joined it in the preceding year.
    reason: "follows: departures were below that year's arrivals, which were below the previous year's."
  distractors:
    - text: In each of the five years, fewer people left the club than had left it in the preceding year.
      reason: need not hold; departures could have been steady or rising while remaining below arrivals.
    - text: The club's total membership grew by a smaller number in each of the five years than in the year before.
      reason: depends on departures, which may have fallen faster than arrivals did.
    - text: The recruiting campaigns had no effect on the number of people who joined the club in those years.
      reason: overstates the case, since the decline might have been steeper without them.
    - text: The club's membership will begin to shrink within five years if the trend continues.
      reason: makes a forecast that requires figures we do not have.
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
    - text: The beetles find their way home by following a scent trail that they lay down on the outward journey.
      reason: conflicts with their walking straight across ground that they had never crossed.
    - text: The beetles recognize their burrow by the appearance of its surroundings from a distance.
      reason: conflicts with their ignoring those surroundings, which were in plain view.
    - text: The beetles are unable to travel more than about ten yards without stopping to rest.
      reason: mistakes the reason for stopping; they went on moving, in circles.
    - text: The beetles lose their sense of direction when they are picked up.
      reason: is contradicted by their all heading due south.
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
    - text: It cost less than a custom order.
      reason: is plausible, but the passage says nothing about prices.
    - text: It was chosen for its quick delivery.
      reason: guesses at his reasons, which are not given.
    - text: It was built within the past year.
      reason: cannot be known, since we are not told how long sofas stay in the warehouse.
    - text: It is one of Linwood's most popular models.
      reason: does not follow merely from its being a standard model.
  solution: Work from the one specific fact. Delivery took four days, and custom orders take at least six weeks, so the sofa was a standard model. Leather is available only on custom orders, so this sofa cannot be leather. Everything else is speculation.

- id: crop-insurance-marginal-land
  difficulty: 0.6
  stem: |
    Which of the following most logically completes the argument?

    Farmers in the Tarn floodplain can plant either hay, which survives flooding, or vegetables, which are far more profitable in dry years but are destroyed by a flood. Most now plant hay, solely because of the risk of losing a vegetable crop. The government is about to begin reimbursing these farmers in full, at no charge, for any crops lost to floods. It has estimated the program's cost from the value of the crops lost in past years. This estimate will probably prove too low, because the program itself will ______.
  key:
    text: lead farmers to plant more of the land with crops that a flood would destroy
    reason: follows, since it removes their only reason for choosing hay.
  distractors:
    - text: cause floods on the Tarn to occur more frequently than they did in the past
      reason: confuses the damage that floods do with how often they occur.
    - text: reduce the profit that farmers can make on vegetables in dry years
      reason: would, if anything, make the insured crops less valuable and the program cheaper.
    - text: encourage farmers to move away from the floodplain to higher ground
      reason: is the reverse of the incentive that free coverage creates.
    - text: require the government to pay for the hay that is lost in floods
      reason: conflicts with the statement that hay survives flooding.
  solution: Past losses were small because farmers protected themselves by planting hay. Once losses are reimbursed, vegetables become the better choice in every kind of year. The program changes the very behavior on which the estimate was based, so there will be more to lose when a flood comes.

- id: screening-test-positives
  difficulty: 2
  stem: |
    At a plant that makes circuit boards, exactly 1 percent of the boards produced last month were defective. Every board was checked by an automatic scanner, which flagged all of the defective boards. It also flagged 5 percent of the boards that were not defective. All of the flagged boards, and no others, were set aside for inspection by hand, and the remaining boards were shipped to customers.

    If the statements above are true, which of the following must be true of last month's boards?
  key:
    text: Most of the boards that were set aside had no defect.
    reason: follows, since about five sound boards were flagged for each defective one.
  distractors:
    - text: About 95 percent of the boards that were set aside were defective.
      reason: confuses the share of sound boards flagged with the share of flagged boards that are sound.
    - text: About 1 percent of the boards that were shipped were defective.
      reason: is false, because every defective board was flagged and held back.
    - text: More than 6 percent of all the boards produced were set aside.
      reason: 'slightly overshoots: 1 percent plus 5 percent of the other 99 is 5.95 percent.'
    - text: Exactly 95 percent of all the boards were shipped.
      reason: forgets the defective boards; 95 percent of the sound ones is about 94 percent of all.
  solution: Take 10,000 boards. Of these, 100 are defective, and all are flagged. Of the 9,900 sound boards, 5 percent, or 495, are flagged too. So 595 are set aside, and about five-sixths of them are sound. A small error rate on a large group can swamp a small group.

- id: island-vowels
  difficulty: 0.1
  stem: |
    On the island of Skarra, a distinctive pronunciation of certain vowels had nearly died out by 1970, when it was used only by a few elderly fishermen. A recent study found that it is now common among islanders under thirty. Among these young people, it is used heavily by those who say that they intend to spend their lives on the island and hardly at all by those who plan to leave, regardless of their occupations or of how their parents speak.

    Which of the following is most strongly supported by the information above?
  key:
    text: A feature of speech that has been declining can regain ground in a later generation.
    reason: is just what happened between 1970 and the recent study.
  distractors:
    - text: Young islanders who use the pronunciation are mostly the grandchildren of fishermen.
      reason: has no support; the study found no link with occupation or parents' speech.
    - text: Young islanders who plan to leave avoid the pronunciation in order to improve their job prospects.
      reason: supplies a motive that the study did not investigate.
    - text: More young people intend to remain on the island now than did so in 1970.
      reason: compares intentions over time, but none are reported for 1970.
    - text: The pronunciation is now more widespread than it has ever been.
      reason: requires knowledge of how common it was before its decline.
  solution: 'The passage reports two things: the pronunciation nearly vanished and then became common among the young, and its use goes with an intention to stay. A safe conclusion restates one of these in general terms. Choices that explain the pattern or compare it with unreported periods go too far.'

- id: silver-tarnish
  difficulty: -1.3
  stem: |
    A museum's silver collection tarnishes when it is exposed to sulfur compounds in the air. Tarnish can be removed only by polishing, and every polishing wears away a little of the silver, gradually erasing fine engraved details. Objects kept in sealed cases with air filters tarnish much more slowly than objects displayed in the open. The museum polishes each object whenever it becomes visibly tarnished, and at no other time.

    The statements above best support which of the following conclusions?
  key:
    text: Keeping the museum's engraved silver in filtered cases helps preserve the engraving.
    reason: 'follows: slower tarnishing means less polishing and therefore less wear.'
  distractors:
    - text: Objects with fine engraving tarnish more quickly than objects that have smooth surfaces.
      reason: makes a comparison that the passage does not address.
    - text: Silver objects that are kept in filtered cases never need to be polished.
      reason: overstates the facts, since those objects still tarnish, though slowly.
    - text: Visitors prefer seeing silver in the open to seeing it in sealed cases.
      reason: concerns visitors' tastes, which are never mentioned.
    - text: The museum's air contains more sulfur than the air outside.
      reason: cannot be inferred, because outside air is not described.
  solution: Follow the chain of causes. Sulfur produces tarnish, tarnish leads to polishing, and polishing wears away engraving. Filtered cases slow the first step, so they slow the last one as well. Be careful not to turn “more slowly” into “never.”

- id: prize-jury-rankings
  difficulty: 1.6
  stem: |
    Three novels were finalists for the Aldous Prize, and each of the nine jurors ranked all three, with no ties. Under the rules, the prize goes to the novel ranked first by the most jurors. *Driftwood* won, having been ranked first by four jurors; *Ember* was ranked first by three, and *Fallow* by two. It later emerged that every juror who had not ranked *Driftwood* first had ranked it last.

    If the statements above are true, which of the following must be true?
  key:
    text: Most of the jurors preferred *Fallow* to the winner.
    reason: follows, since the five jurors who ranked the winner last placed both other novels above it.
  distractors:
    - text: Most of the jurors ranked *Ember* higher than they ranked *Fallow*.
      reason: depends on the second choices of the winner's four supporters, which are unknown.
    - text: '*Fallow* was ranked last by more of the jurors than *Ember* was.'
      reason: cannot be determined; those four jurors may all have put *Ember* last.
    - text: '*Ember* would have won if *Driftwood* had not been a finalist.'
      reason: assumes that the four freed votes would not have gone to *Fallow*.
    - text: '*Driftwood* would still have won if *Fallow* had not been a finalist.'
      reason: is false on these rankings, since *Ember* would then have led five to four.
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
    - text: decline steadily over the next four years and then return to their present level
      reason: has prices falling before any new nuts exist and recovering just as they arrive.
    - text: fall sharply in about four years but recover quickly as growers cut production
      reason: ignores the statement that growers keep harvesting at very low prices.
    - text: continue to rise for decades as the new orchards come into production
      reason: reverses the effect of a large increase in supply.
    - text: remain at their present level for about seven more years
      reason: counts the seven years from today, though the planting began three years ago.
  solution: Two facts control the timing. New supply cannot arrive until seven years after planting, which is about four years from now, so nothing will lower prices before then. Once it arrives it will exceed demand, and low prices will not drive it away, because harvesting remains worthwhile.

- id: editor-principle-corrections
  difficulty: -0.2
  stem: |
    The *Marlin Courier* has the following policy. If an article contains a factual error that could affect a reader's understanding of the story, the paper must print a correction, whoever was responsible for the error. If an error could not affect a reader's understanding, the paper prints a correction only when the error is the misspelling of a person's name. Statements of opinion are never subject to correction.

    Which of the following decisions would violate the *Courier*'s policy?
  key:
    text: Declining to correct a badly misleading budget figure because an official had supplied it
    reason: violates the policy, which requires correcting such an error whoever was responsible.
  distractors:
    - text: Declining to correct a reviewer's claim that a popular new restaurant is the dullest in the city
      reason: conforms to the policy, since the claim is an opinion.
    - text: Printing a correction of the spelling of a witness's name, although no reader could have been misled
      reason: conforms, because misspelled names are the stated exception.
    - text: Declining to correct a trivial misspelling of a street's name that could have confused no one
      reason: conforms, since the exception covers only the names of people.
    - text: Printing a correction of a vote count that made a defeated bill appear to have passed
      reason: is required by the policy, as the error affects understanding.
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
    - text: The total amount of water used in homes was lower in 2020 than it was in 2000.
      reason: 'is false: 10 percent more homes using 5 percent less each use more in all.'
    - text: Water use in homes was about the same per resident in 2020 as it was in 2000.
      reason: cancels the two 5 percent declines and forgets the growth in the number of homes.
    - text: More residents lived alone in 2020 than had lived alone in 2000.
      reason: is not required; households could have shrunk from four people to three.
    - text: Fewer homes stood vacant in 2020 than in 2000.
      reason: depends on how many homes were built, which is not stated.
  solution: 'Total use is the number of homes times use per home: 1.10 × 0.95 is about 1.045, a rise. That larger total is shared among fewer people, so use per resident rose, by 10 percent. Each home used less only because each held fewer people.'

- id: weaver-guild-marks
  difficulty: 0.3
  stem: |
    Historian: The weavers' guild of Tessel required that every bolt of cloth made in the town be inspected, and the guild's officers claimed that the purpose was to protect buyers from poor workmanship. Yet the guild's own records show that inspectors almost never penalized members for defective cloth, although buyers' complaints about such cloth were frequent. Nearly all of the penalties that they imposed were for selling below the guild's price or for producing more than a member's quota.

    The historian's statements, if true, most strongly support which of the following?
  key:
    text: In practice, the inspections did more to restrain competition than to punish bad work.
    reason: 'matches the records: penalties fell on price cutting and extra output, not on defects.'
  distractors:
    - text: Cloth that was made in Tessel was of lower quality than cloth made in towns without guilds.
      reason: compares towns, but the historian describes only one.
    - text: The guild's inspectors lacked the skill needed to recognize defective cloth.
      reason: offers one explanation of their leniency, though unwillingness would explain it as well.
    - text: Most of the guild's members sold cloth below the guild's price at some time.
      reason: confuses most penalties with most members.
    - text: Buyers in Tessel cared more about quality than about price.
      reason: cannot be drawn from the mere fact that buyers complained of defects.
  solution: The word “yet” sets the guild's stated purpose against its actual conduct. Defects were complained of but went unpunished, while undercutting and overproducing were punished. The statements lead to a conclusion about what the inspections really did, and not to claims about other towns or most weavers.

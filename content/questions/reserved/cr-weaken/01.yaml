- id: paint-counter-video
  difficulty: -1.7
  stem: |-
    In April, Brandt's Hardware began playing a video about home decorating on a screen beside its paint counter. Over the next three months, the store sold 40 percent more paint than it had sold in the three months before the screen was installed. The owner concludes that the video persuaded customers to buy paint, and she intends to install similar screens in other departments.

    Which of the following, if true, most seriously weakens the owner's conclusion?
  key:
    text: In most years, the store sells about 40 percent more paint in the spring than in the winter.
    reason: shows that the same increase would have been expected without the video.
  distractors:
    - text: The screen cost more to install than the owner had originally planned to spend.
      reason: concerns cost, not whether the video sold paint.
    - text: Some of the store's employees find the sound of the video distracting.
      reason: reports a drawback that has no bearing on why sales rose.
    - text: The colors featured in the video were the ones whose sales rose most.
      reason: suggests that the video did influence buyers.
    - text: Paint accounts for less than a tenth of the store's total annual revenue.
      reason: measures the importance of paint without explaining the increase.
  solution: The owner compares spring with winter and credits the video for the difference. If the seasons always differ by that much, nothing is left for the video to explain. Whenever evidence compares a period before a change with a period after it, ask what else distinguishes the two periods.
- id: black-uniforms
  difficulty: -0.6
  stem: |-
    In the Tessaly amateur soccer league, teams that wear black uniforms were penalized for fouls about 25 percent more often last season than were teams that wear other colors. The same referees officiated at the games of all the teams. A sportswriter concludes that the league's referees judge players more harshly when those players are dressed in black.

    Which of the following, if true, most weakens the sportswriter's argument?
  key:
    text: Observers who watched recordings altered to disguise the uniform colors identified about 25 percent more fouls by the teams that wear black.
    reason: shows that those teams really do foul more, since the gap remains when color cannot matter.
  distractors:
    - text: Several of the teams that wear black finished last season near the top of the league's standings.
      reason: shows that the teams can win, which is possible even under biased refereeing.
    - text: The league's referees are required to pass a written examination on the rules of the game before each season begins.
      reason: shows knowledge of the rules, which does not prevent an unnoticed bias.
    - text: Fewer than a quarter of the teams in the league wear uniforms that are black.
      reason: concerns the number of teams, not the rate at which they are penalized.
    - text: Players on the teams that wear black complain about the referees' decisions more often than other players do.
      reason: is what one would expect if the bias were real.
  solution: More penalties may mean harsher judging or rougher play. Evidence that the gap survives when nobody can see the colors points to the play. The conclusion is about the referees' judgment, so a fact showing that their calls were accurate strikes directly at it.
- id: well-depth-abandonment
  difficulty: 0.5
  stem: |-
    The desert settlement of Tal Mirren was abandoned around A.D. 900. Excavators found that its only well is 18 meters deep, while geological evidence shows that by A.D. 900 the level of the groundwater there had fallen to 20 meters below the surface. Since no river or spring lies within several days' walk, the excavators conclude that the inhabitants left because the failure of the well deprived them of water.

    Which of the following, if true, casts the most doubt on the excavators' conclusion?
  key:
    text: The lower half of the well was filled with household rubbish dating from around A.D. 700.
    reason: shows that the settlement lived for two centuries without the well.
  distractors:
    - text: Wells more than 25 meters deep have been found at desert settlements founded several centuries later.
      reason: shows what later people could dig, not what these inhabitants could.
    - text: The groundwater at the site has since risen to within 15 meters of the surface.
      reason: describes a recovery that came too late to matter.
    - text: Few objects of value were left behind in the settlement's houses.
      reason: suggests an orderly departure, which suits a gradual loss of water.
    - text: A settlement beside a distant river was occupied until A.D. 1200.
      reason: shows that a place with water lasted longer, which fits the conclusion.
  solution: The argument assumes that the inhabitants still relied on the well in A.D. 900. If it had been a rubbish pit since 700, they had some other supply, such as stored rain, and the falling groundwater took nothing from them. A cause cannot explain an event if the supposed victims no longer depended on it.
- id: headphone-returns
  difficulty: 1.3
  stem: |-
    Halvorsen Audio makes the same model of headphones at two factories and sells it with a one-year warranty. Of the units made at the Eastfield factory, 4 percent are returned as defective under the warranty; of those made at the Westbrook factory, only 2 percent are. Inspection confirms that virtually all the returned units are indeed defective. Clearly, Eastfield turns out a higher proportion of defective units than Westbrook does.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: Westbrook's output goes mainly to overseas customers, who must pay substantial postage to make a claim.
    reason: suggests that a smaller share of Westbrook's defective units is ever sent back.
  distractors:
    - text: Eastfield produces more than twice as many units of the model each year as Westbrook does.
      reason: would explain a greater number of returns, but not a greater percentage.
    - text: The defects in units from Eastfield are generally less expensive to repair than the defects in units from Westbrook.
      reason: concerns the seriousness of defects, while the conclusion concerns their frequency.
    - text: Many customers who receive a defective unit throw it away rather than return it under the warranty.
      reason: implies that both figures are too low, but gives no reason to think that the comparison is distorted.
    - text: Eastfield's assembly equipment is considerably newer than the equipment that is used to make the model at Westbrook.
      reason: does not show that Eastfield's output is better or account for its higher return rate.
  solution: Returns stand in for defects. The comparison fails only if the owners of one factory's defective units are less likely to return them. Underreporting in general is not enough; it has to be uneven.
- id: naming-a-price-first
  difficulty: 2.1
  stem: |-
    In a study of several thousand sales of small businesses, sellers who named a price before the buyer did obtained, on average, 12 percent more relative to the appraised value of the business than did sellers who waited for the buyer's offer. The two groups of sellers were alike in experience, and their businesses were alike in size and profitability. Thus an owner who hopes to sell a business can expect a better financial result by naming a price first.

    Which of the following, if true, most seriously undermines the argument?
  key:
    text: Buyers unwilling to pay well above appraised value usually break off talks if the owner names a price first, often leaving the owner to close the business at a loss.
    reason: shows that the tactic removes poor outcomes from the sample by turning them into even worse ones.
  distractors:
    - text: Sellers who named a price first almost always ended up accepting an amount considerably lower than the one that they had named at the start of the negotiations.
      reason: compares the final price with the opening one; those sellers still did better than the others.
    - text: Buyers who made the first offer paid less, on average, relative to appraised value than did buyers who waited for the seller to name a price.
      reason: restates the study's finding from the other side of the table.
    - text: Appraisals of small businesses are imprecise, and two appraisers who examine the same business often arrive at values that differ from each other by more than 12 percent.
      reason: adds random error, which averages out over thousands of sales and favors neither group.
    - text: Some of the highest prices in the study, relative to appraised value, were obtained by sellers who had waited for the buyer's offer.
      reason: cites exceptions that leave the average untouched.
  solution: The study covers completed sales, but the advice is for anyone hoping to sell. If going first drives away all but the most generous buyers, the sales that remain will look excellent while the tactic leaves many owners worse off.

- id: paint-counter-video
  difficulty: -1.7
  stem: |-
    In April, Brandt's Hardware began playing a video about home decorating on a screen beside its paint counter. Over the next three months, the store sold 40 percent more paint than it had sold in the three months before the screen was installed. The owner concludes that the video persuaded customers to buy paint, and she intends to install similar screens in other departments.

    Which of the following, if true, most seriously weakens the owner's conclusion?
  key:
    text: In most years, the store sells about 40 percent more paint in the spring than in the winter.
    reason: shows that the same increase would have been expected without the video.
  distractors:
    - text: "Paint sales at the town's other hardware stores were flat over the same six months."
      reason: 'suggests that there was no general rise in demand, which supports the owner.'
    - text: 'The store raised its paint prices slightly in the week that the screen was installed.'
      reason: 'should have reduced sales, so it cannot explain the increase.'
    - text: 'Customers spend far less time waiting in other departments than at the paint counter.'
      reason: 'bears on the plan for more screens, not on whether this video sold paint.'
    - text: 'The profit on the additional paint was less than the cost of the screen and the video.'
      reason: 'questions whether the video paid for itself, not whether it persuaded anyone.'
  solution: The owner compares spring with winter and credits the video for the difference. If the seasons always differ by that much, nothing is left for the video to explain. Whenever evidence compares a period before a change with a period after it, ask what else distinguishes the two periods.
- id: black-uniforms
  difficulty: -0.6
  stem: |-
    In the Tessaly amateur soccer league, teams that wear black uniforms were penalized for fouls about 25 percent more often last season than were teams that wear other colors. The same referees officiated at the games of all the teams. A sportswriter concludes that the league's referees judge players more harshly when those players are dressed in black.

    Which of the following, if true, most weakens the sportswriter's argument?
  key:
    text: 'Observers who watched recordings altered to disguise the colors of the uniforms identified about 25 percent more fouls by the teams that wear black.'
    reason: shows that those teams really do foul more, since the gap remains when color cannot matter.
  distractors:
    - text: 'Teams that switched from black to another color in the middle of last season were penalized less afterward, though their play did not change.'
      reason: 'shows penalties following the color and not the play, which supports the sportswriter.'
    - text: "The league's referees, when interviewed, all sincerely denied that the color of a uniform has any influence on their decisions."
      reason: 'shows only that any bias is unconscious, and the sportswriter does not say that it is deliberate.'
    - text: 'The teams that wear black won just as many of their games last season as did the teams that wear other colors.'
      reason: 'suggests that the penalties did little harm but does not show that they were deserved.'
    - text: 'Black uniforms are harder to see in evening games, so that referees miss more of the fouls committed by players who wear them.'
      reason: 'should lead to fewer penalties for teams in black, so it cannot explain why they get more.'
  solution: More penalties may mean harsher judging or rougher play. Evidence that the gap survives when nobody can see the colors points to the play. The conclusion is about the referees' judgment, so a fact showing that their calls were accurate strikes directly at it.
- id: canal-and-railway
  difficulty: 0.5
  stem: |
    The Marlbrook Canal was built to carry coal from the mines at Denholm to the coast, and for sixty years coal provided nearly all of its income. In 1852 a railway opened along the same route, offering to carry coal faster and at a lower price. Three years later the canal company went bankrupt. A historian concludes that the company was ruined by losing its coal traffic to the railway.

    Which of the following, if true, casts the most doubt on the historian's conclusion?
  key:
    text: "The railway's accounts for its first five years show income from little but passengers and mail."
    reason: 'shows that the railway did not get the coal, so the traffic must have been lost in some other way.'
  distractors:
    - text: "The canal company's income from goods other than coal rose slightly after the railway opened."
      reason: 'concerns a tiny part of its income, and leaves the loss of coal as the likely cause.'
    - text: 'The mines at Denholm produced more coal in each year of the 1850s than in the year before.'
      reason: 'rules out a failure of the mines, which strengthens the conclusion.'
    - text: 'The railway company itself went bankrupt in 1870, after a second line was built to Denholm.'
      reason: 'concerns a later event, which has no bearing on what ruined the canal.'
    - text: 'Canals elsewhere in the country that faced no competition from railways prospered throughout the 1850s.'
      reason: 'shows canals surviving where the supposed cause was absent, which helps the argument.'
  solution: The historian has a sequence and a plausible motive for shippers to switch, but no evidence that they did. If the railway took the canal's coal, the coal should appear in the railway's accounts. Its absence points to another cause, such as the exhaustion of the mines.
- id: headphone-returns
  difficulty: 1.3
  stem: |-
    Halvorsen Audio makes the same model of headphones at two factories and sells it with a one-year warranty. Of the units made at the Eastfield factory, 4 percent are returned as defective under the warranty; of those made at the Westbrook factory, only 2 percent are. Inspection confirms that virtually all the returned units are indeed defective. Clearly, Eastfield turns out a higher proportion of defective units than Westbrook does.

    Which of the following, if true, most seriously weakens the argument?
  key:
    text: Westbrook's output goes mainly to overseas customers, who must pay substantial postage to make a claim.
    reason: suggests that a smaller share of Westbrook's defective units is ever sent back.
  distractors:
    - text: "Eastfield's output goes mainly to gift shops, whose customers seldom keep the receipt needed for a claim."
      reason: "means that Eastfield's defects are the more underreported, which strengthens the argument."
    - text: 'Eastfield makes more than twice as many units of the model each year as the Westbrook factory does.'
      reason: "cannot explain the gap, since the figures are already percentages of each factory's output."
    - text: 'About half of those who receive a defective unit, from either factory, throw it away instead of returning it.'
      reason: 'describes underreporting that is equal for both factories and so leaves the comparison intact.'
    - text: "The defects in Westbrook's units are generally much more serious than the defects in Eastfield's."
      reason: 'concerns how bad the defects are, and serious ones are if anything more likely to be returned.'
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
    - text: 'Sellers who named a price first almost always ended up accepting considerably less than they had asked, often after several weeks of further bargaining.'
      reason: 'is compatible with their still obtaining 12 percent more than the other sellers.'
    - text: 'Owners who wait for the buyer to make an offer are more likely than other owners to see the talks collapse and to end up with no sale at all.'
      reason: 'adds a hidden cost to waiting, which strengthens the case for going first.'
    - text: 'Appraisals of small businesses are imprecise, and two appraisers who examine the same business often arrive at values that differ, in either direction, by more than 12 percent.'
      reason: 'describes random errors, which would cancel out over several thousand sales.'
    - text: 'Sellers who named a price first were more often under pressure to sell quickly, a circumstance that ordinarily leads an owner to accept a lower price.'
      reason: 'means that these sellers did better despite a handicap, which supports the advice.'
  solution: The study covers completed sales, but the advice is for anyone hoping to sell. If going first drives away all but the most generous buyers, the sales that remain will look excellent while the tactic leaves many owners worse off.

- id: dog-park-petition
  difficulty: -1.5
  stem: |-
    A member of the Ferndale town council wanted to know whether residents favor spending town funds to enlarge the dog park. On three Saturday mornings she interviewed people as they entered the dog park, and 90 percent of them said that they favored the spending. She reported to the council that a large majority of Ferndale's residents want the park enlarged.

    The council member's reasoning is most vulnerable to the criticism that it
  key:
    text: relies on the views of people who are unlikely to be typical of the town's residents
    reason: 'identifies the flaw: users of the park have a special interest in enlarging it.'
  distractors:
    - text: fails to specify how much the enlargement of the park would cost
      reason: names a detail that a report of residents' wishes need not include.
    - text: assumes that a policy must be wise if a large majority of residents are in favor of it
      reason: misstates the conclusion, which says what residents want and not what is wise.
    - text: treats an effect of the park's popularity as though it were the cause
      reason: describes a causal error, but no causal claim is made.
    - text: questions the motives of the residents who oppose the spending
      reason: describes an attack that she never makes.
  solution: Compare the people asked with the people in the conclusion. She asked visitors to the dog park and drew a conclusion about the whole town. Residents who own no dog, and who might oppose the spending, had almost no chance of being interviewed, however many Saturdays she spent there.
- id: goat-feed
  difficulty: -0.5
  stem: |-
    A dairy farmer in Valcourt plans to replace a tenth of her goats' usual feed with dried brewery grain, which costs half as much per kilogram. Trials have shown that goats readily eat the mixture, consume the same total weight of feed as before, and remain healthy. Since feed is her largest expense, she concludes that the change will increase the profit she makes from selling milk.

    Which of the following would be most useful to determine in order to evaluate the farmer's conclusion?
  key:
    text: Whether goats that eat the mixture give as much milk as they did before
    reason: tests the revenue side of profit, about which the trials say nothing.
  distractors:
    - text: Whether other dairy farmers in Valcourt have considered using brewery grain
      reason: asks what others have thought about, which does not affect her result.
    - text: Whether the brewery would discard the grain if no farmer bought it
      reason: concerns the brewery's options, while the price is already given.
    - text: Whether sheep will eat the mixture as readily as goats do
      reason: concerns animals that play no part in the plan.
    - text: Whether her second-largest expense is labor or the upkeep of her buildings
      reason: ranks costs that the change would leave as they are.
  solution: 'Profit is revenue less cost. The argument establishes that cost will fall and takes for granted that revenue will hold. If milk output drops, the saving could vanish. Try both answers to the question: yes means that profit rises, and no means that it may fall. A useful question swings the conclusion in this way.'
- id: foreign-office-partners
  difficulty: 0.4
  stem: |-
    Recruiter: Every one of the twelve people who have become partners at this firm in the past decade spent at least two years in one of our foreign offices. Evidently the firm does not make anyone a partner without such experience. So now that Ms. Adeyemi has completed three years in our Lisbon office, she can be confident of being made a partner.

    The recruiter's reasoning is flawed because it
  key:
    text: treats something required for promotion as though it ensured promotion
    reason: identifies the move from "no partnership without it" to "partnership with it."
  distractors:
    - text: overlooks the possibility that some partners spent more than three years abroad
      reason: raises a possibility that "at least two years" already allows and that exposes no error.
    - text: assumes that Ms. Adeyemi went to Lisbon in order to improve her chance of promotion
      reason: attributes a motive on which the argument does not rely.
    - text: draws a conclusion about the firm's policy from the career of a single employee
      reason: reverses the direction; the policy is inferred from twelve cases and applied to one.
    - text: takes for granted that experience abroad makes a person a more effective partner
      reason: concerns the merit of the policy, whereas the argument merely predicts its outcome.
  solution: Even if all partners served abroad, many people who served abroad may never have become partners. Meeting a requirement keeps Ms. Adeyemi eligible and no more. To justify confidence, the recruiter would need to know what share of those who served abroad were promoted.
- id: warbler-survey-hearing
  difficulty: 1.2
  stem: |-
    Each June for thirty years, the same small group of volunteers has walked fixed routes through Ansley Forest and recorded every bird heard singing. Over that time their counts of the goldcrown warbler have fallen by half, although their counts of most other species have held steady. Since the routes, dates, and hours of the survey have never varied, the forest's population of goldcrown warblers must have declined substantially.

    The answer to which of the following questions would be most useful in evaluating the argument?
  key:
    text: Is the warbler's song unusual in being pitched in a range to which people grow less sensitive with age?
    reason: tests whether the observers, rather than the birds, have changed.
  distractors:
    - text: Have the volunteers recorded any species in recent years that they did not record in the survey's first years?
      reason: asks about newcomers, whose presence or absence would not show whether the warbler count is accurate.
    - text: Do the volunteers hear every warbler that is present along the routes on the days of the survey?
      reason: demands too much; missing a constant share of birds would leave the trend intact.
    - text: Does the warbler spend the winter in the same region as most of the forest's other birds?
      reason: looks for the cause of a decline before the decline has been established.
    - text: Was the warbler among the most numerous species in the forest when the survey began?
      reason: concerns the starting level, not the reliability of the change.
  solution: The argument lists what has stayed constant, but the same volunteers are now thirty years older. If this one song is especially hard for older ears, its count would fall while other counts held steady, with no loss of birds.
- id: late-flights-crew-share
  difficulty: 2
  stem: |-
    Airline executive: Our pilots' union claims that flights are more likely to be delayed when the captain and first officer have never flown together before. But we reviewed every delayed flight from last year and found that on fully 70 percent of them the two pilots had flown together previously. If anything, then, it is familiarity between pilots that makes a delay more likely.

    In assessing whether the review supports the executive's conclusion, it would be most important to know which of the following?
  key:
    text: The percentage of last year's punctual flights on which the two pilots had flown together before
    reason: supplies the comparison without which the 70 percent means nothing.
  distractors:
    - text: The percentage of all the flights that the airline operated last year that were delayed for any reason
      reason: gives the overall delay rate, which cannot show which kind of crew has the higher one.
    - text: The average length of last year's delays on flights whose two pilots had never flown together before
      reason: concerns how long delays last, not how likely they are.
    - text: The percentage of delayed flights in earlier years on which the two pilots had flown together before
      reason: repeats the same one-sided statistic for other years.
    - text: The number of flights that the familiar pairs of pilots had previously made together
      reason: refines the meaning of familiarity but still looks only at delayed flights.
  solution: Familiar crews flew 70 percent of delayed flights. If they flew 90 percent of punctual ones, they are delayed less often than other crews and the union is right; if 50 percent, the executive has a case. The missing figure is their share of the flights that were not delayed.

- id: scarf-display
  difficulty: -1.5
  stem: |
    Shop owner: On the first of December I moved the display of scarves and gloves from the back of my clothing store to the shelves beside the fitting rooms. In the four weeks that followed, I sold three times as many scarves and gloves as I had in any earlier month of the year. Moving the display obviously produced the increase, so I intend to leave it where it is.

    The shop owner's reasoning is most vulnerable to the criticism that it
  key:
    text: 'credits a change with a result that the time of year could explain'
    reason: 'identifies the flaw: cold weather and holiday shopping would raise these sales wherever the display stood.'
  distractors:
    - text: 'assumes that a rise in the sales of an item must bring a rise in profit'
      reason: 'attributes to the owner a claim about profit, but the conclusion concerns only sales.'
    - text: 'assumes that what worked for one kind of product will work for any other'
      reason: 'is inaccurate, since the owner draws no conclusion about other products.'
    - text: 'compares the sales of a long period with those of a much shorter one'
      reason: 'is inaccurate, since four weeks are compared with single months.'
    - text: 'relies on what customers say about their reasons for making a purchase'
      reason: 'is inaccurate, since the owner cites sales figures and has asked no one.'
  solution: The owner's only evidence is that sales rose after the display was moved. Ask what else changed on the first of December. Winter weather and the season for gifts arrived at the same moment, and either could triple the sales of scarves and gloves. A fair comparison would be with earlier Decembers.
- id: goat-feed
  difficulty: -0.5
  stem: |-
    A dairy farmer in Valcourt plans to replace a tenth of her goats' usual feed with dried brewery grain, which costs half as much per kilogram. Trials have shown that goats readily eat the mixture, consume the same total weight of feed as before, and remain healthy. Since feed is her largest expense, she concludes that the change will increase the profit she makes from selling milk.

    Which of the following would be most useful to determine in order to evaluate the farmer's conclusion?
  key:
    text: Whether goats that eat the mixture give as much milk as they did before
    reason: tests the revenue side of profit, about which the trials say nothing.
  distractors:
    - text: 'Whether goats must eat more of the mixture to feel equally full'
      reason: 'is already answered, since the goats eat the same total weight as before.'
    - text: 'Whether goats that eat the mixture need a veterinarian more often'
      reason: 'is already answered by the trials, in which the goats remained healthy.'
    - text: 'Whether replacing a fifth of the feed would save more than replacing a tenth'
      reason: 'asks whether another plan is better, not whether this one would raise profit.'
    - text: 'Whether she could earn more by making cheese than by selling the milk'
      reason: 'concerns a different business, while the conclusion concerns profit from milk.'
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
    - text: 'treats a result of being promoted as though it were the cause'
      reason: 'alleges a reversal, but the service abroad came before the promotions.'
    - text: 'assumes that what the firm rewards is what the firm ought to reward'
      reason: 'attributes a judgment of merit to the recruiter, who only predicts what will happen.'
    - text: 'infers a general policy from the career of one exceptional employee'
      reason: 'is inaccurate, since the policy is inferred from twelve careers and not from just one.'
    - text: 'presumes that more of a useful experience is always better than less'
      reason: 'is inaccurate, since nothing is made of her having three years instead of two.'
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
    - text: 'Do the volunteers, in any given year, fail to hear some of the warblers that are present along the routes?'
      reason: 'does not matter by itself, since missing a steady share would not produce a decline.'
    - text: "Does the warbler sing less often at the hour of the survey than most of the forest's other birds do?"
      reason: 'concerns a constant feature, since the hours of the survey have never varied.'
    - text: "Is the warbler's decline due to changes in the forest rather than to changes where it spends the winter?"
      reason: 'asks for the cause of a decline, which takes for granted that there has been one.'
    - text: 'Is the warbler unusual in that only the males of the species sing during the month of June?'
      reason: 'would lower the count equally in every year and so could not explain its fall.'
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
    - text: 'The percentage of all the flights that the airline operated last year that were delayed for any reason'
      reason: 'gives the overall delay rate, which cannot show which kind of crew has the higher one.'
    - text: "The percentage of last year's delayed flights that the reviewers were unable to examine"
      reason: 'is already known to be zero, since every delayed flight was reviewed.'
    - text: "The percentage of the union's members who would prefer to fly with the same partner on every trip"
      reason: "might reveal a motive for the union's claim but not what the review shows."
    - text: "The percentage of last year's delays on flights with familiar pilots that lasted for more than an hour"
      reason: 'concerns how long delays last, while the conclusion concerns how likely a delay is.'
  solution: Familiar crews flew 70 percent of delayed flights. If they flew 90 percent of punctual ones, they are delayed less often than other crews and the union is right; if 50 percent, the executive has a case. The missing figure is their share of the flights that were not delayed.

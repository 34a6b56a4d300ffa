- id: ski-resort-advertising
  difficulty: -0.5
  stem: |
    Last autumn the Alder Peak ski resort doubled its spending on advertising, placing most of the new advertisements in cities within a day's drive. During the winter that followed, the resort sold 22 percent more lift tickets than it had the winter before, although its prices and facilities were unchanged. The resort's marketing manager concludes that the additional advertising was responsible for the increase.

    Which of the following would be most useful to know in evaluating the marketing manager's conclusion?
  key:
    text: Whether other resorts in the region that did not advertise more had similar increases
    reason: provides a comparison group. If they did, good snow or some other shared cause is the likelier explanation.
  distractors:
    - text: 'Whether the additional skiers would otherwise have gone to other resorts in the region'
      reason: 'would not matter, since drawing skiers from rivals is one way for advertising to work.'
    - text: 'Whether the revenue from the additional tickets exceeded the cost of the advertising'
      reason: 'concerns whether the advertising paid, not whether it caused the increase.'
    - text: 'Whether the resort normally sells more tickets in winter than it does in autumn'
      reason: 'cannot matter, since one winter is being compared with another and not with the autumn.'
    - text: 'Whether doubling the advertising again would bring a further increase'
      reason: "concerns a future step and not the cause of last winter's increase."
  solution: The manager credits the advertising because sales rose afterward. To evaluate that, we need some idea of what sales would have done anyway. Resorts that shared the same weather and economy but did not add advertising offer the best indication.

- id: data-backup-advice
  difficulty: -1.2
  stem: |
    Dr. Amsel has urged the members of our research department to store copies of their data on the central server, arguing that files kept on a single laptop can be lost forever if the laptop is stolen or damaged. But I happen to know that Dr. Amsel keeps much of her own data on her laptop and nowhere else. We can therefore safely disregard her argument.

    The reasoning above is flawed because it
  key:
    text: 'rejects advice because its giver does not follow it'
    reason: "is the error: Dr. Amsel's carelessness does not make a single copy any safer."
  distractors:
    - text: 'rejects advice on the ground that its giver stands to profit from it'
      reason: 'names the wrong personal attack; no gain for Dr. Amsel is suggested.'
    - text: 'concludes that a loss will not occur because it has not occurred yet'
      reason: 'relies on a record of safety that the speaker never cites; the only evidence is her behavior.'
    - text: 'dismisses a precaution because it would not prevent every loss'
      reason: 'is inaccurate, since the speaker says nothing about how well the server would work.'
    - text: "takes one person's habits to be typical of a whole department"
      reason: "is inaccurate, since no conclusion is drawn about the department's habits."
  solution: 'Dr. Amsel gave a reason: a single copy can be lost. The speaker says nothing about that reason and points instead to her behavior. A person can fail to act on perfectly good advice, so showing that she is inconsistent does not show that she is wrong.'

- id: medieval-wills-books
  difficulty: 1.2
  stem: |
    A historian examined the surviving wills of residents of the town of Aldmere. Books are mentioned in 30 percent of the wills written between 1450 and 1475 but in just 12 percent of those written a century later, by which time printing had become widespread. The two sets of wills come from people of similar occupations and rank. The historian concludes that book ownership among such people declined over the period.

    Which of the following would it be most useful to establish in order to evaluate the historian's argument?
  key:
    text: Whether wills in Aldmere customarily listed individual possessions only if they were of considerable monetary value
    reason: matters because printing made books cheap, so they might vanish from wills while becoming more common.
  distractors:
    - text: 'Whether a much greater number of wills has survived from the later period than has survived from the earlier one'
      reason: 'cannot matter by itself, since the figures are percentages of each set.'
    - text: 'Whether residents of Aldmere who were too poor to make wills began to acquire books once printing had become widespread'
      reason: 'concerns a different class of people from the one in the conclusion.'
    - text: 'Whether the people of Aldmere who owned books in the earlier period were generally able to read them'
      reason: 'concerns literacy, while the conclusion concerns ownership, and a person can own a book without reading it.'
    - text: 'Whether the books mentioned in the later wills were printed in Aldmere rather than brought from other towns'
      reason: 'concerns where books came from, not how many people had them.'
  solution: 'The evidence is about mentions in wills, and the conclusion is about ownership. The one tracks the other only if an owned book was equally likely to be mentioned in both periods. The reference to printing is the clue: a possession that has become cheap may no longer seem worth listing.'

- id: fire-engines-damage
  difficulty: 0.9
  stem: |
    Insurance analyst: Our records of warehouse fires show a striking pattern. When one or two fire engines were sent to a fire, the damage averaged $80,000; when five or more were sent, it averaged over $2 million. Much of the damage in any fire is done by water and by forced entry. Fire departments could evidently reduce the losses from warehouse fires by sending fewer engines to them.

    The analyst's argument is most vulnerable to criticism on the grounds that it overlooks the possibility that
  key:
    text: "a fire's size determines both response and losses"
    reason: identifies a common cause that would produce the pattern even if every added engine reduced the damage.
  distractors:
    - text: 'a few very costly fires account for most of the losses'
      reason: 'concerns how losses are distributed and leaves their link with the number of engines unexplained.'
    - text: 'firefighters themselves cause part of the damage at a fire'
      reason: 'is not overlooked; the analyst relies on this very point about water and forced entry.'
    - text: 'engines sent to one fire are unavailable for other emergencies'
      reason: 'would be a further reason to send fewer engines, not an objection.'
    - text: 'owners overstate their losses by a similar proportion after every fire'
      reason: 'would inflate both averages alike and leave the pattern as it is.'
  solution: More engines go with more damage, and the analyst infers that the engines do the damage. But engines are not sent at random. Large fires draw many engines and also destroy more, so the figures would look like this whether extra engines helped or hurt.

- id: cargo-sails-fuel
  difficulty: 0.1
  stem: |
    A shipping company fitted one of its freighters with rigid sails that supplement the engine. Over a year of voyages between Port Ansel and Kirrin, the freighter burned 18 percent less fuel than an identical ship without sails that followed the same route on the same schedule. The company's engineers conclude that fitting sails to all sixty of its freighters, which serve routes around the world, would cut the fleet's fuel use by about 18 percent.

    Which of the following would be most useful to determine in evaluating the engineers' conclusion?
  key:
    text: Whether winds on the test route are typical of those on the company's other routes
    reason: tests whether the result can be generalized; an unusually windy route would overstate the saving.
  distractors:
    - text: 'Whether the freighter with sails saved fuel by traveling more slowly than the other ship'
      reason: 'is already answered, since the two ships kept the same schedule.'
    - text: 'Whether the fuel saved over the life of the sails would repay the cost of fitting them'
      reason: 'concerns whether the sails would pay, while the conclusion concerns fuel use.'
    - text: 'Whether the freighter with sails had a newer engine than the ship without them'
      reason: 'is already answered, since the two ships were identical in everything except the sails.'
    - text: "Whether fuel costs more at Port Ansel than at the company's other ports"
      reason: 'concerns the price of fuel, not the amount that is burned.'
  solution: 'The trial itself was well controlled: same ship design, route and schedule. The weak step is the extension from one route to a worldwide fleet. Sails depend on wind, so the question to ask is whether the route tested is representative in that respect.'

- id: every-expense-small
  difficulty: 0.6
  stem: |
    Department head: The finance office says that my department must reduce its spending substantially. But I have gone through all four hundred items in our budget, and not one of them accounts for even 1 percent of the total. Eliminating any given item would thus make no substantial difference. It follows that there is no way to reduce our spending substantially by eliminating items from the budget.

    The department head's reasoning is most vulnerable to criticism because it fails to recognize that
  key:
    text: savings that are insignificant one at a time may be significant when they are added together
    reason: 'is the flaw: cutting eighty of the small items might remove a fifth of the budget.'
  distractors:
    - text: 'an item that is a small part of a budget may be essential to the work that the budget supports'
      reason: 'gives a reason not to cut items, which would not count against the department head.'
    - text: 'a reduction that is substantial for one department may be trivial for the organization as a whole'
      reason: 'shifts to the whole organization, while the argument concerns only this department.'
    - text: 'spending that is eliminated in one year may have to be restored in a later year'
      reason: 'concerns whether savings would last, not whether they are possible in the first place, which is what the department head denies.'
    - text: 'the largest items in a budget may not be the ones that are easiest to eliminate'
      reason: 'concerns which items to cut, but the argument denies that any cuts could matter.'
  solution: 'The premise is about each item taken alone: no single cut would matter. The conclusion is about any combination of cuts. What is true of each part need not be true of a collection of parts; after all, these same small items add up to the entire budget.'

- id: antibiotic-farm-wells
  difficulty: 1.5
  stem: |
    Bacteria resistant to the antibiotic veramycin have been found in the soil of nearly every farm sampled in the Dorne Valley, where the drug has been added to cattle feed for thirty years. Exposure to an antibiotic is known to favor the spread of bacteria that can resist it. Researchers conclude that the use of veramycin in feed is the reason that resistant bacteria are so widespread in the valley's soil.

    Which of the following would be most useful in evaluating the researchers' conclusion?
  key:
    text: 'Testing soil collected in the valley fifty years ago'
    reason: shows whether resistance was widespread before the drug was used, as it may be where soil microbes make similar compounds.
  distractors:
    - text: 'Testing soil in a second valley where the drug is used in feed'
      reason: 'adds more exposed soil and so gives no idea of what unexposed soil is like.'
    - text: 'Testing whether the resistant bacteria can infect people'
      reason: 'would show whether resistance is dangerous, not what made it common.'
    - text: 'Retesting the same samples of soil at an independent laboratory'
      reason: 'could confirm that resistance is widespread but not why it is, since the same exposed soil would be examined again.'
    - text: "Testing whether the valley's cattle grow as quickly without the drug"
      reason: 'would show whether the drug is needed, not what it has done to the soil.'
  solution: Every observation so far comes from soil exposed to the drug. Without a baseline, we cannot tell whether the feed made resistance common or whether it always was. The most informative test looks at soil that was never exposed; more samples of exposed soil cannot supply that contrast.

- id: forged-signature-test
  difficulty: 1.6
  stem: |
    Gallery owner: Forgers of Ilya Brandt's drawings work on modern paper, since paper from his time is unobtainable, and nearly all modern paper glows under ultraviolet light. Brandt's own paper never glows. So the ultraviolet test is an excellent one. This unsigned drawing of a harbor, which I bought at an estate sale, does not glow at all. It is therefore almost certainly by Brandt.

    The gallery owner's reasoning is most vulnerable to which of the following criticisms?
  key:
    text: It ignores the possibility that the drawing is neither a work of Brandt's nor a forgery of his work.
    reason: "is the gap: any other artist of Brandt's time would also have used paper that does not glow."
  distractors:
    - text: "It ignores the possibility that some of Brandt's genuine drawings would fail the ultraviolet test."
      reason: "is excluded by the statement that Brandt's own paper never glows under ultraviolet light."
    - text: "It ignores the possibility that a forger could imitate Brandt's style closely enough to deceive an expert."
      reason: 'is beside the point, since the argument rests on paper and not on style.'
    - text: 'It takes the absence of a signature as evidence that no one intended to deceive a buyer.'
      reason: 'is inaccurate, since the owner draws nothing from the lack of a signature.'
    - text: "It establishes the test's accuracy by using drawings that were authenticated by the same test."
      reason: 'alleges circularity, but the test is justified by facts about paper.'
  solution: At best, the test shows that the paper is old and so that the drawing is not a modern forgery. The owner then leaps to “by Brandt,” as though genuine Brandts and forged Brandts were the only drawings in existence. An unsigned old drawing could be by anyone.

- id: four-day-week-applicants
  difficulty: -0.9
  stem: |
    The Tolliver Company has had trouble filling jobs at its distribution center. In March it began advertising a four-day workweek, with the same total hours as before, and in the following three months it received twice as many applications as in the previous three. The personnel director concludes that job seekers in the area are strongly attracted by a four-day schedule.

    The answer to which of the following questions would be most useful in evaluating the director's conclusion?
  key:
    text: 'Did any large local employer lay off workers in or near March?'
    reason: 'looks for another cause: a wave of layoffs would raise applications whatever the schedule.'
  distractors:
    - text: 'Were applicants drawn by the prospect of working fewer hours?'
      reason: 'is already answered, since the advertised hours were the same as before.'
    - text: 'Do employees accomplish as much in four days as they did in five?'
      reason: 'concerns productivity, while the conclusion concerns what attracts job seekers.'
    - text: 'Will those who are hired stay longer than earlier employees did?'
      reason: 'concerns keeping workers and not attracting them.'
    - text: 'Would a raise in pay have attracted even more applications?'
      reason: 'asks whether something else attracts people too, which would not show that the schedule does not.'
  solution: Applications doubled after the schedule changed, and the director assumes that the schedule was the reason. The useful question is one that could uncover a different reason arising at the same time. A yes would weaken the conclusion, and a no would strengthen it.

- id: straw-man-homework
  difficulty: -0.3
  stem: |
    Ms. Okafor: Our school should limit homework in the first and second grades to twenty minutes a night. Studies find that longer assignments bring no benefit at that age.

    Mr. Lund: I cannot agree. Students who reach high school without ever having had to work on their own are certain to struggle there. Doing away with homework would leave our children badly unprepared.

    Mr. Lund's response is most vulnerable to the criticism that it
  key:
    text: 'argues against a more extreme proposal than the one made'
    reason: 'is right: she proposed a limit in two grades, and he attacks the abolition of homework.'
  distractors:
    - text: 'assumes that what benefits older students must also benefit younger ones'
      reason: 'misdescribes him: he speaks of preparing for high school, not of copying its methods.'
    - text: 'rejects the findings of studies on the basis of his own experience'
      reason: 'is inaccurate, since he mentions neither the studies nor any experience of his own.'
    - text: 'treats a result of struggling in school as though it were the cause'
      reason: 'alleges a reversal, but a lack of early practice cannot result from later struggles.'
    - text: 'defends a practice solely on the ground that it is traditional'
      reason: 'is inaccurate, since he defends homework by its results.'
  solution: Set the two positions side by side. Ms. Okafor would keep homework but cap it for the youngest children. Mr. Lund describes the dangers of “doing away with homework” all the way to high school. Even if he is right about that, he has not addressed her proposal.

- id: surgical-gloves
  difficulty: 0.7
  stem: |
    To cut costs, Wexcombe Hospital replaced its usual surgical gloves with a brand that costs 20 percent less per pair. The two brands meet the same safety standards, and in the year since the change, the hospital's rate of surgical infections and the number of operations performed have both been unchanged. The purchasing director concludes that the change has reduced the hospital's spending on surgical gloves.

    In order to evaluate the purchasing director's conclusion, it would be most useful to know whether
  key:
    text: the new gloves have to be replaced during operations more often than the old ones did
    reason: bears on the number of pairs used, which could rise enough to cancel the lower price.
  distractors:
    - text: 'the new gloves take surgeons longer to put on before an operation than the old ones did'
      reason: 'concerns a cost in time, while the conclusion concerns spending on gloves.'
    - text: 'infections are more costly for the hospital to treat now than they were before the change'
      reason: 'concerns a different expense, and the rate of infections has not changed.'
    - text: 'the hospital could have saved still more by switching to a third brand of gloves'
      reason: 'asks whether the saving was the largest possible, not whether there was one.'
    - text: 'the supplier of the old gloves has since raised its prices for masks and gowns'
      reason: "bears on the hospital's other spending and not on what it spends for gloves."
  solution: Spending equals price per pair times pairs used. We know that the price fell and that the number of operations stayed the same, but not the number of pairs per operation. If flimsier gloves raise that number by a quarter or more, the saving disappears.

- id: self-confirming-interviews
  difficulty: 2.2
  stem: |
    Hiring manager: Some people doubt that a brief interview can reveal which applicants will become good salespeople. But my record speaks for itself. I hire only those applicants who impress me in an interview, and over the years fully 80 percent of the people I have hired have met their sales targets. Clearly, my interviews are effective at distinguishing applicants who will succeed from those who will not.

    The hiring manager's argument is most vulnerable to criticism on the grounds that it
  key:
    text: 'gives no evidence of how rejected applicants would have done'
    reason: 'identifies the missing comparison: if 80 percent of them would also have succeeded, the interviews distinguish nothing.'
  distractors:
    - text: "relies on the manager's own impressions to judge who has succeeded"
      reason: 'is inaccurate, since success is measured by sales targets.'
    - text: 'overlooks the chance that what impresses the manager also impresses customers'
      reason: 'describes a way in which the interviews might really work, which is no criticism.'
    - text: 'offers no evidence that interviews are more accurate than written tests'
      reason: 'demands too much, since the claim is that interviews work and not that they work best.'
    - text: 'does not explain why a fifth of those hired failed to meet their targets'
      reason: 'demands perfection, though a method can be effective without being infallible.'
  solution: To distinguish is to separate two groups that then fare differently. The manager sees the results of just one group, those hired. Eighty percent sounds high, but it may simply be the rate at which any applicant would meet these targets, in which case a coin toss would have the same record.

- id: ski-resort-advertising
  difficulty: -0.5
  stem: |
    Last autumn the Alder Peak ski resort doubled its spending on advertising, placing most of the new advertisements in cities within a day's drive. During the winter that followed, the resort sold 22 percent more lift tickets than it had the winter before, although its prices and facilities were unchanged. The resort's marketing manager concludes that the additional advertising was responsible for the increase.

    Which of the following would be most useful to know in evaluating the marketing manager's conclusion?
  key:
    text: Whether other resorts in the region that did not advertise more had similar increases
    reason: provides a comparison group. If they did, good snow or some other shared cause is the likelier explanation.
  distractors:
    - text: Whether the revenue from the additional tickets exceeded the cost of the additional advertising
      reason: asks whether the advertising was profitable, which presupposes that it caused the sales.
    - text: Whether the resort spent more on radio advertisements than on printed ones
      reason: concerns how the money was divided, not whether any of it had an effect.
    - text: Whether the resort intends to spend as much on advertising next autumn
      reason: concerns a future decision, which cannot explain last winter's sales.
    - text: Whether the resort sold more lift tickets on weekends than it did on weekdays
      reason: describes a pattern likely to hold in any winter, with or without advertising.
  solution: The manager credits the advertising because sales rose afterward. To evaluate that, we need some idea of what sales would have done anyway. Resorts that shared the same weather and economy but did not add advertising offer the best indication.

- id: data-backup-advice
  difficulty: -1.2
  stem: |
    Dr. Amsel has urged the members of our research department to store copies of their data on the central server, arguing that files kept on a single laptop can be lost forever if the laptop is stolen or damaged. But I happen to know that Dr. Amsel keeps much of her own data on her laptop and nowhere else. We can therefore safely disregard her argument.

    The reasoning above is flawed because it
  key:
    text: rejects advice on the ground that its giver does not follow it
    reason: "is the error: Dr. Amsel's carelessness does not make a single copy any safer."
  distractors:
    - text: assumes that a central server is less likely to fail than a laptop is
      reason: describes something closer to Dr. Amsel's view than to the speaker's.
    - text: draws a conclusion about an entire department from the habits of one of its members
      reason: fails because the speaker makes no claim about the department's habits.
    - text: accuses Dr. Amsel of having something to gain if her advice is followed
      reason: describes a charge of self-interest, whereas the charge made is inconsistency.
    - text: treats an event that is merely possible as though it were certain to occur
      reason: does not fit, since the speaker dismisses a risk rather than exaggerating one.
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
    - text: Whether a greater number of wills has survived from the later period than from the earlier period
      reason: is unnecessary, because the comparison uses percentages rather than counts.
    - text: Whether the books mentioned in the later wills were more often on religious subjects than the earlier ones
      reason: concerns what people read, not how many of them owned books.
    - text: Whether residents of Aldmere who were too poor to make wills owned books in either period
      reason: goes outside the conclusion, which is limited to the kind of people who left wills.
    - text: Whether books were more often left to relatives than to churches or schools
      reason: concerns who received the books; they would be mentioned in either case.
  solution: 'The evidence is about mentions in wills, and the conclusion is about ownership. The one tracks the other only if an owned book was equally likely to be mentioned in both periods. The reference to printing is the clue: a possession that has become cheap may no longer seem worth listing.'

- id: fire-engines-damage
  difficulty: 0.9
  stem: |
    Insurance analyst: Our records of warehouse fires show a striking pattern. When one or two fire engines were sent to a fire, the damage averaged $80,000; when five or more were sent, it averaged over $2 million. Much of the damage in any fire is done by water and by forced entry. Fire departments could evidently reduce the losses from warehouse fires by sending fewer engines to them.

    The analyst's argument is most vulnerable to criticism on the grounds that it overlooks the possibility that
  key:
    text: the size of a fire determines both the response and the losses
    reason: identifies a common cause that would produce the pattern even if every added engine reduced the damage.
  distractors:
    - text: some fires to which just one engine was sent caused very heavy losses
      reason: notes exceptions, which an argument about averages can accommodate.
    - text: fire departments have goals other than limiting damage to property
      reason: might be a reason to reject the advice, but the claim is only that losses would fall.
    - text: warehouses contain goods that are more easily ruined by water than by smoke
      reason: would, if anything, support the idea that firefighting adds to the damage.
    - text: fires in warehouses are rarer than fires in homes
      reason: compares kinds of building, while the argument is confined to warehouses.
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
    - text: Whether the price of fuel is likely to rise or fall during the useful life of the sails
      reason: affects the money saved, but the conclusion concerns the amount of fuel.
    - text: Whether the freighter with sails could have made its voyages without using its engine at all
      reason: goes beyond the claim, which is only that sails reduce the engine's work.
    - text: Whether the sails can be fitted without taking a freighter out of service
      reason: concerns the inconvenience of installation rather than its effect.
    - text: Whether the company's fleet burns more fuel than the fleets of its competitors
      reason: makes a comparison that has no bearing on the percentage saved.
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
    - text: items that account for a small share of a budget may nonetheless be essential to a department's work
      reason: gives a reason against cutting, which would not undermine the department head's position.
    - text: other departments may have been asked to make even larger reductions
      reason: concerns fairness among departments, not whether this one can cut.
    - text: the finance office may have good reasons for wanting spending to be reduced
      reason: is beside the point, since the argument disputes whether cuts are possible, not whether they are desirable.
    - text: some of the items in the budget may cost several times as much as others
      reason: is consistent with every item's being under 1 percent and leaves the reasoning untouched.
  solution: 'The premise is about each item taken alone: no single cut would matter. The conclusion is about any combination of cuts. What is true of each part need not be true of a collection of parts; after all, these same small items add up to the entire budget.'

- id: antibiotic-farm-wells
  difficulty: 1.5
  stem: |
    Bacteria resistant to the antibiotic veramycin have been found in the soil of nearly every farm sampled in the Dorne Valley, where the drug has been added to cattle feed for thirty years. Exposure to an antibiotic is known to favor the spread of bacteria that can resist it. Researchers conclude that the use of veramycin in feed is the reason that resistant bacteria are so widespread in the valley's soil.

    Which of the following would be most useful in evaluating the researchers' conclusion?
  key:
    text: Testing soil that was collected in the valley fifty years ago
    reason: shows whether resistance was widespread before the drug was used, as it may be where soil microbes make similar compounds.
  distractors:
    - text: Testing soil from the few farms in the valley that have not yet been sampled
      reason: would refine the estimate of how widespread resistance is, without revealing its cause.
    - text: Testing whether the resistant bacteria can cause disease in cattle or in people
      reason: concerns how dangerous the bacteria are, not why they are there.
    - text: Comparing the growth of cattle that are given veramycin with that of cattle that are not
      reason: measures the drug's benefit to farmers rather than its effect on the soil.
    - text: Testing soil in a second valley where veramycin has been used for equally long
      reason: adds another exposed site, when what is lacking is a site or time without exposure.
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
    - text: It ignores the possibility that a small proportion of modern paper does not glow.
      reason: is already allowed for by the words “nearly all” and “almost certainly.”
    - text: It takes for granted that a drawing that glows under ultraviolet light is not by Brandt.
      reason: describes something that follows from the premises, and this drawing does not glow anyway.
    - text: It fails to consider that forgers may be able to imitate Brandt's style very closely.
      reason: is irrelevant to a test that relies on paper rather than style.
    - text: It assumes that drawings sold at estate sales are less often forged than other drawings are.
      reason: treats a passing detail as a premise; the owner relies only on the test.
  solution: At best, the test shows that the paper is old and so that the drawing is not a modern forgery. The owner then leaps to “by Brandt,” as though genuine Brandts and forged Brandts were the only drawings in existence. An unsigned old drawing could be by anyone.

- id: four-day-week-applicants
  difficulty: -0.9
  stem: |
    The Tolliver Company has had trouble filling jobs at its distribution center. In March it began advertising a four-day workweek, with the same total hours as before, and in the following three months it received twice as many applications as in the previous three. The personnel director concludes that job seekers in the area are strongly attracted by a four-day schedule.

    The answer to which of the following questions would be most useful in evaluating the director's conclusion?
  key:
    text: Did any large employer in the area lay off workers around March?
    reason: 'looks for another cause: a wave of layoffs would raise applications whatever the schedule.'
  distractors:
    - text: Do the center's employees accomplish as much in four days as they did in five?
      reason: concerns productivity, while the conclusion is about what attracts applicants.
    - text: How many of the new applicants will Tolliver be able to hire this year?
      reason: concerns what happens to applications after they arrive, not why they came.
    - text: Does Tolliver plan to offer the four-day schedule to its office employees as well?
      reason: concerns a future decision about a different group of workers.
    - text: Is the center open on more than four days a week?
      reason: is an operating detail that does not explain the rise in applications.
  solution: Applications doubled after the schedule changed, and the director assumes that the schedule was the reason. The useful question is one that could uncover a different reason arising at the same time. A yes would weaken the conclusion, and a no would strengthen it.

- id: straw-man-homework
  difficulty: -0.3
  stem: |
    Ms. Okafor: Our school should limit homework in the first and second grades to twenty minutes a night. Studies find that longer assignments bring no benefit at that age.

    Mr. Lund: I cannot agree. Students who reach high school without ever having had to work on their own are certain to struggle there. Doing away with homework would leave our children badly unprepared.

    Mr. Lund's response is most vulnerable to the criticism that it
  key:
    text: argues against a more extreme proposal than the one that was made
    reason: 'is right: she proposed a limit in two grades, and he attacks the abolition of homework.'
  distractors:
    - text: disputes the findings of the studies without offering any studies of its own
      reason: misdescribes him, since he never mentions or contests the studies.
    - text: attacks Ms. Okafor's qualifications rather than the substance of her argument
      reason: describes a personal attack, and he makes none.
    - text: assumes that each student who struggles in high school did too little homework
      reason: reverses his claim, which is that lack of independent work leads to struggling.
    - text: relies on a single example that is unlikely to be typical
      reason: fails because he cites no example at all.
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
    - text: surgical gloves account for a significant share of the hospital's total spending on supplies
      reason: affects how important a saving would be, but not whether there has been one.
    - text: a third brand that meets the same standards is available at a still lower price
      reason: would show that more could be saved, not that nothing has been.
    - text: the hospital's surgeons were consulted before the new brand was chosen
      reason: concerns how the decision was made rather than its financial result.
    - text: infections cost the hospital more to treat now than they did a year ago
      reason: concerns a different expense, and one that the gloves have not affected.
  solution: Spending equals price per pair times pairs used. We know that the price fell and that the number of operations stayed the same, but not the number of pairs per operation. If flimsier gloves raise that number by a quarter or more, the saving disappears.

- id: self-confirming-interviews
  difficulty: 2.2
  stem: |
    Hiring manager: Some people doubt that a brief interview can reveal which applicants will become good salespeople. But my record speaks for itself. I hire only those applicants who impress me in an interview, and over the years fully 80 percent of the people I have hired have met their sales targets. Clearly, my interviews are effective at distinguishing applicants who will succeed from those who will not.

    The hiring manager's argument is most vulnerable to criticism on the grounds that it
  key:
    text: offers no evidence about how the rejected applicants would have done
    reason: 'identifies the missing comparison: if 80 percent of them would also have succeeded, the interviews distinguish nothing.'
  distractors:
    - text: does not account for the failure of a fifth of those hired to meet their targets
      reason: demands perfection, though a method can be effective while making some mistakes.
    - text: fails to show that interviews are more accurate than any other method of selection
      reason: holds the manager to a claim of superiority that was never made.
    - text: assumes that applicants who are impressive in an interview are trying to make a good impression
      reason: names something that the argument has no need to assume.
    - text: overlooks the possibility that the qualities that impress the manager also impress customers
      reason: describes a possibility that would explain why the interviews work, not one that casts doubt on them.
  solution: To distinguish is to separate two groups that then fare differently. The manager sees the results of just one group, those hired. Eighty percent sounds high, but it may simply be the rate at which any applicant would meet these targets, in which case a coin toss would have the same record.

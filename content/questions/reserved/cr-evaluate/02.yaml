- id: debating-team
  difficulty: -0.9
  stem: |-
    Coach: For the national debating championship, our region will send a team made up of the best individual speaker from each of its four schools. The four have never met, but each has won more prizes than any member of the team that took the title last year. Since each of our speakers is outstanding, they are certain to make an outstanding team.

    The coach's reasoning is most vulnerable to criticism on the ground that it
  key:
    text: assumes that a group will have a quality that each of its members has
    reason: identifies the leap from excellent individuals to an excellent team.
  distractors:
    - text: relies on the opinion of someone who has no expertise in judging debates
      reason: describes an appeal to authority that does not occur.
    - text: takes for granted that last year's champions will not compete again this year
      reason: names something on which the team's quality does not depend.
    - text: concludes that each member of a group is skilled because the group has succeeded
      reason: describes the opposite inference, from whole to parts.
    - text: fails to explain how the best speaker at each school was identified
      reason: asks for detail about a premise rather than exposing the faulty step.
  solution: Grant that all four are outstanding. They may still work badly together, since what is true of each part need not be true of the whole. Four speakers who have never met might repeat one another's points or compete for the leading role. The coach offers no evidence about such matters.
- id: trout-catch-effort
  difficulty: 0
  stem: |-
    The Tamsin River was stocked last spring with ten thousand young trout in the hope of improving the fishing there. This year, anglers reported catching 30 percent more trout from the river than they reported the year before the stocking. The fisheries office, which collects a report from every angler at the end of each day's fishing, concludes that trout have become easier to catch in the Tamsin.

    Which of the following would it be most useful to establish in order to evaluate the office's conclusion?
  key:
    text: Whether anglers spent more time fishing the river this year than before the stocking
    reason: tests whether the larger catch reflects more effort rather than easier fishing.
  distractors:
    - text: Whether the stocked trout were raised in a hatchery near the river
      reason: concerns the origin of the fish, which does not bear on the catch figures.
    - text: Whether the office intends to stock the river again next spring
      reason: concerns the future and cannot explain this year's catch.
    - text: Whether anglers can tell a stocked trout from a wild one
      reason: is unnecessary, since the conclusion covers trout of both kinds.
    - text: Whether the fees paid by anglers covered the cost of the stocking
      reason: evaluates the program's finances and not this conclusion.
  solution: '"Easier to catch" is a rate: fish per hour. The evidence is a total. If news of the stocking drew 30 percent more fishing, the rate has not changed. Test both answers. If effort stayed level, each hour yielded more trout and the conclusion gains support; if effort rose enough, it loses all support.'
- id: patrols-and-lighting
  difficulty: 0.3
  stem: |-
    Editorial: The mayor boasts that burglaries in the Northgate district fell by 50 percent after the district received extra police patrols, whereas in Southgate, which instead received improved street lighting, they fell by only 20 percent. Even granting that each measure caused the decline that followed it, she is wrong to be satisfied with the lighting: clearly, the patrols prevented more burglaries than the lighting did.

    The editorial's reasoning is flawed because it fails to consider that
  key:
    text: Southgate may have had far more burglaries to begin with than Northgate had
    reason: shows how a smaller percentage could be a larger number.
  distractors:
    - text: the declines in both districts may have been part of a trend throughout the city
      reason: disputes causation, which the argument expressly takes as granted.
    - text: the patrols may have cost the city a good deal more than the lighting did
      reason: concerns value for money, not the number prevented.
    - text: residents of Southgate may value the lighting for reasons unrelated to crime
      reason: raises other benefits, which do not affect the count of burglaries.
    - text: crimes other than burglary may have increased in Northgate
      reason: goes outside a conclusion that is limited to burglaries.
  solution: The evidence gives percentages and the conclusion compares numbers. Half of 40 burglaries is 20, while a fifth of 400 is 80. On those figures the lighting prevented four times as many. The words "Even granting" tell you that objections about causation are off the table.
- id: novel-cover-test
  difficulty: 0.8
  stem: |-
    A publisher tested two covers for a new novel by advertising each to a separate, randomly chosen group of online shoppers. The advertisement with a cover showing a dagger was clicked twice as often as the one with a cover showing a garden. The publisher, which relies mainly on readers' recommendations to one another for its sales, concludes that the novel will sell better with the dagger on its cover.

    The answer to which of the following questions would be most useful in evaluating the publisher's conclusion?
  key:
    text: Is the novel of a kind that readers drawn by the dagger are likely to enjoy?
    reason: tests whether initial interest will turn into the recommendations on which sales depend.
  distractors:
    - text: Were the shoppers in the two groups similar in their tastes before seeing the covers?
      reason: raises a concern that random assignment has already addressed.
    - text: Would some third cover have been clicked even more often than the one with the dagger?
      reason: goes beyond a conclusion that compares just two covers.
    - text: Does the author of the novel prefer the cover with the garden to the one with the dagger?
      reason: concerns a preference that has no stated effect on sales.
    - text: Did the two advertisements together cost more than the publisher usually spends on testing?
      reason: concerns the cost of the test, not its meaning.
  solution: 'The test measures first attraction, but sales come mostly from recommendations. A cover that draws the wrong readers would win clicks and then produce disappointed buyers. The aside about recommendations is the clue: it names a step that the experiment did not measure.'
- id: spare-pumps
  difficulty: 1.7
  stem: |-
    Manager: Our plant has five backup pumps, and safety requires that at least three be available at all times. The maintenance chief says that we cannot spare the pumps that the new plant has asked to borrow, numbers 1, 2, and 3. But we can certainly spare pump 1, since four would remain. The same is true of pump 2, and of pump 3. So the chief is mistaken.

    The flaw in the manager's reasoning is most similar to the flaw in which of the following?
  key:
    text: I can afford any one of the coats in this shop, so I can afford to buy the shop's whole stock of coats.
    reason: likewise moves from what is possible for each separately to what is possible for all together.
  distractors:
    - text: We cannot invite all twelve of our cousins to the dinner, so there is no cousin whom we are able to invite.
      reason: errs in the other direction, from the group to each member.
    - text: The bridge has carried three heavy trucks safely this week, so it will carry another one safely next week.
      reason: projects the past into the future and combines nothing.
    - text: The committee needs three members present in order to vote, so it will vote whenever three are present.
      reason: confuses a necessary condition with a sufficient one.
    - text: The chief was wrong about the last two repairs, so he is probably wrong about the present one as well.
      reason: judges a claim by its source's record.
  solution: Each pump can be spared only on the assumption that the others stay. The manager treats three separate possibilities as one joint possibility. Match that structure, not the subject matter or the number three.

- id: neighbors-pear-tree
  difficulty: -0.9
  stem: |
    Gardener: My neighbor says that the old pear tree by our fence is diseased and should be cut down before it falls. But when I asked her what disease it has, she could not name one, and she admitted that she could not say exactly when it would fall. Since she cannot answer even these simple questions, there is clearly nothing wrong with the tree.

    The gardener's reasoning is most vulnerable to criticism on the ground that it
  key:
    text: 'concludes that a claim is false because its maker cannot supply every detail'
    reason: 'identifies the error: a tree can be diseased even though a neighbor cannot name the disease.'
  distractors:
    - text: 'concludes that a thing is sound because it has lasted for a long time'
      reason: "relies on the tree's age, which the gardener mentions but does not use as evidence."
    - text: 'rejects a claim because its maker would benefit from its being accepted'
      reason: "is inaccurate, since the gardener suggests no motive for the neighbor's claim."
    - text: 'assumes that a problem has only one remedy when it may have several'
      reason: 'might be said of the neighbor, but the gardener denies that there is any problem.'
    - text: 'treats a danger as unimportant because it lies far in the future'
      reason: 'misstates the conclusion, which is that there is no danger at all.'
  solution: The gardener offers no evidence about the tree, only evidence about the neighbor's knowledge. A person can see that a trunk is rotting without being able to name the fungus or predict the day of the fall. At most, her answers show that she is no expert, which leaves the tree's condition an open question.
- id: trout-catch-effort
  difficulty: 0
  stem: |-
    The Tamsin River was stocked last spring with ten thousand young trout in the hope of improving the fishing there. This year, anglers reported catching 30 percent more trout from the river than they reported the year before the stocking. The fisheries office, which collects a report from every angler at the end of each day's fishing, concludes that trout have become easier to catch in the Tamsin.

    Which of the following would it be most useful to establish in order to evaluate the office's conclusion?
  key:
    text: Whether anglers spent more time fishing the river this year than before the stocking
    reason: tests whether the larger catch reflects more effort rather than easier fishing.
  distractors:
    - text: 'Whether anglers who caught nothing were less likely than others to file a report'
      reason: 'is already answered, since the office collects a report from every angler.'
    - text: 'Whether the additional trout that were caught were stocked fish rather than wild ones'
      reason: 'bears on why fishing might be easier, not on whether it is.'
    - text: 'Whether the trout caught this year were smaller than those caught before the stocking'
      reason: 'concerns the quality of the catch and not how easily trout are caught.'
    - text: 'Whether enough of the stocked trout will survive to breed in the river next year'
      reason: 'concerns whether any improvement will last, not whether one has occurred.'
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
    - text: 'burglaries may have been falling in both districts before either measure began'
      reason: 'raises a doubt about causation, which the editorial grants for the sake of argument.'
    - text: 'the patrols may have cost far more for each burglary prevented than the lighting'
      reason: 'concerns value for money, while the conclusion concerns the number prevented.'
    - text: 'the lighting may go on preventing burglaries long after the patrols have ended'
      reason: 'concerns the future, while the conclusion concerns what has been prevented so far.'
    - text: 'the burglaries prevented in Southgate may have been the more serious ones'
      reason: 'concerns how serious the burglaries were and not how many.'
  solution: The evidence gives percentages and the conclusion compares numbers. Half of 40 burglaries is 20, while a fifth of 400 is 80. On those figures the lighting prevented four times as many. The words "Even granting" tell you that objections about causation are off the table.
- id: novel-cover-test
  difficulty: 0.8
  stem: |-
    A publisher tested two covers for a new novel by advertising each to a separate, randomly chosen group of online shoppers. The advertisement with a cover showing a dagger was clicked twice as often as the one with a cover showing a garden. The publisher, which relies mainly on readers' recommendations to one another for its sales, concludes that the novel will sell better with the dagger on its cover.

    The answer to which of the following questions would be most useful in evaluating the publisher's conclusion?
  key:
    text: 'Is the novel of a kind that readers drawn by the dagger are apt to enjoy?'
    reason: tests whether initial interest will turn into the recommendations on which sales depend.
  distractors:
    - text: 'Were the shoppers who saw the dagger already fonder of novels than the others?'
      reason: 'is dealt with by the random choice of the two groups.'
    - text: 'Would some third cover have been clicked even more often than the dagger?'
      reason: 'asks whether the dagger is best of all, but it is compared only with the garden.'
    - text: 'Would a cover with the dagger cost more to print than one with the garden?'
      reason: 'concerns profit, while the conclusion concerns how many copies will sell.'
    - text: 'Did most of the shoppers in both groups ignore the advertisement altogether?'
      reason: 'concerns the overall rate of clicking, which leaves the comparison unchanged.'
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
    - text: 'Each of the players on this team is under twenty, so the team itself must have been founded less than twenty years ago.'
      reason: 'moves from members to a group, but it transfers a trait and does not combine separate possibilities.'
    - text: 'We cannot invite all twelve of our cousins to the dinner, so there is no cousin whom we are able to invite.'
      reason: 'runs the other way, from what is impossible for all together to what is impossible for each.'
    - text: 'One of these five keys must open the door, so the key that I am holding must be the one that opens it.'
      reason: 'moves from some member to a particular member, not from each separately to all together.'
    - text: 'The shop has lent out its ladder three times without needing it back, so the shop can do without a ladder altogether.'
      reason: 'projects past experience into the future instead of combining separate possibilities.'
  solution: Each pump can be spared only on the assumption that the others stay. The manager treats three separate possibilities as one joint possibility. Match that structure, not the subject matter or the number three.

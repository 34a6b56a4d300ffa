- id: cafe-dinner-service
  difficulty: -1.3
  stem: |-
    The owner of the Linden Street Cafe is considering whether to begin serving dinner. **She should not do so.** Nearly all of the cafe's customers work in the surrounding office buildings, and **those buildings are empty by six o'clock in the evening.** Moreover, two nearby restaurants that tried staying open for dinner last year gave up within a few months for lack of customers.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: The first is the argument's conclusion; the second is evidence offered in support of it.
    reason: matches the recommendation and one of the reasons for it.
  distractors:
    - text: The first is evidence for the argument's conclusion; the second is that conclusion.
      reason: reverses the roles; the empty buildings are a reason for the advice.
    - text: The first is the argument's conclusion; the second is a consideration that weighs against it.
      reason: misreads the second, which counts against serving dinner and so supports the conclusion.
    - text: The first is a position that the argument opposes; the second is evidence against that position.
      reason: treats the author's own advice as an opposing view.
    - text: The first is a position that the argument opposes; the second is evidence cited by those who hold it.
      reason: invents an opponent; both statements are the author's.
  solution: 'Put "because" between the two portions. "She should not serve dinner because the buildings are empty by six" makes sense, so the first is the conclusion and the second is support. The reverse order makes no sense: the buildings are not empty because of the advice. Words such as "should" often mark a conclusion, wherever it is placed.'
- id: map-errors-dialogue
  difficulty: -0.5
  stem: |-
    Ingrid: The mapmaker Tolland must have explored the northern coast himself. His map of 1740 shows its bays and headlands in remarkable detail.

    Mateo: But his map also shows two large islands that do not exist, and the same two islands, with the same shapes, appear on a Dutch chart printed in 1715. Someone who had sailed that coast would hardly have made precisely another person's mistakes.

    Mateo responds to Ingrid by
  key:
    text: presenting evidence that suggests a different source for the detail she cites
    reason: describes his use of the shared errors to imply that Tolland copied.
  distractors:
    - text: denying that the map shows the coast in as much detail as she claims
      reason: misreads him; he disputes where the detail came from.
    - text: arguing that the map was made earlier than she supposes
      reason: confuses the date of the Dutch chart with that of Tolland's map.
    - text: pointing out that her conclusion merely restates her evidence
      reason: alleges circularity, which he never does.
    - text: questioning whether anyone had explored the coast by 1740
      reason: widens his doubt about Tolland into a doubt about everyone.
  solution: Ingrid explains the map's detail by exploration. Mateo adds a new fact, errors shared with an older chart, that is better explained by copying. Two accurate maps would agree simply by being accurate, but two maps agree on imaginary islands only if they have a common source. He accepts her evidence and reinterprets it.
- id: cardboard-shipments
  difficulty: 0.5
  stem: |-
    **Shipments of cardboard boxes in Estria fell sharply last quarter.** Because most manufactured goods are packed in such boxes, several commentators have concluded that the country's manufacturing output is shrinking. That conclusion is premature. Fearing a strike at the paper mills, **manufacturers had built up unusually large stocks of boxes in the preceding quarter,** and they may merely have been using up those stocks.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: The first is a finding whose interpretation is at issue; the second is a fact used to support an alternative interpretation.
    reason: fits an author who accepts the fall in shipments and explains it differently.
  distractors:
    - text: The first is a claim whose accuracy the argument disputes; the second is evidence offered to show that the claim is inaccurate.
      reason: has the author deny the fall in shipments, which is accepted.
    - text: The first is a finding whose interpretation is at issue; the second is the main conclusion of the argument.
      reason: mistakes a premise for the conclusion, which is that the commentators are premature.
    - text: The first is the conclusion that the argument challenges; the second is a fact on which the challenge is based.
      reason: confuses the commentators' evidence with their conclusion about output.
    - text: The first is evidence for the argument's main conclusion; the second is a concession to those who reject it.
      reason: assigns each portion to the wrong side.
  solution: Neither conclusion is in boldface. The commentators reason from the first portion to shrinking output; the author uses the second to show that the same fact could mean something else.
- id: anonymous-donor-policy
  difficulty: 1.4
  stem: |-
    Some trustees argue that the university should refuse anonymous gifts, since **secrecy prevents the public from judging whether a donor has bought influence.** The point is correct as far as it goes. But under our rules an anonymous donor's identity is withheld from the university's own officers as well, and no one can do favors for a person whom he or she cannot identify. So **anonymous gifts are the gifts least likely to buy influence.** The university should therefore go on accepting them.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: The first is a claim that the argument accepts but that has been used to support a position it rejects; the second is a conclusion drawn in order to support its own position.
    reason: captures both the concession and the intermediate conclusion.
  distractors:
    - text: The first is a claim that the argument accepts but that has been used to support a position it rejects; the second is the position that the argument as a whole seeks to establish.
      reason: stops one step early; the final position is that the gifts should be accepted.
    - text: The first is a claim that the argument attempts to refute; the second is a conclusion that is drawn in the course of that attempt and that supports the argument's own position.
      reason: overlooks that the author calls the first point correct.
    - text: The first is the position that the argument as a whole is directed against; the second is a premise, for which no support is given, that is used to undermine that position.
      reason: mistakes the trustees' reason for their position and ignores the support given for the second.
    - text: The first is a general principle on which the argument's own position rests; the second is an exception to that principle that the argument concedes.
      reason: makes the trustees' premise the author's foundation and the author's claim a concession.
  solution: Follow the signals. "Since" marks the trustees' premise, which the author grants. "So" marks a conclusion, but "therefore" in the last sentence marks a further one that it supports.
- id: fossil-absence-conditional
  difficulty: 2.3
  stem: |-
    Paleontologist: My colleagues hold that flowering plants reached the island of Teval only after the land bridge formed, on the ground that no older rocks there contain their pollen. Now, **if such plants had been growing on Teval earlier, they would certainly have shed pollen in abundance.** But ferns shed spores just as abundantly, the spores are just as durable as pollen, and fossil fronds prove that ferns flourished there throughout the earlier period. Yet **the older rocks contain no fern spores either.** My colleagues may be right, but they need a better reason.

    In the paleontologist's argument, the two portions in boldface play which of the following roles?
  key:
    text: The first grants something on which the colleagues' reasoning relies; the second is part of the evidence that the reasoning is nonetheless unreliable.
    reason: fits a concession followed by a case in which the same reasoning gives a false result.
  distractors:
    - text: The first grants something on which the colleagues' reasoning relies; the second is part of the evidence that the colleagues' conclusion is nonetheless false.
      reason: goes too far, since the paleontologist allows that the conclusion may be right.
    - text: The first states an assumption of the colleagues that the paleontologist rejects; the second is the observation that is offered as grounds for rejecting it.
      reason: misplaces the dispute, which concerns whether pollen would be preserved and not whether it would be shed.
    - text: The first derives a prediction from the paleontologist's own hypothesis; the second reports an observation that the paleontologist admits is at odds with it.
      reason: credits the paleontologist with a hypothesis about the plants' arrival, but none is advanced.
    - text: The first is an intermediate conclusion drawn from the comparison with ferns; the second is one of the premises from which that conclusion is said to follow.
      reason: invents a link; the missing spores do nothing to show that plants shed pollen.
  solution: The paleontologist agrees that the plants would have left pollen in the air, then shows that these rocks fail to record even plants known to have been present. That undermines the inference from missing pollen without showing its conclusion to be false.

- id: cafe-dinner-service
  difficulty: -1.3
  stem: |-
    The owner of the Linden Street Cafe is considering whether to begin serving dinner. **She should not do so.** Nearly all of the cafe's customers work in the surrounding office buildings, and **those buildings are empty by six o'clock in the evening.** Moreover, two nearby restaurants that tried staying open for dinner last year gave up within a few months for lack of customers.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: The first is the argument's conclusion; the second is evidence offered in support of it.
    reason: matches the recommendation and one of the reasons for it.
  distractors:
    - text: 'The first is advice that the argument opposes; the second is a point conceded to those who give it.'
      reason: "assigns the advice to someone else, though it is the author's own."
    - text: "The first is the argument's conclusion; the second is a point conceded to those who reject it."
      reason: 'is right about the first, but empty buildings are a reason against serving dinner.'
    - text: 'The first is advice that the argument opposes; the second is an assumption behind that advice.'
      reason: 'has the author favor dinner service, although every fact cited counts against it.'
    - text: 'The first is an intermediate conclusion; the second is evidence offered in support of it.'
      reason: 'is right about the second, but nothing further is concluded from the first.'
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
    - text: 'arguing that a map containing any errors cannot be the work of an explorer'
      reason: "misses his point, which is that these errors are someone else's and not merely that they are errors."
    - text: 'using a resemblance between two maps to question the date that she gives to one'
      reason: "has him dispute the date, but he relies on the Dutch chart's being the earlier."
    - text: "suggesting that another mapmaker took credit for Tolland's discoveries"
      reason: 'reverses the borrowing; the Dutch chart appeared twenty-five years earlier.'
    - text: 'granting that Tolland made the voyage but denying that he was the first'
      reason: 'has him concede the voyage, which his last sentence calls into doubt.'
  solution: Ingrid explains the map's detail by exploration. Mateo adds a new fact, errors shared with an older chart, that is better explained by copying. Two accurate maps would agree simply by being accurate, but two maps agree on imaginary islands only if they have a common source. He accepts her evidence and reinterprets it.
- id: cardboard-shipments
  difficulty: 0.5
  stem: |-
    **Shipments of cardboard boxes in Estria fell sharply last quarter.** Because most manufactured goods are packed in such boxes, several commentators have concluded that the country's manufacturing output is shrinking. That conclusion is premature. Fearing a strike at the paper mills, **manufacturers had built up unusually large stocks of boxes in the preceding quarter,** and they may merely have been using up those stocks.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is a finding whose interpretation is at issue; the second is a fact that supports an alternative interpretation.'
    reason: fits an author who accepts the fall in shipments and explains it differently.
  distractors:
    - text: 'The first is a claim whose accuracy the argument disputes; the second is evidence that the opposite conclusion is correct.'
      reason: 'has the author doubt the fall in shipments, which is accepted.'
    - text: 'The first is a finding whose interpretation is at issue; the second is evidence that the opposite of one interpretation is correct.'
      reason: "goes too far; the author calls the commentators' conclusion premature and never says that output is growing."
    - text: "The first is an intermediate conclusion of the argument's opponents; the second is an assumption on which their reasoning depends."
      reason: "treats a reported fact as inferred and gives the author's point to the commentators."
    - text: 'The first is a claim whose accuracy the argument disputes; the second is offered to explain how the error in it arose.'
      reason: 'makes the stockpiling a source of bad data, when it explains a real fall in shipments.'
  solution: Neither conclusion is in boldface. The commentators reason from the first portion to shrinking output; the author uses the second to show that the same fact could mean something else.
- id: anonymous-donor-policy
  difficulty: 1.4
  stem: |-
    Some trustees argue that the university should refuse anonymous gifts, since **secrecy prevents the public from judging whether a donor has bought influence.** The point is correct as far as it goes. But under our rules an anonymous donor's identity is withheld from the university's own officers as well, and no one can do favors for a person whom he or she cannot identify. So **anonymous gifts are the gifts least likely to buy influence.** The university should therefore go on accepting them.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is an accepted claim used to support a position that the argument rejects; the second is an intermediate conclusion.'
    reason: captures both the concession and the intermediate conclusion.
  distractors:
    - text: "The first is an accepted claim used to support a position that the argument rejects; the second is the argument's main conclusion."
      reason: 'is right about the first, but the main conclusion is that the university should go on accepting the gifts.'
    - text: "The first is an opponents' premise that the argument attempts to refute; the second is the argument's main conclusion."
      reason: "ignores the statement that the trustees' point is correct as far as it goes."
    - text: "The first is an opponents' premise that the argument attempts to refute; the second is an unsupported premise of that refutation."
      reason: 'is wrong twice: the first is granted, and "So" shows that the second is inferred.'
    - text: 'The first is the position that the argument as a whole is directed against; the second is a paradoxical consequence of that position.'
      reason: "mistakes the trustees' reason for their position, which is that the gifts should be refused."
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
    - text: 'The first states an assumption of the colleagues that the paleontologist rejects; the second is part of the evidence that their conclusion is false.'
      reason: 'is wrong twice: "certainly" accepts the first, and the colleagues "may be right."'
    - text: 'The first states an assumption of the colleagues that the paleontologist rejects; the second is a finding that the paleontologist concedes is in their favor.'
      reason: 'treats the missing spores as help for the colleagues, though they show that the rocks are a poor record.'
    - text: "The first derives a prediction from the paleontologist's own hypothesis; the second is part of the evidence that the colleagues' conclusion is false."
      reason: 'gives the paleontologist a rival hypothesis, but no view is taken on when the plants arrived.'
    - text: "The first grants something on which the colleagues' reasoning relies; the second is part of the evidence that the colleagues' conclusion is nonetheless false."
      reason: 'goes too far, since the paleontologist allows that the conclusion may be right.'
  solution: The paleontologist agrees that the plants would have left pollen in the air, then shows that these rocks fail to record even plants known to have been present. That undermines the inference from missing pollen without showing its conclusion to be false.

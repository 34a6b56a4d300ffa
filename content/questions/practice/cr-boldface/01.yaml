- id: ferry-second-boat
  difficulty: -1.3
  stem: |
    **On most summer weekends, the ferry to Garnet Island leaves dozens of would-be passengers behind at the dock.** Many of these people give up and spend the day elsewhere, and the ferry company loses their fares. A second boat could be leased for the summer for much less than those fares would bring in. Therefore, **the company should lease a second boat for next summer.**

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: "The first is a fact offered in support of the argument's recommendation; the second is that recommendation."
    reason: 'matches a premise followed by the conclusion.'
  distractors:
    - text: "The first is the argument's recommendation; the second is a fact offered in support of it."
      reason: 'reverses the two roles.'
    - text: "The first is an objection to a proposal; the second is the argument's reply to that objection."
      reason: 'treats the crowding as an objection, though it is the reason for the proposal.'
    - text: "The first is a claim that the argument disputes; the second is the argument's conclusion."
      reason: 'is right about the second, but the author accepts the first.'
    - text: 'The first and the second are both evidence for a conclusion that is left unstated.'
      reason: 'overlooks that the second states the conclusion.'
  solution: >-
    Find the conclusion first: "Therefore" and "should" mark the second portion. Then ask
    what the first does for it. Passengers left behind are a reason to add a boat, so the
    first is supporting evidence. As a check, read the pair as "The company should lease a
    boat because passengers are being left behind," which makes sense only in that order.

- id: vineyard-sale
  difficulty: 0.4
  stem: |
    The Maresco family has put its best-known vineyard up for sale. Some wine merchants infer that **the family's business is short of cash.** That inference is doubtful, however. The family has recently bought land at higher elevations, paying in full without borrowing, and **it has said for years that its lowland sites are becoming too warm for fine grapes.** The sale is more likely part of a planned move to cooler ground.

    In the argument above, the portions in boldface play which of the following roles?
  key:
    text: 'The first is an explanation that the argument questions; the second supports the explanation that the argument prefers.'
    reason: 'places each portion on its proper side.'
  distractors:
    - text: 'The first is an explanation that the argument questions; the second is the alternative explanation that the argument puts forward.'
      reason: 'mistakes evidence for the alternative, which comes in the last sentence.'
    - text: "The first is the event that the argument seeks to explain; the second supports the argument's explanation."
      reason: "confuses the merchants' inference with the event, which is the sale."
    - text: 'The first is evidence for a view that the argument rejects; the second is evidence against that view.'
      reason: 'calls the first evidence, but it is the view itself.'
    - text: "The first is the argument's conclusion; the second is a consideration that weighs against it."
      reason: "gives the author the merchants' conclusion."
  solution: >-
    The event is the sale. The merchants explain it by a cash shortage (first portion), and
    the author by a planned move (last sentence). The family's remarks about heat are a
    reason to accept the author's version. To tell evidence from a conclusion, notice that
    the second portion reports something on record, while the last sentence ventures what is
    "more likely."

- id: patent-count-chain
  difficulty: 1.3
  stem: |
    Analysts often rank companies' inventiveness by counting their patents. But a patent requires public disclosure of how an invention works, and firms whose inventions are hard to copy from the finished product usually prefer secrecy. Thus **some highly inventive firms hold very few patents.** It follows that **rankings based on patent counts can seriously mislead,** even though, as their defenders point out, no other measure is as easy to verify.

    The two portions in boldface play which of the following roles in the argument?
  key:
    text: 'The first is a conclusion drawn in order to support a further conclusion; the second is that further conclusion.'
    reason: 'identifies the intermediate and main conclusions.'
  distractors:
    - text: 'The first is the main conclusion of the argument; the second is a consideration that is offered in support of that conclusion.'
      reason: 'reverses the direction of support.'
    - text: 'The first is a premise for which the argument offers no support; the second is the main conclusion of the argument.'
      reason: 'ignores the sentence on secrecy, which supports the first.'
    - text: "The first is an intermediate conclusion; the second is a point conceded to the argument's opponents."
      reason: 'confuses the second with the concession that follows it.'
    - text: 'The first is an exception to a rule that the argument defends; the second states that rule.'
      reason: 'makes the portions conflict, though one supports the other.'
  solution: >-
    Both portions carry conclusion markers, so test the direction. "Some inventive firms
    hold few patents, therefore the rankings can mislead" makes sense; the reverse does not.
    The first is inferred from the point about secrecy and then serves as the ground for the
    second.

- id: school-start-reply
  difficulty: -0.6
  stem: |
    Renata: Since our town's swimming pool began opening at six in the morning instead of eight, attendance has risen by a fifth. The earlier opening has obviously attracted new swimmers.

    Kofi: But the pool in the next town closed for repairs in the very week that our hours changed, and many of its members have been coming to ours, mostly in the afternoon.

    Kofi responds to Renata by
  key:
    text: 'offering a different explanation for the increase that she cites'
    reason: "describes his appeal to the other pool's closure."
  distractors:
    - text: 'questioning the accuracy of the attendance figures on which she relies'
      reason: 'misreads him; he accepts that attendance rose.'
    - text: 'arguing that the change she describes has had harmful side effects'
      reason: 'attributes to him a complaint that he never makes.'
    - text: 'pointing out that her conclusion contradicts one of her own premises'
      reason: 'alleges an inconsistency, whereas he adds new information.'
    - text: 'proposing a better way to attract new swimmers'
      reason: 'treats a remark about causes as a recommendation.'
  solution: >-
    Ask what the second speaker accepts and what he disputes. Kofi grants the rise in
    attendance but traces it to the closure of a neighboring pool instead of to the new
    hours. That is an alternative explanation. His remark about the afternoon supports it,
    since people who swim then cannot have been attracted by an earlier opening.

- id: dam-sediment-concession
  difficulty: 1.0
  stem: |
    Engineer: Opponents of removing the Colby Dam note that **removal would release a century's worth of trapped silt into the river.** So it would, and the silt would bury some spawning beds for a season or two. But they are wrong to conclude that removal would harm the salmon population in the long run, for **the dam blocks access to ten times as much spawning ground as lies below it.**

    In the engineer's argument, the two boldface portions play which of the following roles?
  key:
    text: 'The first is an accepted claim used to support a view the engineer rejects; the second is a ground for rejecting it.'
    reason: 'captures both the concession and the rebuttal.'
  distractors:
    - text: 'The first is a prediction whose accuracy the engineer disputes; the second is the evidence offered against that prediction.'
      reason: 'misses "So it would," by which the engineer accepts the prediction.'
    - text: "The first is the conclusion reached by the engineer's opponents; the second is the conclusion reached by the engineer."
      reason: 'promotes two pieces of evidence to conclusions.'
    - text: "The first is an accepted claim used to support a view the engineer rejects; the second is the engineer's main conclusion."
      reason: 'starts well, but "for" introduces a reason; the conclusion comes just before it.'
    - text: "The first is evidence for the engineer's main conclusion; the second is a drawback that the engineer concedes to opponents."
      reason: 'assigns each portion to the wrong side.'
  solution: >-
    An author can accept opponents' evidence and deny their conclusion. The engineer agrees
    about the silt, denies that salmon will suffer in the long run, and backs that denial
    with the fact about spawning ground. Neither conclusion is in boldface: both are
    contained in the words "they are wrong to conclude that removal would harm the salmon
    population."

- id: chess-analogy-method
  difficulty: 0.0
  stem: |
    Some managers refuse to let junior staff negotiate with suppliers until they have studied negotiation for several years. But no one would try to produce a strong chess player by having a student read about chess for years without playing a game. Negotiation, like chess, consists of responding to an opponent who does not behave as the books predict. Junior staff should therefore be given real negotiations early.

    The argument proceeds by
  key:
    text: 'supporting a recommendation about one activity by appeal to its resemblance to another activity'
    reason: 'describes the analogy with chess.'
  distractors:
    - text: 'deriving a general rule from the results of a number of actual negotiations'
      reason: 'refers to cases that are never presented.'
    - text: 'suggesting that those who hold the opposing view do so out of self-interest'
      reason: "invents an attack on the managers' motives."
    - text: 'showing that skill in one activity tends to improve performance in another'
      reason: 'misreads the comparison as a claim that chess trains negotiators.'
    - text: 'citing the opinion of experts to discredit a common practice'
      reason: 'mentions authorities, but none is cited.'
  solution: >-
    The author takes a case in which the answer seems obvious, learning chess, names the
    feature that it shares with negotiation, and carries the lesson across. That is argument
    by analogy. In a method question, test each choice by finding the words in the passage
    that it describes; a choice that mentions data, experts or motives needs those things to
    be there.

- id: subscription-pattern
  difficulty: 1.7
  stem: |
    Consultant: **When a newspaper raises its subscription price, it ordinarily loses advertising revenue,** because some readers cancel and advertisers pay according to the size of the audience. The directors of the Ledger expect the same to happen if its price goes up. But the Ledger's advertisers, nearly all of them luxury brands, pay only for the number of wealthy readers reached, and **wealthy readers are very unlikely to cancel over price.** The directors' fear is thus unfounded.

    In the consultant's argument, the portions in boldface play which of the following roles?
  key:
    text: 'The first is a generalization that the consultant accepts; the second is part of the reason for thinking that it will not hold in the case at issue.'
    reason: 'recognizes an exception to an accepted pattern.'
  distractors:
    - text: 'The first is a generalization that the consultant seeks to show is false; the second is a finding presented as a counterexample to that generalization.'
      reason: 'overstates the attack; an exception does not refute what "ordinarily" happens.'
    - text: 'The first is a generalization that the consultant accepts; the second is a prediction that the consultant derives from it.'
      reason: 'is wrong about the second, which is an independent premise.'
    - text: "The first is the position that the consultant's argument opposes; the second is the consultant's main conclusion."
      reason: "confuses the general pattern with the directors' expectation, and a premise with the conclusion."
    - text: "The first is evidence for the consultant's conclusion; the second is a circumstance that limits that conclusion."
      reason: 'reverses the sides that the two portions favor.'
  solution: >-
    The consultant asserts the first portion and even explains why it is true. What is
    denied is only that the pattern applies to the Ledger. The second portion, together with
    the fact about its advertisers, shows why this paper is an exception.

- id: opening-conclusion-trees
  difficulty: -0.7
  stem: |
    **The city should plant a mixture of tree species along Corliss Avenue rather than a single species.** It is true that a row of identical trees gives a street a more elegant appearance. But **most serious tree diseases attack only one species or a few related ones,** and a street planted with a single species can lose all of its shade within a couple of summers.

    In the argument, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is the position that the argument defends; the second is a reason given for that position.'
    reason: 'identifies a conclusion stated first and a premise stated later.'
  distractors:
    - text: 'The first is the position that the argument defends; the second is a point granted to those who disagree.'
      reason: 'confuses the second with the concession about elegance.'
    - text: 'The first is a proposal that the argument goes on to reject; the second is the reason given for rejecting it.'
      reason: 'takes "But" to oppose the first sentence, though it opposes the second.'
    - text: "The first is a reason given for the argument's position; the second states that position."
      reason: 'reverses premise and conclusion.'
    - text: 'The first describes a problem; the second describes a way of solving it.'
      reason: 'has things backward, since disease is the problem.'
  solution: >-
    A conclusion can come first. The author recommends mixed planting, concedes one
    advantage of the alternative, and then returns with "But" to the reason for the
    recommendation: disease spreads through a single species. The word "should" is a useful
    clue to the recommendation, and the fact about disease answers the question of why the
    city should follow it.

- id: reductio-expense-rule
  difficulty: 1.2
  stem: |
    Our finance chief holds that the company should fund no project unless its return can be measured in advance, and on this ground she has refused to fund the design laboratory. But the return on the new accounting system cannot be measured in advance either, nor can the return on legal advice or on the audit, and she rightly regards all of these as indispensable. Her stated ground for refusing the laboratory is therefore inadequate.

    Which of the following most accurately describes the method of the argument?
  key:
    text: 'It challenges a principle by showing that it excludes things its proponent endorses.'
    reason: 'describes the use of the accounting system, legal advice and audit.'
  distractors:
    - text: 'It establishes that a project is worthwhile by likening it to projects that have proved profitable.'
      reason: 'overstates the conclusion, which is only that one reason for refusal fails.'
    - text: 'It accepts a principle but argues that the case in question is a legitimate exception to it.'
      reason: 'has the author accept the very principle under attack.'
    - text: 'It disputes a factual claim by showing how a certain return could in fact be measured.'
      reason: 'misreads the author, who grants that the return cannot be measured.'
    - text: 'It discredits a decision by exposing the hidden motive behind it.'
      reason: 'supplies a motive that the author never suggests.'
  solution: >-
    The author applies the finance chief's rule to other spending and gets results that she
    herself would refuse. That shows the rule to be faulty. Note the modest conclusion: her
    reason is inadequate, which is not to say that the laboratory deserves funding.

- id: shipwreck-same-evidence
  difficulty: 2.1
  stem: |
    **The wreck found off Cape Irren carried jars from six different ports.** Its excavators take this to show that the ship traded from port to port, picking up goods as it went. Yet **the jars were stowed in a single interlocking stack, with those of all six ports mixed in every layer.** Such a stack can only have been built at one time. So the ship was probably loaded at one harbor, and, given where its jars originated, that harbor must have been a center for goods from across the region.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: "The first is evidence used both by the excavators and by the author; the second is evidence against the excavators' view."
    reason: 'notices that the author reuses the first fact.'
  distractors:
    - text: "The first is evidence that the author treats as irrelevant to the ship's history; the second is evidence for the author's own view."
      reason: 'overlooks "given where its jars originated," which relies on the first.'
    - text: 'The first is evidence cited by the excavators; the second is an intermediate conclusion that the author draws from that evidence.'
      reason: 'calls the second an inference, but it is a separate observation.'
    - text: 'The first is a finding reported by the excavators; the second is evidence that the author uses to cast doubt on that finding.'
      reason: 'confuses doubting an interpretation with doubting the finding.'
    - text: 'The first is the interpretation that the author sets out to challenge; the second is the observation on which that challenge rests.'
      reason: 'mistakes the fact for the interpretation placed on it.'
  solution: >-
    Both portions are observations. The excavators infer port-to-port trading from the
    first. The author uses the second to reject that inference, then returns to the first:
    jars from six ports, loaded all at once, imply a hub. One fact thus serves both sides.

- id: role-of-claim-sleep
  difficulty: 0.5
  stem: |
    Hospital administrator: It has been proposed that we shorten resident physicians' shifts in order to reduce medical errors. Tired physicians do make more mistakes. But shorter shifts mean that each patient is handed from one physician to another more often, and our records show that faulty handovers cause more errors here than fatigue does. Until we have improved our handover procedures, we should leave the shifts as they are.

    The statement that tired physicians make more mistakes plays which of the following roles in the administrator's argument?
  key:
    text: 'It is acknowledged as a consideration in favor of a proposal that the argument opposes adopting for now.'
    reason: 'describes a concession.'
  distractors:
    - text: "It is a claim that the hospital's records are cited in order to disprove."
      reason: 'misreads the records, which rank fatigue second without denying its effect.'
    - text: "It is the principal evidence offered for the argument's conclusion."
      reason: 'puts the statement on the wrong side, since it favors shorter shifts.'
    - text: 'It is offered as an explanation of why handovers are so often faulty.'
      reason: 'links two causes of error that the administrator keeps separate.'
    - text: 'It is a conclusion drawn from the claim about the frequency of handovers.'
      reason: 'treats it as inferred, though it is simply granted.'
  solution: >-
    The emphatic "do" followed by "But" signals a concession. The administrator admits the
    point that favors shorter shifts and then argues that another consideration outweighs it
    for the present. The conclusion is the last sentence, and the statement about tired
    physicians does nothing to support it; it is there to give the other side its due.

- id: goal-strategy-cinema
  difficulty: 0.7
  stem: |
    The Rialto cinema needs to increase its weekday revenue. Its manager proposes **to halve ticket prices from Monday through Thursday.** But surveys show that local people stay home on weeknights for lack of time, not money, so cheaper tickets would draw few additional customers. Since several local firms are seeking space for daytime meetings, the Rialto would do better **to rent out its auditorium during working hours.**

    In the argument above, the two boldface portions play which of the following roles?
  key:
    text: 'The first is a strategy that the argument finds unpromising; the second is another strategy for reaching the same goal.'
    reason: 'identifies two means to one end.'
  distractors:
    - text: 'The first is a goal that the argument considers unattainable; the second is a more modest goal that it recommends in its place.'
      reason: 'confuses means with ends; the goal of more revenue never changes.'
    - text: 'The first is a strategy that the argument endorses; the second is a step needed to carry out that strategy.'
      reason: "misses the author's rejection of the price cut."
    - text: 'The first is a strategy that the argument finds unpromising; the second is the reason it would fail.'
      reason: 'is wrong about the second; the reason lies in the surveys.'
    - text: 'The first is the cause of a problem; the second is the remedy that the argument proposes.'
      reason: 'treats a proposal not yet adopted as the source of the trouble.'
  solution: >-
    Separate the goal from the ways of reaching it. The goal, higher weekday revenue, is not
    in boldface. The first portion is the manager's way, which the author rejects, and the
    second is the author's own. The words "would do better" show that the author is
    comparing two routes to the same result.

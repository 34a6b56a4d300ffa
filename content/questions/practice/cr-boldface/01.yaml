- id: ferry-second-boat
  difficulty: -1.3
  stem: |
    **On most summer weekends, the ferry to Garnet Island leaves dozens of would-be passengers behind at the dock.** Many of these people give up and spend the day elsewhere, and the ferry company loses their fares. A second boat could be leased for the summer for much less than those fares would bring in. Therefore, **the company should lease a second boat for next summer.**

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is a fact offered in support of a recommendation; the second is that recommendation.'
    reason: 'matches a premise followed by the conclusion.'
  distractors:
    - text: 'The first describes a problem; the second is a remedy that the argument finds too costly to adopt.'
      reason: 'is right about the first, but the author endorses the second boat and says that it would pay.'
    - text: 'The first describes a problem; the second is an intermediate conclusion that supports a broader recommendation.'
      reason: 'supposes a further step, but the argument ends with the advice to lease a boat.'
    - text: "The first is evidence cited by the argument's opponents; the second is a remedy that it finds too costly."
      reason: "invents opponents; both the evidence and the remedy are the author's own."
    - text: 'The first is a fact that the argument seeks to explain; the second is the explanation that it favors.'
      reason: 'treats advice as an explanation; the author never asks why the ferry is crowded.'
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
    - text: 'The first is the event that the argument seeks to explain; the second is the explanation that the argument puts forward.'
      reason: "confuses the merchants' inference with the event, which is the sale, and evidence with the explanation."
    - text: 'The first is evidence for a view that the argument rejects; the second is the explanation that it puts forward instead.'
      reason: 'calls the first evidence, but it is the rejected view itself.'
    - text: 'The first is a claim that the argument concedes; the second is a reason for denying that it accounts for the event.'
      reason: 'has the author concede a cash shortage, although the purchase of land is cited against one.'
    - text: 'The first is an explanation that the argument questions; the second is the alternative explanation that the argument puts forward.'
      reason: 'mistakes evidence for the alternative, which comes in the last sentence.'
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
    text: 'The first is a conclusion drawn in order to support a further conclusion; the second states that further conclusion.'
    reason: 'identifies the intermediate and main conclusions.'
  distractors:
    - text: 'The first is a premise for which no support is given; the second is an intermediate conclusion drawn from it.'
      reason: 'overlooks that the first is inferred from the point about secrecy, and nothing is inferred from the second.'
    - text: 'The first is a premise for which no support is given; the second is a drawback conceded in a method that is defended.'
      reason: 'makes the author a defender of the rankings, when the concession runs the other way.'
    - text: 'The first is a fact that the argument seeks to explain; the second is an intermediate conclusion in that explanation.'
      reason: 'treats the second as a step toward explaining the first, but it is drawn from the first.'
    - text: "The first is a point granted to the argument's opponents; the second is the conclusion reached in spite of it."
      reason: 'misplaces the concession, which is that patent counts are easy to verify.'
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
    - text: 'suggesting that the new hours will lose their appeal once the novelty fades'
      reason: 'names a doubt about how long new swimmers will stay, whereas Kofi doubts that the hours attracted them.'
    - text: 'arguing that she has mistaken the effect of a change for its cause'
      reason: 'would have Kofi say that higher attendance led to the earlier opening, which he does not.'
    - text: 'giving a reason to think that her figure counts the same swimmers twice'
      reason: 'attacks the figure, but Kofi accepts that more people are coming.'
    - text: 'pointing out that the change she describes has harmed a neighboring pool'
      reason: "misreads the neighboring pool's closure, which was for repairs."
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
    - text: "The first is a prediction whose accuracy the engineer disputes; the second is the main conclusion of the engineer's argument."
      reason: 'ignores "So it would," with which the engineer accepts the prediction.'
    - text: "The first is an accepted claim used to support a view the engineer rejects; the second is the engineer's main conclusion."
      reason: 'is right about the first, but "for" marks the second as a reason for the conclusion.'
    - text: "The first is the conclusion of the engineer's opponents; the second is a fact that they have cited in support of it."
      reason: "mistakes the opponents' evidence for their conclusion and hands them the engineer's own fact."
    - text: "The first is an opponents' premise that the engineer turns into support; the second is the engineer's main conclusion."
      reason: "has the silt support the engineer's case, though it is only conceded and outweighed."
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
    - text: 'undermining a comparison between two activities by pointing to a difference between them'
      reason: 'describes an attack on an analogy, whereas the author relies on one.'
    - text: 'arguing that practice in one activity develops skills that carry over to another'
      reason: 'would have the author recommend playing chess, which is only a comparison.'
    - text: 'showing that a policy has had the opposite of the effect that its supporters intended'
      reason: "requires evidence about the results of the managers' policy, and none is given."
    - text: 'deriving a recommendation from a principle that its opponents have themselves stated'
      reason: 'attributes the point about chess to the managers, who have said nothing of the kind.'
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
    text: 'The first is a generalization that the consultant accepts; the second is part of the reason for not applying it to one case.'
    reason: 'recognizes an exception to an accepted pattern.'
  distractors:
    - text: 'The first is a generalization that the consultant seeks to refute; the second is an intermediate conclusion drawn in that refutation.'
      reason: 'has the consultant deny the general pattern, though the consultant asserts it and explains it.'
    - text: 'The first is a generalization that the consultant seeks to refute; the second is a point conceded to those who rely on it.'
      reason: 'is wrong on both counts: the first is accepted, and the second tells against the directors.'
    - text: 'The first is the prediction that the consultant opposes; the second is an intermediate conclusion drawn in opposing it.'
      reason: "confuses the general pattern with the directors' prediction about the Ledger; the second is simply asserted."
    - text: 'The first is a pattern that the consultant seeks to explain; the second is part of the explanation that the consultant gives for it.'
      reason: 'misplaces the explanation, which is the "because" clause; the second shows why the pattern will not hold.'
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
    - text: 'The first is a proposal that the argument goes on to reject; the second is a point granted to its supporters.'
      reason: "treats the author's own recommendation as someone else's; it is never rejected."
    - text: 'The first is the position that the argument defends; the second is a point granted to its opponents.'
      reason: 'picks the wrong concession, which is the remark about an elegant appearance.'
    - text: 'The first is a proposal that the argument goes on to reject; the second is an unintended effect of that proposal.'
      reason: 'makes disease a result of mixed planting, when it is the reason for it.'
    - text: 'The first is a principle that is assumed without support; the second is inferred from it.'
      reason: 'reverses the support, since the fact about disease is the ground for the recommendation.'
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
    - text: 'It accepts a principle but argues that the case in question is a legitimate exception to it.'
      reason: 'has the author keep the rule, but the examples are meant to show that the rule itself is faulty.'
    - text: 'It establishes that a project is worthwhile by likening it to others that have proved so.'
      reason: 'overstates the conclusion, which is only that one reason for refusing is inadequate.'
    - text: 'It shows that a project meets the very standard that was invoked in order to reject it.'
      reason: "would require showing that the laboratory's return can be measured, which is never claimed."
    - text: "It infers from an inconsistency in a person's decisions that her stated reason is insincere."
      reason: 'adds a charge about her motives; the author calls her ground inadequate, not pretended.'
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
    - text: "The first is evidence that the author concedes but makes no use of; the second is an intermediate conclusion of the author's."
      reason: 'misses that the last sentence relies on where the jars came from; the second is an observation.'
    - text: "The first is evidence that the author concedes but makes no use of; the second is evidence against the excavators' view."
      reason: 'is right about the second, but the author needs the six ports to infer that the harbor was a center.'
    - text: "The first is a finding whose accuracy the author questions; the second is an intermediate conclusion of the author's."
      reason: 'has the author doubt the finding, when only the inference from it is disputed.'
    - text: 'The first is the interpretation that the author challenges; the second is evidence used both by the excavators and by the author.'
      reason: 'mistakes a fact for the interpretation, and the excavators are never said to use the stacking.'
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
    - text: "It is an assumption behind a proposal, and the hospital's records are cited in order to disprove it."
      reason: 'overstates the records, which show that handovers cause more errors, not that fatigue causes none.'
    - text: 'It is a premise of an opposing argument that the administrator turns into support for the opposite view.'
      reason: 'makes fatigue a reason for keeping long shifts, though it is only admitted and then outweighed.'
    - text: 'It identifies the underlying cause of a problem that others have wrongly blamed on faulty handovers.'
      reason: 'has fatigue cause the faulty handovers, but the two are treated as separate sources of error.'
    - text: 'It is a generalization that the administrator accepts but argues does not hold at this particular hospital.'
      reason: "ignores that the hospital's own records attribute some errors to fatigue."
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
    - text: 'The first is a goal that the argument considers unattainable; the second is a more modest goal that it recommends.'
      reason: 'calls the portions goals, but the only goal is higher weekday revenue, and it is never given up.'
    - text: 'The first is a strategy that the argument endorses with a reservation; the second is a way of covering its cost.'
      reason: 'has the author accept the price cut, which is said to draw few customers.'
    - text: 'The first is a strategy that the argument finds unpromising; the second is a step needed to make it work.'
      reason: 'is right about the first, but the rental replaces the price cut instead of assisting it.'
    - text: 'The first is a strategy that the argument endorses with a reservation; the second is a step needed to make it work.'
      reason: 'joins two rival plans into one; "would do better" shows that they are alternatives.'
  solution: >-
    Separate the goal from the ways of reaching it. The goal, higher weekday revenue, is not
    in boldface. The first portion is the manager's way, which the author rejects, and the
    second is the author's own. The words "would do better" show that the author is
    comparing two routes to the same result.

- id: orchestra-attendance-inference
  difficulty: 0.3
  stem: |
    **Ticket sales for the Lindau Symphony fell by 12 percent in the season after it began performing more contemporary music.** Several board members have concluded that the new programming is driving audiences away. But the concert hall's parking garage was closed for that entire season, and **sales for the ballet, which uses the same hall and did not change its programs, fell just as much.** The board members' conclusion is therefore premature.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is evidence for a conclusion the argument questions; the second is a ground for questioning it.'
    reason: 'assigns one fact to each side.'
  distractors:
    - text: 'The first is evidence for a conclusion the argument questions; the second is the conclusion that the argument reaches instead.'
      reason: "treats the ballet's sales as a conclusion, though they are a reported fact."
    - text: 'The first is a claim whose accuracy the argument questions; the second is evidence that the claim is inaccurate.'
      reason: 'has the author doubt the 12 percent drop, when only its cause is in doubt.'
    - text: 'The first is the conclusion that the argument opposes; the second is evidence offered against that conclusion.'
      reason: "confuses the board members' evidence with what they infer from it."
    - text: 'The first and the second are both evidence that has been used to support the conclusion that the argument opposes.'
      reason: 'misses the turn at "But," after which the facts favor the author.'
  solution: >-
    Both portions are facts, so the task is to decide whose facts they are. The board
    members rely on the first to blame the programming. The author accepts that figure but
    adds the second, which suggests that something affecting the whole hall was at work.
    Neither side's conclusion is in boldface.

- id: two-conclusions-opposed-lab
  difficulty: -0.6
  stem: |
    The company's research director maintains that **the testing laboratory should remain at headquarters,** since engineers there can consult its staff in person. However, nearly all such consultations now take place by video, even within the building, and the laboratory's instruments are regularly disturbed by vibration from the new subway line. Clearly, **the laboratory ought to be moved to a quieter site.**

    The two portions in boldface play which of the following roles in the argument?
  key:
    text: 'The first is a position that the argument opposes; the second is the position that the argument is constructed to support.'
    reason: 'identifies the two competing conclusions.'
  distractors:
    - text: 'The first is a position that the argument opposes; the second is evidence cited against that position.'
      reason: 'calls the second evidence, but the evidence concerns video calls and vibration.'
    - text: "The first is evidence for a position that the argument opposes; the second is the argument's conclusion."
      reason: 'mislabels the first; the director''s evidence follows the word "since."'
    - text: "The first is the argument's conclusion; the second is an alternative that the argument rejects."
      reason: "switches the author's view with the director's."
    - text: 'The first is an intermediate conclusion; the second is a conclusion drawn from it.'
      reason: 'makes one portion support the other, though they are contradictory.'
  solution: >-
    Each portion says what should be done, and they say opposite things, so they are the
    conclusions of two different parties. "The research director maintains" assigns the
    first to someone else. "However" begins the author's reasons, and "Clearly" introduces
    the author's own recommendation.

- id: main-first-intermediate-second
  difficulty: 1.2
  stem: |
    **Pellworth's plan to grow by acquiring small dental practices is unlikely to be profitable.** The value of such a practice lies mostly in its patients' loyalty to a particular dentist, and dentists who sell their practices usually retire within two years. Consequently, **much of what Pellworth pays for will disappear soon after each purchase.** The savings from shared billing that the company emphasizes are real, but they are small by comparison.

    In the argument above, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is the main conclusion of the argument; the second is an inference that is drawn in order to support it.'
    reason: 'puts the main conclusion first and the intermediate one second.'
  distractors:
    - text: 'The first is a claim offered in support of the main conclusion of the argument; the second is a statement of that main conclusion.'
      reason: 'is drawn in by "Consequently" and reverses the support.'
    - text: 'The first is the main conclusion of the argument; the second is a premise for which no support is provided.'
      reason: 'overlooks the facts about loyalty and retirement, from which the second is inferred.'
    - text: 'The first is a prediction that the argument later qualifies; the second is the concession that qualifies it.'
      reason: 'confuses the second with the concession about billing.'
    - text: 'The first is a fact that the argument seeks to explain; the second is its explanation.'
      reason: 'treats a forecast that needs proof as an established fact.'
  solution: >-
    A conclusion marker shows that a statement is inferred, not that it is the main point.
    Try each as a reason for the other. "What it buys will disappear, so the plan will not
    be profitable" is sensible; the reverse is not. The opening sentence is the main
    conclusion, and the second portion is a step toward it.

- id: sample-challenge-method
  difficulty: -0.2
  stem: |
    Store owner: Our customers clearly do not want us to open on Sundays. I asked two hundred of them last Tuesday and Wednesday morning, and only a handful said that they would shop here on a Sunday.

    Assistant: People who are free to shop on weekday mornings are just the ones with the least need for Sunday hours. You might have heard something quite different on a Saturday.

    The assistant responds to the owner's argument by
  key:
    text: 'giving a reason to think that the customers questioned are not typical of customers generally'
    reason: 'describes an attack on the sample.'
  distractors:
    - text: 'suggesting that the customers who were questioned did not give the owner their honest opinions'
      reason: 'alleges insincerity, whereas the assistant takes their answers at face value.'
    - text: 'presenting the results of a second survey that conflict with the results obtained by the owner'
      reason: 'mistakes speculation about Saturday for an actual survey.'
    - text: 'arguing that too few customers were questioned to support any conclusion'
      reason: 'objects to the size of the sample, though the complaint is about its makeup.'
    - text: 'concluding that opening on Sundays would be profitable'
      reason: 'goes further than the assistant, who only casts doubt.'
  solution: >-
    The assistant does not dispute what the two hundred people said or claim to know what
    others would say. The point is that the time of the survey selected people with a
    particular reason to answer no. That is a challenge to how representative the evidence
    is.

- id: assumption-exposed-recycling
  difficulty: 1.5
  stem: |
    The council expects its fee on each bag of household trash to reduce the amount of waste that residents produce. This expectation rests on the idea that **residents can avoid the fee only by producing less waste.** Yet the town is ringed by unpatrolled woodland, and its businesses leave their bins unlocked. So although **the number of bags collected from homes will no doubt fall,** the council should not count on any real reduction in waste.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: 'The first is a supposition that the argument challenges; the second is a prediction that it accepts.'
    reason: "recognizes the council's assumption and the author's concession."
  distractors:
    - text: 'The first is a supposition that the argument challenges; the second is the prediction that the argument is meant to refute.'
      reason: 'misses "no doubt"; the author disputes less waste, not fewer bags.'
    - text: "The first is a premise on which the argument's own conclusion rests; the second is a consequence drawn from that premise."
      reason: 'gives the author an idea that belongs to the council.'
    - text: "The first is the conclusion of the reasoning that the argument opposes; the second is the argument's main conclusion."
      reason: "mislabels both, since the council's conclusion opens the passage and the author's closes it."
    - text: 'The first is a fact that the argument concedes; the second is evidence against it.'
      reason: 'has the author grant the very idea that the woodland and bins undermine.'
  solution: >-
    "Rests on the idea that" marks the first portion as an assumption behind the council's
    view, and "Yet" introduces facts showing that there are other ways to avoid the fee. The
    second portion sits in an "although" clause: the author agrees that fewer bags will be
    collected while denying that this means less waste.

- id: evidence-and-conclusion-frost
  difficulty: -1.1
  stem: |
    Gardeners in Elmsworth have traditionally waited until the middle of May to plant tomatoes outdoors, for fear of frost. Weather records show, however, that **the town has not had a frost after April 20 in any of the past thirty years.** Since tomatoes planted earlier yield fruit for a longer season, **Elmsworth's gardeners would do well to plant at the beginning of May.**

    In the argument, the portions in boldface play which of the following roles?
  key:
    text: "The first is evidence for the argument's conclusion; the second is that conclusion."
    reason: 'matches a finding and the advice based on it.'
  distractors:
    - text: 'The first is evidence for a traditional practice; the second is a description of that practice.'
      reason: 'misreads both, since the records tell against the tradition of waiting.'
    - text: "The first is the argument's conclusion; the second is a reason given for accepting that conclusion."
      reason: 'reverses the roles; advice cannot be evidence for past weather.'
    - text: "The first is a claim that the argument disputes; the second is the argument's own conclusion."
      reason: 'takes "however" as doubt about the records, on which the author relies.'
    - text: "The first is evidence for the argument's conclusion; the second is further evidence for it."
      reason: 'attaches "Since" to the second portion, though it governs only the clause before it.'
  solution: >-
    The first portion reports what the records show, and the second says what gardeners
    should do. Put "therefore" between them and the argument makes sense: late frosts no
    longer occur, therefore plant earlier. The traditional practice in the first sentence is
    background that the author wants to change.

- id: turning-evidence-method
  difficulty: 1.6
  stem: |
    Senator: The flood barrier at Wexmouth has been closed against high tides only three times in twenty years. So rarely used a structure was plainly not worth its cost.

    Engineer: The barrier is closed only when a tide would otherwise flood the city center, and a single such flood would cost more than the barrier did. Your own figure shows that it has paid for itself at least three times over.

    The engineer counters the senator's argument by
  key:
    text: "supplying information in light of which the senator's evidence supports the opposite of the senator's conclusion"
    reason: 'describes how three closings become three disasters averted.'
  distractors:
    - text: 'arguing that the senator has understated the number of occasions on which the barrier was used'
      reason: "misreads the engineer, who adopts the senator's figure."
    - text: 'denying that the worth of a safety measure can properly be judged in financial terms'
      reason: "is contradicted by the engineer's own comparison of costs."
    - text: "showing that the senator's conclusion merely restates the evidence offered for it"
      reason: 'alleges circularity, which the engineer never suggests.'
    - text: 'predicting that the barrier will be needed more often in the future than it has been'
      reason: 'refers to the future, while the reply relies wholly on the past.'
  solution: >-
    The engineer accepts both the senator's fact and the senator's standard, value for
    money. What the engineer adds is the meaning of each closing: a flood avoided that would
    have cost more than the barrier. The very number offered to show waste thereby becomes
    proof of a good investment.

- id: rejected-explanation-evidence-for
  difficulty: 0.8
  stem: |
    Why did the people of Kharsa abandon their city around 900? Some scholars blame invaders, noting that **a layer of ash covers the palace and the main temple.** But no weapons or unburied bodies have been found, and **the houses had been emptied of everything portable, down to the door hinges.** People fleeing an attack do not stop to pack so thoroughly. The inhabitants most likely left by choice, burning their sacred buildings as they went.

    In the argument above, the two boldface portions play which of the following roles?
  key:
    text: 'The first is a finding cited for an explanation that the argument rejects; the second is a finding cited against that explanation.'
    reason: 'places the ash with the scholars and the houses with the author.'
  distractors:
    - text: 'The first is the circumstance that the argument primarily seeks to explain; the second is the explanation that the argument proposes for it.'
      reason: 'misidentifies the puzzle, which is the abandonment, and calls a finding an explanation.'
    - text: 'The first is an explanation that the argument rejects; the second is a finding on which the rejection of that explanation is based.'
      reason: 'confuses the ash with the invasion theory that it is used to support.'
    - text: 'The first is a finding whose accuracy the argument disputes; the second is a finding that it accepts.'
      reason: 'overlooks that the author accepts the ash and accounts for it in the last sentence.'
    - text: 'Each is a finding that the argument concedes is difficult to reconcile with its conclusion.'
      reason: "treats the author's best evidence as a difficulty."
  solution: >-
    The opening question names what is to be explained. Two answers follow, invasion and
    voluntary departure, and neither is in boldface. The first portion is the scholars'
    evidence, introduced by "noting that." The second comes after "But" and is the author's
    evidence that nobody left in a hurry.

- id: conditional-and-denial
  difficulty: 1.9
  stem: |
    **If the decline in the region's frogs were caused by the new fungus, it would be steepest in the cool highlands, where the fungus grows best.** Those who blame the fungus accept this, and they point out that highland frogs have indeed become scarcer. What they overlook is that **lowland populations have fallen even more sharply.** Whatever is killing the frogs, then, we must look for it elsewhere.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: "The first and the second are premises that support the argument's conclusion only when taken together."
    reason: 'recognizes a test and the observation that fails it.'
  distractors:
    - text: 'The first states the hypothesis that the argument seeks to refute; the second is the evidence used to refute it.'
      reason: 'mistakes the conditional for the hypothesis; the author believes the conditional.'
    - text: "The first is a premise accepted only by the argument's opponents; the second is a fact that shows it to be false."
      reason: 'has the second contradict the first, when the author needs both to be true.'
    - text: "The first and the second each provide independent grounds for the argument's conclusion."
      reason: 'misses that neither tells against the fungus without the other.'
    - text: 'The first is a premise of the argument; the second is a conclusion derived from it.'
      reason: 'treats an observation as an inference.'
  solution: >-
    The first portion does not say that the fungus is responsible; it says what would be
    true *if* it were, and the author relies on that. The second reports that the predicted
    pattern is absent. Alone, one is a mere conditional and the other a mere statistic.
    Together they imply that the fungus is not the cause.

- id: role-main-conclusion-middle
  difficulty: 0.1
  stem: |
    Many firms ask departing employees why they are leaving and use the answers to guide reforms. Yet such interviews are a poor source of information about a firm's problems. People who are leaving still need references from their managers and so have reason to be tactful. Moreover, they will not benefit from any improvements, and so they have little reason to be frank.

    The claim that such interviews are a poor source of information plays which of the following roles in the argument?
  key:
    text: 'It is the conclusion, for which two supporting reasons are then given.'
    reason: "fits the statement's place and function."
  distractors:
    - text: 'It is a premise from which the argument infers that departing employees are tactful.'
      reason: 'reverses the support, since their tact is a reason for the claim.'
    - text: 'It is a view that the argument attributes to many firms and then goes on to criticize.'
      reason: 'gives the firms an opinion opposite to the one their practice implies.'
    - text: 'It is an intermediate conclusion used to support a proposal for a different method.'
      reason: 'requires a further proposal, and none is made.'
    - text: 'It is background that introduces the topic.'
      reason: 'describes the first sentence rather than this one.'
  solution: >-
    The sentence has no "therefore," but "Yet" shows the author taking a stand against a
    common practice. Ask "Why should I believe that?" and the next two sentences answer:
    leavers have a motive for tact and none for candor. A claim that everything else
    supports is the main conclusion.

- id: proposal-and-side-effect
  difficulty: 0.6
  stem: |
    To protect its wild parrots from trappers, the government of Maranda proposes to license the sale of parrots bred in captivity. Officials reason that **a legal supply will lower prices and so make trapping less rewarding.** But a captive-bred parrot cannot be told from a wild one, and breeding a bird costs ten times as much as catching one. Trappers would simply sell their catch as captive-bred. **The proposal is thus likely to increase trapping.**

    The portions in boldface play which of the following roles in the argument above?
  key:
    text: "The first is the rationale for a plan; the second is the argument's verdict on the plan."
    reason: "matches the officials' reasoning and the author's conclusion."
  distractors:
    - text: 'The first is the rationale for a plan; the second is evidence that the argument offers against that rationale.'
      reason: 'calls the second evidence, although "thus" marks it as what the evidence shows.'
    - text: 'The first is a prediction that the argument endorses; the second is a drawback that the argument concedes.'
      reason: 'has the author support the plan, which the passage attacks.'
    - text: 'The first states the goal that a plan is meant to achieve; the second recommends another way to achieve it.'
      reason: 'finds a recommendation where there is only a forecast.'
    - text: 'The first is a premise of the argument; the second is the conclusion that the argument bases on that premise.'
      reason: 'cannot be right, since the first points toward less trapping.'
  solution: >-
    "Officials reason that" tells you that the first portion is someone else's case for the
    plan. After "But," the author explains why the plan would give trappers a safe market.
    The second portion sums up that criticism and is the main conclusion: the plan would do
    the opposite of what is intended.

- id: dilemma-method-director
  difficulty: 1.0
  stem: |
    The former director of Stannard Bank says that he bears no responsibility for the bank's concealed losses. But either he read the auditors' reports or he did not. If he read them, he knew of the losses and failed to disclose them. If he did not, he neglected the most basic duty of his office. He cannot, therefore, escape a share of the responsibility.

    The argument proceeds by
  key:
    text: 'showing that the same conclusion follows from each of two possibilities, one of which must be the case'
    reason: 'describes the two-branch structure.'
  distractors:
    - text: 'eliminating one of two possibilities in order to establish that the other is the case'
      reason: 'misreads the author, who never decides whether the reports were read.'
    - text: 'pointing out that two statements made by the director contradict each other'
      reason: 'needs two statements from the director, and only one is reported.'
    - text: 'inferring that a claim is false from the lack of any evidence that it is true'
      reason: 'describes an appeal to ignorance, but positive reasons are given.'
    - text: 'holding an individual responsible for the acts of a group to which he belongs'
      reason: 'overlooks that he is blamed for his own conduct on either branch.'
  solution: >-
    The author does not know what the director did and does not need to. The two cases,
    reading and not reading, cover every possibility, and each leads to blame. This form of
    argument is a dilemma. It differs from elimination, in which all the alternatives but
    one are discarded.

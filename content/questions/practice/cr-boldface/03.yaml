- id: orchestra-attendance-inference
  difficulty: 0.3
  stem: |
    **Ticket sales for the Lindau Symphony fell by 12 percent in the season after it began performing more contemporary music.** Several board members have concluded that the new programming is driving audiences away. But the concert hall's parking garage was closed for that entire season, and **sales for the ballet, which uses the same hall and did not change its programs, fell just as much.** The board members' conclusion is therefore premature.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is evidence for a conclusion the argument questions; the second is a ground for questioning it.'
    reason: 'assigns one fact to each side.'
  distractors:
    - text: 'The first is a claim whose accuracy the argument questions; the second is the alternative explanation it offers.'
      reason: 'has the author doubt the drop in sales; and the alternative is the closed garage, not the ballet.'
    - text: 'The first is evidence for a conclusion the argument questions; the second is the alternative explanation it offers.'
      reason: "is right about the first, but the ballet's sales are evidence for the alternative, which is the garage."
    - text: 'The first is the causal claim that the argument opposes; the second is presented as a counterexample to that claim.'
      reason: 'reads a cause into the first, which reports only what happened and when.'
    - text: 'The first is a claim whose accuracy the argument questions; the second is a further effect of the change it describes.'
      reason: "makes the ballet's losses an effect of the new programming, the opposite of the author's point."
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
    - text: 'The first is a position that the argument accepts on new grounds; the second is an alternative that it rejects.'
      reason: 'reverses the sides; everything after "However" argues for moving the laboratory.'
    - text: 'The first is a position that the argument opposes; the second is an intermediate conclusion of the argument.'
      reason: 'is right about the first, but nothing further is concluded from the second.'
    - text: 'The first is a premise of reasoning that the argument opposes; the second is an intermediate conclusion of the argument.'
      reason: "mistakes the director's conclusion for the premise, which is the point about consulting in person."
    - text: 'The first is a goal that the argument shares with its opponent; the second is a different way of achieving it.'
      reason: 'treats moving the laboratory as a way of keeping it at headquarters.'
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
    - text: 'The first is a prediction that the argument later qualifies; the second is a premise for which no support is provided.'
      reason: 'overlooks "Consequently," which shows that the second is inferred from the sentence before it.'
    - text: 'The first is the main conclusion of the argument; the second is a premise for which no support is provided.'
      reason: 'is right about the first, but the second is supported by the facts about loyalty and retirement.'
    - text: 'The first is a prediction that the argument later qualifies; the second is the concession that qualifies it.'
      reason: 'picks the wrong concession, which is the remark about shared billing.'
    - text: 'The first is an intermediate conclusion of the argument; the second is the main conclusion drawn from it.'
      reason: 'reverses the support: the vanishing value is the reason to expect no profit.'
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
    - text: 'suggesting that what customers say they would do is a poor guide to what they will actually do'
      reason: 'doubts the answers, whereas the assistant doubts only the choice of people asked.'
    - text: 'pointing out that the owner has ignored people who are not yet customers of the store'
      reason: 'names a different gap; the assistant points to those who already shop on Saturdays.'
    - text: "presenting evidence from a second group of customers that conflicts with the owner's"
      reason: 'treats a guess about Saturday shoppers as if they had been questioned.'
    - text: "arguing that the owner's own evidence supports the opposite of the owner's conclusion"
      reason: 'goes too far; the assistant does not claim that customers do want Sunday hours.'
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
    - text: 'The first is a supposition that the argument challenges; the second is the prediction that it seeks to refute.'
      reason: 'is right about the first, but "no doubt" shows that the author accepts the second.'
    - text: 'The first is a premise that the argument grants; the second is the prediction that it seeks to refute.'
      reason: 'gets both attitudes backward: the first is attacked, and the second is granted.'
    - text: 'The first is a premise that the argument grants; the second is an intermediate conclusion drawn from it.'
      reason: 'ignores the woodland and the unlocked bins, which are cited to show that the first is false.'
    - text: 'The first is the conclusion that the argument opposes; the second is evidence cited for that conclusion.'
      reason: "confuses the idea on which the council's expectation rests with the expectation itself."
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
    - text: 'The first explains how a practice arose; the second recommends changing that practice.'
      reason: 'is right about the second, but the practice arose from fear of frost, not from its absence.'
    - text: 'The first explains how a practice arose; the second is advice that the argument finds premature.'
      reason: "has the author doubt the advice, although it is the author's own."
    - text: 'The first is evidence that the argument finds inconclusive; the second is advice that it finds premature.'
      reason: 'invents a doubt; the author relies on the records and gives the advice.'
    - text: 'The first is a point conceded to defenders of a practice; the second recommends changing it.'
      reason: 'calls the records a concession, but they count against waiting until the middle of May.'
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
    - text: 'arguing that the worth of a safeguard lies in its being available, whether or not it is ever actually used'
      reason: 'describes a reply that the engineer might have made, but the actual reply counts the times it was used.'
    - text: 'denying that a structure built for public safety can properly be judged by the standard that the senator applies'
      reason: "overlooks that the engineer accepts the senator's standard, which is value for money."
    - text: "suggesting that the period from which the senator's evidence is drawn is a poor guide to the years ahead"
      reason: 'brings in the future, whereas the engineer relies on the same twenty years.'
    - text: "contending that the senator's figure leaves out occasions on which the structure prevented lesser damage"
      reason: 'has the engineer correct the figure, which is accepted as it stands.'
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
    - text: 'The first is the circumstance that the argument primarily seeks to explain; the second is an intermediate conclusion of the argument.'
      reason: 'mistakes the ash for the main puzzle, which is the abandonment; the second is an observation.'
    - text: 'The first is a finding cited for an explanation that the argument rejects; the second is an intermediate conclusion of the argument.'
      reason: 'is right about the first, but the emptied houses are reported rather than inferred.'
    - text: 'The first is the circumstance that the argument primarily seeks to explain; the second is a finding that it admits it cannot explain.'
      reason: "treats the author's best evidence as a difficulty for the author."
    - text: 'The first is a finding that the argument concedes its own account cannot cover; the second is a finding said to outweigh the first.'
      reason: "overlooks the last words, in which the author's account covers the ash as well."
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
      reason: 'confuses the hypothesis with a statement of what it predicts, which the author accepts.'
    - text: "The first is an assumption that only the argument's opponents make; the second is the evidence used to refute it."
      reason: 'misses that the author also relies on the first; the second refutes the fungus theory, not the conditional.'
    - text: 'The first states the hypothesis that the argument seeks to refute; the second is an intermediate conclusion.'
      reason: 'is wrong twice: the first is accepted by both sides, and the second is reported as a fact.'
    - text: 'The first and the second are premises each of which would support the conclusion without the other.'
      reason: 'overlooks that the lowland figures matter only because of what the first says the fungus would do.'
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
    - text: 'It is an intermediate conclusion that supports a proposal for reform.'
      reason: 'supposes a further step, but the author proposes nothing in place of the interviews.'
    - text: 'It is an accepted fact, for which two rival explanations are then weighed.'
      reason: 'treats the two reasons as competitors, although "Moreover" adds one to the other.'
    - text: 'It is an objection, to which two separate replies are then made.'
      reason: 'reads the last two sentences as replies, but they support the claim.'
    - text: 'It is a premise from which two further consequences are then drawn.'
      reason: "reverses the support; the employees' tact is why the interviews are uninformative."
  solution: >-
    The sentence has no "therefore," but "Yet" shows the author taking a stand against a
    common practice. Ask "Why should I believe that?" and the next two sentences answer:
    leavers have a motive for tact and none for candor. A claim that everything else
    supports is the main conclusion.

- id: unlimited-vacation-plan
  difficulty: 0.6
  stem: |
    To encourage its exhausted employees to take more time off, Maranda Software proposes to abolish its limit of twenty vacation days a year. Its directors reason that **people who need not ration their days will take as many as they need.** But employees compete for promotion, and the present allowance is the only thing that tells them how much leave they can take without seeming idle. Without it, each will try to take no more than the others. **The proposal is thus likely to shorten vacations.**

    The portions in boldface play which of the following roles in the argument above?
  key:
    text: "The first is the rationale for a plan; the second is the argument's verdict on the plan."
    reason: "matches the officials' reasoning and the author's conclusion."
  distractors:
    - text: 'The first is an effect that the argument grants a plan will have; the second is a side effect said to outweigh it.'
      reason: 'has the author agree that people will take the days they need, which is what the argument denies.'
    - text: 'The first is an effect that the argument grants a plan will have; the second is an intermediate conclusion.'
      reason: "misses that the first is only the directors' view and that nothing is drawn from the second."
    - text: 'The first is the rationale for a plan; the second is an intermediate conclusion supporting a rival plan.'
      reason: 'is right about the first, but the author offers no rival plan.'
    - text: 'The first is evidence that a plan has worked elsewhere; the second is an objection that the argument anticipates.'
      reason: "treats the directors' reasoning as a reported result, and the second is the author's own conclusion."
  solution: >-
    "Its directors reason that" tells you that the first portion is someone else's case for
    the plan. After "But," the author explains why employees without an allowance would take
    less leave. The second portion sums up that criticism and is the main conclusion: the
    plan would do the opposite of what is intended.

- id: dilemma-method-director
  difficulty: 1.0
  stem: |
    The former director of Stannard Bank says that he bears no responsibility for the bank's concealed losses. But either he read the auditors' reports or he did not. If he read them, he knew of the losses and failed to disclose them. If he did not, he neglected the most basic duty of his office. He cannot, therefore, escape a share of the responsibility.

    The argument proceeds by
  key:
    text: 'showing that the same conclusion follows from each of two possibilities, one of which must be the case'
    reason: 'describes the two-branch structure.'
  distractors:
    - text: 'eliminating one of two possibilities in order to establish that the other must be the case'
      reason: 'has the author decide whether the director read the reports, which is left open.'
    - text: "pointing out that two statements made in a person's defense cannot both be true"
      reason: 'attributes the two alternatives to the director, who makes only one claim.'
    - text: 'distinguishing two senses of a term and showing that a denial holds in just one of them'
      reason: 'supposes two meanings of "responsibility," but the author distinguishes two possible sets of facts.'
    - text: "inferring from the duties of a person's office that he must have known what he denies knowing"
      reason: 'concludes that he knew, whereas the author allows that he may not have.'
  solution: >-
    The author does not know what the director did and does not need to. The two cases,
    reading and not reading, cover every possibility, and each leads to blame. This form of
    argument is a dilemma. It differs from elimination, in which all the alternatives but
    one are discarded.

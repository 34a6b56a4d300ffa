- id: concession-and-conclusion-tram
  difficulty: -0.8
  stem: |
    **A tram line would certainly carry passengers more smoothly than buses do.** But laying track along Harbor Road would take four years and cost six times as much as creating a bus lane, and the two would carry the same number of people at the same speed. Given how many other demands there are on the city's budget, **the bus lane is the better choice.**

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: "The first grants an advantage of the option that the argument rejects; the second states the argument's conclusion."
    reason: 'identifies a concession and the final choice.'
  distractors:
    - text: 'The first states the position that the argument sets out to refute; the second states the position that it defends instead.'
      reason: 'has the author deny that trams are smoother, which "certainly" rules out.'
    - text: "The first is evidence offered in support of the argument's conclusion; the second states that conclusion."
      reason: 'counts a point in favor of trams as support for buses.'
    - text: "The first states the argument's conclusion; the second is an objection to that conclusion."
      reason: 'takes the confident tone of the first for the main point.'
    - text: 'The first grants an advantage of one option; the second is evidence against that option.'
      reason: 'mistakes the verdict for the evidence, which concerns time and cost.'
  solution: >-
    "Certainly … But" is a common way to admit a point before outweighing it. The author
    agrees that trams ride more smoothly, then gives reasons of cost and time for preferring
    buses. The second portion is the judgment to which those reasons lead.

- id: two-intermediate-steps
  difficulty: 2.0
  stem: |
    Because the new alloy expands very little when heated, **engine parts made from it can be fitted more closely than steel parts can.** Closely fitted parts let less gas escape, so **engines built with the alloy will burn less fuel.** And since fuel is the largest expense of running a cargo ship, shipowners will be willing to pay a premium for such engines, whatever skeptics may say about the industry's conservatism.

    In the argument above, the two boldface portions play which of the following roles?
  key:
    text: 'The first is an intermediate conclusion that supports the second; the second is itself an intermediate conclusion.'
    reason: 'traces both links in a longer chain.'
  distractors:
    - text: 'The first is an intermediate conclusion that supports the second; the second is the main conclusion of the argument as a whole.'
      reason: 'stops too soon, since the fuel saving is used to predict what shipowners will pay.'
    - text: 'The first is a premise for which no support is given; the second is an intermediate conclusion that is drawn from that premise.'
      reason: 'attaches "Because" to the first portion, though it introduces the reason for it.'
    - text: "The first and the second are independent pieces of evidence for the argument's main conclusion."
      reason: 'misses that the second is derived from the first.'
    - text: 'The first is a phenomenon to be explained; the second is the explanation offered.'
      reason: 'reverses the causal order, as close fit explains the fuel saving.'
  solution: >-
    Lay out the chain: low expansion, so close fit; close fit, so less fuel; less fuel, so
    shipowners will pay more. The last step is the main conclusion, and it is not in
    boldface. Each boldface portion is supported by what precedes it and supports what
    follows, which makes both intermediate conclusions.

- id: alternative-goal-method
  difficulty: 0.2
  stem: |
    Priya: We should cancel the company's annual conference. Hardly anything is announced there that could not be sent out in an email, so it fails as a way of informing the staff.

    Tomas: Informing the staff was never the point. We hold the conference so that people from different offices will get to know one another, and projects involving several offices nearly always begin there.

    Tomas responds to Priya by
  key:
    text: 'contending that she has judged the conference by the wrong standard'
    reason: 'describes his substitution of a different purpose.'
  distractors:
    - text: 'denying her claim that the announcements could be made just as well by email'
      reason: 'has him dispute a premise that he leaves untouched.'
    - text: 'agreeing with her recommendation while rejecting the reason that she gives for it'
      reason: 'misreads him, since he defends the conference.'
    - text: 'proposing changes that would make the conference better at informing the staff'
      reason: 'attributes a proposal to him, though he suggests no change.'
    - text: 'questioning whether she has ever attended the conference'
      reason: 'invents a personal challenge.'
  solution: >-
    Priya's argument is that the conference fails at a certain job. Tomas does not claim
    that it does that job well; he says that it has a different job, building ties among
    offices, and offers evidence that it succeeds at this. He is challenging her criterion
    rather than her facts.

- id: study-and-limitation
  difficulty: 0.5
  stem: |
    A widely reported study found that **people who own dogs visit the doctor less often than people who do not.** Some insurers now propose to lower their costs by encouraging customers to acquire dogs. They are likely to be disappointed. **People in poor health seldom take on an animal that must be walked every day,** so dog owners would be the healthier group even if dogs did them no good at all.

    In the argument given, the portions in boldface play which of the following roles?
  key:
    text: 'The first is a finding; the second supports an alternative account of that finding.'
    reason: "matches the correlation and the author's reason for reinterpreting it."
  distractors:
    - text: 'The first is a finding; the second is evidence that the finding was reported inaccurately.'
      reason: 'has the author doubt the result, when the author explains why it would be true.'
    - text: "The first is the position that the argument opposes; the second is the argument's main conclusion."
      reason: 'mislabels both; the conclusion is that the insurers will be disappointed.'
    - text: 'The first is a finding on which a proposal is based; the second is a further reason to adopt that proposal.'
      reason: "puts the second on the insurers' side, though it undermines them."
    - text: "The first is the argument's main conclusion; the second is a premise offered in support of it."
      reason: "treats a reported study as the author's own thesis."
  solution: >-
    The author accepts that dog owners see doctors less but doubts that dogs are the cause.
    The second portion suggests that the influence runs the other way, with health
    determining who gets a dog. That reinterpretation supports the unbolded conclusion that
    the insurers' plan will disappoint them.

- id: ancient-harbor-prediction
  difficulty: 1.3
  stem: |
    Geologist: If the ancient port of Issa was destroyed by a tsunami, as I have long maintained, the wave must have carried sand far inland. My critics have made much of the fact that **no such sand was found in the excavations of the 1980s.** Those excavations, however, were confined to a hilltop that no wave could have reached. Now that the low ground has been sampled, **a sheet of sea sand of the right age has turned up two kilometers from the shore.**

    In the geologist's argument, the two boldface portions play which of the following roles?
  key:
    text: 'The first is a fact that the geologist argues does not count against a hypothesis; the second is evidence offered for that hypothesis.'
    reason: 'describes an objection defused and new support added.'
  distractors:
    - text: 'The first is a claim made by critics that the geologist argues is factually mistaken; the second is the evidence that corrects it.'
      reason: 'overlooks that the geologist agrees that the old excavations found no sand.'
    - text: "The first is a fact that has been cited against the geologist's hypothesis; the second is a statement of that hypothesis."
      reason: 'confuses the sand with the tsunami theory that it supports.'
    - text: "The first is the conclusion drawn by the geologist's critics; the second is the geologist's conclusion."
      reason: 'treats two observations as conclusions.'
    - text: 'The first is evidence that led the geologist to revise a hypothesis; the second confirms the revision.'
      reason: 'supposes a change of view, but the hypothesis has been "long maintained."'
  solution: >-
    The geologist's conclusion, that a tsunami destroyed Issa, is tucked into the opening
    sentence. The first portion is true, but the geologist explains why it is harmless: the
    diggers looked in the wrong place. The second portion reports the very evidence that the
    hypothesis predicted.

- id: rule-and-application-refund
  difficulty: -0.3
  stem: |
    **A business should not profit from a customer's obvious mistake.** When Mrs. Adeyemi, who lives alone, ordered a hundred cartons of milk from Greenway Grocers instead of her usual one, anyone at the store could have seen that she had mistyped. It is true that the store's terms allow no refunds on fresh food. Even so, **Greenway ought to return her money.**

    The two portions in boldface play which of the following roles in the argument?
  key:
    text: 'The first is a general principle; the second is a judgment reached by applying it to a particular case.'
    reason: 'identifies the rule and the conclusion drawn from it.'
  distractors:
    - text: 'The first is a general conclusion; the second is a particular example that is offered as evidence for that conclusion.'
      reason: 'reverses the reasoning, which runs from the rule to the case.'
    - text: 'The first is a general principle; the second describes a case that is an exception to that principle.'
      reason: 'takes "Even so" to oppose the principle, though it opposes the store''s terms.'
    - text: "The first states a store's policy; the second recommends that the policy be changed."
      reason: "confuses the author's principle with the no-refund policy."
    - text: 'The first is a view that the argument rejects; the second is one that it accepts.'
      reason: 'sets the portions against each other, though the author holds both.'
  solution: >-
    Both portions contain "should" or "ought," so that clue cannot identify the conclusion.
    Ask which is used to justify the other. The broad rule is simply asserted; the facts
    show that Mrs. Adeyemi's order falls under it; and the verdict about Greenway follows.

- id: parallel-argument-method
  difficulty: 1.1
  stem: |
    Columnist: The transport minister argues that, since most serious cycling injuries occur on roads with cycle lanes, the lanes must make cycling more dangerous. One might as well argue that, since most drownings at the seaside occur at beaches with lifeguards, lifeguards must make swimming more dangerous. Lifeguards are posted where the swimmers are, and nobody proposes to save lives by dismissing them.

    The columnist's argument proceeds by
  key:
    text: "showing that reasoning like the minister's leads to an unacceptable conclusion in another case"
    reason: 'describes refutation by a parallel argument.'
  distractors:
    - text: "presenting statistics that conflict with those on which the minister's conclusion about cycling is based"
      reason: "mistakes the drownings for rival data, though the minister's figures go unchallenged."
    - text: 'arguing that, because two activities are equally dangerous, they ought to be regulated in the same way'
      reason: 'compares the activities, whereas the columnist compares two arguments.'
    - text: 'establishing that the measure the minister criticizes has reduced the number of injuries'
      reason: 'overstates the result; exposing a bad argument does not prove that the lanes help.'
    - text: 'pointing out that the minister has taken inconsistent positions'
      reason: 'would require the minister to have said something about lifeguards.'
  solution: >-
    "One might as well argue" announces a parallel. The columnist builds an argument with
    the same form as the minister's and a conclusion that nobody accepts, which shows that
    the form is unreliable. This discredits the minister's inference without disputing the
    data or proving the opposite conclusion.

- id: investor-signal-both-opposed
  difficulty: 1.6
  stem: |
    Analysts who expect Corvane to be taken over point out that **its chief executive has canceled all public appearances for the coming month** and that **the company has hired an investment bank.** But the chief executive is known to be recovering from surgery, and Corvane has a large loan to refinance this year, a task for which it would need a bank in any event. There may be a takeover, but these facts give little reason to expect one.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: "Each is a circumstance for which the argument offers an explanation other than the analysts'."
    reason: 'fits the surgery and the loan.'
  distractors:
    - text: 'Each is a claim made by the analysts that the argument attempts to show is not supported by the facts.'
      reason: 'has the author doubt the events, though only their significance is doubted.'
    - text: 'Each is evidence that the argument reinterprets in order to establish that no takeover will occur.'
      reason: 'overstates the conclusion, since the author allows that there may be a takeover.'
    - text: 'The first is evidence cited by the analysts; the second is a conclusion that they draw from that evidence.'
      reason: 'treats the hiring of the bank as an inference rather than a second fact.'
    - text: "The first supports the analysts' expectation; the second is cited against it."
      reason: 'splits two facts that the analysts cite together.'
  solution: >-
    Both portions are the analysts' evidence, and the author accepts both while giving each
    an innocent explanation. The trap lies in the strength of the conclusion. The author
    says only that these facts do not support a takeover, which is different from saying
    that there will not be one.

- id: problem-and-cause-returns
  difficulty: -1.4
  stem: |
    Over the past year, **the proportion of shoes that customers return to the online retailer Stride has doubled.** The quality of the shoes has not changed, and neither has the returns policy. A year ago, however, Stride removed the sizing chart from its website, and most returned shoes are now marked "wrong size." It seems, then, that **the removal of the chart is responsible for the increase.**

    In the argument above, the two portions in boldface play which of the following roles?
  key:
    text: "The first reports a development; the second is the argument's explanation of it."
    reason: 'matches the effect and its proposed cause.'
  distractors:
    - text: 'The first reports a development; the second is an explanation that the argument rejects.'
      reason: 'has the author reject the account introduced by "It seems, then."'
    - text: 'The first is a prediction; the second is the evidence on which that prediction is based.'
      reason: 'calls the first a prediction, although it describes the past year.'
    - text: "The first is the argument's conclusion; the second is a fact that is offered to prove it."
      reason: 'reverses matters, since the increase is given and the cause is inferred.'
    - text: 'The first describes a problem; the second recommends a course of action for solving it.'
      reason: 'reads a recommendation into a statement that only assigns a cause.'
  solution: >-
    The passage opens with a fact that needs explaining. It sets aside two possible causes,
    quality and policy, and offers evidence for a third. The second portion names that cause
    and is the conclusion. Restoring the chart may be the obvious next step, but the author
    never says so.

- id: role-opponents-premise-used
  difficulty: 1.7
  stem: |
    Defenders of the tax break for film production say that it should be kept because film companies are highly mobile and will shoot wherever costs are lowest. They are indeed mobile. But that is precisely why the tax break cannot build a lasting industry here: the companies will leave as soon as another country offers more. Since building such an industry is its only purpose, the tax break should be ended.

    The claim that film companies are highly mobile plays which of the following roles in the argument?
  key:
    text: "It is a premise of an opposing argument that the author adopts as support for an intermediate conclusion of the author's own."
    reason: 'captures both its origin and its new use.'
  distractors:
    - text: 'It is a premise of an opposing argument that the author concedes but claims is outweighed by other, unrelated considerations.'
      reason: 'treats it as a point against the author, who in fact relies on it.'
    - text: 'It is the conclusion of an opposing argument, which the author attempts to show is inadequately supported.'
      reason: "confuses the defenders' reason with their conclusion that the break should stay."
    - text: 'It is an intermediate conclusion that the author infers from the purpose of the tax break.'
      reason: 'makes it an inference, though it is simply accepted.'
    - text: "It is an assumption that the author argues is inconsistent with the companies' behavior."
      reason: 'ignores "They are indeed mobile."'
  solution: >-
    "That is precisely why" signals more than a concession: the author takes over the
    opponents' premise and turns it against them. Mobility supports the claim that no
    lasting industry can be built, and that claim in turn supports the main conclusion that
    the tax break should end.

- id: past-practice-changed-conditions
  difficulty: 0.7
  stem: |
    For decades, **Norhaven's fishing boats have landed their catch at the town's auction rather than selling it directly to buyers.** The practice made sense when a skipper at sea had no way of learning what buyers would pay. Today, however, **skippers can compare offers from dozens of buyers before they reach port.** Since the auction takes 6 percent of every sale, we can expect the boats to begin bypassing it.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: 'The first describes a practice that the argument predicts will decline; the second is a change cited as a reason for that prediction.'
    reason: 'links the old pattern to what is expected to end it.'
  distractors:
    - text: 'The first describes a practice that the argument claims was misguided from the beginning; the second is the evidence given for that claim.'
      reason: 'contradicts the statement that the practice once made sense.'
    - text: 'The first describes a practice that the argument predicts will decline; the second is a statement of that prediction.'
      reason: 'mistakes a present fact for the forecast in the last sentence.'
    - text: 'The first is a pattern that the argument expects to continue; the second is a development that might seem to threaten it.'
      reason: 'has the author expect the opposite of what is predicted.'
    - text: 'The first describes a practice; the second explains why that practice arose.'
      reason: "confuses today's conditions with the ignorance that gave rise to the auction."
  solution: >-
    The argument has a familiar shape: a custom existed for a reason, the reason has gone,
    so the custom will fade. The first portion is the custom, and the second reports that
    its reason no longer holds. The conclusion, introduced by "we can expect," is outside
    the boldface.

- id: dialogue-boldface-reply
  difficulty: 0.0
  stem: |
    Odile: The city should stop watering its parks in summer. **The reservoir has been lower each August for five years running.**

    Bram: The reservoir is a real worry, but your remedy would do almost nothing for it. **The parks account for less than 1 percent of the water that the city uses in summer,** whereas leaking mains lose nearly a fifth.

    In the exchange above, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is evidence of a problem that both speakers recognize; the second is evidence that a proposed remedy is inadequate.'
    reason: 'reflects where the speakers agree and differ.'
  distractors:
    - text: 'The first is evidence of a problem whose existence Bram denies; the second is the evidence that he offers in support of that denial.'
      reason: 'ignores his admission that the reservoir is a real worry.'
    - text: "The first is the conclusion of Odile's argument; the second is the evidence that Bram offers in order to cast doubt on that conclusion."
      reason: 'mislabels the first, since her conclusion is that watering should stop.'
    - text: "The first is evidence for Odile's proposal; the second is the conclusion of Bram's reply."
      reason: 'takes his statistic for his conclusion, which is that her remedy would do little.'
    - text: 'The first describes a trend; the second is offered to show what caused it.'
      reason: 'gets the second backward, as it shows that the parks are not the cause.'
  solution: >-
    Find each speaker's conclusion before classifying anything. Odile's is that the watering
    should stop, and Bram's is that stopping it would hardly help. Each boldface portion is
    the evidence for its speaker's conclusion, and Bram explicitly accepts the problem that
    Odile's evidence describes.

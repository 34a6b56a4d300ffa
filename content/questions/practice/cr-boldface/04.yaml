- id: concession-and-conclusion-tram
  difficulty: -0.8
  stem: |
    **A tram line would certainly carry passengers more smoothly than buses do.** But laying track along Harbor Road would take four years and cost six times as much as creating a bus lane, and the two would carry the same number of people at the same speed. Given how many other demands there are on the city's budget, **the bus lane is the better choice.**

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: "The first grants an advantage of the option that the argument rejects; the second states the argument's conclusion."
    reason: 'identifies a concession and the final choice.'
  distractors:
    - text: 'The first is a claim by opponents that the argument disputes; the second is an intermediate conclusion of the argument.'
      reason: 'ignores "certainly," with which the author agrees that trams are smoother.'
    - text: "The first is a claim by opponents that the argument disputes; the second states the argument's conclusion."
      reason: 'is right about the second, but the smoother ride is outweighed rather than denied.'
    - text: 'The first sets the standard by which the argument compares two options; the second is the result of applying it.'
      reason: 'makes smoothness the test, but by that test the tram would win.'
    - text: 'The first is the position that the argument sets out to refute; the second is an intermediate conclusion of the argument.'
      reason: 'treats an admitted fact as the opposing position, and nothing further follows from the second.'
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
    - text: 'The first is an intermediate conclusion that supports the second; the second is the main conclusion of the argument.'
      reason: 'stops one step short; the main conclusion is that shipowners will pay a premium.'
    - text: 'The first is a premise for which no support is given; the second is the main conclusion of the argument.'
      reason: 'overlooks both the "Because" clause that supports the first and the step that follows the second.'
    - text: 'The first is a premise for which no support is given; the second is a prediction that skeptics are said to dispute.'
      reason: "misplaces the skeptics' doubt, which concerns the industry's conservatism and not fuel use."
    - text: 'The first and the second are intermediate conclusions, each of which is reached independently of the other.'
      reason: 'misses that the saving in fuel is inferred from the closer fit.'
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
    - text: 'agreeing with her recommendation while rejecting the reason that she gives for it'
      reason: 'has Tomas favor canceling, though he defends the conference.'
    - text: 'arguing that the alternative she mentions would not inform the staff as well'
      reason: 'has him dispute the point about email, which he leaves unchallenged.'
    - text: 'citing an exception to her generalization about what is announced there'
      reason: 'treats the joint projects as announcements, but they are evidence of a different benefit.'
    - text: 'suggesting that the failing she identifies could be remedied by a lesser change'
      reason: 'supposes that he wants the conference to inform people better; he says that it need not.'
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
    - text: 'The first is a finding whose accuracy is disputed; the second identifies an error in the data.'
      reason: 'has the author doubt that owners see doctors less, when only the cause is in doubt.'
    - text: 'The first is a causal claim that the argument opposes; the second is its main conclusion.'
      reason: 'reads a cause into a mere comparison; and the main conclusion is that insurers will be disappointed.'
    - text: 'The first is the basis of a proposal; the second is a harmful side effect of that proposal.'
      reason: 'is right about the first, but the second describes who gets a dog now, not a result of the proposal.'
    - text: "The first is the basis of a proposal; the second is the argument's main conclusion."
      reason: 'mistakes a premise for the conclusion, which is that the insurers will be disappointed.'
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
    - text: 'The first is a finding that led the geologist to revise a hypothesis; the second is a prediction derived from the revised hypothesis.'
      reason: 'invents a revision; and the sand has actually been found, not merely predicted.'
    - text: 'The first is a finding that led the geologist to revise a hypothesis; the second is evidence offered for the hypothesis as revised.'
      reason: 'overlooks that the geologist holds the same view as ever and dismisses the old finding.'
    - text: 'The first is a claim of the critics that the geologist argues is factually mistaken; the second is evidence offered to correct that claim.'
      reason: 'has the geologist deny what the old excavations found, when the point is that they looked in the wrong place.'
    - text: 'The first is a fact that the geologist admits weighs against a hypothesis; the second is evidence that is said to weigh more heavily.'
      reason: 'treats the first as a real difficulty, but no sand would be expected on a hilltop.'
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
    - text: 'The first is a general conclusion; the second is a judgment about one case that is offered as evidence for it.'
      reason: 'reverses the support; the rule is simply asserted and the verdict is drawn from it.'
    - text: 'The first is a general principle; the second is a judgment that one case is an exception to that principle.'
      reason: "confuses the principle with the store's terms, to which the refund would be an exception."
    - text: "The first is the rationale for a store's policy; the second is a judgment that one case is an exception to it."
      reason: 'makes the first a reason for refusing refunds, though it is the reason for giving one.'
    - text: 'The first is a general conclusion; the second is a concession that limits the scope of that conclusion.'
      reason: "picks the wrong concession, which is the sentence about the store's terms."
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
    - text: 'arguing that a measure that has made one activity safer would do the same for a similar activity'
      reason: "turns the comparison into a case for cycle lanes, but it is aimed only at the minister's inference."
    - text: "showing that the minister's own evidence establishes the opposite of the minister's conclusion"
      reason: 'goes too far; the columnist never claims that the figures prove the lanes to be safe.'
    - text: 'suggesting that a safety measure leads those whom it protects to take greater risks'
      reason: 'describes a way in which the minister could be right, which the columnist does not propose.'
    - text: 'pointing out that the minister has applied a principle in one case and rejected it in another'
      reason: 'attributes a position on lifeguards to the minister, who has taken none.'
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
    - text: 'Each is evidence that the argument reinterprets in order to establish that no takeover will occur.'
      reason: 'overstates the conclusion, which allows that there may be a takeover.'
    - text: 'Each is a report on which the analysts rely and whose accuracy the argument calls into question.'
      reason: 'has the author doubt the two facts, although both are accepted.'
    - text: 'Each is a circumstance that the argument traces to one and the same overlooked cause.'
      reason: 'merges two separate causes, the surgery and the loan.'
    - text: 'Each is a fact that the argument finds weak alone but persuasive in combination with the other.'
      reason: 'contradicts the last sentence, which says that the facts together give little reason.'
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
    - text: 'The first describes a problem; the second is an explanation that the argument rejects.'
      reason: 'is right about the first, but the explanations set aside are quality and policy.'
    - text: 'The first describes a problem; the second recommends a course of action for solving it.'
      reason: 'reads advice into the second, which only names a cause.'
    - text: 'The first is a trend that the argument claims is only apparent; the second explains the illusion.'
      reason: 'has the author doubt that returns really doubled, which is never questioned.'
    - text: 'The first is evidence against a hypothesis; the second is the hypothesis that it is used to reject.'
      reason: 'treats the second as rejected, though "It seems, then" introduces the author''s own view.'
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
      reason: 'treats it as a mere concession, but "that is precisely why" puts it to work for the author.'
    - text: 'It is an intermediate conclusion of an opposing argument that the author accepts while rejecting the reason given for it.'
      reason: 'supposes that the defenders argue for mobility, when they argue from it.'
    - text: 'It is a generalization that the author accepts for most countries but argues does not hold in the case under discussion.'
      reason: 'has the author make an exception, although the author insists that the companies will leave here too.'
    - text: 'It is a premise of an opposing argument that the author assumes, without endorsing it, in order to derive a contradiction.'
      reason: 'ignores "They are indeed mobile," with which the author endorses the claim.'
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
    - text: 'The first describes a practice that the argument claims was misguided from the start; the second is evidence given for that claim.'
      reason: 'ignores the statement that the practice once made sense.'
    - text: 'The first describes a practice that the argument expects to continue; the second is a development that might seem to threaten it.'
      reason: 'reverses the prediction, which is that boats will begin bypassing the auction.'
    - text: 'The first describes a practice that the argument predicts will decline; the second is an expected consequence of that decline.'
      reason: 'is right about the first, but the second has already happened and is a cause of the expected decline.'
    - text: 'The first describes a practice that the argument expects to continue; the second is presented as a beneficial consequence of it.'
      reason: "credits the auction with the skippers' new ability, which is what makes the auction unnecessary."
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
    - text: 'The first is evidence of a problem whose seriousness Bram disputes; the second is the main conclusion of his reply.'
      reason: 'ignores Bram''s words "a real worry"; and his conclusion is that the remedy would do almost nothing.'
    - text: 'The first is evidence of a problem whose seriousness Bram disputes; the second is evidence that a proposed remedy is inadequate.'
      reason: 'is right about the second, but Bram agrees that the reservoir is a real worry.'
    - text: "The first is evidence that Bram turns against Odile's proposal; the second is evidence that her remedy would worsen the problem."
      reason: 'overstates his reply, which is that the remedy would hardly help, not that it would do harm.'
    - text: "The first is an intermediate conclusion of Odile's argument; the second is the alternative explanation that Bram offers for it."
      reason: "treats a reported fact as an inference; and Bram's own suspect is the leaking mains."
  solution: >-
    Find each speaker's conclusion before classifying anything. Odile's is that the watering
    should stop, and Bram's is that stopping it would hardly help. Each boldface portion is
    the evidence for its speaker's conclusion, and Bram explicitly accepts the problem that
    Odile's evidence describes.

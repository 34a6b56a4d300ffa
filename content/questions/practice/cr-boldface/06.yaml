- id: wind-farm-birds-context
  difficulty: 0.3
  stem: |
    Campaigners against the Skerry wind farm stress that **its turbines kill about three hundred seabirds a year.** The figure is accurate, but it does not justify closing the farm. Fishing boats are barred from the waters around the turbines, and **before the farm was built, nets in those waters drowned more than a thousand seabirds a year.** If the farm closed, the boats would return.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is a fact cited by those whom the argument opposes; the second is a fact cited against the course of action that they favor.'
    reason: 'describes two accepted figures used by opposite sides.'
  distractors:
    - text: 'The first is an estimate that the argument claims is exaggerated; the second is evidence that the harm has a different cause.'
      reason: 'ignores the words "The figure is accurate."'
    - text: 'The first is a fact cited by those whom the argument opposes; the second is evidence that the deaths they cite have a different cause.'
      reason: 'is right about the first, but the author agrees that the turbines kill those birds.'
    - text: 'The first is an estimate that the argument claims is exaggerated; the second is an intermediate conclusion of the argument.'
      reason: 'is wrong twice: the first is accepted, and the second is reported rather than inferred.'
    - text: 'The first is a harm that the argument concedes; the second is cited to show that the harm is outweighed by economic benefits.'
      reason: 'brings in economics, whereas the author weighs birds against birds.'
  solution: >-
    The author accepts the campaigners' number and answers it with a larger one. Since
    closing the farm would bring back the nets, it would lead to more deaths rather than
    fewer. Both portions are evidence; the conclusion, that the figure does not justify
    closure, lies between them.

- id: library-hours-conclusion-middle
  difficulty: -1.2
  stem: |
    **Nearly all of the students at Farrow College have classes or jobs until late afternoon,** and many have no quiet place to study at home. For these reasons, **the college library should stay open until midnight.** The additional hours would require only one more employee, whose wages could be met by opening an hour later in the morning, when the building is almost empty.

    In the argument above, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is one of the reasons given for a proposal; the second is a statement of the proposal itself.'
    reason: 'matches a premise and the conclusion.'
  distractors:
    - text: 'The first is a difficulty that faces a proposal; the second is a modification intended to overcome it.'
      reason: "makes the students' schedules an obstacle to the proposal, when they are the reason for it."
    - text: 'The first is a difficulty that faces a proposal; the second is a statement of the proposal itself.'
      reason: 'is right about the second, but "For these reasons" shows that the first supports it.'
    - text: 'The first is a fact that the argument concedes; the second is a proposal that it rejects as too costly.'
      reason: 'misreads the last sentence, which shows that the cost can be met.'
    - text: 'The first is a fact that the argument concedes; the second is a compromise offered to its opponents.'
      reason: 'invents opponents; the author simply gives reasons and makes a proposal.'
  solution: >-
    "For these reasons" points backward to the premises and forward to the conclusion. The
    first portion is one of those reasons, and the second, with its "should," is what they
    support. The conclusion need not come last; here the final sentence merely answers a
    likely worry about cost.

- id: self-undermining-method
  difficulty: 1.5
  stem: |
    Consultant: Our firm's survey of two thousand executives proves that people's answers to surveys reveal nothing about how they really behave. Fully 80 percent of the executives told us that they often act differently from the way they say they do on questionnaires.

    Client: If your conclusion is right, I have no reason to believe that those executives behave as they told you they do.

    The client responds to the consultant by
  key:
    text: 'pointing out that the conclusion, if true, would discredit the evidence offered for it'
    reason: 'describes an argument that undermines itself.'
  distractors:
    - text: 'pointing out that the evidence can be accepted only by someone who already accepts the conclusion'
      reason: 'describes circular reasoning; here accepting the conclusion is a reason to reject the evidence.'
    - text: 'suggesting that the people surveyed are less candid than those about whom the conclusion is drawn'
      reason: 'attacks the sample, but the client never compares executives with other people.'
    - text: 'arguing that evidence about what often happens cannot establish what always happens'
      reason: "names a real gap in the consultant's argument, but not the one that the client raises."
    - text: 'inferring from a weakness in the evidence that the opposite conclusion must be true'
      reason: 'has the client assert that surveys are reliable, which the client does not do.'
  solution: >-
    The consultant uses answers to a survey to prove that answers to surveys are worthless.
    The client simply applies that conclusion to the consultant's own data. This is not a
    charge of circular reasoning, in which a conclusion supports itself; here the conclusion
    destroys its own support.

- id: mine-closure-prediction-accepted
  difficulty: 1.2
  stem: |
    Industry analysts predict that **the price of cobalt will rise sharply next year,** and they advise buying shares in Tamber Mining, the largest producer. Their prediction is probably correct. Their advice, however, is not, for the price is expected to rise only because **flooding has closed Tamber's main mine for at least eighteen months.** A company gains little from the high price of something that it cannot supply.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: 'The first is a forecast that the argument accepts; the second is both its basis and a ground for rejecting certain advice.'
    reason: 'captures the double role of the flood.'
  distractors:
    - text: 'The first is a forecast that the argument rejects; the second is a circumstance that those who made the forecast are said to have overlooked.'
      reason: 'ignores the statement that the prediction is probably correct.'
    - text: 'The first is a forecast that the argument accepts; the second is a consequence expected to follow if the forecast proves correct.'
      reason: 'reverses cause and effect; the flood is why the price will rise.'
    - text: "The first is the argument's main conclusion; the second is both its basis and a reason to expect the change to be brief."
      reason: "makes the analysts' forecast the author's main point, which is rather that their advice is wrong."
    - text: "The first is the argument's main conclusion; the second is a drawback that it concedes in advice that it nonetheless endorses."
      reason: 'has the author endorse buying the shares, the very advice that is rejected.'
  solution: >-
    The analysts make two claims, a prediction and a recommendation, and the author treats
    them differently. The prediction is accepted. The flood explains why it will come true,
    and the same flood shows why Tamber will not benefit, which is the reason for rejecting
    the recommendation.

- id: bakery-sales-timing
  difficulty: -0.6
  stem: |
    The owner of Castell's Bakery believes that **the recent drop in the bakery's sales was caused by its price increase.** But sales began to fall in February, and **prices were not raised until April.** A more plausible cause is the road construction that started outside the shop at the end of January and has made parking there almost impossible ever since.

    In the argument, the portions in boldface play which of the following roles?
  key:
    text: 'The first is an explanation that the argument rejects; the second is evidence against it.'
    reason: "matches the owner's view and the fact about timing."
  distractors:
    - text: 'The first is an explanation that the argument rejects; the second is the one that it prefers.'
      reason: 'is right about the first, but the preferred explanation is the road construction.'
    - text: 'The first is an explanation that the argument defends; the second is an apparent difficulty for it.'
      reason: "gives the author the owner's view; the difficulty is treated as decisive."
    - text: 'The first is an explanation that the argument defends; the second is evidence against a rival.'
      reason: 'misdirects the date, which tells against the price increase and not against the construction.'
    - text: 'The first is the fact to be explained; the second is part of the explanation preferred.'
      reason: "treats the owner's belief about the cause as if it were the drop in sales itself."
  solution: >-
    The first portion is what the owner believes. The author objects that the supposed cause
    came two months after the effect began, and the second portion supplies one of the two
    dates needed to show this. The author's own explanation follows in the last sentence.

- id: foreseeable-harm
  difficulty: 1.8
  stem: |
    Some ethicists hold that **a company is to blame for a harm only if it could have foreseen that harm,** and they conclude that Dravon is blameless for the damage done by its solvent, whose dangers were unknown when it was sold. Their principle is sound. But the dangers were unknown only because Dravon chose not to run the customary tests, and **what one would have learned by taking ordinary care is something one could have foreseen.** Their defense of Dravon therefore fails.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: 'The first is a principle that the argument accepts; the second is used to show that it does not have the consequence that others draw from it.'
    reason: 'describes a dispute over application.'
  distractors:
    - text: 'The first is a principle that the argument accepts in general; the second identifies a class of cases in which it should be set aside.'
      reason: 'makes Dravon an exception, but the author says that Dravon could have foreseen the harm.'
    - text: 'The first is a principle that the argument finds too lenient; the second identifies a class of cases in which it should be set aside.'
      reason: 'ignores the words "Their principle is sound."'
    - text: 'The first is a principle that the argument finds too lenient; the second is a stricter principle that is proposed in its place.'
      reason: "has the second replace the first, when it only explains one of the first's terms."
    - text: 'The first is an intermediate conclusion of a defense that the argument criticizes; the second is an assumption on which that defense relies.'
      reason: 'gives the second to the ethicists, although it is what defeats their defense.'
  solution: >-
    The author and the ethicists share the first principle. They differ over whether Dravon
    could have foreseen the harm. The second portion spells out what counts as foreseeable,
    so that the principle, fully in force, no longer excuses Dravon. Interpreting a rule is
    different from making an exception to it.

- id: general-from-cases-method
  difficulty: -0.5
  stem: |
    When the town of Ashgrove made its main street one-way, sales at the shops along it declined. The same thing happened in Belling, in Corbridge and in Dunstan, although these towns differ widely in size and prosperity and made the change in different years. It is reasonable to conclude that making a main street one-way generally harms the shops on that street.

    The argument proceeds by
  key:
    text: 'drawing a general conclusion from a number of varied cases that had the same outcome'
    reason: 'describes generalizing from the four towns.'
  distractors:
    - text: 'supporting a causal claim by contrasting cases that had a feature with cases that lacked it'
      reason: 'requires towns that kept two-way streets, and none is mentioned.'
    - text: 'applying an accepted generalization in order to predict the outcome in a new case'
      reason: 'runs in the wrong direction; the generalization is the conclusion, not the starting point.'
    - text: 'supporting a causal claim by describing the process that links cause and effect'
      reason: 'supposes an account of how one-way traffic hurts sales, which is never given.'
    - text: 'arguing that differences among several cases make it unsafe to generalize from them'
      reason: 'reverses the use of the differences, which are cited to make the generalization safer.'
  solution: >-
    The evidence is a list of instances, and the conclusion is a rule that covers them and
    others like them. The remark that the towns differ in size, wealth and timing is there
    to suggest that the one thing they share, the one-way street, is responsible for the
    common result.

- id: battery-unstated-conclusion
  difficulty: 1.0
  stem: |
    Shareholder: The directors assure us that the company's new battery is ready for mass production. Consider, though, what they have done. **They have postponed the opening of the factory that was to make it, without naming a new date.** And **they have rehired the research team that was disbanded when the design was declared complete.** I leave you to judge whether people who believed their own assurance would act in this way.

    In the shareholder's argument, the two boldface portions play which of the following roles?
  key:
    text: 'Each is evidence for a conclusion that the shareholder suggests but does not explicitly state.'
    reason: 'recognizes an implied conclusion.'
  distractors:
    - text: 'Each is evidence that the directors have offered and that the shareholder reinterprets.'
      reason: 'attributes the two facts to the directors, who have offered only an assurance.'
    - text: "The first is evidence for the shareholder's conclusion; the second is an inference drawn from the first."
      reason: 'treats the rehiring as inferred, but "And" adds it as a second reported fact.'
    - text: "The first is an action that the shareholder criticizes; the second is the directors' justification for it."
      reason: "reads the second as the directors' excuse, though they are never said to give one."
    - text: 'Each is a decision that the shareholder argues the directors were wrong to have made.'
      reason: 'misplaces the criticism, which is aimed at the assurance and not at the two decisions.'
  solution: >-
    Not every argument states its conclusion. The shareholder lists two actions and then
    invites the audience to draw the inference, which is plainly that the directors do not
    believe the battery is ready. The portions, joined by "And," are parallel pieces of
    evidence for that unspoken claim.

- id: role-of-analogy-limit
  difficulty: 0.7
  stem: |
    It is often said that a government, like a household, must not spend more than it earns. But a household has to clear its debts within its members' working lives, whereas a government goes on collecting taxes indefinitely and can replace old loans with new ones. This does not mean that governments may borrow without limit. It does mean that the case for a balanced budget cannot rest on the comparison with households.

    The statement that a government goes on collecting taxes indefinitely plays which of the following roles in the argument?
  key:
    text: 'It marks a difference that is used to undermine an analogy.'
    reason: 'describes its part in separating governments from households.'
  distractors:
    - text: 'It is a concession that limits the scope of the conclusion.'
      reason: 'picks the wrong sentence; the limit is that governments may not borrow without end.'
    - text: 'It supports the conclusion that budgets should not be balanced.'
      reason: 'overstates the conclusion, which is only that one argument for balance fails.'
    - text: 'It is an assumption on which a criticized analogy depends.'
      reason: 'gives the statement to the other side, though it is what spoils their comparison.'
    - text: 'It is an absurd consequence derived from an opposing view.'
      reason: 'treats as absurd something that the author asserts as a plain fact.'
  solution: >-
    The opposing view depends on governments' being like households. The statement names a
    respect in which they are unlike, and one that matters for debt. Keep the conclusion in
    proportion: the author says that this analogy fails, and not that balanced budgets are
    wrong or borrowing harmless.

- id: museum-loan-objection-support
  difficulty: 2.1
  stem: |
    Curator: The trustees oppose lending our tapestries abroad, arguing that travel would endanger them. I once answered that **modern packing has made damage in transit extremely rare,** and that remains true. But I have since learned that the borrowing museum cannot control the humidity of its galleries, and **a few weeks of damp air can permanently distort old wool.** So the trustees are right to oppose the loan, though not for the reason they give.

    In the curator's argument, the two boldface portions play which of the following roles?
  key:
    text: "The first tells against the trustees' reason; the second supports their position."
    reason: 'separates their argument from their conclusion.'
  distractors:
    - text: "The first is a claim that the curator has withdrawn; the second supports the trustees' position."
      reason: 'is right about the second, but the curator says that the first "remains true."'
    - text: "The first is a claim that the curator has withdrawn; the second supports the trustees' reason."
      reason: 'is wrong twice: the first still stands, and humidity is not the danger that the trustees cite.'
    - text: "The first tells against the trustees' position; the second supports the trustees' reason."
      reason: 'confuses damp galleries with the risk of travel, which is the reason that they give.'
    - text: "The first supports the curator's conclusion; the second concedes a point to the trustees."
      reason: 'assumes that the curator still favors the loan, but the curator now opposes it.'
  solution: >-
    One can reject an argument and still accept its conclusion. The curator continues to
    believe the first portion, which answers the trustees' worry about travel. The second
    belongs to a different objection, humidity, that leads to the same verdict. Hence the
    ending: they are right, but for the wrong reason.

- id: test-proposal-method
  difficulty: 0.4
  stem: |
    Farah: Our customers buy more when we play slow music in the store. Sales are always higher on the days when I put it on.

    Gustav: But you choose slow music when the store is crowded, to keep people calm. Let a coin toss decide the music each morning for two months. If sales are still higher on the slow days, I will agree with you.

    Gustav responds to Farah by
  key:
    text: 'noting another way to account for her evidence and proposing a means of testing her claim'
    reason: 'covers both his objection and his coin toss.'
  distractors:
    - text: 'arguing that her evidence shows the opposite of her claim and offering to demonstrate this'
      reason: 'turns his doubt into a denial; he says that he may yet agree with her.'
    - text: 'suggesting that she recalls only the favorable days and proposing that records be kept'
      reason: 'questions her observation, but he accepts that sales are higher on those days.'
    - text: 'granting that the music has the effect she claims and questioning her account of why it does'
      reason: 'has him concede that music raises sales, which is just what he wants tested.'
    - text: 'objecting that her evidence covers too short a time and proposing that she continue as before'
      reason: 'misses his objection, which is to how she picks the days and not to how many there are.'
  solution: >-
    Gustav does two things. He points out that crowds may cause both the slow music and the
    high sales, and he describes an experiment that would break that link. The right answer
    must be accurate about both parts and must not turn his doubt into a denial.

- id: deeper-wells
  difficulty: 0.5
  stem: |
    **Farmers in the Tolna basin have been drilling deeper wells every year,** a trend that officials treat as a sign of growing prosperity, since deep wells are costly. In fact it is a sign of trouble. Farmers are borrowing heavily to pay for the drilling, and they do so because **the water table is falling by two meters a year,** leaving their old wells dry.

    In the argument above, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is a trend whose meaning is in dispute; the second is what the argument says is causing it.'
    reason: "matches the agreed fact and the author's account of it."
  distractors:
    - text: 'The first is a trend whose meaning is in dispute; the second is presented as a harmful consequence of it.'
      reason: 'is right about the first, but "because" presents the falling water as the reason for the drilling.'
    - text: 'The first is a practice that the argument urges be stopped; the second is presented as a harmful consequence of it.'
      reason: 'adds a recommendation; the author only says what the drilling is a sign of.'
    - text: "The first is a practice that the argument urges be stopped; the second is the argument's main conclusion."
      reason: 'misplaces the conclusion, which is that the drilling is a sign of trouble.'
    - text: 'The first is an interpretation that the argument opposes; the second is evidence that officials cite for it.'
      reason: "mistakes the agreed fact for the officials' reading of it and gives them the author's evidence."
  solution: >-
    The officials and the author agree about the drilling and disagree about what it shows.
    The word "because" tells you how the second portion is used: it is the reason that
    farmers drill. Answer from the passage's own logic, even if you suspect that the
    drilling also lowers the water.

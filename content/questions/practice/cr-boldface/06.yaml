- id: wind-farm-birds-context
  difficulty: 0.3
  stem: |
    Campaigners against the Skerry wind farm stress that **its turbines kill about three hundred seabirds a year.** The figure is accurate, but it does not justify closing the farm. Fishing boats are barred from the waters around the turbines, and **before the farm was built, nets in those waters drowned more than a thousand seabirds a year.** If the farm closed, the boats would return.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is a fact cited by those whom the argument opposes; the second is a fact that the argument cites to show that their remedy would be counterproductive.'
    reason: 'describes two accepted figures used by opposite sides.'
  distractors:
    - text: 'The first is an estimate that the argument claims is exaggerated; the second is the evidence offered in support of a lower estimate.'
      reason: 'contradicts the statement that the figure is accurate.'
    - text: 'The first is a fact cited by those whom the argument opposes; the second is the conclusion that the argument reaches.'
      reason: 'mistakes a statistic for the conclusion, which is that closure is not justified.'
    - text: 'The first is the position that the argument opposes; the second is a fact cited against that position.'
      reason: "confuses the campaigners' evidence with their demand for closure."
    - text: 'Each is a fact cited to show the harm that the wind farm has done to seabirds.'
      reason: 'blames the farm for the nets, which it has in fact displaced.'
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
    - text: 'The first is one of the reasons given for a proposal; the second is an explanation of how the proposal could be paid for.'
      reason: 'confuses the second with the final sentence, which deals with the cost.'
    - text: 'The first is a difficulty facing a proposal; the second is a way of overcoming that difficulty.'
      reason: "treats the students' schedules as an obstacle, though they are the motive."
    - text: "The first is the argument's conclusion; the second is evidence for that conclusion."
      reason: 'reverses the roles signaled by "For these reasons."'
    - text: 'The first is a claim that the argument denies; the second is its conclusion.'
      reason: 'has the author deny a fact on which the argument is built.'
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
    - text: 'suggesting that executives are unlikely to be representative of the people who answer surveys'
      reason: 'raises a sampling objection that the client does not make.'
    - text: 'arguing that the evidence offered for the conclusion merely restates that conclusion in other words'
      reason: 'alleges circularity, whereas the client finds a conflict between the two.'
    - text: 'offering independent evidence that people generally answer surveys truthfully'
      reason: 'credits the client with new evidence, though none is given.'
    - text: 'accusing the consultant of misreporting what the executives said'
      reason: 'confuses doubting the executives with doubting the report of their answers.'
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
    - text: 'The first is a forecast that the argument rejects; the second is a circumstance cited to show that the forecast is unlikely to be fulfilled.'
      reason: 'confuses the prediction, which the author accepts, with the advice.'
    - text: 'The first is a forecast that the argument accepts; the second is a consequence that is expected to follow if that forecast proves correct.'
      reason: 'reverses cause and effect, since the closure produces the price rise.'
    - text: 'The first is the main conclusion of the argument; the second is the principal evidence that the argument offers in support of that conclusion.'
      reason: 'misses the main point, which is that the advice is bad.'
    - text: "The first is evidence for certain advice; the second is the argument's main conclusion."
      reason: 'treats a reported event as the conclusion.'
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
    - text: 'The first is an explanation that the argument rejects; the second is the explanation that it prefers.'
      reason: 'confuses the date of the increase with the preferred cause, the construction.'
    - text: 'The first is an explanation that the argument defends; the second is evidence that supports it.'
      reason: 'misses "But," which sets the author against the owner.'
    - text: 'The first is the fact that the argument sets out to explain; the second is part of the explanation.'
      reason: 'overlooks that the first asserts a cause, which the author denies.'
    - text: "The first is evidence for the argument's conclusion; the second is a statement of that conclusion."
      reason: 'calls a belief evidence and a date a conclusion.'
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
    text: 'The first is a principle that the argument accepts; the second is a claim used to show that the principle does not have the consequence that others draw from it.'
    reason: 'describes a dispute over application.'
  distractors:
    - text: 'The first is a principle that the argument rejects; the second is a competing principle that the argument proposes should be adopted in its place.'
      reason: 'ignores "Their principle is sound."'
    - text: 'The first is a principle that the argument accepts; the second identifies a class of cases in which that principle should be set aside.'
      reason: 'treats a clarification of "foreseen" as an exception to the rule.'
    - text: 'The first is the conclusion of a defense that the argument criticizes; the second is a premise of that criticism.'
      reason: "mislabels the first, which is the defense's premise."
    - text: 'The first is a premise of the argument; the second is the main conclusion derived from it.'
      reason: 'takes a general claim for the conclusion, which is the last sentence.'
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
    - text: 'applying an accepted general rule in order to predict what will happen in one particular town'
      reason: 'runs in the opposite direction, from rule to case.'
    - text: 'explaining the process by which a change in traffic leads to a change in sales'
      reason: 'describes a mechanism, and the author gives none.'
    - text: 'comparing towns that made a change with similar towns that did not'
      reason: 'requires a comparison group, but all four towns made the change.'
    - text: 'refuting a common belief by citing an exception'
      reason: 'mentions an opposing belief that never appears.'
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
    - text: 'Each is evidence that the directors have offered in support of an assurance that the shareholder questions.'
      reason: 'gives the directors facts that the shareholder raises against them.'
    - text: "The first is evidence for the shareholder's conclusion; the second is an explicit statement of that conclusion."
      reason: 'treats the rehiring as a conclusion, though it is a second reported action.'
    - text: "The first describes an action; the second gives the directors' justification for it."
      reason: 'invents a justification; the directors explain nothing.'
    - text: "The first supports the directors' assurance; the second casts doubt on it."
      reason: 'misreads the postponement, which also suggests trouble.'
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
    - text: 'It is offered to show that there is no limit to what a government may borrow.'
      reason: 'asserts what the author expressly disclaims.'
    - text: 'It is a premise for the conclusion that governments should not balance their budgets.'
      reason: 'overstates the conclusion, which rejects only one argument for balancing them.'
    - text: 'It is a point of resemblance on which the view being criticized depends.'
      reason: 'has it backward, since "whereas" introduces a contrast.'
    - text: "It is the argument's main conclusion."
      reason: 'mistakes a premise for the claim in the last sentence.'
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
    - text: 'The first is a claim that the curator has withdrawn; the second is the reason for withdrawing it.'
      reason: 'ignores "that remains true."'
    - text: "The first tells against the trustees' position; the second supports the reason that they give for it."
      reason: 'is wrong about the second, which concerns the galleries and not travel.'
    - text: "The first supports the curator's main conclusion; the second is a consideration that weighs against it."
      reason: 'supposes that the curator still favors the loan.'
    - text: "The first is the curator's former conclusion; the second is the conclusion that has now taken its place."
      reason: 'treats two factual premises as verdicts on the loan.'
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
    - text: 'denying that sales are higher on the days she mentions and proposing that the figures be collected again'
      reason: 'has him dispute the pattern, though he questions only its cause.'
    - text: 'arguing that her claim is false and that slow music actually discourages buying'
      reason: 'goes beyond him, since he is prepared to be convinced.'
    - text: 'accepting her conclusion and suggesting a way to make more use of it'
      reason: 'mistakes a conditional promise to agree for agreement.'
    - text: 'contending that her claim is of a kind that cannot be tested'
      reason: 'is the opposite of what he does.'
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
    - text: 'The first is a trend whose existence is in dispute; the second is evidence that the trend is really occurring.'
      reason: 'misplaces the disagreement, since both sides accept that wells are deeper.'
    - text: 'The first is a trend whose meaning is in dispute; the second is presented as a harmful consequence of that trend.'
      reason: 'may be plausible in life, but the author offers the falling water as the cause.'
    - text: 'The first is the interpretation that the argument opposes; the second is the interpretation that the argument defends.'
      reason: "confuses the trend with the officials' reading of it as prosperity."
    - text: "The first is the argument's conclusion; the second is a premise supporting it."
      reason: 'misses the conclusion, which is that the trend signals trouble.'
  solution: >-
    The officials and the author agree about the drilling and disagree about what it shows.
    The word "because" tells you how the second portion is used: it is the reason that
    farmers drill. Answer from the passage's own logic, even if you suspect that the
    drilling also lowers the water.

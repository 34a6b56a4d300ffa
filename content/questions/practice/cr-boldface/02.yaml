- id: two-premises-warehouse
  difficulty: -0.9
  stem: |
    Calder Books should move its warehouse from the capital to the town of Wick. For one thing, **rents for industrial buildings in Wick are less than half of those in the capital.** For another, **Wick lies at the junction of the two highways along which most of the company's shipments travel.** Admittedly, a few experienced employees would be unwilling to move, but they could be replaced within months.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: "Each is a separate consideration offered in support of the argument's conclusion."
    reason: 'identifies two independent premises.'
  distractors:
    - text: "The first is a consideration offered in support of the argument's conclusion; the second is that conclusion."
      reason: 'misses the conclusion, which is the recommendation in the opening sentence.'
    - text: 'The first is a claim that the argument seeks to establish; the second is evidence offered for that claim.'
      reason: 'links the two, but highways are no evidence about rents.'
    - text: "The first supports the argument's conclusion; the second weighs against it."
      reason: 'confuses the second with the drawback introduced by "Admittedly."'
    - text: 'Each is an objection that the argument attempts to answer.'
      reason: 'treats advantages of the move as objections to it.'
  solution: >-
    The conclusion is the first sentence: the warehouse should move. "For one thing" and
    "For another" then introduce two reasons, lower rent and a better location. Neither
    reason depends on the other; each points directly to the recommendation. The only
    opposing point, about employees, is not in boldface.

- id: drink-tax-forecast
  difficulty: 0.6
  stem: |
    Several economists predict that **the new tax on sugary drinks will raise little revenue,** reasoning that shoppers will simply buy their drinks across the provincial border. Shoppers did behave in that way when the neighboring province taxed tobacco. But **a month's supply of soft drinks, unlike a month's supply of cigarettes, is heavy and would save its buyer only a few dollars in tax.** Few people will make the trip, and the economists' forecast is likely to prove wrong.

    In the argument above, the portions in boldface play which of the following roles?
  key:
    text: 'The first is a prediction that the argument disputes; the second undercuts the reasoning behind it.'
    reason: "describes the opposing forecast and the author's evidence."
  distractors:
    - text: 'The first is a prediction that the argument disputes; the second is the rival prediction that the argument defends.'
      reason: "mistakes a premise for the author's forecast, which is in the last sentence."
    - text: 'The first is a prediction that the argument defends; the second distinguishes a case that seems to count against it.'
      reason: "gives the economists' forecast to the author."
    - text: 'The first is evidence cited for a position that the argument opposes; the second shows that evidence to be inaccurate.'
      reason: 'calls the first evidence, but it is the opposing position itself.'
    - text: "The first is the argument's main conclusion; the second is an analogy supporting it."
      reason: 'errs twice, since the author rejects the first and the second draws a contrast.'
  solution: >-
    The first portion belongs to "several economists," and the last sentence says that they
    are probably wrong. Their reasoning is that shoppers will cross the border. The second
    portion gives the author's ground for doubting that: with soft drinks, the effort is
    greater and the reward smaller than with tobacco.

- id: opponent-intermediate
  difficulty: 1.8
  stem: |
    Critics of the port expansion reason as follows: ships are getting larger, and the largest cannot pass under the harbor bridge; hence **traffic at the port is bound to decline,** and so money spent on new berths would be wasted. But the largest ships have never called here. They unload at a few giant hubs, from which **cargo is forwarded to ports like ours in growing numbers of small vessels.** The critics have therefore failed to make their case.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: 'The first is an intermediate conclusion in reasoning that the argument opposes; the second is a claim used to challenge it.'
    reason: "locates the first within the critics' chain and the second against it."
  distractors:
    - text: 'The first is the main conclusion of the reasoning that the argument opposes; the second is a claim used to challenge that main conclusion.'
      reason: 'overlooks "and so," which leads on to the critics'' final point about wasted money.'
    - text: 'The first is an unsupported premise of the reasoning that the argument opposes; the second is the main conclusion of the argument as a whole.'
      reason: 'ignores "hence" before the first and "therefore" after the second.'
    - text: 'The first is an intermediate conclusion in reasoning that the argument opposes; the second is a further premise of that same reasoning.'
      reason: 'hands the critics a fact that the author raises against them.'
    - text: 'The first is a point that the argument concedes to its opponents; the second is a reason for denying that their conclusion follows from it.'
      reason: 'has the author grant a decline, though growing numbers of vessels dispute it.'
  solution: >-
    Opponents can have a layered argument too. The critics go from ship size to declining
    traffic, and from declining traffic to wasted money. The first portion is the middle
    link. The author attacks that link by noting that large ships generate more small-vessel
    traffic, and concludes only that the critics' case fails.

- id: counterexample-method
  difficulty: -0.7
  stem: |
    Lucia: No company can stay at the top of its industry for long without spending heavily on advertising. Customers soon forget a name that they do not keep hearing.

    Anders: Bellweather has been the country's leading maker of pianos for more than ninety years, and in all that time it has never bought so much as a single newspaper advertisement.

    Anders responds to Lucia's claim by
  key:
    text: 'presenting a particular case that is inconsistent with the generalization she has made'
    reason: 'describes the use of Bellweather as a counterexample.'
  distractors:
    - text: 'arguing that she has confused the cause of success with one of its effects'
      reason: 'names an objection that he could have raised but does not.'
    - text: 'questioning what she means by spending heavily on advertising'
      reason: 'suggests a dispute over a term, though his example spends nothing by any definition.'
    - text: 'offering additional evidence in support of her conclusion'
      reason: 'puts him on her side, when his example tells against her.'
    - text: "claiming that advertising harms a firm's reputation"
      reason: 'goes far beyond his point that one firm did without it.'
  solution: >-
    Lucia makes a universal claim: no company stays on top without heavy advertising. A
    single real exception is enough to refute a claim of that form, and Anders supplies one.
    He offers no theory of his own about advertising and does not discuss her reason; he
    simply cites the case.

- id: explanandum-bees
  difficulty: 0.2
  stem: |
    **Honeybee colonies kept in the city of Marden produce more honey than colonies in the surrounding countryside.** It is often said that this is because city bees are exposed to less pesticide. Tests, however, find as much pesticide in urban hives as in rural ones. A more likely explanation is that **the city's gardens provide flowers from spring to autumn, whereas farm crops bloom for only a few weeks.**

    The two portions in boldface play which of the following roles?
  key:
    text: 'The first describes a phenomenon that the argument seeks to explain; the second is the explanation that it favors.'
    reason: "matches the fact and the author's account of it."
  distractors:
    - text: 'The first describes a phenomenon that the argument seeks to explain; the second is evidence against an explanation that it rejects.'
      reason: 'confuses the second with the pesticide tests, which are the evidence against the rival account.'
    - text: 'The first is a common belief that the argument calls into question; the second is the reason for questioning it.'
      reason: 'has the author doubt the honey yields, when only their explanation is doubted.'
    - text: "The first is the argument's main conclusion; the second is evidence offered to prove it."
      reason: 'treats the first as something to be proved, though it is taken as given.'
    - text: 'The first is an explanation that the argument rejects; the second is one it accepts.'
      reason: 'mislabels the first; the rejected explanation concerns pesticide.'
  solution: >-
    Distinguish arguing *that* something is so from explaining *why* it is so. Nobody here
    disputes that city colonies make more honey; the question is why. The author dismisses
    one answer, pesticide, and introduces another with the words "A more likely
    explanation."

- id: lease-and-locks
  difficulty: 1.4
  stem: |
    Attorney: The landlord argues that, since **the lease forbids the tenant to make any alteration to the premises,** my client broke the lease by replacing the locks. The lease does say that. But it also requires the tenant to keep the premises secure, and the old locks had rusted through. **A contract should not be read so as to forbid what it elsewhere requires.** Replacing the locks, therefore, was not an "alteration" in the sense intended by the lease.

    In the attorney's argument, the portions in boldface play which of the following roles?
  key:
    text: "The first is a fact whose interpretation is at issue; the second is a principle invoked to support the attorney's interpretation."
    reason: 'captures a dispute over meaning and the rule used to settle it.'
  distractors:
    - text: 'The first is an assertion by the landlord that the attorney claims is false; the second is a principle invoked to show that it is false.'
      reason: 'misses "The lease does say that," by which the attorney accepts the first.'
    - text: 'The first is a fact whose interpretation is at issue; the second is the conclusion that the attorney reaches about how to interpret that fact.'
      reason: 'takes the general rule for the conclusion, which follows "therefore."'
    - text: "The first is the conclusion of the landlord's argument; the second is a premise of the attorney's argument."
      reason: 'mislabels the first, which follows "since" and is the landlord''s premise.'
    - text: "The first is a rule on which the attorney's case rests; the second is an exception to that rule."
      reason: 'gives the attorney the clause on which the landlord relies.'
  solution: >-
    Both sides agree on what the lease says and disagree about what it means. The word
    "should" in the second portion may look like a conclusion, but nothing is offered in
    support of it. It is a general principle, which the attorney applies to reach the
    specific conclusion in the last sentence.

- id: eliminate-alternatives-method
  difficulty: 0.3
  stem: |
    The cracks in the east wall of the courthouse could have been produced by vibration from traffic, by frost, or by settling of the foundation. Traffic cannot be responsible, since the east wall is the one farthest from the road and the other walls are sound. Nor can frost, since the cracks appeared and widened during the summer. The foundation on the east side must therefore be settling.

    The argument employs which of the following methods of reasoning?
  key:
    text: 'Supporting one explanation by ruling out the others that it recognizes'
    reason: 'describes reasoning by elimination.'
  distractors:
    - text: 'Confirming a hypothesis by reporting direct observations of the process it describes'
      reason: 'would require evidence about the foundation itself, and none is given.'
    - text: 'Showing that several causes acting together produced an effect that none could produce alone'
      reason: 'combines causes that the author treats as alternatives.'
    - text: 'Inferring that one event caused another from the fact that it occurred just beforehand'
      reason: 'misdescribes the use of timing, which serves only to exclude frost.'
    - text: 'Drawing a conclusion about a whole from one of its parts'
      reason: 'does not fit, since the conclusion is confined to the east side.'
  solution: >-
    The author lists three possible causes, gives a reason for rejecting each of two, and
    accepts the third. Notice that no positive evidence of settling is ever offered; the
    conclusion rests entirely on the failure of its rivals. That is argument by elimination.

- id: remote-work-main-last
  difficulty: -0.5
  stem: |
    Many executives believe that **employees accomplish less when they work at home.** At Tessaly Insurance, however, claims processors who were assigned by lottery to work at home handled 9 percent more claims than their colleagues in the office, and they made no more errors. For routine work of this kind, at least, **the executives' belief appears to be mistaken.**

    In the argument, the two portions in boldface play which of the following roles?
  key:
    text: "The first is a view that the argument challenges; the second is the argument's conclusion."
    reason: 'identifies the target and the verdict on it.'
  distractors:
    - text: 'The first is a view that the argument challenges; the second is the evidence on which that challenge is based.'
      reason: 'mistakes the verdict for the evidence, which is the Tessaly comparison.'
    - text: 'The first is a premise that the argument accepts; the second is a conclusion drawn from that premise.'
      reason: 'has the author accept a belief that is merely reported.'
    - text: "The first is the argument's conclusion; the second acknowledges a possible exception to that conclusion."
      reason: "makes the executives' view the author's and demotes the real conclusion."
    - text: 'The first is a finding from a study; the second is a criticism of the way the study was conducted.'
      reason: 'misdescribes both, since the first is a belief and the study is not criticized.'
  solution: >-
    "Many executives believe" usually introduces a view that the author is about to oppose,
    and "however" confirms it. The study in the middle is the evidence. The second portion
    is what the author concludes from that study, limited with care to routine work.

- id: forecast-self-defeating
  difficulty: 2.2
  stem: |
    **Whenever the agriculture ministry has forecast a shortage of onions, prices at harvest have turned out to be unusually low.** Legislators cite this record as proof that the ministry's analysts misjudge the market. But the forecasts appear before planting, and farmers who read them plant more onions than they had intended. So **a glut is just what one should expect to follow even a well-founded warning.** The record, then, does not show the analysts to be incompetent.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: "The first is evidence whose significance the argument disputes; the second is a conclusion drawn in order to support the argument's main conclusion."
    reason: 'recognizes accepted data and an intermediate step.'
  distractors:
    - text: 'The first is evidence whose significance the argument disputes; the second is the main conclusion that the argument is meant to establish.'
      reason: 'stops one step early; the final sentence is inferred from the second portion.'
    - text: 'The first is evidence whose accuracy the argument disputes; the second is an intermediate conclusion that supports the main one.'
      reason: 'is wrong about the first, since the author accepts the record and explains it.'
    - text: 'The first is the judgment that the argument opposes; the second is an alternative to that judgment.'
      reason: "confuses the record with the legislators' judgment about the analysts."
    - text: 'The first is a generalization that the argument defends; the second is an instance of it.'
      reason: 'treats the second as an example, although it is an inference about why the pattern arises.'
  solution: >-
    The author never denies the record, only that it proves incompetence. The second portion
    begins with "So" and is inferred from the farmers' behavior, but it is not the end of
    the line: it is the reason for the last sentence. When two sentences both look like
    conclusions, the main one is the one that the other supports.

- id: distinction-method-museum
  difficulty: 1.1
  stem: |
    Trustee: Our museum's charter commits it to preserving its collection for the public. Selling the twelve duplicate prints would therefore violate the charter.

    Curator: Preserving a collection is not the same as keeping every object in it. A collection is preserved when its range and quality are maintained, and the sale would diminish neither, while paying for repairs to works that would otherwise be lost.

    The curator responds to the trustee by
  key:
    text: "arguing that the trustee's conclusion rests on a mistaken understanding of a key phrase"
    reason: 'describes the distinction drawn about preserving a collection.'
  distractors:
    - text: 'conceding that the sale would violate the charter but maintaining that its benefits justify the violation'
      reason: 'has the curator admit a violation, which is exactly what is denied.'
    - text: 'denying that the charter contains the commitment that the trustee attributes to it'
      reason: 'confuses disputing the meaning of the words with disputing their presence.'
    - text: 'contending that the charter is out of date and ought to be revised'
      reason: 'attributes a proposal that the curator has no need to make.'
    - text: 'citing an earlier sale to which the trustee did not object'
      reason: 'refers to a precedent that is never mentioned.'
  solution: >-
    The curator accepts the charter and its wording but says that "preserving a collection"
    means maintaining its range and quality, not retaining each item. On that reading the
    sale complies. The mention of repairs is tempting as an "ends justify the means"
    defense, but it is offered to show that the sale serves preservation.

- id: timber-reputation
  difficulty: 0.0
  stem: |
    A material's reputation can lag far behind its capabilities. Laminated timber, for instance, is still widely regarded as a fire hazard, although thick beams of it keep their strength in a blaze longer than unprotected steel does. Since building codes are written by committees that are sensitive to public opinion, it is likely that the codes restrict some materials more tightly than safety requires.

    The claim that thick beams of laminated timber keep their strength in a fire longer than unprotected steel figures in the argument in which of the following ways?
  key:
    text: 'It is part of an illustration of a general claim that serves as a premise.'
    reason: 'places it within the example of a lagging reputation.'
  distractors:
    - text: 'It is the conclusion that the remarks about building codes are intended to establish.'
      reason: 'reverses the flow, since the argument ends with the codes.'
    - text: 'It is a widely held belief that the argument suggests has had too much influence on codes.'
      reason: 'confuses the fact about timber with the popular belief that it contradicts.'
    - text: 'It is offered as a reason for restricting the use of steel.'
      reason: 'invents a recommendation; steel is only a point of comparison.'
    - text: "It is an exception to the argument's opening claim."
      reason: 'has it opposing the claim that it exemplifies.'
  solution: >-
    "For instance" shows that the timber sentence illustrates the opening statement that
    reputations lag behind capabilities. The fact about strength in a fire supplies the
    "capability" half of that example. The opening statement then combines with the point
    about committees to yield the conclusion about codes.

- id: objection-and-reply-tolls
  difficulty: 0.9
  stem: |
    The province ought to charge drivers for using the coastal highway at peak hours, since doing so would shorten journeys for everyone who depends on the road. It will be objected that **such charges weigh most heavily on people with low incomes.** In many places that would be a decisive consideration. Here, however, **nearly all low-income commuters on the route travel by bus,** and buses would pay nothing while moving faster.

    In the argument above, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is an anticipated objection; the second is a reason for thinking it does not apply in this case.'
    reason: 'describes the objection and its local answer.'
  distractors:
    - text: 'The first is an anticipated objection; the second is evidence that objections of that kind are generally unfounded.'
      reason: 'overreaches, since the author says that the objection would be decisive in many places.'
    - text: 'The first is a drawback that the argument admits its proposal will have; the second is a benefit said to outweigh it.'
      reason: 'has the author accept that the poor would be burdened here, which is denied.'
    - text: "The first is a consideration raised against the argument's proposal; the second is the main conclusion of the argument."
      reason: 'misses the conclusion, which is the opening recommendation.'
    - text: "The first is a reason for the argument's proposal; the second is a fact that qualifies it."
      reason: 'puts each portion on the wrong side.'
  solution: >-
    The conclusion comes first: charge for the highway. "It will be objected" introduces a
    criticism that the author foresees. The reply is neither that the criticism is always
    wrong nor that it is outweighed, but that local facts make it inapplicable, because the
    poorer commuters ride buses that would not be charged.

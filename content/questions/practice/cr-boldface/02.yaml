- id: two-premises-warehouse
  difficulty: -0.9
  stem: |
    Calder Books should move its warehouse from the capital to the town of Wick. For one thing, **rents for industrial buildings in Wick are less than half of those in the capital.** For another, **Wick lies at the junction of the two highways along which most of the company's shipments travel.** Admittedly, a few experienced employees would be unwilling to move, but they could be replaced within months.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: "Each is a separate consideration offered in support of the argument's conclusion."
    reason: 'identifies two independent premises.'
  distractors:
    - text: "The first supports the argument's conclusion; the second is offered to explain why the first is true."
      reason: 'has the highways explain the low rents, but "For another" introduces a new reason.'
    - text: 'Each is a premise that supports the conclusion only when combined with the other.'
      reason: 'overlooks that low rent would be a reason to move even without the highways, and the reverse.'
    - text: 'The first is an intermediate conclusion; the second is offered to show that the first is true.'
      reason: 'treats the claim about rents as inferred, although nothing is offered in support of it.'
    - text: 'Each is an advantage conceded to a plan that the argument nonetheless opposes.'
      reason: "mistakes the author's side; the only concession is the one about employees."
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
    text: 'The first is a prediction that the argument disputes; the second is a consideration that undercuts the reasoning behind it.'
    reason: "describes the opposing forecast and the author's evidence."
  distractors:
    - text: 'The first is a prediction that the argument defends; the second distinguishes a case that seems to count against it.'
      reason: "gives the author the economists' forecast; the tobacco case favors that forecast."
    - text: 'The first is a prediction that the argument defends; the second concedes a limit to its scope.'
      reason: 'ignores the last sentence, which says that the forecast is likely to prove wrong.'
    - text: 'The first is a prediction that the argument disputes; the second concedes a point to its authors.'
      reason: 'picks the wrong concession, which is the sentence about tobacco.'
    - text: 'The first is a premise of reasoning that the argument opposes; the second distinguishes a case that seems to support it.'
      reason: "calls the first a premise, but it is the conclusion of the economists' reasoning."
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
    - text: 'The first is the main conclusion of reasoning that the argument opposes; the second is a claim used to challenge it.'
      reason: "stops the critics' chain too early; they go on to conclude that the money would be wasted."
    - text: "The first is the main conclusion of reasoning that the argument opposes; the second is the argument's own main conclusion."
      reason: "misplaces both conclusions, which concern wasted money and the failure of the critics' case."
    - text: 'The first is an unsupported premise of reasoning that the argument opposes; the second is a claim used to challenge it.'
      reason: 'overlooks "hence," which shows that the critics infer the decline from the size of ships.'
    - text: "The first is a point that the argument concedes; the second is a reason for denying that the critics' conclusion follows."
      reason: 'has the author grant that traffic will decline, which is the very step under attack.'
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
    - text: 'suggesting that she has confused a cause of success with one of its effects'
      reason: 'would have Anders say that success leads to advertising, but he offers no causal claim.'
    - text: 'arguing that an apparent exception to her rule in fact conforms to it'
      reason: 'reverses his purpose; he presents Bellweather as a real exception.'
    - text: 'showing that a practice she considers necessary is not by itself sufficient'
      reason: 'would need a firm that advertised and failed; his firm succeeded without advertising.'
    - text: 'accepting her conclusion while rejecting the reason that she gives for it'
      reason: 'has him agree that leaders must advertise, which his example denies.'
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
    - text: 'The first is a common belief that the argument calls into question; the second is evidence against an explanation of it.'
      reason: 'misplaces the doubt, which concerns pesticide and not the larger yield of honey.'
    - text: 'The first describes a phenomenon that the argument seeks to explain; the second is evidence against an explanation of it.'
      reason: 'is right about the first, but the evidence against the pesticide account is the tests.'
    - text: 'The first is a common belief that the argument calls into question; the second explains how that belief arose.'
      reason: 'treats the larger yield as an illusion, though the author accepts it as a fact.'
    - text: 'The first is a prediction derived from a hypothesis that the argument rejects; the second is an assumption of that hypothesis.'
      reason: "assigns the point about flowers to the pesticide account, when it is the author's rival to it."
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
    - text: 'The first is a rule that the attorney admits was broken; the second is a principle invoked to excuse the breach.'
      reason: 'has the attorney admit a breach, but the conclusion is that there was no "alteration" at all.'
    - text: "The first is a rule that the attorney admits was broken; the second is an intermediate conclusion of the attorney's."
      reason: 'is wrong twice: no breach is admitted, and nothing is offered in support of the second.'
    - text: "The first is a fact whose interpretation is at issue; the second is an intermediate conclusion of the attorney's."
      reason: 'is right about the first, but the second is a principle that is asserted rather than inferred.'
    - text: "The first is a claim of the landlord's that the attorney denies; the second is an assumption on which that claim rests."
      reason: 'ignores "The lease does say that" and gives the attorney''s principle to the landlord.'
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
    - text: 'Confirming a hypothesis by verifying a prediction that is derived from it'
      reason: 'requires positive evidence of settling, and none is offered.'
    - text: 'Showing that the same conclusion follows whichever of several possibilities holds'
      reason: 'describes a dilemma, in which no possibility is discarded; here two are.'
    - text: 'Tracing two apparently separate causes to a single underlying condition'
      reason: 'would have settling produce the traffic and the frost, which are simply dismissed.'
    - text: 'Inferring a cause from the fact that it appeared just before its supposed effect'
      reason: 'misuses the point about summer, which serves only to exclude frost.'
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
    - text: 'The first is a view that the argument challenges; the second is the evidence against it.'
      reason: 'confuses the verdict with the evidence, which is the study of claims processors.'
    - text: 'The first is a generalization that the argument defends; the second concedes an exception.'
      reason: "makes the executives' belief the author's, though nothing is said in its defense."
    - text: 'The first is a generalization that the argument defends; the second is an objection that it answers.'
      reason: "treats the last sentence as someone else's objection, but it is the author's and gets no answer."
    - text: 'The first is a finding that the argument reinterprets; the second concedes a weakness in it.'
      reason: 'calls the first a finding, but it is only what many executives believe.'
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
      reason: 'is right about the first, but the second is the reason for the last sentence, which is the main conclusion.'
    - text: 'The first is a generalization whose accuracy the argument disputes; the second is the main conclusion that the argument is meant to establish.'
      reason: 'has the author deny the record, which is accepted and explained.'
    - text: "The first is an intermediate conclusion of the argument's opponents; the second is the main conclusion that the argument is meant to establish."
      reason: 'treats the record as something that the legislators infer, when it is their starting point.'
    - text: 'The first is a generalization whose accuracy the argument disputes; the second is an absurd consequence that is said to follow from it.'
      reason: 'reads the second as an absurdity, but the author sincerely asserts it.'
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
    - text: 'conceding that the sale would break a commitment but maintaining that its benefits justify it'
      reason: "has the curator admit a violation, but on the curator's reading the sale complies."
    - text: 'pointing out that the commitment the trustee cites conflicts with another in the charter'
      reason: 'invents a second commitment; only the one about preservation is discussed.'
    - text: "showing that the trustee's reasoning would also forbid actions that the trustee approves"
      reason: 'requires an example of something the trustee approves, and the curator gives none.'
    - text: 'contending that the circumstances that once justified a commitment no longer exist'
      reason: 'treats the charter as out of date, whereas the curator accepts it as it stands.'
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
    - text: 'It is the sole evidence for the conclusion that one material should be restricted.'
      reason: 'supposes a recommendation about steel, but the conclusion is that some rules are too tight.'
    - text: 'It is an apparent exception to a general claim that the argument defends.'
      reason: 'reverses its role; "for instance" shows that it is an example of the opening claim.'
    - text: 'It is a widely held belief that is said to have had undue influence.'
      reason: 'confuses the fact about timber with the reputation that the fact contradicts.'
    - text: 'It is an intermediate conclusion drawn from a claim about public opinion.'
      reason: 'treats it as inferred, but it is simply reported, and opinion could not establish it.'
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
    - text: 'The first is a drawback that the argument admits its proposal will have; the second is a benefit said to outweigh it.'
      reason: 'has the author admit that the poor will suffer here, which is what the reply denies.'
    - text: 'The first is a drawback that the argument admits its proposal will have; the second is a way to lessen it.'
      reason: 'reads a fact about how people already travel as a remedy for an admitted harm.'
    - text: 'The first is an anticipated objection; the second is evidence that such objections are generally unfounded.'
      reason: 'goes too far, since the author says that in many places the objection would be decisive.'
    - text: 'The first is an assumption of the proposal; the second is evidence that it is generally unfounded.'
      reason: 'gives the first to the proposal''s supporters, though "It will be objected" assigns it to critics.'
  solution: >-
    The conclusion comes first: charge for the highway. "It will be objected" introduces a
    criticism that the author foresees. The reply is neither that the criticism is always
    wrong nor that it is outweighed, but that local facts make it inapplicable, because the
    poorer commuters ride buses that would not be charged.

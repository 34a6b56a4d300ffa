- id: rock-record-gaps
  text: |-
    A cliff of layered sandstone invites comparison with a book, each bed a page and the whole a continuous narrative. Geologists have always known that some pages are missing, since an eroded surface occasionally shows where millions of years of deposits were stripped away. But they long treated such gaps as interruptions in a record that was otherwise reasonably complete.

    A simple compilation makes that assumption hard to sustain. If one divides the thickness of a deposit by the time it took to form, one obtains a rate of accumulation. When thousands of such rates are compared, they turn out to depend less on the setting, whether river, delta, or coastal shelf, than on the length of the interval measured. Rates measured over a day are hundreds of times greater than rates measured over a century, and those in turn dwarf rates measured over a million years. Sediment cannot know how long it is being watched. The only plausible explanation is that longer intervals contain longer pauses, and that pauses occur at every scale, most of them leaving no visible mark. A bed laid down in an afternoon's flood may be all that represents a thousand years.

    The consequences extend beyond geology. A paleontologist who finds one species abruptly replaced by another in the next bed may be looking at a gradual transition most of which went unrecorded. And because storms and floods are more likely than quiet days to leave deposits thick enough to survive, an ancient coast may look far more violent than it was. The rocks are not thereby rendered useless; what they record really happened. But they are less like a diary than like an album of photographs, taken at irregular intervals and mostly on unusual occasions.
  questions:
    - id: main-idea
      difficulty: 0.2
      stem: Which of the following most accurately states the main idea of the passage as a whole?
      key:
        text: Layered rocks preserve much less of the past than their appearance suggests.
        reason: states the claim that the compilation supports and the last paragraph applies.
      distractors:
        - text: Sediment accumulates much more rapidly today than it did in the distant past.
          reason: misreads the rates, which vary with the length of the interval and not with its age.
        - text: Methods of dating layered rocks are less accurate than geologists have assumed.
          reason: blames the dates, although the argument takes them to be correct.
        - text: Storms and floods were more frequent on ancient coasts than they are on modern ones.
          reason: accepts an impression that the author warns may be an illusion.
        - text: Species that seem to have appeared abruptly are now known to have evolved gradually.
          reason: hardens one possible consequence into a fact and makes it the subject.
      solution: The first paragraph gives the old assumption, a nearly complete record. The second shows that unseen pauses occur at every scale, and the third draws out what follows. Everything turns on the record's being mostly gaps. Species and storms are illustrations of that point, so choices about them are too narrow.
    - id: second-paragraph
      difficulty: 1
      stem: Which of the following best describes the line of reasoning in the second paragraph of the passage?
      key:
        text: An odd pattern in a body of measurements is described, and something unseen is inferred in order to account for it.
        reason: matches the dependence of rate on interval and the invisible pauses deduced from it.
      distractors:
        - text: An odd pattern in a body of measurements is described, and the measurements are dismissed as having been carelessly made.
          reason: has the author reject data that are in fact trusted and explained.
        - text: A hypothesis about something unseen is proposed, and an experiment that was designed to test it is then recounted in detail.
          reason: reverses the order, since the data come first, and no experiment is run.
        - text: Measurements from three settings are compared, and the differences among the settings are traced to a single cause.
          reason: stresses the settings, which the paragraph says matter comparatively little.
        - text: Two methods of calculating a quantity are contrasted, and the simpler of them is recommended.
          reason: finds two methods where one calculation is applied to different intervals.
      solution: 'The paragraph begins with data: the longer the interval, the lower the rate. "Sediment cannot know how long it is being watched" marks this as puzzling. The author then reasons to "the only plausible explanation," pauses that mostly leave no visible mark. The movement is from an observed pattern to a hidden cause.'
    - id: evidence-attitude
      difficulty: 0.6
      stem: The author's attitude toward the use of layered rocks as evidence about the past is best described as
      key:
        text: trusting of what they show but wary of taking it as typical
        reason: joins "what they record really happened" to the warning about unusual occasions.
      distractors:
        - text: doubtful that the events they seem to record actually took place
          reason: contradicts the author's assurance that what they record really happened.
        - text: confident where rivers are concerned but skeptical where coasts are
          reason: draws a line between settings that the author treats alike.
        - text: hopeful that better techniques will recover the intervals they omit
          reason: adds an optimism about future methods that is nowhere expressed.
        - text: accepting of their use by geologists but not of their use by paleontologists
          reason: turns a caution offered to paleontologists into a ban on their using rocks.
      solution: The last two sentences hold the attitude. The rocks are not useless, because what they record is real; but they resemble photographs taken "mostly on unusual occasions." The author thus accepts each piece of evidence while warning that the pieces are an unrepresentative sample. Look for the choice with both halves.
    - id: opening-closing
      difficulty: -0.5
      stem: Which of the following best describes the relationship between the first and last sentences of the passage?
      key:
        text: The last replaces a comparison made in the first with a more fitting one.
        reason: traces the move from a continuous book to an album of photographs.
      distractors:
        - text: The last supplies a specific example of a general rule stated in the first.
          reason: mistakes a second figure of speech for an example of the first.
        - text: The last gives a direct answer to a question that is posed in the first.
          reason: requires an opening question, and the first sentence asks none.
        - text: The last repeats, in different words, a comparison introduced in the first.
          reason: misses that the final image is offered in contrast to a continuous narrative.
        - text: The last makes a prediction on the basis of a discovery reported in the first.
          reason: finds a forecast and a discovery in two sentences that contain neither.
      solution: The passage opens by likening a cliff to a book that tells a continuous story. It closes by saying that rocks are "less like a diary than like an album of photographs." The author returns to the opening image in order to correct it, a common way of rounding off an argument.
- id: school-fadeout
  text: |-
    Evaluations of intensive preschool programs tend to follow a dispiriting course. Children who attended enter school well ahead of similar children who did not; by the age of nine or ten, the difference in test scores has all but vanished. Legislators have understandably asked why they should pay for an advantage so short-lived. Yet in the few studies that have followed children into adulthood, the advantage returns: former participants are more likely to have finished school and to be employed. Any adequate account of these programs must explain both the disappearance and the return.

    The disappearance is the easier part. The word commonly used for it, "fadeout," implies that participants forget what they learned, but their scores show no such loss. Rather, the other children catch up. Counting and letter recognition are skills that nearly every pupil acquires sooner or later, and teachers, reasonably enough, concentrate on those who have not yet acquired them.

    The return is usually credited to traits such as persistence and self-control, which preschool is supposed to instill and achievement tests to miss. This may be right, but the evidence offered for it is often just the adult success that it is meant to explain; where researchers have measured such traits directly, the differences have tended to shrink on much the same schedule as the test scores. Education researcher Miriam Oyelaran proposes instead that no lasting change in the child is needed. A temporary lead, if it comes at the moment when schools decide who will repeat a grade or be placed in a slower class, may set a pupil on a path that the institution itself then maintains. Her proposal is so far untested, but it has the merit of being testable: the adult benefits should be smallest in school systems that postpone such sorting.
  questions:
    - id: organization
      difficulty: 0.3
      stem: Which of the following best describes the overall organization of the passage about preschool programs?
      key:
        text: A two-part puzzle is presented, and each part is then taken up in turn.
        reason: matches the disappearance and the return, which get a paragraph each.
      distractors:
        - text: A policy is described, and arguments for and against funding it are weighed.
          reason: enlarges the legislators' question, which the passage does not go on to debate.
        - text: Two sets of findings are contrasted, and one of them is shown to be unreliable.
          reason: has the author discard a finding, though both are accepted as needing explanation.
        - text: A theory is stated, and two kinds of evidence that support it are then reviewed.
          reason: starts from a theory, whereas the passage starts from facts that lack one.
        - text: A program's failure is documented, and two ways of improving it are proposed.
          reason: mistakes explanations for reforms and ignores the program's long-run success.
      solution: 'The first paragraph ends with a road map: any account "must explain both the disappearance and the return." The second paragraph begins "The disappearance," and the third begins "The return." When an author announces a plan and the paragraph openings follow it, the organization can be read from those sentences alone.'
    - id: traits-attitude
      difficulty: 1.7
      stem: The author's attitude toward the explanation that appeals to "persistence and self-control" is best described as
      key:
        text: unconvinced, because the evidence offered for the explanation often presupposes that it is right
        reason: identifies the circularity of citing adult success to prove the supposed cause of adult success.
      distractors:
        - text: dismissive, because the traits in question cannot be measured by any direct means
          reason: overstates the attitude and ignores the direct measurements that the author cites.
        - text: skeptical, because the traits in question seem to have little bearing on adult life
          reason: gives the right attitude for the wrong reason; the doubt is whether preschool changes the traits lastingly.
        - text: favorable, because it accounts for a benefit that achievement tests are unable to detect
          reason: reports why others like the explanation and overlooks the author's "but."
        - text: receptive, because studies that assess the traits directly have tended to bear it out
          reason: reverses those studies, in which the differences shrank over time.
      solution: '"This may be right, but" signals doubt short of rejection. Two grounds follow. The evidence is often "just the adult success that it is meant to explain," which is reasoning in a circle, and direct measures show the traits fading. Three choices are negative, so the stated reason must decide among them.'
    - id: second-paragraph
      difficulty: 0.7
      stem: Which of the following best expresses the main point of the second paragraph of the passage?
      key:
        text: The gap closes because other children gain, not because participants lose ground.
        reason: states the contrast on which the paragraph turns at "Rather."
      distractors:
        - text: Teachers are to blame for neglecting the pupils who arrive at school best prepared.
          reason: adds blame, although the author says that teachers act "reasonably enough."
        - text: Skills that are learned at a very early age are especially likely to be forgotten later.
          reason: accepts the implication of the word "fadeout," which the paragraph denies.
        - text: Preschools should devote less of their time to counting and to letter recognition.
          reason: draws a recommendation that the paragraph does not make.
        - text: Tests given to nine-year-olds conceal a lead in basic skills that participants still hold.
          reason: treats the closing of the gap as an illusion, when the others really do catch up.
      solution: The paragraph corrects a misleading word. "Fadeout" suggests forgetting, but participants' scores show no loss; "rather, the other children catch up." The last sentence merely explains why they do. The main point of a paragraph is usually the claim that its other sentences support, and here that is the catching up.
    - id: oyelaran-attitude
      difficulty: 0.9
      stem: Which of the following best characterizes the author's assessment of the proposal made by Oyelaran?
      key:
        text: It deserves attention because evidence could show whether it is wrong.
        reason: reflects the praise of the proposal as testable though untested.
      distractors:
        - text: It has been confirmed by comparisons among different school systems.
          reason: treats a prediction about school systems as a result already obtained.
        - text: It is implausible because it posits no lasting change in the children themselves.
          reason: turns the proposal's distinctive feature into an objection that the author does not raise.
        - text: It is ingenious but would be nearly impossible to put to a practical test.
          reason: contradicts the one merit that the author names.
        - text: It is valuable chiefly because it shows that schools should postpone sorting pupils.
          reason: converts a way of checking the proposal into advice for schools.
      solution: 'The author''s whole verdict is the last sentence: the proposal is "so far untested, but it has the merit of being testable." That is interest without endorsement. The clause after the colon says what should be found if she is right, and the word "should" there expresses a prediction, not a finding or a recommendation.'
- id: company-stores
  text: |-
    Few institutions in American labor history have a worse reputation than the coal company store, which is remembered as having charged extortionate prices to miners who could shop nowhere else and as having bound them to their employers by debt. In a new book, economic historian Walter Ishikawa sets out to test this memory against the account books of some forty mining firms.

    His results will surprise many readers. Prices at the stores were typically only a few percent above those of independent merchants in nearby towns, a difference that the cost of hauling goods to remote camps largely explains. Few miners owed more than two weeks' wages. Ishikawa's explanation is persuasive: miners moved often, and a firm known for gouging had to pay higher wages to recruit them. His chapters on prices, which rest on a decade's labor in neglected archives, are unlikely to be superseded.

    Having shown that the stores were not what the miners said they were, however, Ishikawa concludes that the miners' complaints were mere rhetoric, devised by union organizers to win public sympathy. Here his sources fail him. An account book records what was charged; it does not record that the clerk who extended credit could withdraw it on the first day of a strike, or that a family seen carrying parcels from a rival shop might find its breadwinner assigned to a poorer seam. Miners' letters, which he scarcely cites, dwell on such matters far more than on the price of flour, and did so long before any organizer arrived. A power may be resented even when it is seldom used. Ishikawa has established what the stores cost their customers in money, and it is no small achievement, but he has mistaken that for the whole bill.
  questions:
    - id: purpose
      difficulty: -0.6
      stem: The passage as a whole is primarily concerned with doing which of the following?
      key:
        text: Assessing the strengths and limits of a historical study
        reason: covers the praise of the second paragraph and the criticism of the third.
      distractors:
        - text: Tracing the rise and decline of a commercial institution
          reason: promises a chronology of the stores that the passage does not give.
        - text: Reporting the author's own research in company archives
          reason: credits the author with work that was done by Ishikawa.
        - text: Reconciling the conclusions of two economic historians
          reason: needs a second historian, and only one is discussed.
        - text: Explaining how unions won public sympathy for coal miners
          reason: builds on a claim of Ishikawa's that the author rejects.
      solution: The passage reads as a book review. It introduces Ishikawa's book, reports and praises its findings on prices, and then, at "however," objects to one of its conclusions. The subject throughout is the quality of the book. The stores themselves are discussed only as a means of judging it.
    - id: prices-attitude
      difficulty: -0.2
      stem: The author's attitude toward Ishikawa's work on the prices charged by company stores is best described as
      key:
        text: admiration without significant reservation
        reason: fits "persuasive" and "unlikely to be superseded."
      distractors:
        - text: acceptance tempered by doubts about his sample
          reason: invents a worry about the forty firms that the author never voices.
        - text: surprise verging on outright disbelief
          reason: gives the author the surprise predicted for readers, and adds a disbelief that is absent.
        - text: respect for his effort but distrust of his figures
          reason: is half right; the author says that he has "established" what the stores cost.
        - text: indifference to a matter of little importance
          reason: ignores the author's remark that the work is "no small achievement."
      solution: "The question is limited to the work on prices. There the author's words are all favorable: the explanation is persuasive and the chapters are unlikely to be superseded. The later criticism concerns a different matter, what Ishikawa infers about the miners' complaints. A mixed attitude is not always the safe answer."
    - id: third-paragraph
      difficulty: 1.4
      stem: Which of the following best states the main point of the final paragraph of the passage?
      key:
        text: Miners had real grievances against the stores of a kind that Ishikawa's sources could not record.
        reason: captures the claim that account books miss the stores' power over miners.
      distractors:
        - text: The stores' account books were altered to conceal the amounts that miners were really charged.
          reason: alleges falsification, whereas the author accepts the books as far as they go.
        - text: Companies punished miners through the stores much more often than Ishikawa acknowledges.
          reason: stresses frequency, though the author allows that the power was seldom used.
        - text: Union organizers persuaded miners to resent practices that they had previously accepted.
          reason: resembles Ishikawa's view, which the early letters refute.
        - text: Miners' letters are a more reliable guide to the stores' prices than company records are.
          reason: misuses the letters, which are valued for what they say about matters other than price.
      solution: Ishikawa infers from fair prices that the complaints were empty. The author replies that miners objected mainly to the stores' power over them, which ledgers do not show. "A power may be resented even when it is seldom used" makes clear that the point is about the kind of grievance and not about how often abuse occurred.
    - id: second-paragraph
      difficulty: 0.2
      stem: Which of the following best describes the relation of the second paragraph to the first sentence of the passage?
      key:
        text: It reports findings that tell against both of the charges mentioned in that sentence.
        reason: matches the modest prices and the small debts.
      distractors:
        - text: It reports findings that refute one charge in that sentence but confirm the other.
          reason: overlooks either the finding on prices or the finding that few miners owed much.
        - text: It identifies the people with whom the charges mentioned in that sentence originated.
          reason: anticipates the union organizers, who appear only in the third paragraph.
        - text: It shows that the charges in that sentence hold for remote stores but not for others.
          reason: misreads the remark about remote camps, which explains a small difference in prices.
        - text: It accepts the charges in that sentence but argues that high wages made up for the harm.
          reason: distorts the point that the prospect of paying higher wages deterred firms from gouging.
      solution: "The first sentence contains two charges against the stores: extortionate prices and bondage by debt. The second paragraph answers them in the same order. Prices were only a few percent above those of independent merchants, and few miners owed more than two weeks' wages. The second answer takes one short sentence and is easy to miss."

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
        - text: The completeness of a rock record depends chiefly on the setting in which it formed.
          reason: picks the factor that the compilation shows to matter less.
        - text: Gaps in layered rocks, though long, interrupt an otherwise continuous record.
          reason: states the old assumption that the second paragraph makes "hard to sustain."
        - text: Rare, violent events have shaped the history of life more than gradual change has.
          reason: takes the record at face value, which is the error that the author warns against.
        - text: The gaps in layered rocks can reveal as much as the layers do.
          reason: makes evidence of the gaps, most of which leave "no visible mark."
      solution: The first paragraph gives the old assumption, a nearly complete record. The second shows that unseen pauses occur at every scale, and the third draws out what follows. Everything turns on the record's being mostly gaps. Species and storms appear only as illustrations of how such a record can mislead.
    - id: second-paragraph
      difficulty: 1
      stem: Which of the following best describes the line of reasoning in the second paragraph of the passage?
      key:
        text: An odd pattern in a body of measurements is described, and something unseen is inferred in order to account for it.
        reason: matches the dependence of rate on interval and the invisible pauses deduced from it.
      distractors:
        - text: An odd pattern in a body of measurements is described, and it is traced to errors in the way that the oldest samples were dated.
          reason: blames the dating, whereas the author accepts the measurements and infers pauses.
        - text: A prediction is derived from a new hypothesis, and a body of measurements is then gathered in order to test it.
          reason: reverses the order, since the pauses are inferred only after the data are described.
        - text: Measurements from three settings are compared, and the differences among the settings are traced to a single cause.
          reason: stresses the settings, which the paragraph says matter comparatively little.
        - text: Two explanations of a discrepancy are developed, and a further observation is cited in order to decide between them.
          reason: counts two explanations where the author allows "the only plausible" one.
      solution: 'The paragraph begins with data: the longer the interval, the lower the rate. "Sediment cannot know how long it is being watched" marks this as puzzling. The author then reasons to "the only plausible explanation," pauses that mostly leave no visible mark. The movement is from an observed pattern to a hidden cause.'
    - id: evidence-attitude
      difficulty: 0.6
      stem: The author's attitude toward the use of layered rocks as evidence about the past is best described as
      key:
        text: trusting of what they show but wary of taking it as typical
        reason: joins "what they record really happened" to the warning about unusual occasions.
      distractors:
        - text: confident about long intervals but doubtful about short ones
          reason: draws a line that the author does not; longer intervals contain longer pauses.
        - text: trusting where no erosion is visible but wary where it is
          reason: relies on visible gaps, though most pauses leave no mark.
        - text: troubled by their gaps but hopeful that other sites can fill them
          reason: adds a hope of completing the record that is never expressed.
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
        - text: The last concedes an exception to a rule that is stated in the first.
          reason: finds a rule and an exception where there are two competing images.
        - text: The last resolves a paradox that is presented in the first.
          reason: sees a paradox in an opening sentence that offers only a simple likeness.
        - text: The last reaffirms, on new grounds, a comparison introduced in the first.
          reason: misses "less like a diary," which gives up the image of a book.
        - text: The last states literally what the first expresses through a comparison.
          reason: overlooks that the album is another comparison, and one with a contrary point.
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
        - text: A policy is challenged, and a qualified case for keeping it is made.
          reason: follows up the legislators' question, though the author never argues about funding.
        - text: Two findings are contrasted, and one is traced to a flaw in method.
          reason: discards a finding, whereas the author accepts both and seeks to explain them.
        - text: Two puzzling results are reported, and a single cause of both is proposed.
          reason: unites results to which the author gives separate explanations.
        - text: A usual explanation is stated, and a rival is then shown to be right.
          reason: fits only the last paragraph, and overstates a proposal that is "so far untested."
      solution: 'The first paragraph ends with a road map: any account "must explain both the disappearance and the return." The second paragraph begins "The disappearance," and the third begins "The return." When an author announces a plan and the paragraph openings follow it, the organization can be read from those sentences alone.'
    - id: traits-attitude
      difficulty: 1.7
      stem: The author's attitude toward the explanation that appeals to "persistence and self-control" is best described as
      key:
        text: unconvinced, because the case made for it is often circular
        reason: identifies the circularity of citing adult success to prove the supposed cause of adult success.
      distractors:
        - text: doubtful, because it invokes traits that cannot be directly measured
          reason: overlooks the researchers who have measured the traits directly.
        - text: cautious, because the traits may be a cause of enrollment rather than a result
          reason: raises a problem of selection that the author never mentions.
        - text: dissatisfied, because it fails to say why test scores converge
          reason: demands an account of the disappearance, when the traits are meant to explain the return.
        - text: receptive, although it has yet to be put to any test
          reason: transfers to this explanation the author's verdict on Oyelaran's proposal.
      solution: '"This may be right, but" signals doubt short of rejection. Two grounds follow. The evidence is often "just the adult success that it is meant to explain," which is reasoning in a circle, and direct measures show the traits fading. Most of the choices are negative, so the stated reason must decide among them.'
    - id: second-paragraph
      difficulty: 0.7
      stem: Which of the following best expresses the main point of the second paragraph of the passage?
      key:
        text: The gap closes because the other children learn the same skills.
        reason: states the contrast on which the paragraph turns at "Rather."
      distractors:
        - text: The gap closes because participants go on to weaker schools.
          reason: supplies a familiar explanation, but the quality of later schools is never compared.
        - text: Early skills fade not because they are trivial but because they go unused.
          reason: accepts that skills fade, though participants' scores "show no such loss."
        - text: Teachers are mistaken in giving most of their attention to pupils who are behind.
          reason: criticizes a practice that the author says is followed "reasonably enough."
        - text: The gap only seems to close, since later tests measure different skills.
          reason: calls the closing an illusion, whereas the other children really do catch up.
      solution: The paragraph corrects a misleading word. "Fadeout" suggests forgetting, but participants' scores show no loss; "rather, the other children catch up." The last sentence merely explains why they do. The main point of a paragraph is usually the claim that its other sentences support, and here that is the catching up.
    - id: oyelaran-attitude
      difficulty: 0.9
      stem: Which of the following best characterizes the author's assessment of the proposal made by Oyelaran?
      key:
        text: It deserves attention because evidence could show whether it is wrong.
        reason: reflects the praise of the proposal as testable though untested.
      distractors:
        - text: It fits the existing comparisons of school systems better than its rival does.
          reason: treats the closing prediction as a comparison that has already been made.
        - text: It explains why the advantage vanishes but not why it returns.
          reason: has it backward, since the proposal is offered to explain the return.
        - text: It is appealing, but it rests on the very outcomes that it is meant to explain.
          reason: transfers to her proposal the objection made to the appeal to traits.
        - text: It is best seen as a supplement to the usual explanation.
          reason: misses "instead"; her proposal dispenses with any lasting change in the child.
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
        - text: Explaining how an institution acquired an undeserved reputation
          reason: adopts Ishikawa's view, though the author thinks that the resentment had real grounds.
        - text: Defending a surprising historical study against its critics
          reason: casts the author as a defender, when the author is the only critic in sight.
        - text: Reconciling two historians' readings of the same records
          reason: needs a second historian, and Ishikawa is the only one discussed.
        - text: Questioning the accuracy of the figures in a new study
          reason: misplaces the criticism, since the figures are "unlikely to be superseded."
      solution: The passage reads as a book review. It introduces Ishikawa's book, reports and praises its findings on prices, and then, at "however," objects to one of its conclusions. The subject throughout is the quality of the book. The stores themselves are discussed only as a means of judging it.
    - id: prices-attitude
      difficulty: -0.2
      stem: The author's attitude toward Ishikawa's work on the prices charged by company stores is best described as
      key:
        text: admiration for both his evidence and his reasoning
        reason: fits "persuasive" and "unlikely to be superseded."
      distractors:
        - text: acceptance tempered by doubts about his sample
          reason: invents a worry about the forty firms that the author never voices.
        - text: agreement with his figures but not with his explanation
          reason: overlooks the statement that his explanation "is persuasive."
        - text: respect for his effort but distrust of his figures
          reason: is half right; the author says that he has "established" what the stores cost.
        - text: approval of a careful but unsurprising result
          reason: contradicts the remark that his results "will surprise many readers."
      solution: "The question is limited to the work on prices. There the author's words are all favorable: the explanation is persuasive and the chapters are unlikely to be superseded. The later criticism concerns a different matter, what Ishikawa infers about the miners' complaints. A mixed attitude is not always the safe answer."
    - id: third-paragraph
      difficulty: 1.4
      stem: Which of the following best states the main point of the final paragraph of the passage?
      key:
        text: Miners resented the stores mainly for the power that the stores held over them.
        reason: captures the claim that account books miss the stores' power over miners.
      distractors:
        - text: The stores' listed prices understate what miners paid, since credit carried hidden charges.
          reason: takes "the whole bill" literally, though the author accepts the account of money costs.
        - text: Companies punished miners through the stores much more often than Ishikawa acknowledges.
          reason: stresses frequency, though the author allows that the power was seldom used.
        - text: Union organizers did not invent the miners' complaints about prices but did exaggerate them.
          reason: offers a compromise about organizers, whereas the author says that price was not the main complaint.
        - text: The stores kept their prices moderate chiefly because companies feared provoking strikes.
          reason: invents a motive; the author accepts that miners' mobility held prices down.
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
        - text: It explains how the charges in that sentence came to be so widely believed.
          reason: describes a matter that arises only in the third paragraph.
        - text: It shows that the charges in that sentence hold for remote stores but not for others.
          reason: misreads the remark about remote camps, which explains a small difference in prices.
        - text: It accepts the charges in that sentence but argues that high wages made up for the harm.
          reason: distorts the point that the prospect of paying higher wages deterred firms from gouging.
      solution: "The first sentence contains two charges against the stores: extortionate prices and bondage by debt. The second paragraph answers them in the same order. Prices were only a few percent above those of independent merchants, and few miners owed more than two weeks' wages. The second answer takes one short sentence and is easy to miss."

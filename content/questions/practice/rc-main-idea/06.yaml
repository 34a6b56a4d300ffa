- id: near-misses
  text: |-
    A near miss is an accident that failed to happen: the wrong drug is drawn up but noticed at the bedside, or a load slips from a crane and lands where no one is standing. Because such events are far more numerous than actual accidents and spring from the same causes, management writers have long described them as free lessons. Why, then, do inquiries into disasters so regularly uncover a string of earlier near misses from which nothing was learned?

    The customary answer is fear. Employees, it is said, conceal their errors to avoid punishment, and the cure is a reporting system that guarantees anonymity. Such systems do multiply reports. But in most of the disasters examined by organizational researcher Colm Adeyemi, the earlier incidents had been reported, discussed, and filed. The information was not missing; it had been classified as good news.

    Adeyemi's experiments show how this happens. He asked managers to evaluate a project leader who had skipped a safety check. Some were told that the project had then failed, some that it had escaped failure only through a chance shift in the weather, and some that it had gone smoothly. The second group rated the leader as highly as the third did, and was afterward the most willing of the three to skip the check themselves. Having watched the system survive a hazard, they concluded that it was robust, when all they had seen was that it was lucky.

    An organization can thus grow more confident and less safe on the very same evidence. Each escape widens the range of conditions regarded as normal, until the day the weather does not shift.
  questions:
    - id: purpose
      difficulty: 0.2
      stem: The passage as a whole is primarily concerned with doing which of the following?
      key:
        text: Explaining why organizations fail to learn from a certain kind of incident
        reason: answers the question posed at the end of the first paragraph.
      distractors:
        - text: Showing how a reform meant to improve safety has made matters worse
          reason: blames anonymous reporting, which the author finds insufficient but not harmful.
        - text: Questioning whether minor incidents and disasters have the same causes
          reason: disputes a premise that the author states and never doubts.
        - text: Accounting for employees' reluctance to disclose their errors
          reason: pursues the customary answer, though the incidents had mostly been reported.
        - text: Arguing that warnings seem clear only in hindsight
          reason: excuses the organizations, whereas the author says that they misread evidence already before them.
      solution: When a first paragraph ends in a question, the purpose of the passage is usually to answer it. Here the question is why organizations learn nothing from near misses. The author considers one answer, fear, and prefers another, that lucky escapes are read as successes. The passage explains the problem and stops without proposing any remedy.
    - id: customary-answer
      difficulty: 1.1
      stem: Which of the following best describes the author's treatment of "the customary answer" in the second paragraph?
      key:
        text: The author argues that it does not fit most of the cases studied.
        reason: reflects the finding that incidents preceding disasters had in fact been reported.
      distractors:
        - text: The author grants its diagnosis but denies that its cure changes behavior.
          reason: reverses the concession; the author agrees that anonymous systems "do multiply reports."
        - text: The author contends that it mistakes an effect for a cause.
          reason: alleges reversed causation, when the objection is that little was concealed at all.
        - text: The author suggests that it was once true but is now outdated.
          reason: introduces a change over time that the paragraph never describes.
        - text: The author shows that it applies to major disasters but not to minor accidents.
          reason: gets the evidence backward, since disasters are where it fails.
      solution: The customary answer says that near misses are hidden out of fear. The author replies that in most of the disasters studied they had been "reported, discussed, and filed." Fear may exist, and anonymity may produce more reports, but concealment cannot explain a failure to learn from incidents that were never concealed.
    - id: third-paragraph
      difficulty: -0.8
      stem: The third paragraph of the passage consists mainly of which of the following?
      key:
        text: A description of a study, followed by its results and an interpretation of them
        reason: follows the three groups, their ratings and the closing explanation.
      distractors:
        - text: A comparison of three actual projects, followed by a lesson drawn from them
          reason: mistakes three versions of one story, told to managers, for real projects.
        - text: A prediction, followed by an experiment that failed to bear it out
          reason: has the experiment disappoint Adeyemi, when it shows just what he claims.
        - text: A summary of two studies, followed by an attempt to reconcile them
          reason: needs conflicting findings, and the paragraph reports only one set of results.
        - text: A surprising finding, followed by two competing interpretations of it
          reason: counts two interpretations where only one, mistaking luck for robustness, is given.
      solution: 'The paragraph opens with "Adeyemi''s experiments" and then proceeds as research summaries usually do. It says what participants were asked and how they were divided, reports how the groups responded, and ends by saying what the response means: the managers mistook luck for robustness. The project itself is only a story told to participants.'
    - id: closing-tone
      difficulty: 0.4
      stem: The tone of the final sentence of the passage ("Each escape . . . does not shift") is best described as
      key:
        text: ominous
        reason: suits a sentence that points toward a disaster without naming it.
      distractors:
        - text: wistful
          reason: hears longing for the past in a sentence that looks ahead to disaster.
        - text: tentative
          reason: misses the certainty of "until the day," which treats failure as a matter of time.
        - text: conciliatory
          reason: finds a peace offering, though the sentence concedes nothing to anyone.
        - text: perplexed
          reason: suggests a remaining puzzle, when the author has just explained the pattern.
      solution: In the experiment, a chance shift in the weather was all that saved the project. "Until the day the weather does not shift" therefore means until the luck runs out and a real disaster occurs. The author leaves that outcome unspoken and treats it as a matter of time, which gives the ending a tone of foreboding.
- id: window-glass
  text: |-
    Visitors to old cathedrals are often told that the windowpanes are thicker at the bottom because glass is really a liquid and has been flowing downward for centuries. The claim has appeared in encyclopedias and chemistry textbooks. It is false, and not narrowly so. Extrapolating from measurements made at high temperatures, materials scientists calculate that a medieval pane at room temperature would need far longer than the age of the universe to sag perceptibly. Roman vessels, a thousand years older than any cathedral, have kept their shapes, as have antique telescope lenses, which the slightest distortion would ruin. The panes are uneven because they were cut from hand-spun disks, and glaziers often, though not always, set the heavy edge down.

    The error would hardly deserve attention if it did not grow from something true. When most liquids freeze, their atoms snap into an orderly lattice at a definite temperature. When molten glass cools, there is no such moment. The atoms merely move more and more sluggishly until, for practical purposes, they stop, still in disarray. A snapshot of their positions can scarcely be told from a snapshot of the liquid. Someone who has learned that solids are orderly and liquids disorderly may be forgiven for drawing the obvious conclusion.

    And the real situation is stranger than the legend. If the arrangement of atoms barely changes, why does the material's resistance to flow increase many trillionfold? Some physicists hold that a subtle kind of order, invisible to present instruments, spreads through the cooling glass; others, that nothing happens but a sort of atomic traffic jam. Half a century of work has not decided the matter. It is a pity that guides should go on marveling that glass flows, when what no one can explain is that it does not.
  questions:
    - id: main-idea
      difficulty: 0.8
      stem: Which of the following best expresses the main idea of the passage as a whole?
      key:
        text: A false belief about glass has its source in a feature of the material that is still not understood.
        reason: unites the refutation, the source of the error and the open question.
      distractors:
        - text: A popular claim about glass, though supported by faulty evidence, is correct in principle.
          reason: rescues a claim that the author calls "false, and not narrowly so."
        - text: Efforts to refute a legend about glass led physicists to an unexpected discovery.
          reason: makes the refutation the source of the physics, a sequence never described.
        - text: A long dispute over the nature of glass turns on definitions rather than on facts.
          reason: treats as verbal a disagreement about what really happens among the atoms.
        - text: Glass, long thought to lack any order, owes its rigidity to order of a subtle kind.
          reason: adopts one side of a question that the author says is undecided.
      solution: The first paragraph refutes the legend, but the passage does not stop there. The second explains the truth from which the error grew, and the third presents the unsolved problem that the legend obscures. A main idea has to span all three. It must also leave the legend false and the physicists' question open.
    - id: believers-attitude
      difficulty: 0.5
      stem: In the second paragraph, the author's attitude toward people who conclude that glass is a liquid is best described as
      key:
        text: indulgent
        reason: matches the remark that such a person "may be forgiven."
      distractors:
        - text: impatient
          reason: carries over the first paragraph's severity, which is aimed at the belief and not the believers.
        - text: approving
          reason: confuses excusing a mistake with endorsing the conclusion, which remains false.
        - text: wary
          reason: suggests distrust of their motives, which is never expressed.
        - text: mystified
          reason: cannot fit, since the paragraph explains exactly how they go wrong.
      solution: Keep the belief separate from the believers. The author is severe about the belief, but in the second paragraph shows how naturally it arises and says that someone who draws "the obvious conclusion" may be forgiven. To excuse an error while still regarding it as an error is to be indulgent, or lenient.
    - id: first-paragraph
      difficulty: 1.3
      stem: In the first paragraph, the author makes a case by doing each of the following EXCEPT
      key:
        text: citing measurements that show an alleged irregularity to be absent
        reason: is not done; the author agrees that the panes are uneven and disputes only the cause.
      distractors:
        - text: extending laboratory results to conditions unlike those tested
          reason: is done when scientists extrapolate from high temperatures to room temperature.
        - text: appealing to objects older than those in dispute
          reason: is done with the Roman vessels, which are a thousand years older than any cathedral.
        - text: noting that some delicate instruments remain undistorted
          reason: is done with the antique telescope lenses, which have kept their shapes.
        - text: describing a habit of certain craftsmen
          reason: is done with the glaziers, who often set the heavy edge of a pane down.
      solution: Match each choice to a sentence. The paragraph offers a calculation, two kinds of counterexample and an alternative explanation. It never denies the observation behind the legend. "The panes are uneven," the author says, and then gives a different reason. Disputing an explanation is not the same as disputing the fact explained.
    - id: physicists-stance
      difficulty: -0.5
      stem: Which of the following best describes the author's stance toward the two groups of physicists mentioned in the final paragraph?
      key:
        text: The author reports both of their views without favoring either.
        reason: fits the parallel summary and the remark that the matter is undecided.
      distractors:
        - text: The author leans toward the view that assumes less.
          reason: supplies a preference for the simpler account that no word in the paragraph expresses.
        - text: The author suggests that each has found part of the answer.
          reason: combines two views that the author presents as unresolved alternatives.
        - text: The author regrets that both have neglected a deeper question.
          reason: redirects at the physicists a regret that is aimed at tour guides.
        - text: The author suspects that their dispute is largely verbal.
          reason: dismisses a real disagreement over whether order spreads through cooling glass.
      solution: The two views are given in one balanced sentence, "Some physicists hold . . . others," with no evaluative word attached to either. The author then says that half a century of work "has not decided the matter." The regret in the last sentence is directed at tour guides and has no bearing on the physicists.
- id: urban-graveyard
  text: |-
    In the parish registers of nearly every large European city before 1800, burials outnumber baptisms. From this, demographers drew the conclusion known as the urban graveyard thesis: crowded, ill-drained cities were so lethal that their populations would have dwindled without a constant stream of newcomers from the countryside. Migrants, on this view, were the remedy for the deficit.

    Historical demographer Agnes Thorvald has proposed that they were instead its cause. A migrant who died in the city appeared in its burial register but not in its baptismal register, having been born elsewhere. She could balance the account only by having children there, and migrants, who came mostly as servants and apprentices forbidden to marry during their terms, married late or not at all. Separating the two populations in the records of one Dutch town, Thorvald found that native families produced slightly more births than deaths. Had migration ceased, she reasons, the town would have been smaller, but it would not have disappeared.

    Her critics reply that the town she chose was small and comparatively healthy, and that in great capitals, where a third or more of infants died in their first year, natives cannot have replaced themselves. They add that natives could afford to marry early only because migrants did the ill-paid work; without migrants, some natives would have been the servants. Thorvald's supporters answer that infant mortality in the capitals is itself inflated by the deaths of rural foundlings sent to urban institutions.

    Both parties now accept that a surplus of burials cannot by itself show how deadly a city was. What would settle the remaining dispute is a reconstruction of individual families in a major capital, but the very mobility that is at issue, carrying people from parish to parish, has so far defeated attempts to trace them.
  questions:
    - id: purpose
      difficulty: 0.6
      stem: Which of the following best describes the author's primary purpose in the passage?
      key:
        text: To summarize the positions taken in a dispute about the populations of early cities
        reason: covers the thesis, Thorvald's challenge and the exchange that followed.
      distractors:
        - text: To argue that a pattern long blamed on disease was a product of migration
          reason: gives the author Thorvald's thesis, which is reported but never endorsed.
        - text: To caution against generalizing about cities from one untypical town
          reason: gives the author the critics' objection, which is only one move in the debate.
        - text: To propose a way of reconciling two readings of the same urban records
          reason: expects a synthesis, but the author leaves the remaining dispute unsettled.
        - text: To recount how a new method ended a long debate among demographers
          reason: overlooks the last paragraph, in which the decisive study has not been done.
      solution: 'Notice who is speaking. Every contested claim is attributed: "demographers drew," "Thorvald has proposed," "Her critics reply," "supporters answer." The author adds only what both sides accept and what would settle the rest. When the author never takes a side, the purpose is to describe a debate, and choices that have the author argue, caution or propose all fail.'
    - id: second-paragraph
      difficulty: 1.7
      stem: Which of the following best describes how the view presented in the second paragraph is related to the view presented in the first?
      key:
        text: It accepts the same observation but gives newcomers a different role in relation to it.
        reason: matches the turn from migrants as remedy for the deficit to migrants as its cause.
      distractors:
        - text: It attributes the observation to differences in how carefully two registers were kept.
          reason: supposes faulty records, whereas migrants were rightly absent from the baptismal register.
        - text: It reaches the same conclusion but bases it on marriage rates rather than on death rates.
          reason: overlooks that Thorvald denies the conclusion that cities would have dwindled away.
        - text: It accepts that cities were deadly but locates the danger in newcomers' diseases.
          reason: misreads "cause"; Thorvald's account turns on late marriage and not on infection.
        - text: It narrows the earlier conclusion so that it applies to small towns but not to capitals.
          reason: borrows, and reverses, a distinction drawn by her critics in the next paragraph.
      solution: 'The link is in two adjoining sentences: migrants "were the remedy for the deficit," and Thorvald proposes "that they were instead its cause." She agrees that burials exceeded baptisms and changes the migrants'' role in that fact. They added deaths to the registers while adding few births. Nothing in her account involves disease or faulty records.'
    - id: third-paragraph
      difficulty: -0.6
      stem: Which of the following best describes the organization of the third paragraph of the passage?
      key:
        text: Two objections are reported, and a response to one of them is noted.
        reason: matches the critics' two points and the supporters' answer about infant deaths.
      distractors:
        - text: An objection is reported, and two separate responses to it are noted.
          reason: miscounts, since "They add" introduces a second objection and not a response.
        - text: Two objections are reported, and they are shown to conflict with each other.
          reason: sets the objections against each other, though they come from the same side and agree.
        - text: A finding is conceded, and a later study limiting its scope is described.
          reason: looks for a later study, but the critics offer only arguments.
        - text: Two objections are reported, and a thesis is revised to meet them.
          reason: has Thorvald's side give ground, when her supporters simply answer back.
      solution: The three sentences begin "Her critics reply," "They add" and "Thorvald's supporters answer." That gives two objections and one response. The response concerns infant mortality in the capitals, so it addresses only the first objection. Counting the moves in this way quickly eliminates choices with the wrong number of parts.
    - id: prospects
      difficulty: 1
      stem: In the final paragraph, the author's outlook on the prospects for settling the question is best described as
      key:
        text: guarded, because the evidence that is needed has proved very hard to assemble
        reason: reflects the statement that mobility has so far defeated attempts to trace families.
      distractors:
        - text: hopeful, because the parties have begun to pool their records
          reason: invents a collaboration; the parties share only one point of principle.
        - text: doubtful, because the parties differ over what would count as proof
          reason: misplaces the obstacle, since the author names the study that would settle the matter.
        - text: cautious, because the registers of the capitals have largely been lost
          reason: blames missing registers, when the difficulty is that people moved between parishes.
        - text: skeptical, because a result from one capital would not hold for others
          reason: questions the value of a study that the author says would be decisive.
      solution: The author says that a certain kind of study would settle the matter, "but" that people's movement between parishes "has so far defeated" attempts to carry it out. The obstacle is practical, and "so far" leaves room for hope. That is a cautious outlook, distinct both from confidence and from the claim that the question is unanswerable.

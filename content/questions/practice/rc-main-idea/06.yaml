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
        text: Accounting for the failure of organizations to profit from a certain kind of warning
        reason: answers the question posed at the end of the first paragraph.
      distractors:
        - text: Describing the design of a system that encourages employees to report their errors
          reason: centers on the customary cure, which gets two sentences and is set aside.
        - text: Disputing the belief that near misses and actual accidents spring from the same causes
          reason: challenges a premise that the author states as fact and never withdraws.
        - text: Recommending a procedure by which managers can evaluate project leaders more fairly
          reason: mistakes an experimental task for the topic, and no procedure is recommended.
        - text: Reconstructing the sequence of events that led to a particular industrial disaster
          reason: expects a single case, whereas disasters are discussed only in general.
      solution: When a first paragraph ends in a question, the purpose of the passage is usually to answer it. Here the question is why organizations learn nothing from near misses. The author considers one answer, fear, and prefers another, that lucky escapes are read as successes. The passage explains the problem and stops without proposing any remedy.
    - id: customary-answer
      difficulty: 1.1
      stem: Which of the following best describes the author's treatment of "the customary answer" in the second paragraph?
      key:
        text: The author argues that it does not fit the cases that need explaining.
        reason: reflects the finding that incidents preceding disasters had in fact been reported.
      distractors:
        - text: The author denies that the cure it suggests has any effect on employees' behavior.
          reason: overlooks the concession that anonymous systems "do multiply reports."
        - text: The author accepts it as a diagnosis but proposes a stronger cure than the usual one.
          reason: has the author agree that concealment is the problem, which is just what is disputed.
        - text: The author contends that it was devised by managers in order to shift blame to employees.
          reason: attributes a motive to its proponents that the passage never suggests.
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
        - text: A description of three projects, followed by a ranking of the people who led them
          reason: mistakes three versions of one story for three actual projects.
        - text: A statement of a theory, followed by a list of objections to it
          reason: finds objections in a paragraph that only supports Adeyemi.
        - text: A summary of two experiments, followed by an attempt to reconcile their findings
          reason: requires conflicting findings, and only one set is reported.
        - text: An account of an accident, followed by the conclusions of an inquiry
          reason: treats an invented scenario as a real event that was investigated.
      solution: 'The paragraph opens with "Adeyemi''s experiments" and then proceeds as research summaries usually do. It says what participants were asked and how they were divided, reports how the groups responded, and ends by saying what the response means: the managers mistook luck for robustness. The project itself is only a story told to participants.'
    - id: closing-tone
      difficulty: 0.4
      stem: The tone of the final sentence of the passage ("Each escape . . . does not shift") is best described as
      key:
        text: ominous
        reason: suits a sentence that points toward a disaster without naming it.
      distractors:
        - text: reassuring
          reason: adopts the false confidence that the author has just exposed.
        - text: bewildered
          reason: implies that the author cannot explain the pattern, which has just been explained.
        - text: contemptuous
          reason: requires scorn for the people involved, and the sentence expresses none.
        - text: playful
          reason: mistakes the echo of the experiment's weather for a joke.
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
        text: A mistaken belief about glass stems from, and distracts from, a real scientific puzzle.
        reason: unites the refutation, the source of the error and the open question.
      distractors:
        - text: The unevenness of old windowpanes is due to the way they were made and installed.
          reason: is true but covers only the first of three paragraphs.
        - text: Physicists remain divided over whether old glass flows perceptibly at room temperature.
          reason: misplaces the dispute, which concerns why glass is rigid and not whether it is.
        - text: A belief about glass that was long dismissed as legend has turned out to be largely correct.
          reason: exaggerates "something true"; the belief itself is called flatly false.
        - text: The rigidity of glass is due to a kind of atomic order that instruments cannot yet detect.
          reason: adopts one side of a debate that the author leaves open.
      solution: The first paragraph refutes the legend, but the passage does not stop there. The second explains the truth from which the error grew, and the third presents the unsolved problem that the legend obscures. A main idea has to span all three. A choice that merely debunks the legend is accurate and too narrow.
    - id: believers-attitude
      difficulty: 0.5
      stem: In the second paragraph, the author's attitude toward people who conclude that glass is a liquid is best described as
      key:
        text: indulgent
        reason: matches the remark that such a person "may be forgiven."
      distractors:
        - text: exasperated
          reason: carries over the bluntness of the first paragraph, which is aimed at the claim itself.
        - text: deferential
          reason: would require the author to think that these people know best.
        - text: wary
          reason: suggests distrust of their motives, which is never expressed.
        - text: mystified
          reason: cannot fit, since the paragraph explains exactly how they go wrong.
      solution: Keep the belief separate from the believers. The author is severe about the belief, but in the second paragraph shows how naturally it arises and says that someone who draws "the obvious conclusion" may be forgiven. To excuse an error while still regarding it as an error is to be indulgent, or lenient.
    - id: first-paragraph
      difficulty: 1.3
      stem: In the first paragraph, the author makes a case by doing each of the following EXCEPT
      key:
        text: citing reference works whose authority supports the author's position
        reason: is not done; the encyclopedias and textbooks are cited as repeating the error.
      distractors:
        - text: reporting an estimate that is derived from laboratory measurements
          reason: describes the calculation extrapolated from high temperatures.
        - text: pointing to older objects in which a supposed effect ought to be greater
          reason: describes the Roman vessels, which have had longer to sag.
        - text: mentioning objects in which even a very small change would be easy to notice
          reason: describes the telescope lenses, which slight distortion would ruin.
        - text: supplying another explanation for the observation that prompted a claim
          reason: describes the account of hand-spun disks and glaziers' habits.
      solution: Match each choice to a sentence. The paragraph offers a calculation, two kinds of counterexample and an alternative explanation. It also mentions encyclopedias and textbooks, which makes that choice look safe, but they appear on the other side, as evidence of how widely the false claim has spread. Ask what a detail is used for.
    - id: physicists-stance
      difficulty: -0.5
      stem: Which of the following best describes the author's stance toward the two groups of physicists mentioned in the final paragraph?
      key:
        text: The author reports both of their views without favoring either one.
        reason: fits the parallel summary and the remark that the matter is undecided.
      distractors:
        - text: The author favors the group that appeals to a hidden kind of order.
          reason: reads a preference into the mere order in which the views are listed.
        - text: The author favors the group that appeals to an atomic traffic jam.
          reason: takes a vivid figure of speech as an endorsement.
        - text: The author believes that both have been pursuing an unimportant question.
          reason: conflicts with the author's evident fascination with the question.
        - text: The author suspects that their disagreement is merely a verbal one.
          reason: proposes a reconciliation at which the passage never hints.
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
        text: To outline a scholarly disagreement over how a pattern in certain records should be interpreted
        reason: covers the thesis, Thorvald's challenge and the exchange that followed.
      distractors:
        - text: To argue that a long-accepted thesis has been overturned by a more careful study of certain records
          reason: gives the author Thorvald's side, though the dispute is left unsettled.
        - text: To defend a long-accepted thesis against a challenge that is based on an unrepresentative case
          reason: gives the author the critics' side, which is only reported.
        - text: To explain why people continued to move to cities in spite of the dangers of living there
          reason: raises a question about migrants' motives that the passage does not address.
        - text: To show that certain records were kept too carelessly to be of value to demographers
          reason: blames the keeping of the registers, whose accuracy no one questions.
      solution: 'Notice who is speaking. Every contested claim is attributed: "demographers drew," "Thorvald has proposed," "Her critics reply," "supporters answer." The author adds only what both sides accept and what would settle the rest. When the author never takes a side, the purpose is to describe a debate, and choices beginning "argue" or "defend" fail.'
    - id: second-paragraph
      difficulty: 1.7
      stem: Which of the following best describes how the view presented in the second paragraph is related to the view presented in the first?
      key:
        text: It accepts the same observation but treats the supposed remedy for it as its source.
        reason: matches the turn from migrants as remedy for the deficit to migrants as its cause.
      distractors:
        - text: It disputes the observation by showing that many urban baptisms were never recorded.
          reason: misreads the point about migrants, whose baptisms took place elsewhere; the deficit is real.
        - text: It reaches the same conclusion but bases it on marriage rates rather than on death rates.
          reason: overlooks that Thorvald denies the conclusion that cities would have dwindled away.
        - text: It accepts that cities were deadly but holds that newcomers brought the diseases with them.
          reason: makes migrants a cause in the wrong way, since her argument is about births and not infection.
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
        - text: Two objections are reported, and each of them is shown to be unfounded.
          reason: overlooks that the point about servants goes unanswered and that nothing is proved.
        - text: An objection is reported, and two examples supporting it are supplied.
          reason: counts the supporters' answer as if it helped the critics.
        - text: Two positions are described, and a compromise between them is proposed.
          reason: finds a compromise in a paragraph that ends in disagreement.
        - text: A question is raised, and three possible answers are listed.
          reason: needs an opening question, which the paragraph lacks.
      solution: The three sentences begin "Her critics reply," "They add" and "Thorvald's supporters answer." That gives two objections and one response. The response concerns infant mortality in the capitals, so it addresses only the first objection. Counting the moves in this way quickly eliminates choices with the wrong number of parts.
    - id: prospects
      difficulty: 1
      stem: In the final paragraph, the author's outlook on the prospects for settling the question is best described as
      key:
        text: guarded, because the evidence that is needed has proved very hard to assemble
        reason: reflects the statement that mobility has so far defeated attempts to trace families.
      distractors:
        - text: optimistic, because a study of families in a major capital is nearly complete
          reason: reports progress, whereas the attempts so far have failed.
        - text: pessimistic, because the parties cannot agree on even the most basic point
          reason: contradicts the sentence beginning "Both parties now accept."
        - text: dismissive, because no conceivable evidence could bear on such a question
          reason: ignores that the author names the evidence that would settle it.
        - text: satisfied, because the parties have resolved the last of their differences
          reason: overlooks the words "the remaining dispute."
      solution: The author says that a certain kind of study would settle the matter, "but" that people's movement between parishes "has so far defeated" attempts to carry it out. The obstacle is practical, and "so far" leaves room for hope. That is a cautious outlook, distinct both from confidence and from the claim that the question is unanswerable.

- id: goodwill-writedowns
  text: |-
    When one company buys another for more than the value of its identifiable assets, the excess is recorded on the buyer's balance sheet as goodwill. For decades, accountants wrote goodwill off in equal annual installments. The procedure was admittedly arbitrary, since no one believed that a reputation or a skilled workforce decays by exactly one-twentieth each year, and analysts routinely ignored the charge. Standard setters therefore replaced it with an annual test: goodwill stays on the books at its original amount until managers determine that the acquired business is worth less than its recorded value.

    In principle, this was an advance, for a write-down would now convey news. But the test depends on forecasts that only managers are in a position to make, and the managers are often the very people who approved the purchase. Accounting researcher Tomas Eberline finds that write-downs follow the corresponding fall in a firm's share price by an average of more than two years, and that they cluster in the first months of a new chief executive's tenure, when the blame can be assigned to a predecessor. Investors, in short, are being solemnly informed of what they were the first to know.

    Eberline would restore the old installments, reasoning that executives who knew every acquisition would depress reported profits for years would bid less extravagantly. Perhaps they would; but a charge that analysts ignore seems an unlikely source of discipline, and the era of installments had its full share of extravagant bids. It would be more useful to require buyers to publish, at the time of purchase, the sales and savings they expect from it, and to report the actual figures each year thereafter. Outsiders could then perform the test themselves.
  questions:
    - id: organization
      difficulty: 1.1
      stem: Which of the following best describes the organization of the passage as a whole?
      key:
        text: A reform is explained, a defect in it is documented, and one remedy is set aside in favor of another.
        reason: tracks the annual test, its delays, Eberline's proposal and the author's alternative.
      distractors:
        - text: A reform is explained, a defect in it is documented, and a return to the earlier practice is recommended.
          reason: is right until its last step, which gives Eberline's recommendation in place of the author's.
        - text: A rule is described, two opposing criticisms of it are reported, and both are traced to one assumption.
          reason: looks for opposing criticisms, though the author and Eberline agree about the defect.
        - text: A practice is criticized, the evidence against it is reinterpreted, and a qualified defense of it is offered.
          reason: has the author defend the annual test, when Eberline's evidence is accepted as it stands.
        - text: A problem is identified, two possible causes are considered, and one of them is judged the more important.
          reason: mistakes two competing remedies for two competing causes.
      solution: "Give each paragraph a label: why the annual test replaced installments; how the test fails; what to do about it. The last paragraph has two parts, doubt about Eberline's remedy and the author's own. Check each choice through to its final clause, where the closest wrong choice breaks down."
    - id: eberline-attitude
      difficulty: 0.6
      stem: The author's attitude toward Eberline's empirical findings, as distinct from his policy views, is one of
      key:
        text: acceptance, since the author draws a conclusion directly from them
        reason: fits the sentence beginning "Investors, in short," which sums up the findings as fact.
      distractors:
        - text: reserve, since they depend on forecasts that managers supplied
          reason: confuses the findings with the annual test, which is what depends on forecasts.
        - text: interest, though the author doubts that they reveal managers' motives
          reason: adds a doubt, whereas the author readily connects the timing with blame.
        - text: respect, though the author thinks that an earlier era tells against them
          reason: applies to the findings a point that is made only against the proposal.
        - text: caution, since they are confined to firms with new chief executives
          reason: takes one of the findings for a limit on the sample.
      solution: Eberline appears twice. His findings, in the second paragraph, are reported without any hedge and then summed up in the author's own voice. The doubt ("Perhaps they would; but") comes later and concerns only what he proposes. Do not let it color the earlier paragraph.
    - id: solemnly
      difficulty: 0.9
      stem: In saying that investors "are being solemnly informed of what they were the first to know," the author adopts a tone that is
      key:
        text: sardonic, mocking an announcement that is of no use
        reason: catches the contrast between the gravity of the announcement and its uselessness.
      distractors:
        - text: wry, suggesting that investors know less than they suppose
          reason: aims the humor at investors, who really did know first.
        - text: reassuring, implying that a delay in disclosure needs no remedy
          reason: takes comfort from a delay that the author goes on to propose curing.
        - text: skeptical, questioning a researcher's reading of the data
          reason: treats a summary of Eberline's findings as a challenge to them.
        - text: resigned, conceding that timely disclosure is impossible
          reason: implies that the author has given up, though nothing in the sentence says that delay is unavoidable.
      solution: To tell people "solemnly" something they already know is absurd, and the author chooses the word to make it sound so. The share price fell two years earlier, so the write-down is ceremony and not news. Humor with a critical edge is sardonic.
    - id: first-paragraph
      difficulty: -0.7
      stem: The first paragraph of the passage is primarily concerned with doing which of the following?
      key:
        text: Explaining why one accounting procedure gave way to another
        reason: covers the arbitrary installments and the test that "therefore" replaced them.
      distractors:
        - text: Showing how an arbitrary rule served a useful purpose
          reason: finds a merit in the installments, which analysts "routinely ignored."
        - text: Contrasting the intent of an accounting rule with its actual effects
          reason: describes the second paragraph, where the annual test is shown to disappoint.
        - text: Explaining why a kind of asset tends to lose its value
          reason: expects an account of why goodwill decays, which the paragraph never gives.
        - text: Identifying an assumption shared by two accounting procedures
          reason: looks for common ground, whereas the paragraph tells how the procedures differ.
      solution: After defining goodwill, the paragraph describes the old method, says what was wrong with it and, with "therefore," introduces the new method. It is background that accounts for a change of rule. The author's own criticism does not begin until the second paragraph.
- id: lunar-swirls
  text: |-
    Scattered across the Moon are bright, looping markings, some of them tens of kilometers long, that look like cream stirred into coffee. These swirls cast no shadows and pass over ridges and plains alike. Every one of them coincides with a patch of magnetized crust, although the Moon as a whole has no magnetic field.

    Three explanations have been offered. According to the first, swirls are the tracks of comets, whose gases scoured away the dark surface soil and magnetized the rock beneath. According to the second, electric fields associated with the magnetic patches attract fine, bright dust lofted from elsewhere. The third holds that nothing has been removed or added. Lunar soil darkens gradually under the stream of charged particles flowing from the Sun, and a magnetic patch, by deflecting the particles, might simply keep the ground beneath it from aging.

    Orbiting instruments have shown that swirls are poor in hydroxyl, a compound formed when solar particles strike the soil, and the popular press has duly declared the mystery solved in favor of shielding. The result is certainly what that hypothesis predicts. But freshly scoured ground would also have had little time to accumulate hydroxyl, and no one knows how much of it migrating dust would retain. Moreover, soil is darkened not only by solar particles but also by tiny meteorites, which no magnetic field can deflect, so that it is unclear why shielded ground should have stayed bright for billions of years.

    The difficulty is that orbiters sense only the topmost fraction of a millimeter, where the three hypotheses predict much the same thing. A few centimeters down they part company: one implies a missing layer, one an extra layer, and one an undisturbed sequence. A single core, taken by a modest lander, would be worth another decade of observation from above.
  questions:
    - id: main-point
      difficulty: 1.2
      stem: Which of the following statements best expresses the main idea of the passage about lunar swirls?
      key:
        text: The origin of swirls is unlikely to be learned without sampling the soil beneath them.
        reason: covers both the standoff among the hypotheses and the closing call for a core.
      distractors:
        - text: Although magnetic shielding explains why swirls are bright, the source of the magnetism is unknown.
          reason: treats shielding as established, which is the press's view and not the author's.
        - text: A finding that was thought to confirm one explanation of swirls in fact favors a rival.
          reason: goes too far, since the hydroxyl result is said to favor no hypothesis.
        - text: Three seemingly rival accounts of swirls may describe stages of one process.
          reason: merges hypotheses that, a few centimeters down, predict incompatible things.
        - text: Progress in explaining swirls depends less on new data than on sharper predictions from existing theories.
          reason: reverses the need; the predictions are already distinct, and the data are lacking.
      solution: The author lists three hypotheses, shows that the hydroxyl result does not choose among them, and ends by saying what would. No hypothesis is endorsed or eliminated. The main idea is therefore that the question is open and needs evidence from below the surface.
    - id: hydroxyl-attitude
      difficulty: 1
      stem: The author regards the discovery that swirls are poor in hydroxyl as which of the following?
      key:
        text: Compatible with more than one hypothesis
        reason: matches the author's acceptance of the result and doubt about the press's use of it.
      distractors:
        - text: Suggestive, but in need of independent confirmation
          reason: doubts the measurement itself, whereas the author doubts only what it proves.
        - text: More significant than the press has recognized
          reason: reverses the complaint, which is that the press made too much of it.
        - text: Useful in ruling out one hypothesis, though not in proving another
          reason: eliminates a hypothesis, though neither scouring nor dust is excluded.
        - text: Hard to reconcile with magnetic shielding
          reason: contradicts "certainly what that hypothesis predicts"; the difficulty for shielding is meteorites.
      solution: Separate the finding from its interpretation. The author never doubts that swirls lack hydroxyl and agrees that shielding predicts this. The "But" that follows shows that the other hypotheses might predict it too, so the claim that the mystery is solved is premature.
    - id: second-paragraph
      difficulty: -1
      stem: Which of the following best describes the author's approach in the second paragraph of the passage?
      key:
        text: Summarizing several proposals without evaluating them
        reason: fits three explanations that are each stated and left unjudged.
      distractors:
        - text: Noting a weakness in each of several proposals
          reason: anticipates criticism, of which there is none until the third paragraph.
        - text: Showing how each of several proposals grew out of the one before
          reason: supplies a line of descent that the paragraph does not trace.
        - text: Setting aside two proposals in order to develop a third
          reason: mistakes the extra sentence given to shielding for a preference.
        - text: Identifying an assumption that several proposals share
          reason: looks for common ground, though the paragraph only states how the proposals differ.
      solution: The paragraph announces "Three explanations" and gives a sentence or two to each, using neutral phrases such as "according to" and "holds that." No word praises or faults any of them. The weighing of evidence is left for later.
    - id: source
      difficulty: 0.1
      stem: Judging by its content and manner, the passage is most likely an excerpt from which of the following?
      key:
        text: An essay on the state of a research question, written for general readers
        reason: suits a piece that explains basic terms and also weighs the evidence.
      distractors:
        - text: A magazine article telling general readers how an old puzzle came to be solved
          reason: fits the level but takes the side of the press, whose verdict the author disputes.
        - text: A scientist's reply to critics of a hypothesis that the scientist had proposed
          reason: needs an author committed to one hypothesis, and this author backs none.
        - text: A review of a popular book that overstates a recent discovery
          reason: builds on one remark about the press; no book is ever mentioned.
        - text: An introductory textbook's summary of what is agreed about the lunar surface
          reason: expects settled knowledge, whereas the passage argues about an open question.
      solution: Look at both level and aim. The comparison with cream in coffee and the gloss on hydroxyl point to general readers. The author reports no research of his or her own but judges the work of others. That combination is typical of a critical essay.
- id: spelling-reform
  text: |-
    Proposals to reform English spelling rest on a premise so natural that it is seldom stated: that the ideal writing system assigns one symbol to each sound. By that standard English is a scandal, and the reformers are right that children pay for it. Pupils learning to read Finnish or Italian achieve in one year an accuracy that English-speaking pupils need about three to reach.

    Yet sounds are not the only thing a spelling can record. The words *sign* and *signal*, or *heal* and *health*, are pronounced with different vowels, and a phonetic spelling would have to make them look different; the present spelling displays their kinship. The ending of the past tense is pronounced in three ways, in *walked*, *played*, and *waited*, but is written in one. Conversely, *right*, *rite*, and *write* sound alike and are helpfully kept apart. Experiments by the linguist Oona Prakash indicate that practiced readers exploit such cues, recognizing the meaningful parts of a word before they have worked out its sound. And a spelling that follows no one's pronunciation closely can be shared by speakers in Glasgow, Lagos, and Houston, whereas a phonetic one would have to choose among them.

    None of this justifies the claim of a few enthusiasts that English spelling is very nearly perfect. The *s* in *island* records nothing but a scholar's mistake, and hundreds of such fossils could be removed without loss. It does suggest that a writing system serves two constituencies whose interests diverge. The beginner, who knows the spoken word and must find it in the written one, wants a record of sound; the expert wants the quickest route to meaning. Any thorough reform would transfer costs from the first to the second, and should be debated as such.
  questions:
    - id: main-point
      difficulty: 1.4
      stem: Which of the following most accurately expresses the central claim that the author makes in the passage?
      key:
        text: Making English spelling phonetic would help some readers at the expense of others.
        reason: states the conclusion that reform would move costs from beginners to experts.
      distractors:
        - text: English spelling, for all its faults, should be kept, since readers are experts for longer than they are beginners.
          reason: turns a weighing of interests into a verdict that the author never gives.
        - text: English spelling is less of an obstacle to children than reformers have generally supposed.
          reason: denies a cost that the author expressly concedes.
        - text: Spellings that appear arbitrary are valuable chiefly as a record of the history of words.
          reason: substitutes history for meaning; the author would gladly remove mere fossils.
        - text: Reformers and defenders of English spelling share a mistaken view of what writing is for.
          reason: extends to the defenders a premise that is attributed only to the reformers.
      solution: The author grants that the spelling burdens children, shows that it helps skilled readers, and concludes that reform "would transfer costs" and "should be debated as such." That stops short of opposing reform. The trap is the choice that turns a weighing of interests into a verdict.
    - id: enthusiasts
      difficulty: -0.5
      stem: The author's attitude toward the claim made by "a few enthusiasts" can best be described as
      key:
        text: plain disagreement, backed by a counterexample
        reason: fits "None of this justifies the claim" and the example of the word "island."
      distractors:
        - text: qualified agreement, prompted by recent experiments
          reason: supposes that Prakash's work supports the claim, but "None of this justifies" it.
        - text: suspended judgment, pending further research
          reason: misses that the author has already reached a verdict.
        - text: sympathy, tempered by concern for beginners
          reason: softens a flat rejection, which rests on useless letters and not on beginners.
        - text: doubt, based on the variety of accents
          reason: uses against the spelling a point that the author counts in its favor.
      solution: The enthusiasts say that English spelling is nearly perfect. The author answers that nothing justifies this claim and at once cites a letter that records only a mistake. Having just praised some features of the spelling, the author is marking where the praise ends.
    - id: second-paragraph
      difficulty: 0.4
      stem: In the second paragraph, the author supports the paragraph's opening assertion mainly by means of
      key:
        text: a series of specific examples, supplemented by a reference to research
        reason: describes the sets of words and then Prakash's experiments.
      distractors:
        - text: a summary of an experiment, followed by examples drawn from its results
          reason: reverses the order and the weight; the examples come first and stand alone.
        - text: a history of several words, tracing how their pronunciation has changed
          reason: mistakes comparisons among present-day words for a history.
        - text: a comparison with other languages, supported by data on young readers
          reason: describes the first paragraph, where Finnish and Italian appear.
        - text: a set of apparent counterexamples, each of which is then explained away
          reason: treats the sets of words as difficulties, when they directly support the assertion.
      solution: 'The paragraph asserts that spelling can record more than sound, then offers case after case: related words, the past-tense ending, words that sound alike. One sentence adds experimental support. The question asks for the method, so name the kinds of support and ignore their content.'
    - id: first-paragraph
      difficulty: 1.6
      stem: Which of the following best describes what the author does in the first paragraph of the passage?
      key:
        text: States the premise of a position and agrees with one of its supporters' complaints
        reason: covers both the seldom-stated premise and the admission that children pay.
      distractors:
        - text: Adopts a standard for judging writing systems and demonstrates that English falls short of that standard
          reason: misses the distancing in "By that standard"; the standard is the reformers' own.
        - text: Grants that a position is appealing while citing comparative evidence that tends to undermine it
          reason: misreads the Finnish and Italian evidence, which supports the reformers' complaint.
        - text: Accepts the goal of a proposal while questioning whether the problem is as serious as claimed
          reason: reverses the author's stance, which accepts the problem and withholds assent from the goal.
        - text: Distinguishes two versions of a position and indicates which is easier to defend
          reason: finds two versions where the paragraph describes one.
      solution: The paragraph makes two moves. It names the premise on which reform proposals rest, without accepting it, and it concedes that "the reformers are right" about the cost to children. The tempting error is to suppose that an author who applies a standard has adopted it.

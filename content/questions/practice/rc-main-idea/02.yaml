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
        - text: Two reforms are described, evidence on each is weighed, and a compromise that combines them is outlined.
          reason: treats the final proposal as a blend, though it is a new disclosure rule.
        - text: A practice is criticized, the criticism is shown to rest on faulty data, and the practice is reaffirmed.
          reason: has the author reject Eberline's data, which the author accepts.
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
        - text: suspicion, since they depend on forecasts supplied by managers
          reason: transfers to the research a weakness that belongs to the annual test.
        - text: surprise, since they conflict with what is known of managers' motives
          reason: reverses matters; the findings are just what those motives would lead one to expect.
        - text: impatience, since they merely repeat what other researchers have shown
          reason: misapplies the jibe about stale news, which is aimed at write-downs.
        - text: caution, since they are confined to firms with new chief executives
          reason: takes one of the findings for a limit on the sample.
      solution: Eberline appears twice. His findings, in the second paragraph, are reported without any hedge and then summed up in the author's own voice. The doubt ("Perhaps they would; but") comes later and concerns only what he proposes. Do not let it color the earlier paragraph.
    - id: solemnly
      difficulty: 0.9
      stem: In saying that investors "are being solemnly informed of what they were the first to know," the author adopts a tone that is
      key:
        text: sardonic, mocking an announcement that has become an empty formality
        reason: catches the contrast between the gravity of the announcement and its uselessness.
      distractors:
        - text: alarmed, warning that investors are being led into heavy losses
          reason: cannot fit, since investors who already know the truth are not being misled.
        - text: admiring, praising the care with which companies disclose bad news
          reason: takes "solemnly" as praise when it is ridicule.
        - text: accusatory, hinting that investors have obtained information improperly
          reason: invents wrongdoing; a falling share price implies no leak.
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
        - text: Arguing that companies often pay too much for other companies
          reason: anticipates the extravagant bids of the last paragraph; the first passes no judgment on prices.
        - text: Listing the kinds of assets that accountants are unable to identify
          reason: enlarges a passing mention of reputation and workforce.
        - text: Criticizing analysts for disregarding an important expense
          reason: adds blame, although the author agrees that the charge was arbitrary.
        - text: Describing a dispute between managers and standard setters
          reason: reports a quarrel that appears nowhere in the paragraph.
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
        text: The origin of swirls remains unsettled, and settling it probably calls for evidence of a different kind.
        reason: covers both the standoff among the hypotheses and the closing call for a core.
      distractors:
        - text: Recent measurements have shown that swirls are areas that magnetic fields have protected from solar particles.
          reason: states the press's conclusion, which the author goes on to resist.
        - text: The leading explanation of swirls has been refuted, leaving two others that deserve more attention.
          reason: overstates the objections; shielding has a difficulty but remains one of three candidates.
        - text: Swirls are probably produced by three distinct processes that operate at different depths in the soil.
          reason: merges three rival hypotheses into one account that no one proposes.
        - text: Observation from orbit has contributed less to knowledge of the Moon than landers have.
          reason: widens a point about one puzzle into a verdict on all lunar research.
      solution: The author lists three hypotheses, shows that the hydroxyl result does not choose among them, and ends by saying what would. No hypothesis is endorsed or eliminated. The main idea is therefore that the question is open and needs evidence from below the surface.
    - id: hydroxyl-attitude
      difficulty: 1
      stem: The author regards the discovery that swirls are poor in hydroxyl as which of the following?
      key:
        text: Genuine, but less decisive than it has been made out to be
        reason: matches the author's acceptance of the result and doubt about the press's use of it.
      distractors:
        - text: Intriguing, but probably a product of faulty instruments
          reason: questions the measurement, which the author says the instruments "have shown."
        - text: Unexpected, since none of the hypotheses had predicted it
          reason: contradicts the remark that it is certainly what shielding predicts.
        - text: Important, chiefly because it rules out a role for comets
          reason: ignores the point that scoured ground would also lack hydroxyl.
        - text: Well established, but hard to reconcile with magnetic shielding
          reason: confuses the hydroxyl result with the separate problem of meteorites.
      solution: Separate the finding from its interpretation. The author never doubts that swirls lack hydroxyl and agrees that shielding predicts this. The "But" that follows shows that the other hypotheses might predict it too, so the claim that the mystery is solved is premature.
    - id: second-paragraph
      difficulty: -1
      stem: Which of the following best describes the author's approach in the second paragraph of the passage?
      key:
        text: Summarizing several proposals without evaluating them
        reason: fits three explanations that are each stated and left unjudged.
      distractors:
        - text: Ranking several proposals from the least to the most plausible
          reason: reads "first," "second" and "third" as a ranking, though they only number the list.
        - text: Showing how each of several proposals grew out of the one before
          reason: supplies a line of descent that the paragraph does not trace.
        - text: Stating a proposal and then answering two objections to it
          reason: mistakes the second and third explanations for objections.
        - text: Reporting the experiments that led to a proposal
          reason: refers to experiments, and the paragraph describes none.
      solution: The paragraph announces "Three explanations" and gives a sentence or two to each, using neutral phrases such as "according to" and "holds that." No word praises or faults any of them. The weighing of evidence is left for later.
    - id: source
      difficulty: 0.1
      stem: Judging by its content and manner, the passage is most likely an excerpt from which of the following?
      key:
        text: An essay assessing the state of a research question for readers who are not specialists
        reason: suits a piece that explains basic terms and also weighs the evidence.
      distractors:
        - text: A news report announcing that a long-standing scientific mystery has been solved
          reason: describes the coverage from which the author keeps a distance.
        - text: A technical paper presenting the author's own measurements of lunar soil
          reason: would contain methods and data, and would hardly need to explain hydroxyl.
        - text: An engineering manual describing how a lander is to collect samples
          reason: builds on the last sentence, which gives no instructions.
        - text: A historical account of how early astronomers mapped the Moon
          reason: has no basis, since the passage mentions no early astronomers or maps.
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
        text: Making English spelling phonetic would involve a trade-off rather than a pure gain.
        reason: states the conclusion that reform would move costs from beginners to experts.
      distractors:
        - text: English spelling should be left as it is because the needs of experts outweigh those of beginners.
          reason: settles a debate that the author only frames, and ignores the fossils that the author would remove.
        - text: English spelling is less of an obstacle to children than reformers have generally supposed.
          reason: denies a cost that the author expressly concedes.
        - text: The irregularities of English spelling are mostly the result of errors by scholars.
          reason: generalizes from one example offered as a concession.
        - text: A phonetic spelling of English is impractical because its speakers' accents differ.
          reason: elevates one supporting point of the second paragraph into the thesis.
      solution: The author grants that the spelling burdens children, shows that it helps skilled readers, and concludes that reform "would transfer costs" and "should be debated as such." That stops short of opposing reform. The trap is the choice that turns a weighing of interests into a verdict.
    - id: enthusiasts
      difficulty: -0.5
      stem: The author's attitude toward the claim made by "a few enthusiasts" can best be described as
      key:
        text: plain disagreement, backed by a counterexample
        reason: fits "None of this justifies the claim" and the example of the word "island."
      distractors:
        - text: reluctant agreement, prompted by recent experiments
          reason: reverses the author's statement that the evidence does not justify the claim.
        - text: suspended judgment, pending further research
          reason: misses that the author has already reached a verdict.
        - text: warm approval, tempered by a minor doubt
          reason: treats hundreds of useless spellings as a quibble within an endorsement.
        - text: moral outrage, aroused by the harm to children
          reason: is far too heated for a calm correction that does not mention children.
      solution: The enthusiasts say that English spelling is nearly perfect. The author answers that nothing justifies this claim and at once cites a letter that records only a mistake. Having just praised some features of the spelling, the author is marking where the praise ends.
    - id: second-paragraph
      difficulty: 0.4
      stem: In the second paragraph, the author supports the paragraph's opening assertion mainly by means of
      key:
        text: a series of specific examples, supplemented by a reference to research
        reason: describes the sets of words and then Prakash's experiments.
      distractors:
        - text: a detailed account of one experiment, followed by a list of its limitations
          reason: overstates a one-sentence mention, to which no limitations are attached.
        - text: a history of several words, tracing how their pronunciation has changed
          reason: mistakes comparisons among present-day words for a history.
        - text: an extended analogy between English and two other languages
          reason: reaches back to Finnish and Italian, which appear only in the first paragraph.
        - text: testimony gathered from readers in three different cities
          reason: turns three illustrative place names into witnesses.
      solution: 'The paragraph asserts that spelling can record more than sound, then offers case after case: related words, the past-tense ending, words that sound alike. One sentence adds experimental support. The question asks for the method, so name the kinds of support and ignore their content.'
    - id: first-paragraph
      difficulty: 1.6
      stem: Which of the following best describes what the author does in the first paragraph of the passage?
      key:
        text: Exposes an assumption underlying a position while granting that the position responds to a real problem
        reason: covers both the seldom-stated premise and the admission that children pay.
      distractors:
        - text: Adopts a standard for judging writing systems and demonstrates that English falls short of that standard
          reason: misses the distancing in "By that standard"; the standard is the reformers' own.
        - text: Summarizes a position and then presents comparative evidence that tends to undermine it
          reason: misreads the Finnish and Italian figures, which support the reformers.
        - text: Accuses the supporters of a position of concealing a premise that they know to be false
          reason: turns "so natural that it is seldom stated" into deliberate concealment.
        - text: Distinguishes two versions of a position and indicates which is easier to defend
          reason: finds two versions where the paragraph describes one.
      solution: The paragraph makes two moves. It names the premise on which reform proposals rest, without accepting it, and it concedes that "the reformers are right" about the cost to children. The tempting error is to suppose that an author who applies a standard has adopted it.

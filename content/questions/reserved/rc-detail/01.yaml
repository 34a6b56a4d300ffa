- id: repair-manuals
  text: |-
    Manufacturers of household appliances have traditionally kept their repair manuals from the public, reasoning that a customer who cannot fix an old machine will soon buy a new one. Five years ago Norrland Appliance, a maker of washing machines, broke with this practice. It posted its manuals online, began selling spare parts directly to owners, and redesigned its machines so that the parts that fail most often could be replaced with an ordinary screwdriver.

    Several industry analysts predicted that the company's sales would suffer, and in one respect they were right: owners of Norrland machines now keep them longer before replacing them. Yet the company's profits have risen. One reason is that spare parts earn a higher margin than complete machines do. A second is that the company spends less on honoring its warranties, since many customers would rather install a free part at once than wait several days for a technician. The most important reason, however, is that Norrland has attracted new buyers. In particular, owners of rental apartments, who lose money whenever a machine is out of service, have switched to the brand in large numbers.

    It does not follow that every manufacturer should do the same. Norrland began with only six percent of its market, so it had few replacement sales to lose and many customers to win from its rivals. A company that already supplied most of the market would be in the opposite position. For such a firm, longer-lasting machines might well mean lower profits.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: -1
      stem: The primary purpose of the passage, taken as a whole, is to
      key:
        text: explain why an unusual policy benefited one company and note that it might not benefit others
        reason: covers the reasons in the second paragraph and the caution in the third.
      distractors:
        - text: urge the manufacturers of household appliances to make their products easier to repair
          reason: ignores the last paragraph, which declines to give such advice.
        - text: describe the changes in design that have made washing machines last longer
          reason: takes one detail of the policy for the whole subject.
        - text: criticize industry analysts for failing to foresee a change in customers' habits
          reason: overstates a passing mention; the analysts were partly right.
        - text: compare the profits earned on spare parts with those earned on new machines
          reason: reduces the passage to the first of three reasons.
      solution: The three paragraphs present a policy, the reasons it paid, and a limit on the lesson. The right answer has room for both the success and the limit. The opening of the last paragraph, "It does not follow that every manufacturer should do the same," shows that the author is analyzing a case and is not campaigning for easier repairs.
    - id: chief-reason
      topicId: rc-detail
      difficulty: -1.5
      stem: According to the passage, which of the following contributed most to the rise in Norrland's profits?
      key:
        text: Sales to customers new to the brand
        reason: matches the reason that the author calls "the most important."
      distractors:
        - text: The high margin earned on spare parts
          reason: is a reason given, but not the chief one.
        - text: A reduction in the cost of honoring warranties
          reason: is the second reason, which the author ranks below new buyers.
        - text: Fees charged for access to repair manuals
          reason: invents a fee that the passage does not mention.
        - text: More frequent purchases by existing owners
          reason: contradicts the statement that owners keep their machines longer.
      solution: The second paragraph lists three reasons and ranks them for you. Go to the words "The most important reason" and read on. The sentence says that Norrland "has attracted new buyers," especially owners of rental apartments who switched brands. Two other choices are true according to the passage, but the question asks which factor contributed most.
    - id: warranty-visits
      topicId: rc-inference
      difficulty: -0.6
      stem: The passage suggests which of the following about repairs made under Norrland's warranties?
      key:
        text: They cost Norrland less when no technician is sent.
        reason: must be so if owners' installing their own parts is what lowers warranty spending.
      distractors:
        - text: They are needed less often now than they were before the machines were redesigned.
          reason: confuses easier repairs with fewer failures.
        - text: They are requested more often by owners of rental apartments than by other customers.
          reason: makes a comparison that the passage does not offer.
        - text: Owners who choose to install a part themselves must pay for the part.
          reason: contradicts the description of the part as free.
        - text: They are no longer made by technicians.
          reason: goes too far; customers may still wait for a technician.
      solution: Warranty costs fell "since" many customers install the free part themselves. That explanation works only if a part alone is cheaper for the company than a part and a visit. The company supplies the part in either case, so the saving must come from the technician's visit that is avoided. Nothing is said about how often machines fail or who makes the most claims.
    - id: six-percent
      topicId: rc-function
      difficulty: -0.5
      stem: The author mentions that Norrland began with six percent of its market most likely in order to
      key:
        text: identify a condition of the policy's success
        reason: fits the point that a small firm has little to lose and much to win.
      distractors:
        - text: suggest that the company's earlier machines were of poor quality
          reason: guesses at a cause of the small share, which the author does not discuss.
        - text: show how rapidly its sales have grown
          reason: would require a later figure for comparison, and none is given.
        - text: explain why the analysts paid little attention to the company
          reason: conflicts with the analysts' having made predictions about it.
        - text: question whether the company's profits have really risen
          reason: doubts a fact that the author asserts.
      solution: 'The figure supports the paragraph''s first sentence, that not every manufacturer should copy Norrland. Its small share was a special condition of its success. The rest of the sentence spells out why the share matters: Norrland had "few replacement sales to lose and many customers to win." A dominant company, the author adds, would be in the opposite position.'
- id: singing-dunes
  text: |-
    Certain sand dunes, when sand slides down their steep faces, emit a low, steady hum that can be heard miles away. Only a few dozen such dunes are known, and they perform only when their surface sand is very dry. Each has a characteristic pitch, and it is the origin of this pitch that has divided physicists.

    One group locates it in the structure of the dune. A meter or two beneath the dry surface lies a layer of damp, compacted sand, which reflects sound. The dry layer, these researchers propose, traps and reinforces vibrations of a particular wavelength, much as an organ pipe does, so that the thicker the layer, the lower the note. The hypothesis explains why small dunes, which lack a damp core, are silent even when they are made of the same sand as their humming neighbors.

    A second group holds that the pitch is set by the grains themselves. In an avalanche, grains repeatedly climb over and drop between those beneath them, and if they fall into step, the surface pulses like the membrane of a loudspeaker. Because smaller grains collide more frequently, they should yield a higher note. In support of this view, Leila Marchetti shipped sand from two humming dunes to her laboratory and poured each sample, in a layer a few centimeters deep, down a hard chute. Each produced the pitch of its parent dune. Sand from a third dune, whose grains vary widely in size and which emits a harsh jumble of notes, gave a single clear tone once it had been sieved.

    Marchetti's results show that a dune is not needed to select the pitch. Her laboratory tones, however, were faint and died away the moment the sand stopped moving, whereas a dune may go on sounding for a minute afterward. The buried layer may yet prove to be what makes the sound so powerful.
  questions:
    - id: organization
      topicId: rc-main-idea
      difficulty: 0.2
      stem: Which of the following best describes the organization of the passage?
      key:
        text: A phenomenon is described, two explanations are presented, and one is favored while a role is left for the other.
        reason: follows the passage through to its qualified ending.
      distractors:
        - text: A phenomenon is described, two explanations are presented, and both are rejected in light of a laboratory experiment.
          reason: misreads the experiment, which supports the second explanation.
        - text: A theory is stated, an experiment supporting it is described, and the experiment is shown to have been flawed.
          reason: omits one theory and treats a limit on the results as a flaw.
        - text: Two phenomena are contrasted, and a single explanation is shown to account for both of them.
          reason: reverses the numbers; there is one phenomenon and there are two explanations.
        - text: A dispute is summarized, its history is traced, and an experiment that could settle it is proposed.
          reason: speaks of a proposed experiment, but the one described has been performed.
      solution: 'Label the paragraphs: the hum, the layer theory, the grain theory with evidence, and a verdict. The verdict gives pitch to the grains and suggests that loudness may belong to the layer. Check a description part by part, since one wrong part is enough to eliminate it. The final sentence keeps the first theory alive.'
    - id: lab-difference
      topicId: rc-detail
      difficulty: -0.2
      stem: According to the passage, the sounds that Marchetti produced with sand from the first two dunes differed from the sounds of the dunes themselves in that the laboratory sounds
      key:
        text: ended when the sand came to rest
        reason: restates "died away the moment the sand stopped moving."
      distractors:
        - text: were noticeably higher in pitch
          reason: contradicts the finding that each sample gave its parent dune's pitch.
        - text: consisted of a jumble of different notes
          reason: describes the third dune in nature.
        - text: occurred even when the sand was damp
          reason: reports a test that the passage does not mention.
        - text: could be heard only after the sand was sieved
          reason: applies to these samples a step taken with the third.
      solution: 'The last paragraph names two differences: the laboratory tones were faint, and they stopped when the sand did. One of these appears among the choices. A dune, by contrast, "may go on sounding for a minute afterward." Pitch is the respect in which laboratory and dune agreed, and the details about sieving belong to a third dune that the question excludes.'
    - id: seasonal-pitch
      topicId: rc-inference
      difficulty: 1.1
      stem: It can be inferred that the first group of researchers, but not the second, would expect which of the following?
      key:
        text: A dune's pitch will fall if a long drought causes its sand to dry to a greater depth.
        reason: follows from "the thicker the layer, the lower the note," while grain size is unchanged.
      distractors:
        - text: A dune's pitch will rise if winds gradually replace its sand with finer grains.
          reason: is the prediction of the second group.
        - text: A dune's pitch will rise if its damp layer retreats farther below the surface.
          reason: uses the right variable but the wrong direction.
        - text: Two dunes made of identical sand will have the same pitch whatever their structure.
          reason: is what the grain theory implies.
        - text: A dune will hum most loudly just after rain has moistened its surface.
          reason: contradicts the fact, accepted by both groups, that the surface must be dry.
      solution: The first group ties pitch to the thickness of the dry layer; the second ties it to grain size. Find a change in thickness alone, and check the direction. Drying to a greater depth makes the dry layer thicker, like a longer organ pipe, so the note should fall. The grains stay the same.
    - id: sieved-sand
      topicId: rc-function
      difficulty: 0.6
      stem: The author most likely describes the result of sieving the sand from the third dune in order to
      key:
        text: add to the evidence that pitch depends on the size of the grains
        reason: fits a result in which mixed sizes give many notes and one size gives one.
      distractors:
        - text: explain why so few of the world's dunes are capable of producing any sound
          reason: concerns silence, whereas the unsieved sand does make a sound.
        - text: point out an exception to the second group's hypothesis
          reason: reverses the result, which the hypothesis predicts.
        - text: suggest that handling the sand had altered the results for the other two samples
          reason: raises a doubt that the author does not express.
        - text: show why laboratory tones are fainter than the sounds of natural dunes
          reason: attaches the detail to loudness, though it concerns pitch.
      solution: Sieving changes one thing, the range of grain sizes, and the jumble becomes a single tone. The detail belongs to the evidence introduced by "In support of this view." If each size of grain yields its own note, then a mixture should sound like a jumble and a sorted sample like one note, as happened.
- id: widows-workshops
  text: |-
    That widows ran perhaps a tenth of the craft workshops in seventeenth-century Brevia has been cited as evidence that its guilds, though they barred women from apprenticeship, were in practice hospitable to female enterprise. The figure is accurate, but it is derived from tax rolls, each of which records a single moment, and it cannot distinguish a few women with long careers from many with short ones. By linking successive rolls to parish registers, Odile Ferrant has shown that the second description is nearer the truth. Most widows gave up their shops within two years, typically upon a son's admission as a master or upon their own remarriage to a journeyman, who thereby obtained a mastership without paying the usual fee. Ferrant concludes that the widow's right was a device for conveying a shop from one man to another, and that the guilds tolerated it because it spared them the expense of supporting masters' dependents.

    Her conclusion gains force from the restrictions that the guilds imposed: a widow could retain her husband's apprentices but could not enroll new ones, so that her labor force dwindled unless she could afford journeymen's wages. Yet the purpose of an institution is one thing and the uses made of it another. About one widow in six kept her shop for more than a decade, and these women were disproportionately those with adult sons already qualified to succeed them. Ferrant, noting that they were also concentrated in the most lucrative trades, treats them as anomalies of wealth. But wealth explains only how they were able to continue. That women who could afford to stay so often did, even with a successor at hand, suggests that the brief tenures of the rest reflect the pressure of the rules more than any shared conviction that a widow was merely a caretaker.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: 1.3
      stem: In the passage as a whole, the author is primarily concerned with
      key:
        text: endorsing a scholar's account of why a right existed while arguing that its holders may have regarded it differently
        reason: captures the distinction between an institution's purpose and its uses.
      distractors:
        - text: defending a traditional view of the guilds against a scholar's claim that the statistic on which it rests is inaccurate
          reason: 'fails twice: the author does not revive the old view, and no one disputes the figure.'
        - text: showing that a scholar's conclusions about most widows were distorted by her reliance on records of the wealthiest trades
          reason: misstates Ferrant's method; she sets the wealthy aside.
        - text: explaining why guilds in lucrative trades placed fewer restrictions on widows than other guilds did
          reason: asserts a difference in rules that is never reported.
        - text: reconciling two sets of records that give conflicting impressions of how many workshops widows ran
          reason: treats the records as conflicting, though Ferrant simply links them.
      solution: 'The author supports Ferrant on the guilds'' purpose ("gains force") and then turns: "Yet the purpose of an institution is one thing and the uses made of it another." The final sentence completes the turn by suggesting that widows did not necessarily see themselves as caretakers.'
    - id: journeyman-benefit
      topicId: rc-detail
      difficulty: 0.6
      stem: The passage states that a journeyman who married a master's widow gained which of the following advantages?
      key:
        text: Exemption from a customary charge
        reason: restates "obtained a mastership without paying the usual fee."
      distractors:
        - text: Precedence over her sons in applying for admission as a master
          reason: invents a ranking of the two kinds of successor.
        - text: Release from the remaining years of his apprenticeship
          reason: confuses journeymen with apprentices.
        - text: An allowance from the guild for her dependents
          reason: reverses the point that the guilds were spared such expense.
        - text: Relief from the taxes levied on her workshop
          reason: borrows the tax rolls, which are only a source of evidence.
      solution: Find "remarriage to a journeyman" in the first paragraph. The clause that follows names one benefit, a mastership without the fee. The right answer replaces "without paying the usual fee" with "exemption from a charge." The other choices borrow real words from the passage, such as sons, dependents, and taxes, and attach them to claims that it never makes.
    - id: long-tenure-labor
      topicId: rc-inference
      difficulty: 1.9
      stem: The passage most strongly suggests that a widow who kept her shop long after her husband's apprentices had completed their terms
      key:
        text: relied on paid workers for labor that a male master could have obtained from apprentices
        reason: follows from the ban on her enrolling new apprentices.
      distractors:
        - text: did so in most cases because none of her sons was yet qualified to be admitted as a master
          reason: contradicts the finding that such widows disproportionately had qualified sons.
        - text: had been granted an exemption from the restrictions that her guild placed on other widows
          reason: supposes an exemption, whereas the passage credits wealth.
        - text: was less likely to appear in any given tax roll than was a widow who soon remarried
          reason: reverses the logic, since a long career spans more rolls.
        - text: earned more from the shop than her husband had earned from it during his lifetime
          reason: makes a comparison for which there is no evidence.
      solution: 'Combine two statements: a widow could not take new apprentices, and her workforce shrank "unless she could afford journeymen''s wages." This is why wealth explains how some were able to continue. Once the inherited apprentices had left, hiring was the only way to replace them.'
    - id: adult-sons
      topicId: rc-function
      difficulty: 2
      stem: The author's observation that certain widows had "adult sons already qualified to succeed them" serves primarily to
      key:
        text: rule out the possibility that these widows stayed on merely because no man was ready to take over
        reason: removes the explanation that would fit them into the caretaker account.
      distractors:
        - text: identify the source of the wealth that enabled these widows to remain in business for so long
          reason: confuses the sons with the lucrative trades.
        - text: support Ferrant's contention that the widow's right served to convey a shop from one man to another
          reason: reverses the effect; these widows did not hand over when they could have.
        - text: explain why the guilds were willing to tolerate long tenures in some trades but not in other ones
          reason: attributes to the guilds a policy that is not described.
        - text: suggest that the shops listed under these widows' names were actually being managed by men
          reason: offers a reading that would undercut the author's own point.
      solution: A caretaker would stay for ten years only if the heir were not ready. By noting that heirs were ready, the author shows that these women stayed by choice. The phrase "even with a successor at hand" in the last sentence puts the observation to exactly this use.

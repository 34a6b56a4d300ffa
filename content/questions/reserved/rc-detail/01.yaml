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
        text: explain why a policy benefited the particular company that adopted it
        reason: covers the reasons in the second paragraph and the caution in the third.
      distractors:
        - text: argue that one company's success provides a model for its industry
          reason: ignores the warning that not every manufacturer should do the same.
        - text: suggest that a policy's early gains are unlikely to be sustained
          reason: turns a caution about other firms into a forecast about Norrland.
        - text: show that a rise in profits credited to a policy had other causes
          reason: separates the profits from the policy, though all three reasons flow from it.
        - text: describe how a company traded profits for customer loyalty
          reason: assumes a sacrifice, whereas the company's profits have risen.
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
        - text: Higher prices for longer-lasting machines
          reason: supposes a price increase that the passage never mentions.
        - text: Greater loyalty among existing owners
          reason: credits existing owners, who in fact now wait longer before buying again.
      solution: The second paragraph lists three reasons and ranks them for you. Go to the words "The most important reason" and read on. The sentence says that Norrland "has attracted new buyers," especially owners of rental apartments who switched brands. Two other choices are true according to the passage, but the question asks which factor contributed most.
    - id: warranty-visits
      topicId: rc-inference
      difficulty: -0.6
      stem: The passage suggests which of the following about repairs made under Norrland's warranties?
      key:
        text: They cost the company less when owners do the work.
        reason: must be so if owners' installing their own parts is what lowers warranty spending.
      distractors:
        - text: They are needed less often now than they were before the machines were redesigned.
          reason: confuses easier repairs with fewer failures.
        - text: They are requested more often by owners of rental apartments than by other customers.
          reason: makes a comparison that the passage does not offer.
        - text: They account for most of the spare parts that the company ships.
          reason: compares quantities of parts, about which the passage says nothing.
        - text: They take longer when owners do the work.
          reason: reverses the reason that owners do the work, which is to avoid waiting.
      solution: Warranty costs fell "since" many customers install the free part themselves. That explanation works only if a part alone is cheaper for the company than a part and a visit. The company supplies the part in either case, so the saving must come from the technician's visit that is avoided. Nothing is said about how often machines fail or who makes the most claims.
    - id: six-percent
      topicId: rc-function
      difficulty: -0.5
      stem: The author mentions that Norrland began with six percent of its market most likely in order to
      key:
        text: identify a condition of the policy's success
        reason: fits the point that a small firm has little to lose and much to win.
      distractors:
        - text: suggest why the company felt forced to take a risk
          reason: offers a motive for the policy, whereas the figure explains why it paid.
        - text: show how rapidly its sales have grown
          reason: would require a later figure for comparison, and none is given.
        - text: explain why rivals did not trouble to respond
          reason: concerns the reaction of rivals, which the passage never describes.
        - text: indicate the basis of the analysts' prediction
          reason: links the figure to the analysts, who appear only in the previous paragraph.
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
        text: A phenomenon is described, two explanations are presented, and each is allowed a possible part in it.
        reason: follows the passage through to its qualified ending.
      distractors:
        - text: A phenomenon is described, two explanations are presented, and an assumption common to both is challenged.
          reason: looks for a shared error, but the ending finds some merit in each explanation.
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
        - text: took longer to build to full strength
          reason: concerns how the sounds began, whereas the passage tells how they ended.
        - text: could be heard only after the sand was sieved
          reason: applies to these samples a step taken with the third.
      solution: 'The last paragraph names two differences: the laboratory tones were faint, and they stopped when the sand did. One of these appears among the choices. A dune, by contrast, "may go on sounding for a minute afterward." Pitch is the respect in which laboratory and dune agreed, and the details about sieving belong to a third dune that the question excludes.'
    - id: seasonal-pitch
      topicId: rc-inference
      difficulty: 1.1
      stem: It can be inferred that the first group of researchers, but not the second, would expect which of the following?
      key:
        text: A dune's pitch will fall if a drought dries its sand to a greater depth.
        reason: follows from "the thicker the layer, the lower the note," while grain size is unchanged.
      distractors:
        - text: A dune's pitch will rise if winds gradually replace its sand with finer grains.
          reason: is the prediction of the second group.
        - text: A dune's pitch will fall if a wet year brings its damp layer nearer the surface.
          reason: has the direction wrong, since a thinner dry layer should give a higher note.
        - text: Two dunes made of identical sand will have the same pitch whatever their structure.
          reason: is what the grain theory implies.
        - text: A dune's pitch will rise if the sand slides down its face more rapidly.
          reason: ties pitch to the motion of the grains, which is the second group's approach.
      solution: The first group ties pitch to the thickness of the dry layer; the second ties it to grain size. Find a change in thickness alone, and check the direction. Drying to a greater depth makes the dry layer thicker, like a longer organ pipe, so the note should fall. The grains stay the same.
    - id: sieved-sand
      topicId: rc-function
      difficulty: 0.6
      stem: The author most likely describes the result of sieving the sand from the third dune in order to
      key:
        text: add to the evidence for the second group's hypothesis
        reason: fits a result in which mixed sizes give many notes and one size gives one.
      distractors:
        - text: explain why so few of the world's dunes are capable of producing any sound
          reason: concerns silence, whereas the unsieved sand does make a sound.
        - text: point out a case that neither group's hypothesis explains
          reason: treats as an anomaly a result that the grain hypothesis predicts.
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
        text: accepting a scholar's account of why a right existed while disputing her treatment of some who held it
        reason: captures the distinction between an institution's purpose and its uses.
      distractors:
        - text: accepting a scholar's figures on how long a right was held while disputing her account of why guilds granted it
          reason: misplaces the disagreement, since her account of the guilds' purpose "gains force."
        - text: showing that a scholar's conclusions about most widows were distorted by her reliance on records of the wealthiest trades
          reason: misstates Ferrant's method; she sets the wealthy aside.
        - text: arguing that rules that appear to have restricted widows were in practice seldom enforced
          reason: conflicts with the closing claim that short tenures reflect "the pressure of the rules."
        - text: suggesting that widows left their trades less because of formal rules than because of shared expectations
          reason: reverses the last sentence, which puts the rules ahead of any shared conviction.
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
        - text: The right to enroll extra apprentices
          reason: borrows from the rule on widows' apprentices; no extra allowance is mentioned.
        - text: Relief from the taxes levied on her workshop
          reason: borrows the tax rolls, which are only a source of evidence.
      solution: Find "remarriage to a journeyman" in the first paragraph. The clause that follows names one benefit, a mastership without the fee. The right answer replaces "without paying the usual fee" with "exemption from a charge." The other choices borrow real words from the passage, such as sons, apprentices, and taxes, and attach them to claims that it never makes.
    - id: long-tenure-labor
      topicId: rc-inference
      difficulty: 1.9
      stem: The passage most strongly suggests that a widow who kept her shop long after her husband's apprentices had completed their terms
      key:
        text: had to pay wages for work that a male master in her trade could have assigned to apprentices
        reason: follows from the ban on her enrolling new apprentices.
      distractors:
        - text: did so in most cases because none of her sons was yet qualified to be admitted as a master
          reason: contradicts the finding that such widows disproportionately had qualified sons.
        - text: had been granted an exemption from the restrictions that her guild placed on other widows
          reason: supposes an exemption, whereas the passage credits wealth.
        - text: was less likely to appear in any given tax roll than was a widow who soon remarried
          reason: reverses the logic, since a long career spans more rolls.
        - text: was more likely than other widows to practice a trade that needed little capital
          reason: sits badly with the finding that such widows were concentrated in the most lucrative trades.
      solution: 'Combine two statements: a widow could not take new apprentices, and her workforce shrank "unless she could afford journeymen''s wages." This is why wealth explains how some were able to continue. Once the inherited apprentices had left, hiring was the only way to replace them.'
    - id: adult-sons
      topicId: rc-function
      difficulty: 2
      stem: The author's observation that certain widows had "adult sons already qualified to succeed them" serves primarily to
      key:
        text: indicate that these widows had not remained in business merely for lack of anyone to take over
        reason: removes the explanation that would fit them into the caretaker account.
      distractors:
        - text: suggest that these widows could keep their shops because they had family labor in place of apprentices
          reason: makes the sons the means of continuing, whereas the author credits wealth with that.
        - text: support Ferrant's contention that the widow's right served to convey a shop from one man to another
          reason: reverses the effect; these widows did not hand over when they could have.
        - text: explain why the guilds were willing to tolerate long tenures in some trades but not in other ones
          reason: attributes to the guilds a policy that is not described.
        - text: suggest that the shops listed under these widows' names were actually being managed by men
          reason: offers a reading that would undercut the author's own point.
      solution: A caretaker would stay for ten years only if the heir were not ready. By noting that heirs were ready, the author shows that these women stayed by choice. The phrase "even with a successor at hand" in the last sentence puts the observation to exactly this use.

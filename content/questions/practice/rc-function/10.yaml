- id: mutual-insurers
  text: >-
    An insurance company may be owned by outside shareholders or, as a so-called mutual, by its own
    policyholders. On first inspection the mutual seems the inferior design. It cannot raise capital by
    selling stock, and its managers, answerable to thousands of customers who rarely vote, need fear
    neither a takeover nor an angry investor. Studies regularly find that mutuals spend more on
    administration. Yet they have competed successfully for two centuries, and in life insurance they
    long held most of the market.


    Consider what the buyer of a life policy is asked to believe. She will pay premiums for perhaps
    forty years in return for a promise that, by its nature, she will not be present to enforce. In the
    interval the company's owners may pay its reserves to themselves as dividends, or gamble with them,
    keeping the winnings and leaving any catastrophic loss to policyholders. No contract can anticipate
    every such maneuver. The mutual removes the temptation by removing the party that would be tempted.
    Even the sleepiness of its managers becomes a kind of recommendation: a salaried official with no
    share in the profits has little reason to bet the firm.


    If this account is right, mutuals should be most prevalent where promises are longest and other
    safeguards weakest. And in fact they have had far less success in the insurance of cargoes, where a
    policy expires with the voyage. More telling still is what happened when governments began to
    prescribe minimum reserves and to guarantee the claims of failed insurers. Regulation of this sort
    was urged by the mutuals themselves, as a curb on reckless competitors. Over the following decades
    they steadily lost customers to those competitors, and many eventually converted to shareholder
    ownership. They had persuaded the state to give away what they had been selling.
  questions:
    - id: studies
      difficulty: -0.5
      stem: The author mentions studies of spending on administration primarily in order to
      key:
        text: make the long success of mutuals seem more puzzling
        reason: completes the list of handicaps that precedes "Yet they have competed successfully."
      distractors:
        - text: identify the cause of the mutuals' eventual decline
          reason: misplaces the cause, which the author finds in regulation and not in costs.
        - text: introduce findings that the rest of the passage shows to be inaccurate
          reason: assumes a refutation, but the author never disputes the findings.
        - text: suggest that what looks like waste is really spending on safety
          reason: reinterprets the expense, which the author leaves standing as a real drawback.
        - text: show that policyholders supervise managers closely
          reason: reverses the point, since the spending suggests managers whom no one watches.
      solution:
        The first paragraph builds a puzzle. Mutuals cannot sell stock, their managers are poorly
        supervised and their costs are higher, "yet" they have thrived. The studies are one more reason
        to expect mutuals to fail, which makes the reader want the explanation that follows.
    - id: sleepy
      difficulty: 0.6
      stem: The author's remark about "the sleepiness of its managers" serves primarily to
      key:
        text: suggest that having unambitious managers makes an insurer safer
        reason: turns the lack of pressure on managers into a safeguard against gambling.
      distractors:
        - text: identify a temptation that the mutual form fails to remove
          reason: makes the managers a danger, when they are said to have little reason to gamble.
        - text: concede a defect that the author's account cannot explain away
          reason: misses the words "becomes a kind of recommendation."
        - text: explain why mutuals misjudged the effects of regulation
          reason: carries the remark into the last paragraph, where the managers' alertness is not discussed.
        - text: show that an apparent strength of mutuals conceals a cost
          reason: reverses the move, which finds a benefit in an apparent weakness.
      solution:
        In the first paragraph, managers who face no pressure from investors look like a drawback.
        Here the author returns to that fact and reverses its meaning. A customer who wants the company
        to be solvent in forty years is well served by managers who have no reason to take risks.
    - id: selling
      difficulty: 1.6
      stem:
        In the last sentence of the passage, the author uses the phrase "what they had been selling" to
        refer to
      key:
        text: assurance that claims would be paid
        reason: names what mutuals alone had offered until regulation extended it to all insurers.
      distractors:
        - text: a share in the profits of a cautiously run firm
          reason: names a benefit of ownership, which regulation did not extend to other firms' customers.
        - text: the right to vote on how an insurance company is run
          reason: names a right that customers rarely used and that regulation did not confer.
        - text: their expertise in setting adequate reserves
          reason: treats the advantage as knowledge, though it lay in the absence of temptation.
        - text: protection from reckless competitors
          reason: names what the mutuals sought from the state, not what they offered customers.
      solution:
        The phrase is figurative. By the author's account, people chose mutuals because they could be
        trusted not to squander the reserves. Once the state regulated reserves and guaranteed claims,
        every insurer was equally safe. The mutuals' distinctive product, trustworthiness, was now
        available from anyone.
    - id: apply
      difficulty: 0.4
      stem:
        The author's account suggests that a customer-owned firm would have the greatest advantage over a
        shareholder-owned firm in which of the following businesses?
      key:
        text:
          Selling funerals that are paid for decades in advance, in a country that does not regulate such
          sales
        reason: combines a very long promise with the absence of other safeguards.
      distractors:
        - text:
            Selling pensions that begin decades after purchase, in a country whose government guarantees all
            such payments
          reason: has the long promise, but the guarantee removes the need for trust.
        - text:
            Insuring cargoes against rare but catastrophic losses, in a country that prescribes no minimum
            reserves
          reason: lacks safeguards, but each promise expires with the voyage, where mutuals have done poorly.
        - text: Buying a perishable crop for cash from farmers who have no other buyer within reach
          reason: may suit a cooperative for other reasons, but involves no long promise to be trusted.
        - text: Supplying groceries to families who remain loyal customers for decades
          reason: has a long relationship, but each purchase is complete on the spot.
      solution:
        'The third paragraph states the rule: mutuals do best "where promises are longest and other
        safeguards weakest." Both conditions are needed. Prepaid funerals in an unregulated market meet
        both, since the buyer pays long in advance and will not be there to enforce the bargain.'
- id: false-alarms
  text: >-
    In the dry woodlands of southern Africa, a glossy black bird called the drongo often perches above
    groups of ground-feeding animals and calls out when a hawk approaches. The foragers benefit: with a
    drongo overhead they spend less time scanning the sky and more time digging. But when one of them
    unearths something especially large, the drongo may give the same call though no predator is near,
    then swoop down and take what the fleeing animal has dropped. Such thefts supply nearly a quarter of
    its food.


    The puzzle is why the victims go on listening. Part of the answer is that the two possible mistakes
    are not equally costly. An animal that heeds a false alarm loses a beetle; one that ignores a true
    alarm may lose its life. People leave buildings when fire alarms sound for much the same reason,
    though few have ever seen one announce a fire.


    Still, credulity has limits. When zoologist Thandi Verhoef played the same recorded drongo alarm
    three times at short intervals, with no predator present, foraging birds returned to their food
    sooner each time. If the third recording was instead the alarm call of a starling, they stayed under
    cover as long as they had at first. A starling's territorial song, equally new to the sequence, had
    no such effect. This result makes sense of the drongo's remarkable talent for mimicry. An individual
    may command the alarm calls of dozens of other species, and Verhoef found that drongos are most
    likely to switch calls immediately after an attempt at theft has failed.


    It is tempting to conclude that the drongo understands what its victims believe. But a bird that
    simply repeated whatever call had last been rewarded, and changed calls otherwise, would behave in
    just the same way. A sophisticated strategy need not have a sophisticated strategist.
  questions:
    - id: fire
      difficulty: -1
      stem: The author mentions people's response to fire alarms primarily in order to
      key:
        text: show why the foragers keep responding to calls that often turn out to be false
        reason: offers a familiar case in which a small cost is paid to avoid a fatal one.
      distractors:
        - text: suggest that an alarm is obeyed mainly because others are seen obeying it
          reason: explains the response by imitation, whereas the author cites the unequal costs of error.
        - text: illustrate how repeated warnings gradually lose their effect
          reason: anticipates the next paragraph; in this example people keep responding.
        - text: show that a warning must usually be true in order to be heeded
          reason: reverses the example, in which few people have ever seen an alarm announce a fire.
        - text: distinguish an accidental false alarm from a deliberate one
          reason: draws a distinction, although the two cases are offered as alike.
      solution:
        'The paragraph asks why the victims keep listening and answers that ignoring a true alarm
        costs far more than obeying a false one. Fire alarms show the same logic in everyday life:
        nearly all are false, yet leaving the building is still the wise choice.'
    - id: song
      difficulty: 1.2
      stem: The information about a starling's territorial song serves primarily to
      key:
        text: show that a new sound was not by itself enough to make the foragers cautious once again
        reason: shows that novelty alone was not enough and that the new sound had to be an alarm.
      distractors:
        - text: show that the foragers can distinguish a real starling from a drongo that is imitating one
          reason: concerns detecting imitations, which this comparison did not test.
        - text: rule out the possibility that the foragers had simply grown too hungry to hide
          reason: names what their response to the starling's alarm, not to its song, rules out.
        - text: suggest that the foragers judge a call by the reliability of the species making it
          reason: would predict a response to any starling sound, yet the song had no effect.
        - text: identify a limit to the range of calls that a drongo can imitate
          reason: concerns the drongo's ability, though the song was a recording played by Verhoef.
      solution:
        The starling's alarm differed from the earlier recordings in being new, and it was also a
        warning. To learn which feature mattered, Verhoef used a sound that was "equally new" but not a
        warning. It had no effect, so the foragers were responding to a fresh alarm and not to mere
        variety.
    - id: last
      difficulty: 0.5
      stem: Which of the following best describes the function of the last paragraph of the passage?
      key:
        text: It warns against drawing a tempting conclusion about what the drongo understands.
        reason: matches the move from understanding beliefs to a rule of repeating what works.
      distractors:
        - text: It proposes a test that would distinguish two accounts of the drongo's behavior.
          reason: promises a test, while the paragraph says that both accounts predict the same behavior.
        - text: It concedes that a simple rule explains only part of what Verhoef observed.
          reason: limits the simple rule, which is said to produce just the same behavior.
        - text: It establishes that the drongo lacks an ability often attributed to it.
          reason: goes too far, since the ability is shown to be unnecessary and not absent.
        - text: It resolves the puzzle of why the victims go on listening.
          reason: names the work of the second and third paragraphs, which concern the victims.
      solution: '"It is tempting to conclude" introduces an inference that the author will resist. A
        mechanical rule, repeat after success and switch after failure, would produce the same behavior
        as real insight. The paragraph does not prove that insight is absent, only that the evidence
        does not require it.'
    - id: parallel
      difficulty: -0.5
      stem:
        Which of the following is most analogous to the drongo's use of mimicry, as that use is explained
        in the passage?
      key:
        text: A swindler whose fake bank alerts are being ignored starts sending fake tax notices.
        reason: changes the apparent source of a false warning once the old one stops working.
      distractors:
        - text: A tipster gives away several accurate forecasts so that a later false one will be believed.
          reason: mixes true signals with false ones, but does not switch signals after a failure.
        - text: A shop with no burglar alarm displays the sign of a well-known security company.
          reason: copies another's signal for protection, not to revive a trick that has worn out.
        - text: A guard invents occasional threats so that his employer will keep him on.
          reason: raises false alarms for gain but involves no change from one alarm to another.
        - text: A spy who fears that she will be recognized adopts the accent of the people around her.
          reason: uses imitation to escape notice and not to provoke a reaction.
      solution:
        Victims stop responding to one false alarm but react afresh to an alarm in another voice, so
        the drongo switches voices after a failure. The parallel must include a deceptive warning, an
        audience that has learned to ignore it and a change in its apparent source.
- id: early-recordings
  text: >-
    Historians of music prize early recordings as evidence of how performers of the past actually
    played. The evidence is real, but the witness was also a participant. Until 1925, sound was captured
    by a horn that responded to only a narrow range of frequencies and volumes. Double basses, which
    barely registered, were replaced by tubas; pianists were told to play everything loudly. And because
    one side of a disc held little more than four minutes, longer pieces had to be cut or divided.


    It is often asserted that the time limit also accounts for the brisk tempos heard on these discs.
    Sometimes it may have. But musicologist Renata Szabo has found that many of the fastest performances
    end with a half minute or more of the side unused, and that the timings that orchestral librarians
    penciled into their parts at public concerts of the period are just as short. Here, it seems, the
    machine has been blamed for a taste that we merely do not share.


    Recording's deeper influence lay elsewhere. A wrong note in a concert is gone in an instant; on a
    disc it returns at every playing, like a guest who tells the same story at every dinner. Musicians
    who had never before heard themselves as others did were frequently appalled, and they set about
    eliminating the slides between notes and the loosely coordinated rhythms that had been the ordinary
    means of expression. Students, meanwhile, who had once known only the playing of their own teachers
    and towns, could now all study the same few celebrated discs. In 1910 a listener could tell a French
    orchestra from a Viennese one within a few bars. By 1970 experts often could not.


    The earliest recordings are thus valuable for a reason that later and far more faithful ones cannot
    be. For all their distortions, they are the only ones made by musicians who had not grown up
    listening to recordings.
  questions:
    - id: tubas
      difficulty: -0.9
      stem: The author mentions that double basses "were replaced by tubas" primarily in order to
      key:
        text: illustrate how the limits of early equipment changed the way that music was played
        reason: supports the claim that the witness was also a participant.
      distractors:
        - text: show that a supposed defect of the discs reflects the taste of the period
          reason: borrows the argument about tempos; the tubas really were a response to the horn.
        - text: identify a studio practice that later spread to the concert hall
          reason: claims a lasting influence for a substitution that is placed only in the studio.
        - text: identify one of the differences between French and Viennese orchestras
          reason: links the detail to a comparison made much later for another purpose.
        - text: explain why pianists were told to play loudly
          reason: links two separate examples, each of which results from the horn's narrow range.
      solution:
        The first paragraph says that the recording machine was "a participant" as well as a witness,
        and then lists ways in which it changed what musicians did. Substituting tubas for basses, which
        the horn could barely pick up, is the first of those examples.
    - id: librarians
      difficulty: 1
      stem: The reference to the timings noted by orchestral librarians serves primarily to
      key:
        text: show that tempos were just as fast when there was no time limit to be met
        reason: finds the same fast tempos in concerts, where there was no time limit.
      distractors:
        - text: suggest that musicians carried habits formed in the recording studio into their public concerts
          reason:
            offers a reading opposite to the author's, who concludes that the tempos reflect the period's
            taste.
        - text: rule out the possibility that the discs are now played back at the wrong speed
          reason: answers a doubt about playback, though the claim at issue concerns the time limit.
        - text: concede that the time limit accounts for some of the fastest performances
          reason: attaches the timings to a concession that they are cited to outweigh.
        - text: suggest that the length of a disc was chosen to suit existing practice
          reason: reverses the question, which is whether discs shaped tempos and not how discs were designed.
      solution:
        The common claim is that performers hurried in order to fit the disc. Concerts had no such
        limit, so if concert timings were equally short, the limit cannot be the reason. The librarians'
        notes help to show that musicians of the period simply liked to play fast.
    - id: orchestras
      difficulty: 0.3
      stem:
        The author compares listeners' ability to identify orchestras in 1910 and in 1970 most likely in
        order to
      key:
        text: indicate that styles of playing had become more alike
        reason: gives the result of students' everywhere studying the same few discs.
      distractors:
        - text: suggest that early equipment exaggerated differences among orchestras
          reason: blames the horn for differences that the author traces to local teaching.
        - text: show that greater fidelity did not make listeners more discerning
          reason: locates the change in the listeners, when it lay in the orchestras.
        - text: illustrate how recording raised standards of accuracy
          reason: belongs to the earlier point about wrong notes, not to the loss of regional styles.
        - text: argue that one national style had displaced the others
          reason: names a winner, though the author cites only a few celebrated discs.
      solution:
        The comparison follows the remark that students who once knew only local playing could now all
        learn from the same celebrated records. If orchestras could once be told apart at once and later
        could not, regional styles had converged. The dates measure that effect of recording.
    - id: parallel
      difficulty: 1.3
      stem:
        Which of the following is valuable for a reason most similar to the one given in the last
        paragraph of the passage?
      key:
        text: Rough notes on a village's dialect, taken in the year that radio first reached it
        reason: are an imperfect record of a practice not yet changed by a new medium.
      distractors:
        - text: A hidden camera's blurred film of people who did not know that they were being observed
          reason:
            is valuable because its subjects were unaware, whereas early performers knew that they were
            recorded.
        - text: A novelist's first draft, which preserves the errors removed from the published book
          reason: shows one work before correction, not a tradition before a medium transformed it.
        - text: An early camera, which shows engineers how the basic problems of photography were first solved
          reason: is evidence about the technology itself and not about the people it recorded.
        - text: A crude copy of a painting, made shortly before the original was lost in a fire
          reason: preserves something later destroyed by accident, not a practice later changed by a medium.
      solution:
        The earliest discs are technically poor, but they capture musicians whose style had not yet
        been shaped by listening to records. So look for a flawed record that preserves behavior from
        just before a medium transformed it. Rarity, fidelity and technical interest are different
        sources of value.

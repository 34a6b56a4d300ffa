- id: mutual-insurers
  text: >-
    An insurance company may be owned by outside shareholders or, as a so-called mutual, by its own
    policyholders. On first inspection the mutual seems the inferior design. It cannot raise capital
    by selling stock, and its managers, answerable to thousands of customers who rarely vote, need
    fear neither a takeover nor an angry investor. Studies regularly find that mutuals spend more on
    administration. Yet they have competed successfully for two centuries, and in life insurance
    they long held most of the market.


    Consider what the buyer of a life policy is asked to believe. She will pay premiums for perhaps
    forty years in return for a promise that, by its nature, she will not be present to enforce. In
    the interval the company's owners may pay its reserves to themselves as dividends, or gamble
    with them, keeping the winnings and leaving any catastrophic loss to policyholders. No contract
    can anticipate every such maneuver. The mutual removes the temptation by removing the party that
    would be tempted. Even the sleepiness of its managers becomes a kind of recommendation: a
    salaried official with no share in the profits has little reason to bet the firm.


    If this account is right, mutuals should be most prevalent where promises are longest and other
    safeguards weakest. And in fact they have had far less success in the insurance of cargoes,
    where a policy expires with the voyage. More telling still is what happened when governments
    began to prescribe minimum reserves and to guarantee the claims of failed insurers. Regulation
    of this sort was urged by the mutuals themselves, as a curb on reckless competitors. Over the
    following decades they steadily lost customers to those competitors, and many eventually
    converted to shareholder ownership. They had persuaded the state to give away what they had been
    selling.
  questions:
    - id: studies
      difficulty: -0.5
      stem: The author mentions studies of spending on administration primarily in order to
      key:
        text: add to the reasons that the success of mutuals calls for explanation
        reason: completes the list of handicaps that precedes "Yet they have competed successfully."
      distractors:
        - text: show that mutuals provide more attentive service than other insurers do
          reason: recasts a sign of inefficiency as a benefit, which the author does not do.
        - text: introduce findings that the rest of the passage shows to be inaccurate
          reason: assumes a refutation, but the author never disputes the findings.
        - text: explain why mutuals are unable to raise capital by selling shares of stock
          reason: makes one handicap the cause of another, though they are simply listed.
        - text: urge policyholders to take a more active part in supervising their companies
          reason: supplies a recommendation that the passage does not contain.
      solution:
        The first paragraph builds a puzzle. Mutuals cannot sell stock, their managers are poorly
        supervised and their costs are higher, "yet" they have thrived. The studies are one more
        reason to expect mutuals to fail, which makes the reader want the explanation that follows.
    - id: sleepy
      difficulty: 0.6
      stem: The author's remark about "the sleepiness of its managers" serves primarily to
      key:
        text: recast an apparent weakness of the mutual as an advantage
        reason: turns the lack of pressure on managers into a safeguard against gambling.
      distractors:
        - text: explain why mutuals were slow to respond to new regulations
          reason: links the remark to later events, although mutuals themselves sought the regulations.
        - text: concede a defect that the author's account cannot explain away
          reason: misses the words "becomes a kind of recommendation."
        - text: argue that managers should be given a share of profits
          reason: proposes the very incentive that the author thinks would endanger policyholders.
        - text: suggest that mutuals attract less capable employees than their rivals do
          reason: concerns ability, whereas the point is about incentives.
      solution:
        In the first paragraph, managers who face no pressure from investors look like a drawback.
        Here the author returns to that fact and reverses its meaning. A customer who wants the
        company to be solvent in forty years is well served by managers who have no reason to take
        risks.
    - id: selling
      difficulty: 1.6
      stem:
        In the last sentence of the passage, the author uses the phrase "what they had been selling"
        to refer to
      key:
        text: confidence that a distant promise would be kept
        reason: names what mutuals alone had offered until regulation extended it to all insurers.
      distractors:
        - text: life insurance at prices lower than those of competitors
          reason: conflicts with the mutuals' higher costs, and the state gave away no policies.
        - text: the right to vote on how an insurance company is run
          reason: names a right that customers rarely used and that regulation did not confer.
        - text: the shares that were issued when they changed their form of ownership
          reason: refers to a later event, not to what had attracted their customers.
        - text: the reserves that they had accumulated over two centuries
          reason: takes "give away" literally, though the state distributed no one's reserves.
      solution:
        The phrase is figurative. By the author's account, people chose mutuals because they could
        be trusted not to squander the reserves. Once the state regulated reserves and guaranteed
        claims, every insurer was equally safe. The mutuals' distinctive product, trustworthiness,
        was now available from anyone.
    - id: apply
      difficulty: 0.4
      stem:
        The author's account suggests that a customer-owned firm would have the greatest advantage
        over a shareholder-owned firm in which of the following businesses?
      key:
        text:
          Selling funeral services that are paid for decades in advance, in a country that does not
          regulate such sales
        reason: combines a very long promise with the absence of other safeguards.
      distractors:
        - text:
            Selling pensions that begin decades after purchase, in a country whose government guarantees
            all such payments
          reason: has the long promise, but the guarantee removes the need for trust.
        - text:
            Insuring travelers' luggage for single trips, in a country that does not regulate such
            insurance
          reason: lacks regulation but involves a promise as brief as a cargo policy.
        - text: Developing a risky technology that will require large and repeated infusions of capital
          reason: exposes the mutual's main weakness, its inability to sell stock.
        - text: Selling fresh produce for cash, in a market where customers care mostly about price
          reason: involves no promise at all and rewards low costs.
      solution:
        'The third paragraph states the rule: mutuals do best "where promises are longest and
        other safeguards weakest." Both conditions are needed. Prepaid funerals in an unregulated
        market meet both, since the buyer pays long in advance and will not be there to enforce the
        bargain.'
- id: false-alarms
  text: >-
    In the dry woodlands of southern Africa, a glossy black bird called the drongo often perches
    above groups of ground-feeding animals and calls out when a hawk approaches. The foragers
    benefit: with a drongo overhead they spend less time scanning the sky and more time digging. But
    when one of them unearths something especially large, the drongo may give the same call though
    no predator is near, then swoop down and take what the fleeing animal has dropped. Such thefts
    supply nearly a quarter of its food.


    The puzzle is why the victims go on listening. Part of the answer is that the two possible
    mistakes are not equally costly. An animal that heeds a false alarm loses a beetle; one that
    ignores a true alarm may lose its life. People leave buildings when fire alarms sound for much
    the same reason, though few have ever seen one announce a fire.


    Still, credulity has limits. When zoologist Thandi Verhoef played the same recorded drongo alarm
    three times at short intervals, with no predator present, foraging birds returned to their food
    sooner each time. If the third recording was instead the alarm call of a starling, they stayed
    under cover as long as they had at first. A starling's territorial song, equally new to the
    sequence, had no such effect. This result makes sense of the drongo's remarkable talent for
    mimicry. An individual may command the alarm calls of dozens of other species, and Verhoef found
    that drongos are most likely to switch calls immediately after an attempt at theft has failed.


    It is tempting to conclude that the drongo understands what its victims believe. But a bird that
    simply repeated whatever call had last been rewarded, and changed calls otherwise, would behave
    in just the same way. A sophisticated strategy need not have a sophisticated strategist.
  questions:
    - id: fire
      difficulty: -1
      stem: The author mentions people's response to fire alarms primarily in order to
      key:
        text: show why it can be sensible to heed a warning that is usually false
        reason: offers a familiar case in which a small cost is paid to avoid a fatal one.
      distractors:
        - text: suggest that people are more easily deceived than foraging animals are
          reason: draws a contrast, though the author says that the reason is much the same.
        - text: illustrate how repeated warnings gradually lose their effect
          reason: anticipates the next paragraph; in this example people keep responding.
        - text: argue that warning systems should be made more accurate
          reason: makes a practical recommendation that is foreign to the passage.
        - text: explain why loud sounds cause animals to drop their food
          reason: concerns a reflex, whereas the comparison concerns costs and benefits.
      solution:
        'The paragraph asks why the victims keep listening and answers that ignoring a true alarm
        costs far more than obeying a false one. Fire alarms show the same logic in everyday life:
        nearly all are false, yet leaving the building is still the wise choice.'
    - id: song
      difficulty: 1.2
      stem: The information about a starling's territorial song serves primarily to
      key:
        text: rule out the possibility that any change of sound would renew the foragers' caution
        reason: shows that novelty alone was not enough and that the new sound had to be an alarm.
      distractors:
        - text: show that the foragers can distinguish a real starling from a drongo that is imitating one
          reason: concerns detecting imitations, which this comparison did not test.
        - text: suggest that the foragers regard starlings as less trustworthy sentinels than drongos
          reason: conflicts with the strong response to the starling's alarm call.
        - text: indicate that the foragers had become too hungry to respond to a third recording of any kind
          reason: is contradicted by their full response when the third recording was a new alarm.
        - text: provide an example of a call that drongos have been unable to learn despite their talent
          reason: concerns the limits of mimicry, about which the passage says nothing.
      solution:
        The starling's alarm differed from the earlier recordings in being new, and it was also a
        warning. To learn which feature mattered, Verhoef used a sound that was "equally new" but
        not a warning. It had no effect, so the foragers were responding to a fresh alarm and not to
        mere variety.
    - id: last
      difficulty: 0.5
      stem: Which of the following best describes the function of the last paragraph of the passage?
      key:
        text: It cautions against an interpretation by showing that a simpler one fits the same facts.
        reason: matches the move from understanding beliefs to a rule of repeating what works.
      distractors:
        - text: It questions the accuracy of the observations that were reported in the preceding paragraph.
          reason: confuses doubting an interpretation with doubting the data.
        - text: It presents new evidence that drongos are incapable of understanding other animals.
          reason: overstates the point; no evidence is added, and incapacity is not claimed.
        - text: It argues that the drongo's strategy is less effective than it at first appears to be.
          reason: concerns success, whereas the author calls the strategy sophisticated.
        - text: It offers a second reason that the drongo's victims continue to respond to its false alarms.
          reason: shifts to the victims, though the paragraph is about the drongo's mind.
      solution: '"It is tempting to conclude" introduces an inference that the author will resist. A
        mechanical rule, repeat after success and switch after failure, would produce the same
        behavior as real insight. The paragraph does not prove that insight is absent, only that the
        evidence does not require it.'
    - id: parallel
      difficulty: -0.5
      stem: Which of the following is most analogous to the drongo's use of mimicry, as that use is
        explained in the passage?
      key:
        text: A swindler whose fake alerts from a bank are being ignored sends some from a tax office.
        reason: changes the apparent source of a false warning once the old one stops working.
      distractors:
        - text:
            A shopkeeper whose sales are falling begins to copy the window displays of a more successful
            competitor.
          reason: involves imitation but no false warning and no victim who has grown wary.
        - text:
            A guard who has been scolded for raising false alarms resolves to stay silent until he is
            certain.
          reason: responds to disbelief by becoming honest, unlike the drongo.
        - text: A salesman whose claims are met with doubt repeats the same claims more loudly and more often.
          reason: persists with one signal, the approach that loses its effect.
        - text: A spy who fears that she will be recognized adopts the accent of the people around her.
          reason: uses imitation to escape notice and not to provoke a reaction.
      solution:
        Victims stop responding to one false alarm but react afresh to an alarm in another voice,
        so the drongo switches voices after a failure. The parallel must include a deceptive
        warning, an audience that has learned to ignore it and a change in its apparent source.
- id: early-recordings
  text: >-
    Historians of music prize early recordings as evidence of how performers of the past actually
    played. The evidence is real, but the witness was also a participant. Until 1925, sound was
    captured by a horn that responded to only a narrow range of frequencies and volumes. Double
    basses, which barely registered, were replaced by tubas; pianists were told to play everything
    loudly. And because one side of a disc held little more than four minutes, longer pieces had to
    be cut or divided.


    It is often asserted that the time limit also accounts for the brisk tempos heard on these
    discs. Sometimes it may have. But musicologist Renata Szabo has found that many of the fastest
    performances end with a half minute or more of the side unused, and that the timings that
    orchestral librarians penciled into their parts at public concerts of the period are just as
    short. Here, it seems, the machine has been blamed for a taste that we merely do not share.


    Recording's deeper influence lay elsewhere. A wrong note in a concert is gone in an instant; on
    a disc it returns at every playing, like a guest who tells the same story at every dinner.
    Musicians who had never before heard themselves as others did were frequently appalled, and they
    set about eliminating the slides between notes and the loosely coordinated rhythms that had been
    the ordinary means of expression. Students, meanwhile, who had once known only the playing of
    their own teachers and towns, could now all study the same few celebrated discs. In 1910 a
    listener could tell a French orchestra from a Viennese one within a few bars. By 1970 experts
    often could not.


    The earliest recordings are thus valuable for a reason that later and far more faithful ones
    cannot be. For all their distortions, they are the only ones made by musicians who had not grown
    up listening to recordings.
  questions:
    - id: tubas
      difficulty: -0.9
      stem: The author mentions that double basses "were replaced by tubas" primarily in order to
      key:
        text: illustrate how the equipment altered the performances it captured
        reason: supports the claim that the witness was also a participant.
      distractors:
        - text: show that audiences of the period preferred brass instruments to strings
          reason: attributes to taste a substitution that was forced by the horn.
        - text: explain why longer pieces of music had to be cut or divided
          reason: confuses the limits of frequency with the separate limit of time.
        - text: identify one of the differences between French and Viennese orchestras
          reason: links the detail to a comparison made much later for another purpose.
        - text: suggest that early recording companies could not afford complete orchestras
          reason: offers a financial motive where the passage gives a technical one.
      solution: The first paragraph says that the recording machine was "a participant" as well as a
        witness, and then lists ways in which it changed what musicians did. Substituting tubas for
        basses, which the horn could barely pick up, is the first of those examples.
    - id: librarians
      difficulty: 1
      stem: The reference to the timings noted by orchestral librarians serves primarily to
      key:
        text: show that a feature of the recordings was also present where its supposed cause was absent
        reason: finds the same fast tempos in concerts, where there was no time limit.
      distractors:
        - text:
            suggest that musicians carried habits formed in the recording studio into their public
            concerts
          reason:
            offers a reading opposite to the author's, who concludes that the tempos reflect the
            period's taste.
        - text: establish that pieces were cut as heavily in concerts as they were on discs
          reason: takes short timings to mean cuts, though the paragraph is about speed.
        - text: demonstrate that written sources are more trustworthy than early recordings
          reason: sets the two sources against each other, when here they agree.
        - text: explain why part of the side was left unused on many early discs
          reason: treats one piece of evidence as the explanation of another.
      solution:
        The common claim is that performers hurried in order to fit the disc. Concerts had no such
        limit, so if concert timings were equally short, the limit cannot be the reason. The
        librarians' notes help to show that musicians of the period simply liked to play fast.
    - id: orchestras
      difficulty: 0.3
      stem:
        The author compares listeners' ability to identify orchestras in 1910 and in 1970 most likely
        in order to
      key:
        text: indicate that recording made styles of playing more alike
        reason: gives the result of students' everywhere studying the same few discs.
      distractors:
        - text: suggest that listeners had become less attentive over the years
          reason: locates the change in the audience, though even experts were at a loss.
        - text: show that later recordings captured less detail than earlier ones
          reason: conflicts with the description of later recordings as far more faithful.
        - text: argue that French orchestras had come to imitate Viennese ones
          reason: specifies a direction of influence that the passage does not give.
        - text: question the competence of modern experts
          reason: blames the experts for failing to hear differences that had disappeared.
      solution:
        The comparison follows the remark that students who once knew only local playing could now
        all learn from the same celebrated records. If orchestras could once be told apart at once
        and later could not, regional styles had converged. The dates measure that effect of
        recording.
    - id: parallel
      difficulty: 1.3
      stem:
        Which of the following is valuable for a reason most similar to the one given in the last
        paragraph of the passage?
      key:
        text:
          Rough notes on a village's dialect, taken just before radio broadcasts began to influence
          local speech
        reason: are an imperfect record of a practice not yet changed by a new medium.
      distractors:
        - text:
            The first edition of a novel, which collectors seek because very few copies of it were ever
            printed
          reason: owes its value to rarity and not to what it reveals.
        - text:
            A carefully restored film, from which the scratches and distortions of the original print have
            been removed
          reason: is valued for fidelity, the quality that the earliest recordings lack.
        - text: An early camera, which shows engineers how the basic problems of photography were first solved
          reason: is evidence about the technology itself and not about the people it recorded.
        - text:
            A student's copy of a celebrated painting, which shows how closely pupils once imitated the
            masters
          reason: documents the effect of a model, whereas the early discs show playing before such influence.
      solution:
        The earliest discs are technically poor, but they capture musicians whose style had not
        yet been shaped by listening to records. So look for a flawed record that preserves behavior
        from just before a medium transformed it. Rarity, fidelity and technical interest are
        different sources of value.

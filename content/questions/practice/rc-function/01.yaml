- id: boiler-inspection
  text: >-
    Insurance is commonly supposed to make people careless: an owner who will be compensated for a loss
    has less reason to prevent it. Yet some insurers devote more of their premium income to preventing
    losses than to paying for them. Companies that insure industrial boilers, for instance, employ
    engineers who inspect each client's equipment and who may suspend coverage on the spot if a
    dangerous defect goes uncorrected.


    Why should a factory buy inspection from an insurer rather than from an independent engineering
    consultant? One reason is that the insurer knows more. A single factory may operate for a century
    without an explosion, but a company that covers forty thousand boilers investigates failures every
    month and learns which warning signs matter. A large consultancy, admittedly, might accumulate
    comparable experience. What it cannot so easily supply is a reason to be believed. A client has no
    way of telling a thorough inspection from a perfunctory one, since either will almost always be
    followed by an uneventful year. By agreeing to pay for any explosion, the insurer makes its own
    negligence expensive to itself. The policy, on this view, is less a means of spreading risk than a
    warranty on advice.


    This interpretation accounts for an otherwise curious fact: boiler policies are bought even by
    corporations so large that the loss of an entire plant would scarcely affect their earnings, and
    that accordingly carry no insurance on their vehicles or warehouses. It also indicates where the
    arrangement will not be found. When losses stem from causes that no expert can detect beforehand, or
    from moment-to-moment lapses that no periodic visit can correct, the insurer has no advice worth
    guaranteeing, and it must fall back on deductibles to keep its clients careful.
  questions:
    - id: consultancy
      difficulty: 1
      stem:
        The author acknowledges that a large consultancy "might accumulate comparable experience"
        primarily in order to
      key:
        text: indicate that the insurer's greater knowledge is not a sufficient explanation
        reason: marks the step from knowledge, which others could match, to credibility, which they cannot.
      distractors:
        - text: concede a case to which the idea of a warranty does not apply
          reason: aims the concession at the warranty idea, which it prepares for and does not limit.
        - text: explain why a client cannot judge an inspection by its outcome
          reason: names a later point, which rests on the rarity of explosions and not on experience.
        - text: suggest that an inspector's size matters more than its incentives
          reason: reverses the argument, which goes on to make incentives the decisive difference.
        - text: account for the behavior of very large corporations
          reason: links the remark to a fact that the author explains by the warranty instead.
      solution:
        '"Admittedly" concedes a limit to the first reason. If a consultancy could know as much,
        superior knowledge cannot fully explain the insurer''s role, and the author needs the second
        reason that follows. That reason is credibility: only the insurer pays if its inspection is
        careless.'
    - id: vehicles
      difficulty: 0.6
      stem:
        The author mentions that certain corporations carry no insurance on their vehicles or warehouses
        most likely in order to
      key:
        text: show that these corporations do not buy boiler policies in order to spread risk
        reason: shows that these firms absorb ordinary losses themselves, leaving advice as the attraction.
      distractors:
        - text: identify the kinds of loss that no periodic inspection is able to prevent
          reason: borrows the paragraph's later point; these firms go uninsured because they can absorb losses.
        - text: suggest that firms insure only against losses that could endanger their earnings
          reason:
            conflicts with their buying boiler policies although a lost plant would scarcely affect
            earnings.
        - text: show that these corporations rely on their exposure to loss to keep managers careful
          reason: supplies a motive from the opening sentence, whereas the stated reason is their size.
        - text: acknowledge a fact that the author's interpretation leaves unexplained
          reason: reverses its role, since the interpretation is said to account for this very fact.
      solution:
        Ask what the detail is evidence for. Firms that do not bother to spread other risks still buy
        boiler coverage, which fits the claim that the policy is really a warranty on advice. If they
        wanted only compensation for losses, they would treat boilers as they treat their trucks.
    - id: analogy
      difficulty: 0.3
      stem:
        Which of the following arrangements is most similar to a boiler policy as the author interprets
        it?
      key:
        text: A termite inspector promises to repair any damage that termites later cause.
        reason: makes the inspector bear the cost of a careless inspection.
      distractors:
        - text:
            A dealer that sells used cars allows buyers to have them examined by a mechanic of their own
            choosing.
          reason: separates the inspection from any duty to pay for what it misses.
        - text: A health insurer lowers its premiums for members who pass an annual physical examination.
          reason: rewards the client's care, but does not make an adviser pay for its own negligence.
        - text: A lender requires borrowers to put some of their own money into a project.
          reason: puts the customer's money at risk, as a deductible does, and guarantees no advice.
        - text: An auditor refuses other work from its clients so as to remain impartial.
          reason: earns trust by having no stake, whereas the insurer earns it by taking one.
      solution:
        'State the principle first: an expert whose diligence cannot be observed earns trust by
        agreeing to pay if the harm occurs. Look for both inspection and liability in the same party.
        The termite firm, like the insurer, loses money if it fails to find a problem that was there.'
    - id: deductibles
      difficulty: 1.2
      stem:
        On the basis of the passage, an insurer would be most likely to rely on deductibles rather than on
        inspections in covering which of the following?
      key:
        text: Forklifts that drivers may back into walls when distracted
        reason: involves momentary lapses that no periodic visit could correct.
      distractors:
        - text: Elevator cables that could snap in an instant after years of fraying
          reason: describes a sudden loss whose cause is a lasting defect that an inspector could find.
        - text: Warehouse roofs whose owners neglect to treat corroded supports
          reason: involves carelessness, but of a lasting kind that a periodic visit can correct.
        - text: Electrical panels that overheat for months unnoticed by staff
          reason: describes a warning sign that an expert could detect even if employees do not.
        - text: Storage tanks whose rare ruptures begin as cracks visible only to specialists
          reason: closely resembles boilers, with rare losses and signs that experts can read.
      solution:
        'The last sentence names two cases in which inspection is useless: undetectable causes and
        moment-to-moment lapses. Four choices describe lasting, detectable defects; only one describes a
        lapse of attention. No inspector can stop a driver from being distracted, so the insurer must
        make the client share the loss.'
- id: moth-clicks
  text: >-
    Many tiger moths answer the calls of an approaching bat with bursts of ultrasonic clicks, and bats
    that hear the clicks often fail to complete the attack. Three explanations have been proposed. The
    clicks may startle the bat; they may warn it that the moth is toxic, as bright colors warn birds; or
    they may jam its sonar, disrupting its estimate of the distance to its prey. A single encounter
    looks much the same on all three accounts. Over a series of encounters, however, the predictions
    diverge. A startling sound should protect moths at first and then lose its power as the bat grows
    used to it. A warning should be ineffective at first and gain force as the bat learns to associate
    it with a foul taste. Jamming should work from the outset and continue to work.


    Zoologist Imre Halloran accordingly raised bats in captivity on a diet of silent insects and then
    offered them, on seven successive nights, moths of a species that clicks exceptionally rapidly. The
    bats caught about a fifth of these moths on the first night and no greater or smaller a share on the
    last. When Halloran punctured the sound-producing organs of other moths of the same species, the
    bats caught nearly all of them and ate them with no sign of distaste. Moths given a similar puncture
    elsewhere on the body escaped as often as intact ones.


    It would be a mistake to conclude that the contest among the three explanations has been settled for
    tiger moths generally. Most species click far too slowly to overlap more than a few of a bat's
    returning echoes, and many of these feed as caterpillars on poisonous plants. A structure that arose
    to deliver a message may, in a few lineages, have been converted into a weapon.
  questions:
    - id: colors
      difficulty: -1.2
      stem: The author refers to "bright colors" in the first paragraph primarily in order to
      key:
        text: clarify how the clicks might act as a warning
        reason: identifies the comparison between an audible warning and a visible one.
      distractors:
        - text: suggest why a defense against birds would fail against bats
          reason: draws a contrast, whereas the words "as bright colors warn birds" draw a likeness.
        - text: illustrate how a sudden display can startle a predator
          reason: attaches the comparison to the first explanation, though it belongs to the second.
        - text: identify a trait that distinguishes rapidly clicking moths from slowly clicking moths
          reason: ties color to click rate, a connection made nowhere in the passage.
        - text: indicate the signal from which clicking evolved
          reason: turns an analogy into a claim about origins that the passage never makes.
      solution:
        The phrase follows "as," which signals a comparison. The author explains the unfamiliar idea
        of a warning sound by pointing to the familiar case of warning colors. In both cases the prey
        advertises that it is not worth eating.
    - id: puncture
      difficulty: 0.9
      stem: The information about moths "given a similar puncture elsewhere on the body" serves primarily to
      key:
        text: show that injury was not why the silenced moths were so easily caught
        reason: shows that a wound that leaves the clicks intact does not raise the capture rate.
      distractors:
        - text: rule out the possibility that the bats had grown used to the clicks
          reason: names what the comparison of first and last nights ruled out, not the puncture.
        - text: establish that the species Halloran studied is not distasteful to bats
          reason: names the job done by the observation that bats ate the silenced moths.
        - text: suggest that clicking is only one of the moths' means of escape
          reason: overlooks that these moths could still click and that silenced ones were nearly all caught.
        - text: separate the effect of the clicks' speed from that of their loudness
          reason: describes a control that was not run, since these moths' clicks were left unaltered.
      solution:
        'Silencing a moth changes two things: it is mute, and it is wounded. Wounding other moths
        without silencing them separates the two and shows that the loss of sound is what matters. The
        wounded moths that could still click escaped as often as ever, so the wound itself made no
        difference.'
    - id: pattern
      difficulty: 0.2
      stem:
        Suppose that inexperienced bats caught few moths of a certain clicking species on the first night
        but caught and ate most of them by the fifth. According to the reasoning in the passage, this
        result would best support the view that the clicks
      key:
        text: take bats by surprise
        reason: matches the prediction of early protection that fades with familiarity.
      distractors:
        - text: advertise a foul taste
          reason: predicts the opposite trend, with captures falling as the bats learn.
        - text: mask returning echoes
          reason: describes jamming, which should work from the outset and go on working.
        - text: mimic a toxic species
          reason: describes a warning, which could not deter inexperienced bats on the first night.
        - text: both warn and jam
          reason: combines two accounts, neither of which predicts that protection will fade with experience.
      solution:
        Match the trend to the three predictions. Protection that is strong and then fades indicates
        startle; protection that grows indicates a warning; protection that holds steady indicates
        jamming. Here the protection fades. The bats also ate the moths, which confirms that there was
        no foul taste to warn of.
    - id: plants
      difficulty: 1.3
      stem:
        The author notes that many tiger moths "feed as caterpillars on poisonous plants" most likely in
        order to
      key:
        text: suggest that the clicks of other species may be warnings
        reason: points to toxicity, which makes a warning plausible in moths too slow to jam.
      distractors:
        - text: raise a possibility that Halloran's experiment failed to exclude
          reason: forgets that his bats ate silenced moths with no sign of distaste.
        - text: explain why slowly clicking species have no need to signal to bats
          reason: reverses the implication, since toxicity is what would give their clicks a message.
        - text: suggest that warning signals evolved from jamming
          reason: reverses the order in the last sentence, where a message becomes a weapon.
        - text: identify a cost that limits how fast a moth can click
          reason: links diet to clicking speed as a cause, which the author never does.
      solution:
        The last paragraph limits the reach of Halloran's result. Slow clicking counts against jamming
        in most species, and a poisonous diet counts in favor of the warning account for them.
        Halloran's moths were palatable, so their clicks were no warning, but the clicks of toxic
        species may well be.
- id: list-experiment
  text: >-
    People asked by a pollster whether they have sold their vote have good reason to say no. To get
    around such reticence, political scientists sometimes use a list experiment. Respondents are divided
    at random into two groups. One group hears a list of innocuous things that might have happened
    during a campaign, such as seeing a candidate's poster, and is asked how many of them, but not
    which, occurred. The other hears the same list with the sensitive item added. Because the groups are
    otherwise alike, the difference between their average answers estimates the share of people to whom
    the sensitive item applies. In one provincial election, 3 percent of voters admitted to accepting
    payment when asked directly; a list experiment put the figure at 22 percent.


    The protection that the method offers is easily compromised. A respondent to whom every item applies
    cannot answer truthfully without confessing, and one who sees this will probably shade the count.
    Careful designers therefore include two innocuous items that are unlikely both to be true of the
    same person.


    Even a well-designed list exacts a price. The innocuous items that hide an individual's answer also
    add statistical noise, so that a list experiment may need more than ten times as many respondents as
    a direct question to achieve the same precision. Researchers thus face a choice resembling that
    between a scale that always reads somewhat light and one that is correct on average but fluctuates
    wildly: if only a few weighings are possible and the first scale's error is small, the first may be
    the better instrument. The list experiment earns its cost where the pressure to lie is strong and
    samples are large. Its growing use for any topic thought faintly embarrassing is harder to defend.
  questions:
    - id: figures
      difficulty: -0.8
      stem: The author cites the figures from a provincial election primarily in order to
      key:
        text: illustrate how much a direct question can miss
        reason: fits the gap between 3 percent admitting payment and 22 percent estimated.
      distractors:
        - text: show how widely the estimates from a list experiment can fluctuate
          reason: borrows the later point about noise; only one list estimate is given.
        - text: check a new method against a case whose true figure was known
          reason: supposes a known true figure, although both numbers are survey estimates.
        - text: indicate how many respondents a list experiment requires
          reason: confuses these percentages with the later discussion of sample size.
        - text: suggest that respondents had shaded their counts
          reason: names a problem raised later, which would lower the list estimate instead of raising it.
      solution:
        The paragraph opens by saying that people will not admit to selling votes and then presents a
        remedy. The two figures show the size of the concealment that the remedy uncovers. Most of the
        people who took payment evidently denied it when they were asked outright.
    - id: pair
      difficulty: 0.7
      stem:
        Which of the following pairs of innocuous items would best follow the practice of the "careful
        designers" mentioned in the passage?
      key:
        text: '"I cast my ballot by mail" and "I waited in line to vote at a polling place"'
        reason: gives two experiences that one voter is unlikely to have had together.
      distractors:
        - text: '"I saw a campaign poster" and "I heard a campaign advertisement"'
          reason: pairs two very common experiences, making it likelier that every item applies to someone.
        - text: '"I voted in the last election" and "I did not decide until the final week"'
          reason: offers two statements that could easily be true of the same respondent.
        - text: '"I supported the losing candidate" and "I expected the other side to win"'
          reason: sounds contradictory, but a voter can easily back a candidate whom she expects to lose.
        - text: '"I was visited by one party''s workers" and "I received a rival party''s leaflet"'
          reason: sounds opposed, but rival parties commonly approach the same voter, so both may apply.
      solution:
        The designers want to keep anyone from having to say that every item applies. They need two
        items that nearly exclude each other, so that a truthful count stays below the maximum. Someone
        who voted by mail will hardly have waited in line to vote as well.
    - id: scale
      difficulty: 1.2
      stem:
        In the author's comparison of two scales, the scale that "always reads somewhat light" corresponds
        to
      key:
        text: a survey that puts the sensitive question directly
        reason: errs steadily in one direction, as a direct question undercounts.
      distractors:
        - text: a survey that hears only from people who are willing to be interviewed
          reason: errs through who responds, whereas the steady error at issue comes from false denials.
        - text: a list whose length leads respondents to overlook some of its items
          reason: describes an undercount that the passage never mentions; the list is right on average.
        - text: a list experiment with too few respondents
          reason: is right on average but noisy, which makes it the fluctuating scale.
        - text: a list whose innocuous items are too rarely true
          reason: describes a flaw in design, while the comparison concerns even a well-designed list.
      solution:
        The researcher's choice is between two methods. The list experiment is right on average but
        noisy, so it is the fluctuating scale. The direct question is steady but too low, because some
        people lie. The point is that a small, steady error can be preferable to a large, random one.
    - id: choose
      difficulty: 1
      stem:
        The author would be most likely to recommend a list experiment for which of the following research
        projects?
      key:
        text: Estimating, from 20,000 interviews, how many citizens have bribed an official
        reason: combines strong pressure to lie with a large sample.
      distractors:
        - text: Estimating, from 150 interviews, how many civil servants have taken kickbacks
          reason: has the pressure to lie but too few respondents to overcome the noise.
        - text: Estimating, from 20,000 interviews, how many adults exaggerate how often they exercise
          reason: has a large sample but a topic that is only faintly embarrassing.
        - text: Selecting, from 20,000 interviews, the drug users to be offered treatment
          reason: needs individual answers, which the method is designed to keep hidden.
        - text: Estimating, from 150 interviews, how many of a league's athletes have used banned drugs
          reason: has strong pressure to lie but too few respondents to overcome the noise.
      solution:
        'The author sets two conditions: strong pressure to lie and a large sample. Remember also that
        the method yields only a share of a group, never the answer of any one person. Check each
        project against all three requirements, since most of the wrong choices fail just one.'

- id: boiler-inspection
  text: >-
    Insurance is commonly supposed to make people careless: an owner who will be compensated for a
    loss has less reason to prevent it. Yet some insurers devote more of their premium income to
    preventing losses than to paying for them. Companies that insure industrial boilers, for
    instance, employ engineers who inspect each client's equipment and who may suspend coverage on
    the spot if a dangerous defect goes uncorrected.


    Why should a factory buy inspection from an insurer rather than from an independent engineering
    consultant? One reason is that the insurer knows more. A single factory may operate for a
    century without an explosion, but a company that covers forty thousand boilers investigates
    failures every month and learns which warning signs matter. A large consultancy, admittedly,
    might accumulate comparable experience. What it cannot so easily supply is a reason to be
    believed. A client has no way of telling a thorough inspection from a perfunctory one, since
    either will almost always be followed by an uneventful year. By agreeing to pay for any
    explosion, the insurer makes its own negligence expensive to itself. The policy, on this view,
    is less a means of spreading risk than a warranty on advice.


    This interpretation accounts for an otherwise curious fact: boiler policies are bought even by
    corporations so large that the loss of an entire plant would scarcely affect their earnings, and
    that accordingly carry no insurance on their vehicles or warehouses. It also indicates where the
    arrangement will not be found. When losses stem from causes that no expert can detect
    beforehand, or from moment-to-moment lapses that no periodic visit can correct, the insurer has
    no advice worth guaranteeing, and it must fall back on deductibles to keep its clients careful.
  questions:
    - id: consultancy
      difficulty: 1
      stem:
        The author acknowledges that a large consultancy "might accumulate comparable experience"
        primarily in order to
      key:
        text: indicate that the explanation just offered is not sufficient by itself
        reason: marks the step from knowledge, which others could match, to credibility, which they cannot.
      distractors:
        - text: suggest that factories would do better to hire independent engineers
          reason: runs against the paragraph, which explains why factories prefer insurers.
        - text: cast doubt on the claim that insurers learn from investigating failures
          reason: mistakes the concession; insurers do learn, though others might learn as much.
        - text: explain why inspections by consultants have become more thorough over time
          reason: describes a trend that the passage never reports.
        - text: identify the chief competitive threat that boiler insurers now face
          reason: treats a hypothetical rival as an actual one and misses its role in the reasoning.
      solution:
        '"Admittedly" concedes a limit to the first reason. If a consultancy could know as much,
        superior knowledge cannot fully explain the insurer''s role, and the author needs the second
        reason that follows. That reason is credibility: only the insurer pays if its inspection is
        careless.'
    - id: vehicles
      difficulty: 0.6
      stem: The author mentions that certain corporations carry no insurance on their vehicles or
        warehouses most likely in order to
      key:
        text: support the idea that they want something other than financial protection from boiler policies
        reason: shows that these firms absorb ordinary losses themselves, leaving advice as the attraction.
      distractors:
        - text: illustrate the carelessness that insurance is commonly supposed to encourage
          reason: misapplies the opening idea, which concerns people who have insurance.
        - text: show that boiler explosions cost more than most other industrial accidents
          reason: is tempting, but even the loss of a whole plant would scarcely affect these firms.
        - text: point to a market that boiler insurers have so far failed to exploit
          reason: turns evidence about buyers' motives into business advice for sellers.
        - text: suggest that large firms tend to underestimate their most familiar risks
          reason: implies a mistake, whereas "accordingly" presents the choice as sensible.
      solution:
        Ask what the detail is evidence for. Firms that do not bother to spread other risks still
        buy boiler coverage, which fits the claim that the policy is really a warranty on advice. If
        they wanted only compensation for losses, they would treat boilers as they treat their
        trucks.
    - id: analogy
      difficulty: 0.3
      stem: Which of the following arrangements is most similar to a boiler policy as the author
        interprets it?
      key:
        text:
          A firm that checks houses for termites promises to repair any damage that termites later
          cause.
        reason: makes the inspector bear the cost of a careless inspection.
      distractors:
        - text:
            A dealer that sells used cars allows buyers to have them examined by a mechanic of their own
            choosing.
          reason: separates the inspection from any duty to pay for what it misses.
        - text: A group of farmers agrees to divide equally the cost of any hail damage to their crops.
          reason: is pure risk spreading, the function that the author plays down.
        - text: An accountant who reviews tax returns charges lower fees to clients who keep orderly records.
          reason: rewards the client's care but puts nothing at stake for the adviser.
        - text: A laboratory that tests drinking water publishes the credentials of its staff.
          reason: advertises expertise without making negligence costly to the laboratory.
      solution:
        'State the principle first: an expert whose diligence cannot be observed earns trust by
        agreeing to pay if the harm occurs. Look for both inspection and liability in the same
        party. The termite firm, like the insurer, loses money if it fails to find a problem that
        was there.'
    - id: deductibles
      difficulty: 1.2
      stem:
        On the basis of the passage, an insurer would be most likely to rely on deductibles rather
        than on inspections in covering which of the following?
      key:
        text: Laptop computers that employees may leave behind while traveling
        reason: involves momentary lapses that no periodic visit could correct.
      distractors:
        - text: Elevator cables that fray gradually over several years of ordinary use
          reason: describes a slowly developing defect that an inspector could catch.
        - text: Warehouse roofs that may collapse if their supports have corroded
          reason: involves a physical condition that an engineer could detect in advance.
        - text: Electrical panels that grow measurably warmer for months before failing
          reason: offers just the kind of warning sign that makes inspection valuable.
        - text: Storage tanks whose rare ruptures begin as cracks visible only to specialists
          reason: closely resembles boilers, with rare losses and signs that experts can read.
      solution:
        'The last sentence names two cases in which inspection is useless: undetectable causes and
        moment-to-moment lapses. Four choices describe lasting, detectable defects; only one
        describes a lapse of attention. No inspector can stop an employee from forgetting a laptop,
        so the insurer must make the client share the loss.'
- id: moth-clicks
  text: >-
    Many tiger moths answer the calls of an approaching bat with bursts of ultrasonic clicks, and
    bats that hear the clicks often fail to complete the attack. Three explanations have been
    proposed. The clicks may startle the bat; they may warn it that the moth is toxic, as bright
    colors warn birds; or they may jam its sonar, disrupting its estimate of the distance to its
    prey. A single encounter looks much the same on all three accounts. Over a series of encounters,
    however, the predictions diverge. A startling sound should protect moths at first and then lose
    its power as the bat grows used to it. A warning should be ineffective at first and gain force
    as the bat learns to associate it with a foul taste. Jamming should work from the outset and
    continue to work.


    Zoologist Imre Halloran accordingly raised bats in captivity on a diet of silent insects and
    then offered them, on seven successive nights, moths of a species that clicks exceptionally
    rapidly. The bats caught about a fifth of these moths on the first night and no greater or
    smaller a share on the last. When Halloran punctured the sound-producing organs of other moths
    of the same species, the bats caught nearly all of them and ate them with no sign of distaste.
    Moths given a similar puncture elsewhere on the body escaped as often as intact ones.


    It would be a mistake to conclude that the contest among the three explanations has been settled
    for tiger moths generally. Most species click far too slowly to overlap more than a few of a
    bat's returning echoes, and many of these feed as caterpillars on poisonous plants. A structure
    that arose to deliver a message may, in a few lineages, have been converted into a weapon.
  questions:
    - id: colors
      difficulty: -1.2
      stem: The author refers to "bright colors" in the first paragraph primarily in order to
      key:
        text: clarify one proposed role of the clicks by likening them to a signal of another kind
        reason: identifies the comparison between an audible warning and a visible one.
      distractors:
        - text: suggest that tiger moths face a greater danger from birds than they face from bats
          reason: compares two predators, though birds appear only within an analogy.
        - text: explain how bats are able to tell toxic moths from harmless ones at close range
          reason: has bats responding to color, which the passage never suggests.
        - text: identify a trait that distinguishes rapidly clicking moths from slowly clicking moths
          reason: ties color to click rate, a connection made nowhere in the passage.
        - text: introduce a fourth explanation for the failure of many bats to complete their attacks
          reason: miscounts; the phrase belongs to the second of the three explanations.
      solution:
        The phrase follows "as," which signals a comparison. The author explains the unfamiliar
        idea of a warning sound by pointing to the familiar case of warning colors. In both cases
        the prey advertises that it is not worth eating.
    - id: puncture
      difficulty: 0.9
      stem:
        The information about moths "given a similar puncture elsewhere on the body" serves primarily
        to
      key:
        text: rule out injury as the reason that the silenced moths were easily caught
        reason: shows that a wound that leaves the clicks intact does not raise the capture rate.
      distractors:
        - text: show that the moths can produce sound with more than one part of the body
          reason: misreads the control; these moths still had their usual sound organs.
        - text: establish that the species Halloran studied is not distasteful to bats
          reason: names the job done by the observation that bats ate the silenced moths.
        - text: suggest that the moths have a second defense that works when clicking fails
          reason: conflicts with the capture of nearly all the moths that could not click.
        - text: confirm that the bats had not grown used to the clicks
          reason: names the job done by comparing the first night with the last.
      solution:
        'Silencing a moth changes two things: it is mute, and it is wounded. Wounding other moths
        without silencing them separates the two and shows that the loss of sound is what matters.
        The wounded moths that could still click escaped as often as ever, so the wound itself made
        no difference.'
    - id: pattern
      difficulty: 0.2
      stem:
        Suppose that inexperienced bats caught few moths of a certain clicking species on the first
        night but caught and ate most of them by the fifth. According to the reasoning in the
        passage, this result would best support the view that the clicks
      key:
        text: take bats by surprise
        reason: matches the prediction of early protection that fades with familiarity.
      distractors:
        - text: advertise a foul taste
          reason: predicts the opposite trend, with captures falling as the bats learn.
        - text: distort bats' perception of distance
          reason: describes jamming, which should keep working on later nights.
        - text: serve both to warn bats and to jam their sonar
          reason: combines two effects, neither of which would weaken over time.
        - text: become more rapid with each successive attack
          reason: concerns a change in the moths for which the capture figures give no evidence.
      solution: Match the trend to the three predictions. Protection that is strong and then fades
        indicates startle; protection that grows indicates a warning; protection that holds steady
        indicates jamming. Here the protection fades. The bats also ate the moths, which confirms
        that there was no foul taste to warn of.
    - id: plants
      difficulty: 1.3
      stem:
        The author notes that many tiger moths "feed as caterpillars on poisonous plants" most likely
        in order to
      key:
        text: suggest that an explanation that fails for Halloran's species may hold for other species
        reason: points to toxicity, which makes a warning plausible in moths too slow to jam.
      distractors:
        - text: question whether the moths in Halloran's experiment were really palatable to the bats
          reason: applies the remark to the wrong moths; it concerns the slow clickers.
        - text: account for the inability of most tiger moths to click as fast as Halloran's species
          reason: makes diet the cause of slow clicking, though the two facts are merely listed together.
        - text: show that tiger moths need protection from bats at more than one stage of life
          reason: has bats hunting caterpillars, which is never mentioned.
        - text: argue that clicking offers no benefit to most species of tiger moth
          reason: overlooks that clicks too slow to jam can still "deliver a message."
      solution:
        The last paragraph limits the reach of Halloran's result. Slow clicking counts against
        jamming in most species, and a poisonous diet counts in favor of the warning account for
        them. Halloran's moths were palatable, so their clicks were no warning, but the clicks of
        toxic species may well be.
- id: list-experiment
  text: >-
    People asked by a pollster whether they have sold their vote have good reason to say no. To get
    around such reticence, political scientists sometimes use a list experiment. Respondents are
    divided at random into two groups. One group hears a list of innocuous things that might have
    happened during a campaign, such as seeing a candidate's poster, and is asked how many of them,
    but not which, occurred. The other hears the same list with the sensitive item added. Because
    the groups are otherwise alike, the difference between their average answers estimates the share
    of people to whom the sensitive item applies. In one provincial election, 3 percent of voters
    admitted to accepting payment when asked directly; a list experiment put the figure at 22
    percent.


    The protection that the method offers is easily compromised. A respondent to whom every item
    applies cannot answer truthfully without confessing, and one who sees this will probably shade
    the count. Careful designers therefore include two innocuous items that are unlikely both to be
    true of the same person.


    Even a well-designed list exacts a price. The innocuous items that hide an individual's answer
    also add statistical noise, so that a list experiment may need more than ten times as many
    respondents as a direct question to achieve the same precision. Researchers thus face a choice
    resembling that between a scale that always reads somewhat light and one that is correct on
    average but fluctuates wildly: if only a few weighings are possible and the first scale's error
    is small, the first may be the better instrument. The list experiment earns its cost where the
    pressure to lie is strong and samples are large. Its growing use for any topic thought faintly
    embarrassing is harder to defend.
  questions:
    - id: figures
      difficulty: -0.8
      stem: The author cites the figures from a provincial election primarily in order to
      key:
        text: illustrate how much a direct question can miss when its subject is sensitive
        reason: fits the gap between 3 percent admitting payment and 22 percent estimated.
      distractors:
        - text: show that vote buying is more common in provincial than in national elections
          reason: makes a comparison with national elections, for which no figures are given.
        - text: demonstrate that list experiments tend to exaggerate the extent of misconduct
          reason: treats the higher figure as the error, though the author regards denial as the problem.
        - text: indicate how many respondents a list experiment requires
          reason: confuses these percentages with the later discussion of sample size.
        - text: suggest that payments to voters decided the outcome
          reason: draws a conclusion about who won, which the passage never considers.
      solution: The paragraph opens by saying that people will not admit to selling votes and then
        presents a remedy. The two figures show the size of the concealment that the remedy
        uncovers. Most of the people who took payment evidently denied it when they were asked
        outright.
    - id: pair
      difficulty: 0.7
      stem:
        Which of the following pairs of innocuous items would best follow the practice of the "careful
        designers" mentioned in the passage?
      key:
        text: '"I cast my ballot by mail" and "I waited in line to vote at a polling place"'
        reason: gives two experiences that one voter is unlikely to have had together.
      distractors:
        - text: '"I watched a televised debate" and "I discussed the candidates with my friends"'
          reason: gives two things that an interested voter would very probably both have done.
        - text: '"I saw a campaign poster" and "I heard a campaign advertisement"'
          reason: gives two common experiences, making a full count more likely.
        - text: '"I attended a rally" and "I shook hands with one of the candidates"'
          reason: gives items that may each be uncommon but that tend to occur together.
        - text: '"I read a party''s leaflet" and "I was telephoned by a party worker"'
          reason: gives items that are entirely compatible, since campaigns often do both.
      solution:
        The designers want to keep anyone from having to say that every item applies. They need
        two items that nearly exclude each other, so that a truthful count stays below the maximum.
        Someone who voted by mail will hardly have waited in line to vote as well.
    - id: scale
      difficulty: 1.2
      stem: In the author's comparison of two scales, the scale that "always reads somewhat light"
        corresponds to
      key:
        text: a survey that asks people openly about conduct that some of them will deny
        reason: errs steadily in one direction, as a direct question undercounts.
      distractors:
        - text: a list experiment in which some of the respondents shade their counts
          reason: does undercount, but the comparison concerns a well-designed list and its alternative.
        - text: a list experiment conducted with too small a number of respondents
          reason: corresponds to a few weighings on the scale that fluctuates.
        - text: the group of respondents whose list omits the sensitive item
          reason: gives a lower average by design and is only half of one instrument.
        - text: a respondent who forgets some events of the campaign
          reason: brings in faulty memory, whereas each scale stands for a method.
      solution:
        The researcher's choice is between two methods. The list experiment is right on average
        but noisy, so it is the fluctuating scale. The direct question is steady but too low,
        because some people lie. The point is that a small, steady error can be preferable to a
        large, random one.
    - id: choose
      difficulty: 1
      stem:
        The author would be most likely to recommend a list experiment for which of the following
        research projects?
      key:
        text: Estimating, from 20,000 interviews, how many citizens have bribed an official
        reason: combines strong pressure to lie with a large sample.
      distractors:
        - text: Estimating, from 150 interviews, how many civil servants have taken kickbacks
          reason: has the pressure to lie but too few respondents to overcome the noise.
        - text: Estimating, from 20,000 interviews, how many adults sometimes skip breakfast
          reason: has the sample, but the topic is at most faintly embarrassing.
        - text: Determining, from 20,000 interviews, which individuals have evaded their taxes
          reason: asks for individual answers, precisely what the method is built to hide.
        - text: Estimating, from 150 interviews, how many residents have overdue library books
          reason: meets neither condition, since the sample is small and the topic mild.
      solution:
        'The author sets two conditions: strong pressure to lie and a large sample. Remember also
        that the method yields only a share of a group, never the answer of any one person. Check
        each project against all three requirements, since most of the wrong choices fail just one.'

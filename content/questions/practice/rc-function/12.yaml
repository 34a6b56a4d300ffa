- id: taking-lodgers
  text: >-
    According to the census of 1901, only one married woman in ten in the port city of Harnmouth had an
    occupation. The figure has often been cited to show how completely the ideal of the male breadwinner
    had triumphed among the working class. Yet the same census, a few columns to the left, records that
    nearly a third of the city's working-class households contained lodgers. Someone was cooking those
    lodgers' meals and washing their sheets, and it was not the dockworker listed as head of the
    household.


    Historian Agnes Thorold has used the budgets collected by a charitable society to estimate what this
    work was worth. After deducting the cost of food and fuel, she finds that a wife with three lodgers
    cleared about as much as she could have earned in a full week at the city's jute mill. The income
    was also steadier than her husband's, since dockworkers were hired by the half day. Had she
    performed the identical tasks in a hotel across the street, she would have been counted among the
    employed.


    The omission was not simply imposed from above. Census forms were filled in by householders, and a
    man whose standing depended on being able to keep his wife at home had little wish to declare
    otherwise. Wives themselves, interviewed in old age, commonly said that they had never worked after
    marriage, and then went on to describe days that began at five with the lodgers' breakfasts. Indeed,
    the attraction of keeping lodgers lay partly in the fact that it did not have to be called work.


    Thorold's findings thus do not show that the breadwinner ideal was unimportant. It was powerful
    enough to determine which kinds of labor women undertook and what they said about it. They do
    suggest caution about the apparent surge in married women's employment after 1945, the very years in
    which rising wages and public housing were making the lodger a rarity.
  questions:
    - id: docker
      difficulty: -0.7
      stem: The author remarks that "it was not the dockworker" who cooked and washed for lodgers in order to
      key:
        text: imply that many wives listed without an occupation were in fact working
        reason: points to the person who must have done the labor that lodgers required.
      distractors:
        - text: suggest that lodgers were taken in mainly when husbands were out of work
          reason: links lodgers to unemployment, while the remark concerns who did the labor.
        - text: show that the breadwinner ideal had little hold on the working class
          reason: draws a conclusion that the last paragraph expressly rejects.
        - text: show that the census often misidentified the head of the household
          reason: finds the wrong error, since the problem is the wife's missing occupation.
        - text: question the census's count of households with lodgers
          reason: doubts the very figure on which the author's inference relies.
      solution:
        'The paragraph sets two census facts side by side: few wives had an occupation, yet many
        households had lodgers. Lodgers require work, and the husband was not doing it. The reader is
        left to conclude that the wives were, and that the official figure is misleading.'
    - id: hotel
      difficulty: 0.2
      stem: The author mentions "a hotel across the street" primarily in order to
      key:
        text: show that the census's categories were arbitrary
        reason: shows the same tasks counted as employment in one place and not in another.
      distractors:
        - text: suggest that wives gave up income for the sake of respectability
          reason: implies that hotels paid more, though the comparison concerns only being counted.
        - text: distinguish domestic tasks from their commercial counterparts
          reason: draws a distinction between tasks that the author calls identical.
        - text: explain how Thorold estimated the value of the wives' labor
          reason: confuses the hotel with the budgets and mill wages that she used.
        - text: identify where wives worked once lodgers grew rare
          reason: turns a hypothetical case into a report about the years after 1945.
      solution:
        'The sentence holds everything constant but the location: "identical tasks," just across the
        street. In one building the woman is employed, and in the other she officially does nothing. The
        contrast shows that the census category reflected where work was done and not whether it was
        work.'
    - id: interviews
      difficulty: 0.9
      stem: The author cites interviews with wives in their old age primarily in order to
      key:
        text: show that the women themselves did not regard keeping lodgers as work
        reason: supports the claim that the omission was not simply imposed from above.
      distractors:
        - text: show that the women privately rejected the account that their husbands gave
          reason: reverses the evidence, since the wives also said that they had never worked.
        - text: illustrate how later attitudes can distort memories of earlier life
          reason: blames hindsight, although the women's view matched the one held at the time.
        - text: confirm Thorold's estimate by means of an independent source
          reason: connects the interviews to earnings, about which they say nothing.
        - text: suggest that the women hid their earnings from officials
          reason: supposes concealment from authority, yet they described the labor freely to interviewers.
      solution:
        'The paragraph''s first sentence gives its point: the omission "was not simply imposed from
        above." Husbands left the work off the forms, and the wives themselves said that they had never
        worked even while describing it. The interviews show that the women, too, did not call it work.'
    - id: surge
      difficulty: 1.7
      stem: The author notes that lodgers were becoming rare after 1945 most likely in order to suggest that
      key:
        text: married women's work may have grown less than the figures indicate
        reason: explains why the disappearance of lodgers calls for caution about the surge.
      distractors:
        - text: wives took outside jobs because the breadwinner ideal had lost its force
          reason: takes the surge at face value, when the author urges caution about it.
        - text: prosperity allowed families at last to live by an ideal that they had long professed
          reason: implies that wives stopped working, though their recorded employment rose.
        - text: official figures understate the growth in married women's work after 1945
          reason: has the error backward; undercounting the earlier work overstates the growth.
        - text: wives' entry into paid jobs left no one at home to look after lodgers
          reason: reverses the cause, since the lodger's decline is credited to wages and housing.
      solution:
        The author urges caution about an "apparent" surge. If wives had long been earning through
        lodgers without being counted, and took outside jobs as lodgers vanished, the statistics would
        show a leap in employment even if the share of wives who earned money had changed much less.
- id: staggered-boards
  text: >-
    At some corporations every director stands for election annually. At others the board is staggered:
    directors serve three-year terms, and only a third are elected in any year, so that a hostile bidder
    must win two elections, a year apart, to gain control. Few bidders will wait. Shareholder advocates
    regard the arrangement as a shelter for incompetent managers, and they point out that companies with
    staggered boards have, on average, lower market valuations than those without.


    But hospitals are not shown to be dangerous by the poor health of the people inside them. Companies
    whose valuations are already low have the most reason to fear a takeover and are the most likely to
    adopt defenses. When legal scholar Idris Vantongeren followed individual firms over time, he found
    that low valuations generally preceded the staggering of a board, and that valuations tended, if
    anything, to rise afterward.


    The gains were confined to a particular kind of company: those that depended on a few large
    customers or on long-term partners in research. Vantongeren's explanation is that such relationships
    rest on understandings that no court would enforce. A customer that builds its factory next to a
    supplier's is trusting the supplier's managers not to exploit the fact. A new owner, having given no
    assurances, may find it profitable to do exactly that, and indeed may be able to offer shareholders
    a premium for that very reason. By making themselves hard to buy out, shareholders make the company
    safe to rely on. Among firms selling standard goods to many buyers, on the other hand, staggering
    was followed by slightly lower valuations and noticeably higher executive pay.


    In recent years, large investment funds have pressed nearly every company in which they hold shares
    to adopt annual elections. A fund with stakes in three thousand firms understandably prefers a
    policy that can be applied without studying any of them. A shoe store would likewise find it
    convenient to stock a single size.
  questions:
    - id: hospitals
      difficulty: 0.1
      stem: The author's statement about hospitals is intended primarily to
      key:
        text: suggest that low valuations may lead firms to stagger their boards
        reason: introduces the point that weak firms adopt defenses, just as sick people enter hospitals.
      distractors:
        - text: suggest that an average can conceal both benefit to some firms and harm to others
          reason: anticipates the third paragraph, whereas the hospital remark concerns which came first.
        - text: imply that the weakest firms have dropped out of the advocates' data
          reason: alleges missing firms, though the point is that weak firms seek protection.
        - text: argue that struggling managers need time in which to recover
          reason: presses the image too far; it concerns a faulty inference and not a cure.
        - text: concede that protective measures sometimes do harm
          reason: reverses the point, which is that harm has not been shown.
      solution:
        "People in hospitals are sick, but they went there because they were sick. The author applies
        the same logic to the advocates' evidence: companies may have staggered boards because their
        valuations are low, and not the other way around. The study of timing then bears this out."
    - id: premium
      difficulty: 1.9
      stem:
        The author notes that a new owner "may be able to offer shareholders a premium for that very
        reason" in order to suggest that
      key:
        text: a takeover can pay shareholders at the expense of a firm's customers
        reason: shows that the premium may come from breaking trust and not from running the firm well.
      distractors:
        - text: the market undervalues relationships that no court would enforce
          reason: makes the premium a sign of hidden value, when it comes from breaking trust.
        - text: bidders seek out firms whose managers have been sheltered from competition
          reason: returns to the advocates' picture of bidders who profit by replacing poor managers.
        - text: staggered boards exist mainly to help shareholders bargain for a higher price
          reason: offers a different defense of such boards from the one that Vantongeren gives.
        - text: a new owner must pay to win the trust that the old managers enjoyed
          reason: sends the premium to the wrong party and for the opposite reason.
      solution:
        '"That very reason" is the new owner''s freedom to exploit a customer who trusted the old
        managers. The bidder can share those gains with shareholders, who will be tempted to sell. So
        takeovers do not merely remove incompetents, and partners have cause for worry unless a sale is
        made difficult.'
    - id: shoe
      difficulty: -0.6
      stem: The author's closing remark about a shoe store serves primarily to
      key:
        text: criticize the funds for treating all companies alike
        reason: likens a uniform rule to a single size that cannot fit everyone.
      distractors:
        - text: concede that a uniform policy may be worth its occasional errors
          reason: misses the irony, since a store with one size would fail most customers.
        - text: give an example of a firm that sells standard goods to many buyers
          reason: treats the store as a case from the study and not as an analogy.
        - text: suggest that the funds hold too narrow a range of companies
          reason: applies the single size to their holdings, though it stands for their policy.
        - text: imply that the funds have chosen the wrong uniform rule
          reason: would favor staggering every board, when the objection is to any single rule.
      solution:
        A store that stocked one size would save itself trouble and fail most of its customers. The
        passage has shown that staggered boards help some companies and hurt others, so pressing all of
        them to hold annual elections makes the same mistake for the same reason, convenience.
    - id: apply
      difficulty: -0.5
      stem:
        Vantongeren's findings suggest that a staggered board would be most likely to benefit the
        shareholders of which of the following companies?
      key:
        text: A maker of aircraft parts that sells nearly all of its output to two customers
        reason: depends on a few partners who rely on understandings that a new owner might break.
      distractors:
        - text: A salt producer whose low valuation has made it the target of a hostile bid
          reason: has a motive to adopt defenses, but sells a standard good to many buyers.
        - text: A chain of gas stations whose managers have performed poorly and fear that they will be replaced
          reason: would give managers a shelter without protecting any relationship.
        - text: A mining company whose investments take decades to repay and whose ore is sold on an exchange
          reason: has a long horizon but no partners relying on unenforceable understandings.
        - text: A clothing chain that depends on a few large funds for its capital
          reason: depends on a few shareholders, whereas the gains came from dependence on a few customers.
      solution:
        The gains appeared only at companies that depend on a few large customers or long-term
        partners, whose trust rests on unenforceable understandings. Look for a firm whose customers
        have made themselves vulnerable by relying on its managers' word. Firms selling standard goods
        to many buyers gained nothing.
- id: tolerated-complaints
  text: >-
    Authoritarian governments might be expected to suppress all public complaint, and some try. But a
    ruler who succeeds is left in the position of a driver who has disconnected the warning lights on
    the dashboard. Local officials, who are promoted for reporting good news, conceal their failures and
    their thefts; citizens, asked for their opinion, profess contentment. Several regimes that collapsed
    with startling speed had been assured of their popularity by their own police only months before.


    Political scientist Lena Petrossian argues that the more durable regimes have learned to permit
    criticism selectively. In one country, she and her assistants recorded several million messages as
    they were posted on social media and then checked, at intervals, to see which had been deleted. Had
    they collected only the messages that remained after a week, as earlier researchers did, they could
    have described what citizens were allowed to say but not what they were forbidden to. Scathing
    attacks on named local officials, it turned out, were deleted no more often than remarks about the
    weather. What the censors removed were messages proposing that people assemble. They did so even
    when the proposed gathering was a rally in support of the government.


    Petrossian concludes that the regime fears not disapproval but the capacity to organize, and that it
    treats complaints as a free source of intelligence about its own agents. Officials who attracted
    many complaints were, in fact, more likely to be dismissed.


    Some observers see in such responsiveness the beginnings of democratic accountability. But a
    suggestion box is not a ballot box. The government decides which grievances to redress, and it may
    stop whenever it likes; the citizens, prevented from acting together, have no means of insisting.
    Indeed, by removing the most provocative local abuses before they give rise to a movement, the
    practice may postpone the very development that these observers believe it foreshadows.
  questions:
    - id: driver
      difficulty: -1
      stem: The author compares a ruler to a driver in the first paragraph primarily in order to
      key:
        text: suggest that a ruler who silences complaints will not learn what is going wrong
        reason: matches warning lights that no longer signal trouble.
      distractors:
        - text: suggest that suppressed grievances grow stronger for lack of an outlet
          reason: offers the idea of a safety valve, while warning lights only convey information.
        - text: illustrate how rulers come to ignore warnings that are too frequent
          reason: supposes too many warnings, although this ruler receives none at all.
        - text: show that citizens cannot tell how many others share their discontent
          reason: puts the ignorance in the citizens, whereas the driver stands for the ruler.
        - text: emphasize how little control a ruler has over officials
          reason: concerns steering, though what this driver has lost is the warning lights.
      solution:
        Disconnecting warning lights does not fix an engine; it only keeps the driver from learning of
        trouble. Likewise, a ruler who suppresses all complaint still has corrupt officials and unhappy
        citizens but no longer hears about them, as the rest of the paragraph shows.
    - id: earlier
      difficulty: 1
      stem: The author refers to the practice of "earlier researchers" primarily in order to
      key:
        text: point out an advantage of the way in which Petrossian collected her data
        reason: shows why capturing messages before censorship was essential.
      distractors:
        - text: suggest that the censors' priorities had shifted since the earlier studies
          reason: explains the difference by a change in censorship instead of a difference in method.
        - text: acknowledge that neither study could detect what citizens were afraid to post
          reason: raises self-censorship, a shared limit that the author never mentions.
        - text: account for a mistaken belief that criticism of officials was tolerated
          reason: calls mistaken a belief that Petrossian's own results confirm.
        - text: explain why Petrossian needed so large a number of messages
          reason: concerns the size of the sample, whereas the contrast is about timing.
      solution:
        Earlier researchers saw only the messages that had survived, so they could not know what had
        been removed. Petrossian recorded messages as they appeared and could compare the deleted with
        the spared. The contrast explains why she was able to discover what the censors actually target.
    - id: rally
      difficulty: 1.3
      stem:
        The detail about "a rally in support of the government" is important to Petrossian's argument
        because it
      key:
        text: shows that the censors' target is assembly itself
        reason: separates organizing from disapproval and finds that organizing is what matters.
      distractors:
        - text: shows that the regime distrusts praise as a source of information
          reason: concerns the value of praise, though the message was removed for proposing a gathering.
        - text: suggests that censors delete more than their superiors intend
          reason: treats the deletion as excess zeal, whereas she treats it as revealing policy.
        - text: indicates that the regime wishes to appear evenhanded
          reason: supplies a concern for appearances that plays no part in her conclusion.
        - text: provides an exception to the pattern that she found in the other deleted messages
          reason: is backward, since the case fits the pattern of removing calls to assemble.
      solution:
        Most calls to assemble are also hostile, so their deletion might reflect a dislike of
        criticism. A loyal rally is the test case, since it involves organization without opposition.
        Its deletion, together with the survival of harsh criticism, shows that the regime's concern is
        collective action itself.
    - id: parallel
      difficulty: 0.4
      stem:
        Which of the following employers behaves most like the regime that Petrossian studied, as that
        regime is described in the passage?
      key:
        text: One that acts on workers' reports about supervisors but forbids workers to meet
        reason: welcomes individual complaints as information while preventing collective action.
      distractors:
        - text: One that lets workers air grievances at meetings so that they will feel heard, but never acts
          reason: permits assembly and ignores complaints, reversing both features of the regime.
        - text: One that sponsors a loyal workers' association in order to forestall an independent union
          reason: organizes supporters, whereas the regime censors even rallies in its own favor.
        - text: One that tolerates mild criticism of supervisors but punishes harsh attacks
          reason: draws the line at severity, though even scathing attacks on officials were left alone.
        - text: One that collects workers' complaints in order to identify and punish those who made them
          reason: uses complaints against the complainers and not against its own agents.
      solution:
        'The regime does two things: it lets people criticize local officials, using what it learns to
        discipline them, and it blocks every attempt to assemble. The matching employer must both act on
        individual complaints about its own managers and prevent workers from getting together.'

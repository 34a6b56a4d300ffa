- id: taking-lodgers
  text: >-
    According to the census of 1901, only one married woman in ten in the port city of Harnmouth had
    an occupation. The figure has often been cited to show how completely the ideal of the male
    breadwinner had triumphed among the working class. Yet the same census, a few columns to the
    left, records that nearly a third of the city's working-class households contained lodgers.
    Someone was cooking those lodgers' meals and washing their sheets, and it was not the dockworker
    listed as head of the household.


    Historian Agnes Thorold has used the budgets collected by a charitable society to estimate what
    this work was worth. After deducting the cost of food and fuel, she finds that a wife with three
    lodgers cleared about as much as she could have earned in a full week at the city's jute mill.
    The income was also steadier than her husband's, since dockworkers were hired by the half day.
    Had she performed the identical tasks in a hotel across the street, she would have been counted
    among the employed.


    The omission was not simply imposed from above. Census forms were filled in by householders, and
    a man whose standing depended on being able to keep his wife at home had little wish to declare
    otherwise. Wives themselves, interviewed in old age, commonly said that they had never worked
    after marriage, and then went on to describe days that began at five with the lodgers'
    breakfasts. Indeed, the attraction of keeping lodgers lay partly in the fact that it did not
    have to be called work.


    Thorold's findings thus do not show that the breadwinner ideal was unimportant. It was powerful
    enough to determine which kinds of labor women undertook and what they said about it. They do
    suggest caution about the apparent surge in married women's employment after 1945, the very
    years in which rising wages and public housing were making the lodger a rarity.
  questions:
    - id: docker
      difficulty: -0.7
      stem:
        The author remarks that "it was not the dockworker" who cooked and washed for lodgers in order
        to
      key:
        text: imply that many wives listed without an occupation were in fact working
        reason: points to the person who must have done the labor that lodgers required.
      distractors:
        - text: criticize the men of the city for refusing to help with household chores
          reason: hears a moral complaint in what is a point about the census.
        - text: suggest that many working-class households must have employed servants
          reason: supplies the wrong worker; the passage goes on to discuss wives.
        - text: show that the census often misidentified the head of the household
          reason: finds the wrong error, since the problem is the wife's missing occupation.
        - text: emphasize that employment on the docks left men with little time for other work
          reason: concerns the men's hours, which were in fact irregular.
      solution:
        'The paragraph sets two census facts side by side: few wives had an occupation, yet many
        households had lodgers. Lodgers require work, and the husband was not doing it. The reader
        is left to conclude that the wives were, and that the official figure is misleading.'
    - id: hotel
      difficulty: 0.2
      stem: The author mentions "a hotel across the street" primarily in order to
      key:
        text: expose the arbitrariness of a classification
        reason: shows the same tasks counted as employment in one place and not in another.
      distractors:
        - text: identify a source of competition for lodgers
          reason: treats a hypothetical workplace as a real business rival.
        - text: suggest that wives could have earned more outside the home
          reason: concerns pay, whereas the sentence concerns being counted.
        - text: explain how Thorold estimated the value of the wives' labor
          reason: confuses the hotel with the budgets and mill wages that she used.
        - text: indicate how few kinds of employment were open to married women
          reason: makes a point about opportunity that the sentence does not address.
      solution:
        'The sentence holds everything constant but the location: "identical tasks," just across
        the street. In one building the woman is employed, and in the other she officially does
        nothing. The contrast shows that the census category reflected where work was done and not
        whether it was work.'
    - id: interviews
      difficulty: 0.9
      stem: The author cites interviews with wives in their old age primarily in order to
      key:
        text: show that the women shared the view of their labor that the census reflects
        reason: supports the claim that the omission was not simply imposed from above.
      distractors:
        - text: demonstrate that memories recorded long after the events are too faulty to be used
          reason: mistakes a way of defining work for a failure of memory.
        - text: confirm that most women did give up earning money when they married
          reason: accepts the women's label and ignores what they went on to describe.
        - text: suggest that the women resented their husbands' answers on the census forms
          reason: invents a disagreement, when the wives said the same thing as their husbands.
        - text: establish that keeping lodgers took more hours than working at the mill
          reason: makes a comparison of hours that the passage does not draw.
      solution:
        'The paragraph''s first sentence gives its point: the omission "was not simply imposed
        from above." Husbands left the work off the forms, and the wives themselves said that they
        had never worked even while describing it. The interviews show that the women, too, did not
        call it work.'
    - id: surge
      difficulty: 1.7
      stem:
        The author notes that lodgers were becoming rare after 1945 most likely in order to suggest
        that
      key:
        text:
          part of an apparent rise in wives' employment was a shift from unrecorded work to recorded
          work
        reason: explains why the disappearance of lodgers calls for caution about the surge.
      distractors:
        - text:
            married women had less need to earn money after 1945 than they had had at the start of the
            century
          reason: might follow from rising wages but would not cast doubt on the surge.
        - text: the ideal of the male breadwinner became more powerful after 1945
          reason: has no support, since more wives were openly taking jobs.
        - text: official figures understate the growth in married women's work after 1945
          reason: has the error backward; undercounting the earlier work overstates the growth.
        - text: public housing was designed to draw married women into the labor force
          reason: turns a coincidence of timing into a deliberate policy.
      solution:
        The author urges caution about an "apparent" surge. If wives had long been earning through
        lodgers without being counted, and took outside jobs as lodgers vanished, the statistics
        would show a leap in employment even if the share of wives who earned money had changed much
        less.
- id: staggered-boards
  text: >-
    At some corporations every director stands for election annually. At others the board is
    staggered: directors serve three-year terms, and only a third are elected in any year, so that a
    hostile bidder must win two elections, a year apart, to gain control. Few bidders will wait.
    Shareholder advocates regard the arrangement as a shelter for incompetent managers, and they
    point out that companies with staggered boards have, on average, lower market valuations than
    those without.


    But hospitals are not shown to be dangerous by the poor health of the people inside them.
    Companies whose valuations are already low have the most reason to fear a takeover and are the
    most likely to adopt defenses. When legal scholar Idris Vantongeren followed individual firms
    over time, he found that low valuations generally preceded the staggering of a board, and that
    valuations tended, if anything, to rise afterward.


    The gains were confined to a particular kind of company: those that depended on a few large
    customers or on long-term partners in research. Vantongeren's explanation is that such
    relationships rest on understandings that no court would enforce. A customer that builds its
    factory next to a supplier's is trusting the supplier's managers not to exploit the fact. A new
    owner, having given no assurances, may find it profitable to do exactly that, and indeed may be
    able to offer shareholders a premium for that very reason. By making themselves hard to buy out,
    shareholders make the company safe to rely on. Among firms selling standard goods to many
    buyers, on the other hand, staggering was followed by slightly lower valuations and noticeably
    higher executive pay.


    In recent years, large investment funds have pressed nearly every company in which they hold
    shares to adopt annual elections. A fund with stakes in three thousand firms understandably
    prefers a policy that can be applied without studying any of them. A shoe store would likewise
    find it convenient to stock a single size.
  questions:
    - id: hospitals
      difficulty: 0.1
      stem: The author's statement about hospitals is intended primarily to
      key:
        text: suggest that the advocates may have confused a cause with an effect
        reason: introduces the point that weak firms adopt defenses, just as sick people enter hospitals.
      distractors:
        - text: identify an industry in which staggered boards are especially common
          reason: takes an analogy for an example of a kind of company.
        - text: dispute the claim that companies with staggered boards have lower valuations
          reason: challenges the correlation, which the author accepts and reinterprets.
        - text: imply that a takeover is often the best cure for an ailing company
          reason: extends the medical image in a direction that the author does not take.
        - text: concede that protective measures sometimes do harm
          reason: reverses the point, which is that harm has not been shown.
      solution:
        "People in hospitals are sick, but they went there because they were sick. The author
        applies the same logic to the advocates' evidence: companies may have staggered boards
        because their valuations are low, and not the other way around. The study of timing then
        bears this out."
    - id: premium
      difficulty: 1.9
      stem:
        The author notes that a new owner "may be able to offer shareholders a premium for that very
        reason" in order to suggest that
      key:
        text: a bid can be attractive without the bidder's being a better manager
        reason: shows that the premium may come from breaking trust and not from running the firm well.
      distractors:
        - text: shareholders are usually paid less in a takeover than their shares are worth
          reason: conflicts with the idea of a premium and misses where the money comes from.
        - text: customers are willing to pay more to a supplier that has recently changed owners
          reason: mistakes the exploitation of a captive customer for willingness to pay.
        - text: staggered boards exist mainly to help shareholders bargain for a higher price
          reason: offers a different defense of such boards from the one that Vantongeren gives.
        - text: bidders place a high value on preserving a company's long-term relationships
          reason: is backward, since this bidder profits by abusing those relationships.
      solution:
        '"That very reason" is the new owner''s freedom to exploit a customer who trusted the old
        managers. The bidder can share those gains with shareholders, who will be tempted to sell.
        So takeovers do not merely remove incompetents, and partners have cause for worry unless a
        sale is made difficult.'
    - id: shoe
      difficulty: -0.6
      stem: The author's closing remark about a shoe store serves primarily to
      key:
        text: criticize the funds for applying one policy to firms with differing needs
        reason: likens a uniform rule to a single size that cannot fit everyone.
      distractors:
        - text: praise the funds for finding a way to reduce the cost of overseeing companies
          reason: misses the irony; what is convenient for the store is bad for its customers.
        - text: give an example of a firm that sells standard goods to many buyers
          reason: treats the store as a case from the study and not as an analogy.
        - text: recommend that every company be required to adopt a staggered board
          reason: substitutes another single size for the one that the funds prefer.
        - text: suggest that the funds would earn more by investing in a wider variety of firms
          reason: concerns what the funds own, whereas the point is how they treat it.
      solution:
        A store that stocked one size would save itself trouble and fail most of its customers.
        The passage has shown that staggered boards help some companies and hurt others, so pressing
        all of them to hold annual elections makes the same mistake for the same reason,
        convenience.
    - id: apply
      difficulty: -0.5
      stem:
        Vantongeren's findings suggest that a staggered board would be most likely to benefit the
        shareholders of which of the following companies?
      key:
        text: A maker of aircraft parts whose two customers rely on its informal promises of supply
        reason: depends on a few partners who rely on understandings that a new owner might break.
      distractors:
        - text:
            A producer of table salt that sells an identical product to thousands of grocery stores and
            restaurants
          reason: sells standard goods to many buyers, the case in which valuations fell.
        - text:
            A chain of gas stations whose managers have performed poorly and fear that they will be
            replaced
          reason: would give managers a shelter without protecting any relationship.
        - text: A mining company that sells its entire output to anonymous buyers on an international exchange
          reason: has no partners who need to trust its managers.
        - text: A clothing retailer whose shares are held mainly by a few very large investment funds
          reason: has a few large shareholders, which is not the same as a few large customers.
      solution:
        The gains appeared only at companies that depend on a few large customers or long-term
        partners, whose trust rests on unenforceable understandings. Look for a firm whose customers
        have made themselves vulnerable by relying on its managers' word. Firms selling standard
        goods to many buyers gained nothing.
- id: tolerated-complaints
  text: >-
    Authoritarian governments might be expected to suppress all public complaint, and some try. But
    a ruler who succeeds is left in the position of a driver who has disconnected the warning lights
    on the dashboard. Local officials, who are promoted for reporting good news, conceal their
    failures and their thefts; citizens, asked for their opinion, profess contentment. Several
    regimes that collapsed with startling speed had been assured of their popularity by their own
    police only months before.


    Political scientist Lena Petrossian argues that the more durable regimes have learned to permit
    criticism selectively. In one country, she and her assistants recorded several million messages
    as they were posted on social media and then checked, at intervals, to see which had been
    deleted. Had they collected only the messages that remained after a week, as earlier researchers
    did, they could have described what citizens were allowed to say but not what they were
    forbidden to. Scathing attacks on named local officials, it turned out, were deleted no more
    often than remarks about the weather. What the censors removed were messages proposing that
    people assemble. They did so even when the proposed gathering was a rally in support of the
    government.


    Petrossian concludes that the regime fears not disapproval but the capacity to organize, and
    that it treats complaints as a free source of intelligence about its own agents. Officials who
    attracted many complaints were, in fact, more likely to be dismissed.


    Some observers see in such responsiveness the beginnings of democratic accountability. But a
    suggestion box is not a ballot box. The government decides which grievances to redress, and it
    may stop whenever it likes; the citizens, prevented from acting together, have no means of
    insisting. Indeed, by removing the most provocative local abuses before they give rise to a
    movement, the practice may postpone the very development that these observers believe it
    foreshadows.
  questions:
    - id: driver
      difficulty: -1
      stem: The author compares a ruler to a driver in the first paragraph primarily in order to
      key:
        text: suggest that silencing complaints deprives a ruler of needed information
        reason: matches warning lights that no longer signal trouble.
      distractors:
        - text: emphasize how completely a ruler controls the direction of a country
          reason: picks up the idea of steering, which is not the point of the image.
        - text: imply that rulers are often distracted by an excess of minor complaints
          reason: reverses the problem, which is hearing too little.
        - text: argue that governing requires technical skills that most rulers do not possess
          reason: concerns competence, whereas the driver's fault is disabling the signals.
        - text: explain why local officials are promoted for reporting good news to their superiors
          reason: treats a supporting detail as the thing that the image explains.
      solution: Disconnecting warning lights does not fix an engine; it only keeps the driver from
        learning of trouble. Likewise, a ruler who suppresses all complaint still has corrupt
        officials and unhappy citizens but no longer hears about them, as the rest of the paragraph
        shows.
    - id: earlier
      difficulty: 1
      stem: The author refers to the practice of "earlier researchers" primarily in order to
      key:
        text: highlight the feature of Petrossian's method that made her finding possible
        reason: shows why capturing messages before censorship was essential.
      distractors:
        - text: suggest that censorship had become stricter by the time of Petrossian's study
          reason: turns a difference in method into a change in the regime's behavior.
        - text: show that Petrossian's conclusions have been confirmed by independent studies
          reason: claims agreement, though the earlier work could not address her question.
        - text: accuse those researchers of having cooperated with the government's censors
          reason: converts a limitation of their data into misconduct.
        - text: explain why Petrossian needed so large a number of messages
          reason: concerns the size of the sample, whereas the contrast is about timing.
      solution:
        Earlier researchers saw only the messages that had survived, so they could not know what
        had been removed. Petrossian recorded messages as they appeared and could compare the
        deleted with the spared. The contrast explains why she was able to discover what the censors
        actually target.
    - id: rally
      difficulty: 1.3
      stem:
        The detail about "a rally in support of the government" is important to Petrossian's argument
        because it
      key:
        text: shows that a call to gather is censored even when it expresses no opposition
        reason: separates organizing from disapproval and finds that organizing is what matters.
      distractors:
        - text: indicates that the government is more popular than its leaders believe it to be
          reason: draws a conclusion about public opinion from evidence about censorship.
        - text: reveals that censors often delete messages without understanding their content
          reason: treats the deletions as errors, although she sees them as policy.
        - text: suggests that citizens disguise their protests as demonstrations of loyalty
          reason: supplies a ruse that the passage never mentions.
        - text: provides an exception to the pattern that she found in the other deleted messages
          reason: is backward, since the case fits the pattern of removing calls to assemble.
      solution:
        Most calls to assemble are also hostile, so their deletion might reflect a dislike of
        criticism. A loyal rally is the test case, since it involves organization without
        opposition. Its deletion, together with the survival of harsh criticism, shows that the
        regime's concern is collective action itself.
    - id: parallel
      difficulty: 0.4
      stem:
        Which of the following employers behaves most like the regime that Petrossian studied, as that
        regime is described in the passage?
      key:
        text:
          One that invites workers to report bad supervisors but forbids them to hold meetings of any
          kind
        reason: welcomes individual complaints as information while preventing collective action.
      distractors:
        - text: One that dismisses any worker who is overheard criticizing a supervisor or a company policy
          reason: resembles the regimes that suppress all complaint.
        - text: One that lets workers elect representatives who have the power to overrule its decisions
          reason: grants the enforceable accountability that the regime withholds.
        - text:
            One that encourages workers to hold rallies celebrating the company but ignores their
            grievances
          reason: reverses both halves of the regime's practice.
        - text: One that collects workers' complaints in order to identify and punish those who made them
          reason: uses complaints against the complainers and not against its own agents.
      solution: 'The regime does two things: it lets people criticize local officials, using what it
        learns to discipline them, and it blocks every attempt to assemble. The matching employer
        must both act on individual complaints about its own managers and prevent workers from
        getting together.'

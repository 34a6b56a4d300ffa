- id: rising-pitch
  text: >-
    Before the nineteenth century, the note that musicians called A had no fixed height. It varied
    from town to town and even within a town, where the church organ might be tuned a whole tone
    above the instruments used at the opera. Organ builders favored a high pitch because shorter
    pipes required less tin. Moreover, tuning an organ involved hammering the ends of its pipes,
    which eventually frayed and had to be trimmed, so that an old organ seldom sounds as it did when
    new. Historians who wish to recover the pitch of a given period place more trust in cornetts,
    wind instruments made in a single piece that could not be adjusted without being ruined.


    For all this variety, pitch showed no sustained tendency to rise until about 1815. Thereafter it
    climbed in nearly every European capital. Concert halls were growing larger, and instruments
    sound more brilliant when tuned slightly higher than those the listener has lately heard. Makers
    of wind instruments accordingly built each model a shade above their competitors', and string
    players, whose improved strings could bear greater tension, followed. Singers had no such
    recourse. By the 1850s, sopranos performing operas written seventy years earlier were straining
    for notes nearly a semitone above those that the composers had had in mind.


    In 1859 the French government fixed the pitch of A by decree, at a level somewhat below that
    then prevailing in Paris though well above that of the previous century. The decree bound only
    French institutions that received state funds. Within a decade, nonetheless, opera houses in
    several other countries, which competed for the same touring singers, had adopted the French
    standard. Military and amateur bands, which employed no singers and would have had to replace
    their instruments at their own expense, in some cases kept the higher pitch for another hundred
    years.
  questions:
    - id: organ
      difficulty: 0.8
      stem: The passage suggests that a historian who took the present pitch of a frequently tuned
        seventeenth-century organ to be its original pitch would probably
      key:
        text: arrive at an estimate that was too high
        reason: follows because trimming shortens pipes and shorter pipes sound higher.
      distractors:
        - text: arrive at an estimate that was somewhat too low
          reason: reverses the effect of trimming the pipes.
        - text: underestimate how far church pitch lay above opera pitch
          reason: is backward, since an organ that has risen would make the gap look wider.
        - text: obtain the same result as one who examined a cornett used with it
          reason: ignores the reason that historians trust cornetts more.
        - text: overestimate the amount of tin that the builder had used
          reason: points the wrong way, because the pipes are now shorter than they were.
      solution:
        Join two details from the first paragraph. Builders liked high pitch because it meant
        shorter pipes, so shorter means higher. Repeated tuning led to pipes' being trimmed. An old
        organ therefore sounds higher today than when it was built and would mislead the historian
        upward.
    - id: brilliance
      difficulty: 1.5
      stem:
        It can be inferred from the passage that the advantage an orchestra gained by raising its
        pitch in the decades after 1815
      key:
        text: tended to disappear as other orchestras did likewise
        reason: follows because brilliance depended on being higher than what listeners had lately heard.
      distractors:
        - text: was greater in small concert halls than it was in large ones
          reason: runs against the link between larger halls and the desire for brilliance.
        - text: was confined to performances of older music
          reason: confuses the benefit to orchestras with the difficulty that older operas posed for singers.
        - text: was usually outweighed by the cost of replacing broken strings
          reason: overlooks that the improved strings could bear the tension.
        - text: owed more to its string players than to its wind players
          reason: assigns shares of credit, though we learn only that the strings followed the winds.
      solution:
        'The wording is relative: instruments sound brilliant when tuned "slightly higher than
        those the listener has lately heard." No particular pitch is brilliant in itself. Once
        rivals caught up, the effect was gone and another rise was needed, which is why pitch kept
        climbing.'
    - id: decree
      difficulty: 0.4
      stem:
        It can be inferred that a soprano who sang an opera of the 1780s at the pitch established in
        1859 would have been singing
      key:
        text:
          higher than the composer had intended but lower than she would have sung it in Paris just
          before the decree
        reason: places the standard between the old pitch and the recent one.
      distractors:
        - text:
            lower than the composer had intended and lower than she would have sung it just before the
            decree
          reason: wrongly puts the standard below eighteenth-century pitch.
        - text: at very nearly the pitch that the composer had originally intended
          reason: assumes a full restoration, but the standard stayed well above the earlier level.
        - text: at the pitch that had prevailed in Paris just before the decree was issued
          reason: assumes that the decree froze the current pitch, when it lowered it.
        - text: more than a whole tone above the pitch that the composer had intended
          reason: exceeds even the rise of nearly a semitone reached before the decree.
      solution:
        The decree set A "somewhat below that then prevailing in Paris though well above that of
        the previous century." An opera of the 1780s belongs to that previous century. The singer
        thus got some relief but was still above the pitch for which the part had been written.
    - id: abroad
      difficulty: -0.6
      stem:
        The passage suggests that opera houses outside France adopted the French standard at least in
        part because they
      key:
        text: wished to attract performers who preferred it
        reason: fits the remark that they competed for the same touring singers.
      distractors:
        - text: received some of their funds from the French government
          reason: invents subsidies; the decree bound only French institutions.
        - text: could do so without replacing any of their instruments
          reason: is unsupported, and the case of the bands suggests otherwise.
        - text: wanted their orchestras to sound more brilliant than before
          reason: gives a reason for raising pitch, not for accepting a lower one.
        - text: often shared their musicians with local military bands
          reason: would have discouraged the change, since some bands kept the higher pitch.
      solution: The author notes that these houses "competed for the same touring singers," and the
        previous paragraph shows that singers suffered from high pitch. The bands, which had no
        singers, did not change. Both facts point to the singers' wishes as the reason for adopting
        the lower standard.
- id: lean-season
  text: >-
    In the rice-growing district of Karsa, there is little work during the three months between
    planting and harvest, and many landless families cut back to one meal a day. In cities a day's
    bus ride away, unskilled jobs are available throughout the year at twice the rural wage. Yet
    only about a third of poor households send anyone to take them. Economist Devika Rahl offered
    randomly chosen households the price of a round-trip ticket, on the condition that a member make
    the journey. The share sending a migrant rose to nearly 60 percent, and the families of the
    additional migrants ate substantially better. The typical migrant earned more than ten times the
    fare.


    Why had so profitable an opportunity been neglected? Ignorance seems not to be the answer: a
    second group of households, given detailed information about urban jobs and wages but no money,
    migrated no more than before. Nor was the fare simply beyond reach, for most households had at
    some time in the year held savings sufficient to cover it. Rahl emphasizes instead that about
    one migrant in five fails to find work. For a family close to starvation, spending its last
    reserve on a fruitless trip would be a catastrophe. In support of this view, she notes that a
    third group, offered a loan that need not be repaid if the migrant found no job, responded
    almost as strongly as the group offered the outright gift.


    The subsidies were given only once, but in subsequent years the recipients continued to migrate
    at elevated rates. The persistence was concentrated among those who had found work on the first
    trip, most of whom went back to the same employer. It is also suggestive that the households
    that had been sending migrants all along were not noticeably richer than their neighbors but
    were far more likely to have relatives in the city.
  questions:
    - id: information
      difficulty: -0.9
      stem: The results for the second group of households most strongly suggest that a campaign to
        publicize urban wages in Karsa would
      key:
        text: have little effect on the number of people who migrate
        reason: extends the finding that information alone changed nothing.
      distractors:
        - text: increase migration about as much as paying the bus fare did
          reason: contradicts the result that only the groups offered money responded.
        - text: lead rural employers to raise their wages
          reason: predicts a reaction by employers, who are never discussed.
        - text: discourage migration by drawing attention to the cost of travel
          reason: predicts a decline, though the informed group is not said to have migrated less.
        - text: be most effective among households that have no savings at all
          reason: singles out a subgroup for which no separate result is given.
      solution:
        The second group received detailed information about city jobs and wages but no money, and
        it "migrated no more than before." A publicity campaign would offer the same thing on a
        larger scale, so there is no reason to expect it to do any better.
    - id: loan
      difficulty: 1.1
      stem:
        Rahl's explanation implies that, compared with the loan offered to the third group, a loan of
        the same size that had to be repaid in all circumstances would have
      key:
        text: induced less migration, because it would have left households bearing the cost of an
          unsuccessful trip
        reason: follows if risk and not lack of cash is the obstacle.
      distractors:
        - text: induced less migration, because the typical migrant would have earned too little to repay it
          reason: has the right outcome but contradicts earnings of ten times the fare.
        - text: induced as much migration, because it would have put the fare within every household's reach
          reason: assumes that affording the fare was the problem, which the passage denies.
        - text: induced as much migration, because most migrants succeed in finding work
          reason: ignores that even a small chance of catastrophe deters these families.
        - text: induced more migration, because borrowers would have needed city wages to repay it
          reason: overlooks that households could simply decline the loan.
      solution:
        For Rahl, families stay home because a failed trip would be ruinous. The third group's
        loan removed that danger by canceling the debt if no job was found. An ordinary loan
        supplies cash but leaves the danger in place, so it should attract fewer takers. Check the
        reason as well as the direction.
    - id: relatives
      difficulty: 1.4
      stem:
        The passage suggests that having relatives in the city and having previously worked for a city
        employer are similar in that each
      key:
        text: makes a migrant less likely to be left without a job
        reason: ties both facts to the risk that Rahl regards as the main obstacle.
      distractors:
        - text: enables a household to accumulate more wealth than its neighbors
          reason: conflicts with the remark that households with city relatives were not noticeably richer.
        - text: gives a household its first accurate knowledge of urban wage rates
          reason: relies on general information, which the experiment showed to be ineffective.
        - text: relieves a household of the need to pay for the migrant's journey
          reason: supposes that relatives or employers pay fares, which is never indicated.
        - text: encourages a migrant to settle in the city on a permanent basis
          reason: concerns permanent moves, whereas the passage describes seasonal trips.
      solution:
        Ask why the author calls these facts "suggestive" after arguing that fear of a fruitless
        trip is the barrier. People who migrate without a subsidy are those with a contact in the
        city, whether a former employer or a relative. A contact makes finding work more certain.
    - id: average
      difficulty: 0.5
      stem:
        Rahl would most likely agree with which of the following statements about the households that
        did not send migrants before her study?
      key:
        text: Their choice may have been sensible, although migrating would probably have paid.
        reason: allows for a likely gain that is outweighed by a small chance of disaster.
      distractors:
        - text: They placed a higher value on keeping the family together than on having enough to eat.
          reason: supplies a motive that is hard to square with their response to a mere bus fare.
        - text: They greatly overestimated the proportion of migrants who fail to find work.
          reason: attributes an error to them, though the true rate is enough for her explanation.
        - text: They were generally able to find adequate work near home between planting and harvest.
          reason: contradicts the description of the lean months.
        - text: Their members were less capable of unskilled labor than the members of other households.
          reason: is undercut by the success of those who went once the fare was paid.
      solution:
        Four migrants in five find work and earn many times the fare, so going would usually pay.
        But Rahl stresses that the fifth outcome would be a catastrophe for a family near
        starvation. Declining a good bet that one cannot afford to lose is not a mistake.
- id: sudden-vacancies
  text: >-
    Do independent directors, those with no ties to a company's management, actually benefit
    shareholders? Simple comparisons are of little help. Companies often add independent directors
    when they are in trouble and under pressure from investors, so that even if such directors were
    valuable, their presence might be associated with poor performance. Nor can much be learned from
    the stock market's reaction when a director resigns, since investors may suspect that the
    director has seen something alarming in the accounts.


    Finance researcher Gideon Achterberg therefore examined some two hundred cases in which a
    director died suddenly, excluding deaths that followed a publicly known illness. On average, a
    company's share price fell by nearly one percent on the news of an independent director's death.
    The death of a director who had business or family ties to management, but who was not an
    executive, produced no significant change. The decline was greater when the deceased had chaired
    the audit committee or when the death left independent directors without a majority, and it was
    smaller the longer the deceased had served alongside the current chief executive.


    One might object that independent directors are simply abler people, and that the market mourns
    their talent and not their independence. But a number of the individuals in the sample sat on
    several boards, qualifying as independent on some and not on others. When such a person died,
    the shares of the former companies fell more than those of the latter.


    The results have a less obvious implication. A company that loses a director is free to appoint
    another, and candidates who meet the legal definition of independence are plentiful. If
    investors expected the successor to be just as vigilant, and to be seated promptly, prices would
    scarcely move. It is perhaps significant that the declines were steepest at companies whose
    chief executives had the most say in nominations.
  questions:
    - id: illness
      difficulty: 1
      stem:
        It can be inferred that Achterberg excluded deaths that followed a publicly known illness most
        likely because, in such cases,
      key:
        text: share prices might already have adjusted to the expected loss
        reason: explains why the reaction on the day would understate the director's value.
      distractors:
        - text: the directors were likely to have served for an unusually long time
          reason: names a factor that he measured and did not need to exclude.
        - text: investors might suspect a problem in the accounts
          reason: gives the difficulty with resignations, which an illness does not raise.
        - text: the directors would no longer have met the legal definition of independence
          reason: confuses a director's health with ties to management.
        - text: the companies were likely to have been under pressure from their investors
          reason: borrows the problem with simple comparisons, which is unrelated to illness.
      solution: 'Achterberg measures a director''s value by the change in share price when the news
        arrives. That works only if the news is a surprise. The words "publicly known" are the
        clue: investors who knew of an illness would have reacted earlier, leaving little to observe
        at the death.'
    - id: tenure
      difficulty: 0.6
      stem:
        Achterberg's findings most strongly suggest that investors believe which of the following
        about independent directors?
      key:
        text:
          They become less valuable as monitors when they have worked with the same chief executive for
          many years.
        reason: accounts for the smaller decline after long service together.
      distractors:
        - text: They become more valuable as they accumulate experience of a company's operations.
          reason: predicts larger declines for long-serving directors, the opposite of the pattern reported.
        - text: They contribute about equally to a company regardless of the committees on which they serve.
          reason: conflicts with the greater decline for chairs of audit committees.
        - text: They are more important to a company's success than its senior executives are.
          reason: makes a comparison with executives, whose deaths are not reported.
        - text: They are most useful when they already hold a large majority of the seats on a board.
          reason: is at odds with the greater decline when a death cost them their majority.
      solution:
        The size of the price drop shows how much investors valued the director. The drop was
        smaller "the longer the deceased had served alongside the current chief executive."
        Investors evidently think that long association wears away the independence for which they
        value such directors.
    - id: compare
      difficulty: -0.5
      stem:
        The author would most likely agree that a study finding that companies with many independent
        directors perform worse than other companies
      key:
        text: would not show that such directors do harm
        reason: follows because poor performance may be what led to their appointment.
      distractors:
        - text: must have measured the companies' performance incorrectly
          reason: doubts the finding itself, which the author thinks could well be true.
        - text: would prove that investors overestimate the value of such directors
          reason: draws a firm conclusion from a comparison that the author calls of little help.
        - text: would be more convincing if it were based on directors' resignations
          reason: recommends another method that the author also rejects.
        - text: would indicate that such directors are less able than other directors
          reason: reads cause into a correlation that may run the other way.
      solution:
        The first paragraph warns that companies often add independent directors when they are
        already in trouble. Such directors could therefore be found at weak companies even if they
        help. The association would reflect the reason for their appointment and would say little
        about their effect.
    - id: successor
      difficulty: 1.8
      stem:
        The last paragraph suggests that the fall in share price after an independent director's death
        partly reflects investors' concern that
      key:
        text: the replacement will be independent in name but not in conduct
        reason: fits plentiful legal candidates and steeper drops where executives control nominations.
      distractors:
        - text: few candidates will be found who satisfy the legal requirements for the position
          reason: contradicts the statement that such candidates are plentiful.
        - text: the chief executive will soon leave the company
          reason: introduces a departure that nothing in the paragraph suggests.
        - text: the replacement will interfere too often in the decisions of the chief executive
          reason: reverses the worry, which is about too little vigilance.
        - text: the search for a replacement will be costly and will distract the company's managers
          reason: would not explain why the drop depends on who controls nominations.
      solution:
        Prices would scarcely move if an equally vigilant successor were expected, so investors
        must doubt that one will be chosen. Legally independent candidates are easy to find, and the
        drop is largest where the chief executive picks them. The fear is of a successor who
        qualifies on paper but is compliant.

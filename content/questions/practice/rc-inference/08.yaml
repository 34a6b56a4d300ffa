- id: rising-pitch
  text: >-
    Before the nineteenth century, the note that musicians called A had no fixed height. It varied from
    town to town and even within a town, where the church organ might be tuned a whole tone above the
    instruments used at the opera. Organ builders favored a high pitch because shorter pipes required
    less tin. Moreover, tuning an organ involved hammering the ends of its pipes, which eventually
    frayed and had to be trimmed, so that an old organ seldom sounds as it did when new. Historians who
    wish to recover the pitch of a given period place more trust in cornetts, wind instruments made in a
    single piece that could not be adjusted without being ruined.


    For all this variety, pitch showed no sustained tendency to rise until about 1815. Thereafter it
    climbed in nearly every European capital. Concert halls were growing larger, and instruments sound
    more brilliant when tuned slightly higher than those the listener has lately heard. Makers of wind
    instruments accordingly built each model a shade above their competitors', and string players, whose
    improved strings could bear greater tension, followed. Singers had no such recourse. By the 1850s,
    sopranos performing operas written seventy years earlier were straining for notes nearly a semitone
    above those that the composers had had in mind.


    In 1859 the French government fixed the pitch of A by decree, at a level somewhat below that then
    prevailing in Paris though well above that of the previous century. The decree bound only French
    institutions that received state funds. Within a decade, nonetheless, opera houses in several other
    countries, which competed for the same touring singers, had adopted the French standard. Military
    and amateur bands, which employed no singers and would have had to replace their instruments at
    their own expense, in some cases kept the higher pitch for another hundred years.
  questions:
    - id: organ
      difficulty: 0.8
      stem: The passage suggests that a historian who took the present pitch of a frequently tuned
        seventeenth-century organ to be its original pitch would probably
      key:
        text: place the original pitch too high
        reason: follows because trimming shortens pipes and shorter pipes sound higher.
      distractors:
        - text: underestimate the age of the cornetts used with it
          reason: concerns the dating of cornetts, which the passage never infers from an organ's pitch.
        - text: underestimate how far church pitch lay above opera pitch
          reason: is backward, since an organ that has risen would make the gap look wider.
        - text: exaggerate how much pitch has risen since
          reason: reverses the error, since too high a starting point makes any later rise look smaller.
        - text: err less than with an untouched organ
          reason: has it backward, as tuning and trimming are what moved the pitch from the original.
      solution:
        Join two details from the first paragraph. Builders liked high pitch because it meant shorter
        pipes, so shorter means higher. Repeated tuning led to pipes' being trimmed. An old organ
        therefore sounds higher today than when it was built and would mislead the historian upward.
    - id: brilliance
      difficulty: 1.5
      stem:
        It can be inferred from the passage that the advantage an orchestra gained by raising its pitch in
        the decades after 1815
      key:
        text: lasted only until other orchestras had done the same
        reason: follows because brilliance depended on being higher than what listeners had lately heard.
      distractors:
        - text: was greater in small concert halls than it was in large ones
          reason: runs against the link between larger halls and the desire for brilliance.
        - text: grew as listeners became used to the sound
          reason: reverses the effect, since brilliance depends on contrast with what listeners have lately heard.
        - text: came at the expense of its wind players
          reason: puts the burden on the wrong group; wind makers led the rise and singers suffered.
        - text: was felt mainly in older music
          reason: borrows from the sopranos' difficulty with old operas, which was a cost of the rise.
      solution:
        'The wording is relative: instruments sound brilliant when tuned "slightly higher than those
        the listener has lately heard." No particular pitch is brilliant in itself. Once rivals caught
        up, the effect was gone and another rise was needed, which is why pitch kept climbing.'
    - id: decree
      difficulty: 0.4
      stem:
        It can be inferred that a soprano who sang an opera of the 1780s at the pitch established in 1859
        would have been singing
      key:
        text: above the pitch that the composer intended but below the Paris pitch of the 1850s
        reason: places the standard between the old pitch and the recent one.
      distractors:
        - text: above the Paris pitch of the 1850s but below that kept by military bands
          reason: forgets that the decree set a level below the one then prevailing in Paris.
        - text: below the Paris pitch of the 1850s and close to what the composer intended
          reason: overlooks that the new standard was still well above the previous century's pitch.
        - text: above the pitch that the composer intended but below that usual around 1815
          reason: assumes an earlier rise, though pitch showed no sustained climb until about 1815.
        - text: more than a semitone above the pitch that the composer intended
          reason: exceeds even the gap of nearly a semitone that existed before the decree lowered pitch.
      solution:
        The decree set A "somewhat below that then prevailing in Paris though well above that of the
        previous century." An opera of the 1780s belongs to that previous century. The singer thus got
        some relief but was still above the pitch for which the part had been written.
    - id: abroad
      difficulty: -0.6
      stem:
        The passage suggests that opera houses outside France adopted the French standard at least in part
        because they
      key:
        text: needed to attract singers who preferred it
        reason: fits the remark that they competed for the same touring singers.
      distractors:
        - text: wished to perform older operas at their original pitch
          reason: overlooks that the standard was well above the pitch of the previous century.
        - text: could do so without replacing any of their instruments
          reason: is unsupported, and the case of the bands suggests otherwise.
        - text: bought their wind instruments from French makers
          reason: supplies a link through instruments, whereas the stated link is through touring singers.
        - text: were competing with military bands for players
          reason: changes the competition, which was among opera houses and was for touring singers.
      solution:
        The author notes that these houses "competed for the same touring singers," and the previous
        paragraph shows that singers suffered from high pitch. The bands, which had no singers, did not
        change. Both facts point to the singers' wishes as the reason for adopting the lower standard.
- id: lean-season
  text: >-
    In the rice-growing district of Karsa, there is little work during the three months between planting
    and harvest, and many landless families cut back to one meal a day. In cities a day's bus ride away,
    unskilled jobs are available throughout the year at twice the rural wage. Yet only about a third of
    poor households send anyone to take them. Economist Devika Rahl offered randomly chosen households
    the price of a round-trip ticket, on the condition that a member make the journey. The share sending
    a migrant rose to nearly 60 percent, and the families of the additional migrants ate substantially
    better. The typical migrant earned more than ten times the fare.


    Why had so profitable an opportunity been neglected? Ignorance seems not to be the answer: a second
    group of households, given detailed information about urban jobs and wages but no money, migrated no
    more than before. Nor was the fare simply beyond reach, for most households had at some time in the
    year held savings sufficient to cover it. Rahl emphasizes instead that about one migrant in five
    fails to find work. For a family close to starvation, spending its last reserve on a fruitless trip
    would be a catastrophe. In support of this view, she notes that a third group, offered a loan that
    need not be repaid if the migrant found no job, responded almost as strongly as the group offered
    the outright gift.


    The subsidies were given only once, but in subsequent years the recipients continued to migrate at
    elevated rates. The persistence was concentrated among those who had found work on the first trip,
    most of whom went back to the same employer. It is also suggestive that the households that had been
    sending migrants all along were not noticeably richer than their neighbors but were far more likely
    to have relatives in the city.
  questions:
    - id: information
      difficulty: -0.9
      stem:
        The results for the second group of households most strongly suggest that a campaign to publicize
        urban wages in Karsa would
      key:
        text: do little to increase migration
        reason: extends the finding that information alone changed nothing.
      distractors:
        - text: raise migration only in its first year
          reason: predicts a temporary rise, but the informed households migrated no more than before.
        - text: work best among households with savings
          reason:
            supposes that savings plus information suffice, though most households had held enough for the
            fare.
        - text: change who migrates more than how many
          reason: adds a shift in the makeup of migrants that the results never show.
        - text: lead migrants to expect too much
          reason: concerns expectations, whereas the only result reported is that migration did not change.
      solution:
        The second group received detailed information about city jobs and wages but no money, and it
        "migrated no more than before." A publicity campaign would offer the same thing on a larger
        scale, so there is no reason to expect it to do any better.
    - id: loan
      difficulty: 1.1
      stem:
        Rahl's explanation implies that, compared with the loan offered to the third group, a loan of the
        same size that had to be repaid in all circumstances would have
      key:
        text: induced less migration, because a household whose migrant found no work would have lost the fare
        reason: follows if risk and not lack of cash is the obstacle.
      distractors:
        - text: induced less migration, because it would have reduced the gain from a successful trip
          reason: misses that the third group also repaid after success; the loans differ only after failure.
        - text: induced as much migration, because it would have put the fare within every household's reach
          reason: assumes that affording the fare was the problem, which the passage denies.
        - text: induced as much migration, because households lack cash only in the lean season
          reason: treats the obstacle as a shortage of cash, while Rahl emphasizes the risk of failure.
        - text: induced more migration, because borrowers would have needed city wages
          reason: overlooks that households fearing a fruitless trip could simply have declined the loan.
      solution:
        For Rahl, families stay home because a failed trip would be ruinous. The third group's loan
        removed that danger by canceling the debt if no job was found. An ordinary loan supplies cash
        but leaves the danger in place, so it should attract fewer takers. Check the reason as well as
        the direction.
    - id: relatives
      difficulty: 1.4
      stem:
        The passage suggests that having relatives in the city and having previously worked for a city
        employer are similar in that each
      key:
        text: improves a migrant's chance of being hired
        reason: ties both facts to the risk that Rahl regards as the main obstacle.
      distractors:
        - text: gives a household someone to borrow from after a failed trip
          reason: supplies a source of credit, though returning to an employer points to finding work.
        - text: gives a household its first accurate knowledge of urban wage rates
          reason: relies on general information, which the experiment showed to be ineffective.
        - text: lowers the cost of staying in the city
          reason: concerns living costs, which the passage never treats as an obstacle to migrating.
        - text: marks a household as better off than most
          reason:
            conflicts with the finding that habitual senders were not noticeably richer than their
            neighbors.
      solution:
        Ask why the author calls these facts "suggestive" after arguing that fear of a fruitless trip
        is the barrier. People who migrate without a subsidy are those with a contact in the city,
        whether a former employer or a relative. A contact makes finding work more certain.
    - id: average
      difficulty: 0.5
      stem:
        Rahl would most likely agree with which of the following statements about the households that did
        not send migrants before her study?
      key:
        text: They had good reason to stay home, given how little they could afford to lose.
        reason: allows for a likely gain that is outweighed by a small chance of disaster.
      distractors:
        - text: They understood the risks of migrating better than they understood its rewards.
          reason: implies ignorance of the rewards, yet information about jobs and wages changed nothing.
        - text: They greatly overestimated the proportion of migrants who fail to find work.
          reason: attributes an error to them, though the true rate is enough for her explanation.
        - text: They were held back less by fear of failure than by an inability to save.
          reason: reverses Rahl's view; most had at some time held savings that would cover the fare.
        - text: They had less to gain from a successful trip than those that did send migrants.
          reason: is unsupported, and the families of the additional migrants ate substantially better.
      solution:
        Four migrants in five find work and earn many times the fare, so going would usually pay. But
        Rahl stresses that the fifth outcome would be a catastrophe for a family near starvation.
        Declining a good bet that one cannot afford to lose is not a mistake.
- id: sudden-vacancies
  text: >-
    Do independent directors, those with no ties to a company's management, actually benefit
    shareholders? Simple comparisons are of little help. Companies often add independent directors when
    they are in trouble and under pressure from investors, so that even if such directors were valuable,
    their presence might be associated with poor performance. Nor can much be learned from the stock
    market's reaction when a director resigns, since investors may suspect that the director has seen
    something alarming in the accounts.


    Finance researcher Gideon Achterberg therefore examined some two hundred cases in which a director
    died suddenly, excluding deaths that followed a publicly known illness. On average, a company's
    share price fell by nearly one percent on the news of an independent director's death. The death of
    a director who had business or family ties to management, but who was not an executive, produced no
    significant change. The decline was greater when the deceased had chaired the audit committee or
    when the death left independent directors without a majority, and it was smaller the longer the
    deceased had served alongside the current chief executive.


    One might object that independent directors are simply abler people, and that the market mourns
    their talent and not their independence. But a number of the individuals in the sample sat on
    several boards, qualifying as independent on some and not on others. When such a person died, the
    shares of the former companies fell more than those of the latter.


    The results have a less obvious implication. A company that loses a director is free to appoint
    another, and candidates who meet the legal definition of independence are plentiful. If investors
    expected the successor to be just as vigilant, and to be seated promptly, prices would scarcely
    move. It is perhaps significant that the declines were steepest at companies whose chief executives
    had the most say in nominations.
  questions:
    - id: illness
      difficulty: 1
      stem:
        It can be inferred that Achterberg excluded deaths that followed a publicly known illness most
        likely because, in such cases,
      key:
        text: investors would have seen the loss coming
        reason: explains why the reaction on the day would understate the director's value.
      distractors:
        - text: the illness might itself have been caused by the company's troubles
          reason: offers a reversed cause that would apply whether or not the illness was publicly known.
        - text: investors might suspect a problem in the accounts
          reason: gives the difficulty with resignations, which an illness does not raise.
        - text: the director's talent could not be separated from independence
          reason: names a problem that he solved by another means, studying directors with several seats.
        - text: the directors would tend to be long-serving
          reason: concerns length of service, which he measured in the sample instead of excluding it.
      solution:
        'Achterberg measures a director''s value by the change in share price when the news arrives.
        That works only if the news is a surprise. The words "publicly known" are the clue: investors
        who knew of an illness would have reacted earlier, leaving little to observe at the death.'
    - id: tenure
      difficulty: 0.6
      stem:
        Achterberg's findings most strongly suggest that investors believe which of the following about
        independent directors?
      key:
        text: They grow less vigilant over years of working with the same chief executive.
        reason: accounts for the smaller decline after long service together.
      distractors:
        - text: They are valuable more for their ability than for their lack of ties.
          reason: is the objection that the evidence on directors with several seats is used to answer.
        - text: They need years on a board before they can stand up to its chief executive.
          reason: reverses the finding that declines were smaller after long service with the chief executive.
        - text: They monitor less effectively when they sit on several boards.
          reason: misuses those directors, who were compared across their seats and not with other directors.
        - text: They are most useful when they already hold a large majority of the seats on a board.
          reason: is at odds with the greater decline when a death cost them their majority.
      solution:
        The size of the price drop shows how much investors valued the director. The drop was smaller
        "the longer the deceased had served alongside the current chief executive." Investors evidently
        think that long association wears away the independence for which they value such directors.
    - id: compare
      difficulty: -0.5
      stem:
        The author would most likely agree that a study finding that companies with many independent
        directors perform worse than other companies
      key:
        text: would not show that such directors do any harm
        reason: follows because poor performance may be what led to their appointment.
      distractors:
        - text: would show that independence comes at a cost in expertise
          reason: reads a cause into a simple comparison, which the author says is of little help.
        - text: would understate the harm, since troubled firms avoid such directors
          reason: reverses the author's point that troubled companies often add independent directors.
        - text: would be more convincing if it were based on directors' resignations
          reason: recommends another method that the author also rejects.
        - text: would contradict Achterberg's results
          reason: sees a conflict, although valuable directors could still be associated with poor performance.
      solution:
        The first paragraph warns that companies often add independent directors when they are already
        in trouble. Such directors could therefore be found at weak companies even if they help. The
        association would reflect the reason for their appointment and would say little about their
        effect.
    - id: successor
      difficulty: 1.8
      stem:
        The last paragraph suggests that the fall in share price after an independent director's death
        partly reflects investors' concern that
      key:
        text: the chief executive will pick a more compliant successor
        reason: fits plentiful legal candidates and steeper drops where executives control nominations.
      distractors:
        - text: few candidates will be found who satisfy the legal requirements for the position
          reason: contradicts the statement that such candidates are plentiful.
        - text: the successor will need years to learn what the deceased knew
          reason: stresses experience, although long service made the decline in price smaller.
        - text: the successor will uncover problems that the deceased had overlooked
          reason: has investors fearing more vigilance, when the paragraph suggests that they fear less.
        - text: the board will be split over the nomination
          reason: fits poorly with declines being steepest where one person had the most say.
      solution:
        Prices would scarcely move if an equally vigilant successor were expected, so investors must
        doubt that one will be chosen. Legally independent candidates are easy to find, and the drop is
        largest where the chief executive picks them. The fear is of a successor who qualifies on paper
        but is compliant.

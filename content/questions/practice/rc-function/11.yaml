- id: separate-spheres
  text: >-
    On the island of Maruve, as anthropologists first described it, goods fell into two classes.
    Yams, fish, and pots could be freely exchanged for one another. Shell armbands, which were
    required for marriages and for the settlement of feuds, could be exchanged only for canoes or
    for other armbands. No quantity of yams would buy one. An islander to whom such a trade was
    proposed reacted much as a professor might if offered a fair price for a passing grade: the size
    of the offer was beside the point.


    Early observers treated the division as a failure to discover the convenience of a common
    currency. But it had consequences that some islanders had every reason to appreciate. Any
    vigorous young man could grow a surplus of yams. Armbands, however, were held by elders, and a
    man who wished to marry had to obtain them by years of deference and labor. So long as the two
    classes of goods were kept apart, energy could not be converted into independence.


    When plantations on a neighboring island began paying wages, young men returned with cash, and
    outsiders were soon willing to sell them armbands. It is commonly said that money dissolves such
    systems by its very nature, since it makes everything comparable with everything else. For a
    time Maruve seemed to bear this out. Then the elders announced that only armbands whose previous
    owners could be recited by name would be accepted at marriages. Purchased armbands, physically
    indistinguishable from the others, became nearly worthless, and cash settled into the lower
    class of goods, as a kind of durable yam.


    The elders' success should not be attributed to the mere strength of tradition. On nearby Tolo,
    where customs were almost identical, the same measure was tried and failed. On Tolo, however, a
    mission had begun to perform marriages for anyone who asked.
  questions:
    - id: professor
      difficulty: -0.5
      stem: The author mentions a professor in the first paragraph primarily in order to
      key:
        text: convey that the islanders considered a certain exchange improper at any price
        reason: matches the comment that the size of the offer was beside the point.
      distractors:
        - text: suggest that the anthropologists who first visited the island misunderstood its customs
          reason: takes the professor to be one of the observers and not part of an analogy.
        - text: imply that the islanders could be persuaded to break their rules in private
          reason: reads corruption into an example of refusal.
        - text: show that armbands were awarded to young men for demonstrating their knowledge
          reason: carries over the subject of grades, which is not the point of likeness.
        - text: emphasize how many yams a single armband was generally thought to be worth
          reason: assumes a rate of exchange, when the point is that there was none.
      solution:
        The comparison gives readers a case from their own world in which something is not for
        sale. A professor offered money for a grade does not haggle but takes offense. In the same
        way, trading yams for an armband was not a bad bargain but a wrong kind of act.
    - id: yam
      difficulty: 1
      stem: The author describes cash as "a kind of durable yam" most likely in order to
      key:
        text: stress that money was absorbed into the system it was expected to destroy
        reason: shows cash confined to the lower class of goods, unable to buy what mattered.
      distractors:
        - text: explain why the islanders came to prefer wages to the cultivation of their own food
          reason: finds a preference for wage labor that the phrase does not express.
        - text: suggest that the islanders failed to understand how money was meant to be used
          reason: echoes the early observers' condescension, which the author rejects.
        - text: indicate that cash had become nearly worthless for purchases of any kind on the island
          reason: confuses cash with the purchased armbands; it still bought ordinary goods.
        - text: identify the property of money that makes all goods comparable with one another
          reason: attaches the phrase to the common view that it is used to rebut.
      solution:
        Yams could be traded for everyday goods but never for the armbands needed in marriage. To
        call cash a yam is to say that it ended up under the same restriction. The phrase sums up
        the author's answer to the claim that money dissolves such divisions by its very nature.
    - id: tolo
      difficulty: 1.4
      stem: The author's discussion of Tolo serves primarily to
      key:
        text:
          suggest that the elders' power rested on their control of something for which there was no
          substitute
        reason: points to the one difference, another way to marry, that accompanied failure.
      distractors:
        - text: show that traditions were weaker on Tolo than on Maruve before wages were introduced
          reason: conflicts with the statement that customs were almost identical.
        - text: confirm that money by its very nature dissolves divisions between classes of goods
          reason: revives a claim that Maruve refutes; money was present on both islands.
        - text: criticize missionaries for interfering with the customs of the islands
          reason: adds a judgment that the author does not express.
        - text: identify the source from which the elders of Maruve borrowed their measure
          reason: invents a borrowing, though the passage says only that both islands tried it.
      solution:
        The two islands shared their customs, and both tried the same rule, so neither tradition
        nor the rule explains the different results. What differed was that young people on Tolo
        could marry without the elders. The comparison implies that Maruve's elders prevailed
        because they held the only route to marriage.
    - id: parallel
      difficulty: 0.2
      stem:
        Which of the following is most analogous to the measure that the elders of Maruve adopted
        after young men began returning with cash?
      key:
        text:
          When newly rich families begin buying country estates, an exclusive club limits membership to
          those who inherited theirs.
        reason: preserves a barrier by requiring a history that money cannot buy.
      distractors:
        - text:
            When demand for its handmade watches increases, a manufacturer raises its prices so that only
            the very rich can afford them.
          reason: leaves the good available to anyone with enough money.
        - text:
            When forged banknotes begin to circulate, a government adds a watermark that makes genuine
            notes easy to recognize.
          reason: relies on a physical difference, whereas the armbands were indistinguishable.
        - text:
            When young workers begin leaving for better wages abroad, an employer offers to promote them
            more quickly.
          reason: makes a concession to the young instead of blocking their new route.
        - text:
            When imported pottery becomes cheap, a town forbids merchants to bring any more of it across
            the border.
          reason: bans the goods, while the elders let them in and denied them standing.
      solution:
        'Once armbands could be bought, the elders changed what counted: only those with a known
        line of owners would do. The object was the same, but its pedigree could not be purchased.
        Look for an established group that answers new money by making history the qualification.'
- id: close-elections
  text: >-
    Legislators who run for reelection usually win, and it is natural to credit the advantages of
    office: free publicity, a staff to do favors for constituents, the attention of donors. But
    incumbents are not a random sample of politicians. Each has already won at least once,
    presumably in part because of talent or a sympathetic district, and these would go on producing
    victories if office conferred no benefit at all. One does not explain the repeated success of a
    champion sprinter by the advantages of holding the trophy.


    To isolate the effect of office itself, political scientists compare candidates who barely won
    an election with candidates who barely lost. When the margin is a few dozen votes in fifty
    thousand, the outcome might have been reversed by a rain shower, and the two groups should be
    alike in everything but the result. In one national legislature, bare winners proved some
    thirty-five percentage points more likely than bare losers to win the following election.


    The method rests on an assumption that can be checked. Examining the same legislature, Corinne
    Vasquez found that the winners of the very closest races had, before the vote, raised more money
    than their opponents and were disproportionately members of the party that controlled the local
    machinery for counting ballots. Rain showers do not ordinarily take such an interest in party
    affiliation. Her finding caused some alarm, until other researchers looked for similar
    imbalances in some forty thousand close contests in nine other countries and found none.


    A subtler limitation remains even where the method works perfectly. It measures the value of
    office to those who barely attained it, and such people, knowing their danger, may exploit its
    resources with exceptional energy. Whether a legislator who won by thirty points gains as much
    is a question on which close elections are necessarily silent.
  questions:
    - id: sprinter
      difficulty: 0.1
      stem: The author mentions a champion sprinter primarily in order to
      key:
        text: suggest that repeated victories may be due to the qualities that produced the first one
        reason: conveys that talent, and not the title, could explain why winners keep winning.
      distractors:
        - text: emphasize that political campaigns demand as much stamina as athletic contests do
          reason: takes the comparison to be about effort and not about causes.
        - text: illustrate how the publicity that follows one victory makes the next one easier
          reason: states the view that the example is meant to question.
        - text: point out that contests are often decided by extremely narrow margins
          reason: anticipates the second paragraph, though the sprinter's margins are not mentioned.
        - text: establish that holding office is of no benefit to a candidate
          reason: overstates the point, which is only that reelection rates do not prove a benefit.
      solution:
        Nobody thinks that a trophy makes a sprinter fast; the same speed wins both the first race
        and the next. The author uses this obvious case to show that incumbents' success might
        likewise reflect what they had before taking office. That is the problem that the method
        must solve.
    - id: interest
      difficulty: 1.3
      stem: The author's remark that rain showers "do not ordinarily take such an interest in party
        affiliation" serves to
      key:
        text: indicate that certain narrow outcomes were probably not matters of chance
        reason: draws the lesson of finding that bare winners differed systematically from bare losers.
      distractors:
        - text: dismiss Vasquez's finding as a coincidence that is unworthy of serious attention
          reason: reverses the irony, which is aimed at the assumption and not at her finding.
        - text: deny that the weather has any influence on the number of people who turn out to vote
          reason: takes literally an image that stands for chance in general.
        - text: suggest that party loyalty matters less in close races than in other races
          reason: concerns voters' loyalties, which are not under discussion.
        - text: explain why no imbalances were found in other countries
          reason: connects the remark to a later result that it does nothing to explain.
      solution:
        Earlier, the rain shower stood for the luck that is supposed to decide very close races.
        Luck would favor no party. Since the winners tended to belong to the party that counted the
        ballots, something other than luck was at work, and the method's assumption failed in that
        legislature.
    - id: nine
      difficulty: 0.6
      stem: The author refers to close contests "in nine other countries" most likely in order to
      key:
        text: suggest that the problem Vasquez found in one legislature is not typical of close elections
        reason: explains why the alarm over Vasquez's finding subsided.
      distractors:
        - text: show that Vasquez had made errors in analyzing her own data
          reason: assumes a refutation, but results elsewhere do not show her to be wrong about her
            legislature.
        - text: establish that the advantage of holding office is equally large everywhere
          reason: confuses a check for imbalances with a measurement of the advantage.
        - text: indicate that close elections are more common than is generally believed
          reason: draws on the size of the sample, which is not the point of citing it.
        - text: introduce the subtler limitation that is discussed in the final paragraph
          reason: links the studies to a separate issue that they do not raise.
      solution:
        'The sentence says that her finding caused alarm "until" others looked elsewhere and found
        no such imbalances. The alarm was that close elections might never be random. The wider
        evidence contains the damage: the method may fail in that one legislature and still be sound
        in general.'
    - id: limitation
      difficulty: 1.1
      stem:
        Which of the following studies is subject to a limitation most similar to the one described in
        the last paragraph?
      key:
        text:
          A study that compares students just above and just below a scholarship's cutoff score in order
          to learn how the award affects the very top scorers
        reason: uses cases at a threshold to draw conclusions about cases far from it.
      distractors:
        - text:
            A study that compares people who chose to join a gym with people who did not in order to learn
            how regular exercise affects health
          reason: suffers from self-selection, the problem of the first paragraph.
        - text:
            A study that compares firms just above and just below a tax threshold, although some firms
            misreport their size in order to fall below it
          reason: suffers from manipulation near the cutoff, the problem that Vasquez found.
        - text:
            A study that asks the winners of a literary prize to estimate from memory how much the prize
            increased the sales of their books
          reason: relies on self-reports and has no comparison group.
        - text:
            A study that assigns patients to two treatments at random but enrolls too few of them to
            detect a difference between the treatments
          reason: lacks precision, which is not the concern that the author raises.
      solution:
        The last paragraph grants that the comparison is valid and says that it applies only to
        people near the dividing line. Those who won easily may be affected differently. The
        matching study must have a sound comparison at a cutoff and a question about people far from
        that cutoff.
- id: short-sellers
  text: >-
    An investor who thinks that a stock is underpriced can simply buy it. One who thinks it
    overpriced, and does not already own it, must sell it short: borrow shares, sell them, and hope
    to repurchase them more cheaply before the lender wants them back. The practice has never been
    popular. Executives describe short sellers as vandals, and in nearly every financial crisis some
    government bans their activity.


    Yet consider a market without them. If a hundred people estimate the value of a painting, their
    average guess may be quite accurate, but at auction the painting goes to the one whose guess is
    highest. Likewise, when pessimists can do no more than abstain, a stock's price reflects the
    views of its admirers alone, and the more widely opinions differ, the more inflated the price
    will be. Finance scholar Anton Mbeki found just this pattern. Among stocks whose shares were
    difficult to borrow, those about which analysts disagreed most went on to earn the poorest
    returns. Among stocks that were easy to borrow, disagreement predicted nothing.


    Short sellers also have a motive, rare in financial markets, to look for bad news. Auditors are
    paid by the companies that they examine, and brokers' analysts depend on those companies for
    access. It is true that a short seller may profit from spreading a false rumor, and some have.
    But a shareholder may profit equally from a false rumor of the opposite kind, and no one
    proposes on that account to prohibit the owning of shares.


    Companies sometimes take matters into their own hands, suing their critics or urging
    shareholders to withhold their stock from lenders. Mbeki identified some two hundred firms that
    had done so. Over the following three years their shares lost, on average, about two-fifths of
    their value relative to the market. The firms' executives might say that this shows how much
    damage short sellers can do. A large proportion of them, however, were by then explaining their
    accounts to prosecutors.
  questions:
    - id: painting
      difficulty: -0.6
      stem: The author discusses the auction of a painting primarily in order to
      key:
        text: show how a price can be too high when it is set by the most optimistic
        reason: illustrates what happens to a stock when pessimists cannot act.
      distractors:
        - text: suggest that works of art are more difficult to value than shares of stock
          reason: contrasts two markets that the author is likening to each other.
        - text: argue that the average opinion of investors is usually mistaken
          reason: conflicts with the remark that the average guess may be quite accurate.
        - text: recommend a fairer method of selling shares to the public
          reason: mistakes an analogy for a proposal.
        - text: explain the procedure by which a short seller borrows and repurchases shares
          reason: refers to mechanics that were covered earlier without the analogy.
      solution:
        'The auction shows that even when a group is right on average, the price is set by whoever
        guesses highest. "Likewise" then carries the point to stocks: without short sellers,
        doubters have no way to register their view, and the price reflects only the admirers.'
    - id: rumor
      difficulty: 0.8
      stem: The author observes that a shareholder may profit from a false rumor most likely in order to
      key:
        text:
          show that an objection to short selling would apply equally to a practice that everyone
          accepts
        reason: exposes the inconsistency of banning one activity for a risk that both share.
      distractors:
        - text: deny that short sellers have ever profited by spreading false information
          reason: contradicts the admission that "some have."
        - text: argue that shareholders should be regulated more strictly than they now are
          reason: takes seriously a proposal that the author cites as one that nobody makes.
        - text: explain why auditors and analysts are reluctant to report bad news
          reason: connects the remark to a different point, which has its own explanation.
        - text: suggest that false rumors of opposite kinds usually cancel each other out
          reason: invents a claim about the net effect of rumors on prices.
      solution:
        The author concedes that short sellers can gain by lying and then notes that owners can
        too. Since nobody would ban owning shares for that reason, the possibility of lying cannot
        be a sufficient reason to ban short selling. It is a rebuttal by parallel case.
    - id: prosecutors
      difficulty: 1.2
      stem: The final sentence of the passage serves primarily to
      key:
        text: imply that the short sellers had been right about the firms
        reason: suggests that the shares fell because the accounts really were unsound.
      distractors:
        - text: concede that short sellers can do serious harm to honest companies
          reason: adopts the executives' reading, which "however" rejects.
        - text: show that it is illegal for firms to interfere with the lending of shares
          reason: mistakes the subject of the inquiries, which was the firms' accounts.
        - text: suggest that prosecutors are better than short sellers at detecting fraud
          reason: ranks the two, although the short sellers evidently got there first.
        - text: point out a weakness in the way that Mbeki selected the firms for his study
          reason: treats support for his result as a criticism of it.
      solution:
        The fall in the shares could mean that short sellers wrecked sound firms or that they had
        spotted unsound ones. The author gives the executives' reading and then undercuts it. If
        many of those executives were being questioned about their accounts, the critics' suspicions
        were probably justified.
    - id: apply
      difficulty: 0.4
      stem:
        The reasoning in the passage suggests that which of the following assets is most likely to be
        overpriced?
      key:
        text:
          Shares in a new company whose prospects are hotly disputed and whose stock can seldom be
          borrowed
        reason: has both wide disagreement and an obstacle to short selling.
      distractors:
        - text:
            Shares in a new company whose prospects are hotly disputed and whose stock can be borrowed
            with ease
          reason: lets pessimists act, in which case disagreement predicted nothing.
        - text:
            Shares in a utility whose value is agreed on by nearly everyone and whose stock can seldom be
            borrowed
          reason: restricts short selling but has few pessimists to exclude.
        - text:
            Shares in a utility whose value is agreed on by nearly everyone and whose stock can be
            borrowed with ease
          reason: meets neither of the two conditions for an inflated price.
        - text:
            Shares in a retailer that analysts uniformly expect to decline and that many investors have
            sold short
          reason: describes a price that already reflects the pessimists' view.
      solution:
        The second paragraph requires two things together. Opinions must differ widely, so that
        the admirers' estimate lies far above the average, and short selling must be difficult, so
        that the doubters cannot pull the price down. Either condition alone is not enough.

- id: separate-spheres
  text: >-
    On the island of Maruve, as anthropologists first described it, goods fell into two classes. Yams,
    fish, and pots could be freely exchanged for one another. Shell armbands, which were required for
    marriages and for the settlement of feuds, could be exchanged only for canoes or for other armbands.
    No quantity of yams would buy one. An islander to whom such a trade was proposed reacted much as a
    professor might if offered a fair price for a passing grade: the size of the offer was beside the
    point.


    Early observers treated the division as a failure to discover the convenience of a common currency.
    But it had consequences that some islanders had every reason to appreciate. Any vigorous young man
    could grow a surplus of yams. Armbands, however, were held by elders, and a man who wished to marry
    had to obtain them by years of deference and labor. So long as the two classes of goods were kept
    apart, energy could not be converted into independence.


    When plantations on a neighboring island began paying wages, young men returned with cash, and
    outsiders were soon willing to sell them armbands. It is commonly said that money dissolves such
    systems by its very nature, since it makes everything comparable with everything else. For a time
    Maruve seemed to bear this out. Then the elders announced that only armbands whose previous owners
    could be recited by name would be accepted at marriages. Purchased armbands, physically
    indistinguishable from the others, became nearly worthless, and cash settled into the lower class of
    goods, as a kind of durable yam.


    The elders' success should not be attributed to the mere strength of tradition. On nearby Tolo,
    where customs were almost identical, the same measure was tried and failed. On Tolo, however, a
    mission had begun to perform marriages for anyone who asked.
  questions:
    - id: professor
      difficulty: -0.5
      stem: The author mentions a professor in the first paragraph primarily in order to
      key:
        text: convey that the islanders thought such a trade improper
        reason: matches the comment that the size of the offer was beside the point.
      distractors:
        - text: suggest that a rule presented as moral served the interests of those in authority
          reason: anticipates the second paragraph; the comparison conveys only how the offer was received.
        - text: imply that the islanders could be persuaded to break their rules in private
          reason: reads corruption into an example of refusal.
        - text: show that armbands, like grades, would lose their value if sold
          reason: predicts a consequence of sales, while the comparison describes an islander's reaction.
        - text: emphasize how many yams an armband was worth
          reason: supposes a price, although the size of the offer was beside the point.
      solution:
        The comparison gives readers a case from their own world in which something is not for sale. A
        professor offered money for a grade does not haggle but takes offense. In the same way, trading
        yams for an armband was not a bad bargain but a wrong kind of act.
    - id: yam
      difficulty: 1
      stem: The author describes cash as "a kind of durable yam" most likely in order to
      key:
        text: stress that cash could be used for everyday goods but not for those that mattered most
        reason: shows cash confined to the lower class of goods, unable to buy what mattered.
      distractors:
        - text: suggest that cash let young men store up a surplus and so gain independence
          reason: seizes on "durable," but cash, like yams, could not be converted into independence.
        - text: identify the property of money that makes all goods comparable
          reason: supports the common view of money, which the outcome on Maruve contradicts.
        - text: indicate that cash had displaced food in everyday exchange
          reason: has cash replacing yams, when it merely joined them in the lower class.
        - text: imply that the islanders had failed to grasp money's convenience
          reason: repeats the early observers' condescension, which the author has rejected.
      solution:
        Yams could be traded for everyday goods but never for the armbands needed in marriage. To call
        cash a yam is to say that it ended up under the same restriction. The phrase sums up the
        author's answer to the claim that money dissolves such divisions by its very nature.
    - id: tolo
      difficulty: 1.4
      stem: The author's discussion of Tolo serves primarily to
      key:
        text: suggest that the elders of Maruve succeeded because they controlled access to marriage
        reason: points to the one difference, another way to marry, that accompanied failure.
      distractors:
        - text: show that a custom is more easily defended when outsiders have not questioned its antiquity
          reason: makes belief in tradition decisive, which is the explanation that the author warns against.
        - text: concede that money dissolves such systems wherever it is present in sufficient quantity
          reason: credits money, although the stated difference on Tolo was the mission's marriages.
        - text: suggest that small differences in custom can produce large differences in outcome
          reason: looks to the islands' customs, which are said to have been almost identical.
        - text: indicate that the elders' measure could delay change but not prevent it
          reason: treats Tolo as Maruve's future, whereas it is a contrasting case.
      solution:
        The two islands shared their customs, and both tried the same rule, so neither tradition nor
        the rule explains the different results. What differed was that young people on Tolo could marry
        without the elders. The comparison implies that Maruve's elders prevailed because they held the
        only route to marriage.
    - id: parallel
      difficulty: 0.2
      stem:
        Which of the following is most analogous to the measure that the elders of Maruve adopted after
        young men began returning with cash?
      key:
        text:
          When newly rich families begin buying country estates, a club admits only those who inherited
          theirs.
        reason: preserves a barrier by requiring a history that money cannot buy.
      distractors:
        - text: When more students begin earning top grades, a university raises the score needed to obtain one.
          reason: demands more of the same thing, while the elders demanded something that money could not supply.
        - text:
            When forged banknotes begin to circulate, a government adds a watermark that makes genuine notes
            easy to recognize.
          reason: relies on a physical difference, whereas the armbands were indistinguishable.
        - text:
            When ordinary shoppers begin wearing a luxury brand, its first customers move on to a different
            one.
          reason: abandons the old token, whereas the elders kept armbands and required a pedigree.
        - text: When cheap diamonds reach the market, a cartel buys them up to keep them scarce.
          reason: preserves value by removing the new supply, not by redefining which items count.
      solution:
        'Once armbands could be bought, the elders changed what counted: only those with a known line
        of owners would do. The object was the same, but its pedigree could not be purchased. Look for
        an established group that answers new money by making history the qualification.'
- id: close-elections
  text: >-
    Legislators who run for reelection usually win, and it is natural to credit the advantages of
    office: free publicity, a staff to do favors for constituents, the attention of donors. But
    incumbents are not a random sample of politicians. Each has already won at least once, presumably in
    part because of talent or a sympathetic district, and these would go on producing victories if
    office conferred no benefit at all. One does not explain the repeated success of a champion sprinter
    by the advantages of holding the trophy.


    To isolate the effect of office itself, political scientists compare candidates who barely won an
    election with candidates who barely lost. When the margin is a few dozen votes in fifty thousand,
    the outcome might have been reversed by a rain shower, and the two groups should be alike in
    everything but the result. In one national legislature, bare winners proved some thirty-five
    percentage points more likely than bare losers to win the following election.


    The method rests on an assumption that can be checked. Examining the same legislature, Corinne
    Vasquez found that the winners of the very closest races had, before the vote, raised more money
    than their opponents and were disproportionately members of the party that controlled the local
    machinery for counting ballots. Rain showers do not ordinarily take such an interest in party
    affiliation. Her finding caused some alarm, until other researchers looked for similar imbalances in
    some forty thousand close contests in nine other countries and found none.


    A subtler limitation remains even where the method works perfectly. It measures the value of office
    to those who barely attained it, and such people, knowing their danger, may exploit its resources
    with exceptional energy. Whether a legislator who won by thirty points gains as much is a question
    on which close elections are necessarily silent.
  questions:
    - id: sprinter
      difficulty: 0.1
      stem: The author mentions a champion sprinter primarily in order to
      key:
        text: suggest that incumbents may win again simply because they are strong candidates
        reason: conveys that talent, and not the title, could explain why winners keep winning.
      distractors:
        - text: suggest that a reputation for winning discourages able rivals from competing
          reason: describes an advantage of holding the title, which the comparison plays down.
        - text: illustrate how the publicity that follows one victory makes the next one easier
          reason: states the view that the example is meant to question.
        - text: point out that a narrow victory reveals little about the winner's ability
          reason: anticipates the discussion of close races; the sprinter's margins are never mentioned.
        - text: contrast contests decided by merit with those decided by resources
          reason: draws a contrast, although the sprinter is offered as a parallel to incumbents.
      solution:
        Nobody thinks that a trophy makes a sprinter fast; the same speed wins both the first race and
        the next. The author uses this obvious case to show that incumbents' success might likewise
        reflect what they had before taking office. That is the problem that the method must solve.
    - id: interest
      difficulty: 1.3
      stem: The author's remark that rain showers "do not ordinarily take such an interest in party
        affiliation" serves to
      key:
        text: imply that the outcomes of some very close races were not decided by chance
        reason: draws the lesson of finding that bare winners differed systematically from bare losers.
      distractors:
        - text: defend the assumption that bare winners and bare losers are alike
          reason: reverses the remark, which stresses a difference that chance would not produce.
        - text: rule out the weather as an influence on which voters turn out
          reason: takes literally a rain shower that stands for chance in general.
        - text: suggest that party matters less than money in close races
          reason: ranks two imbalances that Vasquez reports side by side.
        - text: dismiss an apparent pattern as a coincidence
          reason: misses the irony, since the pattern is too partisan to be accidental.
      solution:
        Earlier, the rain shower stood for the luck that is supposed to decide very close races. Luck
        would favor no party. Since the winners tended to belong to the party that counted the ballots,
        something other than luck was at work, and the method's assumption failed in that legislature.
    - id: nine
      difficulty: 0.6
      stem: The author refers to close contests "in nine other countries" most likely in order to
      key:
        text: suggest that the problem Vasquez found is not widespread
        reason: explains why the alarm over Vasquez's finding subsided.
      distractors:
        - text: show that an advantage measured in one legislature is found in others
          reason: confuses the search for imbalances with a measurement of the advantage of office.
        - text: suggest that Vasquez's test is too weak to detect manipulation
          reason: reads the absence of imbalances as a failed test instead of as reassurance.
        - text: vindicate the estimate made for the legislature that Vasquez studied
          reason: extends the reassurance to the one legislature in which imbalances did appear.
        - text: introduce the subtler limitation that is discussed in the final paragraph
          reason: links the studies to a separate issue that they do not raise.
      solution:
        'The sentence says that her finding caused alarm "until" others looked elsewhere and found no
        such imbalances. The alarm was that close elections might never be random. The wider evidence
        contains the damage: the method may fail in that one legislature and still be sound in general.'
    - id: limitation
      difficulty: 1.1
      stem:
        Which of the following studies is subject to a limitation most similar to the one described in the
        last paragraph?
      key:
        text:
          A study that compares students just above and just below a scholarship's cutoff score in order to
          learn how the award affects recipients generally
        reason: uses cases at a threshold to draw conclusions about cases far from it.
      distractors:
        - text:
            A study that compares patients just above and just below the age for free care, although pensions
            begin at the very same age
          reason: has two things changing at the cutoff, so the method does not work perfectly.
        - text:
            A study that compares firms just above and just below a tax threshold, although some firms
            misreport their size in order to fall below it
          reason: suffers from manipulation near the cutoff, the problem that Vasquez found.
        - text:
            A study that compares teams that barely won and barely lost a final, although too few finals are
            close for a difference to be detected
          reason: suffers from a small sample, not from applying marginal cases to everyone else.
        - text:
            A study that compares a prize's winners with all other entrants in order to learn how the prize
            affects later sales
          reason: has the problem of selection described in the first paragraph, not the last.
      solution:
        The last paragraph grants that the comparison is valid and says that it applies only to people
        near the dividing line. Those who won easily may be affected differently. The matching study
        must have a sound comparison at a cutoff and a question about people far from that cutoff.
- id: short-sellers
  text: >-
    An investor who thinks that a stock is underpriced can simply buy it. One who thinks it overpriced,
    and does not already own it, must sell it short: borrow shares, sell them, and hope to repurchase
    them more cheaply before the lender wants them back. The practice has never been popular. Executives
    describe short sellers as vandals, and in nearly every financial crisis some government bans their
    activity.


    Yet consider a market without them. If a hundred people estimate the value of a painting, their
    average guess may be quite accurate, but at auction the painting goes to the one whose guess is
    highest. Likewise, when pessimists can do no more than abstain, a stock's price reflects the views
    of its admirers alone, and the more widely opinions differ, the more inflated the price will be.
    Finance scholar Anton Mbeki found just this pattern. Among stocks whose shares were difficult to
    borrow, those about which analysts disagreed most went on to earn the poorest returns. Among stocks
    that were easy to borrow, disagreement predicted nothing.


    Short sellers also have a motive, rare in financial markets, to look for bad news. Auditors are paid
    by the companies that they examine, and brokers' analysts depend on those companies for access. It
    is true that a short seller may profit from spreading a false rumor, and some have. But a
    shareholder may profit equally from a false rumor of the opposite kind, and no one proposes on that
    account to prohibit the owning of shares.


    Companies sometimes take matters into their own hands, suing their critics or urging shareholders to
    withhold their stock from lenders. Mbeki identified some two hundred firms that had done so. Over
    the following three years their shares lost, on average, about two-fifths of their value relative to
    the market. The firms' executives might say that this shows how much damage short sellers can do. A
    large proportion of them, however, were by then explaining their accounts to prosecutors.
  questions:
    - id: painting
      difficulty: -0.6
      stem: The author discusses the auction of a painting primarily in order to
      key:
        text: show how a price can come to be set by the most optimistic buyers alone
        reason: illustrates what happens to a stock when pessimists cannot act.
      distractors:
        - text: illustrate how the errors of many individuals cancel out in a market price
          reason: stops at the accurate average, though the price is set by the highest guess.
        - text: argue that the average opinion of investors is usually mistaken
          reason: conflicts with the remark that the average guess may be quite accurate.
        - text: suggest that buyers raise their estimates on seeing others bid
          reason: adds an influence among bidders, while the example needs only differing guesses.
        - text: contrast a unique asset with one that can be borrowed
          reason: draws a contrast, although "Likewise" presents the auction as a parallel.
      solution:
        'The auction shows that even when a group is right on average, the price is set by whoever
        guesses highest. "Likewise" then carries the point to stocks: without short sellers, doubters
        have no way to register their view, and the price reflects only the admirers.'
    - id: rumor
      difficulty: 0.8
      stem: The author observes that a shareholder may profit from a false rumor most likely in order to
      key:
        text: argue that the risk of false rumors does not justify banning short sales
        reason: exposes the inconsistency of banning one activity for a risk that both share.
      distractors:
        - text: suggest that favorable rumors are harder to expose than unfavorable ones
          reason: ranks the two kinds of rumor, which the author treats as equivalent.
        - text: identify a second reason that disputed stocks tend to be overpriced
          reason: ties the remark to Mbeki's finding, though it answers an objection to short selling.
        - text: imply that those who accuse short sellers have something of their own to hide
          reason: anticipates the last paragraph; this remark alleges inconsistency and not guilt.
        - text: suggest that false rumors of opposite kinds usually cancel each other out
          reason: invents a claim about the net effect of rumors on prices.
      solution:
        The author concedes that short sellers can gain by lying and then notes that owners can too.
        Since nobody would ban owning shares for that reason, the possibility of lying cannot be a
        sufficient reason to ban short selling. It is a rebuttal by parallel case.
    - id: prosecutors
      difficulty: 1.2
      stem: The final sentence of the passage serves primarily to
      key:
        text: imply that the short sellers had been right about the firms
        reason: suggests that the shares fell because the accounts really were unsound.
      distractors:
        - text: suggest that the firms' attacks on their critics were what drew official attention
          reason: makes the lawsuits the cause, though prosecutors were interested in the accounts.
        - text: concede that a prediction of failure can help to bring failure about
          reason: accepts the executives' explanation, which the sentence is there to undercut.
        - text: indicate that the law can do the work claimed for short sellers
          reason: makes short sellers dispensable, although they had identified these firms first.
        - text: point out a weakness in the way that Mbeki selected the firms for his study
          reason: treats support for his result as a criticism of it.
      solution:
        The fall in the shares could mean that short sellers wrecked sound firms or that they had
        spotted unsound ones. The author gives the executives' reading and then undercuts it. If many of
        those executives were being questioned about their accounts, the critics' suspicions were
        probably justified.
    - id: apply
      difficulty: 0.4
      stem:
        The reasoning in the passage suggests that which of the following assets is most likely to be
        overpriced?
      key:
        text: Shares in a new company about which analysts disagree and whose stock can seldom be borrowed
        reason: has both wide disagreement and an obstacle to short selling.
      distractors:
        - text:
            Shares in a new company whose prospects are hotly disputed and whose stock can be borrowed with
            ease
          reason: lets pessimists act, in which case disagreement predicted nothing.
        - text:
            Shares in a popular company that analysts unanimously admire and whose stock can be borrowed with
            ease
          reason: has neither condition, since opinions agree and any pessimist is free to sell short.
        - text: Shares in an obscure utility on whose value investors agree and whose stock can seldom be borrowed
          reason: restricts short selling, but without disagreement there are no excluded pessimists.
        - text:
            Shares in a retailer that is the subject of conflicting rumors and is easily and heavily sold
            short
          reason: has disagreement, but the pessimists' views are already reflected in the price.
      solution:
        The second paragraph requires two things together. Opinions must differ widely, so that the
        admirers' estimate lies far above the average, and short selling must be difficult, so that the
        doubters cannot pull the price down. Either condition alone is not enough.

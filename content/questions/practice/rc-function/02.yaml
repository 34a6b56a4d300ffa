- id: opera-boxes
  text: >-
    The first operas, staged at Italian courts around 1600, were paid for by princes and performed once
    or twice before invited guests. When theaters in Venice began offering opera to a paying public a
    generation later, their managers confronted a problem that no prince had faced: singers, painters,
    and carpenters had to be engaged months before a single ticket could be sold. The solution was the
    box. Wealthy families leased these small private compartments by the year, paying in advance, and
    the rents supplied the capital with which a season was mounted. Nightly admissions, which rose and
    fell with the weather and the gossip, were left to cover nightly costs such as candles.


    The arrangement shaped the art. A family that had paid for a box used it as a drawing room,
    attending the same opera a dozen times or more to receive visitors, dine, and play cards. Travelers
    from northern Europe, who typically attended once, were scandalized by the noise and concluded that
    Italians cared little for music. But a listener who will hear a work twelve times need not attend to
    all of it on any one evening, and the same travelers report that the house fell perfectly silent for
    a favorite aria. Composers wrote accordingly, concentrating their invention in self-contained songs
    that could be enjoyed without reference to the plot. Singers, for their part, learned to ornament
    those songs differently at each performance.


    Commerce also determined where the money went. Court productions had employed large choruses and
    dozens of instrumentalists. One Venetian account book of the 1650s lists no chorus at all and an
    orchestra of ten, whose combined wages came to less than a quarter of the fee paid to the leading
    soprano. Managers had discovered what it was that persuaded a family to renew its lease.
  questions:
    - id: courts
      difficulty: -0.8
      stem: The author describes the way in which the first operas were financed primarily in order to
      key:
        text: bring out what was new about the problem that Venetian managers faced
        reason: matches the move from princely funding to "a problem that no prince had faced."
      distractors:
        - text: identify the model from which the leasing of boxes was adapted
          reason: treats princely funding as a precedent, though no prince had faced the managers' problem.
        - text: suggest that opera never really ceased to depend on a single patron
          reason: claims a continuity, whereas public theaters relied on many families and nightly admissions.
        - text: explain why the public came to expect lavish choruses
          reason: supposes a taste for choruses, which Venetian managers found that they could drop.
        - text: suggest that early audiences were more attentive than later ones
          reason: concerns the behavior of court audiences, about which nothing is said.
      solution:
        The opening sentence is background for the second. A prince simply paid the bills, whereas a
        commercial manager had to hire people months before any revenue arrived. Seeing the earlier
        system lets the reader understand why a new device, the leased box, was needed.
    - id: silent
      difficulty: 0.8
      stem:
        The author notes that "the house fell perfectly silent for a favorite aria" most likely in order
        to
      key:
        text: dispute the travelers' conclusion that Italians cared little for music
        reason: captures how the travelers' report undercuts their belief that Italians cared little for music.
      distractors:
        - text: concede that the travelers' complaint held for only some of the theaters
          reason: divides the theaters, though the noise and the silence occurred in the same houses.
        - text: show how composers succeeded in reforming their audiences' habits
          reason: reverses the influence, since composers wrote to suit the way that audiences listened.
        - text: distinguish the conduct of box holders from that of people who paid nightly
          reason: divides the audience, whereas the whole house is said to have fallen silent.
        - text: cast doubt on the travelers' reliability as witnesses to the noise
          reason: questions their observations, which the author accepts while rejecting their conclusion.
      solution:
        Notice the words "the same travelers." They concluded from the noise that Italians were
        indifferent to music, yet they also recorded complete silence for certain arias. The author
        cites this to show that the audience was selective and not indifferent, so the conclusion was
        mistaken.
    - id: accounts
      difficulty: 0.3
      stem: The information from the account book of the 1650s serves primarily to support the point that
      key:
        text: managers spent their money on what box holders most wanted to hear
        reason: links the soprano's fee to the closing remark about what made families renew.
      distractors:
        - text: star singers gained bargaining power because they had to be engaged in advance
          reason: offers a cause that would apply equally to painters and carpenters engaged in advance.
        - text: commercial pressure forced theaters to economize at the expense of their audiences' wishes
          reason: treats the small orchestra as a sacrifice, when the money followed what families wanted.
        - text: nightly admissions were too unreliable to cover the expenses of a season
          reason: returns to the first paragraph, while the account book is cited for outlays.
        - text: a change usually credited to taste was really the result of theaters' small size
          reason: substitutes a physical limit for the patrons' preferences that the author credits.
      solution:
        Read the sentences on either side of the example. The paragraph begins, "Commerce also
        determined where the money went," and ends with what persuaded families to renew. The tiny
        orchestra and the costly soprano show managers paying for what their box holders came to hear.
    - id: analogy
      difficulty: 0
      stem:
        Which of the following businesses is financed in a way most similar to that of the Venetian
        theaters described in the passage?
      key:
        text:
          A farm that buys seed with fees that members pay before planting and covers daily costs from
          roadside sales
        reason: uses customers' advance payments as capital and casual sales for running costs.
      distractors:
        - text: A gym that keeps its yearly fees low because it expects most of its members to attend only rarely
          reason: has advance fees but profits from absence, while box holders came a dozen times.
        - text:
            A restaurant that borrows from a bank to furnish its dining room and repays the loan out of its
            nightly receipts
          reason: gets its capital from a lender, not from its own customers.
        - text: A cinema that sells its tickets at cost and earns its profit on the food that patrons buy inside
          reason: has two streams of income, but neither is paid ahead to fund the season.
        - text: An airline whose few first-class passengers pay enough to subsidize all of the other seats
          reason: has wealthy customers, but the point of the boxes was when the money arrived.
      solution:
        Reduce the arrangement to its structure. Regular customers pay ahead for a whole season, which
        funds the costs that come first; variable sales to occasional customers cover costs as they
        arise. The right choice must have both streams, whatever the industry, and surface likenesses
        such as wealthy customers do not count.
- id: peer-pay
  text: >-
    Nearly every large corporation sets its chief executive's pay by reference to a peer group, a list
    of supposedly comparable companies chosen by the board. The rationale is that a firm paying less
    than the going rate will lose its leader to a rival. But few boards are willing to declare their own
    executive below average, and most aim at or above the peer median. The consequence is a matter of
    arithmetic. When the firms in the lower half raise pay to the median or beyond and those in the
    upper half do not cut it, next year's median will tend to be higher, whether or not any executive
    has become more valuable.


    Critics allege a further distortion: that boards stock their peer groups with companies that pay
    unusually well. Chosen peers do pay more than unchosen companies of the same size and industry. This
    fact alone, however, convicts no one. A board that has hired an exceptionally able executive may
    reasonably look to generous employers, since those are the ones likely to bid for her. To
    distinguish the two possibilities, finance scholar Tomas Okonjo examined what happened afterward. If
    the choice of highly paid peers reflects talent, he reasoned, the firms making that choice should go
    on to outperform similar firms. They did not. The tilt toward generous peers was, moreover, greatest
    where most directors had joined the board after the chief executive took office.


    Regulators have responded by requiring companies to publish their peer lists, on the theory that
    embarrassment will discourage the most flattering selections. Perhaps it will. But disclosure
    addresses only the choice of peers. Even if every list were assembled with perfect honesty, the
    escalator would keep running so long as no board was prepared to stand on its lower steps.
  questions:
    - id: able
      difficulty: 0.6
      stem:
        The author's remark about a board "that has hired an exceptionally able executive" serves
        primarily to
      key:
        text: offer a second possible explanation of boards' tendency to choose generous peers
        reason: shows why choosing well-paying peers need not indicate manipulation.
      distractors:
        - text: explain why the median would rise even if every list were honest
          reason: names the arithmetic of the first paragraph, which does not depend on anyone's ability.
        - text: concede an exception to a finding that the author otherwise accepts
          reason: mistakes a hypothesis that is then tested for an exception to the results.
        - text: identify a possibility that Okonjo's study failed to take into account
          reason: is backward, since Okonjo designed his study to test this very possibility.
        - text: state the assumption on which the critics' charge depends
          reason: gives the idea to the critics, although it is a defense against their charge.
      solution:
        The remark explains the preceding sentence, "This fact alone, however, convicts no one." The
        critics' evidence could arise honestly, if boards with outstanding executives compare themselves
        with generous employers. Raising that alternative prepares the way for a study designed to
        choose between the two readings.
    - id: directors
      difficulty: 1.5
      stem:
        The finding about directors who "had joined the board after the chief executive took office" is
        most likely included in order to
      key:
        text: suggest that generous peers are chosen by directors who are beholden to the chief executive
        reason: treats the timing of appointments as a sign of influence, which supports the critics.
      distractors:
        - text:
            suggest that boards rely most on outside comparisons when they have had least time to judge an
            executive
          reason: reads the finding as inexperience, which would not explain a tilt in the executive's favor.
        - text: indicate that long tenure, a sign of talent, accounts for part of the tilt
          reason: revives the explanation from talent that the preceding result has just undercut.
        - text: qualify the preceding result by identifying one group of firms that did outperform similar firms
          reason: misreads a finding about peer selection as a finding about performance.
        - text: show that replacing directors does more than disclosure to restrain pay
          reason: reverses the finding, since the tilt was greatest where directors were newer.
      solution:
        '"Moreover" tells you that this finding points the same way as the one before it, against
        talent and toward the critics'' charge. Directors who arrived under the current chief executive
        may owe their seats to that person, and it is exactly those boards that choose the most
        flattering peers.'
    - id: escalator
      difficulty: 1
      stem: The author's reference to an "escalator" in the last sentence functions primarily to
      key:
        text: indicate that pay may go on rising despite the new requirement
        reason: ties the rising median of the first paragraph to the inadequacy of disclosure.
      distractors:
        - text: suggest that a remedy will worsen the problem that it was meant to solve
          reason: goes too far; disclosure is called incomplete, and it may even do some good.
        - text: predict that boards will find less visible ways to choose flattering peers
          reason: imagines evasion, whereas the sentence supposes that every list is perfectly honest.
        - text: explain why embarrassment restrains only the lowest-paying boards
          reason: confuses embarrassment over peer lists with the unwillingness to pay below the median.
        - text: concede that the critics' allegation about the choice of peers was unfounded
          reason: mistakes an "even if" supposition for an admission that the lists are honest.
      solution:
        An escalator rises automatically, like the median when every board aims at or above it. That
        process, set out in the first paragraph, needs no biased lists. By returning to it, the author
        shows that a rule aimed at biased lists would leave one source of rising pay untouched.
    - id: parallel
      difficulty: -0.5
      stem:
        Which of the following situations most closely parallels the process described in the first
        paragraph of the passage?
      key:
        text: Several towns each resolve to spend at least the regional average on parks.
        reason: has everyone aiming at or above a benchmark that their own choices then raise.
      distractors:
        - text:
            Several bidders each estimate an oil field's value, and the one that errs most on the high side
            wins.
          reason: produces overpayment through one bidder's error, with no benchmark that everyone tries to meet.
        - text:
            A school compares its test scores only with those of weaker schools so that its own results will
            look impressive.
          reason: resembles the biased choice of peers, which belongs to the second paragraph.
        - text: Several stores each promise to match any rival's price, and so none of them ever cuts prices.
          reason: has firms watching each other, but the result is stability and not a rising benchmark.
        - text: Several teams compete for a few star players, whose salaries soar.
          reason: raises pay through real bidding, whereas the passage's rise needs no change in value.
      solution:
        'The process has two parts: each participant aims to be at or above the middle of the group,
        and those efforts push the middle upward with no change in underlying worth. Look for a
        benchmark that is calculated from the very decisions that it guides.'
- id: sea-level-fingerprints
  text: >-
    It is natural to picture the ocean as a bathtub, in which water added at any point raises the level
    equally everywhere. For water released by a melting ice sheet, the picture is badly misleading. An
    ice sheet is massive enough to exert an appreciable gravitational pull on the surrounding sea,
    drawing it up into a broad, gentle mound. As the ice melts, the pull weakens and the mound subsides;
    meanwhile the land beneath, relieved of its load, rises. Within about two thousand kilometers of the
    ice, these effects outweigh the added water, and sea level actually falls. The displaced water
    accumulates on distant coasts, where the rise can exceed the global average by as much as a third.


    Each ice sheet thus leaves a distinctive geographic pattern, or fingerprint. This insight
    transformed what had been a nuisance. Tide gauges in different ports had long recorded different
    rates of rise, even after correction for local movements of the land, and researchers had generally
    averaged the discrepancies away. Now the discrepancies could be read as evidence of where the water
    had come from.


    The same reasoning can be extended to the distant past. About 14,500 years ago, the seas rose some
    fifteen meters in a few centuries. The great North American ice sheet, then the largest on Earth,
    was the obvious suspect. But if it had been the only source, geophysicist Maren Tuiasosopo argues,
    fossil corals in the Caribbean, which lay comparatively near its southern margin, should record a
    markedly smaller rise than corals in the South Pacific. The two sets of corals record nearly the
    same rise. To be sure, corals are imperfect gauges, since a given species may grow anywhere within a
    range of several meters below the surface. Still, the result has sent geologists to Antarctica to
    look for signs of a collapse that few had previously thought to seek.
  questions:
    - id: bathtub
      difficulty: -1.3
      stem: The author mentions a bathtub at the beginning of the passage primarily in order to
      key:
        text: describe a common idea about the ocean that the passage goes on to correct
        reason: fits the immediate warning that the picture is "badly misleading."
      distractors:
        - text: introduce a simplification that holds only near an ice sheet
          reason: picks the place where the picture fails worst, since sea level there actually falls.
        - text: explain how the gravitational pull of an ice sheet affects the sea
          reason: names the very effect that the bathtub picture leaves out.
        - text: illustrate the reasoning that Tuiasosopo later applies to corals
          reason: gives her the picture of a uniform rise, which her argument sets aside.
        - text: convey how slowly added water spreads
          reason: concerns speed, whereas the bathtub stands for a level that rises equally everywhere.
      solution:
        An opening such as "It is natural to picture" usually sets up a view that the author will
        reject, and the next sentence does so. The rest of the paragraph explains why meltwater does not
        raise the sea equally everywhere, as it would in a tub.
    - id: gauges
      difficulty: 0.6
      stem: The discussion of tide gauges in the second paragraph serves primarily to
      key:
        text: show that the differences among ports turned out to reveal the water's source
        reason: describes the change from nuisance to source of information.
      distractors:
        - text: show how a pattern once thought meaningful proved to be an error of measurement
          reason: reverses the story, in which a supposed nuisance came to be read as evidence.
        - text: explain why averaging had led researchers to understate the global rise
          reason: faults the average's size, when what averaging lost was the source of the water.
        - text: identify movement of the land as a rival explanation
          reason: overlooks that the discrepancies remained after correction for local movements of the land.
        - text: point out observations that the idea of fingerprints cannot explain
          reason: reverses the point, since fingerprints are what made sense of the observations.
      solution:
        'The topic sentence is "This insight transformed what had been a nuisance." The tide gauges
        are that nuisance: their readings disagreed, and the disagreement was discarded. Once each ice
        sheet was known to leave its own pattern, the same disagreement revealed the water''s source.'
    - id: apply
      difficulty: 0.2
      stem:
        Suppose that an ice sheet in the far north lost enough ice to raise the global average sea level
        by 30 centimeters. Which of the following outcomes would be most consistent with the passage?
      key:
        text: A fall on a coast 800 kilometers from the ice and a rise of 36 centimeters in the tropics
        reason: has the sea dropping nearby and rising somewhat more than average far away.
      distractors:
        - text: No change on a coast 800 kilometers from the ice and a rise of 45 centimeters in the tropics
          reason: has no fall near the ice, and exceeds the average by more than a third.
        - text:
            A rise of 15 centimeters on a coast 800 kilometers from the ice and of 45 centimeters in the
            tropics
          reason: has a rise where the sea should fall, and exceeds the average by half.
        - text:
            A rise of 15 centimeters on a coast 800 kilometers from the ice and of 36 centimeters in the
            tropics
          reason: shows a reduced rise nearby, where the passage predicts an actual fall.
        - text: A fall on a coast 800 kilometers from the ice and a rise of 60 centimeters in the tropics
          reason: doubles the average, though distant coasts exceed it by a third at most.
      solution:
        Apply both of the first paragraph's figures. Within about two thousand kilometers of the ice,
        sea level falls. On distant coasts it can exceed the average by up to a third, which here means
        a rise of no more than about 40 centimeters. Only one outcome satisfies both conditions.
    - id: imperfect
      difficulty: 1.4
      stem:
        The observation that a coral species "may grow anywhere within a range of several meters below the
        surface" serves to
      key:
        text: admit that Tuiasosopo's evidence is not conclusive
        reason: explains how imprecise gauges weaken an argument that rests on two similar readings.
      distractors:
        - text: explain why two regions with the same rise left different records
          reason: reverses the facts, since the two sets of corals record nearly the same rise.
        - text: cast doubt on the belief that the seas rose rapidly about 14,500 years ago
          reason: overreaches, since an error of several meters could not erase a rise of fifteen.
        - text: dispose of an objection to the search for an Antarctic source
          reason: treats the remark as answering an objection, when it concedes one.
        - text: account for the earlier suspicion of the North American ice sheet
          reason: misplaces the ground of that suspicion, which was the ice sheet's great size.
      solution:
        '"To be sure" introduces a concession, so ask what it weakens. Tuiasosopo''s case depends on
        the two sets of corals showing nearly the same rise. If each reading may be off by several
        meters, the Caribbean rise might really have been smaller, as a North American source would
        require.'

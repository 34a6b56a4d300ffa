- id: opera-boxes
  text: >-
    The first operas, staged at Italian courts around 1600, were paid for by princes and performed
    once or twice before invited guests. When theaters in Venice began offering opera to a paying
    public a generation later, their managers confronted a problem that no prince had faced:
    singers, painters, and carpenters had to be engaged months before a single ticket could be sold.
    The solution was the box. Wealthy families leased these small private compartments by the year,
    paying in advance, and the rents supplied the capital with which a season was mounted. Nightly
    admissions, which rose and fell with the weather and the gossip, were left to cover nightly
    costs such as candles.


    The arrangement shaped the art. A family that had paid for a box used it as a drawing room,
    attending the same opera a dozen times or more to receive visitors, dine, and play cards.
    Travelers from northern Europe, who typically attended once, were scandalized by the noise and
    concluded that Italians cared little for music. But a listener who will hear a work twelve times
    need not attend to all of it on any one evening, and the same travelers report that the house
    fell perfectly silent for a favorite aria. Composers wrote accordingly, concentrating their
    invention in self-contained songs that could be enjoyed without reference to the plot. Singers,
    for their part, learned to ornament those songs differently at each performance.


    Commerce also determined where the money went. Court productions had employed large choruses and
    dozens of instrumentalists. One Venetian account book of the 1650s lists no chorus at all and an
    orchestra of ten, whose combined wages came to less than a quarter of the fee paid to the
    leading soprano. Managers had discovered what it was that persuaded a family to renew its lease.
  questions:
    - id: courts
      difficulty: -0.8
      stem: The author describes the way in which the first operas were financed primarily in order to
      key:
        text: provide a contrast that shows what was new about the problem Venetian managers faced
        reason: matches the move from princely funding to "a problem that no prince had faced."
      distractors:
        - text: argue that the quality of opera declined once it came to depend on ticket sales
          reason: attributes to the author a judgment of decline that is never expressed.
        - text: explain why Italian princes eventually withdrew their support from opera
          reason: assumes a withdrawal of support that the passage does not report.
        - text: identify the source of the capital with which the public theaters were built
          reason: confuses two kinds of patron; Venetian capital came from families who leased boxes.
        - text: suggest that early audiences were more attentive than later ones
          reason: concerns the behavior of court audiences, about which nothing is said.
      solution:
        The opening sentence is background for the second. A prince simply paid the bills, whereas
        a commercial manager had to hire people months before any revenue arrived. Seeing the
        earlier system lets the reader understand why a new device, the leased box, was needed.
    - id: silent
      difficulty: 0.8
      stem:
        The author notes that "the house fell perfectly silent for a favorite aria" most likely in
        order to
      key:
        text: use the visitors' own observations against a judgment that they made
        reason:
          captures how the travelers' report undercuts their belief that Italians cared little for
          music.
      distractors:
        - text: show that the visitors exaggerated the amount of noise in the theaters
          reason: disputes the noise, which the author accepts; only its interpretation is challenged.
        - text: indicate that audiences changed their habits in response to foreign criticism
          reason: invents a change over time, though noise and silence belonged to the same evenings.
        - text: distinguish the conduct of box holders from that of people who paid nightly
          reason: divides the audience, whereas the whole house is said to have fallen silent.
        - text: suggest that audiences followed the plot more closely than composers supposed
          reason: mistakes attention to a song for attention to the story.
      solution:
        Notice the words "the same travelers." They concluded from the noise that Italians were
        indifferent to music, yet they also recorded complete silence for certain arias. The author
        cites this to show that the audience was selective and not indifferent, so the conclusion
        was mistaken.
    - id: accounts
      difficulty: 0.3
      stem: The information from the account book of the 1650s serves primarily to support the point that
      key:
        text: spending was directed toward whatever most attracted the theaters' regular patrons
        reason: links the soprano's fee to the closing remark about what made families renew.
      distractors:
        - text: public theaters could not afford productions as costly as those staged by princes
          reason: is tempting, but the figures show how money was divided and give no totals.
        - text: instrumentalists were paid less in Venice than they had been at the Italian courts
          reason: compares wage rates in two settings, though no court wages are given.
        - text: nightly admissions were too unreliable to cover the expenses of a season
          reason: returns to the first paragraph, while the account book is cited for outlays.
        - text: composers preferred writing for solo voices to writing for large groups of singers
          reason: credits the pattern to composers' tastes, but the author credits it to commerce.
      solution:
        Read the sentences on either side of the example. The paragraph begins, "Commerce also
        determined where the money went," and ends with what persuaded families to renew. The tiny
        orchestra and the costly soprano show managers paying for what their box holders came to
        hear.
    - id: analogy
      difficulty: 0
      stem:
        Which of the following businesses is financed in a way most similar to that of the Venetian
        theaters described in the passage?
      key:
        text:
          A farm that buys seed with subscriptions paid before planting and meets daily expenses from
          roadside sales
        reason: uses customers' advance payments as capital and casual sales for running costs.
      distractors:
        - text:
            A museum that admits visitors free of charge because a single wealthy family pays for all of
            its exhibitions
          reason: resembles the court system, in which one patron paid and guests attended.
        - text:
            A restaurant that borrows from a bank to furnish its dining room and repays the loan out of
            its nightly receipts
          reason: gets its capital from a lender, not from its own customers.
        - text:
            A publisher that pays its authors nothing until their books have sold enough copies to cover
            the cost of printing
          reason: solves the timing problem by delaying payments instead of collecting revenue early.
        - text:
            An airline that charges more for private compartments than for ordinary seats on the same
            flight
          reason: shares the idea of premium seating but not the use of advance rents as capital.
      solution:
        Reduce the arrangement to its structure. Regular customers pay ahead for a whole season,
        which funds the costs that come first; variable sales to occasional customers cover costs as
        they arise. The right choice must have both streams, whatever the industry, and surface
        likenesses such as compartments do not count.
- id: peer-pay
  text: >-
    Nearly every large corporation sets its chief executive's pay by reference to a peer group, a
    list of supposedly comparable companies chosen by the board. The rationale is that a firm paying
    less than the going rate will lose its leader to a rival. But few boards are willing to declare
    their own executive below average, and most aim at or above the peer median. The consequence is
    a matter of arithmetic. When the firms in the lower half raise pay to the median or beyond and
    those in the upper half do not cut it, next year's median will tend to be higher, whether or not
    any executive has become more valuable.


    Critics allege a further distortion: that boards stock their peer groups with companies that pay
    unusually well. Chosen peers do pay more than unchosen companies of the same size and industry.
    This fact alone, however, convicts no one. A board that has hired an exceptionally able
    executive may reasonably look to generous employers, since those are the ones likely to bid for
    her. To distinguish the two possibilities, finance scholar Tomas Okonjo examined what happened
    afterward. If the choice of highly paid peers reflects talent, he reasoned, the firms making
    that choice should go on to outperform similar firms. They did not. The tilt toward generous
    peers was, moreover, greatest where most directors had joined the board after the chief
    executive took office.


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
        text: offer an innocent explanation for a pattern that critics regard as suspicious
        reason: shows why choosing well-paying peers need not indicate manipulation.
      distractors:
        - text: present the author's own account of why executive pay has risen so steadily
          reason: confuses a possibility raised for testing with the author's arithmetical account.
        - text: illustrate the reluctance of boards to describe their executives as below average
          reason: belongs to the first paragraph; here the executive really is supposed to be superior.
        - text: identify a possibility that Okonjo's study failed to take into account
          reason: is backward, since Okonjo designed his study to test this very possibility.
        - text: show that companies that pay generously attract the most talented leaders
          reason: states as fact something that the author only entertains as a hypothesis.
      solution:
        The remark explains the preceding sentence, "This fact alone, however, convicts no one."
        The critics' evidence could arise honestly, if boards with outstanding executives compare
        themselves with generous employers. Raising that alternative prepares the way for a study
        designed to choose between the two readings.
    - id: directors
      difficulty: 1.5
      stem:
        The finding about directors who "had joined the board after the chief executive took office"
        is most likely included in order to
      key:
        text:
          suggest that peer groups are most inflated where the executive has had the most opportunity to
          shape the board
        reason: treats the timing of appointments as a sign of influence, which supports the critics.
      distractors:
        - text:
            suggest that boards choose unsuitable peers mainly because their newer members know little
            about the industry
          reason: offers ignorance as a cause, but the study weighs favoritism against talent.
        - text:
            show that executives who have held office the longest are generally those whom rivals most
            wish to hire
          reason: would support the talent explanation, whereas "moreover" adds evidence against it.
        - text:
            qualify the preceding result by identifying one group of firms that did outperform similar
            firms
          reason: misreads a finding about peer selection as a finding about performance.
        - text: explain why regulators have sought to change the way in which directors are appointed
          reason: invents a reform; regulators required only the publication of peer lists.
      solution: '"Moreover" tells you that this finding points the same way as the one before it,
        against talent and toward the critics'' charge. Directors who arrived under the current chief
        executive may owe their seats to that person, and it is exactly those boards that choose the
        most flattering peers.'
    - id: escalator
      difficulty: 1
      stem: The author's reference to an "escalator" in the last sentence functions primarily to
      key:
        text: recall a mechanism described earlier in order to show the limits of a remedy
        reason: ties the rising median of the first paragraph to the inadequacy of disclosure.
      distractors:
        - text: predict that boards will find ways of evading a newly imposed requirement
          reason: supposes evasion, though the sentence imagines perfectly honest lists.
        - text: suggest that publishing peer lists has accelerated the growth of executive pay
          reason: goes beyond the claim that disclosure leaves the growth unchecked.
        - text: emphasize how quickly executives move from smaller companies to larger ones
          reason: takes the image to concern careers, when it concerns levels of pay.
        - text: concede that the critics' allegation about the choice of peers was unfounded
          reason: mistakes an "even if" supposition for an admission that the lists are honest.
      solution:
        An escalator rises automatically, like the median when every board aims at or above it.
        That process, set out in the first paragraph, needs no biased lists. By returning to it, the
        author shows that a rule aimed at biased lists would leave one source of rising pay
        untouched.
    - id: parallel
      difficulty: -0.5
      stem:
        Which of the following situations most closely parallels the process described in the first
        paragraph of the passage?
      key:
        text:
          Each of several towns resolves yearly to spend at least the regional average on parks, and the
          average climbs.
        reason: has everyone aiming at or above a benchmark that their own choices then raise.
      distractors:
        - text:
            Each of several stores cuts its prices to attract the others' customers, and the weakest store
            eventually closes.
          reason: describes ordinary price competition that ends in exit, with no rising benchmark.
        - text:
            A school compares its test scores only with those of weaker schools so that its own results
            will look impressive.
          reason: resembles the biased choice of peers, which belongs to the second paragraph.
        - text:
            Several hospitals secretly agree on a maximum wage for nurses, and wages in the region stop
            rising.
          reason: involves collusion that holds pay down, the opposite of the process described.
        - text:
            A team raises a player's salary after her performance improves, and she rejects an offer from
            a rival.
          reason: ties the raise to greater value, which the process does not require.
      solution:
        'The process has two parts: each participant aims to be at or above the middle of the
        group, and those efforts push the middle upward with no change in underlying worth. Look for
        a benchmark that is calculated from the very decisions that it guides.'
- id: sea-level-fingerprints
  text: >-
    It is natural to picture the ocean as a bathtub, in which water added at any point raises the
    level equally everywhere. For water released by a melting ice sheet, the picture is badly
    misleading. An ice sheet is massive enough to exert an appreciable gravitational pull on the
    surrounding sea, drawing it up into a broad, gentle mound. As the ice melts, the pull weakens
    and the mound subsides; meanwhile the land beneath, relieved of its load, rises. Within about
    two thousand kilometers of the ice, these effects outweigh the added water, and sea level
    actually falls. The displaced water accumulates on distant coasts, where the rise can exceed the
    global average by as much as a third.


    Each ice sheet thus leaves a distinctive geographic pattern, or fingerprint. This insight
    transformed what had been a nuisance. Tide gauges in different ports had long recorded different
    rates of rise, even after correction for local movements of the land, and researchers had
    generally averaged the discrepancies away. Now the discrepancies could be read as evidence of
    where the water had come from.


    The same reasoning can be extended to the distant past. About 14,500 years ago, the seas rose
    some fifteen meters in a few centuries. The great North American ice sheet, then the largest on
    Earth, was the obvious suspect. But if it had been the only source, geophysicist Maren
    Tuiasosopo argues, fossil corals in the Caribbean, which lay comparatively near its southern
    margin, should record a markedly smaller rise than corals in the South Pacific. The two sets of
    corals record nearly the same rise. To be sure, corals are imperfect gauges, since a given
    species may grow anywhere within a range of several meters below the surface. Still, the result
    has sent geologists to Antarctica to look for signs of a collapse that few had previously
    thought to seek.
  questions:
    - id: bathtub
      difficulty: -1.3
      stem: The author mentions a bathtub at the beginning of the passage primarily in order to
      key:
        text: describe an intuitive idea that the passage goes on to correct
        reason: fits the immediate warning that the picture is "badly misleading."
      distractors:
        - text: convey how much water a melting ice sheet is able to release
          reason: concerns quantity, whereas the image concerns how evenly water spreads.
        - text: explain how the gravitational pull of an ice sheet affects the sea
          reason: names the very effect that the bathtub picture leaves out.
        - text: introduce a laboratory model that researchers use to study the tides
          reason: takes a figure of speech for a piece of experimental equipment.
        - text: suggest that changes in sea level are easier to measure than is supposed
          reason: raises ease of measurement, which is not at issue in the opening lines.
      solution:
        An opening such as "It is natural to picture" usually sets up a view that the author will
        reject, and the next sentence does so. The rest of the paragraph explains why meltwater does
        not raise the sea equally everywhere, as it would in a tub.
    - id: gauges
      difficulty: 0.6
      stem: The discussion of tide gauges in the second paragraph serves primarily to
      key:
        text: show how variation that researchers had averaged away came to be read as evidence
        reason: describes the change from nuisance to source of information.
      distractors:
        - text: explain why earlier estimates of the average rise in sea level were much too low
          reason: claims an error in the average, which the passage does not allege.
        - text: argue that movements of the land account for the differences among various ports
          reason: conflicts with the statement that differences remained after correction for such movements.
        - text: establish that modern instruments are more trustworthy than fossil corals
          reason: makes a comparison that plays no part in the second paragraph.
        - text: point out observations that the idea of fingerprints cannot explain
          reason: reverses the point, since fingerprints are what made sense of the observations.
      solution: 'The topic sentence is "This insight transformed what had been a nuisance." The tide
        gauges are that nuisance: their readings disagreed, and the disagreement was discarded. Once
        each ice sheet was known to leave its own pattern, the same disagreement revealed the
        water''s source.'
    - id: apply
      difficulty: 0.2
      stem:
        Suppose that an ice sheet in the far north lost enough ice to raise the global average sea
        level by 30 centimeters. Which of the following outcomes would be most consistent with the
        passage?
      key:
        text: A fall on a coast 800 kilometers from the ice and a rise of 36 centimeters in the tropics
        reason: has the sea dropping nearby and rising somewhat more than average far away.
      distractors:
        - text: A rise of 36 centimeters on a coast 800 kilometers from the ice and a fall in the tropics
          reason: reverses the pattern by piling the water up near its source.
        - text: A fall on a coast 800 kilometers from the ice and a rise of 75 centimeters in the tropics
          reason: has the right directions, but the distant rise exceeds the average by far more than a third.
        - text:
            A rise of 15 centimeters on a coast 800 kilometers from the ice and of 36 centimeters in the
            tropics
          reason: shows a reduced rise nearby, where the passage predicts an actual fall.
        - text: A rise of 30 centimeters both on a coast 800 kilometers from the ice and in the tropics
          reason: spreads the water evenly, ignoring the loss of the ice sheet's pull.
      solution:
        Apply both of the first paragraph's figures. Within about two thousand kilometers of the
        ice, sea level falls. On distant coasts it can exceed the average by up to a third, which
        here means a rise of no more than about 40 centimeters. Only one outcome satisfies both
        conditions.
    - id: imperfect
      difficulty: 1.4
      stem:
        The observation that a coral species "may grow anywhere within a range of several meters below
        the surface" serves to
      key:
        text: acknowledge that a real difference between two regions could have gone undetected
        reason: explains how imprecise gauges weaken an argument that rests on two similar readings.
      distractors:
        - text: explain why the corals of the Caribbean record a smaller rise than Pacific corals do
          reason: treats the unfulfilled prediction as a result; the two records nearly agree.
        - text: cast doubt on the belief that the seas rose rapidly about 14,500 years ago
          reason: overreaches, since an error of several meters could not erase a rise of fifteen.
        - text: justify the author's rejection of the argument that Tuiasosopo has put forward
          reason: mistakes a concession for a rejection; "Still" shows that the result is taken seriously.
        - text: suggest how corals were able to survive so abrupt a change in the depth of the water
          reason: turns a point about measurement into a point about coral biology.
      solution:
        '"To be sure" introduces a concession, so ask what it weakens. Tuiasosopo''s case depends
        on the two sets of corals showing nearly the same rise. If each reading may be off by
        several meters, the Caribbean rise might really have been smaller, as a North American
        source would require.'

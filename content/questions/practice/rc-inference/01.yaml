- id: supplier-credit
  text: >-
    A manufacturer that lets a customer pay sixty days after delivery is, in effect, making a loan.
    That such trade credit should be common is puzzling, since banks specialize in lending and can
    usually raise funds more cheaply than manufacturers can. Yet suppliers routinely extend credit
    to firms that banks have turned away.


    Part of the explanation lies in what is lent. A borrower can divert cash to almost any purpose,
    but it can do little with a shipment of custom-made valves except install them in the pumps it
    promised to build. Should the borrower fail, moreover, a supplier can reclaim whatever goods
    remain unaltered and offer them through its existing sales network, whereas a bank that seizes
    the same goods must generally auction them at a steep discount. Finally, a supplier that would
    be hard to replace can enforce payment by threatening to halt deliveries, a threat that takes
    effect within days; a bank's refusal of future loans may not be felt for months.


    Dependence, however, can run in both directions. Economist Dalia Renner found that suppliers
    that had bought equipment to serve one particular customer tended, when that customer fell
    behind in its payments, to lengthen its terms, while suppliers of the same customer that had
    made no such investment demanded cash on delivery. Renner does not regard the former group as
    imprudent. A bank that rescues a borrower stands to gain only repayment with interest, she
    observes, but these suppliers were protecting years of future sales for which they could find no
    substitute.
  questions:
    - id: flour
      difficulty: 0.9
      stem:
        The passage suggests that a supplier's advantage over a bank in recovering value from a failed
        borrower would be smallest if the borrower had
      key:
        text: already processed the goods it received
        reason: removes the unaltered goods on which the supplier's advantage in resale depends.
      distractors:
        - text: been refused a loan by a bank before it ordered the goods
          reason: describes many users of trade credit and has no bearing on what can be reclaimed.
        - text: bought goods that the supplier's other customers also use
          reason: would make resale through the supplier's network easier, enlarging the advantage.
        - text: kept the goods in storage for more than sixty days
          reason: leaves the goods unaltered, so the supplier could still reclaim and resell them.
        - text: failed within a few days of taking delivery
          reason: makes it more likely that the shipment is intact and ready to be resold.
      solution:
        Find the condition attached to the advantage. A supplier does better than a bank because
        it can resell "whatever goods remain unaltered." Once the goods have been turned into
        something else, its sales network has nothing to sell. The valves built into a pump, for
        example, are no longer stock that a valve maker can offer to its other customers.
    - id: cash
      difficulty: -0.7
      stem:
        It can be inferred from the passage that, compared with a loan of cash, a loan in the form of
        specialized goods is
      key:
        text: less likely to be put to a use that the lender did not intend
        reason: restates the contrast between cash, which can be diverted, and the valves, which cannot.
      distractors:
        - text: less likely to be offered to a firm with a poor credit record
          reason: conflicts with the statement that suppliers lend to firms that banks have turned away.
        - text: more likely to be financed with funds that were raised cheaply
          reason: reverses the first paragraph, where banks are the ones with cheap funds.
        - text: more likely to be repaid before the date on which it is due
          reason: brings in early repayment, which the passage never discusses.
        - text: more likely to be sought by a firm that has only recently been founded
          reason: relies on the age of borrowers, about which nothing is said.
      solution: The second paragraph says that cash can be diverted "to almost any purpose," while
        custom-made valves can only go into the promised pumps. Lending goods therefore limits
        misuse. The supplier can be fairly sure what its loan will be used for, while a bank that
        hands over money cannot.
    - id: lenient
      difficulty: 1.4
      stem:
        Which of the following can be inferred about the suppliers in Renner's study that lengthened a
        customer's payment terms?
      key:
        text:
          They had more to lose from the customer's collapse than the amount that the customer then owed
          them.
        reason: follows because irreplaceable future sales were at stake in addition to the debt.
      distractors:
        - text: They had better information about the customer's prospects than its other suppliers had.
          reason:
            offers a plausible motive, but Renner explains their conduct by their stake, not their
            knowledge.
        - text: They were easier for the customer to replace than the suppliers that demanded cash.
          reason:
            confuses the two directions of dependence; we learn only that they could not replace the
            customer.
        - text: They eventually recovered a larger share of their loans than the customer's banks did.
          reason: reports an outcome, and the passage gives none.
        - text: They charged the customer a higher rate of interest in return for the longer terms.
          reason: invents a price for their patience; interest is mentioned only in connection with banks.
      solution:
        Renner contrasts a bank, which can gain only repayment with interest, with suppliers that
        were "protecting years of future sales." Their exposure thus went beyond the unpaid bills.
        They had bought equipment to serve this one customer, so its failure would also cost them
        business that they could not replace.
    - id: threat
      difficulty: 0.1
      stem: The author would most likely agree that a supplier's threat to halt deliveries is least
        effective when the customer
      key:
        text: can readily obtain equivalent goods from other firms
        reason: removes the stated condition that the supplier be hard to replace.
      distractors:
        - text: keeps only a few days' stock of the supplier's goods
          reason: would feel a stoppage almost at once, which strengthens the threat.
        - text: has designed its products around the supplier's components
          reason: makes the supplier hard to replace, the very case in which the threat works.
        - text: has no plans to apply for a bank loan soon
          reason: weakens a bank's threat to refuse loans, not a supplier's threat to stop shipping.
        - text: accounts for little of the supplier's revenue
          reason: makes the threat cheap to carry out and so, if anything, more believable.
      solution:
        'The passage grants this power to "a supplier that would be hard to replace." Turn the
        qualifier around: a customer with other sources loses little when one of them stops
        delivering. The threat works by cutting off something that the customer needs and cannot get
        elsewhere in time.'
- id: air-in-ice
  text: >-
    The bubbles in polar ice are samples of ancient air, but they are not as old as the ice that
    encloses them. Snow that falls on an ice sheet first becomes firn, a porous material through
    which air continues to mix with the atmosphere above. Only when the firn has been buried to a
    depth of roughly fifty to one hundred meters does the weight of later snow seal its pores. Where
    snowfall is heavy, as it is near the Antarctic coast, burial to that depth may take less than a
    century; on the arid interior plateau it takes several thousand years.


    The discrepancy matters because past temperatures are inferred from the ice itself, whose
    isotopic composition was fixed when the snow fell, whereas past levels of carbon dioxide are
    measured in the bubbles. To determine which changed first at the end of an ice age, researchers
    must estimate the difference in age between ice and air, ordinarily by modeling ancient
    snowfall. Early studies of plateau cores, which were favored because they reach farthest back in
    time, concluded that warming preceded the rise in carbon dioxide by about eight hundred years.
    The uncertainty in the modeled age difference, however, was nearly as large.


    A later method draws on the air for additional evidence. In the still air within firn, gravity
    causes the heavier isotope of nitrogen to become slightly concentrated toward the bottom, and
    the thicker the firn, the greater the concentration. Since the isotopic makeup of atmospheric
    nitrogen has been essentially constant over the period in question, a bubble's nitrogen reveals
    the depth at which it was sealed. Chronologies revised in this way have shortened the apparent
    lag to an interval too brief to be distinguished from zero.
  questions:
    - id: coast
      difficulty: -0.6
      stem:
        It can be inferred that, compared with a core from the Antarctic plateau, a core from near the
        coast is likely to
      key:
        text: show a smaller gap in age between the ice and the air trapped in it
        reason: follows from the faster burial that heavy coastal snowfall produces.
      distractors:
        - text: contain air that is somewhat older than the ice surrounding it
          reason: reverses the relation; air is sealed in after the snow falls, wherever the site.
        - text: preserve a record that covers a larger number of successive ice ages
          reason: conflicts with the remark that plateau cores reach farthest back in time.
        - text: hold more carbon dioxide in bubbles that were sealed on any given date
          reason: assumes a regional difference in the atmosphere that the passage never suggests.
        - text: yield less accurate estimates of past temperatures
          reason: compares the accuracy of temperature readings, which is not discussed.
      solution: Air keeps mixing with the atmosphere until the firn is sealed. Sealing takes under a
        century near the coast and thousands of years on the plateau, so coastal air is much closer
        in age to its ice. The gap in age is simply the time that snow takes to be buried to the
        sealing depth.
    - id: depth
      difficulty: 2.1
      stem:
        The passage suggests that if temperature and carbon dioxide had begun to rise at exactly the
        same time, the start of the rise in carbon dioxide would be recorded in a core
      key:
        text: at a greater depth than the start of the warming
        reason: is right because that day's air was sealed far below that day's snow.
      distractors:
        - text: at a shallower depth than the start of the warming
          reason:
            is tempting because the air is "younger," but younger air in each layer puts air of a given
            date farther down.
        - text: at the same depth as the start of the warming
          reason: would be true only if bubbles were as old as the ice around them.
        - text: above the start of the warming on the plateau but below it near the coast
          reason: makes snowfall change the direction of the offset, when it affects only its size.
        - text: below the start of the warming on the plateau but above it near the coast
          reason: overlooks that coastal air, too, is sealed well beneath the surface.
      solution: Picture the day on which both changes begin. The warming is recorded in snow at the
        surface. The new air is being sealed at the bottom of the firn, fifty or more meters down.
        Later burial preserves that order. At any one depth the air is younger than the ice, so air
        of a given date lies below ice of that date.
    - id: nitrogen
      difficulty: 1.1
      stem:
        Which of the following can be inferred about two bubbles of polar air that differ in their
        concentration of the heavier isotope of nitrogen?
      key:
        text: The one with the higher concentration was closed off beneath a thicker porous layer.
        reason: applies the stated link between firn thickness and concentration.
      distractors:
        - text: The one with the higher concentration was sealed at an earlier date.
          reason: confuses depth at the time of sealing with present depth in the core, which reflects age.
        - text: The one with the lower concentration contains more carbon dioxide.
          reason: links two measurements that the passage treats as separate.
        - text: They were sealed at times when the nitrogen in the atmosphere differed in its isotopic makeup.
          reason: contradicts the statement that this makeup has been essentially constant.
        - text: They were taken from cores drilled in different parts of the ice sheet.
          reason: assumes that firn thickness at one site never changes over time.
      solution:
        The atmosphere's nitrogen has not changed, so any difference arose in the firn. Gravity
        concentrates the heavy isotope at the bottom, and "the thicker the firn, the greater the
        concentration." A bubble with more of the heavy isotope was therefore sealed at the bottom
        of a deeper layer of firn.
    - id: early
      difficulty: 0.4
      stem:
        The author would most likely agree with which of the following statements about the early
        studies of plateau cores?
      key:
        text: Their data were compatible with a much shorter lag than they reported.
        reason: follows from an uncertainty nearly as large as the lag itself.
      distractors:
        - text: They assumed that each bubble was the same age as the ice that enclosed it.
          reason: is contradicted by their use of a modeled age difference.
        - text: They relied on measurements of carbon dioxide that later proved to be too low.
          reason: misplaces the problem, which lay in dating the air and not in analyzing it.
        - text: Their sites were chosen because ancient snowfall there was easy to model.
          reason: replaces the stated reason, which is that plateau cores reach farthest back.
        - text: They showed that carbon dioxide had little effect on the ending of ice ages.
          reason: draws a causal conclusion from a finding about timing that the author regards as uncertain.
      solution:
        The studies reported a lag of about eight hundred years, with an uncertainty "nearly as
        large." The true lag could therefore have been close to nothing even on their own figures.
        That is why the author follows their conclusion with the word "however."
- id: alternate-attendance
  text: >-
    From the 1630s, Japan's Tokugawa shoguns required the country's regional lords to spend
    alternate years in the capital, Edo, and to leave their wives and heirs there permanently. The
    arrangement secured the lords' obedience, but its most lasting effects were ones that nobody had
    planned.


    A lord collected most of his revenue in rice, yet the innkeepers along the highways and the
    tradesmen who supplied his Edo mansions expected coin. Lords therefore shipped rice to Osaka,
    where merchants sold it on their behalf and, before long, advanced them money against harvests
    not yet planted. Since travel and residence in the capital could absorb half of a domain's
    income, many lords also encouraged their subjects to produce paper, wax, or indigo for sale in
    other regions. Domains that had been largely self-sufficient thus became parts of a national
    market.


    It is often said that the shoguns intended the expense to leave the lords too poor to rebel. But
    the shogunate repeatedly issued edicts limiting the size of the lords' processions, and it was
    the lords, each anxious not to be outshone by others of his rank, who exceeded the limits.


    The system also altered the lords themselves. By 1700 most had been born and raised in Edo, and
    many first saw their domains only upon inheriting them. The retainers who accompanied them, by
    contrast, generally left their families in the provinces and returned there after a year,
    bringing books, fashions, and the capital's manner of speech. When reformers of the late
    nineteenth century set out to build a unified nation, they found that the leading families of
    widely separated regions already had a good deal in common.
  questions:
    - id: edicts
      difficulty: 0.6
      stem:
        The author would most likely agree with which of the following statements about the cost of
        the lords' attendance in Edo?
      key:
        text: It was higher than compliance with the shogunate's demands alone would have made it.
        reason: follows because rivalry led the lords to exceed the official limits on processions.
      distractors:
        - text: It was deliberately set at a level that would keep the lords from financing a revolt.
          reason: is the common claim that the author's evidence about the edicts calls into doubt.
        - text: It fell substantially once the shogunate began to regulate the size of processions.
          reason: assumes that the edicts worked, but the lords exceeded the limits.
        - text: It took a larger share of income from lords of low rank than from lords of high rank.
          reason: compares ranks, whereas the passage mentions only rivalry within a rank.
        - text: It was borne chiefly by the Osaka merchants, whose loans were seldom repaid.
          reason: invents defaults; the passage says only that merchants advanced money.
      solution:
        The shogunate tried to cap the processions, and the lords overspent in order to impress
        one another. Part of the expense was therefore of the lords' own making. Had they simply
        obeyed the edicts, attendance would have cost them less than it did.
    - id: coin
      difficulty: -1.1
      stem:
        The passage suggests that the lords came to rely on the merchants of Osaka in part because the
        lords
      key:
        text: received income in one form but had to meet expenses in another
        reason: captures the mismatch between revenue in rice and bills payable in coin.
      distractors:
        - text: were forbidden by the shogunate to sell rice in the capital
          reason: invents a ban; the only edicts mentioned concern processions.
        - text: could not grow enough rice in their domains to feed their retainers
          reason: reverses the flow, since lords sent rice to Osaka to be sold.
        - text: needed paper, wax, and indigo that their own subjects could not make
          reason: misreads goods that the domains produced for sale as goods that they lacked.
        - text: hoped to conceal part of their revenue from the shogun's officials
          reason: supplies a motive of secrecy for which the passage gives no evidence.
      solution:
        Follow the word "therefore" in the second paragraph. Lords collected rice, but innkeepers
        and tradesmen wanted coin, so the lords needed someone to turn the one into the other. The
        Osaka merchants did this by selling the rice on the lords' behalf.
    - id: retainers
      difficulty: 1.1
      stem:
        It can be inferred that, around 1700, a lord setting out from his domain for Edo typically
        differed from the retainers accompanying him in that the lord was
      key:
        text: traveling toward his immediate family
        reason: joins the rule on wives and heirs with the fact that retainers' families stayed behind.
      distractors:
        - text: about to see the capital for the first time
          reason:
            misapplies the remark about first seeing a domain; it was the provinces that were new to a
            lord.
        - text: expecting to remain in the capital permanently
          reason: describes wives and heirs, whereas the lord himself alternated.
        - text: less familiar with the capital's manner of speech
          reason: is backward, since most lords had grown up in Edo.
        - text: leaving the region in which he had been brought up
          reason: fits the retainers better; by 1700 most lords were raised in Edo.
      solution:
        Combine the first and last paragraphs. A lord's wife and heir lived permanently in Edo,
        while retainers "left their families in the provinces." The same journey reunited one
        household and divided the others. The lord was going to join his wife and heir, and his
        retainers were leaving theirs for a year.
    - id: reformers
      difficulty: 0.1
      stem: The passage suggests which of the following about the effort to build a unified Japanese
        nation in the late nineteenth century?
      key:
        text: It benefited from a policy that had been adopted with a different aim in view.
        reason: links the shared culture that reformers found to a system meant to secure obedience.
      distractors:
        - text: It was led mainly by descendants of the retainers who had served in Edo.
          reason: identifies the reformers, which the passage does not do.
        - text: It was resisted by lords who wished their domains to remain self-sufficient.
          reason: invents opposition, and the domains had already joined a national market.
        - text: It carried out a plan first drawn up by the Tokugawa shoguns.
          reason: conflicts with the statement that nobody had planned the lasting effects.
        - text: It depended more on economic ties than on cultural ones.
          reason: ranks two kinds of ties that the author describes without comparing.
      solution:
        "The opening says that the system's most lasting effects were unplanned. The ending gives
        one of them: regional elites already had much in common when the reformers began their work.
        A rule designed to keep lords obedient thus ended up helping a quite different project."

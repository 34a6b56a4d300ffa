- id: supplier-credit
  text: >-
    A manufacturer that lets a customer pay sixty days after delivery is, in effect, making a loan. That
    such trade credit should be common is puzzling, since banks specialize in lending and can usually
    raise funds more cheaply than manufacturers can. Yet suppliers routinely extend credit to firms that
    banks have turned away.


    Part of the explanation lies in what is lent. A borrower can divert cash to almost any purpose, but
    it can do little with a shipment of custom-made valves except install them in the pumps it promised
    to build. Should the borrower fail, moreover, a supplier can reclaim whatever goods remain unaltered
    and offer them through its existing sales network, whereas a bank that seizes the same goods must
    generally auction them at a steep discount. Finally, a supplier that would be hard to replace can
    enforce payment by threatening to halt deliveries, a threat that takes effect within days; a bank's
    refusal of future loans may not be felt for months.


    Dependence, however, can run in both directions. Economist Dalia Renner found that suppliers that
    had bought equipment to serve one particular customer tended, when that customer fell behind in its
    payments, to lengthen its terms, while suppliers of the same customer that had made no such
    investment demanded cash on delivery. Renner does not regard the former group as imprudent. A bank
    that rescues a borrower stands to gain only repayment with interest, she observes, but these
    suppliers were protecting years of future sales for which they could find no substitute.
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
        - text: been the supplier's newest customer
          reason: concerns how well the supplier knows the borrower, while the advantage lies in reselling goods.
        - text: ordered goods of a standard design
          reason:
            would make the goods easier to offer through the supplier's sales network, preserving the
            advantage.
        - text: kept the goods in storage for more than sixty days
          reason: leaves the goods unaltered, so the supplier could still reclaim and resell them.
        - text: lined up a second source of the same goods
          reason:
            weakens the threat to halt deliveries, a separate advantage from recovering value after a
            failure.
      solution:
        Find the condition attached to the advantage. A supplier does better than a bank because it
        can resell "whatever goods remain unaltered." Once the goods have been turned into something
        else, its sales network has nothing to sell. The valves built into a pump, for example, are no
        longer stock that a valve maker can offer to its other customers.
    - id: cash
      difficulty: -0.7
      stem:
        It can be inferred from the passage that, compared with a loan of cash, a loan in the form of
        specialized goods is
      key:
        text: less likely to be put to a use that the lender did not have in mind
        reason: restates the contrast between cash, which can be diverted, and the valves, which cannot.
      distractors:
        - text: less likely to be offered to a firm with a poor credit record
          reason: conflicts with the statement that suppliers lend to firms that banks have turned away.
        - text: more costly for the lender to recover if the borrower fails
          reason:
            overlooks the supplier's ability to reclaim unaltered goods, which the passage counts as an
            advantage.
        - text: more revealing of the borrower's financial condition
          reason:
            offers an advantage in information, whereas the passage contrasts only what a borrower can do
            with each.
        - text: less likely to carry an explicit rate of interest
          reason:
            concerns how the two loans are priced, which the contrast between cash and valves never
            addresses.
      solution:
        The second paragraph says that cash can be diverted "to almost any purpose," while custom-made
        valves can only go into the promised pumps. Lending goods therefore limits misuse. The supplier
        can be fairly sure what its loan will be used for, while a bank that hands over money cannot.
    - id: lenient
      difficulty: 1.4
      stem:
        Which of the following can be inferred about the suppliers in Renner's study that lengthened a
        customer's payment terms?
      key:
        text: They had more to lose than the amount that the customer owed them.
        reason: follows because irreplaceable future sales were at stake in addition to the debt.
      distractors:
        - text: They had better information about the customer's prospects than its other suppliers had.
          reason:
            offers a plausible motive, but Renner explains their conduct by their stake, not their
            knowledge.
        - text:
            They regarded the money already spent on equipment as irrelevant to their future dealings with the
            customer.
          reason: ignores that the equipment is what tied their future sales to this particular customer.
        - text: They were counting on reclaiming their goods if the customer failed.
          reason:
            borrows an advantage from the second paragraph; Renner says that they were protecting future
            sales.
        - text: They were in effect passing on credit that they had obtained from banks.
          reason: supplies a source for their funds, on which Renner's findings say nothing at all.
      solution:
        Renner contrasts a bank, which can gain only repayment with interest, with suppliers that were
        "protecting years of future sales." Their exposure thus went beyond the unpaid bills. They had
        bought equipment to serve this one customer, so its failure would also cost them business that
        they could not replace.
    - id: threat
      difficulty: 0.1
      stem:
        The author would most likely agree that a supplier's threat to halt deliveries is least effective
        when the customer
      key:
        text: can readily obtain equivalent goods from other firms
        reason: removes the stated condition that the supplier be hard to replace.
      distractors:
        - text: keeps little of the supplier's product in stock
          reason: would make a halt in deliveries hurt sooner, so the threat would be stronger.
        - text: has already been refused credit by its banks
          reason: leaves the customer more reliant on the supplier's credit and no less in need of deliveries.
        - text: has invested in machinery that accepts only the supplier's parts
          reason: makes the supplier harder to replace; it is the supplier's own investment that weakens its hand.
        - text: accounts for little of the supplier's revenue
          reason: makes the threat cheap to carry out and so, if anything, more believable.
      solution:
        'The passage grants this power to "a supplier that would be hard to replace." Turn the
        qualifier around: a customer with other sources loses little when one of them stops delivering.
        The threat works by cutting off something that the customer needs and cannot get elsewhere in
        time.'
- id: air-in-ice
  text: >-
    The bubbles in polar ice are samples of ancient air, but they are not as old as the ice that
    encloses them. Snow that falls on an ice sheet first becomes firn, a porous material through which
    air continues to mix with the atmosphere above. Only when the firn has been buried to a depth of
    roughly fifty to one hundred meters does the weight of later snow seal its pores. Where snowfall is
    heavy, as it is near the Antarctic coast, burial to that depth may take less than a century; on the
    arid interior plateau it takes several thousand years.


    The discrepancy matters because past temperatures are inferred from the ice itself, whose isotopic
    composition was fixed when the snow fell, whereas past levels of carbon dioxide are measured in the
    bubbles. To determine which changed first at the end of an ice age, researchers must estimate the
    difference in age between ice and air, ordinarily by modeling ancient snowfall. Early studies of
    plateau cores, which were favored because they reach farthest back in time, concluded that warming
    preceded the rise in carbon dioxide by about eight hundred years. The uncertainty in the modeled age
    difference, however, was nearly as large.


    A later method draws on the air for additional evidence. In the still air within firn, gravity
    causes the heavier isotope of nitrogen to become slightly concentrated toward the bottom, and the
    thicker the firn, the greater the concentration. Since the isotopic makeup of atmospheric nitrogen
    has been essentially constant over the period in question, a bubble's nitrogen reveals the depth at
    which it was sealed. Chronologies revised in this way have shortened the apparent lag to an interval
    too brief to be distinguished from zero.
  questions:
    - id: coast
      difficulty: -0.6
      stem:
        It can be inferred that, compared with a core from the Antarctic plateau, a core from near the
        coast is likely to
      key:
        text: contain air that is closer in age to the ice around it
        reason: follows from the faster burial that heavy coastal snowfall produces.
      distractors:
        - text: contain air that is much younger in relation to the ice around it
          reason: describes the plateau, where slow burial keeps the pores open for several thousand years.
        - text: record a longer span of time in each meter of its length
          reason: reverses the effect of heavy snowfall, which piles up more ice in each year.
        - text: show a longer lag between warming and the rise in carbon dioxide
          reason: confuses the lag between two climate events with the age gap between ice and air.
        - text: have had more of its trapped air altered by summer melting
          reason:
            introduces melting, whereas the only coastal difference that the passage gives is heavier
            snowfall.
      solution:
        Air keeps mixing with the atmosphere until the firn is sealed. Sealing takes under a century
        near the coast and thousands of years on the plateau, so coastal air is much closer in age to
        its ice. The gap in age is simply the time that snow takes to be buried to the sealing depth.
    - id: depth
      difficulty: 2.1
      stem:
        The passage suggests that if temperature and carbon dioxide had begun to rise at exactly the same
        time, the start of the rise in carbon dioxide would be recorded in a core
      key:
        text: deeper than the start of the warming
        reason: is right because that day's air was sealed far below that day's snow.
      distractors:
        - text: at a shallower depth than the start of the warming
          reason:
            is tempting because the air is "younger," but younger air in each layer puts air of a given date
            farther down.
        - text: level with the start of the warming, though spread over more ice
          reason: would require the air to be as old as the ice enclosing it, which it never is.
        - text: above the start of the warming, by a distance that depends on the thickness of the firn
          reason: gets the distance right but the direction wrong, since new air is sealed below new snow.
        - text: above the start of the warming only where snowfall was light
          reason: makes the direction depend on snowfall, though air is sealed beneath the fresh snow everywhere.
      solution:
        Picture the day on which both changes begin. The warming is recorded in snow at the surface.
        The new air is being sealed at the bottom of the firn, fifty or more meters down. Later burial
        preserves that order. At any one depth the air is younger than the ice, so air of a given date
        lies below ice of that date.
    - id: nitrogen
      difficulty: 1.1
      stem:
        Which of the following can be inferred about two bubbles of polar air that differ in their
        concentration of the heavier isotope of nitrogen?
      key:
        text: The one with the higher concentration was sealed farther below the surface.
        reason: applies the stated link between firn thickness and concentration.
      distractors:
        - text: The one with the higher concentration was sealed during a colder period.
          reason: confuses the nitrogen in the air with the isotopes in the ice, which record temperature.
        - text: The one with the higher concentration has been enclosed in ice for longer.
          reason: treats the concentration as a clock, though it is set in the firn before sealing.
        - text: The one with the lower concentration is a less faithful sample of the atmosphere of its time.
          reason: has it backward, since less settling leaves the nitrogen closer to that of the atmosphere.
        - text: The one with the lower concentration lies nearer the top of its core.
          reason: confuses a bubble's present depth with the depth of the firn when it was sealed.
      solution:
        The atmosphere's nitrogen has not changed, so any difference arose in the firn. Gravity
        concentrates the heavy isotope at the bottom, and "the thicker the firn, the greater the
        concentration." A bubble with more of the heavy isotope was therefore sealed at the bottom of a
        deeper layer of firn.
    - id: early
      difficulty: 0.4
      stem:
        The author would most likely agree with which of the following statements about the early studies
        of plateau cores?
      key:
        text: The lag that they reported may have been much too long.
        reason: follows from an uncertainty nearly as large as the lag itself.
      distractors:
        - text: They assumed that each bubble was the same age as the ice that enclosed it.
          reason: is contradicted by their use of a modeled age difference.
        - text: They established the order of two changes, though not the interval between them.
          reason: grants too much, since the revised lag cannot be distinguished from zero at all.
        - text: They gave up length of record for the sake of precision in dating.
          reason: reverses the trade, for plateau cores were favored because they reach farthest back in time.
        - text: Their error lay less in their models than in their samples.
          reason: misplaces the weakness, which the passage finds in the modeled difference between ice and air.
      solution:
        The studies reported a lag of about eight hundred years, with an uncertainty "nearly as
        large." The true lag could therefore have been close to nothing even on their own figures. That
        is why the author follows their conclusion with the word "however."
- id: alternate-attendance
  text: >-
    From the 1630s, Japan's Tokugawa shoguns required the country's regional lords to spend alternate
    years in the capital, Edo, and to leave their wives and heirs there permanently. The arrangement
    secured the lords' obedience, but its most lasting effects were ones that nobody had planned.


    A lord collected most of his revenue in rice, yet the innkeepers along the highways and the
    tradesmen who supplied his Edo mansions expected coin. Lords therefore shipped rice to Osaka, where
    merchants sold it on their behalf and, before long, advanced them money against harvests not yet
    planted. Since travel and residence in the capital could absorb half of a domain's income, many
    lords also encouraged their subjects to produce paper, wax, or indigo for sale in other regions.
    Domains that had been largely self-sufficient thus became parts of a national market.


    It is often said that the shoguns intended the expense to leave the lords too poor to rebel. But the
    shogunate repeatedly issued edicts limiting the size of the lords' processions, and it was the
    lords, each anxious not to be outshone by others of his rank, who exceeded the limits.


    The system also altered the lords themselves. By 1700 most had been born and raised in Edo, and many
    first saw their domains only upon inheriting them. The retainers who accompanied them, by contrast,
    generally left their families in the provinces and returned there after a year, bringing books,
    fashions, and the capital's manner of speech. When reformers of the late nineteenth century set out
    to build a unified nation, they found that the leading families of widely separated regions already
    had a good deal in common.
  questions:
    - id: edicts
      difficulty: 0.6
      stem:
        The author would most likely agree with which of the following statements about the cost of the
        lords' attendance in Edo?
      key:
        text: The lords themselves made it higher than it had to be.
        reason: follows because rivalry led the lords to exceed the official limits on processions.
      distractors:
        - text: It served the shogunate's purpose only so long as the lords could not borrow.
          reason: assumes that the expense was meant to impoverish the lords, the view the author disputes.
        - text: It was first imposed to weaken the lords but later came to alarm the shogunate.
          reason: invents a change of policy; the edicts are cited against any intention to impoverish the lords.
        - text: It discouraged the lords from developing their domains.
          reason: conflicts with the statement that the expense led lords to promote paper, wax, and indigo.
        - text: It weighed most on lesser lords, who imitated their superiors.
          reason: alters the rivalry, which was among lords of the same rank; burdens are never compared.
      solution:
        The shogunate tried to cap the processions, and the lords overspent in order to impress one
        another. Part of the expense was therefore of the lords' own making. Had they simply obeyed the
        edicts, attendance would have cost them less than it did.
    - id: coin
      difficulty: -1.1
      stem:
        The passage suggests that the lords came to rely on the merchants of Osaka in part because the
        lords
      key:
        text: collected most of their revenue as grain but had to pay their expenses in coin
        reason: captures the mismatch between revenue in rice and bills payable in coin.
      distractors:
        - text: could get a better price for rice in Osaka than in the capital
          reason: supplies a comparison of prices in the two cities that the passage never makes.
        - text: were absent too often to supervise the collection of their own revenue
          reason: gives the merchants a role in collecting rice, though they only sold it and lent against it.
        - text: could borrow from them without attracting the shogunate's notice
          reason: adds a motive of secrecy; the stated reason is that innkeepers and tradesmen expected coin.
        - text: had shifted their land from rice to goods meant for sale
          reason: conflicts with the passage, in which rice is the very thing that lords shipped to Osaka.
      solution:
        Follow the word "therefore" in the second paragraph. Lords collected rice, but innkeepers and
        tradesmen wanted coin, so the lords needed someone to turn the one into the other. The Osaka
        merchants did this by selling the rice on the lords' behalf.
    - id: retainers
      difficulty: 1.1
      stem:
        It can be inferred that, around 1700, a lord setting out from his domain for Edo typically
        differed from the retainers accompanying him in that the lord was
      key:
        text: traveling toward his immediate family
        reason: joins the rule on wives and heirs with the fact that retainers' families stayed behind.
      distractors:
        - text: leaving his heir behind him
          reason: forgets that heirs had to live permanently in Edo, the place the lord was heading for.
        - text: expecting to remain in the capital permanently
          reason: describes wives and heirs, whereas the lord himself alternated.
        - text: less at ease in the society of the capital
          reason: reverses the contrast, since by 1700 most lords had been born and raised in Edo.
        - text: likely to be away for only a year
          reason: names something the two shared, as retainers also returned to the provinces after a year.
      solution:
        Combine the first and last paragraphs. A lord's wife and heir lived permanently in Edo, while
        retainers "left their families in the provinces." The same journey reunited one household and
        divided the others. The lord was going to join his wife and heir, and his retainers were leaving
        theirs for a year.
    - id: reformers
      difficulty: 0.1
      stem:
        The passage suggests which of the following about the effort to build a unified Japanese nation in
        the late nineteenth century?
      key:
        text: It was made easier by the requirement that lords and their retainers spend time in Edo.
        reason: links the shared culture that reformers found to a system meant to secure obedience.
      distractors:
        - text: It had to overcome regional rivalries that attendance in Edo had unintentionally sharpened.
          reason: extends the lords' rivalry in display to a period for which only common ground is reported.
        - text: It succeeded more quickly among merchants than among the leading families.
          reason: makes a comparison that is never drawn; the leading families already had much in common.
        - text: It turned against the shoguns a system that they had devised for their own protection.
          reason:
            has the reformers using the system against the shoguns, though they merely inherited its
            effects.
        - text: It depended more on economic ties than on cultural ones.
          reason: ranks two kinds of ties that the author describes without comparing.
      solution:
        "The opening says that the system's most lasting effects were unplanned. The ending gives one
        of them: regional elites already had much in common when the reformers began their work. A rule
        designed to keep lords obedient thus ended up helping a quite different project."

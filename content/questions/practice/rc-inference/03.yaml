- id: ale-and-beer
  text: >-
    In 1300 most of the ale sold in English towns was brewed by women. The work required little more
    than the vats and ladles of an ordinary kitchen, and because ale soured within about a week, no one
    could gain much by making more of it than the neighbors could promptly drink. A woman might brew for
    sale a few times a year, buying from others in between. Such brewers are unusually well documented:
    local courts fined virtually everyone who sold ale, ostensibly for violating price regulations, but
    so regularly and in such modest amounts that the fines were in effect license fees.


    By 1600 the urban trade was largely in the hands of men. No statute had excluded women from it. What
    had intervened was the adoption of hops, which yielded a drink, beer, that kept for months and
    survived transport. Beer rewarded those who could buy large copper kettles, hire servants, and wait
    for payment from distant customers. A married woman could not make binding contracts in her own
    name, and single women seldom had property to pledge for a loan. Widows who inherited breweries, it
    is true, often ran them profitably for decades, but almost none founded one.


    The court records must nevertheless be used with care. In the town of Aldmere, women's names all but
    vanish from the lists of fines between 1408 and 1412, half a century before hops reached the
    district. The men who replace them are, in nearly every case, their husbands, several of whom are
    known from other documents to have been at sea during the months for which they were fined. The
    lists for those years are also the first in the handwriting of a new clerk.
  questions:
    - id: fines
      difficulty: -0.5
      stem: The passage suggests that a woman who was fined by a local court in 1300 for selling ale was
      key:
        text: probably not regarded by the court as having done anything seriously wrong
        reason: follows from fines so routine and small that they amounted to license fees.
      distractors:
        - text: probably being held responsible for her husband's business
          reason: inverts the later Aldmere records, in which husbands were named for their wives' brewing.
        - text: likely to have brewed on a larger scale than most sellers
          reason: treats the fined as a select group, though virtually everyone who sold ale was fined.
        - text: seldom a customer of the other brewers in her town
          reason: conflicts with the statement that a woman bought from others between her own brewings.
        - text: subject to a rule that was rarely enforced against men
          reason: supposes unequal enforcement, although the courts fined virtually everyone who sold ale.
      solution:
        The key word is "ostensibly." The fines were nominally for breaking price rules, but they fell
        on virtually everyone who sold ale and were so small that the author calls them license fees.
        Paying one marked a woman as a brewer and not as a wrongdoer.
    - id: scale
      difficulty: 0.4
      stem:
        It can be inferred that, before the adoption of hops, a brewer with access to a large amount of
        capital would have
      key:
        text: gained little from it in the ale trade
        reason: follows because rapid spoilage removed the reward for producing in quantity.
      distractors:
        - text: profited chiefly by extending credit to customers
          reason: moves back in time an advantage that arose only when beer could reach distant customers.
        - text: undersold rivals by brewing in larger batches
          reason: forgets that ale soured within a week, so a large batch could not be sold.
        - text: been prevented by regulation from enlarging the business
          reason: blames the law for a limit that arose from the nature of ale.
        - text: been more often a widow than a wife
          reason: draws on the widows who inherited beer breweries, who belong to the period after hops.
      solution:
        Ale needed only kitchen equipment and soured in a week, so "no one could gain much" by brewing
        more than the neighbors could drink. Capital pays off through large-scale production, and
        large-scale production was pointless until beer made storage and shipment possible.
    - id: widows
      difficulty: 1
      stem:
        The author would most likely agree that the experience of widows who inherited breweries indicates
        that women's declining share of the trade
      key:
        text: did not result from an inability to run a large business
        reason: fits widows who ran breweries well when given them but could not start them.
      distractors:
        - text: owed more to the rules of inheritance than to the rules of contract
          reason: blames inheritance, which was the one route by which women did come to own breweries.
        - text: was more apparent in the records than it was in fact
          reason: stretches the caution about Aldmere over a decline that the author accepts as real.
        - text: reflected a lack of training more than a lack of credit
          reason: reverses the lesson, since widows brewed profitably once they had been handed the capital.
        - text: had begun well before the scale of brewing increased
          reason: concerns timing, on which the widows' success with large breweries sheds no light.
      solution:
        The widows form a natural experiment. When a woman received the equipment and the business by
        inheritance, she could run it profitably; what women almost never did was assemble one from
        nothing. That points to access to property and credit as the obstacle, not to any lack of skill
        or custom.
    - id: clerk
      difficulty: 1.3
      stem:
        The passage most strongly suggests which of the following about brewing in Aldmere shortly after
        1412?
      key:
        text: Much of it was still being done by married women.
        reason: follows from the fining of husbands who could not have done the brewing.
      distractors:
        - text: It was passing to men for reasons that had nothing to do with hops.
          reason: takes the lists at face value, though some of the men fined were away at sea.
        - text: It was supervised more strictly by the court than it had been before 1408.
          reason: mistakes a change in whose name was recorded for a change in enforcement.
        - text: It was increasingly financed by money that men had earned at sea.
          reason: misuses the voyages, which show only that the men named could not have been brewing.
        - text: It was becoming concentrated in fewer and wealthier households.
          reason: conflicts with the lists, where husbands replace wives and the households stay the same.
      solution:
        "Put the three clues together: the new names belong to the brewers' husbands, some of those
        men were away at sea, and a new clerk had just taken over. The likeliest reading is that the
        wives went on brewing while the clerk began to record each fine under the head of the
        household."
- id: appraised-returns
  text: >-
    Shares in a publicly traded company are repriced every time they change hands. An office building
    held by a private investment fund may not change hands for a decade, and in the meantime its value
    is whatever an appraiser says it is. Appraisers, who must rely on sales of similar properties
    completed months earlier, sensibly begin with their previous estimate and adjust it only partway
    toward what the new and imperfect evidence indicates. Each appraisal produced in this manner may be
    as accurate as the circumstances allow. A series of them, however, has a property that no one
    intended: a sudden change in the market appears in it as a succession of small changes spread over a
    year or more.


    Private funds consequently report returns that look both steadier than those of publicly traded
    property companies and largely unrelated to the movements of the stock market, even when the two
    kinds of owner hold nearly identical buildings and carry similar debt. Pension plans, whose formulas
    for allocating money favor precisely those two characteristics, have invested heavily in the funds.
    Measured over five-year intervals, the differences mostly disappear.


    One might suppose that pension managers have simply been fooled. But the effect is described in
    standard textbooks, and managers continue to accept higher fees from private funds than they would
    tolerate elsewhere. It may be relevant that a plan whose reported assets fall sharply in a single
    year must typically ask its sponsor for an emergency contribution.


    The delay is not harmless to everyone. Some private funds allow investors to withdraw at the most
    recently appraised value. When property markets turn down, alert investors hurry to do so, and the
    fund must pay them by selling buildings at the prices that actually prevail.
  questions:
    - id: predict
      difficulty: 1.2
      stem:
        The passage suggests that if property prices dropped abruptly and then held steady, a private fund
        would most likely report
      key:
        text: a string of modest losses
        reason: matches the partial adjustments by which appraisals catch up with the market.
      distractors:
        - text: a single large loss about a year after the drop occurred
          reason: captures the delay but not the spreading of the change into small steps.
        - text: a loss that later appraisals would partly reverse
          reason:
            has appraisers overshooting, whereas they move only partway toward what the new evidence
            indicates.
        - text: a smaller total loss over five years than public companies reported
          reason: mistakes a delay for a reduction; over five years the differences mostly disappear.
        - text: no loss until it sold
          reason: forgets that appraisers revise their estimates in the years between sales of a building.
      solution:
        Appraisers move only partway toward the new evidence each time. After a one-time drop, the
        first appraisal records part of it, the next records some more, and so on. The fund therefore
        goes on reporting small declines for a year or more, although the market has stopped falling.
    - id: formulas
      difficulty: -0.6
      stem:
        It can be inferred that the formulas that pension plans use to allocate money favor investments
        whose returns
      key:
        text: vary little from year to year and do not follow the stock market
        reason: names the two characteristics to which the sentence about formulas refers.
      distractors:
        - text: tend to rise in the years when the stock market falls
          reason: turns returns unrelated to the stock market into returns that move against it.
        - text: are higher over five-year intervals than those of comparable investments
          reason: borrows an interval that the author uses for a different comparison.
        - text: can be checked against recent market prices
          reason: describes publicly traded shares, while the formulas have steered money into private funds.
        - text: keep pace with the plans' obligations to retirees
          reason: names a sensible goal that is not one of the two characteristics said to be favored.
      solution:
        The formulas favor "precisely those two characteristics," so look back one sentence to see
        what they are. Private funds report returns that look steadier than those of traded companies
        and that seem unconnected with the stock market. The answer simply spells out the reference.
    - id: managers
      difficulty: 1.5
      stem:
        The author implies that pension managers may be willing to pay the higher fees of private funds
        because the managers
      key:
        text: prefer to have losses reported gradually
        reason: fits the hint that smooth reported values spare a plan from seeking emergency contributions.
      distractors:
        - text: mistake infrequent pricing for low risk
          reason:
            is the supposition that managers are fooled, which the author counters by citing standard
            textbooks.
        - text: expect to be rewarded for tying up their money
          reason: offers a return for illiquidity, although no such extra return appears in the passage.
        - text: can pass the fees on to their plans' sponsors
          reason:
            misreads the mention of sponsors, whose emergency contributions the managers wish to avoid
            requesting.
        - text: wish to reduce the true long-run risk of their plans' investments
          reason: confuses reported with actual risk; over five years the differences mostly vanish.
      solution:
        The third paragraph works by hints. Managers are probably not fooled, since the effect is well
        known; and "it may be relevant" that a sharp fall in reported assets forces an unwelcome
        request. The implication is that managers knowingly pay for figures that fall slowly.
    - id: remain
      difficulty: 0.8
      stem:
        The last paragraph most strongly suggests that, when property markets turn down, the delay in
        appraisals works to the disadvantage of
      key:
        text: investors who stay in a fund
        reason: identifies those left to absorb the cost of overpaying the people who leave.
      distractors:
        - text: investors who withdraw before the next appraisal
          reason: names the winners, who are paid at the old value before it is marked down.
        - text: those who buy a fund's buildings
          reason: overlooks that these buyers pay the prices that actually prevail, not the appraised values.
        - text: shareholders in property companies whose stock is publicly traded
          reason: concerns owners whose holdings are priced by the market and not by appraisal.
        - text: lenders who accepted appraised buildings as security
          reason: introduces lenders, while the paragraph traces only what follows when some investors withdraw.
      solution:
        Follow the money. Departing investors are paid the old, high appraised value, but the fund
        raises the cash by selling at the new, low prices. It must therefore give up more than the
        leavers' fair share of its buildings, and the shortfall falls on whoever stays.
- id: hibernation-arousals
  text: >-
    A hibernating ground squirrel does not remain cold all winter. Every week or two it spends several
    hours raising its body temperature from near freezing to about 37 degrees Celsius, stays warm for
    less than a day, and then cools again. These arousals occupy a small fraction of the season but
    consume roughly three-quarters of the fat that the animal burns during it. Since a squirrel that
    exhausts its fat before spring will die, and since the animals neither eat nor drink while warm, the
    arousals presumably accomplish something that cannot be done in the cold.


    One clue lies in their timing. Squirrels kept in chambers at 10 degrees, whose metabolism during
    torpor is faster than that of squirrels kept at 4 degrees, arouse at shorter intervals. This is not
    what one would expect if arousals were scheduled by the kind of internal clock that governs daily
    rhythms, for such clocks run at nearly the same speed regardless of temperature. It suggests instead
    an hourglass: some substance is used up, or some waste accumulates, at a pace set by metabolism.


    What the hourglass measures is disputed. Because aroused squirrels spend most of their warm hours
    asleep, and because their brain waves at first show the large, slow pattern typical of animals that
    have been kept awake, some researchers proposed that torpor prevents the brain from sleeping and
    that the animals warm up to repay the debt. A true sleep debt, however, persists until it is repaid.
    When squirrels were gently kept awake for the first hours of an arousal and then left alone, the
    large, slow waves never appeared. Attention has since turned to the immune system. Torpid squirrels
    injected with fragments of bacteria show no reaction, but they develop a fever days later, as soon
    as their next arousal begins; and that arousal comes no sooner than it otherwise would.
  questions:
    - id: fat
      difficulty: -1
      stem:
        It can be inferred from the passage that a ground squirrel that passed the winter without any
        arousals would
      key:
        text: burn far less of its fat than other squirrels do
        reason: follows because arousals account for about three-quarters of the fat burned.
      distractors:
        - text: be unable to replace the water that it lost
          reason: assumes that squirrels drink during arousals, though they neither eat nor drink while warm.
        - text: save only a small fraction of its fat
          reason: confuses the small share of time that arousals take with their large share of fat.
        - text: have a higher body temperature during torpor than other squirrels have
          reason: invents a compensation in temperature that the passage does not describe.
        - text: lose track of when spring was due to arrive
          reason: gives arousals a role in timing the season, which the passage never proposes.
      solution:
        The first paragraph says that arousals consume roughly three-quarters of the fat burned during
        the season. Remove them and most of that expense disappears. The animal might suffer in some
        other way, which is the passage's puzzle, but it would certainly spend less energy.
    - id: drug
      difficulty: 0.9
      stem:
        The hourglass account described in the passage implies that a treatment that slowed a torpid
        squirrel's metabolism without changing its temperature would
      key:
        text: make its arousals less frequent
        reason: follows because the substance would be used up, or the waste built up, more slowly.
      distractors:
        - text: make each of its arousals briefer
          reason: concerns how long an arousal lasts, while the hourglass sets only when one begins.
        - text: leave the timing of its arousals unchanged
          reason: assumes that temperature acts directly, but the pace is "set by metabolism."
        - text: make each arousal last longer
          reason: applies the slowing to the warm period, though the hourglass runs during torpor.
        - text: bring its arousals under the control of its daily clock
          reason: revives the daily clock, which the hourglass account is offered to replace altogether.
      solution:
        On the hourglass account, temperature matters only because it changes metabolic rate, and
        metabolism determines how quickly the critical substance is depleted or accumulated. Slow the
        metabolism by any means and the threshold is reached later, so the squirrel stays torpid for
        longer at a stretch.
    - id: waves
      difficulty: 1.7
      stem:
        The passage suggests that if the researchers who proposed that squirrels warm up in order to sleep
        had been correct, the squirrels that were kept awake would have
      key:
        text: shown large, slow brain waves afterward
        reason: is what a debt that "persists until it is repaid" would require.
      distractors:
        - text: returned to torpor as soon as the experimenters stopped disturbing them
          reason: would leave the supposed debt unpaid, defeating the purpose of the arousal.
        - text: begun their next arousal sooner than usual
          reason: 'skips the nearer consequence: once left alone, they could repay the debt in the same arousal.'
        - text: made up the lost sleep during their next torpor
          reason: contradicts the proposal itself, which holds that torpor prevents the brain from sleeping.
        - text: lost their need for sleep as they warmed
          reason: describes a need that fades without sleep, whereas a true debt persists until it is repaid.
      solution:
        The experiment counts against the proposal because the waves "never appeared." So the proposal
        must have predicted that they would appear. If the waves reflected a real sleep debt, delaying
        sleep would only delay them; the debt would still be there when the animals were finally allowed
        to rest.
    - id: immune
      difficulty: 1.1
      stem:
        The results of injecting torpid squirrels with fragments of bacteria most strongly support which
        of the following statements?
      key:
        text: An infection can go unopposed for days during torpor.
        reason: follows from the lack of any reaction until an arousal that comes on its usual schedule.
      distractors:
        - text: An infection can shorten a period of torpor without producing a fever.
          reason: 'reverses both results: fever did develop, and the arousal came no sooner than usual.'
        - text: Bacteria are unable to multiply at the body temperature of a torpid squirrel.
          reason: cannot be learned from fragments, which do not multiply at any temperature.
        - text: Fever during an arousal is a response to bacteria encountered while warm.
          reason: ignores that the fever followed an injection given days earlier, during torpor.
        - text: What the hourglass measures is the buildup of bacteria.
          reason: would predict an earlier arousal after the injection, and none was observed.
      solution:
        'The last sentence gives two results: the animal does not react while cold, and it does not
        warm up early in order to react. Since arousals are a week or two apart, bacteria that entered
        soon after one of them would meet no response until the next.'

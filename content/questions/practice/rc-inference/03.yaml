- id: ale-and-beer
  text: >-
    In 1300 most of the ale sold in English towns was brewed by women. The work required little more
    than the vats and ladles of an ordinary kitchen, and because ale soured within about a week, no
    one could gain much by making more of it than the neighbors could promptly drink. A woman might
    brew for sale a few times a year, buying from others in between. Such brewers are unusually well
    documented: local courts fined virtually everyone who sold ale, ostensibly for violating price
    regulations, but so regularly and in such modest amounts that the fines were in effect license
    fees.


    By 1600 the urban trade was largely in the hands of men. No statute had excluded women from it.
    What had intervened was the adoption of hops, which yielded a drink, beer, that kept for months
    and survived transport. Beer rewarded those who could buy large copper kettles, hire servants,
    and wait for payment from distant customers. A married woman could not make binding contracts in
    her own name, and single women seldom had property to pledge for a loan. Widows who inherited
    breweries, it is true, often ran them profitably for decades, but almost none founded one.


    The court records must nevertheless be used with care. In the town of Aldmere, women's names all
    but vanish from the lists of fines between 1408 and 1412, half a century before hops reached the
    district. The men who replace them are, in nearly every case, their husbands, several of whom
    are known from other documents to have been at sea during the months for which they were fined.
    The lists for those years are also the first in the handwriting of a new clerk.
  questions:
    - id: fines
      difficulty: -0.5
      stem: The passage suggests that a woman who was fined by a local court in 1300 for selling ale was
      key:
        text: probably not regarded as having done anything seriously wrong
        reason: follows from fines so routine and small that they amounted to license fees.
      distractors:
        - text: probably charging more for her ale than most other brewers were
          reason: takes the official reason at face value, though virtually every seller was fined.
        - text: likely to have depended on brewing for the greater part of her income
          reason: conflicts with the picture of women who brewed for sale only occasionally.
        - text: unlikely to offer ale for sale again in the same town
          reason: assumes that the fines deterred brewers, but they were modest and regular.
        - text: more likely to be a widow than to be a married woman
          reason: borrows the later discussion of widows, which concerns the age of beer.
      solution:
        The key word is "ostensibly." The fines were nominally for breaking price rules, but they
        fell on virtually everyone who sold ale and were so small that the author calls them license
        fees. Paying one marked a woman as a brewer and not as a wrongdoer.
    - id: scale
      difficulty: 0.4
      stem:
        It can be inferred that, before the adoption of hops, a brewer with access to a large amount
        of capital would have
      key:
        text: had little advantage over a brewer of modest means
        reason: follows because rapid spoilage removed the reward for producing in quantity.
      distractors:
        - text: sold mainly to customers who lived in distant towns
          reason: requires a drink that survived transport, which came only with hops.
        - text: been able to make ale that kept longer than that of competitors
          reason: attributes keeping quality to money, when the passage attributes it to hops.
        - text: been prevented by regulation from enlarging the business
          reason: blames the law for a limit that arose from the nature of ale.
        - text: preferred hiring male servants to hiring female ones
          reason: introduces a preference in hiring for which there is no evidence.
      solution:
        Ale needed only kitchen equipment and soured in a week, so "no one could gain much" by
        brewing more than the neighbors could drink. Capital pays off through large-scale
        production, and large-scale production was pointless until beer made storage and shipment
        possible.
    - id: widows
      difficulty: 1
      stem: The author would most likely agree that the experience of widows who inherited breweries
        indicates that women's declining share of the trade
      key:
        text: had more to do with obtaining capital than with managing a large enterprise
        reason: fits widows who ran breweries well when given them but could not start them.
      distractors:
        - text: was due in part to customers' reluctance to buy beer that women had brewed
          reason: is hard to square with widows who traded profitably for decades.
        - text: resulted from women's unfamiliarity with the technique of brewing with hops
          reason: is undercut by the success of the women who did acquire breweries.
        - text: would have been more gradual if statutes had not restricted the founding of breweries
          reason: contradicts the statement that no statute excluded women.
        - text: was less pronounced in the countryside than it was in the towns
          reason: compares town and country, whereas the passage discusses only towns.
      solution:
        The widows form a natural experiment. When a woman received the equipment and the business
        by inheritance, she could run it profitably; what women almost never did was assemble one
        from nothing. That points to access to property and credit as the obstacle, not to any lack
        of skill or custom.
    - id: clerk
      difficulty: 1.3
      stem:
        The passage most strongly suggests which of the following about brewing in Aldmere shortly
        after 1412?
      key:
        text: Women were doing more of it than the court records of those years appear to show.
        reason: follows from the fining of husbands who could not have done the brewing.
      distractors:
        - text: It was passing into the hands of men who had learned to use hops while at sea.
          reason: conflicts with the statement that hops arrived half a century later.
        - text: It was supervised more strictly by the court than it had been before 1408.
          reason: mistakes a change in whose name was recorded for a change in enforcement.
        - text: It was carried on in a largely different set of households from those of a decade earlier.
          reason: is contradicted by the fact that the new names were the former brewers' husbands.
        - text: Much of it escaped being fined because the new clerk kept incomplete lists.
          reason: supposes omitted brewing, but the evidence shows brewing listed under other names.
      solution:
        "Put the three clues together: the new names belong to the brewers' husbands, some of
        those men were away at sea, and a new clerk had just taken over. The likeliest reading is
        that the wives went on brewing while the clerk began to record each fine under the head of
        the household."
- id: appraised-returns
  text: >-
    Shares in a publicly traded company are repriced every time they change hands. An office
    building held by a private investment fund may not change hands for a decade, and in the
    meantime its value is whatever an appraiser says it is. Appraisers, who must rely on sales of
    similar properties completed months earlier, sensibly begin with their previous estimate and
    adjust it only partway toward what the new and imperfect evidence indicates. Each appraisal
    produced in this manner may be as accurate as the circumstances allow. A series of them,
    however, has a property that no one intended: a sudden change in the market appears in it as a
    succession of small changes spread over a year or more.


    Private funds consequently report returns that look both steadier than those of publicly traded
    property companies and largely unrelated to the movements of the stock market, even when the two
    kinds of owner hold nearly identical buildings and carry similar debt. Pension plans, whose
    formulas for allocating money favor precisely those two characteristics, have invested heavily
    in the funds. Measured over five-year intervals, the differences mostly disappear.


    One might suppose that pension managers have simply been fooled. But the effect is described in
    standard textbooks, and managers continue to accept higher fees from private funds than they
    would tolerate elsewhere. It may be relevant that a plan whose reported assets fall sharply in a
    single year must typically ask its sponsor for an emergency contribution.


    The delay is not harmless to everyone. Some private funds allow investors to withdraw at the
    most recently appraised value. When property markets turn down, alert investors hurry to do so,
    and the fund must pay them by selling buildings at the prices that actually prevail.
  questions:
    - id: predict
      difficulty: 1.2
      stem:
        The passage suggests that if property prices dropped abruptly and then held steady, a private
        fund would most likely report
      key:
        text: modest losses in each of several successive quarters
        reason: matches the partial adjustments by which appraisals catch up with the market.
      distractors:
        - text: a single large loss about a year after the drop occurred
          reason: captures the delay but not the spreading of the change into small steps.
        - text: a large loss at once, followed by a series of small gains
          reason: has appraisers overreacting, whereas they adjust only partway.
        - text: no loss until the buildings that it held were actually sold
          reason: forgets that appraisers revise their estimates between sales.
        - text: one small loss, followed by returns that showed no further decline
          reason: stops after the first adjustment, leaving the appraisals permanently too high.
      solution:
        Appraisers move only partway toward the new evidence each time. After a one-time drop, the
        first appraisal records part of it, the next records some more, and so on. The fund
        therefore goes on reporting small declines for a year or more, although the market has
        stopped falling.
    - id: formulas
      difficulty: -0.6
      stem: It can be inferred that the formulas that pension plans use to allocate money favor
        investments whose returns
      key:
        text: are steady and largely unrelated to the movements of the stock market
        reason: names the two characteristics to which the sentence about formulas refers.
      distractors:
        - text: have been confirmed by an appraiser who is independent of the owner
          reason: mistakes the cause of the attractive figures for the thing that the formulas reward.
        - text: are higher over five-year intervals than those of comparable investments
          reason: borrows an interval that the author uses for a different comparison.
        - text: are earned without the use of substantial amounts of borrowed money
          reason: brings in debt, which is mentioned only as something the two owners share.
        - text: can be withdrawn at short notice and without penalty
          reason: draws on the last paragraph, which has nothing to do with the formulas.
      solution:
        The formulas favor "precisely those two characteristics," so look back one sentence to see
        what they are. Private funds report returns that look steadier than those of traded
        companies and that seem unconnected with the stock market. The answer simply spells out the
        reference.
    - id: managers
      difficulty: 1.5
      stem:
        The author implies that pension managers may be willing to pay the higher fees of private
        funds because the managers
      key:
        text: benefit from the way in which the funds' results are measured
        reason: fits the hint that smooth reported values spare a plan from seeking emergency contributions.
      distractors:
        - text: are unaware that appraisals understate the variability of returns
          reason: is the supposition that the author rejects by citing standard textbooks.
        - text: believe that the funds own better buildings than public companies do
          reason: has no support; the passage stresses that holdings can be nearly identical.
        - text: expect sponsors to make up any losses that the funds may incur
          reason: treats an emergency contribution as a comfort, when it is something to be avoided.
        - text: wish to reduce the true long-run risk of their plans' investments
          reason: confuses reported with actual risk; over five years the differences mostly vanish.
      solution:
        The third paragraph works by hints. Managers are probably not fooled, since the effect is
        well known; and "it may be relevant" that a sharp fall in reported assets forces an
        unwelcome request. The implication is that managers knowingly pay for figures that fall
        slowly.
    - id: remain
      difficulty: 0.8
      stem:
        The last paragraph most strongly suggests that, when property markets turn down, the delay in
        appraisals works to the disadvantage of
      key:
        text: investors who keep their money in a fund that permits withdrawals
        reason: identifies those left to absorb the cost of overpaying the people who leave.
      distractors:
        - text: investors who are the first to withdraw their money from a fund
          reason: names the winners, who are paid at values that are still too high.
        - text: buyers who acquire buildings from a fund that is obliged to sell them
          reason: overlooks that these buyers pay only the prices that actually prevail.
        - text: shareholders in property companies whose stock is publicly traded
          reason: concerns owners whose holdings are priced by the market and not by appraisal.
        - text: appraisers whose fees depend on the estimated value of the buildings
          reason: invents a fee arrangement, and one under which delay would help the appraisers.
      solution:
        Follow the money. Departing investors are paid the old, high appraised value, but the fund
        raises the cash by selling at the new, low prices. It must therefore give up more than the
        leavers' fair share of its buildings, and the shortfall falls on whoever stays.
- id: hibernation-arousals
  text: >-
    A hibernating ground squirrel does not remain cold all winter. Every week or two it spends
    several hours raising its body temperature from near freezing to about 37 degrees Celsius, stays
    warm for less than a day, and then cools again. These arousals occupy a small fraction of the
    season but consume roughly three-quarters of the fat that the animal burns during it. Since a
    squirrel that exhausts its fat before spring will die, and since the animals neither eat nor
    drink while warm, the arousals presumably accomplish something that cannot be done in the cold.


    One clue lies in their timing. Squirrels kept in chambers at 10 degrees, whose metabolism during
    torpor is faster than that of squirrels kept at 4 degrees, arouse at shorter intervals. This is
    not what one would expect if arousals were scheduled by the kind of internal clock that governs
    daily rhythms, for such clocks run at nearly the same speed regardless of temperature. It
    suggests instead an hourglass: some substance is used up, or some waste accumulates, at a pace
    set by metabolism.


    What the hourglass measures is disputed. Because aroused squirrels spend most of their warm
    hours asleep, and because their brain waves at first show the large, slow pattern typical of
    animals that have been kept awake, some researchers proposed that torpor prevents the brain from
    sleeping and that the animals warm up to repay the debt. A true sleep debt, however, persists
    until it is repaid. When squirrels were gently kept awake for the first hours of an arousal and
    then left alone, the large, slow waves never appeared. Attention has since turned to the immune
    system. Torpid squirrels injected with fragments of bacteria show no reaction, but they develop
    a fever days later, as soon as their next arousal begins; and that arousal comes no sooner than
    it otherwise would.
  questions:
    - id: fat
      difficulty: -1
      stem:
        It can be inferred from the passage that a ground squirrel that passed the winter without any
        arousals would
      key:
        text: use much less of its stored energy than hibernating squirrels normally do
        reason: follows because arousals account for about three-quarters of the fat burned.
      distractors:
        - text: need to eat and drink more during the winter than other squirrels do
          reason: has no basis, since squirrels take no food or water even when they are warm.
        - text: exhaust its supply of fat well before the arrival of spring
          reason: reverses the effect, as staying cold is what conserves fat.
        - text: have a higher body temperature during torpor than other squirrels have
          reason: invents a compensation in temperature that the passage does not describe.
        - text: emerge from hibernation several weeks earlier than usual
          reason: concerns the end of hibernation, whose timing is never discussed.
      solution:
        The first paragraph says that arousals consume roughly three-quarters of the fat burned
        during the season. Remove them and most of that expense disappears. The animal might suffer
        in some other way, which is the passage's puzzle, but it would certainly spend less energy.
    - id: drug
      difficulty: 0.9
      stem:
        The hourglass account described in the passage implies that a treatment that slowed a torpid
        squirrel's metabolism without changing its temperature would
      key:
        text: lengthen the intervals between its arousals
        reason: follows because the substance would be used up, or the waste built up, more slowly.
      distractors:
        - text: cause its arousals to occur more frequently
          reason: reverses the relation; it is faster metabolism that shortens the intervals.
        - text: leave the timing of its arousals unchanged
          reason: assumes that temperature acts directly, but the pace is "set by metabolism."
        - text: shorten the time it stays warm during each arousal
          reason: concerns the length of an arousal, while the hourglass governs when one begins.
        - text: slow the clock that governs its daily rhythms
          reason: confuses the hourglass with the mechanism to which it is contrasted.
      solution:
        On the hourglass account, temperature matters only because it changes metabolic rate, and
        metabolism determines how quickly the critical substance is depleted or accumulated. Slow
        the metabolism by any means and the threshold is reached later, so the squirrel stays torpid
        for longer at a stretch.
    - id: waves
      difficulty: 1.7
      stem:
        The passage suggests that if the researchers who proposed that squirrels warm up in order to
        sleep had been correct, the squirrels that were kept awake would have
      key:
        text: shown the large, slow pattern of brain waves once they were left alone
        reason: is what a debt that "persists until it is repaid" would require.
      distractors:
        - text: returned to torpor as soon as the experimenters stopped disturbing them
          reason: would leave the supposed debt unpaid, defeating the purpose of the arousal.
        - text: displayed large, slow brain waves during the hours when they were awake
          reason: places the waves in waking, though they characterize the sleep that follows it.
        - text: slept less during the rest of the arousal than undisturbed squirrels did
          reason: points the wrong way, since postponed sleep should be made up.
        - text: been unable to raise their body temperature to the usual level
          reason: makes warming depend on sleep, when the proposal makes sleep depend on warming.
      solution:
        The experiment counts against the proposal because the waves "never appeared." So the
        proposal must have predicted that they would appear. If the waves reflected a real sleep
        debt, delaying sleep would only delay them; the debt would still be there when the animals
        were finally allowed to rest.
    - id: immune
      difficulty: 1.1
      stem:
        The results of injecting torpid squirrels with fragments of bacteria most strongly support
        which of the following statements?
      key:
        text: An infection that began early in a period of torpor could go unopposed for days.
        reason: follows from the lack of any reaction until an arousal that comes on its usual schedule.
      distractors:
        - text: The presence of bacteria in the body is the signal that causes an arousal to begin.
          reason: is contradicted by the finding that the next arousal came no sooner than usual.
        - text: Bacteria are unable to multiply at the body temperature of a torpid squirrel.
          reason: cannot be learned from fragments, which do not multiply at any temperature.
        - text: Squirrels are more likely to become infected while warm than while torpid.
          reason: confuses when the body responds to bacteria with when it acquires them.
        - text: A squirrel's immune system does not regain its function until hibernation ends in spring.
          reason: overlooks the fever that develops during the very next arousal.
      solution:
        'The last sentence gives two results: the animal does not react while cold, and it does
        not warm up early in order to react. Since arousals are a week or two apart, bacteria that
        entered soon after one of them would meet no response until the next.'

- id: cowrie-currency
  text: >-
    For some five centuries, the everyday money of much of West Africa was the cowrie, a small shell
    harvested in the Maldive Islands, thousands of miles away in the Indian Ocean. European visitors
    often cited the fact as proof of commercial innocence: here were people who would part with
    valuable goods for seashells. Yet the same visitors came from countries where small change was
    chronically scarce, and where such coins as existed were routinely clipped or counterfeited. A
    cowrie cannot be clipped, and no one ever found a way to forge one cheaply. It lasts for
    generations, and its value was low enough that a single shell could buy a handful of peanuts.


    The remoteness of the source, far from being an absurdity, was essential. Because the shells had
    to be carried across two oceans or a desert, the supply grew only slowly, and no ruler could
    enlarge it to pay his debts. European traders, who shipped cowries by the ton as ballast, did
    increase the flow in the eighteenth century, but the region in which the shells were accepted
    was expanding at the same time, and prices rose only moderately.


    What destroyed the system was the discovery, in the 1840s, that a related and somewhat larger
    species could be gathered in nearly unlimited quantities on the East African coast. Merchants
    landed tens of thousands of tons within a few decades. By the 1890s the shells needed for a
    substantial purchase could cost more to carry to a distant market than they would buy on
    arrival. Colonial officials, arriving in time to witness this spectacle, concluded that shell
    money was inherently unworkable, and their judgment passed into the textbooks. One might as well
    assess paper currency solely on the evidence of a hyperinflation.
  questions:
    - id: coins
      difficulty: 0.5
      stem:
        The author mentions the condition of small change in the visitors' own countries primarily in
        order to
      key:
        text: suggest that their scorn for cowries was unwarranted
        reason: shows that their own money had faults from which the shells were free.
      distractors:
        - text: explain why they were eager to bring cowries back to Europe
          reason: invents a European demand for the shells as money.
        - text: account for the refusal of West Africans to accept European coins
          reason: explains a refusal that the passage never reports.
        - text: argue that all forms of money are equally vulnerable to fraud
          reason: conflicts with the claim that cowries could be neither clipped nor forged.
        - text: show that they had too little experience of trade to judge prices
          reason: turns a criticism of their coinage into one of their competence as traders.
      solution:
        '"Yet the same visitors" signals a rebuttal. They took shell money as a sign of naivety,
        but their own coins were scarce, clipped and counterfeited, while cowries had none of those
        defects. The comparison shows that the supposedly primitive currency did its job better than
        theirs.'
    - id: expanding
      difficulty: 0.9
      stem:
        The author's observation that the region in which cowries were accepted "was expanding" serves
        primarily to
      key:
        text:
          explain why an increase in the supply of shells did not at first do serious damage to their
          value
        reason: shows growing demand absorbing the larger eighteenth-century imports.
      distractors:
        - text: identify the development that eventually brought about the collapse of the system
          reason: confuses it with the East African discovery described afterward.
        - text: suggest that European traders forced the shells on people who did not want them
          reason: adds coercion, of which the passage gives no hint.
        - text: show how rulers were able to evade the limits on the supply of money
          reason: contradicts the statement that no ruler could enlarge the supply.
        - text: account for the traders' decision to carry the shells as ballast
          reason: links it to a detail of shipping that it is not offered to explain.
      solution:
        The paragraph claims that a slowly growing supply kept cowries sound, and then admits that
        Europeans increased the flow. Why, then, did prices rise "only moderately"? Because more
        territory was using the shells. The observation reconciles larger imports with continued
        stability.
    - id: paper
      difficulty: 0.2
      stem: The author's closing remark about paper currency is intended primarily to
      key:
        text: fault officials for generalizing from an abnormal period
        reason: likens their verdict to judging any money by its worst episode.
      distractors:
        - text: suggest that paper money would have served West Africa better than shells did
          reason: reads a recommendation into what is only an analogy.
        - text: blame colonial rule for a hyperinflation
          reason: misplaces the cause, since officials arrived only in time to witness it.
        - text: predict that modern currencies will eventually suffer the fate of the cowrie
          reason: turns a point about fair evaluation into a forecast.
        - text: concede that the account given in the textbooks is essentially correct
          reason: reverses the tone; "One might as well" introduces a reduction to absurdity.
      solution:
        '"One might as well" compares a piece of reasoning to an obviously bad one. Nobody would
        call paper money unworkable after seeing only a hyperinflation. The officials did the
        equivalent, condemning a currency that had worked for centuries on the basis of its final
        collapse.'
    - id: parallel
      difficulty: -0.7
      stem: Which of the following is most similar to the process that, according to the passage,
        destroyed the cowrie system?
      key:
        text: A rare gem loses most of its value after vast deposits of a very similar stone are found.
        reason: has scarcity ended by a new and abundant source of a close substitute.
      distractors:
        - text:
            A coin falls out of use after the government that issued it declares it no longer valid for
            payments.
          reason: attributes the end to a decree and not to an increase in supply.
        - text:
            A spice becomes too expensive for most buyers after the only island that produces it is struck
            by a storm.
          reason: describes a shrinking supply and a rising value, the reverse case.
        - text: A fabric loses its popularity after wealthy customers come to regard it as old-fashioned.
          reason: involves a change in taste, while the supply stays the same.
        - text: A banknote loses value after the ruler who controls its printing uses it to pay his debts.
          reason: involves oversupply, but by an issuer, which cowries did not have.
      solution: Cowries held their value because they were hard to obtain. The system failed when
        merchants found a similar shell that could be gathered in nearly unlimited amounts. The
        closest match is another scarce thing made common by the discovery of a plentiful near twin.
- id: cooling-stratosphere
  text: >-
    That the Earth's surface has warmed over the past century does not by itself reveal why. A
    brighter sun would warm it; so would an increase in gases that impede the escape of heat. A
    physician confronted with a fever is in a similar position, and does not resolve the matter by
    taking the patient's temperature more precisely. She looks for a second symptom that one of the
    possible causes would produce and the others would not.


    For the climate, such a symptom is found in the stratosphere, the layer of air that begins some
    twelve kilometers overhead. A brighter sun would heat the atmosphere from top to bottom. Added
    carbon dioxide, however, should warm the lower atmosphere while cooling the stratosphere, where
    the air is so thin that the gas's main effect is to radiate heat into space. This prediction was
    published in the 1960s, more than a decade before satellites began to monitor the upper air. The
    satellites have since recorded a pronounced cooling.


    The case was not at once conclusive. During the same years, industrial chemicals were depleting
    stratospheric ozone, which warms the surrounding air by absorbing sunlight; its loss, too, would
    cause cooling. But the effect of ozone loss is concentrated in the lower stratosphere, whereas
    that of carbon dioxide grows with altitude. And after an international treaty halted the decline
    of ozone in the late 1990s, the cooling of the lower stratosphere largely leveled off, while
    that of the upper stratosphere continued.


    The record is interrupted by two sharp spikes of warming, each following a major volcanic
    eruption and each fading within about two years. Commentators who begin or end a graph at one of
    these spikes can make the trend appear nearly as steep or as flat as they please. None of this
    evidence, it should be added, says how much the surface will warm in the future, which depends
    on matters such as the response of clouds. A diagnosis is not a prognosis.
  questions:
    - id: physician
      difficulty: -0.6
      stem: The author refers to a physician in the first paragraph primarily in order to
      key:
        text: introduce a strategy for choosing among possible causes
        reason: matches the search for a second symptom that only one cause would produce.
      distractors:
        - text: emphasize the danger that a warmer climate poses to human health
          reason: takes the medical comparison as a statement about health.
        - text: suggest that measurements of surface temperature are unreliable
          reason: misreads the remark about precision, which says that more of it would not help.
        - text: contrast the methods of medicine with those of climate science
          reason: finds a contrast where the author says the positions are similar.
        - text: argue that action should be taken before a cause has been identified
          reason: concerns treatment, whereas the physician is described only as diagnosing.
      solution:
        Surface warming, like a fever, could have several causes. The physician's solution is to
        look for another sign on which the causes differ, and the rest of the passage does the same
        with the stratosphere. The analogy sets out the method before the author applies it.
    - id: sixties
      difficulty: 1
      stem:
        The author points out that a prediction was published "more than a decade before satellites
        began to monitor the upper air" most likely in order to
      key:
        text:
          indicate that the theory could not have been tailored to fit the satellite observations that
          support it
        reason: explains why the order of events adds to the force of the evidence.
      distractors:
        - text: criticize governments for their slowness in testing an important scientific claim
          reason: finds a complaint in a sentence that assigns no blame.
        - text: excuse the authors of the prediction for having overlooked the role of ozone
          reason: supposes an oversight that the passage never attributes to them.
        - text: suggest that the prediction rested on methods that are now out of date
          reason: treats the early date as a weakness, although the prediction came true.
        - text: establish that the stratosphere had already begun to cool by the 1960s
          reason: confuses the date of a forecast with the date of the thing forecast.
      solution:
        Consider why the timing would matter to the argument. An explanation devised after the
        facts are known can be adjusted to match them, but a prediction made beforehand could have
        failed. By stressing that the forecast came first, the author presents the satellite record
        as a real test.
    - id: treaty
      difficulty: 1.2
      stem: The information about what happened after the international treaty took effect serves
        primarily to
      key:
        text: show that the loss of ozone cannot account for all of the cooling that has been recorded
        reason: rests on the upper stratosphere's continuing to cool once ozone had stabilized.
      distractors:
        - text: show that ozone loss had no influence on the temperature of the stratosphere
          reason: ignores the leveling off in the lower stratosphere, which confirms an influence.
        - text: urge a similar treaty to limit carbon dioxide
          reason: draws a policy lesson that the author does not pursue.
        - text: suggest that the treaty was less successful than its authors had hoped
          reason: mistakes continued cooling for failure, though the decline of ozone was halted.
        - text: revive the possibility that changes in the sun are responsible for the trend
          reason: returns to a cause that would produce warming aloft, not cooling.
      solution:
        The paragraph raises ozone loss as a rival explanation for the cooling. The treaty works
        like an experiment that switches the rival off. Cooling stopped in the layer where ozone
        matters most and went on in the layer where carbon dioxide matters most, so both causes were
        at work.
    - id: prognosis
      difficulty: 0.3
      stem:
        Which of the following would be an example of the error that the author warns against in the
        final two sentences of the passage?
      key:
        text: Claiming that stratospheric cooling shows how hot the surface will be in 2100
        reason: treats evidence about the cause as though it fixed the future amount.
      distractors:
        - text: Claiming that a graph beginning just after an eruption shows the true rate of cooling
          reason: commits the different error described earlier in that paragraph.
        - text: Claiming that a rise in surface temperature proves that the sun has grown brighter
          reason: makes the mistake discussed at the start, inferring a cause from one symptom.
        - text: Claiming that the response of clouds to warming has not yet been determined
          reason: is consistent with the author's own caution.
        - text: Claiming that satellite records help to identify the cause of past warming
          reason: is the diagnosis that the author endorses.
      solution:
        '"A diagnosis is not a prognosis" means that knowing what caused a condition does not tell
        you how far it will go. The stratosphere identifies the cause of the warming, but the future
        amount depends on other things. The error is to use this evidence to predict that amount.'
- id: staged-capital
  text: >-
    Venture capitalists rarely give a young company all the money that its plan requires. They
    supply enough for a year or so, and then decide whether to supply more. Founders tend to regard
    the practice as an expression of distrust, and it does serve to keep them attentive. But it
    would make sense even if every founder were a saint. Most new ventures fail, usually for reasons
    that no one could have known at the outset, and an investor who commits funds in stages is
    buying the right to stop. A project that would be a foolish gamble at $20 million may be an
    excellent one if the first $1 million will reveal whether the remaining $19 million should be
    spent.


    It follows that what attracts such investors is not simply a large potential reward but an
    early, inexpensive, and informative test. When it became possible to rent computing capacity by
    the hour, the cost of trying out a software product fell roughly tenfold, and investment in
    software start-ups surged. The cost of expanding a successful product, notably, had changed very
    little. No comparable surge occurred in fields such as nuclear power or cement making, where a
    process that works on a laboratory bench may still fail at full size and the only way to find
    out is to build the plant.


    This pattern is often blamed on investors' impatience, and governments have responded with tax
    advantages for those who hold their shares for many years. Yet the same investors routinely
    finance new drugs, which take more than a decade to reach the market but which pass through a
    sequence of trials, each costlier than the last and each sharply revising the odds. If the aim
    is to draw private capital toward heavy industry, public money might be better spent on whatever
    would allow a bad idea in that field to be recognized sooner.
  questions:
    - id: saint
      difficulty: 0.6
      stem:
        The author remarks that staged financing would make sense "even if every founder were a saint"
        in order to
      key:
        text: indicate that the practice has a rationale apart from controlling founders' behavior
        reason: sets aside distrust so as to introduce the value of being able to stop.
      distractors:
        - text: deny that the practice has any effect on how hard founders work
          reason: contradicts the admission that it keeps them attentive.
        - text: suggest that investors give too little weight to founders' character
          reason: offers a criticism of investors that the author does not make.
        - text: defend founders against the charge that they cause most failures
          reason: mistakes a supposition made for argument's sake for the paragraph's aim.
        - text: imply that honest founders are rarer than investors suppose
          reason: hears cynicism in what is only a thought experiment.
      solution:
        An "even if" clause removes one factor to show that a conclusion does not depend on it.
        Founders think that staging is about distrust. Imagine perfectly trustworthy founders, the
        author says, and staging is still useful, because it lets investors learn before they commit
        most of the money.
    - id: expanding
      difficulty: 1.7
      stem:
        The author notes that the cost of expanding a successful software product "had changed very
        little" most likely in order to
      key:
        text: isolate cheaper testing as the cause of the surge in investment
        reason: excludes the possibility that software had simply become cheaper at every stage.
      distractors:
        - text: suggest that the surge in software investment was based on a miscalculation
          reason: implies that investors erred, whereas the author thinks their response was logical.
        - text: explain why most software start-ups fail
          reason: attaches the detail to failure rates, which it is not used to explain.
        - text: identify an obstacle that has kept investors away from both software and cement
          reason: ignores that investment in software surged despite this cost.
        - text: question whether renting computing capacity is really cheaper than owning it
          reason: doubts a saving that the author has just reported as tenfold.
      solution:
        The paragraph's claim is that investors are drawn by a cheap early test. A reader might
        reply that software just became cheaper overall. By noting that the later, larger costs
        stayed put, the author shows that only the price of the first experiment fell, and that this
        was enough.
    - id: drugs
      difficulty: 1
      stem: The author's reference to the financing of new drugs serves primarily to
      key:
        text: undermine the view that certain fields are neglected because investors are unwilling to wait
        reason: shows that investors will wait many years when there are informative tests along the way.
      distractors:
        - text: illustrate the success of tax advantages for long-term shareholders
          reason: credits a policy whose premise the example is meant to challenge.
        - text: identify an exception to the principle that investors favor early tests
          reason: is backward, since drugs pass through just such a sequence of tests.
        - text: suggest that medicines offer larger rewards than heavy industry does
          reason: compares rewards, though the stated difference lies in the trials.
        - text: show that governments have directed too much capital toward medical research
          reason: concerns public spending on medicine, which is not mentioned.
      solution:
        '"Yet" marks the example as a reply to the view that investors avoid heavy industry out
        of impatience. Drugs are very slow, and investors fund them anyway. What drugs have and
        cement lacks is a series of revealing trials, so the author''s explanation survives and the
        rival does not.'
    - id: policy
      difficulty: -0.5
      stem: Which of the following government measures to encourage investment in new steelmaking
        processes would the author be most likely to favor?
      key:
        text: Building a facility where small trials can predict how a process works at full size
        reason: creates the early and informative test that the field lacks.
      distractors:
        - text: Reducing the tax on profits from steel company shares that are held for at least ten years
          reason: repeats the remedy for impatience, a diagnosis that the author rejects.
        - text: Requiring investors to commit the entire cost of a new plant before construction begins
          reason: takes away the right to stop, which is what investors value.
        - text: Publishing background reports on the honesty of the founders of new steel companies
          reason: addresses distrust, which the author does not regard as the main obstacle.
        - text: Lengthening the patents on processes that prove to be commercially successful
          reason: enlarges the reward without making failure any quicker to detect.
      solution:
        The last sentence recommends spending on "whatever would allow a bad idea in that field to
        be recognized sooner." The trouble in heavy industry is that only a full-size plant reveals
        whether a process works. A facility that answers the question cheaply would let investors
        proceed in stages.

- id: cowrie-currency
  text: >-
    For some five centuries, the everyday money of much of West Africa was the cowrie, a small shell
    harvested in the Maldive Islands, thousands of miles away in the Indian Ocean. European visitors
    often cited the fact as proof of commercial innocence: here were people who would part with valuable
    goods for seashells. Yet the same visitors came from countries where small change was chronically
    scarce, and where such coins as existed were routinely clipped or counterfeited. A cowrie cannot be
    clipped, and no one ever found a way to forge one cheaply. It lasts for generations, and its value
    was low enough that a single shell could buy a handful of peanuts.


    The remoteness of the source, far from being an absurdity, was essential. Because the shells had to
    be carried across two oceans or a desert, the supply grew only slowly, and no ruler could enlarge it
    to pay his debts. European traders, who shipped cowries by the ton as ballast, did increase the flow
    in the eighteenth century, but the region in which the shells were accepted was expanding at the
    same time, and prices rose only moderately.


    What destroyed the system was the discovery, in the 1840s, that a related and somewhat larger
    species could be gathered in nearly unlimited quantities on the East African coast. Merchants landed
    tens of thousands of tons within a few decades. By the 1890s the shells needed for a substantial
    purchase could cost more to carry to a distant market than they would buy on arrival. Colonial
    officials, arriving in time to witness this spectacle, concluded that shell money was inherently
    unworkable, and their judgment passed into the textbooks. One might as well assess paper currency
    solely on the evidence of a hyperinflation.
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
        - text: show that the two regions suffered from the same monetary problem
          reason: claims a likeness, although cowries were free of the defects of European coins.
        - text: explain why they mistook a sound currency for a debased one
          reason: makes their own coinage the source of their error, not a reproach to it.
        - text: concede that they had grounds for distrusting any small currency
          reason: reads as a concession what the word "Yet" marks as a rebuttal.
      solution:
        '"Yet the same visitors" signals a rebuttal. They took shell money as a sign of naivety, but
        their own coins were scarce, clipped and counterfeited, while cowries had none of those defects.
        The comparison shows that the supposedly primitive currency did its job better than theirs.'
    - id: expanding
      difficulty: 0.9
      stem:
        The author's observation that the region in which cowries were accepted "was expanding" serves
        primarily to
      key:
        text: explain why prices rose only moderately when the supply of shells first increased
        reason: shows growing demand absorbing the larger eighteenth-century imports.
      distractors:
        - text: identify the development that eventually brought about the collapse of the system
          reason: confuses it with the East African discovery described afterward.
        - text: suggest that a currency's very success exposed it to supplies from new sources
          reason: links the expansion to the later collapse, which is traced to a separate discovery.
        - text: qualify the claim that no ruler was able to enlarge the supply of money
          reason: confuses a wider area of use with a ruler's power over the supply.
        - text: show that demand for shells, rather than their use as ballast, drew traders to carry them
          reason: concerns the traders' motives, whereas the observation accounts for the behavior of prices.
      solution:
        The paragraph claims that a slowly growing supply kept cowries sound, and then admits that
        Europeans increased the flow. Why, then, did prices rise "only moderately"? Because more
        territory was using the shells. The observation reconciles larger imports with continued
        stability.
    - id: paper
      difficulty: 0.2
      stem: The author's closing remark about paper currency is intended primarily to
      key:
        text: fault officials for judging cowries by their worst period
        reason: likens their verdict to judging any money by its worst episode.
      distractors:
        - text: suggest that any money without intrinsic value must eventually fail
          reason: draws the sweeping kind of conclusion that the remark is meant to ridicule.
        - text: imply that the officials' own currency had the defect they condemned
          reason: alleges hypocrisy, but the remark concerns their evidence and not their money.
        - text: distinguish inflation caused by rulers from that caused by trade
          reason: draws a distinction, whereas the remark treats the two cases as alike.
        - text: explain why shells outlasted the money meant to replace them
          reason: describes a rivalry between currencies that the passage never mentions.
      solution:
        '"One might as well" compares a piece of reasoning to an obviously bad one. Nobody would call
        paper money unworkable after seeing only a hyperinflation. The officials did the equivalent,
        condemning a currency that had worked for centuries on the basis of its final collapse.'
    - id: parallel
      difficulty: -0.7
      stem:
        Which of the following is most similar to the process that, according to the passage, destroyed
        the cowrie system?
      key:
        text: A gem loses its value after vast deposits of a very similar stone are found.
        reason: has scarcity ended by a new and abundant source of a close substitute.
      distractors:
        - text: A coin disappears from use after people begin hoarding it and spending a worse one.
          reason: has good money withdrawn from use, whereas cowries were swamped by new supply.
        - text: A stamp loses its value after forgers learn to copy it cheaply.
          reason: depends on forgery, but the new shells were gathered from nature and not faked.
        - text: A token is refused by everyone after a few merchants stop taking it.
          reason: describes a collapse of confidence with no increase in the quantity available.
        - text: A banknote loses value after the ruler who controls its printing uses it to pay his debts.
          reason: involves oversupply, but by an issuer, which cowries did not have.
      solution:
        Cowries held their value because they were hard to obtain. The system failed when merchants
        found a similar shell that could be gathered in nearly unlimited amounts. The closest match is
        another scarce thing made common by the discovery of a plentiful near twin.
- id: cooling-stratosphere
  text: >-
    That the Earth's surface has warmed over the past century does not by itself reveal why. A brighter
    sun would warm it; so would an increase in gases that impede the escape of heat. A physician
    confronted with a fever is in a similar position, and does not resolve the matter by taking the
    patient's temperature more precisely. She looks for a second symptom that one of the possible causes
    would produce and the others would not.


    For the climate, such a symptom is found in the stratosphere, the layer of air that begins some
    twelve kilometers overhead. A brighter sun would heat the atmosphere from top to bottom. Added
    carbon dioxide, however, should warm the lower atmosphere while cooling the stratosphere, where the
    air is so thin that the gas's main effect is to radiate heat into space. This prediction was
    published in the 1960s, more than a decade before satellites began to monitor the upper air. The
    satellites have since recorded a pronounced cooling.


    The case was not at once conclusive. During the same years, industrial chemicals were depleting
    stratospheric ozone, which warms the surrounding air by absorbing sunlight; its loss, too, would
    cause cooling. But the effect of ozone loss is concentrated in the lower stratosphere, whereas that
    of carbon dioxide grows with altitude. And after an international treaty halted the decline of ozone
    in the late 1990s, the cooling of the lower stratosphere largely leveled off, while that of the
    upper stratosphere continued.


    The record is interrupted by two sharp spikes of warming, each following a major volcanic eruption
    and each fading within about two years. Commentators who begin or end a graph at one of these spikes
    can make the trend appear nearly as steep or as flat as they please. None of this evidence, it
    should be added, says how much the surface will warm in the future, which depends on matters such as
    the response of clouds. A diagnosis is not a prognosis.
  questions:
    - id: physician
      difficulty: -0.6
      stem: The author refers to a physician in the first paragraph primarily in order to
      key:
        text: introduce a way of deciding which of several causes is at work
        reason: matches the search for a second symptom that only one cause would produce.
      distractors:
        - text: distinguish identifying a cause from predicting its course
          reason: names the point of the closing sentence, not of the opening comparison.
        - text: suggest that measurements of surface temperature are unreliable
          reason: misreads the remark about precision, which says that more of it would not help.
        - text: suggest that one symptom may have several causes at once
          reason: has the causes acting together, while the physician seeks to tell them apart.
        - text: show why action need not wait for certainty
          reason: concerns treatment, whereas the physician is described only as making a diagnosis.
      solution:
        Surface warming, like a fever, could have several causes. The physician's solution is to look
        for another sign on which the causes differ, and the rest of the passage does the same with the
        stratosphere. The analogy sets out the method before the author applies it.
    - id: sixties
      difficulty: 1
      stem:
        The author points out that a prediction was published "more than a decade before satellites began
        to monitor the upper air" most likely in order to
      key:
        text: indicate that the prediction was not devised to fit the satellites' findings
        reason: explains why the order of events adds to the force of the evidence.
      distractors:
        - text: acknowledge that the satellite record is too brief to establish a trend
          reason: turns the date into a doubt about a cooling that is called pronounced.
        - text: excuse the authors of the prediction for having overlooked the role of ozone
          reason: supposes an oversight that the passage never attributes to them.
        - text: explain why a correct theory was for some years given little attention
          reason: supposes a period of neglect that the passage never describes.
        - text: establish that the cooling began before industrial chemicals could have caused it
          reason: mistakes the date of a prediction for the date of an observation.
      solution:
        Consider why the timing would matter to the argument. An explanation devised after the facts
        are known can be adjusted to match them, but a prediction made beforehand could have failed. By
        stressing that the forecast came first, the author presents the satellite record as a real test.
    - id: treaty
      difficulty: 1.2
      stem: The information about what happened after the international treaty took effect serves primarily to
      key:
        text: show that the loss of ozone cannot explain all of the cooling that has been recorded
        reason: rests on the upper stratosphere's continuing to cool once ozone had stabilized.
      distractors:
        - text: show that a remedy for one problem unintentionally aggravated another
          reason: has the treaty doing harm, though it only halted the decline of ozone.
        - text: suggest that the cooling of the lower stratosphere had been wrongly attributed to ozone
          reason: reverses the evidence, since that cooling leveled off once ozone stopped declining.
        - text: concede that the prediction made in the 1960s was only partly borne out
          reason: treats the leveling as a failure, although carbon dioxide's effect grows with altitude.
        - text: eliminate a brighter sun as the cause of the warming
          reason: names a rival already excluded by the cooling; this evidence concerns ozone.
      solution:
        The paragraph raises ozone loss as a rival explanation for the cooling. The treaty works like
        an experiment that switches the rival off. Cooling stopped in the layer where ozone matters most
        and went on in the layer where carbon dioxide matters most, so both causes were at work.
    - id: prognosis
      difficulty: 0.3
      stem:
        Which of the following would be an example of the error that the author warns against in the final
        two sentences of the passage?
      key:
        text: Claiming that stratospheric cooling shows how hot the surface will become
        reason: treats evidence about the cause as though it fixed the future amount.
      distractors:
        - text: Claiming that a graph beginning just after an eruption shows the true rate of cooling
          reason: commits the different error described earlier in that paragraph.
        - text: Claiming that a cause of warming is the only cause because a rival has been excluded
          reason: overstates a diagnosis but makes no forecast, which is the error at issue.
        - text: Claiming that a more precise record of the surface would reveal why it has warmed
          reason: commits the error of the first paragraph, not that of the final sentences.
        - text: Claiming that a pause in cooling at one altitude refutes the theory
          reason: misreads the evidence about causes and says nothing about future warming.
      solution:
        '"A diagnosis is not a prognosis" means that knowing what caused a condition does not tell you
        how far it will go. The stratosphere identifies the cause of the warming, but the future amount
        depends on other things. The error is to use this evidence to predict that amount.'
- id: staged-capital
  text: >-
    Venture capitalists rarely give a young company all the money that its plan requires. They supply
    enough for a year or so, and then decide whether to supply more. Founders tend to regard the
    practice as an expression of distrust, and it does serve to keep them attentive. But it would make
    sense even if every founder were a saint. Most new ventures fail, usually for reasons that no one
    could have known at the outset, and an investor who commits funds in stages is buying the right to
    stop. A project that would be a foolish gamble at $20 million may be an excellent one if the first
    $1 million will reveal whether the remaining $19 million should be spent.


    It follows that what attracts such investors is not simply a large potential reward but an early,
    inexpensive, and informative test. When it became possible to rent computing capacity by the hour,
    the cost of trying out a software product fell roughly tenfold, and investment in software start-ups
    surged. The cost of expanding a successful product, notably, had changed very little. No comparable
    surge occurred in fields such as nuclear power or cement making, where a process that works on a
    laboratory bench may still fail at full size and the only way to find out is to build the plant.


    This pattern is often blamed on investors' impatience, and governments have responded with tax
    advantages for those who hold their shares for many years. Yet the same investors routinely finance
    new drugs, which take more than a decade to reach the market but which pass through a sequence of
    trials, each costlier than the last and each sharply revising the odds. If the aim is to draw
    private capital toward heavy industry, public money might be better spent on whatever would allow a
    bad idea in that field to be recognized sooner.
  questions:
    - id: saint
      difficulty: 0.6
      stem:
        The author remarks that staged financing would make sense "even if every founder were a saint" in
        order to
      key:
        text: indicate that the practice does more than keep founders in line
        reason: sets aside distrust so as to introduce the value of being able to stop.
      distractors:
        - text: deny that the practice has any effect on how hard founders work
          reason: contradicts the admission that it keeps them attentive.
        - text: suggest that honest founders are the likeliest to overrate their own projects
          reason: supplies a fault of optimism, whereas ventures fail for reasons that no one could know.
        - text: concede that the practice burdens good founders in order to restrain bad ones
          reason: keeps distrust as the rationale, which is what the remark sets aside.
        - text: imply that investors cannot judge character at the outset
          reason: makes character the unknown, though the remark supposes that it is beyond doubt.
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
        text: show that cheaper testing was what drew investors
        reason: excludes the possibility that software had simply become cheaper at every stage.
      distractors:
        - text: explain why investors went on supplying their funds in stages
          reason: draws a consequence for staging, while the remark concerns the cause of the surge.
        - text: suggest that the surge produced more start-ups than could be expanded
          reason: predicts a bottleneck that the author never mentions or implies.
        - text: identify an obstacle that has kept investors away from both software and cement
          reason: ignores that investment in software surged despite this cost.
        - text: qualify the claim that software had become more attractive to investors
          reason: reads as a qualification a fact that sharpens the author's explanation.
      solution:
        The paragraph's claim is that investors are drawn by a cheap early test. A reader might reply
        that software just became cheaper overall. By noting that the later, larger costs stayed put,
        the author shows that only the price of the first experiment fell, and that this was enough.
    - id: drugs
      difficulty: 1
      stem: The author's reference to the financing of new drugs serves primarily to
      key:
        text: counter the view that investors avoid certain fields because they are impatient
        reason: shows that investors will wait many years when there are informative tests along the way.
      distractors:
        - text: show that a large enough reward can make up for the lack of an early test
          reason: overlooks that drugs do have early tests, in their sequence of trials.
        - text: identify an exception to the principle that investors favor early tests
          reason: is backward, since drugs pass through just such a sequence of tests.
        - text: suggest that regulation can attract capital by certifying a product's quality
          reason: treats the trials as certification, when their role is to inform investors in stages.
        - text: illustrate how tax advantages have lengthened investors' horizons
          reason: credits the tax policy, whose premise the example is meant to undermine.
      solution:
        '"Yet" marks the example as a reply to the view that investors avoid heavy industry out of
        impatience. Drugs are very slow, and investors fund them anyway. What drugs have and cement
        lacks is a series of revealing trials, so the author''s explanation survives and the rival does
        not.'
    - id: policy
      difficulty: -0.5
      stem:
        Which of the following government measures to encourage investment in new steelmaking processes
        would the author be most likely to favor?
      key:
        text: Funding a facility where small trials can predict results at full size
        reason: creates the early and informative test that the field lacks.
      distractors:
        - text: Reducing the tax on profits from steel company shares that are held for at least ten years
          reason: repeats the remedy for impatience, a diagnosis that the author rejects.
        - text: Guaranteeing to buy the output of the first full-size plant that succeeds
          reason: enlarges the reward for success without revealing failure any sooner or more cheaply.
        - text: Matching private funds once a process has worked on a laboratory bench
          reason: relies on a test that the author says is uninformative in heavy industry.
        - text: Releasing grants in stages as each part of a plant is built
          reason: copies the form of staging, but nothing is learned until the plant is finished.
      solution:
        The last sentence recommends spending on "whatever would allow a bad idea in that field to be
        recognized sooner." The trouble in heavy industry is that only a full-size plant reveals whether
        a process works. A facility that answers the question cheaply would let investors proceed in
        stages.

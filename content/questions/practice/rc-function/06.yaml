- id: reference-groups
  text: >-
    Personality questionnaires ask people to rate their agreement with statements such as "I am always
    on time." Within a single country the answers are informative: those who describe themselves as
    conscientious go on to earn better grades and to live longer. It seemed a natural step, therefore,
    to compare national averages. The results were startling. Countries widely known for punctuality and
    long working hours ranked near the bottom in conscientiousness, and some researchers announced that
    national reputations had been exposed as baseless.


    Psychologist Noor Havili was unconvinced. She assembled measures that required no one to describe
    anything: the accuracy of clocks in banks, the speed with which postal clerks completed a standard
    transaction. These agreed closely with one another and with national reputations, and they were, if
    anything, negatively related to the questionnaire averages. The reason, she proposes, is that a
    statement like "I am always on time" contains no unit of measurement. Respondents must supply one,
    and they do so by comparing themselves with the people around them. A man of a given height may call
    himself tall in one country and short in another without being mistaken in either. Where standards
    of punctuality are severe, a person who is late twice a year may sincerely report a failing.


    The problem is not confined to comparisons among nations. A demanding school that succeeds in
    improving its pupils' work habits may also raise their notion of what hard work is, so that their
    ratings of their own diligence fall. Officials who propose to reward schools on the basis of such
    ratings should take note. None of this means that questionnaires should be discarded, for people who
    share a frame of reference can still be ranked by them. But the very feature that would make two
    groups interesting to compare, a difference in their norms, is the one that makes their answers
    incomparable.
  questions:
    - id: clocks
      difficulty: 0.3
      stem: Havili's use of bank clocks and postal transactions was most likely intended to
      key:
        text: measure the conscientiousness of nations without relying on what people say about themselves
        reason: explains why she chose measures that "required no one to describe anything."
      distractors:
        - text: test whether self-ratings predict conduct among people within a single country
          reason: names something already established; her measures were for comparing one country with another.
        - text: separate the efficiency of a nation's institutions from the character of its citizens
          reason: divides two things that she links, using the one as a measure of the other.
        - text: give respondents in different countries a common standard for rating themselves
          reason: has respondents using the measures, which required no one to describe anything.
        - text: identify the respondents who had deliberately given false answers
          reason: assumes dishonesty, though she regards the answers as sincere.
      solution:
        The questionnaires and the national reputations disagreed, and some researchers blamed the
        reputations. To decide which was at fault, Havili needed a third source that was free of
        self-description. Clocks and transaction times record behavior directly, and they sided with the
        reputations.
    - id: height
      difficulty: -0.8
      stem:
        The author mentions a man who may "call himself tall in one country and short in another" in order
        to
      key:
        text: show how a self-description depends on the people nearby
        reason: uses height to clarify what happens when people rate their punctuality.
      distractors:
        - text: contrast a trait that can be measured with one that cannot
          reason: draws a contrast, although height is offered as a parallel to punctuality.
        - text: suggest that some cultures place a higher value on modesty
          reason: explains the answers by modesty, while the man is accurate in both countries.
        - text: illustrate how people adjust their conduct to new surroundings
          reason: has the man changing, though only the group around him is different.
        - text: point out a difficulty in translating questionnaires into other languages
          reason: raises translation, which is not the problem that Havili identifies.
      solution:
        The sentence before says that respondents rate themselves by comparison with the people around
        them. Height makes the point easy to see, because the man's actual height obviously stays fixed
        while the right word for it changes. The next sentence carries the lesson back to punctuality.
    - id: school
      difficulty: 0.9
      stem: The author's discussion of a demanding school serves primarily to
      key:
        text: show that the same problem could mislead officials who evaluate schools
        reason: covers both the wider application and the warning to officials.
      distractors:
        - text: present experimental evidence that confirms Havili's explanation of the national rankings
          reason: mistakes a hypothetical case, marked by "may," for a reported study.
        - text: suggest that low self-ratings may be a cause of high achievement rather than a result
          reason: makes self-criticism the cause, whereas the school's standards lower the ratings.
        - text: identify a setting in which shared norms make self-ratings trustworthy
          reason: reverses the example, in which changing norms make the ratings misleading.
        - text: warn that rewarding a measure gives people a motive to falsify it
          reason: supposes dishonest answers, although the pupils' lower ratings are sincere.
      solution:
        The paragraph opens, "The problem is not confined to comparisons among nations," so the school
        is a new application of the same idea. Its pupils work harder but rate themselves lower.
        Officials who rewarded high ratings would therefore punish the very schools that had done the
        most good.
    - id: sound
      difficulty: 1.1
      stem:
        The author would be most likely to regard which of the following uses of self-ratings of diligence
        as sound?
      key:
        text: Predicting which of the cadets in an academy's senior class will go on to earn the best grades
        reason: ranks people who share a frame of reference.
      distractors:
        - text: Comparing two schools whose pupils were admitted by lottery, one strict and one lenient
          reason: has comparable pupils, but the two schools would give them different standards of diligence.
        - text:
            Measuring how much recruits' diligence changes between enlistment and the end of a rigorous
            training course
          reason: follows the same people, but the training is likely to change their standard.
        - text: Ranking the offices of one company in several countries, using a single language
          reason: removes problems of translation but leaves each office with its own local norms.
        - text: Tracking one nation's workers over fifty years with unchanged questions
          reason: keeps the wording constant, though the norms behind the answers may shift over time.
      solution:
        'The author keeps one use for questionnaires: ranking "people who share a frame of reference."
        Any comparison across different norms is suspect, whether the norms differ by country,
        institution or period. The before-and-after design is the trap, since a demanding program
        changes the yardstick along with the person.'
- id: heavy-hydrogen
  text: >-
    Most chemical reactions proceed through a series of steps, and the intermediate products are often
    too short-lived to be observed. Chemists who wish to know which step limits the overall rate must
    therefore resort to indirect methods. One of the most useful exploits deuterium, a form of hydrogen
    that has the same chemical properties as the ordinary kind but twice the mass. A bond between carbon
    and deuterium vibrates more sluggishly than one between carbon and ordinary hydrogen, and it takes
    somewhat more energy to break. If a particular hydrogen atom in a molecule is replaced by deuterium
    and the reaction becomes several times slower, the bond to that atom is very probably being broken
    in the slowest step.


    The converse does not hold as one might suppose. An unchanged rate does not show that the bond
    remains intact, only that its breaking is not what holds things up. A restaurant whose meals are
    delayed by a shortage of ovens will serve them no later if the waiters are made to walk a little
    more slowly.


    What began as a diagnostic tool has lately become a method of design. The liver disposes of many
    drugs by breaking a carbon-hydrogen bond, and placing deuterium at the vulnerable position can
    prolong a drug's action without altering the way it fits its target. One such compound need be taken
    only half as often as its conventional counterpart. Investors who concluded that any drug could be
    improved in this way, however, have mostly been disappointed. Some drugs are excreted unchanged by
    the kidneys. Others are cleared as fast as the blood can deliver them to the liver, so that modestly
    slowing the chemistry there makes no difference. And the liver's enzymes, thwarted at one position,
    frequently attack another, sometimes yielding by-products that the original drug never formed in
    quantity.
  questions:
    - id: waiters
      difficulty: 0.8
      stem:
        In the author's comparison involving a restaurant, making the waiters walk more slowly corresponds
        to
      key:
        text: placing deuterium in a bond that is broken during one of the faster steps
        reason: slows a real part of the process that is not the bottleneck.
      distractors:
        - text: placing deuterium in a bond that is broken during the slowest step of a reaction
          reason: would correspond to slowing the ovens, and it would delay the result.
        - text: placing deuterium in a bond that remains intact throughout a reaction
          reason: slows no step at all, whereas the waiters perform a real step that is slowed.
        - text: slowing one step of a reaction until it becomes the step that limits the rate
          reason: would delay the result, while in the restaurant the meals arrive no later.
        - text: blocking one position in a molecule so that an enzyme attacks another
          reason: borrows from the discussion of drugs; the waiters take no alternative route.
      solution:
        The comparison explains how a bond can be broken without affecting the overall rate. The ovens
        are the slowest step. The waiters perform a necessary step that has time to spare, so hindering
        them changes nothing. That matches putting deuterium in a bond that breaks in a fast step.
    - id: half
      difficulty: -0.7
      stem: The author mentions a compound that "need be taken only half as often" primarily in order to
      key:
        text: show that deuterium has been used successfully to prolong the action of a drug
        reason: gives a real instance of the design method just described.
      distractors:
        - text: suggest that the benefit of deuterium is proportional to its added mass
          reason: links "half as often" to twice the mass, a coincidence that the author never uses.
        - text: illustrate how deuterium can reveal the slowest step in a reaction
          reason: returns to the diagnostic use, though the example shows a method of design.
        - text: indicate the degree of improvement that can be expected for most other drugs
          reason: generalizes as the disappointed investors did.
        - text: concede that the gain from deuterium is one of convenience only
          reason: belittles a result that the author presents as the technique's success.
      solution:
        The sentence follows the claim that deuterium at the vulnerable position "can prolong a drug's
        action," and it supplies a case in which that happened. The author then warns against assuming
        that the case is typical, so it shows only that the method can work.
    - id: kidneys
      difficulty: 0.1
      stem: The last three sentences of the passage serve primarily to
      key:
        text: explain why deuterium fails to improve many drugs
        reason: gives three reasons that the investors were disappointed.
      distractors:
        - text: question the reliability of deuterium as a means of identifying the slowest step in a reaction
          reason: turns limits on drug design into doubts about the diagnostic tool.
        - text: identify the conditions under which a drug's fit to its target is altered
          reason: concerns the fit to a target, which deuterium is said to leave unchanged.
        - text: show that a technique's apparent failures have a single underlying cause
          reason: 'merges three distinct reasons: excretion, blood flow, and attack at another position.'
        - text: suggest that investors gave up on a technique too soon
          reason: reverses the criticism, which is that investors expected too much of it.
      solution:
        'These sentences follow the statement that investors who expected any drug to be improvable
        "have mostly been disappointed." Each gives one reason: the bond may never be broken, its
        breaking may not be the limiting step, or the liver may simply attack the molecule elsewhere.'
    - id: candidate
      difficulty: 1.2
      stem:
        On the basis of the passage, which of the following drugs would be the most promising candidate
        for improvement by means of deuterium?
      key:
        text: One whose removal depends on how fast an enzyme breaks one particular carbon-hydrogen bond
        reason: has the right bond in the limiting step and leaves the enzyme no alternative.
      distractors:
        - text: One that is removed within minutes by an enzyme able to break any of several of its
            carbon-hydrogen bonds
          reason: lets the enzyme, thwarted at one position, simply attack the molecule at another.
        - text:
            One whose removal by the liver is so efficient that it depends only on the rate at which blood
            flows there
          reason: is limited by delivery, so slower chemistry would make no difference.
        - text:
            One that has a single weak carbon-hydrogen bond and must be taken hourly because it is excreted
            unchanged
          reason: needs longer action, but its removal involves no bond for deuterium to strengthen.
        - text: One whose effect is limited by how closely one carbon-hydrogen bond fits its target
          reason: has a problem of fit, which deuterium is said to do nothing to alter.
      solution: Use the three failures as a checklist. The drug must be cleared by the breaking of a
        carbon-hydrogen bond; that step must be what limits the rate; and the enzyme must have no other
        position to attack. Only one choice passes all three tests.
- id: switchboard
  text: >-
    The first telephone exchanges hired teenage boys, who had served the telegraph companies well as
    messengers. Within a decade the boys had been almost entirely replaced by young women. Company
    histories attribute the change to the boys' rudeness, and economists to the low wages at which women
    could be hired. Neither explanation is sufficient. Rude employees can be disciplined, and the boys
    had been paid no more than the women who succeeded them.


    What the companies were selling, historian Odile Ferrant argues, was not yet a utility but a luxury.
    An early subscription cost about a fifth of a laborer's annual earnings, and subscribers, who were
    accustomed to servants, expected to lift the receiver, ask for a person by name, and have the rest
    attended to. Operators tracked down doctors, took messages, and remembered who was out of town. The
    companies wanted employees with the speech and manners of the middle class who would nevertheless
    accept a servant's role, and educated women, being barred from most other occupations, were the one
    group in which the two could be found together.


    Ferrant's argument helps to explain a puzzle in the history of technology. A workable automatic
    switch was patented around 1890, and small independent companies serving farmers and tradesmen soon
    adopted it. The dominant company, with far greater capital and the best engineers in the industry,
    held out for nearly thirty years, maintaining that customers should not be asked to do the work of
    dialing. Its engineers also cited the difficulty of automating large urban exchanges, and the
    difficulty was real. But the company was just as slow to convert its exchanges in small towns.


    The end came when the telephone's very success made personal service a fiction. By 1920 an urban
    operator handled several hundred calls an hour and was permitted to utter only a few prescribed
    phrases. Having required her to behave like a machine, the company found that subscribers did not
    greatly mind when she was replaced by one.
  questions:
    - id: paid
      difficulty: 0.4
      stem: The author notes that the boys "had been paid no more than the women" in order to
      key:
        text: counter the economists' explanation of why women were hired
        reason: answers the economists' explanation directly.
      distractors:
        - text: suggest that low pay was responsible for the boys' discourtesy to subscribers
          reason: merges two explanations that the author takes up separately.
        - text: show that the companies were willing to pay a premium for good manners
          reason: may sound like Ferrant's view, but the remark only denies that women were cheaper.
        - text: suggest that two rival explanations are really one and the same
          reason: merges the two explanations, which the sentence dismisses on separate grounds.
        - text: explain why automation offered the companies little saving
          reason: carries the remark into the later discussion of switches, where wages play no part.
      solution:
        The sentence disposes of two explanations in order. "Rude employees can be disciplined"
        answers the company histories, and the remark about pay answers the economists. If women were no
        cheaper than the boys whom they replaced, cheapness alone cannot be why they were hired.
    - id: cost
      difficulty: -1
      stem:
        The author compares the cost of an early subscription with a laborer's earnings primarily in order
        to
      key:
        text: support the claim that telephone service was at first a luxury
        reason: shows that only the well-to-do could have afforded it.
      distractors:
        - text: explain why independent companies were the first to automate
          reason: reaches ahead to the third paragraph, where the price of subscriptions is not mentioned.
        - text: indicate how much of the price went to operators' wages
          reason: concerns the companies' costs, while the figure shows who could afford to subscribe.
        - text: suggest why the companies were under pressure to hire cheaply
          reason: supports the explanation from low wages, which the author has just found insufficient.
        - text: account for the telephone's slow early growth
          reason: addresses a rate of growth that the passage never discusses.
      solution:
        The figure comes directly after Ferrant's claim that the companies were selling "not yet a
        utility but a luxury." A price equal to a fifth of a laborer's yearly income backs that claim
        and explains why the subscribers were people who expected personal service.
    - id: towns
      difficulty: 1.6
      stem:
        The statement that the dominant company "was just as slow to convert its exchanges in small towns"
        serves primarily to
      key:
        text: suggest that technical difficulty was not the main reason that the company put off automating
        reason: shows the delay persisting where the obstacle was absent.
      distractors:
        - text: suggest that a lack of competition allowed the company to put off new investment
          reason: supplies an explanation from monopoly, where the author's is a commitment to personal service.
        - text: show that the engineers had overstated the difficulty of automating urban exchanges
          reason: conflicts with the author's statement that the urban difficulty was real.
        - text: indicate that automation paid only where calls were numerous
          reason: overlooks that small independent companies had soon adopted the automatic switch.
        - text: concede that Ferrant's argument applies less well to small towns than to cities
          reason: takes as a concession what is really support for her argument.
      solution:
        'Two reasons for the delay are on the table: a commitment to personal service and the
        difficulty of automating big exchanges. Small towns separate them, because the difficulty did
        not apply there. Since the company delayed in small towns too, the service ideal is left as the
        better explanation.'
    - id: parallel
      difficulty: 1
      stem:
        Which of the following is most analogous to the development described in the last paragraph of the
        passage?
      key:
        text: A bank has its loan officers follow a formula, and borrowers later accept software in their place.
        reason: has a personal service drained of discretion first and automated painlessly afterward.
      distractors:
        - text:
            A hotel installs machines for checking in, and guests later come to regard a human clerk as a
            luxury worth paying for.
          reason: has automation raising the value of personal service, which in the passage had already vanished.
        - text:
            A factory installs robots that work faster than its employees, and the remaining employees are
            later told to match the robots' pace.
          reason: reverses the order, with machines arriving before the work is made mechanical.
        - text:
            A grocery has its customers scan their own purchases, and they later come to prefer doing the work
            themselves.
          reason: has tastes changing after automation, whereas the operator's job was made mechanical beforehand.
        - text: A railroad keeps its porters until rising wages leave it no choice but to replace them.
          reason: makes cost the cause and omits the earlier draining of personal service.
      solution:
        The sequence matters. First the pressure of volume reduced the operator to a few scripted
        phrases; then, because nothing personal was left to lose, customers accepted a machine. Look for
        a job that is made mechanical by the employer before it is actually mechanized.

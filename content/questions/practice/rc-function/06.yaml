- id: reference-groups
  text: >-
    Personality questionnaires ask people to rate their agreement with statements such as "I am
    always on time." Within a single country the answers are informative: those who describe
    themselves as conscientious go on to earn better grades and to live longer. It seemed a natural
    step, therefore, to compare national averages. The results were startling. Countries widely
    known for punctuality and long working hours ranked near the bottom in conscientiousness, and
    some researchers announced that national reputations had been exposed as baseless.


    Psychologist Noor Havili was unconvinced. She assembled measures that required no one to
    describe anything: the accuracy of clocks in banks, the speed with which postal clerks completed
    a standard transaction. These agreed closely with one another and with national reputations, and
    they were, if anything, negatively related to the questionnaire averages. The reason, she
    proposes, is that a statement like "I am always on time" contains no unit of measurement.
    Respondents must supply one, and they do so by comparing themselves with the people around them.
    A man of a given height may call himself tall in one country and short in another without being
    mistaken in either. Where standards of punctuality are severe, a person who is late twice a year
    may sincerely report a failing.


    The problem is not confined to comparisons among nations. A demanding school that succeeds in
    improving its pupils' work habits may also raise their notion of what hard work is, so that
    their ratings of their own diligence fall. Officials who propose to reward schools on the basis
    of such ratings should take note. None of this means that questionnaires should be discarded,
    for people who share a frame of reference can still be ranked by them. But the very feature that
    would make two groups interesting to compare, a difference in their norms, is the one that makes
    their answers incomparable.
  questions:
    - id: clocks
      difficulty: 0.3
      stem: Havili's use of bank clocks and postal transactions was most likely intended to
      key:
        text: provide a check on the questionnaires that did not depend on people's judgments of themselves
        reason: explains why she chose measures that "required no one to describe anything."
      distractors:
        - text: determine whether people in some occupations are more conscientious than people in others
          reason: compares jobs, whereas she compared countries.
        - text:
            show that the efficiency of a nation's institutions is unrelated to the character of its
            citizens
          reason: reverses her premise, which is that such measures do reflect conscientiousness.
        - text: discover how countries originally acquired their reputations for punctuality
          reason: concerns the history of the reputations, while she tested their accuracy.
        - text: identify the respondents who had deliberately given false answers
          reason: assumes dishonesty, though she regards the answers as sincere.
      solution:
        The questionnaires and the national reputations disagreed, and some researchers blamed the
        reputations. To decide which was at fault, Havili needed a third source that was free of
        self-description. Clocks and transaction times record behavior directly, and they sided with
        the reputations.
    - id: height
      difficulty: -0.8
      stem:
        The author mentions a man who may "call himself tall in one country and short in another" in
        order to
      key:
        text: show by a familiar case how a self-description depends on the comparison group
        reason: uses height to clarify what happens when people rate their punctuality.
      distractors:
        - text: suggest that physical traits vary among nations more than personality traits do
          reason: treats an analogy as a finding about the size of national differences.
        - text: illustrate the tendency of people to describe themselves in flattering terms
          reason: implies vanity, but the man is not mistaken in either country.
        - text: argue that people's personalities change when they move to a new country
          reason: misses that the man stays the same and only the standard changes.
        - text: point out a difficulty in translating questionnaires into other languages
          reason: raises translation, which is not the problem that Havili identifies.
      solution:
        The sentence before says that respondents rate themselves by comparison with the people
        around them. Height makes the point easy to see, because the man's actual height obviously
        stays fixed while the right word for it changes. The next sentence carries the lesson back
        to punctuality.
    - id: school
      difficulty: 0.9
      stem: The author's discussion of a demanding school serves primarily to
      key:
        text: extend Havili's reasoning to a setting in which ignoring it could cause success to be
          penalized
        reason: covers both the wider application and the warning to officials.
      distractors:
        - text: present experimental evidence that confirms Havili's explanation of the national rankings
          reason: mistakes a hypothetical case, marked by "may," for a reported study.
        - text: suggest that schools with severe standards tend to discourage pupils from working hard
          reason: confuses lower self-ratings with lower effort; the pupils' habits improve.
        - text:
            explain how the citizens of certain countries come to acquire their exacting standards of
            punctuality
          reason: ties the school to national differences, though it is offered as a separate case.
        - text: identify an exception to the rule that people judge themselves against those around them
          reason: is backward, since the school is another instance of that rule.
      solution:
        The paragraph opens, "The problem is not confined to comparisons among nations," so the
        school is a new application of the same idea. Its pupils work harder but rate themselves
        lower. Officials who rewarded high ratings would therefore punish the very schools that had
        done the most good.
    - id: sound
      difficulty: 1.1
      stem: The author would be most likely to regard which of the following uses of self-ratings of
        diligence as sound?
      key:
        text: Predicting which cadets in one academy class will complete the most assignments
        reason: ranks people who share a frame of reference.
      distractors:
        - text:
            Determining whether cadets at a military academy are more diligent than students at an art
            college
          reason: compares groups whose norms are likely to differ.
        - text:
            Measuring how much recruits' diligence changes between enlistment and the end of a rigorous
            training course
          reason: follows the same people, but the training is likely to change their standard.
        - text: Choosing among job applicants from several countries who have all answered the same questions
          reason: uses identical wording, which does not give the applicants identical standards.
        - text: Establishing whether today's workers are less diligent than workers surveyed fifty years ago
          reason: compares two eras, whose notions of hard work may well differ.
      solution: 'The author keeps one use for questionnaires: ranking "people who share a frame of
        reference." Any comparison across different norms is suspect, whether the norms differ by
        country, institution or period. The before-and-after design is the trap, since a demanding
        program changes the yardstick along with the person.'
- id: heavy-hydrogen
  text: >-
    Most chemical reactions proceed through a series of steps, and the intermediate products are
    often too short-lived to be observed. Chemists who wish to know which step limits the overall
    rate must therefore resort to indirect methods. One of the most useful exploits deuterium, a
    form of hydrogen that has the same chemical properties as the ordinary kind but twice the mass.
    A bond between carbon and deuterium vibrates more sluggishly than one between carbon and
    ordinary hydrogen, and it takes somewhat more energy to break. If a particular hydrogen atom in
    a molecule is replaced by deuterium and the reaction becomes several times slower, the bond to
    that atom is very probably being broken in the slowest step.


    The converse does not hold as one might suppose. An unchanged rate does not show that the bond
    remains intact, only that its breaking is not what holds things up. A restaurant whose meals are
    delayed by a shortage of ovens will serve them no later if the waiters are made to walk a little
    more slowly.


    What began as a diagnostic tool has lately become a method of design. The liver disposes of many
    drugs by breaking a carbon-hydrogen bond, and placing deuterium at the vulnerable position can
    prolong a drug's action without altering the way it fits its target. One such compound need be
    taken only half as often as its conventional counterpart. Investors who concluded that any drug
    could be improved in this way, however, have mostly been disappointed. Some drugs are excreted
    unchanged by the kidneys. Others are cleared as fast as the blood can deliver them to the liver,
    so that modestly slowing the chemistry there makes no difference. And the liver's enzymes,
    thwarted at one position, frequently attack another, sometimes yielding by-products that the
    original drug never formed in quantity.
  questions:
    - id: waiters
      difficulty: 0.8
      stem: In the author's comparison involving a restaurant, making the waiters walk more slowly
        corresponds to
      key:
        text: placing deuterium in a bond that is broken during one of a reaction's faster steps
        reason: slows a real part of the process that is not the bottleneck.
      distractors:
        - text: placing deuterium in a bond that is broken during the slowest step of a reaction
          reason: would correspond to slowing the ovens, and it would delay the result.
        - text: placing deuterium in a bond that remains intact throughout the course of a reaction
          reason:
            is tempting, but the waiters do take part in serving, as a bond that breaks takes part in
            reacting.
        - text: reducing the quantity of the starting material that is available for a reaction
          reason: changes the supply of ingredients, which is not what the substitution does.
        - text: prolonging the life of an intermediate product so that it can be observed
          reason: describes a direct method, which the comparison does not concern.
      solution:
        The comparison explains how a bond can be broken without affecting the overall rate. The
        ovens are the slowest step. The waiters perform a necessary step that has time to spare, so
        hindering them changes nothing. That matches putting deuterium in a bond that breaks in a
        fast step.
    - id: half
      difficulty: -0.7
      stem: The author mentions a compound that "need be taken only half as often" primarily in order to
      key:
        text: show that the use of deuterium to prolong a drug's action has succeeded in practice
        reason: gives a real instance of the design method just described.
      distractors:
        - text: suggest that drugs containing deuterium bind more tightly to their targets
          reason: conflicts with the statement that the fit to the target is unaltered.
        - text: warn that drugs containing deuterium may be dangerous if they are taken too frequently
          reason: reads a safety warning into what is presented as a benefit.
        - text: indicate the degree of improvement that can be expected for most other drugs
          reason: generalizes as the disappointed investors did.
        - text: explain why deuterium has twice the mass of ordinary hydrogen
          reason: links two unrelated figures and reverses cause and effect.
      solution:
        The sentence follows the claim that deuterium at the vulnerable position "can prolong a
        drug's action," and it supplies a case in which that happened. The author then warns against
        assuming that the case is typical, so it shows only that the method can work.
    - id: kidneys
      difficulty: 0.1
      stem: The last three sentences of the passage serve primarily to
      key:
        text: account for the failure of an expectation by listing ways in which a technique can fall short
        reason: gives three reasons that the investors were disappointed.
      distractors:
        - text: question the reliability of deuterium as a means of identifying the slowest step in a reaction
          reason: turns limits on drug design into doubts about the diagnostic tool.
        - text: describe the stages through which a typical drug passes as the body disposes of it
          reason: reads three separate cases as a single sequence.
        - text: argue that drugs cleared by the kidneys are safer than those cleared by the liver
          reason: makes a comparison of safety that the author never offers.
        - text: recommend several lines of research that investors have so far been unwilling to support
          reason: presents obstacles as though they were proposals.
      solution: 'These sentences follow the statement that investors who expected any drug to be
        improvable "have mostly been disappointed." Each gives one reason: the bond may never be
        broken, its breaking may not be the limiting step, or the liver may simply attack the
        molecule elsewhere.'
    - id: candidate
      difficulty: 1.2
      stem: On the basis of the passage, which of the following drugs would be the most promising
        candidate for improvement by means of deuterium?
      key:
        text:
          One whose removal is limited by the rate at which an enzyme breaks the only carbon-hydrogen
          bond it can reach
        reason: has the right bond in the limiting step and leaves the enzyme no alternative.
      distractors:
        - text:
            One whose removal is carried out by an enzyme that can break any of several carbon-hydrogen
            bonds with equal ease
          reason: invites the enzyme to shift its attack to another position.
        - text:
            One whose removal by the liver is so efficient that it depends only on the rate at which blood
            flows there
          reason: is limited by delivery, so slower chemistry would make no difference.
        - text:
            One that has numerous carbon-hydrogen bonds and leaves the body rapidly without being
            chemically altered
          reason: is excreted intact, so no bond is broken for deuterium to protect.
        - text:
            One that remains in the body for a suitable time but fits its target too loosely to be fully
            effective
          reason: needs a better fit, which deuterium does not change.
      solution: Use the three failures as a checklist. The drug must be cleared by the breaking of a
        carbon-hydrogen bond; that step must be what limits the rate; and the enzyme must have no
        other position to attack. Only one choice passes all three tests.
- id: switchboard
  text: >-
    The first telephone exchanges hired teenage boys, who had served the telegraph companies well as
    messengers. Within a decade the boys had been almost entirely replaced by young women. Company
    histories attribute the change to the boys' rudeness, and economists to the low wages at which
    women could be hired. Neither explanation is sufficient. Rude employees can be disciplined, and
    the boys had been paid no more than the women who succeeded them.


    What the companies were selling, historian Odile Ferrant argues, was not yet a utility but a
    luxury. An early subscription cost about a fifth of a laborer's annual earnings, and
    subscribers, who were accustomed to servants, expected to lift the receiver, ask for a person by
    name, and have the rest attended to. Operators tracked down doctors, took messages, and
    remembered who was out of town. The companies wanted employees with the speech and manners of
    the middle class who would nevertheless accept a servant's role, and educated women, being
    barred from most other occupations, were the one group in which the two could be found together.


    Ferrant's argument helps to explain a puzzle in the history of technology. A workable automatic
    switch was patented around 1890, and small independent companies serving farmers and tradesmen
    soon adopted it. The dominant company, with far greater capital and the best engineers in the
    industry, held out for nearly thirty years, maintaining that customers should not be asked to do
    the work of dialing. Its engineers also cited the difficulty of automating large urban
    exchanges, and the difficulty was real. But the company was just as slow to convert its
    exchanges in small towns.


    The end came when the telephone's very success made personal service a fiction. By 1920 an urban
    operator handled several hundred calls an hour and was permitted to utter only a few prescribed
    phrases. Having required her to behave like a machine, the company found that subscribers did
    not greatly mind when she was replaced by one.
  questions:
    - id: paid
      difficulty: 0.4
      stem: The author notes that the boys "had been paid no more than the women" in order to
      key:
        text: indicate that a saving in wages cannot account for the change in the workforce
        reason: answers the economists' explanation directly.
      distractors:
        - text: suggest that low pay was responsible for the boys' discourtesy to subscribers
          reason: merges two explanations that the author takes up separately.
        - text: show that the telephone companies treated their female employees unusually fairly
          reason: draws a moral about fairness from a point about costs.
        - text: explain why the boys were willing to leave the exchanges for other occupations
          reason: supposes that the boys chose to leave, though they were replaced.
        - text: support the account that is given in the histories written by the companies
          reason: assumes that rejecting one explanation favors the other, but both are found wanting.
      solution:
        The sentence disposes of two explanations in order. "Rude employees can be disciplined"
        answers the company histories, and the remark about pay answers the economists. If women
        were no cheaper than the boys whom they replaced, cheapness alone cannot be why they were
        hired.
    - id: cost
      difficulty: -1
      stem:
        The author compares the cost of an early subscription with a laborer's earnings primarily in
        order to
      key:
        text: support the claim that telephone service was at first a luxury
        reason: shows that only the well-to-do could have afforded it.
      distractors:
        - text: criticize the companies for paying their laborers too little
          reason: mistakes a yardstick for prices for a complaint about wages.
        - text: explain why the companies could afford the best engineers
          reason: links the price to a detail from a different part of the argument.
        - text: show that employing operators made the service needlessly costly
          reason: blames operators for the price, which the author does not do.
        - text: suggest that subscribers used the telephone to replace their servants
          reason: distorts the point that subscribers expected to be treated as servants treated them.
      solution:
        The figure comes directly after Ferrant's claim that the companies were selling "not yet a
        utility but a luxury." A price equal to a fifth of a laborer's yearly income backs that
        claim and explains why the subscribers were people who expected personal service.
    - id: towns
      difficulty: 1.6
      stem:
        The statement that the dominant company "was just as slow to convert its exchanges in small
        towns" serves primarily to
      key:
        text: suggest that a technical obstacle was not the main reason for the company's delay
        reason: shows the delay persisting where the obstacle was absent.
      distractors:
        - text: show that the company's engineers had exaggerated the difficulty of automating urban exchanges
          reason: conflicts with the author's statement that "the difficulty was real."
        - text: explain how independent companies were able to attract farmers and tradesmen as customers
          reason: offers a possible result of the delay and not the reason that it is mentioned.
        - text: indicate that the company cared less about rural subscribers than about urban ones
          reason: finds unequal treatment in a sentence that reports equal slowness.
        - text: concede that Ferrant's argument applies less well to small towns than to cities
          reason: takes as a concession what is really support for her argument.
      solution:
        'Two reasons for the delay are on the table: a commitment to personal service and the
        difficulty of automating big exchanges. Small towns separate them, because the difficulty
        did not apply there. Since the company delayed in small towns too, the service ideal is left
        as the better explanation.'
    - id: parallel
      difficulty: 1
      stem:
        Which of the following is most analogous to the development described in the last paragraph of
        the passage?
      key:
        text:
          A bank makes its loan officers follow a rigid formula, and borrowers later scarcely object
          when software takes over the decisions.
        reason: has a personal service drained of discretion first and automated painlessly afterward.
      distractors:
        - text:
            A hotel replaces its desk clerks with machines, and guests later complain so bitterly that the
            clerks have to be brought back.
          reason: shows customers who still valued the human service, unlike the subscribers.
        - text:
            A factory installs robots that work faster than its employees, and the remaining employees are
            later told to match the robots' pace.
          reason: reverses the order, with machines arriving before the work is made mechanical.
        - text:
            A tailor refuses to adopt sewing machines, and his customers later leave him for competitors
            who charge lower prices.
          reason: concerns losing business to rivals, which is not what the paragraph describes.
        - text:
            A clinic automates its billing, and its receptionists later find that they have more time to
            talk with the patients.
          reason: has automation restoring personal attention instead of following its loss.
      solution:
        The sequence matters. First the pressure of volume reduced the operator to a few scripted
        phrases; then, because nothing personal was left to lose, customers accepted a machine. Look
        for a job that is made mechanical by the employer before it is actually mechanized.

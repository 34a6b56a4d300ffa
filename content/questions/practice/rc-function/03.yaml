- id: rules-and-standards
  text: >-
    A legislature that wants motorists to slow down can forbid driving faster than fifty miles per
    hour, or it can forbid driving at an unreasonable speed. Legal theorists call the first kind of
    command a rule and the second a standard. The familiar view is that the choice is between
    predictability and fit: a rule tells people where they stand but treats an empty highway and an
    icy one alike, whereas a standard accommodates circumstances at the price of leaving everyone to
    guess.


    That contrast, however, confuses two separate questions. Nothing prevents a rule from being
    finely tailored; a tax code may run to thousands of pages of distinctions. Nor are standards
    always subtle in practice, since a jury told to consider all the circumstances may in fact
    consider two. The essential difference is one of timing. The content of a rule is worked out
    before people act, and that of a standard afterward.


    Seen in this way, the choice resembles a manufacturer's decision whether to build a mold or to
    carve each piece by hand. Formulating a good rule requires a costly investigation, but the cost
    is incurred once. A standard is nearly free to enact, but the investigation must be conducted
    anew in each dispute, and also by each conscientious citizen who tries to anticipate the result.
    What chiefly matters, then, is how often the same situation will arise. To specify in advance
    the proper response to an event that will probably never occur is to waste the effort.


    It might be objected that a standard, once applied by a court, becomes a precedent and
    thereafter functions as a rule, so that society obtains rules for exactly those situations that
    prove to need them. So it does, eventually. But decades may pass before a suitable case reaches
    a court of sufficient authority, and all who must act in the interval bear the cost of not
    knowing.
  questions:
    - id: tax
      difficulty: 0.7
      stem: The author mentions a tax code in the second paragraph primarily in order to
      key:
        text: challenge the assumption that rules must be insensitive to circumstances
        reason: offers a body of rules that draws very many distinctions.
      distractors:
        - text: illustrate the waste involved in providing for events that rarely occur
          reason: borrows a point from the third paragraph, where taxes are not mentioned.
        - text: suggest that rules can become too complicated for citizens to predict their effect
          reason: makes a common complaint about tax law, but not the one the author is making.
        - text: identify an area of law in which standards would be preferable to rules
          reason: reads a recommendation into an example that carries none.
        - text: show that legislatures draw finer distinctions than juries are permitted to draw
          reason: misreads the jury example; juries may consider everything but often do not.
      solution:
        The example follows the claim "Nothing prevents a rule from being finely tailored" and
        exists to support it. The familiar view holds that rules are crude and standards sensitive.
        A code with thousands of pages of distinctions shows that a rule can fit circumstances very
        closely.
    - id: mold
      difficulty: -0.5
      stem: In the author's comparison of lawmaking to manufacturing, building a mold corresponds to
      key:
        text: conducting one costly investigation in order to formulate a rule before people act
        reason: matches a large initial expense that then serves for every later case.
      distractors:
        - text: enacting a broadly worded command whose meaning courts will determine later
          reason: describes adopting a standard, which costs almost nothing at the start.
        - text: examining the particular facts of each dispute after it has arisen
          reason: corresponds to the other option, carving each piece by hand.
        - text: seeking legal advice about how a court is likely to view one's conduct
          reason: is a cost that citizens bear repeatedly under a standard.
        - text: imposing the same penalty on everyone who commits an offense
          reason: picks up the uniformity of molded objects, but the comparison concerns costs.
      solution:
        'A mold is expensive to make but is made only once, after which each piece is cheap. The
        next sentence says the same of a rule: it "requires a costly investigation, but the cost is
        incurred once." Hand carving, with its repeated effort, stands for a standard.'
    - id: apply
      difficulty: 1.1
      stem:
        The author's reasoning would most strongly favor using a standard rather than a rule to govern
        which of the following?
      key:
        text: The precautions to be taken in salvaging shipwrecks, which are rare and seldom alike
        reason: involves situations that do not recur, so advance specification would mostly be wasted.
      distractors:
        - text: The disposal of a solvent that thousands of dry cleaners use in much the same way
          reason: describes a constantly repeated situation, the ideal case for a rule.
        - text: The rest periods of truck drivers, for which the safe minimum is very costly to determine
          reason: tempts with high cost, but a costly inquiry into a common situation is best made once.
        - text: The dosage labels on common medicines, which must reflect many differences among patients
          reason: tempts with complexity, but the author says that rules can be finely tailored.
        - text: The refunds owed for canceled flights, which are small in amount but often disputed
          reason: involves frequent disputes, each of which a standard would require investigating anew.
      solution:
        For this author, "what chiefly matters" is how often the same situation arises, and not
        how complicated it is. Rules suit recurring situations because the cost of working them out
        is spread over many cases. A standard suits conduct that is infrequent and different each
        time.
    - id: last
      difficulty: 0.5
      stem:
        Which of the following best describes the function of the last paragraph in relation to the
        passage as a whole?
      key:
        text:
          It grants that a process may reduce a drawback of standards but argues that the process is
          slow.
        reason: tracks both the concession, "So it does," and the reply about decades of waiting.
      distractors:
        - text:
            It raises an objection to the author's analysis and shows that the objection rests on a
            factual error.
          reason: overstates the reply, since the author agrees that precedents become rules.
        - text:
            It returns to the familiar view described at the outset and concedes that this view is largely
            correct.
          reason: invents a retreat; the author continues to reason in terms of timing and cost.
        - text:
            It proposes a reform that would allow courts to establish precedents more quickly than they
            now do.
          reason: turns a complaint about delay into a proposal that is never made.
        - text:
            It extends the author's analysis by arguing that courts write better rules than legislatures
            do.
          reason: compares the quality of rules, whereas the paragraph concerns when they arrive.
      solution:
        The paragraph has two moves. An objector says that precedent turns standards into rules
        just where rules are needed, which would remove the cost of repeated investigation. The
        author accepts this with the word "eventually" and then points to the uncertainty that
        people suffer in the meantime.
- id: lime-juice
  text: >-
    Medical knowledge is usually assumed to accumulate, but the history of scurvy shows that it can
    also be lost. By 1800 the British navy was issuing lemon juice to its sailors, and a disease
    that had disabled whole fleets virtually disappeared. No one knew why the remedy worked. The
    vitamin that it supplies would not be isolated for more than a century, and most physicians
    credited the juice's acidity.


    In the 1860s the navy replaced Mediterranean lemons with West Indian limes, which could be had
    from British plantations and were, reassuringly, even more sour. Limes in fact contain
    considerably less of the vitamin, and much of what they had was destroyed when the juice was
    passed through copper pipes. Yet scurvy did not return to the fleet. During the same years steam
    power had so shortened voyages that sailors were seldom without fresh food for the two or three
    months that the disease takes to appear. The navy was like a householder whose lock has broken
    in a year when no burglar happens to call.


    The test came in the polar regions. When an Arctic expedition of the 1870s, amply supplied with
    lime juice, was crippled by scurvy, physicians drew the apparently reasonable conclusion that
    citrus had never been a true preventive. They noted, too, that some explorers had stayed healthy
    through entire winters with no fruit at all, living on freshly killed meat, which, as is now
    known, contains modest amounts of the vitamin. A new theory accounted neatly for both
    observations: scurvy was a kind of poisoning, caused by tainted canned food. Expeditions of the
    early twentieth century accordingly inspected their cans with great care, and suffered from a
    disease that their great-grandfathers had known how to prevent. The physicians had not ignored
    the evidence. They had been defeated by it, because a remedy that is not understood can be
    altered in some essential respect without anyone's noticing.
  questions:
    - id: sour
      difficulty: 0.9
      stem: The author describes limes as "reassuringly" sour most likely in order to
      key:
        text: indicate how a mistaken explanation made a harmful change seem safe
        reason: connects the belief in acidity with the navy's confidence in the substitute.
      distractors:
        - text: suggest that sailors accepted the new juice more readily than the old
          reason: concerns the sailors' tastes, which the passage never mentions.
        - text: identify the property of citrus fruit that protects against the disease
          reason: adopts the physicians' error; the protection came from a vitamin.
        - text: imply that officials concealed their commercial motive for the change
          reason: alleges deception, though the word conveys sincere but misplaced confidence.
        - text: explain why the juice was damaged by its contact with copper pipes
          reason: offers a chemical link that the author does not draw.
      solution:
        "Ask who was reassured, and why. The first paragraph says that physicians credited the
        juice's acidity. To anyone holding that theory, a fruit that was more sour would seem at
        least as effective. The word is ironic: it shows a false theory hiding the weakness of the
        replacement."
    - id: lock
      difficulty: -0.2
      stem:
        In the author's comparison of the navy to a householder, the fact that "no burglar happens to
        call" corresponds to the fact that
      key:
        text: sailors were seldom without fresh food long enough for the disease to appear
        reason: is the lucky absence of a threat that kept the failed defense from being tested.
      distractors:
        - text: the juice issued to sailors had lost much of its power to prevent the disease
          reason: corresponds to the broken lock and not to the absent burglar.
        - text: the substance responsible for the remedy's success had not yet been identified by anyone
          reason: explains the navy's ignorance but is not the missing threat.
        - text: the navy could obtain its fruit without relying on foreign suppliers
          reason: gives a motive for the change, which has no counterpart in the comparison.
        - text: lemon juice had virtually eliminated the disease from the fleet
          reason: describes the earlier period, when the lock was still working.
      solution:
        Map each part of the comparison. The lock is the juice, and its breaking is the switch to
        a weak substitute. The burglar is the danger that the juice guards against, a long spell
        without fresh food. Steam power kept that danger away, so nobody discovered the failure.
    - id: meat
      difficulty: 1.2
      stem:
        The author's remark that freshly killed meat "contains modest amounts of the vitamin" serves
        primarily to
      key:
        text: supply the true explanation of an observation that physicians misread
        reason: tells the reader why the explorers stayed well, which physicians put down to avoiding cans.
      distractors:
        - text: support the physicians' conclusion that citrus had never prevented scurvy
          reason: endorses a conclusion that the author regards as false.
        - text: fault the physicians for overlooking information that was available to them
          reason: ignores "as is now known" and the denial that they neglected evidence.
        - text: suggest that meat would have protected the fleet better than lemon juice did
          reason: ranks two remedies, although the meat's content is called only modest.
        - text: account for the outbreak of scurvy on the Arctic expedition of the 1870s
          reason: attaches the remark to the wrong group; it concerns explorers who stayed healthy.
      solution:
        The phrase "as is now known" marks an aside from the present day. Physicians saw healthy
        men who ate no fruit and concluded that diet mattered only because canned food was tainted.
        The aside lets the reader see that the same fact fits the vitamin explanation perfectly
        well.
    - id: parallel
      difficulty: 1
      stem:
        Which of the following situations best illustrates the general point made in the last sentence
        of the passage?
      key:
        text: A pottery switches to a clay that looks the same but lacks a mineral nobody knew was
          important, and later blames its kilns when pots crack.
        reason: has a poorly understood method changed in a vital respect, with the failure then
          misdiagnosed.
      distractors:
        - text:
            A bakery knowingly replaces butter with a cheaper fat, accepting some loss of flavor, and
            later finds that few customers have noticed.
          reason: involves a change whose effect the bakery understands from the start.
        - text:
            A mill receives repeated warnings from its engineers that a dam is weakening but disregards
            them because repairs would be expensive.
          reason: shows people ignoring evidence, which the author says the physicians did not do.
        - text:
            A vineyard follows a traditional pruning method exactly for centuries, with good results,
            before botanists discover why it works.
          reason: features a method that is not understood but is never altered.
        - text:
            A dye works loses its formula when the only employee who knows it retires, and it spends years
            trying to recreate the color.
          reason: describes knowledge lost in a way that everyone notices at once.
      solution:
        'The last sentence has three elements: a practice works for unknown reasons, it is changed
        in the respect that matters, and nobody realizes that anything important has changed. Check
        each choice for all three. Several show lost or missing knowledge, but only one includes the
        unnoticed alteration.'
- id: innovation-prizes
  text: >-
    A sponsor who wants a technical problem solved can pay for effort, by awarding a grant, or for
    results, by offering a prize. The grant requires the sponsor to judge in advance who is likely
    to succeed. The prize does not, and this is its great merit when the source of a solution is
    unpredictable. In a study of several hundred contests posted by industrial laboratories,
    management researcher Priya Castellane found that entrants were more likely to win when the
    problem lay outside their own field. A question about separating frozen oil from water, which
    had defeated petroleum engineers for years, was answered by a dairy technologist. Specialists in
    the relevant field, Castellane notes, tend to try what the sponsor's own staff has already
    tried.


    Enthusiasts add that prizes are a bargain, since contestants together often spend many times the
    amount of the award. From the sponsor's point of view, so they are. But the losers' expenditures
    do not cease to be costs merely because they appear in someone else's accounts, and much of that
    spending duplicates the work of other entrants. Contestants understand the odds, moreover: as a
    field grows more crowded, each has less reason to try hard. For a problem that demands sustained
    application of known methods, a sponsor may do better to admit just two or three competitors.
    Only when success depends on hitting upon an unusual approach does the benefit of additional
    entrants outweigh the slackening of each.


    Finally, a prize requires that success be defined before anyone knows what it will look like.
    One government offered an award for a refrigerator that used a third less electricity than
    existing models. The winning design met every stated condition and was so large and expensive
    that hardly anyone bought it. A grant officer, watching such a machine take shape, could have
    asked for something else.
  questions:
    - id: dairy
      difficulty: -1.1
      stem: The author mentions a dairy technologist in the first paragraph primarily in order to
      key:
        text: give an example of a problem that was solved by someone outside the relevant field
        reason: illustrates the finding reported in the sentence just before it.
      distractors:
        - text: suggest that petroleum engineers are less well trained than other specialists
          reason: draws an insulting general conclusion that the passage does not support.
        - text: show that industrial laboratories are reluctant to seek help with their problems
          reason: conflicts with the hundreds of contests that such laboratories posted.
        - text: point out an exception to the pattern that Castellane observed in her study
          reason: reverses the relation, since the case fits her pattern exactly.
        - text: identify the kind of researcher who is most likely to receive a grant
          reason: confuses prizes with grants, which would probably have gone to an oil specialist.
      solution:
        A specific case that directly follows a general finding is usually there to illustrate it.
        Castellane found that outsiders were more likely to win contests, and a dairy expert who
        solved an oil problem is just such an outsider, one whom no sponsor would have picked in
        advance.
    - id: accounts
      difficulty: 0.8
      stem: The author's statement that the losers' expenditures "appear in someone else's accounts"
        serves primarily to
      key:
        text: suggest that a claimed advantage of prizes reflects too narrow a point of view
        reason: shows that the bargain exists for the sponsor but not when all costs are counted.
      distractors:
        - text: accuse sponsors of misreporting the amounts that they spend on their contests
          reason: takes a figure of speech as a charge of false bookkeeping.
        - text: dispute the claim that contestants together spend more than the award is worth
          reason: denies a fact that the author accepts and builds upon.
        - text: recommend that sponsors reimburse unsuccessful entrants for part of their costs
          reason: supplies a remedy that the author never proposes.
        - text: explain why the total cost of a contest is difficult for researchers to measure
          reason: raises a problem of measurement, while the point is about who pays.
      solution:
        'Enthusiasts call prizes a bargain because others do most of the spending. The author
        agrees only "from the sponsor''s point of view" and then widens the frame: money spent by
        losers is still spent, often on duplicated work. The cost has been shifted and not saved.'
    - id: limit
      difficulty: 1
      stem:
        On the basis of the passage, a sponsor would have the best reason to restrict a contest to a
        few entrants if the goal were to
      key:
        text: translate a large body of software into a newer language by standard but laborious techniques
        reason: calls for sustained use of known methods, where each entrant's effort matters most.
      distractors:
        - text: find some way of detecting a contaminant that has eluded all of the usual chemical tests
          reason: requires an unusual approach, so additional entrants are worth having.
        - text: discover a commercial use for a waste product that experts in the industry consider worthless
          reason: depends on an unexpected idea, probably from someone outside the industry.
        - text:
            attract as much total spending by the contestants as possible in return for a modest cash
            award
          reason: is the enthusiasts' aim, which the passage associates with large fields.
        - text:
            explain a recurring equipment failure whose cause might lie in any of a dozen scientific
            fields
          reason: makes the source of the solution unpredictable, which favors open entry.
      solution:
        The second paragraph sets out a trade-off. More entrants bring more approaches but less
        effort from each. A small field is therefore best when the method is already known and only
        hard work is needed; a large field is best when someone must stumble on a new idea.
    - id: fridge
      difficulty: 0.3
      stem:
        The example of the refrigerator is used in the passage to illustrate which of the following
        points?
      key:
        text: Criteria fixed at the outset may fail to capture what a sponsor really wants.
        reason: fits a winner that met every condition and was nonetheless of little use.
      distractors:
        - text: Contestants will break the rules of a contest if they are not closely watched.
          reason: misdescribes the winner, which satisfied every stated condition.
        - text: Governments are less skillful than private firms at designing contests.
          reason: makes the sponsor's identity the issue, though no such comparison appears.
        - text: Consumers care less about saving energy than public officials suppose.
          reason: draws a lesson about buyers, whereas the paragraph concerns a weakness of prizes.
        - text: Ambitious technical targets tend to discourage capable people from entering.
          reason: concerns entry, but the target in the example was attempted and reached.
      solution:
        "The paragraph's first sentence states the point: a prize requires success to be defined
        before anyone knows what it will look like. The government wanted to save electricity, which
        requires that people buy the machine, but its conditions left out size and price and could
        not be revised along the way."

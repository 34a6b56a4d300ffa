- id: rules-and-standards
  text: >-
    A legislature that wants motorists to slow down can forbid driving faster than fifty miles per hour,
    or it can forbid driving at an unreasonable speed. Legal theorists call the first kind of command a
    rule and the second a standard. The familiar view is that the choice is between predictability and
    fit: a rule tells people where they stand but treats an empty highway and an icy one alike, whereas
    a standard accommodates circumstances at the price of leaving everyone to guess.


    That contrast, however, confuses two separate questions. Nothing prevents a rule from being finely
    tailored; a tax code may run to thousands of pages of distinctions. Nor are standards always subtle
    in practice, since a jury told to consider all the circumstances may in fact consider two. The
    essential difference is one of timing. The content of a rule is worked out before people act, and
    that of a standard afterward.


    Seen in this way, the choice resembles a manufacturer's decision whether to build a mold or to carve
    each piece by hand. Formulating a good rule requires a costly investigation, but the cost is
    incurred once. A standard is nearly free to enact, but the investigation must be conducted anew in
    each dispute, and also by each conscientious citizen who tries to anticipate the result. What
    chiefly matters, then, is how often the same situation will arise. To specify in advance the proper
    response to an event that will probably never occur is to waste the effort.


    It might be objected that a standard, once applied by a court, becomes a precedent and thereafter
    functions as a rule, so that society obtains rules for exactly those situations that prove to need
    them. So it does, eventually. But decades may pass before a suitable case reaches a court of
    sufficient authority, and all who must act in the interval bear the cost of not knowing.
  questions:
    - id: tax
      difficulty: 0.7
      stem: The author mentions a tax code in the second paragraph primarily in order to
      key:
        text: show that a rule can be written to take account of a great many particular circumstances
        reason: offers a body of rules that draws very many distinctions.
      distractors:
        - text: illustrate the waste involved in providing for events that rarely occur
          reason: borrows a point from the third paragraph, where taxes are not mentioned.
        - text: challenge the assumption that rules are more predictable than standards
          reason: targets the wrong half of the familiar view; the example concerns fit.
        - text: suggest that a sufficiently detailed rule becomes in effect a standard
          reason: blurs a distinction that the author bases on timing and not on detail.
        - text: illustrate how precedents accumulate into a rule
          reason: borrows from the last paragraph, whereas a tax code is written in advance.
      solution:
        The example follows the claim "Nothing prevents a rule from being finely tailored" and exists
        to support it. The familiar view holds that rules are crude and standards sensitive. A code with
        thousands of pages of distinctions shows that a rule can fit circumstances very closely.
    - id: mold
      difficulty: -0.5
      stem: In the author's comparison of lawmaking to manufacturing, building a mold corresponds to
      key:
        text: working out the content of a law in advance of people's conduct
        reason: matches a large initial expense that then serves for every later case.
      distractors:
        - text: enacting a broadly worded command whose meaning courts will determine later
          reason: describes adopting a standard, which costs almost nothing at the start.
        - text: treating unlike cases alike for the sake of predictability
          reason: returns to the familiar view, while the comparison concerns when costs are incurred.
        - text: letting one court's decision govern later disputes
          reason: describes precedent, which is introduced only afterward as an objection to the analysis.
        - text: trying to anticipate how a court will view one's conduct
          reason: names a cost that each citizen repeats under a standard, like carving by hand.
      solution:
        'A mold is expensive to make but is made only once, after which each piece is cheap. The next
        sentence says the same of a rule: it "requires a costly investigation, but the cost is incurred
        once." Hand carving, with its repeated effort, stands for a standard.'
    - id: apply
      difficulty: 1.1
      stem:
        The author's reasoning would most strongly favor using a standard rather than a rule to govern
        which of the following?
      key:
        text: The precautions to be taken in salvaging the occasional shipwreck, no two alike
        reason: involves situations that do not recur, so advance specification would mostly be wasted.
      distractors:
        - text: The speed of trucks on highways where conditions change from hour to hour
          reason: calls for fit, but a rule can be tailored and the situation recurs constantly.
        - text: The rest periods of truck drivers, for which the safe minimum is very costly to determine
          reason: tempts with high cost, but a costly inquiry into a common situation is best made once.
        - text: The dosage of common medicines, which must reflect many differences among patients
          reason: involves many distinctions, yet they recur often enough to repay working them out once.
        - text: The refunds owed for canceled flights, each too small to justify a lawsuit
          reason: describes a frequent situation, in which one investigation can settle countless cases.
      solution:
        For this author, "what chiefly matters" is how often the same situation arises, and not how
        complicated it is. Rules suit recurring situations because the cost of working them out is
        spread over many cases. A standard suits conduct that is infrequent and different each time.
    - id: last
      difficulty: 0.5
      stem:
        Which of the following best describes the function of the last paragraph in relation to the
        passage as a whole?
      key:
        text: It considers an objection to the author's analysis and finds that it has only limited force.
        reason: tracks both the concession, "So it does," and the reply about decades of waiting.
      distractors:
        - text:
            It identifies a drawback of rules that offsets the advantage established in the preceding
            paragraph.
          reason: misplaces the drawback, since the cost of not knowing belongs to standards.
        - text:
            It returns to the familiar view described at the outset and concedes that this view is largely
            correct.
          reason: invents a retreat; the author continues to reason in terms of timing and cost.
        - text: It argues that the distinction drawn earlier matters little because it disappears in the long run.
          reason: adopts the objection, which the author answers by pointing to the decades of waiting.
        - text: It answers an objection by denying that the process on which it relies occurs.
          reason: overlooks the words "So it does, eventually," which grant that the process occurs.
      solution:
        The paragraph has two moves. An objector says that precedent turns standards into rules just
        where rules are needed, which would remove the cost of repeated investigation. The author
        accepts this with the word "eventually" and then points to the uncertainty that people suffer in
        the meantime.
- id: lime-juice
  text: >-
    Medical knowledge is usually assumed to accumulate, but the history of scurvy shows that it can also
    be lost. By 1800 the British navy was issuing lemon juice to its sailors, and a disease that had
    disabled whole fleets virtually disappeared. No one knew why the remedy worked. The vitamin that it
    supplies would not be isolated for more than a century, and most physicians credited the juice's
    acidity.


    In the 1860s the navy replaced Mediterranean lemons with West Indian limes, which could be had from
    British plantations and were, reassuringly, even more sour. Limes in fact contain considerably less
    of the vitamin, and much of what they had was destroyed when the juice was passed through copper
    pipes. Yet scurvy did not return to the fleet. During the same years steam power had so shortened
    voyages that sailors were seldom without fresh food for the two or three months that the disease
    takes to appear. The navy was like a householder whose lock has broken in a year when no burglar
    happens to call.


    The test came in the polar regions. When an Arctic expedition of the 1870s, amply supplied with lime
    juice, was crippled by scurvy, physicians drew the apparently reasonable conclusion that citrus had
    never been a true preventive. They noted, too, that some explorers had stayed healthy through entire
    winters with no fruit at all, living on freshly killed meat, which, as is now known, contains modest
    amounts of the vitamin. A new theory accounted neatly for both observations: scurvy was a kind of
    poisoning, caused by tainted canned food. Expeditions of the early twentieth century accordingly
    inspected their cans with great care, and suffered from a disease that their great-grandfathers had
    known how to prevent. The physicians had not ignored the evidence. They had been defeated by it,
    because a remedy that is not understood can be altered in some essential respect without anyone's
    noticing.
  questions:
    - id: sour
      difficulty: 0.9
      stem: The author describes limes as "reassuringly" sour most likely in order to
      key:
        text: explain why the navy saw no danger in the change
        reason: connects the belief in acidity with the navy's confidence in the substitute.
      distractors:
        - text: imply that a commercial decision was disguised as a medical one
          reason: alleges a pretext, though physicians sincerely credited acidity with the cure.
        - text: suggest that a more potent remedy was undone by careless handling
          reason: takes sourness for potency, when limes held less of the vitamin from the start.
        - text: identify the clue that should have alerted physicians
          reason: treats sourness as a warning, although it had no bearing on the vitamin.
        - text: explain why the juice was damaged by its contact with copper pipes
          reason: offers a chemical link that the author does not draw.
      solution:
        "Ask who was reassured, and why. The first paragraph says that physicians credited the juice's
        acidity. To anyone holding that theory, a fruit that was more sour would seem at least as
        effective. The word is ironic: it shows a false theory hiding the weakness of the replacement."
    - id: lock
      difficulty: -0.2
      stem:
        In the author's comparison of the navy to a householder, the fact that "no burglar happens to
        call" corresponds to the fact that
      key:
        text: voyages had become too short for scurvy to develop among sailors
        reason: is the lucky absence of a threat that kept the failed defense from being tested.
      distractors:
        - text: the juice issued to sailors had lost much of its power to prevent the disease
          reason: corresponds to the broken lock and not to the absent burglar.
        - text: no physician had thought to question the role of acidity
          reason: explains why the lock broke unnoticed, not why nothing came to test it.
        - text: fresh meat protected some explorers who had no fruit
          reason: concerns later polar expeditions, whereas the comparison describes the navy's fleet.
        - text: no one had yet isolated the vitamin
          reason: describes ignorance of how the lock worked, not the absence of a threat.
      solution:
        Map each part of the comparison. The lock is the juice, and its breaking is the switch to a
        weak substitute. The burglar is the danger that the juice guards against, a long spell without
        fresh food. Steam power kept that danger away, so nobody discovered the failure.
    - id: meat
      difficulty: 1.2
      stem:
        The author's remark that freshly killed meat "contains modest amounts of the vitamin" serves
        primarily to
      key:
        text: explain why some explorers stayed healthy without fruit
        reason: tells the reader why the explorers stayed well, which physicians put down to avoiding cans.
      distractors:
        - text: concede that the theory of tainted cans was partly correct
          reason: reverses its effect, since the vitamin explains the observation without any poisoning.
        - text: fault the physicians for overlooking information that was available to them
          reason: ignores "as is now known" and the denial that they neglected evidence.
        - text: identify the discovery that finally discredited the theory of poisoning
          reason: gives the fact a role in ending the theory, which the passage never describes.
        - text: explain why the weakness of lime juice went unnoticed in the fleet
          reason: confuses the explorers' meat with the short steam voyages that protected the fleet.
      solution:
        The phrase "as is now known" marks an aside from the present day. Physicians saw healthy men
        who ate no fruit and concluded that diet mattered only because canned food was tainted. The
        aside lets the reader see that the same fact fits the vitamin explanation perfectly well.
    - id: parallel
      difficulty: 1
      stem:
        Which of the following situations best illustrates the general point made in the last sentence of
        the passage?
      key:
        text:
          A pottery switches to a clay that seems equivalent to its old one and, when its pots begin to
          crack, blames its kilns.
        reason: has a poorly understood method changed in a vital respect, with the failure then misdiagnosed.
      distractors:
        - text:
            A bakery keeps an unnecessary step in its recipe for generations because no one knows which of the
            steps matter.
          reason: shows ignorance preserving a practice, whereas the passage's remedy was altered without notice.
        - text:
            A mill's engineers become so attached to a theory that they dismiss each report that conflicts
            with it.
          reason: has experts ignoring evidence, which the author says that the physicians did not do.
        - text: A vineyard stops spraying because its long success has convinced the owners that the pest is gone.
          reason: has a remedy knowingly dropped, not unknowingly changed in an essential respect.
        - text: A dye works loses a formula that was never written down when its oldest employee retires.
          reason: describes a loss that everyone notices, with no hidden change in a working method.
      solution:
        'The last sentence has three elements: a practice works for unknown reasons, it is changed in
        the respect that matters, and nobody realizes that anything important has changed. Check each
        choice for all three. Several show lost or missing knowledge, but only one includes the
        unnoticed alteration.'
- id: innovation-prizes
  text: >-
    A sponsor who wants a technical problem solved can pay for effort, by awarding a grant, or for
    results, by offering a prize. The grant requires the sponsor to judge in advance who is likely to
    succeed. The prize does not, and this is its great merit when the source of a solution is
    unpredictable. In a study of several hundred contests posted by industrial laboratories, management
    researcher Priya Castellane found that entrants were more likely to win when the problem lay outside
    their own field. A question about separating frozen oil from water, which had defeated petroleum
    engineers for years, was answered by a dairy technologist. Specialists in the relevant field,
    Castellane notes, tend to try what the sponsor's own staff has already tried.


    Enthusiasts add that prizes are a bargain, since contestants together often spend many times the
    amount of the award. From the sponsor's point of view, so they are. But the losers' expenditures do
    not cease to be costs merely because they appear in someone else's accounts, and much of that
    spending duplicates the work of other entrants. Contestants understand the odds, moreover: as a
    field grows more crowded, each has less reason to try hard. For a problem that demands sustained
    application of known methods, a sponsor may do better to admit just two or three competitors. Only
    when success depends on hitting upon an unusual approach does the benefit of additional entrants
    outweigh the slackening of each.


    Finally, a prize requires that success be defined before anyone knows what it will look like. One
    government offered an award for a refrigerator that used a third less electricity than existing
    models. The winning design met every stated condition and was so large and expensive that hardly
    anyone bought it. A grant officer, watching such a machine take shape, could have asked for
    something else.
  questions:
    - id: dairy
      difficulty: -1.1
      stem: The author mentions a dairy technologist in the first paragraph primarily in order to
      key:
        text: give an example of a problem that was solved by someone from an unrelated field
        reason: illustrates the finding reported in the sentence just before it.
      distractors:
        - text: show that contestants often duplicate the work of a sponsor's staff
          reason: describes the specialists, whereas the dairy technologist tried something that they had not.
        - text: suggest that a problem had been wrongly defined by its sponsor
          reason: borrows the difficulty of defining success, which is raised only in the last paragraph.
        - text: point out an exception to the pattern that Castellane observed in her study
          reason: reverses the relation, since the case fits her pattern exactly.
        - text: illustrate the value of sustained use of known methods
          reason: names the kind of problem for which the author advises admitting few competitors.
      solution:
        A specific case that directly follows a general finding is usually there to illustrate it.
        Castellane found that outsiders were more likely to win contests, and a dairy expert who solved
        an oil problem is just such an outsider, one whom no sponsor would have picked in advance.
    - id: accounts
      difficulty: 0.8
      stem:
        The author's statement that the losers' expenditures "appear in someone else's accounts" serves
        primarily to
      key:
        text: dispute the idea that prizes are cheap once the costs of everyone involved are counted
        reason: shows that the bargain exists for the sponsor but not when all costs are counted.
      distractors:
        - text: suggest that sponsors end up repaying contestants' costs through larger awards
          reason: returns the cost to sponsors, for whom the author agrees that prizes are a bargain.
        - text: explain why contestants keep entering contests that they are unlikely to win
          reason: concerns the entrants' motives, though they are said to understand the odds.
        - text: question the enthusiasts' estimate of how much contestants spend
          reason: disputes a figure that the author accepts and merely interprets differently.
        - text: explain why the total cost of a contest is difficult for researchers to measure
          reason: raises a problem of measurement, while the point is about who pays.
      solution:
        'Enthusiasts call prizes a bargain because others do most of the spending. The author agrees
        only "from the sponsor''s point of view" and then widens the frame: money spent by losers is
        still spent, often on duplicated work. The cost has been shifted and not saved.'
    - id: limit
      difficulty: 1
      stem:
        On the basis of the passage, a sponsor would have the best reason to restrict a contest to a few
        entrants if the goal were to
      key:
        text: translate a large body of software into a newer language by standard methods
        reason: calls for sustained use of known methods, where each entrant's effort matters most.
      distractors:
        - text: detect a contaminant that only a few specialists have ever studied, all without success
          reason: suggests inviting the specialists, but their failure is what makes outsiders valuable.
        - text: find a use for a waste product that the sponsor's own staff considers worthless
          reason: depends on an unusual idea, for which additional entrants are worth the slackening.
        - text: explain a rare equipment failure that has resisted years of sustained effort
          reason: mentions effort, but known methods have failed, so an unusual approach is needed.
        - text: devise an adhesive that works on a wholly new principle
          reason: requires hitting upon a novel approach, which favors a crowded field.
      solution:
        The second paragraph sets out a trade-off. More entrants bring more approaches but less effort
        from each. A small field is therefore best when the method is already known and only hard work
        is needed; a large field is best when someone must stumble on a new idea.
    - id: fridge
      difficulty: 0.3
      stem:
        The example of the refrigerator is used in the passage to illustrate which of the following
        points?
      key:
        text: A prize may be won by something that its sponsor does not really want.
        reason: fits a winner that met every condition and was nonetheless of little use.
      distractors:
        - text: A demanding target can deter the very entrants who are best able to meet it.
          reason: concerns who enters, whereas this target was met by the winning design.
        - text: A sponsor that revises its conditions midway weakens contestants' reason to try.
          reason: describes a revision, which is just what the prize's sponsor could not make.
        - text: An invention's reward should reflect the cost of developing it.
          reason: concerns the size of the award, while the trouble lay in its conditions.
        - text: Outsiders' solutions tend to be ingenious but impractical.
          reason: links the example to the first paragraph, though the winner is never called an outsider.
      solution:
        "The paragraph's first sentence states the point: a prize requires success to be defined
        before anyone knows what it will look like. The government wanted to save electricity, which
        requires that people buy the machine, but its conditions left out size and price and could not
        be revised along the way."

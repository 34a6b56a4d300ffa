- id: long-possession
  text: >-
    Under the doctrine of adverse possession, a person who occupies another's land openly and
    without permission for a long enough period, often twelve years, becomes its owner. Students
    encountering the rule for the first time tend to call it legalized theft. The traditional reply
    is that it rewards those who put land to use and penalizes owners who neglect it. But this
    defense has worn badly. An owner who leaves a forest untouched may be making the best possible
    use of it, and the law does not otherwise require people to exploit what they own.


    A better justification begins with the buyer of an ordinary house. The seller's title is only as
    good as that of the previous owner, and so on backward indefinitely; a forged signature or an
    overlooked heir in 1890 could in principle undo every later sale. Adverse possession cuts the
    chain. The buyer need only establish that the seller and the seller's predecessors have been in
    undisturbed occupation for twelve years. The doctrine's chief beneficiaries, on this view, are
    not the rare squatters whose victories are reported in the newspapers but the millions of
    rightful owners who are spared the expense of proving that they are rightful. To judge the rule
    by the cases that reach court is like judging a vaccine by its side effects.


    This justification, however, is hostage to circumstances. Where the state maintains a conclusive
    register of ownership, a buyer can learn who holds title by consulting a single entry, and
    ancient defects are already harmless. Several countries with such registers have accordingly all
    but abolished the doctrine. Most have kept one exception. Registers seldom fix boundaries to the
    inch, and when a fence has stood for decades a foot from its proper line, with both neighbors
    believing it correct, the law still prefers the fence to the map.
  questions:
    - id: forest
      difficulty: 0
      stem: The author mentions an owner who "leaves a forest untouched" primarily in order to
      key:
        text: challenge an assumption behind one defense of the doctrine
        reason: shows that unused land is not necessarily neglected or wasted.
      distractors:
        - text: illustrate the kind of neglect that the doctrine rightly penalizes
          reason: takes the side of the traditional reply, which the author is criticizing.
        - text: argue that the law should do more to protect undeveloped land
          reason: turns a counterexample into a proposal about conservation.
        - text: explain why some occupations go unnoticed for twelve years
          reason: raises the difficulty of detection, which the passage does not discuss.
        - text: support the students' view that the doctrine cannot be justified
          reason: overlooks that the author goes on to offer a better justification.
      solution:
        The example follows "this defense has worn badly." The traditional defense assumes that
        using land is better than leaving it alone. An untouched forest may be the best use of the
        land, so the assumption fails. The author rejects this one argument without rejecting the
        doctrine.
    - id: vaccine
      difficulty: 1.1
      stem:
        In the author's comparison of the doctrine to a vaccine, the vaccine's side effects correspond
        to
      key:
        text: the occasional instances in which an owner loses land to someone who had no right to occupy it
        reason: are the rare, visible harms of a rule whose benefits are widespread and unseen.
      distractors:
        - text: the expenses that buyers incur in investigating the history of a property
          reason: correspond to the disease, the trouble that the rule prevents.
        - text: the forgeries and other defects that lie hidden in old transfers of land
          reason: belong to the problem being treated and are not results of the treatment.
        - text: the savings enjoyed by owners whose titles are never challenged
          reason: correspond to the vaccine's benefit and not to its harm.
        - text: the costs to the state of maintaining a register of ownership
          reason: concern an alternative remedy that is introduced only later.
      solution:
        A vaccine does great good invisibly, through illnesses that never occur, and a little harm
        conspicuously. The doctrine likewise spares millions of owners an expense that they never
        notice, while its few bad results, the squatters' victories, reach the courts and the
        newspapers.
    - id: country
      difficulty: 0.7
      stem:
        The author's reasoning suggests that the doctrine of adverse possession would be most valuable
        in a country in which
      key:
        text: land is often sold and old deeds are scattered and unreliable
        reason: presents many buyers with just the uncertainty that the doctrine removes.
      distractors:
        - text: a great deal of fertile land is left uncultivated by its wealthy owners
          reason: appeals to the traditional defense, which the author rejects.
        - text: a conclusive register records every owner
          reason: describes the situation in which the doctrine is least needed.
        - text: newspapers take a close interest in disputes between owners and squatters
          reason: concerns publicity, which has no bearing on the rule's usefulness.
        - text: all land was first granted by the state, with clear records, ten years ago
          reason: leaves no long chain of title for the doctrine to cut.
      solution:
        For the author, the doctrine's value lies in sparing buyers from tracing ownership into
        the distant past. It is worth most where that tracing is often needed and hard to do, and
        least where a register or a short, clear history already settles the matter.
    - id: last
      difficulty: -0.5
      stem:
        Which of the following best describes the function of the final paragraph in relation to the
        paragraph that precedes it?
      key:
        text: It identifies a condition under which the justification loses force.
        reason: fits the point that a conclusive register does the doctrine's job.
      distractors:
        - text: It offers further examples of the defects in title that were just described.
          reason: misses the turn signaled by "however."
        - text: It shows that the justification just presented rests on a logical error.
          reason: overstates the point; the reasoning is sound where there is no register.
        - text: It returns to the traditional defense and restates it in a stronger form.
          reason: finds a revival of the argument about land use, which never reappears.
        - text: It criticizes several countries for abandoning a useful legal rule.
          reason: mistakes the tone, since "accordingly" presents their decision as sensible.
      solution: The paragraph opens by saying that the justification is "hostage to circumstances,"
        meaning that it holds only in some conditions. Where a register already makes old defects
        harmless, the doctrine has little left to do, apart from settling small errors in
        boundaries.
- id: self-touch
  text: >-
    It is nearly impossible to tickle oneself. The usual explanation is that whenever the brain
    issues a command to move, it also uses a copy of the command to predict the sensations that the
    movement will cause, and it turns down its response to whatever matches the prediction. The
    arrangement has an obvious use. An animal's own movements produce a continual barrage of
    sensation, against which the touch of a predator or a parasite would otherwise be as hard to
    detect as a whisper at a construction site.


    There is, however, a simpler possibility: perhaps any touch feels weaker when one knows that it
    is coming. To separate the two accounts, neuroscientist Amara Quist had volunteers press a lever
    with one hand, causing a probe to tap the other. The taps felt fainter than identical taps
    delivered by the machine alone, even when the machine's taps were announced by a countdown. When
    Quist introduced a delay of a fifth of a second between press and tap, the self-produced taps
    regained almost their full strength. Yet after several hundred trials with the same delay, the
    delayed taps had grown faint, and it was an immediate tap that now felt strong.


    The mechanism has a curious social consequence. Quist asked pairs of volunteers to take turns
    pressing on each other's fingers, each privately instructed to reproduce exactly the force just
    received. The forces rose by about a third at every turn, and each participant afterward
    supposed that the other had been told to press harder. When the participants instead controlled
    the pressure by turning a dial, an action whose consequences for the skin the brain has little
    practice in predicting, they matched the forces accurately. Parents who hear two children each
    insist that the other hit harder may wish to consider that both are reporting their experience
    faithfully.
  questions:
    - id: whisper
      difficulty: -1.2
      stem: The author mentions "a whisper at a construction site" primarily in order to
      key:
        text: convey the problem that the brain's predictions help to solve
        reason: shows how an important touch could be lost amid self-produced sensation.
      distractors:
        - text: suggest that hearing is less sensitive than the sense of touch
          reason: treats a figure of speech as a comparison between the senses.
        - text: describe the conditions under which Quist tested her volunteers
          reason: mistakes an analogy for a detail of the experiment.
        - text: explain how predators avoid being heard
          reason: takes the image literally and shifts attention to the predator's methods.
        - text: give an example of a sensation that the brain is able to predict
          reason: reverses the roles, since the whisper stands for the unexpected signal.
      solution:
        The image explains why the arrangement is useful. The construction noise stands for the
        flood of sensation caused by an animal's own movements, and the whisper for a faint touch
        from outside. Turning down the first makes it possible to notice the second.
    - id: countdown
      difficulty: 0.6
      stem: In Quist's experiment, announcing the machine's taps with a countdown served primarily to
      key:
        text: make those taps as expected as the ones that the volunteers produced by their own movements
        reason: equalizes foreknowledge so that only the movement differs.
      distractors:
        - text: help the volunteers to press the lever at exactly the right moment
          reason: misplaces the countdown, which accompanied taps that involved no pressing.
        - text: distract the volunteers from the sensation produced by the probe
          reason: is the opposite of its effect, which was to alert them.
        - text: ensure that the two kinds of tap were delivered with equal force
          reason: confuses the physical strength of the taps with warning of them.
        - text: accustom the volunteers to a delay between press and tap
          reason: borrows from a later stage of the experiment.
      solution:
        The simpler account says that a touch feels weak whenever one knows it is coming. To test
        that, Quist needed taps that were foreseen but not self-produced, and the countdown supplied
        them. Self-produced taps still felt fainter, so mere expectation is not the explanation.
    - id: trials
      difficulty: 1.2
      stem: The result that Quist obtained "after several hundred trials" is presented primarily as
        evidence that
      key:
        text: the brain revises its predictions about a movement in the light of experience
        reason: explains why the weakening moved to the timing that had become usual.
      distractors:
        - text: the skin becomes less sensitive when it is tapped repeatedly
          reason: cannot explain why an immediate tap now felt strong.
        - text: the simpler of the two accounts is correct after all
          reason: ignores the countdown result, which that account still cannot explain.
        - text: the brain cannot detect delays as brief as a fifth of a second
          reason: conflicts with the different feel of delayed and immediate taps.
        - text: volunteers press less forcefully as they become tired
          reason: would weaken taps of both timings, if it affected them at all.
      solution:
        'Attend to both halves of the result: delayed taps became faint, and immediate taps became
        strong. Fatigue or numbness would have dulled both. The reversal shows that the brain had
        learned a new interval between action and sensation and was now suppressing whatever arrived
        on that schedule.'
    - id: apply
      difficulty: 1
      stem:
        Which of the following would be best explained by the mechanism that accounts for the results
        described in the last paragraph?
      key:
        text:
          A massage student, asked to copy the pressure that her teacher has just applied to her arm,
          consistently presses too hard.
        reason: has a person underfeeling her own force and so exceeding the one she received.
      distractors:
        - text:
            A pianist, asked to repeat a passage that her teacher has just played, consistently strikes
            the keys too softly.
          reason: shows an error in the opposite direction from the one predicted.
        - text: A boxer, angered by a blow that he considers unfair, deliberately hits back as hard as he can.
          reason: involves intended escalation, whereas the volunteers were trying to match.
        - text:
            A crane operator, using an unfamiliar set of dials, repeatedly applies too much force to a
            load.
          reason: involves indirect control, the condition in which the bias disappeared.
        - text: A patient, warned that an injection is about to be given, finds it more painful than usual.
          reason: concerns a touch produced by someone else.
      solution:
        The forces grew because each person felt his or her own pressing as weaker than it was and
        pushed harder to compensate, while sincerely trying to match. The parallel case needs a
        direct, self-produced force, an honest attempt to copy and an error on the side of too much.
- id: island-literacy
  text: >-
    When American missionaries printed the first spelling sheet in the Hawaiian language in 1822,
    almost no one in the islands could read. Within about a dozen years, by most estimates, a
    majority of adults could. Mission publications, written partly for donors at home, presented
    this as the fruit of the missionaries' labor. Yet there were at the time only a few dozen
    missionaries in the islands, many still struggling with the language, and there were some nine
    hundred schools.


    The schools were the work of the chiefs. Having observed that foreign captains could make
    agreements and convey orders by means of paper, the ruling families first insisted on being
    taught themselves, and for a time forbade the instruction of commoners. Once they had mastered
    the skill, they dispatched members of their households to every district, with orders that the
    people build schoolhouses and feed the teachers. A pupil who had learned the spelling book was
    sent to the next valley to teach it. It helped that the newly devised alphabet had only twelve
    letters, each with a consistent sound, so that an adult could learn in weeks what takes an
    English-speaking child years. But equally simple alphabets were devised for other Pacific
    languages, and where local leaders were indifferent, reading spread slowly.


    The missionaries had intended literacy as a path to scripture, and for some years they
    controlled the only presses. Hawaiians had additional purposes. They wrote letters in such
    numbers that paper ran short. In 1861 a group of them founded a newspaper independent of the
    mission, over its strenuous objections, and filled the columns with political argument and with
    the very chants and tales of the old gods that the missionaries had hoped reading would
    displace. Readers wrote in to correct one another's versions. The resulting archive is today
    among the largest written records of an oral tradition made by the people to whom the tradition
    belonged.
  questions:
    - id: numbers
      difficulty: -0.6
      stem:
        The author contrasts the number of missionaries with the number of schools primarily in order
        to
      key:
        text:
          suggest that the missionaries could not have done most of the teaching for which they took
          credit
        reason: uses the mismatch to undercut the account in the mission's publications.
      distractors:
        - text: emphasize how hard each of the missionaries must have been obliged to work
          reason: accepts the mission's account, although "Yet" signals a challenge to it.
        - text: question whether a majority of adults had really learned to read
          reason: doubts the achievement, whereas the author disputes only who brought it about.
        - text: explain why the mission needed to appeal to donors for more money
          reason: connects the figures to fundraising, which is mentioned only as a source of bias.
        - text: show that more schools were built than the population required
          reason: compares schools with pupils, though the comparison is with teachers.
      solution:
        The figures follow "Yet," so they are meant to tell against the claim that literacy was
        the missionaries' doing. A few dozen people with a weak grasp of the language could not have
        run nine hundred schools. That prepares for the next paragraph's statement that the chiefs
        were responsible.
    - id: other
      difficulty: 1.1
      stem: The author refers to the alphabets devised for other Pacific languages most likely in order to
      key:
        text: show that one favorable factor was not enough by itself
        reason: points to places that had simple spelling but lacked leaders' support.
      distractors:
        - text: deny that the simplicity of the Hawaiian alphabet made reading easier to learn
          reason: contradicts the author's statement that it helped.
        - text: identify the model for the Hawaiian alphabet
          reason: suggests a line of descent that the passage does not trace.
        - text: suggest that missionaries elsewhere were less diligent than those in Hawaii
          reason: locates the difference in the missionaries and not in local leaders.
        - text: illustrate how far the influence of the Hawaiian chiefs eventually extended
          reason: has the chiefs acting in other islands, which is never claimed.
      solution:
        'Having admitted that an easy alphabet helped, the author must keep it from displacing the
        main explanation. Other islands provide the comparison: equally easy alphabets, indifferent
        leaders and slow progress. The difference in Hawaii must therefore have been the backing of
        the chiefs.'
    - id: chants
      difficulty: 0.4
      stem: The author's description of the contents of the newspaper founded in 1861 serves primarily to
      key:
        text: show a skill being turned to ends that its introducers opposed
        reason: fits the printing of traditions that the missionaries had hoped to displace.
      distractors:
        - text: demonstrate that most Hawaiians had rejected the missionaries' religion
          reason: goes beyond "additional purposes," which does not imply rejecting scripture.
        - text: suggest that writing distorted traditions that had been transmitted orally
          reason: reads a loss into what the author presents as preservation.
        - text: explain why the chiefs had at first forbidden the instruction of commoners
          reason: links the newspaper to a decision made decades earlier.
        - text: account for the shortage of paper that developed in the islands
          reason: misassigns the shortage, which is attributed to letter writing.
      solution:
        'The paragraph contrasts what the missionaries intended with what Hawaiians did. The words
        "the very chants and tales" stress the irony: reading was supposed to replace the old
        traditions and became the means of recording them. The newspaper is the chief example of
        Hawaiians'' own purposes.'
    - id: spread
      difficulty: 0.1
      stem:
        Which of the following programs spreads a skill in a manner most similar to that described in
        the second paragraph?
      key:
        text:
          Village heads learn to graft trees and then order villagers to learn, each learner going on to
          train others.
        reason: combines leaders who learn first, their authority and pupils who become teachers.
      distractors:
        - text:
            Foreign experts travel from village to village, personally demonstrating a method of purifying
            water to every household.
          reason: resembles the mission's version of events, which the author rejects.
        - text:
            Young people pick up a new way of sending messages from one another, despite the efforts of
            their elders to stop them.
          reason: has learners teaching learners but lacks direction from above.
        - text:
            A government pays a cash reward to any citizen who passes an examination in bookkeeping after
            studying alone.
          reason: relies on individual incentives with no chain of teaching.
        - text:
            A guild's masters learn a new technique of dyeing and permanently restrict it to members of
            their own families.
          reason: matches only the brief first stage, before the chiefs spread the skill.
      solution:
        'The Hawaiian pattern has three steps: local rulers acquire the skill, they use their
        authority to have everyone taught, and each pupil becomes a teacher. Several choices have
        one of these features. Only the grafting program has all three.'

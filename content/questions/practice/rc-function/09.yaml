- id: long-possession
  text: >-
    Under the doctrine of adverse possession, a person who occupies another's land openly and without
    permission for a long enough period, often twelve years, becomes its owner. Students encountering
    the rule for the first time tend to call it legalized theft. The traditional reply is that it
    rewards those who put land to use and penalizes owners who neglect it. But this defense has worn
    badly. An owner who leaves a forest untouched may be making the best possible use of it, and the law
    does not otherwise require people to exploit what they own.


    A better justification begins with the buyer of an ordinary house. The seller's title is only as
    good as that of the previous owner, and so on backward indefinitely; a forged signature or an
    overlooked heir in 1890 could in principle undo every later sale. Adverse possession cuts the chain.
    The buyer need only establish that the seller and the seller's predecessors have been in undisturbed
    occupation for twelve years. The doctrine's chief beneficiaries, on this view, are not the rare
    squatters whose victories are reported in the newspapers but the millions of rightful owners who are
    spared the expense of proving that they are rightful. To judge the rule by the cases that reach
    court is like judging a vaccine by its side effects.


    This justification, however, is hostage to circumstances. Where the state maintains a conclusive
    register of ownership, a buyer can learn who holds title by consulting a single entry, and ancient
    defects are already harmless. Several countries with such registers have accordingly all but
    abolished the doctrine. Most have kept one exception. Registers seldom fix boundaries to the inch,
    and when a fence has stood for decades a foot from its proper line, with both neighbors believing it
    correct, the law still prefers the fence to the map.
  questions:
    - id: forest
      difficulty: 0
      stem: The author mentions an owner who "leaves a forest untouched" primarily in order to
      key:
        text: point out a flaw in the argument traditionally used to defend the doctrine
        reason: shows that unused land is not necessarily neglected or wasted.
      distractors:
        - text: illustrate the kind of neglect that the doctrine rightly penalizes
          reason: takes the side of the traditional reply, which the author is criticizing.
        - text: identify a cost that the author's own justification must outweigh
          reason: ties the example to the later argument, though it is aimed at the traditional one.
        - text: introduce an exception that most countries have preserved
          reason: confuses the forest with the misplaced fence of the last paragraph.
        - text: show that the doctrine gives owners a motive to waste resources
          reason: alleges an effect on conduct, while the example questions what counts as neglect.
      solution:
        The example follows "this defense has worn badly." The traditional defense assumes that using
        land is better than leaving it alone. An untouched forest may be the best use of the land, so
        the assumption fails. The author rejects this one argument without rejecting the doctrine.
    - id: vaccine
      difficulty: 1.1
      stem: In the author's comparison of the doctrine to a vaccine, the vaccine's side effects correspond to
      key:
        text: the cases in which squatters win title to land
        reason: are the rare, visible harms of a rule whose benefits are widespread and unseen.
      distractors:
        - text: the expenses that buyers incur in investigating the history of a property
          reason: correspond to the disease, the trouble that the rule prevents.
        - text: the forged signatures that the passage of time renders harmless
          reason: corresponds to the disease that the vaccine prevents, not to its side effects.
        - text: the lawsuits that rightful owners never have to bring
          reason: corresponds to the vaccine's unseen benefit, the illnesses that never occur.
        - text: the precautions that absent owners must take
          reason: names a cost that the passage never mentions and that does not reach court.
      solution:
        A vaccine does great good invisibly, through illnesses that never occur, and a little harm
        conspicuously. The doctrine likewise spares millions of owners an expense that they never
        notice, while its few bad results, the squatters' victories, reach the courts and the
        newspapers.
    - id: country
      difficulty: 0.7
      stem:
        The author's reasoning suggests that the doctrine of adverse possession would be most valuable in
        a country in which
      key:
        text: land is often sold and the old deeds are scattered and unreliable
        reason: presents many buyers with just the uncertainty that the doctrine removes.
      distractors:
        - text: a great deal of fertile land is left uncultivated by its wealthy owners
          reason: appeals to the traditional defense, which the author rejects.
        - text: a conclusive register exists but squatters are numerous
          reason:
            describes a place where ancient defects are already harmless and the doctrine mainly aids
            squatters.
        - text: land stays in the same families and titles are never questioned
          reason: removes the buyers and the doubts that give the doctrine its value.
        - text: all titles derive from recent, well-recorded grants
          reason: leaves no long chain of past sales for the doctrine to cut.
      solution:
        For the author, the doctrine's value lies in sparing buyers from tracing ownership into the
        distant past. It is worth most where that tracing is often needed and hard to do, and least
        where a register or a short, clear history already settles the matter.
    - id: last
      difficulty: -0.5
      stem:
        Which of the following best describes the function of the final paragraph in relation to the
        paragraph that precedes it?
      key:
        text: It describes circumstances in which the justification no longer applies.
        reason: fits the point that a conclusive register does the doctrine's job.
      distractors:
        - text: It shows that an apparent exception to the justification in fact refutes it.
          reason: overstates the effect, since the justification still holds where there is no register.
        - text: It explains why the doctrine has survived intact after losing its purpose.
          reason: conflicts with the statement that several countries have all but abolished it.
        - text: It returns to the traditional defense and restates it in a stronger form.
          reason: finds a revival of the argument about land use, which never reappears.
        - text: It weighs the benefit just described against a cost so far ignored.
          reason: introduces a new cost, whereas the paragraph shows the benefit becoming unnecessary.
      solution:
        The paragraph opens by saying that the justification is "hostage to circumstances," meaning
        that it holds only in some conditions. Where a register already makes old defects harmless, the
        doctrine has little left to do, apart from settling small errors in boundaries.
- id: self-touch
  text: >-
    It is nearly impossible to tickle oneself. The usual explanation is that whenever the brain issues a
    command to move, it also uses a copy of the command to predict the sensations that the movement will
    cause, and it turns down its response to whatever matches the prediction. The arrangement has an
    obvious use. An animal's own movements produce a continual barrage of sensation, against which the
    touch of a predator or a parasite would otherwise be as hard to detect as a whisper at a
    construction site.


    There is, however, a simpler possibility: perhaps any touch feels weaker when one knows that it is
    coming. To separate the two accounts, neuroscientist Amara Quist had volunteers press a lever with
    one hand, causing a probe to tap the other. The taps felt fainter than identical taps delivered by
    the machine alone, even when the machine's taps were announced by a countdown. When Quist introduced
    a delay of a fifth of a second between press and tap, the self-produced taps regained almost their
    full strength. Yet after several hundred trials with the same delay, the delayed taps had grown
    faint, and it was an immediate tap that now felt strong.


    The mechanism has a curious social consequence. Quist asked pairs of volunteers to take turns
    pressing on each other's fingers, each privately instructed to reproduce exactly the force just
    received. The forces rose by about a third at every turn, and each participant afterward supposed
    that the other had been told to press harder. When the participants instead controlled the pressure
    by turning a dial, an action whose consequences for the skin the brain has little practice in
    predicting, they matched the forces accurately. Parents who hear two children each insist that the
    other hit harder may wish to consider that both are reporting their experience faithfully.
  questions:
    - id: whisper
      difficulty: -1.2
      stem: The author mentions "a whisper at a construction site" primarily in order to
      key:
        text: convey how easily an important sensation could be missed
        reason: shows how an important touch could be lost amid self-produced sensation.
      distractors:
        - text: illustrate how faint a self-produced touch is made to feel
          reason: matches the whisper to one's own touch, though it stands for a predator's.
        - text: show how the brain grows used to a constant stimulus
          reason: describes habituation, whereas the image shows what would happen without any prediction.
        - text: suggest that one mechanism serves several senses
          reason: takes a figure of speech about hearing for a claim about hearing.
        - text: give an example of a sensation that the brain is able to predict
          reason: reverses the roles, since the whisper stands for the unexpected signal.
      solution:
        The image explains why the arrangement is useful. The construction noise stands for the flood
        of sensation caused by an animal's own movements, and the whisper for a faint touch from
        outside. Turning down the first makes it possible to notice the second.
    - id: countdown
      difficulty: 0.6
      stem: In Quist's experiment, announcing the machine's taps with a countdown served primarily to
      key:
        text: ensure that the volunteers expected both kinds of tap
        reason: equalizes foreknowledge so that only the movement differs.
      distractors:
        - text: test whether anticipating a touch makes it feel more intense
          reason: reverses the rival account, on which an expected touch feels weaker.
        - text: keep the volunteers from telling which taps they had caused
          reason: supposes a disguise, though volunteers always knew when they had pressed the lever.
        - text: give the brain a command to copy when no movement occurred
          reason: confuses knowing that a tap is coming with issuing a command to move.
        - text: accustom the volunteers to a delay between press and tap
          reason: borrows from a later stage of the experiment.
      solution:
        The simpler account says that a touch feels weak whenever one knows it is coming. To test
        that, Quist needed taps that were foreseen but not self-produced, and the countdown supplied
        them. Self-produced taps still felt fainter, so mere expectation is not the explanation.
    - id: trials
      difficulty: 1.2
      stem:
        The result that Quist obtained "after several hundred trials" is presented primarily as evidence
        that
      key:
        text: the brain's predictions can be changed by experience
        reason: explains why the weakening moved to the timing that had become usual.
      distractors:
        - text: the brain stops responding to any sensation that is repeated often enough
          reason: cannot explain why an immediate tap on the same spot now felt strong.
        - text: the simpler of the two accounts is correct after all
          reason: ignores the countdown result, which that account still cannot explain.
        - text: practice widens the interval within which a touch counts as one's own
          reason: would leave immediate taps faint as well, but they now felt strong.
        - text: the brain's predictions concern force and not timing
          reason: is contradicted by a result in which timing alone decided how a tap felt.
      solution:
        'Attend to both halves of the result: delayed taps became faint, and immediate taps became
        strong. Fatigue or numbness would have dulled both. The reversal shows that the brain had
        learned a new interval between action and sensation and was now suppressing whatever arrived on
        that schedule.'
    - id: apply
      difficulty: 1
      stem:
        Which of the following would be best explained by the mechanism that accounts for the results
        described in the last paragraph?
      key:
        text:
          A massage student, asked to copy the pressure that her teacher has just applied to her, presses
          too hard.
        reason: has a person underfeeling her own force and so exceeding the one she received.
      distractors:
        - text:
            A boxer, believing that his partner has broken an agreement to spar lightly, decides to hit back
            harder.
          reason: escalates on purpose, whereas the volunteers were sincerely trying to match the force.
        - text:
            A diner, unable to hear herself over the next table, speaks louder and so leads others to do the
            same.
          reason: escalates because of outside noise, not because self-produced sensation is turned down.
        - text: A crane operator, using an unfamiliar set of dials, repeatedly applies too much force to a load.
          reason: involves indirect control, the condition in which the bias disappeared.
        - text:
            A nurse, having tested a clamp by squeezing it on her own finger, overestimates how much it will
            hurt.
          reason: errs in the wrong direction, since self-produced pressure should feel weaker.
      solution:
        The forces grew because each person felt his or her own pressing as weaker than it was and
        pushed harder to compensate, while sincerely trying to match. The parallel case needs a direct,
        self-produced force, an honest attempt to copy and an error on the side of too much.
- id: island-literacy
  text: >-
    When American missionaries printed the first spelling sheet in the Hawaiian language in 1822, almost
    no one in the islands could read. Within about a dozen years, by most estimates, a majority of
    adults could. Mission publications, written partly for donors at home, presented this as the fruit
    of the missionaries' labor. Yet there were at the time only a few dozen missionaries in the islands,
    many still struggling with the language, and there were some nine hundred schools.


    The schools were the work of the chiefs. Having observed that foreign captains could make agreements
    and convey orders by means of paper, the ruling families first insisted on being taught themselves,
    and for a time forbade the instruction of commoners. Once they had mastered the skill, they
    dispatched members of their households to every district, with orders that the people build
    schoolhouses and feed the teachers. A pupil who had learned the spelling book was sent to the next
    valley to teach it. It helped that the newly devised alphabet had only twelve letters, each with a
    consistent sound, so that an adult could learn in weeks what takes an English-speaking child years.
    But equally simple alphabets were devised for other Pacific languages, and where local leaders were
    indifferent, reading spread slowly.


    The missionaries had intended literacy as a path to scripture, and for some years they controlled
    the only presses. Hawaiians had additional purposes. They wrote letters in such numbers that paper
    ran short. In 1861 a group of them founded a newspaper independent of the mission, over its
    strenuous objections, and filled the columns with political argument and with the very chants and
    tales of the old gods that the missionaries had hoped reading would displace. Readers wrote in to
    correct one another's versions. The resulting archive is today among the largest written records of
    an oral tradition made by the people to whom the tradition belonged.
  questions:
    - id: numbers
      difficulty: -0.6
      stem: The author contrasts the number of missionaries with the number of schools primarily in order to
      key:
        text: cast doubt on the account given in the mission's publications
        reason: uses the mismatch to undercut the account in the mission's publications.
      distractors:
        - text: suggest that the mission inflated its figures to impress donors
          reason: doubts the count of schools, which the author accepts and credits to the chiefs.
        - text: question whether a majority of adults had really learned to read
          reason: doubts the achievement, whereas the author disputes only who brought it about.
        - text: show how much a simple alphabet allowed a few teachers to do
          reason: keeps the missionaries as the teachers, though the schools were the chiefs' work.
        - text: explain why instruction was at first confined to the chiefs
          reason: blames a shortage of teachers for a restriction that the chiefs themselves imposed.
      solution:
        The figures follow "Yet," so they are meant to tell against the claim that literacy was the
        missionaries' doing. A few dozen people with a weak grasp of the language could not have run
        nine hundred schools. That prepares for the next paragraph's statement that the chiefs were
        responsible.
    - id: other
      difficulty: 1.1
      stem: The author refers to the alphabets devised for other Pacific languages most likely in order to
      key:
        text: show that a simple alphabet was not by itself enough to make reading spread
        reason: points to places that had simple spelling but lacked leaders' support.
      distractors:
        - text: suggest that the chiefs' role was less decisive than it appears
          reason: reverses the comparison, in which reading spread slowly where leaders were indifferent.
        - text: confirm that consistent spelling shortens the time needed to learn
          reason: uses the cases to support the alphabet's effect, when they show its limit.
        - text: suggest that missionaries elsewhere were less diligent than those in Hawaii
          reason: locates the difference in the missionaries and not in local leaders.
        - text: place Hawaii's success within a wider regional pattern
          reason: treats Hawaii as typical, although the other cases turned out differently.
      solution:
        'Having admitted that an easy alphabet helped, the author must keep it from displacing the
        main explanation. Other islands provide the comparison: equally easy alphabets, indifferent
        leaders and slow progress. The difference in Hawaii must therefore have been the backing of the
        chiefs.'
    - id: chants
      difficulty: 0.4
      stem: The author's description of the contents of the newspaper founded in 1861 serves primarily to
      key:
        text: show that Hawaiians used literacy for purposes of their own
        reason: fits the printing of traditions that the missionaries had hoped to displace.
      distractors:
        - text: suggest that writing fixed a single version of tales that had once varied
          reason: claims a loss of variety, though readers kept sending in competing versions.
        - text: show that the mission unwittingly funded the preservation of what it opposed
          reason: overlooks that the newspaper was independent of the mission and opposed by it.
        - text: indicate that literacy had begun to undermine the chiefs who promoted it
          reason: picks the wrong sponsor, since it was the missionaries whose hopes were defied.
        - text: demonstrate that most Hawaiians had rejected the new religion
          reason: infers a general rejection of scripture from what are called additional purposes.
      solution:
        'The paragraph contrasts what the missionaries intended with what Hawaiians did. The words
        "the very chants and tales" stress the irony: reading was supposed to replace the old traditions
        and became the means of recording them. The newspaper is the chief example of Hawaiians'' own
        purposes.'
    - id: spread
      difficulty: 0.1
      stem:
        Which of the following programs spreads a skill in a manner most similar to that described in the
        second paragraph?
      key:
        text: Village heads learn to graft trees and then order villagers to learn and to train one another.
        reason: combines leaders who learn first, their authority and pupils who become teachers.
      distractors:
        - text:
            Foreign advisers train a few ordinary farmers, whose visible success leads their neighbors to
            imitate them.
          reason: spreads by voluntary imitation, with no local rulers directing the teaching.
        - text:
            Young people pick up a new way of sending messages from one another, despite the efforts of their
            elders to stop them.
          reason: has learners teaching learners but lacks direction from above.
        - text: Engineers simplify a water pump until villagers can learn to repair it without any instruction.
          reason: relies on simplicity alone, which the author says was not sufficient.
        - text: Guild masters learn a new dye and keep it to themselves to protect their rank.
          reason: matches only the chiefs' brief first stage and omits the spreading.
      solution:
        'The Hawaiian pattern has three steps: local rulers acquire the skill, they use their
        authority to have everyone taught, and each pupil becomes a teacher. Several choices have one of
        these features. Only the grafting program has all three.'

- id: savings-circles
  text: >-
    In market towns across the developing world, traders form savings circles. Each of, say, twelve
    members contributes a fixed sum every month, and each month a different member takes the whole
    pot. The standard economic account emphasizes speed. A trader saving alone for a sewing machine
    that costs twelve contributions must wait a year; in a circle, eleven of the twelve members
    obtain their machines sooner, and the last is no worse off.


    If that were the whole story, a member assigned the final turn would have no reason to stay: she
    bears the risk that others will stop paying and receives nothing that she could not have had
    from a jar at home. Yet when economist Folake Brandt surveyed circles whose members could choose
    their turns, she found that nearly a third asked to go last. "Money in the house has legs," one
    of them explained. Cash in a jar is exposed to the saver's own impulses and to the appeals of
    relatives, whom it would be shameful to refuse. A contribution owed to eleven neighbors, by
    contrast, is an obligation that even a needy cousin must respect. And a member who has not yet
    received the pot can feel that she is saving, whereas one who has received it must endure months
    of feeling in debt.


    Brandt's findings bear on a disappointment familiar to development agencies. Banks that have
    been persuaded to offer the poor free accounts, with interest and unlimited withdrawals, often
    find that the accounts lie empty while the circles, which pay no interest and occasionally
    collapse, continue to thrive. The agencies have tended to respond with classes in financial
    literacy. But it may be the designers of the accounts who have something to learn. What they
    advertise as convenience is, for many of their intended customers, the very defect of the jar.
  questions:
    - id: machine
      difficulty: -0.9
      stem: The author uses the example of a sewing machine in the first paragraph primarily in order to
      key:
        text: show how pooling contributions can shorten the wait for a costly purchase
        reason: illustrates the advantage of speed that the standard account emphasizes.
      distractors:
        - text: suggest that circles are formed mainly by people who work in the clothing trade
          reason: treats an arbitrary example as information about who joins.
        - text: demonstrate that members can obtain lower prices by buying goods together
          reason: introduces discounts, though the machine costs the same either way.
        - text: explain why some members stop contributing after they have taken the pot
          reason: concerns default, which is not raised until the next paragraph.
        - text: argue that savings are better spent on equipment than on household needs
          reason: attributes to the author advice about spending that is never given.
      solution:
        The example follows the sentence "The standard economic account emphasizes speed" and
        makes it concrete. Alone, each trader would wait twelve months for the machine. By taking
        turns with the pot, all but one of them get it earlier.
    - id: third
      difficulty: 0.9
      stem: The finding that nearly a third of the members "asked to go last" functions in the passage as
      key:
        text: evidence that circles provide a benefit that the standard account leaves out
        reason: is right because the last turn brings no gain in speed and yet is wanted.
      distractors:
        - text: evidence that the standard account is mistaken about how soon most members are paid
          reason: attacks the arithmetic, which the author accepts as far as it goes.
        - text: an indication that many members underestimate the risk that a circle will collapse
          reason: treats the choice as an error, whereas the author goes on to show its logic.
        - text: an illustration of members' willingness to sacrifice their interests for their neighbors
          reason: reads generosity into a choice that is explained by the member's own needs.
        - text: a reason to doubt that the circles Brandt surveyed were typical of circles elsewhere
          reason: questions a sample on which the author relies without reservation.
      solution:
        'The paragraph begins, "If that were the whole story," and derives a prediction: nobody
        should want the last turn. The finding contradicts that prediction. It does not show that
        speed is worthless, only that members must be getting something else from the circle as
        well.'
    - id: classes
      difficulty: 1.3
      stem: The author mentions "classes in financial literacy" most likely in order to
      key:
        text: identify a remedy that rests on a doubtful diagnosis
        reason: fits the suggestion that customers understand their needs better than the agencies do.
      distractors:
        - text: explain how agencies persuaded banks to offer free accounts
          reason: reverses the order of events; the classes came after the accounts went unused.
        - text: concede that the poor often misunderstand how interest works
          reason: accepts the very assumption that the next sentence challenges.
        - text: recommend a form of training for the employees of banks
          reason: takes literally the ironic remark that designers have something to learn.
        - text: credit agencies with responding to Brandt's findings
          reason: misstates what prompted the classes, which run counter to her findings.
      solution:
        'Offering classes assumes that people avoid the accounts out of ignorance. The author
        immediately turns this around: "it may be the designers of the accounts who have something
        to learn." The classes are mentioned as a response that mistakes a sensible preference for a
        lack of understanding.'
    - id: product
      difficulty: 0.1
      stem:
        Which of the following bank accounts would the author most likely expect to appeal to the
        circle members whom Brandt describes?
      key:
        text: One that requires regular deposits and permits no withdrawals until an agreed date
        reason: reproduces both the obligation to pay in and the protection from spending.
      distractors:
        - text: One that pays a higher rate of interest than any other account and has no minimum balance
          reason: improves a feature that members already do without quite willingly.
        - text: One that allows money to be withdrawn at any hour by means of a mobile telephone
          reason: adds to the easy access that makes savings hard to keep.
        - text: One that can be drawn on by any member of the account holder's extended family
          reason: exposes the money to the relatives from whom members want to shield it.
        - text: One that lets customers skip deposits without penalty whenever business is slow
          reason: removes the firm obligation that members find useful.
      solution:
        Members value the circle because it puts money beyond the reach of their own impulses and
        their relatives' requests, and because the contribution is a duty that others respect. An
        account will compete only if it copies those restrictions. The choices that sound more
        generous make the money easier to spend.
- id: joseon-annals
  text: >-
    The kings of Korea's Joseon dynasty were attended at nearly every official moment by historians,
    junior officials who wrote down what was said and done. After a king died, a committee compiled
    these notes into the annals of his reign, and the finished volumes were deposited in archives
    that his successors were forbidden to consult in person. The secrecy was meant to secure candor.
    An early king who fell from his horse while hunting is said to have looked about him and ordered
    that the historians not be told; the annals record both the fall and the order.


    It may seem odd that a record no ruler could read should have been regarded as a restraint on
    rulers. But a king raised to revere his ancestors expected to be an ancestor himself, and the
    knowledge that a judgment was being prepared, which he could neither inspect nor answer, gave
    his ministers a weapon. "How will this appear in the histories?" was a question that could be
    put to a monarch when a direct rebuke could not.


    Modern scholars, impressed by these safeguards, have sometimes treated the annals as something
    like a transcript. Yet protection from the king was not protection from everyone. The compiling
    committees were headed by senior ministers, who belonged to bitterly opposed factions and who
    decided which notes to include; the notes themselves were afterward washed clean so that the
    paper could be reused. On several occasions a faction that had newly come to power found the
    annals of a recent reign so objectionable that it produced a revised version. To their credit,
    the revisers preserved the original alongside their own. Where such pairs exist, the same
    official may appear as a statesman in one and a scoundrel in the other. For most reigns there is
    just one version, and its air of serene impartiality may mean only that no one was in a position
    to contradict it.
  questions:
    - id: horse
      difficulty: -0.6
      stem: The author recounts the story of the king who fell from his horse primarily in order to
      key:
        text: illustrate how independent of royal wishes the historians could be
        reason: fits a record that preserves even the command to keep the matter from them.
      distractors:
        - text: explain why the annals were first placed in archives closed to kings
          reason: makes the incident the cause of the rule, when it is offered as a result.
        - text: suggest that the annals gave too much attention to trivial events
          reason: reads a criticism into an anecdote that is told with approval.
        - text: show that kings often succeeded in hiding their conduct from historians
          reason: reverses the outcome, since the attempt at concealment failed.
        - text: provide an instance of a passage that a later faction revised
          reason: links the story to the revisions, which are a separate matter.
      solution:
        The anecdote follows the statement that secrecy "was meant to secure candor," and it shows
        that candor in action. The king wanted an embarrassment left out, and the historians wrote
        down both the embarrassment and his attempt to hide it.
    - id: washed
      difficulty: 1.4
      stem:
        The detail that the historians' notes were "washed clean" contributes to the author's argument
        by
      key:
        text: indicating that the compilers' selections cannot be checked against their sources
        reason: shows why the ministers' power to choose among the notes matters to modern readers.
      distractors:
        - text: establishing that senior ministers intended to conceal evidence of their own misconduct
          reason: assigns a guilty motive, whereas the stated purpose was to reuse the paper.
        - text: suggesting that a shortage of paper limited how much the historians could record
          reason: draws an economic point that has no role in an argument about bias.
        - text: giving a further example of the measures that protected historians from the king
          reason: places the detail among the safeguards, though it appears among their limits.
        - text: explaining why the revisers of certain annals chose to preserve the original versions
          reason: connects two facts that the author does not present as cause and effect.
      solution:
        The paragraph argues that the annals are not a transcript. Partisan ministers decided
        which notes to include, and then the notes were erased. Whatever the reason for erasing
        them, the effect is that nobody can now discover what was omitted or slanted.
    - id: pairs
      difficulty: 1.8
      stem:
        The author points out that an official "may appear as a statesman in one and a scoundrel in
        the other" most likely in order to
      key:
        text: raise a doubt about annals for which no comparable test is available
        reason: leads directly to the closing warning about reigns with a single version.
      distractors:
        - text: show that the revised annals are less trustworthy than the originals
          reason: takes a side between the versions, which the author never does.
        - text: suggest that factional conflict was confined to a small number of reigns
          reason: reverses the lesson; the pairs expose a bias that may be present elsewhere too.
        - text: criticize the revisers for leaving contradictory accounts in the archives
          reason: conflicts with "To their credit," which praises them for keeping both.
        - text: demonstrate that the annals judged ministers more harshly than kings
          reason: makes a comparison between ministers and kings that the passage lacks.
      solution:
        'Read on to see where the detail leads. In the few cases with two versions, we can see how
        much depended on who did the compiling. The author then applies that lesson to the rest: a
        single version may seem impartial only because there is no rival account to set beside it.'
    - id: restraint
      difficulty: 0.4
      stem: Which of the following is most analogous to the way in which, according to the second
        paragraph, the annals restrained kings?
      key:
        text: An official acts cautiously because her files will be opened to scholars after her death.
        reason: has present conduct shaped by a future judgment that she cannot answer.
      distractors:
        - text: A mayor drops an unpopular proposal because she fears losing the election next year.
          reason: involves a practical penalty within her own career, not the verdict of posterity.
        - text: A judge studies the rulings of her predecessors so as to avoid repeating their errors.
          reason: depends on reading the record, which kings were forbidden to do.
        - text: An executive writes a memoir in order to reply to the accusations made by her critics.
          reason: shows someone answering a judgment, exactly what a king could not do.
        - text: A treasurer keeps honest accounts because an auditor may arrive on any day and dismiss her.
          reason: relies on the threat of immediate punishment, which the annals did not carry.
      solution:
        The annals could not punish a king, and he would never see them. They worked because he
        cared how later generations would judge him and had no chance to reply. Look for a person
        who behaves well now solely for the sake of a reputation after death.
- id: ant-odometer
  text: >-
    A desert ant searching for food may wander for hundreds of meters over featureless salt flats,
    yet on finding a dead insect it runs home in a nearly straight line. It cannot be following a
    scent trail, since it does not retrace its outward path. Nor does it need to see the nest. If an
    ant is picked up at the food and set down some distance away, it runs parallel to the course it
    should have taken, for about the right distance, and then begins to search in circles for an
    entrance that is not there. Evidently the ant keeps a running total of the directions and
    distances it has traveled, much as sailors out of sight of land once did with compass and log.


    The ant's compass is known to be the pattern of polarized light in the sky. Its measure of
    distance proved harder to identify. One candidate, the energy expended on the journey, was
    eliminated when ants made to carry heavy loads on the way home judged the distance as accurately
    as ever. Another possibility was that the ants in effect count their steps. To test it,
    researchers let ants walk to a feeder and there lengthened the legs of some by gluing bristles
    to them. On the return trip these ants overshot the nest.


    A skeptic might reply that an animal subjected to such treatment could be expected to make
    mistakes. But the researchers returned the altered ants to the colony, and on later days, when
    the ants made both the outward and the homeward trips on their stilts, they stopped at the right
    place.


    Any system of this kind accumulates error, since each small misjudgment is carried forward into
    all later estimates. The ants seem to allow for this. The longer the journey from which an ant
    is returning, the wider are the circles in which it searches.
  questions:
    - id: displaced
      difficulty: 0.2
      stem:
        The author describes what happens when an ant is "set down some distance away" primarily in
        order to
      key:
        text: show that the ant steers by a record of its own movements and not by signs of the nest
        reason: explains why it runs the course that would have been right had it not been moved.
      distractors:
        - text: show that the ant's sense of direction is easily disturbed when the ant is handled
          reason: misreads the result, since the ant holds exactly the direction it had calculated.
        - text: suggest that the ant judges distances more accurately than it judges directions
          reason: finds a difference where there is none; both match the original homeward course.
        - text: explain how the ant manages to find its way home after being blown off course
          reason: assumes that the displaced ant gets home, but it searches in the wrong place.
        - text: establish that the ant takes its bearings from the pattern of polarized light in the sky
          reason: names the compass, which this experiment does nothing to identify.
      solution:
        The experiment supports the sentence before it, that the ant need not see the nest, and
        the one after it, that the ant keeps a running total. An ant guided by the nest itself would
        turn toward it. This ant runs to where the nest would be if it had not been moved.
    - id: later
      difficulty: 0.7
      stem: The information about the altered ants' performance "on later days" serves primarily to
      key:
        text: counter the suggestion that the procedure had simply impaired the ants
        reason: shows that ants on stilts navigate well when the two trips are made on equal legs.
      distractors:
        - text: show that ants gradually learn to correct for an error in their step count
          reason: assumes learning, though equal strides out and back require no correction.
        - text: indicate that the effect of the bristles wore off within a short time
          reason: overlooks that the ants were still walking on their stilts.
        - text: revive the possibility that ants measure the energy that they expend
          reason: returns to a candidate that the author treats as eliminated.
        - text: suggest that ants obtain information about distance from their nestmates
          reason: gives the return to the colony a significance that the passage does not.
      solution:
        The information answers the skeptic, who thinks that the ants overshot merely because they
        had been mistreated. If so, they should go on making errors while on stilts. Instead they
        were accurate whenever their stride was the same in both directions, just as step counting
        predicts.
    - id: shorten
      difficulty: 1.2
      stem: Suppose that an ant walked to a feeder on stilts, which were then removed. The findings
        described in the passage suggest that on its return trip the ant would
      key:
        text: head in the right direction but begin searching before it reached the nest
        reason: follows because the same number of shorter steps covers less ground.
      distractors:
        - text: head in the right direction but run past the nest before beginning to search
          reason: repeats the original result, in which the stride was lengthened and not shortened.
        - text: stop at the right place, since it would be walking on legs of the natural length
          reason: forgets that the outward steps were counted with a longer stride.
        - text: travel about the right distance but along a line parallel to the proper course
          reason: describes an ant that has been moved, not one whose stride has changed.
        - text: retrace its outward path instead of running in a straight line
          reason: has the ant abandon its method, though nothing tells it that anything is wrong.
      solution:
        The ant records the outward distance as a number of steps. On stilts its steps are long,
        so the number is small. Taking that small number of ordinary steps homeward leaves it short
        of the nest. Its compass is unaffected, so the direction remains correct.
    - id: final
      difficulty: -0.5
      stem: Which of the following best describes the function of the last paragraph of the passage?
      key:
        text: It notes a weakness in the ants' method and a behavior that offsets it.
        reason: covers both the accumulating error and the wider searches after longer trips.
      distractors:
        - text: It presents an observation that the step-counting explanation is unable to accommodate.
          reason: treats error as a difficulty for the theory, when any such system produces it.
        - text: It identifies a flaw in the design of the experiments described earlier in the passage.
          reason: confuses the ants' misjudgments with mistakes made by the researchers.
        - text: It proposes a second means by which the ants might measure the distance they have traveled.
          reason: mistakes the search pattern for another way of measuring distance.
        - text: It summarizes the evidence that desert ants navigate more accurately than sailors once did.
          reason: stretches an earlier analogy into a contest that the author never stages.
      solution:
        The paragraph makes two points. First, keeping a running total lets small errors pile up.
        Second, ants "seem to allow for this" by searching more widely after long journeys, when the
        error is likely to be greatest. The right description must include both the problem and the
        response.

- id: savings-circles
  text: >-
    In market towns across the developing world, traders form savings circles. Each of, say, twelve
    members contributes a fixed sum every month, and each month a different member takes the whole pot.
    The standard economic account emphasizes speed. A trader saving alone for a sewing machine that
    costs twelve contributions must wait a year; in a circle, eleven of the twelve members obtain their
    machines sooner, and the last is no worse off.


    If that were the whole story, a member assigned the final turn would have no reason to stay: she
    bears the risk that others will stop paying and receives nothing that she could not have had from a
    jar at home. Yet when economist Folake Brandt surveyed circles whose members could choose their
    turns, she found that nearly a third asked to go last. "Money in the house has legs," one of them
    explained. Cash in a jar is exposed to the saver's own impulses and to the appeals of relatives,
    whom it would be shameful to refuse. A contribution owed to eleven neighbors, by contrast, is an
    obligation that even a needy cousin must respect. And a member who has not yet received the pot can
    feel that she is saving, whereas one who has received it must endure months of feeling in debt.


    Brandt's findings bear on a disappointment familiar to development agencies. Banks that have been
    persuaded to offer the poor free accounts, with interest and unlimited withdrawals, often find that
    the accounts lie empty while the circles, which pay no interest and occasionally collapse, continue
    to thrive. The agencies have tended to respond with classes in financial literacy. But it may be the
    designers of the accounts who have something to learn. What they advertise as convenience is, for
    many of their intended customers, the very defect of the jar.
  questions:
    - id: machine
      difficulty: -0.9
      stem: The author uses the example of a sewing machine in the first paragraph primarily in order to
      key:
        text: show how a circle lets most members make a purchase sooner
        reason: illustrates the advantage of speed that the standard account emphasizes.
      distractors:
        - text: show how a circle protects savings from the claims of relatives
          reason: names the benefit that Brandt uncovers later, not the one in the standard account.
        - text: illustrate how early recipients gain at the expense of later ones
          reason: conflicts with the statement that the last member is no worse off.
        - text: explain why some members stop contributing after they have taken the pot
          reason: concerns default, which is not raised until the next paragraph.
        - text: suggest that a purchase can generate the income to pay for itself
          reason: concerns what the machine earns, while the example concerns only when it is obtained.
      solution:
        The example follows the sentence "The standard economic account emphasizes speed" and makes it
        concrete. Alone, each trader would wait twelve months for the machine. By taking turns with the
        pot, all but one of them get it earlier.
    - id: third
      difficulty: 0.9
      stem: The finding that nearly a third of the members "asked to go last" functions in the passage as
      key:
        text: evidence that speed is not the only attraction of a circle
        reason: is right because the last turn brings no gain in speed and yet is wanted.
      distractors:
        - text: evidence that the members most trusted by a circle are those least in need of it
          reason:
            introduces trust and need, though members explained their choice by the difficulty of keeping
            cash.
        - text: an indication that many members underestimate the risk that a circle will collapse
          reason: treats the choice as an error, whereas the author goes on to show its logic.
        - text: an exception that the standard account is then extended to cover
          reason: has the standard account absorbing the finding, which instead calls for a different motive.
        - text: an explanation of why circles collapse less often than might be expected
          reason: draws a consequence for stability that the passage never draws from the finding.
      solution:
        'The paragraph begins, "If that were the whole story," and derives a prediction: nobody should
        want the last turn. The finding contradicts that prediction. It does not show that speed is
        worthless, only that members must be getting something else from the circle as well.'
    - id: classes
      difficulty: 1.3
      stem: The author mentions "classes in financial literacy" most likely in order to
      key:
        text: suggest that the agencies have misunderstood why the accounts lie empty
        reason: fits the suggestion that customers understand their needs better than the agencies do.
      distractors:
        - text: concede that a remedy has worked, though for an unintended reason
          reason: credits the classes with a success that the passage never reports.
        - text: identify a service that circles provide and banks do not
          reason: gives the classes to the circles, although development agencies offer them.
        - text: argue that a sound remedy has been tried on too small a scale
          reason: accepts the diagnosis of ignorance, which the author turns back on the designers.
        - text: illustrate how Brandt's findings have been applied
          reason: treats the classes as following from her work, which they in fact overlook.
      solution:
        'Offering classes assumes that people avoid the accounts out of ignorance. The author
        immediately turns this around: "it may be the designers of the accounts who have something to
        learn." The classes are mentioned as a response that mistakes a sensible preference for a lack
        of understanding.'
    - id: product
      difficulty: 0.1
      stem:
        Which of the following bank accounts would the author most likely expect to appeal to the circle
        members who asked to go last?
      key:
        text: One that requires deposits and bars withdrawals until a set date
        reason: reproduces both the obligation to pay in and the protection from spending.
      distractors:
        - text: One that pays a higher rate of interest than any other account and has no minimum balance
          reason: improves a feature that members already do without quite willingly.
        - text: One that advances the whole sum at once and collects it in installments
          reason: copies an early turn, with the feeling of debt that these members chose to avoid.
        - text: One that is guaranteed against collapse and can be drawn on near home
          reason: removes a risk of circles but leaves the money as exposed as in a jar.
        - text: One that waives deposits whenever a relative is in need
          reason: gives way to exactly the appeals that members use the circle to resist.
      solution:
        Members value the circle because it puts money beyond the reach of their own impulses and
        their relatives' requests, and because the contribution is a duty that others respect. An
        account will compete only if it copies those restrictions. The choices that sound more generous
        make the money easier to spend.
- id: joseon-annals
  text: >-
    The kings of Korea's Joseon dynasty were attended at nearly every official moment by historians,
    junior officials who wrote down what was said and done. After a king died, a committee compiled
    these notes into the annals of his reign, and the finished volumes were deposited in archives that
    his successors were forbidden to consult in person. The secrecy was meant to secure candor. An early
    king who fell from his horse while hunting is said to have looked about him and ordered that the
    historians not be told; the annals record both the fall and the order.


    It may seem odd that a record no ruler could read should have been regarded as a restraint on
    rulers. But a king raised to revere his ancestors expected to be an ancestor himself, and the
    knowledge that a judgment was being prepared, which he could neither inspect nor answer, gave his
    ministers a weapon. "How will this appear in the histories?" was a question that could be put to a
    monarch when a direct rebuke could not.


    Modern scholars, impressed by these safeguards, have sometimes treated the annals as something like
    a transcript. Yet protection from the king was not protection from everyone. The compiling
    committees were headed by senior ministers, who belonged to bitterly opposed factions and who
    decided which notes to include; the notes themselves were afterward washed clean so that the paper
    could be reused. On several occasions a faction that had newly come to power found the annals of a
    recent reign so objectionable that it produced a revised version. To their credit, the revisers
    preserved the original alongside their own. Where such pairs exist, the same official may appear as
    a statesman in one and a scoundrel in the other. For most reigns there is just one version, and its
    air of serene impartiality may mean only that no one was in a position to contradict it.
  questions:
    - id: horse
      difficulty: -0.6
      stem: The author recounts the story of the king who fell from his horse primarily in order to
      key:
        text: illustrate how little the historians deferred to the wishes of the king
        reason: fits a record that preserves even the command to keep the matter from them.
      distractors:
        - text: explain why the annals were first placed in archives closed to kings
          reason: makes the incident the cause of the rule, when it is offered as a result.
        - text: show how ministers used the annals to rebuke a ruler
          reason: borrows from the second paragraph; no minister appears in the story of the fall.
        - text: suggest that apparent candor could serve a faction's ends
          reason: applies the later doubts about factions to a story told to show real candor.
        - text: indicate that kings could learn what was recorded
          reason: assumes that the king saw the entry, which nothing in the story suggests.
      solution:
        The anecdote follows the statement that secrecy "was meant to secure candor," and it shows
        that candor in action. The king wanted an embarrassment left out, and the historians wrote down
        both the embarrassment and his attempt to hide it.
    - id: washed
      difficulty: 1.4
      stem: The detail that the historians' notes were "washed clean" contributes to the author's argument by
      key:
        text: indicating that no one can now tell what the compilers left out
        reason: shows why the ministers' power to choose among the notes matters to modern readers.
      distractors:
        - text: showing that a measure meant to ensure secrecy ended by undermining it
          reason: gives the washing a purpose of secrecy, though it was done to reuse the paper.
        - text: suggesting that junior historians censored themselves for fear of their superiors
          reason: moves the bias to the note takers, while the author locates it in the compilers.
        - text: giving a further example of the measures that protected historians from the king
          reason: places the detail among the safeguards, though it appears among their limits.
        - text: explaining why revised annals are less reliable than the originals
          reason: ranks the two versions, which the author treats as equally open to factional bias.
      solution:
        The paragraph argues that the annals are not a transcript. Partisan ministers decided which
        notes to include, and then the notes were erased. Whatever the reason for erasing them, the
        effect is that nobody can now discover what was omitted or slanted.
    - id: pairs
      difficulty: 1.8
      stem:
        The author points out that an official "may appear as a statesman in one and a scoundrel in the
        other" most likely in order to
      key:
        text: cast doubt on the annals of reigns that have only one version
        reason: leads directly to the closing warning about reigns with a single version.
      distractors:
        - text: show that the revised annals are less trustworthy than the originals
          reason: takes a side between the versions, which the author never does.
        - text: show that the biases of rival factions tend to cancel out in the annals as a whole
          reason: needs two versions of each reign, though most reigns have only one.
        - text: suggest that the annals restrained ministers more effectively than kings
          reason: returns to the subject of restraint, whereas this paragraph concerns the annals' reliability.
        - text: concede that a few of the annals fall short of the impartiality of the rest
          reason: treats the pairs as exceptions, when they suggest that the rest are biased too.
      solution:
        'Read on to see where the detail leads. In the few cases with two versions, we can see how
        much depended on who did the compiling. The author then applies that lesson to the rest: a
        single version may seem impartial only because there is no rival account to set beside it.'
    - id: restraint
      difficulty: 0.4
      stem:
        Which of the following is most analogous to the way in which, according to the second paragraph,
        the annals restrained kings?
      key:
        text: An official acts cautiously because her files will be opened after her death.
        reason: has present conduct shaped by a future judgment that she cannot answer.
      distractors:
        - text: A clerk works steadily because she can never tell whether her supervisor is watching.
          reason: relies on uncertain observation and present penalties, while kings knew that they were recorded.
        - text: An adviser speaks frankly because she has been promised that her remarks will stay sealed.
          reason: parallels the effect of secrecy on the historians, not its effect on kings.
        - text: A judge follows old rulings out of reverence for her predecessors.
          reason: looks back to ancestors, whereas the king was restrained by the judgment of descendants.
        - text: A treasurer keeps honest accounts because an auditor may arrive on any day and dismiss her.
          reason: relies on the threat of immediate punishment, which the annals did not carry.
      solution:
        The annals could not punish a king, and he would never see them. They worked because he cared
        how later generations would judge him and had no chance to reply. Look for a person who behaves
        well now solely for the sake of a reputation after death.
- id: ant-odometer
  text: >-
    A desert ant searching for food may wander for hundreds of meters over featureless salt flats, yet
    on finding a dead insect it runs home in a nearly straight line. It cannot be following a scent
    trail, since it does not retrace its outward path. Nor does it need to see the nest. If an ant is
    picked up at the food and set down some distance away, it runs parallel to the course it should have
    taken, for about the right distance, and then begins to search in circles for an entrance that is
    not there. Evidently the ant keeps a running total of the directions and distances it has traveled,
    much as sailors out of sight of land once did with compass and log.


    The ant's compass is known to be the pattern of polarized light in the sky. Its measure of distance
    proved harder to identify. One candidate, the energy expended on the journey, was eliminated when
    ants made to carry heavy loads on the way home judged the distance as accurately as ever. Another
    possibility was that the ants in effect count their steps. To test it, researchers let ants walk to
    a feeder and there lengthened the legs of some by gluing bristles to them. On the return trip these
    ants overshot the nest.


    A skeptic might reply that an animal subjected to such treatment could be expected to make mistakes.
    But the researchers returned the altered ants to the colony, and on later days, when the ants made
    both the outward and the homeward trips on their stilts, they stopped at the right place.


    Any system of this kind accumulates error, since each small misjudgment is carried forward into all
    later estimates. The ants seem to allow for this. The longer the journey from which an ant is
    returning, the wider are the circles in which it searches.
  questions:
    - id: displaced
      difficulty: 0.2
      stem:
        The author describes what happens when an ant is "set down some distance away" primarily in order
        to
      key:
        text: show that the ant does not find its way home by sensing where the nest is
        reason: explains why it runs the course that would have been right had it not been moved.
      distractors:
        - text: show that the ant turns to landmarks only when its reckoning fails
          reason: adds a fallback on landmarks, though the displaced ant merely searches in circles.
        - text: suggest that the ant judges distances more accurately than it judges directions
          reason: finds a difference where there is none; both match the original homeward course.
        - text: illustrate how small errors accumulate over a long journey
          reason: borrows from the last paragraph; this ant's miss is caused by being moved.
        - text: rule out the possibility that the ant measures distance by effort
          reason: names what the experiment with heavy loads ruled out, not the displacement.
      solution:
        The experiment supports the sentence before it, that the ant need not see the nest, and the
        one after it, that the ant keeps a running total. An ant guided by the nest itself would turn
        toward it. This ant runs to where the nest would be if it had not been moved.
    - id: later
      difficulty: 0.7
      stem: The information about the altered ants' performance "on later days" serves primarily to
      key:
        text: show that the stilts had not simply impaired the ants
        reason: shows that ants on stilts navigate well when the two trips are made on equal legs.
      distractors:
        - text: show that ants gradually learn to correct for an error in their step count
          reason: assumes learning, though equal strides out and back require no correction.
        - text: rule out the possibility that the ants had followed a scent
          reason: names a possibility already dismissed in the first paragraph, on other grounds.
        - text: concede that step counting operates only on unfamiliar routes
          reason: treats the accuracy as an exception, though step counting predicts it when strides match.
        - text: separate the ants' compass from their measure of distance
          reason: describes a different question, while the result is cited in reply to a skeptic.
      solution:
        The information answers the skeptic, who thinks that the ants overshot merely because they had
        been mistreated. If so, they should go on making errors while on stilts. Instead they were
        accurate whenever their stride was the same in both directions, just as step counting predicts.
    - id: shorten
      difficulty: 1.2
      stem:
        Suppose that an ant walked to a feeder on stilts, which were then removed. The findings described
        in the passage suggest that on its return trip the ant would
      key:
        text: head in the right direction but stop before it had reached the nest
        reason: follows because the same number of shorter steps covers less ground.
      distractors:
        - text: head in the right direction but run past the nest before beginning to search
          reason: repeats the original result, in which the stride was lengthened and not shortened.
        - text: run past the nest at first but correct the error before searching
          reason: has the ant overshooting, although its shorter steps would cover less ground.
        - text: stop at the right place but search in wider circles than usual
          reason: assumes that natural legs restore accuracy, though the steps were counted on stilts.
        - text: cover the right distance along a parallel line
          reason: describes an ant that has been moved, not one whose stride has changed.
      solution:
        The ant records the outward distance as a number of steps. On stilts its steps are long, so
        the number is small. Taking that small number of ordinary steps homeward leaves it short of the
        nest. Its compass is unaffected, so the direction remains correct.
    - id: final
      difficulty: -0.5
      stem: Which of the following best describes the function of the last paragraph of the passage?
      key:
        text: It notes a weakness in the ants' method and describes how they cope with it.
        reason: covers both the accumulating error and the wider searches after longer trips.
      distractors:
        - text: It presents an observation that the step-counting explanation is unable to accommodate.
          reason: treats error as a difficulty for the theory, when any such system produces it.
        - text: It concedes part of the skeptic's objection while preserving the main conclusion.
          reason: connects the paragraph to the skeptic, who has already been fully answered.
        - text: It describes a second method that the ants use to check the first.
          reason: mistakes the widening search for an independent way of measuring the journey.
        - text: It derives a prediction from the ants' method that has yet to be tested.
          reason: treats the wider circles as a forecast, though they are reported as observed.
      solution:
        The paragraph makes two points. First, keeping a running total lets small errors pile up.
        Second, ants "seem to allow for this" by searching more widely after long journeys, when the
        error is likely to be greatest. The right description must include both the problem and the
        response.

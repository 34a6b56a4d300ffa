- id: nacre
  text: |-
    Nacre, the iridescent lining of many seashells, is ninety-five percent aragonite, a mineral about as brittle as chalk. Yet it takes roughly a thousand times more energy to break than the pure mineral does. For engineers, who must ordinarily choose between materials that are hard and materials that are tough, it has been an object of envy for half a century.

    Its structure seems to invite imitation. Microscopic tablets of mineral are stacked like bricks, with a thin mortar of protein between them, so that a crack cannot run straight but must zigzag from joint to joint. Early imitators accordingly stacked ceramic plates with polymer glue. The products were tougher than plain ceramic, but only modestly; under load, one joint would give way and the piece would come apart there, the remaining joints having contributed nothing.

    Closer inspection of the shell showed what had been left out. The natural tablets are not quite flat. They are slightly wavy, and their faces are studded with tiny bumps, features that the first investigators had seen and had omitted from their diagrams as the sort of imperfection to be expected of a mollusk. When two such tablets begin to slide, they jam. Further sliding at that joint becomes harder than starting to slide at another, and so the damage spreads harmlessly over millions of joints, each absorbing a little energy. When materials scientist Ilona Berecz deliberately roughened her plates, their toughness rose tenfold.

    Advocates of copying nature often speak as though the designs were lying in plain view, awaiting only transcription. But no copy reproduces everything. The copyist must decide which features are essential and which accidental, and can decide correctly only if she already understands how the original works. Imitation, in engineering, is less often a shortcut to understanding than a test of it.
  questions:
    - id: main-point
      difficulty: 1.4
      stem: Which of the following most accurately expresses the main point of the passage as a whole?
      key:
        text: Engineers must know why a natural design works before they can copy it successfully.
        reason: joins the history of the imitations to the lesson of the last paragraph.
      distractors:
        - text: Engineers often come to understand a natural design only by first building a copy of it.
          reason: makes imitation the route to understanding, which the last sentence says it seldom is.
        - text: Engineers gain more by simplifying a natural design than by reproducing its details.
          reason: recommends the very simplifying that caused the early imitations to fail.
        - text: Natural materials owe their toughness less to their structure than to the proteins that bind them.
          reason: credits the mortar, whereas the secret proved to be the shape of the tablets.
        - text: Efforts to copy a natural design tend to stall until instruments can reveal its finest features.
          reason: blames the instruments, though the first investigators had seen the bumps and ignored them.
      solution: 'Nacre serves as an example, so the question is what it exemplifies. The author says so in the last paragraph: a copyist can tell essential features from accidental ones "only if she already understands how the original works." The early imitators had seen the bumps; what they lacked was an understanding of them.'
    - id: mollusk
      difficulty: 1.2
      stem: The phrase "the sort of imperfection to be expected of a mollusk" is best understood as expressing the author's
      key:
        text: amusement at an assumption made by early investigators
        reason: sees that the author is voicing their assumption in order to expose it.
      distractors:
        - text: admiration for a design that works in spite of its flaws
          reason: accepts that the bumps are flaws, when they are what makes the design work.
        - text: sympathy with investigators who had only poor specimens to study
          reason: blames the specimens, though the waviness is normal and was plainly seen.
        - text: impatience with those who assume that nature is perfect
          reason: reverses the error; the investigators assumed too readily that nature was imperfect.
        - text: caution about generalizing from a single species
          reason: reads a methodological warning into a phrase that mimics the investigators' thinking.
      solution: 'The phrase reports how the first investigators thought: a mere mollusk could not be expected to make flat tablets. The next sentences show that the supposed imperfections are the secret of the material. By putting their reasoning so baldly just before overturning it, the author invites a smile at their expense.'
    - id: middle-relation
      difficulty: -0.5
      stem: Which of the following best describes the relationship between the second and third paragraphs?
      key:
        text: The second reports a disappointing result, and the third reveals the reason for it.
        reason: matches the weak early imitations and "what had been left out."
      distractors:
        - text: The second explains a natural structure, and the third shows that it serves a second purpose.
          reason: finds a second purpose, but both paragraphs concern toughness alone.
        - text: The second reports an advance, and the third identifies its hidden cost.
          reason: misreads both, since the second ends in failure and the third in success.
        - text: The second describes a failure, and the third argues that it was unavoidable.
          reason: overlooks Berecz, who avoided the failure by roughening her plates.
        - text: The second offers a hypothesis, and the third questions whether it can be tested.
          reason: raises a doubt about testing, though the third paragraph ends with a successful test.
      solution: 'The second paragraph ends in failure: the imitations were only modestly tough and broke at a single joint. The third opens by saying that closer inspection "showed what had been left out," and explains how waviness and bumps spread the damage. The first sentence of a paragraph often states its link to the one before.'
    - id: first-paragraph
      difficulty: -1.1
      stem: The first paragraph of the passage is primarily concerned with doing which of the following?
      key:
        text: Indicating why a material is of interest to engineers
        reason: fits the contrast between nacre's brittle ingredient and its toughness.
      distractors:
        - text: Explaining how a material's structure gives it strength
          reason: runs ahead to the second paragraph; the first says nothing about structure.
        - text: Correcting a misconception about a material
          reason: needs a mistaken belief, and the paragraph reports none.
        - text: Illustrating a trade-off that no material escapes
          reason: reverses the point, since nacre is envied for escaping the trade-off.
        - text: Accounting for the long neglect of a material
          reason: conflicts with the statement that nacre has been envied for half a century.
      solution: The paragraph presents a surprising fact, that nacre is made of a brittle mineral and yet is extremely tough, and says that engineers have long envied it. It does not yet explain anything. Its work is to introduce the subject and show why anyone would want to copy it.
- id: street-grids
  text: |-
    No feature of North American cities has been more abused by critics than the rectangular street grid. It has been called monotonous, indifferent to hills and streams, and fit only for speculators, who liked it because identical lots could be sold sight unseen. Every one of these charges is true. When planners in the twentieth century replaced it with curving streets and cul-de-sacs, each district tailored to a particular use and a particular kind of household, they produced places that were, on the day they opened, superior in almost every respect.

    But a street plan outlasts the purposes for which it was drawn. Buildings are replaced every few generations, whereas streets, once the land along them has been divided among many owners, are nearly impossible to move. The right question to ask of a plan is therefore not how well it suits its first occupants but how well it will suit occupants whose needs no one can foresee.

    Here the grid's very lack of imagination tells in its favor. Because every block is like every other and can be reached from all sides, any block can become anything. Urban historian Caspar Whitlow has followed one gridded district through its successive careers as a neighborhood of houses, a garment center, a warehouse zone, and a quarter of offices and apartments, all without the alteration of a single street. The tailored suburb nearby, designed for families with one commuter and several children, now houses mostly elderly people, who cannot walk to a shop and whose winding streets no bus can economically serve.

    The surveyors who laid out the grids deserve no credit for foresight; most were simply in a hurry. But planners who do take thought for the future might learn from them the value of leaving some things undecided.
  questions:
    - id: main-idea
      difficulty: 0.4
      stem: Which of the following best states the main idea of the passage about street plans?
      key:
        text: The street grid, whatever its faults, adapts well to needs that its makers did not foresee.
        reason: states the author's defense while keeping the admitted faults.
      distractors:
        - text: The faults commonly blamed on the street grid are really those of the speculators who exploited it.
          reason: excuses the grid from charges that the author says are all true.
        - text: Neither the grid nor the tailored suburb has aged well, since streets are so hard to move.
          reason: condemns both plans, although the gridded district adapted to four different uses.
        - text: Street plans would serve cities longer if planners forecast future needs more carefully.
          reason: calls for better forecasts of needs that, the author says, "no one can foresee."
        - text: The character of a district is determined less by its street plan than by the buildings that are erected in it.
          reason: plays down street plans, whose lasting importance is the author's premise.
      solution: The author admits all of the usual charges against the grid and then argues that they miss what matters most, how a plan serves later occupants. On that test the grid wins, because "any block can become anything." The defense works by adding a virtue and not by denying the faults, so reject any choice that says the critics are mistaken about them.
    - id: second-paragraph
      difficulty: 1
      stem: Which of the following best describes the role of the second paragraph in the author's argument?
      key:
        text: It proposes a different standard by which to judge the things under discussion.
        reason: matches "The right question to ask of a plan is therefore."
      distractors:
        - text: It identifies an assumption common to the charges listed earlier and shows them to be false.
          reason: has the author refute charges that have just been declared true.
        - text: It concedes a weakness in the position that the author will go on to defend.
          reason: mistakes the turn toward the author's case for a concession.
        - text: It gives a specific example of a general claim made in the first paragraph.
          reason: finds an example in a paragraph that is entirely general.
        - text: It explains why planners abandoned one design in favor of another.
          reason: returns to a matter that the first paragraph has already covered.
      solution: The first paragraph judges plans by how good they are when new, and the grid loses. The second observes that streets outlast their purposes and concludes that "the right question" is a different one. The third then applies the new test. The paragraph is the pivot of the argument, although it never mentions the grid.
    - id: surveyors
      difficulty: -0.6
      stem: The author's view of the surveyors who laid out the grids is that they
      key:
        text: achieved a good result without having aimed at it
        reason: fits "no credit for foresight; most were simply in a hurry."
      distractors:
        - text: were more farsighted than their critics allow
          reason: credits them with the foresight that the author expressly denies them.
        - text: served their own age better than they served ours
          reason: reverses the argument, which finds the grid's merit in its later uses.
        - text: had sound aims but were hurried into betraying them
          reason: keeps their haste but invents ideals that they are never said to have held.
        - text: have been blamed for decisions made by others
          reason: shifts responsibility for the grids, which the author never does.
      solution: The last paragraph makes two points about the surveyors. They "deserve no credit for foresight," since they were merely hurrying, and yet planners "might learn from them." So the author values what they produced while denying that they intended its benefits. Choices that praise their wisdom or condemn their work each miss one half.
    - id: third-paragraph
      difficulty: -0.7
      stem: In the third paragraph, the author supports a general claim chiefly by doing which of the following?
      key:
        text: Contrasting the ways in which two districts have fared over time
        reason: matches the gridded district and the tailored suburb nearby.
      distractors:
        - text: Comparing one district before and after its streets were redrawn
          reason: contradicts "without the alteration of a single street."
        - text: Showing that an apparent exception in fact fits the claim
          reason: treats the suburb as a seeming exception, when it is a straightforward contrast.
        - text: Tracing similar outcomes in two dissimilar districts
          reason: notices two districts but misses that their outcomes were opposite.
        - text: Imagining how one district would have fared under another plan
          reason: takes the suburb for a thought experiment, though it is a real place nearby.
      solution: After claiming that in a grid "any block can become anything," the paragraph offers two cases. A gridded district passed through four different uses with no change to its streets, while a tailored suburb now suits its residents badly. The support is a pair of contrasting examples, with no statistics, interviews or analogies.
- id: apprenticeship-decline
  text: |-
    Formal apprenticeship, under which a youth was bound to a master for as long as seven years, had nearly vanished from the United States by the middle of the nineteenth century, though it continued to flourish in much of Europe. The usual explanation is the factory, which divided crafts into tasks that could be learned in a week. But apprenticeship decayed just as early in trades such as carpentry, which machinery had scarcely touched, and Europe had factories too.

    A better explanation begins with the nature of the bargain. For the first years an apprentice cost more in food, lodging, and spoiled materials than his work was worth. The master recovered his outlay in the last years, when he had the services of a nearly finished craftsman for little more than board. The apprentice thus had every reason to leave at the midpoint, and the institution could survive only where something prevented him. In Europe, something did: a youth without a certificate of completion could not lawfully set up shop or, in many towns, find work.

    America had no guilds to demand such papers, and a runaway who crossed into the next state was effectively beyond pursuit. Employers short of labor asked no questions. Labor historian Prudence Okafor, counting newspaper notices for absconding apprentices, finds that the rewards offered dwindled over time to a derisory penny, a sign that masters were advertising merely to disclaim the runaway's debts. Masters responded as one would expect. They began paying wages from the start, and taught only so much as a boy could repay at once.

    It appears, then, that the usual explanation has the sequence backward. American manufacturers were famously quick to adopt machines that unskilled hands could operate. They may have been quick because the country had already lost its means of producing skilled ones.
  questions:
    - id: purpose
      difficulty: -0.5
      stem: The author's primary purpose in the passage about apprenticeship is to do which of the following?
      key:
        text: Replace one explanation of an institution's decline with another
        reason: covers the rejection of the factory account and the argument about runaways.
      distractors:
        - text: Show that an institution thought to have vanished survived in another form
          reason: disputes the disappearance, which the author accepts and sets out to explain.
        - text: Argue that an institution benefited masters more than it did their pupils
          reason: judges the fairness of the bargain, when the issue is whether it could be enforced.
        - text: Explain how mechanization undermined a long-established institution
          reason: states "the usual explanation," which the author rejects in the first paragraph.
        - text: Question the evidence for a historian's account of an institution
          reason: sets the author against Okafor, whose findings are used as support.
      solution: 'The first paragraph states "the usual explanation" for the disappearance of apprenticeship and gives two reasons to doubt it. The second begins "A better explanation," and the rest of the passage develops it. When an author labels views in this way, the purpose is plain: to replace one account of an event with another.'
    - id: middle-paragraphs
      difficulty: 1.3
      stem: Which of the following best describes the relationship between the second paragraph and the third?
      key:
        text: The second identifies something that an arrangement requires, and the third describes a place that lacked it.
        reason: matches the need to prevent early departure and America's inability to do so.
      distractors:
        - text: The second describes an arrangement from the master's point of view, and the third describes it from that of the apprentice.
          reason: divides the paragraphs by party, though each discusses both parties.
        - text: The second advances a general theory about an arrangement, and the third describes a case for which the theory cannot account.
          reason: treats America as an exception, when it is what the theory predicts.
        - text: The second explains why an arrangement favored one party, and the third shows how the other won reforms.
          reason: treats flight as reform, and a bargain that was balanced over its term as one-sided.
        - text: The second describes the early form of an arrangement, and the third describes how it was carried from one continent to another.
          reason: finds a story of transmission in what is a comparison.
      solution: The second paragraph reasons that apprenticeship "could survive only where something prevented" the apprentice from leaving, and notes that Europe had such a barrier. The third shows that America had none and that masters stopped training. The different outcome confirms the theory, so the contrast between continents is not a contrast between theory and exception.
    - id: masters-attitude
      difficulty: 0.2
      stem: The author regards the American masters' decision to teach their apprentices less as
      key:
        text: a predictable reaction to their circumstances
        reason: matches "Masters responded as one would expect."
      distractors:
        - text: individually tempting but ultimately self-defeating
          reason: adds a judgment that masters harmed themselves, which the author never makes.
        - text: a cause rather than a result of apprentices' flight
          reason: reverses the order, since masters taught less in response to runaways.
        - text: a sensible adjustment to the spread of machinery
          reason: gives the wrong stimulus; training decayed even where machinery was absent.
        - text: an understandable overreaction to a rare problem
          reason: calls the response excessive, though the author finds it just what one would expect.
      solution: The author's only comment is that masters "responded as one would expect." Since apprentices could leave before repaying the cost of their training, masters taught only what could be repaid at once. The author treats this as ordinary economic behavior, and neither blames nor praises it.
    - id: last-paragraph
      difficulty: 1.7
      stem: Which of the following best describes what the author does in the final paragraph of the passage?
      key:
        text: Suggests that one development may have preceded and encouraged another
        reason: restates "has the sequence backward," with mechanization following the loss of skills.
      distractors:
        - text: Concedes that an explanation dismissed earlier may be correct for certain industries
          reason: reads the mention of machines as a concession, when it completes the rebuttal.
        - text: Concludes that two developments thought to be related were in fact independent of each other
          reason: stops at denying one causal link and misses that the author proposes the reverse link.
        - text: Proposes that two developments were both effects of a shortage of capital
          reason: looks for a common cause, whereas the author makes one development the cause of the other.
        - text: Argues that a loss long regretted by historians was on balance beneficial to the country
          reason: adds a judgment of benefit that the author does not make.
      solution: The usual account says that factories destroyed apprenticeship. The last paragraph proposes that manufacturers turned to machines because apprenticeship had already failed and skilled workers were scarce. The two events remain connected, but cause and effect change places. "It appears" and "may have been" show that this is offered as a suggestion.

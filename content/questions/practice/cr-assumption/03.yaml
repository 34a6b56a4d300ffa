- id: violin-blind-test
  difficulty: -0.2
  stem: |
    In a recent test, twenty professional violinists wearing dark goggles played both antique and newly made violins for ten minutes each in a small rehearsal room. Listeners in the room, all of them experienced critics, preferred the sound of the new violins as often as that of the antiques. Orchestras that pay millions for antique violins are thus getting instruments that sound no better to a concert audience than new ones would.

    Which of the following is an assumption on which the argument depends?
  key:
    text: 'Violins that sound equally good in a small room do so in a concert hall.'
    reason: 'lets the test stand in for a performance.'
  distractors:
    - text: 'The violinists were unable to tell from the feel of a violin whether it was old or new.'
      reason: 'is not required; players who recognized an antique might have tried harder, and still it won no advantage.'
    - text: 'Orchestras that buy antique violins do not expect them to increase in value over time.'
      reason: 'concerns another motive for buying, whereas the conclusion is limited to sound.'
    - text: 'The new violins were built by the same methods that the makers of the antiques had used.'
      reason: 'is unnecessary, because different methods could produce an equally good sound.'
    - text: 'Most members of a concert audience are as discerning about sound as experienced critics are.'
      reason: 'need not be true; less discerning listeners would be even less likely to hear a difference.'
  solution: >-
    The evidence comes from a rehearsal room, but the conclusion is about what a concert
    audience hears. The argument needs the result to survive that change of setting. If the
    antiques' special merit is that their tone carries to the back of a large hall, the test
    could never have revealed it.

- id: rent-cap-supply
  difficulty: 0.7
  stem: |
    Housing advocate: Opponents claim that the proposed limit on rent increases will discourage the construction of apartments in our city. But the limit would apply only to buildings that already exist; owners of buildings completed after the law takes effect could charge whatever they liked. Since developers decide whether to build according to the rents they expect to collect, the law will not discourage construction at all.

    The housing advocate's argument requires the assumption that
  key:
    text: 'the law will not lead developers to expect that a limit on rents will later be extended to the buildings they put up'
    reason: 'connects what the law says with what developers expect.'
  distractors:
    - text: 'owners of existing buildings will not respond to the limit by spending less on maintenance'
      reason: 'guards against a different harm, while the conclusion concerns only construction.'
    - text: 'the city currently has too few apartments to house all of the people who wish to live there'
      reason: "explains why construction matters but is not needed to predict the law's effect."
    - text: "rents in newly completed buildings will be affordable to most of the city's residents"
      reason: 'concerns who will live in new buildings, not whether they will be built.'
    - text: 'the cost of building materials will not rise after the law takes effect'
      reason: "names something else that could slow construction, which would not be the law's doing."
  solution: >-
    The premise about developers concerns their *expectations*, while the premise about the
    law concerns its present *terms*. A building earns rent for decades. If developers take
    this law as a sign that their buildings will be covered in turn, their expected rents
    fall and they build less, despite the exemption.

- id: goat-removal-seedlings
  difficulty: -1.4
  stem: |
    The last forty silverbark trees grow on a single hillside on Cray Island, and all of them are very old. No young silverbarks have been seen there in decades. Wild goats, which eat the seedlings of almost any tree, roam the hillside in large numbers. Conservationists conclude that if a fence is built to keep the goats off the hillside, young silverbarks will soon begin to grow there naturally.

    The conservationists' conclusion relies on which of the following assumptions?
  key:
    text: 'Silverbark seeds that are able to sprout are present on the hillside or still being produced.'
    reason: 'is required for any young tree to appear.'
  distractors:
    - text: 'Goats prefer the seedlings of silverbarks to the seedlings of any other kind of tree that grows on the island.'
      reason: 'is unnecessary, since goats can destroy seedlings without favoring them.'
    - text: 'The goats will be able to find enough food elsewhere on the island once the fence is built.'
      reason: 'concerns the welfare of the goats, not the growth of the trees.'
    - text: 'Building a fence would not cost more than removing the goats from the island.'
      reason: 'compares the costs of two plans, while the conclusion says only that this one will work.'
    - text: 'Silverbarks did not ever grow on other parts of the island.'
      reason: "concerns the tree's past range, which has no bearing on this hillside's future."
  solution: >-
    The fence removes one obstacle, and the conservationists assume that nothing else stands
    in the way. Negate the key: the old trees no longer make good seed, and none lies in the
    soil. Then there would be no seedlings for the fence to protect, and the prediction
    would fail.

- id: interview-score-range
  difficulty: 2.0
  stem: |
    Marchetti Bank hires as trainees only those applicants who score in the top tenth on its aptitude test. A review of trainees' later job performance found that those with the very highest scores performed no better than those who had barely made the cutoff. The review's author concludes that the test tells the bank nothing about how well an applicant would perform, and that the bank would get equally good trainees if it ignored the scores.

    Which of the following is an assumption on which the author's conclusion depends?
  key:
    text: 'Applicants with low scores would not, on average, perform worse than those hired.'
    reason: 'extends the finding to people whom the review never observed.'
  distractors:
    - text: 'The trainees with the very highest scores did not receive less supervision than the other trainees after the review.'
      reason: 'concerns events after the review, which could not have affected its findings.'
    - text: 'Some other method of selecting applicants would predict job performance better than the test.'
      reason: 'is not needed, as the test could be useless even if nothing else worked.'
    - text: 'Applicants cannot raise their scores substantially by practicing for the test.'
      reason: 'need not hold; coachable scores would make the test even less informative.'
    - text: 'The bank does not give the test mainly to impress its clients.'
      reason: "concerns the bank's motive rather than the test's predictive power."
  solution: >-
    The review covers only people who scored in the top tenth, yet the conclusion covers all
    applicants. A test can be unable to separate excellent from very good and still separate
    both from poor. If low scorers would do worse on the job, ignoring the scores would
    bring in weaker trainees, so the author must assume that they would not.

- id: freezer-space
  difficulty: 0.1
  stem: |
    Supermarket manager: Each meter of freezer space that we devote to ice cream brings in $400 a week in sales, while each meter devoted to frozen vegetables brings in only $250. Our profit margin is the same on both. We can therefore increase our profit by taking three meters of freezer space away from vegetables and giving it to ice cream.

    Which of the following is an assumption that the manager's argument requires?
  key:
    text: 'Giving ice cream more freezer space would increase its sales.'
    reason: 'is needed for the added meters to earn anything.'
  distractors:
    - text: 'Customers who buy ice cream do not usually buy frozen vegetables as well.'
      reason: 'is unnecessary, since the plan could work whether or not the same people buy both.'
    - text: 'No other frozen food brings in more per meter of space than ice cream does.'
      reason: 'matters only if the manager claims to have found the best possible change.'
    - text: 'Sales of frozen vegetables would not decline at all if their space were reduced.'
      reason: 'is too strong; the plan allows a loss on vegetables, provided that ice cream gains more.'
    - text: 'Ice cream sells equally well in every season.'
      reason: 'need not be true for the change to raise profit over the year.'
  solution: >-
    What the existing meters earn on average does not show what an additional meter would
    earn. If everyone who wants ice cream already finds it in stock, three more meters would
    merely spread the same sales over more space, and profit could not rise. The manager
    must assume that sales respond to space.

- id: sealed-tomb-theft
  difficulty: 0.5
  stem: |
    When archaeologists opened the tomb of the governor Amsu, they found its only entrance closed with the clay seals applied on the day of his funeral, all genuine and unbroken, and its walls, floor and roof intact. An inventory carved inside lists a gold mask among the goods provided for the burial, but the tomb contained no mask. The mask must therefore have been stolen by someone before the tomb was sealed.

    The argument assumes which of the following?
  key:
    text: 'The inventory did not list a mask that never existed.'
    reason: 'ensures that there was something to steal.'
  distractors:
    - text: 'The person who carved the inventory was not the person who took the mask.'
      reason: 'concerns the identity of the thief, which the conclusion leaves open.'
    - text: 'The mask was the most valuable of the goods that were listed in the inventory.'
      reason: 'is unnecessary, because a thief might have taken whatever was easiest to hide.'
    - text: 'All of the other goods listed in the inventory were found inside the tomb.'
      reason: 'need not be true, as other goods could have been stolen along with the mask.'
    - text: "Theft from tombs before they were sealed was common in Amsu's time."
      reason: 'would make the story more familiar, but a rare theft is still a theft.'
  solution: >-
    The seals and walls establish that nothing left the tomb after the funeral. To infer a
    theft, though, the argument also needs a mask to have been provided in the first place.
    If such inventories listed goods for show that the family never supplied, the mask's
    absence requires no thief.

- id: cement-tax-imports
  difficulty: 1.3
  stem: |
    Since Norland imposed a tax on carbon dioxide emitted by its cement factories, emissions from those factories have fallen by 30 percent. Norland's builders use just as much cement as they did before the tax. Government officials conclude that the tax has reduced the amount of carbon dioxide released in producing the cement that Norland uses, and has done so without hindering construction.

    Which of the following is an assumption on which the officials' argument depends?
  key:
    text: "Norland's builders have not made up for reduced domestic output with imported cement whose production releases as much as was saved."
    reason: 'rules out a mere relocation of the emissions.'
  distractors:
    - text: "Norland's cement factories have not passed any of the cost of the tax on to builders in the form of higher prices."
      reason: 'is unnecessary, since builders use as much cement whatever has happened to its price.'
    - text: "Cement factories were responsible for more of Norland's emissions than any other industry before the tax."
      reason: 'ranks industries, although the conclusion concerns cement alone.'
    - text: 'Emissions from industries in Norland that are not subject to the tax have not increased.'
      reason: 'would matter to a claim about national emissions, which the officials do not make.'
    - text: 'A higher tax would not have produced a still larger reduction in emissions.'
      reason: 'concerns whether the tax is ideal, not whether it has had an effect.'
  solution: >-
    Spot the shift from cement *made* in Norland to cement *used* in Norland. Domestic
    emissions could have fallen simply because the factories now make 30 percent less, with
    foreign plants supplying the difference. In that case just as much carbon dioxide is
    released for Norland's cement, only somewhere else.

- id: night-market-permits
  difficulty: -0.7
  stem: |
    The town of Ferris plans to hold an outdoor market on Friday evenings in order to increase sales at the shops on its main street. Similar markets in nearby towns draw about two thousand visitors each week, and Ferris has ample parking for such a crowd. Since visitors will have to walk the length of the main street to reach the market, the plan is sure to achieve its aim.

    Which of the following is an assumption of the argument?
  key:
    text: 'Some visitors to the market will buy things from the shops that they would not otherwise have bought there.'
    reason: 'turns passersby into additional sales.'
  distractors:
    - text: 'The market in Ferris will attract more visitors each week than any of the similar markets in nearby towns attracts.'
      reason: 'demands too much, since a crowd of ordinary size could be enough.'
    - text: 'Most of the people who visit the market will come from outside the town of Ferris.'
      reason: 'is unnecessary, because local people could also spend more than they now do.'
    - text: "The fees paid by the market's stallholders will cover the town's costs."
      reason: "concerns the town's finances, while the stated aim is higher sales at the shops."
    - text: "Friday is not the shops' busiest day at present."
      reason: 'need not hold, as even a busy day can become busier.'
  solution: >-
    The premises show that many people will walk past the shops. The aim, however, is sales,
    and walking past is not buying. If the shops are closed by evening, or if visitors save
    all their money for the stalls, the crowd adds nothing. The argument assumes at least
    some extra purchases.

- id: fever-duration-medicine
  difficulty: 1.0
  stem: |
    Fever helps the body fight influenza, and some doctors suspect that drugs that reduce fever therefore prolong the illness. In a study of 900 adults with influenza, each of whom decided independently whether to take such drugs, those who took them were ill for an average of two days longer than those who did not. The two groups were alike in age and in general health before falling ill. The study thus shows that the doctors' suspicion is correct.

    The argument depends on assuming which of the following?
  key:
    text: "The difference is not explained by sicker patients' being more inclined to take the drugs."
    reason: 'excludes severity as the cause of both the drug use and the long illness.'
  distractors:
    - text: 'Drugs that reduce fever do not also relieve other symptoms of influenza, such as aches and a sore throat.'
      reason: 'is unnecessary, since a drug could ease symptoms and still lengthen the illness.'
    - text: 'Every patient who took the drugs was ill for longer than the average patient who did not take them.'
      reason: 'demands uniformity, though a real effect need only show up in the averages.'
    - text: 'Fever helps the body fight infections other than influenza in much the same way.'
      reason: 'widens the topic to diseases about which nothing is concluded.'
    - text: 'The patients who took the drugs all took the same dose.'
      reason: 'is not required; varied doses could all prolong the illness to some degree.'
  solution: >-
    The patients chose their own treatment. They were alike *before* falling ill, but that
    does not mean that they became equally ill. If those with the worst infections reached
    for the drugs, they would have taken longer to recover anyway, and the study would show
    nothing about the drugs' effect.

- id: poetry-prize-sufficient
  difficulty: 0.4
  stem: |
    The Harrow Prize may be awarded only to a book that was first published in the current year and whose author has never before published a book. The judges' favorite this year is a collection of poems by Nadia Oyelowo, which appeared in March and is the first book to bear her name. Nevertheless, the collection is not eligible for the prize.

    The conclusion above follows logically if which of the following is assumed?
  key:
    text: 'Oyelowo published a novel under another name several years ago.'
    reason: 'makes her a previously published author.'
  distractors:
    - text: 'Several of the poems in the collection were written more than ten years ago.'
      reason: 'concerns the date of writing, while the rule concerns publication.'
    - text: 'The prize has never before been awarded to a book that consists entirely of poems.'
      reason: 'reports a pattern among winners, not a condition of eligibility.'
    - text: 'Oyelowo has signed a contract to publish a second collection next year.'
      reason: 'involves a later book, and only earlier books disqualify an author.'
    - text: 'Oyelowo has published reviews in newspapers.'
      reason: 'shows earlier publication but not the earlier publication of a book.'
  solution: >-
    There are two conditions, and failing either makes a book ineligible. The passage seems
    to say that both are met, but "the first book to bear her name" is not the same as her
    first book. An earlier novel under a pen name breaks the second condition and so
    guarantees the conclusion.

- id: glacier-plants-dating
  difficulty: 1.6
  stem: |
    As the Torvald Glacier retreats, it is uncovering moss that is still rooted where it grew. Dating shows that the moss died about 5,000 years ago, when advancing ice buried it. A geologist concludes from this finding alone that the ground where the moss was found has been covered by ice continuously for 5,000 years, and hence that the glacier is now shorter than at any other time in that period.

    Which of the following is an assumption required by the geologist's argument?
  key:
    text: 'Dead moss would not have lasted through an earlier period of exposure.'
    reason: "makes the moss's survival evidence of unbroken cover."
  distractors:
    - text: 'The glacier was not shorter than it now is at any time before the moss began to grow.'
      reason: 'concerns an earlier age, outside the 5,000 years covered by the conclusion.'
    - text: "The glacier's present retreat is the result of rising temperatures rather than reduced snowfall."
      reason: "assigns a cause, but the conclusion is only about the glacier's length."
    - text: 'Moss of the same species does not grow anywhere near the glacier at the present time.'
      reason: 'is unnecessary, since the dating already distinguishes the old moss from new growth.'
    - text: 'The glacier advanced at a steady rate after it had first buried the moss.'
      reason: 'is too specific; the ice could have moved back and forth without uncovering this spot.'
  solution: >-
    The date tells us when the moss was first buried, not that it stayed buried. Why could
    the ice not have withdrawn 2,000 years ago and then returned? Only because the moss
    would then have rotted or blown away. If dead moss can sit exposed and remain in place,
    finding it says nothing about the years between.

- id: translation-earbuds-dialogue
  difficulty: -0.6
  stem: |
    Hollis: Within ten years, cheap earpieces will translate speech instantly and accurately. Once they do, schools will have no good reason to go on teaching foreign languages.

    Mirela: You seem very sure about the technology.

    Hollis: I am. And when anyone can converse with anyone else through an earpiece, nobody will need to learn a language in order to communicate.

    Hollis's argument depends on which of the following assumptions?
  key:
    text: 'Enabling students to communicate is the only good reason for schools to teach foreign languages.'
    reason: 'allows the loss of one reason to count as the loss of all.'
  distractors:
    - text: 'Most students who study a foreign language in school never learn to speak it fluently.'
      reason: 'criticizes present teaching, but his argument would apply even if it were excellent.'
    - text: 'The time now spent on languages would be better spent on mathematics and science.'
      reason: 'names a replacement subject, which he has no need to choose.'
    - text: 'The earpieces will translate more accurately than the best human interpreters.'
      reason: 'sets too high a bar, since they need only be accurate enough for conversation.'
    - text: 'Schools will not be asked to supply the earpieces.'
      reason: 'concerns who pays for a device already described as cheap.'
  solution: >-
    Hollis shows at most that one reason for learning languages will disappear, and he
    concludes that no good reason will remain. That follows only if there are no others. If
    studying a language is worthwhile for understanding a culture or training the mind,
    schools would still have cause to teach it.

- id: violin-blind-test
  difficulty: -0.2
  stem: |
    In a recent test, twenty professional violinists wearing dark goggles played both antique and newly made violins for ten minutes each in a small rehearsal room. Listeners in the room, all of them experienced critics, preferred the sound of the new violins as often as that of the antiques. Orchestras that pay millions for antique violins are thus getting instruments that sound no better to a concert audience than new ones would.

    Which of the following is an assumption on which the argument depends?
  key:
    text: 'Violins that sound equally good in a small room do so in a concert hall.'
    reason: 'lets the test stand in for a performance.'
  distractors:
    - text: 'Antique violins do not gain enough in value to repay their high price.'
      reason: 'would matter to a claim that the money is wasted, but the conclusion is only about sound.'
    - text: 'Concert audiences are as sensitive to tone as experienced critics are.'
      reason: 'is unnecessary; less sensitive listeners would be even less likely to hear an advantage.'
    - text: 'Violins that sound equally good to listeners are equally satisfying to play.'
      reason: "concerns the player's experience, while the conclusion concerns the audience's."
    - text: 'The critics were not predisposed to favor what they took to be antiques.'
      reason: "guards the wrong direction: such a bias would make the new violins' showing more impressive."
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
    text: 'the law will not lead developers to expect that the limit will later be extended to new buildings'
    reason: 'connects what the law says with what developers expect.'
  distractors:
    - text: 'the law will not lead owners of existing buildings to take apartments off the rental market by selling them to occupants'
      reason: 'concerns the existing supply of rentals, whereas the conclusion is only about construction.'
    - text: 'the law will not cause rents in newly completed buildings to rise higher than they would have risen without it'
      reason: 'excludes something that would encourage developers rather than discourage them.'
    - text: 'construction in the city will not slow after the law takes effect because of rising prices for land and for materials'
      reason: 'concerns other causes of a slowdown; the advocate claims only that the law will not be one.'
    - text: 'tenants protected by the limit will not stay on in apartments that they would otherwise have left to newcomers'
      reason: 'names a possible drawback of the law, but not one that would deter building.'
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
    text: 'Silverbark seeds able to sprout are present on the hillside or still being produced.'
    reason: 'is required for any young tree to appear.'
  distractors:
    - text: 'Goats shut out of the hillside will not do greater damage to rare trees elsewhere on the island.'
      reason: 'concerns a side effect elsewhere, not whether silverbarks will grow on the hillside.'
    - text: 'The forty remaining silverbarks will live until young trees are old enough to replace them.'
      reason: 'looks too far ahead; the prediction is only that young trees will begin to grow.'
    - text: 'It was goats, rather than logging, that originally reduced the silverbarks to a single hillside.'
      reason: 'concerns the history of the decline, while the plan addresses what stops seedlings now.'
    - text: 'Silverbark seedlings that were raised in a nursery would survive being moved to the hillside.'
      reason: 'concerns planting, but the prediction is that young trees will come up naturally.'
  solution: >-
    The fence removes one obstacle, and the conservationists assume that nothing else stands
    in the way. Negate the key: the old trees no longer make good seed, and none lies in the
    soil. Then there would be no seedlings for the fence to protect, and the prediction
    would fail.

- id: proofreader-second-pass
  difficulty: 1.6
  stem: |
    At Lantern Press, each manuscript is read by one proofreader, who corrects the errors that he or she finds, and is then passed to a second, who does the same. Last year Amara and Felix worked on exactly the same forty manuscripts and spent equal amounts of time on them. Amara corrected three times as many genuine errors as Felix did. The managing editor concludes that Amara is better than Felix at noticing errors.

    Which of the following is an assumption on which the editor's argument depends?
  key:
    text: 'Amara was not the first of the two to read nearly all of the manuscripts.'
    reason: 'gives the two proofreaders comparable numbers of errors to find.'
  distractors:
    - text: 'Amara did not also alter many passages that had been correct as they stood.'
      reason: 'would matter to her overall merit, but the claim concerns only noticing real errors.'
    - text: 'The errors that Felix corrected were not more embarrassing than those that Amara did.'
      reason: 'concerns how much the errors matter rather than how well each reader notices them.'
    - text: "The forty manuscripts did not contain more errors than the press's manuscripts usually do."
      reason: 'concerns a feature of the manuscripts that both proofreaders shared.'
    - text: "Amara's advantage is not due merely to her having had more years of experience."
      reason: 'excludes an explanation of her greater skill, which would leave the conclusion standing.'
  solution: >-
    The same manuscripts do not mean the same opportunities. The second reader sees only the
    errors that the first has missed. Suppose that a manuscript has 100 errors, that Amara
    reads first and finds 75, and that Felix then finds all of the remaining 25. She has
    corrected three times as many, yet he is the sharper reader. The editor must assume that
    the order of reading did not favor her in this way.

- id: freezer-space
  difficulty: 0.1
  stem: |
    Supermarket manager: Each meter of freezer space that we devote to ice cream brings in $400 a week in sales, while each meter devoted to frozen vegetables brings in only $250. Our profit margin is the same on both. We can therefore increase our profit by taking three meters of freezer space away from vegetables and giving it to ice cream.

    Which of the following is an assumption that the manager's argument requires?
  key:
    text: 'More freezer space would increase sales of ice cream.'
    reason: 'is needed for the added meters to earn anything.'
  distractors:
    - text: 'Vegetable sales would not fall at all if their space were cut.'
      reason: 'is too strong; some loss is acceptable if ice cream gains more.'
    - text: 'No other frozen food would earn more in the three meters.'
      reason: 'would be needed to call the plan the best one, but the manager says only that it would raise profit.'
    - text: "Ice cream's higher sales are not due to its higher price per package."
      reason: 'is unnecessary, since the figures are already in dollars and the margins are equal.'
    - text: 'Shoppers who come for vegetables seldom buy ice cream too.'
      reason: 'is unnecessary, since those shoppers could go on buying both from the rearranged freezers.'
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
    text: 'The inventory did not list a mask that had never actually existed.'
    reason: 'ensures that there was something to steal.'
  distractors:
    - text: 'The officials who sealed the tomb did not take the mask.'
      reason: 'excludes one set of suspects, though a theft by them would fit the conclusion.'
    - text: 'The mask was not stolen before it reached the tomb.'
      reason: 'is unnecessary, since a theft on the way would still have come before the sealing.'
    - text: 'Later robbers did not know where the tomb was located.'
      reason: 'guards against a threat that the unbroken seals and intact walls have already removed.'
    - text: 'A thief would not have taken the other goods as well.'
      reason: 'supposes that the rest was left, which the argument neither says nor needs.'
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
    - text: "Norland's cement factories have not passed the cost of the tax on to builders by charging more for each ton of cement that they sell."
      reason: 'is unnecessary, since builders use as much cement as before whatever they now pay.'
    - text: 'The factories did not achieve the reduction merely by switching to a cleaner fuel that was already available to them before the tax.'
      reason: 'excludes one way in which the tax could have worked; a fuel can be available and go unused until a tax makes it pay.'
    - text: "The reduction at the cement factories has not been offset by growth in the emissions of Norland's steel mills, which are not taxed."
      reason: 'would matter to a claim about national emissions, but the conclusion is limited to cement.'
    - text: "Norland's factories have not kept up their output by exporting cement to countries that impose no comparable tax on emissions."
      reason: 'guards against no threat: steady output with lower emissions would mean that the cement had become cleaner.'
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
    - text: 'The market will not draw most of its visitors away from the similar markets that are held in nearby towns.'
      reason: 'concerns harm to other towns, while the aim is only to raise sales in Ferris.'
    - text: 'Any additional profit that the shops make will be greater than what the town spends on running the market.'
      reason: 'weighs costs against benefits, but the stated aim is simply higher sales.'
    - text: 'Some of the people who visit the market will return to shop on the main street on other days of the week.'
      reason: 'would be a bonus; purchases on Friday evenings alone could achieve the aim.'
    - text: 'The town could not attract as many people to its main street by holding the market on a Saturday instead.'
      reason: 'compares the plan with another, though it need not be the best plan in order to work.'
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
    - text: 'The patients who took the drugs were not, on the whole, those with the mildest infections.'
      reason: 'guards the wrong direction: if milder cases lasted longer with the drugs, the suspicion would gain support.'
    - text: 'The relief that the drugs provide is not worth two additional days of illness to most patients.'
      reason: 'would matter to advice against the drugs, but the conclusion is only that they prolong illness.'
    - text: 'The drugs did not, by masking symptoms, lead patients to report recovery too early.'
      reason: 'excludes an error that would make the true difference larger than two days.'
    - text: 'The drugs do not affect the course of influenza differently in children than they do in adults.'
      reason: 'would be needed to extend the finding to children in particular, which the argument does not do.'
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
    - text: 'Oyelowo published some of the poems in magazines last year.'
      reason: 'concerns individual poems; the rule asks when the book was first published.'
    - text: 'Oyelowo completed an earlier book that was accepted by a publisher.'
      reason: 'falls short, since a book can be accepted without ever being published.'
    - text: "Oyelowo is a former student of one of this year's judges."
      reason: 'suggests a conflict of interest, which is not among the stated conditions.'
    - text: 'Oyelowo will publish a second book soon after the prize is awarded.'
      reason: 'concerns a later book, whereas the rule excludes only authors of earlier ones.'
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
    text: 'Dead moss would not have remained in place through an earlier period of exposure.'
    reason: "makes the moss's survival evidence of unbroken cover."
  distractors:
    - text: "The glacier's present retreat is not the result of reduced snowfall."
      reason: "would matter to a claim about warming, but the geologist speaks only of the glacier's length."
    - text: 'The glacier was not even shorter at some time before the moss grew.'
      reason: 'concerns a time outside the 5,000 years that the conclusion covers.'
    - text: 'The moss could not have grown in a climate colder than the present one.'
      reason: 'would support a claim about past temperatures, which the geologist does not make.'
    - text: 'The glacier has not had earlier retreats that stopped short of the moss.'
      reason: 'is unnecessary, since such retreats would leave the moss covered and the glacier longer than it is now.'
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
    - text: 'Schools will stop teaching a subject once there is no longer any good reason for them to teach it.'
      reason: 'would be needed to predict what schools will do; Hollis says only what they will have reason to do.'
    - text: 'The time now spent on foreign languages could be put to better use in teaching other subjects.'
      reason: "offers a further argument for dropping languages, but Hollis's does not rely on it."
    - text: 'People who own the earpieces will not go on using foreign languages that they have already learned.'
      reason: 'concerns those who know a language already, not whether anyone will need to learn one.'
    - text: 'Schools now succeed in teaching most of their students to converse in a foreign language.'
      reason: "is unnecessary; if schools fail at this, Hollis's case is no weaker."
  solution: >-
    Hollis shows at most that one reason for learning languages will disappear, and he
    concludes that no good reason will remain. That follows only if there are no others. If
    studying a language is worthwhile for understanding a culture or training the mind,
    schools would still have cause to teach it.

- id: tagged-sturgeon
  difficulty: 1.4
  stem: |
    To estimate the number of sturgeon in Lake Bereny, biologists netted 200 of the fish in May, tagged them and released them. In July they netted another 200, using the same method, and found that 20 of these bore tags. The tags do not come off or harm the fish, and very few sturgeon died, entered the lake or left it between the two months. The biologists conclude that they had tagged about one-tenth of the lake's sturgeon, which must therefore number about 2,000.

    Which of the following is an assumption on which the biologists' reasoning depends?
  key:
    text: 'Sturgeon that have been netted once do not become much better than others at avoiding nets.'
    reason: 'makes the July catch a fair sample of the lake.'
  distractors:
    - text: 'Sturgeon are not, on the whole, more difficult to catch in July than they are in May.'
      reason: 'is unnecessary; if all the fish became harder to catch, netting 200 would take longer but the tagged share would be the same.'
    - text: 'The number of sturgeon in Lake Bereny has not changed substantially over the past several years.'
      reason: 'reaches too far back, since the method needs a stable population only from May to July.'
    - text: 'Netting and tagging is the most accurate method available for estimating the size of a fish population.'
      reason: 'compares methods, though this one could be sound even if a better one exists.'
    - text: 'The nets did not catch large numbers of fish of other species.'
      reason: 'concerns fish that enter neither count and so cannot distort the ratio.'
  solution: >-
    The estimate treats the tagged share of the July catch, one in ten, as the tagged share
    of the whole lake. That holds only if tagged and untagged fish are equally catchable. If
    experience makes a sturgeon wary, tagged fish would be scarce in the nets even in a
    small population, and 2,000 would be far too high.

- id: hotel-towel-cards
  difficulty: -1.1
  stem: |
    The Marlin Hotel spends a large sum each year washing towels, because its housekeepers replace every towel in every occupied room daily. The hotel plans to put a card in each bathroom explaining that towels left hanging on the rack will no longer be replaced and asking guests to hang up any they are willing to use again. The cards will cost almost nothing to print. The manager concludes that the plan will reduce the hotel's laundry costs.

    The manager's conclusion depends on which of the following assumptions?
  key:
    text: 'Some guests staying more than one night will be willing to reuse towels.'
    reason: 'is needed if any towel is to escape the laundry.'
  distractors:
    - text: 'Guests who reuse their towels will do so chiefly out of concern for the environment.'
      reason: "specifies a motive, but the saving is the same whatever a guest's reason may be."
    - text: 'Washing towels costs the hotel more each year than washing sheets and pillowcases does.'
      reason: 'ranks two laundry expenses, although cutting the smaller one would still lower the bill.'
    - text: 'The hotel could not save as much money by buying more efficient washing machines.'
      reason: 'matters only to a claim that the cards are the best plan, which the manager does not make.'
    - text: 'No guests will complain to the manager about the cards.'
      reason: 'demands too much, since a few complaints would not stop other guests from cooperating.'
  solution: >-
    The plan saves money only through the choices of guests. Negate the key: no guest who
    stays a second night is willing to reuse a towel. Then every towel is washed daily, just
    as before, and costs do not fall. A necessary assumption is often this modest.

- id: pension-default
  difficulty: 0.6
  stem: |
    Until last year, new employees at Galloway Freight joined the company's retirement savings plan only if they filled in a form, and 40 percent did so. New employees are now enrolled automatically unless they ask not to be, and 85 percent remain in the plan. Those in the plan contribute the same percentage of their pay as before, and pay has not changed. Automatic enrollment has thus increased the total amount that new employees are saving for retirement.

    The argument assumes which of the following?
  key:
    text: 'The added contributions are not fully offset by cuts in other retirement saving.'
    reason: 'carries the argument from one account to total saving.'
  distractors:
    - text: 'Employees who remain in the plan have considered carefully whether it is in their interest to do so.'
      reason: 'is unnecessary, because money saved through inattention is saved all the same.'
    - text: 'The percentage of pay that employees contribute is large enough to provide an adequate retirement income.'
      reason: 'concerns whether they save enough, whereas the conclusion says only that they save more.'
    - text: 'Employees who ask not to be enrolled are not already saving for retirement in some other way.'
      reason: 'concerns people whose behavior the change did not affect, so it can be false without harm.'
    - text: 'The form that new employees used to fill in was not especially long or difficult to understand.'
      reason: 'need not be true; a difficult form would merely help explain why enrollment rose.'
  solution: >-
    The evidence concerns saving in the company plan; the conclusion concerns all retirement
    saving. If the newly enrolled employees simply stopped paying the same sums into
    personal retirement accounts, money would have moved from one place to another and the
    total would be unchanged. The argument has to assume that this did not happen.

- id: crow-tool-learning
  difficulty: 0.9
  stem: |
    Wild crows on Anvik Island bend twigs into hooks and use them to pull grubs from dead wood. To learn whether this skill must be acquired by watching others, researchers took crow eggs from nests and reared the chicks singly, with no sight of any other bird. At four months of age, every one of these crows began bending twigs into hooks. The researchers concluded that Anvik crows can develop the skill without observing it being performed.

    Which of the following is an assumption required by the researchers' argument?
  key:
    text: 'The people who reared the chicks did not bend twigs into hooks where the young crows could watch them.'
    reason: 'eliminates a demonstrator other than a bird.'
  distractors:
    - text: 'The hooks made by the hand-reared crows were as effective as those made by crows in the wild.'
      reason: 'asks for equal proficiency, but a clumsier version of the skill would still have developed unaided.'
    - text: 'Young crows in the wild do not ordinarily have opportunities to watch adults making hooks.'
      reason: 'is unnecessary, since the claim is that watching is not needed, not that it never occurs.'
    - text: 'Crows in the wild do not begin making hooks before they are four months old.'
      reason: 'concerns timing; observation might speed up a skill that would appear anyway.'
    - text: 'The eggs were taken from the nests of unusually skillful parents.'
      reason: "would, if anything, make the chicks less representative of the island's crows."
  solution: >-
    Compare the wording of evidence and conclusion. The chicks saw no other *bird*, but the
    conclusion is that they did not observe the skill at all. If their keepers made hooks in
    front of them, the crows could have learned by watching after all, and the experiment
    would show nothing about unaided development.

- id: theater-subsidy-principle
  difficulty: 0.2
  stem: |
    Council member: The city should stop subsidizing the Orpheum Theater. The sole justification ever offered for the subsidy, and the only one that could be adequate, is that it enables residents with low incomes to see live drama. Yet the theater's own box-office survey shows that almost everyone who buys a ticket has an income well above the city's average. The subsidy is plainly not serving its purpose.

    The council member's argument depends on assuming that
  key:
    text: 'the theater does not use the subsidy to perform for many low-income residents who do not buy tickets'
    reason: 'makes ticket buyers a fair picture of the audience.'
  distractors:
    - text: 'the theater would be able to stay open by raising its ticket prices if the city were to withdraw the subsidy'
      reason: "concerns the theater's survival, which the member's standard for a subsidy does not take into account."
    - text: 'residents with low incomes have less interest in live drama than other residents do'
      reason: 'offers one reason for their absence, but price or distance would serve the argument equally well.'
    - text: 'the city does not subsidize other institutions whose patrons are mostly well off'
      reason: 'is not needed, because the member might oppose those subsidies too.'
    - text: 'the money saved would be spent on services for residents with low incomes'
      reason: 'goes beyond the conclusion, which says nothing about other uses of the money.'
  solution: >-
    The purpose concerns who *sees* the plays, while the survey covers who *buys tickets*.
    Those groups could differ. If the subsidy pays for free performances in schools and
    housing projects, it might be serving its purpose very well, and the box office would
    never show it.

- id: generic-drug-price
  difficulty: 1.1
  stem: |
    When the patent on the migraine drug Veltrix expires next year, several manufacturers will begin selling chemically identical versions at about one-fifth of its price. The national health service, which pays for all migraine drugs prescribed in the country, will require pharmacists to dispense the cheapest version. The health service's total spending on migraine drugs will therefore fall.

    Which of the following is an assumption on which the argument relies?
  key:
    text: 'Doctors will not erase the saving by moving patients to costlier drugs still under patent.'
    reason: 'holds the rest of the migraine budget steady.'
  distractors:
    - text: 'The maker of Veltrix will not cut its price to match that of the new versions once the patent expires.'
      reason: 'can be false without harm, because a matching price cut would save the health service just as much.'
    - text: 'The number of prescriptions written for Veltrix and its equivalents will not increase at all after next year.'
      reason: 'is too strong; at one-fifth of the price, prescriptions could double and spending still fall.'
    - text: 'Veltrix is currently prescribed more often than any other migraine drug.'
      reason: 'affects the size of the saving, but even a small saving would satisfy the conclusion.'
    - text: 'Patients will not be able to tell the new versions from Veltrix.'
      reason: 'is unnecessary, as pharmacists must dispense the cheapest version whatever patients notice.'
  solution: >-
    The premises concern one drug and its copies; the conclusion concerns spending on all
    migraine drugs. The pharmacists' rule applies only to whatever the doctor prescribes. If
    doctors shift enough patients to a new and more expensive patented drug, the total will
    not fall. Beware of choices that forbid any change at all, since the argument can
    survive small ones.

- id: river-ice-diaries
  difficulty: -0.5
  stem: |
    No temperature records were kept in the town of Ulvik before 1850. However, the town's toll collectors noted every day on which the river was frozen too solidly for boats to pass. Their ledgers show that the river was closed by ice for an average of seventy days a year in the 1700s, compared with about twenty days a year now. Winters in Ulvik must therefore have been colder in the 1700s than they are today.

    Which of the following does the argument assume?
  key:
    text: 'The decline in ice is not due to warm water discharged into the river.'
    reason: 'excludes a cause of the change other than the weather.'
  distractors:
    - text: 'Summers in Ulvik were not warmer in the 1700s than they have been in recent decades.'
      reason: 'concerns a season about which the argument draws no conclusion.'
    - text: "The toll collectors kept their ledgers with the intention of documenting the town's climate."
      reason: 'is unnecessary, since records kept for business can be just as accurate.'
    - text: 'More boats use the river in a typical year today than used it in a typical year in the 1700s.'
      reason: 'concerns traffic, but the ledgers count days of ice however many boats were waiting.'
    - text: 'Other rivers in the region also freeze less often now.'
      reason: 'would be welcome confirmation, though the argument about Ulvik does not depend on it.'
  solution: >-
    River ice is being used as a thermometer, which works only if nothing else has changed
    how readily the river freezes. Suppose that a power station now pours warm water into
    it. The river would then stay open in winters as cold as those of the 1700s, and the
    comparison would prove nothing.

- id: board-independence
  difficulty: 1.9
  stem: |
    Commentator: A company's board can restrain a reckless chief executive only if some of its members are willing to risk losing their seats. No one who depends on director's fees for most of his or her income is willing to run that risk. At Halden Group, every member of the board was recruited by the chief executive personally. So Halden's board would be unable to restrain the chief executive if she became reckless.

    The commentator's conclusion is properly drawn if which of the following is assumed?
  key:
    text: "Halden's chief executive has recruited only people who live mainly on director's fees."
    reason: 'places every member in the class that will not take the risk.'
  distractors:
    - text: "Everyone on Halden's board who depends mainly on director's fees was recruited by the chief executive."
      reason: 'runs in the wrong direction and allows some of her recruits to be financially independent.'
    - text: "Board members who do not depend on director's fees for most of their income are willing to risk their seats."
      reason: 'tells us about independent members without showing that Halden has none.'
    - text: "Most members of Halden's board would be reluctant to oppose the person who had recruited them."
      reason: 'leaves a minority who might act, and reluctance is not the same as refusal.'
    - text: 'A board with some members who are willing to risk their seats is able to restrain a reckless chief executive.'
      reason: 'turns a necessary condition into a sufficient one, which cannot prove that a board will fail.'
  solution: >-
    The premises say that fee-dependent directors will not risk their seats and that
    Halden's directors were all recruited by the chief executive. Nothing yet joins
    "recruited by her" to "fee-dependent." If all her recruits are fee-dependent, no member
    will take the risk, the necessary condition fails, and the conclusion follows.

- id: salt-tolerant-rice
  difficulty: -0.8
  stem: |
    Seawater seeping into the Mahl delta has made much of its farmland too salty for the rice traditionally grown there, and many fields have been abandoned. Plant breeders have now developed a variety of rice that gave excellent harvests in inland test plots to which salt had been added in the same concentration as is found in the delta. The new variety can thus be expected to give good harvests in the abandoned fields.

    Which of the following is an assumption made in the argument?
  key:
    text: 'The abandoned fields do not differ from the test plots in some other way that would keep the new variety from thriving.'
    reason: 'allows the test result to carry over to the delta.'
  distractors:
    - text: 'The new variety yields at least as much as the traditional rice does when both are grown in soil that is free of salt.'
      reason: 'concerns performance in unsalted soil, which is not where the variety is to be used.'
    - text: 'Consumers will not find the taste of the new variety inferior to that of the traditional rice.'
      reason: 'bears on whether the crop will sell, while the conclusion is about whether it will grow.'
    - text: 'There is no practical way to stop seawater from seeping into the delta.'
      reason: 'rules out another remedy, although two remedies could both work.'
    - text: 'No crop other than rice could be grown in the abandoned fields.'
      reason: 'is irrelevant to how well this particular crop would do there.'
  solution: >-
    The test matched the delta in one respect, salt, and the argument predicts the same
    result in both places. It therefore assumes that no other difference matters. If the
    delta's fields also suffer tidal flooding that the new rice cannot withstand, the inland
    harvests are no guide.

- id: online-reviews-inflation
  difficulty: 0.4
  stem: |
    On the booking site Roomly, hosts and guests rate each other after every stay. The average rating that guests give to their lodgings has risen from 3.9 stars to 4.6 stars over the past six years. Roomly verifies that every rating comes from a guest who really completed a stay, so the increase cannot be attributed to fake reviews. The quality of the lodgings offered on Roomly has evidently improved.

    The argument depends on which of the following assumptions?
  key:
    text: 'Guests have not simply grown more generous in the ratings they give for lodgings of a given quality.'
    reason: 'keeps the measuring scale constant over the six years.'
  distractors:
    - text: 'Hosts who received poor ratings have not withdrawn their lodgings from Roomly during the past six years.'
      reason: 'need not hold, since the departure of bad lodgings would be one way for quality on the site to rise.'
    - text: 'The ratings that hosts give to their guests have not risen as much over the same period.'
      reason: 'is not required, because guests and lodgings might both have improved.'
    - text: 'Most travelers consult the ratings before deciding which lodging to book.'
      reason: 'concerns how ratings are used, not whether they track quality.'
    - text: 'The prices of lodgings on Roomly have not increased.'
      reason: 'is unnecessary; better lodgings could well cost more.'
  solution: >-
    Ruling out fake reviews removes one rival explanation but not all of them. A rising
    score shows rising quality only if a star means what it used to. If guests now give five
    stars for a stay that once earned four, perhaps hoping for a good rating in return, the
    lodgings need not have changed at all.

- id: meteorite-amino-acids
  difficulty: 2.2
  stem: |
    Amino acids occur in two mirror-image forms, left-handed and right-handed. Living things on Earth produce almost exclusively the left-handed form, whereas nonbiological chemistry produces the two in equal amounts. A meteorite that lay for thousands of years in a peat bog has been found to contain amino acids, half of them left-handed and half right-handed. These amino acids, therefore, were not produced by organisms that entered the meteorite after it fell.

    Which of the following is an assumption on which the argument depends?
  key:
    text: 'Left-handed amino acids lying in a bog do not turn into an even mixture over time.'
    reason: "ensures that today's ratio reflects the ratio at production."
  distractors:
    - text: 'No organisms from the peat bog entered the meteorite during the time that it lay buried there.'
      reason: 'is too strong, since organisms could have entered without producing the amino acids that were found.'
    - text: 'If living things exist elsewhere than on Earth, they too produce mainly left-handed amino acids.'
      reason: 'concerns alien life, but the conclusion excludes only earthly contamination.'
    - text: 'Most other meteorites that contain amino acids have both forms equally.'
      reason: "would be consistent with the claim, yet this meteorite's history does not depend on others."
    - text: 'The amino acids formed before the meteorite reached Earth.'
      reason: 'goes beyond the conclusion, which allows them to have formed by nonbiological chemistry after the fall.'
  solution: >-
    The premises describe the ratio in which amino acids are *produced*; the observation is
    the ratio *found* thousands of years later. The argument needs that ratio to be stable.
    If left-handed molecules gradually flip until the forms are balanced, ancient bacteria
    could have made every one of them and left just this result.

- id: courier-bikes-only-way
  difficulty: -0.1
  stem: |
    Swiftline Couriers must shorten its delivery times in the city center or lose its largest contract. Its vans are slowed mainly by congestion, which the company can do nothing about. Cargo bicycles, which may use the city's uncongested cycle lanes, would make the deliveries fast enough, although buying them would be expensive. If Swiftline is to keep the contract, then, it will have to buy cargo bicycles.

    The argument above assumes that
  key:
    text: 'Swiftline cannot gain the needed speed by leasing bicycles'
    reason: 'closes off an alternative to buying.'
  distractors:
    - text: 'the contract is worth more to Swiftline than the bicycles would cost'
      reason: 'bears on whether keeping the contract is wise, not on what keeping it requires.'
    - text: "Swiftline's other customers are satisfied with its present delivery times"
      reason: 'concerns customers who play no part in the reasoning.'
    - text: 'congestion in the city center will not grow any worse in the next few years'
      reason: 'need not be true, since worse congestion would only strengthen the need for bicycles.'
    - text: "none of Swiftline's competitors uses cargo bicycles"
      reason: "is irrelevant, because the contract depends on Swiftline's own speed."
  solution: >-
    The evidence shows that buying bicycles would be enough; the conclusion says that it is
    necessary. Any such argument assumes that no other route leads to the same goal. If
    Swiftline could get the same speed by leasing, it would not have to buy anything.

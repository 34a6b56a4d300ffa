- id: tagged-sturgeon
  difficulty: 1.4
  stem: |
    To estimate the number of sturgeon in Lake Bereny, biologists netted 200 of the fish in May, tagged them and released them. In July they netted another 200, using the same method, and found that 20 of these bore tags. The tags do not come off or harm the fish, and very few sturgeon died, entered the lake or left it between the two months. The biologists conclude that they had tagged about one-tenth of the lake's sturgeon, which must therefore number about 2,000.

    Which of the following is an assumption on which the biologists' reasoning depends?
  key:
    text: 'Sturgeon that have been netted once do not become much better than others at avoiding nets.'
    reason: 'makes the July catch a fair sample of the lake.'
  distractors:
    - text: 'Sturgeon do not, as the lake warms in summer, become harder to net than they are in spring.'
      reason: 'is unnecessary, since a change affecting all sturgeon alike leaves the tagged share of the catch the same.'
    - text: 'The number of sturgeon in the lake does not swing widely from one year to the next.'
      reason: 'concerns other years, while the estimate is only for the present one.'
    - text: 'The sturgeon in the lake are not mostly hatchery fish that were released there when young.'
      reason: 'concerns where the fish came from, which has no bearing on how many there are.'
    - text: 'Sturgeon that have been netted a second time are not much less likely than others to survive.'
      reason: 'concerns what happens after the July count, when the evidence was already complete.'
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
    - text: 'Guests will not be so put off by the cards that they choose other hotels.'
      reason: "protects the hotel's revenue, but the conclusion concerns laundry costs alone."
    - text: "Towels make up a larger share of the hotel's laundry than sheets do."
      reason: 'ranks two expenses, though trimming the smaller one would still lower the total.'
    - text: 'Some guests who reuse their towels will do so out of concern for the environment.'
      reason: "specifies a motive, but a reused towel saves the same amount whatever the guest's reason."
    - text: 'Towels that are washed less often will not need to be replaced any sooner.'
      reason: 'concerns the cost of buying towels rather than the cost of laundering them.'
  solution: >-
    The plan saves money only through the choices of guests. Negate the key: no guest who
    stays a second night is willing to reuse a towel. Then every towel is washed daily, just
    as before, and costs do not fall. A necessary assumption is often this modest.

- id: staff-shuttle-driving
  difficulty: 0.5
  stem: |
    Last spring Galloway Freight began running a free shuttle bus between its depot and a parking lot at the edge of town. Two hundred employees who used to drive all the way to the depot now leave their cars at the lot and ride the shuttle, and no other employee has changed his or her way of commuting. The shuttle has thus reduced the total distance that Galloway's employees drive in getting to and from work.

    The argument assumes which of the following?
  key:
    text: 'The riders do not, on average, have farther to drive to the lot than to the depot.'
    reason: 'ensures that stopping at the lot shortens the drive.'
  distractors:
    - text: 'The shuttle does not burn more fuel than the riders save by leaving their cars at the lot.'
      reason: 'would matter to a claim about fuel, but the conclusion concerns the distance that employees drive.'
    - text: 'The riders do not use the money that they save to do more driving on weekends.'
      reason: 'concerns other driving, while the conclusion is limited to commuting.'
    - text: "Roads that the riders have left clear have not attracted other firms' commuters."
      reason: "concerns other people's driving, not that of Galloway's employees."
    - text: 'The riders do not, on average, take longer to reach the depot than they did before.'
      reason: 'concerns time, though a slower journey can still involve less driving.'
  solution: >-
    The phrase "all the way" invites us to picture the lot as lying on everyone's route, but
    the passage never says where the riders live. If most of them live near the depot and
    drive out to the lot, perhaps to avoid paying for parking, they now drive farther than
    before. The argument must assume that the lot is, on the whole, no farther away.

- id: crow-tool-learning
  difficulty: 0.9
  stem: |
    Wild crows on Anvik Island bend twigs into hooks and use them to pull grubs from dead wood. To learn whether this skill must be acquired by watching others, researchers took crow eggs from nests and reared the chicks singly, with no sight of any other bird. At four months of age, every one of these crows began bending twigs into hooks. The researchers concluded that Anvik crows can develop the skill without observing it being performed.

    Which of the following is an assumption required by the researchers' argument?
  key:
    text: 'The people who reared the chicks did not bend twigs into hooks where the chicks could watch.'
    reason: 'eliminates a demonstrator other than a bird.'
  distractors:
    - text: 'The hooks made by the hand-reared crows were not too crude to work as well as those that wild crows make.'
      reason: 'demands equal mastery, whereas the conclusion is only that the skill can develop.'
    - text: 'The chicks did not arrive at the technique by trial and error while playing with twigs left in their cages.'
      reason: 'would matter to a claim that the skill is inborn; trial and error involves no observing of others.'
    - text: 'Young crows in the wild do not pick up the skill sooner when they have adults to watch.'
      reason: 'is unnecessary, since watching could speed up a skill that can also develop without it.'
    - text: 'The eggs were not taken from the nests of parents that were unusually skillful at making hooks.'
      reason: 'would matter to a claim about the typical crow, but even gifted chicks show that the skill can arise unseen.'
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
    - text: 'the theater would not be forced to close, or to raise its prices sharply, if the subsidy were withdrawn'
      reason: "concerns the theater's survival, which by the stated standard could not by itself justify the subsidy."
    - text: "the theater's patrons do not spend enough at nearby businesses to repay the city for the cost of the subsidy"
      reason: 'excludes another justification, but the argument has already said that no other could be adequate.'
    - text: 'ticket buyers with high incomes were not less willing than other ticket buyers to answer the survey'
      reason: 'guards the wrong direction: such a bias would mean that buyers are even richer than the survey shows.'
    - text: 'low-income residents are kept away by the price of tickets rather than by a lack of interest in drama'
      reason: 'picks a reason for their absence, though the subsidy would be failing in either case.'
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
    - text: 'The maker of Veltrix will not keep its customers by cutting its price to match the new versions.'
      reason: 'guards against no threat, since the health service saves whoever sells the cheap version.'
    - text: 'Lower prices will not lead doctors to prescribe the drug to any patients who now go without it.'
      reason: 'is too strong; at one-fifth of the price, use could grow considerably and spending still fall.'
    - text: 'Patients will not, out of loyalty to the brand, prefer Veltrix to the cheaper versions.'
      reason: 'overlooks that pharmacists must dispense the cheapest version whatever patients prefer.'
    - text: 'The maker of Veltrix will not recoup its loss by charging more for its heart drugs.'
      reason: 'concerns the wider drug budget, while the conclusion is limited to migraine drugs.'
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
    text: 'The decline in ice is not due to warm discharges into the river.'
    reason: 'excludes a cause of the change other than the weather.'
  distractors:
    - text: 'The collectors did not leave some days of ice out of their ledgers.'
      reason: 'guards the wrong direction: omissions would mean that there was even more ice in the 1700s.'
    - text: "The town's milder winters are not due to heat from its own buildings."
      reason: 'concerns why winters might be milder, while the conclusion says only that they are.'
    - text: 'Cold winters in the 1700s were not balanced by unusually hot summers.'
      reason: 'would matter to a claim about the whole year, but the conclusion is about winters.'
    - text: 'Dams have not slowed the river and so made it quicker to freeze than it was.'
      reason: "excludes a change that would make today's scarcity of ice even better evidence of warmth."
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
    text: "Halden's chief executive recruited only people who live mainly on director's fees."
    reason: 'places every member in the class that will not take the risk.'
  distractors:
    - text: "Every Halden director who lives mainly on director's fees was recruited by the chief executive."
      reason: 'reverses the needed link and leaves open that some of her recruits have other incomes.'
    - text: "Halden's chief executive has the power to remove any director whom she recruited."
      reason: 'shows that opposing her would be risky, not that no member is willing to run the risk.'
    - text: "Only people who live mainly on director's fees are unwilling to risk losing their seats."
      reason: "says nothing about whether Halden's directors are among those who live on their fees."
    - text: 'Halden pays its directors higher fees than they receive from any other board.'
      reason: 'compares fees with other fees; a director could still draw most of his or her income from elsewhere.'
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
    - text: 'The new variety does not owe its tolerance of salt to a trait that lowers its yield in soil that is free of salt.'
      reason: 'concerns salt-free soil, whereas the prediction is about the salty fields.'
    - text: "Seed of the new variety will not cost so much that the delta's farmers would be unable to grow it at a profit."
      reason: 'bears on profit, but the conclusion is only that harvests would be good.'
    - text: 'The farmers who abandoned their fields have not since found other work that they would be unwilling to give up.'
      reason: 'concerns who would do the farming, not how well the rice would grow there.'
    - text: 'Rice of the new variety does not differ from the traditional rice in some way that would make it harder to sell.'
      reason: 'concerns demand for the crop, while the prediction concerns the size of the harvest.'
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
    text: 'Guests have not simply grown more generous in their ratings of lodgings of a given quality.'
    reason: 'keeps the measuring scale constant over the six years.'
  distractors:
    - text: 'Guests who enjoyed a stay have not become less likely to give it the full five stars than they once were.'
      reason: 'guards the wrong direction: stricter guests would make the rise in ratings more impressive.'
    - text: 'Lodgings that are not offered on Roomly have not improved just as much over the same six years.'
      reason: 'would matter if Roomly were given credit for the change, but the claim is only that quality rose.'
    - text: 'Hosts have not been improving their lodgings merely in order to obtain higher ratings.'
      reason: "concerns the hosts' motive; an improvement made for the sake of ratings is still an improvement."
    - text: 'Hosts who received poor ratings have not withdrawn their lodgings from Roomly during the past six years.'
      reason: 'need not hold, since the departure of bad lodgings would be one way for quality on the site to rise.'
  solution: >-
    Ruling out fake reviews removes one rival explanation but not all of them. A rising
    score shows rising quality only if a star means what it used to. If guests now give five
    stars for a stay that once earned four, perhaps hoping for a good rating in return, the
    lodgings need not have changed at all.

- id: stair-tread-wear
  difficulty: 1.7
  stem: |
    The old customs house in Verrin has two staircases, built in the same year from the same kind of stone, and neither has ever been repaired. Stone treads wear down in proportion to the number of times that they are stepped on. At its deepest point, the typical tread of the north staircase has been worn down twice as far as the typical tread of the south staircase. Over the life of the building, therefore, more trips must have been made on the north staircase than on the south.

    Which of the following is an assumption on which the argument depends?
  key:
    text: 'Footsteps on the south staircase were not spread over a far wider part of each tread.'
    reason: 'lets the depth at one point stand for the wear on a whole tread.'
  distractors:
    - text: 'The stone of the north staircase did not come from a harder layer of the quarry.'
      reason: 'guards the wrong direction: harder stone would need even more footsteps to wear so deep.'
    - text: 'Most trips on the north staircase were not made by a few clerks who used it many times a day.'
      reason: 'would matter to a claim about the number of people, but the conclusion counts trips.'
    - text: "The south staircase was not kept locked for a large part of the building's history."
      reason: 'excludes something that would explain the conclusion rather than undermine it.'
    - text: 'People on the north staircase were not more inclined than others to take two treads at a time.'
      reason: 'excludes a habit that would mean that the north staircase had even more trips than its wear suggests.'
  solution: >-
    The evidence is the depth of wear at one spot, while the conclusion concerns all of the
    traffic. On a narrow staircase every foot lands in the same place; on a broad one the
    same number of footsteps leaves a wide, shallow hollow. If the south staircase spread
    its footsteps over three times the area, it could have carried more trips and still be
    only half as deeply worn.

- id: courier-bikes-only-way
  difficulty: -0.1
  stem: |
    Swiftline Couriers must shorten its delivery times in the city center or lose its largest contract. Its vans are slowed mainly by congestion, which the company can do nothing about. Cargo bicycles, which may use the city's uncongested cycle lanes, would make the deliveries fast enough, although buying them would be expensive. If Swiftline is to keep the contract, then, it will have to buy cargo bicycles.

    The argument above assumes that
  key:
    text: 'Swiftline cannot gain the needed speed by leasing bicycles'
    reason: 'closes off an alternative to buying.'
  distractors:
    - text: 'the contract is worth more than the bicycles would cost'
      reason: 'bears on whether Swiftline should keep the contract, not on what keeping it requires.'
    - text: 'Swiftline will not lose the contract for some other reason'
      reason: 'would be needed if bicycles were said to guarantee the contract, but they are said only to be necessary.'
    - text: 'Swiftline cannot replace the contract with other business'
      reason: 'concerns how much the contract matters, while the conclusion begins "if Swiftline is to keep" it.'
    - text: 'Swiftline can raise the money needed to buy the bicycles'
      reason: 'is unnecessary: a purchase can be required for keeping the contract even if it is out of reach.'
  solution: >-
    The evidence shows that buying bicycles would be enough; the conclusion says that it is
    necessary. Any such argument assumes that no other route leads to the same goal. If
    Swiftline could get the same speed by leasing, it would not have to buy anything.

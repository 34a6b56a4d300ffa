- id: late-bus-library
  difficulty: -1.3
  stem: |
    Few students at Corran Community College use its library in the evening, although many say that they need a quiet place to study after their daytime jobs. The library now closes at 8 p.m. To increase the number of students who study there in the evening, the college plans to keep the library open until midnight and to announce the new hours in every class.

    Which of the following, if true, casts the most doubt on whether the plan will achieve its goal?
  key:
    text: 'Most students rely on buses that stop running at 8 p.m.'
    reason: means that most students could not get home if they used the added hours.
  distractors:
    - text: 'Most students do not get off work until shortly before 8 p.m.'
      reason: 'suggests that the present closing time is the obstacle, which supports the plan.'
    - text: 'Most students who study at the library never borrow its books.'
      reason: 'concerns borrowing, while the goal is to have more students study there.'
    - text: 'The only café where students can study closes at 8 p.m.'
      reason: 'leaves students with no other place to go, which makes the later hours more useful.'
    - text: 'Staff members must be paid double for hours worked after 8 p.m.'
      reason: "raises the plan's cost but gives no reason to think that students will stay away."
  solution: The plan assumes that closing time is what keeps students away. If another obstacle would remain after the hours were extended, longer hours would accomplish little.

- id: lionfish-on-menus
  difficulty: 0.9
  stem: |
    Lionfish, which are not native to the reefs of Santa Irena, are devouring the young of native fish. To reduce the lionfish population, the island's government plans to promote lionfish as a restaurant dish, so that local spearfishers will have a steady financial incentive to catch them. Chefs are enthusiastic, and trials show that diners will pay enough to make lionfish the most profitable catch available to the spearfishers.

    Which of the following, if true, most seriously threatens the success of the government's plan?
  key:
    text: "The island's lionfish are replenished chiefly by adults that live and breed at depths well beyond the reach of local spearfishers."
    reason: means that the fish removed will be replaced from a stock that the plan cannot touch.
  distractors:
    - text: 'Lionfish stay in shallow water throughout their lives and make no attempt to flee when a spearfisher approaches them.'
      reason: 'makes the whole population easy to catch, which favors the plan.'
    - text: 'Spearfishers who turn to lionfish will stop catching the native groupers that are the only local predators of young lionfish.'
      reason: 'means that more predators will survive, which would reduce the lionfish further.'
    - text: 'Restaurants will pay the most for the largest lionfish, which are the ones that produce most of the eggs.'
      reason: 'directs the fishing at the main breeders, which helps the plan.'
    - text: 'The native fish would go on declining without lionfish, because sediment is smothering the reefs.'
      reason: 'concerns the native fish, while the stated goal is fewer lionfish.'
  solution: The passage establishes that people will want to catch lionfish. The remaining link is that catching them will shrink the population. Look for a reason why heavy fishing might leave the numbers much as they are.

- id: spill-free-bonus
  difficulty: 1.3
  stem: |
    Managers at Tessaly Chemical learn of most minor spills at its plant only when the work crews involved report them, and they rely on these reports to find and repair faulty equipment before it causes a serious accident. In order to make serious accidents less likely, the company plans to pay a quarterly bonus to each crew that has had no spills of any size recorded during the quarter.

    The plan is most vulnerable to which of the following objections?
  key:
    text: 'It gives crews a reason to withhold reports that prevent accidents.'
    reason: 'identifies the backfire: the easiest way to have no spill recorded is not to report one.'
  distractors:
    - text: 'It gives crews a reason to work more slowly than the company would like.'
      reason: 'names a cost in output, which would not make serious accidents any more likely.'
    - text: 'It pays some crews for care that they would have taken without any reward.'
      reason: 'shows that some of the money is wasted, not that safety will fail to improve.'
    - text: 'It encourages crews to report trivial spills that are not worth investigating.'
      reason: 'has the incentive backward, since any recorded spill costs a crew its bonus.'
    - text: 'It lets a crew that has had a spill in one quarter earn the bonus in the next.'
      reason: 'describes a feature that keeps the incentive alive and is no objection.'
  solution: Ask what behavior the bonus really pays for. It pays for an empty record, and the crews control the record. If reports dry up, faulty equipment goes unrepaired and serious accidents may become more likely.

- id: hotel-towel-losses
  difficulty: -0.5
  stem: |
    The Marlowe Hotel replaces about 4,000 towels a year that disappear from its inventory. Believing that guests take them, the manager plans to cut the losses by placing a card in each room stating that towels missing at checkout will be added to the guest's bill. Housekeepers will count the towels in each room as soon as its occupants have left.

    Which of the following would be most useful to know in judging whether the plan will substantially reduce the losses?
  key:
    text: Whether the outside laundry that the hotel uses returns as many towels as it is sent
    reason: tests the diagnosis. If towels vanish at the laundry, warning guests will not help.
  distractors:
    - text: 'Whether guests who are charged for a towel are less likely to stay at the hotel again'
      reason: 'concerns a side effect on business, not whether fewer towels will be lost.'
    - text: "Whether housekeepers could tell which of a room's successive guests had taken a towel"
      reason: 'is already settled, since towels will be counted as soon as each party leaves.'
    - text: 'Whether the charge will be high enough to cover the cost of counting the towels'
      reason: 'concerns whether the plan will pay for itself, not whether it will cut the losses.'
    - text: "Whether guests who leave the towels alone will take the hotel's bathrobes instead"
      reason: 'concerns other property, while the goal is limited to towels.'
  solution: The plan is aimed at guests because the manager believes that they are responsible, but no evidence is given for that belief. Find out whether the towels are going missing somewhere else.

- id: reservoir-shade-panels
  difficulty: 0.2
  stem: |
    The town of Arrow Flat loses nearly a fifth of the water in its reservoir to evaporation each year. It also needs a site for a planned array of solar panels. Officials propose to float the panels on the reservoir, where they would shade much of the surface. Although floating panels cost more to install than panels on land, the officials predict that over the life of the array the town will be financially better off with the floating ones.

    Which of the following, if true, provides the strongest support for the officials' prediction?
  key:
    text: The town makes up for the water that evaporates by buying water from another district at a high price.
    reason: turns the water saved into a recurring cash saving that can offset the installation cost.
  distractors:
    - text: 'Electricity from the array will cost the town far less than the electricity that it now buys from a utility.'
      reason: 'is equally true of panels on land and so does not favor the floating ones.'
    - text: 'The reservoir refills to overflowing each spring and has never come close to running short of water.'
      reason: 'suggests that the water saved would be worth little, which weakens the prediction.'
    - text: 'The land on which the panels would otherwise stand belongs to the town and has no other possible use.'
      reason: 'means that floating the panels frees nothing of value, which favors the site on land.'
    - text: "Farms downstream, which take the reservoir's surplus free of charge, would profit from extra water."
      reason: 'names a gain for the farms, for which the town would receive nothing.'
  solution: The comparison is between floating panels and panels on land, not between panels and none. Support must show a financial benefit that belongs to the floating array alone.

- id: village-milk-chillers
  difficulty: 0.5
  stem: |
    Dairy farmers in the Kolm highlands lose much of their evening milk, which spoils overnight before the collection truck arrives in the morning. A development agency plans to raise the farmers' incomes by giving each village a solar-powered chiller, which the agency will maintain at its own expense. With the chillers, the farmers will have about 40 percent more milk fit for sale each day.

    The agency's plan relies on which of the following assumptions?
  key:
    text: The added supply will not drive milk prices down so far as to cancel the gain.
    reason: 'is required: if prices fell that far, more milk would bring no more income.'
  distractors:
    - text: 'The villages will not lose their connection to the power grid at night.'
      reason: 'is not needed, since the chillers run on solar power.'
    - text: 'Repairs to the chillers will not cost more than the added milk is worth.'
      reason: "is not needed for farmers' incomes to rise, since the agency pays for maintenance."
    - text: 'A second daily truck would not save as much milk as the chillers at a lower cost.'
      reason: 'is not needed, since a plan can succeed without being the cheapest way.'
    - text: 'The largest farms will not receive most of the additional income from the milk.'
      reason: 'concerns how the gain is shared, not whether there is one.'
  solution: The chillers deliver more milk, but the goal is more income, which is quantity times price. Deny the assumption about price and the plan fails even though every chiller works.

- id: port-morning-fee
  difficulty: 1.7
  stem: |
    Trucks arriving at the port of Garvey between 8 a.m. and noon wait for hours at its gates, though the gates are nearly idle at night. To shorten the morning lines, the port will charge a $60 fee for each morning entry and none at night. The fee exceeds the profit that a trucking firm makes on a typical trip, so port officials expect many firms to move their trips to the night.

    Which of the following, if true, gives the strongest reason to doubt that the plan will work as the officials expect?
  key:
    text: Trucking firms bill port fees to cargo owners, who set delivery times and would have to spend far more than $60 a load to staff warehouses at night.
    reason: shows that the fee lands on people for whom paying it is cheaper than switching.
  distractors:
    - text: 'Trucking firms are barred by their contracts from passing port fees on to cargo owners, most of whose warehouses already accept deliveries around the clock.'
      reason: 'leaves the firms bearing the fee and free to switch, which supports the officials.'
    - text: 'So many firms would move their trips to avoid the fee that it would bring in less than the port will have to spend on collecting it.'
      reason: 'describes the plan working; its aim is shorter lines and not revenue.'
    - text: 'Drivers must be paid about $15 more for a trip made at night, and trucking firms would have no way of recovering that sum from their customers.'
      reason: 'names a cost of switching that is far smaller than the $60 fee.'
    - text: 'Trucks carrying fresh produce, about one in twenty of those using the port, must enter in the morning whatever fee is charged.'
      reason: 'concerns a small minority and leaves the rest free to switch.'
  solution: A charge changes behavior only if the person who chooses the behavior finds it cheaper to change than to pay. The officials compare the fee with the truckers' profit; check whether the truckers really bear the fee or pick the hour.

- id: museum-moth-control
  difficulty: -0.2
  stem: |
    Clothes moths have infested a museum's collection of wool tapestries. The curators need to kill the moths at every stage of life, including the eggs, which are lodged deep in the fabric. They cannot use any treatment that exposes the tapestries to chemical residues, to moisture, or to temperatures far above or below that of the galleries, since each of these would damage the old dyes and fibers.

    Which of the following plans, if feasible, would best meet the curators' requirements?
  key:
    text: 'Sealing the tapestries at room temperature in an inert gas that suffocates both insects and their eggs'
    reason: kills every stage without residue, moisture or extreme temperature.
  distractors:
    - text: 'Sealing the tapestries in dry plastic and keeping them in a deep freezer until the eggs have died'
      reason: 'kills every stage but exposes the tapestries to extreme cold.'
    - text: 'Releasing sterile male moths in the galleries so that the females lay no more fertile eggs'
      reason: 'prevents new eggs but does not kill the eggs and larvae already in the fabric.'
    - text: 'Treating the tapestries at room temperature with a plant oil that stays in the fibers and kills eggs'
      reason: 'leaves a chemical residue, however natural its source.'
    - text: 'Passing a cool mist of purified water through the fabric to flush out both larvae and eggs'
      reason: 'avoids chemicals and heat but exposes the tapestries to moisture.'
  solution: 'List the conditions: kill all stages, leave no residue, add no moisture, and avoid heat and cold. Eliminate each plan as soon as it breaks one of them.'

- id: software-free-tier
  difficulty: 1
  stem: |
    Quillon sells drafting software to architecture firms, most of which now use a rival's product. Firms are reluctant to change software because retraining their staff is costly. To increase its sales to firms over the next decade, Quillon plans to give its software free to architecture schools, reasoning that firms will buy whichever product their newly hired graduates already know how to use.

    Which of the following, if true, most strongly suggests that Quillon's plan will fail?
  key:
    text: Schools, whose rankings depend on job placement, teach whichever software most firms currently use.
    reason: "breaks the first link: schools follow firms, so a free copy will not get Quillon's product taught."
  distractors:
    - text: 'Graduates have no say in what their firms buy, although firms choose software so as to minimize training.'
      reason: 'leaves the plan intact, since firms would still follow what graduates know.'
    - text: 'Schools, whose budgets are tight, teach whichever professional software they can obtain most cheaply.'
      reason: 'suggests that schools will adopt the free product, which supports the plan.'
    - text: 'Most drafting at firms is done by recent graduates, who seldom stay for more than three years.'
      reason: "means that graduates' skills will soon dominate at firms, which helps the plan."
    - text: "Schools that now pay for Quillon's software will stop doing so once it is offered free."
      reason: 'names a cost, while the goal is to increase sales to firms.'
  solution: 'Trace the chain: free software, so schools teach it, so graduates know it, so firms buy it. The plan needs influence to run from schools to firms. If it runs the other way, the chain never starts.'

- id: street-tree-watering
  difficulty: -0.9
  stem: |
    Nearly a third of the saplings that the city of Dunhollow plants along its streets die within two years, in most cases from lack of water in summer. The parks department cannot afford more watering crews. To improve the saplings' survival, it plans to attach a tag to each new tree asking the people who live nearby to give it two buckets of water a week in dry weather.

    Which of the following, if true, most strongly indicates that the plan will succeed?
  key:
    text: 'Residents readily obeyed similar tags asking them to clear storm drains.'
    reason: shows that these residents act on this kind of request.
  distractors:
    - text: 'Residents say that they value street trees and want the city to hire crews to water them.'
      reason: 'shows that residents want the trees watered, but by someone else.'
    - text: 'Most new trees are planted on blocks lined with warehouses and parking lots.'
      reason: 'suggests that few people live near enough to help, which weakens the plan.'
    - text: 'Residents who see a tag on a tree generally assume that a neighbor is tending it.'
      reason: 'gives each resident a reason to do nothing, which counts against the plan.'
    - text: 'A tag costs the department less than a single visit from one of its watering crews.'
      reason: 'shows that the plan is cheap, not that it will keep any tree alive.'
  solution: We already know that water is what the saplings lack. The open question is whether people will do what a tag asks, and the best evidence is that they have done so before.

- id: tortoise-farms
  difficulty: 2.2
  stem: |
    Collectors' demand for the rare Sorrel tortoise is met entirely by poachers, who are driving it toward extinction in the wild. At present any sale of the species is illegal, so any dealer found with one can be convicted. To reduce poaching, the government plans to license farms to breed the tortoises and sell them through dealers. Officials reason that collectors, who would prefer to buy legally, will abandon the black market.

    Which of the following, if true, most seriously calls into question the plan's prospects of reducing poaching?
  key:
    text: A tortoise costs much more to raise to salable size than to take from the wild, and its origin cannot afterward be determined.
    reason: gives dealers both the motive and the means to sell poached animals as farmed ones.
  distractors:
    - text: 'Tortoises raised on farms lose their fear of predators within a generation and could never be used to restock the wild population.'
      reason: 'concerns restocking, which is no part of a plan to reduce poaching.'
    - text: 'Legal sales would attract many new collectors, all of whom the farms could supply at prices lower than poachers can afford to accept.'
      reason: 'has farms undercutting poachers even as demand grows, which supports the plan.'
    - text: 'Farmed tortoises develop smoother shells than wild ones, a difference that inspectors can see but that collectors do not care about.'
      reason: 'would keep poached animals out of the legal trade, which helps the plan.'
    - text: 'A small number of collectors prize a tortoise only if it has come from the wild, and they would go on buying from poachers.'
      reason: 'shows that some poaching would remain, but the aim is to reduce it.'
  solution: Grant that collectors will move to the legal market. Poaching falls only if that market is really supplied by farms. If wild animals are cheaper and cannot be identified, legal sales give poachers a safer outlet than they have now.

- id: clinic-no-shows
  difficulty: 0.4
  stem: |
    At the Ashby Dental Clinic, about one patient in ten fails to appear for an appointment, leaving a dentist idle. The clinic has twenty appointment slots a day. To keep its dentists fully occupied without making patients wait longer than they now do, the clinic plans to book twenty-two patients a day, assigning the two additional patients to slots that have already been given to someone else.

    The success of the plan depends most directly on which of the following?
  key:
    text: "The clinic's being able to predict which slots will be missed"
    reason: 'is essential: otherwise two patients arrive for one slot while another slot stays empty.'
  distractors:
    - text: "The clinic's being able to collect a fee from patients who fail to appear"
      reason: 'would recover some money but is not needed to keep the dentists occupied.'
    - text: "The clinic's being able to reduce the share of appointments that are missed"
      reason: 'would actually upset the plan, since more than twenty patients would then arrive.'
    - text: "The missed appointments' being scattered at random through the day"
      reason: 'is just what would defeat the plan, since the doubled slots would seldom be the vacant ones.'
    - text: "The dentists' being willing to stay late to see patients who are waiting"
      reason: 'would deal with a backlog, but the goal is that patients not wait longer at all.'
  solution: 'On average the numbers match: two absences and two extra patients. But the goal includes no added waiting, and that requires the extra patients to be placed in the very slots that turn out to be vacant.'

- id: late-bus-library
  difficulty: -1.3
  stem: |
    Few students at Corran Community College use its library in the evening, although many say that they need a quiet place to study after their daytime jobs. The library now closes at 8 p.m. To increase the number of students who study there in the evening, the college plans to keep the library open until midnight and to announce the new hours in every class.

    Which of the following, if true, casts the most doubt on whether the plan will achieve its goal?
  key:
    text: Most students depend on buses that stop running at 8 p.m.
    reason: means that most students could not get home if they used the added hours.
  distractors:
    - text: The library's collection is smaller than that of the state university.
      reason: concerns books, while the students want a quiet place to work.
    - text: The library is at its most crowded in the hour just before noon.
      reason: describes daytime use, which the plan is not meant to change.
    - text: Staff members who work after 8 p.m. must be paid at a higher rate.
      reason: raises the cost of the plan without keeping any student away.
    - text: Some students prefer studying in groups to studying on their own.
      reason: leaves untouched the many who say that they need somewhere quiet.
  solution: The plan assumes that closing time is what keeps students away. If another obstacle would remain after the hours were extended, longer hours would accomplish little.

- id: lionfish-on-menus
  difficulty: 0.9
  stem: |
    Lionfish, which are not native to the reefs of Santa Irena, are devouring the young of native fish. To reduce the lionfish population, the island's government plans to promote lionfish as a restaurant dish, so that local spearfishers will have a steady financial incentive to catch them. Chefs are enthusiastic, and trials show that diners will pay enough to make lionfish the most profitable catch available to the spearfishers.

    Which of the following, if true, most seriously threatens the success of the government's plan?
  key:
    text: The island's lionfish are replenished chiefly by adults that breed at depths well beyond the reach of spearfishers.
    reason: means that the fish removed will be replaced from a stock that the plan cannot touch.
  distractors:
    - text: Lionfish have venomous spines that kitchen workers must be trained to remove before the fish can be cooked.
      reason: identifies a manageable chore that has not discouraged the chefs.
    - text: Spearfishers who turn to lionfish will catch fewer of the native fish that they now supply to restaurants.
      reason: describes a side effect that would, if anything, help the reefs.
    - text: Restaurants on neighboring islands have expressed interest in buying lionfish caught off Santa Irena.
      reason: adds demand and so strengthens the incentive.
    - text: Native fish on the reefs are also threatened by sediment that washes into the sea from building sites.
      reason: names another threat to native fish, but the stated goal is fewer lionfish.
  solution: The passage establishes that people will want to catch lionfish. The remaining link is that catching them will shrink the population. Look for a reason why heavy fishing might leave the numbers much as they are.

- id: spill-free-bonus
  difficulty: 1.3
  stem: |
    Managers at Tessaly Chemical learn of most minor spills at its plant only when the work crews involved report them, and they rely on these reports to find and repair faulty equipment before it causes a serious accident. In order to make serious accidents less likely, the company plans to pay a quarterly bonus to each crew that has had no spills of any size recorded during the quarter.

    The plan is most vulnerable to which of the following objections?
  key:
    text: It gives crews a reason to withhold information that helps prevent accidents.
    reason: 'identifies the backfire: the easiest way to have no spill recorded is not to report one.'
  distractors:
    - text: It offers the same reward to large crews as to crews that have only a few members.
      reason: raises a question of fairness on details that the passage does not give.
    - text: It does not distinguish between spills of costly chemicals and spills of cheap ones.
      reason: concerns the value of what is lost, while the goal is safety.
    - text: It rewards crews for care that they are already paid to exercise.
      reason: objects on principle without suggesting that accidents will not decline.
    - text: It makes no provision for compensating workers who are injured in serious accidents.
      reason: concerns what follows an accident, not how to prevent one.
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
    - text: Whether the hotel could buy towels of similar quality at a lower price from another supplier
      reason: concerns the cost of each loss, not the number of towels lost.
    - text: Whether guests who stay for several nights use more towels per day than other guests do
      reason: concerns the use of towels rather than their disappearance.
    - text: Whether the hotel also loses items such as bathrobes and hair dryers
      reason: goes beyond the plan, which deals with towels.
    - text: Whether the cards can be printed on the hotel's own equipment
      reason: is a minor detail that does not affect how anyone behaves.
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
    - text: The price of solar panels of the kind that the town intends to buy has fallen by half during the past ten years.
      reason: applies on land and water alike and so favors neither site.
    - text: The town owns a large tract of unused land that receives as much sunlight as the reservoir.
      reason: makes the land option cheap and so counts against the prediction.
    - text: Electricity from the array will cost the town less than the electricity that it now buys.
      reason: supports building an array somewhere, not floating it.
    - text: Floating panels must be serviced by technicians who have been trained to work from boats.
      reason: suggests a further expense for the floating array.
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
    - text: The farmers will use part of any additional income to enlarge their dairy herds.
      reason: concerns how a gain is spent, which the plan leaves open.
    - text: Milk collected in the evening is richer in fat than milk collected in the morning.
      reason: is unnecessary; evening milk need only be salable.
    - text: Sending a second truck each evening would cost more than providing the chillers.
      reason: would matter to a claim that the plan is the cheapest, not to whether it works.
    - text: The farmers have no significant source of income other than the sale of their milk.
      reason: is not needed, since more milk revenue raises income whatever else they earn.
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
    - text: Trucking firms pay their drivers by the hour, including the hours that the drivers spend waiting in line at the gates of the port.
      reason: gives firms a further reason to prefer the empty night gates.
    - text: Several of the smaller trucking firms would respond to the fee by taking their morning business to a different port.
      reason: would shorten the morning lines, which is the goal.
    - text: The revenue from the fee would fall short of what the port now spends to keep its gates open throughout the night.
      reason: judges the fee as a source of money, which is not its purpose.
    - text: Trucks that carry fresh produce, about one in twenty of those using the port, have to enter in the morning.
      reason: exempts a small fraction and leaves the rest free to move.
  solution: A charge changes behavior only if the person who chooses the behavior finds it cheaper to change than to pay. The officials compare the fee with the truckers' profit; check whether the truckers really bear the fee or pick the hour.

- id: museum-moth-control
  difficulty: -0.2
  stem: |
    Clothes moths have infested a museum's collection of wool tapestries. The curators need to kill the moths at every stage of life, including the eggs, which are lodged deep in the fabric. They cannot use any treatment that exposes the tapestries to chemical residues, to moisture, or to temperatures far above or below that of the galleries, since each of these would damage the old dyes and fibers.

    Which of the following plans, if feasible, would best meet the curators' requirements?
  key:
    text: Sealing the tapestries at room temperature in an inert gas that suffocates insects and their eggs
    reason: kills every stage without residue, moisture or extreme temperature.
  distractors:
    - text: Hanging traps near the tapestries that use a scent to attract and capture the adult moths in the galleries
      reason: spares the fabric but leaves the eggs and larvae alive.
    - text: Wrapping the tapestries in dry plastic and keeping them in a deep freezer until the eggs have been killed
      reason: violates the limit on temperature.
    - text: Dusting the tapestries with a powder that stays in the fibers and kills the larvae as they hatch
      reason: leaves a chemical residue.
    - text: Passing a gentle vacuum over the surface of the tapestries every week to remove any insects that are visible
      reason: would miss the eggs deep in the fabric.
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
    - text: Schools currently account for less than 2 percent of the revenue that Quillon earns from its software.
      reason: shows that the giveaway sacrifices little, a point in the plan's favor.
    - text: Graduates usually work for several years before they are given any authority over their firms' purchases.
      reason: misses the mechanism, which depends on graduates' skills and not on their authority.
    - text: Most drafting at architecture firms is done by employees hired within the past five years.
      reason: makes graduates' skills more important to firms and so helps the plan.
    - text: Quillon's software takes students about as long to learn as the rival's product does.
      reason: gives neither product an advantage.
  solution: 'Trace the chain: free software, so schools teach it, so graduates know it, so firms buy it. The plan needs influence to run from schools to firms. If it runs the other way, the chain never starts.'

- id: street-tree-watering
  difficulty: -0.9
  stem: |
    Nearly a third of the saplings that the city of Dunhollow plants along its streets die within two years, in most cases from lack of water in summer. The parks department cannot afford more watering crews. To improve the saplings' survival, it plans to attach a tag to each new tree asking the people who live nearby to give it two buckets of water a week in dry weather.

    Which of the following, if true, most strongly indicates that the plan will succeed?
  key:
    text: Residents responded readily to similar tags asking them to clear storm drains.
    reason: shows that these residents act on this kind of request.
  distractors:
    - text: The species planted in Dunhollow can live for eighty years once established.
      reason: describes the reward for success, not its likelihood.
    - text: Saplings planted in the city's parks survive at a higher rate than those along its streets.
      reason: compares locations without showing that anyone will water the street trees.
    - text: Houses on streets lined with mature trees are assessed at higher values for property tax.
      reason: offers at most a distant and mixed incentive to look after a sapling.
    - text: The parks department intends to plant more saplings next year than it did this year.
      reason: changes the number of trees, not the share that survive.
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
    - text: A small number of collectors value a tortoise more highly if it has come from the wild and would continue to seek such animals.
      reason: leaves some poaching in place but is consistent with a large reduction.
    - text: The farms would obtain their first breeding animals from among the tortoises that police have already seized from dealers.
      reason: shows that the farms can start without taking more from the wild.
    - text: Tortoises that have been raised on farms lack the skills that they would need to survive if released into the wild.
      reason: would matter to a restocking plan, but these animals are to be sold.
    - text: The wild population is also declining because the scrubland in which the tortoises live is being cleared for pasture.
      reason: names a second threat, whereas the goal is to reduce poaching.
  solution: Grant that collectors will move to the legal market. Poaching falls only if that market is really supplied by farms. If wild animals are cheaper and cannot be identified, legal sales give poachers a safer outlet than they have now.

- id: clinic-no-shows
  difficulty: 0.4
  stem: |
    At the Ashby Dental Clinic, about one patient in ten fails to appear for an appointment, leaving a dentist idle. The clinic has twenty appointment slots a day. To keep its dentists fully occupied without making patients wait longer than they now do, the clinic plans to book twenty-two patients a day, assigning the two additional patients to slots that have already been given to someone else.

    The success of the plan depends most directly on which of the following?
  key:
    text: The clinic's being able to predict which appointments will be missed
    reason: 'is essential: otherwise two patients arrive for one slot while another slot stays empty.'
  distractors:
    - text: The clinic's being able to charge a fee to patients who miss appointments
      reason: describes a different remedy that this plan does not need.
    - text: The dentists' being willing to lengthen their working day by two appointments
      reason: is unnecessary if the plan works, since the extra patients fill vacated slots.
    - text: The patients' being more likely to miss morning appointments
      reason: is too specific; the plan could work whenever the absences fall.
    - text: The clinic's having a lower rate of missed appointments than other clinics have
      reason: makes a comparison that has no effect on the clinic's schedule.
  solution: 'On average the numbers match: two absences and two extra patients. But the goal includes no added waiting, and that requires the extra patients to be placed in the very slots that turn out to be vacant.'

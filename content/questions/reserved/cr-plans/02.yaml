- id: novels-for-teenagers
  difficulty: -1
  stem: |-
    The Dunmore public library has found that few teenagers borrow its books. In order to increase borrowing by teenagers, the librarian plans to buy several hundred novels that are currently popular with that age group and to announce their arrival on posters displayed beside the library's checkout desk. No other publicity is planned, since the purchase will exhaust the available funds.

    Which of the following, if true, casts the most doubt on the plan's chances of success?
  key:
    text: Hardly any of the town's teenagers ever enter the library.
    reason: means that the intended readers will not see the posters.
  distractors:
    - text: 'Teenagers who borrow books often return them late.'
      reason: 'concerns returns, while the goal is to increase borrowing.'
    - text: 'Many teenagers pass the desk daily to use the computers.'
      reason: 'means that teenagers will see the posters, which supports the plan.'
    - text: 'The novels cost more in stores than most teenagers can pay.'
      reason: 'gives teenagers a reason to borrow the novels, which favors the plan.'
    - text: 'Teenagers who read such novels seldom go on to harder books.'
      reason: 'questions the value of the reading, not whether borrowing will rise.'
  solution: "The plan needs teenagers to learn of the books, and its only publicity is inside the building. It fails if they never go in. List the steps that must occur: teenagers hear of the novels, want them, and borrow them. The novels' popularity secures the second step but not the first."
- id: moved-shipping-lane
  difficulty: -0.2
  stem: |-
    Ships entering the port of Calder sometimes strike and kill whales, which feed in a narrow band of water along the edge of the continental shelf. The present shipping lane runs along that band for forty miles. To reduce the number of strikes, the port plans to move the lane so that it crosses the band at a right angle, although this will lengthen each voyage slightly.

    Which of the following, if true, most strongly supports the prediction that the plan will succeed?
  key:
    text: "The whales' food is concentrated by the shape of the seabed and stays in the same place from one year to the next."
    reason: indicates that the whales will remain where the new lane mostly avoids them.
  distractors:
    - text: 'The whales gather wherever passing ships stir up the small animals on which they feed.'
      reason: 'suggests that the whales would follow the ships to the new lane.'
    - text: 'The additional fuel that ships will burn on the longer route will be paid for by a grant from the government.'
      reason: 'concerns who bears the cost and not whether fewer whales will be struck.'
    - text: 'Whales that feed beside the present lane have learned to avoid ships, as those elsewhere in the band have not.'
      reason: 'suggests that the new lane will meet less wary whales, which counts against the plan.'
    - text: 'Ship strikes kill more of the whales that feed near Calder than all other causes of death combined.'
      reason: 'shows that the goal is important, not that moving the lane will achieve it.'
  solution: Moving the lane helps only if the whales do not move too. A reason to think that the feeding band is fixed secures the plan's main assumption. Crossing a narrow band at a right angle then replaces forty miles of danger with a very short stretch.
- id: unsold-drills
  difficulty: 0.4
  stem: |-
    A maker of power tools loses sales because stores often run out of its most popular drills. The stores order only small quantities, since they must bear the loss on any drills that remain unsold when a model is replaced. The manufacturer's cost of making a drill is a small fraction of the price that stores pay for it. The manufacturer wants stores to keep more drills in stock but does not want to reduce its income on each drill that consumers buy.

    Which of the following plans would best serve the manufacturer's aims?
  key:
    text: 'Offering stores a full refund on any drills that remain unsold at the time a model is replaced'
    reason: removes the stores' risk at little cost and leaves the price of drills that sell untouched.
  distractors:
    - text: 'Giving stores a substantial discount on every drill in any order above a certain size'
      reason: 'would enlarge orders but reduces the income on each drill that is sold.'
    - text: 'Paying consumers a rebate on the old model whenever a new one is about to be introduced'
      reason: 'helps to clear leftovers but cuts the income on drills that consumers buy.'
    - text: 'Requiring stores to pay in advance for drills in return for a guarantee of prompt delivery'
      reason: "adds to the stores' risk and so gives them no reason to hold more."
    - text: 'Introducing new models more often so that the drills in stores are always up to date'
      reason: 'makes leftovers more frequent, so that stores would order even fewer.'
  solution: Find the cause and respect the constraint. Stores fear leftovers, and the manufacturer will not cut its price. Because drills are cheap to make, it can afford to absorb the leftovers itself. A returned drill costs the manufacturer only what it cost to make, whereas a sale lost to an empty shelf costs its whole margin.
- id: cataract-wait
  difficulty: 0.8
  stem: |-
    Patients at the Corley eye clinic wait an average of five months for cataract surgery. The clinic's surgeons now spend a third of their working hours conducting routine examinations after operations. In order to shorten the wait, the clinic plans to have optometrists, who are fully qualified to do so and are readily available, conduct these examinations instead, freeing the surgeons to perform more operations.

    The success of the plan depends on which of the following assumptions?
  key:
    text: 'The clinic can get more operating room time than it now uses.'
    reason: is needed if the surgeons' free hours are to become operations.
  distractors:
    - text: 'Optometrists will not take longer over the examinations than surgeons do.'
      reason: "is not needed, since the surgeons' hours are freed however long the optometrists take."
    - text: "Hiring optometrists will not raise the clinic's cost per patient."
      reason: 'concerns cost, while the goal is a shorter wait.'
    - text: 'No patient will need to see a surgeon again after an operation.'
      reason: 'is too strong, since a few such visits would leave most of the time freed.'
    - text: 'Surgeons do not find operations more tiring than examinations to perform.'
      reason: 'is not needed, since surgeons could find operations more tiring and still perform more of them.'
  solution: The plan treats surgeons' time as the limit on operations. If operating rooms are already used to the full and no more can be had, the freed surgeons will have nowhere to operate. Deny the key, and the number of operations cannot rise, so the wait stays at five months.
- id: cartel-leniency
  difficulty: 1.7
  stem: |-
    Price-fixing conspiracies in Tarland are rarely detected unless a participant confesses. To make such conspiracies less common, the government plans to waive all fines for any participating firm that confesses and supplies evidence, regardless of whether other participants have already done so or an investigation has begun. Officials reason that the more generous the offer, the more firms will accept it.

    Which of the following, if true, most strongly indicates that the plan will fail to achieve its goal?
  key:
    text: 'The prospect of fines is what mainly deters firms from fixing prices.'
    reason: shows that a waiver available to all, at any time, would remove the chief deterrent.
  distractors:
    - text: "Firms that fix prices generally have little confidence in one another's loyalty."
      reason: 'would if anything make conspiracies more fragile, and so does not point to failure.'
    - text: "The number of conspiracies that come to light will rise sharply in the plan's first year."
      reason: 'shows that more conspiracies will be detected, not that more will be formed.'
    - text: 'The evidence supplied by a second firm to confess seldom adds to that of the first.'
      reason: 'shows that some waivers buy little, not that conspiracies will be as common as ever.'
    - text: 'The fines now collected from price-fixing firms pay for several popular programs.'
      reason: 'names a loss of revenue, while the goal is fewer conspiracies.'
  solution: The goal is fewer conspiracies, not more confessions. Under this plan a firm can conspire, wait to be caught, and then confess at no cost. If fines were what held firms back, price fixing becomes safer than before.

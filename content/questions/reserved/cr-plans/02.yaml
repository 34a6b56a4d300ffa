- id: novels-for-teenagers
  difficulty: -1
  stem: |-
    The Dunmore public library has found that few teenagers borrow its books. In order to increase borrowing by teenagers, the librarian plans to buy several hundred novels that are currently popular with that age group and to announce their arrival on posters displayed beside the library's checkout desk. No other publicity is planned, since the purchase will exhaust the available funds.

    Which of the following, if true, casts the most doubt on the plan's chances of success?
  key:
    text: Hardly any of the town's teenagers ever enter the library.
    reason: means that the intended readers will not see the posters.
  distractors:
    - text: Some of the novels are also popular with adult readers.
      reason: suggests additional borrowers without keeping teenagers away.
    - text: The library bought few novels for teenagers in past years.
      reason: suggests that the plan addresses a real gap.
    - text: The novels cost more in bookstores than most teenagers can afford.
      reason: gives teenagers a reason to borrow them.
    - text: The posters will be designed by a member of the library's staff.
      reason: has no evident bearing on their effect.
  solution: "The plan needs teenagers to learn of the books, and its only publicity is inside the building. It fails if they never go in. List the steps that must occur: teenagers hear of the novels, want them, and borrow them. The novels' popularity secures the second step but not the first."
- id: moved-shipping-lane
  difficulty: -0.2
  stem: |-
    Ships entering the port of Calder sometimes strike and kill whales, which feed in a narrow band of water along the edge of the continental shelf. The present shipping lane runs along that band for forty miles. To reduce the number of strikes, the port plans to move the lane so that it crosses the band at a right angle, although this will lengthen each voyage slightly.

    Which of the following, if true, most strongly supports the prediction that the plan will succeed?
  key:
    text: The whales' food is concentrated by the shape of the seabed and stays in the same place from year to year.
    reason: indicates that the whales will remain where the new lane mostly avoids them.
  distractors:
    - text: The additional fuel that ships will burn on the longer route is a very small part of the cost of a voyage.
      reason: shows that the plan is cheap, not that it will separate ships from whales.
    - text: The number of whales that feed along the edge of the shelf has been increasing for more than a decade.
      reason: suggests, if anything, more strikes.
    - text: The crews of large ships are frequently unaware that their vessel has struck a whale.
      reason: concerns the detection of strikes rather than their prevention.
    - text: Ships' captains are likely to make up for the longer route by traveling faster as they approach the port.
      reason: introduces a new danger to the whales.
  solution: Moving the lane helps only if the whales do not move too. A reason to think that the feeding band is fixed secures the plan's main assumption. Crossing a narrow band at a right angle then replaces forty miles of danger with a very short stretch.
- id: unsold-drills
  difficulty: 0.4
  stem: |-
    A maker of power tools loses sales because stores often run out of its most popular drills. The stores order only small quantities, since they must bear the loss on any drills that remain unsold when a model is replaced. The manufacturer's cost of making a drill is a small fraction of the price that stores pay for it. The manufacturer wants stores to keep more drills in stock but does not want to reduce its income on each drill that consumers buy.

    Which of the following plans would best serve the manufacturer's aims?
  key:
    text: Offering stores a full refund on any drills that remain unsold when a model is replaced
    reason: removes the stores' risk at little cost and leaves the price of drills that sell untouched.
  distractors:
    - text: Giving a substantial discount on orders above a certain size
      reason: encourages stocking but reduces the income on each drill.
    - text: Replacing its models more frequently than it now does
      reason: increases the risk that makes stores cautious.
    - text: Raising the price that it charges stores for its most popular drills
      reason: makes each unsold drill a greater loss to the store.
    - text: Enlarging its factory so that more drills can be produced
      reason: addresses supply, although the obstacle is the stores' unwillingness to order.
  solution: Find the cause and respect the constraint. Stores fear leftovers, and the manufacturer will not cut its price. Because drills are cheap to make, it can afford to absorb the leftovers itself. A returned drill costs the manufacturer only what it cost to make, whereas a sale lost to an empty shelf costs its whole margin.
- id: cataract-wait
  difficulty: 0.8
  stem: |-
    Patients at the Corley eye clinic wait an average of five months for cataract surgery. The clinic's surgeons now spend a third of their working hours conducting routine examinations after operations. In order to shorten the wait, the clinic plans to have optometrists, who are fully qualified to do so and are readily available, conduct these examinations instead, freeing the surgeons to perform more operations.

    The success of the plan depends on which of the following assumptions?
  key:
    text: The clinic can obtain more operating room time than it now uses.
    reason: is needed if the surgeons' free hours are to become operations.
  distractors:
    - text: Optometrists can conduct the examinations as quickly as surgeons can.
      reason: is unnecessary, since optometrists are readily available.
    - text: Most patients have no preference about who conducts their examinations.
      reason: need not hold, as patients may accept what they would not prefer.
    - text: Optometrists are paid less per hour than the clinic's surgeons are.
      reason: concerns cost, whereas the goal is a shorter wait.
    - text: The wait at the clinic is longer than that at other clinics in the region.
      reason: makes a comparison on which the plan does not rely.
  solution: The plan treats surgeons' time as the limit on operations. If operating rooms are already used to the full and no more can be had, the freed surgeons will have nowhere to operate. Deny the key, and the number of operations cannot rise, so the wait stays at five months.
- id: cartel-leniency
  difficulty: 1.7
  stem: |-
    Price-fixing conspiracies in Tarland are rarely detected unless a participant confesses. To make such conspiracies less common, the government plans to waive all fines for any participating firm that confesses and supplies evidence, regardless of whether other participants have already done so or an investigation has begun. Officials reason that the more generous the offer, the more firms will accept it.

    Which of the following, if true, most strongly indicates that the plan will fail to achieve its goal?
  key:
    text: The prospect of fines is the main thing that now deters firms from fixing prices.
    reason: shows that a waiver available to all, at any time, would remove the chief deterrent.
  distractors:
    - text: Firms that confess under the plan will often supply evidence that investigators already have.
      reason: makes some confessions redundant but does not suggest more conspiracies.
    - text: The fines now collected from price-fixing firms are a minor source of government revenue.
      reason: indicates that the plan would cost little.
    - text: In countries that waive fines only for the first firm to confess, some conspiracies still go undetected.
      reason: shows that a different plan is imperfect.
    - text: Firms that fix prices generally have little confidence in one another's loyalty.
      reason: suggests that conspiracies are fragile, which does nothing to count against the plan.
  solution: The goal is fewer conspiracies, not more confessions. Under this plan a firm can conspire, wait to be caught, and then confess at no cost. If fines were what held firms back, price fixing becomes safer than before.

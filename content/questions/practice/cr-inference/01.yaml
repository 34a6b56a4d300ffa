- id: seed-vault-drying
  difficulty: -1.2
  stem: |
    Seed banks preserve plant species by drying their seeds and then freezing them. The drying is essential, since water left in a seed forms ice crystals that kill it. Most seeds tolerate this treatment and remain able to sprout for decades. The seeds of the cloud oak, a tree of wet mountain forests, are different: they die if they lose more than a small fraction of their water, long before they are dry enough to freeze safely.

    The statements above, if true, best support which of the following conclusions?
  key:
    text: The method described will not preserve cloud oak seeds.
    reason: follows, since the seeds die if they are dried and die if they are frozen undried.
  distractors:
    - text: The cloud oak is in greater danger of extinction than most trees.
      reason: requires facts about the wild population, and none are given.
    - text: Seeds from wet forests generally sprout sooner than other seeds do.
      reason: concerns speed of sprouting, which the passage never discusses.
    - text: Cloud oak seeds could survive freezing if they were not dried first.
      reason: contradicts the statement that water left in a frozen seed kills it.
    - text: Seed banks hold few species that are native to mountain regions.
      reason: generalizes from one tree to mountain plants as a whole.
  solution: Put the two constraints together. A seed must be dried before it can be frozen, and this tree's seeds cannot survive the drying. The method fails either way.

- id: bookshop-share
  difficulty: 0.9
  stem: |
    Over the past decade, the number of printed books sold each year in Corvia has fallen by 10 percent. During the same period, the share of those books that is sold by independent bookstores has risen from 10 percent to 15 percent, while the number of independent bookstores in the country has declined slightly. All other printed books in Corvia are sold either by chain stores or by online retailers.

    If the statements above are true, which of the following must also be true of Corvia?
  key:
    text: The average independent bookstore sells more printed books per year now than the average one did a decade ago.
    reason: follows, because a larger number of books is spread over fewer stores.
  distractors:
    - text: Chain stores sell fewer printed books per year now than they did a decade ago.
      reason: 'need not hold: online retailers could account for the whole decline.'
    - text: Independent bookstores are, on average, more profitable now than they were a decade ago.
      reason: depends on prices and costs, which are not given.
    - text: The independent bookstores that closed during the decade were smaller than those that survived.
      reason: is plausible, but nothing describes the stores that closed.
    - text: Sales of electronic books have risen by at least as much as sales of printed books have fallen.
      reason: introduces electronic books, about which there are no figures.
  solution: Try numbers. A decade ago, independents sold 10 of every 100 books. Now they sell 15 percent of 90, or 13.5. Their total has grown while their number has shrunk.

- id: lighthouse-logs
  difficulty: 0.3
  stem: |
    Which of the following most logically completes the argument?

    Historians hoping to trace changes in the frequency of fog along the Maddern coast have turned to lighthouse logbooks, in which keepers recorded each hour that the foghorn was sounded. The logs show a sharp and lasting rise in such hours beginning in 1884. In that year, however, the lighthouse service began paying keepers a supplement for every hour of foghorn duty, while leaving it to them to judge when the horn was needed. The historians should therefore ______.
  key:
    text: be wary of taking the rise as a sign that the coast became foggier
    reason: follows, since the keepers gained a reason to sound the horn more in the same weather.
  distractors:
    - text: conclude that fog was in fact less frequent after 1884 than it had been before
      reason: 'goes too far: a doubtful increase is no evidence of a decrease.'
    - text: regard the logs kept after 1884 as more accurate than the earlier ones
      reason: has no support, since the payment could as easily have produced exaggeration.
    - text: expect to find that shipwrecks became less common after 1884
      reason: assumes that the additional hours were ones in which ships needed a warning.
    - text: assume that keepers recorded hours during which the horn was not sounded
      reason: alleges false entries, but keepers could earn the supplement simply by sounding the horn more readily.
  solution: The logs measure keepers' decisions, not fog itself. A new incentive appeared in the very year that the numbers jumped, so the jump may say nothing about the weather.

- id: grant-review-rules
  difficulty: 1.4
  stem: |
    At the Halvern Foundation, every grant proposal that requests more than $50,000 is sent to an outside reviewer. No proposal that is sent to an outside reviewer is decided in less than three months. Last year, some of the proposals that the foundation received from hospitals were decided within six weeks, and most of the proposals that it received from universities took four months or longer to decide.

    If the statements above are true, which of the following must be true of last year's proposals?
  key:
    text: Some of those from hospitals requested $50,000 or less.
    reason: 'follows: a six-week decision rules out outside review, and that rules out a request above $50,000.'
  distractors:
    - text: Most of those from universities requested more than $50,000.
      reason: reverses the rules; a small request may also take a long time.
    - text: Some of those from universities were sent to an outside reviewer.
      reason: assumes that outside review is the sole cause of slow decisions.
    - text: Most of those from hospitals had no outside reviewer.
      reason: inflates “some” to “most.”
    - text: Some of those decided within six weeks were approved.
      reason: confuses being decided with being approved.
  solution: 'Chain the rules: a large request means outside review, which means a slow decision. The chain can be run backward only by denial: a quick decision means no outside review and so no large request. A slow decision implies nothing.'

- id: orchid-mimic
  difficulty: 0.6
  stem: |
    The veil orchid produces no nectar, but its flowers closely resemble those of the bellwort, which produces a great deal. Bees, the orchid's only pollinators, visit it when they mistake it for a bellwort. A bee that meets with several empty flowers in a short period stops visiting flowers of that appearance for days, whereas a bee that meets with an empty flower only occasionally among full ones does not change its behavior.

    The information above most strongly supports which of the following?
  key:
    text: A veil orchid's chance of being pollinated is lower where such orchids are common relative to bellworts.
    reason: follows, since bees there meet many empty flowers and give up on flowers that look like them.
  distractors:
    - text: Bellworts that grow near veil orchids produce more nectar than bellworts that grow elsewhere.
      reason: proposes a response by the bellwort for which there is no evidence.
    - text: Bees that have visited several veil orchids learn to tell them apart from bellworts by their appearance alone.
      reason: 'misreads the passage: the bees avoid flowers of that appearance rather than distinguishing them.'
    - text: Veil orchids produce more seeds than they would if they devoted energy to making nectar.
      reason: needs a comparison of costs and benefits that the passage does not supply.
    - text: Bellworts are pollinated by a wider variety of insects than veil orchids are.
      reason: cannot be inferred, because the bellwort's pollinators are not listed.
  solution: The deception works while empty flowers are rare in a bee's experience. How rare they are depends on the ratio of orchids to bellworts, so the orchid does worse as that ratio rises.

- id: ferry-fuel-contract
  difficulty: -0.6
  stem: |
    Fuel is the largest expense of both of the ferry companies that serve Tollan Island. In January, Bluewake Ferries signed a contract that fixes the price of all the fuel it will use this year. Its competitor, Strand Lines, buys its fuel each week at the current market price. In January the two companies paid the same price per gallon, but by June the market price had risen by 30 percent.

    Which of the following can properly be concluded from the information above?
  key:
    text: In June, Bluewake paid less per gallon of fuel than Strand did.
    reason: follows, because Bluewake's price stayed at the January level while Strand's rose.
  distractors:
    - text: In June, Strand charged its passengers higher fares than Bluewake did.
      reason: assumes that Strand passed its costs on to passengers.
    - text: Bluewake will earn a larger profit this year than Strand will earn.
      reason: depends on revenues, other costs and the rest of the year.
    - text: Strand spent more in total on fuel in June than Bluewake spent that month.
      reason: depends on how many gallons each company used.
    - text: Bluewake's managers expected in January that fuel prices would rise.
      reason: guesses at a motive; they may simply have wanted predictable costs.
  solution: Stay with what is stated. The two prices started equal, one was fixed, and the other rose. That settles the price per gallon in June, but not total spending, fares or profit.

- id: nurse-tenure-pay
  difficulty: 1.9
  stem: |
    Brennock Hospital employs nurses in just two grades, junior and senior, and all nurses in a grade earn the same salary, which is higher for the senior grade. At the start of this year, the salary for each grade was raised by 4 percent. The hospital employs exactly as many nurses this year as it did last year. Nevertheless, the total of its nurses' salaries is slightly lower this year than it was last year.

    If the statements above are true, which of the following must also be true?
  key:
    text: The hospital has a greater number of junior nurses on its staff this year than it had last year.
    reason: 'must hold: with the same head count and higher pay in each grade, the total can fall only through a shift to the cheaper grade.'
  distractors:
    - text: Junior nurses outnumber senior nurses on the hospital's staff this year.
      reason: confuses an increase with a majority; juniors could have gone from 10 percent to 40.
    - text: No junior nurse at the hospital was promoted to the senior grade this year.
      reason: need not hold, since promotions could be outnumbered by senior departures.
    - text: The gap between the junior salary and the senior salary is narrower this year than last.
      reason: 'is false: equal percentage raises widen the gap in dollars.'
    - text: The hospital hired more new nurses this year than it hired last year.
      reason: compares hiring in two years, but last year's hiring is unknown.
  solution: Had the mix of grades stayed the same, the payroll would have risen by 4 percent. It fell, so a greater proportion of the nurses must be junior. The total is unchanged, so a greater proportion means a greater number.

- id: translator-royalties
  difficulty: -0.1
  stem: |
    Which of the following most logically completes the passage?

    Publishers in Estrava pay translators a flat fee for each page, regardless of how well the translated book sells or how long the work takes. A page of a simply written thriller can be translated in about a third of the time needed for a page of a demanding literary novel. The country's most skilled translators are offered far more work of both kinds than they can accept. To the extent that these translators choose their projects so as to maximize their income, then, ______.
  key:
    text: literary novels will tend to be left to less skilled translators
    reason: follows, since those free to choose earn three times as much per hour on thrillers.
  distractors:
    - text: publishers will tend to lower the fee per page for literary novels
      reason: predicts a move that would make literary work even harder to place.
    - text: they will favor the books that seem likely to sell the most copies
      reason: ignores the statement that pay does not depend on sales.
    - text: they will favor long literary novels over short thrillers
      reason: confuses pay per book with pay per hour; these translators never run out of work.
    - text: translated thrillers will come to outsell thrillers written in Estrava
      reason: makes a prediction about readers, about whom nothing is said.
  solution: A flat fee per page rewards pages that go quickly. Translators who can fill their time with whatever they like will fill it with thrillers, and the harder books will fall to others.

- id: glacier-ash-layers
  difficulty: 1.1
  stem: |
    Each year's snowfall on the Orsk ice cap forms a distinct layer, and geologists date events by counting layers down from the surface. In an unusually warm summer, however, the year's entire layer can melt away without trace; no process adds a layer that does not correspond to a year. In a core drilled from the ice cap, ash from an eruption of Mount Teyl lies beneath exactly 900 layers, and ash from an eruption of Mount Varn lies beneath exactly 700. Each deposit of ash fell in the year of its eruption.

    The statements above most strongly support which of the following?
  key:
    text: The two eruptions took place about 200 years apart, if not more.
    reason: 'follows: each of the 200 layers between them stands for a year, and other years may be missing.'
  distractors:
    - text: The eruption of Mount Teyl took place no more than 900 years ago.
      reason: has the error backward; lost layers would make the eruption older than the count.
    - text: Unusually warm summers were rare in the period between the eruptions.
      reason: cannot be known, since such summers leave no trace in the count.
    - text: The eruption of Mount Varn was the smaller of the two.
      reason: infers size from depth, which indicates age.
    - text: Counting layers tends to overstate the age of an event.
      reason: 'reverses the bias: missing layers lead to understatement.'
  solution: Work out the direction of the possible error. Layers can be lost but never added, so any count is a minimum. That applies to the interval between two deposits as well as to the age of each.

- id: remote-clinic-visits
  difficulty: 0.1
  stem: |
    A health insurer began covering video consultations with physicians, which cost it half as much as office visits. In the following year, with its membership and the cost of an office visit unchanged, the number of office visits that it paid for fell by 10,000. Yet the insurer's combined spending on office visits and video consultations that year was higher than its spending on office visits had been the year before.

    Which of the following is most strongly supported by the information above?
  key:
    text: The insurer paid for more than 20,000 video consultations during the year.
    reason: follows, because 20,000 at half price would merely have used up the saving on office visits.
  distractors:
    - text: Most video consultations were followed by an office visit for the same complaint.
      reason: offers one possible story, but the figures do not show how the two were linked.
    - text: The insurer's members were in poorer health than in the previous year.
      reason: is not required; convenience alone could have increased consultations.
    - text: The insurer paid for more video consultations than office visits.
      reason: cannot be inferred without the total number of office visits.
    - text: Physicians earned less per hour by video than in their offices.
      reason: depends on how long each kind of appointment takes.
  solution: The drop in office visits saved the price of 10,000 of them. Total spending rose, so video consultations cost more than that. At half the price each, there must have been more than twice as many.

- id: pottery-clay-source
  difficulty: -0.8
  stem: |
    The clay of every riverbed has a distinctive mix of trace minerals, which survives firing and so reveals where the clay in a pot was dug. Jars excavated at the ancient village of Kesh are decorated in a style that originated in the city of Amarat, 400 miles away, and were long thought to have been made there. Recent tests, however, show that the minerals in the jars match those of the riverbed beside Kesh. In ancient times, raw clay was never carried more than a few miles.

    The information above best supports which of the following conclusions?
  key:
    text: Amarat's style was known to potters working near Kesh.
    reason: follows, since jars made of local clay, and so made locally, bear that style.
  distractors:
    - text: Kesh was founded by settlers who had come from Amarat.
      reason: is one way that a style might travel, but trade or imitation would serve equally well.
    - text: The people of Kesh did not trade with the people of Amarat.
      reason: goes beyond these jars to rule out trade in anything.
    - text: Jars made at Kesh were inferior to those made at Amarat.
      reason: compares quality, which the tests did not address.
    - text: The style of the jars actually originated in the region of Kesh.
      reason: contradicts the statement that the style originated in Amarat.
  solution: The clay came from beside Kesh, and clay did not travel, so the jars were made nearby. Their decoration came from Amarat. The style must therefore have reached local potters, though we are not told how.

- id: old-quarter-restaurants
  difficulty: 1.6
  stem: |
    Most of the restaurants in the Old Quarter of Lessing are more than twenty years old, and most of the restaurants in the Old Quarter have outdoor seating. The city requires every restaurant with outdoor seating to hold a sidewalk permit, and all of them do. Every restaurant that holds such a permit is inspected twice a year, whereas most restaurants in the city as a whole are inspected just once a year.

    If the statements above are true, which of the following must be true of restaurants in Lessing?
  key:
    text: At least one that is more than twenty years old is inspected twice in the course of a year.
    reason: follows, because two majorities of the same group must overlap, and outdoor seating brings two inspections.
  distractors:
    - text: Most of those that hold a sidewalk permit are located in the Old Quarter.
      reason: reverses a “most” statement; other districts may hold far more permits.
    - text: Most of those that are more than twenty years old have outdoor seating.
      reason: claims too much, since the overlap could be a single restaurant.
    - text: At least one in the Old Quarter is inspected just once in the course of a year.
      reason: need not hold; the restaurants inspected once could all be elsewhere.
    - text: At least one that has outdoor seating is no more than twenty years old.
      reason: need not hold; all those with outdoor seating could be old.
  solution: "If more than half of the Old Quarter's restaurants are old and more than half have outdoor seating, at least one is both. Follow that restaurant through the rules: it has a permit, so it is inspected twice a year."

- id: seed-vault-drying
  difficulty: -1.2
  stem: |
    Seed banks preserve plant species by drying their seeds and then freezing them. The drying is essential, since water left in a seed forms ice crystals that kill it. Most seeds tolerate this treatment and remain able to sprout for decades. The seeds of the cloud oak, a tree of wet mountain forests, are different: they die if they lose more than a small fraction of their water, long before they are dry enough to freeze safely.

    The statements above, if true, best support which of the following conclusions?
  key:
    text: The method described will not preserve cloud oak seeds.
    reason: follows, since the seeds die if they are dried and die if they are frozen undried.
  distractors:
    - text: 'Cloud oak seeds are less tolerant of cold than most seeds are.'
      reason: 'confuses the two steps; it is drying that these seeds tolerate unusually badly.'
    - text: 'Cloud oak seeds must be dried more slowly than other seeds.'
      reason: 'supposes that speed is the problem, but the seeds die from the loss of water itself.'
    - text: 'Some seeds can be frozen safely without first being dried.'
      reason: 'conflicts with the statement that drying is essential.'
    - text: 'The cloud oak cannot be preserved outside its native forests.'
      reason: 'goes beyond seed banks; the tree might be kept alive in gardens.'
  solution: Put the two constraints together. A seed must be dried before it can be frozen, and this tree's seeds cannot survive the drying. The method fails either way.

- id: bookshop-share
  difficulty: 0.9
  stem: |
    Over the past decade, the number of printed books sold each year in Corvia has fallen by 10 percent. During the same period, the share of those books that is sold by independent bookstores has risen from 10 percent to 15 percent, while the number of independent bookstores in the country has declined slightly. All other printed books in Corvia are sold either by chain stores or by online retailers.

    If the statements above are true, which of the following must also be true of Corvia?
  key:
    text: 'Independent bookstores sell more printed books per store each year than they did a decade ago.'
    reason: follows, because a larger number of books is spread over fewer stores.
  distractors:
    - text: 'The chain stores, taken together, sell fewer printed books per year now than they did a decade ago.'
      reason: 'need not hold, since the whole decline could have fallen on online retailers.'
    - text: 'The independent bookstores that closed during the decade sold fewer books, on average, than those that survived.'
      reason: 'is plausible, but nothing is said about which stores closed.'
    - text: 'Independent bookstores, despite their larger share, sell fewer printed books per year than they did a decade ago.'
      reason: 'gets the arithmetic wrong: 15 percent of 90 is more than 10 percent of 100.'
    - text: 'Annual sales of printed books at independent bookstores have risen by at least half over the past decade.'
      reason: 'applies the rise in share to an unchanged total; in a smaller market the gain is 35 percent.'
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
    - text: 'suspect that the earlier logs overstate how often there was fog'
      reason: 'misplaces the doubt; the reason to sound the horn too often arose only in 1884.'
    - text: 'give more weight to the logs kept after 1884 than to earlier ones'
      reason: 'favors the very logs that the payments may have distorted.'
    - text: 'doubt that the horn was sounded in all of the hours recorded'
      reason: 'supposes false entries, but keepers could earn the supplement by really sounding the horn.'
    - text: "be wary of comparing the logs of one lighthouse with another's"
      reason: 'warns against the wrong comparison; the change divides periods, not places.'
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
    - text: 'Some of those from universities requested more than $50,000.'
      reason: 'runs the rule backward; a small request can also take months to decide.'
    - text: 'Some of those from hospitals were sent to an outside reviewer.'
      reason: 'reads "some were decided quickly" as implying that others were not.'
    - text: 'Some of those from universities requested $50,000 or less.'
      reason: 'need not hold, since every university proposal could have been large and slow.'
    - text: 'Some of those from universities were sent to an outside reviewer.'
      reason: 'assumes that outside review is the sole cause of slow decisions.'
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
    - text: "A bellwort's chance of being pollinated is higher where veil orchids are common than where they are rare."
      reason: 'points the wrong way, since bees put off by orchids avoid bellworts too.'
    - text: "A veil orchid's chance of being pollinated is higher where there are few bellworts to compete with it for bees."
      reason: 'treats bellworts as rivals, but their nectar is what keeps bees visiting flowers of that appearance.'
    - text: 'A bee that has visited several veil orchids in a short period becomes better at telling them from bellworts.'
      reason: 'conflicts with the statement that such a bee gives up all flowers of that appearance.'
    - text: 'A veil orchid would produce fewer seeds than it does if it devoted some of its energy to making nectar.'
      reason: 'supposes a trade-off between nectar and seeds that the passage never mentions.'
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
    - text: 'In June, Bluewake spent less in total on fuel than Strand did.'
      reason: 'depends on how much fuel each company uses, which is not stated.'
    - text: 'In June, Strand earned less profit than it had in January.'
      reason: 'ignores fares and passenger numbers, which may also have risen.'
    - text: 'Over the year, the contract will have saved Bluewake money.'
      reason: 'depends on prices after June, which could fall far below the January level.'
    - text: "Strand's total expenses rose by 30 percent between January and June."
      reason: "applies the rise in the price of one item to all of the company's expenses."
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
    - text: "The number of senior nurses on the hospital's staff has fallen by less than 4 percent since last year."
      reason: 'need not hold; if the two salaries are close, a far larger fall would be required.'
    - text: 'The hospital has a greater number of junior nurses than of senior nurses on its staff this year.'
      reason: 'goes beyond a shift toward the junior grade; seniors could still be the majority.'
    - text: 'The hospital promoted fewer of its junior nurses to the senior grade this year than it promoted last year.'
      reason: 'need not hold, since many seniors could have left while promotions continued.'
    - text: "The junior nurses together account for a greater share of this year's salary total than the senior nurses do."
      reason: "confuses a growing share with the larger share; the juniors' share has risen but may still be small."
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
    - text: 'thrillers will tend to be left to less skilled translators'
      reason: 'reverses the result; thrillers pay three times as much per hour, so the best translators will take them.'
    - text: 'books with poor sales prospects will tend to go untranslated'
      reason: 'supposes that translators share in sales, but the fee is flat.'
    - text: 'the longest books will tend to go to the most skilled translators'
      reason: 'overlooks that, with more work than they can accept, they care about pay per hour and not per book.'
    - text: 'they will earn no more per hour than less skilled translators do'
      reason: 'ignores that they can choose the pages that go fastest and so earn more per hour.'
  solution: A flat fee per page rewards pages that go quickly. Translators who can fill their time with whatever they like will fill it with thrillers, and the harder books will fall to others.

- id: glacier-ash-layers
  difficulty: 1.1
  stem: |
    Each year's snowfall on the Orsk ice cap forms a distinct layer, and geologists date events by counting layers down from the surface. In an unusually warm summer, however, the year's entire layer can melt away without trace; no process adds a layer that does not correspond to a year. In a core drilled from the ice cap, ash from an eruption of Mount Teyl lies beneath exactly 900 layers, and ash from an eruption of Mount Varn lies beneath exactly 700. Each deposit of ash fell in the year of its eruption.

    The statements above most strongly support which of the following?
  key:
    text: 'The two eruptions took place about 200 years apart, if not farther apart.'
    reason: 'follows: each of the 200 layers between them stands for a year, and other years may be missing.'
  distractors:
    - text: 'The two eruptions took place no more than about 200 years apart.'
      reason: 'makes the count a maximum, though years between the eruptions may have left no layer.'
    - text: 'Mount Varn erupted less than 900 years before the core was drilled.'
      reason: 'sets an upper limit, but any number of layers above the ash may have melted.'
    - text: 'The count understates the age of each eruption by the same amount.'
      reason: 'would hold only if no layer between the two deposits had been lost.'
    - text: 'At least one layer has melted away since Mount Teyl erupted.'
      reason: 'turns something that can happen into something that did.'
  solution: Work out the direction of the possible error. Layers can be lost but never added, so any count is a minimum. That applies to the interval between two deposits as well as to the age of each.

- id: remote-clinic-visits
  difficulty: 0.1
  stem: |
    A health insurer began covering video consultations with physicians, which cost it half as much as office visits. In the following year, with its membership and the cost of an office visit unchanged, the number of office visits that it paid for fell by 10,000. Yet the insurer's combined spending on office visits and video consultations that year was higher than its spending on office visits had been the year before.

    Which of the following is most strongly supported by the information above?
  key:
    text: 'The insurer paid for over 20,000 video consultations that year.'
    reason: follows, because 20,000 at half price would merely have used up the saving on office visits.
  distractors:
    - text: 'Some video consultations led to an office visit for the same complaint.'
      reason: 'is possible, but spending could have risen without any such follow-up.'
    - text: 'The insurer paid for more video consultations than office visits that year.'
      reason: 'cannot be known, since the total number of office visits is not given.'
    - text: "The insurer's average cost per consultation of either kind rose that year."
      reason: 'is backward: adding half-price consultations lowers the average.'
    - text: "More of the insurer's members consulted a physician than in the year before."
      reason: 'confuses consultations with people; the same members may have consulted more often.'
  solution: The drop in office visits saved the price of 10,000 of them. Total spending rose, so video consultations cost more than that. At half the price each, there must have been more than twice as many.

- id: pottery-clay-source
  difficulty: -0.8
  stem: |
    The clay of every riverbed has a distinctive mix of trace minerals, which survives firing and so reveals where the clay in a pot was dug. Jars excavated at the ancient village of Kesh are decorated in a style that originated in the city of Amarat, 400 miles away, and were long thought to have been made there. Recent tests, however, show that the minerals in the jars match those of the riverbed beside Kesh. In ancient times, raw clay was never carried more than a few miles.

    The information above best supports which of the following conclusions?
  key:
    text: "Amarat's style was known to some potters who worked near Kesh."
    reason: follows, since jars made of local clay, and so made locally, bear that style.
  distractors:
    - text: 'Some potters trained in Amarat settled near Kesh.'
      reason: 'names one way in which the style could have spread, but local potters might have copied an imported jar.'
    - text: "Amarat's potters obtained some of their clay from Kesh."
      reason: 'conflicts with the statement that raw clay was never carried far.'
    - text: 'Some jars made near Kesh were carried to Amarat.'
      reason: 'supposes a trade in these jars, all of which were found at Kesh.'
    - text: 'The style of the jars was in use at Kesh before Amarat.'
      reason: 'contradicts the statement that the style originated in Amarat.'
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
    - text: 'At least one that is in the Old Quarter is inspected just once in the course of a year.'
      reason: 'need not hold, since "most" allows that all of the Old Quarter''s restaurants have outdoor seating.'
    - text: 'At least one that holds a sidewalk permit is no more than twenty years old.'
      reason: 'need not hold, because every restaurant with a permit could be an old one.'
    - text: 'At least one that is outside the Old Quarter is inspected twice in the course of a year.'
      reason: 'is possible, but nothing shows that any restaurant elsewhere holds a permit.'
    - text: 'Most of those in the Old Quarter are both over twenty years old and inspected twice a year.'
      reason: 'overstates the overlap; two majorities may have only one member in common.'
  solution: "If more than half of the Old Quarter's restaurants are old and more than half have outdoor seating, at least one is both. Follow that restaurant through the rules: it has a permit, so it is inspected twice a year."

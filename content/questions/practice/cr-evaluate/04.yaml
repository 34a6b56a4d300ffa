- id: oyster-reef-storm
  difficulty: 0.3
  stem: |
    During last year's hurricane, the stretches of Pelican Bay's shoreline that lie behind oyster reefs lost an average of two feet of land to erosion, while stretches without reefs lost an average of nine feet. The soil and vegetation are much the same all around the bay. A coastal engineer concludes that the reefs protected the land behind them by absorbing the force of the waves.

    Which of the following would be most useful to determine in evaluating the engineer's conclusion?
  key:
    text: Whether oysters tend to establish reefs in those parts of the bay that are naturally sheltered from waves
    reason: 'tests for a common cause: calm water might produce both the reefs and the low erosion.'
  distractors:
    - text: Whether the hurricane was more powerful than most of the storms that have struck the bay in the past
      reason: concerns the storm as a whole, which struck both kinds of shoreline.
    - text: Whether a concrete barrier would absorb more of the force of the waves than a reef does
      reason: asks whether something else would work better, not whether the reefs worked.
    - text: Whether the oysters on the reefs were still fit to be harvested after the hurricane
      reason: concerns the effect of the storm on the oysters rather than on the land.
    - text: Whether more of the bay's shoreline lies behind reefs than lies in the open
      reason: is unnecessary, since the figures are averages for each kind of shoreline.
  solution: The reefs were not placed at random; they grew where oysters thrive. If those spots are sheltered to begin with, the land there would have eroded less with or without reefs. If reefs grow just as readily in exposed spots, the engineer's explanation gains force.

- id: holiday-eve-request
  difficulty: -0.8
  stem: |
    Office manager: Some employees have asked to be allowed to work from home on the day before a public holiday. The request sounds modest, but we must refuse it. If we agree, they will next want to stay home every Friday, and then every day. Before long no one will know what anyone else is doing, our clients will desert us, and the firm will have to close.

    The office manager's argument is most vulnerable to the criticism that it
  key:
    text: gives no reason to think that one step would lead to the next
    reason: 'is the flaw: the whole case rests on a chain of consequences that is merely asserted.'
  distractors:
    - text: assumes that the employees who made the request are the firm's least productive
      reason: attributes to the manager a judgment about individuals that is never made.
    - text: takes a result of the firm's difficulties to be the cause of those difficulties
      reason: describes reversed causation, but no present difficulties are mentioned.
    - text: relies on the experience of other firms that may differ from this one
      reason: fails because the manager cites no other firms.
    - text: defends a policy solely because it is traditional
      reason: misdescribes the argument, which appeals to consequences rather than custom.
  solution: The manager does not object to the request itself, only to a disaster said to lie several steps beyond it. Such an argument needs evidence for each step. Nothing shows that the firm could not grant this request and refuse the next one.

- id: podcast-ad-codes
  difficulty: 1.3
  stem: |
    A mattress company's podcast advertisements give listeners a code for $50 off any purchase on its website. Last year, 8,000 customers used the code, and the profit on their purchases, even after the discount, was twice what the advertisements cost. The company's marketing director concludes that the advertisements generated more than enough additional business to pay for themselves.

    The answer to which of the following questions would be most useful in evaluating the director's conclusion?
  key:
    text: How many of the customers found the code by searching online after deciding to buy?
    reason: tests whether the sales were caused by the advertisements or would have occurred anyway, at full price.
  distractors:
    - text: How many of the people who heard the advertisements did not buy a mattress last year?
      reason: concerns the response rate, which does not matter if the buyers were numerous enough.
    - text: Did the customers who used the code choose cheaper mattresses than the company's other customers did?
      reason: is already reflected in the stated profit on their purchases.
    - text: Would advertisements on television have reached a larger audience?
      reason: asks whether another medium is better, not whether this one paid for itself.
    - text: Did the company's total advertising budget increase last year?
      reason: concerns other spending; the cost of these advertisements is already known.
  solution: The key word is “additional.” The director counts every use of the code as a sale that the advertisements created. If most users were already at the checkout page and simply looked up a discount, the advertisements brought in little and gave away $50 a time.

- id: circular-reliable-guide
  difficulty: 0
  stem: |
    Collector: The Penhale catalog lists every authentic print made by the engraver Josse Verlin. It is true that dealers occasionally offer prints, said to be Verlin's, that do not appear in the catalog. But those prints do not show the catalog to be incomplete, since they are all fakes. We can be sure that they are fakes because, if they were authentic, they would be listed in the Penhale catalog.

    Which of the following most accurately describes the flaw in the collector's reasoning?
  key:
    text: It dismisses evidence against a claim by relying on the truth of that very claim.
    reason: "is the error: the catalog's completeness is used to prove the catalog's completeness."
  distractors:
    - text: It assumes that dealers who offer fakes for sale are aware that the prints are not authentic.
      reason: concerns the dealers' honesty, on which the collector takes no position.
    - text: It concludes that a group of prints are fakes because a few of them are.
      reason: describes a generalization from a sample, but no print has been examined.
    - text: It overlooks the possibility that some prints in the catalog are fakes.
      reason: raises a different issue; a catalog can include fakes and still omit nothing authentic.
    - text: It makes two claims that cannot both be true.
      reason: is wrong, because the claims are perfectly consistent and merely lack support.
  solution: Follow the support. The catalog is complete because the unlisted prints are fakes, and the unlisted prints are fakes because the catalog is complete. Each claim rests on the other, so no possible discovery could count against the catalog, and nothing has been shown.

- id: bilingual-dementia-onset
  difficulty: 1.7
  stem: |
    At a memory clinic in Aldport, patients who speak two languages were, on average, four years older when they were first diagnosed with dementia than were patients who speak only one. The two groups had similar levels of education and similar rates of other illnesses. Most of the bilingual patients belong to the city's immigrant communities. The clinic's researchers conclude that speaking two languages delays the onset of dementia.

    Which of the following would be most useful to know in evaluating the researchers' conclusion?
  key:
    text: Whether the two groups' symptoms were equally advanced at diagnosis
    reason: tests whether the bilingual patients fell ill later or merely came to the clinic later.
  distractors:
    - text: Whether the clinic has more patients who speak one language than patients who speak two
      reason: concerns the sizes of the groups, which do not affect a comparison of average ages.
    - text: Whether the bilingual patients responded better to treatment after they were diagnosed
      reason: concerns the course of the disease, whereas the conclusion is about when it begins.
    - text: Whether the patients who speak one language had ever wished to learn a second
      reason: concerns wishes, which could have no effect on the comparison.
    - text: Whether dementia is diagnosed at a later age in Aldport than in other cities
      reason: compares cities, while the evidence compares two groups within one clinic.
  solution: The evidence is age at diagnosis; the conclusion is age at onset. The two differ by however long people wait before seeking help, and immigrant families might wait longer. If the bilingual patients arrived with more advanced symptoms, the four years may be delay in diagnosis and nothing more.

- id: fifty-year-flood
  difficulty: 0.4
  stem: |
    Homeowner: Engineers say that in any given year there is a one-in-fifty chance that the Arle River will flood our neighborhood, and that what happens in one year has no influence on what happens in another. I accept their estimate. But the neighborhood was flooded just last year. Since such floods come only once in fifty years, I can safely go without flood insurance for the next few decades.

    The homeowner's reasoning is most vulnerable to criticism on the grounds that it
  key:
    text: treats a statement about how often an event occurs on average as if it described a regular schedule
    reason: "is the error: the chance next year is still one in fifty, regardless of last year's flood."
  distractors:
    - text: accepts the estimate of the engineers without asking how they arrived at that estimate
      reason: faults a reasonable reliance on experts; the trouble is that the homeowner misapplies their figure.
    - text: assumes that a future flood would do no more damage than last year's flood did
      reason: is not assumed, since the homeowner expects no flood at all.
    - text: fails to consider that the price of flood insurance may have risen since last year
      reason: concerns the cost of insurance, while the conclusion is about being safe without it.
    - text: infers from a single recent flood that floods are becoming more frequent
      reason: describes the opposite of the homeowner's inference.
  solution: A one-in-fifty annual chance means that floods average one per fifty years over the long run, not that they are spaced fifty years apart. The homeowner has even accepted that the years are independent, so last year's flood buys no period of safety.

- id: tablet-menus
  difficulty: -1.3
  stem: |
    The owner of the Copper Kettle restaurant is considering replacing its printed menus with tablet computers on which diners would place their own orders. She notes that the Lantern, a restaurant in the same town, made this change last year and that its customers have responded enthusiastically. She concludes that the Copper Kettle's customers would welcome the tablets as well.

    Which of the following would be most useful to know in evaluating the owner's conclusion?
  key:
    text: Whether the two restaurants attract similar kinds of customers
    reason: 'tests the comparison: students in a hurry and couples at a formal dinner may feel very differently.'
  distractors:
    - text: Whether the Lantern bought its tablets or leases them from a supplier
      reason: concerns financing, which has no effect on what diners like.
    - text: Whether the Copper Kettle has been in business longer than the Lantern has
      reason: identifies a difference with no clear connection to diners' attitudes.
    - text: Whether the tablets would allow the Copper Kettle to employ fewer servers
      reason: concerns a saving for the owner, while the conclusion is about customers' reactions.
    - text: Whether printed menus have become more costly
      reason: might be a motive for changing but does not show that customers would approve.
  solution: "The owner reasons by analogy: the Lantern's customers liked tablets, so hers will. An analogy is as strong as the similarity between the cases in the respect that matters. Here what matters is whether the two sets of customers want the same things from a meal."

- id: top-scorers-practice
  difficulty: 1.1
  stem: |
    Music teacher: Among the violinists admitted to the national conservatory, which accepts only applicants who have practiced intensively since early childhood, those who have logged the most hours of practice are rated no more highly by the faculty than those who have logged the fewest. It is clear, then, that the amount a child practices has little to do with how good a violinist that child becomes.

    The music teacher's argument is most vulnerable to which of the following criticisms?
  key:
    text: It judges the importance of a factor from a group in which everyone has that factor to a high degree.
    reason: 'is the flaw: the sample contains nobody who practiced little, so it cannot show what practice contributes.'
  distractors:
    - text: It takes for granted that the violinists who have practiced the most are those who most enjoy playing.
      reason: introduces enjoyment, which plays no part in the reasoning.
    - text: It concludes that one thing causes another merely because the two are found together in a particular group.
      reason: describes the reverse of this argument, which denies a cause because a correlation is absent.
    - text: It fails to identify the factor that does determine how good a violinist becomes.
      reason: demands too much; one can rule out a cause without naming the true one.
    - text: It overlooks the possibility that practice matters more for some instruments than for others.
      reason: goes beyond the conclusion, which is confined to violinists.
  solution: Everyone at the conservatory has practiced enormously. That extra hours make no visible difference within this group is compatible with practice making all the difference between them and ordinary children. In the same way, height may predict little among professional basketball players.

- id: desalination-brine
  difficulty: 0.8
  stem: |
    A desalination plant on the Marn coast discharges very salty water through a pipe on the seabed. To learn whether the discharge harms marine life, the plant's operator counted the fish within a hundred yards of the pipe's outlet and at a stretch of bare, sandy seabed several miles away. Finding just as many fish near the outlet, the operator concluded that the salty water does not drive fish away.

    In evaluating the operator's conclusion, it would be most useful to know which of the following?
  key:
    text: Whether similar pipes that discharge nothing attract more fish than bare, sandy seabed does
    reason: tests the comparison site. If structures normally draw crowds of fish, a merely equal count suggests that the brine repels them.
  distractors:
    - text: Whether the plant could dilute the salty water before discharging it without greatly increasing its costs
      reason: concerns a remedy, not whether there is any harm to remedy.
    - text: Whether the fish counted at the two sites belong to species that are caught commercially
      reason: concerns the economic value of the fish rather than their response to salt.
    - text: Whether the plant discharges more salty water than other plants on the same coast
      reason: compares plants and does not help interpret the counts at this one.
    - text: Whether fish are harmed when seawater is drawn into the plant
      reason: raises a different hazard; the conclusion is about the discharge.
  solution: A comparison site should differ from the test site only in the factor being studied. These two differ in salt and also in the presence of a large structure. If fish gather around structures, two opposite effects may be canceling out, and the equal counts would conceal real avoidance.

- id: average-house-price
  difficulty: -0.4
  stem: |
    Real estate agent: The average price of a house in Linden Park is $600,000, while the average in Carver Hill is only $400,000. You have told me that you cannot spend more than $450,000 and that you would be content with a small house in need of repair. Since Linden Park is clearly beyond your means, there is no point in our looking at any of the houses for sale there.

    The agent's reasoning is flawed because it fails to consider that
  key:
    text: individual prices may lie far from the average
    reason: 'is the oversight: a small, run-down house in Linden Park could well cost under $450,000.'
  distractors:
    - text: some houses in Carver Hill may cost more than $450,000
      reason: is true enough, but it does not affect the conclusion about Linden Park.
    - text: houses in Linden Park may rise in value faster than others
      reason: concerns investment returns, which do not help a buyer who cannot meet the price.
    - text: the client may prefer Carver Hill for reasons other than price
      reason: would give another reason to skip Linden Park rather than expose an error.
    - text: there may be neighborhoods that are cheaper than either of the two
      reason: adds options but leaves the reasoning about Linden Park untouched.
  solution: An average describes a group, not each of its members. The agent concludes that no house in Linden Park is affordable from the fact that the average one is not. The client's willingness to take a small house needing repair makes the low end of the range especially relevant.

- id: child-allowance-births
  difficulty: 1
  stem: |
    Economist: When the government of Pavonia began paying a monthly allowance for each child, births in the following two years rose 8 percent above their previous level, while births in similar neighboring countries were unchanged. The allowance was evidently responsible. We can thus expect that Pavonian women now of childbearing age will have more children over their lifetimes than they would have had without it.

    Which of the following would it be most useful to determine in evaluating the economist's prediction?
  key:
    text: Whether the additional births were mainly to couples who had been intending to have a child a few years later
    reason: tests whether the allowance added children or just brought forward births that would have occurred anyway.
  distractors:
    - text: Whether the allowance is large enough to cover the whole of the cost of raising a child in Pavonia
      reason: is unnecessary, since a partial subsidy can influence decisions and evidently has.
    - text: Whether any of the neighboring countries are considering introducing allowances of their own
      reason: concerns future policy elsewhere, which does not affect Pavonian families.
    - text: Whether Pavonia's population would continue to grow if immigration were to cease
      reason: concerns total population rather than the number of children per woman.
    - text: Whether parents spend most of the allowance on goods and services for their children
      reason: concerns the use of the money, not its effect on family size.
  solution: Grant that the allowance caused the two-year rise. The prediction goes further, to lifetime family size. A burst of births can reflect a change in timing alone, in which case it will be followed by a dip and families will end up no larger.

- id: two-majorities
  difficulty: 1.9
  stem: |
    Consultant: In a survey of Brightwater's employees, a majority said that they would give up their annual bonus in exchange for more vacation, and a majority said that they would give up their free parking in exchange for more vacation. Every employee answered both questions, and I have no doubt that they answered truthfully. So most of the employees are willing to give up the bonus and are also willing to give up the parking.

    The consultant's reasoning is most vulnerable to criticism because it overlooks the possibility that
  key:
    text: the two majorities have relatively few members in common
    reason: 'is the gap: groups of 55 percent each might overlap in just 10 percent of the staff.'
  distractors:
    - text: the bonus is worth considerably more money than the free parking is
      reason: does not matter, since the employees have stated their willingness whatever the values.
    - text: some employees would give up neither benefit for more vacation
      reason: is consistent with a conclusion about most employees.
    - text: no employee at all belongs to both of the majorities in the survey
      reason: is not a possibility, because two majorities of one group must share at least one member.
    - text: the company cannot afford to grant more vacation
      reason: concerns whether a trade will be offered, not what employees would accept.
  solution: 'From “most are A” and “most are B” it follows that some are both, but not that most are both. Picture 100 employees: the first 55 would give up the bonus, and the last 55 would give up the parking. Each is a majority, yet only 10 people are in both groups.'

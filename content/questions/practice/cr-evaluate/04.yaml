- id: oyster-reef-storm
  difficulty: 0.3
  stem: |
    During last year's hurricane, the stretches of Pelican Bay's shoreline that lie behind oyster reefs lost an average of two feet of land to erosion, while stretches without reefs lost an average of nine feet. The soil and vegetation are much the same all around the bay. A coastal engineer concludes that the reefs protected the land behind them by absorbing the force of the waves.

    Which of the following would be most useful to determine in evaluating the engineer's conclusion?
  key:
    text: Whether oysters tend to establish reefs in those parts of the bay that are naturally sheltered from waves
    reason: 'tests for a common cause: calm water might produce both the reefs and the low erosion.'
  distractors:
    - text: 'Whether the land behind the reefs is held together by more deeply rooted plants than the rest of the shoreline is'
      reason: 'is already answered, since vegetation is much the same all around the bay.'
    - text: 'Whether the hurricane did so much damage to the reefs that they would be of little use in another storm'
      reason: 'concerns the future, while the conclusion concerns what happened last year.'
    - text: 'Whether artificial reefs built along the unprotected stretches would attract oysters of their own'
      reason: 'bears on a possible plan and not on why the land eroded unevenly.'
    - text: "Whether a much greater length of the bay's shoreline lies in the open than lies behind reefs"
      reason: 'cannot matter, since the figures are averages and not totals for the whole shoreline.'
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
    - text: 'judges a request by the motives of the people who made it'
      reason: "is inaccurate: the manager predicts later requests but does not attack anyone's motives."
    - text: 'assumes that what is true of one employee is true of them all'
      reason: 'describes a generalization from one case, and no case is cited.'
    - text: "takes a symptom of the firm's troubles to be their cause"
      reason: 'does not fit, since the firm is not said to have any troubles now.'
    - text: 'relies on the experience of firms that may be unlike this one'
      reason: 'is inaccurate, since no other firm is mentioned in the argument.'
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
    - text: 'How many of the customers chose a cheaper mattress than other buyers typically do?'
      reason: 'cannot matter, since the profit on their actual purchases has already been counted.'
    - text: 'How much of the profit on these sales was used up by the $50 discount?'
      reason: 'is already allowed for, since the profit was figured after the discount.'
    - text: 'How many people heard the advertisements but did not buy a mattress?'
      reason: 'concerns the rate of response, which does not affect whether the sales covered the cost.'
    - text: 'Would the same sum have brought in more customers if it had been spent on television?'
      reason: 'asks whether the advertisements were the best choice, not whether they paid for themselves.'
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
    - text: 'It infers that everything on a list is authentic from the claim that everything authentic is on it.'
      reason: 'describes a reversal that the collector does not make; nothing is concluded about the listed prints.'
    - text: "It rejects the dealers' claims on the ground that the dealers profit from making them."
      reason: "is inaccurate, since the dealers' motives play no part in the argument."
    - text: 'It concludes that all of a group of prints are fakes because some have proved to be.'
      reason: 'is inaccurate, since no print has been independently shown to be a fake.'
    - text: 'It relies on an authority whose expertise lies in the work of another artist.'
      reason: 'has no basis, since the catalog is devoted to Verlin and to no one else.'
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
    - text: 'Whether the bilingual patients had spent more years in school'
      reason: 'is already answered, since the groups had similar levels of education to begin with.'
    - text: 'Whether the two groups responded equally well to drugs given after diagnosis'
      reason: 'concerns treatment, while the conclusion concerns when the disease begins.'
    - text: 'Whether the clinic has equal numbers of patients in the two groups'
      reason: 'does not matter, since average ages can be compared in groups of different sizes.'
    - text: 'Whether strokes and diabetes were rarer among the bilingual patients'
      reason: 'is already answered, since the groups had similar rates of other illnesses.'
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
    - text: 'takes the most recent occurrence of an event as evidence that such events are becoming more frequent'
      reason: "reverses the homeowner's reaction, which is to think another flood less likely."
    - text: 'accepts an estimate of how likely an event is as if it were also an estimate of how severe the event will be'
      reason: 'is inaccurate, since the homeowner says nothing about severity.'
    - text: 'assumes that a risk that applies to a neighborhood as a whole applies equally to each house in it'
      reason: 'describes a step that plays no part in the inference about the coming decades.'
    - text: 'relies on an estimate that was made before conditions along the river had changed'
      reason: 'has no basis, since no change in the river is mentioned by the homeowner or the engineers.'
  solution: A one-in-fifty annual chance means that floods average one per fifty years over the long run, not that they are spaced fifty years apart. The homeowner has even accepted that the years are independent, so last year's flood buys no period of safety.

- id: tablet-menus
  difficulty: -1.3
  stem: |
    The owner of the Copper Kettle restaurant is considering replacing its printed menus with tablet computers on which diners would place their own orders. She notes that the Lantern, a restaurant in the same town, made this change last year and that its customers have responded enthusiastically. She concludes that the Copper Kettle's customers would welcome the tablets as well.

    Which of the following would be most useful to know in evaluating the owner's conclusion?
  key:
    text: 'Whether the two restaurants attract similar customers'
    reason: 'tests the comparison: students in a hurry and couples at a formal dinner may feel very differently.'
  distractors:
    - text: "Whether the Lantern's tablets have paid for themselves"
      reason: 'concerns cost, while the conclusion concerns what customers would welcome.'
    - text: 'Whether diners order more expensive dishes when using a tablet'
      reason: 'concerns what diners spend and not whether they like the tablets themselves.'
    - text: 'Whether the two restaurants could buy tablets at similar prices'
      reason: "compares the restaurants in a respect that would not affect customers' reactions."
    - text: "Whether the Copper Kettle's cooks would welcome the tablets"
      reason: 'concerns the staff, whereas the conclusion concerns the customers.'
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
    - text: 'It overlooks the possibility that children who are already talented are the ones most willing to practice intensively.'
      reason: 'would explain away a link between practice and skill, but the teacher denies that there is one.'
    - text: 'It concludes that because practice does not guarantee admission, practice is not required for admission.'
      reason: 'misstates the conclusion, which concerns skill; the teacher agrees that admission requires practice.'
    - text: 'It relies on ratings given by judges who already knew how much each of the violinists had practiced.'
      reason: 'assumes something that the passage does not say about the faculty.'
    - text: 'It draws a conclusion about players of all instruments from evidence about players of just one.'
      reason: 'is inaccurate, since the conclusion is limited to violinists.'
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
    - text: 'Whether the salty water harms clams and other animals that are unable to move away from the outlet'
      reason: 'concerns other marine life, while the conclusion is only that fish are not driven away.'
    - text: 'Whether fish have become scarcer along the whole of the Marn coast as a result of overfishing'
      reason: 'concerns a change that would affect both sites alike.'
    - text: 'Whether the fish that live near the outlet lay as many eggs as those at the distant site'
      reason: 'might reveal a different harm but not whether fish are driven away.'
    - text: 'Whether the method of counting misses the same small share of fish at every site'
      reason: 'concerns an error that would leave the comparison unchanged.'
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
    - text: 'a cheap house may be expensive to repair'
      reason: 'would give a further reason not to look in Linden Park, so it is no objection.'
    - text: 'prices in the two areas may rise at different rates'
      reason: 'concerns the future, while the client is buying now and needs to know what is affordable today.'
    - text: 'an affordable area may still be undesirable'
      reason: "concerns Carver Hill's appeal, but the conclusion is about Linden Park."
    - text: 'sellers may get more than the price they ask'
      reason: 'would put Linden Park further out of reach, which helps the agent.'
  solution: An average describes a group, not each of its members. The agent concludes that no house in Linden Park is affordable from the fact that the average one is not. The client's willingness to take a small house needing repair makes the low end of the range especially relevant.

- id: child-allowance-births
  difficulty: 1
  stem: |
    Economist: When the government of Pavonia began paying a monthly allowance for each child, births in the following two years rose 8 percent above their previous level, while births in similar neighboring countries were unchanged. The allowance was evidently responsible. We can thus expect that Pavonian women now of childbearing age will have more children over their lifetimes than they would have had without it.

    Which of the following would it be most useful to determine in evaluating the economist's prediction?
  key:
    text: 'Whether the additional births were mainly to couples who had already been intending to have a child a few years later'
    reason: tests whether the allowance added children or just brought forward births that would have occurred anyway.
  distractors:
    - text: 'Whether the region that includes Pavonia and its neighbors enjoyed unusual prosperity during those two years'
      reason: 'is dealt with by the comparison, since births in the neighboring countries did not rise.'
    - text: 'Whether the additional children will eventually pay enough in taxes to cover the cost of the allowance'
      reason: 'concerns whether the policy pays, not how many children women will have.'
    - text: 'Whether the number of Pavonian women of childbearing age will be smaller in the next generation than it is now'
      reason: "concerns future totals, while the prediction concerns the families of today's women."
    - text: 'Whether parents spend the allowance mainly on their children rather than on other household needs'
      reason: 'concerns how the money is used, which does not affect the count of births.'
  solution: Grant that the allowance caused the two-year rise. The prediction goes further, to lifetime family size. A burst of births can reflect a change in timing alone, in which case it will be followed by a dip and families will end up no larger.

- id: two-majorities
  difficulty: 1.9
  stem: |
    Consultant: In a survey of Brightwater's employees, a majority said that they would give up their annual bonus in exchange for more vacation, and a majority said that they would give up their free parking in exchange for more vacation. Every employee answered both questions, and I have no doubt that they answered truthfully. So most of the employees are willing to give up the bonus and are also willing to give up the parking.

    The consultant's reasoning is most vulnerable to criticism because it overlooks the possibility that
  key:
    text: 'the two majorities have few members in common'
    reason: 'is the gap: groups of 55 percent each might overlap in just 10 percent of the staff.'
  distractors:
    - text: 'no employee at all belongs to both of the majorities'
      reason: 'is impossible, since two majorities of the same group must overlap.'
    - text: 'those who answered one question did not all answer the other'
      reason: 'is excluded, since every employee answered both questions, so both majorities are of the same group.'
    - text: 'employees value the bonus far more highly than the parking'
      reason: 'could be true even if most were willing to give up each of them.'
    - text: 'what employees say differs from what they really prefer'
      reason: 'disputes a premise, their truthfulness, instead of the step from premises to conclusion.'
  solution: 'From “most are A” and “most are B” it follows that some are both, but not that most are both. Picture 100 employees: the first 55 would give up the bonus, and the last 55 would give up the parking. Each is a majority, yet only 10 people are in both groups.'

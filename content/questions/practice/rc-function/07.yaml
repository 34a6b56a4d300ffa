- id: incubated-funds
  text: >-
    An investment company advertises that its new stock fund has beaten the market in each of the past
    three years. The claim has been audited and is perfectly true. What the advertisement omits is that
    three years ago the company started twelve small funds, financed with its own money and closed to
    the public, and that it has since quietly dissolved the other eleven. If twelve people each toss a
    coin three times, it is more likely than not that at least one will get three heads; no one would
    pay that person to toss coins.


    The companies defend this practice, known as incubation, as ordinary product testing. A food
    manufacturer, they point out, tries many recipes and markets only the best, and nobody thinks it
    dishonest for failing to publicize the rest. The comparison is instructive, though not in the way
    intended. A recipe that pleases tasters in the laboratory will taste the same in the supermarket.
    Whether a fund's trial reveals any similarly lasting quality is an empirical question, and finance
    researcher Leila Marsh has answered it. The incubated funds in her sample that were eventually
    offered to the public had outperformed comparable funds by nine percentage points a year during
    incubation. Afterward they outperformed them by nothing at all.


    Marsh considered the possibility that the funds' managers had real skill, but of a kind that works
    only with small sums, since a large fund cannot buy much of an obscure stock without driving up its
    price. However, funds that attracted little money after opening lost their edge just as completely
    as those that attracted a great deal.


    Regulators currently require every advertisement to state that past performance does not guarantee
    future results. Such a warning, attached to all funds alike, gives investors no means of telling one
    record from another. What they need to know is the number of attempts from which a success was
    selected.
  questions:
    - id: coin
      difficulty: -0.9
      stem: The author refers to people tossing coins in the first paragraph primarily in order to
      key:
        text: show that a fund's impressive record could be due to chance
        reason: explains why one winner among twelve funds proves nothing.
      distractors:
        - text: suggest that fund managers often choose their stocks by random methods
          reason: takes the comparison literally, as a description of how managers work.
        - text: show that a run of successes makes a failure more likely to follow
          reason: commits the gambler's fallacy; the point is that the run predicts nothing.
        - text: indicate how rarely a fund beats the market three years running
          reason: stresses rarity, though the example shows that such a run is likely among twelve.
        - text: suggest that a longer trial would be fairer to the dissolved funds
          reason: proposes longer trials, whereas the author's concern is the number of attempts.
      solution:
        The twelve people match the twelve funds, and three heads match three good years. With that
        many tries, someone will probably succeed through luck alone. The comparison shows why the
        surviving fund's record, though true, is no evidence that its manager has any skill.
    - id: recipe
      difficulty: 1.1
      stem:
        In saying that the comparison with a food manufacturer is instructive "though not in the way
        intended," the author is signaling that the comparison
      key:
        text: ends up counting against the companies
        reason: points to the lasting quality that recipes have and the funds' records lack.
      distractors:
        - text: reveals that food manufacturers also mislead their customers
          reason: extends the criticism to a practice that the author regards as legitimate.
        - text: applies to the dissolved funds but not to the survivors
          reason: divides the funds wrongly; the question is whether the survivors' success lasts.
        - text: shows that concealing failures is wrong in any industry
          reason: condemns all unpublicized testing, which the author accepts where quality lasts.
        - text: reveals that success in a trial depends on its small scale
          reason: anticipates the explanation from size, which Marsh's evidence goes on to exclude.
      solution:
        The companies mean the comparison to show that incubation is innocent. The author uses it to
        ask why testing recipes is legitimate, and answers that the winner stays good afterward. Since
        the winning funds do not stay good, the companies' own example ends up counting against them.
    - id: small
      difficulty: 0.9
      stem: The information about funds that "attracted little money after opening" serves primarily to
      key:
        text: show that growth in the size of the funds was not what brought their success to an end
        reason: shows that the edge vanished even where growth could not have destroyed it.
      distractors:
        - text: show that investors are seldom persuaded by records achieved during incubation
          reason: draws a conclusion about investors, although other funds attracted a great deal.
        - text: suggest that investors can tell skilled managers from lucky ones
          reason: would require the popular funds to do better, but all lost their edge alike.
        - text: concede that some managers have a skill that works only with small sums
          reason: accepts the possibility that this information is introduced to eliminate.
        - text: rule out chance as the explanation of the funds' early records
          reason: eliminates the wrong explanation, since chance is the one left standing.
      solution:
        "Marsh's main result might mean that the early success was luck, or that real skill was
        swamped when the funds grew. Funds that stayed small distinguish the two: skilled managers
        should have gone on winning there. They did not, so growth is not the explanation."
    - id: remedy
      difficulty: 0.5
      stem:
        Which of the following requirements, in another field, is most similar to the remedy that the
        author favors?
      key:
        text: A drug maker that cites a favorable trial must report how many trials it ran.
        reason: discloses the number of attempts from which the success was chosen.
      distractors:
        - text: A maker of diet products must state in each advertisement that individual results may vary.
          reason: resembles the uniform warning that the author considers useless.
        - text:
            A university that advertises its graduates' salaries must show those of comparable schools beside
            them.
          reason: supplies a benchmark, which an incubated fund would beat without revealing the failures.
        - text: A toy company must test its products under the conditions in which they will be used.
          reason: makes a trial realistic but does not disclose how many attempts were made.
        - text: A builder must keep its own money in each project that it promotes.
          reason: aligns interests, although incubated funds were already financed with the company's own money.
      solution:
        'The last sentence gives the remedy: tell people "the number of attempts from which a success
        was selected." The author does not ask for benchmarks, more realistic trials or general
        warnings. Look for the rule that makes an advertiser reveal the failures behind its showcased
        result.'
- id: unculturable
  text: >-
    Spread a drop of diluted pond water or soil on a dish of nutrient jelly, and within days the dish
    will be dotted with bacterial colonies, each descended from a single cell. Count the cells in an
    identical drop under a microscope, and there will be about a hundred times as many. For much of the
    twentieth century it was possible to suppose that the missing cells were simply dead. Then came
    methods for reading genetic material directly from the environment, which showed that most belonged
    to groups that had never been grown in any laboratory, and that they were actively making proteins.
    Such organisms came to be called "unculturable."


    The label turned a fact about microbiologists into a property of microbes. Standard growth media
    were devised in the nineteenth century for the study of disease, and they suit organisms adapted to
    the rich interior of an animal. To a bacterium from the open ocean, such a medium may be as
    hospitable as a vat of syrup would be to a trout. When researchers tried plain sterilized seawater,
    and waited months instead of days, some of the most abundant organisms on Earth grew in captivity
    for the first time.


    Other failures have a subtler cause. Microbiologist Saskia Oyelaran noticed that certain bacteria
    from beach sand formed colonies only when they happened to land near colonies of another species.
    Liquid in which the second species had grown, filtered to remove every cell, worked just as well.
    The active ingredient proved to be a compound that scavenges iron; the dependent bacteria, long
    surrounded by neighbors that release it, had lost the ability to make their own. Here the obstacle
    was not any particular recipe but the discipline's founding procedure. The first step in studying a
    microbe had always been to separate it from all others, and for some microbes that step is precisely
    what makes growth impossible.
  questions:
    - id: proteins
      difficulty: 0.2
      stem: The author notes that the missing cells "were actively making proteins" primarily in order to
      key:
        text: show that these cells had not simply been dead
        reason: shows that the cells that failed to form colonies were not dead.
      distractors:
        - text: identify the trait that prevents them from forming colonies
          reason: turns a sign of life into the cause of the failure to grow.
        - text: rule out an error in the microscope counts
          reason: addresses the number of cells, while making proteins shows that they were alive.
        - text: suggest that they supply their neighbors' needs
          reason: anticipates Oyelaran's work, which concerns a compound that scavenges iron.
        - text: explain how they were assigned to new groups
          reason: confuses their activity with the genetic evidence that identified their groups.
      solution:
        'The paragraph presents a gap between the cells seen and the colonies grown, and then an easy
        explanation: the extra cells were dead. Dead cells do not make proteins. The detail closes off
        that explanation and so establishes that there is a real puzzle to be solved.'
    - id: label
      difficulty: 1
      stem:
        The statement that the label "turned a fact about microbiologists into a property of microbes"
        serves primarily to
      key:
        text: suggest that the organisms had failed to grow because of the methods that were used on them
        reason: states the thesis that the next two paragraphs support with examples.
      distractors:
        - text: suggest that naming a problem discouraged researchers from admitting that it existed
          reason: has the label hiding the problem, when it only placed the blame wrongly.
        - text: warn that traits observed in the laboratory may be products of the laboratory itself
          reason: concerns organisms altered by culture, whereas these had never been cultured at all.
        - text: question whether organisms grouped under one name are really related to one another
          reason: raises a matter of classification, though the label claimed only that they would not grow.
        - text: credit genetic methods with replacing a guess by an established fact
          reason: reads the statement as praise, although the author goes on to discredit the label.
      solution:
        The "fact about microbiologists" is that they had not managed to grow these organisms. Calling
        the organisms unculturable made it sound as if they could not be grown. The sentence shifts the
        blame back to technique, and the rest of the passage describes two techniques that were at
        fault.
    - id: filtered
      difficulty: 0.7
      stem:
        The detail that the liquid was "filtered to remove every cell" is important to the account of
        Oyelaran's work because it indicates that
      key:
        text: the second species helped by releasing some substance
        reason: follows because the liquid worked with none of the helper cells in it.
      distractors:
        - text: the dependent bacteria had been held back by competition for iron
          reason: makes the neighbors competitors, though the bacteria grew only when near them.
        - text: the dependent bacteria need contact with living neighbors
          reason: reverses the result, since liquid with no cells in it worked just as well.
        - text: earlier attempts to grow the bacteria had failed because of contamination
          reason: reverses the lesson, which is that purity caused the failure.
        - text: the second species helped by consuming something harmful
          reason: conflicts with the finding of an active ingredient that the second species supplied.
      solution:
        Growth near another colony could mean that the bacteria need living neighbors themselves or
        only some substance that the neighbors give off. Removing the cells separates these
        possibilities. Since the liquid alone "worked just as well," a dissolved substance had to be
        responsible.
    - id: analogy
      difficulty: -0.5
      stem:
        Which of the following is most analogous to the obstacle described in the last two sentences of
        the passage?
      key:
        text: A gardener cleans an orchid's roots before potting it and so removes a fungus that feeds it.
        reason: has a routine act of isolation depriving an organism of a necessary partner.
      distractors:
        - text: A gardener gives a desert plant so much water and fertilizer that its roots begin to rot.
          reason: parallels the overly rich medium of the second paragraph instead.
        - text: A gardener discards a tray of seeds as dead, unaware that they take months to sprout.
          reason: matches the impatience described in the second paragraph, not separation from a partner.
        - text: A gardener grows one variety for so long that it loses its resistance to disease.
          reason: involves a lost ability, but no routine step that removes a needed neighbor.
        - text: A gardener digs up a seedling so often to check its roots that it never takes hold.
          reason: has study harming its subject, but by disturbance and not by isolation.
      solution:
        The closing sentences say that the standard first step, separating an organism from all
        others, is the very thing that stops it from growing, because it relies on a neighbor. Find the
        case in which a normal preparatory step removes a partner. Two wrong choices match the passage's
        other obstacles.
- id: displaced-jobs
  text: >-
    The randomized trial has become the preferred tool for evaluating programs meant to reduce poverty,
    and for good reason. If applicants for a job-placement program are admitted by lottery, then any
    later difference between those admitted and those turned away can be credited to the program and not
    to the ambition or talent of its participants. One such trial, in a large African city, found that
    young people who received coaching in interviews and help with applications were eleven percentage
    points more likely to be employed a year later. The government, multiplying this figure by the
    number of unemployed youths in the country, announced that a national program would create two
    hundred thousand jobs.


    But a spectator who stands up at a stadium sees better, and a flawless experiment would confirm it.
    The trial showed that coached applicants did better than uncoached ones; it could not show whether
    they had filled positions that would otherwise have stayed vacant or had merely moved ahead in a
    line.


    To find out, economist Ines Kabore randomized twice. She first assigned sixty towns to have either
    no program or a program, and then, within the latter towns, chose participants by lottery.
    Participants again outperformed their neighbors. Those neighbors, however, fared worse than similar
    young people in towns with no program, and total employment in the two sets of towns was nearly the
    same. The exception was a handful of towns where new factories were reporting difficulty in finding
    workers.


    It should not be concluded that small trials always flatter a program. A trial of a treatment for a
    contagious disease will understate the benefit, since those who are treated stop infecting those who
    are not, and the gap between the groups narrows. In both cases the error has the same source: the
    assumption that the people who were denied a program were also untouched by it.
  questions:
    - id: stadium
      difficulty: 0.4
      stem: The author mentions a spectator at a stadium most likely in order to suggest that
      key:
        text: the participants' gains may have come at other people's expense
        reason: conveys why a true result for individuals cannot be multiplied across a nation.
      distractors:
        - text: an effect measured soon after a program may not last
          reason: raises the question of duration, while the image concerns gaining at others' cost.
        - text: a program run with care on a small scale may be run badly on a large one
          reason: blames poor administration, though standing fails for a crowd however well it is done.
        - text: the people who apply to programs are more ambitious than those who do not
          reason: raises the selection problem that the lottery had already solved.
        - text: people behave differently when they know that they are observed
          reason: takes the spectator for an observer of the experiment instead of a subject.
      solution:
        "One spectator who stands sees better, but only by blocking others, and if all stand no one
        gains. The image comes just after the government's projection and shows what is wrong with it:
        coaching may help individuals only by putting them ahead of other applicants."
    - id: towns
      difficulty: 0.8
      stem: In Kabore's study, the towns that had no program served primarily to
      key:
        text: show whether the program had affected young people who did not take part in it
        reason: provides the untouched comparison group that the first trial lacked.
      distractors:
        - text: ensure that participants were no more talented than the applicants who were turned away
          reason: names the job done by the lottery within each program town.
        - text: rule out the possibility that participants were more ambitious than their neighbors
          reason: names a danger that the lottery within each program town had already removed.
        - text: separate the effect of coaching from the encouragement of having been chosen
          reason: would require a sham program, which these towns did not receive.
        - text: test whether a result obtained in a large city would hold in smaller places
          reason: could not be learned from towns in which no one was coached.
      solution:
        Within a program town, rejected applicants compete with coached ones and may be harmed by the
        program. To detect that harm, Kabore needed similar young people who were wholly unaffected. The
        towns without a program supplied them, and the comparison showed that the neighbors had lost
        ground.
    - id: disease
      difficulty: 1.2
      stem: The author discusses a treatment for a contagious disease primarily in order to
      key:
        text: show that a small trial can make a program seem less valuable than it really is
        reason: fits a case in which effects on the comparison group hide part of the benefit.
      distractors:
        - text: distinguish a second source of error from the one that Kabore found
          reason: conflicts with the statement that in both cases the error has the same source.
        - text: identify a kind of program for which a small trial gives an accurate estimate
          reason: misses that the trial is still wrong, since it understates the benefit.
        - text: suggest that the errors of small trials tend to cancel each other out
          reason: has opposite errors offsetting, though they arise in trials of different programs.
        - text: concede that coaching may also have helped those denied it
          reason: transfers the benefit to coaching, whose nonparticipants in fact fared worse.
      solution:
        'The paragraph opens by warning against the conclusion that trials always exaggerate. In the
        disease example, the untreated group is helped instead of harmed, so the measured gap is too
        small. The last sentence confirms the purpose: "In both cases the error has the same source."'
    - id: apply
      difficulty: 1.3
      stem:
        The passage suggests that a trial comparing participants with nonparticipants in the same village
        would be most likely to overstate the total benefit of which of the following programs?
      key:
        text: Giving bright signboards to some of the vendors in the village market
        reason: helps participants by drawing sales away from the comparison group.
      distractors:
        - text: Teaching some farmers a method of planting that their neighbors can easily observe and copy
          reason: helps the comparison group too, so the trial would understate the benefit.
        - text: Giving bed nets to some households, which reduces the mosquitoes near all of them
          reason: helps nonparticipants too, so the trial would understate the total benefit.
        - text: Training some youths for a nearby factory that cannot fill its vacancies
          reason: matches Kabore's exception, in which new hires displace no one else.
        - text: Lending better looms to some weavers who sell abroad at a world price
          reason: raises output without taking customers from neighbors, so the comparison is fair.
      solution:
        A trial overstates the total benefit when participants gain at the expense of those with whom
        they are compared. So look for a contest over something fixed in amount. Vendors sharing a set
        number of customers are like applicants sharing a set number of jobs.

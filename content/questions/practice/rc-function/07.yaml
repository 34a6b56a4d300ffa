- id: incubated-funds
  text: >-
    An investment company advertises that its new stock fund has beaten the market in each of the
    past three years. The claim has been audited and is perfectly true. What the advertisement omits
    is that three years ago the company started twelve small funds, financed with its own money and
    closed to the public, and that it has since quietly dissolved the other eleven. If twelve people
    each toss a coin three times, it is more likely than not that at least one will get three heads;
    no one would pay that person to toss coins.


    The companies defend this practice, known as incubation, as ordinary product testing. A food
    manufacturer, they point out, tries many recipes and markets only the best, and nobody thinks it
    dishonest for failing to publicize the rest. The comparison is instructive, though not in the
    way intended. A recipe that pleases tasters in the laboratory will taste the same in the
    supermarket. Whether a fund's trial reveals any similarly lasting quality is an empirical
    question, and finance researcher Leila Marsh has answered it. The incubated funds in her sample
    that were eventually offered to the public had outperformed comparable funds by nine percentage
    points a year during incubation. Afterward they outperformed them by nothing at all.


    Marsh considered the possibility that the funds' managers had real skill, but of a kind that
    works only with small sums, since a large fund cannot buy much of an obscure stock without
    driving up its price. However, funds that attracted little money after opening lost their edge
    just as completely as those that attracted a great deal.


    Regulators currently require every advertisement to state that past performance does not
    guarantee future results. Such a warning, attached to all funds alike, gives investors no means
    of telling one record from another. What they need to know is the number of attempts from which
    a success was selected.
  questions:
    - id: coin
      difficulty: -0.9
      stem: The author refers to people tossing coins in the first paragraph primarily in order to
      key:
        text: show that an impressive record can arise by chance when many attempts are made at once
        reason: explains why one winner among twelve funds proves nothing.
      distractors:
        - text: suggest that fund managers often choose their stocks by random methods
          reason: takes the comparison literally, as a description of how managers work.
        - text: estimate the share of all stock funds that beat the market each year
          reason: treats an illustration as a statistic about the industry.
        - text: question whether the company's claim was properly audited
          reason: conflicts with the statement that the claim is perfectly true.
        - text: emphasize that investing in stocks is riskier than most people realize
          reason: makes a general point about risk in place of the point about selection.
      solution:
        The twelve people match the twelve funds, and three heads match three good years. With
        that many tries, someone will probably succeed through luck alone. The comparison shows why
        the surviving fund's record, though true, is no evidence that its manager has any skill.
    - id: recipe
      difficulty: 1.1
      stem:
        In saying that the comparison with a food manufacturer is instructive "though not in the way
        intended," the author is signaling that the comparison
      key:
        text: exposes a condition that incubation fails to meet
        reason: points to the lasting quality that recipes have and the funds' records lack.
      distractors:
        - text: reveals that food manufacturers also mislead their customers
          reason: extends the criticism to a practice that the author regards as legitimate.
        - text: shows that investment companies test too few funds before choosing one
          reason: implies that more trials would help, when they would increase the role of luck.
        - text: was first proposed by critics of incubation and not by its defenders
          reason: misreads the phrase; it is the companies that offer the comparison.
        - text: understates the expense of testing a new financial product
          reason: raises cost, which plays no part in the author's reply.
      solution:
        The companies mean the comparison to show that incubation is innocent. The author uses it
        to ask why testing recipes is legitimate, and answers that the winner stays good afterward.
        Since the winning funds do not stay good, the companies' own example ends up counting
        against them.
    - id: small
      difficulty: 0.9
      stem: The information about funds that "attracted little money after opening" serves primarily to
      key:
        text: eliminate the possibility that growth in the funds' size was what ended their success
        reason: shows that the edge vanished even where growth could not have destroyed it.
      distractors:
        - text: show that investors are seldom persuaded by records achieved during incubation
          reason: draws a conclusion about investors, although other funds attracted a great deal.
        - text: confirm that large funds have difficulty trading obscure stocks
          reason: treats the finding as support for the very account that it undermines.
        - text: explain why companies dissolve most of the funds that they have incubated
          reason: confuses funds that opened to the public with those that never did.
        - text: identify a group of managers whose skill Marsh was unable to measure accurately
          reason: presents as a gap in her study what is really one of its results.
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
        text: A drug maker that cites a favorable trial must report how many trials it conducted.
        reason: discloses the number of attempts from which the success was chosen.
      distractors:
        - text: A maker of diet products must state in each advertisement that individual results may vary.
          reason: resembles the uniform warning that the author considers useless.
        - text:
            A university that publishes its graduates' salaries must have the figures independently
            verified.
          reason: ensures accuracy, but the fund's claim was already audited and true.
        - text: A toy company must test each new product for three years before offering it for sale.
          reason: mandates a trial period without revealing how many products failed.
        - text: A builder must invest some of its own money in each project that it promotes.
          reason: describes something that the incubating companies already do.
      solution:
        'The last sentence gives the remedy: tell people "the number of attempts from which a
        success was selected." The author does not ask for more auditing, longer trials or general
        warnings. Look for the rule that makes an advertiser reveal the failures behind its
        showcased result.'
- id: unculturable
  text: >-
    Spread a drop of diluted pond water or soil on a dish of nutrient jelly, and within days the
    dish will be dotted with bacterial colonies, each descended from a single cell. Count the cells
    in an identical drop under a microscope, and there will be about a hundred times as many. For
    much of the twentieth century it was possible to suppose that the missing cells were simply
    dead. Then came methods for reading genetic material directly from the environment, which showed
    that most belonged to groups that had never been grown in any laboratory, and that they were
    actively making proteins. Such organisms came to be called "unculturable."


    The label turned a fact about microbiologists into a property of microbes. Standard growth media
    were devised in the nineteenth century for the study of disease, and they suit organisms adapted
    to the rich interior of an animal. To a bacterium from the open ocean, such a medium may be as
    hospitable as a vat of syrup would be to a trout. When researchers tried plain sterilized
    seawater, and waited months instead of days, some of the most abundant organisms on Earth grew
    in captivity for the first time.


    Other failures have a subtler cause. Microbiologist Saskia Oyelaran noticed that certain
    bacteria from beach sand formed colonies only when they happened to land near colonies of
    another species. Liquid in which the second species had grown, filtered to remove every cell,
    worked just as well. The active ingredient proved to be a compound that scavenges iron; the
    dependent bacteria, long surrounded by neighbors that release it, had lost the ability to make
    their own. Here the obstacle was not any particular recipe but the discipline's founding
    procedure. The first step in studying a microbe had always been to separate it from all others,
    and for some microbes that step is precisely what makes growth impossible.
  questions:
    - id: proteins
      difficulty: 0.2
      stem: The author notes that the missing cells "were actively making proteins" primarily in order to
      key:
        text: dispose of one explanation for a discrepancy
        reason: shows that the cells that failed to form colonies were not dead.
      distractors:
        - text: identify the trait that prevents them from forming colonies
          reason: turns a sign of life into the cause of the failure to grow.
        - text: suggest that they could be a source of useful medicines
          reason: raises a practical application that the passage never mentions.
        - text: explain how they can be counted under a microscope
          reason: links the detail to an older method that did not depend on it.
        - text: distinguish them from the bacteria that cause disease
          reason: implies that disease bacteria do not make proteins, which is not suggested.
      solution:
        'The paragraph presents a gap between the cells seen and the colonies grown, and then an
        easy explanation: the extra cells were dead. Dead cells do not make proteins. The detail
        closes off that explanation and so establishes that there is a real puzzle to be solved.'
    - id: label
      difficulty: 1
      stem:
        The statement that the label "turned a fact about microbiologists into a property of microbes"
        serves primarily to
      key:
        text:
          introduce the argument that the organisms' failure to grow reflected the limitations of the
          methods being used
        reason: states the thesis that the next two paragraphs support with examples.
      distractors:
        - text: accuse researchers of inventing a term in order to conceal errors in their counts
          reason: alleges deceit and miscounting, though the author's charge is a mistaken assumption.
        - text: question whether the genetic methods had really detected new groups of bacteria
          reason: doubts evidence that the author fully accepts.
        - text: suggest that bacteria acquire new properties when they are kept in laboratories
          reason: takes "turned into" as a physical change in the organisms.
        - text: explain why nineteenth-century researchers were mainly interested in disease
          reason: mistakes a supporting detail for the thing being explained.
      solution:
        The "fact about microbiologists" is that they had not managed to grow these organisms.
        Calling the organisms unculturable made it sound as if they could not be grown. The sentence
        shifts the blame back to technique, and the rest of the passage describes two techniques
        that were at fault.
    - id: filtered
      difficulty: 0.7
      stem:
        The detail that the liquid was "filtered to remove every cell" is important to the account of
        Oyelaran's work because it indicates that
      key:
        text: the benefit came from something that the second species released
        reason: follows because the liquid worked with none of the helper cells in it.
      distractors:
        - text: the two species compete for iron when they are grown in the same dish
          reason: describes rivalry, whereas the neighbor's presence helped.
        - text: the second species had been killed by the first
          reason: invents an attack; the cells were removed by the researcher.
        - text: earlier attempts to grow the bacteria had failed because of contamination
          reason: reverses the lesson, which is that purity caused the failure.
        - text: the dependent bacteria grow best in liquids that contain very few nutrients
          reason: borrows the explanation given for ocean bacteria in the previous paragraph.
      solution:
        Growth near another colony could mean that the bacteria need living neighbors themselves
        or only some substance that the neighbors give off. Removing the cells separates these
        possibilities. Since the liquid alone "worked just as well," a dissolved substance had to be
        responsible.
    - id: analogy
      difficulty: -0.5
      stem:
        Which of the following is most analogous to the obstacle described in the last two sentences
        of the passage?
      key:
        text: A gardener routinely cleans an orchid's roots and so removes a fungus that feeds it.
        reason: has a routine act of isolation depriving an organism of a necessary partner.
      distractors:
        - text: A gardener gives a desert plant so much water and fertilizer that its roots begin to rot.
          reason: parallels the overly rich medium of the second paragraph instead.
        - text: A gardener discards a tray of seeds after a week, unaware that they take months to sprout.
          reason: parallels the failure to wait, which is also from the second paragraph.
        - text:
            A gardener sets two shrubs so close together that the larger one deprives the smaller one of
            light.
          reason: shows harm from a neighbor's presence and not from its absence.
        - text: A gardener mistakes a rare seedling for a common weed because the two have similar leaves.
          reason: involves misidentification, which has nothing to do with dependence on others.
      solution:
        The closing sentences say that the standard first step, separating an organism from all
        others, is the very thing that stops it from growing, because it relies on a neighbor. Find
        the case in which a normal preparatory step removes a partner. Two wrong choices match the
        passage's other obstacles.
- id: displaced-jobs
  text: >-
    The randomized trial has become the preferred tool for evaluating programs meant to reduce
    poverty, and for good reason. If applicants for a job-placement program are admitted by lottery,
    then any later difference between those admitted and those turned away can be credited to the
    program and not to the ambition or talent of its participants. One such trial, in a large
    African city, found that young people who received coaching in interviews and help with
    applications were eleven percentage points more likely to be employed a year later. The
    government, multiplying this figure by the number of unemployed youths in the country, announced
    that a national program would create two hundred thousand jobs.


    But a spectator who stands up at a stadium sees better, and a flawless experiment would confirm
    it. The trial showed that coached applicants did better than uncoached ones; it could not show
    whether they had filled positions that would otherwise have stayed vacant or had merely moved
    ahead in a line.


    To find out, economist Ines Kabore randomized twice. She first assigned sixty towns to have
    either no program or a program, and then, within the latter towns, chose participants by
    lottery. Participants again outperformed their neighbors. Those neighbors, however, fared worse
    than similar young people in towns with no program, and total employment in the two sets of
    towns was nearly the same. The exception was a handful of towns where new factories were
    reporting difficulty in finding workers.


    It should not be concluded that small trials always flatter a program. A trial of a treatment
    for a contagious disease will understate the benefit, since those who are treated stop infecting
    those who are not, and the gap between the groups narrows. In both cases the error has the same
    source: the assumption that the people who were denied a program were also untouched by it.
  questions:
    - id: stadium
      difficulty: 0.4
      stem: The author mentions a spectator at a stadium most likely in order to suggest that
      key:
        text: what benefits one person may bring no gain when everyone does it
        reason: conveys why a true result for individuals cannot be multiplied across a nation.
      distractors:
        - text: experiments are often carried out to confirm things that are already obvious
          reason: hears a complaint about triviality, but the point is about scaling up.
        - text: observers can alter the behavior that they study
          reason: treats the spectator as a researcher and not as a participant.
        - text: the people who apply to programs are more ambitious than those who do not
          reason: raises the selection problem that the lottery had already solved.
        - text: the trial in the African city was carried out with insufficient care
          reason: ignores the word "flawless," which grants that the trial was sound.
      solution:
        "One spectator who stands sees better, but only by blocking others, and if all stand no
        one gains. The image comes just after the government's projection and shows what is wrong
        with it: coaching may help individuals only by putting them ahead of other applicants."
    - id: towns
      difficulty: 0.8
      stem: In Kabore's study, the towns that had no program served primarily to
      key:
        text:
          reveal how young people who were not coached would have fared if no one around them had been
          coached either
        reason: provides the untouched comparison group that the first trial lacked.
      distractors:
        - text: ensure that participants were no more talented than the applicants who were turned away
          reason: names the job done by the lottery within each program town.
        - text: test whether young people would move in order to take part in a program
          reason: concerns migration, which the study is not said to examine.
        - text: show whether coaching is as effective in small towns as it is in a large city
          reason: cannot be their role, since nobody in those towns was coached.
        - text: identify the places in which employers were having difficulty finding workers
          reason: confuses the comparison towns with the exception noted afterward.
      solution:
        Within a program town, rejected applicants compete with coached ones and may be harmed by
        the program. To detect that harm, Kabore needed similar young people who were wholly
        unaffected. The towns without a program supplied them, and the comparison showed that the
        neighbors had lost ground.
    - id: disease
      difficulty: 1.2
      stem: The author discusses a treatment for a contagious disease primarily in order to
      key:
        text: show that the same flaw can distort results in the opposite direction
        reason: fits a case in which effects on the comparison group hide part of the benefit.
      distractors:
        - text: argue that governments should spend more on health than on job placement
          reason: turns a point about measurement into advice about budgets.
        - text: identify a kind of program for which a small trial gives an accurate estimate
          reason: misses that the trial is still wrong, since it understates the benefit.
        - text: concede that Kabore's findings may have underestimated the value of coaching
          reason: applies the example to her study, which was designed to avoid the error.
        - text: raise an ethical objection to denying treatment to some participants in a trial
          reason: reads a moral concern into the word "denied."
      solution:
        'The paragraph opens by warning against the conclusion that trials always exaggerate. In
        the disease example, the untreated group is helped instead of harmed, so the measured gap is
        too small. The last sentence confirms the purpose: "In both cases the error has the same
        source."'
    - id: apply
      difficulty: 1.3
      stem:
        The passage suggests that a trial comparing participants with nonparticipants in the same
        village would be most likely to overstate the total benefit of which of the following
        programs?
      key:
        text: Giving bright signboards to some of the vendors who share a market's customers
        reason: helps participants by drawing sales away from the comparison group.
      distractors:
        - text: Teaching some farmers a method of planting that their neighbors can easily observe and copy
          reason: helps the comparison group too, so the trial would understate the benefit.
        - text: Giving reading glasses to some elderly people who have difficulty with household tasks
          reason: leaves nonparticipants unaffected, so the estimate would be about right.
        - text: Helping some households to drain the puddles in which the village's mosquitoes breed
          reason: protects the neighbors as well, like the treatment for a contagious disease.
        - text: Lending better looms to some weavers who sell abroad at a fixed world price
          reason: raises participants' output without taking any sales from other villagers.
      solution:
        A trial overstates the total benefit when participants gain at the expense of those with
        whom they are compared. So look for a contest over something fixed in amount. Vendors
        sharing a set number of customers are like applicants sharing a set number of jobs.

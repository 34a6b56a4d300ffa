- id: railway-time
  text: |-
    Until the middle of the nineteenth century, nearly every town kept its own time, setting its clocks to noon when the sun stood highest. A town fifty miles to the west of another would run several minutes behind it. As long as travelers moved no faster than a horse, such differences troubled no one.

    The railroads changed this. A company could not publish a usable timetable, or safely run trains in both directions on a single track, if every station's clock told a different time. Each railroad therefore adopted one time for its whole line, usually that of the city where it had its headquarters. But this solution created a new problem. A station served by three companies might display three clocks, none of which agreed with the clock on the town hall, and passengers changing trains often missed their connections.

    In 1883 the railroads of the United States agreed among themselves to replace some fifty company times with a few broad zones, each an hour apart. They acted partly out of fear that, if they did not, legislators would impose a system less convenient for them. No law required anyone else to follow the new time, and a few cities refused for years, their newspapers protesting that corporations had no right to overrule the sun. Most communities, however, reset their clocks within months, because merchants, banks, and post offices already arranged their days around the arrival of trains. By the time the national government made the zones official in 1918, it was merely confirming what had long been the practice of most of the population.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: -1.3
      stem: The passage is primarily concerned with answering which of the following questions?
      key:
        text: How did local times come to be replaced by time zones?
        reason: covers the story from town clocks to official zones.
      distractors:
        - text: Why did most towns resist the adoption of time zones?
          reason: assumes wide resistance, though most communities reset their clocks within months.
        - text: How did the government get the railroads to agree on time zones?
          reason: gives the lead to a government that acted thirty-five years after the railroads.
        - text: How were the boundaries between the time zones chosen?
          reason: asks about boundaries, which the passage never discusses.
        - text: Why did the first system of time zones fail?
          reason: confuses the zones, which lasted, with the company times that they replaced.
      solution: 'The passage is a history in three steps: town time, company time, and zones. The right question is the one that needs all three paragraphs for its answer. Newspapers, safety, and the government each appear briefly as parts of that history. A choice can mention something that is really in the passage and still be far too narrow to describe the whole.'
    - id: company-time
      topicId: rc-detail
      difficulty: -1.9
      stem: According to the passage, before 1883 a railroad usually ran its trains by the time of
      key:
        text: the city in which it had its main offices
        reason: restates "the city where it had its headquarters."
      distractors:
        - text: the largest city that its trains served
          reason: substitutes the largest city for the one where the company had its headquarters.
        - text: the station at the eastern end of its line
          reason: names a rule that the passage does not mention.
        - text: the largest company with which it shared a station
          reason: conflicts with the three different clocks in one station.
        - text: the observatory nearest the middle of its line
          reason: introduces an observatory, which appears nowhere in the passage.
      solution: 'The second paragraph says that each railroad adopted one time for its whole line and tells which time that usually was. "Headquarters" in the passage becomes "main offices" in the answer. The date in the question matters: the zones came in 1883, so look at the paragraph that describes the period before them.'
    - id: law-of-1918
      topicId: rc-inference
      difficulty: -0.8
      stem: The passage suggests that the government's action in 1918 had which of the following results?
      key:
        text: It left the daily routines of most people much as they had been.
        reason: follows from its "merely confirming" existing practice.
      distractors:
        - text: It forced the railroads to accept a less convenient system.
          reason: describes what the railroads had feared, not what happened.
        - text: It greatly reduced the number of missed connections.
          reason: credits the law with a benefit that would have come in 1883.
        - text: It led banks and post offices to reset their clocks.
          reason: dates to 1918 a change that most communities made within months in 1883.
        - text: It increased the number of zones in the country.
          reason: has no support; the law made the existing zones official.
      solution: The last sentence says that the law confirmed what most people had long been doing. A law of that kind alters little. Most communities had reset their clocks within months of the railroads' agreement, thirty-five years earlier. Any practical benefit of the zones therefore dates from 1883 and cannot be credited to the law.
    - id: three-clocks
      topicId: rc-function
      difficulty: -0.9
      stem: The author mentions a station that "might display three clocks" in order to
      key:
        text: illustrate a drawback of company times
        reason: gives an example of the "new problem" just announced.
      distractors:
        - text: show why local time made single tracks unsafe
          reason: goes back to the earlier problem, which company times had already solved.
        - text: describe a device that helped passengers make connections
          reason: presents the clocks as a help, though passengers often missed their trains.
        - text: explain why some cities refused to adopt the new zones
          reason: connects the example with a later event.
        - text: suggest how slowly the zones took hold
          reason: places the example after 1883, when it belongs to the period before the zones.
      solution: 'Read the sentence before the example: "But this solution created a new problem." The three clocks show what that problem was. Giving each company one time solved the problem along a single line but not where lines met. The example prepares for the third paragraph, in which the companies agree on common zones.'
- id: seedling-enemies
  text: |-
    Ecologists have long been puzzled that a single hectare of tropical forest can hold several hundred species of trees. Since all trees need much the same things, the best competitor might be expected to crowd out the rest. One proposed explanation is that each species is held in check by its own specialized enemies. Insects and fungi that attack a given species accumulate around its adult trees and destroy the seedlings that sprout nearby, leaving the space to other species. The commoner a tree becomes, the fewer safe sites remain for its offspring, so that rarity is itself an advantage.

    Many surveys have confirmed that seedlings die at higher rates near adults of their own kind. But that pattern would also arise if members of a species, having identical needs, simply competed more intensely with one another than with their other neighbors. To separate these possibilities, Inés Carbajal treated some forest plots with a fungicide, others with an insecticide, and others with water. In the plots treated with fungicide, seedlings no longer suffered from being near their own kind, and within two years the variety of species among them had fallen by a sixth. The insecticide greatly increased the total number of seedlings that survived but left their variety unchanged.

    Carbajal's results are the best evidence yet that enemies maintain diversity, and they indicate which enemies matter. They do not, however, show why the tropics are richer in species than other regions. For that, the effect would have to be stronger in tropical forests than in temperate ones, as it might be if fungi thrive in constant warmth and moisture. Comparable experiments in temperate forests have yet to be done.
  questions:
    - id: main-idea
      topicId: rc-main-idea
      difficulty: 0.3
      stem: Which of the following best summarizes the passage's central point?
      key:
        text: An experiment indicates that fungi help maintain a tropical forest's diversity, though not why the tropics are so diverse.
        reason: includes both Carbajal's result and its stated limit.
      distractors:
        - text: An experiment indicates that fungi, which thrive in warmth, are the reason that tropical forests are richer in species than others.
          reason: claims just what the last paragraph says the results do not show.
        - text: An experiment confirms that seedlings fare poorly near their own kind but leaves open whether enemies or competition are to blame.
          reason: describes the surveys; the experiment was what separated the two possibilities.
        - text: An experiment suggests that a pattern long attributed to natural enemies results from competition within species.
          reason: reverses the outcome, since fungicide removed the harm of growing near one's own kind.
        - text: An experiment suggests that insects and fungi maintain tropical diversity together, though neither can do so alone.
          reason: gives insects a share, although removing them left variety unchanged.
      solution: 'The passage moves from a hypothesis to a test to an assessment. The assessment is favorable but limited, and the summary must be both. Keep two questions apart: what maintains diversity in this forest, and why the tropics have more of it. The experiment addresses only the first.'
    - id: insecticide
      topicId: rc-detail
      difficulty: -0.3
      stem: According to the passage, treating plots with insecticide had which of the following effects?
      key:
        text: The number of surviving seedlings rose.
        reason: matches "greatly increased the total number of seedlings that survived."
      distractors:
        - text: The variety of seedlings declined.
          reason: reports the effect of the fungicide; the insecticide left variety unchanged.
        - text: Losses to fungi increased.
          reason: supposes that fungi took the insects' place, which is not reported.
        - text: Seedlings stopped suffering near their own kind.
          reason: describes the plots that were treated with fungicide.
        - text: Common species gained at the expense of rare ones.
          reason: would mean a loss of variety, which did not occur in these plots.
      solution: 'The last sentence of the second paragraph gives two facts about the insecticide: numbers rose and variety stayed the same. The experiment had two chemical treatments with different results, and the main risk is mixing them up. Fungicide reduced the variety of seedlings; insecticide raised their number. Check which one the question names before choosing.'
    - id: insects-general
      topicId: rc-inference
      difficulty: 1.3
      stem: Carbajal's results most strongly suggest that, in the forest she studied, the insects that kill seedlings
      key:
        text: attack common and rare species at roughly similar rates
        reason: explains why removing them raised survival without reducing variety.
      distractors:
        - text: destroy fewer seedlings in a typical year than the fungi there do
          reason: compares totals, though the passage gives no total for fungi.
        - text: do their greatest damage close to adult trees of a seedling's own species
          reason: assigns to insects the pattern that the experiment traced to fungi.
        - text: specialize more narrowly than the fungi there do
          reason: points the wrong way, since specialized enemies would have affected variety.
        - text: affect which species survive more than how many seedlings do
          reason: reverses the result, in which numbers changed and variety did not.
      solution: 'Enemies maintain variety by striking hardest at whatever is common. Insects kill many seedlings, yet removing them leaves variety unchanged, so their damage must be spread fairly evenly. Contrast the fungi: removing them did reduce variety, which shows that they had been holding the common species back.'
    - id: identical-needs
      topicId: rc-function
      difficulty: 0.5
      stem: The author refers to competition among members of a species primarily in order to
      key:
        text: explain why the findings of earlier surveys could not be regarded as conclusive
        reason: identifies a second cause that would give the same survey results.
      distractors:
        - text: account for the decline in variety in the plots treated with fungicide
          reason: assigns to competition a result attributed to the loss of fungi.
        - text: suggest a way in which temperate forests differ from tropical forests
          reason: moves the point to a comparison made only later.
        - text: explain why the best competitor among the trees does not crowd out the rest
          reason: treats as the author's answer a possibility that is raised only to be tested and rejected.
        - text: introduce the explanation that the author considers most likely
          reason: mistakes a rival that is tested and set aside for the author's view.
      solution: The sentence begins "But that pattern would also arise if." It shows that the existing evidence had two readings, which is why an experiment was needed. The next sentence confirms the purpose with "To separate these possibilities." Since fungicide removed the harm of being near one's own kind, competition was not its cause.
- id: process-accountability
  text: |-
    Organizations that wish to improve their decisions are commonly advised to hold managers accountable for them. Experimental research has refined this advice by distinguishing accountability for outcomes from accountability for process, under which people are judged by how well they can justify the way a decision was reached. The verdict has generally favored the latter. Subjects who expect to defend their methods weigh more of the available evidence and are less inclined to persist in failing projects, whereas those judged on results, knowing that luck may undo them, grow anxious and inconsistent.

    Yet the tasks used in this research share a feature that is easily overlooked. So that performance can be scored, the experimenter constructs a problem in which the information supplied, properly weighted, yields the best attainable answer. In such a world, the method that is easiest to defend and the method that works are the same by design. Outside the laboratory they may diverge, for what can be defended is what an audience already believes, and the audience may be wrong. A loan officer answerable for process has every reason to apply the approved criteria meticulously and none to act on her observation that they have ceased to predict default. When Ravi Castellanos altered a standard task so that the recommended formula gradually lost its validity, subjects accountable for process outperformed the others at first but were much slower to abandon the formula, even though in private questionnaires they reported its failures just as early.

    It would be hasty to conclude that judging by results is superior after all; its costs are real, and in stable settings they purchase nothing. The lesson is rather that accountability for process can be no better than an organization's present understanding of its business, and that it tends to suppress the very departures by which that understanding might be corrected.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: 1.5
      stem: The primary purpose of the passage is to argue that
      key:
        text: the advantage of one form of accountability depends on the soundness of accepted methods
        reason: captures the claim that process accountability wins when the approved method is correct.
      distractors:
        - text: a form of accountability favored by researchers is in most settings inferior to its rival
          reason: draws the conclusion that the last paragraph calls "hasty."
        - text: two forms of accountability work best when each is used to offset the other's defects
          reason: recommends a combination that the author never discusses.
        - text: a form of accountability that improves decisions also dulls people's ability to notice change
          reason: conflicts with the questionnaires, which show that subjects noticed just as early.
        - text: the benefits of accountability depend less on its form than on who is judging
          reason: dismisses the distinction on which the whole passage rests.
      solution: The author accepts the research but notices a hidden feature of its tasks and shows that the result changes when the feature is removed. That limits a finding without reversing it. The warning against a "hasty" conclusion in the last paragraph shows that the author is not changing sides.
    - id: earlier-subjects
      topicId: rc-detail
      difficulty: 1.1
      stem: According to the passage, the research described in the first paragraph found that subjects accountable for process, as compared with those accountable for outcomes, were
      key:
        text: more willing to give up on projects that were going badly
        reason: restates "less inclined to persist in failing projects."
      distractors:
        - text: slower to stop using a formula that was no longer valid
          reason: reports Castellanos's later result.
        - text: more confident in the decisions that they reached
          reason: turns the other group's anxiety into a finding about confidence that is not reported.
        - text: quicker to notice errors in the information that they were given
          reason: mentions errors that those tasks did not contain.
        - text: more selective in the evidence that they considered
          reason: reverses the finding that they "weigh more of the available evidence."
      solution: Stay in the first paragraph. The later finding, that these subjects cling to a formula, sounds like the opposite and is the trap. To be less inclined to persist is to be more willing to give up. The paragraph credits these subjects with that and with weighing more evidence.
    - id: stable-setting
      topicId: rc-inference
      difficulty: 1.8
      stem: The author would most likely agree that, in a business whose approved methods are sound and whose conditions do not change, judging managers by results would
      key:
        text: tend to make their decisions worse without bringing any offsetting gain
        reason: restates the remark that in stable settings its costs "purchase nothing."
      distractors:
        - text: produce decisions about as good as those produced by judging them on process
          reason: ignores the anxiety and inconsistency that the author calls real costs.
        - text: sacrifice some consistency in return for useful innovation
          reason: assumes a gain, though in stable settings the costs "purchase nothing."
        - text: be the surest way to reveal which of them understand the business best
          reason: overlooks the role of luck in results.
        - text: lead them to perform well at first but less well as time went on
          reason: borrows the pattern shown by the other group in a changing task.
      solution: The benefit of judging by results is that people abandon methods that have stopped working. Where methods never stop working, only the drawbacks remain. "Stable settings" in the last paragraph is the passage's term for the business that the question describes.
    - id: questionnaires
      topicId: rc-function
      difficulty: 2.2
      stem: The author mentions the subjects' responses to private questionnaires most likely in order to
      key:
        text: rule out one possible explanation of why some were so slow to give up the formula
        reason: eliminates failure to notice, leaving the incentive that also binds the loan officer.
      distractors:
        - text: suggest that their reports of their own reasoning should not be taken at face value
          reason: doubts the reports, though the author relies on them.
        - text: concede that accountability for process makes people more attentive to evidence
          reason: misreads "just as early" as "earlier."
        - text: explain why they outperformed the other subjects in the first stage of the task
          reason: attaches the detail to the period before the formula failed.
        - text: show that the two groups had begun the task with equal faith in the formula
          reason: misstates what the questionnaires recorded, which was when subjects noticed the formula's failures.
      solution: Subjects might have kept the formula because they did not notice its failure or because dropping it was hard to defend. The questionnaires eliminate the first reading and leave the author's. They knew as early as anyone and carried on regardless.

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
        - text: Why did some newspapers distrust the railroad companies?
          reason: concerns half of one sentence.
        - text: How did railroads reduce the number of accidents on their lines?
          reason: enlarges a brief mention of safety.
        - text: Why did the government take so long to regulate the railroads?
          reason: raises a subject broader than timekeeping and never discussed.
        - text: How did towns determine the moment at which noon occurred?
          reason: is answered in the first sentence and then left behind.
      solution: 'The passage is a history in three steps: town time, company time, and zones. The right question is the one that needs all three paragraphs for its answer. Newspapers, safety, and the government each appear briefly as parts of that history. A choice can mention something that is really in the passage and still be far too narrow to describe the whole.'
    - id: company-time
      topicId: rc-detail
      difficulty: -1.9
      stem: According to the passage, before 1883 a railroad usually ran its trains by the time of
      key:
        text: the city in which its main offices were located
        reason: restates "the city where it had its headquarters."
      distractors:
        - text: the town through which each train was passing
          reason: describes the arrangement that railroads found unusable.
        - text: the station at the eastern end of its line
          reason: names a rule that the passage does not mention.
        - text: the largest company with which it shared a station
          reason: conflicts with the three different clocks in one station.
        - text: the zone assigned to it by the government
          reason: refers to zones, which did not yet exist.
      solution: 'The second paragraph says that each railroad adopted one time for its whole line and tells which time that usually was. "Headquarters" in the passage becomes "main offices" in the answer. The date in the question matters: the zones came in 1883, so look at the paragraph that describes the period before them.'
    - id: law-of-1918
      topicId: rc-inference
      difficulty: -0.8
      stem: The passage suggests that the government's action in 1918 had which of the following results?
      key:
        text: It changed little in the daily lives of most people.
        reason: follows from its "merely confirming" existing practice.
      distractors:
        - text: It forced the railroads to accept a less convenient system.
          reason: describes what the railroads had feared, not what happened.
        - text: It greatly reduced the number of missed connections.
          reason: credits the law with a benefit that would have come in 1883.
        - text: It led several cities to return to keeping local time.
          reason: reports a reaction that is never mentioned.
        - text: It increased the number of zones in the country.
          reason: has no support; the law made the existing zones official.
      solution: The last sentence says that the law confirmed what most people had long been doing. A law of that kind alters little. Most communities had reset their clocks within months of the railroads' agreement, thirty-five years earlier. Any practical benefit of the zones therefore dates from 1883 and cannot be credited to the law.
    - id: three-clocks
      topicId: rc-function
      difficulty: -0.9
      stem: The author mentions a station that "might display three clocks" in order to
      key:
        text: illustrate a difficulty caused by the railroads' first solution
        reason: gives an example of the "new problem" just announced.
      distractors:
        - text: show how carefully the railroads attended to passengers' needs
          reason: treats a source of confusion as a service.
        - text: suggest that the clocks of the period were often unreliable
          reason: blames the clocks, which were set differently on purpose.
        - text: explain why some cities refused to adopt the new zones
          reason: connects the example with a later event.
        - text: indicate how large the busiest stations had become
          reason: mistakes the point for one about size.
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
        text: An experiment supports one account of how tropical tree diversity is maintained but leaves a related question open.
        reason: includes both Carbajal's result and its stated limit.
      distractors:
        - text: An experiment has shown that fungi are the reason tropical forests contain more tree species than temperate ones.
          reason: claims what the last paragraph says has not been shown.
        - text: Surveys and experiments have produced conflicting evidence about the survival of seedlings near adults of their own kind.
          reason: invents a conflict; the experiment explains the surveys.
        - text: Competition among trees of the same species is more intense than ecologists had previously believed it to be.
          reason: promotes the alternative that the experiment counts against.
        - text: The use of chemicals to control fungi and insects poses a threat to the diversity of tropical forests.
          reason: mistakes a research method for the subject.
      solution: 'The passage moves from a hypothesis to a test to an assessment. The assessment is favorable but limited, and the summary must be both. Keep two questions apart: what maintains diversity in this forest, and why the tropics have more of it. The experiment addresses only the first.'
    - id: insecticide
      topicId: rc-detail
      difficulty: -0.3
      stem: According to the passage, treating plots with insecticide had which of the following effects?
      key:
        text: More seedlings survived.
        reason: matches "greatly increased the total number of seedlings that survived."
      distractors:
        - text: Fewer species were represented.
          reason: describes the fungicide plots.
        - text: Fungi became more abundant.
          reason: reports something that the passage does not.
        - text: Adult trees produced more seeds.
          reason: concerns adults, whose response is not described.
        - text: Rare species gained an advantage.
          reason: conflicts with the unchanged variety.
      solution: 'The last sentence of the second paragraph gives two facts about the insecticide: numbers rose and variety stayed the same. The experiment had two chemical treatments with different results, and the main risk is mixing them up. Fungicide reduced the variety of seedlings; insecticide raised their number. Check which one the question names before choosing.'
    - id: insects-general
      topicId: rc-inference
      difficulty: 1.3
      stem: Carbajal's results most strongly suggest that, in the forest she studied, the insects that kill seedlings
      key:
        text: do not bear much more heavily on common species than on rare ones
        reason: explains why removing them raised survival without reducing variety.
      distractors:
        - text: destroy fewer seedlings in a typical year than the fungi there do
          reason: compares totals, though the passage gives no total for fungi.
        - text: are responsible for carrying fungi from adult trees to nearby seedlings
          reason: would make the insecticide mimic the fungicide, which it did not.
        - text: are more numerous around rare species than they are around common ones
          reason: would make variety rise when insects were removed.
        - text: have little influence on the number of seedlings that survive
          reason: contradicts the large rise in survival.
      solution: 'Enemies maintain variety by striking hardest at whatever is common. Insects kill many seedlings, yet removing them leaves variety unchanged, so their damage must be spread fairly evenly. Contrast the fungi: removing them did reduce variety, which shows that they had been holding the common species back.'
    - id: identical-needs
      topicId: rc-function
      difficulty: 0.5
      stem: The author refers to competition among members of a species primarily in order to
      key:
        text: explain why the surveys were not sufficient to establish the hypothesis
        reason: identifies a second cause that would give the same survey results.
      distractors:
        - text: account for the decline in variety in the plots treated with fungicide
          reason: assigns to competition a result attributed to the loss of fungi.
        - text: suggest a way in which temperate forests differ from tropical forests
          reason: moves the point to a comparison made only later.
        - text: question whether seedlings really die more often near their own kind
          reason: doubts a pattern that the author calls confirmed.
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
        text: a research finding holds under narrower conditions than has been recognized
        reason: captures the claim that process accountability wins when the approved method is correct.
      distractors:
        - text: a widely recommended practice should be replaced by the one it was meant to improve on
          reason: draws the conclusion that the author calls hasty.
        - text: laboratory experiments can reveal little about how decisions are made in organizations
          reason: overreaches, since the author relies on Castellanos's experiment.
        - text: two practices usually thought to be distinct have much the same effect on decisions
          reason: denies a difference on which the whole passage rests.
        - text: managers make better decisions when they are not required to answer for them
          reason: proposes an option that is never considered.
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
        - text: more anxious about the influence of luck on their performance
          reason: describes the other group.
        - text: quicker to notice errors in the information that they were given
          reason: mentions errors that those tasks did not contain.
        - text: less consistent in the weight that they gave to evidence
          reason: assigns to them the inconsistency of those judged on results.
      solution: Stay in the first paragraph. The later finding, that these subjects cling to a formula, sounds like the opposite and is the trap. To be less inclined to persist is to be more willing to give up. The paragraph credits these subjects with that and with weighing more evidence.
    - id: stable-setting
      topicId: rc-inference
      difficulty: 1.8
      stem: The author would most likely agree that, in a business whose approved methods are sound and whose conditions do not change, judging managers by results would
      key:
        text: impose costs without providing a compensating benefit
        reason: restates the remark that in stable settings its costs "purchase nothing."
      distractors:
        - text: produce decisions about as good as those produced by judging them on process
          reason: ignores the anxiety and inconsistency that the author calls real costs.
        - text: discourage them from departing from the methods that their superiors approve
          reason: describes the effect of judging by process.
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
        text: indicate that they were slow to act rather than slow to notice
        reason: supports the claim that the problem is one of incentive, as with the loan officer.
      distractors:
        - text: suggest that their reports of their own reasoning should not be taken at face value
          reason: doubts the reports, though the author relies on them.
        - text: concede that accountability for process makes people more attentive to evidence
          reason: misreads "just as early" as "earlier."
        - text: explain why they outperformed the other subjects in the first stage of the task
          reason: attaches the detail to the period before the formula failed.
        - text: show that the formula lost its validity too gradually for the change to be detected
          reason: contradicts their having reported its failures.
      solution: Subjects might have kept the formula because they did not notice its failure or because dropping it was hard to defend. The questionnaires eliminate the first reading and leave the author's. They knew as early as anyone and carried on regardless.

- id: cochineal
  text: |-
    For most of the colonial period, the most valuable export of Mexico after silver was cochineal, a red dye made from the dried bodies of insects that feed on the prickly pear cactus. It yielded roughly ten times as much color by weight as the insect dye previously used in Europe, and it bound especially well to wool and silk. Unlike sugar, it was produced almost entirely by Indigenous households on small plots. Spanish landowners tried repeatedly to raise it on plantations, but the insects had to be individually protected from predators and sheltered from rain, and hired laborers, whose diligence could not easily be checked, seldom took the necessary pains.

    Production was financed by district magistrates, who advanced cash to households in return for a promise of dye at harvest, at a fixed price well below the market's. Historians have usually described these contracts as forced upon the producers. Emilio Sandoval, however, has found petitions in which villagers complain of having been refused an advance. He argues that the low price was in effect interest on a risky loan, and that magistrates dominated the business because, having judicial powers, they could collect debts more cheaply than private merchants could. When the Crown prohibited the advances in the 1780s, output fell sharply.

    Spain guarded its monopoly by forbidding the export of live insects, and it was helped by the appearance of the dried product, which many Europeans took for a seed. The monopoly ended only after Mexican independence, when cultivation spread to Guatemala and the Canary Islands. It was competition from these regions, Sandoval notes, that ruined most Mexican growers, some decades before synthetic dyes ruined their competitors.
  questions:
    - id: plantations
      difficulty: 0.2
      stem: According to the passage, attempts to produce cochineal on plantations were unsuccessful because
      key:
        text: paid workers were not careful enough in tending the insects
        reason: restates that laborers who could not be checked seldom took the necessary pains.
      distractors:
        - text: the insects attracted more predators when they were raised in large numbers
          reason: keeps the predators but adds an effect of scale that is not mentioned.
        - text: the lands held by Spanish owners received too much rain for the cactus
          reason: turns the need to shelter insects into a claim about plantation climate.
        - text: landowners were able to earn greater profits by planting sugar
          reason: uses sugar, which appears only as a contrast in how it was produced.
        - text: households could undersell estates by relying on unpaid family labor
          reason: locates the households' advantage in the cost of labor, when it lay in its quality.
      solution: The last sentence of the first paragraph gives the cause. The insects had to be protected one by one, and hired laborers, "whose diligence could not easily be checked, seldom took the necessary pains." The problem was the quality of the labor. Predators and rain threatened all growers and explain only why care was needed.
    - id: magistrates
      difficulty: 1
      stem: According to the passage, Sandoval holds that magistrates had which of the following advantages over private merchants?
      key:
        text: They could enforce repayment of advances at lower cost.
        reason: paraphrases "could collect debts more cheaply."
      distractors:
        - text: They could compel households to accept advances.
          reason: reflects the usual view among historians, which Sandoval disputes.
        - text: They could borrow from the Crown at low interest.
          reason: misuses the word "interest," which refers to what the producers in effect paid.
        - text: They could judge better which households were risky.
          reason: offers an advantage in information that he does not claim.
        - text: They could draw on tax receipts to fund advances.
          reason: gives them a source of capital that Sandoval never mentions.
      solution: Sandoval says that magistrates dominated the business because their judicial powers let them "collect debts more cheaply than private merchants could." He sees their power at work in recovering loans and not in imposing them. The idea of compulsion appears in the same paragraph, but it belongs to the historians against whom he is arguing.
    - id: monopoly
      difficulty: -0.7
      stem: The passage indicates that Spain's efforts to preserve its monopoly were aided by which of the following?
      key:
        text: A mistaken belief among Europeans about the source of the dye
        reason: restates that many Europeans took the dried insects for a seed.
      distractors:
        - text: The inability of the live insects to survive a long ocean voyage
          reason: is a plausible obstacle, but the passage mentions only a ban on exporting them.
        - text: The failure of the prickly pear cactus to grow outside of Mexico
          reason: conflicts with the later spread of cultivation to other regions.
        - text: A royal prohibition on making cash advances to growers
          reason: names a measure that reduced output and is not tied to the monopoly.
        - text: The reluctance of Indigenous growers to share their methods
          reason: attributes to the growers a secrecy that the passage never reports.
      solution: 'The third paragraph names two protections for the monopoly: a ban on exporting live insects, and "the appearance of the dried product, which many Europeans took for a seed." The question''s "aided" echoes the passage''s "helped," which introduces the second. People who thought that the dye was a seed misunderstood what it was.'
    - id: ruin
      difficulty: 0.6
      stem: According to the passage, Sandoval attributes the ruin of most Mexican cochineal growers to
      key:
        text: the rise of cochineal production in other places
        reason: matches competition from Guatemala and the Canary Islands.
      distractors:
        - text: the invention of inexpensive synthetic dyes
          reason: names what ruined the growers' competitors decades later.
        - text: the withdrawal of the magistrates' cash advances
          reason: cites an event that cut output but is not what he says ruined most growers.
        - text: the destruction caused by the war for independence
          reason: adds wartime damage, though independence is mentioned only as a date.
        - text: the adulteration of their dye by middlemen
          reason: supplies a cause of lost custom that appears nowhere in the passage.
      solution: 'The passage reports three setbacks: the ban on advances, new competitors and synthetic dyes. The last sentence assigns each ruin its cause. Competition from Guatemala and the Canary Islands "ruined most Mexican growers," and synthetic dyes later "ruined their competitors." Match the exact outcome in the question before picking a cause.'
- id: metallic-glass
  text: |-
    In an ordinary metal, atoms are arranged in crystals, and the metal yields under stress because defects in the crystals allow rows of atoms to slip past one another. If a molten alloy is cooled quickly enough, however, crystals have no time to form. The resulting metallic glass, lacking such defects, may be twice as strong as steel. It also resists corrosion, which in ordinary metals tends to begin at the boundaries between crystals, and it springs back from deformations that would permanently bend a conventional alloy.

    The first metallic glasses had to be cooled at about a million degrees per second and could therefore be made only as thin ribbons. These found a use in the cores of electrical transformers, where the ease with which they are magnetized and demagnetized reduces wasted energy. Thicker pieces became possible when metallurgists began combining four or five elements whose atoms differ markedly in size. Such a mixture has difficulty settling into any regular pattern and can be cooled far more slowly without crystallizing. Because it does not undergo the abrupt shrinkage that accompanies crystallization, it can be cast into intricate parts that need no further machining.

    The chief obstacle to structural use is the manner in which these materials fail. An ordinary metal stretches visibly before breaking, but in a metallic glass the strain is concentrated in a single narrow band, which softens as it deforms and becomes a crack without warning. Materials scientist Yuna Castellane has addressed the problem by allowing branching crystals to grow within the glass. The crystals do not prevent bands from forming; rather, they arrest each band before it can lengthen, so that the strain is shared among thousands. Her composite is somewhat less strong than the pure glass but stretches by a tenth before breaking.
  questions:
    - id: corrosion
      difficulty: 0.7
      stem: The passage connects the resistance of metallic glasses to corrosion with which of the following?
      key:
        text: The absence of boundaries between crystals
        reason: follows from the glass's having no crystals and so no boundaries between them.
      distractors:
        - text: The absence of the defects that allow rows of atoms to slip past one another
          reason: gives the reason for the glasses' strength.
        - text: The presence in the alloy of four or five chemically different elements
          reason: gives the feature that permits slow cooling.
        - text: The smoothness of a surface that has required no further machining
          reason: borrows a benefit in casting that is never tied to corrosion.
        - text: The rapid formation of a uniform protective film
          reason: gives an explanation from chemistry that the passage does not contain.
      solution: The passage pairs each property with its own cause. Strength comes from the lack of crystal defects, while corrosion in ordinary metals "tends to begin at the boundaries between crystals," which a glass does not have. Both causes involve missing crystals, so read closely enough to keep the defects and the boundaries apart.
    - id: thicker
      difficulty: 1.2
      stem: According to the passage, metallurgists were able to produce thicker pieces of metallic glass by
      key:
        text: mixing elements whose atoms are unlike in size
        reason: restates the recipe that lets an alloy cool slowly without crystallizing.
      distractors:
        - text: finding ways to cool molten alloys more rapidly
          reason: points the wrong way, since the advance made rapid cooling unnecessary.
        - text: removing the impurities on which crystals begin to form
          reason: describes another way to hinder crystals, but not the one that is reported.
        - text: pressing many thin ribbons into a single block
          reason: describes a method that the passage does not mention.
        - text: choosing elements that melt at unusually low temperatures
          reason: picks the wrong property; the elements were chosen for the sizes of their atoms.
      solution: 'Early glasses were thin because they had to be cooled extremely fast. One might expect the solution to be better cooling, but the passage says that metallurgists changed the alloy: atoms of very different sizes have "difficulty settling into any regular pattern." Such a mixture can be cooled slowly, and so in bulk.'
    - id: transformers
      difficulty: -1.3
      stem: The passage states that ribbons of metallic glass are useful in electrical transformers because the ribbons
      key:
        text: readily gain and lose their magnetism
        reason: repeats the property that is said to reduce wasted energy.
      distractors:
        - text: resist the flow of stray electric currents
          reason: names a way to save energy other than the one that the passage gives.
        - text: can be cast into intricate shapes
          reason: describes the later, thicker alloys and not the ribbons.
        - text: shed excess heat very quickly
          reason: confuses the way that ribbons are made with the way that they are used.
        - text: spring back after being vibrated
          reason: adapts a property from the first paragraph that is not linked to transformers.
      solution: Transformers are mentioned once, in the second paragraph. The ribbons are used in their cores, "where the ease with which they are magnetized and demagnetized reduces wasted energy." The passage lists many virtues of metallic glass, so go back to the sentence about this use and take only the property named there.
    - id: composite
      difficulty: 1.4
      stem: According to the passage, which of the following is true of the crystals in Castellane's composite?
      key:
        text: They cause strain to be divided among a great many bands.
        reason: restates that, by arresting each band, they leave the strain "shared among thousands."
      distractors:
        - text: They keep bands from forming until the strain is much greater.
          reason: conflicts with the statement that the crystals "do not prevent bands from forming."
        - text: They allow the material to stretch without any loss of strength.
          reason: overlooks that the composite is "somewhat less strong than the pure glass."
        - text: They soften as they deform and so give warning that a crack is forming.
          reason: transfers to the crystals the softening that occurs in a band.
        - text: They absorb the heat that would otherwise soften a band.
          reason: invents a mechanism involving heat, which the passage never mentions.
      solution: 'The passage says what the crystals do not do and then what they do: they "do not prevent bands from forming; rather, they arrest each band before it can lengthen." There are more bands as a result, each of them harmless. It is natural to assume that a cure means fewer bands or greater strength, and the passage denies both.'
- id: suggestion-schemes
  text: |-
    Formal programs for collecting employees' suggestions have existed for more than a century, and most have followed the same design: proposals are sent to a central committee, and the author of an adopted proposal receives a percentage of the first year's savings. The Brennock appliance company ran such a program for decades and received, on average, one suggestion a year for every six employees.

    Management researcher Sunita Varga identified several reasons for this meager yield. Because awards depended on savings, each proposal had to be costed by an engineer, and a decision took five months on average. Improvements whose benefits were hard to quantify, such as those that made a task less tiring, earned nothing and were rarely submitted. And since only the person who filed a proposal was paid, workers avoided discussing their ideas with colleagues, whose help was often needed to make the ideas practical. Varga was surprised to find that rejection itself did little harm: employees whose proposals were turned down promptly and with an explanation were about as likely to try again as those whose proposals were accepted. It was those who heard nothing for months who gave up.

    On her advice, Brennock abolished individual awards and authorized supervisors to approve, on the spot, any change costing less than five hundred dollars; costlier proposals still went to the committee. Submissions rose fortyfold. Although the typical idea now saved very little, total savings tripled. Varga points to a further benefit of small improvements. A major innovation soon becomes known to competitors, through equipment suppliers or departing engineers, whereas thousands of minor adjustments, each fitted to a particular workstation, are nearly impossible to copy.
  questions:
    - id: delay-cause
      difficulty: 0.4
      stem: According to the passage, decisions under Brennock's original program were slow because
      key:
        text: the financial benefit of each proposal had to be estimated
        reason: restates that each proposal had to be costed by an engineer.
      distractors:
        - text: the committee met only when enough proposals had accumulated
          reason: builds on the meager yield, but the committee's schedule is never mentioned.
        - text: a full year of savings had to be recorded before any decision
          reason: misuses the "first year's savings"; decisions took five months.
        - text: colleagues often disputed who had first thought of an idea
          reason: invents quarrels from the fact that only the filer was paid.
        - text: supervisors had to approve proposals before the committee did
          reason: gives supervisors a role that they acquired only under the new program.
      solution: 'The five-month wait is explained in the sentence that reports it: "Because awards depended on savings, each proposal had to be costed by an engineer." To cost a proposal is to work out what it is worth in money. The other reasons in that paragraph explain why ideas were withheld, not why decisions took so long.'
    - id: rejection
      difficulty: 0.9
      stem: The passage indicates that Varga did not expect to find which of the following?
      key:
        text: Employees whose proposals were quickly refused, with reasons, were not much discouraged.
        reason: matches the finding that is introduced by "Varga was surprised."
      distractors:
        - text: Employees who had won large awards were no more likely to try again than those who had won small ones.
          reason: compares sizes of award, whereas the surprising comparison was between acceptance and rejection.
        - text: Employees seldom submitted ideas whose main benefit was to make their tasks less tiring.
          reason: is one of her findings, but not one that is said to have surprised her.
        - text: Employees avoided discussing their ideas with the colleagues best able to improve them.
          reason: is also reported without any mention of surprise.
        - text: Employees submitted more ideas once they were no longer paid for them.
          reason: reports the result of her own advice, which is not said to have surprised her.
      solution: '"Did not expect" points to "Varga was surprised." What surprised her was that rejection did little harm: those turned down promptly and with an explanation were about as likely to try again as those who succeeded. Two wrong choices are real findings of hers, so the test is not only whether a statement is true.'
    - id: unchanged
      difficulty: 1.3
      stem: According to the passage, which of the following was true at Brennock both before and after it took Varga's advice?
      key:
        text: The most expensive proposals went to a central committee.
        reason: holds for the old program and for the new, in which costlier proposals "still" went there.
      distractors:
        - text: The authors of major proposals shared in the savings.
          reason: ended when individual awards were abolished, with no exception stated.
        - text: Rejected proposals were returned with an explanation.
          reason: turns a finding about some rejections into a standing rule of both programs.
        - text: Most of the total savings came from a few large ideas.
          reason: is not stated about either period.
        - text: Most employees submitted no suggestions in a given year.
          reason: fits the old program but is not stated of the new one, under which submissions rose fortyfold.
      solution: Look for a word that signals continuity. The third paragraph says that costlier proposals "still went to the committee," and the first says that all proposals used to go there. Everything else that the passage mentions either changed, as awards and supervisors' authority did, or is not reported for both periods.
    - id: small-ideas
      difficulty: -0.6
      stem: According to the passage, Varga believes that small improvements have which of the following advantages over major innovations?
      key:
        text: They are less easily imitated by other companies.
        reason: restates the "further benefit" in the last sentence.
      distractors:
        - text: They are more readily accepted by the workers affected.
          reason: names a likely merit of small changes that Varga does not claim.
        - text: They can be made without buying new equipment.
          reason: may often be true but is not the advantage that she names.
        - text: They are more easily reversed if they fail.
          reason: concerns the risk of failure, which the passage never discusses.
        - text: They continue to yield savings for a greater number of years.
          reason: compares the duration of savings, which the passage does not do.
      solution: The comparison is in the last sentence. A major innovation soon becomes known to competitors, "whereas thousands of minor adjustments, each fitted to a particular workstation, are nearly impossible to copy." Small changes may well have other merits, but this is the only advantage over major innovations that Varga claims.

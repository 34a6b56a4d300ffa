- id: antarctic-meteorites
  text: |-
    Meteorites fall no more often on Antarctica than elsewhere, yet the continent has yielded more than half of all the specimens known. The cold, dry climate helps, preserving for hundreds of thousands of years stones that would crumble within centuries in a humid region. More important is the movement of the ice. Meteorites buried in the snow of the interior are carried slowly toward the coast, and most are lost at sea. Where the flow is blocked by mountains, however, old ice is forced upward, and fierce, dry winds remove it by evaporation at a rate of several centimeters a year. The stones are left behind, so that the falls of a vast area accumulate on a small expanse of bare blue ice.

    The collection is valued for more than its size. Elsewhere, people tend to pick up meteorites that look conspicuously unlike local rocks, and iron meteorites are consequently overrepresented in museums. On the ice, searchers collect every dark object they see. It was therefore expected that the Antarctic collection would contain the same proportion of irons as is found among meteorites actually seen to fall, about five percent. In fact it contains less than one percent.

    Geologist Signe Halloran has proposed an explanation. As a buried meteorite rises to within half a meter of the surface, summer sunlight penetrating the clear ice begins to warm it. Stony and iron meteorites absorb about equal amounts of this energy, but iron conducts it far more efficiently to its underside, melting the ice beneath. In laboratory trials, irons sank fast enough to offset the annual rise of the ice, while stones did not. Halloran predicts that a sparse layer of irons lies a few tens of centimeters down, within reach of metal detectors.
  questions:
    - id: concentration
      difficulty: 0.3
      stem: According to the passage, meteorites accumulate on expanses of blue ice as a direct result of which of the following?
      key:
        text: The evaporation of ice whose flow has been obstructed
        reason: restates the process that leaves the stones behind.
      distractors:
        - text: The transport of small stones across the surface of the ice by fierce winds
          reason: has the wind move the stones, when it removes the ice around them.
        - text: The summer melting of snow that had covered the stones
          reason: has the cover melt, whereas dry winds remove the ice by evaporation.
        - text: The merging of several streams of ice in a narrow valley
          reason: describes a way to concentrate stones that the passage does not mention.
        - text: The sliding of stones from mountain slopes onto the ice below
          reason: gives the mountains a role other than blocking the flow.
      solution: Follow the sequence in the first paragraph. Ice carries buried meteorites toward the coast; where mountains block it, the ice is forced up; wind evaporates the ice; the stones remain. Both wind and mountains appear in wrong choices as well, so check what each is said to do and not merely that it is mentioned.
    - id: museums
      difficulty: 0.4
      stem: The passage states that iron meteorites are overrepresented in museums because such meteorites
      key:
        text: differ noticeably in appearance from ordinary rocks
        reason: paraphrases "look conspicuously unlike local rocks."
      distractors:
        - text: survive longer than others in humid regions
          reason: applies the remark about climate to a difference between types that is not stated.
        - text: can be located by means of metal detectors
          reason: borrows a tool that is mentioned only for a future Antarctic search.
        - text: are less likely to break up in the atmosphere
          reason: concerns survival during the fall, whereas the passage concerns what people pick up.
        - text: are considered more valuable by collectors
          reason: offers a motive that the passage does not give.
      solution: 'The word "consequently" points back to the cause: outside Antarctica, "people tend to pick up meteorites that look conspicuously unlike local rocks." Irons are noticed more often, so more of them reach museums. Durability and value might also matter in the real world, but the passage names only their appearance.'
    - id: proportion
      difficulty: 1.3
      stem: The passage indicates that the proportion of iron meteorites in the Antarctic collection is
      key:
        text: considerably lower than the proportion among meteorites seen to fall
        reason: matches less than one percent against about five percent.
      distractors:
        - text: about the same as the proportion among meteorites observed as they fell
          reason: reports what was expected and not what was found.
        - text: lower than that in museums but higher than that among observed falls
          reason: gets the first comparison right, but less than one percent is below five percent.
        - text: lower among stones from old ice than among those from young ice
          reason: divides the collection by the age of the ice, which the passage never does.
        - text: a better guide to the true proportion than observed falls are
          reason: trusts the complete collecting on the ice, though most irons appear to be missing.
      solution: The second paragraph gives three levels. Irons are overrepresented in museums, make up about five percent of observed falls, and make up less than one percent of Antarctic finds. "It was therefore expected" introduces a prediction, and "In fact" introduces the result. Take the answer from the result and not from the prediction.
    - id: iron-sinks
      difficulty: 0.9
      stem: According to Halloran's explanation, iron meteorites behave differently from stony meteorites in the ice because iron meteorites
      key:
        text: transmit heat more readily
        reason: restates that iron conducts energy more efficiently to its underside.
      distractors:
        - text: absorb more of the sunlight
          reason: is denied, since the two kinds absorb about equal amounts.
        - text: are heavier for their size
          reason: is true of iron in general but is not part of her explanation.
        - text: have smoother surfaces
          reason: suggests that irons slip through the ice, though the passage has them melt their way down.
        - text: penetrate deeper when they land
          reason: places the difference at the time of the fall, which she does not discuss.
      solution: 'The third paragraph states a likeness and a difference: the two kinds "absorb about equal amounts" of sunlight, "but iron conducts it far more efficiently to its underside," melting the ice below. Common sense suggests that irons sink because they are heavy or because they soak up more sun. The passage gives neither reason.'
- id: telegraph-operators
  text: |-
    Telegraphy was among the first technical occupations in the United States to employ both men and women. The companies' motive was largely economic, since women were paid a quarter to a third less, but the two sexes were not simply given the same work at different wages. Women were typically assigned to branch offices in hotels and to small railway depots, where traffic was light. The heavily used circuits between major cities, and above all the press wires, which operated at night, were staffed mostly by men. Because speed could be developed only by working a busy wire, these assignments tended to perpetuate the differences in skill that were cited to justify them.

    Most male operators had learned the trade informally, as messenger boys practicing after hours. Women, who were not hired as messengers, more often attended telegraph schools, some of them subsidized by the companies. Male operators denounced the schools for flooding the market. Historian Corinne Abelard points out, however, that their union, unlike most of the period, responded by admitting women and demanding equal pay for them. She finds little evidence of egalitarian conviction in its leaders' private letters, which argue that employers obliged to pay the same wage would have no further reason to prefer women.

    When the union struck in 1883, women left their keys in about the same proportion as men. The strike failed within a month, chiefly because the national labor federation to which the union belonged did not deliver the financial support it had promised. In the aftermath, Abelard finds, women were less often rehired. Managers did not regard them as more militant; it was simply that operators of moderate speed were easy to replace, whereas first-class operators were not.
  questions:
    - id: assignments
      difficulty: -0.6
      stem: According to the passage, women who worked as telegraph operators were typically assigned to
      key:
        text: offices and depots that handled relatively few messages
        reason: restates their placement where "traffic was light."
      distractors:
        - text: press wires that were operated during the night
          reason: names work that was done mostly by men.
        - text: large city offices where they could be supervised
          reason: places women in the busy centers, whereas they worked in branch offices and small depots.
        - text: the same duties as men, though at lower wages
          reason: is the description that the passage says is too simple.
        - text: daytime shifts on the circuits between major cities
          reason: assumes that only night work was closed to them, but men staffed the intercity circuits too.
      solution: The first paragraph divides the work by sex. Women went to "branch offices in hotels and to small railway depots, where traffic was light," while men staffed the busy intercity circuits and press wires. In telegraphy, traffic means messages, so light traffic is few messages. The passage expressly denies that the work was simply the same.
    - id: training
      difficulty: 0.1
      stem: The passage indicates that women were less likely than men to learn telegraphy informally because women
      key:
        text: were not employed by the companies to deliver messages
        reason: restates that they were not hired as messengers.
      distractors:
        - text: were required by the companies to hold a certificate from a telegraph school
          reason: turns a common route into a formal requirement.
        - text: were not permitted by the union to practice on the wires after hours
          reason: assigns to the union a ban that is never mentioned.
        - text: could not find male operators who were willing to instruct them
          reason: infers a refusal from the men's hostility to the schools.
        - text: worked alone in offices with no one to learn from
          reason: builds on their later assignments, which are not given as the reason for attending schools.
      solution: Men learned informally "as messenger boys practicing after hours," and women "were not hired as messengers." The clause about messengers is placed in the sentence to explain why women went to schools instead. The other choices are barriers that women might well have faced, but the passage names only this one.
    - id: equal-pay
      difficulty: 1.1
      stem: According to the passage, the private letters of the union's leaders show that the leaders expected equal pay to
      key:
        text: make employers less inclined to hire women in place of men
        reason: paraphrases "no further reason to prefer women."
      distractors:
        - text: persuade more women to take part in a future strike
          reason: is a plausible aim, but not one that the letters are said to express.
        - text: discourage women from serving as strikebreakers
          reason: supplies another self-interested motive, but not the one found in the letters.
        - text: force the companies to end their subsidies to the schools
          reason: links the demand to the subsidies, which the letters are not said to mention.
        - text: win the financial backing of a national federation
          reason: borrows the federation from the account of the strike, where pay is not at issue.
      solution: The letters "argue that employers obliged to pay the same wage would have no further reason to prefer women." Since companies hired women mainly because they were cheaper, equal pay would protect men's jobs. The leaders might have had other practical motives as well, but the question asks what the letters reveal.
    - id: rehiring
      difficulty: 1.2
      stem: According to the passage, women were less likely than men to be rehired after the 1883 strike because
      key:
        text: operators at their level of skill were in plentiful supply
        reason: restates that operators of moderate speed were easy to replace.
      distractors:
        - text: a larger proportion of them had left their posts during the strike
          reason: conflicts with the statement that the proportions were about the same.
        - text: managers believed them to be more committed to the union's cause
          reason: is the explanation that the passage explicitly denies.
        - text: the branch offices where they had worked were closed
          reason: builds on their assignments, but no closing of offices is reported.
        - text: the union had bargained for the men's reinstatement first
          reason: imagines a settlement favoring men, whereas the strike simply failed.
      solution: The last sentence rejects militancy as the reason and says that "operators of moderate speed were easy to replace, whereas first-class operators were not." It does not repeat the word "women," so you must recall from the first paragraph that women's assignments kept them from developing speed. They were the replaceable operators.
- id: auditor-tenure
  text: |-
    Proposals to make companies change their auditing firms every few years rest on the fear that long association breeds indulgence. Opponents reply that a new auditor, unfamiliar with the client's business, is the more easily deceived, and they cite studies showing that faulty financial statements are most common in the first two years of an engagement. Accounting researcher Neha Brandt considers those studies uninformative. Where changing auditors is voluntary, she notes, the companies that change are disproportionately those already in difficulty or in dispute with their previous auditor.

    Brandt therefore examined a country in which rotation has been compulsory every nine years. She found no decline in the quality of audits at the start of an engagement, though new auditors achieved this result only by working about a third more hours than their predecessors had. They did not bill for the additional time; in fact, competing to win the client, they charged less in the first year than the departing firm had charged in its last, and recovered the difference through increases later on. The most rigorous audits of all occurred in an engagement's final year. Departing auditors, who had no prospect of reappointment to protect, also knew that a competitor would shortly be examining their work, and in interviews it was the latter consideration that they stressed.

    The rule did not achieve everything its authors intended. They had hoped that it would open the market to smaller auditing firms, but large companies simply circulated among the same four large ones. Indeed, because a firm may not audit a company to which it sells consulting services, some companies found that they had only a single eligible candidate. Brandt suggests that much of the benefit of rotation might be had more cheaply by having a second firm review the audit files at unpredictable intervals.
  questions:
    - id: earlier-studies
      difficulty: 1
      stem: According to the passage, Brandt regards the studies cited by opponents of compulsory rotation as uninformative because
      key:
        text: companies that change auditors are especially likely to have been in trouble beforehand
        reason: restates her point about firms in difficulty or in dispute.
      distractors:
        - text: faults found early in an engagement often originated under the previous auditor
          reason: offers a reasonable objection, but hers concerns which companies choose to change.
        - text: new auditors are more likely than their predecessors to report the faults that they discover
          reason: offers a different objection from the one that she makes.
        - text: faults that a long-serving auditor overlooks are unlikely ever to be recorded
          reason: points to undetected faults, a weakness that Brandt does not raise.
        - text: companies in dispute with their auditors were left out of the studies
          reason: gets the bias backward; such companies were overrepresented.
      solution: Her reason is in the sentence after her verdict. Where changing auditors is voluntary, the companies that change "are disproportionately those already in difficulty or in dispute." Their faulty statements may therefore reflect the companies and not the new auditors. Other criticisms of the studies are conceivable, but this is the only one that she offers.
    - id: first-year
      difficulty: 0.7
      stem: The passage states that, compared with the firms they replaced, new auditors in the country that Brandt studied initially
      key:
        text: worked more hours and charged lower fees
        reason: matches both of the findings about the first year.
      distractors:
        - text: worked more hours and issued stricter reports
          reason: is half right, but the most rigorous audits came in an engagement's final year.
        - text: charged lower fees and missed more errors
          reason: is half right, but she found no decline in quality at the start.
        - text: used more senior staff and missed fewer errors
          reason: adds facts about staffing and improved quality that are not reported.
        - text: charged higher fees and missed more errors
          reason: states what opponents of rotation might predict, and both halves are contradicted.
      solution: 'Collect the facts about the start of an engagement: quality did not decline, hours were about a third higher, and the fee was lower than the departing firm''s. More work usually means a larger bill, but the passage says that new auditors "did not bill for the additional time" and made up the difference only later.'
    - id: final-year
      difficulty: 1.5
      stem: According to the passage, in explaining the rigor of their final audits, departing auditors emphasized which of the following?
      key:
        text: The expectation that their work would soon be reviewed by another firm
        reason: is "the latter consideration," the one that they stressed.
      distractors:
        - text: The freedom that came from having no reappointment to protect
          reason: is the former of the two considerations and not the one stressed.
        - text: The knowledge of the client that they had built up over nine years
          reason: is a plausible cause that the auditors are not said to have mentioned.
        - text: The risk of being sued over faults that came to light after they left
          reason: turns a competitor's scrutiny into a fear of lawsuits, which is never mentioned.
        - text: The higher fees that they were able to charge late in an engagement
          reason: cites a fact that is never connected with rigor.
      solution: The sentence lists two considerations, no reappointment to protect and a competitor about to examine the work, and says that auditors stressed "the latter." That means the second. Both appear among the choices, so the question turns wholly on resolving that one word. Reread the sentence to confirm the order.
    - id: unmet-goal
      difficulty: -0.8
      stem: The passage indicates that the authors of the rotation rule were disappointed in their hope that it would
      key:
        text: increase the number of firms that audit large companies
        reason: restates the hope named in the last paragraph.
      distractors:
        - text: discourage auditing firms from selling consulting services
          reason: confuses a separate restriction with the aim of this rule.
        - text: reduce the total fees that large companies pay for audits
          reason: names a goal that is not attributed to the rule's authors.
        - text: make auditors more willing to challenge their clients
          reason: names the usual aim of rotation, but not the hope that is said to have been disappointed.
        - text: make disputes between companies and auditors less frequent
          reason: borrows disputes from the discussion of voluntary changes.
      solution: 'The last paragraph begins by saying that the rule did not achieve everything intended, and the next sentence specifies what: its authors "had hoped that it would open the market to smaller auditing firms." Instead, large companies moved among the same four firms. No other hope is attributed to them.'

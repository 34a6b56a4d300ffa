- id: free-returns
  text: |-
    Online clothing retailers now take back roughly a third of what they sell, and the cost of shipping, inspecting, and repackaging these goods can exceed the profit on those that stay sold. Not surprisingly, many have begun to charge for returns or to close the accounts of customers who make too many. Before doing either, a retailer would do well to ask why its goods are coming back, for returns are of at least three kinds.

    Some are the retailer's own doing: the color was not as pictured, or a garment marked medium was cut small. Such returns cluster around particular products, and the remedy is to correct the description or the product. Charging for them penalizes the customer for the seller's mistake, and she seldom gives the seller a chance to make another.

    Others are a form of shopping. A customer orders three dresses, intending to keep the one that suits her, just as she would carry three into a fitting room. These returns cluster around particular customers, who look alarming in a report of return rates; but retail analyst Joaquim Teller has found that, because they experiment with unfamiliar and expensive lines, they keep more merchandise, net of all costs, than customers who never return anything.

    The third kind is abuse, as when an outfit is worn to a wedding and sent back on Monday. It, too, clusters around particular customers, which is why a crude rule cannot tell it from the second. The difference is that these customers keep almost nothing. They are rare, about one in a hundred by Teller's count, and can be shown the door without regret.

    A uniform fee treats all three alike. It will certainly reduce returns, as would any measure that reduced sales.
  questions:
    - id: main-point
      difficulty: 0.1
      stem: Which of the following most accurately states the main point of the passage about returned goods?
      key:
        text: A retailer should find out why its goods are coming back before it penalizes the customers who return them.
        reason: states the advice of the first paragraph, which the rest supports.
      distractors:
        - text: A retailer does better to close the accounts of its most frequent returners than to charge everyone a fee.
          reason: recommends the crude rule that cannot tell good shoppers from abusers.
        - text: Although some customers abuse free returns, trying to exclude them costs more than tolerating them.
          reason: conflicts with the advice that abusers "can be shown the door without regret."
        - text: Most returns that retailers blame on their customers originate in the retailers' own mistakes.
          reason: makes one of three kinds the majority, though the passage says only "Some."
        - text: A modest fee discourages careless ordering without driving away valuable customers.
          reason: defends the uniform fee that the last paragraph belittles.
      solution: 'The thesis closes the first paragraph: before penalizing returns, a retailer should "ask why its goods are coming back, for returns are of at least three kinds." Each kind then receives a different treatment: fix the product, welcome the customer or dismiss the customer. Any choice that prescribes one treatment for all misses the point.'
    - id: organization
      difficulty: -1
      stem: The author develops the discussion in the second, third, and fourth paragraphs primarily by
      key:
        text: sorting a phenomenon into categories
        reason: fits the three kinds of return, one to a paragraph.
      distractors:
        - text: tracing a problem through successive stages
          reason: reads three coexisting kinds of return as steps in a sequence.
        - text: eliminating possible causes one by one
          reason: has causes ruled out, whereas all three are accepted as real.
        - text: ranking remedies by their cost
          reason: looks for a ranking, but each remedy simply suits a different kind of return.
        - text: qualifying an initial concession
          reason: finds a concession where the paragraphs carry out an announced division.
      solution: The paragraphs open with "Some," "Others" and "The third kind." Those are the signals of a classification. Each paragraph defines one type of return, gives an example and says how to recognize it. There is no passage of time from one paragraph to the next and no opponent who is being answered.
    - id: shoppers-attitude
      difficulty: 0.4
      stem: The author's attitude toward customers who order several garments while intending to keep only one is best described as
      key:
        text: approving, since they are more profitable than customers who return nothing
        reason: reflects the fitting-room comparison and Teller's finding.
      distractors:
        - text: tolerant, since the losses they cause are repaid in goodwill
          reason: assumes losses, though they keep more merchandise "net of all costs."
        - text: resigned, since they cannot be told apart from customers who cheat
          reason: overlooks the stated difference, that abusers keep almost nothing.
        - text: sympathetic, since unreliable sizing leaves them little choice
          reason: confuses them with the first kind, whose returns are the seller's fault.
        - text: wary, since they look better in reports than they really are
          reason: reverses the point; they look alarming in reports and are really valuable.
      solution: The author calls this behavior "a form of shopping," likens it to using a fitting room and reports that such customers keep more merchandise than those who return nothing. They only "look alarming," and the "but" that follows corrects the impression. The author sees nothing to forgive or to put up with.
    - id: last-sentence
      difficulty: 1.5
      stem: The final sentence of the passage ("It will certainly . . . reduced sales") is best characterized as
      key:
        text: a dismissal of a policy's one evident benefit
        reason: sees that the admitted benefit is one that any harmful measure would share.
      distractors:
        - text: a concession that softens an earlier criticism
          reason: stops at "certainly" and misses the clause that takes the concession back.
        - text: a warning that a policy's effect will be brief
          reason: concerns how long the effect lasts, which the sentence does not address.
        - text: a hint that a milder policy would work as well
          reason: reads "any measure that reduced sales" as a serious alternative.
        - text: a neutral statement of a trade-off
          reason: misses the scorn in likening the fee to anything that drives customers away.
      solution: The sentence begins by granting that a fee will reduce returns. It then adds "as would any measure that reduced sales," implying that the fee works by driving customers away and that fewer returns is, taken alone, a worthless goal. The second clause takes back what the first seemed to give.
- id: neighborhood-flows
  text: |-
    The Eastgate district has been among the poorest in its city at every census for sixty years. Three successive programs of public investment have left its poverty rate almost exactly where they found it, and a recent official report concludes that the district is a trap from which residents cannot escape and on which further spending would be wasted.

    The report's figures are accurate, but they describe a place, and its conclusion is about people. The two would be interchangeable only if the people stayed put. In fact, as urban sociologist Wanda Pereira has shown by linking individual records across censuses, more than half of Eastgate's residents leave within any ten-year period. Those who arrive are mostly recent immigrants with very low incomes. Those who depart have typically doubled their earnings, and they are replaced by newcomers as poor as they once were. By the report's logic, one might condemn a primary school because its pupils, year after year, are still children.

    Pereira found a different pattern in Millbrook, a district with a nearly identical poverty rate. There few people arrive or leave, and the poor of one census are largely the poor of the last, or their children. If any district deserves to be called a trap, it is this one; yet nothing in the statistics that the city routinely collects would distinguish it from Eastgate.

    It does not follow that the money spent in Eastgate was responsible for its residents' progress. Ambitious immigrants might have prospered anywhere that rents were low, and Pereira makes no claim to have shown otherwise. But whether the programs worked is a question that the report has not so much answered as failed to ask. To ask it, the city would have to find out what became of the people who are no longer there.
  questions:
    - id: purpose
      difficulty: 1.2
      stem: The author's primary purpose in the passage as a whole is to do which of the following?
      key:
        text: Argue that a report's verdict on a district is not supported by its figures
        reason: fits the argument that figures about a place cannot support a claim about people.
      distractors:
        - text: Show that programs judged to be failures in fact benefited residents
          reason: asserts what the last paragraph expressly says "does not follow."
        - text: Explain how aid meant for a district's poor came to displace them
          reason: treats the departures as displacement, though those who leave have doubled their earnings.
        - text: Suggest that public spending has been aimed at the wrong district
          reason: draws a recommendation from Millbrook that the author never makes.
        - text: Account for the different effects of one policy in two districts
          reason: assumes that the programs also ran in Millbrook, which is not stated.
      solution: 'The key sentence opens the second paragraph: the figures "are accurate, but they describe a place, and its conclusion is about people." The author attacks the reasoning and not the data. Nor does the author assert the opposite conclusion, that the programs worked. Showing that a claim is unproved is different from showing that it is false.'
    - id: school-remark
      difficulty: 0.6
      stem: The author's remark about a primary school, at the end of the second paragraph, is made in a spirit of
      key:
        text: ridicule, directed at a line of reasoning
        reason: fits an analogy designed to make the report's logic look absurd.
      distractors:
        - text: optimism, prompted by what institutions can achieve
          reason: takes the school as proof that programs work, a claim that the author avoids.
        - text: patience, urged on those who expect quick results
          reason: suggests that the rate will fall in time, but a school's pupils will always be children.
        - text: caution, prompted by a gap in Pereira's records
          reason: aims the remark at research that it is meant to support.
        - text: fairness, intended to give the report its due
          reason: mistakes "By the report's logic" for a concession.
      solution: '"By the report''s logic" introduces a parallel case in which the same reasoning gives a silly result. A school always contains children because the older ones leave and new ones come, just as Eastgate always contains poor people. No one would blame the school, and so the author makes the report''s inference look foolish.'
    - id: third-paragraph
      difficulty: 1
      stem: Which of the following best expresses the main point of the third paragraph of the passage?
      key:
        text: The city's statistics do not show whether the same people remain poor from one census to the next.
        reason: states what the contrast between Millbrook and Eastgate shows.
      distractors:
        - text: A stable population can conceal poverty that a transient one makes visible.
          reason: has Millbrook's poverty go unrecorded, though its rate is nearly the same as Eastgate's.
        - text: Districts that attract few newcomers also tend to attract little public investment.
          reason: brings in spending on Millbrook, about which the paragraph says nothing.
        - text: The pattern that Pereira found in Eastgate is called into question by her findings elsewhere.
          reason: treats a contrasting case as a contradiction of the first.
        - text: Even a district that appears to be a trap may offer advancement to its residents' children.
          reason: conflicts with the finding that Millbrook's poor are the earlier poor "or their children."
      solution: 'Millbrook has the same poverty rate as Eastgate, but there the same families stay poor. The paragraph ends with its point: "nothing in the statistics that the city routinely collects would distinguish it from Eastgate." Millbrook is introduced less for its own sake than to show that one figure can conceal opposite realities.'
    - id: pereira-attitude
      difficulty: -0.9
      stem: The author's attitude toward the research conducted by Pereira can best be described as one of
      key:
        text: confidence in its findings
        reason: matches "has shown" and the author's reliance on her results throughout.
      distractors:
        - text: unease at its causal claims
          reason: faults her for a claim that the author says she does not make.
        - text: guarded interest in its method
          reason: understates the author's reliance on what she "has shown."
        - text: surprise at its mixed results
          reason: treats the two districts as an inconsistency, when the contrast is the author's point.
        - text: regret at its narrow scope
          reason: directs at her a complaint that is made only about the city's report.
      solution: The author introduces her work with "In fact" and "has shown," and builds the whole argument on it. The caution in the last paragraph concerns what others might infer, and the author notes that Pereira herself "makes no claim" of that kind. There is no point at which the author and Pereira disagree.
- id: plains-horses
  text: |-
    The mounted bison hunter of the North American Plains is so familiar a figure that it takes an effort to recall how briefly he existed. Horses spread across the grasslands, from Spanish settlements in the south, mainly in the seventeenth and eighteenth centuries. The way of life they made possible was a bold experiment, and it turned out differently according to latitude.

    On the southern Plains, where winters were mild and grass was available all year, herds multiplied almost without effort. Peoples there became suppliers of horses to half the continent, and grew populous and powerful on the trade. But their enormous herds competed with bison for the sheltered river valleys that both needed in winter, and the bison of the region were in decline well before commercial hide hunters arrived.

    In the north the difficulty was the reverse. Severe winters killed horses nearly as fast as they could be acquired, and the losses had to be made good by raiding, which kept the region in a state of chronic war. Scarcity also divided societies that had been fairly equal. A man with thirty horses could lend them to a man with none, and claim a share of whatever the borrower killed.

    Between these zones lay a belt where winters were harsh enough to limit the herds but not to destroy them. The peoples who occupied it had enough horses for hunting and transport, yet not so many as to exhaust the valleys, and it was they who proved most durable, resisting the expansion of the United States into the 1870s. Their success is usually credited to gifted leaders, and they had such leaders. But they also had the good fortune to live where the climate imposed a moderation that no people, offered so valuable an animal, was likely to impose on itself.
  questions:
    - id: main-idea
      difficulty: 0
      stem: Which of the following best states the main idea of the passage as a whole?
      key:
        text: The consequences of adopting horses varied across the Plains according to the severity of the winters.
        reason: states the thesis that the three regional paragraphs develop.
      distractors:
        - text: The horse brought the peoples of the Plains a prosperity that everywhere undermined its own basis.
          reason: generalizes from the south and ignores the durable middle belt.
        - text: The peoples of the Plains who fared best were those who chose to limit the size of their herds.
          reason: credits choice with a moderation that the climate imposed.
        - text: Access to trade did more than climate to determine which Plains peoples gained from horses.
          reason: reverses the author's emphasis, which falls on the winters throughout.
        - text: The mounted hunters of the Plains flourished for a shorter time than is commonly realized.
          reason: repeats the opening remark, which the passage does not go on to develop.
      solution: 'The first paragraph ends with the thesis: the experiment with horses "turned out differently according to latitude." The following paragraphs take the south, the north and the middle, and in each the winter determines the number of horses and what came of it. The striking first sentence is only a way of getting the reader''s attention.'
    - id: organization
      difficulty: -0.5
      stem: Which of the following best describes the organization of the last three paragraphs of the passage?
      key:
        text: Two opposite cases are described, and then an intermediate one.
        reason: matches too many horses, too few and enough.
      distractors:
        - text: Three stages of a process are described, from the earliest to the latest.
          reason: treats three regions as three periods.
        - text: A problem is described, and then two attempts that were made to solve it.
          reason: makes the north and the middle into responses to the south's problem.
        - text: A typical case is described, and then two exceptions to it.
          reason: makes the south the rule, though no region is presented as typical.
        - text: Two similar cases are described, and then a contrasting one.
          reason: overlooks the statement that in the north "the difficulty was the reverse."
      solution: 'The transitions show the plan: "On the southern Plains," "In the north the difficulty was the reverse," and "Between these zones." The south had too many horses and the north too few, while the middle belt had a workable number. The arrangement is by place and by contrast, with no sequence in time.'
    - id: leaders
      difficulty: 1.1
      stem: The author regards the usual explanation for the success of the peoples of the middle belt as
      key:
        text: accurate, but incomplete
        reason: fits "they had such leaders. But they also had" good fortune.
      distractors:
        - text: appealing, but unfounded
          reason: ignores the author's agreement that "they had such leaders."
        - text: a confusion of effect with cause
          reason: makes good leaders a product of success, which the author never suggests.
        - text: too reliant on luck
          reason: reverses the positions, since it is the author who brings in good fortune.
        - text: plausible, but untestable
          reason: raises a problem of evidence, whereas the author simply adds a second cause.
      solution: The usual explanation is gifted leadership. The author responds, "and they had such leaders. But they also had the good fortune" of a moderating climate. The word "also" shows that a second cause is being added and the first is not being removed. "Usually credited" often precedes a rejection, but here it precedes a supplement.
    - id: north-paragraph
      difficulty: 0.7
      stem: The third paragraph of the passage is primarily concerned with doing which of the following?
      key:
        text: Identifying two consequences of a shortage
        reason: matches war and inequality, both traced to the winter loss of horses.
      distractors:
        - text: Explaining how warfare brought about a shortage
          reason: reverses cause and effect; winters caused the shortage, and raiding followed.
        - text: Contrasting two societies' responses to a shortage
          reason: divides between two societies results that are reported of the whole region.
        - text: Showing how a custom softened the effects of inequality
          reason: reads lending as relief, when it is offered as an instance of the new inequality.
        - text: Noting a hidden benefit of a harsh climate
          reason: runs ahead to the middle belt; in the north the winters brought only trouble.
      solution: The paragraph starts from one fact, that severe winters kept horses scarce, and draws two results from it. The first is constant raiding and war. The second, signaled by "also," is a division between those who owned horses and those who had to borrow. Its structure is one cause with two effects.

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
        text: Because penalties can drive away good customers, a retailer should ask why goods are coming back before imposing any.
        reason: states the advice of the first paragraph, which the rest supports.
      distractors:
        - text: Because returns are so costly, a retailer should close the accounts of the customers who make the most of them.
          reason: endorses the crude rule against which the author warns.
        - text: Because frequent returners are profitable, a retailer should accept returns from every customer without restriction.
          reason: ignores the abusers, whom the author would turn away.
        - text: Because most returns result from inaccurate descriptions, a retailer should first improve its catalog.
          reason: claims that one kind is the most common, which the passage does not say.
        - text: Because clothing must be tried on, it cannot be sold as profitably online as it can in stores.
          reason: makes a comparison with stores that the author never draws.
      solution: 'The thesis closes the first paragraph: before penalizing returns, a retailer should "ask why its goods are coming back, for returns are of at least three kinds." Each kind then receives a different treatment: fix the product, welcome the customer or dismiss the customer. Any choice that prescribes one treatment for all misses the point.'
    - id: organization
      difficulty: -1
      stem: The author develops the discussion in the second, third, and fourth paragraphs primarily by
      key:
        text: sorting a phenomenon into categories
        reason: fits the three kinds of return, one to a paragraph.
      distractors:
        - text: narrating events in the order of their occurrence
          reason: mistakes a list of types for a sequence in time.
        - text: refuting a series of objections to a proposal
          reason: finds objections where there are only kinds of return.
        - text: comparing the policies of three competing firms
          reason: counts three firms, though no firm is described.
        - text: following one customer through a transaction
          reason: merges several illustrative customers into one.
      solution: The paragraphs open with "Some," "Others" and "The third kind." Those are the signals of a classification. Each paragraph defines one type of return, gives an example and says how to recognize it. There is no passage of time from one paragraph to the next and no opponent who is being answered.
    - id: shoppers-attitude
      difficulty: 0.4
      stem: The author's attitude toward customers who order several garments while intending to keep only one is best described as
      key:
        text: approving, since they behave as shoppers normally do and are valuable to the seller
        reason: reflects the fitting-room comparison and Teller's finding.
      distractors:
        - text: disapproving, since they take unfair advantage of a policy meant for honest mistakes
          reason: confuses them with the abusers of the fourth paragraph.
        - text: resigned, since they are unprofitable but cannot be distinguished from other customers
          reason: is wrong on both counts; they are profitable, and what they keep identifies them.
        - text: sympathetic, since they have been misled by the seller's descriptions of its goods
          reason: describes the customers of the second paragraph.
        - text: alarmed, since their rate of returns has been rising more quickly than sales
          reason: takes "look alarming" as the author's view, when it is an appearance being corrected.
      solution: The author calls this behavior "a form of shopping," likens it to using a fitting room and reports that such customers keep more merchandise than those who return nothing. They only "look alarming," and the "but" that follows corrects the impression. The author sees nothing to forgive or to put up with.
    - id: last-sentence
      difficulty: 1.5
      stem: The final sentence of the passage ("It will certainly . . . reduced sales") is best characterized as
      key:
        text: an apparent concession that actually belittles a policy
        reason: sees that the admitted benefit is one that any harmful measure would share.
      distractors:
        - text: a sincere admission that a policy has an important advantage
          reason: stops at "certainly" and misses the force of the second clause.
        - text: a cautious prediction that a policy's benefits will exceed its costs
          reason: finds a favorable balance in a sentence that implies the opposite.
        - text: a practical suggestion that retailers should try to sell fewer goods
          reason: takes a mocking comparison as advice.
        - text: an impartial summary of the arguments for and against a policy
          reason: overlooks that the author has been arguing against the fee throughout.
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
        text: Show that a report's conclusion does not follow from its evidence
        reason: fits the argument that figures about a place cannot support a claim about people.
      distractors:
        - text: Demonstrate that a series of public programs achieved their goals
          reason: is the claim that the last paragraph expressly declines to make.
        - text: Reveal errors in the figures on which an official report was based
          reason: conflicts with the statement that the report's figures are accurate.
        - text: Urge that public spending be shifted from one district to another
          reason: draws a recommendation from the Millbrook comparison that the author does not draw.
        - text: Explain why immigrants prosper more in some districts than in others
          reason: poses a question that the passage does not try to answer.
      solution: 'The key sentence opens the second paragraph: the figures "are accurate, but they describe a place, and its conclusion is about people." The author attacks the reasoning and not the data. Nor does the author assert the opposite conclusion, that the programs worked. Showing that a claim is unproved is different from showing that it is false.'
    - id: school-remark
      difficulty: 0.6
      stem: The author's remark about a primary school, at the end of the second paragraph, is made in a spirit of
      key:
        text: ridicule, directed at a line of reasoning
        reason: fits an analogy designed to make the report's logic look absurd.
      distractors:
        - text: concern, prompted by the state of local education
          reason: takes the school literally, though it is only a comparison.
        - text: condescension, directed at the district's residents
          reason: supposes that residents are being called childish, when the target is the report.
        - text: caution, prompted by a gap in Pereira's records
          reason: aims the remark at research that it is meant to support.
        - text: fairness, intended to give the report its due
          reason: mistakes "By the report's logic" for a concession.
      solution: '"By the report''s logic" introduces a parallel case in which the same reasoning gives a silly result. A school always contains children because the older ones leave and new ones come, just as Eastgate always contains poor people. No one would blame the school, and so the author makes the report''s inference look foolish.'
    - id: third-paragraph
      difficulty: 1
      stem: Which of the following best expresses the main point of the third paragraph of the passage?
      key:
        text: Districts that look nearly identical in the city's statistics may differ greatly in their residents' prospects.
        reason: states what the contrast between Millbrook and Eastgate shows.
      distractors:
        - text: Poverty is considerably more widespread in Millbrook than the city's statistics have indicated.
          reason: questions Millbrook's rate, when the hidden fact is how long the same people stay poor.
        - text: Millbrook has remained poor because it has received less public investment than Eastgate.
          reason: supplies a cause, and nothing is said about spending in Millbrook.
        - text: The pattern that Pereira found in Eastgate is called into question by her findings elsewhere.
          reason: treats a contrasting case as a contradiction of the first.
        - text: The term "trap" cannot properly be applied to any of the districts in the city.
          reason: conflicts with the suggestion that Millbrook may deserve the name.
      solution: 'Millbrook has the same poverty rate as Eastgate, but there the same families stay poor. The paragraph ends with its point: "nothing in the statistics that the city routinely collects would distinguish it from Eastgate." Millbrook is introduced less for its own sake than to show that one figure can conceal opposite realities.'
    - id: pereira-attitude
      difficulty: -0.9
      stem: The author's attitude toward the research conducted by Pereira can best be described as one of
      key:
        text: confidence in its findings
        reason: matches "has shown" and the author's reliance on her results throughout.
      distractors:
        - text: annoyance at its exaggerated claims
          reason: overlooks the remark that she makes no claim beyond her evidence.
        - text: doubt about its method of linking records
          reason: invents a reservation about a method that is reported without criticism.
        - text: surprise at its agreement with the report
          reason: reverses matters, since her work undercuts the report.
        - text: regret at its neglect of former residents
          reason: transfers to her the city's failing; she did trace those who left.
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
        - text: The adoption of horses did more harm than good to most of the peoples who lived on the Plains.
          reason: passes an overall verdict that the author does not offer.
        - text: The decline of the bison was caused by competition from horses rather than by commercial hunting.
          reason: overstates a detail that concerns only the south.
        - text: The trade in horses bound the peoples of the northern and southern Plains into a single economy.
          reason: stresses unity, whereas the passage is about differences.
        - text: The mounted hunters of the Plains flourished for a shorter time than is commonly realized.
          reason: repeats the opening remark, which the passage does not go on to develop.
      solution: 'The first paragraph ends with the thesis: the experiment with horses "turned out differently according to latitude." The following paragraphs take the south, the north and the middle, and in each the winter determines the number of horses and what came of it. The striking first sentence is only a way of getting the reader''s attention.'
    - id: organization
      difficulty: -0.5
      stem: Which of the following best describes the organization of the last three paragraphs of the passage?
      key:
        text: Two opposite extremes are described, and then an intermediate case.
        reason: matches too many horses, too few and enough.
      distractors:
        - text: Three stages of a process are described, from the earliest to the latest.
          reason: treats three regions as three periods.
        - text: A problem is described, and then two attempts that were made to solve it.
          reason: makes the north and the middle into responses to the south's problem.
        - text: Two theories are described, and then the evidence that decides between them.
          reason: mistakes descriptions of places for competing theories.
        - text: Three cases are described, from the most successful to the least successful.
          reason: gets the order wrong, since the most durable case comes last.
      solution: 'The transitions show the plan: "On the southern Plains," "In the north the difficulty was the reverse," and "Between these zones." The south had too many horses and the north too few, while the middle belt had a workable number. The arrangement is by place and by contrast, with no sequence in time.'
    - id: leaders
      difficulty: 1.1
      stem: The author regards the usual explanation for the success of the peoples of the middle belt as
      key:
        text: true as far as it goes, but incomplete
        reason: fits "they had such leaders. But they also had" good fortune.
      distractors:
        - text: a flattering legend with no basis in fact
          reason: ignores the author's agreement that the leaders were gifted.
        - text: correct, and in need of no supplement
          reason: overlooks the sentence that adds the climate.
        - text: too ready to attribute to luck what was due to skill
          reason: reverses the positions, since it is the author who brings in luck.
        - text: better suited to the peoples of the south
          reason: makes a transfer to another region that is never suggested.
      solution: The usual explanation is gifted leadership. The author responds, "and they had such leaders. But they also had the good fortune" of a moderating climate. The word "also" shows that a second cause is being added and the first is not being removed. "Usually credited" often precedes a rejection, but here it precedes a supplement.
    - id: north-paragraph
      difficulty: 0.7
      stem: The third paragraph of the passage is primarily concerned with doing which of the following?
      key:
        text: Identifying two social consequences of a single environmental constraint
        reason: matches war and inequality, both traced to the winter loss of horses.
      distractors:
        - text: Explaining how chronic warfare brought about a shortage of horses
          reason: reverses the direction, since the shortage led to the raiding.
        - text: Describing the methods by which horses were kept alive in winter
          reason: expects techniques of care, and none is mentioned.
        - text: Showing how a custom of lending preserved equality among hunters
          reason: misreads the lending, which illustrates a new inequality.
        - text: Weighing the benefits of owning horses against the costs of doing so
          reason: suggests a balance, though the paragraph deals only with difficulties.
      solution: The paragraph starts from one fact, that severe winters kept horses scarce, and draws two results from it. The first is constant raiding and war. The second, signaled by "also," is a division between those who owned horses and those who had to borrow. Its structure is one cause with two effects.

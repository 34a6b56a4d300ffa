- id: store-brand-suppliers
  text: |-
    Many manufacturers of well-known packaged foods also produce, without advertising the fact, the cheaper store-brand versions that sit beside their own on the shelf. To an outsider this looks like supplying arms to the enemy. Executives defend it on three grounds, which are not equally good.

    The first is that the orders fill idle capacity, so that any price above the cost of ingredients is a gain. This is true for as long as the capacity would really have been idle. But contracts accepted in a slack year have a way of becoming permanent, and more than one firm has found itself building a new plant to serve business that it took on only to fill the old one.

    The second is that obliging a retailer earns its goodwill, which will be repaid in better shelf positions for the manufacturer's own brand. It is an agreeable thought. Marketing researcher Anton Ferreira, who examined the shelves of eleven chains before and after such contracts were signed, could find no trace of the repayment. What retailers did acquire was an exact knowledge of the manufacturer's costs, which they put to use in the next negotiation over the branded product.

    The third is that the store brand will exist in any case, and that if the manufacturer declines to make it a rival will collect the profit. Executives tend to offer this reason last and somewhat sheepishly, yet it is the only one that withstands examination. It holds, however, only where rivals are in fact able to make a comparable product. A maker of canned tomatoes gives up nothing by accepting the order. A firm whose recipe or process no one else has managed to duplicate is being asked to create a competitor that would otherwise not exist, and should politely refuse.
  questions:
    - id: purpose
      difficulty: -0.6
      stem: The passage as a whole is primarily concerned with doing which of the following?
      key:
        text: Evaluating several justifications that are given for a business practice
        reason: matches the three grounds, "which are not equally good."
      distractors:
        - text: Describing the successive stages by which a business practice became common
          reason: reads "first," "second" and "third" as stages in time.
        - text: Exposing a business practice that is intended to deceive consumers
          reason: builds on "without advertising the fact," though harm to consumers is never raised.
        - text: Advising retailers on how to negotiate with their largest suppliers
          reason: addresses the wrong party, since the advice is for manufacturers.
        - text: Comparing the quality of store brands with that of well-known brands
          reason: names a comparison that the passage does not undertake.
      solution: 'The first paragraph ends by announcing the plan: executives defend the practice "on three grounds, which are not equally good." Each later paragraph states one ground and judges it. The passage is therefore an assessment of arguments, written from the manufacturer''s point of view and not from the shopper''s or the retailer''s.'
    - id: agreeable
      difficulty: 1
      stem: The author's comment "It is an agreeable thought" is best described as
      key:
        text: dryly dismissive, implying that the belief is wishful
        reason: fits a remark followed at once by evidence that the belief is false.
      distractors:
        - text: warmly approving, implying that cooperation benefits both sides
          reason: takes "agreeable" to mean that the author agrees.
        - text: cautiously hopeful, implying that the belief may yet be confirmed
          reason: ignores that the research has been done and found nothing.
        - text: openly resentful, implying that retailers have broken promises
          reason: supposes promises and anger, and the passage shows neither.
        - text: strictly neutral, implying that the evidence is mixed
          reason: misreports evidence that points only one way.
      solution: To call a business argument "agreeable" is to say that it is pleasant to believe, which is not to say that it is true. The next sentence reports that Ferreira "could find no trace" of the expected reward. In context the mild compliment is a way of waving the argument aside as wishful thinking.
    - id: last-paragraph
      difficulty: 0.8
      stem: Which of the following best describes the organization of the final paragraph of the passage?
      key:
        text: An argument is endorsed, a limit is placed on it, and a case on each side of the limit is given.
        reason: follows the approval, the "however" and the two contrasting firms.
      distractors:
        - text: An argument is stated, two counterexamples to it are described, and the argument is rejected.
          reason: counts the tomato canner as a counterexample and misses the endorsement.
        - text: An argument is endorsed, two examples that support it are given, and it is extended to other fields.
          reason: overlooks that the second example shows where the argument fails.
        - text: Two arguments are contrasted, an example of each is given, and a compromise is recommended.
          reason: finds two arguments in a paragraph that examines one.
        - text: An argument is stated, the motives of those who make it are questioned, and judgment is withheld.
          reason: makes too much of "sheepishly" and ignores the author's clear verdict.
      solution: 'The paragraph states the third reason and says that it "withstands examination." It then restricts it: the reason holds only where rivals can make a comparable product. The tomato canner meets that condition, and the firm with a unique recipe does not. The two examples thus fall on opposite sides of one line.'
    - id: second-paragraph
      difficulty: 0.3
      stem: Which of the following best expresses the main point of the second paragraph of the passage?
      key:
        text: A justification that is valid under temporary conditions tends to be acted on after they have passed.
        reason: captures the drift from filling idle capacity to building new capacity.
      distractors:
        - text: Manufacturers commonly underestimate the cost of the ingredients that go into store-brand products.
          reason: puts the error in ingredient costs, when it concerns the cost of capacity.
        - text: Manufacturers should build additional plants before they agree to accept orders for store brands.
          reason: recommends the outcome that the author presents as a blunder.
        - text: It is better to let a plant stand idle than to use it for goods that must be sold at a low price.
          reason: denies what the author grants, that the gain is real while capacity is idle.
        - text: Retailers are seldom willing to sign contracts that last for longer than a single slack year.
          reason: conflicts with the remark that such contracts tend to become permanent.
      solution: The author accepts the capacity argument "for as long as the capacity would really have been idle." The trouble, introduced by "But," is that the contracts outlast the slack period, so that a firm ends up building a plant for low-priced business. The point concerns a sound reason that expires without anyone's noticing.
- id: fishery-old-females
  text: |-
    Fishery managers have traditionally estimated a stock's capacity to replenish itself from the total weight of its mature females. The convention assumes that a ton of small fish is as good as a ton of large ones, and it underlies the most familiar of all fishing regulations, the minimum size limit, which spares the young and directs the catch toward the old.

    The assumption is wrong, to begin with, about numbers. In most species that have been examined, egg production rises faster than body weight, so that one thirty-kilogram cod lays considerably more eggs than fifteen cod of two kilograms each. It is wrong also about quality. Marine biologist Helena Strand has found that older rockfish provide each larva with a larger droplet of oil, and that their offspring survive starvation twice as long as those of young mothers. Most important, it ignores timing. Larvae live only if they hatch when plankton happen to be abundant, a brief period that shifts unpredictably from year to year. Females of different ages spawn in different weeks, and a population containing many ages therefore holds many tickets in the lottery. One reduced to first-time spawners has staked everything on a single number.

    These findings explain an otherwise puzzling fact, that heavily fished stocks fluctuate far more violently than unfished ones even when their total weight is maintained at the officially safe level. They also leave little excuse for present practice. Where fish survive being caught and released, a maximum size limit should be added to the minimum. Where they do not, as with deepwater species fatally injured by the ascent, the only way to let some fish grow old is to close some waters altogether. Managers who plead that more study is needed should recall that a fifty-year-old fish takes fifty years to replace.
  questions:
    - id: main-point
      difficulty: 0.1
      stem: Which of the following most accurately states the main point of the passage about fisheries?
      key:
        text: Old females contribute more to a stock than their weight suggests, and fishing regulations should protect them.
        reason: joins the evidence of the second paragraph to the demand of the third.
      distractors:
        - text: Minimum size limits have failed to protect young fish, and they should be replaced by maximum size limits.
          reason: misstates the failure and the remedy, since a maximum is to be added to the minimum.
        - text: Fish stocks fluctuate mainly because the supply of plankton varies, and regulation can do little to steady them.
          reason: draws a fatalistic conclusion that the author's proposals contradict.
        - text: Managers have overestimated the total weight of mature females, and they should adopt better methods of counting.
          reason: faults the estimate of weight, when the fault lies in relying on weight at all.
        - text: Deepwater species are more vulnerable than others, and the waters that they inhabit should be closed.
          reason: enlarges one case in the last paragraph into the main point.
      solution: The passage attacks the assumption that a ton of small fish equals a ton of large ones, shows three ways in which older females matter more, and calls for rules that let some fish grow old. The main point includes both the finding and the recommendation. Check each half of a two-part choice against the text.
    - id: second-paragraph
      difficulty: -0.5
      stem: Which of the following best describes the organization of the second paragraph of the passage?
      key:
        text: Three objections to an assumption are presented, with the weightiest placed last.
        reason: follows "to begin with," "also" and "Most important."
      distractors:
        - text: Three species are compared, with the most seriously endangered discussed first.
          reason: mistakes the examples for the topic, and only two kinds of fish are named.
        - text: Two objections to an assumption are presented and are then answered by a third finding.
          reason: treats the point about timing as a reply, though it is another objection.
        - text: The stages in the life of a fish are described in the order in which they occur.
          reason: notices eggs and larvae but misses that the paragraph is an argument.
        - text: A single experiment is described, and three conclusions are drawn from it.
          reason: credits all three points to Strand, who supplies just one.
      solution: The signposts give the structure. The assumption is wrong "to begin with" about numbers, wrong "also" about quality and, "most important," it ignores timing. These are three separate criticisms of one assumption, all on the same side, and the author tells you which counts most. The species are mentioned only as illustrations.
    - id: closing-tone
      difficulty: 0
      stem: The author's tone in the final paragraph of the passage is best described as
      key:
        text: urgent and insistent
        reason: fits "little excuse," "should" and the rebuke to those who would wait.
      distractors:
        - text: tentative and questioning
          reason: describes the managers who want more study and not the author.
        - text: detached and descriptive
          reason: ignores the recommendations and the blame that the paragraph contains.
        - text: bitter and despairing
          reason: overlooks that the author believes specific remedies will work.
        - text: calm and reassuring
          reason: conflicts with the warning about how long old fish take to replace.
      solution: The paragraph says that the findings "leave little excuse for present practice," states what "should" be done and warns managers against waiting for more study. That is the language of someone pressing for action now. It is critical, but an author who offers remedies has not despaired.
    - id: first-paragraph
      difficulty: 1.1
      stem: Which of the following best describes how the author treats the "convention" in the first paragraph, considered by itself?
      key:
        text: The author states what it presupposes and notes its influence, without yet passing judgment on it.
        reason: matches "assumes" and "underlies," with the verdict held for the next paragraph.
      distractors:
        - text: The author traces it to an early regulation and explains why that regulation was first adopted.
          reason: reverses the relation, since the convention underlies the regulation.
        - text: The author identifies its central assumption and cites evidence that the assumption is false.
          reason: imports the evidence, which does not begin until the second paragraph.
        - text: The author praises it for sparing young fish while regretting that it is hard to enforce.
          reason: finds praise in a neutral description and adds a point about enforcement.
        - text: The author contrasts it with a newer method that some fishery managers have begun to use.
          reason: refers to a rival method that the paragraph does not mention.
      solution: The question confines you to the first paragraph. There the author describes the convention, says what it "assumes" and observes that it "underlies" the minimum size limit. A practiced reader expects criticism to follow, but none has yet been made. Do not let your knowledge of later paragraphs leak into a question about this one.
- id: dialect-leveling
  text: |-
    It has been predicted since the invention of radio that broadcasting would erase regional accents. People who listen for hours each day to the same announcers, the reasoning goes, must end by talking like them. Many traditional rural dialects have indeed disappeared, and the prediction is widely assumed to have come true.

    Recordings tell a more interesting story. Comparing speakers born at intervals over eighty years, linguist Rosalind Achterberg found that the vowels of several large cities have been moving steadily away from the broadcast standard, and away from one another, with the most rapid changes occurring in the first generation raised with television. Catchphrases and new words do spread through the media, sometimes within days. Pronunciation apparently does not. People adjust their vowels to those with whom they converse, and whose good opinion they want, and no one needs the good opinion of a television set.

    What, then, killed the rural dialects? Achterberg's maps point to the school bus and the commuter road. Villages lost their distinctive speech when their children began attending consolidated schools and their adults began working in the nearest city, and what they adopted was not the announcers' accent but that city's. Hundreds of small dialects have thus been absorbed into a dozen large ones, which are flourishing. An observer who counts dialects will report that diversity is collapsing; one who measures the distance between them will report that it is growing. Both will be right.

    Whether conversation by video, which unlike broadcasting does involve an exchange, will loosen the tie between accent and place is a question that Achterberg declines to answer. Given the record of such forecasts, her reticence seems wise.
  questions:
    - id: main-idea
      difficulty: 1.3
      stem: Which of the following best states the main idea of the passage as a whole?
      key:
        text: Regional accents have been consolidated rather than erased, and by personal contact rather than by broadcasting.
        reason: covers both what has happened to accents and why.
      distractors:
        - text: Broadcasting has eliminated the dialects of rural areas but has had little effect on the accents of large cities.
          reason: accepts broadcasting as the cause of the rural losses, which the third paragraph denies.
        - text: City dwellers have deliberately altered their accents in order to resist the influence of the broadcast standard.
          reason: supplies a motive of resistance that the passage never suggests.
        - text: Linguists disagree about whether regional accents are becoming more diverse or less so, and the evidence is inconclusive.
          reason: turns two compatible measurements into a dispute.
        - text: The vocabulary of a language changes more rapidly than its pronunciation, because new words spread through the media.
          reason: raises a supporting contrast to the level of the main idea.
      solution: 'The passage corrects a prediction in two respects. Accents have not vanished: many small dialects have merged into a few large ones, which are diverging. And the force at work is conversation, through schools and commuting, and not the media. The most tempting wrong choice gets the cities right but leaves broadcasting responsible for the villages.'
    - id: first-paragraph
      difficulty: -0.9
      stem: In the context of the passage as a whole, the first paragraph serves mainly to
      key:
        text: introduce a common belief that the author goes on to correct
        reason: fits a prediction "widely assumed to have come true" and then tested.
      distractors:
        - text: state the thesis that the remaining paragraphs will support
          reason: mistakes other people's reasoning for the author's.
        - text: summarize the early history of radio and television broadcasting
          reason: inflates a single mention of the invention of radio.
        - text: express regret at the disappearance of traditional ways of speaking
          reason: finds an emotion in what is a neutral statement of fact.
        - text: describe the method used in a study of regional speech
          reason: anticipates the recordings of the second paragraph.
      solution: Phrases such as "It has been predicted," "the reasoning goes" and "is widely assumed" hold the idea at arm's length and show that it is not the author's. The next paragraph begins "Recordings tell a more interesting story." The opening thus sets up the view against which the rest of the passage argues.
    - id: third-paragraph
      difficulty: 0.9
      stem: Which of the following best describes the way in which the third paragraph is developed?
      key:
        text: A question left open by the preceding discussion is answered, and two seemingly opposed descriptions are reconciled.
        reason: matches the cause of the rural losses and "Both will be right."
      distractors:
        - text: A question is raised about the reliability of a study, and two observers are cited in the study's defense.
          reason: misreads the opening question and treats imaginary observers as witnesses.
        - text: Two possible answers to a question are considered, and one of them is shown to fit the evidence better.
          reason: takes the bus and the road, or the two observers, as rivals, though neither pair is.
        - text: A conclusion reached in the preceding discussion is withdrawn, and a more modest one is put in its place.
          reason: finds a retreat in a paragraph that extends the earlier conclusion to villages.
        - text: A process is described as it occurred in a single village, and a prediction about other villages is then derived from that case.
          reason: invents a case study, since villages are discussed only in general.
      solution: If the media do not change pronunciation, the loss of rural dialects needs another cause; hence "What, then, killed the rural dialects?" The paragraph answers with schools and commuting. It then notes that diversity can be said to be both collapsing and growing, depending on the measure, and accepts both statements.
    - id: reticence
      difficulty: -0.7
      stem: The author's attitude toward Achterberg's unwillingness to predict the effects of video conversation is one of
      key:
        text: approval, since similar predictions have fared badly
        reason: matches "Given the record of such forecasts, her reticence seems wise."
      distractors:
        - text: impatience, since her own data make the answer obvious
          reason: has the author demand an answer, when the author commends her for withholding one.
        - text: surprise, since she has made bold predictions in the past
          reason: attributes the earlier forecasts to her, though they were made by others.
        - text: suspicion, since the answer might undermine her theory
          reason: suggests a self-serving motive at which the author never hints.
        - text: indifference, since the question is a trivial one
          reason: ignores that the author raises the question and comments on her response.
      solution: 'The last sentence gives the attitude and its ground together: "Given the record of such forecasts, her reticence seems wise." The record in question is the failed prediction about radio with which the passage began. To call someone''s silence wise is to approve of it.'

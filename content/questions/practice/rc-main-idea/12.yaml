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
        text: Evaluating several reasons given for a business practice
        reason: matches the three grounds, "which are not equally good."
      distractors:
        - text: Explaining why a once profitable business practice has ceased to pay
          reason: supposes a decline over time, which the passage never describes.
        - text: Revealing the unstated motive behind a business practice
          reason: looks for a hidden motive, though the author examines only the stated ones.
        - text: Contrasting two parties' views of a business arrangement
          reason: needs the retailers' view, and only the manufacturers' reasons are presented.
        - text: Answering several objections to a business practice
          reason: reverses the plan; the three numbered points are defenses, and the author questions them.
      solution: 'The first paragraph ends by announcing the plan: executives defend the practice "on three grounds, which are not equally good." Each later paragraph states one ground and judges it. The passage is therefore an assessment of arguments, written from the manufacturer''s point of view and not from the shopper''s or the retailer''s.'
    - id: agreeable
      difficulty: 1
      stem: The author's comment "It is an agreeable thought" is best described as
      key:
        text: dismissive, implying that the belief is wishful
        reason: fits a remark followed at once by evidence that the belief is false.
      distractors:
        - text: concessive, granting that the belief holds in the short run
          reason: borrows the verdict on the first ground; of this benefit there was "no trace."
        - text: charitable, suggesting that the belief does no harm
          reason: overlooks the harm that follows, when retailers learn the manufacturer's costs.
        - text: sarcastic, implying that executives do not really hold the belief
          reason: questions the executives' sincerity, when the author questions only their realism.
        - text: noncommittal, implying that the belief is untested
          reason: ignores Ferreira's study of eleven chains, reported in the next sentence.
      solution: To call a business argument "agreeable" is to say that it is pleasant to believe, which is not to say that it is true. The next sentence reports that Ferreira "could find no trace" of the expected reward. In context the mild compliment is a way of waving the argument aside as wishful thinking.
    - id: last-paragraph
      difficulty: 0.8
      stem: Which of the following best describes the organization of the final paragraph of the passage?
      key:
        text: An argument is accepted, a condition is attached to it, and two contrasting cases are given.
        reason: follows the approval, the "however" and the two contrasting firms.
      distractors:
        - text: An argument is stated, two counterexamples to it are described, and the argument is rejected.
          reason: counts the tomato canner as a counterexample and misses the endorsement.
        - text: An argument is accepted, it is shown to imply the two earlier ones, and two examples of it are given.
          reason: revives two grounds that the author has just said do not withstand examination.
        - text: Two arguments are contrasted, an example of each is given, and a compromise is recommended.
          reason: finds two arguments in a paragraph that examines one.
        - text: An argument is stated, the motives of those who make it are questioned, and judgment is withheld.
          reason: makes too much of "sheepishly" and ignores the author's clear verdict.
      solution: 'The paragraph states the third reason and says that it "withstands examination." It then restricts it: the reason holds only where rivals can make a comparable product. The tomato canner meets that condition, and the firm with a unique recipe does not. The two examples thus fall on opposite sides of one line.'
    - id: second-paragraph
      difficulty: 0.3
      stem: Which of the following best expresses the main point of the second paragraph of the passage?
      key:
        text: Orders accepted in order to use spare capacity often outlast that spare capacity.
        reason: captures the drift from filling idle capacity to building new capacity.
      distractors:
        - text: Orders that cover the cost of ingredients lose money even in an idle plant.
          reason: denies what the author grants, that such orders are a gain while capacity is idle.
        - text: Firms that expand to serve one retailer become captive to that retailer's demands.
          reason: adds a loss of bargaining power, which this paragraph does not discuss.
        - text: Filling idle capacity conceals the weakness of a firm's own brand.
          reason: names a possible danger, but not the one that the author describes.
        - text: Retailers tend to withdraw their orders just when manufacturers have come to rely on them.
          reason: reverses the trouble, which is that the contracts become permanent.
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
        text: Old females contribute more to a stock than their weight suggests, and regulations should protect them.
        reason: joins the evidence of the second paragraph to the demand of the third.
      distractors:
        - text: Minimum size limits, though well intended, favor slow-growing fish and should give way to maximum limits.
          reason: would replace a limit that the author would keep, for a reason never given.
        - text: Fluctuations commonly blamed on fishing are better explained by shifts in the timing of plankton.
          reason: acquits fishing, although fished stocks fluctuate far more than unfished ones.
        - text: Total weight is a sound measure of a stock's health, but the officially safe level has been set too low.
          reason: keeps the very measure that the second paragraph attacks on three counts.
        - text: The age of spawning fish may matter more than their number, but it is too soon to change the rules.
          reason: joins the managers who "plead that more study is needed," whom the author rebukes.
      solution: The passage attacks the assumption that a ton of small fish equals a ton of large ones, shows three ways in which older females matter more, and calls for rules that let some fish grow old. The main point includes both the finding and the recommendation. Check each half of a two-part choice against the text.
    - id: second-paragraph
      difficulty: -0.5
      stem: Which of the following best describes the organization of the second paragraph of the passage?
      key:
        text: Three objections to an assumption are presented, with the weightiest placed last.
        reason: follows "to begin with," "also" and "Most important."
      distractors:
        - text: An assumption is shown to hold for one species but to fail for two others.
          reason: treats the species as separate tests, though the assumption holds for none mentioned.
        - text: Two objections to an assumption are presented and are then answered by a third finding.
          reason: treats the point about timing as a reply, though it is another objection.
        - text: Three explanations of a finding are considered, and all but the last are rejected.
          reason: mistakes "Most important" for a rejection of the first two points, which stand.
        - text: A single experiment is described, and three conclusions are drawn from it.
          reason: credits all three points to Strand, who supplies just one.
      solution: The signposts give the structure. The assumption is wrong "to begin with" about numbers, wrong "also" about quality and, "most important," it ignores timing. These are three separate criticisms of one assumption, all on the same side, and the author tells you which counts most. The species are mentioned only as illustrations.
    - id: closing-tone
      difficulty: 0
      stem: The author's tone in the final paragraph of the passage is best described as
      key:
        text: insistent
        reason: fits "little excuse," "should" and the rebuke to those who would wait.
      distractors:
        - text: tentative
          reason: does not fit "little excuse" or the dismissal of pleas for more study.
        - text: detached
          reason: overlooks the author's open demand that the regulations be changed.
        - text: resigned
          reason: implies that nothing can be done, though two remedies are urged.
        - text: conciliatory
          reason: finds sympathy for managers in a paragraph that denies them any excuse.
      solution: The paragraph says that the findings "leave little excuse for present practice," states what "should" be done and warns managers against waiting for more study. That is the language of someone pressing for action now. It is critical, but an author who offers remedies has not despaired.
    - id: first-paragraph
      difficulty: 1.1
      stem: Which of the following best describes how the author treats the "convention" in the first paragraph, considered by itself?
      key:
        text: The author states what it presupposes and names a rule that is based on it.
        reason: matches "assumes" and "underlies," with the verdict held for the next paragraph.
      distractors:
        - text: The author traces it to an early regulation and explains why that regulation was first adopted.
          reason: reverses the relation, since the convention underlies the regulation.
        - text: The author identifies its central assumption and cites evidence that the assumption is false.
          reason: imports the evidence, which does not begin until the second paragraph.
        - text: The author grants that it was once useful while suggesting that it has become outdated.
          reason: supplies both a compliment and a criticism, and the paragraph contains neither.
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
        text: Regional accents have merged into fewer but increasingly distinct forms as a result of personal contact.
        reason: covers both what has happened to accents and why.
      distractors:
        - text: Broadcasting has eliminated the dialects of rural areas but has had little effect on the accents of large cities.
          reason: accepts broadcasting as the cause of the rural losses, which the third paragraph denies.
        - text: Broadcasting has sharpened regional accents rather than erased them, by giving speakers a standard to resist.
          reason: makes television the cause of a divergence with which it merely coincided.
        - text: Schools and commuting have brought about the uniformity of speech that broadcasting was expected to produce.
          reason: has the right causes but the wrong result, since city accents are moving apart.
        - text: The vocabulary of a language changes more rapidly than its pronunciation, because new words spread through the media.
          reason: raises a supporting contrast to the level of the main idea.
      solution: 'The passage corrects a prediction in two respects. Accents have not vanished: many small dialects have merged into a few large ones, which are diverging. And the force at work is conversation, through schools and commuting, and not the media. The most tempting wrong choice gets the cities right but leaves broadcasting responsible for the villages.'
    - id: first-paragraph
      difficulty: -0.9
      stem: In the context of the passage as a whole, the first paragraph serves mainly to
      key:
        text: introduce a belief that the author goes on to correct
        reason: fits a prediction "widely assumed to have come true" and then tested.
      distractors:
        - text: report a prediction that later evidence confirms on unexpected grounds
          reason: has the prediction come true, though large regional accents are flourishing.
        - text: distinguish two claims that are commonly confused
          reason: expects a distinction, but the paragraph only reports one line of reasoning.
        - text: describe a loss that the author goes on to show never occurred
          reason: denies the loss of rural dialects, which "have indeed disappeared."
        - text: pose a question that the author finally leaves open
          reason: confuses the opening prediction, which is refuted, with the closing question about video.
      solution: Phrases such as "It has been predicted," "the reasoning goes" and "is widely assumed" hold the idea at arm's length and show that it is not the author's. The next paragraph begins "Recordings tell a more interesting story." The opening thus sets up the view against which the rest of the passage argues.
    - id: third-paragraph
      difficulty: 0.9
      stem: Which of the following best describes the way in which the third paragraph is developed?
      key:
        text: A question is posed and answered, and two descriptions of the outcome are then both accepted.
        reason: matches the cause of the rural losses and "Both will be right."
      distractors:
        - text: An exception to a theory is acknowledged, and two observers' attempts to explain it are found wanting.
          reason: rejects the two observers, of whom the author says, "Both will be right."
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
        - text: mild regret, since her theory implies a clear answer
          reason: has the author wish for a forecast, though her reticence "seems wise."
        - text: approval, since the technology is too new to have been studied
          reason: has the right attitude but a ground that the author does not give.
        - text: understanding, since the question lies outside her field
          reason: excuses her on a false ground; accents and conversation are her subject.
        - text: surprise, since video so closely resembles broadcasting
          reason: overlooks the remark that video, "unlike broadcasting," involves an exchange.
      solution: 'The last sentence gives the attitude and its ground together: "Given the record of such forecasts, her reticence seems wise." The record in question is the failed prediction about radio with which the passage began. To call someone''s silence wise is to approve of it.'

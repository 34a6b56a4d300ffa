- id: shopping-cart-adoption
  text: |-
    When a grocer named Alden Voss introduced wheeled shopping carts in his stores in the 1930s, he expected them to be an immediate success. He had noticed that customers stopped shopping as soon as their hand baskets grew heavy, and he reasoned that people who could carry more would buy more. But on the first day, almost no one took a cart. Young men said that they were strong enough to carry a basket, and many women said that they had pushed enough baby carriages already. Only elderly customers used them.

    Voss first tried posting signs that explained the carts' advantages, with no effect. He then hired men and women of various ages to push carts through the aisles while pretending to shop. An employee at the entrance offered a cart to each arriving customer, pointing out that everyone else was using one. Within a few weeks the hired shoppers were no longer needed, and the size of the average purchase had risen considerably.

    Students of marketing draw a general lesson from such episodes. Inventors tend to assume that a product will be adopted if it is useful, and that people who reject it must have failed to understand it. But when a product is used in public, customers also consider what using it will say about them. In such cases, further explanation accomplishes little. What changes minds is evidence that people like themselves have already adopted it. The same reasoning suggests that products used in private, such as a new kind of mattress, can more safely be promoted on their merits alone.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: -0.9
      stem: The author's main purpose in the passage is to
      key:
        text: use an episode to illustrate a point about how new products are accepted
        reason: joins the story with the "general lesson" drawn from it.
      distractors:
        - text: criticize a merchant for using deception to increase his customers' spending
          reason: supplies a disapproval that the author never expresses.
        - text: trace the changes in the design of a familiar device
          reason: promises a history of design that is not given.
        - text: compare the shopping habits of older and younger customers
          reason: enlarges a detail of the first day.
        - text: argue that the usefulness of a product has no effect on its sales
          reason: overstates the lesson, which is that usefulness is not always enough.
      solution: Two paragraphs tell a story, and the third says what it shows. The purpose is the lesson, with the story as its example. The words "draw a general lesson" signal the move from example to point. That point is limited to products used in public, so a choice that dismisses usefulness altogether says more than the author does.
    - id: what-voss-noticed
      topicId: rc-detail
      difficulty: -1.6
      stem: According to the passage, Voss introduced the carts because he had observed that customers
      key:
        text: quit shopping once their baskets became heavy
        reason: restates the observation in the second sentence.
      distractors:
        - text: often brought baby carriages into his stores
          reason: distorts the remark that some women made afterward.
        - text: preferred stores that offered help at the entrance
          reason: borrows from his later tactic.
        - text: were mostly too elderly to carry a basket
          reason: misuses the fact that the elderly were the first to take carts.
        - text: tended to imitate the behavior of other shoppers
          reason: gives the idea behind his remedy, not his reason for the carts.
      solution: The words "He had noticed" in the first paragraph introduce the observation that led to the carts. Keep the order of events straight. The heavy baskets came before the carts and prompted them; the remarks about baby carriages, the elderly users, and the hired shoppers all came afterward.
    - id: why-signs-failed
      topicId: rc-inference
      difficulty: -0.4
      stem: The passage suggests that Voss's signs had no effect because they
      key:
        text: did not address customers' concern about how they would look
        reason: applies the last paragraph's point that explanation does not help when image is the obstacle.
      distractors:
        - text: were posted where few arriving customers could see them
          reason: invents a fact about their location.
        - text: described the advantages of the carts in language that was confusing
          reason: assumes a failure of understanding, the mistake that inventors are said to make.
        - text: were put up before enough carts were available
          reason: supposes a shortage, although carts stood unused.
        - text: revealed that he hoped customers would spend more
          reason: attributes to the signs a message that is not reported.
      solution: 'Customers refused the carts for fear of seeming weak or of seeming to push a baby carriage. Signs about usefulness answered an objection that nobody had. The last paragraph supplies the principle: when a product is used in public, people consider what it says about them, and "further explanation accomplishes little." The signs were just such an explanation.'
    - id: similar-tactic
      topicId: rc-function
      difficulty: -0.2
      stem: Which of the following is most similar to the method by which Voss succeeded?
      key:
        text: A maker of bicycle helmets pays students to wear them around a campus.
        reason: likewise shows reluctant customers that people like them use a visible product.
      distractors:
        - text: A maker of mattresses lets buyers return them after a month's trial.
          reason: reduces financial risk for a product used in private.
        - text: A maker of hearing aids publishes test results showing how well they work.
          reason: explains merits, as the failed signs did.
        - text: A maker of umbrellas cuts its prices at the start of the rainy season.
          reason: relies on price, which played no part in the story.
        - text: A maker of luggage adds wheels to its suitcases to make them easier to move.
          reason: resembles the invention and not the way it was promoted.
      solution: 'State the method in general terms: hire ordinary-looking people to be seen using the product. Then find the same method in another setting. Helmets, like carts, are useful, are worn where others can see, and may be refused out of embarrassment. The question asks about the method that succeeded, so a match with the signs does not count.'
- id: moving-and-school
  text: |-
    Sociologists who study residential mobility have repeatedly found that children who frequently change homes do worse in school than children who stay put, and some have urged policies to discourage families from moving. The association is not in doubt. But families that move frequently are also more likely to have suffered a divorce or the loss of a job, and these events might harm children whether or not a move followed.

    To isolate the effect of moving itself, Daniela Oyelaran examined the records of children whose parents serve in the army. Such families are transferred every few years according to the army's needs, on a schedule unrelated to their private circumstances. She found that children who had been transferred more often scored no lower on standardized tests than those who had been transferred less often, with one exception: moves that took place during the school year, rather than in the summer, were followed by a modest decline, chiefly in mathematics. Oyelaran attributes this to the cumulative nature of the subject. A student who misses a unit on fractions because two schools teach it in different months will be hampered in much of what follows, whereas one who misses a novel can simply read the next.

    Oyelaran is careful to note that army families move under unusually favorable conditions. A parent's income is secure, housing is arranged in advance, and the receiving schools are accustomed to newcomers. Her findings thus show that moving need not be harmful, not that it never is. Still, they suggest that money spent on keeping families at one address might do more good if it were spent on the troubles that cause them to leave it.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: 0.1
      stem: The passage is primarily concerned with discussing
      key:
        text: a study designed to determine whether an association reflects a cause
        reason: describes Oyelaran's attempt to isolate the effect of moving.
      distractors:
        - text: the special difficulties faced by the children of parents in the army
          reason: mistakes the sample for the subject.
        - text: evidence that a widely reported association does not actually exist
          reason: conflicts with "The association is not in doubt."
        - text: the reasons that mathematics is harder to teach than literature
          reason: expands one explanation of one result.
        - text: a disagreement about the accuracy of standardized tests
          reason: introduces a dispute that is absent.
      solution: The first paragraph asks whether moving itself harms children, the second reports a test, and the third weighs it. Army families matter only because their moves are not prompted by private troubles. The author accepts from the start that movers do worse in school; the open question is whether the moving is to blame.
    - id: favorable-conditions
      topicId: rc-detail
      difficulty: -0.5
      stem: "The passage mentions each of the following as true of army families' moves EXCEPT:"
      key:
        text: They usually take place during the summer.
        reason: is never stated; the passage distinguishes summer moves without saying how common they are.
      distractors:
        - text: They occur at intervals of a few years.
          reason: is stated in the second paragraph.
        - text: They do not put a parent's income at risk.
          reason: is stated in the third paragraph.
        - text: They are made to housing arranged beforehand.
          reason: is listed among the favorable conditions.
        - text: They bring children to schools used to new students.
          reason: is the last of the favorable conditions.
      solution: "Check off the four that appear: one in the second paragraph and three in a single sentence of the third. The remaining choice uses the passage's words to make a claim that it does not make. In an EXCEPT question the answer need not be contradicted; it need only be absent. Oyelaran compares summer moves with moves during the school year, but never says which kind is more frequent."
    - id: common-schedule
      topicId: rc-inference
      difficulty: 0.7
      stem: If Oyelaran's explanation of the decline in mathematics is correct, that decline would most likely be smallest among children who
      key:
        text: moved between schools that teach topics on the same schedule
        reason: would miss no unit, which removes the cause that she proposes.
      distractors:
        - text: moved in the middle of the school year rather than near its start
          reason: would still be exposed to mismatched schedules.
        - text: had earned especially high scores in reading before they moved
          reason: have a strength that her explanation does not involve.
        - text: moved to a school only a short distance from their former one
          reason: might still meet a different order of topics.
        - text: had parents who were told of the transfer well in advance
          reason: would have notice but the same gap in instruction.
      solution: She blames units missed when two schools teach them in different months. Remove that difference and the decline should shrink. If both schools teach fractions in the same month, a child who moves between them picks up where he or she left off. Distance, notice, and reading ability play no part in her account.
    - id: schedule-unrelated
      topicId: rc-function
      difficulty: 0.6
      stem: The author notes that transfers follow a schedule "unrelated to their private circumstances" in order to
      key:
        text: indicate why the study avoids a weakness of the earlier research
        reason: shows that these moves are not entangled with divorce or job loss.
      distractors:
        - text: suggest that the army gives too little weight to the needs of children
          reason: reads a complaint into a point about method.
        - text: acknowledge that the findings may not apply to other families
          reason: confuses this remark with the caution in the last paragraph.
        - text: explain why some of the moves were followed by lower test scores
          reason: attaches the remark to the exception rather than to the design.
        - text: show that army families seldom experience divorce
          reason: mistakes independence from such events for their absence.
      solution: Earlier studies could not separate moving from the troubles that prompt it. Moves ordered for unrelated reasons make the separation possible. The paragraph opens with its purpose, "To isolate the effect of moving itself," and this detail explains how the choice of army families achieves it.
- id: oral-formulas
  text: |-
    Scholars once took the repeated phrases of the Karsian heroic poems, in which dawn is always "gray-mantled" and every ship "well-benched," for signs of a primitive taste. Fieldwork among living singers in the twentieth century suggested a better explanation: a poet who composes while performing needs a stock of ready-made phrases that fit the meter. Since transcripts of such performances proved dense with formulas, and the works of literate poets comparatively free of them, it seemed that one could determine how any ancient poem had been composed simply by counting. By this test the Karsian poems were declared to be records of oral performance, and therefore witnesses to a tradition older than the arrival of writing and of the foreign clergy who brought it.

    The difficulty, as Edda Marwick pointed out, is that several Karsian poems are close translations of Latin saints' lives, evidently made with the original open on the desk, and these are as formulaic as any of the heroic poems. The fieldwork had shown that oral poets use formulas; that only oral poets do so had been inferred from a sample of literate poets who all belonged to cultures that prized novelty of expression. Where an audience's idea of poetry had been formed by singers, a writer would have had every reason to sound like one.

    Marwick is sometimes said to have proved that the heroic poems were composed in writing by clerics. She proved nothing of the kind, nor did she claim to. Indeed, her argument presupposes that an oral tradition once flourished, since a style so well fitted to the needs of improvisation is unlikely to have been devised by people who had no such needs. What she removed was the warrant for passing from the antiquity of the style to the antiquity of any poem composed in it, and with it the confidence of historians who had been mining those poems for the customs of a preliterate age.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: 1.4
      stem: The passage is primarily concerned with
      key:
        text: specifying what a scholar's criticism of a method does and does not establish
        reason: covers Marwick's objection and the last paragraph's account of its reach.
      distractors:
        - text: presenting evidence that a group of poems was composed in writing by clerics
          reason: states the misreading that the author corrects.
        - text: defending the artistic merit of poems once dismissed as primitive
          reason: takes up an opening remark that is not pursued.
        - text: questioning the accuracy of fieldwork conducted among living singers
          reason: misplaces the fault, which lies in an inference from the fieldwork.
        - text: tracing the influence of Latin literature on the style of a native poetic tradition
          reason: reverses the direction; the translations adopted the native style.
      solution: The paragraphs give a test, Marwick's objection to it, and a careful statement of what follows. The author's own contribution is that last step. She showed that formulas do not prove oral composition. She did not show that the poems were written, and the author insists on the difference.
    - id: translations
      topicId: rc-detail
      difficulty: 0.9
      stem: The passage states which of the following about the Karsian translations of saints' lives?
      key:
        text: They use formulas no less heavily than the heroic poems do.
        reason: restates "as formulaic as any of the heroic poems."
      distractors:
        - text: They were composed earlier than most of the heroic poems.
          reason: gives a relative date that the passage does not.
        - text: They take their repeated phrases from the Latin originals.
          reason: assigns the formulas a source that is never suggested.
        - text: They were intended for an audience that prized novelty.
          reason: applies to them a description of other cultures.
        - text: They were dictated by singers in the course of performance.
          reason: conflicts with their being made with the original on the desk.
      solution: 'The first sentence of the second paragraph makes two points about the translations: they were produced in writing, and they are just as formulaic. "As formulaic as" and "no less heavily" express the same comparison. This fact is the heart of Marwick''s objection, since it shows that a written work can pass the supposed test of oral composition.'
    - id: few-formulas
      topicId: rc-inference
      difficulty: 2.4
      stem: The passage suggests that, even if Marwick's argument is accepted, counting formulas could still provide good grounds for concluding that
      key:
        text: a poem containing very few of them was not composed in performance
        reason: relies only on the finding that oral poets need formulas, which she leaves intact.
      distractors:
        - text: a poem containing very many of them is older than one containing fewer
          reason: passes from style to date, the step that she removed.
        - text: a poem containing very many of them was not translated from another language
          reason: is refuted by the saints' lives.
        - text: a poem containing very few of them came from a culture that never had singers
          reason: goes too far, since a culture may once have had singers and later prized novelty.
        - text: a poem containing very many of them describes the customs of a preliterate age
          reason: is the historians' assumption, which has lost its warrant.
      solution: Marwick denies that only oral poets use formulas; she accepts that oral poets do. So many formulas prove nothing about composition, but their absence still rules out improvisation.
    - id: presupposes
      topicId: rc-function
      difficulty: 1.9
      stem: The author's remark that the style is "well fitted to the needs of improvisation" serves primarily to
      key:
        text: support the claim that the style arose among oral poets, whoever later used it
        reason: gives the reason for believing that an oral tradition once flourished.
      distractors:
        - text: suggest that the heroic poems are more likely than the translations to be oral
          reason: applies to particular poems a point that the author confines to the style.
        - text: expose an inconsistency between Marwick's evidence and her conclusion
          reason: treats as a criticism what is offered as a clarification of her view.
        - text: explain why literate poets found the style easier to use than any other
          reason: gives writers a motive other than the stated one, their audience's expectations.
        - text: restore confidence in the poems as sources for early customs
          reason: contradicts the sentence that follows.
      solution: The remark follows "since" and supports the statement that an oral tradition existed. The next sentence then separates the age of the style from the age of any poem. A tool shows who first needed it, not who last used it.

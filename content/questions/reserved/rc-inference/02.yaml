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
        text: draw a general lesson from the introduction of one product
        reason: joins the story with the "general lesson" drawn from it.
      distractors:
        - text: question the lesson usually drawn from a well-known episode
          reason: has the author doubting a lesson that the last paragraph accepts and extends.
        - text: weigh two explanations of a product's eventual failure
          reason: misreports the outcome, since the carts succeeded within a few weeks.
        - text: show how customers' objections led to a better design
          reason: supposes a redesign, although Voss changed only how the carts were promoted.
        - text: describe an exception to a general rule of marketing
          reason: reverses the story's role, which is to illustrate the rule for public products.
      solution: Two paragraphs tell a story, and the third says what it shows. The purpose is the lesson, with the story as its example. The words "draw a general lesson" signal the move from example to point. The author accepts that lesson and offers no rival to it, so a choice that describes a dispute or an exception misses the purpose.
    - id: what-voss-noticed
      topicId: rc-detail
      difficulty: -1.6
      stem: According to the passage, Voss introduced the carts because he had observed that customers
      key:
        text: stopped shopping when their baskets got heavy
        reason: restates the observation in the second sentence.
      distractors:
        - text: bought more the longer they stayed in a store
          reason: substitutes time in the store for the weight that customers could carry.
        - text: were embarrassed to ask for help with baskets
          reason: moves a concern about appearances to the period before the carts were offered.
        - text: avoided the heaviest goods
          reason: alters the observation, which was that people stopped shopping altogether once loaded.
        - text: tended to imitate the behavior of other shoppers
          reason: gives the idea behind his remedy, not his reason for the carts.
      solution: The words "He had noticed" in the first paragraph introduce the observation that led to the carts. Keep the order of events straight. The heavy baskets came before the carts and prompted them; the customers' embarrassment and their imitation of the hired shoppers both came afterward.
    - id: why-signs-failed
      topicId: rc-inference
      difficulty: -0.4
      stem: The passage suggests that Voss's signs had no effect because they
      key:
        text: ignored customers' worries about how they would look
        reason: applies the last paragraph's point that explanation does not help when image is the obstacle.
      distractors:
        - text: appealed to customers' pride instead of their convenience
          reason: reverses the content of the signs, which explained the carts' practical advantages.
        - text: did not make clear how the carts were to be used
          reason: makes the inventor's mistake of assuming that people who refuse have failed to understand.
        - text: were seen only after customers had taken baskets
          reason: supposes poor placement, though the passage says nothing of where the signs stood.
        - text: revealed that he hoped customers would spend more
          reason: attributes to the signs a message that is not reported.
      solution: 'Customers refused the carts for fear of seeming weak or of seeming to push a baby carriage. Signs about usefulness answered an objection that nobody had. The last paragraph supplies the principle: when a product is used in public, people consider what it says about them, and "further explanation accomplishes little." The signs were just such an explanation.'
    - id: similar-tactic
      topicId: rc-function
      difficulty: -0.2
      stem: Which of the following is most similar to the method by which Voss succeeded?
      key:
        text: A maker of bicycle helmets pays students to wear them on campus.
        reason: likewise shows reluctant customers that people like them use a visible product.
      distractors:
        - text: A maker of mattresses lets buyers return them after a month's trial.
          reason: reduces financial risk for a product used in private.
        - text: A maker of hearing aids redesigns them to be nearly invisible.
          reason: answers embarrassment by hiding the product, whereas Voss showed others using it.
        - text: A maker of walking sticks has a famous surgeon recommend them.
          reason: relies on an authority, while Voss relied on people like the customers themselves.
        - text: A maker of umbrellas hands them out free at a station.
          reason: copies the offer at the entrance but omits the staged users that made it work.
      solution: 'State the method in general terms: hire ordinary-looking people to be seen using the product. Then find the same method in another setting. Helmets, like carts, are useful, are worn where others can see, and may be refused out of embarrassment. Other ways of overcoming reluctance, however sensible, are not the one that Voss used.'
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
        text: an attempt to find out whether an association reflects a cause
        reason: describes Oyelaran's attempt to isolate the effect of moving.
      distractors:
        - text: a study that traces a familiar harm to an unexpected policy
          reason: blames a policy, though the army's transfers serve only as a test case.
        - text: evidence that a widely reported association does not actually exist
          reason: conflicts with "The association is not in doubt."
        - text: two studies that draw opposite lessons from the same records
          reason: invents shared data; Oyelaran examined a different group from the earlier researchers.
        - text: the reasons that one group is immune to a common harm
          reason: makes the closing caution about army families into the subject of the whole.
      solution: The first paragraph asks whether moving itself harms children, the second reports a test, and the third weighs it. Army families matter only because their moves are not prompted by private troubles. The author accepts from the start that movers do worse in school; the open question is whether the moving is to blame.
    - id: favorable-conditions
      topicId: rc-detail
      difficulty: -0.5
      stem: "The passage mentions each of the following as true of army families' moves EXCEPT:"
      key:
        text: They usually take place between school years.
        reason: is never stated; the passage distinguishes summer moves without saying how common they are.
      distractors:
        - text: They occur at intervals of a few years.
          reason: is stated in the second paragraph.
        - text: They are timed without regard to family events.
          reason: "is stated: the schedule is unrelated to the families' private circumstances."
        - text: They involve no search for somewhere to live.
          reason: is stated in the last paragraph, which says that housing is arranged in advance.
        - text: They lead to schools where new students are common.
          reason: is stated in the last paragraph, where the schools are accustomed to newcomers.
      solution: "Check off the four that appear: two in the second paragraph and two in a single sentence of the third. The remaining choice uses the passage's words to make a claim that it does not make. In an EXCEPT question the answer need not be contradicted; it need only be absent. Oyelaran compares summer moves with moves during the school year, but never says which kind is more frequent."
    - id: common-schedule
      topicId: rc-inference
      difficulty: 0.7
      stem: If Oyelaran's explanation of the decline in mathematics is correct, that decline would most likely be smallest among children who
      key:
        text: moved between schools that follow the same syllabus and calendar
        reason: would miss no unit, which removes the cause that she proposes.
      distractors:
        - text: moved together with several of their former classmates
          reason: would ease social disruption, while her explanation concerns missed units of instruction.
        - text: had moved often enough to be used to changing schools
          reason: credits practice at moving, which would not supply a unit that was never taught.
        - text: moved to schools that were further along in the course
          reason: describes the very children who would miss a unit and be hampered afterward.
        - text: had parents who were told of the transfer well in advance
          reason: would have notice but the same gap in instruction.
      solution: She blames units missed when two schools teach them in different months. Remove that difference and the decline should shrink. If both schools teach fractions in the same month, a child who moves between them picks up where he or she left off. Friends, advance notice, and practice at moving play no part in her account.
    - id: schedule-unrelated
      topicId: rc-function
      difficulty: 0.6
      stem: The author notes that transfers follow a schedule "unrelated to their private circumstances" in order to
      key:
        text: indicate how the study avoids a weakness of earlier research
        reason: shows that these moves are not entangled with divorce or job loss.
      distractors:
        - text: explain why some of the moves fell during the school year
          reason: names a side effect of the schedule, not the reason that the author mentions it.
        - text: acknowledge that the findings may not apply to other families
          reason: confuses this remark with the caution in the last paragraph.
        - text: suggest that involuntary moves are the hardest on children
          reason: implies a special hardship, though army moves are called unusually favorable.
        - text: show that army families are spared divorce and similar troubles
          reason: confuses troubles that do not prompt the moves with troubles that do not occur.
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
        text: clarifying the consequences of a scholar's objection to a test
        reason: covers Marwick's objection and the last paragraph's account of its reach.
      distractors:
        - text: presenting evidence that a group of poems was composed in writing by clerics
          reason: states the misreading that the author corrects.
        - text: defending a test against a scholar's apparent counterexample
          reason: puts the author on the wrong side, since Marwick's objection is accepted.
        - text: exposing an assumption that undermines a scholar's own argument
          reason: misreads the remark on what Marwick presupposes, which limits her claim without faulting it.
        - text: reconciling two accounts of how a poetic style originated
          reason: supposes a dispute over the style's origin, which both sides take to be oral.
      solution: The paragraphs give a test, Marwick's objection to it, and a careful statement of what follows. The author's own contribution is that last step. She showed that formulas do not prove oral composition. She did not show that the poems were written, and the author insists on the difference.
    - id: translations
      topicId: rc-detail
      difficulty: 0.9
      stem: The passage states which of the following about the Karsian translations of saints' lives?
      key:
        text: They are as full of formulas as the heroic poems are.
        reason: restates "as formulaic as any of the heroic poems."
      distractors:
        - text: They were composed earlier than most of the heroic poems.
          reason: gives a relative date that the passage does not.
        - text: They use formulas that do not fit the meter.
          reason: invents a difference from the heroic poems, to which they are said to be similar.
        - text: They were written to be sung by traditional performers.
          reason: goes beyond the statement that a writer had reason to sound like a singer.
        - text: They depart freely from their Latin originals.
          reason: contradicts their description as close translations made with the original at hand.
      solution: 'The first sentence of the second paragraph makes two points about the translations: they were produced in writing, and they are just as formulaic. "As formulaic as" and "no less heavily" express the same comparison. This fact is the heart of Marwick''s objection, since it shows that a written work can pass the supposed test of oral composition.'
    - id: few-formulas
      topicId: rc-inference
      difficulty: 2.4
      stem: The passage suggests that, even if Marwick's argument is accepted, counting formulas could still provide good grounds for concluding that
      key:
        text: a poem with very few of them was not composed in performance
        reason: relies only on the finding that oral poets need formulas, which she leaves intact.
      distractors:
        - text: a poem containing very many of them is older than one containing fewer
          reason: passes from style to date, the step that she removed.
        - text: a poem with very many of them was at least meant to be performed aloud
          reason: infers a use from the style, though a writer might adopt it simply to sound poetic.
        - text: a poem with very many of them preserves material older than its written text
          reason: passes from the age of the style to that of the content, the step Marwick blocked.
        - text: a poem with very few of them came from a culture without singers
          reason: goes too far, since a writer could depart from the singers' style where it existed.
      solution: Marwick denies that only oral poets use formulas; she accepts that oral poets do. So many formulas prove nothing about composition, but their absence still rules out improvisation.
    - id: presupposes
      topicId: rc-function
      difficulty: 1.9
      stem: The author's remark that the style is "well fitted to the needs of improvisation" serves primarily to
      key:
        text: support the claim that an oral tradition once existed
        reason: gives the reason for believing that an oral tradition once flourished.
      distractors:
        - text: suggest that the heroic poems, unlike the translations, were oral
          reason: passes from the style to particular poems, the very step that Marwick blocked.
        - text: expose an inconsistency between Marwick's evidence and her conclusion
          reason: treats as a criticism what is offered as a clarification of her view.
        - text: explain why writers found the style convenient to adopt
          reason: misplaces the convenience; writers had no such needs and were following audience taste.
        - text: concede that counting formulas can still date a poem
          reason: restores the warrant that the final sentence says Marwick removed.
      solution: The remark follows "since" and supports the statement that an oral tradition existed. The next sentence then separates the age of the style from the age of any poem. A tool shows who first needed it, not who last used it.

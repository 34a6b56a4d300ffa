- id: completion-estimates
  text: |-
    People who are asked how long a task will take usually give an answer that proves too short. Students underestimate the time needed to write an essay, and homeowners the time needed to paint a room. Curiously, the error persists even among people who know that their similar projects have run late in the past.

    Psychologist Hana Brandvold argues that the cause lies in the way predictions are made. A person planning a task imagines the steps that lead to its completion and adds up the time for each. What this method leaves out is everything that is not a step: the unexpected visitor, the missing tool, the day lost to a cold. Any one such interruption is unlikely, but it is very likely that some interruption will occur. And because each past delay had its own particular cause, people dismiss it as an accident that will not be repeated.

    In one experiment, Brandvold asked office workers to predict when they would finish a report. She also gave a colleague of each worker a record of that worker's previous completion times, but no details of the new assignment, and asked the colleague for a prediction. The workers finished, on average, four days later than they had predicted. Their colleagues' estimates were off by only one day. Offering the workers a cash prize for accuracy did not reduce their error, a result suggesting that they were not merely trying to impress anyone with their speed.

    Brandvold's advice is simple. Rather than asking how a project will unfold, planners should ask how long projects like it have usually taken.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: -1.1
      stem: The passage is chiefly concerned with presenting which of the following?
      key:
        text: One psychologist's explanation of a common error and a way to avoid it
        reason: covers Brandvold's account, her evidence, and her advice.
      distractors:
        - text: Two explanations of a common error and an attempt to reconcile them
          reason: supposes a reconciliation, though the one rival explanation is simply ruled out.
        - text: A method for reducing interruptions in the workplace
          reason: confuses predicting delays with preventing them.
        - text: Evidence that an apparent error serves a useful purpose
          reason: finds a benefit in the error, which the passage never suggests.
        - text: A standard remedy for an error and the reasons it fails
          reason: has the remedy failing, although consulting past records worked well.
      solution: The passage names an error, explains it, tests the explanation, and ends with advice. Only one choice describes that whole course. The error is underestimating how long tasks take, and the remedy is to consult the record of similar tasks. The experiment and the prize are evidence along the way and are too narrow to be the subject.
    - id: past-delays
      topicId: rc-detail
      difficulty: -1.2
      stem: According to Brandvold, people fail to learn from their past delays because they
      key:
        text: regard each delay as an accident that will not recur
        reason: restates the last sentence of the second paragraph.
      distractors:
        - text: quickly forget that their earlier projects were finished late
          reason: conflicts with the statement that they know of their past lateness.
        - text: remember the time spent working but not the time spent waiting
          reason: offers a fault of memory, though people know that their projects ran late.
        - text: allow for the last interruption but not for the next
          reason: has people adjusting for a past delay, which they are said to dismiss.
        - text: expand each task to fill the time allowed
          reason: describes a cause of slowness that Brandvold never mentions.
      solution: Look for "past delay" in the second paragraph. Each had its own cause, so people dismiss it as an accident. The first paragraph has already said that people know their projects have run late, so the trouble is not memory. They remember the delays and explain each one away as a special case.
    - id: colleagues
      topicId: rc-inference
      difficulty: -0.3
      stem: The results of Brandvold's experiment most strongly suggest which of the following?
      key:
        text: A person's past record can predict fairly well when a new task will be finished.
        reason: follows, since colleagues without the details were off by only a day.
      distractors:
        - text: People judge others more pessimistically than the facts warrant.
          reason: treats the colleagues as too gloomy, though they were off by only one day.
        - text: Predictions are most accurate when a past record is combined with details of the task.
          reason: describes a combination that the experiment, as reported, never tested.
        - text: People who predict a colleague's completion time accurately also predict their own accurately.
          reason: goes beyond the data; the colleagues did not predict their own work.
        - text: People correct their estimates when an error would cost them something.
          reason: conflicts with the finding that a cash prize did not reduce the error.
      solution: Compare what each group knew with how well it did. The colleagues had only past records and were much more accurate than the workers who knew the assignment. An error of one day against an error of four shows that the record alone served well. Whether adding the details would have improved the colleagues' estimates was never tested.
    - id: cash-prize
      topicId: rc-function
      difficulty: -0.5
      stem: The author mentions the cash prize offered to the workers primarily in order to
      key:
        text: show that the workers were not simply boasting
        reason: fits the remark that they were not merely trying to impress.
      distractors:
        - text: suggest that a reward can distort the behavior being measured
          reason: gives the prize an effect, although it left the error unchanged.
        - text: rule out the possibility that they had forgotten past delays
          reason: picks the wrong rival, since a prize tests motive and not memory.
        - text: account for the greater accuracy of their colleagues' estimates
          reason: misassigns the prize, which was offered to the workers.
        - text: identify a weakness in the experiment
          reason: treats as a flaw a condition that strengthens Brandvold's explanation.
      solution: The sentence states its own point. If workers were knowingly boasting, a reward for accuracy would have changed their answers; it did not, so the error seems sincere. Researchers often add a condition in order to eliminate a rival explanation. With boasting excluded, Brandvold's own account, that people leave interruptions out of their plans, is left standing.
- id: highway-franchises
  text: |-
    When a company licenses its brand to franchisees, it usually keeps some outlets under its own management. The standard explanation of which outlets it keeps concerns supervision. A salaried manager has less reason to work hard than a franchisee, who pockets an outlet's profits, and so must be watched more closely; companies therefore operate the outlets that are cheap to visit, near headquarters or clustered in cities, and franchise the remote ones.

    This account fits most of the evidence, but not all. In a study of restaurant chains, Priya Raghunathan found that outlets beside major highways, though often very remote, were more likely than any others to be company-operated. She explains the exception by noting that the franchisee's appetite for profit can work against the chain. A franchisee who skimps on cleaning or portions keeps all of the savings. If the disappointed customers are local residents, the franchisee also bears most of the cost, since they stop coming. But if they are travelers who would never have returned in any case, the cost falls on the chain's other outlets, which those travelers will avoid in the future. Where repeat business is rare, a salaried manager's comparative indifference to profit becomes a virtue.

    Raghunathan's argument implies that the choice between the two arrangements depends on which is the greater danger at a given site, too little effort or too much economizing. It also yields a prediction. Online reviews now allow travelers to learn about a particular outlet before they stop, in effect making one traveler's experience the next one's memory. If she is right, chains should be growing more willing to franchise their highway locations.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: 0.3
      stem: The primary purpose of the passage as a whole is to
      key:
        text: explain a finding that a generally successful account does not predict
        reason: describes the highway exception and Raghunathan's treatment of it.
      distractors:
        - text: show that an apparent exception to an account rests on faulty data
          reason: dismisses the highway finding, which the passage accepts and explains.
        - text: report the confirmation of a prediction made by a new account
          reason: treats the closing prediction as tested, though no result is given.
        - text: explain why a once accurate account has become outdated
          reason: has the standard account expiring, although it still fits most of the evidence.
        - text: contrast two scholars' interpretations of a study
          reason: requires a second interpreter of the study, and there is none.
      solution: 'The pivot is "fits most of the evidence, but not all." What follows explains the exception and draws out its implications. The author keeps the standard account and adds to it: the last paragraph treats too little effort and too much economizing as two dangers to be weighed. Nothing is overthrown, and no advice is given.'
    - id: standard-account
      topicId: rc-detail
      difficulty: -0.1
      stem: According to the standard explanation described in the passage, companies tend to franchise remote outlets because
      key:
        text: salaried managers there would be costly to supervise
        reason: restates the point that managers must be watched and remote sites are costly to visit.
      distractors:
        - text: the company would rather have others bear the risk of an uncertain site
          reason: offers the sharing of risk, whereas the standard explanation concerns supervision.
        - text: poor service there does little harm to the chain's other outlets
          reason: draws on Raghunathan's concern with reputation, not on the standard explanation.
        - text: franchisees know more than the company does about local tastes
          reason: gives a plausible reason that is never mentioned.
        - text: franchisees supply capital that the company lacks
          reason: gives a financial motive for franchising that the passage never mentions.
      solution: The first paragraph says that the standard explanation "concerns supervision." Companies keep the outlets that are cheap to visit and franchise the others. A franchisee keeps the profits and so works hard without being watched, which is most valuable where watching is costly. The question specifies the standard explanation, so anything from the second paragraph is out of bounds.
    - id: reviews
      topicId: rc-inference
      difficulty: 1
      stem: The prediction in the last paragraph depends on the idea that online reviews have which of the following effects?
      key:
        text: They cause a badly run outlet to lose more of its own future customers.
        reason: explains why a highway franchisee would now behave like one with local customers.
      distractors:
        - text: They make travelers more likely to return to an outlet that they liked.
          reason: takes "memory" literally, though reviews inform new travelers without bringing old ones back.
        - text: They reduce the expense that a chain incurs in monitoring the effort of its salaried managers.
          reason: would favor company operation, the opposite of the prediction.
        - text: They spread the damage done by one outlet more widely across the chain.
          reason: would worsen the problem and make chains less willing to franchise.
        - text: They make a familiar brand less valuable to a franchisee.
          reason: concerns the franchisee's demand for a brand, not the temptation to skimp.
      solution: "Highway franchisees skimp because other outlets pay for it. Reviews of a particular outlet drive away that outlet's own future customers, so the reason for not franchising fades. A bad review does what a local customer's memory does: it makes skimping costly to the outlet that skimps."
    - id: analogous-site
      topicId: rc-function
      difficulty: 0.7
      stem: Raghunathan's reasoning suggests that, in the absence of online reviews, a chain of coffee shops would have the strongest reason to operate, rather than franchise, a remote outlet located
      key:
        text: at the entrance to a famous scenic landmark
        reason: matches the highway case, in which repeat business is rare.
      distractors:
        - text: in a small town where residents have no other coffee shop
          reason: lacks competition, but its customers are local residents who can stop coming.
        - text: in a factory whose workers have only a short break
          reason: serves the same people daily, so a franchisee would bear the cost of skimping.
        - text: beside a highway exit used mainly by daily commuters
          reason: copies the highway setting but not the feature that matters.
        - text: on a campus that is empty every summer
          reason: has seasonal trade, but the students are repeat customers during the year.
      solution: Carry over the principle and not the scenery. The company should run the outlets whose customers would not return anyway, since a franchisee there loses nothing by skimping. For each site, ask whether a disappointed customer could punish the outlet by staying away. Commuters, factory workers, students, and townspeople all could. A tourist who was never coming back cannot.
- id: altarpiece-contracts
  text: |-
    Art historians have commonly explained the disappearance of gold backgrounds from fifteenth-century altarpieces in the city of Varenza as a consequence of painters' growing interest in naturalism: a flat sheet of gold cannot be made to look like a receding landscape. Lucan Desrosiers, working from contracts rather than pictures, proposes that the initiative lay with purchasers. Early contracts stipulate the weight of gold and the grade of blue pigment to be used; later ones say little of materials but insist that the principal figures be painted by the master's own hand. As commercial fortunes multiplied, Desrosiers argues, gold ceased to distinguish the old families who commissioned altarpieces from anyone else with money. The skill of a celebrated master, by contrast, was in fixed supply, and recognizing it required an education that could not be quickly bought.

    The argument is ingenious, and the shift in the contracts is beyond dispute. But a contract records what one party fears the other may fail to do, which is not necessarily what that party values most. Early in the century, when a master worked with one or two assistants, his participation could be taken for granted, while the opportunity to adulterate costly materials was considerable. By its end, the leading masters ran shops of twenty and accepted commissions in several cities at once, and the painters' guild had begun to assay pigments and gold leaf itself. Purchasers whose tastes had not changed at all would have had reason to rewrite their contracts in just the way Desrosiers describes.

    This does not restore the older explanation, which never made clear why purchasers should have paid for painters' experiments. And the gold did, after all, disappear. Desrosiers might yet secure his case by showing that the old families abandoned it first, and that they did so while newly rich purchasers were still demanding it. His contracts name the purchasers; he has so far sorted them only by date.
  questions:
    - id: purpose
      topicId: rc-main-idea
      difficulty: 1.2
      stem: The author's primary purpose in the passage is to
      key:
        text: argue that a scholar has not yet proved his hypothesis
        reason: fits both the rival reading of the contracts and the suggested further test.
      distractors:
        - text: show that a scholar's evidence better supports the view that he rejects
          reason: overlooks the statement that the criticism does not restore the older explanation.
        - text: reconcile two explanations by assigning them to different periods
          reason: proposes a compromise, whereas the author finds both explanations unproven.
        - text: propose that changes in workshops caused a change in the style of altarpieces
          reason: applies to the paintings a cause that the author applies only to the contracts.
        - text: accept a scholar's conclusion while supplying better evidence for it
          reason: has the author supplying evidence that is only suggested as a future test.
      solution: The author accepts Desrosiers's facts, shows that they have another explanation, and says how he "might yet secure his case." The verdict is unproved rather than false. Sorting the contracts by purchaser is the step that could supply the missing proof.
    - id: skill-distinguishes
      topicId: rc-detail
      difficulty: 0.8
      stem: According to the passage, Desrosiers holds that a master's skill appealed to Varenza's old families in part because
      key:
        text: the newly rich could not quickly learn to appreciate it
        reason: paraphrases "an education that could not be quickly bought."
      distractors:
        - text: it displayed their wealth without seeming to do so
          reason: supplies a wish for discretion, while his point is that wealth no longer distinguished them.
        - text: it was more difficult to counterfeit than costly materials were
          reason: borrows the concern with adulteration from the author's reply.
        - text: it made their altarpieces more lifelike than earlier ones
          reason: borrows the interest in naturalism from the older explanation, which Desrosiers sets aside.
        - text: their long ties to the masters gave them first claim on it
          reason: invents privileged access; the stated barrier was the education needed to recognize skill.
      solution: "The first paragraph ends with Desrosiers's two reasons: skill was in fixed supply, and recognizing it took an education. Keep his view apart from the other two in the passage. The families wanted something that money alone could not obtain, since gold had ceased to set them apart from the newly rich."
    - id: early-silence
      topicId: rc-inference
      difficulty: 2.1
      stem: The author would be most likely to agree with which of the following statements about the early contracts?
      key:
        text: They do not show that purchasers cared little about who painted the figures.
        reason: applies the principle that contracts omit what can be taken for granted.
      distractors:
        - text: They specify materials in detail because skill was too difficult to define in writing.
          reason: gives another reason for their silence; the author's is that the master's hand was assumed.
        - text: They reveal more about what painters wished to supply than about what purchasers feared.
          reason: reverses the claim that a contract records what one party fears.
        - text: They show that the guild's assays were not yet trusted.
          reason: misdates the assays, which had begun only by the end of the century.
        - text: They are a less reliable guide to the preferences of purchasers than the contracts from the end of the century are.
          reason: ranks the two sets, although the author's caution applies equally to both.
      solution: A contract records fears, not values. Early purchasers had no reason to fear that the master would delegate, so they would not have mentioned it however much his hand mattered to them.
    - id: guild-assay
      topicId: rc-function
      difficulty: 1.8
      stem: The author mentions that the painters' guild had begun to assay pigments and gold leaf most likely in order to
      key:
        text: explain why later contracts could say little about materials even if purchasers still valued them
        reason: gives a reason other than taste for the contracts' silence about materials.
      distractors:
        - text: suggest that gold lost its prestige once its quality could be guaranteed to any purchaser
          reason: makes the assays change tastes, though the author's point needs no change in taste.
        - text: explain why later purchasers began to insist that the principal figures be painted by the master himself
          reason: matches the detail with the wrong half of the change; large shops explain that clause.
        - text: indicate that adulteration had become more common as the leading workshops grew in size
          reason: infers more fraud, whereas the assays are cited as removing purchasers' fear of it.
        - text: provide evidence that the initiative in abandoning gold lay with painters after all
          reason: revives the older explanation, which the author says is not restored.
      solution: The contracts changed in two ways, and the author offers a cause for each. Large shops explain the new clause about the master's hand; the guild's testing explains the dropped clauses about materials.

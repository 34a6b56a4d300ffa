- id: rotating-nobles
  text: >-
    The Mughal emperors, who ruled much of South Asia in the seventeenth century, paid their high
    officials not in cash but by assigning them the right to collect the land tax of specified
    districts. Each official held a rank that entitled him to a certain salary, and he was given
    districts whose assessed revenue, as recorded in the imperial registers, equaled that sum. He
    acquired no ownership of the land, and every three or four years his assignment was exchanged
    for another, often in a distant province. The policy achieved its purpose: for more than a
    century, almost no official was able to raise a rebellion from a territorial base of his own.


    European travelers believed that it also ruined the countryside. Why, they asked, should a man
    repair an irrigation channel, or spare a peasant's last ox, for the benefit of his successor?
    Historians long repeated this judgment, but the travelers, several of whom were writing to
    dissuade their own kings from encroaching on hereditary estates, overlooked a good deal. Beneath
    the transient officials lay a stratum of local gentry and village accountants, whose positions
    passed from father to son. It was generally they who financed wells and settled new land, and
    they could and did complain to the emperor of collectors who took more than was authorized.


    The system's serious troubles began late in the century, when the emperor, to win over the
    commanders of newly conquered kingdoms, granted ranks faster than he acquired productive
    territory. The treasury closed the gap by raising the assessments recorded in its registers. An
    official might now wait years for an assignment and then find that it yielded a third of its
    nominal value, although the number of cavalrymen that he was required to maintain was not
    reduced in proportion. It is from these decades that most reports of peasants abandoning their
    fields survive. Transfers were by then becoming less frequent.
  questions:
    - id: purpose
      difficulty: -0.9
      stem:
        It can be inferred that the Mughal emperors regularly exchanged their officials' assignments
        in order to
      key:
        text: keep the officials from building up independent local power
        reason: matches the result that is described as achieving the policy's purpose.
      distractors:
        - text: spread knowledge of irrigation to the more distant provinces
          reason: gives the policy an agricultural aim that the passage never suggests.
        - text: give each official a turn at holding the most productive districts
          reason: supplies a motive of fairness for which there is no evidence.
        - text: reduce the amount of cash that the treasury had to keep on hand
          reason: might explain paying by assignment but not rotating the assignments.
        - text: obtain more accurate assessments of the revenue of each district
          reason: concerns the registers, which transfers are not said to have improved.
      solution:
        'The passage does not state the purpose directly, but it says that the policy "achieved
        its purpose" and then names the achievement: almost no official could rebel from a
        territorial base of his own. The aim must have been to prevent officials from putting down
        roots.'
    - id: travelers
      difficulty: 0.4
      stem: The author suggests that the European travelers' accounts of the Mughal countryside
      key:
        text: may have been shaped by political concerns in the travelers' own countries
        reason: follows from the remark that several wrote to influence their own kings.
      distractors:
        - text: were based mainly on complaints that the local gentry had made to the emperor
          reason: is unlikely, since the gentry are what the travelers overlooked.
        - text: were dismissed by historians until quite recently
          reason: reverses the statement that historians long repeated their judgment.
        - text: exaggerated how often officials were moved from one district to another
          reason: disputes a fact that the author accepts; the quarrel is over its effects.
        - text: were intended to persuade European kings to adopt the Mughal system
          reason: is backward, because the writers wanted hereditary estates left alone.
      solution:
        The author pauses to note that several travelers were writing to dissuade their own kings
        from encroaching on hereditary estates. Such writers had a reason to paint a country without
        hereditary estates as ruined. The aside implies that their testimony was not disinterested.
    - id: gentry
      difficulty: 1.6
      stem:
        The author's discussion of the local gentry suggests that the author would agree with the
        European travelers that
      key:
        text: people are more likely to improve land when they expect a lasting connection with it
        reason: is borne out by the fact that hereditary gentry were the ones who financed wells.
      distractors:
        - text: no one in the Mughal countryside had a strong reason to make long-term investments
          reason: is the travelers' error, which the gentry are cited to correct.
        - text: officials were free to take as much from the peasants in their districts as they wished
          reason: conflicts with the gentry's ability to complain to the emperor.
        - text: the empire would have been more secure if officials had been allowed to own their districts
          reason: runs against the author's view that rotation prevented rebellion.
        - text: irrigation was neglected in most provinces throughout the seventeenth century
          reason: accepts the picture of ruin that the author disputes.
      solution:
        The author rejects the travelers' conclusion but not their principle. They assumed that
        only someone with a lasting stake would invest. The author's reply is that such people
        existed, the hereditary gentry, and that they were indeed the investors. That answer relies
        on the same principle.
    - id: flight
      difficulty: 1
      stem:
        The passage most strongly suggests that the abandonment of fields late in the century resulted
        from
      key:
        text: pressure on peasants from officials whose incomes had fallen short of their obligations
        reason: links the flight to assignments that yielded too little to support the required cavalry.
      distractors:
        - text: an increase in the frequency with which officials were moved to new assignments
          reason: contradicts the last sentence, which says that transfers were becoming rarer.
        - text: the replacement of the hereditary gentry by commanders from the conquered kingdoms
          reason: invents a displacement; the commanders received ranks and not village positions.
        - text: the recruitment of large numbers of peasants into the officials' cavalry
          reason: supposes an enlistment that the passage never mentions.
        - text: a decision by the treasury to begin collecting the land tax directly
          reason: misreads the treasury's action, which was only to raise the recorded assessments.
      solution:
        The reports of flight come from the years when officials received a fraction of their
        nominal pay but still had to maintain their troops, which gave them reason to squeeze the
        peasants. The final sentence excludes the travelers' explanation, since rotation was
        declining just as the distress grew.
- id: foreign-eggs
  text: >-
    The common cuckoo lays its egg in the nest of a smaller bird, and the cuckoo chick, soon after
    hatching, pushes the host's own eggs over the rim. A host that recognizes and ejects the foreign
    egg therefore saves its entire brood. Yet reed warblers, which are frequent victims, accept
    cuckoo eggs more often than not. One explanation is that they have not had time to evolve a
    better defense. Another is that acceptance is often the wiser course. Cuckoo eggs closely
    resemble the warbler's own, and a warbler's eggs vary somewhat among themselves; a bird that
    ejects whichever egg looks oddest will sometimes destroy one of its own in a nest that no cuckoo
    has visited.


    Zoologist Petra Novotny placed painted model eggs in warbler nests at several marshes. Where
    cuckoos parasitized about one nest in five, the warblers ejected most of the models. At a marsh
    only fifteen kilometers away, where cuckoos were absent, they ejected almost none, although
    young warblers commonly settle much farther than that from where they hatched. At the first
    site, moreover, ejection became rarer late in the summer, after the adult cuckoos had departed.
    Placing a stuffed cuckoo beside a nest for five minutes restored it; a stuffed pigeon did not.


    Curiously, warblers that scrutinize eggs so closely will feed a cuckoo chick that looks nothing
    like their own young and grows to several times their weight. Novotny points out that birds
    appear to learn what their eggs look like from their first clutch. A warbler parasitized in its
    first season sees one foreign egg among several of its own, and so still learns to accept its
    own. If it learned the appearance of chicks in the same way, the consequences of that early
    misfortune would be very different.
  questions:
    - id: absent
      difficulty: -0.1
      stem: The second explanation offered in the first paragraph implies that, in a marsh with no
        cuckoos, a warbler that ejected odd-looking eggs would
      key:
        text: raise fewer young, on average, than a warbler that did not
        reason: follows because every egg that it ejected would be its own.
      distractors:
        - text: raise about as many young as a warbler that accepted every egg
          reason: overlooks the cost of mistakes, which remains when the benefit is gone.
        - text: gradually come to lay eggs that varied more among themselves
          reason: predicts a change in the eggs for which the passage gives no reason.
        - text: be more likely than other warblers to attract cuckoos to the marsh
          reason: invents an effect of ejection on the cuckoos' movements.
        - text: be less likely than other warblers to feed a chick of unusual appearance
          reason: extends the behavior to chicks, which warblers do not reject.
      solution:
        Ejection has a benefit, removing a cuckoo's egg, and a cost, sometimes destroying one's
        own. Where there are no cuckoos the benefit is zero, but a warbler's eggs still vary, so the
        errors continue. A suspicious bird would simply lose eggs that a trusting bird would hatch.
    - id: settle
      difficulty: 1.5
      stem: The information about where young warblers settle most strongly supports which of the
        following conclusions about the warblers at the two marshes?
      key:
        text: The difference in their behavior is unlikely to be due to a difference in their genes.
        reason: follows because birds that move so far would keep the two populations mixed.
      distractors:
        - text: Those that are best at recognizing foreign eggs choose to settle where cuckoos are absent.
          reason: would predict more ejection at the marsh without cuckoos, not less.
        - text: Those at the marsh without cuckoos have not yet had time to evolve a defense.
          reason: treats the marshes as separate populations, which the dispersal makes unlikely.
        - text: Most of those at the marsh without cuckoos had been driven from the other marsh.
          reason: turns ordinary dispersal into flight from cuckoos.
        - text: They learn how to treat foreign eggs by watching their parents.
          reason: proposes a kind of learning for which the passage gives no evidence.
      solution:
        Ask why the author adds that young birds commonly settle more than fifteen kilometers from
        home. It means that the two marshes draw on the same stock of birds, so they could hardly
        have evolved apart. The contrast must come from individuals' adjusting to local conditions.
    - id: pigeon
      difficulty: -0.6
      stem: The results obtained with the stuffed birds suggest that a warbler's readiness to eject an egg
      key:
        text: increases when the warbler has specific evidence that cuckoos are nearby
        reason: fits a response to the stuffed cuckoo and none to the pigeon.
      distractors:
        - text: increases whenever a large bird of any kind has been seen near the nest
          reason: is ruled out by the lack of response to the pigeon.
        - text: declines late in the summer because the warbler's eyesight has weakened
          reason: cannot be right, since a stuffed cuckoo restored ejection at once.
        - text: depends on the warbler's having actually watched a cuckoo lay an egg in the nest
          reason: goes too far, because a motionless stuffed bird was enough.
        - text: is fixed for the season by conditions in early spring
          reason: conflicts with the changes observed within a single summer.
      solution: Ejection had declined after the cuckoos left, and five minutes with a stuffed cuckoo
        brought it back. A stuffed pigeon did not, so the trigger was not just any disturbance.
        Warblers evidently become stricter when they have reason to think that a cuckoo has been
        about.
    - id: chicks
      difficulty: 1.9
      stem:
        Novotny's reasoning suggests that a warbler that learned the appearance of chicks from its
        first brood, and that was parasitized in its first season, would
      key:
        text: reject its own young in later seasons
        reason: follows because the only chick it saw in that first nest would be a cuckoo.
      distractors:
        - text: accept both its own chicks and cuckoo chicks in later seasons
          reason: carries over the result for eggs, forgetting that the cuckoo chick is alone in the nest.
        - text: be better able to recognize cuckoo chicks as foreign thereafter
          reason: assumes that the bird would know its first chick to be an impostor.
        - text: abandon the cuckoo chick before it was fully grown
          reason: requires a standard of comparison that a first-time parent would lack.
        - text: lose the ability to recognize its own eggs
          reason: confuses two separate kinds of learning.
      solution:
        "Return to the first sentence: the cuckoo chick throws out the host's eggs. A parasitized
        first clutch still contains the warbler's own eggs, but a parasitized first brood contains
        only the cuckoo. A bird that learned from it would take cuckoos as the model and treat its
        own later chicks as foreign."
- id: graded-penalties
  text: >-
    It seems obvious that raising the penalty for a crime will reduce the harm that the crime
    causes. But a person contemplating an offense chooses not only whether to commit it but also
    how, and a penalty influences the second choice as well as the first. If robbery is punished as
    severely as the law punishes anything, a robber risks nothing further by killing the witness.
    Since there is a limit to the punishment that a state can or will impose, every increase in the
    penalty for a lesser offense narrows the range that remains for discouraging greater ones.


    Legal scholar Miriam Farrow examined a jurisdiction that had replaced a graduated scale of
    sentences for transporting illegal drugs with a single long term for any quantity above fifty
    grams. The number of shipments, as estimated from several independent sources, fell by about a
    fifth. Seizures of quantities just under fifty grams, previously unremarkable, became common.
    But among shipments above the threshold, the average size more than tripled, and the street
    price of the drugs, which ordinarily rises when supplies are scarce, declined somewhat, though
    there was no sign that demand had changed.


    Court records alone would have given a misleading picture of these developments. Prosecutors in
    the jurisdiction may specify in the charge a smaller quantity than was actually seized, and
    after the reform they did so far more often, almost always in cases in which the defendant had
    agreed to plead guilty. The share of cases going to trial fell by half. The legislators who
    sponsored the reform had said that their aim was to ensure that like offenses were punished
    alike, by removing the discretion that judges had exercised in open court. Farrow remarks that
    discretion is more easily moved than removed.
  questions:
    - id: size
      difficulty: 0.3
      stem: The passage suggests that shipments above the threshold grew larger after the reform because
      key:
        text: carrying an additional amount no longer added to the sentence
        reason: applies the first paragraph's reasoning to a flat penalty above fifty grams.
      distractors:
        - text: demand for the drugs had increased among the jurisdiction's residents
          reason: conflicts with the statement that there was no sign of a change in demand.
        - text: large shipments had become less likely than small ones to be seized
          reason: assumes a change in detection that the passage does not report.
        - text: the sentence for the largest shipments had been made more severe
          reason: would discourage large shipments, if it had any effect on their size.
        - text: judges had begun to treat major offenders leniently
          reason: is at odds with a reform that removed judges' discretion.
      solution:
        Under the graduated scale, a bigger load meant a longer sentence. After the reform, sixty
        grams and six kilograms carried the same term. Like the robber who risks nothing more by a
        worse crime, a carrier already over the threshold had no legal reason to hold back.
    - id: total
      difficulty: 0.8
      stem: The information in the second paragraph most strongly supports which of the following
        conclusions about the period after the reform?
      key:
        text:
          The total quantity of drugs reaching the market did not fall, even though fewer shipments were
          made.
        reason: follows from a lower price with unchanged demand.
      distractors:
        - text: The total quantity of drugs reaching the market fell by about a fifth.
          reason: confuses the number of shipments with the amount shipped.
        - text: Most of the people who transported drugs were unaware of the fifty-gram threshold.
          reason: is contradicted by the clustering of quantities just under it.
        - text: Shipments of less than fifty grams accounted for most of the drugs that were transported.
          reason: goes beyond the statement that such seizures became common.
        - text: The new sentence had no influence on anyone's decision about whether to transport drugs.
          reason: ignores the decline in the number of shipments.
      solution:
        Use the price as a gauge of supply. It ordinarily rises when drugs are scarce, but it
        fell, and demand had not changed. So supply was at least as great as before. The larger size
        of the big shipments evidently made up for the drop in their number.
    - id: records
      difficulty: 0.9
      stem:
        It can be inferred that a researcher who relied only on the quantities specified in criminal
        charges after the reform would probably have
      key:
        text: underestimated the amounts that defendants had actually been carrying
        reason: follows because prosecutors often charged less than was seized.
      distractors:
        - text: overestimated the share of defendants who had been caught with large shipments
          reason: has the distortion running in the wrong direction.
        - text: underestimated the number of defendants who had agreed to plead guilty
          reason: concerns pleas, which the understated quantities would not conceal.
        - text: concluded that judges were refusing to impose the new sentence
          reason: has no basis, since sentences would match the quantities charged.
        - text: obtained more accurate figures than were available before the reform
          reason: is backward, because understatement became far more frequent.
      solution:
        'The author says that court records would mislead and then explains why: prosecutors may
        charge a smaller quantity than was seized, and after the reform they did so far more often.
        Anyone treating the charged amounts as real would think that shipments were smaller than
        they were.'
    - id: moved
      difficulty: 0.6
      stem: Farrow's remark at the end of the passage suggests that she believes that the reform
      key:
        text: increased the influence of prosecutors over the sentences that defendants received
        reason: identifies where the discretion taken from judges went.
      distractors:
        - text: succeeded in ensuring that people who committed like offenses were punished alike
          reason: is the sponsors' aim, which selective charging defeated.
        - text: was secretly intended by its sponsors to reduce the number of cases that went to trial
          reason: attributes a hidden motive, though she comments only on the effect.
        - text: left judges with about as much discretion as they had exercised before it was adopted
          reason: misses the word "moved," which implies that judges did lose it.
        - text: made decisions about punishment easier for the public to observe
          reason: is the reverse of a shift from open court to plea agreements.
      solution:
        The reform took discretion away from judges. But prosecutors could decide what quantity to
        charge, and so whether the long sentence applied, and they used that choice to obtain guilty
        pleas. To say that discretion was "moved" is to say that it passed to them.

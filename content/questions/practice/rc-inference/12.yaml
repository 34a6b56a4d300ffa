- id: rotating-nobles
  text: >-
    The Mughal emperors, who ruled much of South Asia in the seventeenth century, paid their high
    officials not in cash but by assigning them the right to collect the land tax of specified
    districts. Each official held a rank that entitled him to a certain salary, and he was given
    districts whose assessed revenue, as recorded in the imperial registers, equaled that sum. He
    acquired no ownership of the land, and every three or four years his assignment was exchanged for
    another, often in a distant province. The policy achieved its purpose: for more than a century,
    almost no official was able to raise a rebellion from a territorial base of his own.


    European travelers believed that it also ruined the countryside. Why, they asked, should a man
    repair an irrigation channel, or spare a peasant's last ox, for the benefit of his successor?
    Historians long repeated this judgment, but the travelers, several of whom were writing to dissuade
    their own kings from encroaching on hereditary estates, overlooked a good deal. Beneath the
    transient officials lay a stratum of local gentry and village accountants, whose positions passed
    from father to son. It was generally they who financed wells and settled new land, and they could
    and did complain to the emperor of collectors who took more than was authorized.


    The system's serious troubles began late in the century, when the emperor, to win over the
    commanders of newly conquered kingdoms, granted ranks faster than he acquired productive territory.
    The treasury closed the gap by raising the assessments recorded in its registers. An official might
    now wait years for an assignment and then find that it yielded a third of its nominal value,
    although the number of cavalrymen that he was required to maintain was not reduced in proportion. It
    is from these decades that most reports of peasants abandoning their fields survive. Transfers were
    by then becoming less frequent.
  questions:
    - id: purpose
      difficulty: -0.9
      stem:
        It can be inferred that the Mughal emperors regularly exchanged their officials' assignments in
        order to
      key:
        text: keep the officials from building up a base of power in any one region
        reason: matches the result that is described as achieving the policy's purpose.
      distractors:
        - text: keep any one district from being exploited for too long
          reason: gives the policy a protective aim, though its stated success was in preventing rebellion.
        - text: share out the richest districts fairly
          reason: supplies a concern for fairness, while the stated purpose concerns territorial bases for revolt.
        - text: let each official expose his predecessor's abuses
          reason: assigns successors a checking role that the passage gives to the local gentry.
        - text: obtain more accurate assessments of the revenue of each district
          reason: concerns the registers, which transfers are not said to have improved.
      solution:
        'The passage does not state the purpose directly, but it says that the policy "achieved its
        purpose" and then names the achievement: almost no official could rebel from a territorial base
        of his own. The aim must have been to prevent officials from putting down roots.'
    - id: travelers
      difficulty: 0.4
      stem: The author suggests that the European travelers' accounts of the Mughal countryside
      key:
        text: were colored by the travelers' political aims at home
        reason: follows from the remark that several wrote to influence their own kings.
      distractors:
        - text: were based mainly on complaints that the local gentry had made to the emperor
          reason: is unlikely, since the gentry are what the travelers overlooked.
        - text: mistook the effects of a late crisis for those of the system itself
          reason: offers a fault that the author never alleges; the travelers' visits are not dated.
        - text: blamed the local gentry for the officials' neglect
          reason: reverses their error, which was to overlook the gentry and blame the officials.
        - text: generalized from the few provinces that they saw
          reason: faults their geographic range, whereas the author points to their motives for writing.
      solution:
        The author pauses to note that several travelers were writing to dissuade their own kings from
        encroaching on hereditary estates. Such writers had a reason to paint a country without
        hereditary estates as ruined. The aside implies that their testimony was not disinterested.
    - id: gentry
      difficulty: 1.6
      stem:
        The author's discussion of the local gentry suggests that the author would agree with the European
        travelers that
      key:
        text: people with a lasting stake in land are the likeliest to improve it
        reason: is borne out by the fact that hereditary gentry were the ones who financed wells.
      distractors:
        - text: frequent transfers did more harm to the countryside than high assessments
          reason: conflicts with the timing, since distress peaked when transfers were becoming less frequent.
        - text: peasants had no effective check on an official who would soon be gone
          reason: overlooks the gentry, who could and did complain to the emperor about collectors.
        - text: the empire would have been more secure if officials had been allowed to own their districts
          reason: runs against the author's view that rotation prevented rebellion.
        - text: hereditary privilege tends to obstruct investment in agriculture
          reason: is a view that neither holds, since both associate investment with hereditary tenure.
      solution:
        The author rejects the travelers' conclusion but not their principle. They assumed that only
        someone with a lasting stake would invest. The author's reply is that such people existed, the
        hereditary gentry, and that they were indeed the investors. That answer relies on the same
        principle.
    - id: flight
      difficulty: 1
      stem:
        The passage most strongly suggests that the abandonment of fields late in the century resulted
        from
      key:
        text: heavier demands by officials whose incomes had fallen short
        reason: links the flight to assignments that yielded too little to support the required cavalry.
      distractors:
        - text: an increase in the frequency with which officials were moved to new assignments
          reason: contradicts the last sentence, which says that transfers were becoming rarer.
        - text: the growing independence of officials who were left too long in one district
          reason: takes the rarer transfers as the cause, though they are cited only to clear rotation.
        - text: the gentry's loss of their positions to newly ranked commanders
          reason: invents a displacement; the commanders received ranks, not the gentry's hereditary posts.
        - text: the neglect of districts that were awaiting an official
          reason: reverses the shortage, since it was officials who waited years for districts.
      solution:
        The reports of flight come from the years when officials received a fraction of their nominal
        pay but still had to maintain their troops, which gave them reason to squeeze the peasants. The
        final sentence excludes the travelers' explanation, since rotation was declining just as the
        distress grew.
- id: foreign-eggs
  text: >-
    The common cuckoo lays its egg in the nest of a smaller bird, and the cuckoo chick, soon after
    hatching, pushes the host's own eggs over the rim. A host that recognizes and ejects the foreign egg
    therefore saves its entire brood. Yet reed warblers, which are frequent victims, accept cuckoo eggs
    more often than not. One explanation is that they have not had time to evolve a better defense.
    Another is that acceptance is often the wiser course. Cuckoo eggs closely resemble the warbler's
    own, and a warbler's eggs vary somewhat among themselves; a bird that ejects whichever egg looks
    oddest will sometimes destroy one of its own in a nest that no cuckoo has visited.


    Zoologist Petra Novotny placed painted model eggs in warbler nests at several marshes. Where cuckoos
    parasitized about one nest in five, the warblers ejected most of the models. At a marsh only fifteen
    kilometers away, where cuckoos were absent, they ejected almost none, although young warblers
    commonly settle much farther than that from where they hatched. At the first site, moreover,
    ejection became rarer late in the summer, after the adult cuckoos had departed. Placing a stuffed
    cuckoo beside a nest for five minutes restored it; a stuffed pigeon did not.


    Curiously, warblers that scrutinize eggs so closely will feed a cuckoo chick that looks nothing like
    their own young and grows to several times their weight. Novotny points out that birds appear to
    learn what their eggs look like from their first clutch. A warbler parasitized in its first season
    sees one foreign egg among several of its own, and so still learns to accept its own. If it learned
    the appearance of chicks in the same way, the consequences of that early misfortune would be very
    different.
  questions:
    - id: absent
      difficulty: -0.1
      stem:
        The second explanation offered in the first paragraph implies that, in a marsh with no cuckoos, a
        warbler that ejected odd-looking eggs would
      key:
        text: raise fewer young, on average, than a warbler that left such eggs alone
        reason: follows because every egg that it ejected would be its own.
      distractors:
        - text: raise about as many young as a warbler that accepted every egg
          reason: overlooks the cost of mistakes, which remains when the benefit is gone.
        - text: gain by ridding its nest of its least healthy eggs
          reason: assumes that odd-looking eggs are defective, though they are simply the bird's own.
        - text: be at a disadvantage only if its own eggs were all alike
          reason: has it backward, since variation among its own eggs is what invites mistakes.
        - text: abandon the habit after its first clutch
          reason: borrows the later point about learning, which the second explanation does not involve.
      solution:
        Ejection has a benefit, removing a cuckoo's egg, and a cost, sometimes destroying one's own.
        Where there are no cuckoos the benefit is zero, but a warbler's eggs still vary, so the errors
        continue. A suspicious bird would simply lose eggs that a trusting bird would hatch.
    - id: settle
      difficulty: 1.5
      stem:
        The information about where young warblers settle most strongly supports which of the following
        conclusions about the warblers at the two marshes?
      key:
        text: The difference in their behavior is probably not inherited.
        reason: follows because birds that move so far would keep the two populations mixed.
      distractors:
        - text: Their behavior reflects conditions where they hatched more than where they breed.
          reason:
            conflicts with the sharp difference between marshes whose birds come from widely mixed
            birthplaces.
        - text: Those at the marsh without cuckoos have not yet had time to evolve a defense.
          reason: treats the marshes as separate populations, which the dispersal makes unlikely.
        - text: Those least able to recognize foreign eggs seek out marshes without cuckoos.
          reason:
            supposes a sorting of settlers, though distance traveled shows nothing about how sites are
            chosen.
        - text: The difference in their behavior will fade as they interbreed.
          reason: assumes a genetic difference, which the existing mixing should already have erased.
      solution:
        Ask why the author adds that young birds commonly settle more than fifteen kilometers from
        home. It means that the two marshes draw on the same stock of birds, so they could hardly have
        evolved apart. The contrast must come from individuals' adjusting to local conditions.
    - id: pigeon
      difficulty: -0.6
      stem: The results obtained with the stuffed birds suggest that a warbler's readiness to eject an egg
      key:
        text: rises when the warbler has recently seen a cuckoo
        reason: fits a response to the stuffed cuckoo and none to the pigeon.
      distractors:
        - text: increases whenever a large bird of any kind has been seen near the nest
          reason: is ruled out by the lack of response to the pigeon.
        - text: depends more on the date than on what the warbler has seen
          reason: ignores that a stuffed cuckoo restored ejection even late in the summer.
        - text: returns only after prolonged exposure to cuckoos
          reason: conflicts with the finding that five minutes with a stuffed cuckoo was enough.
        - text: depends on how unlike its own the egg looks
          reason: concerns the egg's appearance, which the trials with stuffed birds did not vary.
      solution:
        Ejection had declined after the cuckoos left, and five minutes with a stuffed cuckoo brought
        it back. A stuffed pigeon did not, so the trigger was not just any disturbance. Warblers
        evidently become stricter when they have reason to think that a cuckoo has been about.
    - id: chicks
      difficulty: 1.9
      stem:
        Novotny's reasoning suggests that a warbler that learned the appearance of chicks from its first
        brood, and that was parasitized in its first season, would
      key:
        text: reject its own young in later seasons
        reason: follows because the only chick it saw in that first nest would be a cuckoo.
      distractors:
        - text: accept both its own chicks and cuckoo chicks in later seasons
          reason: carries over the result for eggs, forgetting that the cuckoo chick is alone in the nest.
        - text: reject cuckoo chicks only after raising a normal brood
          reason: assumes further learning, although the supposed lesson is fixed by the first brood.
        - text: favor the largest chick in each later brood
          reason: supposes a preference among its own young, none of which would match the learned image.
        - text: learn from the majority of its chicks
          reason: carries over the case of eggs, but a cuckoo chick is alone in the nest.
      solution:
        "Return to the first sentence: the cuckoo chick throws out the host's eggs. A parasitized
        first clutch still contains the warbler's own eggs, but a parasitized first brood contains only
        the cuckoo. A bird that learned from it would take cuckoos as the model and treat its own later
        chicks as foreign."
- id: graded-penalties
  text: >-
    It seems obvious that raising the penalty for a crime will reduce the harm that the crime causes.
    But a person contemplating an offense chooses not only whether to commit it but also how, and a
    penalty influences the second choice as well as the first. If robbery is punished as severely as the
    law punishes anything, a robber risks nothing further by killing the witness. Since there is a limit
    to the punishment that a state can or will impose, every increase in the penalty for a lesser
    offense narrows the range that remains for discouraging greater ones.


    Legal scholar Miriam Farrow examined a jurisdiction that had replaced a graduated scale of sentences
    for transporting illegal drugs with a single long term for any quantity above fifty grams. The
    number of shipments, as estimated from several independent sources, fell by about a fifth. Seizures
    of quantities just under fifty grams, previously unremarkable, became common. But among shipments
    above the threshold, the average size more than tripled, and the street price of the drugs, which
    ordinarily rises when supplies are scarce, declined somewhat, though there was no sign that demand
    had changed.


    Court records alone would have given a misleading picture of these developments. Prosecutors in the
    jurisdiction may specify in the charge a smaller quantity than was actually seized, and after the
    reform they did so far more often, almost always in cases in which the defendant had agreed to plead
    guilty. The share of cases going to trial fell by half. The legislators who sponsored the reform had
    said that their aim was to ensure that like offenses were punished alike, by removing the discretion
    that judges had exercised in open court. Farrow remarks that discretion is more easily moved than
    removed.
  questions:
    - id: size
      difficulty: 0.3
      stem: The passage suggests that shipments above the threshold grew larger after the reform because
      key:
        text: carrying a larger amount no longer meant a longer sentence
        reason: applies the first paragraph's reasoning to a flat penalty above fifty grams.
      distractors:
        - text: the smaller operators had been driven out of the trade
          reason: fits poorly with the many seizures just under fifty grams that followed the reform.
        - text: large shipments had become less likely than small ones to be seized
          reason: assumes a change in detection that the passage does not report.
        - text: higher prices had made large loads worth the risk
          reason: conflicts with the statement that the street price of the drugs declined.
        - text: carriers counted on judges to be lenient
          reason: overlooks that the reform had removed the discretion that judges used to exercise.
      solution:
        Under the graduated scale, a bigger load meant a longer sentence. After the reform, sixty
        grams and six kilograms carried the same term. Like the robber who risks nothing more by a worse
        crime, a carrier already over the threshold had no legal reason to hold back.
    - id: total
      difficulty: 0.8
      stem:
        The information in the second paragraph most strongly supports which of the following conclusions
        about the period after the reform?
      key:
        text: At least as large a quantity of drugs was reaching the market as had reached it before.
        reason: follows from a lower price with unchanged demand.
      distractors:
        - text: The supply of drugs fell, though by less than the number of shipments did.
          reason: cannot be squared with a falling price at a time of unchanged demand.
        - text: The reform changed the size of shipments but not how many were made.
          reason: overlooks the estimate that the number of shipments fell by about a fifth.
        - text: Shipments of less than fifty grams accounted for most of the drugs that were transported.
          reason: goes beyond the statement that such seizures became common.
        - text: Transporters passed the cost of their greater risk on to buyers.
          reason: would mean a higher street price, whereas the price declined somewhat.
      solution:
        Use the price as a gauge of supply. It ordinarily rises when drugs are scarce, but it fell,
        and demand had not changed. So supply was at least as great as before. The larger size of the
        big shipments evidently made up for the drop in their number.
    - id: records
      difficulty: 0.9
      stem:
        It can be inferred that a researcher who relied only on the quantities specified in criminal
        charges after the reform would probably have
      key:
        text: underestimated the size of the shipments that were seized
        reason: follows because prosecutors often charged less than was seized.
      distractors:
        - text: underestimated how often carriers kept below the threshold
          reason: reverses the bias, since reduced charges would make small loads seem more common.
        - text: concluded that those who pleaded guilty had carried the most
          reason: reverses the pattern, as those who pleaded guilty had their quantities reduced.
        - text: overestimated the growth in the average shipment
          reason: errs in the wrong direction, because charges often named less than was seized.
        - text: underestimated the loads of those who went to trial
          reason: picks the wrong defendants, since reductions went almost always to those pleading guilty.
      solution:
        'The author says that court records would mislead and then explains why: prosecutors may
        charge a smaller quantity than was seized, and after the reform they did so far more often.
        Anyone treating the charged amounts as real would think that shipments were smaller than they
        were.'
    - id: moved
      difficulty: 0.6
      stem: Farrow's remark at the end of the passage suggests that she believes that the reform
      key:
        text: gave prosecutors more control over the sentences that defendants received
        reason: identifies where the discretion taken from judges went.
      distractors:
        - text: made sentences more uniform at the cost of making them less fair
          reason: grants a uniformity that reduced charges for those who pleaded guilty prevented.
        - text: was designed by its sponsors to encourage guilty pleas
          reason: turns an effect into a purpose; the remark concerns where discretion went.
        - text: left judges with about as much discretion as they had exercised before it was adopted
          reason: misses the word "moved," which implies that judges did lose it.
        - text: moved decisions about punishment into public view
          reason: reverses the movement, which was away from open court and into bargaining over charges.
      solution:
        The reform took discretion away from judges. But prosecutors could decide what quantity to
        charge, and so whether the long sentence applied, and they used that choice to obtain guilty
        pleas. To say that discretion was "moved" is to say that it passed to them.

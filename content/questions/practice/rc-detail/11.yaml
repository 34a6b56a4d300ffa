- id: resurrection-plants
  text: |-
    Most plants die if they lose more than about half of their water, but a few hundred species, known as resurrection plants, can lose ninety-five percent and revive within days of a rain. As their cells dry, they fill with sugars that harden into a glass, holding membranes and proteins in place. Nearly all flowering plants use the same method to preserve their seeds, and genetic studies indicate that the flowering resurrection plants acquired their ability not by evolving new genes but by activating the genes for seed drying in their leaves and roots.

    The gravest danger to a drying leaf is light, since chlorophyll continues to absorb energy that the cell can no longer use, generating destructive compounds. Some species keep their chlorophyll and shield it, curling their leaves to expose reflective hairs on the undersides. Others dismantle it altogether. The first group resumes photosynthesis within hours of being watered; the second needs several days to rebuild its chlorophyll but can survive much longer in the dry state. Both must dry slowly, over a day or more, if they are to put their defenses in place. In this they differ from certain mosses, which survive drying within minutes because they rely mainly on repairing damage after water returns.

    Botanist Lerato Haugen hopes to activate the corresponding genes in cereal crops. She acknowledges that such crops would not grow during a drought and would be of little use where rainfall is always scant. Their value would lie in regions where an ordinarily adequate rainy season is sometimes interrupted by several dry weeks. The chief difficulty, she says, is that cereals respond to water shortage by sacrificing their older leaves, a process that resurrection plants suppress and that would have to be disabled first.
  questions:
    - id: origin
      difficulty: 0.3
      stem: According to the passage, genetic studies indicate that flowering resurrection plants owe their tolerance of drying to
      key:
        text: the activity in their leaves and roots of genes that also protect seeds
        reason: restates the finding at the end of the first paragraph.
      distractors:
        - text: the possession of many extra copies of the genes that produce sugars
          reason: explains the sugars by additional genes, whereas existing genes were activated in new places.
        - text: genes for repairing damage that they have inherited from certain mosses
          reason: invents a descent from mosses, which are mentioned only as a contrast.
        - text: the loss of the genes that cause other plants to shed their older leaves
          reason: turns a process that these plants suppress into a finding about lost genes.
        - text: the constant activity of genes that other plants use only in a drought
          reason: changes when the genes act, whereas the studies concern where they act.
      solution: The first paragraph says that they acquired the ability "not by evolving new genes but by activating the genes for seed drying in their leaves and roots." The genes are common to nearly all flowering plants, and what is unusual is where they are switched on. No genes are said to have been gained or lost.
    - id: two-groups
      difficulty: 1
      stem: The passage states that, compared with resurrection plants that keep their chlorophyll, those that dismantle it
      key:
        text: recover more slowly but can remain dry for a much longer period
        reason: matches both halves of the description of the second group.
      distractors:
        - text: recover more slowly but can tolerate a greater loss of water
          reason: is half right, but their advantage lies in how long they stay dry and not how dry.
        - text: can be dried more rapidly but take longer to resume photosynthesis
          reason: is half right, but both groups are said to need slow drying.
        - text: depend more heavily on reflective hairs to protect their leaves
          reason: gives them the defense that is used by the other group.
        - text: must dry more slowly but can withstand stronger light
          reason: makes a difference of slow drying, which both groups require.
      solution: The passage names the groups in one order, those that keep chlorophyll and those that dismantle it, and then refers to them as "the first" and "the second." The second "needs several days to rebuild its chlorophyll but can survive much longer in the dry state." Resolve the labels before reading the choices, and check both halves of each.
    - id: mosses
      difficulty: 1.1
      stem: According to the passage, certain mosses are able to survive very rapid drying because they
      key:
        text: mend most of the damage after they are wet again
        reason: paraphrases "rely mainly on repairing damage after water returns."
      distractors:
        - text: can put their defenses against drying in place within a few minutes
          reason: assumes that they do what the other plants do, only faster.
        - text: keep their cells filled with protective sugars at all times of the year
          reason: offers a possible mechanism that the passage does not state.
        - text: grow in shaded places where light poses little danger to their cells
          reason: relies on outside knowledge of mosses and not on the passage.
        - text: have flexible cell walls that fold as water is lost
          reason: describes a structural defense that the passage never mentions.
      solution: Resurrection plants of the two groups need a day or more because they protect themselves in advance. The mosses can dry in minutes "because they rely mainly on repairing damage after water returns." They need little preparation, since their work is done later. The tempting error is to suppose that they simply prepare more quickly.
    - id: crop-value
      difficulty: -0.5
      stem: According to the passage, Haugen expects that cereals able to tolerate drying would be most useful in regions where
      key:
        text: rainfall is usually sufficient but sometimes fails for a few weeks
        reason: restates where she says that their value would lie.
      distractors:
        - text: rainfall is too scant in every year for ordinary cereals to be grown
          reason: names the regions in which she admits that they would be of little use.
        - text: the rainy season often ends before the grain has ripened
          reason: describes a season cut short, but these crops would need rain to return before growing.
        - text: intense sunlight causes cereals to shed their older leaves
          reason: combines two details, though it is water shortage that causes the loss of leaves.
        - text: water for irrigation is gradually being exhausted
          reason: brings in irrigation, and a lasting shortage is where such crops would help least.
      solution: 'The last paragraph says where such crops would not help, places where rainfall is always scant, and then where they would: "regions where an ordinarily adequate rainy season is sometimes interrupted by several dry weeks." One might assume that drought-tolerant crops are meant for deserts, but these would only survive dryness and would not grow in it.'
- id: relative-age
  text: |-
    Because school systems admit children once a year, the oldest pupils in a first-grade class are nearly a year older than the youngest, and they score substantially higher on tests. Many parents therefore delay the entry of children born just before the cutoff date. But the older pupils differ from the younger in two ways at once: they began school at a greater age, and they are older on the day they are tested. Only if the first difference matters would a delay make schooling itself more productive.

    Education researcher Tobias Anand separated the two by using a military aptitude examination that all eighteen-year-olds in one country take, on dates unrelated to their birthdays. Comparing people who were exactly the same age when examined, he found that those who had started school later scored slightly lower, apparently because they had completed less schooling by then. Late starters also earned less in their twenties, having entered the labor force a year later, although the difference disappeared by age thirty-five.

    Anand does not conclude that relative age is harmless. The youngest pupils in a class were markedly more likely than the oldest to be diagnosed with attention disorders. The excess was confined to cases first raised by teachers, who compare a child with classmates; it did not appear in cases first raised by parents. Nor is it a consequence of season of birth, for when one province moved its cutoff from January to September, the peak in diagnoses moved from children born in December to those born in August. Anand opposes giving parents more freedom to delay entry, since the option is exercised mainly by affluent families and widens the range of ages in a class. He favors adjusting test scores for age and printing each pupil's age in months on referral forms.
  questions:
    - id: exam-result
      difficulty: 1.2
      stem: According to the passage, Anand found that, among people of the same age who took the military examination, those who had started school later
      key:
        text: did a little worse, seemingly because they had spent less time in school
        reason: restates both the result and the reason offered for it.
      distractors:
        - text: did a little better, seemingly because they had been more mature when first taught
          reason: gives what parents hope for, the reverse of what he found.
        - text: did a little better, seemingly because their schooling was more recent
          reason: has the direction wrong, since the late starters scored slightly lower.
        - text: did better only if they came from affluent families that had chosen the delay
          reason: borrows the affluent families from the last paragraph; no such division of scores is reported.
        - text: did about as well as the others, the early difference having by then disappeared
          reason: applies to scores the disappearance reported for earnings at thirty-five.
      solution: The second paragraph reports two outcomes, each with its own cause. Late starters scored slightly lower, "apparently because they had completed less schooling," and they earned less for a time because they began work later. The first-grade advantage leads one to expect a lasting gain, or at worst a tie, so check the direction of the result.
    - id: season
      difficulty: 1.5
      stem: The passage cites which of the following as evidence that the pattern in diagnoses is not caused by the time of year at which children are born?
      key:
        text: The peak in diagnoses moved to another birth month when one province changed a rule.
        reason: describes the shift from December to August after the cutoff moved.
      distractors:
        - text: The pattern appeared in cases raised by teachers but not in those raised by parents.
          reason: is a true finding, but it is offered to show the role of comparison with classmates.
        - text: Children born days apart, on either side of the cutoff, were diagnosed at very different rates.
          reason: would be good evidence, but the passage reports no such comparison.
        - text: The pattern did not appear for disorders that are diagnosed by physical tests.
          reason: introduces other disorders, which Anand is not said to have examined.
        - text: Children born in December whose entry was delayed showed no excess of diagnoses.
          reason: describes a finding about delayed children that the passage does not contain.
      solution: The evidence follows "for" in the sentence that denies a seasonal cause. When the cutoff moved from January to September, the peak moved from December births to August births, in each case the youngest in the class. The key describes this without naming any month. The finding about teachers is adjacent but supports a different point.
    - id: opposes
      difficulty: 0.2
      stem: According to the passage, one reason that Anand opposes giving parents more freedom to delay school entry is that doing so
      key:
        text: increases the differences in age among pupils in the same class
        reason: restates that the option "widens the range of ages in a class."
      distractors:
        - text: permanently lowers the earnings of those who are delayed
          reason: conflicts with the finding that the difference disappeared by thirty-five.
        - text: imposes extra costs of child care on less affluent families
          reason: builds on the word "affluent" a cost that is not mentioned.
        - text: lets pupils reach the legal leaving age with less schooling
          reason: extends the finding about schooling at eighteen into an objection that he does not make.
        - text: postpones the diagnosis of real attention disorders
          reason: offers a concern that he is not said to have.
      solution: 'The sentence stating his opposition gives two reasons after "since": the option is used mainly by affluent families, and it "widens the range of ages in a class." Only the second appears accurately among the choices. The finding about earnings comes from another paragraph and was temporary in any case.'
    - id: favors
      difficulty: -1
      stem: The passage states that Anand is in favor of which of the following measures?
      key:
        text: Adding information about age to referral forms
        reason: is one of the two measures named in the last sentence.
      distractors:
        - text: Admitting children to school twice in each year
          reason: is a conceivable remedy that he is not said to support.
        - text: Moving the cutoff date from January to September
          reason: describes what one province did, not what he recommends.
        - text: Requiring a second teacher to confirm each referral
          reason: addresses teachers' referrals by a means that Anand does not propose.
        - text: Grouping first graders into classes by month of birth
          reason: would narrow the range of ages, but is not among his recommendations.
      solution: 'The final sentence lists what Anand favors: "adjusting test scores for age and printing each pupil''s age in months on referral forms." The key repeats the second. The other choices might ease the same problem, but none of them is presented as his recommendation.'
- id: asante-weights
  text: |-
    In the Akan states of West Africa, where gold dust served as currency for some five centuries, even small purchases required a balance and a set of brass weights. There was no public weigher in ordinary trade. Buyer and seller each brought their own equipment, and a payment was commonly weighed twice, once on each party's scales. The weights were cast by goldsmiths, who modeled each one in wax, encased it in clay, and replaced the wax with molten brass; since the mold had to be broken, no two were identical. A casting that proved too light was corrected by adding lead or a twist of wire, and one too heavy by filing, even if this meant removing a figure's foot.

    The earliest weights were geometric. Those in the form of animals and people, many of which allude to proverbs, became common only in the seventeenth century. Early collectors assumed that the patterns on geometric weights were numerals recording their values, but historian Kwabena Lisle, having weighed several thousand, found no relation between pattern and mass. Owners simply memorized their own sets. He did find that the masses cluster around four distinct standards. Two correspond to units used in the caravan trade across the Sahara, and two to the ounces of Portuguese and Dutch merchants, who arrived later by sea. The newer standards were added to the older ones without displacing them, so that a wealthy trader might need sixty weights.

    Chiefs were entitled to use weights somewhat heavier than the standard when receiving fines and taxes. European visitors described this as fraud, but Lisle notes that the difference was publicly known and was understood as a fee for the upkeep of the court. The weights fell out of use around 1900, when colonial authorities banned gold dust as a means of payment.
  questions:
    - id: no-two
      difficulty: -0.6
      stem: According to the passage, no two Akan weights were exactly alike because
      key:
        text: the clay mold in which a weight was cast could be used only once
        reason: restates "since the mold had to be broken."
      distractors:
        - text: each goldsmith worked to a standard of mass that was his own
          reason: conflicts with the finding that masses cluster around four shared standards.
        - text: owners marked their weights so as to be able to recognize them
          reason: invents markings; owners are said only to have memorized their sets.
        - text: each weight was adjusted by hand after it was cast
          reason: describes the correction of faulty castings, which is not the reason given.
        - text: constant handling wore the brass away at an uneven rate
          reason: offers a cause that the passage never mentions.
      solution: 'The first paragraph describes the casting: a wax model was encased in clay and replaced by brass, and "since the mold had to be broken, no two were identical." Each mold could be used only once. The word "since" marks the stated cause, so there is no need to consider other reasons that the weights might have differed.'
    - id: lisle-found
      difficulty: 1
      stem: According to the passage, Lisle's weighing of several thousand weights showed that
      key:
        text: the design on a geometric weight was unrelated to its mass
        reason: restates that he found no relation between pattern and mass.
      distractors:
        - text: the standards of mass grew gradually lighter over the centuries
          reason: reports a drift in the standards, whereas new ones were simply added to the old.
        - text: geometric weights followed older standards than figurative weights did
          reason: pairs two chronologies that the passage never connects.
        - text: weights used for buying were heavier than those used for selling
          reason: extends to ordinary traders a privilege that belonged to chiefs.
        - text: weights that had been filed were less accurate than the others
          reason: makes a comparison that he is not said to have made.
      solution: Lisle's weighing produced one negative result and one positive one. There was "no relation between pattern and mass," but the masses did cluster around four standards. The key restates the first. Be careful not to widen it into a claim that the weights were irregular, or to join the two styles of weight to the older and newer standards.
    - id: european-units
      difficulty: 1.1
      stem: The passage indicates that the arrival of merchants by sea had which of the following effects on Akan weighing?
      key:
        text: It increased the number of standards of mass that traders used.
        reason: restates that newer standards were added without displacing the older.
      distractors:
        - text: It led traders to adjust the caravan units to match European ounces.
          reason: has the older units altered, though they survived alongside the new ones.
        - text: It caused figures of animals and people to replace geometric designs.
          reason: supplies a cause for a change in style that the passage leaves unexplained.
        - text: It gave rise to the custom of weighing each payment on two sets of scales.
          reason: attributes to foreigners a practice whose origin is not given.
        - text: It made brass cheap enough for ordinary traders to own weights.
          reason: concerns the supply of brass, which the passage never discusses.
      solution: The merchants who "arrived later by sea" are the Portuguese and Dutch, whose ounces account for two of the four standards. The next sentence says that these "were added to the older ones without displacing them." So the effect was more standards at once. Other changes are reported in the passage, but none is attributed to these merchants.
    - id: chiefs
      difficulty: 0.1
      stem: According to the passage, Lisle responds to the charge that chiefs' use of heavier weights was fraudulent by pointing out that
      key:
        text: the difference was regarded as a contribution to the expenses of the court
        reason: restates that it was publicly known and understood as a fee.
      distractors:
        - text: chiefs used the same heavy weights when they made payments to others
          reason: adds a balancing practice that the passage does not report.
        - text: the difference made up for impurities in the gold dust that chiefs received
          reason: gives the extra weight a purpose other than the stated one, the upkeep of the court.
        - text: European merchants used heavier weights for the same purpose
          reason: invents a countercharge that Lisle does not make.
        - text: anyone paying a fine could insist on using his own scales
          reason: extends a custom of ordinary trade to fines and taxes.
      solution: 'The last paragraph gives the visitors'' accusation and then, after "but," Lisle''s reply: the difference "was publicly known and was understood as a fee for the upkeep of the court." He does not deny that the weights were heavier. His point is that something done openly, for an accepted purpose, is not deception.'

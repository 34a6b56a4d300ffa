- id: store-sampling
  text: |-
    Food manufacturers spend heavily on offering free samples in supermarkets, and they usually judge the results by sales on the day of the event. Marketing researcher Odile Ferrant, who followed the purchases of loyalty-card holders for six months after several hundred such events, contends that this practice misses most of what matters. A temporary price cut, she found, produced a larger immediate increase than sampling did, but it was followed by a dip, as households used up what they had stockpiled. The increase from sampling was followed by no dip and was still detectable twelve weeks later.

    The source of the additional sales depended on the product. When a familiar kind of food, such as a new brand of cheddar, was sampled, nearly all of its gain came at the expense of rival brands. When the food was of a kind that most shoppers had never tried, rival brands gained as well. This distinction matters to the retailer, which profits little when customers merely switch from one brand to another, and it helps to explain why stores commonly charge manufacturers a fee for sampling familiar foods but waive it for unfamiliar ones.

    Ferrant also compared staffed tables with unattended trays. More shoppers took a sample from an unattended tray, but those served by a person were much more likely to buy the product that day. She does not credit the demonstrators' sales talk, since the effect was equally strong when they had been instructed to say nothing beyond a greeting; she believes that shoppers felt obliged to reciprocate. Purchases so motivated were rarely repeated, and after a month the two methods had produced about the same number of regular buyers.
  questions:
    - id: price-cut
      difficulty: 0
      stem: According to the passage, Ferrant found that a temporary price cut differed from sampling in that the price cut
      key:
        text: raised sales by more at first but depressed them for a time afterward
        reason: restates both halves of her finding about price cuts.
      distractors:
        - text: lowered the price that shoppers were afterward willing to pay
          reason: gives the wrong reason for the later dip, which came from stockpiling.
        - text: had less effect on the day of the event but more effect in later months
          reason: reverses the timing of the two methods' effects.
        - text: attracted mainly existing buyers of the brand rather than new ones
          reason: describes who responded, which Ferrant is not said to have reported.
        - text: drew its additional sales mostly from competing brands
          reason: borrows a finding about the sampling of familiar foods.
      solution: The first paragraph compares the two promotions at two points in time. At first, the price cut raised sales more. Afterward, it was followed by a dip as households used up their stock, while the gain from sampling lasted at least twelve weeks. The key must get both the direction and the timing right.
    - id: fee
      difficulty: 1.4
      stem: The passage indicates that stores commonly charge no fee for sampling when the food being sampled is one whose promotion tends to
      key:
        text: increase the sales of competing brands
        reason: links the waived fee to unfamiliar foods, for which rival brands gained as well.
      distractors:
        - text: draw customers away from competing brands
          reason: describes familiar foods, for which the fee is charged.
        - text: bring new shoppers into the store
          reason: confuses shoppers who are new to a food with shoppers who are new to the store.
        - text: raise the sales of foods served with it
          reason: names a different spillover; the gain described goes to rival brands of the same food.
        - text: move shoppers toward higher-priced brands
          reason: describes switching between brands, from which the retailer "profits little."
      solution: Two steps are needed. Stores waive the fee for unfamiliar foods, and when an unfamiliar food was sampled, "rival brands gained as well." So the foods sampled free of charge are those whose promotion lifts competitors too. That suits the retailer, which gains little when shoppers simply switch from one brand to another.
    - id: sales-talk
      difficulty: 0.6
      stem: According to the passage, Ferrant concludes that demonstrators' sales talk was not responsible for same-day purchases because
      key:
        text: demonstrators who merely greeted shoppers sold as much as the others did
        reason: restates that the effect was equally strong when they said nothing more.
      distractors:
        - text: more shoppers took samples from unattended trays than from staffed tables
          reason: is a true finding, but it concerns taking samples and is not her reason.
        - text: shoppers who bought from a demonstrator seldom bought the product again
          reason: is also reported, but it concerns later purchases.
        - text: experienced demonstrators sold no more than newly hired ones did
          reason: describes a comparison that might suggest the same thing but that she did not make.
        - text: shoppers who bought could recall no more of the talk than those who did not
          reason: relies on a test of memory that the passage never mentions.
      solution: 'The word "since" introduces her reason: the effect "was equally strong when they had been instructed to say nothing beyond a greeting." If silence works as well as talk, the talk is not the cause. Other true statements in the paragraph support other points, and the sense of obligation is her conjecture and not something that shoppers reported.'
    - id: methods-alike
      difficulty: -0.3
      stem: According to the passage, staffed tables and unattended trays were approximately equal in which of the following respects?
      key:
        text: The number of shoppers whom they turned into regular buyers
        reason: matches the result after a month, in the last sentence.
      distractors:
        - text: The number of shoppers who accepted a sample from them
          reason: differs between the methods, since more shoppers took from trays.
        - text: The likelihood that a taster would buy the product that day
          reason: differs too, being much higher at staffed tables.
        - text: The share of their sales that came from rival brands
          reason: borrows from the second paragraph, which compares products and not methods.
        - text: The amount that they cost the manufacturer to provide
          reason: is not compared anywhere in the passage.
      solution: The last paragraph compares the methods on three measures. Trays led in samples taken, staffed tables led in same-day purchases, and "after a month the two methods had produced about the same number of regular buyers." The question's "approximately equal" corresponds to "about the same," which occurs only with the third measure.
- id: screw-threads
  text: |-
    Until the middle of the nineteenth century, every machine shop cut screw threads to its own pattern, so that a nut from one maker would seldom fit a bolt from another. Some manufacturers welcomed the confusion, which obliged customers to return to them for repairs. The first widely adopted standard, proposed in Britain in 1841, was derived not from theory but from averaging the dimensions of bolts collected from leading workshops. Its thread had sides meeting at fifty-five degrees and was rounded at the crest and root.

    The standard proposed in the United States in 1864 specified an angle of sixty degrees and flat crests and roots. Its advocates did not claim that it was stronger. Its merit was that an ordinary mechanic could produce it: the angle, being that of an equilateral triangle, was easy to verify, and the flat profile could be cut with a single tool, whereas the rounded one required several. This mattered in a country where highly skilled machinists were scarce.

    No law compelled its use. Historian Edwina Marsh finds that the navy's early endorsement, often regarded as decisive, affected few firms other than its own contractors. The railroads were more influential, because their freight cars routinely traveled over other companies' lines and had to be repaired wherever they broke down. Yet even railroads that had formally adopted the standard discovered, a decade later, that their nuts and bolts would not interchange. Each of their shops had made its own gauges from the published dimensions, and the measuring rules on which the shops relied differed minutely from one another. Uniformity came only when the railroads stopped making gauges and agreed to buy them from a single specialist toolmaker.
  questions:
    - id: british-standard
      difficulty: -0.8
      stem: According to the passage, the British standard proposed in 1841 was arrived at by
      key:
        text: taking an average of the dimensions of bolts that were already in use
        reason: restates the account in the first paragraph.
      distractors:
        - text: calculating from theory the angle that would give the greatest strength
          reason: names the approach that the passage says was not taken.
        - text: adopting the pattern used by the country's largest manufacturer
          reason: replaces many workshops with a single one.
        - text: testing sample bolts to find which pattern was the last to fail
          reason: has the collected bolts tested for strength, when they were only measured.
        - text: extending to all workshops a pattern required by the navy
          reason: borrows the navy from the later account of the American standard.
      solution: The first paragraph says that the standard "was derived not from theory but from averaging the dimensions of bolts collected from leading workshops." In a "not X but Y" sentence, expect X to appear as a wrong choice and Y as the key. The standard was a compromise among existing practices.
    - id: american-merit
      difficulty: 0.2
      stem: The passage states that supporters of the American standard claimed which of the following as an advantage of it?
      key:
        text: It demanded less skill of those who made it.
        reason: paraphrases the claim that an ordinary mechanic could produce it.
      distractors:
        - text: It could withstand greater loads.
          reason: is the claim that its advocates are said not to have made.
        - text: It required less metal for a given strength.
          reason: is a claim about strength, which its advocates did not make.
        - text: Its flat crests were less easily damaged.
          reason: gives the flat profile the wrong merit; it was easier to cut.
        - text: It resembled the threads already in use.
          reason: fits the British standard, which was an average of existing bolts.
      solution: 'The second paragraph denies one advantage, strength, and asserts another: "an ordinary mechanic could produce it," because the angle was easy to check and a single tool could cut it. The closing remark that highly skilled machinists were scarce confirms that the advantage lay in how little skill was required.'
    - id: railroads
      difficulty: 0.5
      stem: According to the passage, the railroads had a particular interest in standard threads because
      key:
        text: their cars were often repaired by companies other than the owners
        reason: restates the reason given for the railroads' influence.
      distractors:
        - text: they were among the largest of the navy's own contractors
          reason: links the railroads to the navy, with which the passage contrasts them.
        - text: they had inherited mismatched equipment through mergers
          reason: supplies a likely source of confusion that the passage never mentions.
        - text: they wished to escape dependence on particular manufacturers
          reason: adapts a point from the first paragraph that is not linked to the railroads.
        - text: they employed fewer skilled machinists than other industries did
          reason: applies to railroads alone a scarcity that is described as national.
      solution: The passage says that the railroads were influential "because their freight cars routinely traveled over other companies' lines and had to be repaired wherever they broke down." A car far from home needed nuts and bolts that any shop could supply. The exchange of cars is described as routine and is never said to be compulsory.
    - id: failure
      difficulty: 1.1
      stem: The passage attributes the failure of nuts and bolts to interchange among railroads that had adopted the standard to
      key:
        text: slight discrepancies among the measuring instruments in different shops
        reason: restates that the shops' measuring rules differed minutely.
      distractors:
        - text: ambiguities in the dimensions that had been published for the standard
          reason: blames the published figures, whereas the shops' measuring rules were at fault.
        - text: the continued use of old cutting tools that shops were reluctant to discard
          reason: suggests that the standard was not really followed, though each shop made gauges to it.
        - text: the railroads' dependence on a single toolmaker for all of their gauges
          reason: names the cure as though it were the cause.
        - text: the gradual wearing down of gauges over a decade of constant use
          reason: builds a cause on "a decade later," which only dates the discovery.
      solution: Each shop made its own gauges from the same published dimensions, but "the measuring rules on which the shops relied differed minutely from one another." The same numbers thus produced slightly different gauges. The final sentence confirms this diagnosis, since the problem disappeared once all of the gauges came from one maker.
- id: migrant-longevity
  text: |-
    In many wealthy countries, immigrants live longer than the native-born, although they are on average poorer and have less access to medical care. Demographers have proposed three explanations. Those who choose to migrate may be unusually healthy to begin with. They may bring protective habits with them, in particular low rates of smoking. Or the advantage may be an illusion: if immigrants who fall ill return home without notifying the authorities, they remain in the population count while their deaths go unrecorded, and they become, statistically, immortal.

    Demographer Ruben Castellanos was able to test the last explanation by using the records of a national pension system, which continues to pay retirees who move abroad and requires them to furnish annual proof that they are alive. He found that immigrants who had returned home did die at higher rates than those who stayed. But they were too few to matter greatly: including them eliminated only about a fifth of the immigrants' advantage. He notes, too, that the advantage is found among refugees who cannot return to their countries of origin.

    Other patterns in his data point to the first explanation. The advantage was largest among those who had come from the greatest distances and among those admitted to take up jobs, and smaller among those admitted to join relatives. It was absent among people who had been brought as young children, who had had no part in the decision to move. Castellanos cautions that longer life should not be equated with better health. Immigrants in his sample reported more chronic pain and disability in old age than natives did, a difference that he ascribes to their concentration in physically demanding occupations rather than to any lack of treatment.
  questions:
    - id: pension-records
      difficulty: 0.8
      stem: According to the passage, which of the following is true of the pension system whose records Castellanos used?
      key:
        text: It requires retirees living abroad to show each year that they are alive.
        reason: restates the requirement of annual proof.
      distractors:
        - text: It is notified by foreign governments when a retiree dies abroad.
          reason: has the system learn of deaths from governments, when it relies on the retirees themselves.
        - text: It keeps paying retirees who move abroad, though at a reduced rate.
          reason: adds a reduction in payments that the passage never mentions.
        - text: It records the reasons for which retirees decide to return home.
          reason: credits it with information that the passage does not mention.
        - text: It covers immigrant workers but does not cover refugees.
          reason: invents an exclusion from the separate remark about refugees.
      solution: 'The passage gives two facts about the system: it keeps paying retirees who move abroad, and it "requires them to furnish annual proof that they are alive." The second is what made it useful, since deaths abroad would otherwise go unrecorded. Proof of life says nothing about a person''s health or motives.'
    - id: returners
      difficulty: 1.2
      stem: According to the passage, Castellanos found which of the following to be true of immigrants who had returned to their home countries?
      key:
        text: Their death rates exceeded those of immigrants who remained.
        reason: restates that they "did die at higher rates than those who stayed."
      distractors:
        - text: They made up about a fifth of all the immigrants in his data.
          reason: attaches the fraction to people, when it is a share of the advantage.
        - text: Their omission accounted for none of the immigrants' advantage.
          reason: overstates his verdict, since including them removed about a fifth of the advantage.
        - text: They lived about as long as immigrants who had not returned.
          reason: assumes that a small overall effect means no difference, but the effect was small because they were few.
        - text: They had mostly left soon after retiring, while still healthy.
          reason: describes the timing of their return, which he is not said to have examined.
      solution: 'Castellanos found two things: those who returned died at higher rates, and they were too few to explain much of the advantage. Because his overall verdict goes against the return explanation, it is tempting to think that he found no difference. The emphatic "did die" marks the part of that explanation which proved true.'
    - id: no-advantage
      difficulty: -0.7
      stem: The passage states that Castellanos found no advantage in length of life among immigrants who had
      key:
        text: arrived in their early childhood
        reason: matches the group in which the advantage "was absent."
      distractors:
        - text: come to join their relatives
          reason: names a group in which the advantage was smaller but still present.
        - text: been admitted as refugees
          reason: names a group in which the advantage is said to be found.
        - text: come from neighboring countries
          reason: goes beyond the finding that the advantage was largest among those from far away.
        - text: lived in the country longest
          reason: supposes that the advantage wears off with time, which he is not said to have found.
      solution: 'The third paragraph grades the advantage across groups: largest for distant migrants and workers, smaller for those joining relatives, and "absent among people who had been brought as young children." The question asks where there was none, so "smaller" is not enough. Only the last group fits.'
    - id: disability
      difficulty: -0.1
      stem: According to the passage, Castellanos attributes the high rate of disability among elderly immigrants to
      key:
        text: the kinds of jobs in which they had tended to be employed
        reason: restates the cause given in the final sentence.
      distractors:
        - text: the difficulty that they have had in obtaining medical treatment
          reason: is the cause that he sets aside with "rather than."
        - text: their survival to ages at which disability is especially common
          reason: is a reasonable idea that he does not put forward.
        - text: the lasting effects of poor nutrition in childhood
          reason: traces the disability to early life, whereas he traces it to their occupations.
        - text: their greater willingness to report pain to researchers
          reason: treats the difference as one of reporting, which he does not suggest.
      solution: The last sentence says that he ascribes the difference "to their concentration in physically demanding occupations rather than to any lack of treatment." The first paragraph does mention that immigrants have less access to care, which makes that choice familiar, but it is exactly the explanation that he declines to give.

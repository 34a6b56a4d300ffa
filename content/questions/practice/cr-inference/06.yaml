- id: tailors-dividing-work
  difficulty: 1.7
  stem: |
    At a small tailoring shop, Imre can make a jacket in four hours or a pair of trousers in one hour. His assistant, Noor, needs six hours for a jacket and three hours for a pair of trousers. Their work is of equal quality, and each works a fixed number of hours a week, always on one garment or the other. At present, each of them makes several jackets and several pairs of trousers every week.

    If the statements above are true, which of the following must be true?
  key:
    text: The shop could make as many jackets as now and more trousers if Noor took over one of Imre's jackets.
    reason: 'follows: Noor gives up two pairs of trousers to make it, and Imre makes four in the time freed.'
  distractors:
    - text: "The shop could make as many trousers as now and more jackets if Imre took over one of Noor's jackets."
      reason: 'is false: Imre gives up four pairs, and Noor can replace only two in the time freed.'
    - text: 'Any transfer of work on jackets from Imre to Noor would reduce the number of garments that the shop makes.'
      reason: 'assumes that the faster worker should do the job, ignoring what he could make instead.'
    - text: 'The shop could make more garments than now only if at least one of the two worked additional hours.'
      reason: 'overlooks the gain from dividing the same hours differently.'
    - text: "The shop could make as many jackets as now and more trousers if Imre took over one of Noor's jackets."
      reason: 'has the trade backward: Imre would give up four pairs, and Noor would add only two.'
  solution: Imre is faster at both garments, but what matters is what each gives up. A jacket costs Imre four pairs of trousers and costs Noor only two. Moving one jacket from Imre to Noor therefore leaves the number of jackets unchanged and yields two extra pairs of trousers.

- id: bridge-toll-revenue
  difficulty: 0.2
  stem: |
    Last January, the toll for crossing the Kinsey Bridge was raised from $4 to $5 for all vehicles. Officials had predicted that the increase would cause so many drivers to switch to a free bridge farther upriver that the number of crossings would fall by a quarter. In fact, the Kinsey Bridge's total revenue from tolls in the year after the increase was exactly the same as in the year before.

    If the statements above are true, which of the following must be true?
  key:
    text: Crossings of the bridge declined, but by less than officials had predicted.
    reason: follows, since equal revenue at $5 requires four-fifths as many crossings, a fall of one-fifth.
  distractors:
    - text: 'Crossings of the bridge declined by just the amount that officials had predicted.'
      reason: 'assumes that a 25 percent rise is canceled by a 25 percent fall, but a 20 percent fall cancels it.'
    - text: 'Crossings of the bridge declined, and by more than officials had predicted.'
      reason: 'would have left revenue lower than before.'
    - text: 'Crossings of the free bridge rose, but by less than officials had predicted.'
      reason: 'assumes that the missing drivers went upriver, though they may have stayed home.'
    - text: 'Total crossings of the two bridges were about the same as before the increase.'
      reason: 'depends on traffic at the free bridge, which is not given.'
  solution: Revenue is the toll times the number of crossings. If 100 crossings brought in $400 before, then $400 now represents 80 crossings. That is a decline of 20 percent, short of the predicted 25. Where the missing drivers went is not stated.

- id: wrasse-predator-models
  difficulty: -0.6
  stem: |
    Which of the following most logically completes the passage?

    Young reef wrasses that are raised alone in tanks, from eggs collected before hatching, have never seen another fish of any kind. Yet the first time that such a wrasse is shown a model of a grouper, the species' main predator, it dives for cover. When it is shown models of harmless fish of the same size and color, moved in the same way, it goes on feeding. These observations suggest that the wrasse's ______.
  key:
    text: fear of groupers is not learned
    reason: follows, since the fish respond correctly with no experience and no one to imitate.
  distractors:
    - text: 'fear of groupers depends on smell'
      reason: 'cannot be right, since the fish hides from a mere model.'
    - text: 'fear is set off by any large fish'
      reason: 'conflicts with its ignoring harmless models of the same size.'
    - text: 'fear of groupers fades in captivity'
      reason: 'supposes a change over time, but only the first encounter is described.'
    - text: 'fear is triggered by how a fish moves'
      reason: 'overlooks that all of the models were moved in the same way.'
  solution: 'Ask why the fish were raised alone: to remove every opportunity for learning. They nonetheless single out the predator on first sight, and the harmless models show that they are not merely startled by any large moving object. The response must be inborn.'

- id: anonymous-journal-review
  difficulty: 0.7
  stem: |
    Until 2010, the editors of the *Journal of Applied Geology* told its reviewers who had written each paper submitted. Since then, authors' names and institutions have been concealed from reviewers. After the change, the acceptance rate for papers from the ten most famous universities fell from 40 percent to 28 percent, while the rate for all other papers rose from 15 percent to 19 percent. Independent assessments show that the quality of the papers submitted by each group did not change.

    The information above most strongly supports which of the following?
  key:
    text: Before 2010, a paper's chance of acceptance was influenced by something other than the quality of the paper.
    reason: follows, since hiding the authors changed the rates while quality stayed the same.
  distractors:
    - text: 'Since 2010, reviewers have been able to recognize at least some of the papers from the most famous universities.'
      reason: 'would explain the remaining gap, but so would a real difference in quality.'
    - text: 'Before 2010, papers from the most famous universities were of no higher quality, on average, than other papers.'
      reason: 'goes too far, since those papers are still accepted more often when their source is hidden.'
    - text: 'Since 2010, the journal has accepted a smaller proportion of all the papers submitted than it did before.'
      reason: 'depends on the sizes of the two groups, which are not given.'
    - text: 'Before 2010, at least some reviewers deliberately favored papers written by their own colleagues.'
      reason: 'adds both intent and a personal connection; an unconscious respect for famous names would do.'
  solution: Quality was constant, and the one thing that changed was whether reviewers knew the source. The rates moved, so that knowledge had evidently been affecting decisions. The gap narrowed without closing, so do not conclude that reputation was the whole story.

- id: fleet-mileage-replacement
  difficulty: 2.2
  stem: |
    A courier firm has equal numbers of vans and cars, and every vehicle is driven the same distance each year. The vans travel 10 miles on a gallon of fuel, and the cars travel 25. The firm can afford to replace either all of the vans, with a model that travels 15 miles on a gallon, or all of the cars, with a model that travels 50. All of the vehicles use the same fuel, and the distances driven will not change.

    The statements above, if true, best support which of the following conclusions?
  key:
    text: Replacing the vans would save more fuel than replacing the cars would.
    reason: 'follows: over 150 miles, a new van saves 5 gallons and a new car saves only 3.'
  distractors:
    - text: 'Replacing the cars would save more fuel than replacing the vans would.'
      reason: 'compares gains in miles per gallon, but over 150 miles a car saves 3 gallons and a van saves 5.'
    - text: 'Replacing the vans would cut the fuel that the vans use by one-half.'
      reason: 'confuses a rise of one-half in mileage with the fall in fuel, which is one-third.'
    - text: "Replacing the cars would cut the firm's total use of fuel by over a fifth."
      reason: 'is false: the saving is 3 gallons in 21, or one-seventh.'
    - text: "Neither replacement would cut the firm's total use of fuel by over a fifth."
      reason: 'is false, since new vans would save 5 gallons in 21, or nearly a quarter.'
  solution: Convert to fuel used over a fixed distance, say 150 miles. A van goes from 15 gallons to 10, and a car goes from 6 gallons to 3. The cars' improvement looks more dramatic, but they use so little to begin with that there is less to save.

- id: pharmacist-on-duty
  difficulty: -1.4
  stem: |
    State law requires that a licensed pharmacist be present whenever a pharmacy is open for business. The Elmwood Pharmacy, which always obeys this law, has just two licensed pharmacists, Ms. Ferro and Mr. Quist, and never uses substitutes. Last Thursday, Ms. Ferro spent the entire day at a conference in another city. The Elmwood Pharmacy was open that day from nine in the morning until six in the evening.

    If the statements above are true, which of the following must also be true?
  key:
    text: Mr. Quist was at the pharmacy at noon last Thursday.
    reason: follows, since the pharmacy was open then and he was the only pharmacist available.
  distractors:
    - text: 'Mr. Quist worked longer than usual last Thursday.'
      reason: 'assumes that he usually shares the day with Ms. Ferro, which is not stated.'
    - text: 'Mr. Quist was not at the pharmacy after six last Thursday.'
      reason: 'treats the law as forbidding him to stay once the pharmacy has closed.'
    - text: 'Mr. Quist was alone at the pharmacy at noon last Thursday.'
      reason: 'confuses being the only pharmacist with being the only person there.'
    - text: 'Ms. Ferro was not scheduled to work last Thursday.'
      reason: 'concerns the schedule, of which nothing is said.'
  solution: A pharmacist had to be present during all of the hours that the pharmacy was open. There are only two, and one was out of town. The other must therefore have been there from nine until six, and that includes noon.

- id: peat-bog-drainage
  difficulty: 0.4
  stem: |
    Waterlogged peat does not decay, but peat that is exposed to air decays steadily, and the ground above it sinks as a result. Crops can be grown on the peatlands of the Marram Levels only if the top three feet of the ground are kept drained. Whenever the surface sinks, farmers there deepen their ditches so as to keep three feet drained. The peat, which is now about twelve feet thick, rests on a clay in which crops cannot be grown.

    If the statements above are true, which of the following is most strongly supported?
  key:
    text: What makes it possible to farm the Levels now will eventually make it impossible.
    reason: 'follows: drainage is needed for crops, yet it steadily destroys a limited layer of peat.'
  distractors:
    - text: 'What makes the ground of the Levels sink could be halted by deeper ditches.'
      reason: 'is backward, since deeper ditches expose more peat to the air.'
    - text: 'Harvests on the Levels grow smaller each year as the layer of peat grows thinner.'
      reason: 'supposes a gradual decline in yield, which the statements do not mention.'
    - text: 'The ground of the Levels will go on sinking even if it is allowed to become waterlogged.'
      reason: 'conflicts with the statement that waterlogged peat does not decay.'
    - text: 'Draining the Levels will eventually cost more than the crops grown there are worth.'
      reason: 'brings in costs and prices, about which nothing is said.'
  solution: The statements describe a cycle. Farming requires drainage, drainage makes the top layer decay, and the farmers respond by draining the next layer. The peat is finite and the clay beneath is useless, so the process has an end, although we cannot say when.

- id: bookkeeping-certificate
  difficulty: 0.9
  stem: |
    Which of the following most logically completes the argument?

    Employers in Tarsia once found that applicants who held a certificate in bookkeeping made unusually diligent workers, even in jobs that involved no bookkeeping. The reason was not anything taught in the course; it was that the course was so tedious that only diligent people finished it. Noting that certificate holders received better job offers, the government has now made the course much shorter and more entertaining, so that nearly everyone who enrolls completes it. It can be expected that, in filling jobs that involve no bookkeeping, employers will ______.
  key:
    text: come to give the certificate less weight
    reason: follows, since it will no longer separate diligent applicants from others.
  distractors:
    - text: 'have more diligent applicants to choose from'
      reason: 'supposes that the course creates diligence, when it only revealed it.'
    - text: 'come to give diligence less weight'
      reason: 'confuses the signal with the quality; employers will want diligent workers as much as ever.'
    - text: 'come to require the certificate of everyone'
      reason: 'has them demand a credential that no longer tells them anything.'
    - text: 'find certificate holders less well trained'
      reason: 'concerns training, which was never the reason for hiring them in these jobs.'
  solution: 'The certificate was valuable as a filter: it was hard to get unless one was diligent. Making it easy removes the filter without making anyone more diligent. Employers will still want diligence, but the certificate will cease to tell them who has it.'

- id: festival-films-subtitles
  difficulty: 1.3
  stem: |
    Every film shown at this year's Lakeport Festival that was made outside the country was shown with subtitles. None of the films shown with subtitles was screened in the festival's outdoor theater, where the screen is too distant for text to be read. Some of the films screened in the outdoor theater won prizes, and every film that won a prize has since been bought by a distributor.

    If the statements above are true, each of the following could be true of the festival's films EXCEPT:
  key:
    text: 'None of the films made within the country has been bought by a distributor.'
    reason: 'cannot be true: some outdoor films won prizes and were bought, and no outdoor film was foreign.'
  distractors:
    - text: 'None of the films made outside the country has been bought by a distributor.'
      reason: 'could be true if no foreign film won a prize.'
    - text: 'All of the films that won prizes were shown without subtitles.'
      reason: 'could be true, since the winners might all be domestic films shown outdoors.'
    - text: 'Most of the films made within the country were shown with subtitles.'
      reason: 'could be true, because nothing limits subtitles to foreign films.'
    - text: 'Most of the films that have been bought by a distributor did not win a prize.'
      reason: 'could be true, since winning a prize is not the only way to be bought.'
  solution: Find what must be true, and then look for its denial. Outdoor films had no subtitles, so they were all domestic. Some of them won prizes and were therefore bought. Hence at least one domestic film has been bought, and any statement that denies this is impossible.

- id: bank-line-satisfaction
  difficulty: -0.1
  stem: |
    A bank studied customers' satisfaction with waiting in its branches. In branches with a separate line for each teller, the average wait was five minutes. In branches with a single line feeding all of the tellers, the average wait was also five minutes, but customers were much more satisfied. In interviews, customers at the first kind of branch complained chiefly of seeing people who had arrived after them being served first, something that cannot happen with a single line.

    The findings most strongly support which of the following conclusions?
  key:
    text: Customers' feelings about a wait depend on more than its average length.
    reason: follows, since equal average waits produced unequal satisfaction.
  distractors:
    - text: 'Customers are less satisfied with a line that looks long, however fast it moves.'
      reason: 'predicts a dislike of the single line, which was the one that customers preferred.'
    - text: 'Customers care more about the fairness of a wait than about its length.'
      reason: 'ranks two factors, though the study never varied the length of the wait.'
    - text: 'Customers tend to overestimate how long they wait in separate lines.'
      reason: 'offers an explanation that the interviews do not support; the complaint was about order.'
    - text: 'A single line lets the same number of tellers serve customers sooner.'
      reason: 'conflicts with the finding that the average waits were equal.'
  solution: The two kinds of branch had the same average wait but different levels of satisfaction, so something else, apparently a sense of fairness, must matter. The study did not vary the length of the wait, so it cannot show how much length matters or what customers would trade for it.

- id: monastery-eclipses
  difficulty: 1
  stem: |
    The annals of the monastery of St. Brannoc report eleven eclipses of the sun between the years 700 and 900. Astronomers have calculated that all eleven really occurred on the dates given. The six that are dated before 810, however, could be seen only from the eastern Mediterranean, more than a thousand miles away, whereas the five later ones were all visible from the monastery itself, and two of those could be seen from almost nowhere else.

    The information above most strongly supports which of the following?
  key:
    text: 'Some of the information in the annals did not come from observations at the monastery.'
    reason: follows, since six accurately dated eclipses could not have been seen from there.
  distractors:
    - text: 'Some of the monks who kept the annals had themselves lived in the eastern Mediterranean.'
      reason: 'names one way in which the reports could have arrived, but a manuscript would have served as well.'
    - text: 'Some eclipses that were visible from the monastery before 810 went unrecorded in the annals.'
      reason: 'assumes that there were such eclipses, which is not stated.'
    - text: 'The entries in the annals for the years before 810 were not written down until after that year.'
      reason: 'is possible, but reports from the east could have been entered as they arrived.'
    - text: 'Some of the eclipses in the annals were predicted by calculation rather than observed by anyone.'
      reason: 'overlooks that the six early eclipses could have been observed by people in the east.'
  solution: Six entries correctly report events that nobody at the monastery could have witnessed, so that information came from somewhere else. How it arrived, whether with travelers, with founders or in a manuscript, is left open. Choose the claim that is common to all of those explanations.

- id: market-oranges
  difficulty: -0.9
  stem: |
    At the Ashcott farmers' market, a vendor may sell only food that was produced on the vendor's own farm, and only farms within fifty miles of the town may have stalls. These rules are strictly enforced. The climate within a hundred miles of Ashcott is too cold for oranges to be grown outdoors. Last Saturday, one of the vendors at the market was selling fresh oranges.

    Which of the following can properly be inferred from the statements above?
  key:
    text: At least one farm near Ashcott has grown oranges under some kind of shelter.
    reason: follows, since the oranges were grown within fifty miles and could not have grown outdoors.
  distractors:
    - text: "At least one vendor at the market has sold fruit that was grown on someone else's farm."
      reason: 'conflicts with the statement that the rules are strictly enforced.'
    - text: 'At least one vendor at the market has a farm over a hundred miles from Ashcott.'
      reason: 'does not follow, since food from so distant a farm could not be sold there.'
    - text: "At least one variety of orange can be grown outdoors in a climate like Ashcott's."
      reason: 'contradicts the statement that the climate is too cold.'
    - text: 'Oranges cost more to grow near Ashcott than they do in warmer regions.'
      reason: 'is plausible, but the statements say nothing about costs.'
  solution: Accept all of the statements as true, including that the rules are enforced. The oranges were then grown on a farm within fifty miles, where they cannot be grown outdoors. The one remaining possibility is that they were grown under cover, as in a greenhouse.

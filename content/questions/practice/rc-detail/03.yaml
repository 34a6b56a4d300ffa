- id: parking-minimums
  text: |-
    Beginning in the 1940s, most North American cities required every new building to provide a minimum number of parking spaces. The aim was not to encourage driving but to keep drivers who were searching for a curbside space from clogging the streets. Few cities conducted studies of their own. Most copied the requirements of their neighbors or consulted a handbook whose figures came from counts made at the busiest hour at suburban sites where parking was free and public transit absent.

    When the city of Marlow abolished its minimums in several central districts, urban planner Teodor Achebe tracked the projects approved over the following six years. Developers of large office buildings, whose lenders generally insisted on ample parking, supplied about as much as before. Apartment builders supplied some forty percent less than the old rules would have demanded, and most began to charge for spaces separately from rent. The most striking change, however, involved no new construction at all. Under the old code, a building erected before the minimums took effect was exempt from them only so long as its use did not change, so that a vacant warehouse covering its entire lot could not legally become housing or a restaurant. After the repeal, conversions of such buildings tripled.

    Residents of adjoining neighborhoods had predicted that their curbs would be overrun. Achebe found that this did happen on streets where parking remained unregulated, but not on those where the city issued residential permits or installed meters. Opposition to the meters, at first intense, subsided after the city agreed to spend the proceeds on sidewalks and lighting in the blocks where they were collected.
  questions:
    - id: original-aim
      difficulty: -0.7
      stem: According to the passage, cities originally adopted minimum parking requirements in order to do which of the following?
      key:
        text: Reduce the congestion caused by motorists looking for parking
        reason: paraphrases the aim stated in the second sentence.
      distractors:
        - text: Keep the customers of businesses from parking on residential streets
          reason: borrows the fear that Marlow's residents expressed decades later.
        - text: Help central districts compete with suburbs where parking was free
          reason: borrows the suburban sites, which were only the source of the handbook's figures.
        - text: Free the curbs for buses and delivery vehicles
          reason: concerns the use of curbs, but the stated worry was drivers searching for a space.
        - text: Shift the cost of providing parking from taxpayers to private developers
          reason: is a believable motive that the passage does not give.
      solution: The second sentence has the form "not X but Y." The aim was not to encourage driving but to keep drivers who were hunting for curb space from clogging the streets. The rest of the paragraph concerns where the numbers came from, which is a different question.
    - id: offices
      difficulty: 0.1
      stem: The passage states that, after Marlow abolished its minimums, developers of large office buildings
      key:
        text: provided roughly as much parking as they had earlier
        reason: restates "supplied about as much as before."
      distractors:
        - text: began to charge tenants for parking separately from rent
          reason: reports what most apartment builders did.
        - text: had greater difficulty in obtaining loans for their projects
          reason: twists the mention of lenders, who wanted parking but are not said to have refused loans.
        - text: leased spaces in existing garages instead of building their own
          reason: describes a way of satisfying lenders that the passage never reports.
        - text: turned from new construction to the conversion of warehouses
          reason: joins these developers to conversions that the passage does not attribute to them.
      solution: The second paragraph reports three outcomes, for offices, apartments and old buildings. Keep them apart. Office developers, whose lenders generally insisted on ample parking, "supplied about as much as before," so for them the repeal changed almost nothing.
    - id: old-code
      difficulty: 1.3
      stem: According to the passage, which of the following was true under Marlow's old code of a building that predated the parking minimums?
      key:
        text: It lost its exemption if it was put to a new purpose.
        reason: is the equivalent of being exempt only while its use did not change.
      distractors:
        - text: It lost its exemption if it was substantially enlarged.
          reason: names a trigger other than the one stated, which is a change of use.
        - text: It was exempt only if it covered its entire lot.
          reason: mistakes a feature of the warehouse in the example for a condition of exemption.
        - text: It could change its use if its owner paid a fee in place of parking.
          reason: invents a way out; the warehouse "could not legally" be converted.
        - text: It had to meet the minimums once it had stood vacant for a year.
          reason: seizes on "vacant," though it was conversion and not vacancy that ended the exemption.
      solution: 'The building was exempt "only so long as its use did not change." Put positively, changing the use brought the minimums into force. The warehouse is an example of the consequence: with no land left for parking, it could not comply and so could not be converted.'
    - id: meter-opposition
      difficulty: 0.2
      stem: The passage indicates that residents' resistance to parking meters declined after which of the following occurred?
      key:
        text: The city promised to pay for improvements on the blocks where meters had been placed.
        reason: matches the agreement to spend the proceeds where they were collected.
      distractors:
        - text: The city issued permits that excused local residents from paying at the meters.
          reason: combines permits and meters, which the passage presents as alternatives.
        - text: Achebe showed that streets with meters had not been overrun by visitors' cars.
          reason: cites a real finding that is not said to have changed anyone's mind.
        - text: The city limited the hours during which the meters operated.
          reason: describes a concession that the city is never said to have made.
        - text: The revenue was used to lower the price of residential permits.
          reason: sends the proceeds to the wrong place; they went to sidewalks and lighting.
      solution: The last sentence says that opposition "subsided after the city agreed to spend the proceeds on sidewalks and lighting in the blocks where they were collected." The key generalizes sidewalks and lighting to improvements. The other choices rearrange nearby details into events that are never reported.
- id: ice-trade
  text: |-
    When New England merchants began shipping pond ice to the tropics in the early nineteenth century, their cargo cost almost nothing to acquire and surprisingly little to transport. Boston imported more bulky goods than it exported, and shipowners who would otherwise have loaded outbound vessels with stones for ballast accepted ice at very low rates. Insulation was cheap as well: sawdust, which the lumber mills of Maine had been dumping into rivers, proved superior to the hay and charcoal first tried.

    The early ventures nonetheless lost money, chiefly because the ports of destination had nowhere to store the ice, which often survived a voyage of weeks only to melt within days of being landed. Profits came after merchants built insulated depots abroad and after the introduction, in the 1820s, of a horse-drawn cutter that scored a pond's surface into a grid. The cutter reduced harvesting costs by about two-thirds, but historian Abigail Renwick argues that its greater contribution was uniformity. Irregular chunks hacked out by hand had left air spaces that hastened melting and had shifted dangerously in a ship's hold; identical blocks could be packed into what was virtually a single mass.

    Machines capable of making ice existed by the 1860s, and they soon captured the markets most distant from the ponds. In northern cities, however, natural ice remained the cheaper product for another half century. According to Renwick, what finally turned northern households against it was the growth of the cities themselves, whose sewage reached the waters from which ice was cut. Manufacturers, who froze distilled water, made the most of the resulting fear of typhoid in their advertising, well before they could match the harvesters' prices.
  questions:
    - id: low-rates
      difficulty: 0.3
      stem: According to the passage, ice could be shipped from Boston at low rates because
      key:
        text: the city had relatively little other bulky freight to send out
        reason: restates the imbalance that left outbound vessels carrying stones.
      distractors:
        - text: it was shipped in winter, when vessels would otherwise have been idle
          reason: explains the spare capacity by season, whereas the passage explains it by an imbalance of trade.
        - text: ships carrying lumber from Maine had space that would otherwise go unused
          reason: brings in the Maine mills, which supplied sawdust and not ships.
        - text: it could be carried in ships too leaky for other cargo
          reason: offers a plausible economy that the passage never mentions.
        - text: shipowners valued it as a means of preserving other cargo
          reason: gives ice the wrong use on board, where it took the place of ballast.
      solution: The second sentence gives the cause. Boston imported more bulky goods than it exported, so outbound ships had empty space and would otherwise have carried stones. Any paying cargo was better than that. The key states the same fact without the word "ballast."
    - id: early-losses
      difficulty: -0.6
      stem: The passage attributes the losses suffered by the early ice ventures mainly to which of the following?
      key:
        text: A lack of suitable buildings at the ports of arrival
        reason: restates that the ports of destination had nowhere to store the ice.
      distractors:
        - text: The melting of most of the ice during voyages that lasted for weeks
          reason: misplaces the melting, since the ice often survived the voyage.
        - text: The use of hay and charcoal as insulation on board ship
          reason: names inferior materials that are not blamed for the losses.
        - text: The high cost of cutting ice from ponds by hand
          reason: mentions a cost that later fell but is not called the chief problem.
        - text: The unfamiliarity of tropical customers with the uses of ice
          reason: blames weak demand, which the passage never gives as a difficulty.
      solution: The question's "mainly" matches the passage's "chiefly." The early ventures lost money chiefly because the destination ports had nowhere to keep the ice, which melted within days of landing. Other difficulties are mentioned, but none is given as the main cause.
    - id: cutter
      difficulty: 1
      stem: According to the passage, Renwick holds that the most important benefit of the horse-drawn cutter was that it
      key:
        text: yielded pieces that were all of the same size and shape
        reason: restates her point about uniform blocks packed into a single mass.
      distractors:
        - text: lowered the expense of harvesting ice by about two-thirds
          reason: is a real benefit, but the one that she ranks second.
        - text: allowed a pond to be harvested before a thaw could spoil it
          reason: makes speed the benefit, which neither Renwick nor the author mentions.
        - text: opened thicker, slower-melting ice to harvesting
          reason: credits slower melting to thickness, when it came from the absence of air spaces.
        - text: freed merchants from reliance on skilled labor
          reason: offers a version of the saving in cost, which Renwick ranks below uniformity.
      solution: 'The sentence names two benefits and ranks them: the cutter cut costs, "but" Renwick argues that "its greater contribution was uniformity." The next sentence explains that identical blocks packed closely, so they melted more slowly and did not shift. The cost figure is the trap.'
    - id: northern-cities
      difficulty: 1.4
      stem: The passage indicates that which of the following was true of manufactured ice in northern cities?
      key:
        text: It was advertised to households while it still cost more than natural ice.
        reason: combines the typhoid advertising with "well before they could match the harvesters' prices."
      distractors:
        - text: It won over most households only after it had become cheaper than natural ice.
          reason: makes price decisive, whereas Renwick credits the fear of disease.
        - text: It was bought by businesses for its reliability long before households accepted it.
          reason: introduces business customers, of whom the passage says nothing.
        - text: It was at first distrusted because it was made from water polluted by city sewage.
          reason: attaches to manufactured ice the fear that surrounded natural ice.
        - text: It gained its first customers when mild winters reduced the natural harvest.
          reason: blames the weather, whereas Renwick credits sewage and the fear of typhoid.
      solution: Two facts in the last sentence must be joined. Manufacturers advertised on the fear of typhoid, which is a claim of greater safety, and they did so well before they could match the price of natural ice. So they sold it as safer while it still cost more.
- id: gift-card-breakage
  text: |-
    When a retailer sells a gift card, it receives cash but has not yet earned revenue; accountants record the amount as a liability, which is converted to revenue as the card is spent. Some cards, however, are never spent. The unredeemed value, known as breakage, once posed a puzzle, since a card with no expiration date might in theory be presented at any time. Some retailers left the liability on their books indefinitely. Others removed it all at once, whenever they judged that redemption had become unlikely, and accounting researcher Paulo Lindqvist has shown that such judgments were made disproportionately in quarters when the retailer would otherwise have narrowly missed analysts' profit forecasts.

    Current rules narrow this discretion. A retailer with sufficient historical data must estimate the share of card value that will go unused and recognize that amount gradually, in proportion to actual redemptions. A retailer lacking such data must still wait until the chance of redemption is remote. Neither may recognize breakage on balances that it is legally required to hand over to a government as unclaimed property.

    Although breakage is often described as pure profit, Lindqvist contends that most retailers should prefer that their cards be used. At the clothing chains he examined, customers redeeming a card spent, on average, forty percent more than its face value, and they were less likely than other customers to choose discounted merchandise. Moreover, about a fifth of them had never before visited the chain. Restaurants in his sample enjoyed similar benefits. The exception was grocery stores, where cards were typically spent by regular customers on purchases that they would have made in any case.
  questions:
    - id: timing-finding
      difficulty: 0.9
      stem: According to the passage, Lindqvist showed that retailers that removed the liability for unused cards all at once tended to do so when
      key:
        text: their earnings were about to fall slightly short of expectations
        reason: paraphrases "would otherwise have narrowly missed analysts' profit forecasts."
      distractors:
        - text: their sales of new cards were too weak to offset redemptions
          reason: ties the timing to card sales, whereas Lindqvist ties it to profit forecasts.
        - text: a newly appointed executive wished to show an early improvement
          reason: supplies a different motive for flattering profits from the one that was found.
        - text: a government was about to claim the balances as abandoned property
          reason: borrows from the second paragraph a matter that is no part of Lindqvist's finding.
        - text: analysts had begun to question the size of the liability on their books
          reason: gives the analysts a role beyond forecasting that is not mentioned.
      solution: 'The finding closes the first paragraph: the judgments came disproportionately in quarters when the retailer "would otherwise have narrowly missed" forecasts. "Otherwise" means without the breakage. So profits were just below what was expected, and the breakage made up the gap.'
    - id: both-retailers
      difficulty: 1.5
      stem: The passage states that, under current rules, retailers that have sufficient historical data and retailers that lack such data are alike in that both
      key:
        text: must exclude from breakage any balances owed to a government
        reason: restates the sentence beginning "Neither may recognize."
      distractors:
        - text: must wait to recognize breakage until there is little chance that a card will be redeemed
          reason: applies to both a rule that governs only retailers without data.
        - text: must recognize breakage gradually, at the pace at which their cards are actually redeemed
          reason: applies to both a rule that governs only retailers with data.
        - text: must disclose breakage separately from their revenue from sales
          reason: states a sensible rule of disclosure that the passage does not contain.
        - text: must restore the liability if a card written off is later used
          reason: deals with late redemption, for which the passage gives no rule.
      solution: The second paragraph gives one rule for each kind of retailer and then one for both, introduced by "Neither." That shared rule forbids recognizing breakage on balances owed to a government. It does not say that every balance is owed, only what follows for those that are.
    - id: clothing-customers
      difficulty: 0.4
      stem: According to the passage, customers who redeemed gift cards at the clothing chains Lindqvist studied were
      key:
        text: less inclined than other shoppers to buy goods on sale
        reason: restates "less likely than other customers to choose discounted merchandise."
      distractors:
        - text: more inclined than other shoppers to buy luxuries for themselves
          reason: goes beyond the finding, which concerns discounts and not the kind of goods bought.
        - text: for the most part people who had not shopped at the chain before
          reason: inflates "about a fifth" into a majority.
        - text: apt to leave about a fifth of the value of their cards unspent
          reason: attaches the fraction to card value when it describes new customers.
        - text: less likely than other shoppers to return their purchases
          reason: concerns returned goods, which Lindqvist is not said to have studied.
      solution: 'The passage gives three facts about these customers: they spent forty percent more than the card''s value, they chose discounted goods less often than others did, and a fifth were new. Only the second appears accurately among the choices; "a fifth" counts new customers and not unspent value.'
    - id: grocery
      difficulty: -0.5
      stem: The passage indicates that grocery stores differed from the other businesses in Lindqvist's sample in that their gift cards
      key:
        text: seldom led to additional purchases
        reason: follows from cards being spent on what customers would have bought in any case.
      distractors:
        - text: were almost never left unspent
          reason: may be true of groceries, but the passage compares what cards bought and not breakage.
        - text: were typically spent over several visits
          reason: describes a pattern of redemption that the passage never reports.
        - text: were usually sold for less than their face value
          reason: introduces a discount on cards that is never mentioned.
        - text: were often bought for the buyer's own use
          reason: turns "regular customers" into a claim about who purchased the cards.
      solution: The last sentence calls grocery stores "the exception." Elsewhere, cards brought extra spending and new customers. At grocery stores, regular customers used them for purchases that they would have made anyway, so the cards generated no extra business.

- id: trail-reflectors
  difficulty: -1
  stem: |-
    Hikers on the Greyfell ridge trail sometimes lose their way and have to be rescued. The trail is marked by wooden posts, which are hard to see after sunset. The park service is about to fit every post with a reflector that can be seen from a great distance in the beam of a flashlight. The number of hikers who lose their way on the trail is therefore sure to decline.

    The argument assumes which of the following?
  key:
    text: At least some of the hikers who lose their way on the trail do so after the sun has set.
    reason: is needed, since reflectors offer no help in daylight.
  distractors:
    - text: 'Hikers who lose their way account for most of the rescues that are carried out on the trail.'
      reason: 'would matter to a claim about total rescues, but the conclusion is about getting lost.'
    - text: 'At least some hikers who now avoid the trail will be attracted to it by the new reflectors.'
      reason: 'predicts more hikers, which could hardly be needed for fewer to get lost.'
    - text: 'The reflectors will not cost more to maintain than the park service now spends on rescues.'
      reason: 'concerns cost, whereas the prediction concerns only the number who get lost.'
    - text: 'No hiker who can see the posts ever leaves the trail deliberately to take a shortcut.'
      reason: 'is too strong; the number lost can decline even if some hikers go on straying.'
  solution: 'The remedy works after sunset, but we are never told when hikers get lost. Deny the key: if all of them go astray in daylight, the reflectors change nothing. Notice how little the key claims. A required assumption is often modest, because the argument needs only some hikers to be helped.'
- id: auction-catalog-mailing
  difficulty: 0
  stem: |-
    The Whitlock auction house spends heavily on printed catalogs, which it mails to clients before each sale. Last year, 95 percent of all winning bids were placed through Whitlock's website, where every item in the catalogs is also pictured and described. Since so few buyers now use the catalogs' mail-in bidding forms, Whitlock could stop mailing catalogs without any appreciable loss of sales.

    Which of the following is an assumption on which the argument relies?
  key:
    text: Clients who bid online are not, in large numbers, prompted to do so by the catalogs.
    reason: closes the gap between where bids are placed and what brings them about.
  distractors:
    - text: 'Clients who now bid by mail would all be willing to place their bids online instead.'
      reason: 'is too strong; losing a few of so small a group need not reduce sales appreciably.'
    - text: 'Handling more bids online would not cost as much as the catalogs now cost to produce.'
      reason: 'concerns costs, while the conclusion is only that sales would hold up.'
    - text: 'Clients who bid online do not, in large numbers, throw the catalogs away unread.'
      reason: 'excludes something that would show the catalogs to be dispensable, as the argument claims.'
    - text: "The shift to online bidding was not brought about by a discount on Whitlock's fees."
      reason: 'concerns why clients moved online, not whether they still need the catalogs.'
  solution: The evidence shows how people submit bids, not how they learn of the items. If the catalog is what sends clients to the website, ending it would cost sales. A catalog has two jobs, advertising the sale and supplying a form. The argument shows only that the second is obsolete.
- id: tide-pool-trampling
  difficulty: 0.6
  stem: |-
    Sea stars are much scarcer in the tide pools of Corran Point, which is visited by thousands of people each summer, than in the physically similar pools of a nearby point that is closed to the public. Visitors are forbidden to remove sea stars, and wardens confirm that they almost never do. So it must be by stepping on the sea stars that the visitors are reducing their numbers.

    Which of the following is an assumption required by the argument?
  key:
    text: The scarcity is not due to visitors' gathering the mussels on which sea stars feed.
    reason: excludes a third way in which visitors could cause the difference.
  distractors:
    - text: 'The scarcity is not so severe that closing the point would fail to reverse it.'
      reason: 'would matter to a proposed remedy, but the argument only identifies a cause.'
    - text: 'Visitors who step on sea stars do not do so because the animals are hard to see.'
      reason: 'concerns why visitors might step on them; accidental trampling fits the conclusion.'
    - text: 'Sea stars at the closed point are not being taken by collectors who land there by boat.'
      reason: 'guards the wrong direction: losses there would mean that the true contrast is even greater.'
    - text: 'Visitors would not remove sea stars from the pools if the wardens were withdrawn.'
      reason: 'concerns a situation that does not exist, while the argument explains the present scarcity.'
  solution: The argument eliminates one way of doing harm and concludes that another must be responsible. It assumes that there is no third way, such as removing the animals' food. Deny the key, and the sea stars could be scarce even though no visitor had ever stepped on one.
- id: upholsterers-piece-rate
  difficulty: 1
  stem: |-
    A furniture factory found that its upholsterers, who were paid by the hour, completed an average of eight chairs a day. It then began paying them by the chair, and a year later its upholsterers were completing an average of ten chairs a day, with no change in tools, designs, or quality. Evidently, payment by the chair has induced at least some upholsterers to work faster than they did when they were paid by the hour.

    The conclusion drawn above depends on which of the following assumptions?
  key:
    text: The rise did not come about entirely through the replacement of slow workers by fast ones.
    reason: is needed to infer a change in individuals from a change in the average.
  distractors:
    - text: "The rise in output was not accompanied by an equally large rise in the factory's wage bill."
      reason: 'would matter to a claim about profit, but the conclusion is only that some work faster.'
    - text: 'The rise did not come entirely from the efforts of those who were already the fastest.'
      reason: 'is unnecessary, since the conclusion requires only that some upholsterers sped up.'
    - text: 'The upholsterers will not return to their old pace once the new system loses its novelty.'
      reason: 'concerns the future, whereas the conclusion is about what has already happened.'
    - text: 'The upholsterers had not been deliberately holding back when they were paid by the hour.'
      reason: 'excludes something that would explain how the new system made them faster.'
  solution: An average can rise because people change or because the people are different. If slow upholsterers quit and naturally quick ones took their places, nobody need have sped up. Picture two workers making six and ten chairs. Replace the first with another who makes ten, and the average rises from eight to ten.
- id: sealed-bid-leak
  difficulty: 1.7
  stem: |-
    In each of the last nine sealed-bid competitions for county paving contracts, which go to the lowest bidder, Dray Construction won with a bid less than 1 percent below the next lowest. No firm could come so close so consistently without knowing its rivals' bids in advance. Once submitted, bids are kept in a safe to which only the county clerk has access until they are opened in public. Therefore, the clerk must have been disclosing bids to Dray.

    The argument depends on assuming which of the following?
  key:
    text: "Dray did not learn of its rivals' bids in advance from people working for the rival firms."
    reason: excludes a source that requires no access to the safe.
  distractors:
    - text: "Dray's costs are not so much lower than its rivals' that it could have won the contracts honestly."
      reason: 'concerns winning, but the evidence is the narrowness of the margins, which low costs would not explain.'
    - text: 'The clerk would not have disclosed the bids to Dray without receiving some payment from it in return.'
      reason: 'would be needed for a charge of bribery, while the conclusion alleges only disclosure.'
    - text: 'The clerk did not also disclose bids to firms that were competing for other kinds of county contracts.'
      reason: 'is unnecessary, since leaks to others would not clear the clerk of leaking to Dray.'
    - text: 'The next lowest bid was not submitted by a different rival firm in each of the nine competitions.'
      reason: 'excludes something that would, if anything, point more strongly to a single source with access to every bid.'
  solution: The premises establish that Dray knew the bids and that only the clerk could reach them in the safe. But the bids existed before they entered the safe, and their authors knew them. The argument must assume that the leak was not there.

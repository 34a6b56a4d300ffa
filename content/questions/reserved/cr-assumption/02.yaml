- id: trail-reflectors
  difficulty: -1
  stem: |-
    Hikers on the Greyfell ridge trail sometimes lose their way and have to be rescued. The trail is marked by wooden posts, which are hard to see after sunset. The park service is about to fit every post with a reflector that can be seen from a great distance in the beam of a flashlight. The number of hikers who lose their way on the trail is therefore sure to decline.

    The argument assumes which of the following?
  key:
    text: At least some of the hikers who lose their way on the trail do so after the sun has set.
    reason: is needed, since reflectors offer no help in daylight.
  distractors:
    - text: Reflectors are cheaper to install than electric lamps would be.
      reason: compares costs, which do not affect whether reflectors will work.
    - text: Most of the hikers who use the trail are on it for the first time.
      reason: is unnecessary, because reflectors could help newcomers and regulars alike.
    - text: More hikers get lost on this trail than on any other in the park.
      reason: ranks trails, while the conclusion concerns a change on one of them.
    - text: Poor marking is the only reason that hikers ever need to be rescued.
      reason: is too strong; the number could decline even if other causes remained.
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
    - text: Clients who use the mail-in forms would all be willing to bid through the website instead.
      reason: is too strong, since losing a few of these rare clients need not be appreciable.
    - text: Maintaining the website costs Whitlock less than printing and mailing the catalogs does.
      reason: compares expenses, whereas the conclusion concerns sales.
    - text: The photographs on the website are of higher quality than those in the catalogs.
      reason: demands more than is needed; equal or merely adequate pictures might serve.
    - text: Other auction houses have not already stopped mailing catalogs to their own clients.
      reason: could be false without any harm to the argument.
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
    - text: Most of the visitors to Corran Point step on at least one sea star while they are there.
      reason: is unnecessary; a careless minority could do the damage.
    - text: Sea stars were more numerous at Corran Point than at the other point before visitors began to come.
      reason: asks too much, since equal starting numbers would suit the argument.
    - text: Sea stars are more easily injured by being stepped on than other tide pool animals are.
      reason: compares species, although the argument concerns sea stars alone.
    - text: Visitors would remove sea stars from the pools if wardens were not present to stop them.
      reason: speculates about a situation that does not exist.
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
    - text: The upholsterers earn more per day under the new system than they earned under the old one.
      reason: need not be true; a low rate per chair could also spur faster work.
    - text: No upholsterer now completes fewer chairs a day than he or she did when paid by the hour.
      reason: is too strong for a conclusion about "at least some."
    - text: The upholsterers had been deliberately working slowly in order to protect their jobs.
      reason: supplies one possible motive, but the argument needs none in particular.
    - text: The factory employs at least as many upholsterers now as it did before the change in pay.
      reason: is unnecessary, since the staff could be smaller and its members faster too.
  solution: An average can rise because people change or because the people are different. If slow upholsterers quit and naturally quick ones took their places, nobody need have sped up. Picture two workers making six and ten chairs. Replace the first with another who makes ten, and the average rises from eight to ten.
- id: sealed-bid-leak
  difficulty: 1.7
  stem: |-
    In each of the last nine sealed-bid competitions for county paving contracts, which go to the lowest bidder, Dray Construction won with a bid less than 1 percent below the next lowest. No firm could come so close so consistently without knowing its rivals' bids in advance. Once submitted, bids are kept in a safe to which only the county clerk has access until they are opened in public. Therefore, the clerk must have been disclosing bids to Dray.

    The argument depends on assuming which of the following?
  key:
    text: Dray did not learn of its rivals' bids in advance from people working for the rival firms themselves.
    reason: excludes a source that requires no access to the safe.
  distractors:
    - text: The clerk has received some payment or other benefit from Dray Construction.
      reason: would supply a motive, but the argument proceeds by elimination and needs none.
    - text: Dray would not have won any of the nine contracts without knowing its rivals' bids.
      reason: is unnecessary; knowledge could have served just to raise a bid that would have won anyway.
    - text: Dray's costs are not substantially lower than those of the other paving firms.
      reason: could be false, since low costs explain winning but not winning so narrowly.
    - text: The same firm submitted the next lowest bid in each of the nine competitions.
      reason: is irrelevant to how Dray learned of the bids.
  solution: The premises establish that Dray knew the bids and that only the clerk could reach them in the safe. But the bids existed before they entered the safe, and their authors knew them. The argument must assume that the leak was not there.

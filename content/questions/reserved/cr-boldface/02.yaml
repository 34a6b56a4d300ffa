- id: midday-watering
  difficulty: -0.8
  stem: |-
    Many gardeners believe that **watering plants at midday scorches their leaves,** because drops of water focus sunlight as a lens does. This belief is mistaken. When researchers placed drops on the leaves of common garden plants in full sun, **the drops evaporated without leaving any mark.** There may be good reasons to water in the early morning, but preventing scorched leaves is not among them.

    In the argument above, the two portions in boldface play which of the following roles?
  key:
    text: The first is a view that the argument rejects; the second is evidence against that view.
    reason: matches "This belief is mistaken" and the experiment that follows.
  distractors:
    - text: "The first is a view that the argument rejects; the second is the argument's main conclusion."
      reason: 'is right about the first, but the second is a result that supports "This belief is mistaken."'
    - text: 'The first is an effect that the argument accepts; the second is evidence against one explanation of it.'
      reason: 'has the author accept the scorching, when the belief itself is called mistaken.'
    - text: "The first is an effect that the argument accepts; the second is the argument's explanation of it."
      reason: 'makes the experiment explain scorching, although it found none.'
    - text: 'The first is advice that the argument supports on other grounds; the second supplies those grounds.'
      reason: 'treats a belief about scorching as advice, and the other grounds are never stated.'
  solution: '"Many gardeners believe" introduces someone else''s view, and the next sentence rejects it. The research result is the reason for rejecting it. Find the conclusion first: it is "This belief is mistaken," which is not in boldface. Any choice that calls either portion the conclusion can go.'
- id: reply-cost-per-use
  difficulty: -0.1
  stem: |-
    Councilor Haas: The town should sell its snowplow. We used it on only four days last winter, and it makes no sense to keep equipment that stands idle for more than 360 days a year.

    Councilor Imani: The town's fire engine was called out on only three days last year. I doubt that you would have us sell that.

    Councilor Imani responds to Councilor Haas's argument by doing which of the following?
  key:
    text: 'Suggesting that the principle behind it would lead to a result that Haas would not accept'
    reason: describes applying the rule about idle equipment to the fire engine.
  distractors:
    - text: 'Suggesting that the period on which Haas bases his argument was not a typical one'
      reason: 'raises a doubt about last winter that Imani never expresses.'
    - text: "Proposing that the town reach Haas's goal by selling other equipment instead"
      reason: 'takes the fire engine as a serious proposal, though she assumes that nobody would sell it.'
    - text: 'Pointing out that Haas has previously voted against the principle he now invokes'
      reason: 'supposes a past decision; she only guesses what he would say.'
    - text: 'Distinguishing between two kinds of equipment that Haas has treated as alike'
      reason: 'reverses her method, which is to treat the snowplow and the fire engine as alike.'
  solution: 'Haas relies on a general rule: do not keep what is rarely used. Imani finds another case that the rule covers and in which its verdict is plainly unacceptable. The fire engine is worth keeping because it is vital when needed, however seldom. She leaves Haas to see that the same may be true of the snowplow.'
- id: thicker-bottles
  difficulty: 0.3
  stem: |-
    **Lumen Cosmetics wants to reduce the number of its bottles that break in shipment.** Its operations staff has proposed switching to thicker glass. But most breakage occurs when cartons are dropped by handlers, and **handlers drop heavy cartons far more often than light ones.** Since thicker glass would add considerably to each carton's weight, Lumen would do better to keep its present bottles and pad them more generously.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: The first states a goal; the second is a reason for doubting that one proposed means will achieve it.
    reason: fits an argument that accepts the aim and criticizes thicker glass.
  distractors:
    - text: 'The first states a goal that the argument questions; the second is a side effect of pursuing that goal.'
      reason: 'has the author question the goal, but the advice about padding is meant to achieve it.'
    - text: 'The first states a goal that the argument questions; the second is a reason to think it unattainable.'
      reason: 'turns a doubt about thicker glass into a doubt that breakage can be reduced at all.'
    - text: 'The first states a goal; the second is a drawback conceded in the means that the argument recommends.'
      reason: 'attaches the problem of weight to padding, when it is raised against thicker glass.'
    - text: 'The first states a strategy that the argument opposes; the second is a side effect of pursuing that strategy.'
      reason: "confuses the company's aim with the staff's proposal, which is not in boldface."
  solution: Keep the end apart from the means. The first portion is what the company wants; the second is a fact that counts against one way of getting it. The author shares the goal, as the closing advice about padding shows.
- id: street-market-decline
  difficulty: 0.8
  stem: |-
    **The decline of the Tanner Street market cannot be blamed on the new supermarket.** Stallholders point out that their sales began to fall in the very month in which the supermarket opened, and they are right about that. But that was also the month in which the bus stop beside the market was moved, and **sales have fallen just as steeply at stalls selling goods that the supermarket does not carry.**

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: The first is the main conclusion; the second is a finding that the explanation it rejects would not lead one to expect.
    reason: identifies the opening claim as the thesis and the second as evidence against the supermarket's role.
  distractors:
    - text: 'The first is the main conclusion; the second is a finding that the argument concedes is favorable to the opposing view.'
      reason: 'picks the wrong concession, which is the point about when sales began to fall.'
    - text: 'The first is a claim that the argument goes on to qualify; the second is a finding that it concedes to the opposing view.'
      reason: 'treats the second as help for the stallholders, though a supermarket would not hurt those stalls directly.'
    - text: 'The first is a claim that the argument goes on to qualify; the second is the alternative explanation that it proposes.'
      reason: 'mistakes evidence for the alternative, which is the moving of the bus stop.'
    - text: 'The first is an intermediate conclusion; the second is a prediction that the argument derives from it and leaves untested.'
      reason: 'treats a reported fact as an untested prediction; it is offered in support of the first.'
  solution: 'A conclusion can come first. Everything after the opening sentence defends it: a concession, a rival cause, and a fact that competition from the supermarket does not explain.'
- id: research-grants-critics
  difficulty: 1.5
  stem: |-
    **Firms that receive the government's research grants go on to patent more inventions than firms whose applications are rejected.** Officials take this to show that the grants stimulate invention, while critics reply that the agency merely picks firms that would have been inventive anyway. The critics forget, however, that they themselves have shown the agency's rankings of applicants to be no better than chance. If they are right about that, as I believe they are, **the funded firms were at the outset no more promising than the rest.** The officials' interpretation thus stands.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: The first is a finding whose explanation is disputed; the second is a consequence that the argument derives from a claim made by those it opposes.
    reason: fits an author who turns the critics' own result against them.
  distractors:
    - text: 'The first is a finding whose explanation is disputed; the second is a consequence that the argument derives from a claim in order to show that claim to be false.'
      reason: 'is right about the first, but "as I believe they are" shows that the author accepts the claim.'
    - text: 'The first is a finding whose accuracy the critics have challenged; the second is a consequence that the argument derives from a claim in order to refute it.'
      reason: 'has the critics deny the figures, when they only explain them differently.'
    - text: 'The first is a finding whose accuracy the critics have challenged; the second is an assumption that the argument says their challenge requires.'
      reason: 'makes the second something the critics need, although it is the opposite of what they contend.'
    - text: 'The first is the interpretation that the argument seeks to defend; the second is a point granted to the critics only for the sake of argument.'
      reason: "mistakes the finding for the officials' reading of it, and the second is sincerely asserted."
  solution: Both sides accept the first portion and disagree about its cause. The author takes a result of the critics', endorses it, and infers from it that selection cannot be the cause.

- id: midday-watering
  difficulty: -0.8
  stem: |-
    Many gardeners believe that **watering plants at midday scorches their leaves,** because drops of water focus sunlight as a lens does. This belief is mistaken. When researchers placed drops on the leaves of common garden plants in full sun, **the drops evaporated without leaving any mark.** There may be good reasons to water in the early morning, but preventing scorched leaves is not among them.

    In the argument above, the two portions in boldface play which of the following roles?
  key:
    text: The first is a view that the argument rejects; the second is evidence against that view.
    reason: matches "This belief is mistaken" and the experiment that follows.
  distractors:
    - text: The first is a view that the argument rejects; the second is the argument's main conclusion.
      reason: mistakes an experimental result for the conclusion drawn from it.
    - text: The first is the argument's main conclusion; the second is evidence that supports that conclusion.
      reason: gives the gardeners' belief to the author.
    - text: The first is a view that the argument defends; the second is an objection that it answers.
      reason: reverses the author's position on both portions.
    - text: The first is an observation that the argument explains; the second is the explanation offered.
      reason: treats the scorching as a fact, though the author denies it.
  solution: '"Many gardeners believe" introduces someone else''s view, and the next sentence rejects it. The research result is the reason for rejecting it. Find the conclusion first: it is "This belief is mistaken," which is not in boldface. Any choice that calls either portion the conclusion can go.'
- id: reply-cost-per-use
  difficulty: -0.1
  stem: |-
    Councilor Haas: The town should sell its snowplow. We used it on only four days last winter, and it makes no sense to keep equipment that stands idle for more than 360 days a year.

    Councilor Imani: The town's fire engine was called out on only three days last year. I doubt that you would have us sell that.

    Councilor Imani responds to Councilor Haas's argument by doing which of the following?
  key:
    text: Suggesting that its principle would lead to a result that Haas would not accept
    reason: describes applying the rule about idle equipment to the fire engine.
  distractors:
    - text: Disputing the accuracy of the figure on which Haas has based his recommendation
      reason: misreads her; she lets the four days stand.
    - text: Arguing that last winter was not typical of the winters that the town experiences
      reason: names an objection that she could have made but does not.
    - text: Proposing that the town raise the money by selling a different piece of equipment
      reason: takes her example as a real proposal.
    - text: Implying that Haas has a personal interest in the sale
      reason: alleges an attack on motives that is absent.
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
    - text: The first states a goal; the second is a reason for concluding that the goal ought to be abandoned.
      reason: overlooks that the author recommends another way of reaching it.
    - text: The first states a goal; the second describes the means that the argument recommends for achieving it.
      reason: confuses a fact about handlers with the advice to add padding.
    - text: The first is the argument's main conclusion; the second is evidence that is offered in support of it.
      reason: treats background as the conclusion, which comes in the last sentence.
    - text: The first describes a strategy that the argument opposes; the second is the ground for opposing it.
      reason: mistakes the goal for the strategy, which is in the next sentence.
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
    - text: The first is the main conclusion; the second is a finding that the argument concedes to be favorable to the opposing view.
      reason: confuses the second portion with the concession about timing.
    - text: The first is a claim that the stallholders' evidence is used to support; the second is a finding that calls that claim into question.
      reason: puts the stallholders on the wrong side of the first claim.
    - text: The first is an intermediate conclusion; the second is the further conclusion that the argument draws from it.
      reason: treats a reported fact as something inferred.
    - text: The first is a premise accepted without support; the second is the alternative explanation that the argument proposes.
      reason: misses the support for the first, and the alternative is the bus stop.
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
    - text: The first is a finding whose explanation is disputed; the second is a consequence that the argument derives from a claim in order to show that claim to be false.
      reason: misses "as I believe they are"; the author accepts the claim and its consequence.
    - text: The first is the interpretation that the argument seeks to defend; the second is an intermediate conclusion that is drawn in the course of that defense.
      reason: confuses the finding with the officials' interpretation of it.
    - text: The first is a finding whose accuracy the critics have challenged; the second is the conclusion that the critics themselves draw from their challenge.
      reason: has the critics deny a fact that they only explain differently.
    - text: The first is evidence for the position that the argument defends; the second is a concession that limits the scope of that position.
      reason: reads as a concession the very step that secures the position.
  solution: Both sides accept the first portion and disagree about its cause. The author takes a result of the critics', endorses it, and infers from it that selection cannot be the cause.

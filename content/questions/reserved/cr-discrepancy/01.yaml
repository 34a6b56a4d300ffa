- id: pool-hot-summer
  difficulty: -1.9
  stem: |-
    The town of Belmar has one public swimming pool, which is outdoors. Attendance at the pool is usually highest in the summers with the hottest weather. Last summer was the hottest in twenty years, the price of admission was unchanged, and the town's population was as large as ever. Nevertheless, total attendance at the pool last summer was the lowest on record.

    Which of the following, if true, best explains the low attendance?
  key:
    text: The pool was closed for repairs during most of July and August.
    reason: explains a low total even if demand was high on every open day.
  distractors:
    - text: 'A nearby lake was closed to swimmers for most of last summer.'
      reason: 'removes an alternative and so should have sent more people to the pool.'
    - text: 'Swimmers stay much longer at the pool on very hot days.'
      reason: 'concerns the length of visits, not why there were so few.'
    - text: "Small children, formerly uncounted, were included in last summer's total."
      reason: 'would raise the recorded attendance rather than lower it.'
    - text: 'A water park opened in the next town just after the summer ended.'
      reason: 'adds a competitor too late to have affected the summer.'
  solution: Heat should have brought more swimmers, and neither price nor population kept them away. Look for something else that was different last summer and would reduce the total. Total attendance is swimmers per day multiplied by days open. The facts given bear on the first factor and leave the second free to change.
- id: thicker-phone-glass
  difficulty: -0.5
  stem: |-
    Two years ago the phone maker Quillon began using a new screen glass that, in laboratory tests, survives falls from twice the height that the old glass could. Quillon's phones have not changed in size, weight, or shape. Yet the proportion of owners who crack their screens within a year of purchase is slightly higher for phones with the new glass than it was for phones with the old.

    Which of the following, if true, most helps to explain the result described?
  key:
    text: Because the new glass was heavily advertised, far fewer buyers now keep their phones in protective cases.
    reason: shows that owners gave up one protection when they gained another.
  distractors:
    - text: 'Because the new glass was heavily advertised, Quillon has sold far more phones than it ever did before.'
      reason: 'could raise the number of cracked screens, but not the proportion.'
    - text: 'The new glass has attracted mainly cautious buyers, who drop their phones less often than others do.'
      reason: 'should have lowered the proportion even further.'
    - text: 'Most falls that crack a screen are from so great a height that neither kind of glass could survive them.'
      reason: 'would explain little improvement, but not a higher proportion.'
    - text: 'Because the new glass is costly to replace, more owners go on using their phones after the screen cracks.'
      reason: 'concerns what owners do after a crack, not how many have one.'
  solution: The glass is stronger in the laboratory, so something outside the laboratory must have changed for the worse. The answer must explain a higher proportion, not merely show that cracks remain possible. Stronger glass without a case can be more fragile, in practice, than weaker glass with one.
- id: tall-trees-lightning
  difficulty: 0.5
  stem: |-
    In the Sarawe rain forest, lightning strikes the tall tonka tree more often than it strikes trees of any other species, and a strike usually does a tonka tree some minor damage. Ecologists who followed individual tonka trees for several decades were therefore surprised to find that those that had been struck went on to grow faster and produce more seeds than did tonka trees, previously just as large and vigorous, that had not.

    Which of the following, if true, does most to explain the ecologists' finding?
  key:
    text: A strike kills most of the vines that shade a tonka tree's leaves.
    reason: gives struck trees a benefit that can outweigh minor damage.
  distractors:
    - text: 'Tonka wood conducts electricity so well that a strike barely heats it.'
      reason: 'explains why the trees survive, not why they do better afterward.'
    - text: 'Stormy years bring the rain that tonka trees need to set seed.'
      reason: 'benefits struck and unstruck trees alike.'
    - text: 'Lightning most often hits the trees that are already the most vigorous.'
      reason: 'does not apply, since the trees compared were equally vigorous beforehand.'
    - text: 'A strike drives off the ants that defend a tonka tree against caterpillars.'
      reason: 'adds a further harm to the struck trees.'
  solution: Surviving lightning is one thing; profiting from it is another. The answer must give a struck tonka tree an advantage over an unstruck one, such as freedom from plants that take its light. Check which two groups the finding compares before you look at the choices.
- id: time-per-tax-return
  difficulty: 1.3
  stem: |-
    The accounting firm Pruitt & Vale adopted software that cut by a third the staff time needed to prepare a tax return of any given complexity. The software worked as promised, and the staff used it on every return. The firm's employees and its standards of review stayed the same. In the following year, however, the average amount of staff time that the firm spent per return was greater than it had been before.

    Which of the following, if true, most helps to resolve the apparent discrepancy?
  key:
    text: A home version of the software, released that year, led most clients with simple returns to prepare their own.
    reason: leaves the firm with a more complex mix of returns, which can raise the average though each takes less time.
  distractors:
    - text: 'The time that the software saved allowed the firm to accept many more clients of the kinds it already served.'
      reason: 'raises total hours but not the time per return.'
    - text: 'A specialist firm that opened nearby that year drew away most of the clients with the most complex returns.'
      reason: 'leaves a simpler mix, which should have lowered the average further.'
    - text: "The software saved many hours on the firm's few complex returns but only minutes on its many simple ones."
      reason: 'still describes a saving on every return, so the average could not rise.'
    - text: 'At many firms, staff who distrust new software spend longer checking its results than it has saved them.'
      reason: 'does not apply, since here the software cut staff time as promised.'
  solution: Each kind of return takes less time, yet the average rose. That can happen only if the mix shifted toward the kinds that take longest.
- id: gold-price-and-output
  difficulty: 2
  stem: |-
    A mining company ordinarily extracts more metal when the price of the metal rises. The Kestrel gold mine, whose mill always runs at its full capacity of 5,000 tons of ore a day, is managed so as to yield the greatest total profit over the life of the mine. Yet whenever the price of gold has risen and has been expected to stay high, the mine's monthly output of gold has fallen.

    Which of the following, if true, best explains the pattern at the Kestrel mine?
  key:
    text: Ore poor in gold, which cannot be recovered once digging has moved past it, is worth milling only when prices are high.
    reason: explains why high prices send poorer ore through a mill of fixed capacity, yielding less gold a month.
  distractors:
    - text: "When the price is high, the mine's owners hold back part of each month's gold in the hope of a further rise."
      reason: 'reduces the gold sold, whereas it is the gold produced that falls.'
    - text: 'Rich ore, which can be reached at any time, earns the most if it is saved for milling when prices are high.'
      reason: 'predicts more gold a month when prices are high.'
    - text: 'High prices lead other mines to reopen, raising the wages that Kestrel must pay to keep its mill staffed.'
      reason: 'raises costs, but the mill runs at full capacity regardless.'
    - text: "The mine's richest ore was dug in its first years, and the ore has been growing steadily poorer ever since."
      reason: 'predicts a steady decline, not one that follows the price.'
  solution: 'The tonnage milled never changes, so less gold must mean poorer ore. Look for a reason why a high price would make a profit-seeking manager choose poorer ore: it has become profitable, and it must be taken now or never.'

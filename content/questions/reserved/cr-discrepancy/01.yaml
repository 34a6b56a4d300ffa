- id: pool-hot-summer
  difficulty: -1.9
  stem: |-
    The town of Belmar has one public swimming pool, which is outdoors. Attendance at the pool is usually highest in the summers with the hottest weather. Last summer was the hottest in twenty years, the price of admission was unchanged, and the town's population was as large as ever. Nevertheless, total attendance at the pool last summer was the lowest on record.

    Which of the following, if true, best explains the low attendance?
  key:
    text: The pool was closed for repairs during most of July and August.
    reason: explains a low total even if demand was high on every open day.
  distractors:
    - text: Sales of cold drinks in Belmar were unusually high last summer.
      reason: confirms the heat without explaining the attendance.
    - text: The pool stayed open an hour later on weekends last summer than in earlier years.
      reason: should have raised attendance, which deepens the puzzle.
    - text: Most of the people who use the pool live within two miles of it.
      reason: describes the users but identifies nothing that changed.
    - text: The summer before last was slightly cooler than average.
      reason: gives a reason for attendance to rise last summer, not to fall.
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
    - text: Quillon has sold many more phones with the new glass than it ever sold with the old glass.
      reason: could raise the number of cracked screens but not the proportion.
    - text: Replacing a screen made of the new glass costs considerably more than replacing one made of the old glass did.
      reason: concerns what happens after a crack and should make owners more careful.
    - text: Even the new glass usually cracks when a phone falls onto concrete from an upstairs window.
      reason: names a limit that the old glass shared, so it cannot explain an increase.
    - text: Several of Quillon's competitors have begun to use the same glass in their own phones.
      reason: concerns other companies' phones.
  solution: The glass is stronger in the laboratory, so something outside the laboratory must have changed for the worse. The answer must explain a higher proportion, not merely show that cracks remain possible. Stronger glass without a case can be more fragile, in practice, than weaker glass with one.
- id: tall-trees-lightning
  difficulty: 0.5
  stem: |-
    In the Sarawe rain forest, lightning strikes the tall tonka tree more often than it strikes trees of any other species, and a strike usually does a tonka tree some minor damage. Ecologists who followed individual tonka trees for several decades were therefore surprised to find that those that had been struck went on to grow faster and produce more seeds than did similar tonka trees that had not.

    Which of the following, if true, does most to explain the ecologists' finding?
  key:
    text: A strike kills most of the vines that shade a tonka tree's leaves.
    reason: gives struck trees a benefit that can outweigh minor damage.
  distractors:
    - text: The wood of the tonka tree conducts electricity well and so is heated very little by a strike.
      reason: explains why the damage is minor, but not why struck trees do better than unstruck ones.
    - text: Trees of most other species in the forest die within two years of being struck.
      reason: compares species, whereas the finding compares tonka trees with one another.
    - text: Tonka trees produce more seeds in years with many thunderstorms than in dry years.
      reason: applies to struck and unstruck trees alike.
    - text: A tonka tree that has been struck once is likely to be struck again within a decade.
      reason: adds more damage and no advantage.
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
    - text: The time that the software saved allowed the firm to accept many more clients that year than it had ever served before.
      reason: increases total hours, not hours per return.
    - text: The firm, which had previously billed its clients by the hour, began that year to charge a fixed fee for each return.
      reason: gives the firm a reason to work faster, not slower.
    - text: The software saved more hours on the firm's most complex returns than it saved on the firm's simplest returns.
      reason: follows from a saving of one-third and still means that every return took less time.
    - text: Several competing firms adopted the same software that year and reported similar savings in staff time.
      reason: confirms that the software works and leaves the higher average unexplained.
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
    - text: Enlarging the mill would take several years and would cost more than the mine could recover even at very high gold prices.
      reason: explains why output does not rise, but not why it falls.
    - text: When the price of gold is high, the mine's owners hold part of each month's output in storage instead of selling it at once.
      reason: would reduce sales, whereas the puzzle concerns output.
    - text: High gold prices lead other mines to reopen, raising the wages that Kestrel must pay in order to keep its mill fully staffed.
      reason: raises costs, but the mill still runs at capacity, so output is unexplained.
    - text: The richest ore at the mine was extracted in its first years, and the ore has been growing steadily poorer ever since that time.
      reason: predicts a steady decline at any price, not a fall tied to rising prices.
  solution: 'The tonnage milled never changes, so less gold must mean poorer ore. Look for a reason why a high price would make a profit-seeking manager choose poorer ore: it has become profitable, and it must be taken now or never.'

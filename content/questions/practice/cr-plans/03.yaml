- id: blemished-fruit-bags
  difficulty: -1
  stem: |
    The Fairlane supermarket throws away hundreds of pounds of fruit each week because shoppers pass over pieces that are oddly shaped or slightly blemished, although such fruit tastes the same as the rest. To reduce the amount that it discards, the store plans to gather this fruit into bags and sell it near the entrance at 40 percent below the regular price.

    Which of the following, if true, most strongly suggests that the plan will achieve its goal?
  key:
    text: Many of the store's customers say that they would buy more fruit than they do if it cost less.
    reason: points to unmet demand at a lower price, so the bags should sell without leaving other fruit unsold.
  distractors:
    - text: The store pays a private hauler a fixed monthly fee to take away the food and packaging that it discards.
      reason: concerns the cost of disposal and says nothing about whether the fruit will sell.
    - text: The store discards a larger quantity of vegetables each week than it does of fruit.
      reason: points to another problem that this plan does not address.
    - text: Blemished fruit spoils more quickly in a bag than it does on an open shelf.
      reason: gives a reason to expect more waste, not less.
    - text: The store's suppliers remove the most badly damaged fruit before shipping.
      reason: describes what already happens and gives no sign that a discount will work.
  solution: The plan reduces waste only if a lower price leads shoppers to take home fruit that would otherwise be left. The best support is evidence that price is what holds these shoppers back and that they would buy more in total if it fell.

- id: salamander-tunnels
  difficulty: 0.4
  stem: |
    Each spring, thousands of salamanders are killed as they cross Route 16 on their way from the woods where they spend the winter to the ponds where they breed. To reduce the deaths, the highway department plans to build a low wall along the road that will guide the salamanders to three narrow, unlit tunnels running beneath it. Similar tunnels have greatly reduced road deaths among toads elsewhere in the state.

    Which of the following is an assumption on which the department's plan depends?
  key:
    text: Predators will not gather at the tunnels and kill as many salamanders as cars now do.
    reason: 'is required: if they did, the plan would change the cause of the deaths without reducing them.'
  distractors:
    - text: The salamanders that cross Route 16 are more numerous than the toads that use the tunnels elsewhere.
      reason: is unnecessary, since the tunnels could work for a population of any size.
    - text: Traffic on Route 16 will not increase significantly in the years after the tunnels are built.
      reason: is not needed, because animals passing under the road are safe however heavy the traffic.
    - text: Closing Route 16 on spring nights would not be a more effective way to protect the salamanders.
      reason: concerns whether another plan is better, not whether this one will work.
    - text: The salamanders do not face any serious dangers during the months that they spend in the woods.
      reason: goes beyond the goal, which is to reduce deaths during the crossing.
  solution: Negate each choice and see whether the plan collapses. Funneling thousands of small animals through three openings keeps them off the road, but it also concentrates them. If that merely creates a feeding station for predators, as many die on the journey as before.

- id: retirement-default-rate
  difficulty: 1.6
  stem: |
    At Norcross Industries, 60 percent of employees have signed up for the retirement savings plan, and they contribute an average of 9 percent of their pay. To increase the total amount that its future employees save, Norcross will enroll each new hire automatically at a contribution rate of 3 percent, leaving the employee free to change the rate or withdraw. At similar firms, automatic enrollment has raised participation to 95 percent.

    Which of the following, if true, most seriously calls into question whether the plan will achieve its purpose?
  key:
    text: Employees who are enrolled automatically nearly always keep the preset rate, taking it to be the amount that their employer recommends.
    reason: means that people who would have chosen 9 percent will save 3, outweighing the gain in participation.
  distractors:
    - text: Employees who do not sign up under the present system most often say that they have simply never found the time to complete the forms.
      reason: suggests that automatic enrollment will reach these people, which favors the plan.
    - text: The employees most likely to withdraw after being enrolled automatically are those whose pay is lowest.
      reason: describes the 5 percent who leave, who are already allowed for.
    - text: Financial advisers generally recommend that workers save at least 12 percent of their pay for retirement.
      reason: suggests that savings will be inadequate, but the goal is only to increase them.
    - text: Norcross's present employees will not be enrolled automatically, even if they have never signed up.
      reason: is irrelevant to a goal that concerns future employees.
  solution: The goal is total saving, not participation. At present, 60 percent of employees saving 9 percent amounts to about 5.4 percent of payroll. If 95 percent save just 3 percent, the total is under 3 percent. The plan needs the keen savers to go on choosing high rates.

- id: counterfeit-medicine-codes
  difficulty: 0.8
  stem: |
    Counterfeit malaria pills, packaged to look exactly like the real product, are common in the markets of Tessaro. The manufacturer of the real pills plans to enable buyers to identify fakes by printing a code on each package. A buyer who sends the code to the manufacturer by text message will get a free, immediate reply stating whether the code is one that the manufacturer has issued. Nearly all buyers have access to a mobile phone.

    Which of the following additions to the plan would do most to ensure that it achieves its purpose?
  key:
    text: Making each code unique and warning buyers if it has been checked before
    reason: stops counterfeiters from copying one valid code onto thousands of fake packages.
  distractors:
    - text: Printing the codes in large type so that they can be read without opening the package
      reason: is convenient, but it makes valid codes even easier for counterfeiters to copy.
    - text: Including in each reply a reminder to take the full course of pills as directed
      reason: may improve treatment but does nothing to distinguish real pills from fakes.
    - text: Lengthening the codes so that a valid one would be nearly impossible to guess
      reason: blocks guessing, but a counterfeiter can simply read a valid code from a real package.
    - text: Redesigning the package when the codes are introduced
      reason: helps only briefly against people who are able to copy packaging exactly.
  solution: Find the hole in the plan before reading the choices. The counterfeiters already copy the package exactly, so they will copy a real code too, and the reply will confirm that it was issued. The system works only if a copied code can be recognized as a copy.

- id: rural-doctor-scholarships
  difficulty: 0.2
  stem: |
    The province of Kerrow has too few physicians in its rural districts. It now pays a large bonus to new physicians who work in such a district for three years, but nearly all of them move to a city as soon as the three years are over. To increase the number who settle permanently in rural districts, the province plans to spend the money instead on medical school scholarships for students who grew up in those districts.

    Which of the following, if true, provides the strongest reason to expect that the plan will succeed?
  key:
    text: Rural students who qualify for medical school often cannot afford it, and those who do attend mostly return home to practice.
    reason: shows both that scholarships will add rural graduates and that such graduates stay.
  distractors:
    - text: Students from rural districts who attend medical school earn grades that are, on average, as high as those of students from cities.
      reason: shows that they are capable, but not where they will choose to work.
    - text: Physicians who leave rural districts after three years most often say that they are moving in order to earn a higher income in a city.
      reason: identifies a lure that might draw the scholarship students away as well.
    - text: The money now spent on each bonus would be enough to pay for one student's entire medical education.
      reason: shows that the plan is affordable without showing that its graduates will settle in the countryside.
    - text: Residents of rural districts say that they prefer to be treated by physicians who grew up nearby.
      reason: reports what patients want, not what physicians will do.
  solution: Two links must hold. The scholarships must produce physicians who would not otherwise have been trained, and those physicians must go back to rural districts and remain. The best support speaks to these links rather than to the plan's cost or popularity.

- id: price-match-guarantee
  difficulty: 2.1
  stem: |
    Voltmart and its only local competitor, Dray's, sell the same appliances. Dray's has repeatedly cut its prices in order to draw customers from Voltmart, forcing Voltmart to follow some weeks later, and both stores' profits have suffered. Voltmart's owner, who wants prices to stop falling, plans to advertise a standing promise to match immediately any price offered by Dray's. Her accountant objects that such a promise can only drive prices lower still.

    Which of the following, if true, provides the best reason to expect the owner's plan to achieve her goal?
  key:
    text: A price cut benefits Dray's only when it wins over Voltmart's shoppers, who do not switch stores when prices are equal.
    reason: means that instant matching removes Dray's whole reason for cutting prices.
  distractors:
    - text: Shoppers who see a promise to match prices generally assume that the store making it has lower costs than its competitors have.
      reason: may improve Voltmart's image, but it gives Dray's no reason to stop cutting.
    - text: Dray's pays its suppliers somewhat less for most appliances than Voltmart pays for the same models.
      reason: shows that Dray's has room for further cuts, which is no comfort to Voltmart.
    - text: Lower prices at the two stores have attracted many shoppers who used to buy appliances in other towns.
      reason: gives Dray's a motive for cutting that would survive Voltmart's promise.
    - text: Voltmart can change the prices displayed in its store at almost no expense.
      reason: makes the promise easy to carry out but does not show that prices will stop falling.
  solution: The promise looks aggressive, but consider how the rival will respond. Dray's has been cutting prices to enjoy a few weeks of being cheaper. If every cut is matched at once, it gains no customers and merely earns less on each sale, so it has no reason to cut at all.

- id: stadium-cup-deposit
  difficulty: -0.6
  stem: |
    After each game at Brandt Stadium, workers spend hours collecting the disposable cups that spectators leave under their seats. To reduce this work, the stadium's managers plan to serve drinks in sturdy reusable cups and to add a $1 deposit to the price of each drink. Spectators will get the deposit back by returning the cup to a booth as they leave.

    Which of the following, if true, most seriously threatens the success of the plan?
  key:
    text: Few spectators will stand in a line after a game to recover a dollar.
    reason: means that the cups will be left under the seats just as before.
  distractors:
    - text: Reusable cups cost the stadium several times as much as disposable cups do.
      reason: concerns expense, while the stated goal is to reduce the work of cleaning up.
    - text: Some spectators will take the cups home as souvenirs instead of returning them.
      reason: still gets those cups out of the stands, which serves the goal.
    - text: Children at other stadiums gather abandoned cups in order to claim the deposits.
      reason: suggests that even abandoned cups will be cleared at no cost to the stadium.
    - text: Spectators buy more drinks at day games than at night games.
      reason: describes a variation that exists with or without the deposit.
  solution: 'The plan relies on an incentive: a dollar must be enough to make people carry a cup to the booth. If claiming the refund is more trouble than it is worth, behavior will not change. Note that the goal is fewer cups in the stands, not more cups returned.'

- id: peak-power-batteries
  difficulty: 1
  stem: |
    On hot days, demand for electricity in Solano Falls peaks between 4 and 7 p.m. and comes close to overloading the grid. To lower the highest level of demand reached during the day, the utility plans to pay households to let it switch off their air conditioners remotely for those three hours. Enough households have volunteered to cut demand during that period by 15 percent.

    Which of the following would it be most important for the utility to determine in judging whether the plan will achieve its aim?
  key:
    text: How much power the volunteers' air conditioners will draw when they all restart at 7 p.m.
    reason: tests whether the plan will just create a new and possibly higher peak as hot houses cool down.
  distractors:
    - text: Whether the volunteers' total use of electricity over a whole summer will be lower than before
      reason: concerns total consumption, while the aim is to lower the maximum at any moment.
    - text: Whether the households that volunteered have higher incomes than the households that did not
      reason: describes the volunteers, though their effect on demand is already known.
    - text: How the payments to the volunteers will compare with the cost of enlarging the grid
      reason: bears on whether the plan is economical, not on whether it lowers the peak.
    - text: How much electricity the town uses between 4 and 7 p.m. on mild days
      reason: concerns days on which the grid is in no danger.
  solution: The aim is to lower the day's highest demand, whenever it occurs. The passage guarantees a reduction only from 4 to 7. Cooling that is postponed is not canceled, and if thousands of overheated houses start their machines together, the peak may simply move.

- id: library-fines-amnesty
  difficulty: -0.2
  stem: |
    The Eastvale Public Library is missing some 20,000 books that borrowers have never returned. Surveys show that most of these borrowers still have the books but stay away because they owe large fines. To get the books back, the library plans to cancel the fines on any overdue book returned during the first week of May. A trustee objects that borrowers will then keep books past their due dates in the expectation of future cancellations.

    Which of the following, if true, best answers the trustee's objection?
  key:
    text: Nearby libraries that canceled fines for a week saw no later increase in the share of books kept past their due dates.
    reason: offers direct evidence that the feared change in behavior does not occur.
  distractors:
    - text: Replacing the missing books would cost the library considerably more than the total of the fines that it is proposing to cancel.
      reason: shows a benefit of the plan but does not address how borrowers will behave afterward.
    - text: Most of the missing books have been overdue for more than two years and are no longer available from publishers.
      reason: makes recovery more desirable while leaving the trustee's prediction untouched.
    - text: The library intends to repeat the offer each May if it brings back a large number of books.
      reason: gives borrowers just the expectation that the trustee fears.
    - text: Borrowers who owe fines are not permitted to take out additional books until they pay.
      reason: describes the present rule and says nothing about the effect of canceling fines.
  solution: 'The objection is a specific prediction: forgiving fines once will encourage lateness later. An answer must give a reason to doubt that prediction. Choices that merely praise the plan on other grounds, however true, leave the objection standing.'

- id: island-rat-eradication
  difficulty: 1.3
  stem: |
    On Skerrow Island, the eggs and chicks of ground-nesting petrels are eaten by feral cats, and the petrel colony is shrinking. Cats were brought to the island by sailors two centuries ago, as were rats, which are now the only other mammals there. To allow the colony to recover, wildlife officials plan to trap and remove every cat. The island is small enough for this to be done, and no new cats could reach it.

    Which of the following, if true, raises the most serious doubt about whether the plan will achieve its goal?
  key:
    text: The cats feed mainly on rats, which also eat petrel eggs.
    reason: suggests that removing the cats will release a larger population of another nest predator.
  distractors:
    - text: Petrels lay just one egg a year, so colonies grow slowly.
      reason: means that recovery will take time, not that it will fail to occur.
    - text: The last few cats will be far more costly to trap than the first.
      reason: concerns expense, and the passage says that complete removal can be done.
    - text: Petrels on islands without cats sometimes lose chicks to severe storms.
      reason: names an occasional hazard that healthy colonies withstand.
    - text: The cats also prey on several other species of birds that nest on the island.
      reason: points to an additional benefit of the plan rather than an obstacle.
  solution: The passage assures us that the cats can be removed, so any failure must come afterward. Ask what else the cats were doing. If they kept down a second enemy of the petrels, taking them away could leave the birds worse off than before.

- id: factory-spare-parts-printing
  difficulty: 0.6
  stem: |
    When a machine breaks down at Ostrander Mills, production stops until a replacement part arrives from overseas, usually about a week later. The machines have thousands of different parts, too many to keep in stock. To shorten these stoppages, Ostrander plans to buy a three-dimensional printer that can make a plastic copy of any part in a few hours. Plastic parts, however, wear out far sooner than the metal originals.

    Which of the following, if true, most strongly indicates that the plan will achieve its aim despite the drawback mentioned?
  key:
    text: A plastic copy typically withstands about two weeks of normal operation before it has to be replaced.
    reason: shows that a copy will last long enough to keep the machine running until the metal part arrives.
  distractors:
    - text: The plastic from worn-out copies can be melted down and used again to make other parts.
      reason: lowers the cost of materials but does not show that a copy keeps a machine running.
    - text: The printer costs less than the revenue that Ostrander loses in a single week's stoppage.
      reason: shows that the plan would pay if it worked, not that it will work.
    - text: Ostrander's machines break down less often than those of most other mills.
      reason: concerns the frequency of stoppages, whereas the aim is to shorten them.
    - text: The overseas supplier has recently raised the prices of its metal parts.
      reason: makes an alternative attractive without showing that plastic is adequate.
  solution: The copies do not have to be as good as the originals. To shorten a stoppage, a copy needs only to bridge the week until the real part comes. Look for the choice that measures the life of a plastic part against that requirement.

- id: downtown-vacancy-tax
  difficulty: -0.8
  stem: |
    A fifth of the storefronts on Garner Avenue have been empty for more than a year. Town officials believe that the owners are holding out for unrealistically high rents. To get the storefronts occupied, the town plans to impose a heavy tax on any that remain vacant for over six months, expecting that owners will lower their rents in order to attract tenants and avoid the tax.

    Which of the following, if true, most strongly suggests that the plan will fail?
  key:
    text: Several owners have found no takers even at a rent of zero.
    reason: shows that high rent is not what keeps tenants away, so lowering it will not fill the stores.
  distractors:
    - text: Most of the owners live outside the town and cannot vote in its elections.
      reason: affects the politics of the tax but not the owners' incentive to avoid it.
    - text: The tax will raise little revenue if most of the storefronts are rented.
      reason: describes what happens if the plan succeeds; revenue is not the goal.
    - text: Businesses already on the avenue may ask for lower rents when their leases end.
      reason: is a side effect for owners and would not leave more stores empty.
    - text: The vacant storefronts are about the same size as the occupied ones.
      reason: removes one possible obstacle to renting them, which slightly favors the plan.
  solution: The tax can push owners to cut rents, but that fills the storefronts only if businesses want them at a lower price. The plan rests on the officials' belief about the cause. Evidence that the space cannot even be given away shows that belief to be wrong.

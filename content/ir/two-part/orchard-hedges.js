export default {
  difficulty: -0.5,
  intro:
    'Orchard owner: Our pear trees blossom well, but too few of the blossoms are pollinated, so the harvest is small. Rented honeybees have not helped, since they prefer a neighbor’s rapeseed. Wild mason bees do favor pear blossom, but few live here, because they have nowhere to nest. This winter, therefore, we will hang bundles of hollow reeds, in which such bees readily nest, throughout the orchard.',
  stem: 'Select the action that the owner plans to take and the ultimate goal of that action.',
  options: [
    'Increasing the number of pear blossoms',
    'Increasing the size of the pear harvest',
    'Drawing honeybees away from the rapeseed',
    'Reducing the cost of renting honeybees',
    'Providing nesting places for wild bees',
  ],
  solution:
    'Follow the chain: reeds, then more mason bees, then more pollination, then more pears. The action is its first link and the goal its last. The trees already blossom well, the plan leaves the honeybees alone, and cost is never mentioned.',
  parts: [
    {
      text: 'Action',
      answer: 'Providing nesting places for wild bees',
      reason: 'This is what hanging the reeds does.',
    },
    {
      text: 'Goal',
      answer: 'Increasing the size of the pear harvest',
      reason: 'The small harvest is the problem that the owner sets out to solve.',
    },
  ],
};
